title: 電気機器の定格と温度上昇
prerequisites: [th-time-constant]
overview: |
  ## 定格とは
  **定格**は、指定された条件のもとで製造者が保証する使用の限度で、銘板に記される。出力の限度が**定格出力**であり、そのときの条件が**定格電圧**、**定格電流**、**定格周波数**、**定格回転速度**などである。電動機の定格出力は、入力ではなく軸から取り出せる動力をいう。定格を超える電流やトルクに、どの大きさで何秒耐えられるかは、**過負荷耐量**として別に示す。
  ## 損失と絶縁
  出力を制限する主な要因は、損失による発熱である。損失には、電流の2乗に比例する**銅損**、電圧と周波数で決まる**鉄損**、軸受の摩擦や風損からなる**機械損**、負荷電流の漏れ磁束などによる**漂遊負荷損**がある。
  絶縁物は高温ほど速く劣化するので、**耐熱クラス**ごとに使える温度が決まっている。105（A）、120（E）、130（B）、155（F）、180（H）の数字がその温度（℃）である。機器の温度と周囲温度（冷媒温度）との差を**温度上昇**という。**温度上昇限度**は一般に周囲温度 40 ℃ を基準として定められるので、それより暑い場所では出力を下げて使う。
  ## 温度の上がり方
  損失を $P$、熱容量を $C$、温度上昇 1 K 当たりの放熱を $H$ とする。発生した熱は、蓄えられる分と逃げる分に分かれるから、温度上昇 $\theta$ は次式に従う。
  $$P=C\frac{d\theta}{dt}+H\theta$$
  $P$ が一定で、初めの $\theta$ が零なら、解は
  $$\theta=\theta_\infty(1-e^{-t/\tau})$$
  である。最終値 $\theta_\infty=P/H$ は損失に比例し、熱容量にはよらない。$\tau=C/H$ を**熱時定数**という。
  ![連続運転と短時間の過負荷での温度上昇](temperature-rise)
  **温度上昇試験**での測り方には、巻線の抵抗の増加から平均温度を求める**抵抗法**、製作時にスロット内などへ入れた測温素子で測る**埋込温度計法**、外から触れられる表面で測る**温度計法**がある。
  ## 使用の形式と定格の種類
  負荷のかけ方の時間的な型を**使用**といい、記号で区別する。
  - **連続使用**（S1）：温度が一定になるまで、一定の負荷で運転を続ける。
  - **短時間使用**（S2）：温度が一定になる前に止め、周囲温度まで冷えてから次の運転をする。
  - **反復使用**（S3）：一定の負荷と停止とを、温度が落ち着かない短い周期で繰り返す。
  - **反復負荷連続使用**（S6）：止めずに、一定の負荷と無負荷運転とを繰り返す。
  周期的な使用で、1周期に占める負荷運転の時間の割合を**負荷時間率**（%ED）という。連続使用、短時間使用、周期的な使用に対する定格が、それぞれ**連続定格**、**短時間定格**、**反復定格**である。温度が上がりきる前に止めるので、同じ機械なら短時間定格の出力は連続定格より大きい。
  負荷の変動周期が熱時定数より十分短ければ、温度は平均の損失で決まる。銅損が主なら、負荷の2乗平均の平方根が、熱的に等価な連続負荷になる。周期的な使用を、熱的に等価な連続使用や短時間使用に置き換えて定めた定格を**等価定格**という。
formulas:
  - name: 一定の損失による温度上昇
    tex: \theta=\theta_\infty(1-e^{-t/\tau})
    note: $\theta_\infty$ は損失に比例する最終温度上昇、$\tau$ は熱時定数である。周囲と同じ温度から運転を始め、機器の温度は一様とする。
pitfalls:
  - 温度上昇限度は温度そのものの上限ではない。巻線の温度は、周囲温度に温度上昇を足した値である。
  - 変動する負荷の単純な平均で電動機を選ぶと、重負荷の間の発熱を小さく見積もることになる。
  - 熱的に足りる電動機でも、最大負荷時のトルクを出せるかどうかは別に確かめる。
example:
  problem: 連続定格での最終温度上昇が 80 K、熱時定数が 60 分の機器がある。冷えた状態から、損失が定格時の 2 倍になる過負荷で 30 分運転したときの温度上昇を求める。$e^{-0.5}=0.607$ とする。
  solution: |
    最終温度上昇は損失に比例するので、この過負荷を続ければ 160 K に向かう。30 分は熱時定数の半分である。
    $$\theta=160\times(1-0.607)\fallingdotseq63\ \mathrm{K}$$
    まだ 80 K に達していない。運転時間を限れば連続定格より大きな出力を出せるのは、このためである。
  given: { ratedRise: 80, timeConstant: 60, lossRatio: 2, t: 30 }
  results:
    - ratedRise*lossRatio
    - ratedRise*lossRatio*(1 - exp(-t/timeConstant))
questions:
  - id: final-rise-from-two-readings
    form: numeric
    difficulty: 2
    tags: [電動機応用]
    needsPaper: true
    figure: heat-run
    stem: 周囲と同じ温度の電動機を一定の負荷で運転し始めると、温度上昇 $\theta$ は図のように、20 分後に 30 K、40 分後に 50 K となった。このまま運転を続けたときの最終温度上昇に最も近いものはどれか。損失と周囲温度は一定で、温度上昇は一つの熱時定数の指数関数に従うものとする。
    given: { t_1: 20, theta_1: 30, t_2: 40, theta_2: 50 }
    steps: |
      getRiseFraction(t, timeConstant) = 1 - exp(-t/timeConstant)
      getRatioError(timeConstant) = getRiseFraction(t_2, timeConstant)/getRiseFraction(t_1, timeConstant) - theta_2/theta_1
      thermalTimeConstant = findRoot(getRatioError, 1, 1000)
      finalRise = theta_1/getRiseFraction(t_1, thermalTimeConstant)
    position: 4
    answer:
      text: 90 K
      value: finalRise
      why: |
        最終値を $\theta_\infty$、熱時定数を $\tau$ とすると $\theta=\theta_\infty(1-e^{-t/\tau})$ である。20 分後の $e^{-t/\tau}$ を $a$ とおけば、時間が2倍の 40 分後には $a^2$ になる。
        $$30=\theta_\infty(1-a)$$
        $$50=\theta_\infty(1-a^2)$$
        $1-a^2=(1-a)(1+a)$ なので、下の式を上の式で割ると $1+a=5/3$、すなわち $a=2/3$ を得る。
        $$\theta_\infty=\frac{30}{1-2/3}=90\ \mathrm{K}$$
        最終値までの残りは 90 K、60 K、40 K と、確かに 20 分ごとに $2/3$ 倍になっている。温度が落ち着くまで待たなくても、最終値は推定できる。
    wrong:
      - text: 63 K
        value: finalRise*getRiseFraction(t_1 + t_2, thermalTimeConstant)
        why: 30 K、20 K に続く 20 分間の増加 13 K だけを足した、60 分後の値である。温度はその後も上がり続ける。
      - text: 75 K
        value: theta_1/(1 - theta_1/theta_2)
        why: 20 分ごとの減衰の比を、温度上昇どうしの比 $30/50$ としている。一定の比で減るのは 20 分間の増加分で、その比は $20/30$ である。
      - text: 79 K
        value: theta_2/getRiseFraction(t_2, t_2)
        why: 40 分を熱時定数とみなし、50 K を 0.632 で割っている。熱時定数は未知であり、二つの測定値から求めると約 49 分になる。
      - text: 150 K
        value: theta_2/getRiseFraction(t_1, thermalTimeConstant)
        why: 40 分後の 50 K を、20 分後の到達の割合 $1/3$ で割っている。40 分後には最終値の $5/9$ に達している。
  - id: rating-and-loss-statements
    form: concept
    difficulty: 1
    tags: [電動機応用]
    needsPaper: false
    stem: 電動機の定格、損失及び温度上昇に関する記述として、正しいものはどれか。
    position: 3
    answer:
      text: 周囲温度が基準より高い場所では、温度上昇をその分だけ低く抑えて使う。
      why: |
        絶縁物の劣化を左右するのは温度そのもので、これは周囲温度と温度上昇の和である。耐熱クラスで決まる上限は変わらないので、周囲温度が高いほど、温度上昇に割り当てられる幅は狭くなる。
        例えば、基準の 40 ℃ に対して周囲が 50 ℃ なら、巻線を同じ温度に保つには温度上昇を 10 K 抑えなければならない。最終温度上昇は損失に比例するので、出力を下げて使うか、冷却を強めることになる。
    wrong:
      - text: 耐熱クラス 155（F）の巻線では、許容できる温度上昇が 155 K である。
        why: 155 は温度上昇ではなく、絶縁に許される温度（℃）である。温度上昇限度は、周囲温度などを差し引いた値になる。
      - text: 同じ電動機では、短時間定格の出力は連続定格の出力より小さくなる。
        why: 大小が逆である。温度が上がりきる前に運転を終えるので、短時間定格のほうが大きな損失を許せる。
      - text: 電圧と周波数が一定のとき、鉄損は負荷電流の2乗に比例する。
        why: 負荷電流の2乗に比例するのは銅損である。鉄損は磁束密度と周波数で決まり、負荷が変わってもほぼ一定である。
      - text: 損失と放熱の条件が同じなら、熱容量が大きいほど最終温度上昇が小さくなる。
        why: 熱容量が大きいと温度の上がり方が遅くなるだけである。最終値は発熱と放熱の釣合いで決まる。
terms:
  - id: thermal-class
    core: true
    sentence: 電気機器の絶縁を、連続して使える最高の温度によって 130（B）、155（F）などに分けた区分を [[1]] という。
    answer: 耐熱クラス
    aliases: [絶縁種別, 絶縁の種類, 絶縁クラス]
    distractors: [絶縁階級, 保護等級, 温度上昇限度, 過負荷耐量]
    note: 数字は温度そのもので、周囲温度との差である温度上昇の限度ではない。
  - id: thermal-time-constant
    core: true
    sentence: 冷えた電気機器を一定の損失で運転し始めてから、温度上昇が最終値の約 63% に達するまでの時間を [[1]] という。
    answer: 熱時定数
    aliases: [温度上昇時定数, 熱的時定数]
    distractors: [機械的時定数, 電機子時定数, 開路時定数, 立上り時間]
    note: 熱容量と熱抵抗の積に等しい。
  - id: short-time-duty
    sentence: 回転機を一定の負荷で運転して温度が落ち着く前に止め、周囲温度まで冷えてから次の運転をする使い方を [[1]] という。
    answer: 短時間使用
    aliases: [S2]
    distractors: [反復使用, 連続使用, 反復負荷連続使用, 不規則負荷使用]
  - id: intermittent-duty
    sentence: 回転機で、一定の負荷での運転と電源を切った停止とを、温度が落ち着かない短い周期で交互に行う使い方を [[1]] という。
    answer: 反復使用
    aliases: [S3]
    distractors: [短時間使用, 連続使用, 反復負荷連続使用, 不規則負荷使用]
    note: 停止の代わりに無負荷運転を挟むものが、反復負荷連続使用である。
  - id: cyclic-duration-factor
    sentence: 運転と停止を周期的に繰り返すクレーン用などの電動機で、1周期のうち運転している期間の割合を [[1]] という。
    answer: 負荷時間率
    aliases: ['%ED', パーセントED]
    distractors: [負荷率, 需要率, 不等率, 設備利用率]
  - id: overload-capacity
    sentence: 電動機やインバータが、定格を超える電流をどの大きさで何秒間まで流せるかを示すものを [[1]] という。
    answer: 過負荷耐量
    aliases: [過負荷耐力, 過電流耐量]
    distractors: [連続定格, 絶縁耐力, 定態安定極限電力, 負荷時間率]
  - id: resistance-method
    core: true
    sentence: 回転機の温度上昇試験で、運転の前後に巻線へ直流を流して電圧と電流を測り、巻線全体の平均温度を求める方法を [[1]] という。
    answer: 抵抗法
    distractors: [埋込温度計法, 温度計法, 損失分離法, 減速法]
  - id: embedded-detector-method
    sentence: 大形の回転機で、製作時に固定子のスロット内などへ入れておいた測温抵抗体や熱電対で巻線の過熱を調べる方法を [[1]] という。
    answer: 埋込温度計法
    aliases: [ETD法, 埋め込み温度計法]
    distractors: [抵抗法, 温度計法, 返還負荷法, 損失分離法]
figures:
  temperature-rise:
    alt: 連続定格の温度上昇は限度に漸近する。過負荷ではより速く上昇して限度に達するが、そこで停止すれば温度は下がる。
    draw:
      - plot: [50, 20, 250, 150]
        x: [0, 4]
        y: [0, 1.75]
        xLabel: $t$
        yLabel: 温度上昇
        xTicks: [0, [0.693, 停止]]
        yTicks: [[1, 限度]]
        draw:
          - { line: [0, 1, 4, 1], dashed: true, weight: thin, color: muted }
          - { line: [0.693, 0, 0.693, 1], dashed: true, weight: thin, color: muted }
          - { curve: '1 - exp(-x)' }
          - { curve: '2*(1 - exp(-x))', domain: [0, 0.693], color: orange }
          - { curve: '2*(1 - exp(-x))', domain: [0.693, 1.8], color: orange, dashed: true, weight: thin }
          - { curve: 'exp(0.693 - x)', domain: [0.693, 4], color: orange }
          - { note: [1.65, 1.42], text: 過負荷を続けた場合, align: left, small: true, color: orange }
          - { note: [3.2, 0.78], text: 連続定格, small: true, color: accent }
          - { note: [3.1, 0.3], text: 短時間定格, small: true, color: orange }
  heat-run:
    alt: 温度上昇が零から次第に緩やかに増え、20分で30 K、40分で50 Kを通る曲線。
    draw:
      - plot: [45, 20, 225, 120]
        x: [0, 50]
        y: [0, 62]
        xLabel: '$t$ [分]'
        yLabel: '$\theta$ [K]'
        xTicks: [0, 20, 40]
        yTicks: [30, 50]
        draw:
          - { guide: [20, 30] }
          - { guide: [40, 50] }
          - { curve: '90*(1 - (2/3)^(x/20))', domain: [0, 47] }
          - { dot: [20, 30], color: accent }
          - { dot: [40, 50], color: accent }
