title: 誘導機の等価回路
basics: [mc-slip, mc-induction-power, mc-ideal-transformer]
figure: l-circuit
overview: |
  滑り $s$ で回る二次巻線の起電力は $sE_2$、漏れリアクタンスは $sx_2$ である。二次電流の式の分母と分子を $s$ で割ると
  $$\dot{I}_2=\frac{s\dot{E}_2}{r_2+jsx_2}=\frac{\dot{E}_2}{r_2/s+jx_2}$$
  となる。つまり回転している機械を、二次抵抗が $r_2/s$ の静止した変圧器に置き換えられる。二次の量は、起磁力と電力が変わらないように一次側へ換算し、$r_2'$ のようにダッシュを付ける。
  $r_2'/s$ の消費電力は二次入力であり、二次銅損の分と機械出力の分に分けられる。
  $$\frac{r_2'}{s}=r_2'+\frac{1-s}{s}r_2'$$
  右辺の第2項を**等価負荷抵抗**という。
  鉄損と主磁束は**励磁アドミタンス** $\dot{Y}_0=g_0-jb_0$ で表す。これを一次インピーダンスの後ろに置くのが**T形等価回路**、電源端子へ移して簡単にしたのが図の**L形等価回路**である。L形では、相電圧を $V_1$、$x=x_1+x_2'$ として
  $$\dot{I}_2'=\frac{\dot{V}_1}{r_1+r_2'/s+jx}$$
  $$\dot{I}_1=\dot{Y}_0\dot{V}_1+\dot{I}_2'$$
  となる。二種ではこれを複素数のまま計算し、一次電流と力率まで求める。
pitfalls:
  - 等価回路は星形の1相分である。電圧は線間電圧の $1/\sqrt{3}$ を使い、電力は最後に3倍する。
  - 誘導機にはギャップがあるので、励磁電流は変圧器よりはるかに大きい。一次電流や力率の計算では省略できない。
  - 等価負荷抵抗の電力には機械損も含まれる。軸出力を求めるには機械損を引く。
example:
  problem: 一次換算の二次抵抗が 0.30 Ω の三相誘導電動機が、滑り 5% で運転し、一次換算の二次電流は 20 A である。等価負荷抵抗と機械出力を求める。
  solution: |
    $r_2'/s$ は 6.0 Ω で、そこから実際の巻線抵抗を除いた分が等価負荷抵抗である。
    $$R=\frac{1-0.05}{0.05}\times0.30=5.7\ \Omega$$
    $$P_m=3\times20^2\times5.7=6840\ \mathrm{W}$$
    停止時には $R=0$ で二次短絡の変圧器、同期速度では $R$ が無限大で二次開放の変圧器と同じになる。
  given: { r_2: 0.30, s: 5, I_2: 20 }
  results:
    - r_2/(s/100) - r_2
    - 3*I_2^2*r_2/(s/100)*(1 - s/100)
questions:
  - id: referral-with-phase-count
    form: blanks
    difficulty: 2
    tags: [誘導機の等価回路]
    needsPaper: true
    stem: |
      一次の相数が $m_1$、二次の相数が $m_2$ の誘導電動機で、相数比を $m=m_1/m_2$ とする。また、1相の巻数と巻線係数の積について、一次の値を二次の値で割った比を $a$ とする。二次の1相の量を一次側へ換算するとき、起電力は $a$ 倍、電流は (ア) 倍、抵抗は (イ) 倍する。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) $\frac{1}{ma}$　(イ) $ma^2$
      why: |
        換算とは、二次巻線を、同じ起磁力を作る一次と同形の巻線に置き換えることである。多相巻線の起磁力は、相数、有効巻数、電流の積に比例する。
        $$m_1aI_2'=m_2I_2$$
        $$I_2'=\frac{I_2}{ma}$$
        抵抗は電圧と電流の比なので、倍率は $a$ を $1/(ma)$ で割った $ma^2$ になる。
        全相の銅損を比べると $m_1I_2'^2r_2'=m_2I_2^2r_2$ で、換算の前後で変わらない。かご形は二次の相数が3とは限らないため、変圧器にはなかった相数比が入る。
    wrong:
      - text: (ア) $\frac{1}{a}$　(イ) $a^2$
        why: 一次と二次の相数が等しい場合の倍率である。相数が違うと、これでは起磁力が一致しない。
      - text: (ア) $\frac{m}{a}$　(イ) $\frac{a^2}{m}$
        why: 相数比を逆に使っている。同じ起磁力を作るなら、相数の多い側ほど1相の電流は小さい。
      - text: (ア) $\frac{1}{ma}$　(イ) $\frac{a^2}{m}$
        why: 抵抗にも電流と同じ $1/m$ を掛けている。抵抗は電圧を電流で割るので、$m$ は分子に来る。
      - text: (ア) $\frac{m}{a}$　(イ) $\frac{a^2}{m^2}$
        why: 相数比を逆にしたうえ、1相当たりの銅損を等しくしている。等しくするのは全相の合計である。
  - id: primary-current
    form: numeric
    difficulty: 3
    tags: [誘導機の等価回路]
    needsPaper: true
    figure: l-circuit
    stem: 三相誘導電動機の星形1相分のL形等価回路を図に示す。$r_1$ は 0.40 Ω、$r_2'$ は 0.24 Ω、漏れリアクタンスの和 $x$ は 1.6 Ω、励磁コンダクタンス $g_0$ は 0.010 S、励磁サセプタンス $b_0$ は 0.080 S である。線間電圧 200 V、滑り 4% で運転しているとき、一次電流の大きさに最も近いものはどれか。
    given: { r_1: 0.40, r_2: 0.24, x: 1.6, g_0: 0.010, b_0: 0.080, V: 200, s: 4 }
    steps: |
      V_1 = V/sqrt(3)
      loadCurrent = V_1/(r_1 + r_2/(s/100) + j*x)
      excitingCurrent = V_1*(g_0 - j*b_0)
    position: 3
    answer:
      text: 22.6 A
      value: abs(loadCurrent + excitingCurrent)
      why: |
        相電圧 $200/\sqrt{3}\fallingdotseq115.5\ \mathrm{V}$ を位相の基準にする。負荷側の枝の抵抗の合計は
        $$r_1+\frac{r_2'}{s}=0.40+6.0=6.4\ \Omega$$
        である。分母の共役複素数を掛けて、電流を実部と虚部に分ける。
        $$\dot{I}_2'=\frac{115.5(6.4-j1.6)}{6.4^2+1.6^2}\fallingdotseq16.98-j4.25$$
        $$\dot{I}_0=115.5(0.010-j0.080)\fallingdotseq1.15-j9.24$$
        実部どうし、虚部どうしを足してから大きさをとる。
        $$I_1=\sqrt{18.13^2+13.49^2}\fallingdotseq22.6\ \mathrm{A}$$
        力率は $18.13/22.6\fallingdotseq0.80$ で、無効電流の約7割は励磁電流である。
    wrong:
      - text: 17.5 A
        value: abs(loadCurrent)
        why: 一次換算の二次電流である。一次電流には励磁電流も加わる。
      - text: 18.8 A
        value: abs(loadCurrent + conj(excitingCurrent))
        why: 励磁アドミタンスを $g_0+jb_0$ としている。磁化電流は遅れ電流なので、虚部は負である。
      - text: 26.8 A
        value: abs(loadCurrent) + abs(excitingCurrent)
        why: 二次電流 17.5 A と励磁電流 9.3 A の大きさを足している。位相が違うので複素数で合成する。
      - text: 39.1 A
        value: sqrt(3)*abs(loadCurrent + excitingCurrent)
        why: 1相分の回路に線間電圧 200 V をそのまま加えている。
  - id: exact-and-approximate-circuits
    form: concept
    difficulty: 2
    tags: [誘導機の等価回路]
    needsPaper: false
    figure: t-circuit
    stem: 誘導電動機のT形等価回路を図に示す。この回路と、同じ定数のまま励磁回路 $\dot{Y}_0$ を電源端子へ移したL形等価回路に関する記述として、**誤っている**ものはどれか。ただし、電源の電圧と周波数は一定とする。
    position: 1
    answer:
      text: 定格負荷での鉄損をL形で計算すると、T形で計算した値より小さくなる。
      why: |
        L形で計算した鉄損は、T形より小さくなるのではなく**大きく**なる。
        鉄損は、励磁回路に加わる電圧の2乗に比例する。T形でのその電圧は、端子電圧から一次インピーダンスの降下を引いたものである。
        $$\dot{E}_1=\dot{V}_1-(r_1+jx_1)\dot{I}_1$$
        電動機の電流は遅れなので、$E_1$ は $V_1$ より低い。L形は励磁回路に $V_1$ をそのまま加えるから、鉄損も励磁電流もT形より大きく出る。
        誘導機は励磁電流も漏れリアクタンスも変圧器より大きいため、L形で近似したときの誤差も大きくなる。
    wrong:
      - text: T形で計算した励磁電流は、始動時のほうが無負荷時より小さくなる。
        why: この記述は正しい。始動電流による一次の電圧降下で、励磁回路の電圧が大きく下がる。
      - text: L形で計算した励磁電流は、始動時も無負荷時も同じ値になる。
        why: この記述は正しい。L形の励磁回路は電源に直接つながり、滑りの影響を受けない。
      - text: 滑りが零のとき、L形で計算した一次銅損は零になるが、T形では零にならない。
        why: この記述は正しい。滑りが零では二次の枝が開放になる。残る励磁電流はT形では $r_1$ を通り、L形では通らない。
      - text: T形でもL形でも、$r_2'/s$ の消費電力はトルクに比例する。
        why: この記述は正しい。$r_2'/s$ の消費電力は1相分の二次入力で、トルクと同期角速度の積に対応する。
figures:
  l-circuit:
    alt: 端子に励磁コンダクタンスg0と励磁サセプタンスb0が並列につながり、その先に一次と二次の抵抗、漏れリアクタンスx、等価負荷抵抗が直列につながるL形等価回路。
    draw:
      - { line: [20, 40, 130, 40] }
      - { resistor: [130, 40, 195, 40], label: '$r_1+r_2^\prime$', side: top }
      - { inductor: [195, 40, 260, 40], label: '$x$', side: top }
      - { resistor: [260, 40, 260, 170], label: '$\frac{1-s}{s}r_2^\prime$', side: left, color: accent }
      - { line: [260, 170, 20, 170] }
      - { line: [95, 40, 95, 84] }
      - { line: [75, 84, 115, 84] }
      - { resistor: [75, 84, 75, 150], label: '$g_0$', side: left }
      - { inductor: [115, 84, 115, 150], label: '$b_0$', side: right }
      - { line: [75, 150, 115, 150] }
      - { line: [95, 150, 95, 170] }
      - { dot: [95, 40] }
      - { dot: [95, 84] }
      - { dot: [95, 150] }
      - { dot: [95, 170] }
      - { terminal: [20, 40] }
      - { terminal: [20, 170] }
      - { arrow: [20, 158, 20, 52], label: '$\dot{V}_1$', side: left, weight: thin }
      - { arrow: [38, 30, 70, 30], label: '$\dot{I}_1$', side: top, color: blue }
      - { arrow: [84, 50, 84, 76], label: '$\dot{I}_0$', side: left, color: blue }
      - { arrow: [146, 58, 178, 58], label: '$\dot{I}_2^\prime$', side: bottom, color: blue }
  t-circuit:
    alt: 端子から一次抵抗r1と一次漏れリアクタンスx1を通った点に励磁回路Y0がつながり、その先に二次漏れリアクタンスと、二次抵抗を滑りで割った抵抗がつながる回路。
    draw:
      - { resistor: [20, 30, 90, 30], label: '$r_1$', side: top }
      - { inductor: [90, 30, 160, 30], label: '$x_1$', side: top }
      - { inductor: [160, 30, 255, 30], label: '$x_2^\prime$', side: top }
      - { resistor: [160, 30, 160, 120], label: '$\dot{Y}_0$', side: left }
      - { resistor: [255, 30, 255, 120], label: '$\frac{r_2^\prime}{s}$', side: right }
      - { line: [255, 120, 20, 120] }
      - { dot: [160, 30] }
      - { dot: [160, 120] }
      - { terminal: [20, 30] }
      - { terminal: [20, 120] }
      - { arrow: [20, 108, 20, 42], label: '$\dot{V}_1$', side: left, weight: thin }
