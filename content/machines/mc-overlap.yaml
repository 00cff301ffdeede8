title: 転流の重なりと他励式インバータ
basics: [mc-diode-rectifier, mc-power-conversion]
prerequisites: [mc-three-phase-rectifier]
overview: |
  電流があるアームから次のアームへ移ることを**転流**という。サイリスタは自分で電流を切れないので、転流には逆電圧を与えるものが要る。
  ## 転流の方式
  変換器の外の電圧に頼る方式を**他励式**という。交流電源の電圧を使う**電源転流**と、同期電動機の誘導起電力や進み力率の共振負荷の電圧を使う**負荷転流**がある。変換器が自分で転流する方式は**自励式**で、充電しておいたコンデンサでサイリスタに逆電圧を加える**強制転流**と、IGBTなどの自己消弧による**デバイス転流**がある。
  ## 転流の重なり
  ![a相からb相への転流](commutation-waveforms)
  交流側には変圧器の漏れなどによるインダクタンス $L$ があり、電流は瞬時には移れない。電源の周波数を $f$ として、1相当たりの $X=2\pi fL$ を**転流リアクタンス**といい、二つの素子が同時に導通する期間を**重なり角** $u$ で表す。
  この間は二つの相が $2X$ を通して短絡される。相電圧の交点から位相 $\theta$ を測って線間電圧を $\sqrt{2}V\sin\theta$、新たに導通する相の電流を $i_b$ とすると
  $$2X\frac{di_b}{d\theta}=\sqrt{2}V\sin\theta$$
  である。制御遅れ角 $\alpha$ から $\alpha+u$ までに $i_b$ は零から直流電流 $I_d$ まで増えるので、積分して
  $$\cos\alpha-\cos(\alpha+u)=\frac{\sqrt{2}XI_d}{V}$$
  を得る。$X$ や $I_d$ が大きいほど、また $V$ が低いほど、重なりは長くなる。
  重なりの間、出力端の電位は二つの相電圧の平均になり、b相の電圧より $X\,di_b/d\theta$ だけ低い。これを積分すると、転流1回で失う電圧の面積は $XI_d$ である。三相ブリッジでは1周期 $2\pi$ に6回転流するので、直流電圧の平均値は
  $$E_d=1.35V\cos\alpha-\frac{3}{\pi}XI_d$$
  となる。また、転流のたびの短絡は交流側の電圧波形に**転流ノッチ**と呼ぶくぼみを作り、同じ母線の機器に障害を与えることがある。
  ## 他励式インバータ
  $\alpha$ を 90° より大きくすると $E_d$ は負になる。直流側に電流を流し続ける電源があれば、電流の向きは同じまま、電力は交流側へ送られる。転流を交流側の電圧に頼ってこの**逆変換**を行う装置が**他励式インバータ**で、直流送電や電動機の回生に使う。逆変換中も、交流側から遅れ無効電力をとる。
  $\beta=180^\circ-\alpha$ を**制御進み角**、転流を終えてから線間電圧が反転するまでの $\gamma=\beta-u$ を**余裕角**という。電流を流し終えた素子に逆電圧が加わるのは、この $\gamma$ の間である。
  サイリスタが電流零から順電圧を阻止できるようになるまでの時間を**ターンオフ時間**という。$\gamma$ に相当する時間がこれより短いと、オフになるはずの素子が再び導通する**転流失敗**が起こり、直流側が短絡状態になる。交流電圧の低下や直流電流の増加で起こりやすいので、$\beta$ には下限を設ける。
formulas:
  - name: 三相ブリッジの重なり角と電圧降下
    tex: |
      \cos\alpha-\cos(\alpha+u)=\frac{\sqrt{2}XI_d}{V}
      \Delta E_d=\frac{3}{\pi}XI_d
    note: $\alpha$ は制御遅れ角、$u$ は重なり角、$X$ は1相の転流リアクタンス、$V$ は線間電圧の実効値。直流電流 $I_d$ は一定とする。
  - name: 余裕角
    tex: \gamma=\beta-u=180^\circ-\alpha-u
    note: $\beta$ は制御進み角、$\alpha$ は制御遅れ角、$u$ は重なり角。他励式インバータでは、ターンオフ時間に当たる角度より大きく保つ。
pitfalls:
  - 逆変換で反転するのは直流電圧の極性である。サイリスタは逆向きに電流を流せないので、電流の向きは整流のときと変わらない。
  - 重なりによる電圧降下は抵抗 $3X/\pi$ と同じ形だが、電力は消費しない。直流電力が減る分は、交流側の力率の低下として現れる。
example:
  problem: 線間電圧 400 V、1相の転流リアクタンス 0.2 Ω の三相ブリッジを、制御遅れ角 30°、直流電流 225 A で運転する。重なり角を求める。
  solution: |
    $$\frac{\sqrt{2}\times0.2\times225}{400}\fallingdotseq0.159$$
    $$\cos(\alpha+u)=0.866-0.159=0.707$$
    これは $\cos45^\circ$ に当たるので、転流が終わるのは 45° で、重なり角は 15.0° である。同じ電流でも $\alpha=0$ なら、線間電圧が零の点から転流を始めるため、重なりはもっと長くなる。
  given: { V: 400, X: 0.2, alpha: 30, I_d: 225 }
  results:
    - sqrt(2)*X*I_d/V
    - acos(cos(alpha*pi/180) - sqrt(2)*X*I_d/V)*180/pi - alpha
questions:
  - id: incoming-thyristor-current
    form: symbolic
    difficulty: 3
    tags: [整流回路]
    needsPaper: true
    figure: commutation-loop
    stem: 三相整流回路で、一定の直流電流 $I_d$ がサイリスタ $\mathrm{T_a}$ から $\mathrm{T_b}$ へ転流する部分を図に示す。各相のリアクタンスは $X=\omega L$、相電圧の差は $\theta=\omega t$ として $e_b-e_a=\sqrt{2}V\sin\theta$ である。$\theta=\alpha$ で $\mathrm{T_b}$ を点弧した後、両方が導通している間の電流 $i_b$ を表す式はどれか。抵抗と素子の電圧降下は無視する。
    given: { V: 2.9, X: 0.8, alpha: 0.55, theta: 0.95 }
    steps: |
      getCurrentSlope(angle) = lusolve([[-X, X], [1, 1]], [sqrt(2)*V*sin(angle), 0])[2, 1]
    position: 3
    answer:
      text: $\frac{V}{\sqrt{2}X}(\cos\alpha-\cos\theta)$
      value: integrate(getCurrentSlope, alpha, theta)
      why: |
        コイルの電圧は $L\,di/dt=X\,di/d\theta$ と書ける。両方が導通している間、二つのカソードは同じ電位だから
        $$e_a-X\frac{di_a}{d\theta}=e_b-X\frac{di_b}{d\theta}$$
        $i_a+i_b=I_d$ が一定なので、$i_a$ は $i_b$ が増えるのと同じ速さで減る。
        $$2X\frac{di_b}{d\theta}=\sqrt{2}V\sin\theta$$
        $\theta=\alpha$ で $i_b=0$ として積分する。
        $$i_b=\frac{\sqrt{2}V}{2X}\bigl[-\cos\theta\bigr]_\alpha^\theta$$
        $$i_b=\frac{V}{\sqrt{2}X}(\cos\alpha-\cos\theta)$$
        これが $I_d$ に達するまでの角度が、重なり角である。
    wrong:
      - text: $\frac{\sqrt{2}V}{X}(\cos\alpha-\cos\theta)$
        why: リアクタンスを1相分しか数えていない。転流の電流はa相とb相を一巡するので、$2X$ が効く。
      - text: $\frac{V}{\sqrt{2}X}(1-\cos\theta)$
        why: 積分を $\theta=0$ から始めたダイオードの場合の式である。$\mathrm{T_b}$ の電流は点弧するまで零である。
      - text: $\frac{\sqrt{2}V}{X}(\sin\theta-\sin\alpha)$
        why: 電圧の瞬時値の変化を、そのまま1相分の $X$ で割っている。電圧を積分し、2相分の $2X$ で割る。
      - text: $\frac{\sqrt{2}V}{X}(1-\cos\theta)$
        why: 電圧の差が全部b相の $X$ に加わるとし、さらに点弧前の $\theta=0$ から積分している。
  - id: regenerative-current
    form: numeric
    difficulty: 3
    tags: [整流回路, インバータ・交流変換]
    needsPaper: true
    figure: inverter
    stem: 三相サイリスタブリッジを制御遅れ角 120° で運転し、図の直流電源から線間電圧 200 V の交流系統へ電力を送る。$E$ は 190 V、$R$ は 0.4 Ω、交流側の転流リアクタンスは1相当たり 0.3 Ω である。転流の重なりを考慮した直流電流 $I_d$ に最も近いものはどれか。$L$ は十分に大きく、転流は正常に行われ、素子の電圧降下は無視する。
    given: { alpha: 120, V: 200, E: 190, R: 0.4, X: 0.3 }
    steps: |
      drivingVoltage = E + 3*sqrt(2)/pi*V*cos(alpha*pi/180)
    position: 1
    answer:
      text: 80 A
      value: drivingVoltage/(R + 6*X/(2*pi))
      why: |
        重なりがないときの直流電圧は
        $$1.35\times200\times\cos120^\circ=-135\ \mathrm{V}$$
        で、電流を妨げる向きである。重なりによる降下は $3X/\pi\fallingdotseq0.286\ \Omega$ と電流の積で、逆変換でも $E_d$ を負の側へ動かす。
        $$E_d=-135-0.286I_d$$
        図の $E$ は電流を流す向きなので、直流回路の式は $E+E_d=RI_d$ である。
        $$I_d=\frac{190-135}{0.4+0.286}\fallingdotseq80\ \mathrm{A}$$
        このとき $E_d$ は約 $-158\ \mathrm{V}$ で、およそ 12.6 kW が交流側へ送られる。
    wrong:
      - text: 93 A
        value: drivingVoltage/(R + 2*X/pi)
        why: 単相ブリッジの電圧降下 $2XI_d/\pi$ を使っている。三相ブリッジでは $3XI_d/\pi$ である。
      - text: 101 A
        value: drivingVoltage/(R + 3*X/(2*pi))
        why: 転流を1周期に3回と数えている。ブリッジでは上側と下側で3回ずつ、合わせて6回起こる。
      - text: 137 A
        value: drivingVoltage/R
        why: 重なりによる電圧降下を無視し、電圧の差を抵抗 $R$ だけで割っている。
      - text: 484 A
        value: drivingVoltage/(R - 3*X/pi)
        why: 整流のときと同じく、重なりで直流電圧の絶対値が減るとしている。逆変換では絶対値が増える。
  - id: margin-during-voltage-dip
    form: blanks
    difficulty: 2
    tags: [インバータ・交流変換, 整流回路]
    needsPaper: false
    stem: |
      他励式インバータが点弧位相と直流電流を一定に保って運転しているとき、交流系統の電圧が三相とも同じ割合で低下すると、重なり角は (ア) なる。その結果、電流を流し終えたサイリスタに (イ) が加わる時間が足りなくなると、転流失敗が起こる。これを避けるには、制御遅れ角を (ウ) する。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 大きく　(イ) 逆電圧　(ウ) 小さく
      why: |
        転流を進めるのは交流の線間電圧である。これが下がると、同じ電流を移すのに時間がかかり、重なり角 $u$ は大きくなる。制御遅れ角を $\alpha$ とすると、余裕角は
        $$\gamma=180^\circ-\alpha-u$$
        であり、$u$ が増えた分だけ減る。
        サイリスタは、逆電圧が加わる $\gamma$ の間に順電圧を阻止する能力を回復しなければならない。間に合わないと、電圧が反転したときにゲート信号なしで再び導通する。$\alpha$ を小さくして点弧を早めれば、$\gamma$ を確保できる。
    wrong:
      - text: (ア) 小さく　(イ) 逆電圧　(ウ) 大きく
        why: 電圧が低いほど電流の入れ替わりは遅く、重なりは長引く。そこで点弧を遅らせると、余裕角はさらに減る。
      - text: (ア) 大きく　(イ) 順電圧　(ウ) 大きく
        why: オフになるために必要なのは逆電圧の期間である。制御遅れ角を増すと、その期間は短くなる。
      - text: (ア) 大きく　(イ) 逆電圧　(ウ) 大きく
        why: 大きくするのは制御進み角である。制御遅れ角はその補角なので、小さくしなければならない。
      - text: (ア) 小さく　(イ) 順電圧　(ウ) 小さく
        why: 重なり角が小さくなるのは、電圧が上がるか電流が減るときである。順電圧は、回復前の素子を再び導通させる。
terms:
  - id: overlap-angle
    core: true
    sentence: 整流回路で電流が次のアームへ移るとき、交流側のインダクタンスのために二つのアームが同時に導通する期間を、電気角で表して [[1]] という。
    answer: 重なり角
    aliases: [転流重なり角, 転流角, オーバラップ角]
    distractors: [余裕角, 制御進み角, 導通角, 制御遅れ角]
  - id: commutating-reactance
    sentence: 整流器の交流側にあって電流がアーム間を移るのを遅らせ、直流電流に比例する電圧降下を損失なしに生じさせるものを [[1]] という。
    answer: 転流リアクタンス
    distractors: [励磁リアクタンス, 零相リアクタンス, 平滑リアクトル, 相間リアクトル]
  - id: advance-angle
    core: true
    sentence: 他励式インバータで、サイリスタを点弧してから転流電圧の極性が反転するまでの電気角を [[1]] という。
    answer: 制御進み角
    distractors: [余裕角, 制御遅れ角, 重なり角, 導通角]
    note: 重なり角と余裕角の和に等しい。
  - id: margin-angle
    core: true
    sentence: 他励式インバータで、サイリスタの電流が零になってから、その素子に再び順電圧が加わるまでの電気角を [[1]] という。
    answer: 余裕角
    aliases: [転流余裕角]
    distractors: [制御進み角, 制御遅れ角, 重なり角, 導通角]
  - id: commutation-failure
    core: true
    sentence: 他励式インバータで、交流電圧の低下などで逆電圧の期間が不足し、オフになるはずのサイリスタが導通を続ける現象を [[1]] という。
    answer: 転流失敗
    distractors: [転流ノッチ, ラッチアップ, 二次降伏, 直流偏磁]
  - id: line-commutated-inverter
    core: true
    sentence: サイリスタブリッジの制御遅れ角を 90° より大きくし、交流系統の電圧で転流させて直流電力を系統へ送る装置を [[1]] という。
    answer: 他励式インバータ
    aliases: [他励インバータ, 他励式逆変換装置]
    distractors: [自励式インバータ, 電圧形インバータ, サイクロコンバータ, PWM整流器]
  - id: commutation-notch
    sentence: サイリスタ整流器でアームが切り替わるたびに二つの相が一時的に短絡され、交流側の電圧波形に生じるくぼみを [[1]] という。
    answer: 転流ノッチ
    aliases: [電圧ノッチ, ノッチング]
    distractors: [リプル, フリッカ, インバータサージ, 転流失敗]
  - id: load-commutation
    sentence: サイリスタインバータで同期電動機を駆動するとき、電動機の誘導起電力を利用して素子をオフにする方式を [[1]] という。
    answer: 負荷転流
    note: この方式のインバータを負荷転流インバータ（LCI）という。
    distractors: [電源転流, 強制転流, デバイス転流, 同期整流]
  - id: forced-commutation
    sentence: あらかじめ充電したコンデンサを補助回路で放電させ、導通中のサイリスタに逆電圧を加えてオフにする方式を [[1]] という。
    answer: 強制転流
    aliases: [インパルス転流, コンデンサ転流]
    distractors: [電源転流, 負荷転流, デバイス転流, 同期整流]
    note: デバイス転流は、自己消弧できる素子をゲート信号でオフにする。
  - id: turn-off-time
    core: true
    sentence: サイリスタの電流が零になってから、順電圧を加えても再び導通しなくなるまでに必要な最小の時間を [[1]] という。
    answer: ターンオフ時間
    aliases: [転流ターンオフ時間, ターンオフタイム]
    distractors: [逆回復時間, デッドタイム, 電流休止期間, ターンオン時間]
    note: 逆回復時間は逆電圧を阻止できるまでの時間で、これより短い。
figures:
  commutation-waveforms:
    alt: a相からb相への転流の波形。相電圧の交点からαだけ遅れて転流が始まり、重なり角uの間は出力の電位が二つの相電圧の平均になる。同じ期間にa相の電流が減り、b相の電流が増える。
    draw:
      - plot: [40, 20, 240, 115]
        x: [0, 175]
        y: [-0.6, 1.15]
        xLabel: $\theta$
        yLabel: 電位
        draw:
          - { curve: 'cos((x - 110)*pi/180)', domain: [80, 105], fillTo: '0.5*cos((x - 50)*pi/180)', color: orange, weight: none }
          - { curve: 'cos((x + 10)*pi/180)', domain: [0, 115], dashed: true, weight: thin, color: muted }
          - { curve: 'cos((x - 110)*pi/180)', domain: [0, 168], dashed: true, weight: thin, color: muted }
          - { curve: 'x < 80 ? cos((x + 10)*pi/180) : (x < 105 ? 0.5*cos((x - 50)*pi/180) : cos((x - 110)*pi/180))', domain: [0, 168], weight: thick }
          - { note: [30, 0.97], text: '$e_a$' }
          - { note: [150, 0.97], text: '$e_b$' }
          - { note: [136, 0.3], text: 失う面積, small: true, color: orange }
          - { line: [116, 0.36, 96, 0.62], weight: thin, color: orange }
      - plot: [40, 165, 240, 60]
        x: [0, 175]
        y: [0, 1.25]
        xLabel: $\theta$
        yLabel: 電流
        yTicks: [[1, '$I_d$']]
        draw:
          - { curve: '1 - (x < 80 ? 0 : min(1, (cos(pi/6) - cos((x - 50)*pi/180))/0.29245))', domain: [0, 168], color: ink, weight: thick }
          - { curve: 'x < 80 ? 0 : min(1, (cos(pi/6) - cos((x - 50)*pi/180))/0.29245)', domain: [0, 168], color: blue, weight: thick }
          - { note: [28, 0.72], text: '$i_a$' }
          - { note: [140, 0.72], text: '$i_b$', color: blue }
      - { line: [108.6, 63, 108.6, 240], dashed: true, weight: thin, color: muted }
      - { line: [149.7, 96, 149.7, 240], dashed: true, weight: thin, color: muted }
      - { line: [184, 78, 184, 240], dashed: true, weight: thin, color: muted }
      - { dimension: [108.6, 236, 149.7, 236], label: '$\alpha$', side: bottom }
      - { dimension: [149.7, 236, 184, 236], label: '$u$', side: bottom }
  commutation-loop:
    alt: 中性点から、相電圧eaとリアクタンスXとサイリスタTaの枝、相電圧ebとリアクタンスXとサイリスタTbの枝が並び、共通のカソードから直流電流Idが流れ出る。
    draw:
      - { line: [25, 45, 25, 125] }
      - { ac-source: [25, 45, 90, 45] }
      - { ac-source: [25, 125, 90, 125] }
      - { arrow: [42, 24, 74, 24], label: '$e_a$', side: top }
      - { arrow: [42, 104, 74, 104], label: '$e_b$', side: top }
      - { inductor: [90, 45, 150, 45], label: '$X$', side: top }
      - { inductor: [90, 125, 150, 125], label: '$X$', side: top }
      - { thyristor: [150, 45, 230, 45], label: '$\mathrm{T_a}$', side: bottom }
      - { thyristor: [150, 125, 230, 125], label: '$\mathrm{T_b}$', side: bottom }
      - { arrow: [104, 57, 138, 57], label: '$i_a$', side: bottom }
      - { arrow: [104, 137, 138, 137], label: '$i_b$', side: bottom, color: accent }
      - { line: [230, 45, 230, 125] }
      - { arrow: [230, 85, 285, 85], label: '$I_d$', side: top }
      - { dot: [230, 85] }
      - { line: [25, 85, -5, 85] }
      - { dot: [25, 85] }
      - { terminal: [-5, 85], label: 中性点, side: top, small: true }
  inverter:
    alt: 交流系統につながる三相サイリスタブリッジの直流側に、リアクトルL、抵抗R、直流電源Eが直列につながる。電流Idは上側の端子から出て、Eの負極に入り正極から戻る。
    draw:
      - { line: [20, 60, 65, 60] }
      - { line: [20, 80, 65, 80] }
      - { line: [20, 100, 65, 100] }
      - { terminal: [20, 60] }
      - { terminal: [20, 80] }
      - { terminal: [20, 100] }
      - { note: [28, 40], text: 交流系統, small: true }
      - { box: [65, 48, 60, 64] }
      - { thyristor: [95, 140, 95, 20] }
      - { line: [95, 20, 150, 20] }
      - { inductor: [150, 20, 210, 20], label: '$L$', side: top }
      - { resistor: [210, 20, 275, 20], label: '$R$', side: top }
      - { battery: [275, 20, 275, 140], label: '$E$', side: right }
      - { note: [262, 96], text: '$+$' }
      - { line: [275, 140, 95, 140] }
      - { arrow: [104, 9, 138, 9], label: '$I_d$', side: top, color: accent }
      - { arrow: [145, 130, 145, 30], label: '$E_d$', side: right }
