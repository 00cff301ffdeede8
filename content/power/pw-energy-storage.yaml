title: 系統用の電力貯蔵
basics: [pw-generation-mix, pw-renewables]
prerequisites: [mc-redox]
overview: |
  **電力貯蔵装置**は、出し入れできる電力（kW）と、蓄えられる電力量（kW·h）の二つで選ぶ。軽負荷時に充電して重負荷時に放電する**負荷平準化**（ロードレベリング）や、太陽光の余剰の吸収には、数時間分の容量が要る。周波数の調整、風力などの出力変動の緩和、瞬時電圧低下の補償には、速い応答が要る。
  ![貯蔵方式と放電時間の目安](discharge-duration)
  ## 蓄電池の状態と性能の表し方
  充電して繰り返し使える電池を**二次電池**（蓄電池）という。
  - **SOC**（State of Charge：充電率）：満充電の容量に対する**残存容量**の割合。充電と放電の両方に備えるには、中間の値で待機する。
  - **DOD**（Depth of Discharge：放電深度）：容量に対する放電した量の割合。一般に、深い放電を繰り返すほど、使える回数である**サイクル寿命**は短くなる。
  - **SOH**（State of Health：健全度）：新品のときに対する、現在の満充電の容量の割合。
  - **Cレート**：電流 [A] を定格容量 [A·h] で割った値。1 C は全容量を1時間で、0.5 C は2時間で放電する電流である。電圧を一定とみなせば、電力を定格の電力量で割っても同じ値になる。
  - **自己放電**：外へ電流を流さなくても、内部の反応で残存容量が減る現象。高温ほど速い。
  取り出した電力量を、蓄えるのに使った電力量で割った値が**充放電効率**である。交流側で見ると、変換器の損失は充電と放電で2回かかり、保温や冷却などの補機の電力も加わる。
  ## ナトリウム・硫黄電池
  ![ナトリウム・硫黄電池の単電池の断面](sodium-sulfur-section)
  **ナトリウム・硫黄電池**（**NAS電池**）は、負極の活物質がナトリウム、正極が硫黄で、ナトリウムイオンだけを通す固体電解質の**ベータアルミナ**で両者を隔てる。放電ではイオンが正極へ移り、多硫化ナトリウムができる。起電力は約 2.1 V である。活物質を溶融させ、イオンを通りやすくするため、断熱容器とヒータで約 300 ℃ に保つ。エネルギー密度は鉛蓄電池の約3倍で、自己放電はほとんどない。安全管は、電解質が割れたときに硫黄と直接反応するナトリウムの量を制限する。ナトリウムは水と激しく反応するので、消火に水は使えない。
  ## レドックスフロー電池
  ![レドックスフロー電池の構成](redox-flow-section)
  **レドックスフロー電池**は、**バナジウム**イオンを溶かした硫酸水溶液をタンクからセルへポンプで循環させ、イオンの価数の変化（還元と酸化）で充放電する。充電すると、正極では4価が5価に、負極では3価が2価になる。出力はセルを積み重ねた**セルスタック**で、容量はタンクの液量で別々に決められる。常温で動き、電極が溶解や析出をしないのでサイクル寿命が長く、運転中も電解液の起電力からSOCを測れる。反面、エネルギー密度は低く、ポンプの動力と、配管の電解液を伝わる漏れ電流（シャント電流）が損失になる。
  ## その他の二次電池
  **リチウムイオン電池**は、リチウムを含む金属酸化物などの正極と黒鉛などの負極の間を、リチウムイオンが行き来する。電圧は代表的なもので約 3.7 V と高く、エネルギー密度と効率に優れる。有機電解液は可燃性で、過充電や内部短絡から、発熱がさらに反応を進める**熱暴走**に至るおそれがある。このため**BMS**（Battery Management System）で各セルの電圧と温度を監視し、セル間の充電状態をそろえる。
  **鉛蓄電池**（鉛電池、約 2 V）は安価で実績が多いが、重い。**ニッケル水素電池**（約 1.2 V）は、負極に水素吸蔵合金、電解液にアルカリ水溶液を使い、大電流の充放電に向く。
  ## 化学反応によらない貯蔵
  - **フライホイール**：慣性モーメント $J$ の回転体を角速度 $\omega$ で回し、$J\omega^2/2$ を蓄える。頻繁な充放電に強いが、待機中も回転の損失が続く。
  - **超電導磁気エネルギー貯蔵**（**SMES**）：インダクタンス $L$ の超電導コイルに直流 $I$ を流し続け、$LI^2/2$ を蓄える。応答が速いが、冷凍機が要る。
  - **電気二重層キャパシタ**（**EDLC**）：活性炭と電解液の界面にイオンを集めて電荷を蓄える。寿命は長いが、放電につれて電圧が下がる。
  - **圧縮空気貯蔵**（**CAES**）：余剰電力で地下の空洞などに空気をため、発電時にガスタービンの燃焼器へ送る。圧縮機を回さずに済む分、燃料が減る。
  容量が最も大きいのは揚水発電である。余剰電力で水を電気分解し、水素にして蓄える方法（パワーツーガス）もある。
formulas:
  - name: 交流側で見た充放電効率
    tex: \eta=\eta_B\eta_C^2
    note: $\eta_B$ は電池の往復の効率、$\eta_C$ は変換器の片道の効率。補機の電力は含まない。
  - name: フライホイールから取り出せるエネルギー
    tex: W=\frac{1}{2}J(\omega_1^2-\omega_2^2)
    note: 慣性モーメント $J$ [kg·m²] の回転体が、角速度 $\omega_1$ から $\omega_2$ [rad/s] まで減速する間に放出するエネルギー [J]。
pitfalls:
  - 変換器の効率は往復で2回掛ける。電池の充放電効率は既に往復の値なので、2乗しない。
  - SMESのコイルは抵抗が零でも、冷凍機と変換器が電力を使う。装置全体が無損失になるわけではない。
example:
  problem: 蓄電池設備から交流側へ 2 MW を 6 時間供給する。電池の充放電効率を 85%、変換器の効率を片道 95% として、交流側で見た効率と、充電に要する電力量を求める。補機の電力は無視する。
  solution: |
    電力は変換器、電池、変換器の順に通る。
    $$\eta=0.95\times0.85\times0.95\fallingdotseq0.767$$
    供給する 12 MW·h をこの効率で割る。
    $$\frac{12}{0.767}\fallingdotseq15.6\ \mathrm{MW\cdot h}$$
    貯蔵は電力量を増やすのではなく、損失を払って使う時刻を移す手段である。
  given: { P: 2, T: 6, eta_B: 85, eta_C: 95 }
  results:
    - eta_B*eta_C^2/1e6
    - P*T/(eta_B*eta_C^2/1e6)
mnemonic:
  phrase: 焼きナスは、ベタに三百度
  meaning: NAS（ナス）電池は、ベータ（ベタ）アルミナを電解質とし、約 300 ℃ に熱して使う。
questions:
  - id: flywheel-support-time
    form: numeric
    difficulty: 3
    tags: [再エネと電力貯蔵]
    needsPaper: true
    stem: 慣性モーメント 400 kg·m² のフライホイールが 6000 $\mathrm{min^{-1}}$ で回転している。ここから発電機と変換器を通して、負荷へ 450 kW の一定電力を供給する。軸から負荷までの効率は 90% で一定とし、発電機が軸から受けられるトルクは 2000 N·m までである。この電力を供給し続けられる時間に最も近いものはどれか。風損と軸受の損失は無視する。
    given: { J: 400, N: 6000, P: 450, eta: 90, T_max: 2000 }
    steps: |
      shaftPower = P*1e3/(eta/100)
      initialSpeed = 2*pi*N/60
      minimumSpeed = shaftPower/T_max
      computeSecondsPerSpeed(omega) = J*omega/shaftPower
    position: 4
    answer:
      text: 133 s
      value: integrate(computeSecondsPerSpeed, minimumSpeed, initialSpeed)
      why: |
        軸から取り出す動力は $450/0.9=500$ kW である。動力はトルクと角速度の積なので、減速するほど大きなトルクが要り、上限に達したところで電力を保てなくなる。
        $$\omega_2=\frac{500\times10^3}{2000}=250\ \mathrm{rad/s}$$
        初めの角速度は $\omega_1=2\pi\times100\fallingdotseq628.3$ rad/s で、使えるのは運動エネルギーの差である。
        $$W=\frac{400}{2}\times(628.3^2-250^2)$$
        これは約 66.5 MJ なので
        $$t=\frac{66.5\times10^6}{500\times10^3}=133\ \mathrm{s}$$
        となる。速度が4割に落ちるまでに、蓄えの 84% を取り出せている。
    wrong:
      - text: 25.0 s
        value: integrate(computeSecondsPerSpeed, 0, minimumSpeed)
        why: 下限の速度で残っている 12.5 MJ を動力で割っている。これは使えずに残る側のエネルギーである。
      - text: 57.2 s
        value: J*(initialSpeed - minimumSpeed)^2/2/shaftPower
        why: 角速度の差を2乗している。放出されるエネルギーは、角速度の2乗どうしの差で決まる。
      - text: 75.7 s
        value: J*(initialSpeed - minimumSpeed)/T_max
        why: 初めから上限のトルクで減速するとしている。電力が一定なら、高速の間のトルクはもっと小さい。
      - text: 158 s
        value: integrate(computeSecondsPerSpeed, 0, initialSpeed)
        why: 停止するまで同じ電力を出せるとしている。250 rad/s を下回ると、必要なトルクが上限を超える。
  - id: large-battery-structure
    form: blanks
    difficulty: 2
    tags: [再エネと電力貯蔵]
    needsPaper: false
    stem: |
      ナトリウム・硫黄電池の運転中、両極の活物質は (ア) の状態にあり、両者を隔てる電解質の中を (イ) イオンが移動する。一方、レドックスフロー電池で、定格出力を変えずに放電できる時間を延ばすには、 (ウ) を増やせばよい。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 液体　(イ) ナトリウム　(ウ) タンクの電解液の量
      why: |
        ナトリウム・硫黄電池は、鉛蓄電池とは逆に、活物質が液体で電解質が固体である。約 300 ℃ に保って両極を溶融させ、ナトリウムイオンだけを通すベータアルミナの管で隔てる。放電ではイオンが負極から正極へ移り、多硫化ナトリウムができる。
        レドックスフロー電池は、電解液に溶けたイオンの価数の変化でエネルギーを蓄える。電力量はタンクの液量で、出力は反応の場であるセルの面積と数で決まるので、二つを別々に設計できる。
    wrong:
      - text: (ア) 固体　(イ) ナトリウム　(ウ) セルの電極面積
        why: 固体なのは電解質のほうで、活物質は溶融している。電極面積を広げて増えるのは、流せる電流、つまり出力である。
      - text: (ア) 固体　(イ) 硫化物　(ウ) セルの積層数
        why: 活物質は溶融しており、硫黄は正極側にとどまる。積層数を増すと電圧と出力は上がるが、蓄える電力量は増えない。
      - text: (ア) 液体　(イ) 硫化物　(ウ) セルの電極面積
        why: ベータアルミナが通すのは陽イオンのナトリウムイオンである。フロー電池の電極は反応の場で、活物質を蓄えてはいない。
      - text: (ア) 固体　(イ) 硫化物　(ウ) タンクの電解液の量
        why: ナトリウムと硫黄が固体なのは常温のときで、その状態では運転できない。電解質を通るのも硫化物イオンではない。
  - id: physical-storage-methods
    form: concept
    difficulty: 2
    tags: [再エネと電力貯蔵]
    needsPaper: false
    stem: 電池の化学反応によらない電力貯蔵の方式について、正しい記述はどれか。
    position: 3
    answer:
      text: 圧縮空気貯蔵は、発電時に圧縮機を回さずに済む分、ガスタービンの燃料を節約できる。
      why: |
        通常のガスタービンは、タービンの仕事の半分前後を同じ軸の圧縮機に使っている。圧縮空気貯蔵では、電力が余る時間帯に電動機で空気を圧縮し、地下の空洞などに蓄えておく。
        発電するときはその空気を燃焼器へ送るので、タービンの仕事をほぼそのまま発電機に渡せる。このため、同じ電力量を得るのに要する燃料が大きく減る。揚水発電と同じく大容量・長時間の貯蔵に向くが、立地は地質に左右される。
    wrong:
      - text: 超電導磁気エネルギー貯蔵は、コイルに商用周波の交流を流して蓄える。
        why: 交流では磁界のエネルギーが半周期ごとに電源へ戻ってしまう。変換器で直流にしてコイルに流し続ける。
      - text: 電気二重層キャパシタは、放電の終わりまで端子電圧がほぼ変わらない。
        why: 電圧は残っている電荷に比例して下がる。電圧が比較的平らなのは、化学反応を使う電池である。
      - text: フライホイールは、待機中の損失が小さく、季節をまたぐ貯蔵に適する。
        why: 真空容器や磁気軸受を使っても回転の損失が続くので、秒から分の単位の充放電に使う。
      - text: 揚水発電は、停止状態から全出力に達するまでの時間が蓄電池より短い。
        why: 揚水発電は水車の始動と並列に数分を要する。変換器で制御する蓄電池のほうがはるかに速い。
terms:
  - id: load-levelling
    core: true
    sentence: 需要の少ない時間帯に蓄えた電力を需要の多い時間帯に放出し、1日の需要の山と谷の差を縮めることを [[1]] という。
    answer: 負荷平準化
    aliases: [ロードレベリング]
    distractors: [負荷周波数制御, 経済負荷配分, ならし効果, 負荷遮断]
  - id: state-of-charge
    core: true
    sentence: 蓄電池に今残っている電気量を、満充電のときの容量に対する割合で表した指標の略称は [[1]] である。
    answer: SOC
    aliases: [充電率, 充電状態, State of Charge]
    distractors: [SOH, DOD, BMS, Cレート]
    note: SOHは、新品のときと比べた満充電の容量の割合で、劣化の程度を表す。
  - id: depth-of-discharge
    sentence: 蓄電池から取り出した電気量の容量に対する割合で、大きい使い方ほど一般にサイクル寿命が縮む指標の略称は [[1]] である。
    answer: DOD
    aliases: [放電深度, Depth of Discharge]
    distractors: [SOC, SOH, PID, DSS]
  - id: state-of-health
    sentence: 蓄電池の現在の満充電の容量を、新品のときの容量に対する割合で表した、劣化の指標の略称は [[1]] である。
    answer: SOH
    aliases: [健全度, 容量維持率, State of Health]
    distractors: [SOC, DOD, Cレート, PID]
  - id: c-rate
    core: true
    sentence: 蓄電池の充放電の電流の大きさを、定格容量を1時間で使い切る電流の何倍かで表した値を [[1]] という。
    answer: Cレート
    aliases: [充放電レート, 放電レート, シーレート]
    distractors: [SOC, DOD, 充放電効率, 出力密度]
  - id: self-discharge
    core: true
    sentence: 蓄電池を外部の回路につながずに置いても、内部の反応によって残存容量が徐々に減る現象を [[1]] という。
    answer: 自己放電
    aliases: [自然放電]
    distractors: [過放電, 熱暴走, メモリ効果, 分極]
  - id: sodium-sulfur-battery
    core: true
    sentence: 両極の活物質が液体、電解質が固体で、約 300 ℃ に保って運転する電力貯蔵用の二次電池は [[1]] である。
    answer: NAS電池
    aliases: [ナトリウム硫黄電池, ナトリウム・硫黄電池, ナス電池]
    distractors: [レドックスフロー電池, リチウムイオン電池, ニッケル水素電池, 鉛蓄電池]
  - id: beta-alumina
    core: true
    sentence: ナトリウム・硫黄電池で、両極を隔てながらナトリウムイオンだけを通す固体電解質の材料は [[1]] である。
    answer: ベータアルミナ
    aliases: [βアルミナ, β-アルミナ]
    distractors: [安定化ジルコニア, 酸化亜鉛, ジルカロイ, マイカ]
    note: 安定化ジルコニアは酸化物イオンを通し、燃料電池に使う。
  - id: redox-flow-battery
    core: true
    sentence: 活物質を溶かした液をタンクからポンプで循環させ、出力と容量を別々に設計できる二次電池は [[1]] である。
    answer: レドックスフロー電池
    aliases: [RF電池, フロー電池]
    distractors: [NAS電池, リチウムイオン電池, 鉛蓄電池, ニッケル水素電池]
  - id: vanadium
    sentence: 実用化されている代表的なレドックスフロー電池は、正極と負極の両方で [[1]] のイオンの価数の変化を利用する。
    answer: バナジウム
    distractors: [ナトリウム, リチウム, カドミウム, ジルコニウム]
  - id: battery-management
    sentence: リチウムイオン電池の各セルの電圧と温度を監視し、過充電を防ぐとともにセル間のばらつきをそろえる装置の略称は [[1]] である。
    answer: BMS
    aliases: [バッテリマネジメントシステム, 電池管理システム, BMU]
    distractors: [PCS, MPPT, UPS, SOC]
  - id: smes
    core: true
    sentence: 抵抗が零のコイルに直流を流し続け、磁界のエネルギーとして電力を蓄える装置の略称は [[1]] である。
    answer: SMES
    aliases: [超電導磁気エネルギー貯蔵, 超電導エネルギー貯蔵, 超電導電力貯蔵]
    distractors: [CAES, EDLC, STATCOM, BMS]
  - id: caes
    sentence: 余剰電力で地下の空洞などに高圧の空気をためておき、発電時にガスタービンの燃焼器へ送る方式の略称は [[1]] である。
    answer: CAES
    aliases: [圧縮空気貯蔵, 圧縮空気エネルギー貯蔵]
    distractors: [SMES, IGCC, EDLC, OTEC]
  - id: edlc
    sentence: 活性炭の電極と電解液の界面にイオンを集め、化学反応によらずに急速な充放電を行う蓄電装置の略称は [[1]] である。
    answer: EDLC
    aliases: [電気二重層キャパシタ, 電気二重層コンデンサ, スーパーキャパシタ]
    distractors: [SMES, CAES, PEFC, NAS電池]
figures:
  discharge-duration:
    alt: 貯蔵方式ごとの放電時間の目安。SMESは秒、フライホイールは秒から分、リチウムイオン電池は十数分から数時間、NAS電池とレドックスフロー電池、揚水と圧縮空気は数時間以上を受け持つ。
    draw:
      - { arrow: [120, 150, 320, 150], weight: thin }
      - { line: [136, 6, 136, 154], weight: thin, dashed: true, color: muted }
      - { line: [196, 6, 196, 154], weight: thin, dashed: true, color: muted }
      - { line: [256, 6, 256, 154], weight: thin, dashed: true, color: muted }
      - { line: [303, 6, 303, 154], weight: thin, dashed: true, color: muted }
      - { note: [136, 165], text: 1秒, small: true }
      - { note: [196, 165], text: 1分, small: true }
      - { note: [256, 165], text: 1時間, small: true }
      - { note: [303, 165], text: 1日, small: true }
      - { note: [220, 186], text: 放電時間の目安（対数目盛）, small: true }
      - { note: [112, 20], text: SMES, align: right }
      - { box: [122, 14, 52, 12], fill: solid, color: blue }
      - { note: [112, 48], text: フライホイール, align: right }
      - { box: [160, 42, 76, 12], fill: solid, color: blue }
      - { note: [112, 76], text: リチウムイオン, align: right }
      - { box: [232, 70, 48, 12], fill: solid, color: accent }
      - { note: [112, 104], text: NAS・フロー電池, align: right }
      - { box: [262, 98, 27, 12], fill: solid, color: accent }
      - { note: [112, 132], text: 揚水・圧縮空気, align: right }
      - { box: [274, 126, 26, 12], fill: solid, color: blue }
  sodium-sulfur-section:
    alt: 円筒形のナトリウム・硫黄電池の縦断面。中心にナトリウムがあり、その外側を安全管、底の閉じたベータアルミナ管、硫黄、金属の容器が順に囲む。上部の絶縁リングが負極と正極を隔てる。
    draw:
      - { box: [42, 72, 96, 164], fill: shade, color: orange, weight: none }
      - { path: 'M42 236H138V62H126V56H144V242H36V56H54V62H42Z', fill: hatch, weight: thin, opaque: true }
      - { path: 'M60 52V196A30 28 0 0 0 120 196V52Z', fill: shade, color: green, opaque: true, weight: thin }
      - { path: 'M67 44V196A23 21 0 0 0 113 196V44Z', fill: background, weight: thin }
      - { path: 'M67 74V196A23 21 0 0 0 113 196V74Z', fill: tint, color: blue, weight: thin }
      - { path: 'M72 62V195A18 17 0 0 0 108 195V62' }
      - { box: [50, 44, 17, 12], fill: solid, color: muted, weight: thin }
      - { box: [113, 44, 17, 12], fill: solid, color: muted, weight: thin }
      - { box: [58, 37, 64, 7], fill: hatch, weight: thin, mirror: true }
      - { box: [87, 18, 6, 92], fill: shade, color: muted, opaque: true, weight: thin }
      - { box: [36, 26, 6, 30], fill: shade, color: muted, opaque: true, weight: thin }
      - { note: [90, 8], text: '$-$' }
      - { note: [39, 15], text: '$+$' }
      - { callout: [124, 50, 168, 42], label: 絶縁リング, side: right }
      - { callout: [100, 88, 168, 82], label: ナトリウム（負極）, side: right }
      - { callout: [108, 120, 168, 114], label: 安全管, side: right }
      - { callout: [117, 150, 168, 150], label: 'ベータアルミナ管<br>（固体電解質）', side: right }
      - { callout: [130, 192, 168, 192], label: 硫黄（正極）, side: right }
      - { callout: [141, 226, 168, 226], label: 金属の容器, side: right }
  redox-flow-section:
    alt: レドックスフロー電池の構成。中央のセルは隔膜で正極側と負極側に分かれ、それぞれの電解液が左右のタンクからポンプで循環する。正極液は4価と5価、負極液は2価と3価のバナジウムイオンを含む。電極は交直変換器につながる。
    draw:
      - group: [165, 0]
        symmetric: true
        draw:
          - { pipe: [18, 96, 18, 74, 122, 74, 122, 98], width: 6, radius: 8, color: muted }
          - { pipe: [122, 170, 122, 198, 18, 198, 18, 170], width: 6, radius: 8, color: muted }
          - { box: [88, 94, 68, 78], radius: 6, fill: background }
          - { box: [32, 94, 7, 78], fill: hatch, weight: thin }
          - { circle: [76, 198, 10], fill: background }
          - { polygon: [68, 198, 81, 191, 81, 205], fill: solid, weight: thin }
          - { arrow: [70, 62, 102, 62], weight: thin }
          - { line: [39, 110, 52, 110, 52, 26, 40, 26] }
      - { box: [10, 106, 66, 65], radius: 5, fill: tint, color: orange, weight: none, text: '正極液<br>4価・5価', small: true }
      - { box: [254, 106, 66, 65], radius: 5, fill: tint, color: blue, weight: none, text: '負極液<br>2価・3価', small: true }
      - { box: [133, 94, 29, 78], fill: shade, color: orange, opaque: true, weight: thin }
      - { box: [168, 94, 29, 78], fill: shade, color: blue, opaque: true, weight: thin }
      - { box: [162, 90, 6, 86], fill: shade, color: green, opaque: true, weight: thin }
      - { note: [147, 132], text: '$+$' }
      - { note: [183, 132], text: '$-$' }
      - { box: [125, 13, 80, 26], text: 交直変換器 }
      - { callout: [165, 164, 160, 222], label: 隔膜, side: bottom }
      - { callout: [190, 158, 208, 222], label: 電極, side: bottom }
      - { note: [89, 222], text: ポンプ }
      - { callout: [308, 166, 304, 212], label: タンク, side: bottom }
