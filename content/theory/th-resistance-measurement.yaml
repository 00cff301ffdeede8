title: 低抵抗・高抵抗・接地抵抗の測定
basics: [th-ohms-law, th-kirchhoff]
prerequisites: [th-loading-effect, th-steady-current]
overview: |
  中程度の抵抗は、対辺の抵抗の積が等しいとき検流計が振れなくなる**ホイートストンブリッジ**で精密に測れる。抵抗が極端に低いか高いときは、測りたくない抵抗が混ざるので、それを除く工夫が要る。
  ## 低抵抗の測定
  **低抵抗**では、リード線の抵抗や**接触抵抗**が直列に加わる。**四端子法**（ケルビン接続）は、電流を流す**電流端子**と、その内側の**電圧端子**を分ける。電圧計の線には電流がほとんど流れないので、その線の電圧降下を無視できる。
  ![四端子法](four-terminal)
  測る電圧が小さいため、異種金属の接点の温度差による**熱起電力**（ゼーベック効果）も誤差になる。熱起電力が一定なら、電流を反転して測った二つの電圧の差をとれば消える。
  **ケルビンダブルブリッジ**は、外側の**比例辺** $P$、$Q$ のほかに内側の比例辺 $p$、$q$ をもち、未知抵抗 $X$ と標準抵抗 $S$ を結ぶ導線の抵抗 $r$ の影響を除く。
  ![ケルビンダブルブリッジ](double-bridge)
  検流計Gの電流が零のとき、$X$ と $S$ には同じ電流 $I$ が流れ、$p$ と $q$ にはその一部 $i=rI/(p+q+r)$ が流れる。Gの両端は同電位なので、左右の電圧降下の比は上下で等しい。
  $$\frac{P}{Q}=\frac{XI+pi}{SI+qi}$$
  分母を払うと $XI=(P/Q)(SI+qi)-pi$ である。$i$ を代入して $I$ で割る。
  $$X=\frac{P}{Q}S+\frac{qr}{p+q+r}\left(\frac{P}{Q}-\frac{p}{q}\right)$$
  二組の比を $P/Q=p/q$ にそろえておけば第2項が消え、$r$ によらず $X=PS/Q$ となる。
  ## 高抵抗の測定
  **高抵抗**は、直流電圧を加えて微小な電流を測る。未知抵抗と既知の標準抵抗を同じ回路に交互に入れ、二つの指示を比べる**置換法**によれば、電源電圧や検流計の感度を正確に知る必要がない。**絶縁抵抗計**（メガー）は直流の高電圧源を内蔵し、抵抗を直読する。
  絶縁物には、内部を通る電流に対する**体積抵抗**と、表面を伝わる**漏れ電流**に対する**表面抵抗**が並列にある。体積抵抗だけを測るには、主電極を囲む**ガード電極**（保護電極）で表面の電流を受け止め、電流計を通さずに電源へ戻す。
  ## 接地抵抗の測定
  **接地抵抗**は、**接地電極**に電流を流したときの、十分に遠い大地に対する電位上昇をその電流で割った値である。抵抗率 $\rho$ の大地へ半球電極から電流 $I$ を流すと、中心から距離 $x$ の電界は $\rho I/(2\pi x^2)$、これを無限遠まで積分した電位は $\rho I/(2\pi x)$ となる。電圧降下は電極の近くに集中する。
  ![電位降下法と地表の電位分布](fall-of-potential)
  測定には**補助電極**を二つ使う。**電位降下法**では、接地電極Eと遠方の**電流電極**Cの間に電流を流し、**電位分布**がほぼ平らな位置に打った**電位電極**PとEの間の電圧を、その電流で割る。Pには電流を流さないので、補助電極自身の接地抵抗は結果に入らない。
  零位法の**接地抵抗計**は、測定電流の $n$ 倍の電流を変流器から**滑り抵抗器**に流し、その電圧降下をEP間の電圧と釣り合わせる。平衡した位置までの抵抗が $R_s$ なら、接地抵抗は $nR_s$ である。また、十分に離した三つの電極について二つずつの間の抵抗を測れば、それぞれが二つの接地抵抗の和になるので、連立方程式からも求まる。
  土壌や電解液に直流を流すと、電極の表面に逆向きの起電力が生じる。この**分極作用**を避けるため、測定には交流を用いる。滑り線を比例辺とし、交流で電解液の抵抗や接地抵抗を測るブリッジを**コールラウシュブリッジ**という。
formulas:
  - name: ケルビンダブルブリッジの平衡条件
    tex: \frac{X}{S}=\frac{P}{Q}=\frac{p}{q}
    note: $X$ は未知抵抗、$S$ は標準抵抗、$P$、$Q$ は外側、$p$、$q$ は内側の比例辺（$P$ と $p$ が $X$ の側）。このとき連絡導線の抵抗によらず平衡する。
  - name: 三つの電極による接地抵抗
    tex: R_A=\frac{R_{AB}+R_{CA}-R_{BC}}{2}
    note: $R_{AB}$ などは二つの電極の間で測った抵抗。電極A、B、Cが互いに十分離れているとき。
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
terms:
  - id: four-terminal-method
    core: true
    sentence: 電流を流す線と電圧を取り出す線を別々に試料へつなぎ、リード線の抵抗や接触抵抗の影響を除く低抵抗の測り方を [[1]] という。
    answer: 四端子法
    aliases: [4端子法, ケルビン接続, 4線式]
    distractors: [置換法, 三電圧計法, 二端子法, 補償法]
  - id: kelvin-double-bridge
    core: true
    sentence: 未知抵抗と標準抵抗を結ぶ導線の抵抗が平衡条件から消えるようにした、低抵抗測定用の直流ブリッジは [[1]] である。
    answer: ケルビンダブルブリッジ
    aliases: [ダブルブリッジ, ケルビンブリッジ, トムソンブリッジ]
    distractors: [ホイートストンブリッジ, コールラウシュブリッジ, マクスウェルブリッジ, シェーリングブリッジ]
    note: 二組の比例辺の比を等しく保つ。
  - id: substitution-method
    core: true
    sentence: 未知の抵抗と標準抵抗を同じ測定回路に交互に入れ、2回の指示を比べて計器に固有の誤差を除く方法を [[1]] という。
    answer: 置換法
    distractors: [補償法, 零位法, 合致法, 四端子法]
  - id: guard-electrode
    core: true
    sentence: 絶縁物の体積抵抗の測定で、表面の漏れ電流を集め、電流計を通さずに電源へ戻すために設けるものを [[1]] という。
    answer: ガード電極
    aliases: [保護電極, ガードリング, 保護環]
    distractors: [主電極, 対向電極, 電位電極, ゲート電極]
  - id: fall-of-potential-method
    sentence: 遠方の補助電極との間に交流を流し、途中に打った別の補助電極との間の電圧から接地抵抗を求める方法を [[1]] という。
    answer: 電位降下法
    distractors: [三電圧計法, 置換法, マーレーループ法, 三電流計法]
  - id: kohlrausch-bridge
    sentence: 分極作用を避けるために交流電源を使い、滑り線を比例辺として電解液の抵抗を測るブリッジは [[1]] である。
    answer: コールラウシュブリッジ
    aliases: [コーラウシュブリッジ, コールラウッシュブリッジ]
    distractors: [ケルビンダブルブリッジ, シェーリングブリッジ, ウィーンブリッジ, マクスウェルブリッジ]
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
  fall-of-potential:
    alt: 大地の断面に接地電極E、電位電極P、電流電極Cが並ぶ。EとCの間に交流電源と電流計、EとPの間に電圧計がある。下の電位分布はEとCの近くで急に変わり、中間ではほぼ平らである。
    draw:
      - { box: [20, 100, 290, 34], fill: tint, color: muted, weight: none }
      - { line: [20, 100, 310, 100], weight: thin }
      - { polygon: [52, 90, 58, 90, 58, 122, 55, 129, 52, 122], fill: solid, color: accent }
      - { polygon: [168, 90, 172, 90, 172, 113, 170, 119, 168, 113], fill: solid }
      - { polygon: [278, 90, 282, 90, 282, 113, 280, 119, 278, 113], fill: solid }
      - { line: [55, 90, 55, 20] }
      - { meter: [55, 20, 170, 20], text: A }
      - { ac-source: [170, 20, 280, 20] }
      - { line: [280, 20, 280, 90] }
      - { meter: [55, 62, 170, 62], text: V }
      - { line: [170, 62, 170, 90] }
      - { dot: [55, 62] }
      - { note: [42, 87], text: E }
      - { note: [183, 87], text: P }
      - { note: [293, 87], text: C }
      - { line: [55, 136, 55, 160, 180, 160], dashed: true, weight: thin, color: muted }
      - { line: [170, 136, 170, 160], dashed: true, weight: thin, color: muted }
      - { line: [280, 136, 280, 256], dashed: true, weight: thin, color: muted }
      - { curve: ['55 + t', '208 - 296/(t + 6) + 296/(231 - t)'], domain: [0, 225] }
      - { dimension: [170, 160, 170, 208], label: 電圧計の指示, side: right, small: true }
      - { arrow: [36, 256, 36, 156], weight: thin, label: 電位, side: left, labelAt: 0.9 }
      - { note: [165, 226], text: ほぼ平らな部分, small: true }
