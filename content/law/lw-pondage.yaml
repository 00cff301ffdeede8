title: 調整池式・揚水式発電所の運用計算
basics: [lw-load-curve, lw-utilization]
prerequisites: [pw-hydro-output]
overview: |
  ## 水の使い方による分類
  河川を自然に流れてくる水を自流といい、それをためずに使う分を**自流分**という。自流分だけで発電するのが**流込み式**（自流式）で、ベース供給力になる。**調整池式**は1日から1週間の範囲で水をためてピーク時に上乗せし、**貯水池式**は大きな池で豊水期の水を渇水期に回す。
  ピーク運転をすると、下流の流量が大きく変動する。これをならして放流するために下流に設ける池が**逆調整池**である。また、取水で水が減る区間には、生態系や景観を保つための**河川維持流量**を流す。
  自流で発電できる電力量（可能発電電力量）を平年の値と比べた比を**出水率**といい、これが低い年は火力などで補う。池が満水で、発電に使えずに流す水は**溢水**（無効放流）という。
  ## 調整池の水量の収支
  池の水量を変えるのは、河川流量 $Q$（m³/s）と使用流量の**差**である。
  ![調整池式発電所の1日の使用流量](storage-balance)
  ピークの $T$ 時間に $Q_p$、残りの時間に $Q_o$ を使い、水を捨てずに毎日同じ運用を繰り返すなら、図の放出と貯水の面積は等しい。1時間は 3600 秒なので、その水量 $V$（m³）は
  $$V=3600(Q_p-Q)T$$
  $$V=3600(Q-Q_o)(24-T)$$
  である。ピークを続けられる時間には、池の**有効貯水量**（有効容量）と、翌日までに水を戻せるかどうかの二つの制約がある。出力（kW）は、使用流量に $9.8H\eta$ を掛けて求める。$H$ は有効落差（m）、$\eta$ は水車と発電機の総合効率である。
  ## 揚水発電所
  **揚水発電所**は、電力に余裕のある時間に**下池**から**上池**へ水をくみ上げ、必要なときに落として発電する。上池に河川の流入がほとんどないものを**純揚水式**、流入する水も発電に使うものを**混合揚水式**という。従来は深夜に揚水したが、近年は太陽光発電が余る昼間の揚水が増えている。
  総落差を $H_0$、損失水頭を $h$ とすると、揚水時の**全揚程**は $H_0+h$、発電時の有効落差は $H_0-h$ である。水 1 m³ を 1 m 上げる仕事は 9.8 kJ、1 kW·h は 3600 kJ だから、水量 $V$ の揚水に要する電力量 $W_p$ と、発電できる電力量 $W_g$（kW·h）は
  $$W_p=\frac{9.8V(H_0+h)}{3600\eta_p\eta_m}$$
  $$W_g=\frac{9.8V(H_0-h)\eta_t\eta_g}{3600}$$
  となる。$\eta_p$、$\eta_m$、$\eta_t$、$\eta_g$ は、順にポンプ、電動機、水車、発電機の効率である。比 $W_g/W_p$ を揚水の**総合効率**といい、7割ほどである。上池の水量を1日で元に戻す運用なら、揚水に使った電力量に総合効率を掛けたものを、発電する電力量に等しいとおけばよい。
formulas:
  - name: 調整池に必要な貯水量
    tex: |
      V=3600(Q_p-Q)T
      V=3600(Q-Q_o)(24-T)
    note: $Q$ は河川流量、$Q_p$ はピークの $T$ 時間の使用流量、$Q_o$ は残りの時間の使用流量（m³/s）。水を捨てずに毎日繰り返す場合の水量 $V$（m³）。
  - name: 水量と発電電力量
    tex: W_g=\frac{9.8VH\eta}{3600}
    note: $V$ は使用水量（m³）、$H$ は有効落差（m）、$\eta$ は水車と発電機の総合効率。$W_g$ の単位は kW·h。
  - name: 揚水に要する電力量
    tex: W_p=\frac{9.8V(H_0+h)}{3600\eta_p\eta_m}
    note: $V$ は水量（m³）、$H_0$ は総落差、$h$ は損失水頭（m）、$\eta_p$、$\eta_m$ はポンプと電動機の効率。$W_p$ の単位は kW·h。
  - name: 揚水の総合効率
    tex: \eta=\frac{H_0-h}{H_0+h}\eta_p\eta_m\eta_t\eta_g
    note: $H_0$ は総落差、四つの効率は順にポンプ、電動機、水車、発電機のもの。損失水頭 $h$ は揚水時と発電時で等しいとする。
pitfalls:
  - ピーク運転の間も河川の水は流れ込む。池から出ていくのは、使用流量の全部ではなく河川流量を超える分である。
  - 流量は毎秒の値である。時間を掛けて m³ にするときは 3600 を忘れない。
  - 揚水では損失水頭を足し、効率で割る。発電のときと両方とも逆になる。
example:
  problem: 河川流量が 10 m³/s で一定の調整池式発電所で、1日のうち 16 時間は使用流量を 6 m³/s に絞り、ためた水を残りの 8 時間で使い切る。有効落差 50 m、総合効率 80% として、貯水量とピーク時の出力を求める。
  solution: |
    絞っている間は、毎秒 4 m³ ずつたまる。
    $$V=4\times16\times3600=230400\ \mathrm{m^3}$$
    これを 8 時間で放出し、河川流量に上乗せする。
    $$Q_p=10+\frac{230400}{8\times3600}=18\ \mathrm{m^3/s}$$
    $$P=9.8\times18\times50\times0.8=7056\ \mathrm{kW}$$
  given: { Q: 10, T_o: 16, Q_o: 6, T: 8, H: 50, eta: 80 }
  results:
    - (Q - Q_o)*T_o*3600
    - (24*Q - Q_o*T_o)/T
    - 9.8*(24*Q - Q_o*T_o)/T*H*eta/100
questions:
  - id: off-peak-output
    form: numeric
    difficulty: 2
    tags: [発電・蓄電の運用計算]
    needsPaper: true
    figure: stored-volume
    stem: 調整池式発電所の貯水量が、毎日図のように 0 と 216000 m³ の間で変化している。河川流量は 15 m³/s で一定であり、水は捨てずに発電に使う。この発電所の 6 時の出力に最も近いものはどれか。ただし、有効落差は 80 m、総合効率は 85% で一定とし、重力加速度は 9.8 m/s² とする。
    given: { V: 216000, Q: 15, H: 80, eta: 85, g: 9.8 }
    steps: |
      output(discharge) = g*discharge*H*eta/100/1000
    position: 2
    answer:
      text: 7.77 MW
      value: output(Q - V/((24 - 19 + 13)*3600))
      why: |
        貯水量のグラフの傾きは、河川流量と使用流量の差を表す。6 時は、19 時から翌日の 13 時までの 18 時間をかけて池を満たしている途中である。池に回す流量は
        $$\frac{216000}{18\times3600}\fallingdotseq3.333\ \mathrm{m^3/s}$$
        で、河川流量の残りが水車を通る。
        $$P=9.8\times(15-3.333)\times80\times0.85\fallingdotseq7770\ \mathrm{kW}$$
        貯水量が減る 13 時から 19 時がピーク運転で、このときは池から毎秒 10 m³ が加わる。
    wrong:
      - text: 2.22 MW
        value: output(V/(18*3600))
        why: 池にたまっていく 3.33 m³/s で出力を計算している。水車を通るのは、河川流量からこれを引いた分である。
      - text: 10.0 MW
        value: output(Q)
        why: 河川流量をそのまま使った出力で、1日の平均に当たる。貯水量が増えている間は、これより小さい。
      - text: 12.2 MW
        value: output(Q + V/(18*3600))
        why: 貯水量の増える分を河川流量に足している。池にためた水は水車を通らないので、引く。
      - text: 16.7 MW
        value: output(Q + V/(6*3600))
        why: 貯水量が減っていく 13 時から 19 時のピーク出力である。6 時は水をためている時間帯に当たる。
  - id: sustainable-peak-duration
    form: numeric
    difficulty: 2
    tags: [発電・蓄電の運用計算]
    needsPaper: true
    stem: 渇水期の河川流量が 6 m³/s で一定の地点に、有効容量 450000 m³ の調整池をもつ発電所がある。使用流量は、1日1回のピーク運転中は 24 m³/s、それ以外の時間は 2 m³/s とする。同じ運用を毎日繰り返すとき、ピーク運転を続けられる最長の時間に最も近いものはどれか。
    given: { Q: 6, V: 450000, Q_p: 24, Q_o: 2 }
    steps: |
      dailyBalance(T) = 24*Q - Q_p*T - Q_o*(24 - T)
      capacityLimit = V/((Q_p - Q)*3600)
    position: 2
    answer:
      text: 4.36 h
      value: min(findRoot(dailyBalance, 0, 24), capacityLimit)
      why: |
        制約は二つある。第一に、毎日繰り返すには、1日に使う水が1日の流入量を超えてはならない。ピークの時間を $T$ とすると
        $$24T+2(24-T)\leqq6\times24$$
        $$T\leqq\frac{96}{22}\fallingdotseq4.36\ \mathrm{h}$$
        である。第二に、ピーク中に池から出す水は有効容量までである。
        $$T\leqq\frac{450000}{(24-6)\times3600}\fallingdotseq6.94\ \mathrm{h}$$
        両方を満たすのは短いほうの 4.36 h である。渇水期には、池の容量が余っていても流入量が運転を制限する。
    wrong:
      - text: 4.00 h
        value: (Q - Q_o)*24/Q_p
        why: 2 m³/s を 24 時間分差し引いた残りをピークに充てている。ピーク中の 24 m³/s とは別に 2 m³/s を流す必要はない。
      - text: 5.21 h
        value: V/(Q_p*3600)
        why: 有効容量をピークの使用流量で割っている。ピーク中の流入も、翌日までに池を満たせるかどうかも考えていない。
      - text: 6.00 h
        value: 24*Q/Q_p
        why: 1日の流入量を全部ピークに使っている。ピーク以外の時間にも 2 m³/s を使う。
      - text: 6.94 h
        value: capacityLimit
        why: 満水の池を空にするまでの時間である。1日だけなら可能だが、残りの時間では満水に戻らず、毎日は続かない。
  - id: pumping-energy
    form: numeric
    difficulty: 1
    tags: [発電・蓄電の運用計算]
    needsPaper: true
    stem: 総落差 400 m の揚水式発電所で、夜間に 900000 m³ の水を上池へくみ上げる。揚水時の損失水頭を 12 m、ポンプと電動機の合成効率を 86% とするとき、必要な電力量に最も近いものはどれか。水位の変化は無視し、重力加速度は 9.8 m/s² とする。
    given: { H: 400, V: 900000, h_l: 12, eta: 86, g: 9.8 }
    steps: |
      potentialEnergy(head) = 1000*V*g*head/3.6e9
    position: 5
    answer:
      text: 1174 MW·h
      value: potentialEnergy(H + h_l)/(eta/100)
      why: |
        ポンプは、総落差に加えて水路の摩擦にも打ち勝つ必要があるので、全揚程は 412 m である。水 1 m³ を 1 m 上げる仕事は 9.8 kJ で、1 kW·h は 3600 kJ だから、水に与える電力量は
        $$\frac{9.8\times900000\times412}{3600}=1009400\ \mathrm{kW\cdot h}$$
        となる。電動機の入力は、損失の分だけこれより大きい。
        $$\frac{1009.4}{0.86}\fallingdotseq1174\ \mathrm{MW\cdot h}$$
        上池に蓄えられる位置エネルギーは 980 MW·h である。揚水の電力量はそれより大きく、発電の電力量はそれより小さくなる。
    wrong:
      - text: 818 MW·h
        value: potentialEnergy(H - h_l)*eta/100
        why: 損失水頭を引いて効率を掛けている。これは同じ水で発電するときの式である。
      - text: 868 MW·h
        value: potentialEnergy(H + h_l)*eta/100
        why: 全揚程は正しいが、効率を掛けている。求めるのは入力なので、効率で割る。
      - text: 1009 MW·h
        value: potentialEnergy(H + h_l)
        why: ポンプが水に与えるエネルギーである。ポンプと電動機の損失が入っていない。
      - text: 1105 MW·h
        value: potentialEnergy(H - h_l)/(eta/100)
        why: 発電のときと同じように損失水頭を引き、揚程を 388 m としている。くみ上げるときは足す。
  - id: pumping-input-for-flat-generation
    form: numeric
    difficulty: 3
    tags: [発電・蓄電の運用計算, 需給と予備力]
    needsPaper: true
    figure: system-demand
    stem: 火力発電所と純揚水式発電所だけで、図の需要に供給する。火力は終日一定の出力で運転し、需要を上回る分で揚水し、足りない分を揚水式の発電で補う。上池の水量が1日で元に戻るようにするとき、0 時から 8 時の揚水入力に最も近いものはどれか。ただし、揚水の総合効率は 70% で一定とし、設備の容量は十分にあり、送電損失は無視する。
    given: { T: 8, eta: 70 }
    steps: |
      shortage(thermal) = (800 - thermal)*10 + (1000 - thermal)*6
      balance(P) = eta/100*P*T - shortage(400 + P)
      losslessBalance(P) = P*T - shortage(400 + P)
      reversedBalance(P) = P*T - eta/100*shortage(400 + P)
    position: 4
    answer:
      text: 352 MW
      value: findRoot(balance, 0, 400)
      why: |
        揚水入力を $P$（MW）とすると、火力の出力は $400+P$ である。これが 800 MW を下回ると仮定すると、不足は、需要が 800 MW の 10 時間に $400-P$、1000 MW の 6 時間に $600-P$ となる。発電する電力量は
        $$10(400-P)+6(600-P)=7600-16P$$
        である。これが揚水に使った電力量 $8P$ の 70% に等しい。
        $$0.7\times8P=7600-16P$$
        $$P=\frac{7600}{21.6}\fallingdotseq352\ \mathrm{MW}$$
        火力は 752 MW で、仮定を満たす。平均需要の 717 MW より高いのは、揚水の損失も火力が賄うからである。
    wrong:
      - text: 277 MW
        value: findRoot(reversedBalance, 0, 400)
        why: 効率を発電電力量の側に掛けている。これでは、揚水に使った以上の電力量を取り出すことになる。
      - text: 300 MW
        value: (1000 + 400)/2 - 400
        why: 火力を最大需要と最小需要の中間の 700 MW にしている。釣り合わせるのは電力ではなく、時間を掛けた電力量である。
      - text: 317 MW
        value: findRoot(losslessBalance, 0, 400)
        why: 火力を平均需要の 717 MW にしている。揚水に損失がない場合の値で、実際には上池の水が足りなくなる。
      - text: 452 MW
        value: findRoot(losslessBalance, 0, 400)/(eta/100)
        why: 損失がない場合の 317 MW を効率で割っている。火力の出力を上げると、昼間の不足も減ることを見落としている。
terms:
  - id: natural-inflow
    core: true
    sentence: 水力発電所の出力のうち、池にためた水を使わず、そのときに河川から入ってくる水だけで得られる部分を [[1]] という。
    answer: 自流分
    distractors: [調整分, 揚水分, 補給分, 溢水分]
  - id: reservoir-type
    core: true
    sentence: 融雪期や梅雨期の水を蓄えて渇水期に使うなど、河川の流量を季節をまたいで加減できる水力発電所の方式を [[1]] という。
    answer: 貯水池式
    aliases: [貯水池式発電所, 貯水式]
    distractors: [調整池式, 流込み式, 純揚水式, 水路式]
    note: 調整池式が加減できるのは、1日から1週間ほどの範囲である。
  - id: reregulating-pond
    sentence: ピーク運転をする水力発電所の放流をいったん受け止め、流量をならして下流の河川へ流す設備を [[1]] という。
    answer: 逆調整池
    aliases: [逆調整ダム, 逆調池]
    distractors: [沈砂池, ヘッドタンク, サージタンク, 上池]
  - id: mixed-pumped-storage
    sentence: 下池からくみ上げた水に加え、上池に河川から流れ込む相当量の水も使って発電する方式を [[1]] という。
    answer: 混合揚水式
    aliases: [混合揚水, 自流併用揚水式]
    distractors: [純揚水式, 可変速揚水式, 調整池式, ダム水路式]
  - id: water-availability-ratio
    sentence: ある期間に河川の自流で発電できる電力量を、同じ期間の平年の値で割った比を [[1]] という。
    answer: 出水率
    distractors: [流出係数, 貯水率, 設備利用率, 河水利用率]
    note: 流出係数は、流域の降水量のうち河川へ流れ出る割合である。
figures:
  storage-balance:
    alt: 使用流量の1日の変化。オフピークには河川流量Qより少ないQoを使って貯水し、ピークのT時間にはQより多いQpを使って放出する。
    draw:
      - plot: [40, 22, 230, 140]
        x: [0, 25.5]
        y: [0, 21]
        xLabel: 時間
        yLabel: 流量
        xTicks: [0, [16, '$24-T$'], 24]
        yTicks: [[6, '$Q_o$'], [10, '$Q$'], [18, '$Q_p$']]
        draw:
          - { polygon: [0, 6, 16, 6, 16, 10, 0, 10], fill: tint, color: blue, weight: none }
          - { polygon: [16, 10, 24, 10, 24, 18, 16, 18], fill: tint, color: orange, weight: none }
          - { guide: [16, 18] }
          - { line: [0, 10, 24, 10], dashed: true, weight: thin }
          - { line: [24, 0, 24, 18], dashed: true, weight: thin, color: muted }
          - { line: [0, 6, 16, 6, 16, 18, 24, 18] }
          - { note: [8, 8], text: 貯水 }
          - { note: [20, 14], text: 放出 }
  stored-volume:
    alt: 貯水量の1日の変化。13時の216000 m³から19時の零まで直線的に減り、19時から翌日の13時まで直線的に増える。
    draw:
      - plot: [60, 22, 210, 120]
        x: [0, 25.5]
        y: [0, 250]
        xLabel: 時刻
        yLabel: 貯水量 [m³]
        xTicks: [0, 6, 13, 19, 24]
        yTicks: [[216, '216000']]
        draw:
          - { guide: [13, 216] }
          - { line: [24, 0, 24, 60], dashed: true, weight: thin, color: muted }
          - { line: [0, 60, 13, 216, 19, 0, 24, 60], color: accent }
  system-demand:
    alt: 階段状の日負荷曲線。0時から8時は400 MW、8時から12時は800 MW、12時から18時は1000 MW、18時から24時は800 MWである。
    draw:
      - plot: [50, 22, 220, 135]
        x: [0, 25.5]
        y: [0, 1130]
        xLabel: 時刻
        yLabel: 需要 [MW]
        xTicks: [0, 8, 12, 18, 24]
        yTicks: [400, 800, 1000]
        draw:
          - { guide: [8, 800] }
          - { guide: [12, 1000] }
          - { line: [12, 800, 18, 800, 18, 0], dashed: true, weight: thin, color: muted }
          - { line: [24, 0, 24, 800], dashed: true, weight: thin, color: muted }
          - { line: [0, 400, 8, 400, 8, 800, 12, 800, 12, 1000, 18, 1000, 18, 800, 24, 800], color: accent }
