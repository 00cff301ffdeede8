title: 中性点接地方式
basics: [pw-overhead-line, pw-underground-line, pw-relay-basics]
figure: neutral-shift
overview: |
  変圧器の中性点を接地するのは、1線地絡時の過電圧を抑え、地絡リレーを確実に動作させるためである。接地インピーダンスが小さいほど健全相の電圧は上がりにくいが、地絡電流が増えて通信線への誘導が強まる。
  - **直接接地**：187 kV 以上で用いる。健全相の電圧上昇が 1.3〜1.4 倍程度までに収まる**有効接地**となり、絶縁を低減できる。
  - **抵抗接地**：66〜154 kV で広く用いる。地絡電流を数百 A 程度に抑えつつ、リレーに必要な電流を確保する。
  - **補償リアクトル接地**：ケーブルの多い系統で、抵抗と並列のリアクトルにより大きな対地充電電流を補償する。
  - **消弧リアクトル接地**：対地静電容量との並列共振で地絡電流をほぼ零にし、アークを自然に消す。
  - **非接地**：6.6 kV 配電線などで用いる。地絡電流は小さいが、健全相の対地電圧は約 $\sqrt3$ 倍になる。
  二種では地絡電流をテブナンの定理で計算する。線路と変圧器の直列インピーダンスを無視すると、故障点からは、3線分の対地静電容量 $3C$ と中性点のアドミタンス $\dot Y_N$ が並列に見える。相電圧を $\dot E$ とすると、完全地絡では
  $$\dot I_g=(\dot Y_N+j3\omega C)\dot E$$
  である。中性点がリアクトル $L$ なら、$\omega L=1/(3\omega C)$ でこれが零になる。
pitfalls:
  - 静電容量は3線分の $3C$ になるが、中性点の抵抗やリアクトルは1個なので、テブナンの等価回路では3倍しない。
  - 完全地絡のとき中性点に現れるのは相電圧 $V/\sqrt3$ である。線間電圧まで上がるのは健全相の対地電圧である。
example:
  problem: 66 kV、50 Hz で、1線の対地静電容量が 0.5 μF の架空系統がある。1線地絡電流を零にする消弧リアクトルのインダクタンスと、完全地絡時にそこを流れる電流を求める。
  solution: |
    3線分の 1.5 μF と並列共振させる。
    $$\omega L=\frac{1}{100\pi\times1.5\times10^{-6}}\fallingdotseq2122\ \Omega$$
    $$L=\frac{2122}{100\pi}\fallingdotseq6.75\ \mathrm{H}$$
    リアクトルには相電圧 38.1 kV が加わり、18.0 A の遅れ電流が流れる。これが故障点で同じ大きさの進み電流を打ち消す。
  given: { V: 66, f: 50, C: 0.5 }
  steps: |
    X = 1/(3*2*pi*f*C*1e-6)
  results:
    - X/(2*pi*f)
    - V*1e3/sqrt(3)/X
questions:
  - id: compensated-fault-current
    form: numeric
    difficulty: 2
    tags: [中性点接地と誘導障害, 故障計算]
    needsPaper: true
    figure: compensated-system
    stem: 線間電圧 66 kV、50 Hz のケーブル系統の中性点を、図のように 400 Ω の抵抗 $R$ とリアクタンス 250 Ω の補償リアクトル $X_L$ で接地している。1線の対地静電容量 $C$ は 6 μF である。1線が完全地絡したときの地絡電流 $I_g$ に最も近いものはどれか。ほかのインピーダンスは無視する。
    given: { V: 66, f: 50, R: 400, X_L: 250, C: 6 }
    steps: |
      E = V*1e3/sqrt(3)
      B = 2*pi*f*C*1e-6
      Y = 1/R + 1/(j*X_L) + 3*j*B
    position: 2
    answer:
      text: 114 A
      value: abs(E*Y)
      why: |
        故障点から見ると、$R$、$X_L$ と3線分の静電容量 $3C$ が並列で、そこに相電圧 $E\fallingdotseq38.1\ \mathrm{kV}$ が加わる。
        $$I_R=E/400\fallingdotseq95.3\ \mathrm{A}$$
        $$I_L=E/250\fallingdotseq152.4\ \mathrm{A}$$
        $$I_C=3\omega CE\fallingdotseq215.5\ \mathrm{A}$$
        $I_C$ と $I_L$ は逆位相なので差の 63.1 A が残り、$I_R$ と直角に合成される。
        $$I_g=\sqrt{95.3^2+63.1^2}\fallingdotseq114\ \mathrm{A}$$
        リアクトルがなければ 236 A である。補償によって電流が減り、位相も電圧に近づく。
    wrong:
      - text: 95 A
        value: E/R
        why: 抵抗を流れる電流だけである。このリアクトルでは充電電流を打ち消しきれず、進みの約 63 A が残る。
      - text: 125 A
        value: abs(E*(1/R + 1/(j*X_L) + j*B))
        why: 充電電流を1線分の $\omega CE$ としている。故障点から見える対地静電容量は3線分である。
      - text: 198 A
        value: abs(V*1e3*Y)
        why: 線間電圧 66 kV で計算している。故障点に事故前から加わっていたのは相電圧である。
      - text: 380 A
        value: abs(E*(1/R + j/X_L + 3*j*B))
        why: リアクトルの電流を充電電流に足している。遅れ電流と進み電流は打ち消し合う。
  - id: neutral-voltage-with-fault-resistance
    form: symbolic
    difficulty: 3
    tags: [中性点接地と誘導障害, 故障計算]
    needsPaper: true
    figure: resistive-fault
    stem: 中性点を抵抗 $R_N$ で接地した図の系統で、1線が抵抗 $R_g$ を介して地絡した。電源は相電圧 $E$、角周波数 $\omega$ の対称三相で、1線の対地静電容量は $C$ である。中性点Nの対地電圧の大きさを表す式はどれか。ほかのインピーダンスは無視する。
    given: { E: 2.3, R_N: 1.7, R_g: 0.8, omega: 1.2, C: 0.45 }
    steps: |
      Y_a = 1/R_g + j*omega*C
      Y_b = j*omega*C
      neutralVoltage = -(Y_a*E + Y_b*polar(E, -120) + Y_b*polar(E, 120))/(Y_a + 2*Y_b + 1/R_N)
    position: 4
    answer:
      text: $\frac{E}{\sqrt{(1+R_g/R_N)^2+(3\omega CR_g)^2}}$
      value: abs(neutralVoltage)
      why: |
        中性点の対地電圧を $\dot V_N$ とすると、各線の対地電圧は相電圧に $\dot V_N$ を足したものになる。三つの相電圧の和は零なので、静電容量の電流の合計は $j3\omega C\dot V_N$ である。大地へ流れ込む電流の総和を零とおく。
        $$\frac{E+\dot V_N}{R_g}+\frac{\dot V_N}{R_N}+j3\omega C\dot V_N=0$$
        両辺に $R_g$ を掛けて $\dot V_N$ について解く。
        $$\dot V_N=\frac{-E}{1+R_g/R_N+j3\omega CR_g}$$
        分母の絶対値をとれば大きさになる。$R_g=0$ なら $E$ で、地絡抵抗や静電容量が大きいほど下がり、地絡を検出しにくくなる。
    wrong:
      - text: $\frac{E}{\sqrt{(1+R_N/R_g)^2+(\omega CR_N)^2}}$
        why: 分圧の式で $R_N$ と $R_g$ を入れ替え、静電容量も1線分にしている。中性点の電圧は $R_N$ と $3C$ の並列部分に加わる。
      - text: $\frac{E}{\sqrt{(1+R_N/R_g)^2+(3\omega CR_N)^2}}$
        why: $3C$ と並列になる抵抗を $R_g$ と取り違えている。この式では、完全地絡に近づくほど中性点の電圧が零に近づいてしまう。
      - text: $\frac{E}{\sqrt{(1+R_g/R_N)^2+(\omega CR_g)^2}}$
        why: 静電容量を1線分しか数えていない。中性点の電位が動くと、3線の対地電圧がそろって同じだけ動く。
      - text: $\frac{E}{\sqrt{1+(\omega CR_g)^2}}$
        why: $R_g$ と地絡相の $C$ だけで分圧している。中性点抵抗と、健全な2線の静電容量にも電流が流れる。
  - id: method-tradeoffs
    form: concept
    difficulty: 2
    tags: [中性点接地と誘導障害]
    needsPaper: false
    stem: 中性点接地方式の得失に関する記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: 抵抗接地方式では、抵抗値を大きくするほど通信線への電磁誘導が減り、故障回線の選択も容易になる。
      why: |
        故障回線の選択が容易になるという後半が誤りである。抵抗値を大きくすると地絡電流が減るので、電磁誘導が軽くなるという前半は正しい。しかし、地絡リレーはその電流を手掛かりに故障回線を見分けている。抵抗を流れる電流が減れば、充電電流や変流器の誤差との区別がつきにくくなり、選択はかえって難しくなる。
        誘導障害の面からは高い抵抗、保護の確実さと過電圧の抑制の面からは低い抵抗が望ましく、その兼ね合いで抵抗値を決める。
    wrong:
      - text: 直接接地方式では、変圧器の巻線の絶縁を、線路端から中性点に近づくほど低減できる。
        why: この記述は正しい。中性点が地絡時にもほぼ大地電位に保たれるためで、これを段絶縁という。
      - text: 直接接地方式では、1線地絡でも送電できる電力の低下が大きいので、過渡安定度の面から高速遮断が求められる。
        why: この記述は正しい。1線地絡がその相の短絡と同じになり、電圧が大きく下がって発電機が加速する。
      - text: 消弧リアクトル接地方式では、リアクトルの電流が対地充電電流をやや上回るタップで運転する。
        why: この記述は正しい。過補償にしておけば、回線の停止や断線で静電容量が減っても共振点から遠ざかり、異常電圧を避けられる。
      - text: 非接地方式では、系統につながる線路の総延長が長くなるほど、1線地絡電流が大きくなる。
        why: この記述は正しい。地絡電流は系統全体の対地静電容量を通って流れ、完全地絡では $3\omega CE$ となる。
figures:
  neutral-shift:
    alt: a相が完全地絡したときの健全相の対地電圧。直接接地では中性点が大地電位にとどまりほぼ相電圧のままだが、非接地ではa相が大地電位になりルート3倍になる。
    draw:
      - { note: [75, 8], text: 直接接地 }
      - { line: [75, 80, 75, 140], dashed: true, weight: thin, color: muted, label: 地絡前のa, labelAt: 1, side: bottom }
      - { phasor: [75, 80, 60, 150], color: accent, label: b }
      - { phasor: [75, 80, 60, 30], color: accent, label: c }
      - { dot: [75, 80], label: N, side: top }
      - { note: [118, 82], text: '約 $E$', color: accent }
      - { note: [75, 178], text: Nが大地電位, small: true }
      - { note: [235, 8], text: 非接地 }
      - { line: [183, 50, 235, 80, 287, 50], dashed: true, weight: thin, color: muted }
      - { line: [235, 80, 235, 140], dashed: true, weight: thin, color: muted }
      - { phasor: [235, 140, 104, 120], color: accent, label: b }
      - { phasor: [235, 140, 104, 60], color: accent, label: c }
      - { note: [235, 66], text: N }
      - { dot: [235, 140], label: a（地絡）, side: bottom }
      - { note: [286, 104], text: '$\sqrt3E$', color: accent }
      - { note: [235, 178], text: aが大地電位, small: true }
  compensated-system:
    alt: 三相電源の中性点を抵抗RとリアクトルXLの並列で接地した系統。各線に対地静電容量Cがあり、1線が大地に直接つながって地絡電流Igが流れる。
    draw:
      - { line: [80, 20, 80, 100] }
      - { ac-source: [80, 20, 140, 20] }
      - { ac-source: [80, 60, 140, 60] }
      - { ac-source: [80, 100, 140, 100] }
      - { line: [140, 20, 300, 20] }
      - { line: [140, 60, 300, 60] }
      - { line: [140, 100, 300, 100] }
      - { line: [80, 60, 25, 60, 25, 110] }
      - { line: [55, 60, 55, 110] }
      - { resistor: [25, 110, 25, 180], label: '$R$', side: left }
      - { inductor: [55, 110, 55, 180], label: '$X_L$', side: right }
      - { line: [150, 20, 150, 110] }
      - { line: [195, 60, 195, 110] }
      - { line: [240, 100, 240, 110] }
      - { capacitor: [150, 110, 150, 180], label: '$C$', side: left }
      - { capacitor: [195, 110, 195, 180], label: '$C$', side: left }
      - { capacitor: [240, 110, 240, 180], label: '$C$', side: left }
      - { line: [280, 100, 280, 180], head: middle, color: accent, label: '$I_g$', side: right }
      - { line: [25, 180, 280, 180] }
      - { ground: [110, 180] }
      - { dot: [80, 60] }
      - { dot: [55, 60] }
      - { dot: [150, 20] }
      - { dot: [195, 60] }
      - { dot: [240, 100] }
      - { fault: [280, 100], color: accent }
      - { dot: [55, 180] }
      - { dot: [110, 180] }
      - { dot: [150, 180] }
      - { dot: [195, 180] }
      - { dot: [240, 180] }
  resistive-fault:
    alt: 三相電源の中性点Nを抵抗RNで接地した系統。各線に対地静電容量Cがあり、1線が抵抗Rgを介して大地につながる。
    draw:
      - { line: [70, 20, 70, 100] }
      - { ac-source: [70, 20, 130, 20], label: '$E$', side: top }
      - { ac-source: [70, 60, 130, 60] }
      - { ac-source: [70, 100, 130, 100] }
      - { line: [130, 20, 295, 20] }
      - { line: [130, 60, 295, 60] }
      - { line: [130, 100, 295, 100] }
      - { line: [70, 60, 35, 60, 35, 110] }
      - { resistor: [35, 110, 35, 180], label: '$R_N$', side: right }
      - { line: [140, 20, 140, 110] }
      - { line: [187, 60, 187, 110] }
      - { line: [234, 100, 234, 110] }
      - { capacitor: [140, 110, 140, 180], label: '$C$', side: left }
      - { capacitor: [187, 110, 187, 180], label: '$C$', side: left }
      - { capacitor: [234, 110, 234, 180], label: '$C$', side: left }
      - { resistor: [275, 100, 275, 180], color: accent, label: '$R_g$', side: right }
      - { line: [35, 180, 275, 180] }
      - { ground: [95, 180] }
      - { dot: [70, 60], label: N, side: top-left }
      - { dot: [140, 20] }
      - { dot: [187, 60] }
      - { dot: [234, 100] }
      - { fault: [275, 100], color: accent }
      - { dot: [95, 180] }
      - { dot: [140, 180] }
      - { dot: [187, 180] }
      - { dot: [234, 180] }
