title: 極板を急に動かしたコンデンサの過渡現象
topics: [th-rc-transient, th-transient-energy]
text: |
  極板の動きを電流として検出する変位センサを考える。図のように、静電容量 $C$ の空気平行平板コンデンサが抵抗 $R$ を通して電圧 $E$ の直流電源に接続され、定常状態にある。上側の極板の電荷を $q$ とし、電圧 $v$ と電流 $i$ は図の向きを正とする。電源の内部抵抗と極板の端効果は無視する。
  ![](circuit)
  時刻 $t=0$ で極板の間隔を瞬時に $n$ 倍（$n>1$）に広げ、その位置に固定した。広げた直後の電圧は $v=[[1]]$ である。$t>0$ の回路方程式は、$q$ を用いて
  $$R\frac{dq}{dt}+[[2]]=E$$
  と表される。定常項と過渡項の和に初期電荷の条件を当てはめると $q=[[3]]$ となり、電流は $i=[[4]]$ と求められる。
  この電流によって、十分に時間が経過するまでに抵抗で消費されるエネルギーは [[5]] である。
samples: { E: 2.3, R: 1.4, C: 0.9, n: 2.6, t: 0.35 }
steps: |
  widenedCapacitance = 1/integrate(f(x) = 1/C, 0, n)
  computeCurrent(time, charge) = (E - charge/widenedCapacitance)/R
  q = solveOde(computeCurrent, C*E, t)
  heat = solveOde(g(time, y) = [computeCurrent(time, y[1]), R*computeCurrent(time, y[1])^2], [C*E, 0], 8)[2]
blanks:
  - kind: formula
    answer:
      text: $nE$
      value: E - R*computeCurrent(0, C*E)
      why: |
        静電容量は極板の間隔に反比例するので、$C/n$ になる。抵抗を通る電流は有限で、一瞬では電荷を運べないから、電荷は直前の $CE$ のままである。
        $$v=\frac{CE}{C/n}=nE$$
        静電容量が急に変わるときに連続するのは、電圧ではなく電荷である。
    wrong:
      - text: $E$
        why: 電圧が連続するとしている。そのためには、電荷が抵抗を通って一瞬で移動しなければならない。
      - text: $\frac{E}{n}$
        why: 間隔を広げると静電容量が $n$ 倍になるとした電圧である。静電容量は間隔に反比例する。
  - kind: formula
    answer:
      text: $\frac{nq}{C}$
      value: E - R*computeCurrent(t, q)
      why: |
        電流は $i=dq/dt$ で、抵抗の電圧 $Ri$ とコンデンサの電圧 $v$ の和が $E$ に等しい。$t>0$ の静電容量は $C/n$ なので、$v$ は次のようになる。
        $$v=\frac{q}{C/n}=\frac{nq}{C}$$
    wrong:
      - text: $\frac{q}{nC}$
        why: 広げた後の静電容量を $nC$ としている。これは間隔を $n$ 分の1に狭めた場合である。
      - text: $\frac{q}{C}$
        why: 極板を動かす前の静電容量で、コンデンサの電圧を表している。
  - kind: formula
    answer:
      text: $\frac{CE}{n}\bigl(1+(n-1)e^{-\frac{nt}{CR}}\bigr)$
      value: q
      why: |
        $dq/dt=0$ とおくと、定常項は $CE/n$ である。時定数は $CR/n$ なので、過渡項は $Ke^{-nt/(CR)}$ となる。初期電荷は $CE$ だから
        $$K=CE-\frac{CE}{n}=\frac{(n-1)CE}{n}$$
        である。二つの項を足し、$CE/n$ でくくればよい。
    wrong:
      - text: $\frac{CE}{n}\bigl(1-e^{-\frac{nt}{CR}}\bigr)$
        why: 初期電荷を零とした電荷の式である。極板を動かす前に $CE$ が蓄えられている。
      - text: $CE\bigl(n-(n-1)e^{-\frac{t}{nCR}}\bigr)$
        why: 静電容量が $nC$ に増えた場合の電荷である。間隔を広げると、電荷は減っていく。
  - kind: formula
    answer:
      text: $-\frac{(n-1)E}{R}e^{-\frac{nt}{CR}}$
      value: computeCurrent(t, q)
      why: |
        $q$ を時間で微分すると、定常項は消え、過渡項には $-n/(CR)$ が掛かる。
        $$i=-\frac{n}{CR}\cdot\frac{(n-1)CE}{n}e^{-\frac{nt}{CR}}$$
        直後の値は $(E-nE)/R$ に一致する。負号は、電荷がコンデンサから電源へ戻ることを表す。
    wrong:
      - text: $-\frac{nE}{R}e^{-\frac{nt}{CR}}$
        why: コンデンサの電圧がすべて抵抗に加わるとしている。加わるのは電源電圧との差である。
      - text: $\frac{(n-1)E}{nR}e^{-\frac{t}{nCR}}$
        why: 静電容量が $nC$ に増えた場合の充電電流である。
  - kind: formula
    answer:
      text: $\frac{(n-1)^2CE^2}{2n}$
      value: heat
      why: |
        電力 $Ri^2$ は $(n-1)^2E^2/R$ から $e^{-2nt/(CR)}$ に比例して減る。この指数関数を零から無限大まで積分すると $CR/(2n)$ である。
        $$W=\frac{(n-1)^2E^2}{R}\times\frac{CR}{2n}=\frac{(n-1)^2CE^2}{2n}$$
        広げた直後からの静電エネルギーの減少から、電源へ戻る分を引いても同じ値になる。
    wrong:
      - text: $\frac{(n^2-1)CE^2}{2n}$
        why: 広げた直後からの静電エネルギーの減少である。その一部は熱にならずに電源へ戻る。
      - text: $\frac{(n-1)CE^2}{2}$
        why: 極板を引き離すときに外力がした仕事で、その瞬間の静電エネルギーの増加に等しい。
figures:
  circuit:
    alt: 直流電源E、抵抗R、平行平板コンデンサの直列回路。上側の極板の電荷がqで、下側の極板を下へ動かす。電流iは上側の極板へ流れ込む向きで、電圧vは上側が正。
    draw:
      - { battery: [30, 140, 30, 20], label: '$E$', side: left }
      - { resistor: [30, 20, 210, 20], label: '$R$', side: top }
      - { line: [210, 20, 210, 66] }
      - { line: [180, 66, 240, 66], weight: thick }
      - { line: [180, 82, 240, 82], weight: thick }
      - { line: [180, 108, 240, 108], dashed: true, color: muted }
      - { line: [210, 82, 210, 140, 30, 140] }
      - { note: [226, 52], text: '$q$' }
      - { arrow: [170, 82, 170, 108], label: 動かす, side: left, color: orange, small: true }
      - { arrow: [100, 38, 140, 38], label: '$i$', side: bottom, color: accent }
      - { arrow: [260, 108, 260, 58], label: '$v$', side: right, color: accent }
