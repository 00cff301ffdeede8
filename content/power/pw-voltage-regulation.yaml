title: 配電線の電圧調整
basics: [pw-feeder-drop, pw-reactive-power]
figure: voltage-profile
overview: |
  低圧の供給電圧を 101±6 V、202±20 V に収めるため、配電系統では次の調整を組み合わせる。
  - **変電所**：負荷時タップ切換変圧器で送出電圧を変える。時刻で目標を変えるプログラム方式と、電流から線路の降下を模擬する**線路電圧降下補償器**（LDC）で重負荷時ほど高く送る方式がある。
  - **線路の途中**：タップ付きの単巻変圧器である **SVR**（ステップ式自動電圧調整器）で、その先の電圧を上げ下げする。速い変動には静止形無効電力補償装置（SVC）を使う。
  - **柱上変圧器**：設置点の高圧側の電圧に合わせて、一次タップを選んでおく。
  二種では、太陽光発電などの**逆潮流**による電圧上昇が加わる。連系点から有効電力 $P$ を送り出し、遅れ無効電力 $Q$ を吸収するとき、線間電圧 $V$ の上昇は、1線の抵抗を $R$、リアクタンスを $X$ として
  $$\Delta V\fallingdotseq\frac{RP-XQ}{V}$$
  である。パワーコンディショナ（PCS）の**力率制御**は、$Q$ を吸収して $RP$ の項を打ち消す。それでも上限を超えるときは出力 $P$ を抑制する。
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
