title: 電磁波とポインティングベクトル
basics: [th-current-field, th-field-lines, th-calculus]
figure: plane-wave
overview: |
  時間的に変化する電界と磁界は、互いを伴いながら**電磁波**として空間を伝わる。損失のない媒質中の平面波では、電界 $E$ と磁界 $H$ は同相で、互いにも進行方向にも垂直である。速さ $v$ と、両者の比である**固有インピーダンス** $Z$ は媒質で決まる。
  $$v=\frac{1}{\sqrt{\varepsilon\mu}}$$
  $$Z=\frac{E}{H}=\sqrt{\frac{\mu}{\varepsilon}}$$
  真空では $v\fallingdotseq3\times10^8$ m/s、$Z\fallingdotseq377$ Ω である。
  単位面積を通過する電力は、外積 $S=E\times H$ [W/m²] で表される。これが**ポインティングベクトル**で、向きは $E$ から $H$ へ回した右ねじの進む向きである。この見方は直流にも使える。同軸線路で導体間の $S$ を断面にわたって積分すると電圧×電流に一致し、電力は導体の中ではなく絶縁体の中を運ばれていると分かる。
  導電率 $\sigma$ の良導体に入った電磁界は、指数関数的に減衰する。振幅が表面の $1/e$ になる**表皮の深さ**は
  $$\delta=\sqrt{\frac{2}{\omega\mu\sigma}}$$
  で、銅では 50 Hz で約 9 mm である。周波数を4倍にすると半分になる。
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
