title: 核分裂と原子炉の構成
figure: chain-reaction
overview: |
  **ウラン235**の原子核は、中性子を吸収すると二つに割れ、2〜3個の高速中性子を出す。分裂後の質量の合計は分裂前より約 0.09% 小さく、この**質量欠損** $\Delta m$ が、1回当たり約 200 MeV のエネルギーになる。光速を $c$ とすると
  $$E=\Delta mc^2$$
  である。生じた中性子が次の分裂を起こし、反応が続くことを**連鎖反応**という。
  ウラン235は、遅い**熱中性子**でよく分裂する。天然ウランには約 0.7% しか含まれないので、軽水炉では 3〜5% に濃縮した二酸化ウランを**燃料**とし、次の材料と組み合わせる。
  | 構成材 | 役目 | 例 |
  | 減速材 | 中性子を遅くする | 軽水、重水、黒鉛 |
  | 冷却材 | 熱を運び出す | 軽水、ヘリウム |
  | 制御材 | 中性子を吸収する | ほう素、ハフニウム |
  | 反射材 | 漏れる中性子を戻す | 軽水、黒鉛 |
  | 遮へい材 | 放射線を止める | コンクリート、鉛 |
  表の例には他の炉型のものも含む。軽水炉では、普通の水が減速材、冷却材、反射材を兼ねる。
pitfalls:
  - $E=\Delta mc^2$ に入れるのは、燃料の質量ではなく質量欠損である。kg と m/s で計算すると、結果は kJ ではなく J になる。
  - 減速材は反応を遅くする材料ではない。中性子を遅くして核分裂を起こしやすくする。反応を抑えるのは制御材である。
example:
  problem: 1 g のウラン235が核分裂し、質量の 0.09% がエネルギーに変わった。これは発熱量 40000 kJ/L の重油の何 L 分か。光速は $3\times10^8$ m/s とする。
  solution: |
    質量欠損を kg で表すと $9\times10^{-7}\ \mathrm{kg}$ である。
    $$E=9\times10^{-7}\times(3\times10^8)^2=8.1\times10^{10}\ \mathrm{J}$$
    kJ に直して重油の発熱量で割る。
    $$\frac{8.1\times10^7}{40000}=2025\ \mathrm{L}$$
    ドラム缶で約10本分に当たる。
  given: { m: 1, defectPercent: 0.09, H: 40000, c: 3e8 }
  results:
    - m*1e-3*defectPercent/100*c^2
    - m*1e-3*defectPercent/100*c^2/1e3/H
questions:
  - id: daily-uranium-fission
    form: numeric
    difficulty: 1
    tags: [原子力]
    needsPaper: true
    stem: 電気出力 1000 MW、熱効率 33% の原子力発電所を、この出力で 24 時間運転する。熱はウラン235の核分裂だけで生じ、分裂したウラン235の質量の 0.09% が熱に変わるものとする。この間に核分裂するウラン235の質量に最も近いものはどれか。光速は $3\times10^8$ m/s とする。
    given: { P: 1000, eta: 33, T: 24, defectPercent: 0.09, c: 3e8 }
    steps: |
      electricEnergy = P*1e6*T*3600
      heatPerKilogram = defectPercent/100*c^2
    position: 5
    answer:
      text: 3.23 kg
      value: electricEnergy/(eta/100)/heatPerKilogram
      why: |
        原子炉が出す熱量は、電力量を J で表して熱効率で割れば求められる。
        $$\frac{10^9\times24\times3600}{0.33}\fallingdotseq2.62\times10^{14}\ \mathrm{J}$$
        ウラン235が 1 kg 分裂したときの質量欠損は $9\times10^{-4}$ kg で、生じる熱は
        $$9\times10^{-4}\times(3\times10^8)^2=8.1\times10^{13}\ \mathrm{J}$$
        である。両者の比が求める質量になる。
        $$\frac{2.62\times10^{14}}{8.1\times10^{13}}\fallingdotseq3.23\ \mathrm{kg}$$
        このうち実際に消える質量は約 3 g にすぎない。
    wrong:
      - text: 0.0323 kg
        value: electricEnergy/(eta/100)/(defectPercent*c^2)
        why: 質量欠損の割合を 0.09 として計算している。0.09% は 0.0009 である。
      - text: 0.135 kg
        value: electricEnergy/T/(eta/100)/heatPerKilogram
        why: 1時間分の質量である。運転時間の 24 を掛けていない。
      - text: 0.352 kg
        value: electricEnergy*(eta/100)/heatPerKilogram
        why: 電気出力に熱効率を掛けている。原子炉の熱出力は電気出力より大きいので、効率で割る。
      - text: 1.07 kg
        value: electricEnergy/heatPerKilogram
        why: 1000 MW を原子炉の熱出力とみなしている。復水器などで捨てる熱も核分裂で賄う。
  - id: core-materials
    form: blanks
    difficulty: 1
    tags: [原子力]
    needsPaper: false
    stem: |
      軽水炉で連鎖反応を主に担うのは、天然ウランに約 0.7% 含まれる (ア) である。核分裂で生じた中性子を少ない衝突回数で減速するには、質量数の (イ) 原子核を含む物質が適する。一方、制御棒には (ウ) などを含む材料が使われる。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) ウラン235　(イ) 小さい　(ウ) ほう素
      why: |
        天然ウランの約 99.3% はウラン238で、熱中性子で分裂する**ウラン235**は残りの約 0.7% である。
        中性子は、自分と同じくらいの質量の相手に当たったときに最も多くのエネルギーを失う。ビリヤードの球が、止まっている球に正面から当たると止まるのと同じである。そのため、水素のように質量数の**小さい**原子核が減速に向く。
        制御棒の役目は中性子の数を減らすことなので、中性子をよく吸収する**ほう素**、ハフニウム、カドミウムを使う。
    wrong:
      - text: (ア) ウラン235　(イ) 大きい　(ウ) 黒鉛
        why: 重い原子核に当たった中性子は、ほぼ同じ速さで跳ね返る。黒鉛は中性子を吸収しにくく、減速材や反射材に使う。
      - text: (ア) ウラン238　(イ) 大きい　(ウ) ほう素
        why: ウラン238は天然ウランの大部分を占め、熱中性子ではほとんど分裂しない。減速に向くのは軽い原子核である。
      - text: (ア) ウラン238　(イ) 小さい　(ウ) 黒鉛
        why: ウラン238は中性子を吸収してプルトニウム239に変わる親物質である。黒鉛は吸収が少なく、反応を抑えられない。
      - text: (ア) ウラン235　(イ) 大きい　(ウ) ジルコニウム
        why: 重い原子核では中性子がほとんど減速しない。ジルコニウムは中性子を吸収しにくいので、燃料の被覆管に使う。
figures:
  chain-reaction:
    alt: 熱中性子を吸収したウラン235が二つの核分裂片に割れて高速中性子を出す。これらは減速材で熱中性子になり、一つは次のウラン235に当たり、もう一つは制御材に吸収される。
    draw:
      - { circle: [18, 90, 4], fill: solid, color: blue }
      - { note: [26, 70], text: 熱中性子, small: true, color: blue }
      - { arrow: [24, 90, 56, 90], color: blue }
      - { circle: [80, 90, 23], text: '$^{235}\mathrm{U}$', fill: tint, color: accent }
      - { arrow: [84, 66, 89, 42], color: muted }
      - { circle: [92, 28, 12], fill: tint, color: muted, label: 核分裂片, side: left, small: true }
      - { arrow: [84, 114, 89, 138], color: muted }
      - { circle: [92, 154, 14], fill: tint, color: muted, label: 核分裂片, side: left, small: true }
      - { arrow: [103, 80, 174, 48], color: orange }
      - { arrow: [103, 100, 174, 132], color: orange }
      - { note: [150, 90], text: '高速<br>中性子', small: true, color: orange }
      - { box: [176, 28, 56, 124], text: 減速材, fill: tint, color: blue }
      - { arrow: [232, 135, 266, 135], color: blue }
      - { box: [266, 120, 56, 30], text: 制御材, label: 吸収, side: bottom }
      - { arrow: [232, 45, 270, 45], color: blue }
      - { circle: [294, 45, 23], text: '$^{235}\mathrm{U}$', fill: tint, color: accent, label: 次の分裂, side: bottom }
