title: はしご形回路と抵抗減衰器
basics: [th-ohms-law, th-kirchhoff]
prerequisites: [th-thevenin]
overview: |
  ## 無限に続くはしご
  直列抵抗と並列抵抗を交互につないだものを**はしご形回路**（ラダー回路）という。段数が有限なら、電源から最も遠い端から順に合成すればよい。
  無限に続く場合は端がないので、1段取り去っても残りは元と同じ回路であることを使う。直列抵抗を $R_1$、並列抵抗を $R_2$、入力端子から見た**入力抵抗**を $R_0$ とすると、2段目以降も $R_0$ に置き換えられる。
  ![2段目以降を1個の抵抗に置き換える](self-similarity)
  $$R_0=R_1+\frac{R_2R_0}{R_2+R_0}$$
  $$R_0^2-R_1R_0-R_1R_2=0$$
  この二次方程式の正の解が入力抵抗である。有限の段数でも、終端に $R_0$ をつなげば入力抵抗は $R_0$ になる。この性質をもつ値を**反復インピーダンス**（抵抗だけの回路では反復抵抗）という。
  ## 1段ごとの減衰
  $R_1$ を通った電流は $R_2$ と次の段の $R_0$ に分かれる。次の段へ進む割合 $k$ は、分流の式から
  $$k=\frac{R_2}{R_2+R_0}$$
  である。どの段から先を見ても同じ抵抗なので、電圧も電流も1段ごとに $k$ 倍になり、**等比数列**をなす。すべての段についての合計には、$0<k<1$ で成り立つ次の式を使う。
  $$1+k+k^2+\cdots=\frac{1}{1-k}$$
  $R_1=R$、$R_2=2R$ とした**R-2R回路**では、$R_0=2R$、$k=1/2$ となる。各 $2R$ の枝に電源を入れ、端から順にテブナンの等価回路にまとめると、出力から1段遠い電源ほど寄与が半分になる。これが2進数の桁の重みに合うので、D-A変換器（ディジタル-アナログ変換器）に使われる。
  ## 抵抗減衰器
  信号源から見た抵抗を変えずに、信号を決まった比で小さくする回路が**抵抗減衰器**（アッテネータ）である。左右対称な**T形**と**π形**がよく使われる。
  ![対称なT形とπ形](tee-and-pi)
  負荷 $R_0$ をつないだときの入力抵抗が $R_0$ になる整合の条件と、電圧が $1/n$ になる条件から、直列の抵抗 $R_1$ と並列の抵抗 $R_2$ が決まる。T形で負荷の電流を $I$ とすると、入力の電流は $nI$、電圧は $nR_0I$ である。2個の $R_1$ の電圧降下の和が入出力の電圧の差になり、$R_2$ には電流の差が流れる。
  $$R_1(nI+I)=nR_0I-R_0I$$
  $$R_2(nI-I)=(R_1+R_0)I$$
  これを解くと表の値になる。π形も、両側の節点に電流則を使えば求まる。
  | 形 | 直列の $R_1$ | 並列の $R_2$ |
  | T形 | $\frac{n-1}{n+1}R_0$ | $\frac{2n}{n^2-1}R_0$ |
  | π形 | $\frac{n^2-1}{2n}R_0$ | $\frac{n+1}{n-1}R_0$ |
  $20\log_{10}n$ を**減衰量**といい、単位は dB（デシベル）である。整合した減衰器は、出力を次の入力へつなぐ**縦続接続**をしても各段の電圧比が変わらず、全体の減衰量は各段の和になる。
formulas:
  - name: 無限はしご形回路の入力抵抗
    tex: R_0=R_1+\frac{R_2R_0}{R_2+R_0}
    note: 直列抵抗 $R_1$ から始まり、並列抵抗 $R_2$ と交互に続く場合。$R_0$ の二次方程式として解き、正の解をとる。
  - name: はしご形回路の1段の電圧比
    tex: k=\frac{R_2}{R_2+R_0}
    note: $R_2$ は並列抵抗、$R_0$ は直列抵抗の手前から見た入力抵抗。無限に続くか、$R_0$ で終端したときに成り立つ。
  - name: 対称T形減衰器
    tex: |
      R_1=\frac{n-1}{n+1}R_0
      R_2=\frac{2n}{n^2-1}R_0
    note: 負荷 $R_0$ に整合し、電圧を $1/n$ にする。$R_1$ は2個の直列抵抗のそれぞれ、$R_2$ は中央の並列抵抗。
pitfalls:
  - 1段の電圧比は $R_2/(R_1+R_2)$ ではない。後ろの段が $R_2$ に並列に入るので、それより小さくなる。
  - 無限はしごの入力抵抗は、直列抵抗から始まるか並列抵抗から始まるかで $R_1$ だけ異なる。1段の区切りを図で確かめる。
example:
  problem: 75 Ω の負荷に整合し、電圧を 4 分の1にする対称T形減衰器を設計する。2個の直列抵抗を $R_1$、中央の並列抵抗を $R_2$ とする。
  solution: |
    負荷の電流を 1 A と仮定すると、出力は 75 V である。入力は 300 V で、入力抵抗も 75 Ω だから入力電流は 4 A となる。2個の $R_1$ の電圧降下の和が入出力の電圧の差である。
    $$R_1=\frac{300-75}{4+1}=45\ \Omega$$
    中央の点の電圧は $75+45=120\ \mathrm{V}$ で、$R_2$ には電流の差 3 A が流れる。
    $$R_2=\frac{120}{3}=40\ \Omega$$
  given: { R_0: 75, n: 4 }
  results:
    - R_0*(n - 1)/(n + 1)
    - R_0*2*n/(n^2 - 1)
questions:
  - id: two-wire-input-resistance
    form: symbolic
    difficulty: 2
    tags: [抵抗網の変換]
    needsPaper: true
    figure: two-wire-ladder
    stem: 上下の線に抵抗 $R$ を1個ずつ入れ、その先の線間に抵抗 $3R$ をつないだ区間が、図のように無限に続いている。端子a、bから見た合成抵抗を表す式はどれか。
    given: { R: 1.4 }
    steps: |
      chain = ([[1, 2*R], [0, 1]]*[[1, 0], [1/(3*R), 1]])^30
    position: 3
    answer:
      text: $(\sqrt{7}+1)R$
      value: chain[1, 1]/chain[2, 1]
      why: |
        求める抵抗を $X$ とする。最初の1区間を除いた残りも同じ無限の回路なので、$X$ に置き換えられる。電流は上の $R$ を通って行き、下の $R$ を通って戻るから、直列分は $2R$ である。
        $$X=2R+\frac{3RX}{3R+X}$$
        両辺に $3R+X$ を掛けて整理する。
        $$X^2-2RX-6R^2=0$$
        $$X=(1\pm\sqrt{7})R$$
        抵抗は正なので $X\fallingdotseq3.65R$ の方をとる。1区間で打ち切ると $5R$、2区間では約 $3.88R$ であり、この値へ近づいていく。
    wrong:
      - text: $\frac{(\sqrt{13}-1)R}{2}$
        why: 下の線の $R$ を数えず、さらに並列抵抗から始まる回路として式を立てている。
      - text: $(\sqrt{7}-1)R$
        why: 線間の $3R$ から始まる回路の値である。端子との間にある上下の抵抗 $2R$ が抜けている。
      - text: $\frac{(\sqrt{13}+1)R}{2}$
        why: 1区間の直列分を $R$ としている。戻りの電流が通る下の線の $R$ も直列に入る。
      - text: $5R$
        why: 最初の1区間で打ち切った値である。後ろの区間が $3R$ に並列に入るので、これより小さくなる。
  - id: r-2r-termination-current
    form: numeric
    difficulty: 2
    tags: [抵抗網の変換, 回路の定理]
    needsPaper: true
    figure: r-2r
    related: [th-thevenin]
    stem: 抵抗 $R$ と $2R$ を組み合わせたはしご形回路の二つの枝に、図のように電圧 $E$ の理想直流電源を入れた。$E$ は 24 V、$R$ は 1.5 kΩ である。右端の負荷 $3R$ を流れる電流 $I$ に最も近いものはどれか。
    given: { E: 24, R: 1.5 }
    steps: |
      computeOutputVoltage(sources, loadConductance) = lusolve([[2/R, -1/R, 0], [-1/R, 2.5/R, -1/R], [0, -1/R, 1.5/R + loadConductance]], sources/(2*R))[3, 1]
      computeLoadCurrent(sources) = computeOutputVoltage(sources, 1/(3*R))/(3*R)
    position: 2
    answer:
      text: 2.5 mA
      value: computeLoadCurrent([E, 0, E])
      why: |
        左端から順にテブナンの等価回路にまとめる。抵抗 $2R$ の枝を二つ並列にすると、起電力は両者の平均、内部抵抗は $R$ になる。次の直列の $R$ を足すと再び $2R$ になるので、同じ計算を繰り返せる。
        - 節点aまで：0 V と 24 V の平均で 12 V
        - 節点bまで：12 V と 0 V の平均で 6 V
        - 節点cまで：6 V と 24 V の平均で 15 V
        負荷から見た開放電圧は 15 V、内部抵抗は 1.5 kΩ で、負荷は 4.5 kΩ である。
        $$I=\frac{15}{1.5+4.5}=2.5\ \mathrm{mA}$$
        c、b、aの枝の電源は、開放電圧に $1/2$、$1/4$、$1/8$ の重みで効く。2進数の101を $5E/8$ に変えるD-A変換器になっている。
    wrong:
      - text: 2.0 mA
        value: computeLoadCurrent([0, 0, E])
        why: 節点cの枝の電源による開放電圧 12 V だけを使っている。節点aの枝の電源による 3 V も加わる。
      - text: 3.0 mA
        value: computeLoadCurrent([0, E, E])
        why: 電源のない節点bでは電圧が下がらないとして、開放電圧を 18 V としている。bの $2R$ でも電圧は半分になる。
      - text: 3.3 mA
        value: computeOutputVoltage([E, 0, E], 0)/(3*R)
        why: 開放電圧 15 V がそのまま負荷に加わるとしている。回路の内部抵抗 $R$ が負荷と直列に入る。
      - text: 4.0 mA
        value: 2*computeLoadCurrent([0, 0, E])
        why: 二つの電源がどちらも $E/2$ ずつ効くとして、開放電圧を 24 V としている。負荷から1段遠ざかるごとに、寄与は半分になる。
  - id: shunt-for-stage-ratio
    form: symbolic
    difficulty: 2
    tags: [抵抗網の変換, 回路方程式]
    needsPaper: true
    figure: stage-voltages
    stem: 直列抵抗 $R_1$ と並列抵抗 $R_2$ が右へ無限に続く図のはしご形回路に、左から直流電圧を加える。下の線を基準とする節点の電圧が、1段進むごとに $1/n$ 倍（$n>1$）になるとき、$R_2$ を表す式はどれか。
    given: { R_1: 1.6, n: 2.7 }
    steps: |
      computeChain(shunt) = ([[1, R_1], [0, 1]]*[[1, 0], [1/shunt, 1]])^30
      computeRatioError(shunt) = 1 - R_1*computeChain(shunt)[2, 1]/computeChain(shunt)[1, 1] - 1/n
    position: 1
    answer:
      text: $\frac{nR_1}{(n-1)^2}$
      value: findRoot(computeRatioError, 0.2, 10)
      why: |
        電圧が $V_k$ の節点に電流則を使う。左から入る電流が、$R_2$ と右の $R_1$ に分かれる。
        $$\frac{V_{k-1}-V_k}{R_1}=\frac{V_k}{R_2}+\frac{V_k-V_{k+1}}{R_1}$$
        $V_{k-1}=nV_k$、$V_{k+1}=V_k/n$ を代入し、両辺に $R_1/V_k$ を掛ける。
        $$n-1=\frac{R_1}{R_2}+1-\frac{1}{n}$$
        $$\frac{R_1}{R_2}=n-2+\frac{1}{n}=\frac{(n-1)^2}{n}$$
        これを $R_2$ について解けばよい。$n=2$ とおくと $R_2=2R_1$ となり、電圧が半分ずつになるR-2R回路に一致する。
    wrong:
      - text: $\frac{R_1}{n-1}$
        why: $R_1$ と $R_2$ だけの分圧比を $1/n$ とおいている。この値になるのは、$R_2$ と後ろの段を並列にした抵抗である。
      - text: $\frac{nR_1}{n-1}$
        why: 節点の電圧を右隣の $R_1$ の電流で割った値で、直列抵抗の手前から右を見た入力抵抗である。
      - text: $\frac{nR_1}{n^2-1}$
        why: 左右の $R_1$ の電流の和が $R_2$ に流れるとしている。右の電流は節点から出ていくので、差をとる。
      - text: $\frac{(n-1)^2R_1}{n}$
        why: $(n-1)^2/n$ は比 $R_1/R_2$ の値である。$R_2$ を求めるには、$R_1$ をこれで割る。
  - id: pi-attenuator-series-arm
    form: numeric
    difficulty: 3
    tags: [抵抗網の変換]
    needsPaper: true
    figure: pi-attenuator
    stem: 対称なπ形抵抗減衰器に、図のように 600 Ω の負荷 $R_0$ をつなぐ。入力端子から見た抵抗が $R_0$ に等しく、かつ入力電圧 $V_1$ が出力電圧 $V_2$ の 5 倍になるようにしたい。抵抗 $R_1$ の値はどれか。
    given: { R_0: 600, n: 5 }
    steps: |
      computeSeries(shunt) = (n - 1)*parallel(shunt, R_0)
      computeMismatch(shunt) = parallel(shunt, computeSeries(shunt) + parallel(shunt, R_0)) - R_0
      R_2 = findRoot(computeMismatch, R_0, 10*R_0)
    position: 4
    answer:
      text: 1440 Ω
      value: computeSeries(R_2)
      why: |
        $R_1$ の電流を $I$ とし、入力側と出力側の節点に電流則を使う。入力抵抗が $R_0$ なので、入力電流は $5V_2/R_0$ である。
        $$I=\frac{5V_2}{R_0}-\frac{5V_2}{R_2}$$
        $$I=\frac{V_2}{R_0}+\frac{V_2}{R_2}$$
        二つを等しいとおくと $4/R_0=6/R_2$ となり、$R_2=900\ \Omega$ と決まる。出力側の $R_2$ と負荷の並列は 360 Ω である。ここに $V_2$、同じ電流が流れる $R_1$ に $4V_2$ が加わるから
        $$R_1=4\times360=1440\ \Omega$$
        となる。入力抵抗は 900 Ω と 1800 Ω の並列で、確かに 600 Ω である。
    wrong:
      - text: 400 Ω
        value: R_0*(n - 1)/(n + 1)
        why: 同じ条件のT形減衰器の直列抵抗である。π形では直列抵抗が1個で、値も異なる。
      - text: 900 Ω
        value: R_2
        why: 途中で求まる並列抵抗 $R_2$ の値である。$R_1$ は、これと負荷の並列抵抗から分圧比で決める。
      - text: 1200 Ω
        value: computeSeries(R_0)
        why: 整合を $R_2=R_0$ のことと考え、並列の 300 Ω を4倍している。これでは入力抵抗が約 429 Ω になる。
      - text: 2400 Ω
        value: (n - 1)*R_0
        why: $R_1$ と負荷だけで分圧するとしている。負荷には出力側の $R_2$ が並列に入る。
terms:
  - id: iterative-impedance
    sentence: はしご形回路の左右非対称な1段に負荷をつなぎ、入力側から見た値がその負荷と等しくなるとき、この値を [[1]] という。
    answer: 反復インピーダンス
    aliases: [反復抵抗]
    distractors: [影像インピーダンス, 伝達インピーダンス, 開放インピーダンス, 短絡インピーダンス]
    note: 同じ段を同じ向きに無限につないだ回路を、入力側から見た値に等しい。
  - id: resistive-attenuator
    sentence: 信号源と負荷の間に入れ、整合を保ったまま、周波数によらない一定の比で信号を小さくするT形やπ形の回路を [[1]] という。
    answer: 抵抗減衰器
    aliases: [アッテネータ, アッテネーター, 減衰器, ATT, パッド]
    distractors: [低域通過フィルタ, 振幅等化器, クリッパ, 倍率器]
figures:
  self-similarity:
    alt: 無限はしご形回路の2段目以降を一つの抵抗R0に置き換えた図。直列抵抗R1の先に並列抵抗R2とR0がつながり、入力から見た抵抗もR0になる。
    draw:
      - { box: [205, 15, 85, 120], dashed: true, weight: thin, color: accent, fill: tint }
      - { resistor: [55, 30, 155, 30], label: '$R_1$', side: top }
      - { resistor: [155, 30, 155, 120], label: '$R_2$', side: left }
      - { line: [155, 30, 238, 30] }
      - { resistor: [238, 30, 238, 120], label: '$R_0$', side: right }
      - { line: [55, 120, 238, 120] }
      - { dot: [155, 30] }
      - { dot: [155, 120] }
      - { terminal: [55, 30] }
      - { terminal: [55, 120] }
      - { arrow: [20, 80, 62, 80], label: '$R_0$', side: top, color: accent }
      - { note: [247, 150], text: 2段目以降, color: accent }
  two-wire-ladder:
    alt: 端子a、bから、上下の線に抵抗Rが1個ずつ入り、その先の線間に抵抗3Rがつながる区間が右へ限りなく続く回路。
    draw:
      - { resistor: [20, 30, 98, 30], label: '$R$', side: top }
      - { resistor: [20, 115, 98, 115], label: '$R$', side: bottom }
      - { resistor: [98, 30, 98, 115], label: '$3R$', side: left }
      - { resistor: [98, 30, 176, 30], label: '$R$', side: top }
      - { resistor: [98, 115, 176, 115], label: '$R$', side: bottom }
      - { resistor: [176, 30, 176, 115], label: '$3R$', side: left }
      - { resistor: [176, 30, 254, 30], label: '$R$', side: top }
      - { resistor: [176, 115, 254, 115], label: '$R$', side: bottom }
      - { resistor: [254, 30, 254, 115], label: '$3R$', side: left }
      - { line: [254, 30, 300, 30], dashed: true }
      - { line: [254, 115, 300, 115], dashed: true }
      - { dot: [98, 30] }
      - { dot: [98, 115] }
      - { dot: [176, 30] }
      - { dot: [176, 115] }
      - { dot: [254, 30] }
      - { dot: [254, 115] }
      - { terminal: [20, 30], label: a, side: left }
      - { terminal: [20, 115], label: b, side: left }
  r-2r:
    alt: 節点a、b、cが抵抗Rを挟んで左から並ぶ。下の線との間に、aには抵抗2Rの枝と、2Rと電源Eの直列枝、bには2Rの枝、cには2Rと電源Eの直列枝と、電流Iが流れる負荷3Rがつながる。電源はどちらも上が正極。
    draw:
      - { resistor: [30, 30, 30, 150], label: '$2R$', side: left }
      - { line: [30, 30, 86, 30] }
      - { resistor: [86, 30, 86, 100], label: '$2R$', side: left }
      - { battery: [86, 150, 86, 100], label: '$E$', side: left }
      - { resistor: [86, 30, 154, 30], label: '$R$', side: top }
      - { resistor: [154, 30, 154, 150], label: '$2R$', side: left }
      - { resistor: [154, 30, 222, 30], label: '$R$', side: top }
      - { resistor: [222, 30, 222, 100], label: '$2R$', side: left }
      - { battery: [222, 150, 222, 100], label: '$E$', side: left }
      - { line: [222, 30, 284, 30] }
      - { resistor: [284, 30, 284, 150], label: '$3R$', side: left }
      - { line: [30, 150, 284, 150] }
      - { arrow: [300, 72, 300, 108], label: '$I$', side: right, color: accent }
      - { dot: [86, 30], label: a, side: top }
      - { dot: [154, 30], label: b, side: top }
      - { dot: [222, 30], label: c, side: top }
      - { dot: [86, 150] }
      - { dot: [154, 150] }
      - { dot: [222, 150] }
  stage-voltages:
    alt: はしご形回路の途中の三つの節点。隣り合う節点の間に抵抗R1、各節点と下の線の間に抵抗R2があり、電圧は左から順にVk−1、Vk、Vk+1である。
    draw:
      - { line: [10, 30, 55, 30], dashed: true }
      - { line: [10, 115, 55, 115], dashed: true }
      - { resistor: [55, 30, 55, 115], label: '$R_2$', side: right }
      - { resistor: [55, 30, 155, 30], label: '$R_1$', side: top }
      - { resistor: [155, 30, 155, 115], label: '$R_2$', side: right }
      - { resistor: [155, 30, 255, 30], label: '$R_1$', side: top }
      - { resistor: [255, 30, 255, 115], label: '$R_2$', side: right }
      - { line: [55, 115, 255, 115] }
      - { line: [255, 30, 300, 30], dashed: true }
      - { line: [255, 115, 300, 115], dashed: true }
      - { dot: [55, 30], label: '$V_{k-1}$', side: top, color: accent }
      - { dot: [155, 30], label: '$V_k$', side: top, color: accent }
      - { dot: [255, 30], label: '$V_{k+1}$', side: top, color: accent }
      - { dot: [55, 115] }
      - { dot: [155, 115] }
      - { dot: [255, 115] }
  pi-attenuator:
    alt: 直列抵抗R1の両側に並列抵抗R2を1個ずつ置いたπ形回路。入力電圧はV1で、出力側の負荷R0の電圧はV2である。
    draw:
      - { line: [20, 30, 70, 30] }
      - { resistor: [70, 30, 70, 120], label: '$R_2$', side: right }
      - { resistor: [70, 30, 175, 30], label: '$R_1$', side: top }
      - { resistor: [175, 30, 175, 120], label: '$R_2$', side: left }
      - { line: [175, 30, 275, 30] }
      - { resistor: [275, 30, 275, 120], label: '$R_0$', side: right }
      - { line: [20, 120, 275, 120] }
      - { dot: [70, 30] }
      - { dot: [70, 120] }
      - { dot: [175, 30] }
      - { dot: [175, 120] }
      - { terminal: [20, 30] }
      - { terminal: [20, 120] }
      - { terminal: [222, 30] }
      - { terminal: [222, 120] }
      - { arrow: [20, 109, 20, 41], label: '$V_1$', side: left, color: accent }
      - { arrow: [222, 109, 222, 41], label: '$V_2$', side: right, color: accent }
  tee-and-pi:
    alt: 左はT形で、直列抵抗R1が2個並び、その間から並列抵抗R2が下の線へつながる。右はπ形で、1個の直列抵抗R1の両側に並列抵抗R2がある。
    draw:
      - { resistor: [10, 30, 78, 30], label: '$R_1$', side: top }
      - { resistor: [78, 30, 146, 30], label: '$R_1$', side: top }
      - { resistor: [78, 30, 78, 110], label: '$R_2$', side: right }
      - { line: [10, 110, 146, 110] }
      - { dot: [78, 30] }
      - { dot: [78, 110] }
      - { terminal: [10, 30] }
      - { terminal: [10, 110] }
      - { terminal: [146, 30] }
      - { terminal: [146, 110] }
      - { note: [78, 132], text: T形 }
      - { line: [178, 30, 212, 30] }
      - { resistor: [212, 30, 282, 30], label: '$R_1$', side: top }
      - { line: [282, 30, 316, 30] }
      - { resistor: [212, 30, 212, 110], label: '$R_2$', side: left }
      - { resistor: [282, 30, 282, 110], label: '$R_2$', side: right }
      - { line: [178, 110, 316, 110] }
      - { dot: [212, 30] }
      - { dot: [212, 110] }
      - { dot: [282, 30] }
      - { dot: [282, 110] }
      - { terminal: [178, 30] }
      - { terminal: [178, 110] }
      - { terminal: [316, 30] }
      - { terminal: [316, 110] }
      - { note: [247, 132], text: π形 }
