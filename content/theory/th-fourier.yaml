title: ひずみ波のフーリエ級数と実効値
basics: [th-sinusoid, th-calculus]
overview: |
  ## 正弦波の和に分ける
  周期的であるが正弦波ではない波形を**ひずみ波**（非正弦波交流）という。ひずみ波は、一定の**直流分**（直流成分）と、平均が零の**交流分**（交流成分）からなる。交流分はさらに、同じ周期の正弦波である**基本波**と、その整数倍の周波数の**高調波**に分解できる。周波数が $n$ 倍のものを第 $n$ 調波、$n$ を**次数**という。
  ![基本波に第3調波を加えると方形波に近づく](harmonic-synthesis)
  この和が**フーリエ級数**である。基本波の角周波数を $\omega$、$\theta=\omega t$ として次のように書く。$\sum$ は、$n=1$ から順にすべての項を足すことを表す。
  $$v=V_0+\sum_{n=1}^{\infty}(a_n\cos n\theta+b_n\sin n\theta)$$
  ## 係数を求める
  直流分 $V_0$ は1周期の平均値である。**フーリエ係数** $a_n$、$b_n$ を求めるには、三角関数の**直交性**を使う。次数の異なる正弦波の積や、sin と cos の積は、1周期で積分すると零になるという性質である。両辺に $\sin n\theta$ を掛けて積分すると、右辺には $b_n\sin^2n\theta$ の積分である $\pi b_n$ だけが残る。$a_n$ なら $\cos n\theta$ を掛ける。
  $$a_n=\frac{1}{\pi}\int_0^{2\pi}v\cos n\theta\,d\theta$$
  $$b_n=\frac{1}{\pi}\int_0^{2\pi}v\sin n\theta\,d\theta$$
  波形が正弦波の一部でできているときは、次の式で積をなくしてから積分する。
  $$\sin^2\theta=\frac{1-\cos2\theta}{2}$$
  $$\sin\theta\cos\theta=\frac{\sin2\theta}{2}$$
  第 $n$ 調波の振幅は $\sqrt{a_n^2+b_n^2}$ で、これを次数の順に並べたものを**スペクトル**という。
  ## 対称性で項を絞る
  | 対称性 | 条件 | 残る項 |
  | **奇関数** | 原点について対称 | sin |
  | **偶関数** | 縦軸について対称 | 直流分とcos |
  | **半波対称** | 半周期後に正負が反転 | 奇数次 |
  ![三つの対称性](symmetries)
  半波対称の波形は**対称波**とも呼ばれ、奇数次の係数は半周期だけ積分して2倍すればよい。例えば $0<\theta<\pi$ で $V_m$、残りの半周期で $-V_m$ となる**方形波**は、奇関数で半波対称だから、奇数次の sin の項だけをもつ。
  $$b_n=\frac{2}{\pi}\int_0^{\pi}V_m\sin n\theta\,d\theta$$
  $$b_n=\frac{2V_m}{n\pi}(1-\cos n\pi)=\frac{4V_m}{n\pi}$$
  最大値が $V_m$ で正負対称の**三角波**も奇数次だけを含み、振幅は $8V_m/(n\pi)^2$ と速く減る。**のこぎり波**や**半波整流波**は半波対称でないので、偶数次を含む。なお、値が跳ぶ波形の級数を途中で打ち切ると、項を増やしても跳びの両側に行き過ぎが残る。これを**ギブス現象**という。
  ## 実効値とひずみ率
  $v$ を2乗して平均すると、直交性により異なる成分どうしの積は消え、各成分の2乗平均の和になる（**パーセバルの等式**）。各調波の実効値（振幅の $1/\sqrt{2}$ 倍）を $V_1$、$V_2$、… とすると、全体の**実効値**は次式であり、各調波の位相にはよらない。
  $$V=\sqrt{V_0^2+V_1^2+V_2^2+\cdots}$$
  基本波の実効値に対する高調波全体の実効値の比 $k$ を**ひずみ率**（THD、Total Harmonic Distortion）という。波形から $V$ が直接求まるなら、無限個の高調波を足す代わりに、全体から直流分と基本波を除けばよい。
  $$k=\frac{\sqrt{V_2^2+V_3^2+\cdots}}{V_1}=\frac{\sqrt{V^2-V_0^2-V_1^2}}{V_1}$$
  一つの次数についての比 $V_n/V_1$ は**高調波含有率**という。波形の目安には、実効値を絶対値の平均で割った**波形率**と、最大値を実効値で割った**波高率**も使う。
formulas:
  - name: フーリエ係数
    tex: |
      a_n=\frac{1}{\pi}\int_0^{2\pi}v\cos n\theta\,d\theta
      b_n=\frac{1}{\pi}\int_0^{2\pi}v\sin n\theta\,d\theta
    note: $v$ は周期 $2\pi$ の波形、$n$ は1以上の次数。第 $n$ 調波の振幅は $\sqrt{a_n^2+b_n^2}$ である。
  - name: 方形波のフーリエ級数
    tex: v=\frac{4V_m}{\pi}\Bigl(\sin\theta+\frac{\sin3\theta}{3}+\cdots\Bigr)
    note: $0<\theta<\pi$ で $V_m$、残りの半周期で $-V_m$ の波形。奇数次だけを含み、振幅は次数に反比例する。
  - name: ひずみ波の実効値
    tex: V=\sqrt{V_0^2+V_1^2+V_2^2+\cdots}
    note: $V_0$ は直流分、$V_1$ は基本波の実効値、$V_2$ 以降は各高調波の実効値。
  - name: ひずみ率
    tex: k=\frac{\sqrt{V_2^2+V_3^2+\cdots}}{V_1}
    note: $V_1$ は基本波、$V_2$ 以降は各高調波の実効値。直流分は含めない。
pitfalls:
  - 係数 $a_n$、$b_n$ から決まる $\sqrt{a_n^2+b_n^2}$ は、第 $n$ 調波の振幅である。実効値に直すときは $\sqrt{2}$ で割るが、直流分は割らずにそのまま使う。
  - 周波数の異なる成分の実効値は、足すときも引くときも2乗してから計算する。
  - ひずみ率の分母は基本波の実効値であり、波形全体の実効値ではない。
example:
  problem: 直流分 20 V、振幅 120 V の基本波、振幅 40 V の第3調波、振幅 30 V の第5調波からなる電圧の実効値とひずみ率を求める。
  solution: |
    正弦波の実効値の2乗は、振幅の2乗の半分である。
    $$V^2=20^2+\frac{120^2+40^2+30^2}{2}=8850$$
    $$V\fallingdotseq94.1\ \mathrm{V}$$
    ひずみ率は比なので振幅のまま計算できる。直流分は高調波に含めない。
    $$k=\frac{\sqrt{40^2+30^2}}{120}\fallingdotseq0.417$$
  given: { V_0: 20, A_1: 120, A_3: 40, A_5: 30 }
  results:
    - sqrt(V_0^2 + (A_1^2 + A_3^2 + A_5^2)/2)
    - hypot(A_3, A_5)/A_1
mnemonic:
  phrase: 奇妙なサイン、偶然こさえて、半端は奇数
  meaning: 「奇」関数は sin の項、「偶」関数は cos（こさ）の項と直流分、「半波」対称の波形は奇数次の項だけが残る。
questions:
  - id: stepped-wave-fundamental
    form: symbolic
    difficulty: 3
    tags: [ひずみ波]
    needsPaper: true
    figure: stepped-current
    stem: 周期 $2\pi$ の電流 $i$ が図のように、$\pi/6<\theta<5\pi/6$ で $I$、$7\pi/6<\theta<11\pi/6$ で $-I$、その他の区間で零となる。ただし $\theta=\omega t$ である。この電流に含まれる基本波の実効値を表す式はどれか。
    given: { I: 1.7 }
    steps: |
      positivePart(x) = I*exp(-j*x)
      negativePart(x) = -I*exp(-j*x)
      amplitude = abs(integrate(positivePart, pi/6, 5*pi/6) + integrate(negativePart, 7*pi/6, 11*pi/6))/pi
    position: 4
    answer:
      text: $\frac{\sqrt{6}}{\pi}I$
      value: amplitude/sqrt(2)
      why: |
        波形は奇関数なので、基本波は $b_1\sin\theta$ だけである。$i\sin\theta$ の積分は正負の半波で等しいから、正の半波の分を2倍する。
        $$b_1=\frac{2}{\pi}\int_{\pi/6}^{5\pi/6}I\sin\theta\,d\theta$$
        $\sin\theta$ の積分は $-\cos\theta$ である。
        $$b_1=\frac{2I}{\pi}\Bigl(\cos\frac{\pi}{6}-\cos\frac{5\pi}{6}\Bigr)=\frac{2\sqrt{3}}{\pi}I$$
        これは振幅なので、実効値に直す。
        $$I_1=\frac{b_1}{\sqrt{2}}=\frac{\sqrt{6}}{\pi}I\fallingdotseq0.780I$$
        波形全体の実効値 $0.816I$ より、高調波を除いた分だけ小さい。三相ブリッジ整流回路の交流側に現れる波形である。
    wrong:
      - text: $\frac{2\sqrt{3}}{\pi}I$
        value: amplitude
        why: フーリエ係数そのもので、基本波の振幅である。実効値にするには $\sqrt{2}$ で割る。
      - text: $\frac{2\sqrt{2}}{\pi}I$
        why: $0$ から $\pi$ まで積分した、休止区間のない方形波の値である。電流が零の区間は積分から除く。
      - text: $\sqrt{\frac{2}{3}}I$
        why: 2乗平均の平方根をとった波形全体の実効値であり、高調波の分まで含んでいる。
      - text: $\frac{\sqrt{2}}{\pi}I$
        why: 積分の両端を代入するとき、$\cos(\pi/6)$ の値を $\sqrt{3}/2$ でなく $1/2$ と取り違えている。
  - id: square-wave-distortion
    form: numeric
    difficulty: 2
    tags: [ひずみ波]
    needsPaper: true
    stem: |
      最大値 $V_m$ が 100 V で正負対称の方形波電圧は、奇数次の項が限りなく続く次の級数で表される。
      $$v=\frac{4V_m}{\pi}\Bigl(\sin\omega t+\frac{\sin3\omega t}{3}+\cdots\Bigr)$$
      すべての次数の高調波を含めたとき、この電圧のひずみ率に最も近いものはどれか。
    given: { V_m: 100 }
    steps: |
      projection(x) = V_m*sin(x)
      V_1 = 2/pi*integrate(projection, 0, pi)/sqrt(2)
      V_h = sqrt(V_m^2 - V_1^2)
    position: 5
    answer:
      text: 48%
      value: 100*V_h/V_1
      why: |
        ひずみ率は、高調波全体の実効値 $V_h$ を基本波の実効値 $V_1$ で割った値である。無限個の高調波を足す代わりに、全体から基本波を除く。
        方形波は2乗すると一定値になるので、全体の実効値は最大値と同じ 100 V である。
        $$V_1=\frac{4\times100}{\sqrt{2}\,\pi}\fallingdotseq90.03\ \mathrm{V}$$
        $$V_h=\sqrt{100^2-90.03^2}\fallingdotseq43.5\ \mathrm{V}$$
        $$\frac{V_h}{V_1}=\frac{43.5}{90.03}\fallingdotseq0.48$$
        第7調波までで打ち切ると 41% にしかならない。方形波の高調波は減り方が遅く、高次の分も無視できない。
    wrong:
      - text: 11%
        value: 100*(V_m - V_1)/V_1
        why: 高調波の実効値を、100 V と 90 V の単純な差としている。実効値の差は2乗どうしでとる。
      - text: 23%
        value: 100*V_h^2/V_1^2
        why: 高調波と基本波の実効値を2乗したまま比べている。最後に平方根をとる必要がある。
      - text: 33%
        value: 100*(4*V_m/(3*pi*sqrt(2)))/V_1
        why: 第3調波だけの含有率である。第5調波以上の成分も分子に入る。
      - text: 44%
        value: 100*V_h/V_m
        why: 高調波の実効値を全体の実効値 100 V で割っている。分母は基本波の実効値である。
  - id: sawtooth-components
    form: blanks
    difficulty: 2
    tags: [ひずみ波]
    needsPaper: false
    figure: sawtooth
    stem: |
      のこぎり波電圧 $v$ は図のように、$t=0$ から周期 $T$ の間に零から $V_m$ まで直線的に増え、瞬時に零へ戻ることを繰り返す。これをフーリエ級数に展開すると直流分は (ア) であり、残りの交流分は (イ) の項で表される。また、含まれる高調波のうち次数が最も低いものは (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) $V_m/2$　(イ) sin　(ウ) 第2調波
      why: |
        直流分は平均値で、三角形の面積 $V_mT/2$ を周期 $T$ で割った $V_m/2$ である。
        この分だけ波形を下げると原点対称の奇関数になるので、交流分は sin の項で表される。
        偶数次が消えるのは、半周期ずらして正負を反転すると元に重なる場合である。のこぎり波は反転すると右下がりになって重ならず、第2調波などの偶数次が残る。実際の級数は $\omega=2\pi/T$ として次のとおりである。
        $$v=\frac{V_m}{2}-\frac{V_m}{\pi}\sum_{n=1}^{\infty}\frac{\sin n\omega t}{n}$$
    wrong:
      - text: (ア) $V_m/2$　(イ) sin　(ウ) 第3調波
        why: 奇関数であることと、奇数次だけを含むことを混同している。偶数次が消える条件は半波対称である。
      - text: (ア) $V_m/2$　(イ) cos　(ウ) 第3調波
        why: $t=0$ を谷として同じ傾きで上り下りする三角波の性質である。のこぎり波は縦軸対称でも半波対称でもない。
      - text: (ア) $V_m/\sqrt{3}$　(イ) cos　(ウ) 第2調波
        why: $V_m/\sqrt{3}$ は平均値でなく実効値である。また、cos の項で表せるのは縦軸対称の波形である。
      - text: (ア) $V_m/\sqrt{3}$　(イ) sin　(ウ) 第3調波
        why: 直流分に実効値を当てている。さらに、交流分は半波対称ではないので第2調波などが残る。
terms:
  - id: distortion-factor
    core: true
    sentence: 正弦波でない交流について、高調波全体の実効値を基本波の実効値で割った値を [[1]] という。
    answer: ひずみ率
    aliases: [歪率, 歪み率, THD, 全高調波ひずみ率, 総合ひずみ率]
    distractors: [波形率, 波高率, 脈動率, 基本波力率]
    note: 波形率は実効値を平均値で、波高率は最大値を実効値で割った値である。
  - id: half-wave-symmetry
    core: true
    sentence: 周期波形をフーリエ級数に展開したとき、直流分と偶数次の高調波が必ず零になるのは、波形が [[1]] の場合である。
    answer: 半波対称
    aliases: [対称波, 半波対称性]
    distractors: [奇関数, 偶関数, のこぎり波, 半波整流波]
    note: 半周期ずらして正負を反転すると元に重なる波形である。奇関数でも、のこぎり波は偶数次を含む。
  - id: odd-function
    sentence: 周期波形のフーリエ級数が、直流分も cos の項も含まず、必ず sin の項だけになるのは、波形が [[1]] の場合である。
    answer: 奇関数
    aliases: [奇関数波, 原点対称]
    distractors: [偶関数, 半波対称, 全波整流波, 連続関数]
    note: 縦軸について対称な偶関数では、直流分と cos の項だけが残る。
  - id: parseval-identity
    sentence: ひずみ波の2乗平均が、直流分の2乗と各調波の実効値の2乗をすべて足した値になるという関係を [[1]] という。
    answer: パーセバルの等式
    aliases: [パーセバルの定理, パーシバルの定理, パーセヴァルの等式]
    distractors: [テレゲンの定理, ブロンデルの定理, ミルマンの定理, オイラーの公式]
figures:
  harmonic-synthesis:
    alt: 基本波に振幅3分の1の第3調波を加えると、合成波の山が平らになり、破線の方形波に近づく。
    draw:
      - plot: [30, 20, 250, 160]
        x: [0, 6.5]
        y: [-1.45, 1.45]
        xLabel: $\theta$
        yLabel: $v$
        draw:
          - { line: [0, 1, 3.1416, 1, 3.1416, -1, 6.2832, -1, 6.2832, 0], dashed: true, weight: thin, color: muted }
          - { curve: '4/pi*sin(x)', domain: [0, 6.2832], color: blue, weight: thin, label: 基本波, labelAt: 0.25, side: top }
          - { curve: '4/(3*pi)*sin(3*x)', domain: [0, 6.2832], color: orange, weight: thin, label: 第3調波, labelAt: 0.75, side: top }
          - { curve: '4/pi*(sin(x) + sin(3*x)/3)', domain: [0, 6.2832] }
          - { note: [3.2, 1.3], text: 合成波, color: accent }
  stepped-current:
    alt: 位相が6分のπから6分の5πまでI、6分の7πから6分の11πまでマイナスIで、その他は零となる電流波形。
    draw:
      - plot: [40, 20, 250, 130]
        x: [0, 12.4]
        y: [-1.25, 1.25]
        xLabel: $\theta$
        yLabel: $i$
        xTicks: [[1, '$\pi/6$'], [5, '$5\pi/6$'], [12, '$2\pi$']]
        yTicks: [[1, '$I$'], 0, [-1, '$-I$']]
        draw:
          - { line: [0, -1, 7, -1], dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 1, 0, 1, 1, 5, 1, 5, 0, 7, 0, 7, -1, 11, -1, 11, 0, 12, 0], color: accent, weight: thick }
          - { note: [7, 0.25], text: '$7\pi/6$', small: true }
          - { note: [11, 0.25], text: '$11\pi/6$', small: true }
  sawtooth:
    alt: 周期Tごとに零から最大値Vmまで直線的に増え、瞬時に零へ戻る電圧波形。
    draw:
      - plot: [40, 20, 240, 90]
        x: [0, 3.1]
        y: [0, 1.1]
        xLabel: $t$
        yLabel: $v$
        xTicks: [0, [1, '$T$'], [2, '$2T$'], [3, '$3T$']]
        yTicks: [[1, '$V_m$']]
        draw:
          - { line: [0, 1, 3, 1], dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 1, 1, 1, 0, 2, 1, 2, 0, 3, 1, 3, 0], color: accent }
  symmetries:
    alt: 上から、原点について対称なのこぎり波、縦軸について対称な半波整流波、半周期ごとに正負が反転する波形。順に奇関数、偶関数、半波対称の例である。
    draw:
      - plot: [90, 14, 200, 56]
        x: [-2.1, 2.1]
        y: [-1.1, 1.1]
        xLabel: $\theta$
        draw:
          - { line: [-2, 0, -1, 1, -1, -1, 1, 1, 1, -1, 2, 0], color: accent }
      - plot: [90, 104, 200, 40]
        x: [-2.1, 2.1]
        y: [0, 1.1]
        xLabel: $\theta$
        draw:
          - { curve: 'max(cos(pi*x), 0)', domain: [-2, 2] }
      - plot: [90, 184, 200, 56]
        x: [-2.1, 2.1]
        y: [-1.1, 1.1]
        xLabel: $\theta$
        draw:
          - { line: [-2, 0.3, -1.3, 1, -1.3, 0, -0.3, -1, -0.3, 0, 0.7, 1, 0.7, 0, 1.7, -1, 1.7, 0, 2, 0.3], color: accent }
      - { note: [20, 42], text: 奇関数, align: left }
      - { note: [20, 128], text: 偶関数, align: left }
      - { note: [20, 212], text: 半波対称, align: left }
