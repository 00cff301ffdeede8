title: ケーブルの損失と送電容量
basics: [pw-underground-line, pw-voltage-drop]
figure: cross-bonding
overview: |
  ケーブルの許容電流は、損失による温度上昇で導体が絶縁体の許容温度に達する電流である。損失は三つに分かれる。
  - **導体損**：交流抵抗は、表皮効果と、隣の導体の磁界で電流が偏る**近接効果**のため直流抵抗より大きい。太い導体は分割導体にして抑える。
  - **誘電損**：1相の静電容量を $C$、線間電圧を $V$ とすると、三相分で $\omega CV^2\tan\delta$ になる。無負荷でも生じる。
  - **シース損**：金属シースを長さ方向に循環する電流による回路損と、渦電流損がある。
  単心ケーブルのシースは、両端で接地すると循環電流が流れ、片端だけの接地では他端に電圧が出る。長い線路では3区間ごとに三相のシースを順につなぎ替え、120° ずつずれた誘導電圧を打ち消す。これが**クロスボンド**である。
  温度は、熱流を電流、温度差を電圧とみた回路で求める。
  $$\text{温度差}=\text{熱抵抗}\times\text{熱流}$$
  絶縁体、防食層（金属シースを覆う樹脂）、土壌の熱抵抗が直列になり、外側ほど多くの損失が通る。容量を増やすには、損失を減らすか、管路や洞道を水や風で**強制冷却**する。
  長いケーブルでは**充電電流** $\omega CV/\sqrt3$ が許容電流の一部を占め、送れる有効電力が減る。
pitfalls:
  - 誘電損の式 $\omega CV^2\tan\delta$ は、$V$ が線間電圧なら既に三相分である。さらに3倍しない。
  - クロスボンドで減るのは回路損である。シースの中で局所的に流れる渦電流の損失は残る。
example:
  problem: 154 kV、60 Hz、こう長 8 km の三相ケーブル線路がある。1相の静電容量が 0.35 μF/km、誘電正接が 0.003 のとき、充電容量と誘電損を求める。
  solution: |
    全長の静電容量は 2.8 μF である。相電圧 $V/\sqrt3$ で求めた1相分を3倍すると、充電容量は $\omega CV^2$ になる。
    $$377\times2.8\times10^{-6}\times154^2\fallingdotseq25.0\ \mathrm{Mvar}$$
    誘電損はこれに $\tan\delta$ を掛けて約 75 kW である。電圧の2乗に比例するので、高電圧のケーブルほど低損失の絶縁体が要る。
  given: { V: 154, f: 60, l: 8, C: 0.35, k: 0.003 }
  results:
    - 2*pi*f*C*l*1e-6*V^2
    - 2*pi*f*C*l*1e-6*V^2*k*1000
questions:
  - id: power-limit-with-charging-current
    form: numeric
    difficulty: 2
    tags: [地中ケーブル, 線路定数と送電特性]
    needsPaper: true
    stem: 線間電圧 275 kV、周波数 50 Hz、こう長 40 km の三相ケーブル線路があり、1相の静電容量は 0.3 μF/km、許容電流は 1000 A である。受電端に力率1の負荷だけをつなぐとき、線路のどこでも許容電流を超えずに送れる有効電力の最大値に最も近いものはどれか。線路の直列インピーダンスと誘電損は無視する。
    given: { V: 275, f: 50, l: 40, C: 0.3, I: 1000 }
    steps: |
      I_C = 2*pi*f*C*1e-6*l*V*1000/sqrt(3)
      power(current) = sqrt(3)*V*current/1000
    position: 2
    answer:
      text: 382 MW
      value: power(sqrt(I^2 - I_C^2))
      why: |
        電流が最大になるのは、全長分の充電電流が通る送電端である。静電容量は 12 μF、相電圧は 158.8 kV なので
        $$I_C=314\times12\times10^{-6}\times158800\fallingdotseq598\ \mathrm{A}$$
        充電電流は負荷電流 $I_P$ より 90° 進むから、両者は直角に合成される。
        $$I_P=\sqrt{1000^2-598^2}\fallingdotseq801\ \mathrm{A}$$
        $$P=\sqrt3\times275\times0.801\fallingdotseq382\ \mathrm{MW}$$
        こう長が約 67 km になると充電電流だけで 1000 A に達し、分路リアクトルで補償しなければ電力を送れない。
    wrong:
      - text: 191 MW
        value: power(I - I_C)
        why: 許容電流から充電電流をそのまま引いている。位相が 90° 違うので、2乗の差の平方根をとる。
      - text: 454 MW
        value: power(sqrt(I^2 - (I_C/2)^2))
        why: 充電電流を両端から半分ずつ供給する場合の値である。受電端は力率1の負荷だけなので、全部が送電端を通る。
      - text: 476 MW
        value: power(I)
        why: 許容電流の全部を負荷電流に充てている。これでは充電電流の重なる送電端で許容電流を超える。
      - text: 555 MW
        value: power(sqrt(I^2 + I_C^2))
        why: 許容電流と充電電流を2乗の和で合成している。許容電流の方が直角三角形の斜辺に当たる。
  - id: ampacity-from-thermal-circuit
    form: symbolic
    difficulty: 3
    tags: [地中ケーブル]
    needsPaper: true
    figure: thermal-circuit
    stem: 単心ケーブルの単位長さ当たりの熱の流れを図に示す。$R_1$ は導体とシースの間、$R_2$ はシースと周囲の間の熱抵抗である。導体では導体損 $I^2r$ が、シースではその $k$ 倍のシース損が生じる。誘電損 $W$ は、導体とシースの位置で半分ずつ生じるとみなす。周囲に対する導体の温度上昇の限度を $\theta$ とするとき、連続して流せる電流 $I$ の最大値を表す式はどれか。
    given: { theta: 9.1, W: 1.3, R_1: 0.8, R_2: 1.7, r: 0.6, k: 0.4 }
    steps: |
      conductance = [[1/R_1, -1/R_1], [-1/R_1, 1/R_1 + 1/R_2]]
      residual(I) = lusolve(conductance, [I^2*r + W/2, k*I^2*r + W/2])[1, 1] - theta
    position: 4
    answer:
      text: $\sqrt{\frac{\theta-W(R_1/2+R_2)}{r(R_1+R_2+kR_2)}}$
      value: findRoot(residual, 0, 10)
      why: |
        各熱抵抗の温度差は、そこを通る熱流と熱抵抗の積である。$R_1$ には導体の位置で生じた熱だけが、$R_2$ には全部の熱が通る。
        $$\theta_1=(I^2r+W/2)R_1$$
        $$\theta_2=(I^2r+kI^2r+W)R_2$$
        $\theta=\theta_1+\theta_2$ とおき、$I^2$ を含む項をまとめる。
        $$I^2r(R_1+R_2+kR_2)=\theta-W(R_1/2+R_2)$$
        これを $I$ について解けばよい。電流によらない誘電損は使える温度上昇を先に減らし、電流とともに増えるシース損は外側の熱抵抗を $1+k$ 倍に見せる。
    wrong:
      - text: $\sqrt{\frac{\theta-W(R_1+R_2)}{r(1+k)(R_1+R_2)}}$
        why: 損失が全部導体で生じるとした式である。シースの位置で生じた熱は外へ向かい、$R_1$ を通らない。
      - text: $\sqrt{\frac{\theta-W(R_1+R_2)/2}{r(R_1+kR_2)}}$
        why: $R_2$ に、シースの位置で生じた熱だけを流している。$R_1$ を通ってきた熱も、続いて $R_2$ を通る。
      - text: $\sqrt{\frac{\theta-W(R_1/2+R_2)}{r(1+k)(R_1+R_2)}}$
        why: 誘電損の扱いは正しいが、シース損を $R_1$ にも流している。シース損が温度差を作るのは $R_2$ だけである。
      - text: $\sqrt{\frac{\theta-W(R_1+R_2)/2}{r(R_1+R_2+kR_2)}}$
        why: $R_2$ を通る誘電損も半分としている。シースの位置で残りの半分が合流するので、$R_2$ には $W$ の全部が通る。
  - id: unequal-cross-bond-sections
    form: blanks
    difficulty: 3
    tags: [地中ケーブル]
    needsPaper: true
    figure: unequal-sections
    stem: |
      正三角形に配置した単心ケーブル3条の金属シースを、図のようにクロスボンド接続する。導体には平衡三相電流が流れ、各シースには 1 m 当たり 0.1 V の電圧が誘導される。始端を接地し終端を開放した状態で、点Pの対地電圧は (ア) 、終端Qの対地電圧は (イ) である。終端も接地すると、Qに現れていた電圧によってシースの (ウ) が生じる。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 30 V　(イ) 10 V　(ウ) 回路損
      why: |
        始端からQへたどると、a相の 30 V、b相の 30 V、c相の 40 V が直列になり、位相は 120° ずつ違う。大きさの等しい三相の電圧の和は零だから、a相とb相の和は、c相と逆向きの 30 V になる。これがPの電圧である。
        Qでは、これにc相の 40 V が加わる。
        $$40-30=10\ \mathrm{V}$$
        両端を接地すると、この残った電圧がシースに循環電流を流し、回路損を生じる。つなぎ替えない場合の 100 V よりはるかに小さいが、零にするには3区間の長さをそろえる必要がある。
    wrong:
      - text: (ア) 60 V　(イ) 100 V　(ウ) 回路損
        why: 各区間の電圧を同じ位相として足している。これはシースをつなぎ替えず、同じ相に沿わせた場合の値である。
      - text: (ア) 52 V　(イ) 10 V　(ウ) 渦電流損
        why: 52 V は 120° ずれた二つの電圧の差で、直列では和をとる。渦電流損は、終端を接地しなくても生じている。
      - text: (ア) 52 V　(イ) 12 V　(ウ) 回路損
        why: Pの電圧を線間電圧と同じ要領で $\sqrt3$ 倍とし、そこから 40 V を引いている。120° ずれた等しい電圧の和は、元と同じ大きさである。
      - text: (ア) 30 V　(イ) 70 V　(ウ) 渦電流損
        why: Pの電圧と第3区間の電圧は逆位相なので、差をとる。両端の接地で新たに流れるのは、渦電流ではなく循環電流である。
figures:
  cross-bonding:
    alt: 三相のシースを3区間で順につなぎ替えて両端を接地したクロスボンド。一つの経路に誘導される三つの電圧のベクトルは、閉じた正三角形になる。
    draw:
      - { line: [30, 60, 95, 60, 125, 90, 185, 90, 215, 30, 280, 30] }
      - { line: [30, 90, 95, 90, 125, 30, 185, 30, 215, 60, 280, 60] }
      - { line: [30, 30, 95, 30, 125, 60, 185, 60, 215, 90, 280, 90], weight: thick, color: accent }
      - { line: [30, 30, 30, 102] }
      - { line: [280, 30, 280, 102] }
      - { ground: [30, 102] }
      - { ground: [280, 102] }
      - { dot: [30, 30], label: a, side: left }
      - { dot: [30, 60], label: b, side: left }
      - { dot: [30, 90], label: c, side: left }
      - { dot: [280, 60] }
      - { dot: [280, 90] }
      - { note: [62, 16], text: '$\dot{E}_a$', color: accent }
      - { note: [155, 46], text: '$\dot{E}_b$', color: accent }
      - { note: [248, 76], text: '$\dot{E}_c$', color: accent }
      - { note: [110, 108], text: 絶縁接続部, small: true }
      - { note: [200, 108], text: 絶縁接続部, small: true }
      - { arrow: [60, 155, 124, 155], color: accent, label: '$\dot{E}_a$', side: top }
      - { arrow: [124, 155, 92, 210.4], color: accent, label: '$\dot{E}_b$', side: bottom-right }
      - { arrow: [92, 210.4, 60, 155], color: accent, label: '$\dot{E}_c$', side: bottom-left }
      - { note: [220, 178], text: '$\dot{E}_a+\dot{E}_b+\dot{E}_c=0$' }
  thermal-circuit:
    alt: 導体、シース、周囲の三つの点を熱抵抗R1とR2が直列に結ぶ。導体の点に導体損と誘電損の半分が、シースの点にシース損と誘電損の半分が流れ込む。
    draw:
      - { resistor: [50, 80, 160, 80], label: '$R_1$', side: top }
      - { resistor: [160, 80, 270, 80], label: '$R_2$', side: top }
      - { dot: [50, 80], label: 導体, side: bottom }
      - { dot: [160, 80], label: シース, side: bottom }
      - { terminal: [270, 80], label: 周囲, side: bottom }
      - { arrow: [50, 32, 50, 75], color: orange }
      - { arrow: [160, 32, 160, 75], color: orange }
      - { note: [50, 17], text: '$I^2r+W/2$' }
      - { note: [160, 17], text: '$kI^2r+W/2$' }
  unequal-sections:
    alt: 長さ300 m、300 m、400 mの3区間でつなぎ替えた三相のシース。始端は接地されている。a相から始まる経路は、第2区間でb相を通ってその終わりの点Pに至り、第3区間でc相を通って終端Qに至る。
    draw:
      - { dimension: [30, 14, 100, 14], label: 300 m, side: top }
      - { dimension: [100, 14, 185, 14], label: 300 m, side: top }
      - { dimension: [185, 14, 285, 14], label: 400 m, side: top }
      - { line: [30, 70, 87, 70, 113, 105, 172, 105, 198, 35, 285, 35] }
      - { line: [30, 105, 87, 105, 113, 35, 172, 35, 198, 70, 285, 70] }
      - { line: [30, 35, 87, 35, 113, 70, 172, 70, 198, 105, 285, 105], weight: thick, color: accent }
      - { line: [30, 35, 30, 117] }
      - { ground: [30, 117] }
      - { dot: [30, 35], label: a, side: left }
      - { dot: [30, 70], label: b, side: left }
      - { dot: [30, 105], label: c, side: left }
      - { dot: [170, 70], label: P, side: top }
      - { terminal: [285, 35] }
      - { terminal: [285, 70] }
      - { terminal: [285, 105], label: Q, side: right }
