title: 同心に配置した二つの巻線の磁界
topics: [th-ampere-law, th-coil-torque]
text: |
  図1は、厚さのある無限長の円筒巻線1、2を同軸に配置したものの、中心軸から片側の断面である。どちらも軸方向の単位長さ当たりの巻数は $n$ で、直流電流 $I$ が互いに逆向きに流れる。電流は各巻線の断面に一様に分布し、透磁率はどこも $\mu_0$ とする。磁界は軸に平行で、巻線2の外側では零である。
  ![図1](windings)
  軸方向の長さが $l$ の長方形を積分路とし、その一辺を巻線2の外側に、対辺を軸から距離 $r$ の位置に置く。$c<r<d$ のとき、積分路と鎖交する電流の大きさは [[1]] である。対辺を $b<r<c$ に移せば、巻線の間の磁界の強さは [[2]] と求められる。さらに中心軸まで調べると、磁界の強さ $H$ の分布は [[3]] のようになる。
  ![図2](profiles)
  巻線2の電流は、この磁界から [[4]] の力を受ける。巻線の厚さが半径に比べて十分に小さいとして、単位体積当たりの力を厚さ方向に積分すると、円筒面の単位面積当たりの力は [[5]] となる。
samples: { n: 3.1, I: 1.4, l: 0.7, a: 1.1, b: 1.5, c: 1.9, d: 2.5, r: 2.1, mu_0: 0.8 }
steps: |
  currentDensity = n*I/(d - c)
  computeLoopField(z) = 1/(2*(1 + z^2)^1.5)
  sheetFactor = 2*integrate(computeLoopField, 0, Infinity)
  computeLayerField(s) = sheetFactor*currentDensity
  computeField(u) = integrate(computeLayerField, u, d)
  computeForceDensity(u) = mu_0*currentDensity*computeField(u)
blanks:
  - kind: formula
    answer:
      text: $\frac{nIl(d-r)}{d-c}$
      value: computeField(r)*l
      why: |
        長さ $l$ の範囲では、電流 $nlI$ が幅 $d-c$ の長方形の断面を一様に貫く。積分路に入るのは、そのうち $r$ から $d$ までの幅 $d-r$ の部分である。
        $$nlI\times\frac{d-r}{d-c}$$
    wrong:
      - text: $\frac{nIl(d^2-r^2)}{d^2-c^2}$
        why: 円環の面積の比で分けている。それは電流が軸方向に流れる場合で、円周方向の電流が貫く断面は長方形である。
      - text: $\frac{nIl(d-r)}{d-a}$
        why: 巻線2の電流が、巻線1の内面から巻線2の外面までの幅に広がっているとしている。
  - kind: formula
    answer:
      text: $nI$
      value: computeField(c)
      why: |
        積分路は巻線2の電流 $nlI$ の全部と鎖交し、巻線1とは鎖交しない。半径方向の2辺は磁界と直交し、外側の辺では磁界が零なので、巻線の間の辺だけが積分に寄与する。
        $$Hl=nlI$$
        よって $H=nI$ で、$r$ によらない。
    wrong:
      - text: $2nI$
        why: 二つの巻線が $nI$ ずつ磁界をつくるとしている。巻線1は、自分の外側には磁界をつくらない。
      - text: $\frac{nI}{2}$
        why: 軸に平行な2辺がともに積分に寄与するとしている。巻線2の外側の辺では磁界が零である。
  - kind: word
    answer:
      text: 図2のB
      why: 積分路の辺が巻線1の中へ入ると、逆向きの電流が鎖交し始め、電流の代数和は直線的に減る。$r<a$ では二つの巻線の電流が完全に打ち消し合い、磁界は零になる。分布は台形で、変圧器の漏れ磁束が主に巻線の間を通るのはこのためである。
    wrong:
      - text: 図2のA
        why: 巻線1の内側で磁界が巻線の間の2倍になるのは、二つの電流が同じ向きの場合である。
      - text: 図2のC
        why: 巻線2だけに電流を流した場合の分布である。巻線1の電流も積分路と鎖交する。
  - kind: word
    answer:
      text: 半径方向で外向き
      why: 巻線2の電流は紙面の表から裏へ流れるので、右ねじの法則により、巻線2の中とそのすぐ内側の磁界は図1の上向きである。フレミングの左手の法則から、力は図の右向き、すなわち半径を広げる向きになる。逆向きの電流が流れる二つの巻線は、互いに離れる向きの力を受ける。
    wrong:
      - text: 半径方向で内向き
        why: 内側の巻線1が受ける力の向きである。巻線2は、同じ向きの磁界の中で電流が逆である。
      - text: 中心軸に平行な向き
        why: 電磁力は磁界に垂直である。軸方向の力は、有限長の巻線の端部のように、磁界に半径方向の成分がある所で生じる。
  - kind: formula
    answer:
      text: $\frac{\mu_0n^2I^2}{2}$
      value: integrate(computeForceDensity, c, d)
      why: |
        巻線2の電流密度は $J=nI/(d-c)$、その中の磁界は $H=J(d-r)$ である。単位体積当たりの力 $\mu_0JH$ を積分する。
        $$p=\mu_0J^2\int_c^d(d-r)\,dr$$
        $$p=\frac{\mu_0J^2(d-c)^2}{2}=\frac{\mu_0n^2I^2}{2}$$
        電流の2乗に比例するので、変圧器の巻線は短絡時に大きな力を受ける。
    wrong:
      - text: $\mu_0n^2I^2$
        why: 巻線2の全体に、巻線の間と同じ磁界が加わるとしている。巻線の中の平均の磁界はその半分である。
      - text: $\frac{\mu_0n^2I^2}{3}$
        why: 磁界の2乗を厚さ方向に平均している。力は、一定の電流密度と磁界の1乗との積である。
figures:
  windings:
    alt: 左端の中心軸から距離aからbまでが巻線1、cからdまでが巻線2の断面。電流は巻線1で紙面の裏から表へ、巻線2で表から裏へ流れる。長さlの長方形の積分路は、左の辺が巻線2の中に、右の辺がその外側にある。
    draw:
      - { line: [30, 24, 30, 168], dashed: true, weight: thin }
      - { note: [30, 12], text: 中心軸, small: true }
      - { box: [90, 26, 40, 126], fill: tint, color: blue, weight: none }
      - { box: [170, 26, 40, 126], fill: tint, color: orange, weight: none }
      - group: [90, 26]
        repeat: 4
        step: [40, 0]
        draw:
          - { line: [0, 0, 0, 126] }
          - { line: [0, 134, 0, 142], weight: thin }
      - group: [0, 42]
        repeat: 3
        step: [0, 47]
        draw:
          - { out-of-page: [110, 0] }
          - { into-page: [194, 0] }
      - { note: [110, 12], text: 巻線1, small: true }
      - { note: [190, 12], text: 巻線2, small: true }
      - { box: [180, 62, 70, 54], color: accent }
      - { note: [240, 48], text: 積分路, small: true, color: accent }
      - { dimension: [264, 62, 264, 116], label: '$l$', side: right }
      - { arrow: [30, 164, 270, 164], weight: thin, label: '$r$', side: right, labelAt: 1 }
      - { note: [30, 180], text: '$0$' }
      - { note: [90, 180], text: '$a$' }
      - { note: [130, 180], text: '$b$' }
      - { note: [170, 180], text: '$c$' }
      - { note: [210, 180], text: '$d$' }
  profiles:
    alt: 距離rと磁界の強さHの三つのグラフ。いずれもbからcまでは一定で、dで零になる。aより内側の磁界は、Aではbからcまでの値より大きく、Bでは零、Cでは同じ値である。
    draw:
      - { note: [14, 46], text: A }
      - plot: [50, 22, 220, 50]
        x: [0, 5.4]
        y: [0, 2.3]
        xLabel: $r$
        yLabel: $H$
        xTicks: [0, [1.5, '$a$'], [2.5, '$b$'], [3.5, '$c$'], [4.5, '$d$']]
        draw:
          - { line: [0, 2, 1.5, 2, 2.5, 1, 3.5, 1, 4.5, 0, 5.1, 0], color: accent, weight: thick }
      - { note: [14, 144], text: B }
      - plot: [50, 120, 220, 50]
        x: [0, 5.4]
        y: [0, 2.3]
        xLabel: $r$
        yLabel: $H$
        xTicks: [0, [1.5, '$a$'], [2.5, '$b$'], [3.5, '$c$'], [4.5, '$d$']]
        draw:
          - { line: [0, 0, 1.5, 0, 2.5, 1, 3.5, 1, 4.5, 0, 5.1, 0], color: accent, weight: thick }
      - { note: [14, 242], text: C }
      - plot: [50, 218, 220, 50]
        x: [0, 5.4]
        y: [0, 2.3]
        xLabel: $r$
        yLabel: $H$
        xTicks: [0, [1.5, '$a$'], [2.5, '$b$'], [3.5, '$c$'], [4.5, '$d$']]
        draw:
          - { line: [0, 1, 3.5, 1, 4.5, 0, 5.1, 0], color: accent, weight: thick }
