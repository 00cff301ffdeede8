title: 並列にした二つの電池の等価電源と損失
topics: [th-superposition, th-dc-power]
text: |
  図1のように、起電力 $E_1$、内部抵抗 $r_1$ の電池と、起電力 $E_2$、内部抵抗 $r_2$ の電池を並列にし、負荷へ電流 $I$ を供給する。
  ![図1](circuit)
  各電池を等価変換してまとめると、端子a、bから左は、電流源 $J_0=[[1]]$ と一つの抵抗 $r_0$ の並列回路になる。さらに変換すれば、電圧源 $E_0=[[2]]$ と $r_0$ の直列回路になる。
  これらの等価回路で電池の発熱を見積もれるかを調べる。元の回路で負荷を電流源 $I$ とみなして重ね合わせの理を用いると、$I_1=[[3]]$ である。$I_2$ も同様に求めて $r_1$ と $r_2$ の損失を合計すると、電圧源 $E_0$ を用いた等価回路の内部損失よりも [[4]] だけ大きい。
  また、電流源 $J_0$ を用いた等価回路で、$I$ を零から [[1]] まで増やすとき、$r_0$ の損失 $p$ の概形は [[5]] となり、これも実際の損失とは異なる。
  ![図2](losses)
samples: { E_1: 5.3, E_2: 3.9, r_1: 0.7, r_2: 1.6, I: 1.45 }
steps: |
  solveCurrents(load) = lusolve([[1, 1], [r_1, -r_2]], [load, E_1 - E_2])
  computeTerminalVoltage(load) = E_1 - r_1*solveCurrents(load)[1, 1]
  r_0 = computeTerminalVoltage(0) - computeTerminalVoltage(1)
  I_1 = solveCurrents(I)[1, 1]
  I_2 = solveCurrents(I)[2, 1]
blanks:
  - kind: formula
    answer:
      text: $\frac{E_1}{r_1}+\frac{E_2}{r_2}$
      value: findRoot(computeTerminalVoltage, 0, 100)
      why: |
        各電池は、電流源 $E_1/r_1$ と $r_1$ の並列、電流源 $E_2/r_2$ と $r_2$ の並列に変換できる。二つの電流源はどちらも端子aへ電流を送り出すので、足し合わせる。
        これは、端子a、bを短絡したときに流れる電流に等しい。
    wrong:
      - text: $\frac{E_1+E_2}{r_1+r_2}$
        why: 二つの電池を直列にした場合の短絡電流である。
      - text: $\frac{E_1}{r_1}-\frac{E_2}{r_2}$
        why: 一方の電池の極性が逆の場合の値である。端子から見ると、正極はどちらもaの側にある。
  - kind: formula
    answer:
      text: $\frac{r_2E_1+r_1E_2}{r_1+r_2}$
      value: computeTerminalVoltage(0)
      why: |
        $r_0$ は $r_1$ と $r_2$ の並列抵抗である。電圧源の形に戻すには、電流源の値にこれを掛ける。
        $$E_0=\frac{r_1r_2}{r_1+r_2}\left(\frac{E_1}{r_1}+\frac{E_2}{r_2}\right)$$
        括弧を外すと、各起電力に相手側の内部抵抗が掛かる。$E_0$ は、内部抵抗の小さい電池の起電力に近い。
    wrong:
      - text: $\frac{r_1E_1+r_2E_2}{r_1+r_2}$
        why: 重みが逆である。$r_1$ が零なら、端子電圧は $E_1$ にならなければならない。
      - text: $\frac{E_1+E_2}{2}$
        why: 単純な平均になるのは、二つの内部抵抗が等しい場合である。
  - kind: formula
    answer:
      text: $\frac{E_1-E_2+r_2I}{r_1+r_2}$
      value: I_1
      why: |
        負荷の電流源を開放すると、二つの電池の間を循環電流 $I_c$ が回る。
        $$I_c=\frac{E_1-E_2}{r_1+r_2}$$
        起電力を二つとも短絡すると、$I$ は内部抵抗の逆比に分かれる。両者を重ねる。
        $$I_1=I_c+\frac{r_2I}{r_1+r_2}$$
    wrong:
      - text: $\frac{E_1-E_2+r_1I}{r_1+r_2}$
        why: 分流の分子を自分の抵抗 $r_1$ にしている。電流は抵抗の逆比に分かれる。
      - text: $\frac{E_2-E_1+r_1I}{r_1+r_2}$
        why: もう一方の電池の電流 $I_2$ である。循環電流の向きも分流比も逆になっている。
  - kind: formula
    answer:
      text: $\frac{(E_1-E_2)^2}{r_1+r_2}$
      value: r_1*I_1^2 + r_2*I_2^2 - r_0*I^2
      why: |
        循環電流を $I_c$ とすると、$I_1=r_0I/r_1+I_c$、$I_2=r_0I/r_2-I_c$ と書ける。
        $$r_1I_1^2=\frac{r_0^2I^2}{r_1}+2r_0II_c+r_1I_c^2$$
        $$r_2I_2^2=\frac{r_0^2I^2}{r_2}-2r_0II_c+r_2I_c^2$$
        足すと積の項が消え、$1/r_1+1/r_2=1/r_0$ から $r_0I^2+(r_1+r_2)I_c^2$ となる。等価回路の損失は $r_0I^2$ なので、差は循環電流による損失で、負荷によらない。
    wrong:
      - text: $\frac{(E_1-E_2)^2}{r_0}$
        why: 循環電流の経路の抵抗を、並列の $r_0$ としている。二つの電池を回る閉路では、内部抵抗は直列である。
      - text: $\frac{E_1^2-E_2^2}{r_1+r_2}$
        why: 各起電力が単独で生む電力の差をとっている。引き算は、2乗する前の電圧や電流で行う。
  - kind: word
    answer:
      text: 図2のC
      why: |
        電流源の電流のうち、負荷へ行かない残りが $r_0$ を流れる。
        $$p=r_0(J_0-I)^2$$
        損失は無負荷で最大になり、端子を短絡した $I=J_0$ で零になる。曲線は、そこを頂点とする下に凸の放物線である。
    wrong:
      - text: 図2のA
        why: 電圧源を用いた等価回路の内部損失 $r_0I^2$ の形である。
      - text: 図2のB
        why: $r_0(J_0^2-I^2)$ の形で、電流を2乗してから引いている。$r_0$ の電流 $J_0-I$ を求めてから2乗する。
figures:
  circuit:
    alt: 上が正極の起電力E1と抵抗r1の直列枝、起電力E2と抵抗r2の直列枝が並列になり、端子a、bを経て負荷につながる。各枝を上向きに電流I1とI2、負荷へ電流Iが流れる。
    draw:
      - { battery: [40, 150, 40, 95], label: '$E_1$', side: left }
      - { resistor: [40, 95, 40, 30], label: '$r_1$', side: left }
      - { battery: [135, 150, 135, 95], label: '$E_2$', side: left }
      - { resistor: [135, 95, 135, 30], label: '$r_2$', side: left }
      - { arrow: [57, 80, 57, 46], label: '$I_1$', side: right, color: accent }
      - { arrow: [152, 80, 152, 46], label: '$I_2$', side: right, color: accent }
      - { line: [40, 30, 270, 30, 270, 68] }
      - { line: [40, 150, 270, 150, 270, 112] }
      - { box: [248, 68, 44, 44], text: 負荷, fill: tint, color: blue }
      - { arrow: [226, 19, 260, 19], label: '$I$', side: top, color: accent }
      - { dot: [135, 30] }
      - { dot: [135, 150] }
      - { terminal: [200, 30], label: a, side: top }
      - { terminal: [200, 150], label: b, side: bottom }
  losses:
    alt: 負荷電流Iに対する損失pの三つの候補。Aは零から下に凸で増え、Bは最大値から上に凸で零まで減り、Cは最大値から下に凸で零まで減る。
    draw:
      - plot: [10, 35, 72, 75]
        x: [0, 1.3]
        y: [0, 1.2]
        xLabel: $I$
        yLabel: $p$
        xTicks: [0, [1, '$J_0$']]
        draw:
          - { curve: 'x^2', domain: [0, 1] }
      - plot: [118, 35, 72, 75]
        x: [0, 1.3]
        y: [0, 1.2]
        xLabel: $I$
        yLabel: $p$
        xTicks: [0, [1, '$J_0$']]
        draw:
          - { curve: '1 - x^2', domain: [0, 1] }
      - plot: [226, 35, 72, 75]
        x: [0, 1.3]
        y: [0, 1.2]
        xLabel: $I$
        yLabel: $p$
        xTicks: [0, [1, '$J_0$']]
        draw:
          - { curve: '(1 - x)^2', domain: [0, 1] }
      - { note: [50, 20], text: A }
      - { note: [158, 20], text: B }
      - { note: [266, 20], text: C }
