title: エネルギーバンドとpn接合
basics: [th-semiconductor, th-electron-energy, th-parallel-plate]
prerequisites: [th-carriers, th-poisson]
overview: |
  ## エネルギーバンド
  孤立した原子の電子は、とびとびの**エネルギー準位**をとる。結晶ではこれが帯状に広がり、**エネルギーバンド**になる。価電子で満たされた帯が**価電子帯**（充満帯）、その上で電子が自由に動ける帯が**伝導帯**、間の準位のない範囲が**禁制帯**である。価電子帯の上端 $E_V$ と伝導帯の下端 $E_C$ の差を**禁制帯幅**（バンドギャップ）$E_g$ といい、シリコンでは約 1.1 eV である。
  不純物は禁制帯の中に準位をつくる。**ドナー準位**は伝導帯のすぐ下、**アクセプタ準位**は価電子帯のすぐ上にある。電子の占有確率が $1/2$ となる**フェルミ準位** $E_F$ は、真性半導体では禁制帯のほぼ中央、n形では伝導帯寄り、p形では価電子帯寄りにある。
  ## 空乏層と拡散電位
  p形とn形を接合すると、多数キャリヤが相手側へ拡散して再結合し、動けない不純物イオンだけの**空乏層**（空間電荷層）が残る。n側の正イオンからp側の負イオンへ向かう電界が拡散を押しとどめたところが熱平衡で、$E_F$ は全体で水平にそろう。このときの電位差が**拡散電位**（内蔵電位）$V_D$ であり、電気素量を $q$ として高さ $qV_D$ の**障壁**になる。
  ![熱平衡状態のpn接合のバンド図](bands)
  ボルツマン定数を $k$、絶対温度を $T$ とすると、キャリヤの密度は、位置エネルギーが $U$ だけ高い場所で $\exp(-U/(kT))$ 倍になる（**ボルツマン分布**）。アクセプタとドナーの密度を $N_A$、$N_D$、真性キャリヤ密度を $n_i$ とすると、正孔の密度はp側で $N_A$、n側で $n_i^2/N_D$ なので
  $$\frac{n_i^2}{N_D}=N_A\exp\left(-\frac{qV_D}{kT}\right)$$
  $$V_D=\frac{kT}{q}\ln\frac{N_AN_D}{n_i^2}$$
  ## pn接合ダイオードの電流
  順電圧 $V$ は障壁を $q(V_D-V)$ に下げるので、空乏層の端の少数キャリヤは熱平衡の $e^{qV/(kT)}$ 倍になる。これを少数キャリヤの**注入**という。熱平衡からの増加分が奥へ拡散して電流になるから
  $$I=I_s\bigl(e^{qV/(kT)}-1\bigr)$$
  となる。逆電圧では指数の項が消え、電圧によらない微小な**逆方向飽和電流** $I_s$ だけが流れる。注入されて蓄えられた電荷は順電圧とともに増減するので、容量として働く。これを**拡散容量**という。
  ## 空乏層の電界と幅
  ![空乏層の電荷密度と電界の大きさ](depletion-field)
  不純物の密度が両側でそれぞれ一様な**階段接合**を考える。両側のイオンの総量は等しいので、空乏層は不純物の少ない側へ広く延びる。電位（ポテンシャル関数）はポアソンの方程式に従う。すなわち、誘電率を $\varepsilon$ とすると、n側の電界の大きさは接合面での最大値 $E_m$ から傾き $qN_D/\varepsilon$ で減り、そのグラフの面積が電位差になる。$N_A\gg N_D$ ならp側の幅は無視でき、逆電圧 $V_R$ での空乏層の幅（空乏層厚）$w$ は次の式で決まる。
  $$E_m=\frac{qN_Dw}{\varepsilon}$$
  $$V_D+V_R=\frac{E_mw}{2}=\frac{qN_Dw^2}{2\varepsilon}$$
  空乏層は、単位面積当たり $\varepsilon/w$ の**接合容量**（空乏層容量）をもつ。逆電圧を上げると $w$ が広がり、容量は減る。
  ## 降伏
  逆電圧が**降伏電圧** $V_B$ に達すると電流が急増する。**なだれ降伏**（アバランシェ降伏）は、加速されたキャリヤが電子・正孔対をつくる**衝突電離**の連鎖で起こる。**ツェナー降伏**は、不純物が多く空乏層の薄い接合で、価電子帯の電子が禁制帯を通り抜けて伝導帯へ移る（遷移する）**トンネル効果**で起こる。
  | 降伏 | 起こりやすい接合 | 昇温時の降伏電圧 |
  | ツェナー | 不純物が多い | 下がる |
  | なだれ | 不純物が少ない | 上がる |
  $E_m$ が材料の限界の電界 $E_B$ に達すると降伏するとみなせば、そのときの幅は $w=\varepsilon E_B/(qN_D)$ である。n形の層がこれより厚ければ、$V_D$ を無視して
  $$V_B=\frac{E_Bw}{2}=\frac{\varepsilon E_B^2}{2qN_D}$$
  となる。高い耐圧には、不純物の少ない厚い層が要る。層が薄く、空乏層がその奥の高濃度の層に達することを**パンチスルー**という。さらに電圧を上げると、電界の分布は傾きを保ったまま持ち上がって台形になり、その面積が電圧を与える。
  ## いろいろなダイオード
  - **定電圧ダイオード**（ツェナーダイオード）：降伏中の電圧がほぼ一定であることを使う。
  - **可変容量ダイオード**（バラクタ）：逆電圧で接合容量を変え、同調回路に使う。
  - **トンネルダイオード**（エサキダイオード）：両側の不純物が極めて多く、順方向に、電圧を上げると電流が減る**負性抵抗**の範囲をもつ。
  - **ショットキーバリアダイオード**：金属と半導体の接触による障壁で整流する。少数キャリヤの蓄積がほとんどなく高速である。なお、整流性のない接触は**オーミック接触**という。
formulas:
  - name: 拡散電位
    tex: V_D=\frac{kT}{q}\ln\frac{N_AN_D}{n_i^2}
    note: $N_A$、$N_D$ はアクセプタとドナーの密度、$n_i$ は真性キャリヤ密度。$kT/q$ は 300 K で約 26 mV。
  - name: pn接合の電流と電圧
    tex: I=I_s\bigl(e^{qV/(kT)}-1\bigr)
    note: $I_s$ は逆方向飽和電流、$V$ は順方向を正とする電圧。降伏していない理想的な接合で成り立つ。
  - name: 空乏層の幅と接合容量
    tex: |
      w=\sqrt{\frac{2\varepsilon(V_D+V_R)}{qN_D}}
      C=\frac{\varepsilon S}{w}
    note: $\varepsilon$ は誘電率、$V_D$ は拡散電位、$V_R$ は逆電圧の大きさ、$S$ は接合の面積。ドナー密度 $N_D$ が一様で、$N_A\gg N_D$ のとき。
  - name: 降伏電圧と不純物密度
    tex: V_B=\frac{\varepsilon E_B^2}{2qN_D}
    note: $E_B$ は降伏が始まる電界。$N_A\gg N_D$ でn形の層が十分に厚く、拡散電位を無視できるとき。
pitfalls:
  - バンド図の縦軸は電子のエネルギーであり、電位とは上下が逆になる。電位が高いのは、図で低く描かれるn側である。
  - 空乏層のn側に残るのは正のドナーイオン、p側に残るのは負のアクセプタイオンである。多数キャリヤの符号と取り違えやすい。
  - 拡散電位は電極との接触電位差と打ち消し合うので、端子に電圧計をつないでも測れない。
example:
  problem: アクセプタ密度 $1\times10^{23}\ \mathrm{m^{-3}}$、ドナー密度 $1\times10^{22}\ \mathrm{m^{-3}}$ のpn接合の拡散電位を求める。真性キャリヤ密度は $1\times10^{16}\ \mathrm{m^{-3}}$、$kT/q$ は 26 mV、$\ln10=2.303$ とする。
  solution: |
    電子の密度はn側で $N_D$、p側で $n_i^2/N_A$ である。その比は
    $$\frac{N_AN_D}{n_i^2}=\frac{10^{45}}{10^{32}}=10^{13}$$
    となる。この密度差による拡散を止める電位差が $V_D$ である。
    $$V_D=0.026\times13\times2.303\fallingdotseq0.78\ \mathrm{V}$$
  given: { N_A: 1e23, N_D: 1e22, n_i: 1e16, V_T: 26 }
  results:
    - V_T*1e-3*ln(N_A*N_D/n_i^2)
questions:
  - id: barrier-under-bias
    form: blanks
    difficulty: 2
    tags: [半導体の物性, 半導体素子]
    needsPaper: false
    stem: |
      n形半導体のフェルミ準位は、禁制帯の中央から (ア) の側へ寄っている。これをp形半導体と接合すると、熱平衡状態の空乏層には (イ) へ向かう電界ができる。拡散電位を $V_D$、電気素量を $q$ とすると、p側を正とする電圧 $V$（$0<V<V_D$）を加えたとき、n側の電子がp側へ移るのに越えるエネルギー障壁は (ウ) になる。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 伝導帯　(イ) n側からp側　(ウ) $q(V_D-V)$
      why: |
        n形ではドナーが伝導帯に電子を供給するので、電子の占有確率が $1/2$ となるフェルミ準位は伝導帯の側へ上がる。
        接合付近では電子と正孔が拡散して再結合し、n側に正のドナーイオン、p側に負のアクセプタイオンが残る。電界は正電荷から負電荷、すなわちn側からp側へ向かい、n側の電位が $V_D$ だけ高くなる。
        p側を正とする電圧はこの電位差を打ち消す向きなので、障壁は $qV_D$ から $q(V_D-V)$ に下がる。障壁を越えられる電子が急に増えることが、順方向電流の正体である。
    wrong:
      - text: (ア) 伝導帯　(イ) p側からn側　(ウ) $q(V_D+V)$
        why: 空乏層の電荷を多数キャリヤと同じ符号に考えている。残るイオンはn側が正であり、p側を正とする電圧はその電界を弱める。
      - text: (ア) 伝導帯　(イ) p側からn側　(ウ) $qV$
        why: p側からn側は正孔が拡散する向きで、電界はそれを押し戻す向きにできる。$qV$ は障壁の高さではなく、その減少分である。
      - text: (ア) 価電子帯　(イ) n側からp側　(ウ) $q(V_D+V)$
        why: フェルミ準位が価電子帯に近いのはp形である。障壁が $q(V_D+V)$ に高まるのは、n側を正とする逆電圧の場合である。
      - text: (ア) 価電子帯　(イ) p側からn側　(ウ) $q(V_D-V)$
        why: 障壁は正しいが、価電子帯寄りのフェルミ準位はp形のものである。電界は、正のドナーイオンが残るn側から出る。
  - id: forward-voltage-increase
    form: numeric
    difficulty: 2
    tags: [半導体素子]
    needsPaper: true
    stem: pn接合ダイオードの電流 $I$ と順電圧 $V$ の関係が $I=I_s(e^{V/V_T}-1)$ で表され、$V_T$ は 26 mV である。温度を一定に保ち、電流を 0.2 mA から 10 mA に増やすとき、順電圧の増加分に最も近いものはどれか。ただし、$I$ は $I_s$ より十分大きく、$\ln2=0.693$、$\ln10=2.303$ とする。
    given: { V_T: 26, I_1: 0.2, I_2: 10 }
    steps: |
      dynamicResistance(current) = V_T/current
    position: 3
    answer:
      text: 102 mV
      value: integrate(dynamicResistance, I_1, I_2)
      why: |
        $I\gg I_s$ では括弧内の 1 を省ける。変化の前後で電流の比をとると、値の分からない $I_s$ が消える。
        $$\frac{10}{0.2}=50=e^{\Delta V/V_T}$$
        両辺の自然対数をとる。$50=10^2/2$ なので
        $$\ln50=2\times2.303-0.693=3.913$$
        $$\Delta V=26\times3.913\fallingdotseq102\ \mathrm{mV}$$
        電流を50倍にしても電圧は 0.1 V ほどしか増えない。三種で順電圧を一定値とみなせたのは、この対数の関係による。
    wrong:
      - text: 44 mV
        value: V_T*log10(I_2/I_1)
        why: 電流比 50 の常用対数 1.70 を $V_T$ に掛けている。指数関数の底が $e$ なので、自然対数を使う。
      - text: 60 mV
        value: V_T*ln(I_2)
        why: 変化後の電流の数値 10 をそのまま対数に入れている。これは電流が10倍になるときの増加分で、実際の比は50倍である。
      - text: 138 mV
        value: V_T*(2*ln(I_2) + ln(2))
        why: $\ln50$ を $2\ln10+\ln2$ と計算している。50 は 100 を 2 で割った数なので、$\ln2$ は引く。
      - text: 1274 mV
        value: dynamicResistance(I_1)*(I_2 - I_1)
        why: 0.2 mA での微分抵抗 130 Ω に電流の増加分 9.8 mA を掛けている。微分抵抗は電流に反比例して下がるので、大きな変化には使えない。
  - id: junction-capacitance
    form: symbolic
    difficulty: 3
    tags: [半導体素子, 静電容量]
    needsPaper: true
    figure: space-charge
    related: [th-poisson]
    stem: p側の不純物密度がn側より十分高いpn接合では、空乏層はn側だけに広がるとみなせる。図のように、幅 $w$ の空乏層内の電荷密度 $\rho$ は $qN_D$（$q$ は電気素量、$N_D$ はドナー密度）で一様であり、$x=w$ で電界は零である。半導体の誘電率を $\varepsilon$、拡散電位を $V_D$ とする。大きさ $V$ の逆電圧を加えたとき、微小な電圧変化に対する単位面積当たりの接合容量を表す式はどれか。
    given: { q: 1.6, N_D: 2.3, epsilon: 1.2, V_D: 0.9, V: 0.4 }
    steps: |
      fieldStrength(distance) = q*N_D*distance/epsilon
      potentialDrop(width) = integrate(fieldStrength, 0, width)
      voltageResidual(width) = potentialDrop(width) - V_D - V
      depletionWidth = findRoot(voltageResidual, 0.01, 10)
    position: 5
    answer:
      text: $\sqrt{\frac{q\varepsilon N_D}{2(V_D+V)}}$
      value: q*N_D/differentiate(potentialDrop, depletionWidth)
      why: |
        ガウスの法則から、電界の大きさは $x=w$ の零から接合面へ向かって直線的に増え、$x=0$ で $qN_Dw/\varepsilon$ になる。電位差はこの三角形の面積で、逆電圧では $V_D+V$ に等しい。
        $$V_D+V=\frac{qN_Dw^2}{2\varepsilon}$$
        $$w=\sqrt{\frac{2\varepsilon(V_D+V)}{qN_D}}$$
        電圧がわずかに変わると電荷は空乏層の両端で増減するので、間隔 $w$ の平行平板コンデンサと同じに扱える。
        $$C=\frac{\varepsilon}{w}=\sqrt{\frac{q\varepsilon N_D}{2(V_D+V)}}$$
        逆電圧を上げるほど容量は減る。可変容量ダイオードはこの性質を使う。
    wrong:
      - text: $\sqrt{\frac{q\varepsilon N_D}{V_D-V}}$
        why: 電界を一様とみた電位差 $qN_Dw^2/\varepsilon$ を、順電圧のときの $V_D-V$ に等しいとおいている。電位差はその半分で、逆電圧では $V_D+V$ に等しい。
      - text: $\sqrt{\frac{q\varepsilon N_D}{V_D+V}}$
        why: 最大電界が空乏層全体に続くとして、電位差を $qN_Dw^2/\varepsilon$ としている。電界は直線的に零まで減るので、電位差はその半分である。
      - text: $\sqrt{\frac{2q\varepsilon N_D}{V_D+V}}$
        why: 全電荷 $qN_Dw$ を全電圧で割っている。電荷は電圧に比例しないので、微小変化に対する容量は $dQ/dV$ で求める。
      - text: $\sqrt{\frac{q\varepsilon N_D}{2(V_D-V)}}$
        why: 順電圧を加えた場合の式である。逆電圧は拡散電位と同じ向きに加わり、空乏層を広げる。
  - id: breakdown-mechanisms
    form: concept
    difficulty: 2
    tags: [半導体素子]
    needsPaper: false
    stem: シリコンのpn接合の降伏現象に関する記述として、**誤っている**ものはどれか。
    position: 2
    answer:
      text: 高温では格子振動がキャリヤの加速を助けるため、なだれ降伏はより低い逆電圧で始まる。
      why: |
        「加速を助ける」と「より低い逆電圧」が誤りで、どちらも逆である。
        なだれ降伏が起こるには、キャリヤが散乱されずに走る間に、電子・正孔対をつくれるだけのエネルギーを電界から受け取らなければならない。温度が上がって格子振動が激しくなると散乱が増え、加速はむしろ妨げられる。より強い電界が必要になるので、降伏電圧は**高くなる**。
        ツェナー降伏の温度係数はこれと逆の負である。二つの仕組みが混在する 5〜6 V 付近の定電圧ダイオードでは両者が打ち消し合い、温度による電圧の変化が小さい。
    wrong:
      - text: ツェナー降伏は、強い電界のもとで価電子帯の電子がトンネル効果により伝導帯へ移って起こる。
        why: この記述は正しい。空乏層が薄いと、p側の価電子帯の電子が禁制帯を通り抜けて、n側の伝導帯へ直接移れる。
      - text: なだれ降伏は、空乏層で加速されたキャリヤが次々に電子・正孔対をつくって起こる。
        why: この記述は正しい。衝突電離で生まれたキャリヤも加速されて次の電離を起こし、電流が増倍される。
      - text: ツェナー降伏の電圧は、温度が上がると禁制帯幅がわずかに狭まるので低くなる。
        why: この記述は正しい。通り抜ける障壁が小さくなるため、より低い逆電圧でトンネル電流が流れ始める。
      - text: 接合の両側の不純物密度を高くすると、空乏層が薄くなるので降伏電圧は低くなる。
        why: この記述は正しい。同じ逆電圧でも薄い空乏層ほど電界が強く、低い電圧で降伏に必要な電界に達する。
terms:
  - id: fermi-level
    core: true
    sentence: 固体の中で、電子に占められる確率がちょうど $1/2$ になるエネルギーを [[1]] という。
    answer: フェルミ準位
    aliases: [フェルミレベル, フェルミエネルギー]
    distractors: [ドナー準位, アクセプタ準位, 真空準位, 仕事関数]
    note: n形では伝導帯寄り、p形では価電子帯寄りにある。
  - id: band-gap
    core: true
    sentence: 半導体の価電子帯の上端と伝導帯の下端とのエネルギーの差を [[1]] といい、シリコンでは約 1.1 eV である。
    answer: 禁制帯幅
    aliases: [バンドギャップ, エネルギーギャップ, 禁止帯幅]
    distractors: [仕事関数, 電子親和力, 拡散電位, フェルミ準位]
  - id: donor-level
    sentence: シリコンに5価の不純物を加えたとき、余った電子の束縛状態として伝導帯のすぐ下に新しくできる準位を [[1]] という。
    answer: ドナー準位
    aliases: [ドナーレベル]
    distractors: [アクセプタ準位, フェルミ準位, 真空準位, 表面準位]
    note: 3価の不純物がつくるアクセプタ準位は、価電子帯のすぐ上にある。
  - id: depletion-layer
    core: true
    sentence: pn接合で、動けない不純物イオンの電荷が現れて強い電界をもち、逆電圧のほとんどを受け持つ領域を [[1]] という。
    answer: 空乏層
    aliases: [空間電荷層, 空間電荷領域, 空乏領域]
    distractors: [反転層, 蓄積層, 禁制帯, 中性領域]
  - id: built-in-potential
    core: true
    sentence: 外から電圧を加えていない熱平衡状態のpn接合で、n側とp側の間に生じている電位差を [[1]] という。
    answer: 拡散電位
    aliases: [内蔵電位, ビルトインポテンシャル, ビルトイン電圧, 拡散電位差]
    distractors: [降伏電圧, 熱電圧, 開放電圧, 不平衡電圧]
    note: n側が高電位で、多数キャリヤが相手側へ移るのを妨げる。
  - id: reverse-saturation-current
    sentence: 理想的なpn接合で、n側を正とする電圧を降伏しない範囲で高めたとき、電圧によらず一定になる微小な電流を [[1]] という。
    answer: 逆方向飽和電流
    aliases: [逆飽和電流]
    distractors: [逆回復電流, 空間電荷制限電流, ツェナー電流, 保持電流]
    note: 熱で生じた少数キャリヤが運ぶので、温度が上がると急増する。
  - id: avalanche-breakdown
    core: true
    sentence: 逆電圧を加えたpn接合で、加速されたキャリヤが次々に電子・正孔対をつくり、電流が急増する現象を [[1]] という。
    answer: なだれ降伏
    aliases: [アバランシェ降伏, アバランシ降伏, 雪崩降伏, 電子なだれ降伏]
    distractors: [ツェナー降伏, パンチスルー, ピンチオフ, 熱暴走]
    note: 温度が上がると散乱で加速が妨げられ、降伏電圧は高くなる。
  - id: zener-breakdown
    core: true
    sentence: 不純物の多いpn接合に逆電圧を加えたとき、価電子帯の電子が薄い障壁を通り抜けて電流が急増する現象を [[1]] という。
    answer: ツェナー降伏
    aliases: [ツェナー効果, ツェナ降伏, トンネル降伏]
    distractors: [なだれ降伏, 二次降伏, パンチスルー, ショットキー効果]
    note: 温度が上がると降伏電圧は低くなる。
  - id: tunnel-effect
    core: true
    sentence: 電子が、自分のエネルギーより高い障壁でも、それが極めて薄ければある確率で反対側へ抜ける現象を [[1]] という。
    answer: トンネル効果
    aliases: [トンネリング, トンネル現象]
    distractors: [ショットキー効果, アーリー効果, ホール効果, トムソン効果]
  - id: junction-capacitance
    core: true
    sentence: バラクタは、逆電圧を高くするほどダイオードの [[1]] が小さくなる性質を、同調回路などに利用する素子である。
    answer: 接合容量
    aliases: [空乏層容量, 障壁容量, 遷移容量]
    distractors: [拡散容量, 浮遊容量, 拡散電位, 逆方向飽和電流]
    note: 逆電圧で空乏層が広がり、コンデンサの極板を離したのと同じになる。
  - id: diffusion-capacitance
    sentence: 順方向のpn接合で、中性の領域に蓄えられた少数キャリヤの電荷が電圧とともに増減して生じる容量を [[1]] という。
    answer: 拡散容量
    distractors: [接合容量, 浮遊容量, 帰還容量, 酸化膜容量]
    note: 順方向の電流にほぼ比例して大きくなる。
  - id: tunnel-diode
    sentence: p側とn側の不純物密度を極めて高くし、順方向の特性に負性抵抗の範囲をもたせた素子を [[1]] という。
    answer: トンネルダイオード
    aliases: [エサキダイオード, 江崎ダイオード]
    distractors: [定電圧ダイオード, 可変容量ダイオード, ショットキーバリアダイオード, ファストリカバリダイオード]
figures:
  bands:
    alt: 熱平衡状態のpn接合のバンド図。フェルミ準位は水平で、伝導帯の下端と価電子帯の上端は空乏層の中でp側からn側へqVDだけ下がる。
    draw:
      - { box: [115, 18, 70, 154], fill: tint, color: muted, weight: none }
      - { curve: ['t', 't < 115 ? 30 : (t < 150 ? 30 + 25*((t - 115)/35)^2 : (t < 185 ? 80 - 25*((185 - t)/35)^2 : 80))'], domain: [25, 275], color: blue }
      - { curve: ['t', 't < 115 ? 110 : (t < 150 ? 110 + 25*((t - 115)/35)^2 : (t < 185 ? 160 - 25*((185 - t)/35)^2 : 160))'], domain: [25, 275], color: blue }
      - { line: [25, 97, 275, 97], dashed: true, color: accent }
      - { line: [125, 30, 240, 30], dashed: true, weight: thin, color: muted }
      - { dimension: [225, 30, 225, 80], label: '$qV_D$', side: right }
      - { dimension: [60, 30, 60, 110], label: '$E_g$', side: right }
      - { note: [281, 78], text: '$E_C$', align: left }
      - { note: [281, 99], text: '$E_F$', align: left, color: accent }
      - { note: [281, 160], text: '$E_V$', align: left }
      - { note: [65, 6], text: p形 }
      - { note: [150, 6], text: 空乏層 }
      - { note: [235, 6], text: n形 }
  space-charge:
    alt: 接合面をxの原点とした電荷密度の分布。n側は0からwまで一様な正の値qNDで、p側にはごく薄い負電荷の層がある。
    draw:
      - { box: [100, 61, 120, 13], fill: tint, color: accent }
      - { box: [87, 74, 13, 120], fill: tint, color: blue }
      - { arrow: [30, 74, 275, 74] }
      - { arrow: [100, 74, 100, 16] }
      - { note: [284, 74], text: '$x$' }
      - { note: [100, 5], text: '$\rho$' }
      - { note: [94, 59], text: '$qN_D$', align: right }
      - { note: [109, 86], text: '$0$' }
      - { note: [220, 86], text: '$w$' }
      - { note: [52, 120], text: p側 }
      - { note: [170, 120], text: n側 }
  depletion-field:
    alt: 空乏層の電荷密度と電界の大きさの分布。不純物の多いp側は薄く負に、少ないn側は厚く正に帯電する。電界は接合面で最大の三角形になり、その面積が電位差である。
    draw:
      - { box: [80, 50, 30, 64], fill: tint, color: blue }
      - { box: [110, 34, 120, 16], fill: tint, color: orange }
      - { arrow: [30, 50, 285, 50], weight: thin, label: '$x$', side: right, labelAt: 1 }
      - { arrow: [110, 50, 110, 8], weight: thin }
      - { note: [102, 12], text: 電荷密度, align: right, small: true }
      - { note: [178, 21], text: 'n側 $qN_D$' }
      - { note: [74, 86], text: 'p側<br>$-qN_A$', align: right }
      - { polygon: [80, 220, 110, 152, 230, 220], fill: tint, color: accent }
      - { arrow: [30, 220, 285, 220], weight: thin, label: '$x$', side: right, labelAt: 1 }
      - { arrow: [110, 220, 110, 126], weight: thin }
      - { note: [118, 128], text: 電界の大きさ, align: left, small: true }
      - { note: [124, 149], text: '$E_m$', align: left }
      - { note: [150, 207], text: 面積が電位差, small: true }
      - { line: [80, 114, 80, 220], dashed: true, weight: thin, color: muted }
      - { line: [230, 50, 230, 220], dashed: true, weight: thin, color: muted }
      - { dimension: [80, 233, 230, 233], label: 空乏層, side: bottom, small: true }
