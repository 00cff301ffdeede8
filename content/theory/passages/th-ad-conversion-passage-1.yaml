title: 電圧を周波数に変えるA-D変換器
topics: [th-ad-conversion, th-errors, th-opamp]
text: |
  図の積分器に、正の一定電圧 $V_x$ を加える。出力 $v_o$ が下がって一定のしきい値に達するたびに、制御回路はスイッチSを一定時間 $T_0$ だけ閉じ、反転入力の点から定電流 $I_r$（$I_r>V_x/R$）を引き抜く。演算増幅器は理想的で、飽和しない。
  ![](circuit)
  Sが開いている間、$v_o$ の時間変化率は [[1]] である。Sが閉じている間に $v_o$ は [[2]] だけ上昇し、Sが開くと再びしきい値まで下がる。この動作が繰り返されるので、Sが単位時間に閉じる回数は $f=[[3]]$ となる。
  Sが閉じる回数をゲート時間 $T_G$ の間数えれば、計数値から $V_x$ が求まり、1カウントに相当する入力電圧は [[4]] である。
  各部の公称値からのずれが、$R$ は ±0.2%、$C$ は ±1.0%、$I_r$ は ±0.1%、$T_0$ は ±0.05% 以内で、$T_G$ は正確であるとする。計数値が 500 のとき、±1カウントの誤差も含めて最も不利に重なった場合の $V_x$ の誤差率の大きさは、約 [[5]] である。
given: { resistanceError: 0.2, capacitanceError: 1.0, currentError: 0.1, widthError: 0.05, pulseCount: 500 }
samples: { V_x: 1.3, R: 1.9, C: 0.7, I_r: 2.3, T_0: 0.45, T_G: 3.1 }
steps: |
  openSlope = solveOde(f(t, v) = -(V_x/R)/C, 0, 1)
  rise = solveOde(g(t, v) = (I_r - V_x/R)/C, 0, T_0)
  period = T_0 + findRoot(h(t) = rise + openSlope*t, 0, 50)
  componentFactor = (1 + resistanceError/100)*(1 + currentError/100)*(1 + widthError/100)
blanks:
  - kind: formula
    answer:
      text: $-\frac{V_x}{CR}$
      value: openSlope
      why: |
        反転入力の電位は仮想短絡により零なので、$R$ には $V_x/R$ が流れ、すべてコンデンサに入る。コンデンサの電圧は $-v_o$ である。
        $$-C\frac{dv_o}{dt}=\frac{V_x}{R}$$
        したがって、$v_o$ は一定の速さ $V_x/(CR)$ で下がる。
    wrong:
      - text: $-\frac{RV_x}{C}$
        why: 抵抗の電流を $RV_x$ としている。コンデンサを充電する電流は $V_x/R$ である。
      - text: $-\frac{CV_x}{R}$
        why: 電流に $C$ を掛けている。電圧の変化率は、電流を静電容量で割った値である。
  - kind: formula
    answer:
      text: $\frac{(RI_r-V_x)T_0}{CR}$
      value: rise
      why: |
        Sが閉じている間も、入力からは $V_x/R$ が流れ込み続ける。コンデンサから抜かれる正味の電流は $I_r-V_x/R$ で、これが時間 $T_0$ だけ続く。
        $$\Delta v_o=\left(I_r-\frac{V_x}{R}\right)\frac{T_0}{C}$$
    wrong:
      - text: $\frac{I_rT_0}{C}$
        why: Sが閉じている間は入力が切り離されるとしている。入力の電流は流れ続ける。
      - text: $\frac{(RI_r+V_x)T_0}{CR}$
        why: 二つの電流を加えている。入力の電流は流れ込み、$I_r$ は流れ出るので、差になる。
  - kind: formula
    answer:
      text: $\frac{V_x}{RI_rT_0}$
      value: 1/period
      why: |
        1周期 $1/f$ で $v_o$ は元に戻るので、その間に入力から入る電荷と、定電流源が抜く電荷は等しい。
        $$\frac{V_x}{R}\cdot\frac{1}{f}=I_rT_0$$
        これを $f$ について解く。周波数は入力に比例し、$C$ やしきい値にはよらない。
    wrong:
      - text: $\frac{V_x}{(RI_r-V_x)T_0}$
        why: Sが開いている時間だけの逆数である。1周期には、閉じている時間 $T_0$ も含まれる。
      - text: $\frac{V_x}{CR^2I_r}$
        why: 1回に抜く電荷を、$I_rT_0$ ではなく $I_r$ と時定数 $CR$ の積としている。
  - kind: formula
    answer:
      text: $\frac{RI_rT_0}{T_G}$
      value: V_x/(T_G/period)
      why: |
        計数値は $N=fT_G$ である。$f$ の式を入れて $V_x$ について解く。
        $$V_x=\frac{RI_rT_0}{T_G}N$$
        $N$ の係数が1カウント当たりの電圧で、ゲート時間を長くするほど細かく測れる。
    wrong:
      - text: $\frac{RI_rT_G}{T_0}$
        why: 時間の比が逆である。ゲート時間が長いほど計数値が増え、1カウントの重みは小さくなる。
      - text: $\frac{CR^2I_r}{T_G}$
        why: 1カウントの重みが積分器の時定数 $CR$ で決まるとしている。$C$ は出力の振幅を変えるだけである。
  - kind: number
    answer:
      text: 0.55%
      value: (componentFactor*(1 + 1/pulseCount) - 1)*100
      why: |
        計数値を $N$ とすると $V_x=RI_rT_0N/T_G$ で、積の誤差率の限度は各量の誤差率の和になる。±1カウントは $1/500$、すなわち 0.2% に当たる。
        $$0.2+0.1+0.05+0.2=0.55\ \%$$
        $C$ は式に現れないので、そのずれは誤差にならない。
    wrong:
      - text: 0.35%
        value: (componentFactor - 1)*100
        why: $R$、$I_r$、$T_0$ のずれだけの和で、±1カウントによる 0.2% が抜けている。
      - text: 1.55%
        value: resistanceError + capacitanceError + currentError + widthError + 100/pulseCount
        why: $C$ のずれまで加えている。$C$ が変わっても周波数は変わらない。
figures:
  circuit:
    alt: 入力Vxが抵抗Rを通して演算増幅器の反転入力につながり、出力との間にコンデンサCがある。反転入力の点からスイッチSと定電流源Irが大地へつながり、出力voを受けた制御回路がSを開閉する。
    draw:
      - { opamp: [205, 80] }
      - { resistor: [30, 70, 110, 70], label: '$R$', side: top }
      - { line: [110, 70, 175, 70] }
      - { line: [145, 70, 145, 28] }
      - { capacitor: [145, 28, 255, 28], label: '$C$', side: top }
      - { line: [255, 28, 255, 80] }
      - { line: [235, 80, 288, 80] }
      - { line: [175, 90, 162, 90, 162, 98] }
      - { ground: [162, 98] }
      - { line: [110, 70, 110, 110] }
      - { switch: [110, 110, 110, 165], label: S, side: left }
      - { current-source: [110, 165, 110, 215], label: '$I_r$', side: left }
      - { ground: [110, 215] }
      - { arrow: [255, 80, 255, 124] }
      - { box: [220, 124, 70, 28], text: 制御回路 }
      - { arrow: [220, 138, 128, 138], dashed: true, weight: thin }
      - { dot: [110, 70] }
      - { dot: [145, 70] }
      - { dot: [255, 80] }
      - { terminal: [30, 70], label: '$V_x$', side: left }
      - { terminal: [288, 80], label: '$v_o$', side: right }
