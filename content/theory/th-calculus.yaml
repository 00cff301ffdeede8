title: 回路計算に使う微積分と複素数
overview: |
  インダクタンス $L$ のコイルの電圧は電流の変化の速さで決まり、コンデンサの電荷は流れ込んだ電流の積み重ねで決まる。前者を表す計算が微分、後者が積分である。交流ではこれに複素数が加わる。
  ## 微分は傾き、積分は面積
  ![接線の傾きが微分、曲線の下の面積が定積分](slope-and-area)
  ごく短い時間 $dt$ の間に電流 $i$ が $di$ だけ変わるとき、比 $di/dt$ を $i$ の**微分**（導関数）という。グラフでは接線の傾きに当たり、コイルの電圧は $L\,di/dt$ と書ける。関数 $f$ の微分は $f'$ とも書く。
  逆に、微分すると $f$ になる関数 $F$ を求めることを**積分**という。定数は微分すると消えるので、$F$ には任意の**積分定数**が付く。$t=t_1$ から $t_2$ までのグラフの下の面積が**定積分**で、上端での $F$ から下端での $F$ を引いて求める。
  $$\int_{t_1}^{t_2}f\,dt=F(t_2)-F(t_1)$$
  よく使う関数は次のとおりである。$n$、$a$、$\omega$ は定数とする。
  | 関数 | 微分 | 積分 |
  | $t^n$ | $nt^{n-1}$ | $t^{n+1}/(n+1)$ |
  | $1/t$ | $-1/t^2$ | $\ln t$ |
  | $e^{at}$ | $ae^{at}$ | $e^{at}/a$ |
  | $\sin\omega t$ | $\omega\cos\omega t$ | $-(\cos\omega t)/\omega$ |
  | $\cos\omega t$ | $-\omega\sin\omega t$ | $(\sin\omega t)/\omega$ |
  $t^n$ の積分の式は $n=-1$ 以外で使える。電界の計算に現れる $1/r^2$ の積分は、$n=-2$ として $-1/r$ になる。
  $\ln$ は $e\fallingdotseq2.718$ を底とする**自然対数**で、$y=e^x$ のとき $x=\ln y$ である。対数の差は比の対数なので、$1/r$ を正の $r_1$ から $r_2$ まで積分すると $\ln(r_2/r_1)$ になる。
  ## 積・商・合成関数の微分
  積は片方ずつ微分して足す。商は分母を2乗し、分子を引き算にする。
  $$(fg)'=f'g+fg'$$
  $$\left(\frac{f}{g}\right)'=\frac{f'g-fg'}{g^2}$$
  例えば $te^{-t}$ の微分は $e^{-t}-te^{-t}$ である。$(at+b)^2$ のような**合成関数**は、括弧を一つの文字とみて微分し、括弧の中の微分を掛けて $2a(at+b)$ とする。
  ## 最大と最小
  滑らかな関数の山や谷では傾きが零なので、微分を零とおいて探す。$x$ と定数 $A$ が正のとき、$x+A/x$ の微分は $1-A/x^2$ であり、$x=\sqrt{A}$ で最小値 $2\sqrt{A}$ をとる。つまり、積が一定の二つの正の数の和は、両者が等しいときに最小になる。これを**最小の定理**（相加平均と相乗平均の関係）という。
  ## 微分方程式
  未知の関数の微分を含む式を**微分方程式**という。$\tau$ を定数とする $dx/dt=-x/\tau$ は、$x$ を左辺に、$t$ を右辺に集めてから積分すれば解ける。これが**変数分離法**である。
  $$\int\frac{dx}{x}=-\int\frac{dt}{\tau}$$
  $$\ln|x|=-\frac{t}{\tau}+c$$
  積分定数 $c$ から出る $\pm e^c$ を $K$ と書き直すと、$x=Ke^{-t/\tau}$ を得る。$K$ は $t=0$ での値（**初期条件**）から決める。
  ## 複素数
  $j^2=-1$ となる $j$ を**虚数単位**という。複素数 $\dot{Z}=R+jX$ の $R$ が**実部**（実数部）、$X$ が**虚部**（虚数部）である。これを平面上の矢印で表したとき、長さ $|\dot{Z}|=\sqrt{R^2+X^2}$ を**絶対値**、実軸から反時計回りに測った角 $\theta$ を**偏角**という。複素数の等式は、実部どうし、虚部どうしの二つの等式に分けられる。
  ![複素数とその共役](complex-plane)
  指数関数と三角関数は、**オイラーの公式**で結ばれる。
  $$e^{j\theta}=\cos\theta+j\sin\theta$$
  これを使うと $\dot{Z}=|\dot{Z}|e^{j\theta}$ と書ける。指数法則により、掛け算では絶対値が積、偏角が和になる。特に $n$ 乗すると偏角は $n$ 倍になる（**ド・モアブルの定理**）。
  虚部の符号を変えた $\dot{Z}^*=R-jX$ を**共役複素数**といい、上に横線を引いて表すこともある。積 $\dot{Z}\dot{Z}^*$ は実数 $R^2+X^2$ なので、分母の共役を分母と分子に掛ければ、分数を実部と虚部に分けられる。この操作を**有理化**という。
formulas:
  - name: 積と商の微分
    tex: |
      (fg)'=f'g+fg'
      \left(\frac{f}{g}\right)'=\frac{f'g-fg'}{g^2}
    note: $f$ と $g$ は同じ変数の関数、$f'$ と $g'$ はその微分。商では $g$ が零でないとする。
  - name: オイラーの公式
    tex: e^{j\theta}=\cos\theta+j\sin\theta
    note: $\theta$ は偏角 [rad]。絶対値は 1 で、掛けると複素数が反時計回りに $\theta$ だけ回る。
  - name: 複素数の有理化
    tex: \frac{1}{R+jX}=\frac{R-jX}{R^2+X^2}
    note: $R$ と $X$ は実数。逆数をとると虚部の符号が反転する。
pitfalls:
  - $\sin\omega t$ や $e^{at}$ を $t$ で微分すると、中の係数 $\omega$ や $a$ が前に出る。積分では逆にその係数で割る。
  - $(R+jX)(R-jX)$ は $R^2+X^2$ である。$j^2=-1$ を忘れて $R^2-X^2$ としない。
  - 定積分では下端の値も引く。$e^0$ と $\cos0$ は零ではなく 1 である。
example:
  problem: 電圧 $\dot{V}=10+j20\ \mathrm{V}$ をインピーダンス $\dot{Z}=3+j4\ \Omega$ に加えた。電流を実部と虚部に分け、その大きさを求める。
  solution: |
    分母の共役 $3-j4$ を分母と分子に掛ける。
    $$\dot{I}=\frac{(10+j20)(3-j4)}{3^2+4^2}$$
    $$\dot{I}=\frac{110+j20}{25}=4.4+j0.8\ \mathrm{A}$$
    大きさだけなら有理化は要らず、大きさどうしを割ればよい。
    $$|\dot{I}|=\frac{\sqrt{10^2+20^2}}{5}\fallingdotseq4.47\ \mathrm{A}$$
  given: { V_r: 10, V_i: 20, R: 3, X: 4 }
  results:
    - re((V_r + j*V_i)/(R + j*X))
    - im((V_r + j*V_i)/(R + j*X))
    - abs((V_r + j*V_i)/(R + j*X))
questions:
  - id: damped-current-coil-voltage
    form: symbolic
    difficulty: 1
    tags: [インダクタンス]
    needsPaper: false
    stem: 抵抗を無視できるインダクタンス $L$ のコイルに、減衰しながら振動する電流 $i=Ie^{-at}\sin\omega t$ が流れている。コイルの電圧 $v=L\,di/dt$ を表す式はどれか。$I$、$a$、$\omega$ は正の定数とする。
    given: { L: 1.3, I: 2.1, a: 0.7, omega: 1.9, t: 0.4 }
    steps: |
      current(x) = I*exp(-a*x)*sin(omega*x)
    position: 2
    answer:
      text: $LIe^{-at}(\omega\cos\omega t-a\sin\omega t)$
      value: L*differentiate(current, t)
      why: |
        電流は二つの関数の積なので、片方ずつ微分して足す。それぞれの微分は
        $$\frac{d}{dt}e^{-at}=-ae^{-at}$$
        $$\frac{d}{dt}\sin\omega t=\omega\cos\omega t$$
        であるから、次の2項が現れる。
        $$\frac{di}{dt}=-aIe^{-at}\sin\omega t+\omega Ie^{-at}\cos\omega t$$
        共通の $Ie^{-at}$ でくくり、$L$ を掛ければよい。減衰のない $a=0$ では $\omega LI\cos\omega t$ となり、電流より $90^\circ$ 進む見慣れた電圧に戻る。
    wrong:
      - text: $\omega LIe^{-at}\cos\omega t$
        why: $e^{-at}$ を定数として扱っている。振幅の減衰も電流の変化なので、電圧を生む。
      - text: $-a\omega LIe^{-at}\cos\omega t$
        why: 二つの関数を別々に微分して掛け合わせている。積の微分は $f'g'$ ではなく $f'g+fg'$ である。
      - text: $-\omega LIe^{-at}\cos\omega t$
        why: $e^{-at}$ を定数とみなし、さらに $\sin$ の微分に負号を付けている。負号が付くのは $\cos$ の微分である。
      - text: $-LIe^{-at}(\omega\cos\omega t+a\sin\omega t)$
        why: 積の微分の形は正しいが、$\sin\omega t$ の微分を $-\omega\cos\omega t$ としている。
  - id: capacitor-voltage-from-current
    form: symbolic
    difficulty: 1
    tags: [静電容量, 交流・パルス応答]
    needsPaper: false
    stem: 電荷が零の静電容量 $C$ のコンデンサに、時刻 $t=0$ から電流源で $i=I\sin\omega t$ を流し込む。$t\geqq0$ でのコンデンサの電圧を表す式はどれか。電圧は、正の電流が流れ込む側の電極を正とする。
    given: { C: 0.8, I: 1.7, omega: 2.3, t: 0.55 }
    steps: |
      current(x) = I*sin(omega*x)
    position: 5
    answer:
      text: $\frac{I}{\omega C}(1-\cos\omega t)$
      value: integrate(current, 0, t)/C
      why: |
        電荷は、流れ込んだ電流を時刻 0 から積み重ねたものである。
        $$q=\int_0^tI\sin\omega t\,dt=\left[-\frac{I}{\omega}\cos\omega t\right]_0^t$$
        上端の値から下端の値を引く。$\cos0=1$ なので
        $$q=\frac{I}{\omega}(1-\cos\omega t)$$
        となり、$C$ で割れば電圧を得る。$t=0$ を入れると零になり、初期条件に合う。フェーザ計算で分かるのは交流分だけで、直流分 $I/(\omega C)$ は初期条件から決まる。
    wrong:
      - text: $\frac{\omega I}{C}\cos\omega t$
        why: 電流を微分している。微分で電圧が決まるのはコイルで、コンデンサでは積分する。
      - text: $-\frac{I}{\omega C}\cos\omega t$
        why: 積分の下端の値を引き忘れている。$t=0$ で電圧が零にならない。
      - text: $\frac{I}{\omega C}\cos\omega t$
        why: $\sin$ の積分の負号を落とし、下端の値も引いていない。充電しているのに電圧が下がる式になる。
      - text: $\frac{\omega I}{C}(1-\cos\omega t)$
        why: 積分で $\omega$ を掛けている。$\omega$ が前に出るのは微分で、積分では $\omega$ で割る。
terms:
  - id: euler-formula
    sentence: 複素数の指数関数を三角関数で表す関係 $e^{j\theta}=\cos\theta+j\sin\theta$ を [[1]] という。
    answer: オイラーの公式
    aliases: [オイラーの式, Eulerの公式]
    distractors: [ド・モアブルの定理, 加法定理, 推移定理, テイラー展開]
    note: ド・モアブルの定理は、複素数を $n$ 乗すると偏角が $n$ 倍になることを述べる。
  - id: minimum-theorem
    sentence: 電力や効率が極値をとる条件を微分せずに求めるときに使う、積が一定の二つの正の数の和に関する定理を [[1]] という。
    answer: 最小の定理
    aliases: [最小定理, 相加相乗平均, 相加平均と相乗平均の関係]
    distractors: [最終値の定理, 二項定理, 相反定理, 平均値の定理]
    note: 二つの数が等しいときに和が最小になる。
  - id: separation-of-variables
    sentence: 1階の微分方程式で、未知の量だけを含む式を左辺に、時間だけを含む式を右辺に集め、両辺を積分して解く方法を [[1]] という。
    answer: 変数分離法
    aliases: [変数分離, 変数分離形]
    distractors: [定数変化法, 未定係数法, 部分積分法, 記号法]
figures:
  complex-plane:
    alt: 複素平面上で、実部R、虚部Xの複素数Zと、その共役が実軸について対称に並ぶ。偏角はそれぞれθとマイナスθである。
    draw:
      - { arrow: [20, 90, 200, 90], weight: thin, label: 実軸, labelAt: 1, side: right }
      - { arrow: [40, 165, 40, 10], weight: thin, label: 虚軸, labelAt: 1, side: top }
      - { line: [40, 32, 150, 32, 150, 148, 40, 148], dashed: true, weight: thin, color: muted }
      - { arrow: [40, 90, 150, 32], color: accent, label: '$\dot{Z}=|\dot{Z}|e^{j\theta}$', labelAt: 1, side: right }
      - { arrow: [40, 90, 150, 148], color: blue, label: '$\dot{Z}^*=|\dot{Z}|e^{-j\theta}$', labelAt: 1, side: right }
      - { arc: [40, 90, 42, 0, 28], label: '$\theta$' }
      - { note: [40, 32], label: '$X$', side: left }
      - { note: [40, 148], label: '$-X$', side: left }
      - { note: [150, 90], label: '$R$', side: bottom-right }
  slope-and-area:
    alt: 時間tとともに増える電流iの曲線。曲線上の1点での接線の傾きが微分を、時刻t1からt2までの曲線の下の面積が定積分を表す。
    draw:
      - plot: [30, 20, 260, 140]
        x: [0, 5]
        y: [0, 1.25]
        xLabel: $t$
        yLabel: $i$
        xTicks: [[2.6, '$t_1$'], [4.4, '$t_2$']]
        yTicks: [0]
        draw:
          - { curve: '1 - exp(-0.7*x)', domain: [2.6, 4.4], fillTo: '0', color: blue }
          - { curve: '1 - exp(-0.7*x)', domain: [0, 4.9], color: accent }
          - { line: [0.15, 0.208, 2.3, 0.955], color: orange }
          - { dot: [1, 0.503] }
          - { note: [1.2, 1.02], text: '傾き $di/dt$', color: orange }
          - { note: [3.5, 0.42], text: '面積<br>（電荷）', color: blue }
