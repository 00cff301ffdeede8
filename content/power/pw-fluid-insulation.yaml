title: 気体・液体の絶縁材料
basics: [pw-material-classes, pw-substation-equipment]
prerequisites: [th-parallel-plate]
overview: |
  気体と液体は、複雑な形の隙間も満たすことができ、放電した後も入れ替わって絶縁を回復しやすい。大気圧の空気の絶縁耐力は、1 cm 程度の平等電界（どこでも強さが同じ電界）のギャップで約 3 kV/mm（波高値）である。
  ## 気体の絶縁破壊
  気体中の電子は電界で加速され、分子に衝突して電離させる。単位長さを進む間の電離の回数（**衝突電離係数**）を $\alpha$ とすると、1個の電子は距離 $d$ で $e^{\alpha d}$ 個に増える。これが**電子なだれ**である。残された $e^{\alpha d}-1$ 個の正イオンは陰極に当たり、1個当たり $\gamma$ 個（二次電子放出係数）の電子を放出させる。
  $$\gamma(e^{\alpha d}-1)\geqq1$$
  になると放電は自力で続き、火花に至る（**タウンゼントの条件**）。圧力が高くギャップが長いときは、なだれ自身の電荷が電界を強め、光による電離も加わって、細い導電路が一気に伸びる。これを**ストリーマ**という。
  温度が一定の平等電界では、火花電圧は圧力 $p$ とギャップ長 $d$ の積で決まる（**パッシェンの法則**）。$pd$ が大きいと電子は衝突の合間に十分加速されず、小さいと衝突する相手が足りないので、その間に最小点がある。高い圧力の気体も**真空**も絶縁に使えるのは、このためである。
  ![パッシェン曲線](paschen-curve)
  ## 六ふっ化硫黄
  **六ふっ化硫黄**（$\mathrm{SF_6}$ ガス）は、電子を付着して動きの遅い負イオンになり、なだれを抑える。このような気体を**電気的負性気体**という。絶縁耐力は同じ圧力の空気の約3倍で、アークを消す能力も高い。無色、無臭、不燃で、空気の約5倍の密度をもつ。ただし、突起や金属異物による電界の集中に弱く、高い圧力では低温で液化する。アークによる分解生成物は、水分と反応して腐食性のふっ化水素を生じるので、吸着剤で除く。
  **地球温暖化係数**（GWP）は二酸化炭素の2万倍を超える。点検や撤去の際には回収し、**乾燥空気**（ドライエア）や真空への置換えも行われる。
  ## 絶縁油
  **絶縁油**は絶縁と冷却を兼ねる。絶縁耐力と引火点が高く、粘度、流動点（流動性を保つ最低の温度）、誘電正接が低いものがよい。破壊電圧は 2.5 mm の球ギャップで測り、水分を除いた新しい油では 70〜80 kV 程度（実効値）と、同じギャップの空気の10倍ほどになる。
  - **鉱油**：原油から精製する。安価で、**油入変圧器**に最も広く使われる。
  - 合成油：ケーブルやコンデンサに使うアルキルベンゼン、燃えにくく車両用の変圧器に使う**シリコーン油**など。かつて使われたPCB（ポリ塩化ビフェニル）は、有害なため製造が禁止された。
  - **エステル油**：菜種などの植物油や合成エステル。生分解性があり、鉱油より引火点が高く、多くの水分を溶かし込める。
  鉱油は、水分や繊維くずが混じると破壊電圧が大きく下がる。酸化が進むと、油 1 g の中和に要する水酸化カリウムの量 [mg] である**酸価**が上がり、泥状の**スラッジ**を生じて冷却を妨げる。また、油を速く流すと固体絶縁物との界面で電荷が分かれてたまり、放電することがある。これを**流動帯電**といい、流速の制限や添加剤で防ぐ。
  ## 油と紙の複合絶縁
  ![油入変圧器の巻線間の絶縁（片側の断面）](barrier-section)
  変圧器では、油と、油を含ませた紙や厚紙（プレスボード）を組み合わせる**複合絶縁**を使う。層に垂直な電束密度は共通なので、油と紙の比誘電率を $\varepsilon_1$、$\varepsilon_2$、電界を $E_1$、$E_2$ とすると
  $$\varepsilon_1E_1=\varepsilon_2E_2$$
  となる。比誘電率は鉱油が約 2.2、油を含んだプレスボードがその2倍ほどなので、絶縁耐力の低い油のほうに強い電界が加わる。しかも油は、電界の加わる体積が大きいほど弱点になる不純物を含みやすく、破壊電界が下がる（**体積効果**）。そこで、プレスボードの隔壁（**バリヤ**）で**油間隙**を細かく分割する。
formulas:
  - name: タウンゼントの火花条件
    tex: \gamma(e^{\alpha d}-1)=1
    note: $\alpha$ は衝突電離係数、$d$ はギャップ長、$\gamma$ は正イオン1個が陰極から放出させる電子の数。平等電界で、電子の付着を無視した場合に成り立つ。
  - name: 二層の複合絶縁の電界
    tex: E_1=\frac{\varepsilon_2V}{\varepsilon_2d_1+\varepsilon_1d_2}
    note: 比誘電率 $\varepsilon_1$、厚さ $d_1$ の層と、$\varepsilon_2$、$d_2$ の層を重ねた平行平板に交流電圧 $V$ を加えたときの、層1の電界。$\varepsilon_1E_1=\varepsilon_2E_2$ と $V=E_1d_1+E_2d_2$ から得られる。
pitfalls:
  - 圧力を下げるほど放電しやすいのは、曲線の最小点より右側での話である。左側では衝突する相手が減り、かえって放電しにくい。
  - $\mathrm{SF_6}$ が問題になるのは温室効果であり、オゾン層の破壊ではない。ガス自体は無毒だが、アークによる分解生成物には毒性がある。
example:
  problem: 平等電界の空気ギャップの火花電圧が、圧力 100 kPa、ギャップ長 10 mm で 30 kV であった。同じ温度で圧力を 400 kPa にしたとき、火花電圧が同じになるギャップ長を求める。圧力は絶対圧とする。
  solution: |
    パッシェンの法則から、積 $pd$ を同じに保てばよい。
    $$d=\frac{100\times10}{400}=2.5\ \mathrm{mm}$$
    同じ電圧を4分の1の距離で絶縁できる。ガス絶縁機器が気体を加圧して使うのは、このためである。
  given: { p_1: 100, d_1: 10, p_2: 400 }
  results:
    - p_1*d_1/p_2
questions:
  - id: pressure-and-gap-changes
    form: blanks
    difficulty: 2
    tags: [絶縁材料]
    needsPaper: false
    figure: curve-points
    stem: |
      温度が一定の気体について、平等電界での火花電圧 $V_s$ と、圧力 $p$ とギャップ長 $d$ の積との関係を図に示す。点Aの状態から圧力だけを下げると $V_s$ が上がるのは、電子が (ア) からである。また、点Bの状態から圧力を2倍、ギャップ長を半分にすると、火花が生じるときの電界の強さは (イ) 。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 気体分子と衝突しにくくなる　(イ) 2倍になる
      why: |
        電離が進むには、電子が衝突の合間に十分加速されることと、衝突の回数が十分あることの両方が要る。最小点より左の点Aでは分子がまばらで、回数のほうが足りない。圧力を下げると衝突せずに陽極へ着く電子が増え、火花電圧は上がる。
        点Bで $p$ を2倍、$d$ を半分にしても、積 $pd$ は同じなので $V_s$ は変わらない。電界の強さは
        $$E=\frac{V_s}{d}$$
        であるから、$d$ が半分になった分だけ2倍になる。
    wrong:
      - text: (ア) 気体分子と衝突しにくくなる　(イ) 変わらない
        why: 積 $pd$ が同じとき変わらないのは電圧である。同じ電圧が半分の距離に加わるので、電界は強くなる。
      - text: (ア) 十分に加速されなくなる　(イ) 2倍になる
        why: 加速が足りなくなるのは、最小点の右側で圧力を上げたときである。圧力を下げると、衝突までに進む距離は延びる。
      - text: (ア) 十分に加速されなくなる　(イ) 変わらない
        why: 圧力を下げると、電子は長い距離を加速される。また、パッシェンの法則で一定になるのは電界ではなく電圧である。
      - text: (ア) 気体分子と衝突しにくくなる　(イ) 4倍になる
        why: 圧力に比例して $V_s$ も2倍になるとしている。$V_s$ を決めるのは積 $pd$ で、これは変わっていない。
  - id: self-sustaining-gap-length
    form: numeric
    difficulty: 2
    tags: [絶縁材料]
    needsPaper: true
    stem: 平等電界の気体ギャップで、陰極を出た電子の数が、衝突電離によって 1.5 mm 進むごとに 4 倍に増える。電離で生じた正イオンは全部が陰極に達し、1個当たり平均 0.01 個の電子を放出させる。電界の強さと圧力を保ったままギャップを広げるとき、放電が自続するようになるギャップ長に最も近いものはどれか。電子の付着は無視し、$\ln4=1.386$、$\ln101=4.615$ とする。
    given: { distance: 1.5, growth: 4, secondaryYield: 0.01 }
    steps: |
      feedbackExcess(d) = secondaryYield*(growth^(d/distance) - 1) - 1
      requiredGrowth = 1 + 1/secondaryYield
    position: 3
    answer:
      text: 5.0 mm
      value: findRoot(feedbackExcess, 0.1, 20)
      why: |
        電子の数は距離 $x$ に対して $e^{\alpha x}$ で増える。1.5 mm で4倍だから、衝突電離係数は
        $$\alpha=\frac{\ln4}{1.5}=0.924\ \mathrm{mm^{-1}}$$
        である。1個の電子がギャップ長 $d$ を渡る間に、正イオンは $e^{\alpha d}-1$ 個できる。これらが次の電子を1個放出させれば、放電は外からの電子なしに続く。
        $$0.01(e^{\alpha d}-1)=1$$
        $$d=\frac{\ln101}{0.924}\fallingdotseq5.0\ \mathrm{mm}$$
        4.5 mm で64倍、6 mm で256倍なので、101倍になる点がその間にあることと合う。
    wrong:
      - text: 1.7 mm
        value: ln(requiredGrowth)/(growth/distance)
        why: 衝突電離係数を $4/1.5$ としている。4倍になるのは $e^{\alpha x}$ なので、倍率の自然対数を距離で割る。
      - text: 3.3 mm
        value: ln(requiredGrowth)/ln(growth)
        why: $\ln101/\ln4$ は、4倍の増加を繰り返す回数である。1回分の距離 1.5 mm を掛けていない。
      - text: 6.9 mm
        value: ln(requiredGrowth)*distance
        why: 衝突電離係数を $1/1.5$ としている。これは 1.5 mm ごとに $e$ 倍（約2.72倍）に増える場合である。
      - text: 38 mm
        value: requiredGrowth/growth*distance
        why: 電子の数が距離に比例するとしている。生まれた電子も電離に加わるので、指数関数で増える。
  - id: gas-and-oil-properties
    form: concept
    difficulty: 1
    tags: [絶縁材料]
    needsPaper: false
    stem: 電力機器の絶縁に使うガスと油に関する記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: $\mathrm{SF_6}$ の絶縁耐力が高いのは、分子が電子を放出して正イオンになりやすいからである。
      why: |
        「電子を放出して正イオンになりやすい」が誤りである。電子を放出しやすい気体では、自由な電子が増えて電子なだれが育ち、絶縁耐力はむしろ低くなる。
        $\mathrm{SF_6}$ はその逆で、自由な電子を付着して**負イオン**になりやすい（電気的負性気体）。負イオンは電子よりはるかに重く、電界で加速されても分子をほとんど電離できない。なだれの担い手が取り除かれるため、絶縁耐力は同じ圧力の空気の約3倍になる。
    wrong:
      - text: $\mathrm{SF_6}$ は大気中で分解されにくく温室効果が大きいので、機器の点検や撤去の際に回収する。
        why: この記述は正しい。赤外線をよく吸収し、大気中に極めて長く残るため、排出を抑える対象になっている。
      - text: 乾燥空気で $\mathrm{SF_6}$ と同じ電圧に耐えるには、圧力を高めるか絶縁距離を延ばすなどの工夫が要る。
        why: この記述は正しい。同じ圧力での絶縁耐力は $\mathrm{SF_6}$ の3分の1程度なので、加圧や寸法の拡大、固体絶縁の併用で補う。
      - text: 鉱油の破壊電圧は、わずかな水分でも下がり、繊維くずが一緒に混じるとさらに下がる。
        why: この記述は正しい。水分を吸った繊維は電界の強い所へ集まって連なり、電極の間に放電しやすい道を作る。
      - text: エステル油は、鉱油より引火点が高く、漏れたときに微生物によって分解されやすい。
        why: この記述は正しい。防火と環境の面で有利なことから、変圧器で鉱油の代わりに使われる。
terms:
  - id: paschen-law
    core: true
    sentence: 温度が一定の平等電界では、気体の火花電圧が圧力とギャップ長の積だけで決まる。これを [[1]] という。
    answer: パッシェンの法則
    aliases: [パッシェン則]
    distractors: [アレニウス則, リチャードソンの式, ピークの式, ボイルの法則]
  - id: electron-avalanche
    core: true
    sentence: 気体中で、電界による加速と分子の衝突電離が繰り返され、荷電粒子の数が距離とともに指数関数的に増える現象を [[1]] という。
    answer: 電子なだれ
    aliases: [電子雪崩, アバランシェ]
    distractors: [電子付着, 電界放出, 二次電子放出, 逆電離]
  - id: streamer
    sentence: 気体中で、電子なだれの電荷による電界と光電離によって急速に伸び、火花の先駆けとなる細い導電路を [[1]] という。
    answer: ストリーマ
    aliases: [ストリーマー, ストリーマ放電]
    distractors: [電気トリー, トラッキング, 陽光柱, 暗流]
  - id: electronegative-gas
    core: true
    sentence: 六ふっ化硫黄のように、分子が自由電子を捕らえやすく、そのために高い絶縁耐力を示すものを [[1]] 気体という。
    answer: 電気的負性
    aliases: [電気的負性気体, 負性気体, 負性ガス, 電子付着性]
    distractors: [化学的不活性, 単原子, 完全電離, 非凝縮性]
  - id: dry-air
    sentence: 温暖化対策としてガス絶縁機器に封入される [[1]] は、絶縁耐力が同じ圧力の六ふっ化硫黄の約3分の1なので、圧力を高めるなどして補う。
    answer: 乾燥空気
    aliases: [ドライエア]
    distractors: [水素, ヘリウム, アルゴン, アンモニア]
  - id: mineral-oil
    core: true
    sentence: 原油を蒸留・精製して作られ、安価で、油入変圧器に最も広く使われている絶縁油は [[1]] である。
    answer: 鉱油
    aliases: [鉱物油, 鉱油系絶縁油]
    distractors: [エステル油, シリコーン油, アルキルベンゼン, ポリブテン]
  - id: ester-oil
    sentence: 菜種などの植物からも作られ、引火点が高く、漏れても微生物に分解されやすい絶縁油は [[1]] である。
    answer: エステル油
    aliases: [エステル系絶縁油, 生分解性絶縁油]
    distractors: [シリコーン油, 鉱油, アルキルベンゼン, ポリブテン]
  - id: silicone-oil
    core: true
    sentence: けい素と酸素の結合を骨格とし、熱に安定で燃えにくいので、車両用の変圧器などに使われる合成絶縁油は [[1]] である。
    answer: シリコーン油
    aliases: [シリコン油, シリコーンオイル]
    distractors: [エステル油, 鉱油, ポリブテン, PCB]
  - id: acid-number
    core: true
    sentence: 絶縁油 1 g を中和するのに要する水酸化カリウムの量 [mg] で、劣化が進むと大きくなる指標を [[1]] という。
    answer: 酸価
    aliases: [全酸価, 酸価度]
    distractors: [よう素価, 平均重合度, 流動点, 誘電正接]
  - id: sludge
    sentence: 絶縁油の酸化が進むと生じ、変圧器の巻線や放熱器に付着して冷却を妨げる泥状の物質を [[1]] という。
    answer: スラッジ
    distractors: [フルフラール, シリカ, クリンカ, スラグ]
  - id: streaming-electrification
    sentence: 送油式の大形変圧器で、循環する油と固体絶縁物の界面で正負の電荷が分かれて蓄積する現象を [[1]] という。
    answer: 流動帯電
    distractors: [静電誘導, 誘電分極, 電気泳動, トラッキング]
  - id: volume-effect
    sentence: 高い電界にさらされる絶縁油の量が多いほど、弱点となる不純物を含む確率が増えて破壊電界が下がることを [[1]] という。
    answer: 体積効果
    distractors: [極性効果, 近接効果, ボイド効果, バリヤ効果]
    note: 変圧器では、プレスボードで油間隙を細かく分けて対処する。
figures:
  paschen-curve:
    alt: 火花電圧と、圧力とギャップ長の積との関係。曲線には最小点があり、左側は衝突の回数が少ないため、右側は電子の加速が足りないために火花電圧が上がる。
    draw:
      - plot: [40, 20, 240, 140]
        x: [0, 10]
        y: [0, 4]
        xLabel: $pd$
        yLabel: 火花電圧
        xTicks: [0]
        draw:
          - { curve: ['exp(t)', 'exp(t)/(1 + t)'], domain: [-0.89, 2.27] }
          - { dot: [1, 1], label: 最小, side: bottom }
          - { note: [0.8, 3.3], text: 衝突が少ない, small: true, align: left }
          - { note: [7.2, 1.55], text: 加速が足りない, small: true }
  curve-points:
    alt: 火花電圧Vsと積pdの関係を示す、最小点のある曲線。点Aは最小点の左側に、点Bは右側にある。
    draw:
      - plot: [40, 20, 230, 125]
        x: [0, 6]
        y: [0, 3]
        xLabel: $pd$
        yLabel: $V_s$
        xTicks: [0]
        draw:
          - { curve: ['exp(t)', 'exp(t)/(1 + t)'], domain: [-0.845, 1.75] }
          - { dot: [0.48, 1.804], label: A, side: right }
          - { dot: [4.5, 1.797], label: B, side: top }
  barrier-section:
    alt: 油入変圧器の片側の縦断面。鉄心の外側に低圧巻線と高圧巻線が並ぶ。紙を巻いた導体からなる両巻線の間に、プレスボードのバリヤが3枚立ち、油の隙間を細かく分けている。
    draw:
      - { box: [20, 40, 280, 144], fill: tint, color: orange, weight: none }
      - { path: 'M20 184V24H300V44H56V184Z', fill: hatch, opaque: true, weight: thin }
      - { box: [63, 62, 4, 122], fill: shade, color: green, opaque: true, weight: thin }
      - group: [76, 88]
        repeat: 4
        step: [0, 24]
        draw:
          - { box: [0, 0, 36, 20], radius: 3, fill: background, weight: thin }
          - { box: [3, 3, 14, 14], fill: shade, color: accent, weight: thin }
          - { box: [19, 3, 14, 14], fill: shade, color: accent, weight: thin }
          - { box: [126, 0, 66, 20], radius: 5, fill: background, weight: thin }
          - { box: [131, 4, 11, 12], fill: shade, color: accent, weight: thin }
          - { box: [146, 4, 11, 12], fill: shade, color: accent, weight: thin }
          - { box: [161, 4, 11, 12], fill: shade, color: accent, weight: thin }
          - { box: [176, 4, 11, 12], fill: shade, color: accent, weight: thin }
      - { box: [130, 52, 5, 132], fill: shade, color: green, opaque: true, weight: thin }
      - { path: 'M154 184V80Q154 55 180 55H280V60H180Q159 60 159 80V184Z', fill: shade, color: green, opaque: true, weight: thin }
      - { path: 'M179 184V88Q179 71 196 71H280V76H196Q184 76 184 88V184Z', fill: shade, color: green, opaque: true, weight: thin }
      - { callout: [38, 170, 34, 198], label: 鉄心, side: bottom }
      - { callout: [86, 170, 88, 198], label: 低圧巻線, side: bottom }
      - { callout: [144, 170, 132, 222], label: 油間隙, side: bottom }
      - { callout: [181, 170, 176, 198], label: バリヤ, side: bottom }
      - { callout: [228, 170, 226, 222], label: 高圧巻線, side: bottom }
      - { callout: [266, 174, 280, 198], label: 絶縁紙, side: bottom }
