title: 高圧受電設備の構成
figure: one-line
overview: |
  高圧受電設備は、6.6 kV の配電線から電気を受け、低圧に変えて配る設備である。送配電事業者と需要家の保安上の境を**責任分界点**といい、そこから負荷へ向かって次の機器が並ぶ。
  1. **区分開閉器**：構内を配電線から切り離す。地絡リレー付きの負荷開閉器（PASなど）を使う。
  2. **電力需給用計器用変成器**（VCT）：電圧と電流を変成し、取引用の電力量計へ送る。
  3. **断路器**（DS）：点検のとき、無負荷の電路を確実に切り離す。
  4. **主遮断装置**：構内の短絡電流などを遮断する。
  5. 変圧器と進相コンデンサ。
  これらの主な機器を接地した金属箱に収めたものが**キュービクル**で、JISでは主遮断装置によって二つの形に分かれる。
  | 形式 | 短絡の遮断 | 設備容量 |
  | CB形 | 遮断器 | 4000 kV·A 以下 |
  | PF・S形 | 限流ヒューズ | 300 kV·A 以下 |
  **CB形**は、変流器（CT）と過電流リレー（OCR）で事故を検出して遮断器（CB）を開く。**PF・S形**は、短絡電流を限流ヒューズ（PF）に、負荷電流の開閉を高圧交流負荷開閉器（LBS）に受け持たせた簡素な形である。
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
