title: 補助電極の配置と接地抵抗の測定誤差
topics: [th-resistance-measurement, th-steady-current]
text: |
  抵抗率 $\rho$ の一様な大地の表面に、半径 $a$ の半球状の接地電極Eが埋めてある。敷地の都合でEと電流電極Cの間に電位電極Pを打てないため、図のように、CとPをどちらもEの中心から距離 $D$ の地表に打つ。CP間の距離を $s$ とする。各電極の寸法は $D$ と $s$ より十分に小さく、Pに電流は流れない。電位の基準は無限遠とする。
  ![上から見た電極の配置](layout)
  Eだけから電流 $I$ が大地へ広がるとき、中心から距離 $x$（$x\geqq a$）の点の電位は [[1]] であり、$x=a$ での値を $I$ で割ったものが真の接地抵抗 $R_0$ である。
  測定では、Eから流した電流 $I$ をCから回収する。EとCがつくる電位を重ね合わせると、Pの電位は [[2]] となる。Eの電位も同様に求め、EP間の電圧を $I$ で割った値を測定値 $R$ とすると、誤差は $R-R_0=[[3]]$ である。
  したがって、PをEに関してCの正反対の側に打つと誤差率は [[4]] になるが、$s=[[5]]$ となる位置に打てば誤差はなくなる。
samples: { rho: 1.7, a: 0.13, D: 3.1, s: 2.3, I: 1.9, x: 0.8 }
steps: |
  computeField(distance) = rho*I/(2*pi*distance^2)
  computePotential(distance) = integrate(computeField, distance, 10) + integrate(computeField, 10, Infinity)
  trueResistance = computePotential(a)/I
  electrodePotential = computePotential(a) - computePotential(D)
  computeProbePotential(spacing) = computePotential(D) - computePotential(spacing)
  computeError(spacing) = (electrodePotential - computeProbePotential(spacing))/I - trueResistance
blanks:
  - kind: formula
    answer:
      text: $\frac{\rho I}{2\pi x}$
      value: computePotential(x)
      why: |
        電流は半球面に一様に広がるので、半径 $u$ での電流密度は $I/(2\pi u^2)$、電界はその $\rho$ 倍である。これを $x$ から無限遠まで積分する。
        $$\int_x^\infty\frac{\rho I}{2\pi u^2}du=\frac{\rho I}{2\pi x}$$
    wrong:
      - text: $\frac{\rho I}{4\pi x}$
        why: 電流が全球面に広がる場合の電位である。地表の電極では、下半分にしか流れない。
      - text: $\frac{\rho I}{2\pi x^2}$
        why: 距離 $x$ の点の電界の大きさである。電位は、これを無限遠まで積分して求める。
  - kind: formula
    answer:
      text: $\frac{\rho I}{2\pi}\left(\frac{1}{D}-\frac{1}{s}\right)$
      value: computeProbePotential(s)
      why: Pは、電流 $I$ を流し出すEから距離 $D$、電流を吸い込むCから距離 $s$ にある。Eによる電位は $\rho I/(2\pi D)$、Cによる電位は電流を $-I$ とした $-\rho I/(2\pi s)$ で、その和がPの電位である。
    wrong:
      - text: $\frac{\rho I}{2\pi}\left(\frac{1}{D}+\frac{1}{s}\right)$
        why: Cからも電流が流れ出るとしている。電流を回収するCは、周囲の電位を下げる。
      - text: $\frac{\rho I}{2\pi}\left(\frac{1}{a}-\frac{1}{D}\right)$
        why: 電位電極Pではなく、測定中の接地電極Eの電位である。
  - kind: formula
    answer:
      text: $\frac{\rho}{2\pi}\left(\frac{1}{s}-\frac{2}{D}\right)$
      value: computeError(s)
      why: |
        Eの電位は、自身による $\rho I/(2\pi a)$ と、Cによる $-\rho I/(2\pi D)$ の和である。ここからPの電位を引いて $I$ で割る。
        $$R=\frac{\rho}{2\pi}\left(\frac{1}{a}-\frac{2}{D}+\frac{1}{s}\right)$$
        第1項が $R_0=\rho/(2\pi a)$ で、残りが誤差である。
    wrong:
      - text: $\frac{\rho}{2\pi}\left(\frac{1}{s}-\frac{1}{D}\right)$
        why: Pの電位だけを誤差としている。CはEの電位も $\rho I/(2\pi D)$ だけ下げる。
      - text: $\frac{\rho}{2\pi}\left(\frac{2}{D}-\frac{1}{s}\right)$
        why: 符号が逆で、測定値に加えるべき補正 $R_0-R$ である。
  - kind: formula
    answer:
      text: $-\frac{3a}{2D}$
      value: computeError(2*D)/trueResistance
      why: |
        正反対の側では $s=2D$ である。誤差を $R_0=\rho/(2\pi a)$ で割る。
        $$a\left(\frac{1}{2D}-\frac{2}{D}\right)=-\frac{3a}{2D}$$
        接地抵抗を実際より低く見積もる側の誤差になる。
    wrong:
      - text: $-\frac{a}{2D}$
        why: CがEの電位を下げる分を落とし、Pの電位だけから求めた誤差率である。
      - text: $-\frac{a}{D}$
        why: $s=D$、すなわち三つの電極を正三角形に配置した場合の誤差率である。
  - kind: formula
    answer:
      text: $\frac{D}{2}$
      value: findRoot(computeError, 0.5, 6)
      why: 誤差の式で $1/s=2/D$ となればよい。このときPの電位は $-\rho I/(2\pi D)$ で、CがEの電位を下げる分とちょうど等しく、差をとると打ち消される。Eから見たCとPの間の角は約 $29^\circ$ である。
    wrong:
      - text: $D$
        why: Pの電位が零になる距離である。Eの電位がCによって下がっているので、誤差は残る。
      - text: $\sqrt{2}D$
        why: Eから見てCと直角の方向にPを打った場合の距離で、測定値は真の値より小さくなる。
figures:
  layout:
    alt: 地表を上から見た図。半径aの接地電極Eから、電流電極Cと電位電極Pがどちらも距離Dにあり、CとPの間の距離がsである。
    draw:
      - { line: [50, 150, 240, 150], dashed: true, weight: thin, label: '$D$', side: bottom }
      - { line: [50, 150, 191, 23], dashed: true, weight: thin, label: '$D$', side: top-left }
      - { line: [191, 23, 240, 150], dashed: true, weight: thin, label: '$s$', side: right }
      - { circle: [50, 150, 14], fill: shade, color: accent, opaque: true, label: 'E（半径 $a$）', side: bottom }
      - { circle: [240, 150, 4], fill: solid, label: C, side: right }
      - { circle: [191, 23, 4], fill: solid, label: P, side: top }
