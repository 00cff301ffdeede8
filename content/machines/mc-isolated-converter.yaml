title: 絶縁形コンバータと力率改善回路
basics: [mc-power-conversion, mc-ideal-transformer, mc-diode-rectifier]
figure: winding-currents
overview: |
  チョッパの途中に変圧器を入れると入出力を絶縁でき、通流率 $d$ に加えて巻数の比 $n=N_2/N_1$ でも電圧を選べる。鉄心の磁束の変化は「電圧×時間÷巻数」なので、**高周波化**して1回の印加時間を縮めれば、巻数も鉄心も小さくできる。
  **フォワード形**は、スイッチがオンの間に電力を二次側へ送り、リアクトルで平滑する。降圧チョッパに当たり、入力を $E$ とすると電流連続時の出力は
  $$V=ndE$$
  である。オンのたびに同じ向きに励磁されるので、オフの間に第三の巻線などで逆電圧を加えて磁束を戻す。この**磁束リセット**が終わらないと、鉄心はやがて飽和する。
  **フライバック形**は、オンの間に励磁インダクタンスへ蓄えたエネルギーを、オフの間に二次側へ放出する。昇降圧チョッパに当たり、磁束が途切れなければ
  $$V=\frac{nd}{1-d}E$$
  となる。鉄心にはギャップを設ける。平滑リアクトルが要らず、小容量の電源に向く。
  これらの直流入力をコンデンサ入力形の整流回路で作ると、交流電流がパルス状になり、高調波のために総合力率が下がる。**力率改善（PFC）回路**は、ダイオードブリッジの後に昇圧チョッパを置き、入力電流を電圧と同相の正弦波に整えながら直流電圧を一定に保つ。
pitfalls:
  - フライバック形では一次と二次に同時には電流が流れない。回路図では、巻線の極性の点とダイオードの向きでフォワード形と見分ける。
  - オフ中のスイッチには、電源電圧に一次巻線の逆起電力が加わる。耐圧を入力電圧だけで決めてはならない。
example:
  problem: 入力 280 V、一次 40 回、二次 5 回のフォワードコンバータで 14 V を出力する。リアクトルの電流は連続で、電圧降下はないものとして通流率を求める。
  solution: |
    オン期間に二次巻線へ現れる電圧は、巻数に比例する。
    $$280\times\frac{5}{40}=35\ \mathrm{V}$$
    これを入力とする降圧チョッパと考えればよい。
    $$d=\frac{14}{35}=0.4$$
  given: { E: 280, N_1: 40, N_2: 5, V: 14 }
  results:
    - E*N_2/N_1
    - V/(E*N_2/N_1)
mnemonic:
  phrase: フォワードはオンで攻め、フライはオフに揚げる
  meaning: 二次側へ電力が渡るのは、フォワード形ではスイッチがオンの間、フライバック形ではオフの間である。
questions:
  - id: flyback-switch-voltage
    form: symbolic
    difficulty: 2
    tags: [チョッパ・電源回路]
    needsPaper: true
    figure: flyback-circuit
    stem: フライバックコンバータを図に示す。スイッチSの通流率は $d$ で、二次電流はSのオフ期間を通して流れ続ける。定常状態で、オフ期間にSに加わる電圧を表す式はどれか。巻数の比を $n=N_2/N_1$ とし、漏れインダクタンス、損失及び出力電圧 $V$ の脈動は無視する。
    given: { E: 2.3, d: 0.37, n: 0.6 }
    steps: |
      fluxChange(V) = E*d - V/n*(1 - d)
      outputVoltage = findRoot(fluxChange, 0, 100)
    position: 2
    answer:
      text: $\frac{E}{1-d}$
      value: E + outputVoltage/n
      why: |
        オン期間には一次巻線に $E$ が加わる。オフ期間には二次巻線が出力電圧 $V$ につながり、一次巻線には逆向きに $V/n$ が現れる。磁束は1周期で元に戻るから
        $$Ed=\frac{V}{n}(1-d)$$
        $$\frac{V}{n}=\frac{dE}{1-d}$$
        である。オフ中のSには、この電圧が電源電圧に上乗せされる。
        $$E+\frac{dE}{1-d}=\frac{E}{1-d}$$
        巻数の比は消える。$d=0.5$ なら、Sには入力の2倍の電圧が加わることになる。
    wrong:
      - text: $\frac{ndE}{1-d}$
        why: 二次側の出力電圧 $V$ である。Sの電圧は、これを一次側に換算して電源電圧を加えたものになる。
      - text: $\frac{dE}{1-d}$
        why: オフ期間に一次巻線へ現れる電圧である。巻線と直列に入っている電源の電圧 $E$ を足していない。
      - text: $E+\frac{ndE}{1-d}$
        why: 出力電圧を一次側へ換算せずに $E$ に足している。一次巻線に現れるのは $V/n$ である。
      - text: $E$
        why: 一次電流が零なので巻線の電圧も零と考えている。二次電流が流れている間は磁束が減り続け、一次巻線にも起電力が生じる。
  - id: forward-output-limit
    form: numeric
    difficulty: 3
    tags: [チョッパ・電源回路]
    needsPaper: true
    figure: forward-circuit
    stem: フォワードコンバータの変圧器に、図のようにリセット巻線を設けた。入力 $E$ は 140 V で、同じ鉄心に巻いた一次巻線 $N_1$ は 30 回、二次巻線 $N_2$ は 6 回、リセット巻線 $N_3$ は 45 回である。スイッチSのオフ期間内に磁束が元へ戻る範囲で、出力電圧 $V$ の上限に最も近いものはどれか。リアクトル $L$ の電流は連続とし、漏れインダクタンスと電圧降下は無視する。
    given: { E: 140, N_1: 30, N_2: 6, N_3: 45 }
    steps: |
      fluxChange(d) = E*d/N_1 - E*(1 - d)/N_3
      maxDuty = findRoot(fluxChange, 0, 1)
      secondaryVoltage = E*N_2/N_1
    position: 1
    answer:
      text: 11.2 V
      value: secondaryVoltage*maxDuty
      why: |
        磁束は、オン期間には一次巻線に $E$ が加わって傾き $E/N_1$ で増える。オフ期間には励磁電流がリセット巻線から電源へ戻り、傾き $E/N_3$ で減る。オフ期間をちょうど使い切る通流率 $d$ が上限である。
        $$\frac{E}{N_1}d=\frac{E}{N_3}(1-d)$$
        $$d=\frac{N_1}{N_1+N_3}=\frac{30}{75}=0.4$$
        出力は、オン期間の二次電圧に通流率を掛けた値になる。
        $$V=140\times\frac{6}{30}\times0.4=11.2\ \mathrm{V}$$
        $N_3$ を増やすとSに加わる電圧は下がるが、リセットが遅くなって通流率の上限も下がる。
    wrong:
      - text: 14.0 V
        value: secondaryVoltage/2
        why: 通流率の上限を 0.5 としている。これはリセット巻線と一次巻線の巻数が等しい場合の値である。
      - text: 16.8 V
        value: secondaryVoltage*N_3/(N_1 + N_3)
        why: 通流率の上限を $N_3/(N_1+N_3)$ としている。同じ電圧なら、巻数が多いほど磁束の変化は遅い。
      - text: 18.7 V
        value: secondaryVoltage*maxDuty/(1 - maxDuty)
        why: 通流率 0.4 は正しいが、フライバック形の係数 $d/(1-d)$ を掛けている。フォワード形の出力は $d$ に比例する。
      - text: 28.0 V
        value: secondaryVoltage
        why: オン期間の二次電圧そのものである。これを出力するには通流率が1となり、磁束を戻す時間がなくなる。
  - id: high-frequency-turns
    form: numeric
    difficulty: 1
    tags: [チョッパ・電源回路]
    needsPaper: true
    stem: 高周波変圧器の一次巻線に、半周期ごとに +240 V と −240 V が入れ替わる 50 kHz の方形波電圧を加える。鉄心の断面積は 1.5 cm² である。磁束密度が正負対称に変化するとき、その最大値を 0.2 T とする一次巻数に最も近いものはどれか。巻線抵抗と漏れ磁束は無視する。
    given: { E: 240, f: 50, A: 1.5, B: 0.2 }
    steps: |
      period = 1/(f*1e3)
      peakFlux = B*A*1e-4
    position: 3
    answer:
      text: 40 回
      value: E*(period/2)/(2*peakFlux)
      why: |
        電圧が一定の間、磁束は直線的に変化する。磁束の最大値は
        $$\Phi_m=0.2\times1.5\times10^{-4}=3\times10^{-5}\ \mathrm{Wb}$$
        で、半周期 10 μs の間に $-\Phi_m$ から $+\Phi_m$ まで動く。ファラデーの法則 $E=N\Delta\Phi/\Delta t$ から
        $$N=\frac{240\times10\times10^{-6}}{2\times3\times10^{-5}}=40$$
        となる。まとめると $E=4fN\Phi_m$ で、正弦波の係数 4.44 が方形波では 4 になる。巻数と断面積の積は周波数に反比例するので、高周波にするほど変圧器は小さくなる。
    wrong:
      - text: 25 回
        value: E*period/(2*pi*peakFlux)
        why: 波高値 240 V の正弦波として計算している。方形波は同じ高さの正弦波より半周期の面積が大きい。
      - text: 36 回
        value: E*period/(4.44*peakFlux)
        why: 正弦波の式 $E=4.44fN\Phi_m$ を使っている。4.44 には正弦波の波形率 1.11 が含まれている。
      - text: 80 回
        value: E*(period/2)/peakFlux
        why: 半周期の磁束の変化を零から最大値までとしている。負の最大値から動くので、変化はその2倍である。
      - text: 160 回
        value: E*period/peakFlux
        why: 1周期をかけて磁束が零から最大値まで増えるとしている。その変化に要する時間は4分の1周期である。
  - id: power-factor-correction
    form: concept
    difficulty: 2
    tags: [チョッパ・電源回路, 整流回路]
    needsPaper: false
    stem: 力率改善（PFC）回路を、単相ダイオードブリッジと、電流連続で動作する昇圧チョッパで構成した。この回路の記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: スイッチの通流率は、交流電圧の波高値の付近で最も大きくなる。
      why: |
        波高値の付近では、通流率は最大ではなく最小になる。昇圧チョッパの入力は、全波整流された電圧 $|v|$ である。スイッチングは電源の変化よりずっと速いので、一定の出力電圧 $V$ との間には、各瞬間でほぼ次の関係が成り立つ。
        $$V=\frac{|v|}{1-d}$$
        $$d=1-\frac{|v|}{V}$$
        入力が低いほど大きく昇圧しなければならないから、通流率 $d$ は電圧の零点付近で1に近づき、波高値の付近で最も**小さく**なる。電流が最大になる時点で通流率も最大になるわけではない。
    wrong:
      - text: 出力の直流電圧は、交流電圧の波高値より高い値に設定する。
        why: この記述は正しい。入力が出力を上回るとスイッチを切っても電流が増え続け、波形を制御できなくなる。
      - text: リアクトル電流の指令値は、交流電圧を全波整流した波形と相似にする。
        why: この記述は正しい。直流側の電流をこの形にすれば、ブリッジの交流側では電圧と同相の正弦波になる。
      - text: 出力の直流電圧には、電源の2倍の周波数の脈動が残る。
        why: この記述は正しい。力率1の単相電力は電源の2倍の周波数で脈動し、一定の負荷電力との差をコンデンサが受け持つ。
      - text: 直流電圧が目標値より下がると、電流指令の振幅を大きくする。
        why: この記述は正しい。外側の電圧制御が振幅を決めて取り込む電力を加減し、内側の電流制御が波形を整える。
figures:
  winding-currents:
    alt: 二次巻線の電流波形。フォワード形ではスイッチのオン期間に増加しながら流れ、フライバック形ではオフ期間に減少しながら流れる。
    draw:
      - plot: [30, 30, 240, 50]
        x: [0, 2.05]
        y: [0, 1.1]
        xLabel: $t$
        yLabel: フォワード形の二次電流
        draw:
          - { curve: 'mod(x, 1) < 0.4 ? 0.6 + mod(x, 1) : 0', domain: [0, 1.999], fillTo: '0' }
          - { note: [0.2, -0.28], text: オン, small: true }
          - { note: [0.7, -0.28], text: オフ, small: true }
          - { note: [1.2, -0.28], text: オン, small: true }
          - { note: [1.7, -0.28], text: オフ, small: true }
      - plot: [30, 150, 240, 50]
        x: [0, 2.05]
        y: [0, 1.1]
        xLabel: $t$
        yLabel: フライバック形の二次電流
        draw:
          - { curve: 'mod(x, 1) < 0.4 ? 0 : 1 - (mod(x, 1) - 0.4)*0.8', fillTo: '0', color: blue }
          - { note: [0.2, -0.28], text: オン, small: true }
          - { note: [0.7, -0.28], text: オフ, small: true }
          - { note: [1.2, -0.28], text: オン, small: true }
          - { note: [1.7, -0.28], text: オフ, small: true }
  flyback-circuit:
    alt: 電源Eに一次巻線N1とスイッチSが直列につながる。二次巻線N2は極性が逆で、ダイオードを経てコンデンサと負荷につながる。
    draw:
      - { battery: [25, 155, 25, 20], label: '$E$', side: left }
      - { line: [25, 20, 100, 20] }
      - { inductor: [100, 20, 100, 100], label: '$N_1$', side: left }
      - { igbt-switch: [100, 100, 100, 155], label: S, side: right }
      - { line: [100, 155, 25, 155] }
      - { line: [112, 40, 112, 80], weight: thin }
      - { line: [116, 40, 116, 80], weight: thin }
      - { inductor: [128, 100, 128, 20], label: '$N_2$', side: right }
      - { circle: [92, 37, 2], fill: solid }
      - { circle: [136, 83, 2], fill: solid }
      - { diode: [128, 20, 200, 20] }
      - { capacitor: [200, 20, 200, 100] }
      - { line: [200, 20, 245, 20] }
      - { resistor: [245, 20, 245, 100] }
      - { line: [245, 100, 128, 100] }
      - { arrow: [266, 86, 266, 34], label: '$V$', side: right, color: accent }
      - { dot: [200, 20] }
      - { dot: [200, 100] }
  forward-circuit:
    alt: 電源Eに、リセット巻線N3とダイオードの直列枝と、一次巻線N1とスイッチSの直列枝がつながる。二次巻線N2は整流ダイオード、環流ダイオード、リアクトルLを経て出力Vに至る。N3だけ極性が逆である。
    draw:
      - { battery: [20, 155, 20, 100], label: '$E$', side: left }
      - { line: [20, 100, 20, 20, 110, 20] }
      - { inductor: [60, 20, 60, 100], label: '$N_3$', side: left }
      - { diode: [60, 155, 60, 100] }
      - { inductor: [110, 20, 110, 100], label: '$N_1$', side: left }
      - { igbt-switch: [110, 100, 110, 155], label: S, side: right }
      - { line: [110, 155, 20, 155] }
      - { line: [121, 40, 121, 80], weight: thin }
      - { line: [125, 40, 125, 80], weight: thin }
      - { inductor: [136, 100, 136, 20], label: '$N_2$', side: right }
      - { circle: [52, 83, 2], fill: solid }
      - { circle: [102, 37, 2], fill: solid }
      - { circle: [144, 37, 2], fill: solid }
      - { diode: [136, 20, 188, 20] }
      - { diode: [188, 100, 188, 20] }
      - { inductor: [188, 20, 244, 20], label: '$L$', side: top }
      - { capacitor: [244, 20, 244, 100] }
      - { line: [244, 20, 276, 20] }
      - { resistor: [276, 20, 276, 100] }
      - { line: [276, 100, 136, 100] }
      - { arrow: [293, 86, 293, 34], label: '$V$', side: right, color: accent }
      - { dot: [60, 20] }
      - { dot: [60, 155] }
      - { dot: [188, 20] }
      - { dot: [188, 100] }
      - { dot: [244, 20] }
      - { dot: [244, 100] }
