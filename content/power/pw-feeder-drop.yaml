title: 配電線の電圧降下の積上げ
prerequisites: [pw-voltage-drop]
overview: |
  ## 1区間の電圧降下
  1線の抵抗が $R$、リアクタンスが $X$ の区間に、遅れ力率 $\cos\theta$ の電流 $I$ が流れるとする。両端の電圧の位相差が小さければ、インピーダンスによる降下のうち受電端電圧と同相の成分だけが、電圧の大きさの差になる。したがって**電圧降下**は
  $$v=KI(R\cos\theta+X\sin\theta)$$
  と近似できる。括弧の中を**等価抵抗**という。係数 $K$ は、単相2線式では往復分の2、三相3線式の線間電圧では $\sqrt3$、平衡した単相3線式の電圧線（外線）と中性線の間では1である。
  ## 区間ごとに足す
  配電線には途中にいくつも負荷がつながるので、電流は電源に近い区間ほど大きい。末端までの電圧降下は次の順に求める。
  1. 末端から電源へ向かって負荷電流を足し、区間ごとの電流を出す。
  2. 区間の電流とインピーダンスから、その区間の降下を出す。
  3. 全区間の降下を足す。
  力率の違う負荷があるときは、電流を**有効分** $I\cos\theta$ と**無効分** $I\sin\theta$ に分けて別々に足し、有効分には $R$ を、無効分には $X$ を掛ける。
  ## 負荷ごとに足す
  電線が一様で力率も等しければ、各負荷による降下は、その電流と給電点からの距離の積に比例する。この積を**負荷モーメント**という。その総和を全電流で割った距離にある点が**負荷中心点**で、全負荷をそこに集めても末端までの降下は変わらない。
  ## 電圧降下率と電圧変動率
  **電圧降下率**は、送電端電圧 $V_s$ と受電端電圧 $V_r$ の差を、受電端電圧で割った値である。
  $$\varepsilon=\frac{V_s-V_r}{V_r}\times100\ \%$$
  これに対して**電圧変動率**は、同じ受電端の無負荷時と全負荷時の電圧の差を、全負荷時の電圧で割った値である。
formulas:
  - name: 配電線の1区間の電圧降下
    tex: v=KI(R\cos\theta+X\sin\theta)
    note: $R$、$X$ は1線の値、$I$ は区間の電流、$\cos\theta$ は遅れ力率。$K$ は単相2線式で2、三相3線式で $\sqrt3$、平衡した単相3線式の片側で1。両端の位相差が小さいときの近似である。
pitfalls:
  - 区間を流れるのは、その先にある負荷全部の電流である。すぐ先の負荷の電流だけを使わない。
  - 与えられた抵抗が1線当たりか往復分かを確かめる。往復分なら、単相2線式でも改めて2倍しない。
example:
  problem: 給電点の電圧が 105 V の単相2線式線路で、途中の点に 12 A の負荷がある。1線の抵抗は手前の区間が 0.06 Ω、先の区間が 0.1 Ω である。末端の電圧を 101 V 以上に保てる、末端の負荷電流の上限を求める。負荷の力率はどちらも1とする。
  solution: |
    末端の負荷電流を $I$ とすると、手前の区間には $12+I$、先の区間には $I$ が流れる。許される降下は 4 V だから
    $$2\times0.06(12+I)+2\times0.1I\leqq4$$
    $$1.44+0.32I\leqq4$$
    よって上限は 8 A である。途中の負荷による 1.44 V の降下は、末端に負荷がなくても残る。
  given: { V: 105, I_1: 12, R_1: 0.06, R_2: 0.1, V_min: 101 }
  steps: |
    voltageMargin(I) = V - 2*(R_1*(I_1 + I) + R_2*I) - V_min
  results:
    - 2*R_1*I_1
    - findRoot(voltageMargin, 0, 100)
questions:
  - id: single-phase-three-loads
    form: numeric
    difficulty: 1
    tags: [配電の電圧と損失]
    needsPaper: true
    figure: three-loads
    stem: 単相2線式の配電線で、図の点A、B、Cにそれぞれ 20 A、15 A、10 A の負荷（力率1）がある。電線1線当たりの抵抗は、S–A 間が 0.03 Ω、A–B 間が 0.05 Ω、B–C 間が 0.08 Ω である。給電点Sと点Cの線間電圧の差に最も近いものはどれか。線路のリアクタンスは無視する。
    given: { I_A: 20, I_B: 15, I_C: 10, R_1: 0.03, R_2: 0.05, R_3: 0.08 }
    steps: |
      oneWayDrop = I_A*R_1 + I_B*(R_1 + R_2) + I_C*(R_1 + R_2 + R_3)
      adjacentLoadDrop = I_A*R_1 + I_B*R_2 + I_C*R_3
    position: 5
    answer:
      text: 6.80 V
      value: 2*oneWayDrop
      why: |
        区間の電流は末端から順に足して、B–C 間が 10 A、A–B 間が 25 A、S–A 間が 45 A である。電線1本の降下は
        $$0.03\times45+0.05\times25+0.08\times10=3.40\ \mathrm{V}$$
        となる。帰りの線でも同じだけ下がるので、線間では2倍の 6.80 V である。
        負荷ごとに「電流と、給電点からその負荷までの抵抗の積」を足しても、$0.6+1.2+1.6=3.4$ と同じ値になり、検算に使える。
    wrong:
      - text: 1.60 V
        value: 2*I_C*R_3
        why: B–C 間だけの降下である。点Bの電圧は、手前の二つの区間で既に下がっている。
      - text: 2.15 V
        value: adjacentLoadDrop
        why: 各区間にすぐ先の負荷の電流だけを流し、帰りの線の降下も落としている。
      - text: 3.40 V
        value: oneWayDrop
        why: 電線1本分の降下である。単相2線式では電流が往復するので、線間の降下はその2倍になる。
      - text: 4.30 V
        value: 2*adjacentLoadDrop
        why: 区間の電流を 20 A、15 A、10 A としている。手前の区間には、その先の負荷の電流も重なって流れる。
  - id: drop-rate-with-mixed-power-factors
    form: numeric
    difficulty: 2
    tags: [配電の電圧と損失]
    needsPaper: true
    figure: two-loads
    stem: 三相3線式の高圧配電線で、図のように送電端Sから 2 km の点Aに 100 A（力率1）、さらに 3 km 先の点Bに 80 A（遅れ力率 0.8）の平衡負荷がある。1線当たりの抵抗は 0.3 Ω/km、リアクタンスは 0.4 Ω/km、Sの線間電圧は 6600 V である。点Bを受電端とする電圧降下率（受電端電圧が基準）に最も近いものはどれか。各点の電圧の位相差は無視する。
    given: { l_1: 2, I_A: 100, l_2: 3, I_B: 80, pf: 0.8, r: 0.3, x: 0.4, V: 6600 }
    steps: |
      z = r + j*x
      laggingUnit = pf - j*sqrt(1 - pf^2)
      lineDrop(first, second) = sqrt(3)*re(z*(l_1*first + l_2*second))
      J_B = I_B*laggingUnit
      v = lineDrop(I_A + J_B, J_B)
      dropRate(drop) = drop/(V - drop)*100
    position: 2
    answer:
      text: 7.08%
      value: dropRate(v)
      why: |
        力率が違う電流は、有効分と無効分に分けて足す。A–B 間は有効分 64 A、無効分 48 A で、S–A 間は有効分だけが 100 A 増えて 164 A になる。有効分には抵抗を、無効分にはリアクタンスを掛ける。
        $$v_{SA}=\sqrt3\,(0.6\times164+0.8\times48)\fallingdotseq236.9\ \mathrm{V}$$
        $$v_{AB}=\sqrt3\,(0.9\times64+1.2\times48)\fallingdotseq199.5\ \mathrm{V}$$
        合計 436.4 V を点Bの電圧で割る。
        $$\varepsilon=\frac{436.4}{6600-436.4}\times100\fallingdotseq7.08\ \%$$
    wrong:
      - text: 6.61%
        value: v/V*100
        why: 降下を送電端の 6600 V で割っている。基準にするのは、降下した後の受電端電圧である。
      - text: 8.18%
        value: dropRate(lineDrop((I_A + I_B)*laggingUnit, J_B))
        why: S–A 間の電流を 180 A、力率 0.8 としている。点Aの負荷は力率1で、無効分をもたない。
      - text: 9.86%
        value: dropRate(lineDrop(I_A + J_B, I_A + J_B))
        why: 二つの負荷の電流を全長 5 km に流している。点Aの負荷の電流は A–B 間を通らない。
      - text: 12.3%
        value: sqrt(3)*dropRate(v)
        why: 線間電圧の降下を、受電端の相電圧で割っている。分子と分母は線間どうしでそろえる。
terms:
  - id: load-center
    sentence: 電線と力率が一様な配電線で、各負荷の電流と給電点からの距離の積を合計し、全電流で割った距離にある位置を [[1]] という。
    answer: 負荷中心点
    aliases: [負荷中心, 負荷の重心]
    distractors: [責任分界点, 電圧最低点, 遷移点, 連系点]
    note: 全負荷をこの点に集めても、末端までの電圧降下は変わらない。
figures:
  three-loads:
    alt: 給電点Sから点A、B、Cへ延びる配電線の単線図。区間の抵抗は順に0.03、0.05、0.08オーム、負荷は20、15、10アンペア。
    draw:
      - { line: [20, 40, 110, 40], label: 0.03 Ω, side: top }
      - { line: [110, 40, 200, 40], label: 0.05 Ω, side: top }
      - { line: [200, 40, 290, 40], label: 0.08 Ω, side: top }
      - { terminal: [20, 40], label: S, side: top }
      - { dot: [110, 40], label: A, side: top }
      - { dot: [200, 40], label: B, side: top }
      - { dot: [290, 40], label: C, side: top }
      - { arrow: [110, 40, 110, 80] }
      - { arrow: [200, 40, 200, 80] }
      - { arrow: [290, 40, 290, 80] }
      - { note: [110, 94], text: 20 A }
      - { note: [200, 94], text: 15 A }
      - { note: [290, 94], text: 10 A }
  two-loads:
    alt: 送電端Sから2 kmの点Aに100アンペアで力率1の負荷、さらに3 km先の点Bに80アンペアで遅れ力率0.8の負荷がある単線図。
    draw:
      - { line: [20, 40, 120, 40], label: 2 km, side: top }
      - { line: [120, 40, 270, 40], label: 3 km, side: top }
      - { terminal: [20, 40], label: S, side: top }
      - { dot: [120, 40], label: A, side: top }
      - { dot: [270, 40], label: B, side: top }
      - { arrow: [120, 40, 120, 80] }
      - { arrow: [270, 40, 270, 80] }
      - { note: [120, 102], text: '100 A<br>力率 1' }
      - { note: [270, 102], text: '80 A<br>遅れ力率 0.8' }
