title: 一様な電界の中の金属粒子
topics: [th-image-sphere, th-dipole]
text: |
  絶縁ガス中の金属粒子を、誘電率 $\varepsilon_0$ の空間にある半径 $a$ の帯電していない導体球で表す。図のように球の中心Oを原点とし、$z$ 軸上の $z=-d$ に点電荷 $+Q$、$z=d$ に $-Q$ を置く（$Q>0$）。$d$ が $a$ より十分に大きければ、この二つの電荷がOの付近につくる電界は一様とみなせ、その強さは $E_0=Q/(2\pi\varepsilon_0d^2)$ である。
  ![](particle)
  対称性から球の電位は零なので、各点電荷に対して、接地した球と同じ影像電荷を考えればよい。二つの影像電荷はOにある電気双極子とみなせ、そのモーメントの大きさは [[1]] である。
  Oから距離 $r$（$a\le r\ll d$）、$z$ 軸の正の向きから角 $\theta$ の点Pの電位は、一様な電界と双極子の電位を重ね合わせ、$E_0$ を用いて [[2]] と表される。これを $r$ で微分して表面の電界を求めると、球に誘導される電荷の面密度は [[3]] となる。[[3]] を $z>0$ の半球面で積分すると、この半球面の電荷は [[4]] である。また、Pを平面 $z=0$ に沿って球に近づけると、Pの電界は [[5]]。
samples: { Q: 1.9, a: 0.8, d: 3.7, r: 1.3, theta: 0.7, epsilon_0: 0.6, E_0: 1.45 }
steps: |
  sourcePotential(z, charge, distance) = charge/(4*pi*epsilon_0)*(1/abs(z + distance) - 1/abs(z - distance))
  centerField(charge, distance) = (sourcePotential(-0.001, charge, distance) - sourcePotential(0.001, charge, distance))/0.002
  imageRatio(b, distance) = (a - b)/(distance - a)
  imagePosition(distance) = findRoot(f(b) = 1 - imageRatio(b, distance)*(distance + a)/(a + b), 0, a)
  farDistance = 1000
  farCharge = E_0/centerField(1, farDistance)
  farImagePosition = imagePosition(farDistance)
  farImageCharge = -farCharge*imageRatio(farImagePosition, farDistance)
  potential(z) = sourcePotential(z, farCharge, farDistance) + sourcePotential(z, farImageCharge, farImagePosition)
  density(angle) = -epsilon_0*(potential((a + 0.001)*exp(j*angle)) - potential((a - 0.001)*exp(j*angle)))/0.002
  bandCharge(angle) = density(angle)*2*pi*a^2*sin(angle)*pi/400
  hemisphereCharge = sum(map((0.5:199.5)*pi/400, bandCharge))
blanks:
  - kind: formula
    answer:
      text: $\frac{2a^3Q}{d^2}$
      value: Q*imageRatio(imagePosition(d), d)*2*imagePosition(d)
      why: |
        $+Q$ の影像は $z=-a^2/d$ の $-aQ/d$、$-Q$ の影像は $z=a^2/d$ の $+aQ/d$ である。モーメントは電荷と間隔の積で、$z$ 軸の正の向きを向く。
        $$p=\frac{aQ}{d}\times\frac{2a^2}{d}=\frac{2a^3Q}{d^2}$$
        影像の合計は零なので、球が帯電していないという条件も満たす。
    wrong:
      - text: $\frac{a^3Q}{d^2}$
        why: 二つの影像の間隔を $a^2/d$ としている。影像はOの両側にあるので、間隔はその2倍である。
      - text: $\frac{2a^2Q}{d}$
        why: 影像の大きさを、平面の場合と同じ $Q$ としている。球では $a/d$ 倍になる。
  - kind: formula
    answer:
      text: $-E_0\left(r-\frac{a^3}{r^2}\right)\cos\theta$
      value: potential(r*exp(j*theta))
      why: |
        一様な電界の電位は $-E_0z=-E_0r\cos\theta$ である。$Q=2\pi\varepsilon_0d^2E_0$ からモーメントは $p=4\pi\varepsilon_0a^3E_0$ となり、双極子の電位は
        $$\frac{p\cos\theta}{4\pi\varepsilon_0r^2}=\frac{a^3E_0\cos\theta}{r^2}$$
        である。両者の和は $r=a$ で $\theta$ によらず零になり、球面が等電位であることと合う。
    wrong:
      - text: $-E_0\left(r+\frac{a^3}{r^2}\right)\cos\theta$
        why: 双極子の向きを逆にしている。これでは $r=a$ の球面が等電位にならない。
      - text: $-E_0\left(r-\frac{a^2}{r}\right)\cos\theta$
        why: 電界に垂直に置いた導体円柱の周りの電位である。点電荷の対である双極子の電位は、距離の2乗に反比例する。
  - kind: formula
    answer:
      text: $3\varepsilon_0E_0\cos\theta$
      value: density(theta)
      why: |
        外向きの電界は、電位 $V$ を $r$ で微分して負号を付けたものである。
        $$E_r=-\frac{\partial V}{\partial r}=E_0\left(1+\frac{2a^3}{r^3}\right)\cos\theta$$
        $r=a$ では $3E_0\cos\theta$ で、面密度はその $\varepsilon_0$ 倍である。球の大きさによらず、$z$ 軸上の両端では電界が元の3倍になる。
    wrong:
      - text: $2\varepsilon_0E_0\cos\theta$
        why: 双極子による表面の電界だけを使い、一様な電界の外向き成分を足していない。
      - text: $\varepsilon_0E_0\cos\theta$
        why: 一様な電界の外向き成分だけを使い、誘導電荷がつくる電界を足していない。
  - kind: formula
    answer:
      text: $3\pi\varepsilon_0a^2E_0$
      value: hemisphereCharge
      why: |
        角 $\theta$ から $\theta+d\theta$ までの帯は、半径 $a\sin\theta$、幅 $a\,d\theta$ で、面積は $2\pi a^2\sin\theta\,d\theta$ である。これに面密度を掛けて足す。
        $$q=6\pi\varepsilon_0a^2E_0\int_0^{\pi/2}\sin\theta\cos\theta\,d\theta$$
        $\sin\theta\cos\theta$ の積分は $(\sin^2\theta)/2$ なので定積分は $1/2$ となり、$q=3\pi\varepsilon_0a^2E_0$ を得る。反対側の半球面には $-q$ がある。
    wrong:
      - text: $6\pi\varepsilon_0a^2E_0$
        why: 面密度の最大値に、半球面の面積 $2\pi a^2$ を掛けている。面密度は $z$ 軸から離れるほど小さい。
      - text: $2\pi\varepsilon_0a^2E_0$
        why: 双極子の電界だけから求めた面密度 $2\varepsilon_0E_0\cos\theta$ を積分している。
  - kind: word
    answer:
      text: 次第に弱くなる
      why: |
        平面 $z=0$ は影像の双極子の垂直二等分面であり、そこでの双極子の電界はモーメントと逆向き、つまり $E_0$ を打ち消す向きである。
        $$E=E_0\left(1-\frac{a^3}{r^3}\right)$$
        この電界は球面に平行なので、導体の表面 $r=a$ では零にならなければならない。
    wrong:
      - text: 次第に強くなる
        why: $z$ 軸に沿って近づく場合の変化である。電界が集中するのは、電界の方向にある球の両端である。
      - text: 一定のままである
        why: 双極子の電位が零の面では、その電界も零であるとしている。電位は面に垂直な方向に変化するので、電界は残る。
figures:
  particle:
    alt: z軸上で、原点Oにある半径aの導体球の左に正電荷、右に負電荷が、それぞれ距離dだけ離れてある。Oから距離r、z軸から角θの球外の位置に点Pがある。
    draw:
      - { circle: [150, 90, 38], fill: tint, color: muted }
      - { line: [27, 90, 273, 90], weight: thin, dashed: true, color: muted }
      - { arrow: [287, 90, 312, 90], weight: thin, label: '$z$', labelAt: 1, side: right }
      - { positive: [20, 90], label: '$+Q$', side: top, color: accent }
      - { negative: [280, 90], label: '$-Q$', side: top, color: blue }
      - { arrow: [150, 90, 131, 57], weight: thin, label: '$a$', side: left, labelAt: 0.4 }
      - { line: [150, 90, 204, 25.7], weight: thin, label: '$r$', side: top-left, labelAt: 0.75 }
      - { arc: [150, 90, 50, 0, 50], label: '$\theta$' }
      - { dot: [204, 25.7], label: P, side: right }
      - { dot: [150, 90], label: O, side: bottom-left }
      - { line: [20, 101, 20, 150], weight: thin, color: muted }
      - { line: [150, 96, 150, 150], weight: thin, color: muted }
      - { line: [280, 101, 280, 150], weight: thin, color: muted }
      - { dimension: [20, 144, 150, 144], label: '$d$', side: bottom }
      - { dimension: [150, 144, 280, 144], label: '$d$', side: bottom }
