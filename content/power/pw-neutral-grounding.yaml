title: 中性点接地方式
basics: [pw-overhead-line, pw-underground-line, pw-relay-basics]
prerequisites: [pw-line-constants, th-thevenin]
overview: |
  変圧器の**中性点**を接地するのは、1線地絡時の過電圧を抑え、地絡リレーを確実に動作させるためである。接地インピーダンスが小さいほど、地絡していない相（**健全相**）の電圧は上がりにくいが、地絡電流が増えて、通信線への電磁誘導や故障点の損傷が大きくなる。**接地方式**はこの兼ね合いで選ぶ。
  ![a相が完全地絡したときの健全相の対地電圧](neutral-shift)
  ## 地絡電流の求め方
  テブナンの定理を使う。線路と変圧器の直列インピーダンスを無視すると、故障点からは、3線分の対地静電容量 $3C$ と中性点のアドミタンス $\dot Y_N$ が並列に見える。事故前の相電圧を $\dot E$、角周波数を $\omega$ とすると、完全地絡では
  $$\dot I_g=(\dot Y_N+j3\omega C)\dot E$$
  である。第2項が**対地充電電流**である。故障点に抵抗があれば、それとこの並列回路とで $\dot E$ を分圧するので、中性点に現れる電圧は下がる。
  ## 直接接地方式
  **直接接地方式**は中性点を導体で大地につなぐもので、187 kV 以上で用いる。1線地絡時の健全相の対地電圧が平常時の 1.3〜1.4 倍程度までに収まる接地を**有効接地**といい、直接接地はこれに当たる。故障点から見たインピーダンスのうち、3線に同位相で流れる電流に対するものを零相インピーダンス $R_0+jX_0$、平衡三相の電流に対するものを正相インピーダンスという。後者のリアクタンスを $X_1$ とすると、有効接地の条件は $X_0\le3X_1$ かつ $R_0\le X_1$ である。
  定格電圧の低い避雷器を使えるので、機器全体の絶縁の水準を下げる**低減絶縁**ができる。また、変圧器の巻線の絶縁を中性点に近いほど薄くする**段絶縁**ができる。半面、1線地絡がその相の短絡と同じになり、事故中の送電電力が大きく減る。過渡安定度と誘導障害の両面から、高速遮断が欠かせない。
  ## 抵抗接地方式と補償リアクトル接地方式
  **抵抗接地方式**は 22〜154 kV で広く用いる。**中性点接地抵抗器**（NGR）で地絡電流を数百 A 程度に抑えつつ、リレーが故障回線を選ぶのに必要な電流を確保する。抵抗を大きくするほど誘導は減るが、検出は難しくなる。
  ケーブルの多い系統では対地充電電流が大きく、地絡電流が増えて位相も進むため、リレーの動作が不確実になる。そこで抵抗と並列にリアクトルを入れて進み分を打ち消す。これが**補償リアクトル接地方式**である。Δ結線で中性点がない所には、千鳥結線やY-Δ結線の**接地用変圧器**を置いて中性点を作る。
  ## 消弧リアクトル接地方式
  中性点をインダクタンス $L$ で接地し、$\omega L=1/(3\omega C)$ に合わせると、**並列共振**で $\dot I_g$ がほぼ零になり、アークは遮断器を開かなくても消える。これが**消弧リアクトル接地方式**（ペテルゼンコイル接地、PC接地）で、66〜77 kV の架空系統の一部で使われる。消えない永久地絡では、並列に抵抗を投入してリレーを動作させる。
  ![消弧リアクトルの断面。鉄心のギャップでインダクタンスを一定に保ち、タップで系統に合わせる](reactor-section)
  平常時に中性点に現れる残留電圧から見ると、$L$ と $3C$ は直列なので、完全に同調させると**直列共振**で異常電圧が出る。そこで、リアクトルの電流が対地充電電流をやや上回る**過補償**のタップにする。逆の**不足補償**では、回線の停止や断線で $C$ が減ったときに共振点へ近づいてしまう。リアクトルの電流から対地充電電流を引いた差の、対地充電電流に対する割合を**合調度**といい、過補償では正になる。
  ## 非接地方式
  **非接地方式**は 6.6 kV 配電線など、電圧が低く短い系統で用いる。地絡電流は対地充電電流だけなので小さいが、健全相の対地電圧は約 $\sqrt3$ 倍になり、アークが断続すればさらに高い過電圧が出る。
formulas:
  - name: 中性点の接地と1線地絡電流
    tex: \dot I_g=(\dot Y_N+j3\omega C)\dot E
    note: $\dot Y_N$ は中性点のアドミタンス、$C$ は1線の対地静電容量、$\dot E$ は相電圧。直列インピーダンスを無視した完全地絡の値で、直接接地には使えない。
  - name: 消弧リアクトルの共振条件
    tex: \omega L=\frac{1}{3\omega C}
    note: $L$ はリアクトルのインダクタンス、$C$ は1線の対地静電容量。変圧器のリアクタンスは無視する。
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
    stem: 中性点接地方式の得失に関する記述として、**誤っている**ものはどれか。なお、「1線地絡でも」は「故障が1線地絡であっても」の意味である。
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
        why: この記述は正しい。直接接地では、事故が1線地絡であっても、その相の短絡と同じになる。事故中は電圧が下がって送電電力が大きく減り、発電機が加速するので、速く遮断する必要がある。
      - text: 消弧リアクトル接地方式では、リアクトルの電流が対地充電電流をやや上回るタップで運転する。
        why: この記述は正しい。過補償にしておけば、回線の停止や断線で静電容量が減っても共振点から遠ざかり、異常電圧を避けられる。
      - text: 非接地方式では、系統につながる線路の総延長が長くなるほど、1線地絡電流が大きくなる。
        why: この記述は正しい。地絡電流は系統全体の対地静電容量を通って流れ、完全地絡では $3\omega CE$ となる。
terms:
  - id: solid-grounding
    core: true
    sentence: 日本の 187 kV 以上の系統で採用され、1線地絡時の健全相の電圧上昇が最も小さい中性点の方式は [[1]] である。
    answer: 直接接地方式
    aliases: [直接接地, 中性点直接接地]
    distractors: [抵抗接地方式, 非接地方式, 消弧リアクトル接地方式, 補償リアクトル接地方式]
    note: 地絡電流は最も大きく、高速遮断が必要になる。
  - id: resistance-grounding
    core: true
    sentence: 66〜154 kV の架空系統で広く使われ、1線地絡時の中性点の電流を、地絡リレーに必要な数百 A 程度の有効分だけに抑える方式は [[1]] である。
    answer: 抵抗接地方式
    aliases: [抵抗接地, 高抵抗接地]
    distractors: [直接接地方式, 非接地方式, 消弧リアクトル接地方式, 補償リアクトル接地方式]
  - id: resonant-grounding
    core: true
    sentence: 対地静電容量との並列共振で1線地絡電流をほぼ零にし、遮断器を開かずに送電を続けることをねらう方式は [[1]] である。
    answer: 消弧リアクトル接地方式
    aliases: [消弧リアクトル接地, ペテルゼンコイル接地, PC接地, 共振接地]
    distractors: [補償リアクトル接地方式, 抵抗接地方式, 直接接地方式, 非接地方式]
  - id: compensated-grounding
    core: true
    sentence: ケーブルの多い系統で、地絡リレーに必要な有効分の電流は流しながら、大きな対地充電電流を打ち消す中性点の方式は [[1]] である。
    answer: 補償リアクトル接地方式
    aliases: [補償リアクトル接地]
    distractors: [消弧リアクトル接地方式, 抵抗接地方式, 直接接地方式, クロスボンド接地]
    note: 抵抗とリアクトルを常時並列にして使う。アークの自然消滅はねらわない。
  - id: isolated-neutral
    sentence: 1線地絡電流がほぼ線路の対地充電電流だけになり、日本の 6.6 kV 配電線で標準となっている中性点の方式は [[1]] である。
    answer: 非接地方式
    aliases: [非接地, 中性点非接地]
    distractors: [抵抗接地方式, 直接接地方式, 消弧リアクトル接地方式, 補償リアクトル接地方式]
  - id: effective-grounding
    core: true
    sentence: 1線地絡時の健全相の対地電圧が、平常時の 1.3〜1.4 倍程度までに収まるような中性点の接地を [[1]] という。
    answer: 有効接地
    aliases: [有効接地系統]
    distractors: [共振接地, 連接接地, 高抵抗接地, メッシュ接地]
  - id: graded-insulation
    core: true
    sentence: 直接接地系統の変圧器で、巻線の絶縁を線路端から中性点に近づくほど薄くすることを [[1]] という。
    answer: 段絶縁
    distractors: [不平衡絶縁, 過絶縁, 全絶縁, 自復性絶縁]
    note: 線路端を含めて絶縁の水準そのものを下げることは、低減絶縁という。
  - id: overcompensation
    sentence: 消弧リアクトルは、回線の停止で対地静電容量が減っても共振点に近づかないように、やや [[1]] となるタップで運転する。
    answer: 過補償
    distractors: [不足補償, 完全補償, 過励磁, 不足励磁]
    note: リアクトルの電流が対地充電電流を上回る状態である。
  - id: series-resonance
    sentence: 消弧リアクトルを完全に同調させると、事故のない平常時に、残留電圧による [[1]] で中性点の電位が異常に上がるおそれがある。
    answer: 直列共振
    distractors: [並列共振, 軸ねじれ共振, 自己励磁現象, フェランチ効果]
    note: 1線地絡時に故障点から見ると、同じ回路が並列共振になる。
  - id: grounding-transformer
    sentence: 主変圧器がΔ結線で中性点を引き出せない系統に、抵抗器をつなぐ中性点を作るために置く、千鳥結線などの機器を [[1]] という。
    answer: 接地用変圧器
    aliases: [接地変圧器, GTR]
    distractors: [吸上変圧器, 起動変圧器, 単巻変圧器, 中和変圧器]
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
  reactor-section:
    alt: 油入の消弧リアクトルの断面。タンクの中の鉄心は中央の脚に複数のギャップをもち、その周りに巻線がある。巻線の一端はブッシングを通って変圧器の中性点へ、他端はタップ切換器を通って大地へつながる。
    draw:
      - { box: [70, 70, 176, 146], fill: hatch, weight: thin, radius: 4 }
      - { box: [75, 75, 166, 136], fill: tint, color: orange, opaque: true, weight: thin }
      - { path: 'M84 96H196V200H84ZM97 110V186H183V110Z', fill: shade, color: muted, opaque: true, weight: thin }
      - group: [128, 114]
        repeat: 4
        step: [0, 18]
        draw:
          - { box: [0, 0, 24, 14], fill: shade, color: muted, opaque: true, weight: thin }
      - group: [104, 116]
        repeat: 8
        step: [0, 8]
        draw:
          - { box: [0, 0, 18, 8], fill: shade, color: accent, opaque: true, weight: thin }
          - { box: [54, 0, 18, 8], fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [108, 30, 10, 56], fill: background, weight: thin }
      - group: [113, 34]
        repeat: 4
        step: [0, 8]
        draw:
          - { polygon: [-5, 0, 5, 0, 12, 6, -12, 6], fill: background, weight: thin }
      - { line: [113, 20, 113, 116], color: accent }
      - { terminal: [113, 20], label: 変圧器の中性点へ, side: right }
      - { box: [204, 144, 31, 42], fill: background, weight: thin }
      - group: [176, 152]
        repeat: 3
        step: [0, 12]
        draw:
          - { line: [0, 0, 35, 0], color: accent, weight: thin }
          - { circle: [35, 0, 2], fill: solid, color: accent, weight: thin }
      - { line: [211, 164, 228, 170, 266, 170, 266, 196], color: accent }
      - { ground: [266, 196] }
      - { callout: [104, 55, 66, 46], label: ブッシング, side: left }
      - { callout: [90, 104, 60, 96], label: 鉄心, side: left }
      - { callout: [112, 144, 60, 144], label: 巻線, side: left }
      - { callout: [72, 192, 60, 192], label: タンク, side: left }
      - { callout: [140, 166, 140, 228], label: ギャップ, side: bottom }
      - { callout: [222, 90, 256, 84], label: 絶縁油, side: right }
      - { callout: [227, 151, 256, 128], label: 'タップ<br>切換器', side: right }
