title: ナイキストの安定判別と安定余裕
basics: [mc-transfer-function, mc-feedback]
prerequisites: [mc-bode, mc-routh]
overview: |
  ## 点 −1 が境目になる理由
  負帰還のループを一周した正弦波が、同じ振幅のまま 180° 遅れて戻ると、加え合わせ点の負号で元の信号と重なり、振動が続く。一巡伝達関数 $GH$ が $-1$ になるこの状態が、安定と不安定の境目である。
  角周波数 $\omega$ を零から無限大まで変えて $G(j\omega)H(j\omega)$ を複素平面に描いたものを**ベクトル軌跡**（**ナイキスト線図**）という。一次遅れ要素なら実軸の下側の半円、積分要素なら負の虚軸、むだ時間要素なら原点を中心とする半径1の円（**単位円**）になる。
  ## ナイキストの安定判別法
  **ナイキストの安定判別法**は、開ループの軌跡から閉ループ系の**安定性**を判定する。むだ時間を含む系や、実測した特性にも使える。$GH$ が右半平面に極をもたないときは、$\omega$ の増える向きにたどって**点 $-1+j0$ を左に見れば安定**、右に見れば不安定である。
  一般には、$\omega$ を $-\infty$ から $+\infty$ まで変えた軌跡が点 $-1$ を反時計回りに囲む回数が、$GH$ の右半平面の極の個数に等しければ安定である。
  ## ゲイン余裕と位相余裕
  ![ベクトル軌跡で見る安定余裕](stability-margins)
  境目からどれだけ離れているか（**安定度**）は、二つの**安定余裕**で表す。
  - **ゲイン余裕**：位相が −180° になる**位相交差角周波数** $\omega_\pi$ で測る。そこでの大きさが $a$ なら、ゲインをあと $1/a$ 倍にすると安定限界になる。この倍率をデシベルで表す。
  - **位相余裕**：大きさが1になる**ゲイン交差角周波数** $\omega_c$ で測る。そこでの位相が $\theta$ なら、あと $180^\circ+\theta$ だけ遅れると安定限界になる。
  計算では、$GH$ の虚部を零とおいて $\omega_\pi$ を、$|GH|=1$ とおいて $\omega_c$ を求める。
  ![ボード線図で見る安定余裕](bode-margins)
  ボード線図では、ゲイン余裕はゲイン曲線が 0 dB より下にある幅、位相余裕は位相曲線が −180° より上にある幅として読める。
  ## ゲインとむだ時間の影響
  ゲイン定数を上げると、位相曲線はそのままでゲイン曲線が上へ動く。$\omega_\pi$ は変わらず、$\omega_c$ が高くなって応答は速まるが、ふつう余裕はどちらも減る。ただし、軌跡が負の実軸を何度も横切る系には、ゲインを下げても不安定になるものがあり、**条件付安定**という。
  むだ時間 $L$ は逆に、大きさを変えずに位相だけを遅らせる。$\omega_c$ は変わらず、位相余裕が $\omega_cL$ [rad] だけ減る。
  ## 閉ループの特性との対応
  直結フィードバック系の閉ループの振幅の比は $M=|G|/|1+G|$ で、分母は点 $-1$ から軌跡までの距離である。余裕が小さく軌跡が点 $-1$ に近づくほど、$M$ の最大値である**共振値**が高くなり、ステップ応答の行過ぎ量も増える。また、$\omega_c$ が高いほど閉ループの**帯域幅**は広い。
  | 見る特性 | 安定度 | 速応性 |
  | 開ループ | 安定余裕 | $\omega_c$ |
  | 閉ループ | 共振値 | 帯域幅 |
  | ステップ応答 | 行過ぎ量 | 立上り時間 |
  横軸に開ループの位相、縦軸にそのゲインをとり、閉ループのゲインが一定の曲線（**等M軌跡**）と位相が一定の曲線を重ねた図が**ニコルス線図**である。開ループの特性を書き込めば、共振値や帯域幅を読み取れる。
formulas:
  - name: ゲイン余裕と位相余裕
    tex: |
      g_m=-20\log_{10}a
      \phi_m=180^\circ+\theta
    note: $g_m$ [dB] はゲイン余裕、$\phi_m$ は位相余裕。$a$ は位相交差角周波数での一巡伝達関数の大きさ、$\theta$ はゲイン交差角周波数での位相（遅れを負とする）。
pitfalls:
  - 軌跡を描くのは一巡伝達関数で、判定されるのは閉ループ系の安定性である。閉ループ伝達関数を描いて $-1$ と比べるのではない。
  - ゲイン余裕は、位相交差でのゲインの符号を変えた値である。そこでのゲインが −10 dB なら、余裕は +10 dB になる。
example:
  problem: 一巡伝達関数が $\sqrt{8}/(1+0.5s)^3$ の負帰還系の位相余裕とゲイン余裕を求める。$\log_{10}2=0.301$ とする。
  solution: |
    同じ一次遅れが3段ある。大きさが1になるのは、1段の分母の大きさが $\sqrt2$、すなわち $0.5\omega=1$ のときで、1段当たり 45° 遅れる。位相余裕は
    $$180^\circ-3\times45^\circ=45^\circ$$
    である。位相が −180° になるのは、1段当たり 60° 遅れる $0.5\omega=\sqrt3$ のときで、1段の分母の大きさは2になる。ゲイン余裕は
    $$20\log_{10}\frac{2^3}{\sqrt8}=30\log_{10}2\fallingdotseq9.0\ \mathrm{dB}$$
    である。
  given: { squaredGain: 8, T: 0.5 }
  steps: |
    loopGain(w) = sqrt(squaredGain)/(1 + j*w*T)^3
    gainCrossover = findRoot(magnitudeError(w) = abs(loopGain(w)) - 1, 0.1, 20)
    phaseCrossover = findRoot(imaginaryPart(w) = im(loopGain(w)), 1, 20)
  results:
    - 180 + arg(loopGain(gainCrossover))*180/pi
    - -20*log10(abs(loopGain(phaseCrossover)))
mnemonic:
  phrase: 余裕があるなら、相手の交差点で待て
  meaning: ゲイン余裕は「位相」交差角周波数で、位相余裕は「ゲイン」交差角周波数で測る。どちらも相手の名前が付いた交差で読む。
questions:
  - id: locus-reading
    form: blanks
    difficulty: 2
    tags: [安定判別]
    needsPaper: false
    figure: marked-locus
    stem: |
      安定な負帰還系の一巡伝達関数のベクトル軌跡を図に示す。負の実軸と交わる点Pの角周波数を (ア) 交差角周波数といい、ゲイン定数を現在の (イ) 倍にすると安定限界になる。また、ゲイン定数は現在のままでループに小さなむだ時間を加えると、単位円との交点Qは円周上を (ウ) 回りに動く。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 位相　(イ) 2.5　(ウ) 時計
      why: |
        Pは位相が −180° を横切る点なので、その角周波数を位相交差角周波数という。ゲイン定数を変えると、軌跡は原点を中心に相似に拡大する。Pが $-1$ に達する倍率は
        $$\frac{1}{0.4}=2.5$$
        で、デシベルで表した約 8 dB がゲイン余裕である。
        むだ時間は大きさを変えずに位相を遅らせる。遅れは複素平面では時計回りの回転だから、Qは単位円の上を点 $-1$ へ近づき、位相余裕が減る。
    wrong:
      - text: (ア) ゲイン　(イ) 2.5　(ウ) 反時計
        why: ゲイン余裕を読む点はPだが、ゲイン交差と呼ぶのは大きさが1になるQである。反時計回りは位相が進む向きである。
      - text: (ア) ゲイン　(イ) 1.6　(ウ) 時計
        why: ゲイン交差は単位円との交点を指す。倍率も、点 $-1$ までの距離 0.6 を1に足すのではなく、比で求める。
      - text: (ア) 位相　(イ) 1.6　(ウ) 反時計
        why: 1.6 倍ではPは $-0.64$ までしか動かない。また、むだ時間は位相を遅らせるので、回る向きが逆である。
      - text: (ア) 位相　(イ) 1.6　(ウ) 時計
        why: 点 $-1$ までの距離 0.6 を、ゲインを 60% 増やせるという意味にとっている。限界の倍率は 0.4 の逆数である。
  - id: gain-margin
    form: numeric
    difficulty: 3
    tags: [安定判別]
    needsPaper: true
    stem: 一巡伝達関数が $G(s)=\frac{40}{s(s+2)(s+8)}$ の負帰還系がある。この系のゲイン余裕に最も近いものはどれか。安定側の余裕を正とし、$\log_{10}2=0.301$ とする。
    given: { K: 40, a: 2, b: 8 }
    steps: |
      loopGain(w) = K/(j*w*(j*w + a)*(j*w + b))
      imaginaryPart(w) = im(loopGain(w))
      phaseCrossover = findRoot(imaginaryPart, 0.5, 50)
      magnitude = abs(loopGain(phaseCrossover))
    position: 5
    answer:
      text: 12 dB
      value: -20*log10(magnitude)
      why: |
        分母を $s^3+10s^2+16s$ と展開して $s=j\omega$ を代入し、$j^2=-1$ を使って実部と虚部に分ける。
        $$G(j\omega)=\frac{40}{-10\omega^2+j\omega(16-\omega^2)}$$
        位相が −180° になるのは虚部が消えるときで、$\omega=4\ \mathrm{rad/s}$ である。
        $$G(j4)=\frac{40}{-160}=-0.25$$
        ゲインをあと4倍にすると軌跡が $-1$ を通る。これをデシベルで表す。
        $$20\log_{10}2^2=20\times2\times0.301\fallingdotseq12\ \mathrm{dB}$$
        ラウスの方法で求めた分子の限界 $10\times16=160$ も、40 の4倍である。
    wrong:
      - text: −12 dB
        value: 20*log10(magnitude)
        why: 位相交差角周波数でのゲインそのものである。余裕は、ここから 0 dB までの幅なので正になる。
      - text: −8 dB
        value: -20*log10(K/(a*b))
        why: 時定数の形に直したときのゲイン定数 2.5 を、位相交差での大きさとしている。その周波数を代入して大きさを求める必要がある。
      - text: 4 dB
        value: 1/magnitude
        why: 安定限界までの倍率である4倍を、対数をとらずにデシベルの値としている。
      - text: 6 dB
        value: -10*log10(magnitude)
        why: 4倍という倍率を $10\log_{10}$ で換算している。ゲインは振幅の比なので $20\log_{10}$ を使う。
  - id: gain-for-phase-margin
    form: numeric
    difficulty: 3
    tags: [安定判別, 定常偏差と補償]
    needsPaper: true
    stem: サーボ系の一巡伝達関数が $G(s)=\frac{K}{s(1+0.2s)}$ である。この負帰還系の位相余裕を 60° にするゲイン $K$ に最も近いものはどれか。折れ線近似は使わないものとする。
    given: { T: 0.2, margin: 60 }
    steps: |
      unitLoop(w) = 1/(j*w*(1 + j*w*T))
      marginError(w) = 180 + arg(unitLoop(w))*180/pi - margin
      gainCrossover = findRoot(marginError, 0.1, 100)
      mistakenCrossover = tan(margin*pi/180)/T
    position: 2
    answer:
      text: '3.33'
      value: 1/abs(unitLoop(gainCrossover))
      why: |
        位相は $K$ によらないので、先に位相の条件からゲイン交差角周波数 $\omega_c$ を決める。余裕が 60° なら全体の遅れは 120° で、積分要素の 90° を除いた 30° が一次遅れの分である。
        $$0.2\omega_c=\tan30^\circ=\frac{1}{\sqrt{3}}$$
        $$\omega_c\fallingdotseq2.887\ \mathrm{rad/s}$$
        この周波数で $|G|=1$ となるように $K$ を選ぶ。
        $$K=\omega_c\sqrt{1+(0.2\omega_c)^2}$$
        $$K=2.887\times\sqrt{\frac{4}{3}}\fallingdotseq3.33$$
        $K$ をこれより大きくすると $\omega_c$ が上がり、位相余裕は減る。
    wrong:
      - text: '2.89'
        value: gainCrossover
        why: ゲイン交差角周波数の値である。一次遅れの分母の大きさ 1.155 を1とみなすと、これがそのまま $K$ になってしまう。
      - text: '3.85'
        value: gainCrossover*(1 + (T*gainCrossover)^2)
        why: 一次遅れの分母の絶対値を求めるとき、平方根をとらずに 4/3 を掛けている。
      - text: '7.07'
        value: 1/abs(unitLoop(1/T))
        why: 折れ点の 5 rad/s で大きさが1になるゲインである。このときの位相余裕は 45° しかない。
      - text: '17.3'
        value: 1/abs(unitLoop(mistakenCrossover))
        why: 一次遅れの位相の遅れを 60° としている。全体の遅れは 150° となり、位相余裕は 30° になる。
terms:
  - id: nyquist-criterion
    core: true
    sentence: 一巡伝達関数の周波数応答を複素平面に描き、点 $-1+j0$ の囲み方を調べる方法を [[1]] の安定判別法という。
    answer: ナイキスト
    aliases: [ナイキストの安定判別法, Nyquist]
    distractors: [ラウス, フルビッツ, リアプノフ, ジュリー]
    note: 係数を使う方法と違い、むだ時間を含む系や実測した特性にも使える。
  - id: vector-locus
    sentence: 角周波数を零から無限大まで変えたとき、周波数伝達関数の値が複素平面上に描く曲線を [[1]] という。
    answer: ベクトル軌跡
    aliases: [ナイキスト線図, ナイキスト軌跡]
    distractors: [根軌跡, ボード線図, ニコルス線図, 等M軌跡]
  - id: gain-margin
    core: true
    sentence: 一巡伝達関数のベクトル軌跡が負の実軸と $-a$ で交わるとき、$-20\log_{10}a$ で表される量を [[1]] という。
    answer: ゲイン余裕
    aliases: [ゲイン余有, 利得余裕, ゲインマージン, GM]
    distractors: [位相余裕, 共振値, ゲイン定数, 位置偏差定数]
  - id: phase-margin
    core: true
    sentence: 安定な負帰還系の一巡伝達関数の軌跡が単位円と交わる点を原点から見たとき、その方向が負の実軸となす角は [[1]] を表す。
    answer: 位相余裕
    aliases: [位相余有, 位相マージン, フェーズマージン, PM]
    distractors: [ゲイン余裕, 減衰係数, 共振値, 最大位相進み角]
  - id: gain-crossover
    core: true
    sentence: 一巡伝達関数の大きさが1になり、位相余裕を読み取る位置となる角周波数を [[1]] という。
    answer: ゲイン交差角周波数
    aliases: [ゲイン交差周波数, ゲイン交点周波数, クロスオーバ周波数]
    distractors: [位相交差角周波数, 折れ点角周波数, 共振角周波数, 固有角周波数]
    note: 高いほど閉ループの応答は速い。
  - id: phase-crossover
    core: true
    sentence: 一巡伝達関数のベクトル軌跡が負の実軸を横切り、ゲイン余裕を読み取る位置となる角周波数を [[1]] という。
    answer: 位相交差角周波数
    aliases: [位相交差周波数, 位相交点周波数]
    distractors: [ゲイン交差角周波数, 折れ点角周波数, 共振角周波数, 固有角周波数]
    note: ゲイン定数を変えても動かない。
  - id: nichols-chart
    sentence: 開ループの位相を横軸、ゲインを縦軸にとり、重ねて描いた曲線群から閉ループの周波数特性を読み取る図を [[1]] という。
    answer: ニコルス線図
    aliases: [ニコルズ線図, ニコルスチャート]
    distractors: [ボード線図, ナイキスト線図, 根軌跡, ブロック線図]
  - id: conditional-stability
    sentence: ゲインがある範囲にあるときだけ応答が収束し、上げ過ぎても下げ過ぎても発散する制御系の性質を [[1]] という。
    answer: 条件付安定
    aliases: [条件付き安定, 条件安定]
    distractors: [安定限界, 漸近安定, ロバスト安定, 臨界制動]
figures:
  stability-margins:
    alt: ベクトル軌跡が単位円の内側へ入り、負の実軸を−aで横切って原点へ向かう。単位円との交点の方向と負の実軸のなす角が位相余裕である。
    draw:
      - plot: [20, 25, 253, 209]
        x: [-1.8, 0.5]
        y: [-1.5, 0.4]
        xLabel: $\mathrm{Re}$
        yLabel: $\mathrm{Im}$
        draw:
          - { curve: ['cos(t)', 'sin(t)'], domain: [2.75, 5.2], color: muted, weight: thin, dashed: true }
          - { curve: ['-1.6/(1 + t^2)^2', '-0.8*(1 - t^2)/(t*(1 + t^2)^2)'], domain: [0.37, 12] }
          - { curve: ['-1.6/(1 + t^2)^2', '-0.8*(1 - t^2)/(t*(1 + t^2)^2)'], domain: [0.37, 0.45], head: end, label: '$\omega$ 増加', side: left, small: true }
          - { line: [0, 0, -0.877, -0.481], weight: thin, color: blue }
          - { arc: [0, 0, 110, 180, 208.7], color: blue, weight: thick }
          - { note: [-1.05, -0.27], text: 位相余裕, align: right, color: blue, small: true }
          - { dot: [-1, 0], label: '$-1$', side: top-left }
          - { dot: [-0.4, 0], label: '$-a$', side: top-left, color: accent }
          - { dot: [-0.877, -0.481], color: accent }
          - { note: [-0.35, -1.12], text: 単位円, color: muted, small: true }
  marked-locus:
    alt: 第3象限から来たベクトル軌跡が点Qで単位円と交わり、点P（−0.4）で負の実軸を横切って原点へ向かう。
    draw:
      - plot: [20, 25, 253, 209]
        x: [-1.8, 0.5]
        y: [-1.5, 0.4]
        xLabel: $\mathrm{Re}$
        yLabel: $\mathrm{Im}$
        draw:
          - { curve: ['cos(t)', 'sin(t)'], domain: [2.75, 5.2], color: muted, weight: thin, dashed: true }
          - { curve: ['-1.6/(1 + t^2)^2', '-0.8*(1 - t^2)/(t*(1 + t^2)^2)'], domain: [0.37, 12] }
          - { curve: ['-1.6/(1 + t^2)^2', '-0.8*(1 - t^2)/(t*(1 + t^2)^2)'], domain: [0.37, 0.45], head: end, label: '$\omega$ 増加', side: left, small: true }
          - { dot: [-1, 0], label: '$-1$', side: top-left }
          - { dot: [-0.4, 0], label: P, side: bottom-right }
          - { note: [-0.52, 0.14], text: '$-0.4$' }
          - { dot: [-0.877, -0.481], label: Q, side: right }
          - { note: [0, 0], label: '$0$', side: bottom-right }
          - { note: [-0.35, -1.12], text: 単位円, color: muted, small: true }
  bode-margins:
    alt: 一巡伝達関数のボード線図。ゲインが0 dBになる角周波数で位相が−180度より上にある幅が位相余裕、位相が−180度になる角周波数でゲインが0 dBより下にある幅がゲイン余裕である。
    draw:
      - plot: [55, 30, 230, 95]
        x: [0.1, 4]
        y: [0, 48]
        logX: true
        xLabel: $\omega$
        yLabel: ゲイン
        xTicks: [[0.355, '$\omega_c$'], [1, '$\omega_\pi$']]
        yTicks: [[32, '0 dB']]
        draw:
          - { line: [0.1, 32, 4, 32], dashed: true, weight: thin, color: muted }
          - { line: [0.355, 0, 0.355, 32], dashed: true, weight: thin, color: muted }
          - { line: [1, 0, 1, 18], dashed: true, weight: thin, color: muted }
          - { curve: '32 + 20*log10(0.4/(x*(1 + x^2)))' }
          - { dimension: [1, 18, 1, 32], color: orange, label: ゲイン余裕, side: right, small: true }
      - plot: [55, 185, 230, 95]
        x: [0.1, 4]
        y: [0, 160]
        logX: true
        xLabel: $\omega$
        yLabel: 位相
        xTicks: [[0.355, '$\omega_c$'], [1, '$\omega_\pi$']]
        yTicks: [[70, '−180°']]
        draw:
          - { line: [0.1, 70, 4, 70], dashed: true, weight: thin, color: muted }
          - { line: [0.355, 0, 0.355, 70], dashed: true, weight: thin, color: muted }
          - { line: [1, 0, 1, 70], dashed: true, weight: thin, color: muted }
          - { curve: '160 - 2*atan(x)*180/pi' }
          - { dimension: [0.355, 70, 0.355, 120.9], color: blue, label: 位相余裕, side: left, small: true }
