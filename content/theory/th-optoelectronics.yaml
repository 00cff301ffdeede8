title: 発光素子と受光素子
basics: [th-semiconductor, th-electron-energy]
figure: solar-curve
overview: |
  波長 $\lambda$ の光は、エネルギー $hc/\lambda$ の**光子**の集まりである（$h$ はプランク定数、$c$ は光速）。これが禁制帯幅 $E_g$ に等しくなる波長
  $$\lambda=\frac{hc}{E_g}$$
  が、発光ではおよその発光波長、受光では吸収できる最長の波長になる。$E_g$ を eV、$\lambda$ を nm で表すと $\lambda\fallingdotseq1240/E_g$ である。
  **発光ダイオード**（LED）は、順方向電流で注入した電子と正孔が再結合するときの自然放出を使う。材料にはGaAsやGaNなどの直接遷移形半導体が向く。**レーザダイオード**は反転分布と光共振器により誘導放出を起こし、しきい値電流を超えると位相のそろった光を出す。
  受光素子では、光がつくった電子・正孔対を空乏層の電界が引き分け、光の強さに比例する光電流 $I_L$ が流れる。**フォトダイオード**は逆電圧を加えて接合容量を減らすと応答が速くなる。**太陽電池**は電源なしで使い、出力電流は $I_L$ から接合の順方向電流を引いた値になる。
  $$I=I_L-I_s\bigl(e^{qV/(kT)}-1\bigr)$$
  $I_s$ は逆方向飽和電流、$q$ は電気素量、$k$ はボルツマン定数、$T$ は絶対温度である。$V=0$ の電流が**短絡電流** $I_{sc}$、$I=0$ の電圧が**開放電圧** $V_{oc}$ であり、最大出力 $P_m$ と積 $V_{oc}I_{sc}$ の比を**曲線因子**という。二種では素子の用途に加えて、光子の数や等価回路から電流と電圧を求める。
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
