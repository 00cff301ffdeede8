title: リチウムイオン電池とニッケル水素電池
basics: [mc-redox]
prerequisites: [mc-lead-acid]
overview: |
  ## リチウムイオン電池の反応と材料
  **リチウムイオン電池**は**リチウム二次電池**の代表である。正極には**コバルト酸リチウム**（リチウムコバルト酸化物）のほか、マンガン酸リチウム、ニッケル・マンガン・コバルトの三元系、電圧は低いが熱に安定な**りん酸鉄リチウム**を使う。負極は**黒鉛**などの**カーボン系材料**が主で、チタン酸リチウムもある。集電体は、正極がアルミニウム箔、負極が銅箔である。
  ![リチウムイオンの往復](ion-transfer)
  充電ではリチウムイオンが正極から抜けて黒鉛の層の間に入り、放電では正極へ戻る。結晶の骨格を保ったままイオンが出入りするこの反応を**インターカレーション**という。移るリチウムの割合を $x$ とすると、充電の反応は正極、負極の順に次のようになる。
  $$\mathrm{LiCoO_2}\to\mathrm{Li}_{1-x}\mathrm{CoO_2}+x\mathrm{Li^+}+x\mathrm{e^-}$$
  $$\mathrm{C_6}+x\mathrm{Li^+}+x\mathrm{e^-}\to\mathrm{Li}_x\mathrm{C_6}$$
  黒鉛を負極とする電池の公称電圧は 3.2〜3.7 V 程度で、水の分解電圧を大きく超える。そこで、**炭酸エステル**の溶媒に六ふっ化りん酸リチウムなどの塩を溶かした**有機電解液**を使う。初回の充電では電解液の一部が分解して負極に被膜（**SEI**、Solid Electrolyte Interphase）ができ、その後の分解を抑える。電解液をゲル状にしたものが**リチウムポリマー電池**、固体電解質に替えたものが**全固体電池**である。
  ## 充電と保護
  上限電圧までは一定電流で、その後は一定電圧で電流が十分に減るまで充電する（**定電流定電圧充電**）。過充電や低温での急速充電では、負極に金属リチウムが樹枝状に析出し（**デンドライト**）、内部短絡の原因になる。過放電では負極の銅箔が溶け出す。電解液は可燃性なので、発熱が次の発熱反応を呼ぶ**熱逸走**（熱暴走）は発火につながる。
  ![円筒形リチウムイオン電池の断面](cylindrical-cell)
  そのため保護を重ねる。**PTC素子**（Positive Temperature Coefficient、正温度係数）は、過電流で熱くなると抵抗が急増する。ポリエチレンなどのセパレータは、高温で孔が閉じてイオンを止める（**シャットダウン**）。内圧が上がれば**電流遮断機構**が導通を切り、**安全弁**がガスを逃がす。組電池では、**BMS**（Battery Management System）が各セルの電圧と温度を監視し、残量をそろえる（**セルバランス**）。
  ## アルカリ蓄電池
  水酸化カリウム水溶液を電解液とする二次電池を**アルカリ蓄電池**という。**ニッケル水素電池**（ニッケル－水素化物電池）は、正極に**オキシ水酸化ニッケル**、負極に**水素吸蔵合金**を使い、公称電圧は 1.2 V である。合金Mは水素を**金属水素化物**MHとして蓄える。放電の反応は、正極、負極の順に
  $$\mathrm{NiOOH}+\mathrm{H_2O}+\mathrm{e^-}\to\mathrm{Ni(OH)_2}+\mathrm{OH^-}$$
  $$\mathrm{MH}+\mathrm{OH^-}\to\mathrm{M}+\mathrm{H_2O}+\mathrm{e^-}$$
  で、ニッケルの酸化数は+3から+2に下がる。足すと水も $\mathrm{OH^-}$ も消えるので、電解液の濃度は変わらない。
  密閉形は負極の容量を正極より大きくしてあり（**正極規制**）、過充電では正極から先に出る酸素を負極で水に戻す。このとき電力は熱になり、温度が上がって電圧がわずかに下がるので、これで満充電を検出できる。
  負極をカドミウムにしたものが**ニッケル・カドミウム蓄電池**（ニカド電池、1.2 V）である。これらの電池では、浅い放電と充電を繰り返すと放電電圧が下がり、容量が減ったように見える（**メモリー効果**）。リチウムイオン電池では、この現象はほとんど問題にならない。
  ## 電力貯蔵用の電池
  **ナトリウム・硫黄電池**は、負極のナトリウムと正極の硫黄を固体電解質の**ベータアルミナ**で隔て、約 300 ℃ で運転する。**レドックスフロー電池**は、タンクの電解液をポンプで循環させ、バナジウムイオンの価数の変化で充放電する。
  ## 性能の表し方
  モル質量 $M$ の活物質が電子を $z$ 個やり取りするとき、ファラデー定数を $F$ として、質量当たりの**理論容量**は $zF/M$ である。電池の容量に平均電圧を掛け、質量や体積で割ると**エネルギー密度**になる。質量や体積当たりに出せる電力は**出力密度**という。
  電流は、定格容量を1時間で放電する値の何倍かを示す**Cレート**で表す。容量に対する残量の割合が**充電状態**（SOC、State of Charge）、放電した割合が**放電深度**（DOD、Depth of Discharge）である。放電が深いほど、充放電できる回数（**サイクル寿命**）は減る。
formulas:
  - name: 活物質の理論容量
    tex: q=\frac{zF}{M}
    note: $z$ は電子数。ファラデー定数 $F$ を 26.8 A·h/mol、モル質量 $M$ を g/mol で入れると A·h/g になる。
  - name: 電池の質量エネルギー密度
    tex: w=\frac{VQ}{m}
    note: $V$ は平均放電電圧、$Q$ は容量、$m$ は質量。A·h と kg で入れると W·h/kg になる。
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
terms:
  - id: intercalation
    core: true
    sentence: リチウムイオン電池の電極で起こる、結晶の骨格を保ったまま層の間にイオンが入り込む反応を [[1]] という。
    answer: インターカレーション
    aliases: [挿入反応, インサーション]
    distractors: [サルフェーション, シフト反応, スパッタリング, シャットダウン]
  - id: lithium-cobalt-oxide
    core: true
    sentence: 携帯機器用のリチウムイオン電池で、正極の活物質に広く使われる層状の酸化物は [[1]] である。
    answer: コバルト酸リチウム
    aliases: [リチウムコバルト酸化物, LiCoO2, LCO]
    distractors: [チタン酸リチウム, 六ふっ化りん酸リチウム, オキシ水酸化ニッケル, 二酸化マンガン]
    note: チタン酸リチウムは負極に、六ふっ化りん酸リチウムは電解液の塩に使う。
  - id: graphite
    core: true
    sentence: リチウムイオン電池で、負極の活物質として最も広く使われている材料は [[1]] である。
    answer: 黒鉛
    aliases: [グラファイト]
    distractors: [金属リチウム, 水素吸蔵合金, コバルト酸リチウム, 亜鉛]
    note: 金属リチウムを負極にするのは、リチウム一次電池である。
  - id: carbonate-ester
    core: true
    sentence: 4 V 前後の電圧で使うリチウムイオン電池では、電解液の溶媒に主として [[1]] を用いる。
    answer: 炭酸エステル
    aliases: [カーボネート]
    distractors: [エチレングリコール, メタノール, 純水, シリコーン油]
    note: 炭酸エチレンなどの総称である。可燃性なので、過充電や短絡に対する保護が欠かせない。
  - id: sei
    sentence: リチウムイオン電池の初回の充電で負極の表面にでき、その後の電解液の分解を抑える被膜を [[1]] という。
    answer: SEI
    aliases: [固体電解質界面, SEI被膜]
    distractors: [MEA, BMS, SOC, YSZ]
  - id: dendrite
    sentence: 電池の充電中に負極から樹枝状に伸び、セパレータを貫いて内部短絡を起こす金属の析出物を [[1]] という。
    answer: デンドライト
    aliases: [樹枝状結晶]
    distractors: [アノードスライム, サルフェーション, サーメット, SEI]
  - id: ptc-device
    core: true
    sentence: 円筒形の電池の封口部などに直列に入れ、過電流で温度が上がると抵抗が急増して電流を抑える部品を [[1]] という。
    answer: PTC素子
    aliases: [PTC, PTCサーミスタ, 正温度係数素子]
    distractors: [NTCサーミスタ, バリスタ, ホール素子, ペルチェ素子]
  - id: shutdown
    sentence: リチウムイオン電池が過熱したとき、セパレータが軟化して細孔がふさがり、反応を止める働きを [[1]] という。
    answer: シャットダウン
    aliases: [シャットダウン機能]
    distractors: [セルバランス, インターカレーション, サルフェーション, フラッディング]
  - id: thermal-runaway
    sentence: 蓄電池で、温度の上昇が電流や反応を増やし、それがさらに温度を上げて止まらなくなる現象を [[1]] という。
    answer: 熱逸走
    aliases: [熱暴走, サーマルランナウェイ]
    distractors: [シャットダウン, 自己放電, 転極, メモリー効果]
  - id: cccv-charge
    sentence: リチウムイオン電池を空に近い状態から満たす標準の方法で、上限電圧に達した後は電流が自然に減るのを待つものを [[1]] という。
    answer: 定電流定電圧充電
    aliases: [CCCV, CC-CV充電]
    distractors: [トリクル充電, 均等充電, 準定電流充電, パルス充電]
  - id: nickel-oxyhydroxide
    core: true
    sentence: ニカド電池とニッケル水素電池に共通する、充電された状態の正極活物質は [[1]] である。
    answer: オキシ水酸化ニッケル
    aliases: [NiOOH]
    distractors: [水酸化ニッケル, ニッケル酸リチウム, 水素吸蔵合金, 二酸化マンガン]
    note: 放電すると水酸化ニッケルになる。
  - id: hydrogen-storage-alloy
    core: true
    sentence: ニカド電池と同じ正極と電解液を使い、負極をカドミウムから [[1]] に替えて容量を増した 1.2 V の二次電池が普及している。
    answer: 水素吸蔵合金
    aliases: [水素貯蔵合金, MH合金]
    distractors: [黒鉛, 金属リチウム, 鉛カルシウム合金, 二酸化マンガン]
    note: この電池がニッケル水素電池である。
  - id: memory-effect
    core: true
    sentence: ニカド電池などで浅い放電と充電を繰り返すと、放電電圧が下がって容量が減ったように見える現象を [[1]] という。
    answer: メモリー効果
    aliases: [メモリ効果]
    distractors: [サルフェーション, 自己放電, 成層化, 熱逸走]
    note: 一度終止電圧まで放電すると、ほぼ回復する。
  - id: energy-density
    core: true
    sentence: 電池の容量に平均放電電圧を掛け、電池の質量又は体積で割った値を [[1]] という。
    answer: エネルギー密度
    aliases: [比エネルギー, 質量エネルギー密度, 体積エネルギー密度]
    distractors: [出力密度, 理論容量, 電力原単位, Cレート]
  - id: power-density
    sentence: 電池が瞬間的に出せる電力を質量又は体積で割った値で、車の加速性能を左右するものを [[1]] という。
    answer: 出力密度
    aliases: [パワー密度, 比出力]
    distractors: [エネルギー密度, 理論容量, Cレート, 放電深度]
    note: 航続距離を左右するのはエネルギー密度である。
  - id: c-rate
    sentence: 蓄電池の充放電の電流を、定格容量を1時間で放電し切る電流の何倍かで表したものを [[1]] という。
    answer: Cレート
    aliases: [放電レート, 充電レート]
    distractors: [放電深度, 出力密度, SOC, アンペア時効率]
  - id: depth-of-discharge
    sentence: 蓄電池の容量に対する、満充電から取り出した電気量の割合で、サイクル寿命を大きく左右するものを [[1]] という。
    answer: 放電深度
    aliases: [DOD]
    distractors: [充電状態, Cレート, アンペア時効率, 時間率]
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
  cylindrical-cell:
    alt: 円筒形リチウムイオン電池の縦断面。缶の中に正極、セパレータ、負極を巻いた層が並ぶ。正極のリードは、電流遮断機構、安全弁、PTC素子を経て上部の正極端子につながり、ガスケットが負極を兼ねる缶との間を絶縁する。
    draw:
      - group: [160, 0]
        symmetric: true
        draw:
          - { path: 'M44 30H58V70H44V62H52V37H44Z', fill: hatch, weight: thin }
          - { path: 'M46 28H60V72H52V78H60V226H0', weight: thick }
          - { path: 'M0 16H20L26 38H51V42H23L17 20H0Z', fill: solid, color: muted, weight: thin }
          - { box: [28, 43, 23, 7], fill: solid, color: accent, weight: thin }
          - { path: 'M51 53H24L6 64H0', color: green, weight: thick }
      - { box: [128, 66, 64, 4], fill: shade, opaque: true, weight: thin }
      - { line: [154, 70, 154, 78, 171.5, 88, 171.5, 98], color: orange }
      - group: [168, 0]
        repeat: 3
        step: [17, 0]
        draw:
          - { box: [1, 98, 5, 112], fill: shade, color: orange, weight: thin }
          - { line: [7.8, 92, 7.8, 216], weight: thin, dashed: true }
          - { box: [9.5, 96, 5, 116], fill: shade, color: blue, weight: thin }
          - { line: [16.2, 92, 16.2, 216], weight: thin, dashed: true }
      - group: [152, 0]
        repeat: 3
        step: [-17, 0]
        draw:
          - { box: [-6, 98, 5, 112], fill: shade, color: orange, weight: thin }
          - { line: [-7.8, 92, -7.8, 216], weight: thin, dashed: true }
          - { box: [-14.5, 96, 5, 116], fill: shade, color: blue, weight: thin }
          - { line: [-16.2, 92, -16.2, 216], weight: thin, dashed: true }
      - { line: [106, 212, 106, 220, 150, 220, 156, 225], color: blue }
      - { callout: [170, 18, 236, 12], label: 正極端子, side: right }
      - { callout: [200, 46, 236, 42], label: PTC素子, side: right }
      - { callout: [163, 66, 206, 86, 236, 86], label: 電流遮断機構, side: right }
      - { callout: [106, 34, 86, 26], label: ガスケット, side: left }
      - { callout: [142, 57, 86, 57], label: 安全弁, side: left }
      - { callout: [205, 124, 236, 124], label: 正極, side: right }
      - { callout: [210, 152, 236, 152], label: セパレータ, side: right }
      - { callout: [214, 180, 236, 180], label: 負極, side: right }
      - { callout: [100, 150, 86, 150], label: 缶<br>（負極端子）, side: left }
      - { callout: [124, 220, 86, 214], label: 負極リード, side: left }
