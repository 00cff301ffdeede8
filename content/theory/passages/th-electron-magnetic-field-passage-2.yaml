title: 増加する磁束による電子の加速
topics: [th-electron-magnetic-field, th-induction]
text: |
  図のように、真空中に紙面に垂直で中心軸Oについて対称な磁界をつくり、電子（質量 $m$、電荷 $-e$）を半径 $R$ の円軌道に保ったまま加速したい。軌道上の磁束密度を $B$、軌道の内側を貫く磁束を $\Phi$ とする。時刻 $t=0$ で磁界は零、電子は静止しており、その後は $k$ を正の定数として $\Phi=kt$ となるように磁界を強める。重力、電磁波の放射及び相対論の効果は無視する。
  ![](orbit)
  電子が半径 $R$ の円周上を動くためには、その速さ $v$ と $B$ の間に $v=[[1]]$ の関係が必要である。
  一方、軌道上には、電磁誘導によって円周に沿う大きさ [[2]] の電界が生じる。接線方向の運動方程式を積分すると、速さは $k$ を用いて $v=[[3]]$ と表される。したがって、時刻 $t$ までに電子が軌道を回る回数は [[4]] である。
  [[1]] と [[3]] が常に等しければ、半径は一定に保たれる。軌道の内側の平均の磁束密度を $B_a$ とすると、その条件は $B=[[5]]$ である。
samples: { m: 0.9, e: 1.6, R: 0.7, B: 1.3, k: 2.3, t: 1.9, B_a: 3.7 }
steps: |
  orbitSpeed(b) = findRoot(f(u) = m*u^2/R - e*u*b, 0.001, 90)
  area = integrate(ring(r) = 2*pi*r, 0, R)
  field = integrate(curl(r) = r*k/area, 0, R)/R
  motion(s) = solveOde(g(u, y) = [y[2], e*field/m], [0, 0], s)
  turns = m*motion(t)[2]^2/(2*e*k)
  speedAtMeanField = motion(B_a*area/k)[2]
  orbitField = findRoot(h(b) = orbitSpeed(b) - speedAtMeanField, 0.1, 20)
blanks:
  - kind: formula
    answer:
      text: $\frac{eBR}{m}$
      value: orbitSpeed(B)
      why: |
        円運動の向心力は、軌道上の磁界によるローレンツ力である。
        $$\frac{mv^2}{R}=evB$$
        これを解くと $v=eBR/m$ となる。半径を変えずに速くするには、速さに比例して $B$ を強めなければならない。
    wrong:
      - text: $\frac{eB}{m}$
        why: 円運動の角速度である。速さにするには半径を掛ける。
      - text: $\frac{2eBR}{m}$
        why: 向心力を $mv^2/(2R)$ としている。運動エネルギーと違い、向心力に係数 $1/2$ は付かない。
  - kind: formula
    answer:
      text: $\frac{k}{2\pi R}$
      value: field
      why: |
        ファラデーの法則により、軌道1周の起電力の大きさは $d\Phi/dt=k$ である。導線がなくても電界は生じ、対称性からその大きさ $E$ は円周上のどこでも等しい。
        $$2\pi RE=k$$
        電界は図の時計回りで、負の電荷をもつ電子を反時計回りに加速する。
    wrong:
      - text: $\frac{k}{\pi R^2}$
        why: 起電力を円の面積で割っており、平均の磁束密度の時間変化率である。電界は円周の長さで割って求める。
      - text: $\frac{kR}{2}$
        why: $k$ を磁束密度の時間変化率とした場合の電界である。ここでの $k$ は磁束の時間変化率である。
  - kind: formula
    answer:
      text: $\frac{ekt}{2\pi mR}$
      value: motion(t)[2]
      why: |
        ローレンツ力は中心を向くので、接線方向に働くのは誘導電界による力だけである。
        $$m\frac{dv}{dt}=\frac{ek}{2\pi R}$$
        右辺は一定であり、$t=0$ で $v=0$ として積分すると $v=ekt/(2\pi mR)$ になる。
    wrong:
      - text: $\frac{ekRt}{2m}$
        why: $k$ を磁束密度の時間変化率と取り違え、電界を $kR/2$ として求めた速さである。
      - text: $\sqrt{\frac{2ek}{m}}$
        why: 起電力 $k$ で1回だけ加速された、最初の1周の終わりの速さである。電子は周回のたびに加速される。
  - kind: formula
    answer:
      text: $\frac{ekt^2}{8\pi^2mR^2}$
      value: turns
      why: |
        速さは零から時間に比例して増えるので、道のりは $vt/2$ である。これを円周で割ると回数 $N$ になる。
        $$N=\frac{vt}{4\pi R}=\frac{ekt^2}{8\pi^2mR^2}$$
        1周ごとに $ek$ のエネルギーを得ることから、$mv^2/2$ を $ek$ で割っても同じ結果になる。
    wrong:
      - text: $\frac{ekt^2}{4\pi^2mR^2}$
        why: 初めから時刻 $t$ の速さで回っていたとした回数である。平均の速さはその半分である。
      - text: $\frac{ekt^2}{4\pi mR^2}$
        why: 道のりを半径で割った回転角である。回数にするには、さらに $2\pi$ で割る。
  - kind: formula
    answer:
      text: $\frac{B_a}{2}$
      value: orbitField
      why: |
        二つの速さを等しいとおき、$kt=\Phi=\pi R^2B_a$ を代入する。
        $$\frac{eBR}{m}=\frac{e\pi R^2B_a}{2\pi mR}$$
        $$B=\frac{B_a}{2}$$
        軌道上より内側の磁界が強くなるように、磁極の形を決めればよい。この加速器をベータトロンという。
    wrong:
      - text: $B_a$
        why: 磁界が一様な場合である。速さの増加に比べて軌道上の磁界が強すぎ、半径 $R$ の軌道を保てない。
      - text: $2B_a$
        why: 比が逆である。2倍にしなければならないのは、内側の平均の磁束密度の方である。
figures:
  orbit:
    alt: 点Oを中心とする半径Rの円軌道を、電子が速さvで反時計回りに回る。磁界は紙面の裏から表へ向かい、軌道の内側の磁束がΦ、軌道上の磁束密度がBである。
    draw:
      - { circle: [150, 95, 74], fill: tint, color: blue, dashed: true, weight: thin }
      - { dot: [150, 95], label: O, side: bottom }
      - { arrow: [150, 95, 76, 95], weight: thin, label: '$R$', side: top }
      - { out-of-page: [150, 52], color: muted, label: '$\Phi$', side: right }
      - { out-of-page: [118, 130], color: muted }
      - { out-of-page: [184, 126], color: muted }
      - { circle: [224, 95, 7], fill: background, weight: none }
      - { out-of-page: [224, 95], label: '$B$', side: right }
      - { circle: [150, 169, 7], fill: background, weight: none }
      - { negative: [150, 169], color: accent, label: 電子, side: bottom, small: true }
      - { arrow: [158, 169, 215, 169], color: accent, label: '$v$', side: bottom, labelAt: 0.85 }
