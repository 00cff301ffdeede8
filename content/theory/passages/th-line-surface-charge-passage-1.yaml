title: 帯電した帯状フィルムの上方の電界
topics: [th-line-surface-charge]
text: |
  幅 $2a$ の薄く無限に長いフィルムが、誘電率 $\varepsilon_0$ の空間に単独で置かれ、面電荷密度 $\sigma$（$\sigma>0$）で一様に帯電している。図はその断面である。幅の中央Oの真上、高さ $h$ の点Pの電界を求める。
  ![](strip)
  Oから幅方向に $x$ の位置にある微小な幅 $dx$ の部分は、無限に長い直線電荷とみなせる。この部分がPにつくる電界の大きさは $[[1]]\times dx$ である。フィルムに平行な成分は、Oについて対称な部分の電界と打ち消し合うので、垂直な成分 $[[2]]\times dx$ だけを足せばよい。[[2]] を $x=-a$ から $a$ まで積分すると、Pの電界の大きさは $E=[[3]]$ となる。ここで、次の不定積分を用いてよい。
  $$\int\frac{dx}{x^2+h^2}=\frac{1}{h}\tan^{-1}\frac{x}{h}$$
  $h$ が $a$ より十分に大きいところでは、$E$ は [[4]] と近似できる。また、$E$ がOのすぐ上での値の3分の1になる高さは $\sqrt{3}a$ である。Pを限りなく高くしていくと、OとPの間の電位差の大きさは [[5]]。
samples: { sigma: 1.7, a: 1.3, h: 0.9, x: 0.55, epsilon_0: 0.7 }
steps: |
  pointField(y) = sigma*hypot(x, h)/(4*pi*epsilon_0*(x^2 + h^2 + y^2)^1.5)
  lineField = 2*integrate(pointField, 0, Infinity)
  fieldVector(u, z) = sigma/(2*pi*epsilon_0*conj(j*z - u))
  stripField(z) = integrate(f(u) = im(fieldVector(u, z)), -a, a)
blanks:
  - kind: formula
    answer:
      text: $\frac{\sigma}{2\pi\varepsilon_0\sqrt{x^2+h^2}}$
      value: lineField
      why: |
        この部分の線電荷密度は $\sigma\,dx$、Pまでの距離は $R=\sqrt{x^2+h^2}$ である。半径 $R$、長さ 1 m の円筒にガウスの法則を適用する。
        $$2\pi R\varepsilon_0\,dE=\sigma\,dx$$
        $$dE=\frac{\sigma}{2\pi\varepsilon_0\sqrt{x^2+h^2}}\,dx$$
    wrong:
      - text: $\frac{\sigma}{4\pi\varepsilon_0(x^2+h^2)}$
        why: 点電荷の電界の式を使っている。断面では点に見えても直線電荷なので、電界は距離の1乗に反比例する。
      - text: $\frac{\sigma}{4\pi\varepsilon_0\sqrt{x^2+h^2}}$
        why: 直線電荷の電界の係数を、点電荷と同じ $4\pi$ にしている。円筒の側面積から出る係数は $2\pi$ である。
  - kind: formula
    answer:
      text: $\frac{\sigma h}{2\pi\varepsilon_0(x^2+h^2)}$
      value: lineField*sin(arg(j*h - x))
      why: |
        電界は直線電荷からPへ向かう。その距離を $R=\sqrt{x^2+h^2}$ とすると、フィルムに垂直な成分の割合は $h/R$ である。
        $$\frac{\sigma}{2\pi\varepsilon_0R}\times\frac{h}{R}=\frac{\sigma h}{2\pi\varepsilon_0(x^2+h^2)}$$
    wrong:
      - text: $\frac{\sigma x}{2\pi\varepsilon_0(x^2+h^2)}$
        why: フィルムに平行な成分である。幅全体で積分すると零になる。
      - text: $\frac{\sigma h}{4\pi\varepsilon_0(x^2+h^2)^{3/2}}$
        why: 点電荷の電界の垂直な成分であり、フィルムの長さ方向に続く電荷を数えていない。
  - kind: formula
    answer:
      text: $\frac{\sigma}{\pi\varepsilon_0}\tan^{-1}\frac{a}{h}$
      value: stripField(h)
      why: |
        左右対称なので、$0$ から $a$ までの積分を2倍する。
        $$E=2\times\frac{\sigma h}{2\pi\varepsilon_0}\int_0^a\frac{dx}{x^2+h^2}$$
        $$E=\frac{\sigma}{\pi\varepsilon_0}\tan^{-1}\frac{a}{h}$$
        $h$ を零に近づけると $\tan^{-1}(a/h)$ は $\pi/2$ に近づき、無限平面の電界 $\sigma/(2\varepsilon_0)$ に一致する。
    wrong:
      - text: $\frac{\sigma}{2\pi\varepsilon_0}\tan^{-1}\frac{a}{h}$
        why: 積分の範囲を $0$ から $a$ までとし、フィルムの半分しか数えていない。
      - text: $\frac{\sigma}{\pi\varepsilon_0}\tan^{-1}\frac{h}{a}$
        why: 逆正接の中の分母と分子が逆である。これでは、離れるほど電界が強くなってしまう。
  - kind: formula
    answer:
      text: $\frac{\sigma a}{\pi\varepsilon_0h}$
      value: 1000*stripField(1000*h)
      why: |
        $a/h$ が小さいときは $\tan^{-1}(a/h)\fallingdotseq a/h$ である。
        $$E\fallingdotseq\frac{\sigma a}{\pi\varepsilon_0h}=\frac{2a\sigma}{2\pi\varepsilon_0h}$$
        遠くからは、フィルム全体が線電荷密度 $2a\sigma$ の1本の直線電荷に見える。
    wrong:
      - text: $\frac{\sigma a}{2\pi\varepsilon_0h}$
        why: フィルム全体の線電荷密度を $a\sigma$ としている。幅は $2a$ である。
      - text: $\frac{\sigma a^2}{\pi\varepsilon_0h^2}$
        why: 一辺 $2a$ の正方形の電荷を点電荷とみた電界である。無限に長いフィルムは、遠くからも点には見えない。
  - kind: word
    answer:
      text: 対数的に増え続ける
      why: |
        電位差は、電界をOからPまで積分した値である。遠方の電界は直線電荷と同じく高さに反比例するので、十分に高い位置 $h_1$ から $h$ までの分は
        $$\int_{h_1}^{h}\frac{\sigma a}{\pi\varepsilon_0u}\,du=\frac{\sigma a}{\pi\varepsilon_0}\ln\frac{h}{h_1}$$
        となり、上限がない。無限に長い電荷で無限遠を電位の基準にできないのは、このためである。
    wrong:
      - text: 一定の値に近づく
        why: 円板のように有限の大きさの電荷で、遠方の電界が距離の2乗に反比例する場合である。
      - text: 直線的に増え続ける
        why: 幅も無限に広い平面電荷で、電界が距離によらない場合である。
figures:
  strip:
    alt: 幅2aのフィルムの断面。中央Oの真上の高さhに点Pがあり、Oから右へxの位置に幅dxの微小部分がある。フィルムは紙面に垂直な方向に続く。
    draw:
      - { box: [30, 118, 240, 5], fill: shade, color: accent, weight: thin }
      - { box: [214, 118, 12, 5], fill: solid }
      - { note: [234, 106], text: '$dx$' }
      - { note: [65, 106], text: '$\sigma$', color: accent }
      - { line: [150, 118, 150, 28], dashed: true, weight: thin, label: '$h$', side: left }
      - { line: [220, 118, 150, 28], dashed: true, weight: thin, color: muted }
      - { dot: [150, 28], label: P, side: top }
      - { dot: [150, 120.5] }
      - { note: [139, 106], text: O }
      - { line: [150, 126, 150, 142], weight: thin, color: muted }
      - { line: [220, 126, 220, 142], weight: thin, color: muted }
      - { dimension: [150, 136, 220, 136], label: '$x$', side: bottom }
      - { line: [30, 127, 30, 170], weight: thin, color: muted }
      - { line: [270, 127, 270, 170], weight: thin, color: muted }
      - { dimension: [30, 164, 270, 164], label: '$2a$', side: bottom }
