title: 半導体のキャリヤと電気伝導
basics: [th-semiconductor, th-electron-energy, th-calculus]
figure: drift
overview: |
  三種ではキャリヤの種類を覚えたが、二種ではその密度と速さから電流を計算する。熱平衡では、電子の密度 $n$ と正孔の密度 $p$ の積が不純物の量によらず一定になる。
  $$np=n_i^2$$
  $n_i$ は**真性キャリヤ密度**で、温度とともに急増する。多数キャリヤの密度は、室温ではドナーとアクセプタの密度の差にほぼ等しい。
  電流の流れ方は二つある。一つは電界 $E$ による**ドリフト**である。キャリヤは散乱を繰り返しながら平均の速さ $v=\mu E$ で動き、$\mu$ を**移動度**という。電気素量を $e$ とすると、電流密度は「電荷×密度×速さ」の和で、$J=\sigma E$ の導電率は
  $$\sigma=e(n\mu_n+p\mu_p)$$
  となる。もう一つは、密度の高い方から低い方へ広がる**拡散**である。正孔では、拡散係数を $D_p$ として
  $$J_p=-eD_p\frac{dp}{dx}$$
  であり、電子では符号が逆になる。拡散係数と移動度は、ボルツマン定数 $k$ と絶対温度 $T$ を使った**アインシュタインの関係** $D/\mu=kT/e$ で結ばれる。
  注入された過剰な少数キャリヤは**再結合**で消える。消えるまでの平均の時間 $\tau$ を**寿命**、その間に広がる距離の目安 $\sqrt{D\tau}$ を**拡散長**という。
pitfalls:
  - 電子と正孔は逆向きにドリフトするが、電荷の符号も逆なので電流は同じ向きになる。導電率は差ではなく和である。
  - 不純物で多数キャリヤを増やすと、少数キャリヤは $n_i$ のままではなく、再結合によって $n_i$ よりずっと少なくなる。
example:
  problem: 電子の密度が $5.0\times10^{21}\ \mathrm{m^{-3}}$、移動度が 0.13 m²/(V·s) のn形シリコンに 200 V/m の電界を加える。ドリフト速度と導電率を求める。電気素量を $1.6\times10^{-19}\ \mathrm{C}$ とし、正孔は無視する。
  solution: |
    電子は電界と逆の向きに、次の速さでドリフトする。
    $$v=\mu_nE=0.13\times200=26\ \mathrm{m/s}$$
    動ける電荷の密度は $en=800\ \mathrm{C/m^3}$ なので
    $$\sigma=en\mu_n=800\times0.13=104\ \mathrm{S/m}$$
    である。電流密度は $env$ と $\sigma E$ のどちらで求めても 20.8 kA/m² になる。
  given: { n: 5.0e+21, mu: 0.13, E: 200, q: 1.6e-19 }
  results:
    - mu*E
    - q*n*mu
    - q*n*mu*E/1000
questions:
  - id: compensated-electron-density
    form: numeric
    difficulty: 2
    tags: [半導体の物性]
    needsPaper: true
    stem: ドナーを $3.0\times10^{21}\ \mathrm{m^{-3}}$ 含むシリコンに、アクセプタを $5.0\times10^{21}\ \mathrm{m^{-3}}$ の密度で一様に加えた。熱平衡における自由電子の密度に最も近いものはどれか。不純物はすべてイオン化しており、この温度での真性キャリヤ密度を $1.2\times10^{16}\ \mathrm{m^{-3}}$ とする。
    given: { N_D: 3.0e+21, N_A: 5.0e+21, n_i: 1.2e+16 }
    steps: |
      holeDensity = (N_A - N_D)/2 + sqrt(((N_A - N_D)/2)^2 + n_i^2)
    position: 4
    answer:
      text: $7.2\times10^{10}\ \mathrm{m^{-3}}$
      value: n_i^2/holeDensity
      why: |
        結晶は中性なので、正の電荷（正孔 $p$ とドナー $N_D$）と負の電荷（電子 $n$ とアクセプタ $N_A$）の密度は等しい。
        $$p+N_D=n+N_A$$
        アクセプタの方が多いのでp形になり、$n$ は $p$ に比べて無視できる。
        $$p\fallingdotseq N_A-N_D=2.0\times10^{21}\ \mathrm{m^{-3}}$$
        少数キャリヤである電子の密度は、$np=n_i^2$ から求める。
        $$n=\frac{(1.2\times10^{16})^2}{2.0\times10^{21}}=7.2\times10^{10}\ \mathrm{m^{-3}}$$
        ドナーの出した電子がアクセプタに捕らえられ、働きを打ち消し合うことを補償という。
    wrong:
      - text: $1.8\times10^{10}\ \mathrm{m^{-3}}$
        value: n_i^2/(N_A + N_D)
        why: 二つの不純物の密度の和を正孔の密度としている。ドナーとアクセプタは打ち消し合うので、差をとる。
      - text: $2.9\times10^{10}\ \mathrm{m^{-3}}$
        value: n_i^2/N_A
        why: アクセプタの密度をそのまま正孔の密度としている。ドナーが出す電子の分だけ、正孔は減っている。
      - text: $4.8\times10^{10}\ \mathrm{m^{-3}}$
        value: n_i^2/N_D
        why: $n_i^2$ をドナーの密度で割っており、アクセプタを加える前の正孔の密度に当たる。
      - text: $2.0\times10^{21}\ \mathrm{m^{-3}}$
        value: holeDensity
        why: 多数キャリヤである正孔の密度である。アクセプタがドナーを上回るので、電子は少数キャリヤになる。
  - id: hole-drift-speed
    form: symbolic
    difficulty: 2
    tags: [半導体の物性]
    needsPaper: true
    stem: 断面積 $S$ の一様な真性半導体の棒に、長さ方向の直流電流 $I$ が流れている。真性キャリヤ密度は $n_i$ で、電子の移動度は正孔の移動度の $b$ 倍（$b>1$）である。正孔のドリフト速度の大きさを表す式はどれか。電気素量を $e$ とし、拡散電流は無視する。
    given: { S: 1.3, I: 2.1, n_i: 0.7, b: 2.8, e: 1.6, mu_p: 0.45 }
    steps: |
      currentError(E) = S*(e*n_i*mu_p*E + (-e)*n_i*(-b*mu_p*E)) - I
    position: 2
    answer:
      text: $\frac{I}{(b+1)en_iS}$
      value: mu_p*findRoot(currentError, 0, 100)
      why: |
        真性半導体では、電子と正孔の密度がともに $n_i$ である。両者は同じ電界を受けるので、正孔の速さを $v$ とすれば電子の速さは $bv$ になる。
        断面を毎秒通る正孔は $n_iSv$ 個で、その電流は $en_iSv$ である。電子は逆向きに動くが電荷も負なので、電流は同じ向きに加わる。
        $$I=en_iSv+en_iS\,bv$$
        $$v=\frac{I}{(b+1)en_iS}$$
        密度は同じでも、電流は移動度の比で分担され、正孔が運ぶのは全体の $1/(b+1)$ である。
    wrong:
      - text: $\frac{I}{(b-1)en_iS}$
        why: 逆向きに動く電子と正孔の電流を引き算している。電荷の符号も逆なので、二つの電流は同じ向きである。
      - text: $\frac{I}{2en_iS}$
        why: 密度が等しいので電流も半分ずつとしている。移動度の大きい電子の方が多くの電流を運ぶ。
      - text: $\frac{bI}{(b+1)en_iS}$
        why: 電子のドリフト速度である。正孔の速さはその $1/b$ になる。
      - text: $\frac{bI}{(b-1)en_iS}$
        why: 電子の電流から正孔の電流を引いたものを $I$ とし、さらに電子の側の速さを答えている。
  - id: injected-diffusion-current
    form: symbolic
    difficulty: 3
    tags: [半導体の物性]
    needsPaper: true
    figure: injection
    stem: |
      十分に長いn形半導体の端面 $x=0$ から正孔を注入し続けると、過剰な正孔の密度 $p$ は図のように端面で $p_0$ となり、奥では零に近づく。正孔の拡散係数を $D$、寿命を $\tau$ とすると、次の式が成り立つ。
      $$D\frac{d^2p}{dx^2}=\frac{p}{\tau}$$
      端面での正孔の拡散電流密度の大きさを、正孔の移動度 $\mu$ で表した式はどれか。電気素量を $e$、ボルツマン定数を $k$、絶対温度を $T$ とする。
    given: { p_0: 1.9, tau: 0.6, mu: 0.45, e: 1.6, k: 1.38, T: 3.1 }
    steps: |
      characteristic(rate) = mu*k*T/e*rate^2 - 1/tau
      decayRate = findRoot(characteristic, 0, 50)
      recombinationCurrent(x) = e*p_0*exp(-decayRate*x)/tau
    position: 5
    answer:
      text: $p_0\sqrt{\frac{e\mu kT}{\tau}}$
      value: integrate(recombinationCurrent, 0, Infinity)
      why: |
        奥で零になる解を $p=p_0\exp(-x/L)$ とおく。2回微分すると $p/L^2$ になるので、与式から拡散長は $L=\sqrt{D\tau}$ である。
        拡散電流密度は密度の傾きに比例し、端面での傾きは $-p_0/L$ である。
        $$J=-eD\frac{dp}{dx}=\frac{eDp_0}{L}=ep_0\sqrt{\frac{D}{\tau}}$$
        アインシュタインの関係 $D=\mu kT/e$ を代入する。
        $$J=ep_0\sqrt{\frac{\mu kT}{e\tau}}=p_0\sqrt{\frac{e\mu kT}{\tau}}$$
        単位面積当たりに蓄えられた電荷 $ep_0L$ を寿命 $\tau$ で割っても同じになる。再結合で消える分を、この電流が補給している。
    wrong:
      - text: $ep_0\sqrt{\frac{\mu}{\tau}}$
        why: 拡散係数をそのまま移動度に置き換えている。両者の間には $kT/e$ という電圧の係数が入る。
      - text: $p_0\sqrt{e\mu kT\tau}$
        why: 単位面積当たりに蓄えられた過剰な正孔の電荷 $ep_0\sqrt{D\tau}$ である。電流密度にするには寿命で割る。
      - text: $ep_0\sqrt{\frac{e\mu}{kT\tau}}$
        why: アインシュタインの関係を逆にして $D=e\mu/(kT)$ としている。拡散は熱運動によるので、$kT$ は分子に来る。
      - text: $ep_0\sqrt{\frac{\mu kT}{\tau}}$
        why: $D=\mu kT$ としている。移動度は電界当たりの速さなので、$kT$ を電気素量で割って電圧に直す。
  - id: transport-and-recombination
    form: concept
    difficulty: 2
    tags: [半導体の物性]
    needsPaper: false
    stem: 半導体の中のキャリヤの移動と再結合について、正しいものはどれか。
    position: 1
    answer:
      text: 電子の拡散電流は、電子の密度が低い側から高い側へ向かう。
      why: |
        拡散は熱運動によって密度が均一になろうとする現象で、粒子は電荷の符号によらず、密度の高い側から低い側へ移る。電子の電荷は負なので、電流の向きはその逆、つまり密度の低い側から高い側へ向かう。
        $$J_n=(-e)\left(-D_n\frac{dn}{dx}\right)=eD_n\frac{dn}{dx}$$
        正孔では粒子の流れと電流が同じ向きなので、式に負号が残る。ドリフトでは電子と正孔の電流が同じ向きになるのに対し、同じ密度の傾きによる拡散では互いに逆向きになる。
    wrong:
      - text: 電子のドリフト電流は、半導体の電位が低い側から高い側へ向かう。
        why: 電位の高い側へ動くのは電子そのものである。電流はその逆で、電界と同じく電位の高い側から低い側へ向かう。
      - text: 真性半導体の導電率が温度とともに増すのは、主に移動度が増すためである。
        why: 主な原因はキャリヤ密度の急増である。移動度は、格子振動による散乱が激しくなるため、むしろ下がる。
      - text: 不純物の密度を高くすると、キャリヤの散乱が減って移動度が増す。
        why: イオン化した不純物はキャリヤを散乱するので、移動度は下がる。導電率が上がるのは、キャリヤの密度が増すからである。
      - text: 注入を止めてから寿命だけ経つと、過剰な少数キャリヤは半分になる。
        why: 寿命は半減期ではなく、指数関数的な減少の時定数である。寿命だけ経つと、初めの約 37% になる。
figures:
  drift:
    alt: 右向きの電界の中で、正孔は右へ、電子は左へドリフトする。どちらが運ぶ電流も右向きになる。
    draw:
      - { box: [60, 40, 190, 95] }
      - { arrow: [110, 27, 200, 27], label: '電界 $E$', side: top, color: muted }
      - { positive: [135, 72], color: orange, label: 正孔, side: left, small: true }
      - { arrow: [144, 72, 185, 72], color: orange, label: '$\mu_pE$', side: top, labelAt: 0.6 }
      - { negative: [180, 115], color: blue, label: 電子, side: right, small: true }
      - { arrow: [171, 115, 90, 115], color: blue, label: '$\mu_nE$', side: top }
      - { arrow: [15, 88, 60, 88], label: '$I$', side: top }
      - { arrow: [250, 88, 295, 88], label: '$I$', side: top }
  injection:
    alt: 端面x=0でp0であり、奥へ進むにつれて減少して零に近づく、過剰な正孔の密度の分布。
    draw:
      - plot: [70, 20, 210, 105]
        x: [0, 4]
        y: [0, 1.2]
        xLabel: $x$
        yLabel: $p$
        xTicks: [0]
        yTicks: [[1, '$p_0$']]
        draw:
          - { curve: 'exp(-x)', fillTo: '0' }
          - { note: [2.6, 0.8], text: n形半導体, color: muted }
      - { arrow: [15, 92, 64, 92], label: 注入, side: top, color: orange, small: true }
