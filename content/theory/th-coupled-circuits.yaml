title: 相互誘導回路と理想変成器
basics: [th-inductance, th-phasor, th-kirchhoff]
prerequisites: [th-mutual-inductance]
overview: |
  二つのコイルを磁気的に結合させた素子を**変成器**（電力用では**変圧器**）といい、電源をつなぐ側を**一次側**、負荷をつなぐ側を**二次側**という。自己インダクタンスを $L_1$、$L_2$、**相互インダクタンス**を $M$、角周波数を $\omega$ とする。
  ## 極性と回路方程式
  各コイルには、自分の電流による電圧に加え、相手の電流による電圧が現れる。その向き（**極性**）は巻き方で決まり、回路図では**ドット**で示す。二つの電流がともにドット側から流れ込むとき磁束は強め合い、ドット側を正とした電圧は
  $$\dot{V}_1=j\omega L_1\dot{I}_1+j\omega M\dot{I}_2$$
  $$\dot{V}_2=j\omega M\dot{I}_1+j\omega L_2\dot{I}_2$$
  となる。一方の電流だけをドット側から流れ出る向きにとると、それぞれの電流の向きに沿った電圧降下では、$M$ の項が両方とも負になる。
  直列接続では電流が共通なので、二つの電圧を足す。合成インダクタンスは、磁束が強め合う**和動接続**で $L_1+L_2+2M$、弱め合う**差動接続**で $L_1+L_2-2M$ である。並列接続では電圧を共通にして連立方程式を解き、二つの電流を足す。
  ## T形等価回路
  第1式に $j\omega M\dot{I}_1$ を足して引くと、次の形になる。第2式も同様である。
  $$\dot{V}_1=j\omega(L_1-M)\dot{I}_1+j\omega M(\dot{I}_1+\dot{I}_2)$$
  これは、結合のない三つのコイル $L_1-M$、$L_2-M$、$M$ を図のようにつないだ回路の式である。これを**T形等価回路**といい、直並列の計算だけで解ける。片方のドットが逆なら $M$ を $-M$ に置き換える。下側の端子どうしをつないでも電流が変わらない回路で使える。
  ![結合したコイルとT形等価回路](t-equivalent)
  ## 一次側から見たインピーダンス
  一次側に電圧 $\dot{E}$ の電源、二次側に負荷をつなぐ。コイル自身を含む各閉路のインピーダンスを $\dot{Z}_1$、$\dot{Z}_2$ とすると
  $$\dot{E}=\dot{Z}_1\dot{I}_1+j\omega M\dot{I}_2$$
  $$0=j\omega M\dot{I}_1+\dot{Z}_2\dot{I}_2$$
  である。第2式の $\dot{I}_2=-j\omega M\dot{I}_1/\dot{Z}_2$ を第1式に入れる。
  $$\frac{\dot{E}}{\dot{I}_1}=\dot{Z}_1+\frac{\omega^2M^2}{\dot{Z}_2}$$
  第2項は二次側の影響を一次側へ換算したもので、**反射インピーダンス**（reflected impedance）と呼ぶことがある。極性にはよらず、その実部で消費される電力が二次側へ渡る。二次側が誘導性なら、一次側から見た抵抗は増え、リアクタンスは減る。非接触給電では、コンデンサで各閉路を共振させて、弱い結合でも大きな電力を送る。
  ## 密結合と理想変成器
  結合の強さは**結合係数** $k=M/\sqrt{L_1L_2}$ で表す。相手のコイルと鎖交しない漏れ磁束は、巻線に直列の**漏れインダクタンス**として働く。巻線抵抗を無視すると、二次側を短絡したときの一次側のインダクタンスは $L_1-M^2/L_2=(1-k^2)L_1$ である。
  漏れがなく $M^2=L_1L_2$ となる状態を**密結合**という。このとき電圧の比は**巻数比**に等しいが、二次側を開放しても、磁束をつくる**励磁電流**が $L_1$ に流れる。さらに損失がなく、インダクタンスが無限大で励磁電流も零とした極限が**理想変成器**（**理想変圧器**）である。
  一次と二次の巻数比を $1:n$ とすると、二次の電圧は一次の $n$ 倍である。両巻線の起磁力（巻数と電流の積）は打ち消し合うので、二次のドット側から流れ出る電流は一次電流の $1/n$ 倍で、電力はそのまま通り抜ける。負荷 $\dot{Z}_L$ は、一次側から
  $$\frac{\dot{V}_1}{\dot{I}_1}=\frac{\dot{Z}_L}{n^2}$$
  に見える。この**インピーダンス変換**は、電源と負荷の整合に使われる。巻数比が $n:1$ と与えられたときは $n^2$ 倍になる。
formulas:
  - name: 相互誘導回路の方程式
    tex: |
      \dot{V}_1=j\omega L_1\dot{I}_1+j\omega M\dot{I}_2
      \dot{V}_2=j\omega M\dot{I}_1+j\omega L_2\dot{I}_2
    note: $L_1$ と $L_2$ は自己インダクタンス、$M$ は相互インダクタンス。電圧はドット側を正、電流はドット側から流れ込む向きを正とする。
  - name: 結合回路の入力インピーダンス
    tex: \dot{Z}=\dot{Z}_1+\frac{\omega^2M^2}{\dot{Z}_2}
    note: $\dot{Z}_1$ と $\dot{Z}_2$ は、コイル自身を含む一次と二次の閉路のインピーダンス。$M$ は相互インダクタンスで、極性にはよらない。
  - name: 理想変成器
    tex: |
      \dot{V}_2=n\dot{V}_1
      \dot{I}_1=n\dot{I}_L
      \frac{\dot{V}_1}{\dot{I}_1}=\frac{\dot{Z}_L}{n^2}
    note: 一次と二次の巻数比が $1:n$ のとき。$\dot{I}_L$ は、二次のドット側から負荷 $\dot{Z}_L$ へ流れ出る電流。
pitfalls:
  - $M$ の項の符号は、ドットの位置だけでなく、自分で決めた電流の向きとの組合せで決まる。
  - $\omega^2M^2/\dot{Z}_2$ の $\dot{Z}_2$ には、負荷だけでなく二次コイルの $j\omega L_2$ も含める。
  - T形等価回路の $L_1-M$ や $L_2-M$ は負になることがある。計算上の値なので、そのまま使えばよい。
example:
  problem: $L_1$ が 50 mH、$L_2$ が 20 mH、$M$ が 24 mH の結合コイルがある。二次側を短絡したとき、一次側から見たインダクタンスをT形等価回路で求める。巻線抵抗は無視する。
  solution: |
    三つの枝は $L_1-M=26\ \mathrm{mH}$、$L_2-M=-4\ \mathrm{mH}$、$M=24\ \mathrm{mH}$ である。短絡すると後の二つが並列になる。
    $$L=26+\frac{-4\times24}{-4+24}=21.2\ \mathrm{mH}$$
    これは $L_1-M^2/L_2$ に等しい。二次電流が磁束を打ち消すため、開放時より小さくなる。
  given: { L_1: 50, L_2: 20, M: 24 }
  results:
    - L_1 - M^2/L_2
questions:
  - id: parallel-coupled-inductance
    form: symbolic
    difficulty: 2
    tags: [結合回路・二端子対, インダクタンス]
    needsPaper: true
    figure: parallel-coils
    stem: 自己インダクタンス $L_1$、$L_2$、相互インダクタンス $M$（$M>0$）の二つのコイルを、図のドットの極性で並列に接続した。端子から見た合成インダクタンスを表す式はどれか。巻線抵抗は無視する。
    given: { L_1: 2.3, L_2: 1.5, M: 0.8 }
    steps: |
      currents = lusolve([[L_1, -M], [-M, L_2]], [1, 1])
    position: 3
    answer:
      text: $\frac{L_1L_2-M^2}{L_1+L_2+2M}$
      value: 1/(currents[1, 1] + currents[2, 1])
      why: |
        両方の電流を下向きにとると、一方はドット側から、他方はドットのない側から入るので、$M$ の項は負になる。
        $$\dot{V}=j\omega(L_1\dot{I}_1-M\dot{I}_2)$$
        $$\dot{V}=j\omega(L_2\dot{I}_2-M\dot{I}_1)$$
        第1式の $L_2$ 倍と第2式の $M$ 倍を足すと $\dot{I}_2$ が消える。$\dot{I}_1$ も同様に消去でき、$D=L_1L_2-M^2$ とおくと次のようになる。
        $$\dot{I}_1=\frac{(L_2+M)\dot{V}}{j\omega D}$$
        $$\dot{I}_2=\frac{(L_1+M)\dot{V}}{j\omega D}$$
        両者の和を $\dot{V}/(j\omega L)$ と比べると、$L=D/(L_1+L_2+2M)$ を得る。磁束が弱め合う接続なので、結合のない場合より小さい。
    wrong:
      - text: $\frac{L_1L_2-M^2}{L_1+L_2-2M}$
        why: ドットが同じ側にあり、磁束が強め合う場合の式である。並列では、分母の $2M$ の符号が直列の公式と逆になる。
      - text: $\frac{(L_1-M)(L_2-M)}{L_1+L_2-2M}$
        why: 各コイルを $L_1-M$、$L_2-M$ として並列にしている。この置き換えは、二つの電流が等しいときにしか成り立たない。
      - text: $\frac{(L_1+M)(L_2+M)}{L_1+L_2+2M}$
        why: T形等価回路の $L_1+M$ と $L_2+M$ を並列にしたところで止まり、共通の枝の $-M$ を足していない。
      - text: $\frac{L_1L_2}{L_1+L_2-2M}$
        why: 並列の公式「和分の積」の分母だけを、直列の差動接続の値に置き換えている。相互誘導は分子にも効く。
  - id: primary-current-with-load
    form: numeric
    difficulty: 2
    tags: [結合回路・二端子対, フェーザ計算]
    needsPaper: true
    figure: loaded-secondary
    stem: 結合した二つのコイルの一次側に実効値 100 V の正弦波電圧を加え、二次側に 4 Ω の抵抗 $R$ を図のようにつないだ。$\omega L_1$ は 42 Ω、$\omega L_2$ は 3 Ω、$\omega M$ は 10 Ω である。一次電流 $\dot{I}_1$ の大きさに最も近いものはどれか。巻線抵抗は無視する。
    given: { E: 100, R: 4, X_1: 42, X_2: 3, X_M: 10 }
    steps: |
      Z2 = R + j*X_2
      currents = lusolve([[j*X_1, j*X_M], [j*X_M, Z2]], [E, 0])
    position: 2
    answer:
      text: 2.94 A
      value: abs(currents[1, 1])
      why: |
        二次電流 $\dot{I}_2$ もドット側から流れ込む向きにとり、二つの閉路の式を立てる。
        $$j42\dot{I}_1+j10\dot{I}_2=100$$
        $$j10\dot{I}_1+(4+j3)\dot{I}_2=0$$
        第2式から得る $\dot{I}_2=-j10\dot{I}_1/(4+j3)$ を第1式に入れると、一次側から見たインピーダンスが得られる。
        $$\dot{Z}=j42+\frac{10^2}{4+j3}$$
        $$\dot{Z}=j42+(16-j12)=16+j30$$
        大きさは 34 Ω なので、電流は $100/34\fallingdotseq2.94\ \mathrm{A}$ である。誘導性の二次回路は、一次側の抵抗を増やし、リアクタンスを減らす。
    wrong:
      - text: 1.78 A
        value: E/abs(j*X_1 + X_M^2/conj(Z2))
        why: 二次側の影響を $16+j12\ \Omega$ として足している。$4+j3$ の逆数をとると、虚部は負になる。
      - text: 4.55 A
        value: E/(X_1 - X_M^2/abs(Z2))
        why: 二次側の影響を大きさ 20 Ω だけで表し、42 Ω から引いている。実部と虚部に分けて合成する。
      - text: 5.88 A
        value: abs(currents[2, 1])
        why: 抵抗 $R$ を流れる二次電流の大きさである。一次電流の $10/5$ 倍に当たる。
      - text: 11.5 A
        value: E/(X_1 - X_M^2/X_2)
        why: 二次側を短絡したときの式 $L_1-M^2/L_2$ を使っており、抵抗 $R$ が入っていない。
  - id: ideal-transformer-load-voltage
    form: symbolic
    difficulty: 1
    tags: [結合回路・二端子対]
    needsPaper: true
    figure: ideal-transformer
    stem: 一次と二次の巻数比が $1:n$ の理想変成器を介して、起電力の実効値 $E$、内部抵抗 $r$ の交流電源に負荷抵抗 $R$ を図のようにつないだ。負荷の電圧の実効値 $V$ を表す式はどれか。
    given: { E: 3.1, r: 0.7, R: 2.9, n: 1.8 }
    steps: |
      primaryLoopResidual(V) = E - r*n*V/R - V/n
    position: 5
    answer:
      text: $\frac{nRE}{n^2r+R}$
      value: findRoot(primaryLoopResidual, 0, 100)
      why: |
        一次側の電圧は二次側の $1/n$ 倍、電流は $n$ 倍なので、負荷は一次側から $R/n^2$ に見える。一次巻線の電圧 $V_1$ は、$r$ との分圧で決まる。
        $$V_1=\frac{R/n^2}{r+R/n^2}E=\frac{RE}{n^2r+R}$$
        これを $n$ 倍して二次側へ戻せば、負荷の電圧になる。
        電源の方を二次側へ換算し、起電力 $nE$、内部抵抗 $n^2r$ として分圧しても同じ式を得る。$n$ を大きくしすぎると、$r$ の電圧降下が増えて $V$ はかえって下がる。
    wrong:
      - text: $\frac{nRE}{r+R}$
        why: 起電力だけを $n$ 倍し、抵抗を換算していない。一次電流は負荷電流の $n$ 倍である。
      - text: $\frac{nRE}{r+n^2R}$
        why: 巻数比を $n:1$ と逆に読み、負荷を $n^2R$、二次電圧を一次電圧の $1/n$ 倍としている。
      - text: $\frac{n^2RE}{r+n^2R}$
        why: 負荷を $n^2R$ と逆向きに換算し、分圧した一次電圧をそのまま答えている。
      - text: $\frac{RE}{n^2r+R}$
        why: 一次巻線の電圧である。換算した回路で求めた後、$n$ 倍して二次側へ戻す必要がある。
terms:
  - id: ideal-transformer
    core: true
    sentence: 漏れ磁束も損失も励磁電流もなく、一次と二次の電圧の比と電流の比が巻数比だけで決まる回路素子を [[1]] という。
    answer: 理想変成器
    aliases: [理想変圧器, 理想トランス]
    distractors: [密結合変成器, 単巻変圧器, 絶縁変圧器, ジャイレータ]
    note: 漏れ磁束がないだけの密結合変成器には、励磁電流が流れる。
  - id: t-equivalent-circuit
    core: true
    sentence: 相互誘導のある二つのコイルを、結合のない三つのコイル $L_1-M$、$L_2-M$、$M$ で置き換えたものを [[1]] という。
    answer: T形等価回路
    aliases: [T型等価回路]
    distractors: [π形等価回路, L形等価回路, 逆回路, 定抵抗回路]
    note: 三つのコイルは1点でつながり、$M$ の枝に一次と二次の電流の和が流れる。
  - id: unity-coupling
    sentence: 二つのコイルの自己インダクタンス $L_1$、$L_2$ と相互インダクタンス $M$ の間に、$M^2=L_1L_2$ が成り立つ状態を [[1]] という。
    answer: 密結合
    aliases: [完全結合]
    distractors: [臨界結合, 疎結合, 和動接続, 共役整合]
    note: 漏れ磁束がなく、結合係数が 1 の状態である。実際の変圧器では、1 に近い場合もこう呼ぶ。
  - id: series-opposing
    sentence: 相互インダクタンス $M$（$M>0$）で結合したコイル $L_1$、$L_2$ を、合成インダクタンスが $L_1+L_2-2M$ となるようにつなぐことを [[1]] という。
    answer: 差動接続
    aliases: [差動結合]
    distractors: [和動接続, 縦続接続, 密結合, 臨界結合]
    note: 磁束が弱め合う向きの直列接続である。強め合う和動接続では $L_1+L_2+2M$ になる。
figures:
  t-equivalent:
    alt: 左は上側にドットのある二つのコイルL1とL2が相互インダクタンスMで結合した回路。右は直列の枝がL1−MとL2−M、並列の枝がMのT形等価回路。
    draw:
      - { line: [5, 40, 48, 40] }
      - { inductor: [48, 40, 48, 120], label: '$L_1$', side: left }
      - { line: [5, 120, 48, 120] }
      - { line: [80, 40, 123, 40] }
      - { inductor: [80, 120, 80, 40], label: '$L_2$', side: right }
      - { line: [80, 120, 123, 120] }
      - { dot: [39, 56], color: accent }
      - { dot: [89, 56], color: accent }
      - { note: [64, 50], text: '$M$' }
      - { arrow: [10, 29, 40, 29], label: '$\dot{I}_1$', side: top, color: blue }
      - { arrow: [118, 29, 88, 29], label: '$\dot{I}_2$', side: top, color: blue }
      - { terminal: [5, 40] }
      - { terminal: [5, 120] }
      - { terminal: [123, 40] }
      - { terminal: [123, 120] }
      - { arrow: [133, 80, 163, 80], color: muted }
      - { inductor: [172, 40, 244, 40], label: '$L_1-M$', side: top }
      - { inductor: [244, 40, 316, 40], label: '$L_2-M$', side: top }
      - { inductor: [244, 40, 244, 120], label: '$M$', side: right }
      - { line: [172, 120, 316, 120] }
      - { dot: [244, 40] }
      - { dot: [244, 120] }
      - { terminal: [172, 40] }
      - { terminal: [172, 120] }
      - { terminal: [316, 40] }
      - { terminal: [316, 120] }
  parallel-coils:
    alt: 二つの端子の間にコイルL1とL2が並列につながり、相互インダクタンスMで結合している。ドットはL1では上側、L2では下側にある。
    draw:
      - { line: [30, 20, 210, 20] }
      - { line: [30, 120, 210, 120] }
      - { inductor: [130, 20, 130, 120], label: '$L_1$', side: left }
      - { inductor: [210, 120, 210, 20], label: '$L_2$', side: right }
      - { dimension: [148, 70, 192, 70], label: '$M$', side: top }
      - { dot: [140, 45], color: accent }
      - { dot: [200, 95], color: accent }
      - { dot: [130, 20] }
      - { dot: [130, 120] }
      - { terminal: [30, 20] }
      - { terminal: [30, 120] }
  loaded-secondary:
    alt: 交流電源Eにつながる一次コイルL1と、抵抗Rにつながる二次コイルL2が、相互インダクタンスMで結合している。ドットはどちらも上側にある。
    draw:
      - { ac-source: [30, 120, 30, 20], label: '$\dot{E}$', side: left }
      - { line: [30, 20, 120, 20] }
      - { inductor: [120, 20, 120, 120], label: '$L_1$', side: left }
      - { line: [30, 120, 120, 120] }
      - { inductor: [178, 120, 178, 20], label: '$L_2$', side: right }
      - { line: [178, 20, 260, 20] }
      - { resistor: [260, 20, 260, 120], label: '$R$', side: right }
      - { line: [178, 120, 260, 120] }
      - { dimension: [133, 70, 165, 70], label: '$M$', side: top }
      - { dot: [110, 45], color: accent }
      - { dot: [188, 45], color: accent }
      - { arrow: [56, 9, 94, 9], label: '$\dot{I}_1$', side: top, color: accent }
  ideal-transformer:
    alt: 交流電源Eと内部抵抗rが巻数比1対nの理想変成器の一次側につながり、二次側に抵抗Rがつながる。Rの電圧がVである。
    draw:
      - { ac-source: [30, 120, 30, 20], label: '$E$', side: left }
      - { resistor: [30, 20, 130, 20], label: '$r$', side: top }
      - { inductor: [130, 20, 130, 120] }
      - { line: [30, 120, 130, 120] }
      - { line: [145, 50, 145, 90] }
      - { inductor: [160, 120, 160, 20] }
      - { line: [160, 20, 240, 20] }
      - { resistor: [240, 20, 240, 120], label: '$R$', side: left }
      - { line: [160, 120, 240, 120] }
      - { note: [145, 6], text: '$1:n$' }
      - { dot: [121, 45] }
      - { dot: [169, 45] }
      - { arrow: [262, 100, 262, 40], label: '$V$', side: right, color: accent }
