title: 損失をもつ並列共振
basics: [th-phasor, th-calculus]
prerequisites: [th-series-resonance]
overview: |
  ## 理想的な並列共振
  抵抗 $R_p$、インダクタンス $L$、静電容量 $C$ をすべて並列にすると、角周波数 $\omega$ での**合成アドミタンス**は
  $$\dot{Y}=\frac{1}{R_p}+j\left(\omega C-\frac{1}{\omega L}\right)$$
  である。$\omega=1/\sqrt{LC}$ ではコイルとコンデンサの電流が打ち消し合い、インピーダンスは最大の $R_p$（抵抗の枝がなければ無限大）になる。これを**並列共振**又は**反共振**という。
  このときコイルとコンデンサの間には、全電流の $Q=R_p/(\omega L)$ 倍の電流が循環するので、**電流共振**ともいう。せん鋭度 $Q$ は、直列共振と逆に $R_p$ が大きいほど高い。エネルギーをためておくこの並列回路は**タンク回路**と呼ばれ、同調や発振、特定の周波数の阻止に使われる。
  ## コイルに抵抗がある場合
  ![巻線抵抗をもつ並列回路と、共振しているときのフェーザ図](branch-currents)
  実際のコイルには巻線抵抗 $R$ が直列に入る。コイルの枝の $1/(R+j\omega L)$ を有理化し、コンデンサの $j\omega C$ を足す。
  $$\dot{Y}=\frac{R}{R^2+\omega^2L^2}+j\omega\left(C-\frac{L}{R^2+\omega^2L^2}\right)$$
  実部がコンダクタンス $G$、虚部がサセプタンス $B$ である。$B=0$ となり、電圧と全電流が同相になる状態を共振とする。その角周波数 $\omega_0$ は $R^2+\omega_0^2L^2=L/C$ を満たすので
  $$\omega_0=\sqrt{\frac{1}{LC}-\frac{R^2}{L^2}}$$
  となる。$R^2\geqq L/C$ では共振する周波数がない。同じ条件を実部に入れると $G=CR/L$ で、その逆数を**共振インピーダンス**という。
  $$Z_0=\frac{L}{CR}$$
  図のように、コイルの電流の無効分をコンデンサの電流が打ち消し、電源は有効分だけを供給する。コイルのせん鋭度を $Q=\omega_0L/R$ とすると、コンデンサの電流は全電流の $Q$ 倍で、$Z_0=R(1+Q^2)$ である。コンデンサの枝にも抵抗がある場合も、枝ごとに有理化して $B$ の和を零とおけばよい。
  ## 静電容量を変える場合
  周波数を固定して**可変キャパシタ**（可変コンデンサ）で $C$ を変えると、$G$ は動かず $B$ だけが変わる。そのため、同相になる点でちょうど $|\dot{Y}|=\sqrt{G^2+B^2}$ が最小になる。電圧源で駆動すれば電流が最小、電流源で駆動すれば電圧が最大である。その両側の $B=\pm G$ となる点では、$|\dot{Y}|$ が最小値の $\sqrt{2}$ 倍になる。周波数を変える場合は $G$ も動くので、同相の点と最小の点は少しずれる。
  ## 共振点が複数ある回路
  損失のないコイルとコンデンサだけの回路を**リアクタンス回路**という。そのリアクタンス $X$ を一つの分数にまとめると、分子が零になる点が直列共振、分母が零になる点が並列共振である。$X$ は、並列共振で正から負へ跳ぶほかは周波数とともに増え続けるので、2種類の共振は必ず交互に現れる。これを**フォスターの定理**（フォスターのリアクタンス定理）という。
  ![直列共振回路にコンデンサを並列にした回路のリアクタンス](reactance-curve)
  例えば水晶振動子は、損失を除けば、$L$ と $C$ の直列回路に電極間の静電容量を並列にした回路で表され、二つの共振点の間だけ誘導性になる。
formulas:
  - name: 巻線抵抗をもつ並列共振
    tex: |
      \omega_0=\sqrt{\frac{1}{LC}-\frac{R^2}{L^2}}
      Z_0=\frac{L}{CR}
    note: $R$ と $L$ の直列枝に $C$ を並列にした回路。$\omega_0$ は電圧と全電流が同相になる角周波数、$Z_0$ はそのときのインピーダンス。$R^2<L/C$ のときに成り立つ。
  - name: 並列共振回路のせん鋭度
    tex: Q=\frac{R_p}{\omega_0L}=\omega_0CR_p=R_p\sqrt{\frac{C}{L}}
    note: 抵抗 $R_p$、$L$、$C$ がすべて並列で、$\omega_0=1/\sqrt{LC}$ のとき。直列共振の式と分母・分子が逆になる。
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
terms:
  - id: antiresonance
    core: true
    sentence: コイルとコンデンサを含む回路で、サセプタンスが打ち消し合い、端子から見たインピーダンスが極めて大きくなる現象を [[1]] という。
    answer: 反共振
    aliases: [並列共振, 電流共振, アンチレゾナンス]
    distractors: [電圧共振, 共役整合, 臨界制動, 自励振動]
    note: 並列共振、電流共振ともいう。電圧共振は直列共振の別名である。
  - id: resonant-impedance
    core: true
    sentence: 巻線抵抗 $R$ のコイル $L$ とコンデンサ $C$ の並列回路が、力率 1 になる周波数で示す値 $L/(CR)$ を [[1]] という。
    answer: 共振インピーダンス
    aliases: [並列共振インピーダンス, 反共振インピーダンス, ダイナミックインピーダンス]
    distractors: [伝達インピーダンス, 特性インピーダンス, 影像インピーダンス, 反復インピーダンス]
    note: 巻線抵抗が小さいほど大きくなる。
  - id: tank-circuit
    sentence: 発振器や同調増幅器に使われ、並列のコイルとコンデンサの間でエネルギーを往復させて蓄える回路を [[1]] という。
    answer: タンク回路
    aliases: [LCタンク, 並列共振回路]
    distractors: [スナバ回路, 定抵抗回路, 移相回路, ブートストラップ回路]
  - id: foster-theorem
    sentence: 損失のないコイルとコンデンサだけの二端子回路では、直列共振と並列共振の周波数が交互に並ぶ。この性質を示す定理を [[1]] という。
    answer: フォスターの定理
    aliases: [リアクタンス定理, フォスターのリアクタンス定理, フォスタの定理]
    distractors: [テレゲンの定理, ブロンデルの定理, ミルマンの定理, ノートンの定理]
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
  reactance-curve:
    alt: 角周波数に対するリアクタンスXの曲線。低い周波数では負で、直列共振点で零を横切って正になり、並列共振点で正の無限大から負の無限大へ跳んだ後、再び増えていく。
    draw:
      - plot: [30, 20, 265, 170]
        x: [0, 3]
        y: [-4, 4]
        xLabel: $\omega$
        yLabel: $X$
        yTicks: [0]
        draw:
          - { line: [1.732, -4, 1.732, 4], dashed: true, weight: thin, color: muted }
          - { curve: '2*(x^2 - 1)/(x*(3 - x^2))', domain: [0.1, 1.7], color: accent }
          - { curve: '2*(x^2 - 1)/(x*(3 - x^2))', domain: [1.76, 2.95], color: accent }
          - { dot: [1, 0], label: 直列共振, side: top-left, small: true }
          - { note: [1.8, 3.2], text: 並列共振, align: left, small: true }
          - { note: [1.15, 3.2], text: 誘導性, small: true, color: orange }
          - { note: [0.65, -2.9], text: 容量性, small: true, color: blue }
          - { note: [2.5, -2.9], text: 容量性, small: true, color: blue }
