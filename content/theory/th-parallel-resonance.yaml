title: 損失をもつ並列共振
basics: [th-phasor, th-calculus]
figure: branch-currents
overview: |
  損失のない $L$ と $C$ を並列にすると、$\omega=1/\sqrt{LC}$ で二つの枝の電流が打ち消し合い、外から見たインピーダンスは無限大になる。これを**並列共振**又は**反共振**という。
  実際のコイルには巻線抵抗 $R$ が直列に入る。二種ではこの損失を含め、アドミタンスを有理化して扱う。
  $$\dot{Y}=\frac{R}{R^2+\omega^2L^2}+j\omega\left(C-\frac{L}{R^2+\omega^2L^2}\right)$$
  虚部の**サセプタンス**が零になり、電圧と全電流が同相になる状態を共振とする。その条件は $R^2+\omega_0^2L^2=L/C$ であり、これを解くと
  $$\omega_0=\sqrt{\frac{1}{LC}-\frac{R^2}{L^2}}$$
  となる。$R^2\geqq L/C$ では共振する周波数がない。同じ条件を実部に入れると、**共振インピーダンス**が得られる。
  $$Z_0=\frac{L}{CR}$$
  図のように、コイルの電流の無効分をコンデンサの電流が打ち消し、電源は有効分だけを供給する。$R$ が小さいほど $Z_0$ は大きく、電源の電流よりはるかに大きい電流が二つの枝を循環する。
pitfalls:
  - 共振時に純抵抗に見えるといっても、その値は巻線抵抗 $R$ ではない。$L/(CR)$ であり、$R$ が小さいほど大きくなる。
  - 損失があると、同相になる周波数と、インピーダンスの大きさが最大になる周波数は少しずれる。どちらの条件を問われているかを読み分ける。
example:
  problem: 抵抗 20 Ω、インダクタンス 200 μH のコイルに 500 pF のコンデンサを並列につなぐ。共振インピーダンスと、共振時に 10 V を加えたときの電源の電流を求める。
  solution: |
    まず $L/C$ を計算する。
    $$\frac{L}{C}=\frac{200\times10^{-6}}{500\times10^{-12}}=4\times10^5\ \Omega^2$$
    これを抵抗で割ると、共振インピーダンスは 20 kΩ で、巻線抵抗の 1000 倍になる。電源の電流は電圧と同相で、わずか 0.5 mA である。
  given: { R: 20, L: 200, C: 500, V: 10 }
  steps: |
    admittance(w) = 1/(R + j*w*L*1e-6) + j*w*C*1e-12
    susceptance(w) = im(admittance(w))
    Y = abs(admittance(findRoot(susceptance, 1e6, 1e7)))
  results:
    - 1e-3/Y
    - V*Y*1e3
questions:
  - id: resonance-with-two-lossy-branches
    form: symbolic
    difficulty: 3
    tags: [共振, フェーザ計算]
    needsPaper: true
    figure: two-lossy-branches
    stem: コイル $L$ の枝に抵抗 $2R$、コンデンサ $C$ の枝に抵抗 $R$ が入った図の並列回路に、正弦波電圧を加える。端子の電圧と電流が同相になる角周波数を表す式はどれか。ただし $L>9CR^2$ とする。
    given: { L: 2.6, C: 0.9, R: 0.45 }
    steps: |
      reactance(w) = im(parallel(2*R + j*w*L, R + 1/(j*w*C)))
    position: 4
    answer:
      text: $\sqrt{\frac{L-4CR^2}{LC(L-CR^2)}}$
      value: findRoot(reactance, 0.05, 5)
      why: |
        二つの枝のサセプタンスの和を零にする。各枝のアドミタンスを有理化すると
        $$\dot{Y}_L=\frac{2R-j\omega L}{4R^2+\omega^2L^2}$$
        $$\dot{Y}_C=\frac{\omega^2C^2R+j\omega C}{1+\omega^2C^2R^2}$$
        である。虚部の大きさを等しいとおき、$\omega$ で割って分母を払う。
        $$L(1+\omega^2C^2R^2)=C(4R^2+\omega^2L^2)$$
        $$\omega^2LC(L-CR^2)=L-4CR^2$$
        これを $\omega$ について解く。$R=0$ なら $1/\sqrt{LC}$ に戻る。コイル側の抵抗は共振周波数を下げ、コンデンサ側の抵抗は上げる。
    wrong:
      - text: $\sqrt{\frac{L-4CR^2}{L^2C}}$
        why: コンデンサの枝の抵抗を無視している。直列の抵抗は、その枝のサセプタンスも変える。
      - text: $\sqrt{\frac{L-9CR^2}{L^2C}}$
        why: 二つの抵抗を $3R$ にまとめてコイルの枝へ移している。端子から見た位相は、抵抗がどちらの枝にあるかで変わる。
      - text: $\sqrt{\frac{L-CR^2}{LC(L-4CR^2)}}$
        why: 抵抗を取り違え、コイルの枝に $R$、コンデンサの枝に $2R$ があるとして解いている。
      - text: $\sqrt{\frac{4L-9CR^2}{4L^2C}}$
        why: 端子を開放したとき、抵抗 $3R$ の閉路に生じる減衰振動の角周波数である。同相の条件とは別物である。
  - id: capacitor-current-at-resonance
    form: numeric
    difficulty: 2
    tags: [共振]
    needsPaper: true
    figure: current-driven
    stem: 実効値 60 mA の正弦波電流源 $\dot{J}$ で図の並列回路を駆動する。$R$ は 30 Ω、$L$ は 5 mH、$C$ は 2 μF である。回路の電圧が $\dot{J}$ と同相になるように周波数を合わせたとき、コンデンサの電流 $\dot{I}_C$ の実効値に最も近いものはどれか。
    given: { J: 60, R: 30, L: 5, C: 2 }
    steps: |
      impedance(w) = parallel(R + j*w*L*1e-3, 1/(j*w*C*1e-6))
      reactance(w) = im(impedance(w))
      omega = findRoot(reactance, 1000, 50000)
      V = J*abs(impedance(omega))
      coilCurrent = V/abs(R + j*omega*L*1e-3)
    position: 4
    answer:
      text: 80.0 mA
      value: V*omega*C*1e-6
      why: |
        サセプタンスが零になる条件は $R^2+\omega^2L^2=L/C=2500$ である。よって $\omega L=40\ \Omega$、$\omega=8000\ \mathrm{rad/s}$ となる。回路は抵抗 $L/(CR)$ に見えるので、電圧とコンデンサの電流は
        $$V=0.06\times\frac{2500}{30}=5\ \mathrm{V}$$
        $$I_C=8000\times2\times10^{-6}\times5=0.08\ \mathrm{A}$$
        である。コイルの枝には $5/50=0.1\ \mathrm{A}$ が流れる。その有効分 60 mA を電流源が、無効分 80 mA をコンデンサが受け持ち、三つの電流は直角三角形をつくる。
    wrong:
      - text: 28.8 mA
        value: J*R*omega*C*1e-6
        why: 共振時のインピーダンスを、直列共振と同じく 30 Ω としている。並列共振では $L/(CR)$ になる。
      - text: 40.0 mA
        value: coilCurrent - J
        why: コイルの電流 100 mA から 60 mA をそのまま引いている。位相が違うので、フェーザとして引く。
      - text: 48.0 mA
        value: J*sin(arg(R + j*omega*L*1e-3))
        why: 60 mA をコイルの電流とみなして、その無効分を求めている。60 mA はコイルの電流の有効分にすぎない。
      - text: 100 mA
        value: coilCurrent
        why: コイルの枝の電流である。二つの枝の電流の大きさが等しくなるのは、損失がない場合である。
  - id: three-element-reactance
    form: blanks
    difficulty: 2
    tags: [共振]
    needsPaper: true
    figure: three-elements
    stem: |
      損失のない二つのコイルとコンデンサからなる図の回路で、コイル間の相互誘導はなく、$\omega_0=1/\sqrt{3LC}$ とおく。端子から見たインピーダンスの大きさは、角周波数が $\omega_0$ のとき (ア) となる。この回路には種類の異なる共振点がもう一つあり、その角周波数は (イ) である。二つの共振点の間の周波数では、回路は (ウ) を示す。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 無限大　(イ) $2\omega_0$　(ウ) 容量性
      why: |
        端子から見たリアクタンスは、直列のコイルと並列部分の和である。
        $$X=\omega L+\frac{3\omega L}{1-\omega^2/\omega_0^2}$$
        $$X=\omega L\,\frac{4-\omega^2/\omega_0^2}{1-\omega^2/\omega_0^2}$$
        分母が零になる $\omega_0$ は並列共振で、大きさは無限大になる。分子が零になる $2\omega_0$ は直列共振である。その間では分子が正、分母が負なので $X<0$、つまり容量性となる。
        $\omega_0$ を超えて容量性に変わった並列部分が、直列のコイルと打ち消し合う点が $2\omega_0$ である。
    wrong:
      - text: (ア) 零　(イ) $2\omega_0$　(ウ) 誘導性
        why: 直列共振と並列共振の役割が逆である。$\omega_0$ で零になるのは、並列部分のアドミタンスの方である。
      - text: (ア) 無限大　(イ) $\sqrt{3}\omega_0$　(ウ) 容量性
        why: $3L$ を除いて $L$ と $C$ の共振を求めている。直列のコイルと打ち消し合う相手は、$3L$ を含む並列部分の全体である。
      - text: (ア) 零　(イ) $\sqrt{3}\omega_0$　(ウ) 誘導性
        why: $\omega_0$ を直列共振とみなし、もう一つを $L$ と $C$ だけの並列共振としている。$C$ と並列なのは $3L$ である。
      - text: (ア) 無限大　(イ) $\sqrt{3}\omega_0/2$　(ウ) 誘導性
        why: 二つのコイルを直列の $4L$ としている。端子を短絡してコンデンサから見ると、並列の $3L/4$ になる。
figures:
  branch-currents:
    alt: 抵抗をもつコイルとコンデンサの並列回路と、共振時のフェーザ図。遅れたコイルの電流ILと90度進んだコンデンサの電流ICの和Iが、電圧Vと同相になる。
    draw:
      - { line: [10, 20, 125, 20] }
      - { line: [10, 140, 125, 140] }
      - { resistor: [65, 20, 65, 80], label: '$R$', side: right }
      - { inductor: [65, 80, 65, 140], label: '$L$', side: right }
      - { capacitor: [125, 20, 125, 140], label: '$C$', side: right }
      - { dot: [65, 20] }
      - { dot: [65, 140] }
      - { terminal: [10, 20] }
      - { terminal: [10, 140] }
      - { arrow: [10, 126, 10, 34], label: '$\dot{V}$', side: right }
      - { arrow: [20, 9, 54, 9], label: '$\dot{I}$', side: top, color: accent }
      - { line: [195, 20, 230, 80, 230, 140], dashed: true, weight: thin, color: muted }
      - { phasor: [195, 80, 88, 0], label: '$\dot{V}$' }
      - { phasor: [195, 80, 60, 90], label: '$\dot{I}_C$', color: blue }
      - { phasor: [195, 80, 69.5, -59.7], label: '$\dot{I}_L$', color: orange }
      - { phasor: [195, 80, 35, 0], label: '$\dot{I}$', side: top-right, color: accent }
  two-lossy-branches:
    alt: 二つの端子の間に、抵抗2RとコイルLの直列枝と、抵抗RとコンデンサCの直列枝が並列につながる回路。
    draw:
      - { line: [30, 20, 210, 20] }
      - { line: [30, 140, 210, 140] }
      - { resistor: [115, 20, 115, 80], label: '$2R$', side: right }
      - { inductor: [115, 80, 115, 140], label: '$L$', side: right }
      - { resistor: [210, 20, 210, 80], label: '$R$', side: right }
      - { capacitor: [210, 80, 210, 140], label: '$C$', side: right }
      - { dot: [115, 20] }
      - { dot: [115, 140] }
      - { terminal: [30, 20] }
      - { terminal: [30, 140] }
  current-driven:
    alt: 交流電流源Jに、抵抗RとコイルLの直列枝と、コンデンサCが並列につながる。コンデンサを下向きに電流ICが流れる。
    draw:
      - { current-source: [30, 140, 30, 20], label: '$\dot{J}$', side: left }
      - { line: [30, 20, 215, 20] }
      - { line: [30, 140, 215, 140] }
      - { resistor: [120, 20, 120, 80], label: '$R$', side: left }
      - { inductor: [120, 80, 120, 140], label: '$L$', side: left }
      - { capacitor: [215, 20, 215, 140], label: '$C$', side: left }
      - { arrow: [238, 62, 238, 98], label: '$\dot{I}_C$', side: right, color: accent }
      - { dot: [120, 20] }
      - { dot: [120, 140] }
  three-elements:
    alt: 端子からコイルLを直列に通り、その先にコイル3LとコンデンサCが並列につながる回路。
    draw:
      - { inductor: [30, 20, 145, 20], label: '$L$', side: top }
      - { inductor: [145, 20, 145, 110], label: '$3L$', side: left }
      - { line: [145, 20, 225, 20] }
      - { capacitor: [225, 20, 225, 110], label: '$C$', side: right }
      - { line: [225, 110, 30, 110] }
      - { dot: [145, 20] }
      - { dot: [145, 110] }
      - { terminal: [30, 20] }
      - { terminal: [30, 110] }
