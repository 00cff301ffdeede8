title: スイッチング損失と素子の保護
basics: [mc-power-conversion, mc-ratings]
figure: linear-transition
overview: |
  実際の素子には、オン電圧と電流の積による**導通損失**と、切替えの途中で電圧と電流が重なって生じる**スイッチング損失**がある。図のように時間 $T$ の間に電圧が零から $E$ へ、電流が $I$ から零へ同時に直線で変わるなら、1回の損失エネルギーは
  $$W=\int_0^T\frac{Et}{T}\,I\left(1-\frac{t}{T}\right)dt$$
  $$W=EI\left[\frac{t^2}{2T}-\frac{t^3}{3T^2}\right]_0^T=\frac{EIT}{6}$$
  である。平均電力は、オン時とオフ時のエネルギーの和に周波数を掛けて求める。ダイオードがオフになる際に蓄積キャリヤで一瞬流れる**逆回復電流**は、相手の素子のターンオン損失を増やす。
  急な変化は素子を壊すこともある。
  | 原因 | 起こること | 対策 |
  | オン時の $di/dt$ | 局部的な過熱 | 直列リアクトル |
  | オフ中の $dv/dt$ | サイリスタの誤点弧 | 並列のRC回路 |
  | 配線の $L\,di/dt$ | サージ電圧 | 短い配線とコンデンサ |
  このような保護回路を**スナバ**という。共振を利用し、電圧又は電流が零の状態で切り替えて損失そのものを減らす方式が**ソフトスイッチング**である。
  損失 $P$ は、接合部からケース、放熱器を経て周囲へ逃げる。直列の**熱抵抗**の合計を $R_\mathrm{th}$、周囲温度を $T_a$ とすると、定常状態の接合温度は $T_j=T_a+R_\mathrm{th}P$ となる。
pitfalls:
  - 係数 $1/6$ は、電圧と電流が同時に直線で変わる場合の値である。誘導性負荷のように一方が一定のまま他方が直線で変わる区間では $1/2$ になる。
  - 導通損失は通流率に、スイッチング損失は周波数に比例する。スイッチング損失に通流率を掛けてはいけない。
example:
  problem: 600 V の直流電源で動作するIGBTが、200 A の電流を 0.2 μs の間に一定の割合で遮断する。電流が減る経路の配線インダクタンスは 0.15 μH である。スナバがないときの素子の最大電圧を求める。
  solution: |
    配線には、電流を流し続けようとする向きに $L\,di/dt$ の電圧が生じる。μH と μs の $10^{-6}$ は約分できる。
    $$\Delta V=0.15\times\frac{200}{0.2}=150\ \mathrm{V}$$
    これが電源電圧に上乗せされ、素子には 750 V が加わる。速く切るほど損失は減るが、サージ電圧は高くなる。
  given: { E: 600, I: 200, T: 0.2, L: 0.15 }
  results:
    - L*I/T
    - E + L*I/T
questions:
  - id: turn-off-mean-loss
    form: symbolic
    difficulty: 2
    tags: [パワー半導体]
    needsPaper: true
    figure: turn-off-waveforms
    stem: ある素子のターンオフでは、図のように電流 $i$ が $I$ のまま、電圧 $v$ が時間 $T$ をかけて零から $E$ まで直線的に上がる。その後 $v$ は $E$ で一定となり、$i$ は時定数 $\tau$ の指数関数で零へ減衰する。毎秒 $f$ 回ターンオフするとき、ターンオフによる損失の平均電力を表す式はどれか。オフの期間は $\tau$ より十分に長い。
    given: { E: 3.1, I: 1.9, T: 0.7, tau: 0.45, f: 1.3 }
    steps: |
      getRisePower(t) = E*t/T*I
      getDecayPower(t) = E*I*exp(-(t - T)/tau)
    position: 3
    answer:
      text: $fEI\left(\frac{T}{2}+\tau\right)$
      value: f*(integrate(getRisePower, 0, T) + integrate(getDecayPower, T, Infinity))
      why: |
        1回の損失エネルギーは、瞬時電力 $vi$ を時間で積分したものである。電圧が上がる区間では、$vi$ は高さ $EI$、底辺 $T$ の三角形になる。
        $$W_1=\frac{EIT}{2}$$
        減衰する区間は、その始まりを時間の原点にとり直す。$e^{-t/\tau}$ の積分は $-\tau e^{-t/\tau}$ だから
        $$W_2=\int_0^\infty EIe^{-t/\tau}dt=EI\tau$$
        平均電力は1秒当たりのエネルギーで、$f(W_1+W_2)$ となる。電流の尾には電源電圧が丸ごと掛かるため、損失への影響が大きい。
    wrong:
      - text: $\frac{fEI(T+\tau)}{6}$
        why: 電圧と電流が同時に直線で変わる場合の係数を当てはめている。この波形では一方ずつ順に変わる。
      - text: $\frac{fEI(T+\tau)}{2}$
        why: 電流が時間 $\tau$ で直線的に零になるとしている。指数関数の下の面積は、その三角形の2倍ある。
      - text: $fEI\left(\frac{T}{6}+\tau\right)$
        why: 電圧が上がる区間に係数 $1/6$ を使っている。この間の電流は $I$ のままなので、係数は $1/2$ である。
      - text: $fEI(T+\tau)$
        why: 時間 $T$ の間ずっと $EI$ を消費するとしている。この区間の電圧は平均すると $E/2$ である。
  - id: heat-sink-resistance
    form: numeric
    difficulty: 3
    tags: [パワー半導体]
    needsPaper: true
    figure: thermal-circuit
    stem: IGBTが 50 A の一定電流を、通流率 0.4、周波数 10 kHz で断続する。オン電圧は 2.0 V、1回の損失エネルギーはターンオンが 2.5 mJ、ターンオフが 3.5 mJ である。熱は図の経路だけを通り、熱抵抗 $R_1$ は 0.25 K/W、$R_2$ は 0.05 K/W である。周囲温度 40 ℃ で接合温度を 125 ℃ 以下に保てる $R_3$ の最大値に最も近いものはどれか。温度の脈動は無視する。
    given: { I: 50, d: 0.4, f: 10, V_on: 2.0, W_on: 2.5, W_off: 3.5, R_1: 0.25, R_2: 0.05, T_a: 40, T_j: 125 }
    steps: |
      conductionLoss = V_on*I*d
      switchingLoss = (W_on + W_off)*f
      totalLoss = conductionLoss + switchingLoss
    position: 1
    answer:
      text: 0.55 K/W
      value: (T_j - T_a)/totalLoss - R_1 - R_2
      why: |
        導通損失はオンの間だけ生じ、スイッチング損失は1周期にオンとオフで1回ずつ生じる。
        $$P_c=2.0\times50\times0.4=40\ \mathrm{W}$$
        $$P_s=6.0\times10^{-3}\times10^4=60\ \mathrm{W}$$
        合計 100 W の熱が、直列の三つの熱抵抗を流れる。温度差を電圧、熱流を電流とみなせば、許される合計は
        $$R_1+R_2+R_3=\frac{125-40}{100}=0.85\ \mathrm{K/W}$$
        であり、0.30 K/W を引いて $R_3=0.55\ \mathrm{K/W}$ を得る。このとき放熱器は 95 ℃、ケースは 100 ℃ になる。
    wrong:
      - text: 0.85 K/W
        value: (T_j - T_a)/totalLoss
        why: 接合部から周囲までの熱抵抗の合計である。$R_1$ と $R_2$ の分を差し引いていない。
      - text: 0.95 K/W
        value: T_j/totalLoss - R_1 - R_2
        why: 125 ℃ をそのまま温度差としている。熱を流すのは、周囲温度との差の 85 K である。
      - text: 1.03 K/W
        value: (T_j - T_a)/(conductionLoss + d*switchingLoss) - R_1 - R_2
        why: スイッチング損失にも通流率を掛け、損失を 64 W としている。切替えの回数は通流率によらない。
      - text: 1.83 K/W
        value: (T_j - T_a)/conductionLoss - R_1 - R_2
        why: 導通損失の 40 W だけで求めている。この周波数では、スイッチング損失のほうが大きい。
  - id: snubber-operation
    form: blanks
    difficulty: 2
    tags: [パワー半導体]
    needsPaper: false
    figure: snubber
    stem: |
      誘導性負荷の電流を断続する素子Qに、図のスナバ回路を付けた。この回路は、Qの (ア) 時に負荷電流をコンデンサ $C$ へ移して、Qの損失を減らす。$C$ が毎周期、零から直流電源の電圧まで充電され、その後完全に放電するとき、抵抗 $R$ の平均損失は電源電圧の (イ) に比例し、抵抗値を2倍にすると (ウ) 。ダイオードDとQのオン電圧は無視する。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) ターンオフ　(イ) 2乗　(ウ) 変わらない
      why: |
        Qがオフし始めると、負荷電流はDを通って $C$ に流れ込む。Qの電圧は $C$ の充電につれてゆっくり上がるので、電圧と電流の重なりが減る。
        次にQがオンになると、Dは逆向きなので、$C$ の電荷は $R$ とQを通って放電する。蓄えたエネルギーが $R$ で熱になるから、電源電圧を $E$、周波数を $f$ として
        $$P=\frac{1}{2}CE^2f$$
        である。この式に $R$ は含まれない。抵抗値が決めるのは、放電電流の大きさと放電にかかる時間である。
    wrong:
      - text: (ア) ターンオン　(イ) 2乗　(ウ) 半減する
        why: ターンオン時の $C$ は、電流を引き受けるのではなく放電する。$R$ で熱になるエネルギーは抵抗値によらない。
      - text: (ア) ターンオン　(イ) 1乗　(ウ) 変わらない
        why: ターンオン時の負担を減らすのは直列のリアクトルである。電圧の1乗に比例するのは、エネルギーではなく電荷である。
      - text: (ア) ターンオフ　(イ) 2乗　(ウ) 半減する
        why: 放電開始時の電力 $E^2/R$ は半分になるが、時定数が2倍になるので、1回のエネルギーは同じである。
      - text: (ア) ターンオフ　(イ) 1乗　(ウ) 倍増する
        why: 抵抗値を2倍にすると放電電流が減るので、損失は増えない。損失は蓄積エネルギー $CE^2/2$ で決まる。
figures:
  linear-transition:
    alt: ターンオフの時間Tの間に電流が直線で下がり、電圧が直線で上がる波形。その積の瞬時電力は山形で、面積が損失エネルギーWになる。
    draw:
      - plot: [40, 20, 230, 75]
        x: [0, 3.2]
        y: [0, 1.2]
        xLabel: $t$
        yTicks: [[0.7, '$I$'], [1, '$E$']]
        draw:
          - { line: [0, 0.7, 1, 0.7, 2, 0, 3, 0], color: blue, weight: thick }
          - { line: [0, 0, 1, 0, 2, 1, 3, 1], color: accent, weight: thick }
          - { note: [0.55, 0.9], text: '電流 $i$', color: blue }
          - { note: [2.55, 0.8], text: '電圧 $v$', color: accent }
      - plot: [40, 135, 230, 60]
        x: [0, 3.2]
        y: [0, 0.3]
        xLabel: $t$
        yLabel: $vi$
        draw:
          - { curve: '(x - 1)*(2 - x)', domain: [1, 2], fillTo: '0', color: orange }
          - { note: [1.5, 0.1], text: '$W$' }
      - { dimension: [112, 206, 184, 206], label: '$T$', side: bottom }
  turn-off-waveforms:
    alt: 時刻0からTまで電圧が零からEへ直線で上がり、その間の電流はIで一定である。Tより後は電圧がEで一定となり、電流が指数関数で減衰する。
    draw:
      - plot: [40, 20, 235, 115]
        x: [0, 4.2]
        y: [0, 1.2]
        xLabel: $t$
        xTicks: [0, [1, '$T$']]
        yTicks: [[0.65, '$I$'], [1, '$E$']]
        draw:
          - { guide: [1, 1] }
          - { line: [0, 0, 1, 1, 4, 1], color: accent, weight: thick }
          - { curve: 'x < 1 ? 0.65 : 0.65*exp(-(x - 1)/0.7)', domain: [0, 4], color: blue, weight: thick }
          - { note: [3, 1.1], text: '$v$', color: accent }
          - { note: [1.9, 0.32], text: '$i$', color: blue }
  thermal-circuit:
    alt: 接合部、ケース、放熱器、周囲の順に、熱抵抗R1、R2、R3が直列につながる熱の等価回路。
    draw:
      - { resistor: [25, 50, 112, 50], label: '$R_1$', side: top }
      - { resistor: [112, 50, 199, 50], label: '$R_2$', side: top }
      - { resistor: [199, 50, 286, 50], label: '$R_3$', side: top }
      - { dot: [25, 50], label: 接合部, side: bottom }
      - { dot: [112, 50], label: ケース, side: bottom }
      - { dot: [199, 50], label: 放熱器, side: bottom }
      - { dot: [286, 50], label: 周囲, side: bottom }
      - { arrow: [105, 92, 205, 92], label: 熱の流れ, side: bottom, color: orange }
  snubber:
    alt: 素子Qと並列に、ダイオードDと抵抗Rの並列回路にコンデンサCを直列にした枝がつながる。Dは上側の主回路からCへ向かう向きである。
    draw:
      - { line: [60, 0, 60, 30] }
      - { igbt-switch: [60, 30, 60, 155], label: Q, side: right }
      - { line: [60, 155, 60, 180] }
      - { line: [60, 30, 215, 30] }
      - { diode: [150, 30, 150, 95], label: D, side: left }
      - { resistor: [215, 30, 215, 95], label: '$R$', side: right }
      - { line: [150, 95, 215, 95] }
      - { capacitor: [150, 95, 150, 155], label: '$C$', side: right }
      - { line: [150, 155, 60, 155] }
      - { dot: [60, 30] }
      - { dot: [60, 155] }
      - { dot: [150, 30] }
      - { dot: [150, 95] }
      - { terminal: [60, 0], label: 負荷から, side: right }
      - { terminal: [60, 180], label: 電源の負極へ, side: right }
