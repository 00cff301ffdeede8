title: 漏電時の対地電圧と人体電流
basics: [lw-electric-shock, lw-grounding-types]
figure: fault-circuit
overview: |
  対地電圧 $E$ の電線が機器の外箱に完全地絡すると、電流は外箱の接地抵抗 $R_D$、大地、変圧器のB種接地抵抗 $R_B$ を直列に通って戻る。外箱の対地電圧 $V$ は、その分圧で決まる。
  $$V=\frac{R_D}{R_B+R_D}E$$
  抵抗 $R_H$ の人が触れると、$R_H$ は $R_D$ と**並列**に入り、人体には $V/R_H$ が流れる。このときの $V$ は、上の式の $R_D$ を並列抵抗に置き換えて求める。二種では、許される人体電流から必要な接地抵抗を逆算できるようにしておく。
  絶縁が健全でも、電線の**対地静電容量**を通る電流は常に流れ、B種接地線へ戻る。これは各線の $j\omega C\dot{V}$ のフェーザ和で、対地電圧が対称なら打ち消し合うが、一端や一つの巻線の中点を接地した三相回路では残る。各線の対地電圧は、線間電圧の正三角形を描き、接地点から各頂点へ引いた矢印として読む。
  接地の方式は2文字で表す。1文字目が電源側、2文字目が外箱側である。
  | 方式 | 電源 | 外箱 |
  | TT | 直接接地 | 別の接地極へ |
  | TN | 直接接地 | 電源の接地点へ |
  | IT | 非接地など | 接地極へ |
  B種とD種を別々に埋める日本の一般的な方式は**TT**に当たる。地絡電流が小さく過電流遮断器では切れないことが多いので、漏電遮断器と組み合わせる。
pitfalls:
  - D種の 100 Ω 以下を満たしても、安全な電圧になるとは限らない。$R_B$ が小さいほど、電圧の多くが外箱の側に加わる。
  - 対地静電容量を流れる各線の電流は位相が違う。大きさをそのまま足さず、フェーザで合成する。
example:
  problem: 対地電圧 200 V の電路で、電動機の外箱に完全地絡が生じた。B種接地抵抗は 20 Ω、D種接地抵抗は 80 Ω である。抵抗 1200 Ω の人が触れたときの人体電流を求める。
  solution: |
    外箱と大地の間は、D種接地と人体の並列になる。
    $$R_p=\frac{80\times1200}{80+1200}=75\ \Omega$$
    $$V=200\times\frac{75}{20+75}\fallingdotseq158\ \mathrm{V}$$
    人体電流はこれを 1200 Ω で割った約 132 mA で、心室細動のおそれがある。接地だけでは守れず、高速の漏電遮断器が要る。
  given: { E: 200, R_B: 20, R_D: 80, R_H: 1200 }
  results:
    - parallel(R_D, R_H)
    - E*parallel(R_D, R_H)/(R_B + parallel(R_D, R_H))
    - 1000*E*parallel(R_D, R_H)/(R_B + parallel(R_D, R_H))/R_H
basis:
  - { law: dengi-kaishaku, article: 第17条, terms: [B種接地工事, D種接地工事, 100Ω] }
questions:
  - id: grounding-resistance-limit
    form: symbolic
    difficulty: 3
    tags: [感電防止と作業安全, 接地工事]
    needsPaper: true
    figure: fault-circuit
    stem: 完全地絡した機器の外箱に人が触れたときの等価回路を図に示す。$E$ は電路の対地電圧、$R_B$ はB種接地抵抗、$R_H$ は足元を含めた人体の抵抗である。人体の電流を $I_0$ 以下にするための、外箱の接地抵抗 $R_D$ の上限を表す式はどれか。ただし、$E>I_0(R_B+R_H)$ とし、人体への分流は無視しない。
    given: { E: 9.7, R_B: 1.3, R_H: 4.1, I_0: 0.8 }
    steps: |
      excessCurrent(R_D) = E*parallel(R_D, R_H)/(R_B + parallel(R_D, R_H))/R_H - I_0
    position: 5
    answer:
      text: $\frac{I_0R_BR_H}{E-I_0(R_B+R_H)}$
      value: findRoot(excessCurrent, 0.01, 50)
      why: |
        人体の電流がちょうど $I_0$ のとき、外箱の対地電圧は $I_0R_H$ である。残りの電圧が $R_B$ に加わるので、全電流 $I$ が決まる。
        $$I=\frac{E-I_0R_H}{R_B}$$
        このうち人体を通らない分が $R_D$ を流れる。
        $$I-I_0=\frac{E-I_0(R_B+R_H)}{R_B}$$
        外箱の電圧をこの電流で割れば、上限が出る。
        $$R_D=\frac{I_0R_BR_H}{E-I_0(R_B+R_H)}$$
        ふつうは $I_0R_B$ が $E-I_0R_H$ よりずっと小さいので、上限はほぼ $R_B$ に比例する。B種接地抵抗が低い電路ほど、外箱の接地抵抗も低くしなければならない。
    wrong:
      - text: $\frac{I_0R_BR_H}{E-I_0R_H}$
        why: 全電流が $R_D$ を流れるとしている。これは $R_D$ と $R_H$ を合わせた並列抵抗の上限である。
      - text: $\frac{I_0R_BR_H}{E-I_0R_B}$
        why: 全電流を $E/R_B$ としている。$R_B$ に加わるのは、$E$ から外箱の電圧 $I_0R_H$ を引いた残りである。
      - text: $\frac{R_B(E-I_0R_H)}{I_0R_H}$
        why: 分圧比を逆にして $R_B$ の電圧を人体に加え、分流も無視している。人体に加わるのは $R_D$ の電圧である。
      - text: $\frac{E-I_0(R_B+R_H)}{I_0}$
        why: 三つの抵抗を直列として解いている。人体と外箱の接地は、外箱と大地の間に並列に入る。
  - id: standing-leakage-current
    form: numeric
    difficulty: 3
    tags: [接地工事, 点検と保全]
    needsPaper: true
    figure: line-capacitances
    stem: V結線の変圧器から、線間電圧 210 V、周波数 50 Hz の対称三相電圧を供給している。電灯と共用するため、図のようにR・S間の巻線の中点にB種接地工事を施してある。各線の対地静電容量 $C$ は 0.8 μF である。地絡のない状態でB種接地線に流れる電流 $I_B$ に最も近いものはどれか。ただし、絶縁抵抗は十分に大きく、接地抵抗と電線による電圧降下は無視する。
    given: { V: 210, f: 50, C: 0.8 }
    steps: |
      milliampsPerVolt = 2*pi*f*C*1e-3
      E_R = polar(V/sqrt(3), 0)
      E_S = polar(V/sqrt(3), -120)
      E_T = polar(V/sqrt(3), 120)
      E_ground = (E_R + E_S)/2
    position: 3
    answer:
      text: 46 mA
      value: milliampsPerVolt*abs((E_R - E_ground) + (E_S - E_ground) + (E_T - E_ground))
      why: |
        B種接地線には、3線の静電容量を流れる電流のフェーザ和が戻る。線間電圧の正三角形RSTを描くと、大地の電位は辺RSの中点にある。
        R相とS相の対地電圧はどちらも 105 V で逆位相なので、この2線の電流は打ち消し合う。残るT相の対地電圧は、正三角形の高さに当たる。
        $$V_T=210\times\frac{\sqrt{3}}{2}\fallingdotseq182\ \mathrm{V}$$
        $$I_B=2\pi\times50\times0.8\times10^{-6}\times182$$
        これは約 46 mA である。絶縁が健全でもこれだけ流れるので、配線が長い設備では、漏電遮断器の不必要動作や、絶縁不良との見誤りの原因になる。
    wrong:
      - text: 26 mA
        value: milliampsPerVolt*V/2
        why: T相の対地電圧も 105 V としている。線間電圧の半分になるのは、中点を接地した巻線の両端のR相とS相である。
      - text: 30 mA
        value: milliampsPerVolt*V/sqrt(3)
        why: T相の対地電圧を、星形の相電圧 121 V としている。接地点は正三角形の重心ではなく、辺の中点にある。
      - text: 91 mA
        value: milliampsPerVolt*abs((E_R - E_S) + (E_T - E_S))
        why: S相の端子を接地し、残る2線に位相差 60° の 210 V が加わる場合の値である。図の接地点は巻線の中点である。
      - text: 98 mA
        value: milliampsPerVolt*(abs(E_R - E_ground) + abs(E_S - E_ground) + abs(E_T - E_ground))
        why: 105 V、105 V、182 V による電流の大きさをそのまま足している。R相とS相の電流は逆位相である。
  - id: earthing-systems
    form: blanks
    difficulty: 2
    tags: [接地工事, 感電防止と作業安全]
    needsPaper: false
    stem: |
      低圧電路の接地方式のうち、機器の外箱を保護導体で電源の接地点につなぐものを (ア) 方式という。この方式で外箱に完全地絡したときの電流は、電源と外箱を別々の接地極につなぐ方式より (イ) 。別々の接地極につなぐ方式では、外箱の接地抵抗を変えずに電源側の接地抵抗を下げると、地絡時の外箱の対地電圧は (ウ) 。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) TN　(イ) 大きい　(ウ) 上がる
      why: |
        外箱を電源の接地点へ導体でつなぐのがTN方式である。地絡電流は大地を通らず金属の経路で戻るので、短絡に近い大きさになり、過電流遮断器でも切れるように設計できる。
        別々の接地極を使うTT方式では、電源側の $R_B$ と外箱側の $R_D$ が直列に入り、電流は小さい。外箱の対地電圧は、電路の対地電圧 $E$ の分圧になる。
        $$V=\frac{R_D}{R_B+R_D}E$$
        $R_B$ を下げると分母が小さくなり、$V$ は $E$ に近づく。接地抵抗は低いほど安全とは、外箱の側についていえることである。
    wrong:
      - text: (ア) TN　(イ) 小さい　(ウ) 下がる
        why: 保護導体は接地極よりずっと抵抗が低く、電流は大きくなる。電源側の接地抵抗を下げると、外箱側の分圧は増える。
      - text: (ア) TT　(イ) 大きい　(ウ) 下がる
        why: TTは別々の接地極を使う方式の名である。外箱の電圧が下がるのは、外箱側の接地抵抗を下げたときである。
      - text: (ア) TN　(イ) 大きい　(ウ) 下がる
        why: 電源側の接地抵抗を下げると地絡電流が増え、外箱の接地抵抗に生じる電圧はかえって高くなる。
      - text: (ア) IT　(イ) 小さい　(ウ) 上がる
        why: IT方式は電源を非接地又は高インピーダンス接地にして、地絡電流を小さくする。外箱を電源の接地点へ直結する方式ではない。
figures:
  fault-circuit:
    alt: 電源EとB種接地抵抗RBが直列につながり、外箱と大地の間に外箱の接地抵抗RDと人体の抵抗RHが並列につながる等価回路。
    draw:
      - { ac-source: [40, 80, 40, 20], label: '$E$', side: left }
      - { resistor: [40, 80, 40, 140], label: '$R_B$', side: left }
      - { line: [40, 20, 160, 20] }
      - { line: [160, 20, 240, 20], weight: thick, label: 外箱, side: top }
      - { resistor: [160, 20, 160, 140], label: '$R_D$', side: left }
      - { resistor: [240, 20, 240, 140], label: '$R_H$', side: left }
      - { line: [40, 140, 240, 140], label: 大地, side: bottom }
      - { arrow: [260, 60, 260, 100], label: 人体の<br>電流, side: right, small: true, color: accent }
      - { dot: [160, 20] }
      - { dot: [160, 140] }
  line-capacitances:
    alt: V結線の二次巻線がR・S間とS・T間にあり、R・S間の巻線の中点が接地されている。R、S、Tの各線と大地の間に静電容量Cがある。
    draw:
      - { inductor: [70, 10, 70, 60] }
      - { inductor: [70, 60, 70, 110] }
      - { inductor: [70, 110, 70, 170] }
      - { note: [82, 60], text: 中点, align: left, small: true }
      - { line: [70, 10, 280, 10] }
      - { line: [70, 110, 280, 110] }
      - { line: [70, 170, 280, 170] }
      - { note: [292, 10], text: R }
      - { note: [292, 110], text: S }
      - { note: [292, 170], text: T }
      - { line: [70, 60, 36, 60, 36, 230] }
      - { ground: [36, 230] }
      - { arrow: [24, 222, 24, 186], label: '$I_B$', side: left, color: accent }
      - { capacitor: [144, 170, 144, 230], label: '$C$', side: left }
      - { line: [200, 110, 200, 170] }
      - { capacitor: [200, 170, 200, 230], label: '$C$', side: left }
      - { line: [256, 10, 256, 170] }
      - { capacitor: [256, 170, 256, 230], label: '$C$', side: left }
      - { ground: [144, 230] }
      - { ground: [200, 230] }
      - { ground: [256, 230] }
      - { dot: [70, 60] }
      - { dot: [70, 110] }
      - { dot: [144, 170] }
      - { dot: [200, 110] }
      - { dot: [256, 10] }
