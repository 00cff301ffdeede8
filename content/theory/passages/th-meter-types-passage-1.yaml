title: 可動鉄片形電流計の振れと目盛
topics: [th-meter-types, th-nonsinusoidal-meters, th-magnetic-energy]
text: |
  ある可動鉄片形電流計では、コイルのインダクタンスが指針の振れ角 $\theta$ とともに $L=L_0+a\theta$ と増え、ばねは制御トルク $k\theta$ を生じる。$L_0$、$a$、$k$ は正の定数で、鉄片の飽和と損失、摩擦は無視する。
  直流電流 $I$ を一定に保ったまま指針が微小角 $\Delta\theta$ だけ回ると、電源は誘導起電力に逆らって $[[1]]\times\Delta\theta$ のエネルギーを供給する。ここから磁気エネルギーの増加分を除いた残りが、駆動トルクのする仕事である。したがって、指針は $\theta=[[2]]$ で静止する。目盛は、この関係に従って直流で付けてある。
  ![](waveform)
  この計器に、図のように零から $I_m$ まで直線的に増えることを繰り返す電流を流す。周期 $T$ が可動部の応答時間より十分に短いとき、指示は [[3]] である。直列につないだ永久磁石可動コイル形電流計の指示は、その [[4]] 倍になる。
  鉄片の形を変え、使用する範囲で振れ角が電流に比例する平等目盛にするには、その範囲で $dL/d\theta$ が [[5]] ようにすればよい。
samples: { L_0: 1.1, a: 0.7, k: 1.9, I: 1.6, I_m: 2.7, T: 1.3 }
steps: |
  computeInductance(angle) = L_0 + a*angle
  suppliedEnergy = I*differentiate(f(angle) = computeInductance(angle)*I, 0.5)
  torque = suppliedEnergy - differentiate(g(angle) = computeInductance(angle)*I^2/2, 0.5)
  deflection = findRoot(h(angle) = torque - k*angle, 0, 10)
  rmsCurrent = sqrt(integrate(p(t) = (I_m*t/T)^2, 0, T)/T)
  meanCurrent = integrate(q(t) = I_m*t/T, 0, T)/T
blanks:
  - kind: formula
    answer:
      text: $aI^2$
      value: suppliedEnergy
      why: |
        鎖交磁束 $LI$ は $aI\Delta\theta$ だけ増える。これに時間 $\Delta t$ がかかるとすると、誘導起電力の大きさは $aI\Delta\theta/\Delta t$ である。電流と時間を掛けるとエネルギーになる。
        $$\frac{aI\Delta\theta}{\Delta t}\times I\Delta t=aI^2\Delta\theta$$
    wrong:
      - text: $\frac{aI^2}{2}$
        why: 単位の角度当たりの磁気エネルギーの増加である。電源は、これに加えて機械的な仕事の分も供給する。
      - text: $aI$
        why: 単位の角度当たりの鎖交磁束の増加である。エネルギーにするには、さらに電流を掛ける。
  - kind: formula
    answer:
      text: $\frac{aI^2}{2k}$
      value: deflection
      why: |
        磁気エネルギー $LI^2/2$ の増加は $aI^2\Delta\theta/2$ で、供給されたエネルギーの半分である。残りの半分が仕事なので、駆動トルクは $aI^2/2$ となる。これが制御トルクと釣り合う。
        $$k\theta=\frac{aI^2}{2}$$
    wrong:
      - text: $\frac{aI^2}{k}$
        why: 電源が供給したエネルギーがすべて仕事になるとしている。半分は磁界に蓄えられる。
      - text: $\frac{L_0I^2}{2k}$
        why: 磁気エネルギーそのものをトルクとしている。トルクを決めるのは、インダクタンスの角度に対する変化率である。
  - kind: formula
    answer:
      text: $\frac{I_m}{\sqrt{3}}$
      value: rmsCurrent
      why: |
        振れ角は電流の2乗の平均で決まるので、指示は実効値である。1周期の間は $i=I_mt/T$ と表される。
        $$\frac{1}{T}\int_0^T\frac{I_m^2t^2}{T^2}dt=\frac{I_m^2}{3}$$
        この平方根が指示になる。
    wrong:
      - text: $\frac{I_m}{\sqrt{2}}$
        why: 正弦波の実効値である。直線的に変わる電流の2乗の平均は、最大値の2乗の3分の1である。
      - text: $\frac{\pi I_m}{4\sqrt{2}}$
        why: 平均値 $I_m/2$ に正弦波の波形率を掛けた値で、整流形計器の指示である。
  - kind: number
    answer:
      text: $\frac{\sqrt{3}}{2}$
      value: meanCurrent/rmsCurrent
      why: |
        永久磁石可動コイル形は平均値を指す。三角形の面積 $I_mT/2$ を周期で割ると $I_m/2$ である。これを実効値で割る。
        $$\frac{I_m}{2}\times\frac{\sqrt{3}}{I_m}=\frac{\sqrt{3}}{2}\fallingdotseq0.87$$
    wrong:
      - text: $\frac{2}{\sqrt{3}}$
        why: 実効値を平均値で割った波形率で、比が逆である。平均値が実効値を超えることはない。
      - text: $\frac{2\sqrt{2}}{\pi}$
        why: 正弦波を全波整流した波形での、平均値と実効値の比である。
  - kind: word
    answer:
      text: 振れ角に反比例する
      why: |
        釣合いの式は、一般に $k\theta=(I^2/2)\,dL/d\theta$ である。$c$ を定数として $I=c\theta$ を代入する。
        $$\frac{dL}{d\theta}=\frac{2k}{c^2\theta}$$
        振れの小さい所ほどインダクタンスが急に変わる形にすればよい。零のごく近くでは実現できないので、そこだけは目盛が詰まる。
    wrong:
      - text: 振れ角に比例する
        why: 駆動トルクも制御トルクも振れ角に比例してしまい、電流に応じた静止位置が決まらない。
      - text: 振れ角の2乗に反比例する
        why: 釣合いの式から振れ角の3乗が電流の2乗に比例し、大きな電流の側で目盛が詰まる。
figures:
  waveform:
    alt: 周期Tの間に零からImまで直線的に増え、瞬時に零へ戻ることを繰り返す電流の波形。
    draw:
      - plot: [40, 20, 240, 90]
        x: [0, 3.2]
        y: [0, 1.2]
        xLabel: $t$
        yLabel: $i$
        xTicks: [0, [1, '$T$'], [2, '$2T$'], [3, '$3T$']]
        yTicks: [[1, '$I_m$']]
        draw:
          - { line: [0, 1, 3, 1], dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 1, 1, 1, 0, 2, 1, 2, 0, 3, 1, 3, 0], color: accent, weight: thick }
