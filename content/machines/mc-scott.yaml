title: スコット結線と特殊変圧器
basics: [mc-ideal-transformer, mc-transformer-polarity]
figure: voltage-triangle
overview: |
  **スコット結線**は、単相変圧器2台で三相から位相差 90° の二つの単相を得る結線で、交流電気鉄道のき電や非常用発電機の単相負荷に使われる。
  **主座変圧器**の一次をV-W間につなぎ、その中点Oと残りのU端子の間に**T座変圧器**の一次をつなぐ。線間電圧を $V$ とすると、U-O間の電圧は正三角形の高さに当たり、V-W間の電圧と直交する。
  $$V_{UO}=\frac{\sqrt{3}}{2}V$$
  二次電圧をそろえるため、T座の一次巻数は主座の $\sqrt{3}/2$ 倍にする。T座の一次電流はOで半分ずつ左右に分かれ、主座の鉄心では起磁力が打ち消し合う。二次の二つの負荷が**大きさも力率も等しい**とき、一次は平衡三相電流になる。
  用途に合わせた変圧器には、ほかに次のものがある。
  - **磁気漏れ変圧器**：漏れ磁路を設けてリアクタンスを大きくし、電流が増すと電圧が急に下がる垂下特性を得る。アーク溶接機や放電灯に使う。
  - **変換装置用変圧器**：高調波電流による損失の増加と、直流偏磁を見込んで設計する。
  - **計器用変成器**：誤差は比誤差と位相角で表す。変流器では励磁電流、計器用変圧器では巻線の電圧降下が主な原因になる。
pitfalls:
  - $\sqrt{3}/2$ 倍にするのはT座の一次巻数である。二次巻数は2台とも同じで、主座から引き出すのは中点のタップである。
  - スコット結線にすれば一次が平衡するわけではない。片方の座だけに負荷をかければ、一次には単相の電流しか流れない。
example:
  problem: 線間電圧 400 V の三相電源にスコット結線の変圧器をつなぎ、主座とT座に力率1の負荷を 20 kW ずつかけた。U線の電流を求め、平衡三相負荷の場合と比べる。
  solution: |
    U線の電流はT座の一次電流そのものである。T座の一次電圧は 400 V の $\sqrt{3}/2$ 倍で 346.4 V だから
    $$I_U=\frac{20000}{346.4}\fallingdotseq57.7\ \mathrm{A}$$
    合計 40 kW の平衡三相負荷の線電流 $40000/(400\sqrt{3})$ と同じ値になる。
  given: { V: 400, P: 20 }
  results:
    - V*sqrt(3)/2
    - 2*P*1000/(sqrt(3)*V)
mnemonic:
  phrase: スコットさん、真ん中でティー片手にハロー
  meaning: スコット結線は、主座の「真ん中」に「T」座をつなぎ、T座の一次巻数を 86.6%（ハロー＝86）にする。
questions:
  - id: neutral-tap-turns
    form: numeric
    difficulty: 2
    tags: [変圧器の結線]
    needsPaper: true
    figure: connection
    stem: 図のスコット結線で、主座変圧器の一次巻数（V-W間）は 2200 回、Oはその中点である。2台の二次巻線は巻数も電圧の大きさも等しい。T座変圧器の一次巻線にタップを設けて対称三相電源の中性点と同じ電位を取り出すとき、端子Uからタップまでの巻数に最も近いものはどれか。
    given: { N: 2200 }
    steps: |
      E_U = polar(1, 90)
      E_V = polar(1, -30)
      E_W = polar(1, 210)
      voltsPerTurn = abs(E_V - E_W)/N
      teaserTurns = abs(E_U - (E_V + E_W)/2)/voltsPerTurn
    position: 3
    answer:
      text: 1270 回
      value: abs(E_U)/voltsPerTurn
      why: |
        二次の巻数と電圧が等しいので、1巻当たりの電圧は2台で等しい。線間電圧を $V$ とすれば、その値は $V/2200$ である。
        中性点は電圧の正三角形の重心で、UとOを結ぶ線上にある。Uから中性点までの電圧は相電圧 $V/\sqrt{3}$ だから、巻数は
        $$\frac{V/\sqrt{3}}{V/2200}=\frac{2200}{\sqrt{3}}\fallingdotseq1270$$
        となる。T座の一次巻数は $2200\times\sqrt{3}/2\fallingdotseq1905$ 回であり、タップはこれをU側から2対1に分ける位置に当たる。
    wrong:
      - text: 635 回
        value: teaserTurns/3
        why: 中点Oからタップまでの巻数である。重心は、頂点Uから測ると高さの3分の2の位置にある。
      - text: 953 回
        value: teaserTurns/2
        why: T座巻線の中央を中性点としている。中央の点は、U、V、Wの3端子から等しい電圧にならない。
      - text: 1467 回
        value: N*2/3
        why: T座の一次巻数も 2200 回として3分の2を掛けている。T座の巻数は主座の $\sqrt{3}/2$ 倍である。
      - text: 1905 回
        value: teaserTurns
        why: U-O間の全巻数である。OはVとWの中間の電位であり、三相の中性点ではない。
  - id: unequal-load-line-current
    form: numeric
    difficulty: 3
    tags: [変圧器の結線]
    needsPaper: true
    figure: connection
    stem: 線間電圧 6600 V の対称三相電源に図のスコット結線の変圧器をつなぎ、T座の二次に 120 kW、主座の二次に 60 kW の抵抗負荷をかけた。端子Vに流れる線電流の大きさに最も近いものはどれか。Oは主座の一次巻線の中点で、変圧器は理想的とする。
    given: { V: 6600, P_T: 120, P_M: 60 }
    steps: |
      I_T = P_T*1000/(V*sqrt(3)/2)
      I_M = P_M*1000/V
    position: 2
    answer:
      text: 13.9 A
      value: abs(polar(I_M, 0) - polar(I_T, 90)/2)
      why: |
        V線には、主座の負荷に対応する電流 $I_M$ と、Oで二分されたT座の電流 $I_T/2$ が重なって流れる。T座の一次電圧は $6600\times\sqrt{3}/2\fallingdotseq5716\ \mathrm{V}$ なので
        $$I_T=\frac{120000}{5716}\fallingdotseq21.0\ \mathrm{A}$$
        $$I_M=\frac{60000}{6600}\fallingdotseq9.09\ \mathrm{A}$$
        二つの座の電圧は直交し、負荷はどちらも力率1だから、電流も直交する。
        $$I_V=\sqrt{9.09^2+10.5^2}\fallingdotseq13.9\ \mathrm{A}$$
        W線も 13.9 A だがU線は 21.0 A であり、負荷が等しくないと一次は不平衡になる。
    wrong:
      - text: 12.9 A
        value: hypot(I_M, P_T*1000/V/2)
        why: T座の一次電圧も 6600 V としている。U-O間の電圧は線間電圧の $\sqrt{3}/2$ 倍である。
      - text: 15.7 A
        value: (P_T + P_M)*1000/(sqrt(3)*V)
        why: 合計 180 kW の平衡三相負荷として求めている。一次が平衡するのは両座の負荷が等しいときである。
      - text: 19.6 A
        value: I_M + I_T/2
        why: 9.09 A と 10.5 A をそのまま足している。二つの電流には 90° の位相差がある。
      - text: 22.9 A
        value: hypot(I_M, I_T)
        why: T座の電流 21.0 A が全部V線へ流れるとしている。実際はV線とW線に半分ずつ分かれる。
  - id: special-purpose-transformers
    form: concept
    difficulty: 2
    tags: [変圧器の特性, 変圧器の損失と構造]
    needsPaper: false
    stem: 磁気漏れ変圧器、変換装置用変圧器及び計器用変成器に関する記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: 磁気漏れ変圧器は、漏れ磁路のギャップを広げるほど二次短絡電流が減少する。
      why: |
        ギャップを広げると、二次短絡電流は減少するのではなく**増加**する。
        磁気漏れ変圧器は、一次巻線と二次巻線の間に磁束の抜け道となる鉄心を置き、漏れリアクタンスで電流を制限する。この漏れ磁路のギャップを広げると磁気抵抗が増し、同じ電流に対する漏れ磁束が減って、漏れリアクタンスが小さくなる。
        可動鉄心形の交流アーク溶接機はこの性質を使い、漏れ磁路の鉄心を引き出して溶接電流を増やし、差し込んで減らす。
    wrong:
      - text: アーク溶接用の変圧器は、電流が増すと電圧が大きく下がるのでアークが安定になる。
        why: この記述は正しい。アークは電流が増すと電圧が下がる性質をもつ。電源側の垂下特性が電流の増え続けるのを抑える。
      - text: 整流器用の変圧器は、実効値が同じ正弦波電流を流す場合より負荷損が大きくなる。
        why: この記述は正しい。電流に含まれる高調波が、漏れ磁束による巻線や構造材の渦電流損を増やす。
      - text: 三相半波整流に使う変圧器は、二次を千鳥結線にすると直流偏磁を避けられる。
        why: この記述は正しい。同じ脚の二つの半巻線に直流分が逆向きに流れ、起磁力が打ち消し合う。
      - text: 変流器は、鉄心に透磁率の高い材料を使うと比誤差と位相角が小さくなる。
        why: この記述は正しい。一次電流のうち励磁に使われる分が誤差になる。透磁率が高いほど励磁電流は少なくて済む。
figures:
  voltage-triangle:
    alt: 線間電圧の正三角形UVW。底辺VWが主座の電圧V、底辺の中点Oから頂点Uへの高さがT座の電圧で、互いに直交する。
    draw:
      - { line: [40, 190, 140, 17, 240, 190], dashed: true, weight: thin, color: muted }
      - { arrow: [40, 190, 240, 190], color: blue, weight: thick }
      - { arrow: [140, 190, 140, 17], color: accent, weight: thick }
      - { line: [128, 190, 128, 178, 140, 178], weight: thin }
      - { note: [140, 5], text: U }
      - { note: [252, 190], text: V }
      - { note: [27, 190], text: W }
      - { dot: [140, 190], label: O, side: bottom }
      - { note: [163, 112], text: T座, color: accent }
      - { note: [170, 145], text: '$\frac{\sqrt{3}}{2}V$', color: accent }
      - { note: [195, 207], text: '主座 $V$', color: blue }
  connection:
    alt: スコット結線。主座の一次巻線を端子VとWの間に、T座の一次巻線を端子Uと主座の中点Oの間につなぎ、それぞれの二次巻線に負荷をつなぐ。
    draw:
      - { line: [30, 20, 160, 20] }
      - { inductor: [160, 20, 160, 90], label: T座, side: left }
      - { line: [160, 90, 160, 125] }
      - { inductor: [184, 85, 184, 25] }
      - { line: [184, 25, 245, 25] }
      - { line: [184, 85, 245, 85] }
      - { resistor: [245, 25, 245, 85], label: 負荷, side: right }
      - { line: [30, 125, 124, 125] }
      - { inductor: [124, 125, 160, 125], mirror: true }
      - { inductor: [160, 125, 196, 125], mirror: true }
      - { line: [196, 125, 280, 125] }
      - { dot: [160, 125], label: O, side: top-left }
      - { inductor: [120, 149, 200, 149] }
      - { line: [120, 149, 120, 190] }
      - { line: [200, 149, 200, 190] }
      - { resistor: [120, 190, 200, 190], label: 負荷, side: bottom }
      - { note: [92, 141], text: 主座 }
      - { terminal: [30, 20], label: U, side: left }
      - { terminal: [30, 125], label: W, side: left }
      - { terminal: [280, 125], label: V, side: right }
