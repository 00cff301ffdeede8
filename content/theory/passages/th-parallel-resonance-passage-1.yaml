title: 可変キャパシタによるコイルの損失の測定
topics: [th-parallel-resonance, th-phasor]
text: |
  図のように、抵抗 $r$ とインダクタンス $L$ の直列回路で表されるコイルに、損失のない可変キャパシタ $C$ を並列につなぎ、実効値 $J$ と角周波数 $\omega$ が一定の正弦波電流源で駆動する。端子電圧の実効値 $V$ は、内部インピーダンスが十分に大きい電圧計で測る。$r<\omega L$ であるが、$r$ は無視できないものとする。
  ![](circuit)
  電流源から見た合成アドミタンスの実部は [[1]] であり、$C$ によらない。そのため、$C$ を変えていくと、$C=[[2]]$ のときに $V$ は最大値 $V_0=[[3]]$ をとる。
  次に、$C$ をこの値の両側へずらし、$V$ が $V_0/\sqrt{2}$ に下がる静電容量 $C_1$、$C_2$（$C_1<C_2$）を読み取る。$C=C_1$ のとき、端子電圧の位相は電流源の電流より [[4]]。また、差 $C_2-C_1$ は、[[1]] に $2/\omega$ を掛けた値に等しい。したがって、コイルのせん鋭度 $Q=\omega L/r$ は、静電容量の読みだけから $Q=[[5]]$ と求められる。
samples: { J: 1.7, r: 0.6, L: 1.3, omega: 1.9 }
steps: |
  impedance(c) = parallel(r + j*omega*L, 1/(j*omega*c))
  voltage(c) = J*abs(impedance(c))
  peakCapacitance = findPeak(voltage, 0.01, 2)
  halfPowerError(c) = voltage(c) - voltage(peakCapacitance)/sqrt(2)
  C_1 = findRoot(halfPowerError, 0.001, peakCapacitance)
  C_2 = findRoot(halfPowerError, peakCapacitance, 5)
blanks:
  - kind: formula
    answer:
      text: $\frac{r}{r^2+\omega^2L^2}$
      value: re(1/impedance(0.8))
      why: |
        コイルの枝のアドミタンスを有理化し、キャパシタの $j\omega C$ を足す。
        $$\dot{Y}=\frac{r-j\omega L}{r^2+\omega^2L^2}+j\omega C$$
        キャパシタは虚部だけに入るので、実部のコンダクタンス $G$ はコイルだけで決まる。
    wrong:
      - text: $\frac{1}{r}$
        why: $r$ が $L$ と並列にある場合のコンダクタンスである。直列のときは、$r+j\omega L$ の全体の逆数をとる。
      - text: $\frac{r}{r^2-\omega^2L^2}$
        why: 有理化した分母 $(r+j\omega L)(r-j\omega L)$ の計算で、$j^2=-1$ を落としている。
  - kind: formula
    answer:
      text: $\frac{L}{r^2+\omega^2L^2}$
      value: peakCapacitance
      why: |
        合成アドミタンスを $G+jB$ とすると、$V=J/\sqrt{G^2+B^2}$ である。$G$ は一定なので、サセプタンス $B$ が零になる並列共振の点で $V$ は最大になる。
        $$B=\omega C-\frac{\omega L}{r^2+\omega^2L^2}=0$$
        $\omega$ で割れば $C$ を得る。
    wrong:
      - text: $\frac{1}{\omega^2L}$
        why: $r$ を無視したときに共振する静電容量である。$r$ があると、コイルのサセプタンスの大きさは $1/(\omega L)$ より小さい。
      - text: $\frac{1}{\omega\sqrt{r^2+\omega^2L^2}}$
        why: 二つの枝の電流の大きさが等しくなる静電容量である。キャパシタが打ち消すのは、コイルの電流の無効分だけである。
  - kind: formula
    answer:
      text: $\frac{r^2+\omega^2L^2}{r}J$
      value: voltage(peakCapacitance)
      why: |
        共振時の合成アドミタンスは、コンダクタンス $G$ だけになる。
        $$V_0=\frac{J}{G}=\frac{r^2+\omega^2L^2}{r}J$$
        共振の条件 $r^2+\omega^2L^2=L/C$ を使えば、共振インピーダンス $L/(Cr)$ に $J$ を掛けた形になる。
    wrong:
      - text: $rJ$
        why: 直列共振と同じく、回路が抵抗 $r$ に見えるとした電圧である。
      - text: $\sqrt{r^2+\omega^2L^2}\,J$
        why: キャパシタを外し、$J$ がそのままコイルに流れるときの電圧である。共振時のコイルの電流は $J$ より大きい。
  - kind: word
    answer:
      text: 45° 進む
      why: |
        合成アドミタンスを $G+jB$ とすると、電圧が最大値の $1/\sqrt{2}$ 倍になるのは $B=\pm G$ のときである。共振点より小さい $C_1$ ではコイルの遅れ電流を打ち消しきれず、回路は誘導性で $B=-G$ となる。
        $$\dot{V}=\frac{J}{G-jG}=\frac{J}{2G}(1+j)$$
        よって、電圧は電流より $45^\circ$ 進む。
    wrong:
      - text: 45° 遅れる
        why: 回路が容量性になる $C=C_2$ での位相である。直列共振回路とは逆に、並列では静電容量の小さい側が誘導性になる。
      - text: 90° 遅れる
        why: キャパシタの枝の電流に対する位相である。電流源の電流には、コイルの枝の電流も含まれる。
  - kind: formula
    answer:
      text: $\frac{C_2+C_1}{C_2-C_1}$
      value: omega*L/r
      why: |
        共振する静電容量 $C_0$ とコンダクタンス $G$ の式は分母が同じなので、比をとると $Q$ になる。
        $$\frac{\omega C_0}{G}=\frac{\omega L}{r}=Q$$
        $C_1$ と $C_2$ は $C_0$ の両側に等しく離れているから、$C_0=(C_2+C_1)/2$ である。これと $G=\omega(C_2-C_1)/2$ を入れる。
        $$Q=\frac{C_2+C_1}{C_2-C_1}$$
        電圧は比だけを使うので、$J$ の値を知る必要はない。
    wrong:
      - text: $\frac{C_2-C_1}{C_2+C_1}$
        why: せん鋭度の逆数 $r/(\omega L)$ である。損失が小さいほど $C_1$ と $C_2$ は近づき、$Q$ は大きくなる。
      - text: $\frac{\sqrt{C_1C_2}}{C_2-C_1}$
        why: 周波数を変えるときの式 $\sqrt{f_1f_2}/(f_2-f_1)$ の周波数を、そのまま静電容量に置き換えている。
figures:
  circuit:
    alt: 交流電流源Jに、抵抗rとインダクタンスLの直列回路で表したコイル、可変キャパシタC、電圧計が並列につながる。
    draw:
      - { current-source: [30, 150, 30, 20], label: '$J$', side: left }
      - { line: [30, 20, 270, 20] }
      - { line: [30, 150, 270, 150] }
      - { resistor: [115, 20, 115, 90], label: '$r$', side: left }
      - { inductor: [115, 90, 115, 150], label: '$L$', side: left }
      - { capacitor: [195, 20, 195, 150], variable: true, label: '$C$', side: left }
      - { meter: [270, 20, 270, 150], text: V }
      - { dot: [115, 20] }
      - { dot: [115, 150] }
      - { dot: [195, 20] }
      - { dot: [195, 150] }
