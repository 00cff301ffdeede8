title: 系統用の電力貯蔵
basics: [pw-generation-mix, pw-renewables]
figure: discharge-duration
overview: |
  貯蔵装置は、出し入れできる電力（kW）と、蓄えられる電力量（kW·h）の二つで選ぶ。余剰電力を別の時間帯へ移すには数時間分の容量が、周波数の調整や瞬時電圧低下の補償には速い応答が要る。
  - **ナトリウム・硫黄（NAS）電池**：負極がナトリウム、正極が硫黄、電解質が固体のベータアルミナで、約 300 ℃ に保って使う。
  - **レドックスフロー電池**：バナジウムイオンの電解液をポンプで循環させる。出力はセル、容量はタンクで別々に決められる。
  - **リチウムイオン電池**：エネルギー密度と効率が高い。電解液が可燃性で、過充電と温度の監視が欠かせない。
  - **フライホイール**：回転体に $J\omega^2/2$ を蓄える。頻繁な充放電に強い。
  - **超電導磁気エネルギー貯蔵**（SMES）：コイルに直流を流し続けて $LI^2/2$ を蓄える。
  - **圧縮空気貯蔵**（CAES）：地下の空洞などにためた空気を、発電時にガスタービンの燃焼器へ送る。
  取り出した電力量を、蓄えるのに使った電力量で割った値が**充放電効率**である。交流側で見ると、変換器の損失は充電と放電で2回かかり、保温や冷却などの補機の電力も加わる。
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
