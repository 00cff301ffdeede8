title: 電線のたるみと実長
overview: |
  隣り合う支持点の間の水平距離を**径間**という。高さの等しい2点の間に張った電線の最低点が、支持点を結ぶ直線から下がる距離が**たるみ**（**弛度**）である。たるみを小さくすれば支持物は低くて済むが、電線の**張力**が増える。地上高と電線の強度の両方を満たすようにたるみを選ぶ。
  ![径間、たるみ、実長](span)
  ## たるみと実長の式
  電線の形は厳密には**カテナリ曲線**（懸垂線）だが、たるみが径間より十分小さければ放物線とみなせる。張力の水平成分である**水平張力**は、電線のどの点でも等しい。
  単位長さの荷重を $W$ [N/m]、水平張力を $T$ [N] とする。最低点から水平に $x$ 離れ、$y$ だけ高い点までの電線には、その中央に荷重 $Wx$ が掛かる。この点の周りのモーメントの釣合い $Ty=Wx\cdot x/2$ から
  $$y=\frac{Wx^2}{2T}$$
  となる。径間を $S$ [m] として $x=S/2$ とおけばたるみ $D$ が、曲線に沿って長さを足し合わせれば**実長** $L$ が得られる。
  $$D=\frac{WS^2}{8T}$$
  $$L=S+\frac{8D^2}{3S}$$
  張力そのものは支持点で最大の $T+WD$ になるが、ふつう $WD$ は $T$ よりずっと小さい。
  支持点に高低差があるときは、両支持点を結ぶ直線から電線までの鉛直距離を径間の中央で測る。これを**斜弛度**といい、同じ $D$ の式で求められる。電線の最低点は、低い支持点の側へ寄る。各支持点とこの最低点との高さの差は、**水平弛度**と呼んで区別する。
  ## 風と氷雪の荷重
  $W$ には**合成荷重**を使う。自重 $w_c$ と氷雪荷重 $w_i$ は鉛直に、風圧荷重 $w_w$ は水平に働くので、直角に合成する。
  $$W=\sqrt{(w_c+w_i)^2+w_w^2}$$
  電線は合成荷重の向きに傾いて垂れる。合成荷重が自重の何倍かを表す $W/w_c$ を**負荷係数**という。
formulas:
  - name: 電線のたるみ
    tex: D=\frac{WS^2}{8T}
    note: $W$ は単位長さの合成荷重 [N/m]、$S$ は径間 [m]、$T$ は水平張力 [N]。たるみが径間より十分小さいときに成り立つ。
  - name: 電線の実長
    tex: L=S+\frac{8D^2}{3S}
    note: $S$ は径間、$D$ はたるみ。支持点の高さが等しく、電線を放物線とみなせるときに成り立つ。
  - name: 電線の合成荷重
    tex: W=\sqrt{(w_c+w_i)^2+w_w^2}
    note: $w_c$ は自重、$w_i$ は氷雪荷重、$w_w$ は水平な風圧荷重で、いずれも単位長さ当たりの値である。
pitfalls:
  - 式の $T$ は水平張力であり、電線の引張荷重ではない。引張荷重と安全率が与えられたら、安全率で割った値を使う。
  - 電線の質量が kg/m で与えられたら、9.8 を掛けて N/m に直す。張力の kN も N にそろえる。
  - たるみの2乗に比例するのは実長そのものではなく、実長と径間の差 $L-S$ である。
example:
  problem: 支持点の高さが等しい径間 200 m に、荷重 15 N/m の電線を水平張力 20 kN で張った。たるみと、実長が径間より長い分を求める。
  solution: |
    張力を N に直して代入する。
    $$D=\frac{15\times200^2}{8\times20000}=3.75\ \mathrm{m}$$
    $$L-S=\frac{8\times3.75^2}{3\times200}\fallingdotseq0.19\ \mathrm{m}$$
    電線は径間より約 0.1% 長いだけである。わずかな伸び縮みでたるみが大きく変わることが分かる。
  given: { S: 200, W: 15, T: 20 }
  steps: |
    D = W*S^2/(8*T*1e3)
  results:
    - D
    - 8*D^2/(3*S)
mnemonic:
  phrase: たるんだら、ダブルのエース事情をパーティーで割り切る
  meaning: たるみは、ダブル（$W$）のエース事情（$S$ の2乗）を、パーティー（$8T$）で割って $WS^2/(8T)$ となる。
questions:
  - id: tension-under-ice-and-wind
    form: numeric
    difficulty: 1
    tags: [架空線の設計]
    needsPaper: true
    stem: 支持点の高さが等しい径間 240 m の電線に、自重 7 N/m、氷雪荷重 5 N/m と、線路に直角で水平な風圧荷重 16 N/m が同時に加わっている。風で傾いた電線の面内で測ったたるみが 6 m のとき、電線の水平張力に最も近いものはどれか。
    given: { S: 240, w_c: 7, w_i: 5, w_w: 16, D: 6 }
    steps: |
      computeTension(W) = W*S^2/(8*D)/1e3
    position: 4
    answer:
      text: 24.0 kN
      value: computeTension(sqrt((w_c + w_i)^2 + w_w^2))
      why: |
        自重と氷雪荷重はどちらも下向きなので先に足し、横向きの風圧荷重とは三平方の定理で合成する。
        $$W=\sqrt{(7+5)^2+16^2}=20\ \mathrm{N/m}$$
        たるみの式 $D=WS^2/(8T)$ を張力について解く。
        $$T=\frac{20\times240^2}{8\times6}=24000\ \mathrm{N}$$
        電線は合成荷重の向きに傾いて垂れるので、その面内では無風のときと同じ式が使える。
    wrong:
      - text: 8.4 kN
        value: computeTension(w_c)
        why: 自重 7 N/m だけで求めている。氷雪と風圧による荷重も電線の張力が支える。
      - text: 14.4 kN
        value: computeTension(w_c + w_i)
        why: 鉛直方向の 12 N/m だけを使っている。傾いた面内のたるみには、風圧を含む合成荷重が対応する。
      - text: 21.8 kN
        value: computeTension(sqrt(w_c^2 + w_i^2 + w_w^2))
        why: 三つの荷重を別々に2乗して合成している。自重と氷雪荷重は同じ向きなので、足してから2乗する。
      - text: 33.6 kN
        value: computeTension(w_c + w_i + w_w)
        why: 三つの荷重をそのまま足して 28 N/m としている。風圧荷重はほかの二つと直角に働く。
  - id: sag-at-crossing-point
    form: symbolic
    difficulty: 2
    tags: [架空線の設計]
    needsPaper: true
    figure: crossing-point
    stem: 高さの等しい支持点A、Bの間に、図のように径間 $S$、中央のたるみ $D$ で電線が張られている。Aから水平距離 $x$ の点Pで、電線が直線ABから下がっている距離 $d$ を表す式はどれか。電線の形は放物線とする。
    given: { S: 3.1, D: 0.4, x: 0.7 }
    steps: |
      computeVerticalForce(u) = S/2 - u
    position: 1
    answer:
      text: $\frac{4Dx(S-x)}{S^2}$
      value: D*integrate(computeVerticalForce, 0, x)/integrate(computeVerticalForce, 0, S/2)
      why: |
        放物線では、最低点からの高さが、最低点からの水平距離の2乗に比例する。距離 $S/2$ の支持点で高さが $D$ だから、距離 $S/2-x$ の点Pの高さ $h$ は
        $$h=D\left(\frac{S/2-x}{S/2}\right)^2=\frac{D(S-2x)^2}{S^2}$$
        である。直線ABからの下がりは $D-h$ になる。
        $$d=\frac{D\{S^2-(S-2x)^2\}}{S^2}$$
        $$d=\frac{4Dx(S-x)}{S^2}$$
        $x=0$ と $x=S$ で零、$x=S/2$ で $D$ となる。径間の4分の1の位置でも、既に $3D/4$ 下がっている。
    wrong:
      - text: $\frac{D(S-2x)^2}{S^2}$
        why: 最低点から測った点Pの高さである。直線ABからの下がりは、これを $D$ から引いて求める。
      - text: $\frac{D(S^2-4x^2)}{S^2}$
        why: $x$ を径間の中央から測った場合の下がりである。支持点Aに当たる $x=0$ で零にならない。
      - text: $\frac{4Dx^2}{S^2}$
        why: 最低点を原点とする放物線の式に、Aからの距離をそのまま入れている。放物線の頂点は径間の中央にある。
      - text: $\frac{2Dx}{S}$
        why: Aと最低点を直線で結んで比例配分している。電線はその直線よりも下に垂れる。
terms:
  - id: catenary
    core: true
    sentence: 重さが一様でしなやかな電線を2点の間に張ったときの形は、近似を使わずに求めると [[1]] になる。
    answer: カテナリ曲線
    aliases: [カテナリー曲線, カテナリ, 懸垂線, 懸垂曲線]
    distractors: [放物線, 双曲線, 正弦曲線, 円弧]
    note: たるみが径間より十分小さいときの近似が放物線である。
  - id: horizontal-tension
    core: true
    sentence: 径間と単位長さの荷重が同じなら、架空電線のたるみは、その電線に加わっている [[1]] に反比例する。
    answer: 水平張力
    distractors: [不平均張力, 風圧荷重, 垂直荷重, 側圧]
  - id: loading-factor
    sentence: 架空電線のたるみの計算で、風圧と氷雪を含めた合成荷重が電線の自重の何倍になるかを表す値を [[1]] という。
    answer: 負荷係数
    distractors: [安全率, 突風率, 弾性係数, 線膨張係数]
  - id: inclined-sag
    sentence: 支持点に高低差のある架空電線で、両支持点を結ぶ直線から電線までの鉛直距離を径間の中央で測った値を [[1]] という。
    answer: 斜弛度
    aliases: [斜め弛度, 斜ち度]
    distractors: [水平弛度, 実長, 地上高, 標準絶縁間隔]
figures:
  span:
    alt: 高さの等しい二つの支持物の間に張った電線。径間S、中央のたるみD、実長Lと、最低点の水平張力Tを示す。
    draw:
      - { line: [30, 40, 30, 140], weight: thick }
      - { line: [290, 40, 290, 140], weight: thick }
      - { line: [15, 140, 305, 140], color: muted }
      - { line: [30, 40, 290, 40], dashed: true, weight: thin, color: muted }
      - { curve: ['160 + 130*t', '95 - 55*t^2'], domain: [-1, 1], color: accent, label: '実長 $L$', labelAt: 0.25, side: bottom-left }
      - { dimension: [30, 24, 290, 24], label: '径間 $S$', side: top }
      - { dimension: [160, 40, 160, 95], label: 'たるみ $D$', side: right, labelAt: 0.35 }
      - { arrow: [160, 104, 215, 104], label: '水平張力 $T$', side: bottom, color: blue }
      - { dot: [30, 40] }
      - { dot: [290, 40] }
  crossing-point:
    alt: 支持点AとBの間の電線。径間はS、中央のたるみはDで、Aから水平距離xの点Pは直線ABよりdだけ低い。
    draw:
      - { line: [30, 60, 290, 60], dashed: true, weight: thin, color: muted }
      - { curve: ['160 + 130*t', '130 - 70*t^2'], domain: [-1, 1], color: ink }
      - { line: [30, 10, 30, 60], weight: thin, color: muted }
      - { line: [290, 10, 290, 60], weight: thin, color: muted }
      - { line: [90, 40, 90, 60], weight: thin, color: muted }
      - { dimension: [30, 16, 290, 16], label: '$S$', side: top }
      - { dimension: [30, 46, 90, 46], label: '$x$', side: top }
      - { dimension: [160, 60, 160, 130], label: '$D$', side: right }
      - { dimension: [90, 60, 90, 107], label: '$d$', side: right, color: accent }
      - { dot: [30, 60], label: A, side: left }
      - { dot: [290, 60], label: B, side: right }
      - { dot: [90, 109.7], label: P, side: bottom-left }
