title: 回転する電界によるイオンの加速
topics: [th-electron-magnetic-field, th-electron-electric-field]
text: |
  真空中に磁束密度 $B$ の一様な磁界があり、質量 $m$、電荷 $q$（$q>0$）のイオンが静止している。時刻 $t=0$ から、大きさが $E_0$ で一定のまま、磁界に垂直な面内で向きが角速度 $\omega$ で回る一様な電界を加える。重力、衝突及び相対論の効果は無視する。
  ![](spiral)
  電界の回る向きと $\omega$ を適切に選ぶと、図のようにイオンの速度は常に電界と同じ向きになる。速度に直角な方向の運動方程式から、その条件は $\omega=[[1]]$ である。このように特定の角周波数でエネルギーの吸収が続く現象を [[2]] という。
  このとき、速度の方向の運動方程式から速さ $v$ が求まり、時刻 $t$ にイオンが電界から受け取る電力は [[3]]、軌道の曲率半径は [[4]] となる。
  次に、回転する電界の代わりに、磁界に垂直な一方向に振動する電界 $E_0\cos\omega t$ を、同じ $\omega$ で静止したイオンに加える。この電界を互いに逆向きに回る二つの電界に分けて考えると、周期の整数倍の時刻 $t_1$ での運動エネルギーは [[5]] である。
samples: { B: 1.3, m: 0.9, q: 1.6, E_0: 0.7, t: 1.9 }
steps: |
  freeVelocity(s) = solveOde(f(u, y) = [-q*B*y[2]/m, q*B*y[1]/m], [1, 0], s)[1]
  t_1 = 4*findRoot(freeVelocity, 0.1, 1.2)
  omega = 2*pi/t_1
  rotating(s, y) = [q*(E_0*cos(omega*s) - B*y[2])/m, q*(E_0*sin(omega*s) + B*y[1])/m]
  velocity = solveOde(rotating, [0, 0], t)
  acceleration = rotating(t, velocity)
  power = m*(velocity[1]*acceleration[1] + velocity[2]*acceleration[2])
  radius = hypot(velocity[1], velocity[2])^3/abs(velocity[1]*acceleration[2] - velocity[2]*acceleration[1])
  linear = solveOde(g(s, y) = [q*(E_0*cos(omega*s) - B*y[2])/m, q*B*y[1]/m], [0, 0], t_1)
blanks:
  - kind: formula
    answer:
      text: $\frac{qB}{m}$
      value: omega
      why: |
        速度の向きが角速度 $\omega$ で回るとき、速度に直角な加速度は $v\omega$ である。電界の力は速度と同じ向きなので、この加速度はローレンツ力だけがつくる。
        $$mv\omega=qvB$$
        $v$ が消えて $\omega=qB/m$ となる。加速されて速さが変わっても、同じ $\omega$ のままで条件が保たれる。
    wrong:
      - text: $\frac{qB}{2\pi m}$
        why: イオンの毎秒の回転数である。角速度はその $2\pi$ 倍になる。
      - text: $\frac{2\pi m}{qB}$
        why: イオンの速度の向きが1回転する周期である。
  - kind: word
    answer:
      text: サイクロトロン共鳴
      why: 電界の角周波数が、磁界中の旋回の角周波数（サイクロトロン角周波数）に一致してエネルギーの吸収が続く現象を**サイクロトロン共鳴**という。比電荷の合う粒子だけが加速されるので、質量分析やプラズマの加熱に使われる。
    wrong:
      - text: 核磁気共鳴
        why: 原子核の磁気モーメントが特定の周波数の振動磁界に応じる現象で、粒子の軌道運動の加速ではない。
      - text: シンクロトロン放射
        why: 光速に近い荷電粒子が磁界で曲げられて電磁波を出す現象で、粒子はエネルギーを失う。
  - kind: formula
    answer:
      text: $\frac{q^2E_0^2t}{m}$
      value: power
      why: |
        ローレンツ力は速度と直角なので、速さを変えるのは電界の力だけである。
        $$m\frac{dv}{dt}=qE_0$$
        初速は零だから $v=qE_0t/m$ となる。電力は、力とその向きの速さの積である。
        $$P=qE_0v=\frac{q^2E_0^2t}{m}$$
    wrong:
      - text: $\frac{q^2E_0^2t}{2m}$
        why: 運動エネルギーを経過時間で割った平均の電力である。時刻 $t$ の瞬時値はその2倍になる。
      - text: $\frac{qE_0^2}{B}$
        why: 速さを、向きの変わらない電界と磁界の中を直進する条件 $E_0/B$ として求めた電力である。
  - kind: formula
    answer:
      text: $\frac{E_0t}{B}$
      value: radius
      why: |
        曲率半径を $r$ とすると、速度に直角な方向では $mv^2/r=qvB$ が成り立つ。$v=qE_0t/m$ を代入する。
        $$r=\frac{mv}{qB}=\frac{E_0t}{B}$$
        半径は時間に比例して広がり、その割合はイオンの質量にも電荷にもよらない。
    wrong:
      - text: $\frac{E_0t}{2B}$
        why: 時刻 $t$ までの平均の速さで求めた半径である。曲率半径は、その瞬間の速さで決まる。
      - text: $\frac{mE_0}{qB^2}$
        why: 速さを一定値 $E_0/B$ とした半径である。共鳴しているイオンの速さは増え続ける。
  - kind: formula
    answer:
      text: $\frac{q^2E_0^2t_1^2}{8m}$
      value: m*(linear[1]^2 + linear[2]^2)/2
      why: |
        振幅 $E_0$ の振動電界は、大きさ $E_0/2$ で互いに逆向きに回る二つの電界の和である。イオンと逆に回る成分の効果は1周期ごとに打ち消され、同じ向きに回る成分による速さだけが残る。
        $$v=\frac{q}{m}\cdot\frac{E_0}{2}t_1$$
        $$\frac{1}{2}mv^2=\frac{q^2E_0^2t_1^2}{8m}$$
    wrong:
      - text: $\frac{q^2E_0^2t_1^2}{4m}$
        why: 実効値 $E_0/\sqrt{2}$ で加速されるとしたエネルギーである。共鳴する回転成分の大きさは $E_0/2$ である。
      - text: $\frac{q^2E_0^2t_1^2}{2m}$
        why: 大きさ $E_0$ の回転電界で加速した場合の運動エネルギーである。
figures:
  spiral:
    alt: 紙面の表から裏へ向かう磁界Bの中で、正イオンが反時計回りに渦巻状の軌道を描く。電界E0はイオンの速度vと同じ向きで、角速度ωで反時計回りに回る。
    draw:
      - curve: ['110 + 5*(t*sin(t) + cos(t) - 1)', '100 - 5*(sin(t) - t*cos(t))']
        domain: [0, 14.03]
        color: accent
        weight: normal
      - { positive: [175.7, 95] }
      - { arrow: [175.7, 87, 175.7, 44], label: '$v$', side: right, labelAt: 0.8 }
      - { arrow: [255, 122, 255, 66], color: orange, label: '$E_0$', side: right }
      - { dot: [255, 122] }
      - { arc: [255, 122, 68, 68, 115], head: end, weight: thin, label: '$\omega$', side: top }
      - { into-page: [30, 48], color: muted, label: '$B$', side: right }
      - { into-page: [30, 156], color: muted }
      - { into-page: [200, 156], color: muted }
