title: 直径を軸として回る円形コイル
topics: [th-coil-torque, th-current-field]
text: |
  半径 $a$、巻数 $N$ の円形コイルが、直径の一つを軸として自由に回転できる。これを軸に垂直な磁束密度 $B$ の一様な磁界中に置き、定電流源から電流 $I$ を流す。軸のまわりの慣性モーメントを $J$ とし、摩擦やリード線から受ける力は無視する。
  ![](coil)
  まず、図のようにコイルの面を磁界と平行に保つ。回転軸から角 $\varphi$（$0<\varphi<\pi$）の位置にある微小な円弧が受ける力の大きさは、$N$ 巻分で $[[1]]\times d\varphi$ である。これに軸からの距離を掛けて全周の分を加えると、トルクは $T_0=[[2]]$ となる。
  この位置でコイルを静かに放すと、面が磁界と垂直になる瞬間の角速度は [[3]] である。また、コイルを安定な釣合いの位置で止め、わずかに傾けてから放すと、周期 [[4]] で振動する。安定な釣合いの位置で、導線の各部が外部の磁界から受ける力は [[5]] である。
  なお、同じ導線をすべて使って巻数 $n$ の円形コイルに巻き直し、同じ電流を流して面を磁界と平行に保つと、トルクは $NT_0/n$ になる。
samples: { N: 3, I: 1.3, B: 0.8, a: 0.7, J: 1.9, phi: 0.6 }
steps: |
  computeForce(angle) = N*I*cross([a*cos(angle), -a*sin(angle), 0], [B, 0, 0])
  computeTorque(angle) = cross([a*sin(angle), a*cos(angle), 0], computeForce(angle))[2]
  T_0 = abs(integrate(computeTorque, 0, 2*pi))
  computeTiltTorque(tilt) = T_0*sin(tilt)
  work = integrate(computeTiltTorque, 0, pi/2)
  computeEnergyResidual(speed) = J*speed^2/2 - work
  amplitude = 0.001
  computeSlope(time, y) = [y[2], -computeTiltTorque(amplitude*y[1])/(amplitude*J)]
  computeRelativeTilt(time) = solveOde(computeSlope, [1, 0], time)[1]
blanks:
  - kind: formula
    answer:
      text: $NIBa\sin\varphi$
      value: norm(computeForce(phi))
      why: |
        微小な円弧の長さは $a\,d\varphi$ である。電流は円の接線の向きに流れ、回転軸上（$\varphi=0$）では磁界と平行、そこから $\varphi$ だけ進むと磁界と角 $\varphi$ をなす。
        $$dF=NIB\,a\,d\varphi\,\sin\varphi$$
        力は紙面に垂直で、軸の右側と左側で逆向きになる。
    wrong:
      - text: $NIBa\cos\varphi$
        why: 電流のうち、力を生まない磁界に平行な成分をとっている。
      - text: $NIBa\sin^2\varphi$
        why: 軸からの距離に含まれる $\sin\varphi$ まで力に掛けている。正弦の2乗が現れるのはトルクの式である。
  - kind: formula
    answer:
      text: $\pi a^2NIB$
      value: T_0
      why: |
        軸からの距離は $a\sin\varphi$ である。左右の半円は同じ向きのトルクを生むので、右半分を積分して2倍する。
        $$T_0=2NIBa^2\int_0^\pi\sin^2\varphi\,d\varphi$$
        $\sin^2\varphi=(1-\cos2\varphi)/2$ だから、積分の値は $\pi/2$ である。
        $$T_0=\pi a^2NIB$$
        長方形のコイルと同じく、巻数、電流、面積、磁束密度の積になる。
    wrong:
      - text: $4a^2NIB$
        why: 軸からの距離を、どの部分でも $a$ として積分している。軸に近い部分ほど腕は短い。
      - text: $2\pi a^2NIB$
        why: 全周が磁界と直交し、軸からの距離も $a$ であるとしている。
  - kind: formula
    answer:
      text: $\sqrt{\frac{2T_0}{J}}$
      value: findRoot(computeEnergyResidual, 0, 10)
      why: |
        面の法線と磁界のなす角を $\theta$ とすると、トルクは $T_0\sin\theta$ である。$\theta$ が $\pi/2$ から零になるまでの仕事が、角速度 $\omega$ の運動エネルギーに変わる。
        $$\frac12J\omega^2=\int_0^{\pi/2}T_0\sin\theta\,d\theta=T_0$$
        $$\omega=\sqrt{\frac{2T_0}{J}}$$
    wrong:
      - text: $\sqrt{\frac{\pi T_0}{J}}$
        why: トルクが $T_0$ のまま $\pi/2$ だけ回るとしている。回るにつれてトルクは減る。
      - text: $2\sqrt{\frac{T_0}{J}}$
        why: 仕事を $2T_0$ としている。これは不安定な釣合いの位置から半回転した場合である。
  - kind: formula
    answer:
      text: $2\pi\sqrt{\frac{J}{T_0}}$
      value: 4*findRoot(computeRelativeTilt, 0.5, 1.5)
      why: |
        安定な位置からの傾き $\theta$ が小さければ、引き戻すトルクは $T_0\sin\theta\fallingdotseq T_0\theta$ である。
        $$J\frac{d^2\theta}{dt^2}=-T_0\theta$$
        これは角周波数 $\sqrt{T_0/J}$ の単振動を表す。周期は $2\pi$ を角周波数で割った値である。
    wrong:
      - text: $2\pi\sqrt{\frac{T_0}{J}}$
        why: $2\pi$ を角周波数で割らずに掛けている。トルクが強いほど周期は短くなるはずである。
      - text: $2\pi\sqrt{\frac{J}{2T_0}}$
        why: 左右の半円の分として、トルクをさらに2倍している。$T_0$ はすでに全周の分を含む。
  - kind: word
    answer:
      text: 輪を広げる向き
      why: |
        安定な位置では磁気モーメントが磁界と同じ向きになり、電流は磁界の向きに右ねじを進める向きに回る。磁界が手前を向くように見れば電流は反時計回りで、フレミングの左手の法則による力は、どの部分でも半径方向の外向きになる。
        コイルが少し傾くと、この外向きの力が面を元へ戻す偶力になる。
    wrong:
      - text: 輪を縮める向き
        why: 磁気モーメントが磁界と逆を向く、不安定な釣合いの位置での力である。
      - text: どの部分でも零
        why: 零になるのは合力とトルクである。面が磁界に垂直なら、電流はどの部分でも磁界と直交して力を受ける。
figures:
  coil:
    alt: 紙面内にある半径aの円形コイル。回転軸は上下方向の直径で、磁界Bは右向き、電流Iは時計回りである。軸の上側から角φの位置に、中心角dφの微小な円弧がある。
    draw:
      - { arrow: [10, 60, 60, 60], color: blue, label: '$B$', side: top }
      - { arrow: [10, 105, 60, 105], color: blue }
      - { arrow: [10, 150, 60, 150], color: blue }
      - { line: [160, 16, 160, 196], dashed: true, weight: thin }
      - { note: [160, 4], text: 回転軸, small: true }
      - { circle: [160, 105, 72], weight: thick }
      - { polygon: [160, 105, 215.2, 58.7, 223.6, 71.2], fill: tint, color: accent, weight: thin }
      - { arc: [160, 105, 72, 28, 40], weight: thick, color: accent }
      - { arc: [160, 105, 26, 40, 90], weight: thin, label: '$\varphi$' }
      - { note: [228, 56], text: '$a\,d\varphi$', align: left, color: accent }
      - { arrow: [160, 105, 105, 151], weight: thin, label: '$a$', side: top-left }
      - { arc: [160, 105, 84, -15, -50], head: end, color: orange, weight: normal, label: '$I$' }
      - { dot: [160, 105] }
