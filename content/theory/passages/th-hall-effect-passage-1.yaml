title: ホール素子による交流電力の測定
topics: [th-hall-effect, th-carriers, th-ac-power]
text: |
  図のように、長さ $l$、幅 $w$、紙面に垂直な厚さ $d$ のn形半導体に、右向きの電流 $i_c$ を流し、紙面の表から裏へ向かう磁束密度 $B$ の一様な磁界を加える。電子の電荷を $-q$、密度を $n$、移動度を $\mu$ とし、正孔と端の影響は無視する。端子a、bは開放しておく。
  ![](element)
  電子は左向きに一様な速さ $u=[[1]]$ で動く。電子が幅の方向に受ける力の釣合いから、端子bを基準とする端子aの電位は $v_H=[[2]]$ となる。また、素子の長さ方向の抵抗は $r=[[3]]$ である。
  この素子で、電圧 $\sqrt{2}V\sin\omega t$、電流 $i=\sqrt{2}I\sin(\omega t-\theta)$ の負荷（$0<\theta<\pi/2$）の電力を測る。負荷の電圧を素子と外付け抵抗の直列回路（合成抵抗 $R$）に加えて $i_c$ を流し、負荷の電流をコイルに流して $B=Ki$（$K$ は正の定数）とする。このとき $v_H$ は、大きさ [[4]] の直流分と、角周波数 [[5]] の交流分の和になるので、直流分だけを取り出せばよい。
samples: { l: 3.7, w: 1.3, d: 0.4, i_c: 1.1, B: 0.8, q: 1.6, n: 2.3, mu: 0.45, V: 2.9, I: 1.7, omega: 2.1, theta: 0.6, R: 5.3, K: 0.75 }
steps: |
  velocity(current) = findRoot(f(s) = -q*n*s*w*d - current, -90, 90)
  upwardField(current, b) = -cross([velocity(current), 0, 0], [0, 0, -b])[2]
  hallVoltage(current, b) = -upwardField(current, b)*w
  resistance = (-velocity(i_c)/mu)*l/i_c
  unitOutput = hallVoltage(1, 1)
  output(s) = unitOutput*sqrt(2)*V*sin(omega*s)/R*K*sqrt(2)*I*sin(omega*s - theta)
  meanOutput = integrate(output, 0, 2*pi/omega)*omega/(2*pi)
  ripple(s) = output(s) - meanOutput
  halfPeriod = findRoot(ripple, 0.9, 1.6) - findRoot(ripple, 0.2, 0.9)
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
        感度を上げようと $n$ や $d$ を小さくすると抵抗が増して発熱するので、ホール素子には移動度の大きい材料が向く。
    wrong:
      - text: $\frac{w}{qn\mu ld}$
        why: 長さと幅を取り違えており、幅の方向に一様な電流を流す場合の抵抗である。
      - text: $\frac{qn\mu l}{wd}$
        why: $qn\mu$ を抵抗率として扱っている。これは導電率なので、分母に置く。
  - kind: formula
    answer:
      text: $\frac{KVI\cos\theta}{qndR}$
      value: abs(meanOutput)
      why: |
        $v_H=-i_cB/(qnd)$ に、$i_c=(\sqrt{2}V/R)\sin\omega t$ と $B=Ki$ を代入する。
        $$v_H=-\frac{2KVI}{qndR}\sin\omega t\sin(\omega t-\theta)$$
        積を和に直すと、$2\sin\omega t\sin(\omega t-\theta)$ は $\cos\theta-\cos(2\omega t-\theta)$ になる。第1項による直流分は、負荷の有効電力 $VI\cos\theta$ に比例する。
    wrong:
      - text: $\frac{2KVI\cos\theta}{qndR}$
        why: 最大値どうしの積に力率を掛けている。正弦波の積を平均すると、係数 $1/2$ が付く。
      - text: $\frac{KVI}{qndR}$
        why: 皮相電力に比例する値で、出力に含まれる交流分の振幅である。
  - kind: formula
    answer:
      text: $2\omega$
      value: pi/halfPeriod
      why: 同じ角周波数の二つの正弦波の積は、定数の項と $\cos(2\omega t-\theta)$ の項に分かれる。電流と磁界が両方とも反転する半周期後には出力が元の値に戻るので、交流分の角周波数は電源の2倍である。瞬時電力の脈動と同じものである。
    wrong:
      - text: $\omega$
        why: 電流と磁界の一方だけが交流の場合の、出力の角周波数である。
      - text: $\frac{\omega}{2}$
        why: 半分になるのは出力の周期であり、角周波数は逆に高くなる。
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
