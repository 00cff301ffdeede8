title: 分布定数回路の基礎方程式
basics: [th-phasor, th-calculus]
prerequisites: [th-two-port]
overview: |
  ## 微小区間の方程式
  線路の長さが波長に比べて無視できないと、電圧と電流は位置によって変わる。抵抗や静電容量を1か所にまとめる**集中定数回路**に対し、線路を微小区間の連なりとして扱うのが**分布定数回路**である。
  ![線路の微小区間](line-section)
  単位長さ当たりの抵抗 $R$、インダクタンス $L$、漏れコンダクタンス $G$、静電容量 $C$ を**一次定数**（線路定数）という。角周波数 $\omega$ での直列インピーダンスを $\dot{z}=R+j\omega L$、並列アドミタンスを $\dot{y}=G+j\omega C$、送電端からの距離を $x$ とする。$dx$ 進む間に電圧は $\dot{z}\dot{I}\,dx$ だけ下がり、電流は $\dot{y}\dot{V}\,dx$ だけ線間へ分かれる。
  $$\frac{d\dot{V}}{dx}=-\dot{z}\dot{I},\quad\frac{d\dot{I}}{dx}=-\dot{y}\dot{V}$$
  第1式をもう一度 $x$ で微分して第2式を代入すると、正弦波に対する**電信方程式**を得る。
  $$\frac{d^2\dot{V}}{dx^2}=\dot{z}\dot{y}\dot{V}$$
  $\gamma=\sqrt{\dot{z}\dot{y}}$ とおけば、$e^{-\gamma x}$ も $e^{\gamma x}$ も2回微分すると $\dot{z}\dot{y}$ 倍になるので、解はその和である。電流は、これを第1式に戻して求める。
  $$\dot{V}=\dot{V}_ie^{-\gamma x}+\dot{V}_re^{\gamma x}$$
  $$\dot{I}=\frac{\dot{V}_ie^{-\gamma x}-\dot{V}_re^{\gamma x}}{\sqrt{\dot{z}/\dot{y}}}$$
  第1項は負荷へ向かう**入射波**、第2項は戻ってくる**反射波**で、どちらも線路を伝わる**進行波**である。$\dot{V}_i$ と $\dot{V}_r$ は両端の条件で決まる。
  ## 特性インピーダンスと伝搬定数
  $\dot{Z}_0=\sqrt{\dot{z}/\dot{y}}$ は一方向へ進む波の電圧と電流の比で、**特性インピーダンス**（波動インピーダンス）という。$\gamma=\alpha+j\beta$ は**伝搬定数**といい、この二つを**二次定数**と呼ぶ。実部 $\alpha$ は**減衰定数**で、振幅は $e^{-\alpha x}$ に従って減る。単位は Np/m（ネーパ毎メートル）である。虚部 $\beta$ は**位相定数**で、単位長さ当たりの位相の遅れ [rad/m] を表す。位相が $2\pi$ 遅れる距離が**波長** $\lambda=2\pi/\beta$ であり、波は1周期に1波長進むから、**伝搬速度**（位相速度）は $\omega/\beta$ となる。
  $R=G=0$ の**無損失線路**では $\gamma=j\omega\sqrt{LC}$ となり、$Z_0=\sqrt{L/C}$、速度は $1/\sqrt{LC}$ である。損失があっても**無ひずみ条件** $R/L=G/C$ を満たせば
  $$\gamma=\sqrt{LC}\Bigl(\frac{R}{L}+j\omega\Bigr)=\sqrt{RG}+j\omega\sqrt{LC}$$
  となる。減衰も速度も周波数によらないので波形は崩れず、これを**無ひずみ線路**という。
  ## 反射と定在波
  終端での入射波に対する反射波の電圧の比 $\Gamma$ を**反射係数**という。終端の電圧は入射波の $1+\Gamma$ 倍（電圧の**透過係数**）、電流は $1-\Gamma$ 倍で、電圧と電流の比が負荷 $\dot{Z}_L$ に等しい。
  $$\dot{Z}_L=\dot{Z}_0\frac{1+\Gamma}{1-\Gamma}$$
  $$\Gamma=\frac{\dot{Z}_L-\dot{Z}_0}{\dot{Z}_L+\dot{Z}_0}$$
  $\dot{Z}_L=\dot{Z}_0$ の**整合**状態では反射がなく、無限に長い線路と同じに見える。それ以外では二つの波が干渉し、場所によって振幅の違う**定在波**ができる。
  ![特性インピーダンスより大きい抵抗で終端した無損失線路](standing-wave)
  無損失線路の電圧は、二つの波が同相の位置で入射波の $1+|\Gamma|$ 倍、そこから $\lambda/4$ 離れた逆位相の位置で $1-|\Gamma|$ 倍になる。この最大と最小の比を**電圧定在波比**（VSWR、Voltage Standing Wave Ratio）という。
  ## 有限の長さの線路
  長さ $l$ の線路で、終端の電圧と電流から $\dot{V}_i$ と $\dot{V}_r$ を決めると、四端子定数は次のようになる。$\cosh u$ は $(e^u+e^{-u})/2$、$\sinh u$ は $(e^u-e^{-u})/2$ を表す**双曲線関数**である。
  $$\dot{A}=\dot{D}=\cosh\gamma l$$
  $$\dot{B}=\dot{Z}_0\sinh\gamma l,\quad\dot{C}=\frac{\sinh\gamma l}{\dot{Z}_0}$$
  無損失なら $\cosh\gamma l=\cos\beta l$、$\sinh\gamma l=j\sin\beta l$ である。特に**4分の1波長線路**では $\beta l=\pi/2$ なので、入力インピーダンスは $Z_0^2/\dot{Z}_L$ となり、終端の短絡は開放に、開放は短絡に見える。
formulas:
  - name: 特性インピーダンスと伝搬定数
    tex: |
      \dot{Z}_0=\sqrt{\frac{R+j\omega L}{G+j\omega C}}
      \gamma=\sqrt{(R+j\omega L)(G+j\omega C)}
    note: $R$、$L$、$G$、$C$ は一様な線路の単位長さ当たりの値。$\gamma$ の実部が減衰定数、虚部が位相定数である。
  - name: 無損失線路の定数
    tex: |
      Z_0=\sqrt{\frac{L}{C}}
      \beta=\omega\sqrt{LC}
      v=\frac{1}{\sqrt{LC}}
    note: $Z_0$ は特性インピーダンス、$\beta$ は位相定数、$v$ は伝搬速度。$L$ と $C$ は単位長さ当たりの値。
  - name: 反射係数と電圧定在波比
    tex: |
      \Gamma=\frac{\dot{Z}_L-\dot{Z}_0}{\dot{Z}_L+\dot{Z}_0}
      \frac{V_{\max}}{V_{\min}}=\frac{1+|\Gamma|}{1-|\Gamma|}
    note: $\Gamma$ は電圧の反射係数、$\dot{Z}_L$ は負荷、$\dot{Z}_0$ は特性インピーダンス。定在波比は無損失線路での値。
pitfalls:
  - 特性インピーダンスは線路の長さによらない。単位は Ω だが、無損失線路がその値の抵抗として電力を消費するわけではない。
  - 電圧の反射係数は開放端で $+1$、短絡端で $-1$ である。電流の反射係数は符号が逆になる。
example:
  problem: 1 m 当たりのインダクタンスが 0.36 μH、静電容量が 64 pF の無損失ケーブルについて、特性インピーダンス、伝搬速度、50 MHz での波長を求める。
  solution: |
    $$Z_0=\sqrt{\frac{0.36\times10^{-6}}{64\times10^{-12}}}=75\ \Omega$$
    $\sqrt{LC}=4.8\times10^{-9}\ \mathrm{s/m}$ で、速度はその逆数である。
    $$v\fallingdotseq2.08\times10^{8}\ \mathrm{m/s}$$
    $$\lambda=\frac{v}{f}\fallingdotseq4.2\ \mathrm{m}$$
    この周波数では、数 m のケーブルでも分布定数回路として扱う必要がある。
  given: { L: 0.36, C: 64, f: 50 }
  results:
    - sqrt(L*1e-6/(C*1e-12))
    - 1/sqrt(L*1e-6*C*1e-12)
    - 1/sqrt(L*1e-6*C*1e-12)/(f*1e6)
mnemonic:
  phrase: 特製ランチは割り勘、伝票は掛け払い
  meaning: 「特性」インピーダンスは $\dot{z}$ を $\dot{y}$ で「割り」、「伝」搬定数は $\dot{z}$ と $\dot{y}$ を「掛け」て、それぞれ平方根をとる。
questions:
  - id: attenuation-constant
    form: symbolic
    difficulty: 3
    tags: [周波数特性・分布定数]
    needsPaper: true
    figure: line-section
    stem: 一様な線路の微小区間 $dx$ が図の等価回路で表される。単位長さ当たりの抵抗 $R$、インダクタンス $L$、漏れコンダクタンス $G$、静電容量 $C$ の間には $R/L=G/C$ の関係がある。角周波数 $\omega$ の進行波の振幅が、距離 $x$ とともに $e^{-\alpha x}$ に比例して減るとき、$\alpha$ を表す式はどれか。
    given: { R: 0.7, L: 1.9, C: 0.8, omega: 2.3 }
    steps: |
      G = R*C/L
      propagation = sqrt((R + j*omega*L)*(G + j*omega*C))
    position: 3
    answer:
      text: $R\sqrt{\frac{C}{L}}$
      value: re(propagation)
      why: |
        $\alpha$ は伝搬定数 $\gamma$ の実部である。直列インピーダンスと並列アドミタンスの積から、$L$ と $C$ をくくり出す。
        $$\gamma^2=(R+j\omega L)(G+j\omega C)$$
        $$\gamma^2=LC\Bigl(\frac{R}{L}+j\omega\Bigr)\Bigl(\frac{G}{C}+j\omega\Bigr)$$
        条件により二つの括弧は等しいので、そのまま平方根がとれる。
        $$\gamma=\sqrt{LC}\Bigl(\frac{R}{L}+j\omega\Bigr)$$
        $$\gamma=R\sqrt{\frac{C}{L}}+j\omega\sqrt{LC}$$
        実部は $\sqrt{RG}$ とも書け、$\omega$ を含まない。どの周波数の成分も同じ割合で減り、同じ速度で進むので、この線路では波形がひずまない。
    wrong:
      - text: $\omega\sqrt{LC}$
        value: im(propagation)
        why: 伝搬定数の虚部、すなわち位相定数である。単位長さ当たりの位相の遅れを表し、振幅は変えない。
      - text: $\frac{R}{L}$
        why: 括弧の外にくくり出した $\sqrt{LC}$ を掛け忘れている。これは距離当たりでなく時間当たりの減衰の割合である。
      - text: $\frac{R}{2}\sqrt{\frac{C}{L}}$
        why: $G=0$ の低損失線路の近似式である。この線路では、漏れコンダクタンスによる同じ大きさの減衰が加わる。
      - text: $\frac{R}{2}\sqrt{\frac{L}{C}}$
        why: 漏れを無視した近似式 $R/(2Z_0)$ を使ったうえ、特性インピーダンス $Z_0=\sqrt{L/C}$ の分母と分子を逆にしている。
  - id: standing-wave-maximum
    form: numeric
    difficulty: 2
    tags: [周波数特性・分布定数]
    needsPaper: true
    stem: 無損失線路の終端に 200 Ω の抵抗をつなぎ、正弦波を送る。線路は波長より長く、インダクタンスは 0.25 μH/m、静電容量は 100 pF/m である。定常状態で終端へ向かう入射波の電圧が実効値 10 V のとき、線路上で電圧が最も高い位置での実効値に最も近いものはどれか。
    given: { R: 200, L: 0.25, C: 100, V: 10 }
    steps: |
      Z_0 = sqrt(L*1e-6/(C*1e-12))
      reflection = (R - Z_0)/(R + Z_0)
      envelope(x) = V*abs(exp(j*x) + reflection*exp(-j*x))
    position: 4
    answer:
      text: 16.0 V
      value: envelope(findPeak(envelope, 2, 4.5))
      why: |
        まず特性インピーダンスを求め、終端での電圧の反射係数を計算する。
        $$Z_0=\sqrt{\frac{0.25\times10^{-6}}{100\times10^{-12}}}=50\ \Omega$$
        $$\Gamma=\frac{200-50}{200+50}=0.6$$
        反射波は 6 V である。入射波と反射波は逆向きに進むので、両者の位相差は位置によって変わり、同相になる位置で電圧が最大になる。
        $$V_{\max}=10+6=16\ \mathrm{V}$$
        逆位相の位置では最小の 4 V となる。最大と最小の比（電圧定在波比）は4で、終端抵抗と $Z_0$ の比に一致する。
    wrong:
      - text: 4.0 V
        value: V*(1 - reflection)
        why: 入射波から反射波を引いている。これは二つの波が逆位相になる位置での最小値である。
      - text: 8.0 V
        value: V*R/(R + Z_0)
        why: 入射波の電圧を 50 Ω と 200 Ω で分圧している。終端から見た等価電源の電圧は入射波の2倍である。
      - text: 11.7 V
        value: V*hypot(1, reflection)
        why: 10 V と 6 V を2乗和で合成している。二つの波は同じ周波数なので、同相の位置ではそのまま足される。
      - text: 20.0 V
        value: 2*V
        why: 開放端と同じ全反射としている。終端の抵抗が電力の一部を吸収するので、反射係数は1より小さい。
terms:
  - id: characteristic-impedance
    core: true
    sentence: 一様な線路を一方向へ進む波の電圧と電流の比は、線路の長さや負荷によらない。この比を [[1]] という。
    answer: 特性インピーダンス
    aliases: [波動インピーダンス, サージインピーダンス]
    distractors: [駆動点インピーダンス, 伝達インピーダンス, 短絡インピーダンス, 同期インピーダンス]
  - id: propagation-constant
    core: true
    sentence: 分布定数線路で、単位長さ当たりの直列インピーダンスと並列アドミタンスの積の平方根で表される複素数を [[1]] という。
    answer: 伝搬定数
    aliases: [伝播定数, 伝ぱ定数]
    distractors: [位相定数, 減衰定数, 反射係数, 特性インピーダンス]
    note: 積ではなく比の平方根をとると、特性インピーダンスになる。
  - id: phase-constant
    sentence: 損失のある分布定数線路を正弦波が進むとき、$2\pi$ を線路上の波長で割った値に等しい量は [[1]] である。
    answer: 位相定数
    aliases: [波長定数]
    distractors: [伝搬定数, 減衰定数, 反射係数, 時定数]
    note: 伝搬定数の虚部である。実部は減衰定数で、振幅の減り方を表す。
  - id: reflection-coefficient
    sentence: 線路の終端で電圧の波について定める量のうち、開放で $+1$、短絡で $-1$、整合状態で零になるものは [[1]] である。
    answer: 反射係数
    aliases: [電圧反射係数]
    distractors: [透過係数, 電圧定在波比, 結合係数, 伝搬定数]
    note: 電圧の透過係数は、開放で 2、短絡で零、整合状態で 1 になる。
  - id: standing-wave-ratio
    sentence: 正弦波を送っている無損失線路に沿って電圧の実効値を測ったとき、その最大値を最小値で割った値を [[1]] という。
    answer: 電圧定在波比
    aliases: [VSWR, SWR, 定在波比]
    distractors: [反射係数, 波高率, 電圧不平衡率, 電圧変動率]
    note: 整合していれば 1 で、反射が大きいほど大きくなる。
figures:
  line-section:
    alt: 長さdxの線路の等価回路。抵抗RdxとインダクタンスLdxが直列に、コンダクタンスGdxと静電容量Cdxが線間に入る。
    draw:
      - { line: [20, 30, 40, 30] }
      - { resistor: [40, 30, 100, 30], label: '$R\,dx$', side: top }
      - { inductor: [100, 30, 165, 30], label: '$L\,dx$', side: top }
      - { line: [165, 30, 270, 30] }
      - { resistor: [165, 30, 165, 120], label: '$G\,dx$', side: left }
      - { capacitor: [238, 30, 238, 120], label: '$C\,dx$', side: left }
      - { line: [20, 120, 270, 120] }
      - { arrow: [20, 108, 20, 42], label: '$\dot{V}$', side: right, color: accent }
      - { arrow: [270, 108, 270, 42], label: '$\dot{V}+d\dot{V}$', side: right, color: accent }
      - { arrow: [16, 18, 40, 18], label: '$\dot{I}$', side: top, color: accent }
      - { dimension: [20, 140, 270, 140], label: '$dx$', side: bottom }
      - { terminal: [20, 30] }
      - { terminal: [20, 120] }
      - { terminal: [270, 30] }
      - { terminal: [270, 120] }
      - { dot: [165, 30] }
      - { dot: [165, 120] }
      - { dot: [238, 30] }
      - { dot: [238, 120] }
  standing-wave:
    alt: 線路上の電圧の実効値の分布。終端で最大になり、電源側へ4分の1波長ごとに最小と最大を繰り返す。
    draw:
      - plot: [60, 20, 230, 120]
        x: [0, 4.2]
        y: [0, 2]
        xLabel: $x$
        yLabel: 電圧の実効値
        xTicks: [[4, 終端]]
        yTicks: [0, [0.5, 最小], [1.5, 最大]]
        draw:
          - { guide: [4, 1.5] }
          - { line: [0, 0.5, 4, 0.5], dashed: true, weight: thin, color: muted }
          - { line: [2, 1.5, 2, 1.78], weight: thin, color: muted }
          - { line: [3, 0.5, 3, 1.78], weight: thin, color: muted }
          - { curve: 'sqrt(1.25 + cos(pi*x))', domain: [0, 4] }
          - { dimension: [2, 1.68, 3, 1.68], label: '$\lambda/4$', side: top }
