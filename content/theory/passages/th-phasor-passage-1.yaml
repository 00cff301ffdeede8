title: 計器の読みから求める回路定数
topics: [th-phasor, th-ac-power]
text: |
  図のように、巻線抵抗をもつコイルを通して、抵抗 $R$ とコンデンサ $C$ の並列回路に正弦波電圧 $\dot{E}$ を加えた。各部の実効値を測ると、電圧は $E$ が 225 V、$V_1$ が 65 V、$V_2$ が 232 V、電流は $I$ が 5 A、$I_C$ が 3 A であった。計器の影響と電源の内部インピーダンスは無視する。電圧と電流は図の向きを正とし、$\dot{V}_2$ を位相の基準とする。
  ![](circuit)
  並列部分のフェーザ図から、$\dot{I}$ は [[1]] A である。次に、$\dot{V}_1=a+jb$ とおく。三つの電圧のフェーザが三角形をつくることから、実部は実効値だけを用いて $a=[[2]]$ と表される。虚部 $b$ の符号をコイルが誘導性であることから定めれば、コイルのインピーダンス $\dot{Z}$ は [[3]] Ω と求まる。したがって、電源が供給する有効電力は [[4]] W である。
  また、電源の電圧と周波数を変えずにコンデンサを取り外すと、[[3]] Ω のコイルと $R$ だけの回路になるので、$R$ の電圧の実効値は約 [[5]] V に変わる。
given: { E: 225, V_1: 65, V_2: 232, I: 5, I_C: 3 }
steps: |
  resistorCurrent = findRoot(f(x) = abs(x + j*I_C) - I, 0, I)
  current = resistorCurrent + j*I_C
  coilAngle = findRoot(g(x) = abs(V_2 + V_1*exp(j*x)) - E, 0, pi)
  coilVoltage = V_1*exp(j*coilAngle)
  coilImpedance = coilVoltage/current
  resistance = V_2/resistorCurrent
blanks:
  - kind: number
    answer:
      text: $4+j3$
      value: current
      why: |
        抵抗の電流 $\dot{I}_R$ は $\dot{V}_2$ と同相で、コンデンサの電流は $90^\circ$ 進む。二つは直交するので、三平方の定理が使える。
        $$I_R=\sqrt{5^2-3^2}=4\ \mathrm{A}$$
        $$\dot{I}=I_R+jI_C=4+j3\ \mathrm{A}$$
    wrong:
      - text: $4-j3$
        value: conj(current)
        why: コンデンサの電流を遅れとしている。電圧より進むので、虚部は正である。
      - text: $2+j3$
        value: I - I_C + j*I_C
        why: 抵抗の電流を、大きさの差 $5-3$ で求めている。これでは全電流の大きさが 5 A にならない。
  - kind: formula
    answer:
      text: $\frac{E^2-V_1^2-V_2^2}{2V_2}$
      value: re(coilVoltage)
      why: |
        $\dot{E}=\dot{V}_1+\dot{V}_2=(V_2+a)+jb$ の絶対値を2乗し、$a^2+b^2=V_1^2$ を使う。
        $$E^2=(V_2+a)^2+b^2$$
        $$E^2=V_2^2+2V_2a+V_1^2$$
        これを $a$ について解く。測定値を入れると、次の値になる。
        $$a=\frac{225^2-65^2-232^2}{2\times232}=-16\ \mathrm{V}$$
    wrong:
      - text: $\frac{V_1^2+V_2^2-E^2}{2V_2}$
        why: 三角形の内角を、$\dot{V}_1$ と $\dot{V}_2$ の位相差としている。位相差は外角なので、符号が逆になる。
      - text: $\frac{E^2-V_1^2+V_2^2}{2V_2}$
        why: 電源電圧 $\dot{E}$ の実部 $V_2+a$ である。$\dot{V}_1$ の実部は、ここから $V_2$ を引く。
  - kind: number
    answer:
      text: $5+j12$
      value: coilImpedance
      why: |
        $a=-16$ V なので、$b=\pm\sqrt{65^2-16^2}=\pm63$ V である。コイルの電圧は電流 $4+j3$ より $90^\circ$ 未満の角だけ進むから、$b$ は正である。
        $$\dot{Z}=\frac{-16+j63}{4+j3}$$
        $$\dot{Z}=\frac{(-16+j63)(4-j3)}{25}$$
        $$\dot{Z}=\frac{125+j300}{25}=5+j12\ \Omega$$
        大きさ 13 Ω は、測定値の比 $65/5$ と合う。
    wrong:
      - text: $12+j5$
        why: 大きさは 13 Ω で合うが、抵抗分とリアクタンス分が逆である。電流と同相の電圧成分が抵抗分を与える。
      - text: $3.2+j12.6$
        value: -conj(coilVoltage)/I
        why: $\dot{V}_1$ の成分の大きさ 16 V と 63 V を、そのまま 5 A で割っている。電流は実軸上にないので、複素数で割る。
  - kind: number
    answer:
      text: '1053'
      value: re((V_2 + coilVoltage)*conj(current))
      why: |
        有効電力を消費するのは、抵抗 $R$ とコイルの巻線抵抗 5 Ω である。$R$ には 232 V で 4 A、コイルには 5 A が流れる。
        $$P=232\times4+5\times5^2=1053\ \mathrm{W}$$
        $\dot{E}=216+j63$ と $\dot{I}=4+j3$ の実部どうし、虚部どうしの積の和 $864+189$ とも一致する。
    wrong:
      - text: '928'
        value: V_2*resistorCurrent
        why: 抵抗 $R$ の消費電力 [W] だけで、コイルの巻線抵抗の損失が抜けている。
      - text: '1125'
        value: E*I
        why: 電源の電圧と電流の実効値を掛けた皮相電力 [V·A] である。両者は同相ではない。
  - kind: number
    answer:
      text: '203'
      value: abs(E*resistance/(resistance + coilImpedance))
      why: |
        抵抗は $R=232/4=58\ \Omega$ で、コイルと直列にすると $63+j12\ \Omega$ になる。
        $$V_2=\frac{225\times58}{\sqrt{63^2+12^2}}\fallingdotseq203\ \mathrm{V}$$
        取り外す前の $V_2$ が電源電圧より高かったのは、進み電流がコイルのリアクタンスを流れていたためである。
    wrong:
      - text: '184'
        value: E*resistance/(resistance + abs(coilImpedance))
        why: 抵抗の 58 Ω とコイルの 13 Ω を、大きさのまま足して分圧した電圧 [V] である。
      - text: '207'
        value: E*resistance/(resistance + re(coilImpedance))
        why: コイルのリアクタンスを落とし、巻線抵抗 5 Ω と 58 Ω だけで分圧した電圧 [V] である。
figures:
  circuit:
    alt: 交流電源Eから電流Iが流れ出し、インピーダンスZのコイルを通って、抵抗RとコンデンサCの並列回路に入る。コイルの電圧は電源側を正とするV1、並列回路の電圧は上側を正とするV2、コンデンサの下向きの電流はICである。
    draw:
      - { ac-source: [40, 150, 40, 45] }
      - { arrow: [16, 120, 16, 76], label: '$\dot{E}$', side: left, color: blue }
      - { line: [40, 45, 75, 45] }
      - { resistor: [75, 45, 165, 45], label: 'コイル $\dot{Z}$', side: bottom }
      - { arrow: [146, 26, 96, 26], label: '$\dot{V}_1$', side: top, color: blue }
      - { arrow: [42, 34, 74, 34], label: '$\dot{I}$', side: top, color: accent }
      - { line: [165, 45, 250, 45] }
      - { resistor: [180, 45, 180, 150], label: '$R$', side: left }
      - { capacitor: [250, 45, 250, 150], label: '$C$', side: left }
      - { arrow: [202, 34, 236, 34], label: '$\dot{I}_C$', side: top, color: accent }
      - { arrow: [276, 130, 276, 66], label: '$\dot{V}_2$', side: right, color: blue }
      - { line: [250, 150, 40, 150] }
      - { dot: [180, 45] }
      - { dot: [180, 150] }
