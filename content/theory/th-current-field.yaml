title: 電流がつくる磁界と電磁力
overview: |
  ## 電流がつくる磁界
  **直線電流**の周りには、電流を軸とする同心円状の**磁界**（磁場）ができる。その向きは、電流の向きに右ねじを進めるときにねじを回す向きである（**右ねじの法則**）。磁界は、接線でその向きを、密度でその強さを表す**磁力線**で描く。図では、紙面の裏から表へ向かう電流を丸に点で、表から裏へ向かう電流を丸に×で表す。
  ![電流がつくる磁界と、電流が受ける力](field-and-force)
  十分に長い直線電流 $I$ から距離 $r$ の点では、**磁界の強さ** $H$ [A/m] と円周 $2\pi r$ の積が $I$ に等しい。円形の電流や、導線を筒状に密に巻いた**ソレノイド**の磁界と合わせて表に示す。いずれも、アンペアの周回積分の法則やビオ・サバールの法則から導かれる。
  | 場所 | 磁界の強さ |
  | 直線電流から距離 $r$ | $I/(2\pi r)$ |
  | 半径 $a$ の円形電流の中心 | $I/(2a)$ |
  | 1 m 当たり $n$ 巻の長いソレノイドの内部 | $nI$ |
  電流が何本もあるときは、1本ずつの磁界の向きを決めてから、ベクトルとして足す。
  ## 磁束密度と透磁率
  磁界の強さに**透磁率** $\mu$ を掛けたものが**磁束密度** $B=\mu H$ [T] である。真空や空気では**真空の透磁率** $\mu_0\fallingdotseq4\pi\times10^{-7}\ \mathrm{H/m}$ を使う。物質の透磁率が $\mu_0$ の何倍かを表す値を**比透磁率**という。
  ## 電流が受ける力
  磁界の中を動く電荷は**ローレンツ力**を受ける。導体の中の電荷についてこれを合計したものが、電流の受ける**電磁力** $F$ である。長さ $l$ の直線導体が一様な磁界と角 $\theta$ をなすとき、磁界に垂直な長さ $l\sin\theta$ だけが効く。
  $$F=BIl\sin\theta$$
  力は電流と磁界の両方に垂直で、左手の中指を電流、人差し指を磁界に合わせたときの親指の向きになる（**フレミングの左手の法則**）。折れ曲がった導体では、直線の部分ごとに力を求めて合成する。
formulas:
  - name: 直線電流の磁界
    tex: H=\frac{I}{2\pi r}
    note: 十分に長い直線電流 $I$ から距離 $r$ の点。向きは右ねじの法則に従う。
  - name: 直線導体が受ける電磁力
    tex: F=BIl\sin\theta
    note: $B$ は一様な磁束密度、$I$ は電流、$l$ は導体の長さ、$\theta$ は導体と磁界のなす角。
pitfalls:
  - 分母に $\pi$ が付くのは直線電流の式である。円形電流の中心の磁界には $\pi$ が付かない。
  - 電磁力の式に入れるのは $H$ でなく $B$ である。また、$\theta$ は導体と磁界の間の角で、両者が平行なら力は零になる。
example:
  problem: 空気中の十分に長い直線導体に 300 A の電流が流れている。導体から 0.2 m 離れた点の磁界の強さと磁束密度を求める。
  solution: |
    電流を、その点を通る円の周の長さで割る。
    $$H=\frac{300}{2\pi\times0.2}\fallingdotseq239\ \mathrm{A/m}$$
    空気の透磁率を掛けて磁束密度に直す。
    $$B=4\pi\times10^{-7}\times H=3.0\times10^{-4}\ \mathrm{T}$$
  given: { I: 300, r: 0.2 }
  results:
    - I/(2*pi*r)
    - 4e-7*pi*I/(2*pi*r)
questions:
  - id: field-of-opposite-currents
    form: symbolic
    difficulty: 1
    tags: [電流と磁界]
    needsPaper: false
    figure: two-wires
    stem: 無限に長い直線導体AとBが、図のように間隔 $d$ で紙面を垂直に貫いている。Aには紙面の裏から表へ電流 $I$、Bには表から裏へ電流 $2I$ が流れる。ABの延長上で、Bから $d$ だけ離れた点Pの磁界の強さを表す式はどれか。
    given: { I: 2.3, d: 0.7 }
    steps: |
      field(current, offset) = j*current*offset/(2*pi*abs(offset)^2)
    position: 1
    answer:
      text: $\frac{3I}{4\pi d}$
      value: abs(field(I, 2*d) + field(-2*I, d))
      why: |
        右ねじの法則により、Aの磁界は反時計回り、Bの磁界は時計回りである。両導体の右側にあるPでは、Aの磁界が図の上向き、Bの磁界が下向きになる。AからPまでは $2d$ である。
        $$H_A=\frac{I}{2\pi\times2d}=\frac{I}{4\pi d}$$
        $$H_B=\frac{2I}{2\pi d}=\frac{4I}{4\pi d}$$
        逆向きなので差をとり、下向きに $3I/(4\pi d)$ となる。互いに逆向きの電流の磁界は、導体の間では強め合い、外側では弱め合う。
    wrong:
      - text: $\frac{5I}{4\pi d}$
        why: 二つの磁界を足している。Pで向きがそろうのは、電流が同じ向きの場合である。
      - text: $\frac{I}{2\pi d}$
        why: AからPまでの距離も $d$ として差をとっている。Aからの距離は $2d$ である。
      - text: $\frac{3I}{4d}$
        why: 向きの扱いは正しいが、円形電流の中心の式 $I/(2r)$ を使っている。
      - text: $\frac{5I}{4d}$
        why: 直線電流の式の分母から $\pi$ を落とし、さらに逆向きの磁界を足している。
  - id: force-on-bent-conductor
    form: numeric
    difficulty: 1
    tags: [電流と磁界, エネルギーと力]
    needsPaper: true
    figure: bent-conductor
    stem: 折れ曲がった導体abcが図のように紙面上にあり、紙面に沿って右向きに磁束密度 0.5 T の一様な磁界が加わっている。abは長さ 0.4 m で磁界に垂直、bcは長さ 0.6 m で磁界と $30^\circ$ の角をなす。aからcへ 8 A の電流を流すとき、導体abcがこの磁界から受ける合力の大きさに最も近いものはどれか。
    given: { B: 0.5, l_1: 0.4, l_2: 0.6, theta: 30, I: 8 }
    steps: |
      angle = theta*pi/180
      F_1 = I*cross([0, l_1, 0], [B, 0, 0])
      F_2 = I*cross([l_2*cos(angle), l_2*sin(angle), 0], [B, 0, 0])
    position: 3
    answer:
      text: 2.8 N
      value: norm(F_1 + F_2)
      why: |
        直線の部分ごとに $F=BIl\sin\theta$ を求める。
        $$F_{ab}=0.5\times8\times0.4=1.6\ \mathrm{N}$$
        $$F_{bc}=0.5\times8\times0.6\sin30^\circ=1.2\ \mathrm{N}$$
        どちらの電流も右向きの磁界を下から上へ横切るので、フレミングの左手の法則により、力はともに紙面の表から裏へ向かう。同じ向きだから、合力は和の 2.8 N である。
        aからcまでを磁界に垂直な向きに測った長さ 0.7 m に $BI$ を掛けても、同じ値になる。
    wrong:
      - text: 1.6 N
        value: norm(F_1)
        why: abに働く力だけである。斜めのbcも磁界に垂直な成分をもつので、力を受ける。
      - text: 2.0 N
        value: hypot(norm(F_1), norm(F_2))
        why: 二つの力を直角として合成している。導体の向きは違っても、力はどちらも紙面に垂直である。
      - text: 3.7 N
        value: B*I*(l_1 + l_2*cos(angle))
        why: bcの力に $\cos30^\circ$ を使っている。これは力を生まない、磁界に平行な成分である。
      - text: 4.0 N
        value: B*I*(l_1 + l_2)
        why: 全長 1.0 m が磁界に垂直であるとしている。bcには $\sin30^\circ$ が掛かる。
figures:
  field-and-force:
    alt: 紙面の裏から表へ流れる電流の周りには反時計回りの磁界ができる。同じ電流を右向きの磁界の中に置くと、上向きの力を受ける。
    draw:
      - { out-of-page: [70, 70], label: '$I$', side: right }
      - { arc: [70, 70, 32, -270, 90], head: end, color: blue }
      - { arc: [70, 70, 54, -270, 90], head: end, color: blue }
      - { note: [122, 26], text: '$H$', color: blue }
      - { note: [70, 144], text: 電流がつくる磁界, small: true }
      - { arrow: [170, 24, 280, 24], color: blue, weight: thin }
      - { arrow: [170, 116, 280, 116], color: blue, weight: thin, label: '$B$', labelAt: 1 }
      - { out-of-page: [225, 90], label: '$I$', side: right }
      - { arrow: [225, 82, 225, 38], color: accent, label: '$F$', side: right }
      - { note: [225, 144], text: 電流が受ける力, small: true }
  two-wires:
    alt: 一直線上に間隔dで導体A、導体B、点Pが左から並ぶ。Aの電流Iは紙面の裏から表へ、Bの電流2Iは表から裏へ流れる。
    draw:
      - { line: [47, 50, 143, 50], dashed: true, weight: thin, color: muted }
      - { line: [157, 50, 260, 50], dashed: true, weight: thin, color: muted }
      - { out-of-page: [40, 50], label: '$I$', side: bottom, color: accent }
      - { into-page: [150, 50], label: '$2I$', side: bottom, color: accent }
      - { dot: [260, 50] }
      - { note: [40, 30], text: A }
      - { note: [150, 30], text: B }
      - { note: [260, 30], text: P }
      - { line: [40, 84, 40, 100], weight: thin, color: muted }
      - { line: [150, 84, 150, 100], weight: thin, color: muted }
      - { line: [260, 60, 260, 100], weight: thin, color: muted }
      - { dimension: [40, 92, 150, 92], label: '$d$', side: bottom }
      - { dimension: [150, 92, 260, 92], label: '$d$', side: bottom }
  bent-conductor:
    alt: 右向きの磁界の中で、導体がaから真上のbへ0.4 m進み、そこから磁界と30度をなして右上のcへ0.6 m進む。
    draw:
      - { arrow: [20, 8, 270, 8], color: blue, weight: thin, label: '$B$', labelAt: 1 }
      - { arrow: [20, 188, 270, 188], color: blue, weight: thin }
      - { arrow: [20, 92, 270, 92], color: blue, weight: thin }
      - { line: [100, 172, 100, 92], weight: thick, label: 0.4 m, side: left }
      - { line: [100, 92, 203.9, 32], weight: thick, label: 0.6 m, side: top-left }
      - { arc: [100, 92, 46, 0, 30], label: '$30^\circ$' }
      - { arrow: [114, 154, 114, 114], color: accent, label: 8 A, side: right }
      - { dot: [100, 172], label: a, side: left }
      - { dot: [100, 92], label: b, side: top-left }
      - { dot: [203.9, 32], label: c, side: right }
