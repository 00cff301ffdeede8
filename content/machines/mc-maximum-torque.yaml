title: トルクの式と最大トルク
basics: [mc-induction-power, mc-slip]
prerequisites: [mc-induction-circuit]
overview: |
  ## トルクの式
  L形等価回路で、相電圧を $V_1$、一次抵抗を $r_1$、一次換算の二次抵抗を $r_2'$、漏れリアクタンスの和を $x$、滑りを $s$ とする。**発生トルク**は、二次入力 $3I_2'^2r_2'/s$ を同期角速度 $\omega_s$ で割ったものである。二次電流 $I_2'$ の式を入れると
  $$T=\frac{3V_1^2}{\omega_s}\times\frac{r_2'/s}{(r_1+r_2'/s)^2+x^2}$$
  となり、同じ滑りなら**電圧の2乗に比例**する。滑りが小さい間は分母で $r_2'/s$ が支配的なので、トルクは $s$ にほぼ比例する。滑りが大きいと電流が $x$ で頭打ちになり、トルクは $s$ にほぼ反比例する。
  ![トルク特性と電圧の影響](voltage-curves)
  ## 最大トルクを導く
  $R=r_2'/s$ とおき、右側の分数の分母と分子を $R$ で割ると、分子は1、分母は
  $$R+\frac{r_1^2+x^2}{R}+2r_1$$
  になる。初めの2項は積が一定なので、両者が等しい $R=\sqrt{r_1^2+x^2}$ のとき和が最小になる。このときの滑り $s_m$ と**最大トルク** $T_m$ は
  $$s_m=\frac{r_2'}{\sqrt{r_1^2+x^2}}$$
  $$T_m=\frac{3V_1^2}{2\omega_s\bigl(r_1+\sqrt{r_1^2+x^2}\bigr)}$$
  である。$s_m$ は電圧によらず、$T_m$ は二次抵抗によらない。負荷が $T_m$ を超えると電動機は止まってしまうので、**停動トルク**ともいう。
  一次抵抗を無視できるなら、$s_m=r_2'/x$、$T_m=3V_1^2/(2\omega_sx)$ である。トルクの式に $r_2'=s_mx$ を入れて $T_m$ で割ると、**クロスの式**を得る。
  $$\frac{T}{T_m}=\frac{2}{s/s_m+s_m/s}$$
  なお、機械的出力は等価負荷抵抗 $r_2'(1-s)/s$ の消費電力である。同じ考え方で、この抵抗が残りのインピーダンスの大きさ $\sqrt{(r_1+r_2')^2+x^2}$ に等しいとき**最大出力**になる。その滑りは $s_m$ より小さい。
  ## 始動から定常運転まで
  $s=1$ でのトルクが**始動トルク**で、これが負荷のトルクを上回らないと回り出さない。実際の曲線は高調波のために途中でくぼむことがあり、停止から最大トルクの速度までの間の最小値を**プルアップトルク**という。定格出力を定格速度で出すときの値は**全負荷トルク**（定格トルク）である。
  ![一定トルクの負荷との交点](load-intersections)
  点Bでは、速度が下がると電動機のトルクが増えて元へ戻る。点Aでは、速度が下がるとトルクも減ってますます減速する。一定トルクの負荷を安定に運転できるのは $s<s_m$ の範囲である。
  ## 特性曲線
  トルクや一次電流を、滑り又は速度に対して描いたものを**速度特性曲線**という。速度、電流、力率、効率を、出力に対して描いたものは**出力特性曲線**（負荷特性曲線）である。無負荷から全負荷までの速度の変化は数%にすぎず、直流分巻電動機に似るので**分巻特性**と呼ばれる。
formulas:
  - name: 誘導電動機のトルク
    tex: T=\frac{3V_1^2}{\omega_s}\times\frac{r_2'/s}{(r_1+r_2'/s)^2+x^2}
    note: L形等価回路による。$V_1$ は相電圧、$\omega_s$ は同期角速度、$r_1$ と $r_2'$ は一次と二次の抵抗、$x$ は漏れリアクタンスの和、$s$ は滑りである。
  - name: 最大トルクとその滑り
    tex: |
      s_m=\frac{r_2'}{\sqrt{r_1^2+x^2}}
      T_m=\frac{3V_1^2}{2\omega_s\bigl(r_1+\sqrt{r_1^2+x^2}\bigr)}
    note: 電動機として運転するときの値。$s_m$ は相電圧 $V_1$ によらず、$T_m$ は二次抵抗 $r_2'$ によらない。
  - name: クロスの式
    tex: \frac{T}{T_m}=\frac{2}{s/s_m+s_m/s}
    note: $T_m$ は最大トルク、$s_m$ はそれを生じる滑り。一次抵抗を無視でき、回路の定数が滑りによらないときに成り立つ。
pitfalls:
  - トルクが最大になる滑りと、機械出力が最大になる滑りは違う。出力は速度も掛かるので、より小さい滑りで最大になる。
  - トルクが滑りに比例するという近似は、$s$ が $s_m$ より十分小さい範囲でしか使えない。
  - 電圧が下がっても、定常運転のトルクは負荷のトルクと等しい。2乗で下がるのは曲線の高さで、運転点は滑りの大きい側へ移る。
example:
  problem: L形等価回路の定数が $r_1=0.5\ \Omega$、$r_2'=0.26\ \Omega$、$x=1.2\ \Omega$ の 4極、60 Hz の誘導電動機がある。負荷を増していくと、どの速度で最大トルクに達するか。
  solution: |
    $r_2'/s$ を除いたインピーダンスの大きさは $\sqrt{0.5^2+1.2^2}=1.3\ \Omega$ である。
    $$s_m=\frac{0.26}{1.3}=0.20$$
    $$N=(1-0.20)\times1800=1440\ \mathrm{min^{-1}}$$
    負荷トルクがこの点のトルクを超えると、電動機は急に減速して止まる。
  given: { r_1: 0.5, r_2: 0.26, x: 1.2, p: 4, f: 60 }
  results:
    - r_2/abs(r_1 + j*x)
    - (1 - r_2/abs(r_1 + j*x))*120*f/p
questions:
  - id: equilibrium-stability
    form: blanks
    difficulty: 1
    tags: [誘導機のトルク]
    needsPaper: false
    figure: load-intersections
    stem: |
      誘導電動機のトルク曲線と一定トルクの負荷の直線が、図の2点で交わっている。安定に運転できるのは点 (ア) である。この負荷をつないだまま停止状態で電源を入れると、電動機は (イ) 。また、電源電圧を下げると、最大トルクを生じる滑りは (ウ) 。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) B　(イ) 始動できない　(ウ) 変わらない
      why: |
        点Bでは、速度が少し下がると電動機のトルクが負荷を上回り、元の速度へ戻る。点Aでは、速度が下がるとトルクも減ってますます減速するので、とどまれない。
        停止状態は滑り1の左端である。そこでのトルクは負荷トルクより小さいから、最大トルクに余裕があっても回り出さない。負荷を軽くして始動する必要がある。
        電圧を変えると、どの滑りでもトルクは同じ割合で変わる。山の高さは変わるが、その位置は抵抗とリアクタンスで決まっていて動かない。
    wrong:
      - text: (ア) A　(イ) 始動できない　(ウ) 増える
        why: 点Aは、速度のずれが拡大する不安定な平衡点である。電圧の低下で大きくなるのは運転点の滑りで、山の位置ではない。
      - text: (ア) A　(イ) 始動できる　(ウ) 変わらない
        why: 停止から点Aまでの間は負荷トルクのほうが大きく、加速できない。点Aに置いても、わずかな変動で離れてしまう。
      - text: (ア) B　(イ) 始動できる　(ウ) 増える
        why: 始動の可否は最大トルクではなく滑り1のトルクで決まる。山の位置が滑りの大きい側へ動くのは、二次抵抗を増した場合である。
      - text: (ア) B　(イ) 始動できない　(ウ) 減る
        why: 電圧の低下で小さくなるのは最大トルクの値である。それを生じる滑りは、抵抗とリアクタンスの比で決まる。
  - id: peak-with-stator-resistance
    form: symbolic
    difficulty: 2
    tags: [誘導機のトルク, 誘導機の等価回路]
    needsPaper: true
    figure: series-circuit
    stem: 一次抵抗を無視できない三相誘導電動機について、励磁回路を省いた星形1相分の等価回路を図に示す。$V_1$ は相電圧、$x$ は漏れリアクタンスの和、$s$ は滑りである。同期角速度を $\omega_s$ とするとき、電動機としての最大トルクを表す式はどれか。
    given: { V_1: 2.3, omega_s: 1.7, r_1: 0.4, x: 1.3 }
    steps: |
      rotorResistance = 0.35
      getTorque(slip) = 3*abs(V_1/(r_1 + rotorResistance/slip + j*x))^2*rotorResistance/slip/omega_s
    position: 3
    answer:
      text: $\frac{3V_1^2}{2\omega_s\bigl(\sqrt{r_1^2+x^2}+r_1\bigr)}$
      value: getTorque(findPeak(getTorque, 0.01, 1))
      why: |
        $R=r_2'/s$ とおき、三相分の二次入力を $\omega_s$ で割る。
        $$T=\frac{3V_1^2}{\omega_s}\times\frac{R}{(r_1+R)^2+x^2}$$
        右の分数の分母を $R^2+2r_1R+r_1^2+x^2$ と展開し、分母と分子を $R$ で割ると、分子は1、分母は
        $$R+\frac{r_1^2+x^2}{R}+2r_1$$
        になる。初めの2項は積が一定なので、両者が等しい $R=\sqrt{r_1^2+x^2}$ のときに和が最小になる。そのときの分母は $2R+2r_1$ だから、最大トルクは
        $$T_m=\frac{3V_1^2}{2\omega_s\bigl(\sqrt{r_1^2+x^2}+r_1\bigr)}$$
        である。$r_2'$ は残らず、$r_1=0$ とすれば $3V_1^2/(2\omega_sx)$ に戻る。
    wrong:
      - text: $\frac{3V_1^2}{2\omega_s\sqrt{r_1^2+x^2}}$
        why: $(r_1+r_2'/s)^2$ を展開するとき、積の項 $2r_1r_2'/s$ を落としている。
      - text: $\frac{3V_1^2}{2\omega_s\bigl(\sqrt{r_1^2+x^2}-r_1\bigr)}$
        why: 滑りが負の側の極値で、誘導発電機としての最大トルクの大きさである。電動機では一次抵抗がトルクを減らす。
      - text: $\frac{V_1^2}{2\omega_s\bigl(\sqrt{r_1^2+x^2}-r_1\bigr)}$
        why: 発電機側の極値を選び、さらに三相分の3倍を忘れている。
      - text: $\frac{V_1^2}{2\omega_s\sqrt{r_1^2+x^2}}$
        why: 分母の展開で $2r_1r_2'/s$ を落とし、1相分のままにしている。$V_1$ は相電圧なので3倍が要る。
  - id: slip-at-reduced-voltage
    form: numeric
    difficulty: 3
    tags: [誘導機のトルク]
    needsPaper: true
    stem: 最大トルクが定格電圧で定格トルクの 2.5 倍、それを生じる滑りが 20% の三相誘導電動機がある。定格トルクに等しい一定トルクの負荷を駆動中に、電圧が定格の 80% に下がった。安定な運転点の滑りに最も近いものはどれか。ただし、周波数と回路の定数は一定とし、一次抵抗、励磁電流、機械損は無視するが、漏れリアクタンスは無視しない。
    given: { T_m: 2.5, s_m: 20, voltagePercent: 80 }
    steps: |
      voltageRatio = voltagePercent/100
      getTorque(slip) = 2*T_m*(s_m/slip)/abs(s_m/slip + j)^2
      getRatedExcess(slip) = getTorque(slip) - 1
      getLinearExcess(slip) = voltageRatio*getTorque(slip) - 1
      getReducedExcess(slip) = voltageRatio^2*getTorque(slip) - 1
    position: 4
    answer:
      text: 7.0%
      value: findRoot(getReducedExcess, 0.1, s_m)
      why: |
        最大トルクは電圧の2乗に比例し、定格トルクの $2.5\times0.8^2=1.6$ 倍に下がる。それを生じる滑り $s_m=r_2'/x$ は変わらない。
        一次抵抗を無視したトルクは $(r_2'/s)/\{(r_2'/s)^2+x^2\}$ に比例する。$u=s/s_m$ とおくと $r_2'/s=x/u$ なので、これは $u/(1+u^2)$ に比例する。最大になる $u=1$ での値 $1/2$ との比をとると
        $$\frac{T}{T_m}=\frac{2u}{1+u^2}=\frac{1}{1.6}$$
        $$u^2-3.2u+1=0$$
        $$u=1.6\pm\sqrt{1.6^2-1}$$
        安定なのは山より高速側の $u<1$ で、$u\fallingdotseq0.351$ である。
        $$s=0.351\times20\fallingdotseq7.0\%$$
    wrong:
      - text: 4.2%
        value: findRoot(getRatedExcess, 0.1, s_m)
        why: 電圧が下がる前の滑りである。電圧で変わらないのは最大トルクを生じる滑りで、運転点の滑りは増える。
      - text: 5.4%
        value: findRoot(getLinearExcess, 0.1, s_m)
        why: 最大トルクを電圧の1乗に比例させ、定格トルクの2.0倍としている。
      - text: 6.5%
        value: findRoot(getRatedExcess, 0.1, s_m)/voltageRatio^2
        why: トルクが滑りに比例するとみて、元の滑りを $0.8^2$ で割っている。漏れリアクタンスによる曲線の曲がりが入っていない。
      - text: 57%
        value: findRoot(getReducedExcess, s_m, 100)
        why: 2次方程式の大きいほうの解である。最大トルクより低速側の交点で、一定トルクの負荷では不安定になる。
terms:
  - id: breakdown-torque
    core: true
    sentence: 運転中の誘導電動機の負荷を徐々に増していくとき、回転を続けられる限界のトルクを [[1]] という。
    answer: 停動トルク
    aliases: [最大トルク, ブレークダウントルク]
    distractors: [引入れトルク, プルアップトルク, 全負荷トルク, 始動トルク]
    note: 電圧の2乗に比例し、二次抵抗にはよらない。
  - id: pull-up-torque
    sentence: 誘導電動機が、静止状態から最大トルクを生じる速度まで加速する間に出すトルクの最小値を [[1]] という。
    answer: プルアップトルク
    aliases: [最小トルク]
    distractors: [引入れトルク, 停動トルク, 脱出トルク, リラクタンストルク]
  - id: starting-torque
    sentence: 誘導電動機に定格電圧を加え、滑りが1のときの二次入力を同期角速度で割ると、[[1]] が求まる。
    answer: 始動トルク
    aliases: [起動トルク, 拘束トルク]
    distractors: [停動トルク, 全負荷トルク, 引入れトルク, 脱出トルク]
  - id: output-characteristic
    sentence: 電圧と周波数が一定の誘導電動機で、軸から取り出す動力を横軸にとり、効率、力率、電流などを描いたものを [[1]] という。
    answer: 出力特性曲線
    aliases: [負荷特性曲線]
    distractors: [速度特性曲線, 位相特性曲線, 可能出力曲線, 負荷飽和曲線]
    note: 速度特性曲線は、横軸に滑り又は回転速度をとる。
figures:
  voltage-curves:
    alt: 滑りに対するトルクの曲線を、定格電圧と80パーセントの電圧について示す。電圧を下げると山の高さは0.64倍になるが、山の位置は変わらない。
    draw:
      - plot: [60, 20, 225, 150]
        x: [1, 0]
        y: [0, 1.2]
        xLabel: $s$
        yLabel: $T$
        xTicks: [1, [0.25, '$s_m$'], 0]
        yTicks: [[0.64, '$0.64T_m$'], [1, '$T_m$']]
        draw:
          - { guide: [0.25, 1] }
          - { line: [1, 0.64, 0.25, 0.64], dashed: true, weight: thin, color: muted }
          - { curve: '0.5*x/(x^2 + 0.0625)', color: accent }
          - { curve: '0.32*x/(x^2 + 0.0625)', color: blue }
          - { note: [0.25, 1.1], text: 定格電圧, small: true, color: accent }
          - { note: [0.55, 0.28], text: 電圧 80%, small: true, color: blue }
  load-intersections:
    alt: 左端が滑り1、右端が滑り0の山形のトルク曲線と、水平な負荷トルクの直線。山の左側の点Aと右側の点Bで交わる。
    draw:
      - plot: [30, 20, 250, 140]
        x: [1, 0]
        y: [0, 1.2]
        xLabel: $s$
        yLabel: トルク
        xTicks: [1, 0]
        draw:
          - { curve: '0.4*x/(x^2 + 0.04)', color: accent }
          - { line: [1, 0.6, 0, 0.6], color: blue, label: 負荷, labelAt: 0.13, side: top }
          - { note: [0.2, 1.11], text: 電動機, color: accent }
          - { dot: [0.6, 0.6], label: A, side: bottom-right }
          - { dot: [0.0667, 0.6], label: B, side: bottom-left }
  series-circuit:
    alt: 相電圧V1の電源に、一次抵抗r1、漏れリアクタンスx、二次抵抗を滑りで割った可変抵抗が直列につながる回路。
    draw:
      - { ac-source: [30, 110, 30, 25], label: '$V_1$', side: left }
      - { resistor: [30, 25, 130, 25], label: '$r_1$', side: top }
      - { inductor: [130, 25, 230, 25], label: '$x$', side: top }
      - { resistor: [230, 25, 230, 110], variable: true, label: '$\frac{r_2^\prime}{s}$', side: right }
      - { line: [230, 110, 30, 110] }
