title: 光検出器の電流パルスに対する応答
topics: [th-pulse-response]
text: |
  短い光を受けた光検出器を理想電流源とみなし、図1のように抵抗 $R$ と静電容量 $C$ の並列回路に接続する。電流 $i$ は、$0<t<T$ で一定値 $Q/T$、それ以外で零の方形パルスであり、$Q$ はパルスが運ぶ電気量である。コンデンサの初期電荷は零とし、$\tau=CR$ とおく。
  ![図1](circuit)
  $0<t<T$ における電圧は $v=[[1]]$ である。このパルスを、時刻をずらした正負二つのステップ電流の和と考えると、$t>T$ における電圧は $v=[[2]]$ と求められる。また、コンデンサの電流 $i_C$ の波形は [[3]] である。
  ![図2](graphs)
  次に、$Q$ を一定に保って $T$ を零に近づける。$x$ が小さいとき $e^x\fallingdotseq1+x$ であることを用いると、電圧は $v=[[4]]\times e^{-t/\tau}$ に近づく。一方、$T$ を有限のままとして $v$ を $t=0$ から無限大まで積分した値は [[5]] である。
samples: { Q: 2.3, R: 1.4, C: 0.8, T: 0.7, t: 1.2 }
steps: |
  tau = C*R
  computePulseSlopes(time, y) = [(Q/T - y[1]/R)/C, y[1]]
  computeDecaySlopes(time, y) = [-y[1]/(R*C), y[1]]
  edgeState = solveOde(computePulseSlopes, [0, 0], T)
  narrowWidth = 1e-6
  impulseVoltage = solveOde(f(time, voltage) = (Q/narrowWidth - voltage/R)/C, 0, narrowWidth)
blanks:
  - kind: formula
    answer:
      text: $\frac{RQ}{T}\bigl(1-e^{-t/\tau}\bigr)$
      value: solveOde(computePulseSlopes, [0, 0], t)[1]
      why: |
        電流源の電流は、コンデンサと抵抗に分かれる。
        $$C\frac{dv}{dt}+\frac{v}{R}=\frac{Q}{T}$$
        定常解は $RQ/T$、過渡解は $Ke^{-t/\tau}$ である。$v(0)=0$ から $K=-RQ/T$ と決まる。
    wrong:
      - text: $\frac{RQ}{T}e^{-t/\tau}$
        why: パルスの間のコンデンサの電流に $R$ を掛けている。コンデンサの電圧は零から連続して増える。
      - text: $\frac{Q}{C}\bigl(1-e^{-t/\tau}\bigr)$
        why: 定常解を、電気量 $Q$ がすべて蓄えられたときの電圧としている。定常解は、電流 $Q/T$ がすべて $R$ を流れるときの電圧である。
  - kind: formula
    answer:
      text: $\frac{RQ}{T}\bigl(e^{T/\tau}-1\bigr)e^{-t/\tau}$
      value: solveOde(computeDecaySlopes, edgeState, t - T)[1]
      why: |
        $t=0$ に始まるステップの応答から、それを $T$ だけ遅らせた応答を引く。定常解どうしは打ち消し合う。
        $$v=\frac{RQ}{T}\bigl(e^{-(t-T)/\tau}-e^{-t/\tau}\bigr)$$
        $e^{-(t-T)/\tau}=e^{T/\tau}e^{-t/\tau}$ なので、$e^{-t/\tau}$ でくくればよい。
    wrong:
      - text: $\frac{RQ}{T}\bigl(1-e^{-T/\tau}\bigr)e^{-t/\tau}$
        why: パルスの終わりの電圧は正しいが、放電の経過時間を $t-T$ ではなく $t$ としている。
      - text: $\frac{RQ}{T}e^{-(t-T)/\tau}$
        why: パルスの間に電圧が定常解に達したとしている。$T$ が $\tau$ より十分に長いときの近似である。
  - kind: word
    answer:
      text: 図2のA
      why: |
        $i_C=i-v/R$ である。初めは $v=0$ なので $Q/T$ がすべてコンデンサに流れ、$v$ が上がるにつれて $i_C$ は減る。
        $t=T$ で $i$ が零になっても $v$ は連続なので、$i_C$ は負の値 $-v/R$ へ跳ぶ。その後は放電とともに零へ近づく。
    wrong:
      - text: 図2のB
        why: 電圧 $v$ に比例する、抵抗の電流の波形である。コンデンサの電流は、パルスの始まりと終わりで跳ぶ。
      - text: 図2のC
        why: パルスの後の放電を見落としている。電流源が止まると、電荷は抵抗を通って流れ出る。
  - kind: formula
    answer:
      text: $\frac{Q}{C}$
      value: impulseVoltage
      why: |
        $t>T$ の電圧の式で、$e^{T/\tau}-1\fallingdotseq T/\tau$ と近似する。
        $$\frac{RQ}{T}\cdot\frac{T}{CR}=\frac{Q}{C}$$
        抵抗へ流れる間もなく、$Q$ がすべてコンデンサに入るからである。これは、面積 $Q$ のインパルスに対する応答である。
    wrong:
      - text: $\frac{Q}{2C}$
        why: 短いパルスの間に直線的に上がる電圧の平均値である。減衰は、パルスの終わりの値から始まる。
      - text: $\frac{Q}{CR}$
        why: ごく短いパルスの直後に抵抗を流れる電流である。電圧にするには $R$ を掛ける。
  - kind: formula
    answer:
      text: $RQ$
      value: solveOde(computeDecaySlopes, edgeState, 20)[2]
      why: |
        回路方程式 $C\,dv/dt+v/R=i$ を全時間で積分する。$v$ は初めも終わりも零なので、第1項の積分は零である。
        $$\frac{1}{R}\int_0^\infty v\,dt=Q$$
        電気量 $Q$ は結局すべて抵抗を通る。電圧波形の面積を測れば、$C$ や $T$ によらずに $Q$ が分かる。
    wrong:
      - text: $\frac{CR^2Q}{T}$
        why: 電圧が $RQ/T$ から減衰するとして、時定数を掛けている。電圧は $RQ/T$ に達しない。
      - text: $\frac{RQ}{2}$
        why: 波形を高さ $Q/C$、底辺 $\tau$ の三角形とみなしている。指数関数の面積は、高さと時定数の積である。
figures:
  circuit:
    alt: 上向きの電流源iに、抵抗RとコンデンサCが並列につながる回路。電圧vは上側が正で、コンデンサの電流iCは下向きを正とする。
    draw:
      - { current-source: [40, 110, 40, 20], label: '$i$', side: left }
      - { line: [40, 20, 240, 20] }
      - { resistor: [125, 20, 125, 110], label: '$R$', side: left }
      - { arrow: [152, 90, 152, 40], label: '$v$', side: right, color: accent }
      - { capacitor: [240, 20, 240, 110], label: '$C$', side: left }
      - { arrow: [266, 45, 266, 85], label: '$i_C$', side: right, color: accent }
      - { line: [240, 110, 40, 110] }
      - { dot: [125, 20] }
      - { dot: [125, 110] }
  graphs:
    alt: 電流iCの三つの波形。Aは正の値から減り、時刻Tで負へ跳んでから零へ近づく。Bは零から増え、時刻Tから減って零へ近づく。Cは正の値から減り、時刻Tから後は零である。
    draw:
      - plot: [20, 30, 68, 85]
        x: [0, 2.6]
        y: [-0.75, 1.1]
        xLabel: $t$
        yLabel: $i_C$
        yTicks: [0]
        draw:
          - { line: [1, 0, 1, 0.85], dashed: true, weight: thin, color: muted }
          - { note: [1, 1.08], text: '$T$' }
          - { curve: 'x < 1 ? exp(-x) : exp(-x) - exp(1 - x)' }
      - plot: [130, 30, 68, 85]
        x: [0, 2.6]
        y: [-0.75, 1.1]
        xLabel: $t$
        yLabel: $i_C$
        yTicks: [0]
        draw:
          - { line: [1, 0, 1, 0.85], dashed: true, weight: thin, color: muted }
          - { note: [1, 1.08], text: '$T$' }
          - { curve: 'x < 1 ? 1 - exp(-x) : exp(1 - x) - exp(-x)' }
      - plot: [240, 30, 68, 85]
        x: [0, 2.6]
        y: [-0.75, 1.1]
        xLabel: $t$
        yLabel: $i_C$
        yTicks: [0]
        draw:
          - { line: [1, 0, 1, 0.85], dashed: true, weight: thin, color: muted }
          - { note: [1, 1.08], text: '$T$' }
          - { curve: 'x < 1 ? exp(-x) : 0' }
      - { note: [54, 132], text: A }
      - { note: [164, 132], text: B }
      - { note: [274, 132], text: C }
