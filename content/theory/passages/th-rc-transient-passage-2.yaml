title: 短絡を解いた絶縁物に再び現れる電圧
topics: [th-rc-transient, th-flux-conservation]
text: |
  直流で試験した絶縁物は、一度短絡しても端子に再び電圧が現れることがある。これを、静電容量がともに $C$ で、漏れ抵抗が $2R$ と $R$ の二つの層からなる図の等価回路で考える。点Pは層の境界に当たり、端子電圧 $v$ と各層の電圧 $v_1$、$v_2$ は図の向きを正とする。
  ![](circuit)
  端子に直流電圧 $v=E$ を加えて十分に時間が経過したとき、点Pにつながる二つの極板の電荷の和は [[1]] である。
  次に、電源を外して端子を一瞬だけ短絡し、時刻 $t=0$ で開放する。短絡の間に漏れ抵抗を通る電荷を無視すると、開放した直後の上の層の電圧は $v_1=[[2]]$ である。その後は端子に電流が流れないことから、各層の電圧を求めて加えると
  $$v=[[2]]\times([[3]])$$
  となる。この電圧の大きさは、時刻 $t=[[4]]$ に最大値 [[5]] をとる。このため、試験の後は十分な時間にわたって端子を短絡し、接地しておく。
samples: { E: 3.1, C: 0.7, R: 1.3, t: 0.8 }
steps: |
  steadyVoltages = lusolve([[1, 1], [1/(2*R), -1/R]], [E, 0])
  nodeCharge = C*(steadyVoltages[2, 1] - steadyVoltages[1, 1])
  initialVoltages = lusolve([[1, 1], [-C, C]], [0, nodeCharge])
  computeSlopes(time, y) = [-y[1]/(2*R*C), -y[2]/(R*C)]
  computeVoltages(time) = solveOde(computeSlopes, [initialVoltages[1, 1], initialVoltages[2, 1]], time)
  peakTime = findRoot(f(time) = sum(computeSlopes(time, computeVoltages(time))), 0.5, 3)
blanks:
  - kind: formula
    answer:
      text: $-\frac{CE}{3}$
      value: nodeCharge
      why: |
        直流の定常状態では電流が漏れ抵抗だけを流れるので、電圧は抵抗の比に分かれ、$v_1=2E/3$、$v_2=E/3$ となる。点Pには、上の層の負側の極板と、下の層の正側の極板がつながっている。
        $$-Cv_1+Cv_2=-\frac{CE}{3}$$
    wrong:
      - text: $\frac{CE}{3}$
        why: 極板の電荷の符号が逆である。点Pにつながるのは、電圧の高い上の層の負側の極板である。
      - text: $CE$
        why: 二つのコンデンサの電荷を、極板の正負を考えずに足している。
  - kind: formula
    answer:
      text: $\frac{E}{6}$
      value: initialVoltages[1, 1]
      why: |
        短絡で零になるのは二つの電圧の和である。点Pは端子とつながっていないので、その電荷は残る。
        $$v_1+v_2=0$$
        $$-Cv_1+Cv_2=-\frac{CE}{3}$$
        $v_2=-v_1$ を代入すると $2v_1=E/3$ となり、$v_1=E/6$、$v_2=-E/6$ を得る。
    wrong:
      - text: $\frac{E}{3}$
        why: 点Pの電荷を上の層だけが受け持つとしている。短絡中は二つの層が半分ずつ受け持つ。
      - text: $-\frac{E}{6}$
        why: 開放した直後の、下の層の電圧 $v_2$ である。
  - kind: formula
    answer:
      text: $e^{-\frac{t}{2CR}}-e^{-\frac{t}{CR}}$
      value: sum(computeVoltages(t))/initialVoltages[1, 1]
      why: |
        端子が開いているので、各層のコンデンサは自分の漏れ抵抗だけを通して放電する。時定数は上の層が $2CR$、下の層が $CR$ である。
        $$v_1=\frac{E}{6}e^{-\frac{t}{2CR}}$$
        $$v_2=-\frac{E}{6}e^{-\frac{t}{CR}}$$
        負の $v_2$ が先に消えるため、初めは零であった和が正になる。
    wrong:
      - text: $e^{-\frac{t}{2CR}}+e^{-\frac{t}{CR}}$
        why: 二つの層の初期電圧を同じ符号としている。短絡を解いた直後の端子電圧が零にならない。
      - text: $e^{-\frac{2t}{CR}}-e^{-\frac{t}{CR}}$
        why: 上の層の時定数を $CR/2$ としている。抵抗が2倍なら、時定数も2倍になる。
  - kind: formula
    answer:
      text: $2CR\ln2$
      value: peakTime
      why: |
        $x=e^{-t/(2CR)}$ とおくと $e^{-t/(CR)}=x^2$ なので、$v$ は $x-x^2$ に比例する。$x$ で微分した $1-2x$ が零になるとき最大である。
        $$e^{-\frac{t}{2CR}}=\frac{1}{2}$$
        両辺の自然対数をとって $t=2CR\ln2$ を得る。
    wrong:
      - text: $CR\ln2$
        why: 下の層の電圧が半分になる時刻である。端子電圧はまだ上昇している。
      - text: $\frac{3CR}{2}$
        why: 二つの時定数の平均である。最大になる時刻は、電圧の微分を零とおいて求める。
  - kind: formula
    answer:
      text: $\frac{E}{24}$
      value: sum(computeVoltages(peakTime))
      why: |
        $t=2CR\ln2$ では、上の層の電圧は初期値の $1/2$、下の層の電圧は初期値の $1/4$ になっている。
        $$v=\frac{E}{6}\Bigl(\frac{1}{2}-\frac{1}{4}\Bigr)=\frac{E}{24}$$
        試験電圧の約 4% であり、24 kV で試験した後なら 1 kV に達する。
    wrong:
      - text: $\frac{E}{12}$
        why: 端子電圧が最大となる時刻の $v_1$ である。逆向きの $v_2$ がまだ残っている。
      - text: $\frac{E}{8}$
        why: 最大となる時刻の二つの層の電圧を、符号を考えずに足している。
figures:
  circuit:
    alt: 二つの端子の間に、コンデンサCと抵抗2Rの並列回路である上の層と、コンデンサCと抵抗Rの並列回路である下の層が、点Pで直列につながる。端子電圧v、上の層の電圧v1、下の層の電圧v2は、いずれも上側が正。
    draw:
      - { line: [40, 20, 215, 20] }
      - { capacitor: [130, 20, 130, 90], label: '$C$', side: left }
      - { capacitor: [130, 90, 130, 160], label: '$C$', side: left }
      - { resistor: [215, 20, 215, 90], label: '$2R$', side: left }
      - { resistor: [215, 90, 215, 160], label: '$R$', side: left }
      - { line: [130, 90, 215, 90] }
      - { line: [40, 160, 215, 160] }
      - { arrow: [40, 146, 40, 34], label: '$v$', side: left, color: accent }
      - { arrow: [242, 82, 242, 28], label: '$v_1$', side: right, color: accent }
      - { arrow: [242, 152, 242, 98], label: '$v_2$', side: right, color: accent }
      - { dot: [130, 20] }
      - { dot: [130, 90], label: P, side: left }
      - { dot: [215, 90] }
      - { dot: [130, 160] }
      - { terminal: [40, 20] }
      - { terminal: [40, 160] }
