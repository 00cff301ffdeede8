title: 二つの帰還路をもつ能動フィルタ
topics: [th-active-filters, th-opamp]
text: |
  図1は、特定の周波数の成分を取り出すための回路である。演算増幅器は理想的で、2個のコンデンサの静電容量はともに $C$ である。角周波数 $\omega$ の正弦波電圧 $\dot{V}_i$ を加えたときの出力を $\dot{V}_o$、点Pの電圧を $\dot{V}_P$ とする。電圧はすべて接地を基準とする。
  ![図1](circuit)
  反転入力端子の節点に電流則を適用すると、$\dot{V}_o=[[1]]\times\dot{V}_P$ が得られる。また、点Pでの電流則は
  $$\frac{\dot{V}_i-\dot{V}_P}{R_1}=[[2]]$$
  である。両式から $\dot{V}_P$ を消去すると、増幅度の大きさ $|\dot{V}_o/\dot{V}_i|$ は $\omega=[[3]]$ で最大となり、その値は [[4]] であることが分かる。
  次に、$R_2$ と $C$ は変えずに $R_1$ だけを小さくした。変更前の特性を破線、変更後の特性を実線で表した概形は [[5]] である。
  ![図2（縦軸は増幅度の大きさ、横軸は対数目盛）](responses)
samples: { R_1: 0.7, R_2: 3.1, C: 0.45, omega: 1.9, V_i: 1.3 }
steps: |
  solveNodes(w) = lusolve([[1/R_1 + 2*j*w*C, -j*w*C], [j*w*C, 1/R_2]], [V_i/R_1, 0])
  V_P = solveNodes(omega)[1, 1]
  V_o = solveNodes(omega)[2, 1]
  computeGain(w) = abs(solveNodes(w)[2, 1]/V_i)
  peakFrequency = findPeak(computeGain, 0.1, 10)
blanks:
  - kind: formula
    answer:
      text: $-j\omega CR_2$
      value: V_o/V_P
      why: |
        反転入力は仮想接地で 0 V であり、入力端子に電流は流れない。点Pからコンデンサを通って来る電流と、出力から $R_2$ を通って来る電流の和は零である。
        $$j\omega C\dot{V}_P+\frac{\dot{V}_o}{R_2}=0$$
        $$\dot{V}_o=-j\omega CR_2\dot{V}_P$$
        点Pから先は微分回路になっている。
    wrong:
      - text: $-\frac{1}{j\omega CR_2}$
        why: 入力側が抵抗、帰還側がコンデンサの積分回路の比である。点Pから先の配置はその逆である。
      - text: $1+j\omega CR_2$
        why: 信号を非反転入力に加えた場合の比である。この回路の非反転入力は接地されている。
  - kind: formula
    answer:
      text: $j\omega C(2\dot{V}_P-\dot{V}_o)$
      value: (V_i - V_P)/R_1
      why: |
        $R_1$ から点Pへ入った電流は、二つのコンデンサに分かれる。一方の先は 0 V の反転入力、他方の先は電圧 $\dot{V}_o$ の出力である。
        $$j\omega C\dot{V}_P+j\omega C(\dot{V}_P-\dot{V}_o)=j\omega C(2\dot{V}_P-\dot{V}_o)$$
    wrong:
      - text: $j\omega C(\dot{V}_P-\dot{V}_o)$
        why: 出力へ向かう電流だけである。反転入力側のコンデンサにも電流は流れ、$R_2$ へ抜ける。
      - text: $2j\omega C(\dot{V}_P-\dot{V}_o)$
        why: 二つのコンデンサを並列とみなしている。一方の先は出力ではなく、0 V の反転入力である。
  - kind: formula
    answer:
      text: $\frac{1}{C\sqrt{R_1R_2}}$
      value: peakFrequency
      why: |
        点Pの式を $\dot{V}_i$ について解く。
        $$\dot{V}_i=(1+2j\omega CR_1)\dot{V}_P-j\omega CR_1\dot{V}_o$$
        $\dot{V}_P=-\dot{V}_o/(j\omega CR_2)$ を代入する。
        $$-\frac{\dot{V}_i}{\dot{V}_o}=\frac{2R_1}{R_2}+j\left(\omega CR_1-\frac{1}{\omega CR_2}\right)$$
        実部は一定なので、虚部が零になる $\omega^2C^2R_1R_2=1$ でこの比の大きさは最小、増幅度は最大になる。
    wrong:
      - text: $\frac{1}{CR_2}$
        why: $R_2$ と $C$ の並列で帰還する一次の低域通過フィルタの遮断角周波数である。
      - text: $\frac{1}{2C\sqrt{R_1R_2}}$
        why: 静電容量を2個分の $2C$ としている。係数 2 は実部にだけ現れ、虚部が零になる条件には入らない。
  - kind: formula
    answer:
      text: $\frac{R_2}{2R_1}$
      value: computeGain(peakFrequency)
      why: |
        増幅度が最大になる角周波数では、$-\dot{V}_i/\dot{V}_o$ の虚部が消えて実部 $2R_1/R_2$ だけが残る。逆数をとる。
        $$\frac{\dot{V}_o}{\dot{V}_i}=-\frac{R_2}{2R_1}$$
        このとき出力は入力と逆相である。
    wrong:
      - text: $\frac{R_2}{R_1}$
        why: 抵抗だけの反転増幅回路の値である。$R_1$ の電流がすべて $R_2$ を流れるわけではない。
      - text: $\frac{1}{2}\sqrt{\frac{R_2}{R_1}}$
        why: 中心角周波数を帯域幅で割った、山の鋭さ $Q$ である。山の高さではない。
  - kind: word
    answer:
      text: 図2のC
      why: 山の位置 $1/(C\sqrt{R_1R_2})$ と高さ $R_2/(2R_1)$ は、どちらも分母に $R_1$ をもつ。$R_1$ を小さくすると、山は高い周波数の側へ動き、同時に高くなる。
    wrong:
      - text: 図2のA
        why: 山が低い周波数の側へ動いて高くなるのは、$R_2$ だけを大きくした場合である。
      - text: 図2のB
        why: 山が同じ高さのまま高い周波数の側へ動くのは、$C$ だけを小さくした場合である。
figures:
  circuit:
    alt: 入力Viは抵抗R1を通して点Pにつながる。点Pからは、コンデンサCが演算増幅器の反転入力へ、もう一つのコンデンサCが出力へつながる。反転入力と出力の間に抵抗R2があり、非反転入力は接地されている。
    draw:
      - { opamp: [215, 120] }
      - { resistor: [25, 110, 95, 110], label: '$R_1$', side: top }
      - { capacitor: [95, 110, 160, 110], label: '$C$', side: top }
      - { line: [160, 110, 185, 110] }
      - { line: [160, 110, 160, 68] }
      - { resistor: [160, 68, 260, 68], label: '$R_2$', side: top }
      - { line: [95, 110, 95, 22] }
      - { capacitor: [95, 22, 260, 22], label: '$C$', side: top }
      - { line: [260, 22, 260, 120] }
      - { line: [245, 120, 285, 120] }
      - { line: [185, 130, 172, 130, 172, 145] }
      - { ground: [172, 145] }
      - { dot: [95, 110], label: P, side: bottom }
      - { dot: [160, 110] }
      - { dot: [260, 68] }
      - { dot: [260, 120] }
      - { terminal: [25, 110], label: '$\dot{V}_i$', side: left }
      - { terminal: [285, 120], label: '$\dot{V}_o$', side: right }
  responses:
    alt: 山形の周波数特性の三つの候補。変更前に比べて、Aは山が左へ動いて高くなり、Bは同じ高さで右へ動き、Cは右へ動いて高くなる。
    draw:
      - plot: [10, 25, 72, 80]
        x: [0, 2.4]
        y: [0, 2.8]
        xLabel: $\omega$
        draw:
          - { curve: '1/sqrt(1 + 16*sinh(x - 1.2)^2)', dashed: true, weight: thin, color: muted }
          - { curve: '2.5/sqrt(1 + 40*sinh(x - 0.742)^2)' }
      - plot: [118, 25, 72, 80]
        x: [0, 2.4]
        y: [0, 2.8]
        xLabel: $\omega$
        draw:
          - { curve: '1/sqrt(1 + 16*sinh(x - 1.2)^2)', dashed: true, weight: thin, color: muted }
          - { curve: '1/sqrt(1 + 16*sinh(x - 1.658)^2)' }
      - plot: [226, 25, 72, 80]
        x: [0, 2.4]
        y: [0, 2.8]
        xLabel: $\omega$
        draw:
          - { curve: '1/sqrt(1 + 16*sinh(x - 1.2)^2)', dashed: true, weight: thin, color: muted }
          - { curve: '2.5/sqrt(1 + 40*sinh(x - 1.658)^2)' }
      - { note: [46, 14], text: A }
      - { note: [154, 14], text: B }
      - { note: [262, 14], text: C }
