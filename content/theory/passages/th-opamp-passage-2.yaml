title: 無信号の増幅回路に現れる直流誤差
topics: [th-opamp]
text: |
  実際の演算増幅器では、信号がなくても出力に直流電圧が現れる。図は、反転増幅回路の信号入力を接地してこれを調べる回路である。演算増幅器の非反転入力端子には $I_1$、反転入力端子には $I_2$ の直流電流が流れ込む。入力オフセット電圧は図の電圧源 $V_S$ で表し、これら以外の特性は理想的とする。
  ![](circuit)
  接地を基準とした点Nの電位は $V_N=[[1]]$ である。また、出力端子から $R_2$ を通って点Nへ向かう電流は、$V_N$ を用いて [[2]] と表される。これらから出力電圧 $V_o$ を求めると、$V_S$ は [[3]] 倍されて出力に現れることが分かる。一方、$I_1$ と $I_2$ による項は、$R_3=[[4]]$ に選べば、$I_1=I_2$ のときに打ち消し合う。
  $R_1$ を 25 kΩ、$R_2$ を 100 kΩ とし、$R_3$ を [[4]] に選んだ。$V_S$ が 2 mV、$I_1$ が 90 nA、$I_2$ が 120 nA のとき、$V_o$ は [[5]] である。
given: { R_1: 25, R_2: 100, V_S: 2, I_1: 90, I_2: 120 }
samples: { R_1: 1.3, R_2: 3.7, R_3: 0.6, V_S: 2.1, I_1: 0.8, I_2: 1.1 }
steps: |
  solveCircuit(offset, resistance, plusCurrent, minusCurrent) = lusolve([[1, 1e-9], [1/R_1 + 1/R_2, -1/R_2]], [offset - resistance*plusCurrent, -minusCurrent])
  solution = solveCircuit(V_S, R_3, I_1, I_2)
  V_N = solution[1, 1]
  offsetGain = solveCircuit(V_S, R_3, 0, 0)[2, 1]/V_S
  balancedResistance = findRoot(computeError(r) = solveCircuit(0, r, 1, 1)[2, 1], 0, 1000)
  computeMillivolts(r) = solveCircuit(V_S, r, I_1*1e-3, I_2*1e-3)[2, 1]
blanks:
  - kind: formula
    answer:
      text: $V_S-R_3I_1$
      value: V_N
      why: $I_1$ は接地から $R_3$ を通って流れ込むので、$R_3$ の演算増幅器側の電位は $-R_3I_1$ である。非反転入力はそれより $V_S$ だけ高い。負帰還がかかっているから、仮想短絡により点Nも同じ電位になる。
    wrong:
      - text: $V_S+R_3I_1$
        why: $R_3$ の電圧の向きが逆である。電流は接地の側から流れるので、電位は下がる。
      - text: $V_S-R_1I_2$
        why: $I_2$ がすべて $R_1$ から来るとして、その電圧降下を使っている。点Nの電位は非反転入力の側で決まる。
  - kind: formula
    answer:
      text: $\frac{V_N}{R_1}+I_2$
      value: (solution[2, 1] - V_N)/R_2
      why: |
        点Nから出ていく電流は、$R_1$ を通って接地へ向かう $V_N/R_1$ と、反転入力端子へ入る $I_2$ である。その和を $R_2$ が供給する。
        $$\frac{V_o-V_N}{R_2}=\frac{V_N}{R_1}+I_2$$
    wrong:
      - text: $\frac{V_N}{R_1}-I_2$
        why: $I_2$ を点Nへ入る電流としている。$I_2$ は点Nから演算増幅器へ出ていく。
      - text: $I_2-I_1$
        why: 二つの入力電流の差（入力オフセット電流）である。$I_1$ は点Nを通らず、$R_1$ の電流も抜けている。
  - kind: formula
    answer:
      text: $1+\frac{R_2}{R_1}$
      value: offsetGain
      why: |
        出力は、点Nより $R_2$ の電圧降下だけ高い。
        $$V_o=V_N+R_2\left(\frac{V_N}{R_1}+I_2\right)$$
        $$V_o=\left(1+\frac{R_2}{R_1}\right)(V_S-R_3I_1)+R_2I_2$$
        反転増幅回路であっても、オフセット電圧は非反転増幅回路の倍率で増幅される。
    wrong:
      - text: $-\frac{R_2}{R_1}$
        why: $R_1$ の左端に加える信号に対する増幅度である。$V_S$ は非反転入力の側に加わる。
      - text: $1+\frac{R_2}{R_1+R_3}$
        why: $R_3$ を帰還の分圧に含めている。出力を分圧するのは $R_2$ と $R_1$ だけである。
  - kind: formula
    answer:
      text: $\frac{R_1R_2}{R_1+R_2}$
      value: balancedResistance
      why: |
        出力の式で、$I_1$ と $I_2$ の係数の大きさが等しくなればよい。
        $$\frac{R_1+R_2}{R_1}R_3=R_2$$
        $R_3$ は $R_1$ と $R_2$ の並列抵抗になる。二つの入力端子から外を見た抵抗をそろえることに当たる。
    wrong:
      - text: $R_1+R_2$
        why: 二つの抵抗を直列に合成している。点Nから見ると、$R_1$ と $R_2$ は並列である。
      - text: $\frac{R_2(R_1+R_2)}{R_1}$
        why: $R_2$ を倍率 $1+R_2/R_1$ で割るべきところを、掛けている。
  - kind: number
    answer:
      text: 13 mV
      value: computeMillivolts(balancedResistance)
      why: |
        $R_3$ を並列抵抗に選ぶと、電流による誤差は二つの電流の差（入力オフセット電流）の分だけになる。
        $$V_o=\left(1+\frac{R_2}{R_1}\right)V_S+R_2(I_2-I_1)$$
        第1項は 2 mV の5倍で 10 mV、第2項は 100 kΩ と 30 nA の積で 3 mV であり、合わせて 13 mV になる。
    wrong:
      - text: 7 mV
        value: offsetGain*V_S - R_2*(I_2 - I_1)*1e-3
        why: 電流の差による 3 mV を引いている。$I_2$ の方が大きいと、出力は正の側へずれる。
      - text: 22 mV
        value: computeMillivolts(0)
        why: $R_3$ を入れない場合の値で、$I_2$ による 12 mV がそのまま残っている。
figures:
  circuit:
    alt: 演算増幅器の反転入力である点Nは、抵抗R1で接地され、抵抗R2で出力につながる。非反転入力は、入力端子側を正極とする電圧源VSと抵抗R3を通して接地される。非反転入力へI1、反転入力へI2が流れ込む。
    draw:
      - { opamp: [225, 95] }
      - { resistor: [25, 70, 125, 70], label: '$R_1$', side: top }
      - { line: [125, 70, 188, 70, 188, 85, 195, 85] }
      - { line: [125, 70, 125, 22] }
      - { resistor: [125, 22, 270, 22], label: '$R_2$', side: top }
      - { line: [270, 22, 270, 95] }
      - { line: [255, 95, 295, 95] }
      - { resistor: [25, 128, 95, 128], label: '$R_3$', side: bottom }
      - { battery: [95, 128, 145, 128], label: '$V_S$', side: bottom }
      - { note: [134, 113], text: '$+$', small: true }
      - { line: [145, 128, 188, 128, 188, 105, 195, 105] }
      - { line: [25, 70, 25, 148] }
      - { ground: [25, 148] }
      - { dot: [25, 128] }
      - { dot: [125, 70], label: N, side: bottom }
      - { dot: [270, 95] }
      - { terminal: [295, 95], label: '$V_o$', side: right }
      - { arrow: [148, 60, 180, 60], label: '$I_2$', side: top, color: accent }
      - { arrow: [152, 139, 184, 139], label: '$I_1$', side: bottom, color: accent }
