title: 直列共振とQ
basics: [th-phasor, th-calculus]
overview: |
  ## 共振の条件
  抵抗 $R$、インダクタンス $L$、静電容量 $C$ の直列回路に、実効値 $E$、角周波数 $\omega$ の電圧を加える。インピーダンスは
  $$\dot{Z}=R+j\left(\omega L-\frac{1}{\omega C}\right)$$
  で、低い周波数では容量性、高い周波数では誘導性になる。その境で二つのリアクタンスが打ち消し合う現象が**直列共振**である。虚部を零とおくと、**共振角周波数** $\omega_0=1/\sqrt{LC}$ と**共振周波数** $f_0=\omega_0/(2\pi)$ が得られる。このとき $\dot{Z}=R$ となり、電流は最大値 $E/R$ をとって電圧と同相になる。$L$ や $C$ を変えて目的の周波数に共振させることを**同調**という。
  ## せん鋭度
  ![直列回路と、共振しているときのフェーザ図](resonant-phasors)
  共振時のコイルとコンデンサの電圧は、逆位相で打ち消し合うだけで、零ではない。それぞれの大きさは電流 $E/R$ にリアクタンスを掛けた値で、電源電圧に対する倍率は
  $$Q=\frac{\omega_0L}{R}=\frac{1}{\omega_0CR}=\frac{1}{R}\sqrt{\frac{L}{C}}$$
  である。この $Q$ を**せん鋭度**（Q値、quality factor、選択度、電圧拡大率）という。無効電力と記号は同じであるが、別の量である。電源よりはるかに高い電圧が現れうるので、直列共振は**電圧共振**とも呼ばれる。
  共振時には、エネルギーがコイルとコンデンサの間を往復し、その和は一定である。電流の実効値を $I$ とすると、和は電流が最大の瞬間の磁気エネルギー $L(\sqrt{2}I)^2/2=LI^2$ に等しい。これを1周期の損失 $RI^2/f_0$ で割って $2\pi$ を掛けると $\omega_0L/R$ となる。つまり $Q$ は、損失の少なさも表す。
  ## 共振曲線と半値幅
  ![せん鋭度と共振曲線](resonance-curves)
  電圧を一定にして、周波数に対する電流を描いたものが**共振曲線**である。リアクタンスが $\pm R$ になる点では $|\dot{Z}|=\sqrt{2}R$ なので、電流は最大値の $1/\sqrt{2}$ 倍（約 3 dB の低下）、電力は半分になる。その角周波数を $\omega_1<\omega_2$ とし、条件の両辺にそれぞれ $\omega_2$、$\omega_1$ を掛ける。
  $$\omega_2^2L-\frac{1}{C}=\omega_2R$$
  $$\omega_1^2L-\frac{1}{C}=-\omega_1R$$
  辺々を引いて $(\omega_2+\omega_1)L$ で割ると
  $$\omega_2-\omega_1=\frac{R}{L}=\frac{\omega_0}{Q}$$
  を得る。この幅を**半値幅**（帯域幅）、それを $\omega_0$ で割った $1/Q$ を**比帯域幅**という。$Q$ が大きいほど曲線は鋭い。また、二つの式から $R$ を消去すると $\omega_1\omega_2=\omega_0^2$ となる。測った曲線からは、高さで $R$、幅で $L$、頂点の位置で $C$ が決まる。
  ## 素子の電圧が最大になる周波数
  コンデンサの電圧 $V_C$ は、電流に $1/(\omega C)$ を掛けたものである。
  $$V_C=\frac{E}{\sqrt{(\omega CR)^2+(\omega^2LC-1)^2}}$$
  最大点は、根号の中を $u=\omega^2$ で微分して零とおけば求まる。
  $$C^2R^2+2LC(uLC-1)=0$$
  $$u=\omega_0^2\left(1-\frac{1}{2Q^2}\right)$$
  したがって、$Q>1/\sqrt{2}$ なら $V_C$ には山があり、その位置は $\omega_0$ より低い。コイルの電圧の山は、逆に $\omega_0$ より高い側にある。$Q$ が大きければ、どちらもほぼ $\omega_0$ に一致する。
formulas:
  - name: 直列共振の角周波数
    tex: \omega_0=2\pi f_0=\frac{1}{\sqrt{LC}}
    note: $L$ はインダクタンス、$C$ は静電容量、$f_0$ は共振周波数。直列の抵抗にはよらない。
  - name: 直列共振回路のせん鋭度
    tex: Q=\frac{\omega_0L}{R}=\frac{1}{\omega_0CR}=\frac{1}{R}\sqrt{\frac{L}{C}}
    note: $R$ は直列の抵抗、$\omega_0$ は共振角周波数。共振時の $L$ と $C$ の電圧は、電源電圧の $Q$ 倍になる。
  - name: 直列共振回路の半値幅
    tex: |
      \omega_2-\omega_1=\frac{R}{L}=\frac{\omega_0}{Q}
      \omega_1\omega_2=\omega_0^2
    note: $\omega_1$ と $\omega_2$ は、電圧が一定のとき電流が共振時の $1/\sqrt{2}$ 倍になる角周波数。$Q$ はせん鋭度。
pitfalls:
  - 半値幅の「半」は電力のことである。電流の曲線では、最大値の $1/2$ ではなく $1/\sqrt{2}$ の高さで幅を読む。
  - 抵抗を変えても電流が最大になる周波数は動かない。一方、コイルやコンデンサの電圧が最大になる周波数は、抵抗が大きいほど共振点からずれる。
example:
  problem: 抵抗 8 Ω、インダクタンス 4 mH、静電容量 0.1 μF の直列回路に 2 V の正弦波電圧を加える。共振角周波数、$Q$、共振時のコンデンサの電圧を求める。
  solution: |
    $LC=4\times10^{-10}\ \mathrm{s^2}$ であるから
    $$\omega_0=\frac{1}{2\times10^{-5}}=50000\ \mathrm{rad/s}$$
    となる。このときリアクタンスは $\omega_0L=200\ \Omega$ である。
    $$Q=\frac{200}{8}=25$$
    コンデンサには電源の 25 倍の 50 V が加わる。部品の耐電圧は、この値で選ぶ必要がある。
  given: { R: 8, L: 4, C: 0.1, V: 2 }
  steps: |
    omega = 1/sqrt(L*1e-3*C*1e-6)
  results:
    - omega
    - omega*L*1e-3/R
    - V/R/(omega*C*1e-6)
questions:
  - id: inductance-from-curve
    form: numeric
    difficulty: 2
    tags: [共振]
    needsPaper: true
    figure: measured-curve
    stem: RLC直列回路に実効値 6 V の正弦波電圧を加えて周波数を変えたところ、図の共振曲線を得た。電流の実効値の最大値 $I_0$ は 0.25 A で、電流がその $1/\sqrt{2}$ 倍になる周波数は $f_1$ が 1850 Hz、$f_2$ が 2150 Hz であった。インダクタンスの値に最も近いものはどれか。
    given: { V: 6, I_0: 0.25, f_1: 1850, f_2: 2150 }
    steps: |
      R = V/I_0
      omega1 = 2*pi*f_1
      omega2 = 2*pi*f_2
    position: 1
    answer:
      text: 12.7 mH
      value: 1e3*lusolve([[omega1, -1/omega1], [omega2, -1/omega2]], [-R, R])[1, 1]
      why: |
        山の頂点では抵抗だけが残るので、$R=6/0.25=24\ \Omega$ である。電流が $1/\sqrt{2}$ 倍になる点では、リアクタンスが $\pm R$ になる。
        $$\omega_2L-\frac{1}{\omega_2C}=R$$
        $$\omega_1L-\frac{1}{\omega_1C}=-R$$
        それぞれに $\omega_2$、$\omega_1$ を掛けて引くと $C$ が消える。
        $$(\omega_2^2-\omega_1^2)L=(\omega_2+\omega_1)R$$
        両辺を $\omega_2+\omega_1$ で割れば $(\omega_2-\omega_1)L=R$ となる。
        $$L=\frac{24}{2\pi\times300}\fallingdotseq0.0127\ \mathrm{H}$$
        曲線の高さから $R$、幅から $L$、頂点の位置から $C$ が順に決まる。
    wrong:
      - text: 18.0 mH
        value: 1e3*sqrt(2)*R/(omega2 - omega1)
        why: 電圧を $I_0/\sqrt{2}$ で割った 33.9 Ω を抵抗としている。これはリアクタンスを含むインピーダンスの大きさである。
      - text: 25.5 mH
        value: 1e3*R/((omega2 - omega1)/2)
        why: 山の片側の幅に当たる 150 Hz を半値幅としている。半値幅は $f_1$ から $f_2$ までの全幅である。
      - text: 80.0 mH
        value: 1e3*R/(f_2 - f_1)
        why: 周波数の幅 300 Hz を $R/L$ に等しいとしている。$R/L$ は角周波数の幅なので、$2\pi$ が要る。
      - text: 160 mH
        value: 1e3*R/((f_2 - f_1)/2)
        why: 片側の幅 150 Hz を使い、角周波数に直すための $2\pi$ も落としている。
  - id: capacitor-voltage-peak
    form: symbolic
    difficulty: 3
    tags: [共振]
    needsPaper: true
    stem: 抵抗 $R$、インダクタンス $L$、静電容量 $C$ の直列回路に、実効値 $E$ が一定の正弦波電圧を加え、角周波数を変える。コンデンサの電圧の実効値が最大になる角周波数を表す式はどれか。ただし $R^2<L/C$ とし、$R$ は無視できない。
    given: { R: 0.9, L: 1.4, C: 0.8 }
    steps: |
      capacitorVoltage(w) = abs(1/(j*w*C)/(R + j*w*L + 1/(j*w*C)))
    position: 2
    answer:
      text: $\sqrt{\frac{1}{LC}-\frac{R^2}{2L^2}}$
      value: findPeak(capacitorVoltage, 0.05, 3)
      why: |
        コンデンサの電圧は、電流に $1/(\omega C)$ を掛けたものである。$\omega C$ を根号の中へ入れると
        $$V_C=\frac{E}{\sqrt{(\omega CR)^2+(\omega^2LC-1)^2}}$$
        となる。$u=\omega^2$ とおき、根号の中を $u$ で微分して零とおく。$(uLC-1)^2$ の微分は、$2(uLC-1)$ に括弧の中の微分 $LC$ を掛けたものである。
        $$C^2R^2+2LC(uLC-1)=0$$
        $$u=\frac{1}{LC}-\frac{R^2}{2L^2}$$
        この平方根が答えである。共振点の近くでは電流がほぼ一定で、$1/(\omega C)$ は低い周波数ほど大きいから、電圧の山は共振点より低い側へずれる。
    wrong:
      - text: $\frac{1}{\sqrt{LC}}$
        why: 電流が最大になる角周波数である。コンデンサの電圧には、周波数で変わる $1/(\omega C)$ がさらに掛かる。
      - text: $\frac{1}{\sqrt{LC-C^2R^2/2}}$
        why: コイルの電圧が最大になる角周波数である。こちらは共振点より高い側へずれる。
      - text: $\sqrt{\frac{1}{LC}-\frac{R^2}{4L^2}}$
        why: 過渡現象で現れる減衰振動の角周波数である。正弦波で駆動したときの電圧の山とは一致しない。
      - text: $\sqrt{\frac{1}{LC}+\frac{R^2}{4L^2}}-\frac{R}{2L}$
        why: 共振点の低い側で、電流が最大値の $1/\sqrt{2}$ 倍になる角周波数である。電圧の山の位置ではない。
  - id: changing-lc-ratio
    form: concept
    difficulty: 1
    tags: [共振]
    needsPaper: false
    stem: 直列共振しているRLC回路で、電源の電圧と周波数、及び抵抗はそのままにして、インダクタンスを2倍、静電容量を半分にした。変更前と比べた記述として、正しいものはどれか。
    position: 5
    answer:
      text: コンデンサに加わる電圧は2倍になる。
      why: |
        積 $LC$ は変わらないので、回路は共振したままである。電流は電源電圧を抵抗で割った値で、これも変わらない。
        一方、リアクタンス $\omega L$ と $1/(\omega C)$ はどちらも2倍になるから、コイルとコンデンサの電圧はそれぞれ2倍になる。
        $$Q=\frac{1}{R}\sqrt{\frac{L}{C}}$$
        で $L/C$ が4倍、$Q$ が2倍になったと考えても同じである。共振周波数は $L$ と $C$ の積で、共振の鋭さは比で決まる。
    wrong:
      - text: 回路に流れる電流は半分になる。
        why: 2倍になったリアクタンスどうしが打ち消し合うので、電流は抵抗だけで決まり、変わらない。
      - text: 共振曲線の半値幅は2倍になる。
        why: 角周波数で表した半値幅は $R/L$ である。$L$ が2倍になれば、幅は半分に狭まる。
      - text: コイルの両端の電圧は4倍になる。
        why: 4倍になるのは $L/C$ である。コイルの電圧は電源電圧の $Q$ 倍で、せん鋭度 $Q$ は $L/C$ の平方根に比例するから、2倍にとどまる。
      - text: 回路に蓄えられるエネルギーは半分になる。
        why: 静電容量の減少だけを見ている。蓄積エネルギーは電流の波高値を $I_m$ として $LI_m^2/2$ であり、2倍になる。
terms:
  - id: quality-factor
    core: true
    sentence: RLC直列回路が共振しているとき、コンデンサの電圧が電源電圧の何倍になるかを表す値を [[1]] という。
    answer: せん鋭度
    aliases: [尖鋭度, 先鋭度, Q値, クオリティファクタ, 選択度, 電圧拡大率, 共振の鋭さ]
    distractors: [比帯域幅, 波高率, 誘電正接, 対数減衰率]
    note: 記号は $Q$ で、抵抗が小さいほど大きい。
  - id: half-power-bandwidth
    core: true
    sentence: 直列共振回路の共振曲線で、電流が最大値の $1/\sqrt{2}$ 倍になる二つの周波数の差を [[1]] という。
    answer: 半値幅
    aliases: [帯域幅, 半電力幅, 3dB帯域幅, バンド幅]
    distractors: [比帯域幅, せん鋭度, 利得帯域幅積, 遮断周波数]
    note: 半分になるのは電流ではなく電力である。
  - id: fractional-bandwidth
    sentence: 共振回路で、電力が共振時の半分になる二つの周波数の差を、共振周波数で割った値を [[1]] という。
    answer: 比帯域幅
    aliases: [比帯域]
    distractors: [せん鋭度, 半値幅, 利得帯域幅積, 対数減衰率]
    note: せん鋭度 $Q$ の逆数に等しい。
figures:
  resonance-curves:
    alt: 最大値をそろえた二つの共振曲線。Qが大きい曲線は鋭く、最大値のルート2分の1になる角周波数ω1とω2の間隔が狭い。
    draw:
      - plot: [50, 20, 240, 140]
        x: [0, 1.9]
        y: [0, 1.12]
        xLabel: $\omega$
        yLabel: 電流（最大値との比）
        xTicks: [[0.847, '$\omega_1$'], [1, '$\omega_0$'], [1.18, '$\omega_2$']]
        yTicks: [0, [0.707, '$1/\sqrt{2}$'], 1]
        draw:
          - { guide: [1.18, 0.707] }
          - { line: [0.847, 0, 0.847, 0.707], dashed: true, weight: thin, color: muted }
          - { curve: '1/sqrt(1 + (x - 1/x)^2)', domain: [0.001, 1.9], color: blue }
          - { curve: '1/sqrt(1 + 9*(x - 1/x)^2)', domain: [0.001, 1.9], color: accent }
          - { note: [1.7, 0.84], text: '$Q$ 小', color: blue }
          - { note: [1.7, 0.41], text: '$Q$ 大', color: accent }
  measured-curve:
    alt: 周波数に対する電流の共振曲線。最大値はI0で、その両側の周波数f1とf2で電流がI0のルート2分の1になる。
    draw:
      - plot: [55, 20, 230, 125]
        x: [0, 3300]
        y: [0, 1.15]
        xLabel: $f$
        yLabel: $I$
        xTicks: [[1850, '$f_1$'], [2150, '$f_2$']]
        yTicks: [0, [0.707, '$I_0/\sqrt{2}$'], [1, '$I_0$']]
        draw:
          - { guide: [2150, 0.707] }
          - { line: [1850, 0, 1850, 0.707], dashed: true, weight: thin, color: muted }
          - { line: [0, 1, 1994, 1], dashed: true, weight: thin, color: muted }
          - { curve: '1/sqrt(1 + ((x - 1850*2150/x)/300)^2)', domain: [1, 3300] }
  resonant-phasors:
    alt: 交流電源EとR、L、Cの直列回路、及び共振時のフェーザ図。コイルの電圧VLとコンデンサの電圧VCは大きさが等しく逆向きで、抵抗の電圧VRが電源電圧Eに等しく、電流Iと同相である。
    draw:
      - { ac-source: [30, 170, 30, 14], label: '$\dot{E}$', side: left }
      - { line: [30, 14, 105, 14] }
      - { resistor: [105, 14, 105, 68], label: '$R$', side: right }
      - { inductor: [105, 68, 105, 120], label: '$L$', side: right }
      - { capacitor: [105, 120, 105, 170], label: '$C$', side: right }
      - { line: [105, 170, 30, 170] }
      - { arrow: [50, 3, 86, 3], label: '$\dot{I}$', side: top }
      - { phasor: [190, 90, 100, 0], label: '$\dot{I}$' }
      - { phasor: [190, 90, 74, 90], label: '$\dot{V}_L$', color: orange }
      - { phasor: [190, 90, 74, -90], label: '$\dot{V}_C$', color: blue }
      - { phasor: [190, 90, 36, 0], color: accent }
      - { note: [232, 73], text: '$\dot{V}_R=\dot{E}$', color: accent }
