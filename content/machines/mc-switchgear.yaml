title: 遮断器・開閉器・ヒューズの構造
basics: [mc-ratings, mc-heat-quantity]
overview: |
  ## 電流零点の後の競争
  **交流遮断器**の**接触子**（接点）を開く（**開極**する）と、電流はアークとなって流れ続ける。これを電流零点で消す（**消弧**する）部分が**消弧室**、そのために使うガスや油が**消弧媒体**である。引外しの指令から開極までの**開極時間**と、開極から消弧までの**アーク時間**の和を**遮断時間**という。電流が切れた直後の極間には、回路のインダクタンスと静電容量で振動する**過渡回復電圧**（TRV）が現れる。
  ![電流零点の前後の拡大（上）と、その後の絶縁の回復（下）](post-arc)
  アークの導電性は、電流が零になってもすぐには消えない。その減衰の速さを表すのが**アーク時定数**で、小さいほど消弧性能が高い。導電性が残る数 μs の間は、過渡回復電圧によってわずかな**残留電流**（ポストアーク電流）が流れ、その発熱が冷却を上回るとアークに戻る。これが**熱的再発弧**で、電圧の**上昇率**が高い**近距離線路故障**（遮断器から数 km 程度の架空線での短絡）で起こりやすい。並列にコンデンサを付ければ上昇率は下がる。
  ここを乗り切っても、極間の**絶縁耐力**の戻り方（**絶縁回復特性**）を電圧が追い越せば、絶縁破壊する。これが**誘電的再発弧**で、**端子短絡故障**（遮断器の直近での短絡）などの際に、電圧の波高値の付近で起こりやすい。再び電流が流れる現象は、電流零点から商用周波の4分の1サイクル未満なら**再発弧**、それ以後なら**再点弧**と呼び分ける。再点弧はコンデンサ回路の遮断で問題になる。
  ## ガス遮断器
  **ガス遮断器**（GCB）は、**六ふっ化硫黄**（$\mathrm{SF_6}$ ガス）を使う。自由電子を付着して重い負イオンに変える**電気的負性ガス**で、絶縁耐力が高く、アーク時定数も空気よりはるかに小さい。温室効果が大きいので、点検や廃棄の際は回収する。
  ![パッファ形ガス遮断器の消弧室](puffer-chamber)
  **パッファ形**は、開極の動きでシリンダ内のガスを圧縮し、ノズルから吹き付ける。圧縮機で高圧のガスをためる**二重圧力式**より簡単である。通電用の**主接触子**が先に離れ、アークは消耗に強い**銅タングステン**の**アーク接触子**が受け持つ。アークの熱でも昇圧する**熱パッファ形**は操作力が小さくて済むが、熱の足りない小電流では機械的な圧縮で補う。
  ## 真空遮断器
  ![真空バルブの断面](vacuum-interrupter-section)
  **真空遮断器**（VCB）のアークは、銅クロム合金などの電極から出た金属蒸気でできており、電流零点で真空中への**拡散作用**によって消える。**真空バルブ**は、気密のまま電極を動かす**ベローズ**と、蒸気を受け止めて絶縁容器を守る**アークシールド**をもつ。電極の局部過熱は、アークに直角な磁界でアークを回す**スパイラル電極**や、平行な磁界で分散させる**縦磁界電極**で防ぐ。真空度の良否は、極間の耐電圧試験で確かめる。
  誘導性の小電流を零点の手前で切る**電流さい断**が起こるとサージが出るので、電動機などにはコンデンサと抵抗からなる**サージアブソーバ**や避雷器を付ける。
  ## 油・空気・磁気遮断器
  ![タンク形油遮断器（1相分）](oil-breaker-section)
  **油遮断器**（OCB）は、アークで**絶縁油**が分解してできる、熱伝導のよい**水素**を主とするガスでアークを冷やす。火災のおそれがあり、油の保守も要る。
  ![空気遮断器の消弧室](air-blast-section)
  **空気遮断器**（ABB）は、圧縮空気をノズルから吹き付ける。圧縮機が必要で、排気の騒音が大きい。
  ![磁気遮断器の消弧部](magnetic-breaker-section)
  **磁気遮断器**（MBB）は、遮断する電流を**吹消しコイル**に流し、その磁界でアークを**アークシュート**へ押し込んで、引き伸ばしながら冷やす。
  ## 限流ヒューズ
  ![限流ヒューズの断面](fuse-section)
  **限流ヒューズ**は、**けい砂**の中のエレメントが短絡電流の立上りで溶断し、高いアーク電圧で電流を波高値の手前に抑える。短時間では熱が逃げないので、電流 $i$ の2乗を溶断まで積分した $\int i^2dt$（溶断 $I^2t$）はほぼ一定になる。**最小遮断電流**に満たない過電流は、溶断しても切れないことがある。時間と電流の特性には、劣化しない限界の**許容特性**、溶けるまでの**溶断特性**、アーク時間も含む**動作特性**がある。
  ## 開閉器と低圧の遮断器
  | 機器 | 役目 | 短絡の遮断 |
  | **断路器** | 無負荷での切離し | できない |
  | **負荷開閉器** | 負荷電流の開閉 | できない |
  | **電磁接触器** | 多頻度の開閉 | できない |
  | **配線用遮断器** | 低圧の過電流保護 | できる |
  ヒューズ付きの負荷開閉器（LBS）は、溶断したヒューズから突き出す**ストライカ**で三相とも開き、欠相を防ぐ。電磁接触器に過負荷リレーを組み合わせたものが**電磁開閉器**である。低圧の大電流の回路には、大気中で消弧する**気中遮断器**（ACB）を使う。熱動電磁式の配線用遮断器（MCCB）は、過負荷をバイメタルで、短絡を電磁石で検出する。投入の操作中でも引外しを優先する機能を**引外し自由**（トリップフリー）という。
pitfalls:
  - 限流ヒューズが苦手なのは大電流ではなく小電流である。最小遮断電流に満たない過電流では、溶断してもアークを消せないことがある。
  - 突入電流と比べるのは許容特性、上位の保護装置と比べるのは動作特性である。溶断特性だけで選ぶと、劣化や協調の崩れを見逃す。
example:
  problem: 6.6 kV、300 kV·A の三相変圧器の一次側に限流ヒューズを付ける。励磁突入電流は、定格電流の 10 倍が 0.1 s 続くものとみなす。0.1 s での許容電流と溶断電流が、ヒューズAは 220 A と 300 A、ヒューズBは 330 A と 450 A のとき、どちらを選ぶか。
  solution: |
    変圧器の定格一次電流を求める。
    $$I_n=\frac{300}{\sqrt3\times6.6}\fallingdotseq26.2\ \mathrm{A}$$
    突入電流は 262 A となる。Aはすぐには溶断しないが、許容電流を超えるので投入のたびにエレメントが劣化する。許容電流が突入電流を上回るBを選ぶ。
  given: { V: 6.6, S: 300, k: 10 }
  results:
    - S/(sqrt(3)*V)
    - k*S/(sqrt(3)*V)
questions:
  - id: vacuum-interrupter-design
    form: blanks
    difficulty: 2
    tags: [開閉・保護機器]
    needsPaper: false
    figure: vacuum-interrupter
    stem: |
      真空バルブの断面を図に示す。電極を囲む金属の筒aの主な役目は (ア) である。大電流のアークを電極面の全体に分散させておくには、アークに (イ) な磁界を加える。一方、(ウ) の小電流を零点の手前で急に断ち切ると、負荷側に高いサージ電圧が生じる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 金属蒸気の捕捉　(イ) 平行　(ウ) 誘導性
      why: |
        aはアークシールドである。電極から出た金属蒸気を表面で凝縮させ、絶縁容器の内面に付いて沿面の絶縁を損なうのを防ぐ。
        大電流のアークは自身の磁界で絞られ、電極を局部的に溶かす。アークに平行な縦磁界を加えると、荷電粒子が磁力線に沿って動くので集中しにくくなり、遮断できる電流が増す。
        小電流では蒸気が足りず、アークが零点の前に消える。この電流さい断が誘導性の回路で起こると、残った磁気エネルギー $Li^2/2$ が小さな浮遊容量へ移り、高い電圧になる。
    wrong:
      - text: (ア) 金属蒸気の捕捉　(イ) 直角　(ウ) 誘導性
        why: 直角な磁界は、集中したアークを電磁力で回転させるスパイラル電極の方式である。分散した状態を保つのは縦磁界である。
      - text: (ア) 金属蒸気の捕捉　(イ) 直角　(ウ) 容量性
        why: 直角な磁界はアークを分散させずに走らせる。また、容量性の回路で問題になるのは、さい断ではなく遮断後の再点弧である。
      - text: (ア) 可動部の気密保持　(イ) 平行　(ウ) 容量性
        why: 可動部の気密を保つのは蛇腹状のベローズである。さい断サージの源は、コンデンサではなくインダクタンスに残るエネルギーである。
      - text: (ア) 電流の分流　(イ) 直角　(ウ) 誘導性
        why: aは主回路の電流を流す部品ではない。直角な磁界は、アークを集中したまま電極の上で回転させるのに使う。
  - id: gas-breaker-extinction
    form: blanks
    difficulty: 2
    tags: [開閉・保護機器]
    needsPaper: false
    stem: |
      ガス遮断器に使う $\mathrm{SF_6}$ は電子を (ア) しやすく、電流零点の後の絶縁回復が速い。パッファ形では、吹き付けるガスを (イ) によって圧縮する。アークの熱による圧力上昇も利用すれば操作力を小さくできるが、熱だけに頼ると (ウ) の遮断で吹付けが不足する。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 捕獲　(イ) 開極の動作　(ウ) 小電流
      why: |
        $\mathrm{SF_6}$ は電気的負性ガスで、自由電子を付着させて重い負イオンに変える。電離の担い手が減るため、極間は速やかに絶縁を取り戻す。
        パッファ形は、可動接触子と一体のシリンダが固定ピストンに対して動き、開極する間だけ高い圧力を作る。ふだんの容器内の圧力は一種類でよい。
        アークの熱で昇圧する熱パッファでは、得られる圧力が電流とともに増減する。電流が小さいと熱が足りないので、機械的な圧縮などを組み合わせて補う。
    wrong:
      - text: (ア) 捕獲　(イ) 別置の圧縮機　(ウ) 小電流
        why: 圧縮機で高圧のガスをためておくのは二重圧力式である。パッファ形は遮断のたびにシリンダで圧縮する。
      - text: (ア) 放出　(イ) 開極の動作　(ウ) 大電流
        why: 電子を放出しやすい気体は電離しやすく、絶縁が戻りにくい。また、大電流ではアークの熱で十分な圧力が得られる。
      - text: (ア) 捕獲　(イ) 開極の動作　(ウ) 大電流
        why: 大電流ほどアークの発熱が大きく、熱による昇圧はよく効く。圧力が不足するのは発熱の少ない側である。
      - text: (ア) 放出　(イ) 別置の圧縮機　(ウ) 大電流
        why: $\mathrm{SF_6}$ は電子を付着する気体で、圧縮機を使うのは二重圧力式である。熱による昇圧は大電流ほど強くなる。
  - id: fuse-cutoff-current
    form: numeric
    difficulty: 3
    tags: [開閉・保護機器]
    needsPaper: true
    figure: fuse-current
    stem: 限流ヒューズに、図のように零から 5 kA/ms の一定の割合で増える短絡電流 $i$ が流れた。エレメントは、$i^2$ の時間積分が $1.44\times10^4\ \mathrm{A^2\cdot s}$ に達した時刻 $t_m$ に溶断し、電流はその直後から減少する。電流の最大値 $I_c$ に最も近いものはどれか。
    given: { slope: 5, W: 1.44e4 }
    steps: |
      currentSquared(t) = (slope*1e3*t)^2
      residual(t) = integrate(currentSquared, 0, t)*1e-3 - W
      cutoff = slope*findRoot(residual, 0.1, 5)
      getPeak(factor) = cbrt(factor*slope*1e6*W)/1e3
    position: 3
    answer:
      text: 6.0 kA
      value: cutoff
      why: |
        電流が変化しているので、発熱は積分で求める。傾きを $k=5\times10^6\ \mathrm{A/s}$ とすると $i=kt$ で、$t^2$ の積分は $t^3/3$ だから
        $$\int_0^{t_m}(kt)^2dt=\frac{k^2t_m^3}{3}=\frac{I_c^3}{3k}$$
        となる。最後の変形には $I_c=kt_m$ を使った。これを溶断する値に等しいとおく。
        $$I_c^3=3\times5\times10^6\times1.44\times10^4$$
        $$I_c^3=216\times10^9=(6\times10^3)^3$$
        よって $I_c$ は 6.0 kA である。$t_m$ は 1.2 ms で、商用周波の4分の1周期よりずっと早い。電流零点を待つ遮断器と違い、波高値に届く前に電流を抑えられる。
    wrong:
      - text: 4.2 kA
        value: getPeak(1)
        why: 積分を $I_c^2t_m$ としている。これは初めから最大値の電流が流れ続けた場合の値である。
      - text: 5.2 kA
        value: getPeak(2)
        why: 積分を三角形の面積 $I_c^2t_m/2$ としている。$i$ が直線なら $i^2$ は放物線で、係数は3分の1になる。
      - text: 6.6 kA
        value: getPeak(4)
        why: 平均電流 $I_c/2$ を2乗して時間を掛けている。発熱を決めるのは、平均の2乗ではなく2乗の平均である。
      - text: 8.5 kA
        value: sqrt(2)*cutoff
        why: 求めた電流を実効値とみなして $\sqrt2$ 倍している。$kt_m$ は初めから瞬時値である。
  - id: switch-and-breaker-mechanisms
    form: concept
    difficulty: 1
    tags: [開閉・保護機器]
    needsPaper: false
    stem: 負荷開閉器、電磁開閉器、ヒューズ及び配線用遮断器について、**誤っている**記述はどれか。
    position: 5
    answer:
      text: 熱動電磁式の配線用遮断器は、過負荷を電磁石で、短絡をバイメタルで検出して引き外す。
      why: |
        二つの素子の受持ちが逆である。バイメタルは電流による熱で徐々に曲がるので、電流が大きいほど早く動作する反限時特性になる。電線の温度上昇と似た動きをし、短時間の始動電流では動作しないため、過負荷の保護に向く。
        短絡では温まるのを待てない。電流が設定値を超えると電磁石が可動鉄片を直ちに吸引し、掛け金を外す。前者を時延引外し、後者を瞬時引外しという。
    wrong:
      - text: ストライカ引外し式の負荷開閉器は、ヒューズが1相でも溶断すると三相とも開路する。
        why: この記述は正しい。溶断したヒューズから突き出す棒が引外し機構を押し、欠相のまま運転が続くのを防ぐ。
      - text: 電磁開閉器は電磁接触器に過負荷リレーを組み合わせたもので、短絡の保護は別の機器に任せる。
        why: この記述は正しい。接触器は多頻度の開閉に耐えるが短絡電流は切れないので、電源側に配線用遮断器やヒューズを置く。
      - text: 限流ヒューズには、エレメントが溶断しても遮断できない小電流の領域をもつものがある。
        why: この記述は正しい。小さな過電流ではエレメントの一部しか溶けず、十分なアーク電圧が出ない。遮断できる下限が最小遮断電流である。
      - text: 配線用遮断器は、取っ手を投入の位置に押さえていても、過電流が流れれば開路できる。
        why: この記述は正しい。引外し自由（トリップフリー）という機構で、故障している回路に投入した場合にも保護が働く。
terms:
  - id: transient-recovery-voltage
    core: true
    sentence: 遮断器が短絡電流を切った直後に、回路のインダクタンスと静電容量による振動を伴って極間に現れる電圧を [[1]] という。
    answer: 過渡回復電圧
    aliases: [TRV, 再起電圧]
    distractors: [商用周波回復電圧, アーク電圧, 制限電圧, 残留電圧]
    note: 振動が収まった後の電圧が商用周波回復電圧である。
  - id: post-arc-current
    core: true
    sentence: 遮断器の電流零点の直後、極間にまだ導電性があるために、回復電圧によってごく短い時間流れる微小な電流を [[1]] という。
    answer: 残留電流
    aliases: [ポストアーク電流]
    distractors: [続流, さい断電流, 保持電流, 逆回復電流]
  - id: arc-time-constant
    core: true
    sentence: 遮断器で、電流がなくなった後に極間のコンダクタンスが減衰する速さを表し、消弧媒体の性能の目安となる量を [[1]] という。
    answer: アーク時定数
    distractors: [アーク時間, 開極時間, 定格遮断時間, 短絡過渡時定数]
    note: アーク時間は、接触子が離れてから電流が切れるまでの時間である。
  - id: thermal-reignition
    core: true
    sentence: 遮断器の電流零点から数 μs のうちに、極間へ注入されるエネルギーが冷却を上回り、アークが復活する現象を [[1]] という。
    answer: 熱的再発弧
    aliases: [熱的破壊]
    distractors: [誘電的再発弧, 再点弧, 電流さい断, 熱暴走]
    note: 誘電的再発弧は、導電性が消えた後に極間が絶縁破壊するものである。
  - id: restrike
    sentence: コンデンサ回路の遮断などで、電流零点から商用周波の4分の1サイクル以上経った後に、極間に再び電流が流れる現象を [[1]] という。
    answer: 再点弧
    aliases: [リストライク]
    distractors: [熱的再発弧, 電流さい断, 続流, 再閉路]
  - id: current-chopping
    core: true
    sentence: 消弧力の強い遮断器が、変圧器の励磁電流などを自然の零点より前に急に切り、サージの原因を作る現象を [[1]] という。
    answer: 電流さい断
    aliases: [電流裁断, 電流截断, チョッピング]
    distractors: [再点弧, 熱的再発弧, 転流失敗, 限流遮断]
  - id: electronegative-gas
    sentence: 六ふっ化硫黄のように、分子が自由電子を付着しやすく、そのために高い絶縁耐力を示す気体を [[1]] という。
    answer: 電気的負性ガス
    aliases: [負性気体, 電気的負性気体, 電子付着性ガス]
    distractors: [希ガス, 温室効果ガス, ペニングガス, 分解ガス]
  - id: puffer-type
    core: true
    sentence: 可動接触子と一体のシリンダを動かして消弧用のガスを圧縮し、アークに吹き付けるガス遮断器の方式を [[1]] という。
    answer: パッファ形
    aliases: [パッファ式, 単圧式]
    distractors: [二重圧力式, ロータリアーク形, 磁気吹消し形, 縦磁界形]
    note: 二重圧力式は、圧縮機で高圧のガスをためておく。
  - id: bellows
    core: true
    sentence: 真空遮断器の真空バルブで、気密を保ったまま可動電極を動かせるようにする金属製の部品を [[1]] という。
    answer: ベローズ
    aliases: [ベロー, 蛇腹]
    distractors: [アークシールド, ストライカ, ブッシング, ブリーザ]
  - id: arc-shield
    sentence: 真空バルブの電極の周りを囲み、金属蒸気が絶縁容器の内面に付くのを防ぐ金属の筒を [[1]] という。
    answer: アークシールド
    aliases: [中間シールド]
    distractors: [アークシュート, アークホーン, ベローズ, シールドリング]
  - id: axial-field-electrode
    sentence: 真空遮断器で、アークと平行な磁束を作り、大電流のアークを接触面の全体に分散させるものを [[1]] という。
    answer: 縦磁界電極
    aliases: [軸方向磁界電極, AMF電極]
    distractors: [スパイラル電極, 吹消しコイル, アークシールド, 磁気シールド]
    note: スパイラル電極は、直角な磁界でアークを回転させる。
  - id: vacuum-breaker
    sentence: 電極から出た金属蒸気と荷電粒子が、電流零点で周囲へ急速に拡散することを利用して消弧する遮断器は [[1]] である。
    answer: 真空遮断器
    aliases: [VCB, 真空しゃ断器]
    distractors: [ガス遮断器, 磁気遮断器, 空気遮断器, 油遮断器]
  - id: oil-breaker
    sentence: アークの熱で消弧媒体が分解してできる、水素を主とするガスの冷却作用で消弧する遮断器は [[1]] である。
    answer: 油遮断器
    aliases: [OCB, 油入遮断器]
    distractors: [ガス遮断器, 磁気遮断器, 空気遮断器, 真空遮断器]
  - id: air-blast-breaker
    sentence: 圧縮機でためた高圧の気体をアークに吹き付けてそのまま外へ排出するため、動作時の騒音が大きい遮断器は [[1]] である。
    answer: 空気遮断器
    aliases: [ABB, ABCB, 空気吹付遮断器]
    distractors: [ガス遮断器, 気中遮断器, 磁気遮断器, 真空遮断器]
    note: 気中遮断器（ACB）は、大気圧の空気の中で消弧する低圧用の遮断器である。
  - id: magnetic-breaker
    core: true
    sentence: 遮断する電流をコイルに流してアークに力を加え、大気中でアークシュートへ押し込んで消弧する高圧用の遮断器は [[1]] である。
    answer: 磁気遮断器
    aliases: [MBB, 磁気吹消し遮断器]
    distractors: [空気遮断器, 真空遮断器, ガス遮断器, 配線用遮断器]
  - id: silica-sand
    sentence: 限流ヒューズの筒に詰められ、アークを冷やして高いアーク電圧を生じさせる消弧剤は [[1]] である。
    answer: けい砂
    aliases: [珪砂, ケイ砂, 石英砂]
    distractors: [ほう酸, シリカゲル, 酸化亜鉛, 炭化けい素]
    note: ほう酸は、ガスを噴き出して消弧する非限流ヒューズに使われる。
  - id: permissible-characteristic
    sentence: 限流ヒューズの時間と電流の関係のうち、エレメントが劣化しない限界を示し、変圧器の突入電流と比べるものは [[1]] である。
    answer: 許容特性
    aliases: [許容時間-電流特性]
    distractors: [溶断特性, 動作特性, 限流特性, 絶縁回復特性]
    note: 上位の保護装置との協調には、アーク時間まで含む動作特性を使う。
  - id: striker
    sentence: 限流ヒューズが溶断したときに端部から突き出し、負荷開閉器を三相とも開かせて欠相を防ぐ部品を [[1]] という。
    answer: ストライカ
    aliases: [ストライカー]
    distractors: [バイメタル, エレメント, ベローズ, アークシュート]
  - id: trip-free
    sentence: 遮断器で、投入の操作や指令が続いている最中でも、保護動作による開路が優先される機能を [[1]] という。
    answer: 引外し自由
    aliases: [トリップフリー, 引き外し自由]
    distractors: [インタロック, 瞬時引外し, 時延引外し, 高速度再閉路]
figures:
  puffer-chamber:
    alt: パッファ形ガス遮断器の消弧室の縦断面。ノズル、可動アーク接触子と一体のシリンダが下へ動き、固定ピストンとの間で圧縮されたガスがノズルを通ってアークに吹き付けられる。外側の主接触子は先に離れている。
    draw:
      - group: [165, 0]
        symmetric: true
        draw:
          - { path: 'M0 72H17L8 94V104L19 122V146H36V200H9V128H0Z', fill: tint, color: blue, weight: none }
          - { path: 'M5 14H48V84Q48 92 42 92Q38 88 42 80V22H5Z', fill: shade, color: accent, weight: thin }
          - { path: 'M17 72H23L28 120V140H19V122L8 104V94Z', fill: shade, color: green, opaque: true, weight: thin }
          - { path: 'M19 140H30V128Q36 120 41 128V232H36V146H19Z', fill: shade, color: accent, opaque: true, weight: thin }
          - { path: 'M5 136H9V272H5Z', fill: shade, color: accent, opaque: true, weight: thin }
          - { path: 'M4 124Q8 118 11 126V138H5Z', fill: solid, color: accent, weight: thin }
          - { path: 'M10 200H35V210H26V250H52V257H19V210H10Z', fill: hatch, weight: thin }
          - { arrow: [24, 190, 16, 156, 15, 126, 6, 110], smooth: true, color: blue }
          - { arrow: [9, 78, 20, 50], color: blue }
      - { box: [160, 14, 10, 48], fill: shade, color: accent, opaque: true, weight: thin }
      - { path: 'M160 62H170V72Q165 80 160 72Z', fill: solid, color: accent, weight: thin }
      - { line: [165, 76, 163, 86, 167, 96, 163, 106, 166, 116, 161, 124], smooth: true, color: orange, weight: thick }
      - { arrow: [224, 196, 224, 232], label: 開極, side: right, small: true }
      - { callout: [163, 44, 106, 40], label: '固定アーク<br>接触子', side: left }
      - { callout: [210, 68, 226, 60], label: 固定主接触子, side: right }
      - { callout: [183, 100, 226, 102], label: ノズル, side: right }
      - { callout: [164, 100, 106, 100], label: アーク }
      - { callout: [202, 134, 226, 138], label: 可動主接触子, side: right }
      - { callout: [157, 132, 106, 138], label: '可動アーク<br>接触子', side: left }
      - { callout: [195, 172, 226, 170], label: パッファ室, side: right }
      - { callout: [126, 180, 106, 180], label: シリンダ }
      - { callout: [138, 205, 106, 216], label: 固定ピストン, side: left }
  vacuum-interrupter:
    alt: 真空バルブの断面。絶縁容器の中で固定電極と可動電極が向かい合い、その周りを筒aが囲む。可動側の軸には蛇腹状の部品が付く。
    draw:
      - { box: [60, 30, 180, 8], fill: tint }
      - { box: [60, 132, 180, 8], fill: tint }
      - { line: [60, 30, 60, 140], weight: thick }
      - { line: [240, 30, 240, 72], weight: thick }
      - { line: [240, 98, 240, 140], weight: thick }
      - { box: [24, 80, 96, 10], fill: solid, color: muted }
      - { box: [118, 62, 10, 46], fill: solid, color: muted }
      - { box: [144, 62, 10, 46], fill: solid, color: muted }
      - { box: [152, 80, 134, 10], fill: solid, color: muted }
      - { line: [192, 80, 192, 72, 198, 62, 204, 72, 210, 62, 216, 72, 222, 62, 228, 72, 234, 62, 240, 72] }
      - { line: [192, 90, 192, 98, 198, 108, 204, 98, 210, 108, 216, 98, 222, 108, 228, 98, 234, 108, 240, 98] }
      - { line: [90, 57, 98, 49, 174, 49, 182, 57], weight: thick, color: accent }
      - { line: [90, 113, 98, 121, 174, 121, 182, 113], weight: thick, color: accent }
      - { line: [136, 49, 150, 20], weight: thin, color: muted }
      - { note: [154, 10], text: a, color: accent }
      - { note: [150, 154], text: 絶縁容器, small: true }
      - { note: [32, 66], text: 固定側, small: true }
      - { note: [270, 66], text: 可動側, small: true }
      - { dimension: [252, 104, 288, 104] }
  fuse-current:
    alt: ヒューズの電流の波形。零から直線的に増え、時刻tmで最大値Icに達した後、減少して零になる。
    draw:
      - plot: [40, 20, 230, 120]
        x: [0, 3.6]
        y: [0, 10]
        xLabel: $t$
        yLabel: $i$
        xTicks: [0, [1.2, '$t_m$']]
        yTicks: [[6, '$I_c$']]
        draw:
          - { guide: [1.2, 6] }
          - { line: [1.2, 6, 1.9, 9.5], dashed: true, color: muted }
          - { curve: 'x < 1.2 ? 5*x : 6*((3 - x)/1.8)^1.4', domain: [0, 3] }
          - { note: [2.8, 8.8], text: ヒューズがない場合, small: true, color: muted }
  post-arc:
    alt: 上の図では、電流が零点を過ぎた後にわずかな残留電流が流れて消える。熱的再発弧では消えずに増える。下の図では、絶縁耐力が過渡回復電圧を常に上回れば遮断に成功し、回復が遅いと電圧に追い越されて誘電的再発弧になる。
    draw:
      - plot: [30, 25, 260, 105]
        x: [-3, 6]
        y: [-2.2, 2.6]
        xLabel: $t$
        yLabel: 電流
        draw:
          - { curve: 'x < 0 ? -x : -x*exp(-x^2/3)', domain: [-2.5, 5.5] }
          - { curve: '-x*exp(-x^2/3) - 0.6*x^3/(4 + x^2)', domain: [0, 4.3], color: orange, dashed: true }
          - { callout: [1.9, -0.57, 2.6, 1], label: 残留電流, small: true }
          - { note: [2.3, -1.8], text: 熱的再発弧, align: right, color: orange, small: true }
      - plot: [30, 178, 260, 110]
        x: [0, 9]
        y: [0, 2.7]
        xLabel: $t$
        yLabel: 電圧
        xTicks: [0]
        draw:
          - { curve: '1 - exp(-0.15*x)*cos(x)' }
          - { curve: '2.3*(1 - exp(-x/1.3))', color: green }
          - { curve: '1.6*(1 - exp(-x/1.2))', domain: [0, 2.03], color: orange, dashed: true }
          - { note: [7, 2.55], text: 絶縁耐力, color: green, small: true }
          - { note: [6.3, 0.3], text: 過渡回復電圧, color: accent, small: true }
          - { callout: [2, 1.3, 3, 1.25, 4.7, 1.65], label: '回復が遅いと<br>誘電的再発弧', side: right, color: orange, small: true }
  vacuum-interrupter-section:
    alt: 真空バルブの縦断面。絶縁容器の中で上の固定電極と下の可動電極が向かい合い、その周りをアークシールドが囲む。可動軸と下の端板の間をベローズがつなぐ。
    draw:
      - group: [160, 0]
        symmetric: true
        draw:
          - { box: [46, 46, 9, 164], fill: hatch, weight: thin }
          - { path: 'M7 38H55V46H7Z', fill: shade, color: muted, weight: thin }
          - { path: 'M11 210H55V218H17V232H11Z', fill: shade, color: muted, weight: thin }
          - { path: 'M27 66Q37 68 37 80V136Q37 146 31 149', color: green, weight: thick }
          - { line: [37, 108, 46, 108], color: green, weight: thick }
          - { path: 'M7 162H16Q34 165 16 170Q34 173 16 178Q34 181 16 186Q34 189 16 194Q34 197 16 202Q34 205 16 210', color: blue }
          - { path: 'M7 154H24Q31 154 31 168', color: muted }
      - { path: 'M153 14H167V88H184Q188 88 188 92V97H132V92Q132 88 136 88H153Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { path: 'M153 256H167V130H184Q188 130 188 126V121H132V126Q132 130 136 130H153Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [133, 97, 54, 4], fill: solid, color: accent, weight: thin }
      - { box: [133, 117, 54, 4], fill: solid, color: accent, weight: thin }
      - group: [140, 0]
        repeat: 6
        step: [8, 0]
        draw:
          - { path: 'M0 102Q3 106 0 109Q-3 112 0 116', color: orange }
      - { arrow: [190, 230, 190, 258], label: 開極, side: right, small: true }
      - { callout: [160, 24, 226, 24], label: 固定軸 }
      - { callout: [180, 92, 226, 76], label: 固定電極, side: right }
      - { callout: [180, 109, 226, 116], label: アーク, side: right }
      - { callout: [180, 126, 226, 148], label: 可動電極, side: right }
      - { callout: [210, 186, 226, 186], label: 絶縁容器 }
      - { callout: [120, 42, 94, 42], label: 端板 }
      - { callout: [123, 92, 94, 92], label: 'アーク<br>シールド' }
      - { callout: [136, 190, 94, 190], label: ベローズ }
      - { callout: [160, 246, 94, 246], label: 可動軸 }
  oil-breaker-section:
    alt: タンク形油遮断器の断面。絶縁油を入れたタンクに2本のブッシングが入り、それぞれの下端に消弧室と固定接触子がある。絶縁操作棒が可動接触子を引き下げると、消弧室の中にアークと分解ガスが生じる。
    draw:
      - { path: 'M97 104H233V240Q233 256 217 256H113Q97 256 97 240Z', fill: tint, color: green, weight: none }
      - { line: [97, 104, 233, 104], color: green, weight: thin }
      - { path: 'M92 86H97V240Q97 256 113 256H217Q233 256 233 240V86H238V240Q238 261 217 261H113Q92 261 92 240Z', fill: hatch, weight: thin }
      - { box: [87, 79, 156, 7], fill: hatch, weight: thin }
      - group: [165, 0]
        symmetric: true
        draw:
          - { path: 'M29 24H41L48 33H41L49 44H42L50 55H43L51 66H44V96L40 130H30L26 96V66H19L27 55H20L28 44H21L29 33H22Z', fill: tint, color: muted, opaque: true, weight: thin }
          - { line: [35, 12, 35, 138], color: accent, weight: thick }
          - { ellipse: [35, 170, 11, 15], fill: background, color: muted, weight: thin }
          - { path: 'M16 138H22V192H30V199H16Z', fill: shade, color: blue, opaque: true, weight: thin }
          - { path: 'M48 138H54V162H48ZM48 167H54V175H48ZM48 180H54V199H40V192H48Z', fill: shade, color: blue, opaque: true, weight: thin }
          - { path: 'M16 132H54V138H42V155H38V145H32V155H28V138H16Z', fill: shade, color: accent, opaque: true, weight: thin }
          - { path: 'M38 155Q31 161 37 168Q42 174 35 183', color: orange, weight: thick }
          - { circle: [59, 163, 3], fill: background, color: muted, weight: thin }
          - { circle: [62, 153, 2.5], fill: background, color: muted, weight: thin }
          - { circle: [59, 177, 2.5], fill: background, color: muted, weight: thin }
      - { path: 'M127 186Q130 179 133 186V226H197V186Q200 179 203 186V233H127Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [162, 62, 6, 164], fill: shade, color: muted, opaque: true, weight: thin }
      - { arrow: [165, 236, 165, 253] }
      - { callout: [208, 52, 248, 44], label: ブッシング, side: right }
      - { callout: [222, 116, 250, 110], label: 絶縁油, side: right }
      - { callout: [224, 163, 250, 156], label: 分解ガス, side: right }
      - { callout: [216, 192, 250, 196], label: 消弧室, side: right }
      - { callout: [235, 236, 250, 236], label: タンク }
      - { callout: [165, 114, 82, 108], label: 絶縁操作棒, side: left }
      - { callout: [125, 148, 82, 144], label: 固定接触子, side: left }
      - { callout: [127, 172, 82, 176], label: アーク, side: left }
      - { callout: [130, 216, 82, 216], label: 可動接触子 }
  air-blast-section:
    alt: 空気遮断器の消弧室の断面。下の送気管から入った圧縮空気が、棒状の可動接触子の周りからノズル状の固定接触子の穴へ流れ込み、アークを軸方向に吹いて大気へ抜ける。
    draw:
      - { path: 'M40 58H196V64L180 84V96L196 116V122H104V168H76V122H40Z', fill: tint, color: blue, weight: none }
      - { path: 'M32 50H200V58H40V83H32Z', fill: hatch, weight: thin }
      - { path: 'M32 97H40V122H76V168H68V130H32Z', fill: hatch, weight: thin }
      - { path: 'M104 122H200V130H112V168H104Z', fill: hatch, weight: thin }
      - { path: 'M200 50H262V62L196 80Q180 84 178 78Q180 68 194 58H200Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { path: 'M200 130H262V118L196 100Q180 96 178 102Q180 112 194 122H200Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { path: 'M8 84H104V78H128Q144 80 144 90Q144 100 128 102H104V96H8Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { line: [144, 90, 158, 88, 174, 91, 192, 89, 210, 91, 228, 86, 236, 70], smooth: true, color: orange, weight: thick }
      - { arrow: [90, 164, 90, 112], color: blue }
      - { arrow: [112, 67, 150, 70, 174, 84], smooth: true, color: blue }
      - { arrow: [112, 113, 150, 110, 174, 96], smooth: true, color: blue }
      - { arrow: [246, 84, 284, 78], color: blue }
      - { arrow: [246, 98, 284, 104], color: blue }
      - { note: [290, 91], text: 排気, align: left, small: true }
      - { arrow: [28, 110, 4, 110], label: 開極, side: bottom, labelAt: 0.7, small: true }
      - { note: [90, 182], text: 圧縮空気 }
      - { callout: [116, 84, 84, 36], label: 可動接触子, side: top }
      - { callout: [160, 88, 166, 36], label: アーク, side: top }
      - { callout: [228, 120, 228, 148], label: '固定接触子<br>（ノズル）', side: bottom }
  magnetic-breaker-section:
    alt: 磁気遮断器の消弧部。下の接触子の間に生じたアークは、吹消しコイルの磁界から上向きの力を受け、左右に開いたアークランナを上って、耐熱板を並べたアークシュートの中で引き伸ばされる。
    draw:
      - { path: 'M80 30H240V112L200 178H120L80 112Z', fill: tint, color: muted, weight: thin }
      - group: [97, 0]
        repeat: 7
        step: [20, 0]
        draw:
          - { box: [0, 34, 6, 52], fill: hatch, opaque: true, weight: thin }
      - { path: 'M136 174Q124 140 88 106V84', color: accent, weight: thick }
      - { path: 'M184 174Q196 140 232 106V84', color: accent, weight: thick }
      - { line: [88, 92, 101, 92, 110, 60, 120, 92, 130, 60, 140, 92, 150, 60, 160, 92, 170, 60, 180, 92, 190, 60, 200, 92, 210, 60, 219, 92, 232, 92], smooth: true, color: orange, weight: thick }
      - { path: 'M120 143Q160 112 200 143', color: orange, dashed: true }
      - { path: 'M144 190Q160 168 180 188', color: orange, dashed: true }
      - { arrow: [160, 168, 160, 104] }
      - { into-page: [134, 112], color: blue }
      - { into-page: [186, 112], color: blue }
      - { path: 'M60 226H134V188H144V236H60Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [162, 226, 98, 10], fill: shade, color: accent, opaque: true, weight: thin }
      - { polygon: [158, 229, 178, 186, 187, 190, 167, 234], fill: shade, color: accent, opaque: true, weight: thin }
      - { dot: [163, 231] }
      - { inductor: [106, 226, 106, 174], color: blue }
      - { line: [106, 174, 136, 174], color: blue }
      - { line: [184, 174, 214, 174, 214, 226], color: accent }
      - { arrow: [62, 248, 98, 248], label: 電流, side: left, labelAt: 0, small: true }
      - { callout: [220, 44, 250, 44], label: 'アーク<br>シュート' }
      - { callout: [110, 62, 70, 62], label: アーク }
      - { callout: [106, 125, 76, 136], label: 'アーク<br>ランナ', side: left }
      - { callout: [193, 112, 250, 122], label: 磁界, side: right }
      - { callout: [100, 200, 76, 194], label: '吹消し<br>コイル', side: left }
      - { callout: [178, 200, 240, 196], label: 可動接触子, side: right }
      - { callout: [139, 218, 150, 252], label: 固定接触子, side: bottom }
  fuse-section:
    alt: 限流ヒューズの縦断面。両端に口金のある絶縁筒にけい砂が詰まり、その中をくびれのあるエレメントが通る。一方の端に、ばねで突き出すストライカがある。
    draw:
      - { box: [36, 62, 228, 56], fill: tint, color: orange, weight: none }
      - group: [46, 0]
        repeat: 18
        step: [10, 0]
        draw:
          - { circle: [0, 66, 0.6], color: muted, weight: thin }
          - { circle: [5, 84, 0.6], color: muted, weight: thin }
          - { circle: [0, 96, 0.6], color: muted, weight: thin }
          - { circle: [5, 114, 0.6], color: muted, weight: thin }
      - { box: [36, 54, 228, 8], fill: hatch, weight: thin }
      - { box: [36, 118, 228, 8], fill: hatch, weight: thin }
      - { path: 'M66 48H29V132H66V126H36V54H66Z', fill: shade, color: muted, weight: thin }
      - { path: 'M234 48H271V132H234V126H264V54H234Z', fill: shade, color: muted, weight: thin }
      - group: [36, 0]
        repeat: 8
        step: [28.5, 0]
        draw:
          - { path: 'M0 72H11L14 74.4L17 72H28.5V78H17L14 75.6L11 78H0Z', fill: solid, color: accent, weight: none }
          - { path: 'M0 102H11L14 104.4L17 102H28.5V108H17L14 105.6L11 108H0Z', fill: solid, color: accent, weight: none }
      - { line: [36, 90, 228, 90], weight: thin }
      - { box: [228, 82, 43, 16], fill: background, weight: thin }
      - { line: [228, 90, 231, 85, 235, 95, 239, 85, 243, 95, 247, 85, 250, 90], weight: thin }
      - { path: 'M250 84H254V87H280V93H254V96H250Z', fill: solid, color: green, weight: thin }
      - { arrow: [284, 90, 306, 90], color: green }
      - { callout: [46, 51, 46, 34], label: 口金 }
      - { callout: [122, 75, 122, 34], label: エレメント }
      - { callout: [200, 58, 200, 34], label: 絶縁筒 }
      - { callout: [82, 113, 76, 146], label: けい砂, side: bottom }
      - { callout: [162, 90, 162, 146], label: ストライカ用の線 }
      - { callout: [276, 91, 280, 146], label: ストライカ, side: bottom }
