title: 理想変圧器と巻数比
overview: |
  ## 変圧の原理
  変圧器は、共通の鉄心に巻いた巻線の間の電磁誘導で、交流の電圧を変える。電源側を**一次巻線**、負荷側を**二次巻線**という。図は、互いに絶縁された巻線を二つもつ**二巻線変圧器**のうち、最も簡単な**単相変圧器**である。
  ![単相変圧器の原理](core-and-windings)
  鉄心を通って両方の巻線と鎖交する磁束を**主磁束**、片方の巻線としか鎖交しない磁束を**漏れ磁束**、主磁束をつくるための電流を**励磁電流**という。巻線の抵抗、漏れ磁束、鉄心の損失、励磁電流をいずれも零とみなしたものが**理想変圧器**である。実物の等価回路は、これに抵抗やリアクタンスを付け足して作る。
  巻数 $N$ の巻線を周波数 $f$ の磁束 $\Phi_m\sin2\pi ft$ が貫くと、起電力は磁束の変化率の $N$ 倍で、その最大値は $2\pi fN\Phi_m$ になる。$\sqrt{2}$ で割って実効値にする。
  $$E=\sqrt{2}\pi fN\Phi_m\fallingdotseq4.44fN\Phi_m$$
  $\Phi_m$ は、最大磁束密度と鉄の正味の断面積との積である。正味の断面積は、見かけの断面積に鉄の割合（占積率）を掛けて求める。
  ## 電圧と電流の比
  一次と二次は同じ主磁束を共有するので、電圧は巻数 $N_1$、$N_2$ に比例する。$a=N_1/N_2$ を**巻数比**という。無負荷での端子電圧の比が**変圧比**で、単相変圧器では巻数比にほぼ等しい。
  巻数と電流の積を**起磁力**（**アンペアターン**）という。二次に負荷電流 $I_2$ が流れても、主磁束は電源の電圧で決まっていて変われない。そこで、二次の起磁力をちょうど打ち消す電流 $I_1$ が一次に流れ込む。
  $$N_1I_1=N_2I_2$$
  これを**等アンペアターンの法則**という。
  ## 一次側への換算
  二次側の量を次のように置き換えると、変圧器を取り去った一つの回路として計算できる。
  | 量 | 二次側 | 一次換算 |
  | 電圧 | $V_2$ | $aV_2$ |
  | 電流 | $I_2$ | $I_2/a$ |
  | インピーダンス | $Z$ | $a^2Z$ |
  | アドミタンス | $Y$ | $Y/a^2$ |
  インピーダンスが $a^2$ 倍になるのは、電圧が $a$ 倍、電流が $1/a$ 倍になるからである。電力と力率は換算しても変わらない。
formulas:
  - name: 変圧器の誘導起電力
    tex: E=\sqrt{2}\pi fN\Phi_m\fallingdotseq4.44fN\Phi_m
    note: $E$ は実効値、$f$ は周波数、$N$ は巻数、$\Phi_m$ は磁束の最大値。磁束が正弦波のときに成り立つ。
  - name: 巻数比と一次換算
    tex: |
      a=\frac{N_1}{N_2}=\frac{V_1}{V_2}=\frac{I_2}{I_1}
      Z'=a^2Z
    note: 添字の1は一次、2は二次。$Z'$ は二次側のインピーダンス $Z$ を一次側から見た値。理想変圧器で成り立つ。
pitfalls:
  - $E=4.44fN\Phi_m$ の $E$ は実効値、$\Phi_m$ は最大値である。$\sqrt{2}$ の換算は係数に含まれている。
  - 鉄心の磁束は電圧と周波数で決まる。負荷電流が増えても、一次電流が起磁力を打ち消すので磁束は増えない。
example:
  problem: 一次 1500 回、二次 50 回の理想変圧器の一次側に 6300 V を加え、二次側に 3.5 Ω の抵抗をつなぐ。一次電流と、一次側から見た抵抗を求める。
  solution: |
    巻数比は $a=30$ なので、二次電圧は 210 V、二次電流は 60 A である。
    $$I_1=\frac{60}{30}=2\ \mathrm{A}$$
    $$\frac{V_1}{I_1}=\frac{6300}{2}=3150\ \Omega$$
    この抵抗は、負荷の 3.5 Ω を $a^2=900$ 倍した値に等しい。
  given: { N_1: 1500, N_2: 50, V: 6300, R: 3.5 }
  results:
    - V*(N_2/N_1)^2/R
    - R*(N_1/N_2)^2
questions:
  - id: turns-for-flux-density
    form: numeric
    difficulty: 1
    tags: [変圧器の特性]
    needsPaper: true
    stem: 一次電圧 6600 V（正弦波の実効値）、50 Hz の単相変圧器を設計する。積層鉄心の見かけの断面積は 200 cm² で、そのうち鉄が占める割合（占積率）は 0.9 である。鉄の中の最大磁束密度を 1.5 T とするとき、一次巻数に最も近いものはどれか。ただし、巻線の電圧降下は無視する。
    given: { V: 6600, f: 50, area: 200, stackingFactor: 0.9, B: 1.5 }
    steps: |
      grossFlux = B*area*1e-4
      peakFlux = grossFlux*stackingFactor
    position: 5
    answer:
      text: 1100 回
      value: sqrt(2)*V/(2*pi*f*peakFlux)
      why: |
        磁束が通るのは鉄の部分だけなので、有効な断面積は 180 cm²、つまり 0.018 m² である。
        $$\Phi_m=1.5\times0.018=0.027\ \mathrm{Wb}$$
        $E=4.44fN\Phi_m$ を巻数について解く。
        $$N=\frac{6600}{4.44\times50\times0.027}\fallingdotseq1100$$
        この鉄心では1回巻くごとに約 6 V が得られる。二次巻線も同じ値なので、210 V が欲しければ 35 回巻けばよい。
    wrong:
      - text: 175 回
        value: V/(4.44*2*pi*f*peakFlux)
        why: 周波数の代わりに角周波数を入れている。係数 4.44 には既に $2\pi$ が含まれる。
      - text: 778 回
        value: V/(2*pi*f*peakFlux)
        why: 起電力の最大値 $2\pi fN\Phi_m$ を、実効値の 6600 V に等しいとおいている。
      - text: 892 回
        value: V/(4.44*f*grossFlux/stackingFactor)
        why: 断面積を占積率で割っている。絶縁皮膜や隙間を除いた面積は、見かけより小さくなる。
      - text: 991 回
        value: V/(4.44*f*grossFlux)
        why: 見かけの断面積をそのまま使っている。この巻数では鉄の磁束密度が約 1.67 T になってしまう。
  - id: load-voltage-with-source-resistance
    form: symbolic
    difficulty: 1
    tags: [変圧器の特性]
    needsPaper: true
    figure: loaded-transformer
    stem: 一次と二次の巻数の比が $a:1$ の理想変圧器がある。図のように、一次側には抵抗 $r$ を通して実効値 $E$ の交流電源をつなぎ、二次側には抵抗 $R$ をつなぐ。$R$ に加わる電圧の実効値 $V_2$ を表す式はどれか。
    given: { a: 2.6, E: 7, r: 1.9, R: 0.8 }
    steps: |
      getLoopResidual(V_2) = E - r*(V_2/R)/a - a*V_2
    position: 1
    answer:
      text: $\frac{aRE}{r+a^2R}$
      value: findRoot(getLoopResidual, 0, E)
      why: |
        負荷を一次側へ換算すると $a^2R$ になり、回路は $r$ と $a^2R$ の直列になる。一次巻線の電圧は分圧で求まる。
        $$V_1=\frac{a^2R}{r+a^2R}E$$
        これは一次側での値なので、巻数比で割って二次側へ戻す。
        $$V_2=\frac{V_1}{a}=\frac{aRE}{r+a^2R}$$
        $r=0$ とおくと $V_2=E/a$ となり、電源を直接つないだときの電圧比に一致する。
    wrong:
      - text: $\frac{RE}{r+aR}$
        why: 負荷の一次換算値を $aR$ としている。電圧と電流の両方が変換されるので、抵抗は $a^2$ 倍になる。
      - text: $\frac{RE}{a(r+R)}$
        why: 換算せずに $r$ と $R$ で分圧している。二つの抵抗には異なる電流が流れており、そのままでは直列にできない。
      - text: $\frac{RE}{a(a^2r+R)}$
        why: 換算の向きを逆にして、負荷を $R/a^2$ としている。$a^2$ で割るのは一次側の抵抗を二次側へ移すときである。
      - text: $\frac{aRE}{r+aR}$
        why: 負荷を $aR$ と換算して分圧し、その一次側の電圧を巻数比で割らずに答えている。
terms:
  - id: main-flux
    sentence: 変圧器の鉄心を通って一次と二次の両方の巻線と鎖交し、大きさが電圧と周波数でほぼ決まる磁束を [[1]] という。
    answer: 主磁束
    aliases: [相互磁束, 共通磁束]
    distractors: [漏れ磁束, 残留磁束, 零相磁束, 飽和磁束]
  - id: leakage-flux
    core: true
    sentence: 変圧器で負荷電流に比例して生じ、等価回路では直列のリアクタンスとして表される磁束を [[1]] という。
    answer: 漏れ磁束
    aliases: [漏洩磁束, 漏えい磁束, リーケージフラックス]
    distractors: [主磁束, 残留磁束, 零相磁束, 飽和磁束]
    note: 主磁束のほうは、並列の励磁回路で表される。
  - id: ampere-turn
    sentence: 励磁電流を無視すると、負荷をかけた変圧器では、巻数比によらず一次巻線と二次巻線の [[1]] の大きさが等しい。
    answer: アンペアターン
    aliases: [アンペア回数, 起磁力]
    distractors: [誘導起電力, 磁束鎖交数, 漏れリアクタンス, 自己インダクタンス]
    note: 巻数と電流の積、つまり起磁力のことで、一次と二次で打ち消し合う。
figures:
  core-and-windings:
    alt: 閉じた鉄心の左脚に巻数N1の一次巻線、右脚に巻数N2の二次巻線があり、共通の磁束Φが両方を貫く。
    draw:
      - { box: [80, 10, 160, 140], fill: tint, color: muted }
      - { box: [108, 38, 104, 84], fill: background, color: muted }
      - { line: [35, 50, 76, 50, 112, 55], color: blue }
      - { line: [76, 61, 112, 66], color: blue }
      - { line: [76, 72, 112, 77], color: blue }
      - { line: [76, 83, 112, 88], color: blue }
      - { line: [76, 94, 112, 99], color: blue }
      - { line: [80, 110, 35, 110], color: blue }
      - { line: [285, 50, 244, 50, 208, 58], color: orange }
      - { line: [244, 70, 208, 78], color: orange }
      - { line: [244, 90, 208, 98], color: orange }
      - { line: [240, 110, 285, 110], color: orange }
      - { terminal: [35, 50] }
      - { terminal: [35, 110] }
      - { terminal: [285, 50] }
      - { terminal: [285, 110] }
      - { arrow: [35, 101, 35, 59], label: '$V_1$', side: left }
      - { arrow: [285, 101, 285, 59], label: '$V_2$', side: right }
      - { arrow: [42, 39, 70, 39], label: '$I_1$', side: top }
      - { arrow: [250, 39, 278, 39], label: '$I_2$', side: top }
      - { note: [129, 80], text: '$N_1$' }
      - { note: [191, 80], text: '$N_2$' }
      - { arrow: [125, 24, 180, 24], color: accent }
      - { note: [194, 24], text: '$\Phi$', color: accent }
  loaded-transformer:
    alt: 交流電源Eが抵抗rを通して巻数比a対1の変圧器の一次巻線につながり、二次巻線に抵抗Rがつながる回路。
    draw:
      - { ac-source: [30, 120, 30, 20], label: '$E$', side: left }
      - { resistor: [30, 20, 135, 20], label: '$r$', side: top }
      - { inductor: [135, 20, 135, 120] }
      - { line: [135, 120, 30, 120] }
      - { line: [152, 46, 152, 94] }
      - { inductor: [169, 120, 169, 20] }
      - { line: [169, 20, 245, 20] }
      - { resistor: [245, 20, 245, 120], label: '$R$', side: left }
      - { line: [245, 120, 169, 120] }
      - { arrow: [268, 100, 268, 40], label: '$V_2$', side: right, color: accent }
      - { note: [152, 136], text: '$a:1$' }
