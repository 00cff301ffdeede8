title: エミッタ間を抵抗で結んだ差動増幅回路
topics: [th-follower-differential]
text: |
  図の回路では、特性の等しい2個のトランジスタのエミッタをそれぞれ電流 $I_0$ の理想的な直流電流源につなぎ、その間を抵抗 $R_X$ で結んである。トランジスタの小信号特性は $h_{ie}$ と $h_{fe}$ だけで表されるものとする。
  ![](circuit)
  ベースに信号電圧 $v_1$、$v_2$ を加えたとき、$R_X$ を図の向きに流れる電流を $i_x$ とする。$\mathrm{Tr}_1$ のコレクタ電流の増加分は $i_c=[[1]]$ であり、$\mathrm{Tr}_2$ では同じ量だけ減少する。二つのベースの間の電圧をたどると、$(v_1-v_2)/i_x=[[2]]$ を得る。したがって、端子aから見た端子bの電圧を $v_o$ とすると、端子間を開放したときの増幅度 $v_o/(v_1-v_2)$ は [[3]] である。端子a、bの間に抵抗 $R_L$ をつなぐと、増幅度は [[3]] の [[4]] 倍に下がる。
  入力の差を大きくしていくと、やがて一方のトランジスタが遮断する。$R_X$ が十分大きく、二つのベース・エミッタ間電圧の違いを無視できるとき、その限界は $|v_1-v_2|=[[5]]$ である。ただし、トランジスタは飽和しないものとする。
samples: { h_ie: 1.7, h_fe: 4.4, R_X: 1.2, R_C: 2.9, R_L: 3.4, I_0: 0.75, v_1: 0.9, v_2: 0.2 }
steps: |
  emitterConductance = (1 + h_fe)/h_ie
  emitters = lusolve([[emitterConductance + 1/R_X, -1/R_X], [-1/R_X, emitterConductance + 1/R_X]], [emitterConductance*v_1, emitterConductance*v_2])
  i_x = (emitters[1, 1] - emitters[2, 1])/R_X
  leftCurrent = h_fe*(v_1 - emitters[1, 1])/h_ie
  rightCurrent = h_fe*(v_2 - emitters[2, 1])/h_ie
  solveCollectors(g) = lusolve([[1/R_C + g, -g], [-g, 1/R_C + g]], [-leftCurrent, -rightCurrent])
  computeOutput(g) = solveCollectors(g)[2, 1] - solveCollectors(g)[1, 1]
  inputLimit = findRoot(computeRightEmitterCurrent(u) = I_0 - u/R_X, 0, 50)
blanks:
  - kind: formula
    answer:
      text: $\frac{h_{fe}i_x}{1+h_{fe}}$
      value: leftCurrent
      why: 電流源の電流は変わらないので、$\mathrm{Tr}_1$ のエミッタ電流は $I_0+i_x$ になり、増加分は $i_x$ である。ベース電流の増加分は $i_x/(1+h_{fe})$ で、コレクタ電流の増加分はその $h_{fe}$ 倍になる。
    wrong:
      - text: $h_{fe}i_x$
        why: $i_x$ をベース電流の変化とみなしている。$i_x$ はエミッタ電流の変化である。
      - text: $\frac{h_{fe}i_x}{2(1+h_{fe})}$
        why: $i_x$ を2個で半分ずつ分担するとしている。$i_x$ の全体が一方のエミッタから出る。
  - kind: formula
    answer:
      text: $R_X+\frac{2h_{ie}}{1+h_{fe}}$
      value: (v_1 - v_2)/i_x
      why: |
        $i_b=i_x/(1+h_{fe})$ とおくと、ベース電流の変化は $\mathrm{Tr}_1$ で $i_b$、$\mathrm{Tr}_2$ で $-i_b$ である。エミッタの電位の変化は $v_1-h_{ie}i_b$ と $v_2+h_{ie}i_b$ で、その差が $R_Xi_x$ に等しい。
        $$v_1-v_2=R_Xi_x+\frac{2h_{ie}i_x}{1+h_{fe}}$$
    wrong:
      - text: $R_X+\frac{h_{ie}}{1+h_{fe}}$
        why: $h_{ie}$ を1個分しか数えていない。二つのベースの間には、両方のトランジスタが入る。
      - text: $2h_{ie}+(1+h_{fe})R_X$
        why: 入力の差をベース電流で割った差動入力抵抗である。$i_x$ で割った値ではない。
  - kind: formula
    answer:
      text: $\frac{2h_{fe}R_C}{2h_{ie}+(1+h_{fe})R_X}$
      value: computeOutput(0)/(v_1 - v_2)
      why: |
        端子aの電位は $R_Ci_c$ だけ下がり、端子bは同じだけ上がる。$i_b=i_x/(1+h_{fe})$ で出力と入力を表す。
        $$v_o=2R_Ci_c=2h_{fe}R_Ci_b$$
        $$v_1-v_2=\{2h_{ie}+(1+h_{fe})R_X\}i_b$$
        比をとればよい。$h_{fe}$ が大きければ $2R_C/R_X$ に近づき、1本の抵抗で増幅度を決められる。
    wrong:
      - text: $\frac{h_{fe}R_C}{2h_{ie}+(1+h_{fe})R_X}$
        why: 端子bと接地の間から出力をとった場合の値である。端子aも逆向きに動く。
      - text: $\frac{h_{fe}R_C}{h_{ie}+2(1+h_{fe})R_X}$
        why: $R_X$ を両エミッタに共通の接地側の抵抗とみなしたときの、同相利得の大きさである。
  - kind: formula
    answer:
      text: $\frac{R_L}{2R_C+R_L}$
      value: computeOutput(1/R_L)/computeOutput(0)
      why: コレクタは電流源なので、端子a、bから見た内部抵抗は、電源の線を経由する2本の $R_C$ の直列 $2R_C$ である。開放時の電圧がこれと $R_L$ で分圧される。$R_L$ の中点を接地とみなし、片側の負荷を $R_C$ と $R_L/2$ の並列としても同じ結果になる。
    wrong:
      - text: $\frac{R_L}{R_C+R_L}$
        why: 各コレクタと接地の間に $R_L$ を1本ずつつないだ場合の比である。
      - text: $\frac{2R_L}{R_C+2R_L}$
        why: 2本の $R_C$ を並列とみなしている。端子a、bの間から見ると直列である。
  - kind: formula
    answer:
      text: $R_XI_0$
      value: inputLimit
      why: ベース・エミッタ間電圧の違いを無視すれば、入力の差はそのまま $R_X$ に加わり、$i_x=(v_1-v_2)/R_X$ である。二つのエミッタ電流は $I_0+i_x$ と $I_0-i_x$ なので、$|i_x|=I_0$ で一方が零になる。
    wrong:
      - text: $2R_XI_0$
        why: 導通している側のエミッタ電流 $2I_0$ がすべて $R_X$ を流れるとしている。半分は自分の側の電流源へ流れる。
      - text: $2R_CI_0$
        why: 一方が遮断したときの、開放した出力端子間の電圧にほぼ等しい。入力の限界ではない。
figures:
  circuit:
    alt: 左のTr1と右のTr2のコレクタは、それぞれ抵抗RCで正電源につながり、端子aとbが出ている。各エミッタは電流源I0で負電源につながり、エミッタどうしを抵抗RXが結ぶ。RXを左から右へ流れる電流がixである。
    draw:
      - { npn: [75, 110] }
      - { npn: [235, 110], mirror: true }
      - { resistor: [85, 15, 85, 78], label: '$R_C$', side: left }
      - { resistor: [225, 15, 225, 78], label: '$R_C$', side: right }
      - { line: [85, 90, 85, 78, 128, 78] }
      - { line: [225, 90, 225, 78, 182, 78] }
      - { line: [85, 15, 270, 15] }
      - { line: [85, 130, 85, 158] }
      - { line: [225, 130, 225, 158] }
      - { resistor: [85, 158, 225, 158], label: '$R_X$', side: bottom }
      - { current-source: [85, 158, 85, 222], label: '$I_0$', side: left }
      - { current-source: [225, 158, 225, 222], label: '$I_0$', side: right }
      - { line: [85, 222, 270, 222] }
      - { line: [35, 110, 55, 110] }
      - { line: [255, 110, 275, 110] }
      - { dot: [85, 78] }
      - { dot: [225, 78] }
      - { dot: [225, 15] }
      - { dot: [85, 158] }
      - { dot: [225, 158] }
      - { dot: [225, 222] }
      - { terminal: [128, 78], label: a, side: top }
      - { terminal: [182, 78], label: b, side: top }
      - { terminal: [35, 110], label: '$v_1$', side: left }
      - { terminal: [275, 110], label: '$v_2$', side: right }
      - { terminal: [270, 15], label: '$+V_{CC}$', side: right }
      - { terminal: [270, 222], label: '$-V_{EE}$', side: right }
      - { note: [96, 110], text: '$\mathrm{Tr}_1$', align: left }
      - { note: [214, 110], text: '$\mathrm{Tr}_2$', align: right }
      - { arrow: [137, 78, 173, 78], label: '$v_o$', side: top, color: accent }
      - { arrow: [138, 143, 172, 143], label: '$i_x$', side: top, color: accent }
