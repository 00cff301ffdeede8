title: 無負荷試験と拘束試験
basics: [mc-induction-power, mc-slip]
figure: loss-separation
overview: |
  誘導電動機の等価回路の定数は、実負荷をかけなくても三つの試験で求められる。
  **巻線抵抗の測定**：端子間の直流抵抗の半分が、星形1相分の $r_1$ である。銅線の抵抗は、測定温度 $t$ [℃] から基準温度 $T$ [℃] へ $(235+T)/(235+t)$ 倍して換算する。
  **無負荷試験**：定格電圧で空回しする。滑りがほぼ零で二次は開放とみなせ、励磁アドミタンスが求まる。入力から一次銅損を引いた残りは鉄損と機械損の和である。電圧を下げると鉄損はほぼ2乗で減るが、速度はほとんど変わらず機械損は残るので、図のように分離できる。
  **拘束試験**：回転子を固定し、定格電流程度が流れる低い電圧を加える。励磁回路を無視すると、線間電圧 $V_s$、電流 $I_s$、入力 $P_s$ から
  $$r_1+r_2'=\frac{P_s}{3I_s^2}$$
  $$Z=\frac{V_s}{\sqrt{3}I_s}$$
  $$x_1+x_2'=\sqrt{Z^2-(r_1+r_2')^2}$$
  を得る。L形等価回路ではリアクタンスが一定で抵抗だけが滑りで変わるので、電流フェーザの先端は円を描く。三つの試験からこの円を作図し、出力やトルクを線分の長さで読むのが**円線図**である。
pitfalls:
  - 変圧器と違い、無負荷入力をそのまま鉄損にはできない。機械損と、大きな励磁電流による一次銅損が含まれる。
  - 実際の巻線がΔ結線でも、星形に換算した1相の抵抗は端子間の抵抗の半分である。
  - 定格周波数の拘束試験では、表皮効果で二次抵抗が運転時より大きく出る。運転特性に使う値は、低い周波数の拘束試験で求める。
example:
  problem: 一次の端子間の抵抗が 20 ℃ で 1.02 Ω の三相誘導電動機がある。巻線温度 75 ℃ での拘束試験は、線間 45 V、10 A、入力 330 W であった。75 ℃ での二次抵抗と、一次・二次の漏れリアクタンスの和を、一次換算値で求める。
  solution: |
    一次抵抗を1相分に直し、温度を合わせる。
    $$r_1=\frac{1.02}{2}\times\frac{235+75}{235+20}=0.62\ \Omega$$
    $$r_2'=\frac{330}{3\times10^2}-0.62=0.48\ \Omega$$
    インピーダンスは $45/(\sqrt{3}\times10)\fallingdotseq2.598\ \Omega$ なので
    $$x_1+x_2'=\sqrt{2.598^2-1.10^2}\fallingdotseq2.35\ \Omega$$
  given: { R: 1.02, t: 20, T: 75, V: 45, I: 10, P: 330 }
  results:
    - R/2*(235 + T)/(235 + t)
    - P/(3*I^2) - R/2*(235 + T)/(235 + t)
    - sqrt(3*V^2*I^2 - P^2)/(3*I^2)
questions:
  - id: iron-loss-separation
    form: numeric
    difficulty: 2
    tags: [誘導機の等価回路]
    needsPaper: true
    stem: |
      三相誘導電動機の無負荷試験を定格周波数で行い、次の結果を得た。
      | 線間電圧 | 線電流 | 三相入力 |
      | 200 V | 8.0 A | 556 W |
      | 100 V | 4.0 A | 244 W |
      星形1相分の一次抵抗は 0.50 Ω である。200 V での鉄損に最も近いものはどれか。ただし、鉄損は端子電圧の2乗に比例し、回転速度の変化と二次銅損は無視できるものとする。
    given: { V_1: 200, I_1: 8.0, P_1: 556, V_2: 100, I_2: 4.0, P_2: 244, r: 0.50 }
    steps: |
      getIronLoss(first, second) = lusolve([[1, 1], [(V_2/V_1)^2, 1]], [first, second])[1, 1]
    position: 1
    answer:
      text: 320 W
      value: getIronLoss(P_1 - 3*I_1^2*r, P_2 - 3*I_2^2*r)
      why: |
        一次銅損 $3I^2r_1$ は、200 V で 96 W、100 V で 24 W である。入力からこれを引くと、鉄損と機械損が残る。
        200 V での鉄損を $P_i$、機械損を $P_w$ とする。電圧が半分になると鉄損は4分の1になり、速度で決まる機械損は変わらない。
        $$P_i+P_w=556-96=460$$
        $$\frac{P_i}{4}+P_w=244-24=220$$
        辺々引いて機械損を消す。
        $$P_i=\frac{460-220}{0.75}=320\ \mathrm{W}$$
        機械損は 140 W で、グラフを電圧零まで延長したときの切片に当たる。
    wrong:
      - text: 384 W
        value: getIronLoss(P_1 - I_1^2*r, P_2 - I_2^2*r)
        why: 一次銅損を1相分しか引いていない。入力は三相分なので $3I^2r_1$ を引く。
      - text: 416 W
        value: getIronLoss(P_1, P_2)
        why: 一次銅損を引かずに分離している。電圧とともに増える銅損 96 W が鉄損に混ざる。
      - text: 460 W
        value: P_1 - 3*I_1^2*r
        why: 入力から一次銅損を引いただけの値で、機械損 140 W がまだ含まれている。
      - text: 556 W
        value: P_1
        why: 変圧器の無負荷試験のように、入力の全部を鉄損としている。
  - id: starting-torque-from-locked-test
    form: numeric
    difficulty: 3
    tags: [誘導機の等価回路, 誘導機のトルク]
    needsPaper: true
    stem: 定格 200 V、50 Hz、4極の三相誘導電動機の拘束試験を定格周波数で行うと、線間電圧 40 V で電流 20 A、入力 660 W であった。同じ温度で測った一次の端子間の抵抗は 0.50 Ω である。定格電圧での始動トルクに最も近いものはどれか。ただし、励磁回路は無視し、回路の定数は電圧によって変わらないものとする。
    given: { V_n: 200, f: 50, p: 4, V_s: 40, I_s: 20, P_s: 660, R: 0.50 }
    steps: |
      omega_s = 4*pi*f/p
      voltageRatio = V_n/V_s
      r_2 = P_s/(3*I_s^2) - R/2
      testTorque = 3*I_s^2*r_2/omega_s
    position: 5
    answer:
      text: 57.3 N·m
      value: 3*(I_s*voltageRatio)^2*r_2/omega_s
      why: |
        拘束試験は滑り1、つまり始動の瞬間を低い電圧で再現している。星形1相分の一次抵抗は端子間の半分の 0.25 Ω で、入力から一次銅損を引くと二次入力になる。
        $$660-3\times20^2\times0.25=360\ \mathrm{W}$$
        定格電圧では電圧も電流も5倍になるから、電力は25倍である。
        $$P_2=360\times25=9000\ \mathrm{W}$$
        同期角速度 $2\pi\times1500/60\fallingdotseq157.1\ \mathrm{rad/s}$ で割る。
        $$T=\frac{9000}{157.1}\fallingdotseq57.3\ \mathrm{N\cdot m}$$
        停止中は機械出力が零なので、トルクは二次入力から求める。
    wrong:
      - text: 2.29 N·m
        value: testTorque
        why: 試験電圧 40 V でのトルクである。定格電圧への換算が済んでいない。
      - text: 9.55 N·m
        value: (P_s - 3*I_s^2*R)*voltageRatio^2/omega_s
        why: 端子間の 0.50 Ω を1相の抵抗として一次銅損を引いている。端子間には2相分が直列に入る。
      - text: 11.5 N·m
        value: testTorque*voltageRatio
        why: トルクを電圧に比例させて5倍している。電流も5倍になるので25倍である。
      - text: 28.6 N·m
        value: testTorque*voltageRatio^2*omega_s/(2*pi*f)
        why: 二次入力を電源の角周波数 $2\pi f$ で割っている。4極機の同期角速度はその半分である。
  - id: circle-diagram-segments
    form: blanks
    difficulty: 2
    tags: [誘導機の等価回路, 誘導機のトルク]
    needsPaper: false
    figure: circle-diagram
    stem: |
      三相誘導電動機のL形円線図を、相電圧 $\dot{V}_1$ を縦軸にとって図に示す。Nは無負荷電流、Sは定格電圧に換算した拘束電流の先端で、ST と TU の長さの比は拘束時の二次銅損と一次銅損の比に等しい。運転点がPのとき、トルクは線分 (ア) の長さに比例し、滑りは (イ) で表される。ただし、機械損は無視する。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) PB　(イ) AB/PB
      why: |
        縦方向の長さは電圧と同相の電流なので、有効電力に比例する。PD が一次入力で、下から CD が鉄損、BC が一次銅損、AB が二次銅損、残る PA が機械出力である。出力が零になる2点を結ぶ NS を出力線、NT をトルク線という。
        トルクは二次入力、すなわち機械出力と二次銅損の和に比例するから、PA と AB を合わせた PB で表される。
        滑りは二次銅損を二次入力で割ったもので、AB/PB になる。PがSに来ると両者が一致し、滑り1になることで確かめられる。
    wrong:
      - text: (ア) PA　(イ) AB/PA
        why: PA は機械出力で、トルクのある始動時にも零になる。AB/PA は $s/(1-s)$ に当たる。
      - text: (ア) PA　(イ) PA/PB
        why: PA はトルクではなく機械出力である。PA/PB は二次効率 $1-s$ を表す。
      - text: (ア) PB　(イ) PA/PB
        why: トルクは正しいが、PA/PB は同期速度に対する回転速度の比 $1-s$ である。
      - text: (ア) PC　(イ) AC/PC
        why: PC と AC には一次銅損 BC が含まれている。一次銅損はギャップを越えず、トルクにも滑りにも数えない。
figures:
  loss-separation:
    alt: 無負荷入力から一次銅損を引いた値を電圧の2乗に対して描くと直線になる。電圧零へ延長した切片が機械損で、それを超える分が鉄損である。
    draw:
      - plot: [50, 24, 230, 140]
        x: [0, 1.35]
        y: [0, 1.2]
        xLabel: $V^2$
        yLabel: 鉄損＋機械損
        xTicks: [0, [1, 定格]]
        draw:
          - { line: [0, 0.32, 1.1, 0.32], dashed: true, weight: thin, color: muted }
          - { curve: '0.32 + 0.66*x', domain: [0, 0.2], dashed: true }
          - { curve: '0.32 + 0.66*x', domain: [0.2, 1.15] }
          - { dot: [0.2, 0.452] }
          - { dot: [0.45, 0.617] }
          - { dot: [0.7, 0.782] }
          - { dot: [1, 0.98] }
          - { dimension: [1, 0.32, 1, 0.96], label: 鉄損, side: right }
          - { dimension: [1, 0, 1, 0.32], label: 機械損, side: right }
  circle-diagram:
    alt: 点Nから始まる半円上に運転点Pと拘束点Sがある。Sから直径へ下ろした垂線の足がUで、その途中にTがある。Pから下ろした垂線は、直線NSとA、直線NTとB、直径とC、横軸とDで交わる。
    draw:
      - { arrow: [20, 196, 20, 44], label: '$\dot{V}_1$', labelAt: 1, side: top }
      - { line: [20, 196, 305, 196], weight: thin }
      - { arc: [175, 170, 115, 0, 180], color: accent, weight: normal }
      - { line: [60, 170, 290, 170], weight: thin }
      - { line: [60, 170, 248.9, 81.9], weight: thin }
      - { line: [60, 170, 248.9, 126], weight: thin }
      - { line: [248.9, 81.9, 248.9, 170], weight: thin }
      - { line: [155, 56.7, 155, 196], color: blue }
      - { dot: [20, 196], label: O, side: bottom-left }
      - { dot: [60, 170], label: N, side: left }
      - { dot: [248.9, 81.9], label: S, side: top-right }
      - { dot: [248.9, 126], label: T, side: right }
      - { dot: [248.9, 170], label: U, side: bottom-right }
      - { dot: [155, 56.7], label: P, side: top }
      - { dot: [155, 125.7], label: A, side: top-left }
      - { dot: [155, 147.9] }
      - { note: [166, 157], text: B }
      - { dot: [155, 170], label: C, side: bottom-right }
      - { dot: [155, 196], label: D, side: bottom }
