title: 自家発電・蓄電池と受電電力量
basics: [lw-load-curve, lw-demand-factors]
overview: |
  ## 受電と送電の収支
  自家発電設備を系統に連系した需要家では、需要と発電の差が受電点を流れる。需要のほうが大きい時間は不足分を受電し、発電のほうが大きい時間は**余剰電力**を送電する。構内から系統へ向かう有効電力の流れが**逆潮流**である。
  ![需要と発電の差が受電点を流れる](surplus-and-shortage)
  まず二つの曲線の**交点**の時刻を求め、曲線に挟まれた面積を、受電と送電に分けて数える。1日の需要、発電、受電、送電の電力量を順に $W_L$、$W_G$、$W_R$、$W_S$ とすると、構内の損失を無視すれば
  $$W_G+W_R=W_L+W_S$$
  が成り立つ。形の簡単な面積だけを求め、残りはこの収支から出すと速い。逆潮流なしの条件で連系する場合は、受電電力が一定の値を下回らないように発電を絞る**受電電力一定制御**などを行う。
  ## 自家発電の使い方
  エンジン、ガスタービン、燃料電池などで発電し、その排熱を蒸気や給湯、冷暖房に使う方式を**コージェネレーション**（熱電併給、CGS）という。熱の需要に合わせて出力を決めるのが**熱主電従運転**、電気の需要に合わせるのが**電主熱従運転**である。
  系統の停電や瞬時電圧低下の際には、発電機を重要な負荷とともに系統から解列し、構内だけに供給する**自立運転**に移ることもできる。
  発電設備の点検や故障で足りなくなる電気は、ふだんの契約とは別の**自家発補給電力**の契約で受ける。余剰電力は売るほか、一般送配電事業者の送配電網を通して、離れた自社の事業所などへ送ることもできる。これを**自己託送**といい、電気事業法では接続供給の一つに位置づけられている。
  ## 蓄電池の出力と容量
  **蓄電池**で受電電力の山を削るときは、二つの大きさを別々に決める。
  - **出力**（kW）：受電の上限からはみ出す部分の高さ
  - **容量**（kW·h）：はみ出す部分の面積 $W_d$ を、放電時の効率 $\eta_d$ と、容量のうち使える割合 $u$ で割った値
  定格容量に対する放電した量の割合を**放電深度**（DOD）、残っている量の割合を**充電率**（SOC）という。深い放電は寿命を縮めるので、$u$ は 1 より小さくとる。
  放電した分は別の時間に充電しなければならず、その電力量は、放電した電力量を**充放電効率**で割った値になる。電気は交直変換装置（効率 $\eta_c$）、蓄電池本体（往復の効率 $\eta_b$）、交直変換装置の順に通るので、交流側で見た充放電効率は $\eta_c^2\eta_b$ である。最大電力は下がっても、受電電力量は損失と補機の消費の分だけ増える。
formulas:
  - name: 自家発電のある需要家の電力量の収支
    tex: W_G+W_R=W_L+W_S
    note: 同じ期間の発電 $W_G$、受電 $W_R$、需要 $W_L$、送電 $W_S$ の電力量。構内の損失は無視する。
  - name: 蓄電池に必要な容量
    tex: W_B=\frac{W_d}{u\eta_d}
    note: $W_d$ は負荷に届ける電力量、$u$ は定格容量 $W_B$ のうち使える割合、$\eta_d$ は放電時の効率。
  - name: 蓄電池の充電に要する電力量
    tex: W_c=\frac{W_d}{\eta_c^2\eta_b}
    note: $W_c$、$W_d$ は交流側の充電と放電の電力量、$\eta_c$ は交直変換装置の片道の効率、$\eta_b$ は蓄電池本体の充放電効率。
pitfalls:
  - 需要電力量から発電電力量を引いた値は、受電と送電の差引きである。余剰が出る日には、受電電力量はそれより大きい。
  - 交直変換装置は、充電のときと放電のときの2回通る。効率が片道の値か往復の値かを確かめる。
example:
  problem: 工場の需要は 0 時の 200 kW から直線的に増えて 12 時に 800 kW となり、直線的に減って 24 時に 200 kW へ戻る。自家用水力を終日 600 kW で運転するとき、受電する時間帯と、1日の送電電力量を求める。
  solution: |
    需要は1時間に 50 kW ずつ増えるので、発電に追いつく時刻は
    $$\frac{600-200}{50}=8$$
    より 8 時である。左右対称なので、受電するのは 8 時から 16 時までとなる。
    余剰は、その前後にできる底辺 8 h、高さ 400 kW の三角形二つである。
    $$W_S=2\times\frac{8\times400}{2}=3200\ \mathrm{kW\cdot h}$$
  given: { base: 200, peak: 800, peakTime: 12, P_G: 600 }
  steps: |
    crossing = (P_G - base)/((peak - base)/peakTime)
  results:
    - crossing
    - crossing*(P_G - base)
questions:
  - id: purchased-energy-with-solar
    form: numeric
    difficulty: 2
    tags: [発電・蓄電の運用計算]
    needsPaper: true
    figure: solar-and-demand
    stem: 太陽電池発電設備を逆潮流なしで連系した工場があり、受電電力が 150 kW を下回らないよう、必要な分だけ発電を絞る。ある日の発電できる電力は図のように 12 時に最大の 900 kW となり、需要は 13 時から 20 時までが 600 kW、そのほかは 300 kW である。この日の受電電力量に最も近いものはどれか。
    given: { P_min: 150, P_G: 900, P_high: 600, P_low: 300 }
    steps: |
      solar(t) = max(0, P_G*(1 - abs(t - 12)/6))
      lowPurchase(t) = max(P_min, P_low - solar(t))
      highPurchase(t) = max(P_min, P_high - solar(t))
      morning = integrate(lowPurchase, 6, 7) + integrate(lowPurchase, 7, 13)
      afternoon = integrate(highPurchase, 13, 15) + integrate(highPurchase, 15, 18)
      purchased = P_low*10 + morning + afternoon + P_high*2
      lowShortage(t) = P_low - solar(t)
      highShortage(t) = P_high - solar(t)
      shortage = P_low*10 + integrate(lowShortage, 6, 8) + integrate(highShortage, 14, 18) + P_high*2
      demand = P_low*17 + P_high*7
      available = P_G*12/2
    position: 4
    answer:
      text: 6750 kW·h
      value: purchased
      why: |
        使える発電は需要から 150 kW を引いた値までで、13 時より前は 150 kW、後は 450 kW である。発電できる電力は1時間に 150 kW ずつ増減するので、絞るのは 7 時から 15 時までとなる。受電電力を時間帯ごとに求め、長方形と台形の面積を足す。
        | 時間帯 | 受電 [kW] | kW·h |
        | 0〜6 時 | 300 | 1800 |
        | 6〜7 時 | 300から150 | 225 |
        | 7〜15 時 | 150 | 1200 |
        | 15〜18 時 | 150から600 | 1125 |
        | 18〜20 時 | 600 | 1200 |
        | 20〜24 時 | 300 | 1200 |
        合計は 6750 kW·h である。需要は 9300 kW·h なので、発電できる 5400 kW·h のうち、使えたのは 2550 kW·h にとどまる。
    wrong:
      - text: 2850 kW·h
        value: purchased + available - demand
        why: 発電できる 5400 kW·h から、使えた 2550 kW·h を引いた値で、絞った電力量である。
      - text: 3900 kW·h
        value: demand - available
        why: 需要電力量から、発電できる電力量を全部引いている。昼に絞った分は、夜の不足には充てられない。
      - text: 5700 kW·h
        value: shortage
        why: 図の二つの曲線の交点で区切り、8 時から 14 時の受電を零としている。受電は 150 kW より下げられない。
      - text: 7500 kW·h
        value: shortage + P_min*12
        why: 不足の面積 5700 kW·h に、6 時から 18 時まで一律に 150 kW を上乗せしている。不足がもともと 150 kW 以上の時間には、上乗せは要らない。
  - id: achievable-peak-reduction
    form: numeric
    difficulty: 3
    tags: [発電・蓄電の運用計算, 需要率・負荷率]
    needsPaper: true
    figure: afternoon-peak
    stem: 定格容量 400 kW·h の蓄電池を使い、図の需要のうち一定の上限を超える部分を放電で賄う。使えるのは定格容量の 80% で、取り出した電力量の 90% が負荷に届く。受電電力の最大値を 1200 kW から何 kW 下げられるか。最も近いものを選べ。ただし、充電は夜間に済ませ、蓄電池の出力には十分な余裕があるものとする。
    given: { capacity: 400, usable: 80, eta: 90, peak: 1200 }
    steps: |
      delivered = capacity*usable/100*eta/100
      duration(x) = x/((peak - 600)/4) + x/((peak - 600)/2)
      energyError(x) = x*duration(x)/2 - delivered
      rectangleError(x) = x*duration(x) - delivered
      ratedError(x) = x*duration(x)/2 - capacity
    position: 4
    answer:
      text: 240 kW
      value: findRoot(energyError, 0, 600)
      why: |
        負荷に届けられる電力量は
        $$400\times0.8\times0.9=288\ \mathrm{kW\cdot h}$$
        である。頂上から $x$（kW）だけ削る部分は、底辺 6 h、高さ 600 kW の山全体と相似な三角形なので、放電する時間は $x/100$（h）になる。その面積を 288 kW·h に等しいとおく。
        $$\frac{1}{2}\times\frac{x}{100}\times x=288$$
        $$x=\sqrt{57600}=240\ \mathrm{kW}$$
        受電の上限は 960 kW、放電は 2.4 時間である。深く削るほど時間も延びるため、削る幅を2倍にするには容量が4倍要る。
    wrong:
      - text: 48 kW
        value: delivered/6
        why: 10 時から 16 時まで一定の出力で放電している。上限を超える時間だけに放電を集めれば、もっと下げられる。
      - text: 96 kW
        value: 2*delivered/6
        why: 削る三角形の底辺を 6 時間に固定している。頂上付近だけを削るので、底辺はもっと短い。
      - text: 170 kW
        value: findRoot(rectangleError, 0, 600)
        why: 削る部分の面積を、高さと放電時間の積としている。三角形なので、その半分で足りる。
      - text: 283 kW
        value: findRoot(ratedError, 0, 600)
        why: 定格容量の 400 kW·h がそのまま負荷に届くとしている。使える割合と放電時の効率を掛ける。
  - id: added-energy-from-storage-losses
    form: numeric
    difficulty: 2
    tags: [発電・蓄電の運用計算]
    needsPaper: true
    stem: 蓄電設備を導入した工場が、毎日、交流側で 300 kW の放電を 4 時間行い、使った分を夜間に受電して充電する。交直変換装置の効率は充電時、放電時とも 95%、蓄電池本体の充放電効率（直流側の電力量の比）は 90% である。このほか、空調などの補機が交流 5 kW を終日消費する。導入前と比べた1日の受電電力量の増加に最も近いものはどれか。工場の需要は変わらず、系統への送電はないものとする。
    given: { P: 300, T: 4, eta_c: 95, eta_b: 90, P_a: 5 }
    steps: |
      discharged = P*T
      roundTrip = (eta_c/100)^2*eta_b/100
      auxiliary = P_a*24
    position: 5
    answer:
      text: 397 kW·h
      value: discharged/roundTrip - discharged + auxiliary
      why: |
        放電する 1200 kW·h の分だけ昼の受電は減るので、正味で増えるのは損失と補機の分である。電気は変換装置、蓄電池、変換装置の順に通るから、充電に要する電力量は
        $$\frac{1200}{0.95\times0.9\times0.95}\fallingdotseq1477\ \mathrm{kW\cdot h}$$
        となる。放電した分を引き、補機の 24 時間分を足す。
        $$1477-1200+5\times24=397\ \mathrm{kW\cdot h}$$
        補機まで含めた効率は約 75% で、蓄電池本体の 90% よりかなり低い。
    wrong:
      - text: 253 kW·h
        value: discharged/(eta_b/100) - discharged + auxiliary
        why: 蓄電池本体の損失と補機だけを数えている。交直変換装置の損失が抜けている。
      - text: 277 kW·h
        value: discharged/roundTrip - discharged
        why: 充放電の損失だけである。補機が消費する1日 120 kW·h も受電に加わる。
      - text: 324 kW·h
        value: discharged/(eta_c/100*eta_b/100) - discharged + auxiliary
        why: 変換装置の効率を1回しか入れていない。充電と放電で1回ずつ損失が生じる。
      - text: 345 kW·h
        value: discharged*(1 - roundTrip) + auxiliary
        why: 1200 kW·h を充電側の電力量として損失を求めている。これは放電側の値なので、効率で割って充電側に戻す。
terms:
  - id: cogeneration
    core: true
    sentence: 需要場所に置いたエンジンや燃料電池で発電し、その排熱を給湯や冷暖房、工場の加熱工程に使う方式を [[1]] という。
    answer: コージェネレーション
    aliases: [コジェネ, コージェネ, 熱電併給, CGS, CHP]
    distractors: [コンバインドサイクル, リパワリング, ヒートポンプ, バーチャルパワープラント]
    note: コンバインドサイクルは、排熱を蒸気タービンでもう一度発電に使う。
  - id: standby-supply
    sentence: 工場が自らの発電機を点検や故障で止めたときの不足分を受電するため、ふだんの契約とは別に契約しておくものを [[1]] という。
    answer: 自家発補給電力
    aliases: [自家補, 自家発補給契約]
    distractors: [予備電力, 臨時電力, 最終保障供給, 常時バックアップ]
    note: 予備電力は、ふだんの供給線路が使えないときに予備の線路から受ける契約である。
  - id: self-wheeling
    sentence: 工場の自家用発電設備で発電した電気を、一般送配電事業者の送配電網を通して、離れた同じ会社の事業所へ送ることを [[1]] という。
    answer: 自己託送
    distractors: [特定供給, 最終保障供給, 特定卸供給, 部分供給]
    note: 電気事業法では接続供給の一つで、送り先は自らの需要か、密接な関係を有する者の需要に限られる。
    basis:
      - { law: denki-jigyo-ho, article: 第2条, terms: [接続供給, 密接な関係を有する者] }
  - id: depth-of-discharge
    sentence: 蓄電池の定格容量に対する、満充電から取り出した電気量の割合を [[1]] といい、大きくとるほどサイクル寿命は短くなる。
    answer: 放電深度
    aliases: [DOD]
    distractors: [放電率, 充電率, 充放電効率, 自己放電率]
    note: 放電率は、容量に対する放電電流の大きさを表す。
figures:
  surplus-and-shortage:
    alt: 山形の需要曲線と一定の発電出力。需要が発電を上回る昼の部分が受電、下回る朝と夜の部分が送電になる。
    draw:
      - plot: [45, 22, 225, 145]
        x: [0, 25.5]
        y: [0, 1080]
        xLabel: 時刻
        yLabel: 電力
        xTicks: [0, 12, 24]
        yTicks: [[600, 発電]]
        draw:
          - { polygon: [0, 150, 6.75, 600, 0, 600], fill: tint, color: blue, weight: none }
          - { polygon: [24, 150, 17.25, 600, 24, 600], fill: tint, color: blue, weight: none }
          - { polygon: [6.75, 600, 12, 950, 17.25, 600], fill: tint, color: orange, weight: none }
          - { line: [0, 600, 24, 600], color: blue }
          - { line: [0, 150, 12, 950, 24, 150] }
          - { note: [16.4, 900], text: 需要 }
          - { note: [12, 700], text: 受電, small: true }
          - { note: [2.1, 510], text: 送電, small: true }
          - { note: [21.9, 510], text: 送電, small: true }
  solar-and-demand:
    alt: 発電できる電力は6時の零から12時の900 kWまで直線的に増え、18時の零まで直線的に減る。需要は13時から20時が600 kW、そのほかは300 kWである。
    draw:
      - plot: [32, 22, 250, 140]
        x: [0, 25]
        y: [0, 1035]
        xLabel: 時刻
        yLabel: 電力 [kW]
        xTicks: [0, 6, 13, 18, 20, 24]
        yTicks: [300, 600, 900]
        draw:
          - { line: [0, 900, 12, 900], dashed: true, weight: thin, color: muted }
          - { guide: [13, 600] }
          - { line: [20, 0, 20, 300], dashed: true, weight: thin, color: muted }
          - { line: [6, 0, 12, 900, 18, 0], color: orange }
          - { line: [0, 300, 13, 300, 13, 600, 20, 600, 20, 300, 24, 300], color: blue }
          - { note: [12, 982], text: 12時, small: true }
          - { note: [5.4, 760], text: 発電できる電力, small: true, color: orange }
          - { note: [18, 690], text: 需要, color: blue }
  afternoon-peak:
    alt: 日負荷曲線。10時までは600 kWで、直線的に増えて14時に1200 kWとなり、直線的に減って16時に600 kWへ戻り、その後は一定である。
    draw:
      - plot: [40, 22, 240, 135]
        x: [0, 25]
        y: [0, 1360]
        xLabel: 時刻
        yLabel: 需要 [kW]
        xTicks: [0, 10, 14, 16, 24]
        yTicks: [600, 1200]
        draw:
          - { guide: [14, 1200] }
          - { line: [10, 0, 10, 600], dashed: true, weight: thin, color: muted }
          - { line: [16, 0, 16, 600], dashed: true, weight: thin, color: muted }
          - { line: [0, 600, 10, 600, 14, 1200, 16, 600, 24, 600], color: accent }
