title: 周波数応答とボード線図
basics: [mc-transfer-function]
prerequisites: [mc-step-response]
overview: |
  ## 周波数応答
  安定な線形の要素に正弦波を加えると、定常状態の出力は同じ周波数の正弦波になる。振幅の比と位相のずれが角周波数 $\omega$ によって変わる様子が**周波数応答**で、これを使う見方を**周波数領域**での評価という。伝達関数に $s=j\omega$ を代入した**周波数伝達関数** $G(j\omega)$ の絶対値が振幅の比を、偏角が位相のずれを与える。
  **ボード線図**は、対数目盛の $\omega$ に対して**ゲイン** $20\log_{10}|G(j\omega)|$ [dB] と**位相**を別々に描く。要素の積がゲインでも位相でも和になるので、基本要素の図を足し合わせれば全体が描ける。dec（デカード）は周波数が10倍になる幅である。
  | 要素 | 傾き [dB/dec] | 位相 |
  | $1/s$ | −20 | −90° |
  | $1/(1+Ts)$ | 0 → −20 | 0° → −90° |
  | $1+Ts$ | 0 → +20 | 0° → +90° |
  | 二次遅れ | 0 → −40 | 0° → −180° |
  | $e^{-Ls}$ | 0 | $-\omega L$ [rad] |
  ## 折れ線近似
  ![一次遅れ要素のボード線図](first-order-lag)
  時定数 $T$ の一次遅れの分母 $1+j\omega T$ は、低周波では1、高周波では $j\omega T$ とみなせる。境目の $\omega=1/T$ が**折れ点角周波数**で、ゲインはここで折れる2本の直線で近似できる。折れ点では分母が $1+j$ になるから、実際のゲインは折れ線より約 3 dB 低く、位相は −45° である。
  逆に、折れ線から伝達関数を読める。
  1. 低周波側が水平なら定数 $K$、−20 dB/dec なら $K/s$ とおく。
  2. 傾きが 20 dB/dec 下がる折れ点 $\omega_1$ では分母に、上がる折れ点では分子に、$1+s/\omega_1$ を掛ける。
  3. 低周波側の直線上の1点から $K$ を決める。$K/s$ なら、その点の倍率が $K/\omega$ である。
  ## むだ時間と最小位相系
  **むだ時間要素** $e^{-Ls}$ は、配管での輸送のように、波形を変えずに時間 $L$ だけ遅らせる。ゲインは 0 dB のままで、位相だけが周波数に比例して際限なく遅れる。むだ時間を含まず、実部が正の極も零点もない系を**最小位相系**という。上の手順のようにゲイン特性だけから位相まで決められるのは、この場合である。
  ## 閉ループの周波数特性
  一巡伝達関数の周波数応答を**開ループ周波数特性**、目標値から制御量までのものを**閉ループ周波数特性**という。後者のゲインは、目標値によく追従する低周波ではほぼ1倍で、追従できない高周波では下がる。
  ![閉ループのゲイン特性](closed-loop-gain)
  ゲインが低周波の値の $1/\sqrt2$ 倍（−3 dB）に下がる角周波数 $\omega_b$ を**帯域幅**（バンド幅）という。広いほど速応性がよいが、雑音も通しやすい。
  途中に現れる山の高さ $M_p$ を**共振値**（**ピーク値**、ピークゲイン）、その位置 $\omega_p$ を**共振角周波数**という。共振値は安定度の尺度で、大きいほどステップ応答が振動的になる。固有角周波数 $\omega_n$、減衰係数 $\zeta$ の二次遅れ系では、$u=\omega/\omega_n$ とおくと、振幅の比は
  $$M=\frac{1}{\sqrt{(1-u^2)^2+(2\zeta u)^2}}$$
  である。根号の中は $u^2=1-2\zeta^2$ で最小値 $4\zeta^2(1-\zeta^2)$ をとる。したがって山ができるのは $\zeta<1/\sqrt2$ のときで、その高さは $\zeta$ だけで決まる。
formulas:
  - name: 一次遅れ要素のゲインと位相
    tex: |
      g=-10\log_{10}(1+\omega^2T^2)
      \theta=-\tan^{-1}\omega T
    note: 時定数 $T$ の要素 $1/(1+Ts)$ のゲイン $g$ [dB] と位相 $\theta$。$\omega=1/T$ で約 −3 dB、−45° になる。
  - name: 二次遅れ系の共振角周波数と共振値
    tex: |
      \omega_p=\omega_n\sqrt{1-2\zeta^2}
      M_p=\frac{1}{2\zeta\sqrt{1-\zeta^2}}
    note: $\omega_n$ は固有角周波数、$\zeta$ は減衰係数。標準形で $0<\zeta<1/\sqrt2$ のときに成り立つ。
pitfalls:
  - 折れ点角周波数は時定数の逆数である。折れ点が 5 rad/s なら、因数は $1+5s$ ではなく $1+0.2s$ になる。
  - むだ時間による遅れ $\omega L$ の単位はラジアンである。度で求めた他の位相と足す前に、$180/\pi$ を掛ける。
example:
  problem: $G(s)=100/(1+0.2s)$ のゲインを折れ線で近似し、低周波のゲイン、折れ点、0 dB になる角周波数を求める。
  solution: |
    低周波では $20\log_{10}100=40\ \mathrm{dB}$ で水平である。折れ点は
    $$\omega=\frac{1}{0.2}=5\ \mathrm{rad/s}$$
    で、その先は周波数が10倍になるごとに 20 dB 下がる。40 dB 下がるのは2デカード先なので、0 dB になるのは 500 rad/s である。
  given: { K: 100, T: 0.2 }
  results:
    - 20*log10(K)
    - 1/T
    - K/T
questions:
  - id: gain-at-frequency
    form: numeric
    difficulty: 1
    tags: [伝達関数と応答]
    needsPaper: true
    stem: 一次遅れ要素 $G(s)=\frac{100}{s+4}$ に、角周波数 3 rad/s の正弦波を加える。この周波数でのゲインに最も近いものはどれか。折れ線近似は使わず、$\log_{10}2=0.301$ とする。
    given: { K: 100, a: 4, omega: 3 }
    steps: |
      magnitude = abs(K/(j*omega + a))
    position: 3
    answer:
      text: 26 dB
      value: 20*log10(magnitude)
      why: |
        $s=j3$ を代入し、交流回路のインピーダンスと同じ要領で絶対値をとる。
        $$|G(j3)|=\frac{100}{\sqrt{4^2+3^2}}=20$$
        振幅の比をデシベルに直す。$20=2\times10$ と分ければ、対数は和になる。
        $$20\log_{10}20=20\times(0.301+1)\fallingdotseq26\ \mathrm{dB}$$
        折れ点 4 rad/s の少し手前なので、直流のゲイン 28 dB からの低下が 3 dB より小さいことと合う。
    wrong:
      - text: 13 dB
        value: 10*log10(magnitude)
        why: 電力の比に使う $10\log_{10}$ で換算している。伝達関数の絶対値は振幅の比なので、係数は 20 である。
      - text: 20 dB
        value: magnitude
        why: 振幅の比である 20 を、対数をとらずにデシベルの値としている。20 dB は10倍に当たる。
      - text: 28 dB
        value: 20*log10(K/a)
        why: $s=0$ とした直流のゲイン（25倍）である。折れ点に近い周波数では、分母の虚部を無視できない。
      - text: 38 dB
        value: 20*log10(abs(K/(1 + j*omega/a)))
        why: 分母を $1+0.25s$ に直すとき、分子を 4 で割り忘れて 100 のままにしている。
  - id: transfer-function-from-asymptotes
    form: symbolic
    difficulty: 2
    tags: [伝達関数と応答]
    needsPaper: true
    figure: gain-asymptotes
    stem: ゲイン特性の折れ線近似が図のようになる要素がある。この要素の伝達関数を表す式はどれか。右半平面の極や零点、むだ時間は含まないものとする。
    given: { s: 1.3, lowerCorner: 4, upperCorner: 20, cornerGain: 20 }
    steps: |
      gainError(K) = 20*log10(K/lowerCorner) - cornerGain
      gainConstant = findRoot(gainError, 1, 1000)
    position: 4
    answer:
      text: $\frac{40(1+0.05s)}{s(1+0.25s)}$
      value: gainConstant/s*(1 + s/upperCorner)/(1 + s/lowerCorner)
      why: |
        低周波側の傾きが −20 dB/dec なので、積分要素 $K/s$ を含む。4 rad/s で傾きが急になるのは分母の $1+s/4$、20 rad/s で元へ戻るのは分子の $1+s/20$ による。
        $$G(s)=\frac{K(1+0.05s)}{s(1+0.25s)}$$
        最初の折れ点までの直線は $K/\omega$ を表す。4 rad/s で 20 dB、すなわち10倍だから
        $$\frac{K}{4}=10$$
        より $K=40$ である。低周波側の直線を延ばすと、$\omega=K$ の 40 rad/s で 0 dB を横切る。
    wrong:
      - text: $\frac{10(1+20s)}{s(1+4s)}$
        why: 折れ点角周波数をそのまま時定数とし、折れ点での10倍をゲイン定数としている。時定数は折れ点の逆数である。
      - text: $\frac{10(1+0.05s)}{s(1+0.25s)}$
        why: 折れ点での 20 dB をゲイン定数としている。積分要素があるとき、直線の高さがゲイン定数を示すのは 1 rad/s の位置である。
      - text: $\frac{10(1+0.25s)}{s(1+0.05s)}$
        why: 分母と分子の折れ点が逆で、これでは 4 rad/s から 20 rad/s までが水平になる。ゲイン定数にも折れ点での10倍を使っている。
      - text: $\frac{40(s+20)}{s(s+4)}$
        why: 折れ点は合っているが、因数の定数項を1にそろえずに 40 を掛けている。低周波で $200/s$ となり、5倍大きい。
  - id: phase-with-dead-time
    form: numeric
    difficulty: 2
    tags: [伝達関数と応答]
    needsPaper: true
    stem: むだ時間 $L$ を含む制御対象の伝達関数が $G(s)=\frac{e^{-Ls}}{s(1+Ts)}$ で表される。$L$ が 0.3 s、時定数 $T$ が 0.5 s のとき、角周波数 2 rad/s での位相の遅れに最も近いものはどれか。
    given: { L: 0.3, T: 0.5, omega: 2 }
    steps: |
      getLagDegrees(G) = -arg(G)*180/pi
      rationalPart = 1/(j*omega*(1 + j*omega*T))
      delay = exp(-j*omega*L)
    position: 5
    answer:
      text: 169°
      value: getLagDegrees(rationalPart*delay)
      why: |
        積の位相は、各要素の位相の和である。$s=j2$ として、遅れを一つずつ求める。
        積分要素 $1/(j\omega)$ は、周波数によらず 90° 遅れる。一次遅れは $\omega T=1$ なので 45° 遅れる。むだ時間 $e^{-j\omega L}$ の遅れは $\omega L$ [rad] である。
        $$2\times0.3\times\frac{180^\circ}{\pi}\fallingdotseq34^\circ$$
        $$90^\circ+45^\circ+34^\circ=169^\circ$$
        むだ時間の分は、周期 3.14 s のうち 0.3 s、つまり 360° の約1割と考えても確かめられる。
    wrong:
      - text: 79°
        value: getLagDegrees(delay/(1 + j*omega*T))
        why: 一次遅れとむだ時間の遅れだけを足している。分母の $s$ も 90° の遅れを生む。
      - text: 101°
        value: getLagDegrees(rationalPart/delay)
        why: むだ時間の項が分子にあるので、34° を進みとして引いている。指数が負だから、これも遅れである。
      - text: 135°
        value: getLagDegrees(rationalPart)
        why: むだ時間を無視している。むだ時間が変えないのはゲインであり、位相は遅らせる。
      - text: 152°
        value: getLagDegrees(rationalPart*exp(-j*L))
        why: むだ時間の 0.3 をそのままラジアンとして換算している。時間を位相にするには角周波数を掛ける。
terms:
  - id: bode-diagram
    sentence: 対数目盛の角周波数を横軸にとり、デシベルで表したゲインと位相を2本の曲線で描いた図を [[1]] という。
    answer: ボード線図
    aliases: [ボーデ線図, Bode線図]
    distractors: [ニコルス線図, ベクトル軌跡, 根軌跡, ブロック線図]
  - id: corner-frequency
    core: true
    sentence: 一次遅れ要素で、時定数の逆数に等しく、位相の遅れが 45° になる角周波数を [[1]] という。
    answer: 折れ点角周波数
    aliases: [折点角周波数, 折れ点周波数, コーナ周波数]
    distractors: [ゲイン交差角周波数, 位相交差角周波数, 共振角周波数, 減衰固有角周波数]
  - id: dead-time-element
    core: true
    sentence: ゲインはどの周波数でも 0 dB で、位相の遅れだけが周波数に比例して増え続ける伝達要素は [[1]] である。
    answer: むだ時間要素
    aliases: [無駄時間要素, 輸送遅れ]
    distractors: [一次遅れ要素, 二次遅れ要素, 積分要素, 比例要素]
  - id: minimum-phase-system
    sentence: 右半平面の極や零点も、むだ時間ももたず、ゲイン特性だけから伝達関数の形が定まる系を [[1]] という。
    answer: 最小位相系
    aliases: [最小位相推移系]
    distractors: [全域通過系, 条件付安定系, 線形時不変系, 直結フィードバック系]
  - id: bandwidth
    core: true
    sentence: 閉ループのゲインが低周波の値より 3 dB 下がる角周波数で表す、速応性の尺度を [[1]] という。
    answer: 帯域幅
    aliases: [バンド幅, 制御帯域, 遮断角周波数]
    distractors: [共振値, 共振角周波数, ゲイン交差角周波数, 比例帯]
    note: ゲイン交差角周波数も速応性の目安になるが、開ループの特性から読む。
  - id: resonant-peak
    core: true
    sentence: 閉ループ周波数特性のゲインの最大値で、大きいほど過渡応答が振動的になるものを [[1]] という。
    answer: 共振値
    aliases: [ピーク値, ピークゲイン, 共振ピーク, Mp]
    distractors: [行過ぎ量, ゲイン余裕, 帯域幅, 減衰係数]
    note: 時間領域でこれに対応する尺度が行過ぎ量である。
  - id: resonant-frequency
    sentence: 減衰の小さい二次遅れ系に正弦波を加えたとき、出力と入力の振幅の比がちょうど最大になる角周波数を [[1]] という。
    answer: 共振角周波数
    aliases: [ピーク角周波数, ピーク周波数]
    distractors: [固有角周波数, 折れ点角周波数, ゲイン交差角周波数, 位相交差角周波数]
    note: 固有角周波数の $\sqrt{1-2\zeta^2}$ 倍で、減衰がある限り固有角周波数より低い。
figures:
  first-order-lag:
    alt: 一次遅れ要素のボード線図。ゲインは折れ点1/Tから1デカード当たり20 dBで下がり、位相は0度から折れ点で−45度を通り−90度に近づく。
    draw:
      - plot: [50, 30, 230, 90]
        x: [0.01, 100]
        y: [0, 44]
        logX: true
        xLabel: $\omega$
        yLabel: ゲイン [dB]
        xTicks: [[0.1, '$0.1/T$'], [1, '$1/T$'], [10, '$10/T$']]
        yTicks: [[40, '0'], [20, '−20'], [0, '−40']]
        draw:
          - { line: [1, 0, 1, 40], dashed: true, weight: thin, color: muted }
          - { line: [0.01, 40, 1, 40, 100, 0], weight: thin }
          - { curve: '40 - 10*log10(1 + x^2)' }
          - { note: [25, 33], text: '−20 dB/dec', small: true }
      - plot: [50, 185, 230, 75]
        x: [0.01, 100]
        y: [0, 100]
        logX: true
        xLabel: $\omega$
        yLabel: 位相
        xTicks: [[0.1, '$0.1/T$'], [1, '$1/T$'], [10, '$10/T$']]
        yTicks: [[90, '0°'], [45, '−45°'], [0, '−90°']]
        draw:
          - { guide: [1, 45] }
          - { curve: '90 - atan(x)*180/pi', color: blue }
  gain-asymptotes:
    alt: ゲインの折れ線。傾きは4 rad/sまで−20 dB/dec、4から20 rad/sまで−40 dB/dec、その先は−20 dB/decで、4 rad/sでのゲインは20 dBである。
    draw:
      - plot: [45, 30, 250, 160]
        x: [0.6, 130]
        y: [-28, 40]
        logX: true
        xLabel: '$\omega$ [rad/s]（対数目盛）'
        yLabel: ゲイン [dB]
        yTicks: [0, 20]
        draw:
          - { guide: [4, 20] }
          - { line: [20, 0, 20, -7.96], dashed: true, weight: thin, color: muted }
          - { curve: '20*log10(40/x*max(1, x/20)/max(1, x/4))' }
          - { dot: [4, 20], color: accent }
          - { dot: [20, -7.96], color: accent }
          - { note: [4, 0], label: '4', side: bottom, small: true }
          - { note: [20, 0], label: '20', side: top, small: true }
          - { note: [1.5, 34], text: '−20 dB/dec', align: left, small: true }
          - { note: [7.6, 14], text: '−40 dB/dec', align: left, small: true }
          - { note: [50, -21], text: '−20 dB/dec', align: right, small: true }
  closed-loop-gain:
    alt: 閉ループの振幅の比は低周波で1で、共振角周波数で共振値の山を作った後に下がる。ルート2分の1まで下がる角周波数までが帯域幅である。
    draw:
      - plot: [55, 25, 230, 140]
        x: [0, 2.5]
        y: [0, 1.7]
        xLabel: $\omega$
        yLabel: 振幅の比
        xTicks: [0, [0.869, '$\omega_p$'], [1.417, '$\omega_b$']]
        yTicks: [[0.707, '$1/\sqrt2$'], 1, [1.525, '$M_p$']]
        draw:
          - { guide: [0.869, 1.525] }
          - { guide: [1.417, 0.707] }
          - { curve: '1/sqrt((1 - x^2)^2 + (0.7*x)^2)' }
          - { dot: [0.869, 1.525], color: accent, label: 共振値, side: top-right, small: true }
          - { dimension: [0, 0.25, 1.417, 0.25], color: blue, label: 帯域幅, side: top, labelAt: 0.3, small: true }
