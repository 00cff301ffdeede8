title: 太陽光発電システム
basics: [pw-renewables]
figure: power-voltage
overview: |
  結晶シリコンの太陽電池は、**セル**1枚の電圧が 0.6 V 前後しかない。セルをつないで封止した**モジュール**を直列にして**ストリング**とし、それを並列にして**アレイ**を組む。定格出力は、日射強度 1 kW/m²、セル温度 25 ℃ での値である。
  電流は日射強度にほぼ比例する。電圧は温度が上がると下がり、最大出力も 1 ℃ につき 0.3〜0.5% ほど減る。最大出力となる電圧が刻々と動くので、**パワーコンディショナ**（PCS）は直流電圧を調整して山の頂上を探す。これが**最大電力点追従制御**（MPPT）である。PCSは交流への変換と系統連系保護も受け持つ。
  直列の一部が影になると全体の電流が制限され、影のセルは逆電圧を受けて過熱する。並列の**バイパスダイオード**は、電流を迂回させてこれを防ぐ。
  発電電力量 $W$ は、定格出力 $P$、その期間の傾斜面日射量 $H$、基準の日射強度 $G_S$ から見積もる。
  $$W=P\times\frac{H}{G_S}\times K$$
  $H/G_S$ は基準の日射が続いたとみなせる時間、$K$ は温度、汚れ、PCSなどの損失をまとめた総合設計係数である。アレイの容量をPCSより大きくする過積載では、PCSの上限で切られる分も差し引く。
pitfalls:
  - 出力が落ちるのは高温のときだが、電圧が最も高くなるのは低温で無負荷のときである。耐電圧は冬の開放電圧で確かめる。
  - バイパスダイオードはセルの列に並列に入れる。ストリングに直列に入れて他のストリングからの電流を止めるのは、逆流防止ダイオードである。
example:
  problem: 定格出力 500 kW のアレイを、年間の傾斜面日射量が 1400 kW·h/m² の場所に置く。総合設計係数を 0.8、1年を 8760 時間として、年間発電電力量と設備利用率を求める。
  solution: |
    この日射量は、基準の 1 kW/m² が 1400 時間続くことに相当する。
    $$W=500\times1400\times0.8=560000\ \mathrm{kW\cdot h}$$
    $$\frac{560000}{500\times8760}\fallingdotseq0.128$$
    モジュールの変換効率は定格出力に織り込まれているので、改めて掛けない。
  given: { P: 500, H: 1400, K: 0.8, T: 8760 }
  results:
    - P*H*K
    - H*K/T
questions:
  - id: modules-per-string
    form: numeric
    difficulty: 2
    tags: [再エネと電力貯蔵]
    needsPaper: true
    stem: 太陽電池モジュールの開放電圧は 48 V、最大出力動作電圧は 40 V（ともにセル温度 25 ℃ の値）で、どちらも温度が 1 ℃ 変わるごとにこの値の 0.3% ずつ変化する。セル温度が氷点下 15 ℃ から 70 ℃ まで変わる場所で、停止中も含めて入力電圧を 1000 V 以下とすべきパワーコンディショナにつなぐ。直列にできる最大の枚数はどれか。モジュールは結晶シリコン形で、日射強度による電圧の変化は無視する。
    given: { V_oc: 48, V_mp: 40, T_0: 25, alpha: 0.3, belowZero: 15, T_max: 70, V_max: 1000 }
    steps: |
      computeModuleCount(voltage, temperature) = V_max/(voltage*(1 - alpha/100*(temperature - T_0)))
    position: 1
    answer:
      text: 18 枚
      value: floor(computeModuleCount(V_oc, -belowZero))
      why: |
        太陽電池の電圧は温度が低いほど高く、電流を取り出さないときに最大になる。したがって、最低温度での開放電圧が条件を決める。基準より 40 ℃ 低いので
        $$V=48\times(1+0.003\times40)=53.76\ \mathrm{V}$$
        $$\frac{1000}{53.76}\fallingdotseq18.6$$
        上限を超えないよう端数を切り捨てて 18 枚とする。このときストリングの電圧は約 968 V である。冷え込んだ晴天の朝、運転を始める前がこの状態に近い。
    wrong:
      - text: 19 枚
        value: ceil(computeModuleCount(V_oc, -belowZero))
        why: 18.6 の端数を切り上げている。低温時の開放電圧が約 1021 V となり、上限を超える。
      - text: 20 枚
        value: floor(computeModuleCount(V_oc, T_0))
        why: 25 ℃ の開放電圧のまま計算している。最低温度では電圧が 12% 高くなる。
      - text: 22 枚
        value: floor(computeModuleCount(V_mp, -belowZero))
        why: 最大出力動作電圧で計算している。パワーコンディショナの停止中には開放電圧が加わる。
      - text: 24 枚
        value: floor(computeModuleCount(V_oc, T_max))
        why: 70 ℃ での開放電圧 41.5 V で計算している。高温側は電圧が最も低くなる条件である。
  - id: daily-energy-with-clipping
    form: numeric
    difficulty: 3
    tags: [再エネと電力貯蔵]
    needsPaper: true
    figure: daily-output
    stem: 太陽電池アレイから取り出せる電力が、ある日、正午からの時間を $t$ [h] として $p=P_m\{1-(t/6)^2\}$（$-6\leqq t\leqq6$）で表され、$P_m$ は 1000 kW であった。パワーコンディショナの出力は、図のように上限 $P_c$ の 750 kW で頭打ちになる。この日の発電電力量に最も近いものはどれか。変換の損失は無視する。
    given: { P_m: 1000, P_c: 750, T: 6 }
    steps: |
      computeArrayPower(t) = P_m*(1 - (t/T)^2)
      computeExcessPower(t) = computeArrayPower(t) - P_c
      clipTime = findRoot(computeExcessPower, 0, T)
      availableEnergy = integrate(computeArrayPower, -T, T)
    position: 3
    answer:
      text: 7000 kW·h
      value: availableEnergy - integrate(computeExcessPower, -clipTime, clipTime)
      why: |
        電力量は出力の曲線の下の面積である。$p=750$ とおくと $(t/6)^2=1/4$ なので、$t=-3$ から $3$ までの6時間が頭打ちになる。
        午後の残りの部分は $p=1000(1-t^2/36)$ を積分する。$t^2$ の積分は $t^3/3$ なので
        $$\int_3^6p\,dt=1000\Bigl[t-\frac{t^3}{108}\Bigr]_3^6$$
        $$=1000\times(4-2.75)=1250\ \mathrm{kW\cdot h}$$
        となる。午前も同じなので、合計は
        $$750\times6+2\times1250=7000\ \mathrm{kW\cdot h}$$
        である。変換器の容量を 25% 減らしても、失う電力量は 12.5% で済んでいる。
    wrong:
      - text: 4500 kW·h
        value: P_c*2*clipTime
        why: 頭打ちになっている6時間の分だけである。上限に届かない朝と夕方にも発電している。
      - text: 6000 kW·h
        value: availableEnergy*P_c/P_m
        why: 曲線の全体を 0.75 倍に縮めている。上限より低い時間帯の出力は削られない。
      - text: 8000 kW·h
        value: availableEnergy
        why: アレイから取り出せる電力を1日分積分した値である。上限を超える 1000 kW·h を除いていない。
      - text: 9000 kW·h
        value: P_c*2*T
        why: 上限の出力が 12 時間続くとしている。朝夕はアレイの電力が上限に届かない。
  - id: partially-shaded-string
    form: blanks
    difficulty: 3
    tags: [再エネと電力貯蔵]
    needsPaper: true
    figure: shaded-string
    stem: |
      太陽電池モジュール3枚を図のように直列にし、それぞれに理想的なダイオードを並列につなぐ。各モジュールは、電流が上限に達するまでは 30 V を保ち、上限に達すると電流は一定のまま電圧が下がるものとする。上限は日なたの2枚が 8 A、日陰の1枚が 2 A である。端子から取り出せる最大の電力は (ア) で、そのときダイオードDには (イ) が流れる。ダイオードを三つとも外すと、最大の電力は (ウ) になる。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 480 W　(イ) 6 A　(ウ) 180 W
      why: |
        直列なので端子の電流は一つであり、その選び方で動作が二通りに分かれる。
        電流が 2 A までなら3枚とも発電し、電力は最大で
        $$3\times30\times2=180\ \mathrm{W}$$
        である。ダイオードがなければこれが限度になる。
        2 A を超えると、超えた分がDを通り、日陰のモジュールの電圧は零になる。電流を 8 A まで増やせば
        $$2\times30\times8=480\ \mathrm{W}$$
        を得て、Dには $8-2=6$ A が流れる。このように部分的な影は、電力と電圧の曲線に複数の山を作る。
    wrong:
      - text: (ア) 540 W　(イ) 6 A　(ウ) 180 W
        why: 日陰の1枚の 60 W も足している。Dが導通している間、そのモジュールの電圧は零で電力を出さない。
      - text: (ア) 540 W　(イ) 6 A　(ウ) 0 W
        why: 3枚の最大電力は同時には得られない。また、日陰のモジュールも 2 A までは流せるので、ダイオードがなくても出力は残る。
      - text: (ア) 480 W　(イ) 8 A　(ウ) 0 W
        why: 日陰のモジュールを断線とみなしている。電圧が零でも 2 A はモジュールの中を流れる。
      - text: (ア) 540 W　(イ) 2 A　(ウ) 180 W
        why: 各モジュールの最大電力を単純に合計している。2 A は日陰のモジュール自身の電流で、Dを通るのは残りである。
  - id: power-conditioner-operation
    form: concept
    difficulty: 2
    tags: [再エネと電力貯蔵]
    needsPaper: false
    stem: 太陽光発電のパワーコンディショナは、アレイの動作電圧を少しずつ動かして最大電力点を探す。影のないアレイについて、正しい記述はどれか。
    position: 4
    answer:
      text: 出力を抑えたいときは、動作電圧を最大電力点の電圧より高くすればよい。
      why: |
        アレイの電力は、短絡（電圧が零）と開放（電流が零）の両端で零になり、その間に一つの山をもつ。動作電圧を山の頂上から開放電圧の側へずらせば、電流が急に減って取り出す電力が下がる。
        パワーコンディショナは、出力制御の指令を受けたときや自身の容量を超えそうなときに、この方法で発電そのものを減らす。余った電力を抵抗などで消費する必要はない。最大電力点追従は、同じ電圧の操作を頂上へ向けて行うものである。
    wrong:
      - text: 動作電圧を上げて電力が減ったときは、次も動作電圧を上げればよい。
        why: 電圧を上げて電力が減るのは、既に頂上より高電圧の側にいるからである。山登り法では向きを反転して下げる。
      - text: セルの温度が上がったときは、最大電力点の電圧が高くなる。
        why: 温度が上がると開放電圧が下がり、最大電力点も低い電圧の側へ移る。
      - text: 日射強度が半分になったときは、最大電力点の電圧もほぼ半分になる。
        why: 日射強度にほぼ比例するのは電流である。最大電力点の電圧は少ししか変わらない。
      - text: 動作電圧を開放電圧の半分にしたときに、最大電力点になる。
        why: 内部抵抗が一定の電源での条件である。太陽電池は非線形で、結晶シリコンでは開放電圧の8割前後が頂上になる。
figures:
  power-voltage:
    alt: 太陽電池の電力と電圧の曲線。電力は電圧とともに増えて最大電力点に達し、開放電圧で零になる。高温では山が低くなり、低い電圧の側へ移る。
    draw:
      - plot: [40, 20, 250, 150]
        x: [0, 1.2]
        y: [0, 1]
        xLabel: 電圧
        yLabel: 電力
        xTicks: [0]
        draw:
          - { curve: 'x*(1 - exp((x - 1)/0.055))', domain: [0, 1], color: blue }
          - { curve: '1.02*x*(1 - exp((x - 0.85)/0.064))', domain: [0, 0.85], color: orange }
          - { dot: [0.846, 0.795], label: 最大電力点, side: top }
          - { dot: [0.692, 0.646] }
          - { note: [1.1, 0.42], text: 25 ℃, color: blue }
          - { note: [0.7, 0.25], text: 75 ℃, color: orange }
  daily-output:
    alt: 正午を頂点Pmとする放物線の電力曲線。出力はPmより低い上限Pcで水平に切られる。
    draw:
      - { line: [30, 150, 290, 150], head: end, weight: thin }
      - { note: [296, 150], text: '$t$ [h]', align: left }
      - { line: [155, 150, 155, 8], head: end, weight: thin }
      - { note: [155, -2], text: 電力 }
      - { curve: ['155 + 19*t', '150 - 115*(1 - (t/6)^2)'], domain: [-3, 3], dashed: true, color: muted, weight: normal }
      - { curve: ['155 + 19*t', '150 - 115*min(0.75, 1 - (t/6)^2)'], domain: [-6, 6], color: accent, weight: thick }
      - { dot: [155, 35], label: '$P_m$', side: top-right }
      - { dot: [155, 63.75], label: '$P_c$', side: bottom-right }
      - { note: [41, 163], text: '$-6$' }
      - { note: [155, 163], text: '$0$' }
      - { note: [269, 163], text: '$6$' }
  shaded-string:
    alt: 日なた、日陰、日なたの3枚のモジュールが直列につながり、それぞれに負極側から正極側へ向くダイオードが並列につながる。日陰のモジュールのダイオードがDである。
    draw:
      - { line: [10, 80, 44, 80] }
      - { box: [44, 64, 54, 32], text: 日なた }
      - { line: [98, 80, 126, 80] }
      - { box: [126, 64, 54, 32], text: 日陰, fill: tint }
      - { line: [180, 80, 208, 80] }
      - { box: [208, 64, 54, 32], text: 日なた }
      - { line: [262, 80, 296, 80] }
      - { diode: [30, 30, 112, 30] }
      - { diode: [112, 30, 194, 30], label: D, side: top }
      - { diode: [194, 30, 276, 30] }
      - { line: [30, 30, 30, 80] }
      - { line: [112, 30, 112, 80] }
      - { line: [194, 30, 194, 80] }
      - { line: [276, 30, 276, 80] }
      - { dot: [30, 80] }
      - { dot: [112, 80] }
      - { dot: [194, 80] }
      - { dot: [276, 80] }
      - { dot: [112, 30] }
      - { dot: [194, 30] }
      - { terminal: [10, 80], label: '$-$', side: bottom }
      - { terminal: [296, 80], label: '$+$', side: bottom }
