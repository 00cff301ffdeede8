title: 三角波との比較で積をつくる電力計
topics: [th-power-measurement, th-errors]
text: |
  単相負荷の電圧 $v$ と電流 $i$ から、信号 $v_1=kv$、$v_2=ri$ をつくる（$k$、$r$ は正の定数）。図のように $v_1$ を最大値 $V_T$ の正負対称の三角波と比べ、$v_1$ のほうが高い間は $v_2$ を、低い間は $-v_2$ を出力する。$|v_1|<V_T$ であり、三角波の1周期の間、$v_1$ と $v_2$ は一定とみなせる。
  ![](waveforms)
  三角波の1周期のうち $v_2$ が出力される時間の割合は [[1]] であるから、その1周期での出力の平均は [[2]] となる。
  負荷の電圧と電流を、実効値 $V$、$I$、角周波数 $\omega$ の正弦波とし、電流は電圧より $\varphi$ だけ遅れているとする。出力から三角波の周波数以上の成分を除くと、負荷の有効電力に比例する直流分 [[3]] と、角周波数 $2\omega$ で振幅が [[4]] の交流分が残る。この直流分を電力の測定値に換算する。
  電流の検出回路に遅れがあり、$v_2$ の位相だけがさらに微小な角 $\delta$ [rad] 遅れると、測定値の誤差率は、$\delta$ の1次までの近似で [[5]] となる。
samples: { v_1: 0.83, v_2: 1.3, V_T: 2.9, k: 0.6, r: 0.45, V: 1.7, I: 2.3, phi: 0.55, delta: 0.02 }
steps: |
  dutyRatio = findRoot(f(x) = -V_T + 2*V_T*x - v_1, 0, 1)
  computeOutput(angle, lag) = k*sqrt(2)*V*sin(angle)*r*sqrt(2)*I*sin(angle - lag)/V_T
  computeMean(lag) = (computeOutput(0.3, lag) + computeOutput(0.3 + pi/2, lag))/2
  dcOutput = integrate(g(x) = computeOutput(x, phi), 0, 2*pi)/(2*pi)
  rippleAmplitude = sqrt(integrate(h(x) = (computeOutput(x, phi) - dcOutput)^2, 0, 2*pi)/pi)
blanks:
  - kind: formula
    answer:
      text: $\frac{V_T+v_1}{2V_T}$
      value: dutyRatio
      why: 三角波は $-V_T$ から $V_T$ までの幅 $2V_T$ を一定の速さで往復する。そのうち $v_1$ より低い範囲の幅は $V_T+v_1$ なので、時間の割合は二つの幅の比になる。$v_1=0$ ならちょうど半分である。
    wrong:
      - text: $\frac{V_T-v_1}{2V_T}$
        why: 三角波のほうが高く、$-v_2$ が出力される時間の割合である。
      - text: $\frac{v_1}{V_T}$
        why: 三角波が零と $V_T$ の間を往復する場合の時間の割合である。
  - kind: formula
    answer:
      text: $\frac{v_1v_2}{V_T}$
      value: dutyRatio*v_2 - (1 - dutyRatio)*v_2
      why: |
        $v_2$ が出力される割合を $D$ とすると、残りの $1-D$ は $-v_2$ が出力される。
        $$Dv_2-(1-D)v_2=(2D-1)v_2$$
        $2D-1=v_1/V_T$ なので、平均は二つの信号の積に比例する。これが時分割乗算である。
    wrong:
      - text: $\frac{v_1v_2}{2V_T}$
        why: $v_2$ の期間が延びる分だけを数えている。$-v_2$ の期間も同じだけ縮むので、平均はこの2倍になる。
      - text: $\frac{(V_T+v_1)v_2}{2V_T}$
        why: $v_1$ のほうが低い間の出力を、$-v_2$ ではなく零とした場合の平均である。
  - kind: formula
    answer:
      text: $\frac{krVI\cos\varphi}{V_T}$
      value: dcOutput
      why: |
        平均した出力は $krvi/V_T$ である。$v=\sqrt{2}V\sin\omega t$、$i=\sqrt{2}I\sin(\omega t-\varphi)$ の積を和に直す。
        $$vi=VI\cos\varphi-VI\cos(2\omega t-\varphi)$$
        時間によらない第1項に $kr/V_T$ を掛けたものが直流分である。
    wrong:
      - text: $\frac{krVI\cos\varphi}{2V_T}$
        why: $V$ と $I$ を最大値として扱っている。実効値なら、二つの $\sqrt{2}$ の積が $1/2$ を打ち消す。
      - text: $\frac{2krVI\cos\varphi}{V_T}$
        why: 最大値どうしの積 $2VI$ を使い、正弦の積を和に直すときの $1/2$ を落としている。
  - kind: formula
    answer:
      text: $\frac{krVI}{V_T}$
      value: rippleAmplitude
      why: 瞬時電力 $vi$ のうち角周波数 $2\omega$ で変わる項は $-VI\cos(2\omega t-\varphi)$ で、その振幅は力率によらず皮相電力 $VI$ に等しい。出力の交流分の振幅は、これに $kr/V_T$ を掛けた値である。
    wrong:
      - text: $\frac{krVI\sin\varphi}{V_T}$
        why: 無効電力に比例する量である。力率が1の負荷でも、瞬時電力は脈動する。
      - text: $\frac{2krVI}{V_T}$
        why: 交流分の山から谷までの幅である。振幅はその半分になる。
  - kind: formula
    answer:
      text: $-\delta\tan\varphi$
      value: delta*differentiate(computeMean, phi)/dcOutput
      why: |
        測定値は $\cos(\varphi+\delta)$ に比例する。加法定理で展開し、$\cos\delta\fallingdotseq1$、$\sin\delta\fallingdotseq\delta$ とする。
        $$\cos(\varphi+\delta)\fallingdotseq\cos\varphi-\delta\sin\varphi$$
        変化分 $-\delta\sin\varphi$ を $\cos\varphi$ で割ると誤差率になる。力率が低いほど誤差は大きい。
    wrong:
      - text: $-\delta\sin\varphi$
        why: 誤差を皮相電力で割った値である。誤差率は、真の有効電力で割る。
      - text: $\delta\tan\varphi$
        why: 電圧の信号が遅れて位相差が縮む場合の誤差率である。電流の信号が遅れると位相差は広がる。
figures:
  waveforms:
    alt: 上はプラスVTとマイナスVTの間を往復する三角波と、一定の信号v1。下は出力で、三角波がv1より低い間はv2、高い間はマイナスv2になる。
    draw:
      - plot: [50, 20, 230, 90]
        x: [0, 8.6]
        y: [-1.2, 1.3]
        xLabel: $t$
        yTicks: [[-1, '$-V_T$'], [0.4, '$v_1$'], [1, '$V_T$']]
        draw:
          - { line: [0, -1, 2, 1, 4, -1, 6, 1, 8, -1] }
          - { line: [0, 0.4, 8, 0.4], color: blue }
      - plot: [50, 150, 230, 66]
        x: [0, 8.6]
        y: [-1.3, 1.4]
        xLabel: $t$
        yLabel: 出力
        yTicks: [[-1, '$-v_2$'], [1, '$v_2$']]
        draw:
          - { line: [0, 1, 1.4, 1, 1.4, -1, 2.6, -1, 2.6, 1, 5.4, 1, 5.4, -1, 6.6, -1, 6.6, 1, 8, 1], color: accent, weight: thick }
