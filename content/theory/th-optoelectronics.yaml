title: 発光素子と受光素子
basics: [th-semiconductor, th-electron-energy]
prerequisites: [th-pn-junction]
overview: |
  ## 光子と禁制帯幅
  波長 $\lambda$ の光は、エネルギー $hc/\lambda$ の**光子**の集まりである（$h$ はプランク定数、$c$ は光速）。半導体は、禁制帯幅 $E_g$ 以上のエネルギーの光子を吸収して電子・正孔対をつくり、逆に対が再結合するときは $E_g$ に近いエネルギーの光子を出す。したがって
  $$\lambda=\frac{hc}{E_g}$$
  が、発光ではおよその発光波長、受光では吸収できる最長の波長になる。$E_g$ を eV、$\lambda$ を nm で表すと $\lambda\fallingdotseq1240/E_g$ である。
  ## 発光ダイオードとレーザダイオード
  **発光ダイオード**（LED）は、順方向電流で注入した電子と正孔が、ひとりでに再結合して光る**自然放出**を使う。電気のエネルギーで熱によらずに光る**エレクトロルミネセンス**（EL）の一種である。材料には、光子を出すだけで再結合できるGaAsやGaNなどの**直接遷移形半導体**が向く。シリコンなどの**間接遷移形半導体**は、電子と正孔の運動量の差を格子振動で補う必要があり、光りにくい。
  ![レーザダイオードの光軸に沿う断面](laser-section)
  **レーザダイオード**（半導体レーザ、LD）は、薄い**活性層**を禁制帯幅の大きい**クラッド層**で挟んだ**ダブルヘテロ構造**で、キャリヤと光を閉じ込める。電流 $I$ は、電気素量を $q$ として毎秒 $I/q$ 個の電子を活性層へ運び込み、その密度は再結合で消える数と釣り合うまで高まる。
  注入を増すと、エネルギーの高い準位の方が低い準位より電子に占められやすい**反転分布**になる。すると、通過する光に誘われて同じ波長・同じ位相の光が出る**誘導放出**が吸収を上回る。両端の反射面（**光共振器**）を往復する光の増幅が損失に打ち勝つ電流を**しきい値電流**といい、これを超えた分の電流に比例して、位相のそろった（コヒーレントな）光が出る。
  ## 光導電効果と光起電力効果
  光でキャリヤが増えて導電率が上がる現象を**光導電効果**といい、硫化カドミウム（CdS）セルがその例である。pn接合では、光がつくった電子をn側へ、正孔をp側へ空乏層の電界が引き分けるので、p側を正とする電圧が生じる。これが**光起電力効果**である。どちらも電子が外へ出ないので、**内部光電効果**と呼ばれる。
  ## フォトダイオード
  **フォトダイオード**は、接合で生じる光電流 $I_L$ で光を測る。パワー $P$ の光では毎秒 $P\lambda/(hc)$ 個の光子が届く。そのうち電流になる割合を**量子効率** $\eta$ といい、1組の対は外部回路に電荷 $q$ を流すので
  $$I_L=\eta q\frac{P\lambda}{hc}$$
  となる。逆電圧を加えると接合容量が減って応答が速くなるが、光がなくてもわずかな**暗電流**が流れる。p層とn層の間に真性の層を挟んで高速にしたものが**pinフォトダイオード**、降伏に近い逆電圧での衝突電離で光電流を増倍するものが**アバランシェフォトダイオード**（APD）である。**フォトトランジスタ**は光電流をトランジスタの作用で増幅する。発光素子と受光素子を向かい合わせ、絶縁したまま信号を伝える部品を**フォトカプラ**という。
  ## 太陽電池
  ![結晶シリコン太陽電池の断面](solar-section)
  **太陽電池**は、外から電圧を加えずに、光起電力効果で電力を取り出す。生じた電圧 $V$ は接合の順電圧になるので、出力電流は $I_L$ から順方向電流を引いた値になる。
  $$I=I_L-I_s\bigl(e^{qV/(kT)}-1\bigr)$$
  $I_s$ は逆方向飽和電流、$k$ はボルツマン定数、$T$ は絶対温度である。$V=0$ の電流が**短絡電流** $I_{sc}=I_L$、$I=0$ の電圧が**開放電圧** $V_{oc}$ である。
  $$V_{oc}=\frac{kT}{q}\ln\left(\frac{I_L}{I_s}+1\right)$$
  温度が上がると $I_s$ が急増するため、開放電圧は下がる。
  ![太陽電池の電流と電圧](solar-curve)
  最大出力 $P_m$ を積 $V_{oc}I_{sc}$ で割った値を**曲線因子**（フィルファクタ、FF）、入射光のパワーで割った値を**変換効率**という。
formulas:
  - name: 禁制帯幅と光の波長
    tex: \lambda=\frac{hc}{E_g}
    note: $h$ はプランク定数、$c$ は光速、$E_g$ は禁制帯幅。$hc$ は約 1240 eV·nm。受光では吸収できる最長の波長になる。
  - name: フォトダイオードの光電流
    tex: I_L=\eta q\frac{P\lambda}{hc}
    note: $\eta$ は量子効率、$q$ は電気素量、$P$ と $\lambda$ は入射光のパワーと波長。なだれ増倍がないとき。
  - name: 太陽電池の曲線因子
    tex: \mathrm{FF}=\frac{P_m}{V_{oc}I_{sc}}
    note: $P_m$ は最大出力、$V_{oc}$ は開放電圧、$I_{sc}$ は短絡電流。
pitfalls:
  - 禁制帯幅が大きいほど波長は短い。限界より長い波長の光は、強くしても帯間の吸収による光電流を生じない。
  - 光の強さに比例するのは短絡電流である。開放電圧は、光を $m$ 倍にしても約 $(kT/q)\ln m$ しか増えない。
  - 開放電圧と短絡電流は同時には得られない。その積に曲線因子を掛けたものが最大出力である。
example:
  problem: 禁制帯幅 1.12 eV のシリコン太陽電池に光を当てたところ、開放電圧は 0.65 V、短絡電流は 8.0 A で、出力は 0.54 V、7.5 A のとき最大になった。利用できる光の最長の波長と曲線因子を求める。
  solution: |
    光子のエネルギーが禁制帯幅以上であればよいので、限界の波長は
    $$\lambda=\frac{1240}{1.12}\fallingdotseq1107\ \mathrm{nm}$$
    で、近赤外線までを利用できる。最大出力と曲線因子 $\mathrm{FF}$ は
    $$P_m=0.54\times7.5=4.05\ \mathrm{W}$$
    $$\mathrm{FF}=\frac{4.05}{0.65\times8.0}\fallingdotseq0.78$$
  given: { E_g: 1.12, V_oc: 0.65, I_sc: 8.0, V_m: 0.54, I_m: 7.5 }
  results:
    - 1240/E_g
    - V_m*I_m
    - V_m*I_m/(V_oc*I_sc)
mnemonic:
  phrase: 光り物には一に塩、ギャップで割れば波が立つ
  meaning: 「一に塩」は 1240。これを禁制帯幅（バンドギャップ、単位 eV）で割ると、光の波長（単位 nm）になる。
questions:
  - id: emission-process
    form: blanks
    difficulty: 2
    tags: [半導体素子, 半導体の物性]
    needsPaper: false
    stem: |
      発光素子の材料には、電子と正孔が格子振動の助けを借りずに再結合できる (ア) 遷移形の半導体が適しており、禁制帯幅が大きい材料ほど発光波長は (イ) 。レーザダイオードでは、多量のキャリヤを注入した活性層の中で光を往復させ、(ウ) 放出によって位相のそろった光を増幅する。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 直接　(イ) 短い　(ウ) 誘導
      why: |
        GaAsなどの直接遷移形では、伝導帯の底の電子と価電子帯の頂上の正孔の運動量が等しく、光子を出すだけで再結合できる。このため発光の効率が高い。
        光子のエネルギー $hc/\lambda$ は禁制帯幅にほぼ等しいので、禁制帯幅が大きいほど波長は短い。青色の発光には、赤色より禁制帯幅の大きい材料が要る。
        キャリヤを多量に注入して反転分布をつくると、通過する光に誘われて同じ波長・同じ位相の光が出る誘導放出が吸収を上回る。この増幅が共振器の損失に打ち勝つと、レーザ発振が始まる。
    wrong:
      - text: (ア) 間接　(イ) 短い　(ウ) 自然
        why: 間接遷移形はシリコンのように再結合に格子振動を要する材料である。自然放出はLEDの発光で、位相はそろわない。
      - text: (ア) 直接　(イ) 長い　(ウ) 誘導
        why: 波長が光子のエネルギーに比例すると考えている。比例するのは振動数で、波長は禁制帯幅に反比例する。
      - text: (ア) 間接　(イ) 長い　(ウ) 誘導
        why: 間接遷移形は運動量の差を格子振動で補う必要があり、光りにくい。波長が長くなるのは禁制帯幅が小さい材料である。
      - text: (ア) 直接　(イ) 長い　(ウ) 自然
        why: 禁制帯幅が大きいと光子のエネルギーが大きく、波長は短い。自然放出は周りの光と関係なく起こるので、光を増幅しない。
  - id: photodiode-current
    form: numeric
    difficulty: 2
    tags: [半導体素子]
    needsPaper: true
    stem: 逆電圧を加えたフォトダイオードに、波長 850 nm、パワー 40 μW の光が入射している。入射した光子の 70% がそれぞれ1組の電子・正孔対をつくり、再結合せずに電流になる。光電流に最も近いものはどれか。ただし、プランク定数を $6.63\times10^{-34}$ J·s、光速を $3.00\times10^{8}$ m/s、電気素量を $1.60\times10^{-19}$ C とし、暗電流となだれ増倍は無視する。
    given: { wavelength: 850, P: 40, efficiency: 70, h: 6.63e-34, c: 3.00e8, q: 1.60e-19 }
    steps: |
      photonRate = P*1e-6/(h*c/(wavelength*1e-9))
      idealCurrent = q*photonRate*1e6
    position: 2
    answer:
      text: 19.1 μA
      value: idealCurrent*efficiency/100
      why: |
        光のパワーを光子の個数に直して数える。光子1個のエネルギーは
        $$\frac{hc}{\lambda}=\frac{1.989\times10^{-25}}{850\times10^{-9}}=2.34\times10^{-19}\ \mathrm{J}$$
        なので、1秒間に入射する個数 $n$ は
        $$n=\frac{40\times10^{-6}}{2.34\times10^{-19}}\fallingdotseq1.709\times10^{14}$$
        である。電子・正孔対1組につき、外部回路を電気素量 $q$ の電荷が通る。
        $$I=0.70qn\fallingdotseq19.1\times10^{-6}\ \mathrm{A}$$
        この 70% を量子効率という。量子効率とパワーが同じなら、光子の数が多い長波長の光ほど電流は大きい。
    wrong:
      - text: 8.2 μA
        value: idealCurrent*(1 - efficiency/100)
        why: 70% を失われる割合と取り違え、残りの 30% の光子で計算している。
      - text: 27.4 μA
        value: idealCurrent
        why: 入射した光子が残らず電流になるとした値である。電子・正孔対をつくる割合 0.70 を掛けていない。
      - text: 38.3 μA
        value: 2*idealCurrent*efficiency/100
        why: 電子と正孔の電荷を別々に数えて2倍している。両者は逆向きに進み、合わせて電荷 $q$ を素子の端から端へ運ぶ。
      - text: 54.7 μA
        value: 2*idealCurrent
        why: 割合 0.70 を掛け忘れたうえ、1組の電子・正孔対が外部回路に $2q$ を流すと数えている。
  - id: current-at-maximum-power
    form: symbolic
    difficulty: 3
    tags: [半導体素子]
    needsPaper: true
    figure: solar-equivalent
    stem: 一定の光を受ける太陽電池を、電流源 $I_L$ とダイオードからなる図の等価回路で表す。ダイオードの電流は、$I_s$ と $V_T$ を定数として $I_d=I_se^{V/V_T}$ で近似できる。負荷の抵抗を調整して出力を最大にしたところ、端子電圧 $V$ は $V_m$ であった。このときの負荷電流 $I$ を表す式はどれか。
    given: { V_m: 1.9, V_T: 0.3, I_L: 3.4 }
    steps: |
      computeUnitDiodePower(voltage) = voltage*exp(voltage/V_T)
      I_s = I_L/differentiate(computeUnitDiodePower, V_m)
    position: 3
    answer:
      text: $\frac{V_m}{V_m+V_T}I_L$
      value: I_L - I_s*exp(V_m/V_T)
      why: |
        負荷電流は $I=I_L-I_d$ である。指数関数 $I_d$ を $V$ で微分すると $1/V_T$ 倍になるので
        $$\frac{dI}{dV}=-\frac{I_d}{V_T}=-\frac{I_L-I}{V_T}$$
        となる。出力 $P=VI$ が最大の点では、積の微分 $I+V\,dI/dV$ が零になる。
        $$I-V_m\frac{I_L-I}{V_T}=0$$
        $$(V_m+V_T)I=V_mI_L$$
        これを $I$ について解けばよい。$V_m$ が 0.52 V、$V_T$ が 26 mV なら $I$ は $I_L$ の約 95% で、最大出力点の電流は短絡電流に近い。
    wrong:
      - text: $\frac{1}{2}I_L$
        why: 内部抵抗が一定の電源にならって、短絡電流の半分としている。ダイオードの特性は直線でないので、この条件は使えない。
      - text: $\frac{V_T}{V_m+V_T}I_L$
        why: 最大出力点でダイオードを流れる電流 $I_d$ である。負荷電流は、これを $I_L$ から引いた残りになる。
      - text: $\frac{V_m-V_T}{V_m}I_L$
        why: $P=VI_L-VI_d$ の第2項で $I_d$ だけを微分し、$I_L=V_mI_d/V_T$ としている。積の微分では、$V$ を微分した項 $I_d$ も残る。
      - text: $\frac{V_m}{V_m-V_T}I_L$
        why: $dI/dV$ の負号を落としている。電圧が上がると負荷電流は減り、$I_L$ を超えることはない。
terms:
  - id: direct-gap-semiconductor
    sentence: GaAsのように、電子と正孔が格子振動の助けを借りずに再結合でき、発光の効率が高い半導体を [[1]] という。
    answer: 直接遷移形半導体
    aliases: [直接遷移型半導体, 直接ギャップ半導体]
    distractors: [間接遷移形半導体, 真性半導体, ワイドギャップ半導体, 元素半導体]
  - id: stimulated-emission
    core: true
    sentence: 高い準位の電子が、通過する光をきっかけに低い準位へ移り、その光と波長も位相も同じ光を出す現象を [[1]] という。
    answer: 誘導放出
    aliases: [誘導放射]
    distractors: [自然放出, 光電子放出, 電界放出, 二次電子放出]
    note: 発光ダイオードの光は自然放出によるもので、位相がそろわない。
  - id: population-inversion
    sentence: レーザで光を増幅するために必要な、高い準位の方が低い準位より電子に多く占められた状態を [[1]] という。
    answer: 反転分布
    aliases: [逆転分布, 負温度状態]
    distractors: [ボルツマン分布, フェルミ分布, 反転層, 熱平衡状態]
  - id: photoconductive-effect
    core: true
    sentence: CdSセルのように、接合をもたない半導体に光を当てると、キャリヤが増えて抵抗が下がる現象を [[1]] という。
    answer: 光導電効果
    aliases: [光伝導効果, 光伝導, 光導電]
    distractors: [光起電力効果, 外部光電効果, ポッケルス効果, ピエゾ抵抗効果]
  - id: photovoltaic-effect
    core: true
    sentence: pn接合に光を当てると、生じた電子と正孔が空乏層の電界で引き分けられ、端子間に電圧が現れる現象を [[1]] という。
    answer: 光起電力効果
    aliases: [光起電効果, フォトボルタイック効果]
    distractors: [光導電効果, 外部光電効果, ゼーベック効果, ポッケルス効果]
    note: 電子はn側、正孔はp側に集まり、p側が正になる。
  - id: quantum-efficiency
    sentence: 増倍のない受光素子で、入射した光子の数に対する、光電流として取り出された電子の数の割合を [[1]] という。
    answer: 量子効率
    aliases: [量子収率, 外部量子効率, QE]
    distractors: [変換効率, 曲線因子, 発光効率, 注入効率]
    note: 変換効率は、個数ではなくパワーの比である。
  - id: fill-factor
    core: true
    sentence: 太陽電池の最大出力を、開放電圧と短絡電流の積で割った値を [[1]] という。
    answer: 曲線因子
    aliases: [フィルファクタ, フィルファクター, FF]
    distractors: [変換効率, 量子効率, 設備利用率, 波形率]
  - id: dark-current
    sentence: 逆電圧を加えたフォトダイオードに、光を当てていなくても流れ、微弱な光の検出を妨げる電流を [[1]] という。
    answer: 暗電流
    aliases: [ダークカレント]
    distractors: [短絡電流, しきい値電流, 貫通電流, 空間電荷制限電流]
  - id: avalanche-photodiode
    sentence: 降伏電圧に近い逆電圧を加え、光で生じたキャリヤを衝突電離で増倍する高感度の受光素子を [[1]] という。
    answer: アバランシェフォトダイオード
    aliases: [APD, なだれフォトダイオード, アバランシホトダイオード]
    distractors: [pinフォトダイオード, フォトトランジスタ, 光電子増倍管, トンネルダイオード]
figures:
  solar-curve:
    alt: 光を当てた太陽電池の電流と電圧の曲線。電流は短絡電流からほぼ一定のまま続き、開放電圧の手前で急に下がる。曲線に内接する最大の長方形の面積が最大出力である。
    draw:
      - plot: [40, 20, 230, 130]
        x: [0, 1.15]
        y: [0, 1.2]
        xLabel: $V$
        yLabel: $I$
        xTicks: [0, [1, '$V_{oc}$']]
        yTicks: [[1, '$I_{sc}$']]
        draw:
          - { polygon: [0, 0, 0.782, 0, 0.782, 0.887, 0, 0.887], fill: tint, color: accent, weight: thin }
          - { guide: [1, 1] }
          - { curve: '1 - (exp(10*x) - 1)/(exp(10) - 1)', domain: [0, 1] }
          - { dot: [0.782, 0.887] }
          - { note: [0.39, 0.44], text: '最大出力 $P_m$' }
  solar-equivalent:
    alt: 上向きの電流源ILと下向きのダイオードが並列につながり、その両端の端子に可変抵抗の負荷がつながる回路。端子電圧がV、負荷電流がIである。
    draw:
      - { current-source: [40, 110, 40, 20], label: '$I_L$', side: left }
      - { line: [40, 20, 255, 20] }
      - { line: [40, 110, 255, 110] }
      - { diode: [110, 20, 110, 110] }
      - { arrow: [132, 48, 132, 82], label: '$I_d$', side: right }
      - { resistor: [255, 20, 255, 110], variable: true, label: 負荷, side: right }
      - { dot: [110, 20] }
      - { dot: [110, 110] }
      - { terminal: [190, 20] }
      - { terminal: [190, 110] }
      - { arrow: [190, 100, 190, 30], label: '$V$', side: right }
      - { arrow: [207, 10, 241, 10], label: '$I$', side: top, color: accent }
  laser-section:
    alt: レーザダイオードの断面。上から電極、p形クラッド層、薄い活性層、n形クラッド層、n形基板、電極が重なる。電流は上から下へ流れ、光は活性層の中を両端の反射面の間で往復して、端面から出る。
    draw:
      - { box: [110, 44, 140, 7], fill: hatch, weight: thin }
      - { box: [110, 51, 140, 28], fill: tint, color: orange, text: p形クラッド層, small: true, weight: thin }
      - { box: [110, 79, 140, 14], fill: shade, color: accent, weight: thin }
      - { box: [110, 93, 140, 28], fill: tint, color: blue, text: n形クラッド層, small: true, weight: thin }
      - { box: [110, 121, 140, 40], fill: tint, color: muted, text: n形基板, small: true, weight: thin }
      - { box: [110, 161, 140, 7], fill: hatch, weight: thin }
      - { line: [110, 51, 110, 161], weight: thick }
      - { line: [250, 51, 250, 161], weight: thick }
      - { arrow: [136, 86, 238, 86], head: both, weight: thin }
      - { polygon: [252, 81, 318, 66, 318, 106, 252, 91], fill: tint, color: accent, weight: none }
      - { arrow: [254, 86, 314, 86], color: accent }
      - { note: [290, 54], text: レーザ光, small: true }
      - { arrow: [180, 12, 180, 43], label: '$I$', side: right }
      - { line: [180, 168, 180, 178] }
      - { ground: [180, 178] }
      - { callout: [126, 47, 92, 30], label: 電極 }
      - { callout: [122, 86, 88, 78], label: 活性層 }
      - { callout: [110, 104, 88, 122], label: 反射面 }
      - { callout: [250, 104, 270, 132], label: 反射面 }
  solar-section:
    alt: 結晶シリコン太陽電池の断面。上から細い表面電極、反射防止膜、薄いn形層、空乏層、厚いp形層、裏面電極が重なる。光で生じた電子はn形層へ、正孔はp形層へ動く。
    draw:
      - { box: [20, 56, 190, 6], fill: shade, color: green, weight: thin }
      - { box: [20, 62, 190, 20], fill: tint, color: blue, weight: thin }
      - { box: [20, 82, 190, 28], weight: thin, color: muted }
      - { box: [20, 110, 190, 56], fill: tint, color: orange, weight: thin }
      - { box: [20, 166, 190, 9], fill: hatch, weight: thin }
      - { box: [34, 44, 14, 18], fill: hatch, opaque: true, weight: thin }
      - { box: [176, 44, 14, 18], fill: hatch, opaque: true, weight: thin }
      - { arrow: [68, 14, 98, 88], color: accent, label: 光, side: left, labelAt: 0.15 }
      - { arrow: [100, 14, 116, 53], color: accent }
      - { arrow: [132, 14, 148, 53], color: accent }
      - { negative: [112, 96], color: blue }
      - { arrow: [112, 88, 112, 66], color: blue }
      - { positive: [130, 96], color: orange }
      - { arrow: [130, 104, 130, 142], color: orange }
      - { callout: [184, 48, 222, 28], label: 表面電極（負）, side: right }
      - { callout: [203, 59, 222, 52], label: 反射防止膜, side: right }
      - { callout: [198, 73, 222, 75], label: n形層, side: right }
      - { callout: [198, 97, 222, 99], label: 空乏層, side: right }
      - { callout: [198, 136, 222, 136], label: p形層, side: right }
      - { callout: [198, 171, 222, 171], label: 裏面電極（正）, side: right }
