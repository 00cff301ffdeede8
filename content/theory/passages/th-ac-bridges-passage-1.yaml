title: 変成器ブリッジによる変位の測定
topics: [th-ac-bridges, th-parallel-plate]
text: |
  間隔 $2d$ で向かい合う固定電極A、Bの間に、厚さを無視できる可動電極Mを平行に置く。各電極の面積は $S$、電極間の誘電率は $\varepsilon$ で、端効果は無視する。図のように、中点を接地した理想的な変成器から、Aに $\dot{E}$、Bに $-\dot{E}$ の電位（角周波数 $\omega$）を与える。Mと大地の間には、配線の浮遊容量 $C_0$ がある。
  ![](circuit)
  Mが中央からAの側へ $x$（$0<x<d$）だけ動いた。AM間とMB間の静電容量を $C_1$、$C_2$ とすると、$C_1-C_2=[[1]]$ である。
  検出器Dの内部インピーダンスが無限大のとき、Mの電位は $\dot{V}=[[2]]\times\dot{E}$ である。$C_0=0$ ならば [[2]] は $x$ と $d$ だけで [[3]] と表されるが、実際には $C_0$ が誤差の原因になる。
  そこでDを内部インピーダンスが零のものに替えると、MからDを通って大地へ流れる電流は $[[4]]\times\dot{E}$ となる。また、Bの電位はそのままで、タップによりAの電位を $k\dot{E}$ に変えてDの電流を零にすれば、$k=[[5]]$ の関係から変位が求まる。
samples: { d: 1.7, x: 0.6, S: 1.3, epsilon: 0.9, C_0: 0.8, omega: 2.1 }
steps: |
  C_1 = epsilon*S/(d - x)
  C_2 = epsilon*S/(d + x)
  computeCharge(potential, tap, stray) = C_1*(potential - tap) + C_2*(potential + 1) + stray*potential
  loadedPotential = findRoot(f(u) = computeCharge(u, 1, C_0), -1, 1)
  idealPotential = findRoot(g(u) = computeCharge(u, 1, 0), -1, 1)
  balancedTap = findRoot(h(u) = computeCharge(0, u, C_0), 0, 5)
blanks:
  - kind: formula
    answer:
      text: $\frac{2\varepsilon Sx}{d^2-x^2}$
      value: C_1 - C_2
      why: |
        AM間の間隔は $d-x$、MB間は $d+x$ である。平行平板の静電容量の差を通分する。
        $$\frac{\varepsilon S}{d-x}-\frac{\varepsilon S}{d+x}=\frac{2\varepsilon Sx}{d^2-x^2}$$
    wrong:
      - text: $\frac{2\varepsilon Sd}{d^2-x^2}$
        why: 二つの静電容量の差ではなく、和 $C_1+C_2$ である。
      - text: $\frac{\varepsilon Sx}{d(d-x)}$
        why: $C_1$ の増加分だけである。Mが動くと $C_2$ も同時に減る。
  - kind: formula
    answer:
      text: $\frac{C_1-C_2}{C_1+C_2+C_0}$
      value: loadedPotential
      why: |
        Dに電流が流れないので、Mから三つの静電容量へ流れ出る電流の和は零である。共通の $j\omega$ で割ると
        $$C_1(\dot{V}-\dot{E})+C_2(\dot{V}+\dot{E})+C_0\dot{V}=0$$
        $$(C_1+C_2+C_0)\dot{V}=(C_1-C_2)\dot{E}$$
        となる。浮遊容量は分母に加わり、出力を小さくする。
    wrong:
      - text: $\frac{C_1-C_2-C_0}{C_1+C_2+C_0}$
        why: $C_0$ を $C_2$ と並列とみなしている。$C_0$ の他端はBではなく、電位が零の大地である。
      - text: $\frac{C_1+C_2}{C_1+C_2+C_0}$
        why: AとBの電位をどちらも $\dot{E}$ とした場合の比である。Bは逆位相である。
  - kind: formula
    answer:
      text: $\frac{x}{d}$
      value: idealPotential
      why: |
        静電容量の和は $C_1+C_2=2\varepsilon Sd/(d^2-x^2)$ である。差を和で割ると、$2\varepsilon S/(d^2-x^2)$ が約分される。
        $$\frac{C_1-C_2}{C_1+C_2}=\frac{x}{d}$$
        出力は近似なしで変位に比例し、誘電率や面積にもよらない。
    wrong:
      - text: $\frac{x}{2d}$
        why: AB間の電圧を $\dot{E}$ とした場合のMの電位の比である。AB間には $2\dot{E}$ が加わる。
      - text: $\frac{2x}{d+x}$
        why: 静電容量の差 $C_1-C_2$ を、和ではなく $C_1$ だけで割っている。
  - kind: formula
    answer:
      text: $j\omega(C_1-C_2)$
      value: loadedPotential/parallel(1/(j*omega*C_1), 1/(j*omega*C_2), 1/(j*omega*C_0))
      why: |
        Mは大地と同じ電位になるので、$C_0$ には電圧が加わらず電流も流れない。AとBから流れ込む電流の和が、そのままDを通る。
        $$\dot{I}=j\omega C_1\dot{E}+j\omega C_2(-\dot{E})$$
        電流を検出すれば、浮遊容量の影響を受けない。
    wrong:
      - text: $j\omega(C_1-C_2-C_0)$
        why: $C_0$ へ分かれる電流を引いている。Dで短絡された $C_0$ には電流が流れない。
      - text: $j\omega(C_1+C_2)$
        why: Bから流れ込む電流の符号が逆である。Bの電位は $-\dot{E}$ なので、二つの電流は打ち消し合う。
  - kind: formula
    answer:
      text: $\frac{d-x}{d+x}$
      value: balancedTap
      why: |
        Dの電流 $j\omega(kC_1-C_2)\dot{E}$ が零になればよい。静電容量は間隔に反比例する。
        $$k=\frac{C_2}{C_1}=\frac{d-x}{d+x}$$
        この平衡条件には、浮遊容量も、電源の電圧や周波数も入らない。
    wrong:
      - text: $\frac{d+x}{d-x}$
        why: $C_1/C_2$ であり、比が逆である。静電容量の大きいAの側の電圧を下げて釣り合わせる。
      - text: $\frac{d-x}{2d}$
        why: 平衡時にAB間の全電圧のうちAM間が受け持つ割合で、$k/(1+k)$ に当たる。
figures:
  circuit:
    alt: 中点を接地した変成器の二次巻線の両端が固定電極AとBにつながる。その間の可動電極Mと大地の間に、浮遊容量C0と検出器Dが並列につながる。
    draw:
      - { ac-source: [16, 125, 16, 55] }
      - { line: [16, 55, 42, 55] }
      - { line: [16, 125, 42, 125] }
      - { inductor: [42, 55, 42, 125] }
      - { line: [55, 32, 55, 148], weight: thin }
      - { line: [59, 32, 59, 148], weight: thin }
      - { inductor: [72, 90, 72, 20] }
      - { inductor: [72, 160, 72, 90] }
      - { line: [72, 90, 96, 90] }
      - { ground: [96, 90] }
      - { dot: [72, 90] }
      - { line: [72, 20, 175, 20, 175, 52] }
      - { line: [72, 160, 175, 160, 175, 128] }
      - { note: [120, 8], text: '$\dot{E}$' }
      - { note: [120, 174], text: '$-\dot{E}$' }
      - { line: [140, 52, 210, 52], weight: thick }
      - { line: [140, 128, 210, 128], weight: thick }
      - { line: [140, 80, 210, 80], weight: thick, color: accent }
      - { note: [129, 52], text: A }
      - { note: [129, 80], text: M }
      - { note: [129, 128], text: B }
      - { note: [175, 66], text: '$C_1$' }
      - { note: [175, 104], text: '$C_2$' }
      - { line: [210, 80, 305, 80] }
      - { capacitor: [260, 80, 260, 160], label: '$C_0$', side: left }
      - { meter: [305, 80, 305, 160], text: D }
      - { ground: [260, 160] }
      - { ground: [305, 160] }
      - { dot: [260, 80] }
