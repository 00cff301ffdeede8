title: 核分裂と原子炉の構成
overview: |
  ## 核分裂のエネルギー
  原子核は陽子と中性子（合わせて**核子**）からなり、その総数を**質量数**という。陽子の数が同じで質量数の違うものが**同位体**である。原子核の質量は、ばらばらの核子の質量の和より小さい。この差を**質量欠損**といい、これに相当するエネルギー、すなわち原子核を核子に分けるのに要するエネルギーを**結合エネルギー**という。核子1個当たりの結合エネルギーは鉄の付近で最大なので、重い核が割れる**核分裂**でも、軽い核が合体する**核融合**でもエネルギーが出る。
  **ウラン235**は、中性子を吸収すると二つの**核分裂生成物**（FP：Fission Product）に割れ、2〜3個の**高速中性子**を出す。このとき質量の合計は約 0.09% 減る。この減少分 $\Delta m$ も質量欠損と呼び、光速を $c$ とすると、生じるエネルギーは
  $$E=\Delta mc^2$$
  である。1回の核分裂では約 200 MeV（1 MeV は約 $1.6\times10^{-13}$ J）で、その大部分は割れた破片（核分裂片）の運動エネルギーとして現れ、燃料の中で熱になる。
  ## 連鎖反応と燃料
  ![核分裂の連鎖反応](chain-reaction)
  生じた中性子が次の分裂を起こし、反応が続くことを**連鎖反応**という。ウラン235は、周囲の原子の熱運動と同程度まで遅くなった**熱中性子**でよく分裂する。ウラン235やプルトニウム239のように、熱中性子で分裂するものが**核分裂性物質**である。ウラン238やトリウム232は熱中性子ではほとんど分裂しないが、中性子を吸収した後に核分裂性物質に変わるので**親物質**という。
  **天然ウラン**に含まれるウラン235は約 0.7% で、残りはほぼウラン238である。普通の水（**軽水**）を使う軽水炉では、この割合を 3〜5% に高めた**低濃縮ウラン**を用いる。融点の高い**二酸化ウラン**を円柱形の**ペレット**に焼き固め、**燃料被覆管**に密封したものが**燃料棒**、その束が**燃料集合体**である。被覆管には、中性子を吸収しにくく高温の水にも侵されにくいジルコニウム合金（**ジルカロイ**）を使う。
  ![燃料棒の断面（長さを縮めて示す）](fuel-rod)
  ## 原子炉の構成材
  ![熱中性子炉の基本構成](reactor-section)
  燃料を並べて連鎖反応を起こす部分を**炉心**という。炉心とその周りには、次の材料を置く。
  - **減速材**：衝突によって高速中性子を熱中性子にする。質量数が小さく、中性子を吸収しにくいものがよい。軽水、**重水**、**黒鉛**を使う。軽水は短い距離で減速できるが吸収がやや多い。重水と黒鉛は吸収が少ないので、天然ウランも燃料にできる。
  - **冷却材**：炉心の熱を運び出す。比熱と熱伝導率が大きく、中性子を吸収しにくいものがよい。軽水、重水、二酸化炭素、ヘリウム、ナトリウムを使う。
  - **制御材**：中性子を吸収して反応を加減する。**ほう素**、**カドミウム**、**ハフニウム**などを**制御棒**にして炉心に出し入れする。
  - **反射材**（反射体）：炉心を囲み、漏れる中性子を散乱させて戻す。減速材と同じ物質が適する。
  - **遮へい材**：外へ出るガンマ線と中性子を止める。コンクリート、鉄、鉛、水を使う。
  主に熱中性子で連鎖反応を保つ炉を**熱中性子炉**という。そのうち軽水炉では、軽水が減速材、冷却材、反射材を兼ねる。ほかに、重水で減速する**重水炉**や、黒鉛で減速してヘリウムで冷やす**高温ガス炉**がある。
formulas:
  - name: 質量欠損とエネルギー
    tex: E=\Delta mc^2
    note: $E$ は生じるエネルギー [J]、$\Delta m$ は質量欠損 [kg]、$c$ は光速で $3\times10^8$ m/s。ウラン235では、分裂した質量の約 0.09% が $\Delta m$ になる。
pitfalls:
  - $E=\Delta mc^2$ に入れるのは、燃料の質量ではなく質量欠損である。kg と m/s で計算すると、結果は kJ ではなく J になる。
  - 減速材は反応を遅くする材料ではない。中性子を遅くして核分裂を起こしやすくする。反応を抑えるのは制御材である。
example:
  problem: 1 g のウラン235が核分裂し、質量の 0.09% がエネルギーに変わった。これは発熱量 40000 kJ/L の重油の何 L 分か。光速は $3\times10^8$ m/s とする。
  solution: |
    質量欠損を kg で表すと $9\times10^{-7}\ \mathrm{kg}$ である。
    $$E=9\times10^{-7}\times(3\times10^8)^2=8.1\times10^{10}\ \mathrm{J}$$
    kJ に直して重油の発熱量で割る。
    $$\frac{8.1\times10^7}{40000}=2025\ \mathrm{L}$$
    ドラム缶で約10本分に当たる。
  given: { m: 1, defectPercent: 0.09, H: 40000, c: 3e8 }
  results:
    - m*1e-3*defectPercent/100*c^2
    - m*1e-3*defectPercent/100*c^2/1e3/H
questions:
  - id: daily-uranium-fission
    form: numeric
    difficulty: 1
    tags: [原子力]
    needsPaper: true
    stem: 電気出力 1000 MW、熱効率 33% の原子力発電所を、この出力で 24 時間運転する。熱はウラン235の核分裂だけで生じ、分裂したウラン235の質量の 0.09% が熱に変わるものとする。この間に核分裂するウラン235の質量に最も近いものはどれか。光速は $3\times10^8$ m/s とする。
    given: { P: 1000, eta: 33, T: 24, defectPercent: 0.09, c: 3e8 }
    steps: |
      electricEnergy = P*1e6*T*3600
      heatPerKilogram = defectPercent/100*c^2
    position: 5
    answer:
      text: 3.23 kg
      value: electricEnergy/(eta/100)/heatPerKilogram
      why: |
        原子炉が出す熱量は、電力量を J で表して熱効率で割れば求められる。
        $$\frac{10^9\times24\times3600}{0.33}\fallingdotseq2.62\times10^{14}\ \mathrm{J}$$
        ウラン235が 1 kg 分裂したときの質量欠損は $9\times10^{-4}$ kg で、生じる熱は
        $$9\times10^{-4}\times(3\times10^8)^2=8.1\times10^{13}\ \mathrm{J}$$
        である。両者の比が求める質量になる。
        $$\frac{2.62\times10^{14}}{8.1\times10^{13}}\fallingdotseq3.23\ \mathrm{kg}$$
        このうち実際に消える質量は約 3 g にすぎない。
    wrong:
      - text: 0.0323 kg
        value: electricEnergy/(eta/100)/(defectPercent*c^2)
        why: 質量欠損の割合を 0.09 として計算している。0.09% は 0.0009 である。
      - text: 0.135 kg
        value: electricEnergy/T/(eta/100)/heatPerKilogram
        why: 1時間分の質量である。運転時間の 24 を掛けていない。
      - text: 0.352 kg
        value: electricEnergy*(eta/100)/heatPerKilogram
        why: 電気出力に熱効率を掛けている。原子炉の熱出力は電気出力より大きいので、効率で割る。
      - text: 1.07 kg
        value: electricEnergy/heatPerKilogram
        why: 1000 MW を原子炉の熱出力とみなしている。復水器などで捨てる熱も核分裂で賄う。
  - id: core-materials
    form: blanks
    difficulty: 1
    tags: [原子力]
    needsPaper: false
    stem: |
      軽水炉で連鎖反応を主に担うのは、天然ウランに約 0.7% 含まれる (ア) である。核分裂で生じた中性子を少ない衝突回数で減速するには、質量数の (イ) 原子核を含む物質が適する。一方、制御棒には (ウ) などを含む材料が使われる。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) ウラン235　(イ) 小さい　(ウ) ほう素
      why: |
        天然ウランの約 99.3% はウラン238で、熱中性子で分裂する**ウラン235**は残りの約 0.7% である。
        中性子は、自分と同じくらいの質量の相手に当たったときに最も多くのエネルギーを失う。ビリヤードの球が、止まっている球に正面から当たると止まるのと同じである。そのため、水素のように質量数の**小さい**原子核が減速に向く。
        制御棒の役目は中性子の数を減らすことなので、中性子をよく吸収する**ほう素**、ハフニウム、カドミウムを使う。
    wrong:
      - text: (ア) ウラン235　(イ) 大きい　(ウ) 黒鉛
        why: 重い原子核に当たった中性子は、ほぼ同じ速さで跳ね返る。黒鉛は中性子を吸収しにくく、減速材や反射材に使う。
      - text: (ア) ウラン238　(イ) 大きい　(ウ) ほう素
        why: ウラン238は天然ウランの大部分を占め、熱中性子ではほとんど分裂しない。減速に向くのは軽い原子核である。
      - text: (ア) ウラン238　(イ) 小さい　(ウ) 黒鉛
        why: ウラン238は中性子を吸収してプルトニウム239に変わる親物質である。黒鉛は吸収が少なく、反応を抑えられない。
      - text: (ア) ウラン235　(イ) 大きい　(ウ) ジルコニウム
        why: 重い原子核では中性子がほとんど減速しない。ジルコニウムは中性子を吸収しにくいので、燃料の被覆管に使う。
terms:
  - id: mass-defect
    core: true
    sentence: 原子核は、それを構成する陽子と中性子を別々に量って合計したものより軽い。この差を [[1]] という。
    answer: 質量欠損
    distractors: [質量数, 臨界質量, 原子質量単位, 静止質量]
    note: 核分裂の前後で減る質量も、同じ名で呼ぶ。
  - id: binding-energy
    sentence: 原子核をばらばらの核子に分けるのに必要で、核子1個当たりの値が鉄の付近で最大になるものを [[1]] という。
    answer: 結合エネルギー
    distractors: [電離エネルギー, 励起エネルギー, 活性化エネルギー, 静止エネルギー]
  - id: fertile-material
    core: true
    sentence: ウラン238やトリウム232のように、中性子を吸収した後、熱中性子で分裂する核種に変わるものを [[1]] という。
    answer: 親物質
    aliases: [燃料親物質, 親核種]
    distractors: [核分裂性物質, 核分裂生成物, 可燃性毒物, 制御材]
    note: ウラン238はプルトニウム239に、トリウム232はウラン233に変わる。
  - id: low-enriched-uranium
    core: true
    sentence: 発電用軽水炉の新しい燃料には、ウラン235の割合が 3〜5% の [[1]] が使われる。
    answer: 低濃縮ウラン
    aliases: [LEU]
    distractors: [高濃縮ウラン, 天然ウラン, 劣化ウラン, イエローケーキ]
  - id: uranium-dioxide
    sentence: 軽水炉のウラン燃料のペレットは、融点が高く高温の水とも反応しにくい [[1]] の粉末を焼き固めて作る。
    answer: 二酸化ウラン
    aliases: [UO2]
    distractors: [六ふっ化ウラン, イエローケーキ, 金属ウラン, ジルカロイ]
  - id: zircaloy
    sentence: 軽水炉の燃料被覆管には、熱中性子を吸収しにくく、高温の水に対する耐食性にも優れる [[1]] を用いる。
    answer: ジルカロイ
    aliases: [ジルコニウム合金]
    distractors: [ハフニウム, 超合金, ステライト, パーマロイ]
  - id: moderator
    core: true
    sentence: 熱中性子炉で燃料の間に置き、軽い原子核との衝突で中性子のエネルギーを下げて核分裂を起こしやすくするものを [[1]] という。
    answer: 減速材
    aliases: [モデレータ]
    distractors: [制御材, 反射材, 遮へい材, 親物質]
    note: 中性子を吸収して反応を抑えるのは制御材である。
  - id: reflector
    sentence: 原子炉で、吸収が少なく散乱の大きい物質で炉心の外周を囲み、臨界に必要な燃料を少なくするものを [[1]] という。
    answer: 反射材
    aliases: [反射体, リフレクタ]
    distractors: [遮へい材, 制御材, 親物質, 可燃性毒物]
    note: 遮へい材は放射線を止めるためのもので、中性子を炉心へ戻すことが目的ではない。
  - id: hafnium
    sentence: 熱中性子をよく吸収するため、ほう素やカドミウムと並んで原子炉の制御棒の吸収材に使われる金属は [[1]] である。
    answer: ハフニウム
    aliases: [Hf]
    distractors: [ジルカロイ, ベリリウム, ナトリウム, マグネシウム]
figures:
  chain-reaction:
    alt: 熱中性子を吸収したウラン235が二つの核分裂片に割れて高速中性子を出す。これらは減速材で熱中性子になり、一つは次のウラン235に当たり、もう一つは制御材に吸収される。
    draw:
      - { circle: [18, 90, 4], fill: solid, color: blue }
      - { note: [26, 70], text: 熱中性子, small: true, color: blue }
      - { arrow: [24, 90, 56, 90], color: blue }
      - { circle: [80, 90, 23], text: '$^{235}\mathrm{U}$', fill: tint, color: accent }
      - { arrow: [84, 66, 89, 42], color: muted }
      - { circle: [92, 28, 12], fill: tint, color: muted, label: 核分裂片, side: left, small: true }
      - { arrow: [84, 114, 89, 138], color: muted }
      - { circle: [92, 154, 14], fill: tint, color: muted, label: 核分裂片, side: left, small: true }
      - { arrow: [103, 80, 174, 48], color: orange }
      - { arrow: [103, 100, 174, 132], color: orange }
      - { note: [150, 90], text: '高速<br>中性子', small: true, color: orange }
      - { box: [176, 28, 56, 124], text: 減速材, fill: tint, color: blue }
      - { arrow: [232, 135, 266, 135], color: blue }
      - { box: [266, 120, 56, 30], text: 制御材, label: 吸収, side: bottom }
      - { arrow: [232, 45, 270, 45], color: blue }
      - { circle: [294, 45, 23], text: '$^{235}\mathrm{U}$', fill: tint, color: accent, label: 次の分裂, side: bottom }
  fuel-rod:
    alt: 燃料棒の縦断面。被覆管の中に円柱形のペレットが並び、片側の空間にあるばねがそれを押さえる。管の両端は端栓で密封されている。
    draw:
      - { box: [30, 50, 260, 6], fill: hatch, weight: thin }
      - { box: [30, 86, 260, 6], fill: hatch, weight: thin }
      - { path: 'M30 50H24L10 64V78L24 92H30V86H38V56H30Z', fill: shade, color: muted, weight: thin }
      - { path: 'M290 50H296L310 64V78L296 92H290V86H282V56H290Z', fill: shade, color: muted, weight: thin }
      - group: [39, 58]
        repeat: 7
        step: [26, 0]
        draw:
          - { box: [0, 0, 25, 26], radius: 2, fill: shade, color: orange, weight: thin }
      - { line: [221, 59, 221, 83, 228, 59, 235, 83, 242, 59, 249, 83, 256, 59, 263, 83, 270, 59, 277, 83, 281, 59, 281, 83], weight: thin }
      - { callout: [78, 70, 78, 34], label: ペレット }
      - { callout: [170, 53, 170, 34], label: 燃料被覆管 }
      - { callout: [256, 60, 256, 34], label: ばね }
      - { callout: [24, 74, 30, 108], label: 端栓 }
      - { callout: [242, 80, 236, 108], label: ガスをためる空間 }
  reactor-section:
    alt: 熱中性子炉の断面。減速材の中に燃料棒が並び、その間へ上から制御棒が入る。炉心を反射材が囲み、容器の外側を厚い遮へい材が囲む。冷却材は下から入って上から出る。
    draw:
      - { path: 'M84 40H246V230H84Z', fill: hatch, weight: thin }
      - { box: [100, 56, 130, 158], fill: background, weight: thin }
      - { box: [66, 182, 44, 12], fill: background, weight: none }
      - { box: [220, 78, 44, 12], fill: background, weight: none }
      - { box: [108, 64, 114, 142], radius: 14, fill: tint, color: blue, weight: none }
      - { path: 'M108 182V78Q108 64 122 64H208Q222 64 222 78M222 90V192Q222 206 208 206H122Q108 206 108 194', weight: thick }
      - { pipe: [66, 188, 108, 188], width: 12, color: blue }
      - { pipe: [222, 84, 264, 84], width: 12, color: blue }
      - { box: [111, 102, 12, 74], fill: shade, color: green, opaque: true, weight: thin }
      - { box: [207, 102, 12, 74], fill: shade, color: green, opaque: true, weight: thin }
      - group: [129, 106]
        repeat: 4
        step: [21.5, 0]
        draw:
          - { box: [0, 0, 8, 66], fill: shade, color: orange, opaque: true, weight: thin }
      - group: [141.5, 22]
        repeat: 3
        step: [21.5, 0]
        draw:
          - { box: [0, 0, 4, 112], fill: solid, weight: thin }
      - { arrow: [72, 188, 128, 188], color: blue }
      - { arrow: [204, 84, 260, 84], color: blue }
      - { note: [60, 188], text: 冷却材, align: right }
      - { note: [270, 84], text: 冷却材, align: left }
      - { callout: [187, 28, 256, 22], label: 制御棒 }
      - { callout: [92, 66, 72, 66], label: 遮へい材 }
      - { callout: [117, 116, 72, 110], label: 反射材 }
      - { callout: [133, 148, 72, 148], label: 燃料棒 }
      - { callout: [187, 156, 256, 156], label: 減速材 }
      - { callout: [218, 202, 256, 208], label: 原子炉容器 }
