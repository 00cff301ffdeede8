title: 過渡現象のエネルギー収支
basics: [th-time-constant, th-dc-power, th-calculus]
figure: charging-power
overview: |
  過渡現象の間に抵抗で発生する熱は、瞬時電力 $Ri^2$ を時間で積分して求める。未充電のコンデンサ $C$ を直流電圧 $E$ で充電する場合、電流は $(E/R)e^{-t/(CR)}$ なので
  $$W_R=\frac{E^2}{R}\int_0^\infty e^{-2t/(CR)}dt$$
  である。$e^{-at}$ を零から無限大まで積分すると $1/a$ になるから
  $$W_R=\frac{E^2}{R}\times\frac{CR}{2}=\frac{1}{2}CE^2$$
  となり、$R$ は消える。
  同じ結果は、積分をしなくても**エネルギー保存則**から得られる。
  1. 直流電圧源が供給した量は、電圧×通過した電荷である。
  2. 蓄えの増加は、$Cv^2/2$ や $Li^2/2$ の前後の差である。
  3. 供給から蓄えの増加を引いた残りが熱になる。
  上の充電では供給が $CE^2$、蓄えがその半分で、残りの半分が熱である。コンデンサどうしの間で電荷を移す場合も、最初と最後の状態が電荷の保存で決まるので、熱の総量は抵抗値によらない。
  電源から切り離されたコイルでは、蓄えていた $LI^2/2$ がそっくり熱になる。抵抗が複数あれば、直列なら抵抗値に比例し、並列なら反比例して分担する。
pitfalls:
  - 電源の供給量に $1/2$ は付かない。電源は最初から最後まで一定の電圧で電荷を送り出す。
  - 電流を2乗すると指数が2倍になる。電力は、電流の半分の時定数で減衰する。
  - 「供給の半分が熱」は、一定の電圧で零から最後まで充電した場合の結果である。初期電荷がある場合や途中までの充電には使えない。
example:
  problem: 未充電の 100 μF のコンデンサを、抵抗を通してまず 100 V の電源で十分に充電し、次に 200 V の電源に替えて十分に充電する。抵抗で発生する熱の合計を求める。
  solution: |
    どちらの段階でも電圧は 100 V 上がるので、通過する電荷は 0.01 C ずつである。電源の供給は
    $$100\times0.01+200\times0.01=3\ \mathrm{J}$$
    で、最後に蓄えられているのは
    $$\frac{1}{2}\times100\times10^{-6}\times200^2=2\ \mathrm{J}$$
    である。差の 1 J が熱になる。初めから 200 V で充電したときの熱の半分で済む。
  given: { C: 100, E_1: 100, E_2: 200 }
  steps: |
    supplied = C*1e-6*(E_1*E_1 + E_2*(E_2 - E_1))
    stored = C*1e-6*E_2^2/2
  results:
    - supplied
    - stored
    - supplied - stored
questions:
  - id: effect-of-doubling-resistance
    form: blanks
    difficulty: 1
    tags: [初期値とエネルギー]
    needsPaper: false
    stem: |
      未充電のコンデンサを、抵抗を通して一定の直流電圧で十分に充電する。抵抗値だけを2倍にして同じ充電をやり直すと、開始直後に抵抗が消費する電力は元の (ア) 倍、時定数は元の (イ) 倍になる。充電が終わるまでに抵抗で発生する熱量は、元の (ウ) 倍である。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $1/2$　(イ) $2$　(ウ) $1$
      why: |
        開始直後はコンデンサの電圧が零で、電源電圧 $E$ がそのまま抵抗に加わる。電力は $E^2/R$ なので、抵抗を2倍にすると $1/2$ 倍になる。一方、時定数 $CR$ は2倍になる。
        電力の曲線は高さが半分、横幅が2倍になるから、その面積である熱量は変わらない。
        $$W_R=CE^2-\frac{1}{2}CE^2=\frac{1}{2}CE^2$$
        電源の供給から蓄えを引いたこの式に $R$ が現れないことからも確かめられる。抵抗で調整できるのは、突入電流と充電時間である。
    wrong:
      - text: (ア) $1/2$　(イ) $1/2$　(ウ) $1/4$
        why: コイルの回路のように、時定数が抵抗に反比例するとしている。コンデンサの回路では抵抗が大きいほど充電が長引く。
      - text: (ア) $1/4$　(イ) $2$　(ウ) $1/2$
        why: 電流が半分になることだけから電力を $1/4$ 倍としている。$Ri^2$ の $R$ も2倍になっている。
      - text: (ア) $2$　(イ) $2$　(ウ) $4$
        why: 電流が変わらないものとして $Ri^2$ を比べている。一定なのは電圧で、直後の電流は半分になる。
      - text: (ア) $2$　(イ) $1/2$　(ウ) $1$
        why: 抵抗値を半分にした場合の結果である。熱量は同じでも、電力と時定数の変わり方が逆である。
  - id: heat-during-partial-charge
    form: symbolic
    difficulty: 2
    tags: [初期値とエネルギー, 一次回路の過渡現象]
    needsPaper: true
    stem: 静電容量 $C$ の未充電のコンデンサを、抵抗を通して電圧 $E$ の直流電源で充電し、コンデンサの電圧が $2E/3$ に達した時点で回路を開いた。それまでに抵抗で発生した熱量を表す式はどれか。
    given: { C: 0.8, E: 3.7 }
    steps: |
      R = 1.9
      power(time) = R*(E/R*exp(-time/(C*R)))^2
      voltageExcess(time) = E*(1 - exp(-time/(C*R))) - 2*E/3
    position: 4
    answer:
      text: $\frac{4}{9}CE^2$
      value: integrate(power, 0, findRoot(voltageExcess, 0, 20))
      why: |
        電源の供給から、コンデンサに蓄えられた分を引く。通過した電荷は $2CE/3$ で、電源の電圧は $E$ のまま変わらないので
        $$W_E=E\times\frac{2CE}{3}=\frac{2}{3}CE^2$$
        $$W_C=\frac{1}{2}C\Bigl(\frac{2E}{3}\Bigr)^2=\frac{2}{9}CE^2$$
        $$W_R=W_E-W_C=\frac{4}{9}CE^2$$
        となる。充電の初めは電源電圧の大部分が抵抗に加わるので、途中までで比べると熱の方が蓄えより多い。最後まで充電したときの熱 $CE^2/2$ の9分の8が、この時点で既に発生している。
    wrong:
      - text: $\frac{1}{18}CE^2$
        why: 残りの電圧 $E/3$ を $Cv^2/2$ に入れている。これは、この先も充電を続けた場合に追加で発生する熱である。
      - text: $\frac{2}{9}CE^2$
        why: コンデンサに蓄えられたエネルギーである。熱がこれと等しくなるのは、$E$ まで充電し終えたときである。
      - text: $\frac{1}{3}CE^2$
        why: 電源の供給の半分が熱になるとしている。途中で止めた場合、熱の割合は半分より大きい。
      - text: $\frac{2}{3}CE^2$
        why: 電源が供給したエネルギーである。コンデンサに残る分を引いていない。
  - id: heat-between-charged-capacitors
    form: symbolic
    difficulty: 2
    tags: [初期値とエネルギー, 静電容量]
    needsPaper: true
    figure: two-capacitors
    stem: 静電容量 $C_1$、$C_2$ のコンデンサが、図の極性でそれぞれ電圧 $V_1$、$V_2$ に充電されている。スイッチSを閉じてから十分に時間が経つまでに、抵抗 $R$ で発生する熱量を表す式はどれか。
    given: { C_1: 0.8, C_2: 1.9, V_1: 4.3, V_2: 1.2 }
    steps: |
      finalVoltage = (C_1*V_1 + C_2*V_2)/(C_1 + C_2)
    position: 3
    answer:
      text: $\frac{C_1C_2(V_1-V_2)^2}{2(C_1+C_2)}$
      value: (C_1*V_1^2 + C_2*V_2^2 - (C_1 + C_2)*finalVoltage^2)/2
      why: |
        閉じた直後、抵抗には差の電圧 $V_1-V_2$ が加わる。抵抗から見た容量は直列の $C_s=C_1C_2/(C_1+C_2)$ なので、電流は
        $$i=\frac{V_1-V_2}{R}e^{-t/(C_sR)}$$
        である。2乗すると指数は2倍になり、その指数関数を零から無限大まで積分すると $C_sR/2$ になる。
        $$\int_0^\infty Ri^2dt=\frac{(V_1-V_2)^2}{R}\times\frac{C_sR}{2}$$
        $R$ が消えて $C_s(V_1-V_2)^2/2$ が残る。前後の静電エネルギーの差をとっても同じである。$V_1=V_2$ なら電流が流れず、熱も零になる。
    wrong:
      - text: $\frac{(C_1V_1+C_2V_2)^2}{2(C_1+C_2)}$
        why: 最後に二つのコンデンサに残るエネルギーである。熱は、最初のエネルギーからこれを引いた分である。
      - text: $\frac{(C_1V_1-C_2V_2)^2}{2(C_1+C_2)}$
        why: 電荷の差が電流を流すと考え、その差と並列の容量を $Q^2/(2C)$ に入れている。電荷が違っていても、電圧が等しければ電流は流れない。
      - text: $\frac{C_1C_2(V_1+V_2)^2}{2(C_1+C_2)}$
        why: 極性を逆にしてつないだ場合の熱である。図では正極どうしがつながり、抵抗には差の電圧が加わる。
      - text: $\frac{(C_1+C_2)(V_1-V_2)^2}{2}$
        why: 差の電圧に並列の容量を組み合わせている。同じ電流が二つのコンデンサを順に通るので、直列の容量を使う。
  - id: coil-energy-share
    form: symbolic
    difficulty: 2
    tags: [初期値とエネルギー, 一次回路の過渡現象]
    needsPaper: true
    figure: coil-with-two-resistors
    stem: 巻線抵抗のないインダクタンス $L$ のコイルに、図のように抵抗 $R$ と $3R$ を並列につなぎ、抵抗 $r$ を通して電圧 $E$ の直流電源に接続してある。定常状態でスイッチSを開いた。その後に抵抗 $R$ で発生する熱量の合計を表す式はどれか。
    given: { L: 1.7, E: 3.2, r: 1.4, R: 0.9 }
    steps: |
      dischargeResistance = parallel(R, 3*R)
      voltage(time) = dischargeResistance*E/r*exp(-dischargeResistance*time/L)
      power(time) = voltage(time)^2/R
    position: 5
    answer:
      text: $\frac{3LE^2}{8r^2}$
      value: integrate(power, 0, Infinity)
      why: |
        定常状態のコイルは短絡と同じなので、$R$ と $3R$ に電流は流れず、コイルの電流は $E/r$ である。蓄えられたエネルギーは
        $$W=\frac{1}{2}L\Bigl(\frac{E}{r}\Bigr)^2$$
        で、Sを開くとこれが二つの抵抗で熱になる。並列の抵抗には同じ電圧 $v$ が加わるから、電力の比はどの瞬間も
        $$\frac{v^2}{R}:\frac{v^2}{3R}=3:1$$
        である。したがって $R$ は $W$ の4分の3を受け持ち、$3LE^2/(8r^2)$ となる。比が一定なので、電流の式を積分しなくてよい。
    wrong:
      - text: $\frac{LE^2}{2r^2}$
        why: コイルが蓄えていたエネルギーの全体である。一部は $3R$ でも熱になる。
      - text: $\frac{LE^2}{8r^2}$
        why: 直列のときのように、抵抗値に比例して分けている。これは $3R$ の側の熱量である。
      - text: $\frac{LE^2}{32r^2}$
        why: $R$ への分流比を逆の $1/4$ とし、その電流を $Li^2/2$ に入れている。この式の $i$ はコイル自身の電流である。
      - text: $\frac{9LE^2}{32r^2}$
        why: $R$ に分流する $3E/(4r)$ を $Li^2/2$ に入れている。電圧が共通なので、熱は分流比の2乗ではなく1乗で分かれる。
figures:
  charging-power:
    alt: 充電中の電源の電力Eiと抵抗の電力の曲線。抵抗の曲線の下の面積が熱、二つの曲線の間の面積がコンデンサの蓄えを表す。
    draw:
      - plot: [55, 20, 235, 160]
        x: [0, 2.8]
        y: [0, 1.1]
        xLabel: $t$
        yLabel: 電力
        xTicks: [0, [1, '$CR$'], [2, '$2CR$']]
        yTicks: [[1, '$E^2/R$']]
        draw:
          - { curve: 'exp(-x)', fillTo: 'exp(-2*x)', color: blue }
          - { curve: 'exp(-2*x)', fillTo: '0', color: orange }
          - { note: [0.85, 0.82], text: '電源 $Ei$', color: blue }
          - { note: [0.36, 0.12], text: '熱 $Ri^2$' }
          - { line: [1.1, 0.22, 1.5, 0.45], weight: thin, color: muted }
          - { note: [1.55, 0.5], text: 蓄えられる分, align: left }
  two-capacitors:
    alt: どちらも上の極板が正のコンデンサC1とC2。上側どうしがスイッチSと抵抗Rで、下側どうしが導線でつながる。
    draw:
      - { capacitor: [60, 20, 60, 120], label: '$C_1$', side: right }
      - { switch: [60, 20, 150, 20], label: S, side: top }
      - { resistor: [150, 20, 240, 20], label: '$R$', side: top }
      - { capacitor: [240, 20, 240, 120], label: '$C_2$', side: left }
      - { line: [240, 120, 60, 120] }
      - { note: [71, 53], text: '$+$' }
      - { note: [229, 53], text: '$+$' }
      - { arrow: [34, 98, 34, 42], label: '$V_1$', side: left, color: accent }
      - { arrow: [266, 98, 266, 42], label: '$V_2$', side: right, color: accent }
  coil-with-two-resistors:
    alt: 直流電源Eに抵抗rと閉じたスイッチSが直列につながり、その先にコイルL、抵抗R、抵抗3Rが並列につながる回路。
    draw:
      - { battery: [30, 120, 30, 20], label: '$E$', side: left }
      - { resistor: [30, 20, 95, 20], label: '$r$', side: top }
      - { closed-switch: [95, 20, 160, 20], label: S, side: top }
      - { line: [160, 20, 280, 20] }
      - { inductor: [160, 20, 160, 120], label: '$L$', side: left }
      - { resistor: [220, 20, 220, 120], label: '$R$', side: left }
      - { resistor: [280, 20, 280, 120], label: '$3R$', side: left }
      - { line: [280, 120, 30, 120] }
      - { dot: [160, 20] }
      - { dot: [220, 20] }
      - { dot: [160, 120] }
      - { dot: [220, 120] }
