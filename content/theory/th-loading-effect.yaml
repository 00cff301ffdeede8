title: 計器の負荷効果と電位差計
basics: [th-ohms-law, th-dc-power, th-shunt-multiplier]
prerequisites: [th-thevenin, th-errors]
overview: |
  ## 計器が回路を変える
  理想的な電圧計は**内部抵抗**が無限大、理想的な電流計は零である。実際の計器はそうでないため、つなぐと回路の状態が変わる。これを**負荷効果**という。計器の目盛が正確でも生じる系統誤差である。
  ![電圧計の負荷効果](loaded-source)
  測る端子から見た回路を、テブナンの定理で開放電圧 $E$ と抵抗 $R_0$ に置き換える。内部抵抗 $r_V$ の**直流電圧計**をつなぐと、指示は分圧されて $E$ より低くなる。
  $$V=\frac{r_V}{R_0+r_V}E$$
  誤差率は $(V-E)/E=-R_0/(R_0+r_V)$ で、$r_V$ が $R_0$ より十分に大きければ無視できる。指針形の電圧計の内部抵抗は、最大目盛 1 V 当たりの値（Ω/V）で示す。20 kΩ/V の計器の 10 V レンジなら 200 kΩ である。$r_V$ が既知なら、つなぎ方やレンジを替えた2回の指示から、回路の抵抗と本来の電圧を逆算できる。
  同様に、全抵抗 $R_0$ の閉路に内部抵抗 $r_A$ の**直流電流計**を入れると、電流は $R_0/(R_0+r_A)$ 倍に減る。交流では、計器の静電容量やインダクタンスも含めた**内部インピーダンス**で考える。
  ## 電圧降下法の二つの接続
  電圧計と電流計の指示の比 $V/I$ から抵抗 $R$ を求める方法を**電圧降下法**（電圧電流計法）という。
  - **電圧計を抵抗に直接つなぐ**：電流計が電圧計の電流まで測るので、$V/I$ は $R$ と $r_V$ の並列抵抗になる。誤差率は $-R/(R+r_V)$ で、低い抵抗に向く。
  - **電圧計を電流計の電源側につなぐ**：電圧計が電流計の電圧降下まで測るので、$V/I$ は $R+r_A$ になる。誤差率は $r_A/R$ で、高い抵抗に向く。
  二つの誤差率の大きさが等しくなる点が使い分けの境目で、$R/r_V\fallingdotseq r_A/R$ から $R\fallingdotseq\sqrt{r_Ar_V}$ である。
  ## 偏位法と零位法
  測定量で指針を振らせ、その振れを読む方法を**偏位法**という。手軽だが、指針を動かすエネルギーを測定対象から取る。既知の量を加減して測定量と釣り合わせ、検出器が振れなくなったときの既知量を読む方法が**零位法**で、ブリッジが代表である。測定量からほぼ等しい既知量を差し引き、残った小さな差を計器で読む方法は**補償法**という。ノギスの副尺のように、目盛などが一致する点を見つけて測る方法は**合致法**という。
  ![直流電位差計の原理](slide-wire)
  **直流電位差計**は零位法で電圧を測る。一様な抵抗線に一定の電流を流すと、端から長さ $l$ までの電圧降下は $l$ に比例する。標準電圧 $E_s$ が長さ $l_s$ で、未知の起電力 $E_x$ が長さ $l_x$ で釣り合えば
  $$E_x=\frac{l_x}{l_s}E_s$$
  である。平衡時には測定対象から電流を取らないので負荷効果がなく、内部抵抗のある電池でも起電力そのものを測れる。
formulas:
  - name: 電圧計の負荷効果
    tex: V=\frac{r_V}{R_0+r_V}E
    note: $V$ は指示、$E$ はつなぐ前の電圧、$R_0$ は測る端子から見た回路の抵抗、$r_V$ は電圧計の内部抵抗。
  - name: 電圧降下法の接続の境目
    tex: R\fallingdotseq\sqrt{r_Ar_V}
    note: $r_A$、$r_V$ は電流計と電圧計の内部抵抗で、$r_A\ll r_V$ とする。これより低い抵抗では、電圧計を抵抗に直接つなぐ。
pitfalls:
  - 電圧降下法で誤差の原因になるのは、抵抗に近い側の計器の内部抵抗である。電源側の計器の内部抵抗は $V/I$ に現れない。
  - 電圧計の Ω/V の値に掛けるのは、指示値ではなくレンジの最大目盛値である。内部抵抗は指針の位置では変わらない。
example:
  problem: 内部抵抗 1.5 Ω の電流計と未知の抵抗を直列にし、その全体に電圧計をつないだところ、指示は 12 V と 0.4 A であった。抵抗の真の値と、補正しない場合の誤差率を求める。
  solution: |
    指示の比 $12/0.4=30\ \Omega$ には、電流計の内部抵抗が含まれている。
    $$R=30-1.5=28.5\ \Omega$$
    補正しなければ、1.5 Ω だけ大きく測ることになる。
    $$\frac{1.5}{28.5}\times100\fallingdotseq5.3\ \%$$
  given: { r_A: 1.5, V: 12, I: 0.4 }
  results:
    - V/I - r_A
    - r_A/(V/I - r_A)*100
questions:
  - id: voltmeter-ammeter-error
    form: symbolic
    difficulty: 2
    tags: [指示計器と誤差, ブリッジと抵抗測定]
    needsPaper: true
    figure: voltmeter-ammeter
    stem: 内部抵抗 $r_A$ の電流計と内部抵抗 $r_V$ の電圧計を図のようにつなぎ、電圧計の指示を電流計の指示で割った値 $R_M$ を抵抗 $R$ の測定値とする。誤差率 $(R_M-R)/R$ を近似せずに表す式はどれか。計器の目盛は正確である。
    given: { R: 2.3, r_A: 0.6, r_V: 5.1, E: 3 }
    steps: |
      ammeterReading = E/(r_A + parallel(R, r_V))
      voltmeterReading = E - r_A*ammeterReading
    position: 3
    answer:
      text: $-\frac{R}{R+r_V}$
      value: (voltmeterReading/ammeterReading - R)/R
      why: |
        電圧計は $R$ の電圧 $V$ を正しく指すが、電流計には $R$ の電流と電圧計の電流の和が流れる。
        $$I=\frac{V}{R}+\frac{V}{r_V}$$
        $$R_M=\frac{V}{I}=\frac{Rr_V}{R+r_V}$$
        これを誤差率の式に入れる。
        $$\frac{R_M}{R}-1=\frac{r_V}{R+r_V}-1=-\frac{R}{R+r_V}$$
        電流を多めに測るので誤差は負になり、$r_V$ を無限大にすると零に近づく。$r_A$ は $V$ と $I$ を同じ割合で減らすので、比には影響しない。
    wrong:
      - text: $\frac{r_A}{R}$
        why: 電圧計を電流計の電源側につないだ場合の誤差率である。図の電圧計は、電流計の電圧降下を測っていない。
      - text: $-\frac{R}{r_V}$
        why: 誤差 $R_M-R$ を、真の値ではなく測定値 $R_M$ で割っている。誤差率としては $R\ll r_V$ のときの近似にとどまる。
      - text: $\frac{r_A}{R}-\frac{R}{R+r_V}$
        why: 電源から見た全抵抗を測定値としている。電圧計が指すのは電源の電圧ではなく、$R$ の両端の電圧である。
      - text: $\frac{r_V}{R+r_V}$
        why: 測定値と真の値の比 $R_M/R$ である。誤差率にするには、ここから1を引く。
  - id: required-voltmeter-sensitivity
    form: numeric
    difficulty: 3
    tags: [指示計器と誤差, 回路の定理]
    needsPaper: true
    related: [th-thevenin]
    stem: 内部抵抗のない 60 V の直流電源に 300 kΩ と 200 kΩ の抵抗を直列につなぎ、200 kΩ の両端の電圧を最大目盛 30 V の電圧計で測る。指示の低下を、電圧計をつなぐ前の電圧の 20% 以内に収めたい。電圧計に最低限必要な、最大目盛 1 V 当たりの内部抵抗に最も近いものはどれか。計器の目盛は正確である。
    given: { E: 60, R_1: 300, R_2: 200, fullScale: 30, errorLimit: 20 }
    steps: |
      errorRatio = errorLimit/100
      R_0 = parallel(R_1, R_2)
      computeDividerVoltage(resistance) = E*resistance/(R_1 + resistance)
      computeReadingMargin(resistance) = computeDividerVoltage(parallel(R_2, resistance)) - (1 - errorRatio)*computeDividerVoltage(R_2)
      meterResistance = findRoot(computeReadingMargin, 1, 1e4)
    position: 4
    answer:
      text: 16 kΩ/V
      value: meterResistance/fullScale
      why: |
        電圧計から見た回路を、テブナンの定理で置き換える。開放電圧は分圧で決まる 24 V、抵抗は電源を短絡して見た並列抵抗である。
        $$R_0=\frac{300\times200}{300+200}=120\ \mathrm{k\Omega}$$
        指示は開放電圧を $R_0$ と電圧計の内部抵抗 $r_V$ [kΩ] で分けた値なので、条件は
        $$\frac{r_V}{120+r_V}\geqq0.8$$
        である。分母を払うと $0.2r_V\geqq96$ で、$r_V$ は 480 kΩ 以上となる。これを最大目盛で割る。
        $$\frac{480}{30}=16\ \mathrm{k\Omega/V}$$
        $R_0$ の4倍の内部抵抗でも指示は2割下がる。低下を 1% に抑えるには99倍が要る。
    wrong:
      - text: 1 kΩ/V
        value: R_0*errorRatio/(1 - errorRatio)/fullScale
        why: 分圧比を逆にして $R_0/(R_0+r_V)=0.8$ としている。これでは指示が元の 20% まで下がる。
      - text: 4 kΩ/V
        value: R_0/fullScale
        why: 最大電力の条件のように、内部抵抗を回路の抵抗 120 kΩ に合わせている。このとき指示は半分に下がる。
      - text: 8 kΩ/V
        value: meterResistance/E
        why: 必要な内部抵抗 480 kΩ を、電源電圧の 60 V で割っている。割るのは電圧計の最大目盛である。
      - text: 20 kΩ/V
        value: meterResistance/computeDividerVoltage(R_2)
        why: 480 kΩ を、最大目盛ではなく測る電圧の 24 V で割っている。低下の割合を $R_0/r_V$ と近似しても、この値になる。
  - id: slide-wire-balance
    form: blanks
    difficulty: 1
    tags: [指示計器と誤差]
    needsPaper: false
    figure: slide-wire
    stem: |
      一様な抵抗線abに一定の電流を流した図の電位差計で、検流計Gが振れなくなる長さ $l$ は、1.02 V の標準電圧 $E_s$ に対して 34.0 cm、電池 $E_x$ に対して 51.0 cm であった。電池の起電力は (ア) であり、このような測り方を (イ) 法という。起電力が同じで内部抵抗の大きい電池に替えると、Gが振れなくなる長さは (ウ) 。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 1.53 V　(イ) 零位　(ウ) 変わらない
      why: |
        Gが振れないとき、抵抗線には全長にわたって同じ電流が流れ、aから接点までの電圧降下は長さ $l$ に比例する。これが起電力と釣り合っているので、起電力の比は長さの比に等しい。
        $$E_x=1.02\times\frac{51.0}{34.0}=1.53\ \mathrm{V}$$
        既知の量を加減して検出器の振れを零にする測り方が零位法である。平衡時には電池に電流が流れず、内部抵抗による電圧降下も生じない。したがって、内部抵抗が増えても平衡する位置は同じである。
    wrong:
      - text: (ア) 0.68 V　(イ) 零位　(ウ) 短くなる
        why: 長さの比を逆に掛けている。また、内部抵抗で端子電圧が下がるのは、電池から電流を取り出すときである。
      - text: (ア) 1.53 V　(イ) 偏位　(ウ) 短くなる
        why: 偏位法は、電圧計のように指針の振れの大きさを読む方法である。電流を取らない電位差計では、内部抵抗で測定値は下がらない。
      - text: (ア) 0.68 V　(イ) 偏位　(ウ) 変わらない
        why: 電圧降下は長さに比例するので、長い位置で釣り合う $E_x$ は $E_s$ より高い。Gは振れの大きさを読むためのものではない。
      - text: (ア) 1.53 V　(イ) 零位　(ウ) 長くなる
        why: 内部抵抗の電圧降下を補うために長さが要るとしている。平衡時の電池の電流は零なので、補うべき電圧降下はない。
terms:
  - id: loading-effect
    core: true
    sentence: 電圧計の内部抵抗が有限であるために、計器をつなぐと測ろうとする電圧そのものが変わってしまうことを [[1]] という。
    answer: 負荷効果
    aliases: [ローディング効果]
    distractors: [ミラー効果, 近接効果, アーリー効果, 表皮効果]
  - id: null-method
    core: true
    sentence: 既知の量を加減して測定量と釣り合わせ、検出器が振れなくなったときの既知量から測定量を知る方法を [[1]] という。
    answer: 零位法
    aliases: [ゼロ位法]
    distractors: [偏位法, 置換法, 四端子法, 電圧降下法]
    note: ブリッジと電位差計が代表である。
  - id: deflection-method
    sentence: 測定量によって計器の指針を振らせ、その振れの大きさをそのまま目盛で読む測定方法を [[1]] という。
    answer: 偏位法
    distractors: [零位法, 置換法, 補償法, 合致法]
  - id: compensation-method
    sentence: 測定量からそれにほぼ等しい既知量を差し引き、残ったわずかな差を計器で読む測定方法を [[1]] という。
    answer: 補償法
    distractors: [零位法, 置換法, 合致法, 四端子法]
    note: 零位法は、差がなくなるまで既知量を加減する。
  - id: dc-potentiometer
    sentence: 一定の電流を流した抵抗の電圧降下と釣り合わせることで、電池から電流を取らずに起電力を測る装置は [[1]] である。
    answer: 直流電位差計
    aliases: [電位差計, ポテンショメータ]
    distractors: [ケルビンダブルブリッジ, 静電電圧計, Qメータ, エアトン分流器]
figures:
  loaded-source:
    alt: 開放電圧Eと抵抗R0の直列で表した回路の端子に、内部抵抗rVの電圧計をつないだ図。電圧計へ流れる電流がR0に電圧降下をつくる。
    draw:
      - { box: [10, 5, 160, 135], dashed: true, weight: thin, color: muted, label: 測られる回路, side: bottom }
      - { battery: [55, 125, 55, 40], label: '$E$', side: left }
      - { resistor: [55, 40, 165, 40], label: '$R_0$', side: top }
      - { line: [165, 40, 265, 40] }
      - { meter: [265, 40, 265, 125], text: V, label: '$r_V$', side: right }
      - { line: [265, 125, 55, 125] }
      - { terminal: [195, 40] }
      - { terminal: [195, 125] }
      - { arrow: [195, 113, 195, 52], label: '$V$', side: right }
      - { arrow: [215, 29, 253, 29], label: '$V/r_V$', side: top, color: accent }
  voltmeter-ammeter:
    alt: 直流電源から電流計を通った先に、電圧計と抵抗Rが並列につながる回路。
    draw:
      - { battery: [30, 125, 30, 30] }
      - { meter: [30, 30, 165, 30], text: A, label: '$r_A$', side: top }
      - { meter: [165, 30, 165, 125], text: V, label: '$r_V$', side: left }
      - { line: [165, 30, 250, 30] }
      - { resistor: [250, 30, 250, 125], label: '$R$', side: right }
      - { line: [250, 125, 30, 125] }
      - { dot: [165, 30] }
      - { dot: [165, 125] }
  slide-wire:
    alt: 補助電源の正極を抵抗線のa端につないだ電位差計。標準電圧Esと電池Exは正極をaにつなぎ、負極は切換スイッチと検流計Gを経て、aから長さlの位置の接点につながる。
    draw:
      - { battery: [160, 20, 30, 20], label: 補助電源, side: top }
      - { resistor: [160, 20, 290, 20], variable: true }
      - { line: [30, 20, 30, 190] }
      - { line: [290, 20, 290, 90] }
      - { line: [30, 90, 290, 90], weight: thick, color: accent }
      - { dot: [30, 90], label: a, side: left }
      - { dot: [290, 90], label: b, side: right }
      - { dimension: [32, 75, 235, 75], label: '$l$', side: top }
      - { line: [235, 69, 235, 84], weight: thin, color: muted }
      - { battery: [120, 145, 30, 145], label: '$E_s$', side: top }
      - { battery: [120, 190, 30, 190], label: '$E_x$', side: bottom }
      - { dot: [30, 145] }
      - { line: [155, 168, 122, 147] }
      - { meter: [155, 168, 235, 168], text: G }
      - { arrow: [235, 168, 235, 92] }
      - { terminal: [120, 145] }
      - { terminal: [120, 190] }
      - { dot: [155, 168] }
