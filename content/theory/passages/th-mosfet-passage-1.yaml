title: MOS構造の電界としきい値電圧
topics: [th-mosfet, th-poisson]
text: |
  図のように、アクセプタ密度 $N$、誘電率 $\varepsilon_2$ のp形基板に、厚さ $d$、誘電率 $\varepsilon_1$ の酸化膜を挟んでゲート電極を設ける。基板に対して正の電圧 $V_G$ をゲートに加えたところ、表面から深さ $w$ までの正孔がなくなり、電荷密度 $-qN$（$q$ は電気素量）の空乏層ができた。それより深い部分の電界と電位は零とし、端効果、酸化膜中や境界面の電荷、電極と基板の仕事関数の差は無視する。
  ![](structure)
  基板の表面から深さ $x$（$0<x<w$）の点の電界の大きさは、ガウスの法則から [[1]] である。[[1]] を積分すると、表面の電位は $\phi=[[2]]$ となる。また、酸化膜に加わる電圧は [[3]] であり、これと $\phi$ の和が $V_G$ に等しい。
  $V_G$ を上げて $\phi$ が基板で決まる値 $\phi_0$ に達すると、表面に電子の集まった [[4]] ができ始める。このときの $V_G$ がしきい値電圧で、$w$ を消去すると $\phi_0+[[5]]$ と表される。
samples: { q: 1.6, N: 2.3, w: 1.4, x: 0.5, d: 0.35, epsilon_1: 1.2, epsilon_2: 3.7, phi_0: 0.8 }
steps: |
  computeChargeDensity(depth) = q*N
  computeFluxDensity(depth, width) = integrate(computeChargeDensity, depth, width)
  solvePoisson(width) = solveOde(computeDerivatives(s, y) = [y[2], q*N/epsilon_2], [0, 0], width)
  computeSurfacePotential(width) = integrate(computeMoment(depth) = depth*computeChargeDensity(depth)/epsilon_2, 0, width)
  thresholdWidth = findRoot(computeResidual(width) = computeSurfacePotential(width) - phi_0, 0.01, 10)
blanks:
  - kind: formula
    answer:
      text: $\frac{qN(w-x)}{\varepsilon_2}$
      value: computeFluxDensity(x, w)/epsilon_2
      why: |
        深さ $x$ から $w$ までの、断面が単位面積の柱にガウスの法則を使う。深さ $w$ の面の電界は零なので、深さ $x$ の面から入る電束が、柱の中の負電荷ですべて終わる。
        $$\varepsilon_2E=qN(w-x)$$
        電界は表面で最も強く、奥へ向かって直線的に減る。
    wrong:
      - text: $\frac{qNx}{\varepsilon_2}$
        why: 表面で電界が零になるとしている。零になるのは、空乏層の奥の端である。
      - text: $\frac{qN(w-x)}{2\varepsilon_2}$
        why: 電束が両側へ半分ずつ出入りする、孤立した面電荷の式を使っている。電束はゲートの側だけから入る。
  - kind: formula
    answer:
      text: $\frac{qNw^2}{2\varepsilon_2}$
      value: solvePoisson(w)[1]
      why: |
        電界は奥へ向かうので、表面の電位は深さ $w$ の点より高い。
        $$\phi=\int_0^w\frac{qN(w-x)}{\varepsilon_2}dx=\frac{qNw^2}{2\varepsilon_2}$$
        底辺 $w$、高さ $qNw/\varepsilon_2$ の三角形の面積に当たる。
    wrong:
      - text: $\frac{qNw^2}{\varepsilon_2}$
        why: 表面での最大の電界が、空乏層の全体に一様に加わるとしている。
      - text: $\frac{qNw^2}{4\varepsilon_2}$
        why: 孤立した面電荷の式で半分に見積もった電界を積分した値である。
  - kind: formula
    answer:
      text: $\frac{qNwd}{\varepsilon_1}$
      value: epsilon_2*solvePoisson(w)[2]*d/epsilon_1
      why: 境界面に電荷はないので、電束密度は基板の表面での値 $qNw$ のまま酸化膜へ続く。膜の中にも電荷はないから、電界は一様な $qNw/\varepsilon_1$ であり、これに厚さ $d$ を掛ければ電圧になる。
    wrong:
      - text: $\frac{qNwd}{\varepsilon_2}$
        why: 境界で電界が連続するとしている。境界面に垂直な向きで連続するのは電束密度である。
      - text: $\frac{qNwd}{2\varepsilon_1}$
        why: 酸化膜の中でも電界が直線的に減るとしている。電荷のない膜の中では一様である。
  - kind: word
    answer:
      text: 反転層
      why: p形基板の表面に少数キャリヤの電子が集まり、そこだけがn形のように振る舞う部分を**反転層**という。MOSFETでは、これがソースとドレーンを結ぶnチャネルになる。
    wrong:
      - text: 蓄積層
        why: 基板の多数キャリヤが表面に集まった層である。p形基板では、ゲートを負にしたときに正孔が集まってできる。
      - text: 真性層
        why: 不純物をほとんど含まない半導体の層で、pinダイオードなどにつくり込まれる。
  - kind: formula
    answer:
      text: $\frac{d\sqrt{2\varepsilon_2qN\phi_0}}{\varepsilon_1}$
      value: computeFluxDensity(0, thresholdWidth)*d/epsilon_1
      why: |
        表面の電位の式で $\phi=\phi_0$ とおき、$w$ について解く。
        $$w=\sqrt{\frac{2\varepsilon_2\phi_0}{qN}}$$
        これを酸化膜の電圧に代入する。
        $$\frac{qNwd}{\varepsilon_1}=\frac{d\sqrt{2\varepsilon_2qN\phi_0}}{\varepsilon_1}$$
        酸化膜が薄く、基板の不純物が少ないほど、しきい値電圧は低くなる。
    wrong:
      - text: $\frac{d\sqrt{\varepsilon_2qN\phi_0}}{\varepsilon_1}$
        why: 表面の電位の式の係数 $1/2$ を落として $w$ を求めた結果である。
      - text: $\frac{d\sqrt{2\varepsilon_1qN\phi_0}}{\varepsilon_2}$
        why: 二つの誘電率が逆である。空乏層の深さは基板の、膜の電圧は酸化膜の誘電率で決まる。
figures:
  structure:
    alt: 左からゲート電極、厚さdの酸化膜、深さwの空乏層、p形基板の残りの部分が並ぶ断面。ゲートは電圧VGの電源の正極、基板の裏面は負極につながる。x軸は基板の表面を原点として奥へ向かう。
    draw:
      - { box: [50, 50, 8, 80], fill: solid }
      - { box: [58, 50, 42, 80], fill: tint, color: blue, text: '$\varepsilon_1$' }
      - { box: [185, 50, 95, 80], fill: tint, color: orange, weight: none }
      - { box: [100, 50, 180, 80] }
      - { line: [185, 50, 185, 130], dashed: true, weight: thin }
      - { box: [280, 50, 6, 80], fill: solid }
      - group: [117, 66]
        repeat: 3
        step: [26, 0]
        draw:
          - { negative: [0, 0] }
          - { negative: [0, 24] }
          - { negative: [0, 48] }
      - { note: [232, 90], text: 'p形基板<br>$\varepsilon_2$' }
      - { callout: [53, 58, 44, 40], label: ゲート, side: left }
      - { note: [79, 38], text: 酸化膜, small: true }
      - { note: [143, 38], text: 空乏層, small: true }
      - { dimension: [58, 143, 100, 143], label: '$d$', side: bottom }
      - { arrow: [100, 143, 245, 143], weight: thin }
      - { line: [100, 137, 100, 148], weight: thin }
      - { line: [185, 137, 185, 148], weight: thin }
      - { note: [101, 159], text: '$0$' }
      - { note: [185, 159], text: '$w$' }
      - { note: [255, 143], text: '$x$' }
      - { line: [50, 90, 22, 90, 22, 192] }
      - { line: [286, 90, 306, 90, 306, 192] }
      - { battery: [306, 192, 22, 192], label: '$V_G$', side: bottom }
