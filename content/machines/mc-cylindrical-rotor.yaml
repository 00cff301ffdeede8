title: 円筒形発電機の出力と電圧変動率
basics: [mc-synchronous-circuit]
prerequisites: [mc-short-circuit-ratio]
overview: |
  ## フェーザ図から起電力を求める
  **円筒形同期発電機**はギャップが一様なので、同期リアクタンス $X_s$ 一つで表せる。電機子抵抗を無視し、端子の相電圧を $V$、電流を $I$ とする。電流が電圧より力率角 $\theta$ だけ遅れる**遅れ力率**の場合を考える。
  ![遅れ力率のフェーザ図](phasor-diagram)
  降下 $jX_s\dot{I}$ を $\dot{V}$ と同相の成分と直角の成分に分けると、無負荷誘導起電力 $E$ と負荷角 $\delta$ について
  $$E\cos\delta=V+X_sI\sin\theta$$
  $$E\sin\delta=X_sI\cos\theta$$
  が成り立つ。2乗して加えれば $\delta$ が消え、$E$ が求まる。進み力率では $\theta$ を負にする。
  ## 出力と安定の限界
  第2式の $I\cos\theta$ を三相の出力 $3VI\cos\theta$ に、第1式の $I\sin\theta$ を遅れの無効電力 $3VI\sin\theta$ に代入する。
  $$P=\frac{3EV}{X_s}\sin\delta$$
  $$Q=\frac{3V(E\cos\delta-V)}{X_s}$$
  電圧を線間値で表すときや単位法では、係数3が消える。$E$ と $V$ を一定にして $P$ と $\delta$ の関係を描いたものが**出力相差角曲線**（電力相差角曲線）である。原動機の入力をゆっくり増すと $\delta$ が開いて出力も増えるが、90° を超えると出力が減り、同期を保てない。この頂点の値 $3EV/X_s$ を**定態安定極限電力**という。
  連続して運転できる $P$ と $Q$ の範囲は、温度上昇でも制限される。これを示す**可能出力曲線**は、遅れ側では界磁巻線、力率1の付近では電機子巻線、進み側では固定子鉄心の端部の温度で決まる。
  ## 負荷による電圧の変化
  速度、界磁電流、力率を一定にしたときの負荷電流と端子電圧の関係を**外部特性曲線**という。負荷を増すと、遅れ力率では減磁作用で電圧が大きく下がり、進みの大きい力率では増磁作用で上がる。逆に、端子電圧を一定に保つのに必要な界磁電流を負荷電流に対して描いたものが**界磁調整曲線**である。
  定格負荷の状態から、界磁電流と速度を変えずに無負荷にしたときの電圧を $V_0$ とする。定格電圧 $V_n$ に対する変化の割合 $(V_0-V_n)/V_n$ が**電圧変動率**である。大形機は工場で実負荷をかけにくいので、試験で得た曲線から次の方法で算定する。
  - **起電力法**：同期インピーダンス降下を端子電圧に加えた $E$ を、そのまま $V_0$ とする。飽和による電圧の頭打ちを考えないので、遅れ力率では実際より大きく出る。
  - **起磁力法**：無負荷で定格電圧を出す界磁電流と、三相短絡で定格電流を流す界磁電流を、力率に応じた角度でベクトル的に合成する。得られた界磁電流に対する $V_0$ を無負荷飽和曲線から読む。
  - **ポーシェ法**：ポーシェの三角形で、リアクタンス降下と電機子反作用を分ける。前者は電圧として、後者は界磁電流として合成するので、負荷時の飽和をより正しく扱える。
formulas:
  - name: 円筒形発電機の無負荷誘導起電力
    tex: E^2=(V+X_sI\sin\theta)^2+(X_sI\cos\theta)^2
    note: $V$ は相電圧、$I$ は電流、$X_s$ は同期リアクタンス、$\theta$ は遅れを正とする力率角。電機子抵抗は無視する。
  - name: 円筒形発電機の有効電力と無効電力
    tex: |
      P=\frac{3EV}{X_s}\sin\delta
      Q=\frac{3V(E\cos\delta-V)}{X_s}
    note: $E$ と $V$ は1相の起電力と端子電圧、$\delta$ は負荷角、$X_s$ は同期リアクタンス。$Q$ は遅れが正で、電機子抵抗は無視する。線間値や単位法では3を付けない。
  - name: 同期発電機の電圧変動率
    tex: \varepsilon=\frac{V_0-V_n}{V_n}\times100\ \%
    note: $V_n$ は定格電圧、$V_0$ は定格負荷から界磁電流と速度を変えずに無負荷にしたときの電圧である。
pitfalls:
  - 変圧器で使う近似式 $p\cos\theta+q\sin\theta$ は使えない。同期リアクタンスは 1 p.u. 前後かそれ以上あり、直角の成分を無視できない。
  - 出力の式に3が付くのは $E$ と $V$ が相電圧のときである。線間値を入れるなら3を付けない。
example:
  problem: 同期リアクタンス 1.6 p.u. の円筒形発電機が、端子電圧 1.0 p.u.、起電力 2.0 p.u.、負荷角 30° で運転している。有効電力と、遅れを正とする無効電力を単位法で求める。
  solution: |
    電流の有効分は $E\sin\delta/X_s$、無効分は $(E\cos\delta-V)/X_s$ である。それぞれに $V=1$ を掛ける。
    $$P=\frac{2.0\times0.5}{1.6}=0.625$$
    $$Q=\frac{1.732-1.0}{1.6}\fallingdotseq0.458$$
    $E\cos\delta$ が $V$ を上回っているので、遅れ力率の運転である。
  given: { X_s: 1.6, V: 1.0, E_0: 2.0, delta: 30 }
  steps: |
    complexPower = V*conj((polar(E_0, delta) - V)/(j*X_s))
  results:
    - re(complexPower)
    - im(complexPower)
questions:
  - id: regulation-from-short-circuit-ratio
    form: numeric
    difficulty: 2
    tags: [同期機の特性]
    needsPaper: true
    related: [mc-short-circuit-ratio]
    stem: 短絡比 1.25 の三相円筒形同期発電機がある。定格電圧、定格電流、遅れ力率 0.8 で運転するときの電圧変動率に最も近いものはどれか。ただし、電機子抵抗と磁気飽和は無視する。
    given: { K_s: 1.25, powerFactor: 0.8 }
    steps: |
      reactiveFactor = sqrt(1 - powerFactor^2)
      computeRegulation(X, I) = 100*(abs(1 + j*X*I) - 1)
    position: 3
    answer:
      text: 61%
      value: computeRegulation(1/K_s, powerFactor - j*reactiveFactor)
      why: |
        単位法では $V=1$、$I=1$ で、同期リアクタンスは短絡比の逆数の 0.8 である。リアクタンス降下のうち、端子電圧と同相の成分は $\sin\theta=0.6$ を掛けた 0.48、直角の成分は $\cos\theta=0.8$ を掛けた 0.64 になる。
        $$E=\sqrt{(1+0.48)^2+0.64^2}\fallingdotseq1.61$$
        飽和がなければ、無負荷にしたときの端子電圧はこの $E$ に等しい。
        $$\varepsilon=\frac{1.61-1}{1}\times100=61\ \%$$
        変圧器より桁違いに大きく、自動電圧調整器が欠かせない理由が分かる。
    wrong:
      - text: 38%
        value: 100*(1 - 1/abs(1 + j*(powerFactor - j*reactiveFactor)/K_s))
        why: 電圧の差 0.61 を無負荷電圧 1.61 で割っている。電圧変動率の分母は定格電圧である。
      - text: 48%
        value: 100*reactiveFactor/K_s
        why: 変圧器の近似式のように同相の成分だけをとっている。直角の成分 0.64 が大きく、無視できない。
      - text: 71%
        value: computeRegulation(1/K_s, reactiveFactor - j*powerFactor)
        why: 正弦と余弦を取り違え、同相の成分を 0.64 としている。リアクタンス降下は電流より 90° 進む。
      - text: 102%
        value: computeRegulation(K_s, powerFactor - j*reactiveFactor)
        why: 短絡比 1.25 をそのまま同期リアクタンスとしている。単位法の値は短絡比の逆数である。
  - id: power-limit-at-fixed-excitation
    form: symbolic
    difficulty: 3
    tags: [同期機の出力と並行運転]
    needsPaper: true
    stem: 1相の同期リアクタンスが $X$ のY結線の三相円筒形同期発電機を、線間電圧 $V$ の無限大母線に直接つなぎ、三相出力 $P$、力率1で運転している。界磁電流をこのままにして原動機の入力をゆっくり増すとき、同期を保って出せる三相出力の最大値を表す式はどれか。ただし、電機子抵抗と磁気飽和は無視する。
    given: { X: 1.3, V: 1.9, P: 1.6 }
    steps: |
      phaseVoltage = V/sqrt(3)
      emf = abs(phaseVoltage + j*X*P/(3*phaseVoltage))
      computePower(angle) = 3*re(phaseVoltage*conj((polar(emf, angle) - phaseVoltage)/(j*X)))
    position: 1
    answer:
      text: $\sqrt{\left(\frac{V^2}{X}\right)^2+P^2}$
      value: computePower(findPeak(computePower, 0, 180))
      why: |
        初めの運転状態から起電力を求め、負荷角を 90° にする。力率1の電流は $I=P/(\sqrt{3}V)$ で、線間値に直したリアクタンス降下 $\sqrt{3}XI=XP/V$ は端子電圧と直角である。起電力の線間値は
        $$E=\sqrt{V^2+\left(\frac{XP}{V}\right)^2}$$
        界磁電流が同じなら $E$ は変わらない。線間値で書いた三相出力は $(EV/X)\sin\delta$ なので
        $$P_m=\frac{EV}{X}=\sqrt{\left(\frac{V^2}{X}\right)^2+P^2}$$
        $P=0$ なら $E=V$ で、$P_m=V^2/X$ に戻る。
    wrong:
      - text: $\sqrt{\left(\frac{3V^2}{X}\right)^2+P^2}$
        why: 線間電圧 $V$ を相電圧として扱っている。線間値で書いた出力の式には係数3が付かない。
      - text: $\sqrt{\left(\frac{3V^2}{X}\right)^2-P^2}$
        why: $V$ を相電圧として扱い、さらに端子電圧を直角三角形の斜辺にしている。力率1では起電力が斜辺である。
      - text: $\frac{3V^2}{X}+P$
        why: $V$ を相電圧として扱ったうえ、リアクタンス降下を端子電圧に算術的に足している。
      - text: $\frac{V^2}{X}+P$
        why: 起電力を $V+XP/V$ としている。力率1のリアクタンス降下は端子電圧と直角なので、2乗の和で合成する。
  - id: external-curves-and-regulation-methods
    form: blanks
    difficulty: 2
    tags: [同期機の特性]
    needsPaper: false
    figure: external-curves
    stem: |
      同期発電機の外部特性を、遅れ力率 0.8、力率1、進み力率 0.8 について図に示す。界磁電流は、それぞれ定格電流 $I_n$ で定格電圧 $V_n$ となる値に固定してある。遅れ力率の特性は曲線 (ア) であり、その電圧変動率を不飽和の同期リアクタンスを使って起電力法で求めると、実測より (イ) なる。起磁力法では、負荷時の界磁電流をベクトル的な合成で求め、負荷を除いたときの電圧を (ウ) から読む。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) a　(イ) 大きく　(ウ) 無負荷飽和曲線
      why: |
        遅れ電流は減磁作用をするので、電流が増えるほど電圧は大きく下がる。定格点をそろえた図では、無負荷電圧が最も高いaがこれに当たる。bは力率1、cは増磁作用で電圧が上がる進み力率である。
        起電力法は、電圧が界磁電流に比例してどこまでも上がるとみなす。実際には負荷を除くと鉄心が飽和して電圧は頭打ちになるから、計算値は過大になる。
        起磁力法は、合成した界磁電流に対する電圧を無負荷飽和曲線から読むことで、この飽和を取り込んでいる。
    wrong:
      - text: (ア) c　(イ) 小さく　(ウ) ギャップ線
        why: cは電流とともに電圧が上がる進み力率の特性である。飽和を無視した計算は過大になり、直線のギャップ線ではそれを直せない。
      - text: (ア) a　(イ) 小さく　(ウ) ギャップ線
        why: 飽和は実際の電圧上昇を抑えるので、計算値のほうが大きい。ギャップ線は飽和曲線の直線部の延長で、飽和を含まない。
      - text: (ア) c　(イ) 大きく　(ウ) 零力率飽和曲線
        why: 無負荷側で最も低いcは進み力率である。零力率飽和曲線は遅れ電流を流した状態の曲線で、無負荷の電圧は読めない。
      - text: (ア) c　(イ) 小さく　(ウ) 無負荷飽和曲線
        why: 読む曲線は合うが、遅れ力率では負荷を除くと電圧が上がる。その上昇を、飽和を無視する起電力法は大きく見積もる。
terms:
  - id: power-angle-curve
    sentence: 同期機の励磁と端子電圧を一定にして、有効電力を負荷角に対して描いたものを [[1]] といい、円筒形機では正弦波の形になる。
    answer: 出力相差角曲線
    aliases: [電力相差角曲線, P-δ曲線]
    distractors: [可能出力曲線, 位相特性曲線, 外部特性曲線, 負荷飽和曲線]
  - id: steady-state-limit
    sentence: 励磁を一定にした同期発電機の負荷をごくゆっくり増していくとき、脱調せずに送り出せる最大の値を [[1]] という。
    answer: 定態安定極限電力
    aliases: [定態極限電力, 定態安定限界]
    distractors: [過渡安定極限電力, 同期化力, 線路充電容量, 同期ワット]
  - id: capability-curve
    sentence: 同期発電機を、巻線や鉄心端部の温度の限度内で連続運転できる有効電力と無効電力の範囲を示したものを [[1]] という。
    answer: 可能出力曲線
    aliases: [ケーパビリティカーブ, 容量曲線]
    distractors: [出力相差角曲線, 負荷飽和曲線, 位相特性曲線, 界磁調整曲線]
  - id: field-regulation-curve
    sentence: 同期発電機の速度と力率を一定とし、端子電圧を保つのに必要な励磁の大きさを負荷電流に対して描いたものを [[1]] という。
    answer: 界磁調整曲線
    distractors: [外部特性曲線, 負荷飽和曲線, 位相特性曲線, 無負荷飽和曲線]
    note: 外部特性曲線は、励磁を固定して端子電圧の変化を描く。
  - id: emf-method
    sentence: 同期発電機の電圧変動率の算定で、定格電圧に同期インピーダンス降下を加えた値をそのまま無負荷時の電圧とする方法を [[1]] という。
    answer: 起電力法
    aliases: [同期インピーダンス法]
    distractors: [起磁力法, ポーシェ法, 滑り法, 減速法]
    note: 飽和による頭打ちを考えないので、遅れ力率では実際より大きい値になる。
  - id: mmf-method
    sentence: 同期発電機の電圧変動率の算定で、無負荷で定格電圧を出す界磁電流と、短絡で定格電流を流す界磁電流をベクトル的に合成する方法を [[1]] という。
    answer: 起磁力法
    aliases: [アンペアターン法]
    distractors: [起電力法, 返還負荷法, 滑り法, 減速法]
figures:
  phasor-diagram:
    alt: 遅れ力率の発電機のフェーザ図。端子電圧Vの先に電流Iと直角な降下jXsIを加えると起電力Eになる。EはVより負荷角δだけ進む。
    draw:
      - { arrow: [20, 130, 150, 130], label: '$\dot{V}$', side: bottom, labelAt: 0.85 }
      - { phasor: [20, 130, 85, -35], label: '$\dot{I}$', color: blue }
      - { arrow: [150, 130, 224.6, 23.5], color: orange }
      - { note: [150, 98], text: '$jX_s\dot{I}$', color: orange }
      - { arrow: [20, 130, 224.6, 23.5], label: '$\dot{E}$', side: top-left, labelAt: 0.7, color: accent }
      - { line: [150, 130, 224.6, 130], dashed: true, weight: thin, color: muted, label: '$X_sI\sin\theta$', side: bottom, labelAt: 0.6 }
      - { line: [224.6, 130, 224.6, 23.5], dashed: true, weight: thin, color: muted, label: '$X_sI\cos\theta$', side: right }
      - { arc: [20, 130, 48, 0, 27.5], label: '$\delta$' }
      - { arc: [20, 130, 36, -35, 0], label: '$\theta$' }
  external-curves:
    alt: 定格電流、定格電圧の点で交わる3本の外部特性曲線。無負荷の電圧はaが最も高く、bは定格電圧より少し高く、cは定格電圧より低い。
    draw:
      - plot: [40, 20, 220, 160]
        x: [0, 1.2]
        y: [0, 1.65]
        xLabel: $I$
        yLabel: 端子電圧
        xTicks: [0, [1, '$I_n$']]
        yTicks: [[1, '$V_n$']]
        draw:
          - { guide: [1, 1] }
          - { curve: 'sqrt(2.08 - (0.48*x)^2) - 0.36*x', domain: [0, 1], label: a, labelAt: 0.12, side: top }
          - { curve: 'sqrt(1.36 - (0.6*x)^2)', domain: [0, 1], label: b, labelAt: 0.12, side: top }
          - { curve: 'sqrt(0.64 - (0.48*x)^2) + 0.36*x', domain: [0, 1], label: c, labelAt: 0.12, side: bottom }
          - { dot: [1, 1] }
