title: ホール素子の出力の限界と電極のずれ
topics: [th-hall-effect, th-carriers]
text: |
  図のように、長さ $l$、幅 $w$、紙面に垂直な厚さ $d$ のn形半導体に、右向きの電流 $i_c$ を流し、紙面の表から裏へ向かう磁束密度 $B$ の一様な磁界を加える。電子の電荷を $-q$、密度を $n$、移動度を $\mu$ とし、正孔と端の影響は無視する。端子a、bは開放しておく。
  ![](element)
  電子は左向きに一様な速さ $u=[[1]]$ で動く。電子が幅の方向に受ける力の釣合いから、端子bを基準とする端子aの電位は $v_H=[[2]]$ となる。また、素子の長さ方向の抵抗は $r=[[3]]$ である。
  この素子で磁束密度を測る。電流を増やせば出力は大きくなるが、温度上昇を抑えるため、素子の消費電力は $P$ 以下にしなければならない。このとき、得られる $|v_H|$ の最大値は [[4]] である。
  また、端子aの位置が図よりも右へ微小な距離 $s$ だけずれていると、磁界がなくても端子間に電圧が現れる。このずれを考えずに端子間の電圧から磁束密度を算出すると、その値から真の値 $B$ を引いた誤差は [[5]] となる。
samples: { l: 3.7, w: 1.3, d: 0.4, i_c: 1.1, B: 0.8, q: 1.6, n: 2.3, mu: 0.45, P: 2.9, s: 0.07 }
steps: |
  velocity(current) = findRoot(f(v) = -q*n*v*w*d - current, -90, 90)
  upwardField(current, b) = -cross([velocity(current), 0, 0], [0, 0, -b])[2]
  hallVoltage(current, b) = -upwardField(current, b)*w
  resistance = (-velocity(i_c)/mu)*l/i_c
  maxCurrent = findRoot(f(current) = (-velocity(current)/mu)*l*current - P, 0.01, 9)
  shiftedOutput = -dot([-velocity(i_c)/mu, upwardField(i_c, B)], [s, w])
  apparentFluxDensity = shiftedOutput/hallVoltage(i_c, 1)
blanks:
  - kind: formula
    answer:
      text: $\frac{i_c}{qnwd}$
      value: -velocity(i_c)
      why: |
        電流に垂直な断面の面積は $wd$ で、ここを毎秒 $nuwd$ 個の電子が通る。電流の大きさは、これに $q$ を掛けたものである。
        $$i_c=qnuwd$$
        これを $u$ について解けばよい。
    wrong:
      - text: $\frac{i_c}{qnwl}$
        why: 磁界に垂直な面の面積 $wl$ で電流を割っている。電流が通り抜ける断面は $wd$ である。
      - text: $\frac{i_c}{qn\mu wd}$
        why: 電流密度を導電率で割った、長さ方向の電界である。速さにするには移動度を掛ける。
  - kind: formula
    answer:
      text: $-\frac{i_cB}{qnd}$
      value: hallVoltage(i_c, B)
      why: |
        フレミングの左手の法則により、電子は上向きのローレンツ力 $quB$ を受けてaの側に集まり、aが低電位になる。幅の方向の電界の大きさ $E_H$ は、$qE_H=quB$ の釣合いで決まる。
        $$v_H=-E_Hw=-uBw=-\frac{i_cB}{qnd}$$
        出力は、電流と磁束密度の積に比例する。
    wrong:
      - text: $\frac{i_cB}{qnd}$
        why: aの側に正孔が集まるp形の場合の極性である。電子が集まる側は低電位になる。
      - text: $-\frac{i_cB}{qnwd}$
        why: 幅の方向の単位長さ当たりの電位差である。端子間の電圧にするには幅 $w$ を掛ける。
  - kind: formula
    answer:
      text: $\frac{l}{qn\mu wd}$
      value: resistance
      why: |
        導電率は $\sigma=qn\mu$ で、電流は断面積 $wd$、長さ $l$ の通路を流れる。
        $$r=\frac{l}{\sigma wd}=\frac{l}{qn\mu wd}$$
        感度を上げようと $n$ や $d$ を小さくすると、抵抗が増し、同じ電流での発熱が大きくなる。
    wrong:
      - text: $\frac{w}{qn\mu ld}$
        why: 長さと幅を取り違えており、幅の方向に一様な電流を流す場合の抵抗である。
      - text: $\frac{qn\mu l}{wd}$
        why: $qn\mu$ を抵抗率として扱っている。これは導電率なので、分母に置く。
  - kind: formula
    answer:
      text: $B\sqrt{\frac{\mu wP}{qnld}}$
      value: abs(hallVoltage(maxCurrent, B))
      why: |
        端子a、bには電流が流れないので、消費電力は長さ方向の抵抗による $ri_c^2$ だけである。これが $P$ に等しいときの電流を求め、出力の式に代入する。
        $$i_c=\sqrt{\frac{P}{r}}=\sqrt{\frac{qn\mu wdP}{l}}$$
        $$|v_H|=\frac{i_cB}{qnd}=B\sqrt{\frac{\mu wP}{qnld}}$$
        同じ発熱で大きな出力を得るには、移動度の大きい材料を薄くして使えばよい。
    wrong:
      - text: $\frac{\mu wPB}{l}$
        why: 電流の上限を $P/r$ としている。消費電力は電流の2乗に比例するので、上限はその平方根である。
      - text: $B\sqrt{\frac{\mu lP}{qnwd}}$
        why: 長さと幅を取り違えた抵抗 $w/(qn\mu ld)$ で、電流の上限を求めている。
  - kind: formula
    answer:
      text: $\frac{s}{\mu w}$
      value: apparentFluxDensity - B
      why: |
        電流は右向きなので、電位は右へ行くほど低い。aが右へ $s$ だけずれると、その電位は長さ $s$ の部分の電圧降下 $i_crs/l$ だけ下がる。これが不平衡電圧であり、bを基準とするaの電位は次のようになる。
        $$-\frac{i_cB}{qnd}-\frac{i_cs}{qn\mu wd}=-\frac{i_c}{qnd}\Bigl(B+\frac{s}{\mu w}\Bigr)$$
        ずれのない場合の式と比べると、括弧の中が算出される磁束密度である。誤差は $i_c$ を含まないので、電流を増やしても減らない。
    wrong:
      - text: $-\frac{s}{\mu w}$
        why: 端子aが左へずれた場合の誤差である。右へずれるとaの電位は下がり、負のホール電圧の大きさを増す向きに加わる。
      - text: $-\frac{s}{\mu d}$
        why: ずれによる電圧を、$v_H=uBd$ として磁束密度に換算している。aは低電位の側であり、ホール電界に掛ける距離は厚さではなく幅 $w$ である。
figures:
  element:
    alt: 長さl、幅wのn形半導体を電流icが左から右へ流れ、磁界Bは紙面の表から裏へ向かう。上の側面に端子a、下の側面に端子bがある。
    draw:
      - { box: [70, 45, 160, 70], fill: tint, color: blue }
      - { arrow: [20, 80, 70, 80], label: '$i_c$', side: top, color: accent }
      - { arrow: [230, 80, 285, 80], color: accent }
      - { line: [70, 45, 70, 115], weight: thick }
      - { line: [230, 45, 230, 115], weight: thick }
      - { into-page: [150, 80], label: '$B$', side: right }
      - { note: [100, 60], text: n形, small: true }
      - { line: [150, 45, 150, 22] }
      - { line: [150, 115, 150, 138] }
      - { dot: [150, 45] }
      - { dot: [150, 115] }
      - { terminal: [150, 22], label: a, side: right }
      - { terminal: [150, 138], label: b, side: right }
      - { dimension: [214, 45, 214, 115], label: '$w$', side: left }
      - { line: [70, 120, 70, 164], weight: thin, color: muted }
      - { line: [230, 120, 230, 164], weight: thin, color: muted }
      - { dimension: [70, 158, 230, 158], label: '$l$', side: bottom }
