title: 風力発電システム
basics: [pw-renewables]
prerequisites: [mc-slip]
overview: |
  風力発電は、風の運動エネルギーで風車を回す。**空気密度**を $\rho$、風速を $v$、翼が回って描く円の面積（**受風面積**）を $A$ とする。この面積を毎秒通る空気の質量は $\rho Av$ で、1 kg 当たりの運動エネルギーは $v^2/2$ である。両者の積のうち風車が取り出す割合を**パワー係数**（出力係数）$C_p$ とすると、出力は次のようになる。
  $$P=\frac{1}{2}C_p\rho Av^3$$
  風を止め切ると空気が流れなくなるため、$C_p$ には 16/27（約 0.593）という上限がある。これが**ベッツの限界**で、下流の風速が上流の3分の1のときに達する。
  ## 周速比と可変速運転
  実機の $C_p$ は、翼の先端の速さと風速の比である**周速比** $\lambda$ で変わり、ある $\lambda$ で最大になる。回転部（ロータ）の半径を $R$、角速度を $\omega$ とすると
  $$\lambda=\frac{R\omega}{v}$$
  である。そこで、風速に比例して回転速度を変え、$\lambda$ を最適値に保つ**可変速運転**を行う。このとき出力は $\omega$ の3乗に、トルク $P/\omega$ は2乗に比例する。
  ## 風車の種類と構造
  ![風車の代表的な形](rotor-types)
  大形機の主流は、**水平軸**の3枚翼の**プロペラ形**である。翼の揚力で回り、ロータがタワーの風上にあるものをアップウィンド式、風下にあるものをダウンウィンド式という。風向を選ばない**垂直軸**の風車には、弓形の翼の揚力で回る**ダリウス形**と、半円筒の羽根の抗力で回る**サボニウス形**がある。受風面積に対する翼の面積の割合を**ソリディティ**といい、小さいほど高速・低トルクの風車になる。
  ![ナセルの断面（増速機をもつ形式）](nacelle-section)
  翼（**ブレード**）は**ハブ**で主軸につながる。毎分十数回転ほどの主軸の回転を、歯車の**増速機**で高めて発電機に伝える。これらを収めたタワー頂部の容器が**ナセル**である。
  ## 出力の制御
  ![風速と出力の関係（パワーカーブ）](power-curve)
  風車は**カットイン風速**で発電を始め、**定格風速**で定格出力に達する。それより強い風では、翼を長手方向の軸の周りに回す**ピッチ制御**（ピッチ角制御）で、翼に気流が当たる角度（**迎え角**）を小さくし、風を逃がして出力を一定に保つ。翼を固定したまま、強風で迎え角が大きくなり、気流がはがれて失速することを利用する方法は**ストール制御**（失速制御）という。**カットアウト風速**を超えると、翼を風とほぼ平行にする**フェザリング**で回転力をなくして停止する。ナセルを旋回させて回転面を風向に正対させるのは**ヨー制御**である。
  ## 発電機と連系の方式
  **かご形誘導発電機**を系統に直結する方式（ACリンク方式）は、簡単で丈夫であるが、回転速度がほぼ一定で、風の変動がそのまま出力に現れる。励磁に要る遅れの無効電力を系統から受けるので、コンデンサで補う。並列の瞬間には定格の数倍の**突入電流**が流れて電圧を下げるため、サイリスタの位相制御で電圧を徐々に加える**ソフトスタータ**を使う。
  **二重給電誘導発電機**（DFIG：Doubly-Fed Induction Generator）は、**巻線形誘導発電機**の固定子を系統に直結し、回転子をスリップリングから交流で励磁する（**二次励磁方式**）。滑りを $s$、系統の周波数を $f$ として、**滑り周波数** $|s|f$ で励磁すれば、回転速度が変わっても固定子の周波数は $f$ に保たれる。回転子の電力は固定子の約 $|s|$ 倍で、同期速度より遅いと変換器から入り、速いと変換器へ出る。このように二次電力を双方向にやり取りする方式を**超同期セルビウス方式**といい、変換器は小容量で済む。励磁電流の大きさと位相で、無効電力も調整できる。
  **DCリンク方式**は、発電機の全出力を、整流器とインバータを背中合わせにした**BTB変換装置**（Back to Back）でいったん直流にしてから連系する。変換器は大きくなるが、**可変速性能**に優れ、無効電力も調整できる。多極の**同期発電機**を風車に直結すれば増速機を省ける（ダイレクトドライブ）。
  ## 立地と洋上風力
  風速は地表から高いほど大きく（ウィンドシア）、その出現頻度は、形状係数と尺度係数の二つで決まる**ワイブル分布**で近似される。形状係数が 2 の場合をレーレ分布という。風車の風下には、風速が落ちて乱れた**ウェイク**（後流）ができるので、多数を並べるウィンドファームでは間隔を十分にとる。落雷に備え、翼の先端には受雷部（**レセプタ**）を設ける。
  **洋上風力**は、風が強く乱れも小さい。浅い海では基礎を海底に固定する**着床式**とし、1本の太い鋼管を打ち込む**モノパイル式**、鋼管の骨組みのジャケット式、重さで据える重力式がある。深い海では、スパー式やセミサブ式などの**浮体式**を係留する。電力は海底ケーブルで送る。
formulas:
  - name: 風車の出力
    tex: P=\frac{1}{2}C_p\rho Av^3
    note: $C_p$ はパワー係数（上限 16/27）、$\rho$ は空気密度 [kg/m³]、$A$ は受風面積 [m²]、$v$ は上流の風速 [m/s] で、$P$ の単位は W である。
  - name: 周速比
    tex: \lambda=\frac{R\omega}{v}
    note: $R$ はロータの半径 [m]、$\omega$ は角速度 [rad/s]、$v$ は風速 [m/s]。
pitfalls:
  - 出力が風速の3乗に比例するのは定格風速までである。それより強い風では、風を逃がして定格出力に抑える。
  - 平均風速を3乗しても平均の出力にはならない。風速ごとに3乗してから平均する。
example:
  problem: 受風面積 5000 m²、パワー係数 0.4 の風車がある。風速が 6 m/s で一定の地点と、4 m/s と 8 m/s が半分ずつの時間を占める地点で、平均出力を比べる。空気の密度は 1.2 kg/m³ とし、どの風速もカットインと定格の間にあるとする。
  solution: |
    $C_p\rho A/2=1200$ なので、出力は $1.2v^3$ [kW] である。風速が一定の地点では
    $$1.2\times6^3=259.2\ \mathrm{kW}$$
    変動する地点では
    $$1.2\times\frac{4^3+8^3}{2}=345.6\ \mathrm{kW}$$
    となる。平均風速が同じでも出力は3割以上違うので、立地の評価には風速の分布が要る。
  given: { A: 5000, C_p: 0.4, v: 6, v_1: 4, v_2: 8, rho: 1.2 }
  results:
    - C_p*rho*A*v^3/2e3
    - C_p*rho*A*(v_1^3 + v_2^3)/4e3
mnemonic:
  phrase: 別格の国産風車も、六割に届かず
  meaning: ベッツ（別）の限界は 0.593（こ・く・さん）。どんな翼でも、風のパワーの 59.3% を超えては取り出せない。
questions:
  - id: power-coefficient-from-wake
    form: symbolic
    difficulty: 3
    tags: [再エネと電力貯蔵]
    needsPaper: true
    figure: stream-tube
    stem: 理想的な風車を通る空気の流れを図に示す。風速は十分上流で $v$、十分下流で $av$（$0<a<1$）であり、面積 $A$ の回転面では両者の平均になる。空気の密度 $\rho$ は一定で、空気が失った運動エネルギーは残らず風車の出力になるものとする。出力を $\frac{1}{2}C_p\rho Av^3$ と書くとき、パワー係数 $C_p$ を表す式はどれか。
    given: { a: 0.43, v: 2.1, A: 1.7, rho: 1.2 }
    steps: |
      rotorWindSpeed = (v + a*v)/2
      thrust = rho*A*rotorWindSpeed*(v - a*v)
    position: 5
    answer:
      text: $\frac{(1+a)(1-a^2)}{2}$
      value: thrust*rotorWindSpeed/(rho*A*v^3/2)
      why: |
        毎秒通る空気の質量 $m$ は、面積の分かっている回転面で求める。
        $$m=\rho A\frac{(1+a)v}{2}$$
        この空気が上流と下流でもつ運動エネルギーの差が出力になる。
        $$P=\frac{1}{2}m(v^2-a^2v^2)$$
        $$=\frac{1}{2}\rho Av^3\times\frac{(1+a)(1-a^2)}{2}$$
        後ろの因子が $C_p$ である。分子を $1+a-a^2-a^3$ と展開して微分すると
        $$\frac{dC_p}{da}=\frac{1-2a-3a^2}{2}=\frac{(1+a)(1-3a)}{2}$$
        となり、$C_p$ は $a=1/3$ で最大値 16/27 をとる。これがベッツの限界である。
    wrong:
      - text: $1-a^2$
        why: 質量流量を $\rho Av$ としている。風は回転面に届く前から減速しており、通る量はそれより少ない。
      - text: $(1-a)^2$
        why: 質量流量を上流の風速で求め、さらにエネルギーの差を速度の差の2乗で計算している。
      - text: $\frac{(1+a)(1-a)^2}{2}$
        why: 質量流量は正しいが、速度の差を2乗している。運動エネルギーの差は、2乗してから引く。
      - text: $\frac{(1+a)(1-a)^2}{4}$
        why: 速度の差を2乗したうえ、出力を $\rho Av^3$ で割っている。パワー係数の基準には係数 1/2 が付く。
  - id: rotor-torque
    form: numeric
    difficulty: 2
    tags: [再エネと電力貯蔵]
    needsPaper: true
    stem: ロータの直径が 80 m のプロペラ形風車が、風速 10 m/s の風を受け、周速比（翼の先端の速さと風速の比）7、パワー係数 0.45 で運転している。ロータの軸のトルクに最も近いものはどれか。空気の密度は 1.2 kg/m³ とする。
    given: { D: 80, v: 10, lambda: 7, C_p: 0.45, rho: 1.2 }
    steps: |
      rotorPower = 0.5*C_p*rho*pi*(D/2)^2*v^3*1e-6
      omega = lambda*v/(D/2)
    position: 2
    answer:
      text: 0.776 MN·m
      value: rotorPower/omega
      why: |
        トルクは出力を角速度で割って求める。半径は 40 m で、受風面積は $\pi\times40^2\fallingdotseq5027$ m² である。出力の式 $P=C_p\rho Av^3/2$ に、風速 $v=10$ m/s とともに代入する。
        $$P=\frac{1}{2}\times0.45\times1.2\times5027\times10^3$$
        これは約 1.3573 MW になる。翼の先端は風速の7倍の 70 m/s で動くので
        $$\omega=\frac{70}{40}=1.75\ \mathrm{rad/s}$$
        $$T=\frac{1.3573}{1.75}\fallingdotseq0.776\ \mathrm{MN\cdot m}$$
        回転速度は毎分 17 回転ほどにすぎない。大形風車が増速機や多極の発電機を必要とするのは、この低速・大トルクのためである。
    wrong:
      - text: 0.081 MN·m
        value: rotorPower/(omega*60/(2*pi))
        why: 出力を回転速度 16.7 $\mathrm{min^{-1}}$ の数値で割っている。トルクを求めるには rad/s の角速度で割る。
      - text: 1.55 MN·m
        value: rotorPower/(lambda*v/D)
        why: 先端の速さを直径で割って角速度としている。先端が描く円の半径で割る。
      - text: 1.72 MN·m
        value: rotorPower/C_p/omega
        why: 風がもつパワーの全体を軸の出力としており、パワー係数を掛けていない。
      - text: 3.10 MN·m
        value: 4*rotorPower/omega
        why: 受風面積の計算で半径の代わりに直径を2乗し、出力を4倍に見積もっている。
  - id: doubly-fed-generator
    form: blanks
    difficulty: 2
    tags: [再エネと電力貯蔵, 発電機の運用]
    needsPaper: false
    stem: |
      二次励磁方式の風力発電では、 (ア) 発電機の固定子を系統に直結し、回転子に電力変換器をつなぐ。50 Hz の系統につないだ4極機が 1800 $\mathrm{min^{-1}}$ で回っているとき、回転子の電流の周波数は (イ) であり、有効電力は (ウ) 向きに流れる。損失は無視する。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 巻線形誘導　(イ) 10 Hz　(ウ) 回転子から変換器への
      why: |
        回転子へ外から交流を流すには、三相巻線とスリップリングをもつ巻線形誘導機が要る。同期速度は 1500 $\mathrm{min^{-1}}$ なので、滑りは
        $$s=\frac{1500-1800}{1500}=-0.2$$
        である。回転子には $0.2\times50=10$ Hz の電流を流し、回転と逆向きの磁界を作って、固定子から見た磁界を同期速度に合わせる。
        同期速度より速いときは、軸からの入力が固定子の出力の 1.2 倍になり、差の 0.2 倍が回転子から変換器を経て系統へ出る。変換器はこの滑りの分だけを扱えばよい。
    wrong:
      - text: (ア) 巻線形誘導　(イ) 10 Hz　(ウ) 変換器から回転子への
        why: 回転子へ電力を送り込むのは、同期速度より遅く回っているときである。ここでは同期速度を超えている。
      - text: (ア) 巻線形誘導　(イ) 60 Hz　(ウ) 変換器から回転子への
        why: 60 Hz は回転速度を周波数に直した値で、回転子の電流は系統との差の周波数になる。同期速度より速いので電力も出る向きである。
      - text: (ア) かご形誘導　(イ) 60 Hz　(ウ) 変換器から回転子への
        why: かご形の回転子は端絡環で短絡されており、変換器をつなぐ端子がない。周波数も滑りの分の 10 Hz である。
      - text: (ア) 永久磁石同期　(イ) 60 Hz　(ウ) 回転子から変換器への
        why: 永久磁石の回転子には巻線がない。この発電機なら固定子に 60 Hz が生じるので、系統には直結できずDCリンクが要る。
terms:
  - id: power-coefficient
    core: true
    sentence: 受風面積を通る風がもつ単位時間当たりの運動エネルギーのうち、風車が軸の出力として取り出す割合を [[1]] という。
    answer: パワー係数
    aliases: [風車の出力係数, Cp]
    distractors: [周速比, ソリディティ, 設備利用率, スラスト係数]
  - id: betz-limit
    sentence: 理想的な風車でも、風のパワーの 16/27（約 59%）を超えては取り出せない。これを [[1]] という。
    answer: ベッツの限界
    aliases: [ベッツの法則, ベッツ限界, ベッツ係数]
    distractors: [ベルヌーイの定理, カルノーの定理, パッシェンの法則, トリチェリの定理]
  - id: tip-speed-ratio
    core: true
    sentence: 風車の翼の先端が1秒間に進む距離を、風が1秒間に進む距離で割った値を [[1]] という。
    answer: 周速比
    aliases: [先端周速比, 先端速度比, TSR]
    distractors: [比速度, 増速比, ソリディティ, パワー係数]
    note: この値を最適に保つために可変速運転を行う。
  - id: solidity
    sentence: 風車の受風面積に対して翼の面積の合計が占める割合で、小さいほど高速回転に向くものを [[1]] という。
    answer: ソリディティ
    aliases: [ソリディティー]
    distractors: [アスペクト比, ストローハル数, パワー係数, 周速比]
  - id: darrieus
    sentence: 風車のうち、垂直な軸の上下に弓形の翼の両端を固定し、翼に働く揚力で高速に回るものを [[1]] という。
    answer: ダリウス形
    aliases: [ダリウス型, ダリウス風車]
    distractors: [サボニウス形, プロペラ形, 多翼形, パドル形]
    note: 同じ垂直軸でも、サボニウス形は半円筒の羽根の抗力で回る。
  - id: savonius
    sentence: 半円筒の羽根をずらして向かい合わせ、主に抗力で回る、低速で起動トルクの大きい垂直軸の風車を [[1]] という。
    answer: サボニウス形
    aliases: [サボニウス型, サボニウス風車]
    distractors: [ダリウス形, プロペラ形, 多翼形, オランダ形]
  - id: nacelle
    core: true
    sentence: 水平軸風車のタワーの頂部にあって、主軸、増速機、発電機などを収める部分を [[1]] という。
    answer: ナセル
    distractors: [ハブ, ブレード, レセプタ, シュラウド]
    note: ハブは、ブレードの付け根を主軸につなぐ回転部分である。
  - id: hub
    sentence: プロペラ形風車のロータの中心にあって、各ブレードの付け根を主軸に連結する部分を [[1]] という。
    answer: ハブ
    aliases: [ロータハブ, ロータヘッド]
    distractors: [ナセル, レセプタ, ヨーク, クラウン]
  - id: receptor
    sentence: 風車のブレードの先端などに埋め込み、雷撃を受けてその電流を内部の引下げ導体へ導く金属の部品を [[1]] という。
    answer: レセプタ
    aliases: [レセプター, 受雷部]
    distractors: [アークホーン, シールドリング, スリップリング, ハブ]
  - id: pitch-control
    core: true
    sentence: 風車で、定格を超える風速のとき、ブレードの取付け角を変えて風を逃がし、出力を一定に保つことを [[1]] という。
    answer: ピッチ制御
    aliases: [ピッチ角制御, 可変ピッチ]
    distractors: [ヨー制御, ストール制御, ベクトル制御, 二次抵抗制御]
  - id: stall-control
    sentence: 風車のブレードを固定したまま、強風で翼面の気流がはがれて揚力が落ちることを利用して出力を抑える方法を [[1]] という。
    answer: ストール制御
    aliases: [失速制御]
    distractors: [ピッチ制御, ヨー制御, フェザリング, 二次抵抗制御]
  - id: yaw-control
    core: true
    sentence: 水平軸風車で、ナセルをタワーの軸の周りに旋回させ、ロータの回転面を風向に正対させることを [[1]] という。
    answer: ヨー制御
    aliases: [方位制御]
    distractors: [ピッチ制御, ストール制御, フェザリング, ロール制御]
  - id: feathering
    sentence: 暴風時や停止時に、風車のブレードを風の流れとほぼ平行な角度まで回して回転力をなくすことを [[1]] という。
    answer: フェザリング
    aliases: [フェザー]
    distractors: [ギャロッピング, モータリング, サージング, ヨー制御]
  - id: cut-out-speed
    sentence: 風車が発電を続けられる風速の上限で、これを超えると機器を守るために停止させるものを [[1]] という。
    answer: カットアウト風速
    aliases: [カットアウト, 停止風速]
    distractors: [カットイン風速, 定格風速, 基準風速, 極値風速]
  - id: soft-starter
    sentence: 風車の誘導発電機を系統に並列するとき、サイリスタの位相制御で電圧を徐々に加えて突入電流を抑える装置を [[1]] という。
    answer: ソフトスタータ
    aliases: [ソフトスタート装置, ソフトスタート回路]
    distractors: [自動同期装置, スナバ回路, 昇圧チョッパ, 負荷制限装置]
  - id: doubly-fed-generator
    core: true
    sentence: 風力発電で、固定子を系統に直結し、回転子の三相巻線を変換器から交流で励磁して可変速運転する発電機を [[1]] という。
    answer: 二重給電誘導発電機
    aliases: [DFIG, 二次励磁誘導発電機, 二重給電]
    distractors: [かご形誘導発電機, 永久磁石式同期発電機, ブラシレス同期発電機, 二重かご形誘導発電機]
  - id: supersynchronous-scherbius
    core: true
    sentence: 風車の巻線形誘導発電機で、二次電力を変換器を通して系統と双方向にやり取りし、滑りが正でも負でも発電できるようにした方式を [[1]] という。
    answer: 超同期セルビウス方式
    aliases: [超同期セルビウス, 超同期シェルビウス]
    distractors: [クレーマ方式, 静止レオナード方式, ブラシレス励磁方式, DCリンク方式]
  - id: dc-link
    core: true
    sentence: 風力発電機の全出力を整流器とインバータに通して連系し、回転速度を系統の周波数と無関係に選べるようにした方式を [[1]] という。
    answer: DCリンク方式
    aliases: [直流リンク方式, フルコンバータ方式, DCリンク]
    distractors: [ACリンク方式, 二次励磁方式, 極数切換方式, サイリスタ励磁方式]
    note: 二次励磁方式で変換器を通るのは、滑りに相当する分の電力だけである。
  - id: wake
    sentence: 風車の風下にでき、後ろに並ぶ風車の出力を下げる、風速が落ちて乱れの大きい領域を [[1]] という。
    answer: ウェイク
    aliases: [後流, ウエイク]
    distractors: [ウィンドシア, ガスト, ランプ変動, 旋回流]
    note: ウィンドシアは、高さによって風速が変わることをいう。
  - id: weibull-distribution
    sentence: 風力発電の年間の電力量を見積もるとき、風速の出現頻度を形状と尺度の二つの係数で近似するのに広く使われるのは [[1]] である。
    answer: ワイブル分布
    distractors: [ポアソン分布, 正規分布, 二項分布, フェルミ分布]
  - id: monopile
    sentence: 洋上風車の支持構造のうち、浅い海の海底に1本の大口径の鋼管を打ち込み、その上にタワーを立てるものを [[1]] という。
    answer: モノパイル式
    aliases: [モノパイル, モノパイル基礎]
    distractors: [ジャケット式, 重力式, スパー式, トライポッド式]
figures:
  power-curve:
    alt: 風車の出力曲線。カットイン風速から風速の3乗に沿って増え、定格風速からは一定となり、カットアウト風速で零になる。
    draw:
      - plot: [40, 20, 260, 130]
        x: [0, 29]
        y: [0, 1.3]
        xLabel: 風速
        yLabel: 出力
        xTicks: [[4, カットイン], [12, 定格], [25, カットアウト]]
        yTicks: [[1, 定格]]
        draw:
          - { curve: '(x/12)^3', domain: [12, 13.1], dashed: true, color: muted, weight: thin }
          - { line: [4, 0, 4, 0.037], color: accent, weight: thick }
          - { curve: '(x/12)^3', domain: [4, 12], color: accent, weight: thick }
          - { line: [12, 1, 25, 1, 25, 0], color: accent, weight: thick }
          - { guide: [12, 1] }
          - { note: [5, 0.66], text: '$v^3$ に比例', small: true }
          - { note: [18.5, 0.85], text: ピッチ制御, small: true }
  stream-tube:
    alt: 風車を通る流れの管。上流の風速はv、下流の風速はavで、管は下流ほど太い。途中に面積Aの回転面がある。
    draw:
      - { curve: ['150 + 45*t', '80 - 42/sqrt(1 - 0.4*t/sqrt(1 + t^2))'], domain: [-3, 3], color: muted, weight: normal }
      - { curve: ['150 + 45*t', '80 + 42/sqrt(1 - 0.4*t/sqrt(1 + t^2))'], domain: [-3, 3], color: muted, weight: normal }
      - { ellipse: [150, 80, 9, 42], fill: tint, color: accent }
      - { note: [140, 144], text: '回転面（面積 $A$）' }
      - { arrow: [20, 80, 90, 80], label: '$v$', side: top, color: blue }
      - { arrow: [245, 80, 275, 80], label: '$av$', side: top, color: blue }
      - { note: [40, 30], text: 上流, small: true }
      - { note: [262, 12], text: 下流, small: true }
  nacelle-section:
    alt: 風車のナセルの断面。ブレードを付けたハブから主軸が主軸受を通って増速機に入り、増速された軸がブレーキを経て発電機につながる。ハブの中にピッチ駆動装置が、ナセルとタワーの間にヨー駆動装置が、屋根に風向・風速計がある。
    draw:
      - { path: 'M78 102Q80 74 112 72H300Q320 72 320 92V148Q320 172 296 172H96Q78 172 78 160Z', fill: tint, color: muted }
      - { path: 'M40 104V92Q38 76 40 62L44 16L52 20L56 13L64 17L72 62Q72 80 62 92V104Z', fill: tint, color: accent }
      - { path: 'M40 160V172Q38 188 40 202L44 248L52 244L56 251L64 247L72 202Q72 184 62 172V160Z', fill: tint, color: accent }
      - { path: 'M73 104H38Q14 112 10 132Q14 152 38 160H73Z', fill: background }
      - { path: 'M38 106H64L70 118V146L64 158H38Q24 148 24 132Q24 116 38 106Z', fill: hatch, weight: thin }
      - { path: 'M41 111H61L64 120V144L61 153H41Q30 145 30 132Q30 119 41 111Z', fill: background, weight: thin }
      - { box: [50, 105, 9, 16], fill: shade, color: green, opaque: true, weight: thin }
      - { box: [50, 143, 9, 16], fill: shade, color: green, opaque: true, weight: thin }
      - { box: [88, 161, 214, 8], fill: hatch, opaque: true, weight: thin }
      - { path: 'M92 114H112V150L116 161H88L92 150Z', fill: hatch, opaque: true, weight: thin }
      - { circle: [102, 121, 4], fill: background, weight: thin }
      - { circle: [102, 143, 4], fill: background, weight: thin }
      - { box: [138, 90, 58, 71], fill: hatch, opaque: true, weight: thin, radius: 4 }
      - { box: [143, 95, 48, 61], fill: background, weight: thin }
      - { box: [70, 126, 123, 12], fill: shade, color: muted, opaque: true, weight: thin }
      - { polygon: [246, 130, 292, 130, 298, 161, 240, 161], fill: shade, color: muted, opaque: true, weight: thin }
      - { box: [234, 80, 70, 50], fill: background, radius: 5 }
      - { box: [246, 82, 46, 10], fill: hatch, color: blue, weight: thin }
      - { box: [246, 118, 46, 10], fill: hatch, color: blue, weight: thin }
      - { box: [141, 103, 167, 4], fill: shade, color: muted, opaque: true, weight: thin }
      - { box: [246, 95, 46, 20], fill: shade, color: blue, opaque: true, weight: thin }
      - { box: [158, 111, 18, 42], fill: shade, color: orange, opaque: true, weight: thin }
      - { box: [158, 99, 18, 12], fill: shade, color: orange, opaque: true, weight: thin }
      - group: [158, 117]
        repeat: 6
        step: [0, 6]
        draw:
          - { line: [0, 0, 18, 0], weight: thin, color: orange }
      - { box: [212, 88, 4, 34], fill: solid, weight: thin }
      - { path: 'M207 96V83H221V96H218V86H210V96Z', fill: shade, color: accent, weight: thin }
      - { box: [104, 174, 98, 8], fill: shade, color: muted, weight: thin }
      - { line: [210, 158, 210, 176], weight: thick, color: green }
      - { box: [203, 138, 14, 23], fill: shade, color: green, opaque: true, weight: thin }
      - { box: [202, 174, 16, 8], fill: shade, color: green, opaque: true, weight: thin }
      - { polygon: [112, 182, 118, 182, 115, 250, 109, 250], fill: hatch, weight: thin }
      - { polygon: [188, 182, 194, 182, 197, 250, 191, 250], fill: hatch, weight: thin }
      - { arrow: [2, 60, 32, 60], color: blue, label: 風, side: top }
      - { line: [304, 72, 304, 58], weight: thin }
      - { line: [292, 46, 292, 58, 316, 58, 316, 46], weight: thin }
      - { line: [286, 46, 298, 46], weight: thin }
      - { circle: [285, 46, 2.5], weight: thin }
      - { circle: [299, 46, 2.5], weight: thin }
      - { path: 'M308 46H319L326 41V51L319 46', weight: thin }
      - { callout: [56, 32, 84, 20], label: ブレード, side: right }
      - { callout: [102, 116, 104, 60], label: 主軸受, side: top }
      - { callout: [150, 116, 156, 60], label: 増速機, side: top }
      - { callout: [214, 85, 200, 34], label: ブレーキ, side: top }
      - { callout: [262, 99, 250, 60], label: 発電機, side: top }
      - { note: [288, 26], text: 風向・風速計, small: true }
      - { callout: [28, 140, 16, 178], label: ハブ, side: bottom }
      - { callout: [55, 150, 88, 196, 88, 262], label: ピッチ駆動装置, side: bottom }
      - { callout: [126, 132, 150, 204], label: 主軸, side: bottom }
      - { callout: [210, 178, 226, 220], label: ヨー駆動装置, side: right }
      - { callout: [312, 146, 302, 184], label: ナセル, side: bottom }
      - { callout: [194, 244, 220, 250], label: タワー, side: right }
  rotor-types:
    alt: 三つの風車の形。プロペラ形は水平な軸に3枚の翼をもつ。ダリウス形は垂直な軸の上下に弓形の翼をつなぐ。サボニウス形は、上から見ると二つの半円筒をずらして向かい合わせた形である。
    draw:
      - { line: [4, 160, 316, 160], weight: thin, color: muted }
      - { polygon: [55, 64, 61, 64, 64, 160, 52, 160], fill: shade, color: muted, weight: thin }
      - group: [58, 64]
        repeat: 3
        turn: 120
        draw:
          - { path: 'M-2 -4V-54Q0 -57 1 -54L7 -16Q6 -9 2 -4Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { circle: [58, 64, 5], fill: background }
      - { line: [164, 18, 164, 146], weight: thick, color: muted }
      - group: [164, 0]
        symmetric: true
        draw:
          - { path: 'M0 22C56 50 56 106 0 134C48 104 48 52 0 22Z', fill: shade, color: accent, weight: thin }
      - { box: [152, 144, 24, 16], fill: shade, color: muted, opaque: true, weight: thin }
      - { line: [270, 68, 270, 146], weight: thick, color: muted }
      - { box: [244, 78, 30, 54], fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [274, 78, 22, 54], fill: tint, color: accent, opaque: true, weight: thin }
      - { line: [240, 78, 300, 78], weight: thick }
      - { line: [240, 132, 300, 132], weight: thick }
      - { box: [258, 144, 24, 16], fill: shade, color: muted, opaque: true, weight: thin }
      - { path: 'M244 42A15 15 0 0 0 274 42M296 42A15 15 0 0 0 266 42', color: accent, weight: thick }
      - { note: [270, 12], text: 上から見た羽根, small: true }
      - { note: [58, 182], text: 'プロペラ形<br>水平軸・揚力', small: true }
      - { note: [164, 182], text: 'ダリウス形<br>垂直軸・揚力', small: true }
      - { note: [270, 182], text: 'サボニウス形<br>垂直軸・抗力', small: true }
