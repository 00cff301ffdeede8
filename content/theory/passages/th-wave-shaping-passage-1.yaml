title: パルスの数を電圧に変える回路
topics: [th-wave-shaping]
text: |
  図の回路に、0 と $E$（$E>0$）を交互に繰り返すパルス電圧 $v_i$ を加える。ダイオードは理想的で、信号源の内部抵抗は十分小さく、電荷の移動は入力が変化するたびに直ちに終わる。初めスイッチSは開いており、$C_1$、$C_2$ に電荷はない。
  ![](circuit)
  $C_1$ と $\mathrm{D}_1$ の組は、単独では、振れ幅を変えずに波形の下端を 0 にそろえる [[1]] として働く。この回路でも、$v_i$ が 0 に戻るたびに点Pの電位は 0 になる。次に $v_i$ が $E$ に上がると $\mathrm{D}_2$ が導通し、出力 $v_o$ は $V_1$ から $V_2$ へ上昇する。このとき $C_1$ を通る電荷は [[2]] であり、[[2]] が $C_2$ の電荷の増加に等しいことから、$V_2=[[3]]$ を得る。$C_2$ が $C_1$ の 9 倍であれば、$v_o$ が初めて $E/2$ を超えるのは [[4]] 個目のパルスである。
  次にSを閉じ、パルスの周波数を $f$ とする。$C_2$ を十分大きくして $v_o$ の脈動を無視できるようにすると、定常状態の出力は $v_o=[[5]]$ となる。
given: { capacitanceRatio: 9 }
samples: { E: 3.4, C_1: 0.6, C_2: 1.7, V_1: 0.9, f: 1.3, R: 2.1 }
steps: |
  solveStep(voltage, first, second) = lusolve([[1/first, 1], [-1/second, 1]], [E, voltage])
  movedCharge = solveStep(V_1, C_1, C_2)[1, 1]
  V_2 = solveStep(V_1, C_1, C_2)[2, 1]
  countPulses(voltage) = voltage > E/2 ? 0 : 1 + countPulses(solveStep(voltage, 1, capacitanceRatio)[2, 1])
  steadyOutput = findRoot(computeNetCurrent(u) = f*solveStep(u, C_1, 1e8)[1, 1] - u/R, 0, E)
blanks:
  - kind: word
    answer:
      text: クランパ
      why: 直列のコンデンサとダイオードで、波形の上端又は下端を基準の電位にそろえる回路を**クランパ**という。点Pが負になろうとすると $\mathrm{D}_1$ が導通するので、$v_i=0$ の間に $C_1$ の電圧は零に戻る。
    wrong:
      - text: クリッパ
        why: 抵抗とダイオードで波形の一部を切り取る回路で、振れ幅は小さくなる。
      - text: スライサ
        why: 波形の上下を切り取り、狭い電圧の範囲だけを取り出す回路である。
  - kind: formula
    answer:
      text: $C_1(E-V_2)$
      value: movedCharge
      why: 入力が上がる前は、$C_1$ の両端がともに 0 で電荷はない。電荷が移り終わると、入力側は $E$、点Pは出力と同じ $V_2$ になる。$C_1$ の電圧は 0 から $E-V_2$ に変わるので、通った電荷はその $C_1$ 倍である。
    wrong:
      - text: $C_1(E-V_1)$
        why: 上昇する前の出力を使っている。電荷が移る間に、点Pの電位は $V_2$ まで上がる。
      - text: $C_1(V_2-V_1)$
        why: $V_2-V_1$ は $C_2$ の電圧の変化である。$C_1$ の電圧の変化ではない。
  - kind: formula
    answer:
      text: $\frac{C_1E+C_2V_1}{C_1+C_2}$
      value: V_2
      why: |
        $C_1$ を通った電荷は、すべて $\mathrm{D}_2$ を経て $C_2$ に入る。
        $$C_1(E-V_2)=C_2(V_2-V_1)$$
        $$(C_1+C_2)V_2=C_1E+C_2V_1$$
        入力が 0 の間は $\mathrm{D}_2$ が非導通で出力は保たれるので、$v_o$ は階段状に上がる。
    wrong:
      - text: $V_1+\frac{C_1E}{C_1+C_2}$
        why: 毎回、最初のパルスと同じ幅だけ上がるとしている。出力が高くなるほど、移る電荷は減る。
      - text: $\frac{C_2E+C_1V_1}{C_1+C_2}$
        why: 二つの静電容量が逆である。$C_2$ が大きいほど、出力は元の $V_1$ から動きにくい。
  - kind: number
    answer:
      text: '7'
      value: countPulses(0)
      why: |
        $V_2$ の式を、$E$ までの残りの電圧で書き直す。
        $$E-V_2=\frac{C_2}{C_1+C_2}(E-V_1)$$
        残りはパルスごとに 0.9 倍になり、$n$ 個目の後では $0.9^nE$ である。$0.9^6\fallingdotseq0.53$、$0.9^7\fallingdotseq0.48$ なので、7個目で初めて半分を下回り、出力は $E/2$ を超える。
    wrong:
      - text: '5'
        why: 毎回 $C_1E$ の電荷が移り、出力が $E/9$ ずつ上がるとした個数である。
      - text: '6'
        why: 出力が毎回 $E/10$ ずつ上がるとした個数である。実際の6個目の出力は約 $0.47E$ にとどまる。
  - kind: formula
    answer:
      text: $\frac{fC_1RE}{1+fC_1R}$
      value: steadyOutput
      why: |
        1周期ごとに電荷 $C_1(E-v_o)$ が送り込まれる。定常状態では、その平均電流が $R$ の電流とつり合う。
        $$fC_1(E-v_o)=\frac{v_o}{R}$$
        $$(1+fC_1R)v_o=fC_1RE$$
        $fC_1R\ll1$ の範囲では出力が周波数にほぼ比例するので、回転計などに使える。
    wrong:
      - text: $\frac{fC_2RE}{1+fC_2R}$
        why: 1回に送られる電荷を決めるのは $C_1$ である。$C_2$ は脈動の大きさを左右するだけである。
      - text: $\frac{E}{1+fC_1R}$
        why: 入力が $E$ の間に $C_1$ に加わる電圧 $E-v_o$ であり、出力ではない。
figures:
  circuit:
    alt: 入力viはコンデンサC1を通して点Pにつながる。ダイオードD1は共通線から点Pへ、D2は点Pから出力へ向かう。出力と共通線の間に、コンデンサC2と、スイッチSと抵抗Rの直列の枝がある。
    draw:
      - { capacitor: [25, 30, 100, 30], label: '$C_1$', side: top }
      - { diode: [100, 145, 100, 30], label: '$\mathrm{D}_1$', side: left }
      - { diode: [100, 30, 175, 30], label: '$\mathrm{D}_2$', side: top }
      - { capacitor: [175, 30, 175, 145], label: '$C_2$', side: left }
      - { line: [175, 30, 285, 30] }
      - { switch: [235, 30, 235, 85], label: S, side: left }
      - { resistor: [235, 85, 235, 145], label: '$R$', side: left }
      - { line: [25, 145, 285, 145] }
      - { ground: [100, 145] }
      - { dot: [100, 30], label: P, side: top }
      - { dot: [175, 30] }
      - { dot: [235, 30] }
      - { dot: [100, 145] }
      - { dot: [175, 145] }
      - { dot: [235, 145] }
      - { terminal: [25, 30] }
      - { terminal: [25, 145] }
      - { terminal: [285, 30] }
      - { terminal: [285, 145] }
      - { arrow: [25, 134, 25, 41], label: '$v_i$', side: left, color: accent }
      - { arrow: [285, 134, 285, 41], label: '$v_o$', side: right, color: accent }
