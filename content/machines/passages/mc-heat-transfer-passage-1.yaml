title: 保温材を巻いた配管からの放熱
topics: [mc-heat-transfer, mc-heat-quantity]
text: |
  図のように、外半径 $a$、長さ $L$ の管に、熱伝導率 $\lambda$ の保温材を外半径 $b$ まで巻く。管はヒータで温度 $\theta_1$ に保たれ、周囲の空気の温度は $\theta_0$ である。熱は半径方向だけに定常的に流れ、放射と接触熱抵抗は無視できるものとする。
  ![](pipe-section)
  保温材の中の熱流束は、その位置の温度勾配に比例する。この関係は [[1]] と呼ばれる。どの半径の円筒面を通る熱流も等しいことを用いると、保温材の内面から外面までの熱抵抗は $R_1=[[2]]$ と求められる。
  保温材の外面からは、対流によって空気へ熱が移る。外面の熱流束を、外面と空気の温度差で割った値 $h$ を [[3]] といい、この部分の熱抵抗は $R_2=1/(2\pi bLh)$ である。やけどを防ぐうえで問題になる外面の温度は、$R_1$ と $R_2$ を用いて [[4]] と表される。
  次に、[[3]] は一定とみなして、保温材の厚さだけを変える。管が十分に細い場合には、保温材を巻くとかえって放熱が増える範囲があり、ヒータの所要電力は $b=[[5]]$ のときに最大となる。
samples: { a: 0.3, b: 0.8, L: 1.7, lambda: 1.3, h: 0.9, theta_1: 3.1, theta_0: 0.6 }
steps: |
  calculateLayerResistance(r) = 1/(lambda*2*pi*r*L)
  R_1 = integrate(calculateLayerResistance, a, b)
  R_2 = 1/(2*pi*b*L*h)
  calculateImbalance(u) = (theta_1 - u)/R_1 - (u - theta_0)/R_2
  surfaceTemperature = findRoot(calculateImbalance, theta_0, theta_1)
  calculateHeatFlow(x) = (theta_1 - theta_0)/(integrate(calculateLayerResistance, a, x) + 1/(2*pi*x*L*h))
  criticalRadius = findPeak(calculateHeatFlow, 0.4, 4)
blanks:
  - kind: word
    answer:
      text: フーリエの法則
      why: 伝導の熱流束が温度勾配に比例するという関係が**フーリエの法則**で、比例定数が熱伝導率である。電流密度が電位の勾配に比例するというオームの法則に対応する。
    wrong:
      - text: ニュートンの冷却法則
        why: 表面から流体へ移る熱流が、両者の温度差に比例するという対流の法則である。
      - text: フィックの法則
        why: 物質の拡散の流れが、濃度の勾配に比例するという法則である。
  - kind: formula
    answer:
      text: $\frac{1}{2\pi\lambda L}\ln\frac{b}{a}$
      value: R_1
      why: |
        半径 $r$、厚さ $dr$ の薄い層は、面積 $2\pi rL$ の平板とみなせる。これらは直列なので、熱抵抗を $a$ から $b$ まで足し合わせる。
        $$R_1=\int_a^b\frac{dr}{2\pi\lambda Lr}$$
        $1/r$ の積分は $\ln r$ なので
        $$R_1=\frac{\ln b-\ln a}{2\pi\lambda L}=\frac{1}{2\pi\lambda L}\ln\frac{b}{a}$$
    wrong:
      - text: $\frac{b-a}{2\pi\lambda aL}$
        why: 内面の面積のままの平板として計算している。熱の通る面積は外側ほど広い。
      - text: $\frac{\lambda}{2\pi L}\ln\frac{b}{a}$
        why: 熱伝導率を熱抵抗率のように分子に置いている。熱伝導率が大きいほど熱抵抗は小さい。
  - kind: word
    answer:
      text: 熱伝達係数
      why: 表面と流体の温度差 1 K 当たりの熱流束が**熱伝達係数**（熱伝達率）で、単位は W/(m²·K) である。これに外面の面積 $2\pi bL$ を掛けた値の逆数が、表面の熱抵抗になる。
    wrong:
      - text: 熱通過率
        why: 壁の中の伝導と表面の熱伝達をまとめ、壁の両側の流体の温度差で定義する値である。
      - text: 熱拡散率
        why: 熱伝導率を密度と比熱の積で割った値で、温度の変化が広がる速さを表す。
  - kind: formula
    answer:
      text: $\frac{R_2\theta_1+R_1\theta_0}{R_1+R_2}$
      value: surfaceTemperature
      why: |
        外面の温度を $\theta$ とする。保温材を通る熱流と、空気へ移る熱流は等しい。
        $$\frac{\theta_1-\theta}{R_1}=\frac{\theta-\theta_0}{R_2}$$
        分母を払って $\theta$ をまとめる。
        $$(R_1+R_2)\theta=R_2\theta_1+R_1\theta_0$$
        両辺を $R_1+R_2$ で割ればよい。$R_1$ が大きいほど、外面は空気の温度に近づく。
    wrong:
      - text: $\frac{R_1\theta_1+R_2\theta_0}{R_1+R_2}$
        why: 二つの熱抵抗が逆である。これでは、保温をよくするほど外面が管の温度に近づいてしまう。
      - text: $\frac{R_2(\theta_1-\theta_0)}{R_1+R_2}$
        why: 外面と空気の温度差である。外面の温度にするには $\theta_0$ を足す。
  - kind: formula
    answer:
      text: $\frac{\lambda}{h}$
      value: criticalRadius
      why: |
        所要電力は温度差を $R_1+R_2$ で割った値なので、この和が最小のときに最大となる。和を $b$ で微分して零とおく。
        $$\frac{1}{2\pi\lambda Lb}-\frac{1}{2\pi Lhb^2}=0$$
        これから $hb=\lambda$、すなわち $b=\lambda/h$ を得る。この臨界半径より内側では、表面積が増える効果が保温の効果を上回る。
    wrong:
      - text: $\frac{2\lambda}{h}$
        why: 表面積が半径の2乗で増える、球の場合の臨界半径である。
      - text: $\frac{h}{\lambda}$
        why: 分子と分母が逆で、単位が長さの逆数になってしまう。
figures:
  pipe-section:
    alt: 外半径aの管を外半径bの保温材が同心に囲む断面。管の温度はθ1、周囲の空気の温度はθ0で、熱は外向きに流れる。
    draw:
      - { circle: [140, 90, 72], fill: tint, color: muted }
      - { circle: [140, 90, 32], fill: tint, color: orange, opaque: true }
      - { arrow: [140, 90, 108, 90], weight: thin, label: '$a$', side: top, labelAt: 0.4 }
      - { arrow: [140, 90, 140, 162], weight: thin, label: '$b$', side: left, labelAt: 0.7 }
      - { dot: [140, 90] }
      - { arrow: [180, 90, 244, 90], color: orange, weight: thick, label: 熱流, side: right, labelAt: 1 }
      - { note: [252, 146], text: '空気 $\theta_0$' }
      - { callout: [154, 74, 222, 34], label: '管 $\theta_1$', side: right }
      - { callout: [104, 52, 66, 28], label: '保温材 $\lambda$', side: left }
