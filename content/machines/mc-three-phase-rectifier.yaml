title: 三相ブリッジ整流回路
basics: [mc-diode-rectifier, mc-transformer-polarity]
prerequisites: [mc-single-phase-rectifier, th-three-phase]
overview: |
  6個の素子からなる**三相ブリッジ変換器**は、大きな直流電力を得る標準の回路である。素子がダイオードなら**三相ダイオードブリッジ整流器**（三相ダイオード整流器）、サイリスタなら**三相サイリスタ整流器**という。
  ## 動作と直流電圧
  ![三相サイリスタブリッジと出力電圧（破線はダイオードの場合）](bridge-and-output)
  ダイオードの場合、上側では電位が最も高い相の素子、下側では最も低い相の素子が導通し、直流側には線間電圧の山の前後 30° ずつが次々に現れる。各素子は120°ずつ通電し、電流が次の素子へ移る転流は 60° ごとに起こる。電源の1周期の間に時期をずらして起こる転流の回数を**パルス数**といい、三相ブリッジでは6である。出力は、電源周波数のパルス数倍で脈動する。
  サイリスタの制御遅れ角 $\alpha$ は、ダイオードなら転流する点（相電圧の交点）から測る。線間電圧の実効値を $V$ とし、電流が連続なら、**出力直流電圧平均値**は線間電圧の山を原点とする幅 $\pi/3$ の区間を平均して
  $$E_d=\frac{3}{\pi}\int_{\alpha-\pi/6}^{\alpha+\pi/6}\sqrt{2}V\cos\theta\,d\theta$$
  となる。$\cos\theta$ の積分は $\sin\theta$ で、区間の両端での差は加法定理により $2\cos\alpha\sin(\pi/6)=\cos\alpha$ だから
  $$E_d=\frac{3\sqrt{2}}{\pi}V\cos\alpha\fallingdotseq1.35V\cos\alpha$$
  を得る。素子3個と中性線でつくる**三相半波整流回路**はパルス数が3で、電圧はこの半分、相電圧 $E$ で表すと $1.17E\cos\alpha$ である。抵抗負荷では、ブリッジは $\alpha$ が 60°、半波は 30° を超えると電流が途切れるので、積分を電圧の零点で打ち切る。
  ## 電流と力率
  直流電流 $I_d$ が一定なら、素子1個は周期の3分の1だけ $I_d$ を流すので、その平均値は $I_d/3$、実効値は $I_d/\sqrt{3}$ である。交流側の線電流は正負に幅 120° の方形波で、実効値は $\sqrt{2/3}\,I_d$ になる。
  線電流の基本波は実効値が $\sqrt{6}I_d/\pi$ で、相電圧より $\alpha$ 遅れる。したがって基本波力率は $\cos\alpha$ で、電圧を絞るほど遅れ無効電力が増える。総合力率は、これに基本波と全体の実効値の比 $3/\pi$ を掛けた値である。
  ## 高調波と多パルス化
  パルス数が $p$ の変換器の線電流には、$k$ を正の整数として $kp\pm1$ 次の高調波が現れる。これを**理論高調波**といい、三相ブリッジでは5、7、11、13次などで、第 $n$ 調波の大きさは基本波の $1/n$ になる。電源の不平衡や点弧位相のばらつきで生じるそれ以外の次数は、**非理論高調波**という。
  ![二組のブリッジを直列にした12パルス整流](series-bridges)
  Y-Y結線とY-Δ結線の変圧器で位相を 30° ずらした二組のブリッジを組み合わせると、**12パルス整流回路**になる。各ブリッジの電流は変わらないが、一次側で合流すると第5、第7調波が打ち消され、$12k\pm1$ 次が残る。
  二組の直流側を並列にするときは、出力電圧の瞬時値の差を受け持つ**相間リアクトル**を間に入れ、両方が同時に電流を分担できるようにする。互いに逆位相の二組の三相半波整流回路をこの方法で並列にした**二重星形結線**は、電流の通る素子が直列に1個だけなので、電解などの低電圧・大電流の用途に向く。
formulas:
  - name: 三相ブリッジの直流電圧
    tex: E_d=\frac{3\sqrt{2}}{\pi}V\cos\alpha\fallingdotseq1.35V\cos\alpha
    note: $V$ は線間電圧の実効値、$\alpha$ は制御遅れ角。電流が連続し、転流の重なりがない場合。
  - name: 三相ブリッジの線電流
    tex: |
      I=\sqrt{\frac{2}{3}}\,I_d
      I_1=\frac{\sqrt{6}}{\pi}I_d
    note: $I$ は全体の、$I_1$ は基本波の実効値。直流電流 $I_d$ が一定で、転流の重なりがない場合。
pitfalls:
  - 係数 1.35 は線間電圧に、1.17 は相電圧に掛ける。ブリッジを相電圧で表すと $2.34E\cos\alpha$ になる。
  - 三相の $\alpha=0$ は、相電圧の零点ではなく、その 30° 後である。単相と同じつもりで積分の下限を決めるとずれる。
example:
  problem: 線間電圧 440 V の三相サイリスタブリッジを制御遅れ角 60° で運転し、逆起電力 267 V、電機子回路の抵抗 0.5 Ω の直流電動機に給電する。電流は十分に平滑され、重なりは無視する。直流電流と、素子1個の平均電流を求める。
  solution: |
    $$E_d=1.35\times440\times\cos60^\circ=297\ \mathrm{V}$$
    $$I_d=\frac{297-267}{0.5}=60\ \mathrm{A}$$
    各素子は1周期の3分の1だけこの電流を流すので、平均電流は 20 A である。
  given: { V: 440, alpha: 60, E: 267, R: 0.5 }
  results:
    - 3*sqrt(2)/pi*V*cos(alpha*pi/180)
    - (3*sqrt(2)/pi*V*cos(alpha*pi/180) - E)/R
    - (3*sqrt(2)/pi*V*cos(alpha*pi/180) - E)/R/3
mnemonic:
  phrase: 半分でいいな、橋ならいざゴー
  meaning: 三相「半」波は相電圧の 1.17（いいな）倍、三相ブリッジ（橋）は線間電圧の 1.35（いざゴー）倍。電流が連続なら、これに $\cos\alpha$ を掛ける。
questions:
  - id: half-wave-resistive-mean
    form: symbolic
    difficulty: 3
    tags: [整流回路]
    needsPaper: true
    figure: half-wave
    stem: 相電圧の実効値が $E$ の対称三相電源から、図の三相半波整流回路で抵抗 $R$ に給電する。制御遅れ角 $\alpha$ は、素子がダイオードであれば導通を始める位相から測る。$\pi/6<\alpha<5\pi/6$ のとき、負荷電圧 $e_d$ の平均値を表す式はどれか。素子は理想的で、回路のインダクタンスは無視する。
    given: { E: 2.3, alpha: 1.15 }
    steps: |
      getPhaseVoltage(theta) = sqrt(2)*E*sin(theta)
      getVoltageDifference(theta) = getPhaseVoltage(theta) - getPhaseVoltage(theta + 2*pi/3)
      naturalAngle = findRoot(getVoltageDifference, 0, pi/2)
    position: 4
    answer:
      text: $\frac{3\sqrt{2}E}{2\pi}\left(1+\cos\left(\alpha+\frac{\pi}{6}\right)\right)$
      value: 3*integrate(getPhaseVoltage, naturalAngle + alpha, pi)/(2*pi)
      why: |
        ある相の電圧を $\sqrt{2}E\sin\theta$ とする。この相が三相のうち最も高くなるのは $\theta=\pi/6$ からなので、点弧は $\theta=\alpha+\pi/6$ である。
        次の相の点弧はその $2\pi/3$ 後だが、$\alpha>\pi/6$ ではそれより先に $\theta=\pi$ で電圧が零になり、電流が止まる。同じ波形が1周期に3回現れるから、平均値は
        $$E_d=\frac{3}{2\pi}\int_{\alpha+\pi/6}^{\pi}\sqrt{2}E\sin\theta\,d\theta$$
        $$E_d=\frac{3\sqrt{2}E}{2\pi}\bigl[-\cos\theta\bigr]_{\alpha+\pi/6}^{\pi}$$
        $-\cos\pi=1$ を代入すれば答えの式になる。$\alpha=5\pi/6$ では点弧が電圧の零点に重なり、確かに $E_d=0$ となる。
    wrong:
      - text: $\frac{3\sqrt{6}E}{2\pi}\cos\alpha$
        why: 各相が 120° ずつ導通を続ける場合の式である。抵抗負荷では、相電圧が負になる区間に電流を流せない。
      - text: $\frac{3\sqrt{2}E}{2\pi}\left(1+\cos\alpha\right)$
        why: 制御遅れ角を相電圧の零点から測っている。基準は、零点より $\pi/6$ 後にある相電圧どうしの交点である。
      - text: $\frac{3\sqrt{2}E}{2\pi}\left(1+\cos\left(\alpha+\frac{\pi}{3}\right)\right)$
        why: 基準の位相を零点の $\pi/3$ 後としている。$\pi/3$ になるのは、ブリッジで線間電圧を積分する場合である。
      - text: $\frac{3\sqrt{6}E}{\pi}\left(1+\cos\left(\alpha+\frac{\pi}{3}\right)\right)$
        why: 三相ブリッジの抵抗負荷で電流が途切れるときの式である。半波整流の出力は相電圧で、山は1周期に3個である。
  - id: fundamental-reactive-power
    form: numeric
    difficulty: 2
    tags: [整流回路]
    needsPaper: true
    stem: 線間電圧 400 V の対称三相電源につないだ三相サイリスタブリッジ（6個ともサイリスタ）が、平均電圧 324 V、一定電流 100 A の直流を出力している。電源からとる基本波の遅れ無効電力に最も近いものはどれか。損失と転流の重なりは無視する。
    given: { V: 400, E_d: 324, I_d: 100 }
    steps: |
      getFourierIntegrand(theta) = I_d*cos(theta)
      fundamentalCurrent = 2/pi*integrate(getFourierIntegrand, -pi/3, pi/3)/sqrt(2)
      S_1 = sqrt(3)*V*fundamentalCurrent/1000
      P = E_d*I_d/1000
    position: 5
    answer:
      text: 43.2 kvar
      value: sqrt(S_1^2 - P^2)
      why: |
        線電流の基本波は、相電圧より制御遅れ角 $\alpha$ だけ遅れる。$\alpha$ は直流電圧から分かる。
        $$\cos\alpha=\frac{324}{1.35\times400}=0.6$$
        損失がないので、交流側の有効電力は直流出力の 32.4 kW に等しい。$\sin\alpha=0.8$ だから
        $$Q=P\tan\alpha=32.4\times\frac{0.8}{0.6}=43.2\ \mathrm{kvar}$$
        直流電流が同じなら基本波の皮相電力は 54 kV·A のままであり、位相制御で電圧を絞るほど無効電力が増える。
    wrong:
      - text: 15.7 kvar
        value: sqrt((2*sqrt(2)/pi*V*I_d/1000)^2 - P^2)
        why: 単相ブリッジの係数 0.90 を使って $\cos\alpha=0.9$ としている。三相ブリッジの係数は 1.35 である。
      - text: 21.6 kvar
        value: S_1 - P
        why: 基本波の皮相電力 54 kV·A から有効電力をそのまま引いている。2乗の差の平方根をとる。
      - text: 25.9 kvar
        value: P*sqrt(1 - (P/S_1)^2)
        why: 有効電力に $\sin\alpha$ を掛けている。$\sin\alpha$ を掛ける相手は基本波の皮相電力である。
      - text: 32.4 kvar
        value: P
        why: 基本波の皮相電力に $\cos\alpha$ を掛けた値で、これは直流側へ渡る有効電力である。
  - id: total-power-factor
    form: symbolic
    difficulty: 2
    tags: [整流回路]
    needsPaper: true
    figure: line-current
    stem: 三相サイリスタブリッジを対称三相の正弦波電源につなぎ、制御遅れ角 $\alpha$（90° 未満）で運転すると、交流側の線電流 $i$ は図の波形になった。直流電流は $I_d$ で一定である。高調波を含む電流の実効値から求めた皮相電力に対する、有効電力の比（総合力率）を表す式はどれか。損失と転流の重なりは無視する。
    given: { alpha: 0.6 }
    steps: |
      getPhasePower(theta) = sqrt(2)*sin(theta)
      meanPower = integrate(getPhasePower, pi/6 + alpha, 5*pi/6 + alpha)/pi
      rmsCurrent = sqrt(120/180)
    position: 2
    answer:
      text: $\frac{3}{\pi}\cos\alpha$
      value: meanPower/rmsCurrent
      why: |
        線電流は 180° のうち 120° だけ流れるので、実効値は $\sqrt{2/3}\,I_d$ である。線間電圧を $V$ とすると、皮相電力は
        $$S=\sqrt{3}V\times\sqrt{\frac{2}{3}}I_d=\sqrt{2}VI_d$$
        となる。有効電力は直流側の電力に等しい。
        $$P=E_dI_d=\frac{3\sqrt{2}}{\pi}VI_d\cos\alpha$$
        $$\frac{P}{S}=\frac{3}{\pi}\cos\alpha$$
        $3/\pi\fallingdotseq0.955$ は電流の実効値に対する基本波の比であり、$\alpha=0$ でも総合力率は1にならない。
    wrong:
      - text: $\cos\alpha$
        why: 基本波力率である。高調波電流は有効電力を運ばずに実効値を増やすので、総合力率はこれより低い。
      - text: $\frac{2\sqrt{2}}{\pi}\cos\alpha$
        why: 電流が幅 180° の方形波になる単相ブリッジの総合力率である。
      - text: $\frac{\sqrt{6}}{\pi}\cos\alpha$
        why: 線電流の実効値を $I_d$ としている。半周期ごとに 60° の休止があるので、実効値は $I_d$ より小さい。
      - text: $\frac{\sqrt{3}}{\pi}\cos\alpha$
        why: 皮相電力を、線間電圧と線電流の積の3倍としている。線間電圧を使うなら $\sqrt{3}$ 倍である。
  - id: two-bridge-harmonics
    form: concept
    difficulty: 2
    tags: [整流回路, 変圧器の結線]
    needsPaper: false
    figure: series-bridges
    related: [mc-phase-displacement]
    stem: 二次の線間電圧が等しいY-Y結線とY-Δ結線の変圧器に三相ブリッジを1組ずつつなぎ、図のように直流側を直列にして同じ制御遅れ角で運転する。この装置に関する記述として、**誤っている**ものはどれか。直流電流は一定で、励磁電流と転流の重なりは無視する。
    position: 5
    answer:
      text: 各変圧器の二次線電流は、5次と7次の高調波を含まない。
      why: |
        二次線電流は第5調波も第7調波も**含む**。それぞれのブリッジは単独のときと同じ動作をしており、二次線電流は幅 120° の方形波だからである。第5調波は基本波の5分の1、第7調波は7分の1の大きさになる。
        これらの高調波は、変圧器を通って一次側へ出ると二組で互いに逆位相になる。打ち消されるのは、**二つの一次電流が合流した後**の電源の線路である。
        変圧器の巻線には第5、第7調波が流れたままなので、12パルスにしても、その発熱は見込んでおく必要がある。
    wrong:
      - text: 二つのブリッジの入力電圧には、30° の位相差がある。
        why: この記述は正しい。角変位はY-Y結線が 0°、Y-Δ結線が 30° であり、その差が二次電圧の位相差になる。
      - text: 一次の巻数が同じなら、二次のΔ巻線の巻数は二次のY巻線の $\sqrt{3}$ 倍である。
        why: この記述は正しい。Δ巻線は線間電圧を、Y巻線はその $1/\sqrt{3}$ の相電圧を受け持つ。
      - text: 合成した直流電圧は、電源の12倍の周波数で脈動する。
        why: この記述は正しい。60° 周期の脈動が 30° ずれて加わり、6倍の周波数の成分が打ち消される。
      - text: 電源の線電流には、11次と13次の高調波が残る。
        why: この記述は正しい。$12k\pm1$ 次の高調波は、一次側で二組が同相になって加わり合う。
terms:
  - id: pulse-number
    core: true
    sentence: 整流回路で、交流電源の1周期の間に時期をずらして起こる転流の回数を [[1]] といい、三相ブリッジでは6である。
    answer: パルス数
    aliases: [整流相数]
    distractors: [レベル数, 高調波次数, 通流率, 脈動率]
  - id: twelve-pulse
    core: true
    sentence: 位相が 30° 異なる二組の三相電圧をそれぞれブリッジで整流し、電源側の第5、第7調波を打ち消す回路を [[1]] という。
    answer: 12パルス整流回路
    aliases: [12相整流, 十二相整流, 12パルス変換器]
    distractors: [6パルス整流回路, 18パルス整流回路, 24パルス整流回路, 倍電圧整流回路]
  - id: three-phase-half-wave
    sentence: 変圧器の中性点を直流の帰路とし、出力が電源の3倍の周波数で脈動する整流回路は [[1]] である。
    answer: 三相半波整流回路
    aliases: [三相星形整流回路, 3パルス整流]
    distractors: [三相ブリッジ整流回路, 12パルス整流回路, 倍電圧整流回路, 二重星形結線]
  - id: interphase-reactor
    core: true
    sentence: 脈動の位相が異なる二組の整流回路を同じ極性で並列運転するとき、出力電圧の瞬時値の差を受け持たせる中点付きの巻線を [[1]] という。
    answer: 相間リアクトル
    aliases: [相間変圧器, IPT]
    distractors: [平滑リアクトル, 連系リアクトル, 中性点リアクトル, アノードリアクトル]
  - id: double-star
    sentence: 互いに逆位相の二組の三相半波整流回路を並列にした、電解用などの低電圧・大電流に向く整流器の結線を [[1]] という。
    answer: 二重星形結線
    aliases: [二重星形整流回路, ダブルスター結線, 相間リアクトル付二重星形]
    distractors: [千鳥結線, スコット結線, 混合ブリッジ, 逆並列接続]
  - id: non-characteristic-harmonics
    sentence: 電源の不平衡や点弧位相のばらつきのために三相ブリッジの線電流に現れる、第2、第3調波などの成分を [[1]] という。
    answer: 非理論高調波
    aliases: [非特性高調波]
    distractors: [理論高調波, 次数間高調波, スロット高調波, 転流ノッチ]
    note: 理想的な条件でも現れる5、7、11、13次などが理論高調波である。
figures:
  bridge-and-output:
    alt: サイリスタ6個の三相ブリッジと、その出力電圧。出力は線間電圧の山を、交点から制御遅れ角αだけ遅れて60度ごとに乗り継ぐ。
    draw:
      - { thyristor: [110, 62, 110, 10] }
      - { thyristor: [155, 62, 155, 10] }
      - { thyristor: [200, 62, 200, 10] }
      - { line: [110, 62, 110, 98] }
      - { line: [155, 62, 155, 98] }
      - { line: [200, 62, 200, 98] }
      - { thyristor: [110, 150, 110, 98] }
      - { thyristor: [155, 150, 155, 98] }
      - { thyristor: [200, 150, 200, 98] }
      - { line: [50, 62, 110, 62] }
      - { line: [50, 80, 155, 80] }
      - { line: [50, 98, 200, 98] }
      - { line: [110, 10, 260, 10] }
      - { line: [110, 150, 260, 150] }
      - { dot: [110, 62] }
      - { dot: [155, 80] }
      - { dot: [200, 98] }
      - { dot: [155, 10] }
      - { dot: [200, 10] }
      - { dot: [155, 150] }
      - { dot: [200, 150] }
      - { terminal: [50, 62], label: a, side: left }
      - { terminal: [50, 80], label: b, side: left }
      - { terminal: [50, 98], label: c, side: left }
      - { terminal: [260, 10] }
      - { terminal: [260, 150] }
      - { arrow: [260, 138, 260, 22], label: '$e_d$', side: right, color: accent }
      - plot: [40, 195, 240, 85]
        x: [0, 6.6]
        y: [0, 1.2]
        xLabel: $\omega t$
        yLabel: $e_d$
        xTicks: [0, [0.5236, '$\alpha$'], [3.1416, '$\pi$'], [6.2832, '$2\pi$']]
        draw:
          - { curve: 'cos(mod(x, pi/3) - pi/6)', domain: [0, 6.2832], dashed: true, weight: thin, color: muted }
          - { curve: 'cos(mod(x - pi/6, pi/3))', domain: [0, 6.2832], fillTo: '0' }
  half-wave:
    alt: Y結線の三相電源の各相にサイリスタを1個ずつつなぎ、共通のカソードと電源の中性点の間に抵抗Rをつないだ回路。
    draw:
      - { ac-source: [30, 25, 115, 25], label: '$E$', side: top }
      - { ac-source: [30, 70, 115, 70] }
      - { ac-source: [30, 115, 115, 115] }
      - { thyristor: [115, 25, 190, 25] }
      - { thyristor: [115, 70, 190, 70] }
      - { thyristor: [115, 115, 190, 115] }
      - { line: [190, 25, 190, 115] }
      - { line: [190, 70, 250, 70] }
      - { resistor: [250, 70, 250, 155], label: '$R$', side: left }
      - { line: [30, 25, 30, 155, 250, 155] }
      - { arrow: [274, 145, 274, 80], label: '$e_d$', side: right, color: accent }
      - { dot: [30, 70] }
      - { dot: [30, 115] }
      - { dot: [190, 70] }
  line-current:
    alt: 線電流の波形。正のIdが120度続き、60度の休止の後に負のIdが120度続く。
    draw:
      - plot: [45, 20, 240, 125]
        x: [0, 400]
        y: [-1.5, 1.7]
        xLabel: $\omega t$
        yLabel: $i$
        yTicks: [[1, '$I_d$'], [-1, '$-I_d$']]
        draw:
          - { line: [0, 0, 50, 0, 50, 1, 170, 1, 170, 0, 230, 0, 230, -1, 350, -1, 350, 0, 385, 0], color: accent, weight: thick }
          - { dimension: [50, 1.25, 170, 1.25], label: '$120^\circ$', side: top }
          - { dimension: [170, 1.25, 230, 1.25], label: '$60^\circ$', side: top }
          - { dimension: [230, 1.25, 350, 1.25], label: '$120^\circ$', side: top }
          - { line: [230, 0, 230, 1.25], dashed: true, weight: thin, color: muted }
          - { line: [350, 0, 350, 1.25], dashed: true, weight: thin, color: muted }
  series-bridges:
    alt: 三相電源から分岐したY-Y変圧器とY-Δ変圧器に三相ブリッジが1組ずつつながり、二つの直流出力を直列にして負荷へ供給する構成図。
    draw:
      - { line: [20, 80, 50, 80] }
      - { terminal: [20, 80], label: 電源, side: top }
      - { line: [70, 40, 50, 40, 50, 120, 70, 120] }
      - { dot: [50, 80] }
      - { circle: [86, 40, 16] }
      - { circle: [111, 40, 16] }
      - { wye: [84, 39] }
      - { wye: [113, 39] }
      - { circle: [86, 120, 16] }
      - { circle: [111, 120, 16] }
      - { wye: [84, 119] }
      - { delta: [113, 121] }
      - { line: [127, 40, 160, 40] }
      - { line: [127, 120, 160, 120] }
      - { box: [160, 18, 70, 44], text: 三相<br>ブリッジ }
      - { box: [160, 98, 70, 44], text: 三相<br>ブリッジ }
      - { line: [195, 62, 195, 98] }
      - { line: [195, 18, 195, -4, 270, -4] }
      - { line: [195, 142, 195, 164, 270, 164] }
      - { inductor: [270, -4, 270, 80] }
      - { resistor: [270, 80, 270, 164], label: 負荷, side: right }
      - { note: [183, 8], text: '$+$' }
      - { note: [183, 88], text: '$+$' }
