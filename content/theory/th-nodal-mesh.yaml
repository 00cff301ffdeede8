title: 節点方程式・閉路方程式とミルマンの定理
basics: [th-kirchhoff, th-ohms-law]
prerequisites: [th-superposition]
overview: |
  枝ごとに電流をおく枝電流法では、回路が大きくなると未知数が増えすぎる。未知数を節点の電位か閉路の電流に選べば、少ない式を規則どおりに書ける。
  ## 節点方程式
  **節点電位法**（節点解析）では、一つの**基準節点**の電位を零とし、残りの節点の電位を未知数として電流則を使う。得られる式が**節点方程式**で、その数は節点の数より一つ少ない。
  ![節点1から流れ出る電流](node-currents)
  図の節点1では、コンダクタンス $G_1$、$G_2$ へ流れ出る電流の和が電流源の $J$ に等しい。
  $$G_1V_1+G_2(V_1-V_2)=J$$
  $$(G_1+G_2)V_1-G_2V_2=J$$
  自分の電位の係数は、その節点につながるコンダクタンスの和（**自己コンダクタンス**）である。隣の電位の係数は間のコンダクタンスに負号を付けたもの、右辺は流れ込む電源電流である。係数を並べた**コンダクタンス行列**は、制御電源がなければ対称になる。
  二つの節点を理想電圧源が直接結ぶときは、両節点をひとまとめにして電流則を立て、電位差の式を加える。
  ## 閉路方程式
  **閉路電流法**（網目電流法、ループ電流法）では、閉路を一周する**閉路電流**を未知数として電圧則を使う。得られる式が**閉路方程式**である。閉路電流はどの節点にも入った分だけ出ていくので、電流則は初めから満たされている。閉路には、内側に枝を含まない**網目**を選ぶとよい。
  ![時計回りにとった二つの閉路電流](mesh-currents)
  図の $R_3$ には下向きに $I_1-I_2$ が流れる。二つの網目を一周して整理する。
  $$(R_1+R_3)I_1-R_3I_2=E_1$$
  $$-R_3I_1+(R_2+R_3)I_2=-E_2$$
  自分の電流の係数は一周の抵抗の和（**自己抵抗**）である。隣の電流の係数は共有する抵抗（**相互抵抗**）で、そこを二つの電流が同じ向きに通れば正、逆向きなら負とする。右辺の起電力は、閉路電流を流す向きなら正である。
  ## 連立方程式の解き方
  $ax+by=p$、$cx+dy=q$ の解は、係数の**行列式** $D=ad-bc$ を使って次のように書ける（**クラメルの公式**）。文字式のままでも機械的に解ける。
  $$x=\frac{pd-bq}{D},\quad y=\frac{aq-pc}{D}$$
  ## ミルマンの定理
  起電力 $E_k$ と抵抗 $R_k$ の直列枝が何本も並列になった回路では、未知数は共通の端子電圧 $V$ だけである。各枝から流れ込む電流の和を零とおく。
  $$\sum\frac{E_k-V}{R_k}=0$$
  $$V=\frac{\sum E_k/R_k}{\sum 1/R_k}$$
  これが**ミルマンの定理**（帆足・ミルマンの定理）である。分子は各枝の短絡電流の和、分母はコンダクタンスの和であり、電流源の枝があれば、その電流を分子にだけ加える。
formulas:
  - name: 節点方程式
    tex: \sum G_k(V-V_k)=J
    note: $V$ は注目する節点の電位、$V_k$ はコンダクタンス $G_k$ でつながる隣の節点の電位、$J$ は電流源から流れ込む電流の和。
  - name: 閉路方程式
    tex: |
      R_{11}I_1+R_{12}I_2=E_1
      R_{12}I_1+R_{22}I_2=E_2
    note: $R_{11}$、$R_{22}$ は各閉路の抵抗の和。$R_{12}$ は共有する抵抗で、閉路電流 $I_1$、$I_2$ が逆向きに通れば負号を付ける。右辺は各閉路電流の向きの起電力の和。
  - name: ミルマンの定理
    tex: V=\frac{\sum E_k/R_k}{\sum 1/R_k}
    note: 起電力 $E_k$ と抵抗 $R_k$ の直列枝を並列にした回路の端子電圧。電源のない枝は $E_k=0$、逆向きの起電力は負とする。
pitfalls:
  - ミルマンの定理では、逆向きの起電力は負として分子に入れる。電源のない枝は分子には現れないが、分母には入れる。
  - 理想電流源と直列の抵抗は枝の電流を変えないので、節点方程式のコンダクタンスに数えない。
  - 共有する枝の実際の電流は、二つの閉路電流を向きを考えて合成したものである。一方だけを答えにしない。
example:
  problem: 起電力 102 V、内部抵抗 0.5 Ω の電源と、起電力 99 V、内部抵抗 0.25 Ω の電源を同じ極性で並列にし、4 Ω の負荷をつないだ。端子電圧と各電源の電流を求める。
  solution: |
    負荷も起電力が零の枝とみて、ミルマンの定理を使う。三つの枝のコンダクタンスは 2 S、4 S、0.25 S である。
    $$V=\frac{102\times2+99\times4}{2+4+0.25}=96\ \mathrm{V}$$
    各電源の電流は、起電力と端子電圧の差から求まる。
    $$I_1=\frac{102-96}{0.5}=12\ \mathrm{A}$$
    $$I_2=\frac{99-96}{0.25}=12\ \mathrm{A}$$
    その和は負荷電流 $96/4=24\ \mathrm{A}$ に一致する。
  given: { E_1: 102, r_1: 0.5, E_2: 99, r_2: 0.25, R: 4 }
  steps: |
    currents = lusolve([[r_1 + R, R], [R, r_2 + R]], [E_1, E_2])
  results:
    - R*(currents[1, 1] + currents[2, 1])
    - currents[1, 1]
    - currents[2, 1]
questions:
  - id: four-branch-voltage
    form: symbolic
    difficulty: 2
    tags: [回路方程式, 回路の定理]
    needsPaper: true
    figure: four-branches
    stem: 四つの枝が節点a、bの間に並列につながった図の直流回路で、bを基準としたaの電位を表す式はどれか。電圧源 $E_1$、$E_2$ と電流源 $J$ は理想的なものとする。
    given: { E_1: 4.7, E_2: 1.9, J: 0.8, R: 1.3 }
    steps: |
      sumNodeCurrents(v) = (E_1 - v)/R + (-E_2 - v)/(2*R) + J - v/(2*R)
    position: 1
    answer:
      text: $\frac{2E_1-E_2+2RJ}{4}$
      value: findRoot(sumNodeCurrents, -20, 20)
      why: |
        aの電位を $V$ とし、各枝からaへ流れ込む電流の和を零とおく。$E_2$ は負極がaの側なので $-E_2$ として扱う。電流源の枝の電流は、直列の抵抗によらず $J$ である。
        $$\frac{E_1-V}{R}+\frac{-E_2-V}{2R}+J-\frac{V}{2R}=0$$
        両辺に $2R$ を掛けて $V$ の項を集める。
        $$2E_1-E_2+2RJ=(2+1+1)V$$
        これを4で割れば $V$ を得る。ミルマンの定理でいえば、電流源の枝は内部抵抗が無限大なので、分子に $J$ を加えるだけで分母には入らない。
    wrong:
      - text: $\frac{2E_1-E_2+2RJ}{5}$
        why: 電流源と直列の $2R$ をコンダクタンスの和に入れている。この枝の電流はaの電位が変わっても変化しない。
      - text: $\frac{2E_1+E_2+2RJ}{5}$
        why: $E_2$ を $E_1$ と同じ極性として足し、電流源と直列の $2R$ も分母に数えている。
      - text: $\frac{2E_1+E_2+2RJ}{4}$
        why: 分母は正しいが、$E_2$ の極性を見落としている。$E_2$ はaの電位を下げる向きである。
      - text: $\frac{2E_1+E_2+2RJ}{3}$
        why: $E_2$ を正として足し、電源のない $2R$ の枝を分母から落としている。その枝にも電流は流れる。
  - id: mesh-coefficients
    form: blanks
    difficulty: 2
    tags: [回路方程式]
    needsPaper: false
    figure: three-meshes
    stem: |
      閉路電流 $I_1$、$I_2$ を時計回り、$I_3$ を反時計回りにとった図の回路で、中央の閉路に電圧則を適用する。その式を
      $$aI_1+(R_2+R_3+R_4)I_2+bI_3=c$$
      と書くと、係数 $a$ は (ア) 、係数 $b$ は (イ) である。また、右辺 $c$ は (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) $-R_2$　(イ) $R_4$　(ウ) $E_2-E_3$
      why: |
        中央の閉路を $I_2$ の向きに一周する。左の $R_2$ は上向きにたどるが、$I_1$ はここを下向きに通るので、電圧降下は $R_2(I_2-I_1)$ である。右の $R_4$ は下向きにたどり、反時計回りの $I_3$ も下向きに通るので $R_4(I_2+I_3)$ となる。
        起電力は、負極から正極へ通る $E_2$ が正、正極から負極へ通る $E_3$ が負である。
        $$R_2(I_2-I_1)+R_3I_2+R_4(I_2+I_3)=E_2-E_3$$
        共有する抵抗の符号は、そこを通る二つの閉路電流の向きで決まる。
    wrong:
      - text: (ア) $-R_2$　(イ) $-R_4$　(ウ) $E_2-E_3$
        why: 三つの閉路電流を時計回りにそろえた場合の式である。反時計回りの $I_3$ は、$R_4$ を $I_2$ と同じ向きに通る。
      - text: (ア) $-R_2$　(イ) $-R_4$　(ウ) $E_2+E_3$
        why: 共有する抵抗を一律に負とし、起電力も向きを見ずに足している。$E_3$ は $I_2$ を妨げる向きである。
      - text: (ア) $R_2$　(イ) $-R_4$　(ウ) $E_3-E_2$
        why: 閉路を反時計回りにたどったときの符号である。その場合は $I_2$ の係数も負になるので、示された式と合わない。
      - text: (ア) $R_2$　(イ) $R_4$　(ウ) $E_2+E_3$
        why: 電流も起電力も向きを考えずに足している。$R_2$ を通る $I_1$ と起電力 $E_3$ は、たどる向きと逆である。
  - id: two-node-potential
    form: numeric
    difficulty: 2
    tags: [回路方程式]
    needsPaper: true
    figure: two-nodes
    stem: コンダクタンスと直流電流源からなる図の回路で、$G_1$ は 0.3 S、$G_2$ は 0.2 S、$G_3$ は 0.1 S、$J_1$ は 4 A、$J_2$ は 5 A である。接地した節点を基準とする節点aの電位に最も近いものはどれか。
    given: { G_1: 0.3, G_2: 0.2, G_3: 0.1, J_1: 4, J_2: 5 }
    steps: |
      solvePotential(mutual, injection) = lusolve([[G_1 + G_2, mutual], [mutual, G_2 + G_3]], [J_1, injection])[1, 1]
    position: 5
    answer:
      text: 20.0 V
      value: solvePotential(-G_2, J_2)
      why: |
        各節点で、コンダクタンスへ流れ出る電流の和を電流源の電流に等しいとおく。
        $$0.3V_a+0.2(V_a-V_b)=4$$
        $$0.1V_b+0.2(V_b-V_a)=5$$
        整理すると節点方程式になる。
        $$0.5V_a-0.2V_b=4$$
        $$-0.2V_a+0.3V_b=5$$
        上の式の3倍と下の式の2倍を足すと $V_b$ が消え、$1.1V_a=22$ から $V_a=20\ \mathrm{V}$、$V_b=30\ \mathrm{V}$ を得る。
        $G_2$ にはbからaへ 2 A が流れ、$J_1$ と合わせた 6 A が $G_1$ の電流 $0.3\times20$ に一致する。
    wrong:
      - text: 1.8 V
        value: solvePotential(G_2, J_2)
        why: 隣の節点の電位の係数を $+G_2$ としている。$G_2$ の電流は電位の差で決まるので、この係数は負である。
      - text: 8.0 V
        value: J_1/(G_1 + G_2)
        why: $J_1/(G_1+G_2)$ であり、節点bの電位を零とみなしている。$-G_2V_b$ の項が抜けている。
      - text: 10.9 V
        value: solvePotential(-G_2, 0)
        why: 節点bの式の右辺を零としている。これは $J_1$ による分で、$J_2$ もaの電位を押し上げる。
      - text: 13.3 V
        value: J_1/G_1
        why: $G_1$ に $J_1$ だけが流れるとしている。aとbの電位は等しくないので、$G_2$ からも電流が入る。
  - id: floating-source-potential
    form: symbolic
    difficulty: 3
    tags: [回路方程式]
    needsPaper: true
    figure: floating-source
    stem: 節点aと節点bの間に電圧源 $E_2$ が直接つながった図の直流回路がある。接地した節点を基準とする節点aの電位を表す式はどれか。二つの電圧源の内部抵抗は零とする。
    given: { E_1: 5.9, E_2: 1.7, R: 1.3 }
    steps: |
      unknowns = lusolve([[1/R + 1/(2*R), 0, 1], [0, 1/(2*R) + 1/(2*R), -1], [-1, 1, 0]], [E_1/R, E_1/(2*R), E_2])
    position: 5
    answer:
      text: $\frac{3E_1-2E_2}{5}$
      value: unknowns[1, 1]
      why: |
        $E_2$ の電流は電位差から書けない。そこでaとbを $E_2$ ごと一つの領域とみて、そこに出入りする電流に電流則を使う。
        $$\frac{E_1-V_a}{R}+\frac{E_1-V_b}{2R}=\frac{V_a}{2R}+\frac{V_b}{2R}$$
        両辺に $2R$ を掛けて整理する。
        $$3V_a+2V_b=3E_1$$
        $E_2$ はbの側が正極なので $V_b=V_a+E_2$ である。これを代入すると
        $$5V_a+2E_2=3E_1$$
        となり、$V_a$ が求まる。$E_2=0$ とおくと $3E_1/5$ で、a、bを短絡したときの $2R/3$ と $R$ による分圧に一致する。
    wrong:
      - text: $\frac{3E_1+2E_2}{5}$
        why: $E_2$ の極性を逆にとり、$V_b=V_a-E_2$ を代入している。電位が高いのはbの側である。
      - text: $\frac{3E_1+3E_2}{5}$
        why: 節点bの電位である。節点aは、これより $E_2$ だけ低い。
      - text: $\frac{E_1-2E_2}{2}$
        why: $E_2$ に電流が流れないとしてbの電位を分圧の $E_1/2$ と決め、そこから $E_2$ を引いている。電圧源の枝にも電流は流れる。
      - text: $\frac{E_1+2E_2}{2}$
        why: $E_2$ の電流を無視してbの電位を $E_1/2$ とし、さらに極性を逆にとって $E_2$ を足している。
terms:
  - id: millman-theorem
    core: true
    sentence: 起電力と抵抗の直列枝を何本も並列にした回路の端子電圧は、各起電力を枝のコンダクタンスで重み付けした平均になる。これを [[1]] という。
    answer: ミルマンの定理
    aliases: [帆足・ミルマンの定理, 帆足-ミルマンの定理, 全電圧の定理]
    distractors: [テブナンの定理, テレゲンの定理, 相反定理, 二等分定理]
  - id: nodal-analysis
    core: true
    sentence: キルヒホッフの電流則だけを連立させ、係数がコンダクタンス行列になる回路網の解き方を [[1]] という。
    answer: 節点電位法
    aliases: [節点解析, 節点電圧法, 節点法, ノード解析]
    distractors: [閉路電流法, 枝電流法, 対称座標法, 電源の等価変換]
    note: 電流則を使うが、未知数は電位である。式の数は節点の数より一つ少ない。
  - id: mesh-analysis
    core: true
    sentence: キルヒホッフの電流則が自動的に満たされるように未知数を選び、電圧則だけを連立させる回路網の解き方を [[1]] という。
    answer: 閉路電流法
    aliases: [網目電流法, ループ電流法, 閉路解析, 網目解析, メッシュ解析]
    distractors: [節点電位法, 枝電流法, 対称座標法, 重ね合わせの理]
    note: 枝電流法は、電流則と電圧則の両方を連立させる。
figures:
  node-currents:
    alt: 節点1に電流源Jが流れ込み、コンダクタンスG1を通って基準節点へ、G2を通って節点2へ流れ出る。節点2と基準節点の間にはG3がある。
    draw:
      - { current-source: [30, 130, 30, 40], label: '$J$', side: left }
      - { line: [30, 40, 115, 40] }
      - { resistor: [115, 40, 115, 130], label: '$G_1$', side: left }
      - { resistor: [115, 40, 265, 40], label: '$G_2$', side: top }
      - { resistor: [265, 40, 265, 130], label: '$G_3$', side: right }
      - { line: [30, 130, 265, 130] }
      - { arrow: [172, 56, 208, 56], label: '$G_2(V_1-V_2)$', side: bottom, color: accent }
      - { arrow: [131, 90, 131, 122], label: '$G_1V_1$', side: right, color: accent }
      - { dot: [115, 40], label: '節点1（$V_1$）', side: top }
      - { dot: [265, 40], label: '節点2（$V_2$）', side: top }
      - { dot: [115, 130] }
      - { ground: [115, 130] }
      - { note: [133, 146], text: 基準節点, align: left }
  four-branches:
    alt: 節点aとbの間に、抵抗Rとa側が正極の電源E1の枝、抵抗2Rとa側が負極の電源E2の枝、抵抗2Rとaへ向かう電流源Jの枝、抵抗2Rだけの枝が並ぶ。
    draw:
      - { line: [40, 20, 280, 20] }
      - { resistor: [40, 20, 40, 90], label: '$R$', side: left }
      - { battery: [40, 150, 40, 90], label: '$E_1$', side: left }
      - { resistor: [120, 20, 120, 90], label: '$2R$', side: left }
      - { battery: [120, 90, 120, 150], label: '$E_2$', side: left }
      - { resistor: [200, 20, 200, 90], label: '$2R$', side: left }
      - { current-source: [200, 150, 200, 90], label: '$J$', side: left }
      - { resistor: [280, 20, 280, 150], label: '$2R$', side: left }
      - { line: [40, 150, 280, 150] }
      - { dot: [120, 20], label: a, side: top }
      - { dot: [120, 150], label: b, side: bottom }
      - { dot: [200, 20] }
      - { dot: [200, 150] }
  three-meshes:
    alt: 網目が三つ並ぶ回路。中央の網目は、左がR2と電源E2、上がR3、右がR4と電源E3で、電源はどれも上が正極である。左のI1と中央のI2は時計回り、右のI3は反時計回り。
    draw:
      - { battery: [20, 160, 20, 100], label: '$E_1$', side: right }
      - { line: [20, 100, 20, 25] }
      - { resistor: [20, 25, 110, 25], label: '$R_1$', side: top }
      - { resistor: [110, 25, 110, 85], label: '$R_2$', side: right }
      - { line: [110, 85, 110, 100] }
      - { battery: [110, 160, 110, 100], label: '$E_2$', side: right }
      - { resistor: [110, 25, 210, 25], label: '$R_3$', side: top }
      - { resistor: [210, 25, 210, 85], label: '$R_4$', side: right }
      - { line: [210, 85, 210, 100] }
      - { battery: [210, 160, 210, 100], label: '$E_3$', side: right }
      - { resistor: [210, 25, 305, 25], label: '$R_5$', side: top }
      - { line: [305, 25, 305, 160, 20, 160] }
      - { arc: [65, 90, 19, 220, -50], head: end, color: accent }
      - { note: [65, 90], text: '$I_1$', color: accent }
      - { arc: [164, 90, 19, 220, -50], head: end, color: accent }
      - { note: [164, 90], text: '$I_2$', color: accent }
      - { arc: [264, 90, 19, -40, 230], head: end, color: accent }
      - { note: [264, 90], text: '$I_3$', color: accent }
      - { dot: [110, 25] }
      - { dot: [210, 25] }
      - { dot: [110, 160] }
      - { dot: [210, 160] }
  two-nodes:
    alt: 節点aとbの間にコンダクタンスG2がある。接地した節点との間に、aにはG1と電流源J1、bにはG3と電流源J2がつながり、電流源はそれぞれa、bへ電流を流し込む。
    draw:
      - { current-source: [30, 120, 30, 30], label: '$J_1$', side: left }
      - { line: [30, 30, 90, 30] }
      - { resistor: [90, 30, 90, 120], label: '$G_1$', side: right }
      - { resistor: [90, 30, 200, 30], label: '$G_2$', side: top }
      - { resistor: [200, 30, 200, 120], label: '$G_3$', side: left }
      - { line: [200, 30, 260, 30] }
      - { current-source: [260, 120, 260, 30], label: '$J_2$', side: right }
      - { line: [30, 120, 260, 120] }
      - { dot: [90, 30], label: a, side: top }
      - { dot: [200, 30], label: b, side: top }
      - { dot: [90, 120] }
      - { dot: [200, 120] }
      - { dot: [145, 120] }
      - { ground: [145, 120] }
  floating-source:
    alt: 負極を接地した電源E1の正極から、抵抗Rを経て節点aに、抵抗2Rを経て節点bに至る。aとbの間にb側が正極の電源E2があり、aとbはそれぞれ抵抗2Rで接地される。
    draw:
      - { battery: [35, 165, 35, 80], label: '$E_1$', side: left }
      - { line: [35, 80, 35, 25] }
      - { resistor: [35, 25, 255, 25], label: '$2R$', side: top }
      - { line: [255, 25, 255, 80] }
      - { resistor: [35, 80, 145, 80], label: '$R$', side: top }
      - { battery: [145, 80, 255, 80], label: '$E_2$', side: top }
      - { resistor: [145, 80, 145, 165], label: '$2R$', side: left }
      - { resistor: [255, 80, 255, 165], label: '$2R$', side: right }
      - { line: [35, 165, 255, 165] }
      - { dot: [35, 80] }
      - { dot: [145, 80], label: a, side: top }
      - { dot: [255, 80], label: b, side: right }
      - { dot: [145, 165] }
      - { ground: [145, 165] }
  mesh-currents:
    alt: 左に電源E1と抵抗R1、右に電源E2と抵抗R2があり、中央の抵抗R3を共有する二つの網目。電源はどちらも上が正極で、閉路電流I1とI2は時計回りである。
    draw:
      - { battery: [30, 130, 30, 30], label: '$E_1$', side: left }
      - { resistor: [30, 30, 140, 30], label: '$R_1$', side: top }
      - { resistor: [140, 30, 270, 30], label: '$R_2$', side: top }
      - { battery: [270, 130, 270, 30], label: '$E_2$', side: right }
      - { resistor: [140, 30, 140, 130], label: '$R_3$', side: right }
      - { line: [30, 130, 270, 130] }
      - { arc: [88, 84, 20, 220, -50], head: end, color: accent }
      - { note: [88, 84], text: '$I_1$', color: accent }
      - { arc: [214, 84, 20, 220, -50], head: end, color: accent }
      - { note: [214, 84], text: '$I_2$', color: accent }
      - { dot: [140, 30] }
      - { dot: [140, 130] }
