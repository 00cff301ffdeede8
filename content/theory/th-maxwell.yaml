title: 変位電流とマクスウェルの方程式
basics: [th-current-field, th-induction, th-field-lines]
prerequisites: [th-ampere-law, th-poisson]
overview: |
  ## 極板の間をつなぐ電流
  導体の中を自由に動ける電荷を**自由電荷**といい、それが電界に動かされて生じる電流を**伝導電流**という。コンデンサの**充電電流** $i$ は導線の中では伝導電流であるが、極板で途切れてしまう。これではアンペアの周回積分の法則を使うとき、積分路に張る面が導線を横切るか極板の間を通るかで、答えが食い違う。
  ![伝導電流を引き継ぐ変位電流](current-continuity)
  面積 $S$ の極板の電荷を $q$ とすると、極板間の電束密度は $D=q/S$ である。これを時間で微分すると
  $$S\frac{\partial D}{\partial t}=\frac{dq}{dt}=i$$
  となり、導線の電流に一致する。$\partial/\partial t$ は、場所を固定して時間で微分することを表す。そこで電束の時間変化を電流の続きとみなして**変位電流**（電束電流）と呼び、$\partial D/\partial t$ を**変位電流密度**という。変位電流は真空中にも存在し、伝導電流と同じように磁界を伴う。二つを合わせた電流は、どこでも途切れない。
  導電率 $\sigma$、誘電率 $\varepsilon$ の物質に電界 $E_m\sin\omega t$ を加えると、伝導電流密度は $\sigma E_m\sin\omega t$、変位電流密度は $\omega\varepsilon E_m\cos\omega t$ になる。変位電流のほうが位相が 90° 進み、振幅は $\omega\varepsilon=\sigma$ のときに等しい。それより十分に低い周波数では導体、高い周波数では誘電体として振る舞う。
  ## マクスウェルの方程式
  変位電流を含めると、電磁界の法則は四つの**マクスウェルの方程式**にまとまる。
  1. 磁界 $\boldsymbol{H}$ の周回積分は、積分路を貫く伝導電流と変位電流の和に等しい（**アンペア・マクスウェルの法則**）。
  2. 電界 $\boldsymbol{E}$ の周回積分は、積分路を貫く磁束 $\Phi$ の減る速さ $-d\Phi/dt$ に等しい（ファラデーの法則）。この**誘導電界**は、導体のない空間にも生じる。
  3. 閉曲面から出る電束は、内部の真電荷（分極によるもの以外の電荷）に等しい（ガウスの法則）。
  4. 閉曲面から出る正味の磁束は零である。単独の磁荷は存在しない。
  これを空間の1点ごとの関係に直すには、単位面積当たりの周回積分を表す**回転**（rot）と、単位体積当たりの湧き出しを表す**発散**（div）を使う。周回積分は、その内側の面で回転を積分したものに等しい（**ストークスの定理**）。閉曲面から出る量は、その内部で発散を積分したものに等しい（**ガウスの発散定理**）。伝導電流密度を $\boldsymbol{J}$、真電荷の密度を $\rho$、磁束密度を $\boldsymbol{B}$ とすると、上と同じ順に次の微分形を得る。
  $$\mathrm{rot}\,\boldsymbol{H}=\boldsymbol{J}+\frac{\partial\boldsymbol{D}}{\partial t}$$
  $$\mathrm{rot}\,\boldsymbol{E}=-\frac{\partial\boldsymbol{B}}{\partial t}$$
  $$\mathrm{div}\,\boldsymbol{D}=\rho$$
  $$\mathrm{div}\,\boldsymbol{B}=0$$
  ## 軸対称な場の求め方
  軸のまわりに対称な場では、半径 $r$ の円を積分路にとると、周回積分が円周×場の強さになる。円板電極の間で電束密度が一様に変化するなら、円の内側の変位電流だけを数えて
  $$2\pi rH=\pi r^2\frac{\partial D}{\partial t}$$
  から磁界が求められる。軸方向の磁束が変化するときの誘導電界も、同じ円に第2の法則を当てはめればよい。どちらも、軸の正の向きに右ねじを進める回転方向を正とする。
  ## ベクトルポテンシャル
  磁束密度は発散が零なので、別のベクトルの回転として $\boldsymbol{B}=\mathrm{rot}\,\boldsymbol{A}$ と表せる。この $\boldsymbol{A}$ が**ベクトルポテンシャル** [Wb/m] である。ストークスの定理により、$\boldsymbol{A}$ を閉曲線に沿って周回積分すると、その内側を貫く磁束になる。
formulas:
  - name: 変位電流密度
    tex: J_d=\frac{\partial D}{\partial t}=\varepsilon\frac{\partial E}{\partial t}
    note: $D$ は電束密度、$E$ は電界。右の形は誘電率 $\varepsilon$ が一定のときに成り立つ。
  - name: マクスウェルの方程式
    tex: |
      \mathrm{rot}\,\boldsymbol{H}=\boldsymbol{J}+\frac{\partial\boldsymbol{D}}{\partial t}
      \mathrm{rot}\,\boldsymbol{E}=-\frac{\partial\boldsymbol{B}}{\partial t}
      \mathrm{div}\,\boldsymbol{D}=\rho
      \mathrm{div}\,\boldsymbol{B}=0
    note: $\boldsymbol{H}$ は磁界、$\boldsymbol{E}$ は電界、$\boldsymbol{D}$ は電束密度、$\boldsymbol{B}$ は磁束密度、$\boldsymbol{J}$ は伝導電流密度、$\rho$ は真電荷の密度。
pitfalls:
  - 変位電流を決めるのは電界の強さではなく、その時間変化である。一定の直流電圧では、どれほど高くても零である。
  - 極板間で周回積分をするときは、積分路の内側を通る変位電流だけを数える。
  - 負号が付くのは $\mathrm{rot}\,E$ の式である。レンツの法則に対応しており、$\mathrm{rot}\,H$ の式には付かない。
example:
  problem: 極板の面積 0.02 m²、間隔 1 mm の空気コンデンサの電圧が、1 μs 当たり 2 V の割合で上昇している。誘電率を $8.85\times10^{-12}$ F/m として、極板間の変位電流を求める。端効果は無視する。
  solution: |
    電束密度は $D=\varepsilon_0v/d$ なので、変位電流密度は
    $$\frac{8.85\times10^{-12}}{10^{-3}}\times2\times10^6=0.0177\ \mathrm{A/m^2}$$
    である。面積を掛けると 0.354 mA になる。静電容量は 177 pF であり、導線の電流 $C\,dv/dt$ も同じ値である。
  given: { S: 0.02, d: 1, slope: 2, epsilon_0: 8.85e-12 }
  results:
    - epsilon_0/(d*1e-3)*slope*1e6
    - epsilon_0/(d*1e-3)*slope*1e6*S*1e3
    - epsilon_0*S/(d*1e-3)*1e12
questions:
  - id: magnetic-field-between-plates
    form: symbolic
    difficulty: 2
    tags: [電流界・電磁波, 電流と磁界]
    needsPaper: true
    figure: disk-capacitor
    stem: 半径 $a$ の円板電極を間隔 $d$ で向かい合わせ、誘電率 $\varepsilon$ の絶縁体で満たしたコンデンサに、電圧 $v=V_m\sin\omega t$ を加える。極板間で中心軸から距離 $r$（$r<a$）の点の磁界の強さを表す式はどれか。電界は一様とみなし、磁界は $v>0$ のときの電界の向きに右ねじを進める回転方向を正とする。
    given: { epsilon: 1.3, V_m: 2.2, omega: 1.7, t: 0.3, a: 1.9, r: 0.8, d: 0.6 }
    steps: |
      plateCharge(time) = epsilon*pi*a^2/d*V_m*sin(omega*time)
      enclosedCurrent = differentiate(plateCharge, t)*(r/a)^2
    position: 4
    answer:
      text: $\frac{\omega\varepsilon V_mr}{2d}\cos\omega t$
      value: enclosedCurrent/(2*pi*r)
      why: |
        極板間に伝導電流はないが、電束密度 $D=\varepsilon v/d$ が変化するので変位電流が流れる。その密度は
        $$J_d=\frac{\partial D}{\partial t}=\frac{\omega\varepsilon V_m}{d}\cos\omega t$$
        である。半径 $r$ の円に周回積分の法則を適用し、円の内側を通る分だけを数える。
        $$2\pi rH=\pi r^2J_d$$
        $$H=\frac{r}{2}J_d=\frac{\omega\varepsilon V_mr}{2d}\cos\omega t$$
        一様な電流が流れる円柱導体の内部と同じく、磁界は軸上で零となり、$r$ に比例して強まる。
    wrong:
      - text: $\frac{\omega\varepsilon V_ma^2}{2dr}\cos\omega t$
        why: 変位電流の全体を円周 $2\pi r$ で割っている。これが成り立つのは、極板より外側の $r\geqq a$ である。
      - text: $\frac{\varepsilon V_ma^2}{2dr}\sin\omega t$
        why: 極板の全電荷を円周で割っている。時間微分をしておらず、円の内側の分に絞ってもいない。
      - text: $\frac{\varepsilon V_mr}{2d}\sin\omega t$
        why: 電束密度をそのまま電流密度としている。磁界を伴うのは電束密度の時間変化である。
      - text: $\frac{\omega\varepsilon V_ma^2}{2dr}\sin\omega t$
        why: 振幅 $\omega CV_m$ の全電流が電圧と同相で軸上を流れるとしている。変位電流は電圧より 90° 進み、断面全体に分布する。
  - id: meaning-of-field-equations
    form: concept
    difficulty: 2
    tags: [電流界・電磁波]
    needsPaper: false
    stem: マクスウェルの方程式から導かれる電磁界の性質として、**誤っている**ものはどれか。
    position: 3
    answer:
      text: ベクトルポテンシャルを閉曲線に沿って周回積分した値は、その閉曲線を貫く全電流に等しい。
      why: |
        「全電流に等しい」が誤りで、正しくは磁束に等しい。
        ベクトルポテンシャル $A$ は、$B=\mathrm{rot}\,A$ で定義される。あるベクトルの周回積分は、その回転を閉曲線の内側の面で積分したものに等しい（ストークスの定理）。したがって $A$ の周回積分は磁束密度の面積分、つまり閉曲線を貫く**磁束**である。
        $$\oint A\cdot dl=\int_S B\cdot dS=\Phi$$
        周回積分が電流になるのは磁界 $H$ である。単位を見ても、$A$ は Wb/m、$H$ は A/m なので、長さを掛けるとそれぞれ磁束と電流になる。
    wrong:
      - text: 棒磁石のN極側の半分を囲む閉曲面をとっても、そこから出る正味の磁束は零である。
        why: この記述は正しい。$\mathrm{div}\,B=0$ のとおり、N極から外へ出るのと同じ量の磁束が、磁石の内部を通って入ってくる。
      - text: 導体のない閉曲線でも、電界の周回積分は、その閉曲線を貫く磁束の時間変化で決まる。
        why: この記述は正しい。$\mathrm{rot}\,E=-\partial B/\partial t$ は導体のない空間でも成り立ち、電界の周回積分は $-d\Phi/dt$ になる。閉曲線に沿って導体を置けば、これが誘導起電力として現れる。
      - text: 閉曲面から流れ出る伝導電流と変位電流の合計は、内部の電荷が変化している間も零である。
        why: この記述は正しい。伝導電流が流れ込んで電荷が増えると、同じ割合で外向きの電束が増える。二つを合わせた電流は途切れない。
      - text: 分極する物質のない真空中でも、電界が時間的に変化していれば変位電流が存在する。
        why: この記述は正しい。真空中でも電束密度は $\varepsilon_0E$ であり、その時間変化が変位電流になる。電磁波が真空を伝わるのはこのためである。
  - id: crossover-frequency-in-soil
    form: numeric
    difficulty: 2
    tags: [電流界・電磁波, 誘電体]
    needsPaper: true
    stem: 導電率 0.002 S/m、比誘電率 9 の一様な土壌に正弦波の電界を加える。伝導電流密度と変位電流密度の振幅が等しくなる周波数に最も近いものはどれか。導電率と比誘電率は周波数によらず、真空の誘電率を $8.85\times10^{-12}$ F/m とする。
    given: { sigma: 0.002, epsilon_r: 9, epsilon_0: 8.85e-12 }
    steps: |
      amplitudeRatio(megahertz) = 2*pi*megahertz*1e6*epsilon_r*epsilon_0/sigma
      excess(megahertz) = amplitudeRatio(megahertz) - 1
    position: 1
    answer:
      text: 4.0 MHz
      value: findRoot(excess, 0.1, 1000)
      why: |
        電界を $E_m\sin\omega t$ とすると、伝導電流密度は $\sigma E_m\sin\omega t$ である。変位電流密度は電束密度の時間微分で
        $$\frac{\partial D}{\partial t}=\omega\varepsilon E_m\cos\omega t$$
        となる。振幅が等しい条件は $\sigma=\omega\varepsilon$ であり、$\omega=2\pi f$ から
        $$f=\frac{0.002}{2\pi\times9\times8.85\times10^{-12}}\fallingdotseq4.0\ \mathrm{MHz}$$
        を得る。同じ土壌でも、商用周波数では伝導電流が圧倒的で導体として振る舞い、これより十分高い周波数では誘電体に近づく。
    wrong:
      - text: 12 MHz
        value: sigma/(2*pi*sqrt(epsilon_r)*epsilon_0)/1e6
        why: 伝搬速度の式と混同して、比誘電率の平方根を使っている。電束密度は比誘電率そのものに比例する。
      - text: 25 MHz
        value: sigma/(epsilon_r*epsilon_0)/1e6
        why: $\sigma/\varepsilon$ は角周波数 [rad/s] である。周波数にするには $2\pi$ で割る。
      - text: 36 MHz
        value: sigma/(2*pi*epsilon_0)/1e6
        why: 真空の誘電率をそのまま使っている。土壌中の変位電流は、同じ電界で真空の9倍になる。
      - text: 226 MHz
        value: sigma/epsilon_0/1e6
        why: $\sigma/\varepsilon_0$ の値である。比誘電率を掛け忘れ、角周波数から周波数への換算もしていない。
terms:
  - id: displacement-current
    core: true
    sentence: 電束が時間的に変化する場所には、電荷の移動がない真空中であっても [[1]] が流れるとみなされ、周りに磁界を伴う。
    answer: 変位電流
    aliases: [電束電流]
    distractors: [伝導電流, 渦電流, 拡散電流, 磁化電流]
  - id: conduction-current
    core: true
    sentence: 損失のある媒質に正弦波の電界を加えたときの電流のうち、自由電荷の移動によるもので、電界と同相の成分を [[1]] という。
    answer: 伝導電流
    aliases: [導電電流, 導電流]
    distractors: [変位電流, 分極電流, 磁化電流, 拡散電流]
    note: 変位電流は、電界より位相が 90° 進む。
  - id: vector-potential
    sentence: 磁界の中で、閉曲線に沿って周回積分すると、その閉曲線を貫く磁束が得られる量を [[1]] という。
    answer: ベクトルポテンシャル
    aliases: [磁気ベクトルポテンシャル]
    distractors: [ポインティングベクトル, スカラポテンシャル, 磁気モーメント, 磁界の強さ]
    note: その回転が磁束密度である。磁界の強さの周回積分は電流になる。
  - id: stokes-theorem
    sentence: ベクトルを閉曲線に沿って周回積分した値は、その閉曲線を縁とする面でベクトルの回転を積分した値に等しい。これを [[1]] という。
    answer: ストークスの定理
    aliases: [回転定理]
    distractors: [ガウスの発散定理, アーンショーの定理, 一意性の定理, ノイマンの公式]
    note: ガウスの発散定理は、閉曲面での面積分を内部の体積積分に直す。
figures:
  current-continuity:
    alt: 導線の伝導電流が左の極板に流れ込み、極板間では同じ向きの変位電流に引き継がれて、右の極板から流れ出る。
    draw:
      - { line: [10, 85, 110, 85] }
      - { line: [200, 85, 300, 85] }
      - { line: [110, 35, 110, 135], weight: thick }
      - { line: [200, 35, 200, 135], weight: thick }
      - { arrow: [118, 52, 192, 52], color: accent, dashed: true }
      - { arrow: [118, 85, 192, 85], color: accent, dashed: true }
      - { arrow: [118, 118, 192, 118], color: accent, dashed: true }
      - { arrow: [35, 73, 80, 73], label: '$i$', side: top }
      - { arrow: [230, 73, 275, 73], label: '$i$', side: top }
      - { note: [110, 22], text: '$+q$' }
      - { note: [200, 22], text: '$-q$' }
      - { note: [57, 102], text: 伝導電流 }
      - { note: [253, 102], text: 伝導電流 }
      - { note: [155, 148], text: 変位電流, color: accent }
  disk-capacitor:
    alt: 半径aの2枚の円板電極が間隔dで上下に向かい合い、交流電源vにつながる。極板間に、中心軸を囲む半径rの円がある。
    draw:
      - { line: [170, 160, 170, 190, 40, 190] }
      - { ellipse: [170, 145, 90, 18], fill: background }
      - { ellipse: [170, 145, 90, 18], fill: tint }
      - { ellipse: [170, 45, 90, 18], fill: tint }
      - { line: [170, 45, 170, 5, 40, 5] }
      - { ac-source: [40, 190, 40, 5], label: '$v$', side: left }
      - { line: [170, 64, 170, 145], dashed: true, weight: thin, color: muted }
      - { ellipse: [170, 96, 54, 12], dashed: true, color: accent }
      - { arrow: [170, 96, 224, 96], weight: thin, color: accent }
      - { note: [235, 95], text: '$r$', color: accent }
      - { arrow: [170, 45, 260, 45], weight: thin }
      - { note: [198, 36], text: '$a$' }
      - { dimension: [276, 45, 276, 145], label: '$d$', side: right }
