title: 三相線路の電圧降下と損失
overview: |
  ## 電圧降下
  短い**三相3線式**の線路は、1線の抵抗 $R$ とリアクタンス $X$ の直列回路として1相分で考える。受電端の相電圧 $\dot E_r$ を基準にとり、電流 $\dot I$ が角 $\theta$ だけ遅れているとすると、送電端の相電圧は
  $$\dot E_s=\dot E_r+(R+jX)\dot I$$
  ![遅れ力率のときのベクトル図](phasors)
  両端の位相差は普通小さいので、大きさの差は $\dot E_r$ と同じ向きの成分 $RI\cos\theta+XI\sin\theta$ でほぼ決まる。線間電圧の**電圧降下** $v$ は、その $\sqrt{3}$ 倍になる。
  $$v\fallingdotseq\sqrt{3}I(R\cos\theta+X\sin\theta)$$
  受電端の線間電圧を $V$ とし、有効電力 $P=\sqrt3VI\cos\theta$ と遅れの無効電力 $Q=\sqrt3VI\sin\theta$ で書き直すと
  $$v\fallingdotseq\frac{PR+QX}{V}$$
  となる。$X$ が $R$ より大きい送電線では、無効電力が電圧を大きく左右する。
  両端の電圧の差を受電端電圧で割った $v/V$ を**電圧降下率**という。これに対して**電圧変動率**は、送電端電圧を保ったまま全負荷から無負荷にしたときの受電端電圧の上昇分を、全負荷時の受電端電圧で割ったものである。
  ## 電力損失
  **電力損失** $p$ は3本の抵抗で生じる。$I=P/(\sqrt{3}V\cos\theta)$ を代入すると
  $$p=3I^2R=\frac{P^2R}{V^2\cos^2\theta}$$
  であり、同じ電力を送るなら、損失は電圧の2乗と力率の2乗に反比例する。損失と受電電力の比 $k=p/P$ を**送電損失率**（電力損失率）、受電電力と送電端の電力の比 $P/(P+p)$ を**送電効率**という。
  ## 送電電圧を高くする理由
  $k$ の式を $P$ について解くと、損失率を一定に抑えて送れる**送電電力**が分かる。
  $$P=\frac{kV^2\cos^2\theta}{R}$$
  同じ電線なら、送電電力は**送電電圧**の2乗に比例する。電圧降下率を一定に抑える場合も同じである。
  線路の長さ（**こう長**）を $l$、電線の抵抗率を $\rho$、断面積を $A$ として $R=\rho l/A$ を入れると
  $$A=\frac{\rho lP}{kV^2\cos^2\theta}$$
  となる。電線の質量（**所要電線量**）は $Al$ に比例するので、電力、損失率、力率が同じなら、こう長の2乗に比例し、電圧の2乗に反比例する。ただし、電圧を上げるとがいしや鉄塔、変電機器が高価になるため、送る電力と距離に応じた経済的な電圧がある。
formulas:
  - name: 三相線路の電圧降下
    tex: |
      v\fallingdotseq\sqrt3I(R\cos\theta+X\sin\theta)
      v\fallingdotseq\frac{PR+QX}{V}
    note: $R$、$X$ は1線の値、$V$ は受電端の線間電圧、$P$、$Q$ は三相分で、$\theta$ と $Q$ は遅れが正。両端の位相差が小さいときに成り立つ。
  - name: 三相線路の電力損失
    tex: p=3I^2R=\frac{P^2R}{V^2\cos^2\theta}
    note: $R$ は1線の抵抗。$P$、$V$、$\cos\theta$ は受電端の三相電力、線間電圧、力率。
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
terms:
  - id: voltage-drop-ratio
    sentence: 負荷をかけた送電線で、送電端と受電端の電圧の大きさの差を、そのときの受電端の電圧で割った値を [[1]] という。
    answer: 電圧降下率
    distractors: [電圧変動率, 電圧不平衡率, 送電損失率, 過電圧倍数]
    note: 電圧変動率は、受電端の電圧どうしを無負荷時と全負荷時で比べる。
  - id: loss-ratio
    sentence: 1線の抵抗が $R$、線電流が $I$、受電電力が $P$ の三相3線式線路で、$3I^2R/P$ で表される値を [[1]] という。
    answer: 送電損失率
    aliases: [電力損失率, 送電ロス率]
    distractors: [送電効率, 電圧降下率, 損失係数, 送電容量係数]
    note: 電線、電力、力率が同じなら、電圧の2乗に反比例する。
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
