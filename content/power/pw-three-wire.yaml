title: 単相3線式と灯動共用方式
basics: [pw-distribution-systems, pw-feeder-drop, pw-v-connection]
figure: shared-bank
overview: |
  単相3線式の中性線には、両側の負荷電流の**差**が流れる。平衡していれば電圧を2倍にして送るのと同じで、単相2線式より少ない電線量で済む。不平衡だと負荷の軽い側の電圧が高くなる。特に**中性線が断線**すると、両側の負荷が直列になって外線間の電圧を分け合い、軽い側が過電圧になる。中性線にヒューズを入れないのはこのためである。
  **バランサ**は、線路の末端につなぐ巻数比 1:1 の単巻変圧器である。中性線へ戻るはずの電流を中点で受け、半分ずつ両外線へ振り分ける。理想的には中性線の電流は零、両外線の電流は二つの負荷電流の平均になる。
  **灯動共用方式**（異容量V結線）は、2台の変圧器と4本の電線で電灯と動力の両方に供給する。三相負荷の皮相電力を $S_3$ とすると、分担は次のようになる。
  - **専用変圧器**：三相負荷の分 $S_3/\sqrt3$ だけを受け持つ。
  - **共用変圧器**：$S_3/\sqrt3$ と単相負荷とのベクトル和を受け持つ。
  二種では、この和の位相まで考える。三相負荷の遅れ力率角を $\theta$ とすると、その電流は巻線の電圧より、進み側の相の変圧器で $\theta+30^\circ$、遅れ側の相の変圧器で $\theta-30^\circ$ だけ遅れる。
pitfalls:
  - 中性線の断線で電圧が上がるのは、消費電力の小さい側である。抵抗が大きいほど分担する電圧が高い。
  - バランサの各巻線を流れるのは、負荷電流の差ではなく、その半分である。
  - 共用変圧器の二つの電流を大きさのまま足せるのは、同相の場合に限る。どの相につなぐかで位相差が変わる。
example:
  problem: 外線間が 200 V の単相3線式で、片側に 1000 W、他方に 250 W の抵抗負荷（ともに定格 100 V）がある。中性線が断線したときの各負荷の電圧を求める。線路の抵抗は無視する。
  solution: |
    負荷の抵抗は $V^2/P$ から 10 Ω と 40 Ω である。断線すると、この二つが直列になる。
    $$V_1=200\times\frac{10}{10+40}=40\ \mathrm{V}$$
    $$V_2=200\times\frac{40}{10+40}=160\ \mathrm{V}$$
    250 W の負荷には定格の1.6倍の電圧が加わり、焼損のおそれがある。
  given: { E: 200, P_1: 1000, P_2: 250, V: 100 }
  results:
    - E*(V^2/P_1)/(V^2/P_1 + V^2/P_2)
    - E*(V^2/P_2)/(V^2/P_1 + V^2/P_2)
questions:
  - id: balancer-loss-reduction
    form: numeric
    difficulty: 3
    tags: [配電の電圧と損失, 配電方式]
    needsPaper: true
    figure: balancer
    stem: 単相3線式の線路の末端に、図のように 50 A と 20 A の負荷（ともに力率1の定電流負荷）がある。電線の抵抗は外線が1線当たり 0.1 Ω、中性線が 0.15 Ω で、電源の両側の電圧は等しい。末端にバランサを接続すると、線路損失は接続前よりどれだけ減るか。最も近いものを選べ。バランサは理想的とし、線路のリアクタンスは無視する。
    given: { I_1: 50, I_2: 20, r: 0.1, r_n: 0.15 }
    steps: |
      outerBefore = r*(I_1^2 + I_2^2)
      neutralBefore = r_n*(I_1 - I_2)^2
      I_b = (I_1 - I_2)/2
      lossAfter = r*((I_1 - I_b)^2 + (I_2 + I_b)^2)
    position: 4
    answer:
      text: 180 W
      value: outerBefore + neutralBefore - lossAfter
      why: |
        接続前は、中性線に差の 30 A が流れる。
        $$p_1=0.1\times(50^2+20^2)+0.15\times30^2=425\ \mathrm{W}$$
        バランサは両側の電圧を等しくするので、線路の電圧降下も両側で等しくなり、中性線の電流は零になる。差の 30 A はバランサの中点に入り、二つの巻線に 15 A ずつ分かれる。外線の電流は $50-15$ と $20+15$ で、ともに 35 A である。
        $$p_2=2\times0.1\times35^2=245\ \mathrm{W}$$
        $$p_1-p_2=180\ \mathrm{W}$$
        中性線の損失が消えるだけでなく、電流がそろうことで外線の損失も減っている。
    wrong:
      - text: 45 W
        value: outerBefore - lossAfter
        why: 外線2本の損失の減少だけを数えている。接続前に中性線で生じていた損失もなくなる。
      - text: 135 W
        value: neutralBefore
        why: 中性線の損失が消える分だけである。外線の電流も 35 A ずつにそろい、2乗の和が小さくなる。
      - text: 146 W
        value: outerBefore + neutralBefore - lossAfter - r_n*I_b^2
        why: 接続後も中性線に 15 A が残るとしている。15 A はバランサの各巻線の電流で、中性線には流れない。
      - text: 245 W
        value: lossAfter
        why: 接続した後に残る線路損失である。減少量は、これを接続前の 425 W から引いて求める。
  - id: shared-transformer-lighting-limit
    form: numeric
    difficulty: 3
    tags: [配電方式, 変圧器と変成器]
    needsPaper: true
    figure: shared-bank
    stem: 異容量V結線で、図のように定格 50 kV·A の共用変圧器を a–b 間に、専用変圧器を b–c 間に接続する。相順は a、b、c である。皮相電力 36 kV·A、遅れ力率角 30° の平衡三相負荷に供給しているとき、共用変圧器を過負荷にせずに a–b 間へ接続できる力率1の単相負荷の最大値に最も近いものはどれか。中性線 n に電流は流れず、変圧器と線路のインピーダンスは無視する。
    given: { S_n: 50, S_3: 36, theta: 30 }
    steps: |
      V_ab = polar(1, 0) - polar(1, -120)
      threePhaseShare = V_ab*conj(polar(S_3/3, -theta))
      overload(P) = abs(P + threePhaseShare) - S_n
      lightingLimit(share) = sqrt(S_n^2 - im(share)^2) - re(share)
    position: 5
    answer:
      text: 36.3 kW
      value: findRoot(overload, 0, S_n)
      why: |
        共用変圧器には、三相負荷の線電流 $\dot I_a$ と単相負荷の電流が重なる。三相負荷の分は $36/\sqrt3\fallingdotseq20.78\ \mathrm{kV\cdot A}$ である。
        線間電圧 $\dot V_{ab}$ は a 相の相電圧より 30° 進み、$\dot I_a$ は相電圧より 30° 遅れるので、位相差は 60° になる。
        $$P_3=20.78\cos60^\circ=10.39\ \mathrm{kW}$$
        $$Q_3=20.78\sin60^\circ\fallingdotseq18.0\ \mathrm{kvar}$$
        単相負荷 $P$ は有効分だけに加わる。
        $$(P+P_3)^2+Q_3^2=50^2$$
        $$P+P_3=\sqrt{50^2-18^2}\fallingdotseq46.65\ \mathrm{kW}$$
        $$P=46.65-10.39\fallingdotseq36.3\ \mathrm{kW}$$
        共用変圧器を b–c 間に置くと二つの電流が同相になり、29.2 kW までしかつなげない。
    wrong:
      - text: 14.0 kW
        value: S_n - S_3
        why: 三相負荷の 36 kV·A をそのまま容量から引いている。1台が受け持つのはその $1/\sqrt3$ で、位相差もある。
      - text: 21.1 kW
        value: lightingLimit(polar(S_3, theta + 30))
        why: 位相差の 60° は正しいが、三相負荷の分担を $\sqrt3$ で割らず 36 kV·A としている。
      - text: 29.2 kW
        value: S_n - S_3/sqrt(3)
        why: 二つの電流を同相として引いている。力率角と 30° が打ち消し合うのは、共用変圧器が b–c 間にある場合である。
      - text: 30.9 kW
        value: lightingLimit(polar(S_3/sqrt(3), theta))
        why: 位相差を力率角の 30° だけとしている。巻線に加わる線間電圧は、相電圧よりさらに 30° 進んでいる。
  - id: conductor-volume-comparison
    form: blanks
    difficulty: 2
    tags: [配電方式, 配電の電圧と損失]
    needsPaper: true
    stem: |
      電気方式ごとの所要電線量を、送る電力、力率、こう長、線路損失、電線の材質を等しくして比べる。負荷は平衡し、電圧線と中性線の間の電圧は単相2線式の線間電圧に等しく、中性線は電圧線と同じ太さとする。単相2線式に対して、単相3線式は電線1本の断面積が (ア) 倍、電線の総重量が (イ) 倍になる。Y結線の三相4線式では、総重量が (ウ) 倍になる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $1/4$　(イ) $3/8$　(ウ) $1/3$
      why: |
        単相2線式の電流を $I$、1線の抵抗を $R$ とすると、損失は $2RI^2$ である。単相3線式では電流が $I/2$ になり、損失は外線2本で生じる。
        $$2R_3(I/2)^2=2RI^2$$
        $R_3=4R$ なので断面積は $1/4$ でよく、本数の比を掛けた総重量は
        $$\frac14\times\frac32=\frac38$$
        となる。三相4線式では、電流 $I/3$ が3本に流れる。
        $$3R_4(I/3)^2=2RI^2$$
        $R_4=6R$ から断面積は $1/6$、本数は2倍なので、総重量は $1/3$ である。中性線は損失には数えず、重量には数える。
    wrong:
      - text: (ア) $1/4$　(イ) $1/4$　(ウ) $1/4$
        why: 中性線の重量を数えていない。平衡時に電流が流れなくても、電線は3本又は4本を張る。
      - text: (ア) $1/4$　(イ) $3/8$　(ウ) $3/4$
        why: $3/4$ は、線間電圧を単相2線式と等しくした三相3線式の値である。三相4線式の線間電圧はその $\sqrt3$ 倍になる。
      - text: (ア) $1/2$　(イ) $3/4$　(ウ) $2/3$
        why: 断面積を電流に比例させている。それは電流密度を等しくする比較で、損失を等しくする条件とは異なる。
      - text: (ア) $1/2$　(イ) $1/2$　(ウ) $1/2$
        why: 断面積を電流に比例させたうえ、中性線の重量も落としている。損失は電流の2乗で効く。
figures:
  balancer:
    alt: 単相3線式の線路。外線の抵抗は各0.1オーム、中性線は0.15オーム。末端の両側に50アンペアと20アンペアの負荷があり、その先に中点を中性線につないだバランサがある。
    draw:
      - { inductor: [30, 95, 30, 20] }
      - { inductor: [30, 170, 30, 95] }
      - { note: [30, 186], text: 電源 }
      - { resistor: [30, 20, 170, 20], label: 0.1 Ω, side: top }
      - { resistor: [30, 95, 170, 95], label: 0.15 Ω, side: top }
      - { resistor: [30, 170, 170, 170], label: 0.1 Ω, side: top }
      - { resistor: [170, 20, 170, 95], label: 負荷, side: left }
      - { resistor: [170, 95, 170, 170], label: 負荷, side: left }
      - { arrow: [188, 40, 188, 75], color: accent, label: 50 A, side: right }
      - { arrow: [188, 115, 188, 150], color: accent, label: 20 A, side: right }
      - { line: [170, 20, 270, 20] }
      - { line: [170, 95, 270, 95] }
      - { line: [170, 170, 270, 170] }
      - { inductor: [270, 20, 270, 95] }
      - { inductor: [270, 95, 270, 170] }
      - { line: [284, 38, 284, 152] }
      - { note: [270, 186], text: バランサ }
      - { dot: [30, 95] }
      - { dot: [170, 20] }
      - { dot: [170, 95] }
      - { dot: [170, 170] }
      - { dot: [270, 95] }
  shared-bank:
    alt: 異容量V結線の二次側。a線とb線の間の共用変圧器は中点から接地した中性線nを出し、単相負荷に供給する。b線とc線の間に専用変圧器があり、a、b、cの3線が三相負荷につながる。
    draw:
      - { inductor: [60, 75, 60, 20] }
      - { inductor: [60, 130, 60, 75] }
      - { inductor: [60, 200, 60, 130] }
      - { note: [22, 75], text: '共用<br>変圧器' }
      - { note: [22, 165], text: '専用<br>変圧器' }
      - { line: [60, 20, 255, 20], label: a, side: top, labelAt: 0.35 }
      - { line: [60, 75, 165, 75], label: n, side: top, labelAt: 0.65 }
      - { line: [60, 130, 255, 130], label: b, side: top, labelAt: 0.35 }
      - { line: [60, 200, 255, 200], label: c, side: top, labelAt: 0.35 }
      - { line: [92, 75, 92, 86] }
      - { ground: [92, 86] }
      - { box: [165, 50, 46, 50], text: '単相<br>負荷' }
      - { line: [188, 20, 188, 50] }
      - { line: [188, 100, 188, 130] }
      - { box: [255, 8, 46, 204], text: '三相<br>負荷' }
      - { dot: [60, 75] }
      - { dot: [92, 75] }
      - { dot: [60, 130] }
      - { dot: [188, 20] }
      - { dot: [188, 130] }
