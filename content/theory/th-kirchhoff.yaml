title: キルヒホッフの法則
prerequisites: [th-ohms-law]
overview: |
  ## 節点・枝・閉路
  回路の中で素子どうしがつながる点を**節点**、節点と節点を結ぶ一本の道を**枝**（枝路）、枝をたどって元の節点へ戻る道筋を**閉路**（ループ）という。直列と並列の合成だけでは解けない回路も、節点と閉路について式を立てれば解ける。
  ## 二つの法則
  ![電流則（左）と電圧則（右）](two-laws)
  **キルヒホッフの電流則**（第1法則）は、節点に流れ込む電流の和が、流れ出る電流の和に等しいという法則である。電荷が節点にたまらないことを表すので、いくつかの節点をまとめて囲んだ領域についても成り立つ。
  **キルヒホッフの電圧則**（第2法則）は、閉路を一周すると、起電力 $E$ の和が抵抗の電圧降下 $RI$ の和に等しいという法則である。一周すれば元の電位に戻ることを表す。
  $$\sum E=\sum RI$$
  ## 式の立て方
  1. 各枝の電流の向きを仮定し、節点に電流則を使う。
  2. 閉路をたどる向きを決める。その向きと同じ向きの起電力と電流は正、逆向きなら負として、電圧則を使う。
  3. 連立方程式を解く。解が負になれば、実際の電流は矢印と逆向きである。
  節点が $n$ 個、枝が $m$ 本のひと続きの回路では、独立な式は電流則から $n-1$ 本、電圧則から $m-n+1$ 本得られる。合計は枝の電流の数 $m$ に一致する。この解き方を**枝電流法**という。
  ## 電位と電位差
  基準点から測った電圧を**電位**という。点bに対する点aの**電位差**は、bからaまで好きな道筋をたどって求める。電源を負極から正極へ通れば $E$ だけ上がり、抵抗を電流の向きに通れば $RI$ だけ下がる。電圧則により、どの道筋でも同じ値になる。
formulas:
  - name: キルヒホッフの電流則
    tex: \sum I=0
    note: 一つの節点につながる枝の電流 $I$ を、流れ込む向きを正、流れ出る向きを負として足す。
  - name: キルヒホッフの電圧則
    tex: \sum E=\sum RI
    note: 一つの閉路について足す。起電力 $E$ と抵抗 $R$ の電流 $I$ は、たどる向きと同じなら正、逆なら負とする。
pitfalls:
  - 負の解が出ても、途中で矢印を描き直さない。負の値のまま残りの式に代入し、最後に向きを読み取る。
  - 端が開放された枝には電流が流れず、その枝の抵抗の電圧降下は零である。一方、その枝の起電力は電位差にそのまま現れる。
example:
  problem: 起電力 14 V、内部抵抗 0.3 Ω の電池Aと、起電力 12 V、内部抵抗 0.2 Ω の電池Bがある。正極どうし、負極どうしをつないだときの循環電流と端子電圧を求める。
  solution: |
    Aの正極から出る向きに電流 $I$ を仮定して一周する。Bの起電力はこの向きと逆なので負とする。
    $$14-12=(0.3+0.2)I$$
    これより $I=4\ \mathrm{A}$ である。負極側からAを通って正極側へたどると
    $$V=14-0.3\times4=12.8\ \mathrm{V}$$
    となる。Bを通れば電流に逆らうので $12+0.2\times4$ となり、同じ値を得る。
  given: { E_A: 14, r_A: 0.3, E_B: 12, r_B: 0.2 }
  results:
    - (E_A - E_B)/(r_A + r_B)
    - E_A - r_A*(E_A - E_B)/(r_A + r_B)
questions:
  - id: signed-branch-current
    form: numeric
    difficulty: 1
    tags: [直流回路の基本, 回路方程式]
    needsPaper: true
    figure: two-sources
    stem: 二つの直流電源をもつ図の回路で、$E_1$ は 24 V、$E_2$ は 9 V、$R_1$ は 2 Ω、$R_2$ は 3 Ω、$R_3$ は 6 Ω である。矢印の向きを正とするとき、電流 $I_2$ の値はどれか。
    given: { E_1: 24, E_2: 9, R_1: 2, R_2: 3, R_3: 6 }
    steps: |
      currents = lusolve([[R_1 + R_3, R_3], [R_3, R_2 + R_3]], [E_1, E_2])
    position: 2
    answer:
      text: $-2.0$ A
      value: currents[2, 1]
      why: |
        電流則から、$R_3$ には下向きに $I_1+I_2$ が流れる。左右の閉路に電圧則を使う。
        $$24=2I_1+6(I_1+I_2)$$
        $$9=3I_2+6(I_1+I_2)$$
        整理すると $4I_1+3I_2=12$、$2I_1+3I_2=3$ である。辺々引いて $I_1=4.5\ \mathrm{A}$、これを戻して $I_2=-2.0\ \mathrm{A}$ を得る。
        負号は矢印と逆向きに流れることを示す。$R_3$ の電圧 15 V が $E_2$ より高いため、$E_2$ は充電されている。
    wrong:
      - text: $-3.0$ A
        value: (E_2 - E_1)/(R_1 + R_2)
        why: $R_3$ への分流を見落とし、外周を同じ電流が回るとして $(9-24)/(2+3)$ を計算している。
      - text: $1.0$ A
        value: E_2/(R_2 + R_3)
        why: $R_3$ の電圧降下を $6I_2$ としている。$R_3$ には $I_1$ も流れるので $6(I_1+I_2)$ である。
      - text: $2.0$ A
        value: -currents[2, 1]
        why: 大きさは合っているが、負号を落としている。実際の電流は $E_2$ の正極へ流れ込み、矢印とは逆向きである。
      - text: $2.5$ A
        value: currents[1, 1] + currents[2, 1]
        why: これは $I_1+I_2$、すなわち中央の $R_3$ を下向きに流れる電流である。
  - id: open-terminal-potential
    form: symbolic
    difficulty: 1
    tags: [直流回路の基本]
    needsPaper: false
    figure: open-branch
    stem: 端子a、bを開放した図の直流回路で、端子bを基準とした端子aの電位 $V$ を表す式はどれか。電源の内部抵抗は無視する。
    given: { E_1: 5.3, E_2: 1.4, R: 1.7 }
    steps: |
      loopCurrent = E_1/(R + 3*R)
    position: 4
    answer:
      text: $\frac{3E_1}{4}-E_2$
      value: E_1 - R*loopCurrent - E_2
      why: |
        端子aは開放されているので、電流は左の閉路だけを回り、その大きさは $E_1/(4R)$ である。
        bからaへ電位をたどる。$3R$ を電流に逆らって上ると、電位は
        $$3R\times\frac{E_1}{4R}=\frac{3E_1}{4}$$
        だけ上がる。$2R$ には電流がないので電位は変わらない。最後に $E_2$ を正極から負極へ通るので、$E_2$ だけ下がる。
        $$V=\frac{3E_1}{4}-E_2$$
        $E_1$ と $R$ を通る道筋でも $E_1-E_1/4-E_2$ となり、一致する。
    wrong:
      - text: $\frac{E_1}{4}+E_2$
        why: $R$ の電圧降下 $E_1/4$ を分岐点の電位とし、さらに $E_2$ の極性を逆に読んでいる。
      - text: $\frac{E_1}{4}-E_2$
        why: 分圧比が逆である。$E_1/4$ は $R$ の電圧降下で、分岐点の電位は $3R$ の電圧で決まる。
      - text: $\frac{3E_1}{4}+E_2$
        why: $E_2$ の極性を逆に読んでいる。端子aの側が負極なので、aへ進むと電位は下がる。
      - text: $\frac{6E_1}{11}+E_2$
        why: 電流の流れない $2R$ を $3R$ と並列にして分圧し、$E_2$ の極性も逆に読んでいる。
figures:
  two-laws:
    alt: 左は節点に電流I1とI2が流れ込みI3が流れ出る図、右は電源Eと抵抗R1、R2の閉路を電流Iが一周する図。
    draw:
      - { line: [10, 30, 60, 65], head: middle, label: '$I_1$', side: top-right }
      - { line: [10, 100, 60, 65], head: middle, label: '$I_2$', side: bottom-right }
      - { line: [60, 65, 115, 65], head: middle, label: '$I_3$', side: top }
      - { dot: [60, 65], color: accent }
      - { note: [60, 135], text: '$I_1+I_2=I_3$', color: accent }
      - { battery: [175, 110, 175, 20], label: '$E$', side: left }
      - { resistor: [175, 20, 275, 20], label: '$R_1$', side: top }
      - { resistor: [275, 20, 275, 110], label: '$R_2$', side: right }
      - { line: [275, 110, 175, 110] }
      - { arc: [227, 67, 20, 210, -60], head: end, color: accent }
      - { note: [227, 67], text: '$I$', color: accent }
      - { note: [227, 135], text: '$E=R_1I+R_2I$', color: accent }
  two-sources:
    alt: 左の電源E1と抵抗R1、右の電源E2と抵抗R2が中央の抵抗R3につながる回路。両電源とも上が正極で、電流I1とI2の矢印は中央の節点へ向かう。
    draw:
      - { battery: [30, 130, 30, 30], label: '$E_1$', side: left }
      - { resistor: [30, 30, 145, 30], label: '$R_1$', side: bottom }
      - { resistor: [145, 30, 260, 30], label: '$R_2$', side: bottom }
      - { battery: [260, 130, 260, 30], label: '$E_2$', side: right }
      - { resistor: [145, 30, 145, 130], label: '$R_3$', side: right }
      - { line: [30, 130, 260, 130] }
      - { arrow: [70, 12, 106, 12], label: '$I_1$', side: top, color: accent }
      - { arrow: [220, 12, 184, 12], label: '$I_2$', side: top, color: accent }
      - { dot: [145, 30] }
      - { dot: [145, 130] }
  open-branch:
    alt: 上が正極の電源E1と抵抗R、3Rの閉路があり、Rと3Rの接続点から抵抗2Rと電源E2を経て端子aに至る。E2はa側が負極で、端子bはE1の負極につながる。
    draw:
      - { battery: [30, 125, 30, 25], label: '$E_1$', side: left }
      - { resistor: [30, 25, 120, 25], label: '$R$', side: top }
      - { resistor: [120, 25, 120, 125], label: '$3R$', side: right }
      - { resistor: [120, 25, 200, 25], label: '$2R$', side: top }
      - { battery: [270, 25, 200, 25], label: '$E_2$', side: top }
      - { line: [30, 125, 270, 125] }
      - { terminal: [270, 25], label: a, side: right }
      - { terminal: [270, 125], label: b, side: right }
      - { arrow: [270, 112, 270, 38], label: '$V$', side: right, color: accent }
      - { dot: [120, 25] }
      - { dot: [120, 125] }
