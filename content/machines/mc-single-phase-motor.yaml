title: 単相誘導電動機
basics: [mc-rotating-field, mc-slip, mc-induction-power]
figure: torque-components
overview: |
  単相巻線が作るのは、軸が動かず大きさだけが変わる**交番磁界**である。これは、振幅が半分で互いに逆向きに回る二つの回転磁界の和とみなせる（**二回転磁界説**）。
  回転子と同じ向きの正相分に対する滑りを $s$ とすると、逆相分に対する滑りは $2-s$ である。停止時はどちらも1なので二つのトルクが打ち消し合い、**始動トルクは零**になる。いったんどちらかへ回せばその向きのトルクが勝ち、加速していく。等価回路では、二次抵抗 $r_2$ を半分ずつに分け、それぞれの滑りで割ったものを直列に置く。
  自力で始動させるには、位置も位相もずれた第二の磁束を加える。磁界は、位相の進んだ側から遅れた側へ動く。
  - **分相始動形**：主巻線と電気角で 90° ずらした補助巻線を、細い線で高抵抗に作る。加速後は遠心力スイッチで切り離す。
  - **コンデンサ始動形**：補助巻線にコンデンサを直列に入れる。電流の位相差を 90° に近づけられ、始動トルクが大きい。運転中もコンデンサを残す形は、力率がよく振動も小さい。
  - **くま取りコイル形**：磁極の一部に短絡環をはめ、その部分の磁束を遅らせる。構造は簡単だが、始動トルクが小さく効率も低い。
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
