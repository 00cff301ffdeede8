title: 非接地配電線の地絡保護
basics: [pw-distribution-systems, pw-relay-basics]
prerequisites: [th-thevenin]
overview: |
  ## 配電線の故障
  樹木や鳥獣の一時的な接触、雷によるがいし表面の放電のように、いったん停電させれば絶縁が戻り、再閉路が成功する故障を**瞬時故障**という。断線、機器の破損、ケーブルの絶縁破壊のように、修理が要るものは**永久故障**である。1線地絡では健全相の**対地電圧**が上がる（完全地絡で $\sqrt3$ 倍）ので、別の相の弱点も破れて**異相地絡**に進むことがある。劣化したケーブルなどで放電と消弧を繰り返す地絡は**間欠地絡**といい、電流の波形が大きくひずむ。
  ## 地絡電流と零相電圧
  非接地配電系統の地絡電流は**対地静電容量**を通って戻るので、負荷電流よりずっと小さい。そこで、3線の電流のフェーザの平均である**零相電流** $\dot I_0$ と、対地電圧のフェーザの平均である**零相電圧** $\dot V_0$ で検出する。
  同じ母線の全回線の対地静電容量を1線当たり $C$、角周波数を $\omega$ とする。**テブナンの定理**により、地絡点から見た系統は、故障前の対地電圧（相電圧）$\dot E$ の電源と $3C$ の直列回路になる。これに**地絡抵抗**（地絡故障点抵抗）$R_g$ をつなぐと、地絡電流 $\dot I_g$ と零相電圧は
  $$\dot I_g=\frac{j3\omega C\dot E}{1+j3\omega CR_g}$$
  $$\dot V_0=-\frac{\dot I_g}{j3\omega C}=-\frac{\dot E}{1+j3\omega CR_g}$$
  となる。$R_g=0$ の完全地絡では $I_g=3\omega CE$、$V_0=E$ である。
  ![完全地絡の等価回路（$C=C_1+C_2$）](zero-sequence-flow)
  ## 変電所の地絡保護リレー
  電流の和 $3\dot I_0$ は回線ごとの**零相変流器**（ZCT）で、零相電圧は母線の**接地形計器用変圧器**（EVT）にある、Δ結線の一角を開いた**オープンデルタ**（ブロークンデルタ）の三次巻線で取り出す。その開放端につなぐ**制限抵抗**は、中性点を高抵抗で接地したのと同じ働きをし、地絡電流に有効分を与え、中性点の電位の異常な振動を抑える。
  零相電圧は全回線に共通だが、零相電流の向きは異なる。母線から線路へ向かう向きを正とすると、健全回線では $\dot V_0$ より 90° 進み、事故回線ではほぼ 90° 遅れる。**地絡方向リレー**（DGR、地絡方向継電器）はこの位相で回線を選び、地絡過電圧リレー（OVGR）の動作と合わせて遮断する。零相電圧だけが続いて回線を選べないときは、1回線ずつ切って探す**順序遮断**を行う。
  三相の対地静電容量が不ぞろいだと、平常時にも小さな零相電圧（**残留電圧**）が出るので、整定値はこれより高くする。実際の感度は、運転中の1線を既知の抵抗で接地する**人工地絡試験**で確かめる。
  ## 需要家との地絡保護協調
  高圧需要家の構内の故障で配電線が停電することを**波及事故**という。これを防ぐため、受電点の**地絡継電器**（GR）は変電所より高感度で、早く動作するように整定する。これが**地絡保護協調**である。
  構外の地絡でも、構内の対地静電容量（1線当たり $C_d$）を通る電流 $3\omega C_dV_0$ が受電点の ZCT を流れる。ケーブルが長いと、電流の大きさだけを見る GR は**不必要動作**（もらい動作）をするので、DGR を使う。その零相電圧は、コンデンサ分圧による **ZPD**（零相電圧検出装置、零相基準入力装置）で得る。コンデンサ形の**零相計器用変圧器**（ZVT）とも呼ばれる。需要家が EVT を置くと、系統の接地点が増えて変電所の感度が下がり、直流による線路の絶縁測定もできなくなる。
  受電点の負荷開閉器は短絡電流を切れない。そこで短絡時は**過電流ロック**で開放を止め、変電所が遮断して無電圧になってから開く。この動作と地絡時の開放とを備えたものを、SOG（過電流蓄勢トリップ付地絡トリップ）形という。
  ## 高低圧混触
  柱上変圧器の中などで高圧と低圧の電路が触れる**高低圧混触**は、**B種接地工事**の接地抵抗 $R_B$ を通る1線地絡である。低圧側の電位は $R_BI_g$ だけ上がるので、地絡電流の大きい系統ほど $R_B$ を低くする。
formulas:
  - name: 非接地系統の1線地絡電流と零相電圧
    tex: |
      I_g=3\omega CV_0
      V_0=\frac{E}{\sqrt{1+(3\omega CR_g)^2}}
    note: $E$ は相電圧、$\omega$ は角周波数、$C$ は系統全体の1線当たりの対地静電容量、$R_g$ は地絡抵抗。線路のインピーダンスと EVT の電流は無視する。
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
terms:
  - id: transient-fault
    core: true
    sentence: 樹木の接触などによる配電線の地絡や短絡のうち、いったん停電させれば絶縁が戻り、そのまま再閉路に成功するものを [[1]] という。
    answer: 瞬時故障
    aliases: [瞬時事故, 一過性故障]
    distractors: [永久故障, 波及事故, 異相地絡, 不必要動作]
  - id: permanent-fault
    sentence: 配電線の断線やケーブルの絶縁破壊のように、修理するまで送電できず、再閉路が失敗するものを総称して [[1]] という。
    answer: 永久故障
    aliases: [永久事故, 永続事故]
    distractors: [瞬時故障, 波及事故, 間欠地絡, 不必要動作]
  - id: cross-country-fault
    sentence: 非接地配電線で1線の絶縁が破れ、対地電圧の上がった別の線も他の地点で破れて、大地を介した短絡になる故障を [[1]] という。
    answer: 異相地絡
    aliases: [異相地絡短絡, 異地点異相地絡]
    distractors: [間欠地絡, 完全地絡, 高低圧混触, 中性線欠相]
  - id: directional-ground-relay
    core: true
    sentence: 多回線の非接地配電系統で、零相電圧と零相電流の位相を比べて故障した回線を選ぶリレーを [[1]] という。
    answer: 地絡方向リレー
    aliases: [DGR, 地絡方向継電器, 67G, 方向性地絡継電器]
    distractors: [地絡過電圧リレー, 地絡過電流リレー, 逆相過電流リレー, 逆電力リレー]
  - id: limiting-resistor
    sentence: 配電用変電所の EVT の三次側の開放端につなぎ、地絡電流に有効分を与えて中性点の電位を安定させるものを [[1]] という。
    answer: 制限抵抗
    aliases: [CLR, 電流制限抵抗]
    distractors: [投入抵抗, 放電抵抗, 消弧リアクトル, 安定巻線]
  - id: sequential-tripping
    sentence: 配電用変電所で、零相電圧が続くのに故障回線を判別できないとき、回線を一つずつ切って地絡の所在を探す動作を [[1]] という。
    answer: 順序遮断
    aliases: [順次遮断, 地絡順序遮断]
    distractors: [逆電力遮断, 転送遮断, 脱調遮断, 無電圧開放]
  - id: standing-zero-sequence-voltage
    sentence: 非接地配電系統で、三相の対地静電容量の不ぞろいのために、地絡がなくても EVT の三次側に現れる零相分を [[1]] という。
    answer: 残留電圧
    aliases: [残留零相電圧, 残留V0]
    distractors: [制限電圧, 接触電圧, 過渡回復電圧, 動作開始電圧]
  - id: staged-ground-fault-test
    sentence: 運転中の配電線の1線を既知の抵抗で大地につなぎ、零相電圧と零相電流を測ってリレーの整定に使う試験を [[1]] という。
    answer: 人工地絡試験
    aliases: [人工接地試験]
    distractors: [絶縁耐力試験, 負荷遮断試験, 合成試験, 接地抵抗試験]
  - id: customer-caused-outage
    core: true
    sentence: 高圧需要家の構内の故障を受電点で切り離せず、変電所の遮断器が開いて他の需要家まで停電することを [[1]] という。
    answer: 波及事故
    aliases: [自家用波及事故]
    distractors: [不必要動作, 永久故障, 瞬時故障, 順序遮断]
  - id: sympathetic-trip
    core: true
    sentence: 構内のケーブルが長い高圧需要家で、無方向性の地絡継電器が構外の地絡に応じて開閉器を開いてしまうことを [[1]] という。
    answer: 不必要動作
    aliases: [もらい動作, もらい事故, 不要動作]
    distractors: [誤不動作, 波及事故, 後備保護, ポンピング]
  - id: zero-phase-potential-device
    core: true
    sentence: 高圧需要家の地絡方向リレーに入力する零相電圧を、コンデンサの分圧によって取り出す装置は [[1]] である。
    answer: ZPD
    aliases: [零相電圧検出装置, 零相基準入力装置, 零相計器用変圧器, ZVT, ZPC]
    distractors: [ZCT, EVT, SPD, LDC]
    note: 配電用変電所では、巻線形の EVT で零相電圧を得る。
  - id: overcurrent-lock
    sentence: 高圧需要家の受電点の負荷開閉器で、構内の短絡時には変電所の遮断器が開くまで開放を見合わせる機能を [[1]] という。
    answer: 過電流ロック
    aliases: [過電流ロック機能]
    distractors: [引外し自由, 逆電力遮断, 順序遮断, 瞬時引外し]
    note: ロックの後に無電圧で開く動作と、地絡で開く動作とを備えた開閉器が SOG 形である。
  - id: high-to-low-contact
    core: true
    sentence: 柱上変圧器の二次側に施すB種接地工事は、主に [[1]] が起きたときの二次側の電位上昇を抑えるためのものである。
    answer: 高低圧混触
    aliases: [混触]
    distractors: [中性線欠相, 層間短絡, カスケーディング, フェランチ効果]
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
