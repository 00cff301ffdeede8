title: 三相線路の電圧降下と損失
figure: phasors
overview: |
  短い三相線路は、1線の抵抗 $R$ とリアクタンス $X$ の直列回路として1相分で考える。受電端の相電圧 $\dot E_r$ を基準にとり、電流 $\dot I$ が角 $\theta$ だけ遅れているとすると、送電端の相電圧は
  $$\dot E_s=\dot E_r+(R+jX)\dot I$$
  である。両端の位相差は普通小さいので、大きさの差は $\dot E_r$ と同じ向きの成分 $RI\cos\theta+XI\sin\theta$ でほぼ決まる。線間電圧の降下 $v$ は、その $\sqrt{3}$ 倍になる。
  $$v\fallingdotseq\sqrt{3}I(R\cos\theta+X\sin\theta)$$
  受電端の線間電圧を $V$、三相の有効電力を $P$、遅れの無効電力を $Q$ として書き直すと
  $$v\fallingdotseq\frac{PR+QX}{V}$$
  となる。$X$ が $R$ より大きい送電線では、無効電力が電圧を大きく左右する。
  **電力損失**は3本の抵抗で生じる。$I=P/(\sqrt{3}V\cos\theta)$ を代入すると
  $$p=3I^2R=\frac{P^2R}{V^2\cos^2\theta}$$
  であり、同じ電力を送るなら、損失は**電圧の2乗と力率の2乗に反比例**する。高い電圧で送り、負荷の近くで力率を改善する理由がここにある。
pitfalls:
  - 電圧降下の係数は $\sqrt{3}$、損失の係数は 3 である。単相2線式ではどちらも 2 になる。
  - 進み力率では $X\sin\theta$ の項の符号が負になり、受電端の電圧が送電端より高くなることもある。
example:
  problem: 1線の抵抗が 0.9 Ω、リアクタンスが 1.3 Ω の三相線路に、遅れ力率 0.8 の電流 120 A が流れている。線間電圧の降下と線路の損失を求める。
  solution: |
    力率が 0.8 なので $\sin\theta=0.6$ であり、$R\cos\theta$ は 0.72 Ω、$X\sin\theta$ は 0.78 Ω になる。
    $$v=\sqrt{3}\times120\times(0.72+0.78)\fallingdotseq312\ \mathrm{V}$$
    $$p=3\times120^2\times0.9=38880\ \mathrm{W}$$
    リアクタンスは電圧降下の半分以上を占めるが、電力は消費しないので損失の式には現れない。
  given: { R: 0.9, X: 1.3, pf: 0.8, I: 120 }
  results:
    - sqrt(3)*re((R + j*X)*I*(pf - j*sqrt(1 - pf^2)))
    - 3*I^2*R
questions:
  - id: load-limit-from-drop
    form: numeric
    difficulty: 1
    tags: [線路定数と送電特性]
    needsPaper: true
    stem: 1線の抵抗が 4 Ω、リアクタンスが 9 Ω の三相3線式送電線で、遅れ力率 0.8 の負荷に供給する。受電端の線間電圧を 66 kV に保ち、線間電圧の降下を 3.3 kV 以内に収めるとき、負荷の有効電力の上限に最も近いものはどれか。両端の電圧の位相差は小さいものとして近似式を使う。
    given: { R: 4, X: 9, pf: 0.8, V: 66, v: 3.3 }
    steps: |
      sine = sqrt(1 - pf^2)
      equivalentResistance = re((R + j*X)*(pf - j*sine))
      computeLoadPower(dropPerAmpere) = sqrt(3)*V*(v/dropPerAmpere)*pf
    position: 5
    answer:
      text: 20.3 MW
      value: computeLoadPower(sqrt(3)*equivalentResistance)
      why: |
        電圧降下の式 $v=\sqrt{3}I(R\cos\theta+X\sin\theta)$ を逆に使い、流せる電流を先に求める。
        $$R\cos\theta+X\sin\theta=3.2+5.4=8.6\ \Omega$$
        $$I=\frac{3300}{\sqrt{3}\times8.6}\fallingdotseq221.5\ \mathrm{A}$$
        $$P=\sqrt{3}\times66\times221.5\times0.8\fallingdotseq20300\ \mathrm{kW}$$
        このとき無効電力は 15.2 Mvar である。電力で表した式 $(PR+QX)/V$ に入れると 3.3 kV に戻ることが確かめられる。
    wrong:
      - text: 11.7 MW
        value: computeLoadPower(3*equivalentResistance)
        why: 電圧降下の係数を 3 としている。3 は損失の式の係数で、線間電圧の降下は1相分の $\sqrt{3}$ 倍である。
      - text: 13.4 MW
        value: computeLoadPower(sqrt(3)*(R + X))
        why: 抵抗とリアクタンスをそのまま足して 13 Ω としている。それぞれに $\cos\theta$ と $\sin\theta$ を掛けて足す。
      - text: 15.2 MW
        value: computeLoadPower(sqrt(3)*equivalentResistance)*sine/pf
        why: 皮相電力に $\sin\theta$ の 0.6 を掛けている。これは無効電力の大きさである。
      - text: 17.5 MW
        value: computeLoadPower(2*equivalentResistance)
        why: 電圧降下に、往復2線分を表す単相2線式の係数 2 を使っている。
  - id: loss-after-upgrade
    form: blanks
    difficulty: 1
    tags: [線路定数と送電特性]
    needsPaper: false
    stem: |
      三相送電線の電線と負荷の有効電力を変えずに、受電端の電圧を2倍にする。力率が同じなら、線路の損失は元の (ア) 倍、電圧降下率（電圧降下と受電端電圧の比）は元の約 (イ) 倍になる。電圧は元のままで、力率を 0.8 から 1 に改善した場合には、損失は元の (ウ) 倍になる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 0.25　(イ) 0.25　(ウ) 0.64
      why: |
        有効電力が同じなら、電流は電圧と力率の積に反比例する。電圧を2倍にすると電流は半分になり、その2乗に比例する損失は 0.25 倍になる。
        電圧降下は電流に比例して半分になる。比べる相手の受電端電圧が2倍なので、電圧降下率は $0.5/2=0.25$ 倍である。
        力率を 0.8 から 1 にすると電流は 0.8 倍になり、損失は $0.8^2=0.64$ 倍に減る。どの場合も、まず電流が何倍になるかを考えるとよい。
    wrong:
      - text: (ア) 0.25　(イ) 0.50　(ウ) 0.80
        why: 0.50 倍になるのは電圧降下そのもので、率ではさらに半分になる。0.80 は力率改善後の電流の比で、損失はその2乗である。
      - text: (ア) 0.25　(イ) 0.50　(ウ) 0.64
        why: 電圧降下が半分になることだけを見ている。率の分母である受電端電圧も2倍になっている。
      - text: (ア) 0.50　(イ) 0.50　(ウ) 0.80
        why: 三つとも電流の比をそのまま答えている。損失は電流の2乗に比例し、電圧降下率は電圧の2乗に反比例する。
      - text: (ア) 0.50　(イ) 0.25　(ウ) 0.80
        why: 損失が電流に比例するとしている。抵抗での損失は $3I^2R$ なので、電流の比を2乗する。
figures:
  phasors:
    alt: 受電端の相電圧Erを基準に、電流Iが角θだけ遅れるフェーザ図。Erの先に、電流と平行なRIと、それより90度進んだjXIを足すと、送電端の相電圧Esになる。
    draw:
      - { line: [180, 90, 270, 90], dashed: true, weight: thin, color: muted }
      - { line: [260, 50, 260, 150], dashed: true, weight: thin, color: muted }
      - { line: [180, 128, 180, 150], dashed: true, weight: thin, color: muted }
      - { arrow: [10, 90, 180, 90], label: '$\dot E_r$', side: bottom, labelAt: 0.68 }
      - { arrow: [10, 90, 260, 50], label: '$\dot E_s$', side: top, labelAt: 0.6, color: accent }
      - { arrow: [180, 90, 212, 114], label: '$R\dot I$', side: bottom-left, color: orange }
      - { arrow: [212, 114, 260, 50], color: orange }
      - { note: [240, 108], text: '$jX\dot I$', color: orange }
      - { phasor: [10, 90, 80, -36.87], label: '$\dot I$', color: blue }
      - { arc: [10, 90, 32, -36.87, 0], label: '$\theta$' }
      - { dimension: [180, 144, 260, 144] }
      - { note: [220, 164], text: '$RI\cos\theta+XI\sin\theta$' }
