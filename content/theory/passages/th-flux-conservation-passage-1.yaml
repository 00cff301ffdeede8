title: 漏れ磁束のない変成器への直流の投入
topics: [th-flux-conservation, th-rl-transient]
text: |
  図の変成器は巻数比が $1:n$ で漏れ磁束がなく、一次と二次の自己インダクタンスは $L$ と $n^2L$、相互インダクタンスは $nL$ である。電流 $i_1$、$i_2$ は磁束が加わり合う向きを正とし、初めはともに零とする。
  ![](circuit)
  一次の鎖交磁束を $\psi_1=L(i_1+ni_2)$ とすると、二次の鎖交磁束は $\psi_2=[[1]]$ である。時刻 $t=0$ でスイッチSを閉じて直流電圧 $E$ を加えると、次の式が成り立つ。
  $$R_1i_1+\frac{d\psi_1}{dt}=E$$
  $$R_2i_2+\frac{d\psi_2}{dt}=0$$
  この回路では、閉じた瞬間に電流が不連続に変化する。直後の $i_1$、$i_2$ を $I_1$、$I_2$ とすると、巻線の電圧が有限であることから $I_2=[[2]]$ であり、上の2式と合わせて $I_1=[[3]]$ を得る。
  その後、回路は時定数 [[4]] で定常状態に近づく。この間に抵抗 $R_2$ を通過する電気量の大きさは [[5]] である。
samples: { E: 3.1, L: 0.8, n: 1.7, R_1: 1.3, R_2: 2.9, i_1: 0.6, i_2: 0.35 }
steps: |
  inductances = [[L, n*L], [n*L, n^2*L]]
  linkages = inductances*[i_1, i_2]
  psi_1 = linkages[1]
  computeImpedance(s) = s*inductances + [[R_1, 0], [0, R_2]]
  computeCurrents(s) = lusolve(computeImpedance(s), [E/s, 0])
  I_1 = 1e7*computeCurrents(1e7)[1, 1]
  I_2 = 1e7*computeCurrents(1e7)[2, 1]
  pole = findRoot(f(s) = det(computeImpedance(s)), -20, 0)
blanks:
  - kind: formula
    answer:
      text: $n\psi_1$
      value: linkages[2]
      why: |
        二次の鎖交磁束は、一次電流による分と二次電流による分の和である。
        $$\psi_2=nLi_1+n^2Li_2=nL(i_1+ni_2)$$
        これは $\psi_1$ の $n$ 倍である。同じ磁束が両方の巻線を貫くので、鎖交磁束は巻数に比例する。
    wrong:
      - text: $n^2\psi_1$
        why: 自己インダクタンスの比を使っている。鎖交磁束は巻数の1乗に比例する。
      - text: $\frac{\psi_1}{n}$
        why: 巻数比を逆に使っている。巻数が $n$ 倍なのは二次の側である。
  - kind: formula
    answer:
      text: $-\frac{I_1}{n}$
      value: I_2
      why: |
        巻線の電圧 $d\psi_1/dt$ が有限なら、鎖交磁束は一瞬では変わらず、直後も零である。
        $$L(I_1+nI_2)=0$$
        よって $I_2=-I_1/n$ となる。起磁力が打ち消し合う比であれば、二つの電流は磁束を変えずに跳べる。
    wrong:
      - text: $-nI_1$
        why: 電流が巻数に比例するとしている。起磁力が打ち消し合うので、巻数の多い側の電流が小さい。
      - text: $\frac{I_1}{n}$
        why: 二次電流の向きが逆である。これでは二つの電流の磁束が加わり、鎖交磁束が跳んでしまう。
  - kind: formula
    answer:
      text: $\frac{n^2E}{n^2R_1+R_2}$
      value: I_1
      why: |
        一次の式から $d\psi_1/dt=E-R_1I_1$ で、$d\psi_2/dt$ はその $n$ 倍である。$I_2=-I_1/n$ とともに二次の式へ入れる。
        $$-\frac{R_2I_1}{n}+n(E-R_1I_1)=0$$
        $$(n^2R_1+R_2)I_1=n^2E$$
        直後は、$R_1$ と、一次に換算した抵抗 $R_2/n^2$ の直列回路に見える。
    wrong:
      - text: $\frac{E}{R_1+n^2R_2}$
        why: 二次の抵抗を一次へ換算するとき、$n^2$ で割らずに掛けている。
      - text: $\frac{E}{R_1}$
        why: 磁束の変化が止まった定常状態の一次電流である。直後は巻線に電圧が生じている。
  - kind: formula
    answer:
      text: $\frac{L}{R_1}+\frac{n^2L}{R_2}$
      value: -1/pole
      why: |
        $u=d\psi_1/dt$ とおくと、2式から $i_1=(E-u)/R_1$、$i_2=-nu/R_2$ である。これを $\psi_1=L(i_1+ni_2)$ に入れて整理する。
        $$\Bigl(\frac{L}{R_1}+\frac{n^2L}{R_2}\Bigr)\frac{d\psi_1}{dt}+\psi_1=\frac{LE}{R_1}$$
        微分の係数が時定数である。$L$ を、$R_1$ と $R_2/n^2$ の並列抵抗で割った値に等しい。
    wrong:
      - text: $\frac{n^2L}{n^2R_1+R_2}$
        why: $R_1$ と $R_2/n^2$ を直列として時定数を求めている。インダクタンスから見ると並列である。
      - text: $\frac{L}{R_1}+\frac{L}{n^2R_2}$
        why: 二次の抵抗を $n^2R_2$ と換算して時定数を求めている。正しい換算値は $R_2/n^2$ である。
  - kind: formula
    answer:
      text: $\frac{nLE}{R_1R_2}$
      value: abs(computeCurrents(1e-7)[2, 1])
      why: |
        定常状態では $i_1=E/R_1$、$i_2=0$ なので、$\psi_2$ は零から $nLE/R_1$ まで増える。$i_2$ の積分を $Q$ として、二次の式を全時間で積分する。
        $$R_2Q+\frac{nLE}{R_1}=0$$
        電気量の大きさは、鎖交磁束の変化を抵抗 $R_2$ で割った値になる。
    wrong:
      - text: $\frac{n^2LE}{R_1R_2}$
        why: 一次電流に二次の自己インダクタンスを掛けている。二次の鎖交磁束をつくるのは相互インダクタンスである。
      - text: $\frac{LE}{R_1R_2}$
        why: 一次の鎖交磁束の変化を $R_2$ で割っている。二次の鎖交磁束はその $n$ 倍である。
figures:
  circuit:
    alt: 一次側は直流電源E、スイッチS、抵抗R1、一次巻線の直列回路、二次側は二次巻線と抵抗R2の閉回路である。巻数比は1対n。極性の点は両巻線の上端にあり、i1とi2はどちらも点の側から流れ込む向きを正とする。
    draw:
      - { battery: [30, 140, 30, 30], label: '$E$', side: left }
      - { switch: [30, 30, 90, 30], label: S, side: top }
      - { resistor: [90, 30, 158, 30], label: '$R_1$', side: top }
      - { inductor: [158, 30, 158, 140], label: '$L$', side: left }
      - { line: [158, 140, 30, 140] }
      - { line: [176, 66, 176, 104], weight: thin }
      - { line: [180, 66, 180, 104], weight: thin }
      - { inductor: [198, 140, 198, 30], label: '$n^2L$', side: right }
      - { line: [198, 30, 280, 30] }
      - { resistor: [280, 30, 280, 140], label: '$R_2$', side: right }
      - { line: [280, 140, 198, 140] }
      - { dot: [167, 56] }
      - { dot: [189, 56] }
      - { note: [178, 154], text: '$1:n$' }
      - { arrow: [88, 46, 124, 46], label: '$i_1$', side: bottom, color: accent }
      - { arrow: [258, 42, 222, 42], label: '$i_2$', side: bottom, color: accent }
