title: アンペアの周回積分の法則
basics: [th-current-field, th-calculus]
figure: cylinder-profile
overview: |
  閉じた経路に沿って磁界の接線成分を積分すると、その経路と鎖交する電流の代数和になる。電流は、経路を回る向きに右ねじを回したときに進む向きを正とする。
  $$\oint\boldsymbol{H}\cdot d\boldsymbol{l}=\sum I$$
  磁界が経路に沿い、大きさも一定になるように経路を選べれば、左辺は「磁界×経路の長さ」で済む。電界でのガウスの法則と同じく、対称性のよい配置で力を発揮する。
  - **円柱導体**（半径 $a$、電流は一様）：外部は $I/(2\pi r)$。内部では半径 $r$ の円が囲む電流が $Ir^2/a^2$ に減り、$H=Ir/(2\pi a^2)$ となる。
  - **同軸線路**：外導体より外では往復の電流の和が零で、しかも軸対称なので、磁界も零である。
  - **無限長ソレノイド**（単位長さ当たり $n$ 巻）：巻線をまたぐ長方形の経路をとる。外部は零、内部は一様で $H=nI$。
  - **環状ソレノイド**（総巻数 $N$）：環の中心軸から距離 $r$ の内部の点で $H=NI/(2\pi r)$。
  - **無限に広い面電流**（単位幅当たり $K$）：面の両側に、互いに逆向きで大きさ $K/2$ の磁界ができる。
  二種では導体の内部まで扱うので、経路が囲む電流を領域ごとに数え直す。対称でない形も、対称な電流の重ね合わせに分けられれば解ける。
pitfalls:
  - 周回積分が零でも、経路上の磁界が零とは限らない。経路の外の電流も磁界をつくるが、一周すると寄与が消えるだけである。
  - ソレノイドの $H=nI$ の $n$ は 1 m 当たりの巻数である。総巻数が与えられたら長さで割る。
example:
  problem: 半径 10 mm の十分に長い円柱導体に、200 A の直流が一様に流れている。中心軸から 4 mm の点と 50 mm の点の磁界の強さを求める。
  solution: |
    半径 4 mm の円が囲む電流は、面積の比から $200\times0.4^2=32\ \mathrm{A}$ である。
    $$H=\frac{32}{2\pi\times0.004}\fallingdotseq1273\ \mathrm{A/m}$$
    半径 50 mm の円は全電流を囲む。
    $$H=\frac{200}{2\pi\times0.05}\fallingdotseq637\ \mathrm{A/m}$$
  given: { a: 10, I: 200, r_1: 4, r_2: 50 }
  results:
    - I*(r_1/a)^2/(2*pi*r_1/1000)
    - I/(2*pi*r_2/1000)
questions:
  - id: field-in-outer-conductor
    form: symbolic
    difficulty: 2
    tags: [電流と磁界]
    needsPaper: true
    figure: coaxial-section
    stem: 十分に長い同軸線路の内導体と外導体（内半径 $b$、外半径 $c$）に、図のように大きさ $I$ の直流電流が互いに逆向きに流れている。電流はそれぞれの断面に一様に分布する。外導体の中で、中心軸から距離 $r$（$b<r<c$）の点の磁界の強さを表す式はどれか。
    given: { I: 2.3, b: 1.2, c: 2.1, r: 1.5 }
    steps: |
      ringArea(s) = 2*pi*s
      returnDensity = I/integrate(ringArea, b, c)
    position: 3
    answer:
      text: $\frac{I(c^2-r^2)}{2\pi r(c^2-b^2)}$
      value: (I - returnDensity*integrate(ringArea, b, r))/(2*pi*r)
      why: |
        半径 $r$ の円を経路にとる。この円は、内導体の電流の全部と、外導体の電流のうち半径 $b$ から $r$ までの部分を囲む。後者は断面積の比で決まり、向きが逆なので差し引く。
        $$2\pi rH=I-I\frac{\pi(r^2-b^2)}{\pi(c^2-b^2)}$$
        $$2\pi rH=I\frac{c^2-r^2}{c^2-b^2}$$
        両辺を $2\pi r$ で割れば磁界が得られる。$r=b$ では導体間の値 $I/(2\pi b)$ につながり、$r=c$ では零になって、外へ磁界が漏れないことと合う。
    wrong:
      - text: $\frac{I(r^2-b^2)}{2\pi r(c^2-b^2)}$
        why: 経路の内側にある外導体の電流だけを数えている。内導体の電流 $I$ も同じ経路と鎖交する。
      - text: $\frac{I(r-b)}{2\pi r(c-b)}$
        why: 内導体の電流を数え落とし、外導体の電流も厚さの比で分けている。この式では外表面で磁界が零にならない。
      - text: $\frac{I(c-r)}{2\pi r(c-b)}$
        why: 外導体の電流を厚さの比で分けている。電流は断面積に比例するので、半径の2乗の差の比を使う。
      - text: $\frac{I(c^2+r^2-2b^2)}{2\pi r(c^2-b^2)}$
        why: 経路の内側にある外導体の電流を、内導体の電流に足している。二つは逆向きなので、差をとる。
  - id: field-in-offset-cavity
    form: symbolic
    difficulty: 3
    tags: [電流と磁界]
    needsPaper: true
    figure: offset-cavity
    stem: 半径 $a$ の十分に長い円柱導体に、軸と平行な半径 $b$ の円柱形の穴があいている。図のように、穴の中心Pは導体の中心Oから $d$ だけ離れている（$b<d$、$b+d<a$）。導体の部分に直流電流 $I$ が軸方向に一様な密度で流れるとき、点Pの磁界の強さを表す式はどれか。透磁率はどこも等しく、帰路の電流の影響は無視する。
    given: { a: 2.4, b: 0.7, d: 1.2, I: 1.9 }
    steps: |
      currentDensity = I/(pi*a^2 - pi*b^2)
      boundaryDistance(angle) = d*cos(angle) + sqrt(a^2 - (d*sin(angle))^2)
      sectorField(angle) = currentDensity*(boundaryDistance(angle) - b)*cos(angle)/(2*pi)
    position: 2
    answer:
      text: $\frac{Id}{2\pi(a^2-b^2)}$
      value: integrate(sectorField, 0, 2*pi)
      why: |
        電流密度は、穴を除いた断面積で決まる。
        $$J=\frac{I}{\pi(a^2-b^2)}$$
        このままでは軸対称でないので、「穴のない半径 $a$ の円柱を流れる $J$」と「穴の部分を逆向きに流れる $J$」の重ね合わせと考える。
        前者には、Oを中心とする半径 $d$ の円で周回積分の法則を使える。
        $$2\pi dH_1=J\pi d^2$$
        後者にとってPは中心軸上の点なので、磁界は零である。
        $$H=H_1=\frac{Jd}{2}=\frac{Id}{2\pi(a^2-b^2)}$$
        式で $d$ を零にすると磁界も零になり、同心の中空導体の結果と一致する。
    wrong:
      - text: $\frac{Id}{2\pi a^2}$
        why: 穴のない円柱に電流 $I$ が流れる場合の値である。穴の分だけ断面積が減り、電流密度は大きくなる。
      - text: $\frac{I(d-b)}{2\pi(a^2-b^2)}$
        why: 穴に重ねた逆向きの電流の磁界として、穴の表面での値 $Jb/2$（$J$ は電流密度）を引いている。穴の中心ではこの磁界は零である。
      - text: $\frac{I(d-b)}{2\pi a^2}$
        why: 電流密度を穴のない断面積で求めたうえ、Oから穴の縁までの距離 $d-b$ での磁界を答えている。
      - text: $0$
        why: 穴の中に電流がないので磁界もない、としている。零になるのは穴の中の経路に沿う周回積分で、穴が偏っていれば磁界は残る。
  - id: solenoid-and-sheet-fields
    form: concept
    difficulty: 2
    tags: [電流と磁界]
    needsPaper: false
    stem: 真空中の直流電流がつくる磁界を、アンペアの周回積分の法則で調べた。正しい記述はどれか。
    position: 1
    answer:
      text: 無限に広い平行な2枚の板に単位幅当たり $K$ の電流が逆向きに流れるとき、板の間の磁界の強さは $K$ である。
      why: |
        まず1枚の板について、電流に垂直な面内に、板をまたぐ幅 $w$ の長方形の経路をとる。磁界は板に平行で両側では逆向きなので、二つの辺が同じだけ寄与する。
        $$2Hw=Kw$$
        よって1枚の磁界は、板からの距離によらず $K/2$ である。
        逆向きの電流が流れる2枚目を置くと、板の間では二つの磁界が同じ向きになって $K$、外側では打ち消し合って零になる。平行平板コンデンサの電界が極板の間に閉じ込められるのと同じ仕組みである。
    wrong:
      - text: 無限に広い1枚の板に一様な電流が流れるとき、磁界の強さは板からの距離に反比例する。
        why: 距離に反比例するのは直線電流の磁界である。面電流では、経路を板から遠くまで延ばしても囲む電流が変わらず、磁界は一定である。
      - text: 無限長ソレノイドの電流と単位長さ当たりの巻数を変えずに半径を2倍にすると、内部の磁界の強さは半分になる。
        why: 半径に反比例するのは円形コイルの中心の磁界である。無限長ソレノイドの内部は、単位長さ当たりの巻数と電流の積で決まる。
      - text: 導線を一様に密に巻いた環状ソレノイドの内部では、環の外周に近い点ほど磁界が強い。
        why: 鎖交する電流は同じで、経路の円周は外周に近いほど長い。したがって磁界は内周の側で強い。
      - text: 平行な往復2線をまとめて囲む円形の経路では、鎖交する電流の和が零なので、経路上の各点の磁界も零である。
        why: 零になるのは一周の積分値である。同軸線路と違って軸対称でないため、各点の磁界は零にならない。
figures:
  cylinder-profile:
    alt: 円柱導体の中心軸からの距離rと磁界Hのグラフ。導体内部ではrに比例して増え、表面で最大になり、外部ではrに反比例して減る。
    draw:
      - plot: [60, 20, 225, 130]
        x: [0, 3.3]
        y: [0, 1.2]
        xLabel: $r$
        yLabel: $H$
        xTicks: [0, [1, '$a$'], [2, '$2a$'], [3, '$3a$']]
        yTicks: [[1, '$\frac{I}{2\pi a}$']]
        draw:
          - { polygon: [0, 0, 1, 0, 1, 1.15, 0, 1.15], fill: tint, color: muted, weight: none }
          - { guide: [1, 1] }
          - { curve: 'x', domain: [0, 1] }
          - { curve: '1/x', domain: [1, 3.3] }
          - { note: [0.64, 0.13], text: 導体内, small: true }
          - { note: [2.3, 0.76], text: '$r$ に反比例', small: true }
  coaxial-section:
    alt: 同軸線路の断面。内導体の電流は紙面の裏から表へ、内半径b、外半径cの外導体の電流は表から裏へ流れる。
    draw:
      - { circle: [120, 100, 92], fill: tint, color: muted }
      - { circle: [120, 100, 62], fill: background, color: muted }
      - { circle: [120, 100, 30], fill: tint, color: muted }
      - { out-of-page: [114, 85], label: '$I$', side: right, color: accent }
      - { into-page: [120, 23], label: '$I$', side: right, color: accent }
      - { into-page: [120, 177], color: accent }
      - { into-page: [43, 100], color: accent }
      - { into-page: [197, 100], color: accent }
      - { arrow: [120, 100, 167.5, 139.9], weight: thin, label: '$b$', labelAt: 0.72 }
      - { arrow: [120, 100, 49.5, 159.1], weight: thin, label: '$c$', labelAt: 0.82 }
  offset-cavity:
    alt: 半径aの円柱導体の断面。中心Oから距離dの点Pを中心として、半径bの穴がある。
    draw:
      - { circle: [120, 105, 100], fill: tint, color: muted }
      - { circle: [176, 105, 34], fill: background, color: muted }
      - { arrow: [120, 105, 49.3, 34.3], weight: thin, label: '$a$', side: top-right }
      - { arrow: [176, 105, 176, 71], weight: thin, label: '$b$', side: right, labelAt: 0.4 }
      - { line: [120, 109, 120, 158], weight: thin, color: muted }
      - { line: [176, 109, 176, 158], weight: thin, color: muted }
      - { dimension: [120, 152, 176, 152], label: '$d$', side: bottom }
      - { dot: [120, 105], label: O, side: bottom-left }
      - { dot: [176, 105], label: P, side: left }
      - { out-of-page: [62, 136], label: '$I$', side: bottom, color: accent }
