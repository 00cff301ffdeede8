title: 変圧器の並行運転
basics: [mc-ideal-transformer, mc-transformer-polarity]
prerequisites: [mc-voltage-regulation, mc-phase-displacement]
overview: |
  ## 並行運転の条件
  複数の変圧器の一次どうし、二次どうしを並列につないで使うことを**並行運転**（並列運転）という。負荷の増加に増設で応じられ、軽負荷時には台数を減らして鉄損を省ける。一方、合成のインピーダンスが下がるので、二次側の短絡電流は増える。
  無負荷で変圧器の間に電流が流れず、負荷時には容量に比例した電流を同じ位相で分担するのが理想である。そのために次のものをそろえる。%Zは**百分率短絡インピーダンス**（%短絡インピーダンス）である。
  | そろえるもの | 違うとどうなるか |
  | 極性（三相は相回転と角変位も） | 過大な循環電流 |
  | 変圧比と定格電圧 | 無負荷でも循環電流 |
  | 自己容量基準の%Z | 分担が容量比からずれる |
  | 巻線抵抗と漏れリアクタンスの比 | 電流に位相差 |
  **相回転**（相順）は、三相の電圧が最大になる順序である。角変位は一次と二次の電圧の位相差で、0° どうしのΔ-ΔとY-Y、30° の向きをそろえたΔ-YとY-Δは組み合わせられる。Δ-ΔとΔ-Yは、どうつないでも位相が合わない。初めて並列にする前には、つなぐ端子の間の電圧がほぼ零であることを確かめる（**検相**）。大きさ $V$ の二つの電圧の位相が $\delta$ ずれていると、その差は $2V\sin(\delta/2)$ になり、30° でも $V$ の約 0.52 倍に達する。
  ## 循環電流
  二次側に換算すると、変圧器A、Bは、起電力 $\dot{E}_A$、$\dot{E}_B$ と漏れインピーダンス $\dot{Z}_A$、$\dot{Z}_B$ の直列回路になる。
  ![二次側に換算した並行運転の回路](circulating-path)
  負荷電流を $\dot{I}$、Aの電流を $\dot{I}_A$ とする。端子電圧は共通だから
  $$\dot{E}_A-\dot{Z}_A\dot{I}_A=\dot{E}_B-\dot{Z}_B(\dot{I}-\dot{I}_A)$$
  であり、これを $\dot{I}_A$ について解く。
  $$\dot{I}_A=\frac{\dot{Z}_B}{\dot{Z}_A+\dot{Z}_B}\dot{I}+\dot{I}_c$$
  $$\dot{I}_c=\frac{\dot{E}_A-\dot{E}_B}{\dot{Z}_A+\dot{Z}_B}$$
  $\dot{I}_c$ は負荷に関係なく2台の間を回る**循環電流**（横流）である。漏れインピーダンスは小さいので、わずかな電圧の差でも大きな値になり、損失を増やす。
  ## 負荷の分担
  起電力が等しければ、電流はオーム値のインピーダンスの逆比に分かれる。銘板の%Zは各器の定格容量を基準にした値（**自己容量基準**）なので、共通の**基準容量**での値に直してから逆比をとる。%Zは基準容量に比例する。
  定格容量を $S_A$、$S_B$、自己容量基準の%Zを $z_A$、$z_B$ とすれば、分担の比は $S_A/z_A$ 対 $S_B/z_B$ になる。$z_A=z_B$ なら容量に比例し、2台は同じ負荷率で働く。違えば $z$ の小さいほうが先に定格に達し、合計容量までは使えない。
  巻線抵抗 $r$ と漏れリアクタンス $x$ の比で決まる角 $\tan^{-1}(x/r)$ を**インピーダンス角**という。これが2台で違うと、電流の位相がその差だけずれる。負荷電流は2台の電流のベクトル和なので大きさの和より小さくなり、同じ負荷でも銅損が増える。
formulas:
  - name: 並行運転する変圧器の負荷分担
    tex: P_A=\frac{S_A/z_A}{S_A/z_A+S_B/z_B}P
    note: $P$ は全負荷、$S_A$、$S_B$ は定格容量、$z_A$、$z_B$ は自己容量基準の%Z。変圧比とインピーダンス角が等しいときに成り立つ。
  - name: 並行運転の循環電流
    tex: \dot{I}_c=\frac{\dot{E}_A-\dot{E}_B}{\dot{Z}_A+\dot{Z}_B}
    note: $\dot{E}_A$、$\dot{E}_B$ は無負荷の二次電圧、$\dot{Z}_A$、$\dot{Z}_B$ は二次換算の漏れインピーダンス（1相分）。
pitfalls:
  - 銘板の%Zは自己容量基準である。容量の違う変圧器では、そのまま逆比をとっても分担の比にならない。
  - 循環電流は2台のインピーダンスを直列に通る。並列の合成値を使うのは、負荷側から見た電圧降下や短絡電流を求めるときである。
example:
  problem: 無負荷の二次電圧が 215 V の単相変圧器Aと 210 V のBを、同じ極性で並列にした。二次換算の漏れリアクタンスはAが 0.02 Ω、Bが 0.03 Ω で、抵抗は無視する。無負荷での循環電流と端子電圧を求める。
  solution: |
    起電力の差が、直列になった二つのリアクタンスに加わる。
    $$I_c=\frac{215-210}{0.02+0.03}=100\ \mathrm{A}$$
    電流は起電力より 90° 遅れるので、Aの電圧降下は起電力と同相になる。
    $$V=215-0.02\times100=213\ \mathrm{V}$$
    わずかなタップの違いでも、大きな電流が巻線を加熱する。
  given: { E_A: 215, E_B: 210, X_A: 0.02, X_B: 0.03 }
  results:
    - (E_A - E_B)/(X_A + X_B)
    - (E_A/X_A + E_B/X_B)*parallel(X_A, X_B)
questions:
  - id: maximum-total-load
    form: numeric
    difficulty: 1
    tags: [変圧器の並行運転・多巻線]
    needsPaper: true
    stem: 定格容量 10 MV·A、百分率インピーダンス 6% の変圧器Aと、20 MV·A、8% の変圧器B（いずれも自己容量基準）を並行運転する。どちらも過負荷にせずに供給できる最大の負荷はどれか。定格電圧、変圧比及び抵抗とリアクタンスの比は2台で等しい。
    given: { S_A: 10, z_A: 6, S_B: 20, z_B: 8 }
    steps: |
      share_A = (z_B/S_B)/(z_A/S_A + z_B/S_B)
    position: 4
    answer:
      text: 25.0 MV·A
      value: min(S_A/share_A, S_B/(1 - share_A))
      why: |
        並列の2台は内部の電圧降下が等しい。降下が 6% になったときAは定格に達するが、Bは定格の $6/8$ しか流していない。これが限度になる。
        $$S=10+20\times\frac{6}{8}=25\ \mathrm{MV\cdot A}$$
        基準容量をそろえて確かめる。20 MV·A 基準ではAが 12%、Bが 8% なので、分担は逆比の2対3である。25 MV·A はAに 10 MV·A、Bに 15 MV·A と分かれ、Bには 5 MV·A の余力が残る。
    wrong:
      - text: 15.0 MV·A
        value: S_B*z_A/z_B
        why: Aが定格に達したときのBの分担である。Aの 10 MV·A を加えていない。
      - text: 17.5 MV·A
        value: S_A*(z_A + z_B)/z_B
        why: 基準容量をそろえずに、AとBの分担を8対6としている。容量の大きいBのほうが多く分担する。
      - text: 22.5 MV·A
        value: (S_A + S_B)*z_A/z_B
        why: 合計容量に $6/8$ を掛けている。この割合に抑えられるのはBだけで、Aは定格まで使える。
      - text: 30.0 MV·A
        value: S_A + S_B
        why: 定格容量の和まで使えるのは自己容量基準の%Zが等しい場合である。この負荷ではAが 12 MV·A になる。
  - id: current-with-unequal-taps
    form: symbolic
    difficulty: 3
    tags: [変圧器の並行運転・多巻線]
    needsPaper: true
    figure: unequal-taps
    stem: タップの異なる単相変圧器A、Bが並行運転しており、二次側に換算した等価回路は図のようになる。起電力は同相で大きさがそれぞれ $E+\Delta E$ と $E$、漏れリアクタンスは $X$ と $2X$ である。負荷電流の大きさが $I$ で、その位相が起電力と同じとき、Aの電流の大きさ $I_A$ を表す式はどれか。
    given: { E: 9.3, DeltaE: 0.7, X: 0.45, I: 2.6 }
    steps: |
      currents = lusolve([[j*X, -j*2*X], [1, 1]], [(E + DeltaE) - E, I])
    position: 1
    answer:
      text: $\frac{1}{3}\sqrt{4I^2+\left(\frac{\Delta E}{X}\right)^2}$
      value: abs(currents[1, 1])
      why: |
        起電力を位相の基準にとる。Bの電流は $I-\dot{I}_A$ で、2台の端子電圧は等しいから、起電力の差は電圧降下の差に等しい。
        $$\Delta E=jX\dot{I}_A-j2X(I-\dot{I}_A)$$
        $$j3X\dot{I}_A=j2XI+\Delta E$$
        $$\dot{I}_A=\frac{2I}{3}-j\frac{\Delta E}{3X}$$
        第1項はリアクタンスの逆比で分けた負荷電流、第2項は起電力より 90° 遅れる循環電流である。両者は直交するので、2乗和の平方根が大きさになる。
        $I=0$ とおけば循環電流 $\Delta E/(3X)$ だけが残る。
    wrong:
      - text: $\frac{1}{3}\sqrt{I^2+\left(\frac{\Delta E}{X}\right)^2}$
        value: abs(currents[2, 1])
        why: Bの電流の大きさである。負荷電流は、リアクタンスの小さいAのほうに3分の2が流れる。
      - text: $\frac{1}{3}\left(2I+\frac{\Delta E}{X}\right)$
        why: 分担分と循環電流を同相として足している。循環電流はリアクタンスを流れるので 90° 遅れる。
      - text: $\frac{1}{3}\left(I+\frac{\Delta E}{X}\right)$
        why: 負荷電流をリアクタンスに比例させて分け、さらに循環電流との位相差を無視している。
      - text: $\sqrt{\left(\frac{I}{2}\right)^2+\left(\frac{\Delta E}{3X}\right)^2}$
        why: 循環電流は合っているが、負荷電流を2台で半分ずつとしている。分担はリアクタンスの逆比になる。
  - id: impedance-angle-and-connection
    form: blanks
    difficulty: 2
    tags: [変圧器の並行運転・多巻線, 変圧器の結線]
    needsPaper: false
    related: [mc-phase-displacement]
    stem: |
      定格、変圧比及び百分率インピーダンスの大きさが等しく、抵抗とリアクタンスの比だけが異なる2台の変圧器を並行運転すると、(ア) が生じる。負荷電流の大きさは、2台の電流の大きさの和 (イ) 。また、三相では結線にも条件があり、Δ-Δ結線の変圧器と並行運転できるのは (ウ) 結線の変圧器である。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 分担電流の位相差　(イ) より小さい　(ウ) Y-Y
      why: |
        変圧比が等しいので起電力に差はなく、無負荷では電流が循環しない。負荷時は電圧降下が共通で
        $$\dot{Z}_A\dot{I}_A=\dot{Z}_B\dot{I}_B$$
        が成り立つ。インピーダンスの大きさが同じで角度が $\delta$ だけ違えば、電流も大きさが同じで位相が $\delta$ ずれる。ベクトル和は大きさの和の $\cos(\delta/2)$ 倍となり、2台が定格電流に達しても合計容量までは供給できない。
        三相では角変位の一致が必要で、0° のΔ-Δと組めるのは同じ 0° のY-Yである。
    wrong:
      - text: (ア) 無負荷時の循環電流　(イ) より小さい　(ウ) Δ-Y
        why: 無負荷で電流が循環するのは起電力に差があるときである。Δ-Yは角変位が 30° で、Δ-Δとは合わない。
      - text: (ア) 分担電流の位相差　(イ) に等しい　(ウ) Y-Δ
        why: 位相の違う電流の和は、大きさの和に届かない。Y-Δは二次がΔでも、電圧の位相が 30° ずれる。
      - text: (ア) 無負荷時の循環電流　(イ) に等しい　(ウ) Y-Y
        why: 変圧比が同じなら無負荷の循環電流はない。大きさの和に等しくなるのは、インピーダンス角もそろう場合である。
      - text: (ア) 無負荷時の循環電流　(イ) より小さい　(ウ) Y-Y
        why: 無負荷時の循環電流は、変圧比や角変位の違いから生じる。インピーダンスの違いは、負荷をかけて初めて影響する。
terms:
  - id: circulating-current
    core: true
    sentence: タップの位置が異なる2台の変圧器を並列にしたとき、無負荷でも両方の二次巻線を通って流れる電流を [[1]] という。
    answer: 循環電流
    aliases: [横流]
    distractors: [磁化電流, 同期化電流, 励磁突入電流, 鉄損電流]
  - id: phase-sequence
    sentence: 三相の各電圧が最大になる順序を [[1]] といい、三相変圧器の並行運転ではこれを一致させる必要がある。
    answer: 相回転
    aliases: [相順, 相回転方向]
    distractors: [角変位, 極性, 相変換, 転位]
  - id: impedance-angle
    sentence: 無負荷の二次電圧が大きさも位相も等しい2台の変圧器でも、[[1]] が異なると、並行運転で分担する電流に位相差が生じる。
    answer: インピーダンス角
    distractors: [飽和磁束密度, 占積率, 基準容量, サージインピーダンス]
    note: 巻線抵抗と漏れリアクタンスの比で決まる角である。
figures:
  circulating-path:
    alt: 起電力と漏れインピーダンスの直列回路で表した変圧器AとBが、負荷に並列につながる。循環電流はAから出てBを逆向きに通る。
    draw:
      - { ac-source: [50, 160, 50, 95], label: '$\dot{E}_A$', side: left }
      - { resistor: [50, 95, 50, 20], label: '$\dot{Z}_A$', side: left }
      - { ac-source: [160, 160, 160, 95], label: '$\dot{E}_B$', side: right }
      - { resistor: [160, 95, 160, 20], label: '$\dot{Z}_B$', side: right }
      - { line: [50, 20, 265, 20] }
      - { line: [50, 160, 265, 160] }
      - { resistor: [265, 20, 265, 160], label: 負荷, side: right }
      - { dot: [160, 20] }
      - { dot: [160, 160] }
      - { arc: [105, 90, 26, 220, -40], head: end, color: accent, weight: normal }
      - { note: [105, 90], text: '$\dot{I}_c$', color: accent }
      - { arrow: [195, 9, 235, 9], label: '$\dot{I}$', side: top, color: blue }
  unequal-taps:
    alt: 起電力E＋ΔEとリアクタンスXの枝A、起電力Eとリアクタンス2Xの枝Bが並列になり、負荷へ電流Iを流す回路。
    draw:
      - { ac-source: [80, 160, 80, 95], label: '$E+\Delta E$', side: left }
      - { inductor: [80, 20, 80, 95], label: '$X$', side: right }
      - { ac-source: [170, 160, 170, 95], label: '$E$', side: left }
      - { inductor: [170, 20, 170, 95], label: '$2X$', side: right }
      - { line: [80, 20, 265, 20] }
      - { line: [80, 160, 265, 160] }
      - { resistor: [265, 20, 265, 160], label: 負荷, side: right }
      - { dot: [170, 20] }
      - { dot: [170, 160] }
      - { arrow: [65, 76, 65, 38], label: '$I_A$', side: left, color: accent }
      - { arrow: [200, 9, 240, 9], label: '$I$', side: top }
      - { note: [80, 175], text: A }
      - { note: [170, 175], text: B }
