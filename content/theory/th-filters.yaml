title: 回路の周波数特性とフィルタ
basics: [th-phasor, th-time-constant]
prerequisites: [th-series-resonance]
overview: |
  ## フィルタの種類
  コイルやコンデンサを含む回路では、入力電圧に対する出力電圧の比 $\dot{G}$（**周波数伝達関数**）が角周波数 $\omega$ によって変わる。その大きさと位相の変わり方を**周波数特性**といい、これを利用して必要な**周波数帯域**を取り出す回路が**フィルタ**である。信号を通す範囲を**通過域**、通さない範囲を**阻止域**（減衰域）という。
  - **低域通過フィルタ**（ローパスフィルタ、LPF）：低い周波数を通す。
  - **高域通過フィルタ**（ハイパスフィルタ、HPF）：高い周波数を通す。
  - **帯域通過フィルタ**（バンドパスフィルタ、BPF）：ある範囲だけを通す。
  - **帯域阻止フィルタ**（帯域除去フィルタ、ノッチフィルタ）：ある範囲だけを除く。
  ## RC回路とRL回路
  ![RC回路による二つのフィルタ](rc-filters)
  抵抗 $R$ と静電容量 $C$ の直列回路でコンデンサから出力をとると、分圧の式から
  $$\dot{G}=\frac{1/(j\omega C)}{R+1/(j\omega C)}=\frac{1}{1+j\omega CR}$$
  となる。大きさは $1/\sqrt{1+(\omega CR)^2}$、位相は $\tan^{-1}\omega CR$ の遅れで、低域通過形である。出力が通過域の $1/\sqrt{2}$ 倍に下がる周波数 $f_c$ を**遮断周波数**という。分母の実部と虚部の大きさが等しくなる点であり、位相は $45^\circ$ 遅れる。
  $$\omega_c=2\pi f_c=\frac{1}{CR}$$
  抵抗から出力をとれば次の高域通過形になり、位相は遮断周波数で $45^\circ$ 進む。
  $$\dot{G}=\frac{R}{R+1/(j\omega C)}=\frac{1}{1-j\omega_c/\omega}$$
  | 直列回路 | 低域通過の出力 | 高域通過の出力 |
  | RC | コンデンサ | 抵抗 |
  | RL | 抵抗 | コイル |
  どの形でも**遮断角周波数** $\omega_c$ は時定数の逆数で、インダクタンスが $L$ のRL回路なら $R/L$ となる。負荷抵抗をつないだときは、入力の電圧源を短絡してコイルやコンデンサから見た合成抵抗を $R$ とする。2段をじかにつなぐと後段が前段の負荷になるので、各段の比の積にはならない。出力側から電圧と電流を順にたどって求める。
  ## 利得とボード線図
  $20\log_{10}|\dot{G}|$ を**利得**（ゲイン）といい、dB（デシベル）で表す。$1/\sqrt{2}$ 倍は約 −3 dB、$1/10$ 倍は −20 dB である。周波数を対数目盛にとって利得と位相を描いた図を**ボード線図**という。
  ![利得の周波数特性](gain-curves)
  コイルかコンデンサが1個の**一次フィルタ**では、阻止域の利得は周波数が10倍になるごとに 20 dB 変わる（20 dB/dec）。この直線と通過域の水平線は $f_c$ で交わるので、$f_c$ を**折点周波数**ともいう。
  ## コイルとコンデンサを組み合わせる
  RLC直列回路の抵抗から出力をとると、共振周波数で最大になる帯域通過フィルタになる。その両側にある二つの遮断周波数の差が**帯域幅**である。コイルとコンデンサの直列部分から出力をとれば、共振周波数で零になる帯域阻止フィルタになる。
  直列枝と並列枝のインピーダンスの積が、周波数によらない一定値 $K^2$ になるはしご形のLCフィルタを**定K形フィルタ**といい、$K$ を**公称インピーダンス**という。直列の $L$ と並列の $C$ を交互に並べた低域通過形では、$K=\sqrt{L/C}$ である。これに共振回路を取り入れ、通過域のすぐ外で急に減衰するようにしたものを**誘導M形フィルタ**という。
  ## 大きさが周波数によらない回路
  分圧抵抗 $R_1$、$R_2$ にそれぞれ $C_1$、$C_2$ を並列につなぐと、分圧比は低い周波数では抵抗で、高い周波数では静電容量で決まる。各部のインピーダンスは $R_1/(1+j\omega C_1R_1)$ の形なので、$R_1C_1=R_2C_2$ とすれば分母がそろい、分圧比は周波数によらなくなる。
  また、上の低域通過と高域通過の出力の差をとると、比は $(1-j\omega CR)/(1+j\omega CR)$ となる。大きさは常に 1 で位相だけが変わり、これを**全域通過フィルタ**（オールパスフィルタ）という。
formulas:
  - name: 一次の低域通過フィルタ
    tex: \dot{G}=\frac{1}{1+j\omega/\omega_c}
    note: $\dot{G}$ は入力に対する出力の電圧比。遮断角周波数 $\omega_c$ で大きさが $1/\sqrt{2}$、位相が $45^\circ$ 遅れになる。
  - name: 一次の高域通過フィルタ
    tex: \dot{G}=\frac{1}{1-j\omega_c/\omega}
    note: $\dot{G}$ は入力に対する出力の電圧比。遮断角周波数 $\omega_c$ で大きさが $1/\sqrt{2}$、位相が $45^\circ$ 進みになる。
  - name: 一次フィルタの遮断周波数
    tex: f_c=\frac{1}{2\pi\tau}
    note: $\tau$ は時定数で、RC回路では $CR$、RL回路では $L/R$ である。
pitfalls:
  - $1/(CR)$ は角周波数 [rad/s] である。周波数 [Hz] を問われたら $2\pi$ で割る。
  - −3 dB で半分になるのは電力であり、電圧は約 0.707 倍である。基準は入力電圧ではなく、通過域の出力電圧にとる。
  - 出力に負荷や次の段をつなぐと、そこへ電流が流れて特性が変わる。単独で求めた各段の比を掛けるだけでは済まない。
example:
  problem: 2 kΩ の抵抗と 0.1 μF のコンデンサで低域通過フィルタをつくる。出力を開放したときの遮断周波数と、2.4 kHz の正弦波に対する電圧比を求める。
  solution: |
    時定数は $CR=2\times10^{-4}\ \mathrm{s}$ である。
    $$f_c=\frac{1}{2\pi\times2\times10^{-4}}\fallingdotseq796\ \mathrm{Hz}$$
    $\omega CR=f/f_c\fallingdotseq3.016$ なので
    $$|\dot{G}|=\frac{1}{\sqrt{1+3.016^2}}\fallingdotseq0.315$$
    となる。ほぼ $1/\sqrt{10}$ 倍であり、利得でいえば約 −10 dB である。
  given: { R: 2, C: 0.1, f: 2.4 }
  results:
    - 1/(2*pi*R*1e3*C*1e-6)
    - abs(1/(1 + j*2*pi*f*1e3*R*1e3*C*1e-6))
questions:
  - id: loaded-rl-cutoff
    form: symbolic
    difficulty: 2
    tags: [周波数特性・分布定数]
    needsPaper: true
    figure: loaded-rl
    stem: 抵抗 $R_1$ とインダクタンス $L$ のコイルからなる高域通過フィルタに、図のように負荷抵抗 $R_2$ をつないだ。正弦波入力 $\dot{V}_1$ の大きさは一定とする。出力 $\dot{V}_2$ の大きさが、周波数が十分に高いときの値の $1/\sqrt{2}$ 倍になる角周波数を表す式はどれか。
    given: { R_1: 1.7, R_2: 2.9, L: 0.6 }
    steps: |
      gain(w) = abs(parallel(R_2, j*w*L)/(R_1 + parallel(R_2, j*w*L)))
      residual(w) = gain(w) - gain(1e7)/sqrt(2)
    position: 4
    answer:
      text: $\frac{R_1R_2}{(R_1+R_2)L}$
      value: findRoot(residual, 0.01, 100)
      why: |
        出力の節点で、$R_1$ の電流がコイルと $R_2$ に分かれる。
        $$\frac{\dot{V}_1-\dot{V}_2}{R_1}=\frac{\dot{V}_2}{R_2}+\frac{\dot{V}_2}{j\omega L}$$
        $$\frac{\dot{V}_1}{\dot{V}_2}=\frac{R_1+R_2}{R_2}-j\frac{R_1}{\omega L}$$
        周波数が十分に高いと右辺は実部だけになる。出力がその $1/\sqrt{2}$ 倍に下がるのは、虚部の大きさが実部と等しいときである。
        $$\frac{R_1}{\omega L}=\frac{R_1+R_2}{R_2}$$
        $$\omega=\frac{R_1R_2}{(R_1+R_2)L}$$
        入力を短絡してコイルから見た抵抗は $R_1$ と $R_2$ の並列であり、結果はその時定数の逆数に一致する。
    wrong:
      - text: $\frac{R_1}{L}$
        why: 負荷をつなぐ前の遮断角周波数である。$R_2$ をつなぐとコイルから見た抵抗が小さくなる。
      - text: $\frac{R_1+R_2}{L}$
        why: 二つの抵抗を直列として扱っている。コイルの端子から見ると $R_1$ と $R_2$ は並列である。
      - text: $\frac{L}{R_1+R_2}$
        why: 抵抗を直列として求めた時定数である。抵抗は並列に合成し、時定数の逆数をとる。
      - text: $\frac{(R_1+R_2)L}{R_1R_2}$
        why: この回路の時定数で、単位は秒である。遮断角周波数はその逆数になる。
  - id: two-stage-voltage-ratio
    form: symbolic
    difficulty: 3
    tags: [周波数特性・分布定数, フェーザ計算]
    needsPaper: true
    figure: two-stage-rc
    stem: 抵抗 $R$ と静電容量 $C$ の低域通過フィルタを、図のように2段じかに接続した。入力に角周波数 $\omega$ の正弦波電圧 $\dot{V}_1$ を加え、出力端子を開放したとき、電圧比 $\dot{V}_2/\dot{V}_1$ を表す式はどれか。
    given: { R: 1.3, C: 0.7, omega: 1.9 }
    steps: |
      Y = j*omega*C
      nodeVoltages = lusolve([[2/R + Y, -1/R], [-1/R, 1/R + Y]], [1/R, 0])
    position: 5
    answer:
      text: $\frac{1}{1-(\omega CR)^2+j3\omega CR}$
      value: nodeVoltages[2, 1]
      why: |
        出力側から入力側へ電圧をたどる。$x=\omega CR$ とおく。後段の抵抗には $j\omega C\dot{V}_2$ が流れるので、点aの電圧は
        $$\dot{V}_a=(1+jx)\dot{V}_2$$
        である。前段の抵抗には、二つのコンデンサの電流の和が流れる。
        $$\dot{V}_1=\dot{V}_a+jx(\dot{V}_a+\dot{V}_2)$$
        $$\frac{\dot{V}_1}{\dot{V}_2}=(1+jx)^2+jx=1-x^2+j3x$$
        求める比はこの逆数である。$(1+jx)^2$ に加わった $jx$ が、後段が前段の負荷になる影響を表す。$x=1$ では出力は入力の3分の1で、位相は $90^\circ$ 遅れる。
    wrong:
      - text: $\frac{1}{1+j2\omega CR}$
        why: 点aのコンデンサへの分流を落とし、抵抗 $2R$ と静電容量 $C$ の1段として計算している。
      - text: $\frac{1}{1+j4\omega CR}$
        why: 抵抗を $2R$、静電容量を $2C$ にまとめている。二つのコンデンサは電圧が異なり、並列ではない。
      - text: $\frac{1}{1+(\omega CR)^2+j2\omega CR}$
        why: 1段の比をそのまま2乗したうえ、展開するときに $j^2=-1$ の符号を落としている。
      - text: $\frac{1}{1-(\omega CR)^2+j2\omega CR}$
        why: 1段の比の2乗であり、段間に緩衝増幅器がある場合の式である。後段の電流も前段の抵抗を通る。
  - id: unbalanced-divider-response
    form: blanks
    difficulty: 2
    tags: [周波数特性・分布定数]
    needsPaper: true
    figure: rc-divider
    stem: |
      抵抗とコンデンサからなる図の分圧回路に正弦波電圧 $\dot{V}_1$ を加え、出力端子は開放しておく。周波数を十分に高くすると、分圧比 $|\dot{V}_2/\dot{V}_1|$ は (ア) に近づく。$R_1C_1>R_2C_2$ のとき、この値は直流での分圧比より (イ) 、途中の周波数では $\dot{V}_2$ の位相が $\dot{V}_1$ に対して (ウ) となる。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) $\frac{C_1}{C_1+C_2}$　(イ) 大きく　(ウ) 進み
      why: |
        高い周波数では電流のほとんどがコンデンサを通る。直列のコンデンサの電圧は静電容量に反比例するので、比は $C_1/(C_1+C_2)$ になる。これが直流での比を上回る条件は
        $$\frac{C_1}{C_1+C_2}>\frac{R_2}{R_1+R_2}$$
        で、分母を払うと $R_1C_1>R_2C_2$ に一致する。
        各並列部の電圧は、共通の電流より $\tan^{-1}\omega CR$ だけ遅れる。時定数の小さい出力側は遅れが小さいので、両部の和である $\dot{V}_1$ より進む。二つの時定数が等しければ、比は一定で位相差も生じない。
    wrong:
      - text: (ア) $\frac{C_2}{C_1+C_2}$　(イ) 小さく　(ウ) 遅れ
        why: 容量分圧を抵抗分圧と同じ形に書いている。また、高域で比が下がって位相が遅れるのは $R_1C_1<R_2C_2$ の場合である。
      - text: (ア) $\frac{C_2}{C_1+C_2}$　(イ) 大きく　(ウ) 進み
        why: コンデンサの電圧が静電容量に比例するとしている。インピーダンスは $1/(\omega C)$ なので、分子は $C_1$ になる。
      - text: (ア) $\frac{C_1}{C_1+C_2}$　(イ) 小さく　(ウ) 遅れ
        why: 時定数の大小を逆に読んでいる。$C_1$ が大きいほど、高い周波数の成分は出力へ通り抜けやすい。
      - text: (ア) $\frac{C_2}{C_1+C_2}$　(イ) 大きく　(ウ) 遅れ
        why: $C_2/(C_1+C_2)$ は $C_1$ の側が受け持つ割合である。また、高域で比が上がるこの回路の位相は進みになる。
terms:
  - id: cutoff-frequency
    core: true
    sentence: RCフィルタで、出力電圧が通過域の値の $1/\sqrt{2}$ 倍になり、利得が約 3 dB 下がる周波数を [[1]] という。
    answer: 遮断周波数
    aliases: [カットオフ周波数, しゃ断周波数, 折点周波数]
    distractors: [共振周波数, 中心周波数, トランジション周波数, ナイキスト周波数]
  - id: low-pass-filter
    core: true
    sentence: 抵抗とコイルの直列回路に入力電圧を加え、抵抗の電圧を出力として取り出す回路は [[1]] として働く。
    answer: 低域通過フィルタ
    aliases: [ローパスフィルタ, LPF, 低域フィルタ]
    distractors: [高域通過フィルタ, 帯域通過フィルタ, 帯域阻止フィルタ, 全域通過フィルタ]
    note: 周波数が高いほどコイルが電流を妨げる。RC直列回路では、コンデンサの電圧が同じ特性になる。
  - id: high-pass-filter
    sentence: 抵抗とコンデンサ1個ずつの分圧回路で、出力の位相が遮断周波数で入力より $45^\circ$ 進むものは [[1]] である。
    answer: 高域通過フィルタ
    aliases: [ハイパスフィルタ, HPF, 高域フィルタ]
    distractors: [低域通過フィルタ, 帯域通過フィルタ, 帯域阻止フィルタ, 全域通過フィルタ]
    note: 進み電流と同相である抵抗の電圧を出力にした回路である。
  - id: band-stop-filter
    sentence: RLC直列回路に入力電圧を加え、コイルとコンデンサを合わせた部分の電圧を出力として取り出す回路は [[1]] として働く。
    answer: 帯域阻止フィルタ
    aliases: [帯域除去フィルタ, ノッチフィルタ, バンドストップフィルタ, BEF]
    distractors: [帯域通過フィルタ, 低域通過フィルタ, 高域通過フィルタ, 全域通過フィルタ]
    note: 共振周波数で出力が零になる。抵抗の電圧を出力にすると、帯域通過フィルタになる。
figures:
  gain-curves:
    alt: 1次の低域通過と高域通過の利得曲線。遮断周波数でともに3デシベル下がり、阻止域では周波数10倍につき20デシベル変わる。
    draw:
      - plot: [50, 20, 230, 140]
        x: [0.04, 25]
        y: [0, 32]
        logX: true
        xLabel: $f$
        yLabel: 利得 [dB]
        xTicks: [[0.1, '$0.1f_c$'], [1, '$f_c$'], [10, '$10f_c$']]
        yTicks: [[28, '$0$'], [25, '$-3$'], [8, '$-20$']]
        draw:
          - { guide: [1, 25] }
          - { guide: [10, 8] }
          - { curve: '28 - 10*log10(1 + x^2)' }
          - { curve: '28 - 10*log10(1 + 1/x^2)', color: blue }
          - { note: [0.16, 31], text: 低域通過, color: accent }
          - { note: [7, 31], text: 高域通過, color: blue }
          - { dot: [1, 25] }
  loaded-rl:
    alt: 入力端子から抵抗R1を経て、コイルLと負荷抵抗R2の並列部につながる。並列部の電圧が出力V2である。
    draw:
      - { resistor: [30, 20, 140, 20], label: '$R_1$', side: top }
      - { line: [140, 20, 255, 20] }
      - { inductor: [140, 20, 140, 120], label: '$L$', side: left }
      - { resistor: [210, 20, 210, 120], label: '$R_2$', side: left }
      - { line: [30, 120, 255, 120] }
      - { arrow: [30, 106, 30, 34], label: '$\dot{V}_1$', side: left }
      - { arrow: [255, 106, 255, 34], label: '$\dot{V}_2$', side: right, color: accent }
      - { terminal: [30, 20] }
      - { terminal: [30, 120] }
      - { terminal: [255, 20] }
      - { terminal: [255, 120] }
      - { dot: [140, 20] }
      - { dot: [140, 120] }
      - { dot: [210, 20] }
      - { dot: [210, 120] }
  two-stage-rc:
    alt: 直列の抵抗Rと並列のコンデンサCの組を2段つないだ回路。段の間が点a、入力がV1、後段のコンデンサの電圧がV2である。
    draw:
      - { resistor: [30, 20, 125, 20], label: '$R$', side: top }
      - { resistor: [125, 20, 220, 20], label: '$R$', side: top }
      - { capacitor: [125, 20, 125, 110], label: '$C$', side: left }
      - { capacitor: [220, 20, 220, 110], label: '$C$', side: left }
      - { line: [220, 20, 265, 20] }
      - { line: [30, 110, 265, 110] }
      - { arrow: [30, 97, 30, 33], label: '$\dot{V}_1$', side: left }
      - { arrow: [265, 97, 265, 33], label: '$\dot{V}_2$', side: right, color: accent }
      - { terminal: [30, 20] }
      - { terminal: [30, 110] }
      - { terminal: [265, 20] }
      - { terminal: [265, 110] }
      - { dot: [125, 20], label: a, side: top }
      - { dot: [125, 110] }
      - { dot: [220, 20] }
      - { dot: [220, 110] }
  rc-divider:
    alt: R1とC1の並列部と、R2とC2の並列部を直列にした分圧回路。全体に入力V1を加え、R2とC2の並列部から出力V2をとる。
    draw:
      - { line: [30, 60, 55, 60] }
      - { line: [55, 60, 55, 20] }
      - { capacitor: [55, 20, 135, 20], label: '$C_1$', side: top }
      - { resistor: [55, 60, 135, 60], label: '$R_1$', side: bottom }
      - { line: [135, 20, 135, 60, 275, 60] }
      - { resistor: [165, 60, 165, 160], label: '$R_2$', side: left }
      - { capacitor: [232, 60, 232, 160], label: '$C_2$', side: left }
      - { line: [30, 160, 275, 160] }
      - { arrow: [30, 146, 30, 74], label: '$\dot{V}_1$', side: left }
      - { arrow: [275, 146, 275, 74], label: '$\dot{V}_2$', side: right, color: accent }
      - { terminal: [30, 60] }
      - { terminal: [30, 160] }
      - { terminal: [275, 60] }
      - { terminal: [275, 160] }
      - { dot: [55, 60] }
      - { dot: [135, 60] }
      - { dot: [165, 60] }
      - { dot: [165, 160] }
      - { dot: [232, 60] }
      - { dot: [232, 160] }
  rc-filters:
    alt: 左は直列の抵抗と並列のコンデンサからなる低域通過フィルタ、右は直列のコンデンサと並列の抵抗からなる高域通過フィルタ。どちらも左が入力、右が出力である。
    draw:
      - { resistor: [15, 30, 90, 30], label: '$R$', side: top }
      - { capacitor: [90, 30, 90, 100], label: '$C$', side: left }
      - { capacitor: [185, 30, 260, 30], label: '$C$', side: top }
      - { resistor: [260, 30, 260, 100], label: '$R$', side: left }
      - group: [15, 30]
        repeat: 2
        step: [170, 0]
        draw:
          - { line: [75, 0, 112, 0] }
          - { line: [0, 70, 112, 70] }
          - { dot: [75, 0] }
          - { dot: [75, 70] }
          - { terminal: [0, 0] }
          - { terminal: [0, 70] }
          - { terminal: [112, 0] }
          - { terminal: [112, 70] }
      - { note: [15, 65], text: 入力, small: true }
      - { note: [127, 65], text: 出力, small: true }
      - { note: [185, 65], text: 入力, small: true }
      - { note: [297, 65], text: 出力, small: true }
      - { note: [71, 122], text: 低域通過, color: accent }
      - { note: [241, 122], text: 高域通過, color: blue }
