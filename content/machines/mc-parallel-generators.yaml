title: 同期発電機の並行運転
basics: [mc-synchronous-circuit, mc-rotating-field]
prerequisites: [mc-armature-reaction, mc-cylindrical-rotor]
overview: |
  ## 並列の条件と操作
  複数の発電機を同じ母線につないで運転することを**並行運転**（並列運転）という。つなぐ操作が**並列**（同期投入）、切り離す操作が**解列**である。相手の系統が十分に大きく、電圧と周波数が一定とみなせるとき、これを**無限大母線**と呼ぶ。
  並列するには、電圧の**大きさ・周波数・位相・波形・相順**を母線とそろえる。大きさは励磁で、周波数と位相は原動機の速度で合わせる。**同期検定器**（シンクロスコープ）の指針は位相差を示し、周波数の差が 0.1 Hz なら10秒で1回転する。遮断器は指令から閉じるまでに時間がかかるので、位相が一致する少し手前で投入を指令する。電圧の調整、速度の調整（**揃速**）、投入の指令をまとめて行うのが**自動同期装置**である。
  ## 起電力の差と横流
  並列した2機の起電力 $\dot{E}_A$、$\dot{E}_B$ に差があると、両機の間を**横流**（循環電流）が流れる。
  ![2機の間の横流（1相分）](two-generators)
  同期リアクタンスがともに $X_s$ で抵抗を無視すれば
  $$\dot{I}_c=\frac{\dot{E}_A-\dot{E}_B}{j2X_s}$$
  であり、差の電圧より 90° 遅れる。その働きは、何に差があるかで決まる。
  - **大きさの差**：差の電圧は起電力と同相で、横流は起電力と直角の**無効横流**（無効循環電流）になる。高い側を減磁し、低い側を増磁して、端子電圧をそろえる。
  - **位相の差**：差の電圧は起電力とほぼ直角で、横流は起電力とほぼ同相の**同期化電流**（有効横流）になる。進んだ側の負担を増して減速させ、遅れた側を加速させる。
  - **波形の差**：瞬時値の差によって**高調波横流**が流れ、電機子の損失を増やす。
  ## 同期化力
  1相の起電力がともに $E$ で、位相差が $\delta$ のとき、差の電圧は二等辺三角形の底辺 $2E\sin(\delta/2)$ である。横流は $I_c=(E/X_s)\sin(\delta/2)$ で、二つの起電力の中間を向く。授受される三相電力は
  $$P=3EI_c\cos\frac{\delta}{2}=\frac{3E^2}{2X_s}\sin\delta$$
  となる。位相差に対する電力の変化率 $dP/d\delta$ を**同期化力**といい、ずれを引き戻す強さを表す。$\cos\delta$ に比例するので、位相差が 90° に近づくと失われる。
  ## 負荷の分担
  有効電力の分担は原動機の入力で決まり、**調速機**（ガバナ）の設定で変える。安定に分担するには、出力が増すと速度が少し下がる**垂下特性**が要る。入力を失った発電機が、母線から電力を受けて原動機を回す状態を**モータリング**といい、逆電力リレーで検出する。並列時に発電機の周波数をわずかに高くしておくのは、これを避けるためである。
  無効電力の分担は励磁で変わり、強めた側が遅れの無効電力を多く受け持つ。各機の自動電圧調整器（AVR）が同じ母線の電圧を別々に保とうとすると、設定のわずかな差で大きな無効横流が流れる。そこで、遅れの無効電流が増すほど電圧の目標を少し下げる**横流補償装置**を付ける。
  解列するときは、原動機で有効電力を、励磁で無効電力を零に近づけてから遮断器を開く。
formulas:
  - name: 同じ2機の間の授受電力と同期化力
    tex: |
      P=\frac{3E^2}{2X_s}\sin\delta
      \frac{dP}{d\delta}=\frac{3E^2}{2X_s}\cos\delta
    note: $E$ は両機の1相の起電力、$X_s$ は1台の同期リアクタンス、$\delta$ は起電力の位相差 [rad]。抵抗は無視する。
pitfalls:
  - 励磁を強めても有効電力の分担は増えない。定常状態の有効電力は、原動機から入る動力で決まる。
  - 横流は2台の同期リアクタンスを直列に通る。差の電圧を1台分で割ると2倍の値になる。
example:
  problem: 同期リアクタンスがともに 4 Ω の2台の発電機が、無負荷で並行運転している。1相の起電力は同相で、Aが 3900 V、Bが 3700 V である。横流と母線の相電圧を求める。
  solution: |
    差の電圧が、直列になった二つのリアクタンスに加わる。
    $$I_c=\frac{3900-3700}{2\times4}=25\ \mathrm{A}$$
    Aにとっては 90° 遅れの電流なので、降下はそのまま引き算になる。
    $$V=3900-4\times25=3800\ \mathrm{V}$$
    電圧と電流が直角であり、有効電力の授受はない。
  given: { X_s: 4, E_A: 3900, E_B: 3700 }
  results:
    - (E_A - E_B)/(2*X_s)
    - (E_A + E_B)/2
mnemonic:
  phrase: 大きな周囲の波、順にそろえ
  meaning: 並列の条件は、電圧の「大き」さ、「周」波数、「位（囲）」相、「波」形、相「順」がそろうことである。
questions:
  - id: power-exchanged-by-phase-difference
    form: numeric
    difficulty: 3
    tags: [同期機の出力と並行運転]
    needsPaper: true
    figure: two-generators
    stem: 同一定格の三相円筒形同期発電機A、Bが無負荷で並行運転しており、図はその1相分である。起電力はともに線間値で 6.6 kV、同期リアクタンス $X_s$ はともに 5 Ω である。Aの起電力の位相がBより 10° 進んだとき、AからBへ送られる三相の有効電力に最も近いものはどれか。ただし、抵抗は無視し、リアクタンスは一定で、$\sin5^\circ=0.0872$、$\cos5^\circ=0.996$ とする。
    given: { V: 6.6, X_s: 5, delta: 10 }
    steps: |
      computePower(emf, reactance) = 3*re(polar(emf, delta)*conj((polar(emf, delta) - emf)/(j*reactance)))
    position: 1
    answer:
      text: 0.76 MW
      value: computePower(V/sqrt(3), 2*X_s)
      why: |
        1相の起電力は $E=6600/\sqrt{3}\fallingdotseq3811$ V である。二つの起電力は頂角 10° の二等辺三角形をつくり、差の電圧はその底辺 $2E\sin5^\circ$ になる。
        $$I_c=\frac{2\times3811\times0.0872}{2\times5}\fallingdotseq66.5\ \mathrm{A}$$
        この電流は差の電圧より 90° 遅れ、二つの起電力のちょうど中間を向く。Aの起電力との位相差は 5° だから
        $$P=3\times3811\times66.5\times0.996\fallingdotseq0.76\times10^6\ \mathrm{W}$$
        この電力がAを減速させ、Bを加速させて、位相差を元に戻す。
    wrong:
      - text: 1.31 MW
        value: sqrt(3)*computePower(V/sqrt(3), 2*X_s)
        why: 線間値の差の電圧から横流を 115 A と求め、三相電力の式に入れている。横流は相電圧の差から求める。
      - text: 1.51 MW
        value: computePower(V/sqrt(3), X_s)
        why: 差の電圧を1台分の 5 Ω で割っている。横流は両機のリアクタンスを直列に通る。
      - text: 2.27 MW
        value: computePower(V, 2*X_s)
        why: 6.6 kV を1相の起電力として1相分の電力を求め、それを3倍している。
      - text: 4.54 MW
        value: computePower(V, X_s)
        why: 1台の出力の式 $3EV\sin\delta/X_s$ に、線間値と1台分のリアクタンスをそのまま入れている。
  - id: current-after-excitation-change
    form: numeric
    difficulty: 2
    tags: [同期機の出力と並行運転]
    needsPaper: true
    stem: 2台の三相同期発電機A、Bが、線間電圧 6.6 kV の母線で 6000 kW、遅れ力率 0.8 の負荷を等しく分担している。原動機の入力は変えず、母線電圧を保ちながらAの励磁を強めてBの励磁を弱めたところ、Aの力率は遅れ 0.6 になった。このときのBの電機子電流に最も近いものはどれか。ただし、損失は無視する。
    given: { V: 6.6, P: 6000, loadPowerFactor: 0.8, powerFactorA: 0.6 }
    steps: |
      loadPower = P*(1 + j*tan(acos(loadPowerFactor)))
      powerA = P/2*(1 + j*tan(acos(powerFactorA)))
      computeCurrent(S) = abs(S)/(sqrt(3)*V)
    position: 2
    answer:
      text: 266 A
      value: computeCurrent(loadPower - powerA)
      why: |
        原動機の入力が同じなので、有効電力は 3000 kW ずつのままで、無効電力の分担だけが変わる。負荷の無効電力からAの分を引く。
        $$Q_B=6000\times\frac{0.6}{0.8}-3000\times\frac{0.8}{0.6}=500\ \mathrm{kvar}$$
        $$S_B=\sqrt{3000^2+500^2}\fallingdotseq3041\ \mathrm{kV\cdot A}$$
        $$I_B=\frac{3041}{\sqrt{3}\times6.6}\fallingdotseq266\ \mathrm{A}$$
        励磁を強めたAが遅れの無効電力の大半を引き受けたので、Bの力率は約 0.99 に上がり、電流は減る。
    wrong:
      - text: 219 A
        value: computeCurrent(loadPower) - computeCurrent(powerA)
        why: 負荷電流 656 A からAの電流 437 A を大きさのまま引いている。位相が違うので、有効分と無効分に分けて引く。
      - text: 328 A
        value: computeCurrent(loadPower/2)
        why: 励磁を変える前の電流である。有効電力が同じでも、無効電力の分担が減れば電流は変わる。
      - text: 437 A
        value: computeCurrent(powerA)
        why: 力率 0.6 になったAの電流である。両機の力率は同じにはならず、Bの力率は逆によくなる。
      - text: 461 A
        value: abs(loadPower - powerA)/V
        why: Bの皮相電力 3041 kV·A を線間電圧だけで割っている。三相では $\sqrt{3}$ でも割る。
  - id: synchronizing-procedure
    form: concept
    difficulty: 2
    tags: [同期機の出力と並行運転]
    needsPaper: false
    stem: 同期発電機を、電圧と周波数が一定の大きな系統に並列し、又は系統から解列する操作に関する記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: 解列の前には、界磁電流を減らして有効電力を零に近づける。
      why: |
        界磁電流で調整できるのは無効電力であり、有効電力は変わらない。有効電力を減らすには、調速機の設定を下げて**原動機の入力を絞る**。
        入力をそのままにして界磁電流を減らすと、起電力 $E$ が下がった分だけ負荷角 $\delta$ が広がり、$E\sin\delta$ に比例する有効電力は元の値を保つ。力率が進み側へ移り、減らし過ぎれば脱調する。
        解列の際は、原動機で有効電力を、励磁で無効電力をそれぞれ零に近づけ、電流がほぼなくなってから遮断器を開く。
    wrong:
      - text: 同期検定器の指針は、発電機と系統の周波数の差が小さいほどゆっくり回る。
        why: この記述は正しい。指針の位置が位相差を示すので、回る速さは周波数の差に比例する。差が 0.1 Hz なら10秒で1回転する。
      - text: 発電機の周波数をわずかに高くして並列すると、並列後の逆電力を避けやすい。
        why: この記述は正しい。並列後に起電力の位相が進む側へ動くので、発電機は電動機にならず、少し有効電力を送り出す。
      - text: 位相が一致していても、発電機の電圧が高いまま並列すると遅れの無効電流が流れ出す。
        why: この記述は正しい。差の電圧が起電力と同相になり、リアクタンスを通る電流はそれより 90° 遅れる。
      - text: 相順が逆であると、一つの相の電圧を一致させても残りの相に大きな電圧差が残る。
        why: この記述は正しい。残りの2相では遮断器の極間に線間電圧と同じ大きさの電圧が現れ、投入すれば短絡に近い電流が流れる。
terms:
  - id: reactive-cross-current
    core: true
    sentence: 並行運転する2台の交流発電機で、起電力の位相は同じで大きさだけが違うとき、両機の間に流れるものを [[1]] という。
    answer: 無効横流
    aliases: [無効循環電流]
    distractors: [同期化電流, 高調波横流, 逆相電流, 軸電流]
  - id: synchronizing-current
    core: true
    sentence: 並行運転する2台の交流発電機で、起電力の位相がずれたときに流れ、進んだ側を減速させて遅れた側を加速させるものを [[1]] という。
    answer: 同期化電流
    aliases: [有効横流, 有効循環電流]
    distractors: [無効横流, 高調波横流, 逆相電流, 持続短絡電流]
  - id: synchronizing-power
    core: true
    sentence: 並行運転中の発電機で、位相角のわずかな変化に対する有効電力の変化の割合を [[1]] といい、ずれを引き戻す強さを表す。
    answer: 同期化力
    aliases: [同期化力係数, 同期化係数]
    distractors: [同期ワット, 定態安定極限電力, 速度調定率, 制動係数]
  - id: synchroscope
    core: true
    sentence: 発電機を母線につなぐ前に、両者の電圧の位相差を指針の位置で、周波数の差を指針の回る速さで示すものを [[1]] という。
    answer: 同期検定器
    aliases: [シンクロスコープ, 同期検定装置]
    distractors: [検相器, 力率計, 横流補償装置, 振動片形周波数計]
    note: 検相器は、相順を調べる器具である。
  - id: cross-current-compensator
    sentence: 同じ母線の発電機どうしで無効電力を安定に分担するため、遅れ電流が増すほどAVRの電圧の目標を下げるものを [[1]] という。
    answer: 横流補償装置
    aliases: [横流補償, 横流補償回路, CCC]
    distractors: [電力系統安定化装置, 不足励磁制限装置, 自動同期装置, 線路電圧降下補償器]
  - id: infinite-bus
    sentence: つないだ同期機の出力や励磁をどう変えても、電圧と周波数が変わらないとみなせる理想的な電源を [[1]] という。
    answer: 無限大母線
    aliases: [無限大系統, 無限母線]
    distractors: [環状母線, 相分離母線, 均圧母線, 負荷母線]
  - id: motoring
    sentence: 並行運転中に原動機の入力を失った発電機が、系統から有効電力を受けて同期速度で回り続けることを [[1]] という。
    answer: モータリング
    aliases: [電動機化, モータリング運転]
    distractors: [クローリング, 脱調, 乱調, 自己励磁現象]
    note: 逆電力リレーで検出する。
figures:
  two-generators:
    alt: 起電力EAと同期リアクタンスXsの直列枝と、起電力EBと同期リアクタンスXsの直列枝が母線でつながり、横流Icが循環する1相分の回路。
    draw:
      - { ac-source: [50, 160, 50, 95], label: '$\dot{E}_A$', side: left }
      - { inductor: [50, 95, 50, 30], label: '$X_s$', side: left }
      - { ac-source: [220, 160, 220, 95], label: '$\dot{E}_B$', side: right }
      - { inductor: [220, 30, 220, 95], label: '$X_s$', side: right }
      - { line: [25, 30, 245, 30], weight: thick, label: 母線, side: top }
      - { line: [50, 160, 220, 160] }
      - { dot: [50, 30] }
      - { dot: [220, 30] }
      - { arrow: [85, 110, 85, 52, 185, 52, 185, 110], color: accent, label: '$\dot{I}_c$', side: bottom }
