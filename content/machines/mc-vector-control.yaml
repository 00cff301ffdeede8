title: 誘導電動機のベクトル制御
basics: [mc-rotating-field, mc-slip, mc-dc-torque]
prerequisites: [mc-vf-control]
overview: |
  他励直流電動機は、磁束を界磁電流で、トルクを電機子電流で別々に操作できる。誘導電動機では一次電流が両方の役目を兼ねる。これを計算で二つの成分に分け、独立に制御するのが**ベクトル制御**である。V/f制御が定常状態の**平均トルク**しか扱えないのに対し、電流の位相まで操作して**瞬時トルク**を制御する。
  ## 二つの座標変換
  まず**三相二相変換**（クラーク変換）で、三相の電流を固定子上の直交二軸の電流 $i_\alpha$、$i_\beta$ に直す。これらはまだ一次周波数の交流である。次に、**二次鎖交磁束**（二次磁束）の向きをd軸（**磁束軸**）、それより 90° 進んだ向きをq軸とする座標へ移す。これを**回転座標変換**（d-q変換、パーク変換）といい、d軸の角を $\theta$ として
  $$i_d=i_\alpha\cos\theta+i_\beta\sin\theta$$
  $$i_q=-i_\alpha\sin\theta+i_\beta\cos\theta$$
  となる。$i_d$ が**磁束成分電流**（励磁電流）、$i_q$ が**トルク成分電流**（トルク電流）で、定常状態ではどちらも直流になる。
  ![一次電流の二つの成分](current-components)
  ## 磁束、トルク、滑り
  相互インダクタンスを $M$、二次の自己インダクタンスと抵抗を $L_2$、$R_2$ とする。二次磁束 $\psi$ は、**二次時定数** $L_2/R_2$ で遅れて $Mi_d$ に落ち着く。トルクは $\psi i_q$ に比例するので、$i_d$ を一定に保って $i_q$ を動かせば速い応答が得られる。始動前に $i_d$ だけを流して磁束を確立しておくことを**予備励磁**という。電圧が上限に達する**基底速度**より高速では、起電力を抑えるために $i_d$ を速度とともに減らす（**弱め界磁**）。
  q軸には二次磁束がないから、q軸の二次電流 $i_{2q}$ は $i_q$ による磁束をちょうど打ち消している。
  $$Mi_q+L_2i_{2q}=0$$
  この電流を流すのは、導体が磁束を**滑り角周波数** $\omega_{sl}$ で切る起電力である。短絡された二次の**電圧方程式**は
  $$R_2i_{2q}+\omega_{sl}\psi=0$$
  となる。2式から $i_{2q}$ を消し、$\psi=Mi_d$ を入れると次式を得る。
  $$\omega_{sl}=\frac{R_2i_q}{L_2i_d}$$
  ## 制御系の構成
  ![ベクトル制御の電流ループ](control-loop)
  検出した $i_d$、$i_q$ を指令値と比べて電圧を決め、三相に戻してインバータへ与える。各軸には他方の軸の電流による起電力が速度に比例して現れるので、これを見込んで打ち消す**非干渉制御**を加える。角 $\theta$ の求め方は二通りある。
  - **直接形**（磁束検出形）：磁束をセンサで検出するか、電圧と電流から推定する。
  - **間接形**（**滑り周波数形**）：上の式で $\omega_{sl}$ を計算し、エンコーダで測った回転子の電気角速度に足して積分する。温度で $R_2$ が変わると軸がずれる。
  速度も電圧と電流から推定する**センサレスベクトル制御**は、起電力の小さい極低速で精度が落ちる。どの方式も電動機の定数を使うので、インバータが自ら通電して定数を測る**オートチューニング**が用意されている。このほか、電流ループをもたず、一次磁束とトルクの誤差から出力する電圧ベクトルを選ぶ**直接トルク制御**（DTC）もある。
  ## インバータの容量
  インバータは過電流に耐える時間が短いので、電動機の定格出力だけでなく、必要な最大の電流で選ぶ。磁束が一定ならトルクとともに増えるのはトルク成分だけである。二つの成分を線電流の実効値 $I_d$、$I_q$ で表すと、一次電流は $I_1=\sqrt{I_d^2+I_q^2}$、線間電圧 $V$ での所要容量は皮相電力 $\sqrt{3}VI_1$ になる。
formulas:
  - name: ベクトル制御の滑り角周波数
    tex: \omega_{sl}=\frac{R_2i_q}{L_2i_d}
    note: $R_2$ と $L_2$ は二次の抵抗と自己インダクタンス、$i_d$ は磁束成分電流、$i_q$ はトルク成分電流。二次磁束が一定でd軸に一致しているときに成り立つ。
pitfalls:
  - d-q座標は回転子ではなく磁束とともに回る。回転子に対しては滑り角周波数の分だけ速い。
  - 励磁電流とトルク電流は直交している。一次電流の大きさは和ではなく2乗和の平方根である。
  - 間接形は滑りの計算に二次抵抗を使う。温度で抵抗が変わると軸がずれ、磁束とトルクに誤差が出る。
example:
  problem: ある瞬間の一次電流が $i_\alpha=-3.2\ \mathrm{A}$、$i_\beta=12.6\ \mathrm{A}$ で、二次磁束の角は $\cos\theta=0.8$、$\sin\theta=0.6$ である。励磁電流とトルク電流を求める。
  solution: |
    電流ベクトルを、磁束の向きとそれに直角な向きに投影する。
    $$i_d=-3.2\times0.8+12.6\times0.6=5\ \mathrm{A}$$
    $$i_q=3.2\times0.6+12.6\times0.8=12\ \mathrm{A}$$
    座標を回しただけなので、ベクトルの大きさは変換の前後とも 13 A である。
  given: { i_alpha: -3.2, i_beta: 12.6, cosine: 0.8, sine: 0.6 }
  results:
    - re((i_alpha + j*i_beta)/(cosine + j*sine))
    - im((i_alpha + j*i_beta)/(cosine + j*sine))
    - abs(i_alpha + j*i_beta)
questions:
  - id: coordinate-transform-signals
    form: blanks
    difficulty: 2
    tags: [誘導機の速度制御]
    needsPaper: false
    figure: current-detection
    stem: |
      誘導電動機のベクトル制御で、検出した一次電流を処理する部分を図に示す。$\omega_r$ は回転子の電気角速度、$\omega_{sl}$ は電流の指令値と電動機定数から計算した滑り角周波数である。一定の負荷を一定の速度で駆動しているとき、$i_\alpha$ と $i_\beta$ は (ア) であり、$i_d$ と $i_q$ は (イ) である。座標の角 $\theta$ をこのように求める方式を (ウ) 形という。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 一次周波数の交流　(イ) 直流　(ウ) 間接
      why: |
        三相二相変換は、固定子に固定した軸を3本から2本に取り直すだけである。電流ベクトルは一次角周波数で回り続けるので、その成分 $i_\alpha$、$i_\beta$ は位相が 90° 違う一次周波数の交流になる。
        d-q座標は $\omega_r+\omega_{sl}$、すなわち一次角周波数で回る。この座標からは電流ベクトルが止まって見えるため、$i_d$、$i_q$ は直流になり、PI制御で偏差なく指令値に合わせられる。
        磁束を検出せず、滑り角周波数から磁束の向きを決める方式が間接形（滑り周波数形）である。
    wrong:
      - text: (ア) 直流　(イ) 滑り周波数の交流　(ウ) 直接
        why: 相数を変えても周波数は変わらず、直流になるのは回転座標へ移した後である。直接形は磁束を検出又は推定して角を得る。
      - text: (ア) 一次周波数の交流　(イ) 滑り周波数の交流　(ウ) 直接
        why: 滑り周波数に見えるのは $\omega_r$ で回る回転子上の座標である。速度を検出していても、磁束を求めていなければ直接形とは呼ばない。
      - text: (ア) 直流　(イ) 直流　(ウ) 直接
        why: 静止した軸の成分が直流では磁界が回転しない。また、図には直接形に必要な磁束の検出器や推定器がない。
      - text: (ア) 一次周波数の交流　(イ) 滑り周波数の交流　(ウ) 間接
        why: 座標が回転子と同じ速さで回ると考えている。$\omega_{sl}$ を足して積分するので、電流ベクトルとの速度差は残らない。
  - id: current-with-weakened-flux
    form: numeric
    difficulty: 2
    tags: [誘導機の速度制御, 誘導機のトルク]
    needsPaper: true
    stem: ベクトル制御された誘導電動機が定格磁束で定格トルクを出すとき、一次電流は 26 A で、その励磁電流成分は 10 A である（いずれも実効値）。二次磁束を定格の 80% に弱め、定格の 50% のトルクを出す定常状態での一次電流に最も近いものはどれか。ただし、磁気飽和と鉄損は無視する。
    given: { I_1: 26, I_d: 10, fluxPercent: 80, torquePercent: 50 }
    steps: |
      I_q = sqrt(I_1^2 - I_d^2)
      fluxRatio = fluxPercent/100
      torqueRatio = torquePercent/100
    position: 4
    answer:
      text: 17.0 A
      value: hypot(I_d*fluxRatio, I_q*torqueRatio/fluxRatio)
      why: |
        励磁電流とトルク電流は直交するので、定格時のトルク電流は
        $$\sqrt{26^2-10^2}=24\ \mathrm{A}$$
        である。磁束は励磁電流に比例するから、弱めた後の励磁電流は 8 A になる。トルクは磁束とトルク電流の積に比例するので、必要なトルク電流は
        $$24\times\frac{0.5}{0.8}=15\ \mathrm{A}$$
        となる。二つを合成する。
        $$I_1=\sqrt{8^2+15^2}=17.0\ \mathrm{A}$$
        直流電動機の弱め界磁で、同じトルクに必要な電機子電流が増えるのと同じ関係である。
    wrong:
      - text: 13.0 A
        value: I_1*torqueRatio
        why: 一次電流の全体がトルクに比例するとしている。二つの成分に分け、別々に求め直す必要がある。
      - text: 14.4 A
        value: hypot(I_d*fluxRatio, I_q*torqueRatio)
        why: トルク電流を単に半分の 12 A としている。磁束が 80% なので、これでは定格の 40% のトルクしか出ない。
      - text: 15.6 A
        value: hypot(I_d, I_q*torqueRatio)
        why: 定格磁束のままトルクを半分にした場合の電流であり、磁束を弱めたことが入っていない。
      - text: 23.0 A
        value: I_d*fluxRatio + I_q*torqueRatio/fluxRatio
        why: 励磁電流 8 A とトルク電流 15 A をそのまま足している。両者の位相は 90° 違う。
  - id: slip-frequency-command
    form: symbolic
    difficulty: 3
    tags: [誘導機の速度制御]
    needsPaper: true
    stem: |
      かご形誘導電動機の二次鎖交磁束は、一次角周波数で回るd-q座標で次のように表される。$i_d$、$i_q$ は一次電流、$i_{2d}$、$i_{2q}$ は二次電流、$M$ は相互インダクタンス、$L_2$ は二次自己インダクタンスである。
      $$\psi_d=Mi_d+L_2i_{2d}$$
      $$\psi_q=Mi_q+L_2i_{2q}$$
      二次抵抗を $R_2$、滑り角周波数を $\omega_{sl}$ とすると、定常状態では次式が成り立つ。
      $$R_2i_{2d}-\omega_{sl}\psi_q=0$$
      $$R_2i_{2q}+\omega_{sl}\psi_d=0$$
      二次磁束の向きをd軸に一致させる $\omega_{sl}$ を表す式はどれか。
    given: { R_2: 0.7, L_2: 1.9, M: 1.6, i_d: 1.2, i_q: 2.3 }
    steps: |
      primaryCurrent = i_d + j*i_q
      getSecondaryCurrent(w) = -j*w*M*primaryCurrent/(R_2 + j*w*L_2)
      getQuadratureFlux(w) = im(M*primaryCurrent + L_2*getSecondaryCurrent(w))
    position: 2
    answer:
      text: $\frac{R_2i_q}{L_2i_d}$
      value: findRoot(getQuadratureFlux, 0, 10)
      why: |
        磁束がd軸を向くとは $\psi_q=0$ のことである。$\psi_q$ の式から
        $$i_{2q}=-\frac{M}{L_2}i_q$$
        となる。また $R_2i_{2d}=\omega_{sl}\psi_q=0$ なので、$\psi_d=Mi_d$ である。これらを残りの式に入れる。
        $$-\frac{R_2M}{L_2}i_q+\omega_{sl}Mi_d=0$$
        $$\omega_{sl}=\frac{R_2i_q}{L_2i_d}$$
        $M$ は消え、必要な定数は二次時定数 $L_2/R_2$ だけになる。磁束が一定なら、滑り角周波数はトルク電流に比例する。
    wrong:
      - text: $\frac{R_2i_q}{Mi_d}$
        why: $i_{2q}=-i_q$ としている。二次に漏れインダクタンスがあるので、$M/L_2$ 倍しなければならない。
      - text: $\frac{R_2i_d}{Mi_q}$
        why: 磁束を作る電流とトルク電流を取り違え、さらに二次電流の係数 $M/L_2$ を落としている。
      - text: $\frac{L_2R_2i_q}{M^2i_d}$
        why: $\psi_q=0$ を解くときに比を逆にして、$i_{2q}=-L_2i_q/M$ としている。
      - text: $\frac{MR_2i_q}{L_2^2i_d}$
        why: 二次磁束を $L_2i_d$ としている。一次電流が二次巻線に作る鎖交磁束は、相互インダクタンスで決まる。
terms:
  - id: vector-control
    core: true
    sentence: 誘導電動機の一次電流を、二次磁束に平行な成分と直交する成分に分けて独立に操作する方式を [[1]] という。
    answer: ベクトル制御
    aliases: [磁界オリエンテーション制御, FOC]
    distractors: [V/f制御, 滑り周波数制御, 直接トルク制御, 空間ベクトル変調]
  - id: torque-current
    core: true
    sentence: 誘導電動機のベクトル制御で、他励直流電動機の電機子電流に相当する一次電流の成分を [[1]] という。
    answer: トルク成分電流
    aliases: [トルク電流, トルク分電流, q軸電流]
    distractors: [磁束成分電流, 零相成分電流, 同期化電流, 逆相電流]
  - id: flux-current
    core: true
    sentence: 誘導電動機のベクトル制御で、基底速度以下では一定に保ち、それより高速では速度とともに減らす一次電流の成分を [[1]] という。
    answer: 磁束成分電流
    aliases: [磁束分電流, 励磁分電流, 励磁電流成分, d軸電流]
    distractors: [トルク成分電流, 鉄損電流, 同期化電流, 逆相電流]
  - id: clarke-transform
    sentence: ベクトル制御で、U・V・Wの各巻線の電流を、固定子に固定した直交座標の成分に直す演算を [[1]] という。
    answer: 三相二相変換
    aliases: [クラーク変換, αβ変換, 3相2相変換]
    distractors: [回転座標変換, 対称座標変換, 間接交流変換, ラプラス変換]
  - id: park-transform
    sentence: ベクトル制御で、直交二軸の交流電流を、磁束の角を使って定常状態では直流になる量に直す演算を [[1]] という。
    answer: 回転座標変換
    aliases: [d-q変換, dq変換, パーク変換]
    distractors: [三相二相変換, 対称座標変換, 間接交流変換, フーリエ変換]
  - id: indirect-vector-control
    sentence: ベクトル制御のうち、電流の指令値と電動機定数から求めた値を回転子の角速度に足し、積分して座標の角を得るものを [[1]] という。
    answer: 滑り周波数形
    aliases: [間接形, 間接形ベクトル制御, すべり周波数形ベクトル制御]
    distractors: [磁束検出形, 磁束オブザーバ形, 回転界磁形, 中性点クランプ形]
    note: 磁束を検出しないので、間接形とも呼ばれる。
  - id: rotor-time-constant
    sentence: ベクトル制御の誘導電動機で磁束成分電流を急に変えたとき、回転子の磁束が追従する遅れを決める量は [[1]] である。
    answer: 二次時定数
    aliases: [回転子時定数, 2次時定数]
    distractors: [電機子時定数, 機械的時定数, 熱時定数, デッドタイム]
  - id: decoupling-control
    sentence: ベクトル制御で、d軸とq軸の一方の電流が他方の軸に生む起電力を、電圧指令であらかじめ打ち消すことを [[1]] という。
    answer: 非干渉制御
    aliases: [非干渉化制御, デカップリング制御]
    distractors: [滑り補償, ヒステリシス制御, マイナループ制御, トルクブースト]
  - id: auto-tuning
    sentence: インバータが電動機に試験用の電圧を加え、制御に必要な抵抗やインダクタンスを測って設定する機能を [[1]] という。
    answer: オートチューニング
    aliases: [定数自動測定, 自動チューニング]
    distractors: [トルクブースト, ストール防止, センサレスベクトル制御, 非干渉制御]
figures:
  control-loop:
    alt: 励磁電流とトルク電流の指令が電流制御に入り、逆変換とインバータを経て電動機を駆動する。検出した三相電流は座標変換されて電流制御へ戻る。二つの変換には磁束の角θを使う。
    draw:
      - { note: [45, 0], text: '$i_d$、$i_q$ の指令', small: true }
      - { arrow: [45, 12, 45, 34] }
      - { box: [20, 34, 50, 42], id: controller, text: '電流<br>制御' }
      - { box: [92, 34, 66, 42], id: inverse, text: '三相へ<br>逆変換', fill: tint, color: accent }
      - { box: [178, 34, 78, 42], id: inverter, text: インバータ }
      - { link: [controller, inverse, inverter] }
      - { arrow: [256, 55, 292, 55] }
      - { circle: [310, 55, 18], text: IM }
      - { dot: [270, 55] }
      - { box: [92, 146, 66, 42], text: 'd-q座標<br>へ変換', fill: tint, color: accent }
      - { arrow: [270, 55, 270, 167, 158, 167] }
      - { note: [216, 153], text: 三相電流, small: true }
      - { arrow: [92, 167, 45, 167, 45, 76] }
      - { note: [52, 122], text: '$i_d,\ i_q$', align: left }
      - { line: [125, 76, 125, 146], head: both }
      - { line: [125, 111, 160, 111] }
      - { dot: [125, 111] }
      - { note: [166, 111], text: '磁束の角 $\theta$', align: left, small: true }
  current-detection:
    alt: 三相電流が三相二相変換でiαとiβになり、回転座標変換でidとiqになる。回転座標変換の角θは、ωrとωslの和を積分して得る。
    draw:
      - { note: [10, 22], text: '$i_u$' }
      - { note: [10, 45], text: '$i_v$' }
      - { note: [10, 68], text: '$i_w$' }
      - { arrow: [22, 22, 50, 22] }
      - { arrow: [22, 45, 50, 45] }
      - { arrow: [22, 68, 50, 68] }
      - { box: [50, 10, 70, 70], text: '三相二相<br>変換' }
      - { arrow: [120, 32, 180, 32], label: '$i_\alpha$', side: top }
      - { arrow: [120, 66, 180, 66], label: '$i_\beta$', side: top }
      - { box: [180, 10, 70, 70], text: '回転座標<br>変換' }
      - { arrow: [250, 32, 300, 32], label: '$i_d$', side: top }
      - { arrow: [250, 66, 300, 66], label: '$i_q$', side: top }
      - { arrow: [65, 130, 123, 130], label: '$\omega_r$', side: top, labelAt: 0.2 }
      - { junction: [130, 130] }
      - { note: [113, 117], text: '$+$', small: true }
      - { note: [144, 147], text: '$+$', small: true }
      - { arrow: [130, 178, 130, 137], label: '$\omega_{sl}$', side: left, labelAt: 0.2 }
      - { arrow: [137, 130, 190, 130] }
      - { box: [190, 116, 50, 28], text: 積分 }
      - { arrow: [215, 116, 215, 80], label: '$\theta$', side: right, color: accent }
  current-components:
    alt: 固定子上のα軸とβ軸に対して、d軸が角θだけ回った向きにあり、q軸はそれと直交する。一次電流のベクトルは、二次磁束と同じ向きのidと、q軸方向のiqに分けられる。
    draw:
      - { arrow: [110, 180, 280, 180], weight: thin, color: muted, label: '$\alpha$', labelAt: 1, side: right }
      - { arrow: [110, 180, 110, 24], weight: thin, color: muted, label: '$\beta$', labelAt: 1, side: top }
      - { phasor: [110, 180, 160, 25], weight: thin, label: 'd軸<br>（二次磁束）', small: true }
      - { phasor: [110, 180, 155, 115], weight: thin, label: q軸, small: true }
      - { line: [191.6, 142, 143, 37.8, 61.4, 75.8], dashed: true, weight: thin, color: muted }
      - { arrow: [110, 180, 191.6, 142], color: blue, weight: thick, label: '$i_d$', side: top, labelAt: 0.6 }
      - { arrow: [110, 180, 61.4, 75.8], color: orange, weight: thick, label: '$i_q$', side: left }
      - { arrow: [110, 180, 143, 37.8], color: accent, weight: thick, label: 一次電流, labelAt: 1, side: top-right }
      - { arc: [110, 180, 56, 0, 25], label: '$\theta$' }
