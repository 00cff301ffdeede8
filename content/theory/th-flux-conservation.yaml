title: 鎖交磁束と電荷の保存による初期値
basics: [th-time-constant, th-inductance, th-parallel-plate]
prerequisites: [th-switching-networks, th-mutual-inductance]
overview: |
  「コイルの電流とコンデンサの電圧は切替えの前後で連続する」という原則には例外がある。電流の異なるコイルを直列にしたり、電圧の異なるコンデンサを直接並列にしたりすると、直前の値のままではキルヒホッフの法則を満たせず、値が跳ぶ。そこで切替えの直前を $t=0_-$、直後を $t=0_+$ と区別する。直前の値を**第1種初期値**、直後の値を**第2種初期値**ともいう。両者は、跳ばない量を手掛かりにして結び付ける。
  ## 鎖交磁束の保存
  コイルの巻数と、それを貫く磁束の積を**鎖交磁束**（磁束鎖交数）という。インダクタンス $L$ に電流 $i$ が流れていれば $\psi=Li$ で、コイルの電圧は $d\psi/dt$ である。
  ![Sを開くと二つのコイルが直列になる](inserted-coil)
  図で $L_1$、$L_2$ の電流を $i_1$、$i_2$ とし、Sを通らない外側の閉路に電圧則を当てはめる。
  $$\frac{d}{dt}(L_1i_1+L_2i_2)=E-Ri_1$$
  右辺は有限なので、$0_-$ から $0_+$ までの一瞬について積分すると零になる。つまり、**閉路に沿った鎖交磁束の和**は切替えの前後で変わらない。これを**鎖交磁束不変の理**（鎖交磁束保存則）という。直前の電流を $I_1$、$I_2$ とすれば、直後の共通の電流は次のようになる。
  $$(L_1+L_2)\,i(0_+)=L_1I_1+L_2I_2$$
  $$i(0_+)=\frac{L_1I_1+L_2I_2}{L_1+L_2}$$
  電流には、閉路を一周する向きを正として符号を付ける。その後の過渡現象は、この直後の値を初期値として解く。
  ![二つの電流は共通の値へ跳んでから変化する](current-jump)
  ## 相互誘導がある場合
  相互インダクタンス $M$ で結合したコイルでは、相手の電流がつくる分も鎖交磁束に含める。磁束が加わり合う向きに電流の正をとると
  $$\psi_1=L_1i_1+Mi_2$$
  $$\psi_2=Mi_1+L_2i_2$$
  である。一次電流を瞬時に断っても、閉じたままの二次回路の $\psi_2$ は保たれるので、$i_2$ が跳んで磁束を引き継ぐ。漏れ磁束のない**密結合**（完全結合、$M^2=L_1L_2$）では、互いの磁束を打ち消す比であれば、$\psi_1$ も $\psi_2$ も変えずに二つの電流が同時に跳べる。
  ## 電荷の保存
  コンデンサでは、節点の電流則を同じように積分する。抵抗やコイルを通る有限の電流は一瞬では電荷を運べないので、**節点につながる極板の電荷の和**が保たれる（**電荷保存則**）。電圧 $V_1$、$V_2$ の $C_1$、$C_2$ を並列にすれば
  $$v(0_+)=\frac{C_1V_1+C_2V_2}{C_1+C_2}$$
  となる。電圧 $v_1$、$v_2$ を同じ向きにとった直列の接続点では、$C_1$ の負側と $C_2$ の正側の極板がつながるので、保たれるのは $-C_1v_1+C_2v_2$ である。
  ## 蓄えたエネルギーは減る
  電流の異なるコイルを直列にしたときも、電圧の異なるコンデンサを並列にしたときも、蓄えられたエネルギーの合計は減る。差は、接点のアークや配線のわずかな抵抗などで失われる。
formulas:
  - name: 直列にしたコイルの直後の電流
    tex: |
      i(0_+)=\frac{L_1I_1+L_2I_2}{L_1+L_2}
    note: $I_1$、$I_2$ は直前の電流で、閉路を一周する向きを正とする。相互誘導がない場合。
  - name: 並列にしたコンデンサの直後の電圧
    tex: |
      v(0_+)=\frac{C_1V_1+C_2V_2}{C_1+C_2}
    note: $V_1$、$V_2$ は直前の電圧。逆の極性でつなぐときは一方を負とする。
pitfalls:
  - 鎖交磁束は、閉路を一周する向きを決め、符号を付けて足す。その向きと逆に流れていた電流は負である。
  - エネルギーが等しいとおいて初期値を求めてはならない。値が跳ぶ瞬間に、一部がアークなどで失われる。
  - 開いたスイッチを含む閉路では、接点に極めて高い電圧が生じるので、鎖交磁束は保存されない。
example:
  problem: 図の回路で $E$ は 30 V、$R$ は 5 Ω、$L_1$ は 0.2 H、$L_2$ は 0.4 H で、相互誘導はない。Sが閉じた定常状態で、$L_2$ の電流は零であった。Sを開いた直後の電流と、その瞬間に失われるエネルギーを求める。
  solution: |
    直前には $L_1$ だけに 6 A が流れている。鎖交磁束の和を保って
    $$i(0_+)=\frac{0.2\times6}{0.2+0.4}=2\ \mathrm{A}$$
    となる。磁気エネルギーは直前が 3.6 J、直後が 1.2 J なので、2.4 J がSで失われる。その後、電流は時定数 0.12 s で 6 A へ戻っていく。
  given: { E: 30, R: 5, L_1: 0.2, L_2: 0.4 }
  steps: |
    currentAfter = L_1*E/R/(L_1 + L_2)
    energyBefore = L_1*(E/R)^2/2
    energyAfter = (L_1 + L_2)*currentAfter^2/2
  results:
    - currentAfter
    - energyBefore
    - energyAfter
    - energyBefore - energyAfter
    - (L_1 + L_2)/R
questions:
  - id: loop-current-after-disconnection
    form: symbolic
    difficulty: 2
    tags: [初期値とエネルギー, インダクタンス]
    needsPaper: true
    figure: parallel-coils
    stem: 相互誘導のない二つのコイル $L_1$、$L_2$ に、図の向きの直流電流 $I_1$、$I_2$ が流れている。スイッチSを開いて電源の電流を瞬時に断った。その直後に $L_1$ を流れる電流を表す式はどれか。$I_1$ と同じ向きを正とし、浮遊容量は無視する。
    given: { L_1: 1.9, L_2: 0.7, I_1: 2.3, I_2: 1.4 }
    steps: |
      arcResistance = 1
      slopes(time, current) = -arcResistance*(current[1] + current[2])*[1/L_1, 1/L_2]
      currents = solveOde(slopes, [I_1, I_2], 12)
    position: 3
    answer:
      text: $\frac{L_1I_1-L_2I_2}{L_1+L_2}$
      value: currents[1]
      why: |
        Sを開くと、二つの枝が一つの閉路になる。$L_1$ を下向きに流れる電流 $i$ は、$L_2$ を上向きに通って戻る。
        この向きに閉路を一周すると、直前の $I_2$ は逆向きなので、鎖交磁束の和は $L_1I_1-L_2I_2$ である。抵抗の電圧は有限で、一瞬の間にこの和を変えることはできない。
        $$(L_1+L_2)i=L_1I_1-L_2I_2$$
        両辺を $L_1+L_2$ で割れば答えになる。鎖交磁束の大きかった側が電流の向きを保ち、もう一方の電流は反転する。
    wrong:
      - text: $\frac{L_1I_1+L_2I_2}{L_1+L_2}$
        why: 向きを考えずに鎖交磁束を足している。閉路を一周する向きで見ると、$I_1$ と $I_2$ は互いに逆である。
      - text: $\frac{L_2(I_1+I_2)}{L_1+L_2}$
        why: 電源の電流をインダクタンスの逆比に分けた値である。これは $L_1$ の電流の減少分で、残る電流ではない。
      - text: $\sqrt{\frac{L_1I_1^2+L_2I_2^2}{L_1+L_2}}$
        why: 磁気エネルギーが保存されるとしている。電流が跳ぶ瞬間に、エネルギーの一部はSで失われる。
      - text: $\frac{I_1-I_2}{2}$
        why: 向きは考えているが、電流を単純に平均している。これでよいのは $L_1=L_2$ の場合である。
  - id: capacitive-divider-with-load
    form: symbolic
    difficulty: 3
    tags: [初期値とエネルギー, 一次回路の過渡現象]
    needsPaper: true
    figure: loaded-divider
    stem: 未充電のコンデンサ $C$ と $3C$ を直列にし、図のように $3C$ と並列に抵抗 $R$ をつなぐ。時刻 $t=0$ でスイッチSを閉じ、内部抵抗のない電圧 $E$ の直流電源に接続した。$t>0$ における抵抗の電圧 $v$ を表す式はどれか。
    given: { E: 5.2, C: 0.7, R: 1.3, t: 0.9 }
    steps: |
      contactResistance = 1
      inrush(time, q) = (E - q/C - q/(3*C))/contactResistance
      initialVoltage = solveOde(inrush, 0, 12)/(3*C)
      slope(time, v) = lusolve([[1, 1], [C, -3*C]], [0, v/R])[2, 1]
    position: 5
    answer:
      text: $\frac{E}{4}e^{-t/(4CR)}$
      value: solveOde(slope, initialVoltage, t)
      why: |
        閉じた瞬間、二つのコンデンサの電圧の和は $E$ に跳ぶ。この一瞬に抵抗は電荷を運べないので、点Pにつながる極板の電荷の和は零のままである。
        $$-C(E-v)+3Cv=0$$
        これより直後の値は $E/4$ となる。その後は点Pの電流則に従う。
        $$C\frac{d(E-v)}{dt}=3C\frac{dv}{dt}+\frac{v}{R}$$
        $E$ は一定なので、その微分は零である。
        $$4CR\frac{dv}{dt}+v=0$$
        よって $v$ は時定数 $4CR$ で零へ減衰し、最後は電源電圧の全体を $C$ が受け持つ。
    wrong:
      - text: $\frac{3E}{4}e^{-t/(3CR)}$
        why: 電圧を容量に比例して分け、時定数も $3C$ だけで求めている。直列では容量の大きい側の電圧が低い。
      - text: $\frac{3E}{4}e^{-4t/(3CR)}$
        why: $3E/4$ は直後に $C$ の側へ加わる電圧である。時定数も、電源から見た直列の容量 $3C/4$ で求めている。
      - text: $\frac{E}{4}e^{-4t/(3CR)}$
        why: 初期値は正しいが、時定数に直列の容量を使っている。電源を短絡して抵抗から見ると、二つは並列である。
      - text: $\frac{E}{4}\bigl(1-e^{-t/(3CR)}\bigr)$
        why: 電圧が零から連続し、$3C$ と $R$ の時定数で分圧値へ上がるとしている。充電の経路に抵抗がないので、分圧値には一瞬で達する。
  - id: secondary-current-at-interruption
    form: symbolic
    difficulty: 3
    tags: [初期値とエネルギー, インダクタンス]
    needsPaper: true
    figure: coupled-coils
    stem: 自己インダクタンス $L_1$、$L_2$ のコイルが、図の極性で相互インダクタンス $M$（$0<M<\sqrt{L_1L_2}$）により結合している。スイッチSを閉じた定常状態から、時刻 $t=0$ でSを開いて一次電流 $i_1$ を瞬時に断った。$t>0$ における二次電流 $i_2$ を表す式はどれか。浮遊容量は無視する。
    given: { E: 4.1, R_1: 1.3, R_2: 0.9, L_1: 2.3, L_2: 1.6, M: 1.1, t: 0.8 }
    steps: |
      arcResistance = 1
      interruption(time, current) = inv([[L_1, M], [M, L_2]])*[-arcResistance*current[1], 0]
      currents = solveOde(interruption, [E/R_1, 0], 30)
      slope(time, current) = -R_2*current/L_2
    position: 1
    answer:
      text: $\frac{ME}{L_2R_1}e^{-R_2t/L_2}$
      value: solveOde(slope, currents[2], t)
      why: |
        直前は $i_1=E/R_1$ で、磁束が一定なので $i_2=0$ である。閉じたままの二次回路には有限の電圧しか生じないから、その鎖交磁束 $Mi_1+L_2i_2$ は切替えの前後で等しい。
        $$M\frac{E}{R_1}=L_2i_2(0_+)$$
        一次電流が消えた分の磁束を、二次電流が跳んで引き継ぐ。その後は $i_1=0$ のままなので、$M$ の項は式に現れない。
        $$L_2\frac{di_2}{dt}+R_2i_2=0$$
        したがって、初期値 $ME/(L_2R_1)$ から時定数 $L_2/R_2$ で減衰する。
    wrong:
      - text: $-\frac{ME}{L_2R_1}e^{-R_2t/L_2}$
        why: 二次電流は一次の磁束を打ち消す向きだと決めつけている。妨げるのは磁束の変化であり、遮断時は磁束を保つ向きに流れる。
      - text: $\frac{L_1E}{MR_1}e^{-R_2t/L_2}$
        why: 一次コイルの鎖交磁束を保存させている。一次側は開いたSに高電圧が生じるので、鎖交磁束が跳ぶ。
      - text: $\frac{L_1E}{L_2R_1}e^{-R_2t/L_2}$
        why: 一次の鎖交磁束 $L_1i_1$ がそのまま二次へ移るとしている。直前に二次コイルと鎖交していたのは $Mi_1$ である。
      - text: $-\frac{L_1E}{L_2R_1}e^{-R_2t/L_2}$
        why: 二次の鎖交磁束が、直前の一次の鎖交磁束 $L_1i_1$ を打ち消すとしている。保たれるのは二次コイル自身の鎖交磁束である。
  - id: operation-causing-discontinuity
    form: concept
    difficulty: 2
    tags: [初期値とエネルギー]
    needsPaper: false
    stem: 理想的な素子とスイッチからなる回路で、コイルの電流又はコンデンサの電圧が、操作の瞬間に不連続に変化するものはどれか。
    position: 2
    answer:
      text: 電流が流れているRL直列回路に、電流が零の別のコイルを直列に挿入する。
      why: |
        値が跳ぶのは、直前の値のままでは切替え後のキルヒホッフの法則を満たせない場合である。
        直列になった二つのコイルには同じ電流が流れなければならないが、直前の値は $I$ と零で食い違っている。差を流す別の枝もないので、両方の電流が鎖交磁束の和を保つ共通の値へ跳ぶ。相互誘導がなければ、その値は
        $$i(0_+)=\frac{L_1I}{L_1+L_2}$$
        である。コンデンサでは、電圧の異なるものどうしを抵抗もコイルも挟まずに並列にする場合がこれに対応する。
    wrong:
      - text: 電流が流れているRL直列回路に、未充電のコンデンサを直列に挿入する。
        why: コイルの電流はそのままコンデンサを流れ、電圧は零から徐々に上がる。跳ぶのはコンデンサの電流である。
      - text: 電流が流れているRL直列回路に、元の100倍の抵抗を直列に挿入する。
        why: 抵抗が有限なら、コイルの電流は連続である。高い逆起電力が生じ、短い時定数で減っていく。
      - text: 充電されたコンデンサを、電流が零のコイルを通して未充電のコンデンサにつなぐ。
        why: 電圧の差はコイルが受け持つ。電流は零から増え、二つの電圧も連続に変化して振動する。
      - text: 抵抗を通して充電中のコンデンサに、電流が零のコイルを並列につなぐ。
        why: コイルが短絡と同じになるのは定常状態である。直後は電流が零のままなので、コンデンサの電圧は保たれる。
terms:
  - id: constant-flux-linkage
    core: true
    sentence: 電流の異なる二つのコイルを瞬時に直列にしたとき、直後に流れる共通の電流は [[1]] から求められる。
    answer: 鎖交磁束不変の理
    aliases: [鎖交磁束保存則, 磁束鎖交数不変の理]
    distractors: [電荷保存則, エネルギー保存則, 最終値の定理, 相反定理]
    note: 閉路に沿った $Li$ の和が保たれる。磁気エネルギーの合計は減る。
  - id: charge-conservation
    core: true
    sentence: 電圧の異なる二つのコンデンサを直接並列につないだとき、直後の共通の電圧は [[1]] から求められる。
    answer: 電荷保存則
    aliases: [電荷保存の法則, 電荷量不変の理, 電荷不変の理]
    distractors: [鎖交磁束不変の理, エネルギー保存則, 推移定理, 相反定理]
    note: つながる極板の $Cv$ の和が保たれる。静電エネルギーの合計は減る。
figures:
  current-jump:
    alt: Sを開く前はi1がE/R、i2が零である。時刻0に両方が中間の共通の値へ跳び、その後は指数関数的にE/Rへ近づく。
    draw:
      - plot: [40, 20, 250, 120]
        x: [-1.6, 4]
        y: [0, 1.25]
        xLabel: $t$
        yLabel: 電流
        xTicks: [0]
        draw:
          - { line: [0, 1, 4, 1], dashed: true, weight: thin, color: muted, label: '$E/R$', side: top, labelAt: 0.85 }
          - { line: [-1.6, 1, 0, 1], weight: thick, color: blue, label: '$i_1$', side: top }
          - { line: [-1.6, 0, 0, 0], weight: thick, color: orange, label: '$i_2$', side: top }
          - { arrow: [-0.2, 0.94, -0.2, 0.44], color: blue, weight: thin }
          - { arrow: [-0.2, 0.06, -0.2, 0.36], color: orange, weight: thin }
          - { curve: '1 - 0.6*exp(-x)', domain: [0, 4] }
          - { dot: [0, 0.4] }
          - { note: [0.25, 0.33], text: '$i(0_+)$', align: left }
  inserted-coil:
    alt: 直流電源E、抵抗R、コイルL1、コイルL2の直列回路。L2は、並列の閉じたスイッチSで短絡されている。L1の電流i1とL2の電流i2は、時計回りを正とする。
    draw:
      - { battery: [30, 120, 30, 20], label: '$E$', side: left }
      - { resistor: [30, 20, 110, 20], label: '$R$', side: top }
      - { inductor: [110, 20, 195, 20], label: '$L_1$', side: top }
      - { closed-switch: [195, 120, 195, 20], label: S, side: left, color: accent }
      - { line: [195, 20, 260, 20] }
      - { inductor: [260, 20, 260, 120], label: '$L_2$', side: right }
      - { arrow: [132, 36, 172, 36], label: '$i_1$', side: bottom, color: blue }
      - { arrow: [244, 50, 244, 90], label: '$i_2$', side: left, color: orange }
      - { line: [260, 120, 30, 120] }
      - { dot: [195, 20] }
      - { dot: [195, 120] }
  parallel-coils:
    alt: 直流電源から閉じたスイッチSを経て、R1とL1の直列枝と、R2とL2の直列枝が並列につながる。電流I1とI2はどちらも下向きである。
    draw:
      - { battery: [30, 150, 30, 20], label: '$E$', side: left }
      - { closed-switch: [30, 20, 145, 20], label: S, side: top }
      - { line: [145, 20, 250, 20] }
      - { resistor: [145, 20, 145, 85], label: '$R_1$', side: right }
      - { inductor: [145, 85, 145, 150], label: '$L_1$', side: right }
      - { resistor: [250, 20, 250, 85], label: '$R_2$', side: right }
      - { inductor: [250, 85, 250, 150], label: '$L_2$', side: right }
      - { line: [250, 150, 30, 150] }
      - { arrow: [131, 100, 131, 136], label: '$I_1$', side: left, color: accent }
      - { arrow: [236, 100, 236, 136], label: '$I_2$', side: left, color: accent }
      - { dot: [145, 20] }
      - { dot: [145, 150] }
  loaded-divider:
    alt: 直流電源EからスイッチSとコンデンサCを経て点Pに至り、Pと電源の負極の間にコンデンサ3Cと抵抗Rが並列につながる。Rの電圧をvとする。
    draw:
      - { battery: [30, 125, 30, 25], label: '$E$', side: left }
      - { switch: [30, 25, 100, 25], label: S, side: top }
      - { capacitor: [100, 25, 175, 25], label: '$C$', side: top }
      - { capacitor: [175, 25, 175, 125], label: '$3C$', side: left }
      - { line: [175, 25, 250, 25] }
      - { resistor: [250, 25, 250, 125], label: '$R$', side: left }
      - { line: [250, 125, 30, 125] }
      - { arrow: [274, 103, 274, 47], label: '$v$', side: right, color: accent }
      - { dot: [175, 25], label: P, side: top }
      - { dot: [175, 125] }
  coupled-coils:
    alt: 一次側は直流電源E、閉じたスイッチS、抵抗R1、コイルL1の直列回路、二次側はコイルL2と抵抗R2の閉回路である。極性の点は両コイルの上端にあり、i1とi2はどちらも点の側から流れ込む向きを正とする。
    draw:
      - { battery: [30, 140, 30, 30], label: '$E$', side: left }
      - { closed-switch: [30, 30, 90, 30], label: S, side: top }
      - { resistor: [90, 30, 155, 30], label: '$R_1$', side: top }
      - { inductor: [155, 30, 155, 140], label: '$L_1$', side: left }
      - { line: [155, 140, 30, 140] }
      - { inductor: [200, 140, 200, 30], label: '$L_2$', side: right }
      - { line: [200, 30, 280, 30] }
      - { resistor: [280, 30, 280, 140], label: '$R_2$', side: right }
      - { line: [280, 140, 200, 140] }
      - { dot: [165, 58] }
      - { dot: [190, 58] }
      - { note: [178, 118], text: '$M$' }
      - { arrow: [78, 46, 114, 46], label: '$i_1$', side: bottom, color: accent }
      - { arrow: [258, 42, 222, 42], label: '$i_2$', side: bottom, color: accent }
