title: 鉛蓄電池と一次電池
basics: [mc-redox]
prerequisites: [mc-electrolysis]
overview: |
  ## 鉛蓄電池の反応
  **鉛蓄電池**は、**正極活物質**に**二酸化鉛**、**負極活物質**に海綿状の鉛、電解液に**硫酸水溶液**（希硫酸）を使う二次電池である。表示に使う代表の電圧を**公称電圧**といい、単電池（セル）1個の**セル電圧**で 2 V である。電流を流さないときの実際の端子電圧（**開路電圧**）は、満充電で約 2.1 V になる。
  放電では、鉛の酸化数が負極で0から+2へ、正極で+4から+2へ変わり、それぞれ次の反応が進む。
  $$\mathrm{Pb}+\mathrm{SO_4^{2-}}\to\mathrm{PbSO_4}+2\mathrm{e^-}$$
  $$\mathrm{PbO_2}+4\mathrm{H^+}+\mathrm{SO_4^{2-}}+2\mathrm{e^-}\to\mathrm{PbSO_4}+2\mathrm{H_2O}$$
  二つを足すと、電子2個当たりの全体の反応になる。充電では逆に戻る。
  $$\mathrm{PbO_2}+\mathrm{Pb}+2\mathrm{H_2SO_4}\to2\mathrm{PbSO_4}+2\mathrm{H_2O}$$
  ![放電中の変化](discharge-reaction)
  両極とも**硫酸鉛**になり、硫酸が減って水ができる。電解液の**比重**は**満充電**で最も高く、放電とともに下がるので、残量の目安になる。活物質の物質量に電子数とファラデー定数を掛けたものが**理論電気量**で、鉛 1 mol なら 53.6 A·h である。
  ## 構造
  ![ベント形の断面（正極のストラップは負極のものより奥にある）](vented-cell)
  極板には、鉛合金の格子に活物質を塗り込んだ**ペースト式**と、鉛合金の心金（芯金）を通した多孔質のチューブに活物質を詰めた**クラッド式**がある。前者は大電流の放電に向く。後者は正極に使われ、活物質が脱落しにくく寿命が長い。
  ![極板の形式](plate-types)
  充電の末期には水が電気分解され、正極から酸素、負極から水素が出る。ガスを外へ逃がす**ベント形**（液式）では、換気と精製水の**補水**が要る。**触媒栓**を付ければ、ガスを水に戻して補水を減らせる。
  **制御弁式**（VRLA、Valve Regulated Lead Acid）は、電解液をガラス繊維のマットに含ませるか、ゲル状にして気体の通り道を残し、酸素を負極で水に戻す（**負極吸収式**）ので、補水が要らない。ふだんは密閉されており、内圧が上がったときだけゴムの弁が開く。ただし、温度が上がると充電電流が増えてさらに発熱する熱逸走のおそれがあり、高温では充電電圧を下げる。
  ## 容量と効率
  容量は、放電電流と、放電を打ち切る**終止電圧**に達するまでの時間の積である。大電流や低温では硫酸の拡散が追いつかず容量が減るので、10時間率のように、何時間で放電し終える電流かを示す**時間率**を添える。放電と充電の電気量の比が**アンペア時効率**、電力量の比が**ワット時効率**である。電圧は放電時のほうが低いので、後者のほうが小さい。
  ## 劣化
  使わなくても内部の反応で残量が減ることを**自己放電**といい、高温ほど速い。放電したまま置くと硫酸鉛の結晶が粗大になり、充電で戻りにくくなる（**サルフェーション**）。充放電の繰返しで濃い硫酸が底にたまることを**成層化**といい、ベント形では過充電のガスで液をかき混ぜて解消する。
  ## 充電方式
  - **浮動充電**（フロート充電）：整流器に負荷と電池を並列につなぎ、一定電圧を加える。平常の負荷は整流器が、停電時や瞬間的な大電流は電池が受け持つ。
  - **トリクル充電**：電池を負荷から切り離しておき、微小な電流で自己放電を補う。
  - **均等充電**：ときどき高めの電圧を加え、セル間の電圧や比重のばらつきをなくす。
  - **回復充電**：停電などで放電した後、次の放電に備えて容量を戻す。
  - **初充電**：新しい電池を使い始める前に行う。保管中の自己放電を補うものは**補充電**という。
  充電中の電圧が負荷に高すぎる場合は、ダイオードの順電圧降下を使う**シリコンドロッパ**（負荷電圧補償装置）で下げる。
  ## 一次電池
  ![乾電池の断面（正極合剤は二酸化マンガンに炭素粉を混ぜたもの）](dry-cells)
  **マンガン乾電池**と**アルカリマンガン乾電池**（アルカリ乾電池）は、どちらも正極が**二酸化マンガン**、負極が**亜鉛**で、公称電圧は 1.5 V である。前者は亜鉛を缶にし、電解液に**塩化亜鉛**の水溶液を使う。後者は導電率の高い**水酸化カリウム**の水溶液と粉末の亜鉛を使うので、大電流に向く。その亜鉛は電子を2個出し、**水酸化亜鉛**や酸化亜鉛になる。
  亜鉛とアルカリ電解液はそのままで正極を替えたものに、電圧が 1.55 V で平たんな腕時計用の**酸化銀電池**と、補聴器用の**空気亜鉛電池**（1.4 V）がある。後者は外気の酸素（1分子で電子4個を受け取る）を正極活物質にするので、容器の大半に亜鉛を詰められる。
  **リチウム一次電池**は、負極に金属リチウム、正極に二酸化マンガンやふっ化黒鉛を使って 3 V を得る。リチウムは水と反応するので、電解液の溶媒は有機物である。
formulas:
  - name: 活物質の理論電気量
    tex: Q=\frac{zFm}{M}
    note: $m$ は活物質の質量、$M$ はモル質量、$F$ はファラデー定数（26.8 A·h/mol）。電子数 $z$ は、鉛、二酸化鉛、亜鉛のいずれも2である。
  - name: 蓄電池のアンペア時効率とワット時効率
    tex: |
      \eta_\mathrm{Ah}=\frac{Q_d}{Q_c}
      \eta_\mathrm{Wh}=\frac{V_dQ_d}{V_cQ_c}
    note: $Q_d$ は放電した電気量、$Q_c$ は元の状態まで充電するのに要した電気量、$V_d$ と $V_c$ はそれぞれの平均電圧である。
pitfalls:
  - 電池の正極は、放電中は還元、充電中は酸化が起こる。正極・負極の名前は電位の高低で決まり、充電しても入れ替わらない。
  - セルを直列にしても A·h で表した容量は増えない。ただし反応は全セルで進むので、反応する物質の量はセルの数に比例する。
  - マンガン乾電池の炭素棒は電流を取り出す集電体であり、活物質ではない。
example:
  problem: 鉛蓄電池の1セルから 60 A·h を取り出すとき、反応する負極の鉛と正極の二酸化鉛の質量を求める。モル質量は鉛が 207 g/mol、二酸化鉛が 239 g/mol、ファラデー定数は 26.8 A·h/mol とする。
  solution: |
    鉛の酸化数は、負極で0から+2へ、正極で+4から+2へ変わる。どちらも電子2個の反応である。
    $$n=\frac{60}{2\times26.8}\fallingdotseq1.12\ \mathrm{mol}$$
    モル質量を掛けると、鉛は約 232 g、二酸化鉛は約 268 g になる。実際の極板は一部しか反応に使えないので、これよりかなり重い。
  given: { Q: 60, M_1: 207, M_2: 239, F: 26.8 }
  results:
    - Q/(2*F)
    - Q/(2*F)*M_1
    - Q/(2*F)*M_2
mnemonic:
  phrase: 兄さんはプラス思考、働くと水くさい
  meaning: 二酸化鉛（兄さん）が正極（プラス）。放電する（働く）と水ができて電解液が薄まり、比重が下がる。
questions:
  - id: electrolyte-mass-change
    form: numeric
    difficulty: 3
    tags: [電池, 電気化学]
    needsPaper: true
    stem: 6 個のセルを直列にした鉛蓄電池を、8 A で 5 時間放電した。電池全体で、電解液（硫酸と水の合計）の質量はどれだけ減少するか。最も近いものを選べ。ただし、モル質量は硫酸が 98 g/mol、水が 18 g/mol、ファラデー定数は 26.8 A·h/mol とする。生じた硫酸鉛は極板にとどまり、副反応と蒸発は無視する。
    given: { cellCount: 6, I: 8, t: 5, M_acid: 98, M_water: 18, F: 26.8 }
    steps: |
      electronMoles = I*t/F
    position: 2
    answer:
      text: 0.72 kg
      value: cellCount*electronMoles*(M_acid - M_water)/1e3
      why: |
        放電では、電子 2 mol につき次の反応が進む。
        $$\mathrm{PbO_2}+\mathrm{Pb}+2\mathrm{H_2SO_4}\to2\mathrm{PbSO_4}+2\mathrm{H_2O}$$
        電子 1 mol 当たり硫酸が 1 mol 減って水が 1 mol 増えるので、電解液は $98-18=80$ g 軽くなる。一つのセルを通る電子は
        $$n=\frac{8\times5}{26.8}\fallingdotseq1.493\ \mathrm{mol}$$
        である。直列ではどのセルにも同じ電気量が流れる。
        $$\Delta m=6\times1.493\times0.080\fallingdotseq0.72\ \mathrm{kg}$$
        この分だけ両極板が重くなり、電池全体の質量は変わらない。
    wrong:
      - text: 0.12 kg
        value: electronMoles*(M_acid - M_water)/1e3
        why: 1セル分の減少量である。40 A·h は6個のセルに分かれるのではなく、それぞれのセルを通る。
      - text: 0.88 kg
        value: cellCount*electronMoles*M_acid/1e3
        why: 消費された硫酸の質量である。正極で生じる水が電解液に加わることを見落としている。
      - text: 1.04 kg
        value: cellCount*electronMoles*(M_acid + M_water)/1e3
        why: 水も硫酸と一緒に消費されるとしている。放電では水は生成する側なので、差し引く。
      - text: 1.43 kg
        value: cellCount*electronMoles*2*(M_acid - M_water)/1e3
        why: 電子 1 mol で硫酸 2 mol が反応するとしている。反応式の係数2は、電子 2 mol に対する量である。
  - id: valve-regulated-cell
    form: blanks
    difficulty: 2
    tags: [電池]
    needsPaper: false
    stem: |
      制御弁式鉛蓄電池では、充電末期に (ア) を、反対側の極板の活物質と反応させて水に戻す。ガスが極板の間を移動できるように、電解液は (イ) 。この反応は熱を出すので、定電圧充電中の熱逸走を防ぐには、電池の温度が高いときほど充電電圧を (ウ) 設定する。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 正極から出る酸素　(イ) ガラス繊維に含ませる　(ウ) 低く
      why: |
        正極で発生した酸素は負極で鉛及び硫酸と反応し、硫酸鉛と水になる。負極はその分だけ放電した状態に戻るので満充電に達せず、水素の発生も抑えられる。これを**負極吸収式**という。
        酸素は液の中を進みにくいため、電解液はガラス繊維のマットに含ませるかゲル状にして、気体の通り道を残す。
        温度が上がると同じ電圧でも充電電流が増え、酸素の吸収による発熱が温度をさらに上げる。この悪循環が熱逸走で、高温時には充電電圧を下げて電流を抑える。
    wrong:
      - text: (ア) 負極から出る水素　(イ) ガラス繊維に含ませる　(ウ) 高く
        why: 水素は正極とほとんど反応しないので、発生自体を抑える設計にする。高温で電圧を上げると電流が増え、発熱を助長する。
      - text: (ア) 負極から出る水素　(イ) 極板の上まで十分に満たす　(ウ) 低く
        why: 極板に吸収させるのは酸素である。液を十分に満たすのはベント形で、ガスは泡となって外へ出てしまう。
      - text: (ア) 正極から出る酸素　(イ) 極板の上まで十分に満たす　(ウ) 低く
        why: 極板の間が液で埋まると、酸素は泡になって浮き上がり、負極へ届きにくい。水が減るので補水が必要になる。
      - text: (ア) 正極から出る酸素　(イ) 外部のポンプで循環させる　(ウ) 高く
        why: 電解液をポンプで循環させるのはレドックスフロー電池である。高温では充電電流が流れやすくなるので、電圧は下げる。
  - id: capacity-and-charging
    form: concept
    difficulty: 2
    tags: [電池]
    needsPaper: false
    stem: 10時間率の容量が 200 A·h のベント形据置鉛蓄電池を、変電所の直流電源に用いる。その特性と運用に関する記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: 満充電から 100 A で放電すると、終止電圧まで2時間以上使える。
      why: |
        大電流では取り出せる容量が減るので、2時間はもたない。10時間率の容量が 200 A·h とは、20 A で10時間放電できるという意味であり、どの電流でも 200 A·h を取り出せるわけではない。
        100 A はその5倍の電流である。大電流では極板の細孔への硫酸の拡散が追いつかず、奥の活物質を使い残す。内部抵抗による電圧降下も大きいので、端子電圧は $200/100=2$ 時間より早く終止電圧に達する。
        遮断器の操作やUPSのような短時間・大電流の負荷では、この容量の低下を見込んで電池を選ぶ。
    wrong:
      - text: 電解液の温度が下がると、取り出せる容量は減る。
        why: この記述は正しい。低温では硫酸の拡散と電極反応が遅くなり、内部抵抗も増えるので、早く終止電圧に達する。
      - text: 浮動充電中は、平常時の負荷電流を主に整流器が供給する。
        why: この記述は正しい。電池には自己放電を補う程度の電流が流れ、停電時や瞬間的な大電流のときに放電する。
      - text: セル間の電圧や比重のばらつきは、浮動充電より高い電圧で充電してそろえる。
        why: この記述は正しい。充電不足のセルまで満充電にするための操作で、均等充電という。
      - text: 充電中のガス発生で液面が下がったときは、精製水を補う。
        why: この記述は正しい。電気分解で失われるのは水で、硫酸は残っている。希硫酸を足すと濃度が上がりすぎる。
  - id: dry-cell-materials
    form: blanks
    difficulty: 1
    tags: [電池]
    needsPaper: false
    stem: |
      円筒形のアルカリ乾電池を放電させると、負極では (ア) が酸化され、正極では (イ) が還元される。電解液には導電率の高い (ウ) の水溶液を用いており、比較的大きな電流を続けて取り出せる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 亜鉛　(イ) 二酸化マンガン　(ウ) 水酸化カリウム
      why: |
        放電中の負極は電子を外部回路へ送り出す側で、イオンになりやすい亜鉛が酸化される。正極では二酸化マンガンがその電子を受け取って還元される。
        活物質の組合せはマンガン乾電池と同じで、公称電圧もともに 1.5 V である。違いは電解液と構造にある。アルカリ乾電池は水酸化カリウム水溶液を使い、亜鉛を粉末にして反応面積を広げているので、内部抵抗が小さく大電流に向く。
    wrong:
      - text: (ア) 亜鉛　(イ) 炭素　(ウ) 塩化亜鉛
        why: 炭素は導電材や集電体であり、自らは反応しない。塩化亜鉛はマンガン乾電池の電解液である。
      - text: (ア) 二酸化マンガン　(イ) 亜鉛　(ウ) 水酸化カリウム
        why: 両極の活物質が逆である。金属の亜鉛は電子を放出する側で、酸化物の二酸化マンガンが受け取る側になる。
      - text: (ア) カドミウム　(イ) 酸化銀　(ウ) 水酸化カリウム
        why: カドミウムはニッケル・カドミウム蓄電池の負極、酸化銀は腕時計などに使うボタン形電池の正極である。
      - text: (ア) リチウム　(イ) 二酸化マンガン　(ウ) 塩化アンモニウム
        why: リチウムと二酸化マンガンの組合せは 3 V のリチウム一次電池である。リチウムは水と反応するので、水溶液は使えない。
terms:
  - id: lead-dioxide
    core: true
    sentence: 満充電の鉛蓄電池で、正極の活物質となっている黒褐色の物質は [[1]] である。
    answer: 二酸化鉛
    aliases: [PbO2, 過酸化鉛, 酸化鉛(IV)]
    distractors: [硫酸鉛, 一酸化鉛, 海綿状鉛, 二酸化マンガン]
    note: 負極は海綿状の鉛で、放電するとどちらも硫酸鉛になる。
  - id: nominal-voltage
    core: true
    sentence: 鉛蓄電池の 2 V、マンガン乾電池の 1.5 V のように、電池の種類ごとに表示用として定めた値を [[1]] という。
    answer: 公称電圧
    aliases: [ノミナル電圧]
    distractors: [終止電圧, 開路電圧, 理論分解電圧, 浮動充電電圧]
  - id: cutoff-voltage
    core: true
    sentence: 電池の容量を測るとき、そこまで下がったら放電を打ち切ると定めた端子電圧を [[1]] という。
    answer: 終止電圧
    aliases: [放電終止電圧, カットオフ電圧]
    distractors: [公称電圧, 開路電圧, 浮動充電電圧, 理論分解電圧]
  - id: self-discharge
    core: true
    sentence: 電池を外部回路につながずに置いても、内部の反応によって残量が減っていく現象を [[1]] という。
    answer: 自己放電
    aliases: [自然放電]
    distractors: [分極, メモリー効果, 過放電, 成層化]
    note: 温度が高いほど速く進む。
  - id: sulfation
    core: true
    sentence: 鉛蓄電池を放電したまま放置したとき、極板の生成物が粗大な結晶になり、充電しても戻りにくくなる現象を [[1]] という。
    answer: サルフェーション
    aliases: [白色硫酸鉛化, サルフェイション]
    distractors: [インターカレーション, メモリー効果, 成層化, デンドライト]
  - id: stratification
    sentence: 液式の鉛蓄電池で充放電を繰り返すうちに、電解液の比重が下部で高く、上部で低くなる現象を [[1]] という。
    answer: 成層化
    aliases: [ストラティフィケーション]
    distractors: [サルフェーション, 分極, 自己放電, メモリー効果]
  - id: float-charge
    core: true
    sentence: 整流器に蓄電池と負荷を常に並列につなぎ、一定の電圧で満充電を保ちながら負荷にも給電する方式を [[1]] という。
    answer: 浮動充電
    aliases: [フロート充電, フローティング充電]
    distractors: [トリクル充電, 均等充電, 回復充電, 初充電]
  - id: trickle-charge
    sentence: 平常時は蓄電池を負荷から切り離しておき、自己放電を補う微小な電流を流し続ける方式を [[1]] という。
    answer: トリクル充電
    aliases: [細流充電]
    distractors: [浮動充電, 均等充電, 回復充電, 定電流定電圧充電]
    note: 負荷を並列につないだままにするのが浮動充電である。
  - id: equalizing-charge
    core: true
    sentence: 長く使った組電池でセルの電圧や比重がばらついたとき、ふだんより高い電圧を加えてそろえる操作を [[1]] という。
    answer: 均等充電
    aliases: [イコライズ充電]
    distractors: [浮動充電, 回復充電, トリクル充電, 初充電]
  - id: recovery-charge
    sentence: 非常用の蓄電池が停電で放電した後、次の停電に備えて速やかに容量を元に戻す操作を [[1]] という。
    answer: 回復充電
    distractors: [均等充電, 浮動充電, トリクル充電, 初充電]
  - id: valve-regulated
    core: true
    sentence: 充電中に正極から出る酸素を負極で吸収して水に戻し、補水を不要にした鉛蓄電池の形式を [[1]] という。
    answer: 制御弁式
    aliases: [VRLA, シール形, 密閉形鉛蓄電池]
    distractors: [ベント形, 触媒栓式, クラッド式, ペースト式]
  - id: vented-type
    sentence: 極板を十分な量の電解液に浸し、充電で生じるガスを栓から外へ逃がす、補水の必要な鉛蓄電池の形式を [[1]] という。
    answer: ベント形
    aliases: [液式, ベント式, 開放形]
    distractors: [制御弁式, 負極吸収式, ゲル式, 複極式]
  - id: tubular-plate
    sentence: 鉛蓄電池の正極板のうち、心金を通した多孔質のチューブに活物質を詰め、脱落を防いだ形式を [[1]] という。
    answer: クラッド式
    aliases: [チューブラ式, チューブ式]
    distractors: [ペースト式, 焼結式, ポケット式, 制御弁式]
  - id: pasted-plate
    sentence: 鉛蓄電池の極板のうち、鉛合金の格子に練った鉛粉を塗り込んで作り、大電流の放電に向く形式を [[1]] という。
    answer: ペースト式
    distractors: [クラッド式, 焼結式, ポケット式, ベント形]
  - id: ampere-hour-efficiency
    sentence: 蓄電池から放電した電気量を、元の状態まで充電するのに要した電気量で割った値を [[1]] という。
    answer: アンペア時効率
    aliases: [Ah効率, クーロン効率]
    distractors: [ワット時効率, 電圧効率, エネルギー効率, 放電深度]
    note: 電力量の比であるワット時効率は、これより小さい。
  - id: manganese-dioxide
    core: true
    sentence: 円筒形のアルカリ乾電池で、黒鉛と混ぜて缶の内側に詰められ、放電で還元される物質は [[1]] である。
    answer: 二酸化マンガン
    aliases: [MnO2, 酸化マンガン(IV)]
    distractors: [二酸化鉛, オキシ水酸化ニッケル, 酸化銀, 水酸化亜鉛]
  - id: potassium-hydroxide
    core: true
    sentence: アルカリマンガン乾電池やニッケル水素電池の電解液には、主に [[1]] の水溶液を使う。
    answer: 水酸化カリウム
    aliases: [KOH, か性カリ, 苛性カリ]
    distractors: [塩化亜鉛, 塩化アンモニウム, 水酸化カルシウム, 炭酸ナトリウム]
    note: 塩化亜鉛や塩化アンモニウムは、マンガン乾電池の電解液に使う。
  - id: zinc-air-cell
    sentence: 正極活物質を内蔵せず、使う前にシールをはがして孔を開ける、補聴器用の一次電池を [[1]] という。
    answer: 空気亜鉛電池
    aliases: [空気電池, 亜鉛空気電池]
    distractors: [酸化銀電池, リチウム一次電池, マンガン乾電池, 水銀電池]
    note: 孔から入る酸素が正極活物質になる。
figures:
  discharge-reaction:
    alt: 放電中の鉛蓄電池。希硫酸に浸した負極の鉛から、負荷を通って正極の二酸化鉛へ電子が流れる。両極とも硫酸鉛に変わり、電解液では硫酸が減って水が増える。
    draw:
      - { box: [70, 90, 180, 80], fill: tint, color: blue, weight: none }
      - { line: [70, 72, 70, 170, 250, 170, 250, 72] }
      - { box: [88, 70, 12, 85], fill: solid, color: muted }
      - { box: [220, 70, 12, 85], fill: solid, color: orange }
      - { line: [94, 70, 94, 35] }
      - { line: [226, 70, 226, 35] }
      - { resistor: [94, 35, 226, 35], label: 負荷, side: top }
      - { arrow: [96, 25, 128, 25], label: '$\mathrm{e^-}$', side: top, color: accent }
      - { note: [160, 128], text: '硫酸が減り<br>水が増える', small: true }
      - { note: [36, 76], text: 負極 }
      - { note: [36, 100], text: '$\mathrm{Pb}$' }
      - { arrow: [36, 113, 36, 137] }
      - { note: [36, 151], text: '$\mathrm{PbSO_4}$' }
      - { note: [284, 76], text: 正極 }
      - { note: [284, 100], text: '$\mathrm{PbO_2}$' }
      - { arrow: [284, 113, 284, 137] }
      - { note: [284, 151], text: '$\mathrm{PbSO_4}$' }
  vented-cell:
    alt: ベント形鉛蓄電池の断面。電槽の希硫酸の中に、負極板と正極板がセパレータを挟んで交互に並ぶ。同じ極の板はストラップでまとめられ、ふたを貫く端子につながる。ふたの中央に液口栓がある。
    draw:
      - { box: [22, 92, 180, 116], fill: tint, color: blue, weight: none }
      - { path: 'M15 50H22V208H202V50H209V215H15Z', fill: hatch, weight: thin }
      - { box: [15, 41, 194, 9], fill: hatch, mirror: true, weight: thin }
      - { path: 'M100 26H124V41H120V54H104V41H100Z', fill: tint, color: green, opaque: true }
      - { line: [112, 26, 112, 54], dashed: true, weight: thin }
      - { path: 'M59 196V102H62V62H157V24H167V68H162V102H165V196H155V102H158V68H114V102H117V196H107V102H110V68H66V102H69V196Z', fill: shade, color: orange, opaque: true, weight: thin }
      - { box: [50, 75, 124, 12], fill: background, weight: none }
      - { path: 'M35 196V102H38V84H35V24H45V78H186V102H189V196H179V102H182V84H138V102H141V196H131V102H134V84H90V102H93V196H83V102H86V84H42V102H45V196Z', fill: shade, opaque: true, weight: thin }
      - group: [52, 0]
        repeat: 6
        step: [24, 0]
        draw:
          - { line: [0, 98, 0, 200], dashed: true, color: green }
      - { note: [40, 13], text: '$-$' }
      - { note: [162, 13], text: '$+$' }
      - { note: [112, 13], text: 液口栓 }
      - { callout: [163, 31, 228, 24], label: 端子, side: right }
      - { callout: [146, 65, 228, 58], label: ストラップ, side: right }
      - { callout: [196, 98, 228, 90], label: 希硫酸, side: right }
      - { callout: [184, 118, 228, 118], label: 負極板, side: right }
      - { callout: [172, 146, 228, 146], label: セパレータ, side: right }
      - { callout: [160, 174, 228, 174], label: 正極板, side: right }
      - { callout: [205, 204, 228, 204], label: 電槽, side: right }
  plate-types:
    alt: 左はペースト式極板で、格子の升目に活物質を塗り込んである。右はクラッド式極板の断面で、並んだチューブの中心に心金が通り、その周りに活物質が詰まっている。
    draw:
      - { box: [10, 30, 100, 108], fill: tint, color: orange, weight: none }
      - group: [30, 30]
        repeat: 4
        step: [20, 0]
        draw:
          - { line: [0, 0, 0, 108], color: muted }
      - group: [10, 42]
        repeat: 8
        step: [0, 12]
        draw:
          - { line: [0, 0, 100, 0], color: muted, weight: thin }
      - { box: [10, 30, 100, 108], color: muted, weight: thick }
      - { box: [18, 12, 16, 18], fill: solid, color: muted }
      - group: [220, 36]
        repeat: 5
        step: [20, 0]
        draw:
          - { box: [-8, 0, 16, 98], fill: tint, color: orange, weight: none }
          - { box: [-8, 0, 16, 98], color: green }
          - { line: [0, 0, 0, 98], weight: thick, color: muted }
      - { path: 'M210 36V30H218V12H234V30H310V36Z', fill: solid, color: muted }
      - { box: [210, 133, 100, 6], fill: shade, opaque: true, weight: thin }
      - { callout: [90, 42, 124, 36], label: 格子, side: right }
      - { callout: [220, 60, 196, 60], label: 心金, side: left }
      - { callout: [212, 88, 196, 88], label: チューブ, side: left }
      - { callout: [100, 120, 134, 120], label: 活物質, side: right }
      - { line: [184, 120, 216, 120], weight: thin }
      - { note: [60, 156], text: ペースト式 }
      - { note: [260, 156], text: クラッド式 }
  dry-cells:
    alt: 左のマンガン乾電池は、中心から炭素棒、二酸化マンガンの正極、セパレータ、負極の亜鉛缶の順に並ぶ。右のアルカリ乾電池は、中心から集電棒、亜鉛粉の負極、セパレータ、二酸化マンガンの正極、鋼の缶の順に並ぶ。
    draw:
      - group: [50, 0]
        symmetric: true
        draw:
          - { path: 'M0 184H38V38H33V179H0Z', fill: shade, color: blue, weight: none }
          - { path: 'M0 184H38V38H33V179H0', color: blue, weight: thin }
          - { path: 'M0 175H30V48', color: green, weight: thick }
      - { box: [23, 54, 54, 118], fill: tint, color: orange, weight: thin }
      - { box: [17, 34, 66, 9], fill: hatch, weight: thin }
      - { box: [44, 26, 12, 136], fill: shade, opaque: true, weight: thin }
      - { path: 'M22 32H41V24H59V32H78', weight: thick }
      - { box: [263, 42, 34, 124], fill: shade, color: blue, weight: none }
      - { box: [245, 167, 70, 11], fill: hatch, weight: thin }
      - group: [280, 0]
        symmetric: true
        draw:
          - { box: [21, 36, 15, 126], fill: tint, color: orange, weight: thin }
          - { path: 'M0 40H18V166', color: green, weight: thick }
          - { path: 'M0 24H9V32H37V180H32', weight: thick }
          - { path: 'M0 184H22L26 179', weight: thick }
      - { path: 'M278 184V80L280 74L282 80V184Z', fill: solid, color: muted }
      - { note: [50, 12], text: '$+$' }
      - { note: [280, 12], text: '$+$' }
      - { note: [50, 196], text: '$-$' }
      - { note: [280, 196], text: '$-$' }
      - { note: [52, 214], text: マンガン乾電池, small: true }
      - { note: [278, 214], text: アルカリ乾電池, small: true }
      - { callout: [243, 36, 226, 28], label: 鋼の缶, side: left, small: true }
      - { callout: [50, 49, 102, 46], label: 炭素棒, side: right, small: true }
      - { callout: [67, 72, 136, 72], label: 正極合剤, side: right, small: true }
      - { line: [194, 72, 252, 72], weight: thin }
      - { callout: [80, 98, 130, 98], label: セパレータ, side: right, small: true }
      - { line: [200, 98, 262, 98], weight: thin }
      - { callout: [270, 122, 226, 122], label: 亜鉛粉（負極）, side: left, small: true }
      - { callout: [86, 146, 102, 146], label: 亜鉛缶（負極）, side: right, small: true }
      - { callout: [280, 150, 226, 170], label: 集電棒, side: left, small: true }
