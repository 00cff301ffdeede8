title: コンバインドサイクルと熱電併給
basics: [pw-steam-plant, pw-thermodynamics]
figure: energy-flow
overview: |
  ガスタービンの排気は 600 ℃ 前後と高温である。この熱から**排熱回収ボイラ**で蒸気を作り、蒸気タービンも回すのが**コンバインドサイクル発電**である。
  燃料の熱を 1 とすると、ガスタービンが $\eta_G$ を電気にし、残りの $1-\eta_G$ が排気に移る。排気の熱のうち蒸気側で電気になる割合を $\eta_S$ とすれば、全体の熱効率は次のようになる。
  $$\eta=\eta_G+(1-\eta_G)\eta_S$$
  出力の約3分の2をガスタービンが受け持つので、同じ出力の汽力発電より温排水が少ない。軸の構成は二つある。
  - **一軸形**：両タービンと発電機を1本の軸につなぐ。軸ごとに起動停止でき、運転する軸の数を変えれば部分負荷でも効率が高い。
  - **多軸形**：複数のガスタービンの排熱で作った蒸気を大形の蒸気タービン1台に集める。定格出力での効率に優れる。
  **石炭ガス化複合発電**（IGCC）は、石炭を一酸化炭素と水素を主な可燃成分とするガスに変え、精製してからガスタービンで燃やす。
  排熱を蒸気や温水のまま需要家で使うのが**コージェネレーション**（熱電併給）である。電気と利用した熱の和を燃料の熱で割った値を総合効率といい、熱の需要が発生量に見合うほど高くなる。
pitfalls:
  - 二つの熱効率をそのまま足さない。蒸気側に入るのは、ガスタービンが電気にしなかった残りの熱である。
  - $\eta_S$ の分母が排気の熱か、蒸気が受け取った熱かを確かめる。後者なら排熱回収ボイラの回収率も掛ける。
example:
  problem: ガスタービンの熱効率が 40% で、その排気の熱の 30% が蒸気側で電気になる。全体の熱効率と、全出力に占めるガスタービンの割合を求める。
  solution: |
    燃料の熱を 1 とすると、排気へ移る熱は 0.60 である。
    $$\eta=0.40+0.60\times0.30=0.58$$
    ガスタービンの分担は、この内訳から分かる。
    $$\frac{0.40}{0.58}\fallingdotseq0.69$$
    捨てる熱の側から $1-0.60\times0.70$ と計算しても同じ熱効率になる。
  given: { eta_G: 40, eta_S: 30 }
  results:
    - 1 - (1 - eta_G/100)*(1 - eta_S/100)
    - eta_G/(eta_G + (100 - eta_G)*eta_S/100)
questions:
  - id: condenser-heat
    form: numeric
    difficulty: 3
    tags: [ガスタービン・複合発電, 熱サイクルと効率]
    needsPaper: true
    stem: 排熱回収式のコンバインドサイクル発電設備が、合計出力 420 MW、熱効率 56% で運転している。ガスタービン単体の熱効率は 38% で、残りの熱は排気に移り、その 80% が排熱回収ボイラで蒸気に伝わる。復水器で冷却水に捨てられる毎秒の熱量に最も近いものはどれか。助燃は行わず、煙突と復水器以外での損失、及びポンプの動力は無視する。
    given: { P: 420, eta: 56, eta_G: 38, recovery: 80 }
    steps: |
      fuelHeat = P/(eta/100)
      gasOutput = fuelHeat*eta_G/100
      exhaustHeat = fuelHeat - gasOutput
      steamHeat = exhaustHeat*recovery/100
    position: 1
    answer:
      text: 237 MW
      value: steamHeat - (P - gasOutput)
      why: |
        燃料の熱から順に行き先を追う。入熱は $420/0.56=750$ MW なので、ガスタービンと蒸気タービンの出力は
        $$P_G=750\times0.38=285\ \mathrm{MW}$$
        $$P_S=420-285=135\ \mathrm{MW}$$
        である。蒸気が受け取る熱は
        $$(750-285)\times0.8=372\ \mathrm{MW}$$
        で、このうち電気にならなかった分が復水器へ行く。
        $$372-135=237\ \mathrm{MW}$$
        煙突から出る 93 MW と出力 420 MW を足すと、入熱の 750 MW に戻る。
    wrong:
      - text: 264 MW
        value: steamHeat*(1 - (eta - eta_G)/(100 - eta_G))
        why: 排気の熱を分母とする蒸気側の効率 29.0% を、蒸気が受け取った熱に掛けて出力を求めている。回収率を二重に数えている。
      - text: 330 MW
        value: fuelHeat - P
        why: 入熱から出力を引いた損失の合計である。煙突から大気へ出る 93 MW は復水器を通らない。
      - text: 372 MW
        value: steamHeat
        why: 蒸気が受け取った熱である。蒸気タービンで電気になる 135 MW を引いていない。
      - text: 465 MW
        value: exhaustHeat
        why: ガスタービンの排気がもつ熱である。ここから煙突の損失と蒸気タービンの出力が除かれる。
  - id: recovery-boiler-temperatures
    form: blanks
    difficulty: 3
    tags: [ガスタービン・複合発電, ボイラと燃焼]
    needsPaper: false
    figure: temperature-profile
    stem: |
      排熱回収ボイラの中の排ガスと水・蒸気の温度を図に示す。区間Bは (ア) に当たる。排ガスの流量と入口温度、及び温度差 $\Delta T$ を変えずに蒸気の圧力を高く設計すると、区間AとBで回収できる熱の合計は (イ) 。煙突へ出る排ガスの温度を下げるには、 (ウ) のが有効である。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 蒸発器　(イ) 減る　(ウ) 低圧の蒸気系統を加える
      why: |
        熱を受けても水の温度が変わらない区間Bは、飽和温度で沸騰している蒸発器である。Aは過熱器、Cは節炭器に当たる。
        Bを出る排ガスの温度は、飽和温度に $\Delta T$（ピンチポイント温度差）を足した値になる。圧力を上げると飽和温度が上がるので、排ガスは高温のままBを出てしまい、AとBでの回収量は減る。
        残った低温の熱でも、飽和温度の低い低圧の水なら沸かせる。大形機が高圧・中圧・低圧の系統を並べた複圧式とするのは、蒸気の質と回収量を両立させるためである。
    wrong:
      - text: (ア) 蒸発器　(イ) 増える　(ウ) 低圧の蒸気系統を加える
        why: 高圧の蒸気ほど多くの熱を受け取ると考えている。飽和温度とともにBの出口の排ガス温度も上がるので、排ガスを冷やせる幅は狭まる。
      - text: (ア) 節炭器　(イ) 増える　(ウ) 低圧の蒸気系統を加える
        why: 節炭器は給水の温度が上がっていく区間Cである。高圧ほど飽和温度が高く、AとBでの排ガスの温度降下は小さくなる。
      - text: (ア) 節炭器　(イ) 減る　(ウ) 抽気で給水を加熱する
        why: 温度が一定の区間は沸騰を表す。抽気による給水加熱は汽力発電では有効だが、ここでは排ガスの出口温度を上げてしまう。
      - text: (ア) 過熱器　(イ) 増える　(ウ) 抽気で給水を加熱する
        why: 過熱器は最も高温の区間Aである。高圧化も抽気による給水加熱も蒸気サイクルの効率は高めるが、排熱の回収量は減らす。
  - id: plant-configurations
    form: concept
    difficulty: 2
    tags: [ガスタービン・複合発電]
    needsPaper: false
    stem: 複合発電の軸の構成と石炭ガス化複合発電（IGCC）について、**誤っている**記述はどれか。
    position: 5
    answer:
      text: IGCCのガス化炉は、石炭を過剰な空気と反応させて燃料ガスを作る。
      why: |
        ガス化炉に送る空気や酸素は、完全燃焼に必要な量より少なくする。石炭の一部を燃やした熱で残りを分解・反応させ、一酸化炭素と水素を含む可燃性のガスを得るためである。これを部分酸化という。
        空気を過剰に与えるのは、燃料を燃やし切りたい通常のボイラである。ガス化炉で同じことをすれば二酸化炭素と水蒸気になってしまい、ガスタービンの燃焼器で燃やせる成分が残らない。
    wrong:
      - text: 一軸形を並べた発電所は、運転する軸を減らして部分負荷の効率を保てる。
        why: 残した軸を定格出力の近くで運転できるので、発電所全体の出力が低くても熱効率が落ちにくい。
      - text: 多軸形は、蒸気を集めて蒸気タービンを大形にできる。
        why: 複数の排熱回収ボイラの蒸気を1台に集める。大形の蒸気タービンは効率が高く、定格での連続運転に向く。
      - text: 助燃のない排熱回収式は、蒸気タービンの単独運転ができない。
        why: 蒸気の熱源がガスタービンの排気なので、ガスタービンが全台止まれば蒸気を作れなくなる。
      - text: IGCCでは、燃料ガスの硫黄分やばいじんをガスタービンの手前で除く。
        why: 翼の腐食や摩耗を防ぐため、ガス精製設備を通してから燃焼器へ送る。燃焼前は処理するガスの体積も小さい。
  - id: cogeneration-fuel-saving
    form: numeric
    difficulty: 2
    tags: [ガスタービン・複合発電, 熱サイクルと効率]
    needsPaper: true
    stem: コージェネレーション設備が、燃料の熱の 35% を電気、40% を蒸気として供給し、どちらも余さず使われている。同じ電気を需要端での熱効率 42% の火力発電から受け、同じ蒸気を効率 90% のボイラで作る場合を基準にすると、燃料の熱量の削減率に最も近いものはどれか。
    given: { electricity: 35, heat: 40, eta_P: 42, eta_B: 90 }
    steps: |
      plantFuel = electricity/eta_P
      boilerFuel = heat/eta_B
      computeSavingPercent(referenceFuel) = 100*(referenceFuel - 1)/referenceFuel
    position: 4
    answer:
      text: 21.7%
      value: computeSavingPercent(plantFuel + boilerFuel)
      why: |
        同じ電気と熱を得るのに要する燃料どうしを比べる。コージェネレーションの燃料を 100 とすれば、電気は 35、蒸気は 40 である。これらを別々に作ると、燃料は
        $$\frac{35}{0.42}+\frac{40}{0.90}\fallingdotseq127.8$$
        だけ要る。これを基準にした削減率は
        $$\frac{127.8-100}{127.8}\fallingdotseq0.217$$
        となる。蒸気を使わずに捨てると基準は 83.3 になり、かえって燃料が増える。熱の需要があって初めて省エネルギーになる。
    wrong:
      - text: 12.0%
        value: computeSavingPercent((electricity + heat)/((eta_P + eta_B)/2))
        why: 火力発電とボイラの効率を単純に平均した 66% を基準にしている。電気と蒸気は、それぞれの効率で燃料に直す。
      - text: 16.2%
        value: computeSavingPercent(plantFuel + heat*eta_B/1e4)
        why: 蒸気の熱にボイラ効率を掛けている。必要な燃料は、得たい熱を効率で割って求める。
      - text: 18.9%
        value: computeSavingPercent(plantFuel + heat/100)
        why: 蒸気の熱をそのままボイラの燃料としており、ボイラの損失が抜けている。
      - text: 27.8%
        value: 100*(plantFuel + boilerFuel - 1)
        why: 燃料の差をコージェネレーションの燃料で割っている。分母は、基準である別々に作る場合の燃料である。
figures:
  energy-flow:
    alt: 燃料の熱1がガスタービンに入り、ηGが電気になる。残りは排気として排熱回収ボイラへ入り、蒸気タービンでその一部が電気になる。ほかは煙突と復水器へ出る。
    draw:
      - { box: [80, 30, 110, 30], id: gas, text: ガスタービン, fill: tint, color: orange }
      - { box: [80, 100, 110, 30], id: boiler, text: 排熱回収ボイラ }
      - { box: [80, 170, 110, 30], id: steam, text: 蒸気タービン, fill: tint, color: blue }
      - { arrow: [135, -4, 135, 30], label: '燃料の熱 $1$', side: right, labelAt: 0.35 }
      - { arrow: [135, 60, 135, 100], label: '排気 $1-\eta_G$', side: right }
      - { arrow: [135, 130, 135, 170], label: 蒸気, side: right }
      - { arrow: [190, 45, 222, 45], color: accent }
      - { note: [228, 45], text: '電気 $\eta_G$', align: left, color: accent }
      - { arrow: [190, 185, 222, 185], color: accent }
      - { note: [228, 185], text: '電気<br>$(1-\eta_G)\eta_S$', align: left, color: accent }
      - { arrow: [80, 115, 50, 115], color: muted }
      - { note: [44, 115], text: 煙突, align: right }
      - { arrow: [80, 185, 50, 185], color: muted }
      - { note: [44, 185], text: 復水器, align: right }
  temperature-profile:
    alt: 横軸は排ガスが入口から放出した熱量。排ガスの温度は直線的に下がる。水・蒸気は逆向きに流れ、区間Cで昇温し、Bで一定、Aで再び昇温する。BとCの境での両者の温度差がΔTである。
    draw:
      - plot: [30, 20, 260, 180]
        x: [0, 1.06]
        y: [0, 660]
        xLabel: 排ガスが放出した熱量
        yLabel: 温度
        draw:
          - { line: [0.22, 0, 0.22, 250], dashed: true, weight: thin, color: muted }
          - { line: [0.72, 0, 0.72, 250], dashed: true, weight: thin, color: muted }
          - { line: [0, 610, 1, 235], color: orange, head: end, label: 排ガス, side: top-right, labelAt: 0.35 }
          - { line: [1, 60, 0.72, 250, 0.22, 250, 0, 520], color: blue, head: end }
          - { note: [0.45, 205], text: 水・蒸気, color: blue }
          - { dimension: [0.72, 250, 0.72, 340], label: '$\Delta T$', side: left }
          - { note: [0.11, 45], text: A }
          - { note: [0.47, 45], text: B }
          - { note: [0.84, 45], text: C }
