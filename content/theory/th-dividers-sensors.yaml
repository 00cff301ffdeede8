title: 分圧器・変成器・電流センサとQメータ
basics: [th-parallel-plate, th-induction, th-phasor]
prerequisites: [th-thevenin, th-ampere-law, th-series-resonance]
overview: |
  高電圧や大電流は、既知の比で小さくしてから測る。その比が何で決まり、何によってずれるかが要点である。
  ## 分圧器
  **抵抗分圧器**は直流から使えるが、周波数が高いと浮遊容量のために分圧比が変わる。**容量分圧器**は電力をほとんど消費しないので、交流の高電圧に向く。高圧側を $C_1$、低圧側を $C_2$ とすると、両者の電荷が等しいことから、入力 $V_1$ に対する出力は $C_1V_1/(C_1+C_2)$ である。低圧側につなぐケーブルや計器の静電容量は $C_2$ に加わる。
  ![コンデンサ形計器用変圧器の原理](capacitor-voltage-transformer)
  容量分圧器を出力側から見ると、テブナンの定理により、この電圧の電源に静電容量 $C_1+C_2$ が直列に入った回路になる。そこでインダクタンス $L$ の**共振リアクトル**を直列に入れ、電源の角周波数 $\omega$ で
  $$\omega L=\frac{1}{\omega(C_1+C_2)}$$
  とすれば、内部のリアクタンスが打ち消され、出力は負荷によらなくなる。これが**コンデンサ形計器用変圧器**（CVT、Capacitor Voltage Transformer）である。
  分圧せずに測る方法には、二つの球電極の間で火花放電が起こる間隔から電圧の波高値を求める**球ギャップ**がある。
  ## 計器用変成器
  巻数比を利用する**計器用変圧器**（VT、Voltage Transformer）と**変流器**（CT、Current Transformer）を合わせて**計器用変成器**という。二次側につなぐ計器やリレーを**負担**といい、大きさは皮相電力で表す。
  ![貫通形の変流器](current-transformer)
  励磁電流のない**理想変流器**では、一次と二次の起磁力（巻数と電流の積）が完全に打ち消し合い、電流は巻数に反比例する。実際には**励磁電流**や巻線の電圧降下のため、真の変成比 $K$ は公称変成比 $K_n$ からずれる。$(K_n-K)/K$ を**比誤差**、一次と二次の位相のずれを**位相角**という。通電中に変流器の二次側を開放すると、一次電流がすべて励磁電流になって鉄心が飽和し、二次端子に高電圧が生じる。
  ## 電流と電圧のセンサ
  **クランプ電流計**は、開閉できる鉄心で電線を挟み、電線を1巻の一次巻線とする。往復の線を一括して挟むと負荷電流は打ち消され、漏れ電流だけを測れる。変流器式は交流用である。鉄心の隙間に、磁束密度に比例する電圧を出す**ホール素子**を置いたものは直流も測れる。その出力を増幅して二次巻線に流し、鉄心の磁束をほぼ零に保つ方式を**磁気平衡式**（ゼロフラックス方式）といい、鉄心の非直線性や素子の感度の変化に影響されにくい。
  **ロゴスキーコイル**は電線を囲む空心の環状コイルで、磁気飽和がない。平均半径を $a$、断面積を $S$、巻数を $N$ とすると、電流 $i$ による磁束密度は $\mu_0i/(2\pi a)$ なので、相互インダクタンスは $M=\mu_0NS/(2\pi a)$ である。出力の大きさは $M\,di/dt$ だから、積分して電流の波形に戻す。急変する大電流には、往復の導体を同軸にしてインダクタンスを抑えた**同軸分流器**も使う。
  光を使うセンサは絶縁が容易で、電磁誘導の雑音を受けにくい。**光CT**は、磁界に比例して光の偏光面が回る**ファラデー効果**を使う。**光VT**は、結晶の屈折率が電界に比例して変わる**ポッケルス効果**を使う。
  ## Qメータ
  **Qメータ**は、コイルと可変コンデンサ $C$ を高周波で直列共振させる。コンデンサの電圧が電源電圧の $Q$ 倍になることからコイルの $Q$（リアクタンスと抵抗の比）を、共振条件からインダクタンス $L$ を求める。巻線の間の**分布容量** $C_d$ は $C$ と並列に働くので、共振条件は $\omega^2L(C+C_d)=1$ となる。二つの周波数で共振させれば $C_d$ も求まる。
formulas:
  - name: コンデンサ形計器用変圧器
    tex: |
      \omega^2L(C_1+C_2)=1
      V_2=\frac{C_1}{C_1+C_2}V_1
    note: $C_1$ は高圧側、$C_2$ は低圧側の静電容量、$L$ は共振リアクトル。損失がなく第1式が成り立てば、出力 $V_2$ は負担によらない。
  - name: 計器用変成器の比誤差
    tex: \varepsilon=\frac{K_n-K}{K}
    note: $K_n$ は公称変成比、$K$ は真の変成比（一次の量÷二次の量）。
  - name: ロゴスキーコイルの相互インダクタンス
    tex: M=\frac{\mu_0NS}{2\pi a}
    note: $N$ は巻数、$S$ は断面積、$a$ は平均半径。断面が $a$ に比べて十分に小さいとき。
pitfalls:
  - 容量分圧器では、静電容量の小さい側に高い電圧が加わる。低圧側には大きな静電容量を置く。
  - 通電中の変流器の二次側は開放してはならず、計器用変圧器の二次側は短絡してはならない。
  - ロゴスキーコイルの出力は電流ではなく、その変化率に比例する。一定の直流では出力が出ない。
example:
  problem: 定格が 200 A/5 A の変流器の一次側に 160 A を流したところ、二次電流は 3.96 A であった。比誤差を求める。
  solution: |
    公称変流比は $K_n=200/5=40$ である。真の変流比は実際の電流の比で求める。
    $$K=\frac{160}{3.96}\fallingdotseq40.4$$
    $$\frac{40-40.4}{40.4}\times100\fallingdotseq-1.0\ \%$$
    二次電流を40倍した 158.4 A は真の値より 1.0% 小さい。比誤差は、この換算値の誤差率にほかならない。
  given: { ratedPrimary: 200, ratedSecondary: 5, I_1: 160, I_2: 3.96 }
  results:
    - I_1/I_2
    - I_2*ratedPrimary/ratedSecondary
    - (I_2*ratedPrimary/ratedSecondary - I_1)/I_1*100
questions:
  - id: loaded-capacitive-divider
    form: numeric
    difficulty: 2
    tags: [指示計器と誤差, 静電容量]
    needsPaper: true
    figure: capacitive-divider
    stem: 容量分圧器と静電形電圧計で、図のように交流の高電圧 $V_1$ を測る。$C_1$ は 50 pF、$C_2$ は 600 pF で、接続ケーブルと電圧計の静電容量を合わせた $C_3$ は 150 pF である。電圧計が 1.5 kV を指したとき、$V_1$ の実効値に最も近いものはどれか。損失は無視する。
    given: { C_1: 50, C_2: 600, C_3: 150, V_2: 1.5 }
    steps: |
      inputVoltage(lowerCapacitance) = V_2 + lowerCapacitance*V_2/C_1
    position: 5
    answer:
      text: 24.0 kV
      value: inputVoltage(C_2 + C_3)
      why: |
        $C_3$ は $C_2$ と並列なので、低圧側の静電容量は合わせて 750 pF になる。$C_1$ には低圧側全体と同じ電荷が蓄えられるから、電圧計の指示を $V_2$ として
        $$C_1(V_1-V_2)=(C_2+C_3)V_2$$
        が成り立つ。これを $V_1$ について解く。
        $$V_1=\frac{50+750}{50}\times1.5=24.0\ \mathrm{kV}$$
        分圧器単体の倍率は13だが、ケーブルと計器をつなぐと16になる。分圧器は、実際に使うケーブルと計器を含めて校正する必要がある。
    wrong:
      - text: 5.1 kV
        value: inputVoltage(C_2*C_3/(C_2 + C_3))
        why: $C_2$ と $C_3$ の並列を、抵抗と同じ和分の積で 120 pF としている。並列の静電容量は和になる。
      - text: 18.0 kV
        value: V_2*C_2/C_1
        why: 倍率を $C_2/C_1$ としている。$C_3$ の電荷と、低圧側に加わる 1.5 kV の両方が抜けている。
      - text: 19.5 kV
        value: inputVoltage(C_2)
        why: 分圧器単体の倍率13を使っている。$C_3$ にも電荷が分かれるので、指示はその分だけ低く出ている。
      - text: 22.5 kV
        value: V_2*(C_2 + C_3)/C_1
        why: $C_1$ の両端の電圧である。$V_1$ は、これに低圧側の 1.5 kV を加えた値になる。
  - id: rogowski-integrator-output
    form: symbolic
    difficulty: 3
    tags: [電力・電流の測定, 電磁誘導]
    needsPaper: true
    figure: rogowski
    related: [th-ampere-law, th-active-filters]
    stem: 平均半径 $a$、断面積 $S$、巻数 $N$ の空心の環状コイル（ロゴスキーコイル）の中心軸上に、十分に長い直線導体がある。導体に電流 $i=I_m\sin\omega t$ を流し、コイルの起電力 $v$ を図のように積分器に加えて、出力 $v_o=-\frac{1}{CR}\int v\,dt$ を得る。$v_o$ の交流分の振幅を表す式はどれか。透磁率は $\mu_0$、断面内の磁界は半径 $a$ での値で一様とし、コイルに流れる電流は無視する。
    given: { mu_0: 1.3, N: 5, S: 0.4, a: 1.7, I_m: 2.2, omega: 1.9, C: 0.6, R: 1.4 }
    steps: |
      fluxLinkage(t) = N*S*mu_0*I_m*sin(omega*t)/(2*pi*a)
      coilVoltage(t) = -differentiate(fluxLinkage, t)
    position: 1
    answer:
      text: $\frac{\mu_0NSI_m}{2\pi aCR}$
      value: -integrate(coilVoltage, 0, pi/(2*omega))/(C*R)
      why: |
        アンペアの法則から、コイルの位置の磁界は $i/(2\pi a)$ である。これに $\mu_0S$ と巻数を掛けると鎖交磁束になるので、相互インダクタンスは
        $$M=\frac{\mu_0NS}{2\pi a}$$
        である。起電力は電流の微分に比例する。
        $$v=-M\frac{di}{dt}=-\omega MI_m\cos\omega t$$
        $\cos\omega t$ の積分は $(\sin\omega t)/\omega$ なので、$\omega$ が約分される。
        $$v_o=\frac{MI_m}{CR}\sin\omega t$$
        振幅は $MI_m/(CR)$ である。感度が周波数によらないので、ひずんだ電流も波形のまま再現できる。
    wrong:
      - text: $\frac{\mu_0NSI_m}{2\pi a\omega CR}$
        why: 積分で現れる $1/\omega$ だけを考えている。起電力は磁束の微分なので、先に $\omega$ が掛かっている。
      - text: $\frac{\omega\mu_0NSI_m}{2\pi aCR}$
        why: 起電力の振幅に $1/(CR)$ を掛けただけである。正弦波を積分すると、振幅はさらに $1/\omega$ 倍になる。
      - text: $\frac{\mu_0N^2SI_m}{2\pi aCR}$
        why: 環状コイルの自己インダクタンスを使っている。磁界をつくるのは1本の導体なので、巻数は1乗で効く。
      - text: $\frac{\omega\mu_0NSI_m}{2\pi a}$
        why: コイルの起電力 $v$ の振幅である。積分器を通ると、これに $1/(\omega CR)$ が掛かる。
  - id: clamp-and-transformer-use
    form: concept
    difficulty: 1
    tags: [電力・電流の測定]
    needsPaper: false
    stem: 変流器やクランプ電流計による電流の測定に関する記述として、**誤っている**ものはどれか。
    position: 3
    answer:
      text: 単相2線式の往復2線を一括してクランプ電流計に通したときの読みは、負荷電流の2倍になる。
      why: |
        「負荷電流の2倍」が誤りで、漏れ電流がなければ読みは零である。
        クランプ電流計の鉄心にできる磁束は、鉄心の窓を貫く電流を、向きを含めて合計した値で決まる。単相2線式の往路と復路には同じ大きさの電流が逆向きに流れるので、一括して挟むと起磁力が打ち消し合う。負荷電流を測るには1本だけを挟む。
        負荷側で大地へ漏れる電流があれば、往路と復路の差としてその分が残る。漏れ電流用のクランプ電流計や零相変流器は、この性質を利用している。
    wrong:
      - text: 鉄心の隙間にホール素子を置いたクランプ電流計は、交流のほか直流の電流も測定できる。
        why: この記述は正しい。ホール電圧は磁束の変化率ではなく磁束密度そのものに比例するので、時間的に一定の電流も検出できる。
      - text: クランプ電流計の鉄心に1本の電線を同じ向きに5回通すと、指示はその電流の5倍になる。
        why: この記述は正しい。一次巻線が5巻になって起磁力が5倍になる。小さな電流を読むときに使える。
      - text: 変流器に比誤差と位相角が生じる主な原因は、鉄心の励磁電流である。
        why: この記述は正しい。一次電流の一部が励磁に使われて二次側へ変換されないため、二次電流の大きさと位相がずれる。
      - text: 通電中の変流器の二次側を開放すると、鉄心が飽和し、二次端子に高電圧が生じる。
        why: この記述は正しい。二次電流による打消しがなくなって一次電流がそのまま励磁電流となり、磁束が反転するたびに高い電圧を誘導する。
  - id: q-meter-true-inductance
    form: numeric
    difficulty: 3
    tags: [電子計測, 共振]
    needsPaper: true
    figure: q-meter
    related: [th-series-resonance]
    stem: Qメータに、インダクタンス $L$ と未知の分布容量 $C_d$ の並列で表されるコイルを図のようにつないだ。電圧計の指示が最大になる可変コンデンサ $C$ の値は、1 MHz で 300 pF、2 MHz で 60 pF であった。$L$ に最も近いものはどれか。コイルの損失は十分に小さく、電源の内部インピーダンスと電圧計の電流は無視する。
    given: { f_1: 1, f_2: 2, C_1: 300, C_2: 60 }
    steps: |
      resonanceMismatch(x) = f_1^2*(C_1 + x) - f_2^2*(C_2 + x)
      C_d = findRoot(resonanceMismatch, 0, 200)
      resonantInductance(f, C) = 1e6/((2*pi*f*1e6)^2*C*1e-12)
    position: 1
    answer:
      text: 79 μH
      value: resonantInductance(f_2, C_2 + C_d)
      why: |
        電源を短絡して $L$ から見ると $C$ と $C_d$ は並列なので、共振条件は $\omega^2L(C+C_d)=1$ である。周波数を2倍にすると、合計の静電容量は4分の1になる。
        $$300+C_d=4(60+C_d)$$
        これから $C_d=20\ \mathrm{pF}$ となり、1 MHz では合計 320 pF と共振している。
        $$L=\frac{1}{(2\pi\times10^6)^2\times320\times10^{-12}}$$
        計算すると約 79 μH である。2 MHz と合計 80 pF から求めても、同じ値になる。
    wrong:
      - text: 84 μH
        value: resonantInductance(f_1, C_1)
        why: 分布容量を無視して、1 MHz と 300 pF から求めた見かけのインダクタンスである。
      - text: 90 μH
        value: resonantInductance(f_1, C_1 - C_d)
        why: 分布容量 20 pF を 300 pF から引いている。$C_d$ は $C$ と並列に働くので、加える。
      - text: 106 μH
        value: resonantInductance(f_2, C_2)
        why: 2 MHz と 60 pF をそのまま共振条件に入れている。$C$ が小さいほど、分布容量を無視した誤差は大きい。
      - text: 317 μH
        value: resonantInductance(f_1, C_2 + C_d)
        why: 2 MHz で共振する合計の静電容量 80 pF を、1 MHz の角周波数と組み合わせている。
terms:
  - id: capacitor-voltage-transformer
    core: true
    sentence: 高電圧を容量分圧し、直列の共振リアクトルによって負担による電圧の変化を抑える機器を [[1]] という。
    answer: コンデンサ形計器用変圧器
    aliases: [CVT, 容量形計器用変圧器, PD]
    distractors: [接地形計器用変圧器, 巻線形計器用変圧器, 電力需給用計器用変成器, 零相変流器]
  - id: ratio-error
    core: true
    sentence: 変流器で、二次電流を銘板の値で一次側に換算した大きさが、実際の一次電流からずれる割合を [[1]] という。
    answer: 比誤差
    aliases: [変成比誤差, 変流比誤差]
    distractors: [位相角, 波形誤差, 過電流定数, 計器定数]
    note: 位相のずれは位相角という。どちらも主に励磁電流から生じる。
  - id: burden
    sentence: 計器用変成器の二次側につなぐ計器やリレーが取る皮相電力を、その変成器の [[1]] という。
    answer: 負担
    aliases: [二次負担]
    distractors: [励磁容量, 自己容量, 計器定数, 過電流強度]
  - id: rogowski-coil
    core: true
    sentence: 導体を囲む空心の環状巻線で、磁気飽和がなく、出力を積分して大電流の波形を得るものを [[1]] という。
    answer: ロゴスキーコイル
    aliases: [ロゴウスキーコイル, ロゴスキコイル]
    distractors: [ヘルムホルツコイル, 同軸分流器, 零相変流器, ホール素子]
  - id: faraday-effect
    sentence: 光CTは、光の進む方向に加えた磁界に比例して偏光面が回転する [[1]] を利用して電流を測る。
    answer: ファラデー効果
    aliases: [ファラデー回転, 磁気旋光]
    distractors: [ポッケルス効果, ホール効果, ゼーベック効果, ジョセフソン効果]
  - id: pockels-effect
    sentence: 光を使う電圧センサは、結晶の屈折率が電界の1乗に比例して変わる [[1]] を利用する。
    answer: ポッケルス効果
    aliases: [一次電気光学効果]
    distractors: [ファラデー効果, カー効果, ペルチェ効果, ジョセフソン効果]
    note: 電界の2乗に比例する変化はカー効果という。
  - id: q-meter
    sentence: コイルと可変コンデンサを高周波で直列共振させ、コンデンサと電源の電圧の比からコイルの損失の少なさを直読する計器は [[1]] である。
    answer: Qメータ
    aliases: [Qメーター]
    distractors: [ヘイブリッジ, 直流電位差計, 周波数カウンタ, スペクトラムアナライザ]
figures:
  current-transformer:
    alt: 貫通形の変流器。環状の鉄心の中心を一次電流I1の電線が貫き、鉄心に巻いた巻数Nの二次巻線から電流計へ、I1のほぼN分の1の電流が流れる。
    draw:
      - { circle: [90, 85, 62], fill: tint, color: muted }
      - { circle: [90, 85, 42], fill: background, color: muted }
      - { note: [90, 11], text: 鉄心 }
      - { out-of-page: [90, 85], label: '$I_1$', side: bottom }
      - { line: [250, 45, 165, 45, 122, 63], color: accent }
      - { line: [152, 68, 128, 75], color: accent }
      - { line: [155, 85, 129, 85], color: accent }
      - { line: [152, 102, 128, 95], color: accent }
      - { line: [144, 116, 165, 125, 250, 125], color: accent }
      - { meter: [250, 45, 250, 125], text: A, color: accent }
      - { note: [163, 85], text: '巻数 $N$', align: left }
      - { note: [210, 30], text: '$I_2\fallingdotseq I_1/N$' }
  capacitive-divider:
    alt: 高電圧V1の端子間にコンデンサC1とC2が直列につながり、C2と並列に静電容量C3と電圧計がつながる回路。
    draw:
      - { line: [35, 20, 115, 20] }
      - { capacitor: [115, 20, 115, 90], label: '$C_1$', side: left }
      - { capacitor: [115, 90, 115, 165], label: '$C_2$', side: left }
      - { line: [115, 90, 270, 90] }
      - { capacitor: [200, 90, 200, 165], label: '$C_3$', side: left }
      - { meter: [270, 90, 270, 165], text: V }
      - { line: [35, 165, 270, 165] }
      - { ground: [115, 165] }
      - { dot: [115, 90] }
      - { dot: [200, 90] }
      - { dot: [115, 165] }
      - { dot: [200, 165] }
      - { terminal: [35, 20] }
      - { terminal: [35, 165] }
      - { arrow: [35, 151, 35, 34], label: '$V_1$', side: left, color: accent }
  rogowski:
    alt: 紙面に垂直な直線導体を、平均半径aの環状コイルが囲む。コイルの両端の電圧vが積分器に入り、出力voが得られる。
    draw:
      - { curve: ['85 + (58 + 9*sin(22*(t - 0.285)))*cos(t + 0.09*(1 - cos(22*(t - 0.285))) - 0.045)', '85 + (58 + 9*sin(22*(t - 0.285)))*sin(t + 0.09*(1 - cos(22*(t - 0.285))) - 0.045)'], domain: [0.285, 5.997], weight: normal, color: accent }
      - { out-of-page: [85, 85], label: '$i$', side: bottom }
      - { arrow: [80, 80, 44, 44], label: '$a$', labelAt: 0.4, weight: thin }
      - { line: [139.8, 66.1, 200, 66.1] }
      - { line: [141.3, 98.8, 200, 98.8] }
      - { arrow: [186, 95, 186, 70], label: '$v$', side: left, weight: thin }
      - { box: [200, 56, 60, 53], text: 積分器 }
      - { arrow: [260, 82, 298, 82], label: '$v_o$', side: top }
      - { note: [85, 168], text: '巻数 $N$、断面積 $S$', small: true }
  q-meter:
    alt: 高周波電源に、インダクタンスLと分布容量Cdの並列で表したコイルと、可変コンデンサCが直列につながる。Cの両端に電圧計がある。
    draw:
      - { ac-source: [25, 170, 25, 85] }
      - { line: [25, 85, 70, 85, 70, 40] }
      - { inductor: [70, 85, 150, 85], label: '$L$', side: bottom }
      - { capacitor: [70, 40, 150, 40], label: '$C_d$', side: top }
      - { line: [150, 40, 150, 85, 280, 85] }
      - { box: [55, 0, 110, 116], dashed: true, weight: thin, color: muted, label: コイル, side: bottom }
      - { capacitor: [215, 85, 215, 170], variable: true, label: '$C$', side: left }
      - { meter: [280, 85, 280, 170], text: V }
      - { line: [25, 170, 280, 170] }
      - { dot: [70, 85] }
      - { dot: [150, 85] }
      - { dot: [215, 85] }
      - { dot: [215, 170] }
  capacitor-voltage-transformer:
    alt: 高電圧V1をコンデンサC1とC2で分圧し、C2の電圧をリアクトルLを通して負荷に加える回路。負荷の電圧がV2である。
    draw:
      - { line: [35, 20, 110, 20] }
      - { capacitor: [110, 20, 110, 80], label: '$C_1$', side: left }
      - { capacitor: [110, 80, 110, 155], label: '$C_2$', side: left }
      - { inductor: [110, 80, 240, 80], label: '$L$', side: top, color: accent }
      - { resistor: [240, 80, 240, 155], label: 負荷, side: left }
      - { line: [35, 155, 240, 155] }
      - { ground: [110, 155] }
      - { dot: [110, 80] }
      - { dot: [110, 155] }
      - { terminal: [35, 20] }
      - { terminal: [35, 155] }
      - { arrow: [35, 141, 35, 34], label: '$V_1$', side: left }
      - { arrow: [264, 145, 264, 90], label: '$V_2$', side: right }
