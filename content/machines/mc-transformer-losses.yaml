title: 鉄損・負荷損と最大効率
basics: [mc-transformer-efficiency, mc-ideal-transformer]
overview: |
  ## 鉄損の二つの成分
  **鉄損**は、ヒステリシス損と渦電流損の和である。
  **ヒステリシス損**は、磁化の1周期ごとにヒステリシスループの面積に当たるエネルギーを失うもので、周波数 $f$ に比例する。最大磁束密度 $B_m$ に対しては 1.6〜2 乗に比例し（**スタインメッツの実験式**）、計算ではふつう2乗とする。
  **渦電流損**は、磁束の変化で鋼板の中に誘導される電流のジュール熱である。起電力が $f$、$B_m$、板厚 $d$ に比例するので、体積当たりの損失はそれぞれの2乗に比例し、抵抗率 $\rho$ に反比例する。
  $B_m\propto V/f$ を代入すれば、電圧 $V$ との関係になる。
  | 成分 | 磁束密度で | 電圧で |
  | ヒステリシス損 | $fB_m^2$ | $V^2/f$ |
  | 渦電流損 | $f^2B_m^2$ | $V^2$ |
  $V/f$ を一定に保つと、鉄損は $A$、$B$ を定数として $Af+Bf^2$ と書ける。二つの周波数で測って $A$ と $B$ を決めれば、両成分を分離できる。
  ## 鉄心の材料
  鉄にけい素を加えて抵抗率を高めた**電磁鋼板**（けい素鋼板）を薄くし、表面を絶縁して積む。変圧器には、結晶の磁化しやすい向きを圧延方向にそろえた**方向性電磁鋼板**を使う。
  溶けた合金を急冷してつくる非晶質の**アモルファス合金**は、さらに薄くて抵抗率が高く、鉄損が数分の1になる。ただし飽和磁束密度と占積率が低いので、鉄心は大きくなる。
  ## 負荷損
  **負荷損**は、巻線の直流抵抗から計算される**抵抗損**と、**漂遊負荷損**の和である。後者は漏れ磁束が導体、締付金具、タンクに起こす渦電流などの損失で、やはり電流の2乗に比例する。温度が上がって抵抗率が増すと、抵抗損は増えるが、渦電流は流れにくくなるので漂遊負荷損は減る。
  対策として、導体を細い素線に分け、その位置を途中で入れ替える**転位**を行う。各素線と鎖交する漏れ磁束がそろい、素線間の循環電流が減る。あらかじめ素線を連続的に転位して束ねた導体を**転位電線**という。タンクの内面には、電磁鋼板を積んだ**磁気シールド**を張って漏れ磁束をそちらへ通し、局部過熱を防ぐ。
  ## 最大効率
  定格容量を $S_n$、力率を $\cos\theta$、鉄損を $P_i$、定格時の負荷損を $P_c$、負荷率を $\alpha$ とし、効率の分母と分子を $\alpha$ で割る。
  $$\eta=\frac{S_n\cos\theta}{S_n\cos\theta+P_i/\alpha+\alpha P_c}$$
  $P_i/\alpha$ と $\alpha P_c$ は積が一定なので、和は両者が等しいとき最小になる。したがって、鉄損と負荷損が等しい
  $$\alpha=\sqrt{P_i/P_c}$$
  で**最大効率**になる。この負荷率は力率によらない。$P_c/P_i$ を**損失比**という。
  ![負荷率と効率](efficiency-curves)
  ## 全日効率
  1日の出力電力量を入力電力量で割ったものが**全日効率**である。鉄損は負荷がなくても24時間生じ、負荷損は各時刻の $\alpha^2P_c$ を積み上げた分だけ生じる。このため、軽負荷の時間が長い変圧器ほど鉄損を小さく設計する。
  高圧受配電用の油入変圧器とモールド変圧器は、省エネ法の**トップランナー制度**の対象で、基準の負荷率での全損失（エネルギー消費効率）に目標値がある。
formulas:
  - name: ヒステリシス損と渦電流損
    tex: |
      P_h=k_hfB_m^2
      P_e=k_e\frac{(dfB_m)^2}{\rho}
    note: $f$ は周波数、$B_m$ は最大磁束密度、$d$ は板厚、$\rho$ は抵抗率、$k_h$、$k_e$ は定数。電圧 $V$ で表すと、それぞれ $V^2/f$、$V^2$ に比例する。
  - name: 変圧器の効率が最大になる負荷率
    tex: \alpha=\sqrt{\frac{P_i}{P_c}}
    note: $P_i$ は鉄損、$P_c$ は定格電流での負荷損。電圧と力率は一定とする。
  - name: 全日効率
    tex: \eta_d=\frac{W}{W+24P_i+W_c}
    note: $W$ は1日の出力電力量、$W_c$ は1日の負荷損の電力量（ともに kW·h）、$P_i$ は鉄損（kW）。終日励磁しておく場合である。
pitfalls:
  - 「渦電流損は周波数の2乗に比例する」は磁束密度が一定の場合である。電圧が一定なら周波数によらない。
  - 最大効率で鉄損と等しくなるのは、その負荷での負荷損 $\alpha^2P_c$ である。定格時の $P_c$ ではない。
  - 60 Hz 用を同じ電圧の 50 Hz で使うと磁束密度は 1.2 倍になる。飽和に近づくので、鉄損と励磁電流は比例計算以上に増えうる。
example:
  problem: 定格容量 100 kV·A、鉄損 0.4 kW、定格時の負荷損 1.6 kW の変圧器について、力率 0.6 での最大効率を求める。
  solution: |
    効率が最大になる負荷の割合は
    $$\alpha=\sqrt{0.4/1.6}=0.5$$
    である。このとき出力は 30 kW で、全損失は鉄損の2倍になる。
    $$\eta=\frac{30}{30+2\times0.4}\times100\fallingdotseq97.4\%$$
    力率1なら、同じ $\alpha$ で 98.4% に達する。
  given: { S: 100, P_i: 0.4, P_c: 1.6, powerFactor: 0.6 }
  steps: |
    getEfficiency(alpha) = 100*alpha*S*powerFactor/(alpha*S*powerFactor + P_i + alpha^2*P_c)
    optimalLoad = findPeak(getEfficiency, 0.01, 1)
  results:
    - optimalLoad
    - getEfficiency(optimalLoad)
    - 100*optimalLoad*S/(optimalLoad*S + 2*P_i)
questions:
  - id: iron-loss-at-new-supply
    form: numeric
    difficulty: 3
    tags: [変圧器の損失と構造]
    needsPaper: true
    stem: 変圧器の鉄損を正弦波電圧で測ると、200 V、50 Hz では 400 W、100 V、25 Hz では 160 W であった。同じ巻線に 220 V、60 Hz を加えたときの鉄損に最も近いものはどれか。ただし、鉄損はヒステリシス損と渦電流損の和で、周波数を $f$、最大磁束密度を $B_m$ として、それぞれ $fB_m^2$、$f^2B_m^2$ に比例するものとする。
    given: { V_1: 200, f_1: 50, P_1: 400, V_2: 100, f_2: 25, P_2: 160, V: 220, f: 60 }
    steps: |
      coefficients = lusolve([[V_1^2/f_1, V_1^2], [V_2^2/f_2, V_2^2]], [P_1, P_2])
      getIronLoss(frequency, flux) = (coefficients[1, 1]*frequency + coefficients[2, 1]*frequency^2)*flux^2
    position: 1
    answer:
      text: 436 W
      value: getIronLoss(f, V/f)
      why: |
        二つの測定は $V/f$ が等しく、$B_m$ が同じである。鉄損を $Af+Bf^2$ とおいて $f$ で割る。
        $$A+50B=400/50=8.0$$
        $$A+25B=160/25=6.4$$
        $A=4.8$、$B=0.064$ となり、50 Hz での内訳はヒステリシス損 240 W、渦電流損 160 W と分かる。
        $B_m\propto V/f$ より、前者は $V^2/f$ に、後者は $V^2$ に比例する。電圧は 1.1 倍、周波数は 1.2 倍だから
        $$240\times\frac{1.1^2}{1.2}+160\times1.1^2\fallingdotseq436\ \mathrm{W}$$
        である。磁束密度が下がるので、増え方は電圧の2乗より小さい。
    wrong:
      - text: 484 W
        value: P_1*(V/V_1)^2
        why: 鉄損の全体を電圧の2乗だけで換算している。ヒステリシス損は、さらに周波数に反比例する。
      - text: 518 W
        value: getIronLoss(f, V_1/f_1)
        why: 磁束密度が測定時と同じであるとしている。60 Hz でそうなるのは 240 V を加えた場合である。
      - text: 581 W
        value: P_1*(V/V_1)^2*f/f_1
        why: 成分に分けず、全体が周波数と電圧の2乗との積に比例するとしている。$B_m$ は電圧だけでは決まらない。
      - text: 627 W
        value: getIronLoss(f, V/f_1)
        why: 分離は正しいが、磁束密度を電圧に合わせて 1.1 倍にしている。周波数も上がるので $1.1/1.2$ 倍である。
  - id: optimum-from-equal-efficiencies
    form: numeric
    difficulty: 2
    tags: [変圧器の損失と構造]
    needsPaper: true
    stem: 定格電圧で力率 0.7 の負荷に供給する変圧器の効率が、負荷電流が定格の 30% のときと 90% のときとで等しかった。同じ力率で効率が最大になる負荷電流は、定格電流の何%か。最も近いものを選べ。
    given: { powerFactor: 0.7, lightLoad: 30, heavyLoad: 90 }
    steps: |
      getEfficiency(load, ironLoss) = load*powerFactor/(load*powerFactor + ironLoss + (load/100)^2)
      getEfficiencyGap(ironLoss) = getEfficiency(lightLoad, ironLoss) - getEfficiency(heavyLoad, ironLoss)
      fittedIronLoss = findRoot(getEfficiencyGap, 0, 2)
      getFittedEfficiency(load) = getEfficiency(load, fittedIronLoss)
      optimalLoad = findPeak(getFittedEfficiency, 1, 100)
    position: 2
    answer:
      text: 52.0%
      value: optimalLoad
      why: |
        効率が等しいとは、損失と出力の比が等しいことである。鉄損を $P_i$、定格時の負荷損を $P_c$ とすると、定格容量と力率は両辺で消える。
        $$\frac{P_i+0.3^2P_c}{0.3}=\frac{P_i+0.9^2P_c}{0.9}$$
        両辺に 0.9 を掛けて整理すると $2P_i=0.54P_c$、すなわち $P_i/P_c=0.27$ である。効率が最大になるのは負荷損が鉄損に等しいときなので
        $$\alpha=\sqrt{0.27}\fallingdotseq0.520$$
        となる。これは二つの負荷の相乗平均 $\sqrt{0.3\times0.9}$ に当たる。
    wrong:
      - text: 27.0%
        value: 100*fittedIronLoss
        why: 鉄損と定格時の負荷損の比そのものである。負荷損は電流の2乗に比例するので、平方根をとる。
      - text: 60.0%
        value: (lightLoad + heavyLoad)/2
        why: 二つの負荷の中央を頂点としている。効率の曲線は軽負荷側で急に落ち、左右対称ではない。
      - text: 67.1%
        value: sqrt((lightLoad^2 + heavyLoad^2)/2)
        why: 二つの状態の負荷損の平均が鉄損に等しいとおいている。等しいのは出力当たりの損失である。
      - text: 74.2%
        value: optimalLoad/powerFactor
        why: $\sqrt{P_i/P_c}$ を有効電力の割合とみなして力率で割っている。この値は初めから電流の割合である。
  - id: loss-mechanisms
    form: concept
    difficulty: 2
    tags: [変圧器の損失と構造]
    needsPaper: false
    stem: 変圧器の鉄心と巻線に生じる損失の性質について、**誤っている**記述はどれか。
    position: 4
    answer:
      text: 負荷が一定のまま温度が上がると、銅線内の渦電流損は抵抗率に比例して増える。
      why: |
        温度が上がって抵抗率が増すと、導体内の渦電流損は増えるのではなく**減る**。増えるのは抵抗損のほうである。
        抵抗損は電流が負荷で決まっているので、$I^2R$ の形で抵抗に比例する。これに対して渦電流は、漏れ磁束による起電力 $e$ が先に決まって流れるので、損失は $e^2/R$ の形になり、抵抗に反比例する。
        測定した負荷損を別の温度に換算するとき、抵抗損と漂遊負荷損を分けて逆向きに補正するのはこのためである。
    wrong:
      - text: 材質、鉄の体積、磁束密度、周波数が同じなら、鋼板の厚さを半分にすると渦電流損は理論上4分の1になる。
        why: この記述は正しい。単位体積当たりの渦電流損は板厚の2乗に比例する。薄い鋼板を絶縁して積み重ねる理由である。
      - text: 漏れ磁束がタンクや締付金具に生じさせる損失は、鉄の中で起こるが負荷損に分類される。
        why: この記述は正しい。漏れ磁束は負荷電流に比例するので、この損失は電流の2乗で変わる漂遊負荷損である。
      - text: 巻線の並列導体の位置を途中で入れ替えると、導体間の循環電流による損失が減る。
        why: この記述は正しい。転位によって各導体と鎖交する漏れ磁束がそろい、循環電流を流す起電力の差が小さくなる。
      - text: 鉄心にアモルファス合金を使うと、軽負荷の時間が長い用途で全日効率を高めやすい。
        why: この記述は正しい。けい素鋼板より鉄損が小さいので、負荷がなくても一日中生じる損失電力量を減らせる。
terms:
  - id: hysteresis-loss
    core: true
    sentence: 変圧器の鉄心に生じる損失のうち、最大磁束密度が一定なら周波数の1乗に比例し、板厚にはよらないものを [[1]] という。
    answer: ヒステリシス損
    aliases: [ヒステリシス損失, 履歴損]
    distractors: [渦電流損, 漂遊負荷損, 誘電体損, 補機損]
  - id: eddy-current-loss
    core: true
    sentence: 変圧器の鉄心を、表面を絶縁した薄い鋼板の積み重ねでつくるのは、板厚の2乗に比例する [[1]] を減らすためである。
    answer: 渦電流損
    aliases: [うず電流損, 渦流損, 渦電流損失]
    distractors: [ヒステリシス損, 誘電体損, 負荷損, 補機損]
  - id: stray-load-loss
    core: true
    sentence: 変圧器の短絡試験の入力から、巻線の直流抵抗で計算した損失を差し引いた残りを [[1]] という。
    answer: 漂遊負荷損
    aliases: [漂遊損, ストレイロス]
    distractors: [無負荷損, 直接負荷損, インピーダンスワット, 誘電体損]
    note: 漏れ磁束が導体やタンクに起こす渦電流が、主な原因である。
  - id: all-day-efficiency
    core: true
    sentence: 負荷が時刻によって変わる変圧器で、24時間の出力電力量を同じ間の入力電力量で割った値を [[1]] という。
    answer: 全日効率
    distractors: [規約効率, 実測効率, 日負荷率, 利用率]
  - id: grain-oriented-steel
    core: true
    sentence: 結晶の磁化しやすい軸を圧延の向きにそろえてあり、電力用変圧器の鉄心に最も広く使われる材料は [[1]] である。
    answer: 方向性電磁鋼板
    aliases: [方向性けい素鋼板, 方向性珪素鋼板, 方向性ケイ素鋼板]
    distractors: [無方向性電磁鋼板, アモルファス合金, パーマロイ, ソフトフェライト]
    note: 磁束の向きが場所や時刻で変わる回転機には、主に無方向性のものを使う。
  - id: amorphous-alloy
    core: true
    sentence: 溶けた材料を急冷してつくる薄帯で、鉄損は小さいが飽和磁束密度が低い、配電用変圧器の鉄心材料は [[1]] である。
    answer: アモルファス合金
    aliases: [非晶質合金, アモルファス金属]
    distractors: [方向性電磁鋼板, 無方向性電磁鋼板, パーマロイ, ソフトフェライト]
  - id: transposition
    sentence: 変圧器の巻線で、並列の素線の並び順を途中で入れ替え、素線間の循環電流を減らすことを [[1]] という。
    answer: 転位
    aliases: [トランスポジション]
    distractors: [成層, 交互配置, 段絶縁, 角変位]
  - id: magnetic-shield
    sentence: 大容量変圧器のタンクの局部過熱を防ぐため、その内面に電磁鋼板を積んで張ったものを [[1]] という。
    answer: 磁気シールド
    aliases: [磁気遮へい, タンクシールド]
    distractors: [静電シールド, 混触防止板, 側脚, プレスボード]
figures:
  efficiency-curves:
    alt: 負荷の割合に対する効率の曲線。力率1と力率0.6のどちらも同じ負荷の割合0.5で最大になり、力率が低いほうが全体に低い。
    draw:
      - plot: [40, 20, 240, 150]
        x: [0, 1.25]
        y: [95, 99.3]
        xLabel: $\alpha$
        yLabel: '$\eta$ [%]'
        xTicks: [0, 0.5, 1]
        yTicks: [95, 96, 97, 98, 99]
        draw:
          - { line: [0.5, 95, 0.5, 98.425], dashed: true, weight: thin, color: muted }
          - { curve: '10000*x/(100*x + 0.4 + 1.6*x^2)', domain: [0.05, 1.2], color: accent }
          - { curve: '6000*x/(60*x + 0.4 + 1.6*x^2)', domain: [0.05, 1.2], color: blue }
          - { dot: [0.5, 98.425] }
          - { dot: [0.5, 97.403] }
          - { note: [1, 98.55], text: 力率 1, color: accent }
          - { note: [0.9, 96.3], text: 力率 0.6, color: blue }
