title: 薄いn形領域に注入された正孔
topics: [th-pn-junction, th-carriers]
text: |
  接合の面積が $S$ のpn接合ダイオードがある。p形領域の正孔密度 $N_A$ はn形領域の電子密度より十分に高く、電流はn形領域へ注入される正孔だけで決まるとする。拡散電位を $V_D$、電気素量を $q$ とし、ボルツマン定数 $k$ と絶対温度 $T$ から $V_T=kT/q$ とおく。
  空乏層の両端の正孔密度の比はボルツマン分布に従うので、熱平衡状態でのn形領域の正孔密度は $p_0=[[1]]$ である。順電圧 $V$ がすべて空乏層に加わると、そのn側の端 $x=0$ の正孔密度は、$p_0$ から $\Delta p=[[2]]$ だけ増える。
  ![](profile)
  n形領域は薄く、その中の再結合と電界は無視できる。このため正孔密度 $p$ は図のように直線的に減り、電極のある $x=W$ で $p_0$ に戻る。正孔の拡散係数を $D$ とすると、電流は $\Delta p$ を用いて $I=[[3]]$ となる。また、n形領域に蓄えられた過剰な正孔の電荷 $Q$ は、$I$ を用いて $Q=[[4]]$ と表される。この電荷による $dQ/dV$ を [[5]] といい、高速な動作を妨げる原因になる。
samples: { S: 0.7, N_A: 9.1, V_D: 1.9, q: 1.6, V_T: 0.6, V: 0.8, W: 1.3, D: 0.45 }
steps: |
  edgeDensity(barrier) = solveOde(f(u, y) = -y/V_T, N_A, barrier)
  p_0 = edgeDensity(V_D)
  Deltap = edgeDensity(V_D - V) - p_0
  density(x) = p_0 + Deltap*(1 - x/W)
  I = -q*S*D*differentiate(density, W/2)
  storedCharge = integrate(g(x) = q*S*(density(x) - p_0), 0, W)
blanks:
  - kind: formula
    answer:
      text: $N_Ae^{-V_D/V_T}$
      value: p_0
      why: |
        熱平衡状態ではn側の電位がp側より $V_D$ だけ高く、正孔の位置エネルギーは $qV_D$ だけ高い。ボルツマン分布により、密度はその分だけ指数関数的に小さくなる。
        $$p_0=N_Ae^{-qV_D/(kT)}=N_Ae^{-V_D/V_T}$$
    wrong:
      - text: $N_Ae^{V_D/V_T}$
        why: 指数の符号が逆である。これでは、n形領域の正孔がp形領域より多くなってしまう。
      - text: $N_A\left(1-e^{-V_D/V_T}\right)$
        why: 熱平衡状態での、p形領域とn形領域の正孔密度の差である。
  - kind: formula
    answer:
      text: $p_0\left(e^{V/V_T}-1\right)$
      value: Deltap
      why: |
        順電圧は、空乏層の電位差を $V_D-V$ に下げる。$x=0$ の正孔密度は
        $$N_Ae^{-(V_D-V)/V_T}=p_0e^{V/V_T}$$
        となる。増加分は、ここから熱平衡の値 $p_0$ を引いたものである。ダイオードの電流の式にある $-1$ は、この引き算から来る。
    wrong:
      - text: $p_0e^{V/V_T}$
        why: 増加分ではなく、$x=0$ の正孔密度そのものである。$V=0$ でも零にならない。
      - text: $p_0\left(e^{(V_D-V)/V_T}-1\right)$
        why: 残った障壁の高さを指数に入れている。密度の倍率を決めるのは、障壁が下がった分の $V$ である。
  - kind: formula
    answer:
      text: $\frac{qSD\Delta p}{W}$
      value: I
      why: |
        電界がないので、正孔は拡散だけで運ばれる。密度は距離 $W$ の間に $\Delta p$ だけ減るから、勾配は $-\Delta p/W$ である。
        $$I=-qSD\frac{dp}{dx}=\frac{qSD\Delta p}{W}$$
    wrong:
      - text: $\frac{qSD\Delta p}{2W}$
        why: 過剰な密度の平均値 $\Delta p/2$ から勾配を求めている。勾配は両端の密度の差で決まる。
      - text: $\frac{qSD\Delta p}{V_TW}$
        why: 拡散係数の代わりに移動度 $D/V_T$ を勾配に掛けている。移動度を使うのはドリフト電流である。
  - kind: formula
    answer:
      text: $\frac{W^2I}{2D}$
      value: storedCharge
      why: |
        過剰な正孔の数は、図の三角形の面積 $W\Delta p/2$ に $S$ を掛けたものである。電流の式から $qS\Delta p=WI/D$ なので
        $$Q=\frac{qSW\Delta p}{2}=\frac{W^2I}{2D}$$
        となる。$Q/I=W^2/(2D)$ は、正孔がn形領域を通り抜ける平均の時間である。
    wrong:
      - text: $\frac{W^2I}{D}$
        why: 過剰な密度が領域の全体で $\Delta p$ であるとした電荷である。分布は三角形なので半分になる。
      - text: $\frac{2DI}{W^2}$
        why: 電流を通過時間 $W^2/(2D)$ で割っている。電荷は電流と時間の積である。
  - kind: word
    answer:
      text: 拡散容量
      why: 注入されて中性の領域に蓄えられた少数キャリヤの電荷が、順電圧とともに増減して生じる容量を**拡散容量**という。順方向の電流にほぼ比例する。電圧を急に逆向きにしても、この電荷がなくなるまでは逆電流が流れる。
    wrong:
      - text: 接合容量
        why: 空乏層の幅が変わり、その中の不純物イオンの電荷が増減して生じる容量である。
      - text: 浮遊容量
        why: 配線や電極と周囲の導体との間に、意図せず生じる静電容量である。
figures:
  profile:
    alt: n形領域の正孔密度pの分布。x=0でp0よりΔpだけ高く、直線的に減ってx=Wでp0になる。
    draw:
      - plot: [80, 20, 200, 115]
        x: [0, 1.25]
        y: [0, 1.25]
        xLabel: $x$
        yLabel: $p$
        xTicks: [0, [1, '$W$']]
        yTicks: [[0.2, '$p_0$'], [1, '$p_0+\Delta p$']]
        draw:
          - { curve: '1 - 0.8*x', domain: [0, 1], fillTo: '0.2' }
          - { line: [0, 0.2, 1, 0.2], dashed: true, weight: thin, color: muted }
          - { line: [1, 0, 1, 1.1], weight: thick, label: 電極, side: right, small: true }
          - { note: [0.6, 0.98], text: n形領域, small: true }
