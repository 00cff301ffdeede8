title: 電位の勾配とポアソンの方程式
basics: [th-field-lines, th-parallel-plate, th-calculus]
figure: potential-profiles
overview: |
  静電界で電荷を運ぶ仕事は経路によらず、始点と終点だけで決まる。だから各点に電位 $V$ を定められる。電位を土地の高さにたとえると、電界は最も急な下り坂の向きと傾きに当たる。
  $$\boldsymbol{E}=-\mathrm{grad}\,V$$
  成分で書けば $E_x=-\partial V/\partial x$ などとなる。偏微分 $\partial/\partial x$ は、$y$ と $z$ を定数とみなして $x$ で微分することである。
  一方、ガウスの法則を微小な体積に当てはめると、電束の湧き出しが電荷密度 $\rho$ に等しいという式 $\mathrm{div}\,\boldsymbol{D}=\rho$ になる。誘電率 $\varepsilon$ が一様なら、二つを合わせて**ポアソンの方程式**を得る。
  $$\nabla^2V=\frac{\partial^2V}{\partial x^2}+\frac{\partial^2V}{\partial y^2}+\frac{\partial^2V}{\partial z^2}=-\frac{\rho}{\varepsilon}$$
  $\rho=0$ の場合が**ラプラスの方程式**である。広い平行平板の間のように $x$ だけで決まる問題は、次の順で解く。
  1. $d^2V/dx^2=-\rho/\varepsilon$ を2回積分する。
  2. 電極の電位など、二つの**境界条件**で積分定数を決める。
  3. $E=-dV/dx$ で電界に直す。
  電位のグラフは、電荷がなければ直線、正の空間電荷があれば上に凸、負なら下に凸になる。三種の $E=V/d$ は、直線の場合の式である。
pitfalls:
  - 電界の式にもポアソンの方程式にも負号が付く。電界は電位の下がる向き、正電荷のある所は上に凸、とグラフで確かめる。
  - 空間電荷があると電界は場所によって変わる。電極間の電圧を間隔で割った値は、電界の平均にすぎない。
example:
  problem: 誘電率 20 pF/m、厚さ 4 mm の広い絶縁板の中に、正の空間電荷が 0.5 mC/m³ で一様に分布している。一方の面 $x=0$ で電位も電界も零のとき、反対側の面の電界と電位を求める。
  solution: |
    $dE/dx=\rho/\varepsilon$ を積分する。境界条件により積分定数はどちらも零で、$E=\rho x/\varepsilon$、$V=-\rho x^2/(2\varepsilon)$ となる。
    $$E=\frac{0.5\times10^{-3}\times0.004}{20\times10^{-12}}=1.0\times10^{5}\ \mathrm{V/m}$$
    $$|V|=\frac{1.0\times10^{5}\times0.004}{2}=200\ \mathrm{V}$$
    電界の向きに進んだ先なので、反対側の面のほうが 200 V 低い。
  given: { epsilon: 20, d: 4, rho: 0.5 }
  steps: |
    field(x) = rho*1e-3*x/(epsilon*1e-12)
  results:
    - field(d*1e-3)
    - integrate(field, 0, d*1e-3)
mnemonic:
  phrase: ポアソンさん、二階で負けて牢を割る
  meaning: 電位の「2階」微分は、「負」号を付けた $\rho$（ロー）を誘電率で「割る」。すなわち $\nabla^2V=-\rho/\varepsilon$ である。
questions:
  - id: field-from-potential-function
    form: numeric
    difficulty: 2
    tags: [電界と電位]
    needsPaper: true
    stem: ある領域の電位 $V$ [V] が、座標 $x$ [m]、$y$ [m] を用いて $V=5x^2+10xy$ と表され、$z$ 方向には変化しない。$x=3\ \mathrm{m}$、$y=1\ \mathrm{m}$ の点における電界の大きさに最も近いものはどれか。
    given: { A: 5, B: 10, x_0: 3, y_0: 1 }
    steps: |
      potential(x, y) = A*x^2 + B*x*y
      alongX(x) = potential(x, y_0)
      alongY(y) = potential(x_0, y)
      E_x = -differentiate(alongX, x_0)
      E_y = -differentiate(alongY, y_0)
    position: 4
    answer:
      text: 50 V/m
      value: hypot(E_x, E_y)
      why: |
        電界の各成分は、その方向の電位の傾きに負号を付けたものである。$x$ で偏微分するときは $y$ を、$y$ で偏微分するときは $x$ を定数として扱い、座標は微分した後で代入する。
        $$E_x=-(10x+10y)=-40\ \mathrm{V/m}$$
        $$E_y=-10x=-30\ \mathrm{V/m}$$
        二つの成分は直交している。
        $$E=\sqrt{40^2+30^2}=50\ \mathrm{V/m}$$
        成分がともに負なのは、この点では $x$ や $y$ が減る向きに電位が下がるからである。
    wrong:
      - text: 24 V/m
        value: potential(x_0, y_0)/hypot(x_0, y_0)
        why: この点の電位 75 V を原点からの距離で割っている。一様でない電界は、その点での傾きから求める。
      - text: 30 V/m
        value: abs(E_y)
        why: $y$ 成分だけの大きさである。電位は $x$ 方向にも傾いている。
      - text: 42 V/m
        value: hypot(2*A*x_0, E_y)
        why: $x$ で偏微分するときに $10xy$ の項を定数として消している。この項からは $10y$ が残る。
      - text: 70 V/m
        value: abs(E_x + E_y)
        why: 二つの成分の大きさをそのまま足している。直交する成分は2乗和の平方根で合成する。
  - id: potential-peak-position
    form: symbolic
    difficulty: 3
    tags: [電界と電位]
    needsPaper: true
    figure: space-charge
    stem: 十分に広い平行平板電極の間（誘電率 $\varepsilon$）に、正の空間電荷が一様な密度 $\rho$ で分布している。図のように $x=0$ の電極を接地し、$x=d$ の電極の電位を $V_0$（$V_0>0$）に保ったところ、電位は電極間の途中で最大になった。その位置 $x$ を表す式はどれか。
    given: { epsilon: 0.7, rho: 2.9, d: 1.6, V_0: 1.1 }
    steps: |
      slope(x, state) = [state[2], -rho/epsilon]
      endPotential(initialSlope) = solveOde(slope, [0, initialSlope], d)[1]
      boundarySlope = (V_0 - endPotential(0))/(endPotential(1) - endPotential(0))
      gradient(x) = solveOde(slope, [0, boundarySlope], x)[2]
    position: 1
    answer:
      text: $\frac{d}{2}+\frac{\varepsilon V_0}{\rho d}$
      value: findRoot(gradient, 0.01, d)
      why: |
        ポアソンの方程式 $d^2V/dx^2=-\rho/\varepsilon$ を、積分定数を $A$、$B$ として2回積分する。定数の積分はその $x$ 倍、$x$ の積分は $x^2/2$ である。
        $$\frac{dV}{dx}=-\frac{\rho}{\varepsilon}x+A$$
        $$V=-\frac{\rho}{2\varepsilon}x^2+Ax+B$$
        $V(0)=0$ から $B=0$、$V(d)=V_0$ から $A$ が決まる。
        $$A=\frac{\rho d}{2\varepsilon}+\frac{V_0}{d}$$
        電位が最大の位置では $dV/dx=0$、つまり電界が零である。
        $$x=\frac{\varepsilon A}{\rho}=\frac{d}{2}+\frac{\varepsilon V_0}{\rho d}$$
        $V_0=0$ なら左右対称で中央になり、$V_0$ を上げるほど電位の高い電極へ寄る。
    wrong:
      - text: $\frac{d}{2}-\frac{\varepsilon V_0}{\rho d}$
        why: ポアソンの方程式の負号を落としている。これでは電位が下に凸になり、最小の位置を求めたことになる。
      - text: $\frac{d}{2}+\frac{\varepsilon V_0}{2\rho d}$
        why: $x$ の積分を $x^2$ とし、係数 $1/2$ のない電位の式から頂点を求めている。
      - text: $\frac{d}{2}-\frac{\varepsilon V_0}{2\rho d}$
        why: 電位の2次の項を $+\rho x^2/\varepsilon$ としている。負号と係数 $1/2$ の両方が抜けている。
      - text: $\frac{\varepsilon V_0}{\rho d}$
        why: 積分定数 $A$ を、空間電荷がないときの傾き $V_0/d$ としている。これでは $V(d)=V_0$ を満たさない。
  - id: charge-density-from-potential
    form: symbolic
    difficulty: 2
    tags: [電界と電位]
    needsPaper: false
    stem: 間隔 $d$ の十分に広い平行平板電極の間で、一方の電極から距離 $x$ の点の電位が $V=V_0(x/d)^3$ で表される。電極間の誘電率は一様で $\varepsilon$ とする。位置 $x$（$0<x<d$）における空間電荷の体積密度を表す式はどれか。
    given: { V_0: 1.9, d: 1.7, x: 0.8, epsilon: 0.6 }
    steps: |
      potential(u) = V_0*(u/d)^3
      fluxDensity(u) = -epsilon*differentiate(potential, u)
    position: 5
    answer:
      text: $-\frac{6\varepsilon V_0x}{d^3}$
      value: differentiate(fluxDensity, x)
      why: |
        電位を1回微分すると電界、もう1回微分すると電荷密度が分かる。$x^3$ の微分は $3x^2$、$x^2$ の微分は $2x$ である。
        $$E=-\frac{dV}{dx}=-\frac{3V_0x^2}{d^3}$$
        1次元では $\mathrm{div}\,\boldsymbol{D}=\rho$ が次の形になる。
        $$\rho=\varepsilon\frac{dE}{dx}=-\frac{6\varepsilon V_0x}{d^3}$$
        $V_0>0$ なら電位のグラフは下に凸で、両端を結ぶ直線より低い。負の空間電荷が電位を引き下げていることと符号が合う。
    wrong:
      - text: $\frac{3\varepsilon V_0x^2}{d^3}$
        why: 電位を1回だけ微分して誘電率を掛けている。電荷密度を決めるのは傾きでなく2階微分で、負号も必要である。
      - text: $-\frac{3\varepsilon V_0x^2}{d^3}$
        value: fluxDensity(x)
        why: 電束密度 $D=\varepsilon E$ である。体積密度にするには、これをさらに $x$ で微分する。
      - text: $\frac{6\varepsilon V_0x}{d^3}$
        why: $E=-dV/dx$ の負号を落としている。電界は電位が下がる向きである。
      - text: $\frac{6V_0x}{\varepsilon d^3}$
        why: 電位の2階微分を誘電率で割っている。$d^2V/dx^2=-\rho/\varepsilon$ を $\rho$ について解くと、$-\varepsilon$ を掛けることになる。
figures:
  potential-profiles:
    alt: 平行平板間の電位分布。空間電荷がなければ直線、正の空間電荷があれば上に凸、負の空間電荷があれば下に凸の曲線になる。
    draw:
      - plot: [40, 20, 230, 160]
        x: [0, 1.05]
        y: [0, 1.08]
        xLabel: $x$
        yLabel: $V$
        xTicks: [0, [1, '$d$']]
        yTicks: [[1, '$V_0$']]
        draw:
          - { guide: [1, 1] }
          - { curve: 'x + 0.95*x*(1 - x)', domain: [0, 1], label: '$\rho>0$', side: top-left }
          - { curve: 'x', domain: [0, 1], color: ink }
          - { curve: 'x - 0.95*x*(1 - x)', domain: [0, 1], color: blue, label: '$\rho<0$', side: bottom-right }
          - { line: [0.33, 0.33, 0.21, 0.5], weight: thin, label: '$\rho=0$', labelAt: 1, side: top-left }
  space-charge:
    alt: xが0の接地した電極と、xがdで電位V0の電極の間を、密度ρの空間電荷と誘電率εの媒質が満たしている。
    draw:
      - { box: [80, 15, 140, 100], fill: tint, color: accent, weight: none }
      - { note: [150, 65], text: '電荷密度 $\rho$<br>誘電率 $\varepsilon$' }
      - { line: [80, 15, 80, 115], weight: thick }
      - { line: [220, 15, 220, 115], weight: thick }
      - { line: [80, 65, 40, 65, 40, 85] }
      - { ground: [40, 85] }
      - { line: [220, 65, 258, 65] }
      - { terminal: [258, 65], label: '$V_0$', side: right }
      - { arrow: [60, 134, 262, 134], weight: thin, label: '$x$', labelAt: 1 }
      - { line: [80, 129, 80, 139], weight: thin, label: '$0$', labelAt: 1 }
      - { line: [220, 129, 220, 139], weight: thin, label: '$d$', labelAt: 1 }
