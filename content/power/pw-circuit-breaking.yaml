title: 遮断器の遮断現象と責務
basics: [pw-switching-order, pw-percent-impedance]
figure: recovery-waveform
overview: |
  遮断器の接点が離れても電流はアークで流れ続け、**電流零点**で初めて切れる。その後は、極間の絶縁の回復と、極間に現れる電圧の上昇との競争になる。
  短絡電流は電圧よりほぼ 90° 遅れるので、電流零点で電源電圧は波高値にある。極間の電圧は、系統のインダクタンスと静電容量で振動しながらこの値へ向かう。これが**過渡回復電圧**で、損失がなければ電源の波高値の2倍に達する。遮断の難しさは、電流の大きさに加え、この電圧の高さと上昇率で決まる。
  - **近距離線路故障**：数 km 先の架空線の故障。線路を往復する進行波が三角波の電圧を作り、初期の上昇率が非常に高い。
  - **進み小電流遮断**：無負荷線路やコンデンサに電荷が残り、半サイクル後に極間電圧が約2倍になって再点弧しやすい。
  - **脱調遮断**：両側の電源が逆位相に近く、電流は小さめでも回復電圧が高い。
  **定格遮断電流**は遮断できる電流の限度で、交流分の実効値で表す。**定格投入電流**は、直流分を含む最初の波高値で表す。
  再閉路した線路に故障が残っていれば、続けてもう一度切らなければならない。遮断をO、投入直後の遮断をCOと書き、「O－CO－CO」のような一連の動作と時間間隔を定めたものが**動作責務**である。
pitfalls:
  - 電流が小さいほど切りやすいとは限らない。近距離線路故障は端子での短絡より電流が小さいのに、電圧の上昇率のために厳しい条件になる。
  - 遮断時間は接点が離れるまでの開極時間だけではない。アークが消えるまでのアーク時間を加えたものである。
example:
  problem: 154 kV の母線から電源側を見たインピーダンスが、100 MV·A 基準で 1.4% である。定格遮断電流を 25 kA、31.5 kA、40 kA から選ぶ。また、短絡電流の最初の波高値を交流分の実効値の 2.5 倍として求める。
  solution: |
    基準電流は $100/(\sqrt3\times154)\fallingdotseq0.375\ \mathrm{kA}$ である。
    $$I_s=0.375\times\frac{100}{1.4}\fallingdotseq26.8\ \mathrm{kA}$$
    これを上回る 31.5 kA を選ぶ。故障中の回路へ投入したときの波高値は約 67 kA になる。$\sqrt2$ 倍より大きいのは、直流分が重なるためである。
  given: { V: 154, S: 100, z: 1.4, k: 2.5 }
  results:
    - S/(sqrt(3)*V)*100/z
    - k*S/(sqrt(3)*V)*100/z
questions:
  - id: average-rate-of-rise
    form: symbolic
    difficulty: 2
    tags: [母線と開閉設備, 雷とサージ]
    needsPaper: true
    figure: terminal-fault
    stem: 遮断器の端子で起きた短絡を、電源側のインダクタンス $L$ と対地静電容量 $C$ をもつ図の回路で表す。短絡電流が零点で遮断された後、極間の電圧 $v$ は零から上昇する。$v$ の最初の波高値を、遮断からそれに達するまでの時間で割った平均上昇率を表す式はどれか。この間の電源電圧は波高値 $E_m$ のまま一定とみなし、損失とアーク電圧は無視する。
    given: { E_m: 2.3, L: 1.4, C: 0.6 }
    steps: |
      slope(t, y) = [(E_m - y[2])/L, y[1]/C]
      current(t) = solveOde(slope, [0, 0], t)[1]
      peakTime = findRoot(current, 1, 4)
    position: 2
    answer:
      text: $\frac{2E_m}{\pi\sqrt{LC}}$
      value: solveOde(slope, [0, 0], peakTime)[2]/peakTime
      why: |
        遮断後は、電源が $L$ を通して $C$ を充電する。電流は $i=C\,dv/dt$ で、$L$ の電圧 $L\,di/dt$ と $v$ の和が電源電圧になるから
        $$LC\frac{d^2v}{dt^2}+v=E_m$$
        解は $E_m$ を中心とする角周波数 $1/\sqrt{LC}$ の振動である。遮断の瞬間は電圧も電流も零だから
        $$v=E_m\left(1-\cos\frac{t}{\sqrt{LC}}\right)$$
        余弦が $-1$ になる半周期後の $t=\pi\sqrt{LC}$ に、波高値 $2E_m$ に達する。この比が平均上昇率である。$C$ を大きくすると上昇が緩やかになり、遮断が楽になることも読み取れる。
    wrong:
      - text: $\frac{E_m}{\pi\sqrt{LC}}$
        why: 波高値を $E_m$ としている。$v$ が $E_m$ に達したとき $L$ の電流は最大で、充電は $2E_m$ まで続く。
      - text: $\frac{E_m}{2\pi\sqrt{LC}}$
        why: $E_m$ を振動の1周期で割っている。波高値は $2E_m$ で、達するのは半周期後である。
      - text: $\frac{E_m}{\sqrt{LC}}$
        why: $v$ が $E_m$ を横切る瞬間の最大の傾きである。波高値までの平均は、その $2/\pi$ 倍になる。
      - text: $\frac{4E_m}{\pi\sqrt{LC}}$
        why: 正弦波と同じく4分の1周期で波高値になるとしている。$v$ は振動の谷から出発するので、山までは半周期かかる。
  - id: short-line-fault-voltage
    form: numeric
    difficulty: 3
    tags: [母線と開閉設備, 雷とサージ]
    needsPaper: true
    related: [pw-travelling-waves]
    stem: 遮断器から 1.5 km 先の架空線で地絡が起こり、50 Hz、実効値 30 kA の正弦波の故障電流を零点で遮断した。遮断器の線路側の電圧は、遮断の瞬間からほぼ一定の割合で変化し、故障点からの反射波が戻った時点で折り返す。この間の電圧の変化の大きさに最も近いものはどれか。線路は損失のない単相の線路とみなし、サージインピーダンスを 450 Ω、伝搬速度を 300 m/μs とする。
    given: { l: 1.5, f: 50, I: 30, Z: 450, c: 300 }
    steps: |
      travelTime = l*1000/c*1e-6
      current(t) = sqrt(2)*I*sin(2*pi*f*t)
    position: 5
    answer:
      text: 60 kV
      value: Z*current(2*travelTime)
      why: |
        遮断は、流れ続けるはずの電流と逆向きの電流を線路へ注入することと同じである。反射波が戻るまで、線路は抵抗 $Z$ に見える。零点の近くでは $\sin\omega t\fallingdotseq\omega t$ だから、電圧の変化は
        $$\Delta v=Z\times\sqrt2I\omega t$$
        $$\sqrt2I\omega=\sqrt2\times30000\times314\fallingdotseq13.3\times10^6\ \mathrm{A/s}$$
        つまり電流の傾きは 13.3 A/μs で、450 Ω を掛けると 6.0 kV/μs になる。反射波が戻るのは
        $$t=\frac{2\times1500}{300}=10\ \mathrm{\mu s}$$
        の後なので、変化は 60 kV である。電圧は高くないが、アークの熱が残るうちに急に立ち上がる点が厳しい。
    wrong:
      - text: 9.5 kV
        value: Z*sqrt(2)*I*f*2*travelTime
        why: 電流の傾きに、角周波数 $2\pi f$ ではなく周波数 $f$ を使っている。
      - text: 21 kV
        value: Z*current(travelTime)/sqrt(2)
        why: 実効値のまま電流の傾きを求め、時間も片道の 5 μs としている。
      - text: 30 kV
        value: Z*current(travelTime)
        why: 進行波が故障点に着くまでの 5 μs で計算している。遮断器の位置の電圧は、反射波が戻るまで変化し続ける。
      - text: 42 kV
        value: Z*current(2*travelTime)/sqrt(2)
        why: 電流の傾きを $\omega I$ としている。瞬時値の振幅は実効値の $\sqrt2$ 倍である。
  - id: ratings-and-duties
    form: blanks
    difficulty: 2
    tags: [母線と開閉設備]
    needsPaper: false
    stem: |
      交流遮断器の定格遮断電流は、(ア) で表す。動作責務に含まれる記号COは、再閉路したときに故障が (イ) 場合に当たる動作である。また、連系線の遮断器が行う脱調遮断は、端子での短絡の遮断に比べて (ウ) が大きい点で厳しい。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 交流分の実効値　(イ) 続いていた　(ウ) 回復電圧
      why: |
        短絡電流は、交流分に、発生の位相で大きさが変わり時間とともに減衰する直流分が重なったものである。定格遮断電流は、このうち交流分の実効値で表す。
        COは投入（Close）に続いて直ちに遮断（Open）する動作で、故障の残る線路へ再閉路した場合に必要になる。
        脱調時は遮断器の両側に電源があり、位相が反対になると、極間には両側の電圧の和が加わる。電流は両系統の直列インピーダンスで制限されて比較的小さいが、回復電圧は端子での短絡より高い。
    wrong:
      - text: (ア) 最初の波高値　(イ) 続いていた　(ウ) 遮断電流
        why: 最初の波高値で表すのは定格投入電流である。脱調時の電流は両系統と連系線のインピーダンスを通るので、端子での短絡ほど大きくない。
      - text: (ア) 交流分の実効値　(イ) 消えていた　(ウ) 遮断電流
        why: 故障が消えていれば投入だけで終わり、続く遮断は要らない。脱調遮断で厳しいのは、電流ではなく極間の電圧である。
      - text: (ア) 直流分を含む実効値　(イ) 続いていた　(ウ) 遮断電流
        why: 直流分は故障の起きた位相と経過時間で変わるので、定格の数値には含めない。脱調時の電流は、端子での短絡より小さい。
      - text: (ア) 最初の波高値　(イ) 消えていた　(ウ) 回復電圧
        why: 最初の波高値は、投入時の電磁力に関わる値である。COは投入してすぐ切る動作で、再閉路の失敗に当たる。
figures:
  recovery-waveform:
    alt: 上は短絡電流で、開極後もアークで流れて零点で切れる。下は極間電圧で、電流零点から振動しながら立ち上がり、電源電圧の波形に落ち着く。
    draw:
      - plot: [40, 20, 250, 70]
        x: [0, 9]
        y: [-1.2, 1.2]
        xLabel: $t$
        yLabel: 電流
        draw:
          - { curve: 'x < 2*pi ? sin(x) : 0', color: blue }
          - { dot: [3.6, -0.443], label: 開極, side: bottom-left }
          - { dot: [6.283, 0], label: 零点で消弧, side: top }
      - plot: [40, 135, 250, 130]
        x: [0, 9]
        y: [-1.2, 2]
        xLabel: $t$
        yLabel: 極間電圧
        draw:
          - { curve: 'cos(x)', dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 6.283, 0], color: accent, weight: thick }
          - { curve: 'cos(x) - exp(-1.6*(x - 2*pi))*cos(16*(x - 2*pi))', domain: [6.283, 9], color: accent }
          - { note: [4.5, 1.6], text: 過渡回復電圧, color: accent }
          - { note: [5.4, -0.85], text: 電源電圧, color: muted, small: true }
  terminal-fault:
    alt: 交流電源にインダクタンスLが直列につながり、その先に静電容量Cと遮断器が並列につながる。遮断器の先は短絡しており、極間の電圧がvである。
    draw:
      - { ac-source: [30, 125, 30, 25], label: 電源, side: left }
      - { inductor: [30, 25, 140, 25], label: '$L$', side: top }
      - { capacitor: [140, 25, 140, 125], label: '$C$', side: left }
      - { breaker: [140, 25, 255, 25], label: 遮断器, side: top }
      - { line: [255, 25, 255, 125, 30, 125] }
      - { fault: [255, 78], label: 短絡, side: right }
      - { arrow: [222, 45, 172, 45], label: '$v$', side: bottom, color: accent }
      - { dot: [140, 25] }
      - { dot: [140, 125] }
