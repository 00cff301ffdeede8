title: 線電荷・面電荷・円環電荷の電界
basics: [th-coulomb, th-field-lines, th-calculus]
prerequisites: [th-gauss-sphere]
overview: |
  連続して分布する電荷は**電荷密度**で表す。単位長さ当たりの電荷が**線電荷密度**（線密度）$\lambda$ [C/m]、単位面積当たりの電荷が**面電荷密度**（面密度）$\sigma$ [C/m²] である。電界は、対称性が高ければガウスの法則で、そうでなければ細かく分けた電荷の寄与を積分して求める。以下、周囲の誘電率を $\varepsilon$ とする。
  ## 無限に長い直線と無限平面
  ![直線電荷と平面電荷のガウス面](gaussian-surfaces)
  無限に長い直線電荷は、半径 $r$、長さ 1 m の円筒で囲む。電束 $\lambda$ はすべて面積 $2\pi r$ の側面から出るので、電界は距離に反比例する。
  $$E=\frac{\lambda}{2\pi\varepsilon r}$$
  距離 $r_1$ の点の電位は、距離 $r_2$ の点より次の値だけ高い。
  $$V_{12}=\int_{r_1}^{r_2}E\,dr=\frac{\lambda}{2\pi\varepsilon}\ln\frac{r_2}{r_1}$$
  無限平面は、底面積 $S$ の筒で挟む。電束は両側の底面から出るので $2S\varepsilon E=\sigma S$ となり、電界は距離によらず $\sigma/(2\varepsilon)$ である。このように強さと向きが場所によらない電界を**平等電界**（一様電界）という。
  導体の表面では内部に電界がなく、電束が片側だけに出る。すぐ外側の電束密度は面電荷密度 $\sigma$ に等しく、電界は $\sigma/\varepsilon$ になる。これを**クーロンの定理**という。
  ## 円環と円板
  有限の形では、微小部分を点電荷とみなし、対称性で打ち消されずに残る成分を積分する。棒なら、長さ $dx$ の部分の電荷は $\lambda\,dx$ である。
  ![円環の微小部分が軸上につくる電界](ring-element)
  半径 $a$、全電荷 $Q$ の円環では、中心軸上の高さ $z$ の点までの距離が、どの部分からも $R=\sqrt{a^2+z^2}$ である。電位はそのまま足し、電界は軸方向の割合 $z/R$ を掛けて足す。
  $$V=\frac{Q}{4\pi\varepsilon\sqrt{a^2+z^2}}$$
  $$E=\frac{Qz}{4\pi\varepsilon(a^2+z^2)^{3/2}}$$
  電界は $-dV/dz$ としても得られる。中心では零で、$dE/dz=0$ となる $z=a/\sqrt{2}$ で最大になる。
  一様に帯電した半径 $a$ の円板は、半径 $r$、幅 $dr$、電荷 $2\pi r\sigma\,dr$ の円環の集まりである。$r/\sqrt{r^2+z^2}$ の積分は $\sqrt{r^2+z^2}$ なので、$z>0$ で次式になる。
  $$V=\int_0^a\frac{\sigma r\,dr}{2\varepsilon\sqrt{r^2+z^2}}=\frac{\sigma}{2\varepsilon}\left(\sqrt{a^2+z^2}-z\right)$$
  $$E=-\frac{dV}{dz}=\frac{\sigma}{2\varepsilon}\left(1-\frac{z}{\sqrt{a^2+z^2}}\right)$$
  ## 帯状の電荷と極限での検算
  長い帯は、幅 $dx$ の細い線に分けると、線電荷密度 $\sigma\,dx$ の直線電荷の集まりになる。面からの高さを $h$ とすると、垂直な成分を足すときに次の積分が現れる。$x=h\tan\theta$ とおけば $dx=h\,d\theta/\cos^2\theta$、$x^2+h^2=h^2/\cos^2\theta$ なので
  $$\int\frac{h\,dx}{x^2+h^2}=\int d\theta=\tan^{-1}\frac{x}{h}$$
  である。$\tan^{-1}u$ は正接が $u$ になる角 [rad] で、$u$ が小さければほぼ $u$ に等しく、大きければ $\pi/2$ に近づく。
  結果は極限で確かめる。面のごく近くでは無限平面の電界に、十分遠くでは円板なら点電荷の、帯なら直線電荷の電界に近づく。
formulas:
  - name: 無限長の直線電荷の電界と電位差
    tex: |
      E=\frac{\lambda}{2\pi\varepsilon r}
      V_{12}=\frac{\lambda}{2\pi\varepsilon}\ln\frac{r_2}{r_1}
    note: $\lambda$ は線電荷密度、$r$ は直線からの距離。$V_{12}$ は、距離 $r_2$ の点を基準とした距離 $r_1$ の点の電位。
  - name: 無限平面の電荷の電界
    tex: E=\frac{\sigma}{2\varepsilon}
    note: 面電荷密度 $\sigma$ の1枚の平面が、誘電率 $\varepsilon$ の両側につくる電界。距離によらない。
  - name: 導体表面の電界
    tex: E=\frac{\sigma}{\varepsilon}
    note: $\sigma$ はその場所の面電荷密度、$\varepsilon$ は外側の誘電率。向きは表面に垂直で、導体の形によらない。
  - name: 円環電荷の軸上の電界
    tex: E=\frac{Qz}{4\pi\varepsilon(a^2+z^2)^{3/2}}
    note: $a$ は半径、$Q$ は一様に分布する全電荷、$z$ は中心からの距離。
pitfalls:
  - $\sigma/(2\varepsilon)$ は1枚の面電荷だけがつくる電界、$\sigma/\varepsilon$ は他の電荷の寄与も含めた導体表面の電界である。後者をさらに重ね合わせると二重に数えることになる。
  - 微小な電荷の電界は、打ち消されずに残る向きの成分をとってから積分する。電位なら向きを考えずに足してよい。
  - 無限に長い直線や無限平面では、無限遠を電位の基準にできない。2点間の電位差で考える。
example:
  problem: 真空中の無限に長い直線上に、電荷が 50 nC/m で一様に分布している。直線から 0.2 m の点の電界と、この点と 0.4 m の点との電位差を求める。$1/(2\pi\varepsilon_0)=1.8\times10^{10}\ \mathrm{m/F}$、$\ln2=0.693$ とする。
  solution: |
    $\lambda/(2\pi\varepsilon_0)=900\ \mathrm{V}$ なので
    $$E=\frac{900}{0.2}=4500\ \mathrm{V/m}$$
    である。電位差は電界の積分で、$1/r$ の積分は自然対数になる。
    $$V=\int_{0.2}^{0.4}\frac{900}{r}dr=900\ln2\fallingdotseq624\ \mathrm{V}$$
  given: { lambda: 50, r_1: 0.2, r_2: 0.4 }
  steps: |
    field(r) = 1.8e10*lambda*1e-9/r
  results:
    - field(r_1)
    - integrate(field, r_1, r_2)
mnemonic:
  phrase: 点々ふたつ、線は一本、面は免除
  meaning: 電界の式の分母にある距離 $r$ の個数である。点電荷は2個で $1/r^2$、無限の線電荷は1個で $1/r$、無限の面電荷は $r$ が「免除」されて一定になる。
questions:
  - id: field-beyond-rod-end
    form: symbolic
    difficulty: 2
    tags: [電界と電位]
    needsPaper: true
    figure: charged-rod
    stem: 長さ $l$ の細い棒に、正の電荷が線密度 $\lambda$ で一様に分布している。図のように、棒の延長線上で端から距離 $a$ の点Pにおける電界の大きさを表す式はどれか。周囲は誘電率 $\varepsilon_0$ の真空とする。
    given: { lambda: 1.3, l: 1.9, a: 0.7, epsilon_0: 0.8 }
    steps: |
      elementPotential(x) = lambda/(4*pi*epsilon_0*x)
      potential(gap) = integrate(elementPotential, gap, gap + l)
    position: 5
    answer:
      text: $\frac{\lambda l}{4\pi\varepsilon_0a(a+l)}$
      value: -differentiate(potential, a)
      why: |
        Pから距離 $x$ にある長さ $dx$ の部分を、点電荷 $\lambda\,dx$ とみなす。どの部分の電界も棒から遠ざかる同じ向きなので、大きさをそのまま積分できる。
        $$E=\int_a^{a+l}\frac{\lambda}{4\pi\varepsilon_0x^2}dx$$
        $1/x^2$ の積分は $-1/x$ である。
        $$E=\frac{\lambda}{4\pi\varepsilon_0}\Bigl(\frac{1}{a}-\frac{1}{a+l}\Bigr)=\frac{\lambda l}{4\pi\varepsilon_0a(a+l)}$$
        $a$ が $l$ より十分に大きければ分母の $a(a+l)$ は $a^2$ に近づき、点電荷 $\lambda l$ の電界になる。
    wrong:
      - text: $\frac{\lambda}{2\pi\varepsilon_0a}$
        why: 無限に長い直線電荷から、垂直に $a$ 離れた点の式である。有限の棒の延長線上には使えない。
      - text: $\frac{\lambda}{4\pi\varepsilon_0a}$
        why: 積分の上限を無限大にしている。電荷があるのは、Pからの距離が $a+l$ の位置までである。
      - text: $\frac{\lambda}{4\pi\varepsilon_0}\ln\frac{a+l}{a}$
        value: potential(a)
        why: $1/x^2$ でなく $1/x$ を積分している。得られるのは点Pの電位である。
      - text: $\frac{\lambda l}{\pi\varepsilon_0(2a+l)^2}$
        why: 全電荷を棒の中点に集めている。Pに近い部分ほど強く効くので、実際の電界はこれより大きい。
  - id: voltage-between-charged-sheets
    form: symbolic
    difficulty: 2
    tags: [電界と電位]
    needsPaper: false
    figure: two-sheets
    stem: 厚さの無視できる無限に広い絶縁シートAとBが、誘電率 $\varepsilon_0$ の真空中に図のように間隔 $d$ で平行に置かれ、それぞれ面密度 $\sigma_1$、$\sigma_2$ で一様に帯電している（$\sigma_1>\sigma_2>0$）。ほかに電荷はない。Bを基準としたAの電位を表す式はどれか。
    given: { sigma_1: 2.3, sigma_2: 0.6, d: 1.4, epsilon_0: 0.9 }
    steps: |
      ringDifference(r) = (sigma_1 - sigma_2)*2*pi*r/(4*pi*epsilon_0)*(1/r - 1/sqrt(r^2 + d^2))
    position: 1
    answer:
      text: $\frac{(\sigma_1-\sigma_2)d}{2\varepsilon_0}$
      value: integrate(ringDifference, 0, Infinity)
      why: |
        面密度 $\sigma$ のシートを挟む底面積 $S$ の筒にガウスの法則を使うと、電束は両側の底面から出るので $2S\varepsilon_0E=\sigma S$ となる。つまり1枚の電界は、距離によらず $\sigma/(2\varepsilon_0)$ である。
        2枚の間では、Aの電界はBへ向かい、Bの電界はAへ向かうので差になる。
        $$E=\frac{\sigma_1-\sigma_2}{2\varepsilon_0}$$
        合成した電界はAからBへ向かって一様だから、Aの電位はBより $Ed$ だけ高い。
        式に $\sigma_2=-\sigma_1$ を入れると、平行平板コンデンサの電界 $\sigma_1/\varepsilon_0$ が得られる。
    wrong:
      - text: $\frac{(\sigma_1+\sigma_2)d}{2\varepsilon_0}$
        why: 2枚の外側の電界を使っている。正電荷どうしに挟まれた空間では、電界は逆向きで弱め合う。
      - text: $\frac{(\sigma_1-\sigma_2)d}{\varepsilon_0}$
        why: 各シートに導体表面の式 $\sigma/\varepsilon_0$ を当てている。シートの電束は両側へ半分ずつ出る。
      - text: $\frac{(\sigma_1+\sigma_2)d}{\varepsilon_0}$
        why: 2枚の電束が残らず間の空間を同じ向きに通るとしている。係数 $1/2$ と電界の向きの両方が抜けている。
      - text: $\frac{\sigma_1d}{\varepsilon_0}$
        why: Bの面密度が $-\sigma_1$ である平行平板コンデンサの電圧である。ここではBも正に帯電している。
  - id: ring-axis-maximum-field
    form: symbolic
    difficulty: 3
    tags: [電界と電位]
    needsPaper: true
    figure: charged-ring
    stem: 半径 $a$ の細い円環に、正の電荷 $Q$ が一様に分布している。図の点Pを中心軸に沿って動かし、中心Oからの距離 $z$ を変えるとき、Pの電界の大きさの最大値を表す式はどれか。周囲は誘電率 $\varepsilon_0$ の真空とする。
    given: { Q: 2.1, a: 1.3, epsilon_0: 0.7 }
    steps: |
      potential(z) = Q/(4*pi*epsilon_0*hypot(a, z))
      field(z) = -differentiate(potential, z)
    position: 2
    answer:
      text: $\frac{Q}{6\sqrt{3}\pi\varepsilon_0a^2}$
      value: field(findPeak(field, 0.05, 5*a))
      why: |
        円環の各部からPまでの距離は $R=\sqrt{a^2+z^2}$ である。軸に垂直な成分は打ち消し合うので、軸方向の割合 $z/R$ を掛けて足す。
        $$E=\frac{Q}{4\pi\varepsilon_0}\cdot\frac{z}{R^3}$$
        最大の位置では傾きが零になる。$R^2=a^2+z^2$ の両辺を $z$ で微分すると $dR/dz=z/R$ なので、$1/R^3$ の微分は $-3/R^4$ に $z/R$ を掛けたものになる。これと積の微分法を使う。
        $$\frac{d}{dz}\frac{z}{R^3}=\frac{1}{R^3}-\frac{3z^2}{R^5}=\frac{a^2-2z^2}{R^5}$$
        よって $z=a/\sqrt{2}$ で、このとき $R^2=3a^2/2$、$z/R=1/\sqrt{3}$ である。
        $$E_{\max}=\frac{Q}{6\pi\varepsilon_0a^2}\cdot\frac{1}{\sqrt{3}}$$
        中心でも無限遠でも電界は零なので、この極値が最大値である。
    wrong:
      - text: $\frac{Q}{8\sqrt{2}\pi\varepsilon_0a^2}$
        value: field(a)
        why: 最大の位置を $z=a$ としている。傾きが零になるのは、もっと中心に近い $z=a/\sqrt{2}$ である。
      - text: $\frac{Q}{8\pi\varepsilon_0a^2}$
        why: 位置を $z=a$ としたうえ、軸方向の成分をとらずに各部の電界の大きさを足している。
      - text: $\frac{Q}{6\pi\varepsilon_0a^2}$
        why: 位置は正しいが、値を求めるときに軸方向の割合 $1/\sqrt{3}$ を掛け忘れている。
      - text: $\frac{Q}{4\pi\varepsilon_0a^2}$
        why: 電荷に最も近い中心で大きさを足している。中心では向かい合う部分の電界が打ち消し合い、零になる。
terms:
  - id: surface-charge-density
    core: true
    sentence: 静電界中の導体のすぐ外側では、電束密度の外向きの成分が、導体上のその場所の [[1]] に等しい。
    answer: 面電荷密度
    aliases: [表面電荷密度, 電荷の面密度, 電荷面密度]
    distractors: [線電荷密度, 体積電荷密度, 電位の傾き, 静電張力]
    note: どちらも単位は C/m² である。電界は、これを外側の誘電率で割った値になる。
figures:
  gaussian-surfaces:
    alt: 直線電荷を囲む円筒では電界が側面から出る。平面電荷を挟む筒では電界が両側の底面から出る。
    draw:
      - { line: [75, 14, 75, 146], weight: thick, label: '$\lambda$', labelAt: 0 }
      - { ellipse: [75, 45, 32, 10], dashed: true, weight: thin, color: blue }
      - { ellipse: [75, 115, 32, 10], dashed: true, weight: thin, color: blue }
      - { line: [43, 45, 43, 115], dashed: true, weight: thin, color: blue }
      - { line: [107, 45, 107, 115], dashed: true, weight: thin, color: blue }
      - { arrow: [107, 80, 139, 80], color: accent, label: '$E$', side: top }
      - { arrow: [43, 80, 11, 80], color: accent }
      - { dimension: [76, 80, 106, 80], label: '$r$', side: bottom }
      - { note: [75, 164], text: 側面から出る, small: true }
      - { line: [235, 14, 235, 146], weight: thick, label: '$\sigma$', labelAt: 0 }
      - { ellipse: [203, 80, 8, 24], dashed: true, weight: thin, color: blue }
      - { ellipse: [267, 80, 8, 24], dashed: true, weight: thin, color: blue }
      - { line: [203, 56, 267, 56], dashed: true, weight: thin, color: blue }
      - { line: [203, 104, 267, 104], dashed: true, weight: thin, color: blue }
      - { arrow: [267, 80, 307, 80], color: accent, label: '$E$', side: top, labelAt: 0.65 }
      - { arrow: [203, 80, 163, 80], color: accent }
      - { note: [241, 128], text: 平面の断面, small: true, align: left, color: muted }
      - { note: [235, 164], text: 両側の底面から出る, small: true }
  charged-rod:
    alt: 線密度λで帯電した長さlの棒と、その延長線上で右端から距離aにある点P。
    draw:
      - { line: [30, 40, 180, 40], weight: thick, color: accent, label: '線密度 $\lambda$', side: top }
      - { line: [180, 40, 270, 40], dashed: true, weight: thin, color: muted }
      - { dot: [270, 40], label: P, side: top }
      - { line: [30, 48, 30, 74], weight: thin, color: muted }
      - { line: [180, 48, 180, 74], weight: thin, color: muted }
      - { line: [270, 48, 270, 74], weight: thin, color: muted }
      - { dimension: [30, 66, 180, 66], label: '$l$', side: bottom }
      - { dimension: [180, 66, 270, 66], label: '$a$', side: bottom }
  two-sheets:
    alt: 間隔dで平行に向かい合う2枚のシート。左のAは面密度σ1、右のBは面密度σ2で帯電している。
    draw:
      - { polygon: [50, 45, 100, 15, 100, 105, 50, 135], fill: tint, color: accent }
      - { polygon: [170, 45, 220, 15, 220, 105, 170, 135], fill: tint, color: accent }
      - { note: [75, 75], text: '$\sigma_1$' }
      - { note: [195, 75], text: '$\sigma_2$' }
      - { note: [64, 18], text: A }
      - { note: [184, 18], text: B }
      - { line: [50, 139, 50, 158], weight: thin, color: muted }
      - { line: [170, 139, 170, 158], weight: thin, color: muted }
      - { dimension: [50, 151, 170, 151], label: '$d$', side: bottom }
  charged-ring:
    alt: 電荷Qをもつ半径aの水平な円環と、中心Oから中心軸に沿って距離zにある点P。
    draw:
      - { ellipse: [140, 130, 90, 28], weight: thick, color: accent, label: '$Q$', side: left }
      - { line: [140, 130, 140, 10], dashed: true, weight: thin, color: muted }
      - { arrow: [140, 130, 229, 130], weight: thin, label: '$a$', side: bottom }
      - { line: [114, 130, 135, 130], weight: thin, color: muted }
      - { line: [114, 35, 135, 35], weight: thin, color: muted }
      - { dimension: [121, 130, 121, 35], label: '$z$', side: left, labelAt: 0.6 }
      - { dot: [140, 130], label: O, side: bottom }
      - { dot: [140, 35], label: P, side: right }
  ring-element:
    alt: 半径aの円環の微小電荷dQから、中心軸上の高さzの点までの距離がR。向かい合う二つの部分の電界は、軸に垂直な成分が打ち消し合い、軸方向の成分が残る。
    draw:
      - { ellipse: [140, 170, 90, 24], weight: thick, color: muted }
      - { line: [140, 170, 140, 80], weight: thin, label: '$z$', side: right, labelAt: 0.55 }
      - { line: [140, 170, 230, 170], weight: thin, label: '$a$', side: bottom, labelAt: 0.3 }
      - { line: [50, 170, 140, 80], weight: thin, dashed: true }
      - { line: [230, 170, 140, 80], weight: thin, dashed: true, label: '$R$', side: top-right }
      - { line: [108, 48, 140, 16, 172, 48], weight: thin, dashed: true, color: muted }
      - { arrow: [140, 80, 108, 48], color: blue, label: '$dE$', labelAt: 1, side: left }
      - { arrow: [140, 80, 172, 48], color: blue, label: '$dE$', labelAt: 1, side: right }
      - { arrow: [140, 80, 140, 16], color: accent, label: 軸方向だけが残る, labelAt: 1, side: top, small: true }
      - { dot: [140, 80] }
      - { circle: [230, 170, 4], fill: solid, color: blue, label: '$dQ$', side: right }
      - { circle: [50, 170, 4], fill: solid, color: blue, label: '$dQ$', side: left }
