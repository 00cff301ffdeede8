title: 加圧水型と沸騰水型の軽水炉
basics: [pw-fission, pw-steam-plant]
prerequisites: [pw-reactivity]
overview: |
  **軽水炉**（軽水形原子炉、LWR：Light Water Reactor）は、低濃縮ウランを燃料とし、軽水に減速材と冷却材を兼ねさせる。炉心で水を沸騰させるかどうかで、設備も制御も二つに分かれる。
  ## 加圧水型の構成
  ![加圧水型の系統](pwr-plant)
  **加圧水型**（加圧水形、PWR：Pressurized Water Reactor）は、炉心を通る**一次冷却材**を高圧にして沸騰を抑え、**一次冷却材ポンプ**で循環させる。その熱を**蒸気発生器**（SG：Steam Generator）の伝熱管で二次側の水に渡して蒸気を作る。タービンへ行く蒸気が炉心を通らない**間接サイクル**である。
  一次系の圧力は、高温側の配管につないだ**加圧器**で保つ。中は下部が水、上部が蒸気で、圧力が下がれば電熱ヒータで水を蒸発させ、上がればスプレーで蒸気を凝縮させる。
  ![加圧水型の原子炉容器の断面](pwr-vessel)
  制御棒は、細い棒を束ねた**制御棒クラスタ**で、燃料集合体の中の案内管へ上から入る。上ぶたの**制御棒駆動装置**が電磁力で保持しており、電源を切れば自重で落下する。
  ## 加圧水型の制御
  速い出力の変化には制御棒を使い、燃焼などによる緩やかな反応度の変化は、一次冷却材にほう酸として溶かした**ほう素濃度**で補う。後者を**ケミカルシム**といい、**化学体積制御設備**で運転期間の初めは濃く、次第に薄くする。濃過ぎると、水が膨張したときに吸収体も減る効果が勝って減速材温度係数が正になるので、可燃性毒物を併用して濃度を抑える。
  ## 沸騰水型の構成
  ![沸騰水型の系統](bwr-plant)
  **沸騰水型**（沸騰水形、BWR：Boiling Water Reactor）は、炉内で生じた蒸気をそのままタービンへ送る**直接サイクル**である。蒸気が放射能を帯びるのでタービン側にも遮へいが要り、異常時には格納容器の内外にある**主蒸気隔離弁**を閉じる。炉の過圧は**逃がし安全弁**で防ぐ。
  ![沸騰水型の原子炉圧力容器の断面](bwr-vessel)
  **原子炉圧力容器**の上部には、旋回流で水を分ける**気水分離器**と、残った水滴を波板で除く**蒸気乾燥器**がある。このため制御棒駆動装置は底部に置き、**十字形制御棒**を水圧で下から入れる。燃料集合体は角筒の**チャンネルボックス**で覆われ、制御棒はその4体の間を通る。
  ![燃料集合体と制御棒の水平断面（本数を減らして示す）](control-rods)
  分離された水は給水と混ざり、炉心を囲む円筒である**シュラウド**の外側を下る。その一部を炉外の**再循環ポンプ**で昇圧して炉内の**ジェットポンプ**から噴き出し、周りの水を巻き込んで炉心の下へ送る。**改良型沸騰水型**（ABWR：Advanced BWR）は、容器の底に直接付けた**インターナルポンプ**で外部の再循環配管をなくし、制御棒の通常の駆動を電動にしている。
  ## 沸騰水型の制御
  出力は制御棒と**再循環流量**で調整する。流量を増すと気泡（ボイド）が押し流され、減速がよくなって出力が上がる。炉の圧力が上がっても気泡がつぶれて正の反応度が加わるため、タービンの蒸気加減弁は炉の圧力を一定に保つように動かす。
  | 項目 | PWR | BWR |
  | 炉の圧力 | 約 15 MPa | 約 7 MPa |
  | 制御棒 | 上から挿入 | 下から挿入 |
  | 併用する制御 | ほう素濃度 | 再循環流量 |
  | 出力密度 | 高い | 低い |
  **出力密度**は、炉心の単位体積当たりの熱出力である。
  ## 原子力用のタービン
  どちらも蒸気は 280 ℃ 前後の**飽和蒸気**で、熱効率は 33〜35% 程度である。熱落差が小さいので火力より多量の蒸気が要り、復水器の冷却水も多い。最終段の長い翼に働く遠心力を抑えるため、タービンは回転速度を2極機の半分とし、4極の発電機につなぐ。膨張で増える水滴は翼を浸食するため、高圧と低圧のタービンの間に**湿分分離器**、又は水滴を除いたうえで主蒸気などで再熱する**湿分分離加熱器**を置く。
pitfalls:
  - 加圧器と蒸気発生器はPWR、再循環ポンプはBWRの機器である。PWRで水を循環させるのは一次冷却材ポンプで、その流量は出力の調整に使わない。
  - BWRにもほう酸水の注入設備はあるが、制御棒が入らないときに炉を止める後備であり、通常の出力調整には使わない。
example:
  problem: PWRの炉心を一次冷却材が 17000 kg/s で流れ、289 ℃ から 325 ℃ に温められる。この範囲の平均比熱を 5.6 kJ/(kg·K)、発電端出力を 1180 MW として、熱出力と熱効率を求める。
  solution: |
    PWRの冷却材は沸騰しないので、運ぶ熱は流量、比熱、温度上昇の積になる。
    $$Q=17000\times5.6\times36\times10^{-3}\fallingdotseq3427\ \mathrm{MW}$$
    $$\eta=\frac{1180}{3427}\fallingdotseq0.344$$
    15 MPa での水の沸点は約 342 ℃ であり、出口の 325 ℃ でも液体のままである。
  given: { G: 17000, T_in: 289, T_out: 325, c: 5.6, P: 1180 }
  results:
    - G*c*(T_out - T_in)/1e3
    - P*1e3/(G*c*(T_out - T_in))
mnemonic:
  phrase: 圧は上から、沸かすは下から
  meaning: 制御棒を入れる向き。加「圧」水型は炉心の上から、「沸」騰水型は下から挿入する。
questions:
  - id: primary-loop-equipment
    form: blanks
    difficulty: 1
    tags: [原子力]
    needsPaper: false
    figure: primary-loop
    stem: |
      ある軽水炉の冷却系統を図に示す。機器Aは (ア) 、機器Bは (イ) である。通常の運転中に炉の圧力が上がりかけたときは、Aの中で (ウ) ことによって圧力を戻す。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 加圧器　(イ) 蒸気発生器　(ウ) 水をスプレーする
      why: |
        炉を通る水が閉じた回路を巡り、タービンへ行く蒸気と管の壁で隔てられているので、加圧水型である。両者の間で熱を渡すBが蒸気発生器、高温側の配管から枝分かれしたAが加圧器である。
        加圧器の中は下部が水、上部が蒸気になっている。圧力が高いときは低温側の冷却材をスプレーして蒸気を凝縮させ、低いときは電熱ヒータで水を蒸発させる。こうして一次系全体を、炉心で沸騰しない圧力に保つ。
    wrong:
      - text: (ア) 気水分離器　(イ) 蒸気発生器　(ウ) ヒータで加熱する
        why: 気水分離器は蒸気から水滴を除く機器で、蒸気の通り道に置く。また、加熱すれば蒸気が増えて圧力はさらに上がる。
      - text: (ア) 気水分離器　(イ) 復水器　(ウ) ヒータで加熱する
        why: 炉内で沸騰させる形式と混同している。Bは蒸気を水に戻すのではなく送り出しており、Aでの加熱は圧力を上げる操作である。
      - text: (ア) 加圧器　(イ) 復水器　(ウ) ヒータで加熱する
        why: 復水器はタービンの後に置く。加圧器のヒータを使うのは、圧力が下がったときである。
      - text: (ア) 蓄圧タンク　(イ) 給水加熱器　(ウ) 水をスプレーする
        why: 蓄圧タンクは事故時にほう酸水を注入する設備である。給水加熱器はタービンの抽気で給水を温めるもので、蒸気は作らない。
  - id: boiling-core-response
    form: blanks
    difficulty: 2
    tags: [原子力]
    needsPaper: false
    stem: |
      沸騰水型軽水炉で、制御棒を動かさずに再循環流量を増すと、炉心のボイドの割合がいったん (ア) し、出力は (イ) する。また、運転中にタービンの蒸気加減弁を絞って炉の圧力が上がると、炉心には (ウ) の反応度が加わる。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 減少　(イ) 上昇　(ウ) 正
      why: |
        流量を増すと気泡が速く押し流され、炉心に占める水の割合が増す。中性子がよく減速されて出力が上がり、ボイドがほぼ元の割合に戻ったところで落ち着く。
        圧力が上がった場合も、気泡がつぶれるので正の反応度が加わる。つまり、負荷を減らそうと加減弁を絞ると、炉の出力は逆に増えてしまう。そこで沸騰水型では、加減弁を炉の圧力を一定に保つために使い、出力は再循環流量と制御棒で変える。
    wrong:
      - text: (ア) 減少　(イ) 上昇　(ウ) 負
        why: 加減弁を絞れば炉の出力も下がると考えている。圧力が上がると気泡がつぶれて減速がよくなるので、反応度は正である。
      - text: (ア) 増加　(イ) 低下　(ウ) 正
        why: ボイドが増えて出力が下がるのは、再循環流量を減らしたときの動きである。
      - text: (ア) 減少　(イ) 低下　(ウ) 負
        why: ボイドが減ると反応度も下がるとしている。軽水は減速材なので、水の割合が増せば反応度は上がる。
      - text: (ア) 増加　(イ) 低下　(ウ) 負
        why: 流量や圧力を増すと沸騰が盛んになると考えている。どちらも気泡を減らす向きに働く。
  - id: turbine-compared-with-fossil
    form: concept
    difficulty: 2
    tags: [原子力, タービンと復水]
    needsPaper: false
    stem: 軽水炉の蒸気タービンと発電機を、同じ出力の大容量汽力発電のものと比べた記述として、正しいものはどれか。
    position: 3
    answer:
      text: 最終段の長い翼に働く遠心力を抑えるため、回転速度を低くする。
      why: |
        軽水炉の蒸気は圧力も温度も低い飽和蒸気で、1 kg から取り出せる仕事が小さい。同じ出力を得るには多量の蒸気を流す必要があり、低圧タービンの最終段には特に長い翼が要る。
        遠心力は回転速度の2乗に比例するので、回転速度を2極機の半分の 1500 $\mathrm{min^{-1}}$ 又は 1800 $\mathrm{min^{-1}}$ に下げて強度を確保する。同期速度は $120f/p$ だから、発電機の極数 $p$ は 4 になる。
    wrong:
      - text: 蒸気の熱落差が大きいため、タービンに流す蒸気の量が少なくなる。
        why: 入口の圧力と温度が低いので熱落差は小さく、蒸気の量は汽力発電より多くなる。
      - text: 蒸気の温度が低いため、復水器で捨てる熱の量が少なくなる。
        why: 温度が低いと熱効率が下がる。同じ電気出力なら、復水器で捨てる熱と冷却水の量は多くなる。
      - text: 入口の蒸気の過熱度が高いため、高圧タービンでは水滴が生じにくい。
        why: 過熱蒸気を使う汽力発電の特徴である。軽水炉は飽和蒸気なので、高圧タービンから湿り蒸気になる。
      - text: 翼の浸食を防ぐため、低圧タービンと復水器の間で湿分を除く。
        why: タービンを出た後で除いても翼は守れない。湿分分離器は高圧タービンと低圧タービンの間に置く。
terms:
  - id: pressurizer
    core: true
    sentence: PWRの一次系の高温側配管につながり、電熱ヒータとスプレーを使って冷却材が炉心で沸騰しない状態を保つ機器を [[1]] という。
    answer: 加圧器
    aliases: [プレッシャライザ]
    distractors: [蒸気発生器, 蓄圧タンク, 圧力抑制室, 脱気器]
  - id: steam-generator
    core: true
    sentence: PWRで、多数の伝熱管の壁を隔てて一次冷却材の熱を二次側の水に渡す機器を [[1]] という。
    answer: 蒸気発生器
    aliases: [SG]
    distractors: [加圧器, 給水加熱器, 湿分分離加熱器, 蒸気乾燥器]
  - id: chemical-shim
    core: true
    sentence: PWRで、一次冷却材のほう素濃度を変えて、燃焼などによる緩やかな反応度の変化を補う方法を [[1]] という。
    answer: ケミカルシム
    aliases: [ケミカルシム制御, ほう素濃度制御, ホウ素濃度調整]
    distractors: [スクラム, 複合水処理, プルサーマル, ランバック]
  - id: rod-cluster
    sentence: PWRで、中性子吸収材の細い棒を上端で束ね、燃料集合体の中の案内管へ上から出し入れするものを [[1]] という。
    answer: 制御棒クラスタ
    aliases: [クラスタ形制御棒, RCC, RCCA]
    distractors: [十字形制御棒, チャンネルボックス, シュラウド, 制御棒駆動装置]
    note: BWRでは、十字形制御棒を燃料集合体の間へ下から入れる。
  - id: recirculation-flow
    core: true
    sentence: BWRの通常運転で、制御棒を動かさずに出力を上げるには、[[1]] を増して炉心のボイドを減らす。
    answer: 再循環流量
    aliases: [炉心流量, 再循環流量制御]
    distractors: [ほう素濃度, 主蒸気流量, 加圧器の水位, 炉心スプレー流量]
  - id: jet-pump
    core: true
    sentence: BWRの圧力容器の中にあって可動部をもたず、ノズルから出る駆動水で周りの水を巻き込んで炉心へ送るものを [[1]] という。
    answer: ジェットポンプ
    distractors: [インターナルポンプ, 再循環ポンプ, 循環水ポンプ, 一次冷却材ポンプ]
    note: 駆動水を送るのが、炉外にある再循環ポンプである。
  - id: internal-pump
    sentence: 改良型沸騰水型炉（ABWR）は、圧力容器の底部に直接取り付けた [[1]] の羽根車で、炉心へ冷却材を送る。
    answer: インターナルポンプ
    aliases: [RIP, 原子炉内蔵型再循環ポンプ]
    distractors: [ジェットポンプ, 循環水ポンプ, 原子炉給水ポンプ, 炉心スプレーポンプ]
    note: 外部の太い再循環配管が不要になる。
  - id: shroud
    sentence: BWRの圧力容器の中で炉心全体を囲み、内側の上昇流と外側の下降流を仕切るステンレス鋼の円筒を [[1]] という。
    answer: シュラウド
    aliases: [炉心シュラウド]
    distractors: [チャンネルボックス, ドライウェル, 圧力抑制室, ドラム]
  - id: channel-box
    sentence: BWRの燃料集合体を1体ずつ覆い、冷却材の流路を作るとともに制御棒の案内面にもなるものを [[1]] という。
    answer: チャンネルボックス
    aliases: [チャネルボックス]
    distractors: [シュラウド, 燃料被覆管, キャスク, 制御棒クラスタ]
  - id: steam-dryer
    sentence: BWRの圧力容器内の最上部にあり、タービンへ向かう流れに残った細かい水滴を波板で取り除く機器を [[1]] という。
    answer: 蒸気乾燥器
    aliases: [ドライヤ, スチームドライヤ]
    distractors: [気水分離器, 湿分分離加熱器, 蒸気発生器, 脱気器]
    note: その下にある気水分離器は、旋回流の遠心力で大部分の水を分ける。
  - id: main-steam-isolation-valve
    sentence: BWRで、タービンへ向かう配管が格納容器を貫く箇所の内外に設け、異常時に急閉して放射性物質の流出を防ぐ弁を [[1]] という。
    answer: 主蒸気隔離弁
    aliases: [MSIV]
    distractors: [主蒸気止め弁, 蒸気加減弁, インターセプト弁, 逃がし安全弁]
    note: 主蒸気止め弁はタービンの入口にあり、タービンを保護する。
  - id: moisture-separator-reheater
    core: true
    sentence: 軽水炉の高圧タービンと低圧タービンの間に置き、水滴を除いてから蒸気の温度を上げて翼の浸食を防ぐ機器を [[1]] という。
    answer: 湿分分離加熱器
    aliases: [湿分分離再熱器, MSH, MSR]
    distractors: [蒸気乾燥器, 気水分離器, 給水加熱器, 過熱低減器]
figures:
  primary-loop:
    alt: 原子炉容器を出た水が機器Bの中の管とポンプを通って戻る。出口の配管には水面をもつ機器Aがつながる。Bの管の外側には給水が入り、上部からタービンへ配管が出る。
    draw:
      - { box: [20, 85, 56, 100], label: 原子炉容器, side: bottom }
      - { box: [29, 125, 38, 36], text: 炉心, fill: tint, color: orange }
      - { box: [104, 52, 26, 28], fill: tint, color: orange, weight: none }
      - { box: [104, 26, 26, 54], label: A, side: left }
      - { line: [117, 80, 117, 102], color: orange }
      - { dot: [117, 102], color: orange }
      - { box: [176, 76, 56, 78], fill: tint, color: blue, weight: none }
      - { box: [176, 40, 56, 114] }
      - { note: [165, 53], text: B }
      - { line: [76, 102, 117, 102], color: orange }
      - { line: [117, 102, 176, 102], color: orange, head: middle }
      - { line: [176, 102, 218, 102, 218, 114, 190, 114, 190, 126, 218, 126, 218, 138, 160, 138, 160, 172, 132, 172], color: orange }
      - { circle: [121, 172, 11], text: P, label: ポンプ, side: bottom }
      - { arrow: [110, 172, 76, 172], color: orange }
      - { arrow: [204, 40, 204, 20, 246, 20], color: blue }
      - { note: [250, 20], text: タービンへ, align: left }
      - { arrow: [270, 140, 232, 140], color: blue }
      - { note: [275, 140], text: 給水, align: left }
  pwr-plant:
    alt: 加圧水型の系統。格納容器の中で、一次冷却材が原子炉容器、蒸気発生器の逆U字形の伝熱管、ポンプの順に循環し、高温側の配管に加圧器がつながる。蒸気発生器の二次側の蒸気がタービンへ行き、復水器から給水が戻る。
    draw:
      - { path: 'M6 216V62Q6 8 108 8Q210 8 210 62V216Z', color: muted, weight: thick }
      - { path: 'M20 116A20 16 0 0 1 60 116V172A20 18 0 0 1 20 172Z', fill: tint, color: orange }
      - group: [27, 142]
        repeat: 4
        step: [7.4, 0]
        draw:
          - { box: [0, 0, 4, 32], fill: shade, color: orange, weight: thin }
      - { path: 'M32.7 88V156M40 88V156M47.5 88V156' }
      - { pipe: [60, 124, 108, 124, 108, 150, 136, 150], width: 6, radius: 6, color: orange }
      - { pipe: [160, 159, 160, 180, 115, 180], width: 6, radius: 6, color: orange }
      - { pipe: [95, 180, 78, 180, 78, 138, 60, 138], width: 6, radius: 6, color: orange }
      - { circle: [105, 180, 10], color: orange }
      - { polygon: [97, 180, 110, 174, 110, 186], fill: solid, color: orange, weight: thin }
      - { pipe: [86, 106, 86, 121], width: 4, color: orange }
      - { path: 'M76 82H96V96A10 10 0 0 1 76 96Z', fill: tint, color: orange, weight: thin }
      - { box: [76, 60, 20, 46], radius: 10, color: orange }
      - { path: 'M128 72H174V78L169 88V140H133V88L128 78Z', fill: tint, color: blue, weight: thin }
      - { path: 'M133 140H169A18 21 0 0 1 133 140Z', fill: tint, color: orange, weight: none }
      - { path: 'M138 140V102A13 13 0 0 1 164 102V140M145 140V103A6 6 0 0 1 157 103V140', color: orange, weight: thick }
      - { path: 'M128 62A23 16 0 0 1 174 62V78L169 88V140A18 21 0 0 1 133 140V88L128 78ZM133 140H169M151 140V161' }
      - { arrow: [151, 46, 151, 38, 244, 38, 244, 70], color: blue }
      - { note: [230, 26], text: 蒸気, small: true }
      - { polygon: [238, 72, 284, 60, 284, 104, 238, 92], fill: tint, color: blue }
      - { note: [280, 48], text: タービン, small: true }
      - { line: [284, 82, 300, 82], weight: thick }
      - { circle: [313, 82, 13], text: G }
      - { arrow: [274, 102, 274, 126], color: blue }
      - { box: [250, 126, 52, 28], radius: 6, text: 復水器, small: true }
      - { line: [274, 154, 274, 180, 256, 180], color: blue }
      - { circle: [247, 180, 9], color: blue, label: 給水ポンプ, side: bottom, small: true }
      - { polygon: [240, 180, 251, 175, 251, 185], fill: solid, color: blue, weight: thin }
      - { arrow: [238, 180, 224, 180, 224, 80, 175, 80], color: blue }
      - { note: [42, 203], text: 原子炉容器, small: true }
      - { note: [146, 203], text: 一次冷却材ポンプ, small: true }
      - { callout: [82, 72, 66, 62], label: 加圧器, small: true, side: left }
      - { callout: [138, 60, 124, 36], label: 蒸気発生器, small: true, side: left }
      - { note: [108, -4], text: 格納容器, small: true }
  pwr-vessel:
    alt: 加圧水型の原子炉容器の縦断面。上ぶたの制御棒駆動装置から軸が下り、制御棒クラスタが燃料集合体へ上から入る。一次冷却材は入口から炉心槽の外側を下り、底で向きを変えて炉心を上り、出口から蒸気発生器へ向かう。
    draw:
      - { path: 'M113 92A52 38 0 0 1 217 92V128H240V144H217V256A52 44 0 0 1 113 256V144H90V128H113Z', fill: tint, color: blue, weight: none }
      - group: [165, 0]
        symmetric: true
        draw:
          - { path: 'M0 47A59 45 0 0 1 58 84H66V94H52V92A52 38 0 0 0 0 54Z', fill: hatch, weight: thin }
          - { path: 'M52 94H66V104H59V122H75V128H52Z', fill: hatch, mirror: true, weight: thin }
          - { path: 'M52 144H75V150H59V256A59 51 0 0 1 0 307V300A52 44 0 0 0 52 256Z', fill: hatch, mirror: true, weight: thin }
      - { path: 'M113 98H126V262M217 98H204V128H217M217 144H204V262', color: green, weight: thick }
      - { line: [126, 260, 204, 260], color: green, weight: thick, dashed: true }
      - { line: [126, 102, 204, 102], color: muted, weight: thick }
      - group: [130.5, 184]
        repeat: 5
        step: [14, 0]
        draw:
          - { box: [0, 0, 13, 72], fill: shade, color: orange, opaque: true, weight: thin }
      - group: [137, 0]
        repeat: 3
        step: [28, 0]
        draw:
          - { box: [-3.5, 8, 7, 52], fill: shade, color: muted, opaque: true, weight: thin }
          - { box: [-7, 16, 14, 22], fill: shade, color: accent, opaque: true, weight: thin }
          - { line: [0, 20, 0, 160] }
          - { path: 'M-4 216V164L0 158L4 164V216M0 158V216' }
      - { arrow: [82, 136, 119, 136, 119, 176], color: blue }
      - { arrow: [119, 226, 120, 262, 140, 285, 158, 284, 164, 266], smooth: true, color: blue }
      - { arrow: [179, 180, 179, 146], color: blue }
      - { arrow: [151, 180, 151, 146], color: blue }
      - { arrow: [200, 136, 250, 136], color: blue }
      - { note: [78, 136], text: '一次冷却材<br>の入口', align: right, small: true }
      - { note: [254, 136], text: '蒸気発生器へ', align: left, small: true }
      - { callout: [197, 26, 226, 22], label: 制御棒駆動装置, side: right }
      - { callout: [208, 66, 244, 60], label: 上ぶた, side: right }
      - { callout: [197, 170, 236, 180], label: 制御棒クラスタ, side: right }
      - { callout: [194, 236, 238, 232], label: 燃料集合体, side: right }
      - { callout: [126, 206, 92, 206], label: 炉心槽, side: left }
      - { callout: [111, 264, 92, 272], label: 原子炉容器, side: left }
      - { callout: [137, 80, 92, 62], label: 駆動軸, side: left }
  bwr-plant:
    alt: 沸騰水型の系統。原子炉圧力容器で生じた蒸気が、格納容器の内外の主蒸気隔離弁を通って直接タービンへ行き、復水器から給水が戻る。圧力容器には再循環ポンプの回路が付き、制御棒は下から入る。
    draw:
      - { path: 'M6 204V66Q6 14 90 14Q174 14 174 66V204Z', color: muted, weight: thick }
      - { path: 'M72 84H120V146A24 18 0 0 1 72 146Z', fill: tint, color: blue, weight: thin }
      - { path: 'M72 56A24 18 0 0 1 120 56V146A24 18 0 0 1 72 146Z' }
      - group: [81, 108]
        repeat: 4
        step: [8.4, 0]
        draw:
          - { box: [0, 0, 5, 34], fill: shade, color: orange, opaque: true, weight: thin }
          - { circle: [2, -7, 1.8], color: blue, weight: thin }
          - { circle: [4, -16, 2.4], color: blue, weight: thin }
      - { path: 'M87.7 126V178M96 126V178M104.5 126V178' }
      - { line: [72, 144, 60, 144, 60, 160, 49, 160], color: blue }
      - { circle: [40, 160, 9], color: blue }
      - { polygon: [33, 160, 44, 155, 44, 165], fill: solid, color: blue, weight: thin }
      - { arrow: [31, 160, 22, 160, 22, 126, 71, 126], color: blue }
      - { note: [47, 188], text: 再循環ポンプ, small: true }
      - { note: [40, 86], text: '原子炉<br>圧力容器', small: true }
      - { arrow: [120, 66, 244, 66, 244, 86], color: blue }
      - { path: 'M150 60V72L166 60V72ZM182 60V72L198 60V72Z', fill: background }
      - { note: [222, 55], text: 蒸気, small: true }
      - { polygon: [238, 88, 284, 76, 284, 120, 238, 108], fill: tint, color: blue }
      - { note: [282, 64], text: タービン, small: true }
      - { line: [284, 98, 300, 98], weight: thick }
      - { circle: [313, 98, 13], text: G }
      - { arrow: [274, 118, 274, 138], color: blue }
      - { box: [250, 138, 52, 28], radius: 6, text: 復水器, small: true }
      - { line: [274, 166, 274, 182, 238, 182], color: blue }
      - { circle: [229, 182, 9], color: blue, label: 給水ポンプ, side: bottom, small: true }
      - { polygon: [222, 182, 233, 177, 233, 187], fill: solid, color: blue, weight: thin }
      - { arrow: [220, 182, 200, 182, 200, 98, 121, 98], color: blue }
      - { callout: [104.5, 172, 122, 178], label: 制御棒, small: true, side: right }
      - { callout: [190, 66, 198, 30], label: 主蒸気隔離弁, small: true, side: right }
      - { note: [90, 2], text: 格納容器, small: true }
  bwr-vessel:
    alt: 沸騰水型の原子炉圧力容器の縦断面。上から蒸気乾燥器、気水分離器、シュラウドに囲まれた燃料集合体が並び、制御棒は底部の駆動装置から上向きに入る。シュラウドの外側にジェットポンプがあり、炉外の再循環ポンプから駆動水を受ける。
    draw:
      - { path: 'M109 108H221V240A56 32 0 0 1 109 240Z', fill: tint, color: blue, weight: none }
      - { line: [109, 108, 221, 108], color: blue, weight: thin }
      - group: [165, 0]
        symmetric: true
        draw:
          - { path: 'M0 4A61 40 0 0 1 61 42H67V54H61V240A61 37 0 0 1 0 277V272A56 32 0 0 0 56 240V44A56 35 0 0 0 0 9Z', fill: hatch, weight: thin }
          - { path: 'M0 136Q26 136 32 150V238H35M47 238H56', color: green, weight: thick }
          - { path: 'M36 178H46L43 185V202L47 240H35L39 202V185Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [127, 44, 76, 30], fill: tint, color: muted, weight: thin }
      - group: [133, 47]
        repeat: 9
        step: [7.6, 0]
        draw:
          - { line: [0, 0, 3, 6, 0, 12, 3, 18, 0, 24], weight: thin }
      - group: [142.5, 0]
        repeat: 4
        step: [15, 0]
        draw:
          - { path: 'M-5.5 92H5.5V118L2.5 122V139H-2.5V122L-5.5 118Z', fill: shade, color: muted, opaque: true, weight: thin }
          - { arrow: [0, 90, 0, 77], color: blue, weight: thin }
      - group: [137, 158]
        repeat: 4
        step: [15.3, 0]
        draw:
          - { box: [0, 0, 10, 62], fill: shade, color: orange, opaque: true, weight: thin }
          - { circle: [5, -6, 2], color: blue, weight: thin }
      - group: [149.7, 0]
        repeat: 3
        step: [15.3, 0]
        draw:
          - { box: [-3.5, 254, 7, 36], fill: shade, color: muted, opaque: true, weight: thin }
          - { box: [-5.5, 288, 11, 20], fill: shade, color: accent, opaque: true, weight: thin }
          - { box: [-1.5, 192, 3, 54], fill: solid, weight: thin }
          - { line: [0, 246, 0, 302] }
      - { box: [220, 62, 8, 10], fill: background, weight: none }
      - { pipe: [221, 67, 244, 67], width: 10, color: muted }
      - { arrow: [210, 67, 256, 67], color: blue }
      - { note: [260, 67], text: 蒸気, align: left }
      - { box: [220, 123, 8, 10], fill: background, weight: none }
      - { pipe: [221, 128, 244, 128], width: 10, color: blue }
      - { arrow: [256, 128, 206, 128], color: blue }
      - { note: [260, 128], text: 給水, align: left }
      - { box: [102, 227, 8, 6], fill: background, weight: none }
      - { box: [102, 208, 8, 4], fill: background, weight: none }
      - { pipe: [110, 230, 90, 230, 90, 254, 79, 254], width: 5, radius: 5, color: blue }
      - { pipe: [59, 254, 48, 254, 48, 210, 114, 210, 114, 167, 124, 167, 124, 177], width: 4, radius: 5, color: blue }
      - { pipe: [236, 210, 216, 210, 216, 167, 206, 167, 206, 177], width: 4, radius: 5, color: blue }
      - { arrow: [254, 210, 238, 210], color: blue }
      - { note: [258, 210], text: 駆動水, align: left }
      - { circle: [69, 254, 10], color: blue }
      - { polygon: [61, 254, 74, 248, 74, 260], fill: solid, color: blue, weight: thin }
      - { note: [62, 278], text: 再循環ポンプ }
      - { arrow: [124, 242, 130, 253, 139, 249, 141, 226], smooth: true, color: blue, weight: thin }
      - { arrow: [206, 242, 200, 253, 191, 249, 189, 226], smooth: true, color: blue, weight: thin }
      - { callout: [204, 18, 232, 14], label: 原子炉圧力容器, side: right }
      - { callout: [130, 64, 92, 68], label: 蒸気乾燥器, side: left }
      - { callout: [142, 100, 92, 100], label: 気水分離器, side: left }
      - { callout: [135, 147, 92, 138], label: シュラウド, side: left }
      - { callout: [124, 192, 98, 184], label: ジェットポンプ, side: left }
      - { callout: [188, 163, 238, 154], label: 燃料集合体, side: right }
      - { callout: [180, 224, 242, 238], label: 制御棒, side: right }
      - { callout: [184, 298, 220, 298], label: 制御棒駆動装置, side: right }
  control-rods:
    alt: 燃料集合体の水平断面。加圧水型では、燃料棒の格子のところどころに細い制御棒が入る。沸騰水型では、チャンネルボックスで覆われた4体の燃料集合体の間に十字形の制御棒が入る。
    draw:
      - { note: [75, 10], text: PWR }
      - { note: [235, 10], text: BWR }
      - group: [27, 36]
        repeat: 7
        step: [0, 16]
        draw:
          - { circle: [0, 0, 6], fill: shade, color: orange, weight: thin }
          - { circle: [16, 0, 6], fill: shade, color: orange, weight: thin }
          - { circle: [32, 0, 6], fill: shade, color: orange, weight: thin }
          - { circle: [48, 0, 6], fill: shade, color: orange, weight: thin }
          - { circle: [64, 0, 6], fill: shade, color: orange, weight: thin }
          - { circle: [80, 0, 6], fill: shade, color: orange, weight: thin }
          - { circle: [96, 0, 6], fill: shade, color: orange, weight: thin }
      - group: [75, 84]
        repeat: 4
        turn: 90
        draw:
          - { circle: [32, 0, 6], fill: solid }
          - { circle: [32, 32, 6], fill: solid }
      - group: [235, 84]
        repeat: 4
        turn: 90
        draw:
          - { box: [-2.5, 0, 5, 52], fill: solid, weight: thin }
          - { box: [7, 7, 48, 48], radius: 5, color: green }
          - { circle: [17, 17, 5.5], fill: shade, color: orange, weight: thin }
          - { circle: [31, 17, 5.5], fill: shade, color: orange, weight: thin }
          - { circle: [45, 17, 5.5], fill: shade, color: orange, weight: thin }
          - { circle: [17, 31, 5.5], fill: shade, color: orange, weight: thin }
          - { circle: [31, 31, 5.5], fill: shade, color: orange, weight: thin }
          - { circle: [45, 31, 5.5], fill: shade, color: orange, weight: thin }
          - { circle: [17, 45, 5.5], fill: shade, color: orange, weight: thin }
          - { circle: [31, 45, 5.5], fill: shade, color: orange, weight: thin }
          - { circle: [45, 45, 5.5], fill: shade, color: orange, weight: thin }
      - { callout: [27, 132, 27, 156], label: 燃料棒, side: bottom }
      - { callout: [75, 116, 83, 124, 83, 156], label: 制御棒, side: bottom }
      - { callout: [235, 132, 235, 146, 186, 156], label: 十字形制御棒, side: bottom }
      - { callout: [274, 139, 278, 156], label: 'チャンネル<br>ボックス', side: bottom }
