title: 風圧荷重と支持物の強度
basics: [lw-safety-factor]
overview: |
  省令第32条は、架空電線路の支持物の材料及び構造を、**倒壊**のおそれがない安全なものとするよう求める。考慮するのは、電線等による**引張荷重**、**10分間平均で風速 40 m/s** の風圧荷重と、その場所で通常想定される**地理的条件**、気象の変化、振動、衝撃などの外部環境の影響である。人家が多く連なっている場所では、風圧荷重を2分の1にできる。また、電圧によらず、**連鎖的に倒壊**しないように施設する。
  ## 風圧荷重の種類
  解釈第58条の風圧荷重は、構成材を風上から見た面（**垂直投影面**）の面積に圧力を掛けて求める。外径 $d$ の電線 1 m なら、幅 $d$、長さ 1 m の長方形である。電線や架空地線など、支持物に張る線をまとめて架渉線という。
  - **甲種風圧荷重**：所定の圧力で計算するか、風速 40 m/s 以上を想定した**風洞実験**に基づく値で計算する。
  - **乙種風圧荷重**：架渉線の周囲に**厚さ 6 mm、比重 0.9** の氷雪が付いた状態に、甲種の 0.5 倍を使う。
  - **丙種風圧荷重**：氷雪のない状態に、甲種の 0.5 倍を使う。
  - **着雪時風圧荷重**：比重 0.6 の雪が同心円状に付いた状態に、甲種の 0.3 倍を使う。
  | 風圧を受けるもの | 甲種の圧力 |
  | 木柱、丸形の柱 | 780 Pa |
  | **多導体**を構成する電線 | 880 Pa |
  | 単導体など、その他の架渉線 | 980 Pa |
  | 特別高圧用のがいし装置 | 1370 Pa |
  ここでの多導体は、電線が2条ごとに水平に並び、その間隔が外径の20倍以下のものに限る。風下の線が風上の線の陰になるので、圧力が小さい。
  ![乙種風圧荷重で想定する氷雪](iced-conductor)
  乙種では、風を受ける幅が $d+12\ \mathrm{mm}$ になる。氷雪の重さである被氷荷重（被氷重量）は、厚さを $t$ として、輪の断面積 $\pi t(d+t)$ に密度と重力加速度を掛けて求める。
  ## どの風圧荷重を使うか
  - 高温季は、全ての地方で甲種。
  - 低温季は、氷雪の多い地方で乙種、それ以外で丙種。
  - 氷雪が多く、海岸地など低温季に最大風圧を生じる地方の低温季は、甲種と乙種の大きいほう。
  人家が多く連なっている場所では、低高圧の電線路と、特別高圧絶縁電線又はケーブルを使う 35 kV 以下の電線路に、甲種や乙種に代えて丙種を使える。
  鉄塔は、季節と地方だけでは決まらない。甲種と、**地域別基本風速**における風圧荷重の大きいほうを考慮する。鉄柱に甲種を適用するときも、設計荷重の2倍の荷重試験に耐えるものを除いて同様である。さらに、局地風の吹く稜線の鞍部、半島の岬、小さな島などの**特殊地形箇所**の鉄塔は、局地的に強められた風による荷重とも比べる（強風時の風向が電線路とほぼ平行なら対象外）。
  ## 想定荷重
  ![支持物に加わる荷重の向き](load-directions)
  支持物の荷重は、**垂直荷重**、電線路に直角な**水平横荷重**、電線路の方向の**水平縦荷重**に分ける。線路の曲がりで生じる水平角度荷重は水平横荷重、前後の張力の差で生じる不平均張力荷重は水平縦荷重である。これらの組合せが**想定荷重**で、架渉線の切断を考慮しない**常時想定荷重**、切断を考慮する**異常時想定荷重**、着雪厚さの大きい地域の着雪を考慮する**異常着雪時想定荷重**がある。
  ## 支持物と基礎の強度
  鉄筋コンクリート柱と鉄柱のうち、**基礎の強度計算**を行わず、**根入れ深さ**（地中に埋める長さ）を所定の値以上にするものがA種、それ以外がB種である。設計荷重 6.87 kN 以下、全長 15 m 以下のA種の柱は、全長の 1/6 以上を埋める。水田など地盤が軟弱な箇所では、特に堅ろうな根かせ（地中で柱に添える横材）を施す。
  解釈第59条により、木柱は風圧荷重に安全率 2.0 を乗じた荷重に、A種の柱は風圧荷重（高圧以上の鉄柱などは垂直荷重も）に、高圧以上のB種の柱と鉄塔は常時想定荷重に耐えるものとする。特別高圧の鉄塔は、異常時想定荷重の 2/3 倍（**腕金類**は1倍）にも耐える必要がある。柱は支線に強度を分担させてよいが、柱だけで所定の風圧荷重の 1/2 以上に耐えなければならない。**鉄塔**は、支線に分担させてはならない。
  **基礎の安全率**は 2 以上、鉄塔の異常時想定荷重と異常着雪時想定荷重については **1.33** 以上とする。A種の柱と、所定の根入れをした木柱は除かれる（第60条）。
  ## 特別高圧の雪への備え
  着雪厚さの大きい地域では、一級・二級河川を 600 m を超える横断径間長で渡る鉄塔などを、原則として異常着雪時想定荷重の 2/3 倍に耐えるものとする。その**想定着雪厚さ**は、着雪マップ、過去の着雪量、地形等を考慮して定め、電線に有効な**難着雪対策**を施せば着雪量を低減できる。
  同じ地域で、市街地とその周辺の建造物と接近状態（断線や倒壊で電線が届く位置）になる箇所や、**主要地方道**以上の規模の道路（高速自動車国道、一般国道、2車線以上の都道府県道）、横断歩道橋、鉄道、軌道と接近状態になるかその上で交差する箇所には、電線の**難着雪化対策**を施す。支持物の**耐雪強化対策**で倒壊を防いでもよい（第93条）。降雪が多く**塩雪害**のおそれがある地域では、がいしへの着雪による絶縁破壊も防ぐ（第94条）。
formulas:
  - name: 電線 1 m 当たりの風圧荷重
    tex: w_\mathrm{w}=p(d+2t)
    note: $d$ は電線の外径、$t$ は氷雪の厚さで、単位は m。単導体の圧力 $p$ は甲種で 980 Pa、乙種と丙種で 490 Pa。$t$ は乙種で 0.006 m、甲種と丙種で零とする。
  - name: 電線 1 m 当たりの被氷荷重
    tex: w_\mathrm{i}=\rho g\pi t(d+t)
    note: $\rho$ は氷雪の密度 900 kg/m³、$g$ は重力加速度、$t$ は氷雪の厚さ 0.006 m、$d$ は m で表した電線の外径。乙種風圧荷重を適用するときに使う。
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
  - { law: dengi-shorei, article: 第32条, terms: [引張荷重, 十分間平均で風速四十メートル毎秒, 地理的条件, 二分の一の風圧荷重, 連鎖的に倒壊] }
  - { law: dengi-kaishaku, article: 第49条, terms: [基礎の強度計算を行わず] }
  - { law: dengi-kaishaku, article: 第58条, terms: [垂直投影面, 980Pa, 880Pa, 厚さ6mm、比重0.9, 甲種風圧荷重の0.5倍, 人家が多く連なっている場所, 地域別基本風速, 特殊地形箇所, 想定着雪厚さ] }
  - { law: dengi-kaishaku, article: 第59条, terms: [安全率2.0, 全長の1/6, 異常時想定荷重の2/3倍, 横断径間長が600mを超える] }
  - { law: dengi-kaishaku, article: 第60条, terms: [基礎の安全率, '1.33'] }
  - { law: dengi-kaishaku, article: 第93条, terms: [難着雪化対策, 耐雪強化対策, 主要地方道] }
  - { law: dengi-kaishaku, article: 第94条, terms: [塩雪害] }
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
terms:
  - id: tensile-load
    core: true
    sentence: 省令は、架空電線路の支持物の材料及び構造について、支持する電線等による [[1]] と、風圧荷重、外部環境の影響を考慮するよう求める。
    answer: 引張荷重
    distractors: [圧縮荷重, 積載荷重, 曲げ荷重, ねじり荷重]
    basis:
      - { law: dengi-shorei, article: 第32条, terms: [電線等による引張荷重] }
  - id: projected-area
    core: true
    sentence: 架空電線路の甲種風圧荷重は、構成材の [[1]] に加わる所定の圧力を基礎として計算する。
    answer: 垂直投影面
    aliases: [垂直投影面積]
    distractors: [水平投影面, 全表面, 横断面, 風上側の曲面]
    note: 円柱形の電線や柱なら、直径×長さの長方形である。
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [構成材の垂直投影面] }
  - id: iced-wind-load
    core: true
    sentence: 架渉線の周囲に厚さ 6 mm、比重 0.9 の氷雪が付いた状態について計算する、風による荷重を [[1]] という。
    answer: 乙種風圧荷重
    aliases: [乙種]
    distractors: [甲種風圧荷重, 丙種風圧荷重, 着雪時風圧荷重, 被氷荷重]
    note: 圧力は甲種の 0.5 倍である。被氷荷重は、この氷雪の重量による荷重をいう。
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [乙種風圧荷重, 厚さ6mm、比重0.9] }
  - id: reduced-wind-load
    core: true
    sentence: 架空電線路の強度検討で、氷雪の多い地方以外の地方の低温季に適用する、風による荷重は [[1]] である。
    answer: 丙種風圧荷重
    aliases: [丙種]
    distractors: [甲種風圧荷重, 乙種風圧荷重, 着雪時風圧荷重, 水平角度荷重]
    note: 人家が多く連なっている場所の低高圧架空電線路では、甲種や乙種の代わりにも使える。
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [氷雪の多い地方以外の地方 丙種風圧荷重] }
  - id: bundled-conductor-pressure
    sentence: 2条ごとに水平に並び、間隔が外径の20倍以下の多導体では、電線の甲種風圧荷重を [[1]] の圧力で計算する。
    answer: 880 Pa
    distractors: [490 Pa, 780 Pa, 980 Pa, 1370 Pa]
    note: 単導体は 980 Pa、丸形の柱は 780 Pa、特別高圧用のがいし装置は 1370 Pa である。
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [外径の20倍以下, 880Pa] }
  - id: regional-wind-speed
    core: true
    sentence: 架空電線路の鉄塔では、甲種風圧荷重と、[[1]] における風圧荷重とを比べ、大きいほうを考慮する。
    answer: 地域別基本風速
    aliases: [基本風速]
    distractors: [地域別平均風速, 最大瞬間風速, 季節別基準風速, 高度別設計風速]
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [地域別基本風速] }
  - id: special-terrain
    core: true
    sentence: 半島の岬や小さな島など、鉄塔の設計で局地的に強められた風も考慮する場所を、解釈は [[1]] と呼ぶ。
    answer: 特殊地形箇所
    aliases: [特殊地形]
    distractors: [長径間工事箇所, 海峡横断箇所, 強風指定区域, 特殊場所]
    note: 強風時の風向が電線路とほぼ平行になると判断されるときは、対象外となる。
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [特殊地形箇所] }
  - id: longitudinal-load
    sentence: 架空電線路の支持物に加わる荷重を向きで三つに分けたとき、電線路の方向に作用するものを [[1]] という。
    answer: 水平縦荷重
    distractors: [水平横荷重, 水平角度荷重, 垂直角度荷重, 垂直偏心荷重]
    note: 水平横荷重は、電線路に直角の方向に作用する。
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [水平縦荷重 電線路の方向に作用する荷重] }
  - id: broken-wire-load
    core: true
    sentence: 鉄塔の強度検討に用いる荷重の組合せのうち、架渉線の切断を考慮する場合のものを、解釈は [[1]] と呼ぶ。
    answer: 異常時想定荷重
    distractors: [常時想定荷重, 異常着雪時想定荷重, 事故時設計荷重, 短期許容荷重]
    note: 特別高圧の鉄塔は、この荷重の 2/3 倍（腕金類は1倍）に耐えるものとする。
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [異常時想定荷重 架渉線の切断を考慮する場合] }
  - id: design-snow-thickness
    sentence: 鉄塔の雪に対する強度計算で、地域のマップの値、過去の実績、地形等を考慮して定める値を、解釈は [[1]] と呼ぶ。
    answer: 想定着雪厚さ
    distractors: [垂直積雪量, 年最深積雪, 基準被氷厚さ, 設計用降雪強度]
    note: 異常着雪時想定荷重の計算に使う。電線に有効な難着雪対策を施せば、着雪量を低減できる。
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [想定着雪厚さ, 着雪マップ, 難着雪対策] }
  - id: snow-wind-factor
    sentence: 着雪時風圧荷重は、架渉線に比重 0.6 の雪が同心円状に付いた状態について、甲種風圧荷重の [[1]] を基礎として計算する。
    answer: 0.3 倍
    distractors: [0.1 倍, 0.5 倍, 0.6 倍, 0.9 倍]
    note: 乙種と丙種は、甲種の 0.5 倍である。
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [甲種風圧荷重の0.3倍] }
  - id: class-a-pole-definition
    core: true
    sentence: A種鉄筋コンクリート柱とは、[[1]] を行わず、根入れ深さを所定の値以上とすることなどにより施設する柱をいう。
    answer: 基礎の強度計算
    distractors: [柱体の強度計算, 風圧荷重の計算, 完成品の荷重試験, 支線による補強]
    note: A種以外の鉄筋コンクリート柱がB種である。鉄柱も同じように分ける。
    basis:
      - { law: dengi-kaishaku, article: 第49条, terms: [基礎の強度計算を行わず] }
  - id: embedment-depth
    sentence: 設計荷重 6.87 kN 以下、全長 15 m 以下のA種鉄筋コンクリート柱で、解釈が定める根入れ深さの下限は、全長の [[1]] である。
    answer: 1/6
    distractors: [1/3, 1/4, 1/8, 1/10]
    basis:
      - { law: dengi-kaishaku, article: 第59条, terms: [全長の1/6] }
  - id: support-without-stays
    sentence: 架空電線路の支持物のうち、解釈第59条が、支線を用いて強度を分担させることを認めていないのは [[1]] である。
    answer: 鉄塔
    distractors: [木柱, A種鉄柱, B種鉄柱, 鉄筋コンクリート柱]
    note: 柱は分担させてよいが、支線がなくても所定の風圧荷重の 1/2 以上に耐える必要がある。
    basis:
      - { law: dengi-kaishaku, article: 第59条, terms: [鉄塔は、支線を用いてその強度を分担させないこと] }
  - id: foundation-safety-factor
    sentence: 異常時想定荷重又は異常着雪時想定荷重について、解釈が定める鉄塔の基礎の安全率の下限は [[1]] である。
    answer: '1.33'
    distractors: ['1.1', '1.25', '1.5', '2']
    note: 支持物の基礎の安全率の原則は 2 以上である。
    basis:
      - { law: dengi-kaishaku, article: 第60条, terms: ['1.33'] }
  - id: snow-resistant-conductor
    core: true
    sentence: 着雪厚さの大きい地域で、特別高圧架空電線路が一般国道や鉄道の上で交差するときは、原則として電線の [[1]] を施す。
    answer: 難着雪化対策
    aliases: [難着雪対策]
    distractors: [耐雪強化対策, 塩雪害対策, 通電融雪対策, ギャロッピング対策]
    note: 耐雪強化対策は支持物に施すもので、これで倒壊を防げば電線の対策を省ける。
    basis:
      - { law: dengi-kaishaku, article: 第93条, terms: [電線の難着雪化対策, 一般国道] }
  - id: wind-tunnel-test
    sentence: 甲種風圧荷重は、解釈の表の圧力によるほか、風速 40 m/s 以上を想定した [[1]] に基づく値から計算してもよい。
    answer: 風洞実験
    distractors: [気流解析, 載荷試験, 現地観測, 振動実験]
    basis:
      - { law: dengi-kaishaku, article: 第58条, terms: [風速40m/s以上を想定した風洞実験] }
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
  load-directions:
    alt: 支持物を上から見ると、水平縦荷重は電線と同じ向きに、水平横荷重は電線と直角な向きに働く。電線路の方向から見ると、垂直荷重は下向きに、水平横荷重は横向きに働く。
    draw:
      - { line: [30, 28, 30, 170], color: muted, weight: thin }
      - { line: [86, 28, 86, 170], color: muted, weight: thin }
      - { polygon: [30, 100, 48, 90, 68, 90, 86, 100, 68, 110, 48, 110], fill: tint, color: muted }
      - { box: [48, 90, 20, 20] }
      - { arrow: [58, 100, 58, 26], color: orange, weight: thick }
      - { note: [58, 12], text: 水平縦荷重, color: orange, small: true }
      - { arrow: [58, 100, 136, 100], color: accent, weight: thick }
      - { note: [124, 82], text: 水平横荷重, color: accent, small: true }
      - { note: [92, 156], text: 電線, align: left, small: true }
      - { note: [62, 190], text: 上から見た図, small: true, color: muted }
      - { line: [168, 170, 268, 170], color: muted }
      - group: [216, 0]
        symmetric: true
        draw:
          - { line: [0, 14, 6, 36, 9, 96, 26, 170] }
          - { line: [6, 36, 30, 44, 0, 44] }
          - { line: [7, 62, 34, 70, 0, 70] }
          - { line: [9, 88, 30, 96, 0, 96] }
          - { line: [6, 44, -8, 70, 9, 96, -14, 118, 20, 143, -26, 170], weight: thin }
      - { arrow: [246, 44, 304, 44], color: accent, weight: thick }
      - { note: [282, 26], text: 水平横荷重, color: accent, small: true }
      - { arrow: [246, 96, 246, 146], color: blue, weight: thick }
      - { note: [256, 120], text: 垂直荷重, align: left, color: blue, small: true }
      - { note: [232, 190], text: 電線路の方向から見た図, small: true, color: muted }
