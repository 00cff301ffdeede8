title: 過渡安定度と等面積法
basics: [pw-percent-impedance, pw-relay-basics]
prerequisites: [pw-steady-state-stability, th-calculus]
overview: |
  ## 動揺方程式
  **過渡安定度**（**過渡安定性**）は、短絡や地絡、回線の開放のような大きな乱れの後も同期を保つ能力である。1台の発電機が大系統へ送電する**一機無限大母線**系統で考える。事故中は**電気出力** $P_e$ が急減するのに**機械入力** $P_m$ はすぐには変わらず、その差が回転子を加速する。電力を単位法、無限大母線に対する内部電圧の**位相角**（相差角）$\delta$ を電気角の rad で表すと、次の**動揺方程式**が成り立つ。
  $$\frac{2H}{\omega_0}\frac{d^2\delta}{dt^2}=P_m-P_e$$
  $\omega_0$ は定格角周波数、**慣性定数**（単位慣性定数）$H$ は定格速度での運動エネルギーを定格容量で割った値（単位は秒）である。$\delta$ が開き続けて同期を失うことを**脱調**という。
  ## 等面積法
  $P_e$ は**電力相差角曲線** $(EV/X)\sin\delta$ で表される。$V$ は無限大母線の電圧で、短時間の現象なので、全リアクタンス $X$ の発電機の分には過渡リアクタンスを、$E$ にはその背後の電圧を使う。事故や回線の開放で曲線は切り換わるが、慣性があるので $\delta$ は跳ばない。
  ![事故中の出力が零で、除去後は元の曲線に戻る場合](equal-area)
  曲線と入力の線に挟まれた面積は、回転子が得たり失ったりするエネルギーに当たる。事故前の角 $\delta_0$ から事故を除く角 $\delta_c$ までの**加速エネルギー**（加速面積）と、その後の**減速エネルギー**（減速面積）が等しくなる角で、回転子は同期速度に戻って引き返す。出力が再び入力を下回る**不安定平衡点** $\delta_u$ までに引き返せば安定である。この判定法が**等面積法**で、安定の限界では
  $$\int_{\delta_0}^{\delta_c}(P_m-P_e)d\delta=\int_{\delta_c}^{\delta_u}(P_e-P_m)d\delta$$
  となる。面積は、$\sin\delta$ の積分が $-\cos\delta$ であることから求める。この式を満たす $\delta_c$ を**臨界故障除去角**、そこへ達するまでの時間を**臨界故障除去時間**という。事故中の出力が零なら加速度は $\omega_0P_m/(2H)$ で一定なので、時間 $t$ の間に相差角は $\omega_0P_mt^2/(4H)$ だけ開く。慣性が大きいと、臨界の角は同じでも時間が延びる。
  同じ地点の故障なら、1線地絡、線間短絡、2線地絡、**三相地絡事故**（三相短絡）の順に事故中の出力が小さくなり、条件が厳しくなる。発電機の多い系統では、動揺方程式を短い時間刻みで順に解く**段々法**などの数値計算で判定する。
  ## 向上策
  - **高速遮断**は、リレーと遮断器を速くして加速する期間を縮める。続く**高速度再閉路**は、回線を戻して曲線を高くする。
  - **中間開閉所**は、並行回線を途中で区切る。事故で開放する区間が短くなり、除去後のリアクタンスの増加が小さい。
  - **超速応励磁**は、**頂上電圧**（出せる最大の界磁電圧）の高い励磁装置で内部電圧を急いで上げ、曲線を高くする。
  - **タービン高速バルブ制御**（EVA、Early Valve Actuation）は、再熱蒸気の入口のインターセプト弁などを急閉して、機械入力を一時的に絞る。
  - **制動抵抗**（SDR、System Damping Resistor）は、発電所の母線に短時間だけ並列に入れて電力を消費し、電気出力を増す。
  - **電源制限**（電制）は、一部の発電機を遮断して送る電力そのものを減らし、残りの発電機の同期を保つ。
  ## 脱調したとき
  両側の電圧の位相差が 180° になると、途中に電圧が零となる点ができる。これを**電気的中心**といい、そこで三相短絡が起きたように見える。放置すると停電が広がるので、**脱調分離リレー**で系統を切り分ける。
formulas:
  - name: 動揺方程式
    tex: \frac{2H}{\omega_0}\frac{d^2\delta}{dt^2}=P_m-P_e
    note: $H$ は慣性定数 [s]、$\omega_0$ は定格角周波数、$\delta$ は相差角 [rad]。機械入力 $P_m$ と電気出力 $P_e$ は定格容量基準の単位法で表し、制動は無視する。
pitfalls:
  - 動揺の途中で $\delta$ が $90^\circ$ を超えても、直ちに脱調するわけではない。出力が入力を上回っている間は減速が続く。
  - 事故を除去した瞬間、回転子は同期速度より速い。相差角はその後も開き続け、二つの面積が等しくなる所で最大になる。
  - 慣性を $M=2H$ で表す流儀もある。与えられた定数の定義を確かめ、角度は rad に直して計算する。
example:
  problem: 機械入力 1.0 p.u.、相差角 30° で運転中の発電機の出力が事故で零になり、60° まで開いた所で事故が除去された。除去後の出力は $1.6\sin\delta$ である。第1波で脱調するかを調べる。
  solution: |
    加速面積は、高さ 1.0、幅 $\pi/6$ の長方形で 0.524 である。
    除去後の出力が再び入力を下回る角は、$\sin\delta_u=1/1.6$ の鈍角の解で 2.466 rad、その余弦は $-0.781$ である。減速に使える面積は、曲線の下の面積から入力の長方形を引いて求める。$\sin\delta$ の積分は $-\cos\delta$ なので、60°（1.047 rad）から $\delta_u$ までの曲線の下の面積は $1.6(\cos60^\circ-\cos\delta_u)$ である。
    $$1.6\times(0.5+0.781)-(2.466-1.047)\fallingdotseq0.63$$
    加速面積より大きいので、脱調しない。
  given: { P_m: 1.0, delta_0: 30, delta_c: 60, P_max: 1.6 }
  steps: |
    deceleratingPower(angle) = P_max*sin(angle) - P_m
    limitAngle = pi - asin(P_m/P_max)
  results:
    - P_m*(delta_c - delta_0)*pi/180
    - limitAngle
    - integrate(deceleratingPower, delta_c*pi/180, limitAngle)
mnemonic:
  phrase: 早く切れ、絞れ、食わせろ、励ませよ
  meaning: 過渡安定度の四つの対策。事故を「早く切る」高速遮断、蒸気を「絞る」高速バルブ制御、電力を「食わせる」制動抵抗、界磁を「励ます」超速応励磁。
questions:
  - id: critical-clearing-time
    form: numeric
    difficulty: 3
    tags: [安定度]
    needsPaper: true
    stem: 50 Hz の無限大母線へ、相差角 30°、出力 0.8 p.u.（定格容量基準）で送電していた発電機の電気出力が、三相短絡で零になった。臨界故障除去角が 75° のとき、臨界故障除去時間に最も近いものはどれか。定格速度での回転部の運動エネルギーを定格容量で割った値 $H$ は 4.0 s である。角度は電気角で、機械入力は一定とし、損失と制動は無視する。
    given: { f: 50, delta_0: 30, P_m: 0.8, delta_c: 75, H: 4.0 }
    steps: |
      acceleration = 2*pi*f*P_m/(2*H)
      angleChange = (delta_c - delta_0)*pi/180
    position: 2
    answer:
      text: 0.22 s
      value: sqrt(2*angleChange/acceleration)
      why: |
        事故中は機械入力 $P_m$ の全部が加速に使われる。動揺方程式から、相差角の加速度 $a$ は一定になる。
        $$a=\frac{\omega_0P_m}{2H}=\frac{100\pi\times0.8}{2\times4.0}=10\pi\ \mathrm{rad/s^2}$$
        事故の瞬間は同期速度なので、初速が零の落下と同じく、相差角は $at^2/2$ だけ増える。許される増加は 45°、つまり $\pi/4$ である。
        $$\frac{1}{2}\times10\pi t^2=\frac{\pi}{4}$$
        $$t=\sqrt{0.05}\fallingdotseq0.22\ \mathrm{s}$$
        リレーと遮断器の動作を合わせて、約11サイクル以内に事故を除く必要がある。
    wrong:
      - text: 0.16 s
        value: sqrt(angleChange/acceleration)
        why: 相差角の増加 $at^2/2$ の $1/2$ を落とすか、動揺方程式の $2H$ を $H$ とすると、この値になる。
      - text: 0.29 s
        value: sqrt(2*delta_c*pi/180/acceleration)
        why: 相差角が零から 75° まで開くとしている。事故の前に既に 30° 開いている。
      - text: 0.56 s
        value: sqrt(2*angleChange/(f*P_m/(2*H)))
        why: 動揺方程式の角周波数 $\omega_0=2\pi f$ の所に、周波数の 50 をそのまま入れている。
      - text: 1.69 s
        value: sqrt(2*(delta_c - delta_0)/acceleration)
        why: 相差角の増加 45° を rad に直さず、rad で表した加速度と組み合わせている。
  - id: critical-clearing-angle
    form: symbolic
    difficulty: 3
    tags: [安定度]
    needsPaper: true
    figure: fault-curves
    stem: 無限大母線へ送電する発電機の出力は、図のように事故前と事故除去後が $P_1\sin\delta$、事故中が $rP_1\sin\delta$（$0<r<1/2$）である。機械入力は $P_1/2$ で一定で、事故前の相差角は $\pi/6$ である。臨界故障除去角を $\delta_c$ とするとき、$\cos\delta_c$ を表す式はどれか。損失と制動は無視する。
    given: { r: 0.3 }
    steps: |
      acceleratingPower(angle) = 1/2 - r*sin(angle)
      deceleratingPower(angle) = sin(angle) - 1/2
      limitAngle = findRoot(deceleratingPower, pi/2, pi)
      areaDifference(angle) = integrate(acceleratingPower, pi/6, angle) - integrate(deceleratingPower, angle, limitAngle)
    position: 1
    answer:
      text: $\frac{2\pi-3\sqrt{3}(1+r)}{6(1-r)}$
      value: cos(findRoot(areaDifference, 0.6, 2.5))
      why: |
        減速できる限界は、除去後の出力が再び入力と等しくなる $5\pi/6$ である。加速面積と減速面積が等しいとは、$\pi/6$ から $5\pi/6$ までで、入力の線の下と出力の曲線の下の面積が等しいことである。
        $P_1$ を1とすると、入力の側は高さ $1/2$、幅 $2\pi/3$ で $\pi/3$ になる。$\sin\delta$ の積分は $-\cos\delta$ なので、出力の側は事故中が $S_1$、除去後が $S_2$ となる。
        $$S_1=r\Bigl(\frac{\sqrt3}{2}-\cos\delta_c\Bigr)$$
        $$S_2=\cos\delta_c+\frac{\sqrt3}{2}$$
        $S_1+S_2=\pi/3$ を整理すると
        $$(1-r)\cos\delta_c=\frac{\pi}{3}-\frac{\sqrt3}{2}(1+r)$$
        を得る。$r$ が大きいほど $\cos\delta_c$ は小さく、除去が遅くても耐えられる。
    wrong:
      - text: $\frac{\pi-3\sqrt{3}r}{6(1-r)}$
        why: 減速できる範囲を、定態安定の限界 $\pi/2$ までとした式である。出力が入力を上回る $5\pi/6$ まで減速は続く。
      - text: $\frac{2\pi-3\sqrt{3}}{6}$
        why: 事故中の出力を零としている。事故中も送れる電力の分だけ、加速面積は小さくなる。
      - text: $\frac{5\pi-12-6\sqrt{3}r}{12(1-r)}$
        why: 減速できる範囲を $\pi$ までとしている。$5\pi/6$ を超えると出力が入力を下回り、再び加速する。
      - text: $\frac{2\pi-3\sqrt{3}(1-r)}{6(1+r)}$
        why: 事故中の出力を積分するときに符号を誤り、その面積を加速面積から引かずに足している。
  - id: countermeasure-mechanisms
    form: concept
    difficulty: 2
    tags: [安定度]
    needsPaper: false
    stem: 送電線の事故で加速する発電機の脱調を防ぐ対策を、一機無限大母線系統の等面積法で考える。正しい記述はどれか。
    position: 4
    answer:
      text: タービン高速バルブ制御は、機械入力の線を下げて、減速に使える面積を広げる。
      why: |
        減速面積は、事故除去後の出力の曲線と、機械入力の線とに挟まれた部分である。事故を検出してインターセプト弁などを急閉すると、タービンへ入る蒸気が減って入力の線が下がる。
        すると曲線との高さの差が増すうえ、両者が再び交わる限界の角も大きくなるので、減速面積は縦にも横にも広がる。どの対策も、入力の線、出力の曲線、事故を除く角のうちどれを動かすかで整理すると区別しやすい。
    wrong:
      - text: 制動抵抗は、発電機の電気出力を減らして、回転子の加速を抑える。
        why: 電気出力が減れば入力との差が増え、かえって加速する。制動抵抗は電力を消費して電気出力を増やす装置である。
      - text: 回転部の慣性の増加は、臨界故障除去角を大きくして、事故除去の遅れを許す。
        why: 臨界故障除去角は曲線と入力の線だけで決まり、慣性によらない。慣性で延びるのは、その角に達するまでの時間である。
      - text: 遮断の高速化は、事故除去後の出力の曲線を高くして、減速に使える面積を広げる。
        why: 除去後の曲線の高さは、残った系統のリアクタンスと電圧で決まる。高速遮断が変えるのは、事故を除く時点の相差角である。
      - text: 超速応励磁は、発電機の内部電圧を急いで下げて、事故中の加速面積を狭める。
        why: 内部電圧を下げると出力の曲線が低くなり、加速を助けてしまう。超速応励磁は界磁電圧を急いで上げる。
terms:
  - id: transient-stability
    core: true
    sentence: 送電線の短絡や地絡のような急激で大きなじょう乱の後にも、発電機が同期を保てる能力を [[1]] という。
    answer: 過渡安定度
    aliases: [過渡安定性, 大じょう乱同期安定性]
    distractors: [定態安定度, 電圧安定性, 周波数安定性, 自己制御性]
  - id: swing-equation
    sentence: 同期発電機の相差角の加速度が、機械入力と電気出力の差に比例することを表す式を [[1]] という。
    answer: 動揺方程式
    aliases: [スイング方程式, 発電機の運動方程式]
    distractors: [発電機の基本式, 電力方程式, 協調方程式, 電信方程式]
  - id: inertia-constant
    sentence: 発電機と原動機の回転部が定格速度でもつ運動エネルギーを、定格容量で割って秒の単位で表した値を [[1]] という。
    answer: 慣性定数
    aliases: [単位慣性定数, 蓄積エネルギー定数]
    distractors: [はずみ車効果, 慣性モーメント, 系統定数, 同期化力]
    note: この値 $H$ の2倍を慣性定数と呼ぶ流儀もある。
  - id: equal-area-criterion
    core: true
    sentence: 電力相差角曲線の上で加速エネルギーと減速エネルギーを比べ、時間を追う計算をせずに脱調の有無を判定する方法を [[1]] という。
    answer: 等面積法
    aliases: [等面積則, 等面積判別法]
    distractors: [段々法, 直流法, 対称座標法, ニュートン・ラフソン法]
  - id: critical-clearing-time
    sentence: 送電線の事故が続いても発電機が脱調せずに済む、事故の発生から遮断までの長さの上限を [[1]] という。
    answer: 臨界故障除去時間
    aliases: [CCT, 臨界事故除去時間, 臨界遮断時間]
    distractors: [再閉路の無電圧時間, 定格遮断時間, 開極時間, 不動時間]
  - id: braking-resistor
    core: true
    sentence: 系統事故の直後に発電所の母線へ短時間だけ並列に入れ、有効電力を消費させて発電機の加速を抑える設備を [[1]] という。
    answer: 制動抵抗
    aliases: [SDR, ダンピング抵抗, ブレーキング抵抗]
    distractors: [限流抵抗, 制限抵抗, 制動巻線, 分路リアクトル]
  - id: fast-valving
    sentence: 系統事故の直後にインターセプト弁などを急閉して再び開き、機械入力を一時的に絞って発電機の脱調を防ぐ制御を [[1]] という。
    answer: EVA
    aliases: [タービン高速バルブ制御, 高速バルブ制御, ファストバルビング, Early Valve Actuation]
    distractors: [FCB, MFT, DSS, PSS]
    note: Early Valve Actuation の略で、タービン高速バルブ制御のことである。
  - id: high-response-excitation
    core: true
    sentence: 頂上電圧の高いサイリスタ装置で、系統事故の直後に発電機の内部電圧を急いで高め、第1波の脱調を防ぐ方式を [[1]] という。
    answer: 超速応励磁
    aliases: [超速応励磁方式, 超速応励磁制御]
    distractors: [初期励磁, 進相運転, ブラシレス励磁方式, 力率一定制御]
    note: 第2波以降の動揺の減衰を悪くしやすいので、PSS（電力系統安定化装置）を併用する。
  - id: generator-shedding
    core: true
    sentence: 送電線の事故の直後に一部の発電機を高速に切り離し、残りの発電機の脱調を防ぐ制御を [[1]] という。
    answer: 電源制限
    aliases: [電制, 電源遮断, 発電機遮断]
    distractors: [系統分割, 脱調遮断, ランバック, 順序遮断]
  - id: intermediate-switching-station
    sentence: 長距離の並行回線で、事故のときに切り離す区間を短くし、除去後のリアクタンスの増加を抑えるために設ける施設を [[1]] という。
    answer: 中間開閉所
    distractors: [中間調相設備, 交直変換所, 直列コンデンサ, 周波数変換所]
figures:
  equal-area:
    alt: 事故中の出力が零の場合の等面積法。δ0から除去角δcまでの入力の線の下が加速面積、δcからδuまでの曲線と入力の線の間が減速に使える面積である。
    draw:
      - plot: [40, 20, 250, 150]
        x: [0, 190]
        y: [0, 1.15]
        xLabel: $\delta$
        yLabel: $P$
        xTicks: [[30, '$\delta_0$'], [79.6, '$\delta_c$'], [150, '$\delta_u$']]
        yTicks: [[0.5, '$P_m$']]
        draw:
          - { polygon: [30, 0, 79.6, 0, 79.6, 0.5, 30, 0.5], fill: tint, color: orange, weight: thin }
          - { curve: 'sin(x*pi/180)', domain: [79.6, 150], fillTo: '0.5', color: blue }
          - { curve: 'sin(x*pi/180)', domain: [0, 180], color: ink }
          - { line: [0, 0.5, 180, 0.5], weight: thin }
          - { line: [79.6, 0.5, 79.6, 0.984], weight: thin, color: blue }
          - { line: [150, 0, 150, 0.5], weight: thin, dashed: true, color: muted }
          - { note: [55, 0.25], text: 加速 }
          - { note: [106, 0.7], text: 減速 }
          - { note: [140, 0.9], text: '$P_e$' }
  fault-curves:
    alt: 事故前と除去後の高い正弦曲線、事故中の低い正弦曲線、及び機械入力の水平線。運転点は相差角π/6で低い曲線へ移り、δcで高い曲線へ戻る。
    draw:
      - plot: [50, 20, 245, 150]
        x: [0, 195]
        y: [0, 1.2]
        xLabel: $\delta$
        yLabel: $P$
        xTicks: [0, [30, '$\pi/6$'], [97, '$\delta_c$'], [180, '$\pi$']]
        yTicks: [[0.3, '$rP_1$'], [0.5, '$P_1/2$'], [1, '$P_1$']]
        draw:
          - { curve: 'sin(x*pi/180)', domain: [0, 180], color: ink }
          - { curve: '0.3*sin(x*pi/180)', domain: [0, 180], color: orange }
          - { line: [0, 0.5, 185, 0.5], weight: thin, color: muted }
          - { line: [30, 0, 30, 0.15], weight: thin, dashed: true, color: muted }
          - { line: [97, 0, 97, 0.298], weight: thin, dashed: true, color: muted }
          - { arrow: [30, 0.5, 30, 0.15], color: accent }
          - { arrow: [97, 0.298, 97, 0.992], color: accent }
          - { dot: [30, 0.5] }
          - { note: [140, 1.09], text: 事故前・除去後, small: true }
          - { note: [72, 0.14], text: 事故中, small: true, color: orange }
          - { note: [174, 0.59], text: 入力, small: true }
