title: 不感帯のある出力段と負帰還
topics: [th-feedback-amplifier]
text: |
  バイアスを与えないプッシュプル出力段は、その入力 $v_1$ の大きさが一定値 $V_D$ 以下の間は出力 $v_o$ が零で、$v_1>V_D$ では $v_o=v_1-V_D$、$v_1<-V_D$ では $v_o=v_1+V_D$ になるとみなせる。この特性によって正弦波に生じるひずみを [[1]] ひずみという。これを減らすため、図のように増幅度 $A$ の増幅器を前に置き、帰還率 $\beta$ の負帰還を全体にかける。$A$ と $\beta$ は正の定数である。
  ![](loop)
  増幅器の出力は、入力 $v_i$ と $v_o$ を用いて $v_1=[[2]]$ と表される。$v_1>V_D$ の範囲では、[[2]] を出力段の式に代入して解くと $v_o=[[3]]$ となる。また、$v_o$ が零のままである入力の範囲（不感帯）は $|v_i|\leqq[[4]]$ である。
  $V_D$ が 0.6 V のとき、不感帯を $|v_i|$ が 1.5 mV 以下の範囲とし、その外側での傾き $\Delta v_o/\Delta v_i$ をちょうど 20 にしたい。$A$ をこれに合わせて選ぶと、必要な $\beta$ は [[5]] である。
given: { V_D: 0.6, deadZone: 1.5, slope: 20 }
samples: { V_D: 0.7, A: 4.3, beta: 0.35, v_i: 1.9 }
steps: |
  computeStageOutput(u) = max(u - V_D, 0) + min(u + V_D, 0)
  computeRequiredInput(u, gain, ratio) = u/gain + ratio*computeStageOutput(u)
  v_1 = findRoot(computeInputResidual(u) = computeRequiredInput(u, A, beta) - v_i, 0, 100)
  v_o = computeStageOutput(v_1)
  designedGain = V_D/(deadZone*1e-3)
  computeSlope(ratio) = 1/(computeRequiredInput(3, designedGain, ratio) - computeRequiredInput(2, designedGain, ratio))
  designedRatio = findRoot(computeSlopeResidual(ratio) = computeSlope(ratio) - slope, 0.001, 1)
blanks:
  - kind: word
    answer:
      text: クロスオーバ
      why: 信号が零を横切るたびに両方のトランジスタが遮断し、出力に平らな部分ができる。これが**クロスオーバひずみ**である。$V_D$ は、導通に必要なベース・エミッタ間電圧に当たる。
    wrong:
      - text: クリッピング
        why: 振幅が大きすぎて出力が電源電圧の近くで飽和し、波形の山と谷が切れるひずみである。
      - text: スルーレート
        why: 出力の変化の速さに上限があるために、高い周波数の正弦波が三角波に近づくひずみの原因である。
  - kind: formula
    answer:
      text: $A(v_i-\beta v_o)$
      value: v_1
      why: 加え合わせ点では、入力 $v_i$ から帰還信号 $\beta v_o$ が引かれる。その差の全体を増幅器が $A$ 倍する。この式は、出力段が導通しているかどうかによらず成り立つ。
    wrong:
      - text: $Av_i-\beta v_o$
        why: 帰還信号を増幅器の後ろで引いている。図では、帰還信号も増幅器を通る。
      - text: $A(v_i+\beta v_o)$
        why: 帰還信号を入力に足す正帰還の式である。図の加え合わせ点では差をとる。
  - kind: formula
    answer:
      text: $\frac{Av_i-V_D}{1+A\beta}$
      value: v_o
      why: |
        $v_o=v_1-V_D$ に増幅器の式を入れ、$v_o$ の項を左辺に集める。
        $$v_o=A(v_i-\beta v_o)-V_D$$
        $$(1+A\beta)v_o=Av_i-V_D$$
        出力段で失われる $V_D$ は、出力では $1+A\beta$ 分の1のずれにしかならない。
    wrong:
      - text: $\frac{A(v_i-V_D)}{1+A\beta}$
        why: $V_D$ を増幅器の前で引いている。$V_D$ が失われるのは、$A$ 倍された後である。
      - text: $\frac{Av_i}{1+A\beta}-V_D$
        why: 帰還信号を出力段の手前の $v_1$ からとった場合の式である。ループの外のひずみは減らない。
  - kind: formula
    answer:
      text: $\frac{V_D}{A}$
      value: computeRequiredInput(V_D, A, beta)
      why: |
        $v_o=0$ の間は帰還信号も零なので、入力はそのまま $A$ 倍されて $v_1=Av_i$ となる。その大きさが $V_D$ 以下であればよい。
        $$|v_i|\leqq\frac{V_D}{A}$$
        不感帯の中では帰還による利得の低下がなく、$v_1$ はここを素早く通り抜ける。
    wrong:
      - text: $\frac{(1+A\beta)V_D}{A}$
        why: 不感帯の中でも増幅度が $A/(1+A\beta)$ であるとしている。出力が零の間は帰還がかからない。
      - text: $\frac{V_D}{1+A\beta}$
        why: 導通している範囲で出力側に残るずれの大きさである。入力の範囲ではない。
  - kind: number
    answer:
      text: '0.0475'
      value: designedRatio
      why: |
        不感帯の条件から $A$ が決まる。
        $$A=\frac{0.6}{1.5\times10^{-3}}=400$$
        外側での傾きは $A/(1+A\beta)$ で、その逆数は $1/A+\beta$ である。
        $$\beta=\frac{1}{20}-\frac{1}{400}=0.0475$$
    wrong:
      - text: '0.0500'
        value: 1/slope
        why: $A$ を無限大とみなして傾きを $1/\beta$ とした値である。$A$ が 400 では傾きが約 19 になる。
      - text: '0.0525'
        value: 1/slope + 1/designedGain
        why: 傾きの逆数 $1/A+\beta$ から $\beta$ を求めるとき、$1/A$ を引かずに足している。
figures:
  loop:
    alt: 入力viから帰還信号を引いて増幅器Aに加え、その出力v1を出力段に通してvoを得るブロック図。voは帰還率βの回路を通って加え合わせ点へ戻る。
    draw:
      - { arrow: [5, 35, 43, 35], label: '$v_i$', labelAt: 0.1, side: top }
      - { junction: [50, 35], label: '$-$', side: bottom-right }
      - { note: [36, 22], text: '$+$' }
      - { arrow: [57, 35, 88, 35] }
      - { box: [88, 18, 44, 34], text: '$A$' }
      - { arrow: [132, 35, 180, 35], label: '$v_1$', side: top }
      - { box: [180, 18, 62, 34], text: 出力段, fill: tint, color: accent }
      - { arrow: [242, 35, 305, 35], label: '$v_o$', labelAt: 0.85, side: top }
      - { arrow: [270, 35, 270, 95, 180, 95] }
      - { box: [136, 78, 44, 34], text: '$\beta$' }
      - { arrow: [136, 95, 50, 95, 50, 42] }
      - { dot: [270, 35] }
