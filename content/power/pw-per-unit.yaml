title: 単位法と短絡容量の抑制
basics: [pw-percent-impedance]
prerequisites: [th-thevenin]
overview: |
  ## 単位法の基準値
  **単位法**（p.u.法）は、各量を基準値に対する比で表す方法で、1 p.u. が 100% に当たる。三相の**基準容量** $S_B$ と線間の**基準電圧** $V_B$ を決めると、**基準電流**（Y結線の1相で考えた**基準相電流**）$I_B$ と、相電圧をそれで割った**基準インピーダンス** $Z_B$ も決まる。
  $$I_B=\frac{S_B}{\sqrt3V_B}$$
  $$Z_B=\frac{V_B/\sqrt3}{I_B}=\frac{V_B^2}{S_B}$$
  三相の皮相電力 $\sqrt3VI$ を $S_B$ で割ると $\sqrt3$ が消え、単位法では電圧と電流の積になる。
  $S_B$ は系統全体で共通にし、$V_B$ は変圧比に合わせて**電圧階級**ごとに選ぶ。すると理想変圧器が消え、系統は1枚の**インピーダンスマップ**になる。機器の定格 $S_n$、$V_n$ を基準とする値 $z_n$ は、$V_n^2/S_n$ を掛けてオーム値に戻し、$Z_B$ で割り直す。
  $$z=z_n\frac{S_B}{S_n}\left(\frac{V_n}{V_B}\right)^2$$
  ## 三相短絡の計算
  各電源の起電力を 1 p.u. とすれば、電源側を1点に結べる。故障点から見た合成値を $z$ として、短絡電流は $I_B/z$、短絡容量は $S_B/z$ である。
  ![インピーダンスマップ](impedance-map)
  発電機のリアクタンスは、短絡からの時間で使い分ける。直後の数サイクルは**直軸初期過渡リアクタンス**、回転子の制動巻線に誘導された電流が減衰した後は**直軸過渡リアクタンス**、定常状態では**同期リアクタンス**である。自己容量基準の値は、機器の大きさによらずほぼ同じ範囲に収まる。
  | リアクタンス | 目安 [p.u.] |
  | 直軸初期過渡 | 0.1〜0.3 |
  | 直軸過渡 | 0.2〜0.4 |
  | 同期（水車発電機） | 1 前後 |
  | 同期（タービン発電機） | 1.5〜2 |
  | 送電用変圧器の漏れ | 0.1〜0.2 |
  ## ノードインピーダンス行列
  母線（ノード）の多い系統は行列で扱う。電源の起電力を短絡した回路で、各母線へ注入する電流 $I$ と母線電圧 $V$ を $V=ZI$ と結ぶ $Z$ が**ノードインピーダンス行列**である。$I=YV$ と書いたときの**ノードアドミタンス行列** $Y$ の逆行列に当たる。
  母線 $k$ だけに 1 p.u. の電流を注入したとき、その母線に現れる電圧が対角要素 $Z_{kk}$ で、**駆動点インピーダンス**という。別の母線 $i$ に現れる電圧が非対角要素 $Z_{ik}$ で、**伝達インピーダンス**という。
  事故前の電圧をどの母線も $E$ とする。母線 $k$ の三相短絡電流は、テブナンの定理から $I_s=E/Z_{kk}$ である。これは $-I_s$ を注入することと同じなので、母線 $i$ の電圧は $E-Z_{ik}I_s$ に下がる。
  ## 短絡容量の抑制
  電源や連系線が増え、系統がループになるほど短絡容量は増す。すると遮断器の定格遮断電流や、断路器などが熱と電磁力に耐えられる限度である**定格短時間耐電流**が足りなくなる。故障点の損傷や、地絡時の通信線への電磁誘導も大きくなる。機器の取替えのほかに、次の抑制策がある。
  - 変圧器や発電機に**高インピーダンス機器**を採用する。
  - 母線の間や線路に、**限流リアクトル**を直列に入れる。大電流で磁気飽和してリアクタンスが下がらないよう、ふつうは空心にする。
  - 母線を分けたりループを開いたりする**系統分割**を行う。供給信頼度が下がるので、上位の電圧階級を導入して全体の連系を保ち、下位の系統を分けることが多い。
  - 交流系統を分けて**直流連系**する。二つの変換器を同じ場所に置く**BTB**（Back to Back）は、電力を融通しながら短絡電流をほとんど通さない。
  ![空心の限流リアクトルの断面（1相分）](air-core-section)
  リアクタンスを増やす対策は、平常時の無効電力損失と電圧変動を増やし、発電機どうしが同期を保つ力（同期化力）を弱める。そこで、平常時はインピーダンスがほぼ零で、事故時にだけ大きくなる**限流器**も開発されている。超電導体が過電流で常電導に転移して抵抗を生じること（**クエンチ**）を使う**超電導限流器**がその例である。
formulas:
  - name: 単位法の基準電流と基準インピーダンス
    tex: |
      I_B=\frac{S_B}{\sqrt3V_B}
      Z_B=\frac{V_B^2}{S_B}
    note: $S_B$ は三相の基準容量、$V_B$ は線間の基準電圧。MV·A と kV で入れると、kA と Ω で求まる。
  - name: 単位法の基準の換算
    tex: z=z_n\frac{S_B}{S_n}\left(\frac{V_n}{V_B}\right)^2
    note: 容量 $S_n$、電圧 $V_n$ を基準とするインピーダンス $z_n$ を、$S_B$、$V_B$ を基準とする値 $z$ に直す。
pitfalls:
  - 単位法では三相電力が $S=VI$、線間電圧と相電圧が同じ数値になる。$\sqrt3$ が要るのは、基準電流を求めてアンペアに戻すときである。
  - 変圧器の両側の基準電圧は別々には選べない。片側を決めたら、反対側は変圧比で決まる。
example:
  problem: 100 MV·A 基準で、発電機 0.3 p.u. と変圧器 0.1 p.u. の直列の枝と、0.1 p.u. の系統が同じ母線につながる。母線から 0.12 p.u. の線路の先の点Fの短絡容量を求める。値はどれもリアクタンスである。
  solution: |
    二つの電源の枝は並列、線路はそれと直列になる。
    $$x=\frac{0.4\times0.1}{0.4+0.1}+0.12=0.2$$
    短絡容量は、基準容量をこれで割った 500 MV·A である。
  given: { S: 100, x_G: 0.3, x_T: 0.1, x_S: 0.1, x_L: 0.12 }
  results:
    - parallel(x_G + x_T, x_S) + x_L
    - S/(parallel(x_G + x_T, x_S) + x_L)
questions:
  - id: generator-base-conversion
    form: numeric
    difficulty: 2
    tags: [故障計算]
    needsPaper: true
    stem: 定格 250 MV·A、20 kV の発電機のリアクタンスが、自己の定格を基準として 0.25 p.u. である。この発電機は、低圧側 19 kV、高圧側 161 kV の変圧比をもつ変圧器で送電線につながる。基準容量を 1000 MV·A、送電線側の基準電圧を 154 kV とし、発電機側の基準電圧を変圧比に合わせて定めるとき、発電機のリアクタンスに最も近いものはどれか。
    given: { S_n: 250, V_n: 20, x: 0.25, V_L: 19, V_H: 161, S_B: 1000, V_B: 154 }
    steps: |
      ohms = x*V_n^2/S_n
      referredOhms = ohms*(V_H/V_L)^2
      voltageRatio = V_n/(V_B*V_L/V_H)
    position: 5
    answer:
      text: 1.21 p.u.
      value: referredOhms/(V_B^2/S_B)
      why: |
        まず、送電線側の基準電圧を変圧比で発電機側へ移す。
        $$V_B=154\times\frac{19}{161}\fallingdotseq18.17\ \mathrm{kV}$$
        単位法の値は基準容量に比例し、基準電圧の2乗に反比例する。
        $$x=0.25\times\frac{1000}{250}\times\left(\frac{20}{18.17}\right)^2\fallingdotseq1.21$$
        オーム値でも確かめられる。発電機の 0.4 Ω は高圧側に換算すると 28.7 Ω で、これを基準インピーダンス $154^2/1000\fallingdotseq23.7$ Ω で割れば同じ値になる。
    wrong:
      - text: 0.076 p.u.
        value: x*S_n/S_B*voltageRatio^2
        why: 容量の比を逆に掛けている。基準容量を大きくすると基準インピーダンスが小さくなり、単位法の値は増える。
      - text: 0.83 p.u.
        value: x*S_B/S_n/voltageRatio^2
        why: 電圧の比を逆にして $(18.17/20)^2$ を掛けている。基準電圧が下がれば、単位法の値は大きくなる。
      - text: 1.00 p.u.
        value: x*S_B/S_n
        why: 容量だけを換算している。発電機の定格電圧と基準電圧が違うので、電圧の換算も要る。
      - text: 1.11 p.u.
        value: ohms/(V_L^2/S_B)
        why: 変圧器の低圧側の 19 kV を基準電圧にしている。それは送電線側の基準を 161 kV に選んだ場合である。
  - id: limiting-reactor-size
    form: numeric
    difficulty: 3
    tags: [故障計算]
    needsPaper: true
    figure: added-generator
    stem: 短絡容量 1500 MV·A の 66 kV 母線に、図のように発電機Gを増設する。発電機と変圧器の定格容量はともに 250 MV·A で、リアクタンスは自己容量基準でそれぞれ 0.20 p.u.、0.10 p.u. である。増設後の母線の短絡容量を 2000 MV·A 以下にするため、限流リアクトル $X$ に必要な1相のリアクタンスの最小値に最も近いものはどれか。各機器の定格電圧は基準電圧に一致し、起電力はどれも 1 p.u. で同相、抵抗は無視する。
    given: { S_0: 1500, V: 66, S_n: 250, x_G: 0.20, x_T: 0.10, limit: 2000 }
    steps: |
      X_G = x_G*V^2/S_n
      X_T = x_T*V^2/S_n
      excess(X) = V^2/parallel(V^2/S_0, X_G + X_T + X) - limit
      required = findRoot(excess, 0, 50)
    position: 2
    answer:
      text: 3.48 Ω
      value: required
      why: |
        母線から見て既設の系統と増設の枝は並列なので、短絡容量は両者の和になる。増設の枝に許されるのは、差の 500 MV·A である。250 MV·A を基準にすると、枝全体に必要なリアクタンスは
        $$x=\frac{250}{500}=0.50$$
        であり、発電機と変圧器の 0.30 を引いた 0.20 p.u. をリアクトルが受け持つ。基準インピーダンスを掛けてオーム値に戻す。
        $$X=0.20\times\frac{66^2}{250}\fallingdotseq3.48\ \Omega$$
        リアクトルがなければ枝の寄与は 833 MV·A で、上限を超える。
    wrong:
      - text: 1.16 Ω
        value: required/3
        why: 相電圧の2乗を三相の容量で割って基準インピーダンスにしている。三相の容量と組にするのは線間電圧である。
      - text: 5.23 Ω
        value: required + X_T
        why: 枝に必要な 0.50 p.u. から発電機の分だけを引いている。変圧器も直列に入って電流を制限する。
      - text: 6.97 Ω
        value: required + X_G
        why: 変圧器の分だけを引き、発電機を内部リアクタンスのない電源として扱っている。
      - text: 8.71 Ω
        value: required + X_G + X_T
        why: 増設の枝全体に必要なリアクタンスである。発電機と変圧器が既にもつ分を引いていない。
  - id: base-values-and-power
    form: blanks
    difficulty: 1
    tags: [故障計算]
    needsPaper: true
    stem: |
      三相の基準容量を 50 MV·A、線間の基準電圧を 77 kV とする単位法では、基準電流は約 (ア) 、基準インピーダンスは約 (イ) である。線間電圧が 0.95 p.u.、線電流が 0.80 p.u. の平衡負荷の三相皮相電力は (ウ) p.u. になる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 375 A　(イ) 119 Ω　(ウ) 0.76
      why: |
        基準値どうしは、実際の三相回路と同じ関係で結ぶ。
        $$I_B=\frac{50\times10^3}{\sqrt3\times77}\fallingdotseq375\ \mathrm{A}$$
        $$Z_B=\frac{77^2}{50}\fallingdotseq119\ \Omega$$
        皮相電力 $\sqrt3VI$ を基準容量 $\sqrt3V_BI_B$ で割ると $\sqrt3$ が消えるので、単位法では $0.95\times0.80=0.76$ でよい。実際の値で計算しても、73.15 kV と 300 A から 38 MV·A となり、基準容量の 0.76 倍である。
    wrong:
      - text: (ア) 375 A　(イ) 205 Ω　(ウ) 1.32
        why: 線間電圧を線電流で割ってインピーダンスとし、単位法の電力にも $\sqrt3$ を掛けている。1相のインピーダンスは相電圧から求める。
      - text: (ア) 375 A　(イ) 119 Ω　(ウ) 1.32
        why: 単位法の電圧と電流の積に $\sqrt3$ を掛けている。この係数は基準容量の側に含まれている。
      - text: (ア) 649 A　(イ) 119 Ω　(ウ) 0.76
        why: 単相回路のように、容量を電圧で割って基準電流にしている。三相では $\sqrt3V_B$ で割る。
      - text: (ア) 649 A　(イ) 68 Ω　(ウ) 2.28
        why: 基準電流の $\sqrt3$ を落とし、その電流で相電圧を割っている。電力も3倍しているが、基準容量が既に三相分である。
  - id: fault-level-reduction
    form: concept
    difficulty: 2
    tags: [故障計算, 安定度]
    needsPaper: false
    stem: 電力系統の短絡容量の抑制策とその影響に関する記述として、**誤っている**ものはどれか。
    position: 4
    answer:
      text: 放射状に運用していた系統をループ運用に改めると、電流が分散して母線の短絡容量が減る。
      why: |
        「短絡容量が減る」が誤りである。短絡容量は、故障点から電源側を見たインピーダンスに反比例する。ループにすると故障点へ至る経路が並列に増えて合成インピーダンスが下がるので、母線へ集まる短絡電流の合計は増える。分散するのは、平常時の個々の線路の潮流である。
        ループ運用は供給信頼度や安定度の面で有利だが、短絡容量の面では不利になる。抑制するときは逆に、ループの一部を常時開いて放射状に運用する。
    wrong:
      - text: 変圧器のインピーダンスを高くすると、短絡電流は減るが、無効電力の消費と電圧変動が増える。
        why: この記述は正しい。漏れリアクタンスは平常時にも直列に入り、負荷電流の2乗に比例する無効電力を消費して電圧を変動させる。
      - text: 交流系統を二つに分けて直流で連系すると、電力の融通を保ちながら短絡容量を減らせる。
        why: この記述は正しい。変換器は電流を制御するので、有効電力は送れても、相手側の系統の短絡電流はほとんど通さない。
      - text: 上位電圧の系統を導入して既設の系統を分割すると、全体の連系を保ちながら既設側の短絡容量を減らせる。
        why: この記述は正しい。分けた系統どうしは上位系統で結ばれたままで、間に入る変圧器のインピーダンスが事故電流の流入を抑える。
      - text: 母線の間に限流リアクトルを入れると、両側の発電機の間の同期化力は小さくなる。
        why: この記述は正しい。相差角が同じなら、同期化力は発電機間のリアクタンスに反比例する。短絡電流を抑える代わりに、安定度には不利になる。
terms:
  - id: per-unit-method
    core: true
    sentence: 電圧、電流、電力などをそれぞれの基準値が1となる比で表し、変圧比による換算を不要にする系統計算の方法を [[1]] という。
    answer: 単位法
    aliases: [p.u.法, PU法, パーユニット法]
    distractors: [オーム法, 直流法, 対称座標法, 等面積法]
  - id: bus-impedance-matrix
    sentence: 系統の各母線へ注入する電流に掛けると各母線の電圧が得られ、多母線系統の短絡計算に使われる行列を [[1]] という。
    answer: ノードインピーダンス行列
    aliases: [母線インピーダンス行列, Z行列, Zバス]
    distractors: [ノードアドミタンス行列, ループインピーダンス行列, ヤコビ行列, 接続行列]
  - id: driving-point-impedance
    core: true
    sentence: 電源の起電力を短絡した系統で一つの母線だけに電流を注入したとき、その母線の電圧と注入電流の比を [[1]] という。
    answer: 駆動点インピーダンス
    distractors: [伝達インピーダンス, 特性インピーダンス, サージインピーダンス, 基準インピーダンス]
    note: ノードインピーダンス行列の対角要素で、その母線の短絡電流を決める。
  - id: transfer-impedance
    sentence: ノードインピーダンス行列の非対角要素で、ある母線の短絡電流が別の母線の電圧をどれだけ下げるかを表すものを [[1]] という。
    answer: 伝達インピーダンス
    distractors: [駆動点インピーダンス, 短絡インピーダンス, 特性インピーダンス, 零相インピーダンス]
  - id: transient-reactance
    sentence: 同期発電機の三相短絡で、制動巻線の電流は減衰したが界磁巻線の誘導電流は残っている期間の短絡電流を決める定数を [[1]] という。
    answer: 直軸過渡リアクタンス
    aliases: [過渡リアクタンス, トランジェントリアクタンス]
    distractors: [直軸初期過渡リアクタンス, 同期リアクタンス, 逆相リアクタンス, 零相リアクタンス]
  - id: current-limiting-reactor
    core: true
    sentence: 交流系統の短絡電流を小さくする目的で、母線の間や線路に挿入する、ふつうは空心のコイルを [[1]] という。
    answer: 限流リアクトル
    aliases: [CLR, 限流リアクタ]
    distractors: [分路リアクトル, 消弧リアクトル, 補償リアクトル, 直流リアクトル]
  - id: system-splitting
    core: true
    sentence: 母線連絡遮断器やループの一部を常時開き、故障点へ至る並列の経路を減らして短絡容量を抑える対策を [[1]] という。
    answer: 系統分割
    aliases: [系統分割運用, 常時系統分割]
    distractors: [電源制限, ループ切替, 直流連系, 順序遮断]
    note: 供給信頼度が下がるので、上位の電圧階級で連系を保つことが多い。
  - id: superconducting-limiter
    sentence: 平常時は抵抗がほぼ零で、事故電流が流れるとクエンチによって抵抗を生じ、その電流を抑える装置を [[1]] という。
    answer: 超電導限流器
    aliases: [SFCL, 超伝導限流器]
    distractors: [SMES, 限流リアクトル, 限流ヒューズ, 制動抵抗]
figures:
  impedance-map:
    alt: 起電力1 p.u.の共通の点から、発電機と変圧器の直列の枝と、系統の枝が並列に母線へ至り、線路のリアクタンスを経て故障点Fにつながる。
    draw:
      - { terminal: [10, 65], label: 1 p.u., side: top }
      - { line: [13, 65, 40, 65] }
      - { line: [40, 30, 40, 100] }
      - { dot: [40, 65] }
      - { inductor: [40, 30, 120, 30], label: '発電機 $x_G$', side: top }
      - { inductor: [120, 30, 200, 30], label: '変圧器 $x_T$', side: top }
      - { inductor: [40, 100, 200, 100], label: '系統 $x_S$', side: top }
      - { line: [200, 24, 200, 106], weight: thick }
      - { note: [200, 120], text: 母線 }
      - { inductor: [200, 65, 290, 65], label: '線路 $x_L$', side: top }
      - { fault: [290, 65], label: F, side: bottom, color: accent }
  added-generator:
    alt: 既設系統がつながる66キロボルトの母線に、発電機Gが変圧器と限流リアクトルXを介してつながる単線図。
    draw:
      - { circle: [22, 50, 14], text: G }
      - { transformer: [36, 50, 140, 50] }
      - { inductor: [140, 50, 215, 50], label: '$X$', side: top, color: accent }
      - { line: [215, 25, 215, 75], weight: thick }
      - { note: [215, 11], text: 66 kV 母線 }
      - { line: [215, 50, 240, 50] }
      - { box: [240, 36, 66, 28], text: 既設系統 }
      - { note: [22, 80], text: 0.20 p.u., small: true }
      - { note: [90, 80], text: 0.10 p.u., small: true }
      - { note: [273, 80], text: 1500 MV·A, small: true }
  air-core-section:
    alt: 空心リアクトルの縦断面。同心の円筒状の巻線を上下の支持腕で挟み、支持がいしの上に載せてある。巻線の内側に鉄心はなく、磁束は空気中を軸方向に通る。
    draw:
      - group: [160, 0]
        symmetric: true
        draw:
          - { box: [36, 48, 12, 104], fill: tint, color: green, weight: thin }
          - { box: [55, 48, 12, 104], fill: tint, color: green, weight: thin }
          - { path: 'M45 159H57V164L64 171H57V175L64 182H57V186L64 193H57V202H45V193H38L45 186V182H38L45 175V171H38L45 164Z', fill: shade, color: muted, weight: thin }
      - group: [160, 55]
        repeat: 10
        step: [0, 10]
        draw:
          - { circle: [-61, 0, 4], fill: shade, color: orange, opaque: true, weight: thin }
          - { circle: [-42, 0, 4], fill: shade, color: orange, opaque: true, weight: thin }
          - { circle: [42, 0, 4], fill: shade, color: orange, opaque: true, weight: thin }
          - { circle: [61, 0, 4], fill: shade, color: orange, opaque: true, weight: thin }
      - { box: [76, 41, 156, 7], fill: shade, color: muted, weight: thin }
      - { box: [88, 152, 156, 7], fill: shade, color: muted, weight: thin }
      - { terminal: [74, 44.5], label: 端子, side: left }
      - { terminal: [246, 155.5], label: 端子, side: right }
      - { box: [80, 202, 160, 9], fill: hatch, weight: thin }
      - { arrow: [138, 182, 147, 140, 147, 62, 136, 20], smooth: true, color: blue, weight: thin }
      - { arrow: [182, 182, 173, 140, 173, 62, 184, 20], smooth: true, color: blue, weight: thin }
      - { note: [160, 10], text: 磁束, color: blue }
      - { callout: [99, 85, 76, 85], label: 巻線の導体, side: left }
      - { callout: [108.5, 130, 76, 130], label: 冷却ダクト, side: left }
      - { callout: [218, 44, 246, 28], label: 支持腕, side: right }
      - { callout: [226, 100, 246, 100], label: 絶縁層, side: right }
      - { callout: [212, 186, 246, 186], label: 支持がいし, side: right }
