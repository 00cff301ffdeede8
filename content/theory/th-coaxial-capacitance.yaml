title: 同軸円筒と平行導線の静電容量
basics: [th-parallel-plate, th-field-lines, th-calculus]
figure: surface-field-curve
overview: |
  ケーブルや電線のように長い導体では、単位長さ当たりの電荷 $\lambda$ を仮定する。軸から距離 $r$ の電界は $\lambda/(2\pi\varepsilon r)$ で、$1/r$ を積分すると自然対数 $\ln r$ になる。これが平行平板や球との違いである。
  **同軸円筒**（内導体の半径 $a$、外導体の内半径 $b$）の電位差と、単位長さ当たりの静電容量は
  $$V=\int_a^b\frac{\lambda}{2\pi\varepsilon r}dr=\frac{\lambda}{2\pi\varepsilon}\ln\frac ba$$
  $$C=\frac{\lambda}{V}=\frac{2\pi\varepsilon}{\ln(b/a)}$$
  である。電界は内導体の表面で最も強く、$\lambda$ を消去すると
  $$E_a=\frac{V}{a\ln(b/a)}$$
  となる。$V$ と $b$ が一定のとき、内導体は細すぎれば電界が集中し、太すぎれば絶縁が薄くなる。$E_a$ が最小になるのは $b/a=e\fallingdotseq2.72$ のときである。
  **平行導線**（半径 $a$、中心間隔 $d\gg a$）では、$+\lambda$ と $-\lambda$ の電界が線間で同じ向きに重なる。電位差は1本分の2倍になり、線間の静電容量は単位長さ当たり次の値となる。
  $$C=\frac{\pi\varepsilon}{\ln(d/a)}$$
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
