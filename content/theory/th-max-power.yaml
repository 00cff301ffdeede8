title: 最大電力の供給条件
basics: [th-dc-power, th-calculus]
prerequisites: [th-thevenin]
overview: |
  ## 負荷の電力には頂上がある
  起電力 $E$、内部抵抗 $r$ の電源に、負荷として**可変抵抗** $R$ をつなぐ。電流は $E/(r+R)$ なので、負荷の電力は
  $$P=\frac{RE^2}{(r+R)^2}$$
  である。$R$ が小さすぎれば電圧が、大きすぎれば電流が小さくなるので、途中に最大値がある。分数の微分の公式 $(f/g)'=(f'g-fg')/g^2$ を使うと
  $$\frac{dP}{dR}=\frac{(r+R)^2-2R(r+R)}{(r+R)^4}E^2$$
  $$\frac{dP}{dR}=\frac{r-R}{(r+R)^3}E^2$$
  となり、傾きは $R=r$ で正から負に変わる。負荷を内部抵抗に合わせることを**整合**（マッチング）といい、このとき負荷は次の**最大電力**を受け取る（**最大電力供給の定理**）。
  $$P_{\max}=\frac{E^2}{4r}$$
  この値は電源だけで決まるので、その電源の**有能電力**（固有電力）と呼ばれる。
  ## 微分を使わない求め方
  $P$ の分母と分子を $R$ で割ると、分母は $R+r^2/R+2r$ になる。積が一定の二つの正の数の和は、両者が等しいとき最小である（**最小の定理**）。したがって $R=r^2/R$ から同じ条件を得る。
  負荷が抵抗でないときは、電流 $I$ か端子電圧を変数にする。$P=(E-rI)I$ を平方完成すると
  $$P=\frac{E^2}{4r}-r\left(I-\frac{E}{2r}\right)^2$$
  となる。負荷の種類によらず、電流が短絡電流の半分、端子電圧が開放電圧の半分のときに電力は最大である。最大値より小さい電力には、高電圧・小電流と低電圧・大電流の二つの状態が対応する。
  ## 効率との関係
  起電力が供給する電力 $EI$ のうち負荷に届く割合が**効率** $\eta$ で、抵抗負荷では $\eta=R/(r+R)$ である。
  ![負荷抵抗に対する電力と効率](power-and-efficiency)
  整合時には内部抵抗も負荷と同じ電力を消費するので、効率は 50% しかない。整合は微弱な信号から電力を取り出すための条件であり、効率を重んじる電力設備は $R\gg r$ で使う。
  ## 複雑な回路の場合
  抵抗や電源がいくつもある回路では、負荷から見たテブナンの等価回路を作り、$E$ を開放電圧に、$r$ を等価な内部抵抗に読み替える。ただし効率は、元の回路に戻って電源の電流から求める。
formulas:
  - name: 最大電力（有能電力）
    tex: P_{\max}=\frac{E^2}{4r}
    note: $E$ は開放電圧、$r$ は一定の内部抵抗。負荷抵抗が $r$ に等しいときに得られる。
  - name: 抵抗負荷への給電の効率
    tex: \eta=\frac{R}{r+R}
    note: 起電力、内部抵抗 $r$、負荷抵抗 $R$ が実際に直列の回路で成り立つ。テブナンの等価回路に使っても元の回路の効率にはならない。
pitfalls:
  - $R=r$ は、$r$ が決まっていて $R$ を選ぶときの条件である。何を変えて何を最大にするのかを、先に確かめる。
  - テブナンの等価回路の内部抵抗で計算した損失は、元の回路の損失と一般に一致しない。電源の出力や効率は元の回路に戻って求める。
example:
  problem: 起電力 20 V、内部抵抗 2 Ω の電源に、3 Ω から 10 Ω まで変えられる負荷抵抗をつなぐ。負荷で得られる電力の最大値を求める。
  solution: |
    整合する 2 Ω は可変範囲の外にある。$R>r$ では $dP/dR<0$ なので、範囲の中で最も小さい 3 Ω を選ぶ。
    $$P=\frac{3\times20^2}{(2+3)^2}=48\ \mathrm{W}$$
    整合できた場合の $20^2/(4\times2)=50\ \mathrm{W}$ との差は小さい。電力の曲線は頂上の付近でなだらかである。
  given: { E: 20, r: 2, R: 3 }
  results:
    - R*(E/(r + R))^2
    - E^2/(4*r)
mnemonic:
  phrase: 内と外、そろえて半分こ
  meaning: 「内」部抵抗と「外」の負荷を「そろえる」と電力は最大になる。起電力を「半分こ」するので、その値は $(E/2)^2/r$ である。
questions:
  - id: available-power-of-divider
    form: symbolic
    difficulty: 2
    tags: [回路の定理]
    needsPaper: true
    figure: divider-load
    related: [th-thevenin]
    stem: 電圧 $E$ の理想直流電源と抵抗 $R_1$、$R_2$ からなる分圧回路に、図のように可変抵抗 $R$ をつないだ。$R$ を調整して得られる、$R$ の消費電力の最大値を表す式はどれか。
    given: { E: 4.1, R_1: 1.3, R_2: 2.9 }
    steps: |
      computePower(R) = (E*parallel(R_2, R)/(R_1 + parallel(R_2, R)))^2/R
    position: 5
    answer:
      text: $\frac{R_2E^2}{4R_1(R_1+R_2)}$
      value: computePower(findPeak(computePower, 0.01, 20))
      why: |
        $R$ から電源側を見たテブナンの等価回路を作る。開放電圧と内部抵抗は
        $$V_0=\frac{R_2E}{R_1+R_2}$$
        $$R_0=\frac{R_1R_2}{R_1+R_2}$$
        である。電力は $R=R_0$ で最大になり、そのとき $R$ には $V_0/2$ が加わる。
        $$P_{\max}=\frac{V_0^2}{4R_0}=\frac{R_2^2E^2}{(R_1+R_2)^2}\times\frac{R_1+R_2}{4R_1R_2}$$
        $R_2$ と $R_1+R_2$ を約分すれば答えになる。$R_2$ を限りなく大きくすると $E^2/(4R_1)$ に近づき、三種で学んだ直列回路の結果に戻る。
    wrong:
      - text: $\frac{R_2^2E^2}{4R_1(R_1+R_2)^2}$
        why: 開放電圧は正しいが、内部抵抗を $R_1$ としている。負荷から見ると $R_2$ が並列に入る。
      - text: $\frac{R_2^2E^2}{4(R_1+R_2)^3}$
        why: 内部抵抗を、電源から見た直列の値 $R_1+R_2$ としている。電源を短絡して負荷の側から見る。
      - text: $\frac{(R_1+R_2)E^2}{4R_1R_2}$
        why: 内部抵抗は正しいが、等価電源の電圧を $E$ のままにしている。開放電圧は分圧されて下がる。
      - text: $\frac{R_2^2E^2}{R_1(R_1+R_2)^2}$
        why: 負荷を $R_1$ に等しくし、そこに開放電圧がそのまま加わるとしている。整合させる相手は並列抵抗で、電圧も半分に下がる。
  - id: efficiency-at-matching
    form: numeric
    difficulty: 3
    tags: [回路の定理, 直流回路の基本]
    needsPaper: true
    figure: tee-load
    related: [th-thevenin]
    stem: T形の抵抗回路を通して負荷 $R$ に給電する図の回路で、理想電圧源 $E$ は 30 V、$R_1$ は 3 Ω、$R_2$ は 6 Ω、$R_3$ は 2 Ω である。$R$ をその消費電力が最大になる値に合わせた。このとき、電源 $E$ が供給する電力に対する $R$ の消費電力の割合に最も近いものはどれか。
    given: { E: 30, R_1: 3, R_2: 6, R_3: 2 }
    steps: |
      computeSourceCurrent(R) = E/(R_1 + parallel(R_2, R_3 + R))
      computeLoadCurrent(R) = computeSourceCurrent(R)*R_2/(R_2 + R_3 + R)
      computePower(R) = R*computeLoadCurrent(R)^2
      R_m = findPeak(computePower, 0.1, 30)
      P_m = computePower(R_m)
    position: 1
    answer:
      text: 16.7%
      value: 100*P_m/(E*computeSourceCurrent(R_m))
      why: |
        負荷から見た開放電圧は $30\times6/9=20\ \mathrm{V}$、内部抵抗は $R_1$ と $R_2$ の並列 2 Ω に $R_3$ を足した 4 Ω である。$R=4\ \Omega$ で整合し、負荷電流は 2.5 A になる。
        $$P=4\times2.5^2=25\ \mathrm{W}$$
        電源の電力は元の回路に戻って求める。$R_2$ の電圧は $(2+4)\times2.5=15\ \mathrm{V}$ なので、$R_2$ にも 2.5 A が流れ、電源の電流は 5 A である。
        $$\eta=\frac{25}{30\times5}\fallingdotseq0.167$$
        等価回路が再現するのは端子の電圧と電流であり、内部の損失までは等しくならない。
    wrong:
      - text: 25.0%
        value: 100*P_m/(E^2/(R_1 + R_2))
        why: 負荷を外したときの電源の電力 100 W で割っている。負荷をつなぐと電源の電流は 5 A に増える。
      - text: 33.3%
        value: 100*P_m/(E*computeLoadCurrent(R_m))
        why: 電源の電流を負荷電流と同じ 2.5 A としている。電源は $R_2$ へ分かれる電流も供給する。
      - text: 44.4%
        value: 100*R_m/(R_1 + R_3 + R_m)
        why: 直列回路の効率の式で $R/(R_1+R_3+R)$ としている。$R_2$ の電流が生む損失が入っていない。
      - text: 50.0%
        value: 100*R_m/(parallel(R_1, R_2) + R_3 + R_m)
        why: テブナンの等価回路の中で計算した効率である。等価回路の損失 25 W に対し、実際の損失は 125 W ある。
  - id: power-curve-properties
    form: concept
    difficulty: 2
    tags: [回路の定理, 直流回路の基本]
    needsPaper: true
    stem: 起電力 $E$ が一定で内部抵抗が $r$ の直流電源に、負荷抵抗 $R$ をつなぐ。負荷の消費電力 $P$ と、効率（起電力が供給する電力に対する $P$ の割合）に関する記述として、**誤っている**ものはどれか。
    position: 3
    answer:
      text: $R$ を固定して $r$ を変えると、$P$ は $r=R$ で最大になる。
      why: |
        $r$ を変えるときに $P$ が最大になるのは、$r=R$ ではなく $r=0$ である。負荷の電力は次の式で表される。
        $$P=\frac{RE^2}{(r+R)^2}$$
        $r$ は分母にしか現れないので、$R$ を固定すれば $P$ は $r$ が小さいほど大きい。$r=0$ での値 $E^2/R$ は、$r=R$ での値の4倍である。
        「二つの抵抗が等しいとき最大」となるのは、$r$ を固定して $R$ を変える場合である。$R$ は分子と分母の両方にあり、増やすと電圧が上がる効果と電流が減る効果が競い合うため、途中に頂上ができる。
    wrong:
      - text: $r$ を固定するとき、$R=3r$ での $P$ と $R=r/3$ での $P$ は等しい。
        why: この記述は正しい。どちらも $3E^2/(16r)$ となる。積が $r^2$ になる二つの負荷抵抗は、同じ電力を消費する。
      - text: $r$ を固定して $R$ を $r$ より大きくしていくと、$P$ は減るが効率は上がる。
        why: この記述は正しい。$R>r$ では $P$ は頂上を過ぎて減少する。一方、効率 $R/(r+R)$ は $R$ とともに1へ近づく。
      - text: $r$ を固定して $P$ を最大にすると、電流は短絡電流の半分になる。
        why: この記述は正しい。$R=r$ での電流は $E/(2r)$ で、短絡電流 $E/r$ の半分である。端子電圧も開放電圧の半分になる。
      - text: $R$ を固定して $r$ を $R/4$ にすると、効率は 80% になる。
        why: この記述は正しい。二つの抵抗には同じ電流が流れ、電力は抵抗の比に分かれる。効率は $R/(R/4+R)=0.8$ である。
terms:
  - id: matching
    core: true
    sentence: 内部抵抗の決まった電源から最大の電力を取り出せるように、負荷の抵抗値を選ぶことを [[1]] という。
    answer: 整合
    aliases: [マッチング, インピーダンス整合, インピーダンスマッチング]
    distractors: [平衡, 同調, 補償, 正規化]
    note: このとき端子電圧は開放電圧の半分になる。
  - id: available-power
    sentence: 開放電圧 $E$、内部抵抗 $r$ の電源について、負荷を調整して取り出せる上限 $E^2/(4r)$ を、その電源の [[1]] という。
    answer: 有能電力
    aliases: [固有電力, 最大有能電力, 最大供給電力]
    distractors: [有効電力, 皮相電力, 短絡容量, 無負荷損失]
    note: 端子を短絡したときに内部で消費される $E^2/r$ の4分の1に当たる。
figures:
  power-and-efficiency:
    alt: 負荷抵抗に対する電力と効率の曲線。電力は負荷抵抗が内部抵抗に等しいとき最大になり、効率はそこで0.5を通って増え続ける。
    draw:
      - plot: [40, 20, 240, 140]
        x: [0, 5.3]
        y: [0, 1.15]
        xLabel: $R$
        xTicks: [0, [1, '$r$'], [2, '$2r$'], [3, '$3r$'], [4, '$4r$'], [5, '$5r$']]
        yTicks: [0.5, 1]
        draw:
          - { guide: [1, 1] }
          - { line: [0, 0.5, 1, 0.5], dashed: true, weight: thin, color: muted }
          - { curve: '4*x/(1 + x)^2', color: accent }
          - { curve: 'x/(1 + x)', color: orange }
          - { dot: [1, 1], color: accent }
          - { dot: [1, 0.5], color: orange }
          - { note: [2.3, 1.06], text: '$P/P_{\max}$', color: accent }
          - { note: [4.6, 0.94], text: '効率 $\eta$', color: orange }
  divider-load:
    alt: 直流電源Eに抵抗R1が直列につながり、その先に抵抗R2と可変抵抗Rが並列につながる回路。
    draw:
      - { battery: [30, 120, 30, 25], label: '$E$', side: left }
      - { resistor: [30, 25, 145, 25], label: '$R_1$', side: top }
      - { resistor: [145, 25, 145, 120], label: '$R_2$', side: left }
      - { line: [145, 25, 240, 25] }
      - { resistor: [240, 25, 240, 120], label: '$R$', side: left, variable: true }
      - { line: [30, 120, 240, 120] }
      - { dot: [145, 25] }
      - { dot: [145, 120] }
  tee-load:
    alt: 直流電源Eから抵抗R1とR3を順に経て可変の負荷抵抗Rに至り、R1とR3の接続点と下の線の間に抵抗R2がつながる回路。
    draw:
      - { battery: [30, 120, 30, 25], label: '$E$', side: left }
      - { resistor: [30, 25, 140, 25], label: '$R_1$', side: top }
      - { resistor: [140, 25, 140, 120], label: '$R_2$', side: left }
      - { resistor: [140, 25, 250, 25], label: '$R_3$', side: top }
      - { resistor: [250, 25, 250, 120], label: '$R$', side: left, variable: true }
      - { line: [30, 120, 250, 120] }
      - { dot: [140, 25] }
      - { dot: [140, 120] }
