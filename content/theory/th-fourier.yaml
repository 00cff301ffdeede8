title: ひずみ波のフーリエ級数と実効値
basics: [th-sinusoid, th-calculus]
figure: harmonic-synthesis
overview: |
  周期的なひずみ波は、**直流分**、同じ周期の**基本波**、その整数倍の周波数の**高調波**の和に分解できる。これがフーリエ級数で、$\theta=\omega t$ として次のように書く。
  $$v=V_0+\sum_{n=1}^{\infty}(a_n\cos n\theta+b_n\sin n\theta)$$
  $V_0$ は1周期の平均値である。次数の異なる正弦波の積は1周期で積分すると消えるので、$\sin n\theta$ を掛けて積分すれば $b_n$ だけを取り出せる。$a_n$ なら $\cos n\theta$ を掛ける。
  $$b_n=\frac{1}{\pi}\int_0^{2\pi}v\sin n\theta\,d\theta$$
  積分の前に対称性を調べると、残る項を絞り込める。
  | 対称性 | 形 | 残る項 |
  | 奇関数 | 原点対称 | sin |
  | 偶関数 | 縦軸対称 | 直流分とcos |
  | 半波対称 | 半周期後に正負が反転 | 奇数次 |
  正負対称の方形波と三角波は奇数次だけを含む。最大値を $V_m$ とすると、第 $n$ 調波の振幅は方形波が $4V_m/(n\pi)$、三角波が $8V_m/(n\pi)^2$ である。
  各調波の実効値を $V_1$、$V_2$、… とすると、全体の**実効値** $V$ と**ひずみ率** $k$ は次式になる。
  $$V=\sqrt{V_0^2+V_1^2+V_2^2+\cdots}$$
  $$k=\frac{\sqrt{V_2^2+V_3^2+\cdots}}{V_1}$$
  三種では分解済みの式から出発したが、二種では波形から成分を求める力も必要になる。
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
