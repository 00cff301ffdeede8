title: 複数の抵抗を含む回路の切替え
basics: [th-time-constant, th-calculus]
prerequisites: [th-rc-transient, th-thevenin]
overview: |
  抵抗が何個あっても、コイルかコンデンサが1個だけなら、回路の方程式は1階の微分方程式になる。その素子から見た残りの回路を、テブナンの定理で電圧源 $E_0$ と**等価抵抗** $R_0$ の直列にまとめられるからである。
  ## 三つの値で式が決まる
  電源を直流とし、求める電圧又は電流を $x$、その最終値を $x_\infty$、時定数を $\tau$ とすると、方程式は次の形に整理できる。
  $$\tau\frac{dx}{dt}+x=x_\infty$$
  解は定常解 $x_\infty$ と過渡解 $Ke^{-t/\tau}$ の和で、切替え直後の値 $x_0$ から $K=x_0-x_\infty$ と決まる。
  $$x=x_\infty+(x_0-x_\infty)e^{-t/\tau}$$
  ![初期値から最終値への変化](response)
  1. **初期値**：切替え前の回路でコイルの電流やコンデンサの電圧を求め、直後へ引き継ぐ。抵抗の電圧と電流は、その値から計算し直す。
  2. **最終値**：切替え後の回路で、コイルを短絡、コンデンサを開放とみなす。
  3. **時定数**：切替え後の回路で電圧源を短絡、電流源を開放し、素子から見た $R_0$ を求める。コイルなら $L/R_0$、コンデンサなら $CR_0$ である。
  ![コンデンサから見た等価回路](equivalent-circuit)
  図の回路では $E_0=R_2E/(R_1+R_2)$ で、$R_0$ は $R_1$ と $R_2$ の並列になる。**充電時定数**は $CR_0$ であるが、電源を切り離した後は $R_2$ だけを通って放電するので、**放電時定数**はそれより長い $CR_2$ になる。
  ## 続けて切り替える場合
  $x$ がある値 $x_1$ に達する時刻 $t_1$ は、解に $x=x_1$ を入れ、自然対数をとって求める。
  $$e^{-t_1/\tau}=\frac{x_1-x_\infty}{x_0-x_\infty}$$
  $$t_1=\tau\ln\frac{x_0-x_\infty}{x_1-x_\infty}$$
  この時刻に再びスイッチを切り替えるとする。$x$ がコイルの電流かコンデンサの電圧なら、$x_1$ が次の区間の初期値になる。新しい回路の最終値を $x_2$、時定数を $\tau_2$ とし、時間は切替えからの経過時間 $t-t_1$ で測る。
  $$x=x_2+(x_1-x_2)e^{-(t-t_1)/\tau_2}$$
  ## コイルとコンデンサを別々に解ける回路
  ![理想電圧源に並列な二つの枝](independent-branches)
  コイルとコンデンサの両方があっても、それぞれの枝が理想電圧源に直接つながっていれば、枝の電圧は相手の電流に左右されない。閉じたスイッチで回路が二つの閉路に分かれる場合も同じで、枝ごとに解いて足せばよい。図で初期値がともに零なら、電源の電流は次のようになる。
  $$i=\frac{E}{R_1}\bigl(1-e^{-R_1t/L}\bigr)+\frac{E}{R_2}e^{-t/(CR_2)}$$
  二つの指数関数がどの時刻でも打ち消し合うのは、係数の大きさと時定数がともに等しいときである。$R_1=R_2=R$ かつ $L/R=CR$、すなわち $R=\sqrt{L/C}$ なら、$i$ は初めから $E/R$ で一定になる。このとき端子から見たインピーダンスは周波数によらず $R$ であり、これを**定抵抗回路**という。
formulas:
  - name: 初期値・最終値・時定数による解
    tex: |
      x=x_\infty+(x_0-x_\infty)e^{-t/\tau}
    note: $x_0$ は切替え直後の値、$x_\infty$ は最終値。$L$ か $C$ が1個の直流回路で成り立ち、素子から見た抵抗を $R_0$ として $\tau$ は $L/R_0$ 又は $CR_0$ である。
  - name: ある値に達するまでの時間
    tex: |
      t_1=\tau\ln\frac{x_0-x_\infty}{x_1-x_\infty}
    note: 初期値 $x_0$ から最終値 $x_\infty$ へ時定数 $\tau$ で向かう量が、途中の値 $x_1$ に達する時間。
  - name: 定抵抗回路の条件
    tex: |
      R=\sqrt{\frac{L}{C}}
    note: $R$ と $L$ の直列枝と、同じ $R$ と $C$ の直列枝を並列にした回路。合成インピーダンスが周波数によらず $R$ になる。
pitfalls:
  - 時定数に使うのは電源から見た抵抗ではなく、$L$ や $C$ の端子から見た抵抗である。分圧回路なら二つの抵抗は並列になる。
  - 抵抗の電流や電圧は切替えの瞬間に跳ぶことがある。直前の値をそのまま初期値にできるのは、コイルの電流とコンデンサの電圧だけである。
example:
  problem: 24 V の直流電源に 6 kΩ の抵抗を直列につなぎ、その先に 3 kΩ の抵抗と 50 μF のコンデンサ（初期電荷は零）を並列に接続した。電圧の最終値と時定数を求める。
  solution: |
    最終値はコンデンサを開放した分圧で決まる。
    $$v_\infty=24\times\frac{3}{6+3}=8\ \mathrm{V}$$
    電源を短絡すると、コンデンサから見て二つの抵抗は並列で 2 kΩ である。
    $$\tau=50\times10^{-6}\times2000=0.1\ \mathrm{s}$$
  given: { E: 24, R_1: 6, R_2: 3, C: 50 }
  results:
    - E*R_2/(R_1+R_2)
    - C*1e-6*parallel(R_1, R_2)*1e3
mnemonic:
  phrase: コンデンサは駆けっこ、コイルは割り込み
  meaning: 時定数は、コンデンサなら抵抗を「掛け」て $CR_0$、コイルなら抵抗で「割り」$L/R_0$ とする。
questions:
  - id: current-source-time-constant
    form: symbolic
    difficulty: 2
    tags: [一次回路の過渡現象, 回路の定理]
    needsPaper: true
    figure: current-source
    stem: 図のように、電流 $J$ の直流電流源に抵抗 $R$ が接続されている。時刻 $t=0$ でスイッチSを閉じ、抵抗 $3R$ とインダクタンス $L$ のコイルの直列回路をつないだ。$t\geqq0$ でコイルに流れる電流 $i$ を表す式はどれか。
    given: { J: 2.3, R: 1.7, L: 3.1, t: 0.6 }
    steps: |
      slope(t, i) = (R*(J - i) - 3*R*i)/L
    position: 4
    answer:
      text: $\frac{J}{4}\bigl(1-e^{-4Rt/L}\bigr)$
      value: solveOde(slope, 0, t)
      why: |
        抵抗 $R$ には $J-i$ が流れ、その電圧が直列回路に加わる。
        $$R(J-i)=3Ri+L\frac{di}{dt}$$
        $$\frac{L}{4R}\frac{di}{dt}+i=\frac{J}{4}$$
        定常解は $J/4$、過渡解は $Ke^{-4Rt/L}$ である。閉じる前の電流は零なので、$i(0)=0$ から $K=-J/4$ と決まる。
        電流源を開放してコイルから見ると $R$ と $3R$ は直列であり、時定数 $L/(4R)$ と一致する。
    wrong:
      - text: $\frac{3J}{4}\bigl(1-e^{-3Rt/L}\bigr)$
        why: $3J/4$ は定常状態で抵抗 $R$ の側に流れる電流である。時定数も電流源を短絡して求めている。
      - text: $\frac{J}{4}\bigl(1-e^{-3Rt/L}\bigr)$
        why: 電流源を短絡して $R$ を消している。理想電流源の内部抵抗は無限大なので、開放して考える。
      - text: $J\bigl(1-e^{-3Rt/L}\bigr)$
        why: 抵抗 $R$ への分流を見落としている。$R$ は最終値にも時定数にも関係する。
      - text: $\frac{J}{4}\bigl(1-e^{-3Rt/(4L)}\bigr)$
        why: 電源から見た並列抵抗 $3R/4$ を時定数に使っている。コイルから見れば二つの抵抗は直列である。
  - id: voltage-after-opening
    form: numeric
    difficulty: 3
    tags: [一次回路の過渡現象, 初期値とエネルギー]
    needsPaper: true
    figure: divider
    stem: 図の回路で $E$ は 100 V、$R_1$ は 30 kΩ、$R_2$ は 20 kΩ、$C$ は 10 μF である。スイッチSを閉じて十分に時間が経過した後、Sを開いた。開いてから 0.3 s 後のコンデンサの電圧 $v$ に最も近いものはどれか。ただし $e^{-1}=0.368$、$e^{-2.5}=0.082$ とする。
    given: { E: 100, R_1: 30, R_2: 20, C: 10, t: 0.3 }
    steps: |
      v0 = E*R_2/(R_1 + R_2)
      decay(R) = exp(-t/(R*1e3*C*1e-6))
    position: 3
    answer:
      text: 77.9 V
      value: E + (v0 - E)*decay(R_1)
      why: |
        開く前はコンデンサに電流が流れず、電圧は分圧で決まる。これが初期値になる。
        $$v_0=100\times\frac{20}{30+20}=40\ \mathrm{V}$$
        Sを開くと $R_2$ が切り離されるので、最終値は 100 V、時定数は $CR_1=0.3\ \mathrm{s}$ である。
        $$v=100+(40-100)e^{-1}\fallingdotseq77.9\ \mathrm{V}$$
        時定数だけ経つと、初期値と最終値の差 60 V の 63.2% だけ進む、と確かめられる。
    wrong:
      - text: 14.7 V
        value: v0*decay(R_1)
        why: 40 V から零へ放電するとしている。Sを開いても電源はつながっており、充電が進む。
      - text: 63.2 V
        value: E*(1 - decay(R_1))
        why: 初期値を零としている。Sを開く前に 40 V まで充電されている。
      - text: 85.3 V
        value: E - v0*decay(R_1)
        why: 分圧比を逆にして、$R_1$ に加わる 60 V を初期値にしている。
      - text: 95.1 V
        value: E + (v0 - E)*decay(parallel(R_1, R_2))
        why: 開く前の並列抵抗 12 kΩ で時定数を求めている。時定数は切替え後の回路で決まる。
  - id: current-after-closing
    form: blanks
    difficulty: 2
    tags: [初期値とエネルギー]
    needsPaper: false
    figure: divider
    stem: |
      図の回路でスイッチSを開いたまま十分に時間が経過した後、Sを閉じた。閉じた直後に $R_1$ を流れる電流は (ア) であり、$R_2$ を流れる電流はその後、時間とともに (イ) 。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 零　(イ) 減少する
      why: |
        閉じる前、コンデンサは電源電圧 $E$ まで充電されている。この電圧は閉じた直後も変わらないので、$R_1$ の両端に電位差はなく、電流は零である。
        一方 $R_2$ には $E$ が加わり、$E/R_2$ がコンデンサの放電によって流れ始める。放電で電圧が下がるにつれ、この電流は最終値 $E/(R_1+R_2)$ まで減少する。
    wrong:
      - text: (ア) 零　(イ) 増加する
        why: 零から増加していくのは $R_1$ の電流である。$R_2$ の電流はコンデンサの電圧に比例して下がる。
      - text: (ア) $E/R_1$　(イ) 増加する
        why: 未充電のコンデンサに電源を投入した場合の動きである。ここでは既に $E$ まで充電されている。
      - text: (ア) $E/(R_1+R_2)$　(イ) 変化しない
        why: 直後から定常状態になるとしている。コンデンサの電圧は分圧の値へ瞬時には移れない。
      - text: (ア) $E/R_2$　(イ) 減少する
        why: $E/R_2$ は直後に $R_2$ を流れる電流である。これはコンデンサが供給し、$R_1$ は通らない。
  - id: time-to-reach-voltage
    form: symbolic
    difficulty: 3
    tags: [一次回路の過渡現象]
    needsPaper: true
    figure: divider
    stem: 図の回路で $R_1=3R$、$R_2=R$ とする。スイッチSを開いたまま十分に時間が経過した後、Sを閉じた。閉じてからコンデンサの電圧 $v$ が $E/2$ になるまでの時間を表す式はどれか。
    given: { E: 7, R: 1.3, C: 0.8 }
    steps: |
      secondsPerVolt(v) = C/((E - v)/(3*R) - v/R)
    position: 2
    answer:
      text: $\frac{3CR}{4}\ln 3$
      value: integrate(secondsPerVolt, E, E/2)
      why: |
        初期値は $E$、最終値は分圧で $E/4$ である。コンデンサから見た抵抗は $3R$ と $R$ の並列なので、時定数は $\tau=3CR/4$ となる。
        $$v=\frac{E}{4}+\frac{3E}{4}e^{-t/\tau}$$
        $v=E/2$ とおくと $e^{-t/\tau}=1/3$ であり、両辺の自然対数をとって $t=\tau\ln3$ を得る。
        指数関数で減るのは電圧そのものではなく、最終値との差である。差が $3E/4$ から $E/4$ へ3分の1になる時間を求めたことになる。
    wrong:
      - text: $CR\ln 2$
        why: 電源を切り離し、$R$ だけで零まで放電させた場合の半減時間である。電源からの電流は流れ続ける。
      - text: $\frac{3CR}{4}\ln 2$
        why: 時定数は正しいが、最終値を零としている。電圧は $E/4$ までしか下がらない。
      - text: $4CR\ln 3$
        why: 電源から見た直列抵抗 $4R$ で時定数を求めている。コンデンサから見れば並列である。
      - text: $4CR\ln 2$
        why: 二つの抵抗を直列とみなし、さらに最終値を零として半減時間を求めている。
terms:
  - id: constant-resistance-network
    core: true
    sentence: コイルとコンデンサを含むのに、端子から見たインピーダンスがどの周波数でも同じ実数になる回路を [[1]] という。
    answer: 定抵抗回路
    aliases: [定抵抗回路網]
    distractors: [微分回路, 積分回路, 並列共振回路, 直列共振回路]
    note: 共振回路のインピーダンスが実数になるのは、特定の周波数に限られる。
figures:
  equivalent-circuit:
    alt: 左は電源Eに抵抗R1が直列につながり、その先に抵抗R2とコンデンサCが並列につながる回路。右はそれと等価な、電源E0、抵抗R0、コンデンサCの直列回路。
    draw:
      - { battery: [30, 105, 30, 20], label: '$E$', side: left }
      - { resistor: [30, 20, 95, 20], label: '$R_1$', side: top }
      - { resistor: [95, 20, 95, 105], label: '$R_2$', side: left }
      - { line: [95, 20, 145, 20] }
      - { capacitor: [145, 20, 145, 105], label: '$C$', side: left }
      - { line: [145, 105, 30, 105] }
      - { dot: [95, 20] }
      - { dot: [95, 105] }
      - { arrow: [170, 62, 196, 62], weight: thick, color: muted }
      - { battery: [222, 105, 222, 20], label: '$E_0$', side: right, color: accent }
      - { resistor: [222, 20, 312, 20], label: '$R_0$', side: top, color: accent }
      - { capacitor: [312, 20, 312, 105], label: '$C$', side: left }
      - { line: [312, 105, 222, 105] }
  independent-branches:
    alt: 直流電源EにスイッチSを介して、抵抗R1とコイルLの直列枝と、抵抗R2とコンデンサCの直列枝が並列につながる回路。電源の電流がi。
    draw:
      - { battery: [30, 140, 30, 20], label: '$E$', side: left }
      - { switch: [30, 20, 160, 20], label: S, side: top }
      - { line: [160, 20, 245, 20] }
      - { resistor: [160, 20, 160, 80], label: '$R_1$', side: right }
      - { inductor: [160, 80, 160, 140], label: '$L$', side: right }
      - { resistor: [245, 20, 245, 80], label: '$R_2$', side: right }
      - { capacitor: [245, 80, 245, 140], label: '$C$', side: right }
      - { line: [245, 140, 30, 140] }
      - { arrow: [76, 36, 114, 36], label: '$i$', side: bottom, color: accent }
      - { dot: [160, 20] }
      - { dot: [160, 140] }
  response:
    alt: 初期値から最終値へ指数関数的に近づく曲線。初期の接線は時定数の時刻で最終値に達する。
    draw:
      - plot: [40, 20, 230, 120]
        x: [0, 4.5]
        y: [0, 1.1]
        xLabel: $t$
        yLabel: $x$
        xTicks: [0, [1, '$\tau$']]
        yTicks: [[0.3, '$x_0$'], [1, '$x_\infty$']]
        draw:
          - { line: [0, 1, 4.5, 1], dashed: true, weight: thin, color: muted }
          - { line: [0, 0.3, 1, 1, 1, 0], dashed: true, weight: thin, color: muted }
          - { curve: '1 - 0.7*exp(-x)' }
          - { note: [2.9, 0.7], text: '差が $e^{-t/\tau}$ で縮む', color: accent }
  current-source:
    alt: 電流源Jに抵抗Rが並列につながり、スイッチSの先に抵抗3RとコイルLが直列につながる回路。
    draw:
      - { current-source: [30, 120, 30, 20], label: '$J$', side: left }
      - { line: [30, 20, 100, 20] }
      - { resistor: [100, 20, 100, 120], label: '$R$' }
      - { switch: [100, 20, 180, 20], label: S, side: top }
      - { resistor: [180, 20, 260, 20], label: '$3R$' }
      - { inductor: [260, 20, 260, 120], label: '$L$', side: right }
      - { line: [260, 120, 30, 120] }
      - { arrow: [244, 52, 244, 88], label: '$i$', side: left, color: accent }
      - { dot: [100, 20] }
      - { dot: [100, 120] }
  divider:
    alt: 直流電源Eに抵抗R1が直列につながり、その先にスイッチSと抵抗R2の直列枝と、コンデンサCが並列につながる回路。
    draw:
      - { battery: [30, 140, 30, 20], label: '$E$', side: left }
      - { resistor: [30, 20, 140, 20], label: '$R_1$' }
      - { switch: [140, 80, 140, 20], label: S, side: right }
      - { resistor: [140, 80, 140, 140], label: '$R_2$' }
      - { line: [140, 20, 230, 20] }
      - { capacitor: [230, 20, 230, 140], label: '$C$', side: left }
      - { line: [230, 140, 30, 140] }
      - { arrow: [256, 110, 256, 50], label: '$v$', color: accent }
      - { dot: [140, 20] }
      - { dot: [140, 140] }
