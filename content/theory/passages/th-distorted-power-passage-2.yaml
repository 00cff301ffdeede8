title: 半周期の後半だけ通電する抵抗負荷
topics: [th-distorted-power, th-fourier]
text: |
  正弦波電圧 $v=V_m\sin\theta$（$\theta=\omega t$）の電源に、損失のない半導体スイッチを通して抵抗負荷をつなぐ。スイッチは各半周期の後半だけ導通し、電流 $i$ は図のように、$\pi/2<\theta<\pi$ と $3\pi/2<\theta<2\pi$ で $I_m\sin\theta$、その他の区間で零となる。
  ![](waveform)
  $i$ をフーリエ級数に展開したときの基本波を
  $$i_1=a_1\cos\theta+b_1\sin\theta$$
  と書くと、$a_1=[[1]]$、$b_1=I_m/2$ である。負荷が抵抗であっても、電流の基本波は電源の電圧と同相にならない。
  電源が供給する有効電力は、瞬時電力 $vi$ の1周期の平均であり、$P=[[2]]$ となる。一方、電源の電圧の実効値と、高調波を含む電流全体の実効値から求めた皮相電力は $S=[[3]]$ であり、総合力率 $P/S$ は 1 より小さい。
  また、$i$ に含まれるすべての高調波を合わせた電流 $i-i_1$ の実効値は [[4]] であり、その成分は [[5]] からなる。
samples: { V_m: 2.3, I_m: 1.7 }
steps: |
  computeMean(f) = (integrate(f, pi/2, pi) + integrate(f, 3*pi/2, 2*pi))/(2*pi)
  a_1 = 2*computeMean(f(x) = I_m*sin(x)*cos(x))
  b_1 = 2*computeMean(f(x) = I_m*sin(x)^2)
  meanPower = computeMean(f(x) = V_m*sin(x)*I_m*sin(x))
  rmsCurrent = sqrt(computeMean(f(x) = (I_m*sin(x))^2))
  rmsVoltage = sqrt(integrate(f(x) = (V_m*sin(x))^2, 0, 2*pi)/(2*pi))
  computeFundamental(x) = a_1*cos(x) + b_1*sin(x)
  offIntegral = integrate(f(x) = computeFundamental(x)^2, 0, pi/2)
  onIntegral = integrate(f(x) = (I_m*sin(x) - computeFundamental(x))^2, pi/2, pi)
  harmonicCurrent = sqrt((offIntegral + onIntegral)/pi)
blanks:
  - kind: formula
    answer:
      text: $-\frac{I_m}{\pi}$
      value: a_1
      why: |
        波形は半波対称なので、半周期のうち電流が流れる区間を積分して2倍する。
        $$a_1=\frac{2}{\pi}\int_{\pi/2}^{\pi}I_m\sin\theta\cos\theta\,d\theta$$
        $2\sin\theta\cos\theta=\sin2\theta$ で、その積分は $-(\cos2\theta)/2$ である。
        $$a_1=-\frac{I_m}{2\pi}(\cos2\pi-\cos\pi)=-\frac{I_m}{\pi}$$
        $-\cos\theta$ は $\sin\theta$ より $90^\circ$ 遅れた波なので、基本波は遅れ電流になる。
    wrong:
      - text: $\frac{I_m}{\pi}$
        why: 各半周期の前半だけ通電する場合の $a_1$ である。$\sin2\theta$ の積分で負号を落としても、この値になる。
      - text: $-\frac{I_m}{2\pi}$
        why: $a_1$ の積分で、正の半波の分しか数えていない。負の半波からも同じ値が加わる。
  - kind: formula
    answer:
      text: $\frac{V_mI_m}{4}$
      value: meanPower
      why: |
        電圧は $\sin\theta$ の項だけなので、電流のうち $\cos\theta$ の項や高調波との積は、平均すると零になる。残るのは同相の成分 $b_1\sin\theta$ との積で、$\sin^2\theta$ の平均は $1/2$ である。
        $$P=\frac{V_mb_1}{2}=\frac{V_mI_m}{4}$$
        常に導通させたときの電力のちょうど半分になる。
    wrong:
      - text: $\frac{V_mI_m}{2}$
        why: スイッチを常に導通させたときの電力である。振幅の積 $V_mb_1$ を 2 で割り忘れても、この値になる。
      - text: $\frac{V_mI_m}{2\pi}$
        why: 電圧と $90^\circ$ ずれた成分の振幅 $|a_1|$ を使っている。これは基本波の無効電力である。
  - kind: formula
    answer:
      text: $\frac{V_mI_m}{2\sqrt{2}}$
      value: rmsVoltage*rmsCurrent
      why: |
        電流全体の実効値 $I$ は、波形を2乗して半周期で平均すれば求まる。
        $$I^2=\frac{1}{\pi}\int_{\pi/2}^{\pi}I_m^2\sin^2\theta\,d\theta=\frac{I_m^2}{4}$$
        電源の電圧は正弦波なので、実効値は $V_m/\sqrt{2}$ である。
        $$S=\frac{V_m}{\sqrt{2}}\cdot\frac{I_m}{2}=\frac{V_mI_m}{2\sqrt{2}}$$
        総合力率は $1/\sqrt{2}\fallingdotseq0.707$ となる。
    wrong:
      - text: $\frac{V_mI_m}{4\pi}\sqrt{\pi^2+4}$
        value: rmsVoltage*hypot(a_1, b_1)/sqrt(2)
        why: 電流の基本波の実効値だけで求めた皮相電力である。これで有効電力を割ると、基本波力率の 0.844 になる。
      - text: $\frac{V_mI_m}{\sqrt{2}}$
        why: 電圧だけを実効値に直し、電流には最大値 $I_m$ をそのまま使っている。
  - kind: formula
    answer:
      text: $I_m\sqrt{\frac{1}{8}-\frac{1}{2\pi^2}}$
      value: harmonicCurrent
      why: |
        基本波の実効値 $I_1$ の2乗は、振幅の2乗の半分である。
        $$I_1^2=\frac{a_1^2+b_1^2}{2}=\Bigl(\frac{1}{2\pi^2}+\frac{1}{8}\Bigr)I_m^2$$
        直流分はないので、全体の実効値の2乗 $I^2=I_m^2/4$ からこれを引けば、高調波の分が残る。
        $$I_h=\sqrt{I^2-I_1^2}=I_m\sqrt{\frac{1}{8}-\frac{1}{2\pi^2}}$$
        ひずみ率 $I_h/I_1$ は約 65% である。
    wrong:
      - text: $I_m\sqrt{\frac{1}{8}+\frac{1}{2\pi^2}}$
        value: hypot(a_1, b_1)/sqrt(2)
        why: 基本波の実効値である。高調波の実効値は、全体の実効値の2乗からこの2乗を引いて求める。
      - text: $I_m\sqrt{\frac{1}{4}-\frac{1}{2\pi^2}}$
        why: 全体から基本波の cos の項だけを除いている。sin の項の分 $b_1^2/2$ も引く必要がある。
  - kind: word
    answer:
      text: 奇数次だけ
      why: |
        この電流は、半周期ずらすと正負がちょうど反転する半波対称の波形である。
        $$i(\theta+\pi)=-i(\theta)$$
        偶数次の正弦波は半周期ずらしても符号が変わらないので、係数の積分が前後の半周期で打ち消し合う。残るのは奇数次だけである。
    wrong:
      - text: 偶数次だけ
        why: 全波整流波のように、半周期ごとに同じ符号で繰り返す波形の場合である。
      - text: 奇数次と偶数次
        why: 正負の半波で導通する角が異なる場合である。原点について対称でないことは cos の項を生むが、偶数次は生まない。
figures:
  waveform:
    alt: 電流iの波形。破線の正弦波のうち、2分のπからπまでと、2分の3πから2πまでの部分だけが流れ、その他の区間は零である。
    draw:
      - plot: [44, 20, 240, 130]
        x: [0, 4.2]
        y: [-1.2, 1.2]
        xLabel: $\theta$
        yLabel: $i$
        xTicks: [[1, '$\pi/2$']]
        yTicks: [[1, '$I_m$'], 0, [-1, '$-I_m$']]
        draw:
          - { curve: 'sin(pi*x/2)', domain: [0, 4], dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 1, 0, 1, 1], color: accent, weight: thick }
          - { curve: 'sin(pi*x/2)', domain: [1, 2], weight: thick }
          - { line: [2, 0, 3, 0, 3, -1], color: accent, weight: thick }
          - { curve: 'sin(pi*x/2)', domain: [3, 4], weight: thick }
          - { note: [2.14, 0.2], text: '$\pi$', small: true }
          - { note: [3, 0.24], text: '$3\pi/2$', small: true }
          - { note: [4, 0.22], text: '$2\pi$', small: true }
