title: 複合誘電体と境界条件
basics: [th-parallel-plate, th-field-lines]
prerequisites: [th-dipole]
overview: |
  ## 二つの境界条件
  誘電率の異なる誘電体が接する面を**境界面**（界面）という。ここでは電界 $E$ と**電束密度** $D=\varepsilon E$ を、面に垂直な**法線成分**（垂直成分）と面に平行な**接線成分**に分けて考える。誘電体1、2の量を添字1、2で、法線成分と接線成分を添字 $n$、$t$ で表す。
  電束の源になるのは**真電荷**、すなわち外から与えたり取り去ったりできる電荷だけである。誘電体の分極で現れる分極電荷は数えない。境界面を挟む薄い箱にガウスの法則を使うと、出る電束と入る電束の差が箱の中の真電荷に等しい。1から2へ向かう向きを正、境界面の真電荷の面密度を $\sigma$ とすると
  $$D_{2n}-D_{1n}=\sigma$$
  である。真電荷がなければ、**電束密度の法線成分**は連続になる。
  また、境界面に沿う2点の電位差は、どちら側を通って測っても同じである。よって、真電荷の有無によらず**電界の接線成分**は連続である。
  $$E_{1t}=E_{2t}$$
  ## 電気力線の屈折
  ![境界面での電気力線の屈折](refraction)
  真電荷のない境界面で、電界が法線となす角を $\theta_1$、$\theta_2$ とすると、二つの条件は
  $$\varepsilon_1E_1\cos\theta_1=\varepsilon_2E_2\cos\theta_2$$
  $$E_1\sin\theta_1=E_2\sin\theta_2$$
  と書ける。下の式を上の式で割れば、**屈折の法則**が得られる。
  $$\frac{\tan\theta_1}{\tan\theta_2}=\frac{\varepsilon_1}{\varepsilon_2}$$
  電気力線は、誘電率の大きい側で法線から離れる。
  ## 複合誘電体のコンデンサ
  コンデンサの直列と並列は、片方の成分しかない特別な場合に当たる。
  | 境界面 | 共通の量 | 等価回路 |
  | 極板に平行 | 電束密度 | 直列 |
  | 極板に垂直 | 電界 | 並列 |
  どちらの場合も導体の中の電界は零なので、極板の真電荷の面密度は、その面から出る電束密度に等しい。
  厚さ $d_1$、$d_2$ の2層を重ねて電圧 $V$ を加えた場合は、境界条件と電圧の式を連立する。
  $$\varepsilon_2E_2-\varepsilon_1E_1=0$$
  $$E_1d_1+E_2d_2=V$$
  第1式の $E_2=\varepsilon_1E_1/\varepsilon_2$ を第2式に入れると
  $$E_1=\frac{\varepsilon_2V}{\varepsilon_2d_1+\varepsilon_1d_2}$$
  となる。境界面が帯電していれば、第1式の右辺を $\sigma$ に替える。帯電や分極を半永久的に保つ誘電体を**エレクトレット**といい、電源なしで電界をつくれるのでマイクロホンなどに使われる。
  ## 電界の集中
  層を重ねた場合は $D$ が共通なので、**最大電界**は誘電率の最も小さい層に生じる。固体絶縁物の中の空隙（**ボイド**）が電界に垂直な薄い形なら、その中の電界は周囲の電界に固体の比誘電率を掛けた値になる。気体は絶縁耐力も低いので、ボイドの中だけが先に放電する。これが**部分放電**である。
  電極、固体絶縁物、気体の三つが接する所を**三重点**（トリプルジャンクション）という。ここにくさび状の狭い隙間があると、同じ理由で電界が集中し、放電の起点になる。
formulas:
  - name: 誘電体の境界条件
    tex: |
      D_{2n}-D_{1n}=\sigma
      E_{1t}=E_{2t}
    note: $D_n$ は誘電体1から2へ向かう電束密度の法線成分、$E_t$ は電界の接線成分、$\sigma$ は境界面の真電荷の面密度。
  - name: 電気力線の屈折の法則
    tex: \frac{\tan\theta_1}{\tan\theta_2}=\frac{\varepsilon_1}{\varepsilon_2}
    note: $\theta$ は境界面の法線から測った角、$\varepsilon$ は誘電率。境界面に真電荷がないときに成り立つ。
  - name: 2層の誘電体の電界
    tex: E_1=\frac{\varepsilon_2V}{\varepsilon_2d_1+\varepsilon_1d_2}
    note: 極板に平行に重ねた層1の電界。$V$ は全体の電圧、$d$ は厚さ、$\varepsilon$ は誘電率。境界面に真電荷はないとする。
pitfalls:
  - 屈折の法則の角は法線から測る。境界面から測った角を入れると、比が逆になる。
  - 光の屈折は正弦の比だが、電気力線の屈折は正接の比である。誘電率の大きい側で法線から離れる。
example:
  problem: 比誘電率 2 の絶縁油から比誘電率 6 の磁器へ、電気力線が境界面の法線と $30^\circ$ の角で入る。磁器の中で法線となす角を求める。境界面に真電荷はない。
  solution: |
    正接の比は誘電率の比に等しい。$\tan30^\circ=1/\sqrt3$ だから
    $$\tan\theta_2=\frac62\times\frac{1}{\sqrt3}=\sqrt3$$
    $$\theta_2=60^\circ$$
    誘電率の大きい磁器の中では電界の法線成分が小さくなり、電気力線は境界面に沿う向きへ傾く。
  given: { epsilon_1: 2, epsilon_2: 6, theta_1: 30 }
  results:
    - atan(epsilon_2/epsilon_1*tan(theta_1*pi/180))*180/pi
mnemonic:
  phrase: 電報も解説も、国境を越えて変わらない
  meaning: 「電・法」は電束密度の法線成分、「界・接」は電界の接線成分。真電荷のない境界面の両側で、この二つが等しい。
questions:
  - id: field-beyond-boundary
    form: symbolic
    difficulty: 2
    tags: [誘電体, 電界と電位]
    needsPaper: true
    figure: oblique-field
    stem: 誘電率 $\varepsilon$ の誘電体1と誘電率 $k\varepsilon$ の誘電体2が平面で接している。誘電体1には、図のように境界面の法線と角 $\theta$ をなす大きさ $E_1$ の一様な電界がある。誘電体2の電界の大きさを表す式はどれか。境界面に真電荷はないものとする。
    given: { E_1: 1.8, k: 2.6, theta: 0.55 }
    steps: |
      refractionAngle = atan(k*tan(theta))
    position: 1
    answer:
      text: $E_1\sqrt{\sin^2\theta+\frac{\cos^2\theta}{k^2}}$
      value: E_1*sin(theta)/sin(refractionAngle)
      why: |
        誘電体2の電界を、境界面に平行な成分 $E_t$ と垂直な成分 $E_n$ に分ける。平行な成分は、電界そのものが両側で等しい。
        $$E_t=E_1\sin\theta$$
        垂直な成分は、電束密度が両側で等しい。
        $$k\varepsilon E_n=\varepsilon E_1\cos\theta$$
        $$E_n=\frac{E_1\cos\theta}{k}$$
        大きさは $\sqrt{E_t^2+E_n^2}$ である。$\theta=0$ なら層を重ねたコンデンサと同じ $E_1/k$、$\theta=90^\circ$ なら横に並べたコンデンサと同じ $E_1$ になる。
    wrong:
      - text: $E_1\sqrt{\sin^2\theta+k^2\cos^2\theta}$
        why: 法線成分に掛ける誘電率の比が逆である。電束密度が同じなら、誘電率が $k$ 倍の側の電界は $1/k$ 倍になる。
      - text: $E_1\sqrt{\cos^2\theta+\frac{\sin^2\theta}{k^2}}$
        why: 電界の法線成分と電束密度の接線成分が連続である、と条件を入れ替えている。
      - text: $E_1\sqrt{\cos^2\theta+k^2\sin^2\theta}$
        why: 根号の部分は、両側の電束密度の大きさの比である。電界の比に直すには、さらに $k$ で割る。
      - text: $\frac{E_1}{k}$
        why: 電束密度の大きさ全体が連続であるとしている。それが成り立つのは、電界が境界面に垂直な場合である。
  - id: slab-thickness-at-discharge
    form: numeric
    difficulty: 2
    tags: [誘電体]
    needsPaper: true
    figure: air-layer
    stem: 間隔 10 mm の平行平板電極に実効値 15 kV の正弦波電圧を加え、図のように比誘電率 4 の絶縁板を入れる。板の厚さ $t$ がある値に達すると、残った空気層で放電が始まる。この厚さに最も近いものはどれか。空気は比誘電率が 1 で、電界の瞬時値が 3 kV/mm に達すると放電するものとし、端効果と漏れ電流は無視する。
    given: { d: 10, V: 15, epsilon_r: 4, E_a: 3 }
    steps: |
      computeAirField(voltage, t) = voltage*parallel(1/(d - t), epsilon_r/t)
      computePeakResidual(t) = computeAirField(sqrt(2)*V, t) - E_a
      computeRmsResidual(t) = computeAirField(V, t) - E_a
      thickness = findRoot(computePeakResidual, 0.01*d, 0.99*d)
    position: 3
    answer:
      text: 3.9 mm
      value: thickness
      why: |
        電界は境界面に垂直なので、電束密度が二つの層で等しい。空気層が 3 kV/mm に達したとき、絶縁板の電界 $E_s$ は
        $$4\varepsilon_0E_s=\varepsilon_0\times3$$
        $$E_s=0.75\ \mathrm{kV/mm}$$
        である。各層の電界と厚さの積の和を、電圧の波高値に等しいとおく。
        $$3(10-t)+0.75t=15\sqrt{2}\fallingdotseq21.2$$
        $$t=\frac{30-21.2}{3-0.75}\fallingdotseq3.9\ \mathrm{mm}$$
        空気だけなら電界は最大でも 2.12 kV/mm で、放電しない。隙間を残して絶縁板を入れると電界が空気層に集中し、かえって放電しやすくなる。
    wrong:
      - text: 2.3 mm
        value: (E_a*d - sqrt(2)*V)/(E_a + E_a/epsilon_r)
        why: $t$ の項をまとめるときに符号を誤り、$30-21.2$ を $3+0.75$ で割っている。空気を板に置き換えて減る電圧は、二つの電界の差で決まる。
      - text: 2.9 mm
        value: d - sqrt(2)*V/E_a
        why: 電圧の全部が空気層に加わるとしている。これは導体の板を入れた場合の厚さで、絶縁板は電圧の一部を分担する。
      - text: 6.1 mm
        value: d - thickness
        why: 放電が始まるときに残っている空気層の厚さである。絶縁板の厚さは、これを電極の間隔から引いた値になる。
      - text: 6.7 mm
        value: findRoot(computeRmsResidual, 0.01*d, 0.99*d)
        why: 実効値の 15 kV をそのまま使っている。放電は電界の瞬時値で決まるので、波高値で計算する。
  - id: half-filled-capacitor
    form: blanks
    difficulty: 1
    tags: [誘電体, 静電容量]
    needsPaper: false
    figure: half-filled
    stem: |
      真空の平行平板コンデンサに、図のように極板面積の半分を占める比誘電率 3 の誘電体を入れて電圧を加えた。端効果は無視する。誘電体の側を真空の側と比べると、電界の大きさは (ア) 倍、極板上の真電荷の面密度は (イ) 倍である。全体の静電容量は、誘電体を入れる前の (ウ) 倍になる。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) $1$　(イ) $3$　(ウ) $2$
      why: |
        どちらの側も同じ2枚の極板に挟まれているので、電界は電圧を間隔で割った同じ値になる。境界面に平行な電界は連続する、という境界条件そのものである。
        極板の真電荷の面密度は電束密度 $D=\varepsilon E$ に等しいので、誘電体の側が3倍になる。
        元の静電容量を $C_0$ とすると、面積が半分の二つのコンデンサの並列だから
        $$C=\frac{3C_0}{2}+\frac{C_0}{2}=2C_0$$
        である。
    wrong:
      - text: (ア) $1/3$　(イ) $1$　(ウ) $1.5$
        why: 間隔の半分の厚さの誘電体を極板に平行に入れた、直列の場合の考え方である。横に並べた場合は電界が共通になる。
      - text: (ア) $1/3$　(イ) $1$　(ウ) $2$
        why: 容量は正しいが、電荷が極板に一様に分布するとしている。それでは左右で電位差が異なり、極板が等電位にならない。
      - text: (ア) $1$　(イ) $1$　(ウ) $1.5$
        why: 電界が同じでも、面密度は誘電率に比例する。また 1.5 倍は誘電体の側だけの容量で、真空の側の 0.5 倍が抜けている。
      - text: (ア) $3$　(イ) $3$　(ウ) $4$
        why: 電界を電束密度と混同して3倍にしている。容量も、それぞれの面積が半分であることを忘れて $3+1$ としている。
terms:
  - id: tangential-condition
    core: true
    sentence: 誘電率の異なる二つの誘電体の境界面では、面上の真電荷の有無によらず、[[1]] が両側で等しい。
    answer: 電界の接線成分
    aliases: [電界の平行成分, 電場の接線成分]
    distractors: [電界の法線成分, 電束密度の法線成分, 電束密度の接線成分, 分極の接線成分]
    note: 静電界を閉じた経路に沿って積分すると零になることから導かれる。
  - id: normal-condition
    core: true
    sentence: 二つの誘電体の境界面が帯電しているとき、両側の [[1]] の差は、面上の真電荷の面密度に等しい。
    answer: 電束密度の法線成分
    aliases: [電束密度の垂直成分]
    distractors: [電束密度の接線成分, 電界の法線成分, 電界の接線成分, 分極の法線成分]
    note: ガウスの法則から導かれる。真電荷がなければ両側で等しい。
  - id: electret
    sentence: 外部の電界を取り去った後も帯電や分極を半永久的に保ち、周囲に電界をつくり続ける誘電体を [[1]] という。
    answer: エレクトレット
    aliases: [電石, electret]
    distractors: [バリスタ, フェライト, サーミスタ, ワイドギャップ半導体]
figures:
  refraction:
    alt: 誘電率の小さい誘電体から大きい誘電体へ入る電気力線。境界面で折れ曲がり、法線となす角がθ1からθ2へ大きくなる。
    draw:
      - { box: [20, 95, 280, 80], fill: tint, color: blue, weight: none }
      - { line: [20, 95, 300, 95] }
      - { line: [160, 12, 160, 172], dashed: true, weight: thin, color: muted }
      - { line: [117.5, 21.4, 160, 95], head: middle, color: accent, label: '$E_1$', side: left, labelAt: 0.35 }
      - { line: [160, 95, 263.9, 155], head: middle, color: accent, label: '$E_2$', side: top-right, labelAt: 0.7 }
      - { arc: [160, 95, 34, 90, 120], weight: thin }
      - { note: [148, 47], text: '$\theta_1$' }
      - { arc: [160, 95, 26, 270, 330], weight: thin, label: '$\theta_2$' }
      - { note: [32, 76], text: '$\varepsilon_1$', align: left }
      - { note: [32, 114], text: '$\varepsilon_2>\varepsilon_1$', align: left }
      - { note: [168, 20], text: 法線, align: left, small: true, color: muted }
  oblique-field:
    alt: 誘電体1と誘電体2の境界面。誘電体1の電界E1が、法線と角θをなして境界面に向かう。
    draw:
      - { box: [20, 100, 280, 50], fill: tint, color: blue, weight: none }
      - { line: [20, 100, 300, 100] }
      - { line: [130, 16, 130, 146], dashed: true, weight: thin, color: muted }
      - { arrow: [68, 26, 130, 100], color: accent, label: '$E_1$', side: bottom-left, labelAt: 0.35 }
      - { arc: [130, 100, 36, 90, 130], weight: thin, label: '$\theta$' }
      - { note: [192, 76], text: '誘電体1　$\varepsilon$', align: left }
      - { note: [192, 125], text: '誘電体2　$k\varepsilon$', align: left }
  air-layer:
    alt: 間隔10 mmの上下の平板電極の間に、空気層と厚さtの絶縁板が重なる断面図。
    draw:
      - { box: [40, 84, 190, 46], fill: tint, color: blue, weight: thin }
      - { line: [40, 38, 230, 38], weight: thick }
      - { line: [40, 130, 230, 130], weight: thick }
      - { line: [135, 38, 135, 16] }
      - { terminal: [135, 16] }
      - { line: [135, 130, 135, 152] }
      - { terminal: [135, 152] }
      - { note: [135, 61], text: 空気層 }
      - { note: [135, 107], text: 絶縁板 }
      - { dimension: [26, 38, 26, 130], label: 10 mm, side: left }
      - { dimension: [244, 84, 244, 130], label: '$t$', side: right }
  half-filled:
    alt: 上下の極板の間の左半分が比誘電率3の誘電体、右半分が真空であるコンデンサ。
    draw:
      - { box: [40, 38, 110, 56], fill: tint, color: blue, weight: thin }
      - { line: [40, 38, 260, 38], weight: thick }
      - { line: [40, 94, 260, 94], weight: thick }
      - { line: [150, 38, 150, 16] }
      - { terminal: [150, 16] }
      - { line: [150, 94, 150, 116] }
      - { terminal: [150, 116] }
      - { note: [95, 66], text: '$\varepsilon_r=3$' }
      - { note: [205, 66], text: 真空 }
