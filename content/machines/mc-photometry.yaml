title: 測光量と単位
figure: solid-angle
overview: |
  放射のパワーを人の目の感度で評価した量が**光束** $F$ で、単位はルーメン（lm）である。ほかの測光量は、光束を何で割るかによって決まる。
  | 量 | 定義 | 単位 |
  | 光度 $I$ | 光束÷立体角 | cd |
  | 照度 $E$ | 入る光束÷面積 | lx |
  | 光束発散度 $M$ | 出る光束÷面積 | lm/m² |
  | 輝度 $L$ | 光度÷見かけの面積 | cd/m² |
  **立体角** $\omega$ は空間的な広がりを表す角で、半径 $r$ の球面から切り取る面積 $S$ を用いて $\omega=S/r^2$ と定める。単位はステラジアン（sr）である。球の表面積は $4\pi r^2$ なので全方向は $4\pi$ sr となり、どの方向の光度も $I$ である点光源の全光束は $4\pi I$ になる。
  立体角 $\omega$ の中を進む光束 $I\omega$ は、距離 $r$ で面積 $\omega r^2$ に広がる。よって光に垂直な面の照度は $I/r^2$ である（**距離の逆2乗の法則**）。面の法線が光の方向から $\theta$ だけ傾くと、同じ光束を $1/\cos\theta$ 倍の面積で受けるので
  $$E=\frac{I}{r^2}\cos\theta$$
  となる（**入射角の余弦の法則**）。大きさのある光源も、小さな点光源に分ければこの式で扱える。
pitfalls:
  - 入射角は面からではなく、面の法線から測る。床の照度なら、鉛直線と光の方向がなす角である。
  - 逆2乗の法則の距離は、光源から対象の点までの直線距離である。光源の高さを使えるのは直下の点に限る。
  - 輝度の分母は、見る方向への正射影の面積である。半径 $a$ の球なら、表面積 $4\pi a^2$ ではなく $\pi a^2$ で割る。
example:
  problem: 点光源とみなせるスポットライトが、0.5 sr の立体角の中へ 900 lm の光束を一様に出している。光度と、光軸上で 3 m 離れた点の、光に垂直な面の照度を求める。
  solution: |
    光度は単位立体角当たりの光束である。
    $$I=\frac{900}{0.5}=1800\ \mathrm{cd}$$
    $$E=\frac{1800}{3^2}=200\ \mathrm{lx}$$
    光が広がる球面上の面積は 4.5 m² なので、900 lm をこれで割っても同じ照度になる。
  given: { omega: 0.5, F: 900, r: 3 }
  results:
    - F/omega
    - F/omega/r^2
    - omega*r^2
questions:
  - id: flux-from-floor-illuminance
    form: numeric
    difficulty: 1
    tags: [照明計算]
    needsPaper: true
    figure: point-source
    stem: どの方向にも光度が等しい点光源Lが、図のように床上 3 m にある。直下の点Oから 4 m 離れた床上の点Pで、水平面照度は 12 lx であった。光源の全光束に最も近いものはどれか。反射光は無視する。
    given: { h: 3, d: 4, E: 12 }
    steps: |
      r = sqrt(h^2 + d^2)
      intensity = E*r^2/(h/r)
    position: 5
    answer:
      text: $6.3\times10^{3}$ lm
      value: 4*pi*intensity
      why: |
        照度から光度を逆算し、全方向の立体角を掛ける。LP間の距離 $r$ と、床の法線から測った入射角 $\theta$ の余弦は次のとおりである。
        $$r=\sqrt{3^2+4^2}=5\ \mathrm{m}$$
        $$\cos\theta=\frac{3}{5}=0.6$$
        水平面照度の式 $E=I\cos\theta/r^2$ を $I$ について解く。
        $$I=\frac{12\times5^2}{0.6}=500\ \mathrm{cd}$$
        $$F=4\pi I\fallingdotseq6.3\times10^3\ \mathrm{lm}$$
        床の照度では、余弦は「高さ÷斜めの距離」になると覚えておくとよい。
    wrong:
      - text: $1.4\times10^{3}$ lm
        value: 4*pi*E*h^2
        why: 12 lx を直下の点Oの照度とみて、高さ 3 m の2乗から光度を求めている。
      - text: $3.1\times10^{3}$ lm
        value: 2*pi*intensity
        why: 光度に半球の立体角 $2\pi$ sr を掛けている。この光源は上半分にも同じ光束を出す。
      - text: $3.8\times10^{3}$ lm
        value: 4*pi*E*r^2
        why: 12 lx を光に垂直な面の照度とみて、入射角の余弦で割り忘れている。
      - text: $4.7\times10^{3}$ lm
        value: 4*pi*E*r^2/(d/r)
        why: 入射角を床面から測り、余弦を $4/5$ としている。これは鉛直面照度に使う係数である。
  - id: intensity-and-luminance-definitions
    form: blanks
    difficulty: 1
    tags: [照明計算]
    needsPaper: false
    stem: |
      光源からある方向へ出る、単位立体角当たりの光束を (ア) という。これを光源の (イ) で割った量が輝度であり、その方向から見た光源の輝きの強さを表す。輝度の単位は (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 光度　(イ) 見かけの面積　(ウ) cd/m²
      why: |
        光束がある方向にどれだけ集中しているかを表すのが光度で、単位のカンデラ（cd）は lm/sr に等しい。
        光度が同じでも、小さな面から出ているほど目にはまぶしく映る。そこで光度を、その方向から見た光源の見かけの面積（正射影の面積）で割ったものを輝度とする。単位は定義どおり cd/m² である。
        透明な電球を乳白色のグローブで覆うとまぶしさが和らぐのは、見かけの面積がフィラメントからグローブ全体に広がり、輝度が下がるからである。
    wrong:
      - text: (ア) 光度　(イ) 全表面積　(ウ) lm/m²
        why: 輝度の分母は、その方向から見える正射影の面積である。lm/m² は光束を表面積で割った光束発散度の単位である。
      - text: (ア) 照度　(イ) 見かけの面積　(ウ) lm/m²
        why: 照度は照らされる面の単位面積に入る光束である。lm/m² も光束を面積で割った単位で、立体角を含まない。
      - text: (ア) 光束発散度　(イ) 全表面積　(ウ) cd/m²
        why: 光束発散度は単位面積から出る光束で、方向を区別しない。また、全表面積には見えない裏側まで含まれる。
      - text: (ア) 光束発散度　(イ) 見かけの面積　(ウ) lm/m²
        why: 光束発散度は立体角当たりではなく面積当たりの光束である。lm/m² はその単位で、輝度の単位ではない。
figures:
  solid-angle:
    alt: 点光源から立体角ωの円すい状に出た光束が、距離rで面積Sに、距離2rでその4倍の面積に広がる図。
    draw:
      - { line: [30, 80, 260, 28], weight: thin }
      - { line: [30, 80, 260, 132], weight: thin }
      - { ellipse: [145, 80, 9, 26], fill: tint, color: accent }
      - { ellipse: [260, 80, 18, 52], fill: tint, color: accent }
      - { dot: [30, 80], label: '光度 $I$', side: top }
      - { arc: [30, 80, 48, -12.7, 12.7] }
      - { note: [92, 80], text: '$\omega$' }
      - { note: [138, 30], text: '面積 $S$<br>照度 $E$', small: true }
      - { note: [260, 6], text: '面積 $4S$<br>照度 $E/4$', small: true }
      - { dimension: [30, 146, 145, 146], label: '$r$', side: bottom }
      - { dimension: [145, 146, 260, 146], label: '$r$', side: bottom }
      - { line: [30, 88, 30, 152], weight: thin, dashed: true, color: muted }
      - { line: [145, 110, 145, 152], weight: thin, dashed: true, color: muted }
      - { line: [260, 135, 260, 152], weight: thin, dashed: true, color: muted }
  point-source:
    alt: 床上3mに点光源Lがあり、その直下の点Oから床に沿って4m離れた所に点Pがある。
    draw:
      - { line: [30, 140, 280, 140], weight: thick }
      - { line: [80, 20, 80, 140], dashed: true, weight: thin, label: 3 m, side: left }
      - { line: [80, 20, 240, 140], head: middle, color: accent }
      - { circle: [80, 20, 5], fill: solid, color: orange }
      - { note: [80, 4], text: L }
      - { dot: [80, 140], label: O, side: top-right }
      - { dot: [240, 140], label: P, side: top-right }
      - { dimension: [80, 156, 240, 156], label: 4 m, side: bottom }
