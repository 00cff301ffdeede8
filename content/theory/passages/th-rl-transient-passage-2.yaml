title: 給電中の負荷の短絡と過渡電流
topics: [th-rl-transient, th-ac-transient]
text: |
  図のように、電圧 $v=E_m\sin(\omega t+\theta)$ の交流電源から、抵抗 $R$、インダクタンス $L$ の線路を通して抵抗 $2R$ の負荷に給電している。線路の定数には $\omega L=\sqrt{3}R$ の関係があり、電源の内部インピーダンスは無視する。電圧 $v$ と線路の電流 $i$ は図の向きを正とする。
  ![](circuit)
  スイッチSが開いている $t<0$ では回路は定常状態にあり、電流は $i=[[1]]$ である。
  時刻 $t=0$ でSを閉じて負荷を短絡する。$t>0$ の回路方程式の定常解は $i_s=[[2]]$ であり、一般解は $K$ を積分定数として
  $$i=i_s+Ke^{-t/\tau}$$
  と書ける。時定数を $\omega$ で表すと $\tau=[[3]]$ である。短絡の前から電流が流れていたことに注意して初期条件を当てはめると、$K=[[4]]$ を得る。
  したがって、$0\leqq\theta<\pi$ の範囲では、$\theta=[[5]]$ のときに限り、電流は短絡の直後から定常解に一致する。
samples: { E_m: 2.9, R: 0.8, omega: 1.3, theta: 0.4, t: 0.9 }
steps: |
  L = sqrt(3)*R/omega
  computeSteadyCurrent(resistance, phase) = im(E_m*exp(j*phase)/(resistance + j*omega*L))
  computeSlope(time, current) = (E_m*sin(omega*time + theta) - R*current)/L
  tau = -1/ln(solveOde(f(time, current) = -R*current/L, 1, 1))
  offset = solveOde(computeSlope, computeSteadyCurrent(3*R, theta), t) - computeSteadyCurrent(R, omega*t + theta)
  zeroOffsetPhase = findRoot(g(phase) = computeSteadyCurrent(3*R, phase) - computeSteadyCurrent(R, phase), 0, 3)
blanks:
  - kind: formula
    answer:
      text: $\frac{E_m}{2\sqrt{3}R}\sin(\omega t+\theta-\pi/6)$
      value: computeSteadyCurrent(3*R, omega*t + theta)
      why: |
        線路と負荷は直列で、インピーダンスは $3R+j\sqrt{3}R$ である。その大きさと角は次のようになる。
        $$\sqrt{9R^2+3R^2}=2\sqrt{3}R$$
        $$\tan^{-1}\frac{\sqrt{3}}{3}=\frac{\pi}{6}$$
        電流の振幅は $E_m$ をこの大きさで割った値で、位相は電圧より $\pi/6$ 遅れる。
    wrong:
      - text: $\frac{E_m}{2\sqrt{3}R}\sin(\omega t+\theta+\pi/6)$
        why: 短絡前の電流の位相を進みとしている。誘導性の回路では、電流は電圧より遅れる。
      - text: $\frac{E_m}{2\sqrt{3}R}\sin(\omega t+\theta-\pi/3)$
        why: 振幅は短絡前の値であるが、遅れ角を求めるときに負荷の抵抗を入れていない。
  - kind: formula
    answer:
      text: $\frac{E_m}{2R}\sin(\omega t+\theta-\pi/3)$
      value: computeSteadyCurrent(R, omega*t + theta)
      why: |
        短絡後の回路方程式は $L\,di/dt+Ri=v$ である。定常解は、線路だけのインピーダンス $R+j\sqrt{3}R$ による交流計算で求まる。
        $$\sqrt{R^2+3R^2}=2R$$
        $$\tan^{-1}\sqrt{3}=\frac{\pi}{3}$$
        短絡によって振幅は $\sqrt{3}$ 倍になり、遅れ角も大きくなる。
    wrong:
      - text: $\frac{E_m}{2R}\sin(\omega t+\theta-\pi/6)$
        why: 振幅だけを短絡後の値に替え、遅れ角は短絡前のままにしている。
      - text: $\frac{E_m}{\sqrt{3}R}\sin(\omega t+\theta-\pi/2)$
        why: 短絡後の電流をリアクタンスだけで求めている。線路の抵抗 $R$ は短絡されずに残る。
  - kind: formula
    answer:
      text: $\frac{\sqrt{3}}{\omega}$
      value: tau
      why: |
        過渡解は、電源を零とした $L\,di/dt+Ri=0$ の解であり、時定数は短絡後の閉路の $L/R$ である。$L=\sqrt{3}R/\omega$ を代入する。
        $$\tau=\frac{L}{R}=\frac{\sqrt{3}}{\omega}$$
    wrong:
      - text: $\frac{1}{\sqrt{3}\omega}$
        why: 短絡前の回路の時定数 $L/(3R)$ である。短絡後の電流は負荷を通らない。
      - text: $\frac{\omega}{\sqrt{3}}$
        why: 指数で $t$ に掛かる係数 $R/L$ である。時定数はその逆数になる。
  - kind: formula
    answer:
      text: $\frac{E_m}{2\sqrt{3}R}\cos\theta$
      value: offset*exp(t/tau)
      why: |
        コイルの電流は連続なので、$K$ は直前の電流 $i(0)$ から $i_s(0)$ を引いた値である。それぞれを加法定理で展開する。
        $$i(0)=\frac{E_m}{4R}\Bigl(\sin\theta-\frac{\cos\theta}{\sqrt{3}}\Bigr)$$
        $$i_s(0)=\frac{E_m}{4R}(\sin\theta-\sqrt{3}\cos\theta)$$
        差をとると $\sin\theta$ の項が消える。
        $$K=\frac{E_m}{4R}\cdot\frac{3-1}{\sqrt{3}}\cos\theta=\frac{E_m}{2\sqrt{3}R}\cos\theta$$
    wrong:
      - text: $-\frac{E_m}{2R}\sin(\theta-\pi/3)$
        why: 直前の電流を零とした積分定数である。短絡の前から負荷電流が流れている。
      - text: $\frac{E_m}{2\sqrt{3}R}\sin(\theta-\pi/6)$
        why: 短絡の直前の電流そのものである。積分定数にするには、定常解の $t=0$ での値を引く。
  - kind: formula
    answer:
      text: $\frac{\pi}{2}$
      value: zeroOffsetPhase
      why: |
        過渡解（直流分）が現れないのは $K=0$、すなわち $\cos\theta=0$ のときで、$\theta=\pi/2$ である。
        この瞬間には、短絡前の電流と短絡後の定常解がどちらも $E_m/(4R)$ であり、電流は一方の正弦波から他方へそのまま移れる。
    wrong:
      - text: $\frac{\pi}{3}$
        why: 短絡後の定常解が零を通る位相である。これで直流分が消えるのは、直前の電流が零の場合である。
      - text: $\frac{\pi}{6}$
        why: 短絡前の電流が零を通る位相である。短絡後の定常解は零でないので、その差が直流分になる。
figures:
  circuit:
    alt: 交流電源vに線路の抵抗RとインダクタンスLが直列につながり、その先に負荷抵抗2Rと、開いたスイッチSが並列につながる回路。電流iは電源の上側から流れ出る向き。
    draw:
      - { ac-source: [50, 120, 50, 20] }
      - { arrow: [25, 95, 25, 45], label: '$v$', side: left }
      - { resistor: [50, 20, 125, 20], label: '$R$', side: top }
      - { inductor: [125, 20, 205, 20], label: '$L$', side: top }
      - { switch: [205, 120, 205, 20], label: S, side: right }
      - { line: [205, 20, 270, 20] }
      - { resistor: [270, 20, 270, 120], label: '$2R$', side: right }
      - { line: [270, 120, 50, 120] }
      - { arrow: [105, 38, 145, 38], label: '$i$', side: bottom, color: accent }
      - { dot: [205, 20] }
      - { dot: [205, 120] }
