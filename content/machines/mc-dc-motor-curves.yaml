title: 直流電動機の速度・トルク特性
basics: [mc-dc-torque, mc-dc-emf, mc-rotation]
figure: speed-and-torque
overview: |
  直流電動機の特性は、電圧の式 $V=k\Phi\omega+R_aI_a$ とトルクの式の二つで決まる。
  $$\omega=\frac{V-R_aI_a}{k\Phi}$$
  $$T=k\Phi I_a$$
  定常状態では、まず**負荷のトルクが電流を決め**、その電流と電圧から速度が決まる。
  **他励・分巻電動機**は、電圧が一定なら磁束もほぼ一定である。トルクは電流に比例し、速度は抵抗降下の分だけわずかに下がる（定速度特性）。軽負荷で界磁回路が断線すると、磁束が残留分だけになり、過電流と過速度を招く。
  **直巻電動機**は、未飽和なら磁束が電流に比例する。トルクは電流の2乗に比例し、速度は電流にほぼ反比例する（変速度特性）。始動トルクが大きい反面、無負荷では危険な高速になるので、外れるおそれのあるベルト掛けは避ける。和動複巻電動機は両者の中間の特性をもつ。
  損失は、負荷によらない鉄損・機械損・分巻界磁の損失と、電流のほぼ2乗で増える電機子回路の抵抗損などに分かれ、両者が等しくなる付近で効率が最大になる。
  二種では、電圧とトルクが同時に変わる場合や、負荷トルクが速度の関数である場合を、二つの式の連立で解く。
pitfalls:
  - 直巻電動機では電流が変わると磁束も変わる。速度の比を逆起電力の比だけで求めてはいけない。
  - 界磁を弱めると速度は上がる。電源電圧に見合う逆起電力をつくるのに、より速く回る必要があるからである。
example:
  problem: 分巻電動機が 200 V、入力電流 52 A で運転している。界磁電流は 2 A、電機子回路の抵抗は 0.2 Ω、鉄損と機械損の和は 400 W である。その他の損失を無視して効率を求める。
  solution: |
    入力は $200\times52=10400$ W、電機子電流は 50 A である。界磁の損失、電機子の抵抗損、鉄損と機械損を合計する。
    $$200\times2+0.2\times50^2+400=1300\ \mathrm{W}$$
    $$\eta=\frac{10400-1300}{10400}\times100=87.5\ \%$$
  given: { V: 200, I: 52, I_f: 2, R_a: 0.2, P_0: 400 }
  steps: |
    totalLoss = V*I_f + R_a*(I - I_f)^2 + P_0
  results:
    - totalLoss
    - 100*(1 - totalLoss/(V*I))
questions:
  - id: speed-with-viscous-load
    form: symbolic
    difficulty: 2
    tags: [直流電動機の運転]
    needsPaper: true
    stem: 界磁が一定の他励直流電動機があり、角速度 $\omega$ のときの逆起電力は $K\omega$、電機子回路の抵抗は $R$ である。電機子に電圧 $V$ を加え、所要トルクが $D\omega$（$D$ は定数）の負荷を駆動する。定常状態の角速度を表す式はどれか。ただし、各量はSI単位で表し、電機子反作用と、$R$ 以外での損失は無視する。
    given: { K: 1.7, R: 0.6, V: 5.3, D: 0.9 }
    steps: |
      computeSurplusPower(w) = V*(V - K*w)/R - (V - K*w)^2/R - D*w^2
    position: 1
    answer:
      text: $\frac{KV}{K^2+DR}$
      value: findRoot(computeSurplusPower, 0.1, V/K)
      why: |
        動力に変わる電力は $K\omega I_a=\omega T$ なので、トルクは同じ定数を使って $T=KI_a$ と書ける。これが負荷トルク $D\omega$ と釣り合うことから電流が決まる。
        $$I_a=\frac{D\omega}{K}$$
        電圧の式 $V=K\omega+RI_a$ に代入する。
        $$V=\left(K+\frac{DR}{K}\right)\omega$$
        $$\omega=\frac{KV}{K^2+DR}$$
        $D=0$ とおくと無負荷の角速度 $V/K$ に戻り、負荷が重いほど、また抵抗が大きいほど遅くなる。
    wrong:
      - text: $\frac{V}{K+DR}$
        why: 負荷トルク $D\omega$ をそのまま電流として電圧の式に入れている。電流はトルクを $K$ で割った値である。
      - text: $\frac{V}{K-DR}$
        why: トルクを $K$ で割らずに電流とし、さらに抵抗降下の符号を発電機の向きにとっている。
      - text: $\frac{KV}{K^2-DR}$
        why: 発電機の式 $V=E-RI_a$ を使っている。これでは負荷が重いほど速く回ることになる。
      - text: $\frac{V}{K(1+DR)}$
        why: トルクと電流の関係を $I_a=KT$ と逆にしている。正しくは $T=KI_a$ である。
  - id: series-motor-new-speed
    form: numeric
    difficulty: 3
    tags: [直流電動機の運転]
    needsPaper: true
    stem: 直流直巻電動機が端子電圧 600 V、電流 100 A、回転速度 $1100\ \mathrm{min^{-1}}$ で運転している。電機子と界磁巻線の抵抗の和は 0.5 Ω である。端子電圧を 400 V に下げ、負荷トルクを初めの 64% にしたときの回転速度に最も近いものはどれか。ただし、磁気飽和、電機子反作用、ブラシの電圧降下、鉄損及び機械損は無視する。
    given: { V_1: 600, I_1: 100, N_1: 1100, R: 0.5, V_2: 400, torquePercent: 64 }
    steps: |
      torqueRatio = torquePercent/100
      currentRatio = sqrt(torqueRatio)
      computeSpeed(V, I, fluxRatio) = N_1*(V - R*I)/(V_1 - R*I_1)/fluxRatio
    position: 3
    answer:
      text: $900\ \mathrm{min^{-1}}$
      value: computeSpeed(V_2, I_1*currentRatio, currentRatio)
      why: |
        トルク、電流、逆起電力、速度の順に求める。未飽和の直巻機ではトルクが電流の2乗に比例するから
        $$I_2=100\times\sqrt{0.64}=80\ \mathrm{A}$$
        であり、磁束も 0.8 倍になる。変更前後の逆起電力は
        $$E_1=600-0.5\times100=550\ \mathrm{V}$$
        $$E_2=400-0.5\times80=360\ \mathrm{V}$$
        速度は逆起電力に比例し、磁束に反比例する。
        $$N_2=1100\times\frac{360}{550}\times\frac{1}{0.8}=900\ \mathrm{min^{-1}}$$
        電圧を3分の2にしても速度がそこまで落ちないのは、負荷が軽くなって界磁が弱まるためである。
    wrong:
      - text: $576\ \mathrm{min^{-1}}$
        value: computeSpeed(V_2, I_1*currentRatio, 1/currentRatio)
        why: 磁束の比 0.8 を掛けている。速度は磁束に反比例するので、0.8 で割る。
      - text: $720\ \mathrm{min^{-1}}$
        value: computeSpeed(V_2, I_1*currentRatio, 1)
        why: 逆起電力の比だけで速度を求めている。直巻機では電流とともに磁束も 0.8 倍になる。
      - text: $1150\ \mathrm{min^{-1}}$
        value: computeSpeed(V_2, I_1*torqueRatio, torqueRatio)
        why: トルクが電流に比例するとして、電流を 64 A、磁束を 0.64 倍にしている。トルクは電流の2乗に比例する。
      - text: $1400\ \mathrm{min^{-1}}$
        value: computeSpeed(V_1, I_1*currentRatio, currentRatio)
        why: 変更後の逆起電力を 600 V から求めている。電圧を下げずに負荷だけ軽くした場合の速度である。
  - id: response-to-operating-changes
    form: concept
    difficulty: 2
    tags: [直流電動機の運転]
    needsPaper: false
    stem: 一定電圧の電源で運転する直流電動機の特性に関する記述として、**誤っている**ものはどれか。
    position: 2
    answer:
      text: 軽負荷の分巻電動機は、界磁巻線の温度が上がるにつれて回転速度が下がる。
      why: |
        界磁巻線の温度が上がると、回転速度は下がるのではなく**上がる**。銅の抵抗は温度とともに増えるので、一定電圧のもとでは界磁電流が減り、磁束 $\Phi$ が小さくなる。
        $$\omega=\frac{V-R_aI_a}{k\Phi}$$
        軽負荷では分子がほぼ $V$ のままで、分母だけが小さくなる。界磁抵抗器で弱め界磁にしたのと同じ結果である。
        温度上昇で速度を下げる向きに働くのは電機子巻線の抵抗 $R_a$ のほうで、どちらの巻線かによって効果が逆になる。
    wrong:
      - text: 分巻電動機は、電機子反作用が強いと負荷の増加で速度が上がり、不安定になることがある。
        why: この記述は正しい。磁束の減少の影響が抵抗降下を上回ると速度が上がる。巻数の少ない直巻の安定巻線で防ぐ。
      - text: 直巻電動機のトルクは、鉄心が十分に飽和する大電流域では電流にほぼ比例する。
        why: この記述は正しい。飽和すると磁束がほぼ一定になり、トルクは電流の2乗ではなく1乗に近い増え方になる。
      - text: 直巻電動機は、電源の正負を入れ替えても回転方向が変わらない。
        why: この記述は正しい。磁束と電機子電流がともに反転するので、その積であるトルクの向きは同じである。
      - text: 和動複巻電動機は、無負荷になっても直巻電動機のような過速度にならない。
        why: この記述は正しい。負荷電流がなくても分巻界磁の磁束が残り、無負荷速度がそれで決まる。
figures:
  speed-and-torque:
    alt: 電機子電流に対する速度とトルクの曲線。分巻は速度がほぼ一定でトルクが直線、直巻は速度がほぼ反比例で下がりトルクが2乗で増える。
    draw:
      - plot: [20, 20, 115, 140]
        x: [0, 1.5]
        y: [0, 2.4]
        xLabel: $I_a$
        yLabel: 速度
        draw:
          - { curve: '(1 - 0.06*x)/0.94', color: blue }
          - { curve: '(1 - 0.06*x)/(0.94*x)', domain: [0.3, 1.5], color: orange }
          - { note: [0.9, 1.95], text: 直巻, color: orange }
          - { note: [0.4, 0.8], text: 分巻, color: blue }
      - plot: [180, 20, 115, 140]
        x: [0, 1.5]
        y: [0, 2.4]
        xLabel: $I_a$
        yLabel: トルク
        draw:
          - { curve: 'x', color: blue }
          - { curve: 'x^2', color: orange }
          - { note: [1.05, 2], text: 直巻, color: orange }
          - { note: [0.36, 0.85], text: 分巻, color: blue }
