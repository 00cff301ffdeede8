title: ばねで支えた可動電極の釣合い
topics: [th-electrostatic-force, th-parallel-plate]
text: |
  図は、静電力で動く微小なスイッチの原理を示す。面積 $S$ の可動電極が、ばね定数 $k$ のばねで固定電極と平行に支えられており、電圧を加えないときの間隔は $d$ である。電極間の誘電率を $\varepsilon_0$ とし、端効果と重力は無視する。
  ![](actuator)
  電圧 $V$ の直流電源をつなぎ、可動電極が固定電極へ $x$ だけ近づいているとき、静電エネルギーは $\frac{\varepsilon_0SV^2}{2(d-x)}$ である。電圧を一定に保ったまま、可動電極がさらに微小な距離 $\Delta x$ だけ近づいたと仮定すると、電源は $[[1]]\times\Delta x$ のエネルギーを供給する。これと静電エネルギーの増加との差が、静電力のする仕事である。こうして求めた静電力をばねの力 $kx$ に等しいとおくと、釣合いの条件は
  $$V^2=[[2]]$$
  となる。電圧を零からゆっくり上げていくと $x$ は次第に増えるが、[[2]] には最大値があるため、$x=[[3]]$ を過ぎると釣合いを保てず、可動電極は一気に引き寄せられる。この限界の電圧は [[4]] である。
  限界に達する前に電源を切り離し、その後で可動電極を動かす場合、静電力の大きさは [[5]]。
samples: { S: 1.7, k: 2.3, d: 1.4, x: 0.3, epsilon_0: 0.8 }
steps: |
  computePlateForce(voltage, position) = epsilon_0*(voltage/(d - position))^2/2*S
  computeBalanceVoltage(position) = sqrt(k*position/computePlateForce(1, position))
  V = computeBalanceVoltage(x)
  computeCharge(position) = epsilon_0*S*V/(d - position)
  limitPosition = findPeak(computeBalanceVoltage, 0.01, 0.99*d)
blanks:
  - kind: formula
    answer:
      text: $\frac{\varepsilon_0SV^2}{(d-x)^2}$
      value: V*differentiate(computeCharge, x)
      why: |
        $1/(d-x)$ を $x$ で微分すると $1/(d-x)^2$ なので、静電容量の増加は
        $$\Delta C=\frac{\varepsilon_0S}{(d-x)^2}\Delta x$$
        である。電源は電荷 $V\Delta C$ を一定の電圧 $V$ で送り出すから、供給するエネルギーは $V^2\Delta C$ となる。
    wrong:
      - text: $\frac{\varepsilon_0SV^2}{2(d-x)^2}$
        why: 静電エネルギーの増加の割合であり、静電力にも等しい。電源は、この二つの合計を供給する。
      - text: $\frac{\varepsilon_0SV^2}{d^2}$
        why: 静電容量の変化を、初めの間隔 $d$ で求めている。間隔はすでに $d-x$ に縮んでいる。
  - kind: formula
    answer:
      text: $\frac{2kx(d-x)^2}{\varepsilon_0S}$
      value: V^2
      why: |
        電源が供給する $V^2\Delta C$ から静電エネルギーの増加 $V^2\Delta C/2$ を引いた残りが、静電力 $F$ の仕事 $F\Delta x$ である。
        $$F=\frac{\varepsilon_0SV^2}{2(d-x)^2}$$
        $F=kx$ とおいて $V^2$ について解く。
        $$V^2=\frac{2kx(d-x)^2}{\varepsilon_0S}$$
    wrong:
      - text: $\frac{kx(d-x)^2}{\varepsilon_0S}$
        why: 電源が供給するエネルギーの全部が仕事になるとして、静電力を2倍に見積もっている。
      - text: $\frac{2kxd(d-x)}{\varepsilon_0S}$
        why: 静電エネルギーの初めの位置からの増加を $x$ で割った、平均の力を使っている。釣合いはその位置での力で決まる。
  - kind: formula
    answer:
      text: $\frac{d}{3}$
      value: limitPosition
      why: |
        釣合いの電圧の2乗は $x(d-x)^2$ に比例する。これを $x$ で微分する。
        $$(d-x)^2-2x(d-x)=(d-x)(d-3x)$$
        $x=d/3$ で正から負に変わるので、ここで最大になる。これより先では、近づいたときの静電力の増加がばねの力の増加を上回る。
    wrong:
      - text: $\frac{d}{2}$
        why: 静電力が間隔の1乗に反比例するとして、$x(d-x)$ の最大を求めた位置である。
      - text: $\frac{2d}{3}$
        why: 限界のときに残っている電極の間隔であり、可動電極の変位ではない。
  - kind: formula
    answer:
      text: $\sqrt{\frac{8kd^3}{27\varepsilon_0S}}$
      value: computeBalanceVoltage(limitPosition)
      why: |
        釣合いの条件に $x=d/3$ を代入する。
        $$V^2=\frac{2k}{\varepsilon_0S}\cdot\frac d3\left(\frac{2d}{3}\right)^2=\frac{8kd^3}{27\varepsilon_0S}$$
        この平方根をプルイン電圧という。間隔が狭く、ばねが弱いほど、低い電圧でスイッチが閉じる。
    wrong:
      - text: $\sqrt{\frac{4kd^3}{27\varepsilon_0S}}$
        why: 静電力の係数 $1/2$ を落とした釣合いの式に、限界の変位を代入している。
      - text: $\sqrt{\frac{kd^3}{2\varepsilon_0S}}$
        why: 静電力の分母 $(d-x)^2$ を $d(d-x)$ とし、間隔の半分の位置を限界とした値である。
  - kind: word
    answer:
      text: 間隔によらず一定である
      why: |
        電源を切り離すと電荷 $Q$ が一定になり、静電力は静電エネルギーを減らして仕事をする。
        $$W=\frac{Q^2(d-x)}{2\varepsilon_0S}$$
        $$F=-\frac{dW}{dx}=\frac{Q^2}{2\varepsilon_0S}$$
        近づいても引力が強まらないので、電圧一定の場合のように一気に引き寄せられることはない。
    wrong:
      - text: 間隔の2乗に反比例する
        why: 電源をつないで電圧を一定に保つ場合の変わり方である。電荷が一定なら、電極間の電界は変わらない。
      - text: 間隔に比例する
        why: 電荷が一定のときの、電圧や静電エネルギーの変わり方である。力は、エネルギーの変化の割合で決まる。
figures:
  actuator:
    alt: 上の支持部からばねでつるした可動電極と、その下の固定電極に直流電源Vがつながる。可動電極は、固定電極から距離dの初めの位置よりxだけ下がっている。
    draw:
      - { box: [130, 8, 70, 9], fill: hatch, weight: thin }
      - { line: [165, 17, 165, 26, 175, 30, 155, 38, 175, 46, 155, 54, 175, 62, 165, 66, 165, 98] }
      - { note: [188, 44], text: '$k$' }
      - { line: [100, 78, 286, 78], dashed: true, weight: thin, color: muted }
      - { note: [112, 66], text: 初めの位置, small: true, color: muted }
      - { box: [100, 98, 130, 7], fill: shade, color: accent }
      - { box: [100, 166, 130, 7], fill: shade, color: muted }
      - { box: [90, 173, 150, 9], fill: hatch, weight: thin }
      - { note: [165, 118], text: 可動電極, small: true }
      - { note: [165, 154], text: 固定電極, small: true }
      - { line: [100, 101, 50, 101] }
      - { battery: [50, 169, 50, 101], label: '$V$', side: left }
      - { line: [50, 169, 100, 169] }
      - { line: [234, 105, 250, 105], weight: thin, color: muted }
      - { line: [234, 166, 286, 166], weight: thin, color: muted }
      - { dimension: [244, 78, 244, 105], label: '$x$', side: right }
      - { dimension: [280, 78, 280, 166], label: '$d$', side: right }
