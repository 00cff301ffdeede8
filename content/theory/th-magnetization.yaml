title: 磁性体の磁化と永久磁石
basics: [th-current-field, th-inductance]
prerequisites: [th-magnetic-circuit]
overview: |
  ## 磁化と磁性体の種類
  物質を磁界の中に置くと、磁石の性質を帯びる。この性質に注目したときの物質を**磁性体**といい、単位体積当たりの磁気モーメント（微小な磁石としての強さ）を**磁化** $M$ [A/m] という。真空の透磁率を $\mu_0$ とすると、磁束密度 $B$ は磁界 $H$ の分と磁化の分の和になる。
  $$B=\mu_0(H+M)$$
  $M=\chi H$ と書いたときの $\chi$ が**磁化率**である。代入すると $B=\mu_0(1+\chi)H$ なので、比透磁率は $\mu_r=1+\chi$ となる。
  | 種類 | 磁化率 | 例 |
  | **反磁性体** | わずかに負 | 銅、水 |
  | **常磁性体** | わずかに正 | アルミニウム |
  | **強磁性体** | 非常に大きい | 鉄、ニッケル |
  フェライトは、大きさの違う磁気モーメントが逆向きに並び、その差が強い磁性として現れる**フェリ磁性体**である。大きさが等しくて打ち消し合うものは**反強磁性体**という。
  ## 強磁性体が磁化する仕組み
  強磁性体は、磁界がなくても原子の磁気モーメントが平行にそろう（**自発磁化**）。向きのそろった小さな領域を**磁区**、その境界を**磁壁**という。
  ![磁界による磁区の変化](domains)
  磁界を加えると磁壁が動き、磁界に近い向きの磁区が広がる。磁壁は不純物などに引っ掛かりながら動くので、磁化は細かい階段状に増える（**バルクハウゼン効果**）。全体の向きがそろうと磁化はそれ以上増えない。これが**磁気飽和**で、そのときの磁化が**飽和磁化**である。磁化に伴って寸法がわずかに変わる現象は**磁気ひずみ**（磁歪）という。
  加熱して**キュリー温度**（キュリー点）を超えると自発磁化は消え、常磁性体になる。
  ## ヒステリシス
  磁化していない状態から $H$ を増やしたときの $B$ の曲線を**初期磁化曲線**といい、その原点での傾きが**初透磁率**、$B/H$ の最大値が**最大透磁率**である。$H$ を減らすと $B$ は同じ道を戻らず、変化が遅れる。この性質が**ヒステリシス**で、$H$ を往復させると図の矢印の向きに**ヒステリシスループ**を描く。
  ![ヒステリシスループと永久磁石の動作点](labelled-loop)
  飽和させてから $H$ を零に戻して残る $B_r$ が**残留磁束密度**（残留磁気）、$B$ を零にするのに要する逆向きの磁界の大きさ $H_c$ が**保磁力**である。
  $B$ を $dB$ だけ増やすには、単位体積当たり $H\,dB$ の仕事が要る。1周分の合計はループの面積に等しく、これが熱になる。この**ヒステリシス損**は、ループの面積×体積×周波数である。鉄心には保磁力の小さい**軟磁性材料**が、永久磁石には保磁力の大きい**硬磁性材料**が向く。
  ## 境界条件と反磁界
  磁束は途切れないので、境界面では $B$ の**法線成分**（面に垂直な成分）が連続になる。面に電流が流れていなければ、$H$ の**接線成分**（面に平行な成分）も連続である。したがって、磁界に垂直な薄いすき間では $B$ が、磁界に平行な細い穴では $H$ が、周りの磁性体と等しい。高透磁率の材料で空間を囲むと、磁束はその壁に沿って通り、内側の磁界が弱まる（**磁気遮へい**）。
  棒や球を外部磁界 $H_0$ で磁化すると両端に磁極が現れ、内部に磁化と逆向きの**反磁界**（自己減磁力）をつくる。
  $$H=H_0-NM$$
  $N$ は形で決まる**反磁界係数**（減磁率）で、磁界の向きに細長い棒でほぼ0、球で $1/3$、磁界に垂直な薄板でほぼ1である。磁化を決めるのは $H_0$ ではなく内部の $H$ なので、この式を $M=\chi H$ と連立させて解く。
  ## 永久磁石の動作点
  長さ $l$ の環状の永久磁石に長さ $\delta$ の空隙があると、電流がないので磁界の周回積分は零になる。
  $$Hl+\frac{B}{\mu_0}\delta=0$$
  つまり磁石の中の $H$ は $B$ と逆向きである。この直線と、ループの第2象限の部分である**減磁曲線**との交点が、磁石の**動作点**になる。直線の傾きを表す $B/(\mu_0|H|)$ を**パーミアンス係数**という。
  上の式に $B$ と断面積を掛けると、空隙の磁気エネルギーが、磁石の体積と $B|H|$ の積の半分に等しいと分かる。減磁曲線上での $B|H|$ の最大値を**最大エネルギー積**といい、これが大きい材料ほど磁石を小さくできる。
formulas:
  - name: 磁化と磁束密度
    tex: |
      B=\mu_0(H+M)
      \mu_r=1+\chi
    note: $H$ は磁性体の内部の磁界、$M$ は磁化 [A/m]、$\chi=M/H$ は磁化率、$\mu_r$ は比透磁率。
  - name: ヒステリシス損
    tex: P_h=fv\oint H\,dB
    note: $f$ は周波数、$v$ は一様に磁化される鉄心の体積。積分はループの面積 [J/m³] である。
  - name: 磁界の境界条件
    tex: |
      B_{1n}=B_{2n}
      H_{1t}=H_{2t}
    note: 添字の1と2は境界の両側、$n$ は法線成分、$t$ は接線成分。第2式は境界面に電流がないときに成り立つ。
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
terms:
  - id: susceptibility
    core: true
    sentence: 磁性体の単位体積当たりの磁気モーメント [A/m] を、内部の磁界の強さで割った値を [[1]] という。
    answer: 磁化率
    aliases: [帯磁率, 磁気感受率, 比磁化率]
    distractors: [比透磁率, 減磁率, 初透磁率, パーミアンス]
    note: この値に1を加えたものが比透磁率である。
  - id: diamagnet
    sentence: 銅や水のように、比透磁率が1よりわずかに小さく、磁石を近づけるとごく弱く退けられる物質を [[1]] という。
    answer: 反磁性体
    aliases: [反磁性, 逆磁性体]
    distractors: [常磁性体, 反強磁性体, フェリ磁性体, 強磁性体]
    note: 常磁性体の比透磁率は、1よりわずかに大きい。
  - id: ferrimagnet
    sentence: 大きさの異なる原子の磁気モーメントが互いに逆向きに並び、その差が自発磁化として現れる物質を [[1]] という。
    answer: フェリ磁性体
    aliases: [フェリ磁性]
    distractors: [反強磁性体, 反磁性体, 常磁性体, 完全反磁性体]
    note: フェライトが代表である。反強磁性体では、大きさが等しいので打ち消し合う。
  - id: magnetic-domain
    sentence: 強磁性体の内部で、外から磁界を加えなくても原子の磁気モーメントが同じ向きにそろっている小さな領域を [[1]] という。
    answer: 磁区
    aliases: [磁気ドメイン]
    distractors: [磁壁, 磁極, 磁路, 結晶粒]
    note: 隣り合う領域の境界が磁壁である。
  - id: barkhausen-effect
    sentence: 強磁性体に加える磁界を滑らかに強めても、磁壁が不連続に動くために磁化が細かい階段状に増える現象を [[1]] という。
    answer: バルクハウゼン効果
    aliases: [バルクハウゼン雑音, バルクハウゼンノイズ]
    distractors: [磁気抵抗効果, ファラデー効果, マイスナー効果, ジョセフソン効果]
  - id: curie-temperature
    core: true
    sentence: 鉄やニッケルなどの強磁性体は、加熱して [[1]] を超えると自発磁化を失い、常磁性を示す。
    answer: キュリー温度
    aliases: [キュリー点, 磁気変態点]
    distractors: [ネール温度, デバイ温度, ガラス転移温度, 再結晶温度]
    note: ネール温度は、反強磁性体が常磁性に変わる温度である。
  - id: coercive-force
    core: true
    sentence: 飽和するまで磁化した強磁性体の磁束密度を零に戻すのに必要な、逆向きの磁界の大きさを [[1]] という。
    answer: 保磁力
    aliases: [抗磁力, Hc]
    distractors: [起磁力, 残留磁気, 反磁界, 飽和磁化]
    note: 鉄心には小さい材料、永久磁石には大きい材料を使う。
  - id: demagnetizing-field
    sentence: 有限の長さの磁性体を磁化したとき、両端に現れた磁極が磁性体の内部につくり、磁化を弱めるように働くものを [[1]] という。
    answer: 反磁界
    aliases: [自己減磁力, 減磁界, 反磁場]
    distractors: [保磁力, 起磁力, 交番磁界, 残留磁気]
    note: 磁化の向きに細長い形ほど小さく、切れ目のない環状の鉄心では生じない。
  - id: demagnetization-curve
    sentence: ヒステリシスループのうち、永久磁石の動作点を求めるのに使う第2象限の部分を [[1]] という。
    answer: 減磁曲線
    aliases: [減磁特性]
    distractors: [初期磁化曲線, マイナーループ, 無負荷飽和曲線, 界磁抵抗線]
  - id: maximum-energy-product
    sentence: 同じ空隙に同じ磁束密度をつくるのに必要な永久磁石の最小の体積は、その材料の [[1]] に反比例する。
    answer: 最大エネルギー積
    aliases: [BHmax, BH積, 最大磁気エネルギー積]
    distractors: [最大透磁率, キュリー温度, 磁化率, パーミアンス係数]
    note: 減磁曲線の上で、磁束密度と磁界の大きさの積が最も大きくなる点の値である。
  - id: magnetic-shielding
    core: true
    sentence: 計器を高透磁率の材料で囲み、外部からの磁束をその材料の中へ導いて、内側への影響を小さくすることを [[1]] という。
    answer: 磁気遮へい
    aliases: [磁気シールド, 磁気遮蔽]
    distractors: [静電遮へい, 磁気飽和, 交流消磁, 磁気バイアス]
    note: 静電遮へいと違い、内側の磁界を完全に零にはできない。
figures:
  labelled-loop:
    alt: 反時計回りにたどるヒステリシスループと、原点から立ち上がる初期磁化曲線。ループの縦軸との交点が残留磁束密度Br、負の横軸との交点がマイナスHcで、その間の減磁曲線と原点を通る直線との交点が動作点である。
    draw:
      - { arrow: [20, 110, 300, 110], weight: thin, label: '$H$', side: bottom, labelAt: 0.98 }
      - { arrow: [160, 205, 160, 8], weight: thin, label: '$B$', side: right, labelAt: 0.99 }
      - { curve: ['160 + 42*t', '110 - 80*tanh(1.3*(t + 1.15*(1 - (t/3)^4)))'], domain: [-3, 3], color: ink }
      - { curve: ['160 + 42*t', '110 - 80*tanh(1.3*(t - 1.15*(1 - (t/3)^4)))'], domain: [-3, 3], color: ink }
      - { curve: ['160 + 42*t', '110 - 80*tanh(1.3*(t + 1.15*(1 - (t/3)^4)))'], domain: [-1.127, 0], color: accent, weight: thick }
      - { curve: ['160 + 42*t', '110 - 80*tanh(0.25*t + 0.35*t^2)'], domain: [0, 3], color: green, weight: thin }
      - { arrow: [202, 67, 210.4, 56.6], color: green, weight: thin }
      - { arrow: [103.3, 134.9, 97, 150] }
      - { arrow: [216.7, 85.1, 223, 70] }
      - { arrow: [202, 30.6, 185, 31.7] }
      - { arrow: [118, 189.4, 135, 188.3] }
      - { line: [160, 110, 124.7, 41.4], dashed: true, weight: thin, color: blue }
      - { dot: [134.8, 61], color: blue }
      - { note: [120, 60], text: 動作点, align: right, small: true, color: blue }
      - { note: [112, 84], text: 減磁曲線, align: right, small: true, color: accent }
      - { dot: [160, 37.7], label: '$B_r$', side: bottom-right }
      - { dot: [112.7, 110], label: '$-H_c$', side: bottom-right }
      - { callout: [181, 93.3, 230, 93.3], label: 初期磁化曲線, side: right, small: true }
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
    alt: 横軸が磁界の強さH、縦軸が磁束密度Bで、反時計回りにたどるヒステリシスループ。ループが負の横軸と交わる位置に点Pがある。
    draw:
      - { arrow: [30, 95, 290, 95], weight: thin, label: '$H$', side: bottom, labelAt: 0.98 }
      - { arrow: [160, 175, 160, 8], weight: thin, label: '$B$', side: left, labelAt: 0.98 }
      - { curve: ['160 + 38*t', '95 - 68*tanh(t + 0.9*(1 - (t/3)^4))'], domain: [-3, 3], color: accent }
      - { curve: ['160 + 38*t', '95 - 68*tanh(t - 0.9*(1 - (t/3)^4))'], domain: [-3, 3], color: accent }
      - { arrow: [114.4, 116.2, 106.8, 128.7], color: accent }
      - { arrow: [205.6, 73.8, 213.2, 61.3], color: accent }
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
  domains:
    alt: 磁区の変化を示す三つの図。磁界がないときは四つの磁区の向きが打ち消し合う。右向きの磁界を加えると磁壁が動いて右向きの磁区が広がり、飽和すると全体が右向きになる。
    draw:
      - group: [10, 40]
        draw:
          - { polygon: [0, 0, 90, 0, 62, 32, 28, 32], fill: tint, color: accent, weight: none }
          - { box: [0, 0, 90, 64] }
          - { path: 'M0 0L28 32H62L90 0M0 64L28 32M62 32L90 64', weight: thin }
          - { arrow: [30, 15, 60, 15], color: accent }
          - { arrow: [60, 49, 30, 49] }
          - { arrow: [10, 43, 10, 21] }
          - { arrow: [80, 21, 80, 43] }
      - group: [115, 40]
        draw:
          - { polygon: [0, 0, 90, 0, 70, 47, 20, 47], fill: tint, color: accent, weight: none }
          - { box: [0, 0, 90, 64] }
          - { path: 'M0 0L20 47H70L90 0M0 64L20 47M70 47L90 64', weight: thin }
          - { arrow: [30, 22, 60, 22], color: accent }
          - { arrow: [60, 56, 30, 56] }
          - { arrow: [7, 50, 7, 30] }
          - { arrow: [83, 30, 83, 50] }
      - { box: [220, 40, 90, 64], fill: tint, color: accent, weight: none }
      - { box: [220, 40, 90, 64] }
      - { arrow: [250, 72, 280, 72], color: accent }
      - { arrow: [146, 28, 174, 28], color: blue, label: '$H$', side: top }
      - { arrow: [232, 28, 298, 28], color: blue, label: '$H$', side: top }
      - { note: [55, 118], text: 磁界なし }
      - { note: [160, 118], text: 磁壁が動く }
      - { note: [265, 118], text: 磁気飽和 }
      - { callout: [32, 47, 26, 28], label: 磁区, side: top }
      - { callout: [90, 51, 82, 28], label: 磁壁, side: top }
