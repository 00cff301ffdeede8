title: 送電線の耐雷設計
basics: [pw-overhead-line]
prerequisites: [pw-travelling-waves]
overview: |
  ## 雷の性質
  夏の落雷の多くは、雲の負電荷から**ステップトリーダ**（階段状の先行放電）が進んでは止まりながら下り、大地とつながった瞬間に、大電流の**帰還雷撃**（主放電）がその道を上る。同じ道で**雷撃**を繰り返すものを**多重雷**という。日本海沿岸の**冬季雷**は雲が低く、鉄塔から上向きに始まる放電や正極性の雷が多い。継続時間が長く**電荷量**が桁違いに大きいことがあり、架空地線の素線を溶断させる。地域の雷の多さは、**年間雷雨日数**（**IKL**：Isokeraunic Level）や、面積当たりの落雷数である**大地雷撃密度**で表す。
  **雷過電圧**（**雷サージ**）には、線路への落雷による**直撃雷**と、近くへの落雷の電磁界による**誘導雷**がある。絶縁の強い送電線で問題になるのは主に直撃雷で、事故に至る経路は二つある。
  ![鉄塔への落雷と遮へい角](tower)
  ## 遮へい失敗
  一つは、雷が**架空地線**をすり抜けて電力線に落ちる**遮へい失敗**である。架空地線を通る鉛直線と、架空地線から電力線へ引いた直線のなす**遮へい角**が小さいほど起こりにくい。重要な線路では架空地線を2条にして外へ張り出し、この角を零や負にする。
  リーダの先端から、ある距離に最初に入った物体へ落雷すると考え、これを**雷撃距離**という。電流の小さい雷は雷撃距離が短く、線路の間近まで進めるのですり抜けやすい。
  ## 逆フラッシオーバ
  もう一つは、架空地線や鉄塔が受けた雷電流で鉄塔の電位が上がり、鉄塔から電力線へ放電する**逆フラッシオーバ**である。塔頂の電位は、初めは鉄塔のサージインピーダンスと鉄塔の電流 $I_t$ の積で上がる。**塔脚接地抵抗** $R$ は普通これより小さいので、塔脚から負の反射波が戻り、電位はおよそ $RI_t$ に落ち着く。電力線にも架空地線からその $K$ 倍（**結合率**）が同極性で誘導されるので、がいし連に加わる雷電圧は
  $$V=(1-K)RI_t$$
  であり、これに交流電圧の瞬時値が重なる。架空地線を多条化すれば、$K$ が増え、分流で $I_t$ も減る。$R$ を下げるには、塔脚から地中の浅い所に**埋設地線**（カウンタポイズ）を、放射状に、または線路と平行に延ばす。
  径間の中央で架空地線に落雷すると、鉄塔から負の反射波が戻るまで電位が上がり続け、その場で電力線へ放電することがある。この**径間逆フラッシオーバ**を防ぐため、架空地線のたるみを電力線より小さくして、中央での間隔を広げる。
  ## 防ぎきれない雷への備え
  フラッシオーバでできた放電路には、雷が去った後も系統から商用周波の電流が流れ続ける。これを**続流**という。がいし連の両端の**アークホーン**は、そのアークをがいしから離して破損を防ぐ。続流は遮断器で切り、アークが消えてから再閉路する。
  **不平衡絶縁**（差絶縁）は、2回線のホーン間隔に差をつける方法である。狭い側が先に放電すると、その電力線が架空地線と同じ働きをして他方の回線の電位差を縮め、両回線の同時事故が減る。
  ![直列ギャップ付きの送電用避雷装置](line-arrester-section)
  **送電用避雷装置**は、がいし連と並列に付ける。酸化亜鉛素子は雷電圧では低抵抗、運転電圧では高抵抗になるので、続流を自ら断ち、遮断器を動作させずに済む。広く使われる**直列ギャップ**付きは、平常時に素子へ電圧がほとんど加わらず、素子が故障しても送電を再開できる。
formulas:
  - name: 塔頂への落雷でがいし連に加わる電圧
    tex: V=(1-K)RI_t
    note: $K$ は結合率、$R$ は塔脚接地抵抗、$I_t$ は鉄塔を流れる雷電流。鉄塔自身のインピーダンスと交流電圧は無視する。
pitfalls:
  - 遮へい角を小さくして減るのは電力線への直撃である。逆フラッシオーバは遮へいに成功した雷で起こるので、接地抵抗の低減などが別に要る。
  - 結合率は大きいほうがよい。電力線の電位が鉄塔と同じ向きに上がり、がいし連の両端の差が縮む。
example:
  problem: 塔脚接地抵抗 25 Ω の鉄塔を 60 kA の雷電流が流れる。結合率を 0.3 とし、埋設地線で接地抵抗を 10 Ω に下げる前後で、がいし連に加わる電圧を比べる。交流電圧と鉄塔自身のインピーダンスは無視する。
  solution: |
    対策前は鉄塔の電位が 1500 kV になり、電力線もその3割だけ上がる。
    $$V=(1-0.3)\times25\times60=1050\ \mathrm{kV}$$
    対策後も鉄塔の電流が同じとすれば
    $$V=(1-0.3)\times10\times60=420\ \mathrm{kV}$$
    となる。がいしを増やさなくても、2.5 倍の雷電流まで耐えられる計算である。
  given: { R_1: 25, I: 60, K: 0.3, R_2: 10 }
  results:
    - (1 - K)*R_1*I
    - (1 - K)*R_2*I
questions:
  - id: footing-resistance-limit
    form: numeric
    difficulty: 3
    tags: [雷とサージ]
    needsPaper: true
    figure: stroke-circuit
    related: [pw-travelling-waves]
    stem: 鉄塔の頂部に流れ込んだ 80 kA の雷電流 $I$ が、図のように塔脚接地抵抗 $R$ と、両側へ延びる架空地線（サージインピーダンス $Z_g$ は片側 400 Ω）に分かれる。電力線には鉄塔の電位の 0.25 倍が同極性で誘導され、さらに雷と逆極性で瞬時値 120 kV の交流電圧が重なっている。がいし連の電圧を 1200 kV 以下に収める $R$ の上限に最も近いものはどれか。鉄塔自身のインピーダンスと、隣の鉄塔からの反射は無視する。
    given: { I: 80, Z_g: 400, K: 0.25, V_ac: 120, V_f: 1200 }
    steps: |
      computeVoltageMargin(R) = V_f - (I*parallel(R, Z_g, Z_g) - (K*I*parallel(R, Z_g, Z_g) - V_ac))
      computeResistance(towerVoltage) = towerVoltage/(I - 2*towerVoltage/Z_g)
    position: 3
    answer:
      text: 19.8 Ω
      value: findRoot(computeVoltageMargin, 1, 100)
      why: |
        鉄塔の電位を $V_t$ [kV] とすると、電力線の電位は $0.25V_t-120$ である。がいし連には両者の差が加わる。
        $$0.75V_t+120\leqq1200$$
        $$V_t\leqq1440\ \mathrm{kV}$$
        上限の電位では、架空地線へ片側 $1440/400=3.6\ \mathrm{kA}$ ずつ流れ、残りが塔脚を通る。
        $$R=\frac{1440}{80-2\times3.6}\fallingdotseq19.8\ \Omega$$
        架空地線は雷を受け止めるだけでなく、分流と電力線への誘導によっても、がいし連の電圧を下げている。
    wrong:
      - text: 14.5 Ω
        value: computeResistance(V_f - V_ac)
        why: 電力線への誘導を無視し、鉄塔の電位の上限を 1080 kV としている。電力線の電位も上がる分、余裕が増える。
      - text: 18.0 Ω
        value: (V_f - V_ac)/(1 - K)/I
        why: 80 kA が全部塔脚を流れるとしている。18 Ω は、$R$ と両側の架空地線を並列にした合成値の上限である。
      - text: 24.7 Ω
        value: computeResistance((V_f + V_ac)/(1 - K))
        why: 交流電圧の向きを逆にしている。電力線が雷と逆極性のとき、鉄塔との電位差は 120 kV だけ広がる。
      - text: 74.0 Ω
        value: computeResistance((V_f - V_ac)/K)
        why: がいし連の雷電圧を $0.25V_t$ としている。それは電力線に誘導される電位で、鉄塔の電位 $V_t$ との差は $0.75V_t$ である。
  - id: shielding-failure
    form: blanks
    difficulty: 2
    tags: [雷とサージ, 架空線の設計]
    needsPaper: false
    stem: |
      架空地線の遮へい角は、架空地線と電力線を結ぶ直線が (ア) となす角である。高さを変えずに架空地線を2条にして左右へ張り出すと、この角は (イ) なり、電力線への直撃が減る。雷の先端から、雷電流で決まる距離（雷撃距離）の範囲に最初に入った物体へ落雷すると考えると、架空地線をすり抜けて電力線に達しやすいのは、電流の (ウ) 雷である。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 鉛直線　(イ) 小さく　(ウ) 小さい
      why: |
        遮へい角は、架空地線から下ろした鉛直線を基準に測る。架空地線を電力線の真上へ近づけるほど小さくなり、真上で零、さらに外側では負になる。
        雷撃距離は雷電流が大きいほど長い。大電流の雷は、遠くにあるうちに架空地線か大地に捕らえられる。小電流の雷は線路の間近まで進めるので、両者の間を抜けて横から電力線に届く余地が残る。
        このため、遮へい失敗は比較的小さな雷で、逆フラッシオーバは大きな雷で起こりやすい。
    wrong:
      - text: (ア) 水平線　(イ) 大きく　(ウ) 大きい
        why: 水平線から測った角は遮へい角の余角である。大電流の雷は雷撃距離が長く、先に架空地線や大地へ落ちる。
      - text: (ア) 水平線　(イ) 大きく　(ウ) 小さい
        why: 雷電流の傾向は正しいが、角の基準が違う。遮へい角は鉛直線から測り、小さいほど遮へいが良い。
      - text: (ア) 鉛直線　(イ) 小さく　(ウ) 大きい
        why: 大電流の雷で起こりやすいのは逆フラッシオーバである。すり抜けやすいのは、雷撃距離の短い小電流の雷である。
      - text: (ア) 鉛直線　(イ) 大きく　(ウ) 大きい
        why: 遮へい角を保護できる範囲の広さと取り違えている。架空地線が電力線の真上に寄れば角は縮む。大電流の雷ほど捕らえやすい。
  - id: double-circuit-protection
    form: blanks
    difficulty: 2
    tags: [雷とサージ]
    needsPaper: false
    stem: |
      2回線鉄塔の不平衡絶縁では、塔頂への落雷の際、アークホーンの間隔が (ア) 側の回線を先にフラッシオーバさせる。その電力線は鉄塔と同電位になり、他方の回線の電力線と鉄塔との電位差を (イ) 。一方、がいし連と並列に付ける送電用避雷装置は、雷電流を流した後の続流を (ウ) によって止める。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 狭い　(イ) 縮める　(ウ) 素子の非直線抵抗
      why: |
        間隔の狭いアークホーンは低い電圧で放電する。鉄塔とつながった電力線は架空地線が増えたのと同じ働きをし、雷電流を分流するとともに、誘導で他回線の電位を鉄塔に近づける。こうして1回線の事故と引換えに、2回線が同時に止まるのを避ける。
        避雷装置の酸化亜鉛素子は、雷電圧では低抵抗、運転電圧では高抵抗になる。雷電流が去れば続流が絞られて直列ギャップのアークも消えるので、地絡事故にならず送電を続けられる。
    wrong:
      - text: (ア) 広い　(イ) 広げる　(ウ) 素子の非直線抵抗
        why: 間隔の広い側は、事故から守りたい高絶縁の回線である。先に放電した電力線は、分流と誘導で他回線の電位差を縮める。
      - text: (ア) 広い　(イ) 縮める　(ウ) 線路の遮断器の開放
        why: 先に放電するのは間隔の狭い側である。遮断器で続流を切る必要があるのは、アークホーンだけで放電した場合である。
      - text: (ア) 狭い　(イ) 広げる　(ウ) 線路の遮断器の開放
        why: 電位差が広がるなら両回線の事故を招いてしまう。避雷装置の利点は、遮断器を開かずに続流を止められることにある。
      - text: (ア) 狭い　(イ) 広げる　(ウ) ヒューズの溶断
        why: 他回線には鉄塔と同極性の電圧が誘導され、電位差は縮む。避雷装置は溶断に頼らず、繰り返し動作できる。
terms:
  - id: back-flashover
    core: true
    sentence: 塔頂への落雷で鉄塔の電位が上がり、がいし装置の所で腕金の側から電力線へ放電する現象を [[1]] という。
    answer: 逆フラッシオーバ
    aliases: [逆フラッシュオーバ, 逆せん絡, 逆閃絡, 鉄塔逆フラッシオーバ, バックフラッシオーバ]
    distractors: [遮へい失敗, 汚損フラッシオーバ, 再点弧, 帰還雷撃]
  - id: midspan-flashover
    sentence: 架空地線のたるみを電力線より小さくするのは、鉄塔から遠い位置で架空地線が雷を受けたときの [[1]] を防ぐためである。
    answer: 径間逆フラッシオーバ
    aliases: [径間フラッシオーバ, 径間逆せん絡]
    distractors: [鉄塔逆フラッシオーバ, スリートジャンプ, 間欠アーク地絡, サブスパン振動]
  - id: shielding-failure
    sentence: 雷が架空地線に捕らえられず、電力線に直接落ちることを [[1]] といい、電流の小さい雷で起こりやすい。
    answer: 遮へい失敗
    aliases: [遮蔽失敗, しゃへい失敗]
    distractors: [逆フラッシオーバ, 誘導雷, 帰還雷撃, 多重雷]
  - id: shielding-angle
    core: true
    sentence: 架空地線から下ろした鉛直線と、架空地線と電力線を結ぶ直線とのなす角を [[1]] という。
    answer: 遮へい角
    aliases: [遮蔽角, しゃへい角, 保護角]
    distractors: [横振れ角, 水平角, カテナリ角, 余裕角]
    note: 小さいほど、電力線への直撃が起こりにくい。
  - id: striking-distance
    sentence: 下りてきたリーダの先端が、地上の物体へ最後の放電を起こすときの隔たりを [[1]] といい、電流の大きい雷ほど長い。
    answer: 雷撃距離
    distractors: [表面漏れ距離, 標準絶縁間隔, 等価線間距離, 臨界こう長]
  - id: footing-resistance
    core: true
    sentence: 送電線の逆フラッシオーバを減らすには、[[1]] をできるだけ小さくして、落雷時の鉄塔の電位上昇を抑える。
    answer: 塔脚接地抵抗
    aliases: [塔脚抵抗, 鉄塔接地抵抗]
    distractors: [中性点接地抵抗, 結合率, 遮へい角, 表面漏れ距離]
  - id: counterpoise
    core: true
    sentence: 鉄塔の接地抵抗を下げるため、塔脚から放射状または線路と平行に、土の中の浅い所へ延ばす導体を [[1]] という。
    answer: 埋設地線
    aliases: [カウンタポイズ, カウンターポイズ]
    distractors: [架空地線, 遮へい線, 共同地線, 帰路導体]
  - id: coupling-factor
    sentence: 架空地線を進む雷電圧に対する、電力線に誘導される電圧の比を [[1]] といい、大きいほどがいし連の電圧は下がる。
    answer: 結合率
    aliases: [結合係数]
    distractors: [遮へい係数, 透過係数, 連能率, 課電率]
  - id: arcing-horn
    core: true
    sentence: がいし連の両端に向かい合わせて付け、雷による放電の経路をがいしの表面から離して、熱による破損を防ぐ金具を [[1]] という。
    answer: アークホーン
    aliases: [アーキングホーン, 招弧角]
    distractors: [アーマロッド, ヨーク, 懸垂クランプ, 相間スペーサ]
  - id: unbalanced-insulation
    core: true
    sentence: 2回線鉄塔で、一方の回線のアークホーンの間隔をわざと狭くして、雷による両回線の同時事故を減らす方法を [[1]] という。
    answer: 不平衡絶縁
    aliases: [差絶縁, 不平衡絶縁方式]
    distractors: [段絶縁, 過絶縁, 低減絶縁, 自復性絶縁]
  - id: line-arrester
    core: true
    sentence: がいし連と並列に付け、酸化亜鉛素子の非直線抵抗で続流を断って、線路の遮断器を動作させずに済ませる装置を [[1]] という。
    answer: 送電用避雷装置
    aliases: [送電用避雷器, ラインアレスタ]
    distractors: [アークホーン, シールドリング, 放圧装置, 高速度再閉路装置]
  - id: stepped-leader
    sentence: 落雷の初めに、雷雲から進んでは止まることを繰り返しながら大地へ向かい、主放電の道を作る放電を [[1]] という。
    answer: ステップトリーダ
    aliases: [階段状先行放電, 階段状先駆放電, ステップリーダ]
    distractors: [帰還雷撃, ダートリーダ, コロナ放電, 続流]
    note: ダートリーダは、多重雷の2回目以降に、残った放電路を止まらずに下る。
  - id: isokeraunic-level
    sentence: 送電線の耐雷設計で地域の雷の多さの目安にする、1年のうち雷雨のあった日数を、略号で [[1]] という。
    answer: IKL
    aliases: [年間雷雨日数, 雷雨日数]
    distractors: [LIWV, BIL, SIL, TOV]
  - id: return-stroke
    sentence: 落雷で、雲から下りてきた先行放電が大地とつながった直後に、その経路を上っていく大電流の放電を [[1]] という。
    answer: 帰還雷撃
    aliases: [リターンストローク, 主放電, 主雷撃]
    distractors: [ステップトリーダ, ストリーマ, 逆フラッシオーバ, 続流]
figures:
  tower:
    alt: 頂部に架空地線をもつ鉄塔への落雷。雷電流は鉄塔から塔脚接地抵抗を通って大地へ流れる。架空地線を通る鉛直線と、電力線へ引いた直線の間が遮へい角である。
    draw:
      - { line: [122, 200, 150, 50, 178, 200, 122, 200], color: muted }
      - { line: [122, 200, 171, 165, 135, 130, 161, 108], color: muted, weight: thin }
      - { line: [178, 200, 129, 165, 165, 130, 139, 108], color: muted, weight: thin }
      - { line: [80, 108, 220, 108], color: muted }
      - { line: [80, 108, 80, 142] }
      - { ellipse: [80, 117, 6, 2], fill: background }
      - { ellipse: [80, 124, 6, 2], fill: background }
      - { ellipse: [80, 131, 6, 2], fill: background }
      - { line: [220, 108, 220, 142] }
      - { ellipse: [220, 117, 6, 2], fill: background }
      - { ellipse: [220, 124, 6, 2], fill: background }
      - { ellipse: [220, 131, 6, 2], fill: background }
      - { line: [150, 102, 150, 50, 220, 145], dashed: true, weight: thin, color: blue }
      - { arc: [150, 50, 42, 270, 306], color: blue, weight: thick }
      - { note: [188, 80], text: 遮へい角, align: left, color: blue }
      - { circle: [80, 145, 4], fill: solid }
      - { circle: [220, 145, 4], fill: solid, label: 電力線, side: right }
      - { arrow: [112, 2, 132, 20, 122, 24, 146, 46], color: orange, weight: thick }
      - { dot: [150, 50], label: 架空地線, side: top-right }
      - { arrow: [74, 108, 62, 118, 68, 126, 60, 134, 74, 143], color: orange }
      - { note: [54, 126], text: '逆フラッシ<br>オーバ', align: right, small: true, color: orange }
      - { arrow: [114, 162, 108, 194], color: orange, label: '$I_t$', side: left }
      - { resistor: [150, 200, 150, 252], label: '塔脚接地抵抗 $R$', side: right }
      - { ground: [150, 252] }
  stroke-circuit:
    alt: 塔頂に流れ込む雷電流Iが、左右の架空地線と、鉄塔の下の接地抵抗Rに分かれる。鉄塔の腕金からがいし連で電力線がつり下がる。
    draw:
      - { arrow: [150, 5, 150, 46], color: orange, weight: thick, label: '$I$', side: right, labelAt: 0.3 }
      - { line: [20, 50, 150, 50], label: '架空地線 $Z_g$', side: top, labelAt: 0.4 }
      - { line: [150, 50, 280, 50], label: '架空地線 $Z_g$', side: top, labelAt: 0.6 }
      - { line: [150, 50, 150, 135], weight: thick, label: 鉄塔, side: left }
      - { line: [150, 75, 210, 75], weight: thick }
      - { line: [210, 75, 210, 118] }
      - { ellipse: [210, 88, 7, 2], fill: background }
      - { ellipse: [210, 96, 7, 2], fill: background, label: がいし連, side: right }
      - { ellipse: [210, 104, 7, 2], fill: background }
      - { circle: [210, 122, 4], fill: solid, label: 電力線, side: right }
      - { resistor: [150, 135, 150, 190], label: '$R$', side: left }
      - { ground: [150, 190] }
      - { dot: [150, 50] }
  line-arrester-section:
    alt: 鉄塔の腕金から、左にがいし連、右に避雷装置が下がる。避雷装置は、ひだの付いたポリマーの外被の中に酸化亜鉛素子を積んだもので、その下端の電極と電力線側の電極の間が直列ギャップである。がいし連の左側にはアークホーンがある。
    draw:
      - { box: [60, 20, 170, 10], fill: hatch, weight: thin }
      - { line: [110, 30, 110, 196], weight: thick }
      - group: [110, 50]
        repeat: 7
        step: [0, 17]
        draw:
          - { path: 'M-5 6V1Q0 -3 5 1V6Z', fill: shade, color: muted, opaque: true, weight: thin }
          - { path: 'M-20 13Q-16 6 -5 6H5Q16 6 20 13Z', fill: background, weight: thin }
      - { path: 'M110 40H84Q72 40 72 54V64', color: green, weight: thick }
      - { path: 'M110 180H84Q72 180 72 166V156', color: green, weight: thick }
      - { path: 'M110 180H178Q190 180 190 168', color: orange, weight: thick }
      - { box: [185, 30, 10, 10], fill: shade, color: muted, weight: thin }
      - group: [190, 48]
        repeat: 7
        step: [0, 10]
        draw:
          - { polygon: [-14, 0, 14, 0, 25, 7, 14, 7, 14, 10, -14, 10, -14, 7, -25, 7], fill: tint, color: blue, weight: thin }
      - group: [181, 48]
        repeat: 7
        step: [0, 10]
        draw:
          - { box: [0, 0, 18, 10], fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [175, 40, 30, 8], fill: hatch, opaque: true, weight: thin }
      - { box: [175, 118, 30, 8], fill: hatch, opaque: true, weight: thin }
      - { line: [190, 126, 190, 138], color: orange, weight: thick }
      - { dimension: [206, 138, 206, 168], label: 直列ギャップ, side: right }
      - { path: 'M100 192V204A10 10 0 0 0 120 204V192Z', fill: shade, color: muted, opaque: true, weight: thin }
      - { circle: [110, 204, 6], fill: solid }
      - { callout: [66, 25, 50, 25], label: 腕金, side: left }
      - { callout: [72, 58, 54, 66], label: 'アーク<br>ホーン', side: left }
      - { callout: [96, 112, 58, 112], label: がいし連, side: left }
      - { callout: [192, 63, 230, 56], label: 酸化亜鉛素子, side: right }
      - { callout: [208, 103, 230, 98], label: ポリマー外被, side: right }
      - { callout: [113, 205, 144, 208], label: 電力線, side: right }
