title: 同軸円筒と平行導線の静電容量
basics: [th-parallel-plate, th-field-lines, th-calculus]
prerequisites: [th-line-surface-charge]
overview: |
  ## 同軸円筒の静電容量
  単心ケーブルは、半径 $a$ の**内部導体**（内導体）を内半径 $b$ の**外部導体**（外導体）で囲んだ**同軸円筒導体**とみなせる。導体間の誘電率を $\varepsilon$ とし、内部導体に単位長さ当たり $\lambda$ の電荷を仮定する。半径 $r$、長さ 1 m の円筒面（面積 $2\pi r$）にガウスの法則を使うと、電束密度 $D$ と電界 $E$ は
  $$D=\frac{\lambda}{2\pi r}$$
  $$E=\frac{D}{\varepsilon}=\frac{\lambda}{2\pi\varepsilon r}$$
  となる。$1/r$ の積分は自然対数 $\ln r$ なので、電位差 $V$ と単位長さ当たりの静電容量 $C$ は次のようになる。
  $$V=\int_a^bE\,dr=\frac{\lambda}{2\pi\varepsilon}\ln\frac ba$$
  $$C=\frac{\lambda}{V}=\frac{2\pi\varepsilon}{\ln(b/a)}$$
  ## 最大電界
  絶縁物が耐えられる電界の限度を**絶縁耐力**といい、設計では**最大電界**をこれより低く抑える。同軸円筒の電界は内部導体の表面で最大で、その値 $E_a$ は、$E$ と $V$ の式から $\lambda$ を消去して
  $$E_a=\frac{V}{a\ln(b/a)}$$
  となる。$V$ と $b$ が一定のとき、内部導体は細すぎれば電界が集中し、太すぎれば絶縁が薄くなる。分母を $a$ で微分すると $\ln(b/a)-1$ なので、$b/a=e\fallingdotseq2.72$ のとき分母が最大、$E_a$ が最小になる。
  ![内部導体の半径と表面の電界](surface-field-curve)
  場所によらず一様な電界を**平等電界**、場所で強さの違う電界を**不平等電界**という。平均の電界 $V/(b-a)$ を最大電界で割った値が**電界利用率**で、平等電界では1、電界が集中するほど小さい。
  ## 誘電率が場所で変わる場合
  誘電率が半径だけの関数 $\varepsilon(r)$ であれば、軸対称は崩れないので $D$ の式は変わらない。各点の誘電率で割ってから積分する。
  $$V=\frac{\lambda}{2\pi}\int_a^b\frac{dr}{r\,\varepsilon(r)}$$
  積分には、$n\ne-1$ のとき $r^n$ の積分が $r^{n+1}/(n+1)$ になることを使う。特に、誘電率が $r$ に反比例すれば分母が一定になり、電界はどの半径でも同じ強さになる。
  これに近づけるため、絶縁体を何層かに分け、内側ほど誘電率の大きい材料を使う方法を**段絶縁**という。積分を層ごとに区切ればよく、静電容量は各層の直列合成になる。誘電率を連続的に変えた材料は、傾斜機能材料と呼ばれる。
  ![同じ電圧を加えたときの電界（段絶縁は内層の誘電率が外層の2倍）](graded-field)
  ## 平行導線
  半径 $a$、中心間隔 $d\gg a$ の**無限長平行導体**に、単位長さ当たり $+\lambda$ と $-\lambda$ を与える。正の導線の中心から距離 $x$ の線間の点では、二つの電界が同じ向きに重なる。
  $$E=\frac{\lambda}{2\pi\varepsilon}\left(\frac1x+\frac{1}{d-x}\right)$$
  $x=a$ から $d-a$ まで積分すると、二つの項は同じ値になる。
  $$V=\frac{\lambda}{\pi\varepsilon}\ln\frac{d-a}{a}$$
  $d-a$ を $d$ で近似すれば、線間の静電容量は単位長さ当たり次の値となる。
  $$C=\frac{\pi\varepsilon}{\ln(d/a)}$$
  2線の中央の面（中性点の電位）に対する1線の電圧は $V/2$ なので、1線当たりの静電容量はこの2倍である。
formulas:
  - name: 同軸円筒の静電容量
    tex: C=\frac{2\pi\varepsilon}{\ln(b/a)}
    note: 単位長さ当たりの値。$a$ は内部導体の半径、$b$ は外部導体の内半径、$\varepsilon$ は一様な誘電率。
  - name: 同軸円筒の最大電界
    tex: E_a=\frac{V}{a\ln(b/a)}
    note: $V$ は導体間の電圧。誘電率が一様なら半径 $a$ の内部導体の表面に生じる。外部導体の内半径 $b$ が一定なら $b/a=e$ で最小。
  - name: 平行導線の線間の静電容量
    tex: C=\frac{\pi\varepsilon}{\ln(d/a)}
    note: 単位長さ当たりの値。$\varepsilon$ は誘電率、$a$ は導線の半径、$d$ は中心間隔で、$d\gg a$ とする。
pitfalls:
  - 平行導線の線間の容量は分子が $\pi\varepsilon$ である。分子が $2\pi\varepsilon$ の式は、中性点に対する1線当たりの容量を表す。
  - 式の対数は自然対数である。常用対数で計算するなら $\ln x\fallingdotseq2.303\log_{10}x$ で換算する。
  - 電圧を絶縁の厚さ $b-a$ で割った値は平均の電界にすぎない。絶縁の限界は内導体の表面の電界で判断する。
example:
  problem: 内導体の半径 10 mm、外導体の内半径 20 mm、絶縁体の比誘電率 2.3 のケーブルについて、1 m 当たりの静電容量を求める。$\varepsilon_0=8.85\times10^{-12}\ \mathrm{F/m}$、$\ln2=0.693$ とする。
  solution: |
    半径の比は2である。$\varepsilon_0$ を 8.85 pF/m として代入する。
    $$C=\frac{2\pi\times2.3\times8.85}{0.693}\fallingdotseq185\ \mathrm{pF/m}$$
    容量は長さに比例するので、1 km では 0.185 μF になる。二つの半径をともに2倍にしても、比が同じなので値は変わらない。
  given: { a: 10, b: 20, epsilon_r: 2.3 }
  results:
    - 2*pi*epsilon_r*8.85/ln(b/a)
questions:
  - id: two-layer-cable-capacitance
    form: symbolic
    difficulty: 2
    tags: [静電容量, 誘電体]
    needsPaper: true
    figure: two-layer-cable
    related: [th-dielectric-boundary]
    stem: 十分に長い同軸円筒の内導体（半径 $a$）と外導体（内半径 $c$）の間を、図のように半径 $b$ を境として、内側は誘電率 $\varepsilon_1$、外側は $\varepsilon_2$ の誘電体で満たした。単位長さ当たりの静電容量を表す式はどれか。
    given: { a: 0.7, b: 1.6, c: 2.3, epsilon_1: 3.1, epsilon_2: 1.4 }
    steps: |
      fluxDensity(r) = 1/(2*pi*r)
      voltage = integrate(fluxDensity, a, b)/epsilon_1 + integrate(fluxDensity, b, c)/epsilon_2
    position: 4
    answer:
      text: $\frac{2\pi\varepsilon_1\varepsilon_2}{\varepsilon_2\ln(b/a)+\varepsilon_1\ln(c/b)}$
      value: 1/voltage
      why: |
        内導体に単位長さ当たり $\lambda$ の電荷を与えると、半径 $r$ の電束密度はどちらの層でも $\lambda/(2\pi r)$ である。これを各層の誘電率で割って電界とし、境界で区切って積分する。$1/r$ の積分は $\ln r$ で、$\ln b-\ln a=\ln(b/a)$ である。
        $$V=\int_a^b\frac{\lambda\,dr}{2\pi\varepsilon_1r}+\int_b^c\frac{\lambda\,dr}{2\pi\varepsilon_2r}$$
        $$V=\frac{\lambda}{2\pi}\left(\frac{\ln(b/a)}{\varepsilon_1}+\frac{\ln(c/b)}{\varepsilon_2}\right)$$
        $C=\lambda/V$ の分母と分子に $\varepsilon_1\varepsilon_2$ を掛ければ答えの形になる。二つの同軸コンデンサの直列接続と同じで、$\varepsilon_1=\varepsilon_2$ なら1層の式に戻る。
    wrong:
      - text: $\frac{\pi(\varepsilon_1+\varepsilon_2)}{\ln(c/a)}$
        why: 誘電率を平均している。これは、軸を含む平面で断面を半分ずつに分けて満たした場合の容量である。
      - text: $\frac{2\pi\varepsilon_1\varepsilon_2}{(\varepsilon_1+\varepsilon_2)\ln(c/a)}$
        why: 直列とみる点は正しいが、どちらの層も $a$ から $c$ まで積分している。積分の範囲は境界 $b$ で区切る。
      - text: $\frac{2\pi\varepsilon_1}{\ln(b/a)}+\frac{2\pi\varepsilon_2}{\ln(c/b)}$
        why: 各層の容量を並列として足している。同じ電束が2層を順に貫き、電圧が分かれるので直列である。
      - text: $\frac{2\pi\varepsilon_1\varepsilon_2}{\varepsilon_1\ln(b/a)+\varepsilon_2\ln(c/b)}$
        why: 通分で掛ける誘電率が逆である。内側の層の $\ln(b/a)$ は $\varepsilon_1$ で割られているので、通分すると $\varepsilon_2$ が掛かる。
  - id: unequal-wire-capacitance
    form: symbolic
    difficulty: 2
    tags: [静電容量]
    needsPaper: true
    figure: unequal-wires
    stem: 半径 $a$ の導線Aと半径 $b$（$b>a$）の導線Bが、誘電率 $\varepsilon_0$ の空気中に図のように中心間隔 $d$ で平行に張られている。導線は十分に長く、$d$ は $a$、$b$ より十分に大きい。AB間の単位長さ当たりの静電容量を表す式はどれか。大地の影響は無視する。
    given: { a: 0.06, b: 0.11, d: 4.3, epsilon_0: 0.9 }
    steps: |
      unitField(r) = 1/(2*pi*epsilon_0*r)
      voltage = integrate(unitField, a, d) + integrate(unitField, b, d)
    position: 5
    answer:
      text: $\frac{2\pi\varepsilon_0}{\ln\frac{d^2}{ab}}$
      value: 1/voltage
      why: |
        単位長さ当たりAに $+\lambda$、Bに $-\lambda$ を与える。Aの中心から距離 $x$ の線間の点で、二つの電界はともにBへ向く。
        $$E=\frac{\lambda}{2\pi\varepsilon_0}\left(\frac1x+\frac{1}{d-x}\right)$$
        $1/x$ の積分は $\ln x$、$1/(d-x)$ の積分は $-\ln(d-x)$ である。$x=a$ から $d-b$ まで積分すると
        $$V=\frac{\lambda}{2\pi\varepsilon_0}\left(\ln\frac{d-b}{a}+\ln\frac{d-a}{b}\right)$$
        となる。$d-a$ と $d-b$ を $d$ で近似し、対数の和を積の対数にまとめる。
        $$V\fallingdotseq\frac{\lambda}{2\pi\varepsilon_0}\ln\frac{d^2}{ab}$$
        静電容量は $\lambda/V$ である。$b=a$ とおけば、同じ太さの場合の $\pi\varepsilon_0/\ln(d/a)$ になる。
    wrong:
      - text: $\frac{2\pi\varepsilon_0}{\ln\frac{d}{a}}$
        why: Aの電荷がつくる電界だけを積分している。Bの負電荷も線間に電位差をつくる。
      - text: $\frac{2\pi\varepsilon_0}{\ln\frac{b}{a}}$
        why: Bの電荷が負であることから、$\ln(d/a)$ と $\ln(d/b)$ の差をとっている。線間では二つの電界は同じ向きで、和になる。
      - text: $\frac{2\pi\varepsilon_0}{\ln\frac{d}{a}}+\frac{2\pi\varepsilon_0}{\ln\frac{d}{b}}$
        why: 導線ごとに求めた容量を並列として足している。足し合わせるのは電位差なので、直列の合成になる。
      - text: $\frac{\pi\varepsilon_0}{\ln\frac{d^2}{ab}}$
        why: 2本分の電位差を足したうえで、線間の容量だからとさらに半分にしている。$b=a$ とおくと既知の式の半分になってしまう。
  - id: highest-voltage-with-optimal-radius
    form: numeric
    difficulty: 3
    tags: [電界と電位, 静電容量]
    needsPaper: true
    stem: 外導体の内半径が 30 mm の十分に長い同軸円筒を、一様な絶縁体で満たす。絶縁体の電界は、どの点でも 8 kV/mm を超えてはならない。内導体の半径を自由に選べるとき、導体間に加えられる電圧の最大値に最も近いものはどれか。自然対数の底は 2.718 とする。
    given: { b: 30, E_m: 8 }
    steps: |
      allowedVoltage(a) = E_m*a*ln(b/a)
      optimalRadius = findPeak(allowedVoltage, 1, b)
    position: 1
    answer:
      text: 88 kV
      value: allowedVoltage(optimalRadius)
      why: |
        内導体の半径を $a$、外導体の内半径を $b$ とする。電界は半径 $r$ に反比例するので、内導体の表面が上限 $E_m$ に達したときの電圧は
        $$V=\int_a^bE_m\frac{a}{r}dr=E_ma\ln\frac ba$$
        である。$a(\ln b-\ln a)$ に積の微分を使う。$\ln a$ の微分は $1/a$ である。
        $$\frac{dV}{da}=E_m\left(\ln\frac ba-a\cdot\frac1a\right)=E_m\left(\ln\frac ba-1\right)$$
        これは $\ln(b/a)=1$ で正から負に変わるので、$V$ は $a=b/e\fallingdotseq11.04\ \mathrm{mm}$ で最大になる。
        $$V=8\times11.04\times1\fallingdotseq88\ \mathrm{kV}$$
        内導体を細くして絶縁を厚くするほど有利、とはならない点が平行平板と違う。
    wrong:
      - text: 120 kV
        value: E_m*b/2
        why: 内導体の半径を外導体の半分の 15 mm と決め、残りの厚さに上限の電界を掛けている。電界は一様ではなく、最適な半径も半分ではない。
      - text: 152 kV
        value: E_m*(b - optimalRadius)
        why: 最適な半径 11 mm は正しいが、厚さ 19 mm の全体に上限の電界が加わるとしている。電界は外側ほど弱い。
      - text: 240 kV
        value: E_m*b*ln(b/optimalRadius)
        why: 半径の比を $e$ としたうえで、外導体の内面の電界を上限に合わせている。先に上限に達するのは内導体の表面である。
      - text: 652 kV
        value: E_m*b*e
        why: 最適な半径を求めるとき、30 mm を $e$ で割らずに掛けている。これでは内導体が外導体より太くなる。
terms:
  - id: graded-insulation
    core: true
    sentence: 同軸ケーブルの絶縁体に、内側ほど誘電率の大きい材料を重ねて用い、電界を均一に近づける方法を [[1]] という。
    answer: 段絶縁
    distractors: [静電遮へい, 絶縁協調, 二重絶縁, 強化絶縁]
    note: 変圧器では、巻線の絶縁を中性点に近いほど低減することを同じ名で呼ぶ。
  - id: field-utilization-factor
    sentence: 同軸円筒などの電極で、電圧と電極間の距離から求めた平均の電界を、最大電界で割った値を [[1]] という。
    answer: 電界利用率
    distractors: [電界集中係数, 電位係数, 波高率, 誘電正接]
    note: 平等電界では1で、電界が一部に集中するほど小さくなる。電界集中係数は、逆に集中するほど大きい。
figures:
  surface-field-curve:
    alt: 同軸円筒の断面と、電圧と外導体の半径を一定にして内導体の半径aを変えたときの表面の電界のグラフ。aがbをeで割った値のとき最小になる。
    draw:
      - plot: [50, 20, 230, 150]
        x: [0, 1.05]
        y: [0, 9]
        xLabel: $a$
        yLabel: $E_a$
        xTicks: [0, [0.368, '$b/e$'], [1, '$b$']]
        yTicks: [[2.718, '$\frac{eV}{b}$']]
        draw:
          - { guide: [0.368, 2.718] }
          - { curve: '-1/(x*log(x))', domain: [0.02, 0.92] }
          - { dot: [0.368, 2.718], color: accent }
      - { circle: [150, 58, 44], fill: tint, color: muted }
      - { circle: [150, 58, 16], fill: background }
      - { arrow: [150, 58, 166, 58], weight: thin }
      - { note: [175, 58], text: '$a$' }
      - { arrow: [150, 58, 118.9, 26.9], weight: thin }
      - { note: [141, 30], text: '$b$' }
  two-layer-cable:
    alt: 同軸円筒の断面。半径aの内導体の外に誘電率ε1の層が半径bまであり、その外に誘電率ε2の層が半径cの外導体まである。
    draw:
      - { circle: [120, 100, 94], fill: tint, color: blue, weight: none }
      - { circle: [120, 100, 94], weight: thick }
      - { circle: [120, 100, 64], fill: background, weight: none }
      - { circle: [120, 100, 64], fill: tint, color: orange, weight: thin }
      - { circle: [120, 100, 32], fill: background, weight: thick }
      - { arrow: [120, 100, 151, 100], weight: thin, label: '$a$', side: top, labelAt: 0.4 }
      - { arrow: [120, 100, 152, 155.4], weight: thin, label: '$b$', labelAt: 0.72 }
      - { arrow: [120, 100, 39.5, 146.5], weight: thin, label: '$c$', labelAt: 0.82 }
      - { note: [120, 52], text: '$\varepsilon_1$' }
      - { note: [120, 21], text: '$\varepsilon_2$' }
  unequal-wires:
    alt: 半径aの導線Aと半径bの導線Bの断面。中心間隔はdである。
    draw:
      - { circle: [50, 50, 9], fill: tint, label: 'A（半径 $a$）', side: top }
      - { circle: [250, 50, 16], fill: tint, label: 'B（半径 $b$）', side: top }
      - { line: [50, 50, 50, 94], weight: thin, color: muted }
      - { line: [250, 50, 250, 94], weight: thin, color: muted }
      - { dimension: [50, 86, 250, 86], label: '$d$', side: top }
  graded-field:
    alt: 同軸円筒の半径rと電界Eのグラフ。一様な絶縁体では内部導体の表面から単調に下がる。2層の段絶縁では、表面の電界がそれより低く、層の境界でいったん跳ね上がってから再び下がる。
    draw:
      - plot: [40, 20, 240, 130]
        x: [0, 4.4]
        y: [0, 0.82]
        xLabel: $r$
        yLabel: $E$
        xTicks: [0, [1, '$a$'], [2, 層の境界], [4, '$b$']]
        draw:
          - { line: [1, 0, 1, 0.721], dashed: true, weight: thin, color: muted }
          - { curve: '0.7213/x', domain: [1, 4], dashed: true, color: blue }
          - { curve: '0.4809/x', domain: [1, 2], color: accent }
          - { line: [2, 0.2404, 2, 0.4809], color: accent, weight: thin }
          - { curve: '0.9618/x', domain: [2, 4], color: accent }
          - { note: [1.25, 0.7], text: 一様な絶縁体, align: left, small: true, color: blue }
          - { note: [3.2, 0.42], text: 段絶縁, small: true, color: accent }
