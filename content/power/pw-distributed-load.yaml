title: 分布負荷とループ線路の計算
basics: [pw-feeder-drop, pw-voltage-drop]
figure: current-profile
overview: |
  小さな負荷が多数並ぶ配電線は、負荷が連続して分布するとみなす。三種で区間ごとに足した計算が、二種では積分になる。
  こう長 $L$、送電端の電流 $I$ の**平等分布負荷**では、送電端から $x$ の点を、その先の負荷の合計 $i=I(1-x/L)$ が流れる。1線の全抵抗を $R$、力率を1とし、$u=x/L$ とおくと、微小区間の抵抗は $R\,du$ である。これに $i$ と $i^2$ を掛けて足し合わせると、1線の電圧降下 $v$ と損失 $p$ は
  $$v=RI\int_0^1(1-u)\,du=\frac{RI}{2}$$
  $$p=RI^2\int_0^1(1-2u+u^2)\,du=\frac{RI^2}{3}$$
  となる（0から1までの積分は、$u$ が $1/2$、$u^2$ が $1/3$）。末端集中の場合に対する比は次のとおりで、電圧降下の比を**分散負荷率**という。
  | 負荷の分布 | 電圧降下 | 損失 |
  | 末端に集中 | 1 | 1 |
  | 平等 | 1/2 | 1/3 |
  | 末端で零まで直線的に減少 | 1/3 | 1/5 |
  **ループ線路**では、どこか1区間の電流を未知数とし、一周の電圧降下の和が零になる条件で解く。答えが負なら、仮定と逆向きに流れている。
  損失を減らすには、電流を小さくする（昇圧、力率改善、負荷の平衡化）か、抵抗を小さくする（太線化、給電点を負荷の中心へ寄せる）。
pitfalls:
  - 平等分布負荷を1点の集中負荷に置き換える位置は、電圧降下なら中央、損失なら送電端から3分の1の点である。同じ位置では兼用できない。
  - 積分するのはその点の負荷密度ではなく、その点より先の負荷を合計した線路電流である。
example:
  problem: こう長 4 km、1線の抵抗 0.3 Ω/km の三相3線式配電線に力率1の負荷が平等に分布し、送電端の電流は 150 A である。末端までの線間電圧の降下と、線路の全損失を求める。
  solution: |
    1線の全抵抗は 1.2 Ω である。末端集中の式に、それぞれ 1/2 と 1/3 を掛ける。
    $$v=\sqrt3\times1.2\times150\times\frac12\fallingdotseq156\ \mathrm{V}$$
    $$p=3\times1.2\times150^2\times\frac13=27000\ \mathrm{W}$$
  given: { L: 4, r: 0.3, I: 150 }
  steps: |
    current(x) = I*(1 - x/L)
    currentSquared(x) = current(x)^2
  results:
    - sqrt(3)*r*integrate(current, 0, L)
    - 3*r*integrate(currentSquared, 0, L)
mnemonic:
  phrase: ばらまきの効果は半分、損はさんざん
  meaning: 負荷を平等に「ばらまく」と、末端集中に比べて電圧「降下」は「半分」、「損」失は「3」分の1になる。
questions:
  - id: loss-with-rising-density
    form: symbolic
    difficulty: 3
    tags: [配電の電圧と損失]
    needsPaper: true
    figure: rising-density
    stem: こう長 $L$ の三相3線式配電線に、単位長さ当たりの負荷電流が送電端Sからの距離 $x$ に比例する平衡負荷が、図のように分布している。送電端の線電流を $I$、1線の全長の抵抗を $R$ とするとき、3線合計の電力損失を表す式はどれか。電線は一様で、負荷の力率はどこも等しい。
    given: { I: 1.7, R: 0.9, L: 2.3 }
    steps: |
      density(x) = 2*I*x/L^2
      lossPerLength(x) = 3*R/L*integrate(density, x, L)^2
    position: 5
    answer:
      text: $\frac{8}{5}RI^2$
      value: integrate(lossPerLength, 0, L)
      why: |
        $u=x/L$ とおく。点 $x$ より手前で分かれる電流は、三角形の面積の比から $Iu^2$ である。線路にはその残りが流れる。
        $$i=I(1-u^2)$$
        微小区間の抵抗は $R\,du$ なので、3線分の損失は
        $$p=3RI^2\int_0^1(1-2u^2+u^4)\,du$$
        である。$u^n$ を0から1まで積分すると $1/(n+1)$ になるから
        $$p=3RI^2\left(1-\frac23+\frac15\right)=\frac85RI^2$$
        負荷が末端寄りなので、平等分布の $RI^2$ と末端集中の $3RI^2$ の間に入る。
    wrong:
      - text: $\frac{8}{15}RI^2$
        why: 電線1本分の損失である。三相3線式の全損失はこの3倍になる。
      - text: $\frac{3}{5}RI^2$
        why: 線路電流を $I(1-x/L)^2$ としている。これは負荷密度が送電端で最大、末端で零となる逆向きの分布の場合である。
      - text: $RI^2$
        why: 末端集中の損失に平等分布の係数 1/3 を掛けている。直線的に変わるのは負荷密度であり、線路電流ではない。
      - text: $\frac{4}{3}RI^2$
        why: 線路電流の平均 $2I/3$ を2乗している。損失は、各点の電流を先に2乗してから平均して求める。
  - id: tie-current
    form: numeric
    difficulty: 2
    tags: [配電の電圧と損失]
    needsPaper: true
    figure: loop
    stem: 同じ母線Sから出る二つの三相配電線があり、図の点Aに 200 A、点Bに 80 A の平衡負荷（力率1の定電流負荷）がある。1線の抵抗は S–A 間が 0.7 Ω、S–B 間が 0.5 Ω、A–B 間の連絡線が 0.8 Ω である。開閉器を閉じてループにしたとき、連絡線の電流に最も近いものはどれか。リアクタンスは無視する。
    given: { I_A: 200, I_B: 80, R_A: 0.7, R_B: 0.5, R_T: 0.8 }
    steps: |
      drops = lusolve([[1/R_A + 1/R_T, -1/R_T], [-1/R_T, 1/R_B + 1/R_T]], [I_A, I_B])
      openVoltage = R_A*I_A - R_B*I_B
    position: 1
    answer:
      text: 50 A
      value: (drops[1, 1] - drops[2, 1])/R_T
      why: |
        連絡線をBからAへ流れる電流を $I$ とすると、S–A 間の電流は $200-I$、S–B 間は $80+I$ になる。SからAまでの電圧降下は、どちらの経路をたどっても等しい。
        $$0.7(200-I)=0.5(80+I)+0.8I$$
        $$I=\frac{140-40}{0.7+0.5+0.8}=50\ \mathrm{A}$$
        分子は閉じる前の開閉器両端の電圧差（1相分）、分母はループ一周の抵抗であり、テブナンの定理と同じ形である。閉じた後の降下は、両経路とも 105 V でそろう。
    wrong:
      - text: 60 A
        value: (I_A - I_B)/2
        why: 二つの配電線が 140 A ずつ等しく分担するとしている。分担は各区間の抵抗で決まる。
      - text: 83 A
        value: openVoltage/(R_A + R_B)
        why: 閉じる前の電圧差 100 V を 1.2 Ω で割っている。一周の抵抗には連絡線の 0.8 Ω も入る。
      - text: 90 A
        value: (R_A*I_A + R_B*I_B)/(R_A + R_B + R_T)
        why: 二つの配電線の降下 140 V と 40 V を足している。どちらもSからの降下なので、A–B 間の電圧はその差である。
      - text: 125 A
        value: openVoltage/R_T
        why: 閉じる前の電圧差 100 V が、閉じた後も連絡線に加わるとしている。電流が移れば両点の電圧差は縮む。
  - id: reconductoring-first-half
    form: blanks
    difficulty: 2
    tags: [配電の電圧と損失]
    needsPaper: true
    stem: |
      太さの一様な配電線の全長に、力率1の定電流負荷が平等に分布している。送電端から中央までの区間で生じる電圧降下は全体の (ア) 、電力損失は全体の (イ) を占める。この区間だけを抵抗が半分の電線に張り替えると、全体の損失は張替え前の (ウ) になる。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 3/4　(イ) 7/8　(ウ) 9/16
      why: |
        中央から先の区間は、それ自体が「電流も抵抗も全体の半分」の平等分布線路である。電圧降下は $RI$ に、損失は $RI^2$ に比例するので、この区間の降下は全体の 1/4、損失は 1/8 にすぎない。残りの 3/4 と 7/8 が送電端側で生じる。
        張替えでは送電端側の損失だけが半分になる。
        $$\frac78\times\frac12+\frac18=\frac{9}{16}$$
        全長を張り替えても 1/2 までしか減らないから、太線化は電流の大きい電源側から行うと効率がよい。
    wrong:
      - text: (ア) 1/4　(イ) 1/8　(ウ) 15/16
        why: 中央から末端までの区間についての値である。線路電流は送電端に近いほど大きい。
      - text: (ア) 1/2　(イ) 1/2　(ウ) 3/4
        why: 全長に同じ電流が流れる末端集中負荷の場合の値である。分布負荷では先へ行くほど電流が減る。
      - text: (ア) 3/4　(イ) 3/4　(ウ) 5/8
        why: 損失も電圧降下と同じ割合で分かれるとしている。損失は電流の2乗で決まるので、もっと送電端側に偏る。
      - text: (ア) 3/4　(イ) 7/8　(ウ) 7/16
        why: 7/16 は張り替えた区間の損失だけである。張り替えない末端側の 1/8 がそのまま残る。
figures:
  current-profile:
    alt: 平等分布負荷の線路電流は送電端から末端へ直線的に減り、その2乗は放物線で減る。曲線の下の面積はそれぞれ2分の1と3分の1である。
    draw:
      - plot: [40, 20, 240, 130]
        x: [0, 1.1]
        y: [0, 1.15]
        xLabel: $x/L$
        xTicks: [0, 0.5, 1]
        yTicks: [1]
        draw:
          - { curve: '(1 - x)^2', domain: [0, 1], fillTo: '0', color: accent }
          - { curve: '1 - x', domain: [0, 1], color: blue }
          - { note: [0.42, 0.78], text: '$i/I$（面積 1/2）', color: blue, align: left }
          - { note: [0.19, 0.19], text: '$(i/I)^2$<br>面積 1/3', color: accent, small: true }
  rising-density:
    alt: 送電端Sから電流Iが流れ込む長さLの配電線。負荷を表す矢印は、Sからの距離xに比例して末端ほど長い。
    draw:
      - { line: [20, 50, 290, 50], weight: thick }
      - { line: [20, 34, 20, 66], weight: thick, label: S, side: left }
      - { arrow: [28, 38, 62, 38], label: '$I$', side: right, labelAt: 1, color: accent }
      - { dimension: [20, 16, 290, 16], label: '$L$', side: top }
      - { line: [20, 50, 290, 122], dashed: true, weight: thin, color: muted }
      - { arrow: [80, 50, 80, 66] }
      - { arrow: [110, 50, 110, 74] }
      - { arrow: [140, 50, 140, 82] }
      - { arrow: [170, 50, 170, 90] }
      - { arrow: [200, 50, 200, 98] }
      - { arrow: [230, 50, 230, 106] }
      - { arrow: [260, 50, 260, 114] }
      - { arrow: [290, 50, 290, 122] }
      - { arrow: [20, 96, 70, 96], weight: thin, label: '$x$', side: bottom }
      - { note: [180, 122], text: 負荷の分布 }
  loop:
    alt: 母線Sから0.7オームの線路で点Aへ、0.5オームの線路で点Bへ送る。Aの負荷は200アンペア、Bは80アンペアで、AとBの間に開閉器と0.8オームの連絡線がある。
    draw:
      - { line: [30, 15, 30, 155], weight: thick, label: S, side: left }
      - { resistor: [30, 30, 190, 30], label: 0.7 Ω, side: top }
      - { resistor: [30, 140, 190, 140], label: 0.5 Ω, side: bottom }
      - { resistor: [190, 30, 190, 90], label: 0.8 Ω, side: right }
      - { switch: [190, 140, 190, 90], label: 開閉器, side: right }
      - { dot: [190, 30], label: A, side: top }
      - { dot: [190, 140], label: B, side: bottom }
      - { arrow: [190, 30, 245, 30] }
      - { arrow: [190, 140, 245, 140] }
      - { note: [252, 30], text: 200 A, align: left }
      - { note: [252, 140], text: 80 A, align: left }
