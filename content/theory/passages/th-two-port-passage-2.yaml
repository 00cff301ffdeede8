title: コイルとコンデンサでつくる模擬線路
topics: [th-two-port, th-distributed-line]
text: |
  インダクタンス $L_1$ のコイルと静電容量 $C_1$ のコンデンサからなる図の回路を、同じ向きに何段も縦続接続して、損失のないケーブルを模擬する。角周波数を $\omega$ とし、1段の入出力の関係を
  $$\dot{V}_1=A\dot{V}_2+B\dot{I}_2$$
  $$\dot{I}_1=C\dot{V}_2+D\dot{I}_2$$
  と書くと、$A=1-\omega^2L_1C_1$ である。
  ![](section)
  1段の出力をインピーダンス $\dot{Z}$ で終端したときの入力インピーダンスは、四端子定数を用いて [[1]] と表される。[[1]] が $\dot{Z}$ 自身に等しくなるように終端すれば、入力インピーダンスは段数によらない。この条件を満たす $\dot{Z}$ を [[2]] といい、そのうち実部が正のものは
  $$\dot{Z}=[[3]]+j\frac{\omega L_1}{2}$$
  である。ただし、このような解があって電力を送れるのは、$\omega$ が [[4]] より小さい範囲に限られる。
  ケーブルの単位長さ当たりのインダクタンスを $L_0$、静電容量を $C_0$ とし、1段が受け持つ長さを $d$ として $L_1=L_0d$、$C_1=C_0d$ に選ぶ。上の $\dot{Z}$ で終端しながら $d$ を限りなく小さくすると、1段での電流の位相の遅れ [rad] を $d$ で割った値は [[5]] に近づく。
samples: { L_0: 1.9, C_0: 1.3, d: 0.6, omega: 0.7 }
steps: |
  L_1 = L_0*d
  C_1 = C_0*d
  buildMatrix(w, span) = [[1, j*w*L_0*span], [0, 1]]*[[1, 0], [j*w*C_0*span, 1]]
  F = buildMatrix(omega, d)
  A = F[1, 1]
  B = F[1, 2]
  C = F[2, 1]
  D = F[2, 2]
  Z = 1.4 + 0.9*j
  inputImpedance = j*omega*L_1 + parallel(Z, 1/(j*omega*C_1))
  computeEigenvalue(m) = re(trace(m))/2 + j*sqrt(1 - re(trace(m))^2/4)
  iterativeImpedance = (computeEigenvalue(F) - D)/C
  cutoff = findRoot(f(w) = re(trace(buildMatrix(w, d))) + 2, 0.01, 50)
  phaseConstant = arg(computeEigenvalue(buildMatrix(omega, 1e-3)))/1e-3
blanks:
  - kind: formula
    answer:
      text: $\frac{A\dot{Z}+B}{C\dot{Z}+D}$
      value: inputImpedance
      why: |
        $\dot{I}_2$ は負荷へ流れ出る向きなので、終端では $\dot{V}_2=\dot{Z}\dot{I}_2$ である。これを二つの式に代入する。
        $$\dot{V}_1=(A\dot{Z}+B)\dot{I}_2$$
        $$\dot{I}_1=(C\dot{Z}+D)\dot{I}_2$$
        比 $\dot{V}_1/\dot{I}_1$ をとれば $\dot{I}_2$ が消え、入力インピーダンスになる。
    wrong:
      - text: $\frac{D\dot{Z}+B}{C\dot{Z}+A}$
        why: 入力側を $\dot{Z}$ で終端して、出力側から見たインピーダンスである。この回路は左右対称でないので値が異なる。
      - text: $\frac{A\dot{Z}-B}{C\dot{Z}-D}$
        why: 終端の条件を $\dot{V}_2=-\dot{Z}\dot{I}_2$ としている。負号が付くのは、$\dot{I}_2$ を流れ込む向きにとる場合である。
  - kind: word
    answer:
      text: 反復インピーダンス
      why: 終端した値がそのまま入力側に現れるとき、その値を反復インピーダンスという。最終段の入力が一つ前の段にとって同じ終端になるので、同じ向きに何段つないでも入力インピーダンスは変わらない。この回路は左右対称でないため、影像インピーダンスとは値が異なる。
    wrong:
      - text: 影像インピーダンス
        why: どちらの端子対でも左右を見た値が等しくなる、一組の終端である。左右対称でない回路では、入力側と出力側で値が異なる。
      - text: 伝達インピーダンス
        why: $Z_{21}$ のように、一方の端子対の電圧と他方の端子対の電流との比をいう。
  - kind: formula
    answer:
      text: $\sqrt{\frac{L_1}{C_1}-\frac{\omega^2L_1^2}{4}}$
      value: iterativeImpedance - j*omega*L_1/2
      why: |
        入力インピーダンスを $\dot{Z}$ とおいて分母を払う。
        $$C\dot{Z}^2+(D-A)\dot{Z}-B=0$$
        出力の開放から $C=j\omega C_1$、短絡から $B=j\omega L_1$ と $D=1$ が求まる。これらと $A$ を入れて $j\omega C_1$ で割り、平方完成する。
        $$\dot{Z}^2-j\omega L_1\dot{Z}-\frac{L_1}{C_1}=0$$
        $$\Bigl(\dot{Z}-j\frac{\omega L_1}{2}\Bigr)^2=\frac{L_1}{C_1}-\frac{\omega^2L_1^2}{4}$$
        右辺の正の平方根が $\dot{Z}$ の実部になる。
    wrong:
      - text: $\sqrt{\frac{L_1}{C_1}-\frac{\omega^2L_1^2}{2}}$
        why: 平方完成で $j\omega L_1/2$ を2乗するときに、分母の 2 を2乗し忘れている。
      - text: $\sqrt{\frac{L_1}{C_1}-\omega^2L_1^2}$
        value: sqrt(A*B/(C*D))
        why: 入力側の影像インピーダンス $\sqrt{AB/(CD)}$ である。左右対称でない回路では、反復インピーダンスと異なる。
  - kind: formula
    answer:
      text: $\frac{2}{\sqrt{L_1C_1}}$
      value: cutoff
      why: |
        $\dot{Z}$ が正の実部をもつのは、根号の中が正のときである。
        $$\frac{L_1}{C_1}>\frac{\omega^2L_1^2}{4}$$
        $$\omega<\frac{2}{\sqrt{L_1C_1}}$$
        これを超えると $\dot{Z}$ は純虚数になり、有効電力は流れ込まない。集中した素子でつくった模擬線路は、低域通過フィルタとして働く。
    wrong:
      - text: $\frac{1}{\sqrt{L_1C_1}}$
        why: 出力を開放した1段が直列共振し、$A=0$ となる角周波数である。ここでは $\dot{Z}$ の実部はまだ正である。
      - text: $\frac{\sqrt{2}}{\sqrt{L_1C_1}}$
        why: 根号の中の $\omega^2L_1^2/4$ を $\omega^2L_1^2/2$ とした場合の値である。実際には、1段の位相の遅れが $90^\circ$ になる角周波数である。
  - kind: formula
    answer:
      text: $\omega\sqrt{L_0C_0}$
      value: phaseConstant
      why: |
        1段の電流の比は次式である。
        $$\frac{\dot{I}_1}{\dot{I}_2}=C\dot{Z}+D=1+j\omega C_0d\dot{Z}$$
        $d$ を小さくすると $\omega L_1$ の項が消え、$\dot{Z}$ は特性インピーダンス $\sqrt{L_0/C_0}$ に近づく。
        $$\frac{\dot{I}_1}{\dot{I}_2}\fallingdotseq1+j\omega\sqrt{L_0C_0}\,d$$
        小さい角では $\tan\theta\fallingdotseq\theta$ なので、$\dot{I}_2$ の遅れは $\omega\sqrt{L_0C_0}\,d$ である。これを $d$ で割った値は、無損失線路の位相定数に一致する。
    wrong:
      - text: $\frac{\omega}{\sqrt{L_0C_0}}$
        why: 角周波数に伝搬速度 $1/\sqrt{L_0C_0}$ を掛けている。位相定数は、角周波数を伝搬速度で割った値である。
      - text: $\frac{\omega\sqrt{L_0C_0}}{2}$
        why: $\dot{Z}$ の偏角、すなわち同じ端子対の電圧と電流の位相差を $d$ で割った値の極限である。入出力の電流の位相差はその2倍になる。
figures:
  section:
    alt: 直列のコイルL1の出力側に、コンデンサC1を並列につないだ1段の回路。左の端子対は電圧V1で電流I1が流れ込み、右の端子対は電圧V2で電流I2が流れ出る。
    draw:
      - { line: [30, 28, 80, 28] }
      - { inductor: [80, 28, 185, 28], label: '$L_1$', side: top }
      - { line: [185, 28, 260, 28] }
      - { line: [30, 112, 260, 112] }
      - { capacitor: [185, 28, 185, 112], label: '$C_1$', side: left }
      - { dot: [185, 28] }
      - { dot: [185, 112] }
      - { terminal: [30, 28] }
      - { terminal: [30, 112] }
      - { terminal: [260, 28] }
      - { terminal: [260, 112] }
      - { arrow: [30, 101, 30, 39], label: '$\dot{V}_1$', side: left, color: blue }
      - { arrow: [260, 101, 260, 39], label: '$\dot{V}_2$', side: right, color: blue }
      - { arrow: [42, 17, 78, 17], label: '$\dot{I}_1$', side: top, color: accent }
      - { arrow: [210, 17, 246, 17], label: '$\dot{I}_2$', side: top, color: accent }
