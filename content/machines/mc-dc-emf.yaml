title: 直流機の構造と誘導起電力
figure: cross-section
overview: |
  直流機は、磁束をつくる**界磁**と、その中で回る**電機子**からなる。電機子の導体はN極とS極の下を交互に通るので、導体に生じる起電力は交流である。これを、軸とともに回る**整流子**と静止した**ブラシ**で切り替え、直流として取り出す。
  極数を $p$、1極当たりの磁束を $\Phi$ [Wb]、回転速度を $N$ [$\mathrm{min^{-1}}$] とする。導体1本は1回転で $p\Phi$ の磁束を切り、1秒間に $N/60$ 回転するから、平均の起電力は $p\Phi N/60$ である。全導体 $Z$ 本が $a$ 個の並列回路に分かれていれば、ブラシ間には $Z/a$ 本が直列に並ぶ。
  $$E=\frac{pZ}{60a}\Phi N$$
  並列回路数 $a$ は巻き方で決まり、単重巻では次のようになる。
  | 巻き方 | 並列回路数 | 向く用途 |
  | 重ね巻 | $p$ | 低電圧・大電流 |
  | 波巻 | 2 | 高電圧・小電流 |
  出来上がった機械では $p$、$Z$、$a$ は定数なので、**起電力は磁束と回転速度の積に比例する**。直流機の特性は、この比例関係から導かれる。
pitfalls:
  - この式の $p$ は極数である。極数を $2p$、並列回路数を $2a$ と書く本もあるので、記号の定義を先に確かめる。
  - $Z$ は導体の本数であり、巻数ではない。コイルの1巻きは往復2本の導体でできている。
example:
  problem: 4極、全導体数 240 の電機子がある。導体1本の平均起電力は 2 V、許容電流は 50 A である。単重の重ね巻と波巻とで、得られる起電力と電流を比べる。
  solution: |
    重ね巻は4回路に分かれ、1回路に60本が直列になる。
    $$E=60\times2=120\ \mathrm{V}$$
    $$I_a=4\times50=200\ \mathrm{A}$$
    波巻は2回路で120本が直列になるから、240 V、100 A である。積はどちらも 24 kW で、巻き方は電圧と電流の配分を変えるだけだと分かる。
  given: { p: 4, Z: 240, E_c: 2, I_c: 50 }
  results:
    - Z/p*E_c
    - p*I_c
    - Z/2*E_c
    - 2*I_c
    - Z*E_c*I_c/1000
mnemonic:
  phrase: 波はニコニコ、重ねて極楽
  meaning: 並列回路数は、波巻なら「2個」、重ね巻なら「極」数に等しい。
questions:
  - id: wave-winding-emf
    form: numeric
    difficulty: 1
    tags: [直流機の原理]
    needsPaper: true
    stem: 6極の直流発電機があり、電機子巻線は単重の波巻で、全導体数は 360 である。1極当たりの磁束が 0.02 Wb、回転速度が $800\ \mathrm{min^{-1}}$ のとき、誘導起電力に最も近いものはどれか。
    given: { p: 6, Z: 360, Phi: 0.02, N: 800 }
    steps: |
      computeEmf(poleCount, pathCount) = poleCount*Phi*N/60*Z/pathCount
    position: 4
    answer:
      text: 288 V
      value: computeEmf(p, 2)
      why: |
        導体1本が1秒間に切る磁束が、その導体の平均起電力 $e$ になる。1回転で6極分の磁束を切るので
        $$e=6\times0.02\times\frac{800}{60}=1.6\ \mathrm{V}$$
        波巻の並列回路数は極数によらず2であり、正負のブラシの間には $360/2=180$ 本が直列に並ぶ。
        $$E=180\times1.6=288\ \mathrm{V}$$
        「1本の起電力×直列の本数」と組み立てれば、公式 $E=pZ\Phi N/(60a)$ を忘れても求められる。
    wrong:
      - text: 48 V
        value: computeEmf(p/2, p)
        why: 1回転で切る磁束を極対数の3極分とし、並列回路数も重ね巻の6としている。
      - text: 96 V
        value: computeEmf(p, p)
        why: 並列回路数を極数と同じ6としている。これは重ね巻にした場合の起電力である。
      - text: 144 V
        value: computeEmf(p/2, 2)
        why: 極数の代わりに極対数3を使っている。導体はN極の下でもS極の下でも磁束を切る。
      - text: 576 V
        value: computeEmf(p, 1)
        why: 360本が全部直列になるとしている。波巻でも、ブラシから見た巻線は2回路に分かれる。
figures:
  cross-section:
    alt: 2極の直流機の断面。継鉄の内側の左右に界磁極があり、その間で電機子が回る。中心の整流子に二つのブラシが接する。
    draw:
      - { circle: [110, 110, 96] }
      - { circle: [110, 110, 84] }
      - { polygon: [29, 88, 56, 88, 65, 76, 58, 89, 55, 100, 54, 110, 55, 120, 58, 131, 65, 144, 56, 132, 29, 132, 26, 110], fill: tint, color: orange }
      - { polygon: [191, 88, 164, 88, 155, 76, 162, 89, 165, 100, 166, 110, 165, 120, 162, 131, 155, 144, 164, 132, 191, 132, 194, 110], fill: tint, color: blue }
      - { note: [41, 110], text: N }
      - { note: [179, 110], text: S }
      - { circle: [110, 110, 49] }
      - { circle: [110, 110, 16], fill: tint, color: accent }
      - { line: [99, 99, 121, 121], weight: thin, color: accent }
      - { line: [99, 121, 121, 99], weight: thin, color: accent }
      - { line: [94, 110, 126, 110], weight: thin, color: accent }
      - { line: [110, 94, 110, 126], weight: thin, color: accent }
      - { circle: [110, 110, 8], fill: background, color: accent }
      - { box: [105, 81, 10, 13], fill: solid }
      - { box: [105, 126, 10, 13], fill: solid }
      - { line: [168, 41, 190, 24, 222, 24], weight: thin, color: muted }
      - { note: [228, 24], text: 継鉄, align: left }
      - { line: [116, 84, 150, 58, 222, 58], weight: thin, color: muted }
      - { note: [228, 58], text: ブラシ, align: left }
      - { line: [185, 95, 222, 95], weight: thin, color: muted }
      - { note: [228, 95], text: 界磁極, align: left }
      - { line: [120, 118, 152, 160, 222, 160], weight: thin, color: muted }
      - { note: [228, 160], text: 整流子, align: left }
      - { line: [120, 150, 156, 198, 222, 198], weight: thin, color: muted }
      - { note: [228, 198], text: 電機子, align: left }
