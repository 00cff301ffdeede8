title: 非接地配電線の地絡保護
basics: [pw-distribution-systems, pw-relay-basics]
figure: zero-sequence-flow
overview: |
  非接地の高圧配電線では、地絡電流は対地静電容量を通って戻るしかなく、負荷電流よりずっと小さい。そこで**零相変流器**（ZCT）で3線の電流の和 $3\dot I_0$ を、**接地形計器用変圧器**（EVT）で零相電圧 $\dot V_0$ を取り出して検出する。
  同じ母線につながる全回線の対地静電容量を1線当たり $C$ とすると、地絡点から見た系統は、相電圧 $\dot E$ の電源と $3C$ の直列回路になる。地絡抵抗が $R_g$ なら
  $$\dot I_g=\frac{j3\omega C\dot E}{1+j3\omega CR_g}$$
  $$\dot V_0=-\frac{\dot E}{1+j3\omega CR_g}$$
  であり、完全地絡では $I_g=3\omega CE$、$V_0=E$ となる。
  零相電圧は全回線に共通なので、それだけでは事故回線が分からない。一方、零相電流は健全回線と事故回線で向きが逆になる。母線から線路へ向かう向きを正とすると、健全回線では $\dot V_0$ より 90° 進み、事故回線ではほぼ 90° 遅れる。**地絡方向リレー**はこの位相で回線を選び、地絡過電圧リレーの動作と合わせて遮断する。
  柱上変圧器の**高低圧混触**も、B種接地抵抗 $R_B$ を通る1線地絡である。低圧側の電位は $R_BI_g$ だけ上がるので、地絡電流の大きい系統ほど $R_B$ を低くする。
pitfalls:
  - 事故回線の ZCT が検出するのは地絡電流の全部ではない。自回線の静電容量を通る分は、ZCT を往復して打ち消し合う。
  - ケーブルが増えると完全地絡の電流は増えるが、同じ地絡抵抗で現れる零相電圧は小さくなる。
  - リレーの位相特性は $-\dot V_0$ を基準に描くことも多い。その場合は事故回線の電流が進みになるので、基準の向きを確かめる。
example:
  problem: 線間電圧 6600 V、60 Hz、1線当たりの対地静電容量が合計 1.2 μF の非接地系統で、高低圧混触が起きた。B種接地抵抗が 25 Ω のとき、低圧側の電位上昇を求める。
  solution: |
    $1/(3\omega C)$ は約 737 Ω で、これと直角に加わる 25 Ω は電流にほとんど影響しない。
    $$I_g\fallingdotseq\frac{6600/\sqrt3}{737}\fallingdotseq5.17\ \mathrm{A}$$
    低圧側の接地点の電位は、これに 25 Ω を掛けた約 129 V だけ上がる。
  given: { V: 6600, f: 60, C: 1.2, R_B: 25 }
  steps: |
    X_C = 1/(3*2*pi*f*C*1e-6)
    I_g = V/sqrt(3)/abs(R_B - j*X_C)
  results:
    - X_C
    - I_g
    - I_g*R_B
mnemonic:
  phrase: 元気なら進む、事故なら遅れる
  meaning: 母線から出る向きの零相電流は、零相電圧 $\dot V_0$ に対して、健全（元気）な回線では進み、事故回線では遅れる。
questions:
  - id: faulted-feeder-residual-current
    form: numeric
    difficulty: 2
    tags: [配電の保護]
    needsPaper: true
    figure: three-feeders
    stem: 線間電圧 6600 V、50 Hz の非接地系統に図の3回線があり、1線当たりの対地静電容量は $C_1$ が 0.6 μF、$C_2$ が 1.0 μF、$C_3$ が 1.4 μF である。点Fで1線が完全地絡したとき、零相変流器 ZCT を貫く3線の電流の和の大きさに最も近いものはどれか。ほかのインピーダンスは無視する。
    given: { V: 6600, f: 50, C_1: 0.6, C_2: 1.0, C_3: 1.4 }
    steps: |
      chargingCurrent(C) = abs(j*2*pi*f*C*1e-6*(polar(V, -150) + polar(V, 150)))
      faultCurrent = chargingCurrent(C_1 + C_2 + C_3)
      residualCurrent = faultCurrent - chargingCurrent(C_1)
    position: 3
    answer:
      text: 8.62 A
      value: residualCurrent
      why: |
        完全地絡では、相電圧 $E=6600/\sqrt3$ V に等しい零相電圧が全回線に加わり、各回線の静電容量に3線合計で $3\omega CE$ が流れる。
        このうち $C_1$ の分は、健全相と地絡相を通って ZCT を往復するので、和に現れない。残るのは、ほかの2回線から母線を経て来る分である。
        $$I=3\omega(C_2+C_3)E$$
        $$I=3\times314.2\times2.4\times10^{-6}\times3811\fallingdotseq8.62\ \mathrm{A}$$
        事故回線の検出電流は、自回線ではなく、ほかの回線の静電容量で決まる。
    wrong:
      - text: 2.15 A
        value: chargingCurrent(C_1)
        why: 自回線の $C_1$ を通る電流である。この ZCT に現れるのは、地絡がほかの回線で起きたときである。
      - text: 2.87 A
        value: residualCurrent/3
        why: $\omega(C_2+C_3)E$ は1線当たりの零相電流である。3線の和はその3倍になる。
      - text: 10.8 A
        value: faultCurrent
        why: 地絡点を流れる全電流である。$C_1$ を通る分は ZCT の中で打ち消し合う。
      - text: 14.9 A
        value: residualCurrent*sqrt(3)
        why: $3\omega CE$ の $E$ に線間電圧を入れている。完全地絡の零相電圧は相電圧に等しい。
  - id: detectable-fault-resistance
    form: numeric
    difficulty: 3
    tags: [配電の保護, 保護リレー]
    needsPaper: true
    stem: 非接地の高圧配電系統で、1線を 1.0 kΩ の抵抗で地絡させる試験をしたところ、零相電圧は完全地絡時の 60% であった。その後、ケーブルの増設で系統の対地静電容量が 2 倍になった。完全地絡時の 20% 以上の零相電圧で動作するリレーが、増設後に検出できる地絡抵抗の上限に最も近いものはどれか。対地静電容量は三相で等しく、これと地絡抵抗以外のインピーダンスは考えない。
    given: { R_t: 1.0, measured: 60, growth: 2, setting: 20 }
    steps: |
      percentVoltage(R, X) = 100*abs(-j*X/(R - j*X))
      testError(X) = percentVoltage(R_t, X) - measured
      X_C = findRoot(testError, 0.01, 10)
      margin(R) = percentVoltage(R, X_C/growth) - setting
      limit = findRoot(margin, 0.01, 20)
    position: 2
    answer:
      text: 1.84 kΩ
      value: limit
      why: |
        零相電圧は、相電圧 $E$ を地絡抵抗 $R_g$ と3線一括の容量リアクタンス $X_C$ で分けたときの、$X_C$ 側の電圧である。
        $$\frac{V_0}{E}=\frac{1}{\sqrt{1+(R_g/X_C)^2}}$$
        試験ではこれが 0.6 なので
        $$\frac{R_g}{X_C}=\sqrt{\frac{1}{0.6^2}-1}=\frac43$$
        つまり $X_C$ は 0.75 kΩ であった。増設後は半分の 0.375 kΩ になる。比が 0.2 まで下がる抵抗は
        $$R_g=0.375\times\sqrt{\frac{1}{0.2^2}-1}\fallingdotseq1.84\ \mathrm{k\Omega}$$
        である。整定が同じままだと、検出できる抵抗は静電容量に反比例して下がる。
    wrong:
      - text: 1.50 kΩ
        value: R_t*measured/setting/growth
        why: 零相電圧が地絡抵抗と静電容量の積に反比例するとしている。この近似は、60% もの電圧が出る試験の条件では成り立たない。
      - text: 3.00 kΩ
        value: R_t/(100/measured - 1)/growth*(100/setting - 1)
        why: 抵抗と容量リアクタンスをそのまま足して分圧している。両者の電圧は 90° ずれるので、2乗の和の平方根で合成する。
      - text: 3.67 kΩ
        value: limit*growth
        why: 増設前の上限である。静電容量が増えると、同じ地絡抵抗で現れる零相電圧は下がる。
      - text: 7.35 kΩ
        value: limit*growth^2
        why: 静電容量とともに容量リアクタンスも2倍になるとしている。リアクタンスは半分になる。
  - id: zero-sequence-current-phase
    form: blanks
    difficulty: 2
    tags: [配電の保護, 保護リレー]
    needsPaper: false
    stem: |
      多回線の非接地配電系統で1線地絡が起きた。3線の対地電圧のフェーザの平均を零相電圧とし、零相電流は母線から線路へ向かう向きを正とする。健全回線の零相電流は零相電圧に対して (ア) であり、事故回線の零相電流は健全回線のものと (イ) である。電流の大きさだけで判定するリレーでは、(ウ) の長い回線が、他の回線の地絡で遮断されやすい。
      大地との間は静電容量と地絡点だけでつながるものとして、空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 90° 進み　(イ) 逆位相　(ウ) ケーブル
      why: |
        健全回線は、母線から見ると対地静電容量 $C$ だけの負荷である。零相電流は $j\omega C\dot V_0$ で、零相電圧より 90° 進む。
        非接地の電源側には零相電流の通路がないので、母線から出る全回線の零相電流の和は零になる。したがって事故回線の電流は、健全回線の合計と同じ大きさで逆位相である。
        健全回線の電流は自回線の $C$ に比例し、ケーブルの長い回線では整定値を超えることがある。そのため、位相も調べる地絡方向リレーを使う。
    wrong:
      - text: (ア) 90° 進み　(イ) 同位相　(ウ) 架空線
        why: 全回線が同位相では、母線での零相電流の和が零にならない。また、架空線の対地静電容量はケーブルよりはるかに小さい。
      - text: (ア) 90° 遅れ　(イ) 逆位相　(ウ) ケーブル
        why: この向きの決め方で 90° 遅れるのは事故回線である。健全回線には、静電容量を充電する進み電流が流れる。
      - text: (ア) 90° 遅れ　(イ) 同位相　(ウ) ケーブル
        why: 静電容量の電流は電圧より進む。また、事故回線と健全回線が同位相なら、方向による回線の選択はできない。
      - text: (ア) 同位相　(イ) 逆位相　(ウ) 架空線
        why: 零相電圧と同位相になるのは、接地抵抗などの抵抗分を流れる電流である。架空線は対地静電容量が小さく、他の回線の地絡で流れる零相電流も小さい。
figures:
  zero-sequence-flow:
    alt: 地絡点に相電圧Eの電源を置いた等価回路。地絡点から大地へ出た電流が、健全回線の対地静電容量から母線へ戻り、事故回線を通って地絡点へ向かう。二つのZCTを通る向きは互いに逆である。
    draw:
      - { line: [20, 15, 20, 150], weight: thick }
      - { note: [20, 2], text: 母線 }
      - { ct: [20, 35, 90, 35], label: ZCT, side: top }
      - { line: [90, 35, 290, 35] }
      - { note: [250, 20], text: 健全回線 }
      - { capacitor: [290, 35, 290, 200], label: '$3C_2$', side: left, labelAt: 0.3 }
      - { ct: [20, 125, 90, 125], label: ZCT, side: top }
      - { line: [90, 125, 200, 125] }
      - { ac-source: [200, 125, 200, 200], label: '$E$', side: right }
      - { note: [200, 100], text: 事故回線 }
      - { capacitor: [125, 125, 125, 200], label: '$3C_1$', side: left }
      - { dot: [125, 125] }
      - { fault: [200, 125], color: accent }
      - { line: [125, 200, 290, 200] }
      - { dot: [200, 200] }
      - { ground: [200, 200] }
      - { arrow: [150, 47, 95, 47], color: blue }
      - { arrow: [95, 113, 150, 113], color: blue }
      - { arrow: [278, 190, 278, 150], color: blue }
      - { arrow: [178, 144, 178, 184], label: '$I_g$', side: left, color: accent }
  three-feeders:
    alt: 非接地の電源の母線から3回線が出る単線図。1線当たりの対地静電容量はC1、C2、C3で、C1の回線の引出口にZCT、その先に地絡点Fがある。
    draw:
      - { transformer: [0, 105, 75, 105], label: 非接地, side: top }
      - { line: [75, 15, 75, 195], weight: thick }
      - { ct: [75, 30, 145, 30], label: ZCT, side: top }
      - { line: [145, 30, 290, 30] }
      - { fault: [260, 30], label: F, side: top, color: accent }
      - { capacitor: [195, 30, 195, 72], label: '$C_1$', side: right }
      - { ground: [195, 72] }
      - { dot: [195, 30] }
      - { line: [75, 105, 290, 105] }
      - { capacitor: [195, 105, 195, 147], label: '$C_2$', side: right }
      - { ground: [195, 147] }
      - { dot: [195, 105] }
      - { line: [75, 180, 290, 180] }
      - { capacitor: [195, 180, 195, 222], label: '$C_3$', side: right }
      - { ground: [195, 222] }
      - { dot: [195, 180] }
