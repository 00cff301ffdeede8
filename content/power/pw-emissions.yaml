title: 火力発電の環境対策
basics: [pw-steam-plant]
prerequisites: [pw-boilers, pw-combustion]
overview: |
  排ガスで問題になるのは、**窒素酸化物**（NOx）、**硫黄酸化物**（SOx）と、灰やすすの粒子である**ばいじん**である。硫黄分と灰分のないLNGでは、NOxの対策が中心になる。
  ![石炭火力の排煙処理の順序](flue-gas-train)
  ## 窒素酸化物
  NOxには、空気中の窒素が高温で酸化する**サーマルNOx**と、燃料中の窒素分からできる**フューエルNOx**がある。サーマルNOxは、温度と酸素濃度を下げ、高温の場所にとどまる時間を縮めれば減る。フューエルNOxは温度を下げるだけでは減りにくく、酸素の少ない状態で燃やし始めることと、窒素分の少ない燃料を選ぶことが効く。**二段燃焼**は、バーナ部を空気不足にし、残りの空気を下流で入れる。**排ガス再循環**（排ガス混合）は、排ガスを燃焼用空気に混ぜて火炎の温度を下げる。**低NOxバーナ**は、同様の効果をバーナの構造で得る。
  生じたNOxは**排煙脱硝装置**で除く。**排煙脱硝法**の主流は、液を使わない**乾式法**の**アンモニア接触還元法**（選択接触還元法、SCR：Selective Catalytic Reduction）である。**還元剤**の**アンモニア**を吹き込み、300〜400 ℃ の酸化チタン・バナジウム系の**触媒**の上で窒素と水に分解する。
  $$4\,\mathrm{NO}+4\,\mathrm{NH_3}+\mathrm{O_2}\to4\,\mathrm{N_2}+6\,\mathrm{H_2O}$$
  未反応のアンモニア（リークアンモニア）は、二酸化硫黄の一部が更に酸化されてできた三酸化硫黄と反応して粘着性の**酸性硫安**（硫酸水素アンモニウム）となり、空気予熱器を詰まらせる。触媒を使わず高温部へ還元剤を吹き込む**無触媒還元法**は、簡単だが脱硝率が低い。
  ## ばいじん
  ![電気集じん器の原理（上から見た断面）](precipitator-section)
  大容量機は**電気集じん器**（電気集じん装置、電気式集じん装置、EP：Electrostatic Precipitator）を使う。**放電極**に負の直流高電圧を加えて**コロナ放電**を起こし、負に帯電した粒子を**クーロン力**で接地した**集じん極**へ引き寄せ、**つち打ち**で落とす。微粒子まで捕らえ、ガスの**圧力損失**が小さい。
  性能は粒子の電気抵抗率に左右される。未燃の炭素のように低過ぎると、電荷をすぐ失ってガス中へ戻る**再飛散**が起こる。高過ぎると、堆積層が絶縁破壊して正イオンを出す**逆電離**が起こる。ガスを 90 ℃ 程度まで冷やして灰の抵抗率を下げるものを、低低温電気集じん器という。
  ![遠心式とろ過式の集じん装置](mechanical-collectors)
  **遠心式**の**サイクロン**は、ガスを旋回させて粒子を壁へ分離する。構造は簡単だが微粒子は捕れない。**ろ過式**の**バグフィルタ**は、袋状のろ布でこし取る。抵抗率によらず微粒子まで捕れるが、圧力損失が大きい。液滴に捕らえさせる洗浄式（スクラバ）もある。入った粒子のうち捕集した割合を**集じん率**といい、装置を直列にしたときは、通り抜ける割合が各装置の値の積になる。
  ## 硫黄酸化物
  ![湿式の排煙脱硫装置の吸収塔](absorber-section)
  **排煙脱硫装置**の主流は、**湿式法**の**石灰石-石こう法**である。**石灰石**（炭酸カルシウム）の粉を水に混ぜた**スラリー**を**吸収塔**で噴霧し、SOxを亜硫酸カルシウムとして吸収する。これを空気で酸化し、**石こう**として回収する。中小規模では、生成物が水に溶ける硫酸マグネシウムで、回収設備の要らない**水酸化マグネシウム法**も使う。乾式法には**活性炭吸着法**がある。
  吸収塔を出るガスは約 50 ℃ で水分が飽和している。折れ板を並べた**ミストエリミネータ**で液滴を除き、脱硫前のガスの熱を使う**ガス－ガスヒータ**（GGH）で再加熱して、白煙と煙道の腐食を防ぐ。ガスの温度が高いほど煙はよく上昇し、実際の高さに上昇分を加えた**有効煙突高さ**が増して、地上の濃度が下がる。複数の排ガスをまとめる**集合煙突**も同じ効果をもつ。
  ## 温排水と二酸化炭素
  復水器で温まった海水を**温排水**という。低温の海水を取る**深層取水**や、周囲の海水と早く混ぜる**水中放水**で影響を抑える。二酸化炭素には、熱効率の向上のほか、バイオマスやアンモニアの混焼、分離回収して地中に貯留する**CCS**（Carbon dioxide Capture and Storage）の取組みがある。
formulas:
  - name: 直列にした集じん装置の集じん率
    tex: \eta=1-(1-\eta_1)(1-\eta_2)
    note: $\eta_1$、$\eta_2$ は、それぞれの装置に入った粒子の質量に対する集じん率。
pitfalls:
  - 脱硝はアンモニアによる還元、脱硫は石灰石による吸収と酸化である。薬剤と反応の向きを取り違えない。
  - 二段燃焼や排ガス再循環で減らせるのはNOxである。SOxの発生量は、燃料に含まれる硫黄の量でほぼ決まる。
example:
  problem: 硫黄分 0.8% の石炭を毎時 200 t 燃やし、生じた二酸化硫黄の 95% を石灰石-石こう法で除く。硫黄の原子量を 32、石こう（二水和物）の式量を 172 として、1時間にできる石こうの量を求める。硫黄は全量が二酸化硫黄になるものとする。
  solution: |
    燃える硫黄は毎時 1600 kg で、物質量は 50 kmol である。除いた硫黄 1 kmol から石こう 1 kmol ができるので
    $$50\times0.95\times172=8170\ \mathrm{kg}$$
    となる。回収した石こうは、建材やセメントの原料に使われる。
  given: { sulfur: 0.8, B: 200, removal: 95, M_S: 32, M_G: 172 }
  results:
    - B*1e3*sulfur/100/M_S*removal/100*M_G
mnemonic:
  phrase: 煙の掃除は精進流
  meaning: 石炭火力の代表的な排煙処理は、上流から脱「硝」（しょう）、集「じん」、脱「硫」（りゅう）の順に並ぶ。
questions:
  - id: low-nox-combustion
    form: blanks
    difficulty: 2
    tags: [火力の運用と環境, ボイラと燃焼]
    needsPaper: false
    stem: |
      窒素酸化物（NOx）を抑える二段燃焼では、バーナ部に送る空気を理論空気量より (ア) し、その下流で空気を追加する。排ガス再循環は、燃焼用空気に排ガスを混ぜて火炎の温度を (イ) 方法で、主に (ウ) の窒素から生じるNOxに効く。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 少なく　(イ) 下げる　(ウ) 空気中
      why: |
        NOxは、温度が高く、酸素が多く、高温の場所に長くとどまるほど増える。二段燃焼はバーナ部を酸素不足にして窒素分の酸化を抑え、残った未燃分を下流の空気で燃やし切る。燃料中の窒素によるフューエルNOxにも、空気中の窒素によるサーマルNOxにも効く。
        排ガス再循環は、燃えないガスで薄めて火炎の最高温度を下げる。温度に敏感なサーマルNOxは大きく減るが、比較的低い温度でも生じるフューエルNOxへの効果は小さい。
    wrong:
      - text: (ア) 多く　(イ) 下げる　(ウ) 燃料中
        why: バーナ部の酸素が余ると、窒素の酸化が進む。燃料中の窒素分は低温でも酸化するので、温度を下げてもあまり減らない。
      - text: (ア) 少なく　(イ) 上げる　(ウ) 燃料中
        why: 排ガスは火炎より低温で酸素も少ないので、混ぜると火炎の温度は下がる。それで減るのは空気に由来するNOxである。
      - text: (ア) 多く　(イ) 上げる　(ウ) 空気中
        why: 酸素を増やして高温で燃やせば未燃分は減るが、空気中の窒素の酸化はかえって進む。
      - text: (ア) 少なく　(イ) 下げる　(ウ) 燃料中
        why: 燃料中の窒素によるフューエルNOxは、温度より酸素の量に左右される。これに効くのは二段燃焼のほうである。
  - id: flue-gas-equipment
    form: blanks
    difficulty: 1
    tags: [火力の運用と環境]
    needsPaper: false
    figure: unnamed-equipment
    stem: |
      石炭火力の代表的な排煙処理の流れを図に示す。装置Aは排ガスに (ア) を加え、触媒の働きで有害な成分を (イ) する。湿式の装置Bからは、副産物として (ウ) が回収される。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) アンモニア　(イ) 還元　(ウ) 石こう
      why: |
        Aは排煙脱硝装置である。触媒がよく働く 300〜400 ℃ のガスが得られるよう、空気予熱器の手前に置く。アンモニアが窒素酸化物から酸素を奪って窒素と水に変えるので、回収すべき副産物は出ない。
        Bは排煙脱硫装置である。液を噴霧するとガスの温度が大きく下がるため、熱を回収し、灰を除いた後に置く。硫黄酸化物を石灰石の液に吸収させ、空気で酸化して石こうにする。
    wrong:
      - text: (ア) 石灰石　(イ) 酸化　(ウ) 硝酸
        why: 脱硫を先、脱硝を後と考えている。高温を要する触媒式の脱硝が先であり、窒素酸化物を硝酸として回収することもない。
      - text: (ア) アンモニア　(イ) 酸化　(ウ) 石こう
        why: 薬剤と副産物は正しいが、窒素酸化物を無害な窒素に戻すのは、酸素を奪う還元反応である。
      - text: (ア) アンモニア　(イ) 酸化　(ウ) フライアッシュ
        why: アンモニアは還元剤として働く。フライアッシュは、Bの手前の電気集じん器で回収される灰である。
      - text: (ア) 石灰石　(イ) 還元　(ウ) フライアッシュ
        why: 石灰石はBで使う吸収剤で、還元の働きはない。フライアッシュを回収するのは電気集じん器である。
  - id: precipitator-with-resistive-ash
    form: concept
    difficulty: 3
    tags: [火力の運用と環境]
    needsPaper: false
    stem: 石炭の種類を変えたところ、灰の電気抵抗率が非常に高くなり、乾式の電気集じん器の集じん率が下がった。放電極には負の直流高電圧を加え、集じん極は接地している。このとき起きている現象の説明として、正しいものはどれか。
    position: 3
    answer:
      text: 集じん極に積もった灰の層が絶縁破壊し、出てきた正イオンが粒子の電荷を中和する。
      why: |
        コロナ放電の電流は、集じん極に積もった灰の層を通って大地へ流れる。層の中の電界は電流密度と抵抗率の積なので、抵抗率が高いと電界が強まり、ついには層の中で放電が起こる。これが逆電離である。
        集じん極は放電極に対して正だから、層で生じたイオンのうち正のものがガス中へ出ていき、負に帯電していた粒子を中和する。その結果、粒子を引き寄せる力が弱まる。ガスの温度や成分を調整して抵抗率を下げるか、間欠的な荷電で電流を抑えて対処する。
    wrong:
      - text: 集じん極に着いた粒子がすぐに電荷を失い、付着する力をなくしてガス中へ再び飛び出す。
        why: 未燃の炭素のように抵抗率が低過ぎる粒子で起こる再飛散である。抵抗率が高い灰は電荷が抜けにくく、強く付着する。
      - text: 集じん極に積もった灰の層が絶縁破壊し、出てきた負イオンが粒子をガス中へ押し戻す。
        why: 極性が逆である。層で生じた負の電荷は集じん極に吸収され、負の放電極へ向かってガス中に出るのは正イオンである。
      - text: 集じん極に積もった灰の層が正に帯電し、負に帯電した粒子をガス中へ押し戻す。
        why: 層にたまるのは、粒子とイオンが運んできた負の電荷である。また、正の電荷なら負の粒子を引き寄せるはずである。
      - text: 粒子が絶縁物に近いため負イオンが付着できず、帯電しないまま電極の間を通り抜ける。
        why: イオンは絶縁物の表面にも付着するので、抵抗率が高くても粒子は帯電する。問題は、捕集した後に電荷が抜けないことである。
terms:
  - id: thermal-nox
    sentence: 燃焼用の空気に含まれる窒素が、高温の火炎の中で酸化されてできる大気汚染物質を [[1]] という。
    answer: サーマルNOx
    aliases: [サーマルノックス, 熱的NOx]
    distractors: [フューエルNOx, 光化学オキシダント, 酸性硫安, ばいじん]
    note: 燃料に含まれる窒素分からできるものがフューエルNOxである。
  - id: fuel-nox
    sentence: 石炭や重油に化合物として含まれる窒素分が酸化されてでき、火炎の温度を下げるだけでは減らしにくいものを [[1]] という。
    answer: フューエルNOx
    aliases: [フューエルノックス, 燃料NOx]
    distractors: [サーマルNOx, プロンプトNOx, 酸性硫安, フライアッシュ]
  - id: two-stage-combustion
    core: true
    sentence: バーナ部の空気を理論空気量より少なくし、不足分を下流から入れて窒素酸化物の発生を抑える方法を [[1]] という。
    answer: 二段燃焼
    aliases: [2段燃焼, 二段燃焼法]
    distractors: [排ガス再循環, 予混合燃焼, 流動層燃焼, 平衡通風]
  - id: flue-gas-recirculation
    core: true
    sentence: 煙道から取り出した酸素の少ない気体を燃焼用空気に混ぜ、火炎の温度を下げて窒素酸化物を減らす方法を [[1]] という。
    answer: 排ガス再循環
    aliases: [排ガス混合, 排ガス混合法, EGR]
    distractors: [二段燃焼, 平衡通風, 炉内脱硫, 炉内パージ]
  - id: selective-catalytic-reduction
    core: true
    sentence: 300〜400 ℃ の排ガスに薬剤を吹き込み、酸化チタン系の層に通して窒素酸化物を窒素と水にする方法を [[1]] という。
    answer: アンモニア接触還元法
    aliases: [SCR, 選択接触還元法, 接触還元法, 選択的触媒還元法]
    distractors: [無触媒還元法, 石灰石-石こう法, 水酸化マグネシウム法, 活性炭吸着法]
  - id: ammonium-bisulfate
    sentence: 脱硝装置を未反応で通り抜けた還元剤が三酸化硫黄と反応してでき、空気予熱器を詰まらせる粘着性の物質を [[1]] という。
    answer: 酸性硫安
    aliases: [硫酸水素アンモニウム, 酸性硫酸アンモニウム]
    distractors: [石こう, フライアッシュ, 亜硫酸カルシウム, スケール]
  - id: electrostatic-precipitator
    sentence: ばいじんを除く装置のうち、圧力損失が小さいまま微粒子まで捕集でき、性能が灰の抵抗率に左右されるものは [[1]] である。
    answer: 電気集じん器
    aliases: [EP, ESP, 電気集じん装置, 電気式集じん装置, 電気集塵機, コットレル]
    distractors: [サイクロン, バグフィルタ, スクラバ, ミストエリミネータ]
  - id: coulomb-force
    core: true
    sentence: 電気集じん器で、コロナ放電によって帯電したばいじんを集じん極へ移動させる力は [[1]] である。
    answer: クーロン力
    aliases: [静電気力, 静電力]
    distractors: [ローレンツ力, 遠心力, 慣性力, 分子間力]
  - id: back-corona
    core: true
    sentence: 電気集じん器で灰の電気抵抗率が高過ぎるとき、堆積した層の中で放電が起きて集じん率が下がる現象を [[1]] という。
    answer: 逆電離
    aliases: [バックコロナ, 逆コロナ, 逆電離現象]
    distractors: [再飛散, 逆フラッシオーバ, スラッギング, キャリオーバ]
  - id: re-entrainment
    sentence: 電気集じん器で、電気抵抗率の低い粒子が集じん極ですぐに電荷を失い、ガス中へ戻ってしまう現象を [[1]] という。
    answer: 再飛散
    aliases: [異常再飛散, ジャンピング現象]
    distractors: [逆電離, 再結合, キャリオーバ, スラッギング]
  - id: cyclone
    sentence: 排ガスを円筒の中で旋回させ、粗い粒子を壁へ寄せて落とす集じん装置を [[1]] という。
    answer: サイクロン
    aliases: [遠心式集じん装置, 遠心力集じん装置]
    distractors: [バグフィルタ, 電気集じん器, スートブロワ, 重力沈降室]
  - id: bag-filter
    core: true
    sentence: 排ガスを筒状の布に通し、灰の電気抵抗率によらず微粒子まで捕集できる集じん装置を [[1]] という。
    answer: バグフィルタ
    aliases: [ろ過式集じん装置, バグフィルター, ろ過集じん器]
    distractors: [サイクロン, スクラバ, 電気集じん器, スートブロワ]
  - id: gypsum
    core: true
    sentence: 大容量の石炭火力の湿式排煙脱硫装置で、硫黄酸化物を吸収した液を空気で酸化して回収する副産物は [[1]] である。
    answer: 石こう
    aliases: [石膏, 硫酸カルシウム, せっこう]
    distractors: [石灰石, 酸性硫安, フライアッシュ, 消石灰]
  - id: limestone
    core: true
    sentence: 大容量の石炭火力で主流の湿式排煙脱硫装置は、粉にした [[1]] を水に混ぜたスラリーを、吸収剤として噴霧する。
    answer: 石灰石
    aliases: [炭酸カルシウム]
    distractors: [石こう, 活性炭, けい砂, 酸化チタン]
  - id: magnesium-hydroxide-process
    sentence: 中小規模のボイラに多い湿式の排煙脱硫法で、生成する硫酸塩が水に溶け、固形物の回収設備が要らないものは [[1]] である。
    answer: 水酸化マグネシウム法
    aliases: [水マグ法, 水酸化マグネシウムスラリー法]
    distractors: [石灰石-石こう法, 活性炭吸着法, アンモニア接触還元法, 炉内脱硫法]
  - id: mist-eliminator
    sentence: 湿式の排煙脱硫装置で、吸収塔の出口に折れ板を並べ、ガスに伴われる液滴を衝突させて除くものを [[1]] という。
    answer: ミストエリミネータ
    aliases: [デミスタ, ミストセパレータ]
    distractors: [ガス－ガスヒータ, バグフィルタ, スートブロワ, サイクロン]
  - id: gas-gas-heater
    core: true
    sentence: 湿式脱硫の前の排煙から回収した熱で脱硫後の排煙を温め、白煙を防いで拡散をよくする装置を [[1]] という。
    answer: ガス－ガスヒータ
    aliases: [GGH, ガスガスヒータ, ガス・ガスヒーター]
    distractors: [空気予熱器, 節炭器, 再熱器, ミストエリミネータ]
  - id: deep-water-intake
    sentence: 温排水の対策のうち、水温の低い海水を選んで復水器へ導き、放水と海面付近との温度差を小さくする方法を [[1]] という。
    answer: 深層取水
    aliases: [深層取水方式]
    distractors: [表層取水, 水中放水, 表層放水, 逆洗]
figures:
  precipitator-section:
    alt: 接地した2枚の集じん極の中央に、負の直流高電圧を加えた放電極が並ぶ。左から入る排ガスの粒子は、放電極の周りのコロナ放電で負に帯電し、両側の集じん極へ引かれて堆積する。
    draw:
      - { path: 'M84 40Q120 52 170 47T270 42V40Z', fill: shade, color: muted, weight: thin }
      - { path: 'M84 140Q120 128 170 133T270 138V140Z', fill: shade, color: muted, weight: thin }
      - { box: [60, 34, 215, 6], fill: hatch, weight: thin }
      - { box: [60, 140, 215, 6], fill: hatch, weight: thin }
      - { line: [275, 37, 292, 37] }
      - { ground: [292, 37] }
      - { line: [275, 143, 292, 143] }
      - { ground: [292, 143] }
      - group: [110, 90]
        repeat: 3
        step: [62, 0]
        draw:
          - { circle: [0, 0, 12], fill: tint, color: orange, dashed: true, weight: thin }
          - { circle: [0, 0, 3.5], fill: solid, color: orange }
      - { path: 'M64 68h3v3h-3ZM76 80h3v3h-3ZM68 100h3v3h-3ZM82 110h3v3h-3ZM86 62h3v3h-3ZM62 118h3v3h-3Z', fill: solid, color: muted }
      - { negative: [134, 74], color: blue }
      - { arrow: [139, 68, 152, 52], color: blue, weight: thin }
      - { negative: [134, 106], color: blue }
      - { arrow: [139, 112, 152, 128], color: blue, weight: thin }
      - { negative: [198, 72], color: blue }
      - { arrow: [203, 66, 216, 48], color: blue, weight: thin }
      - { negative: [198, 108], color: blue }
      - { arrow: [203, 114, 216, 132], color: blue, weight: thin }
      - { arrow: [14, 90, 56, 90], label: 排ガス, side: top, small: true }
      - { arrow: [262, 90, 300, 90] }
      - { callout: [74, 37, 74, 20], label: 集じん極, side: top }
      - { callout: [172, 44, 172, 20], label: 堆積した灰, side: top }
      - { callout: [110, 90, 100, 160], label: '放電極<br>（負の高電圧）', side: bottom }
      - { callout: [238, 98, 238, 160], label: コロナ放電, side: bottom }
  mechanical-collectors:
    alt: サイクロンとバグフィルタの断面。サイクロンでは、横から入ったガスが旋回しながら下り、粒子を下へ落として中央の管から上へ抜ける。バグフィルタでは、ガスがつり下げた筒状のろ布を外から内へ通り、上部から出る。
    draw:
      - { path: 'M44 40H108V96L84 164H68L44 96Z', fill: tint, color: muted, weight: none }
      - { path: 'M20 40H66M86 40H108V96L84 164V174M68 174V164L44 96V58H20M66 22V72M86 22V72', weight: thick }
      - { arrow: [4, 49, 46, 49], color: orange }
      - { path: 'M46 49H64M88 52C112 60 104 76 76 80C44 84 46 98 76 100C104 102 100 114 76 118C54 122 58 132 76 134C90 136 88 146 76 150', color: orange }
      - { arrow: [76, 146, 76, 8], color: blue }
      - { arrow: [76, 166, 76, 190], color: muted, label: 灰, side: right, labelAt: 0.9, small: true }
      - { note: [22, 26], text: 排ガス, small: true, color: orange }
      - { note: [76, 208], text: サイクロン }
      - { path: 'M176 54H266V136L229 166H213L176 136Z', fill: tint, color: muted, weight: none }
      - { path: 'M156 120H176V28H284M284 44H266V136L229 166V174M213 174V166L176 136H156M176 54H188M202 54H214M228 54H240M254 54H266', weight: thick }
      - group: [188, 54]
        repeat: 3
        step: [26, 0]
        draw:
          - { path: 'M0 0V56Q0 62 7 62Q14 62 14 56V0', fill: background, dashed: true, color: green }
          - { arrow: [7, 44, 7, -10], color: blue, weight: thin }
      - { arrow: [140, 128, 200, 128], color: orange }
      - { note: [146, 107], text: 排ガス, small: true, color: orange }
      - { arrow: [254, 36, 300, 36], color: blue }
      - { arrow: [221, 166, 221, 190], color: muted, label: 灰, side: right, labelAt: 0.9, small: true }
      - { callout: [254, 88, 278, 88], label: ろ布, side: right }
      - { note: [221, 208], text: バグフィルタ }
  absorber-section:
    alt: 吸収塔の断面。下部から入った排ガスは、噴霧される石灰石のスラリーと触れながら上り、ミストエリミネータを通って出る。底にたまった液は循環ポンプでスプレーへ送られ、吹き込む空気で酸化されて石こうとして抜き出される。
    draw:
      - { path: 'M138 16V26L110 44V212H190V44L162 26V16Z', fill: tint, color: muted, weight: none }
      - { box: [110, 164, 80, 48], fill: shade, color: blue, weight: none }
      - { path: 'M138 16V26L110 44V130H84M84 152H110V212H145V222M155 222V212H190V44L162 26V16', weight: thick }
      - group: [116, 50]
        repeat: 10
        step: [7, 0]
        draw:
          - { line: [0, 0, 5, 6, 0, 12], color: green }
      - { pipe: [218, 188, 218, 78, 118, 78], width: 5, radius: 6, color: blue }
      - { pipe: [190, 198, 208, 198], width: 5, color: blue }
      - { pipe: [216, 104, 118, 104], width: 5, color: blue }
      - group: [126, 81]
        repeat: 3
        step: [24, 0]
        draw:
          - { path: 'M0 0L-9 16M0 0V17M0 0L9 16M0 26L-9 42M0 26V43M0 26L9 42', dashed: true, weight: thin, color: blue }
      - { circle: [218, 198, 10], fill: background, small: true, label: 循環ポンプ, side: right }
      - { line: [208, 198, 218, 188, 228, 198], weight: thin }
      - { arrow: [64, 141, 124, 141, 138, 126], color: orange }
      - { note: [60, 141], text: 排ガス, align: right, color: orange }
      - { arrow: [150, 38, 150, 2], color: orange }
      - { note: [168, 6], text: 再加熱して煙突へ, align: left, small: true }
      - { arrow: [88, 174, 120, 174], color: blue }
      - { note: [85, 174], text: 石灰石スラリー, align: right, small: true }
      - { arrow: [88, 202, 128, 202], color: green }
      - { note: [85, 202], text: 酸化用の空気, align: right, small: true }
      - group: [136, 198]
        repeat: 3
        step: [16, 0]
        draw:
          - { circle: [0, 0, 2], fill: background, weight: thin, color: green }
          - { circle: [5, -14, 2.5], fill: background, weight: thin, color: green }
      - { arrow: [150, 212, 150, 236], color: blue }
      - { note: [150, 247], text: 脱水して石こうを回収, small: true }
      - { callout: [182, 56, 204, 50], label: ミストエリミネータ, side: right, small: true }
      - { callout: [122, 89, 96, 89], label: スプレー, side: left, small: true }
  flue-gas-train:
    alt: 排ガスはボイラ、脱硝装置、空気予熱器、電気集じん器、脱硫装置、煙突の順に流れる。脱硝装置は窒素酸化物を、電気集じん器はばいじんを、脱硫装置は硫黄酸化物を除く。
    draw:
      - { box: [0, 24, 70, 40], text: ボイラ, id: boiler }
      - { box: [105, 24, 70, 40], text: 脱硝装置, id: denitrifier, fill: tint, color: accent }
      - { box: [210, 24, 70, 40], text: '空気<br>予熱器', id: airHeater }
      - { box: [210, 96, 70, 40], text: '電気<br>集じん器', id: precipitator, fill: tint, color: accent }
      - { box: [105, 96, 70, 40], text: 脱硫装置, id: desulfurizer, fill: tint, color: accent }
      - { box: [0, 96, 70, 40], text: 煙突, id: stack }
      - { link: [boiler, denitrifier, airHeater, precipitator, desulfurizer, stack] }
      - { note: [140, 11], text: NOxを分解, small: true }
      - { note: [245, 150], text: ばいじんを捕集, small: true }
      - { note: [140, 150], text: SOxを吸収, small: true }
  unnamed-equipment:
    alt: 排ガスがボイラ、装置A、空気予熱器、電気集じん器、装置B、煙突の順に流れる系統図。
    draw:
      - { box: [0, 0, 70, 40], text: ボイラ, id: boiler }
      - { box: [105, 0, 70, 40], text: 装置A, id: a, fill: tint, color: accent }
      - { box: [210, 0, 70, 40], text: '空気<br>予熱器', id: airHeater }
      - { box: [210, 72, 70, 40], text: '電気<br>集じん器', id: precipitator }
      - { box: [105, 72, 70, 40], text: 装置B, id: b, fill: tint, color: accent }
      - { box: [0, 72, 70, 40], text: 煙突, id: stack }
      - { link: [boiler, a, airHeater, precipitator, b, stack] }
