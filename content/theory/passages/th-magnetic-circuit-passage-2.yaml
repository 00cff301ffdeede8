title: 三脚鉄心による傾きの検出
topics: [th-magnetic-circuit, th-mutual-inductance, th-motional-emf]
text: |
  図のように、三脚鉄心の上で鉄片がわずかに傾き、ギャップ長が左脚で $\delta-x$、中央脚で $\delta$、右脚で $\delta+x$（$0<x<\delta$）になっている。各ギャップは断面積 $S$、透磁率 $\mu_0$ で、その中の磁界は一様とする。鉄の磁気抵抗、漏れ磁束及び巻線の抵抗は無視する。
  ![](tilt-sensor)
  中央脚の巻数 $N_1$ の一次コイルから見た磁気抵抗は [[1]] である。このコイルに直流電流 $I$ を流すと、左右のギャップには等しい磁位差 $[[2]]\times N_1I$ が加わるので、左脚の磁束は $[[3]]\times\mu_0SN_1I$ となる。
  左右の脚には巻数 $N_2$ のコイルが一つずつあり、$x=0$ のときに起電力が打ち消し合うよう直列につないで二次回路とする。一次コイルと二次回路の間の相互インダクタンスの大きさは $[[4]]\times\mu_0SN_1N_2$ である。一次コイルに実効値 $V$ の正弦波電圧を加えると、開放した二次回路には実効値 $xN_2V/(\delta N_1)$ の電圧が現れ、これから傾きが分かる。$V$ と周波数を保ったまま $x$ を大きくすると、[[5]]。
samples: { delta: 1.3, x: 0.45, S: 1.7, mu_0: 0.9, N_1: 5, N_2: 3, I: 1.1 }
steps: |
  leftReluctance = (delta - x)/(mu_0*S)
  centerReluctance = delta/(mu_0*S)
  rightReluctance = (delta + x)/(mu_0*S)
  meshFlux = lusolve([[leftReluctance + centerReluctance, centerReluctance], [centerReluctance, rightReluctance + centerReluctance]], [N_1*I, N_1*I])
  leftFlux = meshFlux[1, 1]
  rightFlux = meshFlux[2, 1]
  mutualInductance = N_2*(leftFlux - rightFlux)/I
blanks:
  - kind: formula
    answer:
      text: $\frac{3\delta^2-x^2}{2\mu_0S\delta}$
      value: N_1*I/(leftFlux + rightFlux)
      why: |
        中央脚の磁束は左右に分かれて戻る。左右のギャップの並列値を $R_p$ とすると、これに中央のギャップが直列になる。
        $$R_p=\frac{(\delta-x)(\delta+x)}{\mu_0S\times2\delta}=\frac{\delta^2-x^2}{2\mu_0S\delta}$$
        $$R_m=\frac{\delta}{\mu_0S}+R_p=\frac{3\delta^2-x^2}{2\mu_0S\delta}$$
    wrong:
      - text: $\frac{\delta^2-x^2}{2\mu_0S\delta}$
        why: 左右のギャップの並列値である。直列に入る中央のギャップが抜けている。
      - text: $\frac{3\delta}{\mu_0S}$
        why: 三つのギャップをすべて直列として足している。左右の脚は並列である。
  - kind: formula
    answer:
      text: $\frac{\delta^2-x^2}{3\delta^2-x^2}$
      value: leftFlux*leftReluctance/(N_1*I)
      why: |
        直列回路の分圧と同じく、起磁力は磁気抵抗の比に分かれる。左右のギャップの並列値と中央のギャップの磁気抵抗の比は $(\delta^2-x^2):2\delta^2$ なので、左右のギャップの磁位差は
        $$U=\frac{\delta^2-x^2}{3\delta^2-x^2}N_1I$$
        である。$x=0$ なら起磁力の $1/3$ になる。
    wrong:
      - text: $\frac{2\delta^2}{3\delta^2-x^2}$
        why: 中央のギャップが受け持つ磁位差の割合である。
      - text: $\frac{\delta-x}{3\delta}$
        why: 三つのギャップを直列とみて、起磁力を長さの比で左のギャップに配った値である。
  - kind: formula
    answer:
      text: $\frac{\delta+x}{3\delta^2-x^2}$
      value: leftFlux/(mu_0*S*N_1*I)
      why: |
        左のギャップの磁位差 $U$ を、その磁気抵抗 $(\delta-x)/(\mu_0S)$ で割る。$\delta^2-x^2=(\delta-x)(\delta+x)$ を使って約分する。
        $$\Phi_1=\frac{\mu_0SU}{\delta-x}=\frac{\delta+x}{3\delta^2-x^2}\mu_0SN_1I$$
        ギャップの短い左脚のほうに、多くの磁束が通る。
    wrong:
      - text: $\frac{\delta-x}{3\delta^2-x^2}$
        why: 右脚の磁束の係数である。磁束は磁気抵抗の逆比に分かれる。
      - text: $\frac{1}{\delta-x}$
        why: 起磁力の全部が左のギャップに加わるとしている。中央のギャップも磁位差を受け持つ。
  - kind: formula
    answer:
      text: $\frac{2x}{3\delta^2-x^2}$
      value: mutualInductance/(mu_0*S*N_1*N_2)
      why: |
        右脚の磁束 $\Phi_2$ は、左脚の磁束 $\Phi_1$ の式で $x$ の符号を変えたものである。二つのコイルは打ち消し合う向きなので、二次回路の鎖交磁束は $N_2(\Phi_1-\Phi_2)$ になる。これを $I$ で割る。
        $$M=\frac{(\delta+x)-(\delta-x)}{3\delta^2-x^2}\times\mu_0SN_1N_2$$
        分子は $2x$ で、傾きがなければ $M=0$ である。
    wrong:
      - text: $\frac{2\delta}{3\delta^2-x^2}$
        why: 左右の磁束の和をとっている。起電力が加わり合うようにつないだ場合の係数である。
      - text: $\frac{2x}{\delta^2-x^2}$
        why: 中央のギャップを無視して求めた左右の磁束の差である。
  - kind: word
    answer:
      text: 一次コイルの電流は減る
      why: |
        抵抗のないコイルに交流電圧を加えると、中央脚の磁束 $\Phi$ は電圧、周波数、巻数だけで決まる。電流は、その磁束を通すのに必要なだけ流れる。
        $$N_1i=R_m\Phi$$
        $x$ が増えると左右のギャップの並列値が下がり、一次コイルから見た磁気抵抗 $R_m$ が小さくなるので、電流 $i$ は減る。
    wrong:
      - text: 中央脚の磁束は増える
        why: 電流を一定に保つ場合の変化である。電圧が一定なら、中央脚の磁束は磁気抵抗が変わっても一定である。
      - text: 一次コイルの電流は増える
        why: 広がる右のギャップだけを見ている。並列の磁路では狭まる側の効果が勝ち、合成の磁気抵抗は下がる。
figures:
  tilt-sensor:
    alt: 脚を上に向けた三脚鉄心の上に、左下がりに傾いた鉄片がある。ギャップ長は左からδ−x、δ、δ+xで、中央脚に巻数N1、左右の脚に巻数N2のコイルがある。
    draw:
      - { path: 'M60 80H88V150H146V80H174V150H232V80H260V178H60Z', fill: tint, color: muted }
      - { polygon: [58, 38, 258, 20, 260, 44, 60, 62], fill: tint, color: muted }
      - { note: [110, 18], text: 鉄片 }
      - { dot: [159, 41] }
      - group: [57, 100]
        repeat: 3
        step: [86, 0]
        draw:
          - { path: 'M0 0L34 5M0 10L34 15M0 20L34 25M0 30L34 35', color: accent }
      - { note: [42, 118], text: '$N_2$' }
      - { note: [128, 118], text: '$N_1$' }
      - { note: [278, 118], text: '$N_2$' }
      - { dimension: [74, 61, 74, 80] }
      - { note: [56, 71], text: '$\delta-x$', align: right }
      - { dimension: [160, 53, 160, 80], label: '$\delta$', side: right }
      - { dimension: [246, 45.5, 246, 80], label: '$\delta+x$', side: right }
      - { note: [160, 164], text: 三脚鉄心 }
