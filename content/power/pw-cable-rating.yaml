title: ケーブルの損失と送電容量
basics: [pw-underground-line, pw-voltage-drop]
prerequisites: [pw-cable-structure]
overview: |
  ケーブルの**送電容量**は、主に熱で決まる。損失による温度上昇で導体が絶縁体の**最高許容温度**に達する電流が許容電流であり、流す時間に応じて**常時許容電流**、短時間許容電流、短絡時許容電流がある。容量を増やすには、損失を減らすか、**熱放散**をよくするか、熱に強い絶縁体を使う。
  ## 導体損
  導体の抵抗による損失が**導体損**（抵抗損）である。交流抵抗は、電流が表面に偏る**表皮効果**と、隣の導体の磁界で電流が偏る**近接効果**のため、直流抵抗より大きい。太い導体では、互いに絶縁した扇形のセグメントをより合わせた**分割導体**とし、各素線が表面側と中心側を交互に通るようにして偏りを抑える。素線の1本ずつを酸化第二銅などの皮膜で覆った**素線絶縁導体**は、さらに効果が大きい。
  ![分割導体の断面](segmental-conductor)
  ## 誘電体損
  絶縁体に流れる電流には、電圧より 90° 進んだ充電電流のほかに、電圧と同相の小さな成分がある。後者の前者に対する比が**誘電正接** $\tan\delta$ で、この成分による発熱を**誘電体損**（誘電体損失、誘電損）という。1相の**静電容量**を $C$、線間電圧を $V$、角周波数を $\omega$ とすると、三相分は
  $$W_d=3\omega C\left(\frac{V}{\sqrt3}\right)^2\tan\delta=\omega CV^2\tan\delta$$
  で、無負荷でも生じる。$C$ は**誘電率**に比例するので、高電圧のケーブルほど誘電率と誘電正接の小さい絶縁体が要る。
  ## シース損と接地方式
  単心ケーブルの金属シースには、導体電流の磁束で電圧が誘導される。**シース損**には、この電圧で長さ方向に循環電流が流れて生じる**シース回路損**と、シースの中で局所的に回る電流による**シース渦電流損**がある。
  - **両端接地**（ソリッドボンド）：シースの電位はほぼ零になるが、循環電流が流れる。
  - **片端接地**：循環電流は流れないが、他端に長さに比例した電圧が出る。短い線路に使う。
  - **クロスボンド接地**：3区間を一組とし、区間の境の絶縁接続部で三相のシースを順につなぎ替える。120° ずつずれた誘導電圧が打ち消し合うので、長い線路に使う。
  ![クロスボンド接地](cross-bonding)
  シースの開放端や絶縁接続部にはサージで高い電圧が出るので、避雷器の一種である**防食層保護装置**を付ける。
  ## 熱抵抗と許容電流
  温度は、熱流を電流、温度差を電圧とみた回路で求める。抵抗に当たるのが**熱抵抗**である。
  $$\text{温度差}=\text{熱抵抗}\times\text{熱流}$$
  絶縁体、防食層、土壌の熱抵抗が直列になり、外側ほど多くの損失が通る。温度上昇の起点は、ケーブルの発熱がないときの周囲の温度で、これを**基底温度**という。
  最高許容温度 $T_1$ と基底温度 $T_0$ の差から、誘電体損による温度上昇 $T_d$ を引いた残りが、電流による温度上昇の限度になる。線心数を $n$、単位長さの交流抵抗を $r$、シース損の影響を含めた全熱抵抗を $R_{th}$ とすると、許容電流 $I$ は次の式から求まる。
  $$nI^2rR_{th}=T_1-T_0-T_d$$
  土壌は乾くほど熱を通しにくい。また、土壌の温度はゆっくりとしか変わらないので、その温度上昇は1日の平均の損失で見積もる。電流による損失の平均値と最大値の比を**損失率**（損失係数）といい、電流の2乗の平均を最大電流の2乗で割って求める。
  ## 強制冷却
  熱を水や油、風で運び去るのが**強制冷却**である。導体の中の通路に冷媒を流す**内部冷却**と、外から冷やす**外部冷却**がある。外部冷却には、ケーブルを収めた管路に水を通す**直接冷却**と、近くに並べた別の管に冷水を通して周りの土壌や洞道の空気を冷やす**間接冷却**があり、洞道では換気による風冷も使う。
  ## 充電電流による限界
  長いケーブルでは、**充電電流** $\omega CV/\sqrt3$ が許容電流の一部を占める。力率1の負荷電流とは位相が 90° 違うので、両者の2乗の和の平方根が許容電流を超えてはならない。充電電流だけで許容電流に達する長さを**臨界こう長**といい、電圧が高いほど短い。分路リアクトルで補償するか、直流で送れば、この制約を緩められる。
formulas:
  - name: ケーブルの誘電体損
    tex: W_d=\omega CV^2\tan\delta
    note: $C$ は1相の静電容量、$V$ は線間電圧、$\omega$ は角周波数、$\tan\delta$ は誘電正接。三相分の値である。
  - name: ケーブルの常時許容電流
    tex: I=\sqrt{\frac{T_1-T_0-T_d}{nrR_{th}}}
    note: $T_1$ は最高許容温度、$T_0$ は基底温度、$T_d$ は誘電体損による温度上昇、$n$ は線心数、$r$ は単位長さの交流抵抗、$R_{th}$ はシース損の影響を含めた全熱抵抗。
pitfalls:
  - 誘電損の式 $\omega CV^2\tan\delta$ は、$V$ が線間電圧なら既に三相分である。さらに3倍しない。
  - クロスボンドで減るのは回路損である。シースの中で局所的に流れる渦電流の損失は残る。
example:
  problem: 154 kV、60 Hz、こう長 8 km の三相ケーブル線路がある。1相の静電容量が 0.35 μF/km、誘電正接が 0.003 のとき、充電容量と誘電損を求める。
  solution: |
    全長の静電容量は 2.8 μF である。相電圧 $V/\sqrt3$ で求めた1相分を3倍すると、充電容量は $\omega CV^2$ になる。
    $$377\times2.8\times10^{-6}\times154^2\fallingdotseq25.0\ \mathrm{Mvar}$$
    誘電損はこれに $\tan\delta$ を掛けて約 75 kW である。電圧の2乗に比例するので、高電圧のケーブルほど低損失の絶縁体が要る。
  given: { V: 154, f: 60, l: 8, C: 0.35, k: 0.003 }
  results:
    - 2*pi*f*C*l*1e-6*V^2
    - 2*pi*f*C*l*1e-6*V^2*k*1000
questions:
  - id: power-limit-with-charging-current
    form: numeric
    difficulty: 2
    tags: [地中ケーブル, 線路定数と送電特性]
    needsPaper: true
    stem: 線間電圧 275 kV、周波数 50 Hz、こう長 40 km の三相ケーブル線路があり、1相の静電容量は 0.3 μF/km、許容電流は 1000 A である。受電端に力率1の負荷だけをつなぐとき、線路のどこでも許容電流を超えずに送れる有効電力の最大値に最も近いものはどれか。線路の直列インピーダンスと誘電損は無視する。
    given: { V: 275, f: 50, l: 40, C: 0.3, I: 1000 }
    steps: |
      I_C = 2*pi*f*C*1e-6*l*V*1000/sqrt(3)
      power(current) = sqrt(3)*V*current/1000
    position: 2
    answer:
      text: 382 MW
      value: power(sqrt(I^2 - I_C^2))
      why: |
        電流が最大になるのは、全長分の充電電流が通る送電端である。静電容量は 12 μF、相電圧は 158.8 kV なので
        $$I_C=314\times12\times10^{-6}\times158800\fallingdotseq598\ \mathrm{A}$$
        充電電流は負荷電流 $I_P$ より 90° 進むから、両者は直角に合成される。
        $$I_P=\sqrt{1000^2-598^2}\fallingdotseq801\ \mathrm{A}$$
        $$P=\sqrt3\times275\times0.801\fallingdotseq382\ \mathrm{MW}$$
        こう長が約 67 km になると充電電流だけで 1000 A に達し、分路リアクトルで補償しなければ電力を送れない。
    wrong:
      - text: 191 MW
        value: power(I - I_C)
        why: 許容電流から充電電流をそのまま引いている。位相が 90° 違うので、2乗の差の平方根をとる。
      - text: 454 MW
        value: power(sqrt(I^2 - (I_C/2)^2))
        why: 充電電流を両端から半分ずつ供給する場合の値である。受電端は力率1の負荷だけなので、全部が送電端を通る。
      - text: 476 MW
        value: power(I)
        why: 許容電流の全部を負荷電流に充てている。これでは充電電流の重なる送電端で許容電流を超える。
      - text: 555 MW
        value: power(sqrt(I^2 + I_C^2))
        why: 許容電流と充電電流を2乗の和で合成している。許容電流の方が直角三角形の斜辺に当たる。
  - id: ampacity-from-thermal-circuit
    form: symbolic
    difficulty: 3
    tags: [地中ケーブル]
    needsPaper: true
    figure: thermal-circuit
    stem: 単心ケーブルの単位長さ当たりの熱の流れを図に示す。$R_1$ は導体とシースの間、$R_2$ はシースと周囲の間の熱抵抗である。導体では導体損 $I^2r$ が、シースではその $k$ 倍のシース損が生じる。誘電損 $W$ は、導体とシースの位置で半分ずつ生じるとみなす。周囲に対する導体の温度上昇の限度を $\theta$ とするとき、連続して流せる電流 $I$ の最大値を表す式はどれか。
    given: { theta: 9.1, W: 1.3, R_1: 0.8, R_2: 1.7, r: 0.6, k: 0.4 }
    steps: |
      conductance = [[1/R_1, -1/R_1], [-1/R_1, 1/R_1 + 1/R_2]]
      residual(I) = lusolve(conductance, [I^2*r + W/2, k*I^2*r + W/2])[1, 1] - theta
    position: 4
    answer:
      text: $\sqrt{\frac{\theta-W(R_1/2+R_2)}{r(R_1+R_2+kR_2)}}$
      value: findRoot(residual, 0, 10)
      why: |
        各熱抵抗の温度差は、そこを通る熱流と熱抵抗の積である。$R_1$ には導体の位置で生じた熱だけが、$R_2$ には全部の熱が通る。
        $$\theta_1=(I^2r+W/2)R_1$$
        $$\theta_2=(I^2r+kI^2r+W)R_2$$
        $\theta=\theta_1+\theta_2$ とおき、$I^2$ を含む項をまとめる。
        $$I^2r(R_1+R_2+kR_2)=\theta-W(R_1/2+R_2)$$
        これを $I$ について解けばよい。電流によらない誘電損は使える温度上昇を先に減らし、電流とともに増えるシース損は外側の熱抵抗を $1+k$ 倍に見せる。
    wrong:
      - text: $\sqrt{\frac{\theta-W(R_1+R_2)}{r(1+k)(R_1+R_2)}}$
        why: 損失が全部導体で生じるとした式である。シースの位置で生じた熱は外へ向かい、$R_1$ を通らない。
      - text: $\sqrt{\frac{\theta-W(R_1+R_2)/2}{r(R_1+kR_2)}}$
        why: $R_2$ に、シースの位置で生じた熱だけを流している。$R_1$ を通ってきた熱も、続いて $R_2$ を通る。
      - text: $\sqrt{\frac{\theta-W(R_1/2+R_2)}{r(1+k)(R_1+R_2)}}$
        why: 誘電損の扱いは正しいが、シース損を $R_1$ にも流している。シース損が温度差を作るのは $R_2$ だけである。
      - text: $\sqrt{\frac{\theta-W(R_1+R_2)/2}{r(R_1+R_2+kR_2)}}$
        why: $R_2$ を通る誘電損も半分としている。シースの位置で残りの半分が合流するので、$R_2$ には $W$ の全部が通る。
  - id: unequal-cross-bond-sections
    form: blanks
    difficulty: 3
    tags: [地中ケーブル]
    needsPaper: true
    figure: unequal-sections
    stem: |
      正三角形に配置した単心ケーブル3条の金属シースを、図のようにクロスボンド接続する。導体には平衡三相電流が流れ、各シースには 1 m 当たり 0.1 V の電圧が誘導される。始端を接地し終端を開放した状態で、点Pの対地電圧は (ア) 、終端Qの対地電圧は (イ) である。終端も接地すると、Qに現れていた電圧によってシースの (ウ) が生じる。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 30 V　(イ) 10 V　(ウ) 回路損
      why: |
        始端からQへたどると、a相の 30 V、b相の 30 V、c相の 40 V が直列になり、位相は 120° ずつ違う。大きさの等しい三相の電圧の和は零だから、a相とb相の和は、c相と逆向きの 30 V になる。これがPの電圧である。
        Qでは、これにc相の 40 V が加わる。
        $$40-30=10\ \mathrm{V}$$
        両端を接地すると、この残った電圧がシースに循環電流を流し、回路損を生じる。つなぎ替えない場合の 100 V よりはるかに小さいが、零にするには3区間の長さをそろえる必要がある。
    wrong:
      - text: (ア) 60 V　(イ) 100 V　(ウ) 回路損
        why: 各区間の電圧を同じ位相として足している。これはシースをつなぎ替えず、同じ相に沿わせた場合の値である。
      - text: (ア) 52 V　(イ) 10 V　(ウ) 渦電流損
        why: 52 V は 120° ずれた二つの電圧の差で、直列では和をとる。渦電流損は、終端を接地しなくても生じている。
      - text: (ア) 52 V　(イ) 12 V　(ウ) 回路損
        why: Pの電圧を線間電圧と同じ要領で $\sqrt3$ 倍とし、そこから 40 V を引いている。120° ずれた等しい電圧の和は、元と同じ大きさである。
      - text: (ア) 30 V　(イ) 70 V　(ウ) 渦電流損
        why: Pの電圧と第3区間の電圧は逆位相なので、差をとる。両端の接地で新たに流れるのは、渦電流ではなく循環電流である。
terms:
  - id: dielectric-loss
    core: true
    sentence: 交流ケーブルの損失のうち、電圧の2乗に比例し、負荷電流が流れていなくても絶縁体の中で生じるものを [[1]] という。
    answer: 誘電体損
    aliases: [誘電体損失, 誘電損, 誘電損失]
    distractors: [シース回路損, シース渦電流損, 導体損, コロナ損]
  - id: sheath-circuit-loss
    core: true
    sentence: 単心ケーブルの金属シースを両端で接地したとき、誘導電圧で長さ方向に流れる電流によって生じる損失を [[1]] という。
    answer: シース回路損
    aliases: [シース回路損失, 回路損]
    distractors: [シース渦電流損, 誘電体損, 導体損, ヒステリシス損]
  - id: sheath-eddy-loss
    sentence: アルミ被の単心ケーブルで、片端だけを接地して循環電流をなくしても、アルミ被の中に残る損失を [[1]] という。
    answer: シース渦電流損
    aliases: [シース渦電流損失, シースうず電流損]
    distractors: [シース回路損, 誘電体損, ヒステリシス損, コロナ損]
  - id: proximity-effect
    core: true
    sentence: 並べて布設したケーブルで、隣の導体の電流が作る磁界のために電流分布が偏り、交流抵抗が増えることを [[1]] という。
    answer: 近接効果
    distractors: [表皮効果, フェランチ効果, ピンチ効果, ホール効果]
    note: 表皮効果は、導体自身の電流が作る磁界で起こる。
  - id: segmental-conductor
    core: true
    sentence: 太いケーブルの表皮効果を抑えるため、互いに絶縁した数個の扇形のセグメントをより合わせたものを [[1]] という。
    answer: 分割導体
    aliases: [分割圧縮導体, セグメント導体, ミリケン導体]
    distractors: [多導体, 円形圧縮導体, 中空導体, 素導体]
  - id: cross-bonding
    core: true
    sentence: 長い単心ケーブル線路で、三相の金属シースを区間ごとに別の相へつなぎ替え、誘導電圧を打ち消す方式を [[1]] という。
    answer: クロスボンド接地
    aliases: [クロスボンド, クロスボンド方式, クロスボンディング]
    distractors: [両端接地, 片端接地, 多重接地, メッシュ接地]
  - id: single-point-bonding
    sentence: 短い単心ケーブル線路に使うシースの接地方式で、循環電流は流れないが、線路の全長分の誘導電圧が対地電圧となって現れるのは [[1]] である。
    answer: 片端接地
    aliases: [片端接地方式, シングルポイントボンド]
    distractors: [両端接地, クロスボンド接地, 多重接地, メッシュ接地]
  - id: base-temperature
    sentence: ケーブルの許容電流の計算で温度上昇の起点とする、ケーブルの発熱がないときの土壌などの温度を [[1]] という。
    answer: 基底温度
    distractors: [最高許容温度, 遷移点, 臨界温度, 表面温度]
  - id: loss-factor
    sentence: ケーブルの周りの土壌の温度上昇を求めるときに使う、電流の2乗の1日の平均を最大電流の2乗で割った値を [[1]] という。
    answer: 損失率
    aliases: [損失係数, ロスファクタ]
    distractors: [負荷率, 需要率, 負荷係数, 不等率]
    note: 負荷率は、2乗せずに平均と最大の比をとる。
  - id: indirect-cooling
    core: true
    sentence: ケーブルと並べて設けた別の管に冷水を通し、周りの土壌や洞道の温度を下げて送電容量を増やす方式を [[1]] という。
    answer: 間接冷却
    aliases: [間接水冷, 外部間接冷却]
    distractors: [直接冷却, 内部冷却, 蒸発冷却, 洞道内風冷]
  - id: critical-length
    sentence: 交流のケーブル線路で、充電電流だけで許容電流に達し、有効電力を送れなくなる長さを [[1]] という。
    answer: 臨界こう長
    aliases: [臨界亘長, 限界こう長, 限界送電距離]
    distractors: [等価こう長, 表面漏れ距離, 等価線間距離, 実長]
figures:
  cross-bonding:
    alt: 三相のシースを3区間で順につなぎ替えて両端を接地したクロスボンド。一つの経路に誘導される三つの電圧のベクトルは、閉じた正三角形になる。
    draw:
      - { line: [30, 60, 95, 60, 125, 90, 185, 90, 215, 30, 280, 30] }
      - { line: [30, 90, 95, 90, 125, 30, 185, 30, 215, 60, 280, 60] }
      - { line: [30, 30, 95, 30, 125, 60, 185, 60, 215, 90, 280, 90], weight: thick, color: accent }
      - { line: [30, 30, 30, 102] }
      - { line: [280, 30, 280, 102] }
      - { ground: [30, 102] }
      - { ground: [280, 102] }
      - { dot: [30, 30], label: a, side: left }
      - { dot: [30, 60], label: b, side: left }
      - { dot: [30, 90], label: c, side: left }
      - { dot: [280, 60] }
      - { dot: [280, 90] }
      - { note: [62, 16], text: '$\dot{E}_a$', color: accent }
      - { note: [155, 46], text: '$\dot{E}_b$', color: accent }
      - { note: [248, 76], text: '$\dot{E}_c$', color: accent }
      - { note: [110, 108], text: 絶縁接続部, small: true }
      - { note: [200, 108], text: 絶縁接続部, small: true }
      - { arrow: [60, 155, 124, 155], color: accent, label: '$\dot{E}_a$', side: top }
      - { arrow: [124, 155, 92, 210.4], color: accent, label: '$\dot{E}_b$', side: bottom-right }
      - { arrow: [92, 210.4, 60, 155], color: accent, label: '$\dot{E}_c$', side: bottom-left }
      - { note: [220, 178], text: '$\dot{E}_a+\dot{E}_b+\dot{E}_c=0$' }
  thermal-circuit:
    alt: 導体、シース、周囲の三つの点を熱抵抗R1とR2が直列に結ぶ。導体の点に導体損と誘電損の半分が、シースの点にシース損と誘電損の半分が流れ込む。
    draw:
      - { resistor: [50, 80, 160, 80], label: '$R_1$', side: top }
      - { resistor: [160, 80, 270, 80], label: '$R_2$', side: top }
      - { dot: [50, 80], label: 導体, side: bottom }
      - { dot: [160, 80], label: シース, side: bottom }
      - { terminal: [270, 80], label: 周囲, side: bottom }
      - { arrow: [50, 32, 50, 75], color: orange }
      - { arrow: [160, 32, 160, 75], color: orange }
      - { note: [50, 17], text: '$I^2r+W/2$' }
      - { note: [160, 17], text: '$kI^2r+W/2$' }
  unequal-sections:
    alt: 長さ300 m、300 m、400 mの3区間でつなぎ替えた三相のシース。始端は接地されている。a相から始まる経路は、第2区間でb相を通ってその終わりの点Pに至り、第3区間でc相を通って終端Qに至る。
    draw:
      - { dimension: [30, 14, 100, 14], label: 300 m, side: top }
      - { dimension: [100, 14, 185, 14], label: 300 m, side: top }
      - { dimension: [185, 14, 285, 14], label: 400 m, side: top }
      - { line: [30, 70, 87, 70, 113, 105, 172, 105, 198, 35, 285, 35] }
      - { line: [30, 105, 87, 105, 113, 35, 172, 35, 198, 70, 285, 70] }
      - { line: [30, 35, 87, 35, 113, 70, 172, 70, 198, 105, 285, 105], weight: thick, color: accent }
      - { line: [30, 35, 30, 117] }
      - { ground: [30, 117] }
      - { dot: [30, 35], label: a, side: left }
      - { dot: [30, 70], label: b, side: left }
      - { dot: [30, 105], label: c, side: left }
      - { dot: [170, 70], label: P, side: top }
      - { terminal: [285, 35] }
      - { terminal: [285, 70] }
      - { terminal: [285, 105], label: Q, side: right }
  segmental-conductor:
    alt: 分割導体の断面。多数の素線からなる扇形のセグメント6個が、薄い絶縁を挟んで円形にまとめられている。
    draw:
      - { circle: [90, 90, 78], fill: shade, color: blue, weight: thin }
      - group: [90, 90]
        repeat: 6
        turn: 60
        draw:
          - { path: 'M5 0L65.3 -34.8A74 74 0 0 1 65.3 34.8Z', fill: tint, color: orange, opaque: true, weight: thin }
          - { circle: [19, 0, 6], fill: shade, color: orange, weight: thin }
          - { circle: [31, -7, 6], fill: shade, color: orange, weight: thin }
          - { circle: [31, 7, 6], fill: shade, color: orange, weight: thin }
          - { circle: [42, -13.5, 6], fill: shade, color: orange, weight: thin }
          - { circle: [43, 0, 6], fill: shade, color: orange, weight: thin }
          - { circle: [42, 13.5, 6], fill: shade, color: orange, weight: thin }
          - { circle: [52, -20, 6], fill: shade, color: orange, weight: thin }
          - { circle: [55, -7, 6], fill: shade, color: orange, weight: thin }
          - { circle: [55, 7, 6], fill: shade, color: orange, weight: thin }
          - { circle: [52, 20, 6], fill: shade, color: orange, weight: thin }
          - { circle: [62.5, -26, 5.6], fill: shade, color: orange, weight: thin }
          - { circle: [66, -13.5, 6], fill: shade, color: orange, weight: thin }
          - { circle: [67, 0, 6], fill: shade, color: orange, weight: thin }
          - { circle: [66, 13.5, 6], fill: shade, color: orange, weight: thin }
          - { circle: [62.5, 26, 5.6], fill: shade, color: orange, weight: thin }
      - { path: 'M95 90L155.3 55.2A74 74 0 0 1 155.3 124.8Z' }
      - { callout: [123, 32, 140, 20, 190, 20], label: 素線, side: right }
      - { callout: [164, 84, 190, 84], label: セグメント, side: right }
      - { callout: [90, 150, 110, 176, 170, 176, 190, 156], label: 'セグメント<br>の間の絶縁', side: right }
