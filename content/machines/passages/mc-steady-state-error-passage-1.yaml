title: 移動する目標を追うアンテナ
topics: [mc-steady-state-error, mc-routh]
text: |
  図は、アンテナの角度 $y$ を目標値 $r$ に追従させる制御系である。$K$、$A$、$T$ は正の定数とし、偏差を $e=r-y$ とする。目標値は、$v$ を正の定数として、時間 $t$ とともに $r=vt$ のように増加する。
  ![](tracking-loop)
  まず、$C(s)=K$、$F(s)=0$ とする。十分に時間が経過した後に残る偏差は定常 [[1]] 偏差と呼ばれ、その値は [[2]] である。この偏差を零にする方法を二つ考える。
  第一の方法は、$F(s)=0$ のまま、正の定数 $T_I$ を用いて $C(s)=K\{1+1/(T_Is)\}$ とするものである。特性方程式は3次となり、偏差が零に収束するための必要十分条件は [[3]] である。この条件を満たしていれば、制御対象の $A$ が設計時の値からずれても定常偏差は生じない。
  第二の方法は、$C(s)=K$ のまま、目標値の微分に比例する信号を操作量に加えるものである。$F(s)=fs$ とおくと、$f=[[4]]$ のときに定常偏差は零になる。この方法は特性方程式を変えないので安定性を損なわないが、制御対象の特性が設計時からずれると偏差が残ることがある。このように、$C(s)$ で安定性と外乱への応答を、$F(s)$ で目標値への応答を調整する構成を [[5]] 制御系という。
samples: { K: 1.7, A: 2.3, T: 0.4, T_I: 1.1, v: 0.9 }
steps: |
  plant(s) = A/(s*(1 + T*s))
  getRampError(f) = v*20 - solveOde(slope(t, x) = [x[2], (A*(K*(v*t - x[1]) + f*v) - x[2])/T], [0, 0], 20)[1]
  rampError = getRampError(0)
  feedforwardGain = rampError/(rampError - getRampError(1))
  requiredResetRate(w) = -j*w*(1/(K*plant(j*w)) + 1)
  oscillationFrequency = findRoot(imaginaryPart(w) = im(requiredResetRate(w)), 0.1, 20)
  integralTimeLimit = 1/re(requiredResetRate(oscillationFrequency))
blanks:
  - kind: word
    answer:
      text: 速度
      why: 一定の傾きで増えるランプ入力に対して残る偏差を**定常速度偏差**という。名前は入力の形によるもので、残るのは角度の差である。角速度そのものは、定常状態では目標値のものと一致する。
    wrong:
      - text: 位置
        why: 定常位置偏差はステップ入力に対する偏差である。この系は積分要素を一つ含むので零になる。
      - text: 加速度
        why: 定常加速度偏差は、時間の2乗に比例して増える入力に対する偏差である。
  - kind: formula
    answer:
      text: $\frac{v}{KA}$
      value: rampError
      why: |
        制御対象を $P$ とすると、偏差は $E=R/(1+KP)$ で、目標値は $R=v/s^2$ である。$P$ を代入して $s$ を掛ける。
        $$sE=\frac{v(1+Ts)}{s(1+Ts)+KA}$$
        分母は係数が正の2次式なので系は安定である。最終値の定理により $s\to0$ とすると、$v/(KA)$ を得る。
    wrong:
      - text: $\frac{v}{1+KA}$
        why: 0型の系の定常位置偏差の形である。ランプ入力では、分母の1は $s$ が掛かって消える。
      - text: $\frac{vT}{KA}$
        why: 制御対象の分母を $s(s+1/T)$ に直したときの分子 $A/T$ を、そのまま速度偏差定数の計算に使っている。
  - kind: formula
    answer:
      text: $T_I>T$
      value: T_I > integralTimeLimit
      why: |
        系は2型になるので、安定でありさえすればランプ入力に対する偏差は零に収束する。$1+CP=0$（$P$ は制御対象）の分母を払う。
        $$T_Is^2(1+Ts)+KA(T_Is+1)=0$$
        $$Ts^3+s^2+KAs+\frac{KA}{T_I}=0$$
        係数はすべて正だから、ラウス表の $s^1$ の行が正であればよい。
        $$KA-\frac{KAT}{T_I}>0$$
        $KA$ で割ると $T_I>T$ となり、条件はゲインによらない。
    wrong:
      - text: $T_I<T$
        why: ラウス表のたすき掛けを逆の順序で引いている。この範囲では積分動作が強過ぎて不安定になる。
      - text: $T_I>\frac{T}{K}$
        why: 積分動作の項に $K$ を掛け忘れ、特性方程式の定数項を $A/T_I$ とした場合の条件である。
  - kind: formula
    answer:
      text: $\frac{1}{A}$
      value: feedforwardGain
      why: |
        制御対象を $P$ とすると $R-E=P(KE+FR)$ なので、$E=(1-PF)R/(1+KP)$ である。$F=fs$、$R=v/s^2$ を代入する。
        $$sE=\frac{v(1+Ts-Af)}{s(1+Ts)+KA}$$
        $s\to0$ での極限は $v(1-Af)/(KA)$ で、$f=1/A$ のとき零になる。角速度 $v$ で回し続けるのに要る操作量 $v/A$ を、偏差に頼らずに与えたことになる。
    wrong:
      - text: $\frac{1}{KA}$
        why: 信号を $C(s)$ の手前に加える場合の値である。図では $C(s)$ の後ろに加えるので、$K$ は掛からない。
      - text: $\frac{T}{A}$
        why: 制御対象の逆数 $(s+Ts^2)/A$ の $s^2$ の係数で、目標値の2階微分に掛けるべき値である。
  - kind: word
    answer:
      text: 2自由度
      why: フィードフォワード補償器 $F(s)$ はループの外にあるので、特性方程式にも外乱への応答にも影響しない。外乱抑制特性と目標値追従特性を別々の補償器で調整できる構成を**2自由度制御系**という。
    wrong:
      - text: カスケード
        why: 外側の調節器の出力を内側の調節器の目標値とする、二重のフィードバックループの構成である。
      - text: 非干渉
        why: 入力と出力が複数ある系で、一つの入力が他の出力に及ぼす影響を打ち消す構成である。
figures:
  tracking-loop:
    alt: 偏差eをC(s)に通した信号と、目標値rをF(s)に通した信号の和が、制御対象A/(s(1+Ts))に入る。出力yはそのまま負帰還される。
    draw:
      - { arrow: [0, 75, 42, 75], label: '$r$', side: bottom, labelAt: 0.1 }
      - { dot: [18, 75] }
      - { junction: [49, 75], label: '$-$', side: bottom-right }
      - { note: [36, 63], text: '$+$', small: true }
      - { arrow: [56, 75, 84, 75], label: '$e$', side: top }
      - { box: [84, 59, 48, 32], text: '$C(s)$', fill: tint, color: accent }
      - { arrow: [132, 75, 157, 75] }
      - { junction: [164, 75] }
      - { note: [150, 87], text: '$+$', small: true }
      - { note: [153, 58], text: '$+$', small: true }
      - { arrow: [18, 75, 18, 24, 84, 24] }
      - { box: [84, 8, 48, 32], text: '$F(s)$', fill: tint, color: blue }
      - { arrow: [132, 24, 164, 24, 164, 68] }
      - { arrow: [171, 75, 190, 75] }
      - { box: [190, 48, 88, 54], text: '$\dfrac{A}{s(1+Ts)}$' }
      - { arrow: [278, 75, 316, 75], label: '$y$', side: top, labelAt: 0.85 }
      - { dot: [292, 75] }
      - { arrow: [292, 75, 292, 124, 49, 124, 49, 82] }
