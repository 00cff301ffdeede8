title: 伝導・対流・放射の伝熱
basics: [mc-heat-quantity]
prerequisites: [th-calculus, th-time-constant]
overview: |
  熱が高温側から低温側へ移ることを**伝熱**といい、伝導、対流、放射の三つの形がある。
  ## 伝導
  **伝導**（熱伝導）は、物質が移動せずに、その中を熱が伝わる現象である。単位面積を通る熱流を**熱流束**（熱流密度、W/m²）といい、これは温度 $\theta$ の勾配に比例する（**フーリエの法則**）。断面積 $S$ を $x$ の向きに通る熱流 $\Phi$ は
  $$\Phi=-\lambda S\frac{d\theta}{dx}$$
  となる。負号は温度の下がる向きに流れることを表す。$\lambda$ は**熱伝導率**で、単位は W/(m·K)、その逆数が**熱抵抗率**である。厚さ $l$ の平板では勾配が一様なので、熱抵抗は $l/(\lambda S)$ になる。固体どうしの合わせ目には、微小な隙間による**接触熱抵抗**が加わる。
  断面積が変わる形は、薄い層に分けて熱抵抗を足し合わせる。長さ $L$ の円筒では、半径 $r$、厚さ $dr$ の層の面積が $2\pi rL$ なので、内半径 $a$ から外半径 $b$ までの熱抵抗は
  $$R=\int_a^b\frac{dr}{2\pi\lambda Lr}=\frac{1}{2\pi\lambda L}\ln\frac{b}{a}$$
  である。球なら、面積を $4\pi r^2$ として同じように積分する。
  ## 対流
  **対流**は、流体の動きが熱を運ぶ現象である。温度差で生じる浮力によるものを**自然対流**、ファンやポンプによるものを**強制対流**という。固体の表面のすぐ近くには、流体の温度が急に変わる薄い**温度境界層**ができる。表面と、十分に離れた流体との温度差を $\Delta\theta$ とすると
  $$\Phi=hS\Delta\theta$$
  が成り立つ（**ニュートンの冷却法則**）。$h$ は**熱伝達係数**（熱伝達率）で、単位は W/(m²·K)、表面の熱抵抗は $1/(hS)$ である。
  $h$ は物質に固有の値ではなく、流速や形で変わる。$h$ に代表の長さを掛けて流体の熱伝導率で割った無次元数が**ヌセルト数**で、流れの状態を表す**レイノルズ数**（自然対流では**グラスホフ数**）と、流体の性質を表す**プラントル数**から実験式で求める。沸騰や凝縮を伴うと $h$ は非常に大きい。密閉した管の中の蒸発と凝縮で、動力なしに熱を運ぶ素子が**ヒートパイプ**である。
  ## 壁を通り抜ける熱
  ![2層の炉壁の温度分布と熱回路](wall-circuit)
  炉壁では各層と表面の熱抵抗が直列になり、温度差は熱抵抗に比例して配分される。壁の両側の流体の間で、温度差 1 K、面積 1 m² 当たりに通る熱流を**熱通過率**（熱貫流率）という。
  円筒に断熱材を巻く場合は、外半径 $b$ を増すと伝導の熱抵抗が増える一方、表面の熱抵抗 $1/(2\pi bLh)$ は減る。和を $b$ で微分して零とおくと、$b=\lambda/h$（**臨界半径**）で和が最小になることが分かる。
  ## 放射
  **放射**（熱放射、ふく射）は電磁波による伝熱で、真空中でも起こる。入射した放射をすべて吸収する**黒体**は、絶対温度 $T$ のとき単位面積から $\sigma T^4$ を放射する（**ステファン・ボルツマンの法則**）。$\sigma$ は $5.67\times10^{-8}$ W/(m²·K⁴) である。実際の面の放射はその $\varepsilon$ 倍で、$\varepsilon$ を**放射率**という。温度 $T_1$ の物体が温度 $T_2$ の十分に広い壁に囲まれているとき、出す分から受ける分を引いた熱流は
  $$\Phi=\varepsilon\sigma S(T_1^4-T_2^4)$$
  となり、高温ほど放射の比重が増す。一般の2面の間では、一方から出た放射のうち他方に届く割合である**形態係数**も関係する。これは面の形と位置関係だけで決まる。
  ## 温度の時間変化
  熱容量 $C$ の物体が熱抵抗 $R$ を通して放熱するとき、温度は**熱時定数** $CR$ で指数関数的に変化する。物体の中を温度の変化が広がる速さは、熱伝導率を密度と比熱の積で割った**熱拡散率**（温度伝導率、m²/s）で決まる。
  ## 温度の測定
  ![熱電対による炉の温度測定](thermocouple)
  **熱電対**は、2種類の金属の二つの接点に温度差があると起電力が生じる**ゼーベック効果**を使う。起電力の表は**基準接点**（冷接点）が 0 ℃ のときの値なので、基準接点の温度に当たる起電力を足して換算する（基準接点補償）。計器までの延長には、常温付近の起電力の特性が熱電対とほぼ等しい**補償導線**を使う。
  **測温抵抗体**は白金などの抵抗が温度とともにほぼ直線的に増すことを、**サーミスタ**は半導体の抵抗が温度で大きく変わることを利用する。**放射温度計**は、放射の強さを設定された放射率で割って温度に換算するもので、高温の物や動く物を非接触で測れる。
formulas:
  - name: 平板と表面の熱抵抗
    tex: |
      R=\frac{l}{\lambda S}
      R=\frac{1}{hS}
    note: 上は厚さ $l$ の平板の伝導、下は表面の対流。$S$ は面積、$\lambda$ は熱伝導率、$h$ は熱伝達係数。
  - name: 円筒の熱抵抗
    tex: R=\frac{1}{2\pi\lambda L}\ln\frac{b}{a}
    note: $a$ は内半径、$b$ は外半径、$L$ は長さ、$\lambda$ は熱伝導率。熱が半径方向だけに流れるとき。
  - name: 放射による熱流
    tex: \Phi=\varepsilon\sigma S(T_1^4-T_2^4)
    note: 放射率 $\varepsilon$、表面積 $S$、絶対温度 $T_1$ の物体が、絶対温度 $T_2$ の十分に広い壁に囲まれているとき。$\sigma$ はステファン・ボルツマン定数。
  - name: 一定の電力による温度上昇
    tex: \theta=PR\bigl(1-e^{-t/(CR)}\bigr)
    note: $P$ は電力、$R$ は周囲への熱抵抗、$C$ は熱容量。内部の温度が一様な物体を、周囲と同じ温度から加熱するとき。
pitfalls:
  - 熱伝導率の単位は W/(m·K)、熱伝達係数の単位は W/(m²·K) である。表面の熱抵抗には厚さが入らない。
  - 放射の熱流は、絶対温度の4乗の差に比例する。温度差の4乗ではなく、セルシウス温度も使えない。
  - 直列の各層で等しいのは熱流である。温度差は熱抵抗に比例して配分され、断熱材に大きくかかる。
example:
  problem: 熱容量 90 kJ/K、周囲への熱抵抗 0.02 K/W の槽を、周囲と同じ温度から 4 kW で加熱する。槽内の温度は一様として、温度上昇が 60 K になるまでの時間を求める。$\ln4=1.386$ とする。
  solution: |
    温度上昇を $\theta$ とすると、電力は蓄熱と放熱に分かれる。
    $$P=C\frac{d\theta}{dt}+\frac{\theta}{R}$$
    最終値 $PR$ は 80 K、時定数 $CR$ は 1800 s、すなわち 30 分である。$t$ を分で表すと
    $$60=80(1-e^{-t/30})$$
    から $e^{-t/30}=1/4$ となり、$t=30\ln4$ で約 41.6 分を得る。放熱がなければ 22.5 分で済む。
  given: { C: 90, R: 0.02, P: 4, targetRise: 60 }
  steps: |
    secondsPerKelvin(theta) = C*1000/(P*1000 - theta/R)
  results:
    - P*1000*R
    - C*1000*R
    - integrate(secondsPerKelvin, 0, targetRise)/60
    - C*targetRise/P/60
questions:
  - id: insulation-thickness
    form: numeric
    difficulty: 3
    tags: [伝熱とヒートポンプ]
    needsPaper: true
    figure: furnace-wall
    stem: 電気炉の平らな炉壁を、図のように厚さ 300 mm の耐火れんがと断熱材の2層で作る。内面が 820 ℃、外気が 20 ℃ の定常状態で、外面を 70 ℃ にする断熱材の厚さ $d$ に最も近いものはどれか。熱伝導率はれんがが 1.2 W/(m·K)、断熱材が 0.16 W/(m·K)、外面の熱伝達係数は放射の分を含めて 10 W/(m²·K) とし、層の間の接触熱抵抗は無視する。
    given: { l: 300, innerTemperature: 820, airTemperature: 20, outerTemperature: 70, lambda_1: 1.2, lambda_2: 0.16, h: 10 }
    steps: |
      heatFlux = h*(outerTemperature - airTemperature)
      brickResistance = l/1000/lambda_1
      wallDrop = innerTemperature - outerTemperature
      totalDrop = innerTemperature - airTemperature
    position: 2
    answer:
      text: 200 mm
      value: (totalDrop/heatFlux - brickResistance - 1/h)*lambda_2*1000
      why: |
        定常状態では、れんが、断熱材、外面を同じ熱流が通る。1 m² 当たりの熱流 $q$ は、両側の温度が分かっている外面の熱伝達から決まる。
        $$q=10\times(70-20)=500\ \mathrm{W/m^2}$$
        れんがの中での温度降下は、熱流と熱抵抗の積である。
        $$\Delta\theta_1=500\times\frac{0.3}{1.2}=125\ \mathrm{K}$$
        層の境界は 695 ℃ となり、70 ℃ までの残り 625 K を断熱材が受け持つ。
        $$625=500\times\frac{d}{0.16}$$
        これを解いて $d$ は 0.2 m となる。れんがより薄い断熱材に、れんがの5倍の温度差がかかる。
    wrong:
      - text: 131 mm
        value: (wallDrop/(h*outerTemperature) - brickResistance)*lambda_2*1000
        why: 熱伝達係数に外面の温度 70 ℃ を掛け、熱流を 700 W/m² としている。掛けるのは外気との温度差である。
      - text: 216 mm
        value: (totalDrop/heatFlux - brickResistance)*lambda_2*1000
        why: 内面と外気の差 800 K を、2層だけで受け持たせている。そのうち 50 K は外面と外気の間にかかる。
      - text: 240 mm
        value: wallDrop/heatFlux*lambda_2*1000
        why: れんがの熱抵抗を見落とし、内面と外面の差 750 K を断熱材だけで受け持たせている。
      - text: 256 mm
        value: totalDrop/heatFlux*lambda_2*1000
        why: 内面から外気までの熱抵抗の合計を、そのまま断熱材の厚さに換算している。れんがと外面の分を引く必要がある。
  - id: spherical-shell-temperature-difference
    form: symbolic
    difficulty: 3
    tags: [伝熱とヒートポンプ]
    needsPaper: true
    stem: 内半径 $a$、外半径 $b$ の中空の球を、熱伝導率 $\lambda$ の断熱材で作り、内部のヒータで一定の電力 $P$ を消費する。熱は半径方向に一様に流れるものとして、定常状態での内面と外面の温度差を表す式はどれか。
    given: { a: 0.7, b: 1.9, lambda: 1.3, P: 2.2 }
    steps: |
      temperatureGradient(r) = P/(lambda*4*pi*r^2)
    position: 1
    answer:
      text: $\frac{P(b-a)}{4\pi\lambda ab}$
      value: integrate(temperatureGradient, a, b)
      why: |
        熱の通る面積が半径とともに広がるので、薄い球殻に分けて考える。半径 $r$、厚さ $dr$ の球殻は、面積 $4\pi r^2$ の平板とみなせる。
        $$dR=\frac{dr}{4\pi\lambda r^2}$$
        これらは直列なので、$a$ から $b$ まで足し合わせる。$1/r^2$ の積分は $-1/r$ である。
        $$R=\frac{1}{4\pi\lambda}\left(\frac{1}{a}-\frac{1}{b}\right)=\frac{b-a}{4\pi\lambda ab}$$
        定常状態では電力 $P$ がそのまま熱流になるので、温度差は $PR$ である。
        壁が薄く $b$ が $a$ に近ければ、厚さ $b-a$、面積 $4\pi a^2$ の平板の式に戻る。
    wrong:
      - text: $\frac{P(b-a)}{4\pi\lambda a^2}$
        why: 内面の面積のままの平板として計算している。外側ほど面積が広がるので、実際の温度差はこれより小さい。
      - text: $\frac{P(b-a)}{\pi\lambda(a+b)^2}$
        why: 半径の相加平均での面積を使った平板の近似である。壁が厚いと、温度差を小さく見積もる。
      - text: $\frac{P(b-a)}{4\pi\lambda b^2}$
        why: 外面の面積をもつ平板として計算している。内側ほど熱の通り道が狭いので、実際の温度差はこれより大きい。
      - text: $\frac{P}{4\pi\lambda a}$
        why: 無限遠まで積分している。断熱材があるのは半径 $b$ までなので、$1/b$ の項が残る。
  - id: radiating-heater-temperature
    form: numeric
    difficulty: 2
    tags: [伝熱とヒートポンプ]
    needsPaper: true
    stem: 真空炉の中で、表面積 0.1 m²、放射率 0.6 の棒状の発熱体が 4.2 kW を消費している。これを囲む炉壁は十分に広く、温度は 727 ℃ である。熱は放射だけで伝わるものとして、定常状態での発熱体の表面温度に最も近いものはどれか。ステファン・ボルツマン定数は $5.67\times10^{-8}$ W/(m²·K⁴)、0 ℃ は 273 K とする。
    given: { S: 0.1, epsilon: 0.6, P: 4.2, theta_2: 727, sigma: 5.67e-8 }
    steps: |
      T_2 = theta_2 + 273
      blackBodyTerm = P*1000/(sigma*S)
    position: 4
    answer:
      text: 950 ℃
      value: (blackBodyTerm/epsilon + T_2^4)^(1/4) - 273
      why: |
        発熱体が出す放射と、炉壁から受け取る放射との差が消費電力に等しい。
        $$P=\varepsilon\sigma S(T_1^4-T_2^4)$$
        $\varepsilon\sigma S$ は $3.402\times10^{-9}$ W/K⁴、炉壁の絶対温度 $T_2$ は 1000 K である。
        $$T_1^4=\frac{4200}{3.402\times10^{-9}}+1000^4$$
        $$T_1^4\fallingdotseq2.235\times10^{12}$$
        4乗根は、電卓で平方根を2回とれば求まる。2.235 の4乗根は 1.223 なので $T_1$ は 1223 K、273 を引いて 950 ℃ となる。
    wrong:
      - text: 781 ℃
        value: (blackBodyTerm/epsilon)^(1/4) - 273
        why: 炉壁から戻ってくる放射を無視している。炉壁が高温なので、$T_2^4$ の項は省略できない。
      - text: 823 ℃
        value: (blackBodyTerm*epsilon + T_2^4)^(1/4) - 273
        why: 電力を放射率で割るところを、掛けている。放射率が小さいほど、同じ熱を出すのに高い温度が要る。
      - text: 876 ℃
        value: (blackBodyTerm + T_2^4)^(1/4) - 273
        why: 放射率を 1 とした、発熱体が黒体の場合の温度である。
      - text: 1223 ℃
        value: (blackBodyTerm/epsilon + T_2^4)^(1/4)
        why: 絶対温度の 1223 K を、セルシウス温度に戻さずに答えている。
  - id: thermometer-errors
    form: blanks
    difficulty: 2
    tags: [伝熱とヒートポンプ, 電気加熱・加工]
    needsPaper: false
    stem: |
      炉の温度測定に使う熱電対は、(ア) 効果を利用する。基準接点が 25 ℃ のまま補償をせず、基準接点 0 ℃ の起電力の表で換算すると、実際より (イ) 温度が得られる。また、一つの波長帯の放射の強さを測る放射温度計で、放射率を対象の真の値より小さく設定すると、実際より (ウ) 温度が表示される。
      空欄に当てはまる組合せはどれか。周囲からの放射の反射は無視する。
    position: 5
    answer:
      text: (ア) ゼーベック　(イ) 低い　(ウ) 高い
      why: |
        2種類の金属で閉回路を作り、二つの接点に温度差を与えると起電力が生じる。これがゼーベック効果である。基準接点が 25 ℃ だと、起電力は 0 ℃ から 25 ℃ までの分だけ小さくなり、表から読む温度は低く出る。この分を足すのが基準接点補償である。
        放射温度計は、受けた放射の強さを設定された放射率で割り、黒体の強さに直してから温度に換算する。設定が小さすぎると割った結果が大きくなりすぎるので、表示は高く出る。逆に、光沢のある金属を放射率 1 のまま測れば低く出る。
    wrong:
      - text: (ア) ペルチェ　(イ) 低い　(ウ) 低い
        why: ペルチェ効果は、電流によって接点で吸熱や発熱が起こる現象である。放射温度計が低く出るのは、放射率を大きく設定したときである。
      - text: (ア) トムソン　(イ) 高い　(ウ) 高い
        why: トムソン効果は、温度勾配のある1種類の導体に電流を流したときの吸熱や発熱である。基準接点が温まると起電力は減る。
      - text: (ア) ゼーベック　(イ) 高い　(ウ) 低い
        why: 誤差の向きがどちらも逆である。起電力は基準接点の温度に当たる分だけ減り、放射の強さは設定した放射率で割られる。
      - text: (ア) ゼーベック　(イ) 低い　(ウ) 低い
        why: 対象の放射率が設定より小さい場合と混同している。設定のほうが小さいと、計器は放射の不足を補正しすぎる。
terms:
  - id: fourier-law
    core: true
    sentence: 固体の中を単位面積当たりに流れる熱流は、その場所の温度勾配に比例する。この関係を [[1]] という。
    answer: フーリエの法則
    aliases: [フーリエ則, 熱伝導の法則]
    distractors: [ニュートンの冷却法則, ウィーンの変位則, ジュールの法則, ステファン・ボルツマンの法則]
    note: 比例定数が熱伝導率である。
  - id: heat-flux
    core: true
    sentence: 伝熱で、単位時間に単位面積を通過する熱量を [[1]] といい、単位は W/m² である。
    answer: 熱流束
    aliases: [熱流密度, ヒートフラックス]
    distractors: [熱流, 熱通過率, 熱伝達係数, 熱拡散率]
    note: 電気回路の電流密度に当たる。
  - id: thermal-conductivity
    core: true
    sentence: 固体の中の熱流束を温度勾配の大きさで割った、単位が W/(m·K) の物性値を [[1]] という。
    answer: 熱伝導率
    aliases: [熱伝導度]
    distractors: [熱伝達係数, 熱通過率, 熱拡散率, 熱抵抗率]
    note: 熱伝達係数と熱通過率の単位は W/(m²·K) である。
  - id: heat-transfer-coefficient
    core: true
    sentence: 固体の表面から流体へ移る熱流束を、表面と流体の温度差で割った値を [[1]] といい、流速や面の形で変わる。
    answer: 熱伝達係数
    aliases: [熱伝達率, 表面熱伝達率, 境膜伝熱係数]
    distractors: [熱伝導率, 熱拡散率, 形態係数, 熱抵抗]
    note: 熱伝導率と違って、物質に固有の値ではない。
  - id: overall-coefficient
    sentence: 壁で隔てられた二つの流体の間で、流体どうしの温度差 1 K、壁の面積 1 m² 当たりに移る熱流を [[1]] という。
    answer: 熱通過率
    aliases: [熱貫流率, 総括伝熱係数, U値]
    distractors: [熱伝導率, 熱拡散率, 熱抵抗, 熱流束]
    note: 両側の表面の熱伝達と、壁の中の伝導をまとめた値である。
  - id: newton-cooling-law
    sentence: 固体の表面から対流で失われる熱流は、表面と周囲の流体との温度差に比例する。この関係を [[1]] という。
    answer: ニュートンの冷却法則
    aliases: [ニュートンの冷却則]
    distractors: [フーリエの法則, ステファン・ボルツマンの法則, キルヒホッフの放射則, ウィーンの変位則]
  - id: natural-convection
    sentence: 温められた流体が膨張し、浮力で上昇することによって熱が運ばれる伝熱を [[1]] という。
    answer: 自然対流
    aliases: [自由対流]
    distractors: [強制対流, 熱伝導, 熱放射, 凝縮熱伝達]
    note: ファンやポンプで流れを作る場合は強制対流という。
  - id: nusselt-number
    sentence: 対流による伝熱で、熱伝達係数に代表の長さを掛け、流体の熱伝導率で割った無次元数を [[1]] という。
    answer: ヌセルト数
    aliases: [ヌッセルト数, Nu]
    distractors: [レイノルズ数, プラントル数, グラスホフ数, フーリエ数]
    note: 流体が静止して伝導だけで伝える場合の何倍の熱が伝わるかを表す。
  - id: heat-pipe
    sentence: 密閉した管に少量の液を入れ、高温端での蒸発と低温端での凝縮によって、動力なしに熱を運ぶ素子を [[1]] という。
    answer: ヒートパイプ
    aliases: [heat pipe]
    distractors: [ヒートポンプ, ヒートシンク, ペルチェ素子, シーズヒータ]
    note: ヒートポンプは、動力を使って低温側から高温側へ熱を運ぶ。
  - id: view-factor
    core: true
    sentence: 二つの面の間の放射伝熱で、一方の面から出た放射のうち他方の面に届く割合を [[1]] という。
    answer: 形態係数
    aliases: [形状係数, 角関係, ビューファクタ]
    distractors: [放射率, 吸収率, 熱伝達係数, 熱通過率]
    note: 面の形と位置関係だけで決まり、温度や材質にはよらない。
  - id: thermal-diffusivity
    sentence: 熱伝導率を密度と比熱の積で割った値で、物体の中を温度の変化が伝わる速さを表すものを [[1]] という。
    answer: 熱拡散率
    aliases: [温度伝導率, 温度拡散率]
    distractors: [熱通過率, 熱容量, 熱時定数, 熱伝達係数]
    note: 単位は m²/s である。
  - id: seebeck-effect
    core: true
    sentence: 2種類の金属で閉回路を作り、二つの接点を異なる温度に保つと起電力が生じる現象を [[1]] という。
    answer: ゼーベック効果
    aliases: [Seebeck効果]
    distractors: [ペルチェ効果, トムソン効果, ホール効果, ジュール・トムソン効果]
    note: 熱電対の原理である。逆に、電流で接点に吸熱や発熱が起こるのがペルチェ効果である。
  - id: compensating-cable
    core: true
    sentence: 熱電対の端子から離れた計器までをつなぐのに使う、常温付近の起電力の特性が熱電対とほぼ等しい電線を [[1]] という。
    answer: 補償導線
    aliases: [熱電対用補償導線]
    distractors: [リッツ線, マンガニン線, ニクロム線, 同軸ケーブル]
    note: 銅線で延長すると、端子と計器の温度差の分だけ誤差が出る。
  - id: resistance-thermometer
    sentence: 白金などの金属の細線に一定の微小電流を流し、その両端の電圧から温度を求めるセンサを [[1]] という。
    answer: 測温抵抗体
    aliases: [RTD]
    distractors: [熱電対, サーミスタ, 放射温度計, サーモパイル]
    note: サーミスタは半導体を使い、温度による抵抗の変化がずっと大きい。
  - id: radiation-thermometer
    sentence: 圧延中の鋼材のように高温で動いている物を、触れずに測れるが、表面の状態に応じた補正が要る計器は [[1]] である。
    answer: 放射温度計
    aliases: [パイロメータ, 赤外線温度計, 放射高温計]
    distractors: [熱電温度計, 測温抵抗体, バイメタル温度計, サーミスタ]
    note: 対象の放射率を正しく設定しないと誤差が出る。
figures:
  wall-circuit:
    alt: 2層の壁の温度分布と熱回路。温度は各層の中で直線的に下がり、表面から外気へさらに下がる。二つの伝導の熱抵抗と表面の熱抵抗が直列になる。
    draw:
      - { box: [40, 25, 85, 110], fill: tint, color: muted }
      - { box: [125, 25, 85, 110], color: muted }
      - { note: [82, 12], text: 耐火材, small: true }
      - { note: [167, 12], text: 断熱材, small: true }
      - { note: [255, 12], text: 外気, small: true }
      - { line: [40, 36, 125, 54, 210, 112], color: accent }
      - { curve: ['210 + 85*t', '127 - 15*exp(-7*t)'], domain: [0, 1], color: accent, weight: normal }
      - { note: [80, 64], text: 温度, color: accent, small: true }
      - { arrow: [228, 66, 285, 66], label: '熱流 $\Phi$', side: top }
      - { resistor: [40, 160, 125, 160], label: '$\frac{l_1}{\lambda_1S}$', side: bottom }
      - { resistor: [125, 160, 210, 160], label: '$\frac{l_2}{\lambda_2S}$', side: bottom }
      - { resistor: [210, 160, 295, 160], label: '$\frac{1}{hS}$', side: bottom }
      - { dot: [40, 160] }
      - { dot: [125, 160] }
      - { dot: [210, 160] }
      - { dot: [295, 160] }
  furnace-wall:
    alt: 炉内の側から順に、厚さ300mmの耐火れんがと厚さdの断熱材が重なる炉壁の断面。内面は820℃、外面は70℃、外気は20℃である。
    draw:
      - { box: [70, 20, 100, 105], fill: tint, color: orange }
      - { box: [170, 20, 56, 105], fill: tint, color: muted }
      - { note: [120, 72], text: 耐火れんが }
      - { note: [198, 72], text: 断熱材 }
      - { note: [36, 36], text: 炉内 }
      - { note: [282, 38], text: '外気<br>20 ℃' }
      - { dot: [70, 98], label: '内面<br>820 ℃', side: left }
      - { dot: [226, 98], label: '外面<br>70 ℃', side: right }
      - { dimension: [70, 138, 170, 138], label: 300 mm, side: bottom }
      - { dimension: [170, 138, 226, 138], label: '$d$', side: bottom }
  thermocouple:
    alt: 炉壁を貫く保護管の中に熱電対があり、先端の測温接点が炉内にある。炉の外の端子から計器の基準接点までを補償導線でつなぐ。
    draw:
      - { box: [10, 30, 70, 100], fill: tint, color: orange, weight: none }
      - { box: [80, 30, 28, 100], fill: hatch, weight: thin }
      - { path: 'M136 68H40A12 12 0 0 0 40 92H136Z', fill: background, weight: thin }
      - { box: [136, 60, 24, 40], radius: 4, weight: thin }
      - { line: [38, 80, 52, 74, 148, 74], color: accent }
      - { line: [38, 80, 52, 86, 148, 86], color: blue }
      - { line: [148, 74, 250, 74], color: accent, dashed: true }
      - { line: [148, 86, 250, 86], color: blue, dashed: true }
      - { box: [250, 56, 56, 48], text: 計器 }
      - { dot: [38, 80] }
      - { terminal: [148, 74] }
      - { terminal: [148, 86] }
      - { terminal: [250, 74] }
      - { terminal: [250, 86] }
      - { note: [42, 44], text: 炉内 }
      - { callout: [38, 80, 38, 142], label: 測温接点 }
      - { callout: [122, 86, 122, 142], label: 熱電対 }
      - { callout: [122, 68, 136, 38], label: 保護管, side: top }
      - { callout: [204, 74, 204, 48], label: 補償導線 }
      - { callout: [148, 86, 172, 118], label: 端子 }
      - { callout: [250, 86, 236, 142], label: 基準接点 }
