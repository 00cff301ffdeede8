title: 交流の電力と力率
figure: power-triangle
overview: |
  電圧 $v=\sqrt{2}V\sin\omega t$ を加えた負荷に、位相が $\theta$ 遅れた実効値 $I$ の電流が流れるとする。電圧と電流の瞬時値の積である**瞬時電力**は、公式 $2\sin A\sin B=\cos(A-B)-\cos(A+B)$ により
  $$p=VI\cos\theta-VI\cos(2\omega t-\theta)$$
  となる。第2項は平均すると消え、残る第1項が、熱や仕事に変わる**有効電力**である。
  電流のうち電圧と $90^\circ$ ずれた成分 $I\sin\theta$ は、コイルやコンデンサと電源の間でエネルギーを往復させる。その大きさを表すのが**無効電力**である。実効値の単純な積は**皮相電力**といい、変圧器などの容量を表すのに使う。
  | 名称 | 式 | 単位 |
  | 有効電力 | $P=VI\cos\theta$ | W |
  | 無効電力 | $Q=VI\sin\theta$ | var |
  | 皮相電力 | $S=VI$ | V·A |
  三つは直角三角形をなし、$P/S=\cos\theta$ を**力率**という。
  $$S^2=P^2+Q^2$$
  負荷が複数あるときは、有効電力どうし、無効電力どうしを別々に足す。遅れの無効電力と進みの無効電力は、互いに逆の符号で数える。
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
figures:
  power-triangle:
    alt: 有効電力Pを底辺、無効電力Qを高さ、皮相電力Sを斜辺とする直角三角形。PとSのなす角がθである。
    draw:
      - { arrow: [30, 135, 190, 135], label: '有効電力 $P$', side: bottom, color: blue }
      - { arrow: [190, 135, 190, 25], label: '無効電力 $Q$', side: right, color: orange }
      - { arrow: [30, 135, 190, 25], label: '皮相電力 $S$', side: top-left, color: accent }
      - { arc: [30, 135, 42, 0, 34.5], label: '$\theta$' }
