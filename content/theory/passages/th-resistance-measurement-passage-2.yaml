title: 電流の反転を用いた低抵抗の測定
topics: [th-resistance-measurement, th-meter-types, th-errors]
text: |
  図のように、合金の試料の低抵抗 $R$ を四端子法で測る。定電流源の電流は $I$、4本の銅のリード線の抵抗は接触抵抗を含めてそれぞれ $r$、電圧計の内部抵抗は $R_V$ である。
  ![](circuit)
  まず、図の起電力 $U$ がないものとすると、電圧計の指示は $[[1]]\times RI$ である。以下では $R_V$ が十分に大きく、[[1]] は1とみなせるものとする。
  実際には、試料と銅線の二つの接続点に温度差があると、[[2]] 効果による起電力 $U$ が試料の電圧に加わる。周囲の温度が変わりつつあり、時刻 $t$ で $U=U_0+ct$（$U_0$、$c$ は定数）であるとする。時刻 $0$、$T$、$2T$ に、電流をそれぞれ $I$、$-I$、$I$ として、符号を含めた指示 $V_1$、$V_2$、$V_3$ を得た。初めの2回から $(V_1-V_2)/(2I)$ を測定値とすると誤差 [[3]] が残るが、3回の指示を用いれば、$U_0$ と $c$ によらず $R=[[4]]$ と求まる。
  なお、電流が異種の金属の境界を通ると、[[5]] 効果によって試料の一端で吸熱、他端で発熱が起こる。これによる温度差は電流とともに向きが変わるので、その影響は電流を反転しても除けない。
samples: { R: 0.7, r: 0.45, R_V: 3.1, I: 1.9, U_0: 0.37, c: 0.23, T: 1.3 }
steps: |
  nodeVoltages = lusolve([[1/R + 1/(2*r), -1/(2*r)], [-1/(2*r), 1/(2*r) + 1/R_V]], [I, 0])
  computeReading(current, t) = R*current + U_0 + c*t
  V_1 = computeReading(I, 0)
  V_2 = computeReading(-I, T)
  V_3 = computeReading(I, 2*T)
  unknowns = lusolve([[I, 1, 0], [-I, 1, T], [I, 1, 2*T]], [V_1, V_2, V_3])
blanks:
  - kind: formula
    answer:
      text: $\frac{R_V}{R+2r+R_V}$
      value: nodeVoltages[2, 1]/(R*I)
      why: |
        電流 $I$ は、試料 $R$ と、電圧計の枝 $2r+R_V$ に分かれる。電圧計の枝の電流に $R_V$ を掛けると指示になる。
        $$V=\frac{RI}{R+2r+R_V}\times R_V$$
        電流側の2本のリード線は定電流源と直列なので、結果に現れない。
    wrong:
      - text: $\frac{R_V}{R+4r+R_V}$
        why: 電流側のリード線まで含めている。電圧計と試料がつくる閉路にあるリード線は2本である。
      - text: $\frac{2r+R_V}{R+2r+R_V}$
        why: 試料の両端の電圧と $RI$ の比である。指示は、電圧側のリード線の電圧降下だけさらに低い。
  - kind: word
    answer:
      text: ゼーベック
      why: 合金の試料と2本の銅線は熱電対をつくる。二つの接続点に温度差があると、**ゼーベック効果**によって熱起電力が生じる。低抵抗の測定では試料の電圧が小さいので、わずかな熱起電力も誤差になる。
    wrong:
      - text: ホール
        why: 電流と磁界の両方に垂直な向きに電圧が生じる効果で、温度差によるものではない。
      - text: ジョセフソン
        why: 薄い絶縁層を挟んだ超電導体の間に現れる効果で、電圧の標準に使われる。
  - kind: formula
    answer:
      text: $-\frac{cT}{2I}$
      value: (V_1 - V_2)/(2*I) - R
      why: |
        指示は $V_1=RI+U_0$、$V_2=-RI+U_0+cT$ である。差をとると $U_0$ は消える。
        $$\frac{V_1-V_2}{2I}=R-\frac{cT}{2I}$$
        2回の測定の間に起電力が変わった分が、誤差として残る。
    wrong:
      - text: $\frac{2U_0+cT}{2I}$
        why: 起電力も電流とともに反転するとしている。周囲の温度で決まる $U$ の向きは変わらない。
      - text: $\frac{cT}{2I}$
        why: 後の2回から $(V_3-V_2)/(2I)$ を測定値とした場合の誤差である。
  - kind: formula
    answer:
      text: $\frac{V_1-2V_2+V_3}{4I}$
      value: unknowns[1, 1]
      why: |
        $V_3=RI+U_0+2cT$ なので、$V_1$ と $V_3$ の平均は $RI+U_0+cT$ となり、$V_2$ と同じ起電力を含む。ここから $V_2$ を引く。
        $$\frac{V_1+V_3}{2}-V_2=2RI$$
        両辺を $2I$ で割れば $R$ になる。
    wrong:
      - text: $\frac{V_1-V_2+V_3}{3I}$
        why: 3回の抵抗の測定値の単純な平均である。正の向きが1回多く、$(U_0+cT)/(3I)$ が残る。
      - text: $\frac{V_1+2V_2+V_3}{4I}$
        why: 試料の電圧のほうが消える組合せで、時刻 $T$ の起電力を $I$ で割った値になる。
  - kind: word
    answer:
      text: ペルチェ
      why: 異種の導体の接合点に電流を流すと吸熱や発熱が起こるのは、**ペルチェ効果**である。熱量は電流に比例し、電流を逆にすると吸熱と発熱が入れ替わる。この温度差による熱起電力は電流とともに符号が変わるので、抵抗の電圧降下と区別できない。
    wrong:
      - text: トムソン
        why: 温度勾配のある1種類の導体の中で吸熱や発熱が起こる効果で、接合点の現象ではない。
      - text: ジュール
        why: 電流の2乗に比例する発熱である。電流の向きによらず、吸熱は起こらない。
figures:
  circuit:
    alt: 定電流源Iから抵抗rの2本のリード線を通して試料Rに電流を流す。試料の両端から、抵抗rの別の2本のリード線と起電力Uを経て、内部抵抗RVの電圧計につながる。
    draw:
      - { current-source: [290, 20, 20, 20], label: '$I$', side: top }
      - { resistor: [20, 20, 20, 90], label: '$r$', side: right }
      - { resistor: [290, 20, 290, 90], label: '$r$', side: left }
      - { line: [20, 90, 80, 90] }
      - { resistor: [80, 90, 230, 90], label: '試料 $R$', side: top, color: accent }
      - { line: [230, 90, 290, 90] }
      - { resistor: [80, 90, 80, 165], label: '$r$', side: left }
      - { resistor: [230, 90, 230, 165], label: '$r$', side: right }
      - { battery: [80, 165, 150, 165], label: '$U$', side: bottom }
      - { meter: [150, 165, 230, 165], text: V, label: '$R_V$', side: bottom }
      - { note: [168, 152], text: '$+$', small: true }
      - { dot: [80, 90] }
      - { dot: [230, 90] }
