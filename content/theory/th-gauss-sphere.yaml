title: ガウスの法則と球対称の電界
basics: [th-coulomb, th-field-lines, th-calculus]
overview: |
  電荷の分布に対称性があれば、点電荷の電界を一つずつ足さなくても、電束を数えるだけで電界が求められる。
  ## ガウスの法則
  ある点から面を見込む広がりは、その点を中心とする半径1の球面に面を投影した面積で表せる。これを**立体角**といい、単位はステラジアン [sr]、全方向では $4\pi$ である。点電荷 $Q$ の電束は全方向に均等に出るので、立体角 $\omega$ の面を貫く電束は $Q\omega/(4\pi)$ になる。電荷を囲む閉曲面なら、どんな形でも $Q$ が貫く。閉曲面の外にある電荷の電束は、入った分だけ出ていくので差し引き零である。
  したがって、閉曲面 $S$ から出る電束の総量は、内側にある電荷の総量 $Q$ に等しい。これが**ガウスの法則**（ガウスの定理）である。
  $$\oint_S\boldsymbol{D}\cdot d\boldsymbol{S}=Q$$
  左辺は、電束密度 $\boldsymbol{D}$ の面に垂直な成分に微小面積を掛け、全面で足すことを表す。この閉曲面を**ガウス面**という。$Q$ には、誘電体の分極で現れる電荷を除いた**真電荷**だけを数える。
  ## 球対称の電界
  ![帯電球の内側と外側にとったガウス面](gaussian-spheres)
  分布が球対称なら、半径 $r$ の同心球面の上で電束密度は大きさが等しく、面に垂直である。左辺は $4\pi r^2D$ という掛け算で済む。内側の電荷を $Q(r)$、その場所の誘電率を $\varepsilon$ とすると
  $$E=\frac{D}{\varepsilon}=\frac{Q(r)}{4\pi\varepsilon r^2}$$
  を得る。半径 $a$、全電荷 $Q$ の球では、誘電率をどこでも $\varepsilon_0$ として次のようになる。
  - **球の外部**：中心に点電荷 $Q$ がある場合と同じで、電界は $r^2$ に反比例する。
  - **一様に帯電した球の内部**：体積の比から $Q(r)=Qr^3/a^3$ なので、$E=Qr/(4\pi\varepsilon_0a^3)$ となり $r$ に比例する。
  - **導体球の内部**：電荷は表面に集まるので、電界は零である。
  ![中心からの距離と電界](field-profile)
  単位体積当たりの電荷である**体積電荷密度** $\rho$ [C/m³] が場所で変わるときは、半径 $x$、厚さ $dx$ の薄い球殻の電荷を足し合わせる。
  $$Q(r)=\int_0^r\rho\cdot4\pi x^2\,dx$$
  ## 電位は区間ごとに積分する
  無限遠を基準とする電位は、電界をその点から無限遠まで積分した値で、電界のグラフの下の面積に当たる。表面の電位は点電荷と同じ $V_a=Q/(4\pi\varepsilon_0a)$ で、導体球では内部もこの値である。一様な帯電球の内部では、表面までの電位差が加わる。
  $$V=V_a+\int_r^a\frac{Qx}{4\pi\varepsilon_0a^3}\,dx$$
  $$V=V_a+\frac{Q(a^2-r^2)}{8\pi\varepsilon_0a^3}=\frac{Q(3a^2-r^2)}{8\pi\varepsilon_0a^3}$$
  中心の電位は表面の 1.5 倍になる。球が比誘電率 $\varepsilon_r$ の誘電体なら、内部の電界と電位差だけが $1/\varepsilon_r$ 倍になる。
formulas:
  - name: ガウスの法則
    tex: \oint_S\boldsymbol{D}\cdot d\boldsymbol{S}=Q
    note: $\boldsymbol{D}$ は電束密度、$Q$ は閉曲面 $S$ の内側の真電荷。面の形や媒質によらない。
  - name: 球対称の電界
    tex: E=\frac{Q(r)}{4\pi\varepsilon r^2}
    note: $Q(r)$ は半径 $r$ の球面の内側の真電荷、$\varepsilon$ はその球面上の誘電率。
  - name: 一様な帯電球の内部の電界
    tex: E=\frac{Qr}{4\pi\varepsilon a^3}=\frac{\rho r}{3\varepsilon}
    note: $a$ は半径、$Q$ は全電荷、$\rho$ は体積電荷密度、$\varepsilon$ は球の誘電率。中心からの距離 $r$ が $a$ より小さいとき。
pitfalls:
  - 球の内部の電界に全電荷を使ってはならない。考える球面より外側にある球対称の電荷は、その内側に電界をつくらない。
  - 内部の電位は、内側の電荷を点電荷の電位の式に入れても求められない。表面の電位に、表面からその点までの電位差を加える。
example:
  problem: 真空中で、半径 0.3 m の球の内部に 27 nC の電荷が一様に分布している。中心から 0.1 m の点と 0.9 m の点の電界を求める。$1/(4\pi\varepsilon_0)=9\times10^9\ \mathrm{N\cdot m^2/C^2}$ とする。
  solution: |
    半径 0.1 m の球の体積は全体の27分の1で、含まれる電荷は 1 nC である。
    $$E=9\times10^9\times\frac{1\times10^{-9}}{0.1^2}=900\ \mathrm{V/m}$$
    半径 0.9 m の球面は全電荷を囲む。
    $$E=9\times10^9\times\frac{27\times10^{-9}}{0.9^2}=300\ \mathrm{V/m}$$
  given: { a: 0.3, Q: 27, r_1: 0.1, r_2: 0.9 }
  results:
    - 9e9*Q*1e-9*(r_1/a)^3/r_1^2
    - 9e9*Q*1e-9/r_2^2
questions:
  - id: field-in-graded-charge
    form: symbolic
    difficulty: 2
    tags: [電界と電位]
    needsPaper: true
    figure: graded-sphere
    stem: 半径 $a$ の球の内部に、中心からの距離 $r$ に比例する体積密度 $\rho=\rho_0r/a$（$\rho_0>0$）で電荷が分布している。誘電率はどこでも $\varepsilon_0$ とする。図の点P（$r<a$）における電界の大きさを表す式はどれか。
    given: { rho_0: 1.3, a: 2.1, r: 1.2, epsilon_0: 0.8 }
    steps: |
      shellCharge(x) = rho_0*x/a*4*pi*x^2
    position: 4
    answer:
      text: $\frac{\rho_0r^2}{4\varepsilon_0a}$
      value: integrate(shellCharge, 0, r)/(4*pi*epsilon_0*r^2)
      why: |
        密度が場所によって違うので、Pより内側を薄い球殻に分けて電荷を足す。半径 $x$、厚さ $dx$ の球殻の体積は $4\pi x^2dx$ で、$x^3$ の積分は $x^4/4$ である。
        $$Q(r)=\int_0^r\frac{\rho_0x}{a}\,4\pi x^2dx=\frac{\pi\rho_0r^4}{a}$$
        Pを通る球面にガウスの法則を適用する。
        $$4\pi r^2\varepsilon_0E=\frac{\pi\rho_0r^4}{a}$$
        $$E=\frac{\rho_0r^2}{4\varepsilon_0a}$$
        一様な分布では電界は $r$ に比例するが、密度が $r$ に比例すると次数が一つ上がる。
    wrong:
      - text: $\frac{\rho_0r}{3\varepsilon_0}$
        why: 球全体の密度が $\rho_0$ で一様な場合の内部の電界である。この球は中心に近いほど電荷が薄い。
      - text: $\frac{\rho_0r^2}{3\varepsilon_0a}$
        why: 点Pでの密度に半径 $r$ の球の体積を掛けている。内側の密度はそれより小さいので、積分が必要である。
      - text: $\frac{\rho_0a^3}{3\varepsilon_0r^2}$
        why: 密度を一様な $\rho_0$ としたうえ、Pより外側の電荷まで数えている。
      - text: $\frac{\rho_0a^3}{4\varepsilon_0r^2}$
        why: 半径 $a$ まで積分した全電荷を使っている。これは球の外部で成り立つ式である。
  - id: dielectric-sphere-center-potential
    form: symbolic
    difficulty: 3
    tags: [電界と電位, 誘電体]
    needsPaper: true
    stem: 比誘電率 $\varepsilon_r$、半径 $a$ の誘電体球が誘電率 $\varepsilon_0$ の真空中にあり、球の内部に真電荷 $Q$ が一様な体積密度で分布している。無限遠を電位の基準とするとき、球の中心の電位を表す式はどれか。
    given: { Q: 1.7, a: 1.3, epsilon_0: 0.6, epsilon_r: 2.4 }
    steps: |
      density = Q/(4/3*pi*a^3)
      innerField(r) = density*(4/3*pi*r^3)/(4*pi*r^2*epsilon_0*epsilon_r)
      outerField(r) = Q/(4*pi*r^2*epsilon_0)
    position: 3
    answer:
      text: $\frac{(2\varepsilon_r+1)Q}{8\pi\varepsilon_0\varepsilon_ra}$
      value: integrate(innerField, 0, a) + integrate(outerField, a, Infinity)
      why: |
        電界の式が球の内外で違うので、積分を表面で区切る。外部の電界は真空中の点電荷と同じである。$1/r^2$ の積分は $-1/r$ なので、表面の電位は
        $$V_a=\int_a^\infty\frac{Q}{4\pi\varepsilon_0r^2}dr=\frac{Q}{4\pi\varepsilon_0a}$$
        である。内部では半径 $r$ の球面が電荷 $Qr^3/a^3$ を囲むので、ガウスの法則から
        $$E=\frac{Qr}{4\pi\varepsilon_0\varepsilon_ra^3}$$
        となる。$r$ を $0$ から $a$ まで積分すると $a^2/2$ だから、中心の電位は次のようになる。
        $$V=\frac{Q}{4\pi\varepsilon_0a}+\frac{Q}{8\pi\varepsilon_0\varepsilon_ra}=\frac{(2\varepsilon_r+1)Q}{8\pi\varepsilon_0\varepsilon_ra}$$
        $\varepsilon_r$ を限りなく大きくすると内部の電位差が消え、導体球の電位に一致する。
    wrong:
      - text: $\frac{Q}{8\pi\varepsilon_0\varepsilon_ra}$
        value: integrate(innerField, 0, a)
        why: 中心と表面の電位差である。基準は無限遠なので、これに表面の電位を加える。
      - text: $\frac{3Q}{8\pi\varepsilon_0\varepsilon_ra}$
        value: integrate(innerField, 0, a) + integrate(outerField, a, Infinity)/epsilon_r
        why: 球の外部の電界まで $\varepsilon_r$ で割っている。外部は真空なので、誘電率は $\varepsilon_0$ である。
      - text: $\frac{(2\varepsilon_r-1)Q}{8\pi\varepsilon_0\varepsilon_ra}$
        value: integrate(outerField, a, Infinity) - integrate(innerField, 0, a)
        why: 内部の電位差を表面の電位から引いている。正電荷なら内部でも電界は外向きで、中心へ進むほど電位は上がる。
      - text: $\frac{Q}{4\pi\varepsilon_0a}$
        value: integrate(outerField, a, Infinity)
        why: 表面の電位である。導体球と違って内部にも電界があるので、中心と表面は等電位にならない。
  - id: conductor-versus-uniform-sphere
    form: concept
    difficulty: 2
    tags: [電界と電位]
    needsPaper: false
    stem: 正電荷 $Q$ をもつ半径 $a$ の導体球Aと、同じ電荷が半径 $a$ の球内に一様に分布した帯電球B（誘電率は真空と同じ）が、それぞれ単独で真空中にある。中心からの距離を $r$、電位の基準を無限遠とするとき、正しい記述はどれか。
    position: 4
    answer:
      text: Bの $r=a/2$ での電界は、Aの $r=2a$ での電界の2倍である。
      why: |
        球の外部の電界はA、Bとも中心に点電荷 $Q$ がある場合と同じである。表面のすぐ外側の値を $E_a$ とすると、距離が2倍の点では
        $$E_A(2a)=\frac{E_a}{2^2}=\frac{E_a}{4}$$
        となる。Bの内部で半径 $a/2$ の球面をとると、囲む電荷は8分の1、面積は4分の1になる。
        $$E_B(a/2)=\frac{1/8}{1/4}E_a=\frac{E_a}{2}$$
        したがって比は2である。二つの球の違いは内部にだけ現れ、外からは区別できない。
    wrong:
      - text: 表面のすぐ外側の電界は、電荷が表面に集まるAのほうがBより強い。
        why: 球を囲む球面の内側の電荷はどちらも $Q$ である。球対称なら、外部の電界は内部の分布によらない。
      - text: 表面の電位は、内部にも電界があるBのほうがAより高い。
        why: 表面の電位は外部の電界の積分で決まるので、両者で等しい。Bのほうが高くなるのは内部の電位である。
      - text: Aの $r=a/2$ での電位は、Aの表面の電位の2倍である。
        why: 点電荷の電位の式を導体の内部に当てはめている。内部は電界が零なので、表面と等電位である。
      - text: Bの $r=a/2$ の球面を貫く電束は、Bの表面を貫く電束の4分の1である。
        why: 4分の1は面積の比である。電束は囲む電荷に等しく、体積の比の8分の1になる。
terms:
  - id: gauss-law
    core: true
    sentence: 任意の閉曲面から出ていく電束の総量は、その内側にある真電荷の総量に等しい。これを [[1]] という。
    answer: ガウスの法則
    aliases: [ガウスの定理, ガウス則]
    distractors: [クーロンの法則, 電荷保存則, ストークスの定理, アーンショーの定理]
  - id: solid-angle
    sentence: 一様な媒質中で、点電荷から出てある面を貫く電束は、面の形や距離によらず、電荷から見たその面の [[1]] に比例する。
    answer: 立体角
    distractors: [平面角, 入射角, 曲率, 仰角]
    note: 単位はステラジアン [sr] で、電荷を囲む閉曲面では $4\pi$ になる。
figures:
  field-profile:
    alt: 中心からの距離と電界のグラフ。一様な帯電球の内部では距離に比例し、導体球の内部では零で、外部ではどちらも距離の2乗に反比例する。
    draw:
      - plot: [70, 20, 215, 130]
        x: [0, 2.7]
        y: [0, 1.15]
        xLabel: $r$
        yLabel: $E$
        xTicks: [0, [1, '$a$'], [2, '$2a$']]
        yTicks: [[1, '$\frac{Q}{4\pi\varepsilon_0a^2}$']]
        draw:
          - { guide: [1, 1] }
          - { curve: 'x', domain: [0, 1] }
          - { curve: '1/x^2', domain: [1, 2.7], color: ink }
          - { line: [0, 0, 1, 0], color: blue, weight: thick }
          - { note: [0.33, 0.78], text: '一様な<br>帯電球', small: true, color: accent }
          - { note: [0.64, 0.11], text: 導体球, small: true, color: blue }
          - { note: [2.05, 0.66], text: '外部は共通<br>$1/r^2$ に比例', small: true }
  graded-sphere:
    alt: 電荷が分布する半径aの球の断面。中心Oから距離rの球内に点Pがある。
    draw:
      - { circle: [110, 90, 78], fill: tint, color: accent }
      - { arrow: [110, 90, 54.8, 145.2], weight: thin, label: '$a$', side: top-left }
      - { line: [110, 90, 160, 90], weight: thin, label: '$r$', side: bottom }
      - { dot: [110, 90], label: O, side: top }
      - { dot: [160, 90], label: P, side: top }
      - { note: [110, 42], text: '$\rho=\rho_0r/a$' }
  gaussian-spheres:
    alt: 半径aの帯電球と、同心のガウス面。左はガウス面が球の内側にあって電荷の一部だけを囲み、右は外側にあって全電荷を囲む。電界はガウス面に垂直である。
    draw:
      - { circle: [62, 90, 50], fill: tint, color: muted }
      - { circle: [62, 90, 28], fill: shade, color: blue, dashed: true, text: '$Q(r)$' }
      - group: [62, 90]
        repeat: 8
        turn: 45
        draw:
          - { arrow: [28, 0, 45, 0], color: accent, weight: thin }
      - { circle: [225, 90, 50], fill: shade, color: blue, weight: thin }
      - { circle: [225, 90, 66], color: blue, dashed: true }
      - group: [225, 90]
        repeat: 8
        turn: 45
        draw:
          - { arrow: [66, 0, 83, 0], color: accent, weight: thin }
      - { arrow: [225, 90, 179, 109], weight: thin, label: '$a$', side: bottom }
      - { arrow: [225, 90, 286, 115], weight: thin, label: '$r$', side: bottom, labelAt: 0.35 }
      - { note: [225, 68], text: '$Q$' }
      - { note: [62, 188], text: '$r<a$' }
      - { note: [225, 188], text: '$r>a$' }
      - { note: [122, 14], text: ガウス面, small: true }
      - { line: [164, 65, 132, 26], weight: thin }
      - { line: [73, 64, 112, 26], weight: thin }
