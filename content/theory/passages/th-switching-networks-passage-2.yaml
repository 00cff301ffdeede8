title: コイルの電流をコンデンサの電圧で読む回路
topics: [th-switching-networks, th-rl-transient, th-rc-transient]
text: |
  巻線抵抗 $r$、インダクタンス $L$ のコイルの電流 $i$ を、分流器を入れずに知りたい。そこで図のように、抵抗 $R$ と静電容量 $C$ の直列回路をコイルと並列に接続し、コンデンサの電圧 $v$ を測る。
  ![](circuit)
  電源は内部抵抗のない直流電圧源で、その電圧が $E_1$ の定常状態では $v=ri$ が成り立っている。時刻 $t=0$ で電源の電圧を $E_2$（$E_2>E_1>0$）に切り替えた。$t>0$ におけるコイルの電流は $i=[[1]]$、コンデンサの電流は $i_C=[[2]]$ である。これらから、測定の誤差は
  $$v-ri=(E_2-E_1)\times([[3]])$$
  となる。したがって $R=[[4]]$ に選べば、過渡状態でも $v=ri$ が保たれる。
  $R$ を [[4]] より大きくした場合、過渡状態の $v$ は $ri$ と比べて [[5]]。
samples: { E_1: 1.2, E_2: 3.1, r: 0.7, L: 1.9, R: 1.6, C: 0.45, t: 0.8 }
steps: |
  coilCurrent = solveOde(f(time, current) = (E_2 - r*current)/L, E_1/r, t)
  capacitorVoltage = solveOde(g(time, voltage) = (E_2 - voltage)/(R*C), E_1, t)
  matchedResistance = t/integrate(h(voltage) = C/(E_2 - voltage), E_1, r*coilCurrent)
blanks:
  - kind: formula
    answer:
      text: $\frac{E_2}{r}-\frac{E_2-E_1}{r}e^{-\frac{rt}{L}}$
      value: coilCurrent
      why: |
        コイルには電源の電圧が直接加わるので、もう一方の枝と無関係に解ける。
        $$L\frac{di}{dt}+ri=E_2$$
        初期値は $E_1/r$、最終値は $E_2/r$、時定数は $L/r$ である。初期値と最終値の差が指数関数で縮む。
        $$i=\frac{E_2}{r}+\frac{E_1-E_2}{r}e^{-\frac{rt}{L}}$$
    wrong:
      - text: $\frac{E_2}{r}-\frac{E_2-E_1}{r}e^{-\frac{(R+r)t}{L}}$
        why: コイルの時定数に $R$ を含めている。電圧源を短絡して見ると、コイルの閉路に残る抵抗は $r$ だけである。
      - text: $\frac{E_2-E_1}{r}\bigl(1-e^{-\frac{rt}{L}}\bigr)$
        why: コイルの電流の増加分である。切替えの前から流れていた $E_1/r$ を加えていない。
  - kind: formula
    answer:
      text: $\frac{E_2-E_1}{R}e^{-\frac{t}{CR}}$
      value: (E_2 - capacitorVoltage)/R
      why: |
        切替えの前はコンデンサに電流が流れず、$v=E_1$ である。この電圧は直後も変わらないので、$R$ には $E_2-E_1$ が加わる。
        $$i_C(0_+)=\frac{E_2-E_1}{R}$$
        最終値は零である。電圧源を短絡してコンデンサから見た抵抗は $R$ だけなので、時定数は $CR$ になる。
    wrong:
      - text: $\frac{E_2}{R}e^{-\frac{t}{CR}}$
        why: コンデンサを未充電とした電流である。切替えの前に $E_1$ まで充電されている。
      - text: $\frac{E_2-E_1}{R+r}e^{-\frac{t}{C(R+r)}}$
        why: 充電電流が $r$ も通るとしている。充電電流は電源から直接 $R$ へ流れる。
  - kind: formula
    answer:
      text: $e^{-\frac{rt}{L}}-e^{-\frac{t}{CR}}$
      value: (capacitorVoltage - r*coilCurrent)/(E_2 - E_1)
      why: |
        $v$ は、電源の電圧から $Ri_C$ を引いた値である。$ri$ と並べて書く。
        $$v=E_2-(E_2-E_1)e^{-\frac{t}{CR}}$$
        $$ri=E_2-(E_2-E_1)e^{-\frac{rt}{L}}$$
        上の式から下の式を引くと $E_2$ が消え、コイルの指数関数が正、コンデンサの指数関数が負の符号で残る。
    wrong:
      - text: $e^{-\frac{t}{CR}}-e^{-\frac{rt}{L}}$
        why: 引く順序が逆で、$ri-v$ に当たる。どちらの過渡項にも負号が付いている。
      - text: $e^{-\frac{(R+r)t}{L}}-e^{-\frac{t}{C(R+r)}}$
        why: 両方の時定数を直列抵抗 $R+r$ で求めている。二つの枝は、電圧源によって互いに切り離されている。
  - kind: formula
    answer:
      text: $\frac{L}{Cr}$
      value: matchedResistance
      why: |
        誤差がどの時刻でも零になるのは、二つの指数関数の時定数が等しいときである。
        $$CR=\frac{L}{r}$$
        両辺を $C$ で割って $R=L/(Cr)$ を得る。このとき、$v$ を $r$ で割ればコイルの電流が分かる。
    wrong:
      - text: $\sqrt{\frac{L}{C}}$
        why: 二つの枝の抵抗が等しい定抵抗回路の値である。$r$ もこの値でない限り、時定数は一致しない。
      - text: $\frac{r}{LC}$
        why: コイルの時定数を $r/L$ として $CR$ と等しくおいている。時定数は $L/r$ である。
  - kind: word
    answer:
      text: 常に低い
      why: |
        $CR>L/r$ なので、$t>0$ では $e^{-t/(CR)}$ の方が $e^{-rt/L}$ より大きく、誤差 $v-ri$ は負になる。$v$ と $ri$ は同じ $E_1$ から同じ $E_2$ へ向かうが、時定数の長い $v$ が遅れて上がる。
    wrong:
      - text: 常に高い
        why: $R$ が小さすぎて、コンデンサの電圧がコイルの電流より速く上がる場合である。
      - text: 初めは低く、後に高い
        why: 初期値も最終値も等しい二つの指数曲線は、時定数が違えば途中で交わらない。
figures:
  circuit:
    alt: 電圧がE1からE2に変わる電圧源に、巻線抵抗rとインダクタンスLからなるコイルと、抵抗RとコンデンサCの直列回路が並列につながる。電流iとiCは下向きで、コンデンサの電圧vは上側が正。
    draw:
      - { voltage-source: [30, 160, 30, 20], label: '$E_1\to E_2$', side: right }
      - { line: [30, 20, 260, 20, 260, 30] }
      - { line: [165, 20, 165, 30] }
      - { resistor: [165, 30, 165, 90], label: '$r$', side: left }
      - { inductor: [165, 90, 165, 150], label: '$L$', side: left }
      - { line: [165, 150, 165, 160] }
      - { box: [134, 34, 50, 112], dashed: true, weight: thin, color: muted }
      - { arrow: [195, 72, 195, 108], label: '$i$', side: right, color: accent }
      - { resistor: [260, 30, 260, 90], label: '$R$', side: left }
      - { capacitor: [260, 90, 260, 150], label: '$C$', side: left }
      - { arrow: [285, 42, 285, 78], label: '$i_C$', side: right, color: accent }
      - { arrow: [285, 140, 285, 102], label: '$v$', side: right, color: accent }
      - { line: [260, 150, 260, 160, 30, 160] }
      - { dot: [165, 20] }
      - { dot: [165, 160] }
