title: 単相3線式と灯動共用方式
basics: [pw-distribution-systems, pw-feeder-drop, pw-v-connection]
prerequisites: [th-three-phase]
overview: |
  ## 単相3線式の電圧不平衡
  単相3線式は、2本の**電圧線**（外線）と、接地した**中性線**で 100 V と 200 V を供給する。負荷が平衡していれば電圧を2倍にして送るのと同じで、電流は単相2線式の半分になる。損失を同じにするなら断面積は 1/4 でよく、本数が 3/2 倍でも電線量は 3/8 で済む。同じ比べ方をすると、Y結線の三相4線式は電流が 1/3、断面積が 1/6 で、電線量は 1/3 になる。
  両側の負荷電流 $I_1$、$I_2$（力率1）が異なると、中性線にその差が流れる。電源の片側の電圧を $E$、電圧線の抵抗を $r$、中性線の抵抗を $r_n$ とすると、負荷の電圧は
  $$V_1=E-rI_1-r_n(I_1-I_2)$$
  $$V_2=E-rI_2+r_n(I_1-I_2)$$
  となる。中性線の降下は重い側の電圧を下げ、軽い側の電圧を上げるので、**電圧不平衡**が生じる。
  中性線が断線する**中性線欠相**では、両側の負荷が直列になって 200 V を分け合い、軽い側が過電圧になる。このため中性線にはヒューズを入れず、分電盤には、片側の過電圧を検出して切る中性線欠相保護機能付きの遮断器を使う。
  ## バランサ
  **バランサ**は巻数比 1:1 の単巻変圧器で、両端を電圧線に、中点を中性線につなぐ。中性線へ戻るはずの電流を中点で受け、半分ずつ（図の $I_b$）両側の電圧線へ振り分ける。理想的には、設置点より電源側で中性線の電流が零、電圧線の電流が二つの負荷電流の平均になる。そこで線路の末端に置けば、全長で電圧がそろい、損失も減る。
  ![バランサの電流（$I_1>I_2$ のとき）](balancer-currents)
  ## 灯動共用方式
  **灯動共用方式**（電灯動力共用方式）は、容量の違う2台の変圧器による**異容量V結線**と4本の電線で、単相の電灯と三相の動力の両方に供給する。
  ![異容量V結線の三相4線式](shared-bank)
  三相負荷の皮相電力を $S_3$ とする。**専用変圧器**は三相負荷の分 $S_3/\sqrt3$ だけを受け持つ。**共用変圧器**は、それと単相負荷 $S_1$ とのベクトル和を受け持つので、容量を大きくする。
  ## 共用変圧器の電流の位相
  相順を a、b、c とし、a–b 間と b–c 間に変圧器を置く。三相負荷の遅れ力率角が $\theta$ なら、線電流 $\dot I_a$、$\dot I_c$ は相電圧 $\dot E_a$、$\dot E_c$ より $\theta$ だけ遅れる。ところが、巻線に加わるのは線間電圧である。
  ![巻線の電圧と三相負荷の電流](winding-phasors)
  - a–b 間：$\dot V_{ab}=\dot E_a-\dot E_b$ は $\dot E_a$ より 30° 進む。よって $\dot I_a$ は巻線の電圧より $\theta+30^\circ$ 遅れる。
  - b–c 間：$\dot V_{cb}=\dot E_c-\dot E_b$ は $\dot E_c$ より 30° 遅れる。よって $\dot I_c$ は巻線の電圧より $\theta-30^\circ$ 遅れる。
  $\dot V_{ab}$ は $\dot V_{bc}$ より 120° 進んでいるので、共用変圧器を a–b 間に置くことを**進み接続**、b–c 間に置くことを**遅れ接続**という。単相負荷の遅れ力率角を $\theta_1$ とすると、共用変圧器で重なる二つの電流の位相差は $\varphi=\theta\pm30^\circ-\theta_1$（進み接続が正の符号）である。その負担 $S$ は、余弦定理から次のようになる。
  $$S^2=S_1^2+\frac{S_3^2}{3}+\frac{2S_1S_3}{\sqrt3}\cos\varphi$$
  位相差が大きいほど $S$ は小さい。単相負荷の力率が三相負荷より高い（$\theta_1<\theta$）ときは、進み接続のほうが共用変圧器の負担が軽くなる。
formulas:
  - name: バランサの巻線の電流
    tex: I_b=\frac{I_1-I_2}{2}
    note: $I_1$、$I_2$ は力率の等しい両側の負荷電流。理想的なバランサを負荷の位置につなぎ、2本の電圧線の抵抗が等しい場合に成り立つ。
  - name: 共用変圧器の負担
    tex: |
      S^2=S_1^2+\frac{S_3^2}{3}+\frac{2S_1S_3}{\sqrt3}\cos\varphi
      \varphi=\theta\pm30^\circ-\theta_1
    note: $S_1$、$\theta_1$ は単相負荷の、$S_3$、$\theta$ は三相平衡負荷の皮相電力と遅れ力率角。複号は進み接続で正、遅れ接続で負をとる。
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
terms:
  - id: balancer
    core: true
    sentence: 単相3線式の低圧線の末端につなぎ、両側の電圧をそろえる巻数比 1:1 の単巻変圧器を [[1]] という。
    answer: バランサ
    aliases: [バランサー]
    distractors: [SVR, ブースタ, 共用変圧器, 安定巻線]
  - id: open-neutral
    core: true
    sentence: 単相3線式で、両側の 100 V 負荷が直列になって 200 V を分け合い、軽負荷の側が過電圧になる故障は [[1]] である。
    answer: 中性線欠相
    aliases: [中性線断線, 単3中性線欠相]
    distractors: [電圧線欠相, 高低圧混触, 異相地絡, 電圧線間短絡]
  - id: combined-light-and-power
    core: true
    sentence: 容量の違う2台の単相変圧器と4本の低圧線で、単相 100/200 V と三相 200 V を同時に供給する方式を [[1]] という。
    answer: 灯動共用方式
    aliases: [電灯動力共用方式, 異容量V結線, V結線三相4線式]
    distractors: [低圧バンキング方式, 本線予備線方式, スコット結線方式, ユニット方式]
  - id: shared-transformer
    core: true
    sentence: 異容量V結線の2台のうち、二次巻線の中点から中性線を引き出す、容量の大きいほうを [[1]] という。
    answer: 共用変圧器
    aliases: [共用相変圧器]
    distractors: [専用変圧器, 所内変圧器, 起動変圧器, 主座変圧器]
  - id: power-only-transformer
    sentence: 異容量V結線の2台のうち、電灯負荷の電流が流れない、容量の小さいほうを [[1]] という。
    answer: 専用変圧器
    aliases: [動力専用変圧器, 専用相変圧器]
    distractors: [共用変圧器, 所内変圧器, 起動変圧器, T座変圧器]
    note: 受け持つのは、三相負荷の皮相電力の $1/\sqrt3$ である。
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
  balancer-currents:
    alt: 末端にバランサをつないだ単相3線式の電流。両側の負荷電流I1とI2の差がバランサの中点へ入り、半分のIbずつ両側の電圧線へ出る。電源側では、電圧線の電流が負荷電流の平均になり、中性線の電流は零になる。
    draw:
      - { inductor: [30, 95, 30, 20] }
      - { inductor: [30, 170, 30, 95] }
      - { note: [30, 186], text: 電源 }
      - { line: [30, 20, 280, 20] }
      - { line: [30, 95, 280, 95] }
      - { line: [30, 170, 280, 170] }
      - { resistor: [170, 20, 170, 95] }
      - { resistor: [170, 95, 170, 170] }
      - { inductor: [280, 20, 280, 95] }
      - { inductor: [280, 95, 280, 170] }
      - { line: [294, 38, 294, 152] }
      - { note: [170, 186], text: 負荷 }
      - { note: [280, 186], text: バランサ }
      - { arrow: [70, 10, 120, 10], color: blue, label: '$(I_1+I_2)/2$', side: top }
      - { arrow: [120, 180, 70, 180], color: blue, label: '$(I_1+I_2)/2$', side: bottom }
      - { note: [85, 83], text: 電流は零, color: blue, small: true }
      - { arrow: [152, 40, 152, 75], color: accent, label: '$I_1$', side: left }
      - { arrow: [152, 115, 152, 150], color: accent, label: '$I_2$', side: left }
      - { arrow: [194, 86, 236, 86], color: orange, label: '$I_1-I_2$', side: top }
      - { arrow: [266, 62, 266, 30], color: orange, label: '$I_b$', side: left }
      - { arrow: [266, 128, 266, 160], color: orange, label: '$I_b$', side: left }
      - { dot: [30, 95] }
      - { dot: [170, 20] }
      - { dot: [170, 95] }
      - { dot: [170, 170] }
      - { dot: [280, 95] }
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
  winding-phasors:
    alt: V結線のフェーザ図。線間電圧Vabは相電圧Eaより30度進み、電流IaはEaよりθ遅れる。線間電圧Vcbは相電圧Ecより30度遅れ、電流IcはEcよりθ遅れる。
    draw:
      - { phasor: [110, 180, 92, 0], label: '$\dot E_a$', color: muted }
      - { phasor: [110, 180, 92, 240], label: '$\dot E_b$', color: muted }
      - { phasor: [110, 180, 92, 120], label: '$\dot E_c$', color: muted }
      - { line: [202, 180, 248, 100.3], dashed: true, weight: thin, color: muted, label: '$-\dot E_b$', side: right }
      - { line: [64, 100.3, 110, 20.7], dashed: true, weight: thin, color: muted, label: '$-\dot E_b$', side: left }
      - { phasor: [110, 180, 159.3, 30], label: '$\dot V_{ab}$', color: blue }
      - { phasor: [110, 180, 159.3, 90], label: '$\dot V_{cb}$', color: blue }
      - { phasor: [110, 180, 104, -50], label: '$\dot I_a$', color: orange }
      - { phasor: [110, 180, 104, 70], label: '$\dot I_c$', color: orange }
      - { arc: [110, 180, 44, 0, 30], label: '$30^\circ$', small: true }
      - { arc: [110, 180, 30, -50, 0], label: '$\theta$', color: orange }
      - { arc: [110, 180, 60, 90, 120], label: '$30^\circ$', small: true }
      - { arc: [110, 180, 30, 70, 120], color: orange }
      - { note: [99, 138], text: '$\theta$', color: orange }
