title: ギャップのある磁気回路
basics: [th-current-field, th-ohms-law, th-kirchhoff]
figure: equivalent-circuit
overview: |
  磁束が鉄心に沿って流れ、外へ漏れないとみなせるとき、磁界の問題は直流回路と同じ形で解ける。
  磁路長 $l$、比透磁率 $\mu_r$、断面積 $S$ の鉄心に、長さ $\delta$ の空隙（ギャップ）があるとする。鉄心と空隙の磁界を $H_i$、$H_g$ として周回積分の法則を使うと
  $$NI=H_il+H_g\delta$$
  となる。磁束 $\Phi$ は途切れないので、空隙での広がりを無視すれば、磁束密度 $B=\Phi/S$ は両方に共通である。磁界を $\Phi$ で表せば
  $$NI=\left(\frac{l}{\mu_0\mu_rS}+\frac{\delta}{\mu_0S}\right)\Phi$$
  を得る。$NI$ が**起磁力**、括弧の中の各項が**磁気抵抗**で、それぞれ起電力と抵抗に対応する。空隙は長さ $\mu_r\delta$ の鉄心に相当するので、短くても起磁力の多くを受け持つ。
  磁路が分岐するときは、分岐点に出入りする磁束の和が零になることと、閉路ごとの起磁力の釣り合いを使う。キルヒホッフの法則と同じである。
  鉄心が**飽和**すると透磁率は一定でなくなる。この場合は最初の式に $H_g=B/\mu_0$ を入れ、$B$ と $H_i$ の関係を表す直線を B-H 曲線に重ねて、交点を動作点とする。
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
