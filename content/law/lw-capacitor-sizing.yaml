title: 負荷増設とコンデンサ容量
basics: [lw-power-factor, lw-receiving-equipment]
overview: |
  ## 変圧器を増やさずに負荷を増やす
  変圧器の限度は皮相電力で決まるので、無効電力をコンデンサで打ち消せば、同じ変圧器でより多くの有効電力を送れる。増設後の有効電力と無効電力の合計を $P$、$Q$、変圧器の定格容量を $S_n$ とする。図で、負荷を表す点を半径 $S_n$ の円まで下ろせばよい。
  ![定格容量の円と、必要なコンデンサの容量](rating-circle)
  $$Q_C\geqq Q-\sqrt{S_n^2-P^2}$$
  $Q_C$ はコンデンサの容量で、根号の項は変圧器に残された無効電力の枠を表す。電流が減るのはコンデンサより電源側なので、変圧器の負担や負荷損（銅損）を減らすには、その**二次側**につなぐ。
  ## 線路の損失
  線間電圧 $V$、1線の抵抗 $R$、線電流 $I$ の三相線路では、皮相電力が $\sqrt{3}VI$ だから、損失は
  $$3I^2R=\frac{R\{P^2+(Q-Q_C)^2\}}{V^2}$$
  となり、有効分による損失と無効分による損失に分けられる。コンデンサで変わるのは後者だけである。
  ## 軽負荷時の進み過ぎ
  重負荷に合わせた容量を夜間や休日にもつないでおくと、進み力率になる。損失がかえって増えることがあるうえ、進み電流が線路のリアクタンスを流れ、受電端の電圧が送電端より高くなる**フェランチ効果**を招く。そこでコンデンサを複数の群に分け、無効電力を測る**自動力率調整装置**（APFC）やタイマで開閉する。
  ## コンデンサ設備の構成
  ![コンデンサ設備の構成（1相分）](capacitor-bank)
  **直列リアクトル**は、投入時の**突入電流**と高調波の拡大を抑える。基本波でのリアクタンスをリアクトル $X_L$、コンデンサ $X_C$ とすると、第5次高調波では $5X_L$ と $X_C/5$ になる。$X_L$ が $X_C$ の 4% を超えれば、設備全体が第5次以上の高調波に対して**誘導性**となり、系統のリアクタンスと共振しない。余裕をみた 6% が標準で、ひずみの大きい場所では 13% も使う。
  リアクトルとコンデンサの電圧は逆位相で、その差が回路電圧になる。6% なら、コンデンサの端子電圧は回路電圧の $1/0.94$ 倍に上がる。
  開放したコンデンサには**残留電荷**があり、感電や再投入時の過電圧の原因になる。内蔵の**放電抵抗**では放電に数分かかるので、短い間隔で開閉する設備には、数秒で放電できる**放電コイル**を付ける。また、開放の半サイクル後には開閉器の極間に電源の波高値の約2倍の電圧が加わる。ここで極間の絶縁が破れる**再点弧**は大きな過電圧を生むため、コンデンサの開閉に適した開閉器を使う。
formulas:
  - name: 変圧器を過負荷にしないコンデンサ容量
    tex: Q_C\geqq Q-\sqrt{S_n^2-P^2}
    note: $P$、$Q$ は増設後の負荷の有効電力と遅れ無効電力、$S_n$ は変圧器の定格容量。$P\leqq S_n$ の場合に限る。
  - name: 三相線路の電力損失
    tex: p=3I^2R=\frac{R(P^2+Q^2)}{V^2}
    note: $I$ は線電流、$R$ は1線の抵抗。$P$、$Q$、$V$ は同じ地点の三相の有効電力、無効電力と線間電圧。
  - name: 直列リアクトル付きコンデンサの端子電圧
    tex: V_C=\frac{V}{1-k}
    note: $V$ は回路電圧、$k$ はリアクトルとコンデンサの基本波リアクタンスの比 $X_L/X_C$。標準は $k=0.06$。
pitfalls:
  - 定格を超えた分の kV·A と同じ kvar を入れても、過負荷は解消しない。コンデンサが縮めるのは三角形の高さであり、斜辺ではない。
  - 損失は無効電力の2乗で決まるので、進みでも遅れと同じように生じる。
  - 直列リアクトルを付けると、コンデンサの電圧は下がるのではなく上がる。
example:
  problem: 6600 V の母線に、6% の直列リアクトルを付けたコンデンサ設備をつなぎ、設備全体で 300 kvar を得たい。コンデンサ本体の端子電圧と容量を求める。
  solution: |
    コンデンサの電圧 $V_C$ からリアクトルの電圧 $0.06V_C$ を引いたものが母線の電圧になる。
    $$V_C=\frac{6600}{1-0.06}\fallingdotseq7021\ \mathrm{V}$$
    電流は共通なので、無効電力も本体の 6% がリアクトルに打ち消される。
    $$Q_C=\frac{300}{1-0.06}\fallingdotseq319\ \mathrm{kvar}$$
    本体には、回路電圧や設備容量より一回り大きい定格が必要である。
  given: { V: 6600, ratio: 6, Q: 300 }
  results:
    - V/(1 - ratio/100)
    - Q/(1 - ratio/100)
questions:
  - id: capacitor-to-avoid-overload
    form: numeric
    difficulty: 2
    tags: [力率・損失・高調波]
    needsPaper: true
    figure: expanded-bus
    stem: 定格容量 1000 kV·A の変圧器から、640 kW、遅れ力率 0.8 の既設負荷に供給している。図のように 300 kW、遅れ力率 0.6 の負荷を増設し、両方を同時に運転する。変圧器を過負荷にしないために必要な、進相コンデンサの最小の容量 $Q_C$ に最も近いものはどれか。母線の電圧は定格値で一定とする。
    given: { S_n: 1000, P_1: 640, pf_1: 0.8, P_2: 300, pf_2: 0.6 }
    steps: |
      P = P_1 + P_2
      Q = P_1*tan(acos(pf_1)) + P_2*tan(acos(pf_2))
      overload(Q_C) = abs(P + j*(Q - Q_C)) - S_n
    position: 5
    answer:
      text: 539 kvar
      value: findRoot(overload, 0, Q)
      why: |
        増設後の有効電力は 940 kW で、無効電力は
        $$Q=640\times\frac{0.6}{0.8}+300\times\frac{0.8}{0.6}=880\ \mathrm{kvar}$$
        である。変圧器が 940 kW を送りながら受け持てる無効電力は
        $$\sqrt{1000^2-940^2}\fallingdotseq341\ \mathrm{kvar}$$
        までなので、はみ出す分をコンデンサで打ち消す。
        $$Q_C=880-341=539\ \mathrm{kvar}$$
        目標の力率は与えられていないが、定格容量の条件から 0.94 と決まる。有効電力の合計が 1000 kW を超える増設には、コンデンサでは対応できない。
    wrong:
      - text: 112 kvar
        value: Q - sqrt(S_n^2 - P_1^2)
        why: 変圧器が受け持てる無効電力を、増設前の 640 kW から求めている。有効電力が増えれば、その枠は狭くなる。
      - text: 288 kvar
        value: overload(0)
        why: 増設後の皮相電力 1288 kV·A と定格容量との差である。無効電力を 288 kvar 減らしても、皮相電力は同じだけは減らない。
      - text: 341 kvar
        value: sqrt(S_n^2 - P^2)
        why: 変圧器に流してよい無効電力である。コンデンサが受け持つのは、負荷の 880 kvar との差である。
      - text: 400 kvar
        value: P_2*tan(acos(pf_2))
        why: 増設負荷の無効電力だけを打ち消している。有効電力が増えた分により、皮相電力は約 1055 kV·A となり、まだ定格を超える。
  - id: daily-line-loss-reduction
    form: numeric
    difficulty: 3
    tags: [力率・損失・高調波]
    needsPaper: true
    stem: 1線の抵抗が 2 Ω の三相3線式専用線路の末端に、遅れ力率 0.8 の負荷がある。負荷は1日のうち 10 時間が 800 kW、残りの 14 時間が 200 kW である。末端に 400 kvar の進相コンデンサを終日つなぐと、線路の損失電力量は1日当たりどれだけ減るか。最も近いものを選べ。ただし、末端の線間電圧は 6.6 kV で一定とする。
    given: { R: 2, pf: 0.8, T_1: 10, P_1: 800, T_2: 14, P_2: 200, Q_C: 400, V: 6.6 }
    steps: |
      ratio = tan(acos(pf))
      loss(P, Q) = 3*R*(abs(P + j*Q)/(sqrt(3)*V))^2/1000
      reduction(P) = loss(P, P*ratio) - loss(P, P*ratio - Q_C)
      dailyReduction = reduction(P_1)*T_1 + reduction(P_2)*T_2
    position: 1
    answer:
      text: 121 kW·h
      value: dailyReduction
      why: |
        三相の線路損失は $R(P^2+Q^2)/V^2$ で、変わるのは $Q^2$ の項だけである。重負荷時の $Q$ は 600 kvar から 200 kvar に、軽負荷時は遅れ 150 kvar から進み 250 kvar になる。kvar と kV のまま代入すると、損失の減少が W で得られる。
        $$\frac{2\times(600^2-200^2)}{6.6^2}\fallingdotseq14690\ \mathrm{W}$$
        $$\frac{2\times(150^2-250^2)}{6.6^2}\fallingdotseq-1840\ \mathrm{W}$$
        軽負荷時は負、つまり損失が増える。それぞれの時間を掛けて足す。
        $$14.69\times10-1.84\times14\fallingdotseq121\ \mathrm{kW\cdot h}$$
        容量が負荷の無効電力の2倍を超える時間帯には、コンデンサは逆効果になる。
    wrong:
      - text: 147 kW·h
        value: reduction(P_1)*T_1
        why: 重負荷の 10 時間の減少分だけである。軽負荷時に開放すればこの値になるが、終日つなぐと進み過ぎの損失が加わる。
      - text: 161 kW·h
        value: reduction(P_1)*T_1 + loss(0, P_2*ratio)*T_2
        why: 軽負荷時には力率が 1 になるとしている。余った進みの 250 kvar は線路を流れ、損失を生む。
      - text: 176 kW·h
        value: loss(0, Q_C)*(T_1 + T_2)
        why: 損失の減少を $RQ_C^2/V^2$ として 24 時間分を求めている。必要なのは差の2乗ではなく、2乗の差である。
      - text: 364 kW·h
        value: 3*dailyReduction
        why: $R(P^2+Q^2)/V^2$ をさらに3倍している。三相の電力と線間電圧で書いたこの式は、既に3線分の損失である。
  - id: light-load-disconnection
    form: numeric
    difficulty: 2
    tags: [力率・損失・高調波]
    needsPaper: true
    stem: 昼間の負荷が 1200 kW、遅れ力率 0.8 の工場で、進相コンデンサを全部投入すると受電点の力率は遅れ 0.96 になる。夜間の負荷は 150 kW、遅れ力率 0.6 である。夜間の受電点の力率を、進み側では 0.95 まで許すとき、最低限開放しなければならないコンデンサの容量に最も近いものはどれか。電圧は一定とする。
    given: { P_1: 1200, pf_1: 0.8, pf_day: 0.96, P_2: 150, pf_2: 0.6, pf_night: 0.95 }
    steps: |
      Q_1 = P_1*tan(acos(pf_1))
      installed = Q_1 - P_1*tan(acos(pf_day))
      Q_2 = P_2*tan(acos(pf_2))
      allowance = P_2*tan(acos(pf_night))
    position: 1
    answer:
      text: 301 kvar
      value: installed - Q_2 - allowance
      why: |
        昼間の条件から、設置されている容量を求める。力率 0.96 では $\sin\theta=0.28$ である。
        $$1200\times\left(\frac{0.6}{0.8}-\frac{0.28}{0.96}\right)=550\ \mathrm{kvar}$$
        夜間の負荷の無効電力は遅れ 200 kvar で、受電点に許される進みの無効電力は
        $$150\times\frac{\sqrt{1-0.95^2}}{0.95}\fallingdotseq49\ \mathrm{kvar}$$
        である。残せるのは両者の和の 249 kvar までなので、開放する容量は
        $$550-249=301\ \mathrm{kvar}$$
        となる。全部つないだままでは進み 350 kvar が残り、力率は約 0.39 まで悪くなる。
    wrong:
      - text: 350 kvar
        value: installed - Q_2
        why: 夜間の力率をちょうど 1 にする開放量である。進み 0.95 まで許されるので、あと 49 kvar 残せる。
      - text: 399 kvar
        value: installed - Q_2 + allowance
        why: 夜間の力率を遅れ 0.95 にしている。進み側の限度では、残す容量は負荷の無効電力より大きい。
      - text: 501 kvar
        value: installed - allowance
        why: 残せる容量を 49 kvar だけとしている。夜間の負荷も 200 kvar の遅れ無効電力をとる。
      - text: 651 kvar
        value: Q_1 - Q_2 - allowance
        why: 設置容量を、昼間の力率を 1 にする 900 kvar としている。昼間は遅れ 350 kvar が残っている。
terms:
  - id: series-reactor
    core: true
    sentence: 進相コンデンサには、投入時の突入電流を抑え、あわせて高調波の拡大を防ぐために [[1]] を組み合わせる。
    answer: 直列リアクトル
    aliases: [SR, シリーズリアクトル]
    distractors: [分路リアクトル, 消弧リアクトル, 可飽和リアクトル, 放電コイル]
  - id: discharge-coil
    sentence: 短い間隔で開閉する進相コンデンサには、開放後の残留電荷を数秒のうちに除くため、[[1]] を並列に接続する。
    answer: 放電コイル
    aliases: [ディスチャージコイル]
    distractors: [放電抵抗, 直列リアクトル, 避雷器, 消弧リアクトル]
    note: コンデンサに内蔵される放電抵抗では、数分かかる。
  - id: automatic-power-factor-controller
    sentence: 受電点の無効電力を測り、負荷の増減に合わせて進相コンデンサの群を順に投入・開放するものを [[1]] という。
    answer: 自動力率調整装置
    aliases: [APFC, APFR, 自動力率調整器]
    distractors: [自動電圧調整装置, デマンド監視装置, 自動同期検定装置, 負荷時タップ切換装置]
  - id: ferranti-effect
    core: true
    sentence: 休日に多くの需要家が進相コンデンサをつないだままにすると、配電線の末端の電圧が変電所より高くなる。これを [[1]] という。
    answer: フェランチ効果
    aliases: [フェランチ現象]
    distractors: [自己励磁現象, 電圧フリッカ, 近接効果, 電圧不安定現象]
    note: 自己励磁現象は、進み電流の増磁作用で発電機の端子電圧が上がることをいう。
  - id: restrike
    sentence: コンデンサを開放した約半サイクル後に、残留電圧と電源電圧の差で開閉器の極間の絶縁が破れ、過電圧を生じる現象を [[1]] という。
    answer: 再点弧
    aliases: [リストライク]
    distractors: [電流裁断, 続流, 鉄共振, 逆フラッシオーバ]
    note: 電流裁断は、小さな遅れ電流を零点の前で切ってしまう現象である。
figures:
  expanded-bus:
    alt: 1000 kV·Aの変圧器の二次側母線に、既設負荷640 kW、増設負荷300 kW、進相コンデンサQCが並列につながる単線図。
    draw:
      - { transformer: [150, 10, 150, 85], label: 1000 kV·A, side: right }
      - { line: [35, 85, 265, 85], weight: thick }
      - { arrow: [55, 85, 55, 135] }
      - { note: [55, 158], text: '既設<br>640 kW' }
      - { arrow: [135, 85, 135, 135], color: accent }
      - { note: [135, 158], text: '増設<br>300 kW', color: accent }
      - { capacitor: [235, 85, 235, 150], label: '$Q_C$', side: right }
  rating-circle:
    alt: 横軸が有効電力、縦軸が無効電力の平面に半径Snの円弧がある。増設後の負荷の点は円の外にあり、コンデンサの容量QCだけ真下へ動かすと円の上に来る。
    draw:
      - plot: [45, 22, 208, 176]
        x: [0, 1.3]
        y: [0, 1.1]
        xLabel: 有効電力
        yLabel: 無効電力
        xTicks: [0, [0.85, '$P$'], [1, '$S_n$']]
        yTicks: [[0.9, '$Q$']]
        draw:
          - { curve: 'sqrt(1 - x^2)', domain: [0, 1], fillTo: '0', color: blue }
          - { guide: [0.85, 0.9] }
          - { arrow: [0, 0, 0.85, 0.9] }
          - { arrow: [0, 0, 0.85, 0.527], color: blue, label: '$S_n$', side: bottom-right }
          - { arrow: [0.85, 0.9, 0.85, 0.527], color: accent, label: '$Q_C$', side: right }
          - { dot: [0.85, 0.9], label: 増設後の負荷, side: top }
  capacitor-bank:
    alt: 母線から開閉器、直列リアクトル、コンデンサの順につながって中性点に至る。放電コイルは、直列リアクトルとコンデンサに並列につながる。
    draw:
      - { line: [90, 20, 230, 20], weight: thick }
      - { note: [238, 20], text: 母線, align: left }
      - { switch: [160, 80, 160, 20], label: 開閉器, side: right }
      - { line: [160, 80, 160, 90] }
      - { inductor: [160, 90, 160, 155], label: '直列リアクトル $X_L$', side: right }
      - { capacitor: [160, 155, 160, 210], label: 'コンデンサ $X_C$', side: right }
      - { line: [160, 90, 100, 90] }
      - { inductor: [100, 90, 100, 210], label: 放電コイル, side: left }
      - { line: [100, 210, 160, 210, 160, 230] }
      - { dot: [160, 90] }
      - { dot: [160, 210] }
      - { terminal: [160, 230], label: 中性点, side: right }
