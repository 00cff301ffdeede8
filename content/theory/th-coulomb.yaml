title: クーロンの法則と点電荷の電界
prerequisites: [th-calculus]
overview: |
  静止した電荷がつくる、時間的に変化しない電界を**静電界**という。その計算は、大きさを無視できる電荷である**点電荷**の間の力から出発する。
  ## クーロンの法則
  誘電率 $\varepsilon$ の空間で距離 $r$ だけ離れた点電荷 $Q_1$、$Q_2$ には、両者を結ぶ直線に沿って**静電力**（クーロン力）が働く。
  $$F=\frac{Q_1Q_2}{4\pi\varepsilon r^2}$$
  これが**クーロンの法則**である。同符号なら $F>0$ で**反発力**（斥力）、異符号なら $F<0$ で**吸引力**（引力）になる。
  ![点電荷の間に働く力](force-directions)
  **真空の誘電率**は $\varepsilon_0\fallingdotseq8.854\times10^{-12}\ \mathrm{F/m}$ で、計算には $1/(4\pi\varepsilon_0)\fallingdotseq9\times10^9\ \mathrm{m/F}$ を使うとよい。物質中では、**比誘電率** $\varepsilon_r$ を掛けて $\varepsilon=\varepsilon_0\varepsilon_r$ とする。
  ## 電界と電位
  ある点に置いた微小な正電荷が 1 C 当たりに受ける力を**電界**（電界ベクトル）といい、その大きさが**電界の強さ** $E$ [V/m] である。また、基準の点からその点まで電荷を運ぶのに要する 1 C 当たりの仕事を**電位** $V$ [V] という。点電荷 $Q$ から距離 $r$ の点では、無限遠を基準として次のようになる。
  $$E=\frac{Q}{4\pi\varepsilon r^2}$$
  $$V=\int_r^\infty E\,dr=\frac{Q}{4\pi\varepsilon r}$$
  電荷 $q$ を電位 $V_A$ の点から電位 $V_B$ の点へゆっくり運ぶ仕事は、$q(V_B-V_A)$ である。
  ## 複数の電荷の重ね合わせ
  **合成電界**は、1個ずつの電界の**ベクトル和**である。正電荷から遠ざかる向き、負電荷へ向かう向きに矢印をかき、成分に分けて足す。電位は向きのない量なので、電荷の符号を付けたまま足す**スカラー和**でよい。
  2個の電荷の電界が打ち消し合うのは、向きが逆で大きさの等しい点である。この点は、同符号なら両者の間に、大きさの違う異符号の電荷なら小さいほうの外側にある。
  ## 電界が最大になる位置
  ![等しい2個の正電荷の合成電界](bisector-field)
  間隔 $2a$ で並ぶ2個の正電荷 $Q$ の垂直二等分線上に、中点から距離 $x$ の点Pをとる。各電荷からの距離は $R=\sqrt{a^2+x^2}$ で、電界は二等分線に沿う成分（$x/R$ 倍）だけが残る。
  $$E=2\times\frac{Q}{4\pi\varepsilon R^2}\times\frac{x}{R}=\frac{Q}{2\pi\varepsilon}\cdot\frac{x}{R^3}$$
  中点でも無限遠でも零なので、途中に最大の点がある。そこでは傾きが零になる。$dR/dx=x/R$ と積の微分法から
  $$\frac{d}{dx}\frac{x}{R^3}=\frac{1}{R^3}-\frac{3x}{R^4}\cdot\frac{x}{R}=\frac{a^2-2x^2}{R^5}$$
  となり、$x=a/\sqrt{2}$ で最大と分かる。
formulas:
  - name: クーロンの法則
    tex: F=\frac{Q_1Q_2}{4\pi\varepsilon r^2}
    note: $Q_1$、$Q_2$ は点電荷、$r$ はその間の距離、$\varepsilon$ は一様な媒質の誘電率。正なら反発力である。
  - name: 点電荷の電界と電位
    tex: |
      E=\frac{Q}{4\pi\varepsilon r^2}
      V=\frac{Q}{4\pi\varepsilon r}
    note: $r$ は点電荷 $Q$ からの距離、$\varepsilon$ は誘電率。電位の基準は無限遠とする。
pitfalls:
  - 力と電界は距離の2乗に、電位は距離の1乗に反比例する。距離は m、電荷は C に直してから代入する。
  - 電界が零の点と電位が零の点は別である。等量の正負の電荷の中点では、電位は零だが電界は強め合う。
example:
  problem: 真空中で 0.6 m 離れた2点に、4 nC の正電荷と、大きさ 2 nC の負電荷がある。両者の中点の電界と電位を求める。$1/(4\pi\varepsilon_0)=9\times10^9\ \mathrm{N\cdot m^2/C^2}$ とする。
  solution: |
    中点では、どちらの電界も負電荷の側を向くので足し合わせる。
    $$E=9\times10^9\times\frac{(4+2)\times10^{-9}}{0.3^2}=600\ \mathrm{V/m}$$
    電位は符号を付けて足すので、差になる。
    $$V=9\times10^9\times\frac{(4-2)\times10^{-9}}{0.3}=60\ \mathrm{V}$$
  given: { d: 0.6, Q_1: 4, Q_2: 2 }
  results:
    - 9e9*(Q_1 + Q_2)*1e-9/(d/2)^2
    - 9e9*(Q_1 - Q_2)*1e-9/(d/2)
questions:
  - id: field-at-triangle-vertex
    form: symbolic
    difficulty: 1
    tags: [電界と電位]
    needsPaper: false
    figure: triangle
    stem: 一辺 $a$ の正三角形の頂点AとBに、図のように正の点電荷 $Q$ を1個ずつ置いた。残りの頂点Pにおける電界の大きさを表す式はどれか。ただし、空間は誘電率 $\varepsilon_0$ の真空とする。
    given: { Q: 1.9, a: 1.4, epsilon_0: 0.8 }
    steps: |
      vertex = polar(a, 60)
      field(source) = Q*(vertex - source)/(4*pi*epsilon_0*abs(vertex - source)^3)
    position: 2
    answer:
      text: $\frac{\sqrt{3}Q}{4\pi\varepsilon_0a^2}$
      value: abs(field(0) + field(a))
      why: |
        どちらの電荷もPから距離 $a$ にあるので、つくる電界の大きさは等しい。
        $$E_1=\frac{Q}{4\pi\varepsilon_0a^2}$$
        向きは辺AP、BPをそれぞれ延長した方向で、真上から左右に $30^\circ$ ずつ傾く。ABに平行な成分は打ち消し合い、垂直な成分が残る。
        $$E=2E_1\cos30^\circ=\frac{\sqrt{3}Q}{4\pi\varepsilon_0a^2}$$
        向きがそろっていないため、1個の場合の2倍には届かず、約 1.73 倍になる。
    wrong:
      - text: $\frac{Q}{4\pi\varepsilon_0a^2}$
        why: 残る成分を $\cos60^\circ$ で求めている。$60^\circ$ は二つの電界の間の角で、合成の向きとの角はその半分である。
      - text: $\frac{Q}{2\pi\varepsilon_0a^2}$
        why: 二つの電界の大きさをそのまま足している。向きが異なるので、ベクトルとして合成する。
      - text: $\frac{2Q}{3\pi\varepsilon_0a^2}$
        why: 電荷 $2Q$ がABの中点に集まっているとしている。この近似が使えるのは十分に遠い点である。
      - text: $\frac{\sqrt{2}Q}{4\pi\varepsilon_0a^2}$
        why: 二つの電界を2乗和の平方根で合成している。電界の間の角は直角でなく $60^\circ$ である。
  - id: zero-field-position
    form: symbolic
    difficulty: 1
    tags: [電界と電位]
    needsPaper: true
    stem: 真空中の $x$ 軸上で、原点に点電荷 $+9Q$、$x=d$ の点に点電荷 $-Q$ がある（$Q>0$、$d>0$）。無限遠を除き、$x$ 軸上で電界が零になる点の座標を表す式はどれか。
    given: { d: 1.3, Q: 0.7 }
    steps: |
      field(x) = 9*Q*x/abs(x)^3 - Q*(x - d)/abs(x - d)^3
    position: 5
    answer:
      text: $\frac{3}{2}d$
      value: findRoot(field, 1.01*d, 20*d)
      why: |
        二つの電界が逆向きで、大きさの等しい点を探す。異符号の電荷の間では向きがそろい、$x<0$ では近くて大きい $+9Q$ の電界が勝つ。したがって、求める点は $x>d$ にある。
        $$\frac{9Q}{4\pi\varepsilon_0x^2}=\frac{Q}{4\pi\varepsilon_0(x-d)^2}$$
        分母を払って正の平方根をとる。
        $$3(x-d)=x$$
        よって $x=3d/2$ である。二つの電荷からの距離は3対1で、その2乗が電荷の大きさの比9対1と釣り合う。
    wrong:
      - text: $\frac{1}{2}d$
        why: 負電荷から求める点までの距離である。原点から測った座標にするには $d$ を加える。
      - text: $\frac{3}{4}d$
        why: 二つの電界の大きさは等しいが、電荷の間では向きが同じなので打ち消し合わない。
      - text: $\frac{9}{10}d$
        why: 二つの電荷の間で電位が零になる点である。電位が零でも電界は零とは限らない。
      - text: $\frac{9}{8}d$
        why: 電界が距離の1乗に反比例するとして $9/x=1/(x-d)$ を解いている。
figures:
  force-directions:
    alt: 距離rだけ離れた二つの点電荷。同符号では互いに遠ざかる向き、異符号では近づく向きに、同じ大きさの力Fが働く。
    draw:
      - { positive: [80, 30], label: '$Q_1$', side: top }
      - { positive: [220, 30], label: '$Q_2$', side: top }
      - { arrow: [72, 30, 28, 30], label: '$F$', side: top, color: accent }
      - { arrow: [228, 30, 272, 30], label: '$F$', side: top, color: accent }
      - { note: [150, 30], text: 反発 }
      - { positive: [80, 85] }
      - { negative: [220, 85] }
      - { arrow: [88, 85, 128, 85], label: '$F$', side: top, color: accent }
      - { arrow: [212, 85, 172, 85], label: '$F$', side: top, color: accent }
      - { note: [150, 85], text: 吸引 }
      - { line: [80, 97, 80, 122], weight: thin, color: muted }
      - { line: [220, 97, 220, 122], weight: thin, color: muted }
      - { dimension: [80, 115, 220, 115], label: '$r$', side: bottom }
  triangle:
    alt: 一辺aの正三角形。底辺の両端AとBに正の点電荷Qがあり、上の頂点がPである。
    draw:
      - { line: [87, 140, 213, 140], dashed: true, weight: thin, label: '$a$', side: bottom }
      - { line: [83.5, 134, 150, 18.8], dashed: true, weight: thin, label: '$a$', side: top-left }
      - { line: [216.5, 134, 150, 18.8], dashed: true, weight: thin, label: '$a$', side: top-right }
      - { positive: [80, 140], label: '$Q$', side: bottom, color: accent }
      - { positive: [220, 140], label: '$Q$', side: bottom, color: accent }
      - { note: [61, 140], text: A }
      - { note: [239, 140], text: B }
      - { dot: [150, 18.8], label: P, side: top }
  bisector-field:
    alt: 間隔2aで上下に並ぶ2個の正電荷Q。垂直二等分線上の点Pでは、二つの電界の上下の成分が打ち消し合い、合成電界Eは二等分線に沿う。
    draw:
      - { line: [50, 27, 50, 80], weight: thin, color: muted, label: '$a$', side: left }
      - { line: [50, 80, 50, 133], weight: thin, color: muted, label: '$a$', side: left }
      - { line: [50, 80, 170, 80], weight: thin, label: '$x$', side: bottom, labelAt: 0.4 }
      - { line: [56.3, 23.1, 170, 80], weight: thin, dashed: true, label: '$R$', side: top-right }
      - { line: [56.3, 136.9, 170, 80], weight: thin, dashed: true }
      - { line: [220, 55, 270, 80, 220, 105], weight: thin, dashed: true, color: muted }
      - { arrow: [170, 80, 220, 55], color: blue }
      - { arrow: [170, 80, 220, 105], color: blue }
      - { arrow: [170, 80, 270, 80], color: accent, label: '$E$', labelAt: 1, side: right }
      - { positive: [50, 20], label: '$Q$', side: left }
      - { positive: [50, 140], label: '$Q$', side: left }
      - { dot: [170, 80], label: P, side: top }
