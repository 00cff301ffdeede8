title: FET増幅回路
basics: [th-transistor-gain, th-kirchhoff, th-calculus]
prerequisites: [th-mosfet, th-common-emitter]
overview: |
  FETはゲートに電流がほとんど流れず、ゲート・ソース間電圧 $V_{GS}$ でドレーン電流 $I_D$ を制御する。ゲートに信号を入れる回路では、**入力抵抗**がほぼバイアス用の抵抗だけで決まり、非常に高くできる。
  ## 動作点の決め方
  接合形FETの飽和領域での $I_D$ と $V_{GS}$ の関係（**伝達特性**）は、$V_{GS}=0$ での電流を $I_{DSS}$、ピンチオフ電圧を $V_P$ として $I_D=I_{DSS}(1-V_{GS}/V_P)^2$ と近似できる。ゲートを高抵抗で接地してソースに抵抗 $R_S$ を入れると $V_{GS}=-R_SI_D$ となり、負の電源なしで動作点を決められる（**自己バイアス**）。エンハンスメント形MOSFETでは、電源電圧を抵抗で分けて、しきい値を超える電圧をゲートに与える。
  ## 三定数と等価回路
  動作点での伝達特性の傾きを**相互コンダクタンス**（**伝達コンダクタンス**）という。ドレーン・ソース間電圧 $V_{DS}$ を一定にして微分する。
  $$g_m=\frac{dI_D}{dV_{GS}}$$
  例えば、係数 $K$ としきい値電圧 $V_{th}$ で $I_D=K(V_{GS}-V_{th})^2$ と表されるMOSFETでは $g_m=2K(V_{GS}-V_{th})$ となり、動作点の電流が大きいほど $g_m$ も大きい。
  $V_{GS}$ を一定にしたときの $\Delta V_{DS}/\Delta I_D$ を**ドレーン抵抗** $r_d$、積 $\mu=g_mr_d$ を**増幅率**といい、$g_m$ と合わせて**FETの三定数**と呼ぶ。信号分を小文字で表すと、ドレーン電流は二つの電圧による変化の和になる。
  $$i_d=g_mv_{gs}+\frac{v_{ds}}{r_d}$$
  したがって**交流等価回路**（小信号等価回路）は、ゲートが開放、ドレーン・ソース間が電流源 $g_mv_{gs}$ と $r_d$ の並列である。これは電圧源 $\mu v_{gs}$ と $r_d$ の直列にも直せる。
  ![ソース接地の交流等価回路](common-source-equivalent)
  pチャネルの素子では、ゲートの電位が上がると、ソースからドレーンへ流れている電流が減る。変化分はドレーンからソースへ向かう電流と同じなので、等価回路はnチャネルと同じ形になる。
  ## 三つの接地方式
  図の**ソース接地**では、電流源の電流が $r_d$ と負荷 $R_L$ の並列を下から上へ流れるので、電圧の**増幅度**は
  $$A_v=-g_m\frac{r_dR_L}{r_d+R_L}$$
  である。ソースの電位が動く回路でも等価回路は同じで、$v_{gs}$ をゲートとソースの電位差として書き直せば解ける。**ドレーン接地**（**ソースホロワ**、ソースフォロワ）では、入力を $v_i$、ソースからの出力を $v_o$ として $v_{gs}=v_i-v_o$ である。$r_d$ を無視すれば $v_o=g_mR_L(v_i-v_o)$ から
  $$A_v=\frac{g_mR_L}{1+g_mR_L}$$
  となる。出力抵抗は、入力を零にして出力端子に電圧 $v$ を加え、流れ込む電流から求める。ここでは $v_{gs}=-v$ で $g_mv$ が流れ込むから、$1/g_m$ という低い値になる。ソースに入力する**ゲート接地**では、同じ理由で入力抵抗が低く、出力は入力と同相になる。
  ## ミラー効果
  高い周波数では電極間の容量が効く。増幅度 $-A$ の回路では、ゲート・ドレーン間の容量 $C_{gd}$ に入力の $1+A$ 倍の電圧が加わるため、入力側からは容量が $1+A$ 倍に見える。これが**ミラー効果**で、大きく見える容量を**ミラー容量**という。ゲート・ソース間の容量 $C_{gs}$ と合わせた入力容量 $C_i$ は、信号源の抵抗 $R_s$ とともに高域の遮断角周波数 $1/(C_iR_s)$ を決める。
  ソース接地の段の負荷としてゲート接地の段を積む**カスコード接続**では、初段のドレーンの電位がほとんど動かないので、ミラー効果を抑えられる。
formulas:
  - name: FETの小信号の式
    tex: |
      i_d=g_mv_{gs}+\frac{v_{ds}}{r_d}
      \mu=g_mr_d
    note: $g_m$ は相互コンダクタンス、$r_d$ はドレーン抵抗、$\mu$ は増幅率。$i_d$ はドレーンへ流れ込む向きを正とする。
  - name: ソース接地の電圧増幅度
    tex: A_v=-g_m\frac{r_dR_L}{r_d+R_L}
    note: $R_L$ は交流負荷。ドレーン抵抗 $r_d$ が $R_L$ より十分大きければ $-g_mR_L$ になる。
  - name: ミラー効果による入力容量
    tex: C_i=C_{gs}+(1+A)C_{gd}
    note: $C_{gs}$ はゲート・ソース間、$C_{gd}$ はゲート・ドレーン間の容量。電圧増幅度が $-A$ の反転増幅回路で成り立つ。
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
  - id: complementary-pair-small-signal
    form: blanks
    difficulty: 2
    tags: [トランジスタ増幅]
    needsPaper: false
    figure: complementary-pair
    stem: |
      nチャネルのMOSFET $\mathrm{M}_1$ とpチャネルのMOSFET $\mathrm{M}_2$ のゲートどうし、ドレーンどうしを図のように結び、両方が飽和領域にある動作点で小信号を増幅する。相互コンダクタンスの大きさをそれぞれ $g_1$、$g_2$、ドレーン抵抗を $r_1$、$r_2$ とする。
      入力の電位がわずかに $v_i$ だけ上がったとする。出力の電位を一定に保っておくと、電源から $\mathrm{M}_2$ を通る電流は (ア) し、外部から出力端子へ流れ込む電流は $v_i$ の (イ) 倍だけ増える。また、この回路の出力抵抗は $r_1$ と $r_2$ の (ウ) 合成抵抗である。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 減少　(イ) $g_1+g_2$　(ウ) 並列
      why: |
        $\mathrm{M}_2$ のソースは電源につながっている。ゲートの電位が上がるとソースとの電位差が縮むので、電源から $\mathrm{M}_2$ を通る電流は $g_2v_i$ だけ減る。一方、$\mathrm{M}_1$ が接地へ流す電流は $g_1v_i$ だけ増える。この過不足を、出力端子から流れ込む電流 $i_o$ が補う。
        $$i_o=g_1v_i-(-g_2v_i)=(g_1+g_2)v_i$$
        直流電源は信号に対して接地と同じなので、$r_1$ と $r_2$ はどちらも出力端子と接地の間に入り、並列になる。出力を開放したときの電圧増幅度は
        $$A_v=-(g_1+g_2)\frac{r_1r_2}{r_1+r_2}$$
        である。直流では直列に見える2個が、信号に対しては並列のソース接地として働く。
    wrong:
      - text: (ア) 増加　(イ) $g_1-g_2$　(ウ) 直列
        why: $\mathrm{M}_2$ もゲートの電位が上がると電流が増えるとしている。pチャネルでは逆に減る。また、二つの抵抗が直列なのは電源から見た場合である。
      - text: (ア) 減少　(イ) $g_1+g_2$　(ウ) 直列
        why: 直流の経路のまま抵抗を合成している。電源は信号に対して接地なので、出力端子から見た $r_1$ と $r_2$ は並列である。
      - text: (ア) 減少　(イ) $g_1-g_2$　(ウ) 直列
        why: 増える電流と減る電流が打ち消し合うとしている。引き抜く電流の増加と送り込む電流の減少は、出力端子では同じ向きに効く。抵抗も出力端子から見れば並列である。
      - text: (ア) 増加　(イ) $g_1-g_2$　(ウ) 並列
        why: 出力抵抗は正しいが、$\mathrm{M}_2$ の電流の増減が逆である。pチャネルの電流が増えるのは、ゲートの電位がソースより一層低くなるときである。
terms:
  - id: transconductance
    core: true
    sentence: FETで、ドレーン・ソース間電圧を一定にしたときの、ゲート電圧の変化に対するドレーン電流の変化の割合を [[1]] という。
    answer: 相互コンダクタンス
    aliases: [伝達コンダクタンス, トランスコンダクタンス, gm]
    distractors: [ドレーンコンダクタンス, 出力アドミタンス, 入力アドミタンス, 電圧帰還率]
  - id: drain-resistance
    sentence: FETの飽和領域で、ゲート電圧を一定にして測った出力特性の傾きの逆数を [[1]] といい、等価回路では電流源と並列に入る。
    answer: ドレーン抵抗
    aliases: [ドレイン抵抗, rd]
    distractors: [オン抵抗, ソース抵抗, ブリーダ抵抗, 相互コンダクタンス]
    note: オン抵抗は、線形領域でスイッチとして使うときの抵抗である。
  - id: miller-effect
    core: true
    sentence: 反転増幅回路の入力と出力の間にある静電容量が、入力側からはおよそ増幅度倍の大きさに見える現象を [[1]] という。
    answer: ミラー効果
    aliases: [Miller効果]
    distractors: [アーリー効果, チャネル長変調効果, 基板バイアス効果, ショットキー効果]
  - id: source-follower
    core: true
    sentence: FET 1個の増幅回路で、出力が入力と同相、電圧増幅度が1より小さく、出力抵抗が低いものを [[1]] という。
    answer: ソースホロワ
    aliases: [ソースフォロワ, ソースフォロア, ドレーン接地回路, ドレイン接地回路]
    distractors: [ソース接地回路, ゲート接地回路, エミッタホロワ, カスコード接続]
  - id: cascode
    sentence: ソース接地の段の上にゲート接地の段を直列に積み、初段のドレーン電圧の変化を抑えて高域の特性を改善する構成を [[1]] という。
    answer: カスコード接続
    aliases: [カスコード回路, カスコード増幅回路]
    distractors: [ダーリントン接続, プッシュプル回路, 差動増幅回路, カレントミラー回路]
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
  complementary-pair:
    alt: ソースを電源につないだpチャネルMOSFET M2と、ソースを接地したnチャネルMOSFET M1。二つのゲートを結んだ点が入力、二つのドレーンを結んだ点が出力である。
    draw:
      - { pmos: [140, 55], rotate: 180, mirror: true }
      - { nmos: [140, 135] }
      - { line: [120, 55, 95, 55, 95, 135, 120, 135] }
      - { line: [50, 95, 95, 95] }
      - { line: [150, 35, 150, 16] }
      - { line: [150, 75, 150, 115] }
      - { line: [150, 95, 225, 95] }
      - { ground: [150, 155] }
      - { dot: [95, 95] }
      - { dot: [150, 95] }
      - { terminal: [150, 16], label: '$+V_{DD}$', side: right }
      - { terminal: [50, 95], label: 入力, side: left }
      - { terminal: [225, 95], label: 出力, side: right }
      - { note: [164, 55], text: '$\mathrm{M}_2$', align: left }
      - { note: [164, 135], text: '$\mathrm{M}_1$', align: left }
