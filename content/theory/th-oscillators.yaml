title: 正弦波発振回路
basics: [th-phasor, th-transistor-gain, th-inductance]
prerequisites: [th-feedback-amplifier, th-series-resonance]
overview: |
  **発振回路**は、外から信号を加えなくても一定の周波数の振動をつくり続ける。増幅器の出力を、入力を強める向きに戻す**正帰還**がそのもとである。
  ## 発振条件
  増幅度 $A$ の増幅器の出力を、帰還率 $\beta$ の回路でそのまま入力へ戻す。ループを増幅器の入口で切り離し、入れた電圧と一巡して戻る電圧の比、つまりループ利得 $A\beta$ を複素数で求める。戻った信号が元と同相で、元より小さくなければ振動は続く。
  - **周波数条件**（位相条件）：$A\beta$ の虚部が零。発振周波数が決まる。
  - **振幅条件**（利得条件）：$A\beta$ の実部が 1 以上。必要な増幅度が決まる。
  電源を入れた直後は $A\beta>1$ で、雑音の中のこの周波数の成分が育つ。振幅が増すと増幅度が下がり、$A\beta=1$（**バルクハウゼンの条件**）で落ち着く。計算では、$A\beta$ の分子を実数にしておき、分母の虚部を零とおくと早い。
  ## CR発振回路
  抵抗とコンデンサで帰還する**CR発振回路**は、低周波に向く。
  ![ウィーンブリッジ発振回路の原理](wien-network)
  **ウィーンブリッジ発振回路**は、$C$ と $R$ の直列部と並列部で出力を分圧し、並列部の電圧を戻す。両部の $C$ と $R$ が同じ値なら、角周波数を $\omega$ として
  $$\beta=\frac{1}{3+j\{\omega CR-1/(\omega CR)\}}$$
  である。$\omega=1/(CR)$ で $\beta=1/3$ となり、3倍の非反転増幅器で発振する。
  ![移相形発振回路](ladder-loop)
  **移相形発振回路**は、3段のCR回路で位相を180°回し、反転増幅器と組み合わせる。直列の $C$ と接地側の $R$ を同じ値で3段重ねた場合は、$\omega=1/(\sqrt{6}CR)$ で $\beta=-1/29$ となるので、29倍の増幅度が要る。
  ## LC発振回路
  共振回路を使う**LC発振回路**は、高周波に向く。共振回路のコイルに別のコイルを結合し、相互誘導の起電力を入力へ戻すものを**同調形発振回路**（反結合発振回路）という。
  ![三点接続発振回路](three-reactances)
  図の**三点接続発振回路**は、三つのリアクタンスの和が零になる周波数で発振する。コレクタの電圧は $X_3$ と $X_1$ で分圧されてベースへ戻るので、このとき $\beta=X_1/(X_1+X_3)=-X_1/X_2$ である。トランジスタでの反転と合わせて同相にするには、$X_1$ と $X_2$ を同じ種類、$X_3$ を逆の種類にする。これには**コルピッツ発振回路**と**ハートレー発振回路**の2通りがある。
  | 名称 | $X_1$、$X_2$ | $X_3$ |
  | コルピッツ | コンデンサ | コイル |
  | ハートレー | コイル | コンデンサ |
  ## 水晶発振回路
  **水晶振動子**は**圧電効果**で機械振動と結び付いた素子で、共振の鋭さ $Q$ が極めて高い。損失を無視すれば、機械振動を表す $L_1$ と $C_1$ の直列に、電極間の容量 $C_0$ が並列に入った回路で表せる。
  ![水晶振動子の等価回路](crystal-equivalent)
  $L_1$ と $C_1$ で決まる**直列共振周波数** $f_s$ のわずか上に、$C_0$ も含めた閉路が共振する**並列共振周波数** $f_p$ があり、その間でだけ誘導性になる。
  ![水晶振動子のリアクタンス（間隔は誇張）](crystal-reactance)
  これをコイルの代わりに使う**水晶発振回路**（ピアス発振回路など）は、発振できる周波数がこの狭い範囲に限られ、安定度が高い。振動子と直列にコンデンサを加えると全体の直列共振周波数がわずかに上がり、並列に加えると $f_p$ が下がるので、微調整に使える。
  周波数を変えたいときは、可変容量ダイオードなどを使い、電圧で周波数を動かす**電圧制御発振器**（VCO：voltage-controlled oscillator）にする。その出力を位相比較器で基準信号と比べ、差を低域通過フィルタに通してVCOへ戻すのが**位相同期ループ**（PLL：phase-locked loop）である。
formulas:
  - name: 発振条件
    tex: |
      \mathrm{Im}(A\beta)=0
      \mathrm{Re}(A\beta)\geqq1
    note: $A$ は増幅度、$\beta$ は帰還率。虚部の式が周波数を、実部の式が必要な増幅度を決める。振幅が一定なら等号になる。
  - name: ウィーンブリッジ発振回路
    tex: |
      f=\frac{1}{2\pi CR}
      A\geqq3
    note: 直列部と並列部の $C$、$R$ がそれぞれ等しい場合。$A$ は非反転増幅器の増幅度である。
  - name: コルピッツ発振回路の周波数
    tex: f=\frac{1}{2\pi}\sqrt{\frac{C_1+C_2}{LC_1C_2}}
    note: コイル $L$ が、$C_1$ と $C_2$ の直列容量と共振する。トランジスタの影響は無視する。
  - name: ハートレー発振回路の周波数
    tex: f=\frac{1}{2\pi\sqrt{(L_1+L_2+2M)C}}
    note: $L_1$ と $L_2$ は二つのコイルの自己インダクタンス、$M$ は和動の相互インダクタンス、$C$ は静電容量。
pitfalls:
  - ウィーンブリッジ形の「増幅度 3」は、直列側と並列側の $C$、$R$ がそれぞれ等しい場合の値である。非反転増幅回路の抵抗比でいえば 3 ではなく 2 になる。
  - コルピッツ形の二つのコンデンサは、共振電流の経路に沿って直列である。どちらもエミッタにつながるからといって、並列に合成してはならない。
example:
  problem: ハートレー発振回路の二つのコイルの自己インダクタンスが 160 μH と 40 μH、相互インダクタンスが 25 μH（和動）で、コンデンサは 1000 pF である。発振周波数を求める。
  solution: |
    共振電流は二つのコイルを直列に流れるので、合成インダクタンスは $160+40+2\times25$ で 250 μH になる。これと $C$ のリアクタンスが打ち消し合う周波数で発振する。
    $$\sqrt{LC}=\sqrt{250\times10^{-15}}=5\times10^{-7}\ \mathrm{s}$$
    $$f=\frac{1}{2\pi\sqrt{LC}}\fallingdotseq318\ \mathrm{kHz}$$
  given: { L_1: 160, L_2: 40, M: 25, C: 1000 }
  results:
    - L_1 + L_2 + 2*M
    - 1e-3/(2*pi*sqrt((L_1 + L_2 + 2*M)*1e-6*C*1e-12))
mnemonic:
  phrase: ウィーンのワルツは三拍子、いそいそ肉を裏返す
  meaning: ウィーンブリッジ形に必要な増幅度は 3。移相（いそ）形は 29（肉）で、位相を裏返す反転増幅器を使う。
questions:
  - id: lc-frequency
    form: numeric
    difficulty: 1
    tags: [帰還・発振・パルス回路, 共振]
    needsPaper: true
    figure: lc-circuit
    stem: バイアス回路を省いて示した図のLC発振回路で、$L$ は 50 μH、$C_1$ は 600 pF、$C_2$ は 300 pF である。発振周波数に最も近いものはどれか。ただし、トランジスタの入出力インピーダンスが周波数に与える影響は無視する。
    given: { L: 50, C_1: 600, C_2: 300 }
    steps: |
      resonantFrequency(capacitance) = 1e-6/(2*pi*sqrt(L*1e-6*capacitance*1e-12))
      seriesCapacitance = C_1*C_2/(C_1 + C_2)
    position: 4
    answer:
      text: 1.59 MHz
      value: resonantFrequency(seriesCapacitance)
      why: |
        コンデンサ2個とコイル1個からなるコルピッツ発振回路である。共振電流は $L$、$C_2$、$C_1$ を一巡するので、二つのコンデンサは直列に合成する。
        $$C=\frac{600\times300}{600+300}=200\ \mathrm{pF}$$
        $$LC=50\times10^{-6}\times200\times10^{-12}=10^{-14}\ \mathrm{s^2}$$
        $$f=\frac{1}{2\pi\sqrt{LC}}=\frac{10^7}{2\pi}\fallingdotseq1.59\times10^6\ \mathrm{Hz}$$
        コンデンサの接続点がエミッタなので、ベースとコレクタの電圧は逆相になる。トランジスタでの反転と合わせて、一巡で同相に戻る。
    wrong:
      - text: 0.75 MHz
        value: resonantFrequency(C_1 + C_2)
        why: 二つのコンデンサを並列とみなして 900 pF で計算している。コイルの両端から見ると直列である。
      - text: 0.92 MHz
        value: resonantFrequency(C_1)
        why: ベース側の $C_1$ だけが $L$ と共振するとしている。共振電流は $C_2$ も通る。
      - text: 1.30 MHz
        value: resonantFrequency(C_2)
        why: コレクタ側の $C_2$ だけで計算している。帰還電圧を取り出す $C_1$ も共振回路の一部である。
      - text: 10.0 MHz
        value: 2*pi*resonantFrequency(seriesCapacitance)
        why: 角周波数 $10^7$ rad/s をそのまま周波数としている。$2\pi$ で割る必要がある。
  - id: wien-required-gain
    form: symbolic
    difficulty: 3
    tags: [帰還・発振・パルス回路, フェーザ計算]
    needsPaper: true
    figure: wien-network
    stem: 図のウィーンブリッジ形発振回路で、増幅器の電圧増幅度 $A=v_o/v_i$ は正の実数、入力インピーダンスは無限大、出力インピーダンスは零である。一定の振幅で発振が続いているときの $A$ を表す式はどれか。
    given: { R_1: 1.7, R_2: 0.8, C_1: 0.6, C_2: 1.9 }
    steps: |
      shuntImpedance(omega) = parallel(R_2, 1/(j*omega*C_2))
      feedbackRatio(omega) = shuntImpedance(omega)/(R_1 + 1/(j*omega*C_1) + shuntImpedance(omega))
      feedbackPhase(omega) = arg(feedbackRatio(omega))
    position: 1
    answer:
      text: $1+\frac{R_1}{R_2}+\frac{C_2}{C_1}$
      value: 1/re(feedbackRatio(findRoot(feedbackPhase, 0.01, 20)))
      why: |
        直列部のインピーダンスを $\dot{Z}_1$、並列部のアドミタンスを $\dot{Y}_2$ とすると、分圧による帰還率は $\beta=1/(1+\dot{Z}_1\dot{Y}_2)$ である。持続の条件 $A\beta=1$ から $A=1+\dot{Z}_1\dot{Y}_2$ となる。
        $$\dot{Z}_1\dot{Y}_2=\left(R_1+\frac{1}{j\omega C_1}\right)\left(\frac{1}{R_2}+j\omega C_2\right)$$
        $$A=1+\frac{R_1}{R_2}+\frac{C_2}{C_1}+j\left(\omega C_2R_1-\frac{1}{\omega C_1R_2}\right)$$
        $A$ は実数なので、虚部が零になる周波数で発振し、残る実部が求める増幅度である。$R_1=R_2$、$C_1=C_2$ とおけば、よく知られた $A=3$ になる。
    wrong:
      - text: $1+\frac{R_1}{R_2}+\frac{C_1}{C_2}$
        why: コンデンサの比を抵抗と同じ向きにとっている。インピーダンスは静電容量に反比例するので、比は逆になる。
      - text: $1+\frac{R_2}{R_1}+\frac{C_1}{C_2}$
        why: 直列部と並列部の素子を取り違えた式である。増幅器の入力に戻るのは、$R_2$ と $C_2$ の並列部の電圧である。
      - text: $\frac{R_1}{R_2}+\frac{C_1}{C_2}$
        why: 直列部と並列部の素子の値の比を足しただけである。分圧の式から来る 1 が抜け、コンデンサの比もインピーダンスとは逆になっている。
      - text: $1+\frac{R_1}{R_2}$
        why: 発振周波数ではコンデンサの影響が消えるとしている。消えるのは虚部で、コンデンサどうしの比は実部に残る。
  - id: phase-shift-conditions
    form: blanks
    difficulty: 2
    tags: [帰還・発振・パルス回路]
    needsPaper: true
    figure: ladder-loop
    stem: |
      図の移相形発振回路で、3段のCR回路の帰還率は、$x=1/(\omega CR)$ とおくと次式で表される。
      $$\beta=\frac{1}{1-5x^2-jx(6-x^2)}$$
      増幅器の電圧増幅度 $A$ は実数で、入力インピーダンスは無限大、出力インピーダンスは零とする。発振の角周波数は (ア) であり、一定の振幅で発振が続くとき $A$ は (イ) である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) $\frac{1}{\sqrt{6}CR}$　(イ) $-29$
      why: |
        一巡した信号が元と一致する条件は $A\beta=1$ である。$A$ が実数なので $\beta$ も実数でなければならず、分母の虚部を零とおくと $x^2=6$ を得る。
        $$\omega=\frac{1}{xCR}=\frac{1}{\sqrt{6}CR}$$
        この $x$ を分母の実部に入れる。
        $$\beta=\frac{1}{1-5\times6}=-\frac{1}{29}$$
        したがって $A=1/\beta=-29$ である。CR回路で位相が180°ずれて29分の1に弱まった信号を、反転増幅器が元の位相と大きさに戻している。
    wrong:
      - text: (ア) $\frac{\sqrt{6}}{CR}$　(イ) $-29$
        why: $x$ を $\omega CR$ と取り違えている。この角周波数になるのは、$C$ と $R$ の位置を入れ替えた回路である。
      - text: (ア) $\frac{\sqrt{6}}{CR}$　(イ) $+29$
        why: $x=\sqrt{6}$ から $\omega$ に直すときに逆数をとっていない。また $\beta$ は負なので、$A$ が正では負帰還になる。
      - text: (ア) $\frac{1}{\sqrt{6}CR}$　(イ) $+29$
        why: 減衰の大きさだけを補っている。CR回路で位相が反転するので、非反転の増幅器では $A\beta=-1$ となり発振しない。
      - text: (ア) $\frac{1}{CR}$　(イ) $+3$
        why: ウィーンブリッジ形の条件である。この回路では $x=1$ のとき $\beta$ に虚部が残り、位相が合わない。
  - id: crystal-behaviour
    form: concept
    difficulty: 2
    tags: [帰還・発振・パルス回路, 共振]
    needsPaper: false
    figure: crystal-equivalent
    stem: 損失を無視した水晶振動子の等価回路を図に示す。$C_0$ は電極間の静電容量で、$C_1$ より十分大きい。直列共振周波数を $f_s$、並列共振周波数を $f_p$ とするとき、**誤っている**記述はどれか。
    position: 4
    answer:
      text: 直列にコンデンサを加えると、直列共振周波数は下がる。
      why: |
        「下がる」が誤りで、全体の直列共振周波数は $f_s$ より**上がる**。
        加えたコンデンサの容量性リアクタンスを打ち消すには、振動子が誘導性でなければならない。誘導性になるのは、$L_1$ と $C_1$ の枝の遅れ電流が $C_0$ の進み電流を上回る、$f_s$ と $f_p$ の間である。この範囲は
        $$\frac{f_p}{f_s}=\sqrt{1+\frac{C_1}{C_0}}$$
        から分かるように極めて狭いので、上がる量はごくわずかである。この性質は、発振周波数の微調整に使われる。
    wrong:
      - text: $f_s$ より低い周波数では、振動子には電圧より進んだ電流が流れる。
        why: この記述は正しい。$f_s$ より下では $C_1$ のリアクタンスが $L_1$ に勝り、二つの枝がどちらも容量性になる。
      - text: $f_p$ は $f_s$ より高く、$C_1/C_0$ が小さいほど両者は接近する。
        why: この記述は正しい。並列共振は $L_1$ と、$C_1$・$C_0$ の直列容量とで起こり、この容量は $C_1$ よりわずかに小さい。
      - text: 振動子と並列にコンデンサを加えると、$f_s$ は変わらず $f_p$ が下がる。
        why: この記述は正しい。$C_0$ が増えたのと同じで、$f_p$ は $f_s$ に近づく。$f_s$ は $L_1$ と $C_1$ だけで決まる。
      - text: コルピッツ回路のコイルを振動子に替えると、$f_s$ と $f_p$ の間の周波数で発振する。
        why: この記述は正しい。コイルの位置には誘導性のリアクタンスが必要で、振動子がそうなるのはこの範囲に限られる。
terms:
  - id: colpitts
    core: true
    sentence: トランジスタのベース・エミッタ間とコレクタ・エミッタ間にコンデンサ、ベース・コレクタ間にコイルだけをつなぐ正弦波の発生回路を [[1]] という。
    answer: コルピッツ発振回路
    aliases: [コルピッツ形, コルピッツ回路, コルピッツ発振器]
    distractors: [ハートレー発振回路, ウィーンブリッジ発振回路, 移相形発振回路, 同調形発振回路]
  - id: hartley
    core: true
    sentence: トランジスタのベース・エミッタ間とコレクタ・エミッタ間にコイル、ベース・コレクタ間にコンデンサをつなぐ正弦波の発生回路を [[1]] という。
    answer: ハートレー発振回路
    aliases: [ハートレー形, ハートレー回路, ハートレイ発振回路]
    distractors: [コルピッツ発振回路, ウィーンブリッジ発振回路, 移相形発振回路, ピアス発振回路]
  - id: wien-bridge-oscillator
    core: true
    sentence: 抵抗とコンデンサの直列部と並列部で出力を分圧し、非反転増幅器の入力へ同相で戻して低周波の正弦波を得る回路を [[1]] という。
    answer: ウィーンブリッジ発振回路
    aliases: [ウィーンブリッジ形発振回路, ウイーンブリッジ発振回路]
    distractors: [移相形発振回路, コルピッツ発振回路, ハートレー発振回路, 非安定マルチバイブレータ]
  - id: phase-shift-oscillator
    sentence: 反転増幅器の出力を、はしご形に3段重ねた抵抗とコンデンサの回路を通して入力へ戻し、正弦波を得る回路を [[1]] という。
    answer: 移相形発振回路
    aliases: [移相発振回路, CR移相形発振回路, 移相型発振回路]
    distractors: [ウィーンブリッジ発振回路, コルピッツ発振回路, ハートレー発振回路, 同調形発振回路]
    note: 同じ値の3段では、29倍以上の増幅度が必要である。
figures:
  crystal-reactance:
    alt: 水晶振動子のリアクタンスと周波数の関係。直列共振周波数fsより下と並列共振周波数fpより上では負の容量性で、その間でだけ正の誘導性になる。
    draw:
      - plot: [30, 20, 250, 140]
        x: [0, 2.2]
        y: [-4, 4]
        xLabel: $f$
        yLabel: $X$
        yTicks: [0]
        draw:
          - { line: [1.4, -4, 1.4, 4], dashed: true, weight: thin, color: muted }
          - { curve: '-(x^2 - 1)/(x*(x^2 - 1.96))', domain: [0.1, 1.39] }
          - { curve: '-(x^2 - 1)/(x*(x^2 - 1.96))', domain: [1.41, 2.15] }
          - { dot: [1, 0], label: '$f_s$', side: top-left }
          - { note: [1.5, 0.7], text: '$f_p$' }
          - { note: [1, 2.6], text: 誘導性, small: true }
          - { note: [0.7, -2], text: 容量性, small: true }
          - { note: [1.92, -2.6], text: 容量性, small: true }
  three-reactances:
    alt: LC発振回路の基本形。トランジスタのベース・エミッタ間にリアクタンスX1、コレクタ・エミッタ間にX2、ベース・コレクタ間にX3がつながる。
    draw:
      - { npn: [140, 85] }
      - { resistor: [60, 25, 230, 25], label: '$jX_3$', side: top, color: accent }
      - { line: [60, 25, 60, 85, 120, 85] }
      - { resistor: [60, 85, 60, 155], label: '$jX_1$', side: left }
      - { line: [150, 65, 150, 55, 230, 55] }
      - { line: [230, 25, 230, 85] }
      - { resistor: [230, 85, 230, 155], label: '$jX_2$', side: right }
      - { line: [150, 105, 150, 155] }
      - { line: [60, 155, 230, 155] }
      - { dot: [60, 85] }
      - { dot: [230, 55] }
      - { dot: [150, 155] }
  lc-circuit:
    alt: トランジスタのベース・エミッタ間にコンデンサC1、コレクタ・エミッタ間にコンデンサC2、ベース・コレクタ間にコイルLをつないだ回路。
    draw:
      - { npn: [140, 85] }
      - { inductor: [60, 25, 230, 25], label: '$L$', side: top }
      - { line: [60, 25, 60, 85, 120, 85] }
      - { capacitor: [60, 85, 60, 150], label: '$C_1$', side: left }
      - { line: [150, 65, 150, 55, 230, 55] }
      - { line: [230, 25, 230, 85] }
      - { capacitor: [230, 85, 230, 150], label: '$C_2$', side: right }
      - { line: [150, 105, 150, 150] }
      - { line: [60, 150, 230, 150] }
      - { dot: [60, 85] }
      - { dot: [230, 55] }
      - { dot: [150, 150] }
  wien-network:
    alt: 増幅器Aの出力voを、抵抗R1とコンデンサC1の直列を通して入力viへ戻す回路。入力と接地の間に抵抗R2とコンデンサC2が並列につながる。
    draw:
      - { box: [160, 62, 60, 36], text: '$A$', fill: tint, color: accent }
      - { line: [45, 80, 160, 80] }
      - { line: [220, 80, 285, 80] }
      - { line: [255, 80, 255, 25] }
      - { resistor: [180, 25, 255, 25], label: '$R_1$', side: top }
      - { capacitor: [110, 25, 180, 25], label: '$C_1$', side: top }
      - { line: [110, 25, 110, 80] }
      - { resistor: [45, 80, 45, 155], label: '$R_2$', side: left }
      - { capacitor: [110, 80, 110, 155], label: '$C_2$', side: left }
      - { line: [45, 155, 190, 155, 190, 98] }
      - { ground: [110, 155] }
      - { dot: [110, 80] }
      - { dot: [110, 155] }
      - { dot: [255, 80] }
      - { note: [140, 68], text: '$v_i$' }
      - { terminal: [285, 80], label: '$v_o$', side: right }
  ladder-loop:
    alt: 増幅器Aの出力に、直列のコンデンサCと接地への抵抗Rの組を3段つなぎ、最後の抵抗の電圧を増幅器の入力へ戻す回路。
    draw:
      - { box: [40, 48, 44, 34], text: '$A$', fill: tint, color: accent }
      - { capacitor: [84, 65, 145, 65], label: '$C$', side: top }
      - { capacitor: [145, 65, 210, 65], label: '$C$', side: top }
      - { capacitor: [210, 65, 275, 65], label: '$C$', side: top }
      - { resistor: [145, 65, 145, 140], label: '$R$', side: right }
      - { resistor: [210, 65, 210, 140], label: '$R$', side: right }
      - { resistor: [275, 65, 275, 140], label: '$R$', side: right }
      - { arrow: [275, 65, 275, 18, 15, 18, 15, 65, 40, 65] }
      - { line: [62, 82, 62, 140, 275, 140] }
      - { ground: [145, 140] }
      - { dot: [145, 65] }
      - { dot: [210, 65] }
      - { dot: [275, 65] }
      - { dot: [145, 140] }
      - { dot: [210, 140] }
  crystal-equivalent:
    alt: コイルL1とコンデンサC1の直列枝に、コンデンサC0が並列につながる二端子回路。
    draw:
      - { line: [25, 60, 65, 60] }
      - { line: [65, 30, 65, 90] }
      - { inductor: [65, 30, 155, 30], label: '$L_1$', side: top }
      - { capacitor: [155, 30, 225, 30], label: '$C_1$', side: top }
      - { capacitor: [65, 90, 225, 90], label: '$C_0$', side: bottom }
      - { line: [225, 30, 225, 90] }
      - { line: [225, 60, 265, 60] }
      - { dot: [65, 60] }
      - { dot: [225, 60] }
      - { terminal: [25, 60] }
      - { terminal: [265, 60] }
