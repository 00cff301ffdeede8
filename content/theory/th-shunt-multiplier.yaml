title: 分流器と倍率器
figure: range-extension
overview: |
  永久磁石可動コイル形の計器に直接流せる電流は小さい。そこで抵抗を付け加え、電流や電圧の大部分をその抵抗に受け持たせて測定範囲を広げる。計器の内部抵抗を $r$、測定範囲を広げる**倍率**を $m$ とする。
  **分流器**は電流計に**並列**に入れる。全電流 $mI$ のうち計器に $I$、分流器に残りの $(m-1)I$ が流れ、両者の電圧は等しいから
  $$rI=R_s(m-1)I$$
  $$R_s=\frac{r}{m-1}$$
  **倍率器**（直列抵抗器）は電圧計に**直列**に入れる。全電圧 $mV$ のうち計器に $V$、倍率器に $(m-1)V$ が加わり、両者の電流は等しいから
  $$\frac{V}{r}=\frac{(m-1)V}{R_m}$$
  $$R_m=(m-1)r$$
  抵抗の途中から端子を出せば**多重レンジ**の計器になる。この場合は公式に頼らず、使う端子ごとに、どの抵抗が計器と直列で、どの抵抗が並列かを描き直すとよい。どのレンジでも、最大目盛のときに計器自身を流れる電流は同じである。
  付加する抵抗には、温度係数の小さいマンガニンなどを用いる。
pitfalls:
  - 付加する抵抗が受け持つのは $m$ 倍ではなく $m-1$ 倍である。残りの1倍は計器自身が受け持つ。
  - 多重レンジの電流計では、端子を替えると、分流器の一部だった抵抗が計器と直列の側に回る。
example:
  problem: 最大目盛 50 mA、内部抵抗 3.8 Ω の電流計で 1 A まで測れるようにする。必要な分流器の抵抗を求める。
  solution: |
    倍率は $m=1/0.05=20$ である。分流器には計器の19倍の電流を流すので、抵抗は19分の1にする。
    $$R_s=\frac{3.8}{20-1}=0.2\ \Omega$$
    最大目盛での電圧は、計器が $3.8\times0.05$、分流器が $0.2\times0.95$ で、どちらも 0.19 V になる。
  given: { I_m: 50, r: 3.8, I: 1 }
  results:
    - r*I_m*1e-3/(I - I_m*1e-3)
    - r*I_m*1e-3
mnemonic:
  phrase: 一人抜けて、分かれて割り勘、倍の掛け金
  meaning: 倍率から1を引いた $m-1$ で、「分」流器は内部抵抗を「割り」、「倍」率器は内部抵抗に「掛け」る。
questions:
  - id: two-range-voltmeter
    form: numeric
    difficulty: 1
    tags: [指示計器と誤差, 直流回路の基本]
    needsPaper: false
    figure: two-range
    stem: 最大目盛 0.5 mA、内部抵抗 $r$ が 2 kΩ の直流電流計に図のように抵抗をつなぎ、最大目盛が 5 V と 15 V の二つのレンジをもつ電圧計にする。抵抗 $R_2$ の値に最も近いものはどれか。
    given: { I: 0.5, r: 2, V_1: 5, V_2: 15 }
    steps: |
      R_1 = V_1/I - r
    position: 2
    answer:
      text: 20 kΩ
      value: V_2/I - r - R_1
      why: |
        どちらのレンジでも、最大目盛の電圧を加えたときに計器へ 0.5 mA が流れればよい。共通端子から各端子までの全抵抗は次のようになる。
        $$r+R_1=\frac{5}{0.5}=10\ \mathrm{k\Omega}$$
        $$r+R_1+R_2=\frac{15}{0.5}=30\ \mathrm{k\Omega}$$
        差をとって $R_2=20\ \mathrm{k\Omega}$ を得る。$R_2$ は二つのレンジの差 10 V を受け持つ抵抗であり、$10/0.5=20$ と確かめられる。
    wrong:
      - text: 8 kΩ
        value: R_1
        why: 5 V のレンジをつくる倍率器 $R_1$ の値である。$R_2$ は、その先に加える抵抗である。
      - text: 22 kΩ
        value: V_2/I - R_1
        why: 全抵抗 30 kΩ から $R_1$ の 8 kΩ を引いただけで、計器の内部抵抗を引き忘れている。
      - text: 28 kΩ
        value: V_2/I - r
        why: 15 V のレンジの倍率器全体 $R_1+R_2$ の値である。$R_1$ も直列に入るので、その分を引く。
      - text: 30 kΩ
        value: V_2/I
        why: 15 V の端子から見た電圧計全体の抵抗で、$r$ と $R_1$ を含んでいる。
  - id: tapped-shunt-ratio
    form: symbolic
    difficulty: 2
    tags: [指示計器と誤差, 直流回路の基本]
    needsPaper: true
    figure: tapped-shunt
    stem: 内部抵抗 $r$ の直流電流計に、図のように中間端子のある分流器をつないだ。端子aを開放し、端子bから共通端子へ電流 $I$ を流すと、計器には電流 $I_0$ が流れた。倍率 $I/I_0$ を表す式はどれか。
    given: { r: 2.9, R_1: 0.7, R_2: 1.6 }
    steps: |
      conductance = [[1/r + 1/R_2, -1/R_2], [-1/R_2, 1/R_1 + 1/R_2]]
      meterCurrent = lusolve(conductance, [0, 1])[1, 1]/r
    position: 2
    answer:
      text: $1+\frac{r+R_2}{R_1}$
      value: 1/meterCurrent
      why: |
        端子bから入った電流は、$R_1$ を通る経路と、$R_2$ と計器を順に通る経路に分かれる。二つの経路の電圧は等しい。
        $$R_1(I-I_0)=(r+R_2)I_0$$
        両辺を $R_1I_0$ で割って整理する。
        $$\frac{I}{I_0}=1+\frac{r+R_2}{R_1}$$
        分流器の式 $m=1+r/R_s$ で、内部抵抗が $r+R_2$ に増えた形である。この分流器はエアトン分流器と呼ばれ、レンジを切り替える間も計器から分流器が外れない。
    wrong:
      - text: $1+\frac{r}{R_1}$
        why: 端子aが開放なので $R_2$ に電流が流れないとしている。計器へ向かう電流は $R_2$ を通る。
      - text: $1+\frac{r}{R_1+R_2}$
        why: 端子aを使ったときの倍率である。端子bから見ると、$R_2$ は分流器ではなく計器と直列になる。
      - text: $1+\frac{R_1}{r+R_2}$
        why: 電流が各経路の抵抗に比例して分かれるとしている。並列回路の電流は抵抗に反比例する。
      - text: $\frac{R_1}{r+R_1+R_2}$
        why: 全電流のうち計器へ分かれる割合 $I_0/I$ である。倍率はその逆数で、1より大きい。
figures:
  range-extension:
    alt: 上は電流計に分流器を並列につないだ回路で、全電流mIのうちIが計器を流れる。下は電圧計に倍率器を直列につないだ回路で、全電圧mVのうちVが計器に加わる。
    draw:
      - { line: [20, 35, 90, 35] }
      - { meter: [90, 35, 240, 35], text: A, label: '$r$', side: top }
      - { line: [240, 35, 290, 35] }
      - { line: [90, 35, 90, 80] }
      - { resistor: [90, 80, 240, 80], label: '$R_s$', side: bottom, color: accent }
      - { line: [240, 80, 240, 35] }
      - { dot: [90, 35] }
      - { dot: [240, 35] }
      - { terminal: [20, 35] }
      - { terminal: [290, 35] }
      - { arrow: [38, 25, 72, 25], label: '$mI$', side: top }
      - { arrow: [104, 25, 136, 25], label: '$I$', side: top }
      - { arrow: [80, 48, 80, 78], label: '$(m-1)I$', side: left }
      - { resistor: [20, 160, 190, 160], label: '$R_m$', side: top, color: accent }
      - { meter: [190, 160, 290, 160], text: V, label: '$r$', side: top }
      - { terminal: [20, 160] }
      - { terminal: [290, 160] }
      - { dimension: [20, 184, 190, 184], label: '$(m-1)V$', side: bottom }
      - { dimension: [190, 184, 290, 184], label: '$V$', side: bottom }
  two-range:
    alt: 共通端子から電流計、抵抗R1、抵抗R2が順に直列につながる。R1とR2の接続点が5ボルトの端子、R2の先が15ボルトの端子である。
    draw:
      - { meter: [30, 30, 110, 30], text: A, label: '$r$', side: top }
      - { resistor: [110, 30, 190, 30], label: '$R_1$', side: top }
      - { resistor: [190, 30, 280, 30], label: '$R_2$', side: top }
      - { line: [30, 30, 30, 80] }
      - { line: [190, 30, 190, 80] }
      - { line: [280, 30, 280, 80] }
      - { dot: [190, 30] }
      - { terminal: [30, 80], label: 共通, side: bottom }
      - { terminal: [190, 80], label: 5 V, side: bottom }
      - { terminal: [280, 80], label: 15 V, side: bottom }
  tapped-shunt:
    alt: 抵抗R1とR2の直列回路が電流計に並列につながる。R1側の端が共通端子、R1とR2の接続点が端子b、R2側の端が端子aである。
    draw:
      - { meter: [40, 30, 260, 30], text: A, label: '$r$', side: top }
      - { line: [40, 30, 40, 140] }
      - { line: [260, 30, 260, 140] }
      - { resistor: [40, 85, 150, 85], label: '$R_1$', side: top }
      - { resistor: [150, 85, 260, 85], label: '$R_2$', side: top }
      - { line: [150, 85, 150, 140] }
      - { dot: [40, 85] }
      - { dot: [150, 85] }
      - { dot: [260, 85] }
      - { terminal: [40, 140], label: 共通, side: bottom }
      - { terminal: [150, 140], label: b, side: bottom }
      - { terminal: [260, 140], label: a, side: bottom }
      - { arrow: [162, 132, 162, 102], label: '$I$', side: right, color: accent }
      - { arrow: [230, 20, 195, 20], label: '$I_0$', side: top, color: accent }
