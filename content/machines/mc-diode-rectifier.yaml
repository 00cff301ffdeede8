title: ダイオード整流回路
figure: bridge-and-output
overview: |
  ダイオードは、アノードの電位がカソードより高いときに導通し、逆向きの電流を阻止する。1個で正の半周期だけを通すのが**半波整流**、4個のブリッジで負の半周期も折り返して使うのが**全波整流**である。
  直流電圧とは波形の**平均値**をいう。実効値 $V$ の正弦波の半周期分の面積は、横軸を位相角にとると $2\sqrt{2}V$ である。全波整流ではこの山が $\pi$ ごとに現れるので
  $$E_d=\frac{2\sqrt{2}}{\pi}V\fallingdotseq0.90V$$
  となる。抵抗負荷での値を、電源の周波数を $f$ としてまとめる。
  | 量 | 半波 | 全波 |
  | 平均値 | $0.45V$ | $0.90V$ |
  | 実効値 | $V/\sqrt{2}$ | $V$ |
  | 脈動の周波数 | $f$ | $2f$ |
  負荷と並列に**平滑コンデンサ**を入れると、軽負荷での出力は波高値 $\sqrt{2}V$ に近づく。
  誘導性の負荷では、電源が負になっても電流がすぐには止まらず、半波整流の出力に負の部分が現れる。負荷と並列に**環流ダイオード**を入れると電流がそちらへ移り、負の電圧が加わらなくなる。
  どの素子が導通しているかを区間ごとに決めて波形を描く手順は、二種のサイリスタ回路でも変わらない。
pitfalls:
  - 係数 0.45 と 0.90 は電源の実効値に掛ける。波高値に掛ける係数は $1/\pi$ と $2/\pi$ である。
  - 半波整流の実効値は全波の半分ではなく $1/\sqrt{2}$ 倍である。半分になるのは平均値と、抵抗の消費電力である。
example:
  problem: 実効値 200 V の交流を理想ダイオードの単相ブリッジで整流し、25 Ω の抵抗に加える。負荷電流の平均値と消費電力を求める。
  solution: |
    電圧の平均値は $0.90\times200=180\ \mathrm{V}$ なので
    $$I_d=\frac{180}{25}=7.2\ \mathrm{A}$$
    電力は実効値で求める。波形を折り返しても2乗は変わらず、実効値は 200 V のままである。
    $$P=\frac{200^2}{25}=1600\ \mathrm{W}$$
    平均値どうしの積（約 1.3 kW）との差は、脈動分による発熱である。
  given: { V: 200, R: 25 }
  results:
    - 2*sqrt(2)*V/pi/R
    - V^2/R
mnemonic:
  phrase: 半端はよごれ、全部くれ
  meaning: 単相整流の平均値は、「半」波が実効値の 0.45（よご）倍、「全」波が 0.90（くれ）倍である。
questions:
  - id: peak-reverse-voltage
    form: numeric
    difficulty: 1
    tags: [整流回路]
    needsPaper: false
    figure: capacitor-filter
    stem: 平滑コンデンサ $C$ をもつ図の半波整流回路を、実効値 100 V の正弦波電源につないだ。定常状態でダイオードDに加わる逆電圧の最大値に最も近いものはどれか。Dは理想的で、$C$ は十分に大きく、その電圧の脈動は無視できる。
    given: { V: 100 }
    steps: |
      V_m = sqrt(2)*V
      getReverseVoltage(theta) = V_m - V_m*sin(theta)
    position: 5
    answer:
      text: 283 V
      value: getReverseVoltage(findPeak(getReverseVoltage, pi, 2*pi))
      why: |
        コンデンサは電源の波高値まで充電され、その電圧を保つ。下側の線を基準にすると、Dのカソードは $+100\sqrt{2}\ \mathrm{V}$ のままである。
        一方、アノードの電位は電源とともに変わり、負の山では $-100\sqrt{2}\ \mathrm{V}$ まで下がる。逆電圧は両者の差である。
        $$V_R=100\sqrt{2}-(-100\sqrt{2})\fallingdotseq283\ \mathrm{V}$$
        コンデンサを付けると、ダイオードには抵抗負荷だけの場合の2倍の耐圧が必要になる。
    wrong:
      - text: 100 V
        value: V
        why: 電源の実効値をそのまま答えている。耐圧は瞬時値の最大で考え、コンデンサの電圧も加える。
      - text: 141 V
        value: V_m
        why: コンデンサがない場合の値である。ここでは電源が負の間も、カソード側に充電電圧が残っている。
      - text: 186 V
        value: V_m + V_m/pi
        why: コンデンサの電圧を半波整流の平均値 45 V としている。平滑コンデンサは波高値まで充電される。
      - text: 200 V
        value: 2*V
        why: 実効値を2倍している。充電電圧も電源の負の山も、大きさは実効値の $\sqrt{2}$ 倍である。
  - id: inductive-load-voltage
    form: blanks
    difficulty: 1
    tags: [整流回路]
    needsPaper: false
    figure: inductive-load
    stem: |
      誘導性負荷をもつ図の整流回路が、実効値 $V$ の正弦波電源で動作し、負荷電流は途切れずに流れている。電源電圧 $v$ が負の半周期に導通するダイオードは (ア) で、負荷電圧 $e_d$ の平均値は約 (イ) である。$\mathrm{D_2}$ を取り外すと、この平均値は (ウ) 。ダイオードは理想的とする。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) $\mathrm{D_2}$　(イ) $0.45V$　(ウ) 下がる
      why: |
        電源が負になると $\mathrm{D_2}$ が順方向になり、$L$ の電流は負荷と $\mathrm{D_2}$ の間を環流する。この間 $e_d$ は零で、$\mathrm{D_1}$ には逆電圧が加わる。$e_d$ は正の半波だけの波形だから
        $$E_d=\frac{\sqrt{2}}{\pi}V\fallingdotseq0.45V$$
        である。$\mathrm{D_2}$ がないと、$L$ の電流は零になるまで $\mathrm{D_1}$ と電源を通って流れ続ける。その間は電源の負の電圧が負荷に現れるので、平均値は下がる。
    wrong:
      - text: (ア) $\mathrm{D_1}$　(イ) $0.45V$　(ウ) 上がる
        why: 負の半周期にも $\mathrm{D_1}$ が導通するのは $\mathrm{D_2}$ がない場合である。そのとき延びる区間の電圧は負で、平均値を下げる。
      - text: (ア) $\mathrm{D_1}$　(イ) $0.90V$　(ウ) 下がる
        why: $\mathrm{D_2}$ が導通すると $\mathrm{D_1}$ は逆電圧でオフになる。$0.90V$ は負の半波も折り返す全波整流の値である。
      - text: (ア) $\mathrm{D_2}$　(イ) $0.45V$　(ウ) 変わらない
        why: 取り外しても変わらないのは抵抗だけの負荷の場合である。$L$ があると、負荷電圧に負の部分が現れる。
      - text: (ア) $\mathrm{D_2}$　(イ) $0.90V$　(ウ) 上がる
        why: 電流が連続でも、環流中の電圧は零なので全波整流にはならない。$\mathrm{D_2}$ は平均値の低下を防いでいる。
figures:
  bridge-and-output:
    alt: ダイオード4個の単相ブリッジと抵抗負荷の回路、及びその出力波形。正弦波の山が半周期ごとに並び、平均値は波高値の約64%の高さにある。
    draw:
      - { ac-source: [50, 105, 50, 55], label: '$V$', side: left }
      - { line: [50, 55, 120, 55] }
      - { line: [50, 105, 180, 105] }
      - { diode: [120, 55, 120, 10] }
      - { diode: [180, 55, 180, 10] }
      - { line: [120, 55, 120, 105] }
      - { line: [180, 55, 180, 105] }
      - { diode: [120, 150, 120, 105] }
      - { diode: [180, 150, 180, 105] }
      - { line: [120, 10, 245, 10] }
      - { line: [120, 150, 245, 150] }
      - { resistor: [245, 10, 245, 150], label: '$R$', side: left }
      - { arrow: [268, 115, 268, 45], label: '$e_d$', side: right, color: accent }
      - { dot: [120, 55] }
      - { dot: [180, 105] }
      - { dot: [180, 10] }
      - { dot: [180, 150] }
      - plot: [55, 195, 215, 75]
        x: [0, 9.8]
        y: [0, 1.15]
        xLabel: $\omega t$
        yLabel: $e_d$
        xTicks: [0, [3.1416, '$\pi$'], [6.2832, '$2\pi$']]
        yTicks: [[0.6366, '$E_d$'], [1, '$\sqrt{2}V$']]
        draw:
          - { curve: 'abs(sin(x))', domain: [0, 9.4248], fillTo: '0' }
          - { line: [0, 0.6366, 9.4248, 0.6366], dashed: true, weight: thin }
  capacitor-filter:
    alt: 交流電源からダイオードDを通して、並列のコンデンサCと抵抗Rに給電する回路。
    draw:
      - { ac-source: [60, 115, 60, 20], label: 100 V, side: left }
      - { diode: [60, 20, 175, 20], label: D, side: top }
      - { line: [175, 20, 255, 20] }
      - { capacitor: [175, 20, 175, 115], label: '$C$', side: left }
      - { resistor: [255, 20, 255, 115], label: '$R$', side: right }
      - { line: [60, 115, 255, 115] }
      - { dot: [175, 20] }
      - { dot: [175, 115] }
  inductive-load:
    alt: 交流電源からダイオードD1を通してLとRの直列負荷に給電する回路。負荷と並列に、カソードを上側にしたダイオードD2がある。
    draw:
      - { ac-source: [50, 140, 50, 20] }
      - { arrow: [25, 105, 25, 55], label: '$v$', side: left }
      - { diode: [50, 20, 150, 20], label: '$\mathrm{D_1}$', side: top }
      - { diode: [150, 140, 150, 20], label: '$\mathrm{D_2}$', side: left }
      - { line: [150, 20, 230, 20] }
      - { inductor: [230, 20, 230, 80], label: '$L$', side: left }
      - { resistor: [230, 80, 230, 140], label: '$R$', side: left }
      - { line: [50, 140, 230, 140] }
      - { arrow: [258, 130, 258, 30], label: '$e_d$', side: right, color: accent }
      - { dot: [150, 20] }
      - { dot: [150, 140] }
