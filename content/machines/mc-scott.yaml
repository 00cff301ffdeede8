title: スコット結線と特殊変圧器
basics: [mc-ideal-transformer, mc-transformer-polarity]
overview: |
  ## スコット結線
  三相電源から大きな単相負荷をとると、電圧が不平衡になる。**スコット結線**（T結線）は、単相変圧器2台で三相から位相差 90° の二つの単相を得る**相変換**の結線で、交流電気鉄道のき電、単相の電気炉、非常用発電機の単相負荷に使われる。
  ![スコット結線](connection)
  **主座変圧器**（M座）の一次をV-W間につなぎ、その中点Oと残りのU端子の間に**T座変圧器**の一次をつなぐ。線間電圧を $V$ とすると、U-O間の電圧は正三角形の高さに当たり、V-W間の電圧と直交する。
  $$V_{UO}=\frac{\sqrt{3}}{2}V$$
  ![一次側の電圧の関係](voltage-triangle)
  二次電圧をそろえるため、T座の一次巻数は主座の $\sqrt{3}/2$ 倍にする。三相の中性点は正三角形の重心なので、T座の巻線をU側から2対1に分ける点に当たる。
  T座の一次電流 $\dot{I}_T$ はU線を流れ、Oで半分ずつ左右に分かれるので、主座の鉄心では起磁力が打ち消し合う。V線とW線には、これに主座の負荷による電流 $\dot{I}_M$ が重なる。
  $$\dot{I}_V=\dot{I}_M-\frac{\dot{I}_T}{2}$$
  $$\dot{I}_W=-\dot{I}_M-\frac{\dot{I}_T}{2}$$
  二つの負荷の大きさも力率も等しいとき、$\dot{I}_M$ は $\dot{I}_T$ と直交し、大きさはその $\sqrt{3}/2$ 倍になる。すると3線の電流の大きさがそろい、一次は平衡三相電流になる。
  このときの線電流を $I$ とすると、供給する皮相電力は $\sqrt{3}VI$ である。一次巻線の容量の和に対する割合（**利用率**）は、容量 $VI$ の同じ変圧器2台なら $\sqrt{3}/2$ で 86.6%、T座を容量 $\sqrt{3}VI/2$ の専用の設計にすれば 92.8% になる。
  超高圧で受電するき電用変電所では、一次がY結線で中性点を直接接地できる**変形ウッドブリッジ結線**や**ルーフ・デルタ結線**で、同じ変換を行う。
  相変換には、整流器用に三相から六相を得るものもある。極性が逆の二組のY巻線を二次に置く**二重星形結線**がその代表である。
  ## 用途に合わせた変圧器
  **磁気漏れ変圧器**（漏れ変圧器）は、一次と二次の間に漏れ磁路を設けてリアクタンスを大きくし、電流が増すと電圧が急に下がる**垂下特性**を得る。アーク溶接機や放電灯に使う。漏れ磁路のギャップを広げるとリアクタンスが減り、電流は増える。
  ![磁気漏れ変圧器の断面](leakage-section)
  - **変換装置用変圧器**（整流器用変圧器）：高調波電流による損失の増加と、直流分で磁束が片側へ偏る直流偏磁を見込んで設計する。三相半波整流では、二次を千鳥結線にすると直流分の起磁力が打ち消される。
  - **移相変圧器**（位相調整変圧器）：相電圧と直交する電圧を直列に加えて位相を変え、ループ系統の有効電力の分布を調整する。
  - **試験用変圧器**：耐電圧試験に使う高電圧・小電流の変圧器である。特に高い電圧は、複数台を積み上げる**縦続接続**で得る。
  ## 計器用変成器
  高電圧や大電流を計器やリレーに合う大きさに変える**計器用変圧器**（VT）と**変流器**（CT）を、**計器用変成器**と総称する。二次側につなぐ負荷を**負担**といい、V·A で表す。
  誤差は、大きさのずれである**比誤差**と、一次と二次の位相のずれである**位相角**で表す。公称の変成比を $K_n$、真の変成比を $K$ とすると、比誤差は $(K_n-K)/K$ で、二次の値が小さく出るとき負になる。主な原因は、VTでは巻線の電圧降下、CTでは励磁電流である。このためCTの鉄心には透磁率の高い材料を使う。
  CTは大電流で鉄心が飽和する。定格負担で比誤差が −10% に達するときの一次電流の、定格に対する倍数を**過電流定数**という。熱的・機械的に耐えられる電流の倍数は**過電流強度**と呼んで区別する。
  通電中のCTの二次を開放すると、一次電流がすべて励磁電流になり、高電圧と過熱を生じる。逆にVTは、二次を短絡してはならない。
  地絡の検出には、三相の導体を一括して鉄心に通す**零相変流器**（ZCT）と、三次巻線から零相電圧を取り出す**接地形計器用変圧器**（EVT）を使う。
formulas:
  - name: スコット結線のT座の一次電圧と巻数比
    tex: |
      V_T=\frac{\sqrt{3}}{2}V
      a_T=\frac{\sqrt{3}}{2}a_M
    note: $V$ は三相側の線間電圧、$a_M$ は主座の巻数比。T座の巻数比を $a_T$ にすると、二つの二次電圧の大きさがそろう。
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
terms:
  - id: scott-connection
    core: true
    sentence: 単相変圧器2台を使い、一方の一次巻線の中点に他方をつないで、三相から直交する二つの単相を得る結線を [[1]] という。
    answer: スコット結線
    aliases: [T結線, スコットトランス, スコット変圧器]
    distractors: [V結線, 千鳥結線, 変形ウッドブリッジ結線, 開放三角結線]
  - id: main-transformer
    sentence: スコット結線の2台のうち、一次巻線に線間電圧がそのまま加わり、その中点からタップを出すほうを [[1]] という。
    answer: 主座変圧器
    aliases: [M座, M座変圧器, 主座]
    distractors: [T座変圧器, 共用変圧器, 直列変圧器, 吸上変圧器]
  - id: teaser-transformer
    core: true
    sentence: スコット結線の2台のうち、一次巻線に線間電圧の $\sqrt{3}/2$ 倍の電圧が加わるほうを [[1]] という。
    answer: T座変圧器
    aliases: [T座, ティーザ変圧器]
    distractors: [主座変圧器, 専用変圧器, 移相変圧器, 吸上変圧器]
  - id: modified-woodbridge
    sentence: 三相から直交する二つの単相を得る結線のうち、一次がY結線で中性点を直接接地できるものに、ルーフ・デルタ結線や [[1]] がある。
    answer: 変形ウッドブリッジ結線
    aliases: [変形ウッドブリッジ]
    distractors: [スコット結線, 二重星形結線, 千鳥結線, Y-Y-Δ結線]
  - id: phase-shifting-transformer
    sentence: 相電圧と直交する電圧を線路に加えて、ループ系統の有効電力の分布を調整する変圧器を [[1]] という。
    answer: 移相変圧器
    aliases: [位相調整変圧器, 位相調整器]
    distractors: [接地用変圧器, 漏れ変圧器, 吸上変圧器, T座変圧器]
  - id: burden
    sentence: 計器用変成器の二次端子につながる計器、リレー及び配線がとる皮相電力を [[1]] という。
    answer: 負担
    aliases: [二次負担, バーデン]
    distractors: [自己容量, 基準容量, 補機損, 線路容量]
  - id: ratio-error
    sentence: 変流器の二次電流から換算した一次電流の大きさが、励磁電流などのために真の値からずれる割合を [[1]] という。
    answer: 比誤差
    aliases: [変流比誤差, 変成比誤差]
    distractors: [位相角, 過電流定数, 負担, 飽和係数]
  - id: overcurrent-factor
    sentence: 定格負担をつないだ変流器で、比誤差が −10% に達するときの一次電流を、定格一次電流の倍数で表した値を [[1]] という。
    answer: 過電流定数
    distractors: [過電流強度, 飽和係数, 短絡比, 公称変流比]
    note: 過電流強度は、熱的・機械的に耐えられる電流の倍数である。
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
  leakage-section:
    alt: 磁気漏れ変圧器の断面。左の脚に一次巻線、右の脚に二次巻線があり、その間に上下のギャップを挟んで漏れ磁路の鉄心がある。一次巻線の磁束の一部は、二次巻線を通らずにこの鉄心を通って戻る。
    draw:
      - { path: 'M50 30H270V170H50ZM78 58V142H242V58Z', fill: shade, color: muted }
      - { box: [148, 65, 24, 70], fill: shade, color: green }
      - { box: [31, 66, 16, 68], fill: hatch, color: accent, weight: thin }
      - { box: [81, 66, 16, 68], fill: hatch, color: accent, weight: thin }
      - { box: [223, 66, 16, 68], fill: hatch, color: blue, weight: thin, mirror: true }
      - { box: [273, 66, 16, 68], fill: hatch, color: blue, weight: thin, mirror: true }
      - { box: [59, 39, 197, 122], radius: 10, dashed: true, weight: thin }
      - { arrow: [196, 39, 216, 39], weight: thin }
      - { box: [69, 49, 91, 102], radius: 8, dashed: true, color: orange }
      - { arrow: [160, 88, 160, 108], color: orange }
      - { callout: [39, 124, 39, 188], label: 一次巻線, side: bottom }
      - { callout: [281, 124, 281, 188], label: 二次巻線, side: bottom }
      - { callout: [167, 124, 178, 188], label: 漏れ磁路の鉄心, side: bottom }
      - { callout: [104, 49, 90, 16], label: 漏れ磁束, side: top }
      - { callout: [168, 61, 168, 16], label: ギャップ, side: top }
      - { callout: [234, 39, 244, 16], label: 主磁束, side: top }
