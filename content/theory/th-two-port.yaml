title: 二端子対回路と四端子定数
basics: [th-kirchhoff, th-phasor]
figure: ports
overview: |
  入力と出力に一対ずつ端子をもつ回路を**二端子対回路**という。内部に電源のない線形回路なら、中身が複雑でも四つの定数で表せる。図のように $\dot{I}_2$ を流れ出る向きにとって
  $$\dot{V}_1=A\dot{V}_2+B\dot{I}_2$$
  $$\dot{I}_1=C\dot{V}_2+D\dot{I}_2$$
  と書いたときの係数（一般に複素数）が**四端子定数**で、これを並べた行列をF行列という。出力を開放（$\dot{I}_2=0$）すれば $A$ と $C$、短絡（$\dot{V}_2=0$）すれば $B$ と $D$ が決まる。素子1個の回路では $A=D=1$ で、残りは次のとおりである。
  | 回路 | $B$ | $C$ |
  | 直列の $\dot{Z}$ | $\dot{Z}$ | $0$ |
  | 並列の $\dot{Y}$ | $0$ | $\dot{Y}$ |
  前段の出力を次段の入力につなぐ**縦続接続**では、F行列を入力側から順に掛ければよい。行列の積は、$A=A_1A_2+B_1C_2$ のように前段の行と後段の列の成分を順に掛けて足す。$R$、$L$、$C$、$M$ からなる回路では相反定理により $AD-BC=1$、左右対称ならさらに $A=D$ となる。
  両側をそれぞれある値で終端すると、どちらの端子対でも左右を見たインピーダンスが等しくなる。この値が**影像インピーダンス**で、入力側は $\sqrt{AB/(CD)}$、出力側は $\sqrt{DB/(CA)}$ である。
  ほかに、二つの電圧を電流で表す**Z行列**と、その逆の**Y行列**もある。これらでは $\dot{I}_2$ を流れ込む向きにとる。
pitfalls:
  - 行列の積は順序を変えられない。同じ二つの素子でも、直列と並列のどちらが入力側にあるかで $A$ と $D$ が入れ替わる。
  - $B$ は出力短絡時の $\dot{V}_1/\dot{I}_2$ であり、そのときの入力インピーダンス $\dot{V}_1/\dot{I}_1=B/D$ とは違う。
example:
  problem: 入力側の直列抵抗が 10 Ω、中央の並列抵抗が 20 Ω、出力側の直列抵抗が 30 Ω のT形回路について、四端子定数を求める。
  solution: |
    出力を開放すると 30 Ω には電流が流れず、出力電圧は並列抵抗の電圧に等しい。
    $$A=\frac{10+20}{20}=1.5$$
    $$C=\frac{1}{20}=0.05\ \mathrm{S}$$
    出力を短絡して 1 A が流れ出るとすると、中央の電圧は 30 V である。入力電流は $1+30/20=2.5\ \mathrm{A}$、入力電圧は $30+10\times2.5=55\ \mathrm{V}$ なので、$D=2.5$、$B=55\ \Omega$ となる。
    $AD-BC=3.75-2.75=1$ で検算できる。
  given: { R_1: 10, R_2: 20, R_3: 30 }
  steps: |
    F = [[1, R_1], [0, 1]]*[[1, 0], [1/R_2, 1]]*[[1, R_3], [0, 1]]
  results:
    - F[1, 1]
    - F[1, 2]
    - F[2, 1]
    - F[2, 2]
mnemonic:
  phrase: 開けたらエアコン、閉じたらブルーレイ
  meaning: 出力を開放すると $A$ と $C$（エアコン、AC）が、短絡して閉じると $B$ と $D$（ブルーレイ、BD）が求まる。
questions:
  - id: pi-network-constant
    form: symbolic
    difficulty: 2
    tags: [結合回路・二端子対]
    needsPaper: true
    figure: pi-network
    stem: インダクタンス $L$ のコイルと静電容量 $C_0$ のコンデンサ2個からなる図のπ形回路を、角周波数 $\omega$ で使う。入出力の関係を $\dot{V}_1=A\dot{V}_2+B\dot{I}_2$、$\dot{I}_1=C\dot{V}_2+D\dot{I}_2$ と書くとき、四端子定数 $C$ を表す式はどれか。
    given: { L: 0.7, C_0: 0.6, omega: 1.3 }
    steps: |
      shunt = [[1, 0], [j*omega*C_0, 1]]
      F = shunt*[[1, j*omega*L], [0, 1]]*shunt
    position: 4
    answer:
      text: $j\omega C_0(2-\omega^2LC_0)$
      value: F[2, 1]
      why: |
        $C$ は、出力を開放したときの $\dot{I}_1/\dot{V}_2$ である。出力側のコンデンサには $j\omega C_0\dot{V}_2$ が流れ、同じ電流がコイルを通るので
        $$\dot{V}_1=\dot{V}_2+j\omega L\cdot j\omega C_0\dot{V}_2$$
        $$\dot{V}_1=(1-\omega^2LC_0)\dot{V}_2$$
        となる。入力電流は、二つのコンデンサの電流の和である。
        $$\dot{I}_1=j\omega C_0(\dot{V}_1+\dot{V}_2)$$
        $$\dot{I}_1=j\omega C_0(2-\omega^2LC_0)\dot{V}_2$$
        $L=0$ とすると、コンデンサ2個の並列アドミタンスに戻る。送電線のπ形等価回路も同じ計算である。
    wrong:
      - text: $j\omega C_0(1-\omega^2LC_0)$
        why: 入力側のコンデンサの電流だけを数えている。出力を開放しても、出力側のコンデンサには電流が流れる。
      - text: $j\omega C_0(2+\omega^2LC_0)$
        why: コイルの電圧降下で $j^2=-1$ を落としている。進み電流がコイルを通ると、その電圧は $\dot{V}_2$ と逆位相になる。
      - text: $j2\omega C_0(1-\omega^2LC_0)$
        why: 二つのコンデンサの両方に $\dot{V}_1$ が加わるとしている。出力側に加わるのは $\dot{V}_2$ である。
      - text: $\frac{j\omega C_0(2-\omega^2LC_0)}{1-\omega^2LC_0}$
        why: 入力電流を $\dot{V}_1$ で割っている。これは出力開放時の入力アドミタンス $C/A$ である。
  - id: load-voltage-from-terminal-tests
    form: numeric
    difficulty: 3
    tags: [結合回路・二端子対, 回路の定理]
    needsPaper: true
    figure: loaded-network
    stem: 線形抵抗だけからなる二端子対回路Nがある。端子対1から測った抵抗は、端子対2を開放すると 50 Ω、短絡すると 30 Ω であった。また、端子対1を開放して端子対2から測った抵抗は 45 Ω であった。図のように 25 V の理想電圧源 $E$ と 18 Ω の負荷 $R$ をつないだとき、負荷の電圧 $V_2$ の大きさに最も近いものはどれか。
    given: { R_1o: 50, R_1s: 30, R_2o: 45, E: 25, R: 18 }
    steps: |
      Z12 = sqrt((R_1o - R_1s)*R_2o)
      currents = lusolve([[R_1o, -Z12], [-Z12, R_2o + R]], [E, 0])
      A = R_1o/Z12
      B = R_1s*R_2o/Z12
    position: 1
    answer:
      text: 6.00 V
      value: R*currents[2, 1]
      why: |
        $V_1=AV_2+BI_2$、$I_1=CV_2+DI_2$ とおくと、三つの測定値は $A/C=50$、$B/D=30$、$D/C=45$ を意味する。よって $A=50C$、$D=45C$、$B=1350C$ である。
        残る一つの条件には、相反定理による $AD-BC=1$ を使う。
        $$(2250-1350)C^2=1$$
        正の根をとると $C=1/30\ \mathrm{S}$ で、$A=5/3$、$B=45\ \Omega$ と決まる。負荷では $I_2=V_2/18$ なので
        $$25=\left(\frac{5}{3}+\frac{45}{18}\right)V_2$$
        から $V_2=6\ \mathrm{V}$ を得る。Nは直列 20 Ω、並列 30 Ω、直列 15 Ω のT形回路と等価であり、それで検算できる。
    wrong:
      - text: 7.50 V
        value: E/(A + R_1s/R)
        why: 短絡時の入力抵抗 30 Ω をそのまま定数 $B$ としている。この測定値は $B/D$ である。
      - text: 9.38 V
        value: E*R/(R_1s + R)
        why: 回路Nを 30 Ω の直列抵抗1個とみなして分圧している。内部の並列枝へ分かれる電流が抜けている。
      - text: 10.0 V
        value: E*R/B
        why: $AV_2$ の項を落とし、短絡電流 $E/B$ がそのまま負荷に流れるとしている。
      - text: 15.0 V
        value: E/A
        why: 端子対2を開放したときの電圧 $E/A$ である。負荷電流による項 $BI_2$ が入っていない。
  - id: image-impedances
    form: blanks
    difficulty: 2
    tags: [結合回路・二端子対]
    needsPaper: true
    figure: l-network
    stem: |
      二端子対回路の影像インピーダンスは、反対側の端子対を開放したときと短絡したときの、二つの入力インピーダンスの (ア) として求められる。図の抵抗回路では、端子対1の側の影像インピーダンスは (イ) 、端子対2の側は (ウ) となる。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 相乗平均　(イ) 80 Ω　(ウ) 60 Ω
      why: |
        四端子定数で表すと、入力インピーダンスは出力開放で $A/C$、短絡で $B/D$ である。影像インピーダンス $\sqrt{AB/(CD)}$ は、この二つの相乗平均に当たる。
        端子対1からは、開放で 160 Ω、短絡で 40 Ω に見える。
        $$Z_{01}=\sqrt{160\times40}=80\ \Omega$$
        端子対2からは、開放で 120 Ω、短絡では二つの抵抗が並列になって 30 Ω に見える。
        $$Z_{02}=\sqrt{120\times30}=60\ \Omega$$
        実際に端子対2へ 60 Ω をつなぐと並列部分は 40 Ω となり、端子対1から見た値は 80 Ω になる。
    wrong:
      - text: (ア) 相加平均　(イ) 100 Ω　(ウ) 75 Ω
        why: 開放時と短絡時の値を足して2で割っている。75 Ω で終端しても入力側は約 86 Ω で、100 Ω にはならない。
      - text: (ア) 相加平均　(イ) 100 Ω　(ウ) 80 Ω
        why: 平均のとり方が違ううえ、端子対1を短絡したときの値を 40 Ω としている。120 Ω も並列に残る。
      - text: (ア) 相乗平均　(イ) 80 Ω　(ウ) 80 Ω
        why: 両側の値が同じだとしている。二つの影像インピーダンスが一致するのは、左右対称な回路である。
      - text: (ア) 相乗平均　(イ) 60 Ω　(ウ) 80 Ω
        why: 二つの端子対を取り違えている。直列抵抗のある側の方が、開放時も短絡時も大きく見える。
figures:
  ports:
    alt: 四端子定数A、B、C、Dをもつ二端子対回路。左の端子対に電圧V1が加わって電流I1が流れ込み、右の端子対は電圧V2で電流I2が流れ出る。
    draw:
      - { box: [100, 15, 100, 90], text: '$A\quad B$<br>$C\quad D$', fill: tint, color: accent }
      - { line: [35, 28, 100, 28] }
      - { line: [35, 92, 100, 92] }
      - { line: [200, 28, 265, 28] }
      - { line: [200, 92, 265, 92] }
      - { terminal: [35, 28] }
      - { terminal: [35, 92] }
      - { terminal: [265, 28] }
      - { terminal: [265, 92] }
      - { arrow: [35, 83, 35, 37], label: '$\dot{V}_1$', side: left }
      - { arrow: [265, 83, 265, 37], label: '$\dot{V}_2$', side: right }
      - { arrow: [50, 17, 86, 17], label: '$\dot{I}_1$', side: top, color: blue }
      - { arrow: [214, 17, 250, 17], label: '$\dot{I}_2$', side: top, color: blue }
  pi-network:
    alt: 直列のコイルLの両側にコンデンサC0を1個ずつ並列につないだπ形回路。左から電流I1が流れ込み、右へ電流I2が流れ出る。
    draw:
      - { line: [30, 25, 95, 25] }
      - { inductor: [95, 25, 205, 25], label: '$L$', side: top }
      - { line: [205, 25, 270, 25] }
      - { line: [30, 115, 270, 115] }
      - { capacitor: [95, 25, 95, 115], label: '$C_0$', side: right }
      - { capacitor: [205, 25, 205, 115], label: '$C_0$', side: left }
      - { dot: [95, 25] }
      - { dot: [95, 115] }
      - { dot: [205, 25] }
      - { dot: [205, 115] }
      - { terminal: [30, 25] }
      - { terminal: [30, 115] }
      - { terminal: [270, 25] }
      - { terminal: [270, 115] }
      - { arrow: [30, 104, 30, 36], label: '$\dot{V}_1$', side: left, color: blue }
      - { arrow: [270, 104, 270, 36], label: '$\dot{V}_2$', side: right, color: blue }
      - { arrow: [44, 14, 80, 14], label: '$\dot{I}_1$', side: top, color: accent }
      - { arrow: [220, 14, 256, 14], label: '$\dot{I}_2$', side: top, color: accent }
  loaded-network:
    alt: 回路Nの左の端子対1に直流電圧源Eを、右の端子対2に負荷抵抗Rをつないだ回路。負荷の電圧がV2である。
    draw:
      - { battery: [30, 105, 30, 25], label: '$E$', side: left }
      - { box: [100, 12, 75, 106], text: N, fill: tint }
      - { line: [30, 25, 100, 25] }
      - { line: [30, 105, 100, 105] }
      - { line: [175, 25, 245, 25] }
      - { line: [175, 105, 245, 105] }
      - { resistor: [245, 25, 245, 105], label: '$R$', side: left }
      - { terminal: [72, 25], label: '$1$', side: top }
      - { terminal: [72, 105], label: '$1^\prime$', side: bottom }
      - { terminal: [203, 25], label: '$2$', side: top }
      - { terminal: [203, 105], label: '$2^\prime$', side: bottom }
      - { arrow: [266, 92, 266, 38], label: '$V_2$', side: right, color: accent }
  l-network:
    alt: 端子対1から40オームの抵抗を直列に通り、端子対2の間に120オームの抵抗が並列につながる回路。
    draw:
      - { resistor: [30, 25, 165, 25], label: 40 Ω, side: top }
      - { line: [165, 25, 240, 25] }
      - { resistor: [165, 25, 165, 110], label: 120 Ω, side: left }
      - { line: [30, 110, 240, 110] }
      - { dot: [165, 25] }
      - { dot: [165, 110] }
      - { terminal: [30, 25], label: '$1$', side: left }
      - { terminal: [30, 110], label: '$1^\prime$', side: left }
      - { terminal: [240, 25], label: '$2$', side: right }
      - { terminal: [240, 110], label: '$2^\prime$', side: right }
