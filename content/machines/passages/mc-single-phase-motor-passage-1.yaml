title: コンデンサモータのギャップの磁界
topics: [mc-single-phase-motor]
text: |
  図の単相誘導電動機が、周波数 $f$、角周波数 $\omega$ の電源で運転している。ギャップに沿う位置を主巻線の軸からの電気角 $\theta$ で表し、主巻線の軸方向の磁束による磁束密度を $b_m=B_m\cos\theta\cos\omega t$ とする。
  ![](circuit)
  補助巻線の軸は $\theta=-\pi/2$ の位置にある。この軸方向の磁束も正弦波状に分布し、磁束密度の最大値は $B_a$ で、時間的な位相は $b_m$ より $\pi/2$ 進んでいる。その磁束密度は $b_a=[[1]]$ である。両者の和を、互いに逆向きに進む二つの波に分けて
  $$b_m+b_a=B_f\cos(\theta-\omega t)+B_b\cos(\theta+\omega t)$$
  と書くと、$B_b=[[2]]$ となる。したがって、$0<B_a<B_m$ のとき、ギャップには [[3]] 磁界ができる。回転子が第1項の波に対して滑り $s$ で回っていれば、第2項の波は回転子に周波数 [[4]] の電流を誘導し、損失を増やす。
  そこで、常用の負荷で [[2]] が零になるように巻数とコンデンサを選ぶ。この状態で、電源電圧が 100 V、補助巻線の有効巻数が主巻線の 1.2 倍であれば、コンデンサの端子電圧は約 [[5]] V である。ただし、巻線の抵抗と漏れリアクタンスによる電圧降下は無視する。
given: { V: 100, turnsRatio: 1.2 }
samples: { B_m: 1.7, B_a: 0.9, theta: 0.6, omega: 2.3, t: 0.5, s: 0.15, f: 1.9 }
steps: |
  getAuxiliary(angle, time) = B_a*cos(angle + pi/2)*cos(omega*time + pi/2)
  getTotal(angle, time) = B_m*cos(angle)*cos(omega*time) + getAuxiliary(angle, time)
  backwardAmplitude = integrate(g(time) = getTotal(-omega*time, time), 0, 2*pi/omega)*omega/(2*pi)
  getBackwardPhase(time) = (1 - s)*2*pi*f*time + 2*pi*f*time
blanks:
  - kind: formula
    answer:
      text: $B_a\sin\theta\sin\omega t$
      value: getAuxiliary(theta, t)
      why: |
        軸が $\theta=-\pi/2$ にあるので、分布は $\cos(\theta+\pi/2)=-\sin\theta$ である。時間の変化は $\cos(\omega t+\pi/2)=-\sin\omega t$ である。両者を掛けると負号が消える。
        $$b_a=B_a\sin\theta\sin\omega t$$
    wrong:
      - text: $-B_a\sin\theta\sin\omega t$
        why: 位相が $\pi/2$ 遅れる場合、又は補助巻線の接続を逆にした場合の式で、磁界は逆向きに回る。
      - text: $-B_a\sin\theta\cos\omega t$
        why: 軸の位置だけをずらし、時間的な位相の進みを入れていない。
  - kind: formula
    answer:
      text: $\frac{B_m-B_a}{2}$
      value: backwardAmplitude
      why: |
        右辺を加法定理で展開すると、$\cos\theta\cos\omega t$ の係数は $B_f+B_b$、$\sin\theta\sin\omega t$ の係数は $B_f-B_b$ になる。左辺と比べる。
        $$B_f+B_b=B_m$$
        $$B_f-B_b=B_a$$
        辺々引いて2で割ると、$B_b=(B_m-B_a)/2$ を得る。
    wrong:
      - text: $\frac{B_m+B_a}{2}$
        why: 回転子と同じ向きに進む波の振幅 $B_f$ である。
      - text: $B_m-B_a$
        why: 一つの巻線の磁界を二つの波に分けると、振幅が半分ずつになることを落としている。
  - kind: word
    answer:
      text: 楕円回転
      why: 振幅の違う二つの波が逆向きに回るので、合成した磁界は、大きさが $B_f+B_b=B_m$ と $B_f-B_b=B_a$ の間で変わりながら回る。ベクトルの先端の軌跡から**楕円回転**磁界という。
    wrong:
      - text: 円形回転
        why: 大きさが一定の円形回転磁界になるのは、$B_a=B_m$ で逆向きの波が消えるときである。
      - text: 交番
        why: 軸の動かない交番磁界になるのは、$B_a=0$ で二つの波の振幅が等しいときである。
  - kind: formula
    answer:
      text: $(2-s)f$
      value: differentiate(getBackwardPhase, t)/(2*pi)
      why: |
        回転子の導体の位置は $\theta=(1-s)\omega t$ で進む。これを第2項の位相に入れる。
        $$\theta+\omega t=(2-s)\omega t$$
        導体から見た磁束は角周波数 $(2-s)\omega$ で変わるので、電流の周波数は $(2-s)f$ である。
    wrong:
      - text: $(1-s)f$
        why: 回転子の速度を周波数に換算した値で、波との相対速度になっていない。
      - text: $(1+s)f$
        why: 回転子の角速度を $s\omega$ として、逆向きの波の角速度に足している。
  - kind: number
    answer:
      text: '156'
      value: abs(V - polar(turnsRatio*V, 90))
      why: |
        $B_a=B_m$ なので、巻線の電圧は有効巻数に比例する。主巻線は 100 V、補助巻線は 120 V で、位相は磁束と同じく 90° ずれる。コンデンサには、電源電圧と補助巻線の電圧のフェーザの差が加わる。
        $$|100-j120|=\sqrt{100^2+120^2}\fallingdotseq156\ \mathrm{V}$$
    wrong:
      - text: '120'
        value: turnsRatio*V
        why: 補助巻線の電圧である。コンデンサには、これと電源電圧とのフェーザの差が加わる。
      - text: '220'
        value: V + turnsRatio*V
        why: 位相が 90° 違う電源電圧と補助巻線の電圧を、大きさのまま足している。
figures:
  circuit:
    alt: 単相電源に主巻線が直接つながり、これと並列に、コンデンサと補助巻線の直列回路がつながる。二つの巻線は回転子に対して直角の位置にある。
    draw:
      - { ac-source: [24, 150, 24, 20] }
      - { line: [24, 20, 240, 20] }
      - { inductor: [110, 20, 110, 150], label: 主巻線, side: left }
      - { capacitor: [240, 20, 240, 150], label: '$C$', side: right }
      - { inductor: [110, 150, 240, 150], label: 補助巻線, side: bottom }
      - { line: [24, 150, 110, 150] }
      - { circle: [175, 85, 34], text: 回転子 }
      - { dot: [110, 20] }
      - { dot: [110, 150] }
