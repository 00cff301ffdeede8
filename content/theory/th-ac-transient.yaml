title: 交流電源投入時の過渡電流
basics: [th-time-constant, th-phasor, th-sinusoid]
prerequisites: [th-rl-transient]
overview: |
  電源が交流でも、解が定常解と過渡解の和になることは直流と変わらない。違うのは、定常解が時間とともに動くため、スイッチを閉じる瞬間によって過渡解の大きさが変わる点である。
  ## RL回路への投入
  抵抗 $R$ とインダクタンス $L$ の直列回路に、最大値 $E_m$、角周波数 $\omega$ の正弦波電圧を時刻 $t=0$ で加える。
  $$L\frac{di}{dt}+Ri=E_m\sin(\omega t+\theta)$$
  閉じた瞬間の電圧の位相 $\theta$ を**投入位相**（投入位相角）という。定常解は、交流計算の結果を瞬時値で書いたものである。振幅を $I_m=E_m/\sqrt{R^2+(\omega L)^2}$、インピーダンス角を $\varphi=\tan^{-1}(\omega L/R)$ とすると
  $$i_s=I_m\sin(\omega t+\theta-\varphi)$$
  となる。過渡解は右辺を零とした式の解なので、直流のときと同じ $Ke^{-Rt/L}$ である。直前の電流を $I_0$ とすると、電流の連続から $i_s(0)+K=I_0$ であり
  $$K=I_0-I_m\sin(\theta-\varphi)$$
  と決まる。開いていた回路への投入では $I_0=0$、負荷電流が流れている回路の短絡では、その瞬時値が $I_0$ になる。
  ## 直流分と投入位相
  過渡解は向きを変えずに時定数 $L/R$ で消えるので、**過渡直流分**、又は単に**直流分**と呼ばれる。これに対して定常解を**交流分**といい、両者が重なって正負が不ぞろいになった電流を**非対称電流**という。
  ![直流分が重なった電流](asymmetrical-current)
  $I_0=0$ の場合、直流分は投入位相によって次のように変わる。
  - $\theta=\varphi$ 又は $\varphi+\pi$：定常電流が零を通る瞬間の投入で、直流分は生じない。
  - $\theta=\varphi\pm\pi/2$：直流分の初期値の大きさが最大の $I_m$ になる。
  リアクタンスを $X=\omega L$ とすると、時定数は $X/(\omega R)$ で、直流分は半周期（$\omega t=\pi$）ごとに $e^{-\pi R/X}$ 倍になる。$X/R$ が大きい回路ほど長く残る。
  ## 抵抗が小さい場合
  $R=0$ では $\varphi=\pi/2$ で、直流分は減衰しない。$I_0=0$ なら電流は次のようになる。
  $$i=\frac{E_m}{\omega L}\{\cos\theta-\cos(\omega t+\theta)\}$$
  電圧が零の瞬間（$\theta=0$）の投入が最も厳しく、半周期後の電流は定常の振幅の2倍に達する。電力系統で短絡電流の第1波が大きくなるのはこのためである。変圧器の投入では磁束に同じ偏りが生じ、鉄心が飽和して**励磁突入電流**が流れる。
  ## RC回路への投入
  RC直列回路では、連続する量であるコンデンサの電圧について同じ手順を踏む。分圧比は $1/(1+j\omega CR)$ なので、$\delta=\tan^{-1}\omega CR$ とおくと、定常解は
  $$v_s=\frac{E_m\sin(\omega t+\theta-\delta)}{\sqrt{1+(\omega CR)^2}}$$
  である。初期電圧を $V_0$ とすると、過渡解は $V_0-v_s(0)$ から時定数 $CR$ で減衰する。$V_0=v_s(0)$ なら、閉じた直後から定常状態になる。
formulas:
  - name: RL回路に交流を投入したときの直流分
    tex: |
      i_t=-I_m\sin(\theta-\varphi)\,e^{-Rt/L}
    note: 電圧は $E_m\sin(\omega t+\theta)$、$I_m$ は定常電流の振幅、$\varphi$ はインピーダンス角。投入前の電流は零とする。
  - name: 直流分が生じない投入位相
    tex: |
      \theta=\tan^{-1}\frac{\omega L}{R}
    note: 電流が零のRL直列回路に $E_m\sin(\omega t+\theta)$ を加える場合。これに $\pi$ を加えた位相でもよい。
pitfalls:
  - 電圧が零の瞬間に投入すれば穏やかに始まる、とは限らない。RL回路で過渡現象が起きないのは、定常電流が零を通る瞬間である。
  - 瞬時値の式には最大値を使う。電圧が実効値で与えられたら $\sqrt{2}$ 倍する。
  - 投入位相で変わるのは直流分の大きさと向きであり、時定数は変わらない。
example:
  problem: 抵抗 3 Ω、誘導性リアクタンス 4 Ω の直列回路に、最大値 100 V、50 Hz の正弦波電圧を、電圧が正の最大となる瞬間に加えた。直流分の初期値と時定数を求める。
  solution: |
    インピーダンスは 5 Ω なので $I_m=20\ \mathrm{A}$、$\cos\varphi=0.6$ である。$\theta=\pi/2$ での定常解の値は
    $$i_s(0)=I_m\sin(\pi/2-\varphi)=I_m\cos\varphi=20\times0.6=12\ \mathrm{A}$$
    であり、直流分はこれを打ち消す $-12\ \mathrm{A}$ から始まる。時定数は
    $$\tau=\frac{X}{\omega R}=\frac{4}{2\pi\times50\times3}\ \mathrm{s}$$
    すなわち 4.24 ms である。
  given: { R: 3, X: 4, E_m: 100, f: 50 }
  results:
    - -im(polar(E_m, 90)/(R + j*X))
    - 1e3*X/(2*pi*f*R)
questions:
  - id: closing-delay-without-offset
    form: numeric
    difficulty: 2
    tags: [交流・パルス応答]
    needsPaper: true
    stem: 力率 0.5（遅れ）のRL直列回路を、50 Hz の正弦波電源に投入する。電源電圧が正の最大値となった瞬間から時間を測るとき、電流に直流分を生じさせずに投入できる最も早い時刻はどれか。最も近いものを選べ。投入前の電流は零とする。
    given: { powerFactor: 0.5, f: 50 }
    steps: |
      radiansPerMillisecond = 2*pi*f/1000
      phi = acos(powerFactor)
      steadyCurrent(t) = cos(radiansPerMillisecond*t - phi)
    position: 5
    answer:
      text: 8.33 ms
      value: findRoot(steadyCurrent, 0, 10)
      why: |
        コイルの電流は零から始まるので、定常電流がちょうど零を通る瞬間に投入すれば、食い違いを埋める直流分は要らない。
        力率 0.5 から遅れ角は $60^\circ$ である。電圧の最大の瞬間を $t=0$ にとると、電圧は $\cos\omega t$、定常電流は $\cos(\omega t-60^\circ)$ に比例する。これが最初に零になるのは
        $$\omega t=60^\circ+90^\circ=150^\circ$$
        のときである。1周期は 20 ms なので
        $$t=20\times\frac{150}{360}\fallingdotseq8.33\ \mathrm{ms}$$
        となる。同じ機会は、その後も半周期の 10 ms ごとに訪れる。
    wrong:
      - text: 1.67 ms
        value: (pi/2 - phi)/radiansPerMillisecond
        why: 電流が電圧より $60^\circ$ 進むとして零点を求めている。RL回路の電流の零点は、電圧の零点より後に来る。
      - text: 3.33 ms
        value: phi/radiansPerMillisecond
        why: 電圧の零点から測るべき $60^\circ$ を、最大の瞬間から測っている。この時刻は定常電流が最大で、直流分も最大になる。
      - text: 5.00 ms
        value: (pi/2)/radiansPerMillisecond
        why: 電圧が零になる時刻である。このとき定常電流は零でないので、直流分が生じる。
      - text: 6.67 ms
        value: (pi/2 + asin(powerFactor))/radiansPerMillisecond
        why: 力率 0.5 を $\sin\varphi$ と取り違え、遅れ角を $30^\circ$ としている。
  - id: lossless-inductor-peak
    form: symbolic
    difficulty: 2
    tags: [交流・パルス応答]
    needsPaper: true
    stem: 抵抗が零でインダクタンス $L$ が一定のリアクトルに、時刻 $t=0$ から電圧 $E_m\sin(\omega t+\theta)$ を加える。投入前の電流は零で、$0<\theta<\pi/2$ とする。その後に流れる電流の最大値を表す式はどれか。
    given: { E_m: 2.9, omega: 1.7, L: 0.8, theta: 0.5 }
    steps: |
      currentSlope(t) = E_m*sin(omega*t + theta)/L
      peakTime = findRoot(currentSlope, 0, pi/omega)
    position: 3
    answer:
      text: $\frac{E_m}{\omega L}(1+\cos\theta)$
      value: integrate(currentSlope, 0, peakTime)
      why: |
        $L\,di/dt$ が電源電圧に等しいので、電流は電圧を0から $t$ まで積分して $L$ で割れば求まる。正弦の積分は余弦の符号を変えたものである。
        $$i=\frac{E_m}{L}\int_0^t\sin(\omega t+\theta)\,dt$$
        $$i=\frac{E_m}{\omega L}\{\cos\theta-\cos(\omega t+\theta)\}$$
        $\cos\theta$ の項が直流分で、抵抗がないため減衰しない。電流は $\cos(\omega t+\theta)=-1$ のとき最大になり、括弧の中は $1+\cos\theta$ となる。
        $\theta$ が $\pi/2$ に近づくと定常の振幅に、零に近づくとその2倍になる。
    wrong:
      - text: $\frac{E_m}{\omega L}$
        why: 交流分の振幅である。電圧が最大の瞬間に投入した場合を除き、これに直流分が重なる。
      - text: $\frac{E_m}{\omega L}(1+\sin\theta)$
        why: 直流分が投入時の電圧 $E_m\sin\theta$ に比例するとしている。直流分を決めるのは、電圧より $\pi/2$ 遅れた定常電流の値である。
      - text: $\frac{E_m}{\omega L}(1-\sin\theta)$
        why: 定常電流を電圧と同相とみなし、その初期値を打ち消す直流分を加えている。リアクトルの定常電流は $\pi/2$ 遅れる。
      - text: $\frac{2E_m}{\omega L}$
        why: 電圧が零の瞬間（$\theta=0$）に投入した場合の値である。直流分の大きさは投入位相で変わる。
  - id: current-after-half-cycle
    form: numeric
    difficulty: 3
    tags: [交流・パルス応答, 一次回路の過渡現象]
    needsPaper: true
    figure: inductive-load
    stem: 実効値 200 V の正弦波電源に、図のように 7 Ω の抵抗 $R$ と 24 Ω の誘導性リアクタンス $X$ をつなぐ。電源電圧 $v$ が負から正へ零を横切る瞬間にスイッチSを閉じた。ちょうど半周期後の電流 $i$ の瞬時値に最も近いものはどれか。ただし $e^{-7\pi/24}=0.400$ とする。
    given: { V: 200, R: 7, X: 24 }
    steps: |
      slope(angle, i) = (sqrt(2)*V*sin(angle) - R*i)/X
      initialOffset = -im(sqrt(2)*V/(R + j*X))
      decay = exp(-pi*R/X)
    position: 4
    answer:
      text: 15.2 A
      value: solveOde(slope, 0, pi)
      why: |
        インピーダンスは $\sqrt{7^2+24^2}=25\ \Omega$ で、遅れ角 $\varphi$ は $\sin\varphi=0.96$ を満たす。定常電流の振幅は
        $$I_m=\frac{200\sqrt{2}}{25}\fallingdotseq11.31\ \mathrm{A}$$
        である。定常解 $I_m\sin(\omega t-\varphi)$ は $t=0$ で $-I_m\sin\varphi$ なので、これを打ち消す直流分が加わる。
        $$i=I_m\sin(\omega t-\varphi)+I_me^{-Rt/L}\sin\varphi$$
        半周期後は $\omega t=\pi$ で、$\sin(\pi-\varphi)=\sin\varphi$、$Rt/L=\pi R/X=7\pi/24$ となる。
        $$i=11.31\times0.96\times(1+0.400)\fallingdotseq15.2\ \mathrm{A}$$
        初めは打ち消し合っていた二つの成分が、半周期後には同じ向きに重なり、定常の振幅を超える。
    wrong:
      - text: 4.3 A
        value: initialOffset*decay
        why: 半周期後に残っている直流分だけの値である。電圧が零の瞬間でも、位相の遅れた交流分は零ではない。
      - text: 6.5 A
        value: initialOffset*(1 - decay)
        why: 直流分の符号が逆である。定常解の初期値が負なので、それを打ち消す直流分は正になる。
      - text: 10.9 A
        value: initialOffset
        why: 定常解だけの値である。半周期後にも、直流分が初期値の 40% 残っている。
      - text: 21.7 A
        value: 2*initialOffset
        why: 直流分が初期値のまま続くとしている。抵抗があるので、直流分は時定数 $L/R$ で減衰する。
  - id: precharge-without-transient
    form: symbolic
    difficulty: 3
    tags: [交流・パルス応答, 初期値とエネルギー]
    needsPaper: true
    figure: capacitive-load
    stem: 電源電圧が $v=E_m\sin\omega t$ である図のRC直列回路で、時刻 $t=0$ にスイッチSを閉じる。過渡項が現れず、閉じた直後から定常状態になるようにしたい。あらかじめコンデンサに与えておく電圧 $v_C$ を表す式はどれか。電圧は矢印の先の側を正とする。
    given: { E_m: 3.3, omega: 1.9, C: 0.7, R: 1.4 }
    steps: |
      slope(t, v) = (E_m*sin(omega*t) - v)/(C*R)
      forcedResponse = solveOde(slope, 0, 2*pi/omega)
      decayPerCycle = solveOde(slope, 1, 2*pi/omega) - forcedResponse
    position: 5
    answer:
      text: $-\frac{\omega CRE_m}{1+(\omega CR)^2}$
      value: forcedResponse/(1 - decayPerCycle)
      why: |
        過渡項の大きさは、初期電圧と、定常解の $t=0$ での値との差である。両者を一致させればよい。
        コンデンサの分圧比は $1/(1+j\omega CR)$ なので、$\tan\delta=\omega CR$ とおくと、定常解は電源より $\delta$ だけ遅れる。
        $$v_C=\frac{E_m\sin(\omega t-\delta)}{\sqrt{1+(\omega CR)^2}}$$
        $$\sin\delta=\frac{\omega CR}{\sqrt{1+(\omega CR)^2}}$$
        $t=0$ を代入すると、$\sin(-\delta)=-\sin\delta$ から
        $$v_C(0)=-\frac{\omega CRE_m}{1+(\omega CR)^2}$$
        となる。電源電圧が負から零へ戻った瞬間、遅れて追いかける $v_C$ はまだ負である。
    wrong:
      - text: $0$
        why: 投入時の電源電圧に合わせている。合わせる相手はコンデンサの定常電圧で、これは電源より遅れるため零ではない。
      - text: $-\frac{E_m}{\sqrt{1+(\omega CR)^2}}$
        why: $v_C$ が電源電圧より $\pi/2$ 遅れるとしている。$\pi/2$ 遅れるのは電流に対してであり、電源に対しては $\tan^{-1}\omega CR$ である。
      - text: $\frac{E_m}{1+(\omega CR)^2}$
        why: 分圧比の実部をとっており、電源が $E_m\cos\omega t$ の場合の値である。正弦で表した電源には虚部が対応する。
      - text: $-\frac{\omega CRE_m}{\sqrt{1+(\omega CR)^2}}$
        why: 位相の遅れは正しいが、$v_C$ の振幅を $E_m$ のままにしている。振幅も分圧で小さくなる。
terms:
  - id: dc-offset
    core: true
    sentence: RL直列回路に正弦波電圧を投入した直後、電流の波形が正負の一方へ偏るのは、[[1]] が重なるためである。
    answer: 過渡直流分
    aliases: [直流分, 減衰直流分, DCオフセット, DC分]
    distractors: [交流分, 零相電流, 逆相電流, 第3高調波]
    note: 時定数 $L/R$ で消える。定常電流が零を通る瞬間に投入すれば生じない。
figures:
  asymmetrical-current:
    alt: RL回路に交流電圧を投入した後の電流。定常解の正弦波に、指数関数的に減る直流分が重なり、最初の山が最も高い非対称な波形になる。
    draw:
      - plot: [45, 20, 250, 160]
        x: [0, 19]
        y: [-1.2, 2.1]
        xLabel: $t$
        yLabel: $i$
        yTicks: [0, [1, '$I_m$'], [-1, '$-I_m$']]
        draw:
          - { curve: '-cos(x)', color: muted, weight: thin }
          - { curve: 'exp(-x/8)', color: orange, dashed: true, weight: normal }
          - { curve: 'exp(-x/8) - cos(x)', color: accent }
      - { line: [45, 202, 67, 202], color: accent }
      - { note: [72, 202], text: 電流, align: left, small: true }
      - { line: [118, 202, 140, 202], color: muted, weight: thin }
      - { note: [145, 202], text: 定常解, align: left, small: true }
      - { line: [203, 202, 225, 202], color: orange, dashed: true }
      - { note: [230, 202], text: 直流分, align: left, small: true }
  inductive-load:
    alt: 交流電源にスイッチS、抵抗R、誘導性リアクタンスXが直列につながる回路。電源電圧vは上側が正で、電流iは電源の上側から流れ出る向き。
    draw:
      - { ac-source: [55, 115, 55, 20] }
      - { arrow: [30, 92, 30, 43], label: '$v$', side: left }
      - { switch: [55, 20, 140, 20], label: S, side: top }
      - { resistor: [140, 20, 250, 20], label: '$R$', side: top }
      - { inductor: [250, 20, 250, 115], label: '$X$', side: right }
      - { line: [250, 115, 55, 115] }
      - { arrow: [128, 36, 168, 36], label: '$i$', side: bottom, color: accent }
  capacitive-load:
    alt: 交流電源にスイッチS、抵抗R、コンデンサCが直列につながる回路。電源電圧vとコンデンサの電圧vCは、ともに上側が正。
    draw:
      - { ac-source: [55, 115, 55, 20] }
      - { arrow: [30, 92, 30, 43], label: '$v$', side: left }
      - { switch: [55, 20, 135, 20], label: S, side: top }
      - { resistor: [135, 20, 235, 20], label: '$R$', side: top }
      - { capacitor: [235, 20, 235, 115], label: '$C$', side: left }
      - { line: [235, 115, 55, 115] }
      - { arrow: [260, 92, 260, 43], label: '$v_C$', side: right, color: accent }
