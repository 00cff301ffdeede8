title: 超電導コイルの励磁と保護抵抗の損失
topics: [th-transient-energy, th-rl-transient]
text: |
  図のように、抵抗のないインダクタンス $L$ の超電導コイルに保護抵抗 $R$ を並列に接続し、理想電流源で励磁する。コイルの電流を $i$、端子電圧を $v$ とし、図の向きを正とする。初めは $i=0$ であるとして、電流の増やし方による損失の違いを調べる。
  ![](circuit)
  まず、電流源の電流 $i_0$ を時刻 $t=0$ で零から一定値 $J$ へ瞬時に増やす。回路方程式を解くと $v=[[1]]$ であるから、時刻 $t$ までに保護抵抗で消費されるエネルギーは [[2]] となる。また、十分に時間が経過するまでに電流源が供給するエネルギーは [[3]] である。
  次に、同じ初めの状態から、$i_0$ を時間 $T$ の間に零から $J$ まで一定の割合で増やす。$T$ は回路の時定数より十分に長いものとする。増加の途中で過渡項が消えた後は、$v=[[4]]$ で一定になる。時間 $T$ の全体にわたって $v=[[4]]$ とみなせば、励磁の間に保護抵抗で消費されるエネルギーは [[5]] である。
samples: { L: 1.7, R: 1.3, J: 2.1, T: 30, t: 0.6 }
steps: |
  computeStepSlopes(time, y) = [R*(J - y[1])/L, R*(J - y[1])^2, R*(J - y[1])*J]
  stepState = solveOde(computeStepSlopes, [0, 0, 0], t)
  suppliedEnergy = solveOde(computeStepSlopes, [0, 0, 0], 25)[3]
  rampCurrent = solveOde(f(time, current) = R*(J*time/T - current)/L, 0, T)
  rampResistorCurrent = J - rampCurrent
blanks:
  - kind: formula
    answer:
      text: $RJe^{-Rt/L}$
      value: R*(J - stepState[1])
      why: |
        抵抗には $J-i$ が流れ、その電圧がコイルの電圧に等しい。
        $$L\frac{di}{dt}=R(J-i)$$
        定常解は $J$、時定数は $L/R$ で、$i(0)=0$ から $i=J(1-e^{-Rt/L})$ となる。
        $$v=R(J-i)=RJe^{-Rt/L}$$
    wrong:
      - text: $RJ\bigl(1-e^{-Rt/L}\bigr)$
        why: コイルの電流に $R$ を掛けている。抵抗を流れるのは、残りの $J-i$ である。
      - text: $RJe^{-Lt/R}$
        why: 時定数を $R/L$ としている。コイルと抵抗の回路の時定数は、並列でも $L/R$ である。
  - kind: formula
    answer:
      text: $\frac{LJ^2}{2}\bigl(1-e^{-2Rt/L}\bigr)$
      value: stepState[2]
      why: |
        抵抗の電力は $v^2/R=RJ^2e^{-2Rt/L}$ である。これを零から $t$ まで積分する。
        $$RJ^2\Bigl[-\frac{L}{2R}e^{-2Rt/L}\Bigr]_0^t=\frac{LJ^2}{2}\bigl(1-e^{-2Rt/L}\bigr)$$
        最終的には、抵抗値によらず、コイルに蓄えられるのと同じ量が熱になる。
    wrong:
      - text: $\frac{LJ^2}{2}\bigl(1-e^{-Rt/L}\bigr)^2$
        why: 時刻 $t$ にコイルが蓄えている磁気エネルギー $Li^2/2$ である。
      - text: $\frac{LJ^2}{2}e^{-2Rt/L}$
        why: 時刻 $t$ より後に抵抗で消費される分である。積分の範囲は零から $t$ までである。
  - kind: formula
    answer:
      text: $LJ^2$
      value: suppliedEnergy
      why: |
        電流源の電力は $vJ$ で、$J$ は一定である。$v=L\,di/dt$ の時間積分は、$L$ と電流の増加 $J$ の積になる。
        $$J\int_0^\infty v\,dt=J\times LJ=LJ^2$$
        コイルの磁気エネルギー $LJ^2/2$ と、抵抗の熱 $LJ^2/2$ の和に一致する。
    wrong:
      - text: $\frac{LJ^2}{2}$
        why: 最後にコイルに蓄えられる分だけである。電流源は、抵抗で熱になる分も供給する。
      - text: $\frac{3LJ^2}{2}$
        why: 電力の指数を2倍にし忘れて熱を $LJ^2$ と求め、磁気エネルギーに加えている。
  - kind: formula
    answer:
      text: $\frac{LJ}{T}$
      value: R*rampResistorCurrent
      why: |
        電流則 $v/R+i=Jt/T$ を時間で微分し、$di/dt=v/L$ を代入する。
        $$\frac{1}{R}\frac{dv}{dt}+\frac{v}{L}=\frac{J}{T}$$
        過渡項が消えると $dv/dt=0$ なので、$v=LJ/T$ となる。コイルの電流は、電流源と同じ傾き $J/T$ で増えている。
    wrong:
      - text: $\frac{LJ}{2T}$
        why: 電流の平均値 $J/2$ を時間で割っている。コイルの電圧を決めるのは、電流の傾き $J/T$ である。
      - text: $\frac{RJ}{2}$
        why: 電流源の平均の電流がすべて抵抗を流れるとした電圧である。電流の大部分はコイルを流れる。
  - kind: formula
    answer:
      text: $\frac{L^2J^2}{RT}$
      value: R*rampResistorCurrent^2*T
      why: |
        一定の電力 $v^2/R$ が時間 $T$ だけ続く。
        $$\frac{1}{R}\Bigl(\frac{LJ}{T}\Bigr)^2T=\frac{L^2J^2}{RT}$$
        時定数を $\tau=L/R$ とすると、瞬時に増やした場合の熱 $LJ^2/2$ の $2\tau/T$ 倍である。ゆっくり励磁するほど損失は小さい。
    wrong:
      - text: $\frac{L^2J^2}{4RT}$
        why: 端子電圧を $LJ/(2T)$ として求めた熱である。
      - text: $\frac{RJ^2T}{3}$
        why: 電流源の電流 $Jt/T$ がすべて抵抗を流れるとして積分している。コイルを外した場合の熱である。
figures:
  circuit:
    alt: 上向きの電流源i0に、抵抗RとコイルLが並列につながる回路。コイルの電流iは下向きで、端子電圧vは上側が正。
    draw:
      - { current-source: [40, 120, 40, 20], label: '$i_0$', side: left }
      - { line: [40, 20, 240, 20] }
      - { resistor: [125, 20, 125, 120], label: '$R$', side: left }
      - { arrow: [152, 98, 152, 42], label: '$v$', side: right, color: accent }
      - { inductor: [240, 20, 240, 120], label: '$L$', side: left }
      - { arrow: [264, 50, 264, 90], label: '$i$', side: right, color: accent }
      - { line: [240, 120, 40, 120] }
      - { dot: [125, 20] }
      - { dot: [125, 120] }
