title: 抵抗加熱・赤外加熱・アーク加熱
basics: [mc-heat-quantity]
prerequisites: [mc-heat-transfer, mc-radiation-colour]
overview: |
  ## 直接抵抗加熱
  **抵抗加熱**はジュール熱を利用する。被加熱物そのものに通電する**直接抵抗加熱**（通電加熱）は、内部から急速に加熱でき、効率が高い。炭素の成形品を 3000 ℃ 近くに熱して黒鉛に変える**黒鉛化炉**のほか、炭化けい素の製造やガラスの溶融に使う。
  ![直接抵抗加熱の例（黒鉛化炉）](graphitizing-furnace)
  ## 間接抵抗加熱と発熱体
  **間接抵抗加熱**は、**発熱体**（ヒータ）の熱を放射や対流で伝えるので、被加熱物の材質や形を選ばない。耐火物の隔壁越しに熱する**マッフル炉**、溶融塩に通電してその中に品物を浸す**塩浴炉**、炭素粒に通電する**クリプトール炉**も間接式である。
  ![間接抵抗炉の断面](box-furnace)
  | 発熱体 | 上限の目安 | 特徴 |
  | **ニクロム** | 1100〜1200 ℃ | ニッケルとクロムの合金。加工しやすい |
  | **鉄クロムアルミ合金** | 1250〜1400 ℃ | アルミナの皮膜が酸化を防ぐ。使うともろくなる |
  | **炭化けい素** | 1600 ℃ | 使うにつれて抵抗が増す |
  | **二けい化モリブデン** | 1800 ℃ | 常温の抵抗が高温時よりずっと小さい |
  下の二つは非金属発熱体で、二酸化けい素の皮膜に守られる。モリブデン、タングステン、黒鉛も高温に耐えるが、酸化するので真空か保護雰囲気の中で使う。電熱線を金属管に収め、酸化マグネシウムの粉末で絶縁したものが**シーズヒータ**である。
  電力を表面積で割った**表面電力密度**（表面負荷密度）が大きいほど、発熱体は高温になり寿命が縮む。そこで、所要の抵抗値と、許される表面電力密度の二つを満たすように太さと長さを選ぶ。
  電力の調整には、接点による**オンオフ制御**、サイリスタで通電する周期の数を変える**サイクル制御**、半周期ごとの点弧の時期を変える**位相制御**がある。位相制御は高調波を出すが電流の大きさを絞れるので、冷えているときに過大な電流が流れる発熱体に向く。
  ## 赤外加熱
  **赤外加熱**は、波長が約 0.78 μm〜1 mm の**赤外放射**を被加熱物の表層に吸収させる。空気をほとんど温めずに届き、応答が速い。加熱の分野では 2 μm までを**近赤外放射**、3〜4 μm より長いものを**遠赤外放射**、その間を中赤外放射と呼ぶ。
  水、樹脂、塗料は、**分子振動**による**吸収帯**（強く吸収する波長域）を約 3 μm より長い側にもつので、遠赤外放射は乾燥や塗装の焼付けに向く。研磨したアルミニウムなどの金属面はほとんど吸収しないので、反射板に使う。
  放射が最も強い波長は絶対温度に反比例する（ウィーンの変位則）。このため、近赤外用にはフィラメントが 2000 K 以上の**赤外電球**や**ハロゲンヒータ**を、遠赤外用には数百 ℃ で放射率の高い**セラミックヒータ**を使う。
  ## 交流アーク炉
  **アーク加熱**は、数千 K 以上のアークの熱を使う。被加熱物を一方の電極とする直接式と、電極間のアークの放射で熱する間接式（**揺動式アーク炉**）がある。鉄くずを溶かす**製鋼用アーク炉**は直接式で、三相交流を使うものは**エルー炉**とも呼ばれる。
  ![製鋼用の交流アーク炉の断面](arc-furnace)
  **交流アーク炉**は、**炉用変圧器**から3本の**黒鉛電極**へ、数百〜千 V 程度で数万 A の電流を供給する。アーク電圧はほぼアーク長で決まるので、投入電力は変圧器のタップと**電極昇降装置**で調整する。昇降には、相ごとに電圧と電流の比を保つ**インピーダンス一定制御**が広く使われる。
  1相分は、相電圧 $E$ に回路の抵抗 $r$、リアクタンス $X$、アーク抵抗 $R$ が直列につながる回路で表せる。アークの電力は、電流の2乗に $R$ を掛けて
  $$P=\frac{RE^2}{(R+r)^2+X^2}$$
  となる。$P$ は $R$ が残りのインピーダンスの大きさ $\sqrt{r^2+X^2}$ に等しいとき最大で、それ以上に電流を増やすとかえって減る。
  二次側の導体を同一平面に並べると、中央の相のリアクタンスが小さくなる。各相のアークが不平衡になると炉壁に局部的な高温部（**ホットスポット**）ができるので、導体を**三角配列**にしてそろえる。
  大電力で溶解時間を縮める操業を**UHP操業**（Ultra High Power）という。電圧を上げてアークを長くするときは、溶鋼に浮かぶ酸化物の層（スラグ）を泡立ててアークを包む**スラグフォーミング**で炉壁を守る。
  溶解期には電極の短絡やアーク切れで無効電力が激しく変動し、照明をちらつかせる**電圧フリッカ**や高調波の原因になる。対策には、無効電力を高速に補う静止形無効電力補償装置（SVC）や、短絡容量の大きい系統からの受電がある。
  ## 直流アーク炉とその他の炉
  ![直流アーク炉の断面と主回路](dc-arc-furnace)
  **直流アーク炉**は、黒鉛電極を陰極、**炉底電極**を陽極とする。サイリスタ整流器と**直流リアクトル**を要するが、電流に零点がなく定電流制御もできるので、フリッカ、騒音、電極の消耗が少ない。一方、給電導体の磁界でアークが一方へ曲がる**アーク偏向**が起こるので、導体の配置に配慮する。
  ほかに、電極を原料に埋めて合金鉄などを作る**サブマージドアーク炉**、溶鋼を受けた容器の中で加熱して成分を整える**取鍋精錬炉**、材料自身を消耗電極としてチタンなどを溶かし直す**真空アーク炉**がある。
formulas:
  - name: 電熱線の寸法を決める条件
    tex: |
      \frac{V^2}{P}=\frac{4\rho l}{\pi d^2}
      w=\frac{P}{\pi dl}
    note: $V$ は電圧、$P$ は電力、$\rho$ は使用温度での抵抗率、$d$ は丸線の直径、$l$ は長さ、$w$ は表面電力密度。
  - name: 交流アーク炉の1相のアーク電力
    tex: P=\frac{RE^2}{(R+r)^2+X^2}
    note: $E$ は相電圧、$R$ はアーク抵抗、$r$ と $X$ は回路の抵抗とリアクタンス。正弦波とみなした式で、$R=\sqrt{r^2+X^2}$ のとき最大になる。
pitfalls:
  - 直接式と間接式は、被加熱物に電流が流れるかどうかで区別する。被加熱物が熱源に触れるかどうかではない。
  - モリブデン、タングステン、黒鉛は高温に耐えるが、大気中では酸化する。真空中か保護雰囲気の中で使う。
  - 遠赤外放射は物体の奥まで浸透するわけではない。表層で熱になり、内部へは伝導で伝わる。
example:
  problem: 三相アーク炉の回路を、線間電圧 600 V の電源に、1相当たり 3 mΩ のリアクタンスと 4 mΩ のアーク抵抗が直列につながるY形の回路で表す。電極の電流、アークの電力及び力率を求める。ほかの抵抗は無視する。
  solution: |
    1相のインピーダンスは $\sqrt{3^2+4^2}$ で 5 mΩ である。
    $$I=\frac{600/\sqrt{3}}{5\times10^{-3}}\ \mathrm{A}\fallingdotseq69.3\ \mathrm{kA}$$
    $$P=3I^2R\fallingdotseq57.6\ \mathrm{MW}$$
    力率は抵抗とインピーダンスの比で 0.8 となる。電極が鉄くずに触れてアーク抵抗が零になっても、電流はリアクタンスによって約 115 kA に抑えられる。
  given: { V: 600, X: 3, R: 4 }
  steps: |
    current = V/sqrt(3)/abs(R + j*X)
  results:
    - current
    - 3*current^2*R/1000
    - R/abs(R + j*X)
    - V/sqrt(3)/X
questions:
  - id: heating-wire-diameter
    form: numeric
    difficulty: 3
    tags: [電気加熱・加工]
    needsPaper: true
    stem: 単相 200 V で 3 kW を消費する発熱体を、断面が円形の電熱線1本で作る。表面電力密度を 5 W/cm² とするとき、電熱線の直径に最も近いものはどれか。使用温度での抵抗率は 1.1 μΩ·m とし、必要なら $\sqrt[3]{2}=1.26$、$\sqrt[3]{4}=1.59$、$\sqrt[3]{2\pi}=1.85$ を用いよ。
    given: { V: 200, P: 3, w: 5, rho: 1.1 }
    steps: |
      resistance = V^2/(P*1000)
      calculateLength(d) = resistance*(pi*(d/1000)^2/4)/(rho*1e-6)
      calculateDensityError(d) = P*1000/(pi*d/1000*calculateLength(d))/1e4 - w
      diameter = findRoot(calculateDensityError, 0.2, 5)
    position: 3
    answer:
      text: 1.26 mm
      value: diameter
      why: |
        直径 $d$ と長さ $l$ が未知なので、抵抗と表面電力密度 $w$ の二つの条件を連立する。
        $$\frac{V^2}{P}=\frac{4\rho l}{\pi d^2},\quad P=w\pi dl$$
        第2式の $l=P/(\pi dw)$ を第1式に入れて整理する。
        $$d^3=\frac{4\rho}{\pi^2w}\left(\frac{P}{V}\right)^2$$
        電流 $P/V$ は 15 A、$w$ は $5\times10^4$ W/m² である。
        $$d^3=\frac{4\times1.1\times10^{-6}\times15^2}{\pi^2\times5\times10^4}$$
        これは約 $2.0\times10^{-9}$ m³、すなわち 2.0 mm³ なので、$d$ は 1.26 mm となる。長さは約 15.1 m で、抵抗を計算し直すと所要の 13.3 Ω に一致する。
    wrong:
      - text: 0.79 mm
        value: diameter/4^(1/3)
        why: 断面積を $\pi d^2$ としたため、$d^3$ が4分の1になっている。直径で表した断面積は $\pi d^2/4$ である。
      - text: 1.00 mm
        value: diameter/2^(1/3)
        why: 表面積を $2\pi dl$ としている。円周は半径の $2\pi$ 倍であり、直径なら $\pi$ 倍である。
      - text: 1.59 mm
        value: diameter*2^(1/3)
        why: 円周を半径の $\pi$ 倍として、表面積を半分に見積もっている。
      - text: 1.85 mm
        value: diameter*pi^(1/3)
        why: 表面積の代わりに、横から見た投影面積 $dl$ を使っている。熱は線の全周から出る。
  - id: furnace-types-and-elements
    form: blanks
    difficulty: 1
    tags: [電気加熱・加工]
    needsPaper: false
    stem: |
      抵抗炉のうち、被加熱物そのものに電流を流す方式の例に (ア) がある。一方、発熱体から熱を伝える方式で、大気中の炉内を 1400 ℃ 程度に保つ場合には、(イ) の発熱体が適している。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 黒鉛化炉　(イ) 炭化けい素
      why: |
        黒鉛化炉は、炭素の成形品に大電流を流し、そのジュール熱で 3000 ℃ 近くまで加熱して黒鉛に変える。被加熱物が抵抗体を兼ねる直接式なので、発熱体の耐熱温度に縛られない。
        間接式では、炉の温度と雰囲気に合う発熱体を選ぶ。炭化けい素は表面にできる二酸化けい素の膜が酸化の進行を抑えるので、大気中でも 1400 ℃ 程度の炉に使える。ニクロムはこの温度に耐えず、モリブデンやタングステンは融点が高くても大気中では酸化して消耗する。
    wrong:
      - text: (ア) マッフル炉　(イ) ニクロム
        why: マッフル炉は発熱体を使う間接式である。ニクロムは融点が 1400 ℃ 前後であり、発熱体として使えるのは 1100〜1200 ℃ 程度までである。
      - text: (ア) 黒鉛化炉　(イ) タングステン
        why: タングステンは高温の大気中では急速に酸化する。真空炉や、水素などの雰囲気の炉で使う発熱体である。
      - text: (ア) マッフル炉　(イ) 炭化けい素
        why: マッフル炉は、耐火物の隔壁の外側に置いた発熱体で加熱する間接式の炉である。
      - text: (ア) マッフル炉　(イ) タングステン
        why: マッフル炉では被加熱物に電流を流さない。タングステンも、酸化するので大気中の炉には使えない。
  - id: infrared-heating-statements
    form: concept
    difficulty: 2
    tags: [電気加熱・加工]
    needsPaper: false
    related: [mc-radiation-colour]
    stem: 赤外加熱の放射源と被加熱物に関する記述として、正しいものはどれか。
    position: 2
    answer:
      text: 水分の多い厚い物に遠赤外放射を当てると、表層が発熱し、内部は伝導で温まる。
      why: |
        水や高分子の分子振動の振動数は遠赤外放射の振動数に近く、これらの物質は遠赤外放射を強く吸収する。吸収が強いということは、放射が奥まで進めないということでもある。エネルギーはごく薄い表層で熱に変わり、内部は伝導で温まる。
        このため赤外加熱は、塗膜、紙、フィルムのような薄い物の加熱や乾燥、食品の表面の焼上げに向く。厚い絶縁物を内部から発熱させたいときは、誘電加熱やマイクロ波加熱を選ぶ。
    wrong:
      - text: 遠赤外用のセラミックヒータは、近赤外用の電球のフィラメントより高い温度で使われる。
        why: 高温ほど放射の山は短波長側へ移る。セラミックヒータは数百 ℃、電球のフィラメントは 2000 K 以上で使う。
      - text: 光沢のある金属面は、塗装した面よりも遠赤外放射をよく吸収し、速く昇温する。
        why: 光沢のある金属面は赤外放射の大部分を反射する。この性質は、ヒータの反射板に利用される。
      - text: 放射はまず炉内の空気に吸収され、材料へは主に温まった空気の対流で熱が届く。
        why: 空気の主成分の窒素と酸素は、赤外放射をほとんど吸収しない。放射は材料に直接届くので、真空中でも加熱できる。
      - text: 表面の温度と面積が同じなら、放射率の小さい材料のヒータほど放射束が大きい。
        why: 放射束は放射率に比例する。遠赤外ヒータの表面にセラミックスを使うのは、その波長域の放射率が大きいからである。
  - id: dc-arc-furnace-features
    form: blanks
    difficulty: 2
    tags: [電気加熱・加工]
    needsPaper: false
    stem: |
      製鋼用の直流アーク炉では、上部の黒鉛電極を (ア) として、炉底電極との間に電流を流す。同じ容量の交流アーク炉に比べて、電源系統に生じる電圧フリッカは (イ) 。一方、給電導体の電流が作る磁界によってアークの (ウ) が起こるので、導体の配置に配慮する。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 陰極　(イ) 小さい　(ウ) 偏向
      why: |
        アークでは、電子が流れ込む陽極の側が強く加熱される。溶かしたい鉄の側を陽極、黒鉛電極を陰極にすれば、熱を有効に使えて電極の消耗も少ない。
        直流には半サイクルごとの電流の零点がないのでアークが安定し、整流装置の定電流制御も働く。このため無効電力の変動が小さく、フリッカは交流炉より小さい。
        ただし、大電流の給電導体が作る磁界は向きが一定なので、アークは電磁力で一方へ曲げられる。この偏向は、溶け方の偏りや炉壁の局部的な損傷を招く。
    wrong:
      - text: (ア) 陽極　(イ) 小さい　(ウ) 偏向
        why: 黒鉛電極を陽極にすると、電子が流れ込んで先端が過熱し、消耗が増える。陽極にするのは炉底の側である。
      - text: (ア) 陽極　(イ) 小さい　(ウ) 収縮
        why: 極性が逆である。また、収縮（ピンチ効果）はアーク自身の電流の磁界によるもので、外部の磁界はアークを横へ押す。
      - text: (ア) 陽極　(イ) 大きい　(ウ) 偏向
        why: 黒鉛電極は消耗の少ない陰極とする。フリッカが大きいのは、半サイクルごとに消弧と再点弧を繰り返す交流炉である。
      - text: (ア) 陰極　(イ) 大きい　(ウ) 収縮
        why: 直流炉は電流を一定に制御できるのでフリッカが小さい。アークを細く絞るのは、給電導体ではなくアーク自身の磁界である。
terms:
  - id: direct-resistance-heating
    core: true
    sentence: 被加熱物の両端に電極を押し当てて電流を流し、その物自身のジュール熱で内部から昇温する方式を [[1]] という。
    answer: 直接抵抗加熱
    aliases: [通電加熱, 直接通電加熱, 直接式抵抗加熱]
    distractors: [間接抵抗加熱, 誘導加熱, 誘電加熱, アーク加熱]
    note: 誘導加熱も被加熱物自身のジュール熱を使うが、電極は触れない。
  - id: indirect-resistance-heating
    core: true
    sentence: 炉内の発熱体に通電し、その熱を放射や対流で品物に伝えるので、品物の材質や形を選ばない方式を [[1]] という。
    answer: 間接抵抗加熱
    aliases: [間接式抵抗加熱, ヒータ加熱]
    distractors: [直接抵抗加熱, 間接アーク加熱, 誘導加熱, 誘電加熱]
  - id: graphitizing-furnace
    sentence: 炭素の成形品そのものに大電流を流して 3000 ℃ 近くまで熱し、製鋼用の電極などに仕上げる炉を [[1]] という。
    answer: 黒鉛化炉
    aliases: [グラファイト化炉]
    distractors: [マッフル炉, 塩浴炉, クリプトール炉, 真空アーク炉]
    note: クリプトール炉は、炭素粒を発熱体にして別の物を熱する間接式である。
  - id: salt-bath-furnace
    sentence: 電極間の通電で高温に保った融液の中に鋼の部品を浸し、空気に触れさせず均一に熱処理する抵抗炉を [[1]] という。
    answer: 塩浴炉
    aliases: [ソルトバス, ソルトバス炉]
    distractors: [マッフル炉, 黒鉛化炉, クリプトール炉, 溝形誘導炉]
    note: 発熱するのは溶融塩なので、間接式に分類される。
  - id: nichrome
    core: true
    sentence: 大気中で 1100 ℃ 程度まで使え、加工しやすく、高温で使った後ももろくなりにくい金属発熱体は [[1]] である。
    answer: ニクロム
    aliases: [ニクロム線, ニッケルクロム合金, NiCr]
    distractors: [鉄クロムアルミ合金, タングステン, 二けい化モリブデン, 炭化けい素]
    note: 鉄クロムアルミ合金はより高温に耐えるが、使うともろくなる。
  - id: silicon-carbide
    core: true
    sentence: 大気中で 1600 ℃ 程度まで使える非金属発熱体で、酸化が進むにつれて抵抗が増すため電圧を上げて補うものは [[1]] である。
    answer: 炭化けい素
    aliases: [炭化ケイ素, 炭化珪素, SiC発熱体]
    distractors: [二けい化モリブデン, 黒鉛, ニクロム, 酸化マグネシウム]
  - id: molybdenum-disilicide
    sentence: 大気中で 1700 ℃ 級の炉に使え、常温では抵抗が非常に小さいので始動時に電流の制限を要する発熱体は [[1]] である。
    answer: 二けい化モリブデン
    aliases: [二ケイ化モリブデン, MoSi2]
    distractors: [炭化けい素, 鉄クロムアルミ合金, タングステン, ニクロム]
    note: タングステンも常温の抵抗が小さいが、大気中では酸化して使えない。
  - id: sheathed-heater
    sentence: 電熱線を金属管に収め、隙間に酸化マグネシウムの粉末を詰めて絶縁した、液中でも使える発熱体を [[1]] という。
    answer: シーズヒータ
    aliases: [シースヒータ, シーズ線]
    distractors: [ハロゲンヒータ, セラミックヒータ, 赤外電球, ヒートパイプ]
  - id: surface-power-density
    core: true
    sentence: 電熱線の温度と寿命を左右するので上限が決められ、抵抗値とともに線の太さと長さを決める条件になる量は [[1]] である。
    answer: 表面電力密度
    aliases: [表面負荷密度, 表面負荷, ワット密度]
    distractors: [電力原単位, 電力半減深度, 熱通過率, 誘電損率]
    note: 消費電力を発熱体の表面積で割った値である。
  - id: far-infrared
    core: true
    sentence: 数百 ℃ のセラミックヒータが主に出し、水や塗料の表層によく吸収されるので乾燥に使われる電磁波は [[1]] である。
    answer: 遠赤外放射
    aliases: [遠赤外線, 遠赤, 長波長赤外放射]
    distractors: [近赤外放射, 紫外放射, マイクロ波, 可視放射]
    note: 近赤外放射は、2000 K 以上のフィラメントが主に出す。
  - id: absorption-band
    sentence: 赤外加熱では、被加熱物の分子振動で決まる波長域である [[1]] にヒータの放射の波長を合わせると、効率よく加熱できる。
    answer: 吸収帯
    aliases: [吸収波長帯, 吸収バンド]
    distractors: [禁制帯, 伝導帯, 透過帯, 不感帯]
    note: 水では 3 μm 付近と 6 μm 付近にある。
  - id: graphite-electrode
    core: true
    sentence: 製鋼用アーク炉で炉ぶたを貫いて差し込まれ、先端から消耗するので継ぎ足しながら使う導体は [[1]] である。
    answer: 黒鉛電極
    aliases: [人造黒鉛電極, グラファイト電極]
    distractors: [炉底電極, タングステン電極, 水冷銅電極, 白金電極]
    note: 高温でも溶けず、熱衝撃に強い。
  - id: furnace-transformer
    sentence: 交流アーク炉に低電圧の大電流を供給し、頻繁な短絡に耐える構造と広いタップ範囲をもつ機器を [[1]] という。
    answer: 炉用変圧器
    aliases: [電気炉用変圧器, 炉用トランス]
    distractors: [漏れ変圧器, 吸上変圧器, 接地変圧器, 直流リアクトル]
  - id: triangular-arrangement
    sentence: 交流アーク炉で、各相のリアクタンスをそろえるために、二次側の導体の相互の距離をすべて等しくする並べ方を [[1]] という。
    answer: 三角配列
    aliases: [三角配置, 正三角形配置]
    distractors: [水平配列, 垂直配列, 千鳥配列, 向合せ配列]
    note: 同一平面に並べると、中央の相のリアクタンスが小さくなる。
  - id: hot-spot
    sentence: アーク炉で、アークの不平衡や偏りのために熱が集中し、耐火物の損耗が早まる炉壁の部分を [[1]] という。
    answer: ホットスポット
    aliases: [hot spot]
    distractors: [コールドスポット, キーホール, ナゲット, 陰極点]
  - id: voltage-flicker
    core: true
    sentence: アーク炉の溶解期に無効電力が不規則に変動し、同じ系統につながる照明をちらつかせる障害を [[1]] という。
    answer: 電圧フリッカ
    aliases: [フリッカ, フリッカー]
    distractors: [瞬時電圧低下, 電圧不平衡, フェランチ効果, 転流ノッチ]
    note: 無効電力を高速に補償するか、短絡容量の大きい系統から受電して抑える。
  - id: dc-arc-furnace
    core: true
    sentence: 鉄くずを溶かす炉のうち、上部の電極が1本で済み、フリッカや電極の消耗も少ないものは [[1]] である。
    answer: 直流アーク炉
    aliases: [DCアーク炉, 直流電気炉, DC炉]
    distractors: [交流アーク炉, 揺動式アーク炉, るつぼ形誘導炉, 溝形誘導炉]
  - id: bottom-electrode
    sentence: 製鋼用の直流アーク炉で、整流器の正側につながり、溶鋼に電流を送り込む部分を [[1]] という。
    answer: 炉底電極
    aliases: [炉底陽極, ボトム電極]
    distractors: [黒鉛電極, 自焼成電極, 補助電極, 工具電極]
    note: 上部の黒鉛電極は負側につなぐ。
  - id: arc-deflection
    core: true
    sentence: 直流アーク炉で、給電導体の電流が作る磁界のために起こり、溶け方の不均一や炉壁の局部的な損傷を招く現象を [[1]] という。
    answer: アーク偏向
    aliases: [アークの偏向]
    distractors: [アーク切れ, ピンチ効果, 電圧フリッカ, 表皮効果]
    note: 磁界の向きが一定なので、アークは常に同じ側へ曲げられる。
  - id: vacuum-arc-furnace
    sentence: チタンなどの活性な金属を、材料自身を消耗電極として、減圧した水冷銅鋳型の中で溶かし直す炉を [[1]] という。
    answer: 真空アーク炉
    aliases: [VAR, 真空アーク再溶解炉]
    distractors: [サブマージドアーク炉, るつぼ形誘導炉, 溝形誘導炉, 黒鉛化炉]
figures:
  graphitizing-furnace:
    alt: 黒鉛化炉の縦断面。両端の電極の間に炭素の成形品を一列に並べ、断熱用のコークス粉で覆う。電源からの電流は成形品そのものを流れる。
    draw:
      - { path: 'M56 44Q160 30 264 44V112H56Z', fill: tint, color: muted, weight: thin }
      - { path: 'M40 36H56V112H264V36H280V126H40Z', fill: hatch, weight: thin }
      - { box: [24, 66, 52, 24], fill: shade, opaque: true, weight: thin }
      - { box: [244, 66, 52, 24], fill: shade, opaque: true, weight: thin }
      - group: [76, 64]
        repeat: 3
        step: [56, 0]
        draw:
          - { box: [0, 0, 56, 28], fill: shade, color: orange, opaque: true, weight: thin }
          - { arrow: [12, 14, 44, 14] }
      - { line: [24, 78, 10, 78, 10, 156, 132, 156] }
      - { line: [296, 78, 310, 78, 310, 156, 188, 156] }
      - { box: [132, 143, 56, 26], text: 電源 }
      - { arrow: [90, 166, 50, 166], label: 電流, side: bottom, small: true }
      - { callout: [31, 72, 22, 22], label: 電極, side: top }
      - { callout: [106, 69, 106, 22], label: 炭素の成形品, side: top }
      - { callout: [200, 50, 200, 22], label: コークス粉, side: top }
      - { callout: [272, 46, 280, 22], label: 耐火物, side: top }
  box-furnace:
    alt: 箱形の間接抵抗炉の断面。断熱材と耐火材の2層の壁の内側に発熱体が並び、放射と対流で中央の被加熱物を熱する。天井から熱電対が差し込まれている。
    draw:
      - { box: [70, 30, 180, 150], fill: tint, color: muted }
      - { box: [84, 44, 152, 122], fill: hatch, opaque: true, weight: thin }
      - { path: 'M98 152V68Q160 46 222 68V152Z', fill: background, weight: thin }
      - group: [106, 80]
        repeat: 5
        step: [0, 15]
        draw:
          - { circle: [0, 0, 4], fill: solid, color: orange }
          - { circle: [108, 0, 4], fill: solid, color: orange }
      - group: [160, 0]
        symmetric: true
        draw:
          - { arrow: [46, 94, 26, 104], color: orange, weight: thin }
          - { arrow: [46, 122, 26, 122], color: orange, weight: thin }
          - { box: [12, 143, 8, 9], fill: shade, color: muted, weight: thin }
      - { box: [132, 138, 56, 5], fill: shade, color: muted, weight: thin }
      - { box: [139, 102, 42, 36], fill: shade, color: accent }
      - { pipe: [160, 16, 160, 82], width: 4, color: green }
      - { box: [154, 8, 12, 10], fill: shade, color: green, opaque: true, weight: thin }
      - { callout: [164, 13, 196, 13], label: 熱電対 }
      - { callout: [77, 54, 58, 54], label: 断熱材 }
      - { callout: [91, 104, 58, 104], label: 耐火材 }
      - { callout: [214, 95, 262, 95], label: 発熱体 }
      - { callout: [160, 124, 160, 192], label: 被加熱物 }
  arc-furnace:
    alt: 三相交流アーク炉の断面。炉用変圧器から可とうケーブルと支腕を経て、3本の黒鉛電極に給電する。電極は炉ぶたを貫き、先端と溶鋼の間にアークが生じる。炉壁は水冷され、炉床は耐火物でできている。
    draw:
      - { box: [0, 30, 50, 44], text: '炉用<br>変圧器', small: true }
      - { box: [98, 18, 7, 152], fill: shade, color: muted, weight: thin }
      - { box: [94, 170, 15, 50], fill: shade, color: green, weight: thin }
      - { dimension: [84, 128, 84, 162] }
      - { path: 'M50 42Q78 76 96 22M50 52Q78 88 96 34M50 62Q78 100 96 46', color: accent }
      - { line: [96, 22, 216, 22], weight: thick, color: accent }
      - { line: [96, 34, 190, 34], weight: thick, color: accent }
      - { line: [96, 46, 164, 46], weight: thick, color: accent }
      - { box: [134, 185, 112, 24], fill: shade, color: orange, weight: none }
      - { box: [132, 179, 116, 6], fill: shade, color: muted, weight: none }
      - { path: 'M120 168H134Q140 206 190 208Q240 206 246 172L284 164V172L260 184V196Q250 226 190 226Q130 226 120 196Z', fill: hatch, opaque: true, weight: thin }
      - { path: 'M120 106Q190 70 260 106V116H250Q190 86 130 116H120Z', fill: hatch, weight: thin }
      - { box: [120, 118, 10, 50], fill: tint, color: blue, weight: thin }
      - { box: [250, 118, 10, 42], fill: tint, color: blue, weight: thin }
      - group: [125, 124]
        repeat: 4
        step: [0, 10]
        draw:
          - { circle: [0, 0, 3], color: blue, weight: thin }
          - { circle: [130, 0, 3], color: blue, weight: thin }
      - { box: [159, 40, 10, 124], fill: shade, opaque: true, weight: thin }
      - { box: [185, 28, 10, 136], fill: shade, opaque: true, weight: thin }
      - { box: [211, 16, 10, 148], fill: shade, opaque: true, weight: thin }
      - group: [164, 164]
        repeat: 3
        step: [26, 0]
        draw:
          - { line: [0, 0, -4, 8, 4, 13, 0, 21], color: orange, weight: thick }
      - { callout: [216, 58, 272, 58], label: 黒鉛電極 }
      - { callout: [242, 104, 272, 88], label: 炉ぶた, side: right }
      - { callout: [257, 129, 272, 118], label: 水冷炉壁, side: right }
      - { callout: [278, 168, 290, 186], label: 出鋼口, side: bottom }
      - { callout: [234, 182, 272, 224], label: スラグ, side: right }
      - { callout: [204, 197, 218, 240], label: 溶鋼, side: bottom }
      - { callout: [162, 174, 164, 240], label: アーク, side: bottom }
      - { callout: [136, 206, 112, 240], label: 耐火物, side: bottom }
      - { callout: [100, 196, 80, 196], label: '電極<br>昇降装置' }
      - { callout: [70, 77, 54, 94], label: '可とう<br>ケーブル', side: bottom }
  dc-arc-furnace:
    alt: 直流アーク炉の断面と主回路。炉用変圧器とサイリスタ整流器で作った直流の正側を炉底電極に、負側を直流リアクトルを経て1本の黒鉛電極につなぐ。電流は炉底電極から溶鋼とアークを通って黒鉛電極へ流れる。
    draw:
      - { box: [134, 165, 112, 24], fill: shade, color: orange, weight: none }
      - { path: 'M120 148H134Q140 186 190 188Q240 186 246 148H260V176Q250 206 190 206Q130 206 120 176Z', fill: hatch, opaque: true, weight: thin }
      - { path: 'M120 86Q190 50 260 86V96H250Q190 66 130 96H120Z', fill: hatch, weight: thin }
      - { box: [120, 98, 10, 50], fill: tint, color: blue, weight: thin }
      - { box: [250, 98, 10, 50], fill: tint, color: blue, weight: thin }
      - group: [125, 103]
        repeat: 5
        step: [0, 10]
        draw:
          - { circle: [0, 0, 3], color: blue, weight: thin }
          - { circle: [130, 0, 3], color: blue, weight: thin }
      - { box: [182, 20, 16, 118], fill: shade, opaque: true, weight: thin }
      - { line: [190, 138, 185, 148, 195, 155, 190, 165], color: orange, weight: thick }
      - { box: [176, 187, 28, 26], fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [38, 102, 72, 40], text: 'サイリスタ<br>整流器', small: true }
      - { line: [38, 122, 14, 122] }
      - { transformer: [14, 122, 14, 184] }
      - { note: [22, 202], text: '炉用<br>変圧器', small: true }
      - { line: [74, 102, 74, 30] }
      - { inductor: [74, 30, 182, 30], label: 直流リアクトル, side: top, small: true }
      - { line: [74, 142, 74, 230, 190, 230, 190, 213] }
      - { note: [86, 90], text: '$-$' }
      - { note: [86, 154], text: '$+$' }
      - { arrow: [108, 240, 150, 240], label: 電流, side: bottom, small: true }
      - { callout: [192, 46, 266, 46], label: '黒鉛電極<br>（陰極）' }
      - { callout: [193, 153, 270, 126], label: アーク, side: right }
      - { callout: [222, 173, 270, 168], label: 溶鋼 }
      - { callout: [198, 207, 266, 220], label: '炉底電極<br>（陽極）', side: right }
