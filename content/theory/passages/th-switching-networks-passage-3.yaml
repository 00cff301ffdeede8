title: 電磁石の電流を二段階に切り替える回路
topics: [th-switching-networks, th-rl-transient]
text: |
  電磁石は、動作させるときに大きな電流を流し、その後は抵抗を挿入して発熱を抑えることがある。図の回路で、電磁石の抵抗を $R$、インダクタンスを $L$（一定）、直流電源の電圧を $E$ とする。初め、スイッチ $\mathrm{S_1}$ は開き、$\mathrm{S_2}$ は閉じていて、電流 $i$ は零である。
  ![](circuit)
  時刻 $t=0$ で $\mathrm{S_1}$ を閉じ、$i$ が $3E/(4R)$ に達した時刻 $t=T$ で $\mathrm{S_2}$ を開く。この時刻は $T=[[1]]$ である。$\mathrm{S_2}$ を開いた直後のインダクタンスの電圧は、図の向きを正として $v_L=[[2]]$ となる。ただし、接点にアークは生じないものとする。
  $t>T$ における回路の時定数は $\tau=[[3]]$ であり、電流は $\tau$ と $T$ を用いて $i=[[4]]$ と表される。したがって、$\mathrm{S_2}$ を開いた後に電流が $E/(2R)$ となる時刻は $t=[[5]]$ である。
samples: { E: 2.3, R: 0.9, L: 1.7, t: 3.1 }
steps: |
  computePullInSlope(time, current) = (E - R*current)/L
  computeHoldSlope(time, current) = (E - 3*R*current - R*current)/L
  T = integrate(f(current) = 1/computePullInSlope(0, current), 0, 3*E/(4*R))
  peakCurrent = solveOde(computePullInSlope, 0, T)
  tau = -1/differentiate(g(current) = computeHoldSlope(0, current), 1)
  fallTime = integrate(h(current) = 1/computeHoldSlope(0, current), peakCurrent, E/(2*R))
blanks:
  - kind: formula
    answer:
      text: $\frac{2L}{R}\ln2$
      value: T
      why: |
        $3R$ は短絡されているので、電流は最終値 $E/R$ へ時定数 $L/R$ で向かう。
        $$\frac{E}{R}\bigl(1-e^{-RT/L}\bigr)=\frac{3E}{4R}$$
        $$e^{-RT/L}=\frac{1}{4}$$
        両辺の自然対数をとると、$RT/L=\ln4=2\ln2$ である。
    wrong:
      - text: $\frac{L}{R}\ln\frac{4}{3}$
        why: 指数関数を $3/4$ に等しいとおいている。指数関数で表されるのは、最終値までの残りの $1/4$ である。
      - text: $\frac{3L}{4R}$
        why: 電流が最初の傾き $E/L$ のまま増えるとした時間である。傾きは次第に緩くなる。
  - kind: formula
    answer:
      text: $-2E$
      value: L*computeHoldSlope(0, peakCurrent)
      why: |
        電流は開いた直後も $3E/(4R)$ のままで、$3R$ と $R$ の両方を流れる。電源電圧から抵抗の電圧降下を引いた残りが $v_L$ である。
        $$v_L=E-4R\times\frac{3E}{4R}=-2E$$
        負の値は、電流が減り始めることを表す。
    wrong:
      - text: $\frac{E}{4}$
        why: 抵抗を挿入する直前の $v_L$ である。連続するのは電流であり、インダクタンスの電圧は跳ぶ。
      - text: $-\frac{5E}{4}$
        why: 巻線の抵抗を含む電磁石の端子電圧である。$v_L$ は、さらに $R$ の電圧降下を引いた値になる。
  - kind: formula
    answer:
      text: $\frac{L}{4R}$
      value: tau
      why: |
        時定数は切替え後の回路で決まる。$3R$ と $R$ は直列なので、回路方程式は $L\,di/dt+4Ri=E$ である。両辺を $4R$ で割ると、微分の係数が時定数になる。
        $$\frac{L}{4R}\frac{di}{dt}+i=\frac{E}{4R}$$
    wrong:
      - text: $\frac{L}{3R}$
        why: 挿入した抵抗だけで時定数を求めている。電磁石の抵抗 $R$ も同じ閉路にある。
      - text: $\frac{4L}{3R}$
        why: $R$ と $3R$ を並列として時定数を求めている。同じ電流が流れるので直列である。
  - kind: formula
    answer:
      text: $\frac{E}{4R}\bigl(1+2e^{-(t-T)/\tau}\bigr)$
      value: solveOde(computeHoldSlope, peakCurrent, t - T)
      why: |
        この区間の初期値は $3E/(4R)$、最終値は $E/(4R)$ である。両者の差が、切替えからの経過時間 $t-T$ とともに縮む。
        $$i=\frac{E}{4R}+\frac{3E-E}{4R}e^{-(t-T)/\tau}$$
        $t=T$ を代入すると $3E/(4R)$ に戻り、電流が連続していることを確かめられる。
    wrong:
      - text: $\frac{E}{4R}\bigl(1+2e^{-t/\tau}\bigr)$
        why: 経過時間を $t$ としている。この区間の過渡現象が始まるのは $t=T$ である。
      - text: $\frac{E}{4R}\bigl(1+3e^{-(t-T)/\tau}\bigr)$
        why: 電流が $E/R$ に落ち着いてから切り替えた場合の式である。切替えは増加の途中で行われる。
  - kind: formula
    answer:
      text: $\frac{9L}{4R}\ln2$
      value: T + fallTime
      why: |
        $i=E/(2R)$ とおくと $1+2e^{-(t-T)/\tau}=2$ なので、指数関数は $1/2$ であり、$t-T=\tau\ln2$ となる。
        $$t=\frac{2L}{R}\ln2+\frac{L}{4R}\ln2=\frac{9L}{4R}\ln2$$
    wrong:
      - text: $\frac{L}{4R}\ln2$
        why: 抵抗を挿入してからの経過時間である。時刻にするには $T$ を加える。
      - text: $\frac{3L}{R}\ln2$
        why: 抵抗を挿入した後も、時定数を $L/R$ のままとして求めた時刻である。
figures:
  circuit:
    alt: 直流電源E、開いたスイッチS1、抵抗3R、電磁石の抵抗RとインダクタンスLの直列回路。3Rは閉じたスイッチS2で短絡されている。電流iは時計回りで、Lの電圧vLは上側が正。
    draw:
      - { battery: [30, 180, 30, 60], label: '$E$', side: left }
      - { switch: [30, 60, 110, 60], label: '$\mathrm{S_1}$', side: top }
      - { resistor: [110, 60, 200, 60], label: '$3R$', side: bottom }
      - { line: [110, 60, 110, 28] }
      - { closed-switch: [110, 28, 200, 28], label: '$\mathrm{S_2}$', side: top }
      - { line: [200, 28, 200, 60, 250, 60] }
      - { resistor: [250, 60, 250, 120], label: '$R$', side: left }
      - { inductor: [250, 120, 250, 180], label: '$L$', side: left }
      - { line: [250, 180, 30, 180] }
      - { arrow: [274, 70, 274, 106], label: '$i$', side: right, color: accent }
      - { arrow: [274, 170, 274, 130], label: '$v_L$', side: right, color: accent }
      - { dot: [110, 60] }
      - { dot: [200, 60] }
