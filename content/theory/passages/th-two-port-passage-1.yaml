title: 電流検出用の結合コイルのHパラメータ
topics: [th-two-port, th-filters, th-coupled-circuits]
text: |
  図のように、自己インダクタンスが $L_1$、$L_2$、相互インダクタンスが $M$（$0<M<\sqrt{L_1L_2}$）の結合コイルを用い、一次側を流れる角周波数 $\omega$ の正弦波電流を二次側の電圧として検出する。巻線の抵抗と鉄損は無視する。電流はどちらもコイルへ流れ込む向きを正とし、このとき二つの磁束は加わり合う。
  ![](circuit)
  破線の内側を二端子対回路とみて、次式で表す。
  $$\dot{V}_1=H_{11}\dot{I}_1+H_{12}\dot{V}_2$$
  $$\dot{I}_2=H_{21}\dot{I}_1+H_{22}\dot{V}_2$$
  二つのコイルの電圧の式をこの形に整理すると、$H_{21}=[[1]]$、$H_{22}=[[2]]$、$H_{11}=j\omega L_1(1-k^2)$（$k$ は結合係数）である。残る係数は $H_{12}=-H_{21}$ を満たし、この関係は回路の [[3]] を表す。
  二次側を抵抗 $R$ で終端したとき、検出の感度は、Hパラメータを用いて $\dot{V}_2/\dot{I}_1=[[4]]$ と表される。これに [[1]] と [[2]] を代入すると、感度の大きさは周波数が十分に高ければ一定であり、周波数が低いと下がることが分かる。感度の大きさがこの一定値の $1/\sqrt{2}$ 倍になる角周波数は [[5]] である。
samples: { L_1: 0.9, L_2: 2.1, M: 1.1, R: 1.7, omega: 1.3 }
steps: |
  shortCircuitCurrents = flatten(lusolve(j*omega*[[L_1, M], [M, L_2]], [1, 0]))
  H_21 = shortCircuitCurrents[2]/shortCircuitCurrents[1]
  H_22 = lusolve([[1, 0], [j*omega*M, j*omega*L_2]], [0, 1])[2, 1]
  solveLoadedCurrents(w) = flatten(lusolve([[j*w*L_1, j*w*M], [j*w*M, j*w*L_2 + R]], [w, 0]))
  computeSensitivity(w) = -R*solveLoadedCurrents(w)[2]/solveLoadedCurrents(w)[1]
  cutoff = findRoot(f(w) = abs(computeSensitivity(w)) - abs(computeSensitivity(1e5))/sqrt(2), 0.01, 100)
blanks:
  - kind: formula
    answer:
      text: $-\frac{M}{L_2}$
      value: H_21
      why: |
        二次側の電圧は、相互誘導と自己誘導による電圧の和である。
        $$\dot{V}_2=j\omega M\dot{I}_1+j\omega L_2\dot{I}_2$$
        $H_{21}$ は二次側を短絡したときの電流比なので、$\dot{V}_2=0$ とおく。
        $$H_{21}=\frac{\dot{I}_2}{\dot{I}_1}=-\frac{M}{L_2}$$
        負号は、二次電流が一次電流の磁束を打ち消す向きに流れることを表す。
    wrong:
      - text: $\frac{M}{L_2}$
        why: 一次側を開放したときの電圧比 $H_{12}$ である。二次電流を流れ込む向きにとると、$H_{21}$ はこれと符号が逆になる。
      - text: $-\frac{M}{L_1}$
        why: 一次側を短絡して二次側から電流を流したときの比 $\dot{I}_1/\dot{I}_2$ である。
  - kind: formula
    answer:
      text: $\frac{1}{j\omega L_2}$
      value: H_22
      why: |
        $H_{22}$ は、一次側を開放（$\dot{I}_1=0$）して二次側から見たアドミタンスである。一次電流がなければ、二次側には自己誘導の電圧だけが残る。
        $$\dot{V}_2=j\omega L_2\dot{I}_2$$
        $$H_{22}=\frac{\dot{I}_2}{\dot{V}_2}=\frac{1}{j\omega L_2}$$
    wrong:
      - text: $j\omega L_2$
        why: 一次側を開放して二次側から見たインピーダンス $Z_{22}$ である。$H_{22}$ はその逆数になる。
      - text: $\frac{L_1}{j\omega(L_1L_2-M^2)}$
        why: 一次側を短絡して二次側から見たアドミタンス $Y_{22}$ である。$H_{22}$ では一次側を開放する。
  - kind: word
    answer:
      text: 相反性
      why: |
        一次から二次への相互インダクタンスと、二次から一次への相互インダクタンスは等しいので、Zパラメータでは $Z_{12}=Z_{21}$ となる。これが、相反定理の成り立つ性質（相反性）である。Hパラメータに直すと
        $$H_{12}=\frac{Z_{12}}{Z_{22}},\quad H_{21}=-\frac{Z_{21}}{Z_{22}}$$
        なので、同じ条件が負号の付いた形になる。
    wrong:
      - text: 左右対称性
        why: 入力と出力を入れ替えても同じ回路に見える性質である。さらに $Z_{11}=Z_{22}$、つまり $L_1=L_2$ が必要になる。
      - text: 線形性
        why: 回路を四つの定数で表すための前提である。トランジスタの等価回路は線形であるが、$H_{12}=-H_{21}$ を満たさない。
  - kind: formula
    answer:
      text: $-\frac{H_{21}R}{1+H_{22}R}$
      value: computeSensitivity(omega)
      why: |
        $\dot{I}_2$ はコイルへ流れ込む向きなので、抵抗では $\dot{I}_2=-\dot{V}_2/R$ となる。これを第2式に代入する。
        $$-\frac{\dot{V}_2}{R}=H_{21}\dot{I}_1+H_{22}\dot{V}_2$$
        $$-(1+H_{22}R)\dot{V}_2=H_{21}R\dot{I}_1$$
        $$\frac{\dot{V}_2}{\dot{I}_1}=-\frac{H_{21}R}{1+H_{22}R}$$
    wrong:
      - text: $\frac{H_{21}R}{1-H_{22}R}$
        why: 終端の条件を $\dot{V}_2=R\dot{I}_2$ としている。この $\dot{I}_2$ の向きでは負号が付く。
      - text: $-\frac{H_{21}}{H_{22}+R}$
        why: アドミタンス $H_{22}$ に抵抗 $R$ をそのまま足している。足すのはコンダクタンス $1/R$ である。
  - kind: formula
    answer:
      text: $\frac{R}{L_2}$
      value: cutoff
      why: |
        感度の式に $H_{21}=-M/L_2$ と $H_{22}=1/(j\omega L_2)$ を入れる。
        $$\frac{\dot{V}_2}{\dot{I}_1}=\frac{MR/L_2}{1-jR/(\omega L_2)}$$
        高い周波数で $MR/L_2$ に近づく高域通過形である。大きさがその $1/\sqrt{2}$ 倍になるのは、分母の実部と虚部の大きさが等しいときである。
        $$\frac{R}{\omega L_2}=1,\quad\omega=\frac{R}{L_2}$$
        $R$ を小さくすると、感度は下がるが、より低い周波数まで測れる。
    wrong:
      - text: $\frac{R}{M}$
        why: 時定数を $M/R$ としている。二次側の閉路で $R$ と直列になるのは、自己インダクタンス $L_2$ である。
      - text: $\frac{RL_1}{L_1L_2-M^2}$
        why: 電圧比 $\dot{V}_2/\dot{V}_1$ が高域で下がるときの遮断角周波数である。一次電流に対する感度は $L_1$ によらない。
figures:
  circuit:
    alt: 自己インダクタンスL1とL2のコイルが相互インダクタンスMで結合し、二次側に抵抗Rがつながる。電流I1とI2はどちらも上側の端子からコイルへ流れ込み、電圧V1とV2は上側を正とする。
    draw:
      - { box: [76, 8, 122, 126], dashed: true, weight: thin, color: muted }
      - { line: [28, 40, 118, 40] }
      - { line: [28, 120, 118, 120] }
      - { inductor: [118, 40, 118, 120], label: '$L_1$', side: left }
      - { inductor: [156, 120, 156, 40], label: '$L_2$', side: right }
      - { line: [156, 40, 284, 40] }
      - { line: [156, 120, 284, 120] }
      - { resistor: [284, 40, 284, 120], label: '$R$', side: right }
      - { dot: [109, 53] }
      - { dot: [165, 53] }
      - { note: [137, 26], text: '$M$' }
      - { arc: [137, 60, 19, 40, 140], head: both, weight: thin }
      - { terminal: [28, 40] }
      - { terminal: [28, 120] }
      - { terminal: [246, 40] }
      - { terminal: [246, 120] }
      - { arrow: [28, 108, 28, 52], label: '$\dot{V}_1$', side: left, color: blue }
      - { arrow: [246, 108, 246, 52], label: '$\dot{V}_2$', side: left, color: blue }
      - { arrow: [36, 29, 68, 29], label: '$\dot{I}_1$', side: top, color: accent }
      - { arrow: [238, 29, 206, 29], label: '$\dot{I}_2$', side: top, color: accent }
