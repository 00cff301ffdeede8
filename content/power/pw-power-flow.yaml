title: 潮流計算と経済負荷配分
basics: [pw-percent-impedance, pw-generation-mix]
figure: incremental-cost
overview: |
  **潮流計算**は、各母線の電圧と各線路の電力を求める計算である。母線へ注入する電流と母線電圧は、**アドミタンス行列**で $\dot I=Y\dot V$ と結ばれる。対角要素はその母線につながるアドミタンスの和、非対角要素は母線間のアドミタンスの符号を変えたものである。母線ごとに次の二つの量を指定し、ニュートン・ラフソン法などの反復計算で解く。
  | 母線 | 指定する量 |
  | 負荷（PQ母線） | 有効電力、無効電力 |
  | 発電機（PV母線） | 有効電力、電圧の大きさ |
  | スラック母線 | 電圧の大きさ、位相角 |
  抵抗を無視し、電圧を 1 p.u.、位相差を小さいとみなすと、線路の有効電力は
  $$P_{ij}\fallingdotseq\frac{\theta_i-\theta_j}{X_{ij}}$$
  となる。オームの法則と同じ形なので**直流法**という。ループの潮流はリアクタンスの逆比に分かれ、この分担は**位相調整器**で変えられる。
  **経済負荷配分**は、総燃料費を最小にする出力の決め方である。燃料費 $F$ の傾き $dF/dP$ を**増分燃料費**という。これが高い機から低い機へ出力を移せば費用が減るので、送電損失を無視すると、最適な配分では全機の値が共通の $\lambda$ にそろう（**等増分燃料費の法則**）。出力の上下限に達した機は、そこに固定する。
pitfalls:
  - そろえるのは増分燃料費 $dF/dP$ であり、平均の単価 $F/P$ ではない。燃料費の定数項は、運転中の機の配分に影響しない。
  - 直流法は交流系統の有効電力の近似計算であり、直流送電の計算ではない。無効電力や電圧の大きさは求められない。
example:
  problem: 増分燃料費が、出力を MW として $8+0.02P_1$ と $9+0.03P_2$（単位は千円/(MW·h)）の2機で、300 MW を供給する。損失と出力の制約を無視して、最も経済的な配分を求める。
  solution: |
    $P_2=300-P_1$ として、増分燃料費を等しくおく。
    $$8+0.02P_1=9+0.03(300-P_1)$$
    $$0.05P_1=10$$
    1号機は 200 MW、2号機は 100 MW となる。増分燃料費は、どちらも 12 千円/(MW·h) である。
  given: { b_1: 8, a_1: 0.02, b_2: 9, a_2: 0.03, D: 300 }
  steps: |
    P_1 = (b_2 - b_1 + a_2*D)/(a_1 + a_2)
  results:
    - P_1
    - D - P_1
    - b_1 + a_1*P_1
mnemonic:
  phrase: 発電所はPV撮影、負荷はピーク、しわ寄せはスラックス
  meaning: 発電機の母線は $P$ と $V$、負荷の母線は $P$ と $Q$（ピーク）を指定する。損失を含めた過不足の「しわ寄せ」は、スラック母線が引き受ける。
questions:
  - id: bus-data-and-matrix
    form: blanks
    difficulty: 2
    tags: [周波数と潮流]
    needsPaper: false
    stem: |
      交流の潮流計算では、一般の発電機の母線に、有効電力と電圧の (ア) を指定する。ただし (イ) は解き終わるまで分からないので、一つの母線だけは有効電力を指定しない。また、二つの母線がリアクタンス 0.2 p.u. の誘導性の線路1本で結ばれているとき、アドミタンス行列のうち、この2母線に対応する非対角要素は (ウ) p.u. である。電流は母線へ注入する向きを正とする。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 大きさ　(イ) 送電損失　(ウ) $+j5$
      why: |
        発電機は原動機で有効電力を、励磁で電圧の大きさを保つので、この二つを指定する。総発電は負荷と送電損失の和になるが、損失は電流が求まるまで決まらない。その帳尻を合わせるのがスラック母線である。
        線路のアドミタンスは
        $$\dot y=\frac{1}{j0.2}=-j5$$
        である。母線1からこの線路へ出る電流は $\dot y(\dot V_1-\dot V_2)$ なので、相手の電圧 $\dot V_2$ に掛かる非対角要素は $-\dot y=+j5$ となる。
    wrong:
      - text: (ア) 大きさ　(イ) 送電損失　(ウ) $-j5$
        why: $-j5$ は線路のアドミタンスそのもので、対角要素に足す値である。非対角要素では符号を変える。
      - text: (ア) 位相角　(イ) 送電損失　(ウ) $-j5$
        why: 位相角を指定するのは、基準にするスラック母線である。非対角要素も、線路のアドミタンスの符号を変えていない。
      - text: (ア) 位相角　(イ) 負荷の合計　(ウ) $+j5$
        why: 発電機の位相角は、指定した有効電力を送れるように計算で決まる。負荷は入力データなので、合計は初めから分かる。
      - text: (ア) 大きさ　(イ) 負荷の合計　(ウ) $-j0.2$
        why: 負荷は計算の前に与える量である。$-j0.2$ は、インピーダンスの逆数をとらずに符号だけを変えた値である。
  - id: three-bus-line-flow
    form: numeric
    difficulty: 2
    tags: [周波数と潮流]
    needsPaper: true
    figure: three-bus
    stem: 図の3母線系統で、母線3の負荷 200 MW を、母線1と母線2の発電機が分担する。線路のリアクタンスは、同じ基準で $X_{12}$ が 0.1 p.u.、$X_{23}$ が 0.2 p.u.、$X_{13}$ が 0.5 p.u. である。母線1から母線2へ向かう潮流 $P_{12}$ を 55 MW 以下に抑えるために必要な、母線2の発電機の出力 $P_2$ の最小値に最も近いものはどれか。損失は無視し、各線路の潮流は両端の位相差をリアクタンスで割った値に比例するものとする（直流法）。
    given: { P_3: 200, X_12: 0.1, X_23: 0.2, X_13: 0.5, limit: 55 }
    steps: |
      angles(P_2) = lusolve([[1/X_12 + 1/X_13, -1/X_12], [-1/X_12, 1/X_12 + 1/X_23]], [P_3 - P_2, P_2])
      excessFlow(P_2) = (angles(P_2)[1, 1] - angles(P_2)[2, 1])/X_12 - limit
      loopReactance = X_12 + X_23 + X_13
    position: 1
    answer:
      text: 80 MW
      value: findRoot(excessFlow, 0, P_3)
      why: |
        発電機ごとに負荷までの分流を求めて、重ね合わせる。潮流は経路のリアクタンスの逆比に分かれる。
        $P_1$ の経路は、直通の 0.5 と母線2を回る 0.3 なので、$5/8$ が母線1から2へ流れる。$P_2$ の経路は、直通の 0.2 と母線1を回る 0.6 なので、$1/4$ が同じ線路を逆向きに流れる。$P_1=200-P_2$ だから
        $$P_{12}=\frac58(200-P_2)-\frac14P_2$$
        $$125-0.875P_2\leqq55$$
        $$P_2\geqq80\ \mathrm{MW}$$
        このとき母線1から3へは 65 MW、母線2から3へは 135 MW が流れる。位相差に当たる $0.5\times65$ と $0.1\times55+0.2\times135$ は、どちらも 32.5 で一致する。
    wrong:
      - text: 112 MW
        value: P_3 - limit*loopReactance/X_13
        why: $P_1$ の分流だけで 55 MW になるとして、$P_1$ を 88 MW に抑えている。$P_2$ の一部が逆向きに流れて、潮流を打ち消す。
      - text: 134 MW
        value: P_3 - limit*(X_12 + X_13)/X_13
        why: $P_1$ を母線1から出る2本のリアクタンスだけで分け、その $5/6$ を 55 MW としている。母線2と3の位相角は等しくない。
      - text: 145 MW
        value: P_3 - limit
        why: $P_1$ の全部がこの線路を通るとして、$P_1$ を 55 MW に抑えている。母線3へ直通する線路にも分流する。
      - text: 187 MW
        value: (P_3*X_13 - limit*loopReactance)/(X_13 - X_23)
        why: $P_2$ のうち母線1を回る $1/4$ を、$P_1$ の分流に足している。向きが逆なので差し引く。
  - id: phase-shifter-angle
    form: symbolic
    difficulty: 2
    tags: [周波数と潮流]
    needsPaper: true
    figure: parallel-routes
    stem: 母線Aから母線Bへ、図のリアクタンス $X_1$、$X_2$ の二つの経路で、合計 $P$ の有効電力を送る。$X_2$ の経路の入口には、線路側の電圧の位相を母線Aより $\varphi$ だけ進める位相調整器がある。$X_1$ の経路の潮流を $P_1$ にするための $\varphi$ を表す式はどれか。各量は単位法と rad で表し、電圧の大きさはどこも 1 p.u.、位相差 $\theta$ について $\sin\theta\fallingdotseq\theta$ とする。損失と調整器のリアクタンスは無視する。
    given: { X_1: 0.13, X_2: 0.31, P: 1.7, P_1: 0.9 }
    steps: |
      busAngle(shift) = (P - shift/X_2)/(1/X_1 + 1/X_2)
      flowError(shift) = busAngle(shift)/X_1 - P_1
    position: 2
    answer:
      text: $X_2P-(X_1+X_2)P_1$
      value: findRoot(flowError, -1, 1)
      why: |
        母線AとBの位相差を $\theta$ とする。$X_1$ の両端の位相差は $\theta$ のままだが、$X_2$ の両端では調整器が進めた分だけ大きくなる。
        $$\theta=X_1P_1$$
        $$\theta+\varphi=X_2(P-P_1)$$
        下の式から上の式を引けば $\varphi$ が求まる。これを $P_1$ について解き直すと
        $$P_1=\frac{X_2P}{X_1+X_2}-\frac{\varphi}{X_1+X_2}$$
        となる。第1項は自然な分流で、第2項は調整器がループに沿って循環させる潮流である。
    wrong:
      - text: $(X_1+X_2)(P-P_1)$
        why: $X_2$ の経路の潮流の全部を、調整器が循環させる分とみなしている。$\varphi=0$ でも自然に分流する分がある。
      - text: $X_1P-(X_1+X_2)P_1$
        why: 調整前の潮流をリアクタンスに比例して分けている。$X_1$ の経路の分担は、逆比の $X_2/(X_1+X_2)$ である。
      - text: $X_2(P-P_1)$
        why: $X_2$ の両端の位相差の全体である。このうち $X_1P_1$ は母線間の位相差が受け持つ。
      - text: $X_2(P-P_1)+X_1P_1$
        why: $X_2$ の両端の位相差 $X_2(P-P_1)$ に、母線間の位相差 $X_1P_1$ を足している。調整器が受け持つのは両者の差である。
  - id: dispatch-with-output-limit
    form: numeric
    difficulty: 3
    tags: [周波数と潮流, 火力の運用と環境]
    needsPaper: true
    stem: |
      火力発電機3台を運転して 600 MW の負荷に供給する。各機の1時間当たりの燃料費（千円）は、出力を MW として次の式で表され、出力の上限はどの機も 300 MW である。
      $$F_1=0.005P_1^2+6P_1+400$$
      $$F_2=0.01P_2^2+7P_2+250$$
      $$F_3=0.02P_3^2+5.8P_3+200$$
      総燃料費を最小にするとき、2号機の出力 $P_2$ に最も近いものはどれか。送電損失と出力の下限は考えない。
    given: { D: 600, P_max: 300, a_1: 0.005, b_1: 6, a_2: 0.01, b_2: 7, a_3: 0.02, b_3: 5.8 }
    steps: |
      unconstrainedLambda = (D + b_1/(2*a_1) + b_2/(2*a_2) + b_3/(2*a_3))/(1/(2*a_1) + 1/(2*a_2) + 1/(2*a_3))
      remainingLoad = D - min(P_max, (unconstrainedLambda - b_1)/(2*a_1))
      negativeCost(P) = -(a_2*P^2 + b_2*P + a_3*(remainingLoad - P)^2 + b_3*(remainingLoad - P))
      optimalOutput = findPeak(negativeCost, 0, P_max)
    position: 5
    answer:
      text: 180 MW
      value: optimalOutput
      why: |
        $aP^2+bP+c$ を微分すると $2aP+b$ になる。この増分燃料費を共通の $\lambda$ とおくと
        $$P_1=100(\lambda-6)$$
        $$P_2=50(\lambda-7)$$
        $$P_3=25(\lambda-5.8)$$
        である。合計を 600 MW とすると $\lambda\fallingdotseq9.69$ で、$P_1$ は約 369 MW となり上限を超える。そこで1号機を 300 MW に固定し、残りを2台で配分し直す。
        $$50(\lambda-7)+25(\lambda-5.8)=300$$
        $\lambda=10.6$ から、$P_2$ は 180 MW、$P_3$ は 120 MW となる。上限での1号機の増分燃料費 9 はこれより安いので、上限まで使うのが最適だと確かめられる。
    wrong:
      - text: 120 MW
        value: remainingLoad - optimalOutput
        why: 最適な配分での3号機の出力である。3号機は1次の係数が小さいが、増分燃料費の上がり方が急なので分担は少ない。
      - text: 134 MW
        value: (unconstrainedLambda - b_2)/(2*a_2)
        why: 3台の増分燃料費をそろえただけで、上限を確かめていない。この配分では1号機が約 369 MW になる。
      - text: 150 MW
        value: remainingLoad/2
        why: 1号機を上限に固定した残りを等分している。これでは増分燃料費が 10 と 11.8 で、2号機へ移す余地が残る。
      - text: 160 MW
        value: (b_3 - b_2 + a_3*remainingLoad)/(a_2 + a_3)
        why: $P^2$ の微分で係数の2を落とし、$0.01P_2+7$ と $0.02P_3+5.8$ を等しくおいている。
figures:
  incremental-cost:
    alt: 2台の発電機の増分燃料費が、出力とともに直線的に増えるグラフ。共通の高さλの水平線との交点が、各機の最適な出力P1とP2を与える。
    draw:
      - plot: [40, 20, 240, 140]
        x: [0, 310]
        y: [6, 16]
        xLabel: 出力
        yLabel: 増分燃料費
        xTicks: [[100, '$P_2$'], [200, '$P_1$']]
        yTicks: [[12, '$\lambda$']]
        draw:
          - { guide: [200, 12] }
          - { line: [100, 6, 100, 12], dashed: true, weight: thin, color: muted }
          - { curve: '8 + 0.02*x', domain: [20, 290], color: blue }
          - { curve: '9 + 0.03*x', domain: [20, 185], color: orange }
          - { dot: [100, 12] }
          - { dot: [200, 12] }
          - { note: [275, 14.7], text: 1号機, color: blue, small: true }
          - { note: [165, 15.3], text: 2号機, color: orange, small: true }
  three-bus:
    alt: 母線1と母線2に出力P1、P2の発電機、母線3に200 MWの負荷があり、三つの母線がリアクタンスX12、X23、X13の線路で環状につながる。潮流P12は母線1から2へ向かう。
    draw:
      - { circle: [20, 45, 13], text: G, label: '$P_1$', side: bottom }
      - { line: [33, 45, 65, 45] }
      - { line: [65, 28, 65, 72], weight: thick }
      - { note: [65, 16], text: 母線1, small: true }
      - { circle: [280, 45, 13], text: G, label: '$P_2$', side: bottom }
      - { line: [267, 45, 235, 45] }
      - { line: [235, 28, 235, 72], weight: thick }
      - { note: [235, 16], text: 母線2, small: true }
      - { line: [65, 40, 235, 40], label: '$X_{12}$', side: bottom }
      - { arrow: [125, 29, 175, 29], label: '$P_{12}$', side: top, color: accent }
      - { line: [65, 62, 82, 62, 132, 124, 132, 140], label: '$X_{13}$', side: bottom-left }
      - { line: [235, 62, 218, 62, 168, 124, 168, 140], label: '$X_{23}$', side: bottom-right }
      - { line: [118, 140, 182, 140], weight: thick }
      - { note: [190, 141], text: 母線3, small: true, align: left }
      - { arrow: [150, 140, 150, 178], label: 200 MW, side: right, small: true, labelAt: 0.75 }
  parallel-routes:
    alt: 母線Aと母線Bを、リアクタンスX1の経路と、位相調整器とリアクタンスX2が直列の経路が並列に結ぶ。合計の潮流はP、X1の経路の潮流はP1である。
    draw:
      - { arrow: [10, 65, 50, 65], label: '$P$', side: top }
      - { line: [50, 18, 50, 112], weight: thick }
      - { note: [50, 6], text: A }
      - { line: [250, 18, 250, 112], weight: thick }
      - { note: [250, 6], text: B }
      - { arrow: [250, 65, 290, 65], label: '$P$', side: top }
      - { line: [50, 34, 122, 34] }
      - { inductor: [122, 34, 250, 34], label: '$X_1$', side: top }
      - { arrow: [82, 24, 124, 24], label: '$P_1$', side: top, color: accent }
      - { line: [50, 96, 86, 96] }
      - { box: [86, 83, 36, 26], text: '$\varphi$', label: 位相調整器, side: bottom, small: true }
      - { inductor: [122, 96, 250, 96], label: '$X_2$', side: top }
