title: 交流電力調整と直接周波数変換
basics: [mc-power-conversion]
prerequisites: [mc-single-phase-rectifier, mc-overlap]
overview: |
  直流を経ずに交流を別の交流に変える装置を**直接交流変換装置**という。電圧だけを変えるものと、周波数まで変えるものがある。
  ## 交流電力調整装置
  サイリスタ2個を互いに逆向きにして並列につなぐ**逆並列接続**にすると、正負どちらの半波も開閉できる。これを負荷と直列に入れ、周波数を変えずに電力を加減するのが**交流電力調整装置**で、調光、電熱、誘導電動機のソフトスタートに使う。小容量では1素子のトライアックで済ませる。三相の負荷には、各線に一組ずつ入れた**三相交流電力調整装置**を使う。
  ![二つの制御方法](control-methods)
  - **位相制御**：半周期ごとに、電圧の零点から制御遅れ角 $\alpha$ だけ遅らせて点弧する。連続的に調整できるが高調波が出る。
  - **サイクル制御**：零点で開閉し、通電するサイクル数の割合を変える。高調波は少ないがフリッカを招きやすく、熱時定数の大きい電気炉などに向く。
  **単相交流電力調整装置**で抵抗 $R$ を位相制御する。電源電圧を $\sqrt{2}V\sin\theta$ とすると、その2乗は $V^2(1-\cos2\theta)$ である。これを $\alpha$ から $\pi$ まで積分して $\pi$ で割り、平方根をとれば負荷電圧の実効値になる。
  $$V_R=V\sqrt{1-\frac{\alpha}{\pi}+\frac{\sin2\alpha}{2\pi}}$$
  サイリスタ1個は片方の半波だけを流すので、その平均電流は、同じ区間の電流を積分して $2\pi$ で割った $\sqrt{2}V(1+\cos\alpha)/(2\pi R)$ である。両方がオフの間は素子に電源電圧が加わるため、順逆とも $\sqrt{2}V$ に耐える必要がある。正負の波形が対称なら高調波は奇数次だけであるが、対称でないと偶数次の高調波と直流分が現れ、電源の変圧器に直流偏磁を起こす。
  ## 誘導性の負荷
  抵抗 $R$ とリアクタンス $X$ の直列負荷では、電圧が反転しても電流が続く。$\alpha$ を負荷の**力率角** $\varphi=\tan^{-1}(X/R)$ まで小さくすると電流は切れ目のない正弦波になるので、調整できる範囲は $\varphi\leqq\alpha\leqq\pi$ に狭まる。
  リアクトルだけを負荷とする**TCR**（サイリスタ制御リアクトル）では、電圧を点弧の時点から積分して、電流は $\sqrt{2}V(\cos\alpha-\cos\theta)/X$ となる。$\alpha$ を 90° から 180° の間で変え、遅れ無効電力を連続的に調整する。
  ## サイクロコンバータ
  ![循環電流方式のサイクロコンバータ（出力1相分）](cycloconverter)
  **サイクロコンバータ**は、**正群**と**負群**の二組の**サイリスタ変換器**を逆並列にし、制御遅れ角を周期的に変えて低い周波数の交流を作る。電源電圧で転流するので、出力周波数は電源の 1/3〜1/2 程度までである。出力電流が正の間は正群、負の間は負群が受け持ち、電圧と電流が逆符号の期間は逆変換の動作になる。位相制御によるため、負荷の力率によらず電源から遅れ無効電力をとる。
  - **非循環電流方式**：一方の群だけにゲート信号を与える。両群による電源の短絡を防ぐため、群の切替え時に**電流休止期間**を置くので、波形がひずむ。
  - **循環電流方式**：両群の制御遅れ角の和を 180° に保ち、出力電圧の平均をそろえて常に両方を動作させる。瞬時値の差で両群の間に流れる**循環電流**は、**循環電流リアクトル**で抑える。電流が滑らかに反転するので出力周波数を高めにとれるが、損失と無効電力は増える。
  圧延機などの低速・大容量の電動機の駆動や、**可変速揚水発電機**の回転子に低周波の電流を流す交流励磁に使われてきた。
  ## マトリックスコンバータ
  **マトリックスコンバータ**は、入力の3相と出力の3相を結ぶ9個のアームに、どちら向きの電流もオンオフできる**双方向スイッチ**を置き、PWM（パルス幅変調）で制御する。電源より高い周波数も出せ、入力電流を力率1の正弦波に近づけられ、回生もできる。直流平滑用の大容量コンデンサが要らない反面、正弦波で出せる電圧は入力の 0.866 倍までである。
formulas:
  - name: 位相制御した交流電圧の実効値
    tex: V_R=V\sqrt{1-\frac{\alpha}{\pi}+\frac{\sin2\alpha}{2\pi}}
    note: $V$ は電源の実効値、$\alpha$ [rad] は制御遅れ角。単相の抵抗負荷を正負対称に制御する場合。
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
terms:
  - id: ac-power-controller
    core: true
    sentence: 商用電源と負荷の間に直列に入れたサイリスタで、周波数は変えずに負荷電圧の実効値を加減する装置を [[1]] という。
    answer: 交流電力調整装置
    aliases: [交流電力調整回路, サイリスタ電力調整器, APR]
    distractors: [サイクロコンバータ, マトリックスコンバータ, 他励式インバータ, 降圧チョッパ]
  - id: antiparallel
    core: true
    sentence: 交流の正負の半波をともに制御するため、2個のサイリスタのアノードを互いに相手のカソードへつなぐことを [[1]] という。
    answer: 逆並列接続
    aliases: [逆並列, アンチパラレル]
    distractors: [逆直列接続, ダーリントン接続, 縦続接続, 混合ブリッジ]
  - id: phase-control
    core: true
    sentence: 交流電力調整装置で、半周期ごとにサイリスタを点弧する時点を変え、負荷の電力を連続的に加減する方法を [[1]] という。
    answer: 位相制御
    aliases: [点弧角制御]
    distractors: [サイクル制御, ヒステリシス制御, マイナループ制御, PAM]
  - id: cycle-control
    sentence: 交流電力調整装置で、電圧の零点で開閉して通電する波の数と休止する波の数の比を変える方法を [[1]] という。
    answer: サイクル制御
    aliases: [ゼロクロス制御, 分周制御, バースト制御]
    distractors: [位相制御, 位相シフト制御, マイナループ制御, PAM]
    note: 高調波は少ないが、フリッカの原因になりやすい。
  - id: cycloconverter
    core: true
    sentence: 電源電圧で転流するサイリスタで入力の波形をつなぎ合わせ、直流を経ずに電源より低い周波数の交流を作る装置を [[1]] という。
    answer: サイクロコンバータ
    aliases: [サイクロコンバーター]
    distractors: [マトリックスコンバータ, 交流電力調整装置, 他励式インバータ, 電流形インバータ]
  - id: matrix-converter
    core: true
    sentence: 9個の双方向スイッチをPWM制御し、三相交流から別の周波数の三相交流を直流を経ずに作る装置を [[1]] という。
    answer: マトリックスコンバータ
    aliases: [マトリクスコンバータ]
    distractors: [サイクロコンバータ, ユニット多重インバータ, DABコンバータ, 交流電力調整装置]
  - id: circulating-current-reactor
    sentence: 正群と負群を常に両方動作させるサイクロコンバータで、両群の出力電圧の瞬時値の差を受け持たせるものを [[1]] という。
    answer: 循環電流リアクトル
    aliases: [循環電流抑制リアクトル]
    distractors: [平滑リアクトル, 連系リアクトル, アノードリアクトル, 分路リアクトル]
  - id: zero-current-interval
    sentence: 正群と負群の一方だけを動作させるサイクロコンバータで、電源の短絡を防ぐために群の切替えのたびに置くものを [[1]] という。
    answer: 電流休止期間
    aliases: [無電流期間]
    distractors: [転流重なり期間, 逆回復時間, 環流期間, 制御進み角]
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
  cycloconverter:
    alt: 向きが互いに逆の正群と負群のサイリスタ変換器が、それぞれ三相電源につながる。両群の上側の端子は循環電流リアクトルで結ばれ、その中点と下側の共通線の間に負荷がある。
    draw:
      - { box: [50, 72, 48, 56] }
      - { thyristor: [74, 160, 74, 40] }
      - { box: [222, 72, 48, 56] }
      - { thyristor: [246, 40, 246, 160] }
      - group: [0, 86]
        repeat: 3
        step: [0, 14]
        draw:
          - { line: [22, 0, 50, 0] }
          - { terminal: [22, 0] }
          - { line: [270, 0, 298, 0] }
          - { terminal: [298, 0] }
      - { line: [74, 40, 108, 40] }
      - { inductor: [108, 40, 160, 40], color: accent }
      - { inductor: [160, 40, 212, 40], color: accent }
      - { line: [212, 40, 246, 40] }
      - { line: [116, 27, 204, 27], weight: thin, color: accent }
      - { resistor: [160, 40, 160, 160], label: 負荷, side: right }
      - { arrow: [143, 82, 143, 118], label: '$i$', side: left }
      - { line: [74, 160, 246, 160] }
      - { dot: [160, 40] }
      - { dot: [160, 160] }
      - { note: [160, 12], text: 循環電流リアクトル, color: accent }
      - { note: [52, 58], text: 正群 }
      - { note: [268, 58], text: 負群 }
      - { note: [34, 144], text: 三相電源, small: true }
      - { note: [286, 144], text: 三相電源, small: true }
