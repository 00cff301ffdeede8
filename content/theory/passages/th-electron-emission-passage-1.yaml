title: 整流用の二極管の中の電位分布
topics: [th-electron-emission, th-poisson]
text: |
  図のように、真空中に十分に広い熱陰極と陽極を間隔 $d$ で平行に置く。この二極管は、陽極の電位 $V$ が正のときだけ電流を流す。陰極からの距離 $x$ の点の電位を $\phi$、電子（質量 $m$、電荷 $-e$）の速さを $v$、真空の誘電率を $\varepsilon_0$ とする。電子の初速と相対論の効果は無視する。
  ![](diode)
  定常状態では電流密度の大きさ $J$ は $x$ によらず、電極間の電荷密度は $J$ と $v$ を用いて $\rho=[[1]]$ と表される。エネルギー保存によって $v$ を消去すると、ポアソンの方程式は
  $$\frac{d^2\phi}{dx^2}=[[2]]$$
  となる。陰極が十分な数の電子を放出していれば、陰極面の電界は零になる。$\phi$ が $x$ のべき乗に比例するとおいて両辺の指数を比べると、$\phi=[[3]]$ を得る。このとき、電子が陰極から陽極まで走る時間は [[4]] である。
  $V$ を十分に高くすると、放出された電子がすべて陽極に達して $J$ は飽和する。その値は、主に陰極の温度と陰極材料の [[5]] で決まる。
samples: { d: 1.7, V: 2.3, m: 0.9, e: 1.6, epsilon_0: 1.2, x: 0.8 }
steps: |
  exponent = findRoot(f(a) = (a - 2) + a/2, 1, 2)
  potential(s) = V*(s/d)^exponent
  phi = potential(x)
  v = findRoot(g(u) = m*u^2/2 - e*phi, 0, 50)
  J = 4*epsilon_0/9*sqrt(2*e/m)*V^1.5/d^2
  curvature = (potential(x + 0.001) - 2*phi + potential(x - 0.001))/0.001^2
  transitTime = integrate(h(u) = 3*u^2/sqrt(2*e*potential(u^3)/m), 1e-9, d^(1/3))
blanks:
  - kind: formula
    answer:
      text: $-\frac{J}{v}$
      value: -epsilon_0*curvature
      why: 電子の密度を $n$ とすると、電流密度の大きさは $J=env$、電荷密度は $\rho=-en$ である。$n$ を消去して $\rho=-J/v$ を得る。電子の遅い陰極の近くほど、負の空間電荷が濃い。
    wrong:
      - text: $\frac{J}{v}$
        why: 電荷密度の大きさである。空間電荷は電子によるものなので、符号は負になる。
      - text: $-\frac{J}{ev}$
        why: 電子の個数の密度に負号を付けたものである。電荷密度にするには $e$ を掛ける。
  - kind: formula
    answer:
      text: $\frac{J}{\varepsilon_0}\sqrt{\frac{m}{2e\phi}}$
      value: curvature
      why: |
        $mv^2/2=e\phi$ から $v=\sqrt{2e\phi/m}$ である。これと $\rho=-J/v$ をポアソンの方程式に代入する。
        $$\frac{d^2\phi}{dx^2}=-\frac{\rho}{\varepsilon_0}=\frac{J}{\varepsilon_0v}=\frac{J}{\varepsilon_0}\sqrt{\frac{m}{2e\phi}}$$
        右辺は正なので、電位のグラフは下に凸になる。
    wrong:
      - text: $-\frac{J}{\varepsilon_0}\sqrt{\frac{m}{2e\phi}}$
        why: ポアソンの方程式の負号と、電子の電荷の負号の一方を落としている。
      - text: $\frac{J}{\varepsilon_0}\sqrt{\frac{m}{2eV}}$
        why: 電子がどこでも陽極に達したときの速さで走るとしている。速さはその点の電位 $\phi$ で決まる。
  - kind: formula
    answer:
      text: $V\left(\frac{x}{d}\right)^{4/3}$
      value: solveOde(poisson(s, y) = [y[2], J/epsilon_0*sqrt(m/(2*e*y[1]))], [V, -sqrt(4*J/epsilon_0*sqrt(m*V/(2*e)))], d - x)[1]
      why: |
        $\phi$ が $x^a$ に比例するとおくと、方程式の左辺は $x^{a-2}$ に、右辺は $x^{-a/2}$ に比例する。
        $$a-2=-\frac{a}{2}$$
        これから $a=4/3$ となり、$x=d$ で $\phi=V$ となるように係数を決める。傾きは $x^{1/3}$ に比例するので、陰極面で電界が零という条件も満たす。
    wrong:
      - text: $V\left(\frac{x}{d}\right)^{3/2}$
        why: $3/2$ は電流密度と陽極電圧の関係に現れる指数で、電位と距離の関係の指数ではない。
      - text: $V\left(\frac{x}{d}\right)^2$
        why: 電荷密度が一様な場合の電位分布である。実際は、電子が速くなる陽極側ほど電荷が薄い。
  - kind: formula
    answer:
      text: $3d\sqrt{\frac{m}{2eV}}$
      value: transitTime
      why: |
        陽極での速さを $v_a=\sqrt{2eV/m}$ とする。速さは電位の平方根に比例するので、$v=v_a(x/d)^{2/3}$ である。微小な距離を進む時間 $dx/v$ を積分する。
        $$\frac{d^{2/3}}{v_a}\int_0^dx^{-2/3}dx=\frac{d^{2/3}}{v_a}\cdot3d^{1/3}=\frac{3d}{v_a}$$
        陰極の近くでの加速が弱いため、空間電荷がない場合の 1.5 倍の時間がかかる。
    wrong:
      - text: $2d\sqrt{\frac{m}{2eV}}$
        why: 空間電荷がなく、一様な電界で等加速度運動をする場合の走行時間である。
      - text: $d\sqrt{\frac{m}{2eV}}$
        why: 陽極に達したときの速さで、全区間を走るとした時間である。
  - kind: word
    answer:
      text: 仕事関数
      why: 飽和した電流は温度制限電流で、陰極が放出できる熱電子の数で決まる。その密度は、絶対温度を $T$、ボルツマン定数を $k$、**仕事関数**を $W$ として $T^2\exp(-W/(kT))$ に比例する。加熱していない陽極は電子をほとんど出さないので、逆向きの電流は流れない。
    wrong:
      - text: 拡散電位
        why: pn接合の空乏層に生じる電位差で、表面から真空へ出る電子の障壁ではない。
      - text: 二次電子放出比
        why: 衝突した電子1個当たりにたたき出される電子の数で、加熱による放出量には関係しない。
figures:
  diode:
    alt: 左の熱陰極は電位0、右の陽極は電位Vで、間隔はdである。陰極から距離xの点を、電子が速さvで陽極へ向かう。
    draw:
      - { box: [62, 30, 8, 100], fill: shade, color: orange }
      - { box: [240, 30, 8, 100], fill: hatch }
      - { path: 'M26 46H48L54 52L42 60L54 68L42 76L54 84L42 92L54 100L42 108L48 114H26', color: orange }
      - { note: [32, 128], text: ヒータ, small: true }
      - { note: [70, 16], text: 熱陰極（電位 0）, small: true }
      - { note: [244, 16], text: '陽極（電位 $V$）', small: true }
      - { negative: [150, 68], color: accent }
      - { arrow: [159, 68, 200, 68], color: accent, label: '$v$', side: top }
      - { line: [150, 78, 150, 114], dashed: true, weight: thin, color: muted }
      - { arrow: [70, 106, 150, 106], weight: thin, label: '$x$', side: top }
      - { dimension: [70, 142, 240, 142], label: '$d$', side: bottom }
