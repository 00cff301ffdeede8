title: 電位の勾配とポアソンの方程式
basics: [th-field-lines, th-parallel-plate, th-calculus]
prerequisites: [th-gauss-sphere]
overview: |
  電極の間の気体や絶縁物の中に分布する電荷を**空間電荷**という。これがあると、平行平板でも電界は「電圧÷間隔」にならない。電位が満たす微分方程式を立てて解く。
  ## 電界は電位の勾配
  静電界で電荷を運ぶ仕事は経路によらず、閉じた経路を一周すると零になる。このような場を**保存場**（保存的な場）といい、だからこそ各点に電位 $V$ を定められる。電位を土地の高さにたとえたとき、最も急な上り坂の向きと傾きを表すベクトルが**勾配**（grad）である。電位の勾配は**電位の傾き**（電位傾度）とも呼ばれる。電界は下り坂の向きなので、負号が付く。
  $$\boldsymbol{E}=-\mathrm{grad}\,V$$
  成分で書けば $E_x=-\partial V/\partial x$ などとなり、大きさは各成分の2乗和の平方根である。**偏微分** $\partial/\partial x$ は、$y$ と $z$ を定数とみなして $x$ で微分することを表す。
  ## 電束密度の発散
  断面積 $S$、厚さ $dx$ の薄い箱に、体積電荷密度 $\rho$ の電荷があるとする。$x$ 方向の電束密度が箱を通る間に $dD_x$ だけ増えるなら、ガウスの法則は $S\,dD_x=\rho S\,dx$、つまり $dD_x/dx=\rho$ となる。3方向の分を足すと、**ガウスの法則の微分形**を得る。
  $$\mathrm{div}\,\boldsymbol{D}=\frac{\partial D_x}{\partial x}+\frac{\partial D_y}{\partial y}+\frac{\partial D_z}{\partial z}=\rho$$
  div は単位体積当たりの湧き出しを表し、**発散**という。また、微小な閉曲線に沿って一周積分した値を囲む面積で割ると、渦の強さが分かる。これを表す演算が**回転**（rot）で、保存場である静電界では零になる。
  ## ポアソンの方程式とラプラスの方程式
  誘電率 $\varepsilon$ が一様なら、上の式に $D_x=-\varepsilon\,\partial V/\partial x$ などを代入して、**ポアソンの方程式**を得る。
  $$\frac{\partial^2V}{\partial x^2}+\frac{\partial^2V}{\partial y^2}+\frac{\partial^2V}{\partial z^2}=-\frac{\rho}{\varepsilon}$$
  左辺は $\nabla^2V$ と書き、$\nabla^2$ を**ラプラシアン**という。電荷のない場所での式 $\nabla^2V=0$ が**ラプラスの方程式**である。
  電位の山からは電束が四方へ出るはずなので、電荷のない場所に電位の極大や極小はできない。このため、静電力だけでは電荷を安定に静止させられない（**アーンショーの定理**）。
  ## 1次元の問題の解き方
  広い平行平板の間のように $x$ だけで決まる場合は $d^2V/dx^2=-\rho/\varepsilon$ となる。$\rho$ が一定なら、積分定数を $A$、$B$ として2回積分する。
  $$\frac{dV}{dx}=-\frac{\rho}{\varepsilon}x+A$$
  $$V=-\frac{\rho}{2\varepsilon}x^2+Ax+B$$
  電極の電位など二つの**境界条件**で $A$ と $B$ を決め、$E=-dV/dx$ で電界に直す。電位が途中で最大になる位置では、電界が零である。電極の面電荷密度は、電極から出る向きの電界に $\varepsilon$ を掛けて求める。
  電荷のある層とない層に分かれていれば、層ごとに解き、境目で電位が連続になるようにつなぐ。境目に面電荷がなければ、電束密度も連続である。
  ![空間電荷の符号と電位の分布](potential-profiles)
  電位のグラフは、電荷がなければ直線、正の空間電荷があれば上に凸、負なら下に凸になる。逆に電位の式が与えられたら、1回微分して電界が、2回微分して電荷密度が分かる。
formulas:
  - name: 電位の勾配と電界
    tex: |
      \boldsymbol{E}=-\mathrm{grad}\,V
      E_x=-\frac{\partial V}{\partial x}
    note: 静電界で成り立つ。電界 $\boldsymbol{E}$ は電位 $V$ が最も急に下がる向きを向く。
  - name: ポアソンの方程式
    tex: \nabla^2V=-\frac{\rho}{\varepsilon}
    note: $\rho$ は体積電荷密度、$\varepsilon$ は一様な誘電率。$x$ だけで決まる場合、左辺は $d^2V/dx^2$ になる。
  - name: ラプラスの方程式
    tex: \nabla^2V=0
    note: 誘電率が一様で電荷のない領域の電位 $V$ が満たす。$x$ だけで決まる場合の解は1次式である。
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
terms:
  - id: poisson-equation
    core: true
    sentence: 誘電率 $\varepsilon$ の媒質に密度 $\rho$ の空間電荷があるとき、電位 $V$ が満たす $\nabla^2V=-\rho/\varepsilon$ を [[1]] という。
    answer: ポアソンの方程式
    aliases: [ポアソン方程式, ポアソンの式, ポワソン方程式]
    distractors: [ラプラスの方程式, 波動方程式, 特性方程式, リチャードソンの式]
    note: 電荷がなく右辺が零の場合がラプラスの方程式である。
  - id: laplace-equation
    core: true
    sentence: 誘電率が一様で電荷のない領域において、静電界の電位 $V$ が満たす $\nabla^2V=0$ を、特に [[1]] という。
    answer: ラプラスの方程式
    aliases: [ラプラス方程式, ラプラスの式]
    distractors: [ポアソンの方程式, 波動方程式, 特性方程式, オイラーの公式]
  - id: gradient
    core: true
    sentence: 静電界の中の各点で、電界のベクトルは、電位の [[1]] に負号を付けたものに等しい。
    answer: 勾配
    aliases: [grad, グラディエント, グラジエント, こう配]
    distractors: [発散, 回転, ラプラシアン, 周回積分]
    note: 勾配（grad）はスカラーからベクトルを、発散（div）はベクトルからスカラーをつくる。
  - id: divergence
    core: true
    sentence: ガウスの法則を微分形で表すと、各点における電束密度の [[1]] が、真電荷の体積密度に等しいという式になる。
    answer: 発散
    aliases: [div, ダイバージェンス]
    distractors: [勾配, 回転, 時間微分, ラプラシアン]
    note: 単位体積当たりの湧き出しを表す。電束密度の時間微分は変位電流密度である。
  - id: curl
    sentence: 静電界では、電界をどの閉曲線に沿って一周積分しても零になる。これを微分形で表すと、電界の [[1]] が零という式になる。
    answer: 回転
    aliases: [rot, curl, ローテーション]
    distractors: [発散, 勾配, ラプラシアン, 時間微分]
    note: 回転（rot）は渦の強さを、発散（div）は湧き出しを表す。
  - id: conservative-field
    sentence: 静電界のように、電荷を運ぶ仕事が途中の経路によらず、始点と終点だけで決まる場を一般に [[1]] という。
    answer: 保存場
    aliases: [保存的な場, 保存力場]
    distractors: [渦のある場, 一様な場, 放射場, スカラー場]
    note: 閉じた経路に沿う電界の積分が零なので、各点の電位を一通りに定められる。
  - id: earnshaw-theorem
    sentence: 電荷のない場所には電位の極大も極小もないので、静電力だけでは点電荷を安定に静止させられない。これを [[1]] という。
    answer: アーンショーの定理
    aliases: [アーンショウの定理]
    distractors: [一意性の定理, 相反定理, ストークスの定理, テレゲンの定理]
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
