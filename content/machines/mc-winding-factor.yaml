title: 電機子巻線と巻線係数
basics: [mc-rotating-field]
figure: coil-pitch
overview: |
  1極の磁束が $\Phi$、周波数が $f$ のとき、1相の直列巻数 $N$ を1か所に集めた全節巻の起電力は $4.44fN\Phi$ である。実際の巻線は波形をよくするためにコイルを分散させ、幅も縮める。各導体の起電力に位相差ができ、フェーザ和は算術和より小さくなる。この比が**巻線係数** $k_w=k_dk_p$ である。
  $$E=4.44k_wfN\Phi$$
  **分布巻**では、1極1相分のコイルを $q$ 個のスロットに分ける。$q$ を**毎極毎相のスロット数**という。隣のスロットとの電気角を $\alpha$ とすると、$q$ 本のフェーザは同じ円の弦として並び、**分布係数**は
  $$k_d=\frac{\sin(q\alpha/2)}{q\sin(\alpha/2)}$$
  となる。**短節巻**では、コイルピッチを磁極ピッチの $\beta$ 倍に縮める。両コイル辺の起電力が $(1-\beta)\pi$ ずれて加わるので、**短節係数**は
  $$k_p=\sin\frac{\beta\pi}{2}$$
  である。第 $n$ 調波では電気角が $n$ 倍になるため、両式の $\alpha$ と $\beta$ を $n$ 倍する。基本波を数%犠牲にするだけで、低次の高調波を大きく減らせる。三種では与えられていた巻線係数を、二種ではスロット数とピッチから自分で求める。
pitfalls:
  - スロット間の角 $\alpha$ は電気角である。360° を全スロット数で割るのではなく、180° を1極当たりのスロット数で割る。
  - 起電力の式の $N$ は1相の直列巻数で、得られるのは相電圧である。二層巻のコイルの総数はスロット数に等しい。
example:
  problem: 1極当たり 9 スロットの電機子で、コイルピッチを 7 スロットにした。基本波と第5調波の短節係数を比べる。$\sin70^\circ=0.940$、$\sin10^\circ=0.174$ とする。
  solution: |
    コイルの幅は電気角で $180^\circ\times7/9=140^\circ$ である。基本波ではその半分の正弦をとる。
    $$k_{p1}=\sin70^\circ=0.940$$
    第5調波では角度が5倍になる。
    $$|k_{p5}|=|\sin350^\circ|=0.174$$
    基本波は 6% 減るだけだが、第5調波は全節巻の2割以下になる。
  given: { slotsPerPole: 9, pitch: 7 }
  results:
    - abs(1 - polar(1, 180*pitch/slotsPerPole))/2
    - abs(1 - polar(1, 5*180*pitch/slotsPerPole))/2
questions:
  - id: three-phase-distribution-factor
    form: symbolic
    difficulty: 2
    tags: [同期機の構造と励磁]
    needsPaper: true
    figure: coil-emf-sum
    stem: 三相同期機の電機子に等間隔のスロットがあり、毎極毎相のスロット数は整数 $q$ である。隣り合う $q$ 個のスロットのコイルを直列にすると、大きさの等しい起電力がスロット間の電気角 $\alpha$ ずつずれて加わる（図は $q=3$ の例）。基本波の分布係数を表す式はどれか。
    given: { q: 4 }
    steps: |
      slotAngle = 180/(3*q)
      phasorSum = 1 + polar(1, slotAngle) + polar(1, 2*slotAngle) + polar(1, 3*slotAngle)
    position: 5
    answer:
      text: $\frac{1}{2q\sin\frac{\pi}{6q}}$
      value: abs(phasorSum)/q
      why: |
        1極分の電気角 $\pi$ の中に $3q$ 個のスロットがあるので、$\alpha=\pi/(3q)$ である。各フェーザの両端は点Oを中心とする円の上にあり、その半径を $r$ とすると、コイル1個の起電力は中心角 $\alpha$ の弦になる。
        $$e=2r\sin\frac{\alpha}{2}=2r\sin\frac{\pi}{6q}$$
        合成起電力は中心角 $q\alpha=\pi/3$ の弦である。
        $$E=2r\sin\frac{\pi}{6}=r$$
        分布係数は、これを算術和 $qe$ で割った $E/(qe)$ である。集中巻に当たる $q=1$ を代入すると1になり、式を確かめられる。
    wrong:
      - text: $\frac{\sqrt{3}}{2q\sin\frac{\pi}{3q}}$
        why: 1極分を電気角 $2\pi$ と数え、1相が 120° の幅を占めるとしている。1極は $\pi$ で、1相の幅は 60° である。
      - text: $\frac{1}{2q\sin\frac{\pi}{3q}}$
        why: コイル1個の弦の長さを $2r\sin\alpha$ としている。弦の長さには中心角の半分の正弦を使う。
      - text: $\frac{\sqrt{3}}{2\sin\frac{\pi}{3q}}$
        why: 1相の幅を 120° としたうえ、合成起電力をコイル1個の起電力で割っている。分母は $q$ 個分の算術和である。
      - text: $\frac{1}{2\sin\frac{\pi}{6q}}$
        why: 合成起電力がコイル1個の何倍かを表す式である。さらに $q$ で割らないと、係数が1を超えてしまう。
  - id: line-emf-from-winding-data
    form: numeric
    difficulty: 3
    tags: [同期機の構造と励磁]
    needsPaper: true
    stem: 4極、50 Hz、Y結線の三相同期発電機がある。電機子は 48 スロットの二層巻で、コイルピッチは 10 スロット、各コイルの巻数は 3 であり、各相のコイルは全部直列である。磁束は正弦波状に分布し、1極当たり 0.15 Wb である。無負荷の線間電圧（実効値）に最も近いものはどれか。ただし、$\sin7.5^\circ=0.1305$、$\sin75^\circ=0.966$ とする。
    given: { p: 4, f: 50, slotCount: 48, pitch: 10, coilTurns: 3, Phi: 0.15 }
    steps: |
      slotAngle = 180*p/slotCount
      k_d = abs(1 + polar(1, slotAngle) + polar(1, 2*slotAngle) + polar(1, 3*slotAngle))/4
      k_p = abs(1 - polar(1, pitch*slotAngle))/2
      seriesTurns = slotCount/3*coilTurns
      lineVoltage = sqrt(3)*sqrt(2)*pi*k_d*k_p*f*seriesTurns*Phi/1000
    position: 4
    answer:
      text: 2.56 kV
      value: lineVoltage
      why: |
        1極当たり12スロットなので、スロット間の電気角は 15°、毎極毎相のスロット数は4、コイルの幅は 150° である。
        $$k_d=\frac{\sin30^\circ}{4\sin7.5^\circ}\fallingdotseq0.958$$
        $$k_w=0.958\times\sin75^\circ\fallingdotseq0.925$$
        二層巻のコイルはスロットと同数の48個で、1相には16個、直列巻数は $16\times3=48$ になる。
        $$E=4.44\times0.925\times50\times48\times0.15\fallingdotseq1479\ \mathrm{V}$$
        これは相電圧なので、$\sqrt{3}$ 倍して線間電圧 2.56 kV を得る。
    wrong:
      - text: 1.28 kV
        value: lineVoltage/2
        why: コイルの総数を単層巻と同じ24個としている。二層巻は1スロットにコイル辺が二つ入るので48個である。
      - text: 1.48 kV
        value: lineVoltage/sqrt(3)
        why: 1相の起電力で止めている。Y結線の線間電圧はその $\sqrt{3}$ 倍である。
      - text: 2.31 kV
        value: lineVoltage*4/(sqrt(2)*pi)
        why: 係数を 4.44 ではなく4として、平均値を求めている。実効値には波形率 1.11 が掛かる。
      - text: 2.77 kV
        value: lineVoltage/(k_d*k_p)
        why: 巻線係数を掛けていない。各導体の起電力が同相で加わる、集中・全節巻の場合の値である。
  - id: pitch-for-harmonic-elimination
    form: blanks
    difficulty: 2
    tags: [同期機の構造と励磁]
    needsPaper: true
    stem: |
      1極当たり 15 スロットの三相同期発電機で、基本波をなるべく減らさずに起電力の第5調波を消すには、コイルピッチを (ア) スロットの短節巻にする。このとき基本波の短節係数は (イ) である。相電圧に残る高調波のうち (ウ) 調波は、Y結線にすれば線間電圧には現れない。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 12　(イ) $\sin72^\circ$　(ウ) 第3
      why: |
        コイルピッチと磁極ピッチの比を $\beta$ とすると、第5調波が消える条件は
        $$\sin\frac{5\beta\pi}{2}=0$$
        である。1より小さい解は $2/5$ と $4/5$ で、基本波が大きいのは $4/5$、すなわち12スロットである。コイルの幅は電気角で 144° になり、基本波の短節係数は $\sin72^\circ\fallingdotseq0.95$ となる。
        第3調波は相間の位相差が $3\times120^\circ=360^\circ$ で三相とも同相になるため、相電圧の差である線間電圧では打ち消される。
    wrong:
      - text: (ア) 10　(イ) $\sin60^\circ$　(ウ) 第7
        why: 磁極ピッチの3分の2で消えるのは第3調波である。第7調波は相間に 120° の位相差をもつので線間にも現れる。
      - text: (ア) 10　(イ) $\sin60^\circ$　(ウ) 第3
        why: 10スロットは第3調波を消すピッチである。第5調波の短節係数は大きさが約 0.87 で、ほとんど減らない。
      - text: (ア) 12　(イ) $\sin144^\circ$　(ウ) 第3
        why: ピッチは合うが、コイルの幅 144° を半分にしていない。この求め方では、幅 180° の全節巻の係数が零になってしまう。
      - text: (ア) 14　(イ) $\sin84^\circ$　(ウ) 第7
        why: 1スロット縮めただけでは、第5調波の短節係数は約 0.87 までしか下がらない。第7調波もY結線では消えない。
  - id: winding-design-effects
    form: concept
    difficulty: 2
    tags: [同期機の構造と励磁]
    needsPaper: false
    stem: 三相同期発電機の電機子巻線の巻き方とその効果に関する記述として、**誤っている**ものはどれか。
    position: 4
    answer:
      text: 整数スロットの分布巻で毎極毎相のスロット数を増やすほど、基本波の分布係数は1に近づく。
      why: |
        毎極毎相のスロット数 $q$ を増やすと、分布係数は1に近づくのではなく、1から**離れていく**。1になるのは $q=1$ の集中巻で、位相のずれた起電力を加える $q=2$ では 0.966、$q=3$ では 0.960 である。
        限りなく増やすとフェーザの列は中心角 60° の円弧になり、係数は弦と弧の長さの比に近づく。
        $$\frac{2\sin(\pi/6)}{\pi/3}=\frac{3}{\pi}\fallingdotseq0.955$$
        基本波の減少は 5% 未満にとどまり、高調波はずっと大きく減る。これが分布巻を使う理由である。
    wrong:
      - text: 短節巻にするとコイル端が短くなり、コイル1個に使う銅の量を減らせる。
        why: この記述は正しい。二つのコイル辺の間隔が狭まるので、鉄心の外で両者をつなぐ部分が短くて済む。
      - text: スロットを軸方向に対して斜めにすると、スロットに起因する高調波を減らせる。
        why: この記述は正しい。1本の導体の中で起電力の位相が軸方向に少しずつずれ、波長の短い成分ほど打ち消される。
      - text: 極数が多く1極当たりのスロットが少ない機械では、分数スロット巻で波形を改善できる。
        why: この記述は正しい。磁極に対するスロットの位置が極ごとにずれ、多数のスロットに分布させたのと同じ効果が得られる。
      - text: 分布巻は集中巻に比べ、巻線の発熱が鉄心の周上に分散するので冷却しやすい。
        why: この記述は正しい。導体を多くのスロットに分けるので鉄心と接する面が増え、熱が1か所に集中しない。
figures:
  coil-pitch:
    alt: N極とS極の中心の間隔である磁極ピッチπに対し、短節巻のコイルの幅はβπで少し狭い。
    draw:
      - { box: [20, 40, 100, 26], text: N, fill: tint, color: orange }
      - { box: [180, 40, 100, 26], text: S, fill: tint, color: blue }
      - { dimension: [70, 28, 230, 28], label: '磁極ピッチ $\pi$', side: top }
      - { line: [70, 66, 70, 170], dashed: true, weight: thin, color: muted }
      - { line: [230, 66, 230, 170], dashed: true, weight: thin, color: muted }
      - { line: [128, 200, 128, 182, 70, 160, 70, 100, 135, 76, 200, 100, 200, 160, 142, 182, 142, 200], color: accent, weight: thick }
      - { dimension: [72, 140, 198, 140], label: 'コイルピッチ $\beta\pi$', side: top, small: true }
  coil-emf-sum:
    alt: 三つのコイルの起電力のフェーザを順につなぐと、点Oを中心とする円の弦になる。各弦の中心角はαで、始点と終点を結ぶフェーザが合成起電力Eである。
    draw:
      - { line: [50, 57, 150, 230, 250, 57], dashed: true, weight: thin, color: muted }
      - { line: [115.3, 33, 150, 230, 184.7, 33], dashed: true, weight: thin, color: muted }
      - { arrow: [50, 57, 115.3, 33], label: '$\dot{e}_1$', side: top }
      - { arrow: [115.3, 33, 184.7, 33], label: '$\dot{e}_2$', side: top }
      - { arrow: [184.7, 33, 250, 57], label: '$\dot{e}_3$', side: top }
      - { arrow: [50, 57, 250, 57], label: '$\dot{E}$', side: bottom, color: accent }
      - { arc: [150, 230, 80, 100, 120], label: '$\alpha$' }
      - { dot: [150, 230], label: O, side: right }
