title: 同心球の電位と静電容量
basics: [th-coulomb, th-field-lines, th-parallel-plate]
prerequisites: [th-gauss-sphere]
overview: |
  導体球（内球）を、中心が同じ中空の導体球（外球、**球殻**）で囲んだものを**同心球コンデンサ**という。その静電容量は「電荷を仮定する、ガウスの法則で電界を出す、積分して電位差を出す、電荷を電位差で割る」の順に求める。
  ## 電位差と静電容量
  ![外球を接地した同心球](induced-charges)
  半径 $a$ の内球に電荷 $Q$ を与える。外球の導体の中は電界が零なので、そこを通るガウス面が囲む電荷の合計も零である。したがって、内半径 $b$ の外球の内面には $-Q$ が現れる。このように自由電子の移動で導体の表面に現れる電荷が**誘導電荷**である。
  両球の間の電界は、内球の電荷だけで決まる。間の誘電率を $\varepsilon$、中心からの距離を $r$ とすると、電位差 $V$ と静電容量 $C$ は次のようになる。
  $$V=\int_a^b\frac{Q}{4\pi\varepsilon r^2}dr=\frac{Q}{4\pi\varepsilon}\left(\frac1a-\frac1b\right)$$
  $$C=\frac{Q}{V}=\frac{4\pi\varepsilon ab}{b-a}$$
  $b$ を無限大にすれば、**孤立導体球**の静電容量 $4\pi\varepsilon a$ が得られる。十分に離れた二つの導体球を細い導線でつなぐと電位が等しくなるので、電荷は合計を保ったまま半径の比に分かれる。
  ## 電界の最大値
  $Q=CV$ を電界の式に戻すと、電界を電位差で表せる。
  $$E=\frac{abV}{(b-a)r^2}$$
  最も強いのは内球の表面で、その値は $bV/\{a(b-a)\}$ である。これが絶縁物の耐えられる電界（**絶縁耐力**）を超えないように設計する。$b$ と $V$ が一定なら、分母が最大になる $a=b/2$ のとき、表面の電界は最小値 $4V/b$ をとる。
  ## 接地の仕方による違い
  外球の外半径を $c$、その外側を真空とする。
  - **外球を接地**：外面の電荷がなくなり、電界は両球の間だけに残る。静電容量は上の $C$ である。
  - **外球を絶縁**：外球の総電荷 $Q_2$ は変わらないので、外面の電荷は $Q+Q_2$ になる。外球の電位は $(Q+Q_2)/(4\pi\varepsilon_0c)$ で、内球の電位はこれより $V$ だけ高い。
  - **内球を接地**：外球に与えた電荷は内面と外面に分かれる。内球も無限遠も電位が零なので、外球から見ると $C$ と $4\pi\varepsilon_0c$ の並列になる。
  ![外球が絶縁され、帯電していないときの電位](potential-profile)
  球殻が何重にあっても、すき間の一つ一つを同心球コンデンサとして扱えばよい。途中の球殻が絶縁されて帯電していなければ、内面と外面の電荷は等量で異符号なので直列接続になる。電源につないであれば電荷が出入りするので、内面と外面の電荷をそれぞれのすき間の電位差から求めて足す。
formulas:
  - name: 同心球の静電容量
    tex: C=\frac{4\pi\varepsilon ab}{b-a}
    note: $a$ は内球の半径、$b$ は外球の内半径、$\varepsilon$ は間の誘電率。外球の外側の容量は含まない。
  - name: 孤立導体球の静電容量
    tex: C=4\pi\varepsilon a
    note: $a$ は半径、$\varepsilon$ は周囲の誘電率。他の導体や大地から十分に離れているとき。
  - name: 同心球の最大電界
    tex: E_{\max}=\frac{bV}{a(b-a)}
    note: 半径 $a$ の内球の表面での値。$b$ は外球の内半径、$V$ は両球の電位差で、間の媒質は一様とする。
pitfalls:
  - 接地とは電位を零にすることで、電荷を零にすることではない。接地した導体には、電位を零に保つための電荷が大地から流れ込む。
  - 厚さのある外球では、導体の中（$b<r<c$）の電界は零である。電位を求める積分にこの区間を含めない。
example:
  problem: 真空中に、半径 6 cm の内球と半径 9 cm の薄い外球からなる同心球があり、大地から十分に離れている。外球を接地した場合と内球を接地した場合の静電容量を求める。$1/(4\pi\varepsilon_0)=9\times10^9\ \mathrm{m/F}$ とする。
  solution: |
    外球を接地すると、両球の間の容量だけが働く。
    $$\frac{ab}{b-a}=\frac{0.06\times0.09}{0.03}=0.18\ \mathrm{m}$$
    $$C=\frac{0.18}{9\times10^9}\ \mathrm{F}=20\ \mathrm{pF}$$
    内球を接地すると、外球と無限遠の間の容量
    $$4\pi\varepsilon_0b=\frac{0.09}{9\times10^9}\ \mathrm{F}=10\ \mathrm{pF}$$
    が並列に加わり、30 pF になる。
  given: { a: 6, b: 9 }
  results:
    - a*b/(b - a)/100/9e9*1e12
    - (a*b/(b - a) + b)/100/9e9*1e12
mnemonic:
  phrase: 同心さん、失敗したらサブの席
  meaning: 同心球の静電容量は、「しっぱい」の $4\pi$ と誘電率に、「サブの席」すなわち半径の「差ぶんの積」$ab/(b-a)$ を掛ける。
questions:
  - id: potential-inside-charged-shell
    form: symbolic
    difficulty: 2
    tags: [電界と電位]
    needsPaper: true
    figure: thick-shell
    stem: 半径 $a$ の導体球Aを、内半径 $b$、外半径 $c$ の導体球殻Bが図のように同心に囲んでいる。どちらも接地せず、Aに電荷 $Q$、Bに電荷 $2Q$ を与えた。無限遠を基準とするAの電位を表す式はどれか。導体以外の空間の誘電率は $\varepsilon_0$ とする。
    given: { Q: 1.7, a: 0.9, b: 1.6, c: 2.3, epsilon_0: 0.7 }
    steps: |
      innerField(r) = Q/(4*pi*epsilon_0*r^2)
      outerField(r) = (Q + 2*Q)/(4*pi*epsilon_0*r^2)
    position: 3
    answer:
      text: $\frac{Q}{4\pi\varepsilon_0}\left(\frac{1}{a}-\frac{1}{b}+\frac{3}{c}\right)$
      value: integrate(innerField, a, b) + integrate(outerField, c, Infinity)
      why: |
        Bの内面には $-Q$ が誘導される。Bの総電荷は $2Q$ なので、外面の電荷は $3Q$ である。外側の電界を $c$ から無限遠まで積分すると、Bの電位が出る。
        $$V_B=\frac{3Q}{4\pi\varepsilon_0c}$$
        Bの導体内では電位は変わらない。AとBの間の電界はAの電荷だけで決まり、$1/r^2$ の積分は $-1/r$ だから
        $$V_A-V_B=\int_a^b\frac{Q}{4\pi\varepsilon_0r^2}dr=\frac{Q}{4\pi\varepsilon_0}\left(\frac1a-\frac1b\right)$$
        となる。両式の和がAの電位である。三つの球面の電荷 $Q$、$-Q$、$3Q$ が中心につくる電位の和とも一致する。
    wrong:
      - text: $\frac{Q}{4\pi\varepsilon_0}\left(\frac{1}{a}+\frac{2}{c}\right)$
        why: 与えた電荷だけを数え、Bの内面と外面に誘導される $-Q$ と $+Q$ を落としている。Bに厚さがあると、この二つの寄与は打ち消し合わない。
      - text: $\frac{Q}{4\pi\varepsilon_0}\left(\frac{1}{a}-\frac{1}{b}+\frac{2}{c}\right)$
        why: Bの外面の電荷を $2Q$ のままにしている。内面に $-Q$ が現れる分、外面は $3Q$ に増える。
      - text: $\frac{Q}{4\pi\varepsilon_0}\left(\frac{1}{a}+\frac{2}{b}\right)$
        why: Bに与えた $2Q$ が内面に分布するとしている。内面の電荷は、導体内の電界を零にする $-Q$ に決まる。
      - text: $\frac{Q}{4\pi\varepsilon_0}\left(\frac{1}{a}-\frac{1}{b}\right)$
        why: AとBの電位差である。これがAの電位になるのは、Bを接地した場合である。
  - id: charge-on-grounded-inner-sphere
    form: symbolic
    difficulty: 3
    tags: [静電容量, 電界と電位]
    needsPaper: true
    figure: grounded-inner-sphere
    stem: 半径 $a$ の内球と半径 $b$ の薄い外球からなる同心導体球が、大地から十分に離れた真空中にあり、両球の間は比誘電率 $\varepsilon_r$ の誘電体で満たされている。図のように内球を接地して外球に電荷 $Q$ を与えたとき、内球に現れる電荷を表す式はどれか。大地と無限遠の電位を零とし、接地線とそれを通す穴による電界の乱れは無視する。
    given: { Q: 1.9, a: 0.8, b: 2.1, epsilon_r: 2.7 }
    steps: |
      unitField(r) = 1/(4*pi*r^2)
      innerPotential(q) = q*integrate(unitField, a, b)/epsilon_r + (q + Q)*integrate(unitField, b, Infinity)
    position: 5
    answer:
      text: $-\frac{\varepsilon_ra}{\varepsilon_ra+b-a}Q$
      value: findRoot(innerPotential, -2*Q, Q)
      why: |
        内球も無限遠も電位が零なので、外球から見ると内側の容量 $C_1$ と外側の容量 $C_2$ は並列である。真空の誘電率を $\varepsilon_0$ として
        $$C_1=\frac{4\pi\varepsilon_0\varepsilon_rab}{b-a}$$
        $$C_2=4\pi\varepsilon_0b$$
        電荷 $Q$ は、容量の比 $\varepsilon_ra:(b-a)$ で外球の内面と外面に分かれる。内面の電荷は
        $$Q_1=\frac{C_1}{C_1+C_2}Q=\frac{\varepsilon_ra}{\varepsilon_ra+b-a}Q$$
        であり、向かい合う内球には $-Q_1$ が誘導される。
        間隔 $b-a$ を零に近づけると $C_1$ が圧倒的に大きくなり、内球の電荷は $-Q$ に近づく。
    wrong:
      - text: $-Q$
        why: 外球から出る電束が残らず内球に向かうとしている。外球の電位は零でないので、一部は外面から無限遠へ向かう。
      - text: $-\frac{a}{b}Q$
        why: 両球の間も真空である場合の値である。誘電体は内側の容量だけを $\varepsilon_r$ 倍にするので、電荷の分かれ方が変わる。
      - text: $-\frac{b-a}{b}Q$
        why: 誘電体を考えず、さらに外球の外面に分かれる電荷のほうを内球に対応させている。
      - text: $-\frac{b-a}{\varepsilon_ra+b-a}Q$
        why: 電荷を容量の逆比で分けている。この大きさの電荷は外球の外面にあり、内球とは向かい合わない。
  - id: potential-of-connected-spheres
    form: numeric
    difficulty: 1
    tags: [静電容量]
    needsPaper: false
    stem: 半径 10 cm で電位 20 kV の導体球と、半径 30 cm で電位 4 kV の導体球が、真空中で互いに十分に離れ、それぞれ絶縁されている。両球を細い導線でつないだ後の電位に最も近いものはどれか。電位の基準は無限遠とし、導線の静電容量と大地の影響は無視する。
    given: { a: 10, V_1: 20, b: 30, V_2: 4 }
    steps: |
      commonPotential(C_1, C_2) = (C_1*V_1 + C_2*V_2)/(C_1 + C_2)
    position: 2
    answer:
      text: 8.0 kV
      value: commonPotential(a, b)
      why: |
        半径 $a$ の孤立導体球の電位は $Q/(4\pi\varepsilon_0a)$ なので、静電容量は $4\pi\varepsilon_0a$ で半径に比例する。小さい球の容量を $C$ とすると、大きい球は $3C$ である。
        つなぐと両球は同じ電位 $V$ になり、電荷の合計は変わらない。
        $$C\times20+3C\times4=(C+3C)V$$
        $$V=\frac{32}{4}=8.0\ \mathrm{kV}$$
        充電した2個のコンデンサを並列につなぐ計算と同じで、結果は容量の大きい側の電位に寄る。
    wrong:
      - text: 5.6 kV
        value: commonPotential(a^2, b^2)
        why: 静電容量が表面積に比例するとして、比を $1:9$ にしている。孤立球の容量は半径の1乗に比例する。
      - text: 12.0 kV
        value: commonPotential(1, 1)
        why: 二つの電位を単純に平均している。それでよいのは半径が等しい場合である。
      - text: 16.0 kV
        value: commonPotential(1/a, 1/b)
        why: 静電容量が半径に反比例するとしている。半径に反比例するのは、同じ電荷を与えたときの電位である。
      - text: 24.0 kV
        value: V_1 + V_2
        why: 電位をそのまま足している。つなぐ前後で合計が保たれる量は電荷である。
terms:
  - id: induced-charge
    core: true
    sentence: 同心導体球の内球を帯電させたとき、外球の中の自由電子が移動して、その内面に実際に現れる異符号の電荷を [[1]] という。
    answer: 誘導電荷
    aliases: [誘起電荷, 静電誘導電荷]
    distractors: [分極電荷, 影像電荷, 空間電荷, 比電荷]
    note: 内面の誘導電荷は内球の電荷と同じ大きさで、外球を接地しても変わらない。
figures:
  induced-charges:
    alt: 外球を接地した同心球の断面。内球の正電荷から出た電気力線が、外球の内面に誘導された負電荷で終わる。
    draw:
      - { circle: [120, 100, 102], fill: tint, color: muted }
      - { circle: [120, 100, 72], fill: background }
      - { circle: [120, 100, 28], fill: tint, color: muted }
      - { note: [120, 100], text: '$+Q$' }
      - { arrow: [148, 100, 191, 100], color: accent }
      - { arrow: [92, 100, 49, 100], color: accent }
      - { arrow: [134, 75.8, 155.5, 38.5], color: accent }
      - { arrow: [106, 75.8, 84.5, 38.5], color: accent }
      - { arrow: [134, 124.2, 155.5, 161.5], color: accent }
      - { arrow: [106, 124.2, 84.5, 161.5], color: accent }
      - { negative: [200, 100], color: blue }
      - { negative: [40, 100], color: blue }
      - { negative: [160, 30.7], color: blue }
      - { negative: [80, 30.7], color: blue }
      - { negative: [160, 169.3], color: blue }
      - { negative: [80, 169.3], color: blue }
      - { note: [165, 76], text: '$E$', color: accent }
      - { line: [217, 131.5, 245, 131.5, 245, 160] }
      - { ground: [245, 160] }
      - { note: [204, 24], text: '内面に $-Q$', align: left, color: blue }
  thick-shell:
    alt: 半径aの導体球Aを、内半径b、外半径cの導体球殻Bが同心に囲む断面図。
    draw:
      - { circle: [120, 100, 96], fill: tint, color: muted }
      - { circle: [120, 100, 72], fill: background, color: muted }
      - { circle: [120, 100, 38], fill: tint, color: muted }
      - { arrow: [120, 100, 158, 100], weight: thin, label: '$a$', side: top }
      - { arrow: [120, 100, 156, 162.4], weight: thin, label: '$b$', labelAt: 0.72 }
      - { arrow: [120, 100, 36.9, 148], weight: thin, label: '$c$', labelAt: 0.57 }
      - { dot: [120, 100] }
      - { note: [112, 79], text: A }
      - { note: [120, 16], text: B }
  grounded-inner-sphere:
    alt: 半径aの内球と半径bの薄い外球の断面。間は誘電体で、内球は外球の小さな穴を通る導線で接地されている。
    draw:
      - { circle: [120, 90, 80], fill: tint, color: accent, weight: none }
      - { arc: [120, 90, 80, -85, 265], weight: thick }
      - { circle: [120, 90, 36], fill: background }
      - { arrow: [120, 90, 156, 90], weight: thin, label: '$a$', side: top }
      - { arrow: [120, 90, 51.6, 129.5], weight: thin, label: '$b$', labelAt: 0.72 }
      - { dot: [120, 90] }
      - { line: [120, 126, 120, 190] }
      - { ground: [120, 190] }
      - { note: [120, 32], text: '$\varepsilon_r$' }
      - { note: [190, 26], text: '電荷 $Q$', align: left }
      - { note: [206, 140], text: 真空, align: left, color: muted }
  potential-profile:
    alt: 内球に正電荷を与えた同心球の電位のグラフ。半径aまでの内球とbからcまでの外球の中では一定で、aからbまでのすき間とcより外側では距離とともに下がる。
    draw:
      - plot: [30, 20, 250, 140]
        x: [0, 4.6]
        y: [0, 1.1]
        xLabel: $r$
        yLabel: 電位
        xTicks: [0, [1, '$a$'], [2, '$b$'], [2.8, '$c$']]
        draw:
          - { polygon: [0, 0, 1, 0, 1, 0.857, 0, 0.857], fill: tint, color: muted, weight: none }
          - { polygon: [2, 0, 2.8, 0, 2.8, 0.357, 2, 0.357], fill: tint, color: muted, weight: none }
          - { curve: '1/max(x, 1) - 1/max(x, 2) + 1/max(x, 2.8)' }
          - { note: [0.5, 0.17], text: 内球, small: true }
          - { note: [2.4, 0.17], text: 外球, small: true }
          - { line: [1, 0.857, 2.55, 0.857], weight: thin, dashed: true, color: muted }
          - { dimension: [2.4, 0.365, 2.4, 0.857], label: '電位差 $V$', side: right }
