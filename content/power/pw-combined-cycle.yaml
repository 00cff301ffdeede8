title: コンバインドサイクルと熱電併給
basics: [pw-steam-plant, pw-thermodynamics]
prerequisites: [pw-gas-turbine]
overview: |
  ## 二つのサイクルを重ねる
  ガスタービンの排気は 600 ℃ 前後と高温である。この**排熱**で蒸気を作り、蒸気タービンも回すのが**コンバインドサイクル発電**（複合発電）である。高温側のブレイトンサイクルを**トッピングサイクル**、低温側のランキンサイクルを**ボトミングサイクル**という。
  ![コンバインドサイクルのT-s線図](stacked-cycles)
  絶対温度 $T$ とエントロピー $s$ の線図では、1→2が圧縮機、2→3が燃焼器、3→4がガスタービン、4→1が排気の放熱である。その熱の一部で給水がa→bと過熱蒸気になり、b→cで蒸気タービンを回し、c→aで復水する。受熱は高温、放熱は低温になるので、熱効率が高い。
  ![熱の流れ](energy-flow)
  燃料の熱を 1 とすると、ガスタービンが $\eta_G$ を電気にし、残りの $1-\eta_G$ が排気に移る。排気の熱のうち蒸気側で電気になる割合を $\eta_S$ とすれば、全体の**プラント熱効率**は次のようになる。
  $$\eta=\eta_G+(1-\eta_G)\eta_S$$
  最新の設備では、低位発熱量基準で 60% を超える。出力の約3分の2をガスタービンが受け持つので、同じ出力の汽力発電より温排水が少なく、起動も速い。反面、気温が上がると最大出力が下がる。
  ## 排熱回収ボイラ
  ![排熱回収ボイラ（単圧式）の断面](recovery-boiler)
  **排熱回収ボイラ**（HRSG：Heat Recovery Steam Generator）では、排ガスが**過熱器**、**蒸発器**、**節炭器**の順に通る。蒸発器の水は飽和温度のままなので、排ガスとの温度差は蒸発器のガス出口で最も小さくなる。ここを**ピンチポイント**という。蒸気を高圧にすると飽和温度が上がり、排ガスを十分に冷やせない。そこで大形機は、低圧の蒸気系統を加えた**複圧式**として残りの熱も回収する。抽気による給水の加熱は、排ガスの出口温度を上げてしまうので普通は行わない。窒素酸化物を除く**脱硝装置**は、排ガスが触媒に適した温度になる伝熱面の間に置く。
  ## 方式と軸の構成
  - **排熱回収方式**：排気の熱だけで蒸気を作る。最も簡単で、現在の主流である。蒸気タービンの単独運転はできない。
  - **排気助燃方式**：排熱回収ボイラの入口で、排気に残る酸素で燃料を追加して燃やす（**助燃**）。出力は増えるが、熱効率は一般に下がる。
  - **排気再燃方式**：排気を、火炉をもつ通常のボイラの燃焼用空気として使う。押込通風機を備えれば、蒸気タービンの単独運転もできる。
  - **給水加熱方式**：排気で汽力設備の給水を温める。
  - **過給ボイラ方式**：圧縮機の空気でボイラを加圧燃焼させ、その排ガスでガスタービンを回す。
  既設の汽力設備にガスタービンを加えて出力と効率を高めることを**リパワリング**といい、既設のボイラを生かせる排気再燃方式などを使う。
  両タービンと発電機を1本の軸につなぐものが**一軸形**である。軸ごとに起動停止でき、運転する軸の数を変えれば部分負荷でも効率が高い。**多軸形**は、複数のガスタービンの排熱で作った蒸気を大形の蒸気タービン1台に集めるので、定格出力での効率に優れる。
  ## 石炭ガス化複合発電
  **石炭ガス化複合発電**（**IGCC**：Integrated coal Gasification Combined Cycle）は、**ガス化炉**で石炭を理論量より少ない空気や酸素と反応させ（**部分酸化**）、**一酸化炭素**と水素を主な可燃成分とするガスに変える。硫黄分とばいじんを**ガス精製設備**で除いてから、ガスタービンで燃やす。灰は溶かしてガラス状の**スラグ**にする。これに対し**加圧流動床複合発電**（PFBC）は、石炭を加圧したボイラで燃やし切り、その排ガスでガスタービンを回す。
  ## コージェネレーション
  需要地で発電し、排熱も蒸気や温水として使うのが**コージェネレーション**（熱電併給）である。電気と、実際に利用した熱の和を燃料の熱で割った値を**総合エネルギー効率**（総合効率）、熱を電気で割った値を**熱電比**という。**原動機**などの発電装置は、需要の熱電比と必要な温度に合わせて選ぶ。
  - **ガスエンジン**：都市ガスなどと空気の混合気に点火する往復機関。発電効率が高く、排ガスから蒸気や温水を、シリンダの冷却水から温水を得る。
  - **ディーゼルエンジン**：圧縮した空気に液体燃料を噴射して自己着火させる。発電効率は高いが、窒素酸化物やすすが多い。
  - **ガスタービン**：排熱がほぼすべて高温の排ガスで、熱電比が大きい。蒸気を多く使う工場に向く。
  - **燃料電池**：電気化学反応で発電し、小容量でも効率が高く静かである。
  夏は、排熱を熱源とする**吸収冷凍機**で冷房すれば熱が余りにくい。運転には、電力需要に合わせる**電主熱従運転**と、熱需要に合わせる**熱主電従運転**がある。
formulas:
  - name: コンバインドサイクルの熱効率
    tex: \eta=\eta_G+(1-\eta_G)\eta_S
    note: $\eta_G$ はガスタービンの熱効率、$\eta_S$ は排気の熱のうち蒸気側で電気になる割合。助燃のない排熱回収方式で成り立つ。
  - name: 総合エネルギー効率
    tex: \eta_T=\frac{W+Q_u}{Q_f}
    note: $W$ は発電した電気、$Q_u$ は実際に利用した熱、$Q_f$ は燃料の熱で、単位をそろえる。捨てた熱は $Q_u$ に含めない。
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
  - id: efficiency-with-supplementary-firing
    form: numeric
    difficulty: 3
    tags: [ガスタービン・複合発電, 熱サイクルと効率]
    needsPaper: true
    stem: コンバインドサイクル発電設備が、助燃なしで合計出力 420 MW、熱効率 56% で運転している。ガスタービン単体の熱効率は 38% で、残りの熱は排気に移る。ガスタービンの運転は変えずに、排熱回収ボイラの入口で燃料を追加して燃やし（助燃）、合計出力を 450 MW に増やした。このときの設備全体の熱効率に最も近いものはどれか。排熱回収ボイラに入る熱（排気と助燃の合計）のうち電気になる割合は、助燃の前後で変わらないものとする。
    given: { P: 420, eta: 56, eta_G: 38, P_new: 450 }
    steps: |
      fuelHeat = P/(eta/100)
      gasOutput = fuelHeat*eta_G/100
      exhaustHeat = fuelHeat - gasOutput
      steamEfficiency = (P - gasOutput)/exhaustHeat
      computeEfficiency(addedHeat) = 100*P_new/(fuelHeat + addedHeat)
    position: 1
    answer:
      text: 52.7%
      value: computeEfficiency((P_new - gasOutput)/steamEfficiency - exhaustHeat)
      why: |
        まず、助燃の前の収支から蒸気側の効率 $\eta_S$ を求める。入熱は $420/0.56=750$ MW、ガスタービンの出力はその 38% の 285 MW である。蒸気タービンの出力を排気の熱で割る。
        $$\eta_S=\frac{420-285}{750-285}\fallingdotseq0.2903$$
        助燃の熱はガスタービンを通らず、この効率でしか電気にならない。出力を 30 MW 増やすのに要する熱は
        $$\frac{30}{0.2903}\fallingdotseq103.3\ \mathrm{MW}$$
        であり、これを入熱に加える。
        $$\eta=\frac{450}{750+103.3}\fallingdotseq0.527$$
        助燃は、熱効率の低下と引換えに出力を増やす手段である。
    wrong:
      - text: 54.3%
        value: computeEfficiency((P_new - P)/(eta_G/100))
        why: 増えた 30 MW をガスタービンの熱効率 38% で割って、助燃の熱としている。助燃の熱を電気にするのは蒸気側である。
      - text: 56.0%
        value: computeEfficiency((P_new - P)/(eta/100))
        why: 助燃の熱も 56% が電気になるとしている。56% は、ガスタービンと蒸気タービンで2段階に使った熱の効率である。
      - text: 59.3%
        value: computeEfficiency((P_new - P)*steamEfficiency)
        why: 増えた 30 MW に蒸気側の効率 29.0% を掛けて、助燃の熱としている。出力から入熱を求めるときは効率で割る。
      - text: 60.0%
        value: computeEfficiency(0)
        why: 入熱を 750 MW のままとしている。排熱回収ボイラで燃やした燃料も入熱に数える。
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
      text: IGCCのガス化炉は、石炭を理論空気量より多い空気と反応させて燃料ガスを作る。
      why: |
        空気の量の大小が逆である。ガス化炉に送る空気や酸素は、完全燃焼に必要な理論量より少なくする。石炭の一部を燃やした熱で残りを分解・反応させ、一酸化炭素と水素を含む可燃性のガスを得るためである。これを部分酸化という。
        空気を過剰に与えるのは、燃料を燃やし切りたい通常のボイラである。ガス化炉で同じことをすれば二酸化炭素と水蒸気になってしまい、ガスタービンの燃焼器で燃やせる成分が残らない。
    wrong:
      - text: 一軸形を並べた発電所は、運転する軸を減らして部分負荷の効率を保てる。
        why: この記述は正しい。残した軸を定格出力の近くで運転できるので、発電所全体の出力が低くても熱効率が落ちにくい。
      - text: 多軸形は、蒸気を集めて蒸気タービンを大形にできる。
        why: この記述は正しい。複数の排熱回収ボイラの蒸気を1台に集める。大形の蒸気タービンは効率が高く、定格での連続運転に向く。
      - text: 助燃のない排熱回収式は、蒸気タービンの単独運転ができない。
        why: この記述は正しい。蒸気の熱源がガスタービンの排気なので、ガスタービンが全台止まれば蒸気を作れなくなる。
      - text: IGCCでは、燃料ガスの硫黄分やばいじんをガスタービンの手前で除く。
        why: この記述は正しい。翼の腐食や摩耗を防ぐため、ガス精製設備を通してから燃焼器へ送る。燃焼前は処理するガスの体積も小さい。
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
terms:
  - id: heat-recovery-steam-generator
    core: true
    sentence: コンバインドサイクル発電で、ガスタービンを出たガスを過熱器、蒸発器、節炭器の順に通して蒸気を作る設備を [[1]] という。
    answer: 排熱回収ボイラ
    aliases: [HRSG, 廃熱回収ボイラ, 排ガスボイラ]
    distractors: [再生器, 過給ボイラ, ガス化炉, 湿分分離加熱器]
  - id: bottoming-cycle
    sentence: 二つの熱機関を組み合わせた複合発電で、もう一方が捨てた熱を受けて働く低温側を [[1]] という。
    answer: ボトミングサイクル
    distractors: [トッピングサイクル, ブレイトンサイクル, 再生サイクル, カルノーサイクル]
  - id: fully-fired-cycle
    core: true
    sentence: 複合発電のうち、ガスタービンを出たガスを、火炉をもつ通常のボイラの燃焼用空気として使うものを [[1]] という。
    answer: 排気再燃方式
    aliases: [排気再燃形, 排気再燃式]
    distractors: [排気助燃方式, 排熱回収方式, 過給ボイラ方式, 給水加熱方式]
  - id: supplementary-fired-cycle
    sentence: 複合発電のうち、排熱回収ボイラの入口のダクトにバーナを置き、ガスの温度を上げて蒸気を増やすものを [[1]] という。
    answer: 排気助燃方式
    aliases: [排気助燃形, 排気助燃式]
    distractors: [排気再燃方式, 給水加熱方式, 過給ボイラ方式, ボイラ追従方式]
  - id: supercharged-boiler-cycle
    sentence: 複合発電のうち、圧縮機の空気で火炉を加圧して燃焼させ、蒸気を作った後のガスでガスタービンを回すものを [[1]] という。
    answer: 過給ボイラ方式
    aliases: [過給ボイラ形]
    distractors: [排気再燃方式, 排気助燃方式, 排熱回収方式, 給水加熱方式]
  - id: single-shaft
    core: true
    sentence: 複合発電で、ガスタービンと蒸気タービンが共通の発電機を回す組を並べ、運転する組の数で出力を変える構成を [[1]] という。
    answer: 一軸形
    aliases: [一軸型, 1軸形, シングルシャフト]
    distractors: [多軸形, クロスコンパウンド, 複圧式, 排気再燃方式]
    note: 部分負荷の効率に優れる。多軸形は蒸気タービンを大形にでき、定格での効率に優れる。
  - id: pinch-point
    sentence: 排熱回収ボイラの蒸発器のガス出口にある、排ガスと水の温度差が最も小さくなる箇所を [[1]] という。
    answer: ピンチポイント
    aliases: [ピンチ点]
    distractors: [臨界点, 酸露点, ホットスポット, 三重点]
  - id: repowering
    sentence: 既設の汽力発電設備にガスタービンを追加して複合発電とし、出力と熱効率を高めることを [[1]] という。
    answer: リパワリング
    distractors: [コージェネレーション, ランバック, モータリング, プルサーマル]
  - id: coal-gasification-combined-cycle
    core: true
    sentence: 石炭を部分酸化して一酸化炭素と水素を含む燃料に変え、ガスタービンと蒸気タービンで発電する方式の略称は [[1]] である。
    answer: IGCC
    aliases: [石炭ガス化複合発電]
    distractors: [PFBC, USC, CCS, HRSG]
    note: PFBC（加圧流動床複合発電）は、石炭をボイラで燃やし切った排ガスでガスタービンを回す。
  - id: cogeneration
    core: true
    sentence: 需要地に置いた原動機で発電し、その排熱も給湯、冷暖房、工場の蒸気などに使う仕組みを [[1]] という。
    answer: コージェネレーション
    aliases: [熱電併給, コジェネ, コジェネレーション, CHP, CGS]
    distractors: [コンバインドサイクル, リパワリング, ヒートポンプ, 再生サイクル]
  - id: heat-to-power-ratio
    sentence: コージェネレーションの原動機を選ぶときの指標で、蒸気や温水として得るエネルギーを発電量で割った値を [[1]] という。
    answer: 熱電比
    distractors: [熱消費率, 総合エネルギー効率, 成績係数, 燃料比]
    note: 一般に、ガスタービンはガスエンジンやディーゼルエンジンより大きい。
  - id: overall-energy-efficiency
    core: true
    sentence: コージェネレーションで、発電した電気と有効に利用した排熱の和を、投入した燃料の熱量で割った値を [[1]] という。
    answer: 総合エネルギー効率
    aliases: [総合効率, 総合熱効率]
    distractors: [送電端熱効率, 排熱回収効率, 熱電比, タービン室効率]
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
  stacked-cycles:
    alt: 温度とエントロピーの線図。高温側にガスタービンのサイクル1、2、3、4があり、その放熱の曲線4から1の下に、蒸気のサイクルa、b、cがある。
    draw:
      - plot: [30, 20, 260, 200]
        x: [0, 1.5]
        y: [0, 6.2]
        xLabel: $s$
        yLabel: $T$
        draw:
          - { curve: '2.0*exp((x - 0.15)*0.95)', domain: [0.15, 1.3], fillTo: 'exp((x - 0.15)*1.05)', color: orange, head: middle }
          - { line: [0.15, 1, 0.15, 2], color: orange }
          - { line: [1.3, 5.963, 1.3, 3.345], color: orange, head: middle }
          - { curve: 'exp((x - 0.15)*1.05)', domain: [0.15, 1.3], color: orange }
          - { polygon: [0.55, 1.02, 0.7, 1.4, 0.85, 1.88, 1.12, 1.88, 1.2, 2.3, 1.27, 2.85, 1.27, 1.02], fill: tint, color: blue }
          - { note: [0.82, 2.9], text: ガス, small: true }
          - { note: [1.02, 1.42], text: 蒸気, small: true }
          - { dot: [0.15, 1], label: '1', side: left }
          - { dot: [0.15, 2], label: '2', side: left }
          - { dot: [1.3, 5.963], label: '3', side: right }
          - { dot: [1.3, 3.345], label: '4', side: right }
          - { dot: [0.55, 1.02], label: a, side: bottom }
          - { dot: [1.27, 2.85], label: b, side: bottom-right }
          - { dot: [1.27, 1.02], label: c, side: right }
  recovery-boiler:
    alt: 横形の排熱回収ボイラの断面。左から入ったガスタービンの排気が、過熱器、蒸発器、脱硝装置、節炭器を通って煙突へ抜ける。給水は節炭器から上部のドラムに入り、蒸発器との間を循環し、蒸気は過熱器を通って蒸気タービンへ向かう。
    draw:
      - { path: 'M10 150H34L70 90H262L280 112V40H308V186H10Z', fill: tint, color: orange, weight: none }
      - { path: 'M10 150H34L70 90H262L280 112V40M308 40V186H10', weight: thick }
      - { path: 'M140 42V30H104V170Q104 176 99 176Q94 176 94 170V106Q94 100 89 100Q84 100 84 106V170Q84 176 79 176Q74 176 74 170V60', color: accent }
      - { arrow: [74, 62, 74, 60, 48, 60], color: accent }
      - { note: [44, 60], text: 蒸気, align: right }
      - { path: 'M130 69V174M137 73V174M144 73V174', color: blue }
      - { pipe: [151, 68, 158, 80, 158, 176, 126, 176], width: 5, radius: 4, color: blue }
      - { circle: [140, 58, 16], fill: background }
      - { path: 'M124 58A16 16 0 0 0 156 58Z', fill: shade, color: blue, weight: thin }
      - { box: [180, 94, 20, 88], fill: hatch, color: green, opaque: true, weight: thin }
      - { path: 'M252 60V170Q252 176 247 176Q242 176 242 170V106Q242 100 237 100Q232 100 232 106V170Q232 176 227 176Q222 176 222 170V62', color: blue }
      - { arrow: [222, 62, 157, 62], color: blue }
      - { arrow: [252, 44, 252, 76], color: blue }
      - { note: [252, 33], text: 給水 }
      - { arrow: [12, 168, 58, 168], color: orange }
      - { note: [20, 134], text: 排気 }
      - { arrow: [266, 156, 294, 150, 294, 56], color: orange }
      - { note: [296, 27], text: 煙突 }
      - { callout: [148, 50, 170, 36], label: ドラム, side: right }
      - { callout: [84, 160, 78, 200], label: 過熱器, side: bottom }
      - { callout: [137, 160, 132, 200], label: 蒸発器, side: bottom }
      - { callout: [190, 166, 190, 200], label: 脱硝装置, side: bottom }
      - { callout: [242, 160, 250, 200], label: 節炭器, side: bottom }
