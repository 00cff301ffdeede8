title: X-Y表示による絶縁物の損失の測定
topics: [th-oscilloscope, th-ac-bridges]
text: |
  静電容量 $C$ と抵抗 $R$ の並列で表される試料に、損失のないコンデンサ $C_0$ を直列につなぎ、正弦波電圧を加える。図1の電圧 $v_x$ をオシロスコープの水平軸に、$v_y$ を垂直軸に入れると、図2の楕円が現れた。プローブに流れる電流は無視し、どちらの電圧も直流分を含まない。
  ![図1](circuit)
  ![図2](ellipse)
  $v_x=V_m\sin\omega t$ とする。試料を流れる電流はすべて $C_0$ を充電するので、これを積分すると
  $$v_y=[[1]]\times\sin\omega t-[[2]]\times\cos\omega t$$
  となる。したがって、$v_x$ が最大になる点の高さ $a$ と、楕円が縦軸と交わる点の高さ $b$ を電圧として読めば、試料の誘電正接は $\tan\delta=[[3]]$ と求まる。また、試料が1周期の間に消費するエネルギーは [[4]] である。
  $C$、$R$、$V_m$ が変わらないまま周波数だけを高くしていくと、図形は [[5]] に近づく。
samples: { C: 0.8, R: 1.7, C_0: 2.9, V_m: 2.3, omega: 1.4 }
steps: |
  sampleImpedance = parallel(R, 1/(j*omega*C))
  verticalPhasor = V_m/sampleImpedance/(j*omega*C_0)
  a = re(verticalPhasor)
  b = -im(verticalPhasor)
  cycleEnergy = integrate(f(t) = (V_m*sin(omega*t))^2/R, 0, 2*pi/omega)
blanks:
  - kind: formula
    answer:
      text: $\frac{CV_m}{C_0}$
      value: a
      why: |
        試料の電流は $i=C\,dv_x/dt+v_x/R$ である。これを積分して $C_0$ で割る。
        $$v_y=\frac{C}{C_0}v_x+\frac{1}{C_0R}\int v_x\,dt$$
        第1項が $v_x$ と同相の成分で、振幅は $CV_m/C_0$ である。
    wrong:
      - text: $\frac{CV_m}{C+C_0}$
        why: $V_m$ を直列回路全体の電圧とみて分圧している。$V_m$ は試料だけの電圧の最大値である。
      - text: $\frac{C_0V_m}{C}$
        why: 比が逆である。電荷が同じなら、電圧は静電容量に反比例する。
  - kind: formula
    answer:
      text: $\frac{V_m}{\omega C_0R}$
      value: b
      why: |
        $R$ の電流 $(V_m/R)\sin\omega t$ が運ぶ電荷による成分である。$\sin\omega t$ の積分は $-(\cos\omega t)/\omega$ で、直流分がないので積分定数は零である。
        $$\frac{1}{C_0R}\int v_x\,dt=-\frac{V_m}{\omega C_0R}\cos\omega t$$
    wrong:
      - text: $\frac{V_m}{\omega CR}$
        why: $R$ を通った電荷を、試料の $C$ で割っている。$v_y$ は $C_0$ の電圧である。
      - text: $\frac{\omega V_m}{C_0R}$
        why: 積分するところで $\omega$ を掛けている。正弦波を積分すると、振幅は $1/\omega$ 倍になる。
  - kind: formula
    answer:
      text: $\frac{b}{a}$
      value: re(sampleImpedance)/abs(im(sampleImpedance))
      why: |
        $v_x$ が最大のとき $\cos\omega t=0$ なので $a=CV_m/C_0$、$v_x=0$ のとき $\cos\omega t=\pm1$ なので $b=V_m/(\omega C_0R)$ である。誘電正接は $R$ の電流と $C$ の電流の比である。
        $$\tan\delta=\frac{1}{\omega CR}=\frac{b}{a}$$
    wrong:
      - text: $\frac{b}{\sqrt{a^2+b^2}}$
        why: 縦軸との交点の高さを縦の最大の振れで割った値で、$\sin\delta$ である。
      - text: $\frac{b}{\sqrt{a^2-b^2}}$
        why: $a$ を縦の最大の振れとみて、$\sin\delta=b/a$ から求めている。$a$ は右端の点の高さである。
  - kind: formula
    answer:
      text: $\pi C_0V_mb$
      value: cycleEnergy
      why: |
        電力を消費するのは $R$ だけで、平均電力は $V_m^2/(2R)$ である。周期 $2\pi/\omega$ を掛け、$V_m/(\omega R)=C_0b$ を使う。
        $$W=\frac{\pi V_m^2}{\omega R}=\pi C_0V_mb$$
        これは楕円の面積 $\pi V_mb$ の $C_0$ 倍である。
    wrong:
      - text: $2\pi C_0V_mb$
        why: 平均電力を $V_m^2/R$ としている。$V_m$ は最大値なので、2で割る必要がある。
      - text: $\frac{C_0V_ma}{2}$
        why: 試料の $C$ に蓄えられるエネルギーの最大値 $CV_m^2/2$ である。これは消費されずに電源へ戻る。
  - kind: word
    answer:
      text: 右上がりの線分
      why: $b$ は周波数に反比例して零に近づくが、$a$ は周波数によらない。$v_y$ は $v_x$ と同相の成分 $(C/C_0)v_x$ だけになるので、楕円は細くなり、傾きが $C/C_0$ の線分に近づく。
    wrong:
      - text: 横軸に重なる線分
        why: $C_0$ のリアクタンスは減るが、試料の $C$ のリアクタンスも同じ割合で減るので、$v_y$ は零にならない。
      - text: 傾きのない楕円
        why: 位相差が $90^\circ$ のときの図形である。$R$ の電流が主になる低い周波数で、位相差はこの値に近づく。
figures:
  circuit:
    alt: 交流電源に、CとRの並列で表した試料と、コンデンサC0が直列につながる。試料の電圧がvx、C0の電圧がvyで、どちらも上側を正とする。
    draw:
      - { ac-source: [30, 160, 30, 15] }
      - { line: [30, 15, 160, 15, 160, 30] }
      - { line: [130, 30, 190, 30] }
      - { capacitor: [130, 30, 130, 95], label: '$C$', side: left }
      - { resistor: [190, 30, 190, 95], label: '$R$', side: left }
      - { line: [130, 95, 190, 95] }
      - { capacitor: [160, 95, 160, 160], label: '$C_0$', side: left }
      - { line: [30, 160, 160, 160] }
      - { dot: [160, 30] }
      - { dot: [160, 95] }
      - { arrow: [222, 90, 222, 32], label: '$v_x$', side: right, color: accent }
      - { arrow: [222, 158, 222, 102], label: '$v_y$', side: right, color: accent }
  ellipse:
    alt: 横軸がvx、縦軸がvyの傾いた楕円。右端の点は横がVm、高さがaで、縦軸とは高さbで交わる。
    draw:
      - { arrow: [30, 85, 260, 85], weight: thin, color: muted }
      - { arrow: [140, 150, 140, 14], weight: thin, color: muted }
      - { note: [272, 85], text: '$v_x$' }
      - { note: [140, 2], text: '$v_y$' }
      - { curve: ['140 + 90*sin(t)', '85 - 48*sin(t) + 24*cos(t)'], domain: [0, 6.2832] }
      - { line: [140, 37, 230, 37, 230, 85], dashed: true, weight: thin, color: muted }
      - { dot: [230, 37] }
      - { dot: [140, 61] }
      - { note: [130, 34], text: '$a$' }
      - { note: [130, 53], text: '$b$' }
      - { note: [230, 98], text: '$V_m$' }
