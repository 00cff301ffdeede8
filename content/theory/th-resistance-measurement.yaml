title: 低抵抗・高抵抗・接地抵抗の測定
basics: [th-ohms-law, th-kirchhoff]
figure: four-terminal
overview: |
  中程度の抵抗は、対辺の抵抗の積が等しいとき検流計が振れなくなる**ホイートストンブリッジ**で精密に測れる。抵抗が極端に低いか高いときは、測りたくない抵抗が混ざるので、それを除く工夫が要る。
  **低抵抗**では、リード線の抵抗や接触抵抗が直列に加わる。図の**四端子法**は電流を流す端子と電圧を取り出す端子を分ける。電圧計の線には電流がほとんど流れないので、その線の電圧降下を無視できる。**ケルビンダブルブリッジ**は比例辺を二組もち、両方の比を等しくすると、未知抵抗と標準抵抗を結ぶ導線の抵抗が平衡条件から消える。
  **高抵抗**では、絶縁物の表面を伝わる漏れ電流が並列に加わる。**ガード電極**でこの電流を受け止め、電流計を通さずに電源へ戻す。
  **接地抵抗**は、電極と十分に遠い大地との間の抵抗なので、**補助電極**を二つ使って測る。電位降下法では、遠方の電流電極との間に電流を流し、途中の電位分布が平らな位置に打った電位電極との間の電圧を、その電流で割る。三つの電極の二つずつの間の抵抗を測り、連立方程式で求める方法もある。いずれも、土壌の**分極作用**を避けるため交流を用いる。
pitfalls:
  - 四端子法の電圧端子は電流端子の内側にとる。外側のリード線から電圧を取ると、電流端子の接触抵抗まで測ってしまう。
  - ダブルブリッジで導線の抵抗が消えるのは、二組の比が等しいときである。比のずれによる誤差は導線の抵抗が大きいほど増えるので、導線は太く短くする。
example:
  problem: ホイートストンブリッジで、未知抵抗に隣り合う二辺が 10 Ω と 62 Ω、向かい合う辺が 1000 Ω のとき平衡した。未知抵抗をつなぐリード線と接触部の抵抗は合計 0.02 Ω である。未知抵抗と、補正しない場合の誤差率を求める。
  solution: |
    対辺の積が等しいことから、未知の辺全体の抵抗が分かる。
    $$\frac{10\times62}{1000}=0.62\ \Omega$$
    リード線などの分を引くと、未知抵抗は 0.60 Ω である。補正しない場合の誤差率は
    $$\frac{0.02}{0.60}\times100\fallingdotseq3.3\ \%$$
    となり、未知抵抗が低いほど大きくなる。
  given: { P: 10, S: 62, Q: 1000, r: 0.02 }
  results:
    - P*S/Q - r
    - r/(P*S/Q - r)*100
questions:
  - id: double-bridge-ratio-mismatch
    form: symbolic
    difficulty: 3
    tags: [ブリッジと抵抗測定]
    needsPaper: true
    figure: double-bridge
    stem: ケルビンダブルブリッジを図に示す。$S$ は標準抵抗、$r$ は未知抵抗 $X$ と $S$ を結ぶ導線の抵抗である。外側の比例辺は $P=Q$ であるが、内側の比例辺 $p$ と $q$ は等しくない。この状態で検流計Gの電流が零になったとき、$X$ を表す式はどれか。
    given: { S: 1.9, p: 1.2, q: 2.7, r: 0.8 }
    steps: |
      innerCurrent = parallel(r, p + q)/(p + q)
      detectorVoltage(X) = (X + parallel(r, p + q) + S)/2 - (S + q*innerCurrent)
    position: 3
    answer:
      text: $S+\frac{(q-p)r}{p+q+r}$
      value: findRoot(detectorVoltage, 0, 20)
      why: |
        Gに電流が流れないとき、$X$ と $S$ には同じ電流 $I$ が流れる。その途中で $p$ と $q$ の側へ分かれる電流は
        $$i=\frac{r}{p+q+r}I$$
        である。$P=Q$ なのでGの上端は全電圧を二等分する電位にあり、Gの下端から左右の端までの電圧降下も等しい。
        $$XI+pi=SI+qi$$
        $i$ を代入して $I$ で割る。
        $$X=S+\frac{(q-p)r}{p+q+r}$$
        内側の比も外側と同じ $p=q$ にすれば第2項が消え、導線の抵抗によらず $X=S$ となる。
    wrong:
      - text: $S+\frac{qr}{p+q+r}$
        why: $q$ の電圧降下を $S$ の側に加えただけで、$X$ の側に加わる $p$ の電圧降下を落としている。
      - text: $S-\frac{(p+q)r}{p+q+r}$
        why: $r$ と $p+q$ の並列抵抗を、まとめて $X$ の側に含めている。この部分の電圧は、$p$ と $q$ の比で両側に分かれる。
      - text: $S+q-p$
        why: $X$ の電流がそのまま $p$ と $q$ を流れるとしている。導線 $r$ が外れている場合の平衡条件である。
      - text: $S+\frac{(p-q)r}{p+q+r}$
        why: $p$ と $q$ の電圧降下を逆の側に加えて、$XI+qi=SI+pi$ としている。$X$ の側にあるのは $p$ である。
  - id: three-electrode-grounding
    form: numeric
    difficulty: 1
    tags: [ブリッジと抵抗測定]
    needsPaper: false
    stem: 接地極Aと二つの補助接地極B、Cを互いに十分離して設け、二極ずつの間の抵抗を交流で測ると、AB間が 68 Ω、BC間が 110 Ω、CA間が 74 Ω であった。Aの接地抵抗に最も近いものはどれか。リード線の抵抗は無視する。
    given: { R_AB: 68, R_BC: 110, R_CA: 74 }
    steps: |
      resistances = lusolve([[1, 1, 0], [0, 1, 1], [1, 0, 1]], [R_AB, R_BC, R_CA])
    position: 1
    answer:
      text: 16 Ω
      value: resistances[1, 1]
      why: |
        接地抵抗の大部分は電極のすぐ近くの土壌で生じるので、十分に離れた二極の間の抵抗は、それぞれの接地抵抗の和になる。
        $$R_A+R_B=68$$
        $$R_B+R_C=110$$
        $$R_C+R_A=74$$
        Aを含む二つの式を足し、Aを含まない式を引くと $2R_A$ が残る。
        $$R_A=\frac{68+74-110}{2}=16\ \Omega$$
        このときBは 52 Ω、Cは 58 Ω で、和は確かに 110 Ω になる。
    wrong:
      - text: 32 Ω
        value: R_AB + R_CA - R_BC
        why: $68+74-110$ にはAの接地抵抗が2回含まれている。2で割るのを忘れた値である。
      - text: 52 Ω
        value: resistances[2, 1]
        why: AB間とBC間の和からCA間を引いて2で割っている。これは補助接地極Bの接地抵抗である。
      - text: 71 Ω
        value: (R_AB + R_CA)/2
        why: Aを含む二つの測定値を平均している。補助接地極の抵抗が除かれずに残っている。
      - text: 126 Ω
        value: (R_AB + R_BC + R_CA)/2
        why: 三つの測定値の和の半分で、三極の接地抵抗の合計である。ここからBC間の 110 Ω を引く。
  - id: ring-electrode-connection
    form: blanks
    difficulty: 2
    tags: [ブリッジと抵抗測定]
    needsPaper: false
    figure: insulation-sample
    stem: |
      絶縁板の体積抵抗を、図の回路で電源電圧と電流計の指示の比から求める。主電極を取り囲む環状電極をどこにもつながないと、表面の漏れ電流のために測定値は真の値より (ア) なる。この誤差を除くには、環状電極を点 (イ) につなぐ。
      空欄に当てはまる組合せはどれか。電流計の電圧降下は十分に小さい。
    position: 2
    answer:
      text: (ア) 小さく　(イ) b
      why: |
        環状電極をつながないと、対向電極から板の縁を回って表面を伝わる電流も主電極に入る。電流計は内部を通る電流との和を指すので、電圧を電流で割った測定値は小さくなる。
        環状電極を電流計の電源側の点bにつなぐと、表面の電流は環状電極に集められ、電流計を通らずに電源へ戻る。しかも環状電極と主電極はほぼ同電位になるので、両者の間の表面には電流が流れない。こうして電流計は、板の内部を通って主電極に達する電流を測る。これがガード電極の働きである。
    wrong:
      - text: (ア) 小さく　(イ) a
        why: 点aにつなぐと環状電極は主電極の一部になり、集めた漏れ電流がそのまま電流計を通る。
      - text: (ア) 小さく　(イ) c
        why: 点cにつなぐと、環状電極と主電極の狭い隙間に電源電圧が加わり、電流計に入る漏れ電流はかえって増える。
      - text: (ア) 大きく　(イ) a
        why: 漏れ電流が加わると指示が増え、抵抗は小さく求まる。また、点aでは漏れ電流が電流計を迂回できない。
      - text: (ア) 大きく　(イ) b
        why: つなぐ点は合っているが、表面の抵抗を直列に加わるものとみている。表面の経路は体積抵抗と並列である。
figures:
  four-terminal:
    alt: 四端子法の回路。電流源からリード線の抵抗を通して未知抵抗Xに電流Iを流し、その内側の電圧端子から別のリード線で電圧計につなぐ。
    draw:
      - { current-source: [280, 20, 30, 20], label: '$I$', side: top }
      - { resistor: [30, 20, 30, 95], label: 'リード線<br>の抵抗', side: right, small: true }
      - { resistor: [280, 20, 280, 95] }
      - { line: [30, 95, 105, 95] }
      - { resistor: [105, 95, 205, 95], label: '$X$', side: top, color: accent }
      - { line: [205, 95, 280, 95] }
      - { resistor: [105, 95, 105, 170], label: '電流は<br>ほぼ零', side: left, small: true }
      - { resistor: [205, 95, 205, 170] }
      - { meter: [105, 170, 205, 170], text: V, label: '$V=XI$', side: bottom }
      - { terminal: [30, 95] }
      - { terminal: [280, 95], label: 電流端子, side: bottom, small: true }
      - { terminal: [105, 95] }
      - { terminal: [205, 95], label: 電圧端子, side: top, small: true }
  double-bridge:
    alt: 未知抵抗X、導線r、標準抵抗Sの直列回路に電源をつなぐ。全体と並列にPとQ、導線rと並列にpとqがあり、PとpがX側にある。PとQの接続点と、pとqの接続点の間に検流計Gがある。
    draw:
      - { resistor: [20, 25, 160, 25], label: '$P$', side: top }
      - { resistor: [160, 25, 300, 25], label: '$Q$', side: top }
      - { meter: [160, 25, 160, 95], text: G }
      - { resistor: [95, 95, 160, 95], label: '$p$', side: top }
      - { resistor: [160, 95, 225, 95], label: '$q$', side: top }
      - { line: [95, 95, 95, 140] }
      - { line: [225, 95, 225, 140] }
      - { resistor: [20, 140, 95, 140], label: '$X$', side: bottom, color: accent }
      - { resistor: [95, 140, 225, 140], label: '$r$', side: bottom }
      - { resistor: [225, 140, 300, 140], label: '$S$', side: bottom }
      - { line: [20, 25, 20, 200] }
      - { line: [300, 25, 300, 200] }
      - { battery: [300, 200, 20, 200] }
      - { dot: [160, 25] }
      - { dot: [160, 95] }
      - { dot: [20, 140] }
      - { dot: [95, 140] }
      - { dot: [225, 140] }
      - { dot: [300, 140] }
  insulation-sample:
    alt: 絶縁板の断面。上面の中央に主電極、その周りに環状電極、下面に対向電極がある。主電極から点a、電流計、点bを経て電源の負極へ、電源の正極から点cを経て対向電極へつながる。
    draw:
      - { box: [20, 100, 190, 34], text: 絶縁板, fill: tint, color: muted }
      - { box: [80, 94, 70, 6], fill: solid }
      - { box: [35, 94, 24, 6], fill: solid, color: accent }
      - { box: [171, 94, 24, 6], fill: solid, color: accent }
      - { box: [35, 134, 160, 6], fill: solid }
      - { note: [42, 81], text: 環状電極, small: true, color: accent }
      - { note: [196, 81], text: 環状電極, small: true, color: accent }
      - { note: [139, 81], text: 主電極, small: true }
      - { note: [70, 154], text: 対向電極, small: true }
      - { line: [115, 94, 115, 30] }
      - { meter: [115, 30, 285, 30], text: A }
      - { battery: [285, 30, 285, 180] }
      - { line: [285, 180, 115, 180, 115, 140] }
      - { dot: [145, 30], label: a, side: top }
      - { dot: [255, 30], label: b, side: top }
      - { dot: [255, 180], label: c, side: top }
