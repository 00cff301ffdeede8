title: 磁界中の荷電粒子の運動
basics: [th-electron-energy, th-current-field]
prerequisites: [th-electron-electric-field, th-induction]
overview: |
  ## ローレンツ力と円運動
  磁束密度 $B$ の磁界に垂直に、速さ $v$ で動く大きさ $q$ の電荷には、$qvB$ の**ローレンツ力**が働く。向きはフレミングの左手の法則に従い、負の電荷では逆になる。この力は速度と直角なので**仕事をせず**、速さを変えずに進む向きだけを変える。
  ![一様な磁界の中の正の電荷](circular-orbit)
  一様な磁界では、これが**向心力**となって**等速円運動**になる。質量を $m$、半径を $r$、角速度を $\omega_c=v/r$ とすると、円運動に必要な向心力は $mv^2/r=mv\omega_c$ なので
  $$\frac{mv^2}{r}=qvB$$
  $$r=\frac{mv}{qB}$$
  $$\omega_c=\frac{qB}{m}$$
  である。$r$ を**ラーモア半径**（サイクロトロン半径）、$\omega_c$ を**サイクロトロン角周波数**、毎秒の回転数 $\omega_c/(2\pi)$ を**サイクロトロン周波数**という。速い粒子ほど大きな円を回るため、周期 $T=2\pi m/(qB)$ は**速さによらない**。円弧の一部を使って電子ビームを曲げるのが**電磁偏向**である。
  磁界に斜めに入射した粒子は、磁界に垂直な速度成分で円運動、平行な成分で等速運動をするので、**らせん**を描く。1周の間に磁界の方向へ進む距離を**ピッチ**といい、平行な成分と $T$ の積になる。
  ## サイクロトロンと共鳴
  **サイクロトロン**は、磁界の中に置いた二つの半円形の中空電極（ディー）に角周波数 $\omega_c$ の電圧を加え、粒子がすき間を通る半周ごとに加速する装置である。
  ![磁界の方向から見たサイクロトロンの断面](cyclotron-section)
  一般に、磁界に垂直な**振動電界**の角周波数が $\omega_c$ に一致すると、粒子は電界からエネルギーを吸収し続け、半径を広げていく。これを**サイクロトロン共鳴**という。一方向に振動する電界は、互いに逆向きに回る大きさが半分の二つの回転電界に分けられ、加速を続けるのは粒子と同じ向きに回る方だけである。速さが変わる運動では、運動方程式を進行方向（電界の力で速さが変わる）と、それに直角な方向（磁界の力で向きが変わる）に分けて立てる。
  電子の共鳴（ECR、電子サイクロトロン共鳴）は、**プラズマ**の生成や加熱に使われる。プラズマとは、電離した正イオンと電子が混在し、全体としてほぼ中性の気体である。共鳴する周波数から質量が分かるので、イオンの質量分析や、半導体の中のキャリヤの見かけの質量（有効質量）の測定にも使われる。
  ## 磁界を変化させる加速器
  **ベータトロン**は、円軌道の内側を貫く磁束 $\Phi$ を増やし、電磁誘導で電子を加速する。1周の起電力 $d\Phi/dt$ を円周で割ったものが、軌道に沿う電界である。半径を一定に保つには、運動量 $mv=qBr$ の増加に比例して軌道上の $B$ も強める。**シンクロトロン**も磁界を強めて半径を保つが、加速には高周波の電界を使う。
  ## 直交する電界と磁界
  電界 $E$ と磁界の両方に垂直に入射し、二つの力が逆向きで $qE=qvB$ となる粒子は直進する。その速さ $v=E/B$ は電荷にも質量にもよらないので、**速度選別器**になる。速さをそろえたイオンを磁界で曲げ、半径から比電荷を求めるのが**質量分析器**である。
  ![静止から出発した電子の軌道](crossed-fields)
  静止から出発した電子は、転がる円の周上の点と同じ**サイクロイド**を描き、平均の速さ $E/B$ で横へ進む。図の $x$ 方向の運動方程式 $m\,dv_x/dt=qB\,dy/dt$ を積分すると $v_x=qBy/m$ となり、これとエネルギー保存から頂点の高さが決まる。磁界を強めると電子は陽極に届かなくなる。直交する電界と磁界で電子を陰極の周りに旋回させ、マイクロ波を発振する電子管が**マグネトロン**である。
formulas:
  - name: 磁界中の円運動の半径
    tex: r=\frac{mv}{qB}
    note: $m$ は質量、$q$ は電荷の大きさ、$B$ は一様な磁束密度、$v$ は磁界に垂直な速度成分。
  - name: サイクロトロン角周波数と周期
    tex: |
      \omega_c=\frac{qB}{m}
      T=\frac{2\pi m}{qB}
    note: $q/m$ は比電荷、$B$ は磁束密度。光速より十分遅ければ、速さにも半径にもよらない。
  - name: 直交する電界と磁界の中を直進する速さ
    tex: v=\frac{E}{B}
    note: 電界 $E$、磁束密度 $B$、速度が互いに直角で、二つの力が逆向きのとき。
pitfalls:
  - らせんの半径に使うのは、速度のうち磁界に垂直な成分だけである。周期は入射の角度にもよらない。
  - 電界で加速されながら磁界中を動く粒子は速さが変わるので、軌道は円にならない。成分ごとの運動方程式とエネルギー保存を使う。
example:
  problem: 磁束密度 2.0 mT の一様な磁界に、電子が速さ $8.8\times10^{6}\ \mathrm{m/s}$ で垂直に入射した。円運動の半径と周期を求める。比電荷 $e/m$ を $1.76\times10^{11}\ \mathrm{C/kg}$ とする。
  solution: |
    角速度は比電荷と磁束密度の積である。
    $$\omega=\frac{eB}{m}=3.52\times10^{8}\ \mathrm{rad/s}$$
    $$r=\frac{v}{\omega}=0.025\ \mathrm{m}$$
    $$T=\frac{2\pi}{\omega}\fallingdotseq1.8\times10^{-8}\ \mathrm{s}$$
    速さが2倍なら半径も2倍になるが、周期は変わらない。
  given: { B: 2.0, v: 8.8e+6, specificCharge: 1.76e+11 }
  results:
    - specificCharge*B*1e-3
    - v/(specificCharge*B*1e-3)
    - 2*pi/(specificCharge*B*1e-3)
mnemonic:
  phrase: 九尾の上でムービー回す
  meaning: 回る半径は、分母の $qB$（九尾）の上に分子の $mv$（ムービー）を載せた $r=mv/(qB)$ である。
questions:
  - id: speed-from-helix
    form: symbolic
    difficulty: 2
    tags: [電子の運動]
    needsPaper: true
    figure: helix
    stem: 磁束密度 $B$ の一様な磁界に斜めに入射した粒子（質量 $m$、電荷の大きさ $q$）が、図のように半径 $r$、ピッチ $p$ のらせんを描いた。粒子の速さを表す式はどれか。ピッチは1周の間に磁界の方向へ進む距離であり、重力と相対論の効果は無視する。
    given: { B: 1.3, m: 0.9, q: 1.6, r: 0.7, p: 3.4 }
    steps: |
      forceBalance(v) = m*v^2/r - q*v*B
      period = 2*pi*r/findRoot(forceBalance, 0.01, 50)
      pathLengthPerTurn = hypot(2*pi*r, p)
    position: 4
    answer:
      text: $\frac{qB}{m}\sqrt{r^2+\frac{p^2}{4\pi^2}}$
      value: pathLengthPerTurn/period
      why: |
        速度を、磁界に垂直な成分 $v_1$ と平行な成分 $v_2$ に分ける。垂直な成分は円運動をつくり、$mv_1^2/r=qv_1B$ から
        $$v_1=\frac{qBr}{m}$$
        である。平行な成分は力を受けず、周期 $T=2\pi m/(qB)$ の間に $p$ だけ進む。
        $$v_2=\frac{p}{T}=\frac{qB}{m}\cdot\frac{p}{2\pi}$$
        二つは直交するので、速さは $\sqrt{v_1^2+v_2^2}$ となる。$p=0$ とおけば、垂直に入射した円運動の式に戻る。
    wrong:
      - text: $\frac{qBr}{m}$
        why: 磁界に垂直な速度成分だけである。らせんを描く粒子は、磁界の方向にも進んでいる。
      - text: $\frac{qB}{m}\left(r+\frac{p}{2\pi}\right)$
        why: 二つの速度成分をそのまま足している。直交する成分は、2乗の和の平方根で合成する。
      - text: $\frac{qB}{m}\sqrt{r^2+p^2}$
        why: 1周の時間を $m/(qB)$ としている。$qB/m$ は角速度なので、周期には $2\pi$ が掛かる。
      - text: $\frac{qB}{m}\sqrt{4\pi^2r^2+p^2}$
        why: 1周の道のりに角速度 $qB/m$ を掛けている。掛けるのは毎秒の回転数 $qB/(2\pi m)$ である。
  - id: cyclotron-with-doubled-field
    form: blanks
    difficulty: 2
    tags: [電子の運動]
    needsPaper: true
    stem: |
      サイクロトロンで、陽子をほぼ静止の状態から半周ごとに加速し、軌道が一定の半径に達したところで取り出す。この半径と1回の加速で与えるエネルギーを変えずに、磁束密度を2倍にする。加速電圧の周波数は元の (ア) 倍にする必要があり、取り出す陽子の運動エネルギーは (イ) 倍、加速を始めてから取り出すまでの時間は約 (ウ) 倍になる。
      空欄に当てはまる組合せはどれか。加速電圧の1周期に陽子は1周するものとし、相対論の効果は無視する。
    position: 5
    answer:
      text: (ア) 2　(イ) 4　(ウ) 2
      why: |
        陽子の質量を $m$、電荷を $q$ とする。電圧の周波数は毎秒の回転数に合わせるので、$B$ に比例して2倍になる。
        $$f=\frac{qB}{2\pi m}$$
        取り出す半径 $R$ での速さは $v=qBR/m$ であり、運動エネルギーは $B$ の2乗に比例して4倍になる。
        $$W=\frac{1}{2}mv^2=\frac{(qBR)^2}{2m}$$
        1回に得るエネルギーは同じなので、4倍の周回数が要る。ただし1周の時間は半分になるから、全体の時間は $4\times0.5=2$ 倍である。
    wrong:
      - text: (ア) 0.5　(イ) 4　(ウ) 8
        why: 周期の式 $2\pi m/(qB)$ を周波数と取り違え、1周の時間が2倍になるとしている。磁界が強いほど速く回る。
      - text: (ア) 2　(イ) 2　(ウ) 1
        why: 運動エネルギーが $B$ に比例するとしている。$B$ に比例するのは速さで、エネルギーはその2乗に比例する。
      - text: (ア) 2　(イ) 4　(ウ) 4
        why: 周回数の比をそのまま時間の比にしている。1周にかかる時間は半分に縮んでいる。
      - text: (ア) 0.5　(イ) 2　(ウ) 4
        why: 周期の比 0.5 を周波数の比、速さの比2をエネルギーの比と取り違え、2倍の周回に2倍ずつ時間がかかるとしている。
  - id: specific-charge-from-analyzer
    form: numeric
    difficulty: 2
    tags: [電子の運動]
    needsPaper: true
    figure: mass-analyzer
    stem: 正イオンが真空中で、60 kV/m の電界 $E$ と 0.20 T の磁束密度 $B_1$ が直交する図の領域を直進した。続いてスリットから磁束密度 $B_2$ が 0.50 T の磁界だけの領域に入り、半円を描いて、スリットから 50 mm 離れた点Pに達した。イオンの比電荷（電荷と質量の比 $q/m$）に最も近いものはどれか。電界と磁界は各領域で一様とする。
    given: { E: 60, B_1: 0.20, B_2: 0.50, D: 50 }
    steps: |
      electricField = E*1e3
      diameter = D*1e-3
      speed = electricField/B_1
    position: 3
    answer:
      text: $2.4\times10^{7}$ C/kg
      value: speed/(B_2*diameter/2)
      why: |
        直進するイオンでは、電界による力 $qE$ とローレンツ力 $qvB_1$ が釣り合っている。ここから速さが決まる。
        $$v=\frac{E}{B_1}=\frac{60\times10^3}{0.20}=3.0\times10^5\ \mathrm{m/s}$$
        スリットからPまでは半円の直径なので、半径は 25 mm である。$r=mv/(qB_2)$ を比電荷について解く。
        $$\frac{q}{m}=\frac{3.0\times10^5}{0.50\times0.025}=2.4\times10^7\ \mathrm{C/kg}$$
        前段で速さをそろえておけば、後段の半径は比電荷だけで決まる。これが質量分析器の原理である。
    wrong:
      - text: $9.6\times10^{6}$ C/kg
        value: electricField/(B_2^2*diameter/2)
        why: 速さを $E/B_2$ で求めている。電界による力と釣り合うのは、同じ領域にある $B_1$ による力である。
      - text: $1.2\times10^{7}$ C/kg
        value: speed/(B_2*diameter)
        why: 50 mm を半径としている。半円を描いて戻った点までの距離は直径である。
      - text: $3.0\times10^{7}$ C/kg
        value: speed/(B_1*diameter)
        why: 円運動の式にも $B_1$ を使い、さらに直径の 50 mm を半径としている。
      - text: $6.0\times10^{7}$ C/kg
        value: speed/(B_1*diameter/2)
        why: 円運動の式にも $B_1$ を使っている。スリットの先で軌道を曲げているのは $B_2$ である。
  - id: cutoff-flux-density
    form: symbolic
    difficulty: 3
    tags: [電子の運動]
    needsPaper: true
    figure: crossed-fields
    stem: 間隔 $d$ の十分に広い平行平板電極に真空中で電圧 $V$ を加え、図のように電極と平行に一様な磁界を加える。陰極を初速零で出た電子（質量 $m$、電荷 $-e$）は、磁束密度 $B$ がある値を超えると陽極に届かず引き返す。この境界の磁束密度を表す式はどれか。空間電荷、重力及び相対論の効果は無視する。
    given: { d: 1.4, V: 2.3, m: 0.9, e: 1.6 }
    steps: |
      slopeAtUnitField(t, y) = [e*y[2]/m, e*(V/d - y[1])/m, y[2]]
      apexAtUnitField = solveOde(slopeAtUnitField, [0, 0, 0], pi*m/e)
      clearance(B) = d - apexAtUnitField[3]/B^2
    position: 5
    answer:
      text: $\frac{1}{d}\sqrt{\frac{2mV}{e}}$
      value: findRoot(clearance, 0.05, 20)
      why: |
        電極に平行な $x$ 方向に働くのは、陽極へ向かう速度 $dy/dt$ によるローレンツ力だけである。
        $$m\frac{dv_x}{dt}=eB\frac{dy}{dt}$$
        陰極（$y=0$）で $v_x=0$ として積分すると、$v_x=eBy/m$ となる。
        境界の磁束密度では軌道の頂点が陽極に接し、$y=d$ での速度は $x$ 成分だけになる。磁界は仕事をしないので、そこでの運動エネルギーは $eV$ である。
        $$\frac{1}{2}m\left(\frac{eBd}{m}\right)^2=eV$$
        $$B^2=\frac{2mV}{ed^2}$$
        この平方根が求める値で、マグネトロンの陽極電流が遮断される条件に当たる。
    wrong:
      - text: $\frac{1}{d}\sqrt{\frac{mV}{2e}}$
        why: 陽極での速さ $\sqrt{2eV/m}$ を、直進の条件 $v=E/B$ に当てはめている。頂点では二つの力は釣り合わず、磁界の力が電界の力の2倍になる。
      - text: $\frac{1}{d}\sqrt{\frac{mV}{e}}$
        why: 陽極へ向かう加速度が零になる高さ $mV/(edB^2)$ を頂点としている。電子はそこを通り過ぎ、2倍の高さまで進む。
      - text: $\frac{2}{d}\sqrt{\frac{2mV}{e}}$
        why: 速さ $\sqrt{2eV/m}$ の等速円運動とみなし、その直径を $d$ とおいている。電子は加速されながら曲がるので、軌道は円ではない。
      - text: $\frac{1}{d}\sqrt{\frac{2eV}{m}}$
        why: 境界での角周波数 $eB/m$ を表す式である。磁束密度にするには、さらに $m/e$ を掛ける。
terms:
  - id: cyclotron-frequency
    core: true
    sentence: 磁束密度 $B$ の一様な磁界の中で、質量 $m$、電荷 $q$ の粒子が旋回するときの $qB/m$ を [[1]] という。
    answer: サイクロトロン角周波数
    aliases: [サイクロトロン角振動数]
    distractors: [プラズマ角周波数, 遮断角周波数, トランジション周波数, ドリフト速度]
    note: 粒子の速さにも軌道の半径にもよらない。$2\pi$ で割ると、毎秒の回転数（サイクロトロン周波数）になる。
  - id: cyclotron-resonance
    core: true
    sentence: 磁界中を旋回する荷電粒子が、旋回と同じ周期で振動する電界からエネルギーを吸収し続ける現象を [[1]] という。
    answer: サイクロトロン共鳴
    distractors: [核磁気共鳴, 電子スピン共鳴, シンクロトロン放射, プラズマ振動]
    note: 電子の場合を電子サイクロトロン共鳴（ECR）という。プラズマの生成と加熱や、キャリヤの有効質量の測定に使われる。
  - id: larmor-radius
    sentence: 磁束密度 $B$ の磁界に垂直に速さ $v$ で入射した質量 $m$、電荷 $q$ の粒子について、長さ $mv/(qB)$ を [[1]] という。
    answer: ラーモア半径
    aliases: [ラーマー半径, サイクロトロン半径, 旋回半径, ジャイロ半径]
    distractors: [ボーア半径, 平均自由行程, 拡散長, ド・ブロイ波長]
  - id: cycloid
    sentence: 互いに直交する一様で一定な電界と磁界の中で、静止の状態から動き出した電子が描く軌道は [[1]] である。
    answer: サイクロイド
    aliases: [サイクロイド曲線]
    distractors: [放物線, らせん, 双曲線, インボリュート]
    note: 電子は平均すると、電界と磁界の両方に直角な向きへ速さ $E/B$ で進む。
  - id: plasma
    core: true
    sentence: 気体の電離が進み、正イオンと電子が混在して動き回りながら、全体としては電気的にほぼ中性である状態を [[1]] という。
    answer: プラズマ
    aliases: [電離気体]
    distractors: [空間電荷, 反転分布, イオンシース, 超臨界流体]
  - id: magnetron
    sentence: 直交する電界と磁界で電子を円筒形の陰極の周りに旋回させ、陽極の空洞でマイクロ波を発振する電子管を [[1]] という。
    answer: マグネトロン
    aliases: [磁電管]
    distractors: [クライストロン, サイクロトロン, ベータトロン, サイラトロン]
  - id: cyclotron
    core: true
    sentence: 一定の磁界と一定の周波数の電圧を使い、荷電粒子を半周ごとに加速して渦巻状の軌道を描かせる装置を [[1]] という。
    answer: サイクロトロン
    distractors: [シンクロトロン, ベータトロン, マグネトロン, クライストロン]
    note: シンクロトロンは、加速につれて磁界を強め、軌道の半径を一定に保つ。
  - id: betatron
    sentence: 円軌道の内側を貫く磁束を増やし、電磁誘導で生じる電界によって電子を加速する装置を [[1]] という。
    answer: ベータトロン
    distractors: [サイクロトロン, シンクロトロン, マグネトロン, 線形加速器]
figures:
  circular-orbit:
    alt: 紙面の表から裏へ向かう磁界の中を、正の電荷が反時計回りに半径rの円運動をする。速度vは接線の向き、ローレンツ力Fは円の中心を向く。
    draw:
      - { circle: [140, 85, 68], dashed: true, weight: thin }
      - { dot: [140, 85] }
      - { arrow: [140, 85, 92, 37], weight: thin, label: '$r$', side: top-right }
      - { circle: [140, 153, 7], fill: background, weight: none }
      - { positive: [140, 153], label: '$q$', side: bottom }
      - { arrow: [148, 153, 210, 153], label: '$v$', side: bottom, labelAt: 0.85 }
      - { arrow: [140, 145, 140, 102], label: '$F$', side: right, color: accent }
      - { into-page: [40, 30], color: muted }
      - { into-page: [40, 135], color: muted }
      - { into-page: [240, 30], color: muted, label: '$B$', side: right }
      - { into-page: [240, 135], color: muted }
  helix:
    alt: 右向きの磁界Bを軸として進むらせん軌道。軸からの半径がr、1周で軸の方向に進む距離がp。
    draw:
      - { arrow: [20, 85, 300, 85], weight: thin, color: muted, label: '$B$', side: top, labelAt: 0.97 }
      - curve: ['55 + 50*t/(2*pi) + 22*sin(t)', '85 - 38*cos(t)']
        domain: [0, 25.8]
        color: accent
        head: end
      - { line: [30, 47, 55, 47], weight: thin, color: muted }
      - { dimension: [36, 47, 36, 85], label: '$r$', side: left }
      - { line: [105, 44, 105, 26], weight: thin, color: muted }
      - { line: [155, 44, 155, 26], weight: thin, color: muted }
      - { dimension: [105, 32, 155, 32], label: '$p$', side: top }
  mass-analyzer:
    alt: 下向きの電界Eと紙面の裏へ向かう磁界B1の間を正イオンが右へ直進し、スリットを通って紙面の裏へ向かう磁界B2に入り、上向きに半円を描いて点Pに達する。スリットとPの距離は50 mm。
    draw:
      - { line: [45, 105, 150, 105], weight: thick, label: '$+$', side: top, labelAt: 0.1 }
      - { line: [45, 175, 150, 175], weight: thick, label: '$-$', side: bottom, labelAt: 0.1 }
      - { arrow: [72, 110, 72, 170], color: muted, label: '$E$', side: left, labelAt: 0.2 }
      - { into-page: [108, 158], color: muted, label: '$B_1$', side: right }
      - { positive: [18, 140], color: accent }
      - { line: [25, 140, 195, 140], head: middle, color: accent }
      - { line: [195, 15, 195, 134], weight: thick }
      - { line: [195, 146, 195, 180], weight: thick }
      - { arc: [195, 88, 52, -90, 87], head: end, color: accent, weight: normal }
      - { dot: [195, 36], label: P, side: top-right }
      - { line: [172, 36, 192, 36], weight: thin, color: muted }
      - { dimension: [178, 36, 178, 140], label: 50 mm, side: left, labelAt: 0.3 }
      - { into-page: [218, 88], color: muted }
      - { into-page: [268, 45], color: muted, label: '$B_2$', side: right }
      - { into-page: [268, 140], color: muted }
  crossed-fields:
    alt: 下の陰極と上の陽極の間に、紙面の表から裏へ向かう磁界Bがある。陰極を出た電子は右へ曲がり、陽極の手前で引き返す。電極の間隔はdで、電極に平行にx軸、陽極へ向かってy軸をとる。
    draw:
      - { line: [55, 35, 300, 35], weight: thick, label: '陽極（電位 $V$）', side: top }
      - { line: [55, 115, 300, 115], weight: thick, label: '陰極（電位 0）', side: bottom }
      - curve: ['80 + 29*(t - sin(t))', '115 - 29*(1 - cos(t))']
        domain: [0, 5.95]
        color: accent
        head: end
      - { into-page: [70, 54], color: muted, label: '$B$', side: right }
      - { dimension: [290, 35, 290, 115], label: '$d$', side: right }
      - { arrow: [10, 115, 42, 115], weight: thin, label: '$x$', side: bottom, labelAt: 0.85 }
      - { arrow: [10, 115, 10, 83], weight: thin, label: '$y$', side: right, labelAt: 0.9 }
  cyclotron-section:
    alt: サイクロトロンの断面。二つの半円形の中空電極がすき間を挟んで向かい合い、高周波電源につながる。中央のイオン源を出た正イオンは、すき間を通るたびに半径を広げて反時計回りに回り、外へ取り出される。
    draw:
      - { path: 'M154 30A90 90 0 0 0 154 210Z', fill: tint, color: blue, weight: none }
      - { path: 'M166 30A90 90 0 0 1 166 210Z', fill: tint, color: blue, weight: none }
      - { path: 'M166 30A90 90 0 0 1 166 210V215A95 95 0 0 0 166 25Z', fill: hatch, weight: thin }
      - { path: 'M154 30A90 90 0 0 0 116 38.4L113.9 33.9A95 95 0 0 1 154 25Z', fill: hatch, weight: thin }
      - { path: 'M90.4 56.4A90 90 0 0 0 154 210V215A95 95 0 0 1 86.8 52.8Z', fill: hatch, weight: thin }
      - { path: 'M160 139H166A27 27 0 0 0 166 85H154A38 38 0 0 0 154 161H166A47 47 0 0 0 166 67H154A54 54 0 0 0 154 175H166A60 60 0 0 0 166 55H154A66 66 0 0 0 154 187H166A71 71 0 0 0 166 45H154', color: accent }
      - { arrow: [154, 45, 40, 45], color: accent, label: ビーム, side: top, labelAt: 0.85, small: true }
      - { into-page: [272, 52], color: muted, label: '$B$', side: right }
      - { line: [120, 209, 120, 240] }
      - { line: [200, 209, 200, 240] }
      - { ac-source: [120, 240, 200, 240], label: 高周波電源, side: bottom, small: true }
      - { callout: [160, 139, 54, 170], label: イオン源, side: left }
      - { callout: [238, 160, 268, 186], label: ディー }
      - { callout: [160, 34, 178, 10], label: すき間で加速, side: right }
