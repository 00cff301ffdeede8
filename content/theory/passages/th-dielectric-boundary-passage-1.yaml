title: 表面が帯電した誘電体膜と対向電極
topics: [th-dielectric-boundary, th-parallel-plate]
text: |
  図のように、接地した平板電極Bの上に厚さ $d$、誘電率 $\varepsilon$ の誘電体膜を密着させ、厚さ $g$、誘電率 $\varepsilon_0$ の空気層を隔てて電位 $V$ の平板電極Aを置く。膜の上面には、正の真電荷が一様な面密度 $\sigma$ で固定されている。電極と膜の面積はいずれも $S$ で、端効果と漏れ電流は無視する。
  ![](layers)
  空気層の電界を $E_1$、膜の中の電界を $E_2$ とし、ともに下向きを正とする。膜の上面での境界条件は $[[1]]=\sigma$ であり、電極間の電位差については $E_1g+E_2d=V$ が成り立つ。両式から $E_1=[[2]]$ を得る。
  $V=0$ としても電極には電荷が現れ、Aの電荷は符号を含めて [[3]] となる。この電荷は $g$ によって変わるので、Aを上下に振動させると導線に電流が流れる。そこで、Aを振動させたまま $V$ を調整すると、$V=[[4]]$ のときに電流が流れなくなる。このとき、膜の真電荷から出る電束は [[5]] 向かう。調整後の $V$ を読めば、膜に触れずに $\sigma$ を測定できる。
samples: { d: 0.7, g: 1.2, epsilon: 2.6, epsilon_0: 0.9, sigma: 1.5, V: 2.3, S: 1.7 }
steps: |
  computeSurfacePotential(voltage, gap) = (sigma + epsilon_0/gap*voltage)/(epsilon_0/gap + epsilon/d)
  computeCharge(voltage, gap) = epsilon_0*S/gap*(voltage - computeSurfacePotential(voltage, gap))
  E_1 = (V - computeSurfacePotential(V, g))/g
  E_2 = computeSurfacePotential(V, g)/d
  computeChargeChange(voltage) = computeCharge(voltage, 1.5*g) - computeCharge(voltage, g)
blanks:
  - kind: formula
    answer:
      text: $\varepsilon E_2-\varepsilon_0E_1$
      value: sigma
      why: 膜の上面を挟む薄い箱にガウスの法則を使う。単位面積当たり、下の面から電束 $\varepsilon E_2$ が出て、上の面から $\varepsilon_0E_1$ が入る。その差が箱の中の真電荷 $\sigma$ に等しい。真電荷のある面では、電束密度の法線成分は連続にならない。
    wrong:
      - text: $\varepsilon_0E_1-\varepsilon E_2$
        why: 入る電束から出る電束を引いている。正の真電荷があれば、出る電束のほうが多い。
      - text: $\varepsilon E_2+\varepsilon_0E_1$
        why: 空気層の電界を上向きに正とした場合の式である。下向きの電束は境界面に入るので、負に数える。
  - kind: formula
    answer:
      text: $\frac{\varepsilon V-\sigma d}{\varepsilon g+\varepsilon_0d}$
      value: E_1
      why: |
        境界条件から $E_2=(\sigma+\varepsilon_0E_1)/\varepsilon$ である。電位差の式に代入し、両辺に $\varepsilon$ を掛ける。
        $$\varepsilon E_1g+(\sigma+\varepsilon_0E_1)d=\varepsilon V$$
        $$E_1=\frac{\varepsilon V-\sigma d}{\varepsilon g+\varepsilon_0d}$$
        $\sigma=0$ なら、2層を重ねたコンデンサの式に戻る。
    wrong:
      - text: $\frac{\varepsilon V+\sigma d}{\varepsilon g+\varepsilon_0d}$
        why: 真電荷の項の符号が逆である。膜の正電荷は空気層に上向きの電界をつくるので、下向きの電界を弱める。
      - text: $\frac{\varepsilon_0V-\sigma d}{\varepsilon_0g+\varepsilon d}$
        why: 空気と膜の誘電率を入れ替えている。これでは、帯電がないとき誘電率の小さい空気層の電界のほうが弱くなる。
  - kind: formula
    answer:
      text: $-\frac{\varepsilon_0\sigma Sd}{\varepsilon g+\varepsilon_0d}$
      value: computeCharge(0, g)
      why: |
        Aの電荷の面密度は、Aから下向きに出る電束密度 $\varepsilon_0E_1$ に等しい。$E_1$ の式で $V=0$ とおく。
        $$Q_A=\varepsilon_0E_1S=-\frac{\varepsilon_0\sigma Sd}{\varepsilon g+\varepsilon_0d}$$
        誘導される電荷の合計 $-\sigma S$ が、空気層と膜の静電容量の比でAとBに分かれている。
    wrong:
      - text: $-\frac{\varepsilon\sigma Sg}{\varepsilon g+\varepsilon_0d}$
        why: 電極Bに誘導される電荷である。Aを遠ざけるほど $-\sigma S$ に近づく。
      - text: $-\frac{\sigma Sd}{g+d}$
        why: 誘導される電荷を距離の逆比だけで分けている。膜と空気の誘電率が等しい場合の値である。
  - kind: formula
    answer:
      text: $\frac{\sigma d}{\varepsilon}$
      value: findRoot(computeChargeChange, -10, 10)
      why: |
        電流が流れないのは、Aの電荷 $\varepsilon_0E_1S$ が $g$ によらないときである。$E_1$ の式で $g$ は分母だけにあるので、分子が零でなければならない。
        $$\varepsilon V-\sigma d=0$$
        このとき空気層の電界は零で、Aの電位は膜の表面の電位 $\sigma d/\varepsilon$ に等しい。
    wrong:
      - text: $-\frac{\sigma d}{\varepsilon}$
        why: 膜の正電荷を負の電圧で打ち消すと考えている。Aを負にすると、空気層の電界はかえって強まる。
      - text: $\frac{\sigma d}{\varepsilon_0}$
        why: 膜の中の電界を、空気の誘電率で求めている。電束 $\sigma$ が通るのは誘電率 $\varepsilon$ の膜である。
  - kind: word
    answer:
      text: 電極Bだけに
      why: |
        電流が流れないのは、空気層の電界 $E_1$ が零で、Aに電荷がないときである。これを境界条件に入れる。
        $$\varepsilon E_2=\sigma$$
        真電荷から出る電束は、すべて膜を下向きに通ってBに終わる。空気層に電束がないので、その厚さを変えても電荷は動かない。
    wrong:
      - text: 電極Aだけに
        why: 膜の中の電界が零になるまでAを負の電位にした場合である。その電位は $g$ によって変わるので、振動させると電流が流れる。
      - text: 両電極に等しく
        why: 単独の面電荷のように考えている。電束の一部でもAに届いていれば、その量は $g$ とともに変わり、電流が流れる。
figures:
  layers:
    alt: 上から順に、電位Vの電極A、厚さgの空気層、上面が正に帯電した厚さdの誘電体膜、接地した電極Bが重なる断面。電界E1とE2の正の向きは下向きである。
    draw:
      - { box: [50, 34, 200, 7], fill: hatch, weight: thin }
      - { line: [150, 34, 150, 12] }
      - { terminal: [150, 12], label: '$V$', side: right }
      - { box: [50, 106, 200, 52], fill: tint, color: blue, weight: thin }
      - { box: [50, 158, 200, 7], fill: hatch, weight: thin }
      - { ground: [150, 165] }
      - group: [66, 106]
        repeat: 7
        step: [28, 0]
        draw:
          - { circle: [0, 0, 7], fill: background, weight: none }
          - { positive: [0, 0], color: orange }
      - { note: [36, 37], text: A }
      - { note: [36, 162], text: B }
      - { note: [36, 106], text: '$\sigma$', color: orange }
      - { note: [64, 70], text: '空気層 $\varepsilon_0$', align: left }
      - { note: [64, 136], text: '誘電体膜 $\varepsilon$', align: left }
      - { arrow: [194, 54, 194, 88], color: accent, label: '$E_1$', side: right }
      - { arrow: [194, 119, 194, 152], color: accent, label: '$E_2$', side: right }
      - { dimension: [264, 41, 264, 106], label: '$g$', side: right }
      - { dimension: [264, 106, 264, 158], label: '$d$', side: right }
