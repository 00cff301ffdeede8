title: 復水器と給水系統
basics: [pw-steam-plant, pw-thermodynamics]
prerequisites: [pw-reheat-cycle]
overview: |
  **復水器**は、タービンの排気を凝縮させて真空を作り、凝縮した水（復水）を給水として回収する。蒸気に冷却水をじかに混ぜる**直接接触式復水器**もあるが、汽力発電所では、両者を管の壁で隔てて復水の純度を保つ**表面復水器**を使う。
  ## 構造
  ![表面復水器の断面](condenser-section)
  **循環水ポンプ**が送る海水などの**冷却水**（**循環水**）は、入口の**水室**から多数の**冷却管**（細管）に分かれ、出口の水室に集まる。冷却管の両端は**管板**に固定する。管の材料はアルミニウム黄銅や、海水に強い**チタン**である。排気は管の外面で凝縮し、底の**ホットウェル**にたまる。
  上部の胴には、場所と配管を節約するため、**低圧給水加熱器**と**低圧抽気管**を収めることが多い。起動時などにタービンをバイパスした蒸気は、**減圧・減温装置**を通して受け入れる。
  ## 真空度
  器内の圧力は凝縮温度に対する飽和圧力で決まり、33 ℃ なら約 5 kPa である。大気圧との差である**真空度**が高いほどタービンの熱落差が増え、熱効率が上がる。
  ![冷却管に沿った温度](temperature-profile)
  冷却水の流量を $q$ [m³/s]、密度を $\rho$ [kg/m³]、比熱を $c$ [kJ/(kg·K)]、温度上昇を $\Delta T$ [K] とすると、持ち去る熱 $Q$ [kW] は
  $$Q=\rho cq\,\Delta T$$
  である。凝縮温度は、冷却水の入口温度に $\Delta T$ と、出口に残る温度差（**終端温度差**）を足した値になる。水量が不足すれば $\Delta T$ が、伝熱が悪くなれば終端温度差が広がり、水温の上昇と同じく真空度を下げる。なお、復水を飽和温度より冷やす**過冷却**は、捨てる熱と溶け込む酸素を増やすだけである。
  ## 性能を保つ設備
  漏れ込んだ空気などの**不凝縮ガス**は伝熱を妨げ、復水の**溶存酸素**も増やすので、**空気抽出器**（蒸気エゼクタや真空ポンプ）で抜き続ける。
  伝熱面積と温度差当たりの伝熱量を**熱貫流率**といい、その実測値を汚れのない管の値で割ったものが**清浄度**である。管の内面の汚れは、内径より少し大きい**スポンジボール**を冷却水とともに流す**ボール洗浄**で落とす。管の入口をふさぐ貝や海藻は、弁を切り換えて冷却水を逆向きに流す**逆洗**で除く。さらに、取水口のスクリーンや復水器の手前の**除貝装置**で異物を捕らえ、海水の電気分解で作った塩素で生物の付着を抑える。水室や管板の腐食は**電気防食**で防ぐ。
  管に穴があくと、海水が真空の蒸気側へ吸い込まれる。この漏れは、復水の**導電率**の上昇で検出する。
  ## 給水系統
  復水は次の順にボイラへ戻る。
  1. **復水ポンプ**でホットウェルからくみ出す。
  2. 低圧の**給水加熱器**で、管の外を流れる抽気により温める。
  3. **脱気器**で抽気と直接触れさせて飽和温度にし、腐食の原因になる溶存酸素などを追い出す。
  4. **給水ポンプ**でボイラの圧力以上に昇圧する。大容量機では専用の蒸気タービンで駆動することが多い。
  5. **高圧給水加熱器**でさらに温め、節炭器へ送る。
  ![脱気器の断面](deaerator-section)
  脱気器の水は飽和水で、少しでも圧力が下がると沸騰する。給水ポンプのキャビテーションを防ぐため、脱気器は高い所に据え付ける。
  ## 水質の管理
  補給水はイオン交換で純水にする。貫流ボイラでは、復水ポンプの後に**復水脱塩装置**を設け、腐食生成物や漏れ込んだ塩分もイオン交換樹脂で除く。
  アンモニアで給水を弱アルカリ性に保ち、残った酸素を**ヒドラジン**で除く方法を**揮発性物質処理**（AVT：All Volatile Treatment）という。貫流ボイラでは、アンモニアとともに微量の酸素を加え、溶けにくい酸化皮膜を作る**複合水処理**（CWT：Combined Water Treatment）も使う。ドラム形には、ボイラ水に薬品を加える**りん酸塩処理**もある。
formulas:
  - name: 復水器の冷却水が持ち去る熱
    tex: Q=\rho cq\,\Delta T
    note: $Q$ は放熱 [kW]、$\rho$ は冷却水の密度 [kg/m³]、$c$ は比熱 [kJ/(kg·K)]、$q$ は流量 [m³/s]、$\Delta T$ は温度上昇 [K]。
pitfalls:
  - 真空度が高いとは、器内の絶対圧力が低いことである。真空を作るのは蒸気の凝縮で、空気抽出器はそれを保つ役である。
  - 冷却水が持ち去るのは、タービンへ供給された熱から仕事を引いた残りである。煙突から逃げるボイラの損失は含まない。
example:
  problem: 冷却水の温度上昇が 7 K で、蒸気の凝縮温度が冷却水の出口より 3 K 高い復水器がある。海水温が 20 ℃ のときと 28 ℃ のときの真空度を求める。飽和圧力は 30 ℃ で 4.2 kPa、38 ℃ で 6.6 kPa、大気圧は 101.3 kPa とする。
  solution: |
    凝縮温度は海水温より 10 K 高く、それぞれ 30 ℃ と 38 ℃ である。真空度は大気圧から飽和圧力を引いて
    $$101.3-4.2=97.1\ \mathrm{kPa}$$
    $$101.3-6.6=94.7\ \mathrm{kPa}$$
    となる。設備が同じでも、海水の温かい夏は真空度が下がり、熱効率が落ちる。
  given: { p_cold: 4.2, p_warm: 6.6, p_air: 101.3 }
  results:
    - p_air - p_cold
    - p_air - p_warm
questions:
  - id: cooling-water-flow
    form: numeric
    difficulty: 3
    tags: [タービンと復水, 熱サイクルと効率]
    needsPaper: true
    stem: 発電端出力 588 MW、発電端熱効率 42% の汽力発電所があり、ボイラ効率は 90%、発電機効率は 98% である。復水器の冷却水の温度上昇を 7 K とするのに必要な海水の流量に最も近いものはどれか。ただし、海水の比熱は 4.0 kJ/(kg·K)、密度は 1025 kg/m³ とし、蒸気がボイラで得た熱のうちタービンの軸出力にならない分は、すべて冷却水へ移るものとする。
    given: { P: 588, eta: 42, eta_B: 90, eta_G: 98, rise: 7, c: 4.0, rho: 1025 }
    steps: |
      fuelHeat = P/(eta/100)
      steamHeat = fuelHeat*eta_B/100
      shaftPower = P/(eta_G/100)
      waterFlow(heat) = heat*1e3/(rho*c*rise)
    position: 2
    answer:
      text: 23.0 m³/s
      value: waterFlow(steamHeat - shaftPower)
      why: |
        熱の流れを燃料から順に追う。燃料の入熱は $588/0.42=1400\ \mathrm{MW}$ で、その 90% の 1260 MW が蒸気に渡る。タービンの軸出力は $588/0.98=600\ \mathrm{MW}$ だから、復水器の放熱は
        $$Q=1260-600=660\ \mathrm{MW}$$
        である。海水 1 m³ が持ち去る熱は
        $$1025\times4.0\times7=28700\ \mathrm{kJ}$$
        なので、必要な流量は
        $$q=\frac{660\times10^3}{28700}\fallingdotseq23.0\ \mathrm{m^3/s}$$
        となる。ボイラの損失 140 MW、発電機の損失 12 MW、出力、放熱を足すと 1400 MW に戻る。
    wrong:
      - text: 20.9 m³/s
        value: waterFlow(shaftPower)
        why: タービンの軸出力 600 MW を放熱量としている。冷却水へ移るのは、仕事にならなかった側の熱である。
      - text: 25.5 m³/s
        value: waterFlow(steamHeat*(1 - eta/100))
        why: 蒸気が得た熱に $1-0.42$ を掛けている。42% は燃料の熱に対する効率で、タービン室効率ではない。
      - text: 28.3 m³/s
        value: waterFlow(fuelHeat - P)
        why: 燃料の入熱と発電端出力の差 812 MW を放熱量としている。ボイラと発電機の損失は復水器を通らない。
      - text: 43.9 m³/s
        value: waterFlow(steamHeat)
        why: 蒸気が得た 1260 MW の全部を捨てるとしている。タービンで仕事に変わった分を引く必要がある。
  - id: output-loss-from-poor-vacuum
    form: numeric
    difficulty: 2
    tags: [タービンと復水]
    needsPaper: true
    stem: |
      復水器の細管が汚れて器内の圧力が上がり、タービンの排気の状態が表のように変わった。排気の流量は 1080 t/h で、入口の蒸気と抽気の状態・流量は変わらない。タービン出力の減少に最も近いものはどれか。ただし、$h'$ は飽和水の比エンタルピー、$r$ は蒸発潜熱で、排気の運動エネルギーは無視する。
      | 項目 | 汚れる前 | 汚れた後 |
      | 乾き度 | 0.900 | 0.915 |
      | $h'$ | 138 kJ/kg | 174 kJ/kg |
      | $r$ | 2423 kJ/kg | 2402 kJ/kg |
    given: { G: 1080, x_1: 0.900, x_2: 0.915, h_1: 138, h_2: 174, r_1: 2423, r_2: 2402 }
    steps: |
      enthalpyRise = (h_2 + x_2*r_2) - (h_1 + x_1*r_1)
    position: 4
    answer:
      text: 15.9 MW
      value: G/3600*enthalpyRise
      why: |
        乾き度 $x$ の湿り蒸気は、飽和水のうち割合 $x$ が蒸発した状態なので、比エンタルピーは $h'+xr$ である。汚れる前と後では
        $$138+0.900\times2423=2318.7$$
        $$174+0.915\times2402\fallingdotseq2371.8$$
        となり、排気が持ち出す熱が 53.1 kJ/kg 増えている。入口の状態は同じだから、熱落差がその分だけ減る。1080 t/h は 300 kg/s なので
        $$\Delta P=300\times53.1\times10^{-3}\fallingdotseq15.9\ \mathrm{MW}$$
        表の値は、器内の圧力が約 5 kPa から約 8 kPa へ上がった場合に当たる。わずか 3 kPa でも影響は大きい。
    wrong:
      - text: 4.5 MW
        value: G/3600*((h_2 + r_2) - (h_1 + r_1))
        why: 乾き度を掛けず、乾き飽和蒸気の比エンタルピーどうしを比べている。排気は湿り蒸気である。
      - text: 5.1 MW
        value: G/3600*(x_2*r_2 - x_1*r_1)
        why: 潜熱の分 $xr$ だけを比べている。圧力が上がると、飽和水の比エンタルピーも 36 kJ/kg 増える。
      - text: 10.8 MW
        value: G/3600*(h_2 - h_1)
        why: 飽和水の比エンタルピーの差だけを使っている。これは排気ではなく、復水の状態の変化である。
      - text: 57.4 MW
        value: G/1000*enthalpyRise
        why: 流量の 1080 をそのまま kg/s として掛けている。t/h の値は 3.6 で割って kg/s に直す。
  - id: feedwater-train
    form: blanks
    difficulty: 1
    tags: [タービンと復水]
    needsPaper: false
    figure: feedwater-path
    stem: |
      汽力発電所の復水・給水系統を図に示す。Aは水を抽気と直接接触させる (ア) で、主に水中の (イ) を除く。給水ポンプのキャビテーションを防ぐため、Aはポンプより十分に (ウ) 位置に据え付ける。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 脱気器　(イ) 酸素　(ウ) 高い
      why: |
        低圧給水加熱器と給水ポンプの間にあるのは脱気器である。水に溶ける気体の量は、飽和温度ではほぼ零になる。そこで水を細かく散らして抽気で加熱し、ボイラや配管を腐食させる溶存酸素などを追い出す。
        脱気器にたまる水は飽和水なので、ポンプの入口で少しでも圧力が下がると沸騰する。脱気器を高い所に置けば水柱の重さが入口の圧力に加わり、気泡の発生を防げる。
    wrong:
      - text: (ア) 復水脱塩装置　(イ) 塩分　(ウ) 低い
        why: 復水脱塩装置はイオン交換樹脂を使い、抽気は使わない。また、水源をポンプより下げると入口の圧力が下がる。
      - text: (ア) 脱気器　(イ) シリカ　(ウ) 低い
        why: 脱気器で追い出せるのは気体で、シリカはイオン交換で除く。飽和水を低い所から吸い上げると、ポンプの入口で沸騰する。
      - text: (ア) 復水脱塩装置　(イ) 塩分　(ウ) 高い
        why: 塩分を除く復水脱塩装置は、樹脂が熱に弱いため、水温の低い復水ポンプの出口側に置く。
      - text: (ア) 空気抽出器　(イ) 酸素　(ウ) 低い
        why: 空気抽出器は、復水器の中の気体を吸い出す装置である。ポンプより低い据付けは、キャビテーションを招く。
  - id: leaks-and-water-quality
    form: concept
    difficulty: 2
    tags: [タービンと復水]
    needsPaper: false
    stem: 海水で冷却する表面復水器と給水の管理について、**誤っている**記述はどれか。
    position: 1
    answer:
      text: 運転中に細管に穴があくと復水が海水側へ漏れ出すので、放水口の水質で検出する。
      why: |
        漏れの向きが逆である。細管の外側の蒸気側は絶対圧力が数 kPa の真空で、管内の海水のほうが圧力が高い。穴があけば、海水が復水の側へ吸い込まれる。
        混入した塩分はボイラの管やタービンの翼に付着し、腐食の原因になる。純水に近い復水は、ごく少量の海水でも導電率がはっきり上がるので、復水の導電率を連続して監視して漏れを見つける。
    wrong:
      - text: 空気が漏れ込むと細管の周りにたまって伝熱を妨げるので、運転中も抽出を続ける。
        why: この記述は正しい。空気は凝縮しないので、放置すると器内に蓄積し、その分圧と伝熱の悪化で真空度が下がる。
      - text: 細管の内面が汚れると真空度が下がるので、スポンジのボールを通して洗浄する。
        why: この記述は正しい。汚れは熱抵抗となって凝縮温度を上げる。ボール洗浄なら、運転を続けたまま付着物を落とせる。
      - text: 復水を飽和温度より冷やすと加熱に余分な熱が要るので、過冷却はなるべく小さくする。
        why: この記述は正しい。凝縮した後の水をさらに冷やしてもタービンの仕事は増えず、捨てる熱と溶け込む酸素が増える。
      - text: 給水が酸性になると鋼の腐食が進むので、アンモニアで弱アルカリ性に保つ。
        why: この記述は正しい。弱アルカリ性では鋼の表面の酸化皮膜が安定する。アンモニアは揮発性で、管内に固形物を残さない。
terms:
  - id: surface-condenser
    sentence: 多数の管の中に海水を通し、タービンの排気を海水と混ぜずに管の外側で凝縮させる装置を [[1]] という。
    answer: 表面復水器
    aliases: [表面式復水器, 表面接触式復水器, サーフェスコンデンサ]
    distractors: [直接接触式復水器, 空冷復水器, 脱気器, 給水加熱器]
  - id: vacuum
    core: true
    sentence: 汽力発電所では、冬に海水温度が下がると復水器の [[1]] が高くなり、タービンの熱落差が増える。
    answer: 真空度
    aliases: [復水器真空度, 復水器真空]
    distractors: [器内圧力, 飽和温度, 清浄度, 過熱度]
    note: 大気圧と器内の絶対圧力との差である。
  - id: water-box
    core: true
    sentence: 表面復水器の管板の外側にあり、海水を多数の冷却管へ配り、また集める部分を [[1]] という。
    answer: 水室
    aliases: [ウォータボックス, 復水器水室]
    distractors: [ホットウェル, 車室, ドラム, 上部胴]
  - id: hotwell
    core: true
    sentence: 表面復水器の底部にあり、冷却管の外面で凝縮して落ちてきた水をためる部分を [[1]] という。
    answer: ホットウェル
    aliases: [ホットウエル, 復水だめ]
    distractors: [水室, ドラム, フラッシュタンク, 脱気器]
  - id: circulating-water-pump
    sentence: 汽力発電所で、取水した大量の海水を復水器の冷却管へ送り込む補機を [[1]] という。
    answer: 循環水ポンプ
    aliases: [CWP]
    distractors: [復水ポンプ, 給水ポンプ, ボイラ循環ポンプ, 空気抽出器]
    note: 復水ポンプは、凝縮した水をホットウェルからくみ出す。
  - id: air-ejector
    core: true
    sentence: 復水器の中にたまる不凝縮ガスを運転中に吸い出し続け、真空を保つ装置を [[1]] という。
    answer: 空気抽出器
    aliases: [エゼクタ, エジェクタ, 空気抽出装置]
    distractors: [脱気器, 誘引通風機, 復水脱塩装置, 真空破壊弁]
  - id: cleanliness-factor
    core: true
    sentence: 復水器の冷却管について、運転中の熱貫流率を、同じ条件での新しい管の熱貫流率で割った値を [[1]] という。
    answer: 清浄度
    aliases: [管清浄度, 清浄率]
    distractors: [真空度, 過冷却度, 終端温度差, 内部効率]
  - id: backwashing
    core: true
    sentence: 弁を切り換えて復水器の冷却水を平常と反対の向きに流し、管の入口をふさいだ貝や海藻を除く操作を [[1]] という。
    answer: 逆洗
    aliases: [逆洗運転, 逆流洗浄, バックウォッシュ]
    distractors: [ボール洗浄, ブロー, 化学洗浄, 炉内パージ]
  - id: ball-cleaning
    sentence: 復水器の運転中に、管の内径より少し大きいスポンジを冷却水とともに流し、内面の汚れをこすり落とす方法を [[1]] という。
    answer: ボール洗浄
    aliases: [スポンジボール洗浄, ボールクリーニング]
    distractors: [逆洗, ブラシ洗浄, 化学洗浄, ジェット洗浄]
  - id: debris-filter
    sentence: 復水器のすぐ手前の循環水管に設け、管路の壁からはがれた海生生物などをこし取って排出するものを [[1]] という。
    answer: 除貝装置
    aliases: [除貝フィルタ, デブリフィルタ]
    distractors: [復水脱塩装置, 電気防食装置, バグフィルタ, 脱気器]
  - id: feedwater-heater
    sentence: 再生サイクルで、ボイラへ戻る水を管の中に通し、管の外で凝縮するタービンの抽気によって温める機器を [[1]] という。
    answer: 給水加熱器
    aliases: [給水ヒータ]
    distractors: [節炭器, 脱気器, 再熱器, 過熱低減器]
    note: 脱気器も抽気で水を温めるが、管を介さず直接触れさせる。
  - id: deaerator
    core: true
    sentence: 給水を細かく散らして蒸気と直接触れさせ、飽和温度にして溶存酸素を追い出す機器を [[1]] という。
    answer: 脱気器
    aliases: [デアレータ, ディアレータ]
    distractors: [空気抽出器, 復水脱塩装置, 過熱低減器, 節炭器]
  - id: condensate-demineralizer
    core: true
    sentence: 貫流ボイラの給水を高純度に保つため、ホットウェルからくみ出した水をイオン交換樹脂に通す設備を [[1]] という。
    answer: 復水脱塩装置
    aliases: [コンデミ, 復水脱塩器]
    distractors: [脱気器, 除貝装置, 空気抽出器, 薬液注入装置]
  - id: hydrazine
    sentence: ボイラ給水の揮発性物質処理で、脱気器で除き切れなかった酸素を取り除くために注入する薬品は [[1]] である。
    answer: ヒドラジン
    aliases: [N2H4]
    distractors: [アンモニア, りん酸ナトリウム, 塩素, 硫酸第一鉄]
    note: アンモニアは、給水を弱アルカリ性に保つために加える。
  - id: combined-water-treatment
    sentence: 貫流ボイラの高純度の給水にアンモニアと微量の酸素を加え、鋼の表面に溶けにくい皮膜を作る方法を [[1]] という。
    answer: 複合水処理
    aliases: [CWT, 酸素処理]
    distractors: [揮発性物質処理, りん酸塩処理, 塩素処理, 電気防食]
figures:
  condenser-section:
    alt: 表面復水器の断面。上から入るタービン排気が、左右の管板の間に渡した冷却管の外面で凝縮し、底のホットウェルにたまる。冷却水は左の水室から冷却管を通って右の水室へ抜ける。上部の胴に低圧給水加熱器があり、管群から空気抽出器へ管が出る。
    draw:
      - { path: 'M116 34V46L76 92V192H112V218H208V192H244V92L204 46V34Z', fill: tint, color: orange, weight: none }
      - { box: [112, 200, 96, 18], fill: shade, color: accent, opaque: true, weight: none }
      - { path: 'M116 34V46L76 92V104H71V90L111 44V34Z', fill: hatch, weight: thin }
      - { path: 'M204 34V46L244 92V104H249V90L209 44V34Z', fill: hatch, weight: thin }
      - { path: 'M76 178V192H112V218H155V223H107V197H71V178Z', fill: hatch, weight: thin }
      - { path: 'M244 178V192H208V218H165V223H213V197H249V178Z', fill: hatch, weight: thin }
      - { path: 'M40 204V132Q40 106 70 106V176H60V204', fill: tint, color: blue }
      - { path: 'M280 204V132Q280 106 250 106V176H260V204', fill: tint, color: blue }
      - { box: [70, 102, 7, 78], fill: solid, color: muted, weight: thin }
      - { box: [243, 102, 7, 78], fill: solid, color: muted, weight: thin }
      - { path: 'M132 106V176M188 106V176', color: muted }
      - group: [69, 115]
        repeat: 5
        step: [0, 13]
        draw:
          - { box: [0, -3, 182, 6], fill: tint, color: blue, opaque: true, weight: none }
          - { path: 'M0 -3H182M0 3H182', color: blue, weight: thin }
      - group: [124, 184]
        repeat: 5
        step: [18, 0]
        draw:
          - { path: 'M0 -3Q5 5 0 5Q-5 5 0 -3Z', fill: solid, color: accent, weight: none }
      - { pipe: [92, 122, 92, 84, 56, 84], width: 6, radius: 6, color: green, opaque: true }
      - { arrow: [56, 84, 38, 84], color: green }
      - { note: [42, 68], text: 空気抽出器へ, small: true, color: green }
      - { circle: [160, 72, 13], fill: shade, color: muted, opaque: true }
      - group: [160, 72]
        repeat: 6
        turn: 60
        draw:
          - { circle: [0, 7, 2], weight: thin }
      - { arrow: [138, 26, 136, 62, 118, 102], smooth: true, color: orange }
      - { arrow: [182, 26, 184, 62, 202, 102], smooth: true, color: orange }
      - { note: [160, 14], text: タービンの排気, color: orange }
      - { pipe: [160, 218, 160, 236], width: 10, color: accent }
      - { arrow: [160, 226, 160, 250], color: accent }
      - { note: [160, 261], text: 復水ポンプへ, small: true }
      - { arrow: [50, 216, 50, 166], color: blue }
      - { arrow: [270, 166, 270, 216], color: blue }
      - { note: [44, 227], text: 冷却水入口, small: true, color: blue }
      - { note: [282, 227], text: 冷却水出口, small: true, color: blue }
      - { callout: [170, 68, 232, 46], label: 低圧給水加熱器, side: right, small: true }
      - { callout: [222, 115, 256, 72], label: 冷却管, side: right }
      - { callout: [247, 105, 280, 96], label: 管板, side: right }
      - { callout: [54, 138, 32, 138], label: 水室, side: left }
      - { callout: [194, 210, 222, 248], label: ホットウェル, side: right }
  deaerator-section:
    alt: 脱気器の断面。上部の脱気室でスプレーから散らされた復水が、何段ものトレイを流れ落ちながら抽気と触れ、下の貯水タンクにたまる。追い出された気体は頂部のベントから出る。
    draw:
      - { path: 'M112 128V46Q112 26 155 26Q198 26 198 46V128H246Q266 128 266 156Q266 184 246 184H64Q44 184 44 156Q44 128 64 128Z', fill: tint, color: orange, weight: none }
      - { path: 'M44 150H266V156Q266 184 246 184H64Q44 184 44 156Z', fill: shade, color: blue, opaque: true, weight: none }
      - { path: 'M151 14V26Q112 27 112 46V108H84M84 118H112V128H64Q44 128 44 156Q44 184 64 184H150V198M160 198V184H246Q266 184 266 156Q266 128 246 128H198V46Q198 27 159 26V14', weight: thick }
      - { pipe: [84, 44, 155, 44, 155, 52], width: 6, radius: 5, color: blue, opaque: true }
      - { path: 'M155 53L128 70M155 53L144 71M155 53L166 71M155 53L182 70', dashed: true, weight: thin, color: blue }
      - group: [122, 76]
        repeat: 4
        step: [18, 0]
        draw:
          - { path: 'M0 0V4H12V0M0 22V26H12V22' }
          - { line: [13, 30, 13, 68], dashed: true, weight: thin, color: blue }
      - group: [131, 87]
        repeat: 3
        step: [18, 0]
        draw:
          - { path: 'M0 0V4H12V0' }
      - { arrow: [62, 44, 84, 44], color: blue }
      - { note: [58, 44], text: 復水, align: right, color: blue }
      - { arrow: [62, 113, 124, 113], color: orange }
      - { note: [58, 113], text: 抽気, align: right, color: orange }
      - { arrow: [155, 22, 155, 0], color: muted, weight: thin }
      - { note: [166, 6], text: ベント（酸素など）, align: left, small: true }
      - { arrow: [155, 186, 155, 212], color: blue }
      - { note: [155, 223], text: 給水ポンプへ, small: true }
      - { callout: [160, 55, 214, 48], label: スプレー, side: right }
      - { callout: [184, 80, 214, 80], label: トレイ, side: right }
      - { callout: [232, 168, 244, 198], label: 貯水タンク, side: bottom }
  temperature-profile:
    alt: 復水器の細管に沿った温度の分布。蒸気の凝縮温度は一定で、冷却水の温度は入口から出口へ向かってΔTだけ上がり、凝縮温度に近づく。出口に残る差が終端温度差である。
    draw:
      - plot: [30, 20, 240, 130]
        x: [0, 1.25]
        y: [17, 33]
        yLabel: 温度
        xTicks: [[0, 入口], [1, 出口]]
        draw:
          - { line: [0, 30, 1, 30], color: orange, label: 蒸気の凝縮温度, side: top }
          - { curve: '30 - 10*exp(-1.204*x)', domain: [0, 1], color: blue }
          - { line: [0, 20, 1.05, 20], dashed: true, weight: thin, color: muted }
          - { dimension: [1, 20, 1, 27], label: '$\Delta T$', side: right }
          - { dimension: [1, 27, 1, 30], label: 終端温度差, side: right, small: true }
          - { note: [0.62, 23], text: 冷却水, color: blue }
  feedwater-path:
    alt: 水は復水器、復水ポンプ、低圧給水加熱器、機器A、給水ポンプ、高圧給水加熱器の順に流れてボイラへ向かう。二つの給水加熱器とAには抽気が入る。
    draw:
      - { box: [0, 40, 66, 40], text: 復水器, id: condenser }
      - { box: [96, 40, 56, 40], text: '復水<br>ポンプ', id: condensatePump }
      - { box: [182, 40, 66, 40], text: '低圧給水<br>加熱器', id: lowHeater }
      - { box: [182, 112, 66, 40], text: A, id: a, fill: tint, color: accent }
      - { box: [96, 112, 56, 40], text: '給水<br>ポンプ', id: feedPump }
      - { box: [0, 112, 66, 40], text: '高圧給水<br>加熱器', id: highHeater }
      - { link: [condenser, condensatePump, lowHeater, a, feedPump, highHeater] }
      - { arrow: [20, 152, 20, 184] }
      - { note: [24, 196], text: ボイラへ }
      - { arrow: [276, 60, 248, 60], color: orange }
      - { note: [280, 60], text: 抽気, align: left, color: orange, small: true }
      - { arrow: [276, 132, 248, 132], color: orange }
      - { note: [280, 132], text: 抽気, align: left, color: orange, small: true }
      - { arrow: [74, 174, 52, 174, 52, 152], color: orange }
      - { note: [78, 174], text: 抽気, align: left, color: orange, small: true }
