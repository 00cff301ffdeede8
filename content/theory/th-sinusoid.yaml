title: 正弦波交流の表し方
prerequisites: [th-calculus]
overview: |
  ## 瞬時値を決める三つの量
  時間とともに正弦関数の形で変わる電圧や電流を**正弦波交流**という。各時刻 $t$ での値を**瞬時値**（瞬時電圧、瞬時電流）といい、小文字の $v$ や $i$ で表す。
  $$v=V_m\sin(\omega t+\theta)$$
  $V_m$ は波の高さで、**最大値**（**振幅**、波高値）という。正の山から負の谷までの $2V_m$ は**ピークピーク値**である。括弧の中の角度 $\omega t+\theta$ を**位相**（**位相角**）、その $t=0$ での値 $\theta$ を**初期位相**、位相が1秒間に増える量 $\omega$ [rad/s] を**角周波数**という。
  波形が1回繰り返す時間が**周期** $T$ [s]、1秒間の繰返しの回数が**周波数** $f=1/T$ [Hz] である。1周期の間に位相は $2\pi$ 増えるので、次の関係がある。
  $$\omega=\frac{2\pi}{T}=2\pi f$$
  ## 進みと遅れ
  ![位相差のある二つの正弦波](phase-difference)
  周波数が同じ二つの正弦波では、位相の差が時間によらず一定になる。これを**位相差**という。山が先に来るほうが**進み**、後に来るほうが**遅れ**で、グラフでは遅れた波形が右へずれる。時間のずれ $\Delta t$ は、位相差 $\varphi=\omega\Delta t$ に当たる。したがって、$\sin\omega t$ より $\Delta t$ 遅れた波形は $\sin(\omega t-\varphi)$ と書ける。位相差が零なら**同相**、$\pi$ なら**逆位相**である。
  ## 実効値
  **実効値**は、同じ抵抗に同じ平均電力を与える直流の値である。抵抗の電力は電圧の2乗に比例するので、瞬時値の2乗を1周期で平均して平方根をとる。この手順から RMS（root mean square）値ともいう。正弦波の2乗は、$x=\omega t+\theta$ とおくと
  $$v^2=V_m^2\sin^2x=\frac{V_m^2}{2}(1-\cos2x)$$
  となる。$\cos2x$ は平均すると零なので、実効値 $V$ は次のようになる。
  $$V=\sqrt{\frac{V_m^2}{2}}=\frac{V_m}{\sqrt{2}}$$
  ## 平均値と波形の指標
  正弦波をそのまま1周期で平均すると、正負が打ち消し合う。そこで交流の**平均値** $V_a$ は、絶対値（全波整流した波形）の平均で定める。$\sin x$ の積分 $-\cos x$ は、$x=0$ から $\pi$ までに 2 だけ増える。
  $$V_a=\frac{1}{\pi}\int_0^\pi V_m\sin x\,dx=\frac{2V_m}{\pi}$$
  実効値を平均値で割った比を**波形率**（フォームファクタ）、最大値を実効値で割った比を**波高率**（クレストファクタ）という。どちらも平らな方形波では 1 で、とがった波形では大きくなる。
  | 波形 | 波形率 | 波高率 |
  | 方形波 | 1 | 1 |
  | 正弦波 | 約 1.11 | 約 1.414 |
  | 三角波 | 約 1.155 | 約 1.732 |
  | 半波整流波 | 約 1.571 | 2 |
formulas:
  - name: 正弦波の瞬時値
    tex: |
      v=\sqrt{2}V\sin(\omega t+\theta)
      \omega=2\pi f=\frac{2\pi}{T}
    note: $V$ は実効値、$\theta$ は初期位相（進みが正）、$\omega$ は角周波数、$f$ は周波数、$T$ は周期。
  - name: 実効値の定義
    tex: V=\sqrt{\frac{1}{T}\int_0^Tv^2\,dt}
    note: $v$ は瞬時値、$T$ は周期。正弦波に限らず、周期的な波形に使える。
  - name: 正弦波の実効値と平均値
    tex: |
      V=\frac{V_m}{\sqrt{2}}
      V_a=\frac{2V_m}{\pi}
    note: $V_m$ は最大値、$V$ は実効値、$V_a$ は絶対値の平均。正弦波とその全波整流波で成り立つ。
pitfalls:
  - 位相を比べる前に、関数を $\sin$ か $\cos$ の一方にそろえる。$\cos\omega t=\sin(\omega t+\pi/2)$ である。
  - 最大値が実効値の $\sqrt{2}$ 倍になるのは正弦波の性質である。方形波や三角波では、定義に戻って計算する。
example:
  problem: 最大値 20 A、周波数 50 Hz の正弦波電流が、電圧より 2.5 ms 遅れて変化している。電流の実効値と、電圧に対する位相の遅れを求める。
  solution: |
    実効値は最大値を $\sqrt{2}$ で割る。
    $$I=\frac{20}{\sqrt{2}}\fallingdotseq14.1\ \mathrm{A}$$
    周期は 20 ms で、これが位相の $360^\circ$ に当たる。
    $$360^\circ\times\frac{2.5}{20}=45^\circ$$
    電圧の初期位相を零とすれば、$i=20\sin(100\pi t-\pi/4)$ と書ける。
  given: { I_m: 20, f: 50, delay: 2.5 }
  results:
    - I_m/sqrt(2)
    - 360*f*delay/1000
mnemonic:
  phrase: 形はいい位置、高さはいよいよ
  meaning: 正弦波の波「形」率は 1.11（いい・いち）、波「高」率は 1.414（いよいよ）である。
questions:
  - id: expression-from-waveform
    form: symbolic
    difficulty: 1
    tags: [フェーザ計算]
    needsPaper: false
    figure: shifted-wave
    stem: 実効値 $V$、周期 $T$ の正弦波電圧が、図のように時刻 $t=T/6$ で負から正へ変わる。この電圧の瞬時値 $v$ を表す式はどれか。
    given: { V: 2.3, T: 1.7, t: 0.55 }
    steps: |
      computeShape(x) = sin(2*pi*(x - T/6)/T)
      computeSquare(x) = computeShape(x)^2
      amplitude = V/sqrt(integrate(computeSquare, 0, T)/T)
    position: 5
    answer:
      text: $\sqrt{2}V\sin\left(\frac{2\pi t}{T}-\frac{\pi}{3}\right)$
      value: amplitude*computeShape(t)
      why: |
        最大値は実効値の $\sqrt{2}$ 倍、角周波数は $2\pi/T$ である。図の波形は、原点から立ち上がる正弦波を右へ $T/6$ だけずらしたものなので、$t$ を $t-T/6$ に置き換える。位相は
        $$\frac{2\pi}{T}\left(t-\frac{T}{6}\right)=\frac{2\pi t}{T}-\frac{\pi}{3}$$
        となり、$\pi/3$ の遅れである。
        符号に迷ったら $t=0$ を入れてみるとよい。$\sin(-\pi/3)$ は負であり、図の波形が負の値から始まっていることと合う。
    wrong:
      - text: $\sqrt{2}V\sin\left(\frac{2\pi t}{T}+\frac{\pi}{3}\right)$
        why: 右へのずれを進みと取り違えている。この式の波形は、$t=-T/6$ で負から正へ変わる。
      - text: $\sqrt{2}V\sin\left(\frac{2\pi t}{T}+\frac{\pi}{6}\right)$
        why: 1周期を $\pi$ として時間を位相に直し、さらに遅れを進みと取り違えている。
      - text: $\sqrt{2}V\sin\left(\frac{2\pi t}{T}-\frac{\pi}{6}\right)$
        why: $T/6$ をそのまま $\pi/6$ に読み替えている。1周期は $2\pi$ なので、その6分の1は $\pi/3$ である。
      - text: $V\sin\left(\frac{2\pi t}{T}+\frac{\pi}{3}\right)$
        why: 実効値をそのまま振幅とし、位相の符号も逆にしている。瞬時値の式の係数は最大値である。
  - id: rectified-average-to-peak
    form: blanks
    difficulty: 1
    tags: [ひずみ波]
    needsPaper: true
    stem: |
      正弦波電圧を損失なく全波整流したところ、その平均値は 180 V であった。平均値に (ア) を掛けると実効値が得られ、その値は約 (イ) である。また、この電圧の最大値は約 (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 波形率　(イ) 200 V　(ウ) 283 V
      why: |
        全波整流した正弦波の平均値は、最大値 $V_m$ の $2/\pi$ 倍である。ここから最大値と実効値が順に求まる。
        $$V_m=\frac{\pi}{2}\times180\fallingdotseq283\ \mathrm{V}$$
        $$V=\frac{V_m}{\sqrt{2}}\fallingdotseq200\ \mathrm{V}$$
        実効値を平均値で割った比が波形率で、正弦波では $\pi/(2\sqrt{2})\fallingdotseq1.11$ である。$180\times1.11$ からも同じ実効値を得る。整流形の計器は、平均値に応じた振れをこの倍率で実効値の目盛に直している。
    wrong:
      - text: (ア) 波高率　(イ) 255 V　(ウ) 283 V
        why: 平均値に波高率 1.414 を掛けている。波高率は、実効値から最大値を求めるときの倍率である。
      - text: (ア) 波形率　(イ) 255 V　(ウ) 360 V
        why: 名称は正しいが、波形率の値を $\sqrt{2}$ としている。正弦波の波形率は約1.11である。
      - text: (ア) 波高率　(イ) 255 V　(ウ) 360 V
        why: 平均値から実効値へも、実効値から最大値へも $\sqrt{2}$ 倍している。波高率を使うのは後者である。
      - text: (ア) 波高率　(イ) 200 V　(ウ) 283 V
        why: 数値は正しいが、名称が違う。波高率は最大値を実効値で割った比を指す。
terms:
  - id: form-factor
    core: true
    sentence: 交流の電圧や電流について、実効値を平均値（絶対値の平均）で割った比を [[1]] という。
    answer: 波形率
    aliases: [フォームファクタ, form factor]
    distractors: [波高率, ひずみ率, 脈動率, 通流率]
    note: 正弦波では約 1.11、方形波では 1 である。
  - id: crest-factor
    core: true
    sentence: 周期的に変化する電圧や電流の最大値が、実効値の何倍であるかを表す値を [[1]] という。
    answer: 波高率
    aliases: [クレストファクタ, crest factor, ピークファクタ]
    distractors: [波形率, ひずみ率, 脈動率, 変調率]
    note: 正弦波では $\sqrt{2}$、三角波では $\sqrt{3}$ である。
figures:
  phase-difference:
    alt: 原点から立ち上がる最大値Vmの正弦波v1と、それより位相がφだけ遅れて右にずれた正弦波v2。
    draw:
      - plot: [45, 20, 240, 150]
        x: [0, 7.6]
        y: [-1.2, 1.6]
        xLabel: $\omega t$
        yLabel: $v$
        yTicks: [[-1, '$-V_m$'], 0, [1, '$V_m$']]
        draw:
          - { line: [0, 1, 1.571, 1], dashed: true, weight: thin, color: muted }
          - { curve: 'sin(x)', domain: [0, 7.3], color: accent }
          - { curve: '0.7*sin(x - 1.1)', domain: [0, 7.3], color: orange }
          - { line: [1.571, 1, 1.571, 1.32], weight: thin, color: muted }
          - { line: [2.671, 0.7, 2.671, 1.32], weight: thin, color: muted }
          - { dimension: [1.571, 1.22, 2.671, 1.22], label: '$\varphi$', side: top }
          - { note: [6.6, 0.8], text: '$v_1$', color: accent }
          - { note: [4.7, 0.7], text: '$v_2$（遅れ）', color: orange }
  shifted-wave:
    alt: 時刻零では負の値をとり、時刻T/6で負から正へ変わる周期Tの正弦波電圧の波形。
    draw:
      - plot: [30, 20, 255, 145]
        x: [0, 1.65]
        y: [-1.2, 1.6]
        xLabel: $t$
        yLabel: $v$
        yTicks: [0]
        draw:
          - { curve: 'sin(2*pi*(x - 1/6))', domain: [0, 1.58] }
          - { dot: [0.1667, 0], label: '$T/6$', side: bottom-right }
          - { line: [0.4167, 1, 0.4167, 1.32], weight: thin, color: muted }
          - { line: [1.4167, 1, 1.4167, 1.32], weight: thin, color: muted }
          - { dimension: [0.4167, 1.22, 1.4167, 1.22], label: '$T$', side: top }
