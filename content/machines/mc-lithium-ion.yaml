title: リチウムイオン電池とニッケル水素電池
basics: [mc-redox]
figure: ion-transfer
overview: |
  **リチウムイオン電池**は、正極にコバルト酸リチウムやりん酸鉄リチウム、負極に黒鉛などを使う。充電ではリチウムイオンが正極から抜けて黒鉛の層の間に入り、放電では正極へ戻る。結晶の骨格を保ったままイオンが出入りするこの反応を**インターカレーション**という。電圧が水の分解電圧を大きく超えるので、電解液にはリチウム塩を溶かした有機溶媒を用いる。
  過充電は発熱や発火につながる。そのため上限電圧までは一定電流で、その後は一定電圧で充電し（**定電流定電圧充電**）、保護回路で各セルを監視する。
  **ニッケル水素電池**は、正極にオキシ水酸化ニッケル、負極に**水素吸蔵合金**を使い、水素が両極の間を行き来する。
  | 項目 | リチウムイオン | ニッケル水素 |
  | 公称電圧 | 3.2〜3.7 V 程度 | 1.2 V |
  | 電解液 | 有機電解液 | KOH水溶液 |
  | 液中を動くイオン | $\mathrm{Li^+}$ | $\mathrm{OH^-}$ |
  二種では、材料から性能を見積もる。モル質量 $M$ の活物質が電子を $z$ 個やり取りするとき、ファラデー定数を $F$ として、質量当たりの**理論容量**は $zF/M$ である。電池の容量に平均電圧を掛け、質量で割ると**エネルギー密度**になる。
pitfalls:
  - リチウムイオン電池の負極は金属リチウムではない。金属リチウムを使うのは、コイン形などのリチウム一次電池である。
  - 正極と負極には同じ電気量が流れる。電池の容量は両極の容量の和ではなく、小さいほうで決まる。
  - 電圧の違う電池は A·h だけでは比べられない。同じ A·h なら、リチウムイオン電池のエネルギーはニッケル水素電池の約3倍である。
example:
  problem: 黒鉛は、炭素原子 6 個につきリチウムイオンを1個まで取り込む。炭素のモル質量を 12 g/mol、ファラデー定数を 26.8 A·h/mol として、黒鉛 1 g 当たりの理論容量を求める。
  solution: |
    リチウムイオン1個と一緒に電子1個が入る。炭素 6 mol、すなわち 72 g が、電子 1 mol 分の電気量を蓄える。
    $$\frac{26.8\times1000}{72}\fallingdotseq372\ \mathrm{mA\cdot h/g}$$
  given: { atomCount: 6, M: 12, F: 26.8 }
  results:
    - atomCount*M
    - F*1000/(atomCount*M)
questions:
  - id: active-material-energy-density
    form: numeric
    difficulty: 2
    tags: [電池]
    needsPaper: true
    stem: リチウムイオン電池を、容量 160 mA·h/g の正極活物質と、容量 340 mA·h/g の負極活物質で作る。両極の容量が等しくなるように質量を配分し、平均放電電圧は 3.7 V とする。両極の活物質を合わせた質量当たりのエネルギー密度に最も近いものはどれか。
    given: { q_p: 160, q_n: 340, V: 3.7 }
    position: 1
    answer:
      text: 403 W·h/kg
      value: V/(1/q_p + 1/q_n)
      why: |
        同じ電気量が正極と負極の両方を通るので、容量 1 A·h の電池に必要な質量を極ごとに求めて足す。mA·h/g は A·h/kg と同じ単位である。
        $$m=\frac{1}{160}+\frac{1}{340}\fallingdotseq0.00919\ \mathrm{kg}$$
        この電池が出すエネルギーは 3.7 W·h である。
        $$w=\frac{3.7}{0.00919}\fallingdotseq403\ \mathrm{W\cdot h/kg}$$
        質量の約7割は正極が占めるので、正極の改良のほうが効果が大きい。実際の電池は電解液、集電体、容器の質量が加わり、これより小さな値になる。
    wrong:
      - text: 592 W·h/kg
        value: V*q_p
        why: 正極活物質だけの質量当たりの値である。リチウムイオンを受け入れる負極の質量が入っていない。
      - text: 925 W·h/kg
        value: V*(q_p + q_n)/2
        why: 両極の質量当たりの容量を平均している。二つの極が別々に電気量を出すのではなく、同じ電気量に両方の質量が要る。
      - text: 1258 W·h/kg
        value: V*q_n
        why: 負極活物質だけの質量当たりの値である。その2倍以上の質量になる正極を数えていない。
      - text: 1850 W·h/kg
        value: V*(q_p + q_n)
        why: 両極の質量当たりの容量を足している。足せるのは、その逆数である容量当たりの質量である。
  - id: charge-delivered
    form: numeric
    difficulty: 3
    tags: [電池]
    needsPaper: true
    figure: charging-current
    stem: リチウムイオン電池を定電流定電圧方式で充電した。図のように、2.0 A の定電流を 45 分間流したところで上限電圧に達し、その後の電流は時定数 30 分の指数関数に従って零に向かって減少した。電流が 0.4 A になった時点で充電を終えたとき、充電の開始から終了までに流れた電気量に最も近いものはどれか。
    given: { I_0: 2.0, t_1: 45, tau: 30, I_e: 0.4 }
    steps: |
      current(t) = I_0*exp(-t/(tau/60))
      endTime = tau/60*ln(I_0/I_e)
      constantCurrentCharge = I_0*t_1/60
    position: 4
    answer:
      text: 2.3 A·h
      value: constantCurrentCharge + integrate(current, 0, endTime)
      why: |
        電気量は電流のグラフの下の面積である。定電流の期間は $2.0\times0.75=1.5$ A·h になる。
        定電圧に移ってからの時間を $t$、時定数を $\tau$ とすると $i=I_0e^{-t/\tau}$ で、これを終了時刻 $t_e$ まで積分する。$e^{-t/\tau}$ の積分は $-\tau e^{-t/\tau}$ である。
        $$Q_2=\Bigl[-\tau I_0e^{-t/\tau}\Bigr]_0^{t_e}=\tau\bigl(I_0-I_0e^{-t_e/\tau}\bigr)$$
        括弧の第2項は終了時の電流そのものなので、$t_e$ を求める必要はない。$\tau$ は 0.5 h である。
        $$Q_2=0.5\times(2.0-0.4)=0.8\ \mathrm{A\cdot h}$$
        合計は 2.3 A·h である。上限電圧に達した時点の端子電圧は内部抵抗の降下を含んでおり、まだ満充電ではない。
    wrong:
      - text: 0.8 A·h
        value: integrate(current, 0, endTime)
        why: 定電圧の期間だけの電気量である。その前の定電流の期間に流れた 1.5 A·h を加える。
      - text: 1.5 A·h
        value: constantCurrentCharge
        why: 上限電圧に達するまでの電気量である。電圧が一定になった後も電流は流れ、充電は進む。
      - text: 1.7 A·h
        value: constantCurrentCharge + tau/60*I_e
        why: 定電圧の期間を、時定数と終了時の電流の積 0.2 A·h としている。これは打ち切らなければその後に流れたはずの電気量である。
      - text: 2.5 A·h
        value: constantCurrentCharge + tau/60*I_0
        why: 電流が零になるまで積分している。0.4 A で打ち切るので、その後の 0.2 A·h は流れない。
  - id: nickel-hydride-discharge
    form: blanks
    difficulty: 2
    tags: [電池]
    needsPaper: false
    stem: |
      ニッケル水素電池が放電するとき、正極ではニッケルの酸化数が (ア) に変わる。電解液の中では (イ) へ移動し、合金に蓄えられていた水素が酸化される。両極の反応を合わせると、放電が進んだときの電解液の濃度は (ウ) 。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) +3から+2　(イ) $\mathrm{OH^-}$ が負極　(ウ) ほぼ変わらない
      why: |
        正極ではオキシ水酸化ニッケルが還元され、ニッケルの酸化数は+3から+2に下がる。
        $$\mathrm{NiOOH}+\mathrm{H_2O}+\mathrm{e^-}\to\mathrm{Ni(OH)_2}+\mathrm{OH^-}$$
        生じた $\mathrm{OH^-}$ はアルカリ電解液の中を負極へ移り、合金Mの中の水素と反応する。
        $$\mathrm{MH}+\mathrm{OH^-}\to\mathrm{M}+\mathrm{H_2O}+\mathrm{e^-}$$
        二つを足すと水も $\mathrm{OH^-}$ も消え、水素が負極から正極へ移るだけになる。電解液が消費されないので、鉛蓄電池のように比重から残量を知ることはできない。
    wrong:
      - text: (ア) +3から+2　(イ) $\mathrm{H^+}$ が正極　(ウ) 低くなる
        why: 水素イオンが電流を運び、放電で液が薄まるのは、酸性の電解液を使う鉛蓄電池である。この電池の液は強アルカリ性である。
      - text: (ア) +3から+2　(イ) $\mathrm{OH^-}$ が負極　(ウ) 低くなる
        why: 負極で水ができることだけを見ている。同じ量の水が正極で消費されるので、液は薄まらない。
      - text: (ア) +2から+3　(イ) $\mathrm{OH^-}$ が正極　(ウ) ほぼ変わらない
        why: 充電のときの変化である。放電中の正極は電子を受け取る側なので、酸化数は下がる。
      - text: (ア) +2から+3　(イ) $\mathrm{OH^-}$ が負極　(ウ) 高くなる
        why: 酸化数が上がるのは充電のときである。放電で水を消費して液が濃くなるのは、ニッケル・カドミウム蓄電池である。
  - id: lithium-cell-principle
    form: concept
    difficulty: 1
    tags: [電池]
    needsPaper: false
    stem: コバルト酸リチウムと黒鉛を電極に用いたリチウムイオン電池に関する記述として、正しいものはどれか。
    position: 5
    answer:
      text: 低温で急速に充電すると、負極に金属リチウムが析出しやすい。
      why: |
        正常な充電では、リチウムイオンは正極から抜け、負極の黒鉛の層の間に収まる。リチウムを取り込んだ黒鉛の電位は、金属リチウムが析出する電位よりわずかに高いだけである。
        低温では層の間へ入る反応や拡散が遅くなる。そこへ大きな充電電流を流すと、入りきれないリチウムが表面に金属として析出する。これは容量を減らし、樹枝状に伸びれば内部短絡の原因にもなるので、低温時には充電電流を制限する。
    wrong:
      - text: 放電すると、リチウムイオンは黒鉛の層の間へ入っていく。
        why: 黒鉛に入るのは充電のときである。放電では負極の黒鉛から抜け、正極のコバルト酸リチウムへ戻る。
      - text: 電解液には、導電率の高い水酸化リチウムの水溶液を用いる。
        why: 4 V 前後の電圧では水が分解してしまう。リチウム塩を有機溶媒に溶かした電解液を使う。
      - text: 浅い放電を繰り返すと容量が減るため、使い切ってから充電する。
        why: ニッケル・カドミウム蓄電池などのメモリー効果への対策である。この電池ではほとんど起こらず、継ぎ足して充電できる。
      - text: 過充電で生じたガスは負極で吸収されるので、満充電後も定電流を流せる。
        why: ガスを負極で吸収するのは密閉形のニッケル水素電池などである。この電池にその働きはなく、過充電は発火につながる。
figures:
  ion-transfer:
    alt: 層状の負極と正極が、セパレータを挟んで向かい合う。リチウムイオンは層の間に収まっており、放電では負極から正極へ、充電では正極から負極へ移動する。
    draw:
      - { line: [20, 40, 20, 140], weight: thick }
      - { line: [20, 48, 90, 48] }
      - { line: [20, 76, 90, 76] }
      - { line: [20, 104, 90, 104] }
      - { line: [20, 132, 90, 132] }
      - { line: [300, 40, 300, 140], weight: thick }
      - { box: [230, 45, 70, 6], fill: tint }
      - { box: [230, 73, 70, 6], fill: tint }
      - { box: [230, 101, 70, 6], fill: tint }
      - { box: [230, 129, 70, 6], fill: tint }
      - { positive: [40, 62], color: accent }
      - { positive: [70, 62], color: accent }
      - { positive: [40, 90], color: accent }
      - { positive: [70, 90], color: accent }
      - { positive: [40, 118], color: accent }
      - { positive: [280, 62], color: accent }
      - { positive: [280, 90], color: accent }
      - { positive: [250, 118], color: accent }
      - { line: [160, 36, 160, 144], dashed: true, color: muted }
      - { positive: [114, 62], color: accent, label: '$\mathrm{Li^+}$', side: top }
      - { arrow: [124, 62, 220, 62], color: accent, label: 放電, side: top, labelAt: 0.7 }
      - { positive: [206, 118], color: accent }
      - { arrow: [196, 118, 100, 118], color: accent, label: 充電, side: top, labelAt: 0.7 }
      - { note: [55, 166], text: '負極<br>黒鉛', small: true }
      - { note: [160, 158], text: セパレータ, small: true, color: muted }
      - { note: [265, 166], text: '正極<br>金属酸化物', small: true }
  charging-current:
    alt: 充電電流は45分まで2.0 Aで一定で、その後は指数関数的に減り、0.4 Aになったところで零になる。
    draw:
      - plot: [40, 20, 220, 120]
        x: [0, 110]
        y: [0, 2.4]
        xLabel: 時間 [分]
        yLabel: 電流 [A]
        xTicks: [0, 45, [93.3, 終了]]
        yTicks: [0.4, [2, '2.0']]
        draw:
          - { line: [45, 0, 45, 2], dashed: true, weight: thin, color: muted }
          - { line: [0, 0.4, 93.3, 0.4], dashed: true, weight: thin, color: muted }
          - { curve: 'x < 45 ? 2 : (x < 93.3 ? 2*exp(-(x - 45)/30) : 0)', domain: [0, 94], color: accent }
          - { note: [22, 1.65], text: 定電流, small: true }
          - { note: [76, 1.65], text: 定電圧, small: true }
