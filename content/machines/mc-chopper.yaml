title: 直流チョッパ
basics: [mc-power-conversion]
figure: three-circuits
overview: |
  直流チョッパは、スイッチを周期 $T$ のうち $dT$ だけオンにして直流電圧を変える。$d$ を**通流率**という。定常状態ではリアクトルの電流が1周期で元に戻るので、**リアクトル電圧の周期平均は零**である。三種で覚えた電圧の式は、どれもこの条件から導ける。
  入力を $E$、出力の大きさを $V$ とすると、電流が連続するときのリアクトル電圧は次のとおりである。
  | 回路 | オン期間 | オフ期間 |
  | 降圧 | $E-V$ | $-V$ |
  | 昇圧 | $E$ | $E-V$ |
  | 昇降圧 | $E$ | $-V$ |
  オン期間の値に $d$、オフ期間の値に $1-d$ を掛けて和を零とおけば、降圧は $V=dE$、昇圧は $V=E/(1-d)$、昇降圧は $V=dE/(1-d)$ となる。昇降圧では出力の極性が入力と逆になる。
  二種では電流の波形まで扱う。一定の電圧 $v_L$ が加わる間、電流は傾き $v_L/L$ の直線で変化するので、**リプル**（最大値と最小値の差）はオン期間の $v_L$ から求まる。
  $$\Delta I=\frac{v_L\,dT}{L}$$
  軽負荷でリアクトルの平均電流が $\Delta I/2$ を下回ると、電流が零のままの期間が現れる。この**断続モード**では、出力電圧は連続時の式より高くなる。
  降圧と昇圧を組み合わせて電流を両方向に流せるようにした**可逆チョッパ**は、電動機の力行と回生や、蓄電池の充放電に使う。
pitfalls:
  - リアクトルの平均電流は、降圧では出力電流、昇圧では入力電流に等しい。リプルを足す前に、どちらの電流かを確かめる。
  - 電流の最大値は、平均値にリプルの半分を足したものである。リプルの全幅を足さない。
  - 断続モードに $V=dE$ などの式は使えない。ダイオードの導通期間が $(1-d)T$ より短くなるからである。
example:
  problem: 入力 48 V の昇降圧チョッパから、大きさ 72 V、電流 4 A の出力を得る。電流は連続で損失はないものとして、通流率とリアクトルの平均電流を求める。
  solution: |
    リアクトル電圧の周期平均を零とおく。
    $$48d-72(1-d)=0$$
    これより $d=0.6$ である。リアクトルの電流が出力側へ流れるのはオフ期間だけなので
    $$I_L=\frac{4}{1-0.6}=10\ \mathrm{A}$$
    となる。入力電流 6 A と出力電流 4 A の和に等しい。
  given: { E: 48, V: 72, I: 4 }
  results:
    - V/(E + V)
    - I/(1 - V/(E + V))
    - V*I/E
questions:
  - id: boost-peak-current
    form: numeric
    difficulty: 2
    tags: [チョッパ・電源回路]
    needsPaper: true
    figure: boost-circuit
    stem: 昇圧チョッパが、図のように 120 V の直流電源から 300 V、10 A の負荷へ電力を供給している。スイッチング周波数は 10 kHz、インダクタンス $L$ は 0.6 mH である。定常状態でのリアクトル電流 $i_L$ の最大値に最も近いものはどれか。損失と出力電圧の脈動は無視する。
    given: { E: 120, V: 300, I: 10, f: 10, L: 0.6 }
    steps: |
      meanVoltage(d) = d*E + (1 - d)*(E - V)
      duty = findRoot(meanVoltage, 0, 1)
      ripple(d) = E*d/(f*1e3*L*1e-3)
      meanCurrent = V*I/E
    position: 4
    answer:
      text: 31 A
      value: meanCurrent + ripple(duty)/2
      why: |
        リアクトルは入力側にあるので、その平均電流は入出力の電力が等しいことから決まる。
        $$I_L=\frac{300\times10}{120}=25\ \mathrm{A}$$
        通流率は $300=120/(1-d)$ から $d=0.6$ で、オン時間は周期 100 μs のうち 60 μs である。この間リアクトルには 120 V が加わり、電流は直線的に増える。
        $$\Delta I=\frac{120\times60\times10^{-6}}{0.6\times10^{-3}}=12\ \mathrm{A}$$
        電流は平均値の上下に 6 A ずつ振れるから、最大値は 31 A である。最小値は 19 A なので、電流は確かに連続している。
    wrong:
      - text: 16 A
        value: I + ripple(duty)/2
        why: 負荷電流 10 A をリアクトルの平均電流としている。昇圧チョッパのリアクトルを流れるのは入力電流である。
      - text: 25 A
        value: meanCurrent
        why: リアクトル電流の平均値である。オン期間の終わりには、リプルの半分だけこれより大きくなる。
      - text: 29 A
        value: meanCurrent + ripple(E/V)/2
        why: 電圧の比 120/300 を通流率としてリプルを求めている。この 0.4 はオフ期間の割合である。
      - text: 37 A
        value: meanCurrent + ripple(duty)
        why: 平均値にリプルの全幅 12 A を足している。オン期間の電流は、平均値からではなく最小値から増え始める。
  - id: discontinuous-mean-current
    form: symbolic
    difficulty: 3
    tags: [チョッパ・電源回路]
    needsPaper: true
    figure: battery-charger
    stem: 降圧チョッパで、電圧 $E$ の電源から電圧 $V$（$V<E$）の蓄電池を充電する。スイッチSを周期 $T$、通流率 $d$ で動かしたところ、リアクトル $L$ の電流 $i$ は図のように毎周期いったん零になった。充電電流 $i$ の平均値を表す式はどれか。抵抗分と素子の電圧降下は無視する。
    given: { E: 5, V: 3.1, d: 0.35, T: 1.3, L: 0.8 }
    steps: |
      risingCurrent(t) = (E - V)*t/L
      fallingCurrent(t) = risingCurrent(d*T) - V*(t - d*T)/L
      extinctionTime = findRoot(fallingCurrent, d*T, T)
    position: 1
    answer:
      text: $\frac{E(E-V)d^2T}{2LV}$
      value: (integrate(risingCurrent, 0, d*T) + integrate(fallingCurrent, d*T, extinctionTime))/T
      why: |
        平均値は、電流の三角形の面積を周期で割れば求まる。オン期間にはリアクトルに $E-V$ が加わるので、高さは
        $$I_p=\frac{(E-V)dT}{L}$$
        である。オフ後は $-V$ が加わる。零に戻るまでの時間を $t_2$ とすると、増加分と減少分が等しいことから底辺が決まる。
        $$(E-V)dT=Vt_2$$
        $$dT+t_2=\frac{E}{V}dT$$
        $$I=\frac{I_p}{2T}\times\frac{E}{V}dT=\frac{E(E-V)d^2T}{2LV}$$
        連続との境界 $V=dE$ では底辺が $T$ になり、$I=I_p/2$ に一致する。
    wrong:
      - text: $\frac{(E-V)d^2T}{2L}$
        why: オン期間の面積だけを数えた値で、電源から流れ出る電流の平均である。蓄電池にはオフ後もダイオードを通って電流が流れる。
      - text: $\frac{(E-V)^2d^2T}{2LV}$
        why: オフ後の面積だけを数えた値で、ダイオード電流の平均である。オン期間の電流も蓄電池へ流れ込む。
      - text: $\frac{(E-V)dT}{2L}$
        why: 最大値の半分を平均値としている。電流が零の期間があるので、1周期の平均はこれより小さい。
      - text: $\frac{(E-V)d^2T}{L}$
        why: 最大値に通流率を掛けている。オン期間だけ一定の電流が流れる方形波の求め方であり、この三角形の面積とは合わない。
  - id: regenerative-operation
    form: blanks
    difficulty: 1
    tags: [チョッパ・電源回路, 直流電動機の運転]
    needsPaper: false
    figure: reversible-circuit
    stem: |
      可逆チョッパで他励直流電動機Mを駆動する回路を図に示す。誘導起電力は上側が正で、電源電圧 $E$ より低い。回生制動では、まず (ア) をオンにしてリアクトルにエネルギーを蓄え、次にこれをオフにして (イ) を通る電流で電源へ電力を返す。このとき回路は、電動機側を入力とする (ウ) チョッパとして働く。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $\mathrm{S_2}$　(イ) $\mathrm{D_1}$　(ウ) 昇圧
      why: |
        起電力は電源電圧より低いので、そのままつないでも電源へ電流は戻らない。$\mathrm{S_2}$ をオンにすると電動機がリアクトルを通して短絡され、力行時と逆向きの電流が増えていく。
        $\mathrm{S_2}$ をオフにしてもリアクトルは同じ向きの電流を保とうとし、その電圧が起電力に加わって、電流を $\mathrm{D_1}$ から電源の正極へ押し込む。低い電圧から高い電圧へ電力を送るので昇圧チョッパである。力行では $\mathrm{S_1}$ と $\mathrm{D_2}$ が降圧チョッパになる。
    wrong:
      - text: (ア) $\mathrm{S_1}$　(イ) $\mathrm{D_2}$　(ウ) 降圧
        why: 電源から電動機へ電力を送る、力行のときの組合せである。回生では電機子電流の向きが逆になる。
      - text: (ア) $\mathrm{S_1}$　(イ) $\mathrm{D_1}$　(ウ) 降圧
        why: $\mathrm{S_1}$ が流せるのは電源から電動機へ向かう電流である。また、電動機側より電源側の電圧が高いので降圧ではない。
      - text: (ア) $\mathrm{S_2}$　(イ) $\mathrm{D_2}$　(ウ) 降圧
        why: $\mathrm{D_2}$ は力行時の環流用で、回生の電流に対しては逆向きである。電力を返すには電圧を $E$ まで上げる必要がある。
      - text: (ア) $\mathrm{S_1}$　(イ) $\mathrm{D_2}$　(ウ) 昇圧
        why: 昇圧動作である点は合っているが、$\mathrm{S_1}$ と $\mathrm{D_2}$ はどちらも電動機へ流れ込む向きの電流しか通さない。
figures:
  three-circuits:
    alt: 降圧、昇圧、昇降圧の三つのチョッパ回路。スイッチS、リアクトルL、ダイオードDの位置が入れ替わり、昇降圧だけ出力の下側が正になる。
    draw:
      - { note: [0, 52], text: 降圧, color: accent }
      - { battery: [60, 84, 60, 20], label: '$E$', side: left }
      - { switch: [60, 20, 135, 20], label: S, side: top }
      - { diode: [135, 84, 135, 20], label: D, side: left }
      - { inductor: [135, 20, 210, 20], label: '$L$', side: bottom }
      - { capacitor: [210, 20, 210, 84] }
      - { line: [210, 20, 250, 20] }
      - { resistor: [250, 20, 250, 84] }
      - { line: [250, 84, 60, 84] }
      - { arrow: [270, 74, 270, 30], label: '$V$', side: right, color: accent }
      - { dot: [135, 20] }
      - { dot: [135, 84] }
      - { dot: [210, 20] }
      - { dot: [210, 84] }
      - { note: [0, 148], text: 昇圧, color: accent }
      - { battery: [60, 180, 60, 116], label: '$E$', side: left }
      - { inductor: [60, 116, 135, 116], label: '$L$', side: bottom }
      - { switch: [135, 180, 135, 116], label: S, side: right }
      - { diode: [135, 116, 210, 116], label: D, side: bottom }
      - { capacitor: [210, 116, 210, 180] }
      - { line: [210, 116, 250, 116] }
      - { resistor: [250, 116, 250, 180] }
      - { line: [250, 180, 60, 180] }
      - { arrow: [270, 170, 270, 126], label: '$V$', side: right, color: accent }
      - { dot: [135, 116] }
      - { dot: [135, 180] }
      - { dot: [210, 116] }
      - { dot: [210, 180] }
      - { note: [0, 252], text: 昇降圧, color: accent }
      - { battery: [60, 284, 60, 220], label: '$E$', side: left }
      - { switch: [60, 220, 135, 220], label: S, side: top }
      - { inductor: [135, 220, 135, 284], label: '$L$', side: left }
      - { diode: [210, 220, 135, 220], label: D, side: bottom }
      - { capacitor: [210, 220, 210, 284] }
      - { line: [210, 220, 250, 220] }
      - { resistor: [250, 220, 250, 284] }
      - { line: [250, 284, 60, 284] }
      - { arrow: [270, 230, 270, 274], label: '$V$', side: right, color: accent }
      - { dot: [135, 220] }
      - { dot: [135, 284] }
      - { dot: [210, 220] }
      - { dot: [210, 284] }
  boost-circuit:
    alt: 120 Vの電源にリアクトルLが直列につながり、その先にスイッチSが並列、ダイオードが直列に入り、コンデンサと負荷へ至る回路。
    draw:
      - { battery: [50, 120, 50, 30], label: 120 V, side: left }
      - { inductor: [50, 30, 135, 30], label: '$L$', side: top }
      - { arrow: [74, 42, 108, 42], label: '$i_L$', side: bottom, color: accent }
      - { igbt-switch: [135, 30, 135, 120], label: S, side: right }
      - { diode: [135, 30, 205, 30] }
      - { capacitor: [205, 30, 205, 120] }
      - { line: [205, 30, 250, 30] }
      - { resistor: [250, 30, 250, 120], label: '300 V<br>10 A', side: right }
      - { line: [250, 120, 50, 120] }
      - { dot: [135, 30] }
      - { dot: [135, 120] }
      - { dot: [205, 30] }
      - { dot: [205, 120] }
  battery-charger:
    alt: 電源E、スイッチS、環流ダイオード、リアクトルL、蓄電池Vからなる回路と電流波形。電流は時刻dTまで直線的に増え、周期Tより前に零へ戻る。
    draw:
      - { battery: [40, 100, 40, 25], label: '$E$', side: left }
      - { switch: [40, 25, 140, 25], label: S, side: top }
      - { diode: [140, 100, 140, 25] }
      - { inductor: [140, 25, 260, 25], label: '$L$', side: top }
      - { arrow: [182, 37, 218, 37], label: '$i$', side: bottom, color: accent }
      - { battery: [260, 100, 260, 25], label: '$V$', side: right }
      - { line: [260, 100, 40, 100] }
      - { dot: [140, 25] }
      - { dot: [140, 100] }
      - plot: [40, 150, 220, 60]
        x: [0, 2.05]
        y: [0, 1.05]
        xLabel: $t$
        yLabel: $i$
        xTicks: [0, [0.42, '$dT$'], [1, '$T$'], [2, '$2T$']]
        draw:
          - { line: [0.42, 0, 0.42, 1], dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 0.42, 1, 0.7, 0, 1, 0, 1.42, 1, 1.7, 0, 2, 0], color: accent }
  reversible-circuit:
    alt: 電源Eの正負の間にスイッチS1とS2が上下に直列につながり、それぞれにダイオードD1とD2が逆並列につく。中点からリアクトルを経て電動機Mが負側につながる。
    draw:
      - { battery: [25, 190, 25, 10], label: '$E$', side: left }
      - { line: [25, 10, 110, 10, 110, 28] }
      - { igbt-switch: [110, 28, 110, 82] }
      - { note: [81, 48], text: '$\mathrm{S_1}$' }
      - { line: [110, 28, 136, 28] }
      - { diode: [136, 82, 136, 28], label: '$\mathrm{D_1}$', side: right }
      - { line: [136, 82, 110, 82, 110, 118, 136, 118] }
      - { igbt-switch: [110, 118, 110, 172] }
      - { note: [81, 138], text: '$\mathrm{S_2}$' }
      - { diode: [136, 172, 136, 118], label: '$\mathrm{D_2}$', side: right }
      - { line: [136, 172, 110, 172, 110, 190] }
      - { line: [110, 100, 175, 100] }
      - { inductor: [175, 100, 260, 100], label: '$L$', side: top }
      - { meter: [260, 100, 260, 190], text: M }
      - { note: [274, 124], text: '$+$', small: true }
      - { line: [260, 190, 25, 190] }
      - { dot: [110, 28] }
      - { dot: [110, 82] }
      - { dot: [110, 100] }
      - { dot: [110, 118] }
      - { dot: [110, 172] }
      - { dot: [110, 190] }
