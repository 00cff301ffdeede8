title: 定常偏差と制御系の型
basics: [mc-feedback, mc-transfer-function]
figure: ramp-tracking
overview: |
  十分に時間が経った後に残る目標値と制御量の差が**定常偏差**である。前向き伝達関数が $G(s)$ の直結フィードバック系では、偏差は $E(s)=R(s)/(1+G(s))$ となる。閉ループが安定なら、逆変換しなくても**最終値の定理**で定常偏差が求まる。
  $$e(\infty)=\lim_{s\to0}sE(s)$$
  単位ステップ $R=1/s$ に対する**定常位置偏差**は $1/(1+K_p)$、単位ランプ $R=1/s^2$ に対する**定常速度偏差**は $1/K_v$ になる。位置偏差定数 $K_p$ は $G(s)$ の、速度偏差定数 $K_v$ は $sG(s)$ の、$s\to0$ での極限である。
  結果は $G(s)$ に含まれる積分要素 $1/s$ の個数で分かれ、この個数を制御系の**型**という。
  | 型 | 単位ステップ | 単位ランプ |
  | 0型 | $1/(1+K_p)$ | 無限大 |
  | 1型 | 0 | $1/K_v$ |
  | 2型 | 0 | 0 |
  積分要素は、入力が零になっても出力を保てる。1型以上でステップに対する偏差が消えるのはこのためである。ただし、型やゲインを上げると安定性は損なわれやすい。
  **外乱**による偏差は、外乱から偏差までの伝達関数を作って同じ定理を使う。この場合は積分要素の個数だけでなく、それが外乱の加わる点の前にあるか後にあるかも結果を左右する。
pitfalls:
  - 不安定な系でも極限の計算はできてしまうが、その値に意味はない。最終値の定理を使う前に、特性方程式で安定性を確かめる。
  - 分母に1が付くのは位置偏差 $1/(1+K_p)$ だけである。速度偏差を $1/(1+K_v)$ としない。
example:
  problem: 前向き伝達関数が $G(s)=\frac{K}{(s+2)(s+5)}$ の直結フィードバック系で、ステップ入力に対する定常偏差を 4% 以下にする正のゲイン $K$ を求める。
  solution: |
    0型で、位置偏差定数は $K_p=G(0)=K/10$ である。
    $$\frac{1}{1+K/10}\leqq0.04$$
    $1+K/10\geqq25$ より $K\geqq240$ となる。特性方程式 $s^2+7s+10+K=0$ は係数が正の2次式なので、このゲインでも安定である。
  given: { a: 2, b: 5, errorPercent: 4 }
  results:
    - a*b*(100/errorPercent - 1)
questions:
  - id: ramp-error
    form: numeric
    difficulty: 2
    tags: [定常偏差と補償]
    needsPaper: true
    stem: ランプ状の目標値 $r(t)=0.5t$ を、前向き伝達関数が $G(s)=\frac{4(s+15)}{s(s+2)(s+6)}$ の安定な直結フィードバック系に加える。定常偏差に最も近いものはどれか。
    given: { slope: 0.5, K: 4, z: 15, a: 2, b: 6 }
    steps: |
      G(s) = K*(s + z)/(s*(s + a)*(s + b))
      scaledError(s) = s*(slope/s^2)/(1 + G(s))
      velocityConstant = K*z/(a*b)
    position: 1
    answer:
      text: '0.100'
      value: scaledError(1e-8)
      why: |
        目標値のラプラス変換は $0.5/s^2$ である。偏差 $E=R/(1+G)$ に $s$ を掛けて、最終値の定理を使う。
        $$sE(s)=\frac{0.5}{s+sG(s)}$$
        $s\to0$ で分母の第1項は消え、第2項は速度偏差定数になる。
        $$K_v=\frac{4\times15}{2\times6}=5$$
        $$e(\infty)=\frac{0.5}{5}=0.1$$
        積分要素が1個の1型なので、制御量は目標値と同じ傾きで、一定の差を保って追いかける。
    wrong:
      - text: '0.125'
        value: slope/K
        why: 分子の係数 4 を速度偏差定数としている。係数をそのまま使えるのは、各因数を $1+Ts$ の形にそろえたときである。
      - text: '0.167'
        value: 1/(1 + velocityConstant)
        why: 速度偏差定数の 5 を、単位ステップに対する位置偏差の式 $1/(1+K_p)$ に入れている。
      - text: '0.200'
        value: 1/velocityConstant
        why: 傾きが1の単位ランプに対する偏差である。偏差は目標値の傾き 0.5 に比例する。
      - text: '1.50'
        value: slope/(K/(a*b))
        why: $s\to0$ で分子の因数 $s+15$ を1としている。この因数は 15 になり、速度偏差定数に掛かる。
  - id: disturbance-error
    form: symbolic
    difficulty: 3
    tags: [定常偏差と補償]
    needsPaper: true
    figure: disturbed-loop
    stem: 位置制御系の目標値 $r$ を零に保ち、図のように制御対象の入力側へ、大きさ $D$ のステップ状の外乱 $d$ を加えた。偏差 $e=r-y$ の定常値を表す式はどれか。$K_1$、$K_2$、$T$ は正の定数とする。
    given: { K_1: 1.6, K_2: 2.3, T: 0.4, D: 0.7 }
    steps: |
      slope(t, x) = [x[2], (K_2*(D - K_1*x[1]) - x[2])/T]
      finalState = solveOde(slope, [0, 0], 14)
    position: 3
    answer:
      text: $-\frac{D}{K_1}$
      value: -finalState[1]
      why: |
        制御対象を $P(s)$ とする。$r=0$ なので $E=-Y$ であり、外乱のラプラス変換は $D/s$ である。
        $$-E=P\Bigl(K_1E+\frac{D}{s}\Bigr)$$
        $$E=-\frac{P}{1+K_1P}\cdot\frac{D}{s}$$
        $P$ を代入し、$s$ を掛ける。
        $$sE=-\frac{K_2D}{s(1+Ts)+K_1K_2}$$
        分母は係数が正の2次式なので系は安定で、$s\to0$ の極限 $-D/K_1$ が定常値になる。
        積分を含む制御対象が静止するには、その入力 $K_1e+D$ が零でなければならない、と考えても同じ結果になる。
    wrong:
      - text: $0$
        why: 1型で偏差が消えるのは、目標値のステップに対してである。外乱を打ち消すには、外乱の加わる点より前に積分要素が要る。
      - text: $-\frac{D}{1+K_1K_2}$
        why: 0型の定常位置偏差の式を当てはめている。この系は積分要素を含み、外乱も制御対象を通ってから出力に現れる。
      - text: $-\frac{D}{K_1K_2}$
        why: 外乱の大きさを速度偏差定数で割っている。外乱も $K_2$ を通るので、分子にも $K_2$ が現れて約分される。
      - text: $-\frac{K_2D}{1+K_1K_2}$
        why: 制御対象の $1/s$ を落とし、直流ゲインを $K_2$ とした場合の値である。積分要素のゲインは $s\to0$ で無限大になる。
  - id: controller-comparison
    form: concept
    difficulty: 3
    tags: [定常偏差と補償, 安定判別]
    needsPaper: true
    related: [mc-routh]
    stem: 制御対象 $\frac{1}{s(s+2)}$ の前に制御器 $C(s)$ を直列に置き、直結フィードバック系を作る。目標値に対する偏差の記述として、**誤っている**ものはどれか。
    position: 4
    answer:
      text: $C(s)=4/s$ なら、単位ステップに対する偏差は零に収束する。
      why: |
        この系は不安定なので、偏差は収束しない。一巡伝達関数は積分要素を2個もつから、型だけを見れば偏差は零になりそうである。しかし特性方程式は
        $$s^2(s+2)+4=0$$
        $$s^3+2s^2+4=0$$
        となり、$s$ の項が欠けている。ラウス表の第1列は 1、2、−2、4 で符号が2回変わるから、系は不安定であり、偏差は振動しながら発散する。
        最終値の定理も型による判定も、閉ループが安定であることを前提とする。この対象に積分動作を加えるなら、比例動作と組み合わせる必要がある。
    wrong:
      - text: $C(s)=4$ なら、単位ステップに対する偏差は零に収束する。
        why: 正しい。特性方程式 $s^2+2s+4=0$ は安定で、制御対象の積分要素によって1型になる。
      - text: $C(s)=8$ なら、単位ランプに対する偏差は 0.25 に収束する。
        why: 正しい。$s^2+2s+8=0$ は安定で、速度偏差定数は $8/2=4$、偏差はその逆数になる。
      - text: $C(s)=4+s$ なら、単位ランプに対する偏差は 0.5 に収束する。
        why: 正しい。$s^2+3s+4=0$ は安定である。微分動作は $s\to0$ で消えるので、速度偏差定数は $4/2=2$ になる。
      - text: $C(s)=4+2/s$ なら、単位ランプに対する偏差は零に収束する。
        why: 正しい。$s^3+2s^2+4s+2=0$ は $2\times4>2$ を満たして安定であり、2型なので速度偏差が消える。
figures:
  ramp-tracking:
    alt: 1型の系のランプ応答。制御量は初め遅れ、やがて目標値の直線と平行になり、縦方向に一定の定常速度偏差が残る。
    draw:
      - plot: [30, 25, 220, 160]
        x: [0, 7]
        y: [0, 7]
        xLabel: $t$
        yLabel: 1型の系のランプ応答
        xTicks: [0]
        draw:
          - { curve: 'x', color: ink, dashed: true, label: 目標値, side: top-left, labelAt: 0.5 }
          - { curve: 'x - 1.4 + (1.4 + x)*exp(-x/0.7)', label: 制御量, side: bottom-right, labelAt: 0.5 }
          - { dimension: [7, 5.6, 7, 7], label: '定常速度<br>偏差', side: right, color: blue, small: true }
  disturbed-loop:
    alt: 偏差eにゲインK1を掛けた信号に外乱dが加わり、制御対象K2/(s(1+Ts))に入る。出力yは目標値rへ直接負帰還される。
    draw:
      - { arrow: [0, 55, 30, 55], label: '$r$', side: top, labelAt: 0.1 }
      - { junction: [37, 55], label: '$-$', side: bottom-right }
      - { note: [26, 43], text: '$+$', small: true }
      - { arrow: [44, 55, 76, 55], label: '$e$', side: top }
      - { box: [76, 39, 38, 32], text: '$K_1$' }
      - { arrow: [114, 55, 141, 55] }
      - { junction: [148, 55] }
      - { note: [134, 67], text: '$+$', small: true }
      - { note: [159, 40], text: '$+$', small: true }
      - { arrow: [148, 10, 148, 48], label: '$d$', side: left, labelAt: 0.15, color: accent }
      - { arrow: [155, 55, 178, 55] }
      - { box: [178, 28, 90, 54], text: '$\dfrac{K_2}{s(1+Ts)}$' }
      - { arrow: [268, 55, 310, 55], label: '$y$', side: top, labelAt: 0.85 }
      - { dot: [284, 55] }
      - { arrow: [284, 55, 284, 106, 37, 106, 37, 62] }
