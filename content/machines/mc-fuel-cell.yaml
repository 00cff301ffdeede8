title: 燃料電池と電極電位
basics: [mc-redox]
prerequisites: [mc-electrolysis]
overview: |
  **燃料電池**は、燃料と酸素を外から供給し続けて直流を取り出す。**燃料極**（負極、アノード）で水素を酸化し、**空気極**（正極、カソード）で酸素を還元する。起電力は両極の**電極電位**の差である。熱を経由しないので、熱機関の上限である**カルノー効率**に縛られず、小容量でも効率が高い。
  ![水素イオンが動く燃料電池](proton-cell)
  図のように水素イオンが電解質を通る形では、燃料極と空気極の反応は次のとおりで、全体では水の電気分解の逆になる。
  $$2\mathrm{H_2}\to4\mathrm{H^+}+4\mathrm{e^-}$$
  $$\mathrm{O_2}+4\mathrm{H^+}+4\mathrm{e^-}\to2\mathrm{H_2O}$$
  ## 起電力と理論効率
  反応で放出される全エネルギーは**エンタルピー**の減少 $-\Delta H$ で、燃焼熱に当たる。そのうち電気にできる上限が**ギブズエネルギー**の減少 $-\Delta G$ である。燃料 1 mol で電子が $z$ mol 流れるとき、ファラデー定数を $F$ として、電気的な仕事 $zFE$ をこれと等しくおくと
  $$E=-\frac{\Delta G}{zF}$$
  となる。水素（$z=2$）から液体の水ができる場合、25 ℃ で 1.23 V であり、**理論効率** $\Delta G/\Delta H$ は 83% である。
  気体 1 mol のギブズエネルギーは、**分圧**（混合気体のうちその成分が受け持つ圧力）が $k$ 倍になると $RT\ln k$ だけ増す（$R$ は気体定数、$T$ は絶対温度）。これを上の式に入れると**ネルンストの式**を得る。
  $$E=E^\circ-\frac{RT}{zF}\ln Q$$
  $E^\circ$ は標準状態の起電力である。$Q$ は、生成物の分圧（標準圧力との比）の積を反応物のそれで割った値で、反応式の係数は指数になる。
  電流を流すと電圧は下がる。小電流では電極反応の遅さによる**活性化過電圧**、中ほどでは電流に比例する**抵抗過電圧**、大電流ではガスの拡散が追いつかない**濃度過電圧**が目立つ。水素 1 mol から得る電気量は一定なので、効率はセル電圧に比例する。供給した燃料のうち電極で反応した割合を**燃料利用率**という。
  ## 電解質による分類
  | 種類 | 動くイオン | 温度の目安 |
  | 固体高分子形 | $\mathrm{H^+}$ | 80 ℃ |
  | りん酸形 | $\mathrm{H^+}$ | 200 ℃ |
  | 溶融炭酸塩形 | $\mathrm{CO_3^{2-}}$ | 650 ℃ |
  | 固体酸化物形 | $\mathrm{O^{2-}}$ | 700〜1000 ℃ |
  陽イオンは空気極へ、陰イオンは燃料極へ動き、行き着いた側に水ができる。低温の二つは**白金**の**触媒**が必要で、一酸化炭素が吸着すると働きが落ちる（**被毒**）。高温の二つは白金が要らず、一酸化炭素も燃料になる。
  ![固体高分子形のセルの断面](polymer-cell)
  **固体高分子形燃料電池**（PEFC、Polymer Electrolyte Fuel Cell）は起動が速く、**出力密度**が高いので、家庭や自動車で使う。ふっ素樹脂系の陽イオン交換膜は、湿った状態で水素イオン（**プロトン**）を通すので、加湿が要る。膜に触媒層と**ガス拡散層**を重ねた**膜電極接合体**（MEA、Membrane Electrode Assembly）を、流路のある導電性のセパレータで挟み、直列に積んで**スタック**にする。
  **固体酸化物形燃料電池**（SOFC、Solid Oxide Fuel Cell）の電解質は、**酸化ジルコニウム**（ジルコニア）に酸化イットリウムを加えたセラミックスの**イットリア安定化ジルコニア**（YSZ）である。添加でできた酸素の空席（**酸素空孔**）を伝って**酸化物イオン**が動く。燃料極はニッケルとYSZの複合材（**サーメット**）、空気極はランタン系の酸化物で、セルどうしは、燃料と空気の仕切りを兼ねる**インターコネクタ**でつなぐ。電極反応は、ガス、電極、電解質が接する**三相界面**で進む。
  **りん酸形**（PAFC、Phosphoric Acid Fuel Cell）は業務用に使われる。**溶融炭酸塩形**（MCFC、Molten Carbonate Fuel Cell）は、炭酸イオンを作るために空気極へ二酸化炭素も送る。ほかに、宇宙船で使われた**アルカリ形**（AFC、Alkaline Fuel Cell）や、液体燃料をそのまま使う**直接メタノール形**（DMFC、Direct Methanol Fuel Cell）がある。
  ## 燃料の改質
  ![固体高分子形の燃料処理と出力](fuel-processing)
  都市ガスから水素を作る**燃料処理装置**では、まず**脱硫器**で、触媒を傷める付臭剤の硫黄分を除く。次に改質器で 700 ℃ 前後に加熱し、吸熱反応の**水蒸気改質**を行う。
  $$\mathrm{CH_4}+\mathrm{H_2O}\to\mathrm{CO}+3\mathrm{H_2}$$
  続く**CO変成器**では、発熱反応の**シフト反応**で水素を増やす。
  $$\mathrm{CO}+\mathrm{H_2O}\to\mathrm{CO_2}+\mathrm{H_2}$$
  固体高分子形では、さらに**CO除去器**で少量の空気を加え、残る一酸化炭素を**選択酸化**する。高温形では、電池自身の熱で改質する**内部改質**もできる。
  ## 排熱の利用
  電力と排熱をともに使う設備が**コジェネレーションシステム**（熱電併給）である。燃料の発熱量に対する電力量の割合を**発電効率**、回収した熱量の割合を**熱回収効率**、両者の和を**総合効率**という。発熱量には、生じた水蒸気の凝縮熱を含む**高位発熱量**（HHV、Higher Heating Value）と、含まない**低位発熱量**（LHV、Lower Heating Value）があり、低位を基準にするほうが効率の値は大きくなる。
formulas:
  - name: 燃料電池の理論起電力と理論効率
    tex: |
      E=-\frac{\Delta G}{zF}
      \eta=\frac{\Delta G}{\Delta H}
    note: $\Delta G$ と $\Delta H$ は燃料 1 mol 当たりのギブズエネルギーとエンタルピーの変化（ともに負）、$z$ は電子数、$F$ はファラデー定数である。
  - name: ネルンストの式
    tex: E=E^\circ-\frac{RT}{zF}\ln Q
    note: $E^\circ$ は標準状態の起電力、$R$ は気体定数、$T$ は絶対温度、$Q$ は生成物と反応物の分圧の積の比。電流を流さないときに成り立つ。
pitfalls:
  - 水ができる電極は種類で違う。陽イオンが動く形では空気極、陰イオンが動く形では燃料極にできる。
  - 理論起電力は $\Delta G$ から求める。燃焼熱に当たる $\Delta H$ を使うと、水素では 1.48 V という別の値になる。
  - 電極の面積を広げても起電力は変わらない。電圧を上げるには、セルを直列に積んでスタックにする。
example:
  problem: 水素 1 mol が酸素と反応して液体の水になるとき、25 ℃ でギブズエネルギーは 237 kJ、エンタルピーは 286 kJ 減少する。ファラデー定数を 96500 C/mol として、理論起電力と、セル電圧 0.70 V で運転したときの効率を求める。供給した水素は全量が発電に使われるとする。
  solution: |
    水素1分子から電子が2個出る。
    $$E=\frac{237\times10^3}{2\times96500}\fallingdotseq1.23\ \mathrm{V}$$
    運転中に水素 1 mol から得る電気エネルギーは、電気量とセル電圧の積である。
    $$\eta=\frac{2\times96500\times0.70}{286\times10^3}\fallingdotseq0.47$$
    理論効率の 0.83 より低いのは、電圧が下がった分が熱になるためである。
  given: { G: 237, H: 286, F: 96500, V: 0.70 }
  results:
    - G*1e3/(2*F)
    - 2*F*V/(H*1e3)
    - G/H
mnemonic:
  phrase: 子分のリンさん、炭酸飲んで熱く参加
  meaning: 運転温度の低い順に、固体高分子形（子分）、りん酸形（リンさん）、溶融炭酸塩形（炭酸）、固体酸化物形（参加）と並ぶ。最後がいちばん熱い。
questions:
  - id: methane-cell-emf
    form: numeric
    difficulty: 2
    tags: [電池, 電気化学]
    needsPaper: true
    stem: |
      メタンを電極で直接酸化する燃料電池を考える。全体の反応は次のとおりである。
      $$\mathrm{CH_4+2O_2\to CO_2+2H_2O}$$
      25 ℃ の標準状態で、メタン 1 mol 当たりエンタルピーは 890 kJ、ギブズエネルギーは 818 kJ 減少する。この電池の理論起電力に最も近いものはどれか。ただし、ファラデー定数は 96500 C/mol とする。
    given: { H: 890, G: 818, F: 96500 }
    steps: |
      voltage(energy, z) = energy*1e3/(z*F)
    position: 1
    answer:
      text: 1.06 V
      value: voltage(G, 2*4)
      why: |
        反応に関わる電子の数は、空気極の側で数えると分かりやすい。酸素原子は酸化数が0から−2になるので、酸素1分子は電子を4個受け取る。メタン1分子には酸素2分子が反応するから $z=8$ である。
        電気的な仕事 $zFE$ に変えられるのは、ギブズエネルギーの減少分である。
        $$E=\frac{818\times10^3}{8\times96500}\fallingdotseq1.06\ \mathrm{V}$$
        炭素の酸化数が−4から+4へ変わることからも $z=8$ を確かめられる。1 mol のエネルギーは水素の3倍以上あるが、電子の数も4倍なので、起電力は同じく 1 V 程度になる。
    wrong:
      - text: 1.15 V
        value: voltage(H, 8)
        why: エンタルピーの減少を使っている。そのうち 72 kJ は、理想的に運転しても熱として出ていく。
      - text: 2.12 V
        value: voltage(G, 4)
        why: 電子の数を4としている。これは酸素1分子の分で、メタン1分子には酸素2分子が反応する。
      - text: 4.24 V
        value: voltage(G, 2)
        why: 水素の燃料電池と同じく、電子の数を2としている。電子の数は燃料ごとに反応式から数える。
      - text: 8.48 V
        value: voltage(G, 1)
        why: ギブズエネルギーをファラデー定数だけで割っている。メタン 1 mol で流れる電気量はその8倍である。
  - id: emf-change-with-oxygen-pressure
    form: symbolic
    difficulty: 3
    tags: [電気化学, 電池]
    needsPaper: true
    stem: 水素と酸素から水蒸気を生じる燃料電池が、絶対温度 $T$ に保たれている。水素と水蒸気の分圧は変えずに、空気極の酸素の分圧だけを $k$ 倍にした。起電力の増加分を表す式はどれか。ただし、気体 1 mol のギブズエネルギーは分圧が $k$ 倍になると $RT\ln k$ だけ増えるものとし、$R$ は気体定数、$F$ はファラデー定数である。
    given: { R: 1.3, T: 2.1, F: 1.7, k: 4.6 }
    steps: |
      gibbs(standard, pressure) = standard + R*T*ln(pressure)
      emf(oxygenPressure) = -(gibbs(-5, 0.4) - gibbs(0, 0.7) - gibbs(0, oxygenPressure)/2)/(2*F)
    position: 3
    answer:
      text: $\frac{RT}{4F}\ln k$
      value: emf(0.2*k) - emf(0.2)
      why: |
        水素 1 mol の反応では、酸素が 0.5 mol 使われ、電子が 2 mol 流れる。
        $$\mathrm{H_2}+\frac{1}{2}\mathrm{O_2}\to\mathrm{H_2O}$$
        酸素の分圧を $k$ 倍にすると、反応前のギブズエネルギーが 0.5 mol 分だけ増える。反応後は変わらないので、取り出せる仕事 $2FE$ が同じだけ増える。
        $$2F\Delta E=\frac{1}{2}RT\ln k$$
        $$\Delta E=\frac{RT}{4F}\ln k$$
        これがネルンストの式の酸素の項で、分母の4は酸素1分子が受け取る電子の数である。1000 K で空気を純酸素に替えても、増加は 34 mV ほどにとどまる。
    wrong:
      - text: $\frac{RT}{F}\ln k$
        why: 酸素 1 mol につき電子が 1 mol 流れるとしている。酸素1分子は電子を4個受け取る。
      - text: $\frac{RT}{2F}\ln k$
        why: 水素の分圧を $k$ 倍にしたときの式である。電子 2 mol に対して反応する酸素は 0.5 mol しかない。
      - text: $-\frac{RT}{4F}\ln k$
        why: $E=-\Delta G/(zF)$ の負号を落としている。反応物の分圧を上げると反応は進みやすくなり、起電力は上がる。
      - text: $-\frac{RT}{2F}\ln k$
        why: 生成物である水蒸気の分圧を $k$ 倍にしたときの式である。酸素は反応物で、反応式の係数も半分である。
  - id: molten-carbonate-flows
    form: blanks
    difficulty: 2
    tags: [電池]
    needsPaper: false
    stem: |
      溶融炭酸塩形燃料電池では、電解質の中をイオンが (ア) へ向かって移動する。発電を続けるには、空気極に酸素とともに (イ) を供給する必要がある。水素を燃料とするとき、水は (ウ) の側で生成する。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 燃料極　(イ) 二酸化炭素　(ウ) 燃料極
      why: |
        電流を運ぶのは炭酸イオンである。空気極で、酸素と二酸化炭素が電子を受け取って生じる。
        $$\mathrm{O_2}+2\mathrm{CO_2}+4\mathrm{e^-}\to2\mathrm{CO_3^{2-}}$$
        炭酸イオンは電解質を通って燃料極へ移り、水素と反応して電子を放出する。
        $$\mathrm{H_2}+\mathrm{CO_3^{2-}}\to\mathrm{H_2O}+\mathrm{CO_2}+2\mathrm{e^-}$$
        燃料極で出た二酸化炭素は空気極へ戻して使う。どの種類の燃料電池でも、水はイオンが行き着いた側の電極にできる。
    wrong:
      - text: (ア) 空気極　(イ) 水蒸気　(ウ) 空気極
        why: 水素イオンが空気極へ移ってそこで水になるのは、固体高分子形やりん酸形である。溶融炭酸塩形では陰イオンが逆向きに動く。
      - text: (ア) 空気極　(イ) 二酸化炭素　(ウ) 空気極
        why: 炭酸イオンは空気極で作られ、燃料極で消費される。陰イオンが正極へ引かれると考えると、電池の内部での向きを誤る。
      - text: (ア) 燃料極　(イ) 一酸化炭素　(ウ) 空気極
        why: 一酸化炭素は燃料極の側で燃料として使える気体である。水素は電解質を通らないので、空気極に水はできない。
      - text: (ア) 燃料極　(イ) 水蒸気　(ウ) 燃料極
        why: 空気極で酸素と水から水酸化物イオンを作るのはアルカリ形である。炭酸イオンを作るには二酸化炭素が要る。
  - id: voltage-under-load
    form: concept
    difficulty: 2
    tags: [電池, 電気化学]
    needsPaper: false
    figure: voltage-current-curve
    stem: 固体高分子形燃料電池のセル電圧は、電流密度に対して図のように変化する。領域A、B、Cに関する記述として、正しいものはどれか。ただし、発電効率は消費した水素を基準とし、その全量が電流に寄与するものとする。補機の動力は考えない。
    position: 1
    answer:
      text: 電解質膜が乾燥すると、領域Bの傾きが急になる。
      why: |
        電圧の低下は三つの原因に分けられる。領域Aの急な低下は、電極反応を進めるための**活性化過電圧**による。領域Bでは電流に比例する**抵抗過電圧**が傾きの主な部分を占める。領域Cでは、反応ガスの供給が追いつかなくなる**濃度過電圧**が支配する。
        固体高分子膜は、水を含んだ状態で水素イオンをよく通す。乾くと膜の抵抗が増えるので、領域Bの傾きが急になる。これを防ぐために供給ガスを加湿するが、水が多すぎると電極の細孔がふさがり、領域Cの低下が早く始まる。
    wrong:
      - text: 領域Aの急な低下は、主に反応ガスの供給不足による。
        why: 電流の小さい領域Aではガスは足りている。低下の主因は、空気極の酸素還元が遅いことによる活性化過電圧である。
      - text: 領域Cの急な低下は、主に電極や膜の電気抵抗による。
        why: 抵抗による低下は電流に比例し、直線になる。領域Cの落込みは、電極へのガスの拡散が限界に近づくためである。
      - text: 発電効率は、領域Aより領域Bで運転するほうが高い。
        why: 水素 1 mol から得る電気量は一定なので、効率はセル電圧に比例する。領域Bは出力は大きいが、効率は領域Aより低い。
      - text: 生成水が空気極にたまると、領域Cは大電流側へ移る。
        why: たまった水は酸素の通り道をふさぐ。拡散の限界に早く達するので、領域Cは小電流側へ移る。
terms:
  - id: gibbs-energy
    core: true
    sentence: 温度と圧力が一定の電池反応から取り出せる電気的な仕事の上限は、[[1]] の減少量に等しい。
    answer: ギブズエネルギー
    aliases: [ギブスエネルギー, ギブズの自由エネルギー]
    distractors: [エンタルピー, エントロピー, 活性化エネルギー, 内部エネルギー]
    note: エンタルピーの減少は、熱になる分も含めた全エネルギーである。
  - id: nernst-equation
    sentence: 電池の起電力が、反応に関わる物質の濃度や分圧の対数に応じて変わることを表す式を [[1]] という。
    answer: ネルンストの式
    aliases: [ネルンスト式, Nernstの式]
    distractors: [ターフェルの式, アレニウスの式, ポイカートの式, リチャードソンの式]
  - id: activation-overvoltage
    sentence: 燃料電池の電圧降下のうち、電極反応の遅さに起因し、小電流の領域で目立ち、触媒で減らせるものを [[1]] という。
    answer: 活性化過電圧
    aliases: [活性化分極]
    distractors: [濃度過電圧, 抵抗過電圧, 理論分解電圧, 標準電極電位]
  - id: concentration-overvoltage
    sentence: 燃料電池の電圧降下のうち、電極へのガスの供給が追いつかなくなる大電流の領域で急増するものを [[1]] という。
    answer: 濃度過電圧
    aliases: [濃度分極, 拡散過電圧, 拡散分極]
    distractors: [活性化過電圧, 抵抗過電圧, 水素過電圧, 理論分解電圧]
  - id: pefc
    core: true
    sentence: 水素を燃料、加湿した陽イオン交換膜を電解質として 80 ℃ 前後で運転し、自動車にも使われる燃料電池の略称は [[1]] である。
    answer: PEFC
    aliases: [固体高分子形燃料電池, 固体高分子形, PEMFC]
    distractors: [SOFC, PAFC, MCFC, DMFC]
  - id: sofc
    core: true
    sentence: セラミックスを電解質として 700〜1000 ℃ で運転し、発電効率が特に高い燃料電池の略称は [[1]] である。
    answer: SOFC
    aliases: [固体酸化物形燃料電池, 固体酸化物形, 固体電解質形]
    distractors: [PEFC, PAFC, MCFC, DMFC]
  - id: pafc
    core: true
    sentence: 水素イオンを通す濃い酸の液を電解質として 200 ℃ 前後で運転する、業務用の燃料電池の略称は [[1]] である。
    answer: PAFC
    aliases: [りん酸形燃料電池, りん酸形, リン酸形]
    distractors: [PEFC, SOFC, MCFC, DMFC]
  - id: mcfc
    sentence: 650 ℃ 前後で運転し、空気極に酸素とともに二酸化炭素を供給する必要がある燃料電池の略称は [[1]] である。
    answer: MCFC
    aliases: [溶融炭酸塩形燃料電池, 溶融炭酸塩形]
    distractors: [SOFC, PAFC, PEFC, DMFC]
  - id: zirconia
    core: true
    sentence: 固体酸化物形燃料電池の代表的な電解質は、[[1]] にイットリアを加えて結晶構造を安定にしたものである。
    answer: 酸化ジルコニウム
    aliases: [ジルコニア, ZrO2]
    distractors: [ベータアルミナ, 炭化けい素, チタン酸バリウム, 二けい化モリブデン]
    note: ベータアルミナは、ナトリウム・硫黄電池の電解質である。
  - id: oxide-ion
    core: true
    sentence: ジルコニア系の電解質を使う燃料電池で、空気極から燃料極へ移動して電荷を運ぶのは [[1]] である。
    answer: 酸化物イオン
    aliases: [酸素イオン]
    distractors: [水酸化物イオン, 炭酸イオン, プロトン, ジルコニウムイオン]
  - id: interconnector
    sentence: 固体酸化物形燃料電池で、燃料と空気を隔てながら、隣り合うセルを電気的に直列につなぐ部材を [[1]] という。
    answer: インターコネクタ
    aliases: [インタコネクタ, インターコネクト]
    distractors: [ガス拡散層, 膜電極接合体, マニホールド, ガスケット]
  - id: gas-diffusion-layer
    sentence: 固体高分子形燃料電池で触媒層と流路の間に置き、水素や空気を行き渡らせながら電子も通す多孔質の炭素材を [[1]] という。
    answer: ガス拡散層
    aliases: [GDL]
    distractors: [電解質膜, 電気二重層, インターコネクタ, ガスケット]
  - id: poisoning
    core: true
    sentence: 低温形の燃料電池で、燃料中の一酸化炭素が白金の表面に吸着し、触媒の働きを損なうことを [[1]] という。
    answer: 被毒
    aliases: [CO被毒, 触媒被毒]
    distractors: [焼結, 成層化, 炭素析出, サルフェーション]
  - id: steam-reforming
    core: true
    sentence: 燃料電池の燃料処理で、メタンを高温の触媒上で水と反応させ、水素と一酸化炭素にする吸熱反応を [[1]] という。
    answer: 水蒸気改質
    aliases: [スチームリフォーミング]
    distractors: [シフト反応, 選択酸化, 部分酸化, メタネーション]
  - id: shift-reaction
    sentence: 燃料電池の燃料処理で、一酸化炭素を水蒸気と反応させて二酸化炭素と水素に変えることを [[1]] という。
    answer: シフト反応
    aliases: [CO変成, 変成反応, 水性ガスシフト反応]
    distractors: [水蒸気改質, 選択酸化, メタネーション, 水添脱硫]
  - id: preferential-oxidation
    sentence: 固体高分子形燃料電池へ送るガスに少量の空気を加え、わずかに残る一酸化炭素を触媒上で取り除く処理を [[1]] という。
    answer: 選択酸化
    aliases: [CO選択酸化, PROX]
    distractors: [シフト反応, 水蒸気改質, 陽極酸化, メタネーション]
  - id: fuel-utilization
    sentence: 燃料電池のスタックに供給した水素のうち、電極で反応して電流になったものの割合を [[1]] という。
    answer: 燃料利用率
    aliases: [水素利用率]
    distractors: [電圧効率, 理論効率, 熱回収効率, 総合効率]
  - id: overall-efficiency
    core: true
    sentence: コジェネレーションで、得られた電力量と回収した熱量の和を、投入した燃料の発熱量で割った値を [[1]] という。
    answer: 総合効率
    aliases: [総合エネルギー効率, 総合熱効率]
    distractors: [発電効率, 熱回収効率, カルノー効率, 熱電比]
figures:
  proton-cell:
    alt: 水素イオンが動く燃料電池のセル。燃料極に入った水素は水素イオンと電子に分かれ、水素イオンは電解質を、電子は負荷を通って空気極へ進み、酸素と反応して水になる。
    draw:
      - { box: [95, 65, 26, 100], text: '燃<br>料<br>極' }
      - { box: [121, 65, 78, 100], fill: tint, color: blue, weight: none }
      - { box: [199, 65, 26, 100], text: '空<br>気<br>極' }
      - { line: [108, 65, 108, 35] }
      - { line: [212, 65, 212, 35] }
      - { resistor: [108, 35, 212, 35], label: 負荷, side: top }
      - { arrow: [97, 58, 97, 30], label: '$\mathrm{e^-}$', side: left, color: accent }
      - { arrow: [133, 112, 187, 112], label: '$\mathrm{H^+}$', side: top, color: accent }
      - { note: [160, 146], text: 電解質, small: true }
      - { arrow: [40, 95, 93, 95], label: '$\mathrm{H_2}$', side: top }
      - { arrow: [280, 95, 227, 95], label: '$\mathrm{O_2}$', side: top }
      - { arrow: [227, 145, 280, 145], label: '$\mathrm{H_2O}$', side: top }
  voltage-current-curve:
    alt: セル電圧と電流密度の曲線。電流の小さい領域Aで急に下がり、中間の領域Bではほぼ直線的に緩やかに下がり、電流の大きい領域Cで再び急に下がる。
    draw:
      - plot: [40, 20, 220, 140]
        x: [0, 1.08]
        y: [0, 1.25]
        xLabel: 電流密度
        yLabel: セル電圧
        draw:
          - { line: [0.16, 0, 0.16, 1.2], dashed: true, weight: thin, color: muted }
          - { line: [0.78, 0, 0.78, 1.2], dashed: true, weight: thin, color: muted }
          - { curve: '1.03 - 0.05*asinh(200*x) - 0.24*x - 0.3*exp(15*(x - 1))', domain: [0, 1], color: accent }
          - { note: [0.085, 1.1], text: A }
          - { note: [0.47, 1.1], text: B }
          - { note: [0.9, 1.1], text: C }
  polymer-cell:
    alt: 固体高分子形燃料電池のセルの断面。中央の電解質膜の両側に、触媒層、ガス拡散層、溝のあるセパレータが順に重なる。左の溝を水素、右の溝を空気が流れる。膜から両側のガス拡散層までが膜電極接合体である。
    draw:
      - { box: [152, 42, 16, 156], fill: tint, color: blue, weight: thin }
      - group: [160, 0]
        symmetric: true
        draw:
          - { box: [8, 50, 7, 140], fill: shade, color: orange, weight: thin }
          - { box: [15, 50, 17, 140], fill: shade, color: muted, weight: thin }
          - { path: 'M32 50H68V190H32V178H50V160H32V145H50V127H32V113H50V95H32V80H50V62H32Z', fill: hatch, weight: thin }
      - { dimension: [128, 32, 192, 32], label: 膜電極接合体, side: top }
      - { note: [108, 208], text: 燃料極側, small: true }
      - { note: [214, 208], text: 空気極側, small: true }
      - { callout: [119, 71, 80, 71], label: 水素の流路, side: left }
      - { callout: [100, 120, 80, 120], label: セパレータ, side: left }
      - { callout: [136, 169, 80, 169], label: ガス拡散層, side: left }
      - { callout: [201, 71, 240, 71], label: 空気の流路, side: right }
      - { callout: [172, 136, 240, 136], label: 触媒層, side: right }
      - { callout: [160, 186, 160, 222], label: 電解質膜, side: bottom }
  fuel-processing:
    alt: 都市ガスが脱硫器、改質器、CO変成器、CO除去器の順に通ってスタックに入る。改質器には水蒸気、CO除去器とスタックには空気を加える。スタックの直流はインバータへ、排熱は貯湯槽へ送られる。
    draw:
      - { box: [10, 46, 80, 30], id: desulfurizer, text: 脱硫器 }
      - { box: [126, 46, 80, 30], id: reformer, text: 改質器 }
      - { box: [242, 46, 80, 30], id: shift, text: CO変成器 }
      - { box: [242, 106, 80, 30], id: remover, text: CO除去器 }
      - { box: [126, 106, 80, 30], id: stack, text: スタック, fill: tint, color: accent }
      - { box: [10, 106, 80, 30], text: インバータ }
      - { box: [106, 170, 80, 30], text: 貯湯槽 }
      - { link: [desulfurizer, reformer, shift, remover, stack] }
      - { arrow: [126, 121, 90, 121], label: 直流, side: top, small: true }
      - { arrow: [146, 136, 146, 170], label: 排熱, side: left, small: true, color: orange }
      - { arrow: [50, 24, 50, 46] }
      - { note: [50, 12], text: 都市ガス }
      - { arrow: [166, 24, 166, 46] }
      - { note: [166, 12], text: 水蒸気 }
      - { arrow: [282, 174, 282, 136] }
      - { arrow: [282, 158, 192, 158, 192, 136] }
      - { dot: [282, 158] }
      - { note: [282, 186], text: 空気 }
