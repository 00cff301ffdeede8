title: 地中送電線の布設設計
basics: [pw-underground-line]
prerequisites: [pw-cable-structure]
overview: |
  **ケーブル布設**の方式は、条数、増設の見込み、道路の事情から選ぶ。そのうえで、引き入れるときの力と、運転中の伸び縮みでケーブルを傷めないように設計する。
  ## 三つの布設方式
  **直接埋設式**（直埋式）は、ケーブルをコンクリート製の**トラフ**などに収めて土中に埋めるもので、管路式より放熱がよい。**管路式**は、先に埋めた管へ**マンホール**からケーブルを引き入れ、マンホールの中で接続する。**暗きょ式**は、人の入れるトンネル（**洞道**）などの棚にケーブルを載せる。
  ![布設方式の断面](laying-methods)
  | 方式 | 長所 | 短所 |
  | 直接埋設 | 安価で工期が短い | 外傷に弱く、引替えは再掘削 |
  | 管路 | 掘らずに引替え | 多条では放熱が悪い |
  | 暗きょ | 多条に向き、点検が容易 | 高価で工期が長い |
  電力、通信、ガス、水道をまとめて収める**共同溝**は暗きょ式の一種である。無電柱化のため歩道の下などに電力線と通信線の管をまとめる**電線共同溝**（C.C.BOX）は、管路式に含まれる。
  管路や洞道は、地表から溝を掘る**開削工法**で造る。掘り返せない場所では、立て坑からジャッキで管を押し込む**推進工法**や、掘進機の後ろでセグメントと呼ぶ壁材を組み立てる**シールド工法**を使う。
  ## 引入れ張力と側圧
  マンホールの間隔は、運べるケーブルの長さや**引入れ張力**で制限される。単位長さの重量を $w$、摩擦係数を $\mu$ とすると、張力は長さ $l$ の水平な直線部で $\mu wl$ だけ増える。
  半径 $R$ の曲がり部では、小さな角 $\Delta\theta$ の部分を両端の張力 $T$ が合力 $T\Delta\theta$ で管壁へ押し付ける。これを長さ $R\Delta\theta$ で割った
  $$p=\frac{T}{R}$$
  が**側圧**で、過大だとシースや絶縁体が傷む。この力による摩擦で張力は $\mu T\Delta\theta$ ずつ増えるので、角 $\theta$ [rad] を曲がると $e^{\mu\theta}$ 倍になる。
  ## 熱伸縮と移動
  運転中は負荷の変化による**熱伸縮**が繰り返され、金属シースを疲労させる。管路から伸び出す分は、マンホール内に設けたS字形の曲がり（**オフセット**）で吸収する。洞道では全長を波形にする**スネーク布設**とし、各波を横へふくらませて、長さ方向の力（**軸力**）を小さくする。ケーブルを棚に固定する金具が**クリート**である。
  ![オフセットとスネーク布設（平面図）](expansion-measures)
  急な傾斜地では、熱伸縮のたびにケーブルが低いほうへずれる**滑落現象**が起こる。軟弱な地盤の車道の下では、車両が通るたびに管路がたわみ、ケーブルが少しずつ長さ方向へ動く**波乗り現象**が起こる。どちらも管路口に拘束装置を付けて止める。
  ## 防災と海底ケーブル
  洞道では多くの回線が同じ空間を通るので、難燃シース、密閉形の**防災トラフ**、防火区画、消火設備で延焼を防ぐ。
  **海底ケーブル**は、鉛被で水を止め、布設時の張力と外傷に耐えるよう外側に**鉄線がい装**を施す。いかりや漁具の届く海域では海底に埋める。長距離では、充電電流の制約がない直流が有利になる。
  ![単心の海底ケーブルの断面](submarine-section)
formulas:
  - name: ケーブルの引入れ張力
    tex: |
      T_2=T_1+\mu wl
      T_2=T_1e^{\mu\theta}
    note: 上は長さ $l$ の水平な直線部、下は角 $\theta$ [rad] の曲がり部（自重は無視）。$T_1$、$T_2$ は入口と出口の張力、$\mu$ は摩擦係数、$w$ は単位長さの重量。
  - name: ケーブルの側圧
    tex: p=\frac{T}{R}
    note: $T$ は曲がり部の張力、$R$ は曲げ半径。1条を引き入れるときの、単位長さ当たりの力である。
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
terms:
  - id: duct-system
    core: true
    sentence: 地中線の布設方式のうち、マンホールから道路下の予備の孔へ引き入れて増設できるが、条数が多いと放熱が悪くなるのは [[1]] である。
    answer: 管路式
    aliases: [管路布設, 管路引入れ式]
    distractors: [直接埋設式, 暗きょ式, 開きょ式, 橋りょう添架]
  - id: tunnel-system
    core: true
    sentence: 地中線の布設方式のうち、建設費は高いが、洞道の棚に多数のケーブルを載せ、人が入って点検できるものを [[1]] という。
    answer: 暗きょ式
    aliases: [暗渠式, 洞道式, 洞道布設]
    distractors: [直接埋設式, 管路式, 電線共同溝, 橋りょう添架]
  - id: direct-burial
    sentence: 地中線の布設方式のうち、工事費が安く放熱もよいが、ケーブルの引替えのたびに掘削が必要になるのは [[1]] である。
    answer: 直接埋設式
    aliases: [直埋式, 直埋]
    distractors: [管路式, 暗きょ式, 電線共同溝, 橋りょう添架]
  - id: common-cable-duct
    sentence: 無電柱化のため、道路管理者が歩道の下などに電力線と通信線の管路をまとめて設ける施設を [[1]] という。
    answer: 電線共同溝
    aliases: [C.C.BOX, CCBOX, CCボックス]
    distractors: [洞道, 防災トラフ, ハンドホール, GIL]
  - id: shield-tunnelling
    sentence: 地中を掘進機で掘り進み、その後ろでセグメントを組み立てて洞道の壁を造る方法を [[1]] という。
    answer: シールド工法
    distractors: [推進工法, 開削工法, ケーソン工法, 沈埋工法]
    note: 推進工法は、立て坑からジャッキで管そのものを押し込む。
  - id: sidewall-pressure
    core: true
    sentence: ケーブルの引入れで、管路の曲がり部の壁に押し付けられる単位長さ当たりの力を [[1]] といい、張力を曲げ半径で割って求める。
    answer: 側圧
    distractors: [軸力, 水平張力, 引揚力, 不平均張力]
  - id: snaking
    core: true
    sentence: 洞道内のケーブルを全長にわたって波形に置き、熱による伸びを各部の横への変形で吸収する方法を [[1]] という。
    answer: スネーク布設
    aliases: [スネーク敷設, 蛇行布設, スネーク]
    distractors: [俵積み布設, 平積み布設, ねん架, 直接埋設式]
  - id: cleat
    sentence: 洞道や立て坑で、熱伸縮や短絡時の電磁力で動かないよう、ケーブルをつかんで棚や壁に固定する金具を [[1]] という。
    answer: クリート
    aliases: [ケーブルクリート]
    distractors: [ヨーク, プーリングアイ, 直線スリーブ, 耐張クランプ]
  - id: cable-creeping
    sentence: 車道の下の管路が車両の通過のたびにたわみ、中のケーブルが少しずつ長さ方向へ移動することを [[1]] という。
    answer: 波乗り現象
    aliases: [ケーブルの波乗り]
    distractors: [滑落現象, キック現象, ギャロッピング, 熱伸縮]
    note: 滑落現象は、傾斜地で熱伸縮を繰り返すうちに低いほうへずれることをいう。
  - id: wire-armour
    core: true
    sentence: 海底ケーブルで、布設時の張力を受け持ち、漁具や岩による外傷から内部を守るために外周に施すものを [[1]] という。
    answer: 鉄線がい装
    aliases: [がい装, 鎧装, 鉄線鎧装]
    distractors: [金属遮へい層, 遮水層, 防食層, アーマロッド]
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
  expansion-measures:
    alt: 上はマンホールの平面図で、両側の管路から出たケーブルがS字形に曲がって中央の接続部につながる。下は洞道の平面図で、波形に置いたケーブルをクリートで留めてある。
    draw:
      - group: [165, 0]
        symmetric: true
        draw:
          - { path: 'M0 26H112V78H104V34H0', fill: hatch, weight: thin }
          - { path: 'M0 116H112V94H104V108H0', fill: hatch, weight: thin }
          - { pipe: [104, 86, 152, 86], width: 15, color: muted }
          - { path: 'M156 86H98C66 86 68 54 36 54H0', color: accent, weight: thick }
      - { path: 'M133 54L143 47H187L197 54L187 61H143Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { note: [165, 94], text: マンホール, small: true }
      - { callout: [165, 53, 165, 18], label: 接続部, side: top }
      - { callout: [232, 70, 256, 18], label: オフセット, side: top }
      - { callout: [30, 80, 28, 60], label: 管路, side: top }
      - { box: [10, 146, 310, 7], fill: hatch, weight: thin }
      - { box: [10, 207, 310, 7], fill: hatch, weight: thin }
      - group: [40, 153]
        repeat: 6
        step: [50, 0]
        draw:
          - { box: [-3, 0, 6, 40], fill: tint, color: muted, weight: thin }
      - { curve: ['t', '174 - 9*cos((t - 40)*pi/50)'], domain: [10, 320], color: accent, weight: thick }
      - group: [40, 165]
        repeat: 3
        step: [100, 0]
        draw:
          - { box: [-6, -6, 12, 12], fill: shade, opaque: true, weight: thin, radius: 2 }
      - { callout: [140, 166, 120, 224], label: クリート, side: bottom }
      - { callout: [215, 174, 236, 224], label: スネーク布設, side: bottom }
      - { callout: [40, 210, 40, 224], label: 洞道の壁, side: bottom }
  submarine-section:
    alt: 単心の海底ケーブルの断面。中心から導体、絶縁体、鉛被、防食層が重なり、その外周に多数の鉄線が並び、最も外側を外装の被覆が包む。
    draw:
      - { circle: [90, 90, 83], fill: tint, color: muted, weight: thin }
      - group: [90, 90]
        repeat: 30
        turn: 12
        draw:
          - { circle: [70, 0, 7], fill: shade, color: green, opaque: true, weight: thin }
      - { circle: [90, 90, 62], fill: shade, opaque: true, weight: thin }
      - { circle: [90, 90, 52], fill: hatch, opaque: true, weight: thin }
      - { circle: [90, 90, 44], fill: tint, color: blue, opaque: true, weight: thin }
      - { circle: [90, 90, 20], fill: shade, color: orange, opaque: true, weight: thin }
      - { callout: [92, 84, 158, 20, 192, 20], label: 導体, side: right }
      - { callout: [120, 78, 172, 54, 192, 54], label: 絶縁体, side: right }
      - { callout: [138, 90, 192, 90], label: 鉛被, side: right }
      - { callout: [136, 124, 192, 124], label: 防食層, side: right }
      - { callout: [125, 151, 146, 162, 192, 162], label: 鉄線がい装, side: right }
