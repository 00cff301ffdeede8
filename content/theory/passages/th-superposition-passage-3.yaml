title: 二種類の電源をもつブリッジの電力
topics: [th-superposition, th-dc-power]
text: |
  図のように、4個の抵抗からなるブリッジの一方の対角に理想直流電圧源 $E$ を、他方の対角に理想直流電流源 $J$ を接続した。$E$ は 50 V、$J$ は 5 A、$R_1$ は 10 Ω、$R_2$ は 15 Ω、$R_3$ は 20 Ω、$R_4$ は 5 Ω である。電流は図の矢印の向きを正とし、この回路を重ね合わせの理で解く。
  ![](bridge)
  電流源だけを働かせたとき、$R_1$ の電流 $I_1$ は [[1]] である。ほかの枝についても同様に求め、電圧源だけを働かせたときの値と重ねる。その結果、両方の電源が働いているときの、節点bに対する節点aの電位は [[2]]、電圧源の電流 $I_0$ は [[3]] となる。したがって、4個の抵抗で消費される電力の合計は [[4]] である。
  次に、電圧源と抵抗はそのままにして、電流源の電流だけを変える。4個の抵抗で消費される電力を電流源がちょうどすべて受け持ち、電圧源が電力を供給も吸収もしなくなるのは、$J$ を [[5]] としたときである。
given: { E: 50, J: 5, R_1: 10, R_2: 15, R_3: 20, R_4: 5 }
steps: |
  computePotentialA(emf, injection) = (emf/R_1 + injection)/(1/R_1 + 1/R_2)
  computePotentialB(emf, injection) = (emf/R_3 - injection)/(1/R_3 + 1/R_4)
  computeSourceCurrent(injection) = (E - computePotentialA(E, injection))/R_1 + (E - computePotentialB(E, injection))/R_3
  V_a = computePotentialA(E, J)
  V_b = computePotentialB(E, J)
  openVoltage = computePotentialA(E, 0) - computePotentialB(E, 0)
blanks:
  - kind: number
    answer:
      text: $-3.0$ A
      value: -computePotentialA(0, J)/R_1
      why: |
        電圧源を短絡すると上下の線が一点になり、$R_1$ と $R_2$ は並列になる。aに入った 5 A は抵抗の逆比に分かれ、$R_1$ では矢印と逆の上向きに流れる。
        $$I_1=-5\times\frac{15}{10+15}=-3\ \mathrm{A}$$
    wrong:
      - text: $-2.0$ A
        value: -J*R_1/(R_1 + R_2)
        why: 分流の分子を自分の抵抗 10 Ω にしている。大きさが 2 A になるのは $R_2$ の電流である。
      - text: $-2.5$ A
        value: -J/2
        why: aで電流が等分されるとしている。$R_1$ と $R_2$ は等しくないので、逆比に分かれる。
  - kind: number
    answer:
      text: 70 V
      value: V_a - V_b
      why: |
        電流源を開放すると左右は別々の分圧回路になり、下の線に対してaは 30 V、bは 10 V で、差は 20 V である。
        電圧源を短絡すると、a、b間は「$R_1$ と $R_2$ の並列」6 Ω と「$R_3$ と $R_4$ の並列」4 Ω の直列になり、aの側が高い。
        $$20+(6+4)\times5=70\ \mathrm{V}$$
    wrong:
      - text: 80 V
        value: openVoltage + J*parallel(R_1 + R_3, R_2 + R_4)
        why: 電流源による分を求めるときに電圧源を開放し、a、b間を 30 Ω と 20 Ω の並列としている。
      - text: $-30$ V
        value: computePotentialA(E, -J) - computePotentialB(E, -J)
        why: 電流源の矢印の向きに電位が下がるとして、50 V を引いている。電流が送り込まれるaの電位は上がる。
  - kind: number
    answer:
      text: 2.0 A
      value: computeSourceCurrent(J)
      why: |
        $I_0$ は、$R_1$ と $R_3$ を下向きに流れる電流の和である。電圧源だけなら、どちらも $50/25=2\ \mathrm{A}$ である。
        電流源だけなら、$R_1$ は $-3$ A で、$R_3$ にはbへ向かって下向きに $5\times5/25=1\ \mathrm{A}$ が流れる。
        $$I_0=(2+2)+(-3+1)=2\ \mathrm{A}$$
    wrong:
      - text: 4.0 A
        value: computeSourceCurrent(0)
        why: 電圧源だけを働かせたときの値である。ブリッジが平衡していないので、電流源の電流の一部も電圧源を通る。
      - text: 5.0 A
        value: computeSourceCurrent(0) - J*R_2/(R_1 + R_2) + J*R_3/(R_3 + R_4)
        why: 電流源による $R_3$ の電流を、分流比を逆にして 4 A としている。正しくは 1 A である。
  - kind: number
    answer:
      text: 450 W
      value: (E - V_a)^2/R_1 + V_a^2/R_2 + (E - V_b)^2/R_3 + V_b^2/R_4
      why: |
        消費電力の合計は、二つの電源が供給する電力の和に等しい。それぞれ、重ねた後の電圧と電流で計算する。
        $$50\times2+70\times5=450\ \mathrm{W}$$
        $R_1$ から順に電流の大きさは 1 A、4 A、3 A、2 A で、電力を足すと $10+240+180+20$ となり、一致する。
    wrong:
      - text: 350 W
        value: (V_a - V_b)*J
        why: 電流源が供給する電力だけである。電圧源も 100 W を供給している。
      - text: 250 W
        value: (V_a - V_b)*J - E*computeSourceCurrent(J)
        why: 電圧源が 100 W を吸収するとしている。電流は正極から出ているので、供給する側である。
  - kind: number
    answer:
      text: 10.0 A
      value: findRoot(computeSourceCurrent, 0, 100)
      why: |
        電圧源の電力が零になるのは $I_0=0$ のときである。$I_0$ のうち電圧源による 4 A は変わらず、電流源による分は $J$ に比例する。5 A で $-2$ A であったから、比例係数は $-0.4$ である。
        $$I_0=4-0.4J=0$$
        これより $J=10\ \mathrm{A}$ となる。
    wrong:
      - text: 3.3 A
        value: E/R_2
        why: $R_1$ の電流が零になる値である。このとき電圧源は、まだ $R_3$ へ電流を供給している。
      - text: 6.7 A
        value: computeSourceCurrent(0)*(R_1 + R_2)/R_2
        why: $J$ による $R_1$ の電流の減少だけを数え、$R_3$ の電流が増えることを落としている。
figures:
  bridge:
    alt: 上が正極の電圧源Eに、R1とR2の直列枝と、R3とR4の直列枝が並列につながる。R1とR2の間が節点a、R3とR4の間が節点bで、電流源Jがbからaへ電流を流す。I0は電圧源の正極から出る向き、I1はR1を下る向きである。
    draw:
      - { battery: [30, 185, 30, 25], label: '$E$', side: left }
      - { line: [30, 25, 255, 25] }
      - { line: [30, 185, 255, 185] }
      - { resistor: [125, 25, 125, 105], label: '$R_1$', side: left }
      - { resistor: [125, 105, 125, 185], label: '$R_2$', side: left }
      - { resistor: [255, 25, 255, 105], label: '$R_3$', side: right }
      - { resistor: [255, 105, 255, 185], label: '$R_4$', side: right }
      - { current-source: [255, 105, 125, 105], label: '$J$', side: bottom }
      - { arrow: [55, 14, 91, 14], label: '$I_0$', side: top, color: accent }
      - { arrow: [142, 48, 142, 82], label: '$I_1$', side: right, color: accent }
      - { dot: [125, 25] }
      - { dot: [125, 185] }
      - { dot: [125, 105], label: a, side: left }
      - { dot: [255, 105], label: b, side: right }
