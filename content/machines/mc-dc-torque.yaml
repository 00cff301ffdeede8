title: 直流機の電圧式とトルク
prerequisites: [mc-dc-emf, mc-rotation]
overview: |
  ## 発電機と電動機の電圧の式
  ブラシから電機子巻線を通る電流の経路を**電機子回路**といい、誘導起電力 $E$ と抵抗 $R_a$（**電機子抵抗**）の直列回路で表せる。$E$ が端子の**電機子電圧** $V$ より高ければ、**電機子電流** $I_a$ が流れ出して発電機になり、低ければ流れ込んで電動機になる。
  - 発電機：$V=E-R_aI_a$
  - 電動機：$V=E+R_aI_a$
  電動機の $E$ は電流を妨げる向きに生じるので、**逆起電力**と呼ぶ。ブラシの接触による電圧降下は電流によらずほぼ一定で、考慮するときは $R_aI_a$ に加える。
  ## 動力とトルク
  電動機の式の両辺に $I_a$ を掛けると、入力 $VI_a$ が銅損 $R_aI_a^2$ と $EI_a$ に分かれる。この $EI_a$ が機械的な動力に変わる分で、角速度を $\omega$ [rad/s]、**トルク**を $T$ [N·m] とすれば
  $$EI_a=\omega T$$
  である。起電力は磁束 $\Phi$ と角速度の積に比例するから、比例定数を $k$ として $E=k\Phi\omega$ と書ける。これを代入すると
  $$T=k\Phi I_a$$
  となる。磁束が一定の機械で、角速度当たりの起電力 $E/\omega$ を**起電力定数**、電流当たりのトルク $T/I_a$ を**トルク定数**という。どちらも $k\Phi$ であり、SI単位では同じ値になる。
  ## 励磁方式
  磁束の決まり方は、界磁電流をどこから得るか、すなわち**励磁方式**によって異なる。小形機では、界磁に永久磁石も使う。
  | 方式 | 界磁巻線の接続 | 磁束を決める量 |
  | **他励** | 別の電源 | 界磁電源の電圧 |
  | **分巻** | 電機子と並列 | 端子電圧 |
  | **直巻** | 電機子と直列 | 電機子電流 |
  分巻界磁巻線は細い線を多く巻き、直列の**界磁抵抗器**（界磁調整器）で電流を加減する。直巻界磁巻線は大きな電流が通るので、太い線を少なく巻く。
  両方の巻線をもつものが**複巻**である。二つの起磁力が加わり合うものを**和動複巻**、打ち消し合うものを**差動複巻**という。また、分巻界磁巻線を電機子だけと並列にする接続を**内分巻**、電機子と直巻界磁巻線の直列回路と並列にする接続を**外分巻**という。
  ![複巻機の二つの接続](compound-connections)
formulas:
  - name: 直流電動機の電圧とトルク
    tex: |
      V=k\Phi\omega+R_aI_a
      T=k\Phi I_a
    note: $V$ は電機子電圧、$I_a$ は電機子電流、$R_a$ は電機子抵抗、$\Phi$ は磁束、$\omega$ は角速度、$k$ は定数である。発電機では $R_aI_a$ の符号が負になる。
pitfalls:
  - 分巻機の電機子電流は端子の電流 $I$ と異なる。界磁電流を $I_f$ とすると、発電機では $I+I_f$、電動機では $I-I_f$ である。
  - $EI_a/\omega$ は電機子が発生するトルクである。軸から取り出せるトルクは、鉄損と機械損の分だけ小さい。
example:
  problem: 電機子回路の抵抗が 0.2 Ω の他励直流機が、200 V の母線に 50 A を送り出し、$1050\ \mathrm{min^{-1}}$ で回っている。磁束を変えず、同じ母線から同じ大きさの電流を受ける電動機にしたときの回転速度を求める。
  solution: |
    発電機のときの起電力は端子電圧より高い。
    $$E_G=200+0.2\times50=210\ \mathrm{V}$$
    電動機では抵抗降下の向きが逆になる。
    $$E_M=200-0.2\times50=190\ \mathrm{V}$$
    磁束が同じなら回転速度は起電力に比例する。
    $$N=1050\times\frac{190}{210}=950\ \mathrm{min^{-1}}$$
  given: { R_a: 0.2, V: 200, I_a: 50, N: 1050 }
  results:
    - V + R_a*I_a
    - V - R_a*I_a
    - N*(V - R_a*I_a)/(V + R_a*I_a)
questions:
  - id: shunt-motor-torque
    form: numeric
    difficulty: 1
    tags: [直流機の原理, 直流電動機の運転]
    needsPaper: true
    figure: shunt-motor
    stem: 図の直流分巻電動機が $1200\ \mathrm{min^{-1}}$ で運転しており、端子電圧 $V$ は 220 V、入力電流 $I$ は 45 A である。電機子回路の抵抗 $R_a$ は 0.3 Ω、界磁回路の抵抗 $R_f$ は 44 Ω である。発生トルクに最も近いものはどれか。ただし、ブラシの電圧降下は無視する。
    given: { V: 220, I: 45, N: 1200, R_a: 0.3, R_f: 44 }
    steps: |
      omega = 2*pi*N/60
      I_f = V/R_f
      I_a = I - I_f
    position: 1
    answer:
      text: 66.2 N·m
      value: (V*I - R_f*I_f^2 - R_a*I_a^2)/omega
      why: |
        動力に変わる電力 $EI_a$ を角速度で割ればトルクになる。界磁には $220/44=5$ A が分かれるので、電機子電流は $I_a=40$ A である。
        $$E=220-0.3\times40=208\ \mathrm{V}$$
        $$\omega=2\pi\times\frac{1200}{60}\fallingdotseq125.7\ \mathrm{rad/s}$$
        $$T=\frac{208\times40}{125.7}\fallingdotseq66.2\ \mathrm{N\cdot m}$$
        入力 9900 W から界磁の損失 1100 W と電機子の銅損 480 W を引いても、同じ $EI_a=8320$ W が得られる。
    wrong:
      - text: 70.0 N·m
        value: V*I_a/omega
        why: 電機子への入力 $VI_a$ を動力としている。電機子抵抗で熱になる 480 W はトルクにならない。
      - text: 73.9 N·m
        value: (V - R_a*I)*I/omega
        why: 入力電流 45 A をそのまま電機子電流としている。界磁に分かれる 5 A を引く必要がある。
      - text: 78.8 N·m
        value: V*I/omega
        why: 全入力 $VI$ を角速度で割っている。界磁と電機子の抵抗損を差し引いていない。
      - text: 93.5 N·m
        value: (V + R_a*(I + I_f))*(I + I_f)/omega
        why: 発電機の関係を使い、電機子電流を 50 A、起電力を 235 V としている。
terms:
  - id: torque-constant
    sentence: 界磁が一定の直流電動機で、逆起電力を角速度で割った値は、SI単位で表すと [[1]] に等しい。
    answer: トルク定数
    aliases: [トルク係数]
    distractors: [機械的時定数, 速度変動率, 等価静電容量, 慣性モーメント]
    note: 電機子電流 1 A 当たりのトルクのことで、$EI_a=\omega T$ から $E/\omega=T/I_a$ となる。
  - id: cumulative-compound
    core: true
    sentence: 直流機の励磁方式のうち、直巻界磁巻線の起磁力が分巻界磁巻線の起磁力と同じ向きに働くものを総称して [[1]] という。
    answer: 和動複巻
    aliases: [和動複巻機]
    distractors: [差動複巻, 内分巻, 外分巻, 他励]
  - id: short-shunt
    sentence: 直流複巻発電機で、分巻界磁巻線を電機子だけと並列にし、直巻界磁巻線には負荷電流を流す接続を [[1]] という。
    answer: 内分巻
    aliases: [内分巻複巻, ショートシャント]
    distractors: [外分巻, 和動複巻, 差動複巻, 平複巻]
    note: 外分巻では、直巻界磁巻線に電機子電流がそのまま流れる。
  - id: long-shunt
    sentence: 直流複巻機で、分巻界磁回路に端子電圧がそのまま加わり、直巻界磁巻線に電機子電流が流れる接続を [[1]] という。
    answer: 外分巻
    aliases: [外分巻複巻, ロングシャント]
    distractors: [内分巻, 和動複巻, 差動複巻, 過複巻]
figures:
  shunt-motor:
    alt: 電圧Vの直流電源に、抵抗Rfと界磁巻線の直列枝と、抵抗Raと電機子の直列枝が並列につながる回路。電源から電流Iが流れ込む。
    draw:
      - { battery: [30, 150, 30, 20], label: '$V$', side: left }
      - { line: [30, 20, 230, 20] }
      - { line: [30, 150, 230, 150] }
      - { arrow: [55, 10, 95, 10], label: '$I$', side: top, color: accent }
      - { resistor: [125, 20, 125, 85], label: '$R_f$', side: right }
      - { inductor: [125, 85, 125, 150], label: 界磁, side: right }
      - { resistor: [230, 20, 230, 85], label: '$R_a$', side: right }
      - { meter: [230, 85, 230, 150], text: M, label: 電機子, side: right }
      - { dot: [125, 20] }
      - { dot: [125, 150] }
  compound-connections:
    alt: 複巻機の二つの接続。内分巻では分巻界磁巻線が電機子だけと並列で、直巻界磁巻線はその外側にある。外分巻では、電機子と直巻界磁巻線の直列回路に分巻界磁巻線が並列になる。
    draw:
      - { inductor: [40, 20, 40, 80], label: 直巻, side: left, small: true, color: orange }
      - { meter: [40, 80, 40, 150], text: M }
      - { line: [40, 88, 85, 88] }
      - { inductor: [85, 88, 85, 150], label: 分巻, side: right, small: true, color: blue }
      - { line: [40, 20, 128, 20] }
      - { line: [40, 150, 128, 150] }
      - { dot: [40, 88] }
      - { dot: [85, 150] }
      - { terminal: [128, 20] }
      - { terminal: [128, 150] }
      - { note: [80, 172], text: 内分巻 }
      - { inductor: [205, 20, 205, 80], label: 直巻, side: left, small: true, color: orange }
      - { meter: [205, 80, 205, 150], text: M }
      - { inductor: [250, 20, 250, 150], label: 分巻, side: right, small: true, color: blue }
      - { line: [205, 20, 293, 20] }
      - { line: [205, 150, 293, 150] }
      - { dot: [250, 20] }
      - { dot: [250, 150] }
      - { terminal: [293, 20] }
      - { terminal: [293, 150] }
      - { note: [245, 172], text: 外分巻 }
