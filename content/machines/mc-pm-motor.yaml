title: 永久磁石同期電動機とリラクタンスモータ
basics: [mc-rotating-field, mc-synchronous-circuit, mc-power-conversion]
prerequisites: [mc-salient-pole]
overview: |
  ## 構造と磁石
  **永久磁石同期電動機**（PMSM、**PMモータ**。PMは Permanent Magnet）は、回転子の界磁を永久磁石にした同期電動機である。励磁装置が要らず回転子に銅損もないので、誘導電動機より小形で効率が高く、電気自動車、エアコン、エレベータに使われる。
  磁石を回転子の外周に張るものを**表面磁石形**（**SPM**：Surface PM）という。高速機では、非磁性の保護管で磁石の飛散を防ぐ。鉄心の中に収める**埋込磁石形**（**IPM**：Interior PM）は遠心力に強い。
  ![4極の回転子の断面](magnet-rotors)
  磁石には、安価な**フェライト磁石**と、強力な**希土類永久磁石**がある。後者の代表である**ネオジム磁石**は、鉄とほう素を含むネオジム合金で、磁石の強さの目安である**最大エネルギー積**が特に大きい。ほかに、高温に強い**サマリウムコバルト磁石**がある。ネオジム磁石は、逆向きの磁界に耐える強さである**保磁力**が高温で下がる。そこへ大電流の逆磁界が加わると、磁力が元に戻らない**不可逆減磁**を起こす。耐熱性が要る用途では、重希土類元素の**ジスプロシウム**などを添加して保磁力を高める。
  ## d軸とq軸
  磁石の磁束の向きを**d軸**（直軸）、そこから電気角で 90° 進んだ向きを**q軸**（横軸）とし、電機子電流を各軸の成分 $i_d$、$i_q$ に分ける。磁石の透磁率は空気とほぼ同じなので、各軸のインダクタンスはSPMでは $L_d=L_q$ である。IPMではd軸の磁路だけを磁石が遮るので $L_q>L_d$ となる。巻線界磁の突極機と大小が反対なので、**逆突極性**という。
  ## トルクの式
  磁石による鎖交磁束を $\psi$ とすると、各軸の鎖交磁束は次のようになる。
  $$\psi_d=\psi+L_di_d$$
  $$\psi_q=L_qi_q$$
  電気角速度 $\omega$ で回る磁束は、それより 90° 進んだ向きの電圧を生む。つまり $\psi_d$ はq軸に $\omega\psi_d$ を、$\psi_q$ はd軸に $-\omega\psi_q$ を生じる。電力が変わらないように変換した座標では、同じ軸の電圧と電流の積の和が動力 $P$ になる。
  $$P=\omega(\psi_di_q-\psi_qi_d)$$
  極対数を $P_n$ として軸の角速度 $\omega/P_n$ で割り、$\psi_d$ と $\psi_q$ を代入すればトルクを得る。
  $$T=P_n\psi i_q+P_n(L_d-L_q)i_di_q$$
  第1項が磁石と電流による**マグネットトルク**、第2項が鉄心の突極性による**リラクタンストルク**である。
  ## 電流の制御
  SPMは第2項が零なので、$i_d=0$ として、電流を磁石による起電力（無負荷誘導起電力）と同相にすると銅損が最小になる。IPMでは電流の位相をq軸より進めて $i_d<0$ とすると、第2項も正になる。同じ電流で合計が最大になる位相を選ぶのが**最大トルク制御**（MTPA：Maximum Torque Per Ampere）である。
  ![IPMの電流の進み角とトルク](torque-components)
  抵抗を無視すると電圧の大きさは $\omega\sqrt{\psi_d^2+\psi_q^2}$ で、高速ではインバータの上限に達する。負の $i_d$ で $\psi_d$ を減らし、さらに高速まで回すのが**弱め磁束制御**である。磁石の磁束は切れないので、インバータを止めても回転中は端子に電圧が現れる。
  どの制御にも**磁極位置**が要る。エンコーダやレゾルバで検出するほか、電圧と電流から推定する**センサレス制御**もある。起電力の小さい低速では、推定に突極性を利用する。電流を各機の磁極位置に合わせるため、電動機ごとにインバータを設ける個別駆動が原則で、誘導電動機のような複数台の一括駆動には向かない。
  運転中のトルクの脈動を**トルクリプル**といい、磁束分布や電流の高調波で生じて振動や騒音を招く。磁石と固定子の歯の吸引力による**コギングトルク**は無通電でも現れ、スロットや磁石を斜めにする**スキュー**で減らす。
  ## リラクタンスモータとヒステリシスモータ
  **リラクタンスモータ**は突極性だけで回り、回転子に磁石も巻線もない。**同期リラクタンスモータ**（SynRM）は、**フラックスバリア**という隙間で磁束の通る向きを限った回転子を、正弦波の回転磁界で回す。励磁電流を電機子から取るので力率は低い。
  ![リラクタンスモータの断面](reluctance-sections)
  **スイッチトリラクタンスモータ**（SRM）は固定子も回転子も突極で、近づいてくる極を引くように巻線へ順に通電する。トルクの向きは電流の向きによらず、通電の時期で決まる。堅ろうだが、トルクリプルと騒音が大きい。このほか、回転子の磁化が回転磁界より遅れることでトルクを得る、小形の**ヒステリシスモータ**がある。
formulas:
  - name: 永久磁石同期電動機のトルク
    tex: T=P_n\psi i_q+P_n(L_d-L_q)i_di_q
    note: $P_n$ は極対数、$\psi$ は磁石による鎖交磁束、$L_d$、$L_q$ と $i_d$、$i_q$ は各軸のインダクタンスと電流である。電力が変わらないように変換したd-q座標で成り立つ。
pitfalls:
  - 巻線界磁の突極機は $X_d>X_q$ だが、IPMは大小が逆である。
  - 弱め磁束制御は、電機子反作用で合成の磁束を減らす制御である。高温や過大な逆磁界で磁石そのものが弱る不可逆減磁とは違う。
example:
  problem: 極対数 3、$\psi$ が 0.10 Wb、$L_d$ が 2 mH、$L_q$ が 5 mH のIPMがある。大きさ 26 A の電流をq軸だけに流す場合と、同じ大きさでd軸の負の向きに 10 A、q軸に 24 A と分ける場合のトルクを比べる。
  solution: |
    q軸だけならマグネットトルクしか生じない。
    $$T=3\times0.10\times26=7.8\ \mathrm{N\cdot m}$$
    分けて流すとマグネットトルクは 7.2 N·m に減るが、リラクタンストルク
    $$3\times(-0.003)\times(-10)\times24=2.16\ \mathrm{N\cdot m}$$
    が加わり、合計は 9.36 N·m になる。銅損は同じで、トルクが2割増える。
  given: { P_n: 3, psi: 0.10, L_d: 2, L_q: 5, I: 26, I_d: 10, I_q: 24 }
  results:
    - P_n*psi*I
    - P_n*(L_q - L_d)*1e-3*I_d*I_q
    - P_n*psi*I_q + P_n*(L_q - L_d)*1e-3*I_d*I_q
mnemonic:
  phrase: 埋めた球根、大きく育つ
  meaning: 磁石を「埋めた」IPMでは、「球（キュー）」すなわちq軸のインダクタンスのほうが「大きい」（$L_q>L_d$）。
questions:
  - id: rotor-saliency
    form: blanks
    difficulty: 2
    tags: [同期電動機]
    needsPaper: false
    figure: interior-rotor
    stem: |
      埋込磁石同期電動機の4極の回転子を図に示す。希土類磁石の透磁率は (ア) に近いので、電機子巻線のインダクタンスは、起磁力の中心が軸 (イ) に重なるときのほうが大きい。この差を利用して同じ大きさの電流で電動機のトルクを最大にするには、電流の位相を磁石による誘導起電力 (ウ) 。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 空気　(イ) B　(ウ) より進める
      why: |
        希土類磁石の比透磁率はほぼ1で、電機子の作る磁束にとってはギャップと同じである。磁石を貫く軸A（d軸）の磁路は磁気抵抗が大きく、鉄心を通れる軸B（q軸）の磁路は小さい。よって $L_q>L_d$ となる。
        リラクタンストルクは $(L_d-L_q)i_di_q$ に比例するので、これを正にするには $i_d$ を負、つまり減磁の向きにする。電動機で減磁作用をするのは進み電流である。誘導起電力はq軸上にあり、最大トルクはそこから 45° 未満だけ進めた位相で得られる。
    wrong:
      - text: (ア) 空気　(イ) A　(ウ) より遅らせる
        why: 空気に近い磁石を貫く軸Aは、磁束が通りにくい。電流を遅らせると、リラクタンストルクは逆向きに働く。
      - text: (ア) 鉄心　(イ) A　(ウ) より遅らせる
        why: 磁石を巻線界磁の鉄の磁極と同じに考えている。磁石は磁束の源ではあるが、外からの磁束は通しにくい。
      - text: (ア) 空気　(イ) B　(ウ) と同相にする
        why: 同相で最大になるのはマグネットトルクである。d軸電流が零なので、リラクタンストルクを使えない。
      - text: (ア) 鉄心　(イ) A　(ウ) より進める
        why: 進める点は正しいが、その理由は磁石が磁束を通しにくく、軸Aのインダクタンスのほうが小さいことにある。
  - id: flux-weakening-current
    form: numeric
    difficulty: 3
    tags: [同期電動機]
    needsPaper: true
    stem: 埋込磁石同期電動機のd-q座標での定数は、磁石による鎖交磁束が 0.24 Wb、d軸インダクタンスが 5 mH、q軸インダクタンスが 12 mH である。電気角速度 1000 rad/s でq軸電流 10 A を流しながら、電圧ベクトルの大きさを 200 V 以下にしたい。必要な負のd軸電流の大きさの最小値に最も近いものはどれか。ただし、d軸は磁石の磁束の向きにとり、電圧の大きさは電気角速度と合成の鎖交磁束の大きさの積とし、磁気飽和は無視する。
    given: { psi: 0.24, L_d: 5, L_q: 12, omega: 1000, I_q: 10, V: 200 }
    steps: |
      getVoltageExcess(current) = omega*abs(psi - L_d*1e-3*current + j*L_q*1e-3*I_q) - V
      requiredCurrent = findRoot(getVoltageExcess, 0, psi/(L_d*1e-3))
    position: 3
    answer:
      text: 16 A
      value: requiredCurrent
      why: |
        電圧の上限から、合成の鎖交磁束は $200/1000=0.20\ \mathrm{Wb}$ までしか許されない。トルクを出すq軸電流も磁束を作る。
        $$\psi_q=0.012\times10=0.12\ \mathrm{Wb}$$
        d軸とq軸の磁束は直交するので、d軸に残せる分は
        $$\psi_d=\sqrt{0.20^2-0.12^2}=0.16\ \mathrm{Wb}$$
        である。磁石の 0.24 Wb との差を、d軸電流で打ち消す。
        $$|i_d|=\frac{0.24-0.16}{0.005}=16\ \mathrm{A}$$
        界磁電流を減らせない永久磁石機では、電機子反作用の減磁作用が直流機の弱め界磁の代わりをする。
    wrong:
      - text: 6.7 A
        value: requiredCurrent*L_d/L_q
        why: 打ち消す磁束 0.08 Wb をq軸インダクタンスで割っている。d軸の磁束を作るのはd軸インダクタンスである。
      - text: 8.0 A
        value: (psi - V/omega)/(L_d*1e-3)
        why: q軸電流が作る磁束を見落とし、d軸の磁束を 0.20 Wb まで下げればよいとしている。
      - text: 32 A
        value: (psi + L_q*1e-3*I_q - V/omega)/(L_d*1e-3)
        why: d軸に残せる磁束を $0.20-0.12$ と単純な差で求めている。二つの磁束は直交している。
      - text: 48 A
        value: psi/(L_d*1e-3)
        why: 磁石の磁束を完全に打ち消す電流である。電圧は上限内に入るが、最小の電流ではない。
  - id: motor-types
    form: concept
    difficulty: 2
    tags: [同期電動機]
    needsPaper: false
    stem: リラクタンスモータと永久磁石同期電動機の性質に関する記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: スイッチトリラクタンスモータは、巻線の電流の向きを逆にするとトルクの向きが逆になる。
      why: |
        電流の向きを逆にしても、トルクの向きは**変わらない**。スイッチトリラクタンスモータは、通電した固定子の極が回転子の鉄の突極を引き付ける力で回り、鉄はN極にもS極にも引かれるからである。
        飽和を無視すると、巻線のインダクタンスを $L$、回転角を $\theta$ として
        $$T=\frac{1}{2}i^2\frac{d L}{d\theta}$$
        であり、電流は2乗で効く。トルクの向きを決めるのは通電の時期で、突極が近づいて $L$ が増える区間なら駆動、遠ざかる区間なら制動になる。
    wrong:
      - text: 同期リラクタンスモータは、磁束を作る電流も電機子から供給するため、一般に永久磁石形より力率が低い。
        why: この記述は正しい。回転子に磁束の源がなく、遅れの励磁電流を電源から取る必要がある。
      - text: 表面磁石同期電動機は、d軸の電流を零にすると同じ電流でのトルクが最大になる。
        why: この記述は正しい。突極性がないのでd軸電流はトルクを生まない。電流を全部q軸に向けるのが最も有利である。
      - text: 永久磁石同期電動機は、インバータを止めても回転中は端子に電圧が現れる。
        why: この記述は正しい。磁石の磁束は切ることができず、回されれば速度に比例した起電力を生じる。
      - text: 永久磁石同期電動機は、誘導起電力から磁極位置を推定すると低速で誤差が大きくなる。
        why: この記述は正しい。起電力は速度に比例し、低速では抵抗降下などの誤差に埋もれる。低速では突極性を利用する推定法などを使う。
terms:
  - id: surface-magnet
    core: true
    sentence: 永久磁石同期電動機のうち、円筒形の回転子鉄心の外周に磁石を張り、d軸とq軸のインダクタンスがほぼ等しいものを [[1]] という。
    answer: 表面磁石形
    aliases: [SPM, SPMSM, 表面磁石同期電動機, 表面磁石型]
    distractors: [埋込磁石形, 突極形, 回転電機子形, ハイブリッド形]
  - id: interior-magnet
    core: true
    sentence: 永久磁石同期電動機のうち、回転子鉄心の穴に磁石を収め、遠心力に強くリラクタンストルクも利用できるものを [[1]] という。
    answer: 埋込磁石形
    aliases: [IPMSM, IPMモータ, 埋込磁石同期電動機, 埋め込み磁石型]
    distractors: [表面磁石形, 可変リラクタンス形, 回転電機子形, くま取りコイル形]
    note: 略称のIPMは、パワー半導体のモジュールのIPMとは別のものである。
  - id: inverse-saliency
    core: true
    sentence: 埋込磁石同期電動機に見られる、q軸のインダクタンスがd軸のインダクタンスより大きい性質を [[1]] という。
    answer: 逆突極性
    aliases: [逆突極]
    distractors: [非突極性, 順突極性, 負特性, 定トルク特性]
    note: 磁石の透磁率が空気に近く、d軸の磁気抵抗が大きいために生じる。
  - id: magnet-torque
    core: true
    sentence: PMモータの発生トルクのうち、界磁の鎖交磁束とq軸電流の積に比例する成分を [[1]] という。
    answer: マグネットトルク
    aliases: [磁石トルク]
    distractors: [リラクタンストルク, コギングトルク, ディテントトルク, 高調波同期トルク]
  - id: reluctance-torque
    core: true
    sentence: PMモータの発生トルクのうち、d軸とq軸のインダクタンスの差と、両軸の電流の積に比例する成分を [[1]] という。
    answer: リラクタンストルク
    aliases: [反作用トルク]
    distractors: [マグネットトルク, コギングトルク, ヒステリシストルク, 高調波非同期トルク]
  - id: flux-weakening
    core: true
    sentence: PMモータで、高速時の端子電圧をインバータの上限内に収めることを目的に、負のd軸電流を流す方法を [[1]] という。
    answer: 弱め磁束制御
    aliases: [弱め磁束, 磁束弱め制御]
    distractors: [最大トルク制御, 非干渉制御, 滑り周波数制御, センサレス制御]
  - id: maximum-torque-per-ampere
    sentence: 埋込磁石同期電動機で、同じ負荷を駆動するのに要る電機子電流が最も小さくなるように、電流の位相を選ぶ方法を [[1]] という。
    answer: 最大トルク制御
    aliases: [MTPA, MTPA制御, 最大トルク/電流制御]
    distractors: [弱め磁束制御, 非干渉制御, ヒステリシス制御, V/f制御]
  - id: irreversible-demagnetization
    core: true
    sentence: PMモータの磁石が高温や過大な電機子電流の磁界にさらされ、その原因を除いても磁力が元に戻らなくなる現象を [[1]] という。
    answer: 不可逆減磁
    aliases: [永久減磁, 非可逆減磁]
    distractors: [直流偏磁, 磁気飽和, 交差磁化作用, 磁気ひずみ]
  - id: neodymium-magnet
    core: true
    sentence: 希土類元素と鉄、ほう素を主成分とし、最大エネルギー積が大きいためPMモータの小形化に役立っている材料は [[1]] である。
    answer: ネオジム磁石
    aliases: [ネオジム合金, ネオジウム磁石, NdFeB]
    distractors: [フェライト磁石, アルニコ磁石, サマリウムコバルト磁石, パーマロイ]
  - id: dysprosium
    sentence: PMモータ用のネオジム磁石で、高温でも十分な保磁力を残すために添加される重希土類元素は [[1]] である。
    answer: ジスプロシウム
    aliases: [Dy, ディスプロシウム]
    distractors: [サマリウム, ストロンチウム, ランタン, ジルコニウム]
  - id: cogging-torque
    core: true
    sentence: PMモータで、磁石と固定子の歯との吸引力が回転角によって変わるために、通電しなくても現れる脈動を [[1]] という。
    answer: コギングトルク
    aliases: [コギング]
    distractors: [マグネットトルク, ホールディングトルク, プルアップトルク, 引入れトルク]
  - id: torque-ripple
    core: true
    sentence: PMモータの負荷運転中に、磁束分布や電流の高調波によって軸の回転力が周期的に変動する成分を [[1]] という。
    answer: トルクリプル
    aliases: [トルクリップル, トルク脈動, 脈動トルク]
    distractors: [トルクブースト, 乱調, 脱出トルク, バックラッシ]
  - id: sensorless-control
    sentence: PMモータで、エンコーダやレゾルバを使わず、電圧と電流から磁極位置を推定して運転する方法を [[1]] という。
    answer: センサレス制御
    aliases: [位置センサレス制御, センサーレス制御]
    distractors: [滑り周波数制御, 非干渉制御, マイナループ制御, 弱め磁束制御]
  - id: synchronous-reluctance-motor
    sentence: 磁石も巻線もなく、向きによって磁束の通りやすさが違う回転子を、正弦波電流による回転磁界で回す電動機を [[1]] という。
    answer: 同期リラクタンスモータ
    aliases: [SynRM, シンクロナスリラクタンスモータ, 反作用電動機]
    distractors: [スイッチトリラクタンスモータ, ヒステリシスモータ, ブラシレスDCモータ, ユニバーサルモータ]
  - id: switched-reluctance-motor
    core: true
    sentence: 固定子と鉄心だけの回転子がともに突極で、回転子の位置に合わせて集中巻の各相へ順に通電して回す電動機を [[1]] という。
    answer: スイッチトリラクタンスモータ
    aliases: [SRM, SRモータ, スイッチドリラクタンスモータ]
    distractors: [同期リラクタンスモータ, ヒステリシスモータ, ブラシレスDCモータ, ユニバーサルモータ]
  - id: flux-barrier
    sentence: 同期リラクタンスモータで、二つの軸の磁気抵抗の差を大きくするため、回転子鉄心の中に層状に設ける隙間を [[1]] という。
    answer: フラックスバリア
    aliases: [磁束障壁, フラックスバリヤ]
    distractors: [斜めスロット, 開放スロット, 通風ダクト, 磁気シールド]
figures:
  torque-components:
    alt: 電流の大きさが一定の埋込磁石形で、q軸からの電流の進み角に対するトルクを示す。マグネットトルクは0度、リラクタンストルクは45度で最大になり、合計はその間で最大になる。
    draw:
      - plot: [30, 20, 240, 170]
        x: [0, 96]
        y: [0, 1.45]
        xLabel: 進み角
        yLabel: トルク
        xTicks: [[0, '0°'], [45, '45°'], [90, '90°']]
        draw:
          - { curve: 'cos(x*pi/180)', domain: [0, 90], color: blue }
          - { curve: '0.36*sin(x*pi/90)', domain: [0, 90], color: green }
          - { curve: 'cos(x*pi/180) + 0.36*sin(x*pi/90)', domain: [0, 90], color: accent }
          - { note: [27, 1.3], text: 合計, color: accent }
          - { note: [18, 0.74], text: マグネット, small: true, color: blue }
          - { note: [45, 0.18], text: リラクタンス, small: true, color: green }
  interior-rotor:
    alt: 円形の鉄心に4枚の板状の磁石を埋め込んだ回転子。軸Aは磁石の中央を通り、軸Bは隣り合う磁石の間を通る。
    draw:
      - { circle: [120, 120, 84], fill: tint, color: muted }
      - { circle: [120, 120, 14], fill: background }
      - { box: [84, 62, 72, 12], fill: solid, color: blue }
      - { box: [84, 166, 72, 12], fill: solid, color: blue }
      - { box: [62, 84, 12, 72], fill: solid, color: blue }
      - { box: [166, 84, 12, 72], fill: solid, color: blue }
      - { note: [120, 50], text: S, small: true }
      - { note: [120, 190], text: S, small: true }
      - { note: [50, 120], text: N, small: true }
      - { note: [189, 133], text: N, small: true }
      - { phasor: [120, 120, 112, 0], label: 軸A }
      - { phasor: [120, 120, 112, 45], label: 軸B }
      - { note: [120, 150], text: 鉄心, small: true }
      - { line: [152, 174, 198, 196], weight: thin }
      - { note: [202, 198], text: 磁石, align: left, small: true }
  magnet-rotors:
    alt: 4極の回転子の断面。表面磁石形は円筒形の鉄心の外周に弧状の磁石を張り、保護管で覆う。埋込磁石形は鉄心の中に板状の磁石を収める。d軸は磁石の中央を、q軸は磁石の間を通る。
    draw:
      - { circle: [70, 100, 60], weight: thick, color: muted }
      - { circle: [70, 100, 43], fill: tint, weight: thin }
      - group: [70, 100]
        repeat: 2
        turn: 180
        draw:
          - { path: 'M44.4 -37.3A58 58 0 0 1 44.4 37.3L32.9 27.6A43 43 0 0 0 32.9 -27.6Z', fill: shade, color: orange, weight: thin }
          - { path: 'M-37.3 -44.4A58 58 0 0 1 37.3 -44.4L27.6 -32.9A43 43 0 0 0 -27.6 -32.9Z', fill: shade, color: blue, weight: thin }
      - { circle: [70, 100, 11], fill: hatch, opaque: true, weight: thin }
      - { circle: [220, 100, 60], fill: tint, weight: thin }
      - group: [220, 100]
        repeat: 4
        turn: 90
        draw:
          - { path: 'M-23 -29H23L32 -39L23 -38H-23L-32 -39Z', fill: background, weight: thin }
      - group: [220, 100]
        repeat: 2
        turn: 180
        draw:
          - { box: [29, -22, 9, 44], fill: shade, color: orange, opaque: true, weight: thin }
          - { box: [-22, -38, 44, 9], fill: shade, color: blue, opaque: true, weight: thin }
      - { circle: [220, 100, 11], fill: hatch, opaque: true, weight: thin }
      - { phasor: [220, 100, 76, 0], label: d軸, weight: thin, small: true }
      - { phasor: [220, 100, 80, 45], label: q軸, weight: thin, small: true }
      - { note: [220, 51], text: S, small: true }
      - { note: [220, 149], text: S, small: true }
      - { note: [171, 100], text: N, small: true }
      - { note: [268, 112], text: N, small: true }
      - { callout: [36, 51, 30, 30], label: 保護管, side: top }
      - { callout: [90, 54, 112, 30], label: 磁石, side: top }
      - { callout: [204, 66, 172, 30], label: 磁石, side: top }
      - { callout: [238, 52, 242, 30], label: 鉄心, side: top }
      - { note: [70, 178], text: 表面磁石形（SPM） }
      - { note: [220, 178], text: 埋込磁石形（IPM） }
  reluctance-sections:
    alt: 左は同期リラクタンスモータの4極の回転子で、鉄心に弧状のフラックスバリアが層になって並ぶ。右はスイッチトリラクタンスモータで、巻線をもつ6個の突極の固定子の中に、4個の突極の回転子がある。
    draw:
      - { circle: [70, 110, 58], fill: shade, color: accent, weight: thin }
      - group: [70, 110]
        repeat: 4
        turn: 90
        draw:
          - { path: 'M-35 -42Q0 2 35 -42L31 -45Q0 -7 -31 -45Z', fill: background, color: accent, weight: thin }
          - { path: 'M-26 -48Q0 -17 26 -48L21 -50.5Q0 -25 -21 -50.5Z', fill: background, color: accent, weight: thin }
          - { path: 'M-15 -52.5Q0 -35 15 -52.5L9 -54Q0 -44 -9 -54Z', fill: background, color: accent, weight: thin }
      - { circle: [70, 110, 10], fill: hatch, opaque: true, weight: thin }
      - { circle: [235, 110, 76], fill: tint, weight: thin }
      - { circle: [235, 110, 65], fill: background, weight: thin }
      - group: [235, 110]
        repeat: 6
        turn: 60
        draw:
          - { path: 'M-9 -66V-37Q0 -39.5 9 -37V-66', fill: tint, opaque: true, weight: thin }
          - { box: [-18, -60, 8, 18], fill: shade, color: orange, weight: thin }
          - { box: [10, -60, 8, 18], fill: shade, color: orange, weight: thin }
      - group: [235, 110]
        rotate: 15
        draw:
          - { path: 'M-9 -34Q0 -36 9 -34V-18Q15 -15 18 -9H34Q36 0 34 9H18Q15 15 9 18V34Q0 36 -9 34V18Q-15 15 -18 9H-34Q-36 0 -34 -9H-18Q-15 -15 -9 -18Z', fill: shade, color: accent, weight: thin }
      - { circle: [235, 110, 8], fill: hatch, opaque: true, weight: thin }
      - { callout: [70, 75, 70, 28], label: フラックスバリア, side: top }
      - { callout: [221, 58, 192, 28], label: 巻線, side: top }
      - { callout: [236, 60, 266, 28], label: 固定子の突極, side: top }
      - { note: [70, 202], text: SynRMの回転子 }
      - { note: [235, 202], text: SRM }
