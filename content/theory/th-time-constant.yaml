title: 時定数とスイッチ操作直後の状態
figure: exponential-response
overview: |
  コイルやコンデンサに蓄えられたエネルギーは、瞬時には変われない。そのためスイッチを操作してから新しい定常状態に落ち着くまでに時間がかかる。この間の変化を**過渡現象**という。
  電圧と電流が有限である限り、**コイルの電流**と**コンデンサの電圧**は操作の前後で連続する。初めにエネルギーを蓄えていない素子に直流を加える場合は、次のように置き換えると、最初と最後の値を抵抗だけの回路で計算できる。
  | 素子 | 投入の直後 | 定常状態 |
  | コイル | 開放 | 短絡 |
  | コンデンサ | 短絡 | 開放 |
  抵抗 $R$ との直列回路では、その間を指数関数 $e^{-t/\tau}$ がつなぐ。$\tau$ [s] が**時定数**で、コンデンサなら $CR$、コイルなら $L/R$ である。
  時間が $\tau$ 経つごとに、最終値までの残りは $e^{-1}\fallingdotseq0.368$ 倍になる。つまり $t=\tau$ では変化の 63.2% が済み、36.8% が残る。残りは $3\tau$ で約 5%、$5\tau$ で 1% 未満である。また、最初の傾きのまま進んだとすると、ちょうど $\tau$ で最終値に達する。
pitfalls:
  - 抵抗を大きくすると、コンデンサの回路は遅くなるが、コイルの回路は速くなる。
  - 直後に短絡とみなせるのは未充電のコンデンサである。充電されていれば、その電圧をもつ電圧源として扱う。
  - 時定数は変化が終わる時間でも、半分になる時間でもない。半分になるのは約 $0.69\tau$ 後である。
example:
  problem: 80 V に充電した 20 μF のコンデンサを、50 kΩ の抵抗で放電する。直後の電流、時定数、時定数だけ経ったときの電圧を求める。
  solution: |
    直後もコンデンサの電圧は 80 V のままなので、電流は 80 V を 50 kΩ で割った 1.6 mA である。
    $$\tau=20\times10^{-6}\times50\times10^3=1\ \mathrm{s}$$
    最終値は零であり、時定数の後には初期値の 36.8% が残る。
    $$v=80\times0.368\fallingdotseq29.4\ \mathrm{V}$$
  given: { V: 80, C: 20, R: 50 }
  results:
    - V/R
    - C*1e-6*R*1e3
    - V*exp(-1)
mnemonic:
  phrase: 時定数たてば、残りは平熱 三十六度八分
  meaning: 時定数だけ経ったとき、最終値までの残りは 36.8% である。済んだ分は 100% から引いて 63.2% になる。
questions:
  - id: source-current-at-closing
    form: numeric
    difficulty: 1
    tags: [初期値とエネルギー]
    needsPaper: false
    figure: coil-and-capacitor-branches
    stem: コイルの枝とコンデンサの枝をもつ図の回路で、$E$ は 60 V、$R_1$ は 5 Ω、$R_2$ は 15 Ω、$R_3$ は 10 Ω である。スイッチSを閉じた直後に電源から流れる電流 $i$ に最も近いものはどれか。閉じる前のコイルの電流とコンデンサの電荷は零とする。
    given: { E: 60, R_1: 5, R_2: 15, R_3: 10 }
    position: 3
    answer:
      text: 4.0 A
      value: E/(R_1 + R_3)
      why: |
        コイルの電流は急に変われないので、閉じた直後も零である。したがって $R_2$ の枝は開放と同じになる。コンデンサの電圧も零のままなので、こちらは短絡と同じである。
        残る通り道は $R_1$ と $R_3$ の直列回路になる。
        $$i=\frac{60}{5+10}=4.0\ \mathrm{A}$$
        時間が経つと役割が入れ替わり、電流はコイルの枝を通って 3.0 A に落ち着く。最初と最後の値は、$L$ や $C$ の大きさによらない。
    wrong:
      - text: 2.0 A
        value: E/(R_1 + R_2 + R_3)
        why: 三つの抵抗を直列として足している。$R_2$ と $R_3$ は別の枝にあり、直後は $R_2$ に電流が流れない。
      - text: 3.0 A
        value: E/(R_1 + R_2)
        why: コイルを短絡、コンデンサを開放とした値である。これは十分に時間が経った後の電流である。
      - text: 5.5 A
        value: E/(R_1 + parallel(R_2, R_3))
        why: コイルもコンデンサも短絡とし、$R_2$ と $R_3$ を並列にしている。コイルの電流は零から始まる。
      - text: 12 A
        value: E/R_1
        why: コンデンサの枝の全体を短絡している。短絡とみなせるのはコンデンサの部分で、直列の $R_3$ は残る。
  - id: inductance-from-waveform
    form: numeric
    difficulty: 1
    tags: [一次回路の過渡現象]
    needsPaper: true
    figure: measured-current
    stem: 巻線抵抗のあるコイルに 20 V の直流電圧を加えたところ、電流は図のように零から増え、40 ms 後に 1.58 A となり、やがて 2.5 A で一定になった。コイルのインダクタンスに最も近いものはどれか。ただし $e^{-1}=0.368$ とする。
    given: { E: 20, t: 40, I_t: 1.58, I_f: 2.5 }
    steps: |
      R = E/I_f
      timeConstant = -t*1e-3/ln(1 - I_t/I_f)
    position: 2
    answer:
      text: 0.32 H
      value: R*timeConstant
      why: |
        定常状態ではインダクタンスに電圧が生じないので、最終値から巻線抵抗が分かる。
        $$R=\frac{20}{2.5}=8\ \Omega$$
        40 ms 後の電流は最終値の $1.58/2.5=0.632$ 倍で、$1-e^{-1}$ に等しい。よって時定数は 40 ms である。$\tau=L/R$ から
        $$L=R\tau=8\times0.04=0.32\ \mathrm{H}$$
        となる。波形の高さから $R$ を、立上りの速さから $L$ を読み取る。
    wrong:
      - text: 0.005 H
        value: timeConstant/R
        why: コンデンサの $CR$ にならって時定数を $LR$ とし、40 ms を 8 Ω で割っている。
      - text: 0.51 H
        value: E/I_t*timeConstant
        why: 途中の電流 1.58 A から抵抗を求めている。増加中は、電圧の一部がインダクタンスに加わっている。
      - text: 0.80 H
        value: E*timeConstant
        why: 電圧と時定数の積は、最終的な鎖交磁束 0.80 Wb である。インダクタンスにするには 2.5 A で割る。
      - text: 200 H
        value: R/timeConstant
        why: 時定数を $R/L$ としている。$R/L$ は指数で $t$ に掛かる係数であり、時定数はその逆数である。
figures:
  exponential-response:
    alt: 増加する指数曲線と減少する指数曲線。時定数τの時刻に、前者は63.2%、後者は36.8%になる。
    draw:
      - plot: [55, 20, 230, 140]
        x: [0, 4.4]
        y: [0, 1.12]
        xLabel: $t$
        xTicks: [0, [1, '$\tau$'], [2, '$2\tau$'], [3, '$3\tau$'], [4, '$4\tau$']]
        yTicks: [[0.368, '36.8%'], [0.632, '63.2%'], [1, '100%']]
        draw:
          - { line: [0, 1, 4.4, 1], dashed: true, weight: thin, color: muted }
          - { guide: [1, 0.632] }
          - { line: [0, 0.368, 1, 0.368], dashed: true, weight: thin, color: muted }
          - { curve: '1 - exp(-x)' }
          - { curve: 'exp(-x)', color: blue }
          - { note: [3.1, 0.78], text: '$1-e^{-t/\tau}$', color: accent }
          - { note: [3.1, 0.2], text: '$e^{-t/\tau}$', color: blue }
  coil-and-capacitor-branches:
    alt: 直流電源EにスイッチSと抵抗R1が直列につながり、その先にR2とLの直列枝と、R3とCの直列枝が並列につながる回路。
    draw:
      - { battery: [30, 150, 30, 20], label: '$E$', side: left }
      - { switch: [30, 20, 105, 20], label: S, side: top }
      - { resistor: [105, 20, 185, 20], label: '$R_1$', side: top }
      - { line: [185, 20, 260, 20] }
      - { resistor: [185, 20, 185, 85], label: '$R_2$', side: left }
      - { inductor: [185, 85, 185, 150], label: '$L$', side: left }
      - { resistor: [260, 20, 260, 85], label: '$R_3$', side: right }
      - { capacitor: [260, 85, 260, 150], label: '$C$', side: right }
      - { line: [260, 150, 30, 150] }
      - { arrow: [42, 66, 42, 34], label: '$i$', side: right, color: accent }
      - { dot: [185, 20] }
      - { dot: [185, 150] }
  measured-current:
    alt: 零から増える電流の波形。40ミリ秒で1.58アンペアを通り、2.5アンペアに近づく。
    draw:
      - plot: [50, 20, 220, 120]
        x: [0, 200]
        y: [0, 2.85]
        xLabel: '$t$ [ms]'
        yLabel: '$i$ [A]'
        xTicks: [0, 40, 80, 120, 160]
        yTicks: [1.58, 2.5]
        draw:
          - { line: [0, 2.5, 200, 2.5], dashed: true, weight: thin, color: muted }
          - { guide: [40, 1.58] }
          - { curve: '2.5*(1 - exp(-x/40))' }
