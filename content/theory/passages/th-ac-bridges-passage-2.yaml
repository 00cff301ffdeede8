title: 基本波を除いて高調波を測るブリッジ
topics: [th-ac-bridges, th-series-resonance]
text: |
  図1のブリッジは、一辺が抵抗 $r$、インダクタンス $L$、静電容量 $C$ の直列回路で、ほかの三辺は抵抗である。実効値を指示する電圧計Vの内部インピーダンスは無限大とし、各素子の値は周波数によらない。
  ![図1](circuit)
  電源が角周波数 $\omega_0$ の正弦波のとき、$C=[[1]]$、$R_2=[[2]]$ に調整するとVの指示は零になる。以下では $R_3=R_4$ とし、この調整を済ませてあるものとする。電源の実効値を一定に保って角周波数 $\omega$ を変えると、Vの指示は [[3]] のように変わる。
  ![図2](graphs)
  次に、電源を、角周波数 $\omega_0$ の基本波に実効値 $E_3$ の第3調波が重なったひずみ波に替える。第3調波に対する直列回路のリアクタンスは $X=[[4]]$ である。基本波はVに現れないので、Vの指示は $X$ を用いて $[[5]]\times E_3$ と表され、これから電源に含まれる第3調波の大きさが分かる。
samples: { r: 0.7, L: 1.3, omega_0: 1.6, R_3: 2.3, R_4: 1.1 }
steps: |
  computeImpedance(w, capacitance) = r + j*w*L + 1/(j*w*capacitance)
  C = findRoot(f(c) = im(computeImpedance(omega_0, c)), 0.01, 10)
  balancedResistance = findRoot(g(u) = re(u/(u + computeImpedance(omega_0, C))) - R_4/(R_3 + R_4), 0.01, 10)
  X = im(computeImpedance(3*omega_0, C))
  harmonicGain = abs(r/(r + computeImpedance(3*omega_0, C)) - 1/2)
blanks:
  - kind: formula
    answer:
      text: $\frac{1}{\omega_0^2L}$
      value: C
      why: |
        ほかの三辺が抵抗なので、平衡するには直列回路のインピーダンスも実数でなければならない。
        $$\omega_0L-\frac{1}{\omega_0C}=0$$
        これは直列共振の条件で、$C=1/(\omega_0^2L)$ となる。
    wrong:
      - text: $\frac{1}{\omega_0L}$
        why: コンデンサのリアクタンスを $1/C$ とし、$\omega_0$ を一つ落としている。
      - text: $\frac{L}{r^2+\omega_0^2L^2}$
        why: $r$ と $L$ の直列回路に、コンデンサを並列につないだ場合の共振条件である。
  - kind: formula
    answer:
      text: $\frac{rR_4}{R_3}$
      value: balancedResistance
      why: |
        共振している直列回路は抵抗 $r$ だけに見える。その対辺は $R_4$ なので、対辺の積を等しいとおく。
        $$rR_4=R_2R_3$$
        これを $R_2$ について解く。$R_3=R_4$ なら $R_2=r$ である。
    wrong:
      - text: $\frac{rR_3}{R_4}$
        why: $r$ の対辺を $R_3$ と取り違えている。$R_3$ は $r$ と隣り合う辺である。
      - text: $\frac{R_3R_4}{r}$
        why: 同じ枝の二辺の積を等しいとして、$rR_2=R_3R_4$ とおいている。
  - kind: word
    answer:
      text: 図2のB
      why: 指示は $\omega_0$ で零になる。$\omega$ が十分に低いと $C$ が、十分に高いと $L$ が電流を妨げ、$R_2$ の電圧は零に近づく。一方、$R_4$ の電圧は常に電源の半分なので、指示はどちらの側でも電源電圧の半分に近づく。
    wrong:
      - text: 図2のA
        why: 直列回路の電流が零に近づけば指示も零になるとみている。そのときも $R_4$ の電圧は残る。
      - text: 図2のC
        why: 直列回路のリアクタンスの大きさの形である。Vの指示は限りなく増えることはなく、一定値に近づく。
  - kind: formula
    answer:
      text: $\frac{8\omega_0L}{3}$
      value: X
      why: |
        基本波では $1/(\omega_0C)=\omega_0L$ である。角周波数が3倍になると、誘導性リアクタンスは3倍、容量性リアクタンスは3分の1になる。
        $$X=3\omega_0L-\frac{\omega_0L}{3}=\frac{8\omega_0L}{3}$$
    wrong:
      - text: $\frac{10\omega_0L}{3}$
        why: 誘導性と容量性のリアクタンスの大きさを加えている。両者は符号が逆である。
      - text: $2\omega_0L$
        why: コンデンサのリアクタンスを、基本波に対する値のまま引いている。
  - kind: formula
    answer:
      text: $\frac{X}{2\sqrt{4r^2+X^2}}$
      value: harmonicGain
      why: |
        $R_3=R_4$ のとき $R_2=r$ である。Vの電圧と電源電圧の比は、二つの枝の分圧比の差になる。
        $$\frac{1}{2}-\frac{r}{2r+jX}=\frac{jX}{2(2r+jX)}$$
        その絶対値をとる。$X$ が $r$ より十分に大きければ、指示はほぼ $E_3/2$ である。
    wrong:
      - text: $\frac{X}{2\sqrt{r^2+X^2}}$
        why: 枝のインピーダンスに $R_2$ を入れ忘れている。枝の抵抗は $r+R_2=2r$ である。
      - text: $\frac{r}{\sqrt{4r^2+X^2}}$
        why: $R_2$ の電圧と電源電圧の比である。$R_4$ の電圧との差をとっていない。
figures:
  circuit:
    alt: 交流電源に二つの枝が並列につながる。上の枝はr、L、Cの直列回路とR2、下の枝はR3とR4で、それぞれの中間点の間に電圧計Vがある。
    draw:
      - { resistor: [20, 30, 85, 30], label: '$r$', side: top }
      - { inductor: [85, 30, 145, 30], label: '$L$', side: top }
      - { capacitor: [145, 30, 205, 30], label: '$C$', side: top, variable: true }
      - { resistor: [205, 30, 300, 30], label: '$R_2$', side: top, variable: true }
      - { resistor: [20, 105, 205, 105], label: '$R_3$', side: top }
      - { resistor: [205, 105, 300, 105], label: '$R_4$', side: top }
      - { meter: [205, 30, 205, 105], text: V }
      - { line: [20, 30, 20, 148] }
      - { line: [300, 30, 300, 148] }
      - { ac-source: [20, 148, 300, 148] }
      - { dot: [205, 30] }
      - { dot: [205, 105] }
      - { dot: [20, 105] }
      - { dot: [300, 105] }
  graphs:
    alt: 横軸が角周波数、縦軸が指示の三つのグラフ。Aはω0で零になり、両側で山をつくってから零に近づく。Bはω0で零になり、両側で一定値に近づく。Cはω0で零になり、両側で限りなく増える。
    draw:
      - plot: [15, 25, 72, 70]
        x: [0, 2.6]
        y: [0, 1.3]
        xLabel: $\omega$
        xTicks: [[1, '$\omega_0$']]
        draw:
          - { curve: '2.33*abs(x - 1/x)*exp(-(x - 1/x)^2)', domain: [0.02, 2.5] }
      - plot: [122, 25, 72, 70]
        x: [0, 2.6]
        y: [0, 1.3]
        xLabel: $\omega$
        xTicks: [[1, '$\omega_0$']]
        draw:
          - { curve: '3*abs(x - 1/x)/sqrt(1 + 9*(x - 1/x)^2)', domain: [0.02, 2.5] }
      - plot: [229, 25, 72, 70]
        x: [0, 2.6]
        y: [0, 1.3]
        xLabel: $\omega$
        xTicks: [[1, '$\omega_0$']]
        draw:
          - { curve: '0.6*abs(x - 1/x)', domain: [0.4, 2.5] }
      - { note: [53, 10], text: A }
      - { note: [160, 10], text: B }
      - { note: [267, 10], text: C }
