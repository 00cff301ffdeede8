title: 2枚の板を重ねた往復母線
topics: [th-line-inductance, th-magnetic-energy, th-ampere-law]
text: |
  図は、幅 $w$、厚さ $h$、導電率 $\sigma$ の十分に長い導体板2枚を、間隔 $d$ で向かい合わせた往復母線の断面である。$w$ は $h$ と $d$ より十分に大きく、磁界は幅の方向を向き、2枚の外側では零とみなせる。透磁率はどこも $\mu_0$ とする。
  ![](busbar)
  直流の往復電流 $I$ が各板の断面に一様に流れるとき、板の間の磁界の強さは [[1]] である。また、板の内部で外側の面から深さ $x$ の位置の磁界の強さは [[2]] である。これらから磁気エネルギーを求めると、導体内部の分も含めた往復母線の単位長さ当たりの自己インダクタンスは [[3]] となる。
  次に、角周波数 $\omega$ の交流を流す。表皮の深さが $h$ より十分に小さいとき、電流は各板の [[4]] に集中する。電流がそこから表皮の深さまでの層を一様に流れるとみなすと、母線の抵抗は直流のときの [[5]] 倍になる。
samples: { w: 7.3, h: 0.9, d: 0.5, x: 0.25, I: 1.7, mu_0: 1.3, sigma: 11, omega: 19 }
steps: |
  sheetField(position) = I/(w*h)/2
  gapField = integrate(sheetField, 0, h) + integrate(sheetField, h + d, 2*h + d)
  innerField(depth) = integrate(sheetField, 0, depth) - integrate(sheetField, depth, h) + integrate(sheetField, h + d, 2*h + d)
  energyDensity(depth) = mu_0*innerField(depth)^2/2
  energy = w*(2*integrate(energyDensity, 0, h) + d*mu_0*gapField^2/2)
  propagation = sqrt(j*omega*mu_0*sigma)
  resistanceRatio = re(propagation*h*coth(propagation*h))
blanks:
  - kind: formula
    answer:
      text: $\frac{I}{w}$
      value: gapField
      why: |
        片方の板だけを囲む長方形を積分路にとる。外側の磁界は零なので、周回積分に残るのは板の間を通る長さ $w$ の辺だけである。
        $$Hw=I$$
        よって $H=I/w$ で、板の間では位置にも間隔にもよらない。
    wrong:
      - text: $\frac{I}{2w}$
        why: 板1枚だけがつくる磁界である。板の間では、もう1枚の磁界が同じ向きに加わる。
      - text: $\frac{I}{d}$
        why: 電流を間隔で割っている。周回積分で磁界に掛かるのは、磁界に沿った長さ $w$ である。
  - kind: formula
    answer:
      text: $\frac{Ix}{wh}$
      value: innerField(x)
      why: |
        積分路の一辺を板の外側に、対辺を深さ $x$ に置く。電流は一様なので、囲まれる電流は全体の $x/h$ である。
        $$Hw=I\frac{x}{h}$$
        磁界は外側の面の零から直線的に増え、$x=h$ で板の間の値 $I/w$ につながる。
    wrong:
      - text: $\frac{I(h-x)}{wh}$
        why: 深さを板の間の側から測った式である。これでは外側の面で磁界が零にならない。
      - text: $\frac{Ix}{2wh}$
        why: 積分路の二つの辺に同じ磁界があるとしている。板の外側の辺では磁界は零である。
  - kind: formula
    answer:
      text: $\frac{\mu_0}{w}\Bigl(d+\frac{2h}{3}\Bigr)$
      value: 2*energy/I^2
      why: |
        エネルギー密度 $\mu_0H^2/2$ を断面で積分する。板の間の分を $W_e$、板1枚の内部の分を $W_i$ とする。
        $$W_e=\frac{\mu_0}{2}\Bigl(\frac{I}{w}\Bigr)^2wd=\frac{\mu_0I^2d}{2w}$$
        $$W_i=\frac{\mu_0I^2}{2wh^2}\int_0^hx^2dx=\frac{\mu_0I^2h}{6w}$$
        板は2枚なので、$W_e+2W_i$ を $LI^2/2$ に等しいとおく。
        $$L=\frac{\mu_0}{w}\Bigl(d+\frac{2h}{3}\Bigr)$$
        幅の広い板を近づけるほど、インダクタンスは小さくなる。
    wrong:
      - text: $\frac{\mu_0}{w}\Bigl(d+\frac{h}{3}\Bigr)$
        why: 導体内部のエネルギーを、板1枚分しか加えていない。
      - text: $\frac{\mu_0}{w}(d+h)$
        why: 板の内部の磁束も全電流と鎖交するとしている。内部の磁束が囲むのは電流の一部である。
  - kind: word
    answer:
      text: 相手の板に近い側の面
      why: 周波数が高いと、電流は導体の内部の磁界を打ち消すように分布する。この母線では磁界が板の間にだけあり、外側にはない。面を流れる単位幅当たりの電流はその両側の磁界の差に等しいので、電流は向かい合う面にだけ集まる。往復電流の**近接効果**の例である。
    wrong:
      - text: 相手の板から遠い側の面
        why: 2枚に同じ向きの電流を流した場合の分布である。往復電流では、外側に磁界がない。
      - text: 表と裏の両方の面
        why: 板が1枚だけで、表裏に同じ強さの磁界がある場合の分布である。
  - kind: formula
    answer:
      text: $h\sqrt{\frac{\omega\mu_0\sigma}{2}}$
      value: resistanceRatio
      why: |
        表皮の深さは $\delta=\sqrt{2/(\omega\mu_0\sigma)}$ である。電流は片面だけを流れるので、通る断面積は $wh$ から $w\delta$ に減る。抵抗は断面積に反比例するから、倍率は
        $$\frac{wh}{w\delta}=h\sqrt{\frac{\omega\mu_0\sigma}{2}}$$
        である。この範囲では、板を厚くしても交流抵抗は下がらない。
    wrong:
      - text: $h\sqrt{\frac{\omega\mu_0\sigma}{8}}$
        why: 表皮の深さの層が表裏の両面にあるとして、断面積を2倍に数えている。
      - text: $h\sqrt{2\omega\mu_0\sigma}$
        why: 往復2枚分の交流抵抗を、1枚分の直流抵抗で割っている。
figures:
  busbar:
    alt: 幅w、厚さhの2枚の導体板が間隔dで上下に向かい合う断面。電流は上の板で紙面の裏から表へ、下の板で表から裏へ流れる。深さxは上の板の上面から測る。
    draw:
      - { box: [50, 40, 220, 28], fill: tint, color: orange }
      - { box: [50, 96, 220, 28], fill: tint, color: orange }
      - { out-of-page: [160, 54], label: '$I$', side: right }
      - { into-page: [160, 110], label: '$I$', side: right }
      - { path: 'M274 40H292M274 68H292M274 96H292M274 124H292M50 128V146M270 128V146M28 40H46', weight: thin, color: muted }
      - { dimension: [286, 40, 286, 68], label: '$h$', side: right }
      - { dimension: [286, 68, 286, 96], label: '$d$', side: right }
      - { dimension: [286, 96, 286, 124], label: '$h$', side: right }
      - { dimension: [50, 140, 270, 140], label: '$w$', side: bottom }
      - { line: [34, 59, 110, 59], dashed: true, weight: thin, color: accent }
      - { arrow: [38, 40, 38, 59], weight: thin, color: accent }
      - { note: [24, 51], text: '$x$', color: accent }
