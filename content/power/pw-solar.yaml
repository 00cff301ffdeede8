title: 太陽光発電システム
basics: [pw-renewables]
prerequisites: [th-semiconductor, mc-chopper]
overview: |
  **太陽電池**は、半導体のpn接合に光を当てると、生じた電子がn形側へ、正孔がp形側へ分かれて起電力が現れる**光起電力効果**を使う。入射した光のパワーのうち電力になる割合が**変換効率**で、市販の結晶シリコン形では 20% 前後である。
  ## 太陽電池の材料
  - **結晶シリコン**系：最も広く使われる。一つの結晶として引き上げた塊を切る**単結晶**形は効率が高い。鋳型で固めた塊を切る**多結晶**形は作りやすいが、結晶の粒の境界で電子と正孔が失われ、効率はやや低い。
  - **アモルファス**シリコン：ガスから基板上に付ける非晶質の薄膜。材料が少なくて済むが効率は低く、使い始めに光で出力が下がる（光劣化）。
  - **化合物系**：銅、インジウム、ガリウム、セレンからなる薄膜の**CIGS**（CIS系）、テルル化カドミウム（CdTe）、宇宙用のひ化ガリウム（GaAs）など。
  - 有機物を使うもの：色素増感形、有機薄膜形のほか、鉛やよう素を含む結晶の膜を塗って作り、軽くて曲げられる**ペロブスカイト**形がある。
  ## セルからアレイまで
  ![結晶シリコン形モジュールの断面](module-section)
  最小単位の**セル**は、結晶シリコンでは1枚の電圧が 0.6 V 前後しかない。多数のセルをつなぎ、ガラスと樹脂で封止したものが**モジュール**（パネル）である。モジュールを直列にした回路を**ストリング**、それらを並列にして**架台**に据えた全体を**太陽電池アレイ**という。
  ![太陽光発電システムの構成](system)
  ストリングは、開閉器や避雷素子を収めた**接続箱**で並列にする。各ストリングに直列の**逆流防止ダイオード**は、電圧の下がったストリングへ他から電流が流れ込むのを防ぐ。
  直列のセルの一部に影や割れがあると、全体の電流が制限されるうえ、そのセルは逆電圧を受けて過熱する。これが**ホットスポット**である。セルの列ごとに並列に入れた**バイパスダイオード**（バイパス素子）は、電流を迂回させて過熱と出力の低下を抑える。また、高温多湿の下でセルと接地したフレームの間に高い電圧が加わり続けると、出力が下がることがある。これを**PID**（Potential Induced Degradation：電圧誘起劣化）という。
  ## 出力の特性
  定格出力は、日射強度（放射照度）1 kW/m²、セル温度 25 ℃、エアマス 1.5 という基準状態での値で、この日射を標準日射強度（標準日射量）ともいう。**エアマス**（AM）は、光が大気を通る距離を、真上から入射する場合を1として表した値で、光の波長の分布を決める。
  **短絡電流** $I_{sc}$ は日射強度にほぼ比例する。**開放電圧** $V_{oc}$ は温度が上がると下がり、最大出力 $P_m$ も 1 ℃ につき 0.3〜0.5% ほど減る。$P_m$ を積 $V_{oc}I_{sc}$ で割った値が**曲線因子**（FF：フィルファクタ）で、内部の直列抵抗や漏れ電流が増えると小さくなる。
  ![電力と電圧の関係](power-voltage)
  ## パワーコンディショナ
  **パワーコンディショナ**（PCS：Power Conditioning System）は、リアクトル、スイッチ、ダイオードからなる**昇圧チョッパ**でアレイの電圧を高め、コンデンサをもつ**直流リンク回路**を経て、**インバータ**で交流にする。インバータは、**IGBT**（絶縁ゲートバイポーラトランジスタ）やMOSFETをパルス幅変調（PWM）で動かす。単相フルブリッジの出力の瞬時値は直流電圧を超えないので、直流リンクには系統電圧の波高値以上の電圧が要る。足りないと正弦波の山の部分を作れず、波形がひずむ（過変調）。
  電力が最大になる電圧は温度や日射で動くため、PCSはアレイの動作電圧を調整し続ける。これが**最大電力点追従制御**（**MPPT**：Maximum Power Point Tracking）である。代表的な**山登り法**では、電圧を少し動かし、電力が増えれば同じ向きへ、減れば逆向きへ動かす。
  PCSは**系統連系装置**（系統連系保護装置）を内蔵し、過電圧、不足電圧、周波数の上昇・低下のリレーや、単独運転（停止した系統へ送電し続ける状態）の検出によって解列する。送り出す電力で配電線の電圧が上がりすぎるときは、力率を変えて遅れ無効電力を系統から吸収し（発電設備から見れば進み力率なので、**進相無効電力制御**という）、足りなければ有効電力を絞る。絶縁変圧器を省く**トランスレス方式**では、柱上変圧器の鉄心を偏磁（磁束が片側に偏ること）させないよう、出力電流の**直流分**も監視する。停電時に、系統から切り離したうえで専用のコンセントなどへ給電する機能は**自立運転**といい、単独運転とは区別する。
  ## 発電電力量の見積り
  発電電力量 $W$ は、アレイの定格出力 $P$、その期間の傾斜面日射量 $H$、基準の日射強度 $G_S$ から求める。
  $$W=P\times\frac{H}{G_S}\times K$$
  $H/G_S$ は基準の日射が続いたとみなせる時間、$K$ は温度、汚れ、PCSなどの損失をまとめた**総合設計係数**である。アレイの容量をPCSより大きくする**過積載**では、PCSの上限で切られる分も差し引く。
formulas:
  - name: 太陽光発電の発電電力量
    tex: W=P\frac{H}{G_S}K
    note: $P$ はアレイの定格出力 [kW]、$H$ は期間中の傾斜面日射量 [kW·h/m²]、$G_S$ は 1 kW/m²、$K$ は総合設計係数。変換効率は $P$ に含まれている。
  - name: 太陽電池の曲線因子
    tex: \mathrm{FF}=\frac{P_m}{V_{oc}I_{sc}}
    note: $P_m$ は最大出力、$V_{oc}$ は開放電圧、$I_{sc}$ は短絡電流で、同じ日射と温度での値を使う。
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
terms:
  - id: string
    core: true
    sentence: 太陽光発電で、必要な直流電圧を得るためにパネルを何枚か直列につないだ一つの回路を [[1]] という。
    answer: ストリング
    aliases: [太陽電池ストリング]
    distractors: [アレイ, モジュール, セル, セルスタック]
    note: 小さい順に、セル、モジュール、ストリング、アレイとなる。
  - id: array
    sentence: 太陽光発電で、必要な出力が得られるように多数のパネルを直並列につなぎ、架台に据えた全体を [[1]] という。
    answer: アレイ
    aliases: [太陽電池アレイ, アレー]
    distractors: [ストリング, モジュール, セルスタック, ヘリオスタット]
  - id: combiner-box
    sentence: 太陽光発電で、複数のストリングの配線を並列にまとめ、点検用の開閉器や避雷素子を収めた機器を [[1]] という。
    answer: 接続箱
    aliases: [コンバイナボックス]
    distractors: [架台, 分電盤, 系統連系装置, 直流リンク回路]
  - id: bypass-diode
    core: true
    sentence: 太陽電池モジュールでセルの列に並列に入れ、その列が影になったときにストリングの電流の通り道となる素子を [[1]] という。
    answer: バイパスダイオード
    aliases: [バイパス素子]
    distractors: [逆流防止ダイオード, ツェナーダイオード, 帰還ダイオード, トンネルダイオード]
  - id: blocking-diode
    core: true
    sentence: 太陽電池の各ストリングに直列に入れ、電圧の下がったストリングが他のストリングの負荷にならないようにする素子を [[1]] という。
    answer: 逆流防止ダイオード
    aliases: [逆流防止素子, ブロッキングダイオード]
    distractors: [バイパスダイオード, 帰還ダイオード, ツェナーダイオード, 酸化亜鉛素子]
  - id: hot-spot
    sentence: 直列につないだ太陽電池セルの一部が、影や割れのために逆電圧を受けて局部的に過熱する現象を [[1]] という。
    answer: ホットスポット
    aliases: [ホットスポット現象]
    distractors: [PID, 光劣化, トラッキング, クエンチ]
  - id: potential-induced-degradation
    sentence: 高温多湿の下で、太陽電池のセルと接地したフレームの間に高い電圧が加わり続けて出力が下がる現象の略称は [[1]] である。
    answer: PID
    aliases: [電圧誘起劣化, PID現象]
    distractors: [FRT, DOD, MPPT, SOH]
  - id: mppt
    core: true
    sentence: 日射や温度が変わっても太陽電池から取り出す電力が最も大きくなるよう、動作電圧を調整し続ける制御の略称は [[1]] である。
    answer: MPPT
    aliases: [最大電力点追従制御, 最大電力追従制御, 最大出力追従制御]
    distractors: [PAM, CVCF, PWM, FRT]
  - id: power-conditioner
    core: true
    sentence: 太陽電池の直流を交流に変えるインバータと、系統連系の保護機能とをひとまとめにした装置の略称は [[1]] である。
    answer: PCS
    aliases: [パワーコンディショナ, パワーコンディショナー, パワコン]
    distractors: [BMS, UPS, SVC, SVR]
  - id: boost-stage
    core: true
    sentence: 太陽光発電のパワーコンディショナで、インバータの前段にあって、アレイの電圧を連系に必要な直流電圧まで高める回路を [[1]] という。
    answer: 昇圧チョッパ
    aliases: [ブーストコンバータ, 昇圧コンバータ]
    distractors: [降圧チョッパ, サイクロコンバータ, スナバ回路, PWM整流器]
  - id: fill-factor
    core: true
    sentence: 太陽電池の最大出力を、開放電圧と短絡電流の積で割った値を [[1]] という。
    answer: 曲線因子
    aliases: [フィルファクタ, FF]
    distractors: [変換効率, 総合設計係数, パワー係数, 量子効率]
    note: 変換効率の分母は、入射した光のパワーである。
  - id: air-mass
    sentence: 太陽光が地表に届くまでに大気を通る距離を、真上から入射する場合を1として表した値を [[1]] という。
    answer: エアマス
    aliases: [AM, AM1.5, エアマス値]
    distractors: [アルベド, ソリディティ, 曲線因子, 放射照度]
    note: 太陽電池の定格出力は、この値が 1.5 の光で定める。
  - id: polycrystalline
    core: true
    sentence: 溶かしたシリコンを鋳型の中で固め、その塊を薄く切って作る太陽電池は [[1]] 形である。
    answer: 多結晶
    aliases: [多結晶シリコン, ポリシリコン]
    distractors: [単結晶, アモルファス, ペロブスカイト, CIGS]
    note: 単結晶形より作りやすいが、変換効率はやや低い。
  - id: amorphous-silicon
    sentence: シリコンの太陽電池のうち、原料のガスから基板上に薄膜を付けて作り、使い始めの光劣化が大きいものは [[1]] 形である。
    answer: アモルファス
    aliases: [アモルファスシリコン, 非晶質シリコン, a-Si]
    distractors: [単結晶, 多結晶, CIGS, 色素増感]
  - id: cigs
    sentence: 化合物系の太陽電池のうち、銅やセレンなど四つの元素からなる薄膜で光を吸収するものを [[1]] 太陽電池という。
    answer: CIGS
    aliases: [CIGS太陽電池, CIS系]
    distractors: [CdTe, GaAs, ペロブスカイト, 色素増感]
    note: 銅、インジウム、ガリウム、セレンの頭文字である。
  - id: perovskite
    sentence: 鉛やよう素を含む結晶の薄膜を塗布によって作ることができ、軽くて曲げられるものを [[1]] 太陽電池という。
    answer: ペロブスカイト
    aliases: [ペロブスカイト太陽電池, PSC]
    distractors: [アモルファス, CIGS, 多結晶, CdTe]
  - id: design-factor
    sentence: 太陽光発電の電力量を定格出力と日射量から見積もるとき、温度上昇、汚れ、変換器などによる損失をまとめて見込む値を [[1]] という。
    answer: 総合設計係数
    distractors: [曲線因子, 設備利用率, パワー係数, 量子効率]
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
  module-section:
    alt: 太陽電池モジュールの断面。上から強化ガラス、封止材、バックシートが重なり、両端をフレームが挟む。封止材の中に3枚のセルが並び、インタコネクタがセルの表面と隣のセルの裏面を直列につなぐ。裏側に端子箱がある。
    draw:
      - { box: [24, 70, 272, 16], fill: tint, color: blue, weight: thin }
      - { box: [24, 86, 272, 32], fill: tint, color: muted, weight: thin }
      - { box: [24, 118, 272, 5], fill: shade, color: green, weight: thin }
      - group: [42, 0]
        repeat: 3
        step: [84, 0]
        draw:
          - { box: [0, 97, 68, 10], fill: shade, color: accent, opaque: true, weight: thin }
      - { line: [32, 109, 106, 109], color: orange }
      - { line: [46, 95, 113, 95, 123, 109, 190, 109], color: orange }
      - { line: [130, 95, 197, 95, 207, 109, 274, 109], color: orange }
      - { line: [214, 95, 288, 95], color: orange }
      - group: [160, 0]
        symmetric: true
        draw:
          - { path: 'M124 64H144V158H114V152H137V129H124V123H137V70H124Z', fill: hatch, weight: thin, opaque: true }
      - { box: [206, 123, 44, 18], fill: shade, color: muted, weight: thin }
      - { line: [250, 133, 262, 133, 266, 146], smooth: true }
      - group: [128, 0]
        repeat: 3
        step: [18, 0]
        draw:
          - { arrow: [0, 34, 0, 64], color: orange }
      - { note: [146, 22], text: 太陽光 }
      - { callout: [66, 78, 66, 48], label: 強化ガラス, side: top }
      - { callout: [202, 102, 232, 48], label: インタコネクタ, side: top }
      - { callout: [20, 146, 24, 198], label: フレーム, side: bottom }
      - { callout: [66, 102, 66, 170], label: セル, side: bottom }
      - { callout: [112, 113, 104, 198], label: 封止材, side: bottom }
      - { callout: [160, 121, 160, 170], label: バックシート, side: bottom }
      - { callout: [228, 133, 238, 198], label: '端子箱<br>（バイパスダイオード）', side: bottom, small: true }
  system:
    alt: モジュール3枚を直列にしたストリングが2組あり、接続箱の中で逆流防止ダイオードを通って並列になる。その先のパワーコンディショナで、昇圧チョッパ、インバータ、連系保護装置を順に通り、系統へつながる。
    draw:
      - group: [20, 44]
        repeat: 2
        step: [0, 42]
        draw:
          - { line: [30, 0, 196, 0] }
          - { box: [0, -11, 36, 22], fill: tint, color: accent, opaque: true }
          - { box: [48, -11, 36, 22], fill: tint, color: accent, opaque: true }
          - { box: [96, -11, 36, 22], fill: tint, color: accent, opaque: true }
      - { box: [14, 27, 144, 34], dashed: true, weight: thin, label: ストリング, side: top }
      - { diode: [216, 44, 272, 44] }
      - { diode: [216, 86, 272, 86] }
      - { box: [208, 26, 80, 78], dashed: true, weight: thin, label: 接続箱, side: top }
      - { arrow: [272, 44, 272, 140, 6, 140, 6, 184, 28, 184] }
      - { dot: [272, 86] }
      - { box: [18, 154, 254, 60], dashed: true, weight: thin, label: パワーコンディショナ, side: bottom }
      - { box: [28, 164, 64, 40], id: chopper, text: '昇圧<br>チョッパ' }
      - { box: [110, 164, 78, 40], id: inverter, text: インバータ }
      - { box: [204, 164, 62, 40], id: protection, text: '連系保護<br>装置' }
      - { link: [chopper, inverter, protection] }
      - { arrow: [266, 184, 292, 184] }
      - { note: [296, 184], text: 系統, align: left }
      - { callout: [86, 88, 76, 110], label: モジュール, side: bottom }
      - { callout: [241, 88, 200, 112], label: 逆流防止ダイオード, side: bottom }
