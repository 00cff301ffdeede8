title: 特性方程式とラウスの安定判別
basics: [mc-transfer-function, mc-feedback]
figure: root-locus
overview: |
  閉ループ伝達関数の分母を零とおいた $1+G(s)H(s)=0$ が**特性方程式**である。根 $p$ ごとに応答には $e^{pt}$ の項が現れるので、**すべての根の実部が負**なら系は安定である。
  **ラウスの方法**は、根を求めずに係数だけでこれを調べる。最高次の係数を正にして
  $$a_0s^n+a_1s^{n-1}+\cdots+a_n=0$$
  と整理する。係数に零や負のものがあれば、その時点で安定ではない。すべて正なら**ラウス表**を作る。
  1. 第1行に $a_0,a_2,\ldots$、第2行に $a_1,a_3,\ldots$ と一つおきに並べる。
  2. 第3行は $b_1=(a_1a_2-a_0a_3)/a_1$、$b_2=(a_1a_4-a_0a_5)/a_1$ とする。ない係数は零とみなす。
  3. 以下も直前の2行から同じ計算をして、$s^0$ の行まで進める。
  第1列がすべて正なら安定で、**符号が変わる回数**が実部の正の根の個数になる。3次なら、条件は係数が正で $a_1a_2>a_0a_3$ となることである。係数を並べた行列の首座小行列式がすべて正かを調べる**フルビッツの方法**も、同じ条件を与える。
  ゲインを零から増やしたときに根が描く曲線を**根軌跡**という。一巡伝達関数の極から出発し、零点か無限遠へ向かう。共役な根が虚軸に達するゲインが**安定限界**で、このとき系は持続振動する。
pitfalls:
  - 調べるのは一巡伝達関数の分母ではない。$1+GH=0$ の分母を払った「分母＋分子」の多項式である。
  - 係数がすべて正というだけで安定といえるのは、2次までである。3次以上では表を作って確かめる。
example:
  problem: 一巡伝達関数が $\frac{K}{(s+1)(s+2)(s+4)}$ の負帰還系が安定となる、正のゲイン $K$ の範囲を求める。
  solution: |
    分母と分子の和を零とおく。
    $$s^3+7s^2+14s+8+K=0$$
    係数はすべて正なので、ラウス表の $s^1$ の行が正であればよい。
    $$7\times14-(8+K)>0$$
    したがって $K<90$ である。$K=90$ では左辺が $(s+7)(s^2+14)$ となり、根 $\pm j3.74$ が虚軸上に来る。
  given: { a: 1, b: 2, c: 4 }
  results:
    - (a + b + c)*(a*b + b*c + c*a) - a*b*c
    - sqrt(a*b + b*c + c*a)
questions:
  - id: fourth-order-array
    form: blanks
    difficulty: 2
    tags: [安定判別]
    needsPaper: true
    stem: |
      特性方程式 $s^4+2s^3+3s^2+10s+8=0$ のラウス表を、行を定数倍せずに作る。第1列は上から 1、2、(ア) 、(イ) 、8 となる。したがって、実部が正の根は (ウ) 個である。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) −2　(イ) 18　(ウ) 2
      why: |
        $s^4$ の行は 1、3、8、$s^3$ の行は 2、10 である。$s^2$ の行の先頭は
        $$\frac{2\times3-1\times10}{2}=-2$$
        で、その隣には 8 が下りる。$s^1$ の行は、直前の2行から同じように求める。
        $$\frac{(-2)\times10-2\times8}{-2}=18$$
        第1列の符号は、2 から −2 へ、−2 から 18 へと2回変わるので、実部が正の根は2個ある。方程式の係数がすべて正でも、安定とは限らない例である。
    wrong:
      - text: (ア) 2　(イ) 2　(ウ) 0
        why: $s^2$ の行で、たすき掛けの引く順序を逆にしている。すぐ上の行の先頭を含む積 $2\times3$ から、$1\times10$ を引く。
      - text: (ア) −2　(イ) 18　(ウ) 1
        why: 表は正しいが、負の要素の個数を数えている。根の個数に等しいのは、符号が変わる回数である。
      - text: (ア) 2　(イ) −2　(ウ) 2
        why: 二つの要素とも、たすき掛けを行列式と同じ順序で引いている。ラウス表はその逆順で、根の個数が合うのは偶然である。
      - text: (ア) 2　(イ) −2　(ウ) 1
        why: たすき掛けの引く順序を2回とも逆にしたうえ、符号の変化ではなく負の要素の個数を数えている。
  - id: integral-gain-limit
    form: symbolic
    difficulty: 3
    tags: [安定判別]
    needsPaper: true
    figure: controller-loop
    stem: 二次遅れの制御対象を、図のように比例ゲイン $K_P$、積分ゲイン $K_I$ の制御器で制御する。$K_P$ を一定にして $K_I$ を増やしていくと、系は安定限界に達して持続振動した。このときの $K_I$ と、振動の角周波数 $\omega$ の組合せはどれか。$a$、$b$、$K_P$ は正の定数とする。
    given: { a: 1.7, b: 2.3, K_P: 1.2 }
    steps: |
      requiredGain(w) = -j*w*((j*w)^2 + a*j*w + b + K_P)
      imaginaryPart(w) = im(requiredGain(w))
      frequency = findRoot(imaginaryPart, 0.1, 20)
    position: 4
    answer:
      text: $K_I=a(b+K_P)$、$\omega=\sqrt{b+K_P}$
      value: [re(requiredGain(frequency)), frequency]
      why: |
        一巡伝達関数に1を足して零とおき、分母を払う。
        $$s(s^2+as+b)+K_Ps+K_I=0$$
        $$s^3+as^2+(b+K_P)s+K_I=0$$
        ラウス表の $s^1$ の行は $b+K_P-K_I/a$ で、これが零になる $K_I=a(b+K_P)$ が安定限界である。
        振動の角周波数は、一つ上の $s^2$ の行から作る補助方程式で求まる。
        $$as^2+K_I=0$$
        $$s=\pm j\sqrt{b+K_P}$$
        実際、このとき特性方程式は $(s+a)(s^2+b+K_P)=0$ と因数分解できる。
    wrong:
      - text: $K_I=ab$、$\omega=\sqrt{b}$
        why: 比例動作の項 $K_Ps$ を落とした、積分制御だけの場合の限界である。$K_P$ は $s$ の係数に加わる。
      - text: $K_I=ab-K_P$、$\omega=\sqrt{b}$
        why: 制御器を通分するときに $(K_P+K_I)/s$ としている。分子は $K_Ps+K_I$ であり、$K_P$ は定数項に入らない。
      - text: $K_I=ab-K_P$、$\omega=\sqrt{ab}$
        why: $K_P$ を定数項に入れたうえ、補助方程式の $s^2$ の係数 $a$ を落として角周波数を求めている。
      - text: $K_I=a(b+K_P)$、$\omega=\sqrt{a(b+K_P)}$
        why: 限界のゲインは正しいが、補助方程式を $s^2+K_I=0$ としている。$s^2$ の行の先頭は $a$ である。
figures:
  root-locus:
    alt: 実軸上の極−1、−2、−4から出る根軌跡。ゲインを増やすと二つの根が実軸を離れて右へ曲がり、虚軸を越えて不安定な右半平面に入る。
    draw:
      - plot: [20, 25, 250, 200]
        x: [-6, 2.6]
        y: [-5.4, 5.4]
        xLabel: $\mathrm{Re}$
        yLabel: $\mathrm{Im}$
        draw:
          - { polygon: [-6, -5.4, 0, -5.4, 0, 5.4, -6, 5.4], fill: tint, color: blue, weight: none }
          - { line: [-2, 0, -1, 0], color: accent }
          - { arrow: [-4, 0, -5.8, 0], color: accent }
          - { curve: ['(-7 + sqrt(7 + 3*t^2))/3', 't'], domain: [-5.2, 5.2], head: both }
          - { fault: [-1, 0], color: ink }
          - { fault: [-2, 0], color: ink }
          - { fault: [-4, 0], color: ink, label: '$K=0$', side: bottom, small: true }
          - { dot: [0, 3.742], color: accent, label: 安定限界, side: bottom-right, small: true }
          - { dot: [0, -3.742], color: accent }
          - { note: [-4, 1.5], text: 安定, color: blue }
          - { note: [1.4, 1.2], text: 不安定 }
  controller-loop:
    alt: 制御器KP+KI/sと、制御対象1/(s²+as+b)が直列につながり、出力をそのまま負帰還するブロック線図。
    draw:
      - { arrow: [0, 40, 27, 40] }
      - { junction: [34, 40], label: '$-$', side: bottom-right }
      - { note: [22, 28], text: '$+$', small: true }
      - { arrow: [41, 40, 64, 40] }
      - { box: [64, 14, 88, 52], text: '$K_P+\dfrac{K_I}{s}$', fill: tint, color: accent }
      - { arrow: [152, 40, 172, 40] }
      - { box: [172, 14, 100, 52], text: '$\dfrac{1}{s^2+as+b}$' }
      - { arrow: [272, 40, 312, 40] }
      - { dot: [288, 40] }
      - { arrow: [288, 40, 288, 92, 34, 92, 34, 47] }
