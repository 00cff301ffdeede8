title: 結線を外さずに求める発熱体の抵抗
topics: [th-delta-wye]
text: |
  図の左のように、3個の発熱体を三角形に接続した電熱器がある。内部の結線は外せないので、端子a、b、cでの測定から各発熱体の抵抗を求めたい。残りの端子を開放して2端子間の抵抗を測ると、a、b間の $r_1$ は 15 Ω、b、c間の $r_2$ は 21 Ω、c、a間の $r_3$ は 18 Ω であった。抵抗の温度変化は無視する。
  ![](heater)
  まず、端子から見て等価な図の右の星形回路を考える。その抵抗 $R_a$ は、測定値を用いて $R_a=[[1]]$ と表され、$R_b$、$R_c$ も同様に求まる。次にこれを三角形に戻すと、a、b間の発熱体の抵抗は $R_{ab}=[[2]]$ と表される。ほかの辺も同様に計算すると、3個の発熱体の抵抗のうち最大のものは [[3]] である。
  この結果を確かめるため、bとcを導線で結んでaとの間の抵抗を測れば、約 [[4]] となるはずである。また、導線を外してcを開放し、a、b間に 40 V の直流電圧を加えれば、c、b間には [[5]] の電圧が現れるはずである。
given: { r_1: 15, r_2: 21, r_3: 18, V: 40 }
samples: { r_1: 1.7, r_2: 2.6, r_3: 2.15 }
steps: |
  star = lusolve([[1, 1, 0], [0, 1, 1], [1, 0, 1]], [r_1, r_2, r_3])
  R_a = star[1, 1]
  R_b = star[2, 1]
  R_c = star[3, 1]
  computeTransferResistance(driven, measured, other) = (driven + parallel(measured, other))*(measured + other)/other
  R_ab = computeTransferResistance(R_a, R_b, R_c)
  R_bc = computeTransferResistance(R_b, R_c, R_a)
  R_ca = computeTransferResistance(R_c, R_a, R_b)
blanks:
  - kind: formula
    answer:
      text: $\frac{r_1-r_2+r_3}{2}$
      value: R_a
      why: |
        星形では、開放した端子の抵抗に電流が流れないので、測定値は2個の抵抗の和になる。
        $$r_1=R_a+R_b$$
        $$r_2=R_b+R_c$$
        $$r_3=R_c+R_a$$
        $R_a$ を含む二つの式を足し、含まない式を引くと $r_1-r_2+r_3=2R_a$ となる。
    wrong:
      - text: $\frac{r_1+r_2-r_3}{2}$
        why: 端子bを含む二つの測定値を足しているので、$R_b$ の式である。
      - text: $\frac{r_1r_3}{r_1+r_2+r_3}$
        why: 測定値を発熱体そのものの抵抗とみなしてΔ-Y変換している。測定値には、ほかの2個を通る経路も含まれる。
  - kind: formula
    answer:
      text: $R_a+R_b+\frac{R_aR_b}{R_c}$
      value: R_ab
      why: |
        Y-Δ変換では、2個ずつの積の和を、求める辺の向かい側の端子cにつながる抵抗で割る。
        $$R_{ab}=\frac{R_aR_b+R_bR_c+R_cR_a}{R_c}$$
        項ごとに割れば答えの形になる。並列の経路がない分だけ、測定値 $R_a+R_b$ より大きい。
    wrong:
      - text: $R_c+\frac{R_aR_b}{R_a+R_b}$
        why: 積の和を $R_a+R_b$ で割っている。これは、aとbを結んでcとの間を測った抵抗である。
      - text: $\frac{R_aR_b}{R_a+R_b+R_c}$
        why: 三角形を星形に直す式の形を、逆向きの変換に使っている。
  - kind: number
    answer:
      text: 39.0 Ω
      value: max(R_ab, R_bc, R_ca)
      why: |
        測定値から $R_a=6\ \Omega$、$R_b=9\ \Omega$、$R_c=12\ \Omega$ である。2個ずつの積の和は
        $$6\times9+9\times12+12\times6=234$$
        で、これを最小の $R_a$ で割った辺が最大になる。
        $$R_{bc}=\frac{234}{6}=39\ \Omega$$
        残りは $R_{ab}=19.5\ \Omega$、$R_{ca}=26\ \Omega$ である。
    wrong:
      - text: 31.5 Ω
        value: 1.5*r_2
        why: 最大の測定値を1.5倍している。この倍率が使えるのは、3個の抵抗が等しいときである。
      - text: 36.0 Ω
        value: 3*R_c
        why: 星形の最大の抵抗 12 Ω を3倍している。3個の抵抗が異なるときは3倍にならない。
  - kind: number
    answer:
      text: 11.1 Ω
      value: parallel(R_ab, R_ca)
      why: |
        星形で考えると、$R_b$ と $R_c$ が並列になり、それに $R_a$ が直列に入る。
        $$6+\frac{9\times12}{9+12}\fallingdotseq11.1\ \Omega$$
        三角形ではb、c間の発熱体が短絡され、19.5 Ω と 26 Ω の並列になるので、同じ値を得る。
    wrong:
      - text: 8.2 Ω
        value: parallel(r_1, r_3)
        why: 測定値の 15 Ω と 18 Ω を並列にしている。両方に共通な $R_a$ まで2本あることになってしまう。
      - text: 5.1 Ω
        value: parallel(R_b, R_c)
        why: $R_b$ と $R_c$ の並列部分だけの値で、直列の $R_a$ を足していない。
  - kind: number
    answer:
      text: 24.0 V
      value: V*R_bc/(R_bc + R_ca)
      why: |
        星形の $R_c$ には電流が流れないので、cの電位は中心の電位に等しい。したがって $R_a$ と $R_b$ の分圧で求まる。
        $$40\times\frac{9}{6+9}=24\ \mathrm{V}$$
        三角形で 26 Ω と 39 Ω の分圧を計算しても同じである。
    wrong:
      - text: 16.0 V
        value: V*R_a/(R_a + R_b)
        why: 分圧の分子を $R_a$ にしている。これはa、c間の電圧である。
      - text: 21.5 V
        value: V*r_2/(r_2 + r_3)
        why: 測定値の 18 Ω と 21 Ω で分圧している。分圧比を決めるのは、発熱体そのものの 26 Ω と 39 Ω である。
figures:
  heater:
    alt: 左は端子a、b、cの間に発熱体Rab、Rbc、Rcaを三角形に接続した電熱器。右は同じ端子に抵抗Ra、Rb、Rcを星形に接続した等価回路。
    draw:
      - { resistor: [75, 20, 15, 120], label: '$R_{ab}$', side: top-left }
      - { resistor: [15, 120, 135, 120], label: '$R_{bc}$', side: bottom }
      - { resistor: [135, 120, 75, 20], label: '$R_{ca}$', side: top-right }
      - { terminal: [75, 20], label: a, side: top }
      - { terminal: [15, 120], label: b, side: bottom }
      - { terminal: [135, 120], label: c, side: bottom }
      - { note: [75, 166], text: 電熱器 }
      - { resistor: [245, 20, 245, 85], label: '$R_a$', side: right }
      - { resistor: [245, 85, 188, 120], label: '$R_b$', side: top-left }
      - { resistor: [245, 85, 302, 120], label: '$R_c$', side: top-right }
      - { dot: [245, 85] }
      - { terminal: [245, 20], label: a, side: top }
      - { terminal: [188, 120], label: b, side: bottom }
      - { terminal: [302, 120], label: c, side: bottom }
      - { note: [245, 166], text: 等価回路 }
