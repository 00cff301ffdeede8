title: 風圧荷重と支持物の強度
basics: [lw-safety-factor]
figure: iced-conductor
overview: |
  架空電線路の支持物は、電線等による引張荷重、**10分間平均で風速 40 m/s** の風圧荷重と、その場所で通常想定される**地理的条件**、気象の変化、振動、衝撃などを考慮して、倒壊しないものとする。人家が多く連なる場所では、風圧荷重を2分の1にできる。また、電圧によらず**連鎖的な倒壊**を防がなければならない。
  解釈の風圧荷重は「圧力×**垂直投影面積**」で計算する。外径 $d$ の電線 1 m を風上から見ると、幅 $d$、長さ 1 m の長方形である。単導体の電線では次のようになる。
  | 種類 | 圧力 | 風を受ける幅 |
  | 甲種 | 980 Pa | $d$ |
  | 乙種 | 490 Pa | $d+12\ \mathrm{mm}$ |
  | 丙種 | 490 Pa | $d$ |
  乙種は、**厚さ 6 mm、比重 0.9** の氷雪が周囲に付いた状態を想定する（図）。どれを使うかは季節と地方で決まる。
  - 高温季は、どの地方も甲種。
  - 低温季は、氷雪の多い地方で乙種、それ以外で丙種。
  - 氷雪が多く、海岸地など低温季に最大風圧を生じる地方の低温季は、甲種と乙種の大きいほう。
  人家が多く連なる場所の低高圧架空電線路では、甲種や乙種に代えて丙種を使える。
  電線と柱が受けた風圧は、柱を倒すモーメントとして基礎に伝わる。**基礎の安全率は 2 以上**が原則である。
pitfalls:
  - 氷雪は電線の両側に付くので、外径は 6 mm ではなく 12 mm 増える。比重 0.9 は重さの計算に使う値で、風圧には使わない。
  - 人家が多い場所で半分にできるのは風圧荷重である。風圧は風速の2乗に比例するので、風速を半分にすると4分の1になってしまう。
  - 連鎖倒壊の防止を特別高圧に限るのは、2020年の改正前の条文である。
example:
  problem: 氷雪の多い内陸の地方（低温季に最大風圧を生じる地方ではない）の原野に、外径 10 mm の高圧架空電線を張る。電線 1 m 当たりの風圧荷重を、高温季と低温季について求める。
  solution: |
    高温季は甲種である。
    $$980\times0.010=9.8\ \mathrm{N}$$
    低温季は乙種で、氷雪を含む外径は 22 mm になる。
    $$490\times0.022\fallingdotseq10.8\ \mathrm{N}$$
    圧力は半分でも幅が2倍を超えるため、この細い電線では低温季のほうが大きい。
  given: { d: 10 }
  results:
    - 980*d/1000
    - 490*(d + 12)/1000
basis:
  - { law: dengi-shorei, article: 第32条, terms: [十分間平均で風速四十メートル毎秒, 地理的条件, 二分の一の風圧荷重, 連鎖的に倒壊] }
  - { law: dengi-kaishaku, article: 第58条, terms: [垂直投影面, 980Pa, 厚さ6mm、比重0.9, 甲種風圧荷重の0.5倍, 人家が多く連なっている場所] }
  - { law: dengi-kaishaku, article: 第60条, terms: [基礎の安全率] }
questions:
  - id: support-collapse-prevention
    form: blanks
    difficulty: 2
    tags: [荷重と支持物]
    needsPaper: false
    basis:
      - { law: dengi-shorei, article: 第32条, terms: [十分間平均で風速四十メートル毎秒, 地理的条件, 連鎖的に倒壊] }
    stem: |
      架空電線路の支持物は、電線等による引張荷重、 (ア) で風速 40 m/s の風圧荷重のほか、設置場所で通常想定される (イ) 、気象の変化、振動、衝撃などを考慮して、倒壊のおそれがないものとする。連鎖的な倒壊の防止は、 (ウ) 架空電線路の支持物に求められる。
      現行の電気設備技術基準の規定として、空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 10分間平均　(イ) 地理的条件　(ウ) 電圧を問わず
      why: |
        三つとも、台風で鉄塔や多数の電柱が倒れたことを受けた2020年の改正で改められた箇所である。
        風速 40 m/s は10分間の平均値であると明記された。瞬間の風速は、これよりかなり大きくなる。
        山の尾根や岬などでは地形によって風が強まるため、考慮する事項に地理的条件が加わった。
        1本が倒れると電線に引かれて隣も倒れる現象は、配電線でも起こる。そこで連鎖倒壊の防止は、特別高圧に限らず架空電線路全般の義務になった。
    wrong:
      - text: (ア) 最大瞬間　(イ) 地理的条件　(ウ) 特別高圧に限り
        why: 40 m/s は瞬間値ではなく平均値である。連鎖倒壊の防止を特別高圧に限っていたのは、改正前の条文である。
      - text: (ア) 10分間平均　(イ) 経年劣化　(ウ) 特別高圧に限り
        why: ここに並ぶのは外部環境の影響で、支持物自身の劣化ではない。連鎖倒壊の防止は、現在は低圧や高圧にも及ぶ。
      - text: (ア) 最大瞬間　(イ) 経年劣化　(ウ) 電圧を問わず
        why: 瞬間値で 40 m/s とすると、条文より弱い風を想定することになる。設置場所について考慮するのは、地形などの条件である。
      - text: (ア) 1時間平均　(イ) 電力需要の増加　(ウ) 高圧以上に限り
        why: 平均をとる時間は10分間である。需要の増加は支持物に働く外部環境ではなく、連鎖倒壊の規定に電圧の限定もない。
  - id: load-class-selection
    form: concept
    difficulty: 2
    tags: [荷重と支持物]
    needsPaper: false
    basis:
      - { law: dengi-shorei, article: 第32条, terms: [人家が多く連なっている場所, 二分の一の風圧荷重] }
      - { law: dengi-kaishaku, article: 第58条, terms: [甲種風圧荷重又は乙種風圧荷重に代えて丙種風圧荷重, 高温季, 氷雪の多い地方, 甲種風圧荷重の0.5倍] }
    stem: 鉄筋コンクリート柱で支持する高圧架空電線の風圧荷重について、解釈の内容として正しいものはどれか。
    position: 1
    answer:
      text: 人家が多く連なる場所では、氷雪の多い地方の低温季にも丙種を適用できる。
      why: |
        原則は、高温季が甲種、低温季は氷雪の多い地方が乙種、それ以外の地方が丙種である。
        ただし、人家が多く連なる場所では建物が風を遮るので、省令は風圧荷重を2分の1にすることを認めている。解釈はこれを受け、低圧又は高圧の架空電線路の支持物と架渉線について、甲種だけでなく乙種に代えても丙種を適用できるとしている。
        したがって雪国の市街地の高圧配電線は、季節を通じて丙種で検討してよい。
    wrong:
      - text: 氷雪の多い地方以外の原野では、高温季に丙種、低温季に甲種を適用する。
        why: 季節が逆である。台風の来る高温季が甲種で、氷雪の少ない地方の低温季が丙種である。
      - text: 氷雪の多い地方の原野では、高温季にも甲種に代えて乙種を適用する。
        why: 高温季は、どの地方でも甲種である。氷雪の付着を想定する乙種は、低温季に使う。
      - text: 乙種は、氷雪が付いて太くなった電線に、甲種と同じ圧力が加わるとして計算する。
        why: 乙種の圧力は甲種の 0.5 倍である。最大の風と氷雪の付着が同時に起こるとは想定しない。
      - text: 丙種は、氷雪のない電線に、甲種の半分の風速の風が当たるとして計算する。
        why: 半分にするのは風速ではなく荷重である。風圧は風速の2乗に比例するので、風速を半分にすると4分の1になる。
  - id: coastal-winter-load
    form: numeric
    difficulty: 3
    tags: [荷重と支持物]
    needsPaper: true
    figure: stranded-conductor
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [海岸地その他の低温季に最大風圧を生じる地方, いずれか大きいもの, 厚さ6mm, 980Pa] }
    stem: 氷雪が多く、低温季に最大風圧を生じる海岸地の原野に、直線の高圧架空電線路がある。電線は3条で、図のように直径 3.2 mm の素線19本をより合わせ、厚さ 2.5 mm の絶縁体で覆ってある。両側の径間が 40 m と 60 m の柱が受け持つ、低温季の電線の風圧荷重に最も近いものはどれか。ただし、圧力は甲種で 980 Pa、乙種で 490 Pa、氷雪の厚さは 6 mm とし、各径間の荷重は両端の柱が等分する。
    given: { n: 3, d_s: 3.2, t: 2.5, S_1: 40, S_2: 60, p: 980, p_i: 490, t_i: 6 }
    steps: |
      diameter = (5*d_s + 2*t)/1000
      icedDiameter = diameter + 2*t_i/1000
      designLoad = max(p*diameter, p_i*icedDiameter)
      totalLength = n*(S_1 + S_2)/2
    position: 2
    answer:
      text: 3.09 kN
      value: designLoad*totalLength/1000
      why: |
        直径の上に素線が5本並ぶので、電線の外径は $5\times3.2+2\times2.5=21\ \mathrm{mm}$、氷雪が付くと 33 mm である。この地方の低温季は、甲種と乙種の大きいほうをとる。1 m 当たりの荷重は、甲種が
        $$980\times0.021=20.58\ \mathrm{N/m}$$
        で、乙種は圧力が半分だから
        $$490\times0.033=16.17\ \mathrm{N/m}$$
        となり、甲種が大きい。柱は両側の径間の半分ずつ、計 50 m を3条分受け持つ。
        $$20.58\times50\times3\fallingdotseq3090\ \mathrm{N}$$
        外径が 12 mm を超えると、氷雪が付いても幅は2倍に届かないので、甲種が上回る。
    wrong:
      - text: 2.43 kN
        value: p_i*icedDiameter*totalLength/1000
        why: 氷雪の多い地方だからと乙種で決めている。低温季に最大風圧を生じる地方では、甲種と比べて大きいほうをとる。
      - text: 3.70 kN
        value: designLoad*n*S_2/1000
        why: 長いほうの径間 60 m をそのまま使っている。柱が受け持つのは、両側の半分ずつを足した 50 m である。
      - text: 4.85 kN
        value: p*icedDiameter*totalLength/1000
        why: 甲種の 980 Pa を、氷雪の付いた外径 33 mm に掛けている。氷雪の付着を考えるのは乙種だけである。
      - text: 6.17 kN
        value: designLoad*n*(S_1 + S_2)/1000
        why: 両側の径間の合計 100 m を1本の柱に負わせている。各径間の半分は、隣の柱が受け持つ。
  - id: foundation-resisting-moment
    form: numeric
    difficulty: 3
    tags: [荷重と支持物]
    needsPaper: true
    figure: pole-in-wind
    basis:
      - { law: dengi-kaishaku, article: 第60条, terms: [基礎の安全率, 荷重が加わった状態において、2] }
    stem: 地上の高さ 12 m のB種鉄筋コンクリート柱が、図のように、垂直投影面に一様な 780 Pa の風圧を受け、高さ 11 m の点には電線の風圧荷重 1.8 kN が同じ向きに加わる。基礎の安全率を 2 以上とするとき、基礎が耐えるべき限界のモーメントの最小値に最も近いものはどれか。ただし、柱は直径 0.3 m の円柱とみなし、モーメントは地際のまわりで考え、他の荷重は無視する。
    given: { H: 12, p: 780, h: 11, P: 1.8, D: 0.3, f: 2 }
    steps: |
      calculateMomentDensity(y) = p*D*y/1000
      overturningMoment = integrate(calculateMomentDensity, 0, H) + P*h
    position: 5
    answer:
      text: 73.3 kN·m
      value: f*overturningMoment
      why: |
        円柱の垂直投影面は、直径×高さの長方形である。柱が受ける風圧荷重は
        $$780\times0.3\times12=2808\ \mathrm{N}$$
        となる。一様に分布する力は、中央の高さ 6 m にまとめて働くとみなせる。電線の分と合わせると、柱を倒すモーメントは
        $$2.808\times6+1.8\times11\fallingdotseq36.65\ \mathrm{kN{\cdot}m}$$
        である。基礎の安全率は 2 以上なので、この2倍の 73.3 kN·m に耐える必要がある。
        柱自身の受ける風が全体の半分近くを占めており、電線だけでは決められないことが分かる。
    wrong:
      - text: 18.3 kN·m
        value: overturningMoment/f
        why: 柱を倒すモーメントを安全率で割っている。必要な強さを求めるときは、安全率を掛ける。
      - text: 36.6 kN·m
        value: overturningMoment
        why: 風が柱を倒そうとするモーメントそのものである。基礎には、これに安全率 2 を掛けた強さが要る。
      - text: 39.6 kN·m
        value: f*P*h
        why: 電線の風圧荷重によるモーメントだけを2倍している。柱自身が受ける風圧も基礎に伝わる。
      - text: 55.3 kN·m
        value: f*(p*D*H/1000 + P)*H/2
        why: 電線の 1.8 kN も、柱の風圧荷重と一緒に中央の高さ 6 m に働くとしている。電線の分の腕の長さは 11 m である。
figures:
  iced-conductor:
    alt: 外径dの電線の周囲に厚さ6 mmの氷雪が付いた断面。横から風を受ける幅はdに12 mmを足した値になる。
    draw:
      - { circle: [140, 85, 56], color: blue, fill: tint }
      - { circle: [140, 85, 28], fill: background, text: 電線 }
      - { note: [140, 43], text: 氷雪, color: blue }
      - { arrow: [20, 50, 70, 50], label: 風, side: top, color: muted }
      - { arrow: [20, 85, 70, 85], color: muted }
      - { arrow: [20, 120, 70, 120], color: muted }
      - { line: [155, 29, 226, 29], weight: thin, color: muted }
      - { line: [155, 57, 226, 57], weight: thin, color: muted }
      - { line: [155, 113, 226, 113], weight: thin, color: muted }
      - { line: [155, 141, 226, 141], weight: thin, color: muted }
      - { dimension: [216, 29, 216, 57], label: 6 mm, side: right, color: accent }
      - { dimension: [216, 57, 216, 113], label: '$d$', side: right }
      - { dimension: [216, 113, 216, 141], label: 6 mm, side: right, color: accent }
  stranded-conductor:
    alt: 絶縁電線の断面。直径3.2 mmの素線が中心に1本、その周りに6本、さらに外側に12本並び、全体を厚さ2.5 mmの絶縁体が覆う。
    draw:
      - { circle: [90, 90, 65.6], color: blue, fill: tint }
      - { circle: [90, 90, 50], color: blue, weight: thin, fill: background }
      - { circle: [90, 90, 10] }
      - { circle: [110, 90, 10] }
      - { circle: [100, 72.7, 10] }
      - { circle: [80, 72.7, 10] }
      - { circle: [70, 90, 10] }
      - { circle: [80, 107.3, 10] }
      - { circle: [100, 107.3, 10] }
      - { circle: [130, 90, 10] }
      - { circle: [124.6, 70, 10] }
      - { circle: [110, 55.4, 10] }
      - { circle: [90, 50, 10] }
      - { circle: [70, 55.4, 10] }
      - { circle: [55.4, 70, 10] }
      - { circle: [50, 90, 10] }
      - { circle: [55.4, 110, 10] }
      - { circle: [70, 124.6, 10] }
      - { circle: [90, 130, 10] }
      - { circle: [110, 124.6, 10] }
      - { circle: [124.6, 110, 10] }
      - { arrow: [178, 50, 132, 50], weight: thin }
      - { note: [184, 50], text: 絶縁体 厚さ 2.5 mm, align: left }
      - { arrow: [178, 110, 125, 110], weight: thin }
      - { note: [184, 110], text: 素線 直径 3.2 mm, align: left }
  pole-in-wind:
    alt: 地上の高さ12 mの柱の全体に左から780 Paの風圧が加わり、高さ11 mの点には電線からの1.8 kNの力が右向きに加わる。
    draw:
      - { line: [10, 200, 290, 200], color: muted }
      - { box: [135, 200, 30, 30], fill: tint, color: muted, label: 基礎, side: right }
      - { box: [146, 20, 8, 180] }
      - { arrow: [116, 28, 144, 28], color: blue }
      - { arrow: [116, 60, 144, 60], color: blue }
      - { arrow: [116, 92, 144, 92], color: blue }
      - { arrow: [116, 124, 144, 124], color: blue }
      - { arrow: [116, 156, 144, 156], color: blue }
      - { arrow: [116, 188, 144, 188], color: blue }
      - { note: [112, 108], text: 780 Pa, align: right, color: blue }
      - { line: [42, 20, 140, 20], weight: thin, dashed: true, color: muted }
      - { dimension: [50, 20, 50, 200], label: 12 m, side: left }
      - { dot: [150, 35] }
      - { arrow: [150, 35, 220, 35], label: 1.8 kN, side: top, labelAt: 0.6, color: accent, weight: thick }
      - { line: [224, 35, 248, 35], weight: thin, dashed: true, color: muted }
      - { dimension: [240, 35, 240, 200], label: 11 m, side: right }
