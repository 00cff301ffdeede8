title: 導線の抵抗を打ち消す測温回路
topics: [th-opamp]
text: |
  離れた場所にある測温抵抗体 $R_x$ を、抵抗が $r_1$、$r_2$、$r_3$ の3本の導線で図の回路に接続し、直流電流源から一定の電流 $I$ を流す。演算増幅器 $\mathrm{A}_1$、$\mathrm{A}_2$ は理想的で、出力は飽和しないものとする。電位は接地を基準とする。
  ![](circuit)
  演算増幅器の入力端子には電流が流れないから、$\mathrm{A}_1$ の出力端子である点Pの電位は [[1]]、$\mathrm{A}_2$ の反転入力端子である点Qの電位は [[2]] となる。したがって、抵抗 $R_1$ をPからQへ流れる電流は [[3]] である。この電流の行き先を考えると、出力電圧は $V_o=[[4]]$ と求められる。
  周囲の温度が変わると導線の抵抗も変わるが、3本の抵抗の比は一定に保たれるものとする。このとき、$R_2/R_1=[[5]]$ に選んでおけば、導線の抵抗に左右されず $R_x$ に比例する出力が得られる。
samples: { R_x: 3.1, r_1: 0.5, r_2: 0.9, r_3: 0.7, R_1: 1.3, R_2: 2.9, I: 1.7 }
steps: |
  admittances = [[1/r_1, -1/r_1, 0, 0], [-1/r_1, 1/r_1 + 1/r_2 + 1/R_x, -1/r_2, -1/R_x], [0, -1/r_2, 1/r_2, 0], [0, -1/R_x, 0, 1/R_x + 1/r_3]]
  nodes = lusolve(admittances, [I, 0, 0, 0])
  V_P = nodes[1, 1]
  V_Q = nodes[3, 1]
  computeOutput(ratio) = (1 + ratio)*V_Q - ratio*V_P
  balancedRatio = findRoot(computeError(ratio) = computeOutput(ratio) - R_x*I, 0.01, 50)
blanks:
  - kind: formula
    answer:
      text: $(R_x+r_1+r_3)I$
      value: V_P
      why: 電流 $I$ は演算増幅器へは分流せず、$r_1$、$R_x$、$r_3$ を順に通って接地へ戻る。電流源の上端の電位は、この三つの電圧降下の和である。$\mathrm{A}_1$ はボルテージホロワなので、同じ電位を点Pに出力する。
    wrong:
      - text: $(R_x+r_1+r_2+r_3)I$
        why: 3本の導線をすべて直列に数えている。$r_2$ は電流 $I$ の経路に入っていない。
      - text: $(R_x+r_1)I$
        why: 測温抵抗体の下端を 0 V としている。帰りの導線 $r_3$ にも電圧降下が生じる。
  - kind: formula
    answer:
      text: $(R_x+r_3)I$
      value: V_Q
      why: $r_2$ の先は $\mathrm{A}_2$ の非反転入力端子なので電流が流れず、電圧降下もない。非反転入力は $R_x$ の上端と同じ電位 $(R_x+r_3)I$ になり、仮想短絡によって点Qもこれに等しい。
    wrong:
      - text: $(R_x+r_2+r_3)I$
        why: 入力端子につながるだけで電流の流れない $r_2$ に、電圧降下を見込んでいる。
      - text: $(R_x-r_2+r_3)I$
        why: $R_x$ の上端から $r_2$ へ電流 $I$ が流れて電位が下がるとしている。入力端子に電流は入らない。
  - kind: formula
    answer:
      text: $\frac{r_1I}{R_1}$
      value: (V_P - V_Q)/R_1
      why: |
        点Pと点Qの電位の差をとると、$R_x$ と $r_3$ の項が消える。
        $$(R_x+r_1+r_3)I-(R_x+r_3)I=r_1I$$
        これを $R_1$ で割る。この電流は $\mathrm{A}_1$ の出力が供給するので、測温抵抗体の電流は減らない。
    wrong:
      - text: $\frac{(R_x+r_1+r_3)I}{R_1}$
        why: 点Qを 0 V としている。仮想接地になるのは、非反転入力が接地されている場合だけである。
      - text: $\frac{r_1I}{R_1+R_2}$
        why: PとQの電位差を $R_1$ と $R_2$ の直列に加えている。この電位差が加わるのは $R_1$ だけである。
  - kind: formula
    answer:
      text: $\left(R_x+r_3-\frac{R_2r_1}{R_1}\right)I$
      value: computeOutput(R_2/R_1)
      why: |
        $R_1$ の電流は入力端子へは入らず、すべて $R_2$ を出力へ向かって流れる。出力は、点Qより $R_2$ の電圧降下だけ低い。
        $$V_o=(R_x+r_3)I-R_2\cdot\frac{r_1I}{R_1}$$
    wrong:
      - text: $\left(R_x+r_3+\frac{R_2r_1}{R_1}\right)I$
        why: $R_2$ の電圧の向きが逆である。電流は点Qから出力へ流れるので、出力の方が低い。
      - text: $\left(R_x+r_1+r_3-\frac{R_2r_1}{R_1}\right)I$
        why: $R_2$ の電圧降下を点Pの電位から引いている。$R_2$ の一端は点Qである。
  - kind: formula
    answer:
      text: $\frac{r_3}{r_1}$
      value: balancedRatio
      why: |
        出力の式で、導線の抵抗を含む二つの項が打ち消し合えばよい。
        $$r_3-\frac{R_2}{R_1}r_1=0$$
        このとき $V_o=R_xI$ となる。行きの導線の電圧降下を測り、帰りの導線の分として差し引く仕組みである。同じ導線を使うなら $R_2=R_1$ でよい。
    wrong:
      - text: $\frac{r_1}{r_3}$
        why: 比が逆である。$r_1$ の電圧降下を $R_2/R_1$ 倍したものを、$r_3$ の電圧降下に一致させる。
      - text: $\frac{r_1+r_3}{r_1}$
        why: 往復2本分の電圧降下を差し引く比である。点Qの電位に含まれるのは $r_3$ の分だけである。
figures:
  circuit:
    alt: 電流源Iの電流が導線r1、測温抵抗体Rx、導線r3を通って接地へ戻る。電流源の端子はA1の非反転入力につながり、A1の出力Pはその反転入力に直結される。Pは抵抗R1を通してA2の反転入力Qにつながり、QとA2の出力の間にR2がある。Rxの上端は導線r2でA2の非反転入力につながる。
    draw:
      - { line: [30, 55, 30, 180] }
      - { resistor: [30, 55, 105, 55], label: '$r_1$', side: top }
      - { resistor: [30, 180, 105, 180], label: '$r_2$', side: top }
      - { resistor: [30, 180, 30, 245], label: '$R_x$', side: right, color: accent }
      - { resistor: [30, 245, 105, 245], label: '$r_3$', side: bottom }
      - { ground: [105, 245] }
      - { current-source: [105, 120, 105, 55], label: '$I$', side: left }
      - { ground: [105, 120] }
      - { opamp: [160, 45] }
      - { line: [105, 55, 130, 55] }
      - { line: [130, 35, 122, 35, 122, 10, 200, 10, 200, 45] }
      - { line: [190, 45, 200, 45] }
      - { resistor: [200, 45, 200, 122], label: '$R_1$', side: right }
      - { line: [200, 122, 200, 160, 215, 160] }
      - { opamp: [245, 170] }
      - { line: [105, 180, 215, 180] }
      - { resistor: [200, 122, 285, 122], label: '$R_2$', side: top }
      - { line: [285, 122, 285, 170] }
      - { line: [275, 170, 305, 170] }
      - { dot: [30, 180] }
      - { dot: [105, 55] }
      - { dot: [200, 45], label: P, side: right }
      - { dot: [200, 122], label: Q, side: left }
      - { dot: [285, 170] }
      - { terminal: [305, 170], label: '$V_o$', side: right }
      - { note: [168, 73], text: '$\mathrm{A}_1$' }
      - { note: [255, 198], text: '$\mathrm{A}_2$' }
