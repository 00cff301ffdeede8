title: ラプラス変換による回路解析
basics: [th-calculus, th-time-constant, th-kirchhoff]
prerequisites: [th-rlc-transient]
overview: |
  ラプラス変換を使うと、微分方程式を初期値ごと四則演算で解ける。手順は、回路の式を変換する、求める量について解く、時間の関数に戻す、の三つである。
  ## 定義と変換表
  **ラプラス変換**は、時間の関数 $f(t)$ を、複素数の変数 $s$ の関数 $F(s)$ に移す操作である。元に戻す操作を**ラプラス逆変換**という。
  $$F(s)=\int_0^\infty f(t)e^{-st}dt$$
  例えば $f(t)=e^{-at}$ なら、$e^{-(s+a)t}$ の積分になるので $F(s)=1/(s+a)$ である。$a=0$ とすれば、一定値1の変換 $1/s$ が得られる。和や定数倍は、変換しても和や定数倍のままである。
  | $f(t)$ | $F(s)$ |
  | $1$ | $1/s$ |
  | $t$ | $1/s^2$ |
  | $e^{-at}$ | $1/(s+a)$ |
  | $te^{-at}$ | $1/(s+a)^2$ |
  | $\sin\omega t$ | $\omega/(s^2+\omega^2)$ |
  | $\cos\omega t$ | $s/(s^2+\omega^2)$ |
  $f(t)$ に $e^{-at}$ を掛けると変換は $F(s+a)$ になり、$t=0$ に始まる波形を時間 $T$ だけ遅らせると $e^{-sT}F(s)$ になる。この二つを**推移定理**（移動定理）という。
  このほか、$a>0$ として $f(at)$ の変換が $F(s/a)/a$ になることを**相似定理**という。また、$g(t)$ の変換を $G(s)$ とすると、積 $F(s)G(s)$ の逆変換は、$f(x)g(t-x)$ を $x=0$ から $t$ まで積分したものになる（**畳込み定理**）。
  ## 回路を変換する
  微分 $df/dt$ は $sF(s)-f(0)$ に、0からの積分は $F(s)/s$ に変わる。2階の微分は、微分の規則を2回使って $s^2F(s)-sf(0)-f'(0)$ となる。$f'(0)$ は初めの傾きである。
  電流 $i$ の変換を $I(s)$ とすると、電流の向きの電圧降下は、抵抗では $RI(s)$、コイルとコンデンサでは次のようになる。$i(0)$ は初期電流、$v(0)$ は初期電圧である。
  $$V_L(s)=sLI(s)-Li(0)$$
  $$V_C(s)=\frac{I(s)}{sC}+\frac{v(0)}{s}$$
  ![初期値を電源で表した等価回路](equivalent-elements)
  交流回路の $j\omega$ を $s$ に替え、初期値を表す電源を直列に加えた形である。直流電源 $E$ を $E/s$ とすれば、分圧の式も閉路方程式もそのまま使える。
  ## 部分分数に分けて戻す
  解は $s$ の分数式になる。約分した後の分母を零にする $s$ の値を**極**、分子を零にする値を**零点**という。極ごとの簡単な分数の和に直す操作が**部分分数分解**（部分分数展開）である。極が $-1$ と $-3$ の例で示す。
  $$\frac{s+5}{(s+1)(s+3)}=\frac{A}{s+1}+\frac{B}{s+3}$$
  両辺に $s+1$ を掛ける。
  $$\frac{s+5}{s+3}=A+\frac{B(s+1)}{s+3}$$
  ここで $s=-1$ とおくと $B$ の項が消え、$A=4/2=2$ となる。同じように $s+3$ を掛けて $s=-3$ とおくと、$B=2/(-2)=-1$ である。表を逆に引いて
  $$f(t)=2e^{-t}-e^{-3t}$$
  を得る。極の値が、そのまま指数の係数になっている。分母に $(s+a)^2$ があるときは、$1/(s+a)^2$ と $1/(s+a)$ の両方の項をおく。
  ## 極が複素数なら平方完成する
  分母が実数の範囲で因数分解できないときは、$(s+a)^2+\omega^2$ の形に**平方完成**する。$a$ は $s$ の係数の半分である。$(s+11)/(s^2+6s+25)$ を例にとると
  $$s^2+6s+25=(s+3)^2+4^2$$
  である。分子も $s+3$ と4を単位にして、$s+11=(s+3)+2\times4$ と分ける。
  $$\frac{s+3}{(s+3)^2+4^2}+\frac{2\times4}{(s+3)^2+4^2}$$
  これは $\cos4t$ と $2\sin4t$ の変換で $s$ を $s+3$ に替えたものだから、推移定理により $e^{-3t}$ が掛かる。
  $$f(t)=e^{-3t}(\cos4t+2\sin4t)$$
  ## 最初と最後の値
  直後の値 $f(0_+)$ は**初期値の定理**で、十分に時間が経った後の値は**最終値の定理**で、逆変換をせずに求まる。
  $$f(0_+)=\lim_{s\to\infty}sF(s)$$
  $$f(\infty)=\lim_{s\to0}sF(s)$$
  最終値の定理が使えるのは、$sF(s)$ の極の実部がすべて負で、$f(t)$ が一定値に落ち着く場合である。
formulas:
  - name: 微分と積分のラプラス変換
    tex: |
      \frac{df}{dt}\to sF(s)-f(0)
      \int_0^t f\,dt\to\frac{F(s)}{s}
    note: $F(s)$ は $f(t)$ の変換、$f(0)$ は初期値。矢印の右が変換後の式である。
  - name: 基本の関数のラプラス変換
    tex: |
      e^{-at}\to\frac{1}{s+a}
      \sin\omega t\to\frac{\omega}{s^2+\omega^2}
      \cos\omega t\to\frac{s}{s^2+\omega^2}
    note: $a$ と $\omega$ は定数。一定値1の変換は $1/s$ である。時間の関数に $e^{-at}$ が掛かると、$s$ が $s+a$ に替わる。
  - name: 初期値の定理と最終値の定理
    tex: |
      f(0_+)=\lim_{s\to\infty}sF(s)
      f(\infty)=\lim_{s\to0}sF(s)
    note: $F(s)$ は $f(t)$ の変換。最終値の定理は、$f(t)$ が一定値に落ち着く場合に限る。
pitfalls:
  - 直流電圧 $E$ とコンデンサの初期電圧は $s$ で割るが、コイルの初期電流による項 $Li(0)$ は $s$ で割らない。
  - 最終値の定理が使えるのは、$sF(s)$ の極の実部がすべて負のときである。損失のないLC回路のように振動が続く場合には使えない。
example:
  problem: 抵抗 4 Ω とインダクタンス 2 H の直列回路に、時刻 $t=0$ から 12 V の直流電圧を加える。そのとき既に同じ向きの電流 1 A が流れていたとして、電流 $i(t)$ を求める。
  solution: |
    電圧の式をラプラス変換する。
    $$2\{sI(s)-1\}+4I(s)=\frac{12}{s}$$
    $$2(s+2)I(s)=\frac{12}{s}+2=\frac{2(s+6)}{s}$$
    $$I(s)=\frac{s+6}{s(s+2)}=\frac{A}{s}+\frac{B}{s+2}$$
    両辺に $s$ を掛けて $s=0$ とおくと $A=3$、$s+2$ を掛けて $s=-2$ とおくと $B=-2$ である。
    $$i(t)=3-2e^{-2t}\ \mathrm{[A]}$$
    $t=0$ を代入すると初期値の 1 A に戻る。
  given: { R: 4, L: 2, E: 12, I_0: 1 }
  results:
    - E/R
    - I_0 - E/R
mnemonic:
  phrase: エスを掛けたら、初めは頭、終わりはしっぽ
  meaning: $sF(s)$ を約分し、分子と分母を次数の高い順に並べる。初期値は頭（最高次の係数）どうしの比、最終値はしっぽ（定数項）どうしの比である。分子の次数が分母より低ければ、初期値は零になる。最終値は、一定値に落ち着く場合に限る。
questions:
  - id: initial-condition-sources
    form: symbolic
    difficulty: 2
    tags: [二次回路・ラプラス変換, 初期値とエネルギー]
    needsPaper: true
    figure: series-loop
    stem: 直流電圧 $E$ を加えた図のRLC直列回路で、時刻 $t=0$ の電流は $i=I_0$、コンデンサの電圧（上側の電極が正）は $v=V_0$ である。$Z(s)=R+sL+1/(sC)$ とおき、$i$ のラプラス変換を $I(s)$ とするとき、$Z(s)I(s)$ に等しい式はどれか。
    given: { E: 3.1, V_0: 1.2, I_0: 0.7, R: 1.3, L: 1.9, C: 0.4, s: 1.6 }
    steps: |
      stateMatrix = [[-R/L, -1/L], [1/C, 0]]
      transformedState = lusolve([[s, 0], [0, s]] - stateMatrix, [I_0 + E/(L*s), V_0])
    position: 4
    answer:
      text: $\frac{E-V_0}{s}+LI_0$
      value: (R + s*L + 1/(s*C))*transformedState[1, 1]
      why: |
        電圧の式 $Ri+L\,di/dt+v=E$ を項ごとに変換する。微分の変換から、コイルの電圧は $sLI(s)-LI_0$ となる。コンデンサの電圧は $V_0$ に電流の積分の $1/C$ 倍を加えたものなので、$V_0/s+I(s)/(sC)$ となる。$I(s)$ の項をまとめると
        $$Z(s)I(s)-LI_0+\frac{V_0}{s}=\frac{E}{s}$$
        $$Z(s)I(s)=\frac{E-V_0}{s}+LI_0$$
        である。コイルは流れていた電流を保つ向きの電源、コンデンサは充電を妨げる向きの電源として働く、と符号を確かめられる。
    wrong:
      - text: $\frac{E+V_0}{s}-LI_0$
        why: 電圧降下の側にある $-LI_0$ と $V_0/s$ を、符号を変えないまま電源の側へ移している。
      - text: $\frac{E-V_0+LI_0}{s}$
        why: $LI_0$ も直流電源と同じように $s$ で割っている。微分の変換 $sI(s)-I_0$ から出る項に $1/s$ は付かない。
      - text: $\frac{E-V_0}{s}-LI_0$
        why: 微分の変換を $sI(s)+I_0$ としている。これでは $t=0$ の電流が $-I_0$ になってしまう。
      - text: $\frac{E}{s}-CV_0+LI_0$
        why: $CV_0$ は初期電荷を並列の電流源で表すときの値である。直列の電圧源で表すなら $V_0/s$ になる。
  - id: inverse-with-complex-poles
    form: symbolic
    difficulty: 2
    tags: [二次回路・ラプラス変換]
    needsPaper: true
    stem: |
      過渡電流 $i(t)$ のラプラス変換が次の式で与えられた。$t>0$ における $i(t)$ を表す式はどれか。
      $$I(s)=\frac{s+7}{s^2+2s+5}$$
    given: { t: 0.45 }
    steps: |
      slope(t, y) = [y[2], -5*y[1] - 2*y[2]]
      impulseResponse = solveOde(slope, [0, 1], t)
    position: 1
    answer:
      text: $e^{-t}(\cos2t+3\sin2t)$
      value: impulseResponse[2] + 7*impulseResponse[1]
      why: |
        分母は実数の範囲で因数分解できないので、平方完成して $(s+1)^2+2^2$ とする。分子も $s+1$ を単位にして、$s+7=(s+1)+3\times2$ と分ける。
        $$I(s)=\frac{s+1}{(s+1)^2+2^2}+\frac{3\times2}{(s+1)^2+2^2}$$
        $s/(s^2+2^2)$ は $\cos2t$、$2/(s^2+2^2)$ は $\sin2t$ の変換であり、$s$ が $s+1$ に替わると $e^{-t}$ が掛かる。
        $$i(t)=e^{-t}\cos2t+3e^{-t}\sin2t$$
        分母の根 $-1\pm j2$ の実部が減衰の速さ、虚部が角周波数になっている。
    wrong:
      - text: $e^{-t}(\cos2t+6\sin2t)$
        why: 分子の残り6をそのまま正弦の係数にしている。$\sin2t$ の変換は分子に2をもつので、2で割る。
      - text: $e^{-t}(\cos4t+6\sin4t)$
        why: 平方完成で残る4を角周波数とし、分子の残り6もそのまま係数にしている。4は角周波数の2乗である。
      - text: $e^{-2t}(\cos t+5\sin t)$
        why: 分母を $(s+2)^2+1$ と平方完成している。括弧に入るのは、$s$ の係数2の半分である。
      - text: $e^{t}(\cos2t+4\sin2t)$
        why: 分母の根を $1\pm j2$ と取り違え、$s-1$ を単位にして分けている。根の実部は負で、電流は減衰する。
  - id: initial-and-final-values
    form: numeric
    difficulty: 2
    tags: [二次回路・ラプラス変換, 初期値とエネルギー]
    needsPaper: false
    stem: |
      スイッチを切り替えた後のある端子の電圧 $v(t)$ [V] をラプラス変換すると、次の式になった。切替え直後の値（初期値）と、十分に時間が経過した後の値（最終値）の組合せはどれか。
      $$V(s)=\frac{18s^2+70s+60}{s(2s^2+14s+20)}$$
    given: { b_2: 18, b_1: 70, b_0: 60, a_2: 2, a_1: 14, a_0: 20 }
    steps: |
      transform(s) = (b_2*s^2 + b_1*s + b_0)/(s*(a_2*s^2 + a_1*s + a_0))
      initialValue = 1e8*transform(1e8)
      finalValue = 1e-8*transform(1e-8)
    position: 5
    answer:
      text: 初期値 9 V、最終値 3 V
      value: [initialValue, finalValue]
      why: |
        どちらの値も、$V(s)$ に $s$ を掛けた式の極限で求まる。
        $$sV(s)=\frac{18s^2+70s+60}{2s^2+14s+20}$$
        初期値は $s\to\infty$ の極限である。分母と分子を $s^2$ で割ると $1/s$ や $1/s^2$ の項が消え、最高次の係数の比が残る。
        $$v(0_+)=\frac{18}{2}=9\ \mathrm{V}$$
        最終値は $s\to0$ の極限で、定数項の比が残る。
        $$v(\infty)=\frac{60}{20}=3\ \mathrm{V}$$
        分母は $2(s+2)(s+5)$ で、過渡項 $e^{-2t}$、$e^{-5t}$ はともに消えるから、最終値の定理を使ってよい。
    wrong:
      - text: 初期値 0 V、最終値 3 V
        value: [transform(1e8), finalValue]
        why: 初期値を求めるときに $s$ を掛け忘れ、$V(s)$ のまま $s\to\infty$ としている。
      - text: 初期値 3 V、最終値 0 V
        value: [finalValue, transform(1e8)]
        why: $s$ を時間のように扱い、定数項の比を初期値、$s\to\infty$ での $V(s)$ を最終値としている。
      - text: 初期値 3 V、最終値 9 V
        value: [finalValue, initialValue]
        why: 二つの極限が逆である。$t\to0$ には $s\to\infty$ が、$t\to\infty$ には $s\to0$ が対応する。
      - text: 初期値 9 V、最終値 0 V
        value: [initialValue, 1e-16*transform(1e-8)]
        why: 分母の因数 $s$ を見落とし、減衰する項しかないとしている。$1/s$ の項は一定値として残る。
  - id: exponential-input-response
    form: symbolic
    difficulty: 3
    tags: [二次回路・ラプラス変換, 一次回路の過渡現象]
    needsPaper: true
    figure: exponential-input
    stem: 指数関数状に減衰する電圧 $v_1=Ee^{-3at}$ を、図のRC回路に時刻 $t=0$ から加える。$a=1/(CR)$ で、コンデンサの初期電荷は零、出力端子は開放とする。$t\geqq0$ における出力電圧 $v_2$ を表す式はどれか。
    given: { E: 2.7, a: 0.8, t: 0.9 }
    steps: |
      slope(t, v) = a*(E*exp(-3*a*t) - v)
    position: 2
    answer:
      text: $\frac{E}{2}\bigl(e^{-at}-e^{-3at}\bigr)$
      value: solveOde(slope, 0, t)
      why: |
        入力の変換は $E/(s+3a)$ である。初期電荷がないので、出力は $R$ と $1/(sC)$ の分圧で求まり、分圧比は $1/(1+sCR)=a/(s+a)$ となる。
        $$V_2(s)=\frac{aE}{(s+a)(s+3a)}$$
        これを部分分数 $A/(s+a)+B/(s+3a)$ に分ける。両辺に $s+a$ を掛けて $s=-a$ とおくと $A=E/2$、$s+3a$ を掛けて $s=-3a$ とおくと $B=-E/2$ が得られる。
        $$V_2(s)=\frac{E}{2}\left(\frac{1}{s+a}-\frac{1}{s+3a}\right)$$
        各項を $e^{-at}$、$e^{-3at}$ に戻せばよい。零から立ち上がり、山を一つ作って零に戻る波形で、インパルス電圧の表し方と同じ形である。
    wrong:
      - text: $Ee^{-3at}\bigl(1-e^{-at}\bigr)$
        why: 直流で充電する式の $E$ を、そのまま $v_1$ に置き換えている。この式は入力が一定のときにしか使えない。
      - text: $\frac{E}{2}\bigl(3e^{-3at}-e^{-at}\bigr)$
        why: 分圧比を $s/(s+a)$ として求めた、抵抗の電圧である。$t=0$ で $E$ となり、初期電荷が零であることと合わない。
      - text: $\frac{E}{4}\bigl(e^{3at}-e^{-at}\bigr)$
        why: 入力の変換を $E/(s-3a)$ としている。減衰する指数関数では、分母は $s+3a$ である。
      - text: $\frac{E}{3}\bigl(1-e^{-3at}\bigr)$
        why: 分圧比を $a/s$ とした理想的な積分回路の出力である。実際は入力が下がると、コンデンサが抵抗を通して放電する。
terms:
  - id: final-value-theorem
    core: true
    sentence: ラプラス変換 $F(s)$ に $s$ を掛け、$s\to0$ の極限をとって時間関数の値を求める関係を [[1]] という。
    answer: 最終値の定理
    aliases: [最終値定理]
    distractors: [初期値の定理, 推移定理, 相似定理, 畳込み定理]
    note: $t\to\infty$ の値が求まる。振動が続く場合や発散する場合には使えない。
  - id: initial-value-theorem
    sentence: 逆変換をせずに、ラプラス変換 $F(s)$ と $s$ の積の $s\to\infty$ での極限から時間関数の値を知るには、[[1]] を使う。
    answer: 初期値の定理
    aliases: [初期値定理]
    distractors: [最終値の定理, 推移定理, 相似定理, 補償定理]
    note: 求まるのは切替え直後の $t=0_+$ の値である。
  - id: shift-theorem
    sentence: 時刻零に始まる波形を時間 $T$ だけ遅らせると、そのラプラス変換は $e^{-sT}$ 倍になる。この関係を [[1]] という。
    answer: 推移定理
    aliases: [移動定理, 時間推移定理, 第2推移定理, シフト定理]
    distractors: [初期値の定理, 最終値の定理, 相似定理, 相反定理]
figures:
  equivalent-elements:
    alt: s領域の等価回路。コイルはインピーダンスsLと、電流の向きに働く電源Li(0)の直列。コンデンサはインピーダンス1/(sC)と、電流に逆らう向きの電源v(0)/sの直列。
    draw:
      - { note: [20, 10], text: コイル, align: left, color: muted, small: true }
      - { line: [25, 55, 85, 55], head: middle, label: '$I(s)$', side: top }
      - { inductor: [85, 55, 175, 55], label: '$sL$', side: top }
      - { voltage-source: [175, 55, 285, 55], label: '$Li(0)$', side: top, color: accent }
      - { terminal: [25, 55] }
      - { terminal: [285, 55] }
      - { note: [20, 100], text: コンデンサ, align: left, color: muted, small: true }
      - { line: [25, 145, 85, 145], head: middle, label: '$I(s)$', side: top }
      - { capacitor: [85, 145, 175, 145], label: '$1/(sC)$', side: top }
      - { voltage-source: [285, 145, 175, 145], label: '$v(0)/s$', side: top, color: accent, mirror: true }
      - { terminal: [25, 145] }
      - { terminal: [285, 145] }
  series-loop:
    alt: 直流電源E、抵抗R、コイルL、コンデンサCの直列回路。電流iは電源の正極から出てコンデンサの上側の電極に入る向きで、電圧vは上側が正。
    draw:
      - { battery: [30, 115, 30, 20], label: '$E$', side: left }
      - { resistor: [30, 20, 140, 20], label: '$R$', side: top }
      - { inductor: [140, 20, 240, 20], label: '$L$', side: top }
      - { capacitor: [240, 20, 240, 115], label: '$C$', side: left }
      - { line: [240, 115, 30, 115] }
      - { arrow: [118, 36, 158, 36], label: '$i$', side: bottom, color: accent }
      - { arrow: [266, 95, 266, 40], label: '$v$', side: right, color: accent }
  exponential-input:
    alt: 入力電圧v1の端子に抵抗Rが直列につながり、その先のコンデンサCの両端から出力電圧v2を取り出す回路。
    draw:
      - { resistor: [40, 20, 180, 20], label: '$R$', side: top }
      - { line: [180, 20, 250, 20] }
      - { capacitor: [180, 20, 180, 105], label: '$C$', side: left }
      - { line: [40, 105, 250, 105] }
      - { arrow: [40, 92, 40, 33], label: '$v_1$', side: left }
      - { arrow: [250, 92, 250, 33], label: '$v_2$', side: right, color: accent }
      - { dot: [180, 20] }
      - { dot: [180, 105] }
      - { terminal: [40, 20] }
      - { terminal: [40, 105] }
      - { terminal: [250, 20] }
      - { terminal: [250, 105] }
