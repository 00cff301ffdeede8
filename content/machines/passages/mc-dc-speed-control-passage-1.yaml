title: 電源から切り離した直流電動機の減速
topics: [mc-dc-speed-control, mc-acceleration]
text: |
  界磁を一定に保った他励直流電動機が、角速度 $\omega_0$ で回転している。時刻 $t=0$ に、図のスイッチSを電源側のaから抵抗器側のbへ切り替えて減速させる。この方法を [[1]] という。
  ![](circuit)
  角速度が $\omega$ のときの誘導起電力を $K\omega$、回転部全体の慣性モーメントを $J$、電機子抵抗 $R_a$ と抵抗器の抵抗 $R_b$ の和を $R$ とする。各量はSI単位で表し、電機子のインダクタンス、電機子反作用及び $R$ 以外での損失は無視する。
  まず、負荷のトルクがない場合を考える。切替え後の電機子電流がつくるトルクを求めると、運動方程式は
  $$J\frac{d\omega}{dt}=[[2]]$$
  となる。これを誘導起電力についての式に書き直すと、静電容量が [[3]] のコンデンサを抵抗 $R$ で放電させるときの式に一致する。したがって角速度は指数関数に従って減少し、切替えから十分に時間が経過するまでに軸が回る角度は [[4]] である。
  次に、巻上機で荷を下ろすときのように、負荷が一定のトルク $T_L$ で軸を回転方向へ回し続ける場合を考える。このときは [[1]] だけでは停止させることができず、角速度は [[5]] に落ち着く。荷を止めて保持するには、機械的なブレーキを併用する。
samples: { K: 1.7, J: 0.8, R: 2.3, omega_0: 3.1, omega: 1.9, T_L: 0.6 }
steps: |
  getBrakingTorque(w) = R*(K*w/R)^2/w
  getAcceleration(w) = -getBrakingTorque(w)/J
  capacitance = findRoot(f(c) = c*(K*omega_0)^2/2 - J*omega_0^2/2, 0.001, 100)
  totalAngle = integrate(g(w) = w/getAcceleration(w), omega_0, 1e-9)
  finalSpeed = solveOde(h(t, w) = getAcceleration(w) + T_L/J, omega_0, 15)
blanks:
  - kind: word
    answer:
      text: 発電制動
      why: 電機子を電源から切り離して抵抗器につなぐと、電動機は発電機として働き、運動エネルギーが抵抗で熱になる。これが**発電制動**である。電流の源は自身の起電力なので、停止すると制動トルクもなくなる。
    wrong:
      - text: 回生制動
        why: 電源につないだまま起電力が電源電圧を上回る状態にして、電力を電源へ返す方法である。
      - text: 逆転制動
        why: 電機子を電源に逆向きにつなぎ替え、電源電圧と起電力の和で電流を流す方法である。
  - kind: formula
    answer:
      text: $-\frac{K^2\omega}{R}$
      value: J*getAcceleration(omega)
      why: |
        切替え後は、誘導起電力だけが電流 $i$ を流す。
        $$i=\frac{K\omega}{R}$$
        電力 $K\omega i$ を角速度で割ると、トルクの大きさは $Ki$ である。電流は力行時と逆向きなので、トルクは回転を妨げる。
        $$J\frac{d\omega}{dt}=-Ki=-\frac{K^2\omega}{R}$$
    wrong:
      - text: $-\frac{K\omega}{R}$
        why: 電機子電流そのものである。トルクにするには、もう一度 $K$ を掛ける。
      - text: $-\frac{K^2\omega_0}{R}$
        why: 切替え直後のトルクである。減速すると起電力も電流も減るので、この値は続かない。
  - kind: formula
    answer:
      text: $\frac{J}{K^2}$
      value: capacitance
      why: |
        誘導起電力を $v=K\omega$ とおき、運動方程式に $\omega=v/K$ を代入する。
        $$\frac{J}{K}\frac{dv}{dt}=-\frac{Kv}{R}$$
        $$\frac{J}{K^2}\frac{dv}{dt}=-\frac{v}{R}$$
        放電の式 $C\,dv/dt=-v/R$ と比べて $C=J/K^2$ を得る。このとき $Cv^2/2$ は運動エネルギー $J\omega^2/2$ に一致する。
    wrong:
      - text: $\frac{J}{K}$
        why: 起電力と角速度の換算か、トルクと電流の換算の一方を落としている。$K$ は両方に入る。
      - text: $\frac{JR}{K^2}$
        why: 静電容量に抵抗 $R$ を掛けた値で、減速の時定数である。
  - kind: formula
    answer:
      text: $\frac{JR\omega_0}{K^2}$
      value: totalAngle
      why: |
        時定数は、抵抗と等価静電容量の積 $\tau=JR/K^2$ である。回る角度 $\theta$ は、角速度 $\omega_0e^{-t/\tau}$ を時間で積分して求める。
        $$\theta=\int_0^\infty\omega_0e^{-t/\tau}dt=\omega_0\tau$$
        $$\theta=\frac{JR\omega_0}{K^2}$$
        抵抗を小さくするほど少ない回転で止まるが、初めの電流は大きくなる。
    wrong:
      - text: $\frac{JR\omega_0}{2K^2}$
        why: 切替え直後の減速度のまま、直線的に止まるとした角度である。実際は低速ほど制動が弱まる。
      - text: $\frac{JR\omega_0}{K}$
        why: 電流をそのままトルクとして、時定数を $JR/K$ とした場合の角度である。
  - kind: formula
    answer:
      text: $\frac{RT_L}{K^2}$
      value: finalSpeed
      why: |
        負荷のトルクが回転方向に加わるので、運動方程式は次のようになる。
        $$J\frac{d\omega}{dt}=T_L-\frac{K^2\omega}{R}$$
        速度が落ち着くと左辺は零になるから、$\omega=RT_L/K^2$ である。巻下げの速度は抵抗で調整できる。
    wrong:
      - text: $\frac{RT_L}{K}$
        why: 定常状態の電流 $T_L/K$ に $R$ を掛けた誘導起電力である。角速度にするには、さらに $K$ で割る。
      - text: $\omega_0+\frac{RT_L}{K^2}$
        why: 電圧 $K\omega_0$ の電源に抵抗 $R$ を通してつないだままの場合の角速度である。電源を切り離せば、初めの速度の影響は消える。
figures:
  circuit:
    alt: 電機子Mと電機子抵抗Raの直列回路を、切替スイッチSで直流電源側の接点aか、抵抗器Rb側の接点bにつなぐ回路。界磁巻線は別の電源で励磁される。
    draw:
      - { battery: [20, 170, 20, 20] }
      - { line: [20, 20, 120, 20] }
      - { line: [120, 60, 85, 60] }
      - { resistor: [85, 60, 85, 170], label: '$R_b$', side: left }
      - { line: [160, 40, 122, 21] }
      - { line: [160, 40, 200, 40] }
      - { arc: [160, 40, 26, 165, 205], head: end, weight: thin, color: accent }
      - { terminal: [120, 20], label: a, side: top }
      - { terminal: [120, 60], label: b, side: bottom }
      - { dot: [160, 40], label: S, side: top-right }
      - { resistor: [200, 40, 200, 105], label: '$R_a$', side: right }
      - { meter: [200, 105, 200, 170], text: M }
      - { line: [200, 170, 20, 170] }
      - { dot: [85, 170] }
      - { inductor: [245, 108, 245, 168], label: 界磁, side: right }
      - { line: [245, 108, 285, 108] }
      - { line: [245, 168, 285, 168] }
      - { terminal: [285, 108] }
      - { terminal: [285, 168] }
