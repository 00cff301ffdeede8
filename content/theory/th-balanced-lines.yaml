title: 線路インピーダンスを含む平衡三相回路
basics: [th-three-phase, th-phasor]
prerequisites: [th-delta-wye]
overview: |
  ## 一相分に直して解く
  線路にインピーダンスがあると、電源の線間電圧は負荷にそのまま加わらない。そこで電源も負荷もY結線に直し、**一相分等価回路**で線路と直列にして解く。三相とも同じ値なら、Δ結線からY結線への換算は次のとおりである。
  | Δ結線の量 | Y結線に直した値 |
  | 起電力 | $1/\sqrt{3}$ 倍で $30^\circ$ 遅れ |
  | インピーダンス | $1/3$ 倍 |
  | 静電容量 | 3倍 |
  電源の内部インピーダンスも同じ規則で換算する。負荷がいくつあっても、平衡していれば中性点はすべて同電位なので、一相分では並列につなげばよい。
  ![Δ結線の負荷に給電する回路の一相分](per-phase)
  電源の線間電圧を $V$、1線のインピーダンスを $r+jx$、Δ結線の負荷の一相を $\dot{Z}_\Delta$ とすると、線電流の大きさは
  $$I=\frac{V/\sqrt{3}}{|r+jx+\dot{Z}_\Delta/3|}$$
  となる。一相分から求まるのは線電流とY結線の相電圧なので、最後に問われた量へ戻す。Δ結線の相電流は $I/\sqrt{3}$、線間電圧は相電圧の $\sqrt{3}$ 倍、**線路損失**は3線分で $3rI^2$ である。
  ## ベクトルオペレータ
  三相の量を式で扱うには、大きさを変えずに位相を $120^\circ$ 進める複素数 $a$ を使う。これを**ベクトルオペレータ**という。
  $$a=e^{j2\pi/3}=-\frac{1}{2}+j\frac{\sqrt{3}}{2}$$
  ![1回掛けるごとに反時計回りに120°回る](operator)
  2回掛けた $a^2$ は $240^\circ$ の進み、すなわち $120^\circ$ の遅れで、$a$ の共役複素数に等しい。3回掛けると元に戻るので $a^3=1$ である。実部と虚部を計算すれば、次の関係も確かめられる。
  $$1+a+a^2=0$$
  $$a-a^2=j\sqrt{3}$$
  $$1-a^2=\sqrt{3}e^{j\pi/6}$$
  相順がa、b、cなら、相電圧は $\dot{E}_b=a^2\dot{E}_a$、$\dot{E}_c=a\dot{E}_a$ と書ける。線間電圧 $\dot{V}_{ab}$ は $(1-a^2)\dot{E}_a$ となり、「$\sqrt{3}$ 倍で $30^\circ$ 進む」ことが図を描かずに出る。線電流も $\dot{I}_b=a^2\dot{I}_a$、$\dot{I}_c=a\dot{I}_a$ で、三つの和は零になる。一相分の帰線にインピーダンスを入れないのは、このためである。
  ## V結線
  Δ結線の電源から1台を外したものを**V結線**という。内部インピーダンスを無視すれば、$\dot{V}_{ca}=-(\dot{V}_{ab}+\dot{V}_{bc})$ により、2台でも対称な三相電圧が得られる。
  ただし、残る2台には線電流がそのまま流れる。1台の定格を電圧 $V$、電流 $I$ とすると、供給できる皮相電力は $\sqrt{3}VI$ である。これは2台の容量の和の $\sqrt{3}/2$ 倍（**利用率** 86.6%）で、3台のΔ結線の $1/\sqrt{3}$ 倍に当たる。
  負荷の遅れ力率角を $\theta$ とすると、ab間の電源の電流 $\dot{I}_a$ は $\dot{V}_{ab}$ より $30^\circ+\theta$ 遅れ、bc間の電源の電流 $-\dot{I}_c$ は $\dot{V}_{bc}$ より $30^\circ-\theta$ 進む。2台の有効電力は $VI\cos(30^\circ+\theta)$ と $VI\cos(30^\circ-\theta)$ で、力率が 1 でなければ等しくならない。
formulas:
  - name: 平衡負荷のΔ結線からY結線への換算
    tex: |
      \dot{Z}_Y=\frac{\dot{Z}_\Delta}{3}
      C_Y=3C_\Delta
    note: $\dot{Z}$ は一相のインピーダンス、$C$ は一相の静電容量。三相とも同じ値のときに成り立つ。
  - name: ベクトルオペレータ
    tex: |
      a=e^{j2\pi/3}=-\frac{1}{2}+j\frac{\sqrt{3}}{2}
      1+a+a^2=0
    note: $a$ を掛けると位相が $120^\circ$ 進み、$a^2$ を掛けると $120^\circ$ 遅れる。$a^3=1$ である。
pitfalls:
  - 線路のインピーダンスは初めから1線分の値なので、$1/3$ 倍しない。換算するのはΔに結ばれた部分だけである。
  - コンデンサをΔからYに直すと、リアクタンスは $1/3$ 倍、静電容量は3倍になる。静電容量を $1/3$ 倍にしない。
  - b相は $120^\circ$ 遅れるので、掛けるのは $a$ ではなく $a^2$ である。
example:
  problem: 1線のインピーダンスが $0.6+j0.8\ \Omega$ の線路の先で、平衡負荷が線間電圧 200 V、線電流 10 A、遅れ力率 0.6 で運転している。電源の線間電圧と線路の損失を求める。
  solution: |
    負荷の相電圧を位相の基準にとると、電流は $6-j8\ \mathrm{A}$ である。1線の電圧降下は
    $$(0.6+j0.8)(6-j8)=10\ \mathrm{V}$$
    で、この例では相電圧と同相になる。相電圧に足してから線間電圧へ戻す。
    $$V_s=\sqrt{3}\left(\frac{200}{\sqrt{3}}+10\right)\fallingdotseq217\ \mathrm{V}$$
    損失は3線分で $3\times10^2\times0.6=180\ \mathrm{W}$ である。
  given: { r: 0.6, x: 0.8, V: 200, I: 10, powerFactor: 0.6 }
  results:
    - sqrt(3)*abs(V/sqrt(3) + (r + j*x)*I*exp(-j*acos(powerFactor)))
    - 3*I^2*r
questions:
  - id: delta-delta-load-current
    form: numeric
    difficulty: 2
    tags: [平衡三相]
    needsPaper: true
    figure: delta-delta
    stem: Δ結線の対称三相電源から、図のように線路を通してΔ結線の平衡負荷に給電する。電源は各相の起電力 $E$ が 210 V、誘導性の内部リアクタンス $x$ が 3 Ω である。線路の抵抗 $r$ は1線当たり 2 Ω、負荷は $\dot{Z}=18+j15\ \Omega$ である。負荷の一相を流れる電流 $I$ に最も近いものはどれか。
    given: { E: 210, x: 3, r: 2, R: 18, X: 15 }
    steps: |
      Z = R + j*X
      lineCurrent = E/sqrt(3)/abs(j*x/3 + r + Z/3)
    position: 2
    answer:
      text: 7.00 A
      value: E/abs(j*x + 3*r + Z)
      why: |
        電源と負荷をY結線に直す。起電力は $210/\sqrt{3}\ \mathrm{V}$、内部インピーダンスは $j1\ \Omega$、負荷は $6+j5\ \Omega$ になる。線路の 2 Ω はそのまま足す。
        $$j1+2+(6+j5)=8+j6$$
        大きさは 10 Ω なので、線電流は
        $$I_l=\frac{210/\sqrt{3}}{10}=7\sqrt{3}\ \mathrm{A}$$
        である。Δ結線の負荷の一相には、その $1/\sqrt{3}$ 倍の 7 A が流れる。
        逆に線路の抵抗を3倍してΔ側へ換算し、$210/|24+j18|$ と計算しても同じ値になる。
    wrong:
      - text: 6.19 A
        value: E/3/abs(j*x + r + Z/3)
        why: 負荷だけを $1/3$ 倍し、電源の内部リアクタンスを 3 Ω のまま一相分に入れている。
      - text: 7.80 A
        value: E/abs(j*x + r + Z)
        why: 換算せずに三つのインピーダンスを足し、210 V を割っている。線路に流れるのは相電流ではなく線電流である。
      - text: 12.1 A
        value: lineCurrent
        why: 一相分等価回路で求めた線電流である。Δ結線の相電流へ戻していない。
      - text: 21.0 A
        value: lineCurrent*sqrt(3)
        why: 線電流を $\sqrt{3}$ 倍している。Δ結線では相電流の方が小さいので、$\sqrt{3}$ で割る。
  - id: capacitance-for-equal-voltages
    form: symbolic
    difficulty: 3
    tags: [平衡三相, フェーザ計算]
    needsPaper: true
    figure: shunt-capacitors
    stem: 角周波数 $\omega$ の対称三相電源から、1線当たりの誘導性リアクタンスが $X$ の線路を通して、抵抗 $R$（$R>X$）のY結線負荷に給電する。図のように静電容量 $C$ のコンデンサを負荷側の各線間につなぎ、負荷の線間電圧の大きさを電源の線間電圧と等しくしたい。これを満たす最小の $C$ を表す式はどれか。
    given: { R: 2.4, X: 1.3, omega: 1.7 }
    steps: |
      loadImpedance(C) = parallel(3*R, 1/(j*omega*C))/3
      voltageError(C) = abs(loadImpedance(C)/(j*X + loadImpedance(C))) - 1
    position: 1
    answer:
      text: $\frac{R-\sqrt{R^2-X^2}}{3\omega RX}$
      value: findRoot(voltageError, 1e-6, 0.15)
      why: |
        コンデンサをY結線の $3C$ に直し、電源の相電圧を $\dot{E}$、負荷の相電圧を $\dot{V}$ とする。線電流は $(1/R+j3\omega C)\dot{V}$ で、これに $jX$ を掛けたものが線路の電圧降下である。
        $$\frac{\dot{E}}{\dot{V}}=1-3\omega CX+j\frac{X}{R}$$
        この比の大きさを 1 とおく。
        $$(1-3\omega CX)^2+\frac{X^2}{R^2}=1$$
        $$1-3\omega CX=\pm\frac{\sqrt{R^2-X^2}}{R}$$
        $C$ が小さいのは正の符号の方で、これを解けば答えを得る。進み電流がリアクタンスを通ると電圧が持ち上がる働きを利用している。大きさはそろっても、位相差は残る。
    wrong:
      - text: $\frac{R-\sqrt{R^2-X^2}}{\omega RX}$
        why: 一相分等価回路で必要なY結線の静電容量である。線間につなぐなら、その $1/3$ で足りる。
      - text: $\frac{R+\sqrt{R^2-X^2}}{\omega RX}$
        why: ΔからYへの換算を忘れたうえ、二つの解のうち大きい方を選んでいる。
      - text: $\frac{3(R-\sqrt{R^2-X^2})}{\omega RX}$
        why: Y結線に直した静電容量を $C/3$ としている。$1/3$ 倍になるのはリアクタンスで、静電容量は3倍になる。
      - text: $\frac{X}{3\omega R^2}$
        why: 抵抗の電流が線路で生む無効電力を、コンデンサですべて補う値である。電圧の大きさをそろえる条件とは異なる。
  - id: open-delta-source-power
    form: symbolic
    difficulty: 2
    tags: [平衡三相, 交流電力]
    needsPaper: true
    figure: open-delta
    stem: V結線した2台の理想電圧源 $\dot{E}_1=E$、$\dot{E}_2=Ee^{-j2\pi/3}$（$E$ は実効値）に、図のように一相が $\dot{Z}=R+jX$ のY結線平衡負荷をつないだ。電源 $\dot{E}_1$ が供給する有効電力を表す式はどれか。起電力は矢印の向きを正とする。
    given: { E: 2.2, R: 1.7, X: 0.9 }
    steps: |
      Z = R + j*X
      meshCurrents = lusolve([[2*Z, -Z], [-Z, 2*Z]], [E, polar(E, -120)])
    position: 5
    answer:
      text: $\frac{(3R-\sqrt{3}X)E^2}{6(R^2+X^2)}$
      value: re(E*conj(meshCurrents[1, 1]))
      why: |
        $\dot{E}_1$ は線間電圧 $\dot{V}_{ab}$ であり、この電源には線電流 $\dot{I}_a$ がそのまま流れる。負荷の力率角を $\theta$、$Z=\sqrt{R^2+X^2}$ とすると、$\dot{I}_a$ は大きさが $E/(\sqrt{3}Z)$ で、$\dot{E}_1$ より $30^\circ+\theta$ 遅れる。
        $$P_1=\frac{E^2}{\sqrt{3}Z}\cos(30^\circ+\theta)$$
        加法定理で開き、$\cos\theta=R/Z$、$\sin\theta=X/Z$ を入れる。
        $$P_1=\frac{E^2}{\sqrt{3}Z^2}\cdot\frac{\sqrt{3}R-X}{2}$$
        分母と分子に $\sqrt{3}$ を掛ければ答えの形になる。もう1台は $X$ の符号が逆で、2台の和は負荷の全電力 $RE^2/Z^2$ に一致する。
    wrong:
      - text: $\frac{RE^2}{2(R^2+X^2)}$
        why: 全電力を2台で等分している。皮相電力は等しいが、有効電力が等しくなるのは力率 1 のときである。
      - text: $\frac{(3R+\sqrt{3}X)E^2}{6(R^2+X^2)}$
        why: 電圧と電流の位相差を $30^\circ-\theta$ としている。これは電源 $\dot{E}_2$ が供給する電力である。
      - text: $\frac{(\sqrt{3}R+X)E^2}{2(R^2+X^2)}$
        why: 線間電圧を一相のインピーダンスで割って電流とし、$30^\circ$ のずれも逆向きにとっている。
      - text: $\frac{RE^2}{\sqrt{3}(R^2+X^2)}$
        why: 電源の電圧と電流の位相差を、負荷の力率角そのものとしている。線間電圧と相電圧の $30^\circ$ のずれが抜けている。
terms:
  - id: phase-operator
    core: true
    sentence: 三相回路の計算で、掛けると大きさを変えずに位相を $120^\circ$ 進める働きをする複素数を [[1]] という。
    answer: ベクトルオペレータ
    aliases: [ベクトルオペレーター, ベクトル演算子]
    distractors: [ポインティングベクトル, 位相定数, 伝搬定数, ラプラス演算子]
    note: 記号は $a$ で、$a^3=1$、$1+a+a^2=0$ を満たす。
figures:
  per-phase:
    alt: 平衡三相回路の一相分等価回路。線間電圧Vのルート3分の1の電源に、線路インピーダンスと、Δ負荷の3分の1のインピーダンスが直列につながる。帰線は仮想の中性線である。
    draw:
      - { ac-source: [55, 115, 55, 20], label: '$\frac{V}{\sqrt{3}}$', side: left }
      - { resistor: [55, 20, 235, 20], label: '線路 $r+jx$', side: top }
      - { resistor: [235, 20, 235, 115], label: '$\frac{\dot{Z}_\Delta}{3}$', side: right }
      - { line: [55, 115, 235, 115], dashed: true, label: 仮想の中性線, side: bottom, small: true }
      - { arrow: [125, 40, 165, 40], label: 線電流, side: bottom, color: accent, small: true }
      - { dot: [55, 115] }
      - { dot: [235, 115] }
  delta-delta:
    alt: 起電力Eと内部リアクタンスxの直列枝3組をΔ結線した電源が、抵抗rの線路3本を通して、インピーダンスZをΔ結線した負荷につながる。負荷の一相の電流がIである。
    draw:
      - { line: [25, 20, 90, 20] }
      - { line: [25, 220, 90, 220] }
      - { ac-source: [25, 20, 25, 120], label: '$E$', side: left }
      - { inductor: [25, 120, 25, 220], label: '$x$', side: left }
      - { inductor: [90, 20, 90, 72], label: '$x$', side: left }
      - { ac-source: [90, 120, 90, 72], label: '$E$', side: left }
      - { inductor: [90, 120, 90, 172], label: '$x$', side: left }
      - { ac-source: [90, 220, 90, 172], label: '$E$', side: left }
      - { resistor: [90, 20, 220, 20], label: '$r$', side: top }
      - { resistor: [90, 120, 220, 120], label: '$r$', side: top }
      - { resistor: [90, 220, 220, 220], label: '$r$', side: top }
      - { resistor: [220, 20, 220, 120], label: '$\dot{Z}$', side: right }
      - { resistor: [220, 120, 220, 220], label: '$\dot{Z}$', side: right }
      - { line: [220, 20, 280, 20] }
      - { line: [220, 220, 280, 220] }
      - { resistor: [280, 20, 280, 220], label: '$\dot{Z}$', side: right }
      - { arrow: [203, 52, 203, 88], label: '$I$', side: left, color: accent }
      - { dot: [90, 20] }
      - { dot: [90, 120] }
      - { dot: [90, 220] }
      - { dot: [220, 20] }
      - { dot: [220, 120] }
      - { dot: [220, 220] }
      - { note: [57, 238], text: 電源, small: true }
      - { note: [250, 238], text: 負荷, small: true }
  shunt-capacitors:
    alt: 電源の端子a、b、cからリアクタンスXの線路を通り、Y結線の抵抗Rにつながる。線路の負荷側では、三つの線間にコンデンサCが1個ずつつながる。
    draw:
      - { inductor: [20, 20, 115, 20], label: '$X$', side: top }
      - { inductor: [20, 85, 115, 85], label: '$X$', side: top }
      - { inductor: [20, 150, 115, 150], label: '$X$', side: top }
      - { line: [115, 20, 205, 20] }
      - { line: [115, 85, 205, 85] }
      - { line: [115, 150, 205, 150] }
      - { capacitor: [125, 20, 125, 85], label: '$C$', side: left, color: accent }
      - { capacitor: [125, 85, 125, 150], label: '$C$', side: left, color: accent }
      - { capacitor: [185, 20, 185, 85], label: '$C$', side: left, color: accent }
      - { line: [185, 85, 185, 150], color: accent }
      - { resistor: [205, 20, 290, 20], label: '$R$', side: top }
      - { resistor: [205, 85, 290, 85], label: '$R$', side: top }
      - { resistor: [205, 150, 290, 150], label: '$R$', side: top }
      - { line: [290, 20, 290, 150] }
      - { dot: [125, 20] }
      - { dot: [125, 85] }
      - { dot: [125, 150] }
      - { dot: [185, 20] }
      - { dot: [185, 150] }
      - { dot: [290, 85] }
      - { terminal: [20, 20], label: a, side: left }
      - { terminal: [20, 85], label: b, side: left }
      - { terminal: [20, 150], label: c, side: left }
      - { note: [22, 172], text: 電源側, small: true }
  open-delta:
    alt: 端子bからaへ向かう起電力E1と、端子cからbへ向かう起電力E2をV結線し、三つの線にインピーダンスZのY結線負荷をつないだ回路。
    draw:
      - { ac-source: [60, 90, 60, 20] }
      - { ac-source: [60, 160, 60, 90] }
      - { arrow: [37, 72, 37, 38], label: '$\dot{E}_1$', side: left, color: accent }
      - { arrow: [37, 142, 37, 108], label: '$\dot{E}_2$', side: left }
      - { line: [60, 20, 150, 20] }
      - { line: [60, 90, 150, 90] }
      - { line: [60, 160, 150, 160] }
      - { resistor: [150, 20, 265, 20], label: '$\dot{Z}$', side: top }
      - { resistor: [150, 90, 265, 90], label: '$\dot{Z}$', side: top }
      - { resistor: [150, 160, 265, 160], label: '$\dot{Z}$', side: top }
      - { line: [265, 20, 265, 160] }
      - { dot: [60, 90] }
      - { dot: [265, 90] }
      - { terminal: [125, 20], label: a, side: top }
      - { terminal: [125, 90], label: b, side: top }
      - { terminal: [125, 160], label: c, side: top }
  operator:
    alt: 複素平面の単位円上に、1、a、aの2乗が反時計回りに120度ずつ並ぶ。
    draw:
      - { circle: [110, 90, 66], dashed: true, weight: thin, color: muted }
      - { phasor: [110, 90, 66, 0], label: '$1=a^3$' }
      - { phasor: [110, 90, 66, 120], label: '$a$', color: accent }
      - { phasor: [110, 90, 66, 240], label: '$a^2$', color: blue }
      - { arc: [110, 90, 24, 0, 120], head: end }
      - { note: [132, 54], text: '$120^\circ$', small: true }
