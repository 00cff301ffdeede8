title: 非正弦波に対する計器の指示
basics: [th-meter-types, th-sinusoid, th-calculus]
overview: |
  正弦波でない電流を測ると、計器の形によって指示が食い違う。指示を求めるには、その計器が何を平均しているかに戻り、電流の瞬時値 $i$ を1周期 $T$ にわたって積分する。
  ## 平均値を指す計器と実効値を指す計器
  永久磁石可動コイル形はトルクが $i$ に比例するので、符号を含めた**平均値**（直流分）を指す。
  $$I_0=\frac{1}{T}\int_0^T i\,dt$$
  可動鉄片形、電流力計形、熱電形は $i^2$ の平均で振れるので、波形によらず**実効値**を指す。
  $$I=\sqrt{\frac{1}{T}\int_0^T i^2\,dt}$$
  ![半波整流波の平均値と実効値](half-wave)
  ## 整流形と波形誤差
  **整流形**は、ダイオードで整流した電流を可動コイル形計器に流す。全波整流なら $|i|$ の平均である**整流平均値**で振れ、交流用の指示計器の中では感度が高い。
  実効値を整流平均値で割った値を**波形率**といい、正弦波では $\pi/(2\sqrt{2})\fallingdotseq1.11$ である。整流形の目盛はこの値を掛けて付けてあるので、どんな波形でも整流平均値の 1.11 倍を表示する。波形率が 1.11 でない波形では指示が実効値からずれ、これを**波形誤差**という。最大値を1とした値は次のとおりである。
  | 波形 | 整流平均値 | 実効値 |
  | 正弦波・全波整流波 | $2/\pi$ | $1/\sqrt{2}$ |
  | 半波整流波 | $1/\pi$ | $1/2$ |
  | 正負対称の方形波 | $1$ | $1$ |
  | 三角波 | $1/2$ | $1/\sqrt{3}$ |
  整流形は、方形波では実効値より約 11% 高く、三角波では約 4% 低く指示する。
  ## 区間に分けて平均する
  表にない波形は、区間ごとの平均に、その区間が1周期に占める割合を掛けて加える。高さ $I_m$ のパルスが割合 $D$ の期間だけ流れるなら、平均値は $DI_m$、2乗の平均は $DI_m^2$ なので、実効値は $\sqrt{D}I_m$ である。
  直線的に変わる区間は、経過の割合 $x$（0 から 1）と定数 $a$、$b$ を使って $i=a+bx$ とおく。この区間の2乗の平均は次のようになる。
  $$\int_0^1(a+bx)^2dx=a^2+ab+\frac{b^2}{3}$$
  ## 電子式の計器
  ディジタル計器にも、整流形と同じ換算をする**平均値整流方式**と、2乗・平均・平方根を実際に演算する**真の実効値方式**（True RMS）がある。インバータの電流のようなひずみ波には後者を使う。ただし、最大値を実効値で割った**波高率**（クレストファクタ）が大きすぎると、波形の頂上で内部の増幅器が飽和して誤差が出る。
  ダイオードでコンデンサを最大値まで充電する**ピーク検波方式**の電圧計は、正弦波の実効値で目盛ると最大値の $1/\sqrt{2}$ 倍を表示する。波高率が $\sqrt{2}$ でない波形では、やはり波形誤差が生じる。
formulas:
  - name: 整流形計器の指示
    tex: I_r=\frac{\pi}{2\sqrt{2}}I_a\fallingdotseq1.11I_a
    note: $I_a$ は整流平均値。全波整流形で、正弦波の実効値で目盛った計器の場合。
  - name: 方形パルスの平均値と実効値
    tex: |
      I_0=DI_m
      I=\sqrt{D}I_m
    note: $I_0$ は平均値、$I$ は実効値、$I_m$ はパルスの高さ、$D$ は流れる期間が1周期に占める割合。
pitfalls:
  - 電流が流れない期間も含めた1周期で平均する。同じ形の波が流れる期間の割合が半分になると、平均値は半分、実効値は $1/\sqrt{2}$ 倍になる。
  - 最大値を $\sqrt{2}$ で割ると実効値になるのは正弦波の性質である。ほかの波形では、2乗して平均してから平方根をとる。
example:
  problem: 最大値 10 A の正弦波を半波整流した電流を、永久磁石可動コイル形、熱電形、整流形（全波整流で直流分も通し、目盛は整流平均値の 1.11 倍）の電流計で測る。それぞれの指示を求める。
  solution: |
    永久磁石可動コイル形は、半周期分の面積を1周期で割った値を指す。
    $$\frac{1}{2\pi}\int_0^\pi10\sin\theta\,d\theta=\frac{10}{\pi}\fallingdotseq3.18\ \mathrm{A}$$
    $\sin^2\theta$ を 0 から $\pi$ まで積分すると $\pi/2$ なので、熱電形の指示は
    $$\sqrt{\frac{10^2}{2\pi}\times\frac{\pi}{2}}=5.00\ \mathrm{A}$$
    整流形は $1.11\times3.18\fallingdotseq3.53\ \mathrm{A}$ を指し、実効値より約3割小さい。
  given: { I_m: 10, formFactor: 1.11 }
  steps: |
    current(x) = I_m*sin(x)
    squaredCurrent(x) = current(x)^2
  results:
    - integrate(current, 0, pi)/(2*pi)
    - sqrt(integrate(squaredCurrent, 0, pi)/(2*pi))
    - formFactor*integrate(current, 0, pi)/(2*pi)
mnemonic:
  phrase: 清流の平均台で、ワン・ワン・ワン
  meaning: 「整流」形の指示は、整流した波形の「平均」値を 1.11（ワン・ワン・ワン）倍した値である。
questions:
  - id: rms-from-rectifier-reading
    form: numeric
    difficulty: 2
    tags: [指示計器と誤差, ひずみ波]
    needsPaper: true
    figure: alternating-pulses
    stem: 周期 $T$ の間に幅 $T/6$ の正と負のパルスが一つずつ現れる図の電圧を、整流形電圧計で測ると 44.4 V を指した。この電圧の実効値に最も近いものはどれか。計器は理想的な全波整流形で、正弦波の波形率を 1.11 として正弦波の実効値で目盛ってある。
    given: { reading: 44.4, formFactor: 1.11 }
    steps: |
      dutyRatio = 2/6
      rectifiedMean = reading/formFactor
      V_m = rectifiedMean/dutyRatio
    position: 3
    answer:
      text: 69.3 V
      value: sqrt(V_m^2*dutyRatio)
      why: |
        整流形の指示は整流平均値の 1.11 倍なので、整流平均値は $44.4/1.11=40.0\ \mathrm{V}$ である。全波整流すると、高さ $V_m$ の期間が1周期の3分の1を占める。
        $$V_m=3\times40.0=120\ \mathrm{V}$$
        2乗した波形も、1周期の3分の1だけ $V_m^2$ になる。
        $$V=\sqrt{\frac{120^2}{3}}\fallingdotseq69.3\ \mathrm{V}$$
        この波形の波形率は $\sqrt{3}$ で 1.11 より大きいため、整流形は実効値をかなり低く表示する。
    wrong:
      - text: 40.0 V
        value: rectifiedMean
        why: 整流平均値である。これが実効値に等しいのは、電圧が零の期間をもたない方形波の場合である。
      - text: 44.4 V
        value: reading
        why: 指示をそのまま実効値としている。整流形の目盛は、波形率が 1.11 であることを前提にしている。
      - text: 76.9 V
        value: reading/sqrt(dutyRatio)
        why: 指示の 44.4 V を整流平均値としている。目盛に掛けてある 1.11 で先に割る。
      - text: 84.9 V
        value: V_m/sqrt(2)
        why: 最大値 120 V を、正弦波と同じように $\sqrt{2}$ で割っている。2乗の平均は $V_m^2$ の3分の1である。
  - id: ramp-pulse-reading
    form: symbolic
    difficulty: 3
    tags: [指示計器と誤差, ひずみ波]
    needsPaper: true
    figure: ramp-pulses
    stem: 周期 $T$ の前半に $I_1$ から $I_2$ まで直線的に増え、後半は零になる図の電流を、熱電形電流計で測る。指示を表す式はどれか。周期は計器の応答時間より十分に短い。
    given: { I_1: 1.2, I_2: 3.1, T: 1.7 }
    steps: |
      squaredCurrent(t) = (I_1 + (I_2 - I_1)*t/(T/2))^2
    position: 2
    answer:
      text: $\sqrt{\frac{I_1^2+I_1I_2+I_2^2}{6}}$
      value: sqrt(integrate(squaredCurrent, 0, T/2)/T)
      why: |
        熱電形は実効値を指す。増加分を $D=I_2-I_1$、前半の経過の割合を $x=2t/T$ とおくと $i=I_1+Dx$ である。$x$ と $x^2$ を 0 から 1 まで積分すると $1/2$ と $1/3$ になるので、前半での2乗の平均は
        $$\int_0^1(I_1^2+2I_1Dx+D^2x^2)\,dx$$
        $$=I_1^2+I_1D+\frac{D^2}{3}$$
        である。$D$ を元に戻すと
        $$I_1I_2+\frac{(I_2-I_1)^2}{3}=\frac{I_1^2+I_1I_2+I_2^2}{3}$$
        となる。後半は零なので1周期の平均はこの半分で、その平方根が指示である。
        $I_2=I_1$ とおくと $I_1/\sqrt{2}$ となり、半周期だけ流れる方形パルスの実効値に一致する。
    wrong:
      - text: $\sqrt{\frac{I_1^2+I_2^2}{4}}$
        why: 前半の2乗の平均を、両端の2乗の平均 $(I_1^2+I_2^2)/2$ としている。$i^2$ は直線ではなく放物線に沿って変わる。
      - text: $\sqrt{\frac{I_1^2+I_1I_2+I_2^2}{12}}$
        why: 前半の実効値をそのまま半分にしている。半分になるのは2乗の平均で、実効値は $1/\sqrt{2}$ 倍である。
      - text: $\sqrt{\frac{I_1^2+2I_1I_2+I_2^2}{8}}$
        why: 前半の電流を平均の高さ $(I_1+I_2)/2$ にならしてから2乗している。先に2乗しないと、傾斜による分が抜ける。
      - text: $\frac{I_1+I_2}{4}$
        why: 台形の面積を周期で割った平均値で、永久磁石可動コイル形の指示である。
  - id: readings-by-waveform
    form: concept
    difficulty: 2
    tags: [指示計器と誤差, ひずみ波]
    needsPaper: true
    stem: 永久磁石可動コイル形、熱電形、整流形の電流計を直列にして、商用周波数で繰り返す電流を測る。指示の関係として正しいものはどれか。計器は理想的で、整流形は直流分も含めて全波整流し、正弦波の実効値で目盛ってある。
    position: 1
    answer:
      text: 正負対称の方形波では、整流形は熱電形の約 1.11 倍の値を指示する。
      why: |
        最大値 $I_m$ の正負対称の方形波は、全波整流すると一定値 $I_m$ になり、2乗すると一定値 $I_m^2$ になる。つまり、整流平均値も実効値も $I_m$ で、波形率は1である。
        熱電形は実効値 $I_m$ を指す。整流形は整流平均値に正弦波の波形率を掛けた $1.11I_m$ を指すので、約 11% 大きい。
        整流形は、波形率が正弦波より小さい平らな波形では高めに、波形率が大きいとがった波形では低めに指示する。
    wrong:
      - text: 正負対称の三角波では、整流形の指示は熱電形より約 4% 大きい。
        why: 大小が逆である。整流形は最大値の $1.11/2=0.555$ 倍、熱電形は $1/\sqrt{3}\fallingdotseq0.577$ 倍を指す。
      - text: 正弦波の全波整流波では、整流形の指示は熱電形より約 10% 小さい。
        why: 約 10% 小さいのは永久磁石可動コイル形である。全波整流波の波形率は正弦波と同じなので、整流形は熱電形と一致する。
      - text: 正弦波の半波整流波では、永久磁石可動コイル形の指示は熱電形の半分である。
        why: 平均値は最大値の $1/\pi$ 倍、実効値は $1/2$ 倍なので、比は約 0.64 である。半分になるのは実効値と最大値の比である。
      - text: 正負対称の方形波では、永久磁石可動コイル形の指示は熱電形と等しい。
        why: 実効値に等しいのは整流平均値である。永久磁石可動コイル形は正負を含めて平均するので、指示は零になる。
terms:
  - id: rectifier-instrument
    core: true
    sentence: 交流の絶対値の平均に比例して振れ、その約 1.11 倍を実効値として目盛ってある指示計器は [[1]] である。
    answer: 整流形
    aliases: [整流形計器, 整流器形, 整流型]
    distractors: [熱電形, 可動鉄片形, 静電形, 電流力計形]
  - id: waveform-error
    sentence: 正弦波で目盛った整流形計器でひずんだ交流を測ったとき、指示と実効値の間に生じるずれを [[1]] という。
    answer: 波形誤差
    distractors: [量子化誤差, 偶然誤差, 比誤差, 零点誤差]
    note: 正負対称の方形波では、指示が約 11% 高くなる。
figures:
  half-wave:
    alt: 最大値Imの半波整流波。実効値は最大値の2分の1、平均値は最大値のπ分の1の高さにある。
    draw:
      - plot: [55, 20, 200, 130]
        x: [0, 13]
        y: [0, 1.12]
        xLabel: $\omega t$
        yLabel: $i$
        xTicks: [0, [3.1416, '$\pi$'], [6.2832, '$2\pi$'], [9.4248, '$3\pi$']]
        yTicks: [[0.3183, '$I_m/\pi$'], [0.5, '$I_m/2$'], [1, '$I_m$']]
        draw:
          - { curve: 'max(sin(x), 0)', domain: [0, 12.5] }
          - { line: [0, 0.5, 10.4, 0.5], dashed: true, weight: thin, color: blue }
          - { line: [0, 0.3183, 10.4, 0.3183], dashed: true, weight: thin, color: orange }
          - { note: [10.8, 0.5], text: 実効値, align: left, color: blue }
          - { note: [10.8, 0.3183], text: 平均値, align: left, color: orange }
  alternating-pulses:
    alt: 1周期Tの中に、高さVmの正のパルスと、同じ大きさの負のパルスが一つずつある電圧波形。パルスの幅はどちらも周期の6分の1で、ほかの期間は零である。
    draw:
      - plot: [50, 20, 230, 150]
        x: [0, 6.6]
        y: [-1.6, 1.6]
        xLabel: $t$
        yLabel: $v$
        xTicks: [[3, '$T/2$'], [6, '$T$']]
        yTicks: [[-1, '$-V_m$'], 0, [1, '$V_m$']]
        draw:
          - { line: [0, 1, 1, 1], dashed: true, weight: thin, color: muted }
          - { line: [0, -1, 4, -1], dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 1, 0, 1, 1, 2, 1, 2, 0, 4, 0, 4, -1, 5, -1, 5, 0, 6.2, 0], color: accent, weight: thick }
          - { dimension: [1, 1.2, 2, 1.2], label: '$T/6$', side: top }
          - { dimension: [4, -1.2, 5, -1.2], label: '$T/6$', side: bottom }
  ramp-pulses:
    alt: 時刻0から周期の半分までI1からI2へ直線的に増え、残りの半周期は零になることを繰り返す電流波形。
    draw:
      - plot: [40, 20, 240, 110]
        x: [0, 2.15]
        y: [0, 1.2]
        xLabel: $t$
        yLabel: $i$
        xTicks: [0, [0.5, '$T/2$'], [1, '$T$'], [2, '$2T$']]
        yTicks: [[0.4, '$I_1$'], [1, '$I_2$']]
        draw:
          - { line: [0, 1, 1.5, 1], dashed: true, weight: thin, color: muted }
          - { line: [0, 0.4, 1, 0.4], dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 0, 0.4, 0.5, 1, 0.5, 0, 1, 0, 1, 0.4, 1.5, 1, 1.5, 0, 2, 0], color: accent, weight: thick }
