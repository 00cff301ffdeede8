title: パルス入力と微分・積分回路
basics: [th-time-constant, th-calculus]
prerequisites: [th-switching-networks]
overview: |
  短い時間だけ続く電圧や電流を**パルス**という。高さが一定のものが**方形パルス**で、それを繰り返す波形が**方形波**（**矩形波**）である。パルスに対する応答は、直流を投入したときの応答を組み合わせて求められる。
  ## ステップの重ね合わせ
  $t<0$ で0、$t>0$ で1となる関数を**単位ステップ関数** $u(t)$ といい、初期値が零の回路にこれを加えたときの出力 $g(t)$ を**ステップ応答**（インディシャル応答）という。高さ $E$、幅 $T$ の方形パルスは、$t=0$ に始まる $+E$ のステップと、$t=T$ に始まる $-E$ のステップの和である。したがって出力 $v$ は、パルスの間は $Eg(t)$、終わった後は次のようになる。
  $$v=E\{g(t)-g(t-T)\}$$
  区間ごとに解き、前の区間の終わりのコンデンサの電圧を、次の初期値として引き継いでもよい。コンデンサの電圧は跳ばないので、RC直列回路では入力の跳びがそのまま抵抗の電圧に現れる。
  ## 微分回路と積分回路
  RC直列回路の働きは、出力を取る素子と、時定数 $\tau=CR$ とパルス幅の大小で決まる。入力を $v_1$、出力を $v_2$ とする。
  - **微分回路**：$\tau\ll T$ で抵抗から出力する。入力のほとんどが $C$ に加わるので、電流は $C\,dv_1/dt$ に近い。出力はその $R$ 倍で、立上りで正、立下りで負の鋭いパルスになる。
  - **積分回路**：$\tau\gg T$ でコンデンサから出力する。電流がほぼ $v_1/R$ なので、出力は入力の積分の $1/(CR)$ 倍に近く、直線的に増える。
  ![方形パルスに対する出力](waveforms)
  RL直列回路では $\tau=L/R$ で、コイルの電圧が微分、抵抗の電圧が積分の側になる。
  ## インパルスとランプ
  面積を1に保って方形パルスの幅を零に近づけた極限を、**単位インパルス関数**（デルタ関数）$\delta(t)$ という。これに対する出力が**インパルス応答**で、ステップ応答の微分に等しい。極限の計算には、$x$ が小さいときの近似 $e^x\fallingdotseq1+x$ を使う。ラプラス変換は、$u(t)$ が $1/s$、$\delta(t)$ が1である。
  一定の傾き $k$ で増える**ランプ入力**はステップの積分なので、応答もステップ応答の積分になる。RC直列回路の抵抗の電圧なら、$g(t)=e^{-t/\tau}$ を積分して $k$ 倍した $k\tau(1-e^{-t/\tau})$ である。
  ## 繰り返すパルス
  パルスが続くと、やがて毎周期同じ波形になる。コンデンサの電圧の最大値を $V_H$、最小値を $V_L$、入力が $E$ の時間を $T_1$、零の時間を $T_2$ として、1周期で元に戻る条件を連立させる。
  $$E-V_H=(E-V_L)e^{-T_1/\tau}$$
  $$V_L=V_He^{-T_2/\tau}$$
  周期の逆数を**繰返し周波数**という。周期に対するパルス幅の割合を**デューティ比**（衝撃係数）といい、コンデンサの電圧の平均値は、これと $E$ の積になる。
  ## 波形の崩れを表す量
  ![立上り時間とサグ](pulse-distortion)
  出力が最終値の 10% から 90% になるまでの時間を**立上り時間** $t_r$ という。$1-e^{-t/\tau}$ の波形では、残りが 0.9 から 0.1 へ減る時間なので、$t_r=\tau\ln9\fallingdotseq2.2\tau$ である。逆に 90% から 10% へ下がる時間を**立下り時間**という。崩れた波形の**パルス幅**は、高さの 50% を横切る2点の間で測る。
  直流分を遮るために直列に入れたコンデンサ（結合コンデンサ）を通したパルスは、充電が進むにつれて頂部が下がる。この下がりを**サグ**といい、高さに対する割合は、$\tau\gg T$ ならほぼ $T/\tau$ である。回路が振動的なときは、立上りで最終値を超える**オーバシュート**や、その後に振動が続く**リンギング**も現れる。
formulas:
  - name: 方形パルスが終わった後の応答
    tex: |
      v=E\{g(t)-g(t-T)\}
    note: $E$ はパルスの高さ、$T$ は幅、$g(t)$ は単位ステップに対する応答。初期値が零の線形回路で、$t>T$ のとき。
  - name: RC微分回路とRC積分回路の出力
    tex: |
      v_R\fallingdotseq CR\frac{dv_1}{dt}
      v_C\fallingdotseq\frac{1}{CR}\int v_1\,dt
    note: $v_1$ は入力。抵抗の電圧 $v_R$ の式は $CR$ がパルス幅より十分に短いとき、コンデンサの電圧 $v_C$ の式は十分に長いときに使える。
  - name: 立上り時間と時定数
    tex: |
      t_r=\tau\ln9\fallingdotseq2.2\tau
    note: $1-e^{-t/\tau}$ の形の応答が、最終値の 10% から 90% になるまでの時間。
pitfalls:
  - 入力が零に戻るとは、入力端子が短絡されることであり、開放ではない。コンデンサが放電し、抵抗には逆向きの電流が流れる。
  - パルス幅が時定数より十分に長くなければ、コンデンサは $E$ まで充電されない。立下り後の初期値は $E(1-e^{-T/\tau})$ である。
example:
  problem: 100 kΩ の抵抗と 0.1 μF の未充電のコンデンサからなる積分回路に、高さ 10 V、幅 2 ms の方形パルスを1個加える。パルスの終わりの出力を、理想的な積分の値と比べる。$e^{-0.2}=0.819$ とする。
  solution: |
    時定数は $CR=10\ \mathrm{ms}$ で、$T/\tau=0.2$ である。
    $$v=10\times(1-0.819)=1.81\ \mathrm{V}$$
    理想的な積分なら $ET/\tau=2.00\ \mathrm{V}$ になる。充電が進むにつれて電流が減るため、実際の出力は1割ほど低い。時定数を大きくすれば直線に近づくが、出力は小さくなる。
  given: { R: 100, C: 0.1, E: 10, T: 2 }
  results:
    - E*(1 - exp(-T/(R*C)))
    - E*T/(R*C)
questions:
  - id: inductive-circuit-function
    form: blanks
    difficulty: 1
    tags: [交流・パルス応答]
    needsPaper: false
    figure: inductive-circuit
    stem: |
      コイルと抵抗からなる図の回路に、入力電圧 $v_1$ として方形パルスを加える。回路の時定数は (ア) である。時定数がパルス幅より十分に (イ) とき、パルスが続く間の出力電圧 $v_2$ は、入力を時間で (ウ) した波形にほぼ比例する。初めの電流は零、出力端子は開放とする。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $L/R$　(イ) 大きい　(ウ) 積分
      why: |
        RL直列回路の時定数は $L/R$ である。これがパルス幅より十分に大きいと、電流が最終値よりずっと小さいうちにパルスが終わる。その間は抵抗の電圧降下が小さく、入力のほとんどがコイルに加わる。
        $$v_1\fallingdotseq L\frac{di}{dt}$$
        $$v_2=Ri\fallingdotseq\frac{R}{L}\int_0^t v_1\,dt$$
        よって出力は入力の積分に比例し、直線的に増える。RC回路では抵抗が微分の側であったが、RL回路では逆になる。
    wrong:
      - text: (ア) $L/R$　(イ) 小さい　(ウ) 微分
        why: コイルの両端から出力を取る場合の働きである。抵抗の電圧は電流に比例するので、急には変化できない。
      - text: (ア) $L/R$　(イ) 小さい　(ウ) 積分
        why: 時定数が小さいと電流はすぐ最終値に達し、出力は入力とほぼ同じ方形になる。
      - text: (ア) $LR$　(イ) 小さい　(ウ) 微分
        why: RC微分回路の $C$ をそのまま $L$ に読み替えている。RL回路では時定数が $L/R$ で、抵抗の電圧は積分の側である。
      - text: (ア) $LR$　(イ) 大きい　(ウ) 積分
        why: 働きは正しいが、時定数を $CR$ と同じ積の形にしている。時間の単位になるのは $L/R$ である。
  - id: output-after-falling-edge
    form: symbolic
    difficulty: 2
    tags: [交流・パルス応答, 一次回路の過渡現象]
    needsPaper: true
    figure: single-pulse
    stem: 高さ $E$、幅 $T$ の方形パルス1個を、図の回路に入力電圧 $v_1$ として加える。パルスが終わった後（$t>T$）の出力電圧 $v_2$ を表す式はどれか。$\tau=CR$ とし、コンデンサの初期電荷と電源の内部抵抗は零、出力端子は開放とする。
    given: { E: 3.4, T: 0.9, tau: 1.1, t: 1.6 }
    steps: |
      chargingSlope(t, v) = (E - v)/tau
      dischargingSlope(t, v) = -v/tau
      voltageAtEdge = solveOde(chargingSlope, 0, T)
    position: 3
    answer:
      text: $-E(1-e^{-T/\tau})e^{-(t-T)/\tau}$
      value: -solveOde(dischargingSlope, voltageAtEdge, t - T)
      why: |
        出力は入力からコンデンサの電圧 $v_C$ を引いたものである。パルスが続く間に、コンデンサは
        $$v_C(T)=E(1-e^{-T/\tau})$$
        まで充電される。$t>T$ では入力が零なので、この電圧から抵抗を通して放電する。放電の経過時間は $t-T$ である。
        $$v_2=0-v_C=-v_C(T)\,e^{-(t-T)/\tau}$$
        二つのステップ応答の差 $Ee^{-t/\tau}-Ee^{-(t-T)/\tau}$ を整理しても同じ式になる。立下りの瞬間には、出力も入力と同じ $E$ だけ下へ跳ぶ。
    wrong:
      - text: $-Ee^{-(t-T)/\tau}$
        why: パルスの間にコンデンサが $E$ まで充電されたとしている。$T$ が $\tau$ より十分に長いときにだけ使える近似である。
      - text: $E(1-e^{-T/\tau})e^{-(t-T)/\tau}$
        why: 放電中のコンデンサの電圧である。入力が零なので、抵抗の電圧はこれと符号が逆になる。
      - text: $-E(1-e^{-T/\tau})e^{-t/\tau}$
        why: 放電の経過時間を $t$ としている。放電が始まるのは $t=T$ なので、指数には $t-T$ を使う。
      - text: $Ee^{-t/\tau}$
        why: 入力が $E$ のまま続く場合の応答である。$t=T$ の立下りによる負のステップ応答を重ねていない。
  - id: ramp-input-peak
    form: numeric
    difficulty: 2
    tags: [交流・パルス応答]
    needsPaper: true
    figure: ramp-input
    stem: 零から 2 ms かけて直線的に 12 V まで上がり、その後は一定となる電圧 $v_1$ を図の回路に加える。$C$ は 0.1 μF、$R$ は 10 kΩ で、初期電荷は零、出力端子は開放である。出力電圧 $v_2$ の最大値に最も近いものはどれか。ただし $e^{-2}=0.135$ とする。
    given: { T: 2, E: 12, C: 0.1, R: 10 }
    steps: |
      tau = C*R
      slope(t, v) = (E*t/T - v)/tau
      capacitorVoltage = solveOde(slope, 0, T)
    position: 1
    answer:
      text: 5.2 V
      value: E - capacitorVoltage
      why: |
        コンデンサの電圧は $v_1-v_2$ で、その充電電流 $C\,d(v_1-v_2)/dt$ が抵抗の電流 $v_2/R$ に等しい。$\tau=CR=1\ \mathrm{ms}$ として整理する。
        $$\tau\frac{dv_2}{dt}+v_2=\tau\frac{dv_1}{dt}$$
        入力が上昇する間は傾きが 6 V/ms なので、右辺は 6 V で一定である。よって $v_2$ は零から 6 V へ向かって時定数 $\tau$ で増える。
        上昇が止まると右辺は零になり、$v_2$ は減り始める。最大となるのは $t=2\ \mathrm{ms}$ である。
        $$v_2=6\times(1-e^{-2})\fallingdotseq5.2\ \mathrm{V}$$
    wrong:
      - text: 6.0 V
        value: tau*E/T
        why: 理想的な微分 $CR\,dv_1/dt$ の値である。上昇は時定数の2倍の時間で終わるので、出力はここまで届かない。
      - text: 6.8 V
        value: capacitorVoltage
        why: 上昇が終わった瞬間のコンデンサの電圧である。出力は、入力の 12 V からこれを引いた残りになる。
      - text: 10.4 V
        value: E*(1 - exp(-T/tau))
        why: 出力が 12 V へ向かうとしている。向かう先は、入力の傾きに時定数を掛けた 6 V である。
      - text: 12.0 V
        value: E
        why: 入力が瞬時に立ち上がる場合の値である。上昇の途中でコンデンサの充電が進み、その分だけ出力は低くなる。
  - id: pulse-train-maximum
    form: symbolic
    difficulty: 3
    tags: [交流・パルス応答, 一次回路の過渡現象]
    needsPaper: true
    figure: pulse-train
    stem: 高さ $E$、幅 $T$ のパルスが周期 $3T$ で繰り返す電圧 $v_1$ を、図の回路に加え続けた。出力電圧 $v_2$ が毎周期同じ波形を繰り返すようになったとき、その最大値を表す式はどれか。$a=e^{-T/(CR)}$ とし、電源の内部抵抗は零、出力端子は開放とする。
    given: { E: 4.3, a: 0.55 }
    steps: |
      pulseWidth = -ln(a)
      chargingSlope(t, v) = E - v
      dischargingSlope(t, v) = -v
      nextPeak(v) = solveOde(chargingSlope, solveOde(dischargingSlope, v, 2*pulseWidth), pulseWidth)
      decayPerCycle = nextPeak(2) - nextPeak(1)
    position: 5
    answer:
      text: $\frac{1-a}{1-a^3}E$
      value: (nextPeak(1) - decayPerCycle)/(1 - decayPerCycle)
      why: |
        出力はパルスの終わりに最大値 $V_H$、次のパルスの直前に最小値 $V_L$ をとる。時間 $T$ の充電では、$E$ との差が $a$ 倍に縮む。
        $$E-V_H=a(E-V_L)$$
        続く時間 $2T$ の放電では、電圧が $a^2$ 倍になって元の $V_L$ に戻る。
        $$V_L=a^2V_H$$
        これを上の式に代入する。
        $$(1-a^3)V_H=(1-a)E$$
        約分すると $V_H=E/(1+a+a^2)$ とも書ける。時定数が非常に大きい（$a\to1$）と入力の平均値 $E/3$ に、非常に小さい（$a\to0$）と $E$ に近づく。
    wrong:
      - text: $(1-a)E$
        why: 最初のパルスが終わった時点の値である。2個目からは前の電荷が残った状態で充電が始まる。
      - text: $\frac{1-a}{1-a^2}E$
        why: 放電の時間も $T$ としている。周期が $3T$ なので、入力が零の時間は $2T$ である。
      - text: $\frac{1-a^2}{1-a^3}E$
        why: 充電を $2T$、放電を $T$ と逆に当てはめている。入力が $E$ である時間は $T$ である。
      - text: $\frac{a^2-a^3}{1-a^3}E$
        why: 放電が終わり、次のパルスが来る直前の最小値である。
terms:
  - id: unit-step-function
    core: true
    sentence: 回路への入力を表す関数のうち、$t<0$ で0、$t>0$ で1となり、ラプラス変換が $1/s$ であるものを [[1]] という。
    answer: 単位ステップ関数
    aliases: [ステップ関数, 単位階段関数, ヘビサイド関数, ユニットステップ]
    distractors: [単位インパルス関数, 単位ランプ関数, 伝達関数, 符号関数]
    note: 時間をずらした二つの差をとると、方形パルスになる。
  - id: unit-impulse-function
    sentence: 回路への入力を表す関数のうち、時刻零だけに集中していて時間積分が1となり、ラプラス変換も1であるものを [[1]] という。
    answer: 単位インパルス関数
    aliases: [デルタ関数, インパルス関数, ディラックのデルタ関数, δ関数]
    distractors: [単位ステップ関数, 単位ランプ関数, 伝達関数, 符号関数]
    note: 積分すると単位ステップ関数になる。
  - id: step-response
    core: true
    sentence: エネルギーを蓄えていない回路に、時刻零から大きさ1の一定の入力を加え続けたときの出力を [[1]] という。
    answer: ステップ応答
    aliases: [インディシャル応答, 単位ステップ応答]
    distractors: [インパルス応答, 零入力応答, ランプ応答, 周波数応答]
  - id: impulse-response
    sentence: 初期値が零の線形回路に方形の入力を1回だけ加え、その面積を1に保ったまま幅を限りなく零に近づけたときの出力を [[1]] という。
    answer: インパルス応答
    aliases: [単位インパルス応答, 重み関数]
    distractors: [ステップ応答, 定常解, ランプ応答, 周波数応答]
    note: ステップ応答（インディシャル応答）を時間で微分したものに等しい。
  - id: rise-time
    sentence: パルス波形の前縁で、値が振幅の 10% から 90% になるまでの時間を [[1]] という。
    answer: 立上り時間
    aliases: [立ち上がり時間, 立上がり時間, ライズタイム, 上昇時間]
    distractors: [時定数, 整定時間, むだ時間, 遅れ時間]
    note: RC回路の充電波形では、時定数の約 2.2 倍である。
  - id: sag
    sentence: 方形パルスを結合コンデンサに通したとき、平らであるはずの頂部が時間とともに下がる現象を [[1]] という。
    answer: サグ
    aliases: [ドループ, sag]
    distractors: [リンギング, オーバシュート, ジッタ, リプル]
    note: 時定数をパルス幅より十分に長くすると小さくなる。
figures:
  pulse-distortion:
    alt: 上は指数関数的に立ち上がる波形で、10%から90%までの時間が立上り時間である。下は頂部が次第に下がるパルスで、パルスの終わりまでに下がった量がサグである。
    draw:
      - plot: [50, 20, 230, 95]
        x: [0, 4.5]
        y: [0, 1.3]
        xLabel: $t$
        yTicks: [[0.1, '10%'], [0.9, '90%']]
        draw:
          - { line: [0, 0.1, 0.605, 0.1, 0.605, 1.2], dashed: true, weight: thin, color: muted }
          - { line: [0, 0.9, 2.803, 0.9, 2.803, 1.2], dashed: true, weight: thin, color: muted }
          - { curve: 'x < 0.5 ? 0 : 1 - exp(0.5 - x)' }
          - { dimension: [0.605, 1.12, 2.803, 1.12], label: 立上り時間, side: top }
      - plot: [50, 145, 230, 115]
        x: [0, 4.5]
        y: [-0.35, 1.2]
        xLabel: $t$
        yTicks: [0, [1, '$E$']]
        draw:
          - { line: [0, 1, 3.4, 1], dashed: true, weight: thin, color: muted }
          - { line: [3, 0.7, 3.4, 0.7], dashed: true, weight: thin, color: muted }
          - { curve: 'x < 0.5 ? 0 : (x < 3 ? exp((0.5 - x)/7) : exp((0.5 - x)/7) - exp((3 - x)/7))', color: orange }
          - { dimension: [3.25, 1, 3.25, 0.7] }
          - { note: [3.5, 0.85], text: サグ, align: left }
  waveforms:
    alt: 上から順に、方形パルスの入力、立上りで正・立下りで負の鋭いパルスとなる微分回路の出力、パルスの間ほぼ直線的に増えてその後ゆっくり減る積分回路の出力。
    draw:
      - plot: [45, 20, 240, 45]
        x: [0, 2.2]
        y: [0, 1.25]
        xLabel: $t$
        xTicks: [0, [1, '$T$']]
        yTicks: [[1, '$E$']]
        draw:
          - { line: [0, 0, 0, 1, 1, 1, 1, 0, 2.15, 0], weight: thick }
          - { note: [2.2, 0.9], text: 入力, align: right, small: true }
      - plot: [45, 105, 240, 90]
        x: [0, 2.2]
        y: [-1.15, 1.25]
        xLabel: $t$
        yTicks: [[1, '$E$'], [-1, '$-E$']]
        draw:
          - { curve: 'x < 1 ? exp(-x/0.1) : exp(-x/0.1) - exp(-(x - 1)/0.1)', color: accent }
          - { note: [2.2, 0.8], text: '微分回路（$\tau\ll T$）', align: right, small: true }
      - plot: [45, 222, 240, 55]
        x: [0, 2.2]
        y: [0, 0.36]
        xLabel: $t$
        xTicks: [0, [1, '$T$']]
        draw:
          - { curve: 'x < 1 ? 1 - exp(-x/5) : exp(-(x - 1)/5) - exp(-x/5)', color: orange }
          - { note: [2.2, 0.3], text: '積分回路（$\tau\gg T$）', align: right, small: true }
  inductive-circuit:
    alt: 入力電圧v1の端子にコイルLが直列につながり、その先の抵抗Rの両端から出力電圧v2を取り出す回路。
    draw:
      - { inductor: [40, 20, 180, 20], label: '$L$', side: top }
      - { line: [180, 20, 250, 20] }
      - { resistor: [180, 20, 180, 105], label: '$R$', side: left }
      - { line: [40, 105, 250, 105] }
      - { arrow: [40, 92, 40, 33], label: '$v_1$', side: left }
      - { arrow: [250, 92, 250, 33], label: '$v_2$', side: right, color: accent }
      - { dot: [180, 20] }
      - { dot: [180, 105] }
      - { terminal: [40, 20] }
      - { terminal: [40, 105] }
      - { terminal: [250, 20] }
      - { terminal: [250, 105] }
  single-pulse:
    alt: 時刻0からTまで高さEとなる入力v1の波形と、コンデンサCを直列に通して抵抗Rの両端から出力v2を取り出す回路。電圧はともに上側が正。
    draw:
      - plot: [25, 40, 75, 60]
        x: [0, 1.8]
        y: [0, 1.3]
        xLabel: $t$
        yLabel: $v_1$
        xTicks: [0, [1, '$T$']]
        yTicks: [[1, '$E$']]
        draw:
          - { line: [0, 0, 0, 1, 1, 1, 1, 0, 1.7, 0], weight: thick, color: accent }
      - { capacitor: [165, 30, 250, 30], label: '$C$', side: top }
      - { line: [250, 30, 290, 30] }
      - { resistor: [250, 30, 250, 110], label: '$R$', side: left }
      - { line: [165, 110, 290, 110] }
      - { arrow: [165, 98, 165, 42], label: '$v_1$', side: left }
      - { arrow: [290, 98, 290, 42], label: '$v_2$', side: right }
      - { dot: [250, 30] }
      - { dot: [250, 110] }
      - { terminal: [165, 30] }
      - { terminal: [165, 110] }
      - { terminal: [290, 30] }
      - { terminal: [290, 110] }
  ramp-input:
    alt: 2 msかけて零から12 Vまで直線的に上がり、その後一定となる入力v1の波形と、コンデンサCを直列に通して抵抗Rの両端から出力v2を取り出す回路。
    draw:
      - plot: [35, 40, 75, 60]
        x: [0, 4]
        y: [0, 15]
        xLabel: $t$
        yLabel: $v_1$
        xTicks: [0, [2, '2 ms']]
        yTicks: [[12, '12 V']]
        draw:
          - { guide: [2, 12] }
          - { line: [0, 0, 2, 12, 3.9, 12], weight: thick, color: accent }
      - { capacitor: [170, 30, 250, 30], label: '$C$', side: top }
      - { line: [250, 30, 288, 30] }
      - { resistor: [250, 30, 250, 110], label: '$R$', side: left }
      - { line: [170, 110, 288, 110] }
      - { arrow: [170, 98, 170, 42], label: '$v_1$', side: left }
      - { arrow: [288, 98, 288, 42], label: '$v_2$', side: right }
      - { dot: [250, 30] }
      - { dot: [250, 110] }
      - { terminal: [170, 30] }
      - { terminal: [170, 110] }
      - { terminal: [288, 30] }
      - { terminal: [288, 110] }
  pulse-train:
    alt: 高さE、幅Tのパルスが周期3Tで繰り返す入力v1の波形と、抵抗Rを直列に通してコンデンサCの両端から出力v2を取り出す回路。
    draw:
      - plot: [40, 20, 220, 48]
        x: [0, 7.8]
        y: [0, 1.3]
        xLabel: $t$
        yLabel: $v_1$
        xTicks: [0, [1, '$T$'], [3, '$3T$'], [4, '$4T$'], [6, '$6T$'], [7, '$7T$']]
        yTicks: [[1, '$E$']]
        draw:
          - line: [0, 0, 0, 1, 1, 1, 1, 0, 3, 0, 3, 1, 4, 1, 4, 0, 6, 0, 6, 1, 7, 1, 7, 0, 7.6, 0]
            weight: thick
            color: accent
      - { resistor: [55, 130, 185, 130], label: '$R$', side: top }
      - { line: [185, 130, 245, 130] }
      - { capacitor: [185, 130, 185, 205], label: '$C$', side: left }
      - { line: [55, 205, 245, 205] }
      - { arrow: [55, 193, 55, 142], label: '$v_1$', side: left }
      - { arrow: [245, 193, 245, 142], label: '$v_2$', side: right }
      - { dot: [185, 130] }
      - { dot: [185, 205] }
      - { terminal: [55, 130] }
      - { terminal: [55, 205] }
      - { terminal: [245, 130] }
      - { terminal: [245, 205] }
