title: Δ-Y変換と対称な抵抗網
basics: [th-ohms-law, th-kirchhoff]
prerequisites: [th-superposition]
overview: |
  ブリッジや格子のように直列にも並列にも分けられない回路は、形を変えるか、対称性を使ってから合成する。
  ## 三角形と星形を入れ替える
  三つの端子から見た抵抗を保ったまま、三角形（Δ形）を星形（Y形）に直すのが**Δ-Y変換**、その逆が**Y-Δ変換**である。
  ![Δ形とY形](delta-and-wye)
  端子cを開放してa、b間の抵抗を等しいとおくと
  $$R_a+R_b=\frac{R_{ab}(R_{bc}+R_{ca})}{R_{ab}+R_{bc}+R_{ca}}$$
  となる。これにc、a間の式を足し、b、c間の式を引くと、左辺は $2R_a$ だけになる。
  $$R_a=\frac{R_{ab}R_{ca}}{R_{ab}+R_{bc}+R_{ca}}$$
  $R_b$、$R_c$ も同じ形である。この三つから2個ずつの積の和を作ると $R_{ab}R_c$ に等しくなるので、逆向きの式を得る。
  $$R_{ab}=\frac{R_aR_b+R_bR_c+R_cR_a}{R_c}$$
  Δ-Y変換では閉路が一つ消え、Y-Δ変換では中心の節点が消える。三つの抵抗が等しければ、Δ形の抵抗はY形の3倍である。
  ## 等電位の点を探す
  **等電位**の2点は、短絡しても、間の抵抗を外しても、ほかの部分の電流が変わらない。向かい合う辺の抵抗の積が等しい**平衡**したブリッジがその例である。回路に**対称性**があれば、等電位の点は計算せずに見つかる。
  - 二つの端子を動かさない折返しや回転で重なる点どうしは、等電位である。
  - 二つの端子を入れ替える折返しで回路が重なるとき、折り目の上の点は両端子の中間の電位になる。
  ![同じ記号の頂点は等電位になる](cube-potentials)
  例えば各辺が $r$ の立方体で最も遠い2頂点a、bを端子にすると、aの隣の3頂点P、bの隣の3頂点Qがそれぞれ等電位になる。辺は3本、6本、3本の並列にまとまり、合成抵抗は $r/3+r/6+r/3=5r/6$ である。
  ## 対称な場合に分けて重ねる
  左右対称な回路の両側に同じ電圧を加えると、中央を横切る線に電流が流れないので、そこを開放できる。大きさが同じで符号が逆の電圧を加えると、中央の点がすべて等電位になるので、そこを短絡できる。任意の電圧はこの二つの場合の和で表せるから、半分の回路を2通り解いて重ねればよい。これを**二等分定理**（バートレットの二等分定理）という。
  無限に広い一様な格子では、「一方の端子から電流を入れて無限遠へ流す場合」と「無限遠から集めて他方の端子から取り出す場合」に分ける。どちらも電流が端子の周りに対称に分かれるので、重ねれば端子間の電圧が求まる。
formulas:
  - name: Δ-Y変換
    tex: R_a=\frac{R_{ab}R_{ca}}{R_{ab}+R_{bc}+R_{ca}}
    note: $R_a$ は端子aにつながるY形の抵抗。分子はaを挟むΔ形の2辺の積、分母は3辺の和。
  - name: Y-Δ変換
    tex: R_{ab}=\frac{R_aR_b+R_bR_c+R_cR_a}{R_c}
    note: $R_{ab}$ は端子a、b間のΔ形の抵抗。分母は、向かい側の端子cにつながるY形の抵抗。
pitfalls:
  - ΔからYへの式の分子は、その端子を挟む2辺の積である。YからΔへの式の分母は、求める辺の向かい側の端子につながる抵抗である。
  - どの点が等電位になるかは、端子の選び方で変わる。図形が対称でも、端子の位置と抵抗値まで対称でなければ短絡できない。
example:
  problem: 端子a、b、cにつながる抵抗がそれぞれ 2 Ω、3 Ω、6 Ω のY形回路を、等価なΔ形回路に直す。
  solution: |
    分子は三つの辺に共通で、2個ずつの積の和である。
    $$2\times3+3\times6+6\times2=36$$
    これを、向かい側の端子につながる抵抗で割る。
    $$R_{ab}=36/6=6\ \Omega$$
    $$R_{bc}=36/2=18\ \Omega$$
    $$R_{ca}=36/3=12\ \Omega$$
    cを開放したa、b間の抵抗は 6 Ω と 30 Ω の並列で 5 Ω となり、Y形の $2+3$ と一致する。
  given: { R_a: 2, R_b: 3, R_c: 6 }
  results:
    - R_a*R_b/parallel(R_a, R_b, R_c)
    - R_b*R_c/parallel(R_a, R_b, R_c)
    - R_c*R_a/parallel(R_a, R_b, R_c)
mnemonic:
  phrase: ワイの席は両隣、みんなの輪の上
  meaning: Y（ワイ）の抵抗は、その端子の「両隣」の辺の「積（席）」を、3辺「みんな」の「和（輪）」の上に載せた分数である。
questions:
  - id: bridge-input-resistance
    form: numeric
    difficulty: 2
    tags: [抵抗網の変換]
    needsPaper: true
    figure: five-resistors
    stem: 5個の抵抗からなる図の回路で、$R_1$ は 20 Ω、$R_2$ は 30 Ω、$R_3$ と $R_4$ はともに 50 Ω、$R_5$ は 5 Ω である。端子a、b間の合成抵抗に最も近いものはどれか。
    given: { R_1: 20, R_2: 30, R_3: 50, R_4: 50, R_5: 5 }
    steps: |
      potentials = lusolve([[1/R_1 + 1/R_2, -1/R_1, -1/R_2], [-1/R_1, 1/R_1 + 1/R_3 + 1/R_4, -1/R_3], [-1/R_2, -1/R_3, 1/R_2 + 1/R_3 + 1/R_5]], [1, 0, 0])
    position: 3
    answer:
      text: 21.0 Ω
      value: potentials[1, 1]
      why: |
        $R_1R_5\ne R_2R_4$ でブリッジは平衡していない。そこで三角形a、c、dをY形に変換する。3辺の和は 100 Ω である。
        $$R_a=\frac{20\times30}{100}=6\ \Omega$$
        $$R_c=\frac{20\times50}{100}=10\ \Omega$$
        $$R_d=\frac{30\times50}{100}=15\ \Omega$$
        Yの中心からbまでは、cを通る $10+50=60\ \Omega$ と、dを通る $15+5=20\ \Omega$ の並列になる。
        $$R=6+\frac{60\times20}{60+20}=21\ \Omega$$
        結果は、$R_3$ を短絡した場合の 16.5 Ω と、開放した場合の 23.3 Ω の間に収まっている。
    wrong:
      - text: 15.0 Ω
        value: potentials[1, 1] - R_1*R_2/(R_1 + R_2 + R_3)
        why: 変換後の並列部分だけの値である。端子aとYの中心の間に入る 6 Ω を足し忘れている。
      - text: 16.5 Ω
        value: parallel(R_1, R_2) + parallel(R_4, R_5)
        why: cとdを等電位とみなして短絡している。これができるのはブリッジが平衡しているときである。
      - text: 23.3 Ω
        value: parallel(R_1 + R_4, R_2 + R_5)
        why: $R_3$ を外し、70 Ω と 35 Ω の並列としている。平衡していないので $R_3$ にも電流が流れる。
      - text: 35.0 Ω
        value: R_2 + R_5
        why: 抵抗が最も小さいa、d、bの経路だけを数えている。電流はcを通る経路にも分かれる。
  - id: grid-resistance
    form: symbolic
    difficulty: 2
    tags: [抵抗網の変換]
    needsPaper: true
    figure: grid
    stem: 12個の抵抗を図のような格子状につないだ。外周の8個の抵抗値は $2r$、内側の4個の抵抗値は $r$ である。端子a、b間の合成抵抗を表す式はどれか。
    given: { r: 1.7 }
    steps: |
      p = 1/(2*r)
      q = 1/r
      conductances = [[2*p, -p, 0, -p, 0, 0, 0, 0], [-p, 2*p + q, -p, 0, -q, 0, 0, 0], [0, -p, 2*p, 0, 0, 0, 0, 0], [-p, 0, 0, 2*p + q, -q, -p, 0, 0], [0, -q, 0, -q, 4*q, 0, -q, 0], [0, 0, 0, -p, 0, 2*p, -p, 0], [0, 0, 0, 0, -q, -p, 2*p + q, -p], [0, 0, 0, 0, 0, 0, -p, 2*p]]
    position: 1
    answer:
      text: $\frac{4r}{3}$
      value: lusolve(conductances, [0, 0, 0, 1, 0, 0, 0, 0])[4, 1]
      why: |
        回路は左右対称なので、中央の縦の列にある3点は、どれもaとbのちょうど中間の電位になる。その間の縦の抵抗2個には電流が流れず、外してよい。
        残る経路は、上回りの $8r$、中央の $2r$、下回りの $8r$ の三つで、これらは並列である。
        $$\frac{1}{R}=\frac{1}{8r}+\frac{1}{2r}+\frac{1}{8r}=\frac{3}{4r}$$
        逆数をとって $R=4r/3$ を得る。等電位の3点を短絡する方法でも、左半分が $4r$、$r$、$4r$ の並列で $2r/3$、全体はその2倍となり、同じ結果になる。
    wrong:
      - text: $\frac{2r}{3}$
        why: 中央の列を短絡して求めた左半分の抵抗である。同じ値の右半分が直列に加わる。
      - text: $\frac{8r}{5}$
        why: 中央の $2r$ に、外周の経路 $8r$ を一つだけ並列にしている。外周の経路は上下に二つある。
      - text: $\frac{4r}{5}$
        why: 上半分を $8r$ と $2r$ の並列とし、それを2で割っている。上下に共通な中央の経路を2回数えている。
      - text: $\frac{2r}{5}$
        why: 4分の1の区画を $4r$ と $r$ の並列とし、上下で2分の1にしている。中央の $r$ を2回数え、右半分も足していない。
  - id: cube-with-missing-edge
    form: symbolic
    difficulty: 3
    tags: [抵抗網の変換]
    needsPaper: true
    figure: cube
    stem: 抵抗線で作った立方体の枠から、図のように頂点a、bを結ぶ1辺を取り除いた。残る11辺の抵抗はそれぞれ $r$ である。a、b間の合成抵抗を表す式はどれか。
    given: { r: 1.3 }
    steps: |
      conductances = [[2, -1, 0, -1, 0, 0, 0], [-1, 3, -1, 0, 0, -1, 0], [0, -1, 3, 0, 0, 0, -1], [-1, 0, 0, 3, -1, -1, 0], [0, 0, 0, -1, 3, 0, -1], [0, -1, 0, -1, 0, 3, -1], [0, 0, -1, 0, -1, -1, 3]]/r
    position: 2
    answer:
      text: $\frac{7r}{5}$
      value: lusolve(conductances, [1, 0, 0, 0, 0, 0, 0])[1, 1]
      why: |
        回路はa、b、h、gを通る平面について対称なので、cとe、dとfはそれぞれ等電位である。cとeを短絡して点P、dとfを短絡して点Qとする。
        すると、a–P、P–Q、Q–b、P–g、h–Qの各区間は2辺の並列で $r/2$ になり、g–hだけが $r$ のまま残る。PからQへは、直接の $r/2$ と、g、hを回る $r/2+r+r/2=2r$ の並列である。
        $$R_{PQ}=\frac{(r/2)\times2r}{r/2+2r}=\frac{2r}{5}$$
        $$R=\frac{r}{2}+\frac{2r}{5}+\frac{r}{2}=\frac{7r}{5}$$
        除いた辺 $r$ を並列に戻すと、完全な立方体の隣り合う頂点間の値 $7r/12$ になる。
    wrong:
      - text: $\frac{7r}{12}$
        why: 12辺がそろった立方体の、隣り合う頂点間の抵抗である。a、bを直接結ぶ辺は取り除かれている。
      - text: $\frac{3r}{2}$
        why: a–c–d–bとa–e–f–bの二つの経路だけを並列にしている。gとhは等電位ではなく、そこを回る電流もある。
      - text: $\frac{5r}{3}$
        why: 等電位の点をまとめた後、辺cdと辺efの部分を $r$ としている。この2辺は並列なので $r/2$ である。
      - text: $\frac{5r}{6}$
        why: 完全な立方体で、最も遠い2頂点を端子にしたときの値である。端子の位置が違えば、等電位になる点も変わる。
terms:
  - id: wye-delta-transform
    sentence: 3個の抵抗だけが集まる節点を消去し、その先の三つの端子どうしを直接結ぶ3個の抵抗に置き換える操作を [[1]] という。
    answer: Y-Δ変換
    aliases: [スターデルタ変換, スター・デルタ変換, 星形三角変換, T-π変換]
    distractors: [Δ-Y変換, 電源の等価変換, 双対変換, ラプラス変換]
    note: 逆向きのΔ-Y変換では、中心の節点が一つ増える。
  - id: bisection-theorem
    sentence: 左右対称な回路の特性は、対称軸での切り口を開放した場合と短絡した場合の片側の回路から求められる。これを [[1]] という。
    answer: 二等分定理
    aliases: [バートレットの二等分定理, 2等分定理]
    distractors: [相反定理, 補償定理, 置換定理, テレゲンの定理]
figures:
  delta-and-wye:
    alt: 端子a、b、cの間に抵抗Rab、Rbc、Rcaを三角形につないだΔ形回路と、抵抗Ra、Rb、Rcを星形につないだ等価なY形回路。
    draw:
      - { resistor: [70, 20, 15, 120], label: '$R_{ab}$', side: top-left, color: accent }
      - { resistor: [15, 120, 125, 120], label: '$R_{bc}$', side: bottom }
      - { resistor: [125, 120, 70, 20], label: '$R_{ca}$', side: top-right, color: accent }
      - { dot: [70, 20], label: a, side: top }
      - { dot: [15, 120], label: b, side: bottom }
      - { dot: [125, 120], label: c, side: bottom }
      - { arrow: [142, 78, 180, 78], head: both, color: muted }
      - { resistor: [250, 20, 250, 85], label: '$R_a$', side: right, color: accent }
      - { resistor: [250, 85, 193, 120], label: '$R_b$', side: top-left }
      - { resistor: [250, 85, 307, 120], label: '$R_c$', side: top-right }
      - { dot: [250, 85] }
      - { dot: [250, 20], label: a, side: top }
      - { dot: [193, 120], label: b, side: bottom }
      - { dot: [307, 120], label: c, side: bottom }
  five-resistors:
    alt: 端子aから点cへR1、点dへR2がつながり、cとdの間にR3、cから端子bへR4、dから端子bへR5がつながるブリッジ形の回路。
    draw:
      - { line: [25, 90, 55, 90] }
      - { resistor: [55, 90, 150, 25], label: '$R_1$', side: top-left }
      - { resistor: [55, 90, 150, 155], label: '$R_2$', side: bottom-left }
      - { resistor: [150, 25, 150, 155], label: '$R_3$', side: right }
      - { resistor: [150, 25, 245, 90], label: '$R_4$', side: top-right }
      - { resistor: [150, 155, 245, 90], label: '$R_5$', side: bottom-right }
      - { line: [245, 90, 275, 90] }
      - { dot: [55, 90] }
      - { dot: [245, 90] }
      - { dot: [150, 25], label: c, side: top }
      - { dot: [150, 155], label: d, side: bottom }
      - { terminal: [25, 90], label: a, side: left }
      - { terminal: [275, 90], label: b, side: right }
  grid:
    alt: 田の字形の抵抗の格子。外周の8個は2r、内側の十字の4個はrで、左辺の中点が端子a、右辺の中点が端子bである。
    draw:
      - { resistor: [60, 25, 150, 25], label: '$2r$', side: top }
      - { resistor: [150, 25, 240, 25], label: '$2r$', side: top }
      - { resistor: [60, 100, 150, 100], label: '$r$', side: top }
      - { resistor: [150, 100, 240, 100], label: '$r$', side: top }
      - { resistor: [60, 175, 150, 175], label: '$2r$', side: bottom }
      - { resistor: [150, 175, 240, 175], label: '$2r$', side: bottom }
      - { resistor: [60, 25, 60, 100], label: '$2r$', side: left }
      - { resistor: [60, 100, 60, 175], label: '$2r$', side: left }
      - { resistor: [150, 25, 150, 100], label: '$r$', side: right }
      - { resistor: [150, 100, 150, 175], label: '$r$', side: right }
      - { resistor: [240, 25, 240, 100], label: '$2r$', side: right }
      - { resistor: [240, 100, 240, 175], label: '$2r$', side: right }
      - { line: [22, 100, 60, 100] }
      - { line: [240, 100, 278, 100] }
      - { dot: [60, 100] }
      - { dot: [150, 25] }
      - { dot: [150, 100] }
      - { dot: [150, 175] }
      - { dot: [240, 100] }
      - { terminal: [22, 100], label: a, side: left }
      - { terminal: [278, 100], label: b, side: right }
  cube:
    alt: 立方体の枠。手前の面の頂点は左下a、右下b、左上c、右上d、奥の面の頂点は左下e、右下f、左上g、右上hで、aとbを結ぶ辺だけがない。
    draw:
      - { line: [60, 175, 60, 65, 180, 65, 180, 175] }
      - { line: [115, 130, 115, 70] }
      - { line: [115, 60, 115, 20, 235, 20, 235, 130, 185, 130] }
      - { line: [175, 130, 115, 130] }
      - { line: [60, 175, 115, 130] }
      - { line: [180, 175, 235, 130] }
      - { line: [60, 65, 115, 20] }
      - { line: [180, 65, 235, 20] }
      - { terminal: [60, 175], label: a, side: bottom, color: accent }
      - { terminal: [180, 175], label: b, side: bottom, color: accent }
      - { dot: [60, 65], label: c, side: left }
      - { dot: [180, 65], label: d, side: bottom-right }
      - { dot: [115, 130], label: e, side: top-left }
      - { dot: [235, 130], label: f, side: right }
      - { dot: [115, 20], label: g, side: top }
      - { dot: [235, 20], label: h, side: top }
      - { note: [245, 75], text: '各辺 $r$', align: left }
  cube-potentials:
    alt: 立方体の枠。手前の左下が端子a、奥の右上が端子bである。aに隣り合う三つの頂点にP、bに隣り合う三つの頂点にQの記号が付いている。
    draw:
      - { line: [60, 165, 60, 60, 170, 60, 170, 165, 60, 165] }
      - { line: [112, 125, 112, 65] }
      - { line: [112, 55, 112, 20, 222, 20, 222, 125, 175, 125] }
      - { line: [165, 125, 112, 125] }
      - { line: [60, 165, 112, 125] }
      - { line: [170, 165, 222, 125] }
      - { line: [60, 60, 112, 20] }
      - { line: [170, 60, 222, 20] }
      - { terminal: [60, 165], label: a, side: left }
      - { terminal: [222, 20], label: b, side: right }
      - { dot: [60, 60], label: P, side: left, color: accent }
      - { dot: [112, 125], label: P, side: top-left, color: accent }
      - { dot: [170, 165], label: P, side: bottom-right, color: accent }
      - { dot: [112, 20], label: Q, side: top-left, color: orange }
      - { dot: [170, 60], label: Q, side: bottom-right, color: orange }
      - { dot: [222, 125], label: Q, side: right, color: orange }
      - { note: [234, 72], text: '各辺 $r$', align: left }
