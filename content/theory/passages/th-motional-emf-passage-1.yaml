title: 一様でない磁界の中を落下する導体の輪
topics: [th-motional-emf, th-induction, th-magnetic-energy]
text: |
  鉛直下向きに $z$ 軸をとる。この軸のまわりに対称で時間的に変化しない磁界があり、磁束密度の $z$ 成分は、軸からの距離によらず $B_0+kz$（$B_0$、$k$ は正の定数）である。図のように、半径 $a$、質量 $m$、一周の抵抗 $R$ の細い導体の輪を、中心を軸に合わせて $z=0$ で静かに放す。輪は水平のまま落下し、重力加速度を $g$ として、空気の抵抗は無視する。
  ![](falling-ring)
  まず、輪の自己インダクタンスを無視する。速さが $v$ のとき、鎖交磁束の変化から求めた起電力の大きさは $\pi a^2kv$ である。これは輪が磁束を切ることによる運動起電力でもあるから、輪の位置での磁束密度の半径方向の成分は、大きさが [[1]] と分かる。誘導電流がこの成分 [[1]] から受ける上向きの力は [[2]] であり、速さは時定数 [[3]] で一定値に近づく。
  次に、輪の抵抗が零で、自己インダクタンスが $L$ の場合を考える。電流が零の状態で同じように放すと、輪は上下に振動し、その最下点は $z=[[4]]$ である。振動する輪の電流を上から見ると、[[5]] である。
samples: { B_0: 1.4, k: 0.8, a: 0.9, m: 1.3, R: 0.7, g: 2.1, v: 1.7, L: 0.55 }
steps: |
  externalFlux(z) = pi*a^2*(B_0 + k*z)
  fluxAtTime(time) = externalFlux(v*time)
  emf = differentiate(fluxAtTime, 0.4)
  radialDensity = (externalFlux(1) - externalFlux(0))/(2*pi*a)
  brakingForce = emf^2/R/v
  acceleration(time, speed) = g - brakingForce/v*speed/m
  terminalSpeed = solveOde(acceleration, 0, 10)
  forceAt(z) = (externalFlux(z) - externalFlux(0))/L*2*pi*a*radialDensity
  lowestPoint = findRoot(f(depth) = m*g*depth - integrate(forceAt, 0, depth), 0.01, 20)
blanks:
  - kind: formula
    answer:
      text: $\frac{ka}{2}$
      value: radialDensity
      why: |
        鉛直に動く長さ $2\pi a$ の導体が切るのは、半径方向の成分 $B_r$ である。運動起電力を、磁束の変化から求めた値に等しいとおく。
        $$vB_r\times2\pi a=\pi a^2kv$$
        よって $B_r=ka/2$ である。下ほど増える磁束は側面から入ってくるので、この成分は軸のほうを向く。
    wrong:
      - text: $ka$
        why: 面積 $\pi a^2$ を円周 $2\pi a$ で割るときの、係数 $1/2$ を落としている。
      - text: $\frac{\pi ka}{2}$
        why: 磁束を切る導体の長さを、直径 $2a$ としている。半径方向の成分は輪の全周で切られる。
  - kind: formula
    answer:
      text: $\frac{\pi^2a^4k^2v}{R}$
      value: brakingForce
      why: |
        電流は $i=\pi a^2kv/R$ で、全周にわたって半径方向の成分 $ka/2$ と直交する。
        $$F=i\times\frac{ka}{2}\times2\pi a=\frac{\pi^2a^4k^2v}{R}$$
        $Fv$ はジュール熱 $Ri^2$ に一致する。$z$ 成分から受ける力は半径方向を向き、全周で打ち消し合う。
    wrong:
      - text: $\frac{4\pi^2a^4k^2v}{R}$
        why: 半径方向の成分を $ka$ として、起電力と力の両方を2倍に見積もっている。
      - text: $\frac{\pi a^4k^2v}{R}$
        why: 力を受ける導体の長さを、直径 $2a$ としている。半径方向の成分は、輪の全周で電流と直交する。
  - kind: formula
    answer:
      text: $\frac{mR}{\pi^2a^4k^2}$
      value: terminalSpeed/g
      why: |
        制動力を $Kv$ と書くと $K=\pi^2a^4k^2/R$ で、運動方程式は
        $$m\frac{dv}{dt}+Kv=mg$$
        となる。初速度は零なので、解は
        $$v=\frac{mg}{K}\bigl(1-e^{-Kt/m}\bigr)$$
        であり、時定数は $m/K$ である。
    wrong:
      - text: $\frac{mgR}{\pi^2a^4k^2}$
        why: 重力と制動力が釣り合う終端速度である。時定数は、これを $g$ で割ったものになる。
      - text: $\frac{mR}{\pi a^4k^2}$
        why: 導体の長さを円周でなく直径 $2a$ とした制動力から求めた時定数である。
  - kind: formula
    answer:
      text: $\frac{2mgL}{\pi^2a^4k^2}$
      value: lowestPoint
      why: |
        抵抗が零の輪では鎖交磁束が変わらないので、外部の磁束の増加を打ち消す電流 $i$ が流れる。
        $$Li=\pi a^2kz$$
        最下点では速さが零で、失った位置エネルギーがすべて磁気エネルギー $Li^2/2$ になっている。
        $$mgz=\frac{(\pi a^2kz)^2}{2L}$$
        これを $z>0$ について解く。
    wrong:
      - text: $\frac{mgL}{\pi^2a^4k^2}$
        why: 重力と電磁力が釣り合う位置である。そこは振動の中心で、輪は最大の速さで通り過ぎる。
      - text: $\frac{mgL}{2\pi^2a^4k^2}$
        why: 半径方向の成分を $ka$ として、電流と力の両方を2倍に見積もった結果である。
  - kind: word
    answer:
      text: 下降中も上昇中も反時計回り
      why: |
        抵抗が零の輪は、放したときの鎖交磁束を保つ。放した位置より下では下向きの外部の磁束が多いので、それを打ち消す上向きの磁束をつくる電流 $i$ が流れる。右ねじの法則により、上から見て反時計回りである。
        $$Li=\pi a^2kz$$
        電流は速度ではなく位置で決まり、振動の間は $z\geqq0$ なので、向きは変わらない。
    wrong:
      - text: 下降中も上昇中も時計回り
        why: 下向きの磁束をつくる向きであり、外部の磁束の増加をさらに強めてしまう。
      - text: 下降中と上昇中とで逆回り
        why: 抵抗が電流を決め、電流が速度に比例する場合である。抵抗が零なら、速度に比例するのは電流の変化率である。
figures:
  falling-ring:
    alt: 下へ行くほど間隔が狭くなる下向きの磁力線の中を、半径aの水平な輪が、z軸に沿って速さvで落下する。
    draw:
      - group: [150, 0]
        symmetric: true
        draw:
          - { arrow: [112, 14, 92, 60, 78, 115, 68, 180], smooth: true, color: blue, weight: thin }
          - { arrow: [52, 14, 43, 60, 36, 115, 32, 180], smooth: true, color: blue, weight: thin }
      - { arrow: [150, 8, 150, 196], weight: thin, dashed: true }
      - { note: [150, 206], text: '$z$' }
      - { line: [145, 36, 155, 36], weight: thin }
      - { note: [136, 36], text: '$0$' }
      - { ellipse: [150, 104, 62, 20], weight: thick, color: accent }
      - { dot: [150, 104] }
      - { arrow: [150, 104, 211, 104], weight: thin }
      - { note: [170, 96], text: '$a$' }
      - { arrow: [134, 132, 134, 164], color: accent }
      - { note: [134, 174], text: '$v$', color: accent }
      - { note: [262, 46], text: 磁力線, align: left, color: blue }
      - { callout: [91, 110, 56, 128], label: 導体の輪, side: left }
