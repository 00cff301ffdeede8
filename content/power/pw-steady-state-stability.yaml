title: 定態安定度と同期化力
basics: [pw-percent-impedance, pw-reactive-power]
prerequisites: [pw-power-circle, pw-per-unit, th-calculus]
overview: |
  ## 電力相差角曲線と同期化力
  **定態安定度**（**定態安定性**、**小じょう乱同期安定性**）は、負荷の緩やかな変化のような小さな乱れ（じょう乱）に対して、発電機が同期を保つ能力である。相手の大きな系統は、電力をいくら出し入れしても電圧と周波数が変わらない**無限大母線**で表す。
  **発電機内部電圧**を $E$、無限大母線の電圧を $V$、両者の位相差である**相差角**を $\delta$、発電機から母線までの全リアクタンスを $X$ とすると、送る電力は
  $$P=\frac{EV}{X}\sin\delta$$
  となる。このグラフが**電力相差角曲線**（**P-δカーブ**）で、機械入力の線との交点が運転点である。
  ![電力相差角曲線](power-angle)
  回転子が少し進んだとき、出力が増えれば減速して元へ戻る。この引き戻す強さが曲線の傾き $K$ で、**同期化力**（**同期化力係数**）という。
  $$K=\frac{dP}{d\delta}=\frac{EV}{X}\cos\delta$$
  $E$ が一定なら、$K$ が正となる $\delta<90^\circ$ で安定であり、山の高さ $EV/X$ が**定態安定極限電力**になる。励磁を弱めて遅れ無効電力を吸収する進相運転では $E$ が低いので、余裕が小さい。
  ## 電力動揺とその周期
  相差角が運転点から $\Delta\delta$ ずれると、$K\Delta\delta$ の電力が引き戻す。回転部の慣性を表す係数を $M$ とすると
  $$M\frac{d^2\Delta\delta}{dt^2}=-K\Delta\delta$$
  で、ばねに付けたおもりと同じ形になる。相差角と電力は角周波数 $\sqrt{K/M}$ で振動し、これを**電力動揺**という。**動揺周期**は $2\pi\sqrt{M/K}$ なので、慣性が大きいほど、また長距離や重潮流で $K$ が小さいほど長い。一つの発電所が系統に対して揺れる**ローカル動揺**は1秒前後、連系した地域の発電機群どうしが揺れる**長周期動揺**は数秒である。
  ## 制動と励磁制御
  動揺中の電気トルクのうち、相差角の変化と同相の成分を**同期化トルク**、回転速度の変化と同相の成分を**制動トルク**という。動揺を減衰させるのは後者で、同期速度からずれると誘導電流が流れる回転子の**制動巻線**などが生む。
  **AVR**（自動電圧調整器）を高速・高利得にした**速応励磁**は、相差角が開いて端子電圧が下がると $E$ を素早く上げ、同期化トルクを増す。しかし界磁回路に遅れがあるため、重潮流では制動トルクが負になり、動揺が育つことがある。これが**負制動**である。**PSS**（Power System Stabilizer、**電力系統安定化装置**）は、有効電力や回転速度、周波数の変化分から位相を整えた補助信号を作ってAVRに加え、制動トルクを増す。励磁を一定とした安定度を**固有定態安定度**、制御の効果を含めたものを**動態安定度**（動的定態安定度）と呼び分ける。
  ## 系統側の向上策
  基本は、高電圧化と、多回線化や多導体の採用、短絡比の大きい発電機の採用などによる $X$ の低減である。
  **中間調相設備**は、線路の途中の電圧を同期調相機やSVC（静止形無効電力補償装置。サイリスタで無効電力を高速に変える）で保つ。区間ごとに相差角を 90° まで開けるので、極限電力が増す。ただし、両端の電圧が $V$、リアクタンスが $X$、相差角が $\delta$ の区間へは、両端からそれぞれ $V^2(1-\cos\delta)/X$ の無効電力を供給する必要がある。
  **直列コンデンサ**は、そのリアクタンス $X_C$ で $X$ の一部を打ち消す。ただし、系統周波数 $f_0$ より低い $f_e=f_0\sqrt{X_C/X}$ で回路が共振し、回転子は差の周波数 $f_0-f_e$ の脈動トルクを受ける。これがタービン発電機の軸の固有振動数に近いと、**軸ねじれ共振**（**SSR**、Subsynchronous Resonance）で軸を傷める。
formulas:
  - name: 同期化力
    tex: K=\frac{dP}{d\delta}=\frac{EV}{X}\cos\delta
    note: $E$ は発電機内部電圧、$V$ は無限大母線の電圧、$X$ はその間の全リアクタンス、$\delta$ は相差角。抵抗を無視し、$E$ は一定とする。
  - name: 電力動揺の周期
    tex: T=2\pi\sqrt{\frac{M}{K}}
    note: $K$ は同期化力、$M$ は加速電力を相差角の加速度で割った慣性の係数。振幅が小さく、制動を無視できるときに成り立つ。
pitfalls:
  - 同期化力は曲線の高さではなく傾きである。送電電力が最大になる $\delta=90^\circ$ で、同期化力は零になる。
  - $E$ に発電機の内部電圧を使うなら、$X$ には線路だけでなく発電機と変圧器のリアクタンスも含める。
  - 同期化力が正でも、制動が負なら動揺は次第に大きくなる。安定には両方が正であることが要る。
example:
  problem: 両端の線間電圧を 275 kV に保った、1線のリアクタンスが 125 Ω の三相送電線がある。各線に 25 Ω の直列コンデンサを入れる前後の極限電力を比べる。抵抗は無視する。
  solution: |
    線間電圧を kV で入れると、三相の電力が MW で得られる。挿入前は
    $$P_{\max}=\frac{275^2}{125}=605\ \mathrm{MW}$$
    である。挿入後はリアクタンスが差し引かれる。
    $$P_{\max}=\frac{275^2}{125-25}\fallingdotseq756\ \mathrm{MW}$$
    同じ電力を小さい相差角で送れるようになり、安定の余裕が増す。
  given: { V: 275, X: 125, X_C: 25 }
  results:
    - V^2/X
    - V^2/(X - X_C)
questions:
  - id: synchronizing-power-after-outage
    form: numeric
    difficulty: 3
    tags: [安定度]
    needsPaper: true
    figure: double-circuit
    stem: 並行2回線で無限大母線へ 1.0 p.u. の有効電力を送る図の系統で、1回線を停止し、同じ電力を送る定常状態に移った。このときの同期化力 $dP/d\delta$ に最も近いものはどれか。発電機の内部電圧 $E$ は 1.1 p.u.、母線の電圧 $V$ は 1.0 p.u. で一定とし、$\delta$ は両者の相差角である。発電機と変圧器を合わせたリアクタンス $X_g$ は 0.38 p.u.、1回線のリアクタンス $X_l$ は 0.50 p.u. で、抵抗は無視する。
    given: { P: 1.0, E: 1.1, V: 1.0, X_g: 0.38, X_l: 0.50 }
    steps: |
      peakBefore = E*V/(X_g + X_l/2)
      peakAfter = E*V/(X_g + X_l)
      powerAfter(angle) = peakAfter*sin(angle)
    position: 2
    answer:
      text: 0.75 p.u./rad
      value: differentiate(powerAfter, asin(P/peakAfter))
      why: |
        停止後の曲線と、その上の新しい運転点を順に求める。極限電力は
        $$P_{\max}=\frac{1.1\times1.0}{0.38+0.50}=1.25$$
        である。送る電力は変わらないので、相差角が開く。
        $$\sin\delta=\frac{1.0}{1.25}=0.8$$
        よって $\cos\delta=0.6$ である。$\sin\delta$ を微分すると $\cos\delta$ になるから
        $$\frac{dP}{d\delta}=1.25\times0.6=0.75$$
        となる。山が低くなることと運転点が頂上へ近づくことが重なり、停止前の 1.43 p.u./rad からほぼ半減する。
    wrong:
      - text: 0.25 p.u./rad
        value: peakAfter - P
        why: 極限電力 1.25 p.u. と送電電力の差を求めている。これは電力の余裕であり、曲線の傾きではない。
      - text: 1.02 p.u./rad
        value: peakAfter*cos(asin(P/peakBefore))
        why: 相差角を停止前の約 35° のままにしている。同じ電力を1回線で送ると、相差角は約 53° まで開く。
      - text: 1.25 p.u./rad
        value: peakAfter
        why: 停止後の極限電力の値で、$\cos\delta$ を掛けていない。傾きがこの値になるのは無負荷のときである。
      - text: 1.43 p.u./rad
        value: peakBefore*cos(asin(P/peakBefore))
        why: 線路のリアクタンスを2回線並列の 0.25 p.u. としている。これは停止前の同期化力である。
  - id: intermediate-support-at-limit
    form: symbolic
    difficulty: 3
    tags: [安定度, 直流送電と調相]
    needsPaper: true
    figure: intermediate-support
    related: [pw-power-circle]
    stem: 送電線の途中の母線Mに、図のように中間調相設備をつなぎ、送電端、母線M、受電端の電圧の大きさをどれも $V$ に保つ。母線Mの両側のリアクタンスは $X$ と $2X$ である。この線路で送れる最大の有効電力を送っているとき、調相設備が供給する遅れ無効電力 $Q$ を表す式はどれか。各量は単位法で表し、線路の抵抗と静電容量は無視する。各区間の相差角は $90^\circ$ 以下とする。
    given: { V: 1.05, X: 0.37 }
    steps: |
      receivingVoltage(angle) = V*exp(-j*angle)
      receivingPower(angle) = V*conj((V - receivingVoltage(angle))/(j*2*X))
      activePower(angle) = re(receivingPower(angle))
      limitAngle = findPeak(activePower, 0, pi)
      sendingPower(angle) = V*conj((V - V*exp(j*angle))/(j*X))
      powerMismatch(angle) = re(sendingPower(angle)) + activePower(limitAngle)
    position: 5
    answer:
      text: $\frac{(3-\sqrt{3})V^2}{2X}$
      value: im(receivingPower(limitAngle) + sendingPower(findRoot(powerMismatch, 0, pi/2)))
      why: |
        二つの区間には同じ有効電力が流れるので、先に限界に達するのは $2X$ の区間である。その相差角は $90^\circ$、電力は $V^2/(2X)$ となる。$X$ の区間では
        $$\frac{V^2}{X}\sin\delta_1=\frac{V^2}{2X}$$
        から $\delta_1=30^\circ$ である。無効電力を運ぶのは、両端の電圧の差のうち母線Mの電圧と同じ向きの成分 $V-V\cos\delta$ である。よって各区間へは、$V^2(1-\cos\delta)$ をリアクタンスで割った無効電力が流れ込む。母線Mが両側へ出す分は
        $$Q_1=\frac{V^2}{X}\Bigl(1-\frac{\sqrt3}{2}\Bigr)$$
        $$Q_2=\frac{V^2}{2X}$$
        で、この和が $Q$ である。中間の電圧を支えると全体の相差角は $120^\circ$ まで開け、極限電力は調相設備がないときの $V^2/(3X)$ の1.5倍になる。
    wrong:
      - text: $\frac{V^2}{2X}$
        why: $2X$ の区間へ出す分だけを数えている。送電端側の $X$ の区間へも、母線Mから無効電力が流れ込む。
      - text: $\frac{3V^2}{2X}$
        why: 両方の区間の相差角を $90^\circ$ としている。同じ電力を運ぶ $X$ の区間は、$30^\circ$ までしか開かない。
      - text: $\frac{V^2}{X}$
        why: $2X$ の区間が消費する無効電力の全体である。その半分は受電端が供給し、母線Mはほかに $X$ の区間へも供給する。
      - text: $\frac{(5-2\sqrt{3})V^2}{4X}$
        why: 全体の相差角 $90^\circ$ を限界と考え、$30^\circ$ と $60^\circ$ に分けている。母線Mの電圧を保てば、限界は区間ごとに決まる。
  - id: torque-pulsation-frequency
    form: numeric
    difficulty: 2
    tags: [安定度]
    needsPaper: true
    stem: 直列コンデンサで線路のリアクタンスの 30% を補償した 60 Hz の送電線を介して、タービン発電機が無限大母線につながっている。60 Hz でのリアクタンスは、補償前の線路が 0.50 p.u.、発電機と変圧器の合計が 0.45 p.u. である。この直列回路の共振周波数をもつ正相の電流が流れたとき、同期速度で回る回転子が受ける脈動トルクの周波数に最も近いものはどれか。抵抗は無視し、インダクタンスは一定とする。
    given: { k: 30, f: 60, X_l: 0.50, X_g: 0.45 }
    steps: |
      X_C = k/100*X_l
      reactance(frequency) = (X_l + X_g)*frequency/f - X_C*f/frequency
      resonance = findRoot(reactance, 1, f)
    position: 3
    answer:
      text: 36.2 Hz
      value: f - resonance
      why: |
        60 Hz での容量性リアクタンスは $0.50\times0.3=0.15$、誘導性は合計 0.95 p.u. である。前者は周波数に反比例し、後者は比例するので、共振周波数 $f_e$ では
        $$0.95\times\frac{f_e}{60}=0.15\times\frac{60}{f_e}$$
        $$f_e=60\sqrt{\frac{0.15}{0.95}}\fallingdotseq23.8\ \mathrm{Hz}$$
        となる。この電流の回転磁界を回転子が追い越していくため、トルクは差の周波数で脈動する。
        $$60-23.8=36.2\ \mathrm{Hz}$$
        これが軸のねじれの固有振動数に近いと、軸ねじれ共振のおそれがある。
    wrong:
      - text: 23.8 Hz
        value: resonance
        why: 固定子側の回路の共振周波数である。回転子が受けるトルクの周波数は、回転磁界との相対速度で決まる。
      - text: 27.1 Hz
        value: f - f*sqrt(X_C/X_l)
        why: 線路だけで共振周波数を 32.9 Hz と求めている。電流は発電機と変圧器のインダクタンスも通る。
      - text: 50.5 Hz
        value: f - f*X_C/(X_l + X_g)
        why: リアクタンスの比の平方根をとらず、共振周波数を 9.5 Hz としている。
      - text: 83.8 Hz
        value: f + resonance
        why: 共振周波数を 60 Hz に足している。和になるのは、磁界が回転子と逆向きに回る逆相の電流の場合である。
  - id: stabilizer-principle
    form: blanks
    difficulty: 2
    tags: [安定度, 発電機の運用]
    needsPaper: false
    stem: |
      応答が速く利得の高い自動電圧調整器（AVR）をもつ発電機で重い潮流を長距離送電すると、(ア) トルクが負になり、周期1秒前後の動揺が次第に大きくなることがある。系統安定化装置（PSS）は、発電機の (イ) の変化分などから補助信号を作ってAVRに加え、(ウ) の変化と同相の電気トルクを生じさせて、この動揺を抑える。電気トルクは回転を妨げる向きを正とする。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 制動　(イ) 有効電力　(ウ) 回転速度
      why: |
        動揺中の電気トルクは、相差角の変化と同相の**同期化トルク**（ばねの役）と、回転速度の変化と同相の**制動トルク**（摩擦の役）に分けられる。振動しながら振幅が育つのは、後者が負のときである。
        高利得のAVRは同期化トルクを増すが、界磁回路の遅れで磁束の変化が後へずれるため、重潮流では制動トルクを減らす。PSSは有効電力や回転速度、周波数の変化分から動揺を捉え、位相を補償してAVRに加える。回転子が速いときに電気トルクが増えるようにすれば、動揺は減衰する。
    wrong:
      - text: (ア) 同期化　(イ) 有効電力　(ウ) 相差角
        why: 相差角と同相の同期化トルクが負なら、振動せずに一方向へ脱調する。振幅が育つのは制動の不足による。
      - text: (ア) 制動　(イ) 無効電力　(ウ) 端子電圧
        why: 無効電力と端子電圧は電圧制御で扱う量である。回転子の加減速は有効電力の過不足で起こり、制動には速度と同相のトルクが要る。
      - text: (ア) 同期化　(イ) 無効電力　(ウ) 回転速度
        why: 速応励磁は同期化トルクをむしろ増す。また、回転子の加減速を直接表すのは無効電力ではなく有効電力である。
      - text: (ア) 制動　(イ) 有効電力　(ウ) 相差角
        why: 相差角と同相のトルクは、ばねを強くするのと同じで周期を縮めるが、振動のエネルギーを吸収しない。
terms:
  - id: steady-state-stability
    core: true
    sentence: 負荷の緩やかな変化のような小さなじょう乱に対して、発電機が同期を保って送電を続けられる能力を [[1]] という。
    answer: 定態安定度
    aliases: [定態安定性, 小じょう乱同期安定性, 小擾乱安定度]
    distractors: [過渡安定度, 電圧安定性, 周波数安定性, 供給信頼度]
  - id: infinite-bus
    core: true
    sentence: 安定度の解析で、内部インピーダンスが零で、電力をいくら出し入れしても電圧と周波数が変わらないとみなした電源を [[1]] という。
    answer: 無限大母線
    aliases: [無限母線, 無限大系統]
    distractors: [PV母線, PQ母線, 相分離母線, 電気的中心]
  - id: power-angle-curve
    sentence: 発電機の出力を、内部電圧と相手の系統の電圧との位相のずれに対して描いた、正弦波形のグラフを [[1]] という。
    answer: 電力相差角曲線
    aliases: [P-δカーブ, P-δ曲線, 出力相差角曲線, 電力位相角曲線]
    distractors: [ノーズカーブ, 可能出力曲線, 電力円線図, Q-V曲線]
  - id: synchronizing-power
    core: true
    sentence: 発電機の電気出力を相差角で微分した値で、正であれば少し進んだ回転子が元へ引き戻されることを示すものを [[1]] という。
    answer: 同期化力
    aliases: [同期化力係数, 同期化係数]
    distractors: [制動係数, 慣性定数, 系統定数, 速度調定率]
  - id: steady-state-limit
    sentence: 励磁を一定にして発電機の出力をごく緩やかに増していくとき、同期を保ったまま送れる最大の値を [[1]] という。
    answer: 定態安定極限電力
    aliases: [定態安定限界, 極限電力]
    distractors: [過渡安定極限電力, 自然負荷, 短絡容量, 同期化力]
  - id: negative-damping
    sentence: 高速で高利得の自動電圧調整器が、界磁回路の遅れのために、重潮流時の電力動揺をかえって成長させる作用を [[1]] という。
    answer: 負制動
    aliases: [負制動現象, ネガティブダンピング]
    distractors: [自己励磁現象, 逆動作, 電機子反作用, 軸ねじれ共振]
  - id: power-system-stabilizer
    core: true
    sentence: 発電機の有効電力や回転速度の変化分から補助信号を作って励磁制御に加え、電力動揺を減衰させる装置を [[1]] という。
    answer: PSS
    aliases: [電力系統安定化装置, 系統安定化装置, Power System Stabilizer]
    distractors: [PSVR, VQC, LFC, SVC]
    note: Power System Stabilizer（電力系統安定化装置）の略である。
  - id: inter-area-oscillation
    sentence: 長い連系線で結ばれた地域の発電機群どうしが、数秒で1往復する速さで互いに逆向きに揺れる現象を [[1]] という。
    answer: 長周期動揺
    aliases: [広域動揺, 系統間動揺, 長周期電力動揺]
    distractors: [ローカル動揺, 軸ねじれ共振, 電圧フリッカ, 鉄共振]
  - id: subsynchronous-resonance
    core: true
    sentence: 直列コンデンサで補償した送電系統の電気的な振動が、タービン発電機の回転部の機械的な固有振動と結び付いて成長する現象を [[1]] という。
    answer: 軸ねじれ共振
    aliases: [SSR, 軸ねじれ現象, 低周波共振, サブシンクロナスレゾナンス]
    distractors: [鉄共振, オイルホイップ, 長周期動揺, サブスパン振動]
figures:
  power-angle:
    alt: 送電電力Pと相差角δの正弦曲線。機械入力の水平線と2点で交わり、傾きが正の左の交点は安定、負の右の交点は不安定である。
    draw:
      - plot: [50, 20, 240, 140]
        x: [0, 195]
        y: [0, 1.2]
        xLabel: $\delta$
        yLabel: $P$
        xTicks: [0, [90, '$90^\circ$'], [180, '$180^\circ$']]
        yTicks: [[0.5, 入力], [1, '$EV/X$']]
        draw:
          - { guide: [90, 1] }
          - { line: [0, 0.5, 180, 0.5], weight: thin, color: muted }
          - { curve: 'sin(x*pi/180)', domain: [0, 180] }
          - { line: [10, 0.198, 56, 0.893], color: orange }
          - { note: [24, 0.85], text: '傾きが<br>同期化力', small: true, color: orange }
          - { dot: [30, 0.5], label: 安定, side: bottom-right }
          - { dot: [150, 0.5], label: 不安定, side: top-right }
  double-circuit:
    alt: 内部電圧Eの発電機が、リアクタンスXgと、1回線当たりXlの並行2回線を通って、電圧Vの無限大母線につながる単線図。
    draw:
      - { circle: [25, 60, 14], text: G, label: '$E$', side: top }
      - { inductor: [39, 60, 120, 60], label: '$X_g$', side: top }
      - { line: [120, 22, 120, 98], weight: thick }
      - { inductor: [120, 36, 250, 36], label: '$X_l$', side: top }
      - { inductor: [120, 84, 250, 84], label: '$X_l$', side: top }
      - { line: [250, 22, 250, 98], weight: thick, label: '$V$', side: right }
      - { note: [250, 113], text: 無限大母線, small: true }
  intermediate-support:
    alt: 送電端からリアクタンスXを通って母線M、さらに2Xを通って受電端に至る単線図。母線Mには調相設備が無効電力Qを供給する。
    draw:
      - { line: [30, 28, 30, 72], weight: thick }
      - { note: [30, 7], text: '送電端<br>$V$', small: true }
      - { inductor: [30, 44, 130, 44], label: '$X$', side: bottom }
      - { line: [130, 28, 130, 72], weight: thick }
      - { note: [130, 7], text: '母線M<br>$V$', small: true }
      - { inductor: [130, 44, 280, 44], label: '$2X$', side: bottom }
      - { line: [280, 28, 280, 72], weight: thick }
      - { note: [280, 7], text: '受電端<br>$V$', small: true }
      - { line: [130, 63, 146, 63, 146, 112] }
      - { box: [110, 112, 72, 26], text: 調相設備 }
      - { arrow: [158, 104, 158, 74], label: '$Q$', side: right, color: accent }
