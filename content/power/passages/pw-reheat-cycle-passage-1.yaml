title: 再熱する圧力と温度の選び方
topics: [pw-reheat-cycle, pw-thermodynamics]
text: |
  図は、再熱タービンの蒸気の状態を、比エンタルピー $h$ と比エントロピー $s$ で表したものである。主蒸気Aは高圧タービンでBまで膨張し、再熱器でCとなった後、復水器の圧力のDまで膨張する。再熱しなければ、膨張の終点はEである。膨張は可逆断熱変化で、抽気はないものとし、各点の値を添字で表す。
  ![](expansion-lines)
  再熱によって、蒸気 1 kg 当たりの受熱量は $h_C-h_B$ だけ増える。一方、DとEはともに絶対温度 $T_0$ の飽和域にあるから、復水器での放熱量は [[1]] だけ増える。再熱器での平均受熱温度を $T_m=(h_C-h_B)/(s_C-s_B)$ とおくと、再熱で加えた熱のうち仕事の増加になる割合は [[2]] である。
  Cの温度を変えずに再熱する圧力を下げると、Dの [[3]] が小さくなり、最終段の動翼の [[4]] は軽くなる。しかし $T_m$ も下がるので、下げ過ぎると熱効率は低下する。Cの温度を上げればどちらの面でも有利であるが、その上限は、高温で一定の応力を受け続ける材料の変形、すなわち [[5]] に対する強度などで決まる。
samples: { h_B: 2.96, h_C: 3.54, s_B: 0.642, s_C: 0.727, T_0: 3.06 }
steps: |
  T_m = (h_C - h_B)/(s_C - s_B)
  mainSteam = 3.4
  latentHeat = 2.42
  computeDryness(entropy) = (entropy - 0.048)/(latentHeat/T_0)
  computeExhaust(entropy) = 0.138 + computeDryness(entropy)*latentHeat
  plainWork = mainSteam - computeExhaust(s_B)
  reheatWork = (mainSteam - h_B) + (h_C - computeExhaust(s_C))
blanks:
  - kind: formula
    answer:
      text: $T_0(s_C-s_B)$
      value: computeExhaust(s_C) - computeExhaust(s_B)
      why: |
        放熱量の増加は、Dの蒸気をEの状態まで凝縮させる間に捨てる熱である。この間は温度が $T_0$ で一定なので、熱量は温度と比エントロピーの差の積になる。
        $$h_D-h_E=T_0(s_D-s_E)$$
        可逆断熱膨張では比エントロピーが変わらず、$s_D=s_C$、$s_E=s_B$ である。
        $$h_D-h_E=T_0(s_C-s_B)$$
    wrong:
      - text: $\frac{s_C-s_B}{T_0}$
        why: エントロピーの変化は熱量を温度で割った値なので、熱量に戻すには温度を掛ける。
      - text: $\frac{h_C-h_B}{T_0}$
        why: 再熱器での受熱量を復水器の温度で割っており、熱量ではなくエントロピーの次元になる。
  - kind: formula
    answer:
      text: $1-\frac{T_0}{T_m}$
      value: (reheatWork - plainWork)/(h_C - h_B)
      why: |
        仕事の増加は、受熱量の増加から放熱量の増加を引いた値である。$\Delta s=s_C-s_B$ とおくと、受熱量の増加は $T_m\Delta s$、放熱量の増加は $T_0\Delta s$ だから
        $$\frac{T_m\Delta s-T_0\Delta s}{T_m\Delta s}=1-\frac{T_0}{T_m}$$
        となる。これが再熱しないサイクルの熱効率より高ければ、全体の熱効率が上がる。
    wrong:
      - text: $\frac{T_0}{T_m}$
        why: 再熱で加えた熱のうち、復水器で捨てられる側の割合である。
      - text: $\frac{T_m}{T_0}-1$
        why: 仕事の増加を、受熱量の増加ではなく放熱量の増加で割っている。
  - kind: word
    answer:
      text: 湿り度
      why: 同じ温度の蒸気は、圧力が低いほど比エントロピーが大きい。再熱する圧力を下げるとCとDが図の右へ移り、Dは飽和線に近づくので、水分の割合である**湿り度**が小さくなる。
    wrong:
      - text: 乾き度
        why: 乾き度は蒸気の側の質量の割合で、排気の状態が飽和線に近づくほど大きくなる。
      - text: 比体積
        why: 比体積は 1 kg 当たりの体積で、同じ圧力で水分が減れば大きくなる。
  - kind: word
    answer:
      text: エロージョン
      why: 蒸気中の水滴は蒸気ほど速く流れず、高速で回る動翼の先端に衝突して表面を削る。これが**エロージョン**（浸食）で、排気の水分が少ないほど軽くなる。
    wrong:
      - text: キャビテーション
        why: キャビテーションは液体の中で気泡が生じてつぶれる現象で、水車やポンプで問題になる。
      - text: 高温腐食
        why: 高温腐食は燃焼ガス中の灰が過熱器などを侵す現象で、常温に近い最終段では起こらない。
  - kind: word
    answer:
      text: クリープ
      why: 金属は高温になると、一定の応力のもとでも時間とともに変形が進み、やがて破断する。これが**クリープ**で、温度が上がるほど許せる応力が小さくなるため、蒸気温度の上限を左右する。
    wrong:
      - text: 熱疲労
        why: 熱疲労は起動停止などで熱応力が繰り返されて進む損傷で、一定の応力による変形ではない。
      - text: 伸び差
        why: 伸び差はロータと車室の熱膨張の差で、応力によって進む変形ではない。
figures:
  expansion-lines:
    alt: 縦軸が比エンタルピー、横軸が比エントロピーの線図。AからBへ真下に下がり、Bから右上のCへ進み、Cから飽和線を横切ってDへ真下に下がる。Bの真下にEがあり、EとDは復水器の圧力の等圧線の上にある。
    draw:
      - plot: [30, 20, 260, 190]
        x: [5.6, 8.4]
        y: [1650, 3750]
        xLabel: $s$
        yLabel: $h$
        draw:
          - { line: [5.7, 2749, 6.07, 2801, 6.43, 2792, 6.84, 2746, 7.35, 2676, 8.08, 2591, 8.3, 2570], smooth: true, color: muted, weight: thin }
          - { note: [7.95, 2740], text: 飽和線, small: true, color: muted }
          - { line: [5.9, 1798, 8.3, 2532], color: blue, weight: thin }
          - { note: [7.95, 2180], text: 復水器の圧力, small: true, color: blue }
          - { line: [6.42, 3400, 6.42, 2960], color: accent, head: middle }
          - { line: [6.42, 2960, 6.84, 3223, 7.27, 3540], smooth: true, color: orange, head: middle }
          - { line: [7.27, 3540, 7.27, 2217], color: accent, head: middle }
          - { line: [6.42, 2960, 6.42, 1957], dashed: true, weight: thin }
          - { dot: [6.42, 3400], label: A, side: top }
          - { dot: [6.42, 2960], label: B, side: left }
          - { dot: [7.27, 3540], label: C, side: top }
          - { dot: [7.27, 2217], label: D, side: bottom }
          - { dot: [6.42, 1957], label: E, side: bottom }
