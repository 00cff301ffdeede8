title: 初期電荷のあるRC回路
basics: [th-time-constant, th-parallel-plate, th-calculus]
prerequisites: [th-rl-transient]
overview: |
  抵抗 $R$ と静電容量 $C$ からなる**RC回路**で、コンデンサに電荷を蓄えることを**充電**、取り出すことを**放電**という。スイッチを操作する時点で既にある電荷が**初期電荷**、それによる電圧が**初期電圧**である。これを符号まで含めて扱えば、充電も放電も一つの式で表せる。
  ## 電荷を未知数にして解く
  ![RC直列回路と正の向き](series-circuit)
  上側の極板の電荷を $q$ とし、そこへ流れ込む向きを電流 $i$ の正にとると、$i=dq/dt$ である。コンデンサの電圧は $v=q/C$ なので、直流電圧 $E$ を加えたときの電圧則は次のようになる。
  $$R\frac{dq}{dt}+\frac{q}{C}=E$$
  $dq/dt=0$ とおくと**定常項**（定常解）$CE$ が、右辺を零とおくと**過渡項**（過渡解）$Ke^{-t/(CR)}$ が得られる。
  $$q=CE+Ke^{-t/(CR)}$$
  初期電圧を $V_0$ とすると $q(0)=CV_0$ だから、積分定数は $K=C(V_0-E)$ である。$q$ を $C$ で割れば電圧が、時間で微分すれば電流が求まる。
  $$v=E+(V_0-E)e^{-t/(CR)}$$
  $$i=\frac{E-V_0}{R}e^{-t/(CR)}$$
  抵抗を通る電流は有限なので、操作の前後で連続するのは本来は電荷である。極板を動かすなどして $C$ そのものが急に変わる場合は、$q$ が保たれて $v$ が跳ぶ。
  ## 初期電圧による違い
  ![初期電圧が違っても最終値と時定数は同じ](initial-voltages)
  | 初期電圧 | 電流 | 電圧の動き |
  | $V_0<E$ | 正 | 上がる |
  | $V_0=E$ | 零 | 変わらない |
  | $V_0>E$ | 負 | 下がる |
  電流が負のときは電源の正極へ電流が流れ込み、電源はエネルギーを受け取る。電源と逆の極性に充電されていれば $V_0$ を負の値とし、抵抗だけで放電するなら $E=0$ とする。
  どの場合も、最終値との差 $E-v$ は同じ時間が経つごとに同じ比で縮む。したがって、等しい時間間隔で電圧を3回測れば、時定数を知らなくても $E$ が求まる。
  ## 原因で分ける見方
  電圧の式は、次のようにも並べ替えられる。
  $$v=V_0e^{-t/(CR)}+E\bigl(1-e^{-t/(CR)}\bigr)$$
  第1項は電源を零として初期電荷だけで生じる**零入力応答**、第2項は初期電荷を零として電源だけで生じる**零状態応答**である。第2項にも消える成分が含まれるので、過渡項と定常項の分け方とは異なる。
  ## コンデンサが二つある場合
  $C_1$ から抵抗 $R$ を通して $C_2$ へ電荷を移すとき、電荷の合計は変わらず、両者の電圧が等しくなったところで電流が止まる。最終の電圧は、電荷の合計を $C_1+C_2$ で割った値である。一方、同じ電流が二つを順に通るので、時定数は直列の合成容量で決まる。
  $$\tau=\frac{C_1C_2}{C_1+C_2}R$$
  二つがそれぞれ別の抵抗だけを通して放電する場合は、互いに無関係に、各自の時定数で減衰する。
formulas:
  - name: 初期電圧のあるRC直列回路
    tex: |
      v=E+(V_0-E)e^{-t/(CR)}
      i=\frac{E-V_0}{R}e^{-t/(CR)}
    note: $E$ は直流電圧、$v$ はコンデンサの電圧、$V_0$ はその初期値（電源と逆の極性なら負）。抵抗だけの放電では $E=0$ とする。
  - name: RC直列回路の方程式
    tex: |
      R\frac{dq}{dt}+\frac{q}{C}=E
    note: $q$ は電源の正極側の極板の電荷。その極板へ流れ込む向きの電流が $dq/dt$ である。
pitfalls:
  - 極板から流れ出る向きを電流の正にとったときは $i=-dq/dt$ である。負号を落とすと、時間とともに増え続ける解になる。
  - 初期電圧の符号は図の極性で決める。電源の正極側の極板が負に帯電していれば、$V_0$ は負である。
example:
  problem: 10 V に充電された 5 μF のコンデンサを、20 kΩ の抵抗を通して 50 V の直流電源に同じ極性でつないだ。0.2 s 後の電圧と電流を求める。$e^{-2}=0.135$ とする。
  solution: |
    時定数は $CR=0.1$ s なので、その2倍の時間が経っている。最終値との差 40 V が $e^{-2}$ 倍に縮む。
    $$v=50+(10-50)\times0.135=44.6\ \mathrm{V}$$
    残りの電圧が抵抗に加わる。
    $$i=\frac{50-44.6}{20\times10^3}=0.27\ \mathrm{mA}$$
  given: { V_0: 10, C: 5, R: 20, E: 50, t: 0.2 }
  steps: |
    slope(time, v) = (E - v)/(R*1e3*C*1e-6)
    voltage = solveOde(slope, V_0, t)
  results:
    - voltage
    - (E - voltage)/R
questions:
  - id: current-with-precharge
    form: symbolic
    difficulty: 2
    tags: [一次回路の過渡現象, 初期値とエネルギー]
    needsPaper: true
    figure: precharged-capacitor
    stem: 静電容量 $C$ のコンデンサに、図の極性で電荷 $Q_0$（$Q_0>0$）が蓄えられている。時刻 $t=0$ でスイッチSを閉じ、抵抗 $R$ を通して電圧 $E$ の直流電源につないだ。矢印の向きを正とする電流 $i$ を表す式はどれか。
    given: { E: 3.1, C: 0.8, R: 1.7, Q_0: 1.1, t: 0.6 }
    steps: |
      current(time, q) = (E - q/C)/R
    position: 1
    answer:
      text: $\frac{CE+Q_0}{CR}e^{-t/(CR)}$
      value: current(t, solveOde(current, -Q_0, t))
      why: |
        上側の極板の電荷を $q$ とすると $i=dq/dt$ で、回路の式は $R\,dq/dt+q/C=E$ である。定常解は $CE$、初期値は図の極性から $-Q_0$ なので
        $$q=CE-(CE+Q_0)e^{-t/(CR)}$$
        となる。時間で微分すると、指数の係数 $-1/(CR)$ が前に出る。
        $$i=\frac{CE+Q_0}{CR}e^{-t/(CR)}$$
        閉じた直後は、電源電圧 $E$ とコンデンサの電圧 $Q_0/C$ が同じ向きに電流を押すので、未充電の場合より大きな電流が流れる。
    wrong:
      - text: $\frac{CE-Q_0}{CR}e^{-t/(CR)}$
        why: 上側の極板が正に帯電している場合の式である。図では電源の正極につながる側が負である。
      - text: $\frac{Q_0-CE}{CR}e^{-t/(CR)}$
        why: 初期値を $+Q_0$ としたうえ、指数関数を微分するときの負号を落としている。
      - text: $\frac{CE-Q_0}{CR}\bigl(1-e^{-t/(CR)}\bigr)$
        why: 初期電荷の符号が逆で、波形もコイルの電流の形である。コンデンサの電流は直後が最大で、零へ減っていく。
      - text: $\frac{E}{R}e^{-t/(CR)}$
        why: 直後のコンデンサを短絡とみなしている。電荷があれば、その電圧 $Q_0/C$ も回路に働く。
  - id: voltage-during-charge-sharing
    form: symbolic
    difficulty: 3
    tags: [一次回路の過渡現象, 初期値とエネルギー]
    needsPaper: true
    figure: charge-sharing
    stem: 電圧 $V_0$ に充電した静電容量 $C$ のコンデンサと、未充電の静電容量 $2C$ のコンデンサを、図のように抵抗 $R$ とスイッチSでつなぐ。時刻 $t=0$ でSを閉じたとき、静電容量 $C$ の側の電圧 $v_1$ を表す式はどれか。
    given: { V_0: 4.3, C: 0.9, R: 1.6, t: 0.7 }
    steps: |
      slopes(time, v) = [-(v[1] - v[2])/(R*C), (v[1] - v[2])/(R*2*C)]
      voltages = solveOde(slopes, [V_0, 0], t)
    position: 5
    answer:
      text: $\frac{V_0}{3}\bigl(1+2e^{-3t/(2CR)}\bigr)$
      value: voltages[1]
      why: |
        相手の電圧を $v_2$ とする。電荷の合計 $Cv_1+2Cv_2$ は $CV_0$ のままなので、$v_2=(V_0-v_1)/2$ である。抵抗の電流は $C$ の電荷が減る速さに等しい。
        $$-C\frac{dv_1}{dt}=\frac{v_1-v_2}{R}$$
        $v_1-v_2=(3v_1-V_0)/2$ を入れ、両辺に $2R/3$ を掛けて整理する。
        $$\frac{2CR}{3}\frac{dv_1}{dt}+v_1=\frac{V_0}{3}$$
        最終値は $V_0/3$、時定数は $2CR/3$ で、$v_1(0)=V_0$ から過渡解の係数は $2V_0/3$ となる。最終値は並列の容量 $3C$ で、時定数は電流の経路に沿った直列の容量 $2C/3$ で決まる。
    wrong:
      - text: $\frac{V_0}{3}\bigl(1+2e^{-t/(3CR)}\bigr)$
        why: 時定数に並列の容量 $3C$ を使っている。抵抗から見ると、二つのコンデンサは直列である。
      - text: $\frac{V_0}{3}\bigl(2+e^{-t/(3CR)}\bigr)$
        why: 最終値を直列コンデンサの分圧の式で $2V_0/3$ とし、時定数には並列の容量を使っている。使い分けが逆である。
      - text: $\frac{V_0}{2}\bigl(1+e^{-t/(3CR)}\bigr)$
        why: 電荷が半分ずつに分かれるとし、時定数も並列の容量で求めている。等しくなるのは電荷ではなく電圧である。
      - text: $\frac{V_0}{3}\bigl(1-e^{-3t/(2CR)}\bigr)$
        why: 充電される $2C$ の側の電圧である。$v_1$ は $V_0$ から始まって下がっていく。
  - id: capacitor-above-source-voltage
    form: concept
    difficulty: 1
    tags: [一次回路の過渡現象]
    needsPaper: false
    stem: 電圧 $3E$ に充電した静電容量 $C$ のコンデンサを、抵抗 $R$ を通して起電力 $E$ の理想的な直流電圧源につなぐ。正極どうし、負極どうしをつないだ後の現象として、正しいものはどれか。
    position: 1
    answer:
      text: 電流は電源の正極へ流れ込み、電源はエネルギーを受け取る。
      why: |
        コンデンサの電圧はつないだ直後も $3E$ で、電源より高い。そのため電流はコンデンサの正極から抵抗を通り、電源の正極へ流れ込む。蓄電池を充電するときと同じ向きなので、電源はエネルギーを受け取る側になる。
        $$v=E+2Ee^{-t/(CR)}$$
        抵抗に加わるのは差の電圧であり、電流の大きさは $2E/R$ から時定数 $CR$ で減っていく。電源につないでも、充電になるか放電になるかは初期電圧との大小で決まる。
    wrong:
      - text: つないだ直後に抵抗を流れる電流の大きさは、$3E/R$ である。
        why: 電源がなく、抵抗だけで放電する場合の値である。抵抗に加わるのは差の $2E$ である。
      - text: コンデンサの電圧は、二つの電圧の平均の $2E$ に落ち着く。
        why: 同じ容量のコンデンサどうしをつないだ場合の結果である。電圧源の電圧は変わらないので、最終値は $E$ になる。
      - text: 時間 $CR$ が経つと、コンデンサの電圧は初めの約 37% に下がる。
        why: 約 37% になるのは最終値との差である。電圧は約 $1.74E$ で、初めの約 58% に当たる。
      - text: 時定数は、未充電の状態からつなぐ場合の2倍になる。
        why: 移動する電荷は2倍だが、電流も2倍になる。時定数は $CR$ のままで、初期電圧によらない。
  - id: source-voltage-from-readings
    form: numeric
    difficulty: 3
    tags: [一次回路の過渡現象]
    needsPaper: true
    figure: voltage-readings
    stem: 電荷の残っているコンデンサを、抵抗を通して一定の直流電圧で充電した。コンデンサの電圧は図のように、開始時に 20 V、2 s 後に 60 V、4 s 後に 84 V であった。電源の電圧に最も近いものはどれか。漏れ電流と電圧計の影響は無視する。
    given: { v_0: 20, v_1: 60, v_2: 84 }
    steps: |
      ratioMismatch(source) = (source - v_1)/(source - v_0) - (source - v_2)/(source - v_1)
    position: 4
    answer:
      text: 120 V
      value: findRoot(ratioMismatch, v_2, 500)
      why: |
        電源電圧 $E$ とコンデンサの電圧の差は $e^{-t/(CR)}$ に比例するので、同じ時間が経つごとに同じ比で縮む。時定数が分からなくても、この比を等しくおけばよい。
        $$\frac{E-60}{E-20}=\frac{E-84}{E-60}$$
        分母を払うと $E^2$ が消える。
        $$-120E+3600=-104E+1680$$
        $$E=\frac{1920}{16}=120\ \mathrm{V}$$
        差は 100 V、60 V、36 V となり、確かに 2 s ごとに 0.6 倍になっている。
    wrong:
      - text: 95 V
        value: v_1/(1 - exp(-1))
        why: 60 V を最終値の 63.2% としている。2 s が時定数とは限らず、初期電圧も零ではない。
      - text: 100 V
        value: (v_1 - v_0)/(1 - (v_2 - v_1)/(v_1 - v_0))
        why: 開始時から最終値までの上昇分である。電源電圧にするには初期電圧 20 V を加える。
      - text: 108 V
        value: v_2 + (v_2 - v_1)
        why: 直前の上昇 24 V と同じだけが残っているとしている。そうなるのは、差が 2 s ごとに半減する場合である。
      - text: 140 V
        value: v_2/((v_2 - v_1)/(v_1 - v_0))
        why: 上昇分の比 0.6 を最終値に対する到達率と取り違え、84 V を 0.6 で割っている。0.6 は 2 s ごとに差が残る割合である。
terms:
  - id: zero-input-response
    sentence: 線形回路で、電源を働かせず、初めにコンデンサやコイルが蓄えていたエネルギーだけで生じる電圧や電流を [[1]] という。
    answer: 零入力応答
    aliases: [ゼロ入力応答]
    distractors: [零状態応答, 定常解, ステップ応答, インパルス応答]
    note: 初期値を零として電源だけで生じる分が零状態応答で、両者の和が実際の応答になる。
  - id: zero-state-response
    sentence: 線形回路で、コンデンサの電荷もコイルの電流もないところへ電源を加えたときの電圧や電流を、やがて消える成分も含めて [[1]] という。
    answer: 零状態応答
    aliases: [ゼロ状態応答]
    distractors: [零入力応答, 定常解, 過渡解, 一般解]
    note: RC直列回路を直流電圧 $E$ で充電するなら $E(1-e^{-t/(CR)})$ である。
figures:
  series-circuit:
    alt: 直流電源E、スイッチS、抵抗R、コンデンサCの直列回路。電流iは電荷qをもつ上側の極板へ流れ込む向きで、電圧vは上側が正。
    draw:
      - { battery: [30, 110, 30, 20], label: '$E$', side: left }
      - { switch: [30, 20, 120, 20], label: S, side: top }
      - { resistor: [120, 20, 225, 20], label: '$R$', side: top }
      - { capacitor: [225, 20, 225, 110], label: '$C$', side: left }
      - { line: [225, 110, 30, 110] }
      - { note: [232, 47], text: '$+q$', align: left }
      - { note: [232, 83], text: '$-q$', align: left }
      - { arrow: [110, 38, 150, 38], label: '$i$', side: bottom, color: accent }
      - { arrow: [270, 90, 270, 40], label: '$v$', side: right, color: accent }
  initial-voltages:
    alt: 初期電圧がEより高い場合、零とEの間の場合、負の場合の3本の電圧曲線。どれも同じ時定数で電源電圧Eに近づく。
    draw:
      - plot: [40, 20, 240, 170]
        x: [0, 4.2]
        y: [-0.9, 2.05]
        xLabel: $t$
        yLabel: $v$
        yTicks: [0, [1, '$E$']]
        draw:
          - { line: [0, 1, 4.2, 1], dashed: true, weight: thin, color: muted }
          - { curve: '1 + 0.85*exp(-x)', color: orange }
          - { curve: '1 - 0.55*exp(-x)' }
          - { curve: '1 - 1.75*exp(-x)', color: blue }
          - { note: [1.3, 1.65], text: '$V_0>E$', color: orange }
          - { line: [0.7, 0.72, 1.9, 0.36], weight: thin, color: muted }
          - { note: [1.98, 0.33], text: '$0<V_0<E$', color: accent, align: left }
          - { note: [0.95, -0.42], text: '$V_0<0$', color: blue }
  precharged-capacitor:
    alt: 上側が正極の直流電源E、スイッチS、抵抗R、コンデンサCの直列回路。コンデンサは上の極板がマイナスQ0、下の極板がプラスQ0で、電流iは時計回りを正とする。
    draw:
      - { battery: [30, 130, 30, 20], label: '$E$', side: left }
      - { switch: [30, 20, 125, 20], label: S, side: top }
      - { resistor: [125, 20, 235, 20], label: '$R$', side: top }
      - { capacitor: [235, 20, 235, 130], label: '$C$', side: left }
      - { line: [235, 130, 30, 130] }
      - { arrow: [160, 40, 200, 40], label: '$i$', side: bottom, color: accent }
      - { note: [243, 57], text: '$-Q_0$', align: left }
      - { note: [243, 94], text: '$+Q_0$', align: left }
  charge-sharing:
    alt: 左のコンデンサCと右のコンデンサ2Cが、スイッチSと抵抗Rを介して一つの閉回路をつくる。Cの電圧をv1とする。
    draw:
      - { capacitor: [60, 20, 60, 120], label: '$C$', side: right }
      - { switch: [60, 20, 155, 20], label: S, side: top }
      - { resistor: [155, 20, 250, 20], label: '$R$', side: top }
      - { capacitor: [250, 20, 250, 120], label: '$2C$', side: right }
      - { line: [250, 120, 60, 120] }
      - { arrow: [34, 98, 34, 42], label: '$v_1$', side: left, color: accent }
  voltage-readings:
    alt: コンデンサの電圧が0秒で20ボルト、2秒で60ボルト、4秒で84ボルトと、次第に緩やかに上がる曲線。
    draw:
      - plot: [45, 20, 220, 130]
        x: [0, 5]
        y: [0, 102]
        xLabel: '$t$ [s]'
        yLabel: '$v$ [V]'
        xTicks: [0, 2, 4]
        yTicks: [20, 60, 84]
        draw:
          - { guide: [2, 60] }
          - { guide: [4, 84] }
          - { curve: '120 - 100*0.6^(x/2)', domain: [0, 4.7] }
          - { dot: [0, 20] }
          - { dot: [2, 60] }
          - { dot: [4, 84] }
