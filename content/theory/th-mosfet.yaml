title: MOSFETの構造と特性
basics: [th-semiconductor, th-parallel-plate]
prerequisites: [th-pn-junction]
overview: |
  **電界効果トランジスタ**（FET：field effect transistor）は、**ソース**（S）と**ドレーン**（D、ドレインとも書く）を結ぶキャリヤの通路である**チャネル**を、**ゲート**（G）の電圧で制御する。電流を運ぶキャリヤが1種類なので**ユニポーラトランジスタ**ともいい、電子が運ぶものを**nチャネル**、正孔が運ぶものを**pチャネル**と呼ぶ。以下はnチャネルの説明で、pチャネルでは電圧と電流の向きが逆になる。
  ## MOS構造と反転層
  ![nチャネルMOSFETの断面（導通時）](mosfet-section)
  **MOSFET**のMOSは、金属（metal）、酸化膜（oxide）、半導体（semiconductor）を重ねた構造を指す。ゲートは薄い酸化膜を挟んでp形基板と向き合うコンデンサであり、直流電流は流れない。膜の誘電率を $\varepsilon$、厚さを $d$ とすると、単位面積当たりの**酸化膜容量**は $C_{ox}=\varepsilon/d$ である。基板をソースと同電位にして**ゲート-ソース間電圧** $V_{GS}$ を変えると、表面の状態は次のように移る。
  1. 負の電圧では、正孔が表面に集まって**蓄積層**ができる。
  2. 正の電圧では正孔が退き、負のアクセプタイオンだけが残る空乏層が広がる。
  3. **しきい値電圧** $V_{th}$ を超えると、表面に電子が集まってn形のように振る舞う**反転層**ができる。これがチャネルになる。
  $V_{th}$ は静電界の計算で見積もれる。空乏層の電荷からガウスの法則で電界を求め、深さで積分すれば空乏層の電圧になる。境界で電束密度が連続することから酸化膜の電界も分かり、二つの層の電圧の和がゲートの電圧である。反転した後は空乏層がほとんど広がらず、増やした電圧は、単位面積当たり $C_{ox}(V_{GS}-V_{th})$ の大きさの電子の電荷を誘起する。
  ## ドレーン電流
  ドレーン・ソース間に電圧 $V_{DS}$ を加える。ソースから距離 $y$ の点のチャネルの電位を $v$ とすると、そこでは酸化膜の電圧が $v$ だけ減る。電流 $I_D$ は「電荷の面密度 × 幅 × 速さ」であり、チャネルの幅を $W$、電子の移動度を $\mu$ として
  $$I_D=C_{ox}(V_{GS}-V_{th}-v)W\mu\frac{dv}{dy}$$
  となる。$I_D$ はどの点でも等しい。チャネルの長さ $L$ にわたって積分すると、左辺は $I_DL$、右辺は $v$ についての 0 から $V_{DS}$ までの積分になる。$K=\mu C_{ox}W/(2L)$ とおけば
  $$I_D=K\{2(V_{GS}-V_{th})V_{DS}-V_{DS}^2\}$$
  である。この式が成り立つ $V_{DS}<V_{GS}-V_{th}$ の範囲を**線形領域**（非飽和領域）という。$V_{DS}$ が十分小さければ、素子はゲート電圧で値の変わる抵抗（**オン抵抗**）とみなせる。
  $V_{DS}$ が $V_{GS}-V_{th}$ に達すると、ドレーン端で反転層が消える。これが**ピンチオフ**で、その先は電流がほぼ一定の**飽和領域**になる。上の式に $V_{DS}=V_{GS}-V_{th}$ を入れると
  $$I_D=K(V_{GS}-V_{th})^2$$
  ![出力特性。破線はピンチオフする点を結ぶ](output-curves)
  実際には、$V_{DS}$ を上げるとピンチオフした点がソース側へ動くので、飽和領域でも電流が少し増える（**チャネル長変調効果**）。また、基板とソースの間に逆電圧を加えると $V_{th}$ が高くなる（**基板バイアス効果**）。
  ## FETの種類
  $V_{GS}=0$ ではチャネルがないものを**エンハンスメント形**（ノーマリオフ形）、初めからチャネルがあるものを**デプレション形**（ノーマリオン形）という。デプレション形MOSFETは、正負どちらのゲート電圧でも使える。
  ![nチャネル接合形FETの断面](jfet-section)
  **接合形FET**（JFET：junction FET）は酸化膜をもたない。ゲートのpn接合に逆電圧を加え、空乏層を広げてチャネルを狭める。$V_{GS}=0$ で導通しており、負にしていって電流が零になるときの $V_{GS}$ を**ピンチオフ電圧**という。
formulas:
  - name: MOSFETの飽和領域の電流
    tex: |
      I_D=K(V_{GS}-V_{th})^2
      K=\frac{\mu C_{ox}W}{2L}
    note: $V_{th}$ はしきい値電圧、$\mu$ は移動度、$C_{ox}$ は単位面積当たりの酸化膜容量、$W$ と $L$ はチャネルの幅と長さ。$V_{DS}\geqq V_{GS}-V_{th}>0$ で成り立つ。
  - name: MOSFETの線形領域の電流
    tex: I_D=K\{2(V_{GS}-V_{th})V_{DS}-V_{DS}^2\}
    note: $V_{GS}$、$V_{DS}$ はソースから見たゲートとドレーンの電圧、$K$ は飽和領域と同じ係数。$0\leqq V_{DS}<V_{GS}-V_{th}$ で成り立つ。
pitfalls:
  - FETの飽和領域は電流がほぼ一定で、増幅に使う領域である。バイポーラトランジスタの飽和（スイッチのオン状態）に当たるのは線形領域である。
  - nチャネルの素子の基板はp形である。チャネルの名前は、基板ではなく電流を運ぶキャリヤで決まる。
  - ピンチオフしても電流は止まらない。チャネルの端に来た電子は、空乏層の電界でドレーンへ運ばれる。
example:
  problem: 酸化膜容量が 1.5 mF/m²、電子の移動度が 0.04 m²/(V·s)、$W/L$ が 20、しきい値電圧が 0.8 V のnチャネルMOSFETがある。$V_{GS}$ が 2.8 V、$V_{DS}$ が 5 V のときのドレーン電流を求める。
  solution: |
    まず構造から係数 $K$ を求める。
    $$K=\frac{0.04\times1.5\times20}{2}=0.6\ \mathrm{mA/V^2}$$
    $V_{GS}-V_{th}$ は 2.0 V で、$V_{DS}$ はこれより大きいから飽和領域にある。
    $$I_D=0.6\times2.0^2=2.4\ \mathrm{mA}$$
  given: { C_ox: 1.5, mu: 0.04, aspectRatio: 20, V_th: 0.8, V_GS: 2.8 }
  results:
    - mu*C_ox*aspectRatio/2
    - mu*C_ox*aspectRatio/2*(V_GS - V_th)^2
questions:
  - id: channel-formation
    form: blanks
    difficulty: 1
    tags: [半導体素子]
    needsPaper: false
    figure: cross-section
    stem: |
      図のMOSFETは、ゲートGの電圧が零のときにはドレーンDとソースSの間が導通しない。基板をSと同電位にしてGに正の電圧を加えると、酸化膜の直下から (ア) が追い払われる。電圧がしきい値を超えると表面に (イ) 層ができて、DとSの間が導通する。このような特性の素子を (ウ) 形という。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 正孔　(イ) 反転　(ウ) エンハンスメント
      why: |
        ゲート電圧が零のとき、DとSの間はn・p・nの並びで、どちら向きの電圧でも一方の接合が逆方向になる。
        ゲートを正にすると、p形基板の多数キャリヤである正孔が反発されて表面から退き、空乏層ができる。さらに電圧を上げると電子が表面に集まり、そこだけがn形のように振る舞う。伝導形が基板と逆になるので反転層といい、これが二つのn形領域をつなぐ。
        ゲート電圧を加えて初めてチャネルができ、電流が増していく素子がエンハンスメント形である。
    wrong:
      - text: (ア) 電子　(イ) 反転　(ウ) デプレション
        why: 負電荷の電子は、正のゲートに引き寄せられる側である。デプレション形は、ゲート電圧が零でも導通する素子を指す。
      - text: (ア) 正孔　(イ) 蓄積　(ウ) デプレション
        why: 蓄積層は、ゲートを負にして基板の正孔を表面に集めた状態である。デプレション形ならゲート電圧が零でもチャネルがある。
      - text: (ア) 電子　(イ) 蓄積　(ウ) エンハンスメント
        why: 電子が遠ざけられて正孔の蓄積層ができるのは、ゲートを負にした場合である。これではn形領域どうしはつながらない。
      - text: (ア) 正孔　(イ) 空乏　(ウ) エンハンスメント
        why: 空乏層はしきい値に達する前からできている。キャリヤがほとんどない層なので、電流の通路にはならない。
  - id: channel-resistance
    form: symbolic
    difficulty: 3
    tags: [半導体素子, 半導体の物性]
    needsPaper: true
    figure: channel-dimensions
    stem: 図のnチャネルMOSFETで、チャネルの長さは $L$、奥行き方向の幅は $W$、酸化膜の厚さは $d$、その誘電率は $\varepsilon$ である。ゲート・ソース間電圧のうち、しきい値電圧を超えた分 $V$ が、酸化膜の静電容量を通してチャネルに電子を誘起する。電子の移動度を $\mu$ とするとき、チャネルの抵抗を表す式はどれか。ただし、ドレーン・ソース間電圧は十分小さく、電子は一様に分布するものとする。
    given: { L: 1.3, W: 2.9, d: 0.4, epsilon: 1.7, V: 2.2, mu: 0.6 }
    steps: |
      drainVoltage = 1e-6
      sheetConductance(potential) = mu*epsilon/d*(V - potential)
      drainCurrent = W/L*integrate(sheetConductance, 0, drainVoltage)
    position: 2
    answer:
      text: $\frac{Ld}{\mu\varepsilon WV}$
      value: drainVoltage/drainCurrent
      why: |
        電流は「電荷の面密度 × 幅 × 速さ」で求められる。酸化膜の単位面積当たりの容量は $\varepsilon/d$ なので、電荷の面密度の大きさは
        $$\sigma=\frac{\varepsilon V}{d}$$
        である。ドレーン・ソース間電圧を $V_{DS}$ とすると、チャネルに沿う電界は $V_{DS}/L$、電子の速さは $v=\mu V_{DS}/L$ になる。
        $$I_D=\sigma Wv=\frac{\mu\varepsilon WV}{Ld}V_{DS}$$
        $$\frac{V_{DS}}{I_D}=\frac{Ld}{\mu\varepsilon WV}$$
        長さに比例し幅に反比例する点は導線と同じで、ゲート電圧で値を変えられる点が違う。
    wrong:
      - text: $\frac{2Wd}{\mu\varepsilon LV}$
        why: 飽和電流の式の係数 $1/2$ を持ち込み、長さと幅も取り違えている。抵抗はチャネルが長いほど大きく、広いほど小さい。
      - text: $\frac{Wd}{\mu\varepsilon LV}$
        why: 長さと幅の役割が逆である。電界は $L$ の方向に加わり、$W$ は電流の通路の広さを決める。
      - text: $\frac{d}{\mu\varepsilon WV}$
        why: 電子の速さを、移動度とドレーン・ソース間電圧の積としている。移動度に掛けるのは、その電圧を長さ $L$ で割った電界である。
      - text: $\frac{2Ld}{\mu\varepsilon WV}$
        why: 飽和電流の式の係数 $1/2$ を電流に掛けている。この係数は電荷がドレーン端で零まで減るときのもので、電荷が一様なら付かない。
  - id: current-from-measurements
    form: numeric
    difficulty: 3
    tags: [半導体素子]
    needsPaper: true
    stem: |
      nチャネルMOSFETのドレーン電流が、定数 $K$ としきい値電圧 $V_{th}$ を用いて、飽和領域と線形領域でそれぞれ次のように表される。
      $$I_D=K(V_{GS}-V_{th})^2$$
      $$I_D=K\{2(V_{GS}-V_{th})V_{DS}-V_{DS}^2\}$$
      飽和領域で測った $I_D$ は、$V_{GS}$ が 2 V のとき 1 mA、3 V のとき 9 mA であった。$V_{GS}$ を 4.5 V、$V_{DS}$ を 1.0 V としたときの $I_D$ に最も近いものはどれか。
    given: { V_1: 2, I_1: 1, V_2: 3, I_2: 9, V_GS: 4.5, V_DS: 1.0 }
    steps: |
      K = ((sqrt(I_2) - sqrt(I_1))/(V_2 - V_1))^2
      V_th = V_1 - sqrt(I_1/K)
    position: 1
    answer:
      text: 20 mA
      value: K*(2*(V_GS - V_th)*V_DS - V_DS^2)
      why: |
        飽和領域では $\sqrt{I_D}$ が $V_{GS}-V_{th}$ に比例する。二つの測定値の比から
        $$\frac{3-V_{th}}{2-V_{th}}=\sqrt{\frac{9}{1}}=3$$
        となり、$V_{th}$ は 1.5 V である。これを最初の測定値に戻すと
        $$K=\frac{1}{(2-1.5)^2}=4\ \mathrm{mA/V^2}$$
        次に領域を判定する。$V_{GS}-V_{th}$ は 3 V で、$V_{DS}$ の 1.0 V はこれより小さい。チャネルはドレーン端までつながっており、線形領域にある。
        $$I_D=4\times(2\times3\times1.0-1.0^2)=20\ \mathrm{mA}$$
        同じゲート電圧での飽和電流 36 mA より小さく、つじつまが合う。
    wrong:
      - text: 24 mA
        value: K*2*(V_GS - V_th)*V_DS
        why: $V_{DS}^2$ の項を省いている。この近似は $V_{DS}$ が $V_{GS}-V_{th}$ より十分小さい場合のもので、1 V と 3 V では誤差が大きい。
      - text: 32 mA
        value: K*(2*V_GS*V_DS - V_DS^2)
        why: 線形領域の式で、$V_{GS}$ の 4.5 V からしきい値電圧 1.5 V を引き忘れている。
      - text: 36 mA
        value: K*(V_GS - V_th)^2
        why: 飽和領域の式を使っている。このゲート電圧で飽和するのは、$V_{DS}$ が 3 V 以上のときである。
      - text: 81 mA
        value: K*V_GS^2
        why: 領域を確かめずに飽和領域の式を使い、しきい値電圧も引かずに $4\times4.5^2$ としている。
  - id: fet-types
    form: concept
    difficulty: 2
    tags: [半導体素子]
    needsPaper: false
    stem: nチャネルの接合形FETとデプレション形MOSFETに関する記述として、正しいものはどれか。ゲート電圧はソースを基準とする。
    position: 5
    answer:
      text: デプレション形MOSFETは、正負どちらのゲート電圧も動作点に選べる。
      why: |
        デプレション形MOSFETには、あらかじめn形のチャネルがつくり込まれている。ゲートを負にすればチャネルの電子が追い出されて電流が減り、正にすれば電子が増えて電流も増す。ゲートは酸化膜で絶縁されているので、どちらの極性でも直流のゲート電流はほとんど流れない。
        接合形FETもゲート電圧が零で導通する点は同じである。しかしゲートがpn接合なので、正の電圧を大きくすると順方向電流が流れてしまう。このため通常は零以下のゲート電圧で使う。
    wrong:
      - text: 接合形FETは、ゲートのpn接合に順方向の電流を流し、その大きさで電流を制御する。
        why: 接合形FETのゲートには逆電圧を加え、空乏層の幅で電流を制御する。入力側の接合に順方向電流を流すのはバイポーラトランジスタである。
      - text: 接合形FETは、ゲート電圧を負の向きに大きくすると、空乏層が縮んで電流が増える。
        why: p形のゲートを負にすると逆電圧が増す。空乏層は広がってチャネルを狭めるので、電流は減る。
      - text: デプレション形MOSFETは、ゲート電圧が零のときチャネルが消えて電流を遮断できる。
        why: ゲート電圧が零で遮断するのはエンハンスメント形である。nチャネルのデプレション形を遮断するには、負の電圧が要る。
      - text: 接合形FETは、チャネルに注入された少数キャリヤの正孔が拡散することで電流を運ぶ。
        why: n形のチャネルでは、多数キャリヤの電子が電界によるドリフトで電流を運ぶ。少数キャリヤの拡散を使うのはバイポーラトランジスタである。
terms:
  - id: inversion-layer
    core: true
    sentence: MOSFETのゲート電圧によって酸化膜の直下に基板の少数キャリヤが集まり、電流の通路となる部分を [[1]] という。
    answer: 反転層
    aliases: [インバージョン層]
    distractors: [蓄積層, 空乏層, 真性層, ドリフト層]
    note: 基板の多数キャリヤが表面に集まったものは蓄積層である。
  - id: threshold-voltage
    core: true
    sentence: エンハンスメント形MOSFETで、チャネルができてドレーン電流が流れ始めるときのゲート・ソース間電圧を [[1]] という。
    answer: しきい値電圧
    aliases: [閾値電圧, しきい電圧, スレッショルド電圧, Vth]
    distractors: [入力オフセット電圧, 拡散電位, 降伏電圧, アーリー電圧]
  - id: pinch-off
    core: true
    sentence: 導通しているMOSFETのドレーン電圧を上げていくと、ドレーン端でチャネルが消え、電流がほぼ一定になる。この現象を [[1]] という。
    answer: ピンチオフ
    aliases: [pinch-off]
    distractors: [パンチスルー, ラッチアップ, アバランシェ降伏, 熱暴走]
  - id: linear-region
    sentence: MOSFETで、チャネルがソースからドレーンまでつながり、電流がドレーン電圧とともに増える動作範囲を [[1]] という。
    answer: 線形領域
    aliases: [非飽和領域, 抵抗領域, 三極管領域]
    distractors: [飽和領域, 能動領域, 遮断領域, 弱反転領域]
    note: MOSFETをスイッチとして使うときのオン状態に当たる。
  - id: enhancement-mode
    core: true
    sentence: FETを特性で分類したとき、ゲート・ソース間電圧が零ではドレーン電流が流れないものを [[1]] という。
    answer: エンハンスメント形
    aliases: [エンハンスメント型, ノーマリオフ形, ノーマリーオフ]
    distractors: [デプレション形, ユニポーラ形, コンプリメンタリ形, プレーナ形]
  - id: depletion-mode
    sentence: MOSFETのうち、チャネルがあらかじめつくり込まれ、ゲート・ソース間電圧が零でも導通するものを [[1]] という。
    answer: デプレション形
    aliases: [デプレッション形, ディプリーション形, デプレッション型, ノーマリオン形]
    distractors: [エンハンスメント形, ユニポーラ形, トレンチ形, プレーナ形]
  - id: channel-length-modulation
    sentence: MOSFETの飽和領域で、ドレーン電圧を上げるとピンチオフした点がソース側へ動き、電流が少し増えることを [[1]] という。
    answer: チャネル長変調効果
    aliases: [チャネル長変調, チャンネル長変調]
    distractors: [基板バイアス効果, ミラー効果, トンネル効果, ショットキー効果]
figures:
  mosfet-section:
    alt: nチャネルMOSFETの断面。p形基板の表面にソースとドレーンのn形領域があり、その間に酸化膜を挟んでゲート電極が載る。酸化膜の直下の反転層はドレーン側ほど薄く、その下の空乏層はドレーン側ほど厚い。
    draw:
      - { box: [15, 70, 290, 105], fill: tint, color: orange }
      - { path: 'M27 70V94Q27 112 45 112H92Q108 112 114 103Q118 98 128 99L186 104Q198 106 204 116Q210 126 228 126H274Q298 126 298 102V70Z', fill: background, weight: thin, dashed: true }
      - { path: 'M36 70V92Q36 103 47 103H93Q104 103 104 92V70Z', fill: shade, color: blue, opaque: true }
      - { path: 'M216 70V92Q216 103 227 103H269Q280 103 280 92V70Z', fill: shade, color: blue, opaque: true }
      - { polygon: [104, 70, 216, 70, 216, 74, 104, 83], fill: shade, color: accent, weight: thin }
      - { box: [15, 58, 37, 12], fill: hatch, weight: thin }
      - { box: [82, 58, 154, 12], fill: hatch, weight: thin }
      - { box: [266, 58, 39, 12], fill: hatch, weight: thin }
      - { path: 'M48 51H86V58H82V70H52V58H48Z', fill: solid }
      - { path: 'M232 51H270V58H266V70H236V58H232Z', fill: solid }
      - { box: [102, 50, 116, 8], fill: solid }
      - { line: [67, 51, 67, 14] }
      - { line: [160, 50, 160, 14] }
      - { line: [251, 51, 251, 14] }
      - { terminal: [67, 14], label: ソース, side: top }
      - { terminal: [160, 14], label: ゲート, side: top }
      - { terminal: [251, 14], label: ドレーン, side: top }
      - { note: [70, 87], text: n形 }
      - { note: [248, 87], text: n形 }
      - { note: [58, 152], text: p形基板 }
      - { callout: [94, 64, 94, 42, 100, 34], label: 酸化膜, side: right }
      - { callout: [130, 76, 130, 190], label: 反転層（チャネル）, side: bottom }
      - { callout: [250, 114, 250, 190], label: 空乏層, side: bottom }
  jfet-section:
    alt: nチャネル接合形FETの断面。n形半導体の両端にソースとドレーンの電極があり、上下からp形のゲートが挟む。ゲートのまわりの空乏層はドレーン側ほど広がり、チャネルを狭めている。
    draw:
      - { box: [55, 40, 200, 110], fill: tint, color: blue }
      - { path: 'M96 40V56Q96 70 112 71L200 85Q226 88 226 62V40Z', fill: background, weight: thin, dashed: true }
      - { path: 'M96 150V134Q96 120 112 119L200 105Q226 102 226 128V150Z', fill: background, weight: thin, dashed: true }
      - { path: 'M105 40V54Q105 63 114 63H196Q205 63 205 54V40Z', fill: shade, color: orange, opaque: true }
      - { path: 'M105 150V136Q105 127 114 127H196Q205 127 205 136V150Z', fill: shade, color: orange, opaque: true }
      - { box: [55, 40, 200, 110] }
      - { box: [120, 34, 70, 6], fill: solid }
      - { box: [120, 150, 70, 6], fill: solid }
      - { box: [49, 60, 6, 70], fill: solid }
      - { box: [255, 60, 6, 70], fill: solid }
      - { line: [49, 95, 22, 95] }
      - { line: [261, 95, 294, 95] }
      - { line: [155, 34, 155, 16] }
      - { line: [155, 156, 155, 174] }
      - { terminal: [22, 95], label: ソース, side: top }
      - { terminal: [294, 95], label: ドレーン, side: top }
      - { terminal: [155, 16], label: ゲート, side: left }
      - { terminal: [155, 174], label: ゲート, side: left }
      - { note: [155, 52], text: p形, small: true }
      - { note: [155, 139], text: p形, small: true }
      - { note: [75, 56], text: n形, small: true }
      - { note: [80, 95], text: 電子, small: true, color: accent }
      - { arrow: [98, 95, 170, 95], color: accent }
      - { callout: [215, 62, 236, 20], label: 空乏層 }
      - { callout: [206, 95, 238, 104, 244, 168], label: チャネル, side: bottom }
  output-curves:
    alt: ゲート電圧を3通りに変えたMOSFETのドレーン電流とドレーン電圧の曲線。ピンチオフ点を結ぶ放物線の左が線形領域、右が電流一定の飽和領域である。
    draw:
      - plot: [40, 20, 240, 150]
        x: [0, 6]
        y: [0, 11.5]
        xLabel: $V_{DS}$
        yLabel: $I_D$
        xTicks: [0]
        draw:
          - { curve: 'x^2', domain: [0, 3.35], dashed: true, weight: thin, color: muted }
          - { curve: 'x < 3 ? 6*x - x^2 : 9' }
          - { curve: 'x < 2.2 ? 4.4*x - x^2 : 4.84' }
          - { curve: 'x < 1.4 ? 2.8*x - x^2 : 1.96' }
          - { dot: [3, 9] }
          - { dot: [2.2, 4.84] }
          - { dot: [1.4, 1.96] }
          - { note: [1.3, 10.3], text: 線形領域 }
          - { note: [4.7, 10.3], text: 飽和領域 }
          - { arrow: [4.3, 5.6, 4.3, 8.3], label: '$V_{GS}$ 大', side: right, weight: thin }
  cross-section:
    alt: p形基板の表面に二つのn形領域があり、それぞれソースSとドレーンDにつながる。その間の表面に酸化膜を挟んでゲートGの電極が載る断面図。
    draw:
      - { box: [20, 70, 260, 80] }
      - { box: [40, 70, 60, 28], text: n形, fill: tint, color: blue }
      - { box: [200, 70, 60, 28], text: n形, fill: tint, color: blue }
      - { box: [96, 46, 108, 24], text: 酸化膜, small: true }
      - { box: [96, 40, 108, 6], fill: solid }
      - { line: [65, 70, 65, 20] }
      - { line: [150, 40, 150, 20] }
      - { line: [235, 70, 235, 20] }
      - { terminal: [65, 20], label: S, side: top }
      - { terminal: [150, 20], label: G, side: top }
      - { terminal: [235, 20], label: D, side: top }
      - { note: [150, 128], text: p形基板 }
  channel-dimensions:
    alt: MOSFETの断面図。厚さdの酸化膜の直下に、ソースとドレーンのn形領域を結ぶ長さLのチャネルがある。
    draw:
      - { box: [20, 70, 270, 80] }
      - { box: [35, 70, 65, 30], text: n形, fill: tint, color: blue }
      - { box: [200, 70, 75, 30], text: n形, fill: tint, color: blue }
      - { box: [100, 70, 100, 6], fill: solid, color: accent, weight: none }
      - { box: [100, 46, 100, 24], text: 酸化膜, small: true }
      - { box: [100, 40, 100, 6], fill: solid }
      - { line: [60, 70, 60, 20] }
      - { line: [150, 40, 150, 20] }
      - { line: [250, 70, 250, 20] }
      - { terminal: [60, 20], label: S, side: top }
      - { terminal: [150, 20], label: G, side: top }
      - { terminal: [250, 20], label: D, side: top }
      - { line: [202, 46, 216, 46], weight: thin, color: muted }
      - { dimension: [210, 46, 210, 70], label: '$d$', side: right }
      - { dimension: [100, 90, 200, 90], label: '$L$', side: bottom }
      - { note: [150, 134], text: p形基板 }
