title: 変圧器の損失と規約効率
overview: |
  ## 損失の分け方
  変圧器には回転部がないので機械損はない。損失は、負荷で変わるかどうかで二つに分ける。
  - **無負荷損** $P_i$：電圧を加えているだけで生じる。大部分は鉄心の**鉄損**で、励磁電流による抵抗損と絶縁物の**誘電体損**をわずかに含む。電圧と周波数が一定なら負荷によらない。
  - **負荷損**：負荷電流によって生じ、その2乗に比例する。大部分は巻線の抵抗損（**銅損**）で、残りは漏れ磁束による漂遊負荷損である。
  両者の和を**全損失**という。冷却用のファンや油ポンプが使う電力は**補機損**と呼び、全損失とは分けて示す。
  ![負荷の割合と損失](loss-curves)
  ## 定格容量と負荷率
  発熱を決めるのは電圧と電流の大きさであって力率ではない。そのため**定格容量** $S_n$ は kW ではなく、皮相電力の kV·A で表す。単相では定格二次電圧と定格二次電流の積、三相ではその $\sqrt{3}$ 倍である。
  負荷の皮相電力と $S_n$ の比 $\alpha$ を、変圧器の**負荷率**という。定格電圧のもとでは電流も定格の $\alpha$ 倍になるので、定格電流での負荷損を $P_c$ とすれば、負荷損は $\alpha^2P_c$ である。
  ## 効率
  負荷の力率を $\cos\theta$ とすると、出力は $\alpha S_n\cos\theta$ である。入力は出力と全損失の和だから、効率は
  $$\eta=\frac{\alpha S_n\cos\theta}{\alpha S_n\cos\theta+P_i+\alpha^2P_c}$$
  となる。このように、定められた方法で求めた損失を出力に足して入力とする効率を**規約効率**という。変圧器の効率は、ふつうこれで表す。
  実際に負荷をかけて入力と出力を測る**実測効率**は、大きな試験設備が要るうえ、両者の差が小さいので計器の誤差に埋もれやすい。損失だけを測るほうが容易で正確である。
formulas:
  - name: 変圧器の規約効率
    tex: \eta=\frac{\alpha S_n\cos\theta}{\alpha S_n\cos\theta+P_i+\alpha^2P_c}
    note: $S_n$ は定格容量、$\alpha$ は負荷率、$\cos\theta$ は力率、$P_i$ は無負荷損、$P_c$ は定格電流での負荷損。電圧は定格値とする。
pitfalls:
  - 負荷が kW で与えられたら、力率で割って kV·A に直してから定格容量と比べる。
  - 出力には $\alpha$ と力率を掛け、負荷損には $\alpha^2$ を掛ける。無負荷損には何も掛けない。
example:
  problem: 定格容量 50 kV·A、無負荷損 0.15 kW、定格電流での負荷損 0.8 kW の変圧器に、定格の 0.5 倍の電流を力率 0.6 で流すときの効率を求める。
  solution: |
    出力と損失を別々に計算する。
    $$P=0.5\times50\times0.6=15\ \mathrm{kW}$$
    $$P_i+\alpha^2P_c=0.15+0.5^2\times0.8=0.35\ \mathrm{kW}$$
    入力は両者の和である。
    $$\eta=\frac{15}{15.35}\times100\fallingdotseq97.7\%$$
  given: { S: 50, P_i: 0.15, P_c: 0.8, alpha: 0.5, powerFactor: 0.6 }
  results:
    - P_i + alpha^2*P_c
    - 100/(1 + (P_i + alpha^2*P_c)/(alpha*S*powerFactor))
questions:
  - id: rated-load-loss-from-efficiency
    form: numeric
    difficulty: 1
    tags: [変圧器の損失と構造]
    needsPaper: true
    stem: 定格容量 200 kV·A、無負荷損 0.6 kW の変圧器が、定格電圧で力率 0.8、120 kW の負荷に供給しているときの効率は 98.4% である。この変圧器に定格電流を流したときの負荷損に最も近いものはどれか。
    given: { S: 200, P_i: 0.6, powerFactor: 0.8, P: 120, efficiency: 98.4 }
    steps: |
      totalLoss = P*100/efficiency - P
      loadRatio = P/powerFactor/S
    position: 3
    answer:
      text: 2.40 kW
      value: (totalLoss - P_i)/loadRatio^2
      why: |
        入力と出力の差が全損失である。
        $$\frac{120}{0.984}-120\fallingdotseq1.95\ \mathrm{kW}$$
        無負荷損 0.6 kW を引くと、この負荷での負荷損は 1.35 kW となる。負荷の皮相電力は $120/0.8$ で 150 kV·A だから、電流は定格の 0.75 倍である。負荷損は電流の2乗に比例するので
        $$P_c=\frac{1.35}{0.75^2}=2.40\ \mathrm{kW}$$
        を得る。電流の割合は有効電力ではなく皮相電力で求める点に注意する。
    wrong:
      - text: 1.35 kW
        value: totalLoss - P_i
        why: 120 kW を供給しているときの負荷損である。定格電流での値への換算が残っている。
      - text: 1.80 kW
        value: (totalLoss - P_i)/loadRatio
        why: 負荷損が電流に比例するとして 0.75 で割っている。抵抗の損失は電流の2乗に比例する。
      - text: 3.47 kW
        value: totalLoss/loadRatio^2
        why: 全損失をそのまま換算している。負荷によらない無負荷損を先に引く必要がある。
      - text: 3.75 kW
        value: (totalLoss - P_i)/(P/S)^2
        why: 120 kW を 200 kV·A と直接比べて、電流を定格の 0.6 倍としている。力率で割り忘れている。
  - id: losses-after-power-factor-correction
    form: blanks
    difficulty: 1
    tags: [変圧器の損失と構造]
    needsPaper: false
    stem: |
      変圧器の二次側にコンデンサを設け、電圧と有効電力を変えずに、変圧器から見た負荷の力率を 0.7 から 1 に改善した。このとき変圧器の無負荷損は (ア) 、負荷損は改善前の (イ) 倍になる。これらの損失を出力に足したものを入力とみなして計算する効率を (ウ) 効率という。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 変わらず　(イ) 0.49　(ウ) 規約
      why: |
        無負荷損は鉄心の磁束、つまり電圧と周波数で決まるので、力率を改善しても変わらない。
        電圧と有効電力が同じなら電流は力率に反比例し、改善後は 0.7 倍になる。負荷損はその2乗で効く。
        $$0.7^2=0.49$$
        入力を直接測らず、出力と損失の和で置き換えて求めるのが規約効率である。出力が同じまま負荷損がほぼ半減するので、効率は上がる。
    wrong:
      - text: (ア) 小さくなり　(イ) 0.7　(ウ) 規約
        why: 損失の全体が電流に比例して減ると考えている。無負荷損は負荷電流によらず、負荷損は2乗で減る。
      - text: (ア) 変わらず　(イ) 0.7　(ウ) 実測
        why: 0.7 倍になるのは電流である。実測効率は、実際の負荷で入力と出力の両方を測って求める。
      - text: (ア) 変わらず　(イ) 0.7　(ウ) 規約
        why: 負荷損が皮相電力に比例するとしている。巻線の損失は $I^2R$ なので、電流の比を2乗する。
      - text: (ア) 小さくなり　(イ) 0.49　(ウ) 全日
        why: 電圧が同じなら無負荷損も同じである。全日効率は、1日の出力電力量と入力電力量の比をいう。
terms:
  - id: no-load-loss
    core: true
    sentence: 変圧器の鉄損に、励磁電流による巻線の抵抗損と絶縁物の中の損失とを合わせたものを [[1]] という。
    answer: 無負荷損
    aliases: [無負荷損失]
    distractors: [負荷損, 漂遊負荷損, 補機損, 全損失]
  - id: load-loss
    core: true
    sentence: 変圧器の巻線の抵抗損と、漏れ磁束が導体やタンクに起こす損失との和を [[1]] といい、電流の2乗に比例する。
    answer: 負荷損
    aliases: [負荷損失]
    distractors: [無負荷損, 漂遊負荷損, 補機損, 全損失]
    note: 漂遊負荷損は、このうち漏れ磁束による分だけを指す。
  - id: conventional-efficiency
    core: true
    sentence: 変圧器の入力を直接は測らず、所定の試験と計算で求めた損失を出力に加えて入力とみなす効率を [[1]] という。
    answer: 規約効率
    distractors: [実測効率, 全日効率, 最大効率, 二次効率]
  - id: auxiliary-loss
    sentence: 変圧器の冷却用のファンや油ポンプが消費する電力を [[1]] といい、本体の損失とは分けて示す。
    answer: 補機損
    aliases: [補機損失]
    distractors: [風損, 漂遊負荷損, 無負荷損, 励磁回路損]
figures:
  loss-curves:
    alt: 負荷の割合αに対する損失。無負荷損は水平な直線、負荷損は原点から増える放物線で、全損失はその和である。
    draw:
      - plot: [40, 20, 240, 150]
        x: [0, 1.35]
        y: [0, 1.45]
        xLabel: $\alpha$
        yLabel: 損失
        xTicks: [0, 0.5, 1]
        yTicks: [[0.3, '$P_i$'], [1, '$P_c$']]
        draw:
          - { guide: [1, 1] }
          - { curve: '0.3', domain: [0, 1], color: blue }
          - { curve: 'x^2', domain: [0, 1], color: orange }
          - { curve: '0.3 + x^2', domain: [0, 1], color: accent }
          - { note: [1.04, 1.3], text: 全損失, align: left, color: accent }
          - { note: [1.04, 1], text: 負荷損, align: left, color: orange }
          - { note: [1.04, 0.3], text: 無負荷損, align: left, color: blue }
