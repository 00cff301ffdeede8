title: 電気双極子と誘電分極
basics: [th-coulomb, th-field-lines, th-calculus]
figure: polarized-dielectric
overview: |
  点電荷 $+Q$ と $-Q$ が短い距離 $l$ で対になったものを**電気双極子**という。**双極子モーメント**は大きさが $p=Ql$ で、負電荷から正電荷へ向かう。中心から距離 $r$（$r\gg l$）、モーメントの向きから角 $\theta$ の点では、二つの電荷までの距離の差がほぼ $l\cos\theta$ なので、真空中の電位は
  $$V=\frac{p\cos\theta}{4\pi\varepsilon_0r^2}$$
  となる。電界はその勾配から求められる。
  $$E_r=-\frac{\partial V}{\partial r},\quad E_\theta=-\frac{1}{r}\frac{\partial V}{\partial\theta}$$
  正負の寄与がほとんど打ち消し合うため、電界は点電荷より速く $1/r^3$ で弱まる。また、外部の電界の中の双極子は、電界の向きにそろおうとするトルクを受ける。
  誘電体に電界を加えると、正負の電荷がずれたり分子の向きがそろったりして、双極子が並ぶ。これが**誘電分極**で、単位体積当たりの双極子モーメントを**分極** $P$ [C/m²] という。一様に分極すると内部の正負は打ち消し合い、分極に垂直な表面に面密度 $\pm P$ の**分極電荷**が残る。電極の**真電荷**と違い、これは外へ取り出せない。
  $$D=\varepsilon_0E+P=\varepsilon_0\varepsilon_rE$$
  電束密度 $D$ の源は真電荷だけだが、電界 $E$ の源には分極電荷も含まれる。三種で覚えた「電荷が同じなら誘電体中の電界は $1/\varepsilon_r$ 倍」は、分極電荷が真電荷の電界を弱めた結果である。
pitfalls:
  - 双極子モーメントは負電荷から正電荷へ向かう。二つの電荷の間の電界とは逆向きである。
  - 双極子の垂直二等分面では電位が零になるが、電界は零でない。モーメントと逆向きの電界がある。
  - $P=\varepsilon_0(\varepsilon_r-1)E$ の $E$ は誘電体の中の電界であり、誘電体を入れる前の電界ではない。
example:
  problem: 真空中で、大きさ 5 nC の正負の点電荷が 2 mm 離れている。中心から 0.3 m、モーメントの向きから $60^\circ$ の点の電位を求める。$1/(4\pi\varepsilon_0)=9\times10^9\ \mathrm{N\cdot m^2/C^2}$ とする。
  solution: |
    $$p=5\times10^{-9}\times0.002=1.0\times10^{-11}\ \mathrm{C\cdot m}$$
    $$V=9\times10^9\times\frac{p\cos60^\circ}{0.3^2}=0.50\ \mathrm{V}$$
    正電荷だけなら同じ距離で 150 V になる。負電荷がその大部分を打ち消している。
  given: { Q: 5, l: 2, r: 0.3, theta: 60 }
  results:
    - Q*1e-9*l*1e-3
    - 9e9*Q*1e-9*(1/abs(polar(r, theta) - l*1e-3/2) - 1/abs(polar(r, theta) + l*1e-3/2))
    - 9e9*Q*1e-9/r
questions:
  - id: far-field-magnitude
    form: symbolic
    difficulty: 3
    tags: [電界と電位]
    needsPaper: true
    figure: observation-point
    stem: |
      モーメントの大きさが $p$ の電気双極子が、誘電率 $\varepsilon_0$ の真空中にある。図のように中心から十分に遠い距離 $r$、軸からの角 $\theta$（$0<\theta<\pi/2$）の点Aの電位は、次式で表される。
      $$V=\frac{p\cos\theta}{4\pi\varepsilon_0r^2}$$
      点Aの電界の大きさを表す式はどれか。
    given: { p: 1.7, r: 1.4, theta: 0.9, epsilon_0: 0.6 }
    steps: |
      separation = 1e-3
      point = r*exp(j*theta)
      field(charge, source) = charge*(point - source)/(4*pi*epsilon_0*abs(point - source)^3)
    position: 2
    answer:
      text: $\frac{p\sqrt{1+3\cos^2\theta}}{4\pi\varepsilon_0r^3}$
      value: abs(field(p/separation, separation/2) + field(-p/separation, -separation/2))
      why: |
        電位は $r$ 方向にも $\theta$ 方向にも傾いているので、電界は二つの成分をもつ。$1/r^2$ の微分は $-2/r^3$ である。
        $$E_r=-\frac{\partial V}{\partial r}=\frac{2p\cos\theta}{4\pi\varepsilon_0r^3}$$
        角が $d\theta$ 変わるときの移動距離は $r\,d\theta$ なので、$\theta$ で微分して $r$ で割る。
        $$E_\theta=-\frac{1}{r}\frac{\partial V}{\partial\theta}=\frac{p\sin\theta}{4\pi\varepsilon_0r^3}$$
        両者は直交するから、大きさは2乗和の平方根である。根号の中は次のようにまとまる。
        $$4\cos^2\theta+\sin^2\theta=1+3\cos^2\theta$$
        同じ距離なら、軸上の電界は真横の2倍になる。
    wrong:
      - text: $\frac{p(2\cos\theta+\sin\theta)}{4\pi\varepsilon_0r^3}$
        why: $r$ 方向と $\theta$ 方向の成分をそのまま足している。二つの成分は直交している。
      - text: $\frac{p\cos\theta}{2\pi\varepsilon_0r^3}$
        why: $r$ で微分した成分だけである。電位は角度によっても変わるので、$\theta$ 方向の成分がある。
      - text: $\frac{p\cos\theta}{4\pi\varepsilon_0r^3}$
        why: 電位を距離 $r$ で割っている。点電荷で成り立つ $E=V/r$ は、双極子には使えない。
      - text: $\frac{p}{4\pi\varepsilon_0r^3}$
        why: $1/r^2$ の微分で係数2を落とし、根号の中を $\cos^2\theta+\sin^2\theta=1$ としている。
  - id: polarization-charge-density
    form: symbolic
    difficulty: 2
    tags: [誘電体]
    needsPaper: false
    stem: 平行平板コンデンサの極板間が比誘電率 $\varepsilon_r$ の一様な誘電体で満たされ、両極板には面密度 $+\sigma$、$-\sigma$（$\sigma>0$）の真電荷がある。正の極板に接する誘電体の表面に現れる分極電荷の面密度を、符号を含めて表す式はどれか。真空の誘電率を $\varepsilon_0$ とし、端効果は無視する。
    given: { sigma: 1.7, epsilon_r: 3.4, epsilon_0: 0.8 }
    steps: |
      field(boundCharge) = (sigma + boundCharge)/epsilon_0
      residual(boundCharge) = boundCharge + epsilon_0*(epsilon_r - 1)*field(boundCharge)
    position: 3
    answer:
      text: $-\frac{\varepsilon_r-1}{\varepsilon_r}\sigma$
      value: findRoot(residual, -10, 10)
      why: |
        電束密度は真電荷で決まり $D=\sigma$ である。誘電体中の電界は $E=\sigma/(\varepsilon_0\varepsilon_r)$ なので、$D=\varepsilon_0E+P$ から分極の大きさが求められる。
        $$P=\sigma-\frac{\sigma}{\varepsilon_r}=\frac{\varepsilon_r-1}{\varepsilon_r}\sigma$$
        正の極板には誘電体の負電荷が引き寄せられるから、この面の分極電荷は $-P$ である。
        真電荷と合わせた正味の面密度は $\sigma/\varepsilon_r$ となり、電界が真空の場合の $1/\varepsilon_r$ 倍に弱まることと合う。$\varepsilon_r=1$ なら分極電荷は現れない。
    wrong:
      - text: $-(\varepsilon_r-1)\sigma$
        why: $P=\varepsilon_0(\varepsilon_r-1)E$ に、誘電体がないときの電界 $\sigma/\varepsilon_0$ を入れている。
      - text: $-\frac{\varepsilon_r-1}{\varepsilon_0\varepsilon_r}\sigma$
        why: 分極を $(\varepsilon_r-1)E$ とし、$\varepsilon_0$ を掛け忘れている。これでは単位が電界と同じ V/m になる。
      - text: $\frac{\sigma}{\varepsilon_r}$
        why: 真電荷と分極電荷を合わせた正味の面密度である。分極電荷はここから $\sigma$ を引いた値になる。
      - text: $(\varepsilon_r-1)\sigma$
        why: 真空の場合の電界で分極を求めたうえ、符号を極板と同じにしている。極板の側には異符号の電荷が現れる。
  - id: dipole-in-uniform-field
    form: blanks
    difficulty: 2
    tags: [電界と電位, エネルギーと力]
    needsPaper: true
    figure: tilted-dipole
    stem: |
      点電荷 $+Q$ と $-Q$ を長さ $l$ の絶縁棒の両端に固定した電気双極子（$p=Ql$）を、強さ $E$ の一様な電界の中に置く。図のように棒が電界と角 $\theta$ をなすとき、双極子が受けるトルクの大きさは (ア) で、その向きは $\theta$ を (イ) 向きである。$\theta=0$ から $\theta=\pi$ までゆっくり回すのに外から加える仕事は (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $pE\sin\theta$　(イ) 減らす　(ウ) $2pE$
      why: |
        正電荷は電界の向きに、負電荷は逆向きに、それぞれ $QE$ の力を受ける。二つの力の作用線の間隔は $l\sin\theta$ なので、偶力のトルクは
        $$T=QEl\sin\theta=pE\sin\theta$$
        で、モーメントを電界の向きにそろえるように働く。これに逆らって回す仕事は、トルクを角度で積分して求める。$\sin\theta$ の積分は $-\cos\theta$ である。
        $$W=\int_0^\pi pE\sin\theta\,d\theta=pE(\cos0-\cos\pi)=2pE$$
        棒の中点の周りに半回転すると、二つの電荷がそれぞれ力 $QE$ に逆らって $l$ ずつ動くので、$2QEl$ と確かめられる。
    wrong:
      - text: (ア) $pE\sin\theta$　(イ) 増やす　(ウ) $pE$
        why: 正電荷は電界の向きに引かれるので $\theta$ は減る。また、$pE$ は $\theta=\pi/2$ まで回す仕事である。
      - text: (ア) $pE\cos\theta$　(イ) 減らす　(ウ) $pE$
        why: 腕の長さに、電界に平行な $l\cos\theta$ を使っている。仕事も一方の電荷の分しか数えていない。
      - text: (ア) $pE\cos\theta$　(イ) 増やす　(ウ) $0$
        why: トルクを $pE\cos\theta$ として積分している。$\cos\theta$ が付くのは位置エネルギー $-pE\cos\theta$ で、トルクはこれが小さくなる向き、つまり $\theta$ が減る向きに働く。
      - text: (ア) $pE\sin\theta$　(イ) 減らす　(ウ) $0$
        why: 正負の電荷にする仕事が打ち消し合うとしている。力の向きも動く向きも互いに逆なので、二つの仕事は同符号で足し合わされる。
figures:
  polarized-dielectric:
    alt: 正負の極板の間で誘電体の双極子が並ぶ。内部の正負は打ち消し合い、正の極板の側に負、負の極板の側に正の分極電荷が残る。
    draw:
      - { box: [60, 30, 180, 100], fill: tint, color: muted, weight: none }
      - { line: [60, 24, 60, 136], weight: thick }
      - { line: [240, 24, 240, 136], weight: thick }
      - { positive: [47, 42] }
      - { positive: [47, 67] }
      - { positive: [47, 93] }
      - { positive: [47, 118] }
      - { negative: [253, 42] }
      - { negative: [253, 67] }
      - { negative: [253, 93] }
      - { negative: [253, 118] }
      - { ellipse: [92, 58, 27, 13], color: accent, text: '$-\ \ +$' }
      - { ellipse: [150, 58, 27, 13], color: accent, text: '$-\ \ +$' }
      - { ellipse: [208, 58, 27, 13], color: accent, text: '$-\ \ +$' }
      - { ellipse: [92, 102, 27, 13], color: accent, text: '$-\ \ +$' }
      - { ellipse: [150, 102, 27, 13], color: accent, text: '$-\ \ +$' }
      - { ellipse: [208, 102, 27, 13], color: accent, text: '$-\ \ +$' }
      - { arrow: [115, 18, 185, 18], label: '$E$、$P$', side: top }
      - { note: [32, 20], text: 真電荷, small: true }
      - { note: [150, 156], text: 両端に分極電荷が残る, small: true, color: accent }
      - { arrow: [96, 146, 80, 118], weight: thin, color: accent }
      - { arrow: [204, 146, 220, 118], weight: thin, color: accent }
  observation-point:
    alt: 左に負、右に正の点電荷が並ぶ電気双極子。その中心から距離r、正電荷の側の軸から角θの位置に点Aがある。
    draw:
      - { line: [57, 130, 93, 130] }
      - { line: [107, 130, 250, 130], dashed: true, weight: thin, color: muted, label: 軸, labelAt: 1 }
      - { negative: [50, 130], label: '$-Q$', side: bottom, color: blue }
      - { positive: [100, 130], label: '$+Q$', side: bottom, color: accent }
      - { line: [75, 130, 205.2, 20.7], weight: thin, label: '$r$', side: top-left }
      - { arc: [75, 130, 56, 0, 40], label: '$\theta$' }
      - { dot: [205.2, 20.7], label: A, side: right }
  tilted-dipole:
    alt: 右向きの一様な電界の中で、左下に負電荷、右上に正電荷をもつ長さlの棒が、電界の向きと角θをなす。
    draw:
      - { arrow: [20, 10, 260, 10], weight: thin, color: muted }
      - { arrow: [20, 150, 260, 150], weight: thin, color: muted }
      - { note: [272, 10], text: '$E$' }
      - { line: [103, 111, 177, 49], weight: thick, label: '$l$', side: top-left }
      - { line: [140, 80, 220, 80], dashed: true, weight: thin, color: muted }
      - { arc: [140, 80, 28, 0, 40], label: '$\theta$' }
      - { negative: [97.7, 115.5], label: '$-Q$', side: left, color: blue }
      - { positive: [182.3, 44.5], label: '$+Q$', side: right, color: accent }
