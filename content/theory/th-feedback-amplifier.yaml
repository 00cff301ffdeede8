title: 負帰還増幅と電力増幅
basics: [th-transistor-gain, th-sinusoid, th-calculus]
figure: feedback-loop
overview: |
  出力の $\beta$ 倍を入力から差し引いて増幅度 $A$ の増幅器に加えると、$v_o=A(v_i-\beta v_o)$ が成り立つ。**負帰還**をかけた増幅度は
  $$A_f=\frac{A}{1+A\beta}$$
  である。$\beta$ を**帰還率**、$A\beta$ を**ループ利得**という。$A\beta\gg1$ なら $A_f\fallingdotseq1/\beta$ となり、抵抗の比だけで決められる。
  利得を $1+A\beta$ 分の1に下げる代わりに、増幅度の変動率と、同じ出力で比べた出力段のひずみも同じ割合で減る。高域の低下が一次遅れで表せる増幅器なら、遮断周波数は $1+A\beta$ 倍に伸びる。入出力の抵抗は、帰還回路のつなぎ方で増減が決まる。
  | つなぎ方 | 入力抵抗 | 出力抵抗 |
  | 直列 | 増える | 増える（電流帰還） |
  | 並列 | 減る | 減る（電圧帰還） |
  電力を取り出す出力段では効率が問題になる。**B級プッシュプル**は2個のトランジスタが半周期ずつ受け持ち、無信号時には電流を流さない。電源を $\pm V_{CC}$、負荷を $R_L$、出力の振幅を $V_m$ とすると、出力と電源の供給電力は
  $$P_o=\frac{V_m^2}{2R_L}$$
  $$P_{DC}=\frac{2V_{CC}V_m}{\pi R_L}$$
  で、効率は $V_m=V_{CC}$ のとき最大の $\pi/4$（約 78.5%）になる。零付近で両方が遮断して生じる**クロスオーバひずみ**は、わずかなバイアスを与えて防ぐ。二種では、これらの結果を式から導く力が要る。
pitfalls:
  - 負帰還で入力抵抗が上がり出力抵抗が下がるのは、出力電圧を入力に直列に戻す場合である。つなぎ方が違えば増減も変わる。
  - 入力信号と同じ場所から入る雑音は、信号と同じ割合で小さくなるだけなので、負帰還をかけても信号対雑音比は改善しない。
  - B級のトランジスタの損失が最大になるのは、最大出力のときではない。
example:
  problem: 低域の増幅度が 1900、高域遮断周波数が 5 kHz の一次遅れの増幅器に、帰還率 0.01 の負帰還をかける。帰還後の増幅度と遮断周波数を求める。
  solution: |
    周波数 $f$ を kHz で表すと $A=1900/(1+jf/5)$ である。これを $A/(1+A\beta)$ に入れ、分母と分子に $1+jf/5$ を掛ける。
    $$A_f=\frac{1900}{20+jf/5}=\frac{95}{1+jf/100}$$
    増幅度は 95 に下がり、遮断周波数は 100 kHz に伸びる。両者の積は帰還の前後で変わらない。
  given: { A: 1900, f_H: 5, beta: 0.01 }
  results:
    - A/(1 + A*beta)
    - f_H*(1 + A*beta)
mnemonic:
  phrase: 直立すれば高くなり、並んで座れば低くなる
  meaning: 負帰還の帰還回路を「直」列につないだ側は抵抗が高くなり、「並」列につないだ側は低くなる。入力側にも出力側にも当てはまる。
questions:
  - id: interstage-noise
    form: symbolic
    difficulty: 2
    tags: [帰還・発振・パルス回路]
    needsPaper: true
    figure: two-stage-loop
    stem: 増幅度 $A_1$ と $A_2$ の2段の増幅器に、帰還率 $\beta$ の負帰還をかけた。図のように段の間へ雑音電圧 $v_n$ が加わる。入力 $v_i$ を零としたとき、出力に現れる雑音の割合 $v_o/v_n$ を表す式はどれか。
    given: { A_1: 3.2, A_2: 1.9, beta: 0.4 }
    steps: |
      coefficients = [[1, 0, beta], [-A_1, 1, 0], [0, -A_2, 1]]
      solution = lusolve(coefficients, [0, 1, 0])
    position: 5
    answer:
      text: $\frac{A_2}{1+A_1A_2\beta}$
      value: solution[3, 1]
      why: |
        $v_i=0$ のとき1段目の入力は $-\beta v_o$、その出力は $-A_1\beta v_o$ である。これに $v_n$ を足したものが2段目で増幅される。
        $$v_o=A_2(v_n-A_1\beta v_o)$$
        $$(1+A_1A_2\beta)v_o=A_2v_n$$
        分子は加わった点から出力までの増幅度、分母は 1 とループ利得の和になる。
        信号 $v_i$ に対する分子は $A_1A_2$ なので、雑音は入力に換算して $v_n/A_1$ にしかならない。出力に近い段で生じる雑音やひずみほど、負帰還でよく抑えられる。
    wrong:
      - text: $\frac{A_1A_2}{1+A_1A_2\beta}$
        why: 入力 $v_i$ に対する増幅度である。$v_n$ は出力に届くまでに1段目を通らない。
      - text: $\frac{A_2}{1+A_2\beta}$
        why: ループ利得から $A_1$ を落としている。帰還された雑音は、1段目も通って加え合わせ点へ戻る。
      - text: $\frac{1}{1+A_1A_2\beta}$
        why: 雑音が2段目の後ろに加わる場合の式である。段の間に入った雑音は、$A_2$ 倍されて出力に届く。
      - text: $\frac{A_1A_2}{1-A_1A_2\beta}$
        why: 帰還信号を足す正帰還の回路で、入力 $v_i$ に対する増幅度である。図では帰還信号は引かれ、$v_n$ は1段目の後ろから入る。
  - id: connection-and-resistance
    form: blanks
    difficulty: 2
    tags: [帰還・発振・パルス回路]
    needsPaper: false
    stem: |
      反転増幅器の出力端子と入力端子を抵抗で結び、出力電圧に比例した電流を入力側へ並列に戻す負帰還をかけた。帰還のない場合に比べて、回路の入力抵抗は (ア) なり、出力抵抗は (イ) なる。ループ利得が十分大きいとき、信号源や負荷の抵抗によらず、この帰還抵抗の値でほぼ決まるのは (ウ) の比である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 低く　(イ) 低く　(ウ) 出力電圧と入力電流
      why: |
        入力電圧がわずかに上がると出力は大きく下がり、帰還抵抗 $R_f$ が入力端子から多くの電流を引き抜く。小さな電圧で大きな電流が流れ込むので、入力抵抗は低くなる。
        出力側では、負荷のために出力電圧が変わると、帰還がそれを元へ戻すように働く。電圧が負荷に左右されにくいのだから、出力抵抗も低くなる。
        ループ利得が大きいと入力端子の電圧はほぼ零で、入力電流 $i_i$ はほとんど $R_f$ を流れる。
        $$v_o\fallingdotseq-R_fi_i$$
        この形は、フォトダイオードの電流を電圧に変える回路などに使われる。
    wrong:
      - text: (ア) 高く　(イ) 低く　(ウ) 出力電圧と入力電圧
        why: 出力電圧を入力へ直列に戻す場合の性質で、非反転増幅回路がその例である。並列に戻すと入力抵抗は下がる。
      - text: (ア) 低く　(イ) 高く　(ウ) 出力電流と入力電流
        why: 出力電流を検出して入力へ並列に戻す場合の性質である。電圧を検出する帰還は、出力を定電圧源に近づける。
      - text: (ア) 高く　(イ) 高く　(ウ) 出力電流と入力電圧
        why: 出力電流を検出して入力へ直列に戻す場合の性質で、バイパスしないエミッタ抵抗がその例である。
      - text: (ア) 低く　(イ) 低く　(ウ) 出力電流と入力電圧
        why: 抵抗の増減は正しいが、安定になるのは検出した量と戻した量の比である。出力電流は負荷の抵抗次第で変わる。
  - id: class-b-dissipation
    form: symbolic
    difficulty: 3
    tags: [トランジスタ増幅]
    needsPaper: true
    figure: push-pull
    stem: 図のB級プッシュプル回路が、負荷抵抗 $R_L$ に正弦波を出力している。出力電圧の振幅を零から $V_{CC}$ まで変えるとき、トランジスタ1個当たりのコレクタ損失（1周期の平均値）の最大値を表す式はどれか。ただし、ベース電流、ベース・エミッタ間電圧及び飽和電圧は無視する。
    given: { V_CC: 3.4, R_L: 1.6 }
    steps: |
      sineWave(angle) = sin(angle)
      sineSquared(angle) = sin(angle)^2
      halfWaveMean = integrate(sineWave, 0, pi)/(2*pi)
      halfWaveMeanSquare = integrate(sineSquared, 0, pi)/(2*pi)
      collectorLoss(amplitude) = (V_CC*amplitude*halfWaveMean - amplitude^2*halfWaveMeanSquare)/R_L
    position: 2
    answer:
      text: $\frac{V_{CC}^2}{\pi^2R_L}$
      value: collectorLoss(findPeak(collectorLoss, 0, V_CC))
      why: |
        損失は、電源が供給した電力から負荷に渡した電力を引いた残りである。振幅を $V_m$ とすると、片側の電流は波高値 $V_m/R_L$ の半波で、その平均は $V_m/(\pi R_L)$ になる。負荷の電力 $V_m^2/(2R_L)$ の半分を1個が受け持つので
        $$P_C=\frac{V_{CC}V_m}{\pi R_L}-\frac{V_m^2}{4R_L}$$
        である。$V_m$ で微分して零とおく。
        $$\frac{V_{CC}}{\pi R_L}-\frac{V_m}{2R_L}=0$$
        得られた $V_m=2V_{CC}/\pi$ を代入すると
        $$P_C=\frac{2V_{CC}^2}{\pi^2R_L}-\frac{V_{CC}^2}{\pi^2R_L}=\frac{V_{CC}^2}{\pi^2R_L}$$
        発熱が最も大きいのは、振幅が最大値の約 64% のときである。
    wrong:
      - text: $\frac{(4-\pi)V_{CC}^2}{4\pi R_L}$
        why: 振幅が $V_{CC}$ の最大出力時の損失である。このときは効率が高く、損失は途中の振幅のときより小さい。
      - text: $\frac{(4-\pi)V_{CC}^2}{2\pi R_L}$
        why: 最大出力時の損失を2個分合計した値である。求めるのは1個当たりで、損失が最大になる振幅も $V_{CC}$ ではない。
      - text: $\frac{V_{CC}^2}{4R_L}$
        why: 出力電圧が $V_{CC}/2$ を通る瞬間の損失で、瞬時値の最大である。1周期の平均をとっていない。
      - text: $\frac{V_{CC}^2}{\pi R_L}$
        why: 最大出力時に片側の電源が供給する電力である。負荷へ渡る分を差し引いていない。
figures:
  feedback-loop:
    alt: 入力viから帰還信号βvoを差し引いて増幅器Aに加え、出力voを帰還回路βで入力側へ戻すブロック図。
    draw:
      - { arrow: [10, 30, 63, 30], label: '$v_i$', labelAt: 0.2, side: top }
      - { junction: [70, 30], label: '$-$', side: bottom-right }
      - { note: [55, 17], text: '$+$' }
      - { arrow: [77, 30, 130, 30] }
      - { box: [130, 12, 60, 36], text: '$A$' }
      - { arrow: [190, 30, 285, 30], label: '$v_o$', labelAt: 0.85, side: top }
      - { arrow: [235, 30, 235, 95, 190, 95] }
      - { box: [130, 77, 60, 36], text: '$\beta$', fill: tint, color: accent }
      - { arrow: [130, 95, 70, 95, 70, 37] }
      - { note: [62, 72], text: '$\beta v_o$', align: right, color: accent }
      - { dot: [235, 30] }
  two-stage-loop:
    alt: 入力viから帰還信号を引いて増幅器A1に加え、その出力に雑音vnを足して増幅器A2に加えるブロック図。出力voは帰還率βで入力側へ戻る。
    draw:
      - { arrow: [5, 60, 43, 60], label: '$v_i$', labelAt: 0.1, side: top }
      - { junction: [50, 60], label: '$-$', side: bottom-right }
      - { note: [36, 47], text: '$+$' }
      - { arrow: [57, 60, 82, 60] }
      - { box: [82, 43, 42, 34], text: '$A_1$' }
      - { arrow: [124, 60, 158, 60] }
      - { junction: [165, 60] }
      - { note: [150, 73], text: '$+$' }
      - { note: [178, 43], text: '$+$' }
      - { arrow: [165, 18, 165, 53], color: accent }
      - { note: [165, 7], text: '$v_n$', color: accent }
      - { arrow: [172, 60, 202, 60] }
      - { box: [202, 43, 42, 34], text: '$A_2$' }
      - { arrow: [244, 60, 305, 60], label: '$v_o$', labelAt: 0.85, side: top }
      - { arrow: [270, 60, 270, 120, 186, 120] }
      - { box: [144, 103, 42, 34], text: '$\beta$' }
      - { arrow: [144, 120, 50, 120, 50, 67] }
      - { dot: [270, 60] }
  push-pull:
    alt: 正電源につながるnpnトランジスタと負電源につながるpnpトランジスタのベースどうし、エミッタどうしを結び、エミッタと接地の間に負荷RLをつないだ回路。
    draw:
      - { npn: [130, 55] }
      - { pnp: [130, 135], rotate: 180, mirror: true }
      - { line: [110, 55, 85, 55, 85, 135, 110, 135] }
      - { line: [35, 95, 85, 95] }
      - { ac-source: [35, 160, 35, 95], label: '$v_i$', side: left }
      - { ground: [35, 160] }
      - { line: [140, 35, 140, 15] }
      - { line: [140, 155, 140, 178] }
      - { line: [140, 75, 140, 115] }
      - { line: [140, 95, 235, 95] }
      - { resistor: [235, 95, 235, 160], label: '$R_L$', side: right }
      - { ground: [235, 160] }
      - { terminal: [140, 15], label: '$+V_{CC}$', side: right }
      - { terminal: [140, 178], label: '$-V_{CC}$', side: right }
      - { dot: [85, 95] }
      - { dot: [140, 95] }
