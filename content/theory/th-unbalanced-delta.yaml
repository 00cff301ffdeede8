title: 不平衡Δ負荷と断線
basics: [th-three-phase, th-phasor, th-ac-power]
prerequisites: [th-balanced-lines, th-unbalanced-wye]
overview: |
  ## 相ごとに解く
  Δ結線の負荷では、線路のインピーダンスを無視できれば、不平衡でも各相に電源の線間電圧がそのまま加わる。
  ![線電流と相電流の向き](currents)
  したがって次の順に解ける。$a=e^{j2\pi/3}$ は、位相を $120^\circ$ 進めるベクトルオペレータである。
  1. 線間電圧を複素数で書く。大きさが $V$、相順がa、b、cなら $\dot{V}_{ab}=V$、$\dot{V}_{bc}=a^2V$、$\dot{V}_{ca}=aV$ である。
  2. 各相の電流を $\dot{I}_{ab}=\dot{V}_{ab}/\dot{Z}_{ab}$ のように別々に求める。
  3. 各頂点で**相電流の差**をとり、線電流にする。
  $$\dot{I}_a=\dot{I}_{ab}-\dot{I}_{ca}$$
  $$\dot{I}_b=\dot{I}_{bc}-\dot{I}_{ab}$$
  $$\dot{I}_c=\dot{I}_{ca}-\dot{I}_{bc}$$
  線電流の和は零になるので、検算に使える。相電流の和は零とは限らない。「線電流は相電流の $\sqrt{3}$ 倍」や $\sqrt{3}VI\cos\theta$ は平衡の場合の結果であり、不平衡の電力は**各相の電力の和**として求める。
  線路のインピーダンスを無視できないときは、負荷の線間電圧も不平衡になる。負荷をY結線に変換して線路と直列にし、中性点電位から解くか、2本の線を往復する閉路ごとに電圧則の式を立てる。
  ## 断線
  電線の断線やヒューズの溶断で、3線のうち1線の供給が断たれることを**欠相**という。負荷は、残る2線の間の電圧だけが加わる単相回路になる。切れた線につながっていた二つの相は直列になり、残りの相と並列に入る。
  ![1線の断線とΔの内部の断線](open-circuits)
  これに対しΔの内部で一相だけが切れた場合、線路のインピーダンスを無視すれば、他の二相の電圧と電流は変わらない。切れた相の両端につながる2線には、相電流がそのまま流れる。三相とも抵抗 $R$ の負荷（線電流 $\sqrt{3}V/R$、電力 $3V^2/R$）は、断線後に次のようになる。
  | 量 | c線の断線 | bc相の断線 |
  | a線の電流 | $3V/(2R)$ | $\sqrt{3}V/R$ |
  | b線の電流 | $3V/(2R)$ | $V/R$ |
  | c線の電流 | $0$ | $V/R$ |
  | 電力 | $3V^2/(2R)$ | $2V^2/R$ |
  ## 単相負荷の平衡化
  線間に単相負荷をつなぐと、線電流には相順が電源と逆の成分（**逆相電流**）が混じる。これはリアクタンスで打ち消せる。線電流の和は零なので、$\dot{I}_b=a^2\dot{I}_a$ となれば三つは対称である。この条件を各相のアドミタンス $\dot{Y}_{ab}$、$\dot{Y}_{bc}$、$\dot{Y}_{ca}$ で書くと
  $$a^2\dot{Y}_{bc}-\dot{Y}_{ab}=a^2(\dot{Y}_{ab}-a\dot{Y}_{ca})$$
  となる。左辺に集めて $1+a^2=-a$ を使い、全体を $a$ で割る。
  $$\dot{Y}_{ab}+a\dot{Y}_{bc}+a^2\dot{Y}_{ca}=0$$
  ab間の負荷がコンダクタンス $G$ のとき、bc間にコンデンサ $jB$、ca間にコイル $-jB$ をつなぐと、$a-a^2=j\sqrt{3}$ により左辺は $G-\sqrt{3}B$ になる。サセプタンスを $B=G/\sqrt{3}$ に選べば、電源からは力率 1 の平衡負荷に見える。これを**スタインメッツ回路**という。相順が逆なら、コンデンサとコイルを入れ替える。
formulas:
  - name: 不平衡Δ負荷の線電流
    tex: \dot{I}_a=\frac{\dot{V}_{ab}}{\dot{Z}_{ab}}-\frac{\dot{V}_{ca}}{\dot{Z}_{ca}}
    note: $\dot{V}$ は負荷の線間電圧、$\dot{Z}$ は各相のインピーダンス。添字をa、b、cの順に送れば他の線の式になる。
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
  - id: line-current-ratio-after-break
    form: numeric
    difficulty: 2
    tags: [不平衡三相, フェーザ計算]
    needsPaper: true
    figure: open-line
    stem: 線間電圧 200 V、相順a、b、cの対称三相電源につないだ図のΔ結線負荷で、c線が×印の点で断線した。抵抗 $R_1$ は 25 Ω、$R_2$ は 12 Ω、誘導性リアクタンス $X$ は 16 Ω である。断線後のa線の電流の大きさは、断線前のおよそ何倍か。線路のインピーダンスは無視する。
    given: { V: 200, R_1: 25, R_2: 12, X: 16 }
    steps: |
      currentBefore = abs(V/R_1 - polar(V, 120)/(j*X))
      currentAfter = abs(V/parallel(R_1, R_2 + j*X))
    position: 4
    answer:
      text: 2.35 倍
      value: currentAfter/currentBefore
      why: |
        $\dot{V}_{ab}$ を位相の基準にとる。$R_1$ の電流 $\dot{I}_{ab}$ は、断線の前後とも $200/25=8\ \mathrm{A}$ である。
        断線前の $\dot{I}_{ca}$ は大きさが $200/16=12.5\ \mathrm{A}$ で、偏角は $\dot{V}_{ca}$ の $120^\circ$ から $90^\circ$ 遅れた $30^\circ$ である。線電流は差 $\dot{I}_{ab}-\dot{I}_{ca}$ になる。
        $$\dot{I}_a=8-(10.83+j6.25)=-2.83-j6.25$$
        断線後は $X$ と $R_2$ が直列になり、$R_1$ と並列にab間へ入る。
        $$\dot{I}_a'=8+\frac{200}{12+j16}=14-j8$$
        大きさは約 6.86 A から約 16.1 A へ、約 2.35 倍に増える。断線前のa線では、二つの相電流の一部が打ち消し合っていたことになる。
    wrong:
      - text: 0.81 倍
        value: currentAfter/abs(V/R_1 + polar(V, 120)/(j*X))
        why: 断線前の線電流を、相電流の差ではなく和の 19.8 A としている。相順を逆にとった場合も同じ値になる。
      - text: 0.90 倍
        value: currentAfter/abs(V/R_1 - polar(V, 120)/X)
        why: $\dot{I}_{ca}$ を $\dot{V}_{ca}$ と同相とみなし、断線前を 17.9 A としている。コイルの電流は電圧より $90^\circ$ 遅れる。
      - text: 1.17 倍
        value: V/R_1/currentBefore
        why: 断線後を $R_1$ の 8 A だけとしている。c線につながる二つの相にも、aからbへ直列に電流が流れる。
      - text: 2.62 倍
        value: (V/R_1 + V/abs(R_2 + j*X))/currentBefore
        why: 断線後の二つの枝の電流 8 A と 10 A を、大きさのまま足している。力率が違うので、フェーザとして足す。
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
        $a$ と $a^2$ は実部がともに $-1/2$、虚部がそれぞれ $\pm\sqrt{3}/2$ である。式の実部から $X_2=-X_1$、虚部から $1/R+\sqrt{3}/X_1=0$ を得る。bc間がコンデンサ、ca間がコイルで、両者の無効電力は打ち消し合い、力率は 1 になる。
    wrong:
      - text: $X_1=\sqrt{3}R$、$X_2=-\sqrt{3}R$
        why: 相順がa、c、bのときの配置である。この相順で使うと、逆相電流は消えずに2倍になる。
      - text: $X_1=-R/\sqrt{3}$、$X_2=R/\sqrt{3}$
        why: サセプタンスの大きさが $1/R$ の $1/\sqrt{3}$ 倍という関係を、そのままリアクタンスに当てはめている。
      - text: $X_1=R/\sqrt{3}$、$X_2=-R/\sqrt{3}$
        why: 相順を逆にとったうえ、電流の比 $1/\sqrt{3}$ をリアクタンスの比と取り違えている。
      - text: $X_1=-R$、$X_2=R$
        why: 三つの相電流の大きさをそろえている。これではリアクタンスの電流が必要な値の $\sqrt{3}$ 倍になり、c線の電流がほかの2線より大きくなる。
terms:
  - id: open-phase
    core: true
    sentence: 三相3線式の回路でヒューズが1本だけ溶断するなどして、負荷に残りの2線の間の電圧しか供給されなくなることを [[1]] という。
    answer: 欠相
    distractors: [反相, 脱調, 混触, 乱調]
    note: 1線の断線でも起こる。反相は、2線の入れ違いなどで相順が逆になることである。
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
  currents:
    alt: インピーダンスZab、Zbc、ZcaのΔ結線負荷。線電流Ia、Ib、Icは各頂点へ流れ込み、相電流はaからb、bからc、cからaの向きにとる。
    draw:
      - { resistor: [150, 44, 235, 191], label: '$\dot{Z}_{ab}$', side: bottom-left }
      - { resistor: [235, 191, 65, 191], label: '$\dot{Z}_{bc}$', side: top }
      - { resistor: [65, 191, 150, 44], label: '$\dot{Z}_{ca}$', side: bottom-right }
      - { line: [150, 4, 150, 44] }
      - { line: [235, 191, 285, 191] }
      - { line: [15, 191, 65, 191] }
      - { dot: [150, 44] }
      - { dot: [235, 191] }
      - { dot: [65, 191] }
      - { terminal: [150, 4], label: a, side: left }
      - { terminal: [285, 191], label: b, side: bottom }
      - { terminal: [15, 191], label: c, side: bottom }
      - { arrow: [162, 8, 162, 38], label: '$\dot{I}_a$', side: right, color: accent }
      - { arrow: [278, 180, 246, 180], label: '$\dot{I}_b$', side: top, color: accent }
      - { arrow: [22, 180, 54, 180], label: '$\dot{I}_c$', side: top, color: accent }
      - { arrow: [199, 93, 217, 124], label: '$\dot{I}_{ab}$', side: top-right, color: blue }
      - { arrow: [168, 209, 132, 209], label: '$\dot{I}_{bc}$', side: bottom, color: blue }
      - { arrow: [83, 124, 101, 93], label: '$\dot{I}_{ca}$', side: top-left, color: blue }
  open-circuits:
    alt: 左はΔ結線負荷のc線が切れた回路で、ca相とbc相が直列になってab間に入る。右はΔの内部でbc相が切れた回路で、ab相とca相だけが残る。
    draw:
      - { resistor: [75, 36, 120, 114] }
      - { resistor: [120, 114, 30, 114] }
      - { resistor: [30, 114, 75, 36] }
      - { line: [75, 12, 75, 36] }
      - { line: [120, 114, 120, 162] }
      - { line: [30, 114, 30, 128] }
      - { line: [30, 148, 30, 162] }
      - { line: [25, 133, 35, 143], color: orange }
      - { line: [25, 143, 35, 133], color: orange }
      - { dot: [75, 36] }
      - { dot: [120, 114] }
      - { dot: [30, 114] }
      - { terminal: [75, 12], label: a, side: left }
      - { terminal: [120, 162], label: b, side: right }
      - { terminal: [30, 162], label: c, side: left }
      - { note: [75, 186], text: c線の断線 }
      - { resistor: [235, 36, 280, 114] }
      - { resistor: [280, 114, 224, 114], color: muted }
      - { line: [190, 114, 204, 114], color: muted }
      - { resistor: [190, 114, 235, 36] }
      - { line: [235, 12, 235, 36] }
      - { line: [280, 114, 280, 162] }
      - { line: [190, 114, 190, 162] }
      - { line: [209, 109, 219, 119], color: orange }
      - { line: [209, 119, 219, 109], color: orange }
      - { dot: [235, 36] }
      - { dot: [280, 114] }
      - { dot: [190, 114] }
      - { terminal: [235, 12], label: a, side: left }
      - { terminal: [280, 162], label: b, side: right }
      - { terminal: [190, 162], label: c, side: left }
      - { note: [235, 186], text: bc相の断線 }
