title: 逆相の二つの出力を得るFET回路
topics: [th-fet-amplifier]
text: |
  FETのドレーンDとソースSの両方に抵抗をつなぐと、互いに逆相の二つの出力が得られる。図はその交流等価回路で、$g_m$ は相互コンダクタンス、$r_d$ はドレーン抵抗、$v_{gs}$ はSから見たゲートGの電圧である。$\mu=g_mr_d$ とおき、出力端子1、2に負荷はつながないものとする。
  ![](circuit)
  Gと接地の間に信号電圧 $v_i$ を加え、$R_D$ からDへ流れ込む電流を $i_d$ とすると、$v_{gs}=[[1]]$ である。$r_d$ を流れる電流に着目すれば、Sから見たDの電圧は [[2]] と表される。[[2]] と $R_D$、$R_S$ の電圧降下との和が零であることから、$i_d=[[3]]\times v_i$ を得る。$R_D=R_S$ に選べば、二つの出力の振幅は等しくなる。
  しかし、二つの端子の出力抵抗は等しくならない。$v_i=0$ として一方の端子と接地の間から回路を見ると、端子1では $R_D$ と [[4]] の並列、端子2では $R_S$ と [[5]] の並列になる。
samples: { g_m: 1.7, r_d: 3.1, R_D: 1.9, R_S: 0.8, v_i: 1.3 }
steps: |
  mu = g_m*r_d
  buildAdmittances(drainLoad, sourceLoad) = [[drainLoad + 1/r_d, -g_m - 1/r_d], [-1/r_d, sourceLoad + g_m + 1/r_d]]
  nodes = lusolve(buildAdmittances(1/R_D, 1/R_S), [-g_m*v_i, g_m*v_i])
  i_d = -nodes[1, 1]/R_D
  v_gs = v_i - nodes[2, 1]
  drainSideResistance = lusolve(buildAdmittances(0, 1/R_S), [1, 0])[1, 1]
  sourceSideResistance = lusolve(buildAdmittances(1/R_D, 0), [0, 1])[2, 1]
blanks:
  - kind: formula
    answer:
      text: $v_i-R_Si_d$
      value: v_gs
      why: ゲートに電流は流れないので、Dへ入った $i_d$ はそのままSから出て $R_S$ を流れる。Sの電位は $R_Si_d$、Gの電位は $v_i$ であり、その差が $v_{gs}$ である。
    wrong:
      - text: $v_i+R_Si_d$
        why: Sの電位の符号が逆である。$i_d$ が増えるとSの電位は上がり、$v_{gs}$ は減る。
      - text: $v_i+R_Di_d$
        why: 電位が $-R_Di_d$ であるDから見たGの電圧で、基準にする端子が違う。
  - kind: formula
    answer:
      text: $r_di_d-\mu v_{gs}$
      value: nodes[1, 1] - nodes[2, 1]
      why: |
        $i_d$ のうち $g_mv_{gs}$ は電流源を通り、残りが $r_d$ をDからSへ流れる。
        $$v_{ds}=r_d(i_d-g_mv_{gs})=r_di_d-\mu v_{gs}$$
        電流源と $r_d$ の並列を、電圧源 $\mu v_{gs}$ と $r_d$ の直列に直したことに当たる。
    wrong:
      - text: $r_di_d+\mu v_{gs}$
        why: 電流源の向きを逆にみている。電流源は $i_d$ の一部を受け持つので、$r_d$ の電流は減る。
      - text: $\mu v_{gs}-r_di_d$
        why: Dから見たSの電圧であり、求める電圧とは符号が逆である。
  - kind: formula
    answer:
      text: $\frac{\mu}{r_d+R_D+(1+\mu)R_S}$
      value: i_d/v_i
      why: |
        接地から $R_D$、FET、$R_S$ を通って接地へ戻る閉路の電圧を足す。
        $$R_Di_d+(r_di_d-\mu v_{gs})+R_Si_d=0$$
        $v_{gs}=v_i-R_Si_d$ を代入して $i_d$ でくくる。
        $$\{r_d+R_D+(1+\mu)R_S\}i_d=\mu v_i$$
        $R_S$ は、負帰還のために $1+\mu$ 倍の抵抗として効く。
    wrong:
      - text: $\frac{\mu}{r_d+R_D+R_S}$
        why: $v_{gs}=v_i$ として、$R_S$ の電圧による負帰還を落としている。
      - text: $\frac{\mu}{r_d+(1+\mu)(R_D+R_S)}$
        why: $R_D$ まで $1+\mu$ 倍している。$v_{gs}$ を減らすのは $R_S$ の電圧だけである。
  - kind: formula
    answer:
      text: $r_d+(1+\mu)R_S$
      value: drainSideResistance
      why: |
        端子1に電圧 $v$ を加え、DからFETへ電流 $i$ が流れ込むとする。$v_i=0$ なので $v_{gs}=-R_Si$ である。
        $$v=(r_di-\mu v_{gs})+R_Si$$
        $$\frac{v}{i}=r_d+(1+\mu)R_S$$
        これは高い抵抗なので、端子1の出力抵抗はほぼ $R_D$ になる。
    wrong:
      - text: $r_d+R_S$
        why: $v_i=0$ なら電流源も零になるとしている。Sの電位が動くので $v_{gs}$ は零ではない。
      - text: $R_S+(1+\mu)r_d$
        why: $1+\mu$ 倍する抵抗が逆である。$v_{gs}$ をつくるのは $R_S$ の電圧である。
  - kind: formula
    answer:
      text: $\frac{r_d+R_D}{1+\mu}$
      value: sourceSideResistance
      why: |
        端子2に電圧 $v$ を加え、SからFETへ電流 $i$ が流れ込むとする。$v_{gs}=-v$、$i_d=-i$ で、Dの電位は $R_Di$ である。これらをD・S間の電圧の式に入れる。
        $$R_Di-v=-r_di+\mu v$$
        $$\frac{v}{i}=\frac{r_d+R_D}{1+\mu}$$
        $r_d$ が十分大きければ、この値は $1/g_m$ に近づく。
    wrong:
      - text: $\frac{r_d}{1+\mu}$
        why: Dが直接接地されたソースホロワの値である。この回路では電流が $R_D$ も通る。
      - text: $R_D+\frac{r_d}{1+\mu}$
        why: $R_D$ をそのまま直列に足している。Sから見ると、$R_D$ も $1+\mu$ 分の1になる。
figures:
  circuit:
    alt: ドレーンDとソースSの間に、Sへ向かう電流源gm・vgsと抵抗rdが並列にある。Dは抵抗RDで、Sは抵抗RSで接地される。Dが端子1、Sが端子2につながり、開放されたゲートGに入力viが加わる。
    draw:
      - { current-source: [115, 30, 115, 110], label: '$g_mv_{gs}$', side: left }
      - { resistor: [165, 30, 165, 110], label: '$r_d$', side: right }
      - { line: [115, 30, 290, 30] }
      - { line: [115, 110, 205, 110] }
      - { resistor: [115, 110, 115, 185], label: '$R_S$', side: right }
      - { resistor: [255, 30, 255, 185], label: '$R_D$', side: right }
      - { line: [30, 185, 255, 185] }
      - { dot: [165, 30], label: D, side: top }
      - { dot: [255, 30] }
      - { dot: [115, 110] }
      - { dot: [165, 110], label: S, side: bottom }
      - { dot: [115, 185] }
      - { ground: [115, 185] }
      - { terminal: [30, 110], label: G, side: top }
      - { terminal: [30, 185] }
      - { terminal: [290, 30], label: '1', side: right }
      - { terminal: [205, 110], label: '2', side: right }
      - { arrow: [104, 110, 42, 110], label: '$v_{gs}$', side: bottom, color: accent }
      - { arrow: [30, 175, 30, 120], label: '$v_i$', side: left, color: accent }
      - { arrow: [235, 20, 200, 20], label: '$i_d$', side: top, color: accent }
