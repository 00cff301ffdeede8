title: 電動機の速度調節器の設計
topics: [mc-pid, mc-step-response]
text: |
  慣性モーメント $J$ の回転体を駆動する電動機の角速度を、図のように比例ゲイン $K_P$、積分時間 $T_I$ のPI調節器で制御する。電動機のトルクは調節器の出力に遅れなく一致し、摩擦は無視できるものとする。
  ![](speed-loop)
  閉ループ系の特性方程式を $s^2+2\zeta\omega_ns+\omega_n^2=0$ の形に整理すると、固有角周波数は $\omega_n=[[1]]$ となる。調節器の二つの定数を選べば特性根の位置を指定でき、例えば特性根を $s=-\alpha$（$\alpha>0$）の重根とするには、$K_P=2J\alpha$、$T_I=[[2]]$ とすればよい。
  このように設計すると特性根は実数になるが、目標値を小さくステップ状に変えたときの角速度には行過ぎが生じる。これは、目標値から角速度までの伝達関数が、特性根よりも原点に近い位置に [[3]] をもつためである。比例動作を偏差ではなく角速度の検出値だけに働かせる構成に改めると、[[3]] がなくなって行過ぎは生じない。このとき、負荷トルクが急に増えた場合の角速度の落ち込みは、変更の前と比べて [[4]]。
  また、目標値を大きく変えてトルクが上限に達すると、その間も偏差が積分され続け、目標値を過ぎてもトルクがすぐには下がらない。この現象を [[5]] といい、トルクを制限している間は積分を止めるなどして防ぐ。
samples: { J: 1.3, K_P: 2.9, T_I: 0.7, alpha: 1.9 }
steps: |
  loopGain(s, gain, resetTime) = gain*(1 + 1/(resetTime*s))/(J*s)
  closedLoopPoles = eigs([[-K_P/J, K_P/(J*T_I)], [-1, 0]]).values
  naturalFrequency = sqrt(abs(closedLoopPoles[1]*closedLoopPoles[2]))
  characteristicResidual(resetTime) = 1 + loopGain(-alpha, 2*J*alpha, resetTime)
  placedIntegralTime = findRoot(characteristicResidual, 0.05, 20)
blanks:
  - kind: formula
    answer:
      text: $\sqrt{\frac{K_P}{JT_I}}$
      value: naturalFrequency
      why: |
        一巡伝達関数に1を加えて零とおく。
        $$1+\frac{K_P(T_Is+1)}{JT_Is^2}=0$$
        両辺に $s^2$ を掛ける。
        $$s^2+\frac{K_P}{J}s+\frac{K_P}{JT_I}=0$$
        定数項が $\omega_n^2$ に当たるので、その平方根が固有角周波数である。
    wrong:
      - text: $\sqrt{\frac{K_PT_I}{J}}$
        why: 積分動作の項を $T_I/s$ としている。積分時間は分母に入り、短いほど動作が強い。
      - text: $\frac{K_P}{2J}$
        why: 特性方程式の $s$ の係数の半分で、$\omega_n$ ではなく $\zeta\omega_n$ に当たる。
  - kind: formula
    answer:
      text: $\frac{2}{\alpha}$
      value: placedIntegralTime
      why: |
        極配置法では、望む根をもつ式 $(s+\alpha)^2=s^2+2\alpha s+\alpha^2$ と、特性方程式の係数を比べる。$s$ の係数から $K_P=2J\alpha$ が得られ、定数項からは
        $$\frac{K_P}{JT_I}=\alpha^2$$
        $$T_I=\frac{2J\alpha}{J\alpha^2}=\frac{2}{\alpha}$$
        となる。
    wrong:
      - text: $\frac{\alpha}{2}$
        why: 積分時間の逆数 $1/T_I$ の値である。$\alpha$ は時間の逆数の次元をもつ。
      - text: $\frac{1}{J\alpha^2}$
        why: 積分動作の項に $K_P$ を掛け忘れ、特性方程式の定数項を $1/(JT_I)$ としている。
  - kind: word
    answer:
      text: 零点
      why: |
        目標値から角速度までの伝達関数は
        $$W(s)=\frac{2\alpha s+\alpha^2}{(s+\alpha)^2}$$
        で、分子を零にする $s=-\alpha/2$ が**零点**である。単位ステップ応答は $1+(\alpha t-1)e^{-\alpha t}$ となり、$t>1/\alpha$ で1を超える。比例動作を検出値だけに働かせる（I-P制御）と分子は $\alpha^2$ だけになり、臨界制動の応答になる。
    wrong:
      - text: 代表根
        why: 特性根のうち虚軸に最も近いものである。この系の特性根は $-\alpha$ の重根のほかにない。
      - text: 分離点
        why: ゲインを変えたときに根軌跡が実軸を離れる点で、伝達関数がもつ因数のことではない。
  - kind: word
    answer:
      text: 変わらない
      why: 変更で失われるのは、目標値が比例動作を通る経路だけである。角速度からトルクへ戻る経路には比例動作も積分動作も残るので、外乱である負荷トルクへの応答は**変わらない**。目標値への応答だけを変えるという点で、2自由度制御の考え方に当たる。
    wrong:
      - text: 大きくなる
        why: 目標値への立上りは遅くなるが、角速度の低下には比例動作が元どおり直ちに働く。
      - text: 小さくなる
        why: 行過ぎが消えるのは目標値の経路が変わるからで、ループのゲインや減衰が増したわけではない。
  - kind: word
    answer:
      text: ワインドアップ
      why: 操作量が飽和している間に積分値が過大にたまる現象を**ワインドアップ**（リセットワインドアップ）という。たまった値は偏差の符号が逆にならないと減らないので、大きな行過ぎが生じる。
    wrong:
      - text: サイクリング
        why: オンオフ制御などで、制御量が目標値の上下を周期的に変動し続けることである。
      - text: オフセット
        why: 比例動作だけの制御で残る定常偏差であり、積分動作があればなくなる。
figures:
  speed-loop:
    alt: 目標値と角速度の差がPI調節器に入り、その出力のトルクが伝達関数1/(Js)の回転体に加わる。角速度はそのまま負帰還される。
    draw:
      - { arrow: [0, 50, 30, 50] }
      - { note: [14, 20], text: 目標値, small: true }
      - { junction: [37, 50], label: '$-$', side: bottom-right }
      - { note: [25, 38], text: '$+$', small: true }
      - { arrow: [44, 50, 64, 50] }
      - { box: [64, 22, 124, 56], text: '$K_P\Bigl(1+\dfrac{1}{T_Is}\Bigr)$', fill: tint, color: accent }
      - { arrow: [188, 50, 236, 50], label: トルク, side: top, small: true }
      - { box: [236, 24, 36, 52], text: '$\dfrac{1}{Js}$' }
      - { arrow: [272, 50, 314, 50] }
      - { note: [298, 33], text: 角速度, small: true }
      - { dot: [290, 50] }
      - { arrow: [290, 50, 290, 102, 37, 102, 37, 57] }
