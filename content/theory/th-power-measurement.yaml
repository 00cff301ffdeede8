title: 単相・三相電力と電力量の測定
basics: [th-ac-power, th-three-phase, th-meter-types]
overview: |
  ## 電力計の原理
  **交流電力計**は、電圧と電流の瞬時値の積を平均する計器である。電流力計形では、固定コイルを**電流コイル**として負荷に直列に、可動コイルを**電圧コイル**として負荷に並列につなぐ。指示は、電圧コイルの電圧、電流コイルの電流、両者の位相差の余弦の積になる。負荷に近い側のコイルの損失も指示に含まれるので、精密な測定では差し引く。電磁鋼板の鉄損も、短冊形の試料を井桁に組んで一次と二次の巻線に通す**エプスタイン装置**を使い、電力計で測る。
  積はほかの方法でもつくれる。電圧と電流に比例する信号を $a$、$b$ とすると $(a+b)^2-(a-b)^2=4ab$ である。**熱電形電力計**は和と差の電流を二つの熱線に流し、熱起電力の差から電力を得る。電子式には、一方の信号でパルスの幅を、他方で高さを変えて平均する**時分割乗算方式**や、ホール素子を使う方式、A-D変換した値を掛ける方式がある。
  計器の内部で位相差 $\varphi$ が小さな角 $\delta$ [rad] だけ増えると、$\cos(\varphi+\delta)\fallingdotseq\cos\varphi-\delta\sin\varphi$ から、誤差率は $-\delta\tan\varphi$ となる。力率が低いほど位相のずれが効く。
  ## 三相電力の測定
  $n$ 本の電線で送られる電力は $n-1$ 台の電力計で測れる（**ブロンデルの定理**）。1本を共通の帰線とみなせるからである。三相3線式では、b線を電圧の基準にしてa線とc線に電力計を入れれば、不平衡でも指示の和 $W_1+W_2$ が三相電力になる。これが**二電力計法**である。
  ![二電力計法の結線](two-wattmeters)
  ![二電力計法のフェーザ図](two-wattmeter-phasors)
  相順a、b、cの平衡回路で、線間電圧を $V$、線電流を $I$、遅れの力率角を $\varphi$ とする。図のように線間電圧は相電圧から $30^\circ$ ずれるので
  $$W_1=VI\cos(30^\circ+\varphi)$$
  $$W_2=VI\cos(30^\circ-\varphi)$$
  となる。加法定理で展開すると和は $\sqrt{3}VI\cos\varphi$、差は $VI\sin\varphi$ で、無効電力は $Q=\sqrt{3}(W_2-W_1)$ である。力率が 0.5 を下回ると $W_1$ は負になる。
  平衡回路の無効電力は1台でも測れる。電流コイルをa線に入れ、a相の相電圧より $90^\circ$ 遅れた線間電圧 $\dot{V}_{bc}$ を電圧コイルに加えると、指示は $VI\sin\varphi$ で、その $\sqrt{3}$ 倍が $Q$ である。
  ## 電力計を使わない方法
  **三電圧計法**は、単相負荷と直列に抵抗 $R$ を入れ、全体の電圧 $V_1$、抵抗の電圧 $V_2$、負荷の電圧 $V_3$ を測る。$V_2$ は電流と同相なので、フェーザの和から
  $$V_1^2=V_2^2+V_3^2+2V_2V_3\cos\varphi$$
  となる。電流は $V_2/R$ だから、負荷の電力は次のようになる。
  $$P=\frac{V_2V_3\cos\varphi}{R}=\frac{V_1^2-V_2^2-V_3^2}{2R}$$
  抵抗を並列に入れ、全体の電流 $I_1$、抵抗の電流 $I_2$、負荷の電流 $I_3$ で同じことを行うのが**三電流計法**である。抵抗をコンデンサに替えると $I_2$ が $90^\circ$ 進むので、無効電力が求まる。
  ## 電力量計
  ![誘導形電力量計の構造](energy-meter-section)
  **誘導形電力量計**は、電圧コイルと電流コイルの磁束がつくる**移動磁界**でアルミニウムの円板を回す。電圧コイルの磁束が電圧よりちょうど $90^\circ$ 遅れるように**位相調整装置**で合わせると、駆動トルクは電力に比例する。**制動磁石**は渦電流によって回転速度に比例する制動トルクを与えるので、速度は電力に、回転数は電力量に比例する。1 kW·h 当たりの回転数又はパルス数を**計器定数**という。変成器を介する場合は、二次側の電力量に変圧比と変流比を掛ける。
  軽負荷での摩擦による誤差は、**軽負荷補償装置**で小さなトルクを加えて補う。これが効きすぎると、無負荷でも電圧だけで円板が回る**潜動**（クリーピング）が起こるので、円板に小さな穴をあけるなどして防ぐ。重負荷では電流コイルの磁束自身の制動作用で回転が遅れるので、**重負荷補償装置**で補う。現在は、可動部のない**電子式電力量計**に通信機能を加えたスマートメータが普及している。
formulas:
  - name: 二電力計法
    tex: |
      P=W_1+W_2
      Q=\sqrt{3}(W_2-W_1)
    note: $W_1$、$W_2$ は、b線を基準にa線とc線に入れた電力計の指示。$Q$（遅れが正）の式は、相順a、b、cの平衡回路に限る。
  - name: 三電圧計法
    tex: P=\frac{V_1^2-V_2^2-V_3^2}{2R}
    note: $V_1$ は全体、$V_2$ は直列抵抗 $R$、$V_3$ は負荷の電圧の実効値。
  - name: 三電流計法
    tex: P=\frac{R}{2}(I_1^2-I_2^2-I_3^2)
    note: $I_1$ は全体、$I_2$ は並列抵抗 $R$、$I_3$ は負荷の電流の実効値。
  - name: 電力量計の回転数と電力
    tex: P=\frac{3600N}{Kt}
    note: $P$ は平均電力 [kW]、$K$ は計器定数 [rev/(kW·h)]、$N$ は $t$ 秒間の回転数。
pitfalls:
  - 逆に振れた電力計は、電圧コイルの極性を切り替えて読み、その値を負として和と差を計算する。
  - 二電力計法の和は不平衡でも有効電力になるが、差から無効電力や力率を求める式は平衡回路を前提にしている。
example:
  problem: 単相負荷と直列に 25 Ω の抵抗を入れて電圧を測ると、全体が 140 V、抵抗が 50 V、負荷が 100 V であった。電圧計の電流を無視して、負荷の力率と消費電力を求める。
  solution: |
    抵抗の電圧は電流と同相なので、負荷の電圧との位相差が力率角 $\varphi$ になる。二つのフェーザの和が全体の電圧である。
    $$140^2=50^2+100^2+2\times50\times100\cos\varphi$$
    これから $\cos\varphi=0.71$ となる。電流は $50/25=2\ \mathrm{A}$ なので
    $$P=100\times2\times0.71=142\ \mathrm{W}$$
  given: { R: 25, V_1: 140, V_2: 50, V_3: 100 }
  results:
    - (V_1^2 - V_2^2 - V_3^2)/(2*V_2*V_3)
    - (V_1^2 - V_2^2 - V_3^2)/(2*R)
questions:
  - id: three-ammeter-power
    form: symbolic
    difficulty: 2
    tags: [電力・電流の測定, 交流電力]
    needsPaper: true
    figure: three-ammeters
    stem: 誘導性の単相負荷と並列に、リアクタンスの大きさが $X$ の損失のないコンデンサをつなぎ、図の3台の電流計で正弦波電流の実効値 $I_1$、$I_2$、$I_3$ を測った。負荷の無効電力（遅れを正とする）を表す式はどれか。電流計の内部インピーダンスは無視する。
    given: { X: 1.7, I_1: 1.9, I_2: 1.5, I_3: 2.3 }
    steps: |
      computeCurrentMismatch(angle) = abs(j*I_2 + polar(I_3, -angle)) - I_1
      loadCurrent = polar(I_3, -findRoot(computeCurrentMismatch, 0, 90))
    position: 4
    answer:
      text: $\frac{X}{2}(I_2^2+I_3^2-I_1^2)$
      value: im(X*I_2*conj(loadCurrent))
      why: |
        電圧を基準にすると、コンデンサの電流 $I_2$ は $90^\circ$ 進み、負荷の電流 $I_3$ は力率角 $\varphi$ だけ遅れる。$I_1$ の有効分は $I_3\cos\varphi$ で、無効分は $I_2$ と $I_3\sin\varphi$ の差になる。
        $$I_1^2=(I_3\cos\varphi)^2+(I_2-I_3\sin\varphi)^2$$
        $$I_1^2=I_2^2+I_3^2-2I_2I_3\sin\varphi$$
        負荷の電圧は $XI_2$ なので、上の式の $I_2I_3\sin\varphi$ を使って
        $$Q=XI_2I_3\sin\varphi=\frac{X}{2}(I_2^2+I_3^2-I_1^2)$$
        を得る。三電流計法の抵抗をコンデンサに替えると、有効電力の代わりに無効電力が求まる。
    wrong:
      - text: $XI_2I_3$
        why: 負荷の電圧 $XI_2$ と電流 $I_3$ の積で、皮相電力である。$\sin\varphi$ が掛かっていない。
      - text: $\frac{X}{2}(I_3^2-I_1^2-I_2^2)$
        why: 電源から見た回路全体の無効電力である。負荷の値から、コンデンサの進み分 $XI_2^2$ が引かれている。
      - text: $XI_2(I_3-I_1)$
        why: 大きさの差 $I_3-I_1$ を負荷電流の無効分としている。位相の異なる電流は、大きさのままでは引けない。
      - text: $\frac{X}{2}(I_1^2-I_2^2-I_3^2)$
        why: 抵抗を使う三電流計法の式で、抵抗を $X$ に置き換えている。コンデンサの電流は負荷の無効分を打ち消す向きなので、符号が逆になる。
  - id: power-factor-with-reversed-reading
    form: numeric
    difficulty: 3
    tags: [電力・電流の測定, 平衡三相]
    needsPaper: true
    figure: two-wattmeters
    stem: 対称三相電源につないだ遅れ力率の平衡負荷を、図の二電力計法で測った。電力計 $\mathrm{W_2}$ は 4.8 kW を指した。$\mathrm{W_1}$ は逆に振れたので、電圧コイルの極性を切り替えたところ 1.2 kW を指した。負荷の力率に最も近いものはどれか。相順はa、b、cとし、計器の損失は無視する。
    given: { W_2: 4.8, reversedReading: 1.2 }
    steps: |
      readingMismatch(angle) = W_2*cos(pi/6 + angle) + reversedReading*cos(pi/6 - angle)
      phi = findRoot(readingMismatch, 0, pi/2)
      powerFactor(P, Q) = P/sqrt(P^2 + Q^2)
    position: 1
    answer:
      text: '0.33'
      value: cos(phi)
      why: |
        線間電圧を $V$、線電流を $I$、力率角を $\varphi$ とすると、指示は $W_1=VI\cos(30^\circ+\varphi)$、$W_2=VI\cos(30^\circ-\varphi)$ である。加法定理で展開すると、和は $\sqrt{3}VI\cos\varphi$、差は $VI\sin\varphi$ になる。逆に振れた $W_1$ は −1.2 kW として扱う。
        $$P=4.8+(-1.2)=3.6\ \mathrm{kW}$$
        $$Q=\sqrt{3}\,(4.8+1.2)\fallingdotseq10.4\ \mathrm{kvar}$$
        $$\cos\varphi=\frac{3.6}{\sqrt{3.6^2+10.4^2}}\fallingdotseq0.33$$
        逆振れは $\varphi$ が $60^\circ$ を超えたときに起こるので、力率が 0.5 未満になったことと合う。
    wrong:
      - text: '0.51'
        value: powerFactor(W_2 - reversedReading, W_2 + reversedReading)
        why: 指示の差 6.0 をそのまま無効電力としている。差は $VI\sin\varphi$ で、三相の無効電力はその $\sqrt{3}$ 倍である。
      - text: '0.69'
        value: powerFactor(W_2 + reversedReading, sqrt(3)*(W_2 - reversedReading))
        why: 極性を切り替えて読んだ 1.2 kW を正のまま使い、有効電力を 6.0 kW としている。
      - text: '0.86'
        value: powerFactor(W_2 + reversedReading, W_2 - reversedReading)
        why: 読みの和 6.0 を有効電力、差 3.6 を無効電力としている。逆振れの負号と、差に掛ける $\sqrt{3}$ の両方が抜けている。
      - text: '0.94'
        value: sin(phi)
        why: 無効電力 10.4 kvar を皮相電力で割った $\sin\varphi$ の値である。力率の分子は有効電力である。
  - id: cross-connected-wattmeter
    form: symbolic
    difficulty: 3
    tags: [電力・電流の測定, 平衡三相]
    needsPaper: true
    figure: single-wattmeter
    stem: 線間電圧 $V$、相順a、b、cの対称三相電源から、遅れ力率の平衡負荷に線電流 $I$ が流れている（いずれも実効値）。図のように単相電力計の電流コイルにa線の電流を流し、電圧コイルに線間電圧 $\dot{V}_{bc}$ を加えると、指示は $W$ であった。負荷の三相有効電力を表す式はどれか。計器の損失は無視する。
    given: { V: 2.1, I: 1.7, W: 1.3 }
    steps: |
      E_a = polar(V/sqrt(3), 0)
      V_bc = polar(V/sqrt(3), -120) - polar(V/sqrt(3), 120)
      readingMismatch(angle) = re(V_bc*conj(polar(I, -angle))) - W
      I_a = polar(I, -findRoot(readingMismatch, 0, 90))
    position: 5
    answer:
      text: $\sqrt{3V^2I^2-3W^2}$
      value: 3*re(E_a*conj(I_a))
      why: |
        a相の相電圧を基準にすると、$\dot{V}_{bc}$ は $90^\circ$ 遅れ、a線の電流は力率角 $\varphi$ だけ遅れる。したがって、両者の位相差は $90^\circ-\varphi$ である。
        $$W=VI\cos(90^\circ-\varphi)=VI\sin\varphi$$
        この結線で分かるのは無効電力である。
        $$Q=\sqrt{3}VI\sin\varphi=\sqrt{3}W$$
        皮相電力は $S=\sqrt{3}VI$ なので
        $$P=\sqrt{S^2-Q^2}=\sqrt{3V^2I^2-3W^2}$$
        力率が1なら指示は零で、$P=\sqrt{3}VI$ となる。
    wrong:
      - text: $\sqrt{3}W$
        why: 指示を $VI\cos\varphi$ とみている。$\dot{V}_{bc}$ はa相の相電圧と直交するので、$\sqrt{3}W$ は三相の無効電力になる。
      - text: $\sqrt{3V^2I^2-W^2}$
        why: 指示 $W$ をそのまま三相の無効電力としている。$W=VI\sin\varphi$ なので、$\sqrt{3}$ 倍する必要がある。
      - text: $\sqrt{3}(VI-W)$
        why: 皮相電力から無効電力をそのまま引いている。有効電力と無効電力は直交するので、2乗の差の平方根をとる。
      - text: $\sqrt{3V^2I^2-9W^2}$
        why: 指示を1相分の無効電力とみて3倍している。電圧コイルには線間電圧が加わるので、指示は既に1相分の $\sqrt{3}$ 倍である。
  - id: power-from-disc-rotation
    form: numeric
    difficulty: 1
    tags: [電力・電流の測定]
    needsPaper: true
    stem: 三相3線式の電力量計が、6600 V/110 V の計器用変圧器と 50 A/5 A の変流器を介して高圧の負荷につながっている。計器定数は、変成器の二次側の電力量に対して 2000 rev/(kW·h) である。円板が 20 回転するのに 45 s かかったとき、負荷の平均電力に最も近いものはどれか。計器と変成器の誤差は無視する。
    given: { V_1: 6600, V_2: 110, I_1: 50, I_2: 5, K: 2000, N: 20, t: 45 }
    steps: |
      meterPower = N/K/(t/3600)
      loadPower = meterPower*(V_1/V_2)*(I_1/I_2)
    position: 3
    answer:
      text: 480 kW
      value: loadPower
      why: |
        計器定数は 1 kW·h 当たりの回転数なので、20 回転は $20/2000=0.01$ kW·h に当たる。これを所要時間の $45/3600$ h で割ると、二次側の電力になる。
        $$P_2=0.01\times\frac{3600}{45}=0.8\ \mathrm{kW}$$
        一次側は電圧が60倍、電流が10倍である。
        $$P_1=0.8\times60\times10=480\ \mathrm{kW}$$
        三相3線式の計器は、二電力計法と同じ二つの素子のトルクを一つの軸に加えるので、回転数は初めから三相分を表している。
    wrong:
      - text: 8 kW
        value: meterPower*I_1/I_2
        why: 二次側の 0.8 kW に変流比の10を掛けただけで、変圧比の60を掛け忘れている。
      - text: 48 kW
        value: meterPower*V_1/V_2
        why: 電圧だけを一次側に換算している。電流も変流器で10分の1になっている。
      - text: 831 kW
        value: sqrt(3)*loadPower
        why: 三相だからと、さらに $\sqrt{3}$ を掛けている。三相用の電力量計は、三相の電力量そのものを計量する。
      - text: 1440 kW
        value: 3*loadPower
        why: 回転数から求めた電力を1相分とみて3倍している。円板は三相の合計の電力に比例する速さで回る。
terms:
  - id: blondel-theorem
    core: true
    sentence: $n$ 本の電線で送られる電力は、負荷が不平衡でも $n-1$ 台の単相電力計で測れる。これを [[1]] という。
    answer: ブロンデルの定理
    aliases: [ブロンデルの法則, Blondelの定理]
    distractors: [ミルマンの定理, テブナンの定理, ポインティングの定理, 相反定理]
    note: 三相3線式に当てはめたものが二電力計法である。
  - id: three-voltmeter-method
    sentence: 既知の抵抗を単相負荷と直列に入れ、抵抗、負荷、全体について測った実効値から負荷の電力を求める方法は [[1]] である。
    answer: 三電圧計法
    aliases: [3電圧計法]
    distractors: [三電流計法, 二電力計法, 電位降下法, 四端子法]
    note: 三電流計法では、既知の抵抗を負荷と並列に入れる。
  - id: meter-constant
    core: true
    sentence: 電力量計で、1 kW·h を計量する間の円板の回転数又は出力パルス数を [[1]] という。
    answer: 計器定数
    distractors: [乗率, 合成変成比, 階級指数, 負担]
  - id: meter-creep
    sentence: 誘導形電力量計で、負荷電流がないのに電圧を加えただけで円板がゆっくり回り続ける現象を [[1]] という。
    answer: 潜動
    aliases: [クリーピング]
    distractors: [乱調, 脱調, 制動, クローリング]
    note: 軽負荷補償の効きすぎなどで起こり、円板の小さな穴で防ぐ。
figures:
  two-wattmeter-phasors:
    alt: 二電力計法のフェーザ図。線間電圧Vabは相電圧Eaより30度進み、Vcbは相電圧Ecより30度遅れる。線電流IaとIcは、それぞれの相電圧よりφ遅れる。
    draw:
      - { phasor: [130, 170, 105, 0], label: '$\dot{E}_a$', color: muted }
      - { phasor: [130, 170, 105, 120], label: '$\dot{E}_c$', side: left, color: muted }
      - { phasor: [130, 170, 105, 240], label: '$\dot{E}_b$', side: left, color: muted }
      - { phasor: [130, 170, 182, 30], label: '$\dot{V}_{ab}$', side: top }
      - { phasor: [130, 170, 182, 90], label: '$\dot{V}_{cb}$', side: right }
      - { phasor: [130, 170, 74, -20], label: '$\dot{I}_a$', color: accent }
      - { phasor: [130, 170, 74, 100], label: '$\dot{I}_c$', side: top, color: accent }
      - { arc: [130, 170, 70, 0, 30], label: '$30^\circ$', small: true }
      - { arc: [130, 170, 104, 90, 120], label: '$30^\circ$', small: true }
      - { arc: [130, 170, 48, -20, 0], label: '$\varphi$', color: accent }
      - { arc: [130, 170, 48, 100, 120], color: accent }
      - { note: [109, 111], text: '$\varphi$', color: accent }
  three-ammeters:
    alt: 交流電源から電流I1を測る電流計を通った後、電流I2を測る電流計とリアクタンスXのコンデンサの枝、電流I3を測る電流計と負荷の枝に分かれる回路。
    draw:
      - { ac-source: [30, 150, 30, 30] }
      - { meter: [30, 30, 145, 30], text: A, label: '$I_1$', side: top }
      - { meter: [145, 30, 260, 30], text: A, label: '$I_3$', side: top }
      - { meter: [145, 30, 145, 95], text: A, label: '$I_2$', side: left }
      - { capacitor: [145, 90, 145, 150], label: '$X$', side: left }
      - { line: [260, 30, 260, 70] }
      - { box: [238, 70, 44, 40], text: 負荷 }
      - { line: [260, 110, 260, 150, 30, 150] }
      - { dot: [145, 30] }
      - { dot: [145, 150] }
  two-wattmeters:
    alt: 三相3線の回路。電力計W1は電流コイルをa線、電圧コイルをab間に、電力計W2は電流コイルをc線、電圧コイルをcb間につなぐ。
    draw:
      - { line: [30, 40, 123, 40] }
      - { circle: [140, 40, 17], text: '$\mathrm{W_1}$' }
      - { line: [157, 40, 235, 40] }
      - { line: [30, 95, 235, 95] }
      - { line: [30, 150, 123, 150] }
      - { circle: [140, 150, 17], text: '$\mathrm{W_2}$' }
      - { line: [157, 150, 235, 150] }
      - { line: [95, 40, 95, 10, 140, 10, 140, 23], weight: thin }
      - { line: [140, 57, 140, 133], weight: thin }
      - { line: [95, 150, 95, 180, 140, 180, 140, 167], weight: thin }
      - { dot: [95, 40] }
      - { dot: [95, 150] }
      - { dot: [140, 95] }
      - { box: [235, 25, 55, 140], text: '平衡<br>負荷' }
      - { terminal: [30, 40], label: a, side: left }
      - { terminal: [30, 95], label: b, side: left }
      - { terminal: [30, 150], label: c, side: left }
  single-wattmeter:
    alt: 三相3線の回路。1台の電力計の電流コイルがa線に直列に入り、電圧コイルがb線とc線の間につながる。極性の印は電流コイルの電源側と電圧コイルのb線側にある。
    draw:
      - { line: [30, 35, 90, 35] }
      - { inductor: [90, 35, 170, 35], label: 電流コイル, side: top, color: accent }
      - { line: [170, 35, 240, 35] }
      - { line: [30, 85, 240, 85] }
      - { line: [30, 155, 240, 155] }
      - { inductor: [130, 85, 130, 155], label: 電圧コイル, side: right, color: accent }
      - { note: [102, 47], text: '$\pm$', small: true }
      - { note: [118, 98], text: '$\pm$', small: true }
      - { dot: [130, 85] }
      - { dot: [130, 155] }
      - { box: [240, 20, 55, 150], text: '平衡<br>負荷' }
      - { terminal: [30, 35], label: a, side: left }
      - { terminal: [30, 85], label: b, side: left }
      - { terminal: [30, 155], label: c, side: left }
  energy-meter-section:
    alt: 誘導形電力量計を横から見た図。アルミニウムの円板を、上の電圧コイルの鉄心と下の電流コイルの鉄心が挟む。円板の反対側の縁を制動磁石が挟み、軸の回転は歯車で計量装置に伝わる。
    draw:
      - { path: 'M40 40H136V112H104V103H124V52H96V118H80V52H52V103H72V112H40Z', fill: hatch, weight: thin }
      - { box: [68, 58, 40, 38], fill: tint, color: blue, opaque: true, radius: 3 }
      - group: [68, 63]
        repeat: 8
        step: [0, 4]
        draw:
          - { line: [0, 0, 40, 0], color: blue, weight: thin }
      - { path: 'M56 138H70V182H106V138H120V196H56Z', fill: hatch, weight: thin }
      - group: [50, 148]
        repeat: 3
        step: [0, 9]
        draw:
          - { box: [0, 0, 26, 8], radius: 4, fill: shade, color: orange, opaque: true, weight: thin }
          - { box: [50, 0, 26, 8], radius: 4, fill: shade, color: orange, opaque: true, weight: thin }
      - { box: [158, 36, 4, 146], fill: shade, color: muted, weight: thin }
      - { box: [152, 182, 16, 9], fill: hatch, weight: thin }
      - { box: [152, 27, 16, 9], fill: hatch, weight: thin }
      - { box: [46, 126, 228, 4], fill: shade, color: accent, opaque: true, weight: thin }
      - { path: 'M236 121V106Q236 98 244 98H286Q298 98 298 110V146Q298 158 286 158H244Q236 158 236 150V135H256V144H284V112H256V121Z', fill: shade, color: green, weight: thin }
      - group: [155, 52]
        repeat: 5
        step: [0, 4]
        draw:
          - { line: [0, 2, 10, 0], weight: thin }
      - { circle: [178, 61, 10], weight: thin }
      - group: [178, 61]
        repeat: 16
        turn: 22.5
        draw:
          - { line: [10, 0, 13, 0], weight: thin }
      - { line: [178, 61, 206, 61], weight: thin }
      - { box: [206, 48, 70, 26], text: '0 2 7 4', label: 計量装置, side: top }
      - { callout: [88, 69, 88, 26], label: 電圧コイル, side: top }
      - { callout: [122, 170, 134, 208], label: 電流コイル, side: bottom }
      - { callout: [204, 128, 204, 176], label: 円板, side: bottom }
      - { callout: [270, 151, 270, 176], label: 制動磁石, side: bottom }
