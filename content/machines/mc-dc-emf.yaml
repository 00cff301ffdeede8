title: 直流機の構造と誘導起電力
overview: |
  ## 磁束をつくる固定子
  直流機は、主磁束をつくる**界磁**と、その中で回って起電力を生じる**電機子**からなる。界磁は固定子の側にあり、**主磁極**に巻いた**界磁巻線**に直流の**界磁電流**を流す。主磁極の先端は**磁極片**として広げ、電機子との隙間である**ギャップ**に磁束を広く配る。主磁極を支える円筒形の**継鉄**（ヨーク）は、磁束の帰り道と外枠を兼ねる。主磁極の間にある小さな磁極は、ブラシの火花を防ぐ補極である。
  ![4極の直流機の横断面](cross-section)
  ## 電機子と整流子
  **電機子鉄心**の中では回転につれて磁束の向きが変わるので、薄い電磁鋼板を重ねた**成層鉄心**にして渦電流損を減らす。その外周の溝（**スロット**）に**電機子巻線**を収める。
  導体はN極とS極の下を交互に通るから、生じる起電力は交流である。これを、軸とともに回る**整流子**と静止した**ブラシ**で切り替え、直流として取り出す。整流子は、銅の**整流子片**と絶縁用の**マイカ**を交互に並べた円筒で、各片は**ライザ**という導体でコイルの端につながる。銅が先に摩耗してマイカが突き出ないように、マイカは表面より低く削っておく。これを**アンダカット**という。
  ![直流機の縦断面](longitudinal-section)
  ブラシは**ブラシ保持器**に入れ、ばねで整流子に押し付ける。コークスなどの粉を焼き固めた**炭素質ブラシ**は接触抵抗が高く、小形機に向く。これをさらに高温で結晶化（黒鉛化）させた**電気黒鉛ブラシ**は、接触抵抗が適度に高くて火花が出にくく、広く使われる。低電圧・大電流の機械には、銅などの粉を混ぜて電圧降下を小さくした**金属黒鉛ブラシ**を使う。
  ## 誘導起電力
  極数を $p$、1極当たりの磁束を $\Phi$ [Wb]、回転速度を $N$ [$\mathrm{min^{-1}}$] とする。導体1本は1回転で $p\Phi$ の磁束を切り、1秒間に $N/60$ 回転するから、平均の起電力は $p\Phi N/60$ である。全導体 $Z$ 本が $a$ 個の並列回路に分かれていれば、正負のブラシの間には $Z/a$ 本が直列に並ぶので、**誘導起電力**は
  $$E=\frac{pZ}{60a}\Phi N$$
  となる。出来上がった機械では $p$、$Z$、$a$ は定数なので、起電力は磁束と回転速度の積に比例する。
  ## 重ね巻と波巻
  コイルの両端を隣り合う整流子片につなぎ、少しずつずらして重ねていく巻き方が**重ね巻**（並列巻）である。両端をほぼ2極分離れた整流子片につなぎ、先の極へ進みながら周回する巻き方が**波巻**（直列巻）である。このような巻線を1組だけもつ**単重巻**では、並列回路数は次のようになる。
  | 巻き方 | 並列回路数 | 向く用途 |
  | 重ね巻 | $p$ | 低電圧・大電流 |
  | 波巻 | 2 | 高電圧・小電流 |
  重ね巻は並列回路ごとに別の磁極の下にあるので、磁束が不ぞろいだと起電力に差ができ、循環電流がブラシを通って火花を出す。そこで、同じ電位になるはずの点どうしを**均圧結線**（均圧環）でつなぎ、循環電流をそちらへ流す。波巻はどの回路も全部の磁極の下を通るので、単重巻ならその必要がない。
formulas:
  - name: 直流機の誘導起電力
    tex: E=\frac{pZ}{60a}\Phi N
    note: $p$ は極数、$Z$ は全導体数、$\Phi$ は1極当たりの磁束、$N$ は毎分の回転速度である。並列回路数 $a$ は、単重の重ね巻で $p$、波巻で2となる。
pitfalls:
  - この式の $p$ は極数である。極数を $2p$、並列回路数を $2a$ と書く本もあるので、記号の定義を先に確かめる。
  - $Z$ は導体の本数であり、巻数ではない。コイルの1巻きは往復2本の導体でできている。
example:
  problem: 4極、全導体数 240 の電機子がある。導体1本の平均起電力は 2 V、許容電流は 50 A である。単重の重ね巻と波巻とで、得られる起電力と電流を比べる。
  solution: |
    重ね巻は4回路に分かれ、1回路に60本が直列になる。
    $$E=60\times2=120\ \mathrm{V}$$
    $$I_a=4\times50=200\ \mathrm{A}$$
    波巻は2回路で120本が直列になるから、240 V、100 A である。積はどちらも 24 kW で、巻き方は電圧と電流の配分を変えるだけだと分かる。
  given: { p: 4, Z: 240, E_c: 2, I_c: 50 }
  results:
    - Z/p*E_c
    - p*I_c
    - Z/2*E_c
    - 2*I_c
    - Z*E_c*I_c/1000
mnemonic:
  phrase: 波はニコニコ、重ねて極楽
  meaning: 並列回路数は、波巻なら「2個」、重ね巻なら「極」数に等しい。
questions:
  - id: wave-winding-emf
    form: numeric
    difficulty: 1
    tags: [直流機の原理]
    needsPaper: true
    stem: 6極の直流発電機があり、電機子巻線は単重の波巻で、全導体数は 360 である。1極当たりの磁束が 0.02 Wb、回転速度が $800\ \mathrm{min^{-1}}$ のとき、誘導起電力に最も近いものはどれか。
    given: { p: 6, Z: 360, Phi: 0.02, N: 800 }
    steps: |
      computeEmf(poleCount, pathCount) = poleCount*Phi*N/60*Z/pathCount
    position: 4
    answer:
      text: 288 V
      value: computeEmf(p, 2)
      why: |
        導体1本が1秒間に切る磁束が、その導体の平均起電力 $e$ になる。1回転で6極分の磁束を切るので
        $$e=6\times0.02\times\frac{800}{60}=1.6\ \mathrm{V}$$
        波巻の並列回路数は極数によらず2であり、正負のブラシの間には $360/2=180$ 本が直列に並ぶ。
        $$E=180\times1.6=288\ \mathrm{V}$$
        「1本の起電力×直列の本数」と組み立てれば、公式 $E=pZ\Phi N/(60a)$ を忘れても求められる。
    wrong:
      - text: 48 V
        value: computeEmf(p/2, p)
        why: 1回転で切る磁束を極対数の3極分とし、並列回路数も重ね巻の6としている。
      - text: 96 V
        value: computeEmf(p, p)
        why: 並列回路数を極数と同じ6としている。これは重ね巻にした場合の起電力である。
      - text: 144 V
        value: computeEmf(p/2, 2)
        why: 極数の代わりに極対数3を使っている。導体はN極の下でもS極の下でも磁束を切る。
      - text: 576 V
        value: computeEmf(p, 1)
        why: 360本が全部直列になるとしている。波巻でも、ブラシから見た巻線は2回路に分かれる。
terms:
  - id: yoke
    sentence: 直流機の固定子で、主磁極を内側に取り付けて支え、磁束の帰り道と外枠を兼ねる円筒形の部分を [[1]] という。
    answer: 継鉄
    aliases: [ヨーク, けいてつ]
    distractors: [磁極片, 保持環, ブラケット, 電機子鉄心]
  - id: riser
    sentence: 直流機で、整流子片の一端から外周へ向けて延び、電機子コイルの端との間をつなぐ導体を [[1]] という。
    answer: ライザ
    aliases: [ライザー]
    distractors: [スリップリング, 端絡環, ピグテール, ロッカ]
  - id: undercut
    sentence: 直流機でブラシの当たりを保つため、整流子片の間のマイカを銅の表面より低く削ることを [[1]] という。
    answer: アンダカット
    aliases: [アンダーカット, マイカの切下げ]
    distractors: [スキュー, レーベル転位, すり合わせ, シーズニング]
  - id: lap-winding
    core: true
    sentence: 直流機の電機子巻線のうち、単重巻での並列回路数が極数に等しく、低電圧・大電流の機械に適するものを [[1]] という。
    answer: 重ね巻
    aliases: [並列巻, 重ね巻き]
    distractors: [波巻, 短節巻, 集中巻, 分数スロット巻]
  - id: wave-winding
    core: true
    sentence: 直流機の電機子巻線のうち、単重巻での並列回路数が極数によらず2で、高電圧・小電流の機械に適するものを [[1]] という。
    answer: 波巻
    aliases: [直列巻, 波巻き]
    distractors: [重ね巻, 全節巻, 集中巻, 二層巻]
  - id: equalizer-connection
    sentence: 多極の重ね巻の直流機で、循環電流がブラシを通らないように、電機子の同電位となるべき点どうしをつないだものを [[1]] という。
    answer: 均圧結線
    aliases: [均圧環, 均圧接続]
    distractors: [補償巻線, 安定巻線, 制動巻線, 二重星形結線]
    note: 複巻発電機の並行運転で2台の間に渡す均圧線とは別のものである。
  - id: electrographite-brush
    sentence: コークスなどを焼き固めてから高温で結晶化させたもので、接触抵抗が適度に高く、直流機に広く使うブラシを [[1]] という。
    answer: 電気黒鉛ブラシ
    aliases: [電気黒鉛質ブラシ]
    distractors: [金属黒鉛ブラシ, 天然黒鉛ブラシ, 炭素質ブラシ, 貴金属ブラシ]
    note: 金属黒鉛ブラシは接触抵抗が低く、低電圧・大電流の機械やスリップリングに使う。
figures:
  cross-section:
    alt: 4極の直流機の横断面。円筒形の継鉄の内側に、界磁巻線を巻いた主磁極がN、Sの順に並び、その間に細い補極がある。中央の電機子鉄心は、外周のスロットに電機子巻線を収めている。
    draw:
      - { path: 'M7 115A108 108 0 0 1 223 115A108 108 0 0 1 7 115ZM19 115A96 96 0 0 0 211 115A96 96 0 0 0 19 115Z', fill: hatch, weight: thin }
      - group: [115, 115]
        repeat: 4
        turn: 90
        draw:
          - { path: 'M-15 -95Q0 -97 15 -95V-63L29 -52L27 -46.8A54 54 0 0 0 -27 -46.8L-29 -52L-15 -63Z', fill: tint, opaque: true, weight: thin }
          - { box: [-28, -88, 12, 22], fill: shade, color: orange, weight: thin }
          - { box: [16, -88, 12, 22], fill: shade, color: orange, weight: thin }
      - group: [115, 115]
        rotate: 45
        repeat: 4
        turn: 90
        draw:
          - { box: [-5, -96, 10, 40], fill: tint, opaque: true, weight: thin }
          - { box: [-11, -89, 5, 22], fill: shade, color: green, weight: thin }
          - { box: [6, -89, 5, 22], fill: shade, color: green, weight: thin }
      - { circle: [115, 115, 50], fill: tint, color: accent, weight: thin }
      - group: [115, 115]
        repeat: 24
        turn: 15
        draw:
          - { box: [-2.5, -49, 5, 11], fill: shade, color: blue, opaque: true, weight: thin }
      - { circle: [115, 115, 11], fill: hatch, opaque: true, weight: thin }
      - { note: [115, 40], text: N }
      - { note: [115, 190], text: N }
      - { note: [40, 115], text: S }
      - { note: [188, 115], text: S }
      - { callout: [166, 27, 178, 14, 238, 14], label: 継鉄, side: right }
      - { callout: [172, 58, 192, 42, 238, 42], label: 補極, side: right }
      - { callout: [194, 92, 214, 72, 238, 72], label: 界磁巻線, side: right }
      - { callout: [203, 107, 238, 107], label: 主磁極, side: right }
      - { callout: [168, 137, 180, 150, 238, 150], label: 磁極片, side: right }
      - { callout: [138, 128, 190, 176, 238, 176], label: 電機子鉄心, side: right }
      - { callout: [137, 153, 164, 208, 238, 208], label: 電機子巻線, side: right }
  longitudinal-section:
    alt: 直流機の縦断面。軸に電機子鉄心と整流子が並び、電機子巻線の端はライザで整流子につながる。整流子にはブラシが接する。電機子の外側には、界磁巻線を巻いた主磁極と継鉄がある。
    draw:
      - group: [10, 120]
        symmetric: true
        rotate: 90
        draw:
          - { box: [72, 56, 10, 204], fill: hatch, weight: thin }
          - { path: 'M16 22H62Q82 22 82 42V56H75V42Q75 30 62 30H22V38H16Z', fill: hatch, mirror: true, weight: thin }
          - { path: 'M16 288H62Q82 288 82 268V260H75V268Q75 280 62 280H22V272H16Z', fill: hatch, mirror: true, weight: thin }
          - { box: [6, 23, 10, 14], weight: thin }
          - { circle: [11, 30, 3.5], weight: thin }
          - { box: [6, 273, 10, 14], weight: thin }
          - { circle: [11, 280, 3.5], weight: thin }
          - { box: [43, 150, 29, 80], fill: tint, weight: thin }
          - { box: [49, 135, 20, 14], fill: shade, color: orange, weight: thin }
          - { box: [49, 231, 20, 14], fill: shade, color: orange, weight: thin }
          - { box: [6, 150, 33, 80], fill: tint, color: accent, weight: thin }
          - { path: 'M6 158H30M6 166H30M6 174H30M6 182H30M6 190H30M6 198H30M6 206H30M6 214H30M6 222H30', color: accent, weight: thin }
          - { path: 'M29 117H37V248Q37 256 33 256Q29 256 29 248Z', fill: shade, color: blue, opaque: true, weight: thin }
          - { box: [6, 66, 7, 46], fill: hatch, weight: thin }
          - { path: 'M13 60H23V111H37V117H13Z', fill: shade, color: green, opaque: true, weight: thin }
          - { path: 'M34 30H39V71H34Z', fill: tint, weight: thin }
          - { box: [28, 71, 14, 22], fill: tint, opaque: true, weight: thin }
          - { box: [23, 75, 25, 14], fill: shade, opaque: true }
      - { box: [22, 114, 298, 12], fill: shade, color: muted, opaque: true, weight: thin }
      - { callout: [92, 77, 80, 26], label: ブラシ, side: top }
      - { callout: [124, 93, 130, 26], label: ライザ, side: top }
      - { callout: [192, 62, 192, 26], label: 主磁極, side: top }
      - { callout: [248, 60, 260, 26], label: 界磁巻線, side: top }
      - { callout: [40, 131, 22, 160, 22, 214], label: 軸受, side: bottom }
      - { callout: [110, 138, 110, 178, 76, 214], label: 整流子, side: bottom }
      - { callout: [128, 197, 126, 214], label: 継鉄, side: bottom }
      - { callout: [188, 138, 188, 214], label: 電機子鉄心, side: bottom }
      - { callout: [260, 153, 268, 214], label: 電機子巻線, side: bottom }
