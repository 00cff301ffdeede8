title: ギャップのある磁気回路
basics: [th-current-field, th-ohms-law, th-kirchhoff]
prerequisites: [th-ampere-law]
overview: |
  鉄の透磁率は空気の数千倍にもなるので、磁束はほとんど鉄心に沿って通る。磁束の通り道を**磁路**、磁路がつくる閉じた回路を**磁気回路**といい、直流回路と同じ形で解くことができる。
  ## 鉄心の各部と磁束
  ![ギャップのある鉄心の断面](core-parts)
  鉄心のうち、柱の部分を**脚**、脚どうしをつないで磁路を閉じる部分を**継鉄**（ヨーク）といい、巻線は脚に巻く。輪の形のものが**環状鉄心**、脚が3本のものが**三脚鉄心**である。**磁路長**には、断面の中心を通る線の長さである**平均磁路長**を使う。磁路の切れ目が**空隙**（空げき、ギャップ）で、その長さを**ギャップ長**という。
  磁束の一部は、予定の磁路を外れて空気中を回る**漏れ磁束**になる。また、空隙の縁では磁束が外へふくらみ、実効的な断面積が増える。これを**フリンジング**という。以下では、どちらも無視する。
  ## 起磁力と磁気抵抗
  磁路長 $l$、比透磁率 $\mu_r$、断面積 $S$ の鉄心に長さ $\delta$ の空隙があり、巻数 $N$ のコイルに電流 $I$ を流す。鉄心と空隙の磁界の強さを $H_i$、$H_g$ として、アンペアの周回積分の法則を使う。
  $$NI=H_il+H_g\delta$$
  磁束 $\Phi$ は途切れないので、磁束密度 $B=\Phi/S$ は両方に共通である。真空の透磁率を $\mu_0$ として $H_i=B/(\mu_0\mu_r)$、$H_g=B/\mu_0$ を代入すると
  $$NI=\left(\frac{l}{\mu_0\mu_rS}+\frac{\delta}{\mu_0S}\right)\Phi$$
  を得る。$NI$ [A] を**起磁力**、括弧の中の各項を**磁気抵抗**（リラクタンス）[1/H] という。その合計を $R_m$ と書いた $NI=R_m\Phi$ が、**磁気回路のオームの法則**である。磁気抵抗の逆数は**パーミアンス** [H] と呼ぶ。
  ![空隙のある鉄心と等価回路](equivalent-circuit)
  | 磁気回路 | 電気回路 |
  | 起磁力 | 起電力 |
  | 磁束 | 電流 |
  | 磁気抵抗 | 抵抗 |
  | パーミアンス | コンダクタンス |
  | 透磁率 | 導電率 |
  各区間の磁気抵抗と磁束の積は電圧降下に当たり、**磁位差**という。これは、その区間の磁界の強さと長さの積に等しい。空隙は長さ $\mu_r\delta$ の鉄心に相当するので、短くても起磁力の多くを受け持つ。
  ## 分岐のある磁路
  分岐点に出入りする磁束の代数和は零であり、閉路を一周した磁位差の和は、その閉路の起磁力の和に等しい。キルヒホッフの法則と同じなので、コイルが複数あれば連立方程式や重ね合わせで解ける。
  磁気抵抗 $R_1$、$R_2$ の磁路が並列なら、磁位差 $U$ が共通で、磁束は $U/R_1$ と $U/R_2$ になる。つまり磁束は磁気抵抗の逆比に分かれ、合成するにはパーミアンスを足せばよい。
  ## インダクタンスとの関係
  コイルから見た合成磁気抵抗を $R_m$ とすると、自己インダクタンスは
  $$L=\frac{N\Phi}{I}=\frac{N^2}{R_m}$$
  である。リアクトルに空隙を設けると $L$ は小さくなるが、鉄心の透磁率の変動に左右されにくくなり、大きな電流まで一定の値を保てる。
  ## 鉄心が飽和する場合
  磁界を強めても磁束密度がわずかしか増えなくなることを**磁気飽和**という。透磁率が一定でないので、最初の式に $H_g=B/\mu_0$ だけを代入する。
  $$NI=H_il+\frac{B}{\mu_0}\delta$$
  これは $B$ と $H_i$ の直線の式で、鉄心の **B-H 曲線**（磁化曲線）との交点が動作点になる。曲線が折れ線なら、まず折れ点に達する起磁力を求めて動作点のある区間を決め、その区間の直線の式と連立させる。折れ点から先の増分だけを、その区間の傾きを透磁率とみて計算してもよい。
formulas:
  - name: 磁気抵抗
    tex: R_m=\frac{l}{\mu_0\mu_rS}
    note: $l$ は磁路長、$S$ は断面積、$\mu_r$ は比透磁率。空隙では $\mu_r=1$ とする。
  - name: 磁気回路のオームの法則
    tex: NI=R_m\Phi
    note: $NI$ は起磁力、$R_m$ はコイルから見た合成磁気抵抗、$\Phi$ は磁束。漏れ磁束と磁気飽和がないときに使う。
  - name: 空隙のある鉄心の磁束密度
    tex: B=\frac{\mu_0NI}{\delta+l/\mu_r}
    note: $\delta$ はギャップ長、$l$ と $\mu_r$ は鉄心の磁路長と比透磁率。断面積は一様で、磁束の漏れと広がりはないとする。
pitfalls:
  - 鉄心と空隙で等しいのは磁束密度である。磁界の強さは、空隙のほうが $\mu_r$ 倍大きい。
  - 飽和した鉄心では磁束が電流に比例しない。重ね合わせや、飽和前の透磁率で求めた磁気抵抗は使えない。
example:
  problem: 磁路長 0.4 m、比透磁率 1000 の環状鉄心に 2 mm の空隙があり、巻数 500 のコイルが巻いてある。空隙の磁束密度を 1.0 T にする電流を求める。$\mu_0=4\pi\times10^{-7}\ \mathrm{H/m}$ とし、磁束の漏れと広がりは無視する。
  solution: |
    空隙の磁界は $B/\mu_0\fallingdotseq7.96\times10^5\ \mathrm{A/m}$、鉄心の磁界はその1000分の1の 796 A/m である。
    $$NI=796\times0.4+7.96\times10^5\times0.002\fallingdotseq1910\ \mathrm{A}$$
    $$I=\frac{1910}{500}=3.82\ \mathrm{A}$$
    磁束密度が指定されていれば、断面積は計算に要らない。
  given: { l: 0.4, mu_r: 1000, delta: 2, N: 500, B: 1.0 }
  results:
    - B/(4e-7*pi)*(l/mu_r + delta/1000)/N
questions:
  - id: effect-of-cutting-gap
    form: blanks
    difficulty: 1
    tags: [磁気回路・磁性体]
    needsPaper: false
    stem: |
      平均磁路長 500 mm、比透磁率 2000 の環状鉄心に、長さ 1 mm の空隙を設けた。空隙の磁気抵抗は鉄心の部分の約 (ア) 倍であり、起磁力が同じなら、磁束は空隙がないときの約 (イ) 倍になる。このとき鉄心と空隙で等しいのは (ウ) である。磁束の漏れと広がり、磁気飽和は無視する。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) $4$　(イ) $1/5$　(ウ) 磁束密度
      why: |
        磁気抵抗は長さに比例し、透磁率に反比例する。断面積は同じで、鉄心の長さはほとんど変わらないから、空隙と鉄心の磁気抵抗の比は
        $$\frac{R_g}{R_i}\fallingdotseq\frac{1}{500}\times2000=4$$
        である。二つは直列なので全体は $5R_i$ となり、磁束は5分の1に減る。
        直列回路の電流と同じく磁束は共通で、断面積が等しいから磁束密度も等しい。磁界の強さは $B/\mu$ なので、空隙では鉄心の2000倍になる。
    wrong:
      - text: (ア) $4$　(イ) $1/4$　(ウ) 磁束密度
        why: 空隙の磁気抵抗だけで磁束を求めている。鉄心の磁気抵抗も直列に残るので、全体は5倍になる。
      - text: (ア) $4$　(イ) $1/4$　(ウ) 磁界の強さ
        why: 全体の磁気抵抗から鉄心の分を落としている。また、磁界の強さが等しいとすると、空隙の面で磁束が途切れてしまう。
      - text: (ア) $2000$　(イ) $1/2000$　(ウ) 磁界の強さ
        why: 透磁率の比だけを見て、長さの比を掛けていない。2000倍になるのは磁気抵抗ではなく、空隙の磁界の強さである。
      - text: (ア) $1/4$　(イ) $4/5$　(ウ) 磁界の強さ
        why: 磁気抵抗の比が逆である。1 mm の空隙は 2000 mm の鉄心に相当する。磁界の強さも、透磁率の小さい空隙のほうが大きい。
  - id: center-leg-flux-with-two-coils
    form: symbolic
    difficulty: 2
    tags: [磁気回路・磁性体]
    needsPaper: true
    figure: three-leg-core
    stem: 中央脚に空隙のある図の三脚鉄心で、点P、Q間の磁気抵抗は、左脚を通る磁路が $R$、右脚を通る磁路が $2R$、空隙を含む中央脚が $4R$ である。左右の脚のコイルは、どちらも図の上向きに起磁力 $NI$ を生じている。空隙を通る磁束 $\Phi$ を表す式はどれか。漏れ磁束と磁気飽和は無視する。
    given: { N: 3, I: 1.3, R: 0.7 }
    steps: |
      loopFluxes = lusolve([[R + 4*R, 4*R], [4*R, 2*R + 4*R]], [N*I, N*I])
    position: 4
    answer:
      text: $\frac{3NI}{14R}$
      value: loopFluxes[1, 1] + loopFluxes[2, 1]
      why: |
        左右の脚を上向きに通る磁束を $\Phi_1$、$\Phi_2$ とすると、Pで合流して $\Phi=\Phi_1+\Phi_2$ が中央脚を下る。左右の閉路で起磁力の釣り合いを書く。
        $$NI=R\Phi_1+4R\Phi$$
        $$NI=2R\Phi_2+4R\Phi$$
        第1式を2倍して第2式に足すと、$\Phi$ だけの式になる。
        $$3NI=2R\Phi+12R\Phi$$
        $$\Phi=\frac{3NI}{14R}$$
        起電力の等しい電池の並列接続と同じで、起磁力 $NI$ に、$R$ と $2R$ の並列値 $2R/3$ と $4R$ が直列につながるとみてもよい。
    wrong:
      - text: $\frac{NI}{7R}$
        value: N*I/(R + parallel(2*R, 4*R))/3
        why: 左のコイルだけが空隙に通す磁束である。右のコイルによる $NI/(14R)$ も同じ向きに加わる。
      - text: $\frac{2NI}{7R}$
        value: 2*N*I/(R + 2*R + 4*R)
        why: 二つの起磁力と三つの磁気抵抗を、一つの直列回路として足している。三つの磁路はPQ間で並列である。
      - text: $\frac{3NI}{7R}$
        value: 2*N*I/(parallel(R, 2*R) + 4*R)
        why: 磁気抵抗の合成は正しいが、起磁力を $2NI$ としている。並列の枝にある起磁力は足し算にならない。
      - text: $\frac{11NI}{30R}$
        value: N*I/(5*R) + N*I/(6*R)
        why: 反対側の脚がないものとして求めた $NI/(5R)$ と $NI/(6R)$ を足している。重ね合わせでは、起磁力を除いた脚も磁路として残す。
  - id: flux-density-in-saturated-core
    form: numeric
    difficulty: 3
    tags: [磁気回路・磁性体]
    needsPaper: true
    figure: saturation-curve
    stem: 図の折れ線の磁化特性をもつ環状鉄心（鉄心部分の磁路長 0.5 m）に、長さ 1 mm の空隙がある。巻数 700 のコイルに 2.6 A の直流を流したとき、空隙の磁束密度に最も近いものはどれか。$\mu_0=4\pi\times10^{-7}\ \mathrm{H/m}$ とし、磁束の漏れと広がり、ヒステリシスは無視する。
    given: { l: 0.5, delta: 1, N: 700, I: 2.6 }
    steps: |
      gapCoefficient = delta/1000/(4e-7*pi)
      initialSlope = 400/1.2
      saturatedSlope = (2400 - 400)/(1.6 - 1.2)
      coreField(B) = B < 1.2 ? initialSlope*B : 400 + saturatedSlope*(B - 1.2)
      mmfResidual(B) = coreField(B)*l + gapCoefficient*B - N*I
    position: 3
    answer:
      text: 1.40 T
      value: findRoot(mmfResidual, 0, 3)
      why: |
        磁束密度 $B$ は鉄心と空隙に共通である。空隙に必要な起磁力は $0.001B/\mu_0\fallingdotseq796B$ なので、鉄心の磁界を $H$ として
        $$0.5H+796B=700\times2.6=1820$$
        が成り立つ。折れ点（400 A/m、1.2 T）では左辺が 1155 にしかならないので、動作点はその先の区間にある。この区間は 0.4 T 増えるのに 2000 A/m を要するから
        $$H=400+5000(B-1.2)$$
        と書ける。これを代入して解く。
        $$3296B=4620$$
        $$B\fallingdotseq1.40\ \mathrm{T}$$
        このとき $H$ は約 1400 A/m で、仮定した区間に収まっている。
    wrong:
      - text: 0.55 T
        value: N*I/(saturatedSlope*l + gapCoefficient)
        why: 折れ点より先の傾きを透磁率とみて、$H=5000B$ としている。この区間の直線は原点を通らない。
      - text: 1.20 T
        why: 折れ点で磁束密度が頭打ちになるとしている。図の特性では、その先も緩やかに増え続ける。
      - text: 1.89 T
        value: N*I/(initialSlope*l + gapCoefficient)
        why: 折れ点より手前の透磁率を使い続けている。結果が 1.2 T を超えた時点で、その仮定は成り立たない。
      - text: 2.29 T
        value: N*I/gapCoefficient
        why: 起磁力の全部が空隙に加わるとしている。飽和した鉄心が受け持つ起磁力は無視できない。
terms:
  - id: reluctance
    core: true
    sentence: 一様な磁路で、長さに比例し、透磁率と断面積に反比例する、単位が $\mathrm{H^{-1}}$ の量を [[1]] という。
    answer: 磁気抵抗
    aliases: [リラクタンス]
    distractors: [パーミアンス, 磁位差, 保磁力, 磁化率]
  - id: permeance
    core: true
    sentence: 磁気回路で、磁束を起磁力で割った量を [[1]] という。並列の磁路では、この量を足せば合成値になる。
    answer: パーミアンス
    distractors: [磁気抵抗, サセプタンス, 磁化率, 磁位差]
    note: 磁気抵抗の逆数で、巻数の2乗を掛けると自己インダクタンスになる。
  - id: magnetic-potential-difference
    sentence: コイルを巻いていない磁路の一区間で、磁界の強さと区間の長さの積を [[1]] という。電気回路の電圧降下に当たる。
    answer: 磁位差
    aliases: [磁位降下, 起磁力降下]
    distractors: [保磁力, 鎖交磁束, 磁気抵抗, 磁気モーメント]
    note: 閉じた磁路を一周して合計すると、起磁力に等しくなる。
  - id: fringing
    sentence: 鉄心のギャップの縁で磁束が外側へふくらみ、ギャップの実効的な断面積が鉄心より大きくなる現象を [[1]] という。
    answer: フリンジング
    aliases: [フリンジング効果]
    distractors: [磁気飽和, 表皮効果, ピンチ効果, バルクハウゼン効果]
    note: ギャップの磁気抵抗は、ふくらみを無視した計算値より小さくなる。
figures:
  equivalent-circuit:
    alt: コイルを巻いた空隙付きの鉄心と、その等価回路。起磁力NIに鉄心の磁気抵抗と空隙の磁気抵抗が直列につながり、磁束Φが流れる。
    draw:
      - { polygon: [30, 20, 130, 20, 130, 68, 110, 68, 110, 40, 50, 40, 50, 110, 110, 110, 110, 82, 130, 82, 130, 130, 30, 130], fill: tint, color: muted }
      - { line: [10, 55, 28, 55, 53, 61] }
      - { line: [27, 66, 53, 72] }
      - { line: [27, 77, 53, 83] }
      - { line: [27, 88, 53, 94] }
      - { line: [10, 99, 30, 99] }
      - { terminal: [10, 55] }
      - { terminal: [10, 99] }
      - { note: [70, 75], text: '$NI$' }
      - { note: [139, 75], text: '$\delta$' }
      - { arrow: [62, 30, 100, 30], color: accent }
      - { note: [80, 8], text: '$\Phi$', color: accent }
      - { battery: [200, 130, 200, 30], label: '$NI$', side: left }
      - { resistor: [200, 30, 285, 30], label: 鉄心, side: top, small: true }
      - { resistor: [285, 30, 285, 130], label: 空隙, side: right, small: true }
      - { line: [285, 130, 200, 130] }
      - { arrow: [262, 119, 224, 119], label: '$\Phi$', side: top, color: accent }
  three-leg-core:
    alt: 中央脚に空隙のある三脚鉄心。左右の脚のコイルが上向きの起磁力NIを生じ、磁束Φが中央脚を上の点Pから下の点Qへ通る。
    draw:
      - { polygon: [50, 20, 270, 20, 270, 160, 50, 160], fill: tint, color: muted }
      - { polygon: [76, 46, 147, 46, 147, 84, 173, 84, 173, 46, 244, 46, 244, 134, 173, 134, 173, 96, 147, 96, 147, 134, 76, 134], fill: background, color: muted }
      - { line: [46, 68, 80, 74] }
      - { line: [46, 80, 80, 86] }
      - { line: [46, 92, 80, 98] }
      - { line: [46, 104, 80, 110] }
      - { line: [240, 68, 274, 74] }
      - { line: [240, 80, 274, 86] }
      - { line: [240, 92, 274, 98] }
      - { line: [240, 104, 274, 110] }
      - { arrow: [36, 112, 36, 66], label: '$NI$', side: left }
      - { arrow: [284, 112, 284, 66], label: '$NI$', side: right }
      - { arrow: [160, 58, 160, 124], color: accent }
      - { note: [185, 112], text: '$\Phi$', color: accent }
      - { dot: [160, 33], label: P, side: right }
      - { dot: [160, 147], label: Q, side: right }
      - { note: [88, 33], text: '$R$' }
      - { note: [232, 33], text: '$2R$' }
      - { note: [131, 68], text: '$4R$' }
  saturation-curve:
    alt: 鉄心の磁化特性。原点から400 A/m、1.2 Tの点まで直線で立ち上がり、そこで折れて2400 A/m、1.6 Tの点を通る緩やかな直線になる。
    draw:
      - plot: [45, 25, 205, 135]
        x: [0, 2800]
        y: [0, 1.9]
        xLabel: '$H$ [A/m]'
        yLabel: '$B$ [T]'
        xTicks: [0, 400, 2400]
        yTicks: [1.2, 1.6]
        draw:
          - { guide: [400, 1.2] }
          - { guide: [2400, 1.6] }
          - { line: [0, 0, 400, 1.2, 2700, 1.66], color: accent }
          - { dot: [400, 1.2], color: accent }
          - { dot: [2400, 1.6], color: accent }
  core-parts:
    alt: 左の脚に巻線、右の脚にギャップをもつ鉄心の断面。上下の継鉄が脚をつなぎ、平均磁路が断面の中心を一周する。巻線の周りを漏れ磁束が回り、ギャップの縁では磁束が外へふくらむ。
    draw:
      - { path: 'M70 30H230V89H200V60H100V140H200V111H230V170H70Z', fill: shade, color: muted }
      - { box: [85, 45, 130, 110], radius: 12, dashed: true, color: accent }
      - { arrow: [140, 45, 162, 45], color: accent }
      - { box: [56, 76, 12, 48], fill: hatch, color: orange, weight: thin }
      - { box: [102, 76, 12, 48], fill: hatch, color: orange, weight: thin }
      - { box: [42, 66, 35, 68], radius: 15, weight: thin, color: blue }
      - { box: [93, 66, 35, 68], radius: 15, weight: thin, color: blue }
      - { arrow: [42, 92, 42, 106], weight: thin, color: blue }
      - { arrow: [128, 92, 128, 106], weight: thin, color: blue }
      - group: [215, 100]
        symmetric: true
        draw:
          - { path: 'M8 -11V11M15 -11Q24 0 15 11M15 -18C34 -14 34 14 15 18', weight: thin, color: accent }
      - { callout: [120, 36, 112, 14], label: 継鉄 }
      - { callout: [190, 45, 204, 14], label: 平均磁路 }
      - { callout: [224, 68, 252, 56], label: 脚 }
      - { callout: [243, 104, 272, 134], label: フリンジング, side: bottom }
      - { callout: [203, 104, 170, 118], label: ギャップ, side: bottom }
      - { callout: [62, 84, 44, 42], label: 巻線 }
      - { callout: [47, 130, 36, 152], label: 漏れ磁束, side: bottom }
