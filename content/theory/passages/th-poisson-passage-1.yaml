title: 絶縁シートに残った空間電荷の層
topics: [th-poisson]
text: |
  厚さ $d$、誘電率 $\varepsilon$ の十分に広い絶縁シートを平板電極で挟み、直流電圧を加えた後で、図1のように両電極を接地した。シートの $0<x<a$（$a<d$）の部分には正の空間電荷が一様な密度 $\rho$ で残っており、ほかの部分には電荷がない。
  ![図1](sheet)
  電荷のある部分の電位 $V_1$ はポアソンの方程式を、ない部分の電位 $V_2$ はラプラスの方程式を満たす。両電極の電位が零であることを使うと、$K_1$、$K_2$ を定数として
  $$V_1=[[1]]+K_1x$$
  $$V_2=K_2(d-x)$$
  と書ける。$x=a$ で電界が連続であることから $K_1+K_2=[[2]]$ となり、電位も連続であることから $K_2=[[3]]$ と決まる。
  したがって、$x=0$ の電極に誘導される電荷の面密度は [[4]] である。また、$x$ 軸の正の向きを正とした電界 $E$ の分布の概形は [[5]] である。
  ![図2](field-graphs)
samples: { rho: 1.9, epsilon: 0.7, a: 0.9, d: 2.3, x: 0.5 }
steps: |
  slope(u, state) = [state[2], -rho/epsilon]
  edgeState(k) = solveOde(slope, [0, k], a)
  endPotential(k) = edgeState(k)[1] + edgeState(k)[2]*(d - a)
  K_1 = -endPotential(0)/(endPotential(1) - endPotential(0))
  K_2 = -edgeState(K_1)[2]
blanks:
  - kind: formula
    answer:
      text: $-\frac{\rho x^2}{2\varepsilon}$
      value: solveOde(slope, [0, K_1], x)[1] - K_1*x
      why: |
        ポアソンの方程式 $d^2V_1/dx^2=-\rho/\varepsilon$ を2回積分する。
        $$\frac{dV_1}{dx}=-\frac{\rho x}{\varepsilon}+K_1$$
        $$V_1=-\frac{\rho x^2}{2\varepsilon}+K_1x$$
        2回目の積分定数は、$x=0$ で $V_1=0$ となることから零である。
    wrong:
      - text: $\frac{\rho x^2}{2\varepsilon}$
        why: ポアソンの方程式の負号を落としている。正の空間電荷がある部分の電位は上に凸になる。
      - text: $-\frac{\rho x^2}{\varepsilon}$
        why: $x$ の積分を $x^2$ とし、係数 $1/2$ を落としている。
  - kind: formula
    answer:
      text: $\frac{\rho a}{\varepsilon}$
      value: K_1 + K_2
      why: |
        $E=-dV/dx$ から、電界は電荷のある部分で $\rho x/\varepsilon-K_1$、ない部分で $K_2$ である。$x=a$ で両者を等しいとおく。
        $$\frac{\rho a}{\varepsilon}-K_1=K_2$$
        $$K_1+K_2=\frac{\rho a}{\varepsilon}$$
        単位面積当たりの空間電荷 $\rho a$ から出た電束が、二つの電極に分かれて入ることを表す。
    wrong:
      - text: $\frac{\rho a}{2\varepsilon}$
        why: 電荷の層が単独で片側につくる電界である。層の両側での電界の差は、その2倍になる。
      - text: $\frac{2\rho a}{\varepsilon}$
        why: 電位の2次の項を $-\rho x^2/\varepsilon$ として微分している。
  - kind: formula
    answer:
      text: $\frac{\rho a^2}{2\varepsilon d}$
      value: K_2
      why: |
        $x=a$ で $V_1=V_2$ とおく。
        $$-\frac{\rho a^2}{2\varepsilon}+K_1a=K_2(d-a)$$
        $$K_2d=(K_1+K_2)a-\frac{\rho a^2}{2\varepsilon}$$
        $K_1+K_2=\rho a/\varepsilon$ を代入すると右辺は $\rho a^2/(2\varepsilon)$ になり、これを $d$ で割ればよい。
    wrong:
      - text: $\frac{\rho a^2}{\varepsilon d}$
        why: 空間電荷がすべて $x=a$ の面に集まっている場合の値である。層の中心は $x=a/2$ にある。
      - text: $\frac{\rho a^2}{2\varepsilon(d-a)}$
        why: 電位が連続という式に $K_1=\rho a/\varepsilon$ を代入している。$\rho a/\varepsilon$ に等しいのは $K_1+K_2$ である。
  - kind: formula
    answer:
      text: $-\frac{\rho a(2d-a)}{2d}$
      value: -epsilon*K_1
      why: |
        面密度 $\sigma$ は、電極から出る向きの電界の $\varepsilon$ 倍である。$x=0$ の電極ではそれが $x$ 軸の正の向きで、電界は $-K_1$ である。
        $$K_1=\frac{\rho a}{\varepsilon}-\frac{\rho a^2}{2\varepsilon d}$$
        $$\sigma=-\varepsilon K_1=-\frac{\rho a(2d-a)}{2d}$$
        $x=d$ の電極の $-\rho a^2/(2d)$ と合わせると $-\rho a$ になり、空間電荷と釣り合う。
    wrong:
      - text: $-\frac{\rho a^2}{2d}$
        value: -epsilon*K_2
        why: 電荷の層から遠い、$x=d$ の電極に誘導される電荷の面密度である。
      - text: $-\frac{\rho a(d-a)}{d}$
        why: 空間電荷がすべて $x=a$ の面に集まっているとして、両電極に誘導電荷を配分している。
  - kind: word
    answer:
      text: 図2のB
      why: 電界は $x=0$ で負の値 $-K_1$ をとり、電荷の層の中では傾き $\rho/\varepsilon$ で増え、$x>a$ では正の一定値 $K_2$ になる。両電極の電位が等しいので、グラフの負の部分と正の部分の面積は等しい。電極を接地しても、空間電荷がある限り内部には電界が残る。
    wrong:
      - text: 図2のA
        why: 電束がすべて $x=d$ の電極へ向かう分布である。電界の積分が正になり、両電極の電位が等しくならない。
      - text: 図2のC
        why: 電荷のない部分の電界を零としている。電荷がなければ電界は一定になるだけであり、この分布では両電極の電位が等しくならない。
figures:
  sheet:
    alt: xが0とdの位置にある接地した電極の間の絶縁シート。xが0からaまでの部分に密度ρの空間電荷がある。
    draw:
      - { box: [70, 15, 170, 90], fill: tint, color: muted, weight: none }
      - { box: [70, 15, 75, 90], fill: tint, color: accent, weight: none }
      - { line: [145, 15, 145, 105], dashed: true, weight: thin }
      - { note: [108, 60], text: '密度 $\rho$<br>誘電率 $\varepsilon$', small: true }
      - { note: [192, 60], text: '電荷なし<br>誘電率 $\varepsilon$', small: true }
      - { line: [70, 15, 70, 105], weight: thick }
      - { line: [240, 15, 240, 105], weight: thick }
      - { line: [70, 60, 38, 60, 38, 78] }
      - { ground: [38, 78] }
      - { line: [240, 60, 272, 60, 272, 78] }
      - { ground: [272, 78] }
      - { arrow: [50, 122, 274, 122], weight: thin, label: '$x$', labelAt: 1 }
      - { line: [70, 117, 70, 127], weight: thin, label: '$0$', labelAt: 1 }
      - { line: [145, 117, 145, 127], weight: thin, label: '$a$', labelAt: 1 }
      - { line: [240, 117, 240, 127], weight: thin, label: '$d$', labelAt: 1 }
  field-graphs:
    alt: 位置xと電界Eの三つのグラフ。いずれもxがaになるまで直線的に増え、その先は一定である。Aは零から正の値へ、Bは負の値から正の値へ、Cは負の値から零へ変わる。
    draw:
      - { note: [10, 50], text: A }
      - plot: [50, 20, 190, 64]
        x: [0, 1.08]
        y: [-1.1, 1.1]
        yLabel: $E$
        yTicks: [0]
        draw:
          - { line: [0, 0, 0.5, 0.9, 1, 0.9], color: accent, weight: thick }
          - { line: [0.5, 1, 0.5, -0.6], dashed: true, weight: thin, color: muted, label: '$a$', labelAt: 1, side: bottom }
          - { line: [1, 1, 1, -0.6], dashed: true, weight: thin, color: muted, label: '$d$', labelAt: 1, side: bottom }
      - { note: [262, 52], text: '$x$' }
      - { note: [10, 152], text: B }
      - plot: [50, 122, 190, 64]
        x: [0, 1.08]
        y: [-1.1, 1.1]
        yLabel: $E$
        yTicks: [0]
        draw:
          - { line: [0, -0.99, 0.5, 0.33, 1, 0.33], color: accent, weight: thick }
          - { line: [0.5, 1, 0.5, -0.6], dashed: true, weight: thin, color: muted, label: '$a$', labelAt: 1, side: bottom }
          - { line: [1, 1, 1, -0.6], dashed: true, weight: thin, color: muted, label: '$d$', labelAt: 1, side: bottom }
      - { note: [262, 154], text: '$x$' }
      - { note: [10, 254], text: C }
      - plot: [50, 224, 190, 64]
        x: [0, 1.08]
        y: [-1.1, 1.1]
        yLabel: $E$
        yTicks: [0]
        draw:
          - { line: [0, -0.99, 0.5, 0, 1, 0], color: accent, weight: thick }
          - { line: [0.5, 1, 0.5, -0.6], dashed: true, weight: thin, color: muted, label: '$a$', labelAt: 1, side: bottom }
          - { line: [1, 1, 1, -0.6], dashed: true, weight: thin, color: muted, label: '$d$', labelAt: 1, side: bottom }
      - { note: [262, 256], text: '$x$' }
