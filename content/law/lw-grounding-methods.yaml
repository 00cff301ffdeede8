title: 接地工事の施設方法
basics: [lw-grounding-types, lw-electric-shock]
overview: |
  省令は、異常時の**電位上昇**や**高電圧の侵入**等に備えて接地を求め、その方法を、電流が**安全かつ確実**に**大地**に通ずることができるものとしている。解釈はこれを、地中に埋める**接地極**と、そこへ至る**接地線**の条件に具体化する。
  ## 接地線の太さと強さ
  接地線は、**故障の際に流れる電流**を安全に通じるものとする。そのうえで、表の直径以上の軟銅線か、表の引張強さ以上の**容易に腐食し難い**金属線を使う。
  | 種類 | 直径 | 引張強さ |
  | A種 | 2.6 mm | 1.04 kN |
  | B種（高圧と結合） | 2.6 mm | 1.04 kN |
  | B種（特別高圧と結合） | 4 mm | 2.46 kN |
  | C種、D種 | 1.6 mm | 0.39 kN |
  15 kV 以下の所定の中性点接地式架空電線路と結合するB種は、高圧と同じでよい。移動して使用する機器で**可とう性**（曲げやすさ）を必要とする部分は、A種とB種では 8 mm² 以上の所定のキャブタイヤケーブルの1心などとする。C種とD種では、0.75 mm² 以上の多心コードなどの1心か、1.25 mm² 以上の軟銅より線とする。
  ## 人が触れるおそれがある場所のA種とB種
  地絡電流が流れる間は、接地線も、接地極の周りの地面も電位が上がる。そこで次のように施設する。
  ![鉄柱に沿う接地工事](burial)
  - 接地極は、地下 **75 cm** 以上の深さに埋設する。
  - 鉄柱などの金属体に近接するなら、地中で **1 m** 以上離すか、金属体の底面から **30 cm** 以上の深さに埋設する。
  - 接地線には、絶縁電線（**屋外用ビニル絶縁電線**を除く）又は通信用以外のケーブルを使う。金属体に沿わせない場合、地表上 **60 cm** を超える部分にはこの制限がない。
  - 地下 75 cm から地表上 **2 m** までを、**合成樹脂管**か、同等以上の絶縁効力及び強さのあるもので覆う。
  移動用機器の可とう性を要する部分は除かれる。発電所、蓄電所、変電所、開閉所などで、故障時に近傍の大地との間に生じる電位差が人、家畜、他の工作物に危険を及ぼさないよう接地極を施設する場合も除かれる。
  なお、A種とB種の接地線は、人が触れるかどうかによらず、**避雷針用地線**を施設してある支持物には施設しない。
  ## 建物の鉄骨を接地極にする
  導電性部分の間に発生する**電位差**を軽減するための電気的接続を、**等電位ボンディング**という。鉄骨造や鉄筋コンクリート造などの建物で、鉄骨又は鉄筋コンクリートの一部を地中に埋設してこれを施せば、鉄骨や鉄筋を**接地抵抗値によらず**、各種の接地工事の**共用の接地極**にできる（第18条）。建物全体の電位がそろって上がり、中の人には電圧がほとんど加わらないからである。
  ![鉄骨を共用の接地極とする建物の断面](bonded-building)
  A種やB種に使うときは、1線地絡電流が流れても **50 V** を超える**接触電圧**（人が同時に触れた複数の導電性部分の間の電圧）が発生しないようにする。柱、梁、床、壁の間、機器どうしや機器と建物の間に加え、外壁などに感電防止対策がなければ、建物と大地や隣の建物との間も対象になる。
  これとは別に、大地との間の電気抵抗値が **2 Ω** 以下の値を保つ鉄骨などは、**非接地式高圧電路**の機器のA種と、その電路と低圧電路を結合する変圧器のB種の接地極に使える。
  ## 低圧の設備と IEC 60364
  **国際電気標準会議**（IEC、International Electrotechnical Commission）の規格も取り入れられている。**需要場所**の低圧の電気設備は、解釈の在来の規定（第3条から第217条まで）に代えて、**IEC 60364規格**やこれに対応する日本産業規格のうち所定のもので施設できる（第218条）。ただし、一般送配電事業者、配電事業者又は特定送配電事業者の設備と直接に接続するなら、その低圧の供給設備の**接地工事**の施設と**整合**がとれていなければならない。
  二つの体系は接地と保護の考え方が違うため、同一の**電気使用場所**（電気を使う一つの建物など。需要場所はこれを含む構内全体）では**混用**しない。例外は次の二つで、同一の場所に施設するときは、表示等により両方の設備を**識別**できるようにする。
  - 変圧器が非接地式高圧電路に接続され、その低圧回路に施す接地抵抗値が 2 Ω 以下である。
  - 両方の設備の接地工事を、等電位ボンディングを施した共用の接地極で行う。
  ## 高圧以上の設備と IEC 61936-1
  高圧又は特別高圧の電気設備は、**電線路**を除き、**IEC 61936-1規格**の所定の箇条で施設できる（第219条）。そこに規定のない事項や、規定が具体的でない所定の事項は、在来の規定で補う。
  この場合を除き、同一の**閉鎖電気運転区域**では混用しない。これは、高圧以上の機械器具を施設し、取扱者以外の者が立ち入らないようにした部屋や、さく等で囲まれた場所をいう。また、低圧の設備を接続するときは、事故時に発生する**過電圧**で低圧側に危険のおそれがないようにする。
pitfalls:
  - 接地線の覆いには絶縁効力が要るので、金属管は使えない。CD管と厚さ 2 mm 未満の合成樹脂製電線管も除かれている。
  - A種とB種の接地線は、避雷針用地線を施設してある支持物には施設しない。雷電流による高い電位が接地線へ移るおそれがある。
example:
  problem: 歩道脇の鉄筋コンクリート柱で、高圧開閉器の外箱にA種接地工事を施す。接地線は直径 2.0 mm の軟銅線（引張強さ 1.04 kN 未満）の 600 V ビニル絶縁電線とし、地下 75 cm から地表上 2 m までをCD管で覆い、接地極を地下 1 m に埋める計画である。直すべき点はどこか。
  solution: |
    接地極の深さと、管で覆う範囲は条件を満たす。直すのは次の2点である。
    1. 直径 2.0 mm はC種やD種なら足りるが、A種には 2.6 mm 以上が要る。
    2. CD管は覆いに使えない。厚さ 2 mm 以上の硬質ビニル電線管などに替える。
basis:
  - { law: dengi-shorei, article: 第10条, terms: [異常時の電位上昇、高電圧の侵入] }
  - { law: dengi-shorei, article: 第11条, terms: [安全かつ確実に大地に通ずる] }
  - { law: dengi-kaishaku, article: 第17条, terms: [地下75cm以上, 底面から30cm以上, 1m以上離して, 地表上60cm, 地表上2m, 直径2.6mm以上, 直径4mm以上, 可とう性, 避雷針用地線] }
  - { law: dengi-kaishaku, article: 第18条, terms: [等電位ボンディング, 共用の接地極, 50Vを超える接触電圧, 2Ω以下, 非接地式高圧電路] }
  - { law: dengi-kaishaku, article: 第218条, terms: [需要場所, 国際電気標準会議, 接地工事の施設と整合, 同一の電気使用場所, 2Ω以下, 識別] }
  - { law: dengi-kaishaku, article: 第219条, terms: [電線路を除く, 閉鎖電気運転区域, 事故時に発生する過電圧] }
questions:
  - id: purpose-and-method
    form: blanks
    difficulty: 1
    tags: [接地工事, 用語と保安原則]
    needsPaper: false
    basis:
      - { law: dengi-shorei, article: 第10条, terms: [異常時の電位上昇、高電圧の侵入] }
      - { law: dengi-shorei, article: 第11条, terms: [安全かつ確実に] }
    stem: |
      電気設備の必要な箇所には、異常時の (ア) 、 (イ) の侵入等による感電、火災などのおそれがないよう、接地その他の適切な措置を講じなければならない。接地を施す場合は、電流が (ウ) に大地に通ずることができるようにしなければならない。
      技術基準の語として、空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 電位上昇　(イ) 高電圧　(ウ) 安全かつ確実
      why: |
        接地は、設備の電位を大地の近くにつなぎ止める措置である。したがって防ぐ相手は、どちらも電圧の異常になる。絶縁が破れて外箱が充電されるのが「電位上昇」、変圧器の混触で低圧側に高圧が現れるのが「高電圧」の侵入の例である。
        方法については、電流が「安全かつ確実」に大地に通ずることを求める。これを接地抵抗値、接地線の太さと強さ、埋設の深さといった数値にしたものが、解釈のA種からD種までの接地工事である。
    wrong:
      - text: (ア) 温度上昇　(イ) 高電圧　(ウ) 迅速かつ容易
        why: 温度上昇は接地では抑えられず、熱的強度や過電流保護で備える。電流の通じ方も、速さではなく安全と確実さが要件である。
      - text: (ア) 電位上昇　(イ) 過電流　(ウ) 迅速かつ容易
        why: 過電流に備えるのは過電流遮断器である。接地の方法の要件は、安全かつ確実に電流を通じることである。
      - text: (ア) 温度上昇　(イ) 過電流　(ウ) 安全かつ確実
        why: 温度上昇と過電流は、電線や機器の過熱焼損に関わる語である。接地が抑えるのは電位の異常である。
      - text: (ア) 電位上昇　(イ) 高調波　(ウ) 迅速かつ容易
        why: 高調波は波形のひずみで、フィルタなどで対策する。条文は高電圧の侵入を挙げ、電流を安全かつ確実に流すよう求める。
  - id: correcting-installation-at-steel-pole
    form: concept
    difficulty: 3
    tags: [接地工事]
    needsPaper: false
    figure: steel-pole
    basis:
      - { law: dengi-kaishaku, article: 第17条, terms: [地下75cm以上, 底面から30cm以上, 1m以上離して, 地下75cmから地表上2mまで, 直径2.6mm以上] }
    stem: 道路脇の人が触れるおそれがある鉄柱に沿って、図のようにA種接地工事を施した。接地線は直径 2.6 mm の軟銅線の 600 V ビニル絶縁電線で、管の材質と接地抵抗値は基準を満たしている。この工事を技術基準の解釈に適合させる改修はどれか。
    position: 5
    answer:
      text: 接地極を、同じ深さで鉄柱から 1.2 m の位置へ移す。
      why: |
        条件を順に照らす。接地極の深さ 0.9 m は 75 cm 以上であり、管は地下 75 cm から地表上 2 m までの範囲を覆っている。接地線の種類と太さもよい。
        残るのは鉄柱との位置関係である。接地極が近いと、地絡時の電位上昇が鉄柱に伝わり、触れた人が感電する。これを避けるには、地中で 1 m 以上離すか、鉄柱の底面から 30 cm 以上深く埋める。図はどちらも満たさないが、1.2 m 離せば前者に適合する。
    wrong:
      - text: 接地極を、鉄柱からの間隔は変えずに深さ 1.9 m の位置へ移す。
        why: 深さで条件を満たすには、底面の 1.8 m よりさらに 30 cm 以上深い、2.1 m 以上に埋める必要がある。
      - text: 合成樹脂管を、地表上 2.5 m の高さまで延ばす。
        why: 覆う範囲は地表上 2 m までで、既に足りている。2.5 m は屋外の接触防護措置の高さである。
      - text: 接地極を、鉄柱から 0.8 m、深さ 1.2 m の位置へ移す。
        why: 間隔 75 cm、深さ 1 m と、二つの数値を逆に覚えた場合の改修である。1 m 以上が要るのは鉄柱との間隔である。
      - text: 接地線を、経路は変えずに直径 4 mm のものへ替える。
        why: A種の軟銅線は直径 2.6 mm 以上でよい。太くしても、接地極が鉄柱に近過ぎることは変わらない。
  - id: building-frame-as-common-electrode
    form: blanks
    difficulty: 2
    tags: [接地工事]
    needsPaper: false
    basis:
      - { law: dengi-kaishaku, article: 第18条, terms: [等電位ボンディング, 50Vを超える接触電圧] }
    stem: |
      建物の鉄骨や鉄筋を各種の接地工事に共用の接地極として使うには、その一部を地中に埋設するとともに、 (ア) を施す。A種又はB種接地工事に使う場合は、さらに、高圧機器の外箱の接地線に1線地絡電流が流れても、柱や床などの導電性部分間に (イ) を超える (ウ) が発生しないようにする。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 等電位ボンディング　(イ) 50 V　(ウ) 接触電圧
      why: |
        感電を起こすのは電位そのものではなく、体に加わる電位差である。建物の導電性部分を互いにつなぐ「等電位ボンディング」を施せば、地絡時には建物全体の電位がそろって上がり、中の人にはほとんど電圧が加わらない。
        そのためこの方法では、接地抵抗値の代わりに、人が複数の導電性部分に同時に触れたときの電圧、すなわち「接触電圧」を制限する。上限は 50 V で、建物の内部だけでなく、建物の金属製部分と大地との間などについても確かめる。
    wrong:
      - text: (ア) 等電位ボンディング　(イ) 150 V　(ウ) 対地電圧
        why: 対地電圧 150 V は、B種接地抵抗値を決めるときの基準である。導電性部分どうしの間の電圧は、対地電圧とは呼ばない。
      - text: (ア) クロスボンド接続　(イ) 150 V　(ウ) 接触電圧
        why: クロスボンドは、単心ケーブルのシースの誘起電圧を打ち消す接続法である。接触電圧の上限も 50 V である。
      - text: (ア) クロスボンド接続　(イ) 50 V　(ウ) 歩幅電圧
        why: クロスボンドはケーブルのシースに使う方法である。歩幅電圧は、地面の電位の傾きにより両足の間に加わる電圧をいう。
      - text: (ア) 等電位ボンディング　(イ) 150 V　(ウ) 歩幅電圧
        why: 制限されるのは、両足の間の歩幅電圧ではなく、同時に触れる部分の間の接触電圧である。150 V はB種接地の計算に使う値である。
terms:
  - id: safely-and-reliably
    core: true
    sentence: 省令は、電気設備の接地の方法について、電流が [[1]] に大地に通ずることができるようにすることを求めている。
    answer: 安全かつ確実
    distractors: [迅速かつ確実, 安全かつ容易, 迅速かつ円滑, 継続的かつ安定]
    basis: [{ law: dengi-shorei, article: 第11条, terms: [安全かつ確実] }]
  - id: corrosion-resistant-wire
    sentence: A種接地工事の固定した接地線には、直径 2.6 mm 以上の軟銅線か、引張強さ 1.04 kN 以上の容易に [[1]] し難い金属線を使う。
    answer: 腐食
    distractors: [溶断, 断線, 変形, 摩耗]
    basis: [{ law: dengi-kaishaku, article: 第17条, terms: [容易に腐食し難い金属線] }]
  - id: extra-high-voltage-wire-size
    sentence: 22 kV の電路と低圧電路を結合する変圧器のB種接地工事で、固定した接地線に使う軟銅線の直径は [[1]] 以上と定められている。
    answer: 4 mm
    distractors: [1.6 mm, 2.6 mm, 3.2 mm, 5 mm]
    note: 高圧電路と低圧電路を結合する変圧器なら 2.6 mm 以上でよい。
    basis: [{ law: dengi-kaishaku, article: 第17条, terms: [直径4mm以上の軟銅線] }]
  - id: electrode-depth
    core: true
    sentence: 解釈は、人が触れるおそれがある場所のA種やB種の接地極を、原則として地下 [[1]] 以上の深さに埋設すると定めている。
    answer: 75 cm
    distractors: [30 cm, 60 cm, 100 cm, 120 cm]
    basis: [{ law: dengi-kaishaku, article: 第17条, terms: [地下75cm以上] }]
  - id: depth-below-pole
    sentence: 人が触れるおそれがある場所で、A種の接地極を鉄柱から地中で 1 m 以上離せないとき、鉄柱の底面からの深さの下限は [[1]] である。
    answer: 30 cm
    distractors: [15 cm, 50 cm, 60 cm, 75 cm]
    basis: [{ law: dengi-kaishaku, article: 第17条, terms: [底面から30cm以上] }]
  - id: lightning-rod-conductor
    sentence: 解釈は、A種接地工事やB種接地工事の接地線を、[[1]] を施設してある支持物には施設しないことと定めている。
    answer: 避雷針用地線
    distractors: [架空共同地線, 架空地線, ちょう架用線, 架空弱電流電線]
    basis: [{ law: dengi-kaishaku, article: 第17条, terms: [避雷針用地線] }]
  - id: equipotential-bonding
    core: true
    sentence: 建物の鉄骨や鉄筋を、接地抵抗値によらず共用の接地極として使うには、その一部を地中に埋設するとともに [[1]] を施す。
    answer: 等電位ボンディング
    aliases: [等電位接続]
    distractors: [クロスボンド接続, 簡易接触防護措置, 電気防食, メッシュ接地]
    note: 導電性部分の間の電位差を軽減するための電気的接続である。
    basis: [{ law: dengi-kaishaku, article: 第18条, terms: [等電位ボンディング] }]
  - id: touch-voltage-limit
    core: true
    sentence: 建物の鉄骨等を共用の接地極としてA種やB種に使うとき、解釈は、1線地絡時に柱や床などの間に生じる接触電圧の上限を [[1]] とする。
    answer: 50 V
    distractors: [25 V, 30 V, 60 V, 150 V]
    basis: [{ law: dengi-kaishaku, article: 第18条, terms: [50Vを超える接触電圧] }]
  - id: steel-frame-resistance
    core: true
    sentence: 等電位ボンディングのない建物の鉄骨を、非接地式高圧電路の機器のA種の接地極に使うとき、大地との間の電気抵抗値の上限は [[1]] である。
    answer: 2 Ω
    distractors: [1 Ω, 3 Ω, 5 Ω, 10 Ω]
    note: 3 Ω は、引込口付近の鉄骨で低圧電線路の中性線などに接地を追加するときの値である。
    basis: [{ law: dengi-kaishaku, article: 第18条, terms: [2Ω以下, 非接地式高圧電路] }]
  - id: iec-low-voltage-standard
    core: true
    sentence: 需要場所の低圧の電気設備は、解釈の在来の規定に代えて、国際電気標準会議の [[1]] 規格やこれに対応する日本産業規格で施設できる。
    answer: IEC 60364
    aliases: [IEC60364規格]
    distractors: [IEC 61936-1, IEC 61850, IEC 62305, IEC 60034]
    note: 高圧又は特別高圧の設備に使えるのが IEC 61936-1 である。
    basis: [{ law: dengi-kaishaku, article: 第218条, terms: [IEC 60364規格, 国際電気標準会議] }]
  - id: iec-supply-compatibility
    core: true
    sentence: IEC の規格で施設した低圧の設備を一般送配電事業者の設備と直接に接続するときは、供給側の [[1]] の施設と整合をとる。
    answer: 接地工事
    distractors: [過電流遮断器, 避雷器, 引込線, 計量装置]
    basis: [{ law: dengi-kaishaku, article: 第218条, terms: [接地工事の施設と整合] }]
  - id: iec-mixing-scope
    core: true
    sentence: 解釈は、低圧の電気設備について、同一の [[1]] では IEC 関連規定と在来の規定とを原則として混用しないことと定めている。
    answer: 電気使用場所
    distractors: [需要場所, 受電場所, 供給区域, 閉鎖電気運転区域]
    note: 電気を使う一つの建物などを指す。需要場所は、これを含む構内全体である。
    basis: [{ law: dengi-kaishaku, article: 第218条, terms: [同一の電気使用場所] }]
  - id: closed-electrical-operating-area
    sentence: IEC 61936-1 規格の適用の規定で、高圧以上の機器を置き、取扱者以外が立ち入らないようにした部屋や、さく等の内側を [[1]] という。
    answer: 閉鎖電気運転区域
    distractors: [変電所に準ずる場所, 開閉所に準ずる場所, 電気使用場所, 受電場所]
    note: この区域の中では、同規格と在来の規定とを原則として混用しない。
    basis: [{ law: dengi-kaishaku, article: 第219条, terms: [閉鎖電気運転区域] }]
figures:
  burial:
    alt: 鉄柱に沿う接地線を地下75 cmから地表上2 mまで合成樹脂管で覆い、接地極を地下75 cm以上の深さで鉄柱から1 m以上離して埋める断面図。
    draw:
      - { box: [10, 140, 300, 110], fill: tint, color: muted, weight: none }
      - { line: [10, 140, 310, 140] }
      - { note: [288, 128], text: 地表 }
      - { box: [110, 10, 14, 226], fill: background }
      - { note: [102, 18], text: 鉄柱, align: right }
      - { box: [128, 40, 10, 142], fill: tint, color: blue }
      - { note: [146, 90], text: 合成樹脂管, align: left, color: blue }
      - { line: [133, 10, 133, 188, 220, 188, 220, 194], color: accent }
      - { note: [142, 20], text: 接地線, align: left, color: accent }
      - { box: [216, 194, 8, 42], fill: solid, color: accent }
      - { note: [232, 214], text: 接地極, align: left, color: accent }
      - { dimension: [124, 210, 216, 210], label: 1 m 以上, side: bottom }
      - { line: [80, 40, 128, 40], dashed: true, weight: thin, color: muted }
      - { line: [80, 182, 128, 182], dashed: true, weight: thin, color: muted }
      - { dimension: [88, 40, 88, 140], label: 2 m, side: left }
      - { dimension: [88, 140, 88, 182], label: 75 cm, side: left }
      - { line: [224, 194, 250, 194], dashed: true, weight: thin, color: muted }
      - { dimension: [242, 140, 242, 194], label: '75 cm<br>以上', side: right }
  steel-pole:
    alt: 根入れ1.8 mの鉄柱に沿う接地線を、地下0.8 mから地表上2.2 mまで合成樹脂管で覆っている。接地極は深さ0.9 m、鉄柱から0.6 mの位置にある。
    draw:
      - { box: [0, 140, 310, 112], fill: tint, color: muted, weight: none }
      - { line: [0, 140, 310, 140] }
      - { note: [288, 128], text: 地表 }
      - { box: [136, 6, 14, 230], fill: background }
      - { note: [128, 12], text: 鉄柱, align: right }
      - { box: [154, 30, 10, 151], fill: tint, color: blue }
      - { note: [172, 85], text: 合成樹脂管, align: left, color: blue }
      - { line: [159, 6, 159, 186, 206, 186, 206, 191], color: accent }
      - { note: [168, 14], text: 接地線, align: left, color: accent }
      - { box: [202, 191, 8, 26], fill: solid, color: accent }
      - { note: [218, 212], text: 接地極, align: left, color: accent }
      - { dimension: [150, 211, 202, 211], label: 0.6 m, side: bottom }
      - { line: [110, 30, 154, 30], dashed: true, weight: thin, color: muted }
      - { line: [110, 181, 154, 181], dashed: true, weight: thin, color: muted }
      - { line: [46, 236, 136, 236], dashed: true, weight: thin, color: muted }
      - { dimension: [118, 30, 118, 140], label: 2.2 m, side: left }
      - { dimension: [118, 140, 118, 181], label: 0.8 m, side: left }
      - { dimension: [54, 140, 54, 236], label: 1.8 m, side: left }
      - { line: [210, 191, 244, 191], dashed: true, weight: thin, color: muted }
      - { dimension: [236, 140, 236, 191], label: 0.9 m, side: right }
  bonded-building:
    alt: 2階建ての鉄骨造の建物の断面。柱の下部と基礎が地中に埋設され、1階の高圧機器、2階の低圧機器、金属製の配管が、それぞれボンディング用の導体で鉄骨につながれている。
    draw:
      - { box: [0, 170, 320, 62], fill: tint, color: muted, weight: none }
      - { line: [0, 170, 320, 170] }
      - { path: 'M68 170H92V200H108V216H52V200H68Z', fill: hatch, opaque: true, weight: thin }
      - { path: 'M228 170H252V200H268V216H212V200H228Z', fill: hatch, opaque: true, weight: thin }
      - { box: [92, 170, 136, 9], fill: hatch, opaque: true, weight: thin }
      - { box: [84, 24, 152, 8], fill: shade, color: blue, weight: thin }
      - { box: [84, 94, 152, 8], fill: shade, color: blue, weight: thin }
      - { box: [76, 24, 8, 184], fill: shade, color: blue, opaque: true, weight: thin }
      - { box: [236, 24, 8, 184], fill: shade, color: blue, opaque: true, weight: thin }
      - { box: [108, 60, 66, 34], text: 低圧機器 }
      - { box: [108, 124, 66, 46], text: 高圧機器 }
      - { pipe: [204, 170, 204, 46, 170, 46], width: 7, radius: 8, color: green }
      - { line: [108, 76, 80, 76], color: orange, weight: thick }
      - { line: [108, 146, 80, 146], color: orange, weight: thick }
      - { line: [208, 146, 240, 146], color: orange, weight: thick }
      - { dot: [80, 76] }
      - { dot: [80, 146] }
      - { dot: [240, 146] }
      - { note: [300, 158], text: 地表 }
      - { callout: [80, 44, 56, 36], label: 鉄骨, side: left }
      - { callout: [97, 76, 112, 16], label: 等電位ボンディング, side: top-right }
      - { callout: [204, 70, 256, 62], label: '金属製<br>の配管', side: right }
      - { callout: [100, 208, 122, 208], label: 地中の基礎, side: right }
