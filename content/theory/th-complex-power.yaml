title: 複素電力と共役整合
basics: [th-ac-power, th-phasor, th-calculus]
prerequisites: [th-max-power]
overview: |
  ## 電流の共役を掛ける理由
  負荷の電圧を $\dot{V}=Ve^{j\alpha}$、流れ込む電流を $\dot{I}=Ie^{j\beta}$ とする。$V$ と $I$ は実効値である。電力を決めるのは位相の差 $\theta=\alpha-\beta$ であるが、二つをそのまま掛けると偏角は和になってしまう。そこで、偏角の符号を変えた共役複素数 $\dot{I}^*=Ie^{-j\beta}$ を掛ける。
  $$\dot{S}=\dot{V}\dot{I}^*=VIe^{j\theta}$$
  $$\dot{S}=VI\cos\theta+jVI\sin\theta=P+jQ$$
  これが**複素電力**（ベクトル電力）である。実部 $P$ は有効電力、虚部 $Q$ は**遅れを正**とする無効電力、絶対値は皮相電力であり、力率角を求めなくても掛け算1回でそろう。電圧の側の共役をとる $\dot{V}^*\dot{I}$ という定義もあり、その場合は進みが正になる。
  負荷のインピーダンスが $\dot{Z}=R+jX$ なら、$\dot{V}=\dot{Z}\dot{I}$ と $\dot{I}\dot{I}^*=I^2$ から
  $$\dot{S}=\dot{Z}I^2=RI^2+jXI^2$$
  となる。アドミタンス $\dot{Y}$ で表すと $\dot{S}=\dot{Y}^*V^2$ である。コイルは $Q$ が正で遅れの無効電力を消費し、コンデンサは $Q$ が負でそれを供給する。
  ## 電力の向きと保存
  電源では、正の端子から流れ出る向きに電流をとると、$\dot{V}\dot{I}^*$ はその電源が供給する複素電力になる。電源が複数あると実部や虚部が負になることがあり、そのとき電源は有効電力や遅れの無効電力を受け取っている。
  同じ周波数の電源が供給する複素電力の総和は、各素子が消費する複素電力の総和に等しい。これを**複素電力の保存**という。有効電力と無効電力はそれぞれ別に釣り合うので、検算に使える。皮相電力は、一般には足し合わせても釣り合わない。また、電力には重ね合わせの理を使えないので、電圧と電流を重ね合わせてから掛ける。
  ## 負荷の電力を最大にする
  ![内部インピーダンスをもつ電源と負荷](source-and-load)
  起電力の実効値が $E$、内部インピーダンスが $R_0+jX_0$ の電源に負荷 $R+jX$ をつなぐと、負荷の有効電力 $RI^2$ は
  $$P=\frac{RE^2}{(R_0+R)^2+(X_0+X)^2}$$
  である。$X$ は分母の第2項だけにあるので、$X=-X_0$ として打ち消すのが最もよい。$R$ については、分母を展開し、分母と分子を $R$ で割る。$K=R_0^2+(X_0+X)^2$ とおくと
  $$P=\frac{E^2}{R+K/R+2R_0}$$
  となる。$R$ と $K/R$ の積は一定なので、両者が等しい $R=\sqrt{K}$ で分母は最小になる。したがって、最大の条件は何を変えられるかで異なる。
  | 可変の量 | 最大の条件 |
  | $X$ だけ | $X=-X_0$ |
  | $R$ だけ | $R^2=R_0^2+(X_0+X)^2$ |
  | 両方 | $R=R_0$、$X=-X_0$ |
  両方を変えられる場合は、負荷が内部インピーダンスの共役になる。これを**共役整合**という。このときの $E^2/(4R_0)$ がその電源から取り出せる電力の上限で、**有能電力**（固有電力）と呼ぶ。内部抵抗でも同じ電力を消費するので、効率は 50% である。
  ## 整合回路
  負荷の値を変えられないときは、コイルやコンデンサ、変成器でつくった**整合回路**を間に入れる。これらに損失がなければ電力はすべて負荷に届くので、整合回路を含めた全体を $R_0-jX_0$ に見せればよい。素子が並列のときは、全体のアドミタンスを $1/(R_0-jX_0)$ に等しいとおき、実部どうし、虚部どうしを比べる。
formulas:
  - name: 複素電力
    tex: |
      \dot{S}=\dot{V}\dot{I}^*=P+jQ
      \dot{S}=\dot{Z}I^2=\dot{Y}^*V^2
    note: $\dot{I}^*$ は電流の共役、$P$ は有効電力、$Q$ は遅れを正とする無効電力。$\dot{Z}$ と $\dot{Y}$ は負荷のインピーダンスとアドミタンス、$V$ と $I$ は実効値。
  - name: 共役整合
    tex: |
      \dot{Z}=R_0-jX_0
      P_\mathrm{max}=\frac{E^2}{4R_0}
    note: 起電力の実効値が $E$、内部インピーダンスが $R_0+jX_0$ の電源で、負荷 $\dot{Z}$ の実部と虚部をともに選べるとき。
  - name: 抵抗だけの負荷の最大電力条件
    tex: R=\sqrt{R_0^2+X_0^2}
    note: 内部インピーダンス $R_0+jX_0$ の電源に、可変抵抗 $R$ だけをつなぐとき。
pitfalls:
  - 電圧の側の共役をとって $\dot{V}^*\dot{I}$ とすると、進みの無効電力が正になる。どちらを正とするかを問題文で確かめる。
  - 抵抗しか変えられないときは $R=R_0$ が最適ではなく、最大電力も $E^2/(4R_0)$ に届かない。打ち消せないリアクタンスが残るからである。
example:
  problem: 起電力 40 V（実効値）、内部インピーダンス $8+j6\ \Omega$ の電源に、共役整合した負荷をつなぐ。電流と、負荷の複素電力（遅れを正）を求める。
  solution: |
    負荷は $8-j6\ \Omega$ で、回路全体のリアクタンスは零になる。
    $$I=\frac{40}{8+8}=2.5\ \mathrm{A}$$
    $\dot{V}=\dot{Z}\dot{I}$ より $\dot{S}=\dot{Z}I^2$ と書ける。
    $$\dot{S}=(8-j6)\times2.5^2=50-j37.5$$
    負荷は 50 W を消費し、進みの無効電力 37.5 var をとる。
  given: { E: 40, R_0: 8, X_0: 6 }
  steps: |
    Z0 = R_0 + j*X_0
    I = E/(Z0 + conj(Z0))
    S = (E - Z0*I)*conj(I)
  results:
    - abs(I)
    - re(S)
    - -im(S)
questions:
  - id: reactive-power-from-phasors
    form: numeric
    difficulty: 1
    tags: [交流電力, フェーザ計算]
    needsPaper: true
    stem: 負荷の端子電圧が $\dot{V}=120+j50\ \mathrm{V}$、負荷に流れ込む電流が $\dot{I}=6-j2\ \mathrm{A}$ である。この負荷の無効電力はどれか。フェーザの大きさは実効値を表し、遅れの無効電力を正とする。
    given: { V_r: 120, V_i: 50, I_r: 6, I_i: 2 }
    steps: |
      V = V_r + j*V_i
      I = I_r - j*I_i
    position: 5
    answer:
      text: $540$ var
      value: abs(V)*abs(I)*sin(arg(V) - arg(I))
      why: |
        遅れを正とする複素電力は、電圧に電流の共役を掛けたものである。
        $$\dot{S}=(120+j50)(6+j2)$$
        $$\dot{S}=(720-100)+j(240+300)$$
        $$\dot{S}=620+j540$$
        虚部の 540 var が無効電力、実部の 620 W が有効電力である。電圧の偏角は正、電流の偏角は負なので電流が遅れており、符号が正になることと合う。電圧が実軸上にないときは、電流の虚部がそのまま無効分になるわけではない。
    wrong:
      - text: $-540$ var
        value: im(conj(V)*I)
        why: 電圧の側の共役をとっている。$\dot{V}^*\dot{I}$ の虚部は、進みを正とした無効電力である。
      - text: $-100$ var
        value: im(V)*im(I)
        why: 虚部どうしを掛けている。この積は、実部どうしの積とともに有効電力の一部になる。
      - text: $60$ var
        value: im(V*I)
        why: 共役をとらずに $\dot{V}\dot{I}$ を計算している。偏角が差ではなく和になってしまう。
      - text: $260$ var
        value: abs(V)*I_i
        why: 電圧の大きさ 130 V に電流の虚部の 2 A を掛けている。この方法が使えるのは、電圧を位相の基準にとったときである。
  - id: maximum-power-resistive-load
    form: numeric
    difficulty: 2
    tags: [交流電力, 回路の定理]
    needsPaper: true
    stem: 内部インピーダンスが $5+j12\ \Omega$、起電力の実効値が 120 V の正弦波電源に、可変抵抗だけを負荷としてつなぐ。抵抗値を調整して得られる負荷の消費電力の最大値に最も近いものはどれか。
    given: { R_0: 5, X_0: 12, E: 120 }
    steps: |
      Z0 = R_0 + j*X_0
      loadPower(R) = R*abs(E/(Z0 + R))^2
      optimalResistance = findPeak(loadPower, 1, 100)
    position: 3
    answer:
      text: 400 W
      value: loadPower(optimalResistance)
      why: |
        負荷を $R$ として電力を書き、分母と分子を $R$ で割る。
        $$P=\frac{120^2R}{(5+R)^2+12^2}$$
        $$P=\frac{14400}{R+169/R+10}$$
        $1/R$ の微分は $-1/R^2$ なので、分母の微分は $1-169/R^2$ である。これが零になる $R=13\ \Omega$ で、分母は最小になる。これは内部インピーダンスの大きさに等しい。
        $$P=\frac{14400}{13+13+10}=400\ \mathrm{W}$$
        直流のように内部抵抗に合わせるのではなく、リアクタンスを含めた大きさに合わせる。
    wrong:
      - text: 277 W
        value: E^2/(4*abs(Z0))
        why: 直流の式 $E^2/(4r)$ の $r$ に 13 Ω を入れている。内部インピーダンスと負荷は複素数で足すので、合計の大きさは 26 Ω より小さい。
      - text: 295 W
        value: loadPower(R_0)
        why: 負荷を内部抵抗と同じ 5 Ω にしたときの電力である。リアクタンスが残る回路では、そこは最大点ではない。
      - text: 554 W
        value: loadPower(optimalResistance)*(optimalResistance + R_0)/optimalResistance
        why: 負荷は正しく 13 Ω としているが、内部抵抗 5 Ω の損失まで足している。
      - text: 720 W
        value: E^2/(4*R_0)
        why: 共役整合したときの電力である。抵抗だけの負荷では、内部のリアクタンスを打ち消せない。
  - id: parallel-load-matching
    form: symbolic
    difficulty: 3
    tags: [交流電力, 回路の定理]
    needsPaper: true
    figure: parallel-load
    stem: 内部抵抗 $r$ と誘導性の内部リアクタンス $x$ をもつ正弦波電源に、図のように可変抵抗と可変コンデンサを並列につないだ。両方を調整して可変抵抗の消費電力を最大にしたとき、その抵抗 $R$ と、コンデンサのリアクタンスの大きさ $X_C$ の組合せはどれか。
    given: { r: 1.2, x: 1.9 }
    steps: |
      loadPower(R, X) = abs(parallel(R, -j*X)/(r + j*x + parallel(R, -j*X)))^2/R
      powerByReactance(X) = loadPower(3, X)
      optimalReactance = findPeak(powerByReactance, 0.5, 10)
      powerByResistance(R) = loadPower(R, optimalReactance)
    position: 1
    answer:
      text: $R=\frac{r^2+x^2}{r}$、$X_C=\frac{r^2+x^2}{x}$
      value: ['findPeak(powerByResistance, 0.5, 20)', optimalReactance]
      why: |
        コンデンサは電力を消費しないので、並列回路全体を負荷とみて共役整合させればよい。負荷のインピーダンスを $r-jx$ にする条件を、並列回路に向くアドミタンスで書く。
        $$\frac{1}{R}+\frac{j}{X_C}=\frac{1}{r-jx}=\frac{r+jx}{r^2+x^2}$$
        実部どうし、虚部どうしを比べる。
        $$\frac{1}{R}=\frac{r}{r^2+x^2}$$
        $$\frac{1}{X_C}=\frac{x}{r^2+x^2}$$
        それぞれの逆数が答えである。$R$ は $r$ より大きくなるが、得られる電力は直列の負荷で整合したときと同じ $E^2/(4r)$ である。
    wrong:
      - text: $R=\frac{r^2+x^2}{r}$、$X_C=x$
        why: 抵抗は正しいが、リアクタンスには直列共振の条件を使っている。$R$ が並列にあると、負荷の虚部は $-X_C$ にならない。
      - text: $R=r$、$X_C=x$
        why: 抵抗とコンデンサを直列につないだ場合の整合条件である。並列の値へ換算する必要がある。
      - text: $R=\sqrt{r^2+x^2}$、$X_C=x$
        why: 抵抗だけをつなぐ場合の最適値と、直列共振の条件を寄せ集めている。コンデンサを加えれば最適な $R$ も変わる。
      - text: $R=\frac{r}{r^2+x^2}$、$X_C=\frac{x}{r^2+x^2}$
        why: 整合に必要なコンダクタンスとサセプタンスを求めたところで止まり、逆数をとっていない。
terms:
  - id: complex-power
    core: true
    sentence: 交流回路で、電圧のフェーザに、電流のフェーザの偏角の符号を反転したものを掛けた量を [[1]] という。
    answer: 複素電力
    aliases: [ベクトル電力, 電力ベクトル, 複素皮相電力]
    distractors: [瞬時電力, 有能電力, 無効電力, 平均電力]
    note: 実部が有効電力、虚部が遅れを正とする無効電力、絶対値が皮相電力である。
  - id: conjugate-matching
    core: true
    sentence: 交流電源の内部インピーダンスに対し、負荷の抵抗分を等しくし、リアクタンス分を同じ大きさの逆符号にすることを [[1]] という。
    answer: 共役整合
    aliases: [複素共役整合, 共役マッチング, コンジュゲートマッチング]
    distractors: [影像整合, 反共振, 密結合, 臨界制動]
    note: 負荷の消費電力は、その電源から取り出せる上限に達する。
figures:
  source-and-load:
    alt: 起電力Eと内部インピーダンスR0+jX0からなる電源に、負荷R+jXをつないだ回路。負荷の電圧はV、流れ込む電流はIである。
    draw:
      - { ac-source: [30, 120, 30, 20], label: '$\dot{E}$', side: left }
      - { resistor: [30, 20, 150, 20], label: '$R_0+jX_0$', side: top }
      - { line: [150, 20, 220, 20] }
      - { resistor: [220, 20, 220, 120], label: '$R+jX$', side: right }
      - { line: [220, 120, 30, 120] }
      - { terminal: [150, 20] }
      - { terminal: [150, 120] }
      - { arrow: [150, 108, 150, 32], label: '$\dot{V}$', side: left, color: blue }
      - { arrow: [170, 9, 206, 9], label: '$\dot{I}$', side: top, color: accent }
  parallel-load:
    alt: 交流電源Eに内部抵抗rと内部リアクタンスxが直列につながり、端子の先に可変コンデンサXCと可変抵抗Rが並列につながる。
    draw:
      - { ac-source: [30, 120, 30, 20], label: '$\dot{E}$', side: left }
      - { resistor: [30, 20, 92, 20], label: '$r$', side: top }
      - { inductor: [92, 20, 152, 20], label: '$x$', side: top }
      - { line: [152, 20, 260, 20] }
      - { capacitor: [195, 20, 195, 120], variable: true, label: '$X_C$', side: left }
      - { resistor: [260, 20, 260, 120], variable: true, label: '$R$', side: right }
      - { line: [260, 120, 30, 120] }
      - { terminal: [160, 20] }
      - { terminal: [160, 120] }
      - { dot: [195, 20] }
      - { dot: [195, 120] }
