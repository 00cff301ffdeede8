title: オシロスコープとプローブ
basics: [th-sinusoid, th-phasor, th-time-constant]
prerequisites: [th-loading-effect]
overview: |
  ## 波形を止めて見る仕組み
  **オシロスコープ**は、電圧の時間変化を画面に描く。アナログ式は**ブラウン管**（陰極線管）を使い、**電子銃**から出た電子ビームを**垂直偏向板**と**水平偏向板**の電界で曲げて**蛍光面**に当てる。
  ![ブラウン管の断面](crt-section)
  垂直偏向板には観測する電圧を加える。水平偏向板には時間に比例して増える**のこぎり波**を加え、輝点を左から右へ一定の速さで動かす。これを**掃引**という。入力が設定したレベルを決まった向きに横切る時点に表示の基準をそろえる機能が**トリガ**で、これにより繰返し波形が止まって見える。入力を**交流結合**（AC結合）にすると、直列のコンデンサが直流分を除く。
  **ディジタルオシロスコープ**は入力をA-D変換して記憶するので、1回限りの現象や、トリガより前の波形も表示できる。1回の現象をそのまま取り込むのが**実時間サンプリング**である。繰返し波形なら、取り込む時点を少しずつずらして合成する**等価時間サンプリング**で、標本化周波数を超える信号も観測できる。横軸を時間でなく周波数にして成分の大きさを示す測定器は、**スペクトラムアナライザ**という。
  ## リサジュー図形
  掃引をやめて横軸にも正弦波を加えると（X-Y表示）、**リサジュー図形**が現れる。周波数が同じなら一般に楕円である。横の振れが $\sin\omega t$ に比例し、縦の振れが $A\sin(\omega t+\theta)$ なら、横の振れが零のときの高さは $B=A|\sin\theta|$ なので、$B/A$ から位相差 $\theta$ が分かる。周波数が整数比なら、図形が一巡する間に上端に達する回数と右端に達する回数の比が、縦と横の周波数の比になる。横軸を素子の電圧、縦軸を電荷にすると、図形の面積は1周期に消費されるエネルギーを表す。
  ## プローブ
  本体の入力は、**入力抵抗** $R_2$ と**入力静電容量** $C_2$ の並列で表される。**プローブ**は先端の抵抗 $R_1$ と $R_2$ で電圧を分け、負荷効果を減らす。$R_1=9R_2$ なら**減衰率**（減衰比）は10対1である。
  ![プローブと本体の入力の等価回路](probe)
  $C_2$ とケーブルの静電容量 $C_3$ の合計 $C_0$ は高い周波数の成分を減衰させるので、$R_1$ と並列に $C_1$ を入れる。先端側のインピーダンスは $R_1/(1+j\omega C_1R_1)$、本体側は $R_2/(1+j\omega C_0R_2)$ だから
  $$C_1R_1=C_0R_2$$
  なら分母が等しくなり、分圧比は周波数によらない。この調整を**プローブ補正**（プローブの補償）という。10対1なら、測定点から見た抵抗は $R_2$ の10倍、静電容量は $C_0$ の10分の1になる。調整の良否は方形波の角の形で分かる。
  ![プローブ補正と方形波の見え方](compensation-waveforms)
  ## 周波数帯域と立上り時間
  本体の応答を時定数 $\tau$ の一次遅れとみると、利得が 3 dB 下がる周波数、すなわち**周波数帯域**は $f_B=1/(2\pi\tau)$ である。ステップ応答が 10% から 90% まで進む間に最終値との差は9分の1になるので、**立上り時間**は $t_r=\tau\ln9$ である。$\tau$ を消すと $t_r\fallingdotseq0.35/f_B$ となる。観測される立上り時間は、信号と本体それぞれの立上り時間の2乗和の平方根にほぼ等しい。
formulas:
  - name: プローブ補正の条件
    tex: C_1R_1=C_0R_2
    note: $R_1$、$C_1$ はプローブの先端の並列回路、$R_2$ は本体の入力抵抗、$C_0$ は本体とケーブルの静電容量の和。
  - name: リサジュー図形と位相差
    tex: '|\sin\theta|=\frac{B}{A}'
    note: $A$ は縦の最大の振れ、$B$ は縦軸との交点の高さ。二つの正弦波の周波数が等しいとき。
  - name: 周波数帯域と立上り時間
    tex: t_r\fallingdotseq\frac{0.35}{f_B}
    note: $t_r$ は 10% から 90% までの時間、$f_B$ は利得が 3 dB 下がる周波数。応答が一次遅れのとき。
pitfalls:
  - リサジュー図形の $B/A$ からは、$\theta$ と $180^\circ-\theta$ を区別できない。楕円が右上がりなら位相差の大きさは $90^\circ$ より小さく、右下がりなら大きい。
  - プローブの補償は、二つの並列回路の時定数をそろえる。抵抗が9倍の側の静電容量は、9倍ではなく9分の1である。
example:
  problem: 10対1のプローブで正弦波を観測すると、山から谷までが 6 目盛、1周期が 5 目盛であった。本体の入力端子での感度は1目盛 0.5 V、掃引時間は1目盛 2 ms である。測定点の電圧の実効値と周波数を求める。
  solution: |
    山から谷までの半分が最大値で、測定点の電圧は本体に入る電圧の10倍である。
    $$V_m=\frac{6}{2}\times0.5\times10=15\ \mathrm{V}$$
    $$V=\frac{15}{\sqrt{2}}\fallingdotseq10.6\ \mathrm{V}$$
    周期は $5\times2=10\ \mathrm{ms}$ なので、周波数はその逆数の 100 Hz である。
  given: { attenuation: 10, height: 6, width: 5, voltsPerDivision: 0.5, millisecondsPerDivision: 2 }
  results:
    - height/2*voltsPerDivision*attenuation/sqrt(2)
    - 1000/(width*millisecondsPerDivision)
questions:
  - id: lissajous-reading
    form: blanks
    difficulty: 2
    tags: [電子計測]
    needsPaper: false
    figure: lissajous
    stem: |
      オシロスコープの水平軸に 600 Hz の正弦波、垂直軸に別の正弦波を加える。図形Aが静止して現れたとき、二つの電圧の位相差の大きさは (ア) である。垂直軸の信号を替えて図形Bが静止して現れたとき、その信号の周波数は (イ) である。
      空欄に当てはまる組合せはどれか。輝点は、正の電圧でそれぞれ右と上へ振れる。
    position: 4
    answer:
      text: (ア) $150^\circ$　(イ) 900 Hz
      why: |
        水平の振れが $\sin\omega t$ に比例するとし、垂直の振れを $y=4\sin(\omega t+\theta)$ とおく。図形Aは $x=0$ のとき $y=\pm2$ を通る。
        $$|\sin\theta|=\frac{2}{4}$$
        候補は $30^\circ$ と $150^\circ$ である。$x$ が最大のときの $y=4\cos\theta$ が負になる右下がりの楕円なので、$150^\circ$ と決まる。
        図形Bは、一巡する間に上端に3回、右端に2回達する。水平に2往復する間に、垂直には3往復している。
        $$f_y=600\times\frac{3}{2}=900\ \mathrm{Hz}$$
    wrong:
      - text: (ア) $30^\circ$　(イ) 400 Hz
        why: 位相差が $30^\circ$ なら楕円は右上がりになる。周波数の比も逆で、上端に達する回数が垂直の往復の回数である。
      - text: (ア) $30^\circ$　(イ) 900 Hz
        why: 縦軸との交点の比だけで位相差を決めている。右下がりの楕円は、二つの電圧が逆位相に近いことを示す。
      - text: (ア) $120^\circ$　(イ) 400 Hz
        why: 比 $2/4$ を余弦の大きさとしているが、これは正弦の大きさである。周波数も、垂直と水平の往復の回数を逆に数えている。
      - text: (ア) $150^\circ$　(イ) 400 Hz
        why: 横に三つ並ぶ山を水平の振動の回数とみている。上端の山は、垂直の電圧が最大になるたびにできる。
  - id: probe-input-capacitance
    form: symbolic
    difficulty: 3
    tags: [電子計測, 周波数特性・分布定数]
    needsPaper: true
    figure: probe
    stem: プローブをつないだオシロスコープの等価回路を図に示す。$R_2$ と $C_2$ は本体の入力抵抗と入力容量、$C_3$ はケーブルの静電容量である。$v_2/v_1$ が周波数によらず一定になるように $C_1$ を調整すると、端子abから見た回路は抵抗1個とコンデンサ1個の並列に等しくなる。その静電容量を表す式はどれか。
    given: { R_1: 3.7, R_2: 1.2, C_2: 0.5, C_3: 1.4, omega: 0.9 }
    steps: |
      Z_2 = parallel(R_2, 1/(j*omega*C_2), 1/(j*omega*C_3))
      inputImpedance(C_1) = parallel(R_1, 1/(j*omega*C_1)) + Z_2
      phaseShift(C_1) = arg(Z_2/inputImpedance(C_1))
      compensation = findRoot(phaseShift, 0.01, 10)
    position: 1
    answer:
      text: $\frac{R_2(C_2+C_3)}{R_1+R_2}$
      value: im(1/inputImpedance(compensation))/omega
      why: |
        抵抗 $R$ と静電容量 $C$ の並列インピーダンスは $R/(1+j\omega CR)$ である。先端側と本体側で分母が等しければ、分圧比から $\omega$ が消える。
        $$C_1R_1=(C_2+C_3)R_2=\tau$$
        このとき二つのインピーダンスの和は $(R_1+R_2)/(1+j\omega\tau)$ で、その逆数が端子abから見たアドミタンスになる。
        $$\dot{Y}=\frac{1}{R_1+R_2}+j\omega\frac{\tau}{R_1+R_2}$$
        $j\omega$ の係数が求める静電容量である。10対1のプローブなら、測定点につながる静電容量は $C_2+C_3$ の10分の1に減る。
    wrong:
      - text: $\frac{R_2(C_2+C_3)}{R_1}$
        why: 調整後の $C_1$ の値である。端子abからは、これと $C_2+C_3$ が直列に見える。
      - text: $\frac{R_1(C_2+C_3)}{R_1+R_2}$
        why: 静電容量の比を抵抗の比と同じにして、$C_1=(C_2+C_3)R_1/R_2$ から合成している。そろえるのは時定数である。
      - text: $\frac{R_1C_2}{R_1+R_2}$
        why: ケーブルの $C_3$ を見落とし、補償の条件も逆の $C_1=C_2R_1/R_2$ として、$C_2$ と直列に合成している。
      - text: $\frac{(R_1+R_2)(C_2+C_3)}{R_1}$
        why: 調整後の $C_1$ に $C_2+C_3$ をそのまま足している。端子abから見ると、両者は並列ではなく直列である。
  - id: signal-rise-time
    form: numeric
    difficulty: 2
    tags: [電子計測, 交流・パルス応答]
    needsPaper: true
    stem: 周波数帯域（利得が 3 dB 下がる周波数）が 50 MHz のオシロスコープでパルスを観測すると、10% から 90% までの立上り時間は 11 ns であった。パルス自体の立上り時間に最も近いものはどれか。本体の応答は一次遅れで、観測される立上り時間は、パルスと本体それぞれの立上り時間の2乗和の平方根とする。$\ln9=2.2$ とする。
    given: { f_B: 50, observed: 11 }
    steps: |
      tau = 1e9/(2*pi*f_B*1e6)
      scopeRiseTime = -tau*ln(1 - 0.9) + tau*ln(1 - 0.1)
    position: 2
    answer:
      text: 8.5 ns
      value: sqrt(observed^2 - scopeRiseTime^2)
      why: |
        一次遅れの利得は $\omega\tau=1$ で 3 dB 下がるので、本体の時定数は
        $$\tau=\frac{1}{2\pi\times50\times10^6}\fallingdotseq3.18\ \mathrm{ns}$$
        である。ステップ応答 $1-e^{-t/\tau}$ が 10% から 90% へ進む間に、最終値との差は 0.9 から 0.1 へ9分の1になる。本体の立上り時間は
        $$t_r=\tau\ln9\fallingdotseq7.0\ \mathrm{ns}$$
        となり、これを観測値から2乗の差で除く。
        $$\sqrt{11^2-7.0^2}\fallingdotseq8.5\ \mathrm{ns}$$
        帯域に余裕がないと、立上りは実際より遅く見える。
    wrong:
      - text: 4.0 ns
        value: observed - scopeRiseTime
        why: 観測値から本体の立上り時間 7.0 ns をそのまま引いている。2乗の差の平方根をとる。
      - text: 10.5 ns
        value: sqrt(observed^2 - tau^2)
        why: 時定数 3.18 ns を本体の立上り時間としている。10% から 90% までには、時定数の 2.2 倍かかる。
      - text: 11.5 ns
        value: sqrt(observed^2 + tau^2)
        why: 時定数を本体の立上り時間とみたうえ、その2乗を観測値の2乗に加えている。本体の分は差し引く。
      - text: 13.0 ns
        value: sqrt(observed^2 + scopeRiseTime^2)
        why: 11 ns のパルスを入力したときに観測される値である。11 ns は、既に本体の遅れを含んでいる。
terms:
  - id: trigger
    core: true
    sentence: オシロスコープで、入力が設定したレベルを横切る時点に表示の基準をそろえ、波形を静止させる機能を [[1]] という。
    answer: トリガ
    aliases: [トリガー, トリガ同期]
    distractors: [ブランキング, プローブ補正, 交流結合, 輝度変調]
  - id: lissajous-figure
    core: true
    sentence: オシロスコープの水平軸と垂直軸に別々の正弦波を加えたときに現れ、位相差や周波数比が読み取れるものを [[1]] という。
    answer: リサジュー図形
    aliases: [リサージュ図形, リサージュ波形, リサジュー曲線]
    distractors: [ベクトル軌跡, ナイキスト線図, ボード線図, ヒステリシスループ]
  - id: probe-compensation
    core: true
    sentence: オシロスコープで方形波を見ながら、入力側に付けた分圧用の並列回路の時定数を本体側にそろえる操作を [[1]] という。
    answer: プローブ補正
    aliases: [プローブの補償, プローブ補償, プローブ調整]
    distractors: [オフセット調整, スキュー補正, トリガ, 掃引]
    note: 先端側の静電容量が小さすぎると角が丸まり、大きすぎると行き過ぎる。
  - id: equivalent-time-sampling
    sentence: ディジタルオシロスコープで、繰返し波形を取り込む時点を少しずつずらし、何周期分もの点から一つの波形を合成する方式を [[1]] という。
    answer: 等価時間サンプリング
    aliases: [等価サンプリング]
    distractors: [実時間サンプリング, オーバサンプリング, エイリアシング, ノイズシェーピング]
    note: 1回限りの現象には使えない。
figures:
  compensation-waveforms:
    alt: プローブで観測した方形波の三つの形。補償不足では角が丸まり、適正では平らになり、過補償では立上りの直後に行き過ぎる。
    draw:
      - { line: [10, 90, 20, 90, 20, 62] }
      - { curve: ['20 + t', '40 + 22*exp(-t/9)'], domain: [0, 42], color: ink, weight: normal }
      - { line: [62, 40, 62, 68] }
      - { curve: ['62 + t', '90 - 22*exp(-t/9)'], domain: [0, 36], color: ink, weight: normal }
      - { line: [118, 90, 128, 90, 128, 40, 170, 40, 170, 90, 204, 90], color: accent }
      - { line: [224, 90, 234, 90, 234, 20] }
      - { curve: ['234 + t', '40 - 20*exp(-t/9)'], domain: [0, 42], color: ink, weight: normal }
      - { line: [276, 40, 276, 110] }
      - { curve: ['276 + t', '90 + 20*exp(-t/9)'], domain: [0, 36], color: ink, weight: normal }
      - { note: [54, 138], text: '補償不足<br>$C_1$ が小さい', small: true }
      - { note: [160, 130], text: 適正, small: true, color: accent }
      - { note: [266, 138], text: '過補償<br>$C_1$ が大きい', small: true }
  lissajous:
    alt: 図形Aは左上から右下へ傾いた楕円で、縦の最大の振れは4、縦軸との交点の高さは2である。図形Bは上端に3か所、右端に2か所で達する閉じた曲線である。
    draw:
      - { arrow: [10, 90, 142, 90], weight: thin, color: muted }
      - { arrow: [72, 152, 72, 18], weight: thin, color: muted }
      - { note: [142, 101], text: '$x$' }
      - { note: [72, 7], text: '$y$' }
      - { curve: ['72 + 52*sin(t)', '90 - 52*sin(t + 5*pi/6)'], domain: [0, 6.2832] }
      - { line: [27, 38, 75, 38], dashed: true, weight: thin, color: muted }
      - { note: [83, 37], text: '4', small: true }
      - { dot: [72, 64] }
      - { note: [83, 57], text: '2', small: true }
      - { note: [72, 168], text: 図形A }
      - { arrow: [175, 90, 307, 90], weight: thin, color: muted }
      - { arrow: [237, 152, 237, 18], weight: thin, color: muted }
      - { note: [307, 101], text: '$x$' }
      - { note: [237, 7], text: '$y$' }
      - { curve: ['237 + 52*sin(2*t)', '90 - 52*sin(3*t)'], domain: [0, 6.2832] }
      - { note: [237, 168], text: 図形B }
  probe:
    alt: 端子aから抵抗R1と可変コンデンサC1の並列回路を通った先に、C3、R2、C2が端子bとの間に並列につながる。端子abの電圧がv1、R2の電圧がv2である。
    draw:
      - { line: [25, 70, 45, 70, 45, 28] }
      - { resistor: [45, 70, 115, 70], label: '$R_1$', side: bottom }
      - { capacitor: [45, 28, 115, 28], variable: true, label: '$C_1$', side: top }
      - { line: [115, 28, 115, 70, 292, 70] }
      - { capacitor: [145, 70, 145, 160], label: '$C_3$', side: left }
      - { resistor: [197, 70, 197, 160], label: '$R_2$', side: left }
      - { capacitor: [255, 70, 255, 160], label: '$C_2$', side: left }
      - { line: [25, 160, 292, 160] }
      - { dot: [45, 70] }
      - { dot: [115, 70] }
      - { dot: [145, 70] }
      - { dot: [197, 70] }
      - { dot: [255, 70] }
      - { dot: [145, 160] }
      - { dot: [197, 160] }
      - { dot: [255, 160] }
      - { terminal: [25, 70], label: a, side: left }
      - { terminal: [25, 160], label: b, side: left }
      - { terminal: [292, 70] }
      - { terminal: [292, 160] }
      - { arrow: [25, 147, 25, 83], label: '$v_1$', side: left, color: accent }
      - { arrow: [292, 147, 292, 83], label: '$v_2$', side: right, color: accent }
  crt-section:
    alt: ブラウン管の縦断面。細い首の部分にある電子銃から出た電子ビームが、垂直偏向板と水平偏向板の間を通って曲げられ、広がった先端の蛍光面に当たる。
    draw:
      - { path: 'M26 74H186L286 36Q298 34 300 46Q308 100 300 154Q298 166 286 164L186 126H26Q20 126 20 120V80Q20 74 26 74Z', fill: tint, color: muted }
      - { path: 'M295 44Q304 100 295 156', color: green, weight: thick }
      - group: [8, 88]
        repeat: 3
        step: [0, 12]
        draw:
          - { line: [0, 0, 12, 0] }
      - { box: [28, 96, 12, 8], fill: solid, color: orange }
      - { path: 'M28 89H47V97M28 111H47V103' }
      - { path: 'M55 96V89H76V96M55 104V111H76V104' }
      - { path: 'M84 96V89H100V96M84 104V111H100V104' }
      - { path: 'M112 89H134L144 85M112 111H134L144 115', color: blue, weight: thick }
      - { box: [160, 83, 28, 26], fill: shade, color: blue, weight: thin }
      - { path: 'M40 100H116Q130 100 144 97L298 66', color: accent }
      - { box: [155, 89, 28, 26], fill: tint, color: blue, weight: thin }
      - { circle: [298, 66, 3], fill: solid, color: accent }
      - { line: [28, 132, 28, 137, 100, 137, 100, 132], weight: thin }
      - { note: [64, 150], text: 電子銃 }
      - { callout: [33, 98, 36, 58], label: 陰極, side: top }
      - { callout: [124, 89, 118, 58], label: 垂直偏向板, side: top }
      - { callout: [168, 112, 164, 144], label: 水平偏向板, side: bottom }
      - { callout: [232, 79, 214, 36], label: 電子ビーム, side: top }
      - { callout: [298, 132, 268, 176], label: 蛍光面, side: bottom }
