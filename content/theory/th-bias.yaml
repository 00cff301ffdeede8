title: トランジスタのバイアスと動作点
basics: [th-transistor-gain, th-kirchhoff]
prerequisites: [th-thevenin]
overview: |
  トランジスタは一方向にしか電流を流さない。正負に振れる信号をひずみなく増幅するには、あらかじめ直流を流しておき、そこへ信号を重ねる。この直流の電圧・電流を**バイアス**、無信号時のコレクタ電流 $I_C$ とコレクタ・エミッタ間電圧 $V_{CE}$ の組を**動作点**という。
  ## 動作点が動く原因
  直流電流増幅率 $h_{FE}$ は個体差が大きく、温度とともに増える。同じ電流を流すのに要るベース・エミッタ間電圧 $V_{BE}$ は 1 ℃ 当たり約 2 mV 下がり、コレクタ遮断電流 $I_{CBO}$ も増える。これらの変化に対する $I_C$ の変化の割合を**安定指数**（安定係数）といい、小さいほどよい。対策がないと、**コレクタ損失** $V_{CE}I_C$ による温度上昇と電流の増加が強め合う**熱暴走**に至ることがある。
  ## 三つのバイアス回路
  - **固定バイアス回路**：電圧 $V_{CC}$ の電源から、1本の**バイアス抵抗** $R_B$ で直流ベース電流 $I_B=(V_{CC}-V_{BE})/R_B$ を与える。$I_C$ は $h_{FE}$ に比例して動いてしまう。
  - **自己バイアス回路**（電圧帰還バイアス回路）：$R_B$ をコレクタからとる。$I_C$ が増えるとコレクタの電位が下がり、$I_B$ を減らす。
  - **電流帰還バイアス回路**：**ブリーダ抵抗** $R_1$、$R_2$ の分圧で直流ベース電位 $V_B$ を決め、**エミッタ抵抗**（安定抵抗）$R_E$ を入れる。$I_C$ が増えるとエミッタの電位が上がり、$V_{BE}$ を減らす。安定度が高く、広く使われる。
  ![電流帰還バイアス回路](bleeder-bias)
  ## 目標の動作点から抵抗を決める
  各点の電位を先に決め、抵抗ごとに「両端の電位差 ÷ 電流」を計算する。$V_{CC}$ を 10 V、$V_{BE}$ を 0.7 V とし、$I_C$ を 1 mA、直流コレクタ電位を 6 V、エミッタの電位を 1.3 V にしたいとする。
  1. 直流エミッタ電流 $I_E$ は $I_C$ にほぼ等しいので、$R_E$ は 1.3 kΩ である。
  2. コレクタ抵抗 $R_C$ には電源との差の 4 V が加わるので、4 kΩ である。
  3. $V_B$ はエミッタより $V_{BE}$ だけ高い 2 V である。$R_1$、$R_2$ を流れる**ブリーダ電流**を $I_B$ より十分大きい 0.2 mA に選べば、$R_2$ は 10 kΩ、$R_1$ は 40 kΩ になる。
  ## ベース電流を無視できないとき
  ブリーダ側をテブナンの定理で、分圧した電圧 $V_0$ と、$R_1$ と $R_2$ の並列抵抗 $R_0$ にまとめる。$I_E=(1+h_{FE})I_B$ に注意して、ベースとエミッタを通る閉路の電圧を足す。
  $$V_0=R_0I_B+V_{BE}+R_EI_E$$
  $$I_B=\frac{V_0-V_{BE}}{R_0+(1+h_{FE})R_E}$$
  $R_0\ll(1+h_{FE})R_E$ なら $I_E\fallingdotseq(V_0-V_{BE})/R_E$ となり、$h_{FE}$ によらない。正負の二つの電源を使う回路も、同じ閉路の式で解ける。
  ## 負荷線
  出力側では、$I_E\fallingdotseq I_C$ として次式が成り立つ。これを出力特性（$I_B$ ごとに描いた $V_{CE}$ と $I_C$ の関係）の上に引いた直線が**直流負荷線**である。
  $$V_{CE}=V_{CC}-(R_C+R_E)I_C$$
  ![出力特性の上の動作点Qと2本の負荷線](load-lines)
  信号に対してはコンデンサが短絡となる。$R_E$ に並列のコンデンサがあれば $R_E$ は消え、コンデンサを通してつないだ負荷 $R_L$ は $R_C$ と並列になる。この並列抵抗を $R_{ac}$ とすると、信号は動作点Qを通る傾き $-1/R_{ac}$ の**交流負荷線**の上を動く。電圧はQから、飽和する側へ $V_{CE}$、遮断する側へ $R_{ac}I_C$ まで振れるので、Qを交流負荷線の中点に置くと振幅を最も大きくとれる。
formulas:
  - name: 電流帰還バイアス回路のベース電流
    tex: I_B=\frac{V_0-V_{BE}}{R_0+(1+h_{FE})R_E}
    note: $V_0$ と $R_0$ はベースから電源側を見た等価電源の電圧と抵抗、$R_E$ はエミッタ抵抗、$h_{FE}$ は直流電流増幅率。能動領域で成り立つ。
  - name: 直流負荷線
    tex: V_{CE}=V_{CC}-(R_C+R_E)I_C
    note: $V_{CC}$ は電源電圧、$R_C$ と $R_E$ はコレクタとエミッタの抵抗。エミッタ電流をコレクタ電流 $I_C$ に等しいとみなす。
pitfalls:
  - エミッタ抵抗を流れるのはベース電流の $1+h_{FE}$ 倍である。ベース側の式に $R_E$ をそのまま足してはならない。
  - 出力の振幅の限界は交流負荷線で決まる。動作点を直流負荷線の中央に置いても、振幅が最大になるとは限らない。
example:
  problem: 電流帰還バイアス回路で、ベース電位は 2.7 V に保たれ、エミッタ抵抗は 2 kΩ である。温度が上がって $V_{BE}$ が 0.7 V から 0.6 V に下がったとき、エミッタ電流の変化を求める。
  solution: |
    エミッタ抵抗には、ベース電位から $V_{BE}$ を引いた電圧が加わる。温度が上がる前と後の電流は
    $$\frac{2.7-0.7}{2}=1.00\ \mathrm{mA}$$
    $$\frac{2.7-0.6}{2}=1.05\ \mathrm{mA}$$
    で、増加は 5% にとどまる。エミッタ抵抗の電圧を $V_{BE}$ の変動より十分大きく選ぶほど、動作点は安定する。
  given: { V_B: 2.7, R_E: 2, V_1: 0.7, V_2: 0.6 }
  results:
    - (V_B - V_1)/R_E
    - (V_B - V_2)/R_E
questions:
  - id: self-bias-current
    form: symbolic
    difficulty: 2
    tags: [トランジスタ増幅]
    needsPaper: true
    figure: self-bias
    stem: 図の自己バイアス回路で、トランジスタの直流電流増幅率を $h_{FE}=I_C/I_B$、ベース・エミッタ間電圧を一定値 $V_{BE}$ とする。コレクタ電流 $I_C$ を表す式はどれか。ただし、$I_B$ は $I_C$ に比べて無視しないものとする。
    given: { V_CC: 5.2, V_BE: 0.7, h_FE: 3.6, R_B: 4.3, R_C: 1.4 }
    steps: |
      coefficients = [[1, -R_B, 0], [1, R_C, R_C], [0, h_FE, -1]]
      solution = lusolve(coefficients, [V_BE, V_CC, 0])
    position: 3
    answer:
      text: $\frac{h_{FE}(V_{CC}-V_{BE})}{R_B+(1+h_{FE})R_C}$
      value: solution[3, 1]
      why: |
        $R_C$ を通った電流がコレクタと $R_B$ に分かれるので、$R_C$ には $I_C+I_B=(1+h_{FE})I_B$ が流れる。電源から $R_C$、$R_B$、ベースを経てエミッタに至る経路の電圧を足すと
        $$V_{CC}=(1+h_{FE})R_CI_B+R_BI_B+V_{BE}$$
        $$I_B=\frac{V_{CC}-V_{BE}}{R_B+(1+h_{FE})R_C}$$
        となり、その $h_{FE}$ 倍が $I_C$ である。
        $h_{FE}$ が分母にもあるため、$h_{FE}$ がどれほど大きくなっても $I_C$ は $(V_{CC}-V_{BE})/R_C$ を超えない。これが自己バイアスの安定化の働きである。
    wrong:
      - text: $\frac{h_{FE}(V_{CC}-V_{BE})}{R_B}$
        why: $R_B$ を電源に直接つないだ固定バイアスの式である。この回路では、$R_C$ の電圧降下の分だけ $R_B$ の電圧が減る。
      - text: $\frac{h_{FE}(V_{CC}-V_{BE})}{R_B+R_C}$
        why: $R_C$ にベース電流だけが流れるとしている。$R_C$ にはコレクタ電流も流れる。
      - text: $\frac{V_{CC}-V_{BE}}{R_B+R_C}$
        why: $R_C$ と $R_B$ を単なる直列回路とみなしたときのベース電流である。コレクタへの分流も、$h_{FE}$ 倍の増幅も入っていない。
      - text: $\frac{h_{FE}(V_{CC}-V_{BE})}{(1+h_{FE})(R_B+R_C)}$
        why: $R_C$ と $R_B$ の両方に $I_C+I_B$ が流れるとしている。$R_B$ を流れるのはベース電流だけである。
  - id: loaded-bleeder-current
    form: numeric
    difficulty: 3
    tags: [トランジスタ増幅, 回路の定理]
    needsPaper: true
    figure: bleeder-bias
    related: [th-thevenin]
    stem: 図の電流帰還バイアス回路で、$V_{CC}$ は 12 V、$R_1$ は 150 kΩ、$R_2$ は 50 kΩ、$R_C$ は 2 kΩ、$R_E$ は 1 kΩ である。直流電流増幅率を 100、ベース・エミッタ間電圧を 0.7 V とする。ベース電流の影響を考慮したとき、コレクタ電流 $I_C$ に最も近いものはどれか。
    given: { V_CC: 12, R_1: 150, R_2: 50, R_E: 1, h_FE: 100, V_BE: 0.7 }
    steps: |
      baseCurrent(voltage) = (V_CC - voltage)/R_1 - voltage/R_2
      currentResidual(voltage) = (1 + h_FE)*baseCurrent(voltage) - (voltage - V_BE)/R_E
      V_0 = V_CC*R_2/(R_1 + R_2)
      R_0 = parallel(R_1, R_2)
    position: 1
    answer:
      text: 1.66 mA
      value: h_FE*baseCurrent(findRoot(currentResidual, 0, V_CC))
      why: |
        ベースから電源側を見た回路を、テブナンの定理で電圧 $V_0$ と抵抗 $R_0$ にまとめる。
        $$V_0=12\times\frac{50}{150+50}=3\ \mathrm{V}$$
        $R_0$ は $R_1$ と $R_2$ の並列で 37.5 kΩ である。$R_E$ には $101I_B$ が流れるので、抵抗を kΩ、電流を mA で表すと
        $$3=37.5I_B+0.7+1\times101I_B$$
        $$I_C=100I_B=\frac{100\times2.3}{138.5}\fallingdotseq1.66\ \mathrm{mA}$$
        このとき $V_{CE}$ は約 7 V で、飽和していない。ブリーダ電流がベース電流の数倍しかないため、ベース電位は 3 V から 2.38 V まで下がっている。
    wrong:
      - text: 2.17 mA
        value: h_FE*V_0/(R_0 + (1 + h_FE)*R_E)
        why: 等価電源の 3 V から、ベース・エミッタ間の 0.7 V を引き忘れている。
      - text: 2.30 mA
        value: (V_0 - V_BE)/R_E
        why: ベース電位を分圧比どおりの 3 V としている。この近似は、ブリーダ電流がベース電流より十分大きいときに限って使える。
      - text: 3.00 mA
        value: V_0/R_E
        why: 分圧した 3 V がそのまま $R_E$ に加わるとしている。ベース電流による電圧降下と 0.7 V の両方が抜けている。
      - text: 5.97 mA
        value: h_FE*(V_0 - V_BE)/(R_0 + R_E)
        why: $R_E$ にベース電流だけが流れるとして、2.3 V を 38.5 kΩ で割ってから100倍している。$R_E$ はベース側から101倍に見える。
  - id: maximum-swing-current
    form: numeric
    difficulty: 3
    tags: [トランジスタ増幅]
    needsPaper: true
    figure: loaded-amplifier
    stem: 図の増幅回路で、$V_{CC}$ は 15 V、$R_C$ は 3 kΩ、$R_E$ は 1 kΩ、$R_L$ は 2 kΩ である。$R_1$ と $R_2$ を調整して、波形の上下が切れずに取り出せる正弦波出力の振幅を最大にしたい。動作点のコレクタ電流に最も近いものはどれか。ただし、各コンデンサは信号に対して短絡とみなし、エミッタ電流はコレクタ電流に等しく、コレクタ・エミッタ間の飽和電圧は零とする。
    given: { V_CC: 15, R_C: 3, R_E: 1, R_L: 2 }
    steps: |
      R_dc = R_C + R_E
      R_ac = parallel(R_C, R_L)
      outputSwing(current) = min(R_ac*current, V_CC - R_dc*current)
    position: 4
    answer:
      text: 2.9 mA
      value: findPeak(outputSwing, 0, V_CC/R_dc)
      why: |
        直流に対する抵抗は $R_C+R_E$ の 4 kΩ、信号に対する抵抗は $R_C$ と $R_L$ の並列の 1.2 kΩ である。動作点の電流 $I_C$ を mA で表すと、直流負荷線から
        $$V_{CE}=15-4I_C$$
        となる。信号で電圧が下がれる幅は、零になるまでの $V_{CE}$ である。上がれる幅は、電流が零になるまでの $1.2I_C$ である。振幅は小さい方で制限されるので、両者が等しいとき最大になる。
        $$15-4I_C=1.2I_C$$
        $$I_C=\frac{15}{5.2}\fallingdotseq2.9\ \mathrm{mA}$$
        動作点は交流負荷線の中点にあり、振幅は約 3.5 V までとれる。
    wrong:
      - text: 1.9 mA
        value: V_CC/(2*R_dc)
        why: 直流負荷線の中点を選んでいる。信号は交流負荷線の上を動くので、この点では振幅 2.25 V で先に遮断してしまう。
      - text: 2.1 mA
        value: V_CC/(R_dc + R_C)
        why: 信号に対する抵抗を $R_C$ の 3 kΩ だけとしている。結合コンデンサを通して $R_L$ が並列に入る。
      - text: 2.4 mA
        value: V_CC/(R_dc + R_ac + R_E)
        why: 信号に対する抵抗に $R_E$ を含めて 2.2 kΩ としている。$R_E$ はバイパスコンデンサで短絡される。
      - text: 3.6 mA
        value: V_CC/(R_C + R_ac)
        why: 直流に対しても $R_E$ を除いている。直流はバイパスコンデンサを通れず、$R_E$ に電圧降下をつくる。
terms:
  - id: current-feedback-bias
    core: true
    sentence: トランジスタのベースの電位を抵抗の分圧で決め、エミッタに入れた抵抗の働きで動作点の変動を抑える回路を [[1]] という。
    answer: 電流帰還バイアス回路
    aliases: [電流帰還バイアス, 電流帰還形バイアス]
    distractors: [電圧帰還バイアス回路, 固定バイアス回路, カレントミラー回路, ブートストラップ回路]
  - id: self-bias
    sentence: トランジスタのコレクタとベースを抵抗で結んでベース電流を供給し、コレクタの電位の変化で動作点の変動を抑える回路を [[1]] という。
    answer: 自己バイアス回路
    aliases: [自己バイアス, 電圧帰還バイアス回路, セルフバイアス]
    distractors: [電流帰還バイアス回路, 固定バイアス回路, ブートストラップ回路, ベース接地回路]
    note: FETでは、ソース抵抗の電圧降下でゲート・ソース間電圧をつくる回路を同じ名前で呼ぶ。
  - id: bleeder-resistor
    core: true
    sentence: トランジスタ増幅回路で、ベース電流より十分大きな電流を流して電源電圧を分け、ベースの電位を決める抵抗を [[1]] という。
    answer: ブリーダ抵抗
    aliases: [ブリーダー抵抗, ベースブリーダ抵抗]
    distractors: [エミッタ抵抗, ベース広がり抵抗, 帰還抵抗, ドレーン抵抗]
  - id: ac-load-line
    sentence: 負荷をコンデンサで結合した増幅回路で、信号を加えたときのコレクタの電圧と電流の組が、出力特性の図の上に描く軌跡を [[1]] という。
    answer: 交流負荷線
    aliases: [ACロードライン, 交流負荷直線]
    distractors: [直流負荷線, 許容損失曲線, 入力特性曲線, 電流伝達特性曲線]
    note: 直流負荷線は、バイアスを変えたときに動作点が動く直線である。
  - id: thermal-runaway
    sentence: トランジスタで、損失による温度上昇がコレクタ電流を増やし、それがさらに損失を増やす循環が止まらなくなることを [[1]] という。
    answer: 熱暴走
    aliases: [サーマルランナウェイ, 熱逸走]
    distractors: [パンチスルー, アバランシェ降伏, アーリー効果, ピンチオフ]
figures:
  load-lines:
    alt: ベース電流ごとの3本の出力特性に重ねて引いた2本の負荷線。直流負荷線は電圧軸とVCCで交わり、より急な交流負荷線と動作点Qで交差する。
    draw:
      - plot: [40, 20, 230, 140]
        x: [0, 13]
        y: [0, 4.6]
        xLabel: $V_{CE}$
        yLabel: $I_C$
        xTicks: [0, [12, '$V_{CC}$']]
        draw:
          - { curve: '0.9*(1 - exp(-4*x))', domain: [0, 11.5], color: muted, weight: thin }
          - { curve: '2*(1 - exp(-4*x))', domain: [0, 11.5], color: muted, weight: thin }
          - { curve: '3.1*(1 - exp(-4*x))', domain: [0, 11.5], color: muted, weight: thin }
          - { note: [9.8, 3.5], text: 出力特性, small: true, color: muted }
          - { line: [4, 0, 4, 2], dashed: true, weight: thin, color: muted }
          - { curve: '3 - x/4', domain: [0, 12], color: blue }
          - { curve: '4 - x/2', domain: [0, 8], color: accent }
          - { dot: [4, 2], label: Q, side: top-right }
          - { note: [1.6, 3.8], text: 交流負荷線, align: left, color: accent }
          - { note: [8, 1.45], text: 直流負荷線, align: left, color: blue }
  self-bias:
    alt: エミッタを接地したnpnトランジスタ。コレクタは抵抗RCを通して電源VCCにつながり、コレクタとベースの間に抵抗RBがある。
    draw:
      - { npn: [140, 135] }
      - { resistor: [150, 15, 150, 85], label: '$R_C$', side: right }
      - { line: [150, 85, 150, 115] }
      - { resistor: [50, 85, 150, 85], label: '$R_B$', side: top }
      - { line: [50, 85, 50, 135, 120, 135] }
      - { line: [150, 155, 150, 180, 240, 180] }
      - { battery: [240, 180, 240, 15], label: '$V_{CC}$', side: right }
      - { line: [150, 15, 240, 15] }
      - { dot: [150, 85] }
      - { dot: [150, 180] }
      - { ground: [150, 180] }
      - { arrow: [70, 146, 104, 146], label: '$I_B$', side: bottom, color: accent }
      - { arrow: [164, 93, 164, 121], label: '$I_C$', side: right, color: accent }
  bleeder-bias:
    alt: 電源VCCを上側の抵抗R1と下側の抵抗R2で分圧してnpnトランジスタのベースに加える回路。コレクタに抵抗RC、エミッタに抵抗REがある。
    draw:
      - { npn: [130, 100] }
      - { resistor: [55, 15, 55, 100], label: '$R_1$', side: left }
      - { resistor: [55, 100, 55, 185], label: '$R_2$', side: left }
      - { line: [55, 100, 110, 100] }
      - { resistor: [140, 15, 140, 80], label: '$R_C$', side: left }
      - { resistor: [140, 120, 140, 185], label: '$R_E$', side: left }
      - { line: [55, 15, 230, 15] }
      - { line: [55, 185, 230, 185] }
      - { battery: [230, 185, 230, 15], label: '$V_{CC}$', side: right }
      - { arrow: [160, 32, 160, 66], label: '$I_C$', side: right, color: accent }
      - { dot: [55, 100] }
      - { dot: [140, 15] }
      - { dot: [140, 185] }
      - { ground: [140, 185] }
  loaded-amplifier:
    alt: 電流帰還バイアスのエミッタ接地増幅回路。エミッタ抵抗REにはコンデンサが並列につながり、コレクタからコンデンサを通して負荷RLがつながる。
    draw:
      - { npn: [140, 105] }
      - { capacitor: [20, 105, 80, 105] }
      - { line: [80, 105, 120, 105] }
      - { resistor: [80, 15, 80, 105], label: '$R_1$', side: left }
      - { resistor: [80, 105, 80, 200], label: '$R_2$', side: left }
      - { resistor: [150, 15, 150, 78], label: '$R_C$', side: left }
      - { line: [150, 78, 150, 85] }
      - { line: [150, 125, 150, 138, 195, 138] }
      - { resistor: [150, 138, 150, 200], label: '$R_E$', side: left }
      - { capacitor: [195, 138, 195, 200] }
      - { capacitor: [150, 78, 260, 78] }
      - { resistor: [260, 78, 260, 200], label: '$R_L$', side: right }
      - { line: [80, 15, 240, 15] }
      - { line: [20, 200, 260, 200] }
      - { terminal: [240, 15], label: '$+V_{CC}$', side: right }
      - { terminal: [20, 105], label: 入力, side: top }
      - { terminal: [20, 200] }
      - { dot: [80, 105] }
      - { dot: [80, 200] }
      - { dot: [150, 15] }
      - { dot: [150, 78] }
      - { dot: [150, 138] }
      - { dot: [150, 200] }
      - { dot: [195, 200] }
      - { ground: [150, 200] }
