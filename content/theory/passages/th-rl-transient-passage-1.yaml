title: 電磁石の電流を蓄電池へ回収する回路
topics: [th-rl-transient]
text: |
  図1のように、抵抗 $R$、インダクタンス $L$ の電磁石を、スイッチSを通して電圧 $E$ の直流電源で励磁する。電磁石には、Sを開いた後の電流を早く消し、磁気エネルギーの一部を回収するため、理想ダイオードDと起電力 $V$ の蓄電池の直列回路を並列に接続してある。電源と蓄電池の内部抵抗は無視する。
  ![図1](circuit)
  Sを閉じた定常状態から、時刻 $t=0$ でSを開く。Dが導通している間、図の向きを正とする電流 $i$ の回路方程式は
  $$L\frac{di}{dt}+Ri=[[1]]$$
  である。初期条件を用いて解くと $i=[[2]]$ となり、Dの導通が終わる時刻は $T=[[3]]$ である。この間に蓄電池を通過する電気量は、回路方程式の両辺を $t=0$ から $T$ まで積分すれば [[4]] と求められる。
  また、Sの両端の電圧 $v_S$ を電源側が高電位のとき正とすると、$t>0$ におけるその波形は [[5]] である。
  ![図2](graphs)
samples: { E: 2.3, V: 1.6, R: 0.7, L: 1.9, t: 0.8 }
steps: |
  coilVoltage = lusolve([[-1, 0], [1, -1]], [V, 0])[2, 1]
  computeSlope(time, current) = (coilVoltage - R*current)/L
  coilCurrent = solveOde(computeSlope, E/R, t)
  T = integrate(f(current) = 1/computeSlope(0, current), E/R, 0)
  charge = integrate(g(current) = current/computeSlope(0, current), E/R, 0)
blanks:
  - kind: formula
    answer:
      text: $-V$
      value: L*computeSlope(t, coilCurrent) + R*coilCurrent
      why: |
        Sを開いても電磁石の電流は流れ続け、下側の導線から蓄電池の正極へ入り、Dを通って戻る。この閉路に電源 $E$ は含まれず、蓄電池は電流を妨げる向きに働く。
        $$L\frac{di}{dt}+Ri+V=0$$
        $V$ を右辺へ移すと $-V$ になる。
    wrong:
      - text: $V$
        why: 蓄電池が電流を押す向きに働くとしている。電流は正極へ流れ込むので、妨げる向きである。
      - text: $E-V$
        why: 電源を閉路に含めている。Sを開いた後、電源には電流が流れない。
  - kind: formula
    answer:
      text: $\frac{E+V}{R}e^{-Rt/L}-\frac{V}{R}$
      value: coilCurrent
      why: |
        定常解は $di/dt=0$ とおいて $-V/R$、過渡解は $Ke^{-Rt/L}$ である。開く前はDが逆電圧で遮断されており、電流は $E/R$ であった。これが初期値になる。
        $$-\frac{V}{R}+K=\frac{E}{R}$$
        よって $K=(E+V)/R$ である。電流は負の値 $-V/R$ を目指して減るので、有限の時間で零に達する。
    wrong:
      - text: $\frac{E-V}{R}e^{-Rt/L}+\frac{V}{R}$
        why: 蓄電池の向きを逆にとり、定常解を $V/R$ とした電流である。
      - text: $\frac{E}{R}e^{-Rt/L}-\frac{V}{R}$
        why: 初期値 $E/R$ を過渡解だけに当てはめている。$t=0$ で電流が連続しない。
  - kind: formula
    answer:
      text: $\frac{L}{R}\ln\frac{E+V}{V}$
      value: T
      why: |
        Dは逆向きの電流を流さないので、導通は $i=0$ となる時刻に終わる。
        $$\frac{E+V}{R}e^{-RT/L}=\frac{V}{R}$$
        $$e^{RT/L}=\frac{E+V}{V}$$
        両辺の自然対数をとって $L/R$ を掛ければよい。$V$ が高いほど $T$ は短い。
    wrong:
      - text: $\frac{L}{R}\ln\frac{E}{V}$
        why: 過渡解の係数を $E/R$ として、電流が零になる時刻を求めている。係数は初期値と定常解の差である。
      - text: $\frac{L}{R}\ln\frac{E+V}{E}$
        why: 過渡解が $E/R$ まで減る時刻である。電流が零になるのは、過渡解が $V/R$ まで減ったときである。
  - kind: formula
    answer:
      text: $\frac{LE}{R^2}-\frac{VT}{R}$
      value: charge
      why: |
        電流の積分が電気量 $Q$ である。$L\,di/dt$ の積分は、$L$ と電流の変化の積になる。
        $$L\Bigl(0-\frac{E}{R}\Bigr)+RQ=-VT$$
        $$Q=\frac{LE}{R^2}-\frac{VT}{R}$$
        電磁石の磁気エネルギーのうち $VQ$ が蓄電池に回収され、残りが抵抗で熱になる。
    wrong:
      - text: $\frac{LE}{R^2}+\frac{VT}{R}$
        why: 回路方程式の右辺の積分を $+VT$ としている。蓄電池は電流を早く消すので、電気量を減らす。
      - text: $\frac{ET}{2R}$
        why: 電流が直線的に減るとして三角形の面積を求めている。実際の波形は下に凸で、面積はこれより小さい。
  - kind: word
    answer:
      text: 図2のC
      why: |
        電源の負極を基準にすると、Sの電源側の電位は常に $E$ である。電磁石側の電位は、Dの導通中は電流の大きさによらず $-V$ に保たれるので、$v_S=E+V$ で一定になる。
        $t>T$ では電流が零のまま変化せず、電磁石の電圧も零になる。したがって $v_S$ は $E$ へ階段状に下がる。
    wrong:
      - text: 図2のA
        why: 蓄電池の代わりに放電抵抗をつないだ場合の波形である。蓄電池の電圧は、電流が減っても変わらない。
      - text: 図2のB
        why: 電流が消えるとSの電圧も消えるとしている。開いたSには電源電圧が加わり続ける。
figures:
  circuit:
    alt: 上側が正極の直流電源Eから閉じたスイッチSを経て、抵抗RとインダクタンスLの直列回路につながる。これと並列に、下側が正極の蓄電池Vと、上向きに導通するダイオードDの直列回路がある。電流iはLを下向きに流れる。
    draw:
      - { battery: [30, 150, 30, 20], label: '$E$', side: left }
      - { closed-switch: [30, 20, 145, 20], label: S, side: top }
      - { arrow: [110, 38, 66, 38], label: '$v_S$', side: bottom, color: accent }
      - { diode: [145, 85, 145, 20], label: D, side: right }
      - { battery: [145, 85, 145, 150], label: '$V$', side: right }
      - { note: [133, 136], text: '$+$' }
      - { line: [145, 20, 245, 20] }
      - { resistor: [245, 20, 245, 85], label: '$R$', side: left }
      - { inductor: [245, 85, 245, 150], label: '$L$', side: left }
      - { arrow: [270, 65, 270, 105], label: '$i$', side: right, color: accent }
      - { line: [245, 150, 30, 150] }
      - { dot: [145, 20] }
      - { dot: [145, 150] }
  graphs:
    alt: 電圧vSの三つの波形。AはEより高い値から滑らかにEへ近づく。Bは時刻TまでEより高い一定値で、その後は零になる。Cは時刻TまでEより高い一定値で、その後はEになる。
    draw:
      - plot: [20, 30, 66, 70]
        x: [0, 2]
        y: [0, 2.2]
        xLabel: $t$
        yLabel: $v_S$
        xTicks: [0, [1, '$T$']]
        yTicks: [[1, '$E$']]
        draw:
          - { line: [0, 1, 2, 1], dashed: true, weight: thin, color: muted }
          - { curve: '1 + 0.8*exp(-2.5*x)' }
      - plot: [130, 30, 66, 70]
        x: [0, 2]
        y: [0, 2.2]
        xLabel: $t$
        yLabel: $v_S$
        xTicks: [0, [1, '$T$']]
        yTicks: [[1, '$E$']]
        draw:
          - { line: [0, 1, 2, 1], dashed: true, weight: thin, color: muted }
          - { curve: 'x < 1 ? 1.8 : 0' }
      - plot: [240, 30, 66, 70]
        x: [0, 2]
        y: [0, 2.2]
        xLabel: $t$
        yLabel: $v_S$
        xTicks: [0, [1, '$T$']]
        yTicks: [[1, '$E$']]
        draw:
          - { line: [0, 1, 2, 1], dashed: true, weight: thin, color: muted }
          - { curve: 'x < 1 ? 1.8 : 1' }
      - { note: [53, 136], text: A }
      - { note: [163, 136], text: B }
      - { note: [273, 136], text: C }
