title: 不平衡Y負荷と中性点電位
basics: [th-three-phase, th-kirchhoff, th-phasor]
prerequisites: [th-balanced-lines, th-nodal-mesh, th-thevenin]
overview: |
  ## 中性点の電位を求める
  三相のインピーダンスの大きさか偏角がそろっていない負荷を**不平衡負荷**という。これをY結線にすると、負荷の中性点Nの電位は一般に電源の中性点Oからずれ、一相分等価回路は使えない。そこで、Oを基準にしたNの電位である**中性点電位** $\dot{V}_n$ を最初に求める。
  ![不平衡なY結線負荷と中性線](circuit)
  起電力を $\dot{E}_a$、$\dot{E}_b$、$\dot{E}_c$、各相のアドミタンスを $\dot{Y}_a$、$\dot{Y}_b$、$\dot{Y}_c$ とする。線路にインピーダンスがあれば、負荷と直列に合成してから逆数をとる。a相には $\dot{E}_a-\dot{V}_n$ が加わるので
  $$\dot{I}_a=\dot{Y}_a(\dot{E}_a-\dot{V}_n)$$
  であり、b相とc相も同じ形になる。三つの和は、中性線（アドミタンス $\dot{Y}_n$）を通ってOへ戻る。
  $$\dot{I}_a+\dot{I}_b+\dot{I}_c=\dot{Y}_n\dot{V}_n$$
  各相の電流を代入し、$\dot{V}_n$ の項を右辺に集めて解く。
  $$\dot{V}_n=\frac{\dot{Y}_a\dot{E}_a+\dot{Y}_b\dot{E}_b+\dot{Y}_c\dot{E}_c}{\dot{Y}_a+\dot{Y}_b+\dot{Y}_c+\dot{Y}_n}$$
  これは**ミルマンの定理**を複素数で使ったものである。電源が対称で $\dot{Y}_b=\dot{Y}_c$ なら、$\dot{E}_b+\dot{E}_c=-\dot{E}_a$ により、分子は $(\dot{Y}_a-\dot{Y}_b)\dot{E}_a$ と簡単になる。
  ## 中性線がある場合
  中性線をもつ方式を**三相4線式**という。中性線のインピーダンスが零なら $\dot{V}_n=0$ で、各相を別々の単相回路として計算できる。**中性線電流**は、三つの線電流のフェーザ和である。
  中性線にインピーダンスがあるときの中性線電流は、テブナンの定理でも求まる。開放電圧は中性線を外したときの $\dot{V}_n$、内部インピーダンスは三つの相を並列にした値である。
  ## 中性線がない場合
  **三相3線式**では $\dot{Y}_n=0$ とする。線電流の和が零になる位置までNが動き、これを**中性点の移動**という。線間電圧の三角形は電源で決まっていて変わらず、負荷の相電圧はNから各頂点へ向かうフェーザになる。
  ![中性点の移動と負荷の相電圧](neutral-shift)
  抵抗負荷ではNは重い負荷（抵抗の小さい相）の頂点へ寄り、軽い負荷の相の電圧が上がる。三相4線式で中性線が切れると機器に過電圧が加わるのは、このためである。b相とc相の負荷が等しいとき、両極端は次のようになる。$E$ は電源の相電圧の大きさである。
  | a相の負荷 | Nの位置 | b相、c相の電圧 |
  | 短絡 | 頂点a | $\sqrt{3}E$ |
  | 開放 | 辺bcの中点 | $\sqrt{3}E/2$ |
  ## 相順による違い
  力率が相ごとに違うときは、相順を逆にすると各相の電圧の大きさも変わる。コンデンサ1個と同じ電球2個をY結線にすると、コンデンサの相より $120^\circ$ 遅れた相の電球のほうが明るく点灯する。この性質は、相順を調べる**検相器**（相回転計）に利用できる。検相器には、回転磁界で円板を回してその向きを見るものもある。
formulas:
  - name: 不平衡Y負荷の中性点電位
    tex: \dot{V}_n=\frac{\dot{Y}_a\dot{E}_a+\dot{Y}_b\dot{E}_b+\dot{Y}_c\dot{E}_c}{\dot{Y}_a+\dot{Y}_b+\dot{Y}_c+\dot{Y}_n}
    note: 電源の中性点を基準とする。$\dot{E}$ は各相の起電力、$\dot{Y}$ は各相と中性線のアドミタンス。中性線がなければ $\dot{Y}_n=0$ とする。
  - name: 不平衡Y負荷の線電流
    tex: \dot{I}_a=\dot{Y}_a(\dot{E}_a-\dot{V}_n)
    note: $\dot{Y}_a$ と $\dot{E}_a$ はa相のアドミタンスと起電力、$\dot{V}_n$ は負荷の中性点電位。b相とc相も同じ形である。
pitfalls:
  - 中性線のないY負荷で、相電圧を線間電圧の $1/\sqrt{3}$ 倍と決めつけない。不平衡では中性点がずれる。
  - 中性線のアドミタンスは分母にだけ入る。中性線には起電力がないので、分子には現れない。
example:
  problem: 相電圧 100 V の対称三相電源に、a相が 5 Ω、b相とc相が 20 Ω の抵抗をY結線でつないでいる。中性線が切れたとき、各相の負荷の電圧を求める。
  solution: |
    $\dot{E}_a$ を基準にとる。$\dot{E}_b+\dot{E}_c=-\dot{E}_a$ を使うと計算が短い。
    $$\dot{V}_n=\frac{(0.2-0.05)\times100}{0.2+0.05+0.05}=50\ \mathrm{V}$$
    a相の電圧は $100-50=50\ \mathrm{V}$ に下がる。b相は
    $$\dot{E}_b-\dot{V}_n=-100-j86.6$$
    で、大きさは約 132 V に上がる。c相も同じ大きさである。
  given: { E: 100, R_a: 5, R_b: 20 }
  steps: |
    Vn = (E/R_a + polar(E, -120)/R_b + polar(E, 120)/R_b)/(1/R_a + 2/R_b)
  results:
    - abs(E - Vn)
    - abs(polar(E, -120) - Vn)
questions:
  - id: neutral-current-with-reactive-loads
    form: numeric
    difficulty: 2
    tags: [不平衡三相]
    needsPaper: true
    figure: four-wire
    stem: 相電圧 100 V、相順a、b、cの対称三相4線式電源に、図のように 10 Ω の抵抗 $R$ と、どちらも 20 Ω の誘導性リアクタンス $X_L$、容量性リアクタンス $X_C$ をつないだ。中性線の電流 $\dot{I}_n$ の大きさに最も近いものはどれか。線路と中性線のインピーダンスは無視する。
    given: { E: 100, R: 10, X: 20 }
    steps: |
      Eb = polar(E, -120)
      Ec = polar(E, 120)
    position: 1
    answer:
      text: 1.34 A
      value: abs(E/R + Eb/(j*X) + Ec/(-j*X))
      why: |
        中性線があるので、各相には 100 V がそのまま加わる。a相の電圧を基準にすると、各相の電流は次のとおりである。
        - a相：10 A、偏角 $0^\circ$
        - b相：5 A、偏角 $-120^\circ-90^\circ=-210^\circ$
        - c相：5 A、偏角 $120^\circ+90^\circ=210^\circ$
        b相とc相は虚部が打ち消し合い、実部はどちらもa相と逆向きになる。
        $$\dot{I}_n=10+2\times5\cos210^\circ$$
        $$\dot{I}_n=10-5\sqrt{3}\fallingdotseq1.34\ \mathrm{A}$$
        中性線の電流は、各相の電流の大きさだけでなく、力率と相順にも左右される。
    wrong:
      - text: 5.00 A
        value: abs(E/R + Eb/X + Ec/X)
        why: 三つの電流が $120^\circ$ ずつずれているとしている。リアクタンスによる $90^\circ$ のずれが入っていない。
      - text: 10.0 A
        value: abs(E/R + E/(j*X) + E/(-j*X))
        why: コイルとコンデンサの電流が打ち消し合うとしている。加わる電圧の位相が違うので、逆位相にはならない。
      - text: 18.7 A
        value: abs(E/R + Ec/(j*X) + Eb/(-j*X))
        why: b相の電圧を $120^\circ$ 進みとしている。相順が逆のときの値である。
      - text: 20.0 A
        value: E/R + 2*E/X
        why: 三つの電流の大きさをそのまま足している。中性線に流れるのはフェーザの和である。
  - id: current-in-resistive-neutral
    form: symbolic
    difficulty: 2
    tags: [不平衡三相, 回路の定理]
    needsPaper: true
    figure: resistive-neutral
    stem: 抵抗 $R$、$2R$、$2R$ をY結線した負荷を、相電圧の実効値が $E$ の対称三相電源につなぎ、図のように中性点どうしを抵抗 $r$ で結んだ。$r$ を流れる電流の実効値を表す式はどれか。電源と線路のインピーダンスは無視する。
    given: { E: 3.3, R: 1.4, r: 0.6 }
    steps: |
      lineCurrents = lusolve([[R + r, r, r], [r, 2*R + r, r], [r, r, 2*R + r]], [E, polar(E, -120), polar(E, 120)])
    position: 4
    answer:
      text: $\frac{E}{2(R+2r)}$
      value: abs(sum(lineCurrents))
      why: |
        $r$ を外したときのOに対するNの電位 $\dot{V}_0$ を求め、テブナンの定理を使う。$\dot{E}_b+\dot{E}_c=-\dot{E}_a$ なので、ミルマンの定理から
        $$\dot{V}_0=\frac{\dot{E}_a/R-\dot{E}_a/(2R)}{2/R}=\frac{\dot{E}_a}{4}$$
        となる。電源を短絡してNとOの間から見ると、三つの抵抗は並列で $R/2$ である。
        $$I_n=\frac{E/4}{R/2+r}=\frac{E}{2(R+2r)}$$
        $r=0$ とすると $E/(2R)$ で、a相の電流が他の相より多い分だけが中性線へ戻ることと合う。
    wrong:
      - text: $\frac{E}{4r}$
        why: 中性線がないときの電位 $E/4$ が、そのまま $r$ に加わるとしている。電流が流れれば中性点の電位は下がる。
      - text: $\frac{E}{4(5R+r)}$
        why: 中性点間から見た抵抗を、三つの直列の $5R$ としている。電源を短絡すると三つの相は並列になる。
      - text: $\frac{E}{2R+r}$
        why: a相を $2R$ 2個の並列に分け、余分な1個だけが $r$ と直列になるとしている。中性点がずれると、残りの平衡部分の電流の和も零でなくなる。
      - text: $\frac{E}{4(R+r)}$
        why: 開放電圧は正しいが、内部抵抗をa相の $R$ だけとしている。b相とc相の抵抗も並列に入る。
  - id: phase-sequence-detector-voltage
    form: numeric
    difficulty: 3
    tags: [不平衡三相, フェーザ計算]
    needsPaper: true
    figure: sequence-detector
    stem: 相順を調べるため、1個のコンデンサと2個の抵抗 $R$ を図のようにY結線し、線間電圧 210 V の対称三相電源につないだ。コンデンサのリアクタンスの大きさは $R$ に等しく、中性点Nはどこにも接続しない。相順がa、b、cのとき、b相の抵抗の電圧 $V_b$ の実効値に最も近いものはどれか。
    given: { V: 210 }
    steps: |
      E = V/sqrt(3)
      Vn = (j*E + polar(E, -120) + polar(E, 120))/(j + 2)
    position: 5
    answer:
      text: 181 V
      value: abs(polar(E, -120) - Vn)
      why: |
        電源のa相の相電圧 $E=210/\sqrt{3}\ \mathrm{V}$ を基準にとる。アドミタンスはa相が $j/R$、他の2相が $1/R$ で、$\dot{E}_b+\dot{E}_c=-E$ だから、Nの電位は
        $$\dot{V}_n=\frac{j-1}{j+2}E=(-0.2+j0.6)E$$
        である。これを $\dot{E}_b=(-0.5-j0.866)E$ から引く。
        $$\dot{V}_b=(-0.3-j1.466)E$$
        $$V_b\fallingdotseq1.496\times121.2\fallingdotseq181\ \mathrm{V}$$
        c相は同様に約 49 V となる。抵抗を電球にすれば、コンデンサの相より $120^\circ$ 遅れた相が明るく点灯するので、相順が分かる。
    wrong:
      - text: 48.6 V
        value: abs(polar(E, 120) - Vn)
        why: c相の抵抗の電圧である。相順か、コンデンサのアドミタンスの符号を逆にすると、この値になる。
      - text: 76.7 V
        value: abs(Vn)
        why: 電源の中性点に対するNの電位の大きさである。b相の起電力との差をとる手順が残っている。
      - text: 105 V
        value: V/2
        why: 線間電圧を二つの抵抗で等分している。Nにはコンデンサの電流も流れ込むので、二つの抵抗の電流は等しくない。
      - text: 121 V
        value: E
        why: 三相のインピーダンスの大きさが等しいことから、平衡負荷とみなしている。偏角が違えば中性点は動く。
terms:
  - id: phase-sequence-indicator
    sentence: コンデンサ1個と同じ電球2個をY結線して対称三相電源につなぐと、電球の明るさに差が出る。この性質は [[1]] に利用される。
    answer: 検相器
    aliases: [相回転計, 相順計]
    distractors: [検電器, 検流計, 同期検定器, Qメータ]
    note: コンデンサの相より $120^\circ$ 遅れた相の電球が明るくなるので、相順が分かる。
figures:
  neutral-shift:
    alt: 線間電圧がつくる正三角形abcの中心Oから、負荷の中性点NがVnだけずれたフェーザ図。負荷の相電圧はNから各頂点へ向かい、長さがそろわない。
    draw:
      - { polygon: [150, 10, 258, 197, 42, 197], weight: thin, color: muted }
      - { arrow: [165, 92, 150, 10], color: blue, label: '$\dot{V}_a$', labelAt: 0.3, side: left }
      - { arrow: [165, 92, 258, 197], color: blue, label: '$\dot{V}_b$', labelAt: 0.55, side: bottom-left }
      - { arrow: [165, 92, 42, 197], color: blue, label: '$\dot{V}_c$', labelAt: 0.62, side: bottom-right }
      - { arrow: [150, 135, 165, 92], color: accent, label: '$\dot{V}_n$', labelAt: 0.3, side: bottom-right }
      - { dot: [150, 135], label: O, side: bottom }
      - { dot: [165, 92], label: N, side: top-right }
      - { note: [150, 10], label: a, side: top }
      - { note: [258, 197], label: b, side: right }
      - { note: [42, 197], label: c, side: left }
  four-wire:
    alt: 端子aに抵抗R、端子bにコイルXL、端子cにコンデンサXCをつないだY結線負荷。中性点から中性線を通って端子nへ電流Inが戻る。
    draw:
      - { resistor: [30, 20, 240, 20], label: '$R$', side: top }
      - { inductor: [30, 68, 240, 68], label: '$X_L$', side: top }
      - { capacitor: [30, 116, 240, 116], label: '$X_C$', side: top }
      - { line: [240, 20, 240, 160, 30, 160] }
      - { dot: [240, 68] }
      - { dot: [240, 116] }
      - { terminal: [30, 20], label: a, side: left }
      - { terminal: [30, 68], label: b, side: left }
      - { terminal: [30, 116], label: c, side: left }
      - { terminal: [30, 160], label: n, side: left }
      - { arrow: [155, 171, 115, 171], label: '$\dot{I}_n$', side: bottom, color: accent }
  resistive-neutral:
    alt: 中性点がOのY結線電源に、a相がR、b相とc相が2RのY結線負荷がつながる。負荷の中性点NとOは抵抗rで結ばれている。
    draw:
      - { ac-source: [30, 25, 140, 25], label: '$\dot{E}_a$', side: top }
      - { ac-source: [30, 85, 140, 85], label: '$\dot{E}_b$', side: top }
      - { ac-source: [30, 145, 140, 145], label: '$\dot{E}_c$', side: top }
      - { resistor: [140, 25, 260, 25], label: '$R$', side: top }
      - { resistor: [140, 85, 260, 85], label: '$2R$', side: top }
      - { resistor: [140, 145, 260, 145], label: '$2R$', side: top }
      - { line: [30, 25, 30, 190] }
      - { line: [260, 25, 260, 190] }
      - { resistor: [30, 190, 260, 190], label: '$r$', side: top }
      - { dot: [30, 85], label: O, side: left }
      - { dot: [260, 85], label: N, side: right }
      - { dot: [30, 145] }
      - { dot: [260, 145] }
  sequence-detector:
    alt: 端子aにコンデンサC、端子bとcに抵抗Rをつなぎ、中性点Nで結んだY結線。b相の抵抗の電圧がVbである。
    draw:
      - { capacitor: [130, 100, 130, 20], label: '$C$', side: left }
      - { resistor: [130, 100, 208, 145], label: '$R$', side: bottom-left }
      - { resistor: [130, 100, 52, 145], label: '$R$', side: bottom-right }
      - { dot: [130, 100], label: N, side: top-left }
      - { terminal: [130, 20], label: a, side: top }
      - { terminal: [208, 145], label: b, side: bottom-right }
      - { terminal: [52, 145], label: c, side: bottom-left }
      - { arrow: [152, 91, 210, 124], label: '$V_b$', side: top-right, color: accent }
  circuit:
    alt: 中性点がOのY結線電源に、アドミタンスYa、Yb、YcのY結線負荷がつながる。負荷の中性点NとOはアドミタンスYnの中性線で結ばれ、Oに対するNの電位がVnである。
    draw:
      - { voltage-source: [30, 25, 120, 25], label: '$\dot{E}_a$', side: top }
      - { voltage-source: [30, 85, 120, 85], label: '$\dot{E}_b$', side: top }
      - { voltage-source: [30, 145, 120, 145], label: '$\dot{E}_c$', side: top }
      - { line: [120, 25, 170, 25] }
      - { line: [120, 85, 170, 85] }
      - { line: [120, 145, 170, 145] }
      - { resistor: [170, 25, 270, 25], label: '$\dot{Y}_a$', side: top }
      - { resistor: [170, 85, 270, 85], label: '$\dot{Y}_b$', side: top }
      - { resistor: [170, 145, 270, 145], label: '$\dot{Y}_c$', side: top }
      - { arrow: [132, 15, 166, 15], label: '$\dot{I}_a$', side: top, color: blue }
      - { arrow: [132, 75, 166, 75], label: '$\dot{I}_b$', side: top, color: blue }
      - { arrow: [132, 135, 166, 135], label: '$\dot{I}_c$', side: top, color: blue }
      - { line: [30, 25, 30, 192] }
      - { line: [270, 25, 270, 192] }
      - { resistor: [30, 192, 270, 192], label: '$\dot{Y}_n$', side: top }
      - { arrow: [90, 212, 210, 212], label: '$\dot{V}_n$', side: bottom, color: accent }
      - { dot: [30, 85], label: O, side: left }
      - { dot: [270, 85], label: N, side: right }
      - { dot: [30, 145] }
      - { dot: [270, 145] }
