title: 全日効率と損失電力量
basics: [lw-load-curve, lw-demand-factors, lw-power-factor]
overview: |
  ## 全日効率
  変圧器の損失は二つに分かれる。**無負荷損**は電圧がかかっている限り一定で、大部分が**鉄損** $p_i$ である。**負荷損**は電流の2乗に比例し、大部分が巻線の**銅損**である。定格容量に対する負荷の皮相電力の比を $\alpha$、定格時の銅損を $p_c$ とすると、銅損は $\alpha^2p_c$ になる。効率は、これが鉄損と等しい負荷で最大になる。
  負荷が変動する変圧器の良し悪しは、1日の出力電力量 $W$ を入力電力量で割った**全日効率**で測る。それぞれの負荷が続く時間を $t$ として
  $$\eta_d=\frac{W}{W+24p_i+\sum\alpha^2p_ct}$$
  である。軽負荷の時間が長いほど、鉄損の小さい変圧器が有利になる。鉄心に非晶質の合金を使う**アモルファス変圧器**は、けい素鋼板のものより鉄損が大幅に小さい。配電用の変圧器は、省エネ法の**トップランナー制度**で損失の目標基準が定められている。
  ## 損失係数
  銅損や線路の抵抗損について、期間中の平均の損失を最大の損失で割った値を**損失係数** $G$ という。最大時の損失に $G$ と時間数を掛ければ**損失電力量**になる。電流を $I$、その最大を $I_m$、期間を $T$ とすると
  $$G=\frac{1}{T}\int_0^T\left(\frac{I}{I_m}\right)^2dt$$
  である。電圧と力率が一定なら、負荷率 $F$ は $I/I_m$ の平均、$G$ はその2乗の平均に当たり、次の範囲に入る。
  $$F^2\leqq G\leqq F$$
  例えば電流が最大から零まで直線的に下がるなら、$F=1/2$、$G=1/3$ である。負荷曲線が分からないときは、経験で決めた 0 と 1 の間の定数 $k$ を使い、$G=kF+(1-k)F^2$ と近似する。
  ## 運転台数の切替え
  定格容量 $S_n$ の同じ変圧器 $n$ 台で負荷 $S$ を等分すると、1台のときに比べて鉄損は $n$ 倍になる。銅損は1台当たり $1/n^2$ 倍で、合計では $1/n$ 倍である。そのため軽負荷では台数を減らし、重負荷では増やすのがよい。これを**台数制御**という。
  ![1台運転と2台運転の全損失](loss-crossover)
  切り替える負荷は、**全損失の曲線が交わる点**である。$n$ 台から1台増やしたときの銅損の減少を、鉄損の増加に等しいとおく。
  $$\left(\frac{1}{n}-\frac{1}{n+1}\right)\frac{S^2}{S_n^2}p_c=p_i$$
  $$S=S_n\sqrt{\frac{n(n+1)p_i}{p_c}}$$
formulas:
  - name: 全日効率
    tex: \eta_d=\frac{W}{W+24p_i+\sum\alpha^2p_ct}
    note: $W$ は1日の出力電力量、$p_i$ は鉄損、$p_c$ は定格時の銅損、$\alpha$ は負荷の皮相電力と定格容量の比、$t$ はその負荷が続く時間（h）。
  - name: 変圧器の効率が最大になる負荷
    tex: \alpha=\sqrt{\frac{p_i}{p_c}}
    note: $\alpha$ は負荷の皮相電力と定格容量の比、$p_i$ は鉄損、$p_c$ は定格時の銅損。電圧と力率は一定とする。
  - name: 損失係数と損失電力量
    tex: |
      W_l=Gp_mT
      F^2\leqq G\leqq F
    note: $W_l$ は期間 $T$ の抵抗損の電力量、$p_m$ は最大電流時の損失、$G$ は損失係数、$F$ は負荷率。不等式は電圧と力率が一定の場合。
  - name: 変圧器の運転台数を切り替える負荷
    tex: S=S_n\sqrt{\frac{n(n+1)p_i}{p_c}}
    note: 定格容量 $S_n$、鉄損 $p_i$、定格時の銅損 $p_c$ の同じ変圧器で、$n$ 台と $n+1$ 台の全損失が等しくなる負荷。
pitfalls:
  - 無負荷の時間にも、電源につながっていれば鉄損は生じる。鉄損に掛けるのは 24 時間である。
  - 銅損を決める比 $\alpha$ は kV·A どうしでとる。出力電力量のほうは kW で計算する。
  - 平均電流から求めた損失は、実際の平均の損失より小さい。2乗してから平均する。
example:
  problem: 定格容量 100 kV·A、鉄損 0.3 kW、定格時の銅損 1.6 kW の変圧器が、力率 1 で 100 kW を 4 時間、25 kW を 20 時間供給する。全日効率を求める。
  solution: |
    出力電力量、鉄損、銅損の順に1日分を求める。
    $$W=100\times4+25\times20=900\ \mathrm{kW\cdot h}$$
    $$W_i=0.3\times24=7.2\ \mathrm{kW\cdot h}$$
    $$W_c=1.6\times(4+0.25^2\times20)=8.4\ \mathrm{kW\cdot h}$$
    $$\eta_d=\frac{900}{900+7.2+8.4}\times100\fallingdotseq98.3\ \%$$
  given: { S: 100, p_i: 0.3, p_c: 1.6, P_1: 100, T_1: 4, P_2: 25, T_2: 20 }
  steps: |
    output = P_1*T_1 + P_2*T_2
    copperLoss = p_c*((P_1/S)^2*T_1 + (P_2/S)^2*T_2)
  results:
    - output
    - copperLoss
    - output/(output + 24*p_i + copperLoss)*100
mnemonic:
  phrase: 鉄は徹夜、銅は事情しだい
  meaning: 鉄損は夜通し 24 時間生じる。銅損は負荷の2乗（じじょう）しだいで変わる。
questions:
  - id: allowable-iron-loss
    form: numeric
    difficulty: 2
    tags: [力率・損失・高調波]
    needsPaper: true
    stem: 定格容量 500 kV·A、定格時の銅損 6 kW の変圧器を、終日定格電圧で使う。負荷は、320 kW（遅れ力率 0.8）が 8 時間、150 kW（力率 1）が 6 時間で、残りは無負荷である。全日効率を 98.4% 以上にするための鉄損の上限に最も近いものはどれか。鉄損と銅損以外の損失は無視する。
    given: { S: 500, p_c: 6, P_1: 320, pf: 0.8, T_1: 8, P_2: 150, T_2: 6, eta: 98.4 }
    steps: |
      output = P_1*T_1 + P_2*T_2
      allowedLoss = output/(eta/100) - output
      copperLoss = p_c*((P_1/pf/S)^2*T_1 + (P_2/S)^2*T_2)
    position: 2
    answer:
      text: 0.93 kW
      value: (allowedLoss - copperLoss)/24
      why: |
        1日の出力電力量は
        $$320\times8+150\times6=3460\ \mathrm{kW\cdot h}$$
        なので、許される損失電力量は入力との差として
        $$\frac{3460}{0.984}-3460\fallingdotseq56.3\ \mathrm{kW\cdot h}$$
        と決まる。負荷の皮相電力は 400 kV·A と 150 kV·A で、定格の 0.8 倍と 0.3 倍だから、銅損の電力量は
        $$6\times(0.8^2\times8+0.3^2\times6)\fallingdotseq34.0\ \mathrm{kW\cdot h}$$
        である。残りが鉄損の枠になる。鉄損は無負荷の間も生じるので、24 時間で割る。
        $$p_i=\frac{56.3-34.0}{24}\fallingdotseq0.93\ \mathrm{kW}$$
    wrong:
      - text: 0.29 kW
        value: (allowedLoss - p_c*(P_1/pf/S*T_1 + P_2/S*T_2))/24
        why: 銅損が負荷に比例するとして、49.2 kW·h を差し引いている。銅損は負荷の2乗に比例する。
      - text: 1.39 kW
        value: (allowedLoss - p_c*((P_1/S)^2*T_1 + (P_2/S)^2*T_2))/24
        why: 320 kW をそのまま定格容量と比べて、銅損を小さく見積もっている。電流を決めるのは力率で割った 400 kV·A である。
      - text: 1.59 kW
        value: (allowedLoss - copperLoss)/(T_1 + T_2)
        why: 鉄損の枠を、負荷のある 14 時間で割っている。無負荷の 10 時間にも鉄心は励磁されている。
      - text: 2.34 kW
        value: allowedLoss/24
        why: 許される損失電力量の全部を鉄損に充てている。先に銅損の分を差し引く。
  - id: annual-loss-from-duration-curve
    form: numeric
    difficulty: 3
    tags: [力率・損失・高調波, 需要率・負荷率]
    needsPaper: true
    figure: current-duration
    stem: 三相3線式線路の線電流を1年（8760 時間）にわたって大きい順に並べると、図のように 200 A から 40 A まで直線的に下がる。1線の抵抗が 0.5 Ω のとき、この線路の年間の損失電力量に最も近いものはどれか。負荷は三相平衡で、線路の末端に集中しているものとする。
    given: { T: 8760, I_1: 200, I_2: 40, R: 0.5 }
    steps: |
      loss(t) = 3*R*(I_1 + (I_2 - I_1)*t/T)^2/1e6
      annualLoss = integrate(loss, 0, T)
    position: 3
    answer:
      text: 217 MW·h
      value: annualLoss
      why: |
        最大電流のときの損失は
        $$3\times200^2\times0.5\ \mathrm{W}=60\ \mathrm{kW}$$
        である。1年を 1 とした時間を $x$ とすると、電流は最大値の $1-0.8x$ 倍で、損失はその2乗に比例する。これを1年で平均したものが損失係数 $G$ である。
        $$G=\int_0^1(1-0.8x)^2\,dx$$
        $$G=\int_0^1(1-1.6x+0.64x^2)\,dx$$
        $x$ と $x^2$ を 0 から 1 まで積分すると $1/2$ と $1/3$ になるので
        $$G=1-0.8+\frac{0.64}{3}\fallingdotseq0.413$$
        $$60\times0.413\times8760\fallingdotseq217\times10^3\ \mathrm{kW\cdot h}$$
        を得る。$G$ は、負荷率 0.6 とその2乗 0.36 の間に入っている。
    wrong:
      - text: 72 MW·h
        value: annualLoss/3
        why: 電線1本分の損失である。三相3線式では3本に同じ損失が生じる。
      - text: 189 MW·h
        value: loss(T/2)*T
        why: 平均電流の 120 A が流れ続けるとしている。平均してから2乗すると、大電流の時間の損失を小さく見積もる。
      - text: 273 MW·h
        value: (loss(0) + loss(T))/2*T
        why: 最大時の 60 kW と最小時の 2.4 kW を平均している。電流が直線でも、損失は下に凸の放物線になる。
      - text: 315 MW·h
        value: loss(0)*(I_1 + I_2)/(2*I_1)*T
        why: 最大時の損失に負荷率 0.6 を掛けている。損失は電流の2乗に比例するので、掛けるのは損失係数である。
  - id: third-transformer-threshold
    form: symbolic
    difficulty: 2
    tags: [力率・損失・高調波]
    needsPaper: true
    stem: 定格容量 $S_n$、鉄損 $p_i$、定格時の銅損 $p_c$ の同じ変圧器が3台ある。2台の並行運転より3台の並行運転のほうが全損失が小さくなるのは、負荷の合計の皮相電力がどの値を超えたときか。ただし、電圧は定格値で一定とし、使わない変圧器は電源からも切り離す。この負荷で2台が過負荷になることはない。
    given: { S_n: 1.5, p_i: 0.7, p_c: 3.4 }
    steps: |
      totalLoss(n, S) = n*(p_i + p_c*(S/n/S_n)^2)
      lossDifference(S) = totalLoss(2, S) - totalLoss(3, S)
    position: 4
    answer:
      text: $S_n\sqrt{\frac{6p_i}{p_c}}$
      value: findRoot(lossDifference, 0, 3*S_n)
      why: |
        負荷 $S$ を $n$ 台で等分すると、1台の銅損は $1/n^2$ 倍になり、それが $n$ 台あるので合計は $1/n$ 倍になる。$\alpha=S/S_n$ として、2台と3台の全損失を等しいとおく。
        $$2p_i+\frac{\alpha^2p_c}{2}=3p_i+\frac{\alpha^2p_c}{3}$$
        $$\frac{\alpha^2p_c}{6}=p_i$$
        したがって $S=S_n\sqrt{6p_i/p_c}$ である。2番目の式は、3台目を入れて減る銅損が、増える鉄損1台分にちょうど見合うことを表している。これより重い負荷では銅損の減少が上回る。
    wrong:
      - text: $S_n\sqrt{\frac{2p_i}{p_c}}$
        why: 1台運転と2台運転の損失が等しくなる負荷である。3台目を入れる負荷はこれより大きい。
      - text: $2S_n\sqrt{\frac{p_i}{p_c}}$
        why: 2台運転で鉄損と銅損が等しくなり、効率が最大になる負荷である。この点では、まだ2台のほうが損失が小さい。
      - text: $3S_n\sqrt{\frac{p_i}{p_c}}$
        why: 3台運転の効率が最大になる負荷である。損失の大小は、そこに達する前に入れ替わる。
      - text: $6S_n\sqrt{\frac{p_i}{5p_c}}$
        why: 1台当たりの銅損 $\alpha^2p_c/4$ と $\alpha^2p_c/9$（$\alpha$ は負荷と $S_n$ の比）に、台数を掛け忘れている。
terms:
  - id: all-day-efficiency
    sentence: 負荷の変動する変圧器について、24 時間の出力電力量を、同じ間の入力電力量で割った値を [[1]] という。
    answer: 全日効率
    distractors: [規約効率, 実測効率, 日負荷率, 全負荷効率]
    note: 規約効率は、ある負荷での出力と、規定の方法で求めた損失から計算する。
  - id: loss-factor
    core: true
    sentence: 線路の抵抗損について、ある期間の平均値を、その期間の最大電流のときの値で割った比を [[1]] という。
    answer: 損失係数
    aliases: [ロスファクタ]
    distractors: [分散損失係数, 送配電損失率, 負荷率, 需要率]
    note: 分散損失係数は、時間的な変動ではなく、線路に沿った負荷の分布による違いを表す。
  - id: no-load-loss
    sentence: 並行運転している変圧器の一部を軽負荷時に電源から切り離すのは、[[1]] を減らして全体の損失を小さくするためである。
    answer: 無負荷損
    aliases: [無負荷損失]
    distractors: [負荷損, 漂遊負荷損, 抵抗損, 機械損]
    note: 残った変圧器の電流は増えるので、負荷損の合計はかえって大きくなる。
  - id: amorphous-transformer
    sentence: 鉄心に非晶質の合金の薄帯を使って鉄損を減らし、軽負荷の時間が長い用途に向くものを [[1]] 変圧器という。
    answer: アモルファス
    aliases: [アモルファス変圧器, アモルファストランス]
    distractors: [モールド, ガス絶縁, 負荷時タップ切換, 磁気漏れ]
figures:
  loss-crossover:
    alt: 変圧器の全損失と負荷の関係。軽負荷では1台運転の損失が小さく、二つの曲線の交点より重い負荷では2台運転の損失が小さい。
    draw:
      - plot: [45, 22, 220, 140]
        x: [0, 1.05]
        y: [0, 6.3]
        xLabel: 負荷
        yLabel: 全損失
        xTicks: [0, [0.632, 切替点]]
        yTicks: [[1, '$p_i$'], [2, '$2p_i$']]
        draw:
          - { line: [0.632, 0, 0.632, 3], dashed: true, weight: thin, color: muted }
          - { curve: '1 + 5*x^2', domain: [0, 1], label: 1台, labelAt: 0.9, side: top-left }
          - { curve: '2 + 2.5*x^2', domain: [0, 1], color: blue, label: 2台, labelAt: 0.9, side: bottom-right }
          - { dot: [0.632, 3] }
  current-duration:
    alt: 線電流の持続曲線。0時間の200 Aから8760時間の40 Aまで直線的に下がる。
    draw:
      - plot: [45, 22, 200, 120]
        x: [0, 9500]
        y: [0, 230]
        xLabel: 時間 [h]
        yLabel: 線電流 [A]
        xTicks: [0, 8760]
        yTicks: [40, 200]
        draw:
          - { guide: [8760, 40] }
          - { curve: '200 - 160*x/8760', domain: [0, 8760] }
