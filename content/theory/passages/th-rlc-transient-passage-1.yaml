title: 接点に並列なコンデンサによる過電圧の抑制
topics: [th-rlc-transient]
text: |
  図のように、抵抗 $R$、インダクタンス $L$ のコイルに、電圧 $E$ の直流電源からスイッチSを通して電流を流している。Sには、開いたときの過電圧を抑えるため、静電容量 $C$ のコンデンサを並列に接続してある。コイルの電流 $i$ とコンデンサの電圧 $v$ は図の向きを正とする。
  ![](circuit)
  Sを閉じた定常状態から、時刻 $t=0$ でSを開く。アークは生じないものとして、電圧則の式から $i$ を消去すると、$v$ は
  $$LC\frac{d^2v}{dt^2}+[[1]]+v=E$$
  に従い、開いた直後には $v=0$、$dv/dt=[[2]]$ である。
  特性方程式の根を調べると、$v$ が振動しないのは $C$ が [[3]] 以上のときであると分かる。そこで $C=[[3]]$ に選ぶ。このとき根は重根となり、これを $-\alpha$ とおくと $\alpha=[[4]]$ である。二つの初期条件から積分定数を決めれば
  $$v=E-E\times([[5]])\times e^{-\alpha t}$$
  となり、Sに加わる電圧は $E$ を超えない。
samples: { E: 2.3, R: 1.5, L: 0.8, t: 0.9 }
steps: |
  buildStateMatrix(capacitance) = [[-R/L, -1/L], [1/capacitance, 0]]
  C = findRoot(f(capacitance) = trace(buildStateMatrix(capacitance))^2 - 4*det(buildStateMatrix(capacitance)), 0.05, 20)
  alpha = sqrt(det(buildStateMatrix(C)))
  computeSlopes(time, y) = [(E - R*y[1] - y[2])/L, y[1]/C]
  state = solveOde(computeSlopes, [E/R, 0], t)
  dv_dt = computeSlopes(t, state)[2]
blanks:
  - kind: formula
    answer:
      text: $CR\frac{dv}{dt}$
      value: E - state[2] - L*computeSlopes(t, state)[1]
      why: |
        Sを開くと、電源、コイル、コンデンサが直列になる。
        $$L\frac{di}{dt}+Ri+v=E$$
        コイルの電流はすべてコンデンサへ流れ込むので $i=C\,dv/dt$ であり、抵抗の電圧 $Ri$ は $CR\,dv/dt$ となる。
    wrong:
      - text: $\frac{L}{R}\frac{dv}{dt}$
        why: 抵抗がコンデンサと並列にある回路の項である。この回路の抵抗は直列である。
      - text: $\frac{R}{L}\frac{dv}{dt}$
        why: 方程式の全体を $LC$ で割ったときの項である。ほかの項は割られていない。
  - kind: formula
    answer:
      text: $\frac{E}{CR}$
      value: computeSlopes(0, [E/R, 0])[2]
      why: |
        開く前のコイルには $E/R$ が流れている。この電流は連続で、開いた直後にSからコンデンサへ移る。
        $$C\frac{dv}{dt}=\frac{E}{R}$$
        両辺を $C$ で割ればよい。$C$ が大きいほど、接点の電圧の立上りは緩やかになる。
    wrong:
      - text: $0$
        why: コイルの電流が零から始まる場合の傾きである。ここでは開く前から電流が流れている。
      - text: $\frac{RE}{L}$
        why: 電圧がRL回路の時定数 $L/R$ で $E$ へ向かうとした傾きである。傾きはコンデンサの電流で決まる。
  - kind: formula
    answer:
      text: $\frac{4L}{R^2}$
      value: C
      why: |
        過渡解を $Ke^{pt}$ とおくと、特性方程式は $LCp^2+CRp+1=0$ である。振動しないのは根が実数、つまり判別式が零以上のときである。
        $$(CR)^2-4LC\geqq0$$
        両辺を $CR^2$ で割ると $C\geqq4L/R^2$ を得る。等号のときが臨界制動である。
    wrong:
      - text: $\frac{L}{4R^2}$
        why: 抵抗がコンデンサと並列にある回路で、臨界制動となる静電容量である。
      - text: $\frac{L}{R^2}$
        why: 判別式の係数4を落としている。この静電容量では減衰振動になる。
  - kind: formula
    answer:
      text: $\frac{R}{2L}$
      value: alpha
      why: |
        判別式が零なので、2次方程式 $LCp^2+CRp+1=0$ の解の公式から根号の項が消える。
        $$p=-\frac{CR}{2LC}=-\frac{R}{2L}$$
        臨界制動では、この $\alpha$ が固有角周波数 $1/\sqrt{LC}$ にも等しい。
    wrong:
      - text: $\frac{R}{L}$
        why: コンデンサのないRL回路の減衰の係数である。解の公式の分母の2が抜けている。
      - text: $\frac{R}{4L}$
        why: コイルのないRC回路の減衰の係数 $1/(CR)$ に、臨界制動の静電容量を入れた値である。
  - kind: formula
    answer:
      text: $1+\frac{\alpha t}{2}$
      value: (1 - state[2]/E)*exp(alpha*t)
      why: |
        重根の場合の一般解は $v=E+(A+Bt)e^{-\alpha t}$ で、$v(0)=0$ から $A=-E$ である。$t=0$ での傾きは $B-\alpha A$ であり、$C=4L/R^2$ を使うと
        $$B+\alpha E=\frac{E}{CR}=\frac{RE}{4L}=\frac{\alpha E}{2}$$
        となる。よって $B=-\alpha E/2$ である。
        $$v=E-E\Bigl(1+\frac{\alpha t}{2}\Bigr)e^{-\alpha t}$$
    wrong:
      - text: $1+\alpha t$
        why: 直後の傾きを零とした解である。コイルの初期電流が反映されていない。
      - text: $1+\frac{3\alpha t}{2}$
        why: 初期電流の向きを逆にとり、直後の傾きを負とした解である。
figures:
  circuit:
    alt: 直流電源Eに抵抗RとインダクタンスLが直列につながり、その先に閉じたスイッチSとコンデンサCが並列につながる回路。電流iは時計回りで、コンデンサの電圧vは上側が正。
    draw:
      - { battery: [30, 120, 30, 20], label: '$E$', side: left }
      - { resistor: [30, 20, 105, 20], label: '$R$', side: top }
      - { inductor: [105, 20, 180, 20], label: '$L$', side: top }
      - { closed-switch: [180, 120, 180, 20], label: S, side: left }
      - { line: [180, 20, 255, 20] }
      - { capacitor: [255, 20, 255, 120], label: '$C$', side: left }
      - { line: [255, 120, 30, 120] }
      - { arrow: [85, 38, 125, 38], label: '$i$', side: bottom, color: accent }
      - { arrow: [280, 98, 280, 42], label: '$v$', side: right, color: accent }
      - { dot: [180, 20] }
      - { dot: [180, 120] }
