title: 正弦波交流の表し方
figure: phase-difference
overview: |
  正弦波交流の**瞬時値**は、**最大値** $V_m$、**角周波数** $\omega$、**初期位相** $\theta$ の三つで決まる。
  $$v=V_m\sin(\omega t+\theta)$$
  1周期 $T$ の間に位相は $2\pi$ 進むので、周波数を $f$ として $\omega=2\pi f=2\pi/T$ である。$\theta$ が正なら波形は左へずれて位相が**進み**、負なら右へずれて**遅れ**る。時間のずれ $\Delta t$ は、位相差 $\omega\Delta t$ に当たる。
  **実効値**は、同じ抵抗に同じ平均電力を与える直流の値で、瞬時値の2乗を1周期で平均して平方根をとる。$\sin^2x=(1-\cos2x)/2$ の平均は $1/2$ なので
  $$V=\frac{V_m}{\sqrt{2}}$$
  となる。**平均値**は、1周期では正負が打ち消し合うため、絶対値の平均で定める。$\sin x$ の積分 $-\cos x$ は、$0$ から $\pi$ までに2だけ増える。
  $$V_a=\frac{1}{\pi}\int_0^\pi V_m\sin x\,dx=\frac{2V_m}{\pi}$$
  これらの比は、波形の特徴を表す指標になる。
  | 名称 | 定義 | 正弦波 |
  | 波形率 | 実効値÷平均値 | 約1.11 |
  | 波高率 | 最大値÷実効値 | 約1.414 |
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
