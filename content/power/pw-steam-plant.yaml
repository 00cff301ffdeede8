title: 汽力発電の流れと熱効率
overview: |
  燃料を燃やして蒸気を作り、**蒸気タービン**で発電機を回す発電所を**汽力発電所**という。
  ## 水と蒸気の循環
  ![汽力発電所の水と蒸気の流れ](water-steam-loop)
  汽力発電所では、同じ水が液体と蒸気に姿を変えながら循環する。この蒸気サイクルの基本形を**ランキンサイクル**といい、次の四つの過程からなる。
  1. **給水ポンプ**が、ボイラへ送る水（**給水**）を高い圧力にする（断熱圧縮）。
  2. **ボイラ**の節炭器で予熱し、蒸発管で蒸気にし、過熱器で更に温度を上げる（等圧受熱）。こうしてタービンへ送る蒸気を**主蒸気**という。
  3. タービンで蒸気が膨張して仕事をする（断熱膨張）。
  4. **復水器**で排気を冷やし、水（**復水**）に戻す（等圧放熱）。
  ## 発電所全体の熱効率
  熱効率は、電力量を 1 kW·h = 3600 kJ で熱量に直し、燃料の熱量と比べて求める。発電機出力を $P$ [kW]、燃料消費量を $B$ [kg/h]、発熱量を $H$ [kJ/kg] とすると、**発電端熱効率**は
  $$\eta=\frac{3600P}{BH}$$
  である。発電した電力の一部は、ポンプやファンなどの補機が使う。その割合が**所内率**（所内比率）$L$ で、外へ送り出せる電力で測った**送電端熱効率**は $\eta(1-L)$ となる。
  1 kW·h の発電に要する熱量を**熱消費率**といい、$3600/\eta$ [kJ/(kW·h)] に等しい。同じく 1 kW·h 当たりの蒸気の量を**蒸気消費率**、燃料の量を**燃料消費率**という。
  ## 効率の内訳と損失
  燃料の熱のうち水と蒸気に伝わる割合が**ボイラ効率**、その熱のうちタービンの軸出力になる割合が**タービン室効率**である。この二つに発電機効率を掛けると発電端熱効率になる。
  タービン室効率は、さらに二つの積に分けられる。損失のないタービンなら仕事にできる割合である**熱サイクル効率**と、その理想の仕事のうち実際に軸から取り出せる割合である**タービン効率**（有効効率）である。復水器で熱を捨てることによる損失は、主に前者に現れる。
  入熱の行き先を出力と各損失に分けて集計することを**熱勘定**（ヒートバランス）、それを帯の幅で表した図を**熱勘定図**という。最大の損失は復水器の冷却水が持ち去る熱で、燃料の熱の4〜5割を占める。次に大きいのが、煙突から出る排ガスの熱である。
formulas:
  - name: 発電端熱効率と送電端熱効率
    tex: |
      \eta=\frac{3600P}{BH}
      \eta_s=\eta(1-L)
    note: $\eta$ は発電端、$\eta_s$ は送電端の熱効率。$P$ は発電機出力 [kW]、$B$ は燃料消費量 [kg/h]、$H$ は発熱量 [kJ/kg]、$L$ は所内率。
  - name: 発電端熱効率の内訳
    tex: \eta=\eta_B\eta_T\eta_G
    note: $\eta_B$ はボイラ効率、$\eta_T$ は復水器の損失を含むタービン室効率、$\eta_G$ は発電機効率。
pitfalls:
  - 所内率は発電電力量に対する割合である。熱効率からそのまま引かず、$1-L$ を掛ける。
  - 出力は1秒当たり（kW = kJ/s）、燃料消費量は1時間当たりで与えられることが多い。3600 は、この時間の単位をそろえる係数である。
example:
  problem: ボイラ効率 90%、タービン室効率（ボイラで受け取った熱のうち軸出力になる割合）46%、発電機効率 98% の汽力発電所について、発電端熱効率と、1 kW·h の発電に要する燃料の熱量（熱消費率）を求める。
  solution: |
    エネルギーはボイラ、タービン、発電機の順に渡るので、全体の効率は三つの積になる。
    $$\eta=0.90\times0.46\times0.98\fallingdotseq0.4057$$
    1 kW·h は 3600 kJ なので、これを効率で割る。
    $$\frac{3600}{\eta}\fallingdotseq8873\ \mathrm{kJ/(kW\cdot h)}$$
  given: { eta_b: 90, eta_t: 46, eta_g: 98 }
  results:
    - eta_b*eta_t*eta_g/1e6
    - 3600/(eta_b*eta_t*eta_g/1e6)
mnemonic:
  phrase: 給料節約、じょうずに買った服
  meaning: 給（給水ポンプ）、節（節炭器）、じょう（蒸発管）、か（過熱器）、た（タービン）、ふく（復水器）の順に水と蒸気が巡る。
questions:
  - id: net-thermal-efficiency
    form: numeric
    difficulty: 1
    tags: [熱サイクルと効率]
    needsPaper: true
    stem: 石炭火力発電所が、発熱量 26000 kJ/kg の石炭を毎時 200 t 燃やし、発電端出力 600 MW で運転している。所内率が 6% のとき、送電端熱効率に最も近いものはどれか。
    given: { H: 26000, B: 200, P: 600, L: 6 }
    steps: |
      grossEfficiency = 100*3600*P*1e3/(B*1e3*H)
    position: 2
    answer:
      text: 39.0%
      value: grossEfficiency*(1 - L/100)
      why: |
        1時間に送り出す電力量と、その間に燃やす石炭の熱量を比べる。所内で使う分を除いた送電端出力は
        $$600\times(1-0.06)=564\ \mathrm{MW}$$
        である。1 kW·h = 3600 kJ、1 t = 1000 kg として単位を kJ にそろえる。
        $$\eta=\frac{564\times10^3\times3600}{200\times10^3\times26000}\fallingdotseq0.390$$
        先に発電端熱効率 41.5% を求め、0.94 を掛けても同じ値になる。
    wrong:
      - text: 35.5%
        value: grossEfficiency - L
        why: 発電端熱効率 41.5% から 6 をそのまま引いている。所内率の基準は燃料の熱量ではなく、発電端出力である。
      - text: 41.5%
        value: grossEfficiency
        why: 発電端熱効率である。所内で消費する 36 MW をまだ差し引いていない。
      - text: 44.2%
        value: grossEfficiency/(1 - L/100)
        why: 発電端熱効率を 0.94 で割っている。送電端の効率が発電端より高くなることはない。
      - text: 61.0%
        value: 100 - grossEfficiency*(1 - L/100)
        why: 燃料の熱量のうち、損失と所内電力になって送り出せなかった側の割合である。
  - id: loop-components
    form: blanks
    difficulty: 1
    tags: [熱サイクルと効率, ボイラと燃焼]
    needsPaper: false
    figure: lettered-loop
    stem: |
      汽力発電所の水と蒸気の流れを図に示す。燃焼ガスから熱を受ける機器のうち、Aは (ア) 、Bは (イ) である。燃料の熱のうち電気にならない分を最も多く持ち去るのは (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 節炭器　(イ) 過熱器　(ウ) 復水器の冷却水
      why: |
        Aは蒸発管の手前にあり、中を通るのはまだ水である。煙道のガスの余熱で給水を温める**節炭器**に当たる。Bは蒸発管で生じた飽和蒸気を更に加熱してタービンへ送る**過熱器**である。
        タービンの排気は低温でも大部分が蒸気のままで、水に戻すには大きな潜熱を奪わなければならない。このため**復水器の冷却水**が燃料の熱の4〜5割を持ち去る。排ガスによる損失は1割程度までである。
    wrong:
      - text: (ア) 空気予熱器　(イ) 再熱器　(ウ) 復水器の冷却水
        why: 空気予熱器が温めるのは燃焼用の空気で、給水は通らない。再熱器は、タービンで一度膨張した蒸気を加熱し直す機器である。
      - text: (ア) 節炭器　(イ) 再熱器　(ウ) 煙突から出る排ガス
        why: Bに入る蒸気はまだタービンを通っていないので、再熱器ではない。排ガスの損失は、復水器で捨てる熱よりずっと小さい。
      - text: (ア) 空気予熱器　(イ) 過熱器　(ウ) 煙突から出る排ガス
        why: 空気予熱器も煙道にあるが、水の経路には入らない。排ガスは高温でも、持ち去る熱量は冷却水に及ばない。
      - text: (ア) 過熱器　(イ) 再熱器　(ウ) 煙突から出る排ガス
        why: 過熱器は蒸発管の後、再熱器は高圧タービンの後に置く。最大の損失は排気を水に戻すときの放熱である。
terms:
  - id: rankine-cycle
    core: true
    sentence: 水の断熱圧縮、蒸発を伴う等圧受熱、断熱膨張、凝縮を伴う等圧放熱からなる基本の熱サイクルを [[1]] という。
    answer: ランキンサイクル
    aliases: [Rankineサイクル]
    distractors: [カルノーサイクル, ブレイトンサイクル, オットーサイクル, ディーゼルサイクル]
    note: ブレイトンサイクルも断熱変化と等圧変化からなるが、作動流体は気体のままである。
  - id: net-efficiency
    sentence: 火力発電所で、発電電力量から補機の消費分を引いた電力量を熱量に直し、燃料の熱量で割った値を [[1]] という。
    answer: 送電端熱効率
    aliases: [送電端効率, ネット効率]
    distractors: [発電端熱効率, タービン室効率, ボイラ効率, 熱消費率]
    note: 補機の消費分を引く前の値が発電端熱効率である。
  - id: turbine-plant-efficiency
    core: true
    sentence: 汽力発電所で、水と蒸気がボイラで受け取った熱量に対する、実際の軸出力の割合を [[1]] という。
    answer: タービン室効率
    aliases: [タービン熱効率]
    distractors: [タービン効率, 熱サイクル効率, 内部効率, ボイラ効率]
    note: 復水器で捨てる熱を損失に含むので、タービン効率よりずっと低い。
  - id: turbine-efficiency
    sentence: 汽力発電所で、蒸気が排気圧力まで可逆断熱膨張するときの仕事に対する、軸受などの損失も引いた軸出力の割合を [[1]] という。
    answer: タービン効率
    aliases: [有効効率, タービン有効効率]
    distractors: [タービン室効率, 熱サイクル効率, 内部効率, 送電端熱効率]
    note: 軸受などの機械損失を引く前の割合が内部効率である。
  - id: heat-rate
    core: true
    sentence: 火力発電所の性能を表す値のうち、単位が kJ/(kW·h) で、3600 を熱効率で割って得られるものを [[1]] という。
    answer: 熱消費率
    aliases: [ヒートレート]
    distractors: [蒸気消費率, 燃料消費率, 熱貫流率, 熱落差]
  - id: heat-balance-diagram
    sentence: 火力発電所で、燃料のエネルギーが出力と各部の損失に分かれていく様子を、帯の幅で表したものを [[1]] という。
    answer: 熱勘定図
    aliases: [熱流れ図, 熱精算図]
    distractors: [モリエ線図, 熱サイクル線図, 速度線図, 負荷持続曲線]
figures:
  water-steam-loop:
    alt: 給水ポンプから、ボイラ内の節炭器、蒸発管、過熱器を経てタービン、復水器へ進み、給水ポンプに戻る流れ図。タービンは発電機を回す。
    draw:
      - { box: [8, 20, 272, 52], dashed: true, weight: thin, color: muted, label: ボイラ, side: top }
      - { box: [20, 32, 60, 28], id: economizer, text: 節炭器, fill: tint, color: orange }
      - { box: [114, 32, 60, 28], id: evaporator, text: 蒸発管, fill: tint, color: orange }
      - { box: [208, 32, 60, 28], id: superheater, text: 過熱器, fill: tint, color: orange }
      - { box: [204, 116, 68, 28], id: turbine, text: タービン }
      - { box: [116, 116, 60, 28], id: condenser, text: 復水器, fill: tint, color: blue }
      - { box: [10, 116, 80, 28], id: pump, text: 給水ポンプ }
      - { link: [pump, economizer, evaporator, superheater, turbine, condenser, pump] }
      - { note: [68, 94], text: 給水, small: true }
      - { note: [206, 94], text: 過熱蒸気, small: true }
      - { line: [272, 130, 288, 130], weight: thick }
      - { circle: [302, 130, 14], text: G }
      - { arrow: [146, 144, 146, 176], label: 冷却水へ放熱, side: right, labelAt: 0.7, color: blue, small: true }
  lettered-loop:
    alt: 給水ポンプから、ボイラ内の機器A、蒸発管、機器Bを経てタービンへ進み、復水器から給水ポンプへ戻る流れ図。ボイラからは排ガスが出る。
    draw:
      - { box: [8, 20, 272, 52], dashed: true, weight: thin, color: muted, label: ボイラ, side: top }
      - { box: [20, 32, 60, 28], id: device-a, text: A, fill: tint, color: accent }
      - { box: [114, 32, 60, 28], id: evaporator, text: 蒸発管 }
      - { box: [208, 32, 60, 28], id: device-b, text: B, fill: tint, color: accent }
      - { box: [204, 104, 68, 28], id: turbine, text: タービン }
      - { box: [116, 104, 60, 28], id: condenser, text: 復水器 }
      - { arrow: [24, 20, 24, -10], label: 排ガス, side: right, labelAt: 0.7, small: true, color: muted }
      - { box: [10, 104, 80, 28], id: pump, text: 給水ポンプ }
      - { link: [pump, device-a, evaporator, device-b, turbine, condenser, pump] }
      - { line: [272, 118, 288, 118], weight: thick }
      - { circle: [302, 118, 14], text: G }
