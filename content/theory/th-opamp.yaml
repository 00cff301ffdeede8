title: 演算増幅器の増幅・加減算回路
basics: [th-kirchhoff, th-ohms-law, th-transistor-gain]
figure: inverting-principle
overview: |
  演算増幅器は、非反転入力 $v_+$ と反転入力 $v_-$ の差を増幅する。
  $$v_o=A(v_+-v_-)$$
  理想的には増幅度 $A$ と入力抵抗が無限大、出力抵抗が零である。負帰還がかかって出力が有限の値に落ち着くなら、差 $v_o/A$ は零でなければならない。これを**仮想短絡**という。どんな回路も「二つの入力端子は同電位」「入力端子に電流は流れない」の二つと、節点の電流則で解ける。
  図の反転増幅回路では、反転入力が 0 V に保たれる。$R_1$ の電流 $v_i/R_1$ がそのまま $R_f$ を流れ、出力はその電圧降下の分だけ負になる。$R_1$ の入力側を接地し、信号を非反転入力に加えると非反転増幅回路になる。
  | 回路 | 電圧増幅度 | 入力抵抗 |
  | 反転 | $-R_f/R_1$ | $R_1$ |
  | 非反転 | $1+R_f/R_1$ | 無限大 |
  | ホロワ | 1 | 無限大 |
  **ボルテージホロワ**（ボルテージフォロワ）は、出力を反転入力に直結した非反転増幅回路である。反転入力に複数の抵抗から電流を集めれば**加算回路**になる。両方の入力に信号を加え、両側の抵抗比をそろえれば、差だけを増幅する**減算回路**になる。
  二種では、公式のない回路や $A$ が有限の場合も扱う。$A$ が有限なら仮想短絡を使わず、最初の式に戻る。帰還率を $\beta=R_1/(R_1+R_f)$ とすると、増幅度は反転・非反転とも理想値の $A\beta/(1+A\beta)$ 倍になる。
pitfalls:
  - 仮想短絡は電位が等しいというだけで、入力端子の間に電流は流れない。負帰還がないときや出力が飽和したときには成り立たない。
  - 反転入力が 0 V になるのは、非反転入力が 0 V のときに限られる。まず非反転入力の電位を求める。
  - 出力端子には演算増幅器から電流が出入りする。出力の節点で、抵抗の電流だけの和を零とおいてはならない。
example:
  problem: 非反転入力を接地した理想演算増幅器の反転入力に、0.3 V を 10 kΩ を通して、0.8 V を 20 kΩ を通して加える。帰還抵抗が 50 kΩ のときの出力電圧を求める。
  solution: |
    反転入力は 0 V なので、二つの入力電流は互いに影響せずに決まる。
    $$\frac{0.3}{10}+\frac{0.8}{20}=0.07\ \mathrm{mA}$$
    この和が帰還抵抗を出力側へ流れ、3.5 V の電圧降下を生じる。
    $$v_o=0-50\times0.07=-3.5\ \mathrm{V}$$
  given: { V_1: 0.3, R_1: 10, V_2: 0.8, R_2: 20, R_f: 50 }
  results:
    - V_1/R_1 + V_2/R_2
    - -R_f*(V_1/R_1 + V_2/R_2)
questions:
  - id: ideal-circuit-properties
    form: concept
    difficulty: 1
    tags: [演算増幅器]
    needsPaper: false
    stem: 理想演算増幅器に負帰還をかけ、出力が飽和しない範囲で使う回路に関する記述として、**誤っている**ものはどれか。
    position: 3
    answer:
      text: 信号源から見た反転増幅回路の入力抵抗は、無限大とみなせる。
      why: |
        「無限大」が誤りである。入力抵抗が無限大なのは演算増幅器そのものであり、反転増幅回路ではない。信号源と反転入力の間の抵抗を $R_1$ とすると、反転入力は仮想短絡で 0 V に保たれるので、信号源からは
        $$i=\frac{v_i}{R_1}$$
        が流れ出す。この電流は演算増幅器の入力端子には入らず、帰還抵抗を通って出力端子へ抜ける。したがって回路の入力抵抗は $R_1$ である。
        内部抵抗の大きい信号源をつなぐと増幅度が下がるので、その場合は非反転増幅回路やボルテージホロワで受ける。
    wrong:
      - text: 反転増幅回路では、抵抗の選び方で増幅度の大きさを 1 未満にできる。
        why: この記述は正しい。増幅度の大きさは帰還抵抗と入力側の抵抗の比なので、帰還抵抗の方を小さくすれば 1 を下回る。
      - text: 非反転増幅回路では、反転入力端子の電位が入力信号とともに変わる。
        why: この記述は正しい。信号は非反転入力に加わり、仮想短絡によって反転入力も同じ電位で動く。
      - text: ボルテージホロワは、信号源から電流をとらずに負荷へ電流を流せる。
        why: この記述は正しい。信号源は電流の流れない非反転入力につながり、負荷の電流は演算増幅器の電源から供給される。
      - text: 非反転増幅回路では、増幅度が負荷抵抗に左右されない。
        why: この記述は正しい。理想演算増幅器の出力抵抗は零で、増幅度は帰還回路の二つの抵抗の比で決まる。
  - id: two-input-output-voltage
    form: numeric
    difficulty: 2
    tags: [演算増幅器]
    needsPaper: true
    figure: two-inputs
    stem: 理想演算増幅器の両方の入力側に電圧を加える図の回路で、$R_1$ は 10 kΩ、$R_2$ は 40 kΩ、$R_3$ は 10 kΩ、$R_4$ は 30 kΩ である。接地から測って $V_1$ が 0.5 V、$V_2$ が 1.2 V のとき、出力電圧 $V_o$ に最も近いものはどれか。
    given: { R_1: 10, R_2: 40, R_3: 10, R_4: 30, V_1: 0.5, V_2: 1.2 }
    steps: |
      V_p = V_2*R_4/(R_3 + R_4)
      outputVoltage(nodeVoltage) = nodeVoltage + R_2*(nodeVoltage - V_1)/R_1
    position: 3
    answer:
      text: 2.5 V
      value: outputVoltage(V_p)
      why: |
        入力端子には電流が流れないので、非反転入力の電位は $R_3$ と $R_4$ の分圧で決まる。
        $$1.2\times\frac{30}{10+30}=0.9\ \mathrm{V}$$
        仮想短絡により反転入力も 0.9 V になる。これは $V_1$ より高いから、$R_1$ には $V_1$ の端子へ向かって
        $$\frac{0.9-0.5}{10}=0.04\ \mathrm{mA}$$
        が流れる。この電流は出力から $R_2$ を通って供給される。
        $$V_o=0.9+40\times0.04=2.5\ \mathrm{V}$$
        重ね合わせで、非反転増幅の $5\times0.9$ と反転増幅の $-4\times0.5$ を足しても同じ値になる。
    wrong:
      - text: −0.5 V
        value: outputVoltage(V_2*R_3/(R_3 + R_4))
        why: 分圧比を逆にして、$R_3$ に加わる 0.3 V を非反転入力の電位としている。
      - text: 1.6 V
        value: R_2/R_1*(V_p - V_1)
        why: $R_2$ の電圧降下だけを出力としている。反転入力は 0 V ではないので、その電位 0.9 V を加える。
      - text: 2.8 V
        value: R_2/R_1*(V_2 - V_1)
        why: 入力の差 0.7 V を4倍している。この減算回路の公式は、$R_2/R_1=R_4/R_3$ のときにしか使えない。
      - text: 4.0 V
        value: outputVoltage(V_2)
        why: $V_2$ の 1.2 V がそのまま非反転入力に加わるとしている。$R_3$ には $R_4$ へ向かう電流が流れ、電圧が下がる。
  - id: finite-gain-inverting
    form: symbolic
    difficulty: 2
    tags: [演算増幅器, 帰還・発振・パルス回路]
    needsPaper: true
    figure: finite-gain
    stem: 差動電圧増幅度が有限の値 $A$（$A>0$）である演算増幅器を用いて、図の回路をつくった。演算増幅器の入力抵抗は無限大、出力抵抗は零とする。電圧増幅度 $v_o/v_i$ を表す式はどれか。電圧は接地を基準とする。
    given: { A: 6.5, R_1: 1.2, R_2: 3.7 }
    steps: |
      nodeVoltage(output) = (1/R_1 + output/R_2)*parallel(R_1, R_2)
      outputResidual(output) = output + A*nodeVoltage(output)
    position: 1
    answer:
      text: $-\frac{AR_2}{(A+1)R_1+R_2}$
      value: findRoot(outputResidual, -20, 20)
      why: |
        $A$ が有限なので仮想短絡は使えない。反転入力の電位を $v$ とすると、$v_o=A(0-v)$ から $v=-v_o/A$ である。入力端子に電流は流れず、$R_1$ と $R_2$ の電流は等しい。
        $$\frac{v_i+v_o/A}{R_1}=\frac{-v_o/A-v_o}{R_2}$$
        両辺に $AR_1R_2$ を掛け、$v_o$ の項を右辺に集める。
        $$AR_2v_i=-\{(A+1)R_1+R_2\}v_o$$
        これを $v_o/v_i$ について解けばよい。分母と分子を $A$ で割って $A\to\infty$ とすると、三種で覚えた $-R_2/R_1$ に戻る。
    wrong:
      - text: $-\frac{AR_2}{AR_1+R_2}$
        why: $R_2$ の電流を $-v_o/R_2$ としている。反転入力の電位 $-v_o/A$ は、$R_1$ だけでなく $R_2$ の電圧にも含める。
      - text: $-\frac{AR_2}{(A+1)R_1}$
        why: $R_1$ の電流を理想の場合と同じ $v_i/R_1$ としている。反転入力が 0 V でなくなるので、この電流も減る。
      - text: $-\frac{AR_2}{(A-1)R_1-R_2}$
        why: 反転入力の電位を $+v_o/A$ としている。反転入力と出力は符号が逆である。
      - text: $-\frac{A(R_1+R_2)}{(A+1)R_1+R_2}$
        why: 負帰還の公式 $A/(1+A\beta)$ に $\beta=R_1/(R_1+R_2)$ を入れて負号を付けただけである。この回路では、入力も $R_2/(R_1+R_2)$ 倍に分圧されて届く。
  - id: tee-network-gain
    form: symbolic
    difficulty: 3
    tags: [演算増幅器, 回路方程式]
    needsPaper: true
    figure: tee-network
    stem: 帰還路に3個の抵抗をT形に接続した図の増幅回路がある。演算増幅器は理想的で、電圧は接地を基準とする。電圧増幅度 $v_o/v_i$ を表す式はどれか。
    given: { R_1: 1.1, R_2: 2.3, R_3: 3.7, R_4: 0.6 }
    steps: |
      teeVoltage(output) = output*parallel(R_2, R_4)/(R_3 + parallel(R_2, R_4))
      currentResidual(output) = 1/R_1 + teeVoltage(output)/R_2
    position: 4
    answer:
      text: $-\frac{1}{R_1}\left(R_2+R_3+\frac{R_2R_3}{R_4}\right)$
      value: findRoot(currentResidual, -100, 100)
      why: |
        反転入力は 0 V なので、$i=v_i/R_1$ がそのまま $R_2$ を流れる。点Pの電位は
        $$v_P=-R_2i$$
        である。Pは接地より低いため、$R_4$ には接地からPへ $R_2i/R_4$ が流れ込む。二つの電流が合流して $R_3$ を出力側へ流れる。
        $$v_o=v_P-R_3\left(i+\frac{R_2i}{R_4}\right)$$
        $$v_o=-\left(R_2+R_3+\frac{R_2R_3}{R_4}\right)\frac{v_i}{R_1}$$
        $R_4\to\infty$ とすれば、帰還抵抗が $R_2+R_3$ の反転増幅回路に戻る。$R_4$ を小さくすると帰還量が減り、高抵抗を使わずに大きな増幅度が得られる。
    wrong:
      - text: $-\frac{1}{R_1}\left(R_2+\frac{R_3R_4}{R_3+R_4}\right)$
        why: $R_3$ と $R_4$ を並列とみなしている。$R_3$ の先は出力、$R_4$ の先は接地で、電位が異なる。
      - text: $-\frac{1}{R_1}\left(R_3+\frac{R_2R_4}{R_2+R_4}\right)$
        why: 出力から見た合成抵抗を帰還抵抗としている。$R_1$ の電流に等しいのは $R_3$ の電流ではなく、分流した後の $R_2$ の電流である。
      - text: $-\frac{1}{R_1}\left(R_3+R_4+\frac{R_3R_4}{R_2}\right)$
        why: T形をY–Δ変換したときの、出力と接地の間の辺を帰還抵抗としている。帰還抵抗になるのは、反転入力と出力の間の辺である。
      - text: $-\frac{R_2+R_3}{R_1}$
        why: $R_4$ の電流を無視している。0 V に保たれるのは反転入力であり、点Pには電圧があるので $R_4$ にも電流が流れる。
figures:
  inverting-principle:
    alt: 反転増幅回路。非反転入力を接地すると反転入力も0ボルトになり、抵抗R1を流れる電流iがそのまま帰還抵抗Rfを流れる。
    draw:
      - { opamp: [180, 100] }
      - { resistor: [30, 90, 120, 90], label: '$R_1$', side: bottom }
      - { line: [120, 90, 150, 90] }
      - { line: [120, 90, 120, 40] }
      - { resistor: [120, 40, 235, 40], label: '$R_f$', side: bottom }
      - { line: [235, 40, 235, 100] }
      - { line: [210, 100, 270, 100] }
      - { line: [150, 110, 145, 110, 145, 130] }
      - { ground: [145, 130] }
      - { dot: [120, 90], label: 0 V, side: bottom, color: accent }
      - { dot: [235, 100] }
      - { terminal: [30, 90], label: '$v_i$', side: left }
      - { terminal: [270, 100], label: '$v_o$', side: right }
      - { arrow: [58, 74, 92, 74], label: '$i$', side: top, color: accent }
      - { arrow: [160, 24, 194, 24], label: '$i$', side: top, color: accent }
  two-inputs:
    alt: V1が抵抗R1を通して反転入力に、V2が抵抗R3を通して非反転入力につながる演算増幅器の回路。出力と反転入力の間にR2、非反転入力と接地の間にR4がある。
    draw:
      - { opamp: [185, 85] }
      - { resistor: [30, 65, 120, 65], label: '$R_1$', side: top }
      - { line: [120, 65, 145, 65, 145, 75, 155, 75] }
      - { resistor: [30, 105, 120, 105], label: '$R_3$', side: bottom }
      - { line: [120, 105, 145, 105, 145, 95, 155, 95] }
      - { line: [120, 65, 120, 25] }
      - { resistor: [120, 25, 235, 25], label: '$R_2$', side: top }
      - { line: [235, 25, 235, 85] }
      - { line: [215, 85, 270, 85] }
      - { resistor: [120, 105, 120, 165], label: '$R_4$', side: right }
      - { ground: [120, 165] }
      - { dot: [120, 65] }
      - { dot: [120, 105] }
      - { dot: [235, 85] }
      - { terminal: [30, 65], label: '$V_1$', side: left }
      - { terminal: [30, 105], label: '$V_2$', side: left }
      - { terminal: [270, 85], label: '$V_o$', side: right }
  finite-gain:
    alt: 増幅度Aの演算増幅器の非反転入力を接地し、入力viを抵抗R1で、出力voを抵抗R2で反転入力につないだ回路。
    draw:
      - { opamp: [180, 85] }
      - { note: [194, 109], text: '$A$' }
      - { resistor: [30, 75, 120, 75], label: '$R_1$', side: top }
      - { line: [120, 75, 150, 75] }
      - { line: [120, 75, 120, 30] }
      - { resistor: [120, 30, 235, 30], label: '$R_2$', side: top }
      - { line: [235, 30, 235, 85] }
      - { line: [210, 85, 270, 85] }
      - { line: [150, 95, 135, 95, 135, 115] }
      - { ground: [135, 115] }
      - { dot: [120, 75] }
      - { dot: [235, 85] }
      - { terminal: [30, 75], label: '$v_i$', side: left }
      - { terminal: [270, 85], label: '$v_o$', side: right }
  tee-network:
    alt: 非反転入力を接地した演算増幅器。入力viは抵抗R1で反転入力につながる。反転入力からR2、点P、R3を経て出力に至り、点PはR4で接地される。
    draw:
      - { opamp: [190, 145] }
      - { resistor: [25, 135, 100, 135], label: '$R_1$', side: top }
      - { line: [100, 135, 160, 135] }
      - { line: [100, 135, 100, 30] }
      - { resistor: [100, 30, 175, 30], label: '$R_2$', side: top }
      - { resistor: [175, 30, 250, 30], label: '$R_3$', side: top }
      - { resistor: [175, 30, 175, 88], label: '$R_4$', side: right }
      - { ground: [175, 88] }
      - { line: [250, 30, 250, 145] }
      - { line: [220, 145, 280, 145] }
      - { line: [160, 155, 140, 155, 140, 172] }
      - { ground: [140, 172] }
      - { dot: [100, 135] }
      - { dot: [175, 30], label: P, side: top }
      - { dot: [250, 145] }
      - { terminal: [25, 135], label: '$v_i$', side: left }
      - { terminal: [280, 145], label: '$v_o$', side: right }
