title: 二つの給電線の末端を結ぶ連絡線
topics: [th-thevenin, th-superposition]
text: |
  図のように、電圧 $E$ の理想直流電源から、抵抗 $r_1$、$r_2$ の二つの給電線で負荷に給電している。負荷は電圧によらず一定の電流 $J_1$、$J_2$ をとるので、電流源で表してある。給電線の末端a、bの間には、スイッチSと抵抗 $R$ の連絡線がある。帰線の抵抗は無視する。
  ![](feeders)
  Sが開いているとき、bに対するaの電位は $V_0=r_2J_2-r_1J_1$ であり、これは正であるとする。a、bから見た内部抵抗は、連絡線を外し、[[1]] した回路で求められる。Sを閉じたとき連絡線をaからbへ流れる電流は、テブナンの定理により $I=[[2]]$ である。この電流によって各給電線の電流も変わるので、bの電位は閉じる前より [[3]] だけ上昇する。また、給電線と連絡線の損失の合計は、閉じる前より [[4]] だけ減少する。
  さらに、連絡線に電圧源を直列に挿入し、二つの給電線の電流を等しくしたい。aからbへ電流を流す向きを正とすると、必要な起電力は [[5]] から $V_0$ を引いた値である。
samples: { E: 9.7, r_1: 0.6, r_2: 1.3, R: 0.85, J_1: 1.1, J_2: 2.7 }
steps: |
  solvePotentials(emf) = lusolve([[1/r_1 + 1/R, -1/R], [-1/R, 1/r_2 + 1/R]], [E/r_1 - J_1 - emf/R, E/r_2 - J_2 + emf/R])
  openPotentials = lusolve([[1/r_1, 0], [0, 1/r_2]], [E/r_1 - J_1, E/r_2 - J_2])
  V_0 = openPotentials[1, 1] - openPotentials[2, 1]
  V_a = solvePotentials(0)[1, 1]
  V_b = solvePotentials(0)[2, 1]
  I = (V_a - V_b)/R
  lossReduction = r_1*J_1^2 + r_2*J_2^2 - (E - V_a)^2/r_1 - (E - V_b)^2/r_2 - R*I^2
  computeImbalance(emf) = (E - solvePotentials(emf)[1, 1])/r_1 - (E - solvePotentials(emf)[2, 1])/r_2
blanks:
  - kind: word
    answer:
      text: 電源を短絡、負荷を開放
      why: |
        内部抵抗は、独立電源の値をすべて零にして求める。電圧が零の電圧源は導線と同じで、電流が零の電流源は断線と同じである。
        この負荷は電力を消費する側であるが、電流が電圧によらないので、電流源として開放する。Sを閉じたことによる電流の変化分は、負荷には流れない。
    wrong:
      - text: 電源を開放、負荷を短絡
        why: 電圧源と電流源の扱いが逆である。電圧を零にするのが短絡、電流を零にするのが開放である。
      - text: 電源も負荷もともに短絡
        why: 負荷を電圧源と同じに扱っている。短絡するのは、末端の電圧が一定に保たれる場合である。
  - kind: formula
    answer:
      text: $\frac{V_0}{r_1+r_2+R}$
      value: I
      why: |
        連絡線を外し、電圧源を短絡、二つの電流源を開放する。aからbへの道は $r_1$ と $r_2$ を順に通るものだけになるので、内部抵抗は $r_1+r_2$ である。
        開放電圧 $V_0$ を、この内部抵抗と連絡線の $R$ の和で割る。
    wrong:
      - text: $\frac{V_0}{R}$
        why: 閉じた後もa、b間の電圧が $V_0$ のままであるとしている。電流源を短絡して内部抵抗を零とした場合も、この式になる。
      - text: $\frac{(r_1+r_2)V_0}{r_1r_2+(r_1+r_2)R}$
        why: 内部抵抗を $r_1$ と $r_2$ の並列としている。a、bから見ると二つは直列である。
  - kind: formula
    answer:
      text: $r_2I$
      value: V_b - openPotentials[2, 1]
      why: |
        負荷の電流は変わらないので、連絡線から $I$ を受け取るbの側では、給電線の電流が $J_2-I$ に減る。bの電位は
        $$E-r_2(J_2-I)=(E-r_2J_2)+r_2I$$
        となる。逆にaの側では給電線の電流が $J_1+I$ に増え、電位は $r_1I$ だけ下がる。
    wrong:
      - text: $(r_2+R)I$
        why: 閉じた後のaの電位と、閉じる前のbの電位の差である。bはaより連絡線の電圧降下だけ低い。
      - text: $(r_1+r_2)I$
        why: a、b間の電圧の減少分である。bの上昇だけでなく、aの低下も含んでいる。
  - kind: formula
    answer:
      text: $(r_1+r_2+R)I^2$
      value: lossReduction
      why: |
        閉じた後の損失は次のとおりである。
        $$r_1(J_1+I)^2+r_2(J_2-I)^2+RI^2$$
        これを展開して、閉じる前の $r_1J_1^2+r_2J_2^2$ から引く。
        $$2(r_2J_2-r_1J_1)I-(r_1+r_2+R)I^2$$
        初めの括弧は $V_0=(r_1+r_2+R)I$ なので、第1項は第2項の2倍である。差は正であり、連絡線を閉じると損失は減る。
    wrong:
      - text: $(r_1+r_2+2R)I^2$
        why: 二つの給電線だけの損失の減少分である。連絡線に新しく生じる損失 $RI^2$ を差し引く。
      - text: $2V_0I$
        why: 損失の式を展開したときの $I$ の一次の項だけである。$I^2$ に比例する損失の増加を落としている。
  - kind: formula
    answer:
      text: $\frac{(r_1+r_2+R)(J_2-J_1)}{2}$
      value: findRoot(computeImbalance, -20, 20) + V_0
      why: |
        連絡線の電流を $I'$ とすると、給電線の電流が等しくなる条件は $J_1+I'=J_2-I'$ で、$I'=(J_2-J_1)/2$ である。
        挿入する起電力 $U$ は、等価回路で $V_0$ と同じ向きに直列に入る。
        $$V_0+U=(r_1+r_2+R)I'$$
        右辺から $V_0$ を引いたものが $U$ である。
    wrong:
      - text: $(r_1+r_2+R)(J_2-J_1)$
        why: 負荷電流の差の全部を連絡線に流している。一方が増えた分だけ他方が減るので、差の半分でよい。
      - text: $\frac{R(J_2-J_1)}{2}$
        why: 連絡線の電圧降下だけである。電流を移すと、二つの給電線の電圧降下も変わる。
figures:
  feeders:
    alt: 直流電源Eの正極から、抵抗r1を経て節点aに、抵抗r2を経て節点bに至る。aとbからは電流源J1とJ2が帰線へ電流を流す。aとbの間に、開いたスイッチSと抵抗Rが直列につながる。
    draw:
      - { battery: [25, 185, 25, 20], label: '$E$', side: left }
      - { line: [25, 20, 265, 20] }
      - { line: [25, 185, 265, 185] }
      - { resistor: [105, 20, 105, 102], label: '$r_1$', side: left }
      - { resistor: [265, 20, 265, 102], label: '$r_2$', side: right }
      - { current-source: [105, 102, 105, 185], label: '$J_1$', side: left }
      - { current-source: [265, 102, 265, 185], label: '$J_2$', side: right }
      - { switch: [105, 102, 180, 102], label: S, side: top }
      - { resistor: [180, 102, 265, 102], label: '$R$', side: top }
      - { arrow: [168, 120, 204, 120], label: '$I$', side: bottom, color: accent }
      - { dot: [105, 20] }
      - { dot: [105, 185] }
      - { dot: [105, 102], label: a, side: left }
      - { dot: [265, 102], label: b, side: right }
