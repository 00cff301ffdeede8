title: 平面導体の影像法
basics: [th-coulomb, th-field-lines]
prerequisites: [th-line-surface-charge]
overview: |
  接地した広い導体平面から高さ $h$ の真空中に点電荷 $Q$ を置くと、表面に逆符号の電荷が誘導される。その分布を知らなくても、導体を仮想の電荷に置き換えて電界を求められるのが**影像法**（電気影像法、鏡像法）である。
  ## 影像で置き換えてよい理由
  ![点電荷とその影像](charge-and-image)
  導体を取り去り、平面について対称な点に**影像電荷** $-Q$ を置く。元の平面上の点は二つの電荷から等距離なので、電位は零のままである。領域内の電荷の分布と境界の電位が与えられれば、電界は一通りに決まる（**一意性の定理**）。したがって、平面より上の電界はこの2個の点電荷で計算できる。平面より下は実際には導体で、電界は零である。
  ## 影像力と誘導電荷
  電荷は、距離 $2h$ の影像から引かれるのと同じ力を受ける。これを**影像力**（鏡像力）という。
  $$F=\frac{Q^2}{4\pi\varepsilon_0(2h)^2}=\frac{Q^2}{16\pi\varepsilon_0h^2}$$
  電荷を動かすと影像も動くので、引き離す仕事はこの力を高さで積分して求める。無限遠までなら $Q^2/(16\pi\varepsilon_0h)$ である。
  電荷の真下から $x$ 離れた表面の点は、どちらの電荷からも距離 $R=\sqrt{h^2+x^2}$ にある。二つの電界は、面に垂直な成分（$h/R$ 倍）だけが足し合わされる。誘導電荷の面密度 $\sigma$ は、導体から出る向きの電界の $\varepsilon_0$ 倍である。
  $$\sigma=-\varepsilon_0\times\frac{2Q}{4\pi\varepsilon_0R^2}\times\frac{h}{R}=-\frac{Qh}{2\pi R^3}$$
  誘導電荷は真下で最も濃く、平面全体では $-Q$ になる。
  ## 直交する2平面
  ![直交する接地平面の影像](corner-images)
  両方の平面を電位零にするには、各平面に対する影像 $-Q$ が2個と、影像の影像 $+Q$ が1個要る。電荷が受ける力は、この3個からの力のベクトル和である。
  ## 誘電体の平面
  導体の代わりに比誘電率 $\varepsilon_r$ の十分に厚い誘電体がある場合は、表面の分極電荷を影像で置き換える。真空の側の電界は、対称な点に次の影像電荷 $Q'$ を置いて求められる。$\varepsilon_r$ を無限大にすると、導体の場合の $-Q$ に一致する。
  $$Q'=-\frac{\varepsilon_r-1}{\varepsilon_r+1}Q$$
  ## 大地の上の電線
  大地を導体平面とみなすと、地上高 $h$、線電荷密度 $\lambda$ の電線には、深さ $h$ にある $-\lambda$ の**影像電線**が対応する。電線から距離 $r_1$、影像電線から距離 $r_2$ の点の電位は、真下の地表（どちらからも距離 $h$）を基準に、直線電荷の電位差の式を重ねて求める。
  $$V=\frac{\lambda}{2\pi\varepsilon_0}\left(\ln\frac{h}{r_1}-\ln\frac{h}{r_2}\right)=\frac{\lambda}{2\pi\varepsilon_0}\ln\frac{r_2}{r_1}$$
  半径 $a$（$a\ll h$）の電線の表面では $r_1=a$、$r_2\fallingdotseq2h$ なので、単位長さ当たりの**対地静電容量**は次のようになる。
  $$C=\frac{\lambda}{V}=\frac{2\pi\varepsilon_0}{\ln(2h/a)}$$
  ほかの電線や雷雲による電位があれば、それも重ね合わせる。**架空地線**のように接地した電線には、合計の電位を零にするだけの電荷が誘導され、その下の地表の電界を弱める。
formulas:
  - name: 平面導体の影像力
    tex: F=\frac{Q^2}{16\pi\varepsilon_0h^2}
    note: 真空中で、接地した無限平面から距離 $h$ の点電荷 $Q$ が受ける引力。
  - name: 電線と影像電線による電位
    tex: V=\frac{\lambda}{2\pi\varepsilon_0}\ln\frac{r_2}{r_1}
    note: $\lambda$ は電線の線電荷密度、$r_1$ は電線から、$r_2$ は影像電線からの距離。大地の電位を零とする。
  - name: 1本の電線の対地静電容量
    tex: C=\frac{2\pi\varepsilon_0}{\ln(2h/a)}
    note: 単位長さ当たりの値 [F/m]。地上高 $h$ が半径 $a$ より十分大きいとき。
pitfalls:
  - クーロンの法則に入れる距離は、平面までの $h$ ではなく影像までの $2h$ である。
  - 影像で求めた電界が正しいのは、実際の電荷がある側だけである。導体の内部の電界は零なので、静電エネルギーは電荷が2個実在する場合の半分になる。
example:
  problem: 半径 10 mm の電線が、平らな大地から 10 m の高さに水平に張られている。1 m 当たりの対地静電容量を求める。$\varepsilon_0=8.85\times10^{-12}\ \mathrm{F/m}$、$\ln2000=7.60$ とする。
  solution: |
    影像は地下 10 m にあり、電線との間隔は 20 m である。単位をそろえて半径との比をとる。
    $$\frac{2h}{a}=\frac{20}{0.01}=2000$$
    $$C=\frac{2\pi\times8.85}{7.60}\fallingdotseq7.32\ \mathrm{pF/m}$$
    高さは対数の中にあるので、少し変えても容量はほとんど変わらない。
  given: { a: 10, h: 10 }
  results:
    - 2*pi*8.85/ln(2*h/(a/1000))
questions:
  - id: induced-surface-density
    form: symbolic
    difficulty: 2
    tags: [影像法]
    needsPaper: true
    figure: surface-point
    stem: 接地した無限に広い導体平面から高さ $h$ の真空中に、正の点電荷 $Q$ がある。図のように、電荷の真下の点Oから距離 $x$ だけ離れた表面上の点Pに誘導される電荷の面密度を表す式はどれか。
    given: { Q: 1.6, h: 1.3, x: 0.8 }
    steps: |
      scaledPotential(z) = Q/(4*pi)*(1/sqrt(x^2 + (z - h)^2) - 1/sqrt(x^2 + (z + h)^2))
    position: 1
    answer:
      text: $-\frac{Qh}{2\pi(h^2+x^2)^{3/2}}$
      value: -differentiate(scaledPotential, 0)
      why: |
        Oの下方 $h$ の点に影像 $-Q$ を置く。Pはどちらの電荷からも距離 $r=\sqrt{h^2+x^2}$ にある。二つの電界は、面に平行な成分が打ち消し合い、下向きの成分（それぞれの $h/r$ 倍）が足し合わされる。
        $$E=2\times\frac{Q}{4\pi\varepsilon_0r^2}\times\frac hr=\frac{Qh}{2\pi\varepsilon_0r^3}$$
        電気力線が導体に入る向きなので、表面の電荷は負である。
        $$\sigma=-\varepsilon_0E=-\frac{Qh}{2\pi(h^2+x^2)^{3/2}}$$
        これを平面全体で積分すると、影像と同じ $-Q$ になる。
    wrong:
      - text: $-\frac{Qh}{4\pi(h^2+x^2)^{3/2}}$
        why: 点電荷 $Q$ の電界の垂直成分だけを使っている。影像も同じ大きさの垂直成分をつくるので、2倍になる。
      - text: $-\frac{Qx}{4\pi(h^2+x^2)^{3/2}}$
        why: 影像を考えず、さらに面に平行な成分をとっている。平行な成分は影像の電界と打ち消し合って零になる。
      - text: $-\frac{Q}{4\pi(h^2+x^2)}$
        why: 点電荷だけがPにつくる電束密度の大きさを、そのまま面密度としている。影像の電界とのベクトル和が必要である。
      - text: $-\frac{Q}{2\pi(h^2+x^2)}$
        why: 点電荷と影像の電界を、大きさのまま足している。二つの向きがそろうのは点Oだけである。
  - id: force-near-right-angle-corner
    form: symbolic
    difficulty: 3
    tags: [影像法, エネルギーと力]
    needsPaper: true
    figure: right-angle-corner
    stem: 直角に交わる二つの十分に広い接地導体平面がある。図のように、どちらの平面からも距離 $a$ の点に点電荷 $Q$ を置いた。この電荷が受ける力の大きさを表す式はどれか。空間の誘電率は $\varepsilon_0$ とする。
    given: { Q: 1.4, a: 0.9, epsilon_0: 0.7 }
    steps: |
      chargePosition = a + j*a
      imageForce(q, z) = Q*q*(chargePosition - z)/(4*pi*epsilon_0*abs(chargePosition - z)^3)
      adjacentForce = imageForce(-Q, -a + j*a) + imageForce(-Q, a - j*a)
    position: 2
    answer:
      text: $\frac{(2\sqrt{2}-1)Q^2}{32\pi\varepsilon_0a^2}$
      value: abs(adjacentForce + imageForce(Q, -a - j*a))
      why: |
        両方の平面を電位零にするには、各平面について対称な点に $-Q$ を1個ずつ、交線について対称な点に $+Q$ を1個置く。4個の電荷は一辺 $2a$ の正方形をつくる。
        隣の $-Q$ による引力は、1個当たり
        $$F_0=\frac{Q^2}{4\pi\varepsilon_0(2a)^2}=\frac{Q^2}{16\pi\varepsilon_0a^2}$$
        で、直交する2個分の合力は交線に向かう $\sqrt2F_0$ である。対角の $+Q$ は距離が $\sqrt2$ 倍なので、反発力 $F_0/2$ を逆向きに及ぼす。
        $$F=\left(\sqrt2-\frac12\right)F_0=\frac{(2\sqrt2-1)Q^2}{32\pi\varepsilon_0a^2}$$
        引力が勝り、電荷は隅へ引き寄せられる。
    wrong:
      - text: $\frac{(2\sqrt{2}+1)Q^2}{32\pi\varepsilon_0a^2}$
        value: abs(adjacentForce + imageForce(-Q, -a - j*a))
        why: 対角の影像も $-Q$ としている。これは影像 $-Q$ をもう一度映したものなので、符号は正に戻る。
      - text: $\frac{\sqrt{2}Q^2}{16\pi\varepsilon_0a^2}$
        value: abs(adjacentForce)
        why: 影像を2個しか置いていない。対角の $+Q$ がないと、どちらの平面も電位が零にならない。
      - text: $\frac{\sqrt{2}Q^2}{4\pi\varepsilon_0a^2}$
        why: 対角の影像を落とし、残る2個までの距離も平面までの $a$ としている。影像は平面の向こう側、距離 $2a$ にある。
      - text: $\frac{3Q^2}{32\pi\varepsilon_0a^2}$
        why: 影像の置き方は正しいが、直交する二つの引力を大きさのまま足して2倍にしている。合力は $\sqrt2$ 倍である。
  - id: work-to-raise-charge
    form: symbolic
    difficulty: 2
    tags: [影像法, エネルギーと力]
    needsPaper: true
    stem: 点電荷 $Q$ が、接地した無限に広い導体平面から距離 $h$ の点にある。この電荷を平面から距離 $3h$ の点までゆっくり引き離すとき、外力がする仕事を表す式はどれか。空間の誘電率は $\varepsilon_0$ とし、重力は無視する。
    given: { Q: 1.5, h: 0.8, epsilon_0: 1.2 }
    steps: |
      coulombForce(r) = Q^2/(4*pi*epsilon_0*r^2)
      imageForce(x) = coulombForce(2*x)
    position: 5
    answer:
      text: $\frac{Q^2}{24\pi\varepsilon_0h}$
      value: integrate(imageForce, h, 3*h)
      why: |
        電荷が平面から距離 $x$ にあるとき、影像 $-Q$ までの距離は $2x$ で、引力は
        $$F=\frac{Q^2}{4\pi\varepsilon_0(2x)^2}=\frac{Q^2}{16\pi\varepsilon_0x^2}$$
        である。力が位置によって変わるので、仕事は積分で求める。$1/x^2$ の積分は $-1/x$ だから
        $$W=\int_h^{3h}F\,dx=\frac{Q^2}{16\pi\varepsilon_0}\left(\frac1h-\frac{1}{3h}\right)$$
        $$W=\frac{Q^2}{24\pi\varepsilon_0h}$$
        電荷を動かすと影像も動く。固定した電荷の電界で使う「電荷×電位差」は、そのままでは使えない。
    wrong:
      - text: $\frac{Q^2}{6\pi\varepsilon_0h}$
        value: integrate(coulombForce, h, 3*h)
        why: クーロン力の距離に、平面までの距離を使っている。影像までの距離はその2倍である。
      - text: $\frac{Q^2}{8\pi\varepsilon_0h}$
        value: imageForce(h)*2*h
        why: 最初の位置での引力に移動距離 $2h$ を掛けている。引力は離れるにつれて弱まる。
      - text: $\frac{Q^2}{12\pi\varepsilon_0h}$
        value: integrate(coulombForce, 2*h, 6*h)
        why: 実在する2個の電荷の間隔を $2h$ から $6h$ に広げる仕事である。影像を動かすのに仕事は要らないので、この半分になる。
      - text: $\frac{Q^2}{16\pi\varepsilon_0h}$
        value: integrate(coulombForce, 2*h, 4*h)
        why: 影像を最初の位置に固定し、間隔が $2h$ から $4h$ になるとしている。影像も対称の位置を保って遠ざかる。
terms:
  - id: method-of-images
    core: true
    sentence: 接地した導体平面を取り去り、代わりに面について対称な位置へ異符号の電荷を置いて電界を求める解法を [[1]] という。
    answer: 影像法
    aliases: [電気影像法, 鏡像法, 映像法, 電気映像法, イメージ法]
    distractors: [仮想変位法, 変数分離法, 対称座標法, 節点電位法]
  - id: uniqueness-theorem
    sentence: 影像法の根拠は、領域内の電荷の分布と境界の電位の条件を満たす静電界はほかに存在しない、という [[1]] である。
    answer: 一意性の定理
    aliases: [解の一意性, 唯一性の定理, 一意性定理]
    distractors: [相反定理, アーンショーの定理, 重ね合わせの理, 補償定理]
figures:
  charge-and-image:
    alt: 導体平面の上方hにある正電荷Qと、下方hにある影像電荷マイナスQ。平面上の点では二つの電界の合成が面に垂直になる。
    draw:
      - { box: [20, 100, 280, 92], fill: tint, color: muted, weight: none }
      - { line: [20, 100, 300, 100], weight: thick }
      - { line: [105.5, 34.3, 190, 100], dashed: true, weight: thin, color: muted }
      - { line: [105.5, 165.7, 190, 100], dashed: true, weight: thin, color: muted }
      - { positive: [100, 30], label: '$Q$', side: top }
      - { negative: [100, 170], color: blue }
      - { note: [114, 179], text: '影像 $-Q$', align: left, color: blue }
      - { dimension: [66, 30, 66, 99], label: '$h$', side: left }
      - { dimension: [66, 101, 66, 170], label: '$h$', side: left }
      - { arrow: [190, 100, 222, 125], weight: thin }
      - { arrow: [190, 100, 158, 125], weight: thin, color: blue }
      - { arrow: [190, 100, 190, 150], color: accent }
      - { note: [198, 152], text: 合成は面に垂直, align: left, small: true, color: accent }
      - { note: [298, 86], text: 電位は零, align: right, small: true }
  surface-point:
    alt: 接地した導体平面の点Oの真上、高さhに点電荷Qがある。平面上でOから距離xの位置に点Pがある。
    draw:
      - { box: [20, 110, 270, 40], fill: tint, color: muted, weight: none }
      - { line: [20, 110, 290, 110], weight: thick }
      - { line: [100, 37, 100, 110], dashed: true, weight: thin, label: '$h$', side: left }
      - { positive: [100, 30], label: '$Q$', side: right, color: accent }
      - { dot: [100, 110], label: O, side: top-right }
      - { dot: [205, 110], label: P, side: top }
      - { dimension: [100, 123, 205, 123], label: '$x$', side: bottom }
      - { note: [254, 131], text: 接地導体, small: true }
  right-angle-corner:
    alt: 直角に交わる二つの接地導体平面の断面。どちらの面からも距離aの位置に点電荷Qがある。
    draw:
      - { polygon: [30, 10, 56, 10, 56, 140, 230, 140, 230, 166, 30, 166], fill: tint, color: muted, weight: none }
      - { line: [56, 10, 56, 140, 230, 140], weight: thick }
      - { line: [56, 60, 136, 60], dashed: true, weight: thin, label: '$a$', side: top }
      - { line: [136, 60, 136, 140], dashed: true, weight: thin, label: '$a$', side: right }
      - { dot: [136, 60], label: '$Q$', side: top-right, color: accent }
      - { note: [194, 154], text: 接地導体, small: true }
  corner-images:
    alt: 直交する二つの接地平面に囲まれた右上の領域に点電荷Qがある。左上と右下の対称な点に影像マイナスQ、左下の対角の点に影像プラスQを置く。
    draw:
      - { polygon: [20, 10, 140, 10, 140, 85, 260, 85, 260, 160, 20, 160], fill: tint, color: muted, weight: none }
      - { line: [140, 10, 140, 85, 260, 85], weight: thick }
      - { line: [20, 85, 140, 85, 140, 160], weight: thin, dashed: true, color: muted }
      - { positive: [195, 45], label: '$Q$', side: top, color: accent }
      - { negative: [85, 45], label: '影像 $-Q$', side: top, color: blue }
      - { negative: [195, 125], label: '影像 $-Q$', side: bottom, color: blue }
      - { positive: [85, 125], label: '影像 $+Q$', side: bottom, color: blue }
