title: 電磁波とポインティングベクトル
basics: [th-current-field, th-field-lines, th-calculus]
prerequisites: [th-maxwell]
overview: |
  ## 平面波の速さと電界・磁界の比
  磁界が変化すれば誘導電界が生じ、電界が変化すれば変位電流が磁界を伴う。こうして電界と磁界が一体になって空間を伝わるものが**電磁波**である。進行方向に垂直な平面の上で場が一様なものを**平面波**という。
  ![平面波の電界と磁界](plane-wave)
  損失のない媒質中の平面波は、電界 $E$ と磁界 $H$ が同相で、互いにも進行方向にも垂直な**横波**である。電界の振動する向きを**偏波**の向きという。
  誘電率 $\varepsilon$、透磁率 $\mu$ の媒質を波が速さ $v$ で進むとする。磁束密度 $\mu H$ の領域が速さ $v$ で進むので、ファラデーの法則から $E=v\mu H$ となる。同じように、電束密度 $\varepsilon E$ の領域が進むことによる変位電流から $H=v\varepsilon E$ となる。二つの式を連立させると、次の関係を得る。
  $$v=\frac{1}{\sqrt{\varepsilon\mu}}$$
  $$Z=\frac{E}{H}=\sqrt{\frac{\mu}{\varepsilon}}$$
  $Z$ を媒質の**固有インピーダンス**（波動インピーダンス、特性インピーダンス）という。真空では $v$ は光速の約 $3\times10^8$ m/s、$Z$ は約 377 Ω である。周波数 $f$ の波が1周期の間に進む距離 $\lambda=v/f$ が**波長**である。
  進行方向を $z$ 軸として、マクスウェルの方程式から $H$ を消去すると、次の**波動方程式**になる。その解は、形を保ったまま上の速さ $v$ で進む波である。
  $$\frac{\partial^2E}{\partial z^2}=\varepsilon\mu\frac{\partial^2E}{\partial t^2}$$
  ## 電力の流れ
  上の関係から、電界のエネルギー密度 $\varepsilon E^2/2$ と磁界のエネルギー密度 $\mu H^2/2$ は等しい。合計の $\varepsilon E^2$ が速さ $v$ で運ばれるので、単位面積を通る電力は $v\varepsilon E^2=EH$ となる。向きも含めて外積で表したものが、**ポインティングベクトル** [W/m²] である。
  $$\boldsymbol{S}=\boldsymbol{E}\times\boldsymbol{H}$$
  外積の大きさは、二つのベクトルの大きさと、その間の角の正弦の積である。向きは、$\boldsymbol{E}$ から $\boldsymbol{H}$ へ回した右ねじの進む向きである。閉曲面から流れ込む $\boldsymbol{S}$ の合計は、内部の電磁エネルギーが増える速さと、内部で消費される電力の和に等しい（**ポインティングの定理**）。
  ![同軸線路を流れる電力（軸を含む断面）](coaxial-power-flow)
  この見方は直流にも使える。内導体の半径 $a$、外導体の内半径 $b$ の同軸線路の電圧を $V$、電流を $I$ とすると、軸から距離 $r$ の電界は $V/\{r\ln(b/a)\}$、磁界は $I/(2\pi r)$ である。その積に細い輪の面積 $2\pi r\,dr$ を掛けて積分する。
  $$P=\frac{VI}{\ln(b/a)}\int_a^b\frac{dr}{r}=VI$$
  電力は導体の中ではなく、絶縁体の中を運ばれていると分かる。
  ## 導体に入る電磁界
  導電率 $\sigma$ の良導体に入った角周波数 $\omega$ の電磁界は、ジュール熱を生じながら指数関数的に減衰する。変位電流を無視すると、深さ $x$ の磁界のフェーザは $d^2\dot H/dx^2=j\omega\mu\sigma\dot H$ に従う。$(1+j)^2=2j$ なので、解は $e^{-(1+j)x/\delta}$ に比例し、$\delta$ は次式になる。
  $$\delta=\sqrt{\frac{2}{\omega\mu\sigma}}$$
  振幅が表面の $1/e$（約 37%）になるこの深さを**表皮の深さ**（浸透深さ）という。銅では 50 Hz で約 9 mm であり、周波数を4倍にすると半分になる。$\delta$ より十分に厚い導体で囲めば、交流の電磁界を遮ることができる（**電磁遮へい**）。
formulas:
  - name: 電磁波の速さと固有インピーダンス
    tex: |
      v=\frac{1}{\sqrt{\varepsilon\mu}}=f\lambda
      Z=\sqrt{\frac{\mu}{\varepsilon}}
    note: $\varepsilon$ は誘電率、$\mu$ は透磁率、$f$ は周波数、$\lambda$ は波長。損失のない媒質中の平面波で成り立つ。
  - name: ポインティングベクトル
    tex: \boldsymbol{S}=\boldsymbol{E}\times\boldsymbol{H}
    note: 単位面積を通る電力 [W/m²]。電界 $\boldsymbol{E}$ と磁界 $\boldsymbol{H}$ が直交して同相なら、平均値は実効値の積になる。
  - name: 表皮の深さ
    tex: \delta=\sqrt{\frac{2}{\omega\mu\sigma}}
    note: $\omega$ は角周波数、$\mu$ は透磁率、$\sigma$ は導電率。変位電流を無視できる良導体で成り立つ。
pitfalls:
  - 外積は順序を逆にすると向きが反転する。$E$、$H$、進行方向の順に、右手系の $x$、$y$、$z$ 軸と同じ並びになる。
  - 平均の電力密度は、実効値なら $EH$、最大値なら $E_mH_m/2$ である。
example:
  problem: 真空中を進む正弦波の平面波の電界が、実効値で 60 V/m である。固有インピーダンスを 377 Ω として、磁界の実効値と、進行方向に垂直な 2 m² の面を通る平均電力を求める。
  solution: |
    $$H=\frac{60}{377}\fallingdotseq0.159\ \mathrm{A/m}$$
    電界と磁界は同相で直交するので、実効値の積が平均の電力密度になる。
    $$S=\frac{60^2}{377}\fallingdotseq9.55\ \mathrm{W/m^2}$$
    面積を掛けて、通過する電力は 19.1 W である。
  given: { E: 60, Z: 377, area: 2 }
  results:
    - E/Z
    - E^2/Z
    - E^2/Z*area
mnemonic:
  phrase: 真空の波は、みな仲よし
  meaning: 真空の固有インピーダンスは「み（3）・な（7）・な（7）かよし」で、約 377 Ω である。電界と磁界は、この比のまま同相で（仲よく）進む。
questions:
  - id: coaxial-half-power-radius
    form: symbolic
    difficulty: 3
    tags: [電流界・電磁波]
    needsPaper: true
    figure: coaxial-section
    stem: 同軸線路（内導体の半径 $a$、外導体の内半径 $b$）で負荷へ直流電力を送っている。導体の抵抗は無視でき、導体間は一様な絶縁体である。ポインティングベクトルで考えたとき、図の断面のうち半径 $a$ から $c$ までの部分を、全電力のちょうど半分が通過する。半径 $c$ を表す式はどれか。
    given: { a: 0.6, b: 3.1 }
    steps: |
      electricField(r) = 1/(r*ln(b/a))
      magneticField(r) = 1/(2*pi*r)
      ringPower(r) = electricField(r)*magneticField(r)*2*pi*r
      imbalance(radius) = integrate(ringPower, a, radius) - integrate(ringPower, radius, b)
    position: 4
    answer:
      text: $\sqrt{ab}$
      value: findRoot(imbalance, a, b)
      why: |
        電圧を $V$、電流を $I$ とする。半径方向の電界は $1/r$ に比例し、$a$ から $b$ まで積分すると $V$ になるので $V/\{r\ln(b/a)\}$ である。これと円周方向の磁界 $I/(2\pi r)$ は直交するので、その積が電力密度になる。
        $$S=\frac{V}{r\ln(b/a)}\times\frac{I}{2\pi r}$$
        細い輪の面積 $2\pi r\,dr$ を掛けて積分する。
        $$P=\frac{VI}{\ln(b/a)}\int_a^c\frac{dr}{r}=VI\frac{\ln(c/a)}{\ln(b/a)}$$
        $c=b$ なら全電力 $VI$ になる。その半分となる条件は $2\ln(c/a)=\ln(b/a)$、つまり $(c/a)^2=b/a$ で、$c=\sqrt{ab}$ を得る。電力は内導体の近くに偏って流れている。
    wrong:
      - text: $\frac{a+b}{2}$
        why: 電界を一様とみなし、電力密度が $1/r$ に比例するとした結果である。電界も磁界も $r$ に反比例する。
      - text: $\frac{2ab}{a+b}$
        why: $1/r^2$ に比例する電力密度を、円周 $2\pi r$ を掛けずに積分した結果である。
      - text: $\sqrt{\frac{a^2+b^2}{2}}$
        why: 絶縁体の断面積を二等分する半径である。電力密度は一様でなく、内側ほど大きい。
      - text: $\frac{b}{\sqrt{2}}$
        why: 内導体も含む半径 $b$ の円の面積を二等分している。抵抗のない導体の中は電界が零で、電力は通らない。
  - id: plane-wave-in-dielectric
    form: blanks
    difficulty: 2
    tags: [電流界・電磁波]
    needsPaper: false
    figure: wave-axes
    stem: |
      比誘電率 4、比透磁率 1 の損失のない媒質中を、平面波が図の $+z$ 方向へ進む。ある点で電界が $+y$ 方向を向く瞬間、その点の磁界は (ア) 方向を向く。この波の速さは真空中の (イ) 倍であり、単位面積を通る平均電力は、電界の実効値が等しい真空中の平面波の (ウ) 倍である。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) $-x$　(イ) $1/2$　(ウ) $2$
      why: |
        電力は、$E$ から $H$ へ回した右ねじの向きに進む。$+x$ から $+y$ へ回すと $+z$ へ進むので、この組を $z$ 軸のまわりに 90° 回せば、$E$ が $+y$ のとき $H$ は $-x$ である。
        速さ $1/\sqrt{\varepsilon\mu}$ は、誘電率が4倍になると $1/2$ 倍になる。
        固有インピーダンス $Z=\sqrt{\mu/\varepsilon}$ も $1/2$ 倍になるので、同じ電界に伴う磁界 $E/Z$ は2倍になる。よって電力密度 $EH$ は2倍である。エネルギー密度が4倍で、運ぶ速さが半分、と考えても同じ結果になる。
    wrong:
      - text: (ア) $+x$　(イ) $1/2$　(ウ) $1/2$
        why: 磁界が $+x$ では電力は $-z$ へ進む。また電力密度は $E^2/Z$ であり、固有インピーダンスに比例するのではなく反比例する。
      - text: (ア) $+x$　(イ) $1/4$　(ウ) $4$
        why: 外積の順序が逆である。さらに速さと固有インピーダンスの両方で、誘電率の平方根をとり忘れている。
      - text: (ア) $+x$　(イ) $1/2$　(ウ) $2$
        why: 速さと電力は正しいが、進行方向を $H\times E$ の向きとしている。$+y$ の電界から $+x$ の磁界へ回した右ねじは $-z$ へ進む。
      - text: (ア) $-x$　(イ) $1/4$　(ウ) $4$
        why: 磁界の向きは正しいが、速さと固有インピーダンスが誘電率に反比例するとしている。どちらも平方根に反比例する。
terms:
  - id: poynting-vector
    core: true
    sentence: 電界と磁界の外積で与えられ、単位面積を単位時間に通過する電磁エネルギーとその向きを表す量を [[1]] という。
    answer: ポインティングベクトル
    aliases: [ポインチングベクトル, ポインティング・ベクトル]
    distractors: [ベクトルポテンシャル, マクスウェルの応力, 波数ベクトル, 複素電力]
  - id: intrinsic-impedance
    core: true
    sentence: 平面電磁波の電界と磁界の強さの比は媒質で決まり、真空では約 377 Ω である。この比を媒質の [[1]] という。
    answer: 固有インピーダンス
    aliases: [波動インピーダンス, 電波インピーダンス]
    distractors: [影像インピーダンス, 反射インピーダンス, 共振インピーダンス, 駆動点インピーダンス]
  - id: skin-depth
    core: true
    sentence: 正弦波の電磁界が良導体に入り込むとき、振幅が入った直後の値の約 37% に減衰するまでの距離を [[1]] という。
    answer: 表皮の深さ
    aliases: [表皮深さ, 表皮厚さ, 浸透深さ, スキンデプス]
    distractors: [拡散長, 平均自由行程, ラーモア半径, 限界波長]
    note: 周波数、透磁率、導電率の積の平方根に反比例する。
figures:
  plane-wave:
    alt: 右へ進む平面波。電界Eは上下方向、磁界Hは手前と奥の方向に同相で振動し、ポインティングベクトルSは進行方向を向く。
    draw:
      - { arrow: [60, 90, 310, 90], label: '$S$', side: top, labelAt: 0.97 }
      - { arrow: [60, 90, 60, 20], label: '$E$', side: left, labelAt: 0.9, color: accent }
      - { arrow: [60, 90, 22, 134], label: '$H$', side: top-left, labelAt: 0.85, color: blue }
      - { curve: ['60 + 200*t', '90 - 55*sin(2*pi*t)'], domain: [0, 1], color: accent }
      - { curve: ['60 + 200*t - 28*sin(2*pi*t)', '90 + 32*sin(2*pi*t)'], domain: [0, 1], color: blue }
      - { arrow: [110, 90, 110, 36], weight: thin, color: accent }
      - { arrow: [210, 90, 210, 144], weight: thin, color: accent }
      - { arrow: [110, 90, 83, 121], weight: thin, color: blue }
      - { arrow: [210, 90, 237, 59], weight: thin, color: blue }
  coaxial-section:
    alt: 同軸線路の断面。半径aの内導体と内半径bの外導体の間に、半径cの円を破線で示す。
    draw:
      - { circle: [110, 100, 88], weight: thick }
      - { circle: [110, 100, 56], dashed: true, fill: tint, color: accent }
      - { circle: [110, 100, 29], fill: background, weight: thick }
      - { dot: [110, 100] }
      - { arrow: [110, 100, 90, 121], weight: thin }
      - { arrow: [110, 100, 110, 44], weight: thin, color: accent }
      - { arrow: [110, 100, 198, 100], weight: thin }
      - { note: [95, 99], text: '$a$' }
      - { note: [120, 59], text: '$c$', color: accent }
      - { note: [180, 88], text: '$b$' }
      - { note: [208, 32], text: 外導体 }
  wave-axes:
    alt: 右手系の座標軸。x軸は上、y軸は手前、z軸は右を向く。電界Eはy軸の正の向きで、波はz軸の正の向きへ進む。
    draw:
      - { arrow: [100, 90, 100, 15], weight: thin, label: '$x$', side: left, labelAt: 0.95 }
      - { arrow: [100, 90, 36, 144], weight: thin }
      - { note: [46, 156], text: '$y$（手前）' }
      - { arrow: [100, 90, 260, 90], weight: thin, label: '$z$', side: bottom, labelAt: 0.97 }
      - { arrow: [100, 90, 60, 124], weight: thick, color: accent, label: '$E$', side: top-left }
      - { arrow: [150, 72, 220, 72], label: 進行方向, side: top, color: blue }
  coaxial-power-flow:
    alt: 電源と負荷を結ぶ同軸線路の縦断面。電界は内導体から外導体へ向かい、磁界は内導体の周りを回る。ポインティングベクトルは、上下どちらの絶縁体の中でも負荷のほうを向く。
    draw:
      - { box: [50, 38, 220, 104], fill: tint, color: muted, weight: none }
      - { box: [50, 30, 220, 8], fill: hatch, weight: thin }
      - { box: [50, 142, 220, 8], fill: hatch, weight: thin }
      - { box: [50, 79, 220, 22], fill: shade, color: orange, opaque: true, weight: thin }
      - { arrow: [140, 90, 180, 90] }
      - { note: [130, 90], text: '$I$' }
      - { arrow: [90, 77, 90, 40], color: accent, label: '$E$', side: left }
      - { arrow: [90, 103, 90, 140], color: accent, label: '$E$', side: left }
      - { out-of-page: [130, 58], color: blue, label: '$H$', side: right }
      - { into-page: [130, 122], color: blue, label: '$H$', side: right }
      - { arrow: [185, 58, 235, 58], color: green, weight: thick }
      - { arrow: [185, 122, 235, 122], color: green, weight: thick }
      - { note: [247, 58], text: '$S$', color: green }
      - { note: [247, 122], text: '$S$', color: green }
      - { note: [44, 90], text: 電源側, align: right, small: true }
      - { note: [276, 90], text: 負荷側, align: left, small: true }
      - { callout: [70, 146, 66, 168], label: 外導体, side: bottom }
      - { callout: [168, 132, 162, 168], label: 絶縁体, side: bottom }
      - { callout: [262, 92, 262, 168], label: 内導体, side: bottom }
