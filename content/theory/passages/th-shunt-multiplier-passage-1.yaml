title: 分流器を付けた電流計の温度補償
topics: [th-shunt-multiplier, th-errors]
text: |
  電流 $I_0$ で最大目盛まで振れる可動コイル形計器に、図のように抵抗 $R$ を直列につなぎ、その全体に分流器 $R_s$ を並列につないで、最大目盛 $mI_0$ の直流電流計をつくる。銅線のコイルの抵抗は基準温度で $r$ であり、温度が $\theta$ だけ上がると $r(1+\alpha\theta)$ になる。$R$、$R_s$ と、コイルの電流に対する指針の振れは、温度によらないものとする。
  ![](circuit)
  基準温度で正しく指示させるには、$R_s=[[1]]$ とする。このとき、最大目盛で電流計全体が消費する電力は [[2]] である。
  測る電流 $I$ が同じまま温度が $\theta$ だけ上がると、指示は基準温度のときの [[3]] 倍になる。したがって、$m$ が十分に大きく、$R_s$ を $r+R$ に比べて無視できる場合、誤差率は $\alpha\theta$ の1次までの近似で [[4]] と表される。
  $r$ を 5 Ω、$\alpha$ を 0.004 /K とする。温度が 15 K 上がったときの [[4]] の大きさを 1.2% 以下にできる $R$ の最小値は [[5]] である。
given: { coilResistance: 5, temperatureCoefficient: 0.004, temperatureRise: 15, errorLimit: 1.2 }
samples: { r: 1.3, R: 2.2, m: 4.6, I_0: 0.7, alpha: 0.17, theta: 1.9 }
steps: |
  computeCoilShare(shunt, branch) = parallel(shunt, branch)/branch
  R_s = findRoot(f(u) = computeCoilShare(u, r + R) - 1/m, 0.01, 50)
  totalPower = (r + R)*I_0^2 + R_s*((m - 1)*I_0)^2
  computeReadingRatio(shunt, rise) = computeCoilShare(shunt, r*(1 + alpha*rise) + R)/computeCoilShare(shunt, r + R)
  linearError = theta*differentiate(g(u) = computeReadingRatio(1e-7, u), 0)
  resistanceRise = coilResistance*temperatureCoefficient*temperatureRise
  requiredResistance = findRoot(h(u) = resistanceRise/(coilResistance + u) - errorLimit/100, 0, 1000)
blanks:
  - kind: formula
    answer:
      text: $\frac{r+R}{m-1}$
      value: R_s
      why: |
        最大目盛では、計器の枝に $I_0$、分流器に残りの $(m-1)I_0$ が流れる。並列な二つの枝の電圧は等しい。
        $$(r+R)I_0=R_s(m-1)I_0$$
        これを $R_s$ について解く。
    wrong:
      - text: $\frac{r}{m-1}$
        why: 直列抵抗がない場合の分流器である。計器の枝の抵抗は $r+R$ になっている。
      - text: $\frac{r+R}{m}$
        why: 分流器に全電流 $mI_0$ が流れるとしている。そのうち $I_0$ は計器を通る。
  - kind: formula
    answer:
      text: $m(r+R)I_0^2$
      value: totalPower
      why: |
        端子間の電圧は計器の枝の電圧 $(r+R)I_0$ に等しく、全電流は $mI_0$ である。
        $$P=(r+R)I_0\times mI_0$$
        $R$ を大きくするほど、電流計の電圧降下と消費電力は増える。
    wrong:
      - text: $m^2(r+R)I_0^2$
        why: 全電流 $mI_0$ が計器の枝を流れるとしている。電流計全体の抵抗は $(r+R)/m$ である。
      - text: $(m-1)(r+R)I_0^2$
        why: 分流器だけの消費電力で、計器の枝の $(r+R)I_0^2$ が抜けている。
  - kind: formula
    answer:
      text: $\frac{R_s+R+r}{R_s+R+r(1+\alpha\theta)}$
      value: computeReadingRatio(R_s, theta)
      why: |
        指示はコイルの電流に比例する。分流の式から、温度が上がった後のコイルの電流は
        $$\frac{R_sI}{R_s+R+r(1+\alpha\theta)}$$
        である。これを、$\theta=0$ とした基準温度での電流 $R_sI/(R_s+R+r)$ で割る。
    wrong:
      - text: $\frac{R_s}{R_s+R+r(1+\alpha\theta)}$
        why: 温度が上がった後のコイルの電流と全電流の比である。基準温度の指示との比ではない。
      - text: $\frac{R_s+R+r(1+\alpha\theta)}{R_s+R+r}$
        why: 比が逆である。コイルの抵抗が増えると、コイルへ分かれる電流は減る。
  - kind: formula
    answer:
      text: $-\frac{r\alpha\theta}{r+R}$
      value: linearError
      why: |
        指示の比から1を引くと誤差率になる。
        $$-\frac{r\alpha\theta}{R_s+R+r+r\alpha\theta}$$
        分母の $R_s$ と $r\alpha\theta$ を無視する。$R$ がないときの誤差率 $-\alpha\theta$ が、$r/(r+R)$ 倍に小さくなる。
    wrong:
      - text: $-\frac{R\alpha\theta}{r+R}$
        why: 温度で変わるのが $R$ のほうだとした誤差率である。増えるのは銅線のコイルの抵抗である。
      - text: $-\frac{r\alpha\theta}{m(r+R)}$
        why: コイルの電流の変化を全電流で割っている。指示はコイルの電流の $m$ 倍なので、誤差率は $m$ で小さくならない。
  - kind: number
    answer:
      text: 20 Ω
      value: requiredResistance
      why: |
        コイルの抵抗の増加は $5\times0.004\times15=0.3\ \Omega$ である。
        $$\frac{0.3}{5+R}\leqq0.012$$
        これから $5+R\geqq25$ となり、$R$ は 20 Ω 以上である。誤差は $R$ がないときの5分の1になるが、消費電力は5倍になる。
    wrong:
      - text: 25 Ω
        value: requiredResistance + coilResistance
        why: 必要な計器の枝全体の抵抗 $r+R$ である。ここからコイルの 5 Ω を引く。
      - text: 30 Ω
        value: requiredResistance + 2*coilResistance
        why: 枝全体に必要な 25 Ω に、コイルの 5 Ω を引かずに加えている。
figures:
  circuit:
    alt: 抵抗rのコイルをもつ計器と抵抗Rの直列回路に、分流器Rsが並列につながる。端子から全電流Iが流れ込む。
    draw:
      - { line: [20, 95, 75, 95, 75, 35] }
      - { meter: [75, 35, 160, 35], text: A, label: 'コイル $r$', side: top }
      - { resistor: [160, 35, 245, 35], label: '$R$', side: top, color: accent }
      - { resistor: [75, 95, 245, 95], label: '$R_s$', side: bottom }
      - { line: [245, 35, 245, 95, 295, 95] }
      - { dot: [75, 95] }
      - { dot: [245, 95] }
      - { terminal: [20, 95] }
      - { terminal: [295, 95] }
      - { arrow: [28, 83, 62, 83], label: '$I$', side: top }
