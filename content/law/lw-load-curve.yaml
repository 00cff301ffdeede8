title: 負荷曲線と電力量
overview: |
  ## 負荷曲線と電力量
  **需要電力** $P$ を時刻 $t$ の順に描いたものが**負荷曲線**で、1日分なら**日負荷曲線**という。系統全体の需要は深夜に底となり、朝に急に立ち上がる。夏は冷房で午後に山ができ、冬は暖房で朝と夕方に山ができる。日没のころに照明などが加わってできる山を**点灯ピーク**という。終日続く底の部分が**ベース負荷**、山の部分が**ピーク負荷**（尖頭負荷）である。
  電力に時間を掛けると電力量になるから、曲線の下の**面積が電力量**である。階段状なら長方形に、折れ線なら三角形と台形に分けて足せばよい。式で与えられた曲線では、期間 $T$ の電力量 $W$ を積分で求める。
  $$W=\int_0^T P\,dt$$
  $W$ を $T$ で割ると**平均電力**になる。1年（365 日）は **8760 時間**なので、年平均電力にこれを掛けたものが**年間使用電力量**である。
  ## 負荷持続曲線
  需要を時刻と切り離し、大きい順に並べ直したものが**負荷持続曲線**である。横軸は「需要がその値以上になる時間の合計」を表す。
  ![日負荷曲線（上）と、その負荷持続曲線（下）](duration-curve)
  図で需要が $P_1$ 以上になるのは 8 時から 20 時までなので、持続曲線は 12 h の点で $P_1$ を通る。並べ替えただけなので、最大値、最小値、面積は元の曲線と変わらない。ある出力を超える部分を受け持つ電源が何時間動くかを読むのに向いている。
  ## デマンド
  取引や管理に使う最大需要電力は瞬時値ではない。30 分ごとに区切った平均電力（**30分デマンド**）のうち、最も大きい値である。30 分間の電力量を 0.5 h で割れば求められる。**デマンド監視装置**は、区切りの途中までの使用量から終わりの値を予測し、目標を超えそうなら警報を出す。空調などの負荷を自動で止める機能まで備えたものは、**デマンドコントローラ**と呼ばれる。
formulas:
  - name: 電力量と平均電力
    tex: |
      W=\int_0^T P\,dt
      P_a=\frac{W}{T}
    note: $P$ は需要電力、$W$ は期間 $T$ の電力量、$P_a$ は平均電力。1年は 8760 時間とする。
pitfalls:
  - 負荷持続曲線の横軸は時刻ではない。横軸の 12 h の点は、正午の需要を表すのではない。
  - 30 分間に 100 kW·h を使ったときのデマンドは 200 kW である。分は時間に直してから割る。
example:
  problem: ある工場の需要は、0 時から 8 時まで 100 kW で一定である。その後は直線的に増えて 14 時に 400 kW となり、直線的に減って 24 時に 100 kW へ戻る。1日の電力量と平均電力を求める。
  solution: |
    高さ 100 kW の長方形の上に、底辺 16 h、高さ 300 kW の三角形が載った形である。
    $$W=100\times24+\frac{16\times300}{2}=4800\ \mathrm{kW\cdot h}$$
    平均電力は
    $$\frac{4800}{24}=200\ \mathrm{kW}$$
    で、最大と最小の中間の 250 kW にはならない。
  given: { base: 100, peak: 400, start: 8, T: 24 }
  results:
    - base*T + (T - start)*(peak - base)/2
    - (base*T + (T - start)*(peak - base)/2)/T
questions:
  - id: remaining-demand-allowance
    form: numeric
    difficulty: 1
    tags: [需要率・負荷率]
    needsPaper: true
    stem: デマンド（30 分ごとに区切った平均電力）を 500 kW 以下に管理している工場で、ある区切りの初めの 18 分間に 168 kW·h を使用した。この区切りの残りの時間に許される平均電力の上限に最も近いものはどれか。
    given: { period: 30, target: 500, elapsed: 18, used: 168 }
    steps: |
      remainingEnergy = target*period/60 - used
    position: 3
    answer:
      text: 410 kW
      value: remainingEnergy/((period - elapsed)/60)
      why: |
        平均電力の上限を、30 分間に使える電力量に置き換える。
        $$500\times0.5=250\ \mathrm{kW\cdot h}$$
        既に 168 kW·h を使ったので、残りは 82 kW·h である。これを残りの 12 分、すなわち 0.2 h で割る。
        $$\frac{82}{0.2}=410\ \mathrm{kW}$$
        初めの 18 分間の平均は 560 kW で目標を超えているが、後半に負荷を絞ればデマンドは 500 kW に収まる。デマンド監視装置は、この計算を繰り返して警報を出している。
    wrong:
      - text: 82 kW
        value: remainingEnergy
        why: 残りの電力量 82 kW·h の数値をそのまま電力としている。残り時間の 0.2 h で割る必要がある。
      - text: 164 kW
        value: remainingEnergy/(period/60)
        why: 残りの電力量を、区切り全体の 0.5 h で割っている。これを使う時間は残りの 12 分である。
      - text: 440 kW
        value: 2*target - used/(elapsed/60)
        why: 前半に 60 kW 超えた分、後半を 60 kW 下げればよいとしている。後半のほうが短いので、それでは足りない。
      - text: 474 kW
        value: (target - used)/((60 - elapsed)/60)
        why: 1時間で 500 kW·h まで使えるとして、残りを 42 分で割っている。平均をとる区切りは 30 分である。
  - id: duration-curve-ordinate
    form: numeric
    difficulty: 2
    tags: [需要率・負荷率]
    needsPaper: true
    figure: daily-load
    stem: 日負荷曲線が図のような折れ線で、最大が 800 kW、最小が 200 kW の需要家がある。これを負荷持続曲線に描き直したとき、横軸が 15 h の点の電力に最も近いものはどれか。
    given: { peak: 800, base: 200, T: 15 }
    steps: |
      risingTime(P) = 6 + 4*(P - base)/(peak - base)
      fallingTime(P) = 24 - 8*(P - base)/(peak - base)
      durationError(P) = fallingTime(P) - risingTime(P) - T
      ascendingError(P) = 24 - (fallingTime(P) - risingTime(P)) - T
    position: 2
    answer:
      text: 350 kW
      value: findRoot(durationError, base, peak)
      why: |
        負荷持続曲線の横軸は、需要がその値以上になる時間の合計である。800 kW が続くのは 10 時から 16 時までの 6 時間である。
        800 kW と 200 kW の間にいるのは、上りの 4 時間と下りの 8 時間を合わせた 12 時間で、どちらも直線である。したがって持続曲線は、6 h から 18 h までの間に 600 kW だけ直線的に下がる。
        $$P=800-600\times\frac{15-6}{12}=350\ \mathrm{kW}$$
        元の曲線で 350 kW を通るのは 7 時と 22 時であり、その間は確かに 15 時間である。
    wrong:
      - text: 200 kW
        value: max(base, peak - (peak - base)*(T - 6)/8)
        why: 下りの 8 時間だけを数え、14 h で最小値に達するとしている。朝の上りの 4 時間も 200 kW を超えている。
      - text: 425 kW
        value: peak - (peak - base)*T/24
        why: 最大と最小を 24 時間にわたる1本の直線で結んでいる。持続曲線の両端には、6 時間ずつの水平な部分がある。
      - text: 650 kW
        value: findRoot(ascendingError, base, peak)
        why: 需要を小さい順に並べている。650 kW 以上になるのは 9 時間だけである。
      - text: 800 kW
        value: peak
        why: 日負荷曲線の 15 時の値を読んでいる。持続曲線の横軸は時刻ではなく、時間の合計である。
terms:
  - id: load-duration-curve
    core: true
    sentence: ある期間の需要電力を、発生した時刻にかかわらず大きい順に並べ直して描いた曲線を [[1]] という。
    answer: 負荷持続曲線
    aliases: [デュレーションカーブ, 需要持続曲線]
    distractors: [日負荷曲線, 流況曲線, 可能出力曲線, 負荷飽和曲線]
    note: 河川の流量を同じように並べ直したものが流況曲線である。
  - id: demand-monitor
    sentence: 30 分の区切りの途中で、それまでの使用量から区切り全体の平均電力を予測し、目標を超えそうなら警報を出すものを [[1]] という。
    answer: デマンド監視装置
    aliases: [デマンドモニタ]
    distractors: [自動力率調整装置, 絶縁監視装置, 最大需要電力計, 自動同期検定装置]
    note: 最大需要電力計は、済んだ区切りの平均電力の最大を記録する計器である。
figures:
  daily-load:
    alt: 日負荷曲線。0時から6時は200 kW、直線的に増えて10時から16時は800 kW、その後は直線的に減って24時に200 kWとなる。
    draw:
      - plot: [45, 25, 225, 130]
        x: [0, 25.5]
        y: [0, 920]
        xLabel: 時刻
        yLabel: 電力 [kW]
        xTicks: [0, 6, 10, 16, 24]
        yTicks: [200, 800]
        draw:
          - { guide: [10, 800] }
          - { line: [6, 0, 6, 200], dashed: true, weight: thin, color: muted }
          - { line: [16, 0, 16, 800], dashed: true, weight: thin, color: muted }
          - { guide: [24, 200] }
          - { line: [0, 200, 6, 200, 10, 800, 16, 800, 24, 200], color: accent }
  duration-curve:
    alt: 上は14時に最大となる日負荷曲線で、8時から20時まで需要がP1以上になる。下はそれを大きい順に並べた右下がりの負荷持続曲線で、12時間の点でP1を通る。
    draw:
      - plot: [40, 22, 215, 90]
        x: [0, 25.5]
        y: [0, 1.15]
        xLabel: 時刻
        yLabel: 需要
        xTicks: [0, 8, 20, 24]
        yTicks: [[0.65, '$P_1$']]
        draw:
          - { curve: '0.65 + 0.35*cos(pi*(x - 14)/12)', domain: [8, 20], fillTo: '0.65' }
          - { curve: '0.65 + 0.35*cos(pi*(x - 14)/12)', domain: [0, 24] }
          - { guide: [20, 0.65] }
          - { line: [8, 0, 8, 0.65], dashed: true, weight: thin, color: muted }
      - plot: [40, 176, 215, 90]
        x: [0, 25.5]
        y: [0, 1.15]
        xLabel: 時間 [h]
        yLabel: 需要
        xTicks: [0, 12, 24]
        yTicks: [[0.65, '$P_1$']]
        draw:
          - { curve: '0.65 + 0.35*cos(pi*x/24)', domain: [0, 12], fillTo: '0.65' }
          - { curve: '0.65 + 0.35*cos(pi*x/24)', domain: [0, 24] }
          - { guide: [12, 0.65] }
