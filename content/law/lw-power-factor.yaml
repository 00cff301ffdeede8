title: 力率改善の基本計算
overview: |
  ## 電力の三角形
  交流の電力には、仕事になる**有効電力** $P$（kW）、電源との間を往復する**無効電力** $Q$（kvar）、電流の大きさを決める**皮相電力** $S$（kV·A）がある。電圧と電流の位相差を $\theta$ とすると、三つは直角三角形をつくり、**力率**は $\cos\theta=P/S$ である。
  $$S=\sqrt{P^2+Q^2}$$
  $$Q=P\tan\theta$$
  電流の位相が電圧より遅れる場合を**遅れ力率**、進む場合を**進み力率**という。誘導電動機や変圧器は磁束を作る電流をとるので、需要家の負荷はたいてい遅れ力率である。
  ## コンデンサの容量
  遅れ力率の負荷に**進相コンデンサ**を並列につなぐと、遅れの無効電力が打ち消される。有効電力は変わらないので、三角形は底辺がそのままで高さだけが縮む。
  ![力率改善の前後の電力の三角形](power-triangle)
  力率を $\cos\theta_1$ から $\cos\theta_2$ に上げる容量 $Q_C$ は、高さの差である。
  $$Q_C=P(\tan\theta_1-\tan\theta_2)$$
  $\tan\theta$ は、平方根のある電卓で力率から求められる。
  $$\tan\theta=\frac{\sqrt{1-\cos^2\theta}}{\cos\theta}$$
  負荷が複数あるときは、**有効分どうし、無効分どうしを別々に合計**し、最後に皮相電力へ戻す。
  ## 改善の効果
  電圧と有効電力が同じなら、電流は力率に反比例し、抵抗損は力率の2乗に反比例する。力率を改善すると、コンデンサより電源側で電力損失と電圧降下が小さくなり、変圧器や線路の容量に余裕ができる。電気料金の割引も受けられる。
formulas:
  - name: 皮相電力・無効電力・力率
    tex: |
      S=\sqrt{P^2+Q^2}
      Q=P\tan\theta
      \cos\theta=\frac{P}{S}
    note: $P$ は有効電力、$Q$ は無効電力、$S$ は皮相電力、$\theta$ は力率角。電圧と電流が正弦波のときに成り立つ。
  - name: 力率改善に要するコンデンサ容量
    tex: Q_C=P(\tan\theta_1-\tan\theta_2)
    note: 有効電力 $P$ を変えずに、遅れ力率を $\cos\theta_1$ から $\cos\theta_2$ に上げる場合。
  - name: 力率改善の前後の損失の比
    tex: \frac{p_2}{p_1}=\left(\frac{\cos\theta_1}{\cos\theta_2}\right)^2
    note: $p_1$、$p_2$ は力率が $\cos\theta_1$、$\cos\theta_2$ のときの抵抗損。電圧と有効電力は一定とする。
pitfalls:
  - 力率の違う負荷の kV·A は、そのまま足せない。kV·A からコンデンサの kvar を直接引くこともできない。
  - 電流が減るのはコンデンサの接続点より電源側である。負荷そのものの電流や力率は変わらない。
example:
  problem: 480 kW、遅れ力率 0.8 の負荷に、220 kvar の進相コンデンサを並列につないだ。改善後の力率を求める。
  solution: |
    負荷の無効電力からコンデンサの分を引く。
    $$Q=480\times\frac{0.6}{0.8}-220=140\ \mathrm{kvar}$$
    有効電力は 480 kW のままなので
    $$\cos\theta_2=\frac{480}{\sqrt{480^2+140^2}}=0.96$$
    となる。$Q$ が正で残っているから、力率は遅れである。
  given: { P: 480, pf: 0.8, Q_C: 220 }
  results:
    - P*tan(acos(pf)) - Q_C
    - cos(atan((P*tan(acos(pf)) - Q_C)/P))
questions:
  - id: capacitor-for-target
    form: numeric
    difficulty: 1
    tags: [力率・損失・高調波]
    needsPaper: true
    stem: 有効電力 600 kW、遅れ力率 0.75 の負荷がある。進相コンデンサを並列につないで力率を遅れ 0.95 にするとき、必要なコンデンサの容量に最も近いものはどれか。ただし、電圧と負荷は変わらないものとする。
    given: { P: 600, pf_1: 0.75, pf_2: 0.95 }
    steps: |
      Q_1 = P*tan(acos(pf_1))
      Q_2 = P*tan(acos(pf_2))
    position: 4
    answer:
      text: 332 kvar
      value: Q_1 - Q_2
      why: |
        有効電力は変わらないので、改善の前後の無効電力を求めて差をとる。皮相電力は、有効電力を力率で割って、改善前が 800 kV·A、改善後が約 631.6 kV·A である。
        $$Q_1=\sqrt{800^2-600^2}\fallingdotseq529\ \mathrm{kvar}$$
        $$Q_2=\sqrt{631.6^2-600^2}\fallingdotseq197\ \mathrm{kvar}$$
        $$Q_C=529-197=332\ \mathrm{kvar}$$
        力率 0.95 でも、有効電力の約3分の1の無効電力が残る。力率をあと 0.05 上げて 1 にするには、さらに 197 kvar も要る。
    wrong:
      - text: 120 kvar
        value: P*(pf_2 - pf_1)
        why: 有効電力に力率の差 0.2 を掛けている。掛けるのは $\cos\theta$ の差ではなく、$\tan\theta$ の差である。
      - text: 168 kvar
        value: P/pf_1 - P/pf_2
        why: 皮相電力の減少分である。コンデンサの容量は、電力の三角形の斜辺ではなく高さの差になる。
      - text: 197 kvar
        value: Q_2
        why: 改善した後に残る無効電力である。これを改善前の無効電力から引く。
      - text: 529 kvar
        value: Q_1
        why: 負荷の無効電力を全部打ち消す容量である。これでは力率が 1 になる。
  - id: total-apparent-power
    form: numeric
    difficulty: 1
    tags: [力率・損失・高調波]
    needsPaper: true
    stem: 同じ母線に、皮相電力 200 kV·A で遅れ力率 0.6 の負荷A、有効電力 240 kW で遅れ力率 0.8 の負荷B、190 kvar の進相コンデンサがつながっている。電源から見た全体の皮相電力に最も近いものはどれか。
    given: { S_A: 200, pf_A: 0.6, P_B: 240, pf_B: 0.8, Q_C: 190 }
    steps: |
      loadA = S_A*exp(j*acos(pf_A))
      loadB = P_B/pf_B*exp(j*acos(pf_B))
    position: 3
    answer:
      text: 390 kV·A
      value: abs(loadA + loadB - j*Q_C)
      why: |
        それぞれを有効分と無効分に分ける。Aは皮相電力に 0.6 と 0.8 を掛けて 120 kW と 160 kvar、Bは有効電力に $\tan\theta=0.75$ を掛けて 180 kvar である。遅れを正として合計する。
        $$P=120+240=360\ \mathrm{kW}$$
        $$Q=160+180-190=150\ \mathrm{kvar}$$
        $$S=\sqrt{360^2+150^2}=390\ \mathrm{kV\cdot A}$$
        与えられた値が三角形の斜辺（kV·A）か底辺（kW）かを、単位で見分けるのが第一歩である。
    wrong:
      - text: 310 kV·A
        value: abs(loadA) + abs(loadB) - Q_C
        why: 皮相電力の 200 と 300 を足し、190 をそのまま引いている。位相の違う量は、成分に分けてから足し引きする。
      - text: 332 kV·A
        value: abs(loadA + loadB*pf_B - j*Q_C)
        why: Bの 240 kW を皮相電力と取り違え、192 kW と 144 kvar に分けている。
      - text: 495 kV·A
        value: abs(loadA + loadB)
        why: 負荷AとBだけを合成した値である。電源から見ると、コンデンサの分だけ無効電力が減る。
      - text: 641 kV·A
        value: abs(loadA + loadB + j*Q_C)
        why: コンデンサの 190 kvar を遅れの無効電力に足している。進みなので符号は逆になる。
figures:
  power-triangle:
    alt: 有効電力Pを底辺とする電力の三角形。コンデンサの容量QCだけ高さが縮み、皮相電力がS1からS2に、角がθ1からθ2に小さくなる。
    draw:
      - { arrow: [20, 160, 210, 160], label: '$P$', side: bottom }
      - { line: [210, 160, 210, 100], dashed: true, weight: thin, color: muted, label: '$P\tan\theta_2$', side: right }
      - { arrow: [20, 160, 210, 20], label: '$S_1$', side: top-left }
      - { arrow: [20, 160, 210, 100], label: '$S_2$', labelAt: 0.75, side: top, color: blue }
      - { arrow: [210, 20, 210, 100], label: '$Q_C$', side: right, color: accent }
      - { arc: [20, 160, 52, 0, 36.4], weight: thin }
      - { note: [81, 129], text: '$\theta_1$' }
      - { arc: [20, 160, 100, 0, 17.5], weight: thin, label: '$\theta_2$', side: right }
