title: 半導体のキャリヤと電気伝導
basics: [th-semiconductor, th-electron-energy, th-calculus]
overview: |
  半導体の電流は、キャリヤの密度と速さで決まる。以下、電子の密度（電子濃度）を $n$、正孔の密度（正孔濃度）を $p$、電気素量を $e$ とする。
  ## 熱平衡状態のキャリヤ密度
  結晶の中では、熱で電子と正孔が組になって生まれる**対生成**と、両者が出会って消える**再結合**が絶えず起きている。光も電圧も加えず、二つが釣り合った状態が**熱平衡状態**である。再結合の頻度は積 $np$ に比例し、対生成の頻度は温度で決まるので、この積（**pn積**）は不純物濃度によらず一定になる。
  $$np=n_i^2$$
  これを**質量作用の法則**という。$n_i$ は**真性キャリヤ密度**（真性キャリヤ濃度）で、温度とともに急増する。
  ドナーとアクセプタの密度を $N_D$、$N_A$ とすると、室温ではほぼすべてがイオン化しており、**電気的中性条件** $p+N_D=n+N_A$ が成り立つ。多数キャリヤの密度は $N_D$ と $N_A$ の差にほぼ等しく、少数キャリヤの密度は $n_i^2$ をそれで割ったものになる。
  ## ドリフトと移動度
  結晶中のキャリヤは、原子の列から受ける力の影響を含めた見かけの質量、すなわち**有効質量** $m^*$ の粒子として動く。電界 $E$ で加速されても、原子の熱振動である**格子振動**（フォノン）や不純物イオンによる**散乱**で、得た速度を失う。平均の速度 $v$ が散乱で失われる時定数を**緩和時間** $\tau_c$ とすると、正孔の運動方程式は
  $$m^*\frac{dv}{dt}=eE-\frac{m^*v}{\tau_c}$$
  である。定常状態では左辺が零になるので
  $$v=\frac{e\tau_c}{m^*}E=\mu E$$
  となる。この $v$ を**ドリフト速度**、$\mu$ を**移動度**という。一定の時間 $t_c$ ごとに速度が零に戻るとする簡単なモデルでは、平均の速度は最大値の半分で、$\tau_c$ が $t_c/2$ に置き換わる。
  ![電界による電子と正孔のドリフト](drift)
  電界による**ドリフト電流**の密度は「電荷×密度×速さ」の和である。電子と正孔の移動度を $\mu_n$、$\mu_p$ とすると、$J=\sigma E$ の**導電率**は次のようになる。
  $$\sigma=e(n\mu_n+p\mu_p)$$
  キャリヤ1個は電界から毎秒 $eEv$ の仕事を受け、散乱のたびに結晶へ熱として渡す。これに密度を掛けた $JE=\sigma E^2$ が、単位体積当たりの**ジュール損失**である。
  室温付近では、温度が上がると格子振動による散乱が増えて移動度が下がる。不純物イオンによる散乱は、不純物が多いほど、また低温ほど強く効く。キャリヤ密度がドーピングで決まる温度範囲（**飽和領域**、出払い領域）より高温の**真性領域**では、$n_i$ の急増によって導電率が上がる。
  ## 拡散
  キャリヤは、電界がなくても熱運動で密度の高い方から低い方へ広がる。この**拡散**による**拡散電流**は**濃度勾配**に比例し、比例定数 $D$ を**拡散係数**（拡散定数）という。粒子は勾配を下る向きに流れるので、正孔と電子の電流密度は
  $$J_p=-eD_p\frac{dp}{dx}$$
  $$J_n=eD_n\frac{dn}{dx}$$
  となる。熱平衡状態で密度に勾配があるときは、内部に電界ができ、電子と正孔のそれぞれでドリフト電流が拡散電流を打ち消している。拡散係数と移動度は、ボルツマン定数 $k$ と絶対温度 $T$ を使った**アインシュタインの関係** $D/\mu=kT/e$ で結ばれる。
  ## 過剰キャリヤと寿命
  光を当てたり外から注入したりすると、$np>n_i^2$ の**非熱平衡状態**になる。熱平衡の値から増えた分を**過剰キャリヤ**という。n形の過剰な正孔の密度を $\Delta p$ とすると、再結合で毎秒 $\Delta p/\tau$ ずつ減る。$\tau$ は消えるまでの平均の時間で、**キャリヤ寿命**（ライフタイム）という。光が単位体積に毎秒 $G$ 組の対をつくるなら
  $$\frac{d\Delta p}{dt}=G-\frac{\Delta p}{\tau}$$
  であり、RC回路の充放電と同じく、$\Delta p$ は時定数 $\tau$ の指数関数で増減する。
  端面から注入し続けた場合は、拡散で流れ込む量と再結合する量が釣り合い、$D_p\,d^2\Delta p/dx^2=\Delta p/\tau$ となる。解は $\exp(-x/L)$ に比例して減り、代入すると $L=\sqrt{D_p\tau}$ を得る。この $L$ を**拡散長**という。
formulas:
  - name: 熱平衡状態のpn積
    tex: np=n_i^2
    note: $n$ は電子密度、$p$ は正孔密度、$n_i$ は真性キャリヤ密度。光の照射や注入があると成り立たない。
  - name: ドリフト速度と移動度
    tex: |
      v=\mu E
      \mu=\frac{e\tau_c}{m^*}
    note: $E$ は電界、$e$ は電気素量、$\tau_c$ は緩和時間、$m^*$ は有効質量。電界が強すぎない範囲で成り立つ。
  - name: 半導体の導電率
    tex: \sigma=e(n\mu_n+p\mu_p)
    note: $n$、$p$ は電子と正孔の密度、$\mu_n$、$\mu_p$ はそれぞれの移動度。
  - name: 拡散電流密度
    tex: |
      J_p=-eD_p\frac{dp}{dx}
      J_n=eD_n\frac{dn}{dx}
    note: $D_p$、$D_n$ は正孔と電子の拡散係数。$x$ の正の向きの電流を正とする。
  - name: アインシュタインの関係
    tex: \frac{D}{\mu}=\frac{kT}{e}
    note: $D$ は拡散係数、$\mu$ は移動度、$k$ はボルツマン定数、$T$ は絶対温度。右辺は 300 K で約 26 mV。
  - name: 拡散長
    tex: L=\sqrt{D\tau}
    note: $D$ と $\tau$ は、少数キャリヤの拡散係数と寿命。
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
terms:
  - id: mobility
    core: true
    sentence: 半導体に弱い電界を加えたとき、キャリヤの平均の速度は電界に比例する。この比例定数を [[1]] という。
    answer: 移動度
    aliases: [モビリティ, 易動度, キャリヤ移動度, キャリア移動度]
    distractors: [導電率, 拡散係数, ドリフト速度, ホール係数]
    note: 単位は m²/(V·s)。電流密度と電界の比例定数は導電率である。
  - id: drift-velocity
    core: true
    sentence: 電界を加えた半導体の中で、キャリヤが散乱を繰り返しながら全体として一方向へ進む平均の速度を [[1]] という。
    answer: ドリフト速度
    aliases: [流動速度]
    distractors: [熱速度, 位相速度, フェルミ速度, 表面再結合速度]
    note: 熱速度は向きがばらばらな熱運動の速さで、電界がなくても零にならない。
  - id: diffusion-current
    core: true
    sentence: 半導体の中でキャリヤの密度が場所によって違うとき、電界がなくても熱運動によって流れる電流を [[1]] という。
    answer: 拡散電流
    distractors: [ドリフト電流, 変位電流, トンネル電流, 空間電荷制限電流]
    note: 電界に引かれて流れるのがドリフト電流である。
  - id: diffusion-coefficient
    core: true
    sentence: 電界のない半導体で、単位面積を毎秒通るキャリヤの数は濃度勾配に比例する。この比例定数を [[1]] という。
    answer: 拡散係数
    aliases: [拡散定数]
    distractors: [移動度, 拡散長, ホール係数, 導電率]
    note: 単位は m²/s である。
  - id: effective-mass
    core: true
    sentence: 結晶中のキャリヤを自由な粒子のように扱うため、原子の列の影響を含めて外力と加速度の比として定めた量を [[1]] という。
    answer: 有効質量
    aliases: [実効質量]
    distractors: [静止質量, 換算質量, 比電荷, 移動度]
  - id: relaxation-time
    sentence: 半導体の電界を取り去った後、キャリヤの平均の速度が散乱によって失われていく時定数を [[1]] という。
    answer: 緩和時間
    aliases: [運動量緩和時間, 平均自由時間, 散乱時間, 平均衝突時間]
    distractors: [キャリヤ寿命, 電子走行時間, 逆回復時間, 立上り時間]
    note: 移動度は緩和時間に比例する。キャリヤ寿命は、速度ではなく数が減る時定数である。
  - id: lattice-vibration
    sentence: 不純物の少ないシリコンで、室温から温度を上げると移動度が下がるのは、主に [[1]] による散乱が増えるためである。
    answer: 格子振動
    aliases: [フォノン, 格子散乱, フォノン散乱]
    distractors: [不純物イオン, 格子欠陥, 結晶粒界, 少数キャリヤ]
    note: 不純物イオンによる散乱は、キャリヤの熱運動が遅い低温ほど強く効く。
  - id: recombination
    core: true
    sentence: 半導体の伝導帯の電子が、光や熱を出して価電子帯の空席に落ち、キャリヤが1組消える過程を [[1]] という。
    answer: 再結合
    aliases: [キャリヤ再結合, キャリア再結合, リコンビネーション]
    distractors: [対生成, 散乱, 補償, 衝突電離]
  - id: carrier-lifetime
    core: true
    sentence: 半導体への光の照射を止めた後、過剰な少数キャリヤの密度が指数関数的に減っていく時定数を [[1]] という。
    answer: キャリヤ寿命
    aliases: [寿命, キャリア寿命, ライフタイム, 少数キャリヤ寿命]
    distractors: [平均自由時間, 電子走行時間, 半減期, 逆回復時間]
  - id: diffusion-length
    sentence: 電界のない半導体に端面から少数キャリヤを注入し続けたとき、過剰な密度が端面の約 37% に減るまでの距離を [[1]] という。
    answer: 拡散長
    aliases: [拡散距離]
    distractors: [平均自由行程, 空乏層幅, 表皮深さ, ラーモア半径]
    note: 平均自由行程は、散乱から次の散乱までに進む平均の距離である。
  - id: einstein-relation
    sentence: キャリヤの拡散係数と移動度の比が、材料によらず絶対温度に比例することを表す式を [[1]] という。
    answer: アインシュタインの関係
    aliases: [アインシュタインの関係式, アインシュタインの式]
    distractors: [質量作用の法則, リチャードソンの式, ポアソンの方程式, チャイルド・ラングミュアの式]
  - id: mass-action-law
    sentence: 熱平衡状態の半導体では、電子密度と正孔密度の積が不純物の量によらず一定になる。これを [[1]] という。
    answer: 質量作用の法則
    aliases: [pn積一定の法則, pn積, np積]
    distractors: [電気的中性条件, 電荷保存則, アインシュタインの関係, パウリの排他原理]
  - id: intrinsic-density
    core: true
    sentence: 熱平衡状態のn形半導体で、電子密度と正孔密度の積の平方根は [[1]] に等しい。
    answer: 真性キャリヤ密度
    aliases: [真性キャリヤ濃度, 真性キャリア密度, 真性キャリア濃度]
    distractors: [過剰キャリヤ密度, 少数キャリヤ密度, ドナー密度, 有効状態密度]
    note: 材料と温度で決まり、温度が上がると急増する。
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
