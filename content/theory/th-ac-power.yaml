title: 交流の電力と力率
prerequisites: [th-sinusoid, th-phasor]
overview: |
  ## 瞬時電力と有効電力
  実効値 $V$、角周波数 $\omega$ の電圧 $v=\sqrt{2}V\sin\omega t$ を加えた負荷に、位相が $\theta$ 遅れた実効値 $I$ の電流 $i$ が流れるとする。各時刻の電圧と電流の積 $p=vi$ を**瞬時電力**という。
  $$p=2VI\sin\omega t\sin(\omega t-\theta)$$
  公式 $2\sin A\sin B=\cos(A-B)-\cos(A+B)$ で積を差に直す。
  $$p=VI\cos\theta-VI\cos(2\omega t-\theta)$$
  第2項は電源の2倍の周波数、振幅 $VI$ で振動し、平均すると消える。残る第1項が熱や仕事に変わる電力で、**有効電力**（**平均電力**、**消費電力**）$P$ という。$p$ が負になる期間には、コイルやコンデンサに蓄えられたエネルギーが電源へ戻っている。
  ![電源の1周期の間の瞬時電力](instantaneous-power)
  ## 無効電力と皮相電力
  電流は、電圧と同相の**有効分** $I\cos\theta$ と、$90^\circ$ ずれた**無効分** $I\sin\theta$ に分けられる。無効分は負荷と電源の間でエネルギーを往復させるだけで、その往復する電力の振幅が**無効電力** $Q$ である。実効値の単純な積は**皮相電力** $S$ といい、変圧器などの容量を表すのに使う。
  | 名称 | 式 | 単位 |
  | 有効電力 | $P=VI\cos\theta$ | W |
  | 無効電力 | $Q=VI\sin\theta$ | var |
  | 皮相電力 | $S=VI$ | V·A |
  ![電力の三角形](power-triangle)
  三つは直角三角形をなし、$S^2=P^2+Q^2$ である。$P/S=\cos\theta$ を**力率**、$Q/S=\sin\theta$ を**無効率**、$\theta$ を**力率角**という。電流が電圧より遅れる場合が**遅れ力率**、進む場合が**進み力率**である。
  抵抗 $R$ とリアクタンス $X$ の直列回路では、$V\cos\theta=RI$、$V\sin\theta=XI$ なので、$P=RI^2$、$Q=XI^2$ とも書ける。
  ## 負荷の合成と力率改善
  負荷が複数あるときは、有効電力どうし、無効電力どうしを別々に足し、その合計から皮相電力と力率を求める。遅れの無効電力と進みの無効電力は、互いに逆の符号で数える。
  遅れ力率の負荷に並列にコンデンサをつなぐと、$P$ は変わらずに $Q=P\tan\theta$ が減り、電源の電流が小さくなる。これが**力率改善**である。力率角を $\theta_1$ から $\theta_2$ へ減らすには、前後の無効電力の差 $P(\tan\theta_1-\tan\theta_2)$ に等しい容量のコンデンサが要る。
formulas:
  - name: 単相交流の電力
    tex: |
      P=VI\cos\theta
      Q=VI\sin\theta
      S=VI=\sqrt{P^2+Q^2}
    note: $P$ は有効電力、$Q$ は無効電力、$S$ は皮相電力。$V$ と $I$ は正弦波の実効値、$\theta$ は電流の遅れ角。
  - name: 単相交流の瞬時電力
    tex: p=VI\cos\theta-VI\cos(2\omega t-\theta)
    note: 電圧が $\sqrt{2}V\sin\omega t$、電流が $\sqrt{2}I\sin(\omega t-\theta)$ のとき。電源の2倍の周波数で変動する。
pitfalls:
  - 力率の異なる負荷の皮相電力は、そのまま足せない。$P$ と $Q$ を合計してから、最後に $S$ を求める。
  - 直列回路の有効電力は $RI^2$ である。$V^2/R$ を使うなら、$V$ は電源電圧ではなく抵抗の両端の電圧とする。
example:
  problem: 抵抗 16 Ω と誘導性リアクタンス 12 Ω の直列回路に、実効値 200 V の正弦波電圧を加えた。三つの電力と力率を求める。
  solution: |
    インピーダンスの大きさは 20 Ω なので、電流は 10 A である。有効電力は抵抗で、無効電力はリアクタンスで生じる。
    $$P=16\times10^2=1600\ \mathrm{W}$$
    $$Q=12\times10^2=1200\ \mathrm{var}$$
    皮相電力は電圧と電流の積の 2000 V·A で、力率は $1600/2000=0.8$（遅れ）となる。
  given: { R: 16, X: 12, V: 200 }
  steps: |
    S = V*conj(V/(R + j*X))
  results:
    - re(S)
    - im(S)
    - abs(S)
    - re(S)/abs(S)
questions:
  - id: combined-power-factor
    form: numeric
    difficulty: 1
    tags: [交流電力]
    needsPaper: true
    stem: 有効電力 24 kW、遅れ力率 0.6 の負荷Aと、皮相電力 15 kV·A、進み力率 0.8 の負荷Bが、同じ正弦波交流電源に並列につながっている。電源から見た全体の力率に最も近いものはどれか。
    given: { P_A: 24, pf_A: 0.6, S_B: 15, pf_B: 0.8 }
    steps: |
      powerA = P_A/pf_A*exp(j*acos(pf_A))
      powerB = S_B*exp(-j*acos(pf_B))
    position: 4
    answer:
      text: '0.84'
      value: cos(arg(powerA + powerB))
      why: |
        負荷ごとに有効電力と無効電力に分ける。Aの皮相電力は $24/0.6$ で 40 kV·A だから、無効電力は遅れの $40\times0.8=32\ \mathrm{kvar}$ である。Bの有効電力は $15\times0.8=12\ \mathrm{kW}$、無効電力は進みの $15\times0.6=9\ \mathrm{kvar}$ である。
        $$P=24+12=36\ \mathrm{kW}$$
        $$Q=32-9=23\ \mathrm{kvar}$$
        $$\cos\theta=\frac{36}{\sqrt{36^2+23^2}}\fallingdotseq0.84$$
        遅れの無効電力が残るので、遅れ力率である。無効電力の一部が二つの負荷の間でやり取りされるため、全体の力率はどちらの負荷よりも高くなっている。
    wrong:
      - text: '0.54'
        value: sin(arg(powerA + powerB))
        why: 無効電力 23 kvar を皮相電力で割った $\sin\theta$ の値である。力率の分子は有効電力である。
      - text: '0.66'
        value: cos(arg(powerA + conj(powerB)))
        why: 無効電力を $32+9$ と足している。遅れと進みの無効電力は打ち消し合う。
      - text: '0.70'
        value: (pf_A + pf_B)/2
        why: 二つの力率を単純に平均している。負荷の大きさも、遅れと進みの違いも反映されない。
      - text: '0.93'
        value: cos(arg(powerA*pf_A + powerB))
        why: 負荷Aの 24 kW を皮相電力として扱っている。kW で示された値は、既に力率を掛けた有効電力である。
  - id: instantaneous-power-properties
    form: concept
    difficulty: 1
    tags: [交流電力]
    needsPaper: false
    stem: 遅れ力率 0.5 の単相負荷に正弦波電圧を加え、正弦波電流が流れている。電圧と電流の瞬時値の積である瞬時電力 $p$ に関する記述として、正しいものはどれか。$p$ は負荷へ向かう向きを正とする。
    position: 4
    answer:
      text: $p$ の最大値と最小値の差は、皮相電力の2倍である。
      why: |
        実効値を $V$、$I$、位相差を $\theta$ とすると、瞬時電力は
        $$p=VI\cos\theta-VI\cos(2\omega t-\theta)$$
        である。つまり $p$ は、有効電力を中心として、皮相電力 $S=VI$ を振幅として振動する。したがって最大値と最小値の差は $2S$ になる。
        力率 0.5 では中心が $0.5S$ なので、$p$ は $-0.5S$ から $1.5S$ までの間を動く。負になる期間には、負荷に蓄えられたエネルギーが電源へ戻っている。
    wrong:
      - text: $p$ を1周期にわたって平均した値は、皮相電力に等しい。
        why: 瞬時電力の平均は有効電力である。力率が 0.5 なので、皮相電力の半分になる。
      - text: $p$ の最大値は、有効電力の2倍に等しい。
        why: 2倍になるのは力率が1のときである。最大値は有効電力と皮相電力の和で、力率 0.5 では有効電力の3倍になる。
      - text: $p$ が変動する周波数は、電源の周波数に等しい。
        why: 電圧と電流は半周期ごとにそろって符号が反転し、積は元の値に戻る。瞬時電力は電源の2倍の周波数で変動する。
      - text: $p$ が平均値のまわりで変動する振幅は、無効電力に等しい。
        why: 変動の振幅は皮相電力である。無効電力に等しいのは、リアクタンス分に出入りする電力だけの振幅である。
terms:
  - id: instantaneous-power
    sentence: 単相の正弦波交流回路で、電源の2倍の周波数で変動し、その1周期の平均が負荷の消費電力になる量を [[1]] という。
    answer: 瞬時電力
    aliases: [瞬間電力, 電力の瞬時値]
    distractors: [複素電力, 皮相電力, 無効電力, 有能電力]
    note: 変動の振幅は皮相電力に等しい。
  - id: reactive-factor
    sentence: 正弦波交流回路で、電圧と電流の位相差を $\theta$ とするとき、$\sin\theta$ で表される値を [[1]] という。
    answer: 無効率
    aliases: [リアクタンス率]
    distractors: [基本波力率, 波形率, 誘電正接, 脈動率]
    note: 無効電力を皮相電力で割った値である。
figures:
  power-triangle:
    alt: 有効電力Pを底辺、無効電力Qを高さ、皮相電力Sを斜辺とする直角三角形。PとSのなす角がθである。
    draw:
      - { arrow: [30, 135, 190, 135], label: '有効電力 $P$', side: bottom, color: blue }
      - { arrow: [190, 135, 190, 25], label: '無効電力 $Q$', side: right, color: orange }
      - { arrow: [30, 135, 190, 25], label: '皮相電力 $S$', side: top-left, color: accent }
      - { arc: [30, 135, 42, 0, 34.5], label: '$\theta$' }
  instantaneous-power:
    alt: 電源の1周期の間に2回振動する瞬時電力pの波形。有効電力Pを中心に振幅VIで変動し、谷の付近では負になる。
    draw:
      - plot: [35, 20, 255, 150]
        x: [0, 6.9]
        y: [-0.75, 1.75]
        xLabel: $\omega t$
        yLabel: $p$
        yTicks: [0, [0.5, '$P$']]
        draw:
          - { curve: '0.5 - cos(2*x - pi/3)', domain: [0, 1.047], fillTo: '0', color: orange }
          - { curve: '0.5 - cos(2*x - pi/3)', domain: [3.1416, 4.189], fillTo: '0', color: orange }
          - { line: [0, 0.5, 6.283, 0.5], dashed: true, weight: thin, color: muted }
          - { curve: '0.5 - cos(2*x - pi/3)', domain: [0, 6.283], color: accent }
          - { line: [2.094, 1.5, 3.9, 1.5], weight: thin, color: muted }
          - { dimension: [3.5, 0.5, 3.5, 1.5], label: '$VI$', side: right }
          - { note: [3.67, -0.72], text: 電源へ戻る, small: true, color: orange }
