title: 線間短絡と2線地絡の計算
basics: [pw-percent-impedance]
prerequisites: [th-symmetrical-components, pw-line-to-ground-fault]
overview: |
  故障点で各相の電圧と電流が満たす条件を**境界条件**という。不平衡故障は、これを対称分の条件に書き直すと、零相・正相・逆相回路（添字 0、1、2）のつなぎ方が決まる。b 相と c 相の故障では健全な a 相を基準にとり、その事故前の相電圧を $\dot E_a$、故障点から見た対称分インピーダンスを $\dot Z_0$、$\dot Z_1$、$\dot Z_2$、また $a=e^{j2\pi/3}$ とする。
  ## 線間短絡
  2線が大地に触れずに接触する故障が**線間短絡**（二相短絡）で、条件は $\dot I_a=0$、$\dot I_b=-\dot I_c$、$\dot V_b=\dot V_c$ である。3線の電流の和が零なので $\dot I_0=0$、さらに $\dot I_a=0$ から $\dot I_2=-\dot I_1$ となる。電圧は
  $$\dot V_b-\dot V_c=(a^2-a)(\dot V_1-\dot V_2)=0$$
  から $\dot V_1=\dot V_2$ である。つまり、正相回路と逆相回路の端子を**並列**につないだ形になる。発電機の基本式を入れると $\dot E_a-\dot Z_1\dot I_1=\dot Z_2\dot I_1$ なので
  $$\dot I_1=\frac{\dot E_a}{\dot Z_1+\dot Z_2}$$
  $$\dot I_b=(a^2-a)\dot I_1=-j\sqrt3\dot I_1$$
  を得る。三種で覚えた「三相短絡の $\sqrt3/2$ 倍」は、$\dot Z_1=\dot Z_2$ の場合に当たる。このとき $\dot V_1=\dot V_2=\dot E_a/2$ なので、健全相の電圧は $\dot E_a$ のまま、短絡した2相の電圧はともに $-\dot E_a/2$ になる。
  ![線間短絡による故障点の電圧の変化](fault-phasors)
  ## 2線地絡
  2線が同じ地点で大地につながる**2線地絡**の条件は、$\dot I_a=0$、$\dot V_b=\dot V_c=0$ である。対称分では電流の和が零、電圧が三つとも $\dot V_a/3$ になるので、零相回路も加えた**3回路の並列**になる。
  ![線間短絡と2線地絡の対称分回路](parallel-networks)
  $$\dot I_1=\frac{\dot E_a}{\dot Z_1+\frac{\dot Z_0\dot Z_2}{\dot Z_0+\dot Z_2}}$$
  この電流が、逆相回路と零相回路にインピーダンスの逆比で分かれる。
  $$\dot I_0=-\frac{\dot Z_2}{\dot Z_0+\dot Z_2}\dot I_1$$
  大地へ流れる電流は $3\dot I_0$、健全相の電圧は $3\dot V_1$ である。$\dot Z_0$ を無限大にすると、電流は線間短絡の式に戻る。
  ## 故障の種類と対称分
  | 故障 | 流れる対称分 | 回路の接続 |
  | 三相短絡、三相地絡 | 正相 | 正相だけ |
  | 線間短絡 | 正相、逆相 | 並列 |
  | 2線地絡 | 三つとも | 並列 |
  | 1線地絡 | 三つとも | 直列 |
  **逆相電流**は、どの不平衡故障でも流れる。電線の**断線**や遮断器の不ぞろいな動作で一部の相が欠ける**欠相**でも同じである。発電機に入ると回転子と逆向きの回転磁界を作り、回転子の表面に系統の2倍の周波数の渦電流を流して過熱させる。
  送電線や変圧器のような静止機器は相順を変えても性質が同じなので、**逆相インピーダンス**は正相と等しい。同期機では両者は異なり、逆相リアクタンスは初期過渡リアクタンスに近い小さな値になる。
formulas:
  - name: 線間短絡電流
    tex: I=\frac{\sqrt3E_a}{|\dot Z_1+\dot Z_2|}
    note: $E_a$ は事故前の相電圧、$\dot Z_1$、$\dot Z_2$ は正相と逆相のインピーダンス。両者が等しければ三相短絡電流の $\sqrt3/2$ 倍になる。
pitfalls:
  - 端子の接続は並列でも、線間短絡の電流は $\dot Z_1$ と $\dot Z_2$ を順に通る。起電力から見たインピーダンスは両者の和である。
  - 対称分電流は相の電流ではない。線間短絡では $I_1$ を $\sqrt3$ 倍し、2線地絡の大地電流では $I_0$ を3倍する。
example:
  problem: 正相と逆相のリアクタンスがともに 0.2 p.u.、零相リアクタンスが 0.3 p.u. の点で、2線が完全地絡した。事故前の電圧を 1 p.u. として、健全相の対地電圧を求める。
  solution: |
    逆相と零相の並列は 0.12 p.u. である。三つの回路に共通の端子電圧は、分圧で決まる。
    $$V_1=\frac{0.12}{0.2+0.12}=0.375$$
    健全相の電圧は三つの対称分の和で、1.125 p.u. に上がる。
  given: { X_1: 0.2, X_0: 0.3 }
  steps: |
    V_1 = (1/X_1)/(2/X_1 + 1/X_0)
  results:
    - V_1
    - 3*V_1
mnemonic:
  phrase: 二人のけんかは礼なしで並び、土が付いたら礼して並ぶ
  meaning: 2線の短絡は「零」相なしで正相と逆相を「並」列にする。大地（土）に触れる2線地絡では、「零」相も加えて「並」列にする。
questions:
  - id: generator-terminal-fault-current
    form: numeric
    difficulty: 2
    tags: [故障計算]
    needsPaper: true
    stem: 定格 50 MV·A、11 kV の三相同期発電機が無負荷、定格電圧で運転中に、端子の2線が短絡した。大地には触れていない。リアクタンスを自己容量基準で正相 0.32 p.u.、逆相 0.18 p.u.、零相 0.08 p.u. とするとき、短絡した線の電流（交流分実効値）に最も近いものはどれか。抵抗は無視する。
    given: { S: 50, V: 11, X_1: 0.32, X_2: 0.18, X_0: 0.08 }
    steps: |
      a = polar(1, 120)
      A = [[1, 1, 1], [1, a^2, a], [1, a, a^2]]
      Z = A*diag([j*X_0, j*X_1, j*X_2])*inv(A)
      I_b = (a^2 - a)/(Z[2, 2] + Z[3, 3] - Z[2, 3] - Z[3, 2])
      I_B = S/(sqrt(3)*V)
    position: 4
    answer:
      text: 9.09 kA
      value: abs(I_b)*I_B
      why: |
        大地へ電流が流れないので零相回路は使わない。正相電流は、起電力 1 p.u. を正相と逆相のリアクタンスの和で割って求める。
        $$I_1=\frac{1}{0.32+0.18}=2.0$$
        逆相電流はこれと逆符号で、短絡した相では両者が 60° の位相差で重なるため、線電流は $\sqrt3$ 倍になる。基準電流を掛けると
        $$I=\sqrt3\times2.0\times\frac{50}{\sqrt3\times11}\fallingdotseq9.09\ \mathrm{kA}$$
        である。この発電機のように逆相が正相よりかなり小さいと、線間短絡の電流は三相短絡の 8.20 kA を上回る。
    wrong:
      - text: 5.25 kA
        value: I_B/(X_1 + X_2)
        why: 正相電流の大きさである。線電流は逆相電流との合成で、その $\sqrt3$ 倍になる。
      - text: 7.10 kA
        value: sqrt(3)/2*I_B/X_1
        why: 三相短絡電流を $\sqrt3/2$ 倍している。この関係は、正相と逆相のリアクタンスが等しい場合のものである。
      - text: 8.20 kA
        value: I_B/X_1
        why: 正相リアクタンスだけで決まる三相短絡の電流である。線間短絡には逆相リアクタンスも関わる。
      - text: 13.6 kA
        value: 3*I_B/(X_0 + X_1 + X_2)
        why: 三つの対称分回路を直列にした1線地絡の式を使っている。線間短絡では零相電流は流れない。
  - id: double-fault-ground-current
    form: symbolic
    difficulty: 3
    tags: [故障計算]
    needsPaper: true
    figure: double-ground-fault
    stem: 中性点を接地した無負荷の三相系統で、図のように b 相と c 相が同じ地点で完全地絡した。故障点から見た零相、正相、逆相のリアクタンスを $X_0$、$X_1$、$X_2$（どれも誘導性）、事故前の相電圧の大きさを $E$ とする。大地へ流れる電流 $I_g$ の大きさを表す式はどれか。抵抗は無視する。
    given: { E: 1.2, X_0: 1.9, X_1: 0.7, X_2: 0.5 }
    steps: |
      a = polar(1, 120)
      A = [[1, 1, 1], [1, a^2, a], [1, a, a^2]]
      Z = A*diag([j*X_0, j*X_1, j*X_2])*inv(A)
      currents = lusolve(Z[2:3, 2:3], [a^2*E, a*E])
    position: 1
    answer:
      text: $\frac{3X_2E}{X_0X_1+X_1X_2+X_2X_0}$
      value: abs(currents[1, 1] + currents[2, 1])
      why: |
        $\dot V_b=\dot V_c=0$ から三つの対称分電圧が等しくなり、回路は並列につながる。正相電流は、$X_1$ の先に $X_2$ と $X_0$ の並列がある回路の電流である。$D=X_0X_1+X_1X_2+X_2X_0$ とおくと
        $$I_1=\frac{E}{X_1+\frac{X_0X_2}{X_0+X_2}}=\frac{(X_0+X_2)E}{D}$$
        零相回路へは、相手の枝の $X_2$ に比例して分流する。
        $$I_0=\frac{X_2}{X_0+X_2}I_1=\frac{X_2E}{D}$$
        大地の電流は3線の電流の和なので $3I_0$ である。$X_0$ を無限大にすると零になり、非接地の場合と合う。
    wrong:
      - text: $\frac{3X_0E}{X_0X_1+X_1X_2+X_2X_0}$
        why: 分流の比を逆にして、逆相電流を3倍している。零相回路へ分かれる割合は $X_2/(X_0+X_2)$ である。
      - text: $\frac{3E}{X_0+X_1+X_2}$
        why: 三つの回路を直列にした1線地絡の電流である。2線地絡では対称分の電圧が等しく、並列になる。
      - text: $\frac{3X_0E}{(X_0+X_2)(X_1+X_2)}$
        why: 正相電流を線間短絡の $E/(X_1+X_2)$ のままとし、分流の比も逆にしている。零相回路が並列に加わると、正相電流も増える。
      - text: $\frac{\sqrt3E}{X_1+X_2}$
        why: 大地に触れない線間短絡で、2線の間を往復する電流である。大地の電流には零相リアクタンスが関わる。
  - id: voltages-at-fault-point
    form: blanks
    difficulty: 2
    tags: [故障計算]
    needsPaper: true
    stem: |
      中性点を接地した三相系統で、b 相と c 相が大地に触れずに完全短絡した。故障点から見た正相と逆相のインピーダンスは等しく、事故前の相電圧の大きさは $E$ である。故障点の電圧の大きさは、a 相の対地電圧が (ア) 、b 相の対地電圧が (イ) 、a–b 間の線間電圧が (ウ) になる。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) $E$　(イ) $E/2$　(ウ) $3E/2$
      why: |
        零相電流が流れないので $\dot V_0=0$ である。正相と逆相の電圧は等しく、起電力を同じインピーダンスで二分した $E/2$ になる。$a=e^{j2\pi/3}$ として各相に戻す。
        $$\dot V_a=\dot V_1+\dot V_2=E$$
        $$\dot V_b=(a^2+a)\frac{E}{2}=-\frac{E}{2}$$
        二つは逆位相なので、線間電圧は $3E/2$ である。フェーザ図では、電圧の正三角形の頂点 a は動かず、b と c が辺の中点へ寄って重なる。残る線間電圧は、この三角形の高さに当たる。
    wrong:
      - text: (ア) $E$　(イ) $0$　(ウ) $E$
        why: 短絡した相の対地電圧を零としている。零になるのは b–c 間の電圧で、大地に触れていない2線には対地電圧が残る。
      - text: (ア) $E$　(イ) $E/2$　(ウ) $E/2$
        why: 二つの対地電圧を同位相とみて、大きさを引いている。b 相の電圧は a 相と逆位相である。
      - text: (ア) $3E/2$　(イ) $0$　(ウ) $3E/2$
        why: 非接地系統で b 相と c 相が地絡したときの値である。大地に触れない短絡では、中性点の電位は動かない。
      - text: (ア) $E$　(イ) $E/2$　(ウ) $\sqrt7E/2$
        why: 二つの対地電圧の位相差を事故前の 120° のままとしている。短絡後は 180° になる。
terms:
  - id: line-to-line-fault
    core: true
    sentence: 直接接地系統の故障のうち、零相電流が流れず、故障点の正相電流と逆相電流が同じ大きさになるものは [[1]] である。
    answer: 線間短絡
    aliases: [二相短絡, 2線短絡, 2LS, 相間短絡]
    distractors: [1線地絡, 2線地絡, 三相短絡, 三相地絡]
  - id: double-line-to-ground-fault
    sentence: 対称座標法で、零相、正相、逆相の三つの回路を故障点で並列につないだ等価回路になる不平衡故障は [[1]] である。
    answer: 2線地絡
    aliases: [二線地絡, 二相地絡, 2LG]
    distractors: [1線地絡, 線間短絡, 三相短絡, 2線断線]
    note: 三つの回路が直列になるのは1線地絡である。
  - id: negative-sequence-current
    core: true
    sentence: 不平衡故障の電流のうち、発電機の回転子の表面に系統の2倍の周波数の渦電流を生じさせて過熱を招く成分を [[1]] という。
    answer: 逆相電流
    aliases: [I2, 逆相分電流]
    distractors: [零相電流, 正相電流, 直流分, 励磁突入電流]
figures:
  parallel-networks:
    alt: 起電力とZ1の正相回路に、Z2の逆相回路が並列につながる。2線地絡のときは、さらにZ0の零相回路が並列に加わる。
    draw:
      - { resistor: [55, 30, 55, 95], label: '$\dot Z_1$', side: left }
      - { voltage-source: [55, 150, 55, 95], label: '$\dot E_a$', side: left }
      - { line: [55, 30, 155, 30] }
      - { line: [55, 150, 155, 150] }
      - { resistor: [155, 30, 155, 150], label: '$\dot Z_2$', side: left }
      - { line: [155, 30, 255, 30], dashed: true, color: accent }
      - { line: [155, 150, 255, 150], dashed: true, color: accent }
      - { resistor: [255, 30, 255, 150], label: '$\dot Z_0$', side: left, color: accent }
      - { dot: [155, 30] }
      - { dot: [155, 150] }
      - { arrow: [73, 70, 73, 40], label: '$\dot I_1$', side: right }
      - { arrow: [168, 70, 168, 40], label: '$\dot I_2$', side: right }
      - { arrow: [268, 70, 268, 40], label: '$\dot I_0$', side: right }
      - { note: [215, 14], text: 2線地絡で加わる, color: accent }
      - { note: [55, 167], text: 正相 }
      - { note: [155, 167], text: 逆相 }
      - { note: [255, 167], text: 零相 }
  double-ground-fault:
    alt: 中性点を接地した三相系統のa相は開放で、b相とc相が同じ地点で大地につながり、電流Igが大地へ流れる。
    draw:
      - { box: [10, 15, 80, 90], text: 三相系統 }
      - { line: [50, 105, 50, 140], label: 中性点, side: right }
      - { ground: [50, 140] }
      - { line: [90, 30, 260, 30] }
      - { line: [90, 60, 260, 60] }
      - { line: [90, 90, 260, 90] }
      - { terminal: [260, 30], label: a, side: right }
      - { terminal: [260, 60], label: b, side: right }
      - { terminal: [260, 90], label: c, side: right }
      - { line: [205, 60, 205, 140] }
      - { dot: [205, 60] }
      - { dot: [205, 90] }
      - { ground: [205, 140] }
      - { arrow: [219, 102, 219, 136], label: '$I_g$', side: right, color: accent }
  fault-phasors:
    alt: 事故前の三相電圧が作る正三角形。b相とc相が短絡すると、a相の電圧は変わらず、b相とc相の電圧は底辺の中点へ寄って、a相と逆向きで半分の大きさになる。
    draw:
      - { polygon: [150, 20, 228, 155, 72, 155], dashed: true, weight: thin, color: muted }
      - { arrow: [150, 110, 228, 155], color: muted, weight: thin }
      - { arrow: [150, 110, 72, 155], color: muted, weight: thin }
      - { arrow: [150, 110, 150, 20], color: accent }
      - { arrow: [150, 110, 150, 155], color: accent }
      - { dot: [150, 110] }
      - { arrow: [220, 164, 188, 164], weight: thin, color: orange }
      - { arrow: [80, 164, 112, 164], weight: thin, color: orange }
      - { note: [150, 6], text: '$\dot V_a=\dot E_a$' }
      - { note: [150, 172], text: '$\dot V_b=\dot V_c$' }
      - { note: [234, 155], text: '事故前の<br>b 相', align: left, small: true }
      - { note: [66, 155], text: '事故前の<br>c 相', align: right, small: true }
