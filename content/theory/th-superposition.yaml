title: 重ね合わせの理と電源の等価変換
basics: [th-ohms-law, th-kirchhoff, th-dc-power]
overview: |
  ## 電源を一つずつ働かせる
  抵抗値などの素子の定数が電圧や電流によって変わらない回路を**線形回路**という。線形回路では、キルヒホッフの法則から得る式が一次式になる。そのため各部の電圧と電流は、電源を一つずつ働かせたときの値を、向きをそろえて足したものに等しい。これが**重ね合わせの理**（**重ねの理**）である。電圧源 $E$ と電流源 $J$ があれば、どの枝の電流も
  $$I=aE+bJ$$
  の形になる。係数 $a$、$b$ は抵抗の値とつなぎ方で決まり、中身の分からない回路でも、電源を一つずつ変えて測れば求められる。
  働かせない電源は、その値を零にする。電圧が零の枝は導線と同じだから**電圧源は短絡**し（**短絡除去**）、電流が零の枝は断線と同じだから**電流源は開放**する（**開放除去**）。内部抵抗は回路に残す。
  こうして除けるのは、値が回路の状態によらない**独立電源**である。トランジスタの等価回路に現れるような、ほかの枝の電圧や電流で値が決まる**制御電源**（従属電源）は、どの場合にも残しておく。
  ## 電力は足せない
  抵抗 $R$ に二つの電源が電流 $I'$、$I''$ を流すとき、消費電力は
  $$R(I'+I'')^2=RI'^2+RI''^2+2RI'I''$$
  となり、単独のときの電力の和とは最後の項だけ異なる。電力は、電圧や電流を重ねた後で計算する。
  ## 電源の等価変換
  理想電圧源 $E$ と**直列内部抵抗** $r$ からなる電源では、端子電圧 $V$ と電流 $I$ の間に $V=E-rI$ が成り立つ。これを変形すると
  $$I=\frac{E}{r}-\frac{V}{r}$$
  となる。これは、理想電流源 $J=E/r$ の電流から、**並列内部抵抗** $r$ へ分かれる $V/r$ を引いた式でもある。二つの形は端子の外から区別できず、互いに置き換えてよい。これを**電源の等価変換**という。
  ![電圧源の形と電流源の形](source-conversion)
  直列の部分は電圧源の形にそろえて起電力を足し、並列の部分は電流源の形にそろえて電流を足すと、複数の電源を順に一つへまとめられる。
  ## 内部の損失は等価でない
  同じ負荷電流 $I$ を取り出していても、$r$ を流れる電流は電圧源の形では $I$、電流源の形では $J-I$ である。したがって内部の損失は次のように異なる。
  | 端子 | 電圧源の形 | 電流源の形 |
  | 開放 | 零 | $rJ^2$ |
  | 電流 $I$ | $rI^2$ | $r(J-I)^2$ |
  | 短絡 | $E^2/r$ | 零 |
  両者が一致するのは $I=J/2$、すなわち負荷抵抗が $r$ に等しいときだけである。損失や効率は、変換する前の回路に戻って求める。
formulas:
  - name: 重ね合わせの理
    tex: I=aE+bJ
    note: 線形回路の枝の電流。$aE$ は電流源 $J$ を開放したときの値、$bJ$ は電圧源 $E$ を短絡したときの値。
  - name: 電源の等価変換
    tex: J=\frac{E}{r}
    note: 電圧源 $E$ と直列の $r$ は、電流源 $J$ と並列の $r$ に置き換えられる。等しいのは端子の電圧と電流で、内部の損失は一般に異なる。
pitfalls:
  - 電力は電流の2乗に比例するので、重ね合わせできない。電流を足し合わせてから2乗する。
  - 等価変換した電流源の矢印は、元の電圧源の正極がつながっていた端子の側へ向ける。
  - 等価なのは端子の外から見た電圧と電流である。端子を開放すると、電圧源形の $r$ は電力を消費しないが、電流源形の $r$ は $rJ^2$ を消費する。
example:
  problem: 18 V の電圧源に 3 Ω を直列につないだ枝、6 Ω の抵抗、1.5 A の電流源の三つが並列になっている。電圧源の正極と電流源の流出側は同じ節点の側にある。6 Ω の電流を求める。
  solution: |
    電流源を開放すると、二つの抵抗の直列回路になる。
    $$I'=\frac{18}{3+6}=2\ \mathrm{A}$$
    電圧源を短絡すると、電流源の電流が二つの抵抗に分かれる。
    $$I''=1.5\times\frac{3}{3+6}=0.5\ \mathrm{A}$$
    どちらも 6 Ω を同じ向きに流れるので、和の 2.5 A が答えである。
  given: { E: 18, R_1: 3, R_2: 6, J: 1.5 }
  results:
    - (E/R_1 + J)*parallel(R_1, R_2)/R_2
mnemonic:
  phrase: 休みの日、アツシは短パン、リュウは海パン
  meaning: 休ませる電源は、電「圧」源なら「短」絡、電「流」源なら「開」放にする。
questions:
  - id: current-with-mixed-sources
    form: symbolic
    difficulty: 2
    tags: [回路の定理]
    needsPaper: true
    figure: mixed-sources
    stem: 理想電圧源 $E$ と理想電流源 $J$ を含む図の直流回路で、節点aから節点bへ向かって流れる電流 $I$ を表す式はどれか。
    given: { E: 6.7, J: 1.3, R: 1.9 }
    steps: |
      potentials = lusolve([[2/R + 1/(2*R), -1/R], [-1/R, 2/R]], [E/R, J])
    position: 4
    answer:
      text: $\frac{E}{4R}-\frac{3J}{8}$
      value: (potentials[1, 1] - potentials[2, 1])/R
      why: |
        まず電流源を開放する。aから右は $R+R=2R$ で、縦の $2R$ と並列にすると $R$ になる。電源の電流 $E/(2R)$ がaで等分されるので
        $$I'=\frac{E}{4R}$$
        である。次に電圧源を短絡する。bから左を見た抵抗は、$R$ と $2R$ の並列 $2R/3$ に $R$ を足した $5R/3$ である。$J$ のうち左へ分かれる分は $I$ と逆向きだから
        $$I''=-\frac{R}{R+5R/3}J=-\frac{3J}{8}$$
        となる。求める電流は両者の和である。二つの電源は、この枝に互いに逆向きの電流を流そうとしている。
    wrong:
      - text: $\frac{2E}{5R}-\frac{J}{4}$
        why: 電源の除き方が両方とも逆で、電流源を短絡し、電圧源を開放している。
      - text: $\frac{2E}{5R}-\frac{3J}{8}$
        why: $E$ による分を求めるときに電流源を短絡し、右端の $R$ を消している。電流源は開放する。
      - text: $\frac{2E}{5R}+\frac{J}{4}$
        why: 電流源を短絡、電圧源を開放としたうえ、bからaへ流れる $J$ の分を正として足している。
      - text: $\frac{E}{4R}-\frac{J}{4}$
        why: $J$ による分を求めるときに電圧源を開放し、bから左を $3R$ としている。電圧源は短絡する。
  - id: power-with-both-sources
    form: numeric
    difficulty: 2
    tags: [回路の定理]
    needsPaper: true
    stem: 直流電圧源と直流電流源を1個ずつ含む線形抵抗回路がある。その中の抵抗 $R$ の消費電力は、電流源を開放除去すると 36 W、電圧源を短絡除去すると 16 W で、二つの場合に $R$ を流れる電流は互いに逆向きであった。電圧源の電圧を 2 倍にして両方の電源を働かせたとき、$R$ の消費電力はどれか。
    given: { P_1: 36, P_2: 16, k: 2 }
    steps: |
      R = 2.7
      I_1 = sqrt(P_1/R)
      I_2 = sqrt(P_2/R)
    position: 1
    answer:
      text: 64 W
      value: R*(k*I_1 - I_2)^2
      why: |
        重ね合わせられるのは電流であるから、$I=\sqrt{P/R}$ で電力を電流に直す。電圧源による分は $6/\sqrt{R}$、電流源による分は逆向きに $4/\sqrt{R}$ である。
        電圧を2倍にすると、前者だけが2倍になる。
        $$I=\frac{2\times6-4}{\sqrt{R}}=\frac{8}{\sqrt{R}}$$
        $$P=RI^2=64\ \mathrm{W}$$
        $R$ の値は約分されて残らない。$R(I_1+I_2)^2$ を展開すると現れる積の項 $2RI_1I_2$ が、電力をそのまま足せない理由である。
    wrong:
      - text: 88 W
        value: k*P_1 + P_2
        why: 電力が電圧に比例し、しかも重ね合わせできるとして $2\times36+16$ を計算している。
      - text: 128 W
        value: k^2*P_1 - P_2
        why: 逆向きであることを電力の引き算 $144-16$ で表している。引き算をするのは2乗する前の電流である。
      - text: 160 W
        value: k^2*P_1 + P_2
        why: 各電源が単独で与える電力 144 W と 16 W を足している。二つの電流の積の項が抜けている。
      - text: 256 W
        value: R*(k*I_1 + I_2)^2
        why: 電流に直してから重ねているが、同じ向きとして足している。二つの電流は打ち消し合う。
  - id: reduce-to-current-source
    form: symbolic
    difficulty: 2
    tags: [回路の定理, 抵抗網の変換]
    needsPaper: true
    figure: conversion-chain
    stem: 電源の等価変換を繰り返して、図の直流回路を端子a、bから見て電流源 $J_0$ と抵抗 $R_0$ の並列回路にまとめる。$J_0$ と $R_0$ の組合せはどれか。$J_0$ は端子aへ電流を送り出す向きを正とする。
    given: { J: 1.9, E: 4.3, R: 1.2 }
    steps: |
      computeTerminalCurrent(v) = lusolve([[1/R, 1], [1, -2*R]], [J, v - E])[2, 1] - v/(6*R)
    position: 2
    answer:
      text: $J_0=\frac{RJ+E}{3R}$、$R_0=2R$
      value: ['computeTerminalCurrent(0)', '1/(computeTerminalCurrent(0) - computeTerminalCurrent(1))']
      why: |
        直列につながる部分は、電圧源の形にそろえる。$J$ と並列の $R$ は、起電力 $RJ$ と直列の $R$ に変換できる。これは $E$ と同じ向きなので、$2R$ も合わせて起電力 $RJ+E$、直列抵抗 $3R$ の電源になる。
        次の $6R$ は並列なので、電流源の形に戻す。
        $$J_0=\frac{RJ+E}{3R}$$
        このとき $3R$ は電流源と並列になり、$6R$ と合成できる。
        $$R_0=\frac{3R\times6R}{3R+6R}=2R$$
        $J_0$ は端子を短絡したときの電流に等しいので、端子に並列な $6R$ の値にはよらない。
    wrong:
      - text: $J_0=\frac{2RJ+E}{2R}$、$R_0=\frac{3R}{5}$
        why: $E$ と $2R$ を電流源 $E/(2R)$ に直し、$J$ や三つの抵抗が端子に並列だとして合成している。$E$ の枝は直列に入っている。
      - text: $J_0=\frac{RJ+E}{2R}$、$R_0=\frac{3R}{2}$
        why: $J$ を起電力 $RJ$ に直すときに $R$ を捨てている。並列だった $R$ は、直列抵抗として残る。
      - text: $J_0=\frac{RJ-E}{2R}$、$R_0=\frac{3R}{2}$
        why: 変換後に直列に残る $R$ を落とし、さらに $E$ の向きを逆にとっている。
      - text: $J_0=\frac{RJ-E}{3R}$、$R_0=2R$
        why: $E$ の向きを逆にとっている。正極が端子aの側にあるので、$J$ と同じくaへ電流を送り出す。
  - id: null-current-from-measurements
    form: numeric
    difficulty: 3
    tags: [回路の定理]
    needsPaper: true
    figure: active-network
    stem: |
      線形抵抗と一定の直流電源を内部に含む回路Nに、図のように電圧源 $E$ と電流源 $J$ をつなぎ、抵抗 $R$ の電流 $I$ を測って表の結果を得た。
      | $E$ | $J$ | $I$ |
      | 10 V | 1 A | 2.5 A |
      | 20 V | 1 A | 4.5 A |
      | 20 V | 3 A | 3.5 A |
      $E$ を 30 V としたとき、$I$ を零にする $J$ の値はどれか。
    given: { E_1: 10, E_2: 20, E_3: 30, J_1: 1, J_2: 3, I_1: 2.5, I_2: 4.5, I_3: 3.5 }
    steps: |
      coefficients = lusolve([[E_1, J_1, 1], [E_2, J_1, 1], [E_2, J_2, 1]], [I_1, I_2, I_3])
      a = coefficients[1, 1]
      b = coefficients[2, 1]
      c = coefficients[3, 1]
    position: 5
    answer:
      text: 14 A
      value: -(a*E_3 + c)/b
      why: |
        重ね合わせの理により、$I$ は $E$ に比例する分、$J$ に比例する分、内部の電源による一定の分の和になる。
        $$I=aE+bJ+c$$
        一方の電源だけを変えた測定どうしの差から、係数が決まる。
        $$a=\frac{4.5-2.5}{20-10}=0.2\ \mathrm{S}$$
        $$b=\frac{3.5-4.5}{3-1}=-0.5$$
        最初の測定に戻すと $2.5=2-0.5+c$ より $c=1\ \mathrm{A}$ である。$E$ が 30 V で $I=0$ となる条件は
        $$0.2\times30-0.5J+1=0$$
        で、$J=14\ \mathrm{A}$ を得る。内部の接続が不明でも、線形であれば測定から応答を予測できる。
    wrong:
      - text: 2 A
        value: -c/b
        why: 内部の電源による 1 A を打ち消すだけの値である。$E$ による 6 A が残る。
      - text: 10 A
        value: -(a*E_2 + c)/b
        why: $E$ が 20 V のままで $I$ を零にする値である。30 V に上げると $I$ はさらに 2 A 増える。
      - text: 11 A
        value: -(a*E_3 + c)/b - J_2
        why: 最後の測定の 3 A から増やすべき量である。$J$ そのものは、これに 3 A を加えた値になる。
      - text: 12 A
        value: -a*E_3/b
        why: $I=0.2E-0.5J$ とおいている。Nの内部の電源が流す 1 A を落としている。
terms:
  - id: superposition-principle
    core: true
    sentence: 複数の電源をもつ線形回路の電流は、各電源を単独で働かせたときの電流の代数和に等しい。これを [[1]] という。
    answer: 重ね合わせの理
    aliases: [重ねの理, 重ね合わせの原理, 重ね合わせの定理, 重畳の理]
    distractors: [相反定理, 補償定理, 置換定理, 双対の理]
    note: 足せるのは電圧と電流である。個々の抵抗の消費電力は足せない。
  - id: linear-circuit
    core: true
    sentence: 素子の定数が電圧や電流の大きさによって変わらず、重ね合わせの理が成り立つ回路を [[1]] という。
    answer: 線形回路
    aliases: [線形回路網, リニア回路]
    distractors: [受動回路, 定抵抗回路, 双対回路, 集中定数回路]
    note: 受動回路は自らエネルギーを生み出さない回路のことで、ダイオードのような非線形素子を含む場合もある。
  - id: controlled-source
    sentence: 値がほかの枝の電圧や電流で決まり、重ね合わせの理を使うときにも取り除かずに残す電源を [[1]] という。
    answer: 制御電源
    aliases: [従属電源]
    distractors: [独立電源, 等価電源, 理想電圧源, 理想電流源]
    note: 短絡や開放によって取り除くのは、値が回路の状態によらない独立電源である。
figures:
  source-conversion:
    alt: 起電力Eと直列抵抗rの電圧源形の回路と、電流源Jと並列抵抗rの電流源形の回路が互いに等価であることを示す図。
    draw:
      - { battery: [25, 110, 25, 25], label: '$E$', side: left }
      - { resistor: [25, 25, 105, 25], label: '$r$', side: top }
      - { line: [25, 110, 105, 110] }
      - { terminal: [105, 25] }
      - { terminal: [105, 110] }
      - { arrow: [112, 68, 156, 68], head: both, color: accent, label: 等価, side: top }
      - { current-source: [200, 110, 200, 25], label: '$J$', side: left }
      - { line: [200, 25, 295, 25] }
      - { line: [200, 110, 295, 110] }
      - { resistor: [252, 25, 252, 110], label: '$r$', side: right }
      - { dot: [252, 25] }
      - { dot: [252, 110] }
      - { terminal: [295, 25] }
      - { terminal: [295, 110] }
      - { note: [65, 134], text: '$E=rJ$', color: accent }
      - { note: [248, 134], text: '$J=E/r$', color: accent }
  mixed-sources:
    alt: 電圧源Eの正極から抵抗Rを経て節点a、さらに抵抗Rを経て節点bに至る。共通線との間に、aには抵抗2R、bには抵抗Rと、bへ電流を流し込む電流源Jがつながる。
    draw:
      - { battery: [25, 130, 25, 30], label: '$E$', side: left }
      - { resistor: [25, 30, 110, 30], label: '$R$', side: top }
      - { resistor: [110, 30, 110, 130], label: '$2R$', side: left }
      - { resistor: [110, 30, 205, 30], label: '$R$', side: top }
      - { resistor: [205, 30, 205, 130], label: '$R$', side: right }
      - { line: [205, 30, 275, 30] }
      - { current-source: [275, 130, 275, 30], label: '$J$', side: right }
      - { line: [25, 130, 275, 130] }
      - { arrow: [140, 48, 176, 48], label: '$I$', side: bottom, color: accent }
      - { dot: [110, 30], label: a, side: top }
      - { dot: [205, 30], label: b, side: top }
      - { dot: [110, 130] }
      - { dot: [205, 130] }
  conversion-chain:
    alt: 上向きの電流源Jと抵抗Rの並列回路から、抵抗2Rと電圧源Eを直列に経て端子aに至る。Eはa側が正極で、端子aとbの間に抵抗6Rがつながる。
    draw:
      - { current-source: [25, 125, 25, 30], label: '$J$', side: left }
      - { line: [25, 30, 80, 30] }
      - { resistor: [80, 30, 80, 125], label: '$R$', side: right }
      - { resistor: [80, 30, 165, 30], label: '$2R$', side: top }
      - { battery: [165, 30, 235, 30], label: '$E$', side: top }
      - { resistor: [235, 30, 235, 125], label: '$6R$', side: left }
      - { line: [235, 30, 280, 30] }
      - { line: [25, 125, 280, 125] }
      - { dot: [80, 30] }
      - { dot: [80, 125] }
      - { dot: [235, 30] }
      - { dot: [235, 125] }
      - { terminal: [280, 30], label: a, side: right }
      - { terminal: [280, 125], label: b, side: right }
  active-network:
    alt: 回路Nの左に電圧源E、右に電流源J、下に抵抗Rがつながり、抵抗Rに電流Iが流れる。
    draw:
      - { box: [90, 10, 120, 90], text: 回路N, fill: tint, color: blue }
      - { battery: [35, 85, 35, 25], label: '$E$', side: left }
      - { line: [35, 25, 90, 25] }
      - { line: [35, 85, 90, 85] }
      - { current-source: [265, 85, 265, 25], label: '$J$', side: right }
      - { line: [210, 25, 265, 25] }
      - { line: [210, 85, 265, 85] }
      - { line: [108, 100, 108, 140] }
      - { resistor: [108, 140, 192, 140], label: '$R$', side: top }
      - { line: [192, 140, 192, 100] }
      - { arrow: [132, 158, 168, 158], label: '$I$', side: bottom, color: accent }
