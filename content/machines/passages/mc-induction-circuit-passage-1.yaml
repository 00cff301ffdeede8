title: 回路定数による誘導電動機の効率の算定
topics: [mc-induction-circuit, mc-induction-tests]
text: |
  負荷装置のない工場で、修理を終えた三相かご形誘導電動機の効率を見積もりたい。図は星形1相分のL形等価回路で、$r_1$ は一次巻線抵抗、$r_2'$ は二次巻線抵抗の一次換算値、$x$ は漏れリアクタンスの和である。抵抗 $R$ の消費電力は1相分の機械的出力を表し、滑りを $s$ とすると $R=[[1]]$ である。
  ![](circuit)
  まず、直流で測った端子間の抵抗から $r_1=0.30\ \Omega$ を得た。次に、$R$ が零になる状態で低い電圧を加える [[2]] 試験を行い、$r_2'=0.18\ \Omega$、$x=1.4\ \Omega$ を得た。さらに別の試験から、[[3]] を表すコンダクタンス $g_0$ は 0.008 S、機械損は 112 W と分かった。これらは運転中も変わらず、図の回路で表される損失と機械損のほかに損失はないものとする。
  この電動機に線間電圧 200 V を加え、滑り 0.04 で運転すると、三相分の機械的出力は [[4]] kW となる。一次入力はこれに一次と二次の銅損及び [[3]] を加えたものであるから、軸から取り出せる出力についての効率は [[5]] % と見積もられる。
given: { r_1: 0.30, r_2p: 0.18, x: 1.4, g_0: 0.008, P_w: 112, V: 200, s: 0.04 }
steps: |
  rotorCurrent = s/(r_2p + j*s*x/2)
  loadResistance = (re(rotorCurrent) - abs(rotorCurrent)^2*r_2p)/abs(rotorCurrent)^2
  V_1 = V/sqrt(3)
  I_2 = V_1/(r_1 + r_2p + loadResistance + j*x)
  inputPower = 3*V_1*re(I_2 + g_0*V_1)
  P_m = 3*abs(I_2)^2*loadResistance
blanks:
  - kind: formula
    answer:
      text: $\frac{1-s}{s}r_2'$
      value: loadResistance
      why: |
        二次入力は $r_2'/s$ の消費電力で表される。そこから二次銅損を表す $r_2'$ を除いた残りが、機械的出力を表す等価負荷抵抗である。
        $$R=\frac{r_2'}{s}-r_2'=\frac{1-s}{s}r_2'$$
    wrong:
      - text: $\frac{r_2'}{s}$
        why: 二次入力の全体を表す抵抗で、図に別に描かれた二次銅損の分まで含んでいる。
      - text: $\frac{s}{1-s}r_2'$
        why: 二次銅損と機械的出力の比 $s:(1-s)$ を逆に使っている。
  - kind: word
    answer:
      text: 拘束
      why: $R=0$ になるのは $s=1$、つまり回転子が止まっているときである。回転子を固定して低い電圧を加える**拘束**試験では、入力と電流から $r_1+r_2'$ が、電圧と電流からインピーダンスの大きさが求まる。
    wrong:
      - text: 無負荷
        why: 無負荷試験では滑りがほぼ零で、$R$ は非常に大きい。励磁回路の定数と機械損を求める試験である。
      - text: 二次開放
        why: 巻線形で二次電圧を測るときの状態である。二次電流が流れないので二次抵抗は求まらず、かご形では行えない。
  - kind: word
    answer:
      text: 鉄損
      why: 励磁コンダクタンスの消費電力は電圧の2乗に比例し、主磁束によるヒステリシス損と渦電流損、すなわち**鉄損**を表す。三相分は、相電圧の2乗の3倍が線間電圧の2乗に等しいことから $0.008\times200^2=320\ \mathrm{W}$ となる。
    wrong:
      - text: 漂遊負荷損
        why: 負荷電流の漏れ磁束などで生じる損失で、電圧だけで決まる並列の枝では表せない。
      - text: 風損
        why: 回転部と空気との摩擦による損失で、機械損の一部である。
  - kind: number
    answer:
      text: '6.91'
      value: P_m/1000
      why: |
        $R=0.18\times0.96/0.04=4.32\ \Omega$ なので、負荷側の枝の抵抗は合計 4.8 Ω である。
        $$Z=\sqrt{4.8^2+1.4^2}=5.0\ \Omega$$
        $$3I_2'^2=3\times\frac{(200/\sqrt{3})^2}{5.0^2}=1600$$
        $$P_m=1600\times4.32=6912\ \mathrm{W}$$
    wrong:
      - text: '7.20'
        value: P_m/(1 - s)/1000
        why: $r_2'/s$ の消費電力、つまり二次入力である。二次銅損を引いていない。
      - text: '7.50'
        value: V^2*loadResistance/(r_1 + r_2p/s)^2/1000
        why: 漏れリアクタンスを無視し、抵抗の合計 4.8 Ω だけで電流を求めた場合の出力である。
  - kind: number
    answer:
      text: '85.0'
      value: 100*(P_m - P_w)/inputPower
      why: |
        銅損は $1600\times(0.30+0.18)=768\ \mathrm{W}$、鉄損は 320 W である。
        $$P_1=6912+768+320=8000\ \mathrm{W}$$
        軸出力は、機械的出力から機械損を引いた値である。
        $$\eta=\frac{6912-112}{8000}\times100=85.0\%$$
    wrong:
      - text: '86.4'
        value: 100*P_m/inputPower
        why: 機械的出力をそのまま一次入力で割っており、機械損を引いていない。
      - text: '87.3'
        value: 100*(P_m - P_w)/(inputPower - 2*g_0*V_1^2)
        why: 一次入力に、鉄損を1相分しか加えていない場合の効率である。
figures:
  circuit:
    alt: 端子にコンダクタンスg0とサセプタンスb0が並列につながり、その先に抵抗r1とr2、リアクタンスx、抵抗Rが直列につながる回路。
    draw:
      - { line: [24, 30, 130, 30] }
      - { resistor: [76, 30, 76, 120], label: '$g_0$', side: left }
      - { inductor: [116, 30, 116, 120], label: '$b_0$', side: right }
      - { resistor: [130, 30, 200, 30], label: '$r_1+r_2^\prime$', side: top }
      - { inductor: [200, 30, 270, 30], label: '$x$', side: top }
      - { resistor: [270, 30, 270, 120], label: '$R$', side: right, variable: true }
      - { line: [270, 120, 24, 120] }
      - { dot: [76, 30] }
      - { dot: [76, 120] }
      - { dot: [116, 30] }
      - { dot: [116, 120] }
      - { terminal: [24, 30] }
      - { terminal: [24, 120] }
      - { arrow: [24, 108, 24, 42], label: '$\dot{V}_1$', side: left, weight: thin }
      - { arrow: [184, 50, 218, 50], label: '$\dot{I}_2^\prime$', side: bottom, color: accent }
