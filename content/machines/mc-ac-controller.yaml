title: 交流電力調整と直接周波数変換
basics: [mc-power-conversion]
figure: control-methods
overview: |
  サイリスタ2個を逆並列にすると、正負どちらの半波も開閉できる。これで周波数を変えずに電力を加減するのが**交流電力調整装置**であり、小容量では1素子で双方向に導通する**トライアック**を使う。
  - **位相制御**：半周期ごとに、電圧の零点から制御遅れ角 $\alpha$ だけ遅らせて点弧する。連続的に調整できるが高調波が出る。
  - **サイクル制御**：零点で開閉し、通電するサイクル数の割合を変える。高調波は少ないがフリッカを招きやすく、熱時定数の大きい電気炉などに向く。
  抵抗負荷を位相制御したときの実効値は、電圧の2乗を $\alpha$ から $\pi$ まで積分し、半周期で平均して求める。電源の実効値を $V$ とすると
  $$V_R=V\sqrt{1-\frac{\alpha}{\pi}+\frac{\sin2\alpha}{2\pi}}$$
  となる。力率角 $\varphi$ の誘導性負荷では電圧が反転しても電流が続き、調整できる範囲は $\varphi\leqq\alpha\leqq\pi$ に狭まる。リアクトルを負荷とする **TCR** は、$\alpha$ を 90° から 180° の間で変えて遅れ無効電力を連続的に調整する。
  直流を経ずに周波数まで変える装置は二つある。**サイクロコンバータ**は、電源電圧で転流するサイリスタで入力波形をつなぎ合わせ、電源より低い周波数を作る。**マトリックスコンバータ**は、自己消弧できる双方向スイッチをPWM制御するので、電源より高い周波数も出せる。
pitfalls:
  - 負荷が純抵抗でも、位相制御をすると電流の基本波が電圧より遅れ、高調波も加わる。電源から見た力率は1にならない。
  - サイクル制御で通電の割合に比例するのは電力である。電圧の実効値は、その割合の平方根に比例する。
example:
  problem: 実効値 200 V の電源につないだ 8 Ω のヒータをサイクル制御し、25 サイクルのうち 9 サイクルだけ通電する。平均電力と、休止期間を含めた電圧の実効値を求める。
  solution: |
    平均電力は、連続通電したときの電力に通電の割合を掛ける。
    $$P=\frac{200^2}{8}\times\frac{9}{25}=1800\ \mathrm{W}$$
    実効値は2乗平均の平方根である。
    $$V_R=200\sqrt{\frac{9}{25}}=120\ \mathrm{V}$$
  given: { V: 200, R: 8, N: 25, n: 9 }
  results:
    - V^2/R*n/N
    - V*sqrt(n/N)
questions:
  - id: phase-control-rms
    form: symbolic
    difficulty: 2
    tags: [インバータ・交流変換]
    needsPaper: true
    figure: load-voltage
    stem: 逆並列サイリスタを介して、抵抗負荷を電圧 $\sqrt{2}V\sin\theta$ の交流電源につなぐ。正負の半波とも制御遅れ角 $\alpha$ [rad] で点弧すると、負荷電圧 $v_R$ は図のようになる。$v_R$ の実効値を表す式はどれか。素子の電圧降下は無視する。
    given: { V: 1.7, alpha: 1.1 }
    steps: |
      squaredVoltage(theta) = (sqrt(2)*V*sin(theta))^2
    position: 3
    answer:
      text: $V\sqrt{1-\frac{\alpha}{\pi}+\frac{\sin2\alpha}{2\pi}}$
      value: sqrt(integrate(squaredVoltage, alpha, pi)/pi)
      why: |
        実効値 $V_R$ は2乗の平均の平方根である。正負が対称なので、半周期で平均すればよい。
        $$V_R^2=\frac{1}{\pi}\int_\alpha^\pi 2V^2\sin^2\theta\,d\theta$$
        $2\sin^2\theta=1-\cos2\theta$ と直すと積分できる。
        $$V_R^2=\frac{V^2}{\pi}\Bigl[\theta-\frac{\sin2\theta}{2}\Bigr]_\alpha^\pi$$
        $$V_R^2=\frac{V^2}{\pi}\Bigl(\pi-\alpha+\frac{\sin2\alpha}{2}\Bigr)$$
        この平方根が答えである。$\alpha=0$ で $V$、$\alpha=\pi/2$ で $V/\sqrt{2}$（電力が半分）になることで確かめられる。
    wrong:
      - text: $V\sqrt{1-\frac{\alpha}{\pi}}$
        why: 2乗平均が通電時間の割合に比例するとしている。サイクル制御では成り立つが、半波の途中を切る位相制御では積分が要る。
      - text: $\frac{V}{\sqrt{2}}\sqrt{1-\frac{\alpha}{\pi}-\frac{\sin2\alpha}{2\pi}}$
        why: 片方の半波だけを1周期で平均し、さらに積分の下端を代入するときに正弦の項の符号を誤っている。
      - text: $V\sqrt{1-\frac{\alpha}{\pi}-\frac{\sin2\alpha}{2\pi}}$
        why: 積分の下端での値 $\alpha-(\sin2\alpha)/2$ を引くとき、正弦の項の符号を変え忘れている。
      - text: $\frac{V}{\sqrt{2}}\sqrt{1-\frac{\alpha}{\pi}}$
        why: 実効値である $V$ を波高値とみて $\sqrt{2}$ で割り、積分せずに通電時間の割合だけで見積もっている。
  - id: tcr-peak-current
    form: numeric
    difficulty: 3
    tags: [インバータ・交流変換]
    needsPaper: true
    figure: reactor-circuit
    stem: サイリスタ制御リアクトル（TCR）の1相分を図に示す。正弦波の電源電圧 $v$ の実効値は 6600 V、電源周波数でのリアクタンス $X$ は 30 Ω である。各サイリスタを、順方向の電圧が加わり始める零点から 120° 遅れて点弧するとき、電流 $i$ の最大値に最も近いものはどれか。抵抗分と素子の電圧降下は無視する。
    given: { V: 6600, X: 30, alpha: 120 }
    steps: |
      firingAngle = alpha*pi/180
      currentSlope(theta) = sqrt(2)*V*sin(theta)/X
    position: 2
    answer:
      text: 156 A
      value: integrate(currentSlope, firingAngle, pi)
      why: |
        電源電圧の実効値を $V$、位相を $\theta=\omega t$ とする。導通中は $L\,di/dt=v$ であり、$dt=d\theta/\omega$ と $X=\omega L$ を使うと次の式になる。
        $$X\frac{di}{d\theta}=\sqrt{2}V\sin\theta$$
        点弧する $\theta=\alpha$ で $i=0$ なので、そこから積分する。$\sin\theta$ の積分は $-\cos\theta$ である。
        $$i=\frac{\sqrt{2}V}{X}(\cos\alpha-\cos\theta)$$
        電流は電圧が正の間は増え続け、$\theta=180^\circ$ で最大になる。
        $$i_m=\frac{\sqrt{2}\times6600}{30}\times(-0.5+1)\fallingdotseq156\ \mathrm{A}$$
        その後は減少して 240° で零に戻る。$\alpha=90^\circ$ とおけば、連続通電の波高値 311 A に一致する。
    wrong:
      - text: 110 A
        value: V/X*(1 + cos(firingAngle))
        why: 実効値の 6600 V をそのまま正弦波の振幅として積分している。振幅はその $\sqrt{2}$ 倍である。
      - text: 207 A
        value: sqrt(2)*V/X*2*(180 - alpha)/180
        why: 連続通電の波高値に、導通幅の比 120/180 を掛けている。電流の高さは電圧の積分で決まり、導通幅には比例しない。
      - text: 269 A
        value: sqrt(2)*V*sin(firingAngle)/X
        why: 点弧した瞬間の電圧を $X$ で割っている。抵抗負荷の考え方であり、リアクトルの電流は零から連続的に増える。
      - text: 311 A
        value: sqrt(2)*V/X
        why: 制御遅れ角 90° で連続通電したときの波高値である。点弧を遅らせると、電流は幅だけでなく高さも減る。
  - id: direct-frequency-converters
    form: blanks
    difficulty: 2
    tags: [インバータ・交流変換]
    needsPaper: false
    stem: |
      他励式のサイクロコンバータは、正群と負群のサイリスタ変換器の制御遅れ角を周期的に変え、電源より (ア) 周波数の交流を作る。一方、三相入力・三相出力の直接形マトリックスコンバータは、(イ) 個の双方向スイッチをPWM制御して交流を作る。後者の主回路は、直流平滑用の大容量コンデンサを (ウ) 。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 低い　(イ) 9　(ウ) もたない
      why: |
        サイクロコンバータは、電源電圧の波形の一部を順に選んでつなぎ、ゆっくり変化する交流を作る。転流を電源電圧に頼るため、実用になる出力周波数は電源の 1/3〜1/2 程度までで、低速・大容量の電動機駆動に向く。
        マトリックスコンバータは、入力の3相と出力の3相のどの組合せもつなげるように、$3\times3=9$ 個の双方向スイッチを置く。直流回路を経由しないので平滑用の大容量コンデンサがなく、小形にでき、電力の回生もできる。
    wrong:
      - text: (ア) 高い　(イ) 6　(ウ) もたない
        why: 電源電圧で転流するサイクロコンバータは、入力の数サイクルから出力の1サイクルを作る。また6個では入出力の全組合せをつなげない。
      - text: (ア) 低い　(イ) 6　(ウ) 内蔵する
        why: 6個のスイッチと平滑コンデンサで構成するのは、直流を経由する三相電圧形インバータである。
      - text: (ア) 高い　(イ) 9　(ウ) 内蔵する
        why: 電源より高い周波数も出せるのはマトリックスコンバータの方である。その入力にあるのは小さな交流フィルタで、直流平滑用ではない。
      - text: (ア) 低い　(イ) 3　(ウ) 内蔵する
        why: 各相に1個ずつの双方向スイッチでは、相をつなぎ替えられない交流電力調整回路になる。また直接変換には直流回路がない。
figures:
  control-methods:
    alt: 上は各半波の前半を切り取る位相制御の電圧波形。下は2サイクル通電して1サイクル休むサイクル制御の電圧波形。
    draw:
      - plot: [30, 30, 250, 70]
        x: [0, 6]
        y: [-1.1, 1.1]
        xLabel: $t$
        yLabel: 位相制御の負荷電圧
        draw:
          - { curve: 'sin(pi*x)', color: muted, weight: thin, dashed: true }
          - { curve: 'mod(x, 1) < 0.4 ? 0 : sin(pi*x)', fillTo: '0' }
      - plot: [30, 150, 250, 70]
        x: [0, 6]
        y: [-1.1, 1.1]
        xLabel: $t$
        yLabel: サイクル制御の負荷電圧
        draw:
          - { curve: 'sin(pi*x)', color: muted, weight: thin, dashed: true }
          - { curve: 'x < 4 ? sin(pi*x) : 0', fillTo: '0', color: blue }
  load-voltage:
    alt: 正弦波のうち、位相αからπまでと、π+αから2πまでが現れる負荷電圧の波形。
    draw:
      - plot: [50, 20, 240, 120]
        x: [0, 6.5]
        y: [-1.1, 1.1]
        xLabel: $\theta$
        yLabel: $v_R$
        xTicks: [[1.1, '$\alpha$']]
        yTicks: [0, [1, '$\sqrt{2}V$']]
        draw:
          - { curve: 'sin(x)', domain: [0, 6.283], color: muted, weight: thin, dashed: true }
          - { curve: 'mod(x, pi) < 1.1 ? 0 : sin(x)', domain: [0, 6.283], fillTo: '0' }
          - { note: [3.1416, 0], label: '$\pi$', side: bottom-left, small: true }
          - { note: [4.2416, 0], label: '$\pi+\alpha$', side: top, small: true }
          - { note: [6.283, 0], label: '$2\pi$', side: top, small: true }
  reactor-circuit:
    alt: 交流電源vに、逆並列に接続した2個のサイリスタとリアクタンスXのリアクトルが直列につながる回路。
    draw:
      - { ac-source: [30, 140, 30, 45], label: '$v$', side: left }
      - { line: [30, 45, 90, 45] }
      - { line: [90, 23, 90, 67] }
      - { thyristor: [90, 23, 160, 23] }
      - { thyristor: [160, 67, 90, 67] }
      - { line: [160, 23, 160, 67] }
      - { line: [160, 45, 240, 45] }
      - { inductor: [240, 45, 240, 140], label: '$X$', side: right }
      - { line: [240, 140, 30, 140] }
      - { arrow: [184, 34, 220, 34], label: '$i$', side: top, color: accent }
      - { dot: [90, 45] }
      - { dot: [160, 45] }
