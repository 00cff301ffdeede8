title: 誘電率に傾斜を付けた同軸絶縁体
topics: [th-coaxial-capacitance]
text: |
  図のように、半径 $a$ の内部導体と内半径 $b$ の外部導体からなる十分に長い同軸円筒がある。導体間の絶縁体は、充てん材の濃度を連続的に変えてあり、中心軸から距離 $r$ の点の誘電率が
  $$\varepsilon(r)=\varepsilon_1\sqrt{\frac ar}$$
  で表される。絶縁体の中に真電荷はなく、漏れ電流は無視する。
  ![](section)
  外部導体を接地し、内部導体に単位長さ当たり $\lambda$（$\lambda>0$）の電荷を与える。ガウスの法則により、絶縁体の中の電束密度は [[1]] であるから、電界の強さは [[2]] となる。これを積分して導体間の電位差 $V$ を求めると、単位長さ当たりの静電容量は [[3]] と分かる。また、絶縁体の中の最大電界は、$V$ を用いて [[4]] と表される。
  $a$ が 5 mm、$b$ が 45 mm のとき、この最大電界は、同じ導体の間を誘電率の一様な絶縁体で満たして同じ電圧を加えた場合の約 [[5]] 倍である。ただし、$\ln3=1.099$ とする。
given: { a: 5, b: 45 }
samples: { a: 0.7, b: 2.3, r: 1.2, lambda: 2.9, epsilon_1: 1.6 }
steps: |
  computeArcLength(angle) = r
  computeField(s) = lambda/(2*pi*s)/(epsilon_1*sqrt(a/s))
  V = integrate(computeField, a, b)
  computeUniformProfile(s) = a/s
  uniformPeak = V/integrate(computeUniformProfile, a, b)
blanks:
  - kind: formula
    answer:
      text: $\frac{\lambda}{2\pi r}$
      value: lambda/integrate(computeArcLength, 0, 2*pi)
      why: |
        誘電率が半径だけで決まるので、電束は軸対称に広がる。半径 $r$、単位長さの円筒面から出る電束は、内側の真電荷 $\lambda$ に等しい。
        $$2\pi rD=\lambda$$
        電束密度 $D$ の式には、誘電率の分布は現れない。
    wrong:
      - text: $\frac{\lambda}{4\pi r^2}$
        why: 電束を球の表面積で割っている。長い円筒では、電束は円筒の側面を通る。
      - text: $\frac{\lambda\sqrt{a}}{2\pi r\sqrt{r}}$
        why: 電界の分布が一様な絶縁体のときと同じだとして、誘電率を掛けている。変わらないのは電束密度のほうである。
  - kind: formula
    answer:
      text: $\frac{\lambda}{2\pi\varepsilon_1\sqrt{ar}}$
      value: computeField(r)
      why: |
        電束密度を、その点の誘電率で割る。
        $$E=\frac{\lambda}{2\pi r}\cdot\frac{1}{\varepsilon_1}\sqrt{\frac ra}=\frac{\lambda}{2\pi\varepsilon_1\sqrt{ar}}$$
        電界は $\sqrt r$ に反比例し、一様な絶縁体の場合より緩やかに減る。
    wrong:
      - text: $\frac{\lambda}{2\pi\varepsilon_1r}$
        why: 誘電率がどこでも $\varepsilon_1$ の場合の電界である。$\varepsilon_1$ は内部導体の表面での値にすぎない。
      - text: $\frac{\lambda\sqrt{a}}{2\pi\varepsilon_1r\sqrt{r}}$
        why: 誘電率の変化を表す $\sqrt{a/r}$ で割るべきところを、掛けている。
  - kind: formula
    answer:
      text: $\frac{\pi\varepsilon_1\sqrt{a}}{\sqrt{b}-\sqrt{a}}$
      value: lambda/V
      why: |
        $1/\sqrt r$ の積分は $2\sqrt r$ である。
        $$V=\frac{\lambda}{2\pi\varepsilon_1\sqrt a}\int_a^b\frac{dr}{\sqrt r}$$
        $$V=\frac{\lambda(\sqrt b-\sqrt a)}{\pi\varepsilon_1\sqrt a}$$
        単位長さ当たりの静電容量は $\lambda/V$ である。
    wrong:
      - text: $\frac{2\pi\varepsilon_1\sqrt{a}}{\sqrt{b}-\sqrt{a}}$
        why: $1/\sqrt r$ の積分を $\sqrt r$ として係数2を落とし、電位差を半分に見積もっている。
      - text: $\frac{2\pi\varepsilon_1}{\ln(b/a)}$
        why: 誘電率が $\varepsilon_1$ で一様な場合の静電容量である。外側で誘電率が下がる分、実際はこれより小さい。
  - kind: formula
    answer:
      text: $\frac{V}{2(\sqrt{ab}-a)}$
      value: computeField(a)
      why: |
        電界は外側ほど弱いので、$r=a$ で最大になる。その値を $E_a$ とすると、電界は $E_a\sqrt{a/r}$ と書ける。
        $$V=E_a\sqrt a\int_a^b\frac{dr}{\sqrt r}$$
        $$V=2E_a\sqrt a(\sqrt b-\sqrt a)$$
        $$E_a=\frac{V}{2(\sqrt{ab}-a)}$$
    wrong:
      - text: $\frac{V}{2(b-\sqrt{ab})}$
        why: 外部導体の内面の電界である。誘電率はそこで最小になるが、電束密度の減り方のほうが大きく、電界も最小になる。
      - text: $\frac{V}{b-a}$
        why: 平均の電界である。これが最大電界に一致するのは、誘電率が $r$ に反比例する場合である。
  - kind: number
    answer:
      text: '0.55'
      value: computeField(a)/uniformPeak
      why: |
        長さを mm で表す。$\sqrt{ab}=15$ なので、最大電界は $V/20$ である。一様な絶縁体の最大電界は、誘電率の値によらず
        $$\frac{V}{a\ln(b/a)}=\frac{V}{5\times2\ln3}=\frac{V}{10.99}$$
        となる。両者の比は $10.99/20\fallingdotseq0.55$ で、内側の誘電率を大きくすると電界の集中が和らぐ。
    wrong:
      - text: '0.27'
        value: V/(b - a)/uniformPeak
        why: 最大電界が平均の電界 $V/(b-a)$ まで下がるとした比である。この傾斜では、電界はまだ内側のほうが強い。
      - text: '0.18'
        value: computeField(b)/uniformPeak
        why: 外部導体の内面の電界を、一様な絶縁体の最大電界と比べている。
figures:
  section:
    alt: 同軸円筒の断面。半径aの内部導体と内半径bの外部導体の間を、誘電率が中心軸からの距離rで変わる絶縁体が満たす。外部導体は接地されている。
    draw:
      - { circle: [110, 100, 90], fill: shade, color: muted }
      - { circle: [110, 100, 82], fill: tint, color: blue, opaque: true }
      - { circle: [110, 100, 28], fill: shade, color: muted, opaque: true }
      - { circle: [110, 100, 54], dashed: true, weight: thin }
      - { arrow: [110, 100, 138, 100], weight: thin, label: '$a$', side: top, labelAt: 0.4 }
      - { arrow: [110, 100, 137, 146.8], weight: thin, label: '$r$', labelAt: 0.72 }
      - { arrow: [110, 100, 39, 141], weight: thin, label: '$b$', labelAt: 0.82 }
      - { note: [110, 33], text: '$\varepsilon(r)$' }
      - { ground: [110, 190] }
      - { callout: [106, 80, 170, 66, 214, 66], label: 内部導体 }
      - { callout: [171, 39, 214, 26], label: 外部導体 }
      - { callout: [172, 128, 214, 146], label: 絶縁体 }
