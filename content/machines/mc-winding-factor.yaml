title: 電機子巻線と巻線係数
basics: [mc-rotating-field]
overview: |
  ## 起電力の基本式
  電機子のコイルは、鉄心の溝である**スロット**に収める。スロットの中で磁束を切る直線部分が**コイル辺**、鉄心の外で二つの辺をつなぐ部分が**コイル端**である。両辺の間隔（**コイルピッチ**）を磁極ピッチに等しくする巻き方を**全節巻**、1極1相分のコイル辺を一つのスロットにまとめる巻き方を**集中巻**という。
  1極の磁束を $\Phi$、周波数を $f$、1相の直列巻数を $N$ とする。集中・全節巻では全導体の起電力が同相で加わり、最大値は $2\pi fN\Phi$、実効値はそれを $\sqrt{2}$ で割った $4.44fN\Phi$ になる。しかし、ギャップの磁束密度分布は完全な正弦波ではないので、この巻き方では起電力も**高調波**を含む**ひずみ波**になる。
  ## 分布巻
  1極1相分のコイル辺を $q$ 個のスロットに分けるのが**分布巻**で、$q$ を**毎極毎相のスロット数**という。三相機では電気角 $\pi$ の間に $3q$ 個のスロットがあるから、隣のコイルの起電力とは $\alpha=\pi/(3q)$ だけ位相がずれる。
  ![分布巻の起電力の合成](coil-emf-sum)
  $q$ 本のフェーザをつなぐと、同じ円の弦として並ぶ。半径を $r$ とすると、1本の長さは $2r\sin(\alpha/2)$、全体の**ベクトル和**（フェーザ和）は $2r\sin(q\alpha/2)$ である。ベクトル和を、大きさだけを足した**代数和**で割ったものが**分布係数**である。
  $$k_d=\frac{\sin(q\alpha/2)}{q\sin(\alpha/2)}$$
  $q=1$ で1であり、$q$ を増すと $3/\pi\fallingdotseq0.955$ に近づく。分布巻には、発熱が分散して冷却しやすい利点もある。
  ## 短節巻
  コイルピッチを磁極ピッチの $\beta$ 倍（$\beta<1$）に縮めるのが**短節巻**である。コイル端が短くなり、銅も節約できる。
  ![短節巻のコイル](coil-pitch)
  両コイル辺の起電力は $(1-\beta)\pi$ ずれて加わるので、和は全節巻の $\cos\{(1-\beta)\pi/2\}$ 倍になる。これが**短節係数**である。
  $$k_p=\sin\frac{\beta\pi}{2}$$
  二つの係数の積 $k_w=k_dk_p$ を**巻線係数**といい、1相の起電力は $E=4.44k_wfN\Phi$ となる。
  ## 高調波を減らす
  第 $n$ 調波では電気角が $n$ 倍になるため、両式の $\alpha$ と $\beta$ を $n$ 倍する。$\beta=4/5$ なら第5調波が消え、$\beta=5/6$ なら第5調波と第7調波がともに約 1/4 になる。基本波の減少は数%で済む。第3調波は三相とも同相なので、Y結線にすれば線間電圧に現れない。
  鉄心の歯と溝が交互に並ぶことによる $6q\pm1$ 次などの成分を**スロット高調波**という。その巻線係数は基本波と同じ大きさで、分布巻でも短節巻でも割合が減らない。対策には、スロットを軸方向に対して傾ける**斜めスロット**（スキュー）と、$q$ を整数にしない**分数スロット巻**がある。後者は磁極に対するスロットの位置が極ごとにずれるので、$q$ を大きくとれない多極機でも波形がよくなる。$q$ が整数のものは**整数スロット巻**という。
  ## スロットの中の構造
  一つのスロットにコイル辺を一つ入れるのが**単層巻**、上下に二つ入れるのが**二層巻**である。二層巻のコイルは一方の辺をギャップ側の上層に、他方を別のスロットの下層に置く。同じ形のコイルをスロットと同じ数だけ使い、ピッチを選びやすいので、広く用いられる。
  ![二層巻のスロットの断面](slot-section)
  大電流の導体は、渦電流を抑えるため、互いに絶縁した細い**素線**に分ける。スロット内の漏れ磁束との鎖交数は深さによって違うので、そのままでは素線の間に循環電流が流れる。そこで、各素線がすべての深さを通るように位置を順に入れ替える。これを**レーベル転位**という。
formulas:
  - name: 同期機の誘導起電力
    tex: E=4.44k_dk_pfN\Phi
    note: $E$ は1相の実効値、$k_d$ は分布係数、$k_p$ は短節係数、$f$ は周波数、$N$ は1相の直列巻数、$\Phi$ は1極の基本波磁束である。
  - name: 分布係数と短節係数
    tex: |
      k_d=\frac{\sin(q\alpha/2)}{q\sin(\alpha/2)}
      k_p=\sin\frac{\beta\pi}{2}
    note: $q$ は毎極毎相のスロット数（整数）、$\alpha$ はスロット間の電気角、$\beta$ は磁極ピッチに対するコイルピッチの比。第 $n$ 調波では $\alpha$ と $\beta$ を $n$ 倍する。
pitfalls:
  - スロット間の角 $\alpha$ は電気角である。360° を全スロット数で割るのではなく、180° を1極当たりのスロット数で割る。
  - 起電力の式の $N$ は1相の直列巻数で、得られるのは相電圧である。二層巻のコイルの総数はスロット数に等しい。
example:
  problem: 1極当たり 9 スロットの電機子で、コイルピッチを 7 スロットにした。基本波と第5調波の短節係数を比べる。$\sin70^\circ=0.940$、$\sin10^\circ=0.174$ とする。
  solution: |
    コイルの幅は電気角で $180^\circ\times7/9=140^\circ$ である。基本波ではその半分の正弦をとる。
    $$k_{p1}=\sin70^\circ=0.940$$
    第5調波では角度が5倍になる。
    $$|k_{p5}|=|\sin350^\circ|=0.174$$
    基本波は 6% 減るだけだが、第5調波は全節巻の2割以下になる。
  given: { slotsPerPole: 9, pitch: 7 }
  results:
    - abs(1 - polar(1, 180*pitch/slotsPerPole))/2
    - abs(1 - polar(1, 5*180*pitch/slotsPerPole))/2
questions:
  - id: three-phase-distribution-factor
    form: symbolic
    difficulty: 2
    tags: [同期機の構造と励磁]
    needsPaper: true
    figure: coil-emf-sum
    stem: 三相同期機の電機子に等間隔のスロットがあり、毎極毎相のスロット数は整数 $q$ である。隣り合う $q$ 個のスロットのコイルを直列にすると、大きさの等しい起電力がスロット間の電気角 $\alpha$ ずつずれて加わる（図は $q=3$ の例）。基本波の分布係数を表す式はどれか。
    given: { q: 4 }
    steps: |
      slotAngle = 180/(3*q)
      phasorSum = 1 + polar(1, slotAngle) + polar(1, 2*slotAngle) + polar(1, 3*slotAngle)
    position: 5
    answer:
      text: $\frac{1}{2q\sin\frac{\pi}{6q}}$
      value: abs(phasorSum)/q
      why: |
        1極分の電気角 $\pi$ の中に $3q$ 個のスロットがあるので、$\alpha=\pi/(3q)$ である。各フェーザの両端は点Oを中心とする円の上にあり、その半径を $r$ とすると、コイル1個の起電力は中心角 $\alpha$ の弦になる。
        $$e=2r\sin\frac{\alpha}{2}=2r\sin\frac{\pi}{6q}$$
        合成起電力は中心角 $q\alpha=\pi/3$ の弦である。
        $$E=2r\sin\frac{\pi}{6}=r$$
        分布係数は、これを算術和 $qe$ で割った $E/(qe)$ である。集中巻に当たる $q=1$ を代入すると1になり、式を確かめられる。
    wrong:
      - text: $\frac{\sqrt{3}}{2q\sin\frac{\pi}{3q}}$
        why: 1極分を電気角 $2\pi$ と数え、1相が 120° の幅を占めるとしている。1極は $\pi$ で、1相の幅は 60° である。
      - text: $\frac{1}{2q\sin\frac{\pi}{3q}}$
        why: コイル1個の弦の長さを $2r\sin\alpha$ としている。弦の長さには中心角の半分の正弦を使う。
      - text: $\frac{\sqrt{3}}{2\sin\frac{\pi}{3q}}$
        why: 1相の幅を 120° としたうえ、合成起電力をコイル1個の起電力で割っている。分母は $q$ 個分の算術和である。
      - text: $\frac{1}{2\sin\frac{\pi}{6q}}$
        why: 合成起電力がコイル1個の何倍かを表す式である。さらに $q$ で割らないと、係数が1を超えてしまう。
  - id: line-emf-from-winding-data
    form: numeric
    difficulty: 3
    tags: [同期機の構造と励磁]
    needsPaper: true
    stem: 4極、50 Hz、Y結線の三相同期発電機がある。電機子は 48 スロットの二層巻で、コイルピッチは 10 スロット、各コイルの巻数は 3 であり、各相のコイルは全部直列である。磁束は正弦波状に分布し、1極当たり 0.15 Wb である。無負荷の線間電圧（実効値）に最も近いものはどれか。ただし、$\sin7.5^\circ=0.1305$、$\sin75^\circ=0.966$ とする。
    given: { p: 4, f: 50, slotCount: 48, pitch: 10, coilTurns: 3, Phi: 0.15 }
    steps: |
      slotAngle = 180*p/slotCount
      k_d = abs(1 + polar(1, slotAngle) + polar(1, 2*slotAngle) + polar(1, 3*slotAngle))/4
      k_p = abs(1 - polar(1, pitch*slotAngle))/2
      seriesTurns = slotCount/3*coilTurns
      lineVoltage = sqrt(3)*sqrt(2)*pi*k_d*k_p*f*seriesTurns*Phi/1000
    position: 4
    answer:
      text: 2.56 kV
      value: lineVoltage
      why: |
        1極当たり12スロットなので、スロット間の電気角は 15°、毎極毎相のスロット数は4、コイルの幅は 150° である。
        $$k_d=\frac{\sin30^\circ}{4\sin7.5^\circ}\fallingdotseq0.958$$
        $$k_w=0.958\times\sin75^\circ\fallingdotseq0.925$$
        二層巻のコイルはスロットと同数の48個で、1相には16個、直列巻数は $16\times3=48$ になる。
        $$E=4.44\times0.925\times50\times48\times0.15\fallingdotseq1479\ \mathrm{V}$$
        これは相電圧なので、$\sqrt{3}$ 倍して線間電圧 2.56 kV を得る。
    wrong:
      - text: 1.28 kV
        value: lineVoltage/2
        why: コイルの総数を単層巻と同じ24個としている。二層巻は1スロットにコイル辺が二つ入るので48個である。
      - text: 1.48 kV
        value: lineVoltage/sqrt(3)
        why: 1相の起電力で止めている。Y結線の線間電圧はその $\sqrt{3}$ 倍である。
      - text: 2.31 kV
        value: lineVoltage*4/(sqrt(2)*pi)
        why: 係数を 4.44 ではなく4として、平均値を求めている。実効値には波形率 1.11 が掛かる。
      - text: 2.77 kV
        value: lineVoltage/(k_d*k_p)
        why: 巻線係数を掛けていない。各導体の起電力が同相で加わる、集中・全節巻の場合の値である。
  - id: pitch-for-harmonic-elimination
    form: blanks
    difficulty: 2
    tags: [同期機の構造と励磁]
    needsPaper: true
    stem: |
      1極当たり 15 スロットの三相同期発電機で、基本波をなるべく減らさずに起電力の第5調波を消すには、コイルピッチを (ア) スロットの短節巻にする。このとき基本波の短節係数は (イ) である。相電圧に残る高調波のうち (ウ) 調波は、Y結線にすれば線間電圧には現れない。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 12　(イ) $\sin72^\circ$　(ウ) 第3
      why: |
        コイルピッチと磁極ピッチの比を $\beta$ とすると、第5調波が消える条件は
        $$\sin\frac{5\beta\pi}{2}=0$$
        である。1より小さい解は $2/5$ と $4/5$ で、基本波が大きいのは $4/5$、すなわち12スロットである。コイルの幅は電気角で 144° になり、基本波の短節係数は $\sin72^\circ\fallingdotseq0.95$ となる。
        第3調波は相間の位相差が $3\times120^\circ=360^\circ$ で三相とも同相になるため、相電圧の差である線間電圧では打ち消される。
    wrong:
      - text: (ア) 10　(イ) $\sin60^\circ$　(ウ) 第7
        why: 磁極ピッチの3分の2で消えるのは第3調波である。第7調波は相間に 120° の位相差をもつので線間にも現れる。
      - text: (ア) 10　(イ) $\sin60^\circ$　(ウ) 第3
        why: 10スロットは第3調波を消すピッチである。第5調波の短節係数は大きさが約 0.87 で、ほとんど減らない。
      - text: (ア) 12　(イ) $\sin144^\circ$　(ウ) 第3
        why: ピッチは合うが、コイルの幅 144° を半分にしていない。この求め方では、幅 180° の全節巻の係数が零になってしまう。
      - text: (ア) 14　(イ) $\sin84^\circ$　(ウ) 第7
        why: 1スロット縮めただけでは、第5調波の短節係数は約 0.87 までしか下がらない。第7調波もY結線では消えない。
  - id: winding-design-effects
    form: concept
    difficulty: 2
    tags: [同期機の構造と励磁]
    needsPaper: false
    stem: 三相同期発電機の電機子巻線の巻き方とその効果に関する記述として、**誤っている**ものはどれか。
    position: 4
    answer:
      text: 整数スロットの分布巻で毎極毎相のスロット数を増やすほど、基本波の分布係数は1に近づく。
      why: |
        毎極毎相のスロット数 $q$ を増やすと、分布係数は1に近づくのではなく、1から**離れていく**。1になるのは $q=1$ の集中巻で、位相のずれた起電力を加える $q=2$ では 0.966、$q=3$ では 0.960 である。
        限りなく増やすとフェーザの列は中心角 60° の円弧になり、係数は弦と弧の長さの比に近づく。
        $$\frac{2\sin(\pi/6)}{\pi/3}=\frac{3}{\pi}\fallingdotseq0.955$$
        基本波の減少は 5% 未満にとどまり、高調波はずっと大きく減る。これが分布巻を使う理由である。
    wrong:
      - text: 短節巻にするとコイル端が短くなり、コイル1個に使う銅の量を減らせる。
        why: この記述は正しい。二つのコイル辺の間隔が狭まるので、鉄心の外で両者をつなぐ部分が短くて済む。
      - text: スロットを軸方向に対して斜めにすると、スロットに起因する高調波を減らせる。
        why: この記述は正しい。1本の導体の中で起電力の位相が軸方向に少しずつずれ、波長の短い成分ほど打ち消される。
      - text: 極数が多く1極当たりのスロットが少ない機械では、分数スロット巻で波形を改善できる。
        why: この記述は正しい。磁極に対するスロットの位置が極ごとにずれ、多数のスロットに分布させたのと同じ効果が得られる。
      - text: 分布巻は集中巻に比べ、巻線の発熱が鉄心の周上に分散するので冷却しやすい。
        why: この記述は正しい。導体を多くのスロットに分けるので鉄心と接する面が増え、熱が1か所に集中しない。
terms:
  - id: distributed-winding
    core: true
    sentence: 交流機の電機子で、1極1相分のコイル辺を隣り合う複数のスロットに収める巻き方を [[1]] という。
    answer: 分布巻
    aliases: [分布巻線, 分布巻き]
    distractors: [集中巻, 短節巻, 全節巻, 二層巻]
  - id: concentrated-winding
    sentence: 毎極毎相のスロット数が1で、同じ相のコイルの起電力に位相差が生じない電機子の巻き方を [[1]] という。
    answer: 集中巻
    aliases: [集中巻線, 集中巻き]
    distractors: [分布巻, 全節巻, 単層巻, 分数スロット巻]
  - id: short-pitch-winding
    core: true
    sentence: 同期機の起電力の高調波を減らすため、コイルの両辺の間隔を電気角で 150° などとする巻き方を [[1]] という。
    answer: 短節巻
    aliases: [短節巻線, 短節巻き, ショートピッチ]
    distractors: [全節巻, 分布巻, 集中巻, 分数スロット巻]
  - id: full-pitch-winding
    sentence: 交流機の電機子で、一つのコイルの両辺の間隔を磁極ピッチに等しくする巻き方を [[1]] という。
    answer: 全節巻
    aliases: [全節巻線, 全節巻き, フルピッチ]
    distractors: [短節巻, 集中巻, 単層巻, 整数スロット巻]
  - id: distribution-factor
    core: true
    sentence: 隣り合う数個のスロットにある同じ相のコイルについて、起電力のベクトル和を代数和で割った値を [[1]] という。
    answer: 分布係数
    aliases: [分布巻係数]
    distractors: [短節係数, 飽和係数, 漏れ係数, 波形率]
  - id: pitch-factor
    core: true
    sentence: 電機子のコイルの幅が磁極ピッチの $\beta$ 倍であるとき、基本波について $\sin(\beta\pi/2)$ で表される値を [[1]] という。
    answer: 短節係数
    aliases: [短節巻係数, ピッチ係数]
    distractors: [分布係数, 飽和係数, スキュー係数, 占積率]
  - id: winding-factor
    core: true
    sentence: 分布・短節巻の電機子の起電力は、同じ巻数の集中・全節巻の起電力に [[1]] を掛けた値になる。
    answer: 巻線係数
    distractors: [分布係数, 短節係数, 飽和係数, 結合係数]
    note: 分布係数と短節係数の積である。
  - id: fractional-slot-winding
    sentence: 多極の同期機で波形をよくするため、毎極毎相の溝の数を 2.5 や 3.2 のような値に選ぶ巻き方を [[1]] という。
    answer: 分数スロット巻
    aliases: [分数溝巻, 分数スロット巻線]
    distractors: [短節巻, 二層巻, 集中巻, 全節巻]
  - id: double-layer-winding
    sentence: 各コイルの一方の辺をスロットのギャップ側に、他方の辺を別のスロットの底側に収める巻き方を [[1]] という。
    answer: 二層巻
    aliases: [2層巻, 二層巻線]
    distractors: [単層巻, 分布巻, 短節巻, 環状巻]
    note: コイルの総数はスロット数に等しい。単層巻ではその半分である。
  - id: roebel-transposition
    sentence: 大形機の電機子導体で、素線の間の循環電流を防ぐため、スロット内で各素線の位置を順に入れ替えることを [[1]] という。
    answer: レーベル転位
    aliases: [レーベルトランスポジション, Roebel転位]
    distractors: [スキュー, 分数スロット巻, 真空加圧含浸, コロナシールド]
figures:
  coil-pitch:
    alt: N極とS極の中心の間隔である磁極ピッチπに対し、短節巻のコイルの幅はβπで少し狭い。
    draw:
      - { box: [20, 40, 100, 26], text: N, fill: tint, color: orange }
      - { box: [180, 40, 100, 26], text: S, fill: tint, color: blue }
      - { dimension: [70, 28, 230, 28], label: '磁極ピッチ $\pi$', side: top }
      - { line: [70, 66, 70, 170], dashed: true, weight: thin, color: muted }
      - { line: [230, 66, 230, 170], dashed: true, weight: thin, color: muted }
      - { line: [128, 200, 128, 182, 70, 160, 70, 100, 135, 76, 200, 100, 200, 160, 142, 182, 142, 200], color: accent, weight: thick }
      - { dimension: [72, 140, 198, 140], label: 'コイルピッチ $\beta\pi$', side: top, small: true }
  coil-emf-sum:
    alt: 三つのコイルの起電力のフェーザを順につなぐと、点Oを中心とする円の弦になる。各弦の中心角はαで、始点と終点を結ぶフェーザが合成起電力Eである。
    draw:
      - { line: [50, 57, 150, 230, 250, 57], dashed: true, weight: thin, color: muted }
      - { line: [115.3, 33, 150, 230, 184.7, 33], dashed: true, weight: thin, color: muted }
      - { arrow: [50, 57, 115.3, 33], label: '$\dot{e}_1$', side: top }
      - { arrow: [115.3, 33, 184.7, 33], label: '$\dot{e}_2$', side: top }
      - { arrow: [184.7, 33, 250, 57], label: '$\dot{e}_3$', side: top }
      - { arrow: [50, 57, 250, 57], label: '$\dot{E}$', side: bottom, color: accent }
      - { arc: [150, 230, 80, 100, 120], label: '$\alpha$' }
      - { dot: [150, 230], label: O, side: right }
  slot-section:
    alt: 電機子鉄心の二つのスロットの断面。ギャップ側の口をくさびでふさぎ、その奥に上層と下層のコイル辺が重なる。各コイル辺は2列に積んだ素線を主絶縁で包んだものである。
    draw:
      - { path: 'M10 30H40V36L35 44H40V186H88V44H93L88 36V30H132V36L127 44H132V186H180V44H185L180 36V30H210V216H10Z', fill: hatch, weight: thin }
      - group: [64, 0]
        repeat: 2
        step: [92, 0]
        draw:
          - { polygon: [-24, 36, 24, 36, 29, 44, -29, 44], fill: shade, color: green, opaque: true, weight: thin }
          - { box: [-23, 46, 46, 66], radius: 5, fill: tint, color: blue, weight: thin }
          - { box: [-23, 113, 46, 5], fill: shade, color: muted, weight: thin }
          - { box: [-23, 119, 46, 66], radius: 5, fill: tint, color: blue, weight: thin }
          - { box: [-15, 55, 30, 48], fill: shade, color: orange, opaque: true, weight: thin }
          - { box: [-15, 128, 30, 48], fill: shade, color: orange, opaque: true, weight: thin }
          - { path: 'M0 55V103M-15 63H15M-15 71H15M-15 79H15M-15 87H15M-15 95H15M0 128V176M-15 136H15M-15 144H15M-15 152H15M-15 160H15M-15 168H15', color: orange, weight: thin }
      - { note: [64, 14], text: ギャップ側, small: true, color: muted }
      - { dimension: [0, 46, 0, 112], label: 上層, side: left }
      - { dimension: [0, 119, 0, 185], label: 下層, side: left }
      - { callout: [110, 52, 132, 14], label: 歯, side: right }
      - { callout: [166, 40, 222, 22], label: くさび, side: right }
      - { callout: [164, 75, 222, 68], label: 素線, side: right }
      - { callout: [175, 150, 222, 142], label: 主絶縁, side: right }
      - { callout: [196, 202, 222, 202], label: 鉄心, side: right }
