title: 降圧チョッパの出力フィルタの設計
topics: [mc-chopper, mc-power-conversion]
text: |
  図の降圧チョッパで、電圧 $E$ の直流電源から制御装置用の低い直流電圧を作る。スイッチSは周期 $T$、通流率 $d$ で動作し、回路は定常状態にある。素子は理想的で、出力電圧の脈動は平均値に比べて十分に小さいものとする。
  ![](circuit)
  インダクタンス $L$ のリアクトルの電流 $i_L$ が途切れないとき、その最大値と最小値の差は $\Delta I=[[1]]$ である。$i_L$ のうち平均値は負荷抵抗 $R$ に、変動分はすべて静電容量 $C$ のコンデンサに流れるとみなせば、出力電圧の最大値と最小値の差は、$\Delta I$ を用いて [[2]] と表される。
  制御装置が待機状態になって $R$ が大きくなると、$i_L$ の平均値は減少する。$R$ が [[3]] を超えると $i_L$ が零にとどまる期間が現れる。このとき通流率を変えなければ、出力電圧は、電流が途切れないときに比べて [[4]]。
  実際の回路では、出力電圧が低いほどダイオードDの順電圧降下が効率に大きく影響する。そこで、Dをオン抵抗の小さいMOSFETに置き換え、Sと交互にオンにする [[5]] が広く用いられる。
samples: { E: 3.1, d: 0.37, T: 0.8, L: 1.3, C: 2.3 }
steps: |
  getMeanReactorVoltage(u) = d*(E - u) - (1 - d)*u
  V = findRoot(getMeanReactorVoltage, 0, E)
  getRisingSlope(t) = (E - V)/L
  DeltaI = integrate(getRisingSlope, 0, d*T)
  getRisingRipple(t) = -DeltaI/2 + (E - V)*t/L
  getFallingRipple(t) = DeltaI/2 - V*(t - d*T)/L
  charge = integrate(getRisingRipple, findRoot(getRisingRipple, 0, d*T), d*T) + integrate(getFallingRipple, d*T, findRoot(getFallingRipple, d*T, T))
  getMinimumCurrent(r) = V/r - DeltaI/2
blanks:
  - kind: formula
    answer:
      text: $\frac{(1-d)ETd}{L}$
      value: DeltaI
      why: |
        リアクトル電圧の周期平均が零なので、出力電圧は $dE$ である。オン期間にはリアクトルに $E-dE$ が加わり、電流は直線的に増える。傾きにオン時間を掛ける。
        $$\Delta I=\frac{(1-d)E}{L}\times Td$$
        $E$ が一定なら、リプルは $d=0.5$ で最大になる。
    wrong:
      - text: $\frac{ETd}{L}$
        why: オン期間に電源電圧がそのままリアクトルに加わるとしている。昇圧チョッパや昇降圧チョッパの式である。
      - text: $\frac{(1-d)ETd}{2L}$
        why: 平均値から最大値までの片側の振れである。最大値と最小値の差はこの2倍になる。
  - kind: formula
    answer:
      text: $\frac{T\Delta I}{8C}$
      value: charge/C
      why: |
        コンデンサの電圧は、$i_L$ が平均値を上回っている間に最小から最大まで上がる。その時間はオン期間の後半とオフ期間の前半を合わせた $T/2$ で、電荷は高さ $\Delta I/2$ の三角形の面積である。
        $$\Delta Q=\frac{1}{2}\cdot\frac{T}{2}\cdot\frac{\Delta I}{2}=\frac{T\Delta I}{8}$$
        これを $C$ で割れば電圧の変化になる。
    wrong:
      - text: $\frac{T\Delta I}{4C}$
        why: 充電電流の三角形の高さを $\Delta I$ としている。平均値を上回る分は最大で $\Delta I/2$ である。
      - text: $\frac{T\Delta I}{2C}$
        why: 底辺 $T$、高さ $\Delta I$ の三角形全体を充電の電荷としている。平均値を下回る間は放電である。
  - kind: formula
    answer:
      text: $\frac{2L}{(1-d)T}$
      value: findRoot(getMinimumCurrent, 0.01, 100)
      why: |
        $i_L$ の最小値は、平均値 $dE/R$ から $\Delta I/2$ を引いた値である。これが零になるときが境界になる。
        $$\frac{Ed}{R}=\frac{(1-d)ETd}{2L}$$
        $$R=\frac{2L}{(1-d)T}$$
    wrong:
      - text: $\frac{L}{(1-d)T}$
        why: 平均電流がリプルの全幅 $\Delta I$ に等しいとおいている。境界は、その半分に等しいときである。
      - text: $\frac{2L}{(1-d)^2T}$
        why: 昇降圧チョッパの境界である。降圧チョッパでは、リアクトルの平均電流がそのまま負荷電流になる。
  - kind: word
    answer:
      text: 高くなる
      why: 電流が零の期間はDもオフになり、Dの両端の電圧は零でなく出力電圧に等しくなる。出力電圧はDの両端の電圧の平均なので、$dE$ より**高くなる**。無負荷の極限では $E$ に近づく。
    wrong:
      - text: 低くなる
        why: 電流が途切れると電圧も下がると考えている。実際には、Dが導通して電圧を零にする期間が縮む。
      - text: 変わらない
        why: 出力電圧が負荷によらず $dE$ になるのは、電流が連続している間だけである。
  - kind: word
    answer:
      text: 同期整流
      why: ダイオードが導通するはずの期間に合わせてMOSFETをオンにする方法を**同期整流**という。電圧降下がオン抵抗と電流の積だけになり、低電圧・大電流の出力で効率が上がる。
    wrong:
      - text: 強制転流
        why: 充電したコンデンサで逆電圧を加え、サイリスタをオフにする方法である。
      - text: 倍電圧整流
        why: 2個のコンデンサを交互に充電し、交流の波高値の約2倍の直流を得る方法である。
figures:
  circuit:
    alt: 直流電源EからスイッチSとリアクトルLを通して、並列のコンデンサCと抵抗Rに給電する回路。SとLの接続点と負側の線の間にダイオードDがある。
    draw:
      - { battery: [30, 120, 30, 30], label: '$E$', side: left }
      - { switch: [30, 30, 115, 30], label: S, side: top }
      - { diode: [115, 120, 115, 30], label: D, side: left }
      - { inductor: [115, 30, 210, 30], label: '$L$', side: top }
      - { arrow: [144, 42, 180, 42], label: '$i_L$', side: bottom, color: accent }
      - { capacitor: [210, 30, 210, 120], label: '$C$', side: right }
      - { line: [210, 30, 272, 30] }
      - { resistor: [272, 30, 272, 120], label: '$R$', side: right }
      - { line: [272, 120, 30, 120] }
      - { dot: [115, 30] }
      - { dot: [115, 120] }
      - { dot: [210, 30] }
      - { dot: [210, 120] }
