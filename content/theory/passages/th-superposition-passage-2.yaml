title: 限りなく広い六角形の金網の抵抗
topics: [th-superposition, th-delta-wye]
text: |
  図のように、正六角形の網目が平面上に限りなく続く金網がある。各辺の抵抗はすべて $r$ で、どの節点にも3本の辺が集まっている。節点aとb、bとcはそれぞれ隣り合う。辺bcの電流は、bからcへ向かう向きを正とする。
  ![](honeycomb)
  まず、aに直流電流 $J$ を流し込み、十分に遠い周囲から一様に取り出す。回路の対称性から、辺bcの電流は [[1]] である。周囲から一様に流し込んで一つの節点から $J$ を取り出す場合の電流分布も、同様に求められる。
  次に、aに流し込んだ $J$ をすべてbから取り出す。この状態は上の二種類の状態の重ね合わせであるから、辺bcの電流は [[2]] となる。また、辺abの電圧降下から、a、b間の合成抵抗は [[3]] と求まる。この [[3]] を用いると、辺abの1本だけが切れたときのa、b間の合成抵抗は [[4]] であることが分かる。
  同じ考え方により、どの辺も切れていない金網のa、c間の合成抵抗は $r$ である。この金網でaに流し込んだ電流をcから取り出すとき、図でbの真上に隣り合う節点の電位は [[5]]。
samples: { J: 1.9, r: 1.37 }
steps: |
  computeLatticeKernel(x) = sqrt(2)*sin(x/2)/sqrt(7 - cos(x))
  triangularLatticeResistance = 3*r*integrate(computeLatticeKernel, 0, pi)/pi
  potentialC = -J*triangularLatticeResistance/2
  potentialB = findRoot(f(v) = v/r + 2*(v - potentialC)/r, -20, 20)
  adjacentResistance = -2*potentialB/J
blanks:
  - kind: formula
    answer:
      text: $\frac{J}{6}$
      value: (potentialB - potentialC)/r
      why: aから見て3本の辺は対等なので、辺abには $J/3$ が流れる。金網は直線abについても対称であるから、bに届いた電流は残りの2本の辺に等しく分かれ、辺bcの電流は $J/6$ になる。
    wrong:
      - text: $\frac{J}{3}$
        why: 辺abの電流である。bから先では、これがさらに2本に分かれる。
      - text: $\frac{J}{9}$
        why: bでも3等分している。bに集まる3本のうち1本は電流が入ってくる辺で、出ていく辺は2本である。
  - kind: formula
    answer:
      text: $-\frac{J}{6}$
      value: (potentialB - potentialC)/r + potentialB/r
      why: |
        周囲から集めてbから取り出す状態では、bに集まる3本の辺に $J/3$ ずつがbへ向かって流れる。辺bcでは負の向きである。これをaから流し込む状態に重ねると、周囲での出入りが打ち消される。
        $$\frac{J}{6}-\frac{J}{3}=-\frac{J}{6}$$
        負号は、回り道をした電流がcからbへ戻ってくることを表す。
    wrong:
      - text: $\frac{J}{2}$
        why: 二つの状態の電流 $J/6$ と $J/3$ を、向きを考えずに足している。
      - text: $-\frac{J}{3}$
        why: bから取り出す状態だけの電流である。aから流し込む状態の電流も重ねる。
  - kind: formula
    answer:
      text: $\frac{2r}{3}$
      value: adjacentResistance
      why: |
        辺abには、どちらの状態でもaからbへ $J/3$ が流れるので、重ねると $2J/3$ になる。a、b間の電圧はこの辺の電圧降下に等しく、それを全電流で割る。
        $$\frac{r\times2J/3}{J}=\frac{2r}{3}$$
    wrong:
      - text: $\frac{r}{3}$
        why: aから流し込む状態の電圧降下だけを使っている。bから取り出す状態でも同じ電圧降下が生じる。
      - text: $\frac{r}{2}$
        why: 各節点に4本の辺が集まる正方形の格子で、隣り合う節点の間を測った値である。
  - kind: formula
    answer:
      text: $2r$
      value: findRoot(g(rest) = parallel(r, rest) - adjacentResistance, 0.01, 50)
      why: |
        切れていない金網は、辺abの $r$ と、それ以外の部分の抵抗 $R$ の並列回路である。
        $$\frac{1}{r}+\frac{1}{R}=\frac{3}{2r}$$
        これより $R=2r$ となる。電圧 $2rJ/3$ のもとで、辺ab以外を $J/3$ が流れていることからも分かる。
    wrong:
      - text: $\frac{5r}{2}$
        why: 辺abの両側の六角形を回る $5r$ の経路二つだけを並列にしている。さらに外側を回る経路もある。
      - text: $\frac{5r}{3}$
        why: 元の合成抵抗に $r$ を足している。並列の枝を除くときは、コンダクタンスの引き算をする。
  - kind: word
    answer:
      text: bの電位に等しい
      why: |
        bを通る縦の直線で折り返すと、金網は自分自身に重なり、端子aとcが入れ替わる。このとき折り目の上の点は、すべて両端子の中間の電位になる。bもその真上の節点も、折り目の上にある。
        重ね合わせでも、bから上へ向かう電流は、aから流し込む状態の $J/6$ とcから取り出す状態の $-J/6$ が打ち消し合って零になる。
    wrong:
      - text: bの電位より低い
        why: aから流し込む状態だけを考えている。そのときbから上へ出る電流は、cから取り出す状態を重ねると消える。
      - text: bの電位より高い
        why: cから取り出す状態だけを考えている。そのとき上からbへ入る電流は、aから流し込む状態を重ねると消える。
figures:
  honeycomb:
    alt: 正六角形の網目が四方に続く金網。中央の六角形の三つの頂点に、順に隣り合う節点a、b、cがある。各辺の抵抗はrである。
    draw:
      - { line: [46, 50, 72, 35, 98, 50, 124, 35, 150, 50, 176, 35, 202, 50, 228, 35, 254, 50] }
      - { line: [20, 95, 46, 80, 72, 95, 98, 80, 124, 95, 150, 80, 176, 95, 202, 80, 228, 95, 254, 80, 280, 95] }
      - { line: [20, 125, 46, 140, 72, 125, 98, 140, 124, 125, 150, 140, 176, 125, 202, 140, 228, 125, 254, 140, 280, 125] }
      - { line: [46, 170, 72, 185, 98, 170, 124, 185, 150, 170, 176, 185, 202, 170, 228, 185, 254, 170] }
      - group: [46, 0]
        repeat: 5
        step: [52, 0]
        draw:
          - { line: [0, 50, 0, 80] }
          - { line: [0, 140, 0, 170] }
      - group: [20, 0]
        repeat: 6
        step: [52, 0]
        draw:
          - { line: [0, 95, 0, 125] }
      - group: [72, 0]
        repeat: 4
        step: [52, 0]
        draw:
          - { line: [0, 35, 0, 13], dashed: true, color: muted }
          - { line: [0, 185, 0, 207], dashed: true, color: muted }
      - group: [150, 0]
        symmetric: true
        draw:
          - { line: [104, 50, 123, 39], dashed: true, color: muted }
          - { line: [130, 95, 149, 84], dashed: true, color: muted }
          - { line: [130, 125, 149, 136], dashed: true, color: muted }
          - { line: [104, 170, 123, 181], dashed: true, color: muted }
      - { dot: [124, 95], label: a, side: top, color: accent }
      - { dot: [150, 80], label: b, side: bottom, color: accent }
      - { dot: [176, 95], label: c, side: top, color: accent }
      - { note: [150, 222], text: '各辺の抵抗 $r$' }
