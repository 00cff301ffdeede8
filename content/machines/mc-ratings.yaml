title: 電気機器の定格と温度上昇
figure: temperature-rise
overview: |
  電気機器の出力を制限する主な要因は、損失による発熱である。損失には、電流の2乗に比例する**銅損**、電圧と周波数で決まる**鉄損**、軸受の摩擦や風損からなる**機械損**、負荷電流の漏れ磁束などによる**漂遊負荷損**がある。
  絶縁物は高温ほど速く劣化するので、**耐熱クラス**ごとに使える温度が決まっている。130（B）、155（F）、180（H）の数字がその温度（℃）である。機器の温度と周囲温度との差を**温度上昇**といい、その限度は一般に周囲温度 40 ℃ を基準として定められる。
  損失が一定なら、温度上昇 $\theta$ は**熱時定数** $\tau$ で最終値 $\theta_\infty$ に近づく。$\theta_\infty$ は損失に比例する。
  $$\theta=\theta_\infty(1-e^{-t/\tau})$$
  **定格**は、指定された条件のもとで製造者が保証する使用の限度で、使い方に応じて区別される。
  - **連続定格**：温度が一定になるまで運転を続けても限度を超えない。
  - **短時間定格**：冷えた状態から、指定の時間だけ運転できる。
  - **反復定格**：負荷と、停止又は無負荷とを一定の周期で繰り返せる。
  負荷の変動周期が熱時定数より十分短ければ、温度は平均の損失で決まる。銅損が主なら、負荷の2乗平均の平方根が、熱的に等価な連続負荷になる。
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
