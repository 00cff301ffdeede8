title: 地中送電線の布設設計
basics: [pw-underground-line]
figure: laying-methods
overview: |
  布設方式は、条数、増設の見込み、道路の事情から選ぶ。
  | 方式 | 長所 | 短所 |
  | 直接埋設 | 安価で工期が短い | 外傷に弱く、引替えは再掘削 |
  | 管路 | 掘らずに引替え | 多条では放熱が悪い |
  | 暗きょ | 多条に向き、点検が容易 | 高価で工期が長い |
  管路式では**マンホール**からケーブルを引き入れ、その中で接続する。マンホールの間隔は、運べるケーブルの長さや**引入れ張力**で制限される。単位長さの重量を $w$、摩擦係数を $\mu$ とすると、張力は長さ $l$ の水平な直線部で $\mu wl$ だけ増え、角 $\theta$（rad）の曲がり部で $e^{\mu\theta}$ 倍になる。半径 $R$ の曲がり部では、張力 $T$ のケーブルが単位長さ当たり
  $$p=\frac{T}{R}$$
  の力で管壁に押し付けられる。これが**側圧**で、過大だとシースや絶縁体が傷む。
  運転中は負荷の変化による**熱伸縮**が繰り返され、金属シースを疲労させる。管路から伸び出す分はマンホール内の曲がり（**オフセット**）で、暗きょ（洞道）では全長を波形にする**スネーク布設**で吸収する。
  洞道では、難燃シース、防災トラフ、防火区画で延焼を防ぐ。**海底ケーブル**は、布設時の張力と外傷に耐えるよう鉄線のがい装を施し、いかりや漁具の届く海域では海底に埋める。
pitfalls:
  - 張力は直線部では足し算、曲がり部では掛け算で増える。同じルートでも、曲がりに近い端から送り込む方が張力も側圧も小さい。
  - ケーブルのオフセットは熱伸縮を吸収する曲がりである。電線を水平にずらす鉄塔のオフセットとは別物である。
example:
  problem: 長さ 300 m、導体断面積 1000 mm² のケーブルの導体温度が 50 K 上がる。線膨張係数を $17\times10^{-6}$ /K、等価な弾性係数を 30 kN/mm² として、自由に伸びる場合の伸びと、直線のまま両端を固定した場合の軸力を求める。
  solution: |
    熱膨張によるひずみは $17\times10^{-6}\times50=8.5\times10^{-4}$ である。自由に伸びれば
    $$300\times8.5\times10^{-4}=0.255\ \mathrm{m}$$
    伸びを完全に止めると、同じひずみだけ押し縮める力が生じる。
    $$30\times1000\times8.5\times10^{-4}=25.5\ \mathrm{kN}$$
    この力は長さによらない。接続部にそのまま加わらないよう、曲がりを設けて伸びを逃がす。
  given: { l: 300, A: 1000, t: 50, alpha: 17e-6, E: 30 }
  results:
    - l*alpha*t
    - E*A*alpha*t
questions:
  - id: sidewall-pressure
    form: numeric
    difficulty: 3
    tags: [地中ケーブル]
    needsPaper: true
    figure: duct-route
    stem: 水平な管路の平面図を示す。直線部ABは 150 m、BCは半径 5 m で直角に曲がる部分、直線部CDは 80 m である。重量 100 N/m のケーブルをAから送り込み、Dから引く。A点の張力は 1 kN、摩擦係数 $\mu$ は 0.4 である。曲がり部でケーブルが受ける側圧（単位長さ当たりの力）の最大値に最も近いものはどれか。曲がり部では自重を無視し、張力は角 $\theta$（rad）だけ曲がる間に $e^{\mu\theta}$ 倍になる。$e^{0.2\pi}=1.87$ とする。
    given: { l_1: 150, R: 5, l_2: 80, w: 100, T_A: 1, mu: 0.4 }
    steps: |
      T_B = T_A + mu*w*l_1/1000
      slope(angle, T) = mu*T
      T_C = solveOde(slope, T_B, pi/2)
    position: 4
    answer:
      text: 2.6 kN/m
      value: T_C/R
      why: |
        直線部では摩擦力が張力に加わり、曲がり部では倍率が掛かる。
        $$T_B=1+0.4\times0.1\times150=7\ \mathrm{kN}$$
        $$T_C=7e^{0.4\times\pi/2}\fallingdotseq13.1\ \mathrm{kN}$$
        曲がりの小さな角 $\Delta\theta$ の部分では、両端の張力の合力 $T\Delta\theta$ を長さ $R\Delta\theta$ の管壁が支えるので、側圧は $T/R$ である。これは張力の大きい出口Cで最大になる。
        $$p=\frac{13.1}{5}\fallingdotseq2.6\ \mathrm{kN/m}$$
        逆にDから送り込めば、曲がりの手前の直線が短いので約 1.6 kN/m で済む。
    wrong:
      - text: 1.2 kN/m
        value: (T_C - T_B)/R
        why: 曲がり部での張力の増加分 6.1 kN を半径で割っている。管壁へ押し付ける力は、その点の張力の全体で決まる。
      - text: 1.4 kN/m
        value: T_B/R
        why: 曲がりの入口Bでの側圧である。張力は曲がる間にも増えるので、最大になるのは出口である。
      - text: 2.2 kN/m
        value: (T_B - T_A)*exp(mu*pi/2)/R
        why: A点の張力 1 kN を落としている。送り込み側の張力も、曲がり部で同じ倍率を受ける。
      - text: 3.3 kN/m
        value: (T_C + mu*w*l_2/1000)/R
        why: D点の張力 16.3 kN を使っている。CD間の摩擦力は曲がりを出た後に加わるので、曲がり部の張力には含まれない。
  - id: thermal-expansion-measures
    form: blanks
    difficulty: 2
    tags: [地中ケーブル]
    needsPaper: false
    stem: |
      管路に布設したケーブルは、負荷の増減につれてマンホールへ伸び出したり戻ったりする。これを吸収するため、管路口と接続部の間に (ア) と呼ぶ曲がりを設ける。その寸法は、ひずみの繰返しで (イ) が疲労しないように決める。洞道ではケーブルを全長にわたって波形に置き、直線のまま固定する場合より (ウ) を小さくする。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) オフセット　(イ) 金属シース　(ウ) 軸力
      why: |
        管路の中ではケーブルが横へ逃げにくく、熱による伸びは両端のマンホールに集まる。オフセットはこれをS字形の曲がりの変形で吸収し、接続部に無理な力が加わるのを防ぐ。曲げ伸ばしは毎日繰り返されるので、曲げの外側にあってひずみの大きい鉛やアルミのシースに疲労き裂が入らないよう、幅と長さを決める。
        洞道のスネーク布設では、一つ一つの波が少しずつ横へふくらんで伸びを吸収する。伸びを押さえ込まないので軸力が小さくなり、変形が1か所に集まることもない。
    wrong:
      - text: (ア) クロスボンド　(イ) 金属シース　(ウ) シース電圧
        why: クロスボンドはシースの誘導電圧を打ち消す結線で、曲がりの名ではない。波形に置く目的も電気的なものではなく、軸力の低減である。
      - text: (ア) オフセット　(イ) より線導体　(ウ) シース電圧
        why: 導体は曲げの中心にあり素線も滑るので、疲労は金属シースの方が厳しい。シース電圧は、波形に置いても下がらない。
      - text: (ア) ストレスコーン　(イ) 金属シース　(ウ) シース電圧
        why: ストレスコーンが和らげるのは終端部などの電界であり、機械的な応力ではない。シース電圧は導体の電流や相の間隔、区間の長さで決まり、波形に置いても下がらない。
      - text: (ア) クロスボンド　(イ) より線導体　(ウ) 軸力
        why: クロスボンドはシース回路損を減らす接地方式である。曲げの繰返しで先に傷むのは、中心の導体ではなく外側の金属シースである。
  - id: laying-method-features
    form: concept
    difficulty: 1
    tags: [地中ケーブル]
    needsPaper: false
    stem: 送電用ケーブルの布設方式と防護に関する記述として、**誤っている**ものはどれか。
    position: 1
    answer:
      text: 管路式は、各条が管で熱的に隔てられるので、条数を増やしても1条の許容電流は変わらない。
      why: |
        「許容電流は変わらない」が誤りである。ケーブルの熱は、管内の空気、管、土壌を順に通って地表へ逃げる。近くに並んだケーブルは同じ土壌を放熱の経路として共有するため、管が別でも互いの周囲温度を押し上げる。条数が多いほど1条当たりの許容電流は小さくなり、周りを囲まれた内側の孔で特に厳しい。
        管路式の長所は、予備の孔を用意しておけば道路を掘り返さずに増設や引替えができることである。条数が非常に多いルートでは、換気や冷却のできる暗きょ式が有利になる。
    wrong:
      - text: 直接埋設式は、工事費が安く工期も短いが、ケーブルの引替えには再び掘削が要る。
        why: この記述は正しい。トラフなどに収めて土中に埋めるだけなので簡単だが、後からケーブルを抜き差しできない。
      - text: 暗きょ式は、多くの回線が同じ空間を通るので、防災トラフや防火区画で延焼に備える。
        why: この記述は正しい。空気のある洞道では1条の火災が全回線に広がりうるので、密閉形のトラフや隔壁で食い止める。
      - text: 管路式のマンホールの間隔は、許容される引入れ張力や、輸送できるケーブルの長さに制約される。
        why: この記述は正しい。マンホールの間は継ぎ目のない1本を引き入れるので、長いほど張力が増し、ドラムも大きくなる。
      - text: 海底ケーブルは、布設時の張力や外傷に耐えるよう、外側に鉄線のがい装を施す。
        why: この記述は正しい。船から海底へ垂らす間の自重を鉄線が支え、布設後は漁具や岩との接触から内部を守る。
figures:
  laying-methods:
    alt: 三つの布設方式の断面。直接埋設式はトラフに収めたケーブル、管路式は予備の孔をもつ管路、暗きょ式は両側の棚にケーブルを載せたトンネルである。
    draw:
      - { box: [0, 20, 310, 125], fill: tint, color: muted, weight: none }
      - { line: [0, 20, 310, 20], label: 地表, side: top, labelAt: 0.06 }
      - { box: [24, 74, 42, 32], fill: background }
      - { line: [20, 73, 70, 73], weight: thick }
      - { note: [45, 58], text: トラフ, small: true }
      - { circle: [39, 99, 5], fill: solid, color: accent }
      - { circle: [51, 99, 5], fill: solid, color: accent }
      - { circle: [45, 89, 5], fill: solid, color: accent }
      - { box: [108, 62, 60, 60] }
      - { circle: [124, 78, 10], fill: background }
      - { circle: [152, 78, 10], fill: background }
      - { circle: [124, 106, 10], fill: background }
      - { circle: [152, 106, 10], fill: background }
      - { circle: [124, 82, 5], fill: solid, color: accent }
      - { circle: [124, 110, 5], fill: solid, color: accent }
      - { circle: [152, 110, 5], fill: solid, color: accent }
      - { line: [152, 76, 156, 52], weight: thin }
      - { note: [156, 42], text: 予備孔, small: true }
      - { box: [210, 42, 84, 92], fill: background, weight: thick }
      - { line: [210, 78, 243, 78] }
      - { line: [210, 114, 243, 114] }
      - { line: [261, 78, 294, 78] }
      - { line: [261, 114, 294, 114] }
      - { circle: [221, 72, 5], fill: solid, color: accent }
      - { circle: [233, 72, 5], fill: solid, color: accent }
      - { circle: [227, 62, 5], fill: solid, color: accent }
      - { circle: [221, 108, 5], fill: solid, color: accent }
      - { circle: [233, 108, 5], fill: solid, color: accent }
      - { circle: [227, 98, 5], fill: solid, color: accent }
      - { circle: [271, 108, 5], fill: solid, color: accent }
      - { circle: [283, 108, 5], fill: solid, color: accent }
      - { circle: [277, 98, 5], fill: solid, color: accent }
      - { note: [45, 160], text: 直接埋設式 }
      - { note: [138, 160], text: 管路式 }
      - { note: [252, 160], text: 暗きょ式 }
  duct-route:
    alt: 管路の平面図。AからBまで150 mの直線、BからCまで半径5 mの直角の曲がり、CからDまで80 mの直線が続く。ケーブルはAからDへ進む。
    draw:
      - { line: [30, 30, 190, 30], weight: thick, label: 150 m, side: top }
      - { arc: [190, 80, 50, 0, 90], weight: thick }
      - { line: [240, 80, 240, 160], weight: thick, label: 80 m, side: right }
      - { line: [190, 30, 190, 80], dashed: true, weight: thin, label: 5 m, side: left }
      - { line: [190, 80, 240, 80], dashed: true, weight: thin }
      - { dot: [30, 30], label: A, side: top }
      - { dot: [190, 30], label: B, side: top }
      - { dot: [240, 80], label: C, side: right }
      - { dot: [240, 160], label: D, side: right }
      - { arrow: [30, 46, 80, 46], color: accent, label: 送り込む, side: bottom }
      - { arrow: [224, 125, 224, 168], color: accent, label: 引く, side: left }
