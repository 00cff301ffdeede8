title: アンペアの周回積分の法則
basics: [th-current-field, th-calculus]
overview: |
  ## 法則と積分路の選び方
  閉じた経路（**積分路**）と電流の回路が、鎖の輪のように互いをくぐり抜けていることを**鎖交**という。積分路に沿って磁界 $H$ の接線成分を一周積分すると、鎖交する電流 $I$ の代数和になる。
  $$\oint\boldsymbol{H}\cdot d\boldsymbol{l}=\sum I$$
  これが**アンペアの周回積分の法則**（アンペールの周回積分の法則、アンペールの法則）である。電流は、積分路を回る向きに右ねじを回したときに進む向きを正とし、同じ電流が $N$ 回鎖交すれば $NI$ と数える。
  磁界が積分路に沿い、大きさも一定になるように選べれば、左辺は「磁界×長さ」で済む。磁界と直交する区間や磁界のない区間は寄与しない。電界でのガウスの法則と同じく、対称性のよい配置で力を発揮する。
  ## 円柱導体と円筒導体
  半径 $a$ の長い**円柱導体**に電流 $I$ が一様に流れるとき、軸を中心とする半径 $r$ の円を積分路にとる。外部では $2\pi rH=I$ である。内部では、円が囲む電流が面積の比で減る。
  $$2\pi rH=I\frac{r^2}{a^2}$$
  $$H=\frac{Ir}{2\pi a^2}$$
  ![円柱導体の内外の磁界](cylinder-profile)
  電流密度 $J$ が軸からの距離 $s$ によって変わるなら、幅 $ds$ の細い輪の電流を足して右辺を求める。この場合、磁界が表面で最大になるとは限らない。
  $$2\pi rH=\int_0^rJ\cdot2\pi s\,ds$$
  中空の**円筒導体**では、中空部の円は電流を囲まないので磁界は零である。往復の電流が流れる**同軸線路**の外側も、電流の和が零で軸対称なので、磁界は零になる。穴が中心からずれた導体は軸対称でないが、穴のない円柱の電流と、穴の部分を逆向きに流れる電流との重ね合わせで解ける。
  ## ソレノイド
  ![無限長ソレノイドの断面と積分路](solenoid-path)
  単位長さ当たり $n$ 巻の**無限長ソレノイド**では、磁界は軸に平行で、外部では零である。巻線をまたぐ長さ $l$ の長方形を積分路にとると、内部の辺だけが寄与して $Hl=nlI$ となる。よって内部の磁界は、位置や半径によらず $H=nI$ である。巻線に厚さがあり、辺がその途中を通るときは、長方形に入る分の電流だけを数える。
  ![環状ソレノイドの断面と積分路](toroid-path)
  ドーナツ形に導線を一様に巻いたものが**環状ソレノイド**（トロイダルコイル、無端ソレノイド）である。総巻数を $N$ とすると、巻線の内部を通る半径 $r$ の円は $NI$ と鎖交するので、$H=NI/(2\pi r)$ となる。磁界は内周の側ほど強く、巻線の外には漏れない。
  ## 面電流
  無限に広い板に単位幅当たり $K$ の**面電流**が流れると、板に平行で電流に垂直な磁界が、両側で逆向きにできる。板をまたぐ幅 $w$ の長方形では二つの辺が寄与するので、$2Hw=Kw$ から、距離によらず $H=K/2$ である。
formulas:
  - name: アンペアの周回積分の法則
    tex: \oint\boldsymbol{H}\cdot d\boldsymbol{l}=\sum I
    note: 右辺は積分路と鎖交する定常電流の代数和。積分路を回る向きに対して右ねじの進む向きを正とする。
  - name: 円柱導体の内部の磁界
    tex: H=\frac{Ir}{2\pi a^2}
    note: 半径 $a$ の長い導体に電流 $I$ が一様に流れるときの、軸から距離 $r\leqq a$ の点の値。
  - name: 無限長ソレノイドの内部の磁界
    tex: H=nI
    note: $n$ は単位長さ当たりの巻数、$I$ は電流。内部では一様で、外部では零である。
  - name: 環状ソレノイドの内部の磁界
    tex: H=\frac{NI}{2\pi r}
    note: $N$ は総巻数、$I$ は電流、$r$ は環の中心軸からの距離。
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
terms:
  - id: ampere-circuital-law
    core: true
    sentence: 閉曲線に沿って磁界の接線成分と微小な長さの積を足し合わせると、その閉曲線が囲む電流の代数和になる。これを [[1]] という。
    answer: アンペアの周回積分の法則
    aliases: [アンペールの法則, アンペールの周回積分の法則, アンペアの法則, アンペアの周回路の法則]
    distractors: [ビオ・サバールの法則, ガウスの法則, ファラデーの電磁誘導の法則, ストークスの定理]
  - id: toroidal-solenoid
    sentence: ドーナツ形の枠に導線を一様に密に巻き、流した電流による磁界を巻線の内部だけに閉じ込めるものを [[1]] という。
    answer: 環状ソレノイド
    aliases: [トロイダルコイル, 無端ソレノイド, トロイド, 環状コイル]
    distractors: [ヘルムホルツコイル, 有限長ソレノイド, スパイラルコイル, くら形コイル]
    note: 内部の磁界は、中心軸からの距離に反比例する。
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
  solenoid-path:
    alt: ソレノイドの軸を含む断面。上側の巻線の電流は紙面の裏から表へ、下側は表から裏へ流れ、内部の磁界Hは右を向く。長さlの長方形の積分路が上側の巻線をまたぐ。
    draw:
      - { box: [14, 68, 268, 64], fill: tint, color: blue, weight: none }
      - group: [28, 60]
        repeat: 13
        step: [20, 0]
        draw:
          - { out-of-page: [0, 0] }
          - { into-page: [0, 80] }
      - { line: [98, 86, 198, 86], head: middle, color: accent }
      - { line: [198, 86, 198, 34, 98, 34, 98, 86], color: accent }
      - { dimension: [98, 22, 198, 22], label: '$l$', side: top }
      - { note: [206, 36], text: 積分路, align: left, small: true, color: accent }
      - { note: [50, 34], text: '$H=0$' }
      - { arrow: [60, 110, 226, 110], color: blue, label: '$H$', side: right, labelAt: 1 }
  toroid-path:
    alt: 環状ソレノイドを環の面で切った断面。内周の巻線の電流は紙面の裏から表へ、外周は表から裏へ流れる。その間を通る半径rの円が積分路で、磁界Hは反時計回りである。
    draw:
      - { circle: [120, 105, 84], fill: tint, color: blue, weight: thin }
      - { circle: [120, 105, 50], fill: background, color: blue, weight: thin }
      - group: [120, 105]
        repeat: 12
        turn: 30
        draw:
          - { out-of-page: [40.6, 10.9] }
      - { into-page: [208.9, 128.8] }
      - { into-page: [185.1, 170.1] }
      - { into-page: [143.8, 193.9] }
      - { into-page: [96.2, 193.9] }
      - { into-page: [54.9, 170.1] }
      - { into-page: [31.1, 128.8] }
      - { into-page: [31.1, 81.2] }
      - { into-page: [54.9, 39.9] }
      - { into-page: [96.2, 16.1] }
      - { into-page: [143.8, 16.1] }
      - { into-page: [185.1, 39.9] }
      - { into-page: [208.9, 81.2] }
      - { arc: [120, 105, 67, -270, 90], head: end, color: accent, weight: normal }
      - { arrow: [120, 105, 187, 105], weight: thin, label: '$r$', side: top, labelAt: 0.22 }
      - { dot: [120, 105] }
      - { callout: [178, 71.5, 226, 44], label: '積分路<br>（$H$ の向き）', side: right }
      - { note: [214, 176], text: '総巻数 $N$', align: left }
