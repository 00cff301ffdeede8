title: 交流を流したソレノイドの中の電磁界
topics: [th-maxwell, th-poynting]
text: |
  真空中（誘電率 $\varepsilon_0$、透磁率 $\mu_0$）に、半径 $a$ の十分に長いソレノイドがある。交流を流したとき、内部の軸方向の磁界をまず一様とみなし、$H=H_m\sin\omega t$ と表す。磁界と円周方向の電界は、図の向きを正とする。
  ![](solenoid)
  軸から距離 $r$（$r<a$）の点に誘導される電界は $E=[[1]]$ である。巻線のすぐ内側の円筒面でポインティングベクトルを求めると、軸方向の単位長さ当たりに内部へ流れ込む瞬時電力は [[2]] となる。
  電界 [[1]] も時間的に変化するので、内部には円周方向に密度 [[3]] の変位電流が流れる。図の長方形の積分路にこの変位電流を含めて周回積分の法則を使うと、磁界は厳密には一様でなく、軸上の値は巻線のすぐ内側の値よりほぼ $[[4]]\times H$ だけ大きいと分かる。この差を $H$ の 1% 以下に収めるには、半径 $a$ を、同じ周波数の電磁波の真空中での波長の約 [[5]] 倍以下にすればよい。
given: { percent: 1 }
samples: { epsilon_0: 0.7, mu_0: 1.3, a: 1.1, r: 0.45, H_m: 1.9, omega: 1.6, t: 0.35 }
steps: |
  axialField(time) = H_m*sin(omega*time)
  inducedField(radius, time) = -mu_0*pi*radius^2*differentiate(axialField, time)/(2*pi*radius)
  storedEnergy(time) = mu_0*axialField(time)^2/2*pi*a^2
  fieldPhasor(radius) = -j*omega*mu_0*H_m*pi*radius^2/(2*pi*radius)
  displacementDensity(radius) = im(j*omega*epsilon_0*fieldPhasor(radius)*exp(j*omega*t))
  relativeExcess(radius) = integrate(displacementDensity, 1e-9, radius)/axialField(t)
  wavelength = 1/sqrt(epsilon_0*mu_0)/(omega/(2*pi))
  radiusLimit = findRoot(f(radius) = relativeExcess(radius) - percent/100, 0.001, 5)
blanks:
  - kind: formula
    answer:
      text: $-\frac{\omega\mu_0H_mr}{2}\cos\omega t$
      value: inducedField(r, t)
      why: |
        半径 $r$ の円にファラデーの法則を使う。円を貫く磁束は $\pi r^2\mu_0H$ で、図の $E$ と $H$ の正の向きは右ねじの関係にある。
        $$2\pi rE=-\pi r^2\mu_0\frac{dH}{dt}$$
        $$E=-\frac{\omega\mu_0H_mr}{2}\cos\omega t$$
    wrong:
      - text: $-\frac{\omega\mu_0H_ma^2}{2r}\cos\omega t$
        why: 断面全体の磁束を使っている。半径 $r$ の円を貫くのは、その内側の磁束だけである。
      - text: $-\omega\mu_0H_mr\cos\omega t$
        why: 円の面積 $\pi r^2$ を円周 $2\pi r$ で割るときの、係数 $1/2$ を落としている。
  - kind: formula
    answer:
      text: $\frac{\pi a^2\omega\mu_0H_m^2}{2}\sin2\omega t$
      value: differentiate(storedEnergy, t)
      why: |
        $E$ と $H$ がともに正のとき、ポインティングベクトルは外を向く。内向きの成分 $-EH$ を $r=a$ で求め、円筒の面積 $2\pi a$ を掛ける。
        $$p=\pi a^2\omega\mu_0H_m^2\sin\omega t\cos\omega t$$
        $$p=\frac{\pi a^2\omega\mu_0H_m^2}{2}\sin2\omega t$$
        これは内部の磁気エネルギー $\pi a^2\mu_0H^2/2$ の増える速さに等しく、1周期の平均は零である。
    wrong:
      - text: $\frac{\pi a^2\omega\mu_0H_m^2}{2}(1-\cos2\omega t)$
        why: 平面波のように電界と磁界を同相としている。ここでは位相が 90° ずれ、電力は消費されない。
      - text: $\frac{a\omega\mu_0H_m^2}{4}\sin2\omega t$
        why: 単位面積当たりの電力である。単位長さの円筒の面積 $2\pi a$ を掛けていない。
  - kind: formula
    answer:
      text: $\frac{\omega^2\varepsilon_0\mu_0H_mr}{2}\sin\omega t$
      value: displacementDensity(r)
      why: |
        変位電流密度は、電束密度 $\varepsilon_0E$ の時間微分である。$-\cos\omega t$ を微分すると $\omega\sin\omega t$ になる。
        $$J_d=\varepsilon_0\frac{\partial E}{\partial t}=\frac{\omega^2\varepsilon_0\mu_0H_mr}{2}\sin\omega t$$
        磁界と同相で、巻線の電流と同じ向きに回る。
    wrong:
      - text: $\frac{\omega^2\varepsilon_0\mu_0H_ma^2}{2r}\sin\omega t$
        why: 断面全体の磁束から求めた、$r$ に反比例する電界を微分している。内部の電界は $r$ に比例する。
      - text: $-\frac{\omega\varepsilon_0\mu_0H_mr}{2}\cos\omega t$
        why: 電束密度 $\varepsilon_0E$ そのものである。変位電流密度は、これを時間で微分したものである。
  - kind: formula
    answer:
      text: $\frac{\omega^2\varepsilon_0\mu_0a^2}{4}$
      value: relativeExcess(a)
      why: |
        長方形の軸方向の長さを $l$ とする。周回積分は軸上と巻線のすぐ内側の磁界の差 $\Delta H$ に $l$ を掛けたもので、これが長方形を貫く変位電流に等しい。変位電流密度は $\omega^2\varepsilon_0\mu_0Hr/2$ なので
        $$\Delta H\,l=l\int_0^a\frac{\omega^2\varepsilon_0\mu_0H}{2}r\,dr$$
        $$\Delta H=\frac{\omega^2\varepsilon_0\mu_0a^2}{4}H$$
        となる。
    wrong:
      - text: $\frac{\omega^2\varepsilon_0\mu_0a^2}{2}$
        why: $r=a$ での変位電流密度を、長方形の全体に当てはめている。密度は軸上で零である。
      - text: $\frac{\pi\omega^2\varepsilon_0\mu_0a^3}{3}$
        why: 変位電流密度を円形の断面で積分している。円周方向の電流が貫くのは、軸を含む長方形の面である。
  - kind: number
    answer:
      text: '0.032'
      value: radiusLimit/wavelength
      why: |
        電磁波の速さは $1/\sqrt{\varepsilon_0\mu_0}$ なので、波長を $\lambda$ とすると $\omega\sqrt{\varepsilon_0\mu_0}=2\pi/\lambda$ である。
        $$\frac{\omega^2\varepsilon_0\mu_0a^2}{4}=\Bigl(\frac{\pi a}{\lambda}\Bigr)^2\leqq0.01$$
        $$\frac{a}{\lambda}\leqq\frac{0.1}{\pi}\fallingdotseq0.032$$
        半径が波長より十分に小さければ、変位電流が磁界に及ぼす影響は無視できる。
    wrong:
      - text: '0.023'
        value: radiusLimit/wavelength/sqrt(2)
        why: 変位電流密度を $r=a$ の値で一様とし、磁界の差を2倍に見積もった結果である。
      - text: '0.20'
        value: 2*pi*radiusLimit/wavelength
        why: 波長を求めるときに、電磁波の速さを周波数ではなく角周波数で割っている。
figures:
  solenoid:
    alt: ソレノイドの二つの断面。軸に垂直な断面では、磁界Hは紙面の裏から表、半径rの円に沿う電界Eは反時計回りが正である。軸を含む断面には、一辺を軸上に、対辺を巻線のすぐ内側に置いた長方形の積分路がある。
    draw:
      - { circle: [75, 80, 64], weight: thick, color: orange }
      - { circle: [75, 80, 38], dashed: true, weight: thin, color: accent }
      - { arc: [75, 80, 38, 60, 120], head: end, color: accent }
      - { note: [75, 30], text: '$E$', color: accent }
      - { out-of-page: [75, 80], color: blue, label: '$H$', side: top }
      - { arrow: [68, 80, 37, 80], weight: thin, label: '$r$', side: bottom }
      - { arrow: [82, 80, 138, 80], weight: thin }
      - { note: [124, 91], text: '$a$' }
      - group: [178, 16]
        repeat: 12
        step: [11, 0]
        draw:
          - { circle: [0, 0, 4.5], color: orange, fill: tint, weight: thin }
          - { circle: [0, 128, 4.5], color: orange, fill: tint, weight: thin }
      - { line: [168, 80, 306, 80], dashed: true, weight: thin, color: muted }
      - { box: [202, 25, 74, 55], color: green, text: 積分路 }
      - { note: [316, 80], text: 軸, small: true }
      - { arrow: [214, 106, 264, 106], color: blue, label: '$H$', side: bottom }
      - { note: [75, 164], text: 軸に垂直な断面, small: true }
      - { note: [239, 164], text: 軸を含む断面, small: true }
