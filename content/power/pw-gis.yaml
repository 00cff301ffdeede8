title: ガス絶縁開閉装置
basics: [pw-substation-equipment, pw-switching-order]
prerequisites: [pw-fluid-insulation]
overview: |
  ## 構造と特徴
  **ガス絶縁開閉装置**（GIS：Gas Insulated Switchgear）は、母線、遮断器、断路器、接地開閉器、計器用変成器、避雷器を接地した金属容器に収め、加圧した六ふっ化硫黄（$\mathrm{SF_6}$）ガスで絶縁した**ガス絶縁機器**である。
  ![GISの1回線分の断面](bay-section)
  導体はエポキシ樹脂の**絶縁スペーサ**（単にスペーサともいう）で支える。スペーサは内部を**ガス区画**に仕切る役も兼ね、事故の影響や点検でガスを抜く範囲を一部にとどめる。1相ずつ別の容器に入れる**相分離形**に対し、三相を一つの容器に入れる**三相一括形**は据付面積がより小さい。
  **気中絶縁変電所**に比べて絶縁距離がはるかに短く、用地を大幅に縮小できる。充電部が露出しないので塩害や感電のおそれが少なく、工場で組み立てて運ぶので工期も短い。反面、内部を目視できず、内部事故の復旧には時間がかかる。
  主母線だけを気中絶縁で残したものを**複合形GIS**（H-GIS）、低い圧力のガスを角形の箱に封じて機器をまとめたものを**キュービクル形GIS**（C-GIS）という。
  ## 絶縁の弱点
  ![ガス絶縁母線の内部](structure)
  相分離形の**ガス絶縁母線**は同軸円筒で、電界は中心からの距離に反比例し、導体の表面で最大になる。$\mathrm{SF_6}$ の絶縁耐力は電界の集中に弱く、数 mm の**金属異物**でも大きく下がる。容器の底の異物は静電気力で浮上して動き回り、スペーサに付くと沿面の絶縁破壊を招く。そこで容器の内面を絶縁被覆して浮上しにくくし、電界の弱いくぼみである**パーティクルトラップ**で捕らえる。金属、固体絶縁物、ガスの三つが接する**トリプルジャンクション**にも電界が集中するので、形状やシールドで和らげる。
  動作の遅い断路器は、母線の充電電流を開閉する間に再点弧を繰り返す。生じた進行波は短い母線を往復し、雷サージより急しゅんな MHz 級の**断路器サージ**となって、制御回路にも誘導する。
  ## 部分放電の診断
  異物、導体の突起、**有機絶縁物**であるスペーサの中の空げきは、絶縁破壊の前兆として**部分放電**を起こす。これは運転中に外から捉えられる。
  - **UHF法**：放電が出す 300 MHz〜3 GHz の電磁波をアンテナで受ける。気中のコロナによる雑音は主にこれより低い周波数なので、区別しやすい。
  - 接地線電流法：容器の接地線に流れるパルス電流を**高周波CT**で測る。
  - **AE法**（アコースティックエミッション法）：放電や異物の衝突で容器を伝わる**弾性波**を、外面に当てたセンサで捉える。こうした**音響信号**の検出には、加速度センサや**超音波マイク**も使う。
  - **分解ガス法**：放電で生じた分解ガスを検知管などで調べる。微弱な放電では生成量が少なく、後述の吸着剤にも取り込まれるので、検出できないことがある。
  放電源の**位置標定**には、両側に置いた二つのセンサへの信号の到達時間差や、強さの減衰を使う。時間差に伝搬速度を掛けたものが、両センサまでの距離の差である。
  ## ガスの管理
  絶縁耐力はガスの密度で決まるので、漏れは温度を補償した**ガス密度スイッチ**で監視する。水分は、スペーサに結露して絶縁を下げるうえ、分解ガスと反応して腐食性のふっ化水素を作る。そのため封入の前に**真空引き**を行い、容器内には**合成ゼオライト**などの**吸着剤**を置いて水分と分解ガスを除く。
  $\mathrm{SF_6}$ は温室効果が非常に大きいので、容器を開ける前に回収する。絶縁に**乾燥空気**（ドライエア）、遮断に真空バルブを使い、$\mathrm{SF_6}$ をなくした装置も使われている。
formulas:
  - name: ガス絶縁母線（同軸円筒）の電界
    tex: E=\frac{V}{r\ln(b/a)}
    note: $V$ は導体の対地電圧、$a$ は導体の半径、$b$ は容器の内半径、$r$ は中心からの距離。相分離形で成り立ち、$r=a$ で最大になる。
pitfalls:
  - 圧力計の指示は温度でも変わる。絶縁耐力を決めるのはガスの密度なので、漏れの有無は基準温度に換算した圧力で判断する。
  - 密閉されていても、雷サージは接続した架空線から侵入する。避雷器による保護は省けない。
example:
  problem: 20 ℃ でゲージ圧 0.50 MPa に $\mathrm{SF_6}$ ガスを封入した区画が、ガス温度 0 ℃ の朝に 0.46 MPa を示した。漏れを疑うべきか。大気圧を 0.10 MPa とし、ガスは理想気体とみなす。
  solution: |
    漏れがなければ密度は一定で、絶対圧力は絶対温度に比例する。
    $$p=(0.50+0.10)\times\frac{273}{293}\fallingdotseq0.56\ \mathrm{MPa}$$
    大気圧を引いたゲージ圧は 0.46 MPa で、指示と一致する。圧力の低下は温度だけで説明でき、漏れの兆候ではない。
  given: { p: 0.50, p_0: 0.10, t_1: 20, t_2: 0 }
  results:
    - (p + p_0)*(273 + t_2)/(273 + t_1)
    - (p + p_0)*(273 + t_2)/(273 + t_1) - p_0
questions:
  - id: construction-and-features
    form: blanks
    difficulty: 1
    tags: [母線と開閉設備]
    needsPaper: false
    stem: |
      ガス絶縁開閉装置（GIS）では、高電圧の導体を (ア) 製のスペーサで金属容器の中に支持する。三相一括形は、相分離形に比べて据付面積が (イ) 。また、GIS の内部で事故が起きたときの復旧時間は、気中絶縁の設備に比べて一般に (ウ) 。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) エポキシ樹脂　(イ) 小さい　(ウ) 長い
      why: |
        スペーサは導体の重さ、短絡時の電磁力、区画間のガス圧力差に耐える必要があり、絶縁性と機械的強度に優れたエポキシ樹脂の注型品が使われる。
        三相一括形は容器1本の径こそ太くなるが、3本を並べる相分離形より全体は小さくまとまる。
        内部事故では、ガスの回収、分解、部品の交換、真空引き、再充てんという手順を踏む。故障箇所が見えてすぐ手が届く気中絶縁より、復旧は長引く。
    wrong:
      - text: (ア) プレスボード　(イ) 小さい　(ウ) 短い
        why: プレスボードは油を含浸して使う変圧器の絶縁材料である。また、容器の開放にはガス処理を伴うので復旧は長引く。
      - text: (ア) エポキシ樹脂　(イ) 大きい　(ウ) 短い
        why: 三相一括形は容器が1本で済むので面積が減る。事故が起こりにくいことと、起きた後の復旧が速いことは別である。
      - text: (ア) 架橋ポリエチレン　(イ) 大きい　(ウ) 長い
        why: 架橋ポリエチレンは CV ケーブルの絶縁体である。据付面積が大きいのは、容器を3本並べる相分離形のほうである。
      - text: (ア) 架橋ポリエチレン　(イ) 小さい　(ウ) 短い
        why: ケーブル用の架橋ポリエチレンは、導体を支える構造材には向かない。密閉構造は内部事故の復旧では不利に働く。
  - id: particle-lift-off-voltage
    form: symbolic
    difficulty: 3
    tags: [母線と開閉設備]
    needsPaper: true
    figure: particle
    stem: 水平に置いた相分離形のガス絶縁母線を、図のように導体の半径 $a$、接地容器の内半径 $b$ の十分に長い同軸円筒とみなす。容器の底にある質量 $m$ の微小な金属異物には、異物がないときのその位置の電界の強さを $E$ として、上向きの静電気力 $kE^2$（$k$ は定数）が働く。異物が浮上し始めるときの導体の対地電圧（瞬時値）の大きさを表す式はどれか。重力加速度を $g$ とし、付着力は無視する。
    given: { a: 0.7, b: 2.3, m: 1.4, g: 9.8, k: 3.1 }
    steps: |
      fieldShape(r) = 1/r
      fieldPerVolt = fieldShape(b)/integrate(fieldShape, a, b)
      netForce(V) = k*(fieldPerVolt*V)^2 - m*g
    position: 4
    answer:
      text: $b\sqrt{\frac{mg}{k}}\ln\frac{b}{a}$
      value: findRoot(netForce, 0, 100)
      why: |
        同軸円筒の電界は中心からの距離 $r$ に反比例する。容器の内面で $E$ なら距離 $r$ では $Eb/r$ であり、これを導体から容器まで積分すると電圧になる。$1/r$ の積分は $\ln r$ である。
        $$V=\int_a^b\frac{Eb}{r}dr=Eb\ln\frac{b}{a}$$
        浮上が始まるのは、静電気力が重力に等しくなる $kE^2=mg$ のときである。$E=\sqrt{mg/k}$ を代入する。
        $$V=b\sqrt{\frac{mg}{k}}\ln\frac{b}{a}$$
        容器を細くするほど低い電圧で異物が動き出す。GIS の縮小化は、導体表面だけでなく容器底面の電界からも制約を受ける。
    wrong:
      - text: $a\sqrt{\frac{mg}{k}}\ln\frac{b}{a}$
        why: 導体表面の最大電界を使っている。異物があるのは、電界が最も弱い半径 $b$ の位置である。
      - text: $(b-a)\sqrt{\frac{mg}{k}}$
        why: 平行平板のように $E=V/(b-a)$ としている。同軸円筒の電界は外側ほど弱い。
      - text: $b\frac{mg}{k}\ln\frac{b}{a}$
        why: $mg/k$ をそのまま電界としている。力の釣合いから得られるのは $E^2$ なので、平方根をとる。
      - text: $a\sqrt{\frac{mg}{2k}}\ln\frac{b}{a}$
        why: 導体表面の電界で考え、さらに $\sqrt2$ で割って実効値にしている。求めるのは、底面の電界で決まる瞬時値である。
  - id: internal-phenomena-and-maintenance
    form: concept
    difficulty: 2
    tags: [母線と開閉設備, 雷とサージ]
    needsPaper: false
    stem: $\mathrm{SF_6}$ ガスを用いたガス絶縁開閉装置の内部で起こる現象と保守に関する記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: 断路器の再点弧で生じるサージは、母線が短いため、雷サージより立上りの緩やかな振動になる。
      why: |
        「雷サージより立上りの緩やかな」が誤りである。断路器は接点の動きが遅いので、母線のわずかな充電電流を開閉する間にも再点弧を繰り返す。加圧した $\mathrm{SF_6}$ 中の放電はナノ秒の桁で完了し、階段状の進行波が生まれる。
        この波は短い母線の中を往復反射する。往復時間が短いほど振動は速く、周波数は数 MHz 以上に達するので、波頭がマイクロ秒の桁の雷サージより急しゅんである。
        これが断路器サージであり、主回路の絶縁のほか、容器の電位上昇や制御回路への誘導にも注意を要する。
    wrong:
      - text: 金属異物がスペーサの表面に付着すると、電界が集中して沿面の絶縁耐力が大きく低下する。
        why: この記述は正しい。$\mathrm{SF_6}$ の絶縁破壊は局部的な最大電界で決まる。異物の先端から始まった放電は、スペーサの表面に沿って伸びやすい。
      - text: 内部の部分放電は、UHF 帯の電磁波をセンサで捉えれば、運転を止めずに検出できる。
        why: この記述は正しい。ガス中の部分放電は立上りの鋭いパルスで、高い周波数の電磁波を出す。容器内を伝わるこの波を運転中に受信できる。
      - text: アークで生じた分解ガスは、水分と反応して絶縁物を侵すので、容器内に吸着剤を入れておく。
        why: この記述は正しい。分解生成物と水分から腐食性のふっ化水素などができる。合成ゼオライトなどの吸着剤で両方を取り除く。
      - text: 内部をスペーサで複数のガス区画に仕切っておくと、開放点検のときに回収するガスの量を減らせる。
        why: この記述は正しい。ガスを抜く範囲を点検箇所の周辺に限れる。温室効果の大きいガスの取扱量も、作業の時間も少なくなる。
terms:
  - id: common-enclosure
    sentence: ガス絶縁開閉装置のうち、各相の導体を共通の金属容器に収めて、据付面積と容器の数を減らした形式を [[1]] という。
    answer: 三相一括形
    aliases: [三相一括型, 三相共通タンク形]
    distractors: [相分離形, パッファ形, エレファント形, プレハブ形]
  - id: hybrid-gis
    sentence: 遮断器、断路器、接地開閉器などをガス入りの金属容器にまとめ、主母線は気中絶縁のまま残した開閉装置を [[1]] という。
    answer: H-GIS
    aliases: [複合形GIS, ハイブリッドGIS, 複合開閉装置]
    distractors: [C-GIS, GIL, GCB, VCB]
  - id: cubicle-gis
    sentence: 角形の箱に大気圧より少し高い圧力の絶縁ガスを封じ、真空遮断器や断路器、母線をまとめて収めた開閉装置を [[1]] という。
    answer: C-GIS
    aliases: [キュービクル形GIS, キュービクル形ガス絶縁開閉装置]
    distractors: [H-GIS, GIL, GCB, LBS]
  - id: insulating-spacer
    core: true
    sentence: GISの容器の中で高電圧の導体を支え、ガス区画の仕切りも兼ねるエポキシ樹脂の注型品を [[1]] という。
    answer: 絶縁スペーサ
    aliases: [区画スペーサ, 絶縁スペーサー]
    distractors: [ストレスコーン, ブッシング, 相間スペーサ, がい管]
  - id: metallic-particle
    core: true
    sentence: GISの組立てや接点のしゅう動で生じ、運転電圧による静電気力で浮上して動き回り、絶縁耐力を大きく下げるものは [[1]] である。
    answer: 金属異物
    aliases: [導電性異物, 金属パーティクル]
    distractors: [分解ガス, ボイド, 水トリー, 空間電荷]
  - id: particle-trap
    sentence: GISの容器の底に電界の弱い場所を作り、動き回る微小な金属片をそこへ落として再び浮上させない構造を [[1]] という。
    answer: パーティクルトラップ
    aliases: [異物トラップ, 異物捕獲装置]
    distractors: [トリプルジャンクション, シールドリング, ライントラップ, 磁気シールド]
  - id: triple-junction
    sentence: ガス絶縁機器で、金属の電極、固体絶縁物、ガスが一か所で接し、電界が集中して放電の起点になりやすい部分を [[1]] という。
    answer: トリプルジャンクション
    aliases: [三重接合点]
    distractors: [パーティクルトラップ, ストレスコーン, ボイド, ピンチポイント]
  - id: disconnector-surge
    core: true
    sentence: GISで、動きの遅い接点が短い母線の充電電流を入り切りする間に再点弧を繰り返して生じる、MHz 級の過電圧を [[1]] という。
    answer: 断路器サージ
    aliases: [VFTO, VFT, 断路器開閉サージ]
    distractors: [電流さい断サージ, 投入サージ, 誘導雷サージ, 地絡サージ]
  - id: uhf-method
    core: true
    sentence: GISの部分放電が出す数百 MHz 以上の電磁波をアンテナで受け、運転中に内部の異常を見つける方法を [[1]] という。
    answer: UHF法
    aliases: [電磁波法]
    distractors: [AE法, パルスレーダ法, 損失電流法, サーチコイル法]
  - id: acoustic-emission-method
    core: true
    sentence: GISの容器の外面に圧電センサを当て、部分放電や異物の衝突で生じる弾性波を捉える診断の方法を [[1]] という。
    answer: AE法
    aliases: [アコースティックエミッション法, 音響法]
    distractors: [UHF法, 分解ガス法, 残留電荷法, パルスレーダ法]
  - id: high-frequency-ct
    sentence: GISの部分放電の診断で、容器の接地線を囲むように取り付け、そこを流れるパルスを検出するセンサを [[1]] という。
    answer: 高周波CT
    aliases: [高周波変流器, HFCT]
    distractors: [超音波マイク, 加速度センサ, 零相変流器, ガス密度スイッチ]
  - id: zeolite
    sentence: ガス絶縁機器の容器の中に置き、水分と、アークで生じた分解ガスの両方を取り除く吸着剤には、主に [[1]] が使われる。
    answer: 合成ゼオライト
    aliases: [ゼオライト, モレキュラーシーブ]
    distractors: [シリコーンコンパウンド, ヒドラジン, 石灰石, けい砂]
figures:
  structure:
    alt: ガス絶縁母線の縦断面。接地した金属容器の中心を導体が通り、円すい形のスペーサが導体を支えてガス区画を仕切る。容器の底に金属異物がある。
    draw:
      - { box: [20, 40, 280, 100], fill: tint, color: blue, weight: none }
      - { line: [20, 40, 300, 40], weight: thick, label: 金属容器, labelAt: 0.12, side: top }
      - { line: [20, 140, 300, 140], weight: thick }
      - { polygon: [90, 40, 100, 40, 122, 84, 122, 96, 100, 140, 90, 140, 110, 96, 110, 84], fill: solid, color: muted }
      - { polygon: [225, 40, 235, 40, 257, 84, 257, 96, 235, 140, 225, 140, 245, 96, 245, 84], fill: solid, color: muted }
      - { box: [20, 85, 280, 10], fill: solid }
      - { note: [172, 62], text: '$\mathrm{SF_6}$ ガス' }
      - { circle: [172, 135, 3], fill: solid, color: accent, label: 金属異物, side: top }
      - { ground: [55, 140] }
      - { callout: [48, 95, 56, 110], label: 導体, side: bottom }
      - { callout: [236, 52, 250, 30], label: スペーサ, side: top }
  particle:
    alt: 半径aの導体と内半径bの接地容器からなる同軸円筒の断面。容器の底に質量mの金属異物がある。
    draw:
      - { circle: [130, 90, 75], weight: thick }
      - { circle: [130, 90, 28], fill: tint }
      - { arrow: [130, 90, 102, 90], weight: thin, label: '$a$', side: top, labelAt: 0.35 }
      - { arrow: [130, 90, 183, 37], weight: thin, label: '$b$', labelAt: 0.68 }
      - { circle: [130, 160, 3], fill: solid, color: accent, label: '異物 $m$', side: top }
      - { line: [205, 90, 235, 90, 235, 120] }
      - { ground: [235, 120] }
  bay-section:
    alt: GISの1回線分の断面。ガスを満たした金属容器の中で、母線から断路器、縦形の遮断器、変流器、断路器を経てケーブルへ導体が続く。途中をスペーサが仕切り、線路側に接地開閉器、避雷器、計器用変圧器が分岐する。
    draw:
      - { path: 'M108 62Q108 48 132 48Q156 48 156 62V74H232V40H258V74H278V34Q294 22 310 34V190H280V102H260V176Q245 186 230 176V102H156V210H108V156H54V168A26 26 0 1 1 26 168V128H108Z', fill: tint, color: blue, weight: none }
      - { path: 'M108 62Q108 48 132 48Q156 48 156 62V74H232V40H258V74H278V34Q294 22 310 34V190H280V102H260V176Q245 186 230 176V102H156V210H108V156H54V168A26 26 0 1 1 26 168V128H108Z' }
      - { box: [104, 210, 56, 18], fill: shade, color: muted, weight: thin }
      - { box: [10, 228, 310, 6], fill: hatch, weight: thin }
      - { path: 'M28 213V228M52 213V228', weight: thin }
      - { path: 'M94 126H99L104 142L99 158H94L99 142Z', fill: solid, color: green, weight: none }
      - { path: 'M180 72H185L190 88L185 104H180L185 88Z', fill: solid, color: green, weight: none }
      - { path: 'M228 106V111L245 116L262 111V106L245 111Z', fill: solid, color: green, weight: none }
      - { box: [24, 160, 32, 4], fill: solid, color: green, weight: none }
      - { box: [276, 66, 36, 4], fill: solid, color: green, weight: none }
      - { line: [40, 180, 40, 142], color: accent }
      - { disconnector: [40, 142, 94, 142], color: accent }
      - { line: [94, 142, 115, 142, 115, 176, 136, 176, 136, 164], color: accent }
      - { box: [125, 104, 22, 60], radius: 4, fill: background, weight: thin }
      - { breaker: [136, 164, 136, 104], color: accent }
      - { box: [133, 178, 6, 32], fill: shade, color: green, weight: thin }
      - { line: [136, 104, 136, 88, 188, 88], color: accent }
      - { disconnector: [188, 88, 240, 88], color: accent }
      - { line: [240, 88, 295, 88], color: accent }
      - { box: [162, 76, 12, 7], fill: solid, color: orange }
      - { box: [162, 93, 12, 7], fill: solid, color: orange }
      - { line: [245, 40, 245, 52, 252, 68] }
      - { line: [245, 72, 245, 88], color: accent }
      - { dot: [245, 88], color: accent }
      - { dot: [295, 88], color: accent }
      - { line: [245, 88, 245, 128], color: accent }
      - group: [238, 128]
        repeat: 6
        step: [0, 8.6]
        draw:
          - { box: [0, 0, 14, 8.6], fill: shade, color: orange, opaque: true, weight: thin }
      - { box: [285, 38, 19, 20], fill: hatch, color: orange, opaque: true, weight: thin }
      - { polygon: [291, 140, 299, 140, 305, 190, 285, 190], fill: shade, color: green, opaque: true, weight: thin }
      - { line: [295, 58, 295, 190], color: accent }
      - { box: [291, 190, 8, 38], fill: solid, color: muted }
      - { circle: [40, 181, 4], fill: solid, color: accent }
      - { circle: [30, 197, 4], fill: solid, color: accent }
      - { circle: [50, 197, 4], fill: solid, color: accent }
      - { callout: [40, 207, 40, 244], label: 母線, side: bottom }
      - { callout: [62, 136, 44, 112], label: 断路器, side: top }
      - { callout: [98, 131, 78, 78], label: スペーサ, side: left }
      - { callout: [128, 110, 96, 40], label: 遮断器, side: left }
      - { callout: [168, 79, 156, 34], label: 変流器, side: top-left }
      - { callout: [206, 82, 198, 58], label: 断路器, side: top }
      - { callout: [245, 48, 228, 22], label: 接地開閉器, side: top }
      - { callout: [295, 46, 295, 20], label: VT, side: top }
      - { callout: [122, 220, 122, 244], label: 操作装置, side: bottom }
      - { callout: [243, 160, 206, 190], label: 避雷器, side: bottom }
      - { callout: [295, 212, 280, 244], label: ケーブル, side: bottom }
