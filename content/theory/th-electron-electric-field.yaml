title: 電界中の電子の運動
basics: [th-electron-energy, th-calculus]
overview: |
  ## 運動方程式を立てる
  到達したときの速さはエネルギー保存で求まるが、時間や軌道を知るには、質量と**加速度**の積が力に等しいという**運動の第2法則**（運動方程式）を使う。質量 $m$、電荷 $-e$ の電子では、電界 $E$ と速度 $v$ の正の向きをそろえると
  $$m\frac{dv}{dt}=-eE$$
  である。時間で1回積分すれば速度、もう1回積分すれば位置になり、積分定数は初めの速度と位置で決める。
  ## 一定の電界による加速
  間隔 $d$ の**平行平板電極**に一定の電圧 $V$ を加えると、電子は加速度の大きさ $a=eV/(md)$ の等加速度運動をする。初速が零なら、時間 $t$ の後の速さは $at$、進む距離は $at^2/2$ である。電極間を通り抜けるのに要する時間を**電子走行時間**といい、この場合は $at^2/2=d$ から求まる。
  斜めに入射したときは、速度を電界に平行な成分と垂直な成分に分ける。変化するのは平行な成分だけである。
  ## 静電偏向
  電界に垂直に入射した電子は、入射方向（$x$）には速さ $v_0$ のまま進み、電界と逆の向き（$y$）にだけ加速される。$x=v_0t$ と $y=at^2/2$ から時間を消去すると、軌道は**放物線**になる。
  $$y=\frac{eE}{2mv_0^2}x^2$$
  ![偏向板を通る電子の軌道](parabola)
  長さ $l$ の偏向板を通る時間は $l/v_0$ なので、出口での横向きの速度は $v_y=eEl/(mv_0)$ である。その後は直進し、傾きは速度の成分の比で決まる。
  $$\tan\theta=\frac{v_y}{v_0}=\frac{eEl}{mv_0^2}$$
  このように電界で進路を曲げることを**静電偏向**という。測定用の**ブラウン管**（陰極線管、CRT）は、こうして曲げた電子を**蛍光面**に当て、光る点（輝点）の位置で電圧を表示する。加速電圧を $V_a$、偏向電圧を $V_d$、板の間隔を $d$ とすると、$mv_0^2=2eV_a$、$E=V_d/d$ である。出た後の直線を逆に延ばすと板の中央で入射軸と交わるので、中央から距離 $L$ の蛍光面での振れ $Y$ は
  $$Y=L\tan\theta=\frac{lLV_d}{2dV_a}$$
  となり、電荷にも質量にもよらない。偏向電圧 1 V 当たりの振れ $Y/V_d$ を**偏向感度**という。
  ## 時間とともに変わる電界
  **交流電界**（交番電界）では等加速度の公式は使えないので、運動方程式の積分に戻る。原点に静止した電子に、$t=0$ から $E_0\cos\omega t$ を加えると
  $$v=-\frac{eE_0}{m}\int_0^t\cos\omega t\,dt=-\frac{eE_0}{m\omega}\sin\omega t$$
  $$x=\int_0^tv\,dt=\frac{eE_0}{m\omega^2}(\cos\omega t-1)$$
  となり、電子は $\omega^2$ に反比例する振幅で往復する。電界が $E_0\sin\omega t$ なら速度に定数の項が残り、電子は速さを変えながら一方へ進んでいく。電界のある区間を通り抜ける電子では、入った時刻から出た時刻までを積分の範囲にする。走行時間が交流の周期に近づくと途中で力の向きが変わるので、偏向感度は下がる。
  ## 電子ビームをつくる装置
  陰極から出た電子を加速し、細いビームにして送り出す部分を**電子銃**という。電位の異なる円筒電極を並べると、すき間で湾曲した等電位面が光学レンズのように働き、ビームを集束できる。これを**静電レンズ**といい、コイルの磁界を使う**磁界レンズ**と合わせて電子レンズと呼ぶ。
formulas:
  - name: 電界中の電子の運動方程式
    tex: m\frac{dv}{dt}=-eE
    note: $m$ は質量、$-e$ は電荷。速度 $v$ と電界 $E$ の正の向きをそろえる。$E$ が時間とともに変わっても成り立つ。
  - name: 静電偏向の偏向角
    tex: \tan\theta=\frac{eEl}{mv_0^2}=\frac{lV_d}{2dV_a}
    note: $l$、$d$ は偏向板の長さと間隔、$v_0$ は入射の速さ、$V_d$ は偏向電圧、$V_a$ は加速電圧。通過中の電界 $E$ が一定のとき。
pitfalls:
  - 電界に垂直な速度成分は変化しない。斜めに入射して押し戻される電子は、折り返す点でも運動エネルギーをもっている。
  - 放物線を描くのは偏向板の間だけである。蛍光面での振れは、板の中の変位と、出た後の直進による変位の和になる。
  - 正弦波の電界を積分するとき、積分定数を落とすと初速の条件を満たさなくなる。
example:
  problem: 速さ $2.0\times10^{7}\ \mathrm{m/s}$ の電子が、長さ 4.0 cm にわたる 10 kV/m の一様な電界に垂直に入射する。電界を出るまでの横方向の変位を求める。電子の比電荷 $e/m$ を $1.76\times10^{11}\ \mathrm{C/kg}$ とする。
  solution: |
    通過時間は、入射方向の等速運動から決まる。
    $$t=\frac{0.040}{2.0\times10^{7}}=2.0\times10^{-9}\ \mathrm{s}$$
    横方向の加速度は、比電荷に電界を掛けたものである。
    $$a=\frac{eE}{m}=1.76\times10^{15}\ \mathrm{m/s^2}$$
    $$y=\frac{1}{2}at^2=3.52\times10^{-3}\ \mathrm{m}$$
    電子は電界と逆の向きに約 3.5 mm ずれる。
  given: { v_0: 2.0e+7, l: 4.0, E: 10, specificCharge: 1.76e+11 }
  results:
    - l*1e-2/v_0
    - specificCharge*E*1e3
    - specificCharge*E*1e3*(l*1e-2/v_0)^2/2
questions:
  - id: transit-time
    form: symbolic
    difficulty: 1
    tags: [電子の運動]
    needsPaper: true
    stem: 間隔 $d$ の平行平板電極に、真空中で一定の電圧 $V$ を加える。陰極を初速零で出た電子（質量 $m$、電荷 $-e$）が陽極に達するまでの走行時間を表す式はどれか。電界は一様とし、重力と相対論の効果は無視する。
    given: { d: 1.7, V: 2.3, m: 0.9, e: 1.6 }
    steps: |
      secondsPerMeter(x) = 1/sqrt(2*e*V*(x/d)/m)
    position: 4
    answer:
      text: $d\sqrt{\frac{2m}{eV}}$
      value: integrate(secondsPerMeter, 0, d)
      why: |
        電界は $V/d$ で一定なので、電子は加速度 $a=eV/(md)$ の等加速度運動をする。速さ $at$ を時間で積分した距離が $d$ になるとおく。
        $$d=\frac{1}{2}\cdot\frac{eV}{md}t^2$$
        $$t^2=\frac{2md^2}{eV}$$
        この平方根が走行時間である。
        速さは零から到達時の $\sqrt{2eV/m}$ まで時間に比例して増えるので、その半分の平均の速さで $d$ を割っても同じ式になる。到達時の速さは間隔によらないが、走行時間は間隔に比例する。
    wrong:
      - text: $d\sqrt{\frac{m}{2eV}}$
        why: 陽極に達したときの速さで全区間を進むとしている。平均の速さはその半分である。
      - text: $d\sqrt{\frac{m}{eV}}$
        why: 進む距離を $at^2$ としている。速さ $at$ を積分すると係数 $1/2$ が付く。
      - text: $\sqrt{\frac{2md}{eV}}$
        why: 力を $eV$ としている。力は電荷と電界の積なので、電圧を間隔で割った $eV/d$ である。
      - text: $\sqrt{\frac{md}{eV}}$
        why: 電圧をそのまま電界として加速度を $eV/m$ とし、進む距離 $at^2/2$ の係数 $1/2$ も落としている。
  - id: oblique-entry-height
    form: numeric
    difficulty: 2
    tags: [電子の運動]
    needsPaper: true
    figure: oblique-entry
    stem: 運動エネルギー 120 eV の電子が、図のように電極Aの小孔から、電極面と $30^\circ$ の角をなして真空の電極間に入る。Aから 40 mm 離れた平行な電極Bの電位は、Aより 150 V 低い。電子がAから最も離れたときの距離 $h$ に最も近いものはどれか。電極は十分に広く、電界は一様とする。
    given: { W: 120, angle: 30, d: 40, V: 150 }
    steps: |
      theta = angle*pi/180
      height(t) = sqrt(2*W)*sin(theta)*t - V/d*t^2/2
    position: 1
    answer:
      text: 8.0 mm
      value: height(findPeak(height, 0, 20))
      why: |
        電子はAへ押し戻す力を受けるが、電極に平行な速度成分は変わらない。最も離れるのは、垂直な成分 $v_0\sin30^\circ$ が零になったときである。それまでに失う運動エネルギーは
        $$\frac{1}{2}mv_0^2\sin^230^\circ=120\times\frac{1}{4}=30\ \mathrm{eV}$$
        なので、電子はAより電位が 30 V 低い位置で折り返す。電位は 40 mm で 150 V の割合で直線的に下がるから
        $$h=40\times\frac{30}{150}=8.0\ \mathrm{mm}$$
        となる。残りの 90 eV は、頂点でも電極に平行な運動のエネルギーとして保たれている。
    wrong:
      - text: 16.0 mm
        value: d*W*sin(theta)/V
        why: エネルギーに $\sin30^\circ$ を1回だけ掛けている。成分に分けられるのは速度であり、エネルギーにはその2乗が効く。
      - text: 24.0 mm
        value: d*W*cos(theta)^2/V
        why: 垂直な速度成分を $v_0\cos30^\circ$ としている。角度は法線からではなく、電極面から測っている。
      - text: 27.7 mm
        value: d*W*cos(theta)/V
        why: 角度を法線から測ったものと取り違え、さらにエネルギーをベクトルのように $\cos30^\circ$ 倍している。
      - text: 32.0 mm
        value: d*W/V
        why: 120 eV を使い切って止まるとしており、垂直に入射した場合の距離である。
  - id: screen-deflection
    form: symbolic
    difficulty: 3
    tags: [電子の運動]
    needsPaper: true
    figure: deflection-tube
    stem: 一定の速さの電子が、図のように長さ $l$、間隔 $d$ の偏向板の間へ中心軸に沿って入る。偏向電圧を上げていくと、板の出口から距離 $D$ の蛍光面における振れ $Y$ は増えるが、やがて電子は板に当たって蛍光面に届かなくなる。振れ $Y$ の上限を表す式はどれか。偏向電界は板の間だけに一様に存在し、蛍光面は十分に広く、重力と相対論の効果は無視する。
    given: { l: 1.3, d: 0.6, D: 3.1 }
    steps: |
      axialSpeed = 2.7
      computeSlopes(t, y) = [y[2], 1]
      unitExitState = solveOde(computeSlopes, [0, 0], l/axialSpeed)
      maximumAcceleration = d/2/unitExitState[1]
    position: 2
    answer:
      text: $\frac{d(l+2D)}{2l}$
      value: maximumAcceleration*(unitExitState[1] + unitExitState[2]*D/axialSpeed)
      why: |
        入射の速さを $v_0$、板の間での加速度を $a$ とすると、通過時間は $t_1=l/v_0$ である。振れが上限になるのは、電子が板の出口の端をかすめるときである。
        $$\frac{1}{2}at_1^2=\frac{d}{2}$$
        このとき、出口での横向きの速さは $at_1=d/t_1=dv_0/l$ となる。板を出た後は、この速さのまま時間 $D/v_0$ だけ直進する。
        $$Y=\frac{d}{2}+\frac{dv_0}{l}\cdot\frac{D}{v_0}=\frac{d(l+2D)}{2l}$$
        $v_0$ は消え、上限は寸法だけで決まる。板の中央と出口の端を結ぶ傾き $d/l$ の直線を、蛍光面まで延ばしても同じ式になる。
    wrong:
      - text: $\frac{dD}{l}$
        why: 板を出た後の直進による変位だけである。$D$ は出口から測っているので、板の中での変位 $d/2$ を加える。
      - text: $\frac{d(l+D)}{2l}$
        why: 板の入口から出口の端へ直進するとしている。板の間の軌道は放物線で、出口での傾きはその直線の2倍になる。
      - text: $\frac{d(l+D)^2}{2l^2}$
        why: 蛍光面まで放物線が続くとしている。板の外には電界がないので、電子は直進する。
      - text: $\frac{d(l+2D)}{l}$
        why: 板の中で $d$ まで変位できるとしている。中心軸から入るので、板までの距離は $d/2$ である。
  - id: position-in-alternating-field
    form: symbolic
    difficulty: 3
    tags: [電子の運動]
    needsPaper: true
    stem: 真空中の原点に静止している電子（質量 $m$、電荷 $-e$）に、時刻 $t=0$ から、$x$ 軸の正の向きを正とする一様な交番電界 $E_0\sin\omega t$ を加える。時刻 $t$ における電子の位置 $x$ を表す式はどれか。電界による力だけを考え、相対論の効果は無視する。
    given: { e: 1.6, m: 0.9, E_0: 1.3, omega: 2.1, t: 1.1 }
    steps: |
      slope(t, y) = [y[2], -e*E_0*sin(omega*t)/m]
      finalState = solveOde(slope, [0, 0], t)
    position: 3
    answer:
      text: $\frac{eE_0}{m\omega^2}(\sin\omega t-\omega t)$
      value: finalState[1]
      why: |
        加速度が時間とともに変わるので、運動方程式を順に積分する。
        $$m\frac{dv}{dt}=-eE_0\sin\omega t$$
        $-\sin\omega t$ の積分は $(\cos\omega t)/\omega$ である。$v(0)=0$ となるように積分定数を決める。
        $$v=\frac{eE_0}{m\omega}(\cos\omega t-1)$$
        もう一度積分し、$x(0)=0$ を使う。
        $$x=\frac{eE_0}{m\omega}\left(\frac{\sin\omega t}{\omega}-t\right)$$
        速度は正になることがない。電界の平均が零でも電子はその場で往復せず、平均の速さ $eE_0/(m\omega)$ で負の向きへ進んでいく。
    wrong:
      - text: $\frac{eE_0}{m\omega^2}\sin\omega t$
        why: 速度を求めるときの積分定数を落としている。この式では $t=0$ の速度が $eE_0/(m\omega)$ となり、静止の条件に合わない。
      - text: $\frac{eE_0}{m\omega}(\cos\omega t-1)$
        why: 運動方程式を1回積分して得られる速度である。位置にするには、もう1回積分する。
      - text: $\frac{eE_0}{m\omega^2}(\omega t-\sin\omega t)$
        why: 力を電界と同じ向きにとっており、正の電荷の運動である。電子は初め負の向きへ動き出す。
      - text: $-\frac{eE_0t^2}{2m}\sin\omega t$
        why: 等加速度運動の式 $at^2/2$ に、その瞬間の加速度を代入している。加速度が変化する運動には使えない。
terms:
  - id: parabolic-path
    core: true
    sentence: 真空中の一様で一定な電界に、電界と直角に入射した電子が描く軌道は [[1]] である。ただし、磁界と相対論の効果は無視する。
    answer: 放物線
    aliases: [放物線軌道]
    distractors: [円弧, 双曲線, サイクロイド, らせん]
    note: 入射方向の等速運動と、電界に沿う等加速度運動の合成である。
  - id: deflection-sensitivity
    sentence: ブラウン管で、ビームを曲げる電極の電圧 1 V 当たりに輝点が動く距離を [[1]] といい、加速電圧に反比例する。
    answer: 偏向感度
    aliases: [静電偏向感度]
    distractors: [偏向角, 移動度, 掃引速度, 分解能]
  - id: transit-time
    sentence: 真空管や偏向板は、信号の周期が短くなって [[1]] に近づくと、電子が電極間にいるうちに電界が反転して性能が落ちる。
    answer: 電子走行時間
    aliases: [走行時間, トランジットタイム]
    distractors: [緩和時間, 逆回復時間, キャリヤ寿命, 蓄積時間]
  - id: electrostatic-lens
    sentence: 電子銃で、電位の異なる円筒電極の間にできる湾曲した等電位面によって、ビームを細く集束する部分を [[1]] という。
    answer: 静電レンズ
    aliases: [電界レンズ]
    distractors: [磁界レンズ, 偏向板, ダイノード, ガード電極]
figures:
  parabola:
    alt: 上が正、下が負の偏向板の間で電子が上向きの放物線を描き、板を出た後は直進する。直線を逆に延ばすと、板の中央で入射軸と角θで交わる。板の中央から距離Lの蛍光面では、入射軸からYだけ振れる。
    draw:
      - { line: [70, 50, 190, 50], weight: thick, label: '$+$', side: top }
      - { line: [70, 130, 190, 130], weight: thick, label: '$-$', side: bottom }
      - { line: [290, 14, 290, 130], weight: thick, color: green }
      - { note: [290, 143], text: 蛍光面, color: green, small: true }
      - { dimension: [302, 26, 302, 90], label: '$Y$', side: right }
      - { line: [70, 90, 302, 90], dashed: true, weight: thin, color: muted }
      - { arrow: [172, 96, 172, 125], label: '$E$', side: left, color: muted }
      - { line: [130, 90, 190, 66], dashed: true, weight: thin }
      - { negative: [18, 90], color: accent }
      - { arrow: [26, 90, 70, 90], label: '$v_0$', side: top, color: accent }
      - { curve: ['70 + 120*t', '90 - 24*t^2'], domain: [0, 1], color: accent, weight: normal }
      - { arrow: [190, 66, 290, 26], color: accent, label: 直線, side: top-left, labelAt: 0.65, small: true }
      - { note: [108, 70], text: 放物線, color: accent, small: true }
      - { arc: [130, 90, 95, 0, 21.8], label: '$\theta$', side: right, weight: thin }
      - { dot: [130, 90] }
      - { dimension: [70, 160, 190, 160], label: '$l$', side: bottom }
      - { dimension: [130, 186, 290, 186], label: '$L$', side: bottom }
  oblique-entry:
    alt: 下の電極Aの小孔から電極面と30度の角で入った電子が、山なりの軌道を描いてAへ戻る。頂点の高さがh。上の電極Bは40 mm離れ、電位は−150 V。縮尺は正確でない。
    draw:
      - { line: [30, 30, 275, 30], weight: thick, label: 'B（$-150$ V）', side: top }
      - { line: [30, 120, 46, 120], weight: thick }
      - { line: [64, 120, 275, 120], weight: thick, label: 'A（0 V）', side: bottom, labelAt: 0.42 }
      - { negative: [18, 141.4], color: accent }
      - { line: [24, 137.9, 55, 120], color: accent }
      - { curve: ['55 + 200*t', '120 - 115.47*t*(1 - t)'], domain: [0, 0.99], color: accent, weight: normal, head: end }
      - { line: [55, 120, 128, 77.9], dashed: true, weight: thin, color: muted }
      - { arc: [55, 120, 40, 0, 30], weight: thin }
      - { note: [117, 109], text: '$30^\circ$', small: true }
      - { dimension: [155, 120, 155, 91.1], label: '$h$', side: right }
      - { dimension: [268, 30, 268, 120], label: 40 mm, side: left, labelAt: 0.35 }
      - { note: [275, 160], text: 縮尺は正確でない, align: right, small: true, color: muted }
  deflection-tube:
    alt: 長さl、間隔dの偏向板の間を通って上へ曲げられた電子が、板の出口から距離Dの蛍光面に、中心軸からYだけ離れて当たる。
    draw:
      - { line: [75, 65, 155, 65], weight: thick, label: '$+$', side: top }
      - { line: [75, 115, 155, 115], weight: thick, label: '$-$', side: bottom }
      - { line: [75, 90, 295, 90], dashed: true, weight: thin, color: muted }
      - { line: [275, 22, 275, 130], weight: thick }
      - { note: [275, 9], text: 蛍光面, small: true }
      - { negative: [14, 90], color: accent }
      - { line: [21, 90, 75, 90], head: middle, color: accent }
      - { curve: ['75 + 80*t', '90 - 12*t^2'], domain: [0, 1], color: accent, weight: normal }
      - { arrow: [155, 78, 275, 42], color: accent }
      - { dimension: [67, 65, 67, 115], label: '$d$', side: left, labelAt: 0.15 }
      - { line: [275, 42, 295, 42], weight: thin, color: muted }
      - { dimension: [289, 42, 289, 90], label: '$Y$', side: right }
      - { line: [75, 120, 75, 153], weight: thin, color: muted }
      - { line: [155, 120, 155, 153], weight: thin, color: muted }
      - { line: [275, 134, 275, 153], weight: thin, color: muted }
      - { dimension: [75, 147, 155, 147], label: '$l$', side: bottom }
      - { dimension: [155, 147, 275, 147], label: '$D$', side: bottom }
