title: 高調波電流源をもつ受電回路
topics: [th-distorted-power, th-superposition, th-parallel-resonance]
text: |
  図のように、電圧源 $e=\sqrt{2}E\sin\omega t$ からインダクタンス $L$ の線路を通して、抵抗 $R$ の負荷と静電容量 $C$ のコンデンサに給電している。同じ端子には高調波を発生する機器もつながっており、これを理想電流源 $i=\sqrt{2}J\sin n\omega t$（$n$ は2以上の整数）で表す。回路は定常状態にあるものとし、負荷の電圧 $v$ を重ね合わせの理で求める。
  ![](circuit)
  $v$ の基本波のフェーザは、$e$ を位相の基準として $\dot{V}_1=\frac{RE}{R(1-\omega^2LC)+j\omega L}$ である。一方、電流源から見た回路の第 $n$ 調波に対するアドミタンスは [[1]] であり、$v$ の第 $n$ 調波の実効値は、$J$ を [[1]] の大きさで割って得られる。$C$ だけを変えるとき、この実効値は $C=[[2]]$ で最大になる。
  $C$ がちょうどこの値であるとき、$v$ の基本波の実効値を $V$ とすれば、負荷の消費電力は [[3]] であり、コンデンサを流れる電流の実効値は [[4]] である。この状態から負荷が軽くなって $R$ だけが大きくなると、線路を流れる第 $n$ 調波の電流は [[5]]。
samples: { E: 2.3, J: 0.6, R: 1.9, L: 0.4, omega: 0.7, n: 5 }
steps: |
  computeHarmonicVoltage(c) = J*abs(parallel(R, j*n*omega*L, 1/(j*n*omega*c)))
  C = findPeak(computeHarmonicVoltage, 0.01, 2)
  loadImpedance = parallel(R, 1/(j*omega*C))
  fundamental = E*loadImpedance/(j*omega*L + loadImpedance)
  harmonicImpedance = parallel(R, j*n*omega*L, 1/(j*n*omega*C))
  V = abs(fundamental)
  computeVoltage(x) = sqrt(2)*im(fundamental*exp(j*x) + J*harmonicImpedance*exp(j*n*x))
  meanPower = integrate(f(x) = computeVoltage(x)^2/R, 0, 2*pi)/(2*pi)
  capacitorCurrent = sqrt(integrate(g(x) = (omega*C*differentiate(computeVoltage, x))^2, 0, 2*pi)/(2*pi))
blanks:
  - kind: formula
    answer:
      text: $\frac{1}{R}+j\left(n\omega C-\frac{1}{n\omega L}\right)$
      value: 1/harmonicImpedance
      why: |
        電圧源は第 $n$ 調波の成分をもたないので短絡する。電流源から見ると $R$、$C$、$L$ の三つが並列になり、角周波数は $n\omega$ である。
        $$\dot{Y}_n=\frac{1}{R}+jn\omega C+\frac{1}{jn\omega L}$$
        $1/j=-j$ を使って虚部をまとめれば、答えの式になる。
    wrong:
      - text: $\frac{1}{R}+jn\omega C$
        why: 電圧源を開放して、線路の枝を除いている。電圧源は短絡するので、高調波の電流は $L$ にも流れる。
      - text: $\frac{1}{R}+jn\left(\omega C-\frac{1}{\omega L}\right)$
        why: 基本波のサセプタンス全体を $n$ 倍している。コイルのサセプタンスの大きさは $1/n$ 倍になる。
  - kind: formula
    answer:
      text: $\frac{1}{n^2\omega^2L}$
      value: C
      why: |
        電流 $J$ は一定なので、アドミタンスの大きさが最小のときに電圧が最大になる。実部 $1/R$ は $C$ によらないから、虚部を零にすればよい。
        $$n\omega C=\frac{1}{n\omega L}$$
        $$C=\frac{1}{n^2\omega^2L}$$
        線路とコンデンサが、第 $n$ 調波で並列共振する条件である。
    wrong:
      - text: $\frac{1}{\omega^2L}$
        why: 基本波で共振する静電容量である。第 $n$ 調波では、角周波数を $n\omega$ とする。
      - text: $\frac{1}{n\omega^2L}$
        why: コイルとコンデンサの一方のリアクタンスにしか、次数 $n$ を入れていない。
  - kind: formula
    answer:
      text: $\frac{V^2}{R}+RJ^2$
      value: meanPower
      why: |
        並列共振ではアドミタンスが $1/R$ になるので、第 $n$ 調波の電圧の実効値は $RJ$ である。周波数の異なる成分どうしの積は平均すると零になり、電力は成分ごとの和になる。
        $$P=\frac{V^2}{R}+\frac{(RJ)^2}{R}=\frac{V^2}{R}+RJ^2$$
        第1項は電圧源が、第2項は電流源が供給する。
    wrong:
      - text: $\frac{(V+RJ)^2}{R}$
        why: 二つの電圧の実効値をそのまま足している。この足し方ができるのは、周波数も位相も同じ場合である。
      - text: $\frac{V^2}{R}$
        why: 基本波の電力だけである。抵抗には第 $n$ 調波の電圧と電流もあり、その分の電力も消費される。
  - kind: formula
    answer:
      text: $\omega C\sqrt{V^2+(nRJ)^2}$
      value: capacitorCurrent
      why: |
        コンデンサの電流は、各成分の電圧に、その周波数でのサセプタンスを掛けて求める。
        $$I_1=\omega CV,\quad I_n=n\omega C\cdot RJ$$
        全体の実効値は2乗和の平方根である。
        $$\sqrt{I_1^2+I_n^2}=\omega C\sqrt{V^2+(nRJ)^2}$$
        コンデンサの電流のひずみ率は、電圧のひずみ率の $n$ 倍になる。
    wrong:
      - text: $\omega C\sqrt{V^2+(RJ)^2}$
        why: 電圧全体の実効値に、基本波のサセプタンス $\omega C$ を掛けている。第 $n$ 調波には $n\omega C$ を使う。
      - text: $\sqrt{(\omega CV)^2+J^2}$
        why: 電流源の電流がそのままコンデンサに流れるとしている。共振時に $J$ が流れるのは抵抗で、コンデンサにはその $n\omega CR$ 倍が流れる。
  - kind: word
    answer:
      text: 増加する
      why: |
        並列共振ではコイルとコンデンサの電流が打ち消し合い、$J$ はすべて抵抗を流れる。第 $n$ 調波の電圧は $RJ$ で、電圧源は短絡とみなせるから、これがそのまま線路に加わる。
        $$I_L=\frac{RJ}{n\omega L}$$
        線路の電流 $I_L$ は $R$ に比例し、$J$ を超えることもある。共振による高調波の拡大は、軽負荷のときほど著しい。
    wrong:
      - text: 減少する
        why: 一定の電圧で駆動する直列共振回路のように考えている。電流源で駆動する並列共振では、$R$ が大きいほど電圧が高い。
      - text: 変化しない
        why: $R$ によらず $J$ のままなのは、負荷を流れる第 $n$ 調波の電流である。線路とコンデンサの間を循環する電流は、電圧に比例する。
figures:
  circuit:
    alt: 電圧源eからコイルLを通った先に、抵抗R、コンデンサC、電流源iが並列につながる回路。並列部の電圧がvである。
    draw:
      - { voltage-source: [30, 120, 30, 24], label: '$e$', side: left }
      - { inductor: [30, 24, 125, 24], label: '$L$', side: top }
      - { line: [125, 24, 275, 24] }
      - { line: [30, 120, 275, 120] }
      - { resistor: [140, 24, 140, 120], label: '$R$', side: right }
      - { capacitor: [205, 24, 205, 120], label: '$C$', side: right }
      - { current-source: [275, 120, 275, 24], label: '$i$', side: right }
      - { arrow: [118, 100, 118, 44], label: '$v$', side: left, color: accent }
      - { dot: [140, 24] }
      - { dot: [140, 120] }
      - { dot: [205, 24] }
      - { dot: [205, 120] }
