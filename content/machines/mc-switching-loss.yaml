title: スイッチング損失と素子の保護
basics: [mc-power-conversion, mc-ratings]
prerequisites: [mc-power-devices, th-calculus]
overview: |
  実際の素子は理想スイッチと違い、オンの間も**オン電圧**と呼ぶ電圧降下が残る。これと電流の積が**導通損失**（定常オン損失）で、その平均は通流率に比例する。また、オフからオンへの**ターンオン**と、その逆の**ターンオフ**には時間がかかり、途中で電圧と電流が重なって**スイッチング損失**を生じる。
  ## スイッチング損失の求め方
  ![ターンオフの波形と瞬時電力](linear-transition)
  図のように時間 $T$ の間に電圧が零から $E$ へ、電流が $I$ から零へ同時に直線で変わるなら、1回の損失エネルギーは瞬時電力を積分して
  $$W=\int_0^T\frac{Et}{T}\,I\left(1-\frac{t}{T}\right)dt$$
  $$W=EI\left[\frac{t^2}{2T}-\frac{t^3}{3T^2}\right]_0^T=\frac{EIT}{6}$$
  である。一方が一定のまま他方だけが直線で変わるなら、瞬時電力は三角形になり $W=EIT/2$ である。平均電力は、ターンオンとターンオフのエネルギーの和にスイッチング周波数を掛けて求める。
  素子に蓄積したキャリヤも損失を増やす。IGBTのターンオフでは、電流が急減した後も**テール電流**が尾を引き、高い電圧と重なる。pn接合ダイオードでは、逆電圧に切り替わった直後に**逆回復電流**（リカバリ電流）が流れ、相手の素子のターンオン電流に上乗せされる。
  ## 急な変化から素子を守る
  サイリスタの導通はゲートの近くから広がるので、電流の立上り $di/dt$ が大きすぎると局部が過熱する。その限度を**臨界オン電流上昇率**といい、直列の**アノードリアクトル**で抑える。オフの間に順電圧の立上り $dv/dt$ が大きすぎると、接合の静電容量を流れる電流がゲート電流と同じ働きをして誤点弧する。その限度を**臨界オフ電圧上昇率**といい、並列のRC回路で抑える。
  自己消弧できる素子では、ターンオフの際に配線のインダクタンス $L$ が $L\,di/dt$ の**サージ電圧**を生じる。電圧と電流の軌跡は、素子ごとに定められた**安全動作領域**（SOA）に収めなければならない。
  このような過渡的な負担を和らげるために素子へ付ける回路を**スナバ回路**という。RCDスナバは、ターンオフ時の電流をダイオードからコンデンサ $C$ へ逃がし、次のオンの間に抵抗で放電する。毎秒 $f$ 回、電圧 $E$ まで充電しては完全に放電するなら、抵抗の損失は抵抗値によらず $CE^2f/2$ である。
  制御回路の信号を絶縁・増幅して素子に与える**ゲート駆動回路**でも、切替えの速さを調整できる。ゲート抵抗を大きくするとサージ電圧は下がるが、スイッチング損失は増える。短絡電流に対しては、IGBTはゲートで遮断し、ダイオードやサイリスタは速断ヒューズで守る。
  ## ソフトスイッチング
  電圧と電流が重なったまま切り替える**ハードスイッチング**に対し、LC共振などで重なりをなくす方式を**ソフトスイッチング**という。素子の電圧が零の状態で切り替える**ZVS**（零電圧スイッチング）と、電流が零の状態で切り替える**ZCS**（零電流スイッチング）があり、損失と電磁ノイズをともに減らせる。逆並列のダイオードが導通している間にオン信号を与えるのは、ZVSの代表的な方法である。
  ## 熱を逃がす
  ![放熱器に取り付けたパワーモジュールの断面](module-section)
  損失 $P$ は、チップの接合部から絶縁基板、ケース（ベース板）、**放熱器**（ヒートシンク）を経て周囲へ逃げる。1 W 当たりの温度差を熱抵抗といい、その直列の合計を $R_\mathrm{th}$、周囲温度を $T_a$ とすると、定常状態のチップの温度、すなわち**接合温度**は $T_j=T_a+R_\mathrm{th}P$ となる。これが上限を超えないように放熱器を選ぶ。
formulas:
  - name: 素子の平均損失
    tex: P=V_\mathrm{on}Id+(W_\mathrm{on}+W_\mathrm{off})f
    note: 一定の電流 $I$ を通流率 $d$、周波数 $f$ で断続する場合。$V_\mathrm{on}$ はオン電圧、$W_\mathrm{on}$ と $W_\mathrm{off}$ は切替え1回の損失エネルギー。
pitfalls:
  - 係数 $1/6$ は、電圧と電流が同時に直線で変わる場合の値である。誘導性負荷のように一方が一定のまま他方が直線で変わる区間では $1/2$ になる。
  - 導通損失は通流率に、スイッチング損失は周波数に比例する。スイッチング損失に通流率を掛けてはいけない。
example:
  problem: 600 V の直流電源で動作するIGBTが、200 A の電流を 0.2 μs の間に一定の割合で遮断する。電流が減る経路の配線インダクタンスは 0.15 μH である。スナバがないときの素子の最大電圧を求める。
  solution: |
    配線には、電流を流し続けようとする向きに $L\,di/dt$ の電圧が生じる。μH と μs の $10^{-6}$ は約分できる。
    $$\Delta V=0.15\times\frac{200}{0.2}=150\ \mathrm{V}$$
    これが電源電圧に上乗せされ、素子には 750 V が加わる。速く切るほど損失は減るが、サージ電圧は高くなる。
  given: { E: 600, I: 200, T: 0.2, L: 0.15 }
  results:
    - L*I/T
    - E + L*I/T
questions:
  - id: turn-off-mean-loss
    form: symbolic
    difficulty: 2
    tags: [パワー半導体]
    needsPaper: true
    figure: turn-off-waveforms
    stem: ある素子のターンオフでは、図のように電流 $i$ が $I$ のまま、電圧 $v$ が時間 $T$ をかけて零から $E$ まで直線的に上がる。その後 $v$ は $E$ で一定となり、$i$ は時定数 $\tau$ の指数関数で零へ減衰する。毎秒 $f$ 回ターンオフするとき、ターンオフによる損失の平均電力を表す式はどれか。オフの期間は $\tau$ より十分に長い。
    given: { E: 3.1, I: 1.9, T: 0.7, tau: 0.45, f: 1.3 }
    steps: |
      getRisePower(t) = E*t/T*I
      getDecayPower(t) = E*I*exp(-(t - T)/tau)
    position: 3
    answer:
      text: $fEI\left(\frac{T}{2}+\tau\right)$
      value: f*(integrate(getRisePower, 0, T) + integrate(getDecayPower, T, Infinity))
      why: |
        1回の損失エネルギーは、瞬時電力 $vi$ を時間で積分したものである。電圧が上がる区間では、$vi$ は高さ $EI$、底辺 $T$ の三角形になる。
        $$W_1=\frac{EIT}{2}$$
        減衰する区間は、その始まりを時間の原点にとり直す。$e^{-t/\tau}$ の積分は $-\tau e^{-t/\tau}$ だから
        $$W_2=\int_0^\infty EIe^{-t/\tau}dt=EI\tau$$
        平均電力は1秒当たりのエネルギーで、$f(W_1+W_2)$ となる。電流の尾には電源電圧が丸ごと掛かるため、損失への影響が大きい。
    wrong:
      - text: $\frac{fEI(T+\tau)}{6}$
        why: 電圧と電流が同時に直線で変わる場合の係数を当てはめている。この波形では一方ずつ順に変わる。
      - text: $\frac{fEI(T+\tau)}{2}$
        why: 電流が時間 $\tau$ で直線的に零になるとしている。指数関数の下の面積は、その三角形の2倍ある。
      - text: $fEI\left(\frac{T}{6}+\tau\right)$
        why: 電圧が上がる区間に係数 $1/6$ を使っている。この間の電流は $I$ のままなので、係数は $1/2$ である。
      - text: $fEI(T+\tau)$
        why: 時間 $T$ の間ずっと $EI$ を消費するとしている。この区間の電圧は平均すると $E/2$ である。
  - id: heat-sink-resistance
    form: numeric
    difficulty: 3
    tags: [パワー半導体]
    needsPaper: true
    figure: thermal-circuit
    stem: IGBTが 50 A の一定電流を、通流率 0.4、周波数 10 kHz で断続する。オン電圧は 2.0 V、1回の損失エネルギーはターンオンが 2.5 mJ、ターンオフが 3.5 mJ である。熱は図の経路だけを通り、熱抵抗 $R_1$ は 0.25 K/W、$R_2$ は 0.05 K/W である。周囲温度 40 ℃ で接合温度を 125 ℃ 以下に保てる $R_3$ の最大値に最も近いものはどれか。温度の脈動は無視する。
    given: { I: 50, d: 0.4, f: 10, V_on: 2.0, W_on: 2.5, W_off: 3.5, R_1: 0.25, R_2: 0.05, T_a: 40, T_j: 125 }
    steps: |
      conductionLoss = V_on*I*d
      switchingLoss = (W_on + W_off)*f
      totalLoss = conductionLoss + switchingLoss
    position: 1
    answer:
      text: 0.55 K/W
      value: (T_j - T_a)/totalLoss - R_1 - R_2
      why: |
        導通損失はオンの間だけ生じ、スイッチング損失は1周期にオンとオフで1回ずつ生じる。
        $$P_c=2.0\times50\times0.4=40\ \mathrm{W}$$
        $$P_s=6.0\times10^{-3}\times10^4=60\ \mathrm{W}$$
        合計 100 W の熱が、直列の三つの熱抵抗を流れる。温度差を電圧、熱流を電流とみなせば、許される合計は
        $$R_1+R_2+R_3=\frac{125-40}{100}=0.85\ \mathrm{K/W}$$
        であり、0.30 K/W を引いて $R_3=0.55\ \mathrm{K/W}$ を得る。このとき放熱器は 95 ℃、ケースは 100 ℃ になる。
    wrong:
      - text: 0.85 K/W
        value: (T_j - T_a)/totalLoss
        why: 接合部から周囲までの熱抵抗の合計である。$R_1$ と $R_2$ の分を差し引いていない。
      - text: 0.95 K/W
        value: T_j/totalLoss - R_1 - R_2
        why: 125 ℃ をそのまま温度差としている。熱を流すのは、周囲温度との差の 85 K である。
      - text: 1.03 K/W
        value: (T_j - T_a)/(conductionLoss + d*switchingLoss) - R_1 - R_2
        why: スイッチング損失にも通流率を掛け、損失を 64 W としている。切替えの回数は通流率によらない。
      - text: 1.83 K/W
        value: (T_j - T_a)/conductionLoss - R_1 - R_2
        why: 導通損失の 40 W だけで求めている。この周波数では、スイッチング損失のほうが大きい。
  - id: snubber-operation
    form: blanks
    difficulty: 2
    tags: [パワー半導体]
    needsPaper: false
    figure: snubber
    stem: |
      誘導性負荷の電流を断続する素子Qに、図のスナバ回路を付けた。この回路は、Qの (ア) 時に負荷電流をコンデンサ $C$ へ移して、Qの損失を減らす。$C$ が毎周期、零から直流電源の電圧まで充電され、その後完全に放電するとき、抵抗 $R$ の平均損失は電源電圧の (イ) に比例し、抵抗値を2倍にすると (ウ) 。ダイオードDとQのオン電圧は無視する。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) ターンオフ　(イ) 2乗　(ウ) 変わらない
      why: |
        Qがオフし始めると、負荷電流はDを通って $C$ に流れ込む。Qの電圧は $C$ の充電につれてゆっくり上がるので、電圧と電流の重なりが減る。
        次にQがオンになると、Dは逆向きなので、$C$ の電荷は $R$ とQを通って放電する。蓄えたエネルギーが $R$ で熱になるから、電源電圧を $E$、周波数を $f$ として
        $$P=\frac{1}{2}CE^2f$$
        である。この式に $R$ は含まれない。抵抗値が決めるのは、放電電流の大きさと放電にかかる時間である。
    wrong:
      - text: (ア) ターンオン　(イ) 2乗　(ウ) 半減する
        why: ターンオン時の $C$ は、電流を引き受けるのではなく放電する。$R$ で熱になるエネルギーは抵抗値によらない。
      - text: (ア) ターンオン　(イ) 1乗　(ウ) 変わらない
        why: ターンオン時の負担を減らすのは直列のリアクトルである。電圧の1乗に比例するのは、エネルギーではなく電荷である。
      - text: (ア) ターンオフ　(イ) 2乗　(ウ) 半減する
        why: 放電開始時の電力 $E^2/R$ は半分になるが、時定数が2倍になるので、1回のエネルギーは同じである。
      - text: (ア) ターンオフ　(イ) 1乗　(ウ) 倍増する
        why: 抵抗値を2倍にすると放電電流が減るので、損失は増えない。損失は蓄積エネルギー $CE^2/2$ で決まる。
terms:
  - id: conduction-loss
    sentence: パワー半導体デバイスの損失のうち、オン電圧と電流の積で決まり、通流率に比例するものを [[1]] という。
    answer: 導通損失
    aliases: [定常損失, オン損失, 定常オン損失]
    distractors: [スイッチング損失, 逆回復損失, ゲート駆動損失, スナバ損失]
  - id: switching-loss
    core: true
    sentence: パワー半導体デバイスの状態が移り変わる途中で主回路の電圧と電流が重なって生じ、動作周波数に比例する損失を [[1]] という。
    answer: スイッチング損失
    aliases: [スイッチングロス]
    distractors: [導通損失, ゲート駆動損失, 漏れ電流損失, ヒステリシス損失]
  - id: tail-current
    core: true
    sentence: IGBTのターンオフで、コレクタ電流が急減した後も、蓄積キャリヤが消えるまで同じ向きに流れ続ける電流を [[1]] という。
    answer: テール電流
    aliases: [テイル電流]
    distractors: [逆回復電流, 保持電流, ラッチング電流, 漏れ電流]
  - id: reverse-recovery-current
    core: true
    sentence: 導通していたpn接合ダイオードの電圧を急に反転させたとき、蓄積キャリヤがなくなるまでの短い間だけ流れる電流を [[1]] という。
    answer: 逆回復電流
    aliases: [リカバリ電流, リバースリカバリ電流]
    distractors: [テール電流, 逆方向飽和電流, 保持電流, ラッチング電流]
  - id: snubber
    core: true
    sentence: 抵抗やコンデンサなどで構成してパワー半導体デバイスと並列につなぎ、切替え時の過電圧や電圧の急変を抑える回路を [[1]] という。
    answer: スナバ回路
    aliases: [スナバ, スナバー]
    distractors: [ゲート駆動回路, 力率改善回路, バイパス回路, 強制転流回路]
  - id: gate-driver
    sentence: 変換器の制御回路が出すオンオフの指令を絶縁・増幅し、IGBTなどの制御端子に与える回路を [[1]] という。
    answer: ゲート駆動回路
    aliases: [ゲートドライバ, ゲートドライブ回路]
    distractors: [スナバ回路, バイパス回路, 力率改善回路, サンプルホールド回路]
  - id: critical-voltage-rise
    sentence: サイリスタの定格のうち、これを超えると接合の静電容量を通る電流によって、ゲート信号なしに点弧するおそれがあるものは [[1]] である。
    answer: 臨界オフ電圧上昇率
    aliases: [dv/dt耐量]
    distractors: [臨界オン電流上昇率, ピーク繰返し逆電圧, サージオン電流, ラッチング電流]
  - id: critical-current-rise
    sentence: サイリスタの定格のうち、これを超えると点弧の直後に導通領域の広がりが間に合わず、ゲートの近くが過熱するものは [[1]] である。
    answer: 臨界オン電流上昇率
    aliases: [di/dt耐量]
    distractors: [臨界オフ電圧上昇率, ブレークオーバ電圧, ピーク繰返しオフ電圧, ラッチング電流]
    note: 素子と直列のアノードリアクトルで、電流の立上りをこの値以下に抑える。
  - id: safe-operating-area
    sentence: パワートランジスタやIGBTを壊さずに使える電圧と電流の組合せの範囲を、平面上に示したものを [[1]] という。
    answer: 安全動作領域
    aliases: [SOA, ASO]
    distractors: [飽和領域, 能動領域, 遮断領域, 負性抵抗領域]
  - id: soft-switching
    core: true
    sentence: LC共振などを利用し、素子の電圧又は電流が零の状態でオンオフして損失と電磁ノイズを減らす技術を総称して [[1]] という。
    answer: ソフトスイッチング
    aliases: [共振スイッチング]
    distractors: [ハードスイッチング, ソフトスタート, 同期整流, 二相変調]
  - id: zero-voltage-switching
    sentence: 共振形の変換器で、逆並列のダイオードが導通している間に素子をオンにして、ターンオン損失をなくす動作は [[1]] に当たる。
    answer: ZVS
    aliases: [零電圧スイッチング, ゼロ電圧スイッチング]
    distractors: [ハードスイッチング, PAM, 強制転流, 過変調]
    note: ダイオードの導通中は素子の電圧がほぼ零である。電流を零にしてから切るものはZCSという。
figures:
  linear-transition:
    alt: ターンオフの時間Tの間に電流が直線で下がり、電圧が直線で上がる波形。その積の瞬時電力は山形で、面積が損失エネルギーWになる。
    draw:
      - plot: [40, 20, 230, 75]
        x: [0, 3.2]
        y: [0, 1.2]
        xLabel: $t$
        yTicks: [[0.7, '$I$'], [1, '$E$']]
        draw:
          - { line: [0, 0.7, 1, 0.7, 2, 0, 3, 0], color: blue, weight: thick }
          - { line: [0, 0, 1, 0, 2, 1, 3, 1], color: accent, weight: thick }
          - { note: [0.55, 0.9], text: '電流 $i$', color: blue }
          - { note: [2.55, 0.8], text: '電圧 $v$', color: accent }
      - plot: [40, 135, 230, 60]
        x: [0, 3.2]
        y: [0, 0.3]
        xLabel: $t$
        yLabel: $vi$
        draw:
          - { curve: '(x - 1)*(2 - x)', domain: [1, 2], fillTo: '0', color: orange }
          - { note: [1.5, 0.1], text: '$W$' }
      - { dimension: [112, 206, 184, 206], label: '$T$', side: bottom }
  turn-off-waveforms:
    alt: 時刻0からTまで電圧が零からEへ直線で上がり、その間の電流はIで一定である。Tより後は電圧がEで一定となり、電流が指数関数で減衰する。
    draw:
      - plot: [40, 20, 235, 115]
        x: [0, 4.2]
        y: [0, 1.2]
        xLabel: $t$
        xTicks: [0, [1, '$T$']]
        yTicks: [[0.65, '$I$'], [1, '$E$']]
        draw:
          - { guide: [1, 1] }
          - { line: [0, 0, 1, 1, 4, 1], color: accent, weight: thick }
          - { curve: 'x < 1 ? 0.65 : 0.65*exp(-(x - 1)/0.7)', domain: [0, 4], color: blue, weight: thick }
          - { note: [3, 1.1], text: '$v$', color: accent }
          - { note: [1.9, 0.32], text: '$i$', color: blue }
  thermal-circuit:
    alt: 接合部、ケース、放熱器、周囲の順に、熱抵抗R1、R2、R3が直列につながる熱の等価回路。
    draw:
      - { resistor: [25, 50, 112, 50], label: '$R_1$', side: top }
      - { resistor: [112, 50, 199, 50], label: '$R_2$', side: top }
      - { resistor: [199, 50, 286, 50], label: '$R_3$', side: top }
      - { dot: [25, 50], label: 接合部, side: bottom }
      - { dot: [112, 50], label: ケース, side: bottom }
      - { dot: [199, 50], label: 放熱器, side: bottom }
      - { dot: [286, 50], label: 周囲, side: bottom }
      - { arrow: [105, 92, 205, 92], label: 熱の流れ, side: bottom, color: orange }
  snubber:
    alt: 素子Qと並列に、ダイオードDと抵抗Rの並列回路にコンデンサCを直列にした枝がつながる。Dは上側の主回路からCへ向かう向きである。
    draw:
      - { line: [60, 0, 60, 30] }
      - { igbt-switch: [60, 30, 60, 155], label: Q, side: right }
      - { line: [60, 155, 60, 180] }
      - { line: [60, 30, 215, 30] }
      - { diode: [150, 30, 150, 95], label: D, side: left }
      - { resistor: [215, 30, 215, 95], label: '$R$', side: right }
      - { line: [150, 95, 215, 95] }
      - { capacitor: [150, 95, 150, 155], label: '$C$', side: right }
      - { line: [150, 155, 60, 155] }
      - { dot: [60, 30] }
      - { dot: [60, 155] }
      - { dot: [150, 30] }
      - { dot: [150, 95] }
      - { terminal: [60, 0], label: 負荷から, side: right }
      - { terminal: [60, 180], label: 電源の負極へ, side: right }
  module-section:
    alt: パワーモジュールの断面。樹脂ケースの中で、チップが銅の回路パターン、絶縁基板、ベース板の上に載り、ワイヤで端子につながる。ベース板は放熱グリスを挟んで、フィンのある放熱器に接する。
    draw:
      - { box: [30, 56, 160, 56], fill: tint, color: muted, weight: none }
      - { path: 'M20 112V40H200V112H190V48H30V112Z', fill: shade, color: muted, weight: thin }
      - { box: [14, 112, 192, 16], fill: hatch, weight: thin }
      - { box: [42, 108, 136, 4], fill: solid, color: orange, weight: thin }
      - { box: [38, 98, 144, 10], fill: background, weight: thin }
      - { box: [42, 94, 102, 4], fill: solid, color: orange, weight: thin }
      - { box: [152, 94, 26, 4], fill: solid, color: orange, weight: thin }
      - { box: [66, 87, 32, 7], fill: solid, color: accent, weight: thin }
      - { box: [112, 87, 22, 7], fill: solid, color: accent, weight: thin }
      - { path: 'M86 87Q104 58 122 87Q144 56 160 94', weight: thin }
      - { path: 'M46 94V34H28V30H50V94Z', fill: solid, color: orange, weight: thin }
      - { path: 'M174 94V34H192V30H170V94Z', fill: solid, color: orange, weight: thin }
      - { box: [14, 128, 192, 4], fill: solid, color: green, weight: thin }
      - { path: 'M6 132H214V200H204V150H181V200H171V150H148V200H138V150H115V200H105V150H82V200H72V150H49V200H39V150H16V200H6Z', fill: shade, color: blue, weight: thin }
      - { arrow: [93, 158, 93, 206], color: accent }
      - { arrow: [126, 158, 126, 206], color: accent }
      - { note: [110, 220], text: 熱は周囲の空気へ, small: true, color: accent }
      - { callout: [74, 89, 74, 20], label: チップ, side: top }
      - { callout: [142, 73, 134, 20], label: ワイヤ, side: top }
      - { callout: [186, 32, 226, 26], label: 主端子, side: right }
      - { callout: [195, 62, 226, 56], label: 樹脂の外枠, side: right }
      - { callout: [176, 103, 226, 90], label: 絶縁基板, side: right }
      - { callout: [198, 120, 226, 114], label: ベース板, side: right }
      - { callout: [202, 130, 226, 138], label: 放熱グリス, side: right }
      - { callout: [209, 176, 226, 176], label: 放熱器, side: right }
