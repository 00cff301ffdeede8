title: 施設場所と接触防護措置
overview: |
  技術基準の解釈は、「どんな場所か」「人が触れにくいか」「材料が火に強いか」によって、使える工事方法や省ける保護装置を変える。その前提となる用語を押さえる。
  ## 点検のしやすさ
  天井ふところ、壁内、コンクリート床内のように、工作物を破壊しなければ電気設備に近づけない所が**点検できない隠ぺい場所**である。点検口がある天井裏、戸棚、押入れのように、隠れていても容易に近づける所は**点検できる隠ぺい場所**である。どちらの隠ぺい場所でもない所を**展開した場所**という。
  ![建物の断面と施設場所の区分](building-section)
  ## 水分
  水を扱う所、雨露にさらされる所など水滴が飛散する所と、常時水が漏出したり結露したりする所が**水気のある場所**である。水蒸気が充満する所や湿度が著しく高い所は**湿気の多い場所**で、どちらでもない所が**乾燥した場所**になる。
  ## 人を触れさせない措置
  措置には2段階があり、高さで満たす場合は次の値以上とする。
  | 措置 | 屋内（床上） | 屋外（地表上） |
  | 接触防護措置 | 2.3 m | 2.5 m |
  | 簡易接触防護措置 | 1.8 m | 2 m |
  ![人の背丈と防護の高さ](heights)
  高さに加え、**接触防護措置**は人が通る場所から「手を伸ばしても」、**簡易接触防護措置**は「容易に」触れることのない範囲であることを要する。どちらも、さく、へい等を設けたり金属管に収めたりする方法で満たしてもよい。
  ## 火に対する性質
  最も広いのが**難燃性**で、炎を当てても燃え広がらない性質をいう。そのうち、炎を除くと自然に消えるものが**自消性のある難燃性**、炎を当てても燃えないものが**不燃性**である。不燃性であり、炎で加熱された状態でも著しく変形又は破壊しない性質は**耐火性**といい、最も厳しい。
pitfalls:
  - 高さだけでは決まらない。床上 2.3 m 以上でも、脇の階段から手を伸ばせば届く設備は、接触防護措置を施したことにならない。
  - 水蒸気が立ちこめるだけなら湿気の多い場所である。水滴が飛散したり常時結露したりすれば、水気のある場所になる。
example:
  problem: 屋外の壁面で、地表上 2.2 m の位置に低圧の機器を取り付けた。通路から容易には触れられないが、手を伸ばせば届く。どの措置を施したことになるか。
  solution: |
    屋外の簡易接触防護措置は地表上 2 m 以上で、容易に触れることのない範囲であればよいから、これは満たす。
    接触防護措置には、高さが 2.5 m に足りず、手も届くので当たらない。必要なら、2.5 m 以上の手の届かない位置へ移すか、さくなどで人が近づけないようにする。
mnemonic:
  phrase: 兄さんニコッ、いやに簡単
  meaning: 屋内、屋外の順に、接触防護措置は「兄さん」2.3 m と「ニコ」2.5 m。簡易なほうは「いや」1.8 m と「に」2 m である。
basis:
  - { law: dengi-kaishaku, article: 第1条, terms: [点検できない隠ぺい場所, 展開した場所, 水気のある場所, 床上2.3m以上, 地表上2.5m以上, 床上1.8m以上, 地表上2m以上, 自消性のある難燃性, 不燃性, 耐火性] }
questions:
  - id: classifying-locations
    form: blanks
    difficulty: 1
    tags: [用語と保安原則]
    needsPaper: false
    basis:
      - { law: dengi-kaishaku, article: 第1条, terms: [戸棚又は押入れ, 常時水が漏出し若しくは結露する場所] }
    stem: |
      施設場所の区分では、扉を開ければ中の配線を容易に確かめられる戸棚の内部は (ア) に当たる。また、水は扱わないが壁面が常時結露している地下室は (イ) に当たる。
      空欄に当てはまる組合せはどれか。ただし、この地下室は水蒸気が充満せず、湿度も著しくは高くない。
    position: 2
    answer:
      text: (ア) 点検できる隠ぺい場所　(イ) 水気のある場所
      why: |
        ふだん見えない所でも、物を壊さずに容易に電気設備へ近づけるなら「点検できる隠ぺい場所」である。解釈は例として、点検口がある天井裏、戸棚、押入れを挙げている。
        水分の区分は、液体の水が付くかどうかで見分ける。水を扱う所や雨露にさらされる所だけでなく、常時水が漏出する所や結露する所も「水気のある場所」になる。ぬれると絶縁物の表面も人の皮膚も抵抗が下がるので、保護の省略が最も認められにくい区分である。
    wrong:
      - text: (ア) 展開した場所　(イ) 乾燥した場所
        why: 展開した場所は、隠ぺい場所でない所をいう。また、水を扱わなくても、常時結露する所は乾燥した場所には入らない。
      - text: (ア) 点検できる隠ぺい場所　(イ) 湿気の多い場所
        why: 戸棚の区分は合っている。常時の結露は水滴が付く状態なので、湿気ではなく水気のある場所の定義に入る。
      - text: (ア) 展開した場所　(イ) 水気のある場所
        why: 扉を開ければ見えても、戸棚や押入れの中は隠ぺい場所である。展開した場所は、室内の壁面のような露出した所を指す。
      - text: (ア) 点検できない隠ぺい場所　(イ) 湿気の多い場所
        why: 点検できないとは、壁内のように工作物を破壊しなければ近づけないことをいう。常時結露する所は水気のある場所である。
  - id: judging-mounting-positions
    form: concept
    difficulty: 2
    tags: [用語と保安原則, 危険・障害の防止]
    needsPaper: false
    figure: mounting
    basis:
      - { law: dengi-kaishaku, article: 第1条, terms: [床上2.3m以上, 地表上2.5m以上, 金属管に収める] }
    stem: 図の高さに施設した設備A〜Eのうち、「接触防護措置」を施したことになるものを過不足なく挙げたのはどれか。ただし、Eは金属管に収めてある。A〜Dには囲いがなく、高さ以外の条件は満たしているものとする。
    position: 3
    answer:
      text: B、E
      why: |
        接触防護措置は、高さで遠ざける方法と、物で囲う方法のどちらかを満たせばよい。
        高さによる場合、屋内は床上 2.3 m 以上なので、2.4 m のBは当たり、1.9 m のAは当たらない。屋外は地表上 2.5 m 以上なので、CもDも足りない。同じ 2.4 m でも、屋内と屋外で結論が分かれる。
        Eは低い位置にあるが、金属管に収めて人が接触しないようにしてあるから、高さを問わず接触防護措置に当たる。
    wrong:
      - text: B
        why: 高さによる方法しか見ていない。さく、へいを設けることや金属管に収めることも接触防護措置であり、Eが加わる。
      - text: B、D
        why: 屋内の 2.3 m を屋外のDにも当てはめている。屋外は 2.5 m 以上である。金属管に収めたEも見落としている。
      - text: A、B、D
        why: 屋内 1.8 m、屋外 2 m という簡易接触防護措置の高さで判定し、さらに金属管による防護を数えていない。
      - text: A、B、D、E
        why: これは簡易接触防護措置に当たるものの組である。AとDは、接触防護措置の高さには届かない。
terms:
  - id: exposed-location
    core: true
    sentence: 電技解釈は、室内の壁面のように、どの隠ぺい場所にも当たらない施設場所を [[1]] と呼ぶ。
    answer: 展開した場所
    aliases: [露出場所]
    distractors: [開放された場所, 乾燥した場所, 点検できる場所, 人が通る場所]
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [展開した場所] }]
  - id: inaccessible-location-example
    sentence: 電技解釈は、点検できない隠ぺい場所の例として、壁内やコンクリート床内と並べて [[1]] を挙げている。
    answer: 天井ふところ
    distractors: [押入れ, 戸棚, パイプシャフト, 地下室]
    note: 点検口がある天井裏、戸棚、押入れは、点検できる隠ぺい場所である。
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [天井ふところ、壁内又はコンクリート床内] }]
  - id: wet-location
    core: true
    sentence: 電技解釈の施設場所の区分で、雨露にさらされる所や、常時結露する所は [[1]] に当たる。
    answer: 水気のある場所
    distractors: [湿気の多い場所, 浸水のおそれのある場所, 乾燥した場所, 湿潤な場所]
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [水気のある場所, 雨露にさらされる場所] }]
  - id: humid-location
    sentence: 電技解釈の施設場所の区分で、水滴の飛散や結露はないが、水蒸気が充満する所は [[1]] に当たる。
    answer: 湿気の多い場所
    distractors: [水気のある場所, 蒸気の滞留する場所, 乾燥した場所, 高温の場所]
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [湿気の多い場所, 水蒸気が充満する場所] }]
  - id: indoor-protection-height
    core: true
    sentence: 屋内の設備を、人が通る場所から手を伸ばしても触れない高所に置いて接触防護措置とするとき、床上の高さの下限は [[1]] である。
    answer: 2.3 m
    distractors: [1.8 m, 2 m, 2.5 m, 3.5 m]
    note: 屋外では地表上 2.5 m 以上である。
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [床上2.3m以上] }]
  - id: indoor-simple-protection-height
    sentence: 屋内の設備を、人が通る場所から容易に触れない高所に置いて簡易接触防護措置とするとき、床上の高さの下限は [[1]] である。
    answer: 1.8 m
    distractors: [1.5 m, 2 m, 2.3 m, 2.5 m]
    note: 屋外では地表上 2 m 以上である。
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [床上1.8m以上] }]
  - id: outdoor-two-metre-measure
    core: true
    sentence: 屋外の設備を地表上 2 m 以上で、人が通る場所から容易に触れない範囲に施設することは、電技解釈の [[1]] に当たる。
    answer: 簡易接触防護措置
    distractors: [接触防護措置, 立入防止措置, 混触防止措置, 昇塔防止措置]
    note: 接触防護措置には、屋外で 2.5 m 以上の高さと、手を伸ばしても触れないことが要る。
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [簡易接触防護措置, 地表上2m以上] }]
  - id: flame-retardant
    core: true
    sentence: 電技解釈が定める火に対する性質のうち、炎を当てても燃え広がらないことだけを要件とするものは [[1]] である。
    answer: 難燃性
    distractors: [不燃性, 耐火性, 耐熱性, 自消性のある難燃性]
    note: 炎を除くと自然に消えることが加われば、自消性のある難燃性になる。
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [難燃性, 炎を当てても燃え広がらない性質] }]
  - id: noncombustible
    sentence: 電技解釈は耐火性を、[[1]] のうち、炎で加熱された状態でも著しく変形又は破壊しない性質と定義している。
    answer: 不燃性
    distractors: [耐熱性, 断熱性, 耐燃性, 自消性のある難燃性]
    note: 不燃性は、難燃性のうち、炎を当てても燃えない性質である。
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [不燃性のうち, 著しく変形又は破壊しない] }]
figures:
  heights:
    alt: 人の背丈と防護の高さの比較。屋内は簡易接触防護が1.8 m、接触防護が2.3 m、屋外はそれぞれ2 mと2.5 mである。
    draw:
      - { line: [10, 200, 145, 200], weight: thick }
      - { line: [170, 200, 305, 200], weight: thick }
      - { note: [77, 216], text: 屋内（床上） }
      - { note: [237, 216], text: 屋外（地表上） }
      - { line: [10, 39, 145, 39], color: accent, label: 接触防護 2.3 m, side: top }
      - { line: [10, 74, 145, 74], color: blue, dashed: true, label: 簡易 1.8 m, side: top }
      - { line: [170, 25, 305, 25], color: accent, label: 接触防護 2.5 m, side: top }
      - { line: [170, 60, 305, 60], color: blue, dashed: true, label: 簡易 2 m, side: top }
      - { circle: [77, 93, 10], color: muted }
      - { line: [77, 103, 77, 150], color: muted }
      - { line: [59, 145, 77, 110, 95, 145], color: muted }
      - { line: [64, 200, 77, 150, 90, 200], color: muted }
      - { circle: [237, 93, 10], color: muted }
      - { line: [237, 103, 237, 150], color: muted }
      - { line: [219, 145, 237, 110, 255, 145], color: muted }
      - { line: [224, 200, 237, 150, 250, 200], color: muted }
  mounting:
    alt: 屋内のAは床上1.9 m、Bは床上2.4 mにある。屋外のCは地表上1.9 m、Dは地表上2.4 m、Eは地表上1.0 mにある。
    draw:
      - { line: [0, 180, 320, 180], weight: thick }
      - { line: [0, 180, 0, 14, 130, 14, 130, 180], color: muted }
      - { note: [65, 196], text: 屋内 }
      - { note: [228, 196], text: 屋外 }
      - { box: [8, 61, 24, 24], text: A, fill: tint, color: blue }
      - { dimension: [20, 85, 20, 180], label: 1.9 m, side: right }
      - { box: [66, 36, 24, 24], text: B, fill: tint, color: blue }
      - { dimension: [78, 60, 78, 180], label: 2.4 m, side: right }
      - { box: [142, 61, 24, 24], text: C, fill: tint, color: blue }
      - { dimension: [154, 85, 154, 180], label: 1.9 m, side: right }
      - { box: [202, 36, 24, 24], text: D, fill: tint, color: blue }
      - { dimension: [214, 60, 214, 180], label: 2.4 m, side: right }
      - { box: [262, 106, 24, 24], text: E, fill: tint, color: blue }
      - { dimension: [274, 130, 274, 180], label: 1.0 m, side: right }
  building-section:
    alt: 建物の断面。点検口のある天井裏と押入れは点検できる隠ぺい場所、壁内とコンクリート床内は点検できない隠ぺい場所、室内は展開した場所である。
    draw:
      - { polygon: [30, 84, 160, 30, 290, 84], fill: tint, color: blue, weight: none }
      - { box: [222, 84, 68, 96], fill: tint, color: blue, weight: none }
      - { box: [30, 84, 16, 96], fill: shade, color: orange, weight: none }
      - { box: [30, 180, 260, 18], fill: hatch, color: orange }
      - { line: [14, 91, 160, 30, 306, 91], weight: thick }
      - { line: [30, 84, 30, 180] }
      - { line: [46, 84, 46, 180] }
      - { line: [290, 84, 290, 180] }
      - { line: [30, 84, 96, 84] }
      - { line: [126, 84, 290, 84] }
      - { line: [96, 84, 116, 105] }
      - { line: [220, 84, 220, 180], weight: thin }
      - { line: [224, 84, 224, 180], weight: thin }
      - { note: [124, 100], text: 点検口, align: left, small: true }
      - { note: [160, 64], text: 天井裏, small: true }
      - { note: [257, 142], text: 押入れ, small: true }
      - { note: [134, 144], text: 展開した場所 }
      - { callout: [204, 68, 244, 24], label: 点検できる隠ぺい場所, side: top }
      - { callout: [258, 110, 244, 24] }
      - { callout: [38, 150, 14, 176, 14, 226, 40, 226], label: '点検できない隠ぺい場所<br>（壁内、コンクリート床内）', side: right }
      - { callout: [56, 190, 14, 214] }
