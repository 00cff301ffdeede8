title: 同軸線路と往復導線のインダクタンス
basics: [th-inductance, th-current-field, th-calculus]
prerequisites: [th-ampere-law, th-magnetic-energy]
overview: |
  往路と復路の導体は、1回巻きの細長いコイルとみなせる。そのインダクタンスのうち、導体の外の磁束による分を**外部インダクタンス** $L_e$、導体の中の磁束による分を**内部インダクタンス** $L_i$ という。以下では電流を $I$ とし、すべて線路の単位長さ当たりで考える。
  ## 同軸線路
  **同軸線路**は、半径 $a$ の**内側導体**（内導体）を、内半径 $b$ の円筒の**外側導体**（外導体）で囲んだものである。軸を中心とする半径 $r$ の円に周回積分の法則を使うと、導体の間の磁界は $H=I/(2\pi r)$ となる。外側導体の外では、円の中の往復の電流が打ち消し合うので零である。
  幅 $dr$ の帯を貫く磁束 $\mu_0H\,dr$ を導体の間で合計し、$I$ で割る。
  $$L_e=\int_a^b\frac{\mu_0}{2\pi r}dr=\frac{\mu_0}{2\pi}\ln\frac{b}{a}$$
  透磁率の違う層が同心状に重なっていても $H$ は変わらないので、層ごとの透磁率を掛けて積分すればよい。
  ## 平行な往復導線
  ![往復導線の間を通る磁束](flux-between-wires)
  半径 $a$、中心間隔 $d$（$d\gg a$）の**往復導線**では、1線の磁束密度を $a$ からほぼ $d$ まで積分する。2線の磁束は線間で同じ向きに重なるので、全体はその2倍になる。
  $$L_e=\frac{\mu_0}{\pi}\ln\frac{d}{a}$$
  幅の広い2枚の板を近づけて往復させた場合は、磁界は板の間で一様になり、外側ではほぼ零になる。片方の板を囲む積分路をとれば、磁界と板の幅の積が電流に等しいと分かる。
  ## 内部インダクタンス
  導体の中の磁束は電流の一部としか鎖交しないので、エネルギーから求めるとよい。円柱導体の電流が一様なら、半径 $r$ の内側の電流は $Ir^2/a^2$ で、これを円周で割った $H=Ir/(2\pi a^2)$ が磁界である。導体の透磁率を $\mu$ とし、エネルギー密度 $\mu H^2/2$ に細い輪の面積 $2\pi r\,dr$ を掛けて積分する。
  $$W=\frac{\mu I^2}{4\pi a^4}\int_0^a r^3dr=\frac{\mu I^2}{16\pi}$$
  これを $L_iI^2/2$ と等しくおくと、1線当たり
  $$L_i=\frac{\mu}{8\pi}$$
  となり、半径によらない。銅やアルミニウムでは 0.05 mH/km で、送電線の1線当たりの式 $0.05+0.2\ln(d/a)$ [mH/km] の第1項に当たる。導体の形や電流の分布が違っても、囲む電流、磁界、エネルギーの順に求める手順は同じである。
  ## 表皮効果と交流抵抗
  導体の中心に近い電流ほど多くの磁束と鎖交するので、交流では大きな逆起電力を受ける。このため、周波数が高いほど電流は表面に集まる。これが**表皮効果**である。角周波数を $\omega$、導電率を $\sigma$ とすると、電流の流れる層の厚さの目安は次の**表皮の深さ**になる。
  $$\delta=\sqrt{\frac{2}{\omega\mu\sigma}}$$
  $\delta\ll a$ では、電流の通る断面積が $\pi a^2$ から約 $2\pi a\delta$ に減る。したがって**交流抵抗**（実効抵抗）は直流抵抗の約 $a/(2\delta)$ 倍となり、周波数の平方根に比例して増える。一方、導体の中の磁界は消えていくので、内部インダクタンスは零に近づく。
  ![導体の断面で電流が集まる部分](current-distribution)
  近くの導体の磁界によって電流の分布が偏る現象は、**近接効果**という。電流が逆向きなら互いに近い側へ、同じ向きなら遠い側へ集まり、やはり交流抵抗が増える。
formulas:
  - name: 同軸線路の外部インダクタンス
    tex: L_e=\frac{\mu_0}{2\pi}\ln\frac{b}{a}
    note: 単位長さ当たりの値。$a$ は内側導体の半径、$b$ は外側導体の内半径で、導体間の透磁率を $\mu_0$ とする。
  - name: 円柱導体の内部インダクタンス
    tex: L_i=\frac{\mu}{8\pi}
    note: 1線の単位長さ当たりの値。$\mu$ は導体の透磁率で、電流が断面に一様に流れるときに成り立つ。
  - name: 往復導線のインダクタンス
    tex: L=\frac{\mu_0}{\pi}\Bigl(\ln\frac{d}{a}+\frac{1}{4}\Bigr)
    note: 2線分を合わせた単位長さ当たりの値。$a$ は半径、$d$ は中心間隔（$d\gg a$）。導体は非磁性で、電流は一様とする。
pitfalls:
  - 「1線当たり」か「往復」かで値は2倍違う。往復では内部インダクタンスも2本分を加える。
  - 導体内部の磁束をそのまま全電流で割ると $\mu/(4\pi)$ になってしまう。半径 $r$ の磁束が囲む電流は全体の $r^2/a^2$ である。
  - 高周波では表皮効果で電流が表面に集まり、内部インダクタンスは零に近づく。電流分布の仮定を問題文で確かめる。
example:
  problem: 内導体の半径 0.5 mm、外導体の内半径 2 mm の同軸ケーブルの、1 m 当たりのインダクタンスを求める。内導体の電流は一様で、外導体の厚さは無視する。透磁率はどこも $4\pi\times10^{-7}$ H/m、$\ln4=1.386$ とする。
  solution: |
    半径の比は4であり、$\mu_0/(2\pi)=0.2$ μH/m なので、外部インダクタンスは
    $$L_e=0.2\times1.386\fallingdotseq0.277\ \mathrm{\mu H/m}$$
    である。内導体の内部インダクタンス 0.05 μH/m を加えて、合計は 0.327 μH/m となる。外導体の外側では往復の電流が打ち消し合い、磁束はない。
  given: { a: 0.5, b: 2 }
  results:
    - 0.2*ln(b/a)
    - 0.2*ln(b/a) + 0.4*pi/(8*pi)
mnemonic:
  phrase: 中身は太さ問わず、ミューの八杯割り
  meaning: 導体の「中身」の内部インダクタンスは太さによらず、$\mu$ を $8\pi$（はっぱい）で割った $\mu/(8\pi)$ [H/m] である。
questions:
  - id: energy-inside-conductor
    form: symbolic
    difficulty: 3
    tags: [インダクタンス, エネルギーと力]
    needsPaper: true
    stem: 半径 $a$、透磁率 $\mu$ の十分に長い円柱導体に、電流 $I$ が軸方向に流れている。電流は表面寄りに偏っており、その密度は中心軸からの距離に比例する。導体の内部に蓄えられる単位長さ当たりの磁気エネルギーを表す式はどれか。帰路の電流がつくる磁界は無視する。
    given: { mu: 1.7, I: 2.3, a: 0.8 }
    steps: |
      computeRingWeight(r) = r*2*pi*r
      totalWeight = integrate(computeRingWeight, 0, a)
      computeField(r) = I*integrate(computeRingWeight, 0, r)/totalWeight/(2*pi*r)
      computeShellEnergy(r) = mu*computeField(r)^2/2*2*pi*r
    position: 2
    answer:
      text: $\frac{\mu I^2}{24\pi}$
      value: integrate(computeShellEnergy, 1e-9, a)
      why: |
        半径 $r$ での電流密度を $kr$ とおき、細い輪の面積 $2\pi r\,dr$ を掛けて積分すると、半径 $r$ の内側の電流は $2\pi kr^3/3$ になる。$r=a$ で $I$ になるから、これは $Ir^3/a^3$ と書ける。円周 $2\pi r$ で割れば磁界である。
        $$H=\frac{Ir^2}{2\pi a^3}$$
        エネルギー密度 $\mu H^2/2$ にも $2\pi r\,dr$ を掛けて足し合わせる。
        $$W=\frac{\mu I^2}{4\pi a^6}\int_0^a r^5dr$$
        $$W=\frac{\mu I^2}{4\pi a^6}\times\frac{a^6}{6}=\frac{\mu I^2}{24\pi}$$
        これを $L_iI^2/2$ とおくと $L_i=\mu/(12\pi)$ で、一様な場合の $\mu/(8\pi)$ より小さい。表皮効果で内部インダクタンスが減るのも同じ理由による。
    wrong:
      - text: $\frac{\mu I^2}{16\pi}$
        why: 内部インダクタンス $\mu/(8\pi)$ をそのまま使っている。この値は、電流密度が一様な場合のものである。
      - text: $\frac{\mu I^2}{12\pi}$
        why: 磁界は正しいが、エネルギー密度を $\mu H^2$ として、係数 $1/2$ を落としている。
      - text: $\frac{\mu I^2}{8\pi}$
        why: 半径 $r$ の内側の電流を $Ir/a$ とし、磁界を一様な $I/(2\pi a)$ にしている。$r$ に比例するのは電流密度で、内側の電流は $r^3$ に比例する。
      - text: $\frac{\mu I^2}{40\pi^2a}$
        why: エネルギー密度をそのまま $r$ で積分している。薄い円筒の体積にするには、円周 $2\pi r$ を掛ける必要がある。
  - id: coaxial-with-magnetic-sleeve
    form: symbolic
    difficulty: 2
    tags: [インダクタンス, 磁気回路・磁性体]
    needsPaper: true
    figure: sleeved-coaxial
    stem: 同軸線路の内導体（半径 $a$）を、図のように半径 $b$ まで比透磁率 $\mu_r$ の絶縁性の磁性体で覆った。そこから外導体（内半径 $c$）までは透磁率 $\mu_0$ の空気である。往復電流が内導体の表面と外導体の内面を流れるとき、単位長さ当たりの自己インダクタンスを表す式はどれか。
    given: { mu_0: 1.3, mu_r: 3.4, a: 0.6, b: 1.5, c: 2.2 }
    steps: |
      airEnergy(r) = mu_0/2*(1/(2*pi*r))^2*2*pi*r
      energy = mu_r*integrate(airEnergy, a, b) + integrate(airEnergy, b, c)
    position: 3
    answer:
      text: $\frac{\mu_0}{2\pi}\Bigl(\mu_r\ln\frac{b}{a}+\ln\frac{c}{b}\Bigr)$
      value: 2*energy
      why: |
        磁界は周回積分の法則で決まるので、どちらの層でも $H=I/(2\pi r)$ である。磁束密度は磁性体の中で $\mu_r\mu_0H$、空気中で $\mu_0H$ となるから、層ごとに積分する。
        $$\Phi=\int_a^b\frac{\mu_r\mu_0I}{2\pi r}dr+\int_b^c\frac{\mu_0I}{2\pi r}dr$$
        $$\Phi=\frac{\mu_0I}{2\pi}\Bigl(\mu_r\ln\frac{b}{a}+\ln\frac{c}{b}\Bigr)$$
        導体の中に磁束はないので $L=\Phi/I$ である。$\mu_r=1$ とおくと括弧の中は $\ln(c/a)$ となり、空気だけの同軸線路の式に戻る。
    wrong:
      - text: $\frac{\mu_0\mu_r}{2\pi}\ln\frac{c}{a}$
        why: 導体間の全体を磁性体で満たした場合の式である。半径 $b$ より外の磁束密度は $\mu_r$ 倍にならない。
      - text: $\frac{\mu_0(\mu_r+1)}{4\pi}\ln\frac{c}{a}$
        why: 二つの層の透磁率を単純に平均している。各層の寄与には、それぞれの半径比の対数が重みとして掛かる。
      - text: $\frac{\mu_0}{2\pi}\Bigl(\frac{1}{\mu_r}\ln\frac{b}{a}+\ln\frac{c}{b}\Bigr)$
        why: 2層誘電体の電位差の式にならって $\mu_r$ で割っている。媒質によらず決まるのは $H$ であり、磁束密度には $\mu_r$ が掛かる。
      - text: $\frac{\mu_0\mu_r}{2\pi}\ln\frac{b}{a}$
        why: 磁性体の中の磁束だけを数えている。外側の空気層にも磁界 $I/(2\pi r)$ があり、その磁束も電流と鎖交する。
  - id: two-wire-loop-inductance
    form: numeric
    difficulty: 2
    tags: [インダクタンス]
    needsPaper: true
    figure: two-wire-section
    stem: 半径 $a$ が 5 mm の銅線2本を、図のように中心間隔 $d$ を 200 mm として平行に張った、こう長 2 km の往復線路がある。導体内部の磁束も含めた、往復回路全体の自己インダクタンスに最も近いものはどれか。電流は断面に一様に流れ、$d\gg a$ とみなし、大地と端部の影響は無視する。透磁率はどこも $4\pi\times10^{-7}$ H/m、$\ln2=0.693$、$\ln10=2.303$ とする。
    given: { a: 5, d: 200, l: 2 }
    steps: |
      fluxDensity(r) = 0.2/r
      external = integrate(fluxDensity, a, d)
      internal = 0.4*pi/(8*pi)
    position: 5
    answer:
      text: 3.15 mH
      value: 2*(external + internal)*l
      why: |
        1線の単位長さ当たりの値は、内部の分と、磁束密度を半径 $a$ から $d$ まで積分した外部の分の和である。
        $$L_1=\frac{\mu_0}{8\pi}+\frac{\mu_0}{2\pi}\ln\frac{d}{a}$$
        $d/a=40$ で、$\ln40=2\ln2+\ln10=3.689$ だから
        $$L_1=0.05+0.2\times3.689\fallingdotseq0.788\ \mathrm{mH/km}$$
        となる。帰りの線の磁束も同じ向きに回路と鎖交するので、2線分にこう長を掛ける。
        $$L=2\times0.788\times2\fallingdotseq3.15\ \mathrm{mH}$$
        このうち導体内部の分は 0.2 mH で、約6%を占める。
    wrong:
      - text: 1.48 mH
        value: external*l
        why: 1線分の外部インダクタンスである。帰りの線の分と、導体内部の分が抜けている。
      - text: 1.58 mH
        value: (external + internal)*l
        why: 1線当たりの値である。往復回路全体では、帰りの線の分が加わって2倍になる。
      - text: 2.60 mH
        value: 2*(integrate(fluxDensity, 2*a, d) + internal)*l
        why: 間隔を直径 10 mm で割って $\ln20$ としている。積分の下限は導体の表面なので、分母は半径である。
      - text: 2.95 mH
        value: 2*external*l
        why: 往復の外部インダクタンスだけの値である。1線当たり 0.05 mH/km の内部インダクタンスを加えていない。
terms:
  - id: internal-inductance
    core: true
    sentence: 電流が一様に流れる円柱導体の [[1]] は、単位長さ当たりでは導体の透磁率だけで決まり、半径にも線間距離にもよらない。
    answer: 内部インダクタンス
    aliases: [内部自己インダクタンス]
    distractors: [外部インダクタンス, 作用インダクタンス, 漏れインダクタンス, 相互インダクタンス]
    note: 導体の中の磁束による分で、透磁率を $\mu$ とすると $\mu/(8\pi)$ である。
  - id: skin-effect
    core: true
    sentence: 孤立した導体でも、交流では中心に近い電流ほど多くの磁束と鎖交して流れにくくなり、実効抵抗が増える。この現象を [[1]] という。
    answer: 表皮効果
    aliases: [表皮作用, スキン効果, スキンエフェクト]
    distractors: [近接効果, ピンチ効果, 磁気抵抗効果, 端効果]
    note: 周波数、導電率、透磁率が高く、導体が太いほど著しい。
  - id: proximity-effect
    sentence: 交流の流れる導体を並べたとき、隣の導体がつくる磁界によって断面の電流分布が片側へ偏り、実効抵抗が増える現象を [[1]] という。
    answer: 近接効果
    aliases: [近接作用, プロキシミティ効果]
    distractors: [表皮効果, ホール効果, ピンチ効果, 端効果]
    note: 往復の電流では、互いに向かい合う側に電流が集まる。
figures:
  flux-between-wires:
    alt: 上の導線を右へ、下の導線を左へ電流Iが流れる往復線路。2線の間では、どちらの電流の磁束も紙面の表から裏へ向かう。
    draw:
      - { box: [90, 40, 120, 70], fill: tint, color: accent, weight: none }
      - { box: [30, 30, 240, 10], fill: tint }
      - { box: [30, 110, 240, 10], fill: tint }
      - { into-page: [115, 58], color: accent }
      - { into-page: [185, 58], color: accent }
      - { into-page: [115, 92], color: accent }
      - { into-page: [185, 92], color: accent }
      - { note: [150, 75], text: '$\Phi$', color: accent }
      - { arrow: [35, 19, 75, 19], label: '$I$', side: top }
      - { arrow: [75, 131, 35, 131], label: '$I$', side: bottom }
      - { dimension: [90, 132, 210, 132], label: 単位長さ, side: bottom }
      - { dimension: [284, 35, 284, 115], label: '$d$', side: right }
      - { note: [240, 16], text: '半径 $a$' }
  sleeved-coaxial:
    alt: 同軸線路の断面。半径aの内導体を半径bまで磁性体が覆い、その外は内半径cの外導体まで空気である。
    draw:
      - { circle: [120, 110, 98], weight: thick }
      - { circle: [120, 110, 64], fill: tint, color: accent }
      - { circle: [120, 110, 30], fill: background, weight: thick }
      - { dot: [120, 110] }
      - { arrow: [120, 110, 99, 131], weight: thin }
      - { arrow: [120, 110, 120, 46], weight: thin }
      - { arrow: [120, 110, 218, 110], weight: thin }
      - { note: [104, 109], text: '$a$' }
      - { note: [130, 66], text: '$b$' }
      - { note: [199, 99], text: '$c$' }
      - { note: [120, 156], text: '$\mu_r$' }
      - { note: [120, 190], text: 空気 }
      - { note: [222, 34], text: 外導体 }
  two-wire-section:
    alt: 半径aの2本の導線の断面。中心間隔はdで、電流は互いに逆向きである。
    draw:
      - { circle: [60, 50, 20], fill: tint }
      - { circle: [250, 50, 20], fill: tint }
      - { out-of-page: [60, 50], color: accent }
      - { into-page: [250, 50], color: accent }
      - { dimension: [40, 20, 80, 20], label: '$2a$', side: top }
      - { dimension: [230, 20, 270, 20], label: '$2a$', side: top }
      - { line: [60, 74, 60, 96], weight: thin, color: muted }
      - { line: [250, 74, 250, 96], weight: thin, color: muted }
      - { dimension: [60, 89, 250, 89], label: '$d$', side: top }
  current-distribution:
    alt: 導体の断面の電流分布。直流では全体に一様に流れ、表皮効果では表面の厚さδの層に集まり、往復導線の近接効果では互いに向かい合う側に集まる。
    draw:
      - { circle: [38, 60, 28], fill: shade, color: accent }
      - { circle: [120, 60, 28], fill: shade, color: accent }
      - { circle: [120, 60, 20], fill: background, color: accent, weight: thin, dashed: true }
      - { circle: [212, 60, 28], fill: shade, color: accent }
      - { circle: [207, 60, 20], fill: background, color: accent, weight: thin, dashed: true }
      - { circle: [278, 60, 28], fill: shade, color: accent }
      - { circle: [283, 60, 20], fill: background, color: accent, weight: thin, dashed: true }
      - { out-of-page: [212, 18] }
      - { into-page: [278, 18] }
      - { note: [38, 104], text: 直流 }
      - { note: [120, 104], text: 表皮効果 }
      - { note: [245, 104], text: 近接効果（往復電流） }
      - { callout: [120, 36, 120, 22], label: '厚さ $\delta$', side: top }
