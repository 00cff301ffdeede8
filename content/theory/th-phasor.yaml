title: フェーザと複素インピーダンス
prerequisites: [th-calculus, th-sinusoid]
overview: |
  ## 正弦波を複素数で表す
  周波数が同じ正弦波どうしは、大きさと位相だけで区別できる。そこで、角周波数 $\omega$ の電圧 $v=\sqrt{2}V\sin(\omega t+\theta)$ を、実効値 $V$ を絶対値、初期位相 $\theta$ を偏角とする複素数で表す。この表し方を**複素表示**、その複素数を**フェーザ**という。
  $$\dot{V}=Ve^{j\theta}=V(\cos\theta+j\sin\theta)$$
  $\dot{V}$ は**複素電圧**や**電圧ベクトル**、同様に表した $\dot{I}$ は**複素電流**や**電流ベクトル**とも呼ぶ。これらを矢印で描いた図が**フェーザ図**（ベクトル図）である。
  足し算と引き算は、実部と虚部に分けた**直交形式**で行う。掛け算と割り算は、$Ve^{j\theta}$ や $V\angle\theta$ と書く**極形式**が便利で、大きさは積や商に、偏角は和や差になる。
  ## インピーダンス
  $j=e^{j\pi/2}$ を掛けると位相は $90^\circ$ 進む。正弦波を時間で微分すると大きさが $\omega$ 倍になって $90^\circ$ 進むので、微分は $j\omega$ を掛けることに、積分は $j\omega$ で割ることに置き換わる。コイル（**インダクタ**）の $v=L\,di/dt$ は $\dot{V}=j\omega L\dot{I}$ に、コンデンサ（**キャパシタ**）の $i=C\,dv/dt$ は $\dot{I}=j\omega C\dot{V}$ になる。
  どの素子も $\dot{V}=\dot{Z}\dot{I}$ の形に書けるので、正弦波の定常状態は直流回路と同じ手順で解ける。この解き方を**記号法**、$\dot{Z}$ を**インピーダンス**（複素インピーダンス）という。
  | 素子 | $\dot{Z}$ | 電流の位相 |
  | 抵抗 | $R$ | 電圧と同相 |
  | コイル | $j\omega L$ | $90^\circ$ 遅れ |
  | コンデンサ | $1/(j\omega C)$ | $90^\circ$ 進み |
  $\omega L$ を**誘導性リアクタンス**、$1/(\omega C)$ を**容量性リアクタンス**という。直列回路の**合成インピーダンス**は各素子の和 $\dot{Z}=R+jX$ で、その偏角は電圧の位相から電流の位相を引いた角である。リアクタンス $X$ が正なら回路は**誘導性**で電流は**遅れ位相**、負なら**容量性**で**進み位相**になる。
  ![誘導性のインピーダンス](impedance-plane)
  ## アドミタンス
  インピーダンスの逆数 $\dot{Y}=G+jB$ を**アドミタンス**（**複素アドミタンス**）といい、実部 $G$ を**コンダクタンス**、虚部 $B$ を**サセプタンス**という。単位はいずれもジーメンス [S] である。
  $$\dot{Y}=\frac{1}{R+jX}=\frac{R-jX}{R^2+X^2}$$
  並列回路では電圧が共通で枝の電流が足し合わされるので、$\dot{Y}$ を足す。インピーダンスとアドミタンスをまとめて**イミタンス**と呼ぶ。
  ## 大きさだけから位相を求める
  電圧計や電流計で分かるのは大きさだけであるが、フェーザ図を描けば位相も決まる。直列部分では共通の電流を、並列部分では共通の電圧を基準にとる。抵抗とリアクタンスの電圧（並列なら電流）は直交するので、三平方の定理が使える。
  ![三つの電圧がつくる三角形](voltage-triangle)
  直交しない場合も、$\dot{E}=\dot{V}_1+\dot{V}_2$ の三つは三角形をつくる。$\dot{V}_1$ を実軸にとり、$\dot{V}_2$ との位相差を $\varphi$ とすると
  $$E^2=(V_1+V_2\cos\varphi)^2+(V_2\sin\varphi)^2$$
  $$E^2=V_1^2+V_2^2+2V_1V_2\cos\varphi$$
  となり（**余弦定理**）、三つの大きさから $\cos\varphi$ が求まる。例えば三つとも等しければ、$\cos\varphi=-1/2$ で位相差は $120^\circ$ である。ただし、上下を裏返した三角形も同じ式を満たす。進みか遅れかは、素子が誘導性か容量性かで決める。
formulas:
  - name: コイルとコンデンサのインピーダンス
    tex: |
      \dot{Z}_L=j\omega L
      \dot{Z}_C=\frac{1}{j\omega C}=-\frac{j}{\omega C}
    note: $L$ はインダクタンス、$C$ は静電容量。角周波数 $\omega$ の正弦波の定常状態で成り立つ。
  - name: コンダクタンスとサセプタンス
    tex: |
      G=\frac{R}{R^2+X^2}
      B=-\frac{X}{R^2+X^2}
    note: インピーダンス $R+jX$ の逆数を $G+jB$ とする。誘導性では $B$ が負になる。
  - name: 二つのフェーザの和の大きさ
    tex: E^2=V_1^2+V_2^2+2V_1V_2\cos\varphi
    note: $\dot{E}=\dot{V}_1+\dot{V}_2$ で、$\varphi$ は $\dot{V}_1$ と $\dot{V}_2$ の位相差。電流の和にも使える。
pitfalls:
  - 位相の異なる電圧や電流を、大きさのまま足してはならない。複素数で足してから絶対値をとる。
  - $1/j=-j$ なので、コンデンサのインピーダンスの虚部は負である。アドミタンスでは逆に、コンデンサの虚部が正になる。
  - $R+jX$ の逆数の実部は $1/R$ ではない。分母と分子に $R-jX$ を掛けると $R/(R^2+X^2)$ になる。
example:
  problem: 12 Ω の抵抗、25 mH のコイル、50 μF のコンデンサの直列回路に、角周波数 1000 rad/s、実効値 65 V の電圧を加えた。電流の大きさを求める。
  solution: |
    リアクタンスは $\omega L=25\ \Omega$、$1/(\omega C)=20\ \Omega$ である。
    $$\dot{Z}=12+j(25-20)=12+j5$$
    $$|\dot{Z}|=\sqrt{12^2+5^2}=13\ \Omega$$
    電流は $65/13=5\ \mathrm{A}$ となる。虚部が正なので回路は誘導性で、電流は電圧より遅れる。
  given: { R: 12, L: 25, C: 50, omega: 1000, V: 65 }
  steps: |
    Z = R + j*omega*L*1e-3 + 1/(j*omega*C*1e-6)
  results:
    - abs(Z)
    - V/abs(Z)
questions:
  - id: impedance-from-phasors
    form: symbolic
    difficulty: 1
    tags: [フェーザ計算]
    needsPaper: false
    figure: voltage-and-current
    stem: ある負荷の電圧 $\dot{V}$ と電流 $\dot{I}$ のフェーザは図のとおりで、大きさはそれぞれ $V$、$I$、偏角はそれぞれ $15^\circ$、$45^\circ$ である。この負荷の複素インピーダンスを表す式はどれか。
    given: { V: 3.7, I: 1.3 }
    steps: |
      voltage = polar(V, 15)
      current = polar(I, 45)
    position: 2
    answer:
      text: $\frac{V}{2I}(\sqrt{3}-j)$
      value: voltage/current
      why: |
        インピーダンスは $\dot{Z}=\dot{V}/\dot{I}$ である。極形式の割り算では、大きさは割り、偏角は引く。大きさは $V/I$、偏角は $15^\circ-45^\circ=-30^\circ$ となる。これを直交形式に直す。
        $$\dot{Z}=\frac{V}{I}(\cos30^\circ-j\sin30^\circ)$$
        $$\dot{Z}=\frac{V}{I}\left(\frac{\sqrt{3}}{2}-j\frac{1}{2}\right)$$
        電流が電圧より進んでいるので負荷は容量性であり、虚部が負になることと合う。位相の基準をどこにとっても、差で決まる $\dot{Z}$ は変わらない。
    wrong:
      - text: $\frac{V}{2I}(\sqrt{3}+j)$
        why: 電流の偏角から電圧の偏角を引いている。虚部が正になるのは、電流が遅れる誘導性の負荷である。
      - text: $\frac{V}{2I}(1+j\sqrt{3})$
        why: 二つの偏角を足して $60^\circ$ としている。偏角を足すのは掛け算のときである。
      - text: $\frac{V}{\sqrt{2}I}(1+j)$
        why: 電流の偏角 $45^\circ$ をそのままインピーダンスの偏角にしている。必要なのは電圧との位相差である。
      - text: $\frac{I}{2V}(\sqrt{3}+j)$
        why: 電流を電圧で割った値であり、インピーダンスの逆数のアドミタンスである。
  - id: total-current-of-parallel-branches
    form: numeric
    difficulty: 1
    tags: [フェーザ計算]
    needsPaper: true
    figure: parallel-branches
    stem: 抵抗とコイルの直列回路にコンデンサを並列につなぎ、図のように実効値 100 V の正弦波電圧を加えた。抵抗 $R$ は 8 Ω、誘導性リアクタンス $X_L$ は 6 Ω、容量性リアクタンス $X_C$ は 8 Ω である。電源の電流 $\dot{I}$ の大きさに最も近いものはどれか。
    given: { V: 100, R: 8, X_L: 6, X_C: 8 }
    steps: |
      I_1 = V/(R + j*X_L)
      I_2 = V/(-j*X_C)
    position: 1
    answer:
      text: 10.3 A
      value: abs(V/parallel(R + j*X_L, -j*X_C))
      why: |
        電圧を位相の基準にして、枝ごとの電流を複素数で求める。コイルの枝は、分母と分子に $8-j6$ を掛けて分母を実数にする。
        $$\dot{I}_1=\frac{100}{8+j6}=\frac{100(8-j6)}{8^2+6^2}=8-j6$$
        $$\dot{I}_2=\frac{100}{-j8}=j12.5$$
        実部どうし、虚部どうしを足すと $\dot{I}=8+j6.5$ である。
        $$|\dot{I}|=\sqrt{8^2+6.5^2}\fallingdotseq10.3\ \mathrm{A}$$
        遅れの成分と進みの成分が打ち消し合うので、全電流がコンデンサの電流 12.5 A より小さくなっている。
    wrong:
      - text: 13.2 A
        value: abs(V/R + V/(j*X_L) + I_2)
        why: 三つの素子がそれぞれ電源に並列だとしている。抵抗とコイルは直列なので、先にインピーダンスを足す。
      - text: 16.0 A
        value: sqrt(abs(I_1)^2 + abs(I_2)^2)
        why: 10 A と 12.5 A の位相差を $90^\circ$ として合成している。コイルの枝の電流は電圧より遅れており、位相差はもっと大きい。
      - text: 20.2 A
        value: abs(I_1 - I_2)
        why: コンデンサの電流を $-j12.5$ としている。コンデンサの電流は電圧より進むので、虚部は正である。
      - text: 22.5 A
        value: abs(I_1) + abs(I_2)
        why: 二つの枝の電流 10 A と 12.5 A を、位相を考えずに大きさのまま足している。
terms:
  - id: phasor
    core: true
    sentence: 正弦波の電圧や電流を、実効値を絶対値、初期位相を偏角として表した、時間を含まない複素数を [[1]] という。
    answer: フェーザ
    aliases: [フェーザー, phasor, 静止ベクトル, 複素実効値]
    distractors: [ベクトル軌跡, イミタンス, スペクトル, 複素電力]
  - id: symbolic-method
    sentence: 時間微分を $j\omega$ の掛け算に置き換え、正弦波交流回路の定常状態を複素数の代数計算で求める方法を [[1]] という。
    answer: 記号法
    aliases: [複素記号法, ベクトル記号法, フェーザ法, jω法]
    distractors: [変数分離法, 対称座標法, 節点電位法, 置換法]
  - id: susceptance
    core: true
    sentence: 交流回路の電流フェーザを電圧フェーザで割って得られる複素数の虚部を [[1]] という。
    answer: サセプタンス
    aliases: [susceptance]
    distractors: [コンダクタンス, リアクタンス, アドミタンス, パーミアンス]
    note: アドミタンスの虚部である。インピーダンスの虚部はリアクタンスという。
figures:
  impedance-plane:
    alt: 複素平面上のインピーダンスZ。実部がR、虚部がXで、実軸となす角がθである。
    draw:
      - { arrow: [40, 135, 250, 135], weight: thin, color: muted }
      - { arrow: [40, 135, 40, 15], weight: thin, color: muted }
      - { note: [256, 135], text: 実軸, align: left, color: muted }
      - { note: [40, 3], text: 虚軸, color: muted }
      - { arrow: [40, 135, 185, 135], label: '$R=Z\cos\theta$', side: bottom, color: blue }
      - { arrow: [185, 135, 185, 40], label: '$jX=jZ\sin\theta$', side: right, color: orange }
      - { arrow: [40, 135, 185, 40], label: '$\dot{Z}=Ze^{j\theta}$', side: top-left, labelAt: 0.7, color: accent }
      - { arc: [40, 135, 42, 0, 33], label: '$\theta$' }
  voltage-and-current:
    alt: 実軸から反時計回りに15度の向きの電圧フェーザVと、45度の向きの電流フェーザI。
    draw:
      - { arrow: [30, 140, 250, 140], weight: thin, color: muted }
      - { note: [256, 140], text: 実軸, align: left, color: muted }
      - { phasor: [30, 140, 210, 15], label: '$\dot{V}$', color: accent }
      - { phasor: [30, 140, 145, 45], label: '$\dot{I}$', color: orange }
      - { arc: [30, 140, 140, 0, 15], label: '$15^\circ$', weight: thin, head: end }
      - { arc: [30, 140, 72, 0, 45], weight: thin, head: end }
      - { note: [112, 93], text: '$45^\circ$' }
  parallel-branches:
    alt: 交流電源に、抵抗Rと誘導性リアクタンスXLの直列枝と、容量性リアクタンスXCの枝が並列につながり、電源から電流Iが流れる回路。
    draw:
      - { ac-source: [50, 150, 50, 25], label: 100 V, side: left }
      - { line: [50, 25, 240, 25] }
      - { resistor: [150, 25, 150, 88], label: '$R$', side: right }
      - { inductor: [150, 88, 150, 150], label: '$X_L$', side: right }
      - { capacitor: [240, 25, 240, 150], label: '$X_C$', side: right }
      - { line: [50, 150, 240, 150] }
      - { arrow: [80, 14, 116, 14], label: '$\dot{I}$', side: top, color: accent }
      - { dot: [150, 25] }
      - { dot: [150, 150] }
  voltage-triangle:
    alt: 水平な電圧V1の先端から、角φだけ進んだ電圧V2を継ぎ足し、その和がEになるフェーザ図。V2の水平成分はV2cosφ、垂直成分はV2sinφである。
    draw:
      - { line: [140, 125, 220, 125, 220, 25], dashed: true, weight: thin, color: muted }
      - { arrow: [20, 125, 140, 125], label: '$\dot{V}_1$', side: bottom, color: blue }
      - { arrow: [140, 125, 220, 25], label: '$\dot{V}_2$', side: right, color: orange }
      - { arrow: [20, 125, 220, 25], label: '$\dot{E}$', side: top-left, color: accent }
      - { arc: [140, 125, 24, 0, 51], label: '$\varphi$' }
      - { note: [182, 141], text: '$V_2\cos\varphi$' }
      - { note: [227, 78], text: '$V_2\sin\varphi$', align: left }
