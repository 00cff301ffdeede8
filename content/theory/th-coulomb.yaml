title: クーロンの法則と点電荷の電界
figure: force-directions
overview: |
  誘電率 $\varepsilon$ の空間で距離 $r$ だけ離れた点電荷 $Q_1$、$Q_2$ の間には、両者を結ぶ直線に沿って力が働く。これが**クーロンの法則**で、同符号なら反発し、異符号なら引き合う。
  $$F=\frac{Q_1Q_2}{4\pi\varepsilon r^2}$$
  真空では $1/(4\pi\varepsilon_0)\fallingdotseq9\times10^9\ \mathrm{N\cdot m^2/C^2}$ である。
  ある点に置いた正電荷が 1 C 当たりに受ける力を**電界** $E$ [V/m]、無限遠からその点まで運ぶのに要する 1 C 当たりの仕事を**電位** $V$ [V] という。点電荷 $Q$ から距離 $r$ の点では次のようになる。
  $$E=\frac{Q}{4\pi\varepsilon r^2}$$
  $$V=\frac{Q}{4\pi\varepsilon r}$$
  電荷が複数あるときは、1個ずつの寄与を重ね合わせる。
  - 電界は**ベクトル和**である。正電荷から遠ざかる向き、負電荷へ向かう向きに矢印をかき、成分に分けて足す。
  - 電位は**スカラー和**である。向きはなく、電荷の符号を付けたまま足す。
  二種で扱う線状や球状の電荷も、点電荷の集まりとみなしてこの和を積分に置き換えたものである。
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
