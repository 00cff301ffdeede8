title: 配電線路の構成と電気方式
overview: |
  ## 変電所から需要家まで
  **配電用変電所**を出た高圧配電線は、主に 6.6 kV の三相3線式で、中性点を接地しない。1線地絡の電流が小さく、通信線への誘導や、高圧と低圧の電路が触れる混触のときの電位上昇を抑えやすいからである。変電所から最初の分岐点までの負荷をつながない部分を**フィーダ**（給電線）、その先の主要な部分を幹線、そこから出る枝を分岐線という。
  ![配電線路の構成](supply-path)
  高圧は**高圧引下げ線**で**柱上変圧器**へ導いて低圧に下げ、低圧配電線と**引込線**で需要家へ届ける。ある需要家の引込線から分かれ、支持物を経ずに別の需要家へ至る電線は**連接引込線**という。
  変圧器の一次側にはヒューズを内蔵した開閉器の**高圧カットアウト**（PC、プライマリカットアウト）を、引込線の分岐点には**ケッチヒューズ**（電線ヒューズ）を置く。二次側の中性点又は一端には、混触に備えてB種接地工事を施す。
  ![柱上変圧器の断面](transformer-section)
  ## 電柱と電線
  ![装柱の例（線路の方向から見た図）](pole-fittings)
  電柱に**腕金**、がいし、機器を取り付けることを装柱という。高圧線は、直線部ではピンがいしや、磁器の内部が詰まっていて貫通破壊しにくい**中実がいし**に載せ、終端や大きく曲がる箇所では**耐張がいし**で引き留める。片寄った張力は**支線**で引いて、又は支柱で押して受ける。支線の途中には感電を防ぐ**玉がいし**を入れ、下端は地中のアンカに留める。電柱の地中部には、傾きを防ぐ**根かせ**を添える。
  電線には絶縁電線を使う。高圧線は**OC電線**（屋外用架橋ポリエチレン絶縁電線）や、それより許容温度の低いOE電線（屋外用ポリエチレン絶縁電線）、低圧線は**OW電線**（屋外用ビニル絶縁電線）、引込線は**DV電線**（引込用ビニル絶縁電線）である。
  ## 柱上開閉器
  **柱上開閉器**は、作業や事故のときに線路を区分する。負荷電流は開閉できるが、短絡電流は遮断できない。かつての**油入開閉器**は内部故障で高温の油を噴き出す危険があり、架空電線路の支持物への施設は禁止されている。現在は次の三つを使う。
  - **気中開閉器**（気中形）：樹脂の壁で挟んだ狭いすき間である**細げき消弧室**にアークを引き込み、アークの熱で壁から出る分解ガスで冷却して消す。アーク自身のエネルギーを使うので**自力細げき消弧方式**という。柱上気中開閉器は PAS と略す。
  - **真空開閉器**（真空形）：真空バルブの中で接点を開き、アークの金属蒸気や荷電粒子を拡散させて消す。
  - **ガス開閉器**：密閉容器に封入した六ふっ化硫黄ガスの、電子を捕らえる性質を絶縁と消弧に使う。
  ![細げき消弧室の断面](arc-chute)
  ## 低圧の電気方式
  | 方式 | 電圧の例 | 主な用途 |
  | 単相2線式 | 100 V | 小さな電灯負荷 |
  | 単相3線式 | 100/200 V | 住宅、商店 |
  | 三相3線式 | 200 V | 動力 |
  | 三相4線式 | 240/415 V | ビル、工場 |
  単相3線式は巻線の中点から、Y結線の**三相4線式**は中性点から**中性線**を引き出し、2種類の電圧を供給する。どちらも負荷が平衡していれば中性線の電流は打ち消し合い、電圧降下と損失が小さくなる。240/415 V の三相4線式による供給は、**400 V 級配電**とも呼ばれる。
  ## 低圧屋内配線の保護
  過負荷と短絡には、ヒューズや**配線用遮断器**（MCCB）などの**過電流遮断器**で備える。感電には次の方法で備える。
  - **保護接地**（機器接地）：金属製の外箱を接地し、漏電時の対地電圧を下げる。これに対し、B種接地のように電路そのものを接地することを**系統接地**という。完全地絡では電源電圧がこの二つの接地抵抗で分圧され、保護接地の側の分が外箱に現れる。
  - **漏電遮断器**（ELCB）：往復の電流の差を零相変流器で検出し、電路を切る。過電流遮断器が動作しない小さな地絡電流でも働く。
  - **二重絶縁**：基礎絶縁に付加絶縁を重ね、一方が破れても感電しない構造にする。電気用品安全法の適用を受けるこの構造の機器は、外箱の接地を省略できる。
  - **絶縁変圧器**：二次側を非接地にして、地絡電流の帰り道をなくす。
basis:
  - { law: dengi-shorei, article: 第36条, terms: [絶縁油, 架空電線路の支持物] }
  - { law: dengi-kaishaku, article: 第29条, terms: [2重絶縁] }
pitfalls:
  - 二つの電圧の比は、単相3線式では2、Y結線の三相4線式では $\sqrt3$ である。
  - 非接地なのは高圧側である。低圧側は柱上変圧器の所で接地されており、電圧線に触れれば大地を通って電流が流れる。
example:
  problem: 力率1で合計 6 kW の 100 V 負荷に供給する。単相2線式の場合と、単相3線式で両側に半分ずつ分けた場合の線電流を比べる。
  solution: |
    単相2線式では
    $$I=\frac{6000}{100}=60\ \mathrm{A}$$
    である。単相3線式では両側の負荷が直列になって 200 V を受けるので
    $$I=\frac{6000}{200}=30\ \mathrm{A}$$
    となり、中性線には流れない。同じ電線なら線路損失は4分の1で済む。
  given: { P: 6, V: 100 }
  results:
    - P*1000/V
    - P*1000/(2*V)
questions:
  - id: pole-transformer-protection
    form: blanks
    difficulty: 1
    tags: [配電方式, 配電の保護]
    needsPaper: false
    figure: pole-transformer
    stem: |
      柱上変圧器の一次側にある図の機器Aは (ア) と呼ばれ、変圧器の内部短絡などの際に高圧線から切り離す。二次側の接地Gの主な目的は、(イ) のときに低圧側の対地電圧の上昇を抑えることである。なお、6.6 kV の高圧配電系統の中性点は、一般に (ウ) 方式である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 高圧カットアウト　(イ) 高低圧の混触　(ウ) 非接地
      why: |
        高圧カットアウトはヒューズを内蔵した小形の開閉器である。故障した変圧器だけを切り離し、高圧配電線全体の停電を防ぐ。
        変圧器の中で高圧と低圧の巻線が触れると、低圧線に高電圧が侵入する。二次側を接地しておけば、電位の上昇は高圧側の1線地絡電流と接地抵抗の積に収まる。これがB種接地工事である。
        高圧側を非接地にして地絡電流を小さくしてあることは、この電位上昇を低く保つうえでも役立っている。
    wrong:
      - text: (ア) ケッチヒューズ　(イ) 高低圧の混触　(ウ) 直接接地
        why: ケッチヒューズは低圧の引込線を保護する。直接接地は、絶縁の低減を重視する超高圧の送電系統の方式である。
      - text: (ア) 高圧カットアウト　(イ) 低圧線間の短絡　(ウ) 直接接地
        why: 線間短絡の電流は大地を通らず、接地では防げない。高圧側を直接接地にすると、混触時の電位上昇が過大になる。
      - text: (ア) ケッチヒューズ　(イ) 低圧線間の短絡　(ウ) 非接地
        why: ケッチヒューズを付けるのは引込線の分岐点である。低圧の短絡は過電流の問題で、ヒューズが受け持つ。
      - text: (ア) 区分開閉器　(イ) 低圧線間の短絡　(ウ) 非接地
        why: 区分開閉器は幹線を区間に分ける機器で、短絡電流は遮断できない。接地Gが備えるのは、低圧側への高電圧の侵入である。
  - id: low-voltage-wiring-systems
    form: concept
    difficulty: 1
    tags: [配電方式]
    needsPaper: false
    stem: 低圧配電の電気方式に関する記述として、正しいものはどれか。電圧と電流は正弦波とする。
    position: 1
    answer:
      text: 中性線を接地した単相3線式では、外線間の 200 V 回路も対地電圧は 100 V にとどまる。
      why: |
        単相3線式は、200 V の二次巻線の中点から中性線を引き出して接地する。2本の電圧線（外線）は、大地に対してそれぞれ 100 V で、位相が互いに逆である。
        200 V の機器はこの2本の間につなぐので、線間では 200 V を受けながら、どちらの線も対地電圧は 100 V にとどまる。対地電圧を上げずに大きな機器へ供給できることが、住宅に広く使われる理由の一つである。
    wrong:
      - text: 100/200 V の単相3線式では、両側の負荷電流を足した大きさの電流が中性線に流れる。
        why: 両側の電流は中性線を逆向きに通るので、流れるのは差である。平衡していれば零になる。
      - text: 一端を接地したΔ結線の 200 V 三相3線式では、ほかの2線の対地電圧は約 115 V である。
        why: 115 V はY結線の中性点を接地した場合の値である。1線を接地すれば、ほかの2線の対地電圧は線間と同じ 200 V になる。
      - text: Y結線の三相4線式では、電圧線と中性線の間が 240 V なら、線間電圧は 480 V である。
        why: 単相3線式のように2倍している。相電圧の位相差は 120° なので、線間は $\sqrt3$ 倍の約 415 V である。
      - text: Y結線の三相4線式では、負荷が平衡していると、線電流の3倍の電流が中性線に流れる。
        why: 大きさが等しく 120° ずつずれた三つの電流の和は零である。中性線に流れるのは不平衡の分である。
terms:
  - id: feeder
    sentence: 高圧配電線のうち、変電所の引出口から最初の分岐点までの、途中に負荷をつながない部分を [[1]] という。
    answer: フィーダ
    aliases: [給電線, き電線, フィーダー]
    distractors: [高圧引下げ線, 連接引込線, ジャンパ線, 分岐線]
  - id: primary-cutout
    core: true
    sentence: 柱上変圧器の一次側に取り付け、変圧器の開閉と、内部短絡のときの切離しを受け持つ機器を [[1]] という。
    answer: 高圧カットアウト
    aliases: [PC, プライマリカットアウト, カットアウトスイッチ]
    distractors: [ケッチヒューズ, プロテクタヒューズ, 区分開閉器, 配線用遮断器]
  - id: service-fuse
    core: true
    sentence: 低圧の架空配電線から引込線が分かれる箇所に入れ、引込線の短絡による焼損を防ぐものを [[1]] という。
    answer: ケッチヒューズ
    aliases: [電線ヒューズ, ケッチ, キャッチヒューズ]
    distractors: [区分ヒューズ, プロテクタヒューズ, 高圧カットアウト, 放電クランプ]
  - id: stay-insulator
    sentence: 電柱の支線の途中に入れ、支線の上部が充電されても地表の近くに電圧が現れないようにするものを [[1]] という。
    answer: 玉がいし
    aliases: [玉碍子, 支線がいし]
    distractors: [中実がいし, 耐張がいし, 懸垂がいし, 長幹がいし]
  - id: solid-core-insulator
    sentence: 高圧配電線の直線部で腕金の上に立てて電線を支える、磁器の内部が詰まっていて貫通破壊しにくいものを [[1]] という。
    answer: 中実がいし
    aliases: [高圧中実がいし, 中実碍子]
    distractors: [玉がいし, 耐張がいし, 懸垂がいし, 耐霧がいし]
  - id: pole-anchor-block
    sentence: 配電用の電柱の地中部に横向きに添え、土圧を受ける面積を増やして柱の傾きを防ぐ部材を [[1]] という。
    answer: 根かせ
    aliases: [根枷, ねかせ]
    distractors: [腕金, 腹材, クリート, ヨーク]
  - id: oc-wire
    sentence: 6.6 kV の架空配電線に使う絶縁電線のうち、被覆が架橋ポリエチレンで許容温度の高いものは [[1]] である。
    answer: OC電線
    aliases: [屋外用架橋ポリエチレン絶縁電線, OC線]
    distractors: [OE電線, OW電線, DV電線, IV電線]
    note: OE電線の被覆は、架橋していないポリエチレンである。
  - id: ow-wire
    sentence: 電柱から電柱へ張る低圧の架空配電線に主に使われる、ビニルで被覆した単心の電線は [[1]] である。
    answer: OW電線
    aliases: [屋外用ビニル絶縁電線, OW線]
    distractors: [OC電線, OE電線, DV電線, IV電線]
    note: DV電線は、2本又は3本をまとめた引込線用の電線である。
  - id: oil-switch
    core: true
    sentence: 高圧配電線の区分に使われてきた機器のうち、電気設備技術基準が電柱への施設を禁じているものは [[1]] である。
    answer: 油入開閉器
    aliases: [OS, オイルスイッチ]
    distractors: [真空開閉器, ガス開閉器, 気中開閉器, 高圧カットアウト]
    note: 内部故障で高温の絶縁油が噴き出し、公衆に危害を及ぼすおそれがある。
    basis:
      - { law: dengi-shorei, article: 第36条, terms: [絶縁油, 架空電線路の支持物] }
  - id: narrow-slot-chute
    core: true
    sentence: 柱上気中開閉器で、アークを樹脂の壁の間に引き込み、壁から出る分解ガスで冷却して電流を切る部分を [[1]] という。
    answer: 細げき消弧室
    aliases: [細隙消弧室]
    distractors: [真空バルブ, パッファシリンダ, 限流アークホーン, 磁気吹消しコイル]
    note: アーク自身のエネルギーを使うこの消し方を、自力細げき消弧方式という。
  - id: vacuum-switch
    sentence: 柱上開閉器のうち、密閉容器の中で接点を開き、アークの金属蒸気や荷電粒子が急速に拡散することで消弧するものは [[1]] である。
    answer: 真空開閉器
    aliases: [VS, PVS, 真空形]
    distractors: [ガス開閉器, 気中開閉器, 油入開閉器, 高圧カットアウト]
  - id: gas-switch
    sentence: 柱上開閉器のうち、電子を捕らえて負イオンになりやすい媒質を密閉容器に封入し、絶縁と消弧に使うものは [[1]] である。
    answer: ガス開閉器
    aliases: [GS, PGS, 柱上ガス開閉器]
    distractors: [真空開閉器, 気中開閉器, 油入開閉器, 高圧カットアウト]
  - id: three-phase-four-wire
    core: true
    sentence: 大規模なビルで、同じ低圧幹線から電動機へ 415 V、照明へ 240 V を供給する電気方式は [[1]] である。
    answer: 三相4線式
    aliases: [三相四線式, 3φ4W]
    distractors: [三相3線式, 単相3線式, 単相2線式, 異容量V結線]
  - id: protective-grounding
    core: true
    sentence: 低圧機器の金属製の外箱を大地につなぎ、絶縁が破れたときに人が受ける電圧を下げる方法を [[1]] という。
    answer: 保護接地
    aliases: [機器接地, 筐体接地]
    distractors: [系統接地, 機能接地, 片端接地, 中性点接地]
    note: 系統接地は、B種接地のように電路そのものを接地する。
  - id: earth-leakage-breaker
    sentence: 低圧屋内配線で、往復の電流のわずかな差を検出して自動的に電路を切る器具を [[1]] という。
    answer: 漏電遮断器
    aliases: [ELCB, ELB, 漏電ブレーカ]
    distractors: [配線用遮断器, 電磁開閉器, ケッチヒューズ, 電流制限器]
    note: 配線用遮断器が検出するのは、過負荷や短絡の過電流である。
  - id: double-insulation
    core: true
    sentence: 電動工具などで、充電部を覆う層が破れても独立した別の層で感電を防ぎ、外箱の接地を不要にする構造を [[1]] という。
    answer: 二重絶縁
    aliases: [2重絶縁, 二重絶縁構造]
    distractors: [過絶縁, 格差絶縁, 自復性絶縁, 基礎絶縁]
figures:
  supply-path:
    alt: 配電用変電所から高圧配電線が延び、高圧カットアウト、柱上変圧器、低圧配電線、引込線を経て需要家に至る単線図。
    draw:
      - { box: [10, 10, 56, 42], text: '配電用<br>変電所' }
      - { line: [66, 31, 310, 31], weight: thick, label: 高圧配電線 6.6 kV, side: top, labelAt: 0.6 }
      - { dot: [130, 31] }
      - { fuse: [130, 31, 130, 85], label: 高圧カットアウト, side: right }
      - { transformer: [130, 85, 130, 150], label: 柱上変圧器, side: right }
      - { line: [20, 150, 310, 150], label: 低圧配電線, side: bottom, labelAt: 0.15 }
      - { dot: [130, 150] }
      - { dot: [250, 150] }
      - { line: [250, 150, 250, 195], label: 引込線, side: left }
      - { box: [222, 195, 56, 28], text: 需要家 }
  pole-transformer:
    alt: 高圧線から機器Aを通って柱上変圧器の一次巻線につながる。二次巻線からは3本の低圧線が出て、中央の線に接地Gが施されている。
    draw:
      - { fuse: [30, 30, 130, 30], label: A, side: top }
      - { fuse: [30, 140, 130, 140], label: A, side: top }
      - { terminal: [30, 30] }
      - { terminal: [30, 140] }
      - { note: [30, 85], text: 高圧線 }
      - { inductor: [130, 30, 130, 140] }
      - { line: [146, 38, 146, 132] }
      - { inductor: [162, 85, 162, 30] }
      - { inductor: [162, 140, 162, 85] }
      - { line: [162, 30, 260, 30] }
      - { line: [162, 85, 260, 85] }
      - { line: [162, 140, 260, 140] }
      - { dot: [162, 85] }
      - { dot: [205, 85] }
      - { line: [205, 85, 205, 100] }
      - { ground: [205, 100], label: G, side: right }
      - { terminal: [260, 30] }
      - { terminal: [260, 85], label: 低圧線, side: right }
      - { terminal: [260, 140] }
  pole-fittings:
    alt: 配電柱の装柱。頂部に架空地線、その下の腕金に高圧がいしと3本の高圧線がある。高圧引下げ線は高圧カットアウトを経て柱上変圧器に入る。低圧線からケッチヒューズを経て引込線が出る。支線の途中に玉がいしがあり、地中にアンカ、根かせ、接地極がある。
    draw:
      - { box: [60, 266, 210, 46], fill: tint, color: muted, weight: none }
      - { line: [60, 266, 270, 266], weight: thin }
      - { polygon: [156, 26, 164, 26, 167, 308, 153, 308], fill: shade, color: muted, opaque: true, weight: thin }
      - { polygon: [159, 10, 161, 10, 165, 30, 155, 30], fill: shade, opaque: true, weight: thin }
      - { circle: [160, 8, 2.5], fill: solid, color: green }
      - { line: [160, 80, 132, 57] }
      - { box: [112, 53, 102, 5], fill: shade, opaque: true, weight: thin }
      - group: [120, 53]
        draw:
          - { path: 'M-3 0V-4H-7L-3 -9H-6L-3 -15H3L6 -9H3L7 -4H3V0Z', fill: background, weight: thin }
          - { circle: [0, -18, 3], fill: solid, color: orange }
      - group: [182, 53]
        repeat: 2
        step: [24, 0]
        draw:
          - { path: 'M-3 0V-4H-7L-3 -9H-6L-3 -15H3L6 -9H3L7 -4H3V0Z', fill: background, weight: thin }
          - { circle: [0, -18, 3], fill: solid, color: orange }
          - { path: 'M0 -18Q13 -18 12 6L8 48', color: orange }
      - { box: [160, 108, 60, 4], fill: shade, opaque: true, weight: thin }
      - { path: 'M190 123V140M214 123Q214 132 204 134V140', color: orange }
      - { box: [186, 100, 8, 23], radius: 3, fill: background }
      - { box: [210, 100, 8, 23], radius: 3, fill: background }
      - { path: 'M187 146V139H193V146M201 146V139H207V146', fill: background, weight: thin }
      - { path: 'M154 160H180M154 180H180', weight: thick }
      - { box: [178, 148, 36, 42], radius: 4, fill: shade, color: accent, opaque: true }
      - { box: [176, 145, 40, 4], fill: shade, color: accent, opaque: true, weight: thin }
      - group: [155, 102]
        repeat: 3
        step: [0, 15]
        draw:
          - { line: [0, 0, -9, 0] }
          - { path: 'M-16 -5H-8L-10 0L-8 5H-16L-14 0Z', fill: background, weight: thin }
          - { circle: [-18, 0, 2.5], fill: solid, color: blue }
      - { path: 'M178 154Q140 156 137 132', color: blue }
      - { path: 'M137 132L112 146Q70 172 22 178', color: blue }
      - { box: [114, 138, 14, 5], rotate: 29, fill: shade, color: blue, opaque: true, weight: thin }
      - { line: [184, 190, 184, 195, 158, 195, 158, 258, 128, 274], color: green }
      - { line: [128, 274, 128, 304], color: green, weight: thick }
      - { line: [165, 202, 236, 294] }
      - { ellipse: [183, 225, 5, 6], fill: background }
      - { line: [227, 301, 245, 287], weight: thick }
      - { box: [142, 277, 38, 8], fill: hatch, opaque: true, weight: thin }
      - { callout: [160, 8, 196, 10], label: 架空地線, side: right, small: true }
      - { callout: [120, 35, 96, 22], label: 高圧線, side: left, small: true }
      - { callout: [118, 46, 96, 44], label: 高圧がいし, side: left, small: true }
      - { callout: [126, 56, 96, 68], label: 腕金, side: left, small: true }
      - { callout: [217, 72, 238, 68], label: 高圧引下げ線, side: right, small: true }
      - { callout: [215, 117, 238, 112], label: '高圧<br>カットアウト', side: right, small: true }
      - { callout: [206, 168, 238, 168], label: 柱上変圧器, side: right, small: true }
      - { callout: [137, 102, 96, 98], label: 低圧線, side: left, small: true }
      - { callout: [120, 140, 96, 126], label: ケッチヒューズ, side: left, small: true }
      - { callout: [62, 169, 62, 186], label: 引込線, side: bottom, small: true }
      - { callout: [158, 232, 110, 232], label: 接地線, side: left, small: true }
      - { callout: [185, 224, 238, 212], label: 玉がいし, side: right, small: true }
      - { callout: [200, 247, 238, 242], label: 支線, side: right, small: true }
      - { callout: [240, 291, 276, 291], label: アンカ, side: right, small: true }
      - { callout: [176, 282, 182, 299], label: 根かせ, side: right, small: true }
      - { callout: [128, 292, 110, 292], label: 接地極, side: left, small: true }
  transformer-section:
    alt: 柱上変圧器の断面。絶縁油を入れた外箱の中に、二つの巻鉄心と、その中央の脚に巻いた巻線がある。外側の高圧巻線はタップ台を経て高圧ブッシングへ、内側の低圧巻線は低圧ブッシングへつながる。
    draw:
      - { box: [104, 62, 122, 148], fill: tint, color: orange, weight: none }
      - { path: 'M99 26V215H231V26H226V210H104V26Z', fill: hatch, weight: thin }
      - { path: 'M95 26Q165 4 235 26V21Q165 -1 95 21Z', fill: hatch, mirror: true, weight: thin }
      - group: [165, 0]
        symmetric: true
        draw:
          - { box: [0, 108, 54, 94], radius: 15, fill: shade, color: muted, opaque: true, weight: thin }
          - { box: [6, 114, 42, 82], radius: 10, color: muted, weight: thin }
          - { box: [12, 120, 30, 70], radius: 5, fill: tint, color: orange, opaque: true, weight: none }
          - { box: [14, 125, 10, 60], fill: shade, color: blue, opaque: true, weight: thin }
          - { box: [27, 125, 12, 60], fill: hatch, color: accent, opaque: true, weight: thin }
      - { path: 'M112 39H94V33H89V39H85V33H80V39H76V33H71V39H66V49H71V55H76V49H80V55H85V49H89V55H94V49H112Z', fill: background, weight: thin }
      - { path: 'M220 40H236V35H242V40H250V48H242V53H236V48H220Z', fill: background, weight: thin }
      - { line: [52, 44, 124, 44, 124, 80], color: accent }
      - { line: [132, 90, 132, 125], color: accent }
      - { box: [116, 80, 40, 10], fill: background, weight: thin }
      - group: [124, 85]
        repeat: 4
        step: [8, 0]
        draw:
          - { circle: [0, 0, 1.5], fill: solid, color: accent }
      - { line: [184, 125, 184, 44, 264, 44], color: blue }
      - { callout: [78, 36, 56, 18], label: 高圧ブッシング, side: top, small: true }
      - { callout: [240, 37, 272, 18], label: 低圧ブッシング, side: top, small: true }
      - { callout: [117, 86, 84, 86], label: タップ台, side: left, small: true }
      - { callout: [131, 156, 84, 156], label: 高圧巻線, side: left, small: true }
      - { callout: [101, 198, 84, 198], label: 外箱, side: left, small: true }
      - { callout: [208, 82, 246, 82], label: 絶縁油, side: right, small: true }
      - { callout: [212, 124, 246, 120], label: 巻鉄心, side: right, small: true }
      - { callout: [184, 166, 246, 166], label: 低圧巻線, side: right, small: true }
  arc-chute:
    alt: 細げき消弧室の断面。固定接触子から離れる可動接触子との間のアークが、上下の樹脂の壁に挟まれた狭いすき間で引き伸ばされる。壁から出た分解ガスがアークを冷却して出口へ抜ける。
    draw:
      - { path: 'M50 40H214V58L196 78H112L100 62H50Z', fill: hatch, weight: thin }
      - { path: 'M50 150H214V132L196 112H112L100 128H50Z', fill: hatch, weight: thin }
      - { path: 'M16 88H52V76H84L98 86V90H84L78 84H62V106H78L84 100H98V104L84 114H52V102H16Z', fill: shade, color: accent, weight: thin }
      - { path: 'M216 95L226 89H304V101H226Z', fill: shade, color: accent, weight: thin }
      - { line: [98, 89, 114, 96, 132, 93, 150, 97, 168, 93, 190, 97, 216, 95], smooth: true, color: orange, weight: thick }
      - group: [122, 95]
        repeat: 3
        step: [26, 0]
        draw:
          - { arrow: [0, -17, 11, -5], color: blue, weight: thin }
          - { arrow: [0, 17, 11, 5], color: blue, weight: thin }
      - { arrow: [204, 84, 236, 64], color: blue }
      - { arrow: [204, 106, 236, 126], color: blue }
      - { arrow: [262, 78, 300, 78], label: 開く向き, side: top, small: true }
      - { callout: [140, 54, 140, 28], label: 樹脂の壁, side: top }
      - { callout: [224, 71, 240, 28], label: 分解ガス, side: top }
      - { callout: [34, 97, 38, 164], label: 固定接触子, side: bottom }
      - { callout: [112, 96, 132, 164], label: アーク, side: bottom }
      - { callout: [270, 97, 270, 164], label: 可動接触子, side: bottom }
