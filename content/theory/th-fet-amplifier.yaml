title: FET増幅回路
basics: [th-transistor-gain, th-kirchhoff, th-calculus]
figure: common-source-equivalent
overview: |
  FETはゲートに電流がほとんど流れず、ゲート・ソース間電圧でドレーン電流を制御する。その効き方が**相互コンダクタンス**で、動作点での伝達特性の傾きである。
  $$g_m=\frac{dI_D}{dV_{GS}}$$
  小信号等価回路では、ゲートは開放、ドレーン・ソース間は電流源 $g_mv_{gs}$ と**ドレーン抵抗** $r_d$ の並列になる。負荷 $R_L$ をつないだソース接地の電圧増幅度は
  $$A_v=-g_m\frac{r_dR_L}{r_d+R_L}$$
  である。他の接地方式でも等価回路は同じで、$v_{gs}$ をゲートとソースの電位差として書き直せば解ける。$r_d$ を無視すると次のようになる。
  | 接地 | 電圧増幅度 | 特徴 |
  | ソース | $-g_mR_L$ | 位相が反転 |
  | ドレーン | 1 より小 | 低出力抵抗 |
  | ゲート | $g_mR_L$ | 低入力抵抗 |
  ドレーン接地は**ソースホロワ**（ソースフォロワ）ともいう。接合形FETでは、ゲートを高抵抗で接地してソースに抵抗 $R_S$ を入れると $V_{GS}=-R_SI_D$ となり、負の電源なしで動作点を決められる（**自己バイアス**）。
  高い周波数では電極間の容量が効く。増幅度 $-A$ の回路では、ゲート・ドレーン間の容量に入力の $1+A$ 倍の電圧が加わるため、入力側からは容量が $1+A$ 倍に見える。これが**ミラー効果**で、二種ではこうした帯域の制限まで扱う。
pitfalls:
  - $g_m$ は変化分どうしの比である。動作点の直流値の比 $I_D/V_{GS}$ とは一致しない。
  - $v_{gs}$ が入力電圧に等しいのは、ソースが信号に対して接地されているときだけである。ソースホロワでは入力と出力の差になる。
example:
  problem: 伝達特性が $I_D=I_{DSS}(1-V_{GS}/V_P)^2$ で、$I_{DSS}$ が 9 mA、ピンチオフ電圧 $V_P$ が −3 V の接合形FETがある。自己バイアスで $I_D$ を 1 mA にするソース抵抗 $R_S$ を求める。
  solution: |
    必要な $V_{GS}$ を伝達特性から逆算する。$V_P<V_{GS}\leqq0$ の範囲で使うので、平方根は正の方をとる。
    $$1-\frac{V_{GS}}{V_P}=\sqrt{\frac{1}{9}}=\frac{1}{3}$$
    $$V_{GS}=-3\times\frac{2}{3}=-2\ \mathrm{V}$$
    ゲートの電位は零なので、ソースの電位を 2 V に持ち上げればよい。1 mA でこの電圧降下を生じる $R_S$ は 2000 Ω である。
  given: { I_DSS: 9, V_P: -3, I_D: 1 }
  results:
    - -V_P*(1 - sqrt(I_D/I_DSS))/(I_D*1e-3)
questions:
  - id: gain-at-operating-point
    form: numeric
    difficulty: 3
    tags: [トランジスタ増幅]
    needsPaper: true
    figure: self-biased-amplifier
    stem: 図の増幅回路の接合形FETは飽和領域で動作し、動作点付近の伝達特性は $I_D=I_{DSS}(1-V_{GS}/V_P)^2$ で表される。$I_{DSS}$ は 12.5 mA、ピンチオフ電圧 $V_P$ は −2.5 V、FETの小信号のドレーン抵抗 $r_d$ は 20 kΩ である。$R_D$ は 5 kΩ、$R_S$ は 0.75 kΩ で、動作点のドレーン電流は 2 mA であった。コンデンサを信号に対して短絡とみなすとき、出力開放での電圧増幅度の大きさ $|v_o/v_i|$ に最も近いものはどれか。
    given: { I_DSS: 12.5, V_P: -2.5, r_d: 20, R_D: 5, R_S: 0.75, I_D: 2 }
    steps: |
      drainCurrent(voltage) = I_DSS*(1 - voltage/V_P)^2
      V_GS = -R_S*I_D
      g_m = differentiate(drainCurrent, V_GS)
      R_ac = parallel(r_d, R_D)
    position: 5
    answer:
      text: '16.0'
      value: g_m*R_ac
      why: |
        $R_G$ に直流は流れないのでゲートの電位は零であり、ソースの電位の分だけ $V_{GS}$ は負になる。
        $$V_{GS}=-0.75\times2=-1.5\ \mathrm{V}$$
        相互コンダクタンスは伝達特性の傾きである。2乗を微分すると係数 2 が、括弧の中を微分すると $-1/V_P$ が出る。
        $$g_m=-\frac{2I_{DSS}}{V_P}\left(1-\frac{V_{GS}}{V_P}\right)=10\times0.4=4\ \mathrm{mS}$$
        信号に対して $R_S$ は短絡され、電流源の負荷は $r_d$ と $R_D$ の並列の 4 kΩ になる。
        $$|A_v|=4\times4=16.0$$
        $R_S$ は動作点を通して $g_m$ を決めるが、信号の等価回路には現れない。
    wrong:
      - text: '4.7'
        value: g_m*r_d*R_D/(r_d + R_D + (1 + g_m*r_d)*R_S)
        why: 信号の等価回路に $R_S$ を残した値である。バイパスコンデンサがあるので、信号に対する負帰還はかからない。
      - text: '5.3'
        value: I_D/abs(V_GS)*R_ac
        why: 直流値の 2 mA を 1.5 V で割って $g_m$ としている。$g_m$ は動作点での接線の傾きである。
      - text: '6.4'
        value: -2*I_D/V_P*R_ac
        why: 微分した後も括弧の2乗を残して、$g_m$ を 1.6 mS としている。微分すると括弧は1乗になる。
      - text: '8.0'
        value: g_m/2*R_ac
        why: 2乗の微分で出る係数 2 を落として、$g_m$ を 2 mS としている。
  - id: source-follower-gain
    form: symbolic
    difficulty: 2
    tags: [トランジスタ増幅]
    needsPaper: true
    figure: source-follower
    stem: ソースホロワの小信号等価回路を図に示す。$g_m$ は相互コンダクタンス、$r_d$ はドレーン抵抗、$v_{gs}$ はソースSから見たゲートGの電圧である。電圧増幅度 $v_o/v_i$ を表す式はどれか。
    given: { g_m: 1.8, r_d: 3.3, R_S: 1.2 }
    steps: |
      currentResidual(voltage) = g_m*(1 - voltage) - voltage/r_d - voltage/R_S
    position: 1
    answer:
      text: $\frac{g_mr_dR_S}{r_d+R_S+g_mr_dR_S}$
      value: findRoot(currentResidual, 0, 1)
      why: |
        ソースの電位が $v_o$ なので、FETを制御する電圧は $v_{gs}=v_i-v_o$ である。電流源の電流は $r_d$ と $R_S$ の並列抵抗 $R$ を流れて $v_o$ をつくる。
        $$v_o=g_mR(v_i-v_o)$$
        $$\frac{v_o}{v_i}=\frac{g_mR}{1+g_mR}$$
        ここに $R=r_dR_S/(r_d+R_S)$ を入れ、分母と分子に $r_d+R_S$ を掛ければよい。
        値は正で 1 より小さく、$g_m$ が大きいほど 1 に近づく。ソースの電位がゲートの電位を追いかけるので、ホロワ（follower）と呼ばれる。
    wrong:
      - text: $\frac{g_mr_dR_S}{r_d+R_S}$
        why: $v_{gs}=v_i$ としている。ソースの電位も $v_o$ だけ動くので、$v_{gs}$ はその分小さい。
      - text: $\frac{1}{1+g_m(r_d+R_S)}$
        why: 二つの抵抗を直列とみなしたときの $v_{gs}/v_i$ である。抵抗は並列に合成し、出力は入力から $v_{gs}$ を引いて求める。
      - text: $\frac{g_m(r_d+R_S)}{1+g_m(r_d+R_S)}$
        why: $r_d$ と $R_S$ を直列にしている。ドレーンは信号に対して接地されており、二つは並列である。
      - text: $\frac{g_mR_S}{1+g_mR_S}$
        why: $r_d$ を無限大とした近似式である。図の回路では、電流源の電流の一部が $r_d$ にも流れる。
  - id: high-frequency-cutoff
    form: symbolic
    difficulty: 3
    tags: [トランジスタ増幅, 周波数特性・分布定数]
    needsPaper: true
    figure: high-frequency-equivalent
    stem: ソース接地増幅回路の高周波等価回路を図に示す。$C_1$ はゲート・ソース間、$C_2$ はゲート・ドレーン間の静電容量で、$v_{gs}$ はソースSから見たゲートGの電圧である。$|v_o/v_s|$ が低周波での値の $1/\sqrt{2}$ 倍になる角周波数を表す式はどれか。ただし、ドレーンDの電圧を求めるときには、$C_2$ の電流を $g_mv_{gs}$ に比べて無視する。
    given: { R_s: 1.3, C_1: 0.8, C_2: 0.3, g_m: 2.6, R_L: 1.7 }
    steps: |
      drainVoltage = -g_m*R_L
      gateCurrent(omega) = j*omega*C_1 + j*omega*C_2*(1 - drainVoltage)
      sourceResidual(omega) = abs(1 + R_s*gateCurrent(omega)) - sqrt(2)
    position: 4
    answer:
      text: $\frac{1}{R_s\{C_1+(1+g_mR_L)C_2\}}$
      value: findRoot(sourceResidual, 0.001, 20)
      why: |
        ドレーンの電圧は $v_o=-g_mR_Lv_{gs}$ で、ゲートと逆向きに動く。したがって $C_2$ の両端の電圧は
        $$v_{gs}-v_o=(1+g_mR_L)v_{gs}$$
        となり、ゲート側から見た $C_2$ は $1+g_mR_L$ 倍の容量として働く（ミラー効果）。$C_1$ と合わせた入力容量は
        $$C_i=C_1+(1+g_mR_L)C_2$$
        である。$v_{gs}$ は $v_s$ を $R_s$ と $C_i$ で分圧したものなので
        $$\left|\frac{v_o}{v_s}\right|=\frac{g_mR_L}{\sqrt{1+(\omega C_iR_s)^2}}$$
        となり、$\omega C_iR_s=1$ で $1/\sqrt{2}$ 倍に下がる。増幅度を上げるほど帯域は狭くなる。
    wrong:
      - text: $\frac{1}{R_s(C_1+C_2)}$
        why: $C_2$ のドレーン側を接地とみなしている。ドレーンの電圧が大きく逆向きに動くので、$C_2$ の電流はずっと多い。
      - text: $\frac{1}{R_s(1+g_mR_L)(C_1+C_2)}$
        why: $C_1$ まで $1+g_mR_L$ 倍している。$C_1$ に加わる電圧は $v_{gs}$ のままである。
      - text: $\frac{1}{R_s\{C_1+(1-g_mR_L)C_2\}}$
        why: 出力をゲートと同相の $+g_mR_Lv_{gs}$ としている。ソース接地は位相が反転するので、$C_2$ の電圧は和になる。
      - text: $\frac{1}{R_L\{C_1+(1+g_mR_L)C_2\}}$
        why: 入力容量は正しいが、負荷 $R_L$ と組み合わせている。入力容量を充放電する電流が通るのは $R_s$ である。
  - id: common-gate-properties
    form: blanks
    difficulty: 2
    tags: [トランジスタ増幅]
    needsPaper: false
    figure: common-gate
    stem: |
      ゲート接地増幅回路の信号分だけを表すと図のようになる。FETの相互コンダクタンスを $g_m$ とし、ドレーン抵抗 $r_d$ は無限大、ゲート電流は零とする。この回路の入力抵抗 $v_i/i_i$ は (ア) である。出力電圧 $v_o$ は入力電圧 $v_i$ と (イ) で、その大きさは $v_i$ の (ウ) 倍になる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $1/g_m$　(イ) 同相　(ウ) $g_mR_L$
      why: |
        ゲートの電位は零、ソースの電位は $v_i$ なので、$v_{gs}=-v_i$ である。ドレーンからソースへ向かう電流は $g_mv_{gs}=-g_mv_i$、つまりソースからドレーンへ $g_mv_i$ が流れる。この電流は入力端子から供給される。
        $$\frac{v_i}{i_i}=\frac{v_i}{g_mv_i}=\frac{1}{g_m}$$
        同じ電流がドレーンから出て $R_L$ を上から下へ流れるので
        $$v_o=g_mR_Lv_i$$
        となり、符号は正である。電流は増えないが、低い抵抗で受けた電流を高い抵抗に流すことで電圧を増幅している。
    wrong:
      - text: (ア) 無限大　(イ) 逆相　(ウ) $g_mR_L$
        why: ゲートに入力するソース接地の性質である。ソースに入力すると、チャネルの電流が入力端子を流れ、$v_{gs}$ の符号も逆になる。
      - text: (ア) 無限大　(イ) 同相　(ウ) $g_mR_L/(1+g_mR_L)$
        why: ゲートに入力してソースから出力するソースホロワの性質である。この回路の入力はソース、出力はドレーンである。
      - text: (ア) $1/g_m$　(イ) 逆相　(ウ) $g_mR_L$
        why: 位相をソース接地と同じに考えている。ソースの電位が上がるとドレーン電流は減り、ドレーンの電位は上がる。
      - text: (ア) $R_L+1/g_m$　(イ) 同相　(ウ) $g_mR_L/(1+g_mR_L)$
        why: FETを $1/g_m$ の抵抗とみなし、$R_L$ との分圧にしている。ドレーン側は電流源なので、電流は $R_L$ に左右されない。
figures:
  common-source-equivalent:
    alt: ソース接地の小信号等価回路。ゲートは開放で、ドレーンとソースの間に下向きの電流源gm・vgs、ドレーン抵抗rd、負荷RLが並列に入る。
    draw:
      - { line: [30, 30, 55, 30] }
      - { current-source: [125, 30, 125, 120], label: '$g_mv_{gs}$', side: left }
      - { resistor: [180, 30, 180, 120], label: '$r_d$', side: left }
      - { resistor: [240, 30, 240, 120], label: '$R_L$', side: left }
      - { line: [125, 30, 285, 30] }
      - { line: [30, 120, 285, 120] }
      - { terminal: [30, 30], label: G, side: top }
      - { terminal: [30, 120], label: S, side: bottom }
      - { terminal: [285, 30], label: D, side: top }
      - { terminal: [285, 120], label: S, side: bottom }
      - { dot: [125, 120] }
      - { dot: [180, 30] }
      - { dot: [180, 120] }
      - { dot: [240, 30] }
      - { dot: [240, 120] }
      - { arrow: [30, 110, 30, 40], label: '$v_{gs}$', side: left, color: accent }
      - { arrow: [285, 110, 285, 40], label: '$v_o$', side: right, color: accent }
  self-biased-amplifier:
    alt: 接合形FETの増幅回路。ゲートは抵抗RGで接地され、ソースは抵抗RSとコンデンサの並列で接地される。ドレーンは抵抗RDで電源につながり、入力と出力はコンデンサで結合される。
    draw:
      - { jfet: [145, 105] }
      - { capacitor: [25, 105, 90, 105] }
      - { line: [90, 105, 125, 105] }
      - { resistor: [90, 105, 90, 200], label: '$R_G$', side: left }
      - { resistor: [155, 15, 155, 76], label: '$R_D$', side: left }
      - { line: [155, 76, 155, 85] }
      - { line: [155, 125, 155, 138, 200, 138] }
      - { resistor: [155, 138, 155, 200], label: '$R_S$', side: left }
      - { capacitor: [200, 138, 200, 200] }
      - { capacitor: [155, 76, 265, 76] }
      - { line: [155, 15, 240, 15] }
      - { line: [25, 200, 265, 200] }
      - { terminal: [240, 15], label: '$+V_{DD}$', side: right }
      - { terminal: [25, 105] }
      - { terminal: [25, 200] }
      - { terminal: [265, 76] }
      - { terminal: [265, 200] }
      - { dot: [90, 105] }
      - { dot: [90, 200] }
      - { dot: [155, 76] }
      - { dot: [155, 138] }
      - { dot: [155, 200] }
      - { dot: [200, 200] }
      - { ground: [155, 200] }
      - { arrow: [25, 190, 25, 115], label: '$v_i$', side: left, color: accent }
      - { arrow: [265, 190, 265, 86], label: '$v_o$', side: right, color: accent }
  source-follower:
    alt: ドレーンDを共通線とした等価回路。ゲートGは開放で入力viが加わる。ソースSと共通線の間に、Sへ向かう電流源gm・vgs、抵抗rd、抵抗RSがあり、Sの電圧がvoである。
    draw:
      - { current-source: [125, 120, 125, 30], label: '$g_mv_{gs}$', side: left }
      - { resistor: [180, 30, 180, 120], label: '$r_d$', side: left }
      - { resistor: [240, 30, 240, 120], label: '$R_S$', side: left }
      - { line: [125, 30, 285, 30] }
      - { line: [30, 120, 285, 120] }
      - { terminal: [30, 30], label: G, side: top }
      - { terminal: [30, 120] }
      - { terminal: [285, 30] }
      - { terminal: [285, 120] }
      - { dot: [125, 30], label: S, side: top }
      - { dot: [125, 120], label: D, side: bottom }
      - { dot: [180, 30] }
      - { dot: [180, 120] }
      - { dot: [240, 30] }
      - { dot: [240, 120] }
      - { arrow: [112, 30, 42, 30], label: '$v_{gs}$', side: top, color: accent }
      - { arrow: [30, 110, 30, 40], label: '$v_i$', side: left, color: accent }
      - { arrow: [285, 110, 285, 40], label: '$v_o$', side: right, color: accent }
  high-frequency-equivalent:
    alt: 信号源vsが抵抗Rsを通してゲートGにつながる。GとソースSの間にC1、GとドレーンDの間にC2があり、DとSの間に下向きの電流源gm・vgsと負荷RLが並列に入る。
    draw:
      - { ac-source: [20, 125, 20, 35], label: '$v_s$', side: right }
      - { resistor: [20, 35, 105, 35], label: '$R_s$', side: top }
      - { capacitor: [105, 35, 105, 125], label: '$C_1$', side: left }
      - { capacitor: [105, 35, 205, 35], label: '$C_2$', side: top }
      - { current-source: [205, 35, 205, 125], label: '$g_mv_{gs}$', side: left }
      - { line: [205, 35, 270, 35] }
      - { resistor: [270, 35, 270, 125], label: '$R_L$', side: left }
      - { line: [20, 125, 270, 125] }
      - { dot: [105, 35], label: G, side: top }
      - { dot: [205, 35], label: D, side: top }
      - { dot: [105, 125], label: S, side: bottom }
      - { dot: [205, 125] }
      - { arrow: [290, 112, 290, 48], label: '$v_o$', side: right, color: accent }
  common-gate:
    alt: ゲートGを接地したFET。ソースSに入力電圧viを加えて電流iiが流れ込み、ドレーンDと接地の間の負荷RLから出力voをとる。
    draw:
      - { jfet: [140, 50], rotate: 90 }
      - { line: [30, 40, 120, 40] }
      - { line: [160, 40, 235, 40] }
      - { line: [140, 70, 140, 125] }
      - { resistor: [235, 40, 235, 125], label: '$R_L$', side: left }
      - { line: [30, 125, 235, 125] }
      - { terminal: [30, 40] }
      - { terminal: [30, 125] }
      - { dot: [140, 125] }
      - { ground: [140, 125] }
      - { note: [116, 27], text: S }
      - { note: [164, 27], text: D }
      - { note: [153, 78], text: G }
      - { arrow: [48, 30, 80, 30], label: '$i_i$', side: top, color: accent }
      - { arrow: [30, 115, 30, 50], label: '$v_i$', side: left, color: accent }
      - { arrow: [258, 115, 258, 50], label: '$v_o$', side: right, color: accent }
