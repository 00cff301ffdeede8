title: 対称座標法による1線地絡計算
basics: [pw-percent-impedance]
prerequisites: [th-symmetrical-components, pw-per-unit]
overview: |
  ## 対称分に分ける
  送電線の故障で最も多いのは、雷などによる**1線地絡**である。三相短絡と違って三相が不平衡になるので、1相分の回路だけでは解けない。そこで電圧と電流を、三相で同じ位相の**零相分**、電源と同じ相順の**正相分**、反対の相順の**逆相分**（添字 0、1、2）に分ける。これが**対称座標法**である。位相を 120° 進めるベクトルオペレータを $a=e^{j2\pi/3}$ とすると
  $$\dot I_0=(\dot I_a+\dot I_b+\dot I_c)/3$$
  $$\dot I_1=(\dot I_a+a\dot I_b+a^2\dot I_c)/3$$
  $$\dot I_2=(\dot I_a+a^2\dot I_b+a\dot I_c)/3$$
  であり、a 相の量は三つの対称分の和になる。電圧も同じである。
  ## 発電機の基本式
  故障点から系統を見たとき、各対称分の電流が受けるインピーダンスを、**零相インピーダンス** $\dot Z_0$、**正相インピーダンス** $\dot Z_1$、**逆相インピーダンス** $\dot Z_2$ という。三相短絡の計算に使う値は $\dot Z_1$ である。故障点の事故前の相電圧を $\dot E_a$ とすると、起電力は正相分にしかないので、次の**発電機の基本式**が成り立つ。
  $$\dot V_0=-\dot Z_0\dot I_0$$
  $$\dot V_1=\dot E_a-\dot Z_1\dot I_1$$
  $$\dot V_2=-\dot Z_2\dot I_2$$
  ## 地絡電流
  a 相が**地絡抵抗** $R_f$ を介して地絡したときの条件は、$\dot I_b=\dot I_c=0$ と $\dot V_a=R_f\dot I_a$ である。$R_f=0$ の場合を**完全地絡**という。前者を分解の式に入れると、$\dot I_0=\dot I_1=\dot I_2=\dot I_a/3$ となる。後者の左辺は基本式の和なので
  $$\dot E_a-(\dot Z_0+\dot Z_1+\dot Z_2)\dot I_0=3R_f\dot I_0$$
  である。これは三つの回路と $3R_f$ の**直列接続**を意味し、**地絡電流**は次のようになる。
  $$\dot I_a=3\dot I_0=\frac{3\dot E_a}{\dot Z_0+\dot Z_1+\dot Z_2+3R_f}$$
  ![1線地絡の対称分回路](series-networks)
  **零相電流** $\dot I_0$ と**零相電圧** $\dot V_0$ は、平常時や大地に触れない短絡ではほとんど現れないので、地絡の検出に使われる。
  ## 零相回路の作り方
  **零相回路**は、変圧器の結線と接地で形が変わる。
  - 中性点のインピーダンス $\dot Z_N$ には3相分の零相電流が流れるので、**3倍**して入れる。
  - 中性点を接地しないY巻線には、零相電流が流れない。
  - 接地したY巻線の相手がΔ巻線なら、零相電流はΔの中を環流する。回路は漏れインピーダンス $\dot Z_T$ を経て閉じ、Δの先の機器は入らない。
  - 架空線では3線の磁束が強め合い、大地が帰路になるので、零相リアクタンスは正相より大きい。
  - 線路の対地静電容量は並列に入る。非接地系統では、主にこれが $\dot Z_0$ を決める。
  ![Δ-Y変圧器とその零相回路](zero-sequence-circuit)
  ## 健全相の電圧
  故障していない相を**健全相**という。$\dot Z_1=\dot Z_2$ の完全地絡では、$\dot V_b=\dot V_0+a^2\dot V_1+a\dot V_2$ に基本式と $a^2+a=-1$ を使って
  $$\dot V_b=a^2\dot E_a-(\dot Z_0-\dot Z_1)\dot I_0$$
  $$\dot V_b=a^2\dot E_a-\frac{\dot Z_0-\dot Z_1}{\dot Z_0+2\dot Z_1}\dot E_a$$
  となる。$\dot Z_0=\dot Z_1$ なら事故前と変わらない。$\dot Z_0$ が非常に大きい非接地や高抵抗接地の系統では $(a^2-1)\dot E_a$ に近づき、大きさは相電圧の $\sqrt3$ 倍になる。逆に直接接地系統の変電所の近くでは、零相リアクタンスが正相より小さく、地絡電流が三相短絡電流を上回ることがある。
formulas:
  - name: 発電機の基本式
    tex: |
      \dot V_0=-\dot Z_0\dot I_0
      \dot V_1=\dot E_a-\dot Z_1\dot I_1
      \dot V_2=-\dot Z_2\dot I_2
    note: 添字 0、1、2 は零相、正相、逆相。$\dot E_a$ は事故前の a 相の電圧で、電流は系統から故障点へ出る向きを正とする。
  - name: 1線地絡電流
    tex: \dot I_a=\frac{3\dot E_a}{\dot Z_0+\dot Z_1+\dot Z_2+3R_f}
    note: $\dot E_a$ は事故前の相電圧、$\dot Z_0$、$\dot Z_1$、$\dot Z_2$ は故障点から見た対称分インピーダンス、$R_f$ は地絡抵抗。
pitfalls:
  - 直列回路を流れるのは $\dot I_0$ である。地絡電流にするには、最後に3倍する。
  - 中性点のインピーダンスは正相回路と逆相回路には入らない。平衡した三相電流は中性点で打ち消し合う。
  - 架空線の零相リアクタンスは、大地を帰路とするため正相より大きい。正相の値で代用しない。
example:
  problem: 線間電圧 66 kV の系統の中性点を 190 Ω の抵抗で接地している。1線が 60 Ω の抵抗を介して地絡したときの地絡電流と零相電圧を求める。ほかのインピーダンスと対地静電容量は無視する。
  solution: |
    相電圧は 38105 V、零相インピーダンスは接地抵抗の3倍の 570 Ω である。
    $$I_0=\frac{38105}{570+3\times60}\fallingdotseq50.8\ \mathrm{A}$$
    地絡電流はその3倍の約 152 A、零相電圧の大きさは $570I_0$ で約 29.0 kV になる。
  given: { V: 66, R_N: 190, R_f: 60 }
  steps: |
    I_g = V*1000/sqrt(3)/(R_N + R_f)
  results:
    - I_g/3
    - I_g
    - I_g*R_N/1000
mnemonic:
  phrase: 一人落ちたら三人手つなぎ、お礼は三倍
  meaning: 1線が大地に「落ちたら」、三つの対称分回路を直列に「つなぐ」。地絡電流は「零」相電流の「3倍」である。
questions:
  - id: fault-current-behind-delta
    form: numeric
    difficulty: 3
    tags: [故障計算]
    needsPaper: true
    figure: generator-and-line
    stem: |
      無負荷の 154 kV 送電線の末端Fで、1線が完全地絡した。図の各部のリアクタンス [p.u.] は 100 MV·A 基準で表のとおりで、変圧器の中性点のリアクトル $X_N$ は同じ基準で 0.15 p.u. である。
      | 設備 | 正相・逆相 | 零相 |
      | 発電機G | 0.25 | 0.12 |
      | 変圧器 | 0.10 | 0.10 |
      | 送電線 | 0.10 | 0.35 |
      地絡電流に最も近いものはどれか。事故前のFの線間電圧は基準電圧の 154 kV で、抵抗と対地静電容量は無視する。
    given: { V: 154, S: 100, X_N: 0.15, X_G: 0.25, X_G0: 0.12, X_T: 0.10, X_L: 0.10, X_L0: 0.35 }
    steps: |
      X_1 = X_G + X_T + X_L
      X_0 = X_T + X_L0 + 3*X_N
      faultCurrent(zero) = 3*V*1000/sqrt(3)/((zero + 2*X_1)*V^2/S)
    position: 3
    answer:
      text: 625 A
      value: faultCurrent(X_0)
      why: |
        正相と逆相は発電機から故障点までの直列で、どちらも 0.45 p.u. である。零相電流はΔ巻線の中を環流して発電機へは出ないので、零相回路は送電線、変圧器と、3倍した $X_N$ で閉じる。
        $$X_0=0.35+0.10+3\times0.15=0.90$$
        三つの回路を直列にして、電流を3倍する。
        $$I_g=\frac{3}{0.90+0.45+0.45}\fallingdotseq1.667$$
        $$I_B=\frac{100\times10^3}{\sqrt3\times154}\fallingdotseq375\ \mathrm{A}$$
        両者の積で 625 A となる。発電機の零相リアクタンスは使わない。
    wrong:
      - text: 208 A
        value: faultCurrent(X_0)/3
        why: 直列回路を流れる零相電流である。地絡電流は三つの対称分の和なので、この3倍になる。
      - text: 586 A
        value: faultCurrent(X_0 + X_G0)
        why: 零相回路に発電機の 0.12 を加えている。零相電流はΔ巻線の外へ出ないので、発電機を通らない。
      - text: 750 A
        value: faultCurrent(X_0 - 2*X_N)
        why: 中性点のリアクトルを3倍せず、零相を 0.60 としている。中性点には3相分の零相電流が集まる。
      - text: 1082 A
        value: faultCurrent(X_0)*sqrt(3)
        why: 基準電流を求めるときに $\sqrt3$ で割らず、649 A としている。
  - id: healthy-phase-voltage
    form: symbolic
    difficulty: 3
    tags: [故障計算, 中性点接地と誘導障害]
    needsPaper: true
    stem: 故障点から見た正相と逆相のインピーダンスがともに $jX$、零相インピーダンスが $jkX$（$k>0$）の三相系統で、a 相が完全地絡した。事故前の相電圧の大きさを $E$ とするとき、故障点における健全な b 相の対地電圧の大きさを表す式はどれか。
    given: { E: 1.3, X: 0.6, k: 2.7 }
    steps: |
      selfImpedance = j*X*(k + 2)/3
      mutualImpedance = j*X*(k - 1)/3
      I_a = E/selfImpedance
    position: 5
    answer:
      text: $\frac{\sqrt{3(k^2+k+1)}}{k+2}E$
      value: abs(polar(E, -120) - mutualImpedance*I_a)
      why: |
        a 相の電圧を位相の基準にとる。三つの対称分回路は直列なので電流は等しく、$jX\dot I_0=E/(k+2)$ である。発電機の基本式から
        $$\dot V_0=-\frac{kE}{k+2}$$
        $$\dot V_1=E-\frac{E}{k+2}$$
        $$\dot V_2=-\frac{E}{k+2}$$
        これらを、$a=e^{j2\pi/3}$ として $\dot V_b=\dot V_0+a^2\dot V_1+a\dot V_2$ に入れる。
        $$\dot V_b=a^2E-\frac{k+a^2+a}{k+2}E$$
        $a^2=-1/2-j\sqrt3/2$、$a^2+a=-1$ なので、$m=(k-1)/(k+2)$ とおくと
        $$\frac{\dot V_b}{E}=-\left(\frac12+m\right)-j\frac{\sqrt3}{2}$$
        実部と虚部を2乗して足すと
        $$\frac{V_b^2}{E^2}=1+m+m^2=\frac{3(k^2+k+1)}{(k+2)^2}$$
        となる。$k=1$ なら $E$ のままで、$k$ を限りなく大きくすると非接地系統の $\sqrt3E$ に近づく。
    wrong:
      - text: $\frac{k}{k+2}E$
        why: 零相電圧だけの大きさである。b 相の電圧には正相分と逆相分も加わる。
      - text: $\frac{\sqrt{3k^2+6k+4}}{k+2}E$
        why: 事故前の b 相電圧に零相電圧だけを足している。正相電圧の低下と逆相電圧の発生が抜けている。
      - text: $\frac{2k+1}{k+2}E$
        why: 事故による変化分 $(k-1)E/(k+2)$ を、$E$ に大きさのまま足している。位相が違うので、フェーザで合成する。
      - text: $\frac{\sqrt{k^2+k+7}}{k+2}E$
        why: 基本式の電圧降下の符号を逆にしている。この式では、非接地に近づけても健全相の電圧が上がらない。
  - id: boundary-conditions
    form: blanks
    difficulty: 2
    tags: [故障計算]
    needsPaper: false
    stem: |
      a 相の1線地絡を対称座標法で解くと、故障点の対称分（a 相が基準）の間に (ア) が成り立つ。地絡抵抗 $R_f$ は、対称分回路をつないだ等価回路に (イ) として入る。地絡抵抗も系統の抵抗分もなく、正相と逆相のリアクタンスが等しいとき、地絡電流が同じ点の三相短絡電流を上回るのは、零相リアクタンス（誘導性）が正相リアクタンス (ウ) 場合である。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) $\dot I_0=\dot I_1=\dot I_2$　(イ) $3R_f$　(ウ) より小さい
      why: |
        b 相と c 相の故障電流が零なので、対称分電流はどれも $\dot I_a/3$ になる。同じ電流が流れるから、三つの回路は直列である。地絡抵抗の電圧は $R_f\dot I_a=3R_f\dot I_0$ なので、$\dot I_0$ の流れる等価回路では $3R_f$ に見える。
        $X_1=X_2$ の完全地絡を、三相短絡の $E/X_1$ と比べると
        $$\frac{3E}{X_0+2X_1}>\frac{E}{X_1}$$
        となる条件は $X_0<X_1$ である。直接接地系統の変電所の近くで起こりうるので、遮断器は地絡電流でも確かめる。
    wrong:
      - text: (ア) $\dot I_0=\dot I_1=\dot I_2$　(イ) $R_f$　(ウ) より大きい
        why: 等価回路の電流は地絡電流の3分の1なので、$R_f$ のままでは電圧が合わない。零相リアクタンスが大きいほど地絡電流は減る。
      - text: (ア) $\dot V_0=\dot V_1=\dot V_2$　(イ) $3R_f$　(ウ) より小さい
        why: 三つの対称分電圧が等しくなるのは、b 相と c 相の電圧がともに零になる2線地絡である。
      - text: (ア) $\dot V_0=\dot V_1=\dot V_2$　(イ) $R_f/3$　(ウ) より小さい
        why: 等しくなるのは電圧ではなく電流である。その電流は地絡電流の3分の1なので、同じ電圧を生むには抵抗を3倍にする。
      - text: (ア) $\dot V_0=\dot V_1=\dot V_2$　(イ) $R_f$　(ウ) より大きい
        why: 電圧について決まるのは対称分の和で、その値は $3R_f\dot I_0$ である。また、零相リアクタンスが大きいと地絡電流は小さくなる。
terms:
  - id: symmetrical-components
    core: true
    sentence: 不平衡故障の電圧と電流を、零相、正相、逆相の三つの成分に分けて計算する方法を [[1]] という。
    answer: 対称座標法
    aliases: [対称分法, 対称成分法]
    distractors: [単位法, 直流法, 等面積法, ニュートン・ラフソン法]
  - id: generator-equations
    sentence: 起電力は正相分だけにあるとして、故障点の三つの対称分電圧を、それぞれの対称分電流とインピーダンスで表した3式を [[1]] という。
    answer: 発電機の基本式
    aliases: [発電機基本式, 三相交流発電機の基本式]
    distractors: [動揺方程式, 電力方程式, 協調方程式, 故障点の境界条件]
  - id: zero-sequence-impedance
    core: true
    sentence: 故障計算に使う系統の定数のうち、中性点の接地抵抗が3倍されて入り、変圧器の結線で大きく変わるものを [[1]] という。
    answer: 零相インピーダンス
    aliases: [Z0, ゼロ相インピーダンス]
    distractors: [正相インピーダンス, 逆相インピーダンス, サージインピーダンス, 特性インピーダンス]
  - id: positive-sequence-impedance
    sentence: 対称座標法では、三相短絡電流は、事故前の相電圧を故障点から見た [[1]] で割って求められる。
    answer: 正相インピーダンス
    aliases: [Z1]
    distractors: [零相インピーダンス, 逆相インピーダンス, サージインピーダンス, 伝達インピーダンス]
    note: 三相短絡は平衡した故障なので、逆相分も零相分も現れない。
  - id: zero-sequence-voltage
    core: true
    sentence: 三相の対地電圧のフェーザ和の3分の1に当たり、非接地系統の1線完全地絡では相電圧とほぼ同じ大きさになるものを [[1]] という。
    answer: 零相電圧
    aliases: [V0, ゼロ相電圧]
    distractors: [正相電圧, 逆相電圧, 過渡回復電圧, 制限電圧]
figures:
  series-networks:
    alt: 起電力とZ1からなる正相回路、Z2の逆相回路、Z0の零相回路と、地絡抵抗の3倍の抵抗が直列につながり、同じ電流が流れる。
    draw:
      - { voltage-source: [90, 75, 90, 20], label: '$\dot E_a$', side: left }
      - { resistor: [90, 20, 190, 20], label: '$\dot Z_1$', side: top }
      - { line: [90, 75, 190, 75, 190, 110] }
      - { resistor: [90, 110, 190, 110], label: '$\dot Z_2$', side: top }
      - { line: [90, 110, 90, 145, 190, 145, 190, 180] }
      - { resistor: [90, 180, 190, 180], label: '$\dot Z_0$', side: top }
      - { line: [90, 180, 90, 215, 265, 215] }
      - { line: [190, 20, 265, 20] }
      - { resistor: [265, 20, 265, 215], label: '$3R_f$', side: right }
      - { terminal: [190, 20] }
      - { terminal: [190, 75] }
      - { terminal: [190, 110] }
      - { terminal: [190, 145] }
      - { terminal: [190, 180] }
      - { terminal: [190, 215] }
      - { arrow: [190, 68, 190, 27], weight: thin, label: '$\dot V_1$', side: right, color: blue }
      - { arrow: [190, 139, 190, 116], weight: thin, label: '$\dot V_2$', side: right, color: blue }
      - { arrow: [190, 209, 190, 186], weight: thin, label: '$\dot V_0$', side: right, color: blue }
      - { arrow: [210, 10, 255, 10], label: '$\dot I_a/3$', side: top, color: accent }
      - { note: [22, 48], text: 正相 }
      - { note: [22, 128], text: 逆相 }
      - { note: [22, 198], text: 零相 }
  generator-and-line:
    alt: 発電機Gから、発電機側がデルタ結線、送電線側がY結線の変圧器を経て、送電線の末端Fに至る。Y巻線の中性点はリアクトルXNで接地されている。
    draw:
      - { circle: [20, 45, 14], text: G }
      - { line: [34, 45, 72, 45] }
      - { circle: [90, 45, 18] }
      - { circle: [118, 45, 18] }
      - { delta: [87, 45] }
      - { wye: [121, 45] }
      - { note: [104, 13], text: 変圧器 }
      - { line: [136, 45, 285, 45], label: 送電線, side: top }
      - { fault: [285, 45], label: F, side: top, color: accent }
      - { line: [121, 45, 148, 66], weight: thin }
      - { inductor: [148, 66, 148, 120], label: '$X_N$', side: right }
      - { ground: [148, 120] }
  zero-sequence-circuit:
    alt: 上は、発電機側がΔ、線路側がYで、中性点をZNで接地した変圧器。下はその零相回路で、発電機側は切れており、線路側は漏れインピーダンスZTとZNの3倍を通って大地へつながる。
    draw:
      - { circle: [30, 30, 14], text: G }
      - { line: [44, 30, 92, 30] }
      - { circle: [110, 30, 18] }
      - { circle: [138, 30, 18] }
      - { delta: [107, 30] }
      - { wye: [141, 30] }
      - { line: [156, 30, 280, 30], label: 線路, side: top }
      - { line: [141, 30, 168, 50], weight: thin }
      - { resistor: [168, 50, 168, 100], label: '$\dot Z_N$', side: right }
      - { ground: [168, 100] }
      - { line: [20, 160, 66, 160], label: 発電機側, side: top, small: true }
      - { terminal: [68, 160], label: 開放, side: bottom, small: true }
      - { line: [104, 160, 104, 206] }
      - { resistor: [104, 160, 180, 160], label: '$3\dot Z_N$', side: top }
      - { resistor: [180, 160, 256, 160], label: '$\dot Z_T$', side: top }
      - { line: [256, 160, 280, 160] }
      - { terminal: [280, 160], label: 線路側, side: top, small: true }
      - { line: [20, 206, 280, 206], label: 大地, side: bottom, small: true }
      - { dot: [104, 206] }
      - { terminal: [280, 206] }
      - { arrow: [160, 178, 204, 178], label: '$\dot I_0$', side: bottom, color: accent }
