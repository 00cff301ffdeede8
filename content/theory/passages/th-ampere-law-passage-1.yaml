title: アーク柱の磁界と内部の圧力
topics: [th-ampere-law, th-coil-torque]
text: |
  図のように、十分に長いアークを半径 $a$ の円柱とみなす。電流は軸方向に流れ、その密度は高温の中心部ほど大きく、軸から距離 $r$（$r\leqq a$）の点で
  $$J=J_0\left(1-\frac{r^2}{a^2}\right)$$
  である。柱の外に電流はなく、透磁率はどこも $\mu_0$ とする。
  ![](column)
  軸を中心とする半径 $r$ の円を積分路にとる。$r\leqq a$ のとき、この円と鎖交する電流は [[1]] である。アンペアの周回積分の法則を柱の内外に適用すると、外部の磁界の強さは $H=[[2]]$ となる。また、磁界が最も強くなるのは $r=[[3]]$ の位置である。
  柱の中の気体は、単位体積当たり $\mu_0JH$ の電磁力を軸へ向かう向きに受ける。この力で柱が細く絞られる現象を [[4]] という。電磁力が圧力の勾配と釣り合っているとき、この力を $r=0$ から $a$ まで積分すれば、[[4]] によって軸上の圧力は柱の表面より [[5]] だけ高いことが分かる。
samples: { J_0: 1.7, a: 1.3, r: 0.8, mu_0: 0.9 }
steps: |
  computeDensity(s) = J_0*(1 - s^2/a^2)
  computeRingCurrent(s) = computeDensity(s)*2*pi*s
  computeField(u) = integrate(computeRingCurrent, 0, u)/(2*pi*u)
  computeForceDensity(u) = mu_0*computeDensity(u)*computeField(u)
blanks:
  - kind: formula
    answer:
      text: $\pi J_0\left(r^2-\frac{r^4}{2a^2}\right)$
      value: integrate(computeRingCurrent, 0, r)
      why: |
        電流密度が一様でないので、半径 $s$、幅 $ds$ の細い輪（面積 $2\pi s\,ds$）の電流を足し合わせる。
        $$I_r=2\pi J_0\int_0^r\left(s-\frac{s^3}{a^2}\right)ds$$
        $$I_r=2\pi J_0\left(\frac{r^2}{2}-\frac{r^4}{4a^2}\right)$$
        係数の2を括弧の中に入れると、答えの形になる。
    wrong:
      - text: $\pi J_0\left(r^2-\frac{r^4}{a^2}\right)$
        why: 半径 $r$ での電流密度に円の面積を掛けている。内側ほど密度が大きいので、積分が必要である。
      - text: $\pi J_0\left(r^2-\frac{r^4}{3a^2}\right)$
        why: 電流密度を半径に沿って単純に平均し、円の面積を掛けている。外側の輪ほど面積が広いことが抜けている。
  - kind: formula
    answer:
      text: $\frac{J_0a^2}{4r}$
      value: integrate(computeRingCurrent, 0, a)/(2*pi*r)
      why: |
        柱の外の円は全電流 $I$ と鎖交する。鎖交する電流の式で $r=a$ とおくと
        $$I=\frac{\pi J_0a^2}{2}$$
        である。これを積分路の長さで割る。
        $$H=\frac{I}{2\pi r}=\frac{J_0a^2}{4r}$$
    wrong:
      - text: $\frac{J_0a^2}{2r}$
        why: 断面の全体に密度 $J_0$ の電流が流れる場合の磁界である。実際の全電流はその半分である。
      - text: $\frac{J_0a^2}{3r}$
        why: 平均の電流密度を、半径に沿った平均の $2J_0/3$ としている。断面での平均は $J_0/2$ である。
  - kind: formula
    answer:
      text: $\sqrt{\frac{2}{3}}\,a$
      value: findPeak(computeField, 0.01, a)
      why: |
        内部の磁界は、鎖交する電流を $2\pi r$ で割ったものである。
        $$H=\frac{J_0}{2}\left(r-\frac{r^3}{2a^2}\right)$$
        $$\frac{dH}{dr}=\frac{J_0}{2}\left(1-\frac{3r^2}{2a^2}\right)$$
        これは $r^2=2a^2/3$ で正から負に変わる。表面の近くでは電流がほとんど増えずに円周だけが延びるので、最大の位置は柱の内部にある。
    wrong:
      - text: $\sqrt{\frac{1}{3}}\,a$
        why: 密度が一様な場合の式 $H=Jr/2$ に、その点の電流密度を入れて最大を求めた位置である。
      - text: $a$
        why: 電流密度が一様なら表面で最大になる。この分布では、表面の手前で磁界が減り始める。
  - kind: word
    answer:
      text: ピンチ効果
      why: 同じ向きに流れる電流どうしは引き合う。アークのように変形できる導体が、自身の電流と磁界による電磁力で絞られる現象を**ピンチ効果**という。電流を逆にすると磁界も逆になるので、力はやはり軸へ向かう。
    wrong:
      - text: 表皮効果
        why: 交流の電流が電磁誘導によって導体の表面に偏る現象で、導体を絞る作用ではない。
      - text: ホール効果
        why: 電流と磁界の両方に垂直な向きに、キャリヤの偏りによる電圧が現れる現象である。
  - kind: formula
    answer:
      text: $\frac{5\mu_0J_0^2a^2}{48}$
      value: integrate(computeForceDensity, 1e-9, a)
      why: |
        $u=r/a$ とおくと $dr=a\,du$ で、電流密度と内部の磁界は
        $$J=J_0(1-u^2)$$
        $$H=\frac{J_0a}{4}(2u-u^3)$$
        である。括弧どうしの積は $2u-3u^3+u^5$ で、これを0から1まで積分する。
        $$1-\frac34+\frac16=\frac{5}{12}$$
        圧力の差は、これに $\mu_0J_0^2a^2/4$ を掛けた値で、電流の2乗に比例する。
    wrong:
      - text: $\frac{\mu_0J_0^2a^2}{12}$
        why: 内部の磁界を、その点の電流密度を使って $Jr/2$ として積分している。
      - text: $\frac{3\mu_0J_0^2a^2}{16}$
        why: 磁界の分布は正しいが、力を受ける電流の密度を $J_0$ で一定として積分している。
figures:
  column:
    alt: 半径aの円柱状のアークの縦断面と横断面。軸方向の電流密度Jは中心で最も大きく、表面で零になる。横断面には、軸を中心とする半径rの円形の積分路がある。
    draw:
      - { box: [10, 20, 130, 120], fill: tint, color: orange, weight: none }
      - { line: [10, 20, 140, 20] }
      - { line: [10, 140, 140, 140] }
      - { line: [30, 20, 30, 140], weight: thin, color: muted }
      - { path: 'M30 20Q190 80 30 140', weight: thin, dashed: true }
      - { arrow: [30, 40, 74, 40], color: accent }
      - { arrow: [30, 60, 101, 60], color: accent }
      - { arrow: [30, 80, 110, 80], color: accent }
      - { arrow: [30, 100, 101, 100], color: accent }
      - { arrow: [30, 120, 74, 120], color: accent }
      - { note: [125, 80], text: '$J_0$', color: accent }
      - { note: [75, 158], text: 電流密度の分布, small: true }
      - { circle: [235, 80, 60], fill: tint, color: orange, weight: none }
      - { circle: [235, 80, 60] }
      - { circle: [235, 80, 32], dashed: true, color: blue }
      - { arrow: [235, 80, 267, 80], weight: thin, label: '$r$', side: top }
      - { arrow: [235, 80, 192.6, 122.4], weight: thin, label: '$a$', labelAt: 0.75 }
      - { dot: [235, 80] }
      - { note: [235, 158], text: 横断面と積分路, small: true }
