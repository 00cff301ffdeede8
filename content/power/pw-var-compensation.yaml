title: 調相設備と静止形無効電力補償
basics: [pw-reactive-power, pw-substation-equipment]
prerequisites: [pw-per-unit, mc-power-conversion]
overview: |
  **調相設備**は、母線や変圧器の三次巻線に並列につなぎ、遅れ無効電力を供給して電圧を上げ、吸収して電圧を下げる設備である。短絡容量 $P_s$ の母線で容量 $Q$ の設備を開閉すると、電圧はほぼ $Q/P_s$ の割合で変わる。
  ![母線につないだ調相設備。STATCOMは自励式無効電力補償装置である](equipment)
  ## 電力用コンデンサ
  **電力用コンデンサ**（並列コンデンサ、SC）は供給専用で、重負荷時に投入する。安価で損失が小さく保守も容易だが、群ごとに開閉するので調整は段階的である。内部では、アルミはくの電極とプラスチックフィルムの誘電体を重ねて巻いた**素子**を直並列につなぎ、絶縁油を含浸してある。
  ![電力用コンデンサの断面と素子](capacitor-section)
  コンデンサには**直列リアクトル**を付け、高調波の拡大と投入時の**突入電流**を抑える。基本波でのリアクタンスをそれぞれ $X_C$、$X_L$ とすると、第5調波に対しては $5X_L-X_C/5$ になる。これを誘導性にして系統との共振を避ける条件は $X_L>0.04X_C$ で、余裕をみて 6% を標準とする。基本波の合成リアクタンスは $0.94X_C$ に減るので、電流とコンデンサの端子電圧は $1/0.94$ 倍に増える。
  開放後の**残留電荷**は、端子間につないだ**放電コイル**で数秒のうちに逃がす。コイルは交流には高いリアクタンスを示すので、運転中の電流はわずかである。小容量のものは、数分かけて放電する**放電抵抗**で済ませることが多い。
  ## 分路リアクトル
  **分路リアクトル**（ShR）は吸収専用で、ケーブルなどの充電容量が余る軽負荷時に投入する。鉄心の脚をブロックに分けて非磁性のすき間を挟む**ギャップ付鉄心形**と、脚の鉄心をもたない**空心形**がある。ギャップは大きな遅れ電流を流しても鉄心が飽和しないようにするが、ブロックの間に磁気吸引力が働くため、振動と騒音の対策が要る。
  ![ギャップ付鉄心形の分路リアクトル（1相分）](reactor-section)
  ## 同期調相機
  **同期調相機**（ロータリコンデンサ）は、無負荷で回る同期電動機である。界磁電流を増す**過励磁**で供給側、減らす**不足励磁**で吸収側になり、連続的に調整できる。内部に起電力をもつので系統の電圧が下がっても供給を続け、慣性と短絡容量も増やす。反面、高価で、損失と保守の手間が大きい。
  ![同期調相機の断面。軸には原動機も負荷もつながない](condenser-section)
  ## SVC（静止形無効電力補償装置）
  **SVC**（Static Var Compensator、**静止形無効電力補償装置**）は、リアクトルやコンデンサの電流をサイリスタで制御して、無効電力を高速に変える装置である。電圧フリッカの抑制や安定度の向上に使う。
  ![SVCの構成（1相分）](svc-circuit)
  **TCR**（Thyristor Controlled Reactor、**サイリスタ制御リアクトル**）は、逆並列のサイリスタでリアクトルの電流を**位相制御**する。電圧の零点から点弧までの**制御角** $\alpha$ が 90° のとき電流は最大で、遅らせるほど導通期間が縮み、180° で零になる。固定コンデンサを並列につなげば、供給から吸収まで連続的に調整できる。電流はひずむので、三相をΔ結線にして第3調波を環流させ、第5、第7調波はフィルタで吸収する。
  ![TCRの電圧と電流](tcr-waveform)
  **TSC**（Thyristor Switched Capacitor、**サイリスタ開閉コンデンサ**）は、コンデンサを群ごとに入り切りする。突入電流を避けるため、サイリスタの両端の電圧が零に近い瞬間に投入する。調整は段階的だが、高調波をほとんど出さない。
  ## STATCOM（自励式無効電力補償装置）
  **STATCOM**（Static Synchronous Compensator）は、IGBTなどの自己消弧形素子を使う**自励式変換器**で、直流コンデンサの電圧から交流電圧を作る装置である。**自励式SVC**、**SVG**（Static Var Generator）とも呼び、これに対してTCRやTSCを**他励式**という。母線電圧 $V$ と同相の電圧 $E$ を連系リアクタンス $X$ を介してつなぐと、単位法で電流は $(E-V)/X$、母線へ供給する遅れ無効電力は
  $$Q=\frac{V(E-V)}{X}$$
  となる。$E$ の振幅を $V$ より大きくすれば供給、小さくすれば吸収である。
  他励式のSVCは、供給の上限ではただのコンデンサなので、能力が電圧の2乗に比例して落ちる。STATCOMは電圧が下がっても定格電流を流せるので、能力の低下は電圧の1乗にとどまる。大きなコンデンサやリアクトルが要らず、据付面積も小さい。
  ![電圧が下がったときに流せる電流の違い](voltage-current)
  | 設備 | 遅れ無効電力 | 調整 |
  | 電力用コンデンサ | 供給 | 段階 |
  | 分路リアクトル | 吸収 | 段階 |
  | 同期調相機 | 供給と吸収 | 連続 |
  | SVC（TCR方式）、STATCOM | 供給と吸収 | 連続で高速 |
  ## FACTS
  パワーエレクトロニクスで交流系統の電圧や潮流を制御する技術を、**FACTS**（Flexible AC Transmission System）と総称する。並列形のSVCやSTATCOMのほか、直列コンデンサにTCRを並列につないで線路のリアクタンスを変える**TCSC**（サイリスタ制御直列コンデンサ）、直流側を共有する並列と直列の二つの自励式変換器で電圧と潮流を同時に制御する**UPFC**（統合潮流制御装置）がある。
formulas:
  - name: 調相設備の開閉による電圧変動
    tex: \frac{\Delta V}{V}\fallingdotseq\frac{Q}{P_s}
    note: $Q$ は開閉する容量、$P_s$ は母線の短絡容量、$\Delta V/V$ は電圧の変化の割合。系統の抵抗分を無視でき、変動が小さいときに成り立つ。
  - name: STATCOMが供給する無効電力
    tex: Q=\frac{V(E-V)}{X}
    note: $V$ は母線電圧、$E$ はSTATCOM（自励式無効電力補償装置）が出す同相の電圧、$X$ は連系リアクタンス。$Q>0$ が遅れ無効電力の供給である。
pitfalls:
  - 直列リアクトルを入れると合成リアクタンスは小さくなる。電流は増え、コンデンサの端子電圧は母線電圧より高くなる。
  - 「進み無効電力を消費する」と「遅れ無効電力を供給する」は同じ働きである。どちらの言い方かを確かめてから向きを決める。
example:
  problem: 軽負荷時に、短絡容量 2500 MV·A の母線へ分路リアクトルを投入する。1回の開閉による電圧変動を 2% 以内にするには、1台の容量をいくらまでにすればよいか。系統の抵抗分は無視する。
  solution: |
    単位法で電圧変動は $xQ$、短絡容量は $1/x$ なので、変動率は調相容量と短絡容量の比にほぼ等しい。
    $$Q=2500\times0.02=50\ \mathrm{Mvar}$$
    これより多く吸収したいときは、複数台に分けて順に投入する。
  given: { S: 2500, d: 2 }
  results:
    - S*d/100
questions:
  - id: equipment-comparison
    form: concept
    difficulty: 1
    tags: [直流送電と調相]
    needsPaper: false
    stem: 変電所の調相設備の働きに関する記述として、正しいものはどれか。SVC は静止形無効電力補償装置、TCR はサイリスタ制御リアクトルである。
    position: 1
    answer:
      text: 同期調相機は、界磁電流を減らして不足励磁で運転すれば、母線の電圧を下げられる。
      why: |
        同期調相機は無負荷で回る同期電動機であり、界磁電流で内部の誘導起電力を変えられる。不足励磁では起電力が端子電圧より低くなり、系統から遅れ電流が流れ込む。リアクトルをつないだのと同じで、電源側のリアクタンスでの電圧降下が増え、母線の電圧は下がる。
        逆に過励磁では、コンデンサと同じく電圧を上げる。1台で両方向に連続調整できるが、回転機なので損失と保守の手間は大きい。
    wrong:
      - text: 分路リアクトルは、需要の多い重負荷の時間帯に投入して、母線の電圧の低下を抑える。
        why: 重負荷時に投入するのは電力用コンデンサである。分路リアクトルは軽負荷時の電圧上昇を抑える。
      - text: 電力用コンデンサは、遮断器で群ごとに開閉することで、無効電力を連続的に調整する。
        why: 開閉では1群の容量ずつしか変えられず、調整は段階的になる。連続調整には同期調相機や SVC を使う。
      - text: 電力用コンデンサの直列リアクトルは、コンデンサの端子電圧を母線より低く保つために設ける。
        why: 目的は高調波の拡大と突入電流の抑制である。コンデンサの端子電圧は、かえって母線より高くなる。
      - text: TCR 方式の SVC は、サイリスタの導通期間を長くすると、母線の電圧を上げる働きをする。
        why: 導通期間が長いほどリアクトルの電流が増える。遅れ無効電力の吸収が増えるので、電圧は下がる。
  - id: capacitor-bank-net-output
    form: numeric
    difficulty: 2
    tags: [直流送電と調相]
    needsPaper: true
    stem: 定格電圧 35 kV、定格容量 20 Mvar の三相電力用コンデンサ（本体）に、リアクタンスがその 6% の直列リアクトルを付け、線間電圧 33 kV の母線に接続した。この設備全体が母線へ供給する遅れ無効電力に最も近いものはどれか。周波数は定格どおりとし、損失と高調波は無視する。
    given: { V_n: 35, Q_n: 20, k: 6, V: 33 }
    steps: |
      X_C = V_n^2/Q_n
      X_L = X_C*k/100
    position: 3
    answer:
      text: 18.9 Mvar
      value: V^2/(X_C - X_L)
      why: |
        電圧が変わっても一定なのはリアクタンスなので、まず定格からY結線の一相分を求める。
        $$X_C=\frac{35^2}{20}=61.25\ \Omega$$
        誘導性と容量性のリアクタンスは打ち消し合う。
        $$X=(1-0.06)X_C\fallingdotseq57.6\ \Omega$$
        $$Q=\frac{33^2}{57.6}\fallingdotseq18.9\ \mathrm{Mvar}$$
        このときコンデンサの端子電圧は $33/0.94\fallingdotseq35.1\ \mathrm{kV}$ に上がっている。本体の定格電圧を母線電圧より高く選んであるのは、この上昇を見込むためである。
    wrong:
      - text: 16.8 Mvar
        value: V^2/(X_C + X_L)
        why: 二つのリアクタンスを足して $1.06X_C$ としている。符号が逆なので、直列の合成は差になる。
      - text: 17.8 Mvar
        value: V^2/X_C
        why: コンデンサだけを 33 kV につないだときの値である。直列リアクトルで電流が増える分が抜けている。
      - text: 20.1 Mvar
        value: (V/(X_C - X_L))^2*X_C
        why: コンデンサ本体が出す無効電力である。その 6% は直列リアクトルが消費し、母線には届かない。
      - text: 21.3 Mvar
        value: V_n^2/(X_C - X_L)
        why: 設備全体に定格の 35 kV が加わるとしている。実際に加わるのは母線の 33 kV である。
  - id: output-during-voltage-drop
    form: blanks
    difficulty: 3
    tags: [直流送電と調相]
    needsPaper: true
    figure: statcom
    stem: |
      STATCOM（自励式無効電力補償装置）が、図のように 0.15 p.u. のリアクタンス $X$ を介して母線につながり、母線電圧 $V$ と同相の電圧 $E$ を出力する。電流の上限は 1.0 p.u. である。$V$ が 0.80 p.u. に低下している間、電圧を最大限に支えるには $E$ を (ア) p.u. とし、このとき母線へ供給する遅れ無効電力は (イ) p.u. である。一方、TCR（サイリスタ制御リアクトル）と固定コンデンサからなり、$V$ が 1.0 p.u. で最大 1.0 p.u. を供給できる SVC（静止形無効電力補償装置）では、同じ電圧低下の下で最大 (ウ) p.u. となる。
      損失を無視するとき、空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 0.95　(イ) 0.80　(ウ) 0.64
      why: |
        遅れ無効電力は電圧の高い側から低い側へ流れる。電流の大きさは $(E-V)/X$ なので、上限いっぱいに供給する条件は
        $$E=0.80+0.15\times1.0=0.95$$
        である。母線が受け取る無効電力は、母線電圧と電流の積になる。
        $$Q=VI=0.80\times1.0=0.80$$
        SVC は TCR の電流を零にしたときが最大で、そのときはただのコンデンサである。電流も電圧に比例して減る。
        $$Q=1.0\times0.80^2=0.64$$
        電圧を支えたい場面で能力が落ちにくいことが、STATCOM の利点である。
    wrong:
      - text: (ア) 0.65　(イ) 0.80　(ウ) 0.80
        why: $E$ を $V$ より低くすると吸収側になり、電圧をさらに下げる。SVC は電流を一定に保てず、出力は電圧の2乗で減る。
      - text: (ア) 0.65　(イ) 0.64　(ウ) 0.80
        why: リアクタンスの電圧を引く向きが逆である。電圧に比例する STATCOM と、2乗に比例する SVC も取り違えている。
      - text: (ア) 1.15　(イ) 1.00　(ウ) 0.80
        why: STATCOM を母線電圧 1.0 p.u. のままで計算しており、電流が上限を超える。SVC の出力も電圧の1乗でしか減らしていない。
      - text: (ア) 0.95　(イ) 0.95　(ウ) 0.64
        why: $EI$ は変換器の端子での値で、うち 0.15 p.u. は $X$ が消費する。母線に届くのは $VI$ である。
terms:
  - id: series-reactor
    core: true
    sentence: 電力用コンデンサの回路を第5調波に対して誘導性にし、電圧ひずみの拡大と投入時の突入電流を抑える付属機器を [[1]] という。
    answer: 直列リアクトル
    aliases: [SR, シリーズリアクトル, 6%リアクトル]
    distractors: [分路リアクトル, 限流リアクトル, 直流リアクトル, 放電コイル]
  - id: discharge-coil
    sentence: 電力用コンデンサの端子間に常時つないでおき、開放後の残留電荷を数秒のうちに除く機器を [[1]] という。
    answer: 放電コイル
    aliases: [ディスチャージコイル, 放電線輪]
    distractors: [直列リアクトル, 放電クランプ, 制限抵抗, 接地開閉器]
  - id: gapped-core
    sentence: 分路リアクトルのうち、巻線の内側の脚を電磁鋼板のブロックと非磁性のスペーサを交互に積んで作るものを [[1]] という。
    answer: ギャップ付鉄心形
    aliases: [ギャップ鉄心形, 空隙付鉄心形, ギャップ付き鉄心]
    distractors: [空心形, 巻鉄心形, 可飽和鉄心形, 磁気遮へい付空心形]
  - id: synchronous-condenser
    core: true
    sentence: 界磁電流の加減で無効電力を供給から吸収まで連続的に変えられ、系統に慣性も与える無負荷の回転機を [[1]] という。
    answer: 同期調相機
    aliases: [ロータリコンデンサ, ロータリーコンデンサ, RC, シンクロナスコンデンサ]
    distractors: [STATCOM, 位相調整器, 誘導電圧調整器, 副励磁機]
  - id: static-var-compensator
    core: true
    sentence: 母線に並列につないだリアクトルやコンデンサの電流をサイリスタで制御し、無効電力を高速に変える装置を総称して [[1]] という。
    answer: SVC
    aliases: [静止形無効電力補償装置, 静止型無効電力補償装置, 他励式SVC, Static Var Compensator]
    distractors: [SVR, VQC, PSS, TCSC]
    note: Static Var Compensator（静止形無効電力補償装置）の略である。
  - id: thyristor-controlled-reactor
    core: true
    sentence: 静止形無効電力補償装置で、逆並列のサイリスタの点弧位相により、母線からとる遅れ電流を連続的に変える方式を [[1]] という。
    answer: TCR
    aliases: [サイリスタ制御リアクトル, Thyristor Controlled Reactor]
    distractors: [TSC, TCSC, STATCOM, TVR]
    note: Thyristor Controlled Reactor（サイリスタ制御リアクトル）の略である。
  - id: thyristor-switched-capacitor
    sentence: 静止形無効電力補償装置で、進み電流をとる複数の枝をサイリスタで入り切りし、高調波をほとんど出さずに段階的に調整する方式を [[1]] という。
    answer: TSC
    aliases: [サイリスタ開閉コンデンサ, Thyristor Switched Capacitor]
    distractors: [TCR, TCSC, STATCOM, UPFC]
    note: Thyristor Switched Capacitor（サイリスタ開閉コンデンサ）の略である。
  - id: statcom
    core: true
    sentence: 母線に並列につないだ自励式変換器の出力電圧の大きさを変え、無効電力を供給又は吸収する装置を [[1]] という。
    answer: STATCOM
    aliases: [自励式無効電力補償装置, 自励式SVC, SVG, スタットコム, Static Synchronous Compensator]
    distractors: [TCR, TSC, TCSC, 同期調相機]
    note: Static Synchronous Compensator の略。母線の電圧が下がっても定格電流を流せる。
  - id: facts
    sentence: パワーエレクトロニクス機器で交流送電系統の電圧、リアクタンス、位相を制御し、送電能力を高める技術を総称して [[1]] という。
    answer: FACTS
    aliases: [フレキシブル交流送電システム, ファクツ, Flexible AC Transmission System]
    distractors: [HVDC, BTB, VQC, SCADA]
    note: Flexible AC Transmission System の略である。
  - id: thyristor-controlled-series-capacitor
    sentence: 送電線に挿入したコンデンサにサイリスタ制御のリアクトルを並列につなぎ、線路の見かけのリアクタンスを高速に変える装置を [[1]] という。
    answer: TCSC
    aliases: [サイリスタ制御直列コンデンサ, Thyristor Controlled Series Capacitor]
    distractors: [TSC, UPFC, STATCOM, TVR]
    note: サイリスタ制御直列コンデンサの略。TSCは母線に並列につなぐ。
figures:
  equipment:
    alt: 母線に並列につないだ三つの調相設備。直列リアクトル付きの電力用コンデンサ、分路リアクトル、連系リアクトルと変換器からなるSTATCOM。
    draw:
      - { line: [50, 20, 300, 20], weight: thick, label: 母線, side: top }
      - { breaker: [85, 70, 85, 20] }
      - { inductor: [85, 70, 85, 120], label: '直列<br>リアクトル', side: left, small: true }
      - { capacitor: [85, 120, 85, 165] }
      - { note: [85, 188], text: '電力用<br>コンデンサ' }
      - { breaker: [175, 70, 175, 20] }
      - { inductor: [175, 70, 175, 165] }
      - { note: [175, 188], text: '分路<br>リアクトル' }
      - { breaker: [265, 70, 265, 20] }
      - { inductor: [265, 70, 265, 130] }
      - { box: [237, 130, 56, 32], text: 変換器, fill: tint, color: accent }
      - { note: [265, 188], text: STATCOM }
      - { dot: [85, 20] }
      - { dot: [175, 20] }
      - { dot: [265, 20] }
  statcom:
    alt: 直流側にコンデンサをもつ自励式変換器が電圧Eを出力し、リアクタンスXを介して電圧Vの母線につながる。
    draw:
      - { capacitor: [25, 30, 25, 90] }
      - { line: [25, 30, 60, 30] }
      - { line: [25, 90, 60, 90] }
      - { box: [60, 20, 64, 80], text: '自励式<br>変換器' }
      - { line: [124, 60, 150, 60] }
      - { dot: [150, 60], label: '$E$', side: top }
      - { inductor: [150, 60, 270, 60], label: '$X$', side: top }
      - { line: [270, 25, 270, 95], weight: thick }
      - { dot: [270, 60], label: '$V$', side: right }
      - { note: [270, 12], text: 母線 }
  capacitor-section:
    alt: 電力用コンデンサの断面。絶縁油を満たしたケースに平たい素子が2段に並び、上部の2本のブッシングへつながる。素子は、2枚のアルミはくをフィルムで隔てて巻いたものである。
    draw:
      - { box: [80, 72, 120, 140], fill: tint, color: orange, weight: none }
      - { path: 'M75 67H205V217H75ZM80 72V212H200V72Z', fill: hatch, weight: thin }
      - group: [108, 0]
        repeat: 2
        step: [64, 0]
        draw:
          - { path: 'M-6 76V62H-13L-6 55V52H-13L-6 45V42H-13L-5 33H5L13 42H6V45L13 52H6V55L13 62H6V76Z', fill: shade, color: muted, opaque: true, weight: thin }
          - { line: [0, 24, 0, 84] }
          - { terminal: [0, 22] }
      - group: [100, 0]
        repeat: 5
        step: [19, 0]
        draw:
          - { line: [0, 94, 0, 204], weight: thin }
          - { box: [-8, 100, 16, 44], radius: 8, fill: tint, color: green, opaque: true, weight: thin }
          - { box: [-3, 106, 6, 32], radius: 3, color: green, weight: thin }
          - { box: [-8, 154, 16, 44], radius: 8, fill: tint, color: green, opaque: true, weight: thin }
          - { box: [-3, 160, 6, 32], radius: 3, color: green, weight: thin }
      - { line: [108, 84, 108, 94] }
      - { line: [100, 94, 176, 94] }
      - { line: [100, 149, 176, 149] }
      - { line: [172, 84, 192, 84, 192, 204, 100, 204] }
      - { ellipse: [276, 142, 42, 55], fill: tint, color: green, weight: thin }
      - { curve: ['276 + (4 + 2.1*t)*cos(t)', '142 + 1.3*(4 + 2.1*t)*sin(t)'], domain: [0, 15.7], color: blue }
      - { curve: ['276 - (4 + 2.1*t)*cos(t)', '142 - 1.3*(4 + 2.1*t)*sin(t)'], domain: [0, 15.7], color: ink }
      - { arrow: [182, 122, 232, 130], weight: thin, dashed: true }
      - { callout: [102, 48, 70, 40], label: ブッシング, side: left }
      - { callout: [88, 84, 62, 84], label: 絶縁油, side: left }
      - { callout: [95, 124, 62, 124], label: 素子, side: left }
      - { callout: [77, 186, 62, 186], label: ケース, side: left }
      - { callout: [276, 98, 276, 72], label: '2枚のアルミはく<br>（電極）', side: top }
      - { callout: [276, 192, 276, 210], label: 'フィルム<br>（誘電体）', side: bottom }
  reactor-section:
    alt: 分路リアクトルの断面。中央の脚は鉄心ブロックとギャップを交互に積んであり、その周りに巻線がある。外側を継鉄が囲み、全体が絶縁油を満たしたタンクに入っている。
    draw:
      - { box: [78, 62, 164, 162], fill: tint, color: orange, weight: none }
      - { path: 'M73 57H247V229H73ZM78 62V224H242V62Z', fill: hatch, weight: thin }
      - { path: 'M90 82H230V218H90ZM108 100V200H212V100Z', fill: shade, color: muted, opaque: true, weight: thin }
      - { box: [142, 100, 36, 100], fill: background, weight: thin }
      - group: [142, 105]
        repeat: 5
        step: [0, 19]
        draw:
          - { box: [0, 0, 36, 14], fill: shade, color: muted, opaque: true, weight: thin }
      - group: [160, 108]
        repeat: 8
        step: [0, 11]
        draw:
          - { box: [-44, 0, 20, 8], fill: shade, color: accent, opaque: true, weight: thin }
          - { box: [24, 0, 20, 8], fill: shade, color: accent, opaque: true, weight: thin }
      - { path: 'M188 68V52H181L188 45V42H181L188 35V32H181L189 23H199L207 32H200V35L207 42H200V45L207 52H200V68Z', fill: shade, color: muted, opaque: true, weight: thin }
      - { line: [194, 15, 194, 82] }
      - { line: [194, 82, 194, 108], dashed: true, weight: thin }
      - { terminal: [194, 13] }
      - { callout: [186, 39, 160, 32], label: ブッシング, side: left }
      - { callout: [100, 91, 60, 91], label: 継鉄, side: left }
      - { callout: [124, 134, 60, 134], label: 巻線, side: left }
      - { callout: [75, 206, 60, 206], label: タンク, side: left }
      - { callout: [228, 72, 258, 72], label: 絶縁油, side: right }
      - { callout: [166, 129, 258, 129], label: '鉄心<br>ブロック', side: right }
      - { callout: [166, 178.5, 182, 183.5, 258, 183.5], label: ギャップ, side: right }
  condenser-section:
    alt: 横軸の同期調相機の縦断面。密閉した外被の中に固定子鉄心と電機子巻線があり、その内側で界磁巻線を巻いた磁極が回る。軸は二つの軸受で支えられ、端に励磁機があるだけで、外へは出ていない。
    draw:
      - { path: 'M30 92H56L80 52H240L264 84H312V166H264L240 198H80L56 158H30ZM35 97V153H59L83 193H237L261 161H307V89H261L237 57H83L59 97Z', fill: hatch, weight: thin }
      - { box: [116, 57, 88, 29], fill: shade, color: muted, opaque: true, weight: thin }
      - { box: [116, 164, 88, 29], fill: shade, color: muted, opaque: true, weight: thin }
      - group: [124, 0]
        repeat: 10
        step: [8, 0]
        draw:
          - { line: [0, 57, 0, 76], weight: thin, color: muted }
          - { line: [0, 174, 0, 193], weight: thin, color: muted }
      - { path: 'M92 68L110 76H210L228 68L231 75L212 83H108L89 75Z', fill: shade, color: orange, opaque: true, weight: thin }
      - { path: 'M92 182L110 174H210L228 182L231 175L212 167H108L89 175Z', fill: shade, color: orange, opaque: true, weight: thin }
      - { box: [118, 90, 84, 70], fill: tint, color: muted, opaque: true, weight: thin }
      - { box: [108, 96, 104, 12], radius: 5, fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [108, 142, 104, 12], radius: 5, fill: shade, color: accent, opaque: true, weight: thin }
      - { path: 'M62 111H80V139L84 193L66 164L62 139Z', fill: shade, color: green, opaque: true, weight: thin }
      - { path: 'M258 111H240V139L236 193L254 170L258 139Z', fill: shade, color: green, opaque: true, weight: thin }
      - { box: [274, 106, 22, 38], fill: shade, color: blue, opaque: true, weight: thin }
      - { box: [274, 89, 22, 13], fill: tint, color: blue, weight: thin }
      - { box: [274, 148, 22, 13], fill: tint, color: blue, weight: thin }
      - { box: [48, 119, 252, 12], fill: shade, color: muted, opaque: true, weight: thin }
      - { callout: [97, 74, 70, 38], label: 電機子巻線, side: top }
      - { callout: [160, 66, 160, 38], label: 固定子鉄心, side: top }
      - { callout: [285, 111, 285, 66], label: 励磁機, side: top }
      - { callout: [71, 140, 44, 190], label: 軸受, side: bottom }
      - { callout: [113, 148, 102, 212], label: 界磁巻線, side: bottom }
      - { callout: [176, 157, 176, 212], label: 磁極, side: bottom }
      - { callout: [226, 125, 226, 212], label: 軸, side: bottom }
      - { callout: [292, 164, 292, 190], label: 外被, side: bottom }
  svc-circuit:
    alt: 母線に三つの枝が並列につながる。TCRは逆並列のサイリスタとリアクトル、TSCは逆並列のサイリスタとコンデンサ、フィルタを兼ねる固定コンデンサはリアクトルとコンデンサの直列である。
    draw:
      - { line: [20, 20, 290, 20], weight: thick, label: 母線, side: top }
      - group: [55, 0]
        repeat: 2
        step: [100, 0]
        draw:
          - { dot: [0, 20] }
          - { line: [0, 20, 0, 38] }
          - { line: [-18, 38, 18, 38] }
          - { thyristor: [-18, 38, -18, 94] }
          - { thyristor: [18, 94, 18, 38] }
          - { line: [-18, 94, 18, 94] }
      - { inductor: [55, 94, 55, 160] }
      - { capacitor: [155, 94, 155, 160] }
      - { dot: [255, 20] }
      - { inductor: [255, 20, 255, 94] }
      - { capacitor: [255, 94, 255, 160] }
      - { line: [55, 160, 255, 160] }
      - { dot: [155, 160] }
      - { note: [55, 176], text: TCR }
      - { note: [155, 176], text: TSC }
      - { note: [255, 184], text: '固定コンデンサ<br>（フィルタ兼用）', small: true }
  tcr-waveform:
    alt: 正弦波の電圧と、TCRの電流の波形。制御角90度では電圧より90度遅れた正弦波になり、制御角120度では幅も高さも小さい断続した波形になる。
    draw:
      - plot: [30, 20, 260, 64]
        x: [0, 470]
        y: [-1.15, 1.15]
        yLabel: 電圧
        draw:
          - { curve: 'sin(x*pi/180)', domain: [0, 450], color: blue }
          - { line: [120, -1.1, 120, 0.866], dashed: true, weight: thin, color: muted }
          - { dimension: [0, -0.35, 120, -0.35], label: '$\alpha$', side: bottom }
      - plot: [30, 124, 260, 100]
        x: [0, 470]
        y: [-1.15, 1.15]
        yLabel: 電流
        draw:
          - { curve: '-cos(x*pi/180)', domain: [0, 450], dashed: true, color: muted }
          - { curve: 'max(0, -0.5 - cos(x*pi/180)) + min(0, 0.5 - cos(x*pi/180))', domain: [0, 450], color: accent }
          - { line: [120, 0, 120, 1.15], dashed: true, weight: thin, color: muted }
          - { callout: [225, 0.707, 290, 0.9], label: '$\alpha=90^\circ$', side: right }
          - { callout: [180, 0.5, 180, -0.3], label: '$\alpha=120^\circ$', side: bottom }
  voltage-current:
    alt: 母線電圧と補償装置の電流の関係。調整範囲では電圧はほぼ一定である。電圧がそれより下がると、SVCの電流は原点へ向かって減るが、STATCOMの電流は定格のまま保たれる。
    draw:
      - { arrow: [30, 170, 290, 170], weight: thin, head: both }
      - { arrow: [170, 170, 170, 22], weight: thin }
      - { note: [170, 10], text: 母線電圧, small: true }
      - { note: [72, 184], text: 供給側の電流, small: true }
      - { note: [170, 184], text: '0', small: true }
      - { note: [250, 184], text: 吸収側の電流, small: true }
      - { line: [85, 66, 255, 56], weight: thick }
      - { note: [126, 48], text: 調整範囲, small: true }
      - { line: [85, 66, 85, 148], color: accent, label: STATCOM, side: left }
      - { line: [255, 56, 255, 28], color: accent }
      - { line: [85, 66, 170, 170], color: orange, dashed: true, label: SVC, side: top-right, labelAt: 0.4 }
      - { line: [255, 56, 276, 28], color: orange, dashed: true }
