title: 三巻線変圧器
basics: [mc-ideal-transformer, mc-transformer-polarity]
figure: star-circuit
overview: |
  一つの鉄心に三組の巻線をもつ変圧器を**三巻線変圧器**という。送電用ではY-Y-Δ結線が代表で、Δの三次巻線は第3調波電流の通路になるほか、調相設備や所内電源の接続に使われる。
  励磁電流と抵抗を無視すると、1相分は三つのリアクタンスを1点で結んだ**星形等価回路**で表せる。各枝の値は直接には測れないので、残る1巻線を開放した短絡試験を3通り行う。
  $$X_{12}=X_1+X_2$$
  $$X_{13}=X_1+X_3$$
  $$X_{23}=X_2+X_3$$
  初めの2式の和から第3式を引けば
  $$X_1=\frac{X_{12}+X_{13}-X_{23}}{2}$$
  となり、$X_2$、$X_3$ も同じ形で求まる。巻線ごとに定格容量が違うため、百分率の値は先に**同じ基準容量へ換算**しておく。
  枝の値は計算上の量であり、他の二つに挟まれて配置された巻線では、零に近い値や**負の値**になることがある。
  一次の電流は、二次と三次の電流を一次に換算したベクトル和である。三次にコンデンサをつなぐと、二次の負荷が求める遅れ無効電力をそこから供給でき、一次の電流と $X_1$ での電圧降下が減る。
pitfalls:
  - 枝のリアクタンスが負になっても計算の誤りではなく、静電容量があるわけでもない。符号を付けたまま回路計算に使う。
  - 三次を含む試験値は、三次の容量を基準に示されることがある。百分率インピーダンスは基準容量に比例するので、足し引きの前にそろえる。
example:
  problem: 100 MV·A 基準で $X_1$ が 12%、$X_2$ が $-1\%$、$X_3$ が 10% の三巻線変圧器がある。一次側には 3%、二次側には 11%（同じ基準）のリアクタンスをもつ電源がつながる。三次端子の三相短絡容量を求める。
  solution: |
    星形の中心から電源側を見ると、一次側は 15%、二次側は 10% で、両者は並列になる。これに $X_3$ が直列に入る。
    $$X=\frac{15\times10}{15+10}+10=16\%$$
    $$S=100\times\frac{100}{16}=625\ \mathrm{MV\cdot A}$$
    容量の小さい三次巻線に、両側からの短絡電流が集まる。
  given: { S: 100, X_1: 12, X_2: -1, X_3: 10, X_a: 3, X_b: 11 }
  results:
    - parallel(X_1 + X_a, X_2 + X_b) + X_3
    - S*100/(parallel(X_1 + X_a, X_2 + X_b) + X_3)
mnemonic:
  phrase: 身内は足して、他人は引いて、仲よく半分こ
  meaning: 求める巻線の番号を含む二つの試験値（身内）を足し、含まない一つ（他人）を引いて2で割ると、星形等価回路の枝の値になる。
questions:
  - id: secondary-branch-reactance
    form: numeric
    difficulty: 2
    tags: [変圧器の並行運転・多巻線]
    needsPaper: true
    figure: star-circuit
    stem: |
      三巻線変圧器の二つの巻線間のリアクタンスを、残りの巻線を開放して測り、次の値を得た。
      | 巻線 | 測定値 | 基準容量 |
      | 一次・二次間 | 15% | 100 MV·A |
      | 一次・三次間 | 7.8% | 30 MV·A |
      | 二次・三次間 | 2.4% | 30 MV·A |
      図の等価回路の $X_2$ を 100 MV·A 基準で表した値はどれか。抵抗と励磁電流は無視する。
    given: { X_12: 15, X_13: 7.8, X_23: 2.4, S: 100, S_3: 30 }
    steps: |
      branches = lusolve([[1, 1, 0], [1, 0, 1], [0, 1, 1]], [X_12, X_13*S/S_3, X_23*S/S_3])
    position: 2
    answer:
      text: $-1.5\%$
      value: branches[2, 1]
      why: |
        まず、三次を含む二つの値を 100 MV·A 基準に直す。
        $$X_{13}=7.8\times\frac{100}{30}=26\%$$
        $$X_{23}=2.4\times\frac{100}{30}=8\%$$
        測定値は二つの枝の和だから、$X_{12}+X_{23}$ から $X_{13}$ を引くと $2X_2$ が残る。
        $$X_2=\frac{15+8-26}{2}=-1.5\%$$
        同様に $X_1=16.5\%$、$X_3=9.5\%$ で、$X_1+X_2$ は測定値の 15% に戻る。端子から測れるのは二つの枝の和だけなので、一つの枝が負でも矛盾はない。
    wrong:
      - text: $-3.0\%$
        value: 2*branches[2, 1]
        why: $15+8-26$ のままで、2で割っていない。この和には $X_2$ が2回含まれる。
      - text: $4.8\%$
        value: (X_12 + X_23 - X_13)/2
        why: 基準容量の異なる測定値を、換算せずにそのまま足し引きしている。
      - text: $9.5\%$
        value: branches[3, 1]
        why: 一次・二次間の値を引いており、これは $X_3$ である。引くのは二次を含まない一次・三次間の値である。
      - text: $16.5\%$
        value: branches[1, 1]
        why: 二次・三次間の値を引く $X_1$ の式を、そのまま使っている。
  - id: maximum-load-with-capacitor
    form: numeric
    difficulty: 2
    tags: [変圧器の並行運転・多巻線]
    needsPaper: true
    figure: substation
    stem: 一次の線間電圧が 154 kV の三相三巻線変圧器で、図のように二次から遅れ力率 0.8 の負荷に供給し、三次では電力用コンデンサが 20 Mvar の進相無効電力をとっている。力率を変えずに負荷を増やすとき、一次の線電流が 375 A を超えない範囲で供給できる最大の有効電力に最も近いものはどれか。二次巻線の容量には余裕があり、変圧器のインピーダンスと励磁電流は無視する。
    given: { V: 154, I_1: 375, powerFactor: 0.8, Q_c: 20 }
    steps: |
      S_1 = sqrt(3)*V*I_1/1000
      getLoadPower(P) = P*(1 + j*tan(acos(powerFactor)))
      getOverloadWithCapacitor(P) = abs(getLoadPower(P) - j*Q_c) - S_1
      getOverloadWithReactor(P) = abs(getLoadPower(P) + j*Q_c) - S_1
    position: 4
    answer:
      text: 88.6 MW
      value: findRoot(getOverloadWithCapacitor, 0, S_1)
      why: |
        一次が受け持てる皮相電力は
        $$\sqrt{3}\times154\times0.375\fallingdotseq100\ \mathrm{MV\cdot A}$$
        である。負荷の皮相電力を $S$ [MV·A] とすると、一次の有効電力は $0.8S$、遅れ無効電力はコンデンサが賄う分を引いた $0.6S-20$ になる。
        $$(0.8S)^2+(0.6S-20)^2=100^2$$
        $$S^2-24S-9600=0$$
        $$S=12+\sqrt{12^2+9600}\fallingdotseq110.7$$
        有効電力はその 0.8 倍の 88.6 MW である。コンデンサで軽くなるのは一次巻線だけで、二次巻線には一次より大きい 110.7 MV·A が通る。
    wrong:
      - text: 64.0 MW
        value: (S_1 - Q_c)*powerFactor
        why: 二次と三次の皮相電力を大きさのまま足して 100 MV·A とおいている。有効分と無効分に分けて合成する。
      - text: 69.4 MW
        value: findRoot(getOverloadWithReactor, 0, S_1)
        why: 負荷の遅れ無効電力に 20 Mvar を足している。これは三次に分路リアクトルをつないだ場合である。
      - text: 80.0 MW
        value: S_1*powerFactor
        why: 一次の力率も 0.8 としている。コンデンサが無効電力の一部を賄うので、一次の力率は負荷より高い。
      - text: 96.0 MW
        value: (S_1 + Q_c)*powerFactor
        why: 負荷の皮相電力から 20 Mvar を直接引いて 100 MV·A とおいている。コンデンサが打ち消すのは無効分である。
  - id: secondary-voltage-rise
    form: numeric
    difficulty: 3
    tags: [変圧器の並行運転・多巻線, 変圧器の特性]
    needsPaper: true
    figure: star-circuit
    stem: 星形等価回路が図で表される三巻線変圧器があり、100 MV·A 基準で $X_1=16\%$、$X_2=-3\%$、$X_3=9\%$ である。一次を定格電圧に保ち、二次は無負荷のまま、定格電圧で 25 Mvar の電力用コンデンサを三次に投入した。二次の端子電圧は投入前より何%上がるか。最も近いものを選べ。コンデンサのリアクタンスは一定とし、抵抗と励磁電流は無視する。
    given: { S: 100, X_1: 16, X_2: -3, X_3: 9, Q_c: 25 }
    steps: |
      I = 1/(j*(X_1 + X_3)/100 - j*S/Q_c)
      getVoltageRise(X) = 100*(abs(1 - j*X/100*I) - 1)
    position: 4
    answer:
      text: 4.3%
      value: getVoltageRise(X_1)
      why: |
        単位法で表すと、コンデンサのリアクタンスは $100/25=4$ p.u. である。電流は $X_1$、$X_3$、コンデンサを直列に流れる。
        $$\dot{I}=\frac{1}{j(0.16+0.09-4)}\fallingdotseq j0.267$$
        二次は無負荷で $X_2$ に電圧降下がないため、二次端子には星形の中心の電圧がそのまま現れる。
        $$\dot{V}_2=1-j0.16\times j0.267\fallingdotseq1.043$$
        投入前は 1 p.u. なので、上昇は 4.3% である。三次の調相設備は、共通の枝 $X_1$ の電圧降下を変えることで二次の電圧を調整する。
    wrong:
      - text: 1.6%
        value: getVoltageRise(X_2 + X_3)
        why: 二次・三次間のリアクタンス 6% に電流を掛けている。電圧が固定されているのは一次なので、一次からたどる。
      - text: 2.4%
        value: getVoltageRise(X_3)
        why: $X_3$ での上昇分であり、三次端子と二次端子の電圧の差に当たる。
      - text: 3.5%
        value: getVoltageRise(X_1 + X_2)
        why: 一次・二次間のリアクタンス 13% に電流を掛けている。コンデンサの電流は $X_2$ を通らない。
      - text: 6.7%
        value: getVoltageRise(X_1 + X_3)
        why: 三次端子の電圧上昇である。$X_3$ での上昇分は二次端子には現れない。
figures:
  star-circuit:
    alt: 一次、二次、三次の各端子から、リアクタンスX1、X2、X3を通って中心の1点につながる星形等価回路。
    draw:
      - { inductor: [40, 65, 140, 65], label: '$X_1$', side: top }
      - { line: [165, 25, 140, 65, 165, 105] }
      - { inductor: [165, 25, 255, 25], label: '$X_2$', side: top }
      - { inductor: [165, 105, 255, 105], label: '$X_3$', side: top }
      - { dot: [140, 65] }
      - { terminal: [40, 65], label: 一次, side: left }
      - { terminal: [255, 25], label: 二次, side: right }
      - { terminal: [255, 105], label: 三次, side: right }
  substation:
    alt: 154 kVの母線に三巻線変圧器の一次をつなぎ、二次に負荷、三次に電力用コンデンサをつないだ単線図。
    draw:
      - { line: [30, 25, 30, 75], weight: thick }
      - { note: [30, 11], text: 154 kV }
      - { line: [30, 50, 112, 50], label: 一次, side: top, labelAt: 0.65 }
      - { circle: [130, 50, 18] }
      - { circle: [154, 50, 18] }
      - { circle: [142, 71, 18] }
      - { arrow: [172, 50, 255, 50], label: 二次, side: top, labelAt: 0.35 }
      - { note: [276, 50], text: 負荷 }
      - { line: [142, 89, 142, 110], label: 三次, side: left, labelAt: 0.7 }
      - { capacitor: [142, 110, 142, 145], label: 電力用コンデンサ, side: right }
