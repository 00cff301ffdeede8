title: 分布定数回路の基礎方程式
basics: [th-phasor, th-calculus]
figure: line-section
overview: |
  線路の長さが波長に比べて無視できないと、電圧と電流は位置 $x$ によって変わる。三種のように定数を1か所にまとめず、微小区間の連なりとして扱うのが**分布定数回路**である。
  単位長さ当たりの直列インピーダンスを $\dot{z}=R+j\omega L$、並列アドミタンスを $\dot{y}=G+j\omega C$ とする。区間ごとの電圧降下と分流を式にすると
  $$\frac{d\dot{V}}{dx}=-\dot{z}\dot{I},\quad\frac{d\dot{I}}{dx}=-\dot{y}\dot{V}$$
  となる。第1式をもう一度 $x$ で微分して第2式を代入した $d^2\dot{V}/dx^2=\dot{z}\dot{y}\dot{V}$ が正弦波に対する**電信方程式**で、解は入射波と反射波の和である。
  $$\dot{V}=\dot{A}e^{-\gamma x}+\dot{B}e^{\gamma x}$$
  - **伝搬定数** $\gamma=\sqrt{\dot{z}\dot{y}}=\alpha+j\beta$：$\alpha$ を減衰定数、$\beta$ を位相定数という。波の速度は $\omega/\beta$ である。
  - **特性インピーダンス** $\dot{Z}_0=\sqrt{\dot{z}/\dot{y}}$：一方向へ進む波の電圧と電流の比である。
  無損失なら $Z_0=\sqrt{L/C}$、速度は $1/\sqrt{LC}$ になる。損失があっても**無ひずみ条件** $R/L=G/C$ を満たせば、減衰と速度が周波数によらず、波形は崩れない。
  終端に負荷 $\dot{Z}_L$ をつなぐと、電圧の**反射係数**は
  $$\Gamma=\frac{\dot{Z}_L-\dot{Z}_0}{\dot{Z}_L+\dot{Z}_0}$$
  である。$\dot{Z}_L=\dot{Z}_0$ の**整合**状態では反射がない。それ以外では二つの波が干渉し、場所によって振幅の違う**定在波**ができる。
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
