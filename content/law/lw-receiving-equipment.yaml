title: 高圧受電設備の構成
overview: |
  **高圧受電設備**は、6.6 kV の配電線から電気を受け、低圧に変えて配る**受変電設備**である。送配電事業者と需要家のどちらが保安を受け持つかの境を、保安上の**責任分界点**という。所有の境である**財産分界点**と一致させるのがふつうである。
  ## 電源側から並ぶ機器
  ![CB形の高圧受電設備](one-line)
  1. **区分開閉器**：責任分界点に置き、構内を配電線から切り離す高圧開閉器である。架空引込みでは**柱上気中開閉器**（PAS）、地中引込みでは**地中線用ガス開閉器**（UGS）などを、地絡リレーと組み合わせて使う。ここから**高圧引込ケーブル**で受電室へ入る。
  2. **電力需給用計器用変成器**（VCT）：電圧と電流を変成し、取引用の電力量計へ送る。
  3. **断路器**（DS）：点検のとき、無負荷の電路を確実に切り離す。アークを消す能力はない。
  4. **主遮断装置**：構内の過負荷や短絡の電流を自動的に切る、受電用の遮断装置である。
  5. 変圧器と、力率を改善する進相コンデンサ。コンデンサには、高調波の拡大と突入電流を抑える**直列リアクトル**を付ける。
  雷に備える**避雷器**（LA）は、引込口の近くに置く。300 kV·A 以下の変圧器の一次側には、磁器の容器にヒューズ筒を収めた単極の開閉器である**高圧カットアウト**（PC）も使われる。
  地絡電流は**零相変流器**（ZCT）で検出する。地絡のときに現れる零相電圧は、コンデンサで分圧する**零相電圧検出装置**（ZPD。零相基準入力装置、零相計器用変圧器、ZVTともいう）で取り出す。変電所で使う**接地形計器用変圧器**（EVT）は、巻線で電路と大地をつなぎ、配電線の地絡検出や絶縁抵抗測定を妨げるので、高圧の需要家には置かない。
  ## 主遮断装置の二つの形
  主な機器を接地した金属箱に収めたものが**キュービクル**で、JISでは主遮断装置によって二つの形に分かれる。
  | 形式 | 短絡の遮断 | 設備容量 |
  | CB形 | 遮断器 | 4000 kV·A 以下 |
  | PF・S形 | 限流ヒューズ | 300 kV·A 以下 |
  **CB形**は、変流器（CT）と過電流リレー（OCR）で事故を検出して遮断器（CB）を開く。**PF・S形**は、短絡電流を**高圧限流ヒューズ**（PF）に、負荷電流の開閉を**高圧交流負荷開閉器**（LBS）に受け持たせた簡素な形である。
  ![高圧限流ヒューズの断面](fuse-section)
  限流ヒューズは、けい砂の中の**ヒューズエレメント**（可溶体）が溶けたときの高いアーク電圧で、短絡電流を波高値に達する前に抑え込む。1相だけが切れると欠相運転になるので、溶断で飛び出す棒でLBSを三相とも開く。この機構を**ストライカ**という。LBSの相間と側面には、小動物による短絡や地絡を防ぐ**絶縁バリヤ**を付ける。
pitfalls:
  - 断路器は負荷電流を切れず、負荷開閉器は短絡電流を切れない。短絡電流を遮断できるのは、遮断器と電力ヒューズである。
  - 停電させるときは遮断器を開いてから断路器を開く。復電するときは逆に、断路器を閉じてから遮断器を閉じる。
example:
  problem: 単相 75 kV·A と三相 200 kV·A の変圧器をもつPF・S形のキュービクルに、三相 100 kV·A の変圧器を増設したい。主遮断装置の形式はそのままでよいか。
  solution: |
    現在の設備容量は $75+200=275$ kV·A で、PF・S形の上限 300 kV·A に収まっている。
    増設後は 375 kV·A となって上限を超えるので、遮断器と過電流リレーを使うCB形に改める。
  given: { S_1: 75, S_2: 200, S_3: 100 }
  results:
    - S_1 + S_2
    - S_1 + S_2 + S_3
questions:
  - id: reading-one-line-diagram
    form: blanks
    difficulty: 1
    tags: [受電設備の保護]
    needsPaper: false
    figure: unnamed-devices
    stem: |
      図の高圧受電設備で、電力量計につながる機器aは (ア) である。負荷に供給している状態から点検のために停電させるとき、機器bとcのうち先に開くのは (イ) である。小容量の設備では、cと過電流リレーの代わりに、限流ヒューズと (ウ) を組み合わせて主遮断装置とする。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) VCT　(イ) c　(ウ) 負荷開閉器
      why: |
        電力量を測るには電圧と電流の両方が要る。aは、計器用変圧器と変流器を一つの箱に収めた電力需給用計器用変成器（VCT）である。
        bは断路器、過電流リレーの指令で開くcは遮断器である。断路器にはアークを消す能力がないので、先にcで負荷電流を切り、無負荷になってからbを開く。
        小容量の設備に使うPF・S形では、短絡電流を限流ヒューズが遮断し、日常の負荷電流の入り切りを高圧交流負荷開閉器が受け持つ。
    wrong:
      - text: (ア) ZCT　(イ) b　(ウ) 負荷開閉器
        why: ZCTは地絡電流を検出する零相変流器である。また、断路器bを先に開くと、負荷電流のアークで短絡事故になる。
      - text: (ア) ZCT　(イ) c　(ウ) 断路器
        why: 零相変流器ZCTは地絡リレーにつなぐもので、計量には使えない。断路器では負荷電流の入り切りができない。
      - text: (ア) VCT　(イ) b　(ウ) 負荷開閉器
        why: 電源に近い順に開くのではない。bは断路器なので、遮断器cで電流を切った後でなければ開けない。
      - text: (ア) VCT　(イ) c　(ウ) 配線用遮断器
        why: 配線用遮断器は低圧の電路を保護する機器で、6.6 kV には使えない。限流ヒューズと組むのは高圧交流負荷開閉器である。
terms:
  - id: sectionalizing-switch
    core: true
    sentence: 高圧受電設備で保安上の責任分界点に設け、保守点検の際に構内の電路全体を配電線から切り離す機器を [[1]] という。
    answer: 区分開閉器
    distractors: [主遮断装置, 高圧カットアウト, 切替開閉器, 接地開閉器]
    note: 架空引込みではPAS、地中引込みではUGSなどを使う。
  - id: main-breaking-device
    core: true
    sentence: 高圧受電設備の受電用に設け、構内の過負荷や短絡の電流を自動的に切るものを [[1]] といい、キュービクルはその形式で二つに分類される。
    answer: 主遮断装置
    aliases: [主しゃ断装置]
    distractors: [区分開閉器, 地絡遮断装置, 転送遮断装置, 断路器]
  - id: load-break-switch
    core: true
    sentence: PF・S形の高圧受電設備で、限流ヒューズと組み合わせて日常の入り切りを受け持つ機器の略号は [[1]] である。
    answer: LBS
    aliases: [高圧交流負荷開閉器, 負荷開閉器]
    distractors: [DS, VCB, VCT, MCCB]
    note: 高圧交流負荷開閉器である。DS（断路器）では負荷電流を切れない。
  - id: fuse-switch-capacity-limit
    core: true
    sentence: キュービクル式高圧受電設備で、主遮断装置をPF・S形にできる受電設備容量の上限は [[1]] である。
    answer: 300 kV·A
    distractors: [150 kV·A, 500 kV·A, 750 kV·A, 4000 kV·A]
    note: CB形は 4000 kV·A 以下である。
  - id: striker
    sentence: 限流ヒューズが1相でも溶断すると、飛び出す棒で負荷開閉器を三相とも開かせ、欠相運転を防ぐ機構を [[1]] という。
    answer: ストライカ
    aliases: [ストライカー, ストライカ引外し]
    distractors: [インタロック, アークシュート, トリップフリー, パッファ]
  - id: zero-phase-voltage-transformer
    sentence: 高圧の需要家で、地絡方向リレーが位相の基準にする入力を、コンデンサの分圧によって取り出す機器を [[1]] という。
    answer: 零相電圧検出装置
    aliases: [ZPD, ZVT, 零相基準入力装置, 零相計器用変圧器]
    distractors: [接地形計器用変圧器, 零相変流器, 電力需給用計器用変成器, 絶縁監視装置]
    note: 接地形計器用変圧器（EVT）は、配電用変電所の側で使う。
  - id: primary-cutout
    sentence: 高圧受電設備で小容量の変圧器の一次側に用いる、磁器の容器にヒューズ筒を収めた単極の開閉器を [[1]] という。
    answer: 高圧カットアウト
    aliases: [PC, プライマリカットアウト, カットアウトスイッチ]
    distractors: [高圧交流負荷開閉器, 高圧真空電磁接触器, 柱上気中開閉器, ケッチヒューズ]
figures:
  one-line:
    alt: CB形の高圧受電設備の単線結線図。配電線から区分開閉器、VCT、断路器、遮断器、変流器を経て変圧器に至る。変流器につながる過電流リレーが遮断器を開く。
    draw:
      - { note: [130, -10], text: 6.6 kV 配電線, small: true }
      - { switch: [130, 52, 130, 2] }
      - { note: [104, 27], text: 区分開閉器, align: right, small: true }
      - { box: [110, 52, 40, 26], text: VCT, small: true }
      - { line: [150, 65, 186, 65], weight: thin }
      - { box: [186, 52, 44, 26], text: Wh, small: true }
      - { disconnector: [130, 130, 130, 78] }
      - { note: [104, 104], text: 断路器 DS, align: right, small: true }
      - { breaker: [130, 180, 130, 130], color: accent }
      - { note: [104, 155], text: 遮断器 CB, align: right, small: true, color: accent }
      - { ct: [130, 180, 130, 220] }
      - { note: [104, 200], text: 変流器 CT, align: right, small: true }
      - { line: [138, 200, 186, 200], weight: thin }
      - { box: [186, 187, 44, 26], text: OCR, small: true }
      - { arrow: [208, 187, 208, 155, 144, 155], dashed: true, weight: thin }
      - { transformer: [130, 220, 130, 274] }
      - { note: [104, 247], text: 変圧器, align: right, small: true }
      - { arrow: [130, 274, 130, 290] }
      - { note: [142, 284], text: 低圧の負荷へ, align: left, small: true }
  unnamed-devices:
    alt: 電源側から機器a、b、c、変流器、変圧器の順に並ぶ単線結線図。aには電力量計がつながり、変流器につながる過電流リレーからcへ指令が出る。
    draw:
      - { note: [14, 14], text: 電源側, small: true }
      - { line: [0, 40, 34, 40] }
      - { box: [34, 27, 34, 26], text: a }
      - { line: [51, 53, 51, 82], weight: thin }
      - { box: [31, 82, 40, 26], text: Wh, small: true }
      - { disconnector: [68, 40, 130, 40], label: b, side: top }
      - { breaker: [130, 40, 192, 40], label: c, side: top }
      - { ct: [242, 40, 192, 40], label: CT, side: top, small: true }
      - { line: [217, 48, 217, 82], weight: thin }
      - { box: [195, 82, 44, 26], text: OCR, small: true }
      - { arrow: [195, 95, 161, 95, 161, 50], dashed: true, weight: thin }
      - { transformer: [242, 40, 300, 40], label: 変圧器, side: top, small: true }
      - { arrow: [300, 40, 318, 40] }
  fuse-section:
    alt: 高圧限流ヒューズの縦断面。両端を金属のキャップで閉じた絶縁筒にけい砂を詰め、くびれのあるヒューズエレメントを通してある。一端には、ばねと、溶断したときに飛び出すストライカがある。
    draw:
      - { box: [34, 68, 236, 56], fill: tint, color: orange, weight: none }
      - { box: [34, 59, 236, 9], fill: hatch, weight: thin }
      - { box: [34, 124, 236, 9], fill: hatch, weight: thin }
      - { path: 'M70 53H27V139H70V133H34V59H70Z', fill: shade, color: muted, opaque: true, weight: thin }
      - { path: 'M234 53H277V139H234V133H270V59H234Z', fill: shade, color: muted, opaque: true, weight: thin }
      - group: [34, 77]
        repeat: 8
        step: [29.5, 0]
        draw:
          - { path: 'M0 -3H11L14.75 -0.6L18.5 -3H29.5V3H18.5L14.75 0.6L11 3H0Z', fill: solid, color: accent, weight: none }
          - { path: 'M0 35H11L14.75 37.4L18.5 35H29.5V41H18.5L14.75 38.6L11 41H0Z', fill: solid, color: accent, weight: none }
      - { box: [226, 86, 44, 20], fill: background, weight: thin }
      - { line: [34, 96, 254, 96], weight: thin }
      - { line: [227, 96, 229, 89, 233, 103, 237, 89, 241, 103, 245, 89, 249, 103, 252, 96], weight: thin, color: green }
      - { path: 'M252 88H256V93H286V99H256V104H252Z', fill: solid, color: green }
      - { arrow: [292, 96, 314, 96], weight: thin, dashed: true }
      - { callout: [48, 56, 44, 34], label: キャップ, side: top }
      - { callout: [122, 63, 118, 34], label: 絶縁筒, side: top }
      - { callout: [182, 77, 222, 34], label: ヒューズエレメント, side: top }
      - { callout: [84, 104, 76, 158], label: けい砂, side: bottom }
      - { callout: [166, 96, 166, 158], label: ばねを留める線, side: bottom }
      - { callout: [282, 97, 286, 158], label: ストライカ, side: bottom }
