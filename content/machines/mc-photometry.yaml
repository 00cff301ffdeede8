title: 測光量と単位
overview: |
  電磁波が単位時間に運ぶエネルギーを放射束（単位は W）という。これを波長ごとに人の目の感度で重み付けして合計した量が**光束** $F$ で、単位は**ルーメン**（lm）である。光束と、そこから導かれる量をまとめて**測光量**という。測光量は、物理量を標準的な人の感覚で評価した**心理物理量**である。
  ## 光源を表す量
  光源がすべての方向へ出す光束を**全光束**、光束を時間で積分したものを**光量**（単位は lm·s）という。
  光の広がりは**立体角** $\omega$ で測る。頂点を中心とする半径 $r$ の球面から切り取る面積を $S$ として $\omega=S/r^2$ と定め、単位は**ステラジアン**（sr）である。球の表面積は $4\pi r^2$ なので、全方向は $4\pi$ sr になる。軸から縁までの角（半頂角）が $\alpha$ の円すいでは、切り取る面積が $2\pi r^2(1-\cos\alpha)$ なので $\omega=2\pi(1-\cos\alpha)$ である。
  ある方向への単位立体角当たりの光束が**光度** $I$ で、単位は**カンデラ**（cd）である。距離に比べて大きさを無視できる光源を**点光源**といい、どの方向の光度も $I$ なら全光束は $4\pi I$ になる。
  ## 面を表す量
  単位面積に入る光束が**照度** $E$ で、単位は**ルクス**（lx）である。逆に単位面積から出る光束が**光束発散度** $M$ で、反射率 $\rho$ の面を照らせば $M=\rho E$ となる。光度を、その方向から見た見かけの面積（正射影の面積）で割った量が**輝度** $L$ である。どの方向から見ても輝度が等しい面（均等拡散面）では $M=\pi L$ が成り立つ。
  | 量 | 定義 | 単位 |
  | 光度 $I$ | 光束÷立体角 | cd |
  | 照度 $E$ | 入る光束÷面積 | lx |
  | 光束発散度 $M$ | 出る光束÷面積 | lm/m² |
  | 輝度 $L$ | 光度÷見かけの面積 | cd/m² |
  目が感じる明るさに最もよく対応するのは輝度である。照度が同じでも、白い紙は黒い紙より明るく見える。ただし、感覚の強さは刺激そのものではなく、ほぼその対数に比例する（**ウェーバー・フェヒナーの法則**）。
  ## 点光源による照度
  ![距離が2倍になると照度は4分の1になる](solid-angle)
  立体角 $\omega$ の中を進む光束 $I\omega$ は、距離 $r$ で面積 $\omega r^2$ に広がる。よって、光に垂直な面の照度である**法線照度**は $E_n=I/r^2$ となる（**距離の逆2乗の法則**）。面の法線が光の方向から傾くと、同じ光束をより広い面積で受けるので、照度はその傾き（入射角）の余弦に比例して下がる（**入射角の余弦法則**）。
  ![点Pの三つの照度。矢印は受ける面の法線の向き](illuminance-components)
  光が鉛直線と角 $\theta$ をなして届くとき、床や机の入射角は $\theta$、光源の側に正対する壁の入射角は $90^\circ-\theta$ である。したがって**水平面照度** $E_h$ と**鉛直面照度** $E_v$ は次式になる。
  $$E_h=E_n\cos\theta$$
  $$E_v=E_n\sin\theta$$
  ## 照度計と測り方
  ![照度計の受光部の断面](meter-head)
  **照度計**は、**光電変換素子**の電流が入射する光に比例することを利用する。素子には一般に**シリコンフォトダイオード**を使う。この素子は近赤外放射にも感じるので、**感度補正フィルタ**（視感度補正フィルタ）を重ね、波長ごとの感度を標準的な目の感度（標準分光視感効率）に近づける。それでも残るずれのため、校正に使う標準電球と分光分布の違う光では誤差が出る。精密な測定では、光源の種類に応じた**色補正係数**を読みに掛ける。
  また、平らな受光面は斜めの光を表面で反射して低めの値を示す。そこで乳白色の**斜め入射光補正グローブ**をかぶせ、**入射角特性**を余弦法則に合わせる。
  一般形照度計の階級には、研究室などで使う**精密級**、基準への適合の評価に使う**AA級**、実用的な測定に使う**A級**がある。測定は光源の光束が安定してから行い、受光面を測る面に一致させ、測定者の影や衣服からの反射光が入らないようにする。室の平均照度は、室を等しい区画に分けて多くの点で測り、平均して求める。
formulas:
  - name: 円すいの立体角と光度
    tex: |
      \omega=2\pi(1-\cos\alpha)
      I=\frac{F}{\omega}
    note: $\alpha$ は円すいの半頂角、$\omega$ は立体角。光束 $F$ がその中へ一様に出るとき、光度は $I$ になる。
  - name: 点光源による照度
    tex: |
      E_h=\frac{I}{r^2}\cos\theta
      E_v=\frac{I}{r^2}\sin\theta
    note: $I$ はその点へ向かう光度、$r$ は直線距離、$\theta$ は光と鉛直線のなす角。$E_h$ は水平面、$E_v$ は光源の側に正対する鉛直面の照度である。
pitfalls:
  - 入射角は面からではなく、面の法線から測る。床の照度なら、鉛直線と光の方向がなす角である。
  - 逆2乗の法則の距離は、光源から対象の点までの直線距離である。光源の高さを使えるのは直下の点に限る。
  - 輝度の分母は、見る方向への正射影の面積である。半径 $a$ の球なら、表面積 $4\pi a^2$ ではなく $\pi a^2$ で割る。
example:
  problem: 点光源とみなせるスポットライトが、0.5 sr の立体角の中へ 900 lm の光束を一様に出している。光度と、光軸上で 3 m 離れた点の、光に垂直な面の照度を求める。
  solution: |
    光度は単位立体角当たりの光束である。
    $$I=\frac{900}{0.5}=1800\ \mathrm{cd}$$
    $$E=\frac{1800}{3^2}=200\ \mathrm{lx}$$
    光が広がる球面上の面積は 4.5 m² なので、900 lm をこれで割っても同じ照度になる。
  given: { omega: 0.5, F: 900, r: 3 }
  results:
    - F/omega
    - F/omega/r^2
    - omega*r^2
questions:
  - id: flux-from-floor-illuminance
    form: numeric
    difficulty: 1
    tags: [照明計算]
    needsPaper: true
    figure: point-source
    stem: どの方向にも光度が等しい点光源Lが、図のように床上 3 m にある。直下の点Oから 4 m 離れた床上の点Pで、水平面照度は 12 lx であった。光源の全光束に最も近いものはどれか。反射光は無視する。
    given: { h: 3, d: 4, E: 12 }
    steps: |
      r = sqrt(h^2 + d^2)
      intensity = E*r^2/(h/r)
    position: 5
    answer:
      text: $6.3\times10^{3}$ lm
      value: 4*pi*intensity
      why: |
        照度から光度を逆算し、全方向の立体角を掛ける。LP間の距離 $r$ と、床の法線から測った入射角 $\theta$ の余弦は次のとおりである。
        $$r=\sqrt{3^2+4^2}=5\ \mathrm{m}$$
        $$\cos\theta=\frac{3}{5}=0.6$$
        水平面照度の式 $E=I\cos\theta/r^2$ を $I$ について解く。
        $$I=\frac{12\times5^2}{0.6}=500\ \mathrm{cd}$$
        $$F=4\pi I\fallingdotseq6.3\times10^3\ \mathrm{lm}$$
        床の照度では、余弦は「高さ÷斜めの距離」になると覚えておくとよい。
    wrong:
      - text: $1.4\times10^{3}$ lm
        value: 4*pi*E*h^2
        why: 12 lx を直下の点Oの照度とみて、高さ 3 m の2乗から光度を求めている。
      - text: $3.1\times10^{3}$ lm
        value: 2*pi*intensity
        why: 光度に半球の立体角 $2\pi$ sr を掛けている。この光源は上半分にも同じ光束を出す。
      - text: $3.8\times10^{3}$ lm
        value: 4*pi*E*r^2
        why: 12 lx を光に垂直な面の照度とみて、入射角の余弦で割り忘れている。
      - text: $4.7\times10^{3}$ lm
        value: 4*pi*E*r^2/(d/r)
        why: 入射角を床面から測り、余弦を $4/5$ としている。これは鉛直面照度に使う係数である。
  - id: intensity-and-luminance-definitions
    form: blanks
    difficulty: 1
    tags: [照明計算]
    needsPaper: false
    stem: |
      光源からある方向へ出る、単位立体角当たりの光束を (ア) という。これを光源の (イ) で割った量が輝度であり、その方向から見た光源の輝きの強さを表す。輝度の単位は (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 光度　(イ) 見かけの面積　(ウ) cd/m²
      why: |
        光束がある方向にどれだけ集中しているかを表すのが光度で、単位のカンデラ（cd）は lm/sr に等しい。
        光度が同じでも、小さな面から出ているほど目にはまぶしく映る。そこで光度を、その方向から見た光源の見かけの面積（正射影の面積）で割ったものを輝度とする。単位は定義どおり cd/m² である。
        透明な電球を乳白色のグローブで覆うとまぶしさが和らぐのは、見かけの面積がフィラメントからグローブ全体に広がり、輝度が下がるからである。
    wrong:
      - text: (ア) 光度　(イ) 全表面積　(ウ) lm/m²
        why: 輝度の分母は、その方向から見える正射影の面積である。lm/m² は光束を表面積で割った光束発散度の単位である。
      - text: (ア) 照度　(イ) 見かけの面積　(ウ) lm/m²
        why: 照度は照らされる面の単位面積に入る光束である。lm/m² も光束を面積で割った単位で、立体角を含まない。
      - text: (ア) 光束発散度　(イ) 全表面積　(ウ) cd/m²
        why: 光束発散度は単位面積から出る光束で、方向を区別しない。また、全表面積には見えない裏側まで含まれる。
      - text: (ア) 光束発散度　(イ) 見かけの面積　(ウ) lm/m²
        why: 光束発散度は立体角当たりではなく面積当たりの光束である。lm/m² はその単位で、輝度の単位ではない。
terms:
  - id: psychophysical-quantity
    sentence: 光束や照度のように、放射のエネルギーを標準的な人の目の感度で重み付けして定めた量は、[[1]] に分類される。
    answer: 心理物理量
    distractors: [放射量, 無次元量, 感覚量, 熱力学的状態量]
    note: 重み付けをしない放射束や放射照度は、純粋な物理量（放射量）である。
  - id: quantity-of-light
    sentence: せん光1回分の光や、ランプが寿命までに出す光の総計を表すのに使う、光束を時間で積分した測光量を [[1]] という。
    answer: 光量
    distractors: [光度, 全光束, 光束発散度, 放射束]
    note: 単位は lm·s 又は lm·h である。
  - id: steradian
    sentence: 点光源から見た光の広がりは、球面から切り取る面積を半径の2乗で割った値で表す。その単位は [[1]] である。
    answer: ステラジアン
    aliases: [sr]
    distractors: [ラジアン, カンデラ, ルーメン, ルクス]
    note: この量が立体角で、全方向は $4\pi$ sr である。
  - id: luminance
    core: true
    sentence: 面をある方向から見たとき、見かけの単位面積から単位立体角へ出ている光束を、その方向の [[1]] という。
    answer: 輝度
    aliases: [ルミナンス]
    distractors: [光度, 光束発散度, 法線照度, 光量]
    note: 単位は cd/m²。目が感じる明るさに最もよく対応する。
  - id: luminous-exitance
    core: true
    sentence: 自らは光らない不透明な面で、照度に反射率を掛けて得られる測光量は、その面の [[1]] である。
    answer: 光束発散度
    distractors: [輝度, 光度, 鉛直面照度, 光量]
    note: 単位面積から出る光束で、単位は lm/m²。輝度と違って方向を区別しない。
  - id: normal-illuminance
    core: true
    sentence: 点光源からある点へ向かう光度を、その点までの距離の2乗で割った値は、光の来る向きによらずその点の [[1]] を表す。
    answer: 法線照度
    distractors: [水平面照度, 鉛直面照度, 光束発散度, 輝度]
    note: 光の進む方向に垂直な面の照度である。
  - id: horizontal-illuminance
    core: true
    sentence: 光度 $I$ の点光源から、真下と角 $\theta$ をなす方向へ距離 $r$ だけ離れた点で、$(I/r^2)\cos\theta$ は [[1]] を表す。
    answer: 水平面照度
    distractors: [鉛直面照度, 法線照度, 光束発散度, 平均路面輝度]
  - id: vertical-illuminance
    core: true
    sentence: 黒板、書棚の背表紙、歩行者の顔のように、立っている面がどれだけ照らされているかは [[1]] で評価する。
    answer: 鉛直面照度
    distractors: [水平面照度, 法線照度, 光束発散度, 平均路面輝度]
    note: 同じ点でも、面がどの方位を向くかによって値が変わる。
  - id: cosine-law-of-incidence
    core: true
    sentence: 光源との距離を変えずに受光面を光に垂直な向きから 60° 傾けると、照度は半分になる。この関係を [[1]] という。
    answer: 入射角の余弦法則
    aliases: [入射角余弦の法則, 入射角の余弦の法則]
    distractors: [距離の逆2乗の法則, ストークスの法則, ウィーンの変位則, スネルの法則]
  - id: weber-fechner-law
    sentence: 明るさなどの感覚の強さは、刺激の強さの対数にほぼ比例する。この関係を [[1]] という。
    answer: ウェーバー・フェヒナーの法則
    aliases: [フェヒナーの法則, ヴェーバー・フェヒナーの法則]
    distractors: [ステファン・ボルツマンの法則, ランベルトの余弦法則, ストークスの法則, プランクの放射則]
  - id: silicon-photodiode
    sentence: 照度計の受光素子には、光電流の直線性と安定性がよく、高電圧も要らない [[1]] が一般に用いられる。
    answer: シリコンフォトダイオード
    aliases: [シリコンホトダイオード, Siフォトダイオード]
    distractors: [硫化カドミウム光導電セル, 光電子増倍管, 焦電素子, サーモパイル]
  - id: spectral-correction-filter
    core: true
    sentence: 照度計の受光部で、光電変換素子の波長ごとの応答を標準的な人の目に近づける部品を [[1]] という。
    answer: 感度補正フィルタ
    aliases: [視感度補正フィルタ, 視感度フィルタ]
    distractors: [斜め入射光補正グローブ, 減光フィルタ, 偏光フィルタ, 積分球]
  - id: cosine-corrector
    sentence: 照度計の受光部で、光の来る向きに対する応答を余弦法則に合わせるための乳白色の部品を [[1]] という。
    answer: 斜め入射光補正グローブ
    aliases: [斜入射光補正グローブ]
    distractors: [感度補正フィルタ, 赤外放射カットフィルタ, 集光レンズ, 遮光板]
  - id: colour-correction-factor
    sentence: 校正に使った標準電球と分光分布が異なる光を照度計で測るとき、誤差を除くために読みに掛ける値を [[1]] という。
    answer: 色補正係数
    distractors: [球帯係数, 減光補償率, 平均演色評価数, 分光放射率]
  - id: illuminance-meter-class
    sentence: 一般形照度計の階級のうち、照明の現場で基準や規定への適合を評価する用途に向けたものは [[1]] である。
    answer: AA級
    aliases: [一般形AA級照度計]
    distractors: [A級, 精密級, B級, 0.5級]
    note: 精密級は研究室などの精密測光に、A級は実用的な測定に使う。
  - id: luminous-intensity
    sentence: 同じランプでも、反射鏡で光を狭い立体角に集めると、その方向の単位立体角当たりの光束である [[1]] は大きくなる。
    answer: 光度
    distractors: [輝度, 光量, 光束発散度, 法線照度]
figures:
  solid-angle:
    alt: 点光源から立体角ωの円すい状に出た光束が、距離rで面積Sに、距離2rでその4倍の面積に広がる図。
    draw:
      - { line: [30, 80, 260, 28], weight: thin }
      - { line: [30, 80, 260, 132], weight: thin }
      - { ellipse: [145, 80, 9, 26], fill: tint, color: accent }
      - { ellipse: [260, 80, 18, 52], fill: tint, color: accent }
      - { dot: [30, 80], label: '光度 $I$', side: top }
      - { arc: [30, 80, 48, -12.7, 12.7] }
      - { note: [92, 80], text: '$\omega$' }
      - { note: [138, 30], text: '面積 $S$<br>照度 $E$', small: true }
      - { note: [260, 6], text: '面積 $4S$<br>照度 $E/4$', small: true }
      - { dimension: [30, 146, 145, 146], label: '$r$', side: bottom }
      - { dimension: [145, 146, 260, 146], label: '$r$', side: bottom }
      - { line: [30, 88, 30, 152], weight: thin, dashed: true, color: muted }
      - { line: [145, 110, 145, 152], weight: thin, dashed: true, color: muted }
      - { line: [260, 135, 260, 152], weight: thin, dashed: true, color: muted }
  point-source:
    alt: 床上3mに点光源Lがあり、その直下の点Oから床に沿って4m離れた所に点Pがある。
    draw:
      - { line: [30, 140, 280, 140], weight: thick }
      - { line: [80, 20, 80, 140], dashed: true, weight: thin, label: 3 m, side: left }
      - { line: [80, 20, 240, 140], head: middle, color: accent }
      - { circle: [80, 20, 5], fill: solid, color: orange }
      - { note: [80, 4], text: L }
      - { dot: [80, 140], label: O, side: top-right }
      - { dot: [240, 140], label: P, side: top-right }
      - { dimension: [80, 156, 240, 156], label: 4 m, side: bottom }
  illuminance-components:
    alt: 点光源から鉛直線と角θをなす方向へ距離rだけ離れた床上の点P。法線照度は光源の向き、水平面照度は上向き、鉛直面照度は横向きの矢印で示され、後の二つは法線照度を分解した成分になる。
    draw:
      - { line: [20, 150, 270, 150], color: muted, weight: thin }
      - { line: [40, 20, 40, 150], dashed: true, weight: thin }
      - { line: [40, 20, 138.5, 95.3], weight: thin, color: orange }
      - { note: [108, 52], text: '$r$' }
      - { circle: [40, 20, 5], fill: solid, color: orange }
      - { note: [52, 10], text: '光度 $I$', align: left }
      - { arc: [40, 20, 34, 270, 322.6], label: '$\theta$' }
      - { line: [138.5, 150, 138.5, 95.3, 210, 95.3], dashed: true, weight: thin, color: muted }
      - { arrow: [210, 150, 138.5, 95.3], color: accent }
      - { arrow: [210, 150, 210, 95.3], color: blue }
      - { arrow: [210, 150, 138.5, 150], color: green }
      - { note: [152, 81], text: '$E_n$', color: accent }
      - { note: [228, 104], text: '$E_h$', color: blue }
      - { note: [148, 167], text: '$E_v$', color: green }
      - { arc: [210, 150, 22, 90, 142.6], label: '$\theta$' }
      - { dot: [210, 150], label: P, side: bottom }
  meter-head:
    alt: 照度計の受光部の断面。ドーム形の斜め入射光補正グローブの下に、感度補正フィルタと光電変換素子が順に重なり、素子の電流が増幅・表示部へ送られる。
    draw:
      - group: [110, 0]
        symmetric: true
        draw:
          - { path: 'M41 70H64V140H14V132H56V78H41Z', fill: hatch, weight: thin }
      - { path: 'M62 70A48 40 0 0 1 158 70H151A41 33 0 0 0 69 70Z', fill: shade, color: muted, weight: thin }
      - { box: [54, 88, 112, 9], fill: shade, color: green, weight: thin }
      - { box: [80, 108, 60, 9], fill: shade, color: blue, weight: thin }
      - { box: [54, 117, 112, 5], weight: thin }
      - { line: [104, 122, 104, 172, 150, 172], weight: thin }
      - { line: [116, 122, 116, 160, 150, 160], weight: thin }
      - { box: [150, 152, 96, 28], text: 増幅・表示部, small: true }
      - { arrow: [110, -4, 110, 26], color: orange }
      - { arrow: [40, 18, 68, 43], color: orange }
      - { note: [76, 8], text: 光, color: orange }
      - { arrow: [110, 44, 110, 84], color: orange, weight: thin }
      - { arrow: [84, 52, 96, 84], color: orange, weight: thin }
      - { arrow: [136, 52, 124, 84], color: orange, weight: thin }
      - { callout: [143, 45, 192, 30], label: 斜め入射光<br>補正グローブ, side: right }
      - { callout: [154, 92, 192, 84], label: 感度補正フィルタ, side: right }
      - { callout: [134, 112, 192, 112], label: 光電変換素子, side: right }
