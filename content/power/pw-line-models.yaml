title: 送電線の等価回路と四端子定数
basics: [pw-voltage-drop, pw-reactive-power]
figure: pi-circuit
overview: |
  三種で扱った短い線路は直列インピーダンス $\dot Z$ だけで表せたが、線路が長くなると静電容量による並列アドミタンス $\dot Y$ を無視できない。そこで、送電端と受電端の相電圧・電流の関係を**四端子定数**で表す。
  $$\dot E_s=\dot A\dot E_r+\dot B\dot I_r$$
  $$\dot I_s=\dot C\dot E_r+\dot D\dot I_r$$
  中距離線路には、$\dot Y$ を両端に半分ずつ置く**π形**か、$\dot Z$ を二分して中央に $\dot Y$ を置く**T形**を使う。どちらも $\dot A=\dot D=1+\dot Z\dot Y/2$ である。
  - π形：$\dot B=\dot Z$、$\dot C=\dot Y(1+\dot Z\dot Y/4)$
  - T形：$\dot B=\dot Z(1+\dot Z\dot Y/4)$、$\dot C=\dot Y$
  長距離線路は分布定数回路として扱う。伝搬定数を $\dot\gamma$、特性インピーダンスを $\dot Z_0$、こう長を $l$ とすると、$\dot A=\dot D=\cosh\dot\gamma l$、$\dot B=\dot Z_0\sinh\dot\gamma l$、$\dot C=(\sinh\dot\gamma l)/\dot Z_0$ となる。
  無負荷では $\dot E_r=\dot E_s/\dot A$ である。$\dot Z\dot Y$ はほぼ負の実数なので $|\dot A|<1$ となり、受電端の電圧が送電端より高くなる。これが**フェランチ効果**である。また、線路の充電容量に比べて小さい発電機で充電すると、進み電流の増磁作用で電圧がひとりでに上がる**自己励磁**が起こる。どちらにも分路リアクトルが有効である。
pitfalls:
  - $\dot Z=jX$ と $\dot Y=jY$ の積は $-XY$ である。$j^2=-1$ を落とすと、無負荷で電圧が下がるという逆の結果になる。
  - 縦続接続の定数は、送電端側から順に行列を掛けて求める。順序は入れ替えられない。結果は $\dot A\dot D-\dot B\dot C=1$ で検算できる。
example:
  problem: 直列リアクタンス 80 Ω、全並列サセプタンス 1.0 mS の無損失線路をπ形回路で表す。受電端を開放し、送電端に線間電圧 264 kV を加えたときの受電端電圧を求める。
  solution: |
    $$\dot A=1+\frac{j80\times j0.001}{2}=0.96$$
    $\dot I_r=0$ なので $\dot E_s=\dot A\dot E_r$ であり、この比は線間電圧にもそのまま使える。
    $$V_r=\frac{264}{0.96}=275\ \mathrm{kV}$$
    受電端側の静電容量へ流れる進み電流が、リアクタンスで電圧を約 4% 押し上げている。
  given: { X: 80, Y: 1.0, V_s: 264 }
  results:
    - 1 - X*Y*1e-3/2
    - V_s/(1 - X*Y*1e-3/2)
questions:
  - id: cascade-with-transformer
    form: symbolic
    difficulty: 2
    tags: [線路定数と送電特性]
    needsPaper: true
    figure: cascade
    stem: 四端子定数が $\dot A$、$\dot B$、$\dot C$、$\dot D$ の送電線の受電端側に、図のように直列インピーダンス $\dot Z$ で表される変圧器をつないだ。全体を $\dot E_s=\dot A_0\dot E_r+\dot B_0\dot I_r$、$\dot I_s=\dot C_0\dot E_r+\dot D_0\dot I_r$ と表すとき、$\dot B_0$ と $\dot D_0$ の組合せはどれか。諸量は線路側に換算してある。
    given: { A: 0.8, B: 1.7, C: 0.2, D: 1.675, Z: 0.6 }
    steps: |
      cascade = [[A, B], [C, D]]*[[1, Z], [0, 1]]
    position: 5
    answer:
      text: $\dot{B}_0=\dot{B}+\dot{A}\dot{Z}$、$\dot{D}_0=\dot{D}+\dot{C}\dot{Z}$
      value: ['cascade[1, 2]', 'cascade[2, 2]']
      why: |
        線路と変圧器の接続点では、電流は $\dot I_r$ のままで、電圧は $\dot E_r+\dot Z\dot I_r$ である。これを線路の式に入れる。
        $$\dot E_s=\dot A(\dot E_r+\dot Z\dot I_r)+\dot B\dot I_r$$
        $$\dot I_s=\dot C(\dot E_r+\dot Z\dot I_r)+\dot D\dot I_r$$
        $\dot I_r$ の係数を集めると、上の式から $\dot B+\dot A\dot Z$、下の式から $\dot D+\dot C\dot Z$ を得る。
        $\dot E_r$ の係数は $\dot A$、$\dot C$ のままである。無負荷なら $\dot Z$ に電流が流れず、変圧器がないのと同じになることと合う。
    wrong:
      - text: $\dot{B}_0=\dot{B}+\dot{Z}$、$\dot{D}_0=\dot{D}$
        why: 直列インピーダンスどうしを足しただけである。これで済むのは、並列アドミタンスを無視した短距離線路に限られる。
      - text: $\dot{B}_0=\dot{B}+\dot{D}\dot{Z}$、$\dot{D}_0=\dot{D}$
        why: 行列を掛ける順序が逆で、変圧器を送電端側につないだ場合の定数になっている。
      - text: $\dot{B}_0=\dot{B}-\dot{A}\dot{Z}$、$\dot{D}_0=\dot{D}-\dot{C}\dot{Z}$
        why: 接続点の電圧を $\dot E_r-\dot Z\dot I_r$ としている。受電端から電源側へさかのぼるので、電圧降下は足す。
      - text: $\dot{B}_0=\dot{B}+\dot{A}\dot{Z}$、$\dot{D}_0=\dot{D}$
        why: 変圧器の電圧降下を電圧の式にしか入れていない。線路に加わる電圧が変われば、充電電流を通じて $\dot I_s$ も変わる。
  - id: shunt-reactor-power
    form: numeric
    difficulty: 3
    tags: [線路定数と送電特性, 直流送電と調相]
    needsPaper: true
    figure: reactor-compensation
    stem: 無負荷の三相送電線の1相分が図のπ形回路で表され、直列リアクタンス $X$ は 100 Ω、全並列サセプタンス $Y$ は 1.2 mS である。送電端の線間電圧が 275 kV のとき、受電端に分路リアクトル $X_L$ をつないで線間電圧を 280 kV に抑えたい。このときリアクトルが消費する三相無効電力に最も近いものはどれか。損失は無視する。
    given: { X: 100, Y: 1.2, V_s: 275, V_r: 280 }
    steps: |
      computeVoltageError(susceptance) = abs(V_s/(1 + j*X*(j*Y*1e-3/2 - j*susceptance*1e-3))) - V_r
      Q = V_r^2*findRoot(computeVoltageError, 0, 2)*1e-3
      chargingPower = V_r^2*Y*1e-3
      linePower = V_r*(V_r - V_s)/X
    position: 1
    answer:
      text: 33 Mvar
      value: Q
      why: |
        π形回路の定数は $A=1-XY/2=0.94$、$\dot B=jX$ である。リアクトルの電流 $\dot I_r=\dot E_r/(jX_L)$ を $\dot E_s=A\dot E_r+\dot B\dot I_r$ に入れ、$\dot E_r$ で割る。
        $$\frac{275}{280}=0.94+\frac{100}{X_L}$$
        $$X_L=\frac{100}{0.04214}\fallingdotseq2373\ \Omega$$
        三相分の無効電力は線間電圧から求まる。
        $$Q=\frac{280^2}{2373}\fallingdotseq33\ \mathrm{Mvar}$$
        受電端側の $Y/2$ が出す 47 Mvar のうち、$280\times5/100=14$ Mvar は電圧の低い送電端へ流れ、残りをリアクトルが吸収する、と確かめられる。
    wrong:
      - text: 47 Mvar
        value: chargingPower/2
        why: 受電端側の $Y/2$ が出す無効電力を全部吸収するとしている。それでは受電端が送電端と同じ電圧まで下がる。
      - text: 61 Mvar
        value: chargingPower/2 + linePower
        why: 電圧差で線路を流れる 14 Mvar の向きを逆にして足している。遅れ無効電力は、電圧の高い受電端から出ていく。
      - text: 80 Mvar
        value: chargingPower - linePower
        why: $A=1-XY$ としている。直列リアクタンスを通るのは、受電端側の $Y/2$ の充電電流だけである。
      - text: 94 Mvar
        value: chargingPower
        why: 線路全体の充電容量 $YV_r^2$ である。送電端側の $Y/2$ は受電端の電圧を上げず、5 kV の上昇も許されている。
  - id: self-excitation-conditions
    form: blanks
    difficulty: 2
    tags: [線路定数と送電特性, 発電機の運用]
    needsPaper: false
    figure: charging-characteristics
    stem: |
      無励磁の同期発電機に進み電流 $I$ を流したときの端子電圧 $V$ の曲線と、こう長だけが異なる二つの無負荷送電線の充電特性a、bを図に示す。こう長が長い線路の特性は (ア) である。同じ線路を同じ定格電圧の発電機で充電する場合、自己励磁を避けるには、定格容量が (イ) 、短絡比が (ウ) 発電機を選ぶとよい。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) b　(イ) 大きく　(ウ) 大きい
      why: |
        充電特性は $I=\omega CV$ の直線で、線路が長く $C$ が大きいほど同じ電圧での電流が増え、bのように傾きが緩くなる。
        発電機の曲線が直線より上にある間は、残留磁気による電圧が進み電流を流し、その増磁作用がさらに電圧を上げる。bでは高い交点まで電圧が上がってしまう。
        曲線の初めの傾きは、Ω で表した同期リアクタンスに当たる。これは定格容量と短絡比の積に反比例するので、どちらも大きい発電機ほど曲線の傾きが緩く、自己励磁を起こしにくい。
    wrong:
      - text: (ア) a　(イ) 大きく　(ウ) 小さい
        why: aは同じ電圧での充電電流が少ない、短い線路である。短絡比が小さい発電機は電機子反作用が強く、電圧が上がりやすい。
      - text: (ア) a　(イ) 小さく　(ウ) 大きい
        why: 直線の傾きは $1/(\omega C)$ なので、長い線路ほど緩い。小容量の発電機では、定格に対する充電電流の割合が増えて不利になる。
      - text: (ア) b　(イ) 大きく　(ウ) 小さい
        why: 小さいほうがよいのは同期リアクタンスである。短絡比は単位法で表したその逆数に当たり、大きいほうがよい。
      - text: (ア) b　(イ) 小さく　(ウ) 小さい
        why: 自己励磁を起こしやすい発電機の条件である。同期リアクタンスが大きく、わずかな進み電流でも電圧が大きく上がる。
figures:
  pi-circuit:
    alt: 直列インピーダンスZの両端に、並列アドミタンスYの半分ずつを置いたπ形回路。
    draw:
      - { line: [30, 30, 85, 30] }
      - { resistor: [85, 30, 225, 30], label: '$\dot Z$', side: top }
      - { line: [225, 30, 280, 30] }
      - { line: [30, 120, 280, 120] }
      - { capacitor: [85, 30, 85, 120], label: '$\dot Y/2$', side: right, color: accent }
      - { capacitor: [225, 30, 225, 120], label: '$\dot Y/2$', side: left, color: accent }
      - { arrow: [30, 108, 30, 42], label: '$\dot E_s$', side: left }
      - { arrow: [280, 108, 280, 42], label: '$\dot E_r$', side: right }
      - { arrow: [42, 20, 72, 20], label: '$\dot I_s$', side: top }
      - { arrow: [238, 20, 268, 20], label: '$\dot I_r$', side: top }
      - { dot: [85, 30] }
      - { dot: [85, 120] }
      - { dot: [225, 30] }
      - { dot: [225, 120] }
      - { terminal: [30, 30] }
      - { terminal: [30, 120] }
      - { terminal: [280, 30] }
      - { terminal: [280, 120] }
  cascade:
    alt: 四端子定数A、B、C、Dの送電線の受電端側に、インピーダンスZが直列につながる回路。
    draw:
      - { line: [30, 35, 80, 35] }
      - { line: [30, 105, 80, 105] }
      - { box: [80, 20, 90, 100], text: '送電線<br>$\dot A,\dot B,\dot C,\dot D$' }
      - { resistor: [170, 35, 245, 35], label: '$\dot Z$', side: top }
      - { line: [245, 35, 285, 35] }
      - { line: [170, 105, 285, 105] }
      - { arrow: [30, 94, 30, 46], label: '$\dot E_s$', side: left }
      - { arrow: [285, 94, 285, 46], label: '$\dot E_r$', side: right }
      - { arrow: [40, 25, 68, 25], label: '$\dot I_s$', side: top }
      - { arrow: [246, 25, 274, 25], label: '$\dot I_r$', side: top }
      - { terminal: [30, 35] }
      - { terminal: [30, 105] }
      - { terminal: [285, 35] }
      - { terminal: [285, 105] }
  reactor-compensation:
    alt: 直列リアクタンスXと、両端のサセプタンスYの半分ずつからなるπ形回路の受電端に、分路リアクトルXLがつながる。
    draw:
      - { line: [25, 30, 65, 30] }
      - { inductor: [65, 30, 205, 30], label: '$X$', side: top }
      - { line: [205, 30, 260, 30], label: 受電端, side: top }
      - { line: [25, 120, 260, 120] }
      - { capacitor: [65, 30, 65, 120], label: '$Y/2$', side: right }
      - { capacitor: [205, 30, 205, 120], label: '$Y/2$', side: left }
      - { inductor: [260, 30, 260, 120], label: '$X_L$', side: right, color: accent }
      - { dot: [65, 30] }
      - { dot: [65, 120] }
      - { dot: [205, 30] }
      - { dot: [205, 120] }
      - { terminal: [25, 30], label: 送電端, side: top }
      - { terminal: [25, 120] }
  charging-characteristics:
    alt: 横軸が進み電流、縦軸が端子電圧のグラフ。発電機の飽和する曲線と、原点を通る傾きの急な直線a、傾きの緩い直線bがある。
    draw:
      - plot: [40, 20, 230, 150]
        x: [0, 3]
        y: [0, 1.4]
        xLabel: $I$
        yLabel: $V$
        xTicks: [0]
        draw:
          - { curve: '0.07 + tanh(0.95*x)', color: accent, label: 発電機, labelAt: 0.55, side: top-left }
          - { line: [0, 0, 0.7, 1.26], label: a, labelAt: 1, side: right }
          - { line: [0, 0, 2.8, 1.26], label: b, labelAt: 1, side: right }
