title: 帯電球で表した原子と気体の誘電率
topics: [th-gauss-sphere, th-dipole]
text: |
  真空中の原子を、図のように正の点電荷 $Q$（原子核）と、半径 $a$ の球内に一様に分布する総量 $-Q$ の電荷（電子雲）で表す。真空の誘電率を $\varepsilon_0$ とする。
  ![](atom)
  外部の電界がないとき、原子核は電子雲の中心Oにある。Oを中心とする半径 $r$（$0<r<a$）の球面にガウスの法則を適用すると、球面上の電界は外向きに $\frac{Q(a^3-r^3)}{4\pi\varepsilon_0a^3r^2}$ となる。電子雲の外側にも同じ法則を適用して電界を積分すると、無限遠を基準とする半径 $r$ の球面の電位は [[1]] となる。
  次に、強さ $E_0$ の一様な電界を加えたところ、電子雲は形と密度を保ったままで、原子核がOから $x$（$x<a$）だけずれて静止した。電子雲が原子核を引き戻す力の大きさは、$x$ を用いて [[2]] と表される。[[2]] が外部の電界による力と釣り合うことから、原子の双極子モーメント $p=Qx$ は [[3]] となる。
  この原子を単位体積当たり $N$ 個含む希薄な気体では、各原子に働く電界が気体中の平均の電界に等しいとみなせるので、比誘電率は [[4]] である。交番電界に対して、この仕組みの分極が追従できる周波数の上限は、[[5]] の領域にある。
samples: { Q: 1.7, a: 1.3, r: 0.8, x: 0.45, epsilon_0: 0.6, E_0: 0.07, N: 0.03 }
steps: |
  density = -Q/integrate(shellArea(u) = 4*pi*u^2, 0, a)
  cloudField(s) = density*integrate(shellArea, 0, s)/(epsilon_0*shellArea(s))
  field(s) = Q/(epsilon_0*shellArea(s)) + cloudField(s)
  displacement = findRoot(netField(s) = E_0 + cloudField(s), 0.001, a)
blanks:
  - kind: formula
    answer:
      text: $\frac{Q}{4\pi\varepsilon_0}\left(\frac{1}{r}+\frac{r^2-3a^2}{2a^3}\right)$
      value: integrate(field, r, a)
      why: |
        原子の外では囲む電荷の合計が零で電界がないから、$r=a$ の電位は零である。内部の電界を $r$ から $a$ まで積分する。
        $$V=\frac{Q}{4\pi\varepsilon_0}\int_r^a\left(\frac{1}{u^2}-\frac{u}{a^3}\right)du$$
        第1項の積分は $1/r-1/a$、第2項の積分は $-(a^2-r^2)/(2a^3)$ である。$1/a=2a^2/(2a^3)$ としてまとめる。
        $$V=\frac{Q}{4\pi\varepsilon_0}\left(\frac{1}{r}+\frac{r^2-3a^2}{2a^3}\right)$$
    wrong:
      - text: $\frac{Q}{4\pi\varepsilon_0}\left(\frac{1}{r}-\frac{r^2}{a^3}\right)$
        why: 球面の内側の電荷を点電荷の電位の式に入れている。外側の電子雲は、内側に電界はつくらないが電位はつくる。
      - text: $\frac{Q}{4\pi\varepsilon_0}\left(\frac{1}{r}-\frac{r^2+a^2}{2a^3}\right)$
        why: 電子雲の電界を外向きとして、$r$ から $a$ まで積分している。負の電子雲がつくる電界は内向きである。
  - kind: formula
    answer:
      text: $\frac{Q^2x}{4\pi\varepsilon_0a^3}$
      value: -Q*cloudField(x)
      why: |
        原子核の位置に電界をつくるのは、電子雲のうち半径 $x$ の内側にある $-Qx^3/a^3$ だけで、これがOに集まっているとみなせる。
        $$F=Q\times\frac{Qx^3/a^3}{4\pi\varepsilon_0x^2}=\frac{Q^2x}{4\pi\varepsilon_0a^3}$$
        ばねと同じく、ずれに比例する力である。
    wrong:
      - text: $\frac{Q^2}{4\pi\varepsilon_0x^2}$
        why: 電子雲の全電荷がOにあるとしている。原子核より外側の電子雲は、合計として力を及ぼさない。
      - text: $\frac{3Q^2x}{4\pi\varepsilon_0a^3}$
        why: 電荷密度の大きさが $\rho$ の球内の電界を $\rho x/\varepsilon_0$ としている。球では $\rho x/(3\varepsilon_0)$ である。
  - kind: formula
    answer:
      text: $4\pi\varepsilon_0a^3E_0$
      value: Q*displacement
      why: |
        外部の電界が原子核に及ぼす力は $QE_0$ である。
        $$\frac{Q^2x}{4\pi\varepsilon_0a^3}=QE_0$$
        $$p=Qx=4\pi\varepsilon_0a^3E_0$$
        これが電子分極で、モーメントは電界と原子の体積に比例し、$Q$ にはよらない。
    wrong:
      - text: $\frac{4}{3}\pi\varepsilon_0a^3E_0$
        why: 原子の体積に $\varepsilon_0E_0$ を掛けた値で、電子雲が引き戻す力を3倍に見積もった場合に当たる。
      - text: $4\pi\varepsilon_0a^2E_0$
        why: 引き戻す力の分母を $a^2$ としている。単位が電荷と同じ C になり、モーメントの C·m に合わない。
  - kind: formula
    answer:
      text: $1+4\pi Na^3$
      value: (epsilon_0*E_0 + N*Q*displacement)/(epsilon_0*E_0)
      why: |
        分極は単位体積当たりの双極子モーメントなので、気体中の電界が $E_0$ のとき $P=Np$ である。
        $$D=\varepsilon_0E_0+4\pi\varepsilon_0Na^3E_0$$
        $$\varepsilon_r=\frac{D}{\varepsilon_0E_0}=1+4\pi Na^3$$
        気体では原子の占める体積がごくわずかなので、比誘電率は1に近い。
    wrong:
      - text: $4\pi Na^3$
        why: 電気感受率 $P/(\varepsilon_0E_0)$ である。比誘電率には、真空の分の1が加わる。
      - text: $1+\frac{4}{3}\pi Na^3$
        why: 原子が占める体積の割合を、そのまま電気感受率としている。この模型の電気感受率はその3倍である。
  - kind: word
    answer:
      text: 可視光や紫外線
      why: 電子雲が原子核に対してずれるこの分極は、電子分極である。動くのが質量の極めて小さい電子なので、分極の仕組みのうち最も応答が速く、光の周波数まで追従する。電子分極だけをもつ気体では、可視光に対する比誘電率も直流での値とほぼ等しい。
    wrong:
      - text: 赤外線
        why: イオン分極が追従できる上限である。正負のイオンは電子よりはるかに重く、応答が遅い。
      - text: マイクロ波
        why: 水などの配向分極が追従できる上限である。電界がないときにモーメントをもたない原子には、配向分極は生じない。
figures:
  atom:
    alt: 左は、半径aの電子雲の中心に原子核Qがある原子と、半径rの球面。右は、右向きの電界E0の中で、原子核が電子雲の中心Oから右へxだけずれた原子。
    draw:
      - { circle: [75, 100, 66], fill: tint, color: blue }
      - { circle: [75, 100, 40], dashed: true, weight: thin }
      - { arrow: [82, 100, 115, 100], weight: thin, label: '$r$', side: bottom }
      - { arrow: [70, 105, 28.3, 146.7], weight: thin, label: '$a$', labelAt: 0.76 }
      - { positive: [75, 100], label: '$Q$', side: top, color: accent }
      - { note: [75, 20], text: '電子雲 $-Q$', small: true, color: blue }
      - { note: [75, 182], text: 外部の電界なし, small: true }
      - { circle: [235, 100, 66], fill: tint, color: blue }
      - { dot: [235, 100], label: O, side: left }
      - { positive: [267, 100], label: '$Q$', side: top, color: accent }
      - { line: [235, 106, 235, 124], weight: thin, color: muted }
      - { line: [267, 110, 267, 124], weight: thin, color: muted }
      - { dimension: [235, 119, 267, 119], label: '$x$', side: bottom }
      - { arrow: [195, 20, 265, 20], label: '$E_0$', labelAt: 1, side: right }
      - { note: [235, 182], text: 外部の電界あり, small: true }
