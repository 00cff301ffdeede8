title: 単相誘導電動機
basics: [mc-rotating-field, mc-slip, mc-induction-power]
prerequisites: [mc-induction-circuit]
overview: |
  ## 交番磁界と二回転磁界説
  **単相誘導電動機**は、固定子の**単相巻線**とかご形回転子からなる。単相巻線がつくるのは、軸が動かず大きさと正負だけが変わる**交番磁界**（**交番磁束**）である。巻線の軸から電気角 $\theta$ の位置の磁束密度は、最大値を $B_m$、角周波数を $\omega$ として $B_m\cos\theta\cos\omega t$ と書ける。積を和に直す公式を使うと
  $$\frac{B_m}{2}\cos(\theta-\omega t)+\frac{B_m}{2}\cos(\theta+\omega t)$$
  となる。第1項は山の位置が $\theta=\omega t$ で動く**進行波**、第2項は逆向きの進行波である。つまり交番磁束は、振幅が半分で互いに逆向きに回る二つの**回転磁束**の和とみなせる。これを**二回転磁界説**という。別に、巻線の軸方向の磁束と、回転によって生じる直角方向の磁束とに分けて考える**交差磁界説**もある。
  ## トルクと等価回路
  回転子と同じ向きの**正相分**に対する滑りを $s$ とすると、**逆相分**に対する滑りは $2-s$ である。電源周波数を $f$ とすれば、回転子には $sf$ と $(2-s)f$ の二つの周波数の電流が流れる。
  ![正相分と逆相分のトルク](torque-components)
  停止時はどちらの滑りも1なので、二つのトルクが打ち消し合う。したがって、始動装置のない**純単相誘導電動機**の始動トルクは零である。外からどちらかへ回せば、その向きのトルクが勝って加速していく。運転中のトルクは $2f$ で脈動する。
  励磁電流を無視した等価回路では、二次抵抗 $r_2$ を半分ずつに分け、それぞれの滑りで割って直列に置く。二つの抵抗の消費電力を $P_f$、$P_b$ とすると、同期ワットで表したトルクは $P_f-P_b$、機械的出力はその $1-s$ 倍である。
  ## 補助巻線による始動
  自力で始動させるには、**主巻線**と電気角で 90° ずらした**補助巻線**（始動巻線）に、位相の違う電流を流す。磁界は、位相の進んだ巻線の側から遅れた側へ動く。二つの起磁力の大きさが等しく位相差が 90° なら、逆相分が消えて**円形回転磁界**になる。この条件から外れて逆相分が残ると、大きさが変わりながら回る**楕円回転磁界**になる。
  ![コンデンサ始動形の接続](capacitor-start)
  - **分相始動形**：補助巻線を細い線で少なく巻き、リアクタンスに対する抵抗の比を大きくして、電流の位相を主巻線より進める。加速後は**遠心力スイッチ**で切り離す。
  - **コンデンサ始動形**：補助巻線に始動時だけコンデンサを直列に入れる。位相差を 90° に近づけられ、始動トルクが大きい。小形で大容量の交流用**電解コンデンサ**を短時間だけ使う。
  - **永久コンデンサ形**（コンデンサモータ）：連続使用できる小容量のフィルムコンデンサなどを、運転中もつないでおく。始動トルクは小さいが、スイッチが要らず、力率がよく振動も小さい。
  - **コンデンサ始動コンデンサ運転形**（二値コンデンサ形）：始動用と運転用を並列にして始動し、始動用だけを切り離す。
  円形回転磁界では、二つの巻線の電圧も位相が 90° ずれ、大きさは有効巻数に比例する。コンデンサには両者のフェーザの差が加わるので、その電圧は電源電圧より高い。
  ## くま取りコイル形と反発始動形
  ![くま取りコイル形の断面](shaded-pole-section)
  **くま取りコイル形**は、突極の一部に**くま取りコイル**と呼ぶ**短絡コイル**（短絡環）をはめる。その誘導電流が磁束の変化を妨げるので、この部分の磁束は位相が遅れる。磁界はコイルのない側からある側へ動く**移動磁界**になり、回転子もその向きに回る。構造は簡単だが、始動トルクが小さく効率も低い。配線で逆転させることもできない。
  **反発始動形**は、回転子に巻線と整流子をもつ。ブラシを短絡した反発電動機として大きなトルクで始動し、加速後は整流子片をすべて短絡して誘導電動機として回る。
formulas:
  - name: 交番磁界の分解
    tex: B_m\cos\theta\cos\omega t=\frac{B_m}{2}\cos(\theta-\omega t)+\frac{B_m}{2}\cos(\theta+\omega t)
    note: $\theta$ は巻線の軸からの電気角、$\omega$ は電源の角周波数。第1項に対する滑りが $s$ なら、第2項に対する滑りは $2-s$ である。
pitfalls:
  - 逆相分は回転中も消えない。制動トルクと余分な二次銅損を生むので、合成トルクは同期速度の少し手前で零になる。
  - 電源の2線を入れ替えても逆転しない。分相始動形やコンデンサ始動形では、主巻線と補助巻線の一方だけの接続を逆にする。
example:
  problem: 50 Hz のコンデンサ始動形電動機がある。停止時の主巻線は抵抗 3 Ω、リアクタンス 4 Ω、補助巻線は抵抗 8 Ω、リアクタンス 5 Ω である。両巻線の始動電流の位相差を 90° にする静電容量を求める。
  solution: |
    主巻線の電流の遅れ角は、正接が $4/3$ である。補助巻線の電流はその余角、つまり正接が $3/4$ の角だけ進めばよい。
    $$\frac{X_C-5}{8}=\frac{3}{4}$$
    これより $X_C=11\ \Omega$ である。
    $$C=\frac{1}{2\pi\times50\times11}\fallingdotseq289\ \mu\mathrm{F}$$
  given: { f: 50, R_m: 3, X_m: 4, R_a: 8, X_a: 5 }
  steps: |
    getPhaseError(X) = arg(R_m + j*X_m) - arg(R_a + j*(X_a - X)) - pi/2
    X_C = findRoot(getPhaseError, 0, 100)
  results:
    - X_C
    - 1e6/(2*pi*f*X_C)
questions:
  - id: output-from-two-fields
    form: numeric
    difficulty: 2
    tags: [誘導機の等価回路, 誘導機のトルク]
    needsPaper: true
    figure: two-field-circuit
    stem: 主巻線だけで回っている単相誘導電動機を、二回転磁界説に基づき、励磁電流を無視して図の回路で表す。一次換算の二次抵抗 $r_2$ は 3.6 Ω である。加速の途中で滑り $s$ が 0.2 のとき、電流 $I$ は 10 A であった。このときの機械出力に最も近いものはどれか。ただし、機械損は無視する。
    given: { r_2: 3.6, s: 0.2, I: 10 }
    steps: |
      forwardPower = I^2*r_2/(2*s)
      backwardPower = I^2*r_2/(2*(2 - s))
    position: 1
    answer:
      text: 640 W
      value: forwardPower + backwardPower - I^2*r_2
      why: |
        滑りを含む二つの抵抗の消費電力が、正相分と逆相分の二次入力である。
        $$P_f=10^2\times\frac{3.6}{2\times0.2}=900\ \mathrm{W}$$
        $$P_b=10^2\times\frac{3.6}{2\times1.8}=100\ \mathrm{W}$$
        逆相分のトルクは回転を妨げるので、正味のトルクは同期ワットで $P_f-P_b$ となる。回転速度は同期速度の $1-s$ 倍だから
        $$P=0.8\times(900-100)=640\ \mathrm{W}$$
        である。二次入力の合計 1000 W から二次銅損 $I^2r_2=360\ \mathrm{W}$ を引いても一致する。
    wrong:
      - text: 720 W
        value: (1 - s)*forwardPower
        why: 正相分の出力だけを求めている。逆相分の制動トルクに逆らうための 80 W を差し引く。
      - text: 800 W
        value: forwardPower - backwardPower
        why: 正味のトルクを同期ワットで表した値である。出力にするには $1-s$ を掛ける。
      - text: 900 W
        value: forwardPower
        why: 正相分の二次入力である。二次銅損も逆相分の制動作用も引かれていない。
      - text: 1000 W
        value: forwardPower + backwardPower
        why: ギャップを渡る電力の合計である。このうち 360 W は回転子の導体で熱になる。
  - id: shaded-pole-direction
    form: blanks
    difficulty: 1
    tags: [誘導機の始動と制動]
    needsPaper: false
    figure: shaded-pole
    stem: |
      くま取りコイル形単相誘導電動機の磁極を図に示す。短絡環をはめた部分Bを通る磁束は、部分Aを通る磁束より位相が (ア) 。このため、磁極に面した回転子の表面は (イ) の向きに動き出す。電源の2線を入れ替えて始動すると、回転の向きは (ウ) 。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 遅れる　(イ) AからB　(ウ) 変わらない
      why: |
        短絡環には磁束の変化を妨げる向きに誘導電流が流れるので、Bの磁束はAより遅れて増え、遅れて減る。磁束の山が先にA、次にBに現れるため、磁界はAからBへ移動し、回転子もこれに引かれて動く。
        電源の2線を入れ替えると両方の磁束が一緒に反転するだけで、Bが遅れるという関係は保たれる。回転の向きは短絡環の位置で決まっており、配線では変えられない。
    wrong:
      - text: (ア) 遅れる　(イ) BからA　(ウ) 逆になる
        why: 磁界は先に最大になる側から遅れる側へ動く。また、2線の入替えで逆転するのは相順が変わる三相機である。
      - text: (ア) 進む　(イ) BからA　(ウ) 逆になる
        why: 位相が進むのはコンデンサを入れた補助巻線の電流である。短絡環は磁束を遅らせ、その関係は電源の極性によらない。
      - text: (ア) 進む　(イ) BからA　(ウ) 変わらない
        why: 短絡環の電流が磁束の変化を助けると考えている。レンツの法則により変化を妨げるので、位相も移動の向きも反対である。
      - text: (ア) 遅れる　(イ) AからB　(ウ) 逆になる
        why: 単相電源を逆につないでも、全体の位相が半周期ずれるだけである。二つの磁束の前後関係は入れ替わらない。
terms:
  - id: alternating-field
    core: true
    sentence: 停止中の単相誘導電動機の主巻線だけに電流を流したときにできる、軸が動かず大きさと正負が変わる磁界を [[1]] という。
    answer: 交番磁界
    aliases: [交番磁束, 交番磁場, 脈動磁界]
    distractors: [移動磁界, 円形回転磁界, 楕円回転磁界, 静止磁界]
  - id: double-revolving-field
    core: true
    sentence: 単相誘導電動機のトルクを、滑り $s$ の正相分と滑り $2-s$ の逆相分の差として説明する考え方を [[1]] という。
    answer: 二回転磁界説
    aliases: [二回転磁界理論, 2回転磁界説, 二電動機説]
    distractors: [二反作用理論, 交差磁界説, 起磁力法, 比例推移]
  - id: split-phase
    core: true
    sentence: 細い線で巻いた抵抗の大きい補助巻線を使い、外付けの素子なしで電流に位相差をつくる単相誘導電動機を [[1]] という。
    answer: 分相始動形
    aliases: [抵抗分相形, 分相形, 分相始動]
    distractors: [反発始動形, くま取りコイル形, コンデンサ始動形, 高抵抗かご形]
  - id: capacitor-start
    core: true
    sentence: 補助巻線に電源電圧より位相の進んだ電流を流して大きなトルクを得て、加速後はその回路を切り離す単相誘導電動機を [[1]] という。
    answer: コンデンサ始動形
    aliases: [コンデンサ始動, コンデンサ起動形, キャパシタスタート]
    distractors: [永久コンデンサ形, 抵抗分相形, 反発始動形, くま取りコイル形]
  - id: permanent-capacitor
    sentence: 切換スイッチをもたず、運転中も補助巻線に進み電流を流し続けるので、力率がよく振動の小さい単相誘導電動機を [[1]] という。
    answer: 永久コンデンサ形
    aliases: [コンデンサモータ, コンデンサラン, コンデンサ運転形, PSC]
    distractors: [コンデンサ始動形, 分相始動形, 反発始動形, くま取りコイル形]
  - id: shaded-pole
    core: true
    sentence: 突極の一部に銅の短絡環をはめ、その部分の磁束の位相を遅らせて始動する単相誘導電動機を [[1]] という。
    answer: くま取りコイル形
    aliases: [隈取りコイル形, くま取り巻線形, くまとりモータ]
    distractors: [分相始動形, 反発始動形, コンデンサ始動形, 永久コンデンサ形]
  - id: repulsion-start
    sentence: 回転子に整流子をもち、ブラシを短絡して大きなトルクで回り出した後、整流子片をすべて短絡する単相誘導電動機を [[1]] という。
    answer: 反発始動形
    aliases: [反発始動, レパルジョン始動]
    distractors: [分相始動形, くま取りコイル形, コンデンサ始動形, 二重かご形]
  - id: centrifugal-switch
    sentence: 分相始動形の単相誘導電動機で、軸に取り付けられ、所定の回転速度に達すると補助巻線を切り離す部品を [[1]] という。
    answer: 遠心力スイッチ
    aliases: [遠心スイッチ, 遠心力開閉器, ガバナスイッチ]
    distractors: [サーマルリレー, スリップリング, リミットスイッチ, ブラシ引上装置]
figures:
  torque-components:
    alt: 正相分のトルクは正、逆相分のトルクは負で、原点について対称である。両者の和は回転速度が零のとき零になる。
    draw:
      - plot: [30, 20, 260, 180]
        x: [-1.1, 1.15]
        y: [-1.2, 1.25]
        xLabel: $N$
        yLabel: $T$
        draw:
          - { curve: '0.5*(1 - x)/((1 - x)^2 + 0.0625)', domain: [-1, 1], dashed: true, weight: normal, color: blue }
          - { curve: '-0.5*(1 + x)/((1 + x)^2 + 0.0625)', domain: [-1, 1], dashed: true, weight: normal, color: orange }
          - { curve: '0.5*(1 - x)/((1 - x)^2 + 0.0625) - 0.5*(1 + x)/((1 + x)^2 + 0.0625)', domain: [-1, 1], color: accent }
          - { note: [-0.55, 0.52], text: 正相分, color: blue }
          - { note: [0.55, -0.54], text: 逆相分, color: orange }
          - { note: [0.66, 0.26], text: 合成, color: accent }
          - { note: [1.1, 0.24], text: '$N_s$' }
  two-field-circuit:
    alt: 単相電源に、一次抵抗r1、漏れリアクタンスx、抵抗r2/(2s)、抵抗r2/(2(2−s))が直列につながり、電流Iが流れる回路。
    draw:
      - { ac-source: [30, 150, 30, 20], label: '$V$', side: left }
      - { resistor: [30, 20, 125, 20], label: '$r_1$', side: top }
      - { inductor: [125, 20, 210, 20], label: '$x$', side: top }
      - { resistor: [210, 20, 210, 85], label: '$\frac{r_2}{2s}$', side: right }
      - { resistor: [210, 85, 210, 150], label: '$\frac{r_2}{2(2-s)}$', side: right }
      - { line: [210, 150, 30, 150] }
      - { arrow: [102, 40, 142, 40], label: '$I$', side: bottom, color: accent }
  shaded-pole:
    alt: 主巻線を巻いた磁極の先端が溝でAとBに分かれ、Bだけに短絡環がはめてある。磁極はギャップを挟んで回転子に面する。
    draw:
      - { polygon: [70, 0, 200, 0, 200, 115, 162, 115, 162, 60, 144, 60, 144, 115, 70, 115], fill: tint, color: muted }
      - { box: [60, 14, 150, 28], fill: background, text: 主巻線 }
      - { box: [154, 70, 54, 10], fill: solid, color: accent }
      - { note: [216, 75], text: 短絡環, align: left, color: accent }
      - { note: [107, 99], text: A }
      - { note: [181, 99], text: B }
      - { box: [30, 127, 220, 32], text: 回転子 }
  capacitor-start:
    alt: 単相電源に主巻線が直接つながる。これと並列に、遠心力スイッチ、コンデンサ、補助巻線の直列回路がつながる。二つの巻線は、回転子に対して直角の位置に置かれる。
    draw:
      - { ac-source: [24, 180, 24, 30] }
      - { line: [24, 30, 110, 30, 110, 70] }
      - { inductor: [110, 70, 110, 150], label: 主巻線, side: left, color: accent }
      - { line: [110, 150, 110, 180] }
      - { closed-switch: [110, 30, 240, 30] }
      - { note: [175, 6], text: 遠心力スイッチ }
      - { capacitor: [240, 30, 240, 180], label: 'コンデンサ', side: right, small: true }
      - { inductor: [110, 180, 240, 180], label: 補助巻線, side: bottom, color: orange }
      - { line: [24, 180, 110, 180] }
      - { circle: [175, 112, 34], text: 回転子 }
      - { dot: [110, 30] }
      - { dot: [110, 180] }
  shaded-pole-section:
    alt: 2極のくま取りコイル形電動機の断面。環状の継鉄から上下に突極が出て、主巻線が巻かれる。磁極の先端は溝で二つに分かれ、狭いほうをくま取りコイルが囲む。中央のかご形回転子は、コイルのない側からある側へ向かう時計回りに回る。
    draw:
      - group: [120, 120]
        draw:
          - { path: 'M-108 0A108 108 0 0 1 108 0A108 108 0 0 1 -108 0ZM-32 -88.4A94 94 0 0 0 -32 88.4V27.2A42 42 0 0 0 -14 39.6V55H-5V41.7A42 42 0 0 0 32 27.2V88.4A94 94 0 0 0 32 -88.4V-27.2A42 42 0 0 0 14 -39.6V-55H5V-41.7A42 42 0 0 0 -32 -27.2Z', fill: shade, color: muted }
      - group: [120, 120]
        repeat: 2
        turn: 180
        draw:
          - { box: [33, -78, 16, 19], fill: hatch, color: accent, weight: thin }
          - { box: [-49, -78, 16, 19], fill: hatch, color: accent, weight: thin }
          - { box: [-33, -78, 66, 19], color: accent, weight: thin, dashed: true }
          - { box: [12, -53, 21, 7], fill: tint, color: orange, weight: thin }
          - { box: [6.5, -53, 6, 7], fill: solid, color: orange }
          - { box: [33.5, -53, 6, 7], fill: solid, color: orange }
      - { circle: [120, 120, 38], fill: tint, color: blue }
      - group: [120, 120]
        repeat: 15
        turn: 24
        draw:
          - { circle: [0, -31, 3.4], fill: shade, color: blue, weight: thin }
      - { circle: [120, 120, 7], fill: hatch, opaque: true, weight: thin }
      - { arc: [120, 120, 19, 160, 20], head: end }
      - { callout: [162, 50, 236, 28], label: 主巻線, side: right }
      - { callout: [159, 71, 236, 66], label: くま取りコイル, side: right, small: true }
      - { callout: [140, 130, 238, 130], label: かご形回転子, side: right, small: true }
      - { callout: [138, 168, 236, 168], label: 磁極, side: right }
      - { callout: [186, 196, 236, 208], label: 継鉄, side: right }
