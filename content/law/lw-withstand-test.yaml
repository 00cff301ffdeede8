title: 絶縁耐力試験の実施と試験容量
basics: [lw-voltage-classes, lw-inspections]
figure: test-circuit
overview: |
  公称電圧 6600 V の電路の最大使用電圧は、1.15/1.1 倍の 6900 V である。絶縁耐力試験では、その 1.5 倍の **10350 V** を、電路と大地の間に**連続して10分間**加える。
  各心に遮へい層のあるケーブルは、3線を一括して試験することが多い。このとき1線の対地静電容量 $C$ が三つ並列になり、単相の試験電圧 $V_t$ がそのまま加わる。充電電流と、試験用変圧器に必要な容量は次のようになる。
  $$I_C=3\omega CV_t$$
  $$S=V_tI_C=3\omega CV_t^2$$
  ケーブルが長いと、持ち運べる変圧器では容量が足りない。そこで**補償リアクトル**をケーブルと並列につなぐ。その遅れ電流 $I_L$ は進みの $I_C$ と逆位相なので、損失を無視すれば変圧器の電流は差だけになる。
  $$I_T=|I_C-I_L|$$
  1線ずつに分ける方法や、ケーブルに限って交流の試験電圧の**2倍の直流**を使う方法もある。
  実施の際は、まず絶縁抵抗を測って異常がないことを確かめ、立入りを禁止して、低い電圧から徐々に昇圧する。印加中は電圧と電流の変動を監視する。終わったら降圧して電源を切り、放電してから、再び絶縁抵抗を測って試験で傷んでいないことを確かめる。
pitfalls:
  - 試験電圧は単相で、導体と大地の間に加える。運転時の充電電流の式につられて $\sqrt{3}$ で割らない。
  - リアクトルの電流は電圧に比例し、周波数に反比例する。銘板の電流は、試験の電圧と周波数に換算してから使う。
example:
  problem: 公称電圧 6600 V、1線当たりの対地静電容量 0.04 μF のケーブルを、50 Hz の交流で3線一括して試験する。充電電流と必要な容量を求める。
  solution: |
    $$V_t=6600\times\frac{1.15}{1.1}\times1.5=10350\ \mathrm{V}$$
    3線分の静電容量は 0.12 μF である。
    $$I_C=2\pi\times50\times0.12\times10^{-6}\times10350$$
    これは 0.390 A で、必要な容量は試験電圧を掛けた 4.04 kV·A になる。
  given: { V_n: 6600, C: 0.04, f: 50 }
  results:
    - V_n*1.15/1.1*1.5
    - 2*pi*f*3*C*1e-6*V_n*1.15/1.1*1.5
    - 2*pi*f*3*C*1e-9*(V_n*1.15/1.1*1.5)^2
mnemonic:
  phrase: 父さん号令、休まず十分
  meaning: 6.6 kV の電路の交流試験電圧は 10350 V（とう・さん・ごう・れい）で、途切れさせずに10分間加える。
basis:
  - { law: dengi-kaishaku, article: 第1条, terms: [最大使用電圧, 1.15／1.1] }
  - { law: dengi-kaishaku, article: 第15条, terms: [最大使用電圧の1.5倍, 連続して10分間, 2倍の直流電圧] }
questions:
  - id: supply-current-from-trial
    form: numeric
    difficulty: 2
    tags: [絶縁性能と耐力試験]
    needsPaper: true
    basis:
      - { law: dengi-kaishaku, article: 第15条, terms: [最大使用電圧の1.5倍の交流電圧] }
    stem: 最大使用電圧 6900 V の電路に使う、同じ長さの単心ケーブル3本がある。1本の導体と接地した遮へい層の間に交流 3000 V を加えると、24 mA が流れた。同じ周波数で3本を一括し、解釈が定める電圧で絶縁耐力試験を行うとき、電圧を 120 倍に昇圧する試験用変圧器の一次電流に最も近いものはどれか。ただし、変圧器は理想的とし、補償リアクトルは使わない。
    given: { V_m: 6900, V_0: 3000, I_0: 24, n: 120 }
    steps: |
      findPrimaryCurrent(voltage, cableCount) = n*cableCount*I_0*1e-3*voltage/V_0
    position: 5
    answer:
      text: 29.8 A
      value: findPrimaryCurrent(1.5*V_m, 3)
      why: |
        最大使用電圧が 7000 V 以下なので、試験電圧は 1.5 倍の 10350 V である。充電電流 $\omega CV$ は電圧と静電容量に比例し、3本を一括すると静電容量は3倍になる。
        $$I_2=24\times\frac{10350}{3000}\times3=248.4\ \mathrm{mA}$$
        電圧を 120 倍にする変圧器では、一次電流が二次電流の 120 倍になる。
        $$I_1=0.2484\times120\fallingdotseq29.8\ \mathrm{A}$$
        高圧側ではわずかな電流でも、低圧側では 15 A のコンセントで賄えない大きさになる。試験の前に、電源の容量も確かめておく。
    wrong:
      - text: 9.9 A
        value: findPrimaryCurrent(1.5*V_m, 1)
        why: 1本分の値である。一括すると三つの静電容量が並列になり、電流は3倍になる。
      - text: 17.2 A
        value: findPrimaryCurrent(1.5*V_m/sqrt(3), 3)
        why: 試験電圧を $\sqrt{3}$ で割っている。試験では単相の 10350 V がそのまま導体と大地の間に加わる。
      - text: 19.9 A
        value: findPrimaryCurrent(V_m, 3)
        why: 最大使用電圧 6900 V をそのまま加えている。試験電圧はその 1.5 倍である。
      - text: 24.8 A
        value: findPrimaryCurrent(1.25*V_m, 3)
        why: 試験電圧を 1.25 倍としている。1.25 倍は、最大使用電圧が 7000 V を超え 60000 V 以下の電路などの倍率である。
  - id: longest-testable-cable
    form: numeric
    difficulty: 3
    tags: [絶縁性能と耐力試験]
    needsPaper: true
    figure: test-circuit
    stem: 1線当たりの対地静電容量が 0.32 μF/km の高圧ケーブルを3線一括し、図の回路で 60 Hz、10350 V の絶縁耐力試験を行う。補償リアクトルは、50 Hz、11000 V で 400 mA が流れるもの1台である。試験用変圧器の二次電流 $I_T$ を 200 mA 以下にして試験できるケーブルの最大の長さに最も近いものはどれか。ただし、損失とリアクトルの磁気飽和は無視する。
    given: { C: 0.32, f: 60, V_t: 10350, f_r: 50, V_r: 11000, I_r: 400, I_T: 200 }
    steps: |
      L = V_r/(2*pi*f_r*I_r*1e-3)
      I_L = 1000*V_t/(2*pi*f*L)
      milliampsPerMetre = 2*pi*f*3*C*1e-6*V_t
    position: 4
    answer:
      text: 137 m
      value: (I_L + I_T)/milliampsPerMetre
      why: |
        リアクトルの電流 $V/(\omega L)$ を、試験の電圧と周波数に換算する。
        $$I_L=400\times\frac{10350}{11000}\times\frac{50}{60}\fallingdotseq314\ \mathrm{mA}$$
        $I_C$ と $I_L$ は逆位相で、変圧器はその差を供給する。したがって、充電電流は $314+200=514$ mA まで許される。ケーブル 1 m 当たりの3線分の充電電流は
        $$2\pi\times60\times3\times0.32\times10^{-9}\times10350$$
        から 3.75 mA である。
        $$l=514/3.75\fallingdotseq137\ \mathrm{m}$$
        リアクトルがなければ 53 m までなので、約 2.6 倍の長さを試験できる。
    wrong:
      - text: 30 m
        value: (I_L - I_T)/milliampsPerMetre
        why: 充電電流を $I_L-I_T$ としている。これは、リアクトルの電流が勝って変圧器が限度に達する、最小の長さである。
      - text: 84 m
        value: I_L/milliampsPerMetre
        why: 充電電流とリアクトルの電流が等しく、変圧器の電流が零になる長さである。さらに 200 mA 分だけ長くできる。
      - text: 99 m
        value: sqrt(I_L^2 + I_T^2)/milliampsPerMetre
        why: $I_L$ と $I_T$ を直角に合成している。損失がなければ電流は同相か逆位相なので、大きさの和と差になる。
      - text: 154 m
        value: (I_r*V_t/V_r + I_T)/milliampsPerMetre
        why: リアクトルの電流を周波数で換算していない。60 Hz ではリアクタンスが 1.2 倍になり、電流は減る。
  - id: conducting-the-test
    form: concept
    difficulty: 2
    tags: [絶縁性能と耐力試験, 点検と保全]
    needsPaper: false
    basis:
      - { law: dengi-kaishaku, article: 第15条, terms: [連続して10分間, 2倍の直流電圧] }
    stem: 高圧ケーブルの絶縁耐力試験を現地で行うときの考え方として、正しいものはどれか。ただし、記述がなければ、試験は交流で行い、補償リアクトルは使わない。
    position: 4
    answer:
      text: 充電電流が大きいと、ケーブルの電圧は、変圧器の一次電圧を巻数比で換算した値より高くなる。
      why: |
        ケーブルは、試験用変圧器から見るとほぼ純粋な静電容量 $C$ である。変圧器の漏れリアクタンスを $X$、一次電圧を巻数比で換算した値を $E$ とすると、両者の直列回路の分圧から、ケーブルの電圧は次のようになる。
        $$V=\frac{E}{1-\omega CX}$$
        通常の試験では $\omega CX$ は 1 より十分小さい正の値なので、$V$ は $E$ より高い。進み電流によるフェランチ効果と同じ原理である。一次側の電圧計だけで昇圧すると過大な電圧を加えるおそれがあるため、高圧側の電圧を確かめる。
    wrong:
      - text: 印加の途中で電源が切れたときは、再び昇圧し、前後の時間の合計が10分間になれば足りる。
        why: 試験電圧は連続して10分間加える。途切れたら、初めから10分間をやり直す。
      - text: 直流で試験するときは、交流の試験電圧の波高値に等しい電圧を、連続して10分間加える。
        why: 直流の試験電圧は、交流の試験電圧の $\sqrt{2}$ 倍ではなく2倍である。6.6 kV の電路では 20700 V になる。
      - text: 補償リアクトルを並列につなぐと、同じ試験電圧でも、ケーブル自身に流れる充電電流が小さくなる。
        why: 充電電流 $\omega CV$ は電圧が同じなら変わらない。小さくなるのは、試験用変圧器が供給する電流である。
      - text: 試験の前に測った絶縁抵抗が十分に高ければ、試験電圧を加える時間を1分間に短縮できる。
        why: 絶縁抵抗による短縮の規定はない。事前の測定は、高電圧を加えてよい状態かを確かめるために行う。
figures:
  test-circuit:
    alt: 一端を接地した試験用変圧器の二次側に、補償リアクトルと、3線を一括したケーブルの対地静電容量が並列につながる回路。
    draw:
      - { ac-source: [16, 120, 16, 30] }
      - { line: [16, 30, 62, 30] }
      - { line: [16, 120, 62, 120] }
      - { inductor: [62, 30, 62, 120] }
      - { line: [77, 54, 77, 96], weight: thin }
      - { inductor: [92, 120, 92, 30] }
      - { note: [66, 136], text: 試験用変圧器, small: true }
      - { line: [92, 30, 272, 30] }
      - { line: [92, 120, 272, 120] }
      - { arrow: [112, 20, 150, 20], label: '$I_T$', side: top, color: accent }
      - { inductor: [186, 30, 186, 120] }
      - { arrow: [172, 56, 172, 94], label: '$I_L$', side: left, color: accent }
      - { note: [186, 143], text: 補償<br>リアクトル, small: true }
      - { capacitor: [272, 30, 272, 120] }
      - { arrow: [250, 56, 250, 94], label: '$I_C$', side: left, color: accent }
      - { note: [272, 143], text: ケーブル<br>3線一括, small: true }
      - { ground: [128, 120] }
      - { dot: [128, 120] }
      - { dot: [186, 30] }
      - { dot: [186, 120] }
