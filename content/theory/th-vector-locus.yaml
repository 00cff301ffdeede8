title: ベクトル軌跡と移相回路
basics: [th-phasor, th-ac-power]
prerequisites: [th-phase-conditions]
overview: |
  素子の値や周波数を連続して変えたとき、フェーザやインピーダンスの先端が複素平面上に描く図形を**ベクトル軌跡**（フェーザ軌跡）という。軌跡を描けば変化の全体が見え、最大や最小も微分せずに読み取れる。
  ## 直線の逆数は円になる
  インピーダンス $\dot{Z}=R+jX$ で、$X>0$ を一定にして $R$ を零から増やすと、軌跡は実軸に平行な半直線である。その逆数のアドミタンスを $\dot{Y}=G+jB$ とおくと
  $$R+jX=\frac{1}{G+jB}=\frac{G-jB}{G^2+B^2}$$
  となる。虚部を比べれば、$R$ を含まない式 $G^2+B^2+B/X=0$ が得られる。両辺に $1/(2X)$ の2乗を足して平方完成すると、円の方程式になる。
  $$G^2+\left(B+\frac{1}{2X}\right)^2=\left(\frac{1}{2X}\right)^2$$
  ![インピーダンスの軌跡と、その逆数の軌跡](inversion)
  ある軌跡の各点の逆数が描く図形を**逆図形**という。原点を通らない直線の逆図形は原点を通る円で、原点から直線までの距離の逆数が直径になる。逆に、原点を通る円の逆図形は直線、原点を通らない円の逆図形は円である。
  ## 電流の軌跡
  実効値 $E$ の一定の電圧を実軸にとれば、電流 $E\dot{Y}$ も同じ形を描く。
  | 変える量 | 電流の円の直径 | 円の中心 |
  | $R$ | $E/X$ | 虚軸上 |
  | $X$ や周波数 | $E/R$ | 実軸上 |
  実際に通るのは円の一部であることが多い。変える量が零のときと無限大のときの点を打ち、途中の1点を調べて、範囲と向きを決める。抵抗で電力を消費する回路では電流の実部は正で、誘導性なら実軸の下側、容量性なら上側にある。
  ## 円線図から最大値を読む
  一定の電流が流れる枝を並列に加えると、全電流の軌跡は、その電流の分だけ円を平行移動したものになる。こうした円から特性を読み取る図が**円線図**で、誘導電動機や送電線の計算に使われる。
  ![遅れの一定電流を加えた場合の全電流の軌跡](circle-diagram)
  有効電力は電流の実部に比例するので、円の右端で最大になる。力率が最大になるのは電流が実軸に最も近い向きのときで、図のように円が実軸と交わらなければ、原点から引いた接線の接点である。接線は半径と直交するから、半径を $a$、原点から虚軸上の中心までの距離を $d$ とすると、最大の力率は $\cos\theta=a/d$ となる。
  ## 移相回路
  ![可変抵抗とコンデンサによる移相回路](phase-shifter)
  抵抗 $R$ と静電容量 $C$ の直列回路では、抵抗の電圧 $\dot{V}_R$ とコンデンサの電圧 $\dot{V}_C$ は直交し、その和は電源電圧 $\dot{E}$ である。直径に対する円周角は直角なので、$R$ を変えると、接続点bの電位は $\dot{E}$ を直径とする半円の上を動く。
  ![抵抗側の端を電位の基準にしたフェーザ図](phase-shift-locus)
  別に、等しい二つの抵抗 $r$ で電源電圧を2等分した点aをつくると、その電位は円の中心に当たる。ab間から取り出す電圧 $\dot{V}$ は半径なので、出力に電流を流さなければ、大きさは $E/2$ のまま位相だけが変わる。これが**移相回路**（移相器）である。中心角は円周角の2倍なので、角周波数を $\omega$ とすると、$\dot{V}$ は $R=0$ の位置から $2\tan^{-1}\omega CR$ だけ回り、その範囲は $180^\circ$ に及ぶ。
formulas:
  - name: 抵抗を変えたときのアドミタンスの軌跡
    tex: G^2+\left(B+\frac{1}{2X}\right)^2=\left(\frac{1}{2X}\right)^2
    note: $G+jB=1/(R+jX)$ で、リアクタンス $X$ を一定にして抵抗 $R$ を変えるとき。軌跡は $G\geqq0$ の半円である。
pitfalls:
  - 逆数をとると偏角の符号が反転する。インピーダンスが実軸の上側（誘導性）なら、アドミタンスや電流は下側に来る。
  - 抵抗は負にならないので、軌跡は円の全体ではなく一部である。変える量が零のときと無限大のときの点を先に打ち、範囲を確かめる。
example:
  problem: 100 V の正弦波電源に、誘導性リアクタンス 4 Ω と可変抵抗を直列につなぐ。電流の軌跡から、消費電力の最大値を求める。
  solution: |
    抵抗が零のとき、電流は $100/4=25\ \mathrm{A}$ で $90^\circ$ 遅れる。軌跡はこれを直径とする半円である。
    電力は電流の有効分に比例し、有効分の最大値は円の半径 12.5 A に等しい。
    $$P=100\times12.5=1250\ \mathrm{W}$$
    この点の位相角は $45^\circ$ なので、抵抗はリアクタンスと同じ値である。
  given: { E: 100, X: 4 }
  steps: |
    loadPower(R) = R*abs(E/(R + j*X))^2
  results:
    - E/X
    - loadPower(findPeak(loadPower, 0.1, 50))
questions:
  - id: maximum-power-factor
    form: numeric
    difficulty: 3
    tags: [フェーザ計算, 交流電力]
    needsPaper: true
    figure: shunt-reactance
    stem: 実効値 120 V の正弦波電源に、図のように二つの誘導性リアクタンスと可変抵抗 $R$ をつないだ。$X_0$ は 60 Ω、$X$ は 5 Ω である。$R$ を零から十分に大きな値まで変えるとき、電源から見た力率の最大値に最も近いものはどれか。相互誘導はないものとする。
    given: { E: 120, X_0: 60, X: 5 }
    steps: |
      powerFactor(R) = cos(arg(E/(j*X_0) + E/(R + j*X)))
      radius = E/(2*X)
    position: 5
    answer:
      text: '0.857'
      value: powerFactor(findPeak(powerFactor, 0.1, 200))
      why: |
        電源電圧を実軸にとって、電流の軌跡を描く。$R$ の枝の電流は、直径 $120/5=24\ \mathrm{A}$ の半円を描き、その中心は負の虚軸上にある。
        $X_0$ には $90^\circ$ 遅れの一定の電流 2 A が流れるので、全電流 $\dot{I}$ の軌跡は、この半円を 2 A だけ下へずらしたものになる。半径は 12 A、原点から中心までは 14 A である。
        遅れ角 $\theta$ が最小になるのは、$\dot{I}$ が円に接するときである。接線と虚軸のなす角は $90^\circ-\theta$ なので、直角三角形の辺の比から
        $$\cos\theta=\sin(90^\circ-\theta)=\frac{12}{14}\fallingdotseq0.857$$
        を得る。誘導電動機の円線図で最大力率を読む方法と同じである。
    wrong:
      - text: '0.462'
        value: radius/(E/X_0 + 2*radius)
        why: 半径 12 A を、$R=0$ のときの全電流 26 A で割っている。斜辺になるのは、原点から円の中心までの長さである。
      - text: '0.515'
        value: sqrt(1 - (radius/(E/X_0 + radius))^2)
        why: 接点は正しいが、接線と虚軸のなす角の余弦を求めている。力率角は電圧のある実軸から測る。
      - text: '0.651'
        value: powerFactor(X)
        why: 消費電力が最大になる $R=X$ での力率である。有効分が最大の点と、位相角が最小の点は異なる。
      - text: '0.707'
        value: cos(arg(E/(X + j*X)))
        why: $R=X$ としたときの、直列枝だけの力率である。電力最大の条件と混同し、$X_0$ の電流も落としている。
  - id: bridge-output
    form: blanks
    difficulty: 2
    tags: [フェーザ計算]
    needsPaper: true
    figure: phase-shifter
    stem: |
      等しい抵抗 $r$ 2個、コンデンサ $C$、可変抵抗 $R$ からなる図のブリッジに、実効値 $E$、角周波数 $\omega$ の電圧 $\dot{E}$（上側が正）を加える。開放した端子間の電圧 $\dot{V}$（端子aに対するbの電位）の大きさは (ア) である。$R$ を大きくしていくと $\dot{V}$ は $\dot{E}$ と (イ) に近づき、$\omega CR=\sqrt{3}$ のときの位相は $\dot{E}$ に対して (ウ) となる。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) $E/2$　(イ) 同位相　(ウ) 60°進み
      why: |
        下の線を基準にすると、端子aの電位は $\dot{E}/2$、端子bの電位は $R$ の電圧である。
        $$\dot{V}=\frac{j\omega CR}{1+j\omega CR}\dot{E}-\frac{\dot{E}}{2}$$
        $$\dot{V}=\frac{\dot{E}}{2}\cdot\frac{-1+j\omega CR}{1+j\omega CR}$$
        分子と分母は大きさが等しいので、$|\dot{V}|$ は $R$ によらず $E/2$ である。$R$ を大きくすると分数は 1 に近づき、同位相に向かう。
        $\omega CR=\sqrt{3}$ では分子の偏角が $120^\circ$、分母の偏角が $60^\circ$ なので、差し引き $60^\circ$ の進みとなる。
    wrong:
      - text: (ア) $E/2$　(イ) 逆位相　(ウ) 120°遅れ
        why: $R$ と $C$ の位置を入れ替えた回路の結果である。この図で $R$ を大きくすると、端子bの電位は上の線に近づく。
      - text: (ア) $E$　(イ) 逆位相　(ウ) 120°遅れ
        why: 軌跡の円の直径を出力の大きさとし、電圧の向きも逆にとっている。端子aは円の中心に当たる。
      - text: (ア) $E$　(イ) 同位相　(ウ) 30°進み
        why: $30^\circ$ 進むのは $R$ の電圧で、端子aの電位を引いていない。また、出力の大きさは軌跡の直径ではなく半径である。
      - text: (ア) $E/2$　(イ) 逆位相　(ウ) 120°進み
        why: 半円の中心角 $2\tan^{-1}\omega CR$ をそのまま進み角としている。この角は、$R=0$ での逆位相の位置から測った角である。
terms:
  - id: vector-locus
    core: true
    sentence: 回路の素子の値や周波数を連続して変えたとき、電流やインピーダンスを表す点が複素平面上に描く線を [[1]] という。
    answer: ベクトル軌跡
    aliases: [フェーザ軌跡]
    distractors: [フェーザ図, 共振曲線, 交流負荷線, ボード線図]
    note: フェーザ図は、一つの動作点での電圧や電流の関係を矢印で表した図である。
  - id: inverse-figure
    sentence: 複素平面上で、ある回路のアドミタンスの軌跡は、同じ回路のインピーダンスの軌跡の [[1]] である。
    answer: 逆図形
    distractors: [相似図形, 対称図形, リサジュー図形, 包絡線]
    note: 原点を通らない直線は、原点を通る円に移る。
  - id: phase-shifter
    core: true
    sentence: 可変抵抗とコンデンサの直列回路の接続点と、交流電源の電圧の中点との間から、大きさが一定の出力電圧を取り出す回路を [[1]] という。
    answer: 移相回路
    aliases: [移相器, フェーズシフタ, 位相推移回路]
    distractors: [定抵抗回路, 定電流回路, タンク回路, クランパ]
    note: 抵抗を零から無限大まで変えると、出力の位相は $180^\circ$ 変わる。
figures:
  inversion:
    alt: 左はリアクタンスXが一定で抵抗Rを増すときのインピーダンスの軌跡で、右へ伸びる半直線。右はその逆数の軌跡で、負の虚軸上の点から原点へ向かう半円。
    draw:
      - { arrow: [20, 120, 130, 120], weight: thin, label: 実軸, small: true, labelAt: 0.85, side: bottom }
      - { arrow: [20, 135, 20, 15], weight: thin, label: 虚軸, small: true, labelAt: 1, side: top }
      - { arrow: [20, 60, 125, 60], color: accent, label: '$R$ 増加', labelAt: 0.7, side: top, small: true }
      - { arrow: [20, 120, 80, 60], color: blue, label: '$\dot{Z}$', side: bottom-right }
      - { dot: [20, 60], label: '$X$', side: left }
      - { arrow: [210, 45, 295, 45], weight: thin, label: 実軸, small: true, labelAt: 0.85, side: top }
      - { arrow: [210, 155, 210, 15], weight: thin, label: 虚軸, small: true, labelAt: 1, side: top }
      - { arc: [210, 93, 48, -90, 90], color: accent, weight: normal }
      - { arc: [210, 93, 58, -62, -18], color: accent, head: end, label: '$R$ 増加', small: true, side: bottom-right }
      - { arrow: [210, 45, 258, 93], color: blue, label: '$\dot{Y}$', labelAt: 0.65, side: bottom-left }
      - { dot: [210, 141], label: '$-1/X$', side: left }
  shunt-reactance:
    alt: 交流電源Eに、リアクタンスX0のコイルと、リアクタンスXのコイルと可変抵抗Rの直列枝が並列につながる。電源から電流Iが流れ出る。
    draw:
      - { ac-source: [30, 120, 30, 20], label: '$\dot{E}$', side: left }
      - { line: [30, 20, 120, 20] }
      - { inductor: [120, 20, 120, 120], label: '$X_0$', side: left }
      - { inductor: [120, 20, 240, 20], label: '$X$', side: top }
      - { resistor: [240, 20, 240, 120], variable: true, label: '$R$', side: right }
      - { line: [240, 120, 30, 120] }
      - { arrow: [54, 9, 92, 9], label: '$\dot{I}$', side: top, color: accent }
      - { dot: [120, 20] }
      - { dot: [120, 120] }
  phase-shifter:
    alt: 交流電源Eに二つの枝が並列につながる。左の枝は抵抗rが2個で中点が端子a、右の枝は上がコンデンサC、下が可変抵抗Rで接続点が端子bである。
    draw:
      - { ac-source: [30, 160, 30, 20], label: '$\dot{E}$', side: left }
      - { line: [30, 20, 250, 20] }
      - { line: [30, 160, 250, 160] }
      - { resistor: [105, 20, 105, 90], label: '$r$', side: left }
      - { resistor: [105, 90, 105, 160], label: '$r$', side: left }
      - { capacitor: [250, 20, 250, 90], label: '$C$', side: right }
      - { resistor: [250, 90, 250, 160], variable: true, label: '$R$', side: right }
      - { line: [105, 90, 142, 90] }
      - { line: [213, 90, 250, 90] }
      - { terminal: [142, 90], label: a, side: bottom }
      - { terminal: [213, 90], label: b, side: bottom }
      - { arrow: [152, 90, 203, 90], label: '$\dot{V}$', side: top, color: accent }
      - { dot: [105, 20] }
      - { dot: [105, 90] }
      - { dot: [105, 160] }
      - { dot: [250, 90] }
  circle-diagram:
    alt: 電圧Eを実軸にとった全電流の軌跡。中心が負の虚軸上にある半径aの右半円で、原点からの接線の接点で力率が最大、円の右端で電力が最大になる。原点から中心までの距離はdである。
    draw:
      - { arrow: [70, 25, 230, 25], weight: thin, label: '$\dot{E}$（実軸）', labelAt: 1, side: right }
      - { arrow: [70, 222, 70, 5], weight: thin, label: 虚軸, small: true, labelAt: 1, side: top }
      - { arc: [70, 130, 80, -90, 90], color: accent, weight: normal }
      - { line: [70, 130, 121.8, 69], dashed: true, weight: thin, label: '$a$', side: bottom-right }
      - { line: [121.8, 69, 154, 96.4], dashed: true, weight: thin, color: muted }
      - { arrow: [70, 25, 121.8, 69], color: blue }
      - { arc: [70, 25, 34, -40.4, 0], label: '$\theta$' }
      - { dimension: [54, 25, 54, 130], label: '$d$', side: left }
      - { dot: [70, 130] }
      - { dot: [121.8, 69], label: 力率最大, side: top-right, small: true }
      - { dot: [150, 130], label: 電力最大, side: right, small: true }
  phase-shift-locus:
    alt: 電源電圧Eを直径とする半円の上に点bがあり、抵抗の電圧VRとコンデンサの電圧VCがbで直交する。中心aからbへ向かう半径が出力電圧Vで、Rを増すとbはEの先端へ向かって動く。
    draw:
      - { arc: [150, 140, 115, 0, 180], dashed: true, weight: thin, color: muted }
      - { arrow: [35, 140, 265, 140], label: '$\dot{E}$', labelAt: 1, side: right }
      - { arrow: [35, 140, 110.7, 31.9], label: '$\dot{V}_R$', labelAt: 0.4, side: right, color: orange }
      - { arrow: [110.7, 31.9, 265, 140], label: '$\dot{V}_C$', side: top-right, color: blue }
      - { arrow: [150, 140, 110.7, 31.9], label: '$\dot{V}$', labelAt: 0.35, side: right, color: accent }
      - { arc: [150, 140, 126, 75, 48], head: end, label: '$R$ 増加', small: true, side: top-right }
      - { dot: [150, 140], label: a, side: bottom }
      - { dot: [110.7, 31.9], label: b, side: top }
