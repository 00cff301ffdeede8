title: 磁性体の磁化と永久磁石
basics: [th-current-field, th-inductance]
figure: labelled-loop
overview: |
  磁性体を磁界の中に置くと、内部の微小な磁石の向きがそろう。単位体積当たりの磁気モーメントを**磁化** $M$ [A/m] といい
  $$B=\mu_0(H+M)$$
  と表す。$M=\chi H$ と比例する範囲では、比透磁率は $\mu_r=1+\chi$ である（$\chi$ は磁化率）。境界面では **$B$ の法線成分**が連続で、面に電流が流れていなければ **$H$ の接線成分**も連続になる。
  鉄などの強磁性体では、$H$ を往復させると $B$ が**ヒステリシスループ**を描く。飽和させてから $H$ を零に戻して残る $B_r$ が**残留磁束密度**（残留磁気）、$B$ を零にするのに要する逆向きの磁界の大きさ $H_c$ が**保磁力**である。ループの面積 $\oint H\,dB$ は、1周の間に単位体積で熱になるエネルギーを表す。鉄心にはループの細い材料が、永久磁石には $B_r$ と $H_c$ の大きい材料が向く。
  長さ $l$ の環状の永久磁石に長さ $\delta$ の空隙があると、電流がないので周回積分は零になる。
  $$Hl+\frac{B}{\mu_0}\delta=0$$
  つまり磁石の中の $H$ は $B$ と逆向きである。この直線と、ループの第2象限の部分である**減磁曲線**との交点が、磁石の**動作点**になる。
pitfalls:
  - 永久磁石の磁束密度が $B_r$ になるのは、磁路が閉じて内部の磁界が零の場合である。空隙を広げるほど動作点は下がる。
  - 磁化を $B=\mu_0H+J$ の $J$（単位は T）で表す流儀もある。問題文の定義式と単位を確かめる。
example:
  problem: ある鉄心に 500 A/m の磁界を加えると、磁束密度は 1.2 T になった。この点での比透磁率と磁化 $M$ を求める。$\mu_0=4\pi\times10^{-7}\ \mathrm{H/m}$ とする。
  solution: |
    $$\mu_r=\frac{1.2}{4\pi\times10^{-7}\times500}\fallingdotseq1910$$
    $$M=\frac{B}{\mu_0}-H\fallingdotseq9.54\times10^5\ \mathrm{A/m}$$
    $M$ は $H$ よりはるかに大きく、鉄心の磁束密度のほとんどは磁化が担っている。
  given: { H: 500, B: 1.2 }
  results:
    - B/(4e-7*pi*H)
    - B/(4e-7*pi) - H
mnemonic:
  phrase: 盾は残して、横綱が保持
  meaning: ヒステリシスループが「縦」軸を切る点が「残」留磁束密度、「横」軸を切る点が「保磁」力である。
questions:
  - id: magnet-gap-flux-density
    form: symbolic
    difficulty: 3
    tags: [磁気回路・磁性体]
    needsPaper: true
    figure: ring-magnet
    related: [th-magnetic-circuit]
    stem: 周方向に磁化した環状の永久磁石（磁石部分の磁路長 $l$）に、長さ $\delta$ の空隙がある。磁石の減磁曲線は図のように、残留磁束密度 $B_r$ と保磁力 $H_c$（$H_c>0$）で決まる直線である。空隙の磁束密度を表す式はどれか。空隙の透磁率を $\mu_0$ とし、磁束の漏れと広がりは無視する。
    given: { l: 2.3, delta: 0.4, B_r: 1.2, H_c: 0.9, mu_0: 0.8 }
    steps: |
      magnetField(B) = H_c*(B/B_r - 1)
      loopIntegral(B) = magnetField(B)*l + B/mu_0*delta
    position: 1
    answer:
      text: $\frac{\mu_0H_cB_rl}{\mu_0H_cl+B_r\delta}$
      value: findRoot(loopIntegral, 0, B_r)
      why: |
        磁束密度 $B$ は磁石と空隙に共通である。磁石の中の磁界を $H$ とすると、鎖交する電流がないので
        $$Hl+\frac{B}{\mu_0}\delta=0$$
        であり、$H=-B\delta/(\mu_0l)$ は負になる。一方、図の直線の式は
        $$B=B_r\left(1+\frac{H}{H_c}\right)$$
        である。$H$ を代入して $B$ の項を左辺に集める。
        $$B\left(1+\frac{B_r\delta}{\mu_0H_cl}\right)=B_r$$
        $$B=\frac{\mu_0H_cB_rl}{\mu_0H_cl+B_r\delta}$$
        $\delta=0$ なら $B_r$ に一致し、空隙を広げるほど小さくなる。
    wrong:
      - text: $\frac{\mu_0H_cB_rl}{\mu_0H_cl-B_r\delta}$
        why: 磁石の中の磁界を磁束密度と同じ向きにとっている。これでは空隙を設けると $B_r$ を超えることになる。
      - text: $\frac{\mu_0H_cB_r\delta}{\mu_0H_c\delta+B_rl}$
        why: 周回積分で、磁石の磁界に $\delta$、空隙の磁界に $l$ を掛けている。空隙をなくすと磁束が消える式になってしまう。
      - text: $\frac{\mu_0H_cB_r\delta}{\mu_0H_c\delta-B_rl}$
        why: 磁石と空隙の長さを入れ替え、さらに磁石の中の磁界が逆向きであることを見落としている。
      - text: $\frac{\mu_0H_cl}{\delta}$
        why: 磁石の中の磁界を $-H_c$ に固定している。磁界が $-H_c$ になるのは磁束密度が零の点で、動作点ではない。
  - id: loop-intercept-and-loss
    form: blanks
    difficulty: 1
    tags: [磁気回路・磁性体]
    needsPaper: false
    figure: loop-with-point
    stem: |
      体積 $v$ の鉄心を周波数 $f$ の交流で飽和するまで一様に磁化すると、図のヒステリシスループが得られた。原点から点Pまでの長さが表す量を (ア) という。ループが囲む面積を $A$ とすると、鉄心全体で1秒間に熱になるエネルギーは (イ) である。変圧器の鉄心には、(ア) の (ウ) 材料が適する。渦電流は無視する。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 保磁力　(イ) $fvA$　(ウ) 小さい
      why: |
        点Pは、残っている磁束密度を逆向きの磁界で零に戻した点であり、その磁界の大きさが保磁力である。
        ループの面積は $H$ [A/m] と $B$ [T] の積で、単位は J/m³ になる。これは1周する間に単位体積で熱になるエネルギーである。1秒間には $f$ 周するので、体積も掛けてヒステリシス損は
        $$P_h=fvA$$
        となる。保磁力が小さいほどループの幅が狭く、損失が少ないので、交流で使う鉄心に向く。
    wrong:
      - text: (ア) 残留磁気　(イ) $f^2vA$　(ウ) 小さい
        why: 残留磁気は、ループが縦軸と交わる点の磁束密度である。また、周波数の2乗に比例するのは渦電流損である。
      - text: (ア) 残留磁気　(イ) $fvA$　(ウ) 大きい
        why: 損失の式は正しいが、点Pは横軸上にあり、磁界の強さを表す。大きな残留磁気が必要なのは永久磁石である。
      - text: (ア) 保磁力　(イ) $f^2vA$　(ウ) 大きい
        why: ループを回る回数は毎秒 $f$ 回なので、損失は $f$ の1乗に比例する。保磁力の大きい材料はループが太く、永久磁石に向く。
      - text: (ア) 起磁力　(イ) $vA$　(ウ) 大きい
        why: 起磁力はコイルの巻数と電流の積で、材料の性質ではない。$vA$ は1周期当たりのエネルギーである。
  - id: fields-in-cavities
    form: concept
    difficulty: 2
    tags: [磁気回路・磁性体]
    needsPaper: false
    figure: cavities
    stem: 比透磁率 $\mu_r$（$\mu_r>1$）の十分に大きな磁性体の中に、強さ $H$ の一様な磁界がある。図のように、磁界に平行なごく細長い空洞1と、磁界に垂直なごく薄い円板形の空洞2を離してあけた。真空の透磁率を $\mu_0$ とし、磁化 $M$ を $B=\mu_0(H+M)$ で定める。空洞の中央と磁性体に関する記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: 空洞1の磁束密度は、周囲の磁性体の磁束密度に等しい。
      why: |
        空洞1で周囲と等しいのは、磁束密度ではなく磁界の強さである。
        空洞1の壁は、ほとんどが磁界に平行である。境界面に平行な成分で連続になるのは磁界の強さなので、空洞1の磁界は磁性体と同じ $H$ になる。空洞の透磁率は $\mu_0$ だから
        $$B_1=\mu_0H$$
        であり、磁性体の磁束密度 $\mu_0\mu_rH$ の $1/\mu_r$ 倍しかない。
        磁束密度が磁性体と同じになるのは、磁束が壁を垂直に貫く空洞2である。磁気回路でいえば、空洞1は鉄と並列、空洞2は鉄と直列の空隙に当たる。
    wrong:
      - text: 磁性体の磁化は $(\mu_r-1)H$ である。
        why: この記述は正しい。$B=\mu_0\mu_rH$ を定義式に入れると $\mu_rH=H+M$ となる。
      - text: 空洞2の磁束密度は $\mu_0(H+M)$ である。
        why: この記述は正しい。磁束密度の法線成分は連続なので、薄い空洞の中でも磁性体と同じ値になる。
      - text: 空洞2の磁界の強さは、空洞1の $\mu_r$ 倍である。
        why: この記述は正しい。空洞2の磁界は、磁性体と同じ磁束密度を $\mu_0$ で割った $\mu_rH$ になる。空洞1の磁界は、接線成分が連続なので $H$ である。
      - text: 空洞2の二つの平面には、互いに逆の磁極が現れる。
        why: この記述は正しい。磁化が途切れる面にN極、再び始まる面にS極が現れ、空洞の中の磁界を強める。
figures:
  labelled-loop:
    alt: ヒステリシスループ。縦軸との交点が残留磁束密度Br、負の横軸との交点がマイナスHcで、その間の減磁曲線と原点を通る直線との交点が動作点である。
    draw:
      - { arrow: [20, 110, 300, 110], weight: thin, label: '$H$', side: bottom, labelAt: 0.98 }
      - { arrow: [160, 205, 160, 8], weight: thin, label: '$B$', side: right, labelAt: 0.99 }
      - { curve: ['160 + 42*t', '110 - 80*tanh(1.3*(t + 1.15*(1 - (t/3)^4)))'], domain: [-3, 3], color: ink }
      - { curve: ['160 + 42*t', '110 - 80*tanh(1.3*(t - 1.15*(1 - (t/3)^4)))'], domain: [-3, 3], color: ink }
      - { curve: ['160 + 42*t', '110 - 80*tanh(1.3*(t + 1.15*(1 - (t/3)^4)))'], domain: [-1.127, 0], color: accent, weight: thick }
      - { line: [160, 110, 124.7, 41.4], dashed: true, weight: thin, color: blue }
      - { dot: [134.8, 61], color: blue }
      - { note: [120, 60], text: 動作点, align: right, small: true, color: blue }
      - { note: [112, 84], text: 減磁曲線, align: right, small: true, color: accent }
      - { dot: [160, 37.7], label: '$B_r$', side: bottom-right }
      - { dot: [112.7, 110], label: '$-H_c$', side: bottom-right }
  ring-magnet:
    alt: 長さδの空隙をもつ磁路長lの環状磁石と、その減磁曲線。減磁曲線は横軸のマイナスHcと縦軸のBrを結ぶ直線である。
    draw:
      - { circle: [70, 80, 58], fill: tint, color: muted }
      - { circle: [70, 80, 34], fill: background, color: muted }
      - { box: [98, 73, 36, 14], fill: background, weight: none }
      - { line: [103.3, 73, 127.6, 73], color: muted }
      - { line: [103.3, 87, 127.6, 87], color: muted }
      - { arc: [70, 80, 46, 10, 350], weight: thin, dashed: true, head: both }
      - { line: [37.5, 47.5, 20, 28], weight: thin }
      - { note: [14, 19], text: '$l$' }
      - { arrow: [136, 57, 136, 73], weight: thin }
      - { arrow: [136, 103, 136, 87], weight: thin }
      - { note: [148, 80], text: '$\delta$' }
      - { arrow: [176, 120, 304, 120], weight: thin, label: '$H$', side: top, labelAt: 0.97 }
      - { arrow: [276, 120, 276, 20], weight: thin, label: '$B$', side: left, labelAt: 0.97 }
      - { line: [196, 120, 276, 48], color: accent }
      - { dot: [196, 120], label: '$-H_c$', side: bottom }
      - { dot: [276, 48], label: '$B_r$', side: right }
      - { note: [276, 133], text: '$0$' }
  loop-with-point:
    alt: 横軸が磁界の強さH、縦軸が磁束密度Bのヒステリシスループ。ループが負の横軸と交わる位置に点Pがある。
    draw:
      - { arrow: [30, 95, 290, 95], weight: thin, label: '$H$', side: bottom, labelAt: 0.98 }
      - { arrow: [160, 175, 160, 8], weight: thin, label: '$B$', side: left, labelAt: 0.98 }
      - { curve: ['160 + 38*t', '95 - 68*tanh(t + 0.9*(1 - (t/3)^4))'], domain: [-3, 3], color: accent }
      - { curve: ['160 + 38*t', '95 - 68*tanh(t - 0.9*(1 - (t/3)^4))'], domain: [-3, 3], color: accent }
      - { dot: [126.1, 95], label: P, side: top-left }
      - { note: [151, 106], text: '$0$' }
  cavities:
    alt: 右向きの一様な磁界Hがある磁性体の断面。磁界に平行な細長い空洞1と、磁界に垂直な薄い空洞2がある。
    draw:
      - { box: [10, 10, 290, 150], fill: tint, color: muted, weight: none }
      - { box: [36, 88, 120, 8], fill: background, weight: thin }
      - { note: [96, 111], text: 空洞1 }
      - { box: [222, 32, 8, 106], fill: background, weight: thin }
      - { note: [238, 92], text: 空洞2, align: left }
      - { arrow: [56, 50, 136, 50], color: accent, label: '$H$', side: top }
      - { note: [20, 146], text: '磁性体 $\mu_r$', align: left, small: true }
