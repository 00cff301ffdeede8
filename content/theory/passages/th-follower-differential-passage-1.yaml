title: トランジスタ1個の定電圧回路
topics: [th-follower-differential, th-thevenin]
text: |
  図1は、定電圧ダイオードの電圧をエミッタホロワで受けて負荷 $R_L$ に供給する回路である。入力の直流電圧に含まれる小さな変動分 $v_i$ に対する等価回路を図2に示す。$r_z$ はダイオードの微分抵抗、$r_b$、$r_e$、$\beta$ はトランジスタの定数である。
  ![図1](circuit)
  ![図2](equivalent)
  点Bから左側は、電圧 $v_t=[[1]]$ の電圧源と、$R$ と $r_z$ の並列抵抗 $R_t$ との直列に置き換えられる。ベース電流 $i_b$ と出力の変動分 $v_o$ を用いると
  $$v_t-v_o=[[2]]\times i_b$$
  が成り立つ。$v_o$ も $i_b$ で表せば、$v_o/v_t=[[3]]$ となる。また、$v_i=0$ として負荷の側から見たこの回路の出力抵抗は、$R_L$ を含めずに [[4]] である。
  $R_t$ が 20 Ω、$r_b$ が 40 Ω、$r_e$ が 0.5 Ω、$\beta$ が 59 のとき、入力電圧が一定のまま負荷電流が 4 mA 増えると、出力電圧は [[5]] 下がる。
given: { sourceResistance: 20, r_b: 40, r_e: 0.5, beta: 59, loadStep: 4 }
samples: { R: 3.7, r_z: 0.9, r_b: 1.4, r_e: 0.6, beta: 4.2, R_L: 2.3, v_i: 1.7 }
steps: |
  R_t = parallel(R, r_z)
  v_t = findRoot(computeResidual(u) = (v_i - u)/R - u/r_z, 0, v_i)
  buildEquations(baseConductance, loadConductance) = [[baseConductance, 1, 0, 0], [1, -r_b, -r_e, -1], [0, 1 + beta, -1, 0], [0, 0, -1, loadConductance]]
  solution = lusolve(buildEquations(1/R + 1/r_z, 1/R_L), [v_i/R, 0, 0, 0])
  outputResistance = lusolve(buildEquations(1/R + 1/r_z, 0), [0, 0, 0, 1])[4, 1]
  voltageDrop = -lusolve(buildEquations(1/sourceResistance, 0), [0, 0, 0, -loadStep])[4, 1]
blanks:
  - kind: formula
    answer:
      text: $\frac{r_zv_i}{R+r_z}$
      value: v_t
      why: |
        テブナンの定理により、$v_t$ はベースを切り離したときの点Bの電圧である。$v_i$ を $R$ と $r_z$ で分圧する。
        $$v_t=\frac{r_z}{R+r_z}v_i$$
        $r_z$ は $R$ よりずっと小さいので、変動分はここで大きく減る。
    wrong:
      - text: $\frac{Rv_i}{R+r_z}$
        why: 分圧の分子を取り違えている。これは $R$ に加わる変動分である。
      - text: $\frac{r_zv_i}{R+r_z+r_b}$
        why: 開放電圧を求めるときには電流の流れない $r_b$ を、分圧に含めている。
  - kind: formula
    answer:
      text: $\{R_t+r_b+(1+\beta)r_e\}$
      value: (v_t - solution[4, 1])/solution[2, 1]
      why: |
        $R_t$ と $r_b$ には $i_b$ が流れる。$r_e$ には電流源の $\beta i_b$ が合流して、$(1+\beta)i_b$ が流れる。電圧源から出力までの電圧降下を足す。
        $$v_t-v_o=(R_t+r_b)i_b+r_e(1+\beta)i_b$$
    wrong:
      - text: $(R_t+r_b+r_e)$
        why: $r_e$ にも $i_b$ だけが流れるとしている。電流源の電流も $r_e$ を通る。
      - text: $\{R_t+(1+\beta)(r_b+r_e)\}$
        why: $r_b$ にもエミッタ電流が流れるとしている。電流が合流するのは $r_b$ を過ぎた後である。
  - kind: formula
    answer:
      text: $\frac{(1+\beta)R_L}{R_t+r_b+(1+\beta)(r_e+R_L)}$
      value: solution[4, 1]/v_t
      why: |
        負荷にはエミッタ電流が流れるので、$v_o=(1+\beta)R_Li_b$ である。これに途中の電圧降下を足すと $v_t$ になる。
        $$v_t=\{R_t+r_b+(1+\beta)(r_e+R_L)\}i_b$$
        比をとれば $i_b$ が消える。値は 1 に近く、点Bの小さな変動がほぼそのまま出力に現れる。
    wrong:
      - text: $\frac{\beta R_L}{R_t+r_b+(1+\beta)(r_e+R_L)}$
        why: 出力を求めるときにコレクタ電流 $\beta i_b$ を使っている。負荷には $i_b$ も流れる。
      - text: $\frac{(1+\beta)(r_e+R_L)}{R_t+r_b+(1+\beta)(r_e+R_L)}$
        why: $r_e$ の電圧まで出力に含めている。$r_e$ は素子の内部にあり、出力は $R_L$ の電圧だけである。
  - kind: formula
    answer:
      text: $r_e+\frac{R_t+r_b}{1+\beta}$
      value: outputResistance
      why: |
        $v_i=0$ では $v_t=0$ である。負荷へ流れ出す電流を $i$ とすると $i_b=i/(1+\beta)$ なので
        $$-v_o=\frac{R_t+r_b+(1+\beta)r_e}{1+\beta}i$$
        となる。電流当たりの電圧の低下 $-v_o/i$ が出力抵抗で、ベース側の抵抗は $1+\beta$ 分の1に見える。
    wrong:
      - text: $\frac{R_t+r_b+r_e}{1+\beta}$
        why: $r_e$ まで $1+\beta$ で割っている。$r_e$ には負荷の電流がそのまま流れる。
      - text: $r_e+\frac{R+r_b}{1+\beta}$
        why: ダイオードを開放とみなしている。変動分に対しては、小さな $r_z$ が $R$ と並列に入る。
  - kind: number
    answer:
      text: 6.0 mV
      value: voltageDrop
      why: |
        出力抵抗 $R_o$ に数値を入れる。
        $$R_o=0.5+\frac{20+40}{1+59}=1.5\ \Omega$$
        電圧の低下は、これに 4 mA を掛けた 6.0 mV である。ダイオードから直接 4 mA を取り出せば、$R_t$ で 80 mV 下がるところである。
    wrong:
      - text: 2.0 mV
        value: r_e*loadStep
        why: $r_e$ の電圧降下だけである。ベース電流の増加による $R_t$ と $r_b$ の電圧降下が抜けている。
      - text: 4.7 mV
        value: (r_e + r_b/(1 + beta))*loadStep
        why: 点Bの電位が動かないとして、$R_t$ の電圧降下を落とした値である。
figures:
  circuit:
    alt: 入力端子にnpnトランジスタのコレクタと抵抗Rがつながる。Rの他端はベースと定電圧ダイオードのカソードにつながり、エミッタと共通線の間に負荷RLがある。
    draw:
      - { npn: [170, 80] }
      - { line: [35, 15, 180, 15, 180, 60] }
      - { resistor: [100, 15, 100, 80], label: '$R$', side: left }
      - { line: [100, 80, 150, 80] }
      - { zener: [100, 165, 100, 80] }
      - { line: [180, 100, 180, 106, 240, 106] }
      - { resistor: [240, 106, 240, 165], label: '$R_L$', side: right }
      - { line: [35, 165, 240, 165] }
      - { dot: [100, 15] }
      - { dot: [100, 80], label: B, side: left }
      - { dot: [100, 165] }
      - { terminal: [35, 15], label: '$+$', side: left }
      - { terminal: [35, 165], label: '$-$', side: left }
      - { note: [35, 90], text: 入力 }
  equivalent:
    alt: 変動分viが抵抗Rを通して点Bに加わり、Bと共通線の間にrzがある。Bからrbを通る電流ibと、入力側からの電流源βibが合流し、reを通って負荷RLへ流れる。RLの電圧がvoである。
    draw:
      - { line: [25, 15, 170, 15] }
      - { resistor: [80, 15, 80, 85], label: '$R$', side: left }
      - { resistor: [80, 85, 80, 160], label: '$r_z$', side: left }
      - { resistor: [80, 85, 170, 85], label: '$r_b$', side: top }
      - { current-source: [170, 15, 170, 85], label: '$\beta i_b$', side: right }
      - { resistor: [170, 85, 260, 85], label: '$r_e$', side: bottom }
      - { resistor: [260, 85, 260, 160], label: '$R_L$', side: left }
      - { line: [25, 160, 260, 160] }
      - { dot: [80, 15] }
      - { dot: [80, 85], label: B, side: left }
      - { dot: [170, 85] }
      - { dot: [80, 160] }
      - { terminal: [25, 15] }
      - { terminal: [25, 160] }
      - { arrow: [108, 101, 142, 101], label: '$i_b$', side: bottom, color: accent }
      - { arrow: [25, 148, 25, 27], label: '$v_i$', side: left, color: accent }
      - { arrow: [282, 152, 282, 93], label: '$v_o$', side: right, color: accent }
