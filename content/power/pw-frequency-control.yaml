title: 系統の周波数特性と負荷周波数制御
basics: [pw-generation-mix]
prerequisites: [pw-governor]
overview: |
  ## 需給の不均衡と周波数
  発電が需要に足りないと、不足分は回転体の運動エネルギーから持ち出され、周波数が下がる。周波数のずれは電動機の速度を変え、タービン翼の共振や補機の能力低下も招く。下がり始めの**周波数変化率**（**RoCoF**、Rate of Change of Frequency）は系統の**慣性**に反比例するので、同期機がインバータ電源に置き換わるほど急になる。対策の一つが、蓄電池などのインバータに回転体と同じ応答をさせる**疑似慣性**である。
  ![電源が脱落した後の周波数](frequency-response)
  周波数が下がると、調速機が発電を増やし、電動機などの負荷は消費を減らす（**負荷の自己制御性**）。1 Hz 当たりのそれぞれの変化量 $K_G$、$K_L$ を発電機と負荷の**周波数特性定数**、その和を**系統定数** $K$ という。不足 $\Delta P$ を両者が埋めた所で落ち着くので、偏差は慣性によらず
  $$\Delta f=-\frac{\Delta P}{K_G+K_L}=-\frac{\Delta P}{K}$$
  となる。$K$ は MW/Hz のほか、系統容量に対する百分率の %MW/0.1 Hz でも表す。
  ## 変動の周期による分担
  需要の変動は周期で三つに分け、別々の制御が受け持つ。
  - 数分以下の**サイクリック分**（微小変動分）は、各発電機が調速機の働きだけで出力を変える**ガバナフリー**運転と、負荷の自己制御性で吸収する。
  - 数分から20分程度の**フリンジ分**（短周期成分）は、中央給電指令所が偏差を検出して発電機の出力設定を動かす**LFC**（Load Frequency Control、**負荷周波数制御**）で調整する。調速機が残した偏差も、これで消える。
  - それより長い**サステンド分**（長周期成分）は、需要の予測に基づいて燃料費が最小になるように出力を配る**EDC**（Economic load Dispatching Control、**経済負荷配分制御**）が受け持つ。
  ## 連系系統の制御方式
  交流で連系した系統は周波数が共通なので、不足を MW/Hz で表した $K$ の比で分担する。系統定数が $K_A$、$K_B$ の2系統のうちAで $\Delta P$ が不足すると、周波数は $\Delta P/(K_A+K_B)$ だけ下がり、その $K_B$ 倍の電力がBから応援に流れる。
  **連系線潮流**の偏差を、送り出す向きを正として $\Delta P_T$ と書く。LFCには次の方式がある。
  - **FFC**（Flat Frequency Control、**定周波数制御**）は $\Delta f$ だけを零にする。相手の系統の負荷変化にも応動するので、単独の系統や、連系の中心となる大きな系統に向く。
  - **FTC**（Flat Tie-line Control、**定連系線電力制御**）は $\Delta P_T$ だけを零にする。周波数の維持は相手に頼る。
  - **TBC**（Tie-line Bias Control、**周波数バイアス連系線電力制御**、周波数偏倚連系線電力制御）は、周波数の偏差に掛ける係数（バイアス値）を $\beta$ として $\Delta P_T+\beta\Delta f$ を零にする。
  $\beta$ を自系統の $K$ に合わせると、TBCのこの量は自系統の中で生じた過不足に等しくなる。上の例ではAで $-\Delta P$ となり、Bでは二つの項が打ち消し合って零になるので、Aだけが発電を増やす。このように偏差から求めた、各系統が調整すべき電力を**地域要求量**（AR）という。
  ## 予備力と緊急時の制御
  電源の脱落に備える予備力には、ガバナフリーの余力のように直ちに応じる**瞬動予備力**、部分負荷運転中の発電機や停止中の水力のように10分程度以内に応じる**運転予備力**、起動に数時間を要する停止中の火力などの**待機予備力**がある。
  それでも周波数が大きく下がると、発電機が保護のために次々と解列して全系の停電（**ブラックアウト**）に至る。これを防ぐため、直流連系設備で緊急に電力を融通し、**UFR**（Under Frequency Relay、**周波数低下リレー**）で揚水運転中の機器や一部の負荷を遮断する。
formulas:
  - name: 需給の不均衡による周波数偏差
    tex: \Delta f=-\frac{\Delta P}{K_G+K_L}
    note: $\Delta P$ は供給の不足 [MW]、$K_G$、$K_L$ は発電機と負荷の周波数特性定数 [MW/Hz]。負荷周波数制御が働く前に落ち着く値である。
  - name: 連系線を流れる応援電力
    tex: \Delta P_{BA}=\frac{K_B}{K_A+K_B}\Delta P
    note: A系統で $\Delta P$ が不足したときの、BからAへの潮流の増加。$K_A$、$K_B$ は系統定数 [MW/Hz] で、負荷周波数制御が働く前の値である。
pitfalls:
  - 系統定数の単位 %MW/0.1 Hz は、各系統の容量に対する百分率である。容量の違う系統は、MW/Hz に直してから足す。
  - 発電の増加と負荷の減少は、どちらも不足を埋める向きに働く。$K_G$ と $K_L$ は差ではなく和をとる。
example:
  problem: 容量 20000 MW の単独系統で、負荷が 300 MW 増えた。発電機と負荷の周波数特性定数は、系統容量を基準にそれぞれ 0.7 %MW/0.1 Hz、0.3 %MW/0.1 Hz である。LFCが働く前の周波数の低下を求める。
  solution: |
    二つの和は 0.1 Hz 当たり容量の 1%、すなわち 200 MW なので、系統定数は 2000 MW/Hz である。
    $$|\Delta f|=\frac{300}{2000}=0.15\ \mathrm{Hz}$$
    300 MW のうち 210 MW は発電の増加で、残る 90 MW は負荷の自己制御性で埋められている。
  given: { S: 20000, DeltaP: 300, K_G: 0.7, K_L: 0.3 }
  results:
    - DeltaP/((K_G + K_L)/100*S/0.1)
    - DeltaP*K_G/(K_G + K_L)
    - DeltaP*K_L/(K_G + K_L)
questions:
  - id: tie-flow-after-load-increase
    form: numeric
    difficulty: 2
    tags: [周波数と潮流]
    needsPaper: true
    figure: two-areas
    stem: 容量 6000 MW のA系統と容量 16000 MW のB系統が図のように連系し、BからAへ 150 MW が流れている。系統定数は、各系統の容量を基準にAが 1.2 %MW/0.1 Hz、Bが 0.8 %MW/0.1 Hz である。A系統の負荷が 400 MW 増え、周波数が落ち着いたときの連系線潮流 $P_T$ に最も近いものはどれか。負荷周波数制御は行わず、損失は無視する。
    given: { S_A: 6000, S_B: 16000, P_0: 150, k_A: 1.2, k_B: 0.8, DeltaP: 400 }
    steps: |
      K_A = k_A/100*S_A/0.1
      K_B = k_B/100*S_B/0.1
      frequencyDrop = DeltaP/(K_A + K_B)
    position: 3
    answer:
      text: 406 MW
      value: P_0 + K_B*frequencyDrop
      why: |
        まず系統定数を MW/Hz に直す。
        $$K_A=\frac{6000\times0.012}{0.1}=720$$
        $$K_B=\frac{16000\times0.008}{0.1}=1280$$
        周波数は両系統に共通で、その低下は
        $$\frac{400}{720+1280}=0.2\ \mathrm{Hz}$$
        である。B系統では発電の増加と負荷の減少で $1280\times0.2=256\ \mathrm{MW}$ が余り、連系線へ出ていく。
        $$P_T=150+256=406\ \mathrm{MW}$$
        A系統が自分で埋める 144 MW と応援の 256 MW を足すと、400 MW に戻る。
    wrong:
      - text: 256 MW
        value: K_B*frequencyDrop
        why: 潮流の変化分だけを答えている。もともと同じ向きに流れていた 150 MW が加わる。
      - text: 294 MW
        value: P_0 + K_A*frequencyDrop
        why: A系統の分担 144 MW を足している。これはA系統の中で埋められる分で、連系線を通らない。
      - text: 441 MW
        value: P_0 + DeltaP*S_B/(S_A + S_B)
        why: 400 MW を系統容量の比で分けている。百分率の系統定数が違うので、MW/Hz に直した値の比で分ける。
      - text: 550 MW
        value: P_0 + DeltaP
        why: B系統を無限大母線とみなし、増えた負荷の全部を受け持たせている。周波数が下がるので、A系統も一部を埋める。
  - id: final-output-under-bias-control
    form: numeric
    difficulty: 3
    tags: [周波数と潮流]
    needsPaper: true
    stem: 連系したA、B両系統で負荷が同時に変化し、負荷周波数制御が働く前に、周波数は 0.08 Hz 下がり、AからBへの潮流は 50 MW 増えて落ち着いた。その後、両系統の周波数バイアス連系線電力制御（TBC）で、周波数と潮流はともに元の値へ戻った。B系統の発電出力は、負荷が変化する前よりどれだけ増えているか。B系統の系統定数は 1500 MW/Hz、バイアスの設定値は 1200 MW/Hz で、損失は無視する。
    given: { frequencyDrop: 0.08, DeltaP_T: 50, K_B: 1500, bias: 1200 }
    position: 5
    answer:
      text: 170 MW
      value: K_B*frequencyDrop + DeltaP_T
      why: |
        周波数と潮流が元へ戻れば、各系統は自分の負荷の増加を自分の発電で賄っている。そこで、B系統の負荷の増加 $\Delta L_B$ を制御前の状態から逆算する。
        制御前、この増加は二つで埋められていた。一つは周波数の低下に対するB系統自身の応答で
        $$1500\times0.08=120\ \mathrm{MW}$$
        である。もう一つはA系統からの応援である。
        $$\Delta L_B=120+50=170\ \mathrm{MW}$$
        バイアスの設定値が系統定数からずれていると制御の途中経過は変わるが、行き着く出力は変わらない。
    wrong:
      - text: 50 MW
        value: DeltaP_T
        why: 連系線からの応援を肩代わりする分だけを数えている。周波数の低下に応じて系統内で埋められていた分も、負荷の増加に含まれる。
      - text: 70 MW
        value: K_B*frequencyDrop - DeltaP_T
        why: 潮流の変化を引いている。B系統は応援を受ける側なので、50 MW は不足に加わる。
      - text: 120 MW
        value: K_B*frequencyDrop
        why: 周波数の偏差に当たる分だけを求めている。潮流を元へ戻すには、A系統から受けていた 50 MW も発電する必要がある。
      - text: 146 MW
        value: bias*frequencyDrop + DeltaP_T
        why: バイアスの設定値で計算した、制御開始時の要求量である。実際の不足は系統定数で決まり、制御は偏差が消えるまで続く。
  - id: response-and-control-modes
    form: concept
    difficulty: 2
    tags: [周波数と潮流]
    needsPaper: false
    stem: 需給の不均衡に対する周波数の動きと、その制御に関する記述として、**誤っている**ものはどれか。
    position: 4
    answer:
      text: 系統定数と電源の脱落量が同じなら、慣性が小さい系統ほど、落ち着いた後の周波数偏差が大きい。
      why: |
        落ち着いた後の偏差が慣性で変わる、とした点が誤りである。回転体が運動エネルギーを出し入れするのは、回転速度が変わっている間だけである。周波数が落ち着いた後は慣性からの電力は零で、不足 $\Delta P$ は調速機と負荷の自己制御性が埋めている。したがって偏差は
        $$|\Delta f|=\frac{\Delta P}{K}$$
        と系統定数 $K$ で決まり、慣性にはよらない。
        慣性が小さくて困るのは、下がり方が急になり、調速機が追い付くまでの最下点が深くなることである。
    wrong:
      - text: 電源の脱落量が同じなら、慣性が小さい系統ほど、脱落した直後の周波数の変化率が大きい。
        why: この記述は正しい。直後は調速機がまだ応じず、不足を運動エネルギーで埋めるので、蓄えが少ないほど速く減速する。
      - text: ポンプや送風機を回す系統直結の電動機は、周波数が下がると消費電力が減り、低下を和らげる。
        why: この記述は正しい。回転速度が下がると所要動力が減る。これが負荷の自己制御性で、系統定数の一部になる。
      - text: 定周波数制御を行う系統は、連系する相手の系統の負荷変化に対しても、発電出力を調整する。
        why: この記述は正しい。周波数は連系系統の全体で共通なので、周波数だけを見る方式では、変化がどちらで起きたかを区別しない。
      - text: 定連系線電力制御を行う系統は、周波数の維持を、連系する相手の系統の制御に頼ることになる。
        why: この記述は正しい。この方式は潮流の偏差だけを見ており、周波数がずれていても潮流が予定どおりなら出力設定を動かさない。
terms:
  - id: system-constant
    core: true
    sentence: 発電機と負荷の応答を合わせて、どれだけの需給の不均衡で周波数が単位量だけずれて落ち着くかを表す値を [[1]] という。
    answer: 系統定数
    aliases: [系統周波数特性定数, 系統特性定数, 電力周波数特性定数]
    distractors: [慣性定数, 速度調定率, 同期化力, 地域要求量]
  - id: governor-free
    core: true
    sentence: 給電指令を待たず、各発電機が回転速度の変化に応じて自ら出力を増減し、周期の短い需要変動を吸収することを [[1]] 運転という。
    answer: ガバナフリー
    aliases: [GF, ガバナフリー運転, 調速機運転]
    distractors: [ロードリミット, LFC, EDC, DSS]
  - id: load-frequency-control
    core: true
    sentence: 周波数や連系線潮流の偏差を中央給電指令所で検出し、発電機の出力設定を動かして数分から20分程度の周期の変動を調整する制御を [[1]] という。
    answer: LFC
    aliases: [負荷周波数制御, AFC, 自動周波数制御, Load Frequency Control]
    distractors: [EDC, ガバナフリー, VQC, PSS]
    note: Load Frequency Control（負荷周波数制御）の略である。
  - id: economic-dispatch-control
    sentence: 周期の長い需要変動に対し、予測に基づいて総燃料費が最小になるように運転中の各発電機へ出力を指令する制御を [[1]] という。
    answer: EDC
    aliases: [経済負荷配分制御, 経済負荷配分, ELD]
    distractors: [LFC, ガバナフリー, VQC, LDC]
    note: 経済負荷配分制御の略で、ELDとも呼ぶ。
  - id: flat-frequency-control
    sentence: 負荷周波数制御のうち、連系線の潮流を制御に使わず、単独の系統や連系の中心となる大きな系統で用いる方式を [[1]] という。
    answer: 定周波数制御
    aliases: [FFC, Flat Frequency Control]
    distractors: [定連系線電力制御, 周波数バイアス連系線電力制御, 選択周波数制御, 協調制御]
    note: 略称はFFC。相手の系統の負荷変化にも応動する。
  - id: tie-line-bias-control
    core: true
    sentence: 負荷周波数制御のうち、係数を自系統の系統定数に合わせておけば、自系統の中で生じた過不足だけに応動する方式を [[1]] という。
    answer: 周波数バイアス連系線電力制御
    aliases: [TBC方式, 周波数偏倚連系線電力制御, タイラインバイアス制御, Tie-line Bias Control]
    distractors: [定周波数制御, 定連系線電力制御, 経済負荷配分制御, 協調制御]
    note: 略称はTBC。周波数と連系線潮流の両方の偏差を使う。
  - id: area-requirement
    sentence: 負荷周波数制御で、周波数と連系線潮流の偏差から算出する、その系統が増減すべき発電電力を [[1]] という。
    answer: 地域要求量
    aliases: [AR, 地域要求電力, ACE, エリア要求量]
    distractors: [瞬動予備力, 残余需要, 下げ代, 運用容量]
  - id: spinning-reserve
    core: true
    sentence: ガバナフリー運転中の発電機の余力のように、電源の脱落による周波数の低下に直ちに応じて出力を増やせる供給力を [[1]] という。
    answer: 瞬動予備力
    aliases: [スピニングリザーブ]
    distractors: [待機予備力, 地域要求量, 下げ代, ミドル供給力]
  - id: synthetic-inertia
    sentence: 電源が脱落した直後の周波数変化率を抑えるため、インバータに同期機の回転体と同じような電力の出し入れをさせる機能を [[1]] という。
    answer: 疑似慣性
    aliases: [擬似慣性, 仮想慣性, 合成慣性]
    distractors: [自己制御性, ならし効果, MPPT, 進相無効電力制御]
figures:
  frequency-response:
    alt: 電源が脱落した後の周波数の変化。慣性が小さいと速く深く下がるが、負荷周波数制御が働く前に落ち着く値は、慣性が大きい場合と同じである。
    draw:
      - plot: [50, 20, 240, 140]
        x: [0, 6]
        y: [0, 2.7]
        xLabel: $t$
        yLabel: $f$
        xTicks: [[0, 脱落]]
        yTicks: [[2.4, 定格]]
        draw:
          - { line: [0, 2.4, 6, 2.4], dashed: true, weight: thin, color: muted }
          - { curve: '1.4 + exp(-x)*(cos(1.732*x) - 1.732*sin(1.732*x))', color: blue }
          - { curve: '1.4 + exp(-2*x)*(cos(2.828*x) - 3.536*sin(2.828*x))', color: orange }
          - { dimension: [5.3, 2.4, 5.3, 1.4], label: '$\Delta P/K$', side: left }
          - { line: [0.6, 0.3, 1.2, 0.3], weight: thin, color: muted }
          - { note: [1.3, 0.3], text: 慣性が小さい, small: true, align: left, color: orange }
          - { line: [1.36, 0.88, 2.0, 0.88], weight: thin, color: muted }
          - { note: [2.1, 0.88], text: 慣性が大きい, small: true, align: left, color: blue }
  two-areas:
    alt: A系統とB系統が1本の連系線でつながり、潮流PTはBからAへ向かう。負荷の増加はA系統で起こる。
    draw:
      - { ellipse: [55, 45, 46, 30], text: 'A系統<br>6000 MW', small: true }
      - { ellipse: [245, 45, 54, 36], text: 'B系統<br>16000 MW', small: true }
      - { line: [101, 45, 191, 45], label: 連系線, side: bottom, small: true }
      - { arrow: [170, 33, 122, 33], label: '$P_T$', side: top, color: accent }
      - { arrow: [55, 75, 55, 112], label: 負荷の増加, side: right, small: true, labelAt: 0.7 }
