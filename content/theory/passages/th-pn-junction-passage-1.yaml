title: 電力用ダイオードの低濃度層と耐圧
topics: [th-pn-junction, th-poisson]
text: |
  図1のダイオードは、厚さ $W$、ドナー密度 $N$ の低濃度のn形層を、高濃度のp形層とn形層で挟んだものである。これに逆電圧を加える。ドナーはすべてイオン化しているとし、半導体の誘電率を $\varepsilon$、電気素量を $q$ とする。拡散電位と、高濃度の層が受け持つ電圧は無視する。
  ![図1](layers)
  空乏層はpn接合面 $x=0$ から低濃度層の中へ広がる。その幅が $w$（$w<W$）のとき、接合面の電界の大きさは [[1]] である。逆電圧が [[2]] になると、空乏層の端がちょうど $x=W$ に達する。
  逆電圧を [[2]] より高くしても、空乏層は高濃度のn形層へはほとんど入り込まない。このとき、低濃度層の電界の大きさ $E$ の分布は [[3]] のようになる。
  ![図2](fields)
  層内の電界の最大値が一定値 $E_B$ に達すると、なだれ降伏が起こるとする。降伏より先に空乏層が $x=W$ に達するための必要十分条件は [[4]] であり、その場合の降伏電圧は [[5]] となる。
samples: { W: 1.7, N: 0.9, epsilon: 1.2, q: 1.6, w: 0.8, E_B: 4.7 }
steps: |
  fieldAt(x, width, edgeField, density) = edgeField + integrate(f(s) = q*density/epsilon, x, width)
  voltage(edgeField) = solveOde(g(s, y) = [y[2], q*N/epsilon], [0, edgeField], W)[1]
  densityLimit = findRoot(h(density) = fieldAt(0, W, 0, density) - E_B, 0.01, 50)
  edgeAtBreakdown = findRoot(k(edgeField) = fieldAt(0, W, edgeField, N) - E_B, 0, 50)
blanks:
  - kind: formula
    answer:
      text: $\frac{qNw}{\varepsilon}$
      value: fieldAt(0, w, 0, N)
      why: 空乏層には、単位面積当たり $qNw$ の正のドナーイオンがある。$x=w$ で電界は零なので、この電荷から出る電束はすべて接合面を通ってp側へ向かう。ガウスの法則から、接合面の電界の大きさは $qNw/\varepsilon$ である。
    wrong:
      - text: $\frac{qNw}{2\varepsilon}$
        why: 空乏層の中の電界の平均値である。接合面ではその2倍になる。
      - text: $\frac{qN(W-w)}{\varepsilon}$
        why: 空乏化していない部分のドナーを数えている。そこでは電子が電荷を打ち消している。
  - kind: formula
    answer:
      text: $\frac{qNW^2}{2\varepsilon}$
      value: voltage(0)
      why: |
        $w=W$ のとき、電界は接合面の $qNW/\varepsilon$ から $x=W$ の零まで直線的に減る。電圧は電界の積分、すなわちこの三角形の面積である。
        $$\frac{1}{2}\cdot\frac{qNW}{\varepsilon}\cdot W=\frac{qNW^2}{2\varepsilon}$$
    wrong:
      - text: $\frac{qNW^2}{\varepsilon}$
        why: 接合面の電界が層の全体に続くとして求めた電圧である。電界は奥へ向かって弱まる。
      - text: $\frac{qNW^2}{8\varepsilon}$
        why: 空乏層が低濃度層の半分まで広がったときの電圧である。
  - kind: word
    answer:
      text: 図2のC
      why: 低濃度層の電荷密度は $qN$ のままなので、電界の傾き $qN/\varepsilon$ は変わらない。電圧を上げて増える電荷は両側の高濃度層の表面に現れ、平行平板コンデンサと同じ一様な電界を加える。三角形の分布がそのまま持ち上がり、接合面で最大の台形になる。
    wrong:
      - text: 図2のA
        why: $x=W$ で電界が零になる三角形は、空乏層がちょうど届いた瞬間の分布である。傾きは変えられないので、これ以上の電圧を受け持てない。
      - text: 図2のB
        why: 傾きが逆で、中央の層が負のアクセプタイオンをもつp形である場合の分布である。
  - kind: formula
    answer:
      text: $N<\frac{\varepsilon E_B}{qW}$
      value: N < densityLimit
      why: |
        空乏層が $x=W$ に届いた時点で、接合面の電界がまだ $E_B$ より小さければよい。
        $$\frac{qNW}{\varepsilon}<E_B$$
        これを $N$ について解く。不純物が少ないほど、空乏層は弱い電界で遠くまで広がる。
    wrong:
      - text: $N>\frac{\varepsilon E_B}{qW}$
        why: 空乏層が $x=W$ に届く前に降伏してしまう条件である。
      - text: $N<\frac{2\varepsilon E_B}{qW}$
        why: 電界の平均値を $E_B$ と比べている。降伏は、電界が最大の点で始まる。
  - kind: formula
    answer:
      text: $E_BW-\frac{qNW^2}{2\varepsilon}$
      value: voltage(edgeAtBreakdown)
      why: |
        降伏のとき、電界は $x=0$ で $E_B$、$x=W$ で $E_B-qNW/\varepsilon$ である。降伏電圧 $V_B$ はこの台形の面積になる。
        $$V_B=\frac{W}{2}\left(2E_B-\frac{qNW}{\varepsilon}\right)$$
        $$=E_BW-\frac{qNW^2}{2\varepsilon}$$
        $N$ を小さくするほど、厚さで決まる上限 $E_BW$ に近づく。
    wrong:
      - text: $\frac{\varepsilon E_B^2}{2qN}$
        why: 低濃度層が十分に厚く、電界の分布が三角形のまま降伏する場合の降伏電圧である。
      - text: $E_BW-\frac{qNW^2}{\varepsilon}$
        why: 降伏時の $x=W$ での電界に厚さを掛けている。台形の面積には、両端の電界の平均を使う。
figures:
  layers:
    alt: 左から高濃度のp形層、厚さWの低濃度のn形層、高濃度のn形層が並び、n形の側を正とする電源がつながる。空乏層はx=0の接合面から幅wまで広がっている。
    draw:
      - { box: [40, 50, 48, 50], fill: shade, color: orange, text: '高濃度<br>p形', small: true }
      - { box: [170, 50, 62, 50], fill: tint, color: blue, weight: none }
      - { box: [88, 50, 144, 50], label: 低濃度n形, side: bottom, small: true }
      - { box: [232, 50, 48, 50], fill: shade, color: blue, text: '高濃度<br>n形', small: true }
      - { line: [170, 50, 170, 100], dashed: true, weight: thin }
      - { note: [129, 75], text: 空乏層, small: true }
      - { arrow: [88, 36, 270, 36], weight: thin, label: '$x$', side: right, labelAt: 1 }
      - { path: 'M88 31V41M170 31V41M232 31V41', weight: thin }
      - { note: [88, 20], text: '$0$' }
      - { note: [170, 20], text: '$w$' }
      - { note: [232, 20], text: '$W$' }
      - { line: [40, 75, 20, 75, 20, 146] }
      - { line: [280, 75, 300, 75, 300, 146] }
      - { battery: [20, 146, 300, 146], label: 逆電圧, side: bottom, small: true }
  fields:
    alt: 電界の大きさの分布の三つの候補。Aはx=0で最大でx=Wで零になる三角形、Bは右上がりの台形、Cは右下がりの台形である。
    draw:
      - plot: [20, 30, 66, 66]
        x: [0, 1.45]
        y: [0, 1.25]
        xLabel: $x$
        yLabel: $E$
        xTicks: [0, [1, '$W$']]
        draw:
          - { polygon: [0, 0, 0, 1, 1, 0], fill: tint, color: accent }
      - plot: [126, 30, 66, 66]
        x: [0, 1.45]
        y: [0, 1.25]
        xLabel: $x$
        yLabel: $E$
        xTicks: [0, [1, '$W$']]
        draw:
          - { polygon: [0, 0, 0, 0.45, 1, 1, 1, 0], fill: tint, color: accent }
      - plot: [232, 30, 66, 66]
        x: [0, 1.45]
        y: [0, 1.25]
        xLabel: $x$
        yLabel: $E$
        xTicks: [0, [1, '$W$']]
        draw:
          - { polygon: [0, 0, 0, 1, 1, 0.45, 1, 0], fill: tint, color: accent }
      - { note: [62, 22], text: A }
      - { note: [168, 22], text: B }
      - { note: [274, 22], text: C }
