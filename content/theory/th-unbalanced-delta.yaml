title: 不平衡Δ負荷と断線
basics: [th-three-phase, th-phasor, th-ac-power]
overview: |
  Δ結線の負荷では、線路のインピーダンスを無視できれば、不平衡でも各相に線間電圧がそのまま加わる。したがって次の順に解ける。
  1. 三つの線間電圧を、相順に合わせて複素数で書く。
  2. 各相の電流を $\dot{I}_{ab}=\dot{V}_{ab}/\dot{Z}_{ab}$ のように別々に求める。
  3. 各頂点で**相電流の差**をとり、線電流にする。
  $$\dot{I}_a=\dot{I}_{ab}-\dot{I}_{ca}$$
  $$\dot{I}_b=\dot{I}_{bc}-\dot{I}_{ab}$$
  $$\dot{I}_c=\dot{I}_{ca}-\dot{I}_{bc}$$
  線電流の和は零になるので、検算に使える。三種で覚えた「線電流は相電流の $\sqrt{3}$ 倍」や $\sqrt{3}VI\cos\theta$ は平衡の場合の結果であり、不平衡の電力は**各相の電力の和**として求める。
  **1線が断線**すると、残る2線の間の電圧だけが加わる単相回路になる。切れた線につながっていた二つの相は直列になり、残りの相と並列に入る。これに対しΔの内部で一相だけが切れた場合は、他の二相の電圧と電流は変わらない。
  逆に、不平衡を打ち消すこともできる。単相の抵抗負荷に対し、残る二つの線間へ適切なコイルとコンデンサをつなぐと、電源からは力率 1 の平衡負荷に見える。どちらをどの線間に置くかは相順で決まる。
pitfalls:
  - 相電流の大きさどうしを足し引きしても線電流にはならない。線間電圧の $120^\circ$ の位相差と、各相の力率角を含めて引く。
  - 線が1本切れても、その線につながる二つの相の電流は零にならない。直列になって残りの2線から電流が流れる。
example:
  problem: 線間電圧 200 V、相順a、b、cの対称三相電源に、ab間とbc間が 40 Ω、ca間が 25 Ω の抵抗をつなぐ。a線の電流と全消費電力を求める。
  solution: |
    $\dot{V}_{ab}$ を基準にとると、$\dot{I}_{ab}$ は 5 A で偏角 $0^\circ$、$\dot{I}_{ca}$ は 8 A で偏角 $120^\circ$ である。
    $$\dot{I}_a=5-(-4+j6.93)=9-j6.93$$
    大きさは約 11.4 A となる。電力は各相の和である。
    $$P=200\times(5+5+8)=3600\ \mathrm{W}$$
  given: { V: 200, R_1: 40, R_2: 25 }
  results:
    - abs(V/R_1 - polar(V, 120)/R_2)
    - V^2*(2/R_1 + 1/R_2)
questions:
  - id: power-after-line-break
    form: numeric
    difficulty: 2
    tags: [不平衡三相, 交流電力]
    needsPaper: true
    figure: open-line
    stem: 線間電圧 200 V の対称三相電源につないだ図のΔ結線負荷で、c線が×印の点で断線した。抵抗 $R_1$ は 25 Ω、$R_2$ は 12 Ω、誘導性リアクタンス $X$ は 16 Ω である。断線後の負荷全体の消費電力に最も近いものはどれか。線路のインピーダンスは無視する。
    given: { V: 200, R_1: 25, R_2: 12, X: 16 }
    position: 4
    answer:
      text: 2.80 kW
      value: re(V^2/parallel(R_1, R_2 + j*X))/1e3
      why: |
        断線後は、ab間の 200 V だけが加わる単相回路になる。$R_1$ の電圧は変わらない。
        $$P_1=\frac{200^2}{25}=1600\ \mathrm{W}$$
        $X$ と $R_2$ は直列になってab間に入る。
        $$I=\frac{200}{\sqrt{12^2+16^2}}=10\ \mathrm{A}$$
        $$P_2=10^2\times12=1200\ \mathrm{W}$$
        合計は 2.80 kW である。三相とも同じ負荷なら1線の断線で電力はちょうど半分になるが、不平衡負荷では回路を描き直して計算する必要がある。
    wrong:
      - text: 1.60 kW
        value: V^2/R_1/1e3
        why: c線につながる二つの相の電流を零としている。この二相には、aからbへ直列に電流が流れる。
      - text: 2.21 kW
        value: (V^2/R_1 + (V/(R_2 + X))^2*R_2)/1e3
        why: 直列になった枝のインピーダンスを $12+16=28\ \Omega$ としている。抵抗とリアクタンスは直角に合成する。
      - text: 2.47 kW
        value: (V^2/R_1 + V^2/R_2)/2/1e3
        why: 断線前の 4.93 kW を半分にしている。半分になるという関係は、平衡負荷について導いたものである。
      - text: 3.60 kW
        value: (V^2/R_1 + V^2/abs(R_2 + j*X))/1e3
        why: 直列になった枝の皮相電力 2 kV·A をそのまま足している。この枝の力率は 0.6 である。
  - id: balancing-reactances
    form: symbolic
    difficulty: 3
    tags: [不平衡三相, フェーザ計算]
    needsPaper: true
    figure: balancer
    stem: 単相の抵抗負荷 $R$ が、相順a、b、cの対称三相電源のab間につながっている。図のようにbc間へ $jX_1$、ca間へ $jX_2$ のリアクタンスを加えて、三つの線電流を電源と同じ相順の対称三相電流にしたい。$X_1$ と $X_2$ の組合せはどれか。正の値は誘導性、負の値は容量性を表す。
    given: { R: 1.9 }
    steps: |
      a = polar(1, 120)
      negativeSequence(Iab, Ibc, Ica) = (Iab - Ica) + a^2*(Ibc - Iab) + a*(Ica - Ibc)
      loadTerm = negativeSequence(1/R, 0, 0)
      bcTerm = negativeSequence(0, a^2/j, 0)
      caTerm = negativeSequence(0, 0, a/j)
      reciprocals = lusolve([[re(bcTerm), re(caTerm)], [im(bcTerm), im(caTerm)]], [-re(loadTerm), -im(loadTerm)])
    position: 2
    answer:
      text: $X_1=-\sqrt{3}R$、$X_2=\sqrt{3}R$
      value: ['1/reciprocals[1, 1]', '1/reciprocals[2, 1]']
      why: |
        $a=e^{j2\pi/3}$ とする。線電流の和は零なので、$\dot{I}_b=a^2\dot{I}_a$ が成り立てば対称になる。相電流で書くと
        $$\dot{I}_{bc}-\dot{I}_{ab}=a^2(\dot{I}_{ab}-\dot{I}_{ca})$$
        であり、$1+a^2=-a$ を使って整理できる。
        $$a\dot{I}_{ab}+\dot{I}_{bc}+a^2\dot{I}_{ca}=0$$
        線間電圧を順に $V$、$a^2V$、$aV$ として各相の電流を入れ、全体に $ja^2/V$ を掛ける。
        $$\frac{j}{R}+\frac{a}{X_1}+\frac{a^2}{X_2}=0$$
        実部から $X_2=-X_1$、虚部から $1/R+\sqrt{3}/X_1=0$ を得る。bc間がコンデンサ、ca間がコイルで、両者の無効電力は打ち消し合い、力率は 1 になる。
    wrong:
      - text: $X_1=\sqrt{3}R$、$X_2=-\sqrt{3}R$
        why: 相順がa、c、bのときの配置である。この相順で使うと、逆相電流は消えずに2倍になる。
      - text: $X_1=-R/\sqrt{3}$、$X_2=R/\sqrt{3}$
        why: サセプタンスの大きさが $1/R$ の $1/\sqrt{3}$ 倍という関係を、そのままリアクタンスに当てはめている。
      - text: $X_1=R/\sqrt{3}$、$X_2=-R/\sqrt{3}$
        why: 相順を逆にとったうえ、電流の比 $1/\sqrt{3}$ をリアクタンスの比と取り違えている。
      - text: $X_1=-R$、$X_2=R$
        why: 三つの相電流の大きさをそろえている。位相の間隔が $120^\circ$ にならないので、線電流は対称にならない。
figures:
  open-line:
    alt: ab間に抵抗R1、bc間に抵抗R2、ca間にリアクタンスXをつないだΔ結線負荷。電源へ向かうc線の途中に断線を示す×印がある。
    draw:
      - { line: [25, 20, 200, 20] }
      - { line: [25, 124, 70, 124] }
      - { line: [94, 124, 140, 124] }
      - { line: [76, 118, 88, 130], color: orange }
      - { line: [76, 130, 88, 118], color: orange }
      - { line: [25, 170, 260, 170, 260, 124] }
      - { resistor: [200, 20, 260, 124], label: '$R_1$', side: top-right }
      - { resistor: [140, 124, 260, 124], label: '$R_2$', side: bottom }
      - { inductor: [140, 124, 200, 20], label: '$X$', side: top-left }
      - { dot: [200, 20] }
      - { dot: [260, 124] }
      - { dot: [140, 124] }
      - { terminal: [25, 20], label: a, side: left }
      - { terminal: [25, 124], label: c, side: left }
      - { terminal: [25, 170], label: b, side: left }
  balancer:
    alt: 三相の端子a、b、cに対し、ab間に抵抗R、bc間にリアクタンスjX1、ca間にリアクタンスjX2をつないだ回路。
    draw:
      - { line: [30, 20, 230, 20] }
      - { line: [30, 90, 140, 90] }
      - { line: [30, 160, 230, 160] }
      - { resistor: [140, 20, 140, 90], label: '$R$', side: right }
      - { resistor: [140, 90, 140, 160], label: '$jX_1$', side: right, color: accent }
      - { resistor: [230, 20, 230, 160], label: '$jX_2$', side: right, color: accent }
      - { dot: [140, 20] }
      - { dot: [140, 90] }
      - { dot: [140, 160] }
      - { terminal: [30, 20], label: a, side: left }
      - { terminal: [30, 90], label: b, side: left }
      - { terminal: [30, 160], label: c, side: left }
      - { arrow: [58, 9, 96, 9], label: '$\dot{I}_a$', side: top }
      - { arrow: [58, 79, 96, 79], label: '$\dot{I}_b$', side: top }
      - { arrow: [58, 149, 96, 149], label: '$\dot{I}_c$', side: top }
