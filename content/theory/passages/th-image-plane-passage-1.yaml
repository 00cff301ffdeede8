title: 雷雲の下の架空地線による遮へい
topics: [th-image-plane, th-line-surface-charge]
text: |
  雷雲によって、平らな大地の上に鉛直下向きで強さ $E_0$ の一様な電界が生じている。ここに図のように、半径 $a$ の十分に長い電線を高さ $h$（$h\gg a$）で水平に張り、遠方で接地する。大地は電位が零の完全導体とし、空気の誘電率を $\varepsilon_0$ とする。
  ![](ground-wire)
  電線がないとき、高さ $h$ の点の電位は [[1]] である。電線に誘導される単位長さ当たりの電荷を、符号を含めて $\lambda$ とすると、この電荷とその影像が電線の表面につくる電位は、$\lambda$ を用いて [[2]] と表される。接地した電線では [[1]] と [[2]] の和が零になることから $\lambda$ が決まる。電線の表面の電界は電線自身の電荷によるものだけとみなせば、その強さは $E_0$ の [[3]] 倍である。
  電線の真下の点Oから、電線と直角な方向に $x$ だけ離れた地表の点Pでは、電線の電荷とその影像による電界が、下向きを正として [[4]] となる。$h=15\ \mathrm{m}$、$a=10\ \mathrm{mm}$ のとき、雷雲の電界と合成した点Oの電界の強さは、$E_0$ の約 [[5]] 倍である。ただし、$\ln2=0.69$、$\ln1500=7.31$ とする。
given: { height: 15, radius: 10 }
samples: { E_0: 1.7, h: 2.3, a: 0.11, lambda: -0.9, x: 1.2, epsilon_0: 0.6 }
steps: |
  unitField(r) = 1/(2*pi*epsilon_0*r)
  unitPotential(near, far) = integrate(f(u) = unitField(exp(u))*exp(u), ln(near), ln(far))
  cloudPotential(z) = integrate(g(u) = E_0, 0, z)
  inducedCharge(z, wireRadius) = -cloudPotential(z)/unitPotential(wireRadius, 2*z)
  groundField(charge, z, offset) = differentiate(v(y) = charge/(2*pi*epsilon_0)*ln(hypot(offset, y + z)/hypot(offset, y - z)), 0)
blanks:
  - kind: formula
    answer:
      text: $E_0h$
      value: cloudPotential(h)
      why: 電界は電位の高いほうから低いほうへ向かう。下向きの電界では上空ほど電位が高く、一様なので 1 m 上がるごとに $E_0$ ずつ増える。大地の電位が零だから、高さ $h$ では $E_0h$ である。
    wrong:
      - text: $-E_0h$
        why: 電界が上向きの場合の電位である。下向きの電界に逆らって上がると、電位は高くなる。
      - text: $2E_0h$
        why: 影像までの距離 $2h$ を掛けている。電位の基準は地表である。
  - kind: formula
    answer:
      text: $\frac{\lambda}{2\pi\varepsilon_0}\ln\frac{2h}{a}$
      value: lambda*unitPotential(a, 2*h)
      why: |
        深さ $h$ に $-\lambda$ の影像電線を置く。電線の表面は、電線の中心から $a$、影像からほぼ $2h$ の距離にある。どちらからも距離 $h$ の点Oを基準として、二つの直線電荷の電位を足す。
        $$\frac{\lambda}{2\pi\varepsilon_0}\left(\ln\frac{h}{a}-\ln\frac{h}{2h}\right)=\frac{\lambda}{2\pi\varepsilon_0}\ln\frac{2h}{a}$$
    wrong:
      - text: $\frac{\lambda}{2\pi\varepsilon_0}\ln\frac{h}{a}$
        why: 電線の電荷だけによる点Oとの電位差で、影像電線の寄与を落としている。
      - text: $\frac{\lambda}{\pi\varepsilon_0}\ln\frac{2h}{a}$
        why: 電線と影像電線の間の電位差である。大地はその中間にあるので、電線の電位は半分になる。
  - kind: formula
    answer:
      text: $\frac{h}{a\ln(2h/a)}$
      value: -inducedCharge(h, a)*unitField(a)/E_0
      why: |
        電線の電位を零とおくと、負の電荷が誘導されると分かる。
        $$E_0h+\frac{\lambda}{2\pi\varepsilon_0}\ln\frac{2h}{a}=0$$
        $$\lambda=-\frac{2\pi\varepsilon_0E_0h}{\ln(2h/a)}$$
        表面の電界の強さは次のとおりである。
        $$\frac{|\lambda|}{2\pi\varepsilon_0a}=\frac{h}{a\ln(2h/a)}E_0$$
        細い電線を高く張るほど、表面に電界が集中する。
    wrong:
      - text: $\frac{h}{a\ln(h/a)}$
        why: 影像電線の寄与を落とした電位の式から、電線の電荷を求めている。
      - text: $\frac{h}{2a\ln(2h/a)}$
        why: 電線と影像電線の間の電位差を電線の電位としたため、電荷が半分になっている。
  - kind: formula
    answer:
      text: $\frac{\lambda h}{\pi\varepsilon_0(h^2+x^2)}$
      value: groundField(lambda, h, x)
      why: |
        Pは電線からも影像電線からも距離 $R=\sqrt{h^2+x^2}$ にある。二つの電界は水平な成分が打ち消し合い、鉛直な成分（それぞれ $h/R$ 倍）が足し合わされる。
        $$2\times\frac{\lambda}{2\pi\varepsilon_0R}\times\frac{h}{R}=\frac{\lambda h}{\pi\varepsilon_0(h^2+x^2)}$$
        $\lambda$ は負なので実際には上向きで、雷雲の電界を弱める。
    wrong:
      - text: $\frac{\lambda h}{2\pi\varepsilon_0(h^2+x^2)}$
        why: 電線の電荷だけによる鉛直な成分である。影像電線も同じ向きに同じ大きさの成分をつくる。
      - text: $\frac{\lambda}{\pi\varepsilon_0\sqrt{h^2+x^2}}$
        why: 電線と影像電線の電界を、成分に分けずに足している。地表で向きがそろうのは点Oだけである。
  - kind: number
    answer:
      text: '0.75'
      value: 1 + groundField(inducedCharge(height, radius/1000), height, 0)/E_0
      why: |
        点Oでは $x=0$ なので、電線と影像による電界は $\lambda/(\pi\varepsilon_0h)$ である。$\lambda=-2\pi\varepsilon_0E_0h/\ln(2h/a)$ を入れて $E_0$ に加える。
        $$\frac{E}{E_0}=1-\frac{2}{\ln(2h/a)}$$
        $h/a=1500$ だから $\ln(2h/a)=0.69+7.31=8.00$ で、比は $1-2/8.00=0.75$ になる。
    wrong:
      - text: '0.25'
        value: -groundField(inducedCharge(height, radius/1000), height, 0)/E_0
        why: 電線によって打ち消される分の割合である。残る電界は、これを1から引いて求める。
      - text: '0.88'
        value: 1 + groundField(inducedCharge(height, radius/1000), height, 0)/(2*E_0)
        why: 地表の電界に影像電線の寄与を入れず、弱まる割合を半分の $1/8$ としている。
figures:
  ground-wire:
    alt: 下向きの一様な電界E0の中で、大地の点Oから高さhに張られた半径aの電線の断面。地表でOから距離xの位置に点Pがある。
    draw:
      - { box: [20, 160, 280, 38], fill: tint, color: muted, weight: none }
      - { line: [20, 160, 300, 160], weight: thick }
      - group: [40, 4]
        repeat: 5
        step: [56, 0]
        draw:
          - { arrow: [0, 0, 0, 30], color: blue, weight: thin }
      - { note: [283, 18], text: '$E_0$', color: blue }
      - { line: [124, 74, 124, 160], dashed: true, weight: thin, color: muted }
      - { circle: [124, 68, 6], fill: shade, color: accent, label: '接地した電線（半径 $a$）', side: right, small: true }
      - { line: [74, 68, 114, 68], weight: thin, color: muted }
      - { dimension: [82, 68, 82, 159], label: '$h$', side: left }
      - { dot: [124, 160], label: O, side: top-right }
      - { dot: [215, 160], label: P, side: top }
      - { dimension: [124, 173, 215, 173], label: '$x$', side: bottom }
      - { note: [270, 180], text: 大地, small: true }
