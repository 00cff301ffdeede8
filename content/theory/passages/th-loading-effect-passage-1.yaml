title: 非接地の直流回路の対地電圧と絶縁抵抗
topics: [th-loading-effect, th-resistance-measurement, th-thevenin]
text: |
  図のように、電圧 $E$ の直流電源につながる正極線Pと負極線Nはどちらも接地されておらず、大地との間に絶縁抵抗 $R_P$、$R_N$ をもつ。内部抵抗 $r$ の電圧計1台をつなぎ替えて、各線の対地電圧の大きさを順に測る。電源の内部抵抗は無視し、指示は定常状態で読む。
  ![](circuit)
  電圧計をつなぐ前のPの対地電圧を $V_0$ とする。Pと大地の間から回路を見た抵抗は [[1]] であるから、ここに電圧計をつなぐと、指示は $V_P=[[2]]\times V_0$ に下がる。電圧計をNと大地の間に移したときの指示を $V_N$ とする。このときも回路を見た抵抗は [[1]] であり、$V_P+V_N$ は $E$ より小さくなる。
  これらの関係を用いると、計器の影響を除いた電圧は、測定できる量だけで $V_0=[[3]]$ と表される。また、正極線の絶縁抵抗は $R_P=[[4]]$ である。
  $E$ が 110 V、$r$ が 100 kΩ で、$V_P$ が 40 V、$V_N$ が 10 V であったとき、負極線の絶縁抵抗 $R_N$ は [[5]] である。
given: { sourceVoltage: 110, meterResistance: 100, positiveReading: 40, negativeReading: 10 }
samples: { E: 3.7, r: 1.3, R_P: 2.2, R_N: 0.7 }
steps: |
  V_0 = E*R_P/(R_P + R_N)
  V_P = E*parallel(R_P, r)/(parallel(R_P, r) + R_N)
  V_N = E*parallel(R_N, r)/(parallel(R_N, r) + R_P)
  shortCircuitCurrent = E/R_N
  conductances = lusolve([[-positiveReading, sourceVoltage - positiveReading], [sourceVoltage - negativeReading, -negativeReading]], [positiveReading/meterResistance, negativeReading/meterResistance])
blanks:
  - kind: formula
    answer:
      text: $\frac{R_PR_N}{R_P+R_N}$
      value: V_0/shortCircuitCurrent
      why: テブナンの定理に従って電源を短絡すると、PとNは同じ点になる。この点と大地の間には $R_P$ と $R_N$ が並列に入るので、Pから見てもNから見ても、抵抗は同じ並列抵抗である。
    wrong:
      - text: $R_P+R_N$
        why: 電源の端子PN間から見た抵抗である。線と大地の間から見ると、二つは並列になる。
      - text: $\frac{rR_P}{r+R_P}$
        why: 電圧計と $R_P$ の並列抵抗である。回路を見た抵抗に計器は含めず、電源を経て $R_N$ を通る経路を含める。
  - kind: formula
    answer:
      text: $\frac{r(R_P+R_N)}{r(R_P+R_N)+R_PR_N}$
      value: V_P/V_0
      why: |
        回路を見た抵抗を $R_0$ とすると、開放電圧 $V_0$ が $R_0$ と $r$ で分圧される。
        $$\frac{V_P}{V_0}=\frac{r}{r+R_0}$$
        $R_0=R_PR_N/(R_P+R_N)$ を代入し、分母と分子に $R_P+R_N$ を掛ける。
    wrong:
      - text: $\frac{rR_P}{r(R_P+R_N)+R_PR_N}$
        why: 指示と電源電圧の比 $V_P/E$ である。つなぐ前の対地電圧 $V_0$ に対する比ではない。
      - text: $\frac{R_PR_N}{r(R_P+R_N)+R_PR_N}$
        why: 電圧計をつないだために下がる分の割合 $(V_0-V_P)/V_0$ である。
  - kind: formula
    answer:
      text: $\frac{EV_P}{V_P+V_N}$
      value: V_0
      why: |
        つなぐ前のNの対地電圧の大きさは $E-V_0$ である。どちらの測定でも指示は同じ割合で下がるので、その割合を $k$ とおく。
        $$V_P=kV_0,\quad V_N=k(E-V_0)$$
        加えると $k=(V_P+V_N)/E$ となり、$V_0=V_P/k$ から求まる。
    wrong:
      - text: $\frac{EV_N}{V_P+V_N}$
        why: 電圧計をつなぐ前の、負極線Nの対地電圧の大きさである。
      - text: $\frac{E+V_P-V_N}{2}$
        why: 不足分 $E-V_P-V_N$ を二つの指示に等分している。等しいのは、下がる量ではなく割合である。
  - kind: formula
    answer:
      text: $\frac{r(E-V_P-V_N)}{V_N}$
      value: (E - V_N)/(V_N/r + V_N/R_N)
      why: |
        Nを測るとき、$R_P$ の電流は $R_N$ と電圧計に分かれる。
        $$\frac{E-V_N}{R_P}=\frac{V_N}{R_N}+\frac{V_N}{r}$$
        二つの指示は同じ割合で下がるので $V_P:V_N=R_P:R_N$ であり、$V_N/R_N$ は $V_P/R_P$ に等しい。これを左辺へ移す。
        $$\frac{E-V_P-V_N}{R_P}=\frac{V_N}{r}$$
    wrong:
      - text: $\frac{r(E-V_P-V_N)}{V_P}$
        why: 負極線の絶縁抵抗 $R_N$ である。ある線の絶縁が悪くなると、反対側の線の指示が大きくなる。
      - text: $\frac{r(E-V_N)}{V_N}$
        why: $R_N$ を無限大とみて、$R_P$ の電流がすべて電圧計を通るとした式である。
  - kind: number
    answer:
      text: 150 kΩ
      value: 1/conductances[2, 1]
      why: |
        $R_P$ の式でPとNを入れ替えると、$R_N=r(E-V_P-V_N)/V_P$ である。
        $$R_N=100\times\frac{110-40-10}{40}=150\ \mathrm{k\Omega}$$
        $R_P$ は 600 kΩ で、対地電圧の低い負極線のほうが絶縁が悪い。
    wrong:
      - text: 175 kΩ
        value: meterResistance*(sourceVoltage - positiveReading)/positiveReading
        why: $R_P$ を流れる電流を無視して、$r(E-V_P)/V_P$ で計算した値である。
      - text: 600 kΩ
        value: 1/conductances[1, 1]
        why: $V_P$ でなく $V_N$ で割った値で、正極線の絶縁抵抗 $R_P$ である。
figures:
  circuit:
    alt: 直流電源Eの正極線Pと負極線Nの間に、絶縁抵抗RPとRNが直列に入り、その中間点が大地である。内部抵抗rの電圧計がPと大地の間につながる。
    draw:
      - { battery: [30, 170, 30, 20], label: '$E$', side: left }
      - { line: [30, 20, 280, 20] }
      - { line: [30, 170, 280, 170] }
      - { resistor: [125, 20, 125, 95], label: '$R_P$', side: left }
      - { resistor: [125, 95, 125, 170], label: '$R_N$', side: left }
      - { line: [125, 95, 225, 95] }
      - { meter: [225, 20, 225, 95], text: V, label: '$r$', side: right, color: accent }
      - { ground: [175, 95] }
      - { dot: [125, 20] }
      - { dot: [125, 95] }
      - { dot: [175, 95] }
      - { dot: [125, 170] }
      - { dot: [225, 20] }
      - { terminal: [280, 20], label: P, side: right }
      - { terminal: [280, 170], label: N, side: right }
