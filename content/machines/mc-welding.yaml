title: 電気溶接と電気加工
basics: [mc-heat-quantity, mc-ratings]
prerequisites: [th-electron-energy]
overview: |
  電気の熱で金属を接合するのが**電気溶接**で、アーク溶接と抵抗溶接が代表である。放電、ビーム、電気分解で材料を削ったり切ったりすることは**電気加工**という。
  ## アークと溶接電源
  **アーク溶接**は、電極と**母材**（接合される金属）の間のアークで金属を溶かす。**アーク電圧**は、陰極降下、アーク柱の電圧、陽極降下の和で、**アーク長**とともに高くなる。小電流では電流が増すほど電圧が下がる**負特性**を示し、大電流ではほぼ一定か緩やかな上昇になる。
  **交流アーク**は半サイクルごとに消えるので、再点弧に高い電圧が要る。**直流アーク**は安定だが、磁界の偏りでアークが振れる**磁気吹き**が起こりやすい。
  ![垂下特性の電源とアークの動作点](source-characteristics)
  手で電極を動かす溶接では、アーク長が変わっても電流が動きにくいように、電流が増すと電圧が急に下がる**垂下特性**の電源を使う。交流溶接機では**漏れ変圧器**のリアクタンスがこの特性を作り、可動鉄心で電流を調整する。無負荷電圧 $V_0$ は 80 V 程度あるので、アークを出していない間は**自動電撃防止装置**で下げる。
  細いワイヤを一定速度で送る溶接には、**定電圧特性**の電源を使う。アークが縮むと電流が増えてワイヤが速く溶け、長さが自然に戻るからである（**自己制御作用**）。
  溶接機は断続して使うので、通電時間の割合を**使用率** $\alpha$ で表す。電流を $I$ とすると巻線の平均発熱は $I^2\alpha$ に比例し、これを定格の値以下に収める。
  ## アーク溶接の種類
  溶けた金属は、大気の酸素や窒素から守る必要がある。**被覆アーク溶接**は、溶接棒の被覆剤から出るガスとスラグで守る。**サブマージアーク溶接**は、粒状のフラックスの下でアークを出す。次の三つは、ノズルから**シールドガス**を流す。
  | 名称 | 電極 | ガス |
  | **ティグ溶接**（TIG） | 溶けないタングステン | アルゴンなどの不活性ガス |
  | **ミグ溶接**（MIG） | 溶けるワイヤ | アルゴンなどの不活性ガス |
  | **マグ溶接**（MAG） | 溶けるワイヤ | 炭酸ガス、又はそれとアルゴンの混合 |
  TはTungsten、MはMetal、IGはInert Gas、AGはActive Gasの略である。
  ![シールドガスを使うトーチの断面](torch-sections)
  アルゴン中で母材が陰極になると、表面の酸化皮膜が除かれる（**クリーニング作用**）。ただし陽極側の電極は過熱するので、アルミニウムのティグ溶接には交流を使う。
  アークを水冷ノズルとガス流で外から冷やすと、電流が中心に集まって1万 K を超える（**熱ピンチ効果**）。これを切断や溶射に使うのが**プラズマ加工**で、工作物に電流を流す移行式と、流さない非移行式がある。
  ## 抵抗溶接
  **抵抗溶接**は、加圧した接合部に大電流を流し、接触抵抗と材料の抵抗のジュール熱で接合する。溶けて固まった部分を**ナゲット**という。重ねた板には、棒状の電極で挟む**スポット溶接**、円板電極で線状に連ねる**シーム溶接**、突起に電流を集める**プロジェクション溶接**を使う。突合せには、端面を押し付けて通電する**アプセット溶接**と、火花を飛ばしてから押し付ける**フラッシュ溶接**がある。
  ## 放電加工と電解加工
  **放電加工**は、絶縁性の加工液の中でパルス放電を繰り返し、工作物を少しずつ溶かして飛ばす。導電性があれば硬さによらず加工できる。**形彫放電加工**は、銅や黒鉛の電極の形を主に油の中で写し取る。**ワイヤ放電加工**は、黄銅などの細線を送りながら、主に**脱イオン水**の中で輪郭を切り抜く。水の導電率はイオン交換樹脂で低く保つ。
  ![放電加工の二つの方式](discharge-machining)
  電流と**パルス幅**（1回の放電の持続時間）を小さくすると、加工は遅いが面は滑らかになる。放電の間には、絶縁を回復させる**休止時間**をおく。加工面には、溶けて再び固まった**加工変質層**が残る。
  **電解加工**は、食塩水などの電解液の中で工作物を陽極として溶かし出す。工具は消耗せず、熱による変質もない。
  ## ビームによる加工
  ![電子ビーム加工機の断面](electron-beam-machine)
  **電子ビーム加工**は、熱した陰極から出る**熱電子**を真空中で加速し、**電磁レンズ**で絞り、**偏向コイル**で位置を決めて工作物に当てる。電子の運動エネルギーが熱になり、ビームの電力は**加速電圧**とビーム電流の積である。蒸発でできる細い穴（**キーホール**）を通して深く溶かせるが、X線の遮へいが要る。
  **イオンビーム加工**は、加速したイオンで表面の原子をはじき出す**スパッタリング**を使う、熱によらない微細加工である。イオンを内部へ打ち込んで性質を変える処理は**イオン注入**という。
  **レーザ加工**は、波長と位相のそろった光を集光して吸収させるので、大気中で絶縁物も加工できる。金属の**吸収率**は、赤外域では導電率が高いほど、また波長が長いほど小さい。
  | 種類 | 波長 | 特徴 |
  | **炭酸ガスレーザ**（$\mathrm{CO}_2$レーザ） | 10.6 μm | 気体。反射鏡で導く |
  | **YAGレーザ** | 1.06 μm | 結晶。石英ファイバで導ける |
  | **ファイバレーザ** | 約 1.07 μm | ファイバ自体で増幅する |
  | **エキシマレーザ** | 紫外域 | 気体。分子の結合を切る |
  YAGは、イットリウム・アルミニウム・ガーネットの略である。
formulas:
  - name: 溶接機の許容使用率
    tex: \alpha=\alpha_n\left(\frac{I_n}{I}\right)^2
    note: $\alpha_n$ は定格使用率、$I_n$ は定格出力電流、$I$ は使う電流。巻線の温度上昇で決まる値で、100% を超えれば連続して使える。
pitfalls:
  - 垂下特性でほぼ一定に保たれるのは電流である。アーク電圧のほうは、アークが長くなれば上がる。
  - 許容使用率は電流の2乗に反比例する。電流を定格の 80% にすれば、使用率は 1.25 倍ではなく約 1.56 倍にできる。
  - 放電加工と電解加工はどちらも液の中で硬い金属を加工するが、前者は熱、後者は電気化学反応による。液に求める性質も逆である。
example:
  problem: 定格出力電流 300 A、定格使用率 40% の交流アーク溶接機を 250 A で使う。巻線の温度上昇から決まる許容使用率と、連続して流せる電流を求める。
  solution: |
    電流の2乗と使用率の積を、定格のときと等しくおく。
    $$\alpha=40\times\left(\frac{300}{250}\right)^2=57.6\ \%$$
    連続使用は使用率が1の場合なので、$I^2\times1=300^2\times0.4$ から
    $$I=300\sqrt{0.4}\fallingdotseq190\ \mathrm{A}$$
  given: { I_n: 300, duty: 40, I: 250 }
  results:
    - duty*(I_n/I)^2
    - I_n*sqrt(duty/100)
questions:
  - id: current-with-longer-arc
    form: numeric
    difficulty: 3
    tags: [電気加熱・加工]
    needsPaper: true
    figure: welder-circuit
    stem: 交流アーク溶接機の二次側を、図のように無負荷電圧 $V_0$ が 80 V の電源と、一定の漏れリアクタンス $X$ で表す。アーク電圧 $V_a$ が 30 V のとき、溶接電流 $I$ は 200 A であった。アークが伸びて $V_a$ が 40 V になったときの溶接電流に最も近いものはどれか。ただし、電圧と電流は正弦波の実効値で、アーク電圧は電流と同相とし、巻線抵抗は無視する。
    given: { V_0: 80, V_1: 30, I_1: 200, V_2: 40 }
    steps: |
      X = sqrt(V_0^2 - V_1^2)/I_1
    position: 4
    answer:
      text: 187 A
      value: sqrt(V_0^2 - V_2^2)/X
      why: |
        アーク電圧は電流と同相で、リアクタンス降下はそれより 90° 進むので、$V_0^2=V_a^2+(XI)^2$ が成り立つ。初めの状態から $X$ を求める。
        $$X=\frac{\sqrt{80^2-30^2}}{200}\fallingdotseq0.371\ \Omega$$
        アークが伸びても $V_0$ と $X$ は変わらない。
        $$I=\frac{\sqrt{80^2-40^2}}{0.371}\fallingdotseq187\ \mathrm{A}$$
        電圧が 33% 上がっても、電流は 7% ほどしか減らない。手元がぶれても溶込みが安定するのは、この垂下特性による。
    wrong:
      - text: 150 A
        value: I_1*V_1/V_2
        why: アークの電力が 6 kW のまま変わらないとしている。一定なのは無負荷電圧とリアクタンスであり、電力は増える。
      - text: 160 A
        value: I_1*(V_0 - V_2)/(V_0 - V_1)
        why: リアクタンス降下を 50 V と 40 V のように単純な引き算で求めている。アーク電圧とは位相が 90° 違う。
      - text: 175 A
        value: I_1*(V_0^2 - V_2^2)/(V_0^2 - V_1^2)
        why: 電流が $V_0^2-V_a^2$ に比例するとしている。この差は $(XI)^2$ なので、平方根をとってから比べる。
      - text: 267 A
        value: I_1*V_2/V_1
        why: アークを 0.15 Ω の一定抵抗とみなしている。アークが伸びると等価抵抗は増え、電流は電源の特性に沿って減る。
  - id: spot-welding-conditions
    form: blanks
    difficulty: 2
    tags: [電気加熱・加工]
    needsPaper: false
    stem: |
      スポット溶接では、重ねた板を銅合金の電極で挟み、加圧しながら短時間だけ通電する。電流と通電時間を同じにして加圧力を強めると、板の合わせ目の発熱は (ア) 。板を軟鋼から同じ厚さのアルミニウムに替えるときは、溶接電流を (イ) する。また、電極を回転する円板にして溶接点を線状に連ねる方法を (ウ) 溶接という。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 減る　(イ) 大きく　(ウ) シーム
      why: |
        抵抗溶接の発熱は $I^2Rt$ で、$R$ は合わせ目の接触抵抗と板自身の抵抗からなる。強く押すと接触面積が広がって $R$ が下がるので、電流が同じなら発熱は減る。
        アルミニウムは軟鋼より抵抗率が低くて発熱しにくく、熱伝導がよいので生じた熱もすぐに逃げる。融点は低いが、より大きな電流を短時間に流さないと溶融部（ナゲット）ができない。
        円板電極で板を送りながら溶接点を連ねるのがシーム溶接で、気密が要る容器などに使う。
    wrong:
      - text: (ア) 減る　(イ) 小さく　(ウ) フラッシュ
        why: アルミニウムは融点が低くても、発熱しにくく熱が逃げやすいので大電流が要る。フラッシュ溶接は端面の間に火花を飛ばしてから押し付ける突合せ溶接である。
      - text: (ア) 増える　(イ) 小さく　(ウ) シーム
        why: 抵抗が下がって発熱が増えるのは電圧が一定の場合で、電流が一定なら減る。抵抗率の低いアルミニウムで電流を絞ると、熱が足りない。
      - text: (ア) 増える　(イ) 大きく　(ウ) プロジェクション
        why: 加圧を強めると接触抵抗が下がり、発熱は減る。プロジェクション溶接は、板に設けた突起に電流を集中させる方法である。
      - text: (ア) 増える　(イ) 小さく　(ウ) アプセット
        why: 加圧の強化もアルミニウムへの変更も、抵抗を下げて発熱を減らす向きに働く。アプセット溶接は棒の端面を突き合わせて通電する方法である。
  - id: two-machining-methods
    form: blanks
    difficulty: 2
    tags: [電気加熱・加工, 電気化学]
    needsPaper: false
    stem: |
      焼入れした鋼に、工具電極の形を写し取るくぼみを加工する。放電加工では、工具と工作物の隙間を (ア) で満たしてパルス電圧を加える。電解加工では、工作物を直流電源の (イ) につなぎ、隙間に液を高速で流す。二つのうち、工具電極が原理上消耗せず、加工面に熱による変質層も残さないのは (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 絶縁性の油　(イ) 正極　(ウ) 電解加工
      why: |
        放電加工は、狭い隙間の絶縁を破って放電させ、その熱で工作物を少しずつ溶かして飛ばす。1回ごとに絶縁を回復させるため、加工液には油や純水（脱イオン水）を使う。熱は工具側にも加わるので電極が減り、加工面には溶けて固まった層が残る。
        電解加工は電気分解そのものである。電源の正極につないだ工作物が陽極となり、金属がイオンになって溶け出す。陰極の工具では水素が出るだけなので消耗せず、熱で溶かさないので変質層もできない。
        どちらも、導体であれば硬さによらず加工できる。
    wrong:
      - text: (ア) 食塩水　(イ) 正極　(ウ) 電解加工
        why: 食塩水は電解加工に使う液である。導電性の液では電流が隙間全体に流れ、一点に集中した放電を繰り返せない。
      - text: (ア) 食塩水　(イ) 負極　(ウ) 放電加工
        why: 放電加工の液は絶縁性で、放電の熱により電極も減る。電解加工で工作物を負極につなぐと、溶けるのは工具のほうになる。
      - text: (ア) 純水　(イ) 負極　(ウ) 放電加工
        why: 品物を負極につなぐのはめっきで、溶かして削るには陽極にする。放電加工は熱を使うので、工具も減り変質層も残る。
      - text: (ア) 純水　(イ) 正極　(ウ) 放電加工
        why: 純水も絶縁性があるので加工液になるが、放電加工は熱で溶かす方法である。非接触でも電極は消耗し、変質層が残る。
  - id: beam-and-plasma-processing
    form: concept
    difficulty: 2
    tags: [電気加熱・加工]
    needsPaper: false
    stem: 電子ビーム、レーザ及びプラズマによる加工に関する記述として、**誤っている**ものはどれか。
    position: 2
    answer:
      text: 炭酸ガスレーザの光は、石英の光ファイバで加工点まで導くのが一般的である。
      why: |
        炭酸ガスレーザの光は、石英の光ファイバでは送れない。波長 10.6 μm の赤外放射で、石英ガラスに強く吸収されるため、反射鏡を組み合わせて加工点へ導く。
        石英ファイバで送れるのは、波長が 1 μm 付近のYAGレーザやファイバレーザである。こちらは光路を自由に曲げられ、ロボットの腕に載せやすい。
        レーザ加工は材料が吸収した光を熱に変える方法なので、伝送の仕方も加工しやすい材料も波長で決まる。
    wrong:
      - text: 電子ビームは磁界で集束や偏向ができ、幅が狭く深い溶込みが得られる。
        why: この記述は正しい。電子は荷電粒子なので電磁レンズで細く絞れ、高いパワー密度で厚板の奥まで溶かせる。
      - text: 電子ビーム加工機では、加工点から出るX線の遮へいが必要になる。
        why: この記述は正しい。高電圧で加速した電子が工作物の中で急に減速するとき、X線が発生する。
      - text: 銅やアルミニウムは赤外域の反射率が高いため、炭酸ガスレーザでは鋼よりも加工しにくい。
        why: この記述は正しい。熱になるのは吸収された光だけである。これらの金属は光の大半を反射し、熱伝導もよい。
      - text: プラズマトーチでは、アークの周囲を冷やして細く絞り、中心の温度を高める。
        why: この記述は正しい。外周が冷えると電流が中心に集まり、電流密度と温度が上がる。これを熱ピンチ効果という。
terms:
  - id: negative-characteristic
    core: true
    sentence: 小電流のアークでは、電流が増すと電離が進んでアーク電圧が下がる。アーク自身のこの性質を [[1]] という。
    answer: 負特性
    aliases: [負性抵抗特性, 負抵抗特性]
    distractors: [垂下特性, 定電圧特性, 上昇特性, 飽和特性]
    note: 垂下特性は、アークではなく電源の側の特性を指す。
  - id: drooping-characteristic
    core: true
    sentence: 被覆アーク溶接の電源には、手ぶれでアーク長が変わっても電流があまり変わらないように [[1]] をもたせる。
    answer: 垂下特性
    aliases: [ドルーピング特性]
    distractors: [定電圧特性, 上昇特性, 過複巻特性, 反限時特性]
    note: ワイヤを一定速度で送る溶接には、定電圧特性の電源を使う。
  - id: leakage-transformer
    sentence: 交流アーク溶接機に使われ、一次と二次の巻線の間に磁気分路を設けてリアクタンスを大きくした機器を [[1]] という。
    answer: 漏れ変圧器
    aliases: [磁気漏れ変圧器, リーケージトランス]
    distractors: [炉用変圧器, 単巻変圧器, 吸上変圧器, 相間リアクトル]
  - id: arc-blow
    sentence: 直流のアーク溶接で、母材の端部やケーブルの接続位置の影響を受け、アークが電磁力で片側へ振れる現象を [[1]] という。
    answer: 磁気吹き
    aliases: [アークブロー]
    distractors: [熱ピンチ効果, クリーニング作用, 直流偏磁, スパッタリング]
  - id: tig-welding
    core: true
    sentence: 溶けないタングステンの電極と母材の間に、ノズルで絞らないアークを不活性ガス中で発生させる溶接法を [[1]] という。
    answer: ティグ溶接
    aliases: [TIG溶接, TIG, GTAW]
    distractors: [ミグ溶接, マグ溶接, 被覆アーク溶接, サブマージアーク溶接]
  - id: mig-welding
    core: true
    sentence: 自動で送られるワイヤを電極として溶かし、アルゴンなどの不活性ガスだけで溶接部を大気から守る溶接法を [[1]] という。
    answer: ミグ溶接
    aliases: [MIG溶接, MIG]
    distractors: [ティグ溶接, マグ溶接, シーム溶接, サブマージアーク溶接]
    note: 炭酸ガスやその混合ガスを使うものはマグ溶接である。
  - id: mag-welding
    sentence: 自動で送られるワイヤを電極とし、炭酸ガス、又はそれとアルゴンの混合ガスで溶接部を覆う鋼用の溶接法を [[1]] という。
    answer: マグ溶接
    aliases: [MAG溶接, MAG]
    distractors: [ミグ溶接, ティグ溶接, 被覆アーク溶接, フラッシュ溶接]
  - id: submerged-arc-welding
    sentence: 継手に盛った粒状のフラックスの中へワイヤを送り込み、大電流で厚板を自動溶接する方法を [[1]] という。
    answer: サブマージアーク溶接
    aliases: [潜弧溶接, SAW, サブマージドアーク溶接]
    distractors: [被覆アーク溶接, マグ溶接, ティグ溶接, フラッシュ溶接]
  - id: cleaning-action
    sentence: アルミニウムをアルゴン中でアーク溶接するとき、母材が陰極になる間に表面の酸化皮膜が除かれることを [[1]] という。
    answer: クリーニング作用
    aliases: [清浄作用, 陰極清浄作用]
    distractors: [自己制御作用, 熱ピンチ効果, 磁気吹き, 表皮効果]
  - id: thermal-pinch
    sentence: プラズマトーチで、アークの外周をガス流や水冷ノズルで冷やすと、電流が中心に集まって温度が上がる現象を [[1]] という。
    answer: 熱ピンチ効果
    aliases: [サーマルピンチ効果, 熱的ピンチ効果]
    distractors: [磁気ピンチ効果, 表皮効果, 近接効果, 磁気吹き]
    note: 電流自身の磁界による収縮は、磁気ピンチ効果である。
  - id: seam-welding
    sentence: 重ねた板を回転する円板状の電極で挟み、溶接点を連ねて気密な継目を作る抵抗溶接を [[1]] という。
    answer: シーム溶接
    aliases: [縫合せ溶接]
    distractors: [スポット溶接, プロジェクション溶接, フラッシュ溶接, アプセット溶接]
  - id: projection-welding
    sentence: 部品にあらかじめ設けた突起に電流を集中させ、ナットなどを板に接合する抵抗溶接を [[1]] という。
    answer: プロジェクション溶接
    aliases: [突起溶接]
    distractors: [スポット溶接, シーム溶接, フラッシュ溶接, アプセット溶接]
  - id: flash-welding
    sentence: レールなどの端面を軽く触れさせて火花を繰り返し飛ばし、十分に熱してから強く押し付ける抵抗溶接を [[1]] という。
    answer: フラッシュ溶接
    aliases: [フラッシュバット溶接, 火花突合せ溶接]
    distractors: [アプセット溶接, シーム溶接, プロジェクション溶接, スポット溶接]
    note: 初めから押し付けたまま通電するのがアプセット溶接である。
  - id: nugget
    sentence: スポット溶接で、重ねた板の合わせ目が溶けて固まった碁石状の部分を [[1]] という。
    answer: ナゲット
    aliases: [nugget]
    distractors: [ビード, スラグ, キーホール, ホットスポット]
  - id: die-sinking
    core: true
    sentence: 銅や黒鉛で作った工具を油の中で工作物に近づけ、火花を繰り返し飛ばして、工具を反転したくぼみを作る方法を [[1]] という。
    answer: 形彫放電加工
    aliases: [形彫り放電加工, 型彫放電加工, 形彫EDM]
    distractors: [ワイヤ放電加工, 電解加工, 電子ビーム加工, イオンビーム加工]
  - id: wire-discharge-machining
    core: true
    sentence: 黄銅などの細線を送りながら工作物との間に火花を飛ばし、糸のこのように輪郭を切り抜く方法を [[1]] という。
    answer: ワイヤ放電加工
    aliases: [ワイヤカット, ワイヤーカット, WEDM]
    distractors: [形彫放電加工, 電解加工, プラズマ加工, 電子ビーム加工]
    note: 加工液には主に脱イオン水を使う。
  - id: electrochemical-machining
    core: true
    sentence: 工作物を陽極、工具を陰極とし、隙間に食塩水などを高速で流して、工具を消耗させずに形を写す方法を [[1]] という。
    answer: 電解加工
    aliases: [ECM, 電気化学加工]
    distractors: [形彫放電加工, ワイヤ放電加工, 電子ビーム加工, 電鋳]
    note: 熱で溶かさないので、加工面に熱による変質層が残らない。
  - id: electron-beam-machining
    core: true
    sentence: 真空中で、熱した陰極から出た粒子を高電圧で加速して絞り、衝突による熱で穴あけや溶接を行う方法を [[1]] という。
    answer: 電子ビーム加工
    aliases: [EBM, EB加工]
    distractors: [イオンビーム加工, レーザ加工, プラズマ加工, 形彫放電加工]
    note: 衝突点からX線が出るので、遮へいが要る。
  - id: magnetic-lens
    core: true
    sentence: 電子ビーム加工機で、加速された後の電子の流れを工作物の上の微小な点に集束させる部分を [[1]] という。
    answer: 電磁レンズ
    aliases: [集束コイル, 磁界レンズ, 集束レンズ]
    distractors: [偏向コイル, 電子銃, 導波管, マグネトロン]
    note: 当てる位置を動かすのは偏向コイルである。
  - id: sputtering
    sentence: イオンビーム加工が利用する、加速されたイオンの衝突で固体表面の原子がはじき出される現象を [[1]] という。
    answer: スパッタリング
    aliases: [スパッタ現象]
    distractors: [イオン注入, 熱電子放出, 二次電子放出, ペニング効果]
  - id: carbon-dioxide-laser
    core: true
    sentence: 波長 10.6 μm の赤外放射を出し、石英ファイバを通らないので反射鏡で加工点へ導く加工用レーザは [[1]] である。
    answer: 炭酸ガスレーザ
    aliases: [CO2レーザ, 二酸化炭素レーザ]
    distractors: [YAGレーザ, エキシマレーザ, ファイバレーザ, 半導体レーザ]
  - id: yag-laser
    core: true
    sentence: ネオジムを添加した結晶を光で励起し、石英ファイバで導ける波長 1.06 μm の光を出す加工用レーザは [[1]] である。
    answer: YAGレーザ
    aliases: [ヤグレーザ, ネオジムYAGレーザ]
    distractors: [炭酸ガスレーザ, エキシマレーザ, ルビーレーザ, 半導体レーザ]
  - id: excimer-laser
    sentence: 希ガスとハロゲンの混合ガスから紫外域のパルス光を出し、熱の影響が少ない微細加工に使うレーザは [[1]] である。
    answer: エキシマレーザ
    aliases: [KrFレーザ, ArFレーザ]
    distractors: [炭酸ガスレーザ, YAGレーザ, ファイバレーザ, ルビーレーザ]
figures:
  source-characteristics:
    alt: 溶接電源の垂下特性と、長いアーク及び短いアークの電圧電流特性。二つの交点は電圧が違っても電流がほとんど変わらない。
    draw:
      - plot: [40, 20, 240, 150]
        x: [0, 1.15]
        y: [0, 1.15]
        xLabel: 電流
        yLabel: 電圧
        yTicks: [[1, '$V_0$']]
        draw:
          - { curve: ['sin(t)', 'cos(t)'], domain: [0, 1.5708], color: accent, label: 電源の垂下特性, labelAt: 0.4, side: top-right }
          - { curve: '0.4 + 0.08*x', domain: [0.2, 1.08], color: blue, label: 長いアーク, labelAt: 0.25, side: top }
          - { curve: '0.24 + 0.08*x', domain: [0.2, 1.08], color: blue, label: 短いアーク, labelAt: 0.25, side: bottom }
          - { line: [0.882, 0.471, 0.882, 0], dashed: true, weight: thin, color: muted }
          - { line: [0.949, 0.316, 0.949, 0], dashed: true, weight: thin, color: muted }
          - { dot: [0.882, 0.471] }
          - { dot: [0.949, 0.316] }
  welder-circuit:
    alt: 交流電源V0、漏れリアクタンスX、アークが直列につながり、電流Iが流れる回路。アークの両端の電圧がVaである。
    draw:
      - { ac-source: [40, 115, 40, 30], label: '$V_0$', side: left }
      - { inductor: [40, 30, 220, 30], label: '$X$', side: top }
      - { resistor: [220, 30, 220, 115], label: アーク, side: left }
      - { line: [220, 115, 40, 115] }
      - { arrow: [56, 20, 90, 20], label: '$I$', side: top, color: accent }
      - { arrow: [244, 98, 244, 47], label: '$V_a$', side: right }
  torch-sections:
    alt: 左はティグ溶接で、ノズルの中のタングステン電極からアークが出て、横から溶加棒を差し入れる。右はミグ溶接とマグ溶接で、ローラで送られるワイヤがコンタクトチップから給電されて溶ける。どちらもシールドガスがアークを包む。
    draw:
      - group: [80, 0]
        repeat: 2
        step: [170, 0]
        draw:
          - { path: 'M-18 54V92L-14 112L-32 150H32L14 112L18 92V54Z', fill: tint, color: blue, weight: none }
          - { path: 'M-18 54V92L-14 112H-19L-24 92V54ZM18 54V92L14 112H19L24 92V54Z', fill: hatch, weight: thin }
          - { box: [-62, 150, 124, 20], fill: hatch, weight: thin }
          - { path: 'M-20 150Q0 172 20 150Z', fill: shade, color: orange, opaque: true, weight: thin }
          - { path: 'M0 126Q-12 136 -14 150H14Q12 136 0 126Z', fill: tint, color: orange, opaque: true, weight: thin }
          - { arrow: [-12, 62, -12, 88], color: blue, weight: thin }
          - { arrow: [12, 62, 12, 88], color: blue, weight: thin }
      - { path: 'M77 28H83V116L80 128L77 116Z', fill: shade, opaque: true, weight: thin }
      - { line: [20, 124, 68, 147], weight: thick, color: accent }
      - { path: 'M244 50H256V98L253 106H247L244 98Z', fill: shade, color: green, opaque: true, weight: thin }
      - { line: [250, 4, 250, 128], weight: thick, color: accent }
      - { circle: [250, 139, 2.5], fill: solid, color: accent }
      - { circle: [240, 30, 8], fill: shade, color: muted, weight: thin }
      - { circle: [260, 30, 8], fill: shade, color: muted, weight: thin }
      - { note: [80, 186], text: ティグ溶接 }
      - { note: [250, 186], text: ミグ溶接・マグ溶接 }
      - { callout: [80, 34, 80, 16], label: タングステン電極, side: top, small: true }
      - { callout: [28, 128, 26, 110], label: 溶加棒, side: top, small: true }
      - { callout: [101, 62, 116, 52], label: ノズル, side: right, small: true }
      - { callout: [100, 138, 120, 132], label: シールドガス, side: right, small: true }
      - { callout: [134, 160, 150, 160], label: 母材, side: right, small: true }
      - { callout: [250, 8, 272, 4], label: ワイヤ, side: right, small: true }
      - { callout: [238, 30, 222, 28], label: 送給ローラ, side: left, small: true }
      - { callout: [246, 96, 212, 92], label: 'コンタクト<br>チップ', side: left, small: true }
      - { callout: [259, 143, 284, 128], label: アーク, side: right, small: true }
  discharge-machining:
    alt: 左は形彫放電加工で、油の中で電極を下ろし、工作物に電極と同じ形のくぼみを作る。右はワイヤ放電加工で、上下のガイドの間を走るワイヤが工作物を貫き、横へ切り進む。
    draw:
      - { box: [10, 66, 136, 84], fill: tint, color: blue, weight: none }
      - { line: [10, 54, 10, 150, 146, 150, 146, 54], weight: thick }
      - { path: 'M28 96H52V112H62L68 132H88L94 112H104V96H128V149H28Z', fill: hatch, opaque: true, weight: thin }
      - { path: 'M72 34H84V58H99V107H90L84 127H72L66 107H57V58H72Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { line: [72, 127, 75, 132, 78, 127, 81, 132, 84, 127], color: orange }
      - { arrow: [110, 32, 110, 58], weight: thin }
      - { box: [239, 62, 14, 76], fill: tint, color: blue, weight: none }
      - { box: [196, 82, 55, 36], weight: thin, color: muted }
      - { box: [251, 82, 55, 36], fill: hatch, opaque: true, weight: thin }
      - { circle: [232, 30, 13], fill: shade, color: muted, weight: thin }
      - { circle: [254, 152, 9], fill: shade, color: muted, weight: thin }
      - { polygon: [235, 52, 255, 52, 251, 66, 239, 66], fill: shade, color: green, opaque: true, weight: thin }
      - { polygon: [235, 142, 255, 142, 251, 130, 239, 130], fill: shade, color: green, opaque: true, weight: thin }
      - { path: 'M232 17A13 13 0 0 1 245 30V152A9 9 0 0 0 254 161', color: accent }
      - { arrow: [254, 161, 290, 161], color: accent }
      - { line: [246, 88, 251, 92, 246, 96, 251, 100, 246, 104, 251, 108, 246, 112], color: orange }
      - { arrow: [304, 128, 274, 128], weight: thin }
      - { note: [78, 196], text: 形彫放電加工 }
      - { note: [248, 196], text: ワイヤ放電加工 }
      - { callout: [78, 42, 78, 22], label: 電極, side: top, small: true }
      - { callout: [30, 78, 30, 44], label: 油, side: top, small: true }
      - { callout: [112, 136, 112, 160], label: 工作物, side: bottom, small: true }
      - { callout: [245, 40, 268, 26], label: ワイヤ, side: right, small: true }
      - { callout: [251, 57, 268, 52], label: ガイド, side: right, small: true }
      - { callout: [241, 73, 226, 68], label: 脱イオン水, side: left, small: true }
      - { callout: [210, 108, 198, 134], label: 切断済み, side: bottom, small: true }
  electron-beam-machine:
    alt: 電子ビーム加工機の断面。最上部の陰極から出た電子が陽極の穴を通って加速され、電磁レンズで絞られ、偏向コイルを経て、真空の加工室に置いた工作物に当たる。
    draw:
      - group: [160, 0]
        symmetric: true
        draw:
          - { path: 'M12 14H42V166H78V246H0V240H72V172H36V20H12Z', fill: hatch, weight: thin }
          - { path: 'M16 34V50L6 56', weight: thick, color: muted }
          - { box: [7, 74, 29, 6], fill: shade, weight: thin }
          - { box: [16, 100, 18, 26], fill: shade, color: orange, weight: thin }
          - { path: 'M16 100L34 126M34 100L16 126', color: orange, weight: thin }
          - { box: [15, 142, 12, 16], fill: shade, color: green, weight: thin }
      - { box: [148, 8, 24, 20], fill: tint, color: muted, weight: thin }
      - { line: [155, 28, 155, 42, 160, 49, 165, 42, 165, 28], color: orange }
      - { polygon: [160, 49, 169, 113, 160, 208, 151, 113], fill: shade, color: accent, weight: thin }
      - { box: [128, 208, 64, 16], fill: shade, color: blue, weight: thin }
      - { box: [112, 224, 96, 16], fill: tint, color: muted, weight: thin }
      - { box: [80, 204, 10, 14], fill: background, weight: none }
      - { pipe: [88, 211, 60, 211], width: 14, color: muted }
      - { arrow: [84, 211, 46, 211], weight: thin }
      - { note: [42, 232], text: 真空ポンプへ, small: true }
      - { line: [155, 28, 155, 0, 84, 0, 84, 14] }
      - { battery: [84, 14, 84, 77], label: 加速電圧, side: left }
      - { line: [84, 77, 124, 77] }
      - { callout: [164, 42, 218, 34], label: 陰極 }
      - { callout: [186, 77, 218, 72], label: 陽極 }
      - { callout: [190, 113, 218, 110], label: 電磁レンズ }
      - { callout: [182, 150, 218, 146], label: 偏向コイル }
      - { callout: [158, 134, 104, 134], label: 電子ビーム }
      - { callout: [214, 186, 250, 186], label: 加工室 }
      - { callout: [184, 216, 250, 216], label: 工作物 }
