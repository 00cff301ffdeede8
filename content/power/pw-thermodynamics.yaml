title: 熱力学の基本量
overview: |
  ## 第一法則とエンタルピー
  **熱力学第一法則**はエネルギーの保存を表す。物体に加えた熱 $Q$ は、分子の運動などとして蓄えられる**内部エネルギー** $U$ の増加と、外部への仕事 $W$ になる。
  $$Q=\Delta U+W$$
  流れる蒸気では、圧力 $p$ で体積 $V$ を押し込む仕事を含めた**エンタルピー** $H=U+pV$ を使う。ボイラ（**等圧変化**）で受ける熱も、タービン（熱の出入りのない**断熱変化**）でする仕事も、入口と出口の $H$ の差になるからである。1 kg 当たりの値を**比エンタルピー** $h$、タービンの入口と出口でのその差を**熱落差**という。弁の狭い隙間を通って圧力だけを失う**絞り**では、熱も仕事も出入りしないので $h$ は変わらない。
  ## 第二法則とエントロピー
  **エントロピー** $S$ は、絶対温度 $T$ で熱 $\Delta Q$ を可逆的に（摩擦などの損失なしに）受けると $\Delta Q/T$ だけ増える量で、1 kg 当たりの値を**比エントロピー** $s$ という。可逆な断熱変化では変わらず、摩擦や絞りがあると増える。
  **熱力学第二法則**によれば、熱機関は受けた熱（**受熱量**）の一部を低温側へ捨てなければならず、捨てた熱（**放熱量**）との差だけが仕事になる。高温 $T_1$ と低温 $T_2$ の間の効率の上限は、二つの等温変化と二つの断熱変化からなる**カルノーサイクル**の値である。
  $$\eta=1-\frac{T_2}{T_1}$$
  ![カルノーサイクルの圧力と体積](carnot-pv)
  ## 熱サイクル線図
  状態の移り変わりを描いた図を**熱サイクル線図**という。$p$-$V$ 線図では曲線の下の面積が仕事を、$T$-$s$ 線図では熱量を表し、どちらも一巡して囲む面積が正味の仕事になる。$h$-$s$ 線図は**モリエ線図**とも呼ばれ、可逆な**断熱膨張**が縦の直線になり、その長さから熱落差を読める。
  ## 水と蒸気の状態
  ![一定の圧力で水を加熱したときの温度](heating-curve)
  水を一定の圧力で熱すると、**飽和温度**に達して**飽和水**となり、沸騰を始める。水と蒸気が混じった**湿り蒸気**の間は温度が変わらず、水分のない**乾き飽和蒸気**を経て**過熱蒸気**になる。温度を上げるのに使われる熱を**顕熱**、温度を変えずに水を蒸気にする熱を**蒸発潜熱**という。
  湿り蒸気のうち蒸気の質量の割合が**乾き度** $x$、残りの $1-x$ が**湿り度**である。過熱蒸気の温度と、その圧力での飽和温度との差は**過熱度**という。圧力が高いほど飽和温度は上がって蒸発潜熱は減り、**臨界点**（約 22.1 MPa、374 ℃）で蒸発潜熱は零になる。
formulas:
  - name: カルノーサイクルの熱効率
    tex: \eta=1-\frac{T_2}{T_1}
    note: $T_1$ は高温熱源、$T_2$ は低温熱源の絶対温度 [K]。この二つの熱源の間で働く熱機関の効率の上限である。
  - name: 湿り蒸気の比エンタルピー
    tex: h=h'+xr
    note: $h'$ はその圧力での飽和水の比エンタルピー、$r$ は蒸発潜熱、$x$ は乾き度。
pitfalls:
  - カルノー効率の温度は絶対温度である。セルシウス温度に 273 を足してから比をとる。
  - 断熱は「熱の出入りがない」ことで、「温度が変わらない」ことではない。断熱膨張で仕事をした気体は温度が下がる。
example:
  problem: シリンダ内の気体を圧力 200 kPa に保ったまま 210 kJ の熱を加えたところ、体積が 0.5 m³ から 0.8 m³ に増えた。内部エネルギーとエンタルピーの増加を求める。
  solution: |
    等圧変化の仕事は、圧力と体積の増加の積である。
    $$W=200\times(0.8-0.5)=60\ \mathrm{kJ}$$
    第一法則により、残りが内部エネルギーになる。
    $$\Delta U=210-60=150\ \mathrm{kJ}$$
    エンタルピーの増加は $\Delta U+p\Delta V=210\ \mathrm{kJ}$ で、加えた熱に等しい。
  given: { p: 200, Q: 210, V_1: 0.5, V_2: 0.8 }
  results:
    - p*(V_2 - V_1)
    - Q - p*(V_2 - V_1)
questions:
  - id: reading-ts-diagram
    form: blanks
    difficulty: 1
    tags: [熱サイクルと効率]
    needsPaper: false
    figure: cycle-ts
    stem: |
      カルノーサイクルを、絶対温度 $T$ とエントロピー $S$ の線図に示す。状態BからCへの変化は (ア) であり、長方形ABCDの面積は1サイクルの (イ) を表す。高温熱源が 527 ℃、低温熱源が 27 ℃ のとき、熱効率は約 (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 断熱膨張　(イ) 正味の仕事　(ウ) 62.5%
      why: |
        BからCではエントロピーが一定なので熱の出入りがなく、温度が下がっているから**断熱膨張**である。
        この線図では線の下の面積が熱量になる。ABの下が受熱量、CDの下が放熱量で、その差である長方形が**正味の仕事**を表す。
        二つの面積は横幅が同じなので、熱量の比は絶対温度の比に等しい。
        $$\eta=1-\frac{27+273}{527+273}=1-\frac{300}{800}=0.625$$
    wrong:
      - text: (ア) 断熱膨張　(イ) 受熱量　(ウ) 94.9%
        why: 受熱量は、ABから横軸までの面積全体である。94.9% は、セルシウス温度のまま $1-27/527$ とした値である。
      - text: (ア) 断熱圧縮　(イ) 受熱量　(ウ) 62.5%
        why: 断熱圧縮は温度が上がるDからAの変化である。受熱量は、長方形にCDの下の放熱量を加えた面積になる。
      - text: (ア) 等温膨張　(イ) 正味の仕事　(ウ) 94.9%
        why: 等温膨張は水平に進むAからBの変化である。効率も、絶対温度に直さずに計算している。
      - text: (ア) 等温膨張　(イ) 受熱量　(ウ) 37.5%
        why: BからCでは温度が下がり、長方形は受熱量と放熱量の差である。37.5% は $300/800$ で、捨てる熱の割合に当たる。
  - id: steam-properties
    form: concept
    difficulty: 1
    tags: [熱サイクルと効率]
    needsPaper: false
    stem: 臨界圧力より低い圧力での水と蒸気の性質について、正しい記述はどれか。
    position: 4
    answer:
      text: 湿り蒸気を等圧で加熱しても、乾き切るまで温度は上がらない。
      why: |
        湿り蒸気は、飽和水と飽和蒸気が混じった状態である。この間に加えた熱は水を蒸気に変える**蒸発潜熱**に使われるので、温度はその圧力の飽和温度にとどまり、乾き度だけが増えていく。
        水分がなくなった状態が乾き飽和蒸気で、そこから先は再び温度が上がって過熱蒸気になる。温度が一定の間も、熱を受けた分だけエンタルピーとエントロピーは増えている。
    wrong:
      - text: 水が沸騰を始める飽和温度は、圧力が高いほど低くなる。
        why: 飽和温度は圧力とともに上がる。大気圧では 100 ℃ だが、10 MPa では約 311 ℃ である。
      - text: 水 1 kg の蒸発に要する潜熱は、臨界圧力に近づくほど大きくなる。
        why: 圧力が上がると水と蒸気の性質の差が縮まり、潜熱は小さくなる。臨界点では零である。
      - text: 過熱度とは、過熱蒸気の温度と臨界温度との差をいう。
        why: 過熱度の基準は臨界温度ではなく、その蒸気の圧力での飽和温度である。
      - text: 乾き度 0.9 の湿り蒸気は、質量の 90% が水滴である。
        why: 乾き度は蒸気の側の質量の割合である。0.9 なら水滴は 10% で、こちらを湿り度という。
terms:
  - id: enthalpy
    core: true
    sentence: 蒸気の内部エネルギーに圧力と体積の積を加えた状態量で、等圧変化での増加が受熱量に等しいものを [[1]] という。
    answer: エンタルピー
    aliases: [エンタルピ]
    distractors: [エントロピー, エクセルギー, 顕熱, 熱落差]
  - id: entropy
    core: true
    sentence: 可逆的に受けた熱量を絶対温度で割った分だけ増え、可逆な断熱膨張では一定に保たれる状態量を [[1]] という。
    answer: エントロピー
    aliases: [エントロピ]
    distractors: [エンタルピー, 内部エネルギー, 乾き度, 過熱度]
  - id: carnot-cycle
    core: true
    sentence: 二つの等温変化と二つの断熱変化からなり、与えられた二つの熱源の間で最高の効率を示すものを [[1]] という。
    answer: カルノーサイクル
    distractors: [ランキンサイクル, ブレイトンサイクル, 再生サイクル, 再熱サイクル]
  - id: sensible-heat
    sentence: ボイラの給水が沸騰を始めるまでに受け取る熱のように、物質の温度を変えるのに使われる熱を [[1]] という。
    answer: 顕熱
    distractors: [蒸発潜熱, 比熱, 熱落差, 凝縮熱]
  - id: latent-heat
    core: true
    sentence: 一定の圧力のもとで、飽和水 1 kg を温度を変えずにすべて気体にするのに要する熱量を [[1]] という。
    answer: 蒸発潜熱
    aliases: [気化熱, 蒸発熱]
    distractors: [顕熱, 熱落差, 低位発熱量, 定圧比熱]
  - id: dryness
    sentence: 飽和水と飽和蒸気が混じった状態で、全体の質量のうち気体になっている部分の割合を [[1]] という。
    answer: 乾き度
    aliases: [かわき度, クオリティ]
    distractors: [湿り度, 過熱度, ボイド率, 相対湿度]
    note: 質量ではなく体積で測った蒸気の割合がボイド率である。
  - id: superheat
    sentence: タービン入口などの蒸気の温度が、その圧力での飽和温度をどれだけ上回っているかを表す値を [[1]] という。
    answer: 過熱度
    aliases: [スーパーヒート]
    distractors: [乾き度, 熱落差, 過冷却度, 終端温度差]
  - id: critical-point
    core: true
    sentence: 水の圧力を上げていくと飽和水と飽和蒸気の密度が近づく。約 22.1 MPa で両者の区別がなくなる状態を [[1]] という。
    answer: 臨界点
    aliases: [臨界状態]
    distractors: [三重点, 沸点, 酸露点, 飽和点]
  - id: heat-drop
    sentence: 蒸気タービンの入口と出口の比エンタルピーの差で、蒸気 1 kg がする仕事に当たるものを [[1]] という。
    answer: 熱落差
    aliases: [エンタルピー落差, ヒートドロップ]
    distractors: [熱消費率, 蒸発潜熱, 過熱度, 顕熱]
  - id: mollier-chart
    sentence: 蒸気の比エンタルピーを縦軸、比エントロピーを横軸にとり、タービンの仕事を縦の長さで読める図を [[1]] という。
    answer: モリエ線図
    aliases: [h-s線図, i-s線図, モリエル線図]
    distractors: [熱勘定図, T-s線図, p-V線図, ハイランド円線図]
figures:
  heating-curve:
    alt: 横軸が加えた熱、縦軸が温度のグラフ。水の温度は飽和温度まで上がり、飽和水から乾き飽和蒸気までの湿り蒸気の間は一定で、過熱蒸気になると再び上がる。
    draw:
      - plot: [60, 20, 240, 150]
        x: [0, 10.5]
        y: [0, 10]
        xLabel: 加えた熱
        yLabel: 温度
        yTicks: [[5, 飽和温度]]
        draw:
          - { line: [0, 5, 2.5, 5], dashed: true, weight: thin, color: muted }
          - { line: [7, 5, 9.4, 5], dashed: true, weight: thin, color: muted }
          - { line: [2.5, 0, 2.5, 5], dashed: true, weight: thin, color: muted }
          - { line: [7, 0, 7, 5], dashed: true, weight: thin, color: muted }
          - { line: [0, 0.6, 2.5, 5], color: blue, weight: thick }
          - { line: [2.5, 5, 7, 5], color: accent, weight: thick, label: 湿り蒸気, side: bottom, small: true }
          - { line: [7, 5, 8.7, 9], color: orange, weight: thick }
          - { note: [8.6, 9.8], text: 過熱蒸気, color: orange, small: true }
          - { note: [1.6, 1.8], text: 水, color: blue, small: true }
          - { dot: [2.5, 5] }
          - { callout: [2.5, 5, 1.8, 7], label: 飽和水, side: top, small: true }
          - { dot: [7, 5] }
          - { callout: [7, 5, 5.6, 7], label: 乾き飽和蒸気, side: top, small: true }
          - { dimension: [2.5, 1, 7, 1], label: 蒸発潜熱, side: top, small: true }
          - { dimension: [9, 5, 9, 9], label: 過熱度, side: right, small: true }
  carnot-pv:
    alt: 理想気体のカルノーサイクルの圧力と体積の線図。AからBが等温膨張、BからCが断熱膨張、CからDが等温圧縮、DからAが断熱圧縮で、囲む面積が仕事になる。
    draw:
      - plot: [30, 20, 270, 200]
        x: [0, 5.3]
        y: [0, 6.6]
        xLabel: $V$
        yLabel: $p$
        draw:
          - { curve: 'min(6/x, 10.149/x^(5/3))', domain: [1, 4.734], fillTo: 'max(3.6/x, 6/x^(5/3))', weight: none, color: accent }
          - { curve: '6/x', domain: [1, 2.2], color: orange, head: middle }
          - { curve: '10.149/x^(5/3)', domain: [2.2, 4.734], color: ink }
          - { curve: '3.6/x', domain: [2.152, 4.734], color: blue }
          - { curve: '6/x^(5/3)', domain: [1, 2.152], color: ink }
          - { dot: [1, 6], label: A, side: left }
          - { dot: [2.2, 2.727], label: B, side: top-right }
          - { dot: [4.734, 0.76], label: C, side: right }
          - { dot: [2.152, 1.673], label: D, side: bottom-left }
          - { note: [2.6, 6], text: 'A→B 等温膨張（$T_1$）', align: left, small: true, color: orange }
          - { note: [2.6, 5.3], text: B→C 断熱膨張, align: left, small: true }
          - { note: [2.6, 4.6], text: 'C→D 等温圧縮（$T_2$）', align: left, small: true, color: blue }
          - { note: [2.6, 3.9], text: D→A 断熱圧縮, align: left, small: true }
  cycle-ts:
    alt: 縦軸が絶対温度、横軸がエントロピーの線図。左上のAから右上のB、右下のC、左下のDへ時計回りに長方形を描く。
    draw:
      - plot: [40, 20, 220, 140]
        x: [0, 4]
        y: [0, 980]
        xLabel: $S$
        yLabel: $T$
        yTicks: [0]
        draw:
          - { polygon: [1, 800, 3.2, 800, 3.2, 300, 1, 300], fill: tint, color: accent, weight: none }
          - { line: [1, 800, 3.2, 800], head: middle }
          - { line: [3.2, 800, 3.2, 300], head: middle }
          - { line: [3.2, 300, 1, 300], head: middle }
          - { line: [1, 300, 1, 800], head: middle }
          - { dot: [1, 800], label: A, side: top-left }
          - { dot: [3.2, 800], label: B, side: top-right }
          - { dot: [3.2, 300], label: C, side: bottom-right }
          - { dot: [1, 300], label: D, side: bottom-left }
