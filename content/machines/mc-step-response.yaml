title: 一次遅れ系と二次遅れ系の応答
basics: [mc-transfer-function]
prerequisites: [th-laplace]
overview: |
  ## 応答の求め方
  制御系の性能を**時間領域**で調べるには、決まった形の入力を加え、出力が落ち着くまでの**過渡応答**を見る。幅が限りなく狭く面積が1の**単位インパルス関数**はラプラス変換が1なので、伝達関数 $G(s)$ をそのまま逆変換すれば**インパルス応答**になる。時刻零で0から1へ跳ぶ**単位ステップ関数**の変換は $1/s$ なので、$G(s)/s$ を逆変換すれば単位**ステップ応答**（**インディシャル応答**）になる。
  逆変換は部分分数に分けて行う。分母の根（**極**）が $p$ の項 $A/(s-p)$ は $Ae^{pt}$ に戻る。重根でなければ、係数 $A$ は、分母から因数 $s-p$ を除いた式に $s=p$ を代入して求める。
  ## 一次遅れ系
  $G(s)=K/(1+Ts)$ のステップ応答 $y$ は
  $$\frac{K}{s(1+Ts)}=\frac{K}{s}-\frac{K}{s+1/T}$$
  $$y=K(1-e^{-t/T})$$
  である。時定数 $T$ で最終値の 63.2% に達し、行き過ぎることはない。
  ## 二次遅れ系
  **二次遅れ系**（**二次系**）は、次の標準形に直して係数を読む。
  $$G(s)=\frac{\omega_n^2}{s^2+2\zeta\omega_ns+\omega_n^2}$$
  **固有角周波数** $\omega_n$ が応答の速さを、**減衰係数**（減衰比）$\zeta$ が形を決める。極は、解の公式から $-\zeta\omega_n\pm\omega_n\sqrt{\zeta^2-1}$ である。
  | 減衰係数 | 極 | 応答 |
  | $0<\zeta<1$ | 共役複素数 | **不足制動** |
  | $\zeta=1$ | 重根 | **臨界制動** |
  | $\zeta>1$ | 二つの実数 | **過制動** |
  ![減衰係数とステップ応答](damping-comparison)
  不足制動では $\omega_d=\omega_n\sqrt{1-\zeta^2}$ とおくと、極は $-\zeta\omega_n\pm j\omega_d$ となる。応答は、虚部の $\omega_d$（**減衰固有角周波数**）で振動しながら、実部で決まる $e^{-\zeta\omega_nt}$ に従って減衰する。
  ## 応答のよさを表す量
  ![ステップ応答の特性値](response-measures)
  - **遅れ時間**：最終値の 50% に達するまでの時間。
  - **立上り時間**：最終値の 10% から 90% までに要する時間。
  - **行過ぎ時間**：最初の山に達するまでの時間。
  - **行過ぎ量**（オーバシュート）：最初の山が最終値を超えた分の、最終値に対する割合。
  - **整定時間**：最終値の ±5%（または ±2%）の範囲に入り、以後は出なくなるまでの時間。
  遅れ時間と立上り時間は応答の速さ（**速応性**）の、行過ぎ量は振動の収まりやすさ（**減衰性**、安定度）の尺度で、整定時間は両方にかかわる。
  標準形の二次系では、最初の山は振動の半周期 $\pi/\omega_d$ に来る。この時刻を $e^{-\zeta\omega_nt}$ に入れた値が行過ぎ量で、$\omega_n$ が約分されて $\zeta$ だけで決まる。$e^{-3}\fallingdotseq0.05$ なので、±5% の整定時間はおよそ $3/(\zeta\omega_n)$ である。
  ## 高次の系の近似
  **三次系**以上でも、応答は極ごとの項の和である。虚軸から左へ遠く離れた極の項はすぐに消えるので、応答の大部分は虚軸に最も近い極で決まる。これを**代表根**（代表特性根、支配極）という。代表根が一対の共役複素数で、近くに零点がなければ、系を二次系で近似できる。例えば、極が $-1\pm j2$ と $-10$ なら、$e^{-10t}$ の項は、$e^{-t}$ に従って減衰する振動の項の10倍の速さで消える。
  伝達関数の分子の根（**零点**）は、各項の係数を変える。負の実数の零点がどの極よりも原点に近いと、極がすべて負の実数でも行過ぎが生じる。
formulas:
  - name: 一次遅れ系の単位ステップ応答
    tex: y=K(1-e^{-t/T})
    note: $K$ はゲイン定数、$T$ は時定数。初期値は零とする。
  - name: 二次遅れ系の標準形
    tex: G(s)=\frac{\omega_n^2}{s^2+2\zeta\omega_ns+\omega_n^2}
    note: $\omega_n$ は固有角周波数、$\zeta$ は減衰係数。$s^2$ の係数を1にしてから読む。
  - name: 行過ぎ時間と行過ぎ量
    tex: |
      t_p=\frac{\pi}{\omega_n\sqrt{1-\zeta^2}}
      A_p=e^{-\pi\zeta/\sqrt{1-\zeta^2}}
    note: $t_p$ は行過ぎ時間、$A_p$ は行過ぎ量。零点のない標準形の二次遅れ系で、$0<\zeta<1$ のときに成り立つ。
pitfalls:
  - 係数を読む前に形をそろえる。一次遅れは分母の定数項を1に、二次遅れは $s^2$ の係数を1にする。
  - 応答に見える振動の角周波数は $\omega_n$ ではなく、それより低い $\omega_n\sqrt{1-\zeta^2}$ である。
example:
  problem: 伝達関数が $G(s)=6/(s+2)$ の要素に単位ステップを加える。最終値と、その 95% に達する時間を求める。$\ln20\fallingdotseq3.0$ とする。
  solution: |
    分母の定数項を1にそろえる。
    $$G(s)=\frac{3}{1+0.5s}$$
    最終値は 3、時定数は 0.5 s である。残りが 5% になるのは $e^{-t/0.5}=1/20$ のときだから
    $$t=0.5\ln20\fallingdotseq1.5\ \mathrm{s}$$
    となる。
  given: { b: 6, a: 2, level: 95 }
  results:
    - b/a
    - -ln(1 - level/100)/a
questions:
  - id: closed-loop-damping
    form: numeric
    difficulty: 2
    tags: [伝達関数と応答]
    needsPaper: true
    stem: 位置制御系の前向き伝達関数が $G(s)=\frac{8}{s(1+0.5s)}$ で、出力をそのまま入力側へ負帰還している。閉ループ系の減衰係数 $\zeta$ に最も近いものはどれか。
    given: { K: 8, T: 0.5 }
    steps: |
      pole = (-1 + sqrt(1 - 4*T*K))/(2*T)
    position: 2
    answer:
      text: '0.25'
      value: -re(pole)/abs(pole)
      why: |
        閉ループ伝達関数 $W=G/(1+G)$ を求め、$s^2$ の係数を1にそろえる。
        $$W=\frac{8}{0.5s^2+s+8}=\frac{16}{s^2+2s+16}$$
        分母を標準形 $s^2+2\zeta\omega_ns+\omega_n^2$ と比べる。定数項から $\omega_n=4\ \mathrm{rad/s}$、$s$ の係数から $2\zeta\omega_n=2$ である。
        $$\zeta=\frac{2}{2\times4}=0.25$$
        ゲインを上げても $\zeta\omega_n$ は変わらず $\omega_n$ が増えるので、$\zeta$ は下がり、応答はさらに振動的になる。
    wrong:
      - text: '0.18'
        value: 1/(2*sqrt(K))
        why: 分母 $0.5s^2+s+8$ のまま係数を読み、$\omega_n=\sqrt{8}$、$2\zeta\omega_n=1$ としている。先に全体を 0.5 で割る。
      - text: '0.35'
        value: (1/T)/(2*sqrt(K))
        why: $s$ の係数は 2 に直したが、定数項を 8 のままにしている。定数項も 0.5 で割って 16 になる。
      - text: '0.50'
        value: (1/T)/abs(pole)
        why: $s$ の係数を $\zeta\omega_n$ とおいている。標準形の係数は $2\zeta\omega_n$ である。
      - text: '1.00'
        value: -re(pole)
        why: $s$ の係数の半分 $\zeta\omega_n$ で、極の実部の大きさである。減衰係数にするには、さらに $\omega_n$ で割る。
  - id: response-with-zero
    form: symbolic
    difficulty: 3
    tags: [伝達関数と応答]
    needsPaper: true
    stem: 伝達関数が $G(s)=\frac{2s+12}{s^2+5s+6}$ の系に、時刻 $t=0$ で単位ステップ入力を加えた。$t>0$ での出力を表す式はどれか。初期値はすべて零とする。
    given: { t: 0.6 }
    steps: |
      slope(time, x) = [x[2], 1 - 6*x[1] - 5*x[2]]
      state = solveOde(slope, [0, 0], t)
    position: 4
    answer:
      text: $2-4e^{-2t}+2e^{-3t}$
      value: 12*state[1] + 2*state[2]
      why: |
        入力 $1/s$ を掛け、分母を因数分解して部分分数に分ける。
        $$Y(s)=\frac{2s+12}{s(s+2)(s+3)}$$
        $$Y(s)=\frac{A}{s}+\frac{B}{s+2}+\frac{C}{s+3}$$
        各係数は、対応する因数を分母から除いた式に、$s=0$、$-2$、$-3$ をそれぞれ代入すれば求まる。
        $$A=\frac{12}{2\times3}=2$$
        $$B=\frac{8}{(-2)\times1}=-4$$
        $$C=\frac{6}{(-3)\times(-1)}=2$$
        $1/s$ を1に、$1/(s+a)$ を $e^{-at}$ に戻せば答えになる。$t=0$ で零、最終値が $G(0)=2$ であることも確かめられる。
    wrong:
      - text: $8e^{-2t}-6e^{-3t}$
        why: $G(s)$ をそのまま逆変換したインパルス応答である。ステップ応答は、これを時間で積分したものになる。
      - text: $2-6e^{-2t}+4e^{-3t}$
        why: 分子の $2s$ を落とし、12 だけで係数を求めている。$2s$ は最終値を変えないが、指数関数の項の係数を変える。
      - text: $2-8e^{-2t}+6e^{-3t}$
        why: 最終値からインパルス応答を引いている。$e^{-at}$ を積分すると、符号が変わるだけでなく $1/a$ が掛かる。
      - text: $2+8e^{-2t}-6e^{-3t}$
        why: 指数関数の項の係数を求めるときに、分母の $s$ を落としている。これでは $t=0$ の出力が零にならない。
  - id: pole-location
    form: blanks
    difficulty: 2
    tags: [伝達関数と応答]
    needsPaper: false
    figure: pole-pairs
    stem: |
      二次遅れ系AとBの極を図に示す。どちらも零点はなく、直流ゲインは1である。単位ステップ応答を比べると、Bの行過ぎ量はA (ア) 、最初の山に達する時間はAの (イ) 倍である。また、振動の包絡線が減衰する時定数はAの (ウ) 倍である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) より大きく　(イ) 0.5　(ウ) 1
      why: |
        極が $-\sigma\pm j\omega_d$ のとき、応答は角周波数 $\omega_d$ で振動し、その振幅は $e^{-\sigma t}$ で減る。AとBは実部が同じなので、包絡線の時定数 $1/\sigma$ は等しい。
        最初の山は振動の半周期 $\pi/\omega_d$ の時点に来る。虚部が2倍のBでは、この時間が半分になる。
        あまり減衰しないうちに山が来るので、行過ぎ量 $e^{-\pi\sigma/\omega_d}$ はBの方が大きい（Aは約 21%、Bは約 46%）。原点から見た極の方向が虚軸に近いほど、減衰係数は小さい。
    wrong:
      - text: (ア) より小さく　(イ) 0.5　(ウ) 0.5
        why: 原点から遠い極ほどよく減衰すると考えている。減衰が速くなるのは、極が左へ動いたときである。
      - text: (ア) と変わらず　(イ) 0.5　(ウ) 0.5
        why: 実部も虚部も2倍になった場合の変化である。そのときは減衰係数が同じで、時間軸だけが半分に縮む。
      - text: (ア) より大きく　(イ) 2　(ウ) 2
        why: 振動的になると応答全体が遅くなると考えている。虚部は振動の角周波数なので山は早まり、減衰の速さは実部で決まる。
      - text: (ア) と変わらず　(イ) 0.5　(ウ) 1
        why: 実部が同じなら減衰係数も同じと考えている。実部は $-\zeta\omega_n$ であり、$\omega_n$ の大きいBの方が $\zeta$ は小さい。
terms:
  - id: impulse-response
    core: true
    sentence: 伝達関数をそのまま逆ラプラス変換して得られる時間の関数は、その系の [[1]] である。
    answer: インパルス応答
    aliases: [重み関数]
    distractors: [インディシャル応答, ランプ応答, 周波数応答, 定常応答]
  - id: indicial-response
    sentence: 静止している制御系に、時刻零で0から1へ跳んでそのまま続く入力を加えたときの出力を [[1]] という。
    answer: インディシャル応答
    aliases: [単位ステップ応答, ステップ応答, インデシャル応答]
    distractors: [インパルス応答, ランプ応答, 周波数応答, 自由応答]
    note: インパルス応答を時間で積分したものに等しい。
  - id: damping-ratio
    core: true
    sentence: 標準形の二次遅れ系で、ステップ応答が振動するかどうかと行過ぎ量を、単独で決める定数は [[1]] である。
    answer: 減衰係数
    aliases: [減衰比, 制動係数, ダンピング係数, ζ]
    distractors: [固有角周波数, ゲイン定数, 時定数, 帯域幅]
  - id: natural-frequency
    core: true
    sentence: 振動的な二次遅れ系の極を複素平面にとったとき、原点から極までの距離は [[1]] に等しい。
    answer: 固有角周波数
    aliases: [自然角周波数, 固有角振動数, ωn]
    distractors: [共振角周波数, 位相交差角周波数, 減衰係数, 帯域幅]
    note: 極の虚部の大きさは、応答に現れる振動の角周波数である。
  - id: critical-damping
    sentence: 二次遅れ系の二つの極が負の実軸上で重なり、ステップ応答が振動するかしないかの境目にある状態を [[1]] という。
    answer: 臨界制動
    aliases: [臨界減衰, クリティカルダンピング]
    distractors: [過制動, 不足制動, 安定限界, 条件付安定]
    note: 安定限界は、極が虚軸上にあって振動が続く状態である。
  - id: overshoot
    core: true
    sentence: ステップ応答の最初の山が最終値を上回る分を、最終値に対する割合で表したものを [[1]] という。
    answer: 行過ぎ量
    aliases: [オーバシュート, オーバーシュート, 行き過ぎ量, 最大行過ぎ量]
    distractors: [共振値, オフセット, 定常位置偏差, ゲイン余裕]
    note: 共振値は、周波数応答のゲインの山の高さである。
  - id: delay-time
    sentence: 制御系にステップ入力を加えてから、出力が初めて最終値の 50% に達するまでの時間を [[1]] という。
    answer: 遅れ時間
    aliases: [遅延時間]
    distractors: [立上り時間, 整定時間, むだ時間, 時定数]
  - id: rise-time
    sentence: 速応性の尺度の一つで、ステップ応答が最終値の 10% から 90% まで変化するのに要する時間を [[1]] という。
    answer: 立上り時間
    aliases: [立ち上がり時間, ライズタイム]
    distractors: [遅れ時間, 整定時間, 行過ぎ時間, むだ時間]
  - id: settling-time
    core: true
    sentence: ステップ応答が最終値の ±5% などの許容範囲に入り、以後そこから出なくなるまでの時間を [[1]] という。
    answer: 整定時間
    aliases: [セトリングタイム]
    distractors: [立上り時間, 遅れ時間, 行過ぎ時間, 積分時間]
  - id: dominant-root
    core: true
    sentence: 安定な高次の制御系の極のうち、虚軸に最も近く、過渡応答の大部分を決めるものを [[1]] という。
    answer: 代表根
    aliases: [代表特性根, 代表極, 支配極, 主要極, ドミナントポール]
    distractors: [零点, 重根, 分離点, 不安定根]
    note: 一対の共役複素数であれば、系を二次系で近似できる。
figures:
  damping-comparison:
    alt: 二次遅れ系のステップ応答。減衰係数0.2では大きく振動し、0.7ではわずかに行き過ぎ、2ではゆっくり最終値に近づく。
    draw:
      - plot: [40, 25, 240, 150]
        x: [0, 14]
        y: [0, 1.6]
        xLabel: $\omega_nt$
        yLabel: 出力
        xTicks: [0, 5, 10]
        yTicks: [1]
        draw:
          - { line: [0, 1, 14, 1], dashed: true, weight: thin, color: muted }
          - { curve: '1 - exp(-0.2*x)*sin(sqrt(0.96)*x + acos(0.2))/sqrt(0.96)' }
          - { curve: '1 - exp(-0.7*x)*sin(sqrt(0.51)*x + acos(0.7))/sqrt(0.51)', color: blue }
          - { curve: '1 - exp(-2*x)*(cosh(sqrt(3)*x) + 2/sqrt(3)*sinh(sqrt(3)*x))', color: orange }
          - { note: [5.8, 1.5], text: '$\zeta=0.2$', color: accent, small: true }
          - { note: [3.7, 0.86], text: '$0.7$', color: blue, small: true }
          - { note: [5.2, 0.5], text: '$\zeta=2$', color: orange, small: true }
  pole-pairs:
    alt: s平面で、Aの極は−1±j2、Bの極は−1±j4にある。
    draw:
      - plot: [40, 25, 170, 180]
        x: [-2.4, 1.2]
        y: [-4.6, 4.6]
        xLabel: $\mathrm{Re}$
        yLabel: $\mathrm{Im}$
        draw:
          - { line: [0, 4, -1, 4, -1, -4, 0, -4], dashed: true, weight: thin, color: muted }
          - { line: [0, 2, -1, 2], dashed: true, weight: thin, color: muted }
          - { line: [0, -2, -1, -2], dashed: true, weight: thin, color: muted }
          - { fault: [-1, 2], label: A, side: left, color: blue }
          - { fault: [-1, -2], label: A, side: left, color: blue }
          - { fault: [-1, 4], label: B, side: left, color: accent }
          - { fault: [-1, -4], label: B, side: left, color: accent }
          - { note: [0, 4], label: '$j4$', side: right, small: true }
          - { note: [0, 2], label: '$j2$', side: right, small: true }
          - { note: [0, -2], label: '$-j2$', side: right, small: true }
          - { note: [0, -4], label: '$-j4$', side: right, small: true }
          - { note: [-1, 0], label: '$-1$', side: bottom-left, small: true }
          - { note: [0, 0], label: '$0$', side: bottom-right, small: true }
  response-measures:
    alt: 振動しながら最終値1に落ち着くステップ応答。0.5に達するまでが遅れ時間、0.1から0.9までが立上り時間、最初の山までが行過ぎ時間、山が1を超える分が行過ぎ量、許容範囲に収まるまでが整定時間である。
    draw:
      - plot: [40, 25, 260, 190]
        x: [0, 12]
        y: [0, 1.6]
        xLabel: $t$
        yLabel: 出力
        xTicks: [0]
        yTicks: [0.1, 0.5, 0.9]
        draw:
          - { polygon: [0, 0.95, 12, 0.95, 12, 1.05, 0, 1.05], fill: tint, color: green, weight: none }
          - { line: [0, 1, 12, 1], dashed: true, weight: thin, color: muted }
          - { curve: '1 - exp(-0.35*x)*sin(sqrt(0.8775)*x + acos(0.35))/sqrt(0.8775)' }
          - { line: [0, 0.1, 0.477, 0.1], dashed: true, weight: thin, color: muted }
          - { line: [0, 0.9, 1.866, 0.9, 1.866, 0], dashed: true, weight: thin, color: muted }
          - { dimension: [0.477, 0.1, 1.866, 0.1], color: blue }
          - { note: [2.1, 0.1], text: 立上り時間, align: left, small: true, color: blue }
          - { dimension: [0, 0.5, 1.21, 0.5], color: orange }
          - { note: [2.1, 0.5], text: 遅れ時間, align: left, small: true, color: orange }
          - { line: [3.354, 1.309, 3.354, 1.52], dashed: true, weight: thin, color: muted }
          - { dimension: [0, 1.48, 3.354, 1.48] }
          - { note: [3.6, 1.48], text: 行過ぎ時間, align: left, small: true }
          - { line: [3.354, 1.309, 5.9, 1.309], dashed: true, weight: thin, color: muted }
          - { dimension: [5.6, 1, 5.6, 1.309] }
          - { note: [5.9, 1.19], text: 行過ぎ量, align: left, small: true }
          - { line: [7.88, 0.95, 7.88, 0.66], dashed: true, weight: thin, color: muted }
          - { dimension: [0, 0.7, 7.88, 0.7] }
          - { note: [8.1, 0.7], text: 整定時間, align: left, small: true }
          - { note: [10.7, 1.15], text: 最終値 ±5%, small: true, color: green }
