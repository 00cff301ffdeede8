title: 一次遅れ系と二次遅れ系の応答
basics: [mc-transfer-function]
figure: damping-comparison
overview: |
  伝達関数 $G(s)$ をそのまま逆ラプラス変換すると**インパルス応答**、$1/s$ を掛けてから逆変換すると単位**ステップ応答**になる。部分分数に分ければ、分母の根（**極**）$p$ ごとに $e^{pt}$ の項が現れる。
  **一次遅れ系** $K/(1+Ts)$ の極は $-1/T$ で、ステップ応答は $K(1-e^{-t/T})$ である。時定数 $T$ で最終値の 63.2% に達し、行き過ぎることはない。
  **二次遅れ系**は、次の標準形に直して係数を読む。
  $$G(s)=\frac{\omega_n^2}{s^2+2\zeta\omega_ns+\omega_n^2}$$
  **固有角周波数** $\omega_n$ が応答の速さを、**減衰係数** $\zeta$ が形を決める。
  | 減衰係数 | 極 | 応答 |
  | $0<\zeta<1$ | 共役複素数 | 不足制動 |
  | $\zeta=1$ | 重根 | 臨界制動 |
  | $\zeta>1$ | 二つの実数 | 過制動 |
  不足制動の極は $-\zeta\omega_n\pm j\omega_d$ で、応答は角周波数 $\omega_d=\omega_n\sqrt{1-\zeta^2}$ で振動しながら $e^{-\zeta\omega_nt}$ で減衰する。最初の山までの**行過ぎ時間**は $\pi/\omega_d$、そこで最終値を超える割合である**行過ぎ量**は $e^{-\pi\zeta/\sqrt{1-\zeta^2}}$ である。最終値の ±5% に収まる**整定時間**は、およそ $3/(\zeta\omega_n)$ になる。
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
