title: 電力ケーブルの構造と接続部
basics: [pw-underground-line, pw-material-classes]
prerequisites: [th-coaxial-capacitance]
overview: |
  電力ケーブルは、**絶縁体**に樹脂を使うCVケーブルと、油を含ませた紙を使う**油浸絶縁ケーブル**に大別される。どちらも同軸円筒の電極なので、対地電圧を $V$、絶縁体の内半径を $a$、外半径を $b$ とすると、電界は内面で最大の $V/\{a\ln(b/a)\}$ になる。絶縁体に空隙（**ボイド**）があると、そこだけが放電する**部分放電**で劣化が進むので、空隙をなくすことが構造の要になる。
  ## CVケーブル
  **CVケーブル**（架橋ポリエチレン絶縁ビニルシースケーブル）は、分子を網目状に結んで熱に強くした**架橋ポリエチレン**（XLPE）で絶縁する。油浸紙より比誘電率と誘電正接（交流で熱になる割合）が小さく、導体の連続許容温度は 90 ℃ と高い。給油設備が要らず、高低差のあるルートにも向く。
  ![CVケーブルの断面と、端部のストレスコーン](section-and-termination)
  弱点は、突起・空隙・異物と、水分と電界で樹枝状の劣化が伸びる**水トリー**である。各層はこれらに備える。
  - **内部半導電層**と**外部半導電層**：カーボンブラック入りの樹脂で電極の面を滑らかにし、絶縁体との隙間をなくす。
  - **金属遮へい層**（**遮へい導体**）：銅のテープやワイヤを接地して電界を内部に閉じ込め、充電電流や地絡電流を流す。
  - **遮水層**：金属はくのラミネートテープで水分を止める。アルミやステンレスの**金属シース**は、遮へいと遮水を兼ねる。
  - **シース**：最も外側のビニルやポリエチレンの層。金属シースを覆って腐食から守るものは**防食層**という。
  製造では、二つの半導電層と絶縁体を一度に成形する**三層同時押出し**（E-Eタイプ）で境界の突起をなくす。架橋の加熱も、水蒸気を使う初期の**湿式架橋**から、窒素ガスなどを使う**乾式架橋**に替わった。
  個別にシースをもつ単心3条をより合わせたものが**CVTケーブル**（トリプレックス形）である。3心を共通のシースに収める形より放熱がよく、軽くて曲げやすい。
  ![3心共通シース形とトリプレックス形](three-core-sections)
  ## OFケーブルとPOFケーブル
  粘度の高い油を紙に含ませただけの**ソリッドケーブル**（ベルトケーブル、SLケーブルなど）は、温度変化の繰返しで空隙ができるため、交流では高い電圧に使えない。
  **OFケーブル**（Oil Filled：油入ケーブル）は、金属シースの内側に**油通路**をもち、粘度の低い絶縁油を常に大気圧より高く保って、空隙の発生と水分の侵入を防ぐ。温度による油の膨張と収縮は、高所に置く**重力油槽**や、ガスを封じたセルの弾力を使う**圧力油槽**で吸収する。超高圧用には、紙とポリプロピレンのフィルムを貼り合わせて損失を減らした**半合成紙**を使う。漏油と火災への備えが要る。
  **POFケーブル**（Pipe-type Oil Filled：パイプ形油入ケーブル）は、紙で絶縁した3条の線心を鋼管に引き入れ、高い圧力の絶縁油を満たしたもので、外傷に強い。
  ![単心OFケーブルの断面](oil-filled-section)
  ![POFケーブルの断面](pipe-type-section)
  ## 終端接続部
  ケーブルの端では、導体との距離をとるために遮へい層と外部半導電層をはぎ取る。すると切り口に電界が集中し、表面に沿う長さ方向の成分も生じる。そこで、絶縁を太らせて接地側の電極をラッパ状に広げた**ストレスコーン**を設ける。**終端接続部**（ケーブルヘッド）には、がい管に収めて架空線につなぐ**気中終端**、ガス絶縁開閉装置につなぐ**ガス中終端**、変圧器につなぐ**油中終端**がある。
  ![気中終端接続部の断面](termination-section)
  ## 中間接続部
  ケーブルどうしをつなぐ**中間接続部**には、両側の金属シースもつなぐ**普通接続部**、絶縁筒で金属シースを電気的に切り離す**絶縁接続部**、OFケーブルの給油区間を仕切る**油止め接続部**がある。CVケーブルの接続部の絶縁は、現地でテープを巻く**テープ巻形**、樹脂を加熱して一体にする**モールド形**、工場製のエポキシユニットにゴムのストレスコーンをばねで押し付ける**プレハブ形**、一体成形のゴムの収縮力で密着させる**ゴムブロック形**などで作る。
  ## 大容量の方式
  **管路気中送電**（**GIL**：Gas Insulated transmission Line）は、管状の導体をエポキシのスペーサで金属管内に支え、$\mathrm{SF_6}$ ガスで絶縁する。静電容量が小さく、絶縁体での損失（誘電損）もほとんどないので、架空線に匹敵する容量をもつ。液体窒素で冷やす**超電導ケーブル**も開発されている。
formulas:
  - name: 単心ケーブルの最大電界
    tex: E_m=\frac{V}{a\ln(b/a)}
    note: $V$ は対地電圧、$a$ と $b$ は絶縁体の内半径と外半径。誘電率が一様なとき、絶縁体の内面に生じる。
pitfalls:
  - 半導電層は電界を整える層で、地絡電流を流す能力はない。電流の帰路は、その外側の金属遮へい層である。
  - ビニルやポリエチレンのシースは、長い間には水分を通す。遮水には金属の層が要る。
example:
  problem: 対地電圧 40 kV のCVケーブルで、絶縁体の内半径が 12 mm、外半径が 24 mm、比誘電率が 2.3 である。絶縁体の内面の電界と、その面に沿って薄い空隙ができた場合の空隙内の電界を求める。$\ln2=0.693$ とする。
  solution: |
    同軸円筒の電界は内面で最大になる。
    $$E=\frac{40}{12\ln(24/12)}\fallingdotseq4.81\ \mathrm{kV/mm}$$
    電界に垂直な薄い空隙では電束密度が連続するので、電界は比誘電率倍になる。
    $$2.3\times4.81\fallingdotseq11.1\ \mathrm{kV/mm}$$
    空気の絶縁耐力の目安 3 kV/mm を大きく超え、部分放電のおそれがある。半導電層を絶縁体に密着させるのはこのためである。
  given: { V: 40, a: 12, b: 24, k: 2.3 }
  results:
    - V/(a*ln(b/a))
    - k*V/(a*ln(b/a))
questions:
  - id: layer-functions
    form: blanks
    difficulty: 2
    tags: [地中ケーブル]
    needsPaper: false
    figure: lettered-section
    stem: |
      特別高圧のCVケーブルの断面を図に示す。絶縁体を挟む薄い層AとBは (ア) ためのもので、絶縁体との境界に突起や隙間を残さないよう (イ) 。水トリーを防ぐために外からの水分を断つには、シースの内側に (ウ) の層を加える。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 電界の集中を防ぐ　(イ) 絶縁体と同時に押し出す　(ウ) 金属はく
      why: |
        Aは内部半導電層、Bは外部半導電層である。より線の凹凸や金属遮へい層との隙間を導電性のある樹脂で覆い、絶縁体から見た電極を滑らかな円筒にする。境界の突起や空隙は部分放電やトリーの起点になるので、A・絶縁体・Bの三層を一度に押し出して密着させる。
        水トリーは、水分と電界の集中がそろうと伸びる。樹脂はわずかずつ水分を通すため、鉛やアルミのはくを樹脂と貼り合わせたテープで遮水層を作る。
    wrong:
      - text: (ア) 電界の集中を防ぐ　(イ) テープを重ねて巻く　(ウ) ビニル
        why: テープ巻きは初期の製法で、毛羽や段差が水トリーの起点になった。ビニルは水分を少しずつ通すので、遮水層にならない。
      - text: (ア) 地絡電流を流す　(イ) 絶縁体と同時に押し出す　(ウ) ビニル
        why: AとBは抵抗の高い半導電層で、地絡電流の帰路は金属遮へい層である。水分も樹脂の層では止めきれない。
      - text: (ア) 地絡電流を流す　(イ) テープを重ねて巻く　(ウ) 金属はく
        why: 地絡電流を流すために巻くのは、Bの外側にある金属遮へい層の銅テープである。絶縁体に直接触れる層ではない。
      - text: (ア) 導体の熱を遮る　(イ) テープを重ねて巻く　(ウ) 金属はく
        why: 導体の熱は絶縁体を通して外へ逃がすもので、遮れば許容電流が下がる。また、テープを巻いたのでは重ね目に段差や隙間が残る。
  - id: termination-field-control
    form: blanks
    difficulty: 2
    tags: [地中ケーブル]
    needsPaper: false
    figure: stripped-end
    stem: |
      CVケーブルの端で、遮へい層（外部半導電層を含む）を図のようにはぎ取ったまま交流電圧を加える。絶縁体の表面の点P、Qのうち電界が強いのは (ア) で、そこではケーブルの中間部にはない (イ) 方向の電界が沿面放電の原因になる。ストレスコーンは、この部分で接地側の電極を導体から (ウ) 形にして電界を和らげる。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) P　(イ) 長さ　(ウ) 徐々に遠ざける
      why: |
        ケーブルの中間部は同軸円筒なので、電界は半径方向だけである。遮へい層をはぎ取ると、その先の導体から出た電気力線が、最も近い接地電極である遮へい層の切り口Pへ集まる。力線が曲がるので長さ方向の成分が生じ、絶縁体の内部よりずっと弱い表面に沿って放電が進む。
        ストレスコーンは、補強絶縁の上で接地側の電極をラッパ状に広げたものである。等電位面が少しずつ外へ開くので、電界が一点に集まらなくなる。
    wrong:
      - text: (ア) Q　(イ) 長さ　(ウ) 一定の距離で延ばす
        why: Qは接地電極から離れており、電気力線はまばらである。同じ径のまま電極を延ばしても、切り口の位置が移るだけである。
      - text: (ア) Q　(イ) 円周　(ウ) 徐々に遠ざける
        why: 電気力線が集まるのは電極の縁に当たるPである。端部も軸対称なので、円周方向の電界は生じない。
      - text: (ア) P　(イ) 半径　(ウ) 一定の距離で延ばす
        why: 半径方向の電界はケーブルの中間部にもある。また、電極を同じ径で延ばすと、その新しい縁に同じ集中が起こる。
      - text: (ア) P　(イ) 円周　(ウ) 徐々に遠ざける
        why: 円周方向を向くのは電流による磁界である。電位は円周に沿って等しく、端部で新たに現れるのは長さ方向の電界である。
  - id: cable-type-comparison
    form: concept
    difficulty: 1
    tags: [地中ケーブル]
    needsPaper: false
    stem: CVケーブル、OFケーブル及び管路気中送電線の特徴について、正しい記述はどれか。
    position: 2
    answer:
      text: OFケーブルは、絶縁油を大気圧より高い圧力に保ち、絶縁紙の中に空隙ができるのを防ぐ。
      why: |
        負荷が変わるたびに絶縁油は膨張と収縮を繰り返す。油を補わなければ、冷えたときに絶縁紙の間に空隙（ボイド）が残り、そこで部分放電が起こる。OFケーブルは内部の油通路を給油槽につないで油を加圧し、絶縁層を油で満たし続ける。外から水分や空気が入るのも防げる。
        その代わり、給油設備の保守や漏油・火災への備えが必要で、高低差の大きいルートでは油圧の設計も難しくなる。
    wrong:
      - text: CVケーブルは、絶縁体の比誘電率が油浸紙より大きく、同じ寸法のOFケーブルより充電電流が多い。
        why: 比誘電率は架橋ポリエチレンが約 2.3、油浸紙が約 3.5 である。同じ寸法なら、静電容量も充電電流もCVの方が小さい。
      - text: CVケーブルは、ポリエチレンを架橋することで、耐熱性と引換えに曲げやすくしている。
        why: 架橋は分子を網目状に結び、高温でも溶けて流れないようにする処理である。耐熱性はむしろ上がる。
      - text: CVTケーブルは、3心を共通のシースに収めるので、熱がこもって許容電流が小さい。
        why: CVTは、個別にシースをもつ単心3条のより合わせである。介在物がなく表面積も大きいので、3心共通シース形より放熱がよい。
      - text: 管路気中送電線は、絶縁ガスの誘電損が大きいので、小容量の線路に向く。
        why: ガスの誘電損は無視できるほど小さい。導体を太くでき放熱もよいので、架空線に匹敵する大容量の送電に向く。
terms:
  - id: oil-filled-cable
    core: true
    sentence: 金属シースの内側に油通路をもち、低粘度の絶縁油を大気圧より高く保って絶縁紙の空隙をなくすケーブルを [[1]] という。
    answer: OFケーブル
    aliases: [油入ケーブル, オイルフィルドケーブル]
    distractors: [POFケーブル, CVケーブル, CVTケーブル, ソリッドケーブル]
  - id: pipe-type-cable
    core: true
    sentence: 紙で絶縁した3条の線心を鋼管に引き入れ、管内を高い圧力の絶縁油で満たすケーブルを [[1]] という。
    answer: POFケーブル
    aliases: [パイプ形油入ケーブル, パイプ形ケーブル, パイプタイプケーブル]
    distractors: [CVケーブル, CVTケーブル, ベルトケーブル, GIL]
  - id: triplex-cable
    core: true
    sentence: 架橋ポリエチレンで絶縁し、個別にシースを施した単心3条をより合わせたケーブルを [[1]] という。
    answer: CVTケーブル
    aliases: [CVT, トリプレックス形CVケーブル, トリプレックスケーブル]
    distractors: [OFケーブル, POFケーブル, ベルトケーブル, SLケーブル]
  - id: conductor-screen
    core: true
    sentence: CVケーブルで、より線の凹凸による電界の集中を防ぐため、導体と絶縁体の間に設けるものを [[1]] という。
    answer: 内部半導電層
    aliases: [内導, 内部半導電体層]
    distractors: [金属遮へい層, 遮水層, 防食層, ストレスコーン]
  - id: metallic-screen
    core: true
    sentence: CVケーブルで、銅のテープやワイヤを巻いて接地し、充電電流や地絡電流の通路とするものを [[1]] という。
    answer: 金属遮へい層
    aliases: [遮へい層, 遮蔽層, 遮へい導体, 遮へい銅テープ, ワイヤシールド]
    distractors: [外部半導電層, 内部半導電層, 防食層, 鉄線がい装]
  - id: water-barrier
    core: true
    sentence: 特別高圧のCVケーブルで、絶縁体の吸湿を防ぐため、シースの内側に金属はくのラミネートテープで作るものを [[1]] という。
    answer: 遮水層
    aliases: [しゃ水層, 金属遮水層]
    distractors: [防食層, 内部半導電層, 外部半導電層, 座床]
  - id: anticorrosion-jacket
    sentence: 電力ケーブルで、アルミや鉛の金属シースの外側を覆い、土壌や地下水から隔てるビニルなどの被覆を [[1]] という。
    answer: 防食層
    aliases: [防食シース]
    distractors: [遮水層, 金属遮へい層, 外部半導電層, 鉄線がい装]
  - id: triple-extrusion
    sentence: CVケーブルの絶縁体と内外の半導電層の境界に、突起や隙間を残さないための成形方法は [[1]] である。
    answer: 三層同時押出し
    aliases: [3層同時押出, 三層同時押出, E-Eタイプ]
    distractors: [半導電性テープ巻き, 乾式架橋, 真空加圧含浸, 焼成]
  - id: dry-curing
    sentence: CVケーブルの製造で、絶縁体に残る水分とボイドを減らすため、加圧した窒素ガスなどの中で加熱する方法を [[1]] という。
    answer: 乾式架橋
    aliases: [ガス架橋, ドライキュア]
    distractors: [湿式架橋, 三層同時押出し, 焼成, 焼なまし]
  - id: laminated-paper
    sentence: 超高圧のOFケーブルで誘電体損を減らすために使う、ポリプロピレンのフィルムを貼り合わせた絶縁材料を [[1]] という。
    answer: 半合成紙
    aliases: [PPLP, 半合成絶縁紙, ポリプロピレンラミネート紙]
    distractors: [クラフト紙, カーボン紙, プレスボード, アラミド紙]
  - id: stress-cone
    core: true
    sentence: ケーブルの端で、遮へい層の切り口への電界の集中を和らげるため、接地側の電極をラッパ状に広げた部分を [[1]] という。
    answer: ストレスコーン
    aliases: [ストレスリリーフコーン]
    distractors: [シールドリング, アークホーン, がい管, 直線スリーブ]
  - id: insulated-joint
    core: true
    sentence: 単心CVケーブルの導体はつないだまま、両側の金属シースを電気的に切り離す中間接続部を [[1]] という。
    answer: 絶縁接続部
    aliases: [IJ, 絶縁接続箱]
    distractors: [普通接続部, 油止め接続部, 終端接続部, 分岐接続部]
    note: クロスボンド接地では、ここでシースを別の相へつなぎ替える。
  - id: stop-joint
    sentence: こう長や高低差の大きいOFケーブル線路で、圧力が過大にならないよう給油区間を仕切る中間接続部を [[1]] という。
    answer: 油止め接続部
    aliases: [SJ, 油止接続箱, ストップジョイント]
    distractors: [絶縁接続部, 普通接続部, 油中終端接続部, 分岐接続部]
  - id: prefabricated-joint
    sentence: CVケーブルの接続部のうち、工場製のエポキシユニットにゴムの絶縁部品をばねで押し付けて組み立てるものを [[1]] という。
    answer: プレハブ形
    aliases: [PJ, プレハブジョイント, プレハブ式接続部]
    distractors: [テープ巻形, モールド形, ゴムブロック形, 熱収縮形]
  - id: gas-insulated-line
    core: true
    sentence: 管状の導体をスペーサで金属管の中に支え、六ふっ化硫黄で絶縁する大容量の送電線路を、略称で [[1]] という。
    answer: GIL
    aliases: [管路気中送電, 管路気中送電線, ガス絶縁送電線]
    distractors: [GCB, OPGW, POFケーブル, CVTケーブル]
figures:
  section-and-termination:
    alt: 上はCVケーブルの断面で、内側から導体、内部半導電層、絶縁体、外部半導電層、金属遮へい層、シースが並ぶ。下は終端部で、遮へい層の端がラッパ状に広がるストレスコーンを示す。
    draw:
      - { circle: [80, 80, 70], fill: tint, color: muted }
      - { circle: [80, 80, 59], fill: background, color: orange, weight: thick }
      - { circle: [80, 80, 56], fill: solid, color: muted }
      - { circle: [80, 80, 51], fill: background, weight: thin }
      - { circle: [80, 80, 51], fill: tint, color: blue, weight: none }
      - { circle: [80, 80, 25], fill: solid, color: muted }
      - { circle: [80, 80, 20], fill: background, weight: thin }
      - { circle: [80, 80, 20], fill: tint, color: orange, weight: none }
      - { line: [84, 72, 146, 18, 172, 18], weight: thin }
      - { line: [100, 70, 156, 43, 172, 43], weight: thin }
      - { line: [118, 72, 158, 68, 172, 68], weight: thin }
      - { line: [132, 93, 172, 93], weight: thin }
      - { line: [126, 118, 172, 118], weight: thin }
      - { line: [110, 137, 120, 143, 172, 143], weight: thin }
      - { note: [177, 18], text: 導体, align: left }
      - { note: [177, 43], text: 内部半導電層, align: left }
      - { note: [177, 68], text: 絶縁体, align: left }
      - { note: [177, 93], text: 外部半導電層, align: left }
      - { note: [177, 118], text: 金属遮へい層, align: left }
      - { note: [177, 143], text: シース, align: left }
      - { polygon: [10, 213, 90, 213, 112, 210, 130, 204, 145, 195, 165, 195, 205, 213, 250, 213, 250, 243, 205, 243, 165, 261, 145, 261, 130, 252, 112, 246, 90, 243, 10, 243], fill: tint, color: blue, weight: thin }
      - { box: [10, 224, 265, 8], fill: solid, color: muted }
      - { line: [10, 213, 90, 213, 112, 210, 130, 204, 145, 195], weight: thick, color: orange }
      - { line: [10, 243, 90, 243, 112, 246, 130, 252, 145, 261], weight: thick, color: orange }
      - { ground: [40, 243] }
      - { note: [44, 199], text: 遮へい層 }
      - { note: [152, 181], text: ストレスコーン }
      - { note: [272, 212], text: 導体 }
  lettered-section:
    alt: ケーブルの断面。中心の導体の外に層A、絶縁体、層B、金属遮へい層、シースが順に重なる。
    draw:
      - { circle: [90, 90, 82], fill: tint, color: muted }
      - { circle: [90, 90, 70], fill: background, color: orange, weight: thick }
      - { circle: [90, 90, 67], fill: solid, color: muted }
      - { circle: [90, 90, 61], fill: background, weight: thin }
      - { circle: [90, 90, 61], fill: tint, color: blue, weight: none }
      - { circle: [90, 90, 27], fill: solid, color: muted }
      - { circle: [90, 90, 21], fill: background, weight: thin, text: 導体 }
      - { note: [90, 132], text: 絶縁体, small: true }
      - { arrow: [192, 34, 112, 77], weight: thin }
      - { arrow: [192, 72, 154, 79], weight: thin }
      - { arrow: [192, 110, 159, 106], weight: thin }
      - { arrow: [192, 146, 152, 134], weight: thin }
      - { note: [197, 32], text: A, align: left }
      - { note: [197, 71], text: B, align: left }
      - { note: [197, 110], text: 金属遮へい層, align: left }
      - { note: [197, 147], text: シース, align: left }
  stripped-end:
    alt: ケーブル端の縦断面。接地した遮へい層が途中で終わり、その先に絶縁体と導体が延びる。点Pは遮へい層が終わる位置、点Qは露出した絶縁体の中ほどにある。
    draw:
      - { box: [10, 40, 240, 60], fill: tint, color: blue, weight: thin }
      - { box: [10, 65, 280, 10], fill: solid, color: muted }
      - { line: [10, 40, 95, 40], weight: thick, color: orange }
      - { line: [10, 100, 95, 100], weight: thick, color: orange }
      - { ground: [40, 100] }
      - { note: [42, 26], text: 遮へい層 }
      - { note: [175, 88], text: 絶縁体, small: true }
      - { note: [274, 53], text: 導体 }
      - { dot: [98, 40], label: P, side: top }
      - { dot: [178, 40], label: Q, side: top }
  three-core-sections:
    alt: 左は3心共通シース形の断面で、3本の線心の隙間を介在物で埋め、全体を一つのシースで覆う。右はトリプレックス形の断面で、それぞれにシースをもつ3本の単心ケーブルが接している。
    draw:
      - { circle: [80, 100, 64], fill: shade, weight: thin }
      - { circle: [80, 100, 57], fill: hatch, color: muted, opaque: true, weight: thin }
      - group: [80, 100]
        repeat: 3
        turn: 120
        draw:
          - { circle: [0, -30, 25], fill: tint, color: blue, opaque: true, weight: none }
          - { circle: [0, -30, 25], color: orange }
          - { circle: [0, -30, 12], fill: shade, color: orange, opaque: true, weight: thin }
      - group: [240, 106]
        repeat: 3
        turn: 120
        draw:
          - { circle: [0, -36, 31], fill: shade, weight: thin }
          - { circle: [0, -36, 25], fill: tint, color: blue, opaque: true, weight: none }
          - { circle: [0, -36, 25], color: orange }
          - { circle: [0, -36, 12], fill: shade, color: orange, opaque: true, weight: thin }
      - { note: [80, 196], text: 3心共通シース形 }
      - { note: [240, 196], text: トリプレックス形 }
      - { callout: [42, 80, 30, 30], label: 介在物, side: top }
      - { callout: [80, 68, 90, 28], label: 導体, side: top }
      - { line: [126, 61, 156, 40], weight: thin }
      - { callout: [214, 60, 164, 40], label: シース, side: top }
      - { callout: [254, 58, 282, 32], label: 絶縁体, side: top }
      - { callout: [190, 140, 166, 162], label: 遮へい層, side: bottom }
  oil-filled-section:
    alt: 単心OFケーブルの断面。中心に油通路があり、その外側に中空の導体、何層も巻いた油浸紙、金属シース、防食層が同心円状に重なる。
    draw:
      - { circle: [90, 90, 80], fill: shade, weight: thin }
      - { circle: [90, 90, 71], fill: hatch, opaque: true, weight: thin }
      - { circle: [90, 90, 62], fill: tint, color: blue, opaque: true, weight: thin }
      - { circle: [90, 90, 55], color: blue, weight: thin }
      - { circle: [90, 90, 48], color: blue, weight: thin }
      - { circle: [90, 90, 41], color: blue, weight: thin }
      - { circle: [90, 90, 34], fill: shade, color: orange, opaque: true }
      - group: [90, 90]
        repeat: 6
        turn: 60
        draw:
          - { line: [12, 0, 34, 0], color: orange, weight: thin }
      - { circle: [90, 90, 12], fill: tint, color: green, opaque: true }
      - { callout: [90, 88, 156, 20, 190, 20], label: 油通路, side: right }
      - { callout: [112, 80, 170, 54, 190, 54], label: 導体, side: right }
      - { callout: [141, 90, 190, 90], label: 油浸紙, side: right }
      - { callout: [147, 124, 190, 124], label: 金属シース, side: right }
      - { callout: [136, 150, 146, 158, 190, 158], label: 防食層, side: right }
  pipe-type-section:
    alt: POFケーブルの断面。防食層で覆った鋼管の中に、導体を油浸紙と遮へい層で包んだ3条の線心が入り、残りの空間を絶縁油が満たす。
    draw:
      - { circle: [90, 90, 82], fill: shade, weight: thin }
      - { circle: [90, 90, 76], fill: hatch, opaque: true, weight: thin }
      - { circle: [90, 90, 68], fill: tint, color: green, opaque: true, weight: thin }
      - group: [90, 110]
        repeat: 3
        turn: 120
        draw:
          - { circle: [0, -29, 24.5], fill: tint, color: blue, opaque: true, weight: none }
          - { circle: [0, -29, 24.5] }
          - { circle: [0, -29, 18], color: blue, weight: thin }
          - { circle: [0, -29, 12], fill: shade, color: orange, opaque: true, weight: thin }
      - { callout: [132, 23, 144, 14, 190, 14], label: 防食層, side: right }
      - { callout: [144, 42, 190, 42], label: 鋼管, side: right }
      - { callout: [136, 70, 190, 70], label: 加圧した絶縁油, side: right }
      - { callout: [128, 103, 140, 98, 190, 98], label: 遮へい層, side: right }
      - { callout: [116, 125, 190, 125], label: 導体, side: right }
      - { callout: [121, 143, 140, 164, 190, 154], label: 油浸紙, side: right }
  termination-section:
    alt: 気中終端接続部の縦断面。下から入ったケーブルの絶縁体が、絶縁油を満たしたがい管の中を立ち上がり、頂部の導体引出棒につながる。がい管の下部では、遮へい層の端がストレスコーンに沿ってラッパ状に広がる。
    draw:
      - { box: [84, 44, 52, 168], fill: tint, color: green, weight: none }
      - group: [110, 44]
        repeat: 8
        step: [0, 21]
        draw:
          - { path: 'M26 0H33V3L52 13V16L33 13V21H26ZM-26 0H-33V3L-52 13V16L-33 13V21H-26Z', fill: shade, color: muted, weight: none }
          - { path: 'M33 0V3L52 13V16L33 13V21M26 0V21M-33 0V3L-52 13V16L-33 13V21M-26 0V21', weight: thin }
      - { box: [96, 232, 28, 40], fill: shade, weight: thin }
      - { box: [101, 62, 18, 210], fill: tint, color: blue, opaque: true, weight: thin }
      - group: [110, 0]
        symmetric: true
        draw:
          - { path: 'M9 140L21 162V174Q18 192 9 200Z', fill: shade, color: accent, opaque: true, weight: thin }
          - { path: 'M21 174Q18 192 10 200V272', weight: thick }
          - { path: 'M14 212H50V220H22V238H14Z', fill: hatch, opaque: true, weight: thin }
          - { box: [5, 36, 33, 8], fill: hatch, weight: thin }
      - { box: [107, 56, 6, 216], fill: shade, color: orange, opaque: true, weight: thin }
      - { box: [105, 10, 10, 50], fill: shade, color: orange, opaque: true, weight: thin }
      - { callout: [111, 20, 184, 20], label: 導体引出棒, side: right }
      - { callout: [150, 75, 184, 66], label: がい管, side: right }
      - { callout: [128, 105, 168, 105, 184, 96], label: 絶縁油, side: right }
      - { callout: [116, 127, 184, 127], label: ケーブルの絶縁体, side: right }
      - { callout: [125, 169, 184, 169], label: ストレスコーン, side: right }
      - { callout: [152, 216, 184, 216], label: 下部金具, side: right }
      - { callout: [120, 254, 184, 254], label: 遮へい層, side: right }
