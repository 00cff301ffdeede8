title: コンデンサ・リアクトル・避雷器の構造
basics: [mc-ratings, mc-ideal-transformer]
prerequisites: [th-magnetic-energy, th-symmetrical-components]
overview: |
  ## 電力用コンデンサ
  **電力用コンデンサ**（進相コンデンサ）は、ポリプロピレンフィルムなどの誘電体と電極を巻いた素子を、直並列につないで作る。アルミニウムの**はく電極**（NH）の素子は、絶縁破壊すると短絡したままになり、直列の残りの素子の電圧が上がる。ごく薄い**蒸着電極**（SH）では、破壊点の周りの金属膜が飛散して絶縁が戻る。これを**自己回復**といい、そのたびに静電容量がわずかに減る。
  ![コンデンサ設備の1相分](capacitor-bank)
  **直列リアクトル**は、投入時の突入電流を抑え、高調波の拡大を防ぐ。第5調波に対して誘導性にするには、リアクタンスがコンデンサの $1/5^2$（4%）を超えればよく、6% が標準である。
  開放後に残る電荷は**放電装置**で逃がす。**放電抵抗** $R$ では、静電容量 $C$ の電圧が時定数 $CR$ の指数関数で下がり、数分かかる。短い間隔で再投入する設備には、数秒で放電できる**放電コイル**を使う。
  ## リアクトル
  系統に並列に入れて進み無効電力を打ち消すのが**分路リアクトル**、直列に入れて短絡電流を抑えるのが**限流リアクトル**である。後者は、大電流でも飽和しない**空心形**にすることが多い。
  分路リアクトルには主に**ギャップ付鉄心**を使う。磁気抵抗の大半をギャップが占めるので、インダクタンスが鉄の非直線性に左右されにくい。磁気エネルギーもほとんどがギャップに蓄えられ、その密度は、磁束密度を $B$、真空の透磁率を $\mu_0$ として $B^2/(2\mu_0)$ である。単相の無効電力は、エネルギーの最大値に角周波数 $\omega$ を掛けた値になる。ギャップで磁束が外へ膨らむ**フリンジング**は、鋼板の面を貫いて渦電流による過熱を起こすので、鋼板を放射状に並べた**ラジアル鉄心**などで防ぐ。
  ![三相リアクトルの鉄心と零相磁束の通り道](reactor-cores)
  **三相リアクトル**の各相の自己インダクタンスを $L$、相間の相互インダクタンスを $-M$ とする。平衡三相電流では他の2相の電流の和が自相の $-1$ 倍なので、**正相リアクタンス**は $\omega(L+M)$ で、逆相も同じである。三相が同相の電流では2倍なので、**零相リアクタンス**は $\omega(L-2M)$ になる。**三脚鉄心**は零相磁束の戻る磁路が鉄心の中になく、零相リアクタンスが小さい。側脚をもつ**五脚鉄心**では $M$ がほぼ零で、正相とほぼ等しくなる。
  ## 避雷器の素子とギャップ
  **避雷器**（アレスタ）は、雷や開閉による**サージ電圧**が来ると**放電電流**を大地へ流して電圧を抑え、その後は自ら絶縁を回復する。中心となる部分が**特性要素**で、電圧が上がると抵抗が急に下がる**非直線抵抗体**である。かつての**炭化けい素**（SiC）素子は、サージの後も系統の電圧で電流（**続流**）が流れるため、これを切る**直列ギャップ**が欠かせなかった。
  **酸化亜鉛素子**（**ZnO素子**）は、低抵抗の結晶粒と高抵抗の**粒界**からなる焼結体である。粒界は一定の電圧を超えると急に電流を通すので、素子の電圧は直列に並ぶ粒界の数で、吸収できるエネルギーは体積でほぼ決まる。電流 $I$ と電圧 $V$ の関係は $I=kV^\alpha$（$k$ は定数、$\alpha$ は数十）で近似される。運転電圧ではわずかな漏れ電流しか流れないので、直列ギャップを省いた**ギャップレス避雷器**にでき、放電の遅れがない。ただし、常時の電圧による**課電劣化**や吸湿で**抵抗分漏れ電流**が増え、発熱が放熱を上回ると**熱暴走**に至る。
  ![配電用のギャップ付避雷器](gapped-arrester-section)
  配電線や送電線には、酸化亜鉛素子を使った**ギャップ付避雷器**も多い。ふだんは素子に電圧がほとんど加わらず、素子が故障してもギャップで絶縁を保てる。
  ## 避雷器の容器
  ![磁器がい管（左）とポリマーがい管（右）の避雷器](arrester-housings)
  **がいし形避雷器**は素子を磁器のがい管に収め、内部故障の際は**放圧装置**でガスを逃がす。**ポリマーがい管**は、繊維強化プラスチック（FRP）で強度をもたせて**シリコーンゴム**で覆ったもので、軽く、破片が飛散しにくく、**はっ水性**があって汚損に強い。ガス絶縁開閉装置には、接地した金属容器に収めた**タンク形避雷器**を使う。
  ## 避雷器の定格
  - **定格電圧**：加えたまま所定の動作を繰り返せる商用周波電圧（実効値）。
  - **連続使用電圧**：常時加え続けてよい商用周波電圧（実効値）で、定格電圧より低い。
  - **動作開始電圧**：mA 級の所定の電流が流れるときの端子電圧。ギャップ付では、火花放電が起こる電圧を**放電開始電圧**という。
  - **制限電圧**：放電中に端子間に残る電圧（波高値）。
  - **公称放電電流**：保護性能を表す基準の**雷インパルス電流**の波高値。10 kA、5 kA、2.5 kA などがあり、波形は波頭長 8 μs、波尾長 20 μs（8/20 μs）である。
  - **放電耐量**：障害を起こさずに所定の回数流せる、所定の波形の放電電流の限度。4/10 μs の大電流などで試験する。
  低圧回路では、同種の素子（バリスタ）やガス入り放電管を**SPD**（サージ防護デバイス）として使う。放電管は続流が生じやすい。接続線の電圧降下は機器に加わる電圧に上乗せされるので、線は短くする。
formulas:
  - name: 三相リアクトルの正相・零相リアクタンス
    tex: |
      X_1=\omega(L+M)
      X_0=\omega(L-2M)
    note: $L$ は各相の自己インダクタンス、$-M$ は相間の相互インダクタンス、$\omega$ は角周波数。三相が対称な場合に成り立ち、逆相リアクタンスは $X_1$ に等しい。
pitfalls:
  - コンデンサの電流が零になる瞬間、電圧は波高値にある。開放直後の残留電圧は実効値ではなく、その $\sqrt2$ 倍で見積もる。
  - ギャップを長くすると、同じ巻数でのインダクタンスは減る。ギャップは値を大きくするためではなく、大電流まで一定に保つためにある。
example:
  problem: 1 mA を流したときの電圧が 18 kV の酸化亜鉛素子がある。特性を $I=kV^\alpha$、$\alpha=30$ で近似して、1000 A が流れたときの電圧を求める。$10^{0.2}=1.585$ とする。
  solution: |
    電流の比は $10^6$ である。電圧の比はその $1/\alpha$ 乗になる。
    $$\frac{V_2}{V_1}=(10^6)^{1/30}=10^{0.2}$$
    $$V_2=18\times1.585\fallingdotseq28.5\ \mathrm{kV}$$
    電流が百万倍になっても、電圧は6割ほどしか上がらない。
  given: { I_1: 1, V_1: 18, alpha: 30, I_2: 1000 }
  results:
    - V_1*(I_2/(I_1*1e-3))^(1/alpha)
questions:
  - id: element-breakdown
    form: blanks
    difficulty: 2
    tags: [開閉・保護機器]
    needsPaper: false
    stem: |
      進相コンデンサのうち (ア) 電極のものは、誘電体が局部的に破壊しても絶縁を自己回復し、これを繰り返すと静電容量が少しずつ (イ) する。自己回復しない形では、破壊した素子は短絡状態になる。等しい素子を4段直列にして一定の交流電圧を加えている場合、1段が短絡すると、残りの各段の電圧は元の約 (ウ) 倍になる。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 蒸着　(イ) 減少　(ウ) 1.33
      why: |
        蒸着電極はごく薄い金属膜なので、破壊点に流れ込む電流で周囲の膜が蒸発し、欠陥が電極から切り離される。そのたびに有効な電極面積が失われ、静電容量は少しずつ減る。
        はく電極は厚くて飛散せず、素子は短絡したままになる。全体の電圧を $V$ とすると、1段の分担は $V/4$ から $V/3$ へ、約 1.33 倍に上がる。健全な段が過電圧となって破壊が連鎖しやすいので、容器が破裂する前に限流ヒューズなどで切り離す。
    wrong:
      - text: (ア) はく　(イ) 減少　(ウ) 1.25
        why: はく電極は厚く、破壊点の周りが飛散しない。1.25 は、失われた1段分の電圧を3段でなく4段で分けた値である。
      - text: (ア) はく　(イ) 増加　(ウ) 1.33
        why: はく電極で静電容量が増えるのは、直列の素子が短絡したままになるからであり、自己回復の結果ではない。
      - text: (ア) 蒸着　(イ) 増加　(ウ) 1.25
        why: 自己回復では電極の面積が減るので、静電容量は増えない。また、短絡した段の電圧を引き受けるのは4段ではなく3段である。
      - text: (ア) はく　(イ) 減少　(ウ) 0.75
        why: 自己回復できるのは薄い金属膜の電極である。0.75 は段数の比で、1段の電圧は段数に反比例して上がる。
  - id: discharge-resistance-limit
    form: numeric
    difficulty: 2
    tags: [開閉・保護機器]
    needsPaper: true
    stem: 放電抵抗を並列に内蔵した 8 μF の単相コンデンサに、実効値 6600 V の正弦波電圧が加わっている。電圧が波高値のときに電源から切り離しても、5 分後の端子電圧が 50 V 以下になるようにしたい。放電抵抗の上限に最も近いものはどれか。ただし $\ln2=0.693$、$\ln132=4.883$ とし、誘電体の漏れ電流は無視する。
    given: { C: 8, V: 6600, t: 5, V_end: 50 }
    steps: |
      getResistance(initial) = t*60/(C*ln(initial/V_end))
    position: 2
    answer:
      text: 7.17 MΩ
      value: getResistance(sqrt(2)*V)
      why: |
        残留電圧は波高値から始まり、時定数 $CR$ で減衰する。300 s 後にちょうど 50 V となる条件は
        $$6600\sqrt2\,e^{-300/(CR)}=50$$
        である。自然対数をとり、$\ln\sqrt2=(\ln2)/2$ を使う。
        $$\frac{300}{CR}=\ln132+\frac{\ln2}{2}\fallingdotseq5.23$$
        $$R=\frac{300}{8\times10^{-6}\times5.23}\fallingdotseq7.17\times10^6\ \Omega$$
        これより大きい抵抗では放電が間に合わない。小さくすれば速くなるが、運転中の損失 $V^2/R$（この値で約 6 W）が増える。
    wrong:
      - text: 6.73 MΩ
        value: getResistance(2*V)
        why: $\ln\sqrt2$ のところに $\ln2$ をそのまま足している。初期電圧を実効値の2倍としたことになる。
      - text: 7.68 MΩ
        value: getResistance(V)
        why: 実効値の 6600 V から放電が始まるとしている。残るのは切り離した瞬間の値で、約 9330 V である。
      - text: 8.27 MΩ
        value: getResistance(V/sqrt(2))
        why: 実効値を $\sqrt2$ で割って初期電圧にしている。波高値は実効値の $\sqrt2$ 倍である。
      - text: 37.5 MΩ
        value: t*60/C
        why: 時定数を 5 分に合わせている。時定数だけ経っても、電圧は初めの 36.8% までしか下がらない。
  - id: reactor-gap-volume
    form: symbolic
    difficulty: 3
    tags: [開閉・保護機器]
    needsPaper: true
    figure: gapped-core
    stem: ギャップ付き鉄心をもつ図の単相リアクトルを、周波数 $f$ の正弦波交流で使う。ギャップの磁束密度の最大値を $B_m$ として無効電力 $Q$ を得るのに必要な、ギャップの体積の合計を表す式はどれか。ギャップの透磁率を $\mu_0$ とし、鉄心の磁気抵抗、漏れ磁束、磁束の広がり及び損失は無視する。
    given: { f: 1.3, B_m: 1.7, Q: 2.9, mu_0: 0.6 }
    steps: |
      turns = 7
      area = 0.9
      linkage(t) = turns*area*B_m*sin(2*pi*f*t)
      voltage = differentiate(linkage, 0)/sqrt(2)
      peakCurrent = sqrt(2)*Q/voltage
      gapLength = mu_0*turns*peakCurrent/B_m
    position: 5
    answer:
      text: $\frac{\mu_0Q}{\pi fB_m^2}$
      value: area*gapLength
      why: |
        無効電力を、蓄えられる磁気エネルギーの最大値 $W_m$ と結び付ける。電流の実効値を $I$ とすると
        $$W_m=\frac12L(\sqrt2I)^2=LI^2$$
        $$Q=2\pi fLI^2=2\pi fW_m$$
        である。鉄心の磁気抵抗がなければ、エネルギーは体積 $v$ のギャップだけに蓄えられる。
        $$W_m=\frac{B_m^2}{2\mu_0}v$$
        $$Q=\frac{\pi fB_m^2}{\mu_0}v$$
        これを $v$ について解く。式に巻数は現れない。$B_m$ は鉄の飽和で頭打ちになるから、容量の大きいリアクトルほど大きなギャップが要る。
    wrong:
      - text: $\frac{\mu_0Q}{2\pi fB_m^2}$
        why: エネルギー密度を $B_m^2/\mu_0$ とし、係数の2分の1を落としている。
      - text: $\frac{2\mu_0Q}{fB_m^2}$
        why: リアクタンスを $fL$ として $Q=fW_m$ とおいている。掛けるのは角周波数 $2\pi f$ である。
      - text: $\frac{\mu_0Q}{\sqrt2\pi fB_m^2}$
        why: 起磁力からギャップ長を求めるときに、電流の実効値を $B_m$ に対応させている。最大の磁束密度を作るのは波高値 $\sqrt2I$ である。
      - text: $\frac{2\mu_0Q}{\pi fB_m^2}$
        why: エネルギー密度に磁束密度の実効値 $B_m/\sqrt2$ を入れている。$Q/(2\pi f)$ に等しいのは、エネルギーの時間平均ではなく最大値である。
  - id: surge-element-properties
    form: concept
    difficulty: 2
    tags: [開閉・保護機器]
    needsPaper: false
    stem: 酸化亜鉛素子と、低圧用のサージ防護デバイス（SPD）について、正しい記述はどれか。
    position: 1
    answer:
      text: 同じ厚さの酸化亜鉛素子でも、結晶粒を細かくすると動作開始電圧を上げられる。
      why: |
        酸化亜鉛の結晶粒そのものは抵抗が低く、電圧を支えているのは粒と粒の境界にできる電位障壁である。障壁は1か所当たり 3 V 程度で急に電流を通し始める。
        したがって素子の動作開始電圧は、電流の通り道に直列に並ぶ粒界の数でほぼ決まる。粒を細かくすれば同じ厚さに入る粒界が増えて電圧が上がり、同じ定格の避雷器を短く作れる。
    wrong:
      - text: 酸化亜鉛素子は、温度が上がるほど運転電圧での抵抗分漏れ電流が減る。
        why: 小電流域では温度とともに漏れ電流が増える。発熱が放熱を上回ると、温度上昇が止まらない熱暴走に至る。
      - text: 酸化亜鉛素子は、厚さが同じなら、断面積に比例して制限電圧が高くなる。
        why: 断面積とともに増すのは吸収できるエネルギーである。同じ電流なら電流密度が下がり、制限電圧はやや低くなる。
      - text: 機器と並列に付けるSPDは、その接続線が長いほど機器に加わるサージ電圧が低い。
        why: 接続線の電圧降下 $L\,di/dt$ がSPDの端子電圧に上乗せされる。接続線はできるだけ短くする。
      - text: ガス入り放電管のSPDは、酸化亜鉛素子のものより電源からの続流が生じにくい。
        why: 放電管は点弧すると端子電圧が低いアーク電圧まで下がるため、サージの後も電源から続流が流れやすい。
terms:
  - id: metallized-electrode
    sentence: 進相コンデンサのうち、誘電体が局部的に破壊しても周りの金属が飛散して絶縁が戻るのは、[[1]] を用いたものである。
    answer: 蒸着電極
    aliases: [SH, 金属蒸着電極]
    distractors: [はく電極, 縦磁界電極, 黒鉛電極, ガード電極]
    note: はく電極（NH）の素子は、破壊すると短絡したままになる。
  - id: discharge-coil
    sentence: 電力用コンデンサに並列に接続し、開放後の残留電荷を数秒のうちに取り除いて短い間隔での再投入を可能にする機器は [[1]] である。
    answer: 放電コイル
    distractors: [放電抵抗, 直列リアクトル, 吹消しコイル, 放電クランプ]
    note: 内蔵の放電抵抗では、数分かかる。
  - id: series-reactor
    core: true
    sentence: 進相コンデンサの 6% 程度のリアクタンスをもたせて組み合わせ、投入時の突入電流と第5調波の拡大を抑える機器を [[1]] という。
    answer: 直列リアクトル
    aliases: [SR, シリーズリアクトル]
    distractors: [分路リアクトル, 消弧リアクトル, 平滑リアクトル, 相間リアクトル]
  - id: shunt-reactor
    sentence: ケーブル系統などの充電電流を打ち消し、軽負荷時の電圧上昇を抑えるために母線や線路へ接続する機器を [[1]] という。
    answer: 分路リアクトル
    aliases: [ShR, シャントリアクトル]
    distractors: [限流リアクトル, 直列リアクトル, 消弧リアクトル, 電力用コンデンサ]
  - id: current-limiting-reactor
    sentence: 短絡事故の際の遮断器の負担を軽くするために母線の間などへ挿入し、磁気飽和を避けて空心とすることが多い機器を [[1]] という。
    answer: 限流リアクトル
    aliases: [CLR]
    distractors: [分路リアクトル, 消弧リアクトル, 平滑リアクトル, 中性点リアクトル]
  - id: fringing
    sentence: リアクトルの鉄心のギャップで磁束が外側へ膨らみ、付近の鋼板に渦電流による局部過熱を起こす原因となる現象を [[1]] という。
    answer: フリンジング
    aliases: [フリンジング効果]
    distractors: [磁気ひずみ, 磁気飽和, 直流偏磁, ヒステリシス]
  - id: characteristic-element
    sentence: 避雷器のうち、非直線の抵抗によって、放電中は大電流を通して端子電圧を抑え、放電後は続流を抑える部分を [[1]] という。
    answer: 特性要素
    aliases: [非直線抵抗体]
    distractors: [直列ギャップ, 放圧装置, 放電抵抗, シールドリング]
  - id: zinc-oxide-element
    core: true
    sentence: 避雷器の特性要素のうち、非直線性が特に強く、運転電圧を直接加えてもわずかな電流しか流れないものは [[1]] である。
    answer: 酸化亜鉛素子
    aliases: [ZnO素子, 金属酸化物バリスタ, MOV]
    distractors: [炭化けい素素子, アルミナ素子, ホール素子, フェライト素子]
    note: 非直線性は、結晶粒の境界（粒界）の電位障壁から生じる。
  - id: follow-current
    core: true
    sentence: 避雷器がサージを放電し終えた後も、系統の商用周波電圧によって避雷器を通り続ける電流を [[1]] という。
    answer: 続流
    aliases: [フォローカレント]
    distractors: [残留電流, 公称放電電流, 循環電流, 横流]
  - id: series-gap
    core: true
    sentence: 避雷器で、ふだんは特性要素を線路から絶縁しておき、過電圧が来たときだけ火花放電して回路をつなぐ部分を [[1]] という。
    answer: 直列ギャップ
    aliases: [シリーズギャップ]
    distractors: [放圧装置, シールドリング, 切離し装置, 放電コイル]
    note: これを省いたものがギャップレス避雷器である。
  - id: residual-voltage
    core: true
    sentence: 避雷器に雷サージの大きな電流が流れている間、その両端子の間に現れる電圧の波高値を [[1]] という。
    answer: 制限電圧
    distractors: [動作開始電圧, 放電開始電圧, 定格電圧, 連続使用電圧]
    note: 保護される機器の絶縁強度は、これより高く選ぶ。
  - id: reference-voltage
    core: true
    sentence: ギャップレス避雷器で、電流が急増し始める点の目安として、mA 級の所定の電流を流したときの端子電圧を [[1]] という。
    answer: 動作開始電圧
    aliases: [V1mA]
    distractors: [放電開始電圧, 制限電圧, 連続使用電圧, ブレークオーバ電圧]
    note: 放電開始電圧は、ギャップ付避雷器のギャップが火花放電する電圧である。
  - id: rated-voltage
    sentence: 避雷器で、端子間に加えたままの状態で、サージの放電と原状への復帰を所定の回数繰り返せる商用周波電圧の限度を [[1]] という。
    answer: 定格電圧
    aliases: [避雷器の定格電圧]
    distractors: [連続使用電圧, 制限電圧, 動作開始電圧, 公称電圧]
    note: 1線地絡時の健全相などに現れる短時間の過電圧をもとに選ぶ。
  - id: nominal-discharge-current
    core: true
    sentence: 避雷器の保護性能を表す基準として定められ、10 kA、5 kA などの区分に使われる 8/20 μs の電流の波高値を [[1]] という。
    answer: 公称放電電流
    distractors: [放電耐量, 定格遮断電流, 定格短時間耐電流, 放圧電流]
  - id: discharge-withstand
    core: true
    sentence: 避雷器が破壊や実用上の障害を起こさずに、所定の波形で所定の回数流せるサージ電流の限度を [[1]] という。
    answer: 放電耐量
    aliases: [サージ耐量]
    distractors: [公称放電電流, 遮断容量, 過負荷耐量, 保護レベル]
    note: 素子の断面積が大きいほど高くなる。
  - id: resistive-leakage-current
    sentence: 運転中のギャップレス避雷器で、素子の劣化や吸湿に伴って目立って増え、診断の指標とされるものは [[1]] である。
    answer: 抵抗分漏れ電流
    aliases: [抵抗分電流]
    distractors: [容量分漏れ電流, 動作開始電圧, 公称放電電流, 絶縁抵抗]
    note: 健全な素子の漏れ電流は、大部分が容量分である。
  - id: thermal-runaway
    sentence: 酸化亜鉛素子で、温度の上昇と漏れ電流の増加が互いを強め合い、ついに破壊に至る現象を [[1]] という。
    answer: 熱暴走
    aliases: [サーマルランナウェイ]
    distractors: [熱的再発弧, 熱ピンチ効果, 鉄共振, トラッキング]
  - id: polymer-housing
    core: true
    sentence: 避雷器の容器のうち、繊維強化プラスチックをシリコーンゴムで覆い、軽量で故障時にも破片が飛び散りにくいものを [[1]] という。
    answer: ポリマーがい管
    aliases: [ポリマー碍管, 複合がい管]
    distractors: [磁器がい管, エポキシがい管, 接地タンク, コンデンサブッシング]
  - id: surge-protective-device
    sentence: バリスタやガス入り放電管を用いて、低圧の電源回路や通信回路の機器を雷の過電圧から守る装置の略称は [[1]] である。
    answer: SPD
    aliases: [サージ防護デバイス, 低圧避雷器, サージプロテクタ]
    distractors: [ZPD, MCCB, LBS, CVCF]
figures:
  capacitor-bank:
    alt: コンデンサ設備の一相分。開閉器の先に直列リアクトルとコンデンサが直列につながり、放電コイルがその全体に、放電抵抗がコンデンサに並列につながる。
    draw:
      - { terminal: [20, 30] }
      - { switch: [23, 30, 90, 30], label: 開閉器, side: top, small: true }
      - { inductor: [90, 30, 190, 30], label: 直列リアクトル, side: top, small: true }
      - { inductor: [90, 120, 90, 30], label: 放電<br>コイル, side: left, small: true, color: accent }
      - { capacitor: [190, 30, 190, 120], label: コンデンサ, side: left, small: true }
      - { line: [190, 30, 245, 30] }
      - { resistor: [245, 30, 245, 120], label: 放電<br>抵抗, side: right, small: true, color: accent }
      - { line: [245, 120, 23, 120] }
      - { terminal: [20, 120] }
      - { dot: [90, 30] }
      - { dot: [90, 120] }
      - { dot: [190, 30] }
      - { dot: [190, 120] }
  gapped-core:
    alt: 三脚の鉄心の断面。中央の脚は鉄心ブロックを積んだもので間に4か所のギャップがあり、その両側に巻線がある。
    draw:
      - { polygon: [30, 20, 230, 20, 230, 90, 210, 90, 210, 40, 50, 40, 50, 90, 30, 90], fill: tint, weight: none }
      - { polygon: [30, 160, 230, 160, 230, 90, 210, 90, 210, 140, 50, 140, 50, 90, 30, 90], fill: tint, weight: none }
      - { box: [30, 20, 200, 140] }
      - { box: [50, 40, 160, 100] }
      - { box: [110, 47, 40, 24], fill: tint }
      - { box: [110, 78, 40, 24], fill: tint }
      - { box: [110, 109, 40, 24], fill: tint }
      - { box: [72, 56, 26, 68], color: accent }
      - { box: [162, 56, 26, 68], color: accent }
      - { out-of-page: [85, 90], color: accent }
      - { into-page: [175, 90], color: accent }
      - { arrow: [246, 52, 151, 44], weight: thin }
      - { note: [250, 52], text: ギャップ, align: left, small: true }
      - { arrow: [246, 108, 189, 108], weight: thin }
      - { note: [250, 108], text: 巻線, align: left, small: true }
      - { arrow: [246, 150, 220, 150], weight: thin }
      - { note: [250, 150], text: 鉄心, align: left, small: true }
  reactor-cores:
    alt: 上は三脚鉄心、下は五脚鉄心の三相リアクトル。巻線のある3本の脚にはギャップがある。3本の脚を同じ向きに通る零相磁束は、三脚鉄心では鉄心の外の空間を、五脚鉄心では両側の側脚を通って戻る。
    draw:
      - { box: [94, 24, 132, 14], fill: shade, color: muted, weight: thin }
      - { box: [94, 104, 132, 14], fill: shade, color: muted, weight: thin }
      - group: [104, 38]
        repeat: 3
        step: [56, 0]
        draw:
          - { path: 'M-10 3H10V21H-10ZM-10 24H10V42H-10ZM-10 45H10V63H-10Z', fill: shade, color: muted, weight: thin }
          - { box: [-22, 7, 9, 52], fill: hatch, color: accent, weight: thin }
          - { box: [13, 7, 9, 52], fill: hatch, color: accent, weight: thin }
          - { arrow: [0, 58, 0, 7], color: blue }
      - { arrow: [96, 31, 66, 40, 56, 71, 66, 102, 92, 111], smooth: true, dashed: true, color: blue }
      - { arrow: [224, 31, 254, 40, 264, 71, 254, 102, 228, 111], smooth: true, dashed: true, color: blue }
      - { note: [160, 132], text: 三脚鉄心 }
      - { path: 'M54 160H266V254H54ZM70 174V240H250V174Z', fill: shade, color: muted, weight: thin }
      - group: [104, 174]
        repeat: 3
        step: [56, 0]
        draw:
          - { path: 'M-10 3H10V21H-10ZM-10 24H10V42H-10ZM-10 45H10V63H-10Z', fill: shade, color: muted, weight: thin }
          - { box: [-22, 7, 9, 52], fill: hatch, color: accent, weight: thin }
          - { box: [13, 7, 9, 52], fill: hatch, color: accent, weight: thin }
          - { arrow: [0, 58, 0, 7], color: blue }
      - { arrow: [100, 167, 62, 167, 62, 247, 100, 247], color: blue }
      - { arrow: [220, 167, 258, 167, 258, 247, 220, 247], color: blue }
      - { note: [160, 268], text: 五脚鉄心 }
      - { callout: [200, 30, 240, 12], label: 継鉄, side: right }
      - { callout: [222, 81.5, 228, 100, 250, 132], label: ギャップ, side: right }
      - { callout: [86, 88, 66, 132], label: 巻線, side: left }
      - { callout: [263, 208, 278, 208], label: 側脚 }
      - { note: [270, 71], text: '零相<br>磁束', align: left, color: blue, small: true }
  gapped-arrester-section:
    alt: 配電用のギャップ付避雷器の縦断面。磁器がい管の中に、上の線路側端子から順に、ばね、向かい合う電極からなる直列ギャップ、積み重ねた酸化亜鉛素子があり、下の接地側端子につながる。
    draw:
      - group: [160, 0]
        symmetric: true
        draw:
          - { path: 'M4 34H22Q32 34 34 46L50 60V64L33 60V76L50 88V92L33 88V104L50 116V120L33 116V200H24V44H4Z', fill: hatch, weight: thin }
          - { box: [15, 78, 5, 30], fill: shade, color: green, weight: thin }
      - { path: 'M156 14H164V44H176V48H144V44H156Z', fill: shade, color: muted, opaque: true, weight: thin }
      - { line: [160, 48, 149, 51, 171, 56, 149, 61, 171, 66, 149, 71, 160, 73] }
      - { path: 'M140 73H180V78H171Q169 88 160 88Q151 88 149 78H140Z', fill: shade, color: orange, weight: thin }
      - { path: 'M140 113H180V108H171Q169 98 160 98Q151 98 149 108H140Z', fill: shade, color: orange, weight: thin }
      - group: [142, 113]
        repeat: 3
        step: [0, 24]
        draw:
          - { box: [0, 0, 36, 24], fill: shade, color: accent, weight: thin }
      - { box: [136, 190, 48, 10], fill: solid, color: muted, weight: thin }
      - { path: 'M138 185H182V190H164V222H156V190H138Z', fill: shade, color: muted, opaque: true, weight: thin }
      - { ground: [160, 222] }
      - { callout: [160, 22, 220, 22], label: 線路側端子 }
      - { callout: [151, 61, 128, 34, 102, 34], label: ばね }
      - { callout: [162, 93, 220, 99], label: 直列ギャップ, side: right }
      - { callout: [168, 150, 220, 150], label: '酸化亜鉛素子<br>（特性要素）' }
      - { callout: [131, 150, 102, 150], label: 磁器がい管 }
      - { callout: [142, 196, 124, 212, 102, 212], label: 封止材 }
      - { callout: [160, 212, 220, 212], label: 接地側端子 }
  arrester-housings:
    alt: ギャップレス避雷器の縦断面。左は、ひだのある磁器がい管の中に酸化亜鉛素子を積んでばねで押さえ、端に放圧板と放圧口を備える。右は、素子をFRPで締め付け、その外側をかさのあるシリコーンゴムですき間なく覆う。
    draw:
      - group: [62, 0]
        symmetric: true
        draw:
          - { path: 'M21 62H29V72L44 82V85L29 83V94L44 104V107L29 105V116L44 126V129L29 127V138L44 148V151L29 149V160L44 170V173L29 171V182L44 192V195L29 193V212H21Z', fill: hatch, weight: thin }
          - { path: 'M12 54H35V70H29V62H12Z', fill: shade, color: muted, weight: thin }
      - { path: 'M27 54V34H58V20H66V34H104L110 46L105 48L100 40H33V54Z', fill: shade, color: muted, weight: thin }
      - { path: 'M48 54Q62 46 76 54', color: orange, weight: thick }
      - { line: [50, 62, 73, 66, 51, 71, 73, 76, 51, 81, 62, 84] }
      - { box: [48, 84, 28, 8], fill: shade, color: muted, weight: thin }
      - group: [49, 92]
        repeat: 8
        step: [0, 15]
        draw:
          - { box: [0, 0, 26, 15], fill: shade, color: accent, weight: thin }
      - { path: 'M27 202H33V212H91V202H97V220H104V227H20V220H27Z', fill: shade, color: muted, weight: thin }
      - { ground: [62, 227] }
      - group: [278, 0]
        symmetric: true
        draw:
          - { path: 'M18 62H23V70L44 78L23 77V88L37 94L23 94V106L44 114L23 113V124L37 130L23 130V142L44 150L23 149V160L37 166L23 166V178L44 186L23 185V212H18Z', fill: shade, color: blue, weight: thin }
          - { box: [13, 62, 5, 150], fill: solid, color: green, weight: none }
      - { path: 'M274 38H282V52H301V62H291V77H265V62H255V52H274Z', fill: shade, color: muted, weight: thin }
      - group: [265, 77]
        repeat: 8
        step: [0, 15]
        draw:
          - { box: [0, 0, 26, 15], fill: shade, color: accent, weight: thin }
      - { path: 'M265 197H291V212H301V220H310V227H246V220H255V212H265Z', fill: shade, color: muted, weight: thin }
      - { ground: [278, 227] }
      - { callout: [66, 50, 90, 20, 120, 20], label: 放圧板 }
      - { callout: [101, 50, 120, 54], label: 放圧口, side: right }
      - { callout: [70, 75, 120, 74], label: ばね, side: right }
      - { callout: [98, 102, 120, 98], label: 磁器がい管, side: right }
      - { callout: [66, 135, 124, 135], label: 酸化亜鉛素子, side: right }
      - { line: [214, 135, 274, 135], weight: thin, color: muted }
      - { circle: [274, 135, 1.5], fill: solid }
      - { callout: [262, 158, 226, 160], label: FRP, side: left }
      - { callout: [248, 183, 226, 190], label: シリコーンゴム, side: left }
      - { callout: [264, 56, 244, 40], label: 端子金具, side: left }
