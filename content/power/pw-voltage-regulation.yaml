title: 配電線の電圧調整
basics: [pw-feeder-drop, pw-reactive-power]
overview: |
  一般送配電事業者は、低圧の**供給電圧**を、標準電圧 100 V では 101±6 V、200 V では 202±20 V を超えない値に維持するよう努めなければならない。配電線の電圧は場所と時刻で変わるので、変電所、線路の途中、柱上変圧器の調整を組み合わせる。
  ![高圧配電線の電圧の分布](voltage-profile)
  ## 変電所での調整
  母線の**送出電圧**は、**負荷時タップ切換変圧器**（LRT）や負荷時電圧調整器（LRA）で変える。目標の決め方には、時刻ごとに定めておく**プログラム方式**と、**線路電圧降下補償器**（**LDC**）による方式がある。LDC は、線路を模擬した抵抗とリアクタンスに変流器の電流を流して線路の途中の電圧を推定し、それが一定になるよう、重負荷時ほど高く送り出す。
  タップは段階的にしか動かない。切換えの繰返しを避けるため、電圧調整リレーには、目標の上下に動作しない幅である**不感帯**と、動作時限を設ける。
  ## 線路での調整
  **SVR**（ステップ式自動電圧調整器、線路電圧調整器）は、タップ付きの単巻変圧器で、設置点より先の電圧を上げ下げする。タップをサイリスタで切り換え、高速で多頻度の動作をできるようにしたものが **TVR**（サイリスタ式自動電圧調整器）である。
  ![SVR の原理（1相分）](step-regulator)
  線路の電圧降下は、電流を $I$、遅れ力率角を $\theta$、1線の抵抗を $R$、リアクタンスを $X$ として $\sqrt3I(R\cos\theta+X\sin\theta)$ である。これ自体を小さくする方法もある。
  - **太線化**：電線を太くして $R$ を減らす。
  - **並列コンデンサ**：遅れ電流 $I\sin\theta$ を減らす。軽負荷時に入れたままだと、進み電流で末端の電圧が送出電圧より高くなる（**フェランチ効果**）。これは分路リアクトルで抑えられる。
  - **直列コンデンサ**：容量リアクタンス $X_C$ で $X$ を打ち消す。補償する電圧が負荷電流に応じて即座に変わるので、電動機の始動などによる急な変動にも効く。力率が1に近いと効果は小さい。変圧器の鉄心の飽和による**鉄共振**や、誘導電動機の自己励磁、同期機の乱調に注意する。
  - **静止形無効電力補償装置**（SVC）：半導体で無効電力を連続的に変え、速い変動を抑える。
  柱上変圧器では、設置点の高圧側の電圧に合わせて一次タップを選んでおく。低いタップほど一次の巻数が少なく、二次電圧は高くなる。
  ## 逆潮流による電圧上昇
  太陽光発電などから系統へ向かう有効電力の流れを**逆潮流**という。連系点から有効電力 $P$ を送り出し、遅れ無効電力 $Q$ を吸収するとき、線間電圧を $V$ とすると、上の式の $\sqrt3I\cos\theta$ は $-P/V$、$\sqrt3I\sin\theta$ は $Q/V$ に当たる。符号を反転すれば、電圧の上昇は
  $$\Delta V\fallingdotseq\frac{RP-XQ}{V}$$
  となる。パワーコンディショナ（PCS）の**自動電圧調整装置**は、電圧が上限に達すると、まず発電設備から見て進み力率にして $Q$ を吸収する。これを**進相無効電力制御**という。それでも足りなければ、$P$ を減らす**出力抑制**を行う。電圧によらず、常に出力に比例した $Q$ を吸収しておく**力率一定制御**も使われる。
formulas:
  - name: 逆潮流による電圧上昇
    tex: \Delta V\fallingdotseq\frac{RP-XQ}{V}
    note: $P$ は送り出す三相の有効電力、$Q$ は吸収する遅れ無効電力、$V$ は線間電圧、$R$ と $X$ は1線の値。両端の位相差が小さいときの近似である。
pitfalls:
  - 電圧上昇を抑える運転は、発電設備から見れば進み力率、系統から負荷として見れば遅れ力率である。どちらも遅れ無効電力の吸収を指す。
  - LDC が見るのは主変圧器を通る合計の電流である。発電の多い回線があると軽負荷と判断し、重負荷の回線の電圧まで下げてしまう。
  - 分散型電源で潮流が逆になっても、SVR のタップで動くのは主に変電所と反対側の電圧である。系統切替えによる逆送とは区別する。
example:
  problem: 1線の抵抗 0.6 Ω、リアクタンス 0.9 Ω の先にある負荷中心点を 6600 V に保つよう LDC を整定した。三相の線電流が 200 A、遅れ力率 0.8 のときの送出電圧を求める。
  solution: |
    LDC は、測った電流から負荷中心点までの降下を模擬する。
    $$v=\sqrt3\times200\times(0.6\times0.8+0.9\times0.6)\fallingdotseq353\ \mathrm{V}$$
    母線電圧からこれを引いた値が 6600 V になるようにタップが動くので、送出電圧の目標は 6953 V である。
  given: { R: 0.6, X: 0.9, V: 6600, I: 200, pf: 0.8 }
  steps: |
    drop = sqrt(3)*I*(R*pf + X*sqrt(1 - pf^2))
  results:
    - drop
    - V + drop
basis:
  - { law: denki-jigyo-ho, article: 第26条, terms: [一般送配電事業者, 努めなければならない] }
  - { law: denki-jigyo-ho-sekokisoku, article: 第38条, terms: [百一ボルトの上下六ボルト, 二百二ボルトの上下二十ボルト] }
questions:
  - id: reactive-power-to-limit-rise
    form: numeric
    difficulty: 3
    tags: [配電の電圧と損失]
    needsPaper: true
    figure: solar-feeder
    stem: 1線の抵抗 1.5 Ω、リアクタンス 2.0 Ω の三相配電線の末端に、図のように出力 1900 kW の太陽光発電設備と、400 kW、遅れ 200 kvar の負荷がある。変電所に対する末端の線間電圧の上昇を 100 V 以下にするため、発電設備が吸収すべき遅れ無効電力の最小値に最も近いものはどれか。両端の電圧の位相差を無視した近似式を使い、電流は線間電圧を 6.6 kV として求める。
    given: { R: 1.5, X: 2.0, P_G: 1900, P_L: 400, Q_L: 200, limit: 100, V: 6.6 }
    steps: |
      rise(Z, Q) = sqrt(3)*re(Z*(P_G - P_L + j*Q)/(sqrt(3)*V))
      excess(Q) = rise(R + j*X, Q + Q_L) - limit
      phaseExcess(Q) = rise(R + j*X, Q + Q_L)/sqrt(3) - limit
      swappedExcess(Q) = rise(X + j*R, Q + Q_L) - limit
      required = findRoot(excess, 0, 3000)
    position: 2
    answer:
      text: 595 kvar
      value: required
      why: |
        線路を逆流する有効電力は、負荷の分を引いた 1500 kW である。末端全体で吸収する遅れ無効電力を $Q$ [kvar] とすると、抵抗による上昇をリアクタンスによる降下が打ち消す。
        $$\frac{1.5\times1500-2.0Q}{6.6}\leqq100$$
        $$Q\geqq\frac{2250-660}{2.0}=795\ \mathrm{kvar}$$
        このうち 200 kvar は負荷が吸収しているので、発電設備の分担は 595 kvar でよい。力率1のままなら約 280 V になる上昇を、力率約 0.95 の運転で、出力を絞らずに抑えられる。
    wrong:
      - text: 353 kvar
        value: findRoot(phaseExcess, 0, 3000)
        why: 相電圧の上昇を 100 V に抑える値である。線間電圧では約 173 V 上がってしまう。
      - text: 795 kvar
        value: required + Q_L
        why: 末端全体で吸収すべき無効電力である。負荷が吸収する 200 kvar を差し引いていない。
      - text: 995 kvar
        value: required + 2*Q_L
        why: 負荷の 200 kvar を引かずに足している。遅れ力率の負荷は電圧を下げる側に働く。
      - text: 1360 kvar
        value: findRoot(swappedExcess, 0, 3000)
        why: 有効電力にリアクタンスを、無効電力に抵抗を掛けている。電圧の大きさに効くのは $RP$ と $XQ$ である。
  - id: bank-control-with-reverse-flow
    form: blanks
    difficulty: 2
    tags: [配電の電圧と損失]
    needsPaper: true
    figure: two-feeders
    stem: |
      配電用変電所の母線電圧を、(ア) 方式のタップ制御により、無負荷時は 6600 V とし、主変圧器の二次電流 100 A につき 50 V ずつ高くしている。図のように回線F1へ 300 A を送り、回線F2から 100 A の逆潮流を受けるとき、線間電圧の降下が 400 V あるF1の末端は (イ) になる。変電所の整定を変えずにこれを引き上げるには、F1の途中に (ウ) を設ける。
      力率を1とし、タップの刻みを無視するとき、空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) LDC　(イ) 6300 V　(ウ) SVR
      why: |
        電流に応じて送出電圧の目標を上げる装置が、線路電圧降下補償器（LDC）である。F2の逆潮流は母線からそのままF1へ回るので、主変圧器を通るのは差の 200 A になる。
        $$V=6600+50\times\frac{200}{100}=6700\ \mathrm{V}$$
        F1の末端は、ここから 400 V 下がった 6300 V である。F1の負荷が同じでも、F2の発電が増えるほど母線電圧は下げられてしまう。母線の一括制御で両立しない回線には、ステップ式自動電圧調整器（SVR）を入れて個別に補う。
    wrong:
      - text: (ア) LDC　(イ) 6400 V　(ウ) 分路リアクトル
        why: 向きが逆の二つの電流を足して、主変圧器の電流を 400 A としている。また、分路リアクトルは電圧を下げる。
      - text: (ア) LDC　(イ) 6350 V　(ウ) SVR
        why: F1の 300 A だけで母線電圧を求めている。そのうち 100 A はF2が供給し、主変圧器を通らない。
      - text: (ア) プログラム　(イ) 6350 V　(ウ) SVR
        why: プログラム方式は、電流ではなく時刻に応じて目標の電圧を変える。6350 V は、F2の逆潮流を見落とした値である。
      - text: (ア) プログラム　(イ) 6300 V　(ウ) 分路リアクトル
        why: プログラム方式は、時間帯ごとに決めておいた電圧で送り出す。分路リアクトルは遅れ電流を増やし、末端の電圧をさらに下げる。
  - id: regulating-equipment
    form: concept
    difficulty: 1
    tags: [配電の電圧と損失]
    needsPaper: false
    stem: 高圧配電線の電圧を適正に保つ手段に関する記述として、**誤っている**ものはどれか。
    position: 4
    answer:
      text: 低圧側の電圧が低い地点では、柱上変圧器の一次タップを 6600 V から 6750 V に替える。
      why: |
        タップを替える向きが逆である。タップの電圧は「この電圧を一次側に加えると、二次側が定格電圧になる」という値である。高いタップほど一次巻線の巻数が多く、同じ高圧電圧に対する二次電圧は低くなる。
        二次定格 105 V の変圧器に 6450 V が加わる場合、無負荷の二次電圧は 6600 V タップで 102.6 V、6750 V タップでは 100.3 V に下がる。電圧を上げたいなら、逆に 6450 V タップを選んで 105 V にする。
    wrong:
      - text: 線路の途中の SVR で昇圧しても、それより変電所側の区間の電圧降下は改善されない。
        why: この記述は正しい。SVR は変圧比で負荷側の電圧を持ち上げる機器である。電源側の電流は減らないので、手前の降下は残る。
      - text: 遅れ力率の線路の末端に並列コンデンサを入れると、線路の途中の電圧も高くなる。
        why: この記述は正しい。変電所から設置点までの全区間で遅れ電流が減るため、途中の各点でも電圧降下が小さくなる。
      - text: 電線を太くすると、負荷による電圧降下だけでなく、逆潮流による電圧上昇も小さくなる。
        why: この記述は正しい。有効電力による電圧の変化は、向きがどちらでも線路の抵抗に比例する。太線化は両方に効く。
      - text: タップの切換では追従できない急な電圧変動には、静止形無効電力補償装置（SVC）が適している。
        why: この記述は正しい。SVC は半導体で無効電力を連続的に制御する。動作時限をおいて機械的に切り換えるタップより応答が速い。
terms:
  - id: line-drop-compensator
    core: true
    sentence: 配電用変電所で、負荷電流から線路の途中の電圧を推定し、重負荷時ほど送出電圧を高くするタップ制御に使う装置は [[1]] である。
    answer: LDC
    aliases: [線路電圧降下補償器, 線路電圧降下補償装置, ラインドロップコンペンセータ]
    distractors: [SVC, TVR, PCS, ZPD]
  - id: scheduled-control
    sentence: 配電用変電所の送出電圧の目標を、負荷電流によらず、時間帯ごとにあらかじめ定めておく調整の方式を [[1]] という。
    answer: プログラム方式
    aliases: [プログラムコントロール方式, タイムスケジュール方式, プロコン]
    distractors: [LDC方式, 時限順送方式, ユニット方式, 配電線搬送方式]
  - id: dead-band
    sentence: タップの切換えが頻繁になりすぎないよう、電圧調整リレーの目標値の上下に設ける、指令を出さない電圧の幅を [[1]] という。
    answer: 不感帯
    aliases: [デッドバンド]
    distractors: [オフセット, 動作時限, タップ幅, 下げ代]
  - id: step-voltage-regulator
    core: true
    sentence: 長い高圧配電線の途中に入れ、単巻変圧器のタップを機械的な接点で自動的に切り換えて、その先の電圧を保つ機器は [[1]] である。
    answer: SVR
    aliases: [ステップ式自動電圧調整器, 線路電圧調整器, 線路用自動電圧調整器]
    distractors: [TVR, LDC, SVC, PCS]
  - id: thyristor-voltage-regulator
    sentence: 高圧配電線の途中で変圧器のタップを半導体スイッチで切り換え、速く頻繁な電圧変動に追従する機器は [[1]] である。
    answer: TVR
    aliases: [サイリスタ式自動電圧調整器]
    distractors: [SVR, LDC, SVC, PCS]
    note: SVC も半導体を使うが、変えるのはタップではなく無効電力である。
  - id: series-capacitor
    core: true
    sentence: 配電線の誘導性リアクタンスを打ち消し、制御装置なしで負荷電流の急変に応じた電圧補償をする機器は [[1]] である。
    answer: 直列コンデンサ
    aliases: [直列キャパシタ]
    distractors: [並列コンデンサ, 直列リアクトル, 分路リアクトル, バランサ]
  - id: leading-var-control
    core: true
    sentence: 連系点の電圧が上限に達したとき、太陽光発電の PCS が発電電力を保ったまま電流の位相を変えて電圧を下げる機能を、発電設備から見て [[1]] という。
    answer: 進相無効電力制御
    aliases: [進相無効電力制御機能]
    distractors: [遅相無効電力制御, 出力抑制, 力率一定制御, MPPT]
    note: 進相とは発電設備から見た呼び方で、系統から見れば遅れ無効電力の吸収である。
  - id: active-power-curtailment
    core: true
    sentence: 太陽光発電の PCS が、力率を限度まで変えても連系点の電圧が上限を超えるときに行う動作は [[1]] である。
    answer: 出力抑制
    aliases: [出力制御機能, 有効電力抑制]
    distractors: [MPPT, 調相運転, 自立運転, 負荷平準化]
  - id: fixed-power-factor
    sentence: 逆潮流による電圧上昇を抑えるため、連系点の電圧によらず、有効電力に比例した無効電力を PCS に常に吸収させる方式を [[1]] という。
    answer: 力率一定制御
    aliases: [定力率制御, 力率一定運転]
    distractors: [電圧一定制御, 無効電力一定制御, 出力抑制, MPPT]
figures:
  voltage-profile:
    alt: 変電所からの距離に対する電圧。重負荷時は末端へ向かって下がり、SVRの位置で段状に持ち上がる。逆潮流時は末端ほど高くなる。
    draw:
      - plot: [50, 20, 230, 150]
        x: [0, 1.05]
        y: [0, 1.15]
        xLabel: 距離
        yLabel: 電圧
        xTicks: [[0, 変電所], [0.5, SVR], [1, 末端]]
        yTicks: [[0.15, 下限], [0.95, 上限]]
        draw:
          - { line: [0, 0.15, 1, 0.15], dashed: true, weight: thin, color: muted }
          - { line: [0, 0.95, 1, 0.95], dashed: true, weight: thin, color: muted }
          - { curve: '0.7 + 0.35*x', domain: [0, 1], color: orange }
          - { curve: '0.7 - 0.64*(2*x - x^2)', domain: [0, 0.5], color: blue }
          - { line: [0.5, 0.22, 0.5, 0.6], color: blue }
          - { curve: '1.08 - 0.64*(2*x - x^2)', domain: [0.5, 1], color: blue }
          - { note: [0.62, 1.07], text: 逆潮流時, color: orange }
          - { note: [0.8, 0.33], text: 重負荷時, color: blue }
  solar-feeder:
    alt: 変電所から抵抗1.5オーム、リアクタンス2.0オームの線路が延び、末端に1900キロワットの太陽光発電設備と、400キロワット、遅れ200キロバールの負荷がつながる。
    draw:
      - { line: [25, 40, 25, 90], weight: thick }
      - { note: [25, 26], text: 変電所 }
      - { resistor: [25, 65, 100, 65], label: 1.5 Ω, side: bottom }
      - { inductor: [100, 65, 175, 65], label: 2.0 Ω, side: bottom }
      - { line: [175, 25, 175, 105], weight: thick }
      - { note: [175, 12], text: 末端 }
      - { line: [175, 38, 215, 38] }
      - { box: [215, 18, 85, 40], text: '太陽光<br>1900 kW', fill: tint, color: accent }
      - { arrow: [175, 92, 210, 92] }
      - { note: [216, 92], text: '負荷 400 kW<br>遅れ 200 kvar', align: left }
  two-feeders:
    alt: 主変圧器の二次母線から2回線が出る。F1は負荷へ300アンペアを送り、F2は太陽光発電から母線へ100アンペアが流れ込む。
    draw:
      - { transformer: [10, 65, 110, 65], label: 主変圧器, side: top }
      - { line: [110, 18, 110, 112], weight: thick }
      - { note: [110, 5], text: 母線 }
      - { line: [110, 35, 240, 35], label: F1, side: bottom, labelAt: 0.15 }
      - { box: [240, 21, 60, 28], text: 負荷 }
      - { arrow: [160, 24, 210, 24], label: 300 A, side: top, color: blue }
      - { line: [110, 95, 240, 95], label: F2, side: bottom, labelAt: 0.15 }
      - { box: [240, 81, 60, 28], text: 太陽光 }
      - { arrow: [210, 84, 160, 84], label: 100 A, side: top, color: orange }
  step-regulator:
    alt: SVRの1相分の原理図。単巻変圧器の巻線の途中に電源側の線がつながる。負荷側の線はタップを選んでつながり、電源側より上のタップでは昇圧、下のタップでは降圧になる。
    draw:
      - { inductor: [130, 70, 130, 20] }
      - { inductor: [130, 120, 130, 70] }
      - { inductor: [130, 190, 130, 120] }
      - { line: [30, 70, 176, 70] }
      - { line: [130, 20, 176, 20] }
      - { line: [130, 120, 176, 120] }
      - { line: [30, 190, 290, 190] }
      - { arrow: [232, 70, 181, 24], color: accent }
      - { line: [232, 70, 290, 70] }
      - { dot: [130, 70] }
      - { dot: [130, 120] }
      - { dot: [130, 190] }
      - { dot: [232, 70] }
      - { terminal: [176, 20], label: 昇圧, side: top, small: true }
      - { terminal: [176, 70], label: 素通し, side: bottom, small: true }
      - { terminal: [176, 120], label: 降圧, side: bottom, small: true }
      - { terminal: [30, 70] }
      - { terminal: [30, 190] }
      - { terminal: [290, 70] }
      - { terminal: [290, 190] }
      - { note: [30, 130], text: 電源側 }
      - { note: [290, 130], text: 負荷側 }
      - { note: [220, 34], text: タップ切換器, align: left, small: true, color: accent }
      - { note: [140, 168], text: 単巻変圧器, align: left, small: true }
