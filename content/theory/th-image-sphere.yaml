title: 球導体の影像法
basics: [th-coulomb, th-field-lines]
prerequisites: [th-image-plane, th-dipole]
overview: |
  導体球の近くに点電荷を置いた場合も、表面の誘導電荷を、球の中の仮想の点電荷である**影像電荷**（鏡像電荷）で置き換えられる。以下、周囲は真空とする。
  ## 電位が零になる球面
  大きさの異なる正負の点電荷があると、電位が零になるのは、二つの電荷からの距離の比が電荷の大きさの比に等しい点である。平面上で2点からの距離の比が一定（1対1を除く）の点は、2点を結ぶ線分をその比に内分する点と外分する点を直径の両端とする円を描く。これを**アポロニウスの円**といい、空間では小さいほうの電荷を包む球面になる。この球面を導体の表面に重ねればよい。
  ## 接地した導体球
  ![接地した導体球の影像電荷](sphere-and-image)
  半径 $a$ の接地した導体球の中心から距離 $d$（$d>a$）に点電荷 $Q$ があるとする。中心から $Q$ の側へ $b$ の点に影像電荷 $Q'$ を置き、$Q$ に最も近い表面の点と最も遠い点で電位を零にする。
  $$\frac{Q}{d-a}+\frac{Q'}{a-b}=0$$
  $$\frac{Q}{d+a}+\frac{Q'}{a+b}=0$$
  分母を払うと $Q(a-b)+Q'(d-a)=0$ と $Q(a+b)+Q'(d+a)=0$ になる。両式の和から $Qa+Q'd=0$、差から $Qb+Q'a=0$ を得るので、大きさと位置が決まる。
  $$Q'=-\frac adQ,\qquad b=\frac{a^2}{d}$$
  この位置を**影像点**という。球の外の電界は $Q$ と $Q'$ の電界の和であり、球に誘導される電荷の総量は $Q'$ に等しい。点電荷が受ける引力は、距離 $d-b$ にある $Q'$ とのクーロン力として求められる。
  ## 絶縁された導体球
  帯電していない絶縁された球では、総電荷を零に戻すため、第2の影像電荷 $+aQ/d$ を中心に置く。中心の電荷なら球面は等電位のままである。$Q$ と $Q'$ の電位は球面上で打ち消し合うので、球の電位は中心の電荷だけで決まる。
  $$V=\frac{aQ/d}{4\pi\varepsilon_0a}=\frac{Q}{4\pi\varepsilon_0d}$$
  中心の影像は点電荷を押し返すが、近くにある $Q'$ の引力が勝つ。球がもともと電荷をもっていれば、それも中心に加える。
  ## 複数の電荷と一様な電界
  外の点電荷が複数あれば、それぞれの影像を置いて重ね合わせる。一様な電界は、球の両側の十分遠くにある正負の点電荷がつくるとみなせる。その二つの影像は中心のすぐ近くに並ぶので、球は一つの電気双極子として働く。元の電界と双極子の電位を足し、中心からの距離で微分して負号を付ければ表面の電界が出て、最大で元の3倍になる。電極の突起や金属の異物が絶縁の弱点になるのは、このような電界の集中による。
  複雑な形の電極では、内部に多数の仮想電荷を置き、表面の電位が合うようにその大きさを連立方程式で決める。影像法を拡張したこの数値計算法を**電荷重畳法**（代用電荷法）という。
formulas:
  - name: 接地導体球の影像電荷
    tex: |
      Q'=-\frac{a}{d}Q
      b=\frac{a^2}{d}
    note: $a$ は球の半径、$d$ は中心から点電荷 $Q$ まで、$b$ は中心から影像電荷 $Q'$ までの距離。
  - name: 点電荷の近くの絶縁導体球の電位
    tex: V=\frac{Q}{4\pi\varepsilon_0d}
    note: 真空中の帯電していない球で、$d$ は中心から球外の点電荷 $Q$ までの距離。球の半径によらない。
pitfalls:
  - 平面と違って、影像の大きさは $Q$ より小さい。$Q$ から出た電気力線の一部は球に届かず、無限遠へ向かうからである。
  - $a^2/d$ は球の中心から測った距離である。力の計算に使う点電荷と影像の間隔は $d-a^2/d$ になる。
example:
  problem: 半径 10 cm の接地した導体球の中心から 25 cm の点に、5 nC の点電荷がある。影像電荷の大きさと位置を求め、表面の電位を確かめる。
  solution: |
    $$Q'=-\frac{10}{25}\times5=-2\ \mathrm{nC}$$
    $$b=\frac{10^2}{25}=4\ \mathrm{cm}$$
    点電荷に最も近い表面の点は、点電荷から 15 cm、影像から 6 cm にある。電位は電荷を距離で割った値の和に比例し
    $$\frac{5}{15}-\frac{2}{6}=0$$
    となるので、接地の条件を満たしている。
  given: { a: 10, d: 25, Q: 5 }
  results:
    - -a*Q/d
    - a^2/d
questions:
  - id: zero-potential-sphere-radius
    form: numeric
    difficulty: 2
    tags: [影像法, 電界と電位]
    needsPaper: true
    stem: 真空中の点Aに 6 nC の正の点電荷が、Aから 20 cm 離れた点Bに大きさ 4 nC の負の点電荷がある。無限遠を基準として電位が零になる点は、一つの球面をつくる。この球面の半径に最も近いものはどれか。
    given: { Q_A: 6, l: 20, Q_B: 4 }
    steps: |
      scaledPotential(x) = Q_A/abs(x) - Q_B/abs(x - l)
      innerRoot = findRoot(scaledPotential, 0.01*l, 0.99*l)
      outerRoot = findRoot(scaledPotential, 1.01*l, 10*l)
    position: 4
    answer:
      text: 24 cm
      value: (outerRoot - innerRoot)/2
      why: |
        A、Bからの距離を $r_A$、$r_B$ とすると、電位が零になる条件は
        $$\frac{6}{r_A}-\frac{4}{r_B}=0$$
        すなわち $r_A:r_B=3:2$ である。直線AB上では、線分ABを $3:2$ に内分する点と外分する点がこれを満たす。Aから測ると
        $$x_1=20\times\frac{3}{3+2}=12\ \mathrm{cm}$$
        $$x_2=20\times\frac{3}{3-2}=60\ \mathrm{cm}$$
        で、この2点が直径の両端だから半径は 24 cm である。
        中心はAから 36 cm にある。この球面を接地導体とみると影像の大きさは $6\times24/36=4\ \mathrm{nC}$ で、Bの電荷と一致する。
    wrong:
      - text: 8 cm
        value: l - innerRoot
        why: AB間で電位が零になる点からBまでの距離である。球面はBを包むが、その中心はBではない。
      - text: 12 cm
        value: innerRoot
        why: AB間で電位が零になる点を、Aから測った距離である。ABの延長上にあるもう一つの点も求めないと、半径は決まらない。
      - text: 16 cm
        value: (innerRoot + outerRoot)/2 - l
        why: Bから測った 40 cm と 8 cm の差を直径としている。二つの点はBを挟んで反対側にあるので、直径は和になる。
      - text: 48 cm
        value: outerRoot - innerRoot
        why: 直線AB上で電位が零になる2点の間隔で、球面の直径である。
  - id: force-from-grounded-sphere
    form: symbolic
    difficulty: 2
    tags: [影像法, エネルギーと力]
    needsPaper: true
    figure: grounded-sphere
    stem: 接地した半径 $a$ の導体球が誘電率 $\varepsilon_0$ の真空中にあり、図のように中心Oから距離 $d$（$d>a$）の点に点電荷 $Q$ がある。点電荷が受ける引力の大きさを表す式はどれか。大地と接地線による電界の乱れは無視する。
    given: { Q: 1.3, a: 0.9, d: 2.2, epsilon_0: 0.6 }
    steps: |
      imageCharge(b) = -Q*(a - b)/(d - a)
      farSidePotential(b) = Q/(d + a) + imageCharge(b)/(a + b)
      imagePosition = findRoot(farSidePotential, 0, a)
    position: 3
    answer:
      text: $\frac{adQ^2}{4\pi\varepsilon_0(d^2-a^2)^2}$
      value: -Q*imageCharge(imagePosition)/(4*pi*epsilon_0*(d - imagePosition)^2)
      why: |
        球面の電位を零にする影像は $-aQ/d$ で、Oから点電荷の側へ $a^2/d$ の位置にある。点電荷と影像の間隔は
        $$r=d-\frac{a^2}{d}=\frac{d^2-a^2}{d}$$
        である。誘導電荷の全体から受ける力は、この影像とのクーロン力に等しい。
        $$F=\frac{1}{4\pi\varepsilon_0}\times\frac{aQ^2}{d}\times\frac{d^2}{(d^2-a^2)^2}$$
        $$F=\frac{adQ^2}{4\pi\varepsilon_0(d^2-a^2)^2}$$
        表面からの距離 $h=d-a$ が $a$ よりずっと小さいときは、平面導体の影像力 $Q^2/(16\pi\varepsilon_0h^2)$ に近づく。
    wrong:
      - text: $\frac{aQ^2}{4\pi\varepsilon_0d^3}$
        why: 影像 $-aQ/d$ を球の中心に置いている。誘導電荷は点電荷の側に偏るので、影像も中心から $a^2/d$ だけずれる。
      - text: $\frac{aQ^2}{4\pi\varepsilon_0d(d-a)^2}$
        why: 影像の大きさは正しいが、距離を球の表面までの $d-a$ としている。影像は球の内部にある。
      - text: $\frac{d^2Q^2}{4\pi\varepsilon_0(d^2-a^2)^2}$
        why: 影像の位置は正しいが、大きさを平面の場合と同じ $-Q$ としている。球では $a/d$ 倍になる。
      - text: $\frac{Q^2}{16\pi\varepsilon_0(d-a)^2}$
        why: 球面を無限に広い平面とみなした影像力である。点電荷が表面のごく近くにある場合の近似にしかならない。
  - id: insulated-sphere-potential-and-force
    form: blanks
    difficulty: 3
    tags: [影像法, 電界と電位]
    needsPaper: true
    stem: |
      帯電していない半径 $a$ の導体球が、誘電率 $\varepsilon_0$ の真空中に絶縁して置かれている。中心から距離 $2a$ の点に正の点電荷 $Q$ を置くと、無限遠を基準とする球の電位は (ア) になる。このとき点電荷が受ける引力は、同じ配置で球を接地した場合の (イ) 倍である。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) $\frac{Q}{8\pi\varepsilon_0a}$　(イ) $\frac{7}{16}$
      why: |
        接地した場合の影像は $-Q/2$ で、中心から $a/2$ の位置にある。絶縁球では総電荷を零に保つため、中心に $+Q/2$ を加える。点電荷と最初の影像がつくる電位は球面上で打ち消し合うので、球の電位は中心の電荷で決まる。
        $$V=\frac{Q/2}{4\pi\varepsilon_0a}=\frac{Q}{8\pi\varepsilon_0a}$$
        点電荷から見て、$-Q/2$ は距離 $3a/2$ にあって引力 $F_1$ を、$+Q/2$ は距離 $2a$ にあって反発力 $F_2$ を及ぼす。
        $$\frac{F_2}{F_1}=\left(\frac{3a/2}{2a}\right)^2=\frac{9}{16}$$
        接地した場合の力は $F_1$ だけなので、比は $1-9/16=7/16$ である。帯電していない導体でも、近い側の誘導電荷の作用が勝って引力になる。
    wrong:
      - text: (ア) $0$　(イ) $\frac{9}{16}$
        why: 総電荷が零でも、近くに点電荷があれば電位は零でない。$9/16$ は中心の影像による反発力の割合で、これを1から引く。
      - text: (ア) $\frac{Q}{4\pi\varepsilon_0a}$　(イ) $\frac{9}{16}$
        why: 最も近い表面の点に $Q$ だけがつくる電位を求め、誘導電荷の寄与を落としている。$9/16$ は引力が減る分の割合である。
      - text: (ア) $\frac{Q}{4\pi\varepsilon_0a}$　(イ) $\frac{25}{16}$
        why: 電位を点電荷から表面までの距離 $a$ だけで求めている。力も、中心の影像による反発力を引力に足している。
      - text: (ア) $\frac{Q}{8\pi\varepsilon_0a}$　(イ) $\frac{25}{16}$
        why: 電位は正しいが、二つの影像による力を同じ向きに足している。中心の影像は $Q$ と同符号なので、引力を弱める。
terms:
  - id: image-charge
    core: true
    sentence: 点電荷の近くにある導体球の外側の電界を求めるため、球面が等電位になるように球の内部に仮定する点電荷を [[1]] という。
    answer: 影像電荷
    aliases: [鏡像電荷, 映像電荷, 電気影像, イメージ電荷]
    distractors: [分極電荷, 真電荷, 空間電荷, 試験電荷]
    note: 実在するのは球の表面に分布する誘導電荷で、影像電荷は球の外にそれと同じ電界をつくる。
  - id: apollonius-circle
    sentence: 大きさの異なる正負の点電荷を含む平面上で、電位が零の点は、両電荷からの距離の比が一定の軌跡である [[1]] を描く。
    answer: アポロニウスの円
    aliases: [アポロニウス円, アポロニオスの円]
    distractors: [カッシーニの卵形線, サイクロイド, 放物線, 双曲線]
    note: 空間では球面になるので、接地した導体球を1個の影像電荷で置き換えられる。
figures:
  sphere-and-image:
    alt: 半径aの球面と、中心Oから距離dの点電荷Q。影像電荷は球の内部で、中心から点電荷の側へbの位置にある。
    draw:
      - { circle: [90, 85, 72], fill: tint, color: muted }
      - { line: [90, 85, 115, 85], dashed: true, weight: thin, color: muted }
      - { line: [129, 85, 245, 85], dashed: true, weight: thin, color: muted }
      - { arrow: [90, 85, 39.1, 34.1], weight: thin, label: '$a$', side: top-right }
      - { dot: [90, 85], label: O, side: bottom-left }
      - { negative: [122, 85], label: '$Q^\prime$', side: top, color: blue }
      - { positive: [252, 85], label: '$Q$', side: top, color: accent }
      - { line: [90, 90, 90, 180], weight: thin, color: muted }
      - { line: [122, 95, 122, 115], weight: thin, color: muted }
      - { line: [252, 95, 252, 180], weight: thin, color: muted }
      - { dimension: [90, 109, 122, 109], label: '$b$', side: bottom }
      - { dimension: [90, 173, 252, 173], label: '$d$', side: top }
      - { note: [152, 24], text: 球面の電位は零, align: left, small: true }
  grounded-sphere:
    alt: 接地した半径aの導体球と、その中心Oから距離dの位置にある点電荷Q。
    draw:
      - { circle: [80, 70, 56], fill: tint, color: muted }
      - { arrow: [80, 70, 40.4, 30.4], weight: thin, label: '$a$', side: bottom-left }
      - { dot: [80, 70], label: O, side: bottom }
      - { dot: [250, 70], label: '$Q$', side: bottom, color: accent }
      - { line: [80, 64, 80, -6], weight: thin, color: muted }
      - { line: [250, 64, 250, -6], weight: thin, color: muted }
      - { dimension: [80, 0, 250, 0], label: '$d$', side: bottom }
      - { line: [80, 126, 80, 136] }
      - { ground: [80, 136] }
