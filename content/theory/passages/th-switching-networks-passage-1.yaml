title: 電源を切り離した後の電圧の保持
topics: [th-switching-networks, th-rc-transient]
text: |
  図のように、電圧 $E$ の直流電源から、スイッチSと抵抗 $R_1$ を通して負荷抵抗 $R_2$ に給電する。負荷には、抵抗 $R_3$ と静電容量 $C$ のコンデンサの直列回路を並列に接続してある。負荷の電圧を $v_2$、コンデンサの電圧を $v$ とし、図の向きを正とする。
  ![](circuit)
  Sを閉じて十分に時間が経過したときの $v$ を $V_0$ とすると、$V_0=[[1]]$ である。この状態から、時刻 $t=0$ でSを開く。$t>0$ で成り立つ回路方程式は
  $$[[2]]+v=0$$
  である。これを解いて $v$ を求めれば、負荷の電圧は $v_2=[[3]]$ と表される。したがって、Sを開いてから十分に時間が経過するまでに負荷で消費されるエネルギーは [[4]] である。
  負荷が動作を続けるには、$v_2$ が $V_0/2$ を超えていなければならないとする。Sを開いた直後に負荷が停止しないための必要十分条件は [[5]] である。
samples: { E: 2.3, R_1: 0.7, R_2: 1.9, R_3: 1.1, C: 0.45, t: 0.8 }
steps: |
  nodeVoltage(u) = (E/R_1 + u/R_3)/(1/R_1 + 1/R_2 + 1/R_3)
  V_0 = findRoot(f(u) = nodeVoltage(u) - u, 0, E)
  loadVoltage(u, r) = (u/r)/(1/R_2 + 1/r)
  slope(s, u) = (loadVoltage(u, R_3) - u)/(R_3*C)
  v = solveOde(slope, V_0, t)
  dv_dt = slope(t, v)
  loadEnergy = solveOde(g(s, y) = [slope(s, y[1]), loadVoltage(y[1], R_3)^2/R_2], [V_0, 0], 40)[2]
  limit = findRoot(h(r) = loadVoltage(V_0, r) - V_0/2, 0.01, 50)
blanks:
  - kind: formula
    answer:
      text: $\frac{R_2E}{R_1+R_2}$
      value: V_0
      why: |
        定常状態ではコンデンサに電流が流れないので、$R_3$ の電圧降下は零であり、$v$ は負荷の電圧に等しい。電流は $R_1$ と $R_2$ だけを流れるから、$E$ をこの二つで分圧すればよい。
        $$V_0=\frac{R_2}{R_1+R_2}E$$
    wrong:
      - text: $\frac{R_1E}{R_1+R_2}$
        why: 分圧の分子を取り違えている。これは $R_1$ に加わる電圧である。
      - text: $\frac{R_2E}{R_1+R_2+R_3}$
        why: 定常状態では電流の流れない $R_3$ を、分圧の抵抗に含めている。
  - kind: formula
    answer:
      text: $C(R_2+R_3)\frac{dv}{dt}$
      value: -v
      why: |
        Sを開くと、$C$、$R_3$、$R_2$ が一つの閉路になる。コンデンサに流れ込む向きの電流は $i=C\,dv/dt$ で、これが二つの抵抗にも流れる。閉路を一周する電圧の和は零である。
        $$(R_2+R_3)i+v=0$$
        $$C(R_2+R_3)\frac{dv}{dt}+v=0$$
    wrong:
      - text: $CR_3\frac{dv}{dt}$
        why: 放電電流は負荷抵抗 $R_2$ も通るのに、その電圧降下を落としている。
      - text: $\frac{CR_2R_3}{R_2+R_3}\frac{dv}{dt}$
        why: 二つの抵抗を並列とみなしている。コンデンサから見ると直列である。
  - kind: formula
    answer:
      text: $\frac{R_2V_0}{R_2+R_3}e^{-\frac{t}{C(R_2+R_3)}}$
      value: loadVoltage(v, R_3)
      why: |
        回路方程式から、時定数は $\tau=C(R_2+R_3)$ である。コンデンサの電圧は急には変わらないので、初期値は $V_0$ である。
        $$v=V_0e^{-t/\tau}$$
        負荷には、この電圧を $R_3$ と $R_2$ で分圧したものが加わる。
        $$v_2=\frac{R_2}{R_2+R_3}V_0e^{-t/\tau}$$
    wrong:
      - text: $V_0e^{-\frac{t}{C(R_2+R_3)}}$
        why: コンデンサの電圧 $v$ である。負荷の電圧は $R_3$ の電圧降下だけ低い。
      - text: $\frac{R_2V_0}{R_2+R_3}e^{-\frac{t}{CR_2}}$
        why: 分圧は正しいが、時定数の抵抗に $R_3$ を入れ忘れている。
  - kind: formula
    answer:
      text: $\frac{R_2CV_0^2}{2(R_2+R_3)}$
      value: loadEnergy
      why: |
        コンデンサに蓄えられていた $CV_0^2/2$ は、すべて二つの抵抗で熱になる。同じ電流が流れるので、どの瞬間も電力は抵抗値に比例して分かれる。
        $$W=\frac{R_2}{R_2+R_3}\cdot\frac{CV_0^2}{2}$$
        $v_2^2/R_2$ を $t=0$ から無限大まで積分しても同じ結果になる。
    wrong:
      - text: $\frac{CV_0^2}{2}$
        why: コンデンサが放出する全エネルギーで、$R_3$ での消費も含んでいる。
      - text: $\frac{R_2^2CV_0^2}{2(R_2+R_3)^2}$
        why: 静電エネルギーの式に、コンデンサではなく負荷の初期電圧を入れている。
  - kind: formula
    answer:
      text: $R_3<R_2$
      value: R_3 < limit
      why: |
        $v$ は連続であるが、$v_2$ はSを開いた瞬間に $V_0$ から分圧された値へ跳ぶ。その値が $V_0/2$ を超えればよい。
        $$\frac{R_2}{R_2+R_3}V_0>\frac{V_0}{2}$$
        分母を払うと $2R_2>R_2+R_3$、すなわち $R_3<R_2$ となる。
    wrong:
      - text: $R_3>R_2$
        why: 時定数は長くなるが、開いた直後の負荷の電圧が半分を下回ってしまう。
      - text: $R_3<\frac{R_2}{2}$
        why: 直後の負荷の電圧が $2V_0/3$ を超える条件であり、必要以上に厳しい。
figures:
  circuit:
    alt: 直流電源EにスイッチSと抵抗R1が直列につながり、その先に負荷抵抗R2と、抵抗R3およびコンデンサCの直列回路が並列に接続された回路。
    draw:
      - { battery: [30, 150, 30, 30], label: '$E$', side: left }
      - { closed-switch: [30, 30, 95, 30], label: S, side: top }
      - { resistor: [95, 30, 165, 30], label: '$R_1$', side: top }
      - { resistor: [165, 30, 165, 150], label: '$R_2$', side: left }
      - { arrow: [185, 115, 185, 65], label: '$v_2$', side: right, color: accent }
      - { line: [165, 30, 265, 30] }
      - { resistor: [265, 30, 265, 92], label: '$R_3$', side: left }
      - { capacitor: [265, 92, 265, 150], label: '$C$', side: left }
      - { arrow: [290, 140, 290, 102], label: '$v$', side: right, color: accent }
      - { line: [265, 150, 30, 150] }
      - { dot: [165, 30] }
      - { dot: [165, 150] }
