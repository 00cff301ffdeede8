title: 単相サイリスタ整流回路
basics: [mc-diode-rectifier, mc-power-conversion]
prerequisites: [mc-power-devices, th-calculus]
overview: |
  サイリスタをオンにすることを**点弧**、電流がなくなってオフになることを**消弧**という。ブリッジのダイオードをサイリスタに替え、ダイオードなら導通を始める時点（単相では電源電圧の零点）から**制御遅れ角**（制御角、点弧角）$\alpha$ だけ遅らせて点弧すると、直流電圧を連続的に調整できる。全アームを同じ種類の素子でそろえたものを**均一ブリッジ**（純ブリッジ）といい、ここでは4個ともサイリスタのものを指す。
  ![単相サイリスタブリッジ](full-bridge)
  電源電圧を $\sqrt{2}V\sin\theta$ とする。直流電圧 $E_d$ は、素子が導通している区間でこれを積分し、半周期 $\pi$ で割れば求まる。その区間は負荷によって変わる。
  ## 電流が連続する場合
  負荷と直列の**平滑リアクトル**（直流リアクトル）$L$ が十分に大きいと、$\alpha<\pi/2$ の範囲で電流は途切れない。$\theta=\alpha$ で点弧した $\mathrm{T_1}$ と $\mathrm{T_4}$ は、電源が負になっても、次の組が点弧する $\pi+\alpha$ まで導通する。
  $$E_d=\frac{1}{\pi}\int_\alpha^{\pi+\alpha}\sqrt{2}V\sin\theta\,d\theta$$
  $\sin\theta$ の積分は $-\cos\theta$ で、$\cos(\pi+\alpha)=-\cos\alpha$ だから
  $$E_d=\frac{2\sqrt{2}}{\pi}V\cos\alpha\fallingdotseq0.90V\cos\alpha$$
  となる。定常状態ではリアクトルの平均電圧が零なので、抵抗 $R$ の電流は $I_d=E_d/R$ である。各素子は半周期ずつ $I_d$ を流し、その平均値は $I_d/2$、実効値は $I_d/\sqrt{2}$ になる。オフの素子には電源電圧がそのまま加わる。
  電流が流れている間に $\alpha$ を $\pi/2$ より大きくすると $E_d$ は負になり、$L$ のエネルギーが電源へ戻って、電流は速やかに減る。
  ![出力電圧の波形](output-waveforms)
  ## 電圧の負の部分が消える場合
  抵抗だけの負荷では、$\theta=\pi$ で電流が零になって消弧するので、積分は $\alpha$ から $\pi$ までとなる。
  $$E_d=\frac{\sqrt{2}}{\pi}V(1+\cos\alpha)\fallingdotseq0.45V(1+\cos\alpha)$$
  サイリスタ1個の半波整流で抵抗に給電する場合は、同じ波形が1周期に1回だけ現れるので、この半分になる。
  $L$ が小さいときは、電流が連続する場合と抵抗だけの場合の中間で、電流は $\pi$ を少し過ぎてから途切れる。その位相を**消弧角**、点弧から消弧までの幅を**導通角**（通流角）という。
  サイリスタ2個とダイオード2個の**混合ブリッジ**は、電源が反転すると負荷電流がブリッジの中を環流し、その間は電源に電流が流れない。電流が連続でも負の電圧が現れず、平均値は抵抗負荷と同じ式になる。安価で力率も良いが、電力を電源へ戻すことはできない。
  ## 電源から見た力率
  均一ブリッジで $I_d$ が一定なら、電源の電流は高さ $\pm I_d$ の方形波で、実効値も $I_d$ である。そのうち電源と同じ周波数の成分（基本波）は、実効値が $I_1=2\sqrt{2}I_d/\pi$ で、電圧より $\alpha$ だけ遅れる。有効電力は $VI_1\cos\alpha$、基本波の遅れ無効電力は $VI_1\sin\alpha$ である。
  この $\cos\alpha$ を**基本波力率**（変位率）という。これに対し、高調波を含む電流の実効値から求めた皮相電力で有効電力を割ったものを**総合力率**といい、$0.90\cos\alpha$ になる。
formulas:
  - name: 単相サイリスタブリッジの直流電圧
    tex: E_d=\frac{2\sqrt{2}}{\pi}V\cos\alpha
    note: $V$ は電源の実効値、$\alpha$ は制御遅れ角。電流が連続し、環流の経路と転流の重なりがない場合。
  - name: 単相混合ブリッジの直流電圧
    tex: E_d=\frac{\sqrt{2}}{\pi}V(1+\cos\alpha)
    note: $V$ は電源の実効値、$\alpha$ は制御遅れ角。抵抗負荷の均一ブリッジも同じ式になる。
pitfalls:
  - $0.90V\cos\alpha$ を使えるのは、4個ともサイリスタで電流が連続し、環流ダイオードがない場合である。環流の経路があれば、電圧の負の部分は消える。
  - 直流側の電圧が負の区間でも、電流の向きは変わらない。この間はリアクトルに蓄えたエネルギーの一部が電源へ戻っている。
example:
  problem: 実効値 100 V の電源につないだ単相サイリスタブリッジを制御遅れ角 60° で運転し、十分に大きい平滑リアクトルを通して 3 Ω の抵抗に給電する。直流電流と、電源から見た総合力率を求める。
  solution: |
    $$E_d=0.90\times100\times\cos60^\circ=45\ \mathrm{V}$$
    直流電流は 15 A、電力は 675 W である。方形波の電源電流は実効値も 15 A なので
    $$\frac{P}{S}=\frac{675}{100\times15}=0.45$$
    となる。高調波を含むため、総合力率は基本波の力率 $\cos60^\circ$ より低い。
  given: { V: 100, alpha: 60, R: 3 }
  results:
    - 2*sqrt(2)/pi*V*cos(alpha*pi/180)
    - 2*sqrt(2)/pi*V*cos(alpha*pi/180)/R
    - 2*sqrt(2)/pi*cos(alpha*pi/180)
questions:
  - id: half-controlled-source-current
    form: symbolic
    difficulty: 2
    tags: [整流回路]
    needsPaper: true
    figure: half-controlled-bridge
    stem: サイリスタとダイオードを2個ずつ使った図の混合ブリッジを、正弦波電源につないで制御遅れ角 $\alpha$ [rad]（$0<\alpha<\pi$）で運転する。$L$ は十分に大きく、負荷電流は $I_d$ で一定である。電源電流 $i_s$ の、高調波を含む実効値を表す式はどれか。素子は理想的で、転流の重なりは無視する。
    given: { I_d: 2.7, alpha: 0.9 }
    steps: |
      getSourceCurrent(theta) = I_d*((sin(theta - alpha) > 0 ? 1 : 0) - (sin(theta) < 0 ? 1 : 0))
      getSquare(theta) = getSourceCurrent(theta)^2
      squareIntegral = integrate(getSquare, 0, alpha) + integrate(getSquare, alpha, pi) + integrate(getSquare, pi, pi + alpha) + integrate(getSquare, pi + alpha, 2*pi)
    position: 1
    answer:
      text: $I_d\sqrt{\frac{\pi-\alpha}{\pi}}$
      value: sqrt(squareIntegral/(2*pi))
      why: |
        位相 $\alpha$ から $\pi$ までは $\mathrm{T_1}$ と $\mathrm{D_2}$ が導通し、$i_s=I_d$ である。電源が反転すると電流は $\mathrm{D_2}$ から $\mathrm{D_1}$ へ移り、$\mathrm{T_2}$ の点弧まで $\mathrm{T_1}$ と $\mathrm{D_1}$ を環流する。この間は $i_s=0$ となる。
        つまり半周期 $\pi$ のうち、電源に電流が流れる幅は $\pi-\alpha$ である。負の半周期も2乗すれば同じ形なので
        $$I_s^2=\frac{1}{\pi}\int_\alpha^\pi I_d^2\,d\theta=\frac{\pi-\alpha}{\pi}I_d^2$$
        となり、平方根が実効値である。$\alpha$ を零に近づけると、方形波の実効値 $I_d$ になる。
    wrong:
      - text: $I_d\sqrt{\frac{\pi-\alpha}{2\pi}}$
        why: 1周期のうち正の電流だけを数えている。負の半周期にも、同じ幅で $-I_d$ が流れる。
      - text: $I_d$
        why: 4個ともサイリスタのブリッジでの値である。混合ブリッジには、環流していて電源に電流が流れない期間がある。
      - text: $I_d\frac{\pi-\alpha}{\pi}$
        why: 電源電流の絶対値の平均である。実効値では、流れる時間の割合に平方根が付く。
      - text: $I_d\frac{\pi-\alpha}{2\pi}$
        why: 正の部分だけを1周期で平均した値である。実効値は、正負の両方を2乗して平均し、平方根をとる。
  - id: current-without-reactor
    form: numeric
    difficulty: 3
    tags: [整流回路]
    needsPaper: true
    figure: full-bridge
    stem: 図の単相サイリスタブリッジで、正弦波電源の実効値 $V$ は 200 V、抵抗 $R$ は 5 Ω である。十分に大きいリアクトル $L$ があるとき、負荷電流は 14.4 A で一定であった。制御遅れ角を変えずに $L$ を導線に置き換えると、負荷電流の平均値はいくらになるか。最も近いものを選べ。素子は理想的で、転流の重なりは無視する。
    given: { V: 200, R: 5, I_d: 14.4 }
    steps: |
      getSourceVoltage(theta) = sqrt(2)*V*sin(theta)
      getMeanCurrent(startAngle, endAngle) = integrate(getSourceVoltage, startAngle, endAngle)/(pi*R)
      getCurrentError(angle) = getMeanCurrent(angle, pi + angle) - I_d
      alpha = findRoot(getCurrentError, 0, pi/2)
    position: 3
    answer:
      text: 25.2 A
      value: getMeanCurrent(alpha, pi)
      why: |
        初めの状態から制御遅れ角 $\alpha$ を求める。$L$ の平均電圧は零なので、直流電圧は $5\times14.4=72\ \mathrm{V}$ である。電流が連続だから
        $$\cos\alpha=\frac{72}{0.90\times200}=0.4$$
        $L$ がなくなると電源の零点で電流が止まり、導通は $\alpha$ から $\pi$ までになる。
        $$E_d=0.45\times200\times(1+0.4)=126\ \mathrm{V}$$
        $$I_d=\frac{126}{5}=25.2\ \mathrm{A}$$
        出力電圧から負の部分が消えるため、同じ点弧位相でも平均値は大きくなる。
    wrong:
      - text: 12.6 A
        value: getMeanCurrent(alpha, pi)/2
        why: 山1個の面積を $2\pi$ で割った半波整流の値である。ブリッジでは半周期ごとに出力が現れる。
      - text: 14.4 A
        value: I_d
        why: リアクトルは平均値に影響しないと考えている。その平均電圧は零でも、サイリスタの導通区間を変える。
      - text: 36.0 A
        value: getMeanCurrent(0, pi)
        why: ダイオードブリッジの 180 V で求めている。抵抗負荷でも、点弧するまでの区間の電圧は零である。
      - text: 50.4 A
        value: 2*getMeanCurrent(alpha, pi)
        why: $1+\cos\alpha$ に 0.90 を掛けている。$\alpha=0$ で $0.90V$ になるはずなので、係数は 0.45 である。
  - id: device-voltage-and-current
    form: concept
    difficulty: 2
    tags: [整流回路]
    needsPaper: false
    figure: full-bridge
    stem: 実効値 $V$ の正弦波電源につないだ図のブリッジを、制御遅れ角 45° で運転している。$L$ は十分に大きく、負荷電流は $I_d$ で一定である。サイリスタ $\mathrm{T_1}$ に関する記述として、正しいものはどれか。素子は理想的で、転流の重なりは無視する。
    position: 2
    answer:
      text: 点弧の直前には、大きさ $V$ の順電圧を阻止している。
      why: |
        電流が連続なので、$\mathrm{T_1}$ がオフの間は $\mathrm{T_2}$ と $\mathrm{T_3}$ が導通している。$\mathrm{T_1}$ のカソードは $\mathrm{T_2}$ を通して電源の反対側の端子につながるから、$\mathrm{T_1}$ には電源電圧がそのまま加わる。点弧直前の値は
        $$\sqrt{2}V\sin45^\circ=V$$
        で、順方向である。
        1周期を追うと、45° から 225° までは導通、225° から 360° までは逆電圧、その後の 45° の間は順電圧を阻止してゲート信号を待つ。
    wrong:
      - text: 導通する期間は、1周期のうち 135° である。
        why: 電源の零点で電流が止まる抵抗負荷の場合である。電流が連続なら、次の点弧まで 180° 導通する。
      - text: オフの間に加わる逆電圧は、最大で $2\sqrt{2}V$ になる。
        why: 片側の電圧が $V$ のセンタタップ形での値である。ブリッジでは、電源の波高値 $\sqrt{2}V$ が最大になる。
      - text: 流れる電流の実効値は、$I_d/2$ である。
        why: $I_d/2$ は平均値である。周期の半分だけ $I_d$ が流れるので、実効値は $I_d/\sqrt{2}$ になる。
      - text: 電源電圧が正から負に変わると同時に、逆電圧が加わり始める。
        why: 零点を過ぎても $L$ が電流を流し続け、オンのままである。逆電圧が加わるのは、もう一方の組が点弧してからである。
terms:
  - id: delay-angle
    core: true
    sentence: サイリスタ整流回路で、素子がダイオードであれば導通を始める時点から、実際に点弧するまでの電気角を [[1]] という。
    answer: 制御遅れ角
    aliases: [制御角, 点弧角, 位相制御角]
    distractors: [制御進み角, 重なり角, 余裕角, 導通角]
  - id: extinction-angle
    sentence: 誘導性負荷の単相整流回路で電流が断続するとき、電源電圧の立上りの零点から測った、電流が零に戻る位相を [[1]] という。
    answer: 消弧角
    distractors: [導通角, 制御遅れ角, 重なり角, 制御進み角]
  - id: conduction-angle
    sentence: 整流回路の一つのサイリスタが、点弧してから電流を流し終えるまでの期間を電気角で表したものを [[1]] という。
    answer: 導通角
    aliases: [通流角, 通電角, 流通角]
    distractors: [消弧角, 重なり角, 余裕角, 制御遅れ角]
  - id: half-controlled-bridge
    core: true
    sentence: アームの半数をサイリスタ、残りをダイオードとした整流回路で、直流電圧を負にできないものを [[1]] という。
    answer: 混合ブリッジ
    aliases: [半制御ブリッジ, 混合ブリッジ整流回路]
    distractors: [均一ブリッジ, ハーフブリッジ, フルブリッジ, 二重星形結線]
    note: ハーフブリッジは、レグが一つのインバータ回路をいう。
  - id: smoothing-reactor
    core: true
    sentence: 整流器の直流側で負荷と直列に入れ、電流の脈動を抑えて断続を防ぐものを [[1]] という。
    answer: 平滑リアクトル
    aliases: [直流リアクトル, DCL, DCリアクトル]
    distractors: [相間リアクトル, 連系リアクトル, 循環電流リアクトル, アノードリアクトル]
  - id: displacement-factor
    core: true
    sentence: 直流電流が一定の均一ブリッジで転流の重なりを無視するとき、制御遅れ角の余弦にちょうど等しくなる交流側の量は [[1]] である。
    answer: 基本波力率
    aliases: [変位率, 変位力率, DPF]
    distractors: [総合力率, ひずみ率, 脈動率, 基本波含有率]
  - id: total-power-factor
    core: true
    sentence: 整流器の交流入力の有効電力を、高調波を含む電圧と電流の実効値から求めた皮相電力で割った値を [[1]] という。
    answer: 総合力率
    distractors: [基本波力率, 変換効率, 脈動率, 総合ひずみ率]
    note: 電圧が正弦波なら、電流がひずんでいる分だけ基本波力率より低くなる。
figures:
  output-waveforms:
    alt: 単相ブリッジの出力電圧。電流が連続する場合はπからπ＋αまで負の電圧が現れ、抵抗負荷と混合ブリッジではその区間が零になる。
    draw:
      - { note: [165, 8], text: 電流が連続するとき, small: true }
      - plot: [40, 20, 245, 105]
        x: [0, 7.9]
        y: [-1, 1.15]
        xLabel: $\theta$
        yLabel: $e_d$
        draw:
          - { curve: 'abs(sin(x))', domain: [0, 7.33], dashed: true, weight: thin, color: muted }
          - { curve: 'sin(mod(x - pi/3, pi) + pi/3)', domain: [0, 7.6], fillTo: '0' }
      - { note: [165, 148], text: 抵抗負荷・混合ブリッジ, small: true }
      - plot: [40, 160, 245, 56]
        x: [0, 7.9]
        y: [0, 1.15]
        xLabel: $\theta$
        yLabel: $e_d$
        xTicks: [0, [1.047, '$\alpha$'], [3.1416, '$\pi$'], [4.189, '$\pi+\alpha$'], [6.283, '$2\pi$']]
        draw:
          - { curve: 'abs(sin(x))', domain: [0, 7.33], dashed: true, weight: thin, color: muted }
          - { curve: 'mod(x, pi) < pi/3 ? 0 : abs(sin(x))', domain: [0, 7.6], fillTo: '0' }
  half-controlled-bridge:
    alt: 上側にサイリスタT1とT2、下側にダイオードD1とD2を置いた単相ブリッジ。T1とD1、T2とD2の接続点に交流電源をつなぎ、LとRの直列負荷に給電する。
    draw:
      - { ac-source: [35, 130, 35, 75] }
      - { line: [35, 75, 120, 75] }
      - { line: [35, 130, 190, 130] }
      - { arrow: [42, 64, 74, 64], label: '$i_s$', side: top, color: accent }
      - { thyristor: [120, 75, 120, 15], label: '$\mathrm{T_1}$', side: right }
      - { thyristor: [190, 75, 190, 15], label: '$\mathrm{T_2}$', side: right }
      - { line: [120, 75, 120, 130] }
      - { line: [190, 75, 190, 130] }
      - { diode: [120, 190, 120, 130], label: '$\mathrm{D_1}$', side: right }
      - { diode: [190, 190, 190, 130], label: '$\mathrm{D_2}$', side: right }
      - { line: [120, 15, 275, 15] }
      - { line: [120, 190, 275, 190] }
      - { inductor: [275, 15, 275, 102], label: '$L$', side: right }
      - { resistor: [275, 102, 275, 190], label: '$R$', side: right }
      - { arrow: [215, 4, 252, 4], label: '$I_d$', side: top }
      - { dot: [120, 75] }
      - { dot: [190, 130] }
      - { dot: [190, 15] }
      - { dot: [190, 190] }
  full-bridge:
    alt: 上側にT1とT2、下側にT3とT4を置いた単相サイリスタブリッジ。T1とT3、T2とT4の接続点に交流電源Vをつなぎ、LとRの直列負荷に給電する。
    draw:
      - { ac-source: [45, 130, 45, 75], label: '$V$', side: left }
      - { line: [45, 75, 120, 75] }
      - { line: [45, 130, 190, 130] }
      - { thyristor: [120, 75, 120, 15], label: '$\mathrm{T_1}$', side: right }
      - { thyristor: [190, 75, 190, 15], label: '$\mathrm{T_2}$', side: right }
      - { line: [120, 75, 120, 130] }
      - { line: [190, 75, 190, 130] }
      - { thyristor: [120, 190, 120, 130], label: '$\mathrm{T_3}$', side: right }
      - { thyristor: [190, 190, 190, 130], label: '$\mathrm{T_4}$', side: right }
      - { line: [120, 15, 275, 15] }
      - { line: [120, 190, 275, 190] }
      - { inductor: [275, 15, 275, 102], label: '$L$', side: right }
      - { resistor: [275, 102, 275, 190], label: '$R$', side: right }
      - { dot: [120, 75] }
      - { dot: [190, 130] }
      - { dot: [190, 15] }
      - { dot: [190, 190] }
