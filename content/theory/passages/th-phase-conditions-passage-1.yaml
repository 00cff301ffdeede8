title: 単相電源から二相の電流をつくる回路
topics: [th-phase-conditions, th-phasor]
text: |
  単相電源で回転磁界をつくるため、二つの巻線に位相の $90^\circ$ 異なる電流を流したい。図のように、抵抗がともに $R$、誘導性リアクタンスがともに $X$ の二つの巻線の一方にだけ、リアクタンスの大きさが $X_C$ のコンデンサを直列に入れ、実効値 $E$ の正弦波電圧 $\dot{E}$ を加える。巻線間の相互誘導とコンデンサの損失は無視し、電圧と電流は図の向きを正とする。
  ![](circuit)
  二つの巻線の電流の比は
  $$\frac{\dot{I}_2}{\dot{I}_1}=[[1]]$$
  である。位相差を $90^\circ$ にするには、[[1]] の [[2]] となるようにコンデンサを選べばよく、その値は $X_C=[[3]]$ である。このとき、$\dot{I}_2$ は $\dot{I}_1$ より進む。
  このようにコンデンサを選ぶと、電源から見た回路全体のインピーダンスは $\dot{E}/\dot{I}=[[4]]$ となる。また、コンデンサに加わる電圧の実効値は [[5]] であり、コンデンサの定格電圧はこの値を基に決める必要がある。
samples: { E: 2.3, R: 1.3, X: 1.9 }
steps: |
  winding = R + j*X
  branchCurrent(x) = E/(winding - j*x)
  phaseError(x) = arg(branchCurrent(x)) - arg(branchCurrent(0)) - pi/2
  X_C = findRoot(phaseError, 0.1, 20)
blanks:
  - kind: formula
    answer:
      text: $\frac{R+jX}{R+j(X-X_C)}$
      value: branchCurrent(X_C)/branchCurrent(0)
      why: |
        二つの枝には同じ電圧が加わる。コンデンサのインピーダンスは $-jX_C$ である。
        $$\dot{I}_1=\frac{\dot{E}}{R+jX}$$
        $$\dot{I}_2=\frac{\dot{E}}{R+j(X-X_C)}$$
        比をとると $\dot{E}$ が消え、インピーダンスの逆比になる。
    wrong:
      - text: $\frac{R+j(X-X_C)}{R+jX}$
        why: 逆数の $\dot{I}_1/\dot{I}_2$ である。並列の枝の電流は、インピーダンスに反比例する。
      - text: $\frac{R+jX}{R+j(X+X_C)}$
        why: コンデンサのインピーダンスを $+jX_C$ としている。コイルとは符号が逆である。
  - kind: word
    answer:
      text: 実部が零
      why: 二つのフェーザの比の偏角は、両者の位相差に等しい。偏角が $90^\circ$ の複素数は虚軸上にあるので、比の実部が零になればよい。残る虚部が正なら、分子の $\dot{I}_2$ のほうが進む。
    wrong:
      - text: 虚部が零
        why: 比が実数になる条件で、二つの電流は同相か逆位相になる。
      - text: 絶対値が 1
        why: 二つの電流の大きさが等しくなる条件である。$X_C=2X$ で成り立つが、位相差は $R=X$ の場合を除いて $90^\circ$ にならない。
  - kind: formula
    answer:
      text: $\frac{R^2+X^2}{X}$
      value: X_C
      why: |
        電流の比の分母と分子に、分母の共役 $R-j(X-X_C)$ を掛ける。分母は実数になり、分子は次のようになる。
        $$R^2+X(X-X_C)+jRX_C$$
        この実部を零とおく。
        $$XX_C=R^2+X^2$$
        両辺を $X$ で割れば $X_C$ を得る。虚部 $RX_C$ は正なので、$\dot{I}_2$ は確かに進む。
    wrong:
      - text: $2X$
        why: 二つの枝のインピーダンスが互いに共役になり、電流の大きさが等しくなる $X_C$ である。位相差は一般に $90^\circ$ ではない。
      - text: $\frac{X^2-R^2}{X}$
        why: 有理化で虚部どうしの積の符号を誤り、$R^2-X(X-X_C)=0$ を $X_C$ について解いている。
  - kind: formula
    answer:
      text: $R$
      value: parallel(winding, winding - j*X_C)
      why: |
        $X-X_C=-R^2/X$ なので、コンデンサのある枝のインピーダンスは
        $$R-j\frac{R^2}{X}=\frac{R}{jX}(R+jX)$$
        となる。よって $\dot{I}_2=j(X/R)\dot{I}_1$ である。
        $$\dot{I}=\left(1+j\frac{X}{R}\right)\frac{\dot{E}}{R+jX}=\frac{\dot{E}}{R}$$
        二つの電流の無効分がちょうど打ち消し合い、電源からは純抵抗 $R$ に見える。
    wrong:
      - text: $\frac{R}{2}$
        why: リアクタンスが消えると考えて、二つの抵抗だけを並列にしている。各枝にはリアクタンスが残っている。
      - text: $\frac{R^2+X^2}{2R}$
        why: $X_C=2X$ として、二つの枝を $R+jX$ と $R-jX$ にしたときの合成インピーダンスである。
  - kind: formula
    answer:
      text: $\frac{\sqrt{R^2+X^2}}{R}E$
      value: abs(E - winding*branchCurrent(X_C))
      why: |
        $\dot{I}_2=j(X/R)\dot{I}_1$ の大きさに、$X_C$ を掛ける。
        $$I_2=\frac{X}{R}\cdot\frac{E}{\sqrt{R^2+X^2}}$$
        $$V_C=\frac{R^2+X^2}{X}I_2=\frac{\sqrt{R^2+X^2}}{R}E$$
        電源電圧を巻線の力率で割った値であり、必ず電源電圧より高い。
    wrong:
      - text: $\frac{\sqrt{R^2+X^2}}{X}E$
        why: $X_C$ に、コンデンサのない枝の電流 $I_1$ を掛けている。二つの電流の大きさは一般に異なる。
      - text: $\frac{R^2+X^2}{RX}E$
        why: $X_C$ に全電流 $E/R$ を掛けている。コンデンサを流れるのは $\dot{I}_2$ だけである。
figures:
  circuit:
    alt: 交流電源Eに二つの枝が並列につながる。一方は抵抗RとリアクタンスXの巻線で電流I1が、他方はコンデンサXCと同じ巻線の直列で電流I2が下向きに流れる。電源の電流はIである。
    draw:
      - { ac-source: [40, 190, 40, 20] }
      - { arrow: [16, 127, 16, 83], label: '$\dot{E}$', side: left, color: blue }
      - { line: [40, 20, 240, 20] }
      - { line: [140, 20, 140, 74] }
      - { resistor: [140, 74, 140, 128], label: '$R$', side: right }
      - { inductor: [140, 128, 140, 180], label: '$X$', side: right }
      - { line: [140, 180, 140, 190] }
      - { capacitor: [240, 20, 240, 74], label: '$X_C$', side: right }
      - { resistor: [240, 74, 240, 128], label: '$R$', side: right }
      - { inductor: [240, 128, 240, 180], label: '$X$', side: right }
      - { line: [240, 180, 240, 190, 40, 190] }
      - { box: [122, 77, 56, 103], dashed: true, weight: thin, color: muted, label: 巻線, side: left, small: true }
      - { box: [222, 77, 56, 103], dashed: true, weight: thin, color: muted, label: 巻線, side: right, small: true }
      - { arrow: [66, 9, 102, 9], label: '$\dot{I}$', side: top, color: accent }
      - { arrow: [127, 32, 127, 64], label: '$\dot{I}_1$', side: left, color: accent }
      - { arrow: [217, 32, 217, 64], label: '$\dot{I}_2$', side: left, color: accent }
      - { dot: [140, 20] }
      - { dot: [140, 190] }
