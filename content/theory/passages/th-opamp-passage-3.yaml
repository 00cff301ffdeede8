title: 小さな交流電圧を整流する回路
topics: [th-opamp, th-wave-shaping]
text: |
  図は、交流電圧計の入力部に使う整流回路である。演算増幅器 $\mathrm{A}_1$、$\mathrm{A}_2$ は理想的で、出力は飽和しない。ダイオード $\mathrm{D}_1$、$\mathrm{D}_2$ は、導通時の順電圧降下が一定値 $V_F$ で、逆方向には電流を流さない。電圧は接地を基準とする。
  ![](circuit)
  入力 $v_i$ が正の間は $\mathrm{D}_2$ だけが導通する。このとき、$\mathrm{A}_1$ の出力端子の電圧は [[1]] となり、点Pの電圧には $V_F$ の影響が現れない。$\mathrm{A}_2$ には $R_1$ と $R_2$ の両方を通して信号が加わるので、$v_o/v_i=[[2]]$ である。$v_i$ が負の間は $\mathrm{D}_1$ だけが導通し、$v_o/v_i=[[3]]$ となる。
  以上から、$v_o$ が入力の絶対値 $|v_i|$ に比例するための条件は $R_2=[[4]]$ である。この条件のもとで正弦波を入力したとき、$v_o$ の平均値が入力の実効値に等しくなるようにするには、$R_3=[[5]]$ とすればよい。
samples: { R: 1.4, R_1: 2.3, R_2: 0.9, R_3: 3.2, v_i: 1.7, V_F: 0.6 }
steps: |
  positiveNode = findRoot(computeInputResidual(u) = v_i/R + u/R, -50, 50)
  negativeNode = findRoot(computeFloatingResidual(u) = u/R + u/R_2, -1, 2)
  computeOutput(input, node, resistance) = lusolve([[1/R_1 + 1/resistance + 1/R_3, -1/R_3], [1, 1e-9]], [input/R_1 + node/resistance, 0])[2, 1]
  balancedResistance = findRoot(computeImbalance(r) = computeOutput(v_i, positiveNode, r) - computeOutput(-v_i, negativeNode, r), 0.05, 50)
  peakOutput = computeOutput(v_i, positiveNode, balancedResistance)
  meanOutput = integrate(computeRectified(angle) = peakOutput*sin(angle), 0, pi)/pi
  rmsInput = sqrt(integrate(computeSquare(angle) = (v_i*sin(angle))^2, 0, pi)/pi)
blanks:
  - kind: formula
    answer:
      text: $-v_i-V_F$
      value: positiveNode - V_F
      why: $\mathrm{A}_1$ の反転入力は 0 V で、入力の電流 $v_i/R$ が帰還側の $R$ を流れるから、点Pは $-v_i$ になる。電流は点Pから $\mathrm{D}_2$ を通って $\mathrm{A}_1$ の出力端子へ入るので、出力端子は点Pよりさらに $V_F$ だけ低い。
    wrong:
      - text: $-v_i+V_F$
        why: 順電圧降下の向きが逆である。出力端子は $\mathrm{D}_2$ のカソード側なので、点Pより低い。
      - text: $-V_F$
        why: 点Pを 0 V としている。0 V に保たれるのは反転入力で、点Pは $R$ の電圧降下だけ低い。
  - kind: formula
    answer:
      text: $\frac{R_3}{R_2}-\frac{R_3}{R_1}$
      value: computeOutput(v_i, positiveNode, R_2)/v_i
      why: |
        $\mathrm{A}_2$ は加算回路である。$R_1$ には $v_i$、$R_2$ には点Pの $-v_i$ が加わり、二つの電流の和が $R_3$ を流れる。
        $$v_o=-R_3\left(\frac{v_i}{R_1}+\frac{-v_i}{R_2}\right)$$
        $$\frac{v_o}{v_i}=\frac{R_3}{R_2}-\frac{R_3}{R_1}$$
    wrong:
      - text: $\frac{R_3}{R_1}-\frac{R_3}{R_2}$
        why: 加算回路の出力に付く負号を落としている。$\mathrm{A}_2$ も位相を反転する。
      - text: $-\frac{R_3}{R_1}-\frac{R_3}{R_2}$
        why: 点Pの電圧を $+v_i$ としている。$\mathrm{A}_1$ は反転増幅回路として働く。
  - kind: formula
    answer:
      text: $-\frac{R_3}{R_1}$
      value: computeOutput(-v_i, negativeNode, R_2)/(-v_i)
      why: $\mathrm{D}_1$ を通る負帰還で、$\mathrm{A}_1$ の反転入力は 0 V に保たれる。点Pは $R$ と $R_2$ で二つの仮想接地につながるだけなので 0 V になり、$R_2$ に電流は流れない。残るのは、$R_1$ と $R_3$ による反転増幅である。
    wrong:
      - text: $-\frac{R_3}{R_1+R_2}$
        why: $R_1$ と $R_2$ を直列とみなしている。$R_1$ は入力と $\mathrm{A}_2$ の反転入力を直接結ぶ。
      - text: $-\frac{R_3}{R_1}-\frac{R_3}{2R+R_2}$
        why: 入力が2本の $R$ と $R_2$ を素通りするとしている。$\mathrm{D}_1$ が導通するので、途中の反転入力は 0 V に保たれる。
  - kind: formula
    answer:
      text: $\frac{R_1}{2}$
      value: balancedResistance
      why: |
        絶対値に比例するには、入力が正のときと負のときの $v_o/v_i$ が、同じ大きさで逆の符号になればよい。
        $$\frac{R_3}{R_2}-\frac{R_3}{R_1}=\frac{R_3}{R_1}$$
        これより $R_2=R_1/2$ で、$v_o=R_3|v_i|/R_1$ の全波整流になる。
    wrong:
      - text: $R_1$
        why: $R_2=R_1$ では、入力が正の間は二つの電流が打ち消し合い、半波整流になる。
      - text: $2R_1$
        why: 点Pの側の重みを2倍にするには、抵抗を2倍ではなく半分にする。
  - kind: formula
    answer:
      text: $\frac{\pi R_1}{2\sqrt{2}}$
      value: R_3*rmsInput/meanOutput
      why: |
        入力の振幅を $V_m$ とすると、$|v_i|$ の平均値は $2V_m/\pi$、実効値は $V_m/\sqrt{2}$ である。
        $$\frac{R_3}{R_1}\cdot\frac{2V_m}{\pi}=\frac{V_m}{\sqrt{2}}$$
        $R_3/R_1$ は、正弦波の波形率 $\pi/(2\sqrt{2})\fallingdotseq1.11$ になる。
    wrong:
      - text: $\frac{\pi R_1}{\sqrt{2}}$
        why: 半波整流の平均値 $V_m/\pi$ を使っている。この回路の出力は全波整流の波形である。
      - text: $\frac{2\sqrt{2}R_1}{\pi}$
        why: 平均値と実効値の比が逆である。平均値の方が小さいので、1 より大きい倍率が要る。
figures:
  circuit:
    alt: 入力viは抵抗RでA1の反転入力に、抵抗R1でA2の反転入力につながる。A1の反転入力と点Pの間に抵抗Rがある。D1はA1の出力から反転入力へ、D2は点PからA1の出力へ向かう。点Pは抵抗R2でA2の反転入力につながり、A2の帰還抵抗はR3である。二つの非反転入力は接地されている。
    draw:
      - { line: [4, 165, 18, 165] }
      - { resistor: [18, 165, 76, 165], label: '$R$', side: bottom }
      - { line: [76, 165, 90, 165] }
      - { opamp: [120, 175] }
      - { line: [90, 185, 84, 185, 84, 198] }
      - { ground: [84, 198] }
      - { line: [76, 165, 76, 65] }
      - { resistor: [76, 65, 158, 65], label: '$R$', side: top }
      - { diode: [158, 128, 76, 128], label: '$\mathrm{D}_1$', side: top }
      - { diode: [158, 65, 158, 128], label: '$\mathrm{D}_2$', side: right }
      - { line: [158, 128, 158, 175, 150, 175] }
      - { resistor: [158, 65, 224, 65], label: '$R_2$', side: top }
      - { line: [18, 165, 18, 18] }
      - { resistor: [18, 18, 224, 18], label: '$R_1$', side: top }
      - { line: [224, 18, 224, 118, 236, 118] }
      - { resistor: [224, 65, 302, 65], label: '$R_3$', side: top }
      - { opamp: [266, 128] }
      - { line: [236, 138, 228, 138, 228, 152] }
      - { ground: [228, 152] }
      - { line: [302, 65, 302, 128] }
      - { line: [296, 128, 318, 128] }
      - { dot: [18, 165] }
      - { dot: [76, 165] }
      - { dot: [76, 128] }
      - { dot: [158, 128] }
      - { dot: [158, 65], label: P, side: top }
      - { dot: [224, 65] }
      - { dot: [302, 128] }
      - { terminal: [4, 165], label: '$v_i$', side: bottom }
      - { terminal: [318, 128], label: '$v_o$', side: bottom }
      - { note: [132, 202], text: '$\mathrm{A}_1$' }
      - { note: [276, 156], text: '$\mathrm{A}_2$' }
