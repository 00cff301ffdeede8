title: テブナンの定理とノートンの定理
basics: [th-ohms-law, th-kirchhoff, th-dc-power]
prerequisites: [th-superposition, th-phasor]
overview: |
  ## 回路を電源1個と抵抗1個で表す
  電源と線形抵抗からなる回路の二つの端子から、電流 $I$ を取り出すとする。負荷を電流源 $I$ とみて重ね合わせの理を使うと、端子電圧 $V$ は二つの部分に分かれる。内部の電源だけによる分は、端子に何もつながないときの**開放電圧** $V_0$ である。$I$ だけによる分は、内部の電源を除いて端子から見た抵抗を $R_0$ として $-R_0I$ である。
  $$V=V_0-R_0I$$
  ![テブナンの等価回路と端子の特性](terminal-characteristic)
  つまり内部がどれほど複雑でも、電圧源 $V_0$ と**内部抵抗** $R_0$ を直列にした**等価回路**に置き換えてよい。これが**テブナンの定理**（鳳・テブナンの定理、等価電圧源の定理）である。
  1. 電流を知りたい枝の抵抗 $R$ を外し、その両端の開放電圧 $V_0$ を求める。
  2. 電圧源を短絡除去、電流源を開放除去し、同じ両端から見た抵抗 $R_0$ を求める。
  3. 等価回路に $R$ をつなぎ直す。
  $$I=\frac{V_0}{R_0+R}$$
  回路の内部の電流も知りたいときは、枝を外した状態の電流に、電源を除いた回路へ $I$ だけを流したときの電流を重ねる。
  ## ノートンの定理
  端子を導線で結んだときの**短絡電流**は、$V=0$ とおいて $I_s=V_0/R_0$ である。同じ回路を、電流源 $I_s$ と $R_0$ の並列回路で表すのが**ノートンの定理**（等価電流源の定理）である。
  ![ノートンの等価回路と負荷](norton-equivalent)
  コンダクタンスを $G_0=1/R_0$、$G=1/R$ とすると、負荷の電圧は次のようになる。
  $$V=\frac{I_s}{G_0+G}$$
  $V_0$、$I_s$、$R_0$ は、求めやすい二つを計算すれば残りが決まる。制御電源は手順2でも取り除けないので、これを含む回路では $R_0=V_0/I_s$ から求めるとよい。
  ## 非線形の負荷
  線形であることが必要なのは置き換える側であり、外した枝は非線形素子でもよい。素子の特性の式と $V=V_0-R_0I$ を連立する。グラフでは、この直線（**負荷線**）と特性曲線の交点が**動作点**になる。
  ## 交流回路への拡張
  電源の周波数がすべて同じなら、電圧と電流をフェーザに、抵抗を複素インピーダンスに替えるだけで同じ定理が使える。$R_0$ に当たる $\dot{Z}_0$ を**内部インピーダンス**といい、負荷 $\dot{Z}$ の電流は
  $$\dot{I}=\frac{\dot{V}_0}{\dot{Z}_0+\dot{Z}}$$
  である。分母は大きさではなく複素数のまま足す。例えば、角周波数 $\omega$ の電源 $\dot{E}$ に抵抗 $r$ とインダクタンス $L$ を直列につなぎ、$L$ の両端を端子とすると、分圧と並列合成から次のようになる。
  $$\dot{V}_0=\frac{j\omega L}{r+j\omega L}\dot{E}$$
  $$\dot{Z}_0=\frac{j\omega Lr}{r+j\omega L}$$
formulas:
  - name: テブナンの定理
    tex: I=\frac{V_0}{R_0+R}
    note: $I$ は端子につないだ抵抗 $R$ の電流、$V_0$ は開放電圧、$R_0$ は独立電源を除いて端子から見た抵抗。交流ではフェーザと複素インピーダンスに替える。
  - name: ノートンの定理
    tex: V=\frac{I_s}{G_0+G}
    note: $V$ は端子につないだコンダクタンス $G$ の電圧、$I_s$ は短絡電流、$G_0$ は独立電源を除いて端子から見たコンダクタンス。
  - name: 等価回路の内部抵抗
    tex: R_0=\frac{V_0}{I_s}
    note: $V_0$ は開放電圧、$I_s$ は短絡電流。制御電源を含む線形回路にも使える。
pitfalls:
  - $R_0$ は外した枝の端子から見た抵抗である。電源から見た合成抵抗とは、直列と並列の関係が異なる。
  - $V_0$ は枝を外した状態の電圧である。枝をつないだままの端子電圧を使うと、内部の電圧降下を二重に数える。
example:
  problem: 40 V の電源を 10 Ω と 15 Ω の抵抗で分圧し、15 Ω の両端を出力端子とする。この端子に 2 Ω の負荷をつないだときの電流を求める。
  solution: |
    負荷を外したときの電圧は分圧で決まる。
    $$V_0=40\times\frac{15}{10+15}=24\ \mathrm{V}$$
    電源を短絡すると、端子から見て二つの抵抗は並列になり、$R_0=6\ \Omega$ である。
    $$I=\frac{24}{6+2}=3\ \mathrm{A}$$
    ノートンの定理なら、短絡電流 $40/10=4\ \mathrm{A}$ を 6 Ω と 2 Ω に分流させて、同じ値を得る。
  given: { E: 40, R_1: 10, R_2: 15, R: 2 }
  results:
    - E*R_2/(R_1 + R_2)
    - parallel(R_1, R_2)
    - E/(R_1 + parallel(R_2, R))*R_2/(R_2 + R)
questions:
  - id: unbalanced-bridge-current
    form: numeric
    difficulty: 2
    tags: [回路の定理]
    needsPaper: true
    figure: bridge
    stem: 平衡していない図のブリッジ回路で、$E$ は 36 V、$R_1$ は 3 Ω、$R_2$ は 6 Ω、$R_3$ は 12 Ω、$R_4$ は 4 Ω、$R_5$ は 1 Ω である。$R_5$ を流れる電流 $I$ に最も近いものはどれか。電源の内部抵抗は無視する。
    given: { E: 36, R_1: 3, R_2: 6, R_3: 12, R_4: 4, R_5: 1 }
    steps: |
      potentials = lusolve([[1/R_1 + 1/R_2 + 1/R_5, -1/R_5], [-1/R_5, 1/R_3 + 1/R_4 + 1/R_5]], [E/R_1, E/R_3])
      V_b = E*R_4/(R_3 + R_4)
      V_0 = E*R_2/(R_1 + R_2) - V_b
      R_0 = parallel(R_1, R_2) + parallel(R_3, R_4)
    position: 4
    answer:
      text: 2.50 A
      value: (potentials[1, 1] - potentials[2, 1])/R_5
      why: |
        $R_5$ を外すと、左右は別々の分圧回路になる。電源の負極を基準にした電位は
        $$V_a=36\times\frac{6}{3+6}=24\ \mathrm{V}$$
        $$V_b=36\times\frac{4}{12+4}=9\ \mathrm{V}$$
        で、開放電圧はその差の 15 V である。電源を短絡すると上下の頂点が一点になるので、a、b間は「$R_1$ と $R_2$ の並列」2 Ω と「$R_3$ と $R_4$ の並列」3 Ω の直列で、5 Ω となる。
        $$I=\frac{15}{5+1}=2.50\ \mathrm{A}$$
        閉路電流なら三元の連立方程式になる回路が、分圧と合成抵抗だけで解ける。
    wrong:
      - text: 0.58 A
        value: V_0/(R_1 + R_2 + R_3 + R_4 + R_5)
        why: 四辺の抵抗を足した 25 Ω を内部抵抗としている。電源を短絡すると、上下の辺は並列になる。
      - text: 1.50 A
        value: V_b/(R_0 + R_5)
        why: 点bの電位 9 V を開放電圧としている。開放電圧は点aと点bの電位の差である。
      - text: 2.14 A
        value: V_0/(parallel(R_1 + R_3, R_2 + R_4) + R_5)
        why: 電圧源を開放し、上側 15 Ω と下側 10 Ω の並列 6 Ω を内部抵抗としている。電圧源は短絡する。
      - text: 3.00 A
        value: V_0/R_0
        why: 開放電圧を内部抵抗だけで割った短絡電流である。分母には $R_5$ も加える。
  - id: nonlinear-operating-point
    form: numeric
    difficulty: 3
    tags: [回路の定理]
    needsPaper: true
    figure: nonlinear-load
    stem: 非線形抵抗Xの電圧 $V$ と電流 $I$ の間には、$V\geqq0$ で $I=kV^2$ の関係があり、$k$ は 0.5 A/V² である。図の回路で $E$ が 18 V、$R_1$ が 3 Ω、$R_2$ が 6 Ω のとき、Xを流れる電流 $I$ に最も近いものはどれか。
    given: { k: 0.5, E: 18, R_1: 3, R_2: 6 }
    steps: |
      sumNodeCurrents(v) = (E - v)/R_1 - v/R_2 - k*v^2
      solveCurrent(emf, resistance) = k*((sqrt(1 + 4*k*resistance*emf) - 1)/(2*k*resistance))^2
      V_0 = E*R_2/(R_1 + R_2)
    position: 3
    answer:
      text: 4.5 A
      value: k*findRoot(sumNodeCurrents, 0, E)^2
      why: |
        Xを除いた部分は線形なので、テブナンの定理でまとめられる。
        $$V_0=18\times\frac{6}{3+6}=12\ \mathrm{V}$$
        $$R_0=\frac{3\times6}{3+6}=2\ \Omega$$
        回路の側の条件 $V=12-2I$ に、Xの特性 $I=0.5V^2$ を代入する。
        $$V^2+V-12=0$$
        $$(V+4)(V-3)=0$$
        $V\geqq0$ の解は 3 V で、$I=0.5\times3^2=4.5\ \mathrm{A}$ となる。元の回路では $R_1$ に 5 A、$R_2$ に 0.5 A が流れ、その差と一致する。
    wrong:
      - text: 1.2 A
        value: solveCurrent(V_0, R_1 + R_2)
        why: 電源から見た直列抵抗 9 Ω を内部抵抗にしている。Xから見ると $R_1$ と $R_2$ は並列である。
      - text: 3.2 A
        value: solveCurrent(V_0, R_1)
        why: 開放電圧は正しいが、内部抵抗を $R_1$ の 3 Ω だけとしている。$R_2$ も並列に入る。
      - text: 6.0 A
        value: E/R_1
        why: Xを短絡したときの電流である。実際にはXに電圧が生じ、その分だけ電流は減る。
      - text: 7.1 A
        value: solveCurrent(E, parallel(R_1, R_2))
        why: 内部抵抗は正しいが、等価電源の電圧を 18 V のままにしている。開放電圧は分圧された 12 V である。
  - id: resistance-with-controlled-source
    form: symbolic
    difficulty: 3
    tags: [回路の定理]
    needsPaper: true
    figure: controlled-source
    stem: 制御電流源を含む図の直流回路がある。この電流源は、抵抗 $R_1$ の電流 $I_1$ に比例した電流 $kI_1$（$k$ は正の定数）を矢印の向きに流す。端子a、bから見たテブナンの等価回路の内部抵抗を表す式はどれか。
    given: { R_1: 2.3, R_2: 1.4, k: 1.7, E: 3.1 }
    steps: |
      computeTerminalCurrent(v) = (E - v)/R_1 + k*(E - v)/R_1 - v/R_2
    position: 2
    answer:
      text: $\frac{R_1R_2}{R_1+(1+k)R_2}$
      value: findRoot(computeTerminalCurrent, 0, E)/computeTerminalCurrent(0)
      why: |
        制御電源は取り除けないので、開放電圧 $V_0$ と短絡電流 $I_s$ の比から求める。開放時は $I_1+kI_1$ が $R_2$ を流れる。
        $$(1+k)\frac{E-V_0}{R_1}=\frac{V_0}{R_2}$$
        $$V_0=\frac{(1+k)R_2E}{R_1+(1+k)R_2}$$
        短絡時は $I_1=E/R_1$ で、$R_2$ には電流が流れない。
        $$I_s=\frac{(1+k)E}{R_1}$$
        $$\frac{V_0}{I_s}=\frac{R_1R_2}{R_1+(1+k)R_2}$$
        これは $R_1/(1+k)$ と $R_2$ の並列であり、$k=0$ なら普通の並列抵抗に戻る。エミッタホロワの出力抵抗が低いのも同じ仕組みである。
    wrong:
      - text: $\frac{R_1R_2}{R_1+R_2}$
        why: 制御電流源を独立な電源と同じように開放している。$E$ を短絡しても、端子に電圧を加えれば $I_1$ が流れ、この電流源は働く。
      - text: $\frac{(1+k)R_1R_2}{R_1+(1+k)R_2}$
        why: 開放電圧は正しいが、短絡電流を $E/R_1$ としている。短絡した端子には $kI_1$ も流れる。
      - text: $\frac{(1+k)R_1R_2}{(1+k)R_1+R_2}$
        why: $R_1$ が $1+k$ 倍に見えるとして $R_2$ と並列にしている。同じ電圧で電流が $1+k$ 倍になるので、抵抗は小さく見える。
      - text: $R_1+(1+k)R_2$
        why: 端子を開放したときの $E/I_1$ であり、電源の側から見た入力抵抗である。
terms:
  - id: thevenin-theorem
    core: true
    sentence: 電源を含む線形回路は、二つの端子から見ると、電圧源1個とインピーダンス1個の直列回路で表せる。これを [[1]] という。
    answer: テブナンの定理
    aliases: [鳳・テブナンの定理, 鳳-テブナンの定理, 等価電圧源の定理]
    distractors: [ノートンの定理, ミルマンの定理, テレゲンの定理, 補償定理]
    note: 電流源との並列回路で表すのがノートンの定理である。
  - id: norton-theorem
    core: true
    sentence: 電源を含む線形回路は、二つの端子から見ると、電流源1個とアドミタンス1個の並列回路で表せる。これを [[1]] という。
    answer: ノートンの定理
    aliases: [等価電流源の定理, ノルトンの定理]
    distractors: [テブナンの定理, ミルマンの定理, 相反定理, 置換定理]
    note: テブナンの定理と双対の関係にある。
  - id: norton-source-value
    sentence: ノートンの等価回路に置く電流源の値は、元の回路の同じ端子における [[1]] に等しい。
    answer: 短絡電流
    aliases: [ショート電流]
    distractors: [負荷電流, 循環電流, 閉路電流, 整合時の電流]
    note: テブナンの等価回路に置く電圧源の値は開放電圧で、開放電圧を短絡電流で割ると内部抵抗になる。
figures:
  terminal-characteristic:
    alt: 左は電圧源V0と内部抵抗R0の等価回路。右はその端子電圧と電流の関係で、開放電圧V0の点と短絡電流Isの点を結ぶ右下がりの直線になる。
    draw:
      - { battery: [25, 125, 25, 35], label: '$V_0$', side: left }
      - { resistor: [25, 35, 90, 35], label: '$R_0$', side: top }
      - { line: [90, 35, 115, 35] }
      - { line: [25, 125, 115, 125] }
      - { terminal: [115, 35] }
      - { terminal: [115, 125] }
      - { arrow: [86, 24, 112, 24], label: '$I$', side: top, color: accent }
      - { arrow: [115, 114, 115, 46], label: '$V$', side: left, color: accent }
      - plot: [175, 25, 120, 100]
        x: [0, 1.25]
        y: [0, 1.25]
        xLabel: $I$
        yLabel: $V$
        xTicks: [0, [1, '$I_s$']]
        yTicks: [[1, '$V_0$']]
        draw:
          - { curve: '1 - x', domain: [0, 1] }
          - { dot: [0, 1], color: accent }
          - { dot: [1, 0], color: accent }
          - { note: [0.85, 0.78], text: '傾き $-R_0$', color: accent }
  bridge:
    alt: 電源Eにつながるブリッジ回路。左側は上からR1、点a、R2、右側は上からR3、点b、R4で、点aから点bへ抵抗R5を通って電流Iが流れる。
    draw:
      - { battery: [30, 180, 30, 20], label: '$E$', side: left }
      - { line: [30, 20, 185, 20] }
      - { line: [30, 180, 185, 180] }
      - { resistor: [185, 20, 105, 100], label: '$R_1$', side: top-left }
      - { resistor: [105, 100, 185, 180], label: '$R_2$', side: bottom-left }
      - { resistor: [185, 20, 265, 100], label: '$R_3$', side: top-right }
      - { resistor: [265, 100, 185, 180], label: '$R_4$', side: bottom-right }
      - { resistor: [105, 100, 265, 100], label: '$R_5$', side: top }
      - { arrow: [167, 117, 203, 117], label: '$I$', side: bottom, color: accent }
      - { dot: [185, 20] }
      - { dot: [185, 180] }
      - { dot: [105, 100], label: a, side: left }
      - { dot: [265, 100], label: b, side: right }
  nonlinear-load:
    alt: 直流電源Eに抵抗R1が直列につながり、その先に抵抗R2と非線形抵抗Xが並列につながる回路。Xの電圧はV、電流はIである。
    draw:
      - { battery: [30, 125, 30, 30], label: '$E$', side: left }
      - { resistor: [30, 30, 140, 30], label: '$R_1$', side: top }
      - { resistor: [140, 30, 140, 125], label: '$R_2$', side: left }
      - { line: [140, 30, 230, 30] }
      - { resistor: [230, 30, 230, 125], label: X, side: left }
      - { line: [30, 125, 230, 125] }
      - { arrow: [168, 19, 204, 19], label: '$I$', side: top, color: accent }
      - { arrow: [254, 108, 254, 47], label: '$V$', side: right, color: accent }
      - { dot: [140, 30] }
      - { dot: [140, 125] }
  controlled-source:
    alt: 電源Eから抵抗R1を通って端子aの側へ電流I1が流れる。端子aとbの間には、aの側へ電流kI1を流す制御電流源と、抵抗R2が並列につながる。
    draw:
      - { battery: [25, 130, 25, 30], label: '$E$', side: left }
      - { resistor: [25, 30, 140, 30], label: '$R_1$', side: top }
      - { arrow: [65, 48, 101, 48], label: '$I_1$', side: bottom, color: accent }
      - { current-source: [140, 130, 140, 30], label: '$kI_1$', side: right }
      - { line: [140, 30, 280, 30] }
      - { resistor: [222, 30, 222, 130], label: '$R_2$', side: right }
      - { line: [25, 130, 280, 130] }
      - { dot: [140, 30] }
      - { dot: [140, 130] }
      - { dot: [222, 30] }
      - { dot: [222, 130] }
      - { terminal: [280, 30], label: a, side: right }
      - { terminal: [280, 130], label: b, side: right }
  norton-equivalent:
    alt: 電流源Isと内部抵抗R0の並列回路の端子に、負荷抵抗Rをつないだ回路。端子電圧はV、負荷の電流はIである。
    draw:
      - { box: [0, 12, 158, 126], dashed: true, weight: thin, color: muted }
      - { current-source: [45, 120, 45, 30], label: '$I_s$', side: left }
      - { line: [45, 30, 265, 30] }
      - { line: [45, 120, 265, 120] }
      - { resistor: [112, 30, 112, 120], label: '$R_0$', side: right }
      - { resistor: [265, 30, 265, 120], label: '$R$', side: right }
      - { dot: [112, 30] }
      - { dot: [112, 120] }
      - { terminal: [182, 30] }
      - { terminal: [182, 120] }
      - { arrow: [182, 109, 182, 41], label: '$V$', side: right, color: accent }
      - { arrow: [208, 19, 244, 19], label: '$I$', side: top, color: accent }
