title: 送電電力と電力円線図
basics: [pw-voltage-drop, pw-reactive-power]
prerequisites: [th-complex-power, pw-line-models]
overview: |
  ## 両端の電圧で決まる電力
  リアクタンス $X$ だけの線路で、送電端の線間電圧 $V_s$ が受電端の $V_r$ より角 $\delta$ だけ進んでいるとする。この角を**相差角**（位相差角）という。複素電力は電圧に電流の共役（$j$ の符号を変えたもの、記号は $*$）を掛けて求める。三相分の係数3は、相電圧を線間電圧に直すときに消える。受電端の**有効電力**を $P$、遅れを正とする**無効電力**を $Q_r$ とすると
  $$P+jQ_r=V_r\left(\frac{V_se^{j\delta}-V_r}{jX}\right)^*$$
  となる。$e^{j\delta}=\cos\delta+j\sin\delta$ を代入し、実部と虚部に分ける。
  $$P=\frac{V_sV_r}{X}\sin\delta$$
  $$Q_r=\frac{V_sV_r\cos\delta-V_r^2}{X}$$
  送電端で同じ計算をすると、$P$ は変わらず、無効電力は
  $$Q_s=\frac{V_s^2-V_sV_r\cos\delta}{X}$$
  になる。差 $Q_s-Q_r$ は線路のリアクタンスが消費する分である。$\delta$ が小さい範囲では、**送電電力** $P$ は主に相差角で、無効電力は主に電圧の大きさの差で決まる。$V_s=V_r$ なら $Q_r=-Q_s$ で、線路の消費を両端が半分ずつ供給する。
  ## 電力円線図
  $\sin^2\delta+\cos^2\delta=1$ を使って $\delta$ を消すと
  $$P^2+\left(Q_r+\frac{V_r^2}{X}\right)^2=\left(\frac{V_sV_r}{X}\right)^2$$
  となり、中心 $(0,\,-V_r^2/X)$、半径 $V_sV_r/X$ の**受電円**を表す。$Q_s$ から作る**送電円**は半径が同じで、中心は $(0,\,V_s^2/X)$ である。これらを描いたものが**電力円線図**で、半径は $\delta=90^\circ$ での最大電力（**極限電力**）に等しい。
  ![受電円と調相容量](receiving-circle)
  線路に抵抗があると、受電円の中心は左へ、送電円の中心は右へずれ、同じ相差角での二つの有効電力の差が送電損失になる。四端子定数で表した一般の線路では、相電圧の式 $\dot E_s=\dot A\dot E_r+\dot B\dot I_r$ を電流 $\dot I_r$ について解くので、$jX$ の位置に $\dot B$ が入り、半径は $V_sV_r/|\dot B|$ になる。
  ## 定電圧送電と調相
  負荷によらず両端の電圧を一定に保つ方式を**定電圧送電**という。運転点は円周上に限られ、$P$ を決めると $Q_r$ も決まる。ところが負荷の無効電力 $Q_L$ は力率で決まり、力率が一定なら原点を通る**負荷直線**の上を動く。両者の差 $Q_L-Q_r$ が、調相設備の受け持つ**調相容量**である。差が正になる重負荷時は電力用コンデンサ、負になる軽負荷時は分路リアクトルを使う。
  ## 送電容量
  実際に送り続けられる電力を**送電容量**という。短い線路では電線の許容電流や電圧降下で、長い線路では安定度で決まることが多い。$X$ はこう長 $l$ に比例するから、相差角を一定に抑えて送れる電力は $kV_r^2/l$ の形で概算できる。この $k$ を**送電容量係数**という。
formulas:
  - name: 受電端の有効電力と無効電力
    tex: |
      P=\frac{V_sV_r}{X}\sin\delta
      Q_r=\frac{V_sV_r\cos\delta-V_r^2}{X}
    note: $V_s$、$V_r$ は両端の線間電圧、$\delta$ は相差角。リアクタンス $X$ だけの線路の三相分で、$Q_r$ は遅れが正。
pitfalls:
  - 線間電圧を kV、リアクタンスを Ω で入れれば、そのまま三相分の MW、Mvar になる。さらに3や $\sqrt3$ を掛けない。
  - 相差角 $\delta$ は両端の電圧どうしの位相差であり、負荷の力率角ではない。
  - 進み無効電力を正とする流儀では、円線図の上下が逆になる。先に符号の約束を確かめる。
example:
  problem: リアクタンス 50 Ω の線路で、両端の線間電圧をともに 154 kV に保ち、相差角 30° で送電する。受電端の有効電力と無効電力（遅れが正）を求める。
  solution: |
    円の半径は $154^2/50\fallingdotseq474.3$ MV·A で、原点から中心までの距離も同じである。
    $$P=474.3\times0.5\fallingdotseq237\ \mathrm{MW}$$
    $$Q_r=474.3\times(0.866-1)\fallingdotseq-64\ \mathrm{Mvar}$$
    $Q_r$ が負なので、受電端は調相設備を含めて進み力率でなければ、この電圧を保てない。
  given: { X: 50, V: 154, delta: 30 }
  steps: |
    S = V*conj((polar(V, delta) - V)/(j*X))
  results:
    - re(S)
    - im(S)
questions:
  - id: capacitor-for-constant-voltage
    form: numeric
    difficulty: 3
    tags: [線路定数と送電特性, 直流送電と調相]
    needsPaper: true
    stem: 1線のリアクタンスが 77 Ω の三相送電線で、280 MW、遅れ力率 0.95 の負荷に供給する。線間電圧を送電端で 280 kV、受電端で 275 kV に保つために、受電端の電力用コンデンサが供給すべき無効電力に最も近いものはどれか。線路の抵抗と静電容量は無視し、相差角は 90° 未満とする。
    given: { X: 77, P: 280, powerFactor: 0.95, V_s: 280, V_r: 275 }
    steps: |
      computePower(angle) = V_r*conj((polar(V_s, angle) - V_r)/(j*X))
      computePowerError(angle) = re(computePower(angle)) - P
      Q_r = im(computePower(findRoot(computePowerError, 0, 90)))
      Q_L = P*tan(acos(powerFactor))
    position: 5
    answer:
      text: 114 Mvar
      value: Q_L - Q_r
      why: |
        有効電力から相差角を決め、そのとき線路から受け取れる遅れ無効電力 $Q_r$ を求める。受電円の半径は $280\times275/77=1000$ MV·A だから、$\sin\delta=280/1000=0.28$、$\cos\delta=\sqrt{1-0.28^2}=0.96$ である。
        $$Q_r=\frac{V_sV_r}{X}\cos\delta-\frac{V_r^2}{X}$$
        $$Q_r=1000\times0.96-\frac{275^2}{77}\fallingdotseq-22.1\ \mathrm{Mvar}$$
        一方、負荷が必要とする遅れ無効電力は
        $$Q_L=280\times\frac{\sqrt{1-0.95^2}}{0.95}\fallingdotseq92.0\ \mathrm{Mvar}$$
        で、その差をコンデンサが受け持つ。
        $$Q_C=92.0-(-22.1)\fallingdotseq114\ \mathrm{Mvar}$$
        負荷の力率を1に直すだけでは足りず、線路が消費する無効電力の一部まで受電端から送り込むことになる。
    wrong:
      - text: 22 Mvar
        value: -Q_r
        why: 受電端から線路へ送り込む分だけである。負荷が消費する約 92 Mvar もコンデンサが供給する。
      - text: 70 Mvar
        value: Q_L + Q_r
        why: $Q_r$ の負号を落とし、線路から 22 Mvar を受け取れるとしている。実際には線路へ送り込む向きである。
      - text: 74 Mvar
        value: Q_L - V_r*(V_s - V_r)/X
        why: $\cos\delta=1$ と近似し、電圧差から $Q_r$ を約 18 Mvar としている。相差角が開くと、この近似では符号まで変わる。
      - text: 92 Mvar
        value: Q_L
        why: 負荷の力率を1にする容量である。$Q_r=0$ の点は受電円の外にあり、275 kV を保てない。
  - id: circle-under-changed-conditions
    form: blanks
    difficulty: 2
    tags: [線路定数と送電特性]
    needsPaper: false
    stem: |
      同一仕様の並行2回線からなる、リアクタンスだけの送電線の受電円を、右向きに受電有効電力、上向きに遅れ無効電力をとって描く。受電端電圧を変えずに送電端電圧を上げたとき、円の中心は (ア) 。両端の電圧を変えずに1回線を停止すると、半径は (イ) になる。また、線路の抵抗も考えに入れると、中心は縦軸の (ウ) に位置する。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 動かない　(イ) 半分　(ウ) 左側
      why: |
        受電円の中心は $(0,\,-V_r^2/X)$ で $V_s$ を含まない。$V_s$ を上げると、半径 $V_sV_r/X$ だけが大きくなる。
        1回線を止めると並列が解けて $X$ が2倍になり、半径、つまり送れる最大の電力は半分になる。
        中心は、複素電力のうち相差角によらない項である。抵抗 $R$ があれば
        $$-\frac{V_r^2}{R-jX}=-\frac{V_r^2(R+jX)}{R^2+X^2}$$
        となり、実部も負になる。円が左へずれる分、受電できる最大電力は半径より小さい。
    wrong:
      - text: (ア) 動かない　(イ) 2倍　(ウ) 右側
        why: 2倍になるのはリアクタンスで、半径はそれに反比例する。抵抗によって中心が右へずれるのは送電円である。
      - text: (ア) 上へ動く　(イ) 半分　(ウ) 右側
        why: 中心の動きが二つとも送電円のものである。受電円の中心は $V_s$ によらず、抵抗があると有効電力が負の側へずれる。
      - text: (ア) 上へ動く　(イ) 2倍　(ウ) 左側
        why: 円の上端が上がるのは半径が増すためで、中心は動かない。回線を減らすとリアクタンスは増え、半径は縮む。
      - text: (ア) 下へ動く　(イ) 半分　(ウ) 右側
        why: 中心が下へ動くのは受電端電圧を上げたときである。抵抗があれば受電できる電力は減るので、円は右へは寄らない。
  - id: equal-terminal-voltages
    form: concept
    difficulty: 2
    tags: [線路定数と送電特性]
    needsPaper: true
    figure: terminal-phasors
    stem: リアクタンスだけの一様な送電線で、図のように送電端の相電圧 $\dot E_s$ と受電端の相電圧 $\dot E_r$ の大きさを等しく一定に保ち、相差角 $\delta$（$0^\circ<\delta<90^\circ$）で送電している。正しい記述はどれか。電流は送電端から受電端への向きを正とする。
    position: 3
    answer:
      text: 線路が消費する遅れ無効電力は、両端から半分ずつ供給される。
      why: |
        両端の線間電圧を $V$、リアクタンスを $X$ とし、送電の向きに流れる遅れ無効電力を正とする。送電端の値 $(V_s^2-V_sV_r\cos\delta)/X$ と受電端の値 $(V_sV_r\cos\delta-V_r^2)/X$ で $V_s=V_r=V$ とおくと
        $$Q_s=\frac{V^2(1-\cos\delta)}{X}$$
        $$Q_r=\frac{V^2(\cos\delta-1)}{X}=-Q_s$$
        である。$Q_r$ が負なのは、受電端からも線路へ同じ量が流れ込むことを意味する。線路の消費は $Q_s-Q_r=2Q_s$ で、これを両端が折半している。
        電圧の大きさに差がなくても、有効電力を送れば無効電力が要る。
    wrong:
      - text: 電圧の大きさに差がないので、両端の無効電力はともに零である。
        why: 零になるのは $\delta=0$ で電流が流れないときである。電流 $I$ が流れれば、線路は $3XI^2$ の無効電力を消費する。
      - text: 線路の電流は、受電端の相電圧よりも位相が遅れている。
        why: 電流は $\dot E_s-\dot E_r$ より 90° 遅れ、二つの電圧のちょうど中間を向く。$\dot E_r$ に対しては $\delta/2$ の進みである。
      - text: 線路の中央の電圧は、両端の電圧と大きさが等しい。
        why: 中央の電圧は二つのフェーザの先端を結ぶ線分の中点に当たる。大きさは両端の $\cos(\delta/2)$ 倍に下がる。
      - text: 相差角を 30° から 60° に広げると、送電する有効電力は2倍になる。
        why: 有効電力は $\delta$ ではなく $\sin\delta$ に比例する。0.5 から 0.866 への変化なので $\sqrt3$ 倍である。
terms:
  - id: phase-angle
    core: true
    sentence: 両端の電圧の大きさが一定で、リアクタンスだけの送電線が運ぶ有効電力は、[[1]] の正弦に比例する。
    answer: 相差角
    aliases: [位相差角, 電圧相差角]
    distractors: [力率角, インピーダンス角, 損失角, 角変位]
    note: 両端の電圧どうしの位相差である。力率角は電圧と電流の位相差をいう。
  - id: circle-diagram
    core: true
    sentence: 送電線の両端の電圧の大きさを固定し、その位相差を変えたときの有効電力と無効電力の軌跡を描いたものを [[1]] という。
    answer: 電力円線図
    aliases: [送受電円線図]
    distractors: [可能出力曲線, 出力相差角曲線, P-V曲線, 格子図]
  - id: receiving-circle
    sentence: 遅れ無効電力を上向きにとった、リアクタンスだけの線路の電力円線図で、中心が原点より下にある軌跡は [[1]] である。
    answer: 受電円
    aliases: [受電端電力円, 受電端円]
    distractors: [送電円, 損失円, 負荷直線, 出力線]
    note: 中心の位置は、受電端電圧とリアクタンスだけで決まる。
  - id: compensation-capacity
    sentence: 電力円線図で、同じ有効電力における負荷直線と受電円との縦方向の隔たりは、電圧の維持に必要な [[1]] を表す。
    answer: 調相容量
    aliases: [所要調相容量, 調相設備容量]
    distractors: [充電容量, 短絡容量, 送電容量, 遮断容量]
  - id: capacity-coefficient
    sentence: 長距離線路で送れる電力は、受電端電圧の2乗をこう長で割った値に [[1]] を掛けて概算できる。
    answer: 送電容量係数
    distractors: [出力係数, 負荷係数, 伝搬定数, 特性インピーダンス]
figures:
  receiving-circle:
    alt: 横軸が有効電力、縦軸が遅れ無効電力の受電円。中心は縦軸の負の側にあり、負荷の点と円周上の運転点との縦の差が調相容量になる。
    draw:
      - { arrow: [70, 215, 70, 15], weight: thin, label: '$Q$（遅れ）', labelAt: 1, side: top }
      - { arrow: [55, 80, 275, 80], weight: thin, label: '$P$', labelAt: 1, side: right }
      - { arc: [70, 200, 135, 0, 90], color: accent, weight: thick }
      - { line: [70, 80, 165.5, 36], color: muted, dashed: true, weight: thin }
      - { note: [104, 41], text: 負荷直線, small: true }
      - { line: [70, 200, 165.5, 104.5], label: '$V_sV_r/X$', side: bottom-right }
      - { arc: [70, 200, 30, 45, 90], weight: thin, label: '$\delta$' }
      - { arrow: [165.5, 36, 165.5, 101], color: orange, label: 調相容量, labelAt: 0.35, side: right }
      - { dot: [165.5, 36], label: 負荷, side: top }
      - { dot: [165.5, 104.5] }
      - { note: [178, 100], text: 運転点, align: left }
      - { dot: [70, 200], label: '$-V_r^2/X$', side: left }
      - { note: [232, 180], text: 受電円, color: accent }
      - { note: [60, 92], text: '$0$' }
  terminal-phasors:
    alt: 長さの等しい二つのフェーザ。送電端の相電圧Esが、受電端の相電圧Erより角度δだけ進んでいる。
    draw:
      - { phasor: [30, 120, 170, 0], label: '$\dot E_r$' }
      - { phasor: [30, 120, 170, 32], label: '$\dot E_s$' }
      - { arc: [30, 120, 48, 0, 32], label: '$\delta$', color: accent }
