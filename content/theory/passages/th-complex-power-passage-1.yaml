title: 電圧源と電流源が分担する電力
topics: [th-complex-power, th-phasor]
text: |
  図のように、正弦波電圧源が誘導性リアクタンス $X$ を通して負荷抵抗 $R$ に給電し、負荷には同じ周波数の正弦波電流源が並列につながっている。電圧源の電圧と電流源の電流は図の向きで同相であり、これを位相の基準として、それぞれ正の実数 $E$、$J$（実効値）で表す。二つの電源は理想的なもので、回路は定常状態にあり、無効電力は遅れを正とする。
  ![](circuit)
  電圧源から流れ出る電流は $\dot{I}=[[1]]$ である。電圧源が供給する複素電力を $P_1+jQ_1$ とすると、$P_1=[[2]]$ となる。一方、負荷の電圧 $\dot{V}$ を求め、電流源が供給する複素電力 $P_2+jQ_2$ を計算すると、$Q_2=[[3]]$ となる。二つの電源が供給する無効電力の和は $Q_1+Q_2=[[4]]$ である。
  $J$ を大きくしていくと $P_1$ は負になり、有効電力が電圧源へ逆に流れ込む。この状態で、遅れの無効電力を供給しているのは [[5]] である。
samples: { E: 3.1, J: 0.7, R: 1.9, X: 1.2 }
steps: |
  nodeVoltage = (E/(j*X) + J)/(1/(j*X) + 1/R)
  current = (E - nodeVoltage)/(j*X)
  voltageSourcePower = E*conj(current)
  currentSourcePower = nodeVoltage*J
blanks:
  - kind: formula
    answer:
      text: $\frac{E-RJ}{R+jX}$
      value: current
      why: |
        負荷には二つの電源の電流の和 $\dot{I}+J$ が流れる。電圧源、$X$、$R$ を一周する閉路に電圧則を使う。
        $$E=jX\dot{I}+R(\dot{I}+J)$$
        $$(R+jX)\dot{I}=E-RJ$$
        両辺を $R+jX$ で割れば $\dot{I}$ を得る。
    wrong:
      - text: $\frac{E+RJ}{R+jX}$
        why: 電流源の向きを逆にした電流である。電流源から $X$ へ分かれる電流は、$\dot{I}$ と逆向きである。
      - text: $\frac{E-jXJ}{R+jX}$
        why: 電流源の電流の分流比を取り違えている。$X$ の枝へ分かれる割合は $R/(R+jX)$ である。
  - kind: formula
    answer:
      text: $\frac{RE(E-RJ)}{R^2+X^2}$
      value: re(voltageSourcePower)
      why: |
        電圧 $E$ に、流れ出る電流の共役を掛けて有理化する。
        $$E\dot{I}^*=\frac{E(E-RJ)}{R-jX}$$
        $$E\dot{I}^*=\frac{E(E-RJ)(R+jX)}{R^2+X^2}$$
        この実部が $P_1$、虚部が $Q_1$ である。$J=0$ とすれば、ふつうの直列回路の消費電力に戻る。
    wrong:
      - text: $\frac{XE(E-RJ)}{R^2+X^2}$
        why: 複素電力の実部と虚部を取り違えている。これは電圧源が供給する無効電力 $Q_1$ である。
      - text: $\frac{E(E-RJ)}{R}$
        why: リアクタンスを無視し、負荷の電圧を $E$ として求めた $P_1$ である。
  - kind: formula
    answer:
      text: $\frac{RXJ(RJ-E)}{R^2+X^2}$
      value: im(currentSourcePower)
      why: |
        電流源には負荷と同じ電圧が加わる。
        $$\dot{V}=R(\dot{I}+J)=\frac{R(E+jXJ)}{R+jX}$$
        $J$ は実数なので、共役をとっても変わらない。
        $$\dot{V}J=\frac{RJ(E+jXJ)(R-jX)}{R^2+X^2}$$
        分子の二つの括弧の積は、虚部が $X(RJ-E)$ である。電流源の電流は $E$ と同相でも、自分の端子電圧とは位相がずれるので、無効電力が生じる。
    wrong:
      - text: $\frac{RXJ(E-RJ)}{R^2+X^2}$
        why: 電圧の側の共役をとって求めた $Q_2$ で、進みを正とした値になっている。
      - text: $\frac{RXJ(RJ+E)}{R^2+X^2}$
        why: $\dot{V}J$ の有理化で、分子に $R-jX$ ではなく $R+jX$ を掛けたときの虚部である。
  - kind: formula
    answer:
      text: $\frac{X(E-RJ)^2}{R^2+X^2}$
      value: im(voltageSourcePower + currentSourcePower)
      why: |
        $E\dot{I}^*$ の虚部は
        $$Q_1=\frac{XE(E-RJ)}{R^2+X^2}$$
        である。$Q_2$ を足し、分子を $X(E-RJ)$ でくくると、残る因数も $E-RJ$ になる。
        $$Q_1+Q_2=\frac{X(E-RJ)^2}{R^2+X^2}=X|\dot{I}|^2$$
        供給の合計はリアクタンスが消費する無効電力に等しく、複素電力の保存が確かめられる。
    wrong:
      - text: $\frac{X(E^2+R^2J^2)}{R^2+X^2}$
        why: 各電源が単独で働くときの無効電力を足している。電力には重ね合わせの理を使えない。
      - text: $\frac{X(E^2-R^2J^2)}{R^2+X^2}$
        why: $Q_1-Q_2$ に当たる。電流源の無効電力だけ、進みを正として足している。
  - kind: word
    answer:
      text: 電流源だけ
      why: $P_1<0$ となるのは $RJ>E$ のときである。$Q_1$ は $P_1$ と同じ因数 $E-RJ$ をもつので負、$Q_2$ は因数 $RJ-E$ をもつので正になる。つまり、電流源が供給する遅れの無効電力を、リアクタンスと電圧源が受け取っている。
    wrong:
      - text: 電圧源だけ
        why: $RJ<E$ で、電圧源が有効電力も供給しているときの状態である。
      - text: 両方の電源
        why: $Q_1$ と $Q_2$ は因数 $E-RJ$ の符号が互いに逆なので、同時に正にはならない。
figures:
  circuit:
    alt: 上側を正とする電圧源Eから、リアクタンスXを通って電流Iが負荷抵抗Rへ流れる。Rには上向きの電流源Jが並列につながり、Rの電圧は上側を正とするVである。
    draw:
      - { ac-source: [40, 125, 40, 20] }
      - { arrow: [16, 94, 16, 50], label: '$E$', side: left, color: blue }
      - { line: [40, 20, 80, 20] }
      - { inductor: [80, 20, 165, 20], label: '$X$', side: top }
      - { resistor: [165, 20, 165, 125], label: '$R$', side: left }
      - { arrow: [186, 100, 186, 46], label: '$\dot{V}$', side: right, color: blue }
      - { line: [165, 20, 255, 20] }
      - { current-source: [255, 125, 255, 20], label: '$J$', side: right }
      - { line: [255, 125, 40, 125] }
      - { arrow: [46, 9, 80, 9], label: '$\dot{I}$', side: top, color: accent }
      - { dot: [165, 20] }
      - { dot: [165, 125] }
