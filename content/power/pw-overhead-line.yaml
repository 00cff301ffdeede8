title: 架空送電線路の構成
overview: |
  **架空送電線**は、裸の電線を高く支え、周りの空気で絶縁する設備である。電線、それを支える**支持物**、両者の間を絶縁する**がいし**、雷を受け止める架空地線からなる。支持物には主に**鉄塔**を使い、左右の**腕金**（アーム）に三相ずつ、2回線を載せることが多い。
  ![2回線鉄塔](tower-parts)
  ## 電線と架空地線
  電線は、**素線**と呼ぶ細い線をより合わせて作る。代表は**鋼心アルミより線**（ACSR：Aluminum Conductor Steel Reinforced）で、中心の亜鉛めっき鋼線が強度を補い、外側の硬アルミ線が電流を受け持つ。アルミの導電率は銅の約6割だが密度は約3割なので、同じ抵抗の硬銅より線より太くて軽い。太いのでコロナ放電は起こりにくいが、風圧や着雪の荷重は増える。海岸の近くでは、鋼線をアルミで厚く覆った**アルミ覆鋼線**を心線にして、異なる金属の接触による腐食を防ぐ。
  **架空地線**は最上部に張り、鉄塔を通じて接地して、電線への雷の直撃を防ぐ。内部に光ファイバを収めた**光ファイバ複合架空地線**（**OPGW**：Optical Ground Wire）は、電磁誘導を受けない通信路を兼ねる。
  ![ACSRとOPGWの断面](conductor-sections)
  ## がいし装置と金具
  がいしを連結したものを**がいし連**、これに金具を組み合わせたものを**がいし装置**という。電線をつかむ金具が**クランプ**である。
  **懸垂装置**はがいし連を鉛直に下げ、舟形の**懸垂クランプ**に電線を切らずに載せてつるす。クランプの付近には、振動に備えて補強用のアーマロッドと、おもりの付いたダンパを取り付ける。
  ![懸垂装置](suspension-fittings)
  **耐張装置**はがいし連を電線の方向に向け、**耐張クランプ**で電線の張力をすべて引き留める。鉄塔の両側の電線は、張力のかからない**ジャンパ線**でつなぐ。荷重が大きい箇所ではがいし連を2連、3連と並べ、**ヨーク**と呼ぶ板状の金具で荷重を分ける。
  ![耐張装置](strain-fittings)
  どちらの装置でも、がいし連の両端に**アークホーン**（**アーキングホーン**）を付ける。がいしの外側の空気が絶縁破壊することを**フラッシオーバ**といい、ホーンはそのアークをがいしから離して、熱による破損を防ぐ。
  ## 架線工事
  鉄塔につるした滑車（金車）にワイヤロープを通し、これで電線を引き延ばす作業を**延線**という。続いて、所定のたるみになるまで電線を張り、がいし装置に留める作業が**緊線**である。径間の途中で電線どうしをつなぐには、金属の筒である**直線スリーブ**に両端を差し込んで圧縮する。
  ## 電圧の呼び方
  線路の電圧は、66 kV、154 kV、275 kV などの**公称電圧**で呼ぶ。これは線路を代表する線間電圧の実効値である。平常時に現れる**最高電圧**は、これらの階級では公称電圧の 1.15/1.1 倍にとる。
pitfalls:
  - 公称電圧は線間の値である。がいし連に平常加わるのは対地電圧で、線間電圧の $1/\sqrt{3}$ になる。
  - 架空地線は雷の直撃を減らす設備、アークホーンは放電の通り道を決める金具である。アークホーンを付けてもフラッシオーバの回数は減らない。
example:
  problem: 公称電圧 154 kV の三相送電線路について、最高電圧と、そのときがいし連に加わる電圧の波高値を求める。最高電圧は公称電圧の 1.15/1.1 倍とする。
  solution: |
    $$V_m=154\times\frac{1.15}{1.1}=161\ \mathrm{kV}$$
    がいし連は電線と鉄塔（大地）の間にあるので、相電圧に直してから波高値にする。
    $$\frac{161}{\sqrt{3}}\times\sqrt{2}\fallingdotseq131\ \mathrm{kV}$$
    開閉サージの大きさは、この値の何倍かで表す。
  given: { V: 154, upper: 1.15, base: 1.1 }
  results:
    - V*upper/base
    - V*upper/base*sqrt(2/3)
questions:
  - id: insulator-string-fittings
    form: blanks
    difficulty: 1
    tags: [架空線の設計, 雷とサージ]
    needsPaper: false
    figure: suspension-set
    stem: |
      送電鉄塔の腕金から電線をつるす部分を図に示す。Aは (ア) がいしを連結したものである。その上下に向かい合わせて付けた金具Bは (イ) といい、 (ウ) を防ぐ。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 懸垂　(イ) アークホーン　(ウ) 放電によるがいしの破損
      why: |
        笠の形のがいしを金具で何個もつないだものは、懸垂がいしの連である。個数を変えるだけで、さまざまな電圧に対応できる。
        雷で過大な電圧が加わると、がいし連の両端の間でフラッシオーバが起こり、続いて商用周波の大きな電流がアークとなって流れる。これが表面をはうと、熱で磁器が割れてしまう。
        アークホーンは、先端どうしの間隔をがいし連より短くしておき、放電をがいしから離れた空気中で起こさせる。がいしが無事なら、遮断器で電流を切った後すぐに送電を再開できる。
    wrong:
      - text: (ア) 懸垂　(イ) アーマロッド　(ウ) 振動による電線の素線切れ
        why: アーマロッドは、クランプ付近の電線に巻き付けて補強する線材である。隙間を挟んで向かい合う金具ではない。
      - text: (ア) ピン　(イ) アークホーン　(ウ) 電線への雷の直撃
        why: ピンがいしは腕金の上に立てて使い、連結しない。雷の直撃を防ぐのは、鉄塔の頂部に張る架空地線である。
      - text: (ア) 長幹　(イ) ダンパ　(ウ) 振動による電線の素線切れ
        why: 長幹がいしは多数の笠をもつ1本の磁器の棒である。ダンパは電線に取り付けるおもりで、腕金側には付けない。
      - text: (ア) 長幹　(イ) アーマロッド　(ウ) 振動による電線の素線切れ
        why: 図のがいしは笠ごとに金具でつながれており、一体の棒ではない。アーマロッドは電線そのものに巻く補強材である。
  - id: conductor-comparison
    form: concept
    difficulty: 1
    tags: [架空線の設計, 磁性・導電材料]
    needsPaper: false
    stem: 鋼心アルミより線を、長さと電気抵抗が等しい硬銅より線と比べた記述として、正しいものはどれか。
    position: 2
    answer:
      text: 外径が大きいので、コロナ放電が起こりにくい。
      why: |
        硬アルミ線の導電率は約 61%、硬銅線は約 97% である。同じ抵抗にするにはアルミの断面積を約 1.6 倍にする必要があり、中心の鋼線も加わるので外径は大きくなる。
        同じ電圧なら、太い電線ほど表面の電界が弱く、コロナ放電は起こりにくい。しかもアルミの密度は銅の約3割なので、太くても全体は軽く、鋼心のおかげで引張りにも強い。高電圧で径間の長い送電線に使われるのはこのためである。
    wrong:
      - text: 外径が小さいので、風圧による荷重が小さい。
        why: 導電率の低さを断面積で補うので、外径は大きい。風圧や着雪による荷重の点では不利になる。
      - text: 導電率が高いので、導体の断面積が小さい。
        why: アルミの導電率は銅の約6割である。同じ抵抗を得るには、断面積を大きくしなければならない。
      - text: 鋼心の分だけ重いので、径間を長くとりにくい。
        why: 鋼心を含めても同じ抵抗の硬銅より線より軽く、引張荷重も大きいので、長い径間に向く。
      - text: 表面が硬いので、架線工事の際に傷が付きにくい。
        why: 鋼線は中心にあり、表面は銅より軟らかいアルミである。傷はコロナの原因になるので取扱いに注意が要る。
terms:
  - id: suspension-clamp
    core: true
    sentence: 直線部の鉄塔で、鉛直に下がったがいし連の下端に付け、電線を切らずに載せて支える舟形の金具を [[1]] という。
    answer: 懸垂クランプ
    aliases: [サスペンションクランプ]
    distractors: [耐張クランプ, 直線スリーブ, アーマロッド, シールドリング]
  - id: strain-clamp
    core: true
    sentence: 架空送電線で、電線の端をつかみ、その張力のすべてをがいし連に伝えて引き留める金具を [[1]] という。
    answer: 耐張クランプ
    aliases: [引留クランプ, 引留めクランプ]
    distractors: [懸垂クランプ, 直線スリーブ, アーマロッド, ルーズスペーサ]
  - id: jumper
    core: true
    sentence: 鉄塔の両側で別々に引き留めた電線どうしを、電気的につなぐために渡す張力のかからない導体を [[1]] という。
    answer: ジャンパ線
    aliases: [ジャンパ, ジャンパー線]
    distractors: [架空地線, 埋設地線, アーマロッド, ちょう架用線]
  - id: optical-ground-wire
    core: true
    sentence: 鉄塔の最上部に張って雷を遮へいするとともに、内部の光ファイバを通信路に使う線を、略称で [[1]] という。
    answer: OPGW
    aliases: [光ファイバ複合架空地線, 光ファイバー複合架空地線, 光複合架空地線]
    distractors: [ACSR, TACSR, HDCC, GIL]
    note: ACSRは鋼心アルミより線、HDCCは硬銅より線の略称である。
  - id: compression-sleeve
    sentence: 架空送電線の径間の途中で、2本の電線の端を差し込み、圧縮して接続する筒形の金具を [[1]] という。
    answer: 直線スリーブ
    aliases: [圧縮スリーブ, スリーブ]
    distractors: [耐張クランプ, アーマロッド, シールドリング, ヨーク]
  - id: yoke
    sentence: がいし装置で、並列にした2連や3連のがいし連の端をまとめ、荷重を各連に分ける板状の金具を [[1]] という。
    answer: ヨーク
    aliases: [ヨーク金具]
    distractors: [クリート, アークホーン, 直線スリーブ, 懸垂クランプ]
  - id: sagging-work
    sentence: 架線工事で、滑車の上に引き渡した電線を所定のたるみに調整し、がいし装置に留める作業を [[1]] という。
    answer: 緊線
    aliases: [緊線工事, 緊線作業]
    distractors: [延線, ねん架, 増結, 建柱]
    note: その前に電線を鉄塔から鉄塔へ引き渡す作業が延線である。
  - id: aluminum-clad-steel
    sentence: 海岸近くの架空送電線では、異なる金属の接触による腐食を防ぐため、強度を受け持つ心線に [[1]] を使う。
    answer: アルミ覆鋼線
    aliases: [アルミ被覆鋼線, AC線, アルミニウム覆鋼線]
    distractors: [亜鉛めっき鋼線, 硬銅線, 軟アルミ線, 銅覆鋼線]
figures:
  tower-parts:
    alt: 2回線鉄塔を線路の方向から見た図。頂部に架空地線があり、左右3段の腕金からがいし連で電線をつるす。
    draw:
      - { line: [92, 230, 118, 150, 122, 44, 130, 12, 138, 44, 142, 150, 168, 230] }
      - { line: [122, 56, 139, 88, 120, 100, 141, 132, 118, 150, 154, 186, 92, 230], weight: thin, color: muted }
      - { line: [138, 56, 121, 88, 140, 100, 119, 132, 142, 150, 106, 186, 168, 230], weight: thin, color: muted }
      - { polygon: [82, 56, 122, 44, 138, 44, 178, 56] }
      - { polygon: [68, 100, 120, 88, 140, 88, 192, 100] }
      - { polygon: [78, 144, 119, 132, 141, 132, 182, 144] }
      - { box: [79, 57, 6, 18], fill: tint, color: blue }
      - { box: [175, 57, 6, 18], fill: tint, color: blue }
      - { box: [65, 101, 6, 18], fill: tint, color: blue }
      - { box: [189, 101, 6, 18], fill: tint, color: blue, label: がいし連, side: right }
      - { box: [75, 145, 6, 18], fill: tint, color: blue }
      - { box: [179, 145, 6, 18], fill: tint, color: blue }
      - { circle: [82, 79, 3], fill: solid, color: orange }
      - { circle: [178, 79, 3], fill: solid, color: orange }
      - { circle: [68, 123, 3], fill: solid, color: orange }
      - { circle: [192, 123, 3], fill: solid, color: orange }
      - { circle: [78, 167, 3], fill: solid, color: orange }
      - { circle: [182, 167, 3], fill: solid, color: orange }
      - { note: [192, 170], text: 電線, align: left, color: orange }
      - { dot: [130, 12], label: 架空地線, side: right }
      - { note: [74, 48], text: 腕金, align: right }
      - { line: [50, 230, 220, 230], weight: thin, color: muted }
      - { ground: [168, 230] }
      - { note: [184, 243], text: 塔脚の接地, align: left }
  suspension-set:
    alt: 腕金から、笠形の部品を金具で5個つないだAが下がり、下端で電線を支える。Aの上端と下端から角のような金具Bが横へ張り出し、先端が隙間を挟んで向かい合う。
    draw:
      - { box: [90, 4, 100, 10], fill: tint, label: 腕金, side: right }
      - { line: [140, 14, 140, 170] }
      - { box: [135, 38, 10, 8], fill: solid, color: muted }
      - { polygon: [134, 46, 146, 46, 162, 54, 118, 54], fill: background }
      - { box: [135, 60, 10, 8], fill: solid, color: muted }
      - { polygon: [134, 68, 146, 68, 162, 76, 118, 76], fill: background }
      - { box: [135, 82, 10, 8], fill: solid, color: muted }
      - { polygon: [134, 90, 146, 90, 162, 98, 118, 98], fill: background }
      - { box: [135, 104, 10, 8], fill: solid, color: muted }
      - { polygon: [134, 112, 146, 112, 162, 120, 118, 120], fill: background }
      - { box: [135, 126, 10, 8], fill: solid, color: muted }
      - { polygon: [134, 134, 146, 134, 162, 142, 118, 142], fill: background }
      - { line: [108, 38, 102, 38, 102, 142, 108, 142], weight: thin, label: A, side: left }
      - { line: [140, 28, 182, 28, 196, 54], color: accent, weight: thick }
      - { line: [140, 154, 182, 154, 196, 128], color: accent, weight: thick }
      - { note: [206, 38], text: B, color: accent }
      - { note: [206, 144], text: B, color: accent }
      - { line: [30, 182, 126, 172, 154, 172, 250, 182], weight: thick }
      - { box: [126, 167, 28, 10], fill: background }
      - { note: [52, 165], text: 電線 }
  conductor-sections:
    alt: 左は鋼心アルミより線の断面で、7本の鋼線を2層の硬アルミ線が囲む。右は光ファイバ複合架空地線の断面で、光ファイバを収めたアルミ管をアルミ覆鋼線が囲む。
    draw:
      - { circle: [80, 100, 8], fill: hatch, weight: thin }
      - group: [80, 100]
        repeat: 6
        turn: 60
        draw:
          - { circle: [16, 0, 8], fill: hatch, weight: thin }
      - group: [80, 100]
        repeat: 12
        turn: 30
        draw:
          - { circle: [32, 0, 8], fill: tint, color: orange, weight: thin }
      - group: [80, 100]
        repeat: 18
        turn: 20
        draw:
          - { circle: [48, 0, 8], fill: tint, color: orange, weight: thin }
      - group: [240, 100]
        repeat: 8
        turn: 45
        draw:
          - { circle: [39, 0, 14.7], fill: tint, color: orange, weight: thin }
          - { circle: [39, 0, 10.5], fill: hatch, opaque: true, weight: thin }
      - { circle: [240, 100, 24], fill: tint, color: orange, weight: thin }
      - { circle: [240, 100, 18], fill: background, color: orange, weight: thin }
      - group: [240, 100]
        repeat: 6
        turn: 60
        draw:
          - { circle: [0, -9, 3.5], fill: shade, color: blue, weight: thin }
      - { note: [80, 174], text: ACSR }
      - { note: [240, 174], text: OPGW }
      - { callout: [72, 86, 42, 32], label: 鋼線, side: top }
      - { callout: [104, 58, 108, 32], label: 硬アルミ線, side: top }
      - { callout: [232, 95, 188, 54, 188, 32], label: 光ファイバ, side: top }
      - { callout: [268, 72, 276, 32], label: アルミ覆鋼線, side: top }
      - { callout: [221, 109, 182, 126, 166, 146], label: アルミ管, side: bottom }
  suspension-fittings:
    alt: 懸垂装置を横から見た図。腕金からがいし連が下がり、その上下にアークホーンがある。下端の懸垂クランプがアーマロッドを巻いた電線を支え、その両側にダンパが下がる。
    draw:
      - { box: [130, 4, 60, 10], fill: hatch, weight: thin }
      - { line: [160, 14, 160, 160], weight: thick }
      - group: [160, 36]
        repeat: 5
        step: [0, 20]
        draw:
          - { path: 'M-7 8Q-19 9 -24 16H24Q19 9 7 8Z', fill: tint, color: blue, opaque: true, weight: thin }
          - { path: 'M-7 9V3Q-7 -1 -3 -1H3Q7 -1 7 3V9Z', fill: shade, opaque: true, weight: thin }
      - group: [160, 0]
        symmetric: true
        draw:
          - { path: 'M0 27H34Q42 27 44 35L48 52', color: accent, weight: thick }
          - { path: 'M0 143H34Q42 143 44 135L48 118', color: accent, weight: thick }
          - { path: 'M0 164H18L150 180V184L18 168H0', fill: shade, color: orange, opaque: true, weight: thin }
          - { path: 'M0 161H18L72 168L78 173L71 177L18 171H0', fill: shade, color: green, opaque: true, weight: thin }
          - { path: 'M0 165H16L28 168Q22 177 0 177', fill: shade, opaque: true }
          - { box: [112, 174, 6, 20], fill: shade, opaque: true, weight: thin, radius: 2 }
          - { line: [96, 190, 134, 194] }
          - { box: [90, 186, 16, 9], fill: shade, opaque: true, weight: thin, radius: 4, rotate: -7 }
          - { box: [124, 190, 16, 9], fill: shade, opaque: true, weight: thin, radius: 4, rotate: -7 }
      - { box: [156, 149, 8, 23], fill: shade, opaque: true, weight: thin, radius: 3 }
      - { callout: [186, 9, 226, 9], label: 腕金, side: right }
      - { callout: [206, 42, 232, 42], label: アークホーン, side: right }
      - { callout: [144, 89, 96, 84], label: がいし連, side: left }
      - { callout: [108, 170, 74, 146], label: アーマロッド, side: top }
      - { callout: [296, 180, 288, 156], label: 電線, side: top }
      - { callout: [172, 172, 166, 204], label: 懸垂クランプ, side: bottom }
      - { callout: [258, 191, 262, 208], label: ダンパ, side: bottom }
  strain-fittings:
    alt: 耐張装置を横から見た図。腕金の両側へがいし連がほぼ水平に延び、先端の耐張クランプが電線を引き留める。左右のクランプは、腕金の下を垂れて通るジャンパ線でつながる。
    draw:
      - { line: [60, 60, 270, 60], weight: thick }
      - { box: [155, 48, 20, 24], fill: hatch, opaque: true, weight: thin }
      - group: [188, 60]
        repeat: 5
        step: [13, 0]
        draw:
          - { path: 'M5 -5Q6 -13 11 -16V16Q6 13 5 5Z', fill: tint, color: blue, opaque: true, weight: thin }
          - { box: [0, -5, 6, 10], fill: shade, opaque: true, weight: thin, radius: 2 }
      - group: [142, 60]
        repeat: 5
        step: [-13, 0]
        draw:
          - { path: 'M-5 -5Q-6 -13 -11 -16V16Q-6 13 -5 5Z', fill: tint, color: blue, opaque: true, weight: thin }
          - { box: [-6, -5, 6, 10], fill: shade, opaque: true, weight: thin, radius: 2 }
      - group: [165, 60]
        symmetric: true
        draw:
          - { path: 'M17 0V-22Q17 -29 24 -30L36 -32', color: accent, weight: thick }
          - { path: 'M93 0V-22Q93 -29 86 -30L74 -32', color: accent, weight: thick }
          - { line: [130, 0, 160, 4], color: orange, weight: thick }
          - { path: 'M103 20Q84 88 0 88', color: orange, weight: thick }
          - { path: 'M99 -4H128L134 -2V2L128 4H112L106 23L99 21L104 4H99Z', fill: shade, opaque: true, weight: thin }
      - { callout: [165, 54, 165, 18], label: 腕金, side: top }
      - { callout: [252, 31, 262, 18], label: アークホーン, side: top }
      - { callout: [107, 50, 107, 18], label: がいし連, side: top }
      - { callout: [18, 62, 22, 40], label: 電線, side: top }
      - { callout: [286, 60, 288, 128], label: 耐張クランプ, side: bottom }
      - { callout: [126, 144, 112, 162], label: ジャンパ線, side: bottom }
