title: 交流回路網の位相条件と一定条件
basics: [th-phasor, th-calculus]
prerequisites: [th-thevenin]
overview: |
  交流回路では、素子の値をうまく選ぶと、二つの量の位相差を決まった角にしたり、負荷や周波数が変わっても電流を一定に保ったりできる。分圧・分流やテブナンの定理は複素数のまま使えるので、どの条件も、注目する二つのフェーザの比を求めることから始める。
  ## 位相の条件
  比の偏角は、分母に対する分子の**位相差**である。比を実部 $A$ と虚部 $B$ に分けて $A+jB$ と書けば、条件は次のようになる。
  | 分子の位相 | 条件 |
  | 同相 | $B=0$、$A>0$ |
  | $90^\circ$ 進み | $A=0$、$B>0$ |
  | $90^\circ$ 遅れ | $A=0$、$B<0$ |
  | 鋭角 $\varphi$ の進み | $B=A\tan\varphi$、$A>0$ |
  端子の電圧と電流が**同相**なら、回路は外から**純抵抗**に見え、力率は 1 である。この条件は、インピーダンスとアドミタンスのどちらの虚部を零とおいても得られる。例えば抵抗 $R$ とリアクタンス $X$（容量性なら負）の並列部分は、有理化すると
  $$\frac{jXR}{R+jX}=\frac{RX^2+jR^2X}{R^2+X^2}$$
  となる。この虚部を打ち消すリアクタンスを直列に入れれば同相になる。
  ## 負荷から電源へさかのぼる
  ![直列の素子と並列の素子を通して給電する回路](ladder-section)
  図の負荷 $\dot{Z}$ の電流 $\dot{I}$ と電源電圧 $\dot{E}$ の関係は、負荷の側からたどると簡単に求まる。負荷の電圧は $\dot{Z}\dot{I}$ なので、$\dot{Z}_2$ には $\dot{Z}\dot{I}/\dot{Z}_2$ が流れ、これと $\dot{I}$ の和が $\dot{Z}_1$ を通る。
  $$\dot{E}=\dot{Z}_1\left(1+\frac{\dot{Z}}{\dot{Z}_2}\right)\dot{I}+\dot{Z}\dot{I}$$
  $$\frac{\dot{E}}{\dot{I}}=\dot{Z}_1+\left(1+\frac{\dot{Z}_1}{\dot{Z}_2}\right)\dot{Z}$$
  この実部を零とおけば、$\dot{I}$ と $\dot{E}$ が直交する条件になる。
  ## ある素子の値によらない条件
  上の式で $\dot{Z}$ の係数が零、つまり $\dot{Z}_1+\dot{Z}_2=0$ なら、負荷を変えても電流は $\dot{E}/\dot{Z}_1$ のままである。リアクタンスの大きさが等しいコイルとコンデンサで実現でき、これを**定電流回路**という。負荷から見た内部アドミタンスが零になり、電源側が理想電流源として働く。
  位相は変わってもよく、大きさだけを一定にしたいときは、絶対値の2乗を調べる。変える量を $x$ として
  $$\frac{a+bx^2}{c+dx^2}$$
  の形になれば、分子が分母の定数倍のとき、すなわち係数が $ad=bc$ を満たすときに $x$ によらない。$x=0$ と $x\to\infty$ での値を等しいとおいても、同じ条件が得られる。
  ## 周波数によらない条件
  ![定抵抗回路](constant-resistance)
  図の回路のアドミタンスは、角周波数を $\omega$ として
  $$\dot{Y}=\frac{1}{R}\cdot\frac{1}{1+j\omega L/R}+\frac{1}{R}\cdot\frac{j\omega CR}{1+j\omega CR}$$
  である。$L/R=CR$、つまり $R^2=L/C$ のときは分母がそろい、分子の和と約分できて、どの周波数でも $\dot{Y}=1/R$ となる。これを**定抵抗回路**という。$R$ と $L$ の並列回路と、$R$ と $C$ の並列回路を直列にしたものも、同じ条件で定抵抗回路になる。
  このとき、コイルとコンデンサのインピーダンスの積 $L/C$ は周波数によらない。このように、インピーダンスの積が正の定数 $R^2$ になる二つの回路を、$R$ に関して互いに**逆回路**であるという。
formulas:
  - name: 定抵抗回路の条件
    tex: R^2=\frac{L}{C}
    note: 抵抗 $R$ とコイル $L$ の直列枝と、同じ値の抵抗とコンデンサ $C$ の直列枝を並列にすると、全体は周波数によらず $R$ になる。
  - name: LCによる定電流回路
    tex: |
      \dot{Z}_1+\dot{Z}_2=0
      \dot{I}=\frac{\dot{E}}{\dot{Z}_1}
    note: $\dot{Z}_1$ は電源 $\dot{E}$ に直列、$\dot{Z}_2$ は負荷に並列の素子。第1式が成り立つとき、負荷電流 $\dot{I}$ は負荷によらない。
pitfalls:
  - 分母に $j$ が残ったまま、分子の虚部だけを零とおいてはいけない。有理化するか、分子と分母の偏角が等しいとおく。
  - 同相にするには虚部どうしを打ち消す。抵抗を含む部分では、インピーダンスの大きさと虚部を取り違えない。
example:
  problem: 抵抗 $R$ とコイル $L$ の直列枝に、同じ値の抵抗とコンデンサ $C$ の直列枝を並列につなぐ。$L$ は 18 mH、$C$ は 5 μF である。端子から見たインピーダンスが周波数によらなくなる $R$ と、そのとき 120 V を加えて流れる電流を求める。
  solution: |
    定抵抗の条件 $R^2=L/C$ を使う。
    $$R=\sqrt{\frac{18\times10^{-3}}{5\times10^{-6}}}=60\ \Omega$$
    全体が 60 Ω の抵抗に見えるので、電流は電圧と同相の 2 A である。直流ではコイルの枝だけ、十分に高い周波数ではコンデンサの枝だけに流れ、どちらも同じ値になると確かめられる。
  given: { L: 18, C: 5, V: 120 }
  steps: |
    R = sqrt(L*1e-3/(C*1e-6))
    omega = 1234
  results:
    - R
    - V/abs(parallel(R + j*omega*L*1e-3, R + 1/(j*omega*C*1e-6)))
mnemonic:
  phrase: 同窓にウソなし、直訴は実らず
  meaning: 同相（同窓）なら虚部（ウソ）が零、直角（直訴）なら実部が零である。
questions:
  - id: shunt-for-quadrature
    form: symbolic
    difficulty: 3
    tags: [フェーザ計算]
    needsPaper: true
    figure: shunted-coil
    stem: インピーダンスが $R_1+jX_1$ と $R_2+jX_2$ の二つのコイルと、抵抗 $R$ を図のように接続した。電流 $\dot{I}_2$ の位相を正弦波電源の電圧 $\dot{E}$ より $90^\circ$ 遅らせる $R$ を表す式はどれか。$\dot{E}$ は図の上側を正とする。コイル間の相互誘導はなく、条件を満たす正の $R$ が存在するものとする。
    given: { R_1: 0.7, R_2: 1.1, X_1: 2.3, X_2: 1.9 }
    steps: |
      Z1 = R_1 + j*X_1
      Z2 = R_2 + j*X_2
      inPhaseCurrent(R) = re(R/(R + Z2)/(Z1 + parallel(R, Z2)))
    position: 2
    answer:
      text: $\frac{X_1X_2-R_1R_2}{R_1+R_2}$
      value: findRoot(inPhaseCurrent, 0.1, 50)
      why: |
        二つのコイルを $\dot{Z}_1$、$\dot{Z}_2$ とし、$\dot{I}_2$ から電源へさかのぼる。$R$ には $\dot{Z}_2\dot{I}_2/R$ が流れ、これと $\dot{I}_2$ の和が $\dot{Z}_1$ を通る。
        $$\dot{E}=\dot{Z}_1\left(1+\frac{\dot{Z}_2}{R}\right)\dot{I}_2+\dot{Z}_2\dot{I}_2$$
        $$\frac{\dot{E}}{\dot{I}_2}=\dot{Z}_1+\dot{Z}_2+\frac{\dot{Z}_1\dot{Z}_2}{R}$$
        位相差が $90^\circ$ になるのは、この比の実部が零のときである。
        $$R_1+R_2+\frac{R_1R_2-X_1X_2}{R}=0$$
        これを $R$ について解く。残る虚部は正なので、$\dot{I}_2$ は確かに遅れる側にある。
    wrong:
      - text: $\frac{X_1X_2+R_1R_2}{R_1+R_2}$
        why: 二つのインピーダンスの積で $j^2=-1$ を落とし、負になった解の符号を捨てている。積の実部は $R_1R_2-X_1X_2$ である。
      - text: $\frac{X_1X_2-R_1R_2}{R_2}$
        why: 電源側のコイルに $R$ の電流だけが流れるとしている。$\dot{I}_2$ も同じコイルを通る。
      - text: $\frac{R_1X_2+R_2X_1}{X_1+X_2}$
        why: $\dot{E}/\dot{I}_2$ の虚部を零とおき、負になった解の符号を捨てている。直角の条件は実部が零である。
      - text: $\frac{R_1X_2+R_2X_1}{R_1+R_2}$
        why: 実部の式に、二つのインピーダンスの積の虚部 $R_1X_2+R_2X_1$ を入れ、解の大きさをとっている。
  - id: load-independent-current
    form: symbolic
    difficulty: 2
    tags: [フェーザ計算, 回路の定理]
    needsPaper: true
    figure: reactive-divider
    stem: 損失のないコンデンサ $C$ とコイル $L$ を通して、正弦波電圧 $\dot{E}$ の電源から可変抵抗 $R$ に給電する。図の回路で電源の角周波数をある値に合わせると、$R$ を変えても電流 $\dot{I}$ が変わらなくなった。このときの $\dot{I}$ を表す式はどれか。$\dot{E}$ は図の上側を正とする。
    given: { E: 2.7, L: 1.6, C: 0.7, R: 1.3 }
    steps: |
      loadCurrent(w, r) = E*parallel(j*w*L, r)/(1/(j*w*C) + parallel(j*w*L, r))/r
      currentRatio(w) = abs(loadCurrent(w, 2*R)/loadCurrent(w, R))
    position: 3
    answer:
      text: $j\sqrt{\frac{C}{L}}\,\dot{E}$
      value: loadCurrent(findPeak(currentRatio, 0.5, 2), R)
      why: |
        $R$ から電源側を見て、等価電流源に置き換える。$R$ を短絡するとコイルには電流が流れないので、短絡電流は $j\omega C\dot{E}$ である。内部アドミタンスは $C$ と $L$ の並列で
        $$\dot{Y}_0=j\left(\omega C-\frac{1}{\omega L}\right)$$
        となる。これが零になる $\omega=1/\sqrt{LC}$ では理想電流源となり、短絡電流がそのまま $R$ に流れる。
        $$\dot{I}=j\frac{C}{\sqrt{LC}}\dot{E}=j\sqrt{\frac{C}{L}}\,\dot{E}$$
        電流は直列側の素子で決まり、電源電圧より $90^\circ$ 進む。
    wrong:
      - text: $\sqrt{\frac{C}{L}}\,\dot{E}$
        why: 共振しているから同相だと考えている。大きさは合うが、負荷電流はコンデンサだけを通る短絡電流と同じ位相になる。
      - text: $-j\sqrt{\frac{C}{L}}\,\dot{E}$
        why: 短絡電流を $\dot{E}/(j\omega L)$ としている。これはコイルが直列、コンデンサが並列の回路の電流である。
      - text: $-j\sqrt{\frac{L}{C}}\,\dot{E}$
        why: コンデンサのインピーダンス $-j\sqrt{L/C}$ を電圧に掛けている。電流を求めるには割る。
      - text: $-\frac{j}{2}\sqrt{\frac{C}{L}}\,\dot{E}$
        why: 二つのリアクタンスを同符号で足した $j2\sqrt{L/C}$ で電圧を割っている。両者は逆符号で、負荷に対して直列でもない。
  - id: resistance-for-unity-power-factor
    form: numeric
    difficulty: 2
    tags: [フェーザ計算]
    needsPaper: true
    figure: series-parallel
    stem: 誘導性リアクタンス $X_L$ が 20 Ω、容量性リアクタンス $X_C$ が 25 Ω の図の回路で、抵抗 $R$ を調整して電源の電圧 $\dot{E}$ と電流 $\dot{I}$ を同相にした。$R$ の値に最も近いものはどれか。
    given: { X_L: 20, X_C: 25 }
    steps: |
      reactance(R) = im(j*X_L + parallel(R, -j*X_C))
    position: 4
    answer:
      text: 50.0 Ω
      value: findRoot(reactance, 1, 500)
      why: |
        電源から見たインピーダンスの虚部を零にする。並列部分を有理化すると
        $$\frac{-jRX_C}{R-jX_C}=\frac{RX_C^2-jR^2X_C}{R^2+X_C^2}$$
        となるので、この虚部が $X_L$ を打ち消せばよい。
        $$20=\frac{25R^2}{R^2+25^2}$$
        $$5R^2=12500$$
        よって $R=50\ \Omega$ である。このとき並列部分は $10-j20\ \Omega$ で、電源からは 10 Ω の純抵抗に見える。直列共振と違い、同相の条件に抵抗が入ってくる。
    wrong:
      - text: 10.0 Ω
        value: sqrt(X_L*(X_C - X_L))
        why: 同相になったときに電源から見える抵抗の値である。並列につないだ $R$ そのものは、これより大きい。
      - text: 22.4 Ω
        value: sqrt(X_L*X_C)
        why: 定抵抗回路の条件 $R^2=L/C=X_LX_C$ を、形の違う回路に当てはめている。
      - text: 33.3 Ω
        value: 1/sqrt(1/X_L^2 - 1/X_C^2)
        why: 並列部分のインピーダンスの大きさを $X_L$ に等しくしている。打ち消し合うのは虚部だけである。
      - text: 100 Ω
        value: 1/(1/X_L - 1/X_C)
        why: $j$ を付けずに並列部分を $RX_C/(R+X_C)$ と計算し、$X_L$ に等しいとおいている。
terms:
  - id: constant-current-circuit
    core: true
    sentence: 交流電圧源と直列にコイルを、負荷と並列にコンデンサを入れ、両者のリアクタンスの大きさを等しくした回路は、負荷に対して [[1]] として働く。
    answer: 定電流回路
    distractors: [定抵抗回路, 定電圧回路, 倍電圧整流回路, 抵抗減衰器]
    note: 負荷電流は、電源電圧をコイルのインピーダンスで割った値に保たれる。
  - id: inverse-network
    sentence: 二つの二端子回路のインピーダンスの積が、周波数によらない正の定数になるとき、一方を他方の [[1]] という。
    answer: 逆回路
    aliases: [逆回路網]
    distractors: [定抵抗回路, 等価回路, 移相回路, 定電流回路]
    note: コイルとコンデンサが最も簡単な例である。定抵抗回路は、一つの回路のインピーダンスそのものが一定になる。
figures:
  constant-resistance:
    alt: 抵抗RとコイルLの直列枝と、抵抗RとコンデンサCの直列枝を、二つの端子の間に並列につないだ回路。
    draw:
      - { line: [30, 20, 220, 20] }
      - { line: [30, 140, 220, 140] }
      - { resistor: [130, 20, 130, 80], label: '$R$', side: right }
      - { inductor: [130, 80, 130, 140], label: '$L$', side: right }
      - { resistor: [220, 20, 220, 80], label: '$R$', side: right }
      - { capacitor: [220, 80, 220, 140], label: '$C$', side: right }
      - { dot: [130, 20] }
      - { dot: [130, 140] }
      - { terminal: [30, 20] }
      - { terminal: [30, 140] }
      - { arrow: [30, 80, 70, 80], label: '$\dot{Y}$', side: top, color: accent }
  shunted-coil:
    alt: 交流電源EにR1とX1が直列につながり、その先に抵抗Rと、R2とX2の直列枝が並列につながる。R2の枝を下向きに電流I2が流れる。
    draw:
      - { ac-source: [30, 140, 30, 20], label: '$\dot{E}$', side: left }
      - { resistor: [30, 20, 100, 20], label: '$R_1$', side: top }
      - { inductor: [100, 20, 165, 20], label: '$X_1$', side: top }
      - { resistor: [165, 20, 165, 140], label: '$R$', side: left }
      - { line: [165, 20, 255, 20] }
      - { resistor: [255, 20, 255, 80], label: '$R_2$', side: right }
      - { inductor: [255, 80, 255, 140], label: '$X_2$', side: right }
      - { line: [255, 140, 30, 140] }
      - { arrow: [237, 62, 237, 98], label: '$\dot{I}_2$', side: left, color: accent }
      - { dot: [165, 20] }
      - { dot: [165, 140] }
  reactive-divider:
    alt: 上側を正とする交流電源EにコンデンサCが直列につながり、その先にコイルLと可変抵抗Rが並列につながる。Rを下向きに電流Iが流れる。
    draw:
      - { ac-source: [30, 120, 30, 20], label: '$\dot{E}$', side: left }
      - { capacitor: [30, 20, 140, 20], label: '$C$', side: top }
      - { inductor: [140, 20, 140, 120], label: '$L$', side: left }
      - { line: [140, 20, 240, 20] }
      - { resistor: [240, 20, 240, 120], variable: true, label: '$R$', side: right }
      - { line: [240, 120, 30, 120] }
      - { arrow: [214, 52, 214, 88], label: '$\dot{I}$', side: left, color: accent }
      - { dot: [140, 20] }
      - { dot: [140, 120] }
  series-parallel:
    alt: 交流電源EにリアクタンスXLのコイルが直列につながり、その先にリアクタンスXCのコンデンサと可変抵抗Rが並列につながる。電源から電流Iが流れ出る。
    draw:
      - { ac-source: [30, 120, 30, 20], label: '$\dot{E}$', side: left }
      - { line: [30, 20, 70, 20] }
      - { inductor: [70, 20, 160, 20], label: '$X_L$', side: top }
      - { capacitor: [160, 20, 160, 120], label: '$X_C$', side: left }
      - { line: [160, 20, 240, 20] }
      - { resistor: [240, 20, 240, 120], variable: true, label: '$R$', side: right }
      - { line: [240, 120, 30, 120] }
      - { arrow: [38, 9, 72, 9], label: '$\dot{I}$', side: top, color: accent }
      - { dot: [160, 20] }
      - { dot: [160, 120] }
  ladder-section:
    alt: 交流電源EにインピーダンスZ1が直列につながり、その先にZ2と負荷Zが並列につながる。負荷を下向きに電流Iが流れる。
    draw:
      - { ac-source: [40, 120, 40, 20] }
      - { arrow: [16, 92, 16, 48], label: '$\dot{E}$', side: left }
      - { resistor: [40, 20, 150, 20], label: '$\dot{Z}_1$', side: top }
      - { resistor: [150, 20, 150, 120], label: '$\dot{Z}_2$', side: left }
      - { line: [150, 20, 245, 20] }
      - { resistor: [245, 20, 245, 120], label: '$\dot{Z}$', side: right }
      - { line: [245, 120, 40, 120] }
      - { arrow: [224, 52, 224, 88], label: '$\dot{I}$', side: left, color: accent }
      - { dot: [150, 20] }
      - { dot: [150, 120] }
