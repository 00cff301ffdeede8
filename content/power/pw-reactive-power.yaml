title: 無効電力と電圧の関係
figure: power-triangle
overview: |
  電動機や変圧器は、磁界を作るために電圧より 90° 遅れた電流をとる。これに対応するのが遅れの**無効電力**で、有効電力を $P$、力率角を $\theta$ とすると
  $$Q=P\tan\theta$$
  である。皮相電力 $S$ は、$P$ と $Q$ を2辺とする直角三角形の斜辺になる。
  三相線路の電圧降下の近似式 $\sqrt3I(R\cos\theta+X\sin\theta)$ は、受電端の線間電圧を $V$ として $P=\sqrt3VI\cos\theta$、$Q=\sqrt3VI\sin\theta$ を使うと、次の形になる。
  $$\Delta V\fallingdotseq\frac{RP+XQ}{V}$$
  送電線や変圧器ではリアクタンス $X$ が抵抗 $R$ よりずっと大きいので、電圧の大きさを左右するのは主に $Q$ である。遅れを正とすると、$Q$ が増えるほど受電端の電圧は下がり、負（進み）になると送電端より高くなることもある。
  - **電力用コンデンサ**は遅れ無効電力を供給する。線路を通る $Q$ が減って電圧が上がるので、重負荷時に入れる。
  - **分路リアクトル**は遅れ無効電力を消費する。電圧が下がるので、軽負荷時に入れる。
  二種では、力率よりも $P$ と $Q$ に分けた形で考えることが多い。この形なら、複数の負荷や調相設備を足し引きだけでまとめられる。
pitfalls:
  - 「進み無効電力を消費する」と「遅れ無効電力を供給する」は同じことで、どちらもコンデンサの働きを指す。
  - $(RP+XQ)/V$ に三相の電力と線間電圧を入れれば、結果は線間の電圧降下である。さらに $\sqrt3$ を掛けない。
example:
  problem: 有効電力 40 MW、遅れ力率 0.8 の負荷の力率を、コンデンサで 0.95 に改善する。必要な容量と、改善後の皮相電力を求める。
  solution: |
    改善前の無効電力は $40\times0.6/0.8=30\ \mathrm{Mvar}$ である。有効電力は変わらないので、改善後は
    $$S=\frac{40}{0.95}\fallingdotseq42.1\ \mathrm{MV\cdot A}$$
    $$Q=\sqrt{42.1^2-40^2}\fallingdotseq13.1\ \mathrm{Mvar}$$
    差の 16.9 Mvar をコンデンサが受け持つ。
  given: { P: 40, c_1: 0.8, c_2: 0.95 }
  results:
    - P/c_2
    - P*tan(acos(c_2))
    - P*(tan(acos(c_1)) - tan(acos(c_2)))
questions:
  - id: drop-with-capacitor
    form: numeric
    difficulty: 1
    tags: [直流送電と調相]
    needsPaper: true
    figure: compensated-bus
    stem: 1相のリアクタンスが 8 Ω の三相線路の受電端に、図のように 24 MW、遅れ力率 0.8 の負荷と、11 Mvar の電力用コンデンサがつながっている。受電端の線間電圧が 66 kV のとき、線路での線間電圧の降下に最も近いものはどれか。線路の抵抗は無視し、両端の電圧の位相差は小さいものとして近似式を使う。
    given: { X: 8, P: 24, c: 0.8, Q_C: 11, V: 66 }
    steps: |
      Q_L = P*tan(acos(c))
      voltageDrop(Q) = sqrt(3)*X*Q/(sqrt(3)*V)
    position: 1
    answer:
      text: 0.85 kV
      value: voltageDrop(Q_L - Q_C)
      why: |
        抵抗を無視すると、電圧降下は線路を通る無効電力で決まる。負荷の無効電力は
        $$Q_L=24\times\frac{0.6}{0.8}=18\ \mathrm{Mvar}$$
        このうち 11 Mvar はコンデンサがその場で供給するので、線路を通るのは 7 Mvar である。
        $$\Delta V\fallingdotseq\frac{XQ}{V}=\frac{8\times7}{66}\fallingdotseq0.85\ \mathrm{kV}$$
        Ω、Mvar、kV の単位で代入すれば、結果はそのまま kV になる。電流や改善後の力率を求めずに済むのが、この形の利点である。
    wrong:
      - text: 1.33 kV
        value: voltageDrop(Q_C)
        why: コンデンサの 11 Mvar を代入している。これはコンデンサによって電圧降下が減った分である。
      - text: 1.47 kV
        value: sqrt(3)*voltageDrop(Q_L - Q_C)
        why: $XQ/V$ に $\sqrt3$ を掛けている。三相の無効電力と線間電圧を使えば、そのままで線間の値になる。
      - text: 2.18 kV
        value: voltageDrop(Q_L)
        why: 負荷の 18 Mvar が全部線路を通るとしている。コンデンサがない場合の電圧降下である。
      - text: 3.52 kV
        value: voltageDrop(Q_L + Q_C)
        why: 11 Mvar を負荷の無効電力に足している。足すことになるのは分路リアクトルの場合である。
  - id: light-load-compensation
    form: blanks
    difficulty: 1
    tags: [直流送電と調相]
    needsPaper: false
    stem: |
      送電系統では線路や変圧器のリアクタンスが抵抗よりずっと大きいため、母線の電圧の大きさは主に (ア) の流れで変わる。工場が休む深夜に需要家の力率改善用コンデンサが入ったままだと、変電所の母線の電圧は (イ) しやすい。このとき変電所では、遅れ無効電力を (ウ) する調相設備を投入する。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 無効電力　(イ) 上昇　(ウ) 消費
      why: |
        電圧降下は $(RP+XQ)/V$ と近似でき、$X$ が $R$ よりずっと大きければ無効電力 $Q$ の項が支配する。
        深夜は電動機などが止まって遅れ無効電力の消費が減るのに、コンデンサは供給を続ける。余った分が電源の側へ逆に流れて $Q$ が負になると、電圧降下も負、つまり電圧上昇になる。
        対策は余りを吸収することである。変電所の電力用コンデンサを切り離し、遅れ無効電力を消費する分路リアクトルを入れる。
    wrong:
      - text: (ア) 無効電力　(イ) 低下　(ウ) 供給
        why: 遅れの負荷が多い昼間の現象と対策である。軽負荷でコンデンサが残ると、無効電力は余って電圧が上がる。
      - text: (ア) 無効電力　(イ) 上昇　(ウ) 供給
        why: 遅れ無効電力を供給するのはコンデンサで、投入すると電圧はさらに上がる。必要なのは消費する分路リアクトルである。
      - text: (ア) 有効電力　(イ) 上昇　(ウ) 消費
        why: リアクタンスを通る有効電力が主に変えるのは、両端の電圧の位相差である。大きさへの影響は小さい。
      - text: (ア) 有効電力　(イ) 低下　(ウ) 供給
        why: 有効電力による電圧降下は抵抗に比例するので小さい。また、進み電流がリアクタンスを通ると受電側の電圧は上がるので、無効電力の供給は逆効果になる。
figures:
  power-triangle:
    alt: 有効電力Pを底辺、遅れ無効電力Qを高さ、皮相電力Sを斜辺とする直角三角形。コンデンサの容量だけ高さが減ると、斜辺も短くなる。
    draw:
      - { arrow: [20, 150, 196, 150], label: '$P$', side: bottom }
      - { arrow: [20, 150, 196, 18], label: '$S$（改善前）', side: top-left }
      - { arrow: [20, 150, 196, 92], color: accent }
      - { note: [158, 128], text: 改善後, color: accent }
      - { line: [196, 150, 196, 92], dashed: true, weight: thin }
      - { arrow: [196, 18, 196, 92], color: blue, label: '$Q_C$', side: right }
      - { arc: [20, 150, 42, 0, 36.9] }
      - { note: [68, 125], text: '$\theta$' }
      - { line: [202, 18, 246, 18], weight: thin, color: muted }
      - { line: [202, 150, 246, 150], weight: thin, color: muted }
      - { dimension: [240, 150, 240, 18], label: '$Q$', side: right }
  compensated-bus:
    alt: 電源からリアクタンス8オームの線路を経て66 kVの母線に至り、母線に24 MWの負荷と11 Mvarのコンデンサがつながる単線図。
    draw:
      - { circle: [24, 55, 14], text: G }
      - { inductor: [38, 55, 160, 55], label: 8 Ω, side: top }
      - { line: [160, 22, 160, 92], weight: thick }
      - { note: [160, 9], text: 66 kV }
      - { arrow: [160, 38, 212, 38] }
      - { note: [218, 38], text: '24 MW<br>遅れ力率 0.8', align: left }
      - { line: [160, 76, 196, 76] }
      - { capacitor: [196, 76, 196, 126], label: 11 Mvar, side: right }
      - { ground: [196, 126] }
