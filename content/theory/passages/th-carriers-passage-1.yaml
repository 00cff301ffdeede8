title: 衝突を繰り返す正孔と半導体の抵抗
topics: [th-carriers]
text: |
  長さ $l$、断面積 $S$ の一様なp形半導体の棒の両端に、直流電圧 $V$ を加える。正孔の電荷を $q$、有効質量を $m$、密度を $p$ とし、電子の寄与は無視する。正孔の電界方向の速度 $v$ は、図のように、一定の時間 $t_c$ ごとに起こる衝突で零に戻るものとする。
  ![](velocity)
  衝突の直前の速度は $v_m=[[1]]$ である。正孔は極めて多くの衝突を繰り返しながら進み、棒の端から端まで移るのに時間 [[2]] を要する。棒の中の正孔の全電荷が時間 [[2]] の間に一方の端面を通り抜けることから電流が求まり、棒の抵抗は [[3]] となる。
  また、正孔1個が1回の衝突で結晶に渡すエネルギーは [[4]] であり、これを棒の中で1秒間に起こるすべての衝突について合計したものがジュール損失である。
  不純物の少ない棒の温度を、$p$ が変わらない範囲で室温から上げると、[[5]] による散乱が増えて $t_c$ が短くなり、抵抗が変化する。
samples: { l: 2.3, S: 0.7, V: 1.9, q: 1.6, m: 0.9, p: 3.1, t_c: 0.37 }
steps: |
  speed(s) = solveOde(f(u, y) = q*(V/l)/m, 0, s)
  peakSpeed = speed(t_c)
  flight = solveOde(g(u, y) = [y[2], q*(V/l)/m], [0, 0], t_c)[1]
  meanSpeed = flight/t_c
  current = q*p*S*meanSpeed
blanks:
  - kind: formula
    answer:
      text: $\frac{qVt_c}{ml}$
      value: peakSpeed
      why: |
        棒の中の電界は $V/l$ なので、衝突と衝突の間の運動方程式は次のようになる。
        $$m\frac{dv}{dt}=\frac{qV}{l}$$
        加速度 $qV/(ml)$ は一定であり、速度零から時間 $t_c$ だけ加速されると $v_m=qVt_c/(ml)$ になる。
    wrong:
      - text: $\frac{qVt_c}{m}$
        why: 電圧 $V$ をそのまま電界としている。電界は棒の長さで割った $V/l$ である。
      - text: $\frac{qVt_c^2}{2ml}$
        why: 加速度を2回積分したもので、衝突から次の衝突までに進む距離である。
  - kind: formula
    answer:
      text: $\frac{2ml^2}{qVt_c}$
      value: (l/flight)*t_c
      why: |
        速度は零から $v_m$ まで直線的に増えることを繰り返すので、その平均であるドリフト速度は $v_m/2$ である。長さ $l$ をこれで割ると、所要時間 $T$ になる。
        $$T=\frac{l}{v_m/2}=\frac{2ml^2}{qVt_c}$$
    wrong:
      - text: $\frac{ml^2}{qVt_c}$
        why: 衝突の直前の速度 $v_m$ で進み続けるとした所要時間である。平均の速度はその半分である。
      - text: $l\sqrt{\frac{2m}{qV}}$
        why: 真空中のように、一度も衝突せずに加速され続けた場合の走行時間である。
  - kind: formula
    answer:
      text: $\frac{2ml}{q^2pt_cS}$
      value: V/current
      why: |
        棒の中の正孔の全電荷は $qpSl$ で、これが所要時間 $T=2ml^2/(qVt_c)$ の間に端面を通る。
        $$I=\frac{qpSl}{T}=\frac{q^2pt_cS}{2ml}V$$
        $$R=\frac{V}{I}=\frac{2ml}{q^2pt_cS}$$
        電流は電圧に比例し、抵抗は長さに比例して断面積に反比例する。オームの法則が導かれたことになる。
    wrong:
      - text: $\frac{2ml}{qpt_cS}$
        why: 毎秒通る正孔の個数をそのまま電流として求めた抵抗で、電荷 $q$ を掛け忘れている。
      - text: $\frac{q^2pt_cS}{2ml}$
        why: 電流を電圧で割ったコンダクタンスである。抵抗はその逆数になる。
  - kind: formula
    answer:
      text: $\frac{q^2V^2t_c^2}{2ml^2}$
      value: q*(V/l)*flight
      why: |
        衝突の直前にもっていた運動エネルギーを、すべて結晶に渡す。
        $$\frac{1}{2}mv_m^2=\frac{q^2V^2t_c^2}{2ml^2}$$
        棒の中の正孔は $pSl$ 個で、それぞれ毎秒 $1/t_c$ 回衝突する。これらを掛けると $q^2pt_cSV^2/(2ml)$ となり、抵抗を $R$ としたジュール損失 $V^2/R$ に一致する。
    wrong:
      - text: $\frac{q^2V^2t_c^2}{8ml^2}$
        why: 平均の速度 $v_m/2$ で運動エネルギーを計算している。衝突で失うのは、直前の速度 $v_m$ でのエネルギーである。
      - text: $\frac{q^2V^2t_c}{2ml^2}$
        why: 1回の衝突ではなく、1秒間に正孔1個が結晶へ渡すエネルギーである。
  - kind: word
    answer:
      text: 格子振動
      why: 温度が上がると、結晶の原子の熱振動である**格子振動**が激しくなり、正孔は頻繁に散乱される。$t_c$ が短くなると移動度が下がるので、キャリヤ密度が一定の温度範囲では、半導体でも金属と同じように抵抗が増す。
    wrong:
      - text: 不純物イオン
        why: 散乱の原因の一つであるが、高温では正孔が速く通り過ぎるため、その影響はむしろ弱まる。
      - text: 格子欠陥
        why: 原子の抜けや並びの乱れである。その数は主に製造の過程で決まり、室温付近の昇温ではほとんど増えない。
figures:
  velocity:
    alt: 正孔の速度の時間変化。零から直線的にvmまで増えては零に戻ることを、時間tcごとに繰り返す。
    draw:
      - plot: [40, 20, 240, 95]
        x: [0, 3.5]
        y: [0, 1.3]
        xLabel: $t$
        yLabel: $v$
        xTicks: [0, [1, '$t_c$'], [2, '$2t_c$'], [3, '$3t_c$']]
        yTicks: [[1, '$v_m$']]
        draw:
          - { line: [0, 1, 3.3, 1], dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 1, 1, 1, 0, 2, 1, 2, 0, 3, 1, 3, 0, 3.3, 0.3], color: accent }
