title: 回路計算に使う微積分と複素数
figure: complex-plane
overview: |
  **微分**は変化の速さ、**積分**は積み重ねた量を表す。コイルの電圧は $L\,di/dt$、コンデンサの電荷は電流の積分である。よく使う関数は次のとおりで、積分には初期条件で決まる定数が付く。
  | 関数 | 微分 | 積分 |
  | $t^n$ | $nt^{n-1}$ | $t^{n+1}/(n+1)$ |
  | $1/t$ | $-1/t^2$ | $\ln t$ |
  | $e^{at}$ | $ae^{at}$ | $e^{at}/a$ |
  | $\sin\omega t$ | $\omega\cos\omega t$ | $-(\cos\omega t)/\omega$ |
  | $\cos\omega t$ | $-\omega\sin\omega t$ | $(\sin\omega t)/\omega$ |
  $t^n$ の積分の式は $n=-1$ 以外で使え、電界の計算によく現れる $1/r^2$ の積分は、$n=-2$ として $-1/r$ になる。$\ln$ は自然対数で、その中は正とする。
  積は $(fg)'=f'g+fg'$ と片方ずつ微分して足す。$(at+b)^2$ のような**合成関数**は、括弧を一つの文字とみて微分し、括弧の中の微分を掛けて $2a(at+b)$ とする。滑らかな関数の山や谷では傾きが零なので、**最大・最小**は微分を零とおいて探す。
  $dx/dt=-x/\tau$ のような微分方程式は、$x$ と $t$ を左右に分けて積分する（**変数分離**）。
  $$\int\frac{dx}{x}=-\int\frac{dt}{\tau}$$
  左辺は $\ln|x|$ になるので、$K$ を定数として $x=Ke^{-t/\tau}$ を得る。
  交流では、指数関数と三角関数を結ぶ**オイラーの公式**が土台になる。
  $$e^{j\theta}=\cos\theta+j\sin\theta$$
  $\dot{Z}=R+jX$ の虚部の符号を変えた $\dot{Z}^*=R-jX$ を**共役複素数**という。両者の積は実数 $R^2+X^2$ なので、分母の共役を分母と分子に掛ければ、分数を実部と虚部に分けられる（**有理化**）。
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
