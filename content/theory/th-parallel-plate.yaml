title: 平行平板コンデンサと合成容量
overview: |
  ## 静電容量
  向かい合う2枚の導体板（**極板**）に電圧 $V$ を加えると、一方に $+Q$、他方に $-Q$ の電荷が蓄えられる。これが**平行平板コンデンサ**である。$Q$ は $V$ に比例し、$Q=CV$ の比例定数 $C$ [F] を**静電容量**（キャパシタンス）という。
  ![平行平板コンデンサの電界](plates)
  極板の間に入れる絶縁物を**誘電体**という。その**誘電率** $\varepsilon$ は、真空の誘電率 $\varepsilon_0$ と**比誘電率** $\varepsilon_r$ の積である。極板の面積を $S$、間隔を $d$ とすると、電荷 $Q$ からは同じ量の**電束**が出て、面積 $S$ を一様に通る。単位面積当たりの電束である**電束密度**は $D=Q/S$、電界は $E=D/\varepsilon$ となる。電圧は $V=Ed$ だから
  $$C=\frac{Q}{V}=\frac{\varepsilon S}{d}$$
  である。電荷を仮定し、電界、電位差の順に求めるこの手順は、円筒や球の電極でも変わらない。
  実際には、極板の縁で電気力線が外へふくらみ、静電容量はこの式より少し大きくなる。これを**端効果**（縁端効果）という。間隔が極板の寸法より十分に小さければ無視できる。
  ## 並列と直列
  並列では電圧が共通で、電荷が足し合わされる。直列では電荷が共通で、電圧 $Q/C_1$ と $Q/C_2$ が足し合わされるので、静電容量の逆数（エラスタンス）が和になる。ただし、直列で電荷が共通になるのは、接続点の電荷の合計が零の場合である。
  | 接続 | 共通の量 | 合成容量 |
  | 並列 | 電圧 | $C_1+C_2$ |
  | 直列 | 電荷 | $\frac{C_1C_2}{C_1+C_2}$ |
  ## 蓄えられるエネルギー
  充電中の電圧は電荷に比例して零から $V$ まで上がるので、**静電エネルギー** $W$ は平均の電圧 $V/2$ と電荷の積になる。
  $$W=\frac{1}{2}QV=\frac{1}{2}CV^2=\frac{Q^2}{2C}$$
  間隔や誘電体を変える問題では、電源につないだままなら $V$ が、切り離した後なら $Q$ が一定である。一定のほうの量で書いた式を選ぶと見通しがよい。
formulas:
  - name: 平行平板の静電容量
    tex: C=\frac{\varepsilon_0\varepsilon_rS}{d}
    note: $S$ は極板の面積、$d$ は間隔、$\varepsilon_0$ は真空の誘電率、$\varepsilon_r$ は比誘電率。端効果は無視する。
  - name: コンデンサの静電エネルギー
    tex: W=\frac12CV^2=\frac{Q^2}{2C}
    note: $C$ は静電容量。電圧 $V$ が一定なら前の形、電荷 $Q$ が一定なら後の形を使う。
pitfalls:
  - 合成の式は抵抗と逆で、並列が和になる。直列では、静電容量の小さいコンデンサほど高い電圧を受け持つ。
  - 電源を切り離した後に静電容量を変えると電圧も変わる。元の電圧のまま $CV^2/2$ を計算してはならない。
example:
  problem: 極板面積 0.02 m²、間隔 0.5 mm の平行平板の間を比誘電率 4 の誘電体で満たし、200 V を加える。静電容量と静電エネルギーを求める。真空の誘電率は $8.85\times10^{-12}\ \mathrm{F/m}$ とする。
  solution: |
    間隔を m に直して代入する。
    $$C=\frac{4\times8.85\times10^{-12}\times0.02}{0.5\times10^{-3}}=1.416\times10^{-9}\ \mathrm{F}$$
    $$W=\frac{1}{2}C\times200^2\fallingdotseq2.83\times10^{-5}\ \mathrm{J}$$
  given: { S: 0.02, d: 0.5, epsilon_r: 4, V: 200 }
  steps: |
    C = epsilon_r*8.85e-12*S/(d*1e-3)
  results:
    - C
    - C*V^2/2
questions:
  - id: branch-charge
    form: numeric
    difficulty: 1
    tags: [静電容量]
    needsPaper: true
    figure: three-capacitors
    stem: 電荷のない3個のコンデンサを図のように接続し、120 V の直流電圧 $E$ を加えた。$C_1$ は 3 μF、$C_2$ は 4 μF、$C_3$ は 8 μF である。$C_2$ に蓄えられる電荷に最も近いものはどれか。
    given: { E: 120, C_1: 3, C_2: 4, C_3: 8 }
    steps: |
      C_p = C_2 + C_3
      totalCharge = E/(1/C_1 + 1/C_p)
    position: 1
    answer:
      text: 96 μC
      value: totalCharge*C_2/C_p
      why: |
        並列部の静電容量は和の 12 μF で、これが $C_1$ と直列になる。合成容量から、電源が送り出す電荷を求める。
        $$Q=\frac{3\times12}{3+12}\times120=288\ \mu\mathrm{C}$$
        直列では電荷が共通なので、並列部にも合計でこの電荷がたまる。その電圧から $C_2$ の分が決まる。
        $$V_2=\frac{288}{12}=24\ \mathrm{V}$$
        $$Q_2=4\times24=96\ \mu\mathrm{C}$$
        $C_1$ の電圧は $288/3=96\ \mathrm{V}$ で、24 V と足すと電源電圧に戻る。
    wrong:
      - text: 192 μC
        value: totalCharge*C_3/C_p
        why: 抵抗の分流のように逆比で分けており、$C_3$ の電荷になっている。並列の電荷は静電容量に比例する。
      - text: 288 μC
        value: totalCharge
        why: $C_1$ の電荷である。並列部では、これが $C_2$ と $C_3$ に分かれる。
      - text: 384 μC
        value: C_2*E*C_p/(C_1 + C_p)
        why: 電圧を静電容量に比例させて、並列部を 96 V としている。直列の電圧は静電容量に反比例する。
      - text: 480 μC
        value: C_2*E
        why: 電源電圧がそのまま $C_2$ に加わるとしている。$C_1$ が受け持つ電圧を引く必要がある。
  - id: energy-after-disconnection
    form: symbolic
    difficulty: 1
    tags: [静電容量, エネルギーと力]
    needsPaper: false
    stem: 極板間が真空で静電容量 $C$ の平行平板コンデンサを電圧 $V$ に充電し、電源から切り離した。その後、極板の間隔を3倍に広げ、極板間全体を比誘電率 $\varepsilon_r$ の誘電体で満たした。このときの静電エネルギーを表す式はどれか。端効果と電荷の漏れは無視する。
    given: { C: 1.3, V: 2.1, epsilon_r: 2.2 }
    steps: |
      area = 1.6
      gap = 0.4
      epsilon_0 = C*gap/area
      voltage(q) = q/(epsilon_0*epsilon_r*area)*3*gap
    position: 5
    answer:
      text: $\frac{3CV^2}{2\varepsilon_r}$
      value: integrate(voltage, 0, C*V)
      why: |
        電源から切り離すと電荷の出入りがなくなり、$Q=CV$ が保たれる。静電容量は誘電率に比例し、間隔に反比例する。
        $$C'=\frac{\varepsilon_rC}{3}$$
        一定である $Q$ を使ってエネルギーを表す。
        $$W=\frac{Q^2}{2C'}=\frac{3CV^2}{2\varepsilon_r}$$
        引き合う極板を引き離すときは外から仕事をするのでエネルギーが増え、誘電体が引き込まれるときは減る。式の3倍と $1/\varepsilon_r$ 倍がそれぞれに対応する。
    wrong:
      - text: $\frac{\varepsilon_rCV^2}{6}$
        why: 電圧が $V$ のままとしている。これは電源をつないだまま操作した場合の値である。
      - text: $\frac{CV^2}{6\varepsilon_r}$
        why: 電荷は一定としているが、静電容量が間隔に比例するとして $3\varepsilon_rC$ を使っている。
      - text: $\frac{CV^2}{2}$
        why: 操作前のエネルギーである。切り離して保たれるのは電荷であり、エネルギーは力学的な仕事の分だけ変わる。
      - text: $\frac{3\varepsilon_rCV^2}{2}$
        why: 電圧を一定としたうえ、間隔を広げると静電容量が3倍に増えるとしている。
terms:
  - id: edge-effect
    core: true
    sentence: 平行平板コンデンサで、極板の周辺部の電気力線が外へふくらみ、電界が一様でなくなることを [[1]] という。
    answer: 端効果
    aliases: [縁端効果, 端部効果, エッジ効果, フリンジ効果]
    distractors: [表皮効果, 近接効果, ピンチ効果, ミラー効果]
    note: このため、実際の静電容量は一様な電界として求めた値より少し大きい。
figures:
  plates:
    alt: 面積S、間隔dの平行平板。正の極板から負の極板へ、誘電率εの物質の中を一様な電界Eが向かう。
    draw:
      - { box: [60, 30, 190, 70], fill: tint, color: muted, weight: none }
      - { line: [60, 30, 250, 30], weight: thick, label: '面積 $S$', side: top }
      - { line: [60, 100, 250, 100], weight: thick }
      - { arrow: [80, 34, 80, 96], color: accent }
      - { arrow: [130, 34, 130, 96], color: accent, label: '$E$', side: right }
      - { arrow: [180, 34, 180, 96], color: accent }
      - { arrow: [230, 34, 230, 96], color: accent }
      - { note: [205, 65], text: '$\varepsilon$' }
      - { note: [40, 30], text: '$+Q$' }
      - { note: [40, 100], text: '$-Q$' }
      - { dimension: [266, 30, 266, 100], label: '$d$', side: right }
  three-capacitors:
    alt: 直流電源EにコンデンサC1が直列につながり、その先にC2とC3が並列につながる回路。
    draw:
      - { battery: [30, 110, 30, 20], label: '$E$', side: left }
      - { capacitor: [30, 20, 160, 20], label: '$C_1$', side: top }
      - { capacitor: [160, 20, 160, 110], label: '$C_2$', side: left }
      - { line: [160, 20, 240, 20] }
      - { capacitor: [240, 20, 240, 110], label: '$C_3$', side: right }
      - { line: [240, 110, 30, 110] }
      - { dot: [160, 20] }
      - { dot: [160, 110] }
