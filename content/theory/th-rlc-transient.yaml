title: RLC回路の減衰とLC振動
basics: [th-time-constant, th-calculus]
prerequisites: [th-rc-transient]
overview: |
  コイルとコンデンサの両方がある**RLC回路**では、エネルギーが両者の間を往復できるので、直流電源でも振動が起こり得る。振動するかどうかは、抵抗がエネルギーを奪う速さで決まる。
  ## 方程式とその根
  抵抗 $R$、インダクタンス $L$、静電容量 $C$ の**RLC直列回路**に直流電圧 $E$ を加える。コンデンサの電圧を $v$ とすると、電圧則は $L\,di/dt+Ri+v=E$ である。電流 $i=C\,dv/dt$ を代入すると、2階の微分方程式になる。
  $$LC\frac{d^2v}{dt^2}+RC\frac{dv}{dt}+v=E$$
  定常解は $E$ である。右辺を零として過渡解 $Ke^{pt}$ を入れると、微分は $p$ を掛けることに変わり、**特性方程式**が得られる。
  $$LCp^2+RCp+1=0$$
  $$p=-\alpha\pm\sqrt{\alpha^2-\omega_0^2}$$
  $\alpha=R/(2L)$ を**減衰定数**、$\omega_0=1/\sqrt{LC}$ を**固有角周波数**という。その比 $\alpha/\omega_0$ が、自動制御でいう**減衰係数** $\zeta$ に当たる。根号の中の符号、つまり2次方程式の判別式の符号で応答の形が決まる。
  ## 三つの応答
  | 条件 | 根 | 応答 |
  | $R^2>4L/C$ | 異なる実根 | 過制動 |
  | $R^2=4L/C$ | 重根 | 臨界制動 |
  | $R^2<4L/C$ | 複素根 | 不足制動 |
  ![初期値が零のときのコンデンサの電圧](three-responses)
  以下、$A$ と $B$ は定数である。**過制動**（過減衰、非振動的）の過渡解は、二つの根を $p_1$、$p_2$ として $Ae^{p_1t}+Be^{p_2t}$ である。**臨界制動**（臨界減衰、臨界的）は振動しない限界で、過渡解は $(A+Bt)e^{-\alpha t}$ となる。
  **不足制動**（不足減衰、振動的）では、$\beta=\sqrt{\omega_0^2-\alpha^2}$ として根が $-\alpha\pm j\beta$ になる。オイラーの公式で三角関数に直すと、過渡解は角周波数 $\beta$ の**減衰振動**である。
  $$e^{-\alpha t}(A\cos\beta t+B\sin\beta t)$$
  振幅は周期 $T=2\pi/\beta$ ごとに $e^{-\alpha T}$ 倍になる。ある山と1周期後の山の比の自然対数 $\alpha T$ を**対数減衰率**という。
  抵抗がコンデンサと並列の回路では、コイルの電流が $v/R+C\,dv/dt$ になるので、$p$ の係数は $RC$ から $L/R$ に替わる。この場合は $R$ が大きい側で振動する。
  ## 二つの定数の決め方
  初期条件には、コンデンサの電圧 $v(0)$ とコイルの電流 $i(0)$ を使う。直列回路では、後者が $t=0$ での傾き $dv/dt=i(0)/C$ を与える。臨界制動を例にとり、積の微分を使うと
  $$v=E+(A+Bt)e^{-\alpha t}$$
  $$\frac{dv}{dt}=(B-\alpha A-\alpha Bt)e^{-\alpha t}$$
  である。$t=0$ とおいて、$A=v(0)-E$、$B=\alpha A+i(0)/C$ と決まる。
  ## 損失のないLC振動
  $R=0$ なら振動は減衰せず、角周波数 $\omega_0$ の**持続振動**になる。初めの電圧が $V_0$、電流が零のとき、$v$ は $E$ を中心に振れる。
  $$v=E-(E-V_0)\cos\omega_0t$$
  $$i=(E-V_0)\sqrt{\frac{C}{L}}\sin\omega_0t$$
  半周期後に電流が零へ戻るとき、電圧は $2E-V_0$ になる。未充電からでも $2E$、逆極性の電荷が残っていればそれ以上である。開閉サージで電源より高い電圧が現れるのは、この行き過ぎのためである。
formulas:
  - name: RLC直列回路が振動する条件
    tex: |
      R<2\sqrt{\frac{L}{C}}
    note: 両辺が等しければ臨界制動、$R$ の方が大きければ過制動。三つの素子が直列の場合に限る。
  - name: 減衰定数と振動の角周波数
    tex: |
      \alpha=\frac{R}{2L}
      \beta=\sqrt{\frac{1}{LC}-\alpha^2}
    note: RLC直列回路の減衰振動は、振幅が $e^{-\alpha t}$ で減り、角周波数 $\beta$ で振動する。
  - name: LC回路に直流を加えたときの電圧
    tex: |
      v=E(1-\cos\omega_0t)
    note: $v$ はコンデンサの電圧、$\omega_0=1/\sqrt{LC}$。抵抗がなく初期値が零の場合で、最大値は $2E$ になる。
pitfalls:
  - 直列回路の振幅は $e^{-Rt/(2L)}$ で減る。RL回路の $e^{-Rt/L}$ と混同して、分母の2を落としやすい。
  - 「抵抗が小さいと振動する」のは直列の場合である。抵抗がコンデンサと並列なら大小が逆になるので、方程式から立て直す。
example:
  problem: 抵抗 120 Ω、インダクタンス 10 mH、静電容量 1 μF の直列回路に直流電圧を加える。応答の形を判定し、振動するならその角周波数を求める。
  solution: |
    臨界制動となる抵抗は
    $$2\sqrt{\frac{L}{C}}=2\sqrt{\frac{0.01}{10^{-6}}}=200\ \Omega$$
    であり、120 Ω はこれより小さいので減衰振動になる。
    $$\alpha=\frac{120}{2\times0.01}=6000\ \mathrm{s^{-1}}$$
    $$\omega_0=\frac{1}{\sqrt{LC}}=10000\ \mathrm{rad/s}$$
    $$\beta=\sqrt{\omega_0^2-\alpha^2}=8000\ \mathrm{rad/s}$$
  given: { R: 120, L: 10, C: 1 }
  results:
    - 2*sqrt(L*1e-3/(C*1e-6))
    - R/(2*L*1e-3)
    - sqrt(1/(L*1e-3*C*1e-6) - (R/(2*L*1e-3))^2)
questions:
  - id: roots-after-reducing-capacitance
    form: blanks
    difficulty: 2
    tags: [二次回路・ラプラス変換]
    needsPaper: true
    stem: |
      臨界制動の状態にあるRLC直列回路があり、その特性方程式は重根 $-\alpha$ をもつ。抵抗とインダクタンスを変えずに静電容量だけを元の4分の1にすると、特性方程式の根は (ア) となる。この回路に直流電圧を加えると、電流は (イ) 零に近づく。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) $-\alpha\pm j\sqrt{3}\alpha$　(イ) 振動しながら
      why: |
        特性方程式 $LCp^2+RCp+1=0$ の根は、$\alpha=R/(2L)$、$\omega_0=1/\sqrt{LC}$ を使って
        $$p=-\alpha\pm\sqrt{\alpha^2-\omega_0^2}$$
        と書ける。初めは重根なので $\omega_0=\alpha$ である。$C$ を4分の1にしても $\alpha$ は変わらず、$\omega_0$ は2倍の $2\alpha$ になる。
        $$p=-\alpha\pm\sqrt{\alpha^2-4\alpha^2}=-\alpha\pm j\sqrt{3}\alpha$$
        根の実部は減衰の速さ、虚部は振動の角周波数を表すので、電流は減衰振動になる。臨界制動に必要な抵抗 $2\sqrt{L/C}$ が2倍になり、元の抵抗では足りなくなったと見てもよい。
    wrong:
      - text: (ア) $-\alpha\pm j2\alpha$　(イ) 振動しながら
        why: 虚部を固有角周波数 $\omega_0=2\alpha$ そのものとしている。抵抗があると、振動の角周波数は $\sqrt{\omega_0^2-\alpha^2}$ に下がる。
      - text: (ア) $-\alpha\pm\sqrt{3}\alpha/2$　(イ) 振動せずに
        why: $\omega_0$ が半分になるとした根で、静電容量を4倍にした場合に当たる。$C$ を減らすと $\omega_0$ は上がる。
      - text: (ア) 重根 $-2\alpha$　(イ) 振動せずに
        why: 減衰定数も $\omega_0$ と一緒に2倍になるとしている。直列回路の減衰定数 $R/(2L)$ は $C$ を含まない。
      - text: (ア) $-\alpha\pm j\sqrt{15}\alpha$　(イ) 振動しながら
        why: $\omega_0$ が4倍になるとしている。$\omega_0$ は $C$ の平方根に反比例するので2倍である。
  - id: oscillation-condition-with-shunt-resistor
    form: symbolic
    difficulty: 2
    tags: [二次回路・ラプラス変換]
    needsPaper: true
    figure: shunt-resistor
    stem: 抵抗 $R$ と静電容量 $C$ の並列回路に、図のようにインダクタンス $L$ のコイルを通して直流電圧 $E$ を加える。スイッチSを閉じた後の電圧 $v$ が減衰振動となるための必要十分条件はどれか。初めの電荷と電流は零とする。
    given: { L: 1.7, C: 0.6 }
    steps: |
      stateMatrix(R) = [[0, -1/L], [1/C, -1/(R*C)]]
      discriminant(R) = trace(stateMatrix(R))^2 - 4*det(stateMatrix(R))
    position: 2
    answer:
      text: $R>\frac{1}{2}\sqrt{\frac{L}{C}}$
      value: findRoot(discriminant, 0.05, 20)
      why: |
        コイルの電流は $i=v/R+C\,dv/dt$ である。これを $L\,di/dt+v=E$ に代入する。
        $$LC\frac{d^2v}{dt^2}+\frac{L}{R}\frac{dv}{dt}+v=E$$
        過渡解を $Ke^{pt}$ とおくと、特性方程式は
        $$LCp^2+\frac{L}{R}p+1=0$$
        となる。振動するのは根が複素数、つまり判別式が負のときである。
        $$\frac{L^2}{R^2}-4LC<0$$
        これを解いて $R^2>L/(4C)$ を得る。$R$ を無限大にすれば損失のないLC回路になるので、$R$ が大きい側で振動することと合う。
    wrong:
      - text: $R<2\sqrt{\frac{L}{C}}$
        why: 三つの素子が直列のときの条件である。並列の抵抗は、小さいほど多くの電流を流して振動を抑える。
      - text: $R>2\sqrt{\frac{L}{C}}$
        why: 直列回路の条件の不等号だけを逆にしている。$p$ の係数が $RC$ から $L/R$ に変わるので境界の値も変わり、これより小さい $R$ でも振動する。
      - text: $R<2\sqrt{\frac{C}{L}}$
        why: コンダクタンス $G=1/R$ についての条件 $G<2\sqrt{C/L}$ を、そのまま抵抗に当てはめている。
      - text: $R>\frac{1}{4}\sqrt{\frac{L}{C}}$
        why: $R^2>L/(4C)$ の平方根をとるとき、分母の4をそのまま根号の外へ出している。
  - id: resonant-charging-voltage
    form: symbolic
    difficulty: 3
    tags: [二次回路・ラプラス変換, 初期値とエネルギー]
    needsPaper: true
    figure: diode-charging
    stem: 理想ダイオードDを含む図のLC回路で、コンデンサは初め $v=-V_0$（$V_0>0$）に充電されている。スイッチSを閉じて電圧 $E$ の直流電源をつなぎ、十分に時間が経過したときの電圧 $v$ を表す式はどれか。$v$ は上側の電極が高電位のときを正とし、回路の抵抗は無視する。
    given: { E: 2.3, V_0: 0.9, C: 0.7 }
    steps: |
      energyBalance(v) = E*C*(v + V_0) - C*(v^2 - V_0^2)/2
    position: 5
    answer:
      text: $2E+V_0$
      value: findRoot(energyBalance, E, 10*E)
      why: |
        Dが導通している間は損失のないLC回路であり、$v$ は $E$ を中心に $\omega_0=1/\sqrt{LC}$ で振動する。初めの電流は零、電圧は $-V_0$ なので、振幅は $E+V_0$ である。
        $$v=E-(E+V_0)\cos\omega_0t$$
        $$i=C\frac{dv}{dt}=\omega_0C(E+V_0)\sin\omega_0t$$
        電流は $\omega_0t=\pi$ で零に戻り、逆向きの電流はDが阻止する。このときの電圧
        $$v=E+(E+V_0)=2E+V_0$$
        がそのまま残る。逆極性の残留電荷があると、電圧は $2E$ をさらに超える。
    wrong:
      - text: $E$
        why: 抵抗で振動が収まる回路の最終値である。$v=E$ の瞬間はコイルの電流が最大で、充電はさらに続く。
      - text: $2E$
        why: 初期電荷が零の場合の値である。振動の振幅は、電源電圧と初期電圧との差で決まる。
      - text: $2E-V_0$
        why: 初期電圧を $+V_0$ とし、振幅を $E-V_0$ としている。コンデンサは電源と逆の極性に充電されている。
      - text: $2(E+V_0)$
        why: 半周期の間の電圧の変化量である。最終の電圧は、これに初期値 $-V_0$ を加えたものになる。
  - id: resistance-from-decay
    form: numeric
    difficulty: 3
    tags: [二次回路・ラプラス変換]
    needsPaper: true
    figure: decaying-current
    stem: 充電したコンデンサを、抵抗と 50 mH のコイルの直列回路を通して放電させたところ、電流は図のように振動した。最初の正の極大値は 5.0 A、その 4.0 ms 後に現れた次の正の極大値は 2.0 A である。回路の全抵抗に最も近いものはどれか。ただし $\ln2=0.693$、$\ln5=1.609$ とする。
    given: { L: 50, I_1: 5.0, I_2: 2.0, T: 4.0 }
    steps: |
      inductance = L*1e-3
      period = T*1e-3
      peakError(R) = I_1*exp(-R*period/(2*inductance)) - I_2
    position: 3
    answer:
      text: 22.9 Ω
      value: findRoot(peakError, 0, 200)
      why: |
        減衰振動の電流は $i=Ae^{-\alpha t}\sin\beta t$ の形である。隣り合う正の極大は1周期 $T$ だけ離れ、正弦の値が等しいので、その比は $e^{\alpha T}$ になる。対数をとると
        $$\alpha T=\ln\frac{5.0}{2.0}=1.609-0.693=0.916$$
        $$\alpha=\frac{0.916}{4.0\times10^{-3}}=229\ \mathrm{s^{-1}}$$
        特性方程式 $Lp^2+Rp+1/C=0$ の根の実部から $\alpha=R/(2L)$ なので
        $$R=2\times0.05\times229=22.9\ \Omega$$
        となる。$\alpha T$ を対数減衰率といい、静電容量を知らなくても波形から抵抗が求まる。
    wrong:
      - text: 11.5 Ω
        value: inductance*ln(I_1/I_2)/period
        why: 減衰定数をRL回路と同じ $R/L$ としている。RLC直列回路の振幅は $e^{-Rt/(2L)}$ で減る。
      - text: 15.0 Ω
        value: 2*inductance*(1 - I_2/I_1)/period
        why: 1周期に減った割合 0.6 をそのまま $\alpha T$ としている。減衰は指数関数なので、比の自然対数をとる。
      - text: 45.8 Ω
        value: 2*inductance*ln(I_1/I_2)/(period/2)
        why: 半周期の 2.0 ms で割っている。正の極大から次の正の極大までの減衰には、1周期かかっている。
      - text: 78.5 Ω
        value: 2*pi*inductance/period
        why: 振動の周波数 250 Hz におけるコイルのリアクタンスである。抵抗は周期ではなく、振幅の減り方に現れる。
terms:
  - id: characteristic-equation
    core: true
    sentence: 回路の微分方程式で電源を零とし、解を $Ke^{pt}$ とおいて得られる $p$ の代数方程式を [[1]] という。
    answer: 特性方程式
    aliases: [補助方程式]
    distractors: [状態方程式, 電信方程式, ラプラス方程式, ポアソン方程式]
    note: 根の実部が減衰の速さを、虚部が振動の角周波数を表す。
  - id: overdamping
    core: true
    sentence: RLC回路の過渡現象で、特性方程式が異なる二つの負の実根をもつ場合を [[1]] という。
    answer: 過制動
    aliases: [過減衰, 非振動的, オーバーダンピング]
    distractors: [臨界制動, 不足制動, 持続振動, 直列共振]
    note: 直列回路では $R^2>4L/C$ の場合で、過渡解は二つの指数関数の和になる。
  - id: critical-damping
    core: true
    sentence: RLC直列回路の過渡現象で、$R^2=4L/C$ が成り立ち、特性方程式が重根をもつ場合を [[1]] という。
    answer: 臨界制動
    aliases: [臨界減衰, 臨界的, クリティカルダンピング]
    distractors: [過制動, 不足制動, 持続振動, 直列共振]
    note: 振動しない限界で、過渡解は $(A+Bt)e^{-\alpha t}$ の形になる。
  - id: underdamping
    sentence: RLC回路の過渡現象で、特性方程式の根が、実部が負の共役複素数になる場合を [[1]] という。
    answer: 不足制動
    aliases: [不足減衰, 振動的, アンダーダンピング]
    distractors: [過制動, 臨界制動, 持続振動, 強制振動]
    note: 応答は減衰振動になる。根の実部が零なら、減衰しない持続振動である。
  - id: logarithmic-decrement
    sentence: RLC回路の振動しながら消えていく電流で、ある山の値を $I_1$、その1周期後の山の値を $I_2$ とするとき、$\ln(I_1/I_2)$ を [[1]] という。
    answer: 対数減衰率
    aliases: [対数減衰度]
    distractors: [減衰定数, 減衰係数, 時定数, 位相定数]
    note: 減衰定数 $\alpha$ と周期 $T$ の積に等しい。
figures:
  three-responses:
    alt: RLC直列回路に直流電圧Eを加えたときのコンデンサの電圧。減衰振動はEを行き過ぎて振動し、臨界制動は行き過ぎずにEへ近づき、過制動はさらにゆっくり近づく。
    draw:
      - plot: [40, 20, 250, 150]
        x: [0, 14]
        y: [0, 1.7]
        xLabel: $t$
        yLabel: $v$
        xTicks: [0]
        yTicks: [[1, '$E$']]
        draw:
          - { line: [0, 1, 14, 1], dashed: true, weight: thin, color: muted }
          - { curve: '1 - exp(-0.2*x)*(cos(0.9798*x) + 0.2041*sin(0.9798*x))', color: accent }
          - { curve: '1 - (1 + x)*exp(-x)', color: ink }
          - { curve: '1 - 1.0303*exp(-0.17157*x) + 0.0303*exp(-5.8284*x)', color: orange }
          - { note: [4.6, 1.5], text: 不足制動（減衰振動）, align: left, color: accent, small: true }
          - { line: [2.7, 0.75, 5.2, 0.25], weight: thin, color: muted }
          - { note: [5.4, 0.2], text: 臨界制動, align: left, small: true }
          - { note: [11, 0.66], text: 過制動, color: orange, small: true }
  shunt-resistor:
    alt: 直流電源EにスイッチSとコイルLが直列につながり、その先に抵抗RとコンデンサCが並列につながる回路。並列部の電圧がv。
    draw:
      - { battery: [30, 120, 30, 20], label: '$E$', side: left }
      - { switch: [30, 20, 95, 20], label: S, side: top }
      - { inductor: [95, 20, 175, 20], label: '$L$', side: top }
      - { resistor: [175, 20, 175, 120], label: '$R$', side: left }
      - { line: [175, 20, 245, 20] }
      - { capacitor: [245, 20, 245, 120], label: '$C$', side: left }
      - { line: [245, 120, 30, 120] }
      - { arrow: [270, 98, 270, 42], label: '$v$', side: right, color: accent }
      - { dot: [175, 20] }
      - { dot: [175, 120] }
  diode-charging:
    alt: 直流電源Eの正極から、スイッチS、順方向のダイオードD、コイルLを通ってコンデンサCの上側の電極につながる直列回路。電圧vは上側が正。
    draw:
      - { battery: [30, 115, 30, 20], label: '$E$', side: left }
      - { switch: [30, 20, 100, 20], label: S, side: top }
      - { diode: [100, 20, 160, 20], label: D, side: top }
      - { inductor: [160, 20, 245, 20], label: '$L$', side: top }
      - { capacitor: [245, 20, 245, 115], label: '$C$', side: left }
      - { line: [245, 115, 30, 115] }
      - { arrow: [270, 95, 270, 40], label: '$v$', side: right, color: accent }
  decaying-current:
    alt: 減衰しながら振動する電流の波形。最初の正の極大は5.0 A、4.0 ms後の次の正の極大は2.0 A。
    draw:
      - plot: [45, 20, 240, 160]
        x: [0, 10.5]
        y: [-3.6, 7]
        xLabel: $t$
        yLabel: '$i$ [A]'
        yTicks: [0, [2, '2.0'], [5, '5.0']]
        draw:
          - { line: [0, 5, 0.908, 5, 0.908, 6.2], dashed: true, weight: thin, color: muted }
          - { line: [0, 2, 4.908, 2, 4.908, 6.2], dashed: true, weight: thin, color: muted }
          - { curve: '6.221*exp(-0.22907*x)*sin(pi*x/2)' }
          - { dimension: [0.908, 5.8, 4.908, 5.8], label: 4.0 ms, side: top }
