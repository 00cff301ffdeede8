title: 導体系の電位係数と電荷保存
basics: [th-parallel-plate, th-field-lines]
figure: partial-capacitances
overview: |
  導体がいくつもあると、一つの導体の電位はほかの導体の電荷にも左右される。重ね合わせが成り立つので、大地の上の2導体なら
  $$V_1=p_{11}Q_1+p_{12}Q_2$$
  $$V_2=p_{21}Q_1+p_{22}Q_2$$
  と書ける。**電位係数** $p$ は形、配置、誘電率で決まり、$p_{12}=p_{21}$、$p_{11}\geqq p_{12}\geqq0$ である。これを電荷について解くと
  $$Q_1=q_{11}V_1+q_{12}V_2$$
  $$Q_2=q_{21}V_1+q_{22}V_2$$
  となる。$q_{11}$ と $q_{22}$ は**容量係数**で正、$q_{12}=q_{21}$ は**誘導係数**で負又は零である。
  同じ関係をコンデンサの回路で表したものが、図の**部分容量**である。
  $$Q_1=C_{10}V_1+C_{12}(V_1-V_2)$$
  係数を比べると $C_{12}=-q_{12}$、$C_{10}=q_{11}+q_{12}$ と分かる。
  どの表し方でも、導体ごとに次のどちらかの条件を立てれば解ける。
  - **電源や大地につないだ導体**：電位が決まり、電荷が未知数になる。
  - **絶縁された導体**：電荷の合計が保存され、電位が未知数になる。コンデンサどうしの接続点や、極板の間に入れた導体板もこれに当たる。
pitfalls:
  - $q_{11}$ は $p_{11}$ の逆数ではない。$q_{11}$ は相手を接地したとき、$1/p_{11}$ は相手を無電荷で絶縁したときの静電容量である。
  - 直列のコンデンサの電荷が等しいのは、接続点の電荷の合計が零の場合に限る。初めから電荷があれば、保存の式を立てる。
example:
  problem: 導体1と導体2の間の部分容量が 20 pF、導体2と大地の間の部分容量が 180 pF である。導体2を無電荷のまま絶縁し、導体1の電位を 6000 V にしたときの導体2の電位を求める。
  solution: |
    導体2の電荷の合計は零のままである。
    $$180V_2+20(V_2-6000)=0$$
    $$V_2=\frac{20}{20+180}\times6000=600\ \mathrm{V}$$
    送電線の近くの絶縁された導体に現れる静電誘導電圧も、この式で決まる。
  given: { C_12: 20, C_20: 180, V_1: 6000 }
  results:
    - V_1*C_12/(C_12 + C_20)
questions:
  - id: coefficient-properties
    form: concept
    difficulty: 2
    tags: [静電容量]
    needsPaper: false
    stem: |
      大地の上に、大きさの異なる導体球1と2が近接して並んでいる。それぞれの電荷 $Q_1$、$Q_2$ と対地電位 $V_1$、$V_2$ の関係を
      $$Q_1=q_{11}V_1+q_{12}V_2$$
      $$Q_2=q_{21}V_1+q_{22}V_2$$
      と表す。係数に関する記述として、**誤っている**ものはどれか。
    position: 2
    answer:
      text: コンデンサの等価回路で表すと、導体1と大地を結ぶ部分容量は $q_{11}$ になる。
      why: |
        導体1と大地の間の部分容量は、$q_{11}$ ではなく $q_{11}+q_{12}$ である。この部分容量を $C_{10}$、導体どうしの間の部分容量を $C_{12}$ とすると、導体1の電荷は二つのコンデンサの電荷の和である。
        $$Q_1=C_{10}V_1+C_{12}(V_1-V_2)$$
        $$Q_1=(C_{10}+C_{12})V_1-C_{12}V_2$$
        係数を比べると $q_{11}=C_{10}+C_{12}$、$q_{12}=-C_{12}$ で、両者の和が $C_{10}$ になる。
        $q_{11}$ は、導体2を接地して測った導体1の静電容量である。このとき電気力線は、大地だけでなく導体2にも向かう。
    wrong:
      - text: 導体の大きさが違っても、$q_{12}$ と $q_{21}$ は等しい。
        why: この記述は正しい。静電界の相反性により、形や大きさによらず成り立つ。部分容量でいえば、2導体を結ぶコンデンサは1個である。
      - text: $q_{11}$ の符号は正で、$q_{21}$ の符号は負である。
        why: この記述は正しい。導体2を接地して導体1を正の電位にすると、導体1は正に帯電し、導体2には負の電荷が誘導される。
      - text: $q_{21}$ の絶対値は、$q_{11}$ より小さい。
        why: この記述は正しい。導体1から出た電束のうち、接地した導体2に届くのは一部で、残りは大地へ向かう。
      - text: $q_{22}$ は、導体1を接地して測った導体2の静電容量に等しい。
        why: この記述は正しい。第2式で $V_1=0$ とおくと、$Q_2/V_2=q_{22}$ となる。
  - id: potential-of-charged-middle-plate
    form: symbolic
    difficulty: 2
    tags: [静電容量, 電界と電位]
    needsPaper: true
    figure: middle-plate
    stem: 電位 $V$ に保った極板Aと接地した極板Bの間に、電荷 $Q$ をもつ絶縁された導体板Mを図のように平行に入れた。AとMの間隔は $d$、MとBの間隔は $3d$ で、面積はいずれも $S$ である。Mの電位を表す式はどれか。空間の誘電率を $\varepsilon_0$ とし、端効果は無視する。
    given: { V: 2.3, Q: 1.1, d: 0.6, S: 1.9, epsilon_0: 0.8 }
    steps: |
      fields = lusolve([[d, 3*d], [-epsilon_0*S, epsilon_0*S]], [V, Q])
    position: 3
    answer:
      text: $\frac{3V}{4}+\frac{3Qd}{4\varepsilon_0S}$
      value: fields[2, 1]*3*d
      why: |
        Mの電位を $V_M$ とおく。Mの上面はAと、下面はBとコンデンサをつくり、両面の電荷の合計は $Q$ のまま保たれる。
        $$\frac{\varepsilon_0S}{d}(V_M-V)+\frac{\varepsilon_0S}{3d}V_M=Q$$
        両辺に $3d/(\varepsilon_0S)$ を掛けて整理する。
        $$4V_M-3V=\frac{3Qd}{\varepsilon_0S}$$
        $$V_M=\frac{3V}{4}+\frac{3Qd}{4\varepsilon_0S}$$
        第1項はMが無電荷のときの分圧である。第2項はAも接地したときの電位で、$Q$ を二つの容量の和で割った値になっている。
    wrong:
      - text: $\frac{V}{4}+\frac{4Qd}{\varepsilon_0S}$
        why: $V/4$ は、Mが無電荷のときにAM間に加わる電圧である。第2項も、二つの容量を直列に合成して求めている。
      - text: $\frac{3V}{4}+\frac{4Qd}{\varepsilon_0S}$
        why: $Q$ を直列の合成容量 $\varepsilon_0S/(4d)$ で割っている。Mの電荷は上下の面に分かれるので、Mから見た二つの容量は並列である。
      - text: $\frac{3V}{4}+\frac{3Qd}{\varepsilon_0S}$
        why: $Q$ が接地側の面だけに集まるとしている。Aの電位も電源で固定されているので、$Q$ はA側の面にも分かれる。
      - text: $\frac{V}{4}+\frac{3Qd}{\varepsilon_0S}$
        why: 分圧の比を逆にし、$Q$ もMB間の容量だけで割っている。電圧は間隔の広いMB間に多く加わる。
  - id: potential-after-grounding-neighbor
    form: numeric
    difficulty: 3
    tags: [静電容量, 電界と電位]
    needsPaper: true
    stem: 絶縁された導体AとBが大地の上に固定されている。Bを無電荷にしてAに 6 nC を与えると、電位はAが 300 V、Bが 120 V であった。Aを無電荷にしてBに 3 nC を与えると、Bの電位は 100 V であった。Aに 6 nC を与えて絶縁したままBを接地するとき、Aの電位に最も近いものはどれか。
    given: { Q_A: 6, V_AA: 300, V_BA: 120, Q_B: 3, V_BB: 100 }
    steps: |
      p_AA = V_AA/Q_A
      p_AB = V_BA/Q_A
      p_BB = V_BB/Q_B
      capacitanceMatrix = inv([[p_AA, p_AB], [p_AB, p_BB]])
    position: 4
    answer:
      text: 228 V
      value: Q_A/capacitanceMatrix[1, 1]
      why: |
        測定から電位係数を V/nC の単位で求めると、$p_{AA}=50$、$p_{BA}=20$、$p_{BB}=100/3$ である。対称性から $p_{AB}$ も 20 になる。
        接地したBには、電位を零にする電荷 $Q_B$ が大地から流れ込む。
        $$20\times6+\frac{100}{3}Q_B=0$$
        $$Q_B=-3.6\ \mathrm{nC}$$
        この負電荷がAの電位を引き下げる。
        $$V_A=50\times6+20\times(-3.6)=228\ \mathrm{V}$$
        同じ電荷で電位が下がったのだから、近くの導体を接地するとAの静電容量は増えることが分かる。
    wrong:
      - text: 72 V
        value: p_AB*V_BA/p_BB
        why: Bの誘導電荷によってAの電位が下がる分である。これを元の 300 V から引く。
      - text: 156 V
        value: V_AA - V_BA^2/V_BB
        why: 2回の測定で与えた電荷が違うことを見落とし、Bの誘導電荷の大きさを $6\times120/100=7.2\ \mathrm{nC}$ としている。
      - text: 180 V
        value: V_AA - V_BA
        why: 接地の前後でAB間の電位差が変わらないとしている。Bに入った負電荷は、B自身の電位ほどにはAの電位を下げない。
      - text: 300 V
        value: V_AA
        why: Aの電荷が変わらないので電位も同じとしている。Aの電位は、Bに誘導された電荷の影響も受ける。
figures:
  partial-capacitances:
    alt: 導体1と導体2の間に部分容量C12があり、それぞれと大地の間に部分容量C10とC20がある等価回路。
    draw:
      - { circle: [70, 40, 18], text: '1', fill: tint, color: accent }
      - { circle: [230, 40, 18], text: '2', fill: tint, color: accent }
      - { note: [70, 8], text: '$Q_1,\ V_1$' }
      - { note: [230, 8], text: '$Q_2,\ V_2$' }
      - { capacitor: [88, 40, 212, 40], label: '$C_{12}$', side: bottom }
      - { capacitor: [70, 58, 70, 130], label: '$C_{10}$', side: left }
      - { capacitor: [230, 58, 230, 130], label: '$C_{20}$', side: right }
      - { line: [30, 130, 270, 130], weight: thick }
      - { ground: [150, 130] }
  middle-plate:
    alt: 電位Vの極板Aと接地した極板Bの間に、電荷Qをもつ導体板Mがある。AとMの間隔はd、MとBの間隔は3dである。
    draw:
      - { line: [50, 36, 240, 36], weight: thick }
      - { line: [145, 36, 145, 14] }
      - { terminal: [145, 14], label: '$V$', side: right }
      - { box: [50, 60, 190, 24], fill: tint, color: accent, text: '電荷 $Q$', small: true }
      - { line: [50, 156, 240, 156], weight: thick }
      - { ground: [145, 156] }
      - { note: [36, 36], text: A }
      - { note: [36, 72], text: M }
      - { note: [36, 156], text: B }
      - { dimension: [252, 36, 252, 60], label: '$d$', side: right }
      - { dimension: [252, 84, 252, 156], label: '$3d$', side: right }
