title: 送電線の等価回路と四端子定数
basics: [pw-voltage-drop, pw-reactive-power]
prerequisites: [pw-line-constants, th-two-port]
overview: |
  ## 四端子定数
  線路の長さを**こう長**という。数十 km までの**短距離送電線**は直列インピーダンス $\dot Z=R+jX$ だけで表せるが、長くなると静電容量による並列アドミタンス $\dot Y=jY$ を無視できない。そこで、**送電端電圧** $\dot E_s$、**受電端電圧** $\dot E_r$（ともに相電圧）と、両端の電流 $\dot I_s$、$\dot I_r$ の関係を**四端子定数**で表す。
  $$\dot E_s=\dot A\dot E_r+\dot B\dot I_r$$
  $$\dot I_s=\dot C\dot E_r+\dot D\dot I_r$$
  $\dot A$ は受電端を開放したときの電圧比、$\dot D$ は短絡したときの電流比で、$\dot B$ の単位は Ω、$\dot C$ は S である。$\dot A\dot D-\dot B\dot C=1$ が成り立つ。
  直列の $\dot Z$ だけなら $(\dot A,\dot B,\dot C,\dot D)=(1,\dot Z,0,1)$、並列の $\dot Y$ だけなら $(1,0,\dot Y,1)$ である。変圧器は、**漏れインピーダンス**を直列の要素、**励磁インピーダンス**を並列の要素として扱い、後者は非常に大きいので普通は省く。これらを順につなぐ**縦続接続**の定数は、2行2列の行列を送電端側から掛ければ求まる。
  ## 中距離送電線
  100 km 程度までの**中距離送電線**は、定数を数か所にまとめた**集中定数回路**で近似する。$\dot Y$ を両端に半分ずつ置くのが**π形回路**、$\dot Z$ を二分して中央に $\dot Y$ を置くのが**T形回路**である。
  ![π形回路](pi-circuit)
  π形では $\dot Z$ に $\dot I_r+\dot Y\dot E_r/2$ が流れるので、その電圧降下を $\dot E_r$ に足すと
  $$\dot E_s=\left(1+\frac{\dot Z\dot Y}{2}\right)\dot E_r+\dot Z\dot I_r$$
  となる。どちらの回路も $\dot A=\dot D=1+\dot Z\dot Y/2$ で、残りは次のとおりである。
  - π形：$\dot B=\dot Z$、$\dot C=\dot Y(1+\dot Z\dot Y/4)$
  - T形：$\dot B=\dot Z(1+\dot Z\dot Y/4)$、$\dot C=\dot Y$
  ## 長距離送電線
  **長距離送電線**は、単位長さ当たりの $\dot z$ と $\dot y$ が全長に連なる**分布定数回路**として扱う。電圧は、受電端へ進む波と戻る波の和になる。一つの波の電圧と電流の比が**特性インピーダンス** $\dot Z_0$、進むにつれての変化を表すのが**伝搬定数** $\dot\gamma$ である。
  $$\dot Z_0=\sqrt{\dot z/\dot y}$$
  $$\dot\gamma=\sqrt{\dot z\dot y}=\alpha+j\beta$$
  $\alpha$ は振幅の減り方を表す**減衰定数**、$\beta$ は位相の遅れ方を表す**位相定数**で、無損失なら $\alpha=0$ である。こう長を $l$ とすると、$\dot A=\dot D=\cosh\dot\gamma l$、$\dot B=\dot Z_0\sinh\dot\gamma l$、$\dot C=(\sinh\dot\gamma l)/\dot Z_0$ となる。ここで $\cosh x=(e^x+e^{-x})/2$、$\sinh x=(e^x-e^{-x})/2$ である。送電端から見たインピーダンスは、受電端の開放時に $\dot A/\dot C$、短絡時に $\dot B/\dot D$ なので、この二つの積の平方根から $\dot Z_0$ を測れる。
  無損失線路に $Z_0$ と等しい抵抗負荷をつなぐと、戻る波がなく、電圧の大きさはどこでも等しい。線間電圧を $V$ として、このときの電力 $V^2/Z_0$ を**自然負荷**（固有負荷、サージインピーダンス負荷、SIL：Surge Impedance Loading）といい、静電容量が出す無効電力とインダクタンスが消費する無効電力がつり合う。両端の電圧を等しく保つ場合、これより軽い負荷では無効電力が余って中央の電圧が高くなり、重い負荷では中央が低くなって、両端から無効電力を補う必要がある。
  ## フェランチ効果
  無負荷や軽負荷の線路には、**進み電流**である**充電電流** $\dot I_c$ が主に流れる。**ベクトル図**を描くと、抵抗降下 $R\dot I_c$ は $\dot E_r$ と直角になり、そこからさらに 90° 進むリアクタンス降下 $jX\dot I_c$ は $\dot E_r$ と逆を向く。
  ![無負荷の線路のベクトル図](ferranti-phasors)
  このため、受電端の電圧が送電端より高くなる。これが**フェランチ効果**である。π形回路では $\dot I_c=jY\dot E_r/2$ なので、抵抗を無視すれば $E_s=(1-XY/2)E_r$ である。$X$ も $Y$ もこう長と周波数に比例するから、上昇の割合はそれぞれの2乗にほぼ比例する。長い線路や、静電容量の大きいケーブルで著しい。対策は、分路リアクトルの投入、電力用コンデンサの開放、発電機の進相運転である。
  ## 発電機の自己励磁
  無負荷の線路を発電機につなぐと、励磁しなくても残留磁気による電圧で進み電流が流れ、その増磁作用で電圧がさらに上がる。これが**自己励磁現象**で、電圧は、発電機の飽和曲線と線路の充電特性（電圧と充電電流の比例関係を表す直線）の交点まで上がる。定格容量と短絡比の積が線路の充電容量より十分大きければ起こらないので、大きな発電機や複数の発電機で充電するか、分路リアクトルをつなぐ。
formulas:
  - name: π形回路の四端子定数
    tex: |
      \dot A=\dot D=1+\frac{\dot Z\dot Y}{2}
      \dot B=\dot Z
      \dot C=\dot Y\left(1+\frac{\dot Z\dot Y}{4}\right)
    note: $\dot Z$ は線路全体の直列インピーダンス、$\dot Y$ は全体の並列アドミタンス。無負荷の受電端電圧は、送電端電圧の $1/|\dot A|$ 倍になる。
  - name: 特性インピーダンスと伝搬定数
    tex: |
      \dot Z_0=\sqrt{\frac{\dot z}{\dot y}}
      \dot\gamma=\sqrt{\dot z\dot y}
    note: $\dot z$ と $\dot y$ は、一様な線路の単位長さ当たりの直列インピーダンスと並列アドミタンス。
pitfalls:
  - $\dot Z=jX$ と $\dot Y=jY$ の積は $-XY$ である。$j^2=-1$ を落とすと、無負荷で電圧が下がるという逆の結果になる。
  - 縦続接続の定数は、送電端側から順に行列を掛けて求める。順序は入れ替えられない。結果は $\dot A\dot D-\dot B\dot C=1$ で検算できる。
example:
  problem: 直列リアクタンス 80 Ω、全並列サセプタンス 1.0 mS の無損失線路をπ形回路で表す。受電端を開放し、送電端に線間電圧 264 kV を加えたときの受電端電圧を求める。
  solution: |
    $$\dot A=1+\frac{j80\times j0.001}{2}=0.96$$
    $\dot I_r=0$ なので $\dot E_s=\dot A\dot E_r$ であり、この比は線間電圧にもそのまま使える。
    $$V_r=\frac{264}{0.96}=275\ \mathrm{kV}$$
    受電端側の静電容量へ流れる進み電流が、リアクタンスで電圧を約 4% 押し上げている。
  given: { X: 80, Y: 1.0, V_s: 264 }
  results:
    - 1 - X*Y*1e-3/2
    - V_s/(1 - X*Y*1e-3/2)
questions:
  - id: cascade-with-transformer
    form: symbolic
    difficulty: 2
    tags: [線路定数と送電特性]
    needsPaper: true
    figure: cascade
    stem: 四端子定数が $\dot A$、$\dot B$、$\dot C$、$\dot D$ の送電線の受電端側に、図のように直列インピーダンス $\dot Z$ で表される変圧器をつないだ。全体を $\dot E_s=\dot A_0\dot E_r+\dot B_0\dot I_r$、$\dot I_s=\dot C_0\dot E_r+\dot D_0\dot I_r$ と表すとき、$\dot B_0$ と $\dot D_0$ の組合せはどれか。諸量は線路側に換算してある。
    given: { A: 0.8, B: 1.7, C: 0.2, D: 1.675, Z: 0.6 }
    steps: |
      cascade = [[A, B], [C, D]]*[[1, Z], [0, 1]]
    position: 5
    answer:
      text: $\dot{B}_0=\dot{B}+\dot{A}\dot{Z}$、$\dot{D}_0=\dot{D}+\dot{C}\dot{Z}$
      value: ['cascade[1, 2]', 'cascade[2, 2]']
      why: |
        線路と変圧器の接続点では、電流は $\dot I_r$ のままで、電圧は $\dot E_r+\dot Z\dot I_r$ である。これを線路の式に入れる。
        $$\dot E_s=\dot A(\dot E_r+\dot Z\dot I_r)+\dot B\dot I_r$$
        $$\dot I_s=\dot C(\dot E_r+\dot Z\dot I_r)+\dot D\dot I_r$$
        $\dot I_r$ の係数を集めると、上の式から $\dot B+\dot A\dot Z$、下の式から $\dot D+\dot C\dot Z$ を得る。
        $\dot E_r$ の係数は $\dot A$、$\dot C$ のままである。無負荷なら $\dot Z$ に電流が流れず、変圧器がないのと同じになることと合う。
    wrong:
      - text: $\dot{B}_0=\dot{B}+\dot{Z}$、$\dot{D}_0=\dot{D}$
        why: 直列インピーダンスどうしを足しただけである。これで済むのは、並列アドミタンスを無視した短距離線路に限られる。
      - text: $\dot{B}_0=\dot{B}+\dot{D}\dot{Z}$、$\dot{D}_0=\dot{D}$
        why: 行列を掛ける順序が逆で、変圧器を送電端側につないだ場合の定数になっている。
      - text: $\dot{B}_0=\dot{B}-\dot{A}\dot{Z}$、$\dot{D}_0=\dot{D}-\dot{C}\dot{Z}$
        why: 接続点の電圧を $\dot E_r-\dot Z\dot I_r$ としている。受電端から電源側へさかのぼるので、電圧降下は足す。
      - text: $\dot{B}_0=\dot{B}+\dot{A}\dot{Z}$、$\dot{D}_0=\dot{D}$
        why: 変圧器の電圧降下を電圧の式にしか入れていない。線路に加わる電圧が変われば、充電電流を通じて $\dot I_s$ も変わる。
  - id: shunt-reactor-power
    form: numeric
    difficulty: 3
    tags: [線路定数と送電特性, 直流送電と調相]
    needsPaper: true
    figure: reactor-compensation
    stem: 無負荷の三相送電線の1相分が図のπ形回路で表され、直列リアクタンス $X$ は 100 Ω、全並列サセプタンス $Y$ は 1.2 mS である。送電端の線間電圧が 275 kV のとき、受電端に分路リアクトル $X_L$ をつないで線間電圧を 280 kV に抑えたい。このときリアクトルが消費する三相無効電力に最も近いものはどれか。損失は無視する。
    given: { X: 100, Y: 1.2, V_s: 275, V_r: 280 }
    steps: |
      computeVoltageError(susceptance) = abs(V_s/(1 + j*X*(j*Y*1e-3/2 - j*susceptance*1e-3))) - V_r
      Q = V_r^2*findRoot(computeVoltageError, 0, 2)*1e-3
      chargingPower = V_r^2*Y*1e-3
      linePower = V_r*(V_r - V_s)/X
    position: 1
    answer:
      text: 33 Mvar
      value: Q
      why: |
        π形回路の定数は $A=1-XY/2=0.94$、$\dot B=jX$ である。リアクトルの電流 $\dot I_r=\dot E_r/(jX_L)$ を $\dot E_s=A\dot E_r+\dot B\dot I_r$ に入れ、$\dot E_r$ で割る。
        $$\frac{275}{280}=0.94+\frac{100}{X_L}$$
        $$X_L=\frac{100}{0.04214}\fallingdotseq2373\ \Omega$$
        三相分の無効電力は線間電圧から求まる。
        $$Q=\frac{280^2}{2373}\fallingdotseq33\ \mathrm{Mvar}$$
        受電端側の $Y/2$ が出す 47 Mvar のうち、$280\times5/100=14$ Mvar は電圧の低い送電端へ流れ、残りをリアクトルが吸収する、と確かめられる。
    wrong:
      - text: 47 Mvar
        value: chargingPower/2
        why: 受電端側の $Y/2$ が出す無効電力を全部吸収するとしている。それでは受電端が送電端と同じ電圧まで下がる。
      - text: 61 Mvar
        value: chargingPower/2 + linePower
        why: 電圧差で線路を流れる 14 Mvar の向きを逆にして足している。遅れ無効電力は、電圧の高い受電端から出ていく。
      - text: 80 Mvar
        value: chargingPower - linePower
        why: $A=1-XY$ としている。直列リアクタンスを通るのは、受電端側の $Y/2$ の充電電流だけである。
      - text: 94 Mvar
        value: chargingPower
        why: 線路全体の充電容量 $YV_r^2$ である。送電端側の $Y/2$ は受電端の電圧を上げず、5 kV の上昇も許されている。
  - id: self-excitation-conditions
    form: blanks
    difficulty: 2
    tags: [線路定数と送電特性, 発電機の運用]
    needsPaper: false
    figure: charging-characteristics
    stem: |
      無励磁の同期発電機に進み電流 $I$ を流したときの端子電圧 $V$ の曲線と、こう長だけが異なる二つの無負荷送電線の充電特性a、bを図に示す。こう長が長い線路の特性は (ア) である。同じ線路を同じ定格電圧の発電機で充電する場合、自己励磁を避けるには、定格容量が (イ) 、短絡比が (ウ) 発電機を選ぶとよい。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) b　(イ) 大きく　(ウ) 大きい
      why: |
        充電特性は $I=\omega CV$ の直線で、線路が長く $C$ が大きいほど同じ電圧での電流が増え、bのように傾きが緩くなる。
        発電機の曲線が直線より上にある間は、残留磁気による電圧が進み電流を流し、その増磁作用がさらに電圧を上げる。bでは高い交点まで電圧が上がってしまう。
        曲線の初めの傾きは、Ω で表した同期リアクタンスに当たる。これは定格容量と短絡比の積に反比例するので、どちらも大きい発電機ほど曲線の傾きが緩く、自己励磁を起こしにくい。
    wrong:
      - text: (ア) a　(イ) 大きく　(ウ) 小さい
        why: aは同じ電圧での充電電流が少ない、短い線路である。短絡比が小さい発電機は電機子反作用が強く、電圧が上がりやすい。
      - text: (ア) a　(イ) 小さく　(ウ) 大きい
        why: 直線の傾きは $1/(\omega C)$ なので、長い線路ほど緩い。小容量の発電機では、定格に対する充電電流の割合が増えて不利になる。
      - text: (ア) b　(イ) 大きく　(ウ) 小さい
        why: 小さいほうがよいのは同期リアクタンスである。短絡比は単位法で表したその逆数に当たり、大きいほうがよい。
      - text: (ア) b　(イ) 小さく　(ウ) 小さい
        why: 自己励磁を起こしやすい発電機の条件である。同期リアクタンスが大きく、わずかな進み電流でも電圧が大きく上がる。
terms:
  - id: abcd-constants
    core: true
    sentence: 送電端の電圧と電流を、受電端の電圧と電流の一次式で表したときの係数の組を、送電線の [[1]] という。
    answer: 四端子定数
    aliases: [4端子定数, ABCD定数, ABCDパラメータ, 一般回路定数]
    distractors: [線路定数, 伝搬定数, Zパラメータ, Yパラメータ]
    note: 縦続接続した全体の定数は、行列の積で求められる。
  - id: pi-circuit
    sentence: 中距離送電線の等価回路のうち、線路全体の静電容量を半分ずつ送電端と受電端に置くものを [[1]] という。
    answer: π形回路
    aliases: [π形等価回路, パイ形回路, π型回路]
    distractors: [T形回路, L形回路, 分布定数回路, 零相回路]
    note: T形は、静電容量を中央にまとめ、直列インピーダンスを二分する。
  - id: distributed-circuit
    core: true
    sentence: 長距離送電線を厳密に解くには、微小区間のインピーダンスとアドミタンスが全長に連なる [[1]] として扱う。
    answer: 分布定数回路
    aliases: [分布定数, 分布定数線路]
    distractors: [集中定数回路, π形回路, T形回路, 定抵抗回路]
  - id: propagation-constant
    core: true
    sentence: 送電線の単位長さ当たりの直列インピーダンスと並列アドミタンスの積の平方根で与えられる複素数を [[1]] という。
    answer: 伝搬定数
    aliases: [伝播定数, 伝ぱ定数]
    distractors: [特性インピーダンス, 位相定数, 減衰定数, 透過係数]
    note: 実部が減衰定数、虚部が位相定数である。
  - id: attenuation-constant
    sentence: 長距離送電線の伝搬定数の実部を [[1]] といい、抵抗と漏れコンダクタンスがなければ零になる。
    answer: 減衰定数
    distractors: [位相定数, 時定数, 反射係数, 四端子定数]
  - id: characteristic-impedance
    core: true
    sentence: 送電線の単位長さ当たりの直列インピーダンスを並列アドミタンスで割り、平方根をとった値を [[1]] という。
    answer: 特性インピーダンス
    distractors: [短絡インピーダンス, 駆動点インピーダンス, 漏れインピーダンス, 伝搬定数]
    note: 無損失の線路では実数になり、サージインピーダンスと一致する。
  - id: natural-load
    sentence: 無損失の送電線で、静電容量が出す無効電力とインダクタンスが消費する無効電力が全長でつり合うときの送電電力を [[1]] という。
    answer: 自然負荷
    aliases: [サージインピーダンス負荷, SIL, 固有負荷, 固有送電電力]
    distractors: [定態安定極限電力, 充電容量, 調相容量, 基底負荷]
  - id: ferranti-effect
    core: true
    sentence: 深夜などに、進み電流が線路のリアクタンスを流れることで、受電端の電圧が送電端より高くなる現象を [[1]] という。
    answer: フェランチ効果
    aliases: [フェランチ現象, フェランティ効果]
    distractors: [自己励磁現象, 鉄共振, 近接効果, 電圧フリッカ]
  - id: self-excitation
    core: true
    sentence: 無負荷の長い送電線を小容量の同期発電機につなぐと、界磁電流が零でも進み電流の増磁作用で電圧が上がっていく。これを [[1]] という。
    answer: 自己励磁現象
    aliases: [自己励磁, 自己励磁作用]
    distractors: [フェランチ効果, 鉄共振, 乱調, モータリング]
    note: 定格容量と短絡比の大きい発電機ほど起こりにくい。
figures:
  pi-circuit:
    alt: 直列インピーダンスZの両端に、並列アドミタンスYの半分ずつを置いたπ形回路。
    draw:
      - { line: [30, 30, 85, 30] }
      - { resistor: [85, 30, 225, 30], label: '$\dot Z$', side: top }
      - { line: [225, 30, 280, 30] }
      - { line: [30, 120, 280, 120] }
      - { capacitor: [85, 30, 85, 120], label: '$\dot Y/2$', side: right, color: accent }
      - { capacitor: [225, 30, 225, 120], label: '$\dot Y/2$', side: left, color: accent }
      - { arrow: [30, 108, 30, 42], label: '$\dot E_s$', side: left }
      - { arrow: [280, 108, 280, 42], label: '$\dot E_r$', side: right }
      - { arrow: [42, 20, 72, 20], label: '$\dot I_s$', side: top }
      - { arrow: [238, 20, 268, 20], label: '$\dot I_r$', side: top }
      - { dot: [85, 30] }
      - { dot: [85, 120] }
      - { dot: [225, 30] }
      - { dot: [225, 120] }
      - { terminal: [30, 30] }
      - { terminal: [30, 120] }
      - { terminal: [280, 30] }
      - { terminal: [280, 120] }
  cascade:
    alt: 四端子定数A、B、C、Dの送電線の受電端側に、インピーダンスZが直列につながる回路。
    draw:
      - { line: [30, 35, 80, 35] }
      - { line: [30, 105, 80, 105] }
      - { box: [80, 20, 90, 100], text: '送電線<br>$\dot A,\dot B,\dot C,\dot D$' }
      - { resistor: [170, 35, 245, 35], label: '$\dot Z$', side: top }
      - { line: [245, 35, 285, 35] }
      - { line: [170, 105, 285, 105] }
      - { arrow: [30, 94, 30, 46], label: '$\dot E_s$', side: left }
      - { arrow: [285, 94, 285, 46], label: '$\dot E_r$', side: right }
      - { arrow: [40, 25, 68, 25], label: '$\dot I_s$', side: top }
      - { arrow: [246, 25, 274, 25], label: '$\dot I_r$', side: top }
      - { terminal: [30, 35] }
      - { terminal: [30, 105] }
      - { terminal: [285, 35] }
      - { terminal: [285, 105] }
  reactor-compensation:
    alt: 直列リアクタンスXと、両端のサセプタンスYの半分ずつからなるπ形回路の受電端に、分路リアクトルXLがつながる。
    draw:
      - { line: [25, 30, 65, 30] }
      - { inductor: [65, 30, 205, 30], label: '$X$', side: top }
      - { line: [205, 30, 260, 30], label: 受電端, side: top }
      - { line: [25, 120, 260, 120] }
      - { capacitor: [65, 30, 65, 120], label: '$Y/2$', side: right }
      - { capacitor: [205, 30, 205, 120], label: '$Y/2$', side: left }
      - { inductor: [260, 30, 260, 120], label: '$X_L$', side: right, color: accent }
      - { dot: [65, 30] }
      - { dot: [65, 120] }
      - { dot: [205, 30] }
      - { dot: [205, 120] }
      - { terminal: [25, 30], label: 送電端, side: top }
      - { terminal: [25, 120] }
  charging-characteristics:
    alt: 横軸が進み電流、縦軸が端子電圧のグラフ。発電機の飽和する曲線と、原点を通る傾きの急な直線a、傾きの緩い直線bがある。
    draw:
      - plot: [40, 20, 230, 150]
        x: [0, 3]
        y: [0, 1.4]
        xLabel: $I$
        yLabel: $V$
        xTicks: [0]
        draw:
          - { curve: '0.07 + tanh(0.95*x)', color: accent, label: 発電機, labelAt: 0.55, side: top-left }
          - { line: [0, 0, 0.7, 1.26], label: a, labelAt: 1, side: right }
          - { line: [0, 0, 2.8, 1.26], label: b, labelAt: 1, side: right }
  ferranti-phasors:
    alt: 受電端電圧Erより90度進んだ充電電流Icのベクトル図。Erの先に上向きのRIcと左向きのjXIcを足すと、Erより短い送電端電圧Esになる。
    draw:
      - { arrow: [30, 120, 270, 120], label: '$\dot E_r$', side: bottom }
      - { arrow: [30, 120, 30, 40], color: blue, label: '$\dot I_c$', labelAt: 0.9, side: left }
      - { arrow: [270, 120, 270, 88], color: orange, label: '$R\dot I_c$', side: right }
      - { arrow: [270, 88, 195, 88], color: orange, label: '$jX\dot I_c$', side: top }
      - { arrow: [30, 120, 195, 88], color: accent, label: '$\dot E_s$', side: top, labelAt: 0.6 }
