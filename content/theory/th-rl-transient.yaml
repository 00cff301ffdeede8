title: RL回路の微分方程式
basics: [th-time-constant, th-inductance, th-calculus]
overview: |
  過渡現象の式は、回路の法則から微分方程式を立て、決まった手順で解けば得られる。この手順は、コンデンサの回路にも交流の回路にもそのまま使える。
  ## 回路方程式を立てる
  ![RL直列回路](series-circuit)
  抵抗 $R$ とインダクタンス $L$ からなる**RL回路**に、時刻 $t=0$ で直流電圧 $E$ を加える。電流 $i$ の向きに、抵抗では $Ri$、コイルでは $v_L=L\,di/dt$ の電圧降下が生じ、その和が $E$ に等しい。
  $$L\frac{di}{dt}+Ri=E$$
  キルヒホッフの法則から立てたこの式を**回路方程式**という。未知の関数 $i$ の1階の微分を含む**微分方程式**である。
  ## 定常解と過渡解に分けて解く
  まず、電源によって保たれ続ける成分である**定常解**（特殊解、特解）$i_s$ を求める。直流なら $di/dt=0$ とおいて $i_s=E/R$ である。
  次に、右辺を零とした**同次方程式**（斉次方程式）を解く。$K$ と $p$ を定数として $i_t=Ke^{pt}$ を代入すると
  $$(Lp+R)Ke^{pt}=0$$
  となるので、$p=-R/L$ である。時間とともに消えるこの $i_t$ を**過渡解**（余関数）という。二つの和が、任意の**積分定数** $K$ を含む**一般解**である。
  $$i=\frac{E}{R}+Ke^{-Rt/L}$$
  最後に、$t=0$ での値を指定する**初期条件**から $K$ を決める。$i(0)=I_0$ なら $K=I_0-E/R$ で、特に $I_0=0$ なら次のようになる。
  $$i=\frac{E}{R}\bigl(1-e^{-Rt/L}\bigr)$$
  $$v_L=L\frac{di}{dt}=Ee^{-Rt/L}$$
  ![過渡解は、初期値と定常解の差を埋めて消える](solution-parts)
  ## 電源が一定でない場合
  電源の波形が変わっても過渡解の形は同じで、定常解と $K$ を求め直せばよい。定常解は右辺と同じ種類の関数とおき、代入して係数を比べる（**未定係数法**）。右辺が時間に比例する電圧 $kt$ なら $i_s=At+B$ とおく。
  $$RAt+(LA+RB)=kt$$
  $t$ の係数から $A=k/R$、定数項から $B=-kL/R^2$ と決まる。
  ## 電流を切るとき
  電流 $I_0$ が流れている回路で、閉路を保ったまま電源電圧を零にすると、定常解は零なので $i=I_0e^{-Rt/L}$ となる。消えるまでに通過する電気量 $Q$ は電流の時間積分で、$I_0L/R$ である。回路方程式を項ごとに積分しても求まる。$L\,di/dt$ の積分は $L$ と電流の変化の積だから、$L(0-I_0)+RQ=0$ となる。
  一方、閉路を開いて電流を急に断つと、コイルに大きな**逆起電力**が生じ、接点のアークや絶縁破壊の原因になる。そこで、コイルと並列に**放電抵抗**や**還流ダイオード**（フリーホイーリングダイオード）をつないで電流の通り道を残す。放電抵抗 $R_d$ には、直後に $R_dI_0$ の電圧がそれまでと逆の極性で現れる。この逆電圧を高くするほど電流は早く消えるが、スイッチには電源電圧との和が加わる。ダイオードを通る電流は逆向きには流れないので、解が使えるのは電流が零になる時刻までである。
formulas:
  - name: RL直列回路の方程式と一般解
    tex: |
      L\frac{di}{dt}+Ri=E
      i=\frac{E}{R}+Ke^{-Rt/L}
    note: $E$ は直流電圧。積分定数 $K$ は、初期電流を $I_0$ として $I_0-E/R$ である。
  - name: RL直列回路の投入時の電流と電圧
    tex: |
      i=\frac{E}{R}\bigl(1-e^{-Rt/L}\bigr)
      v_L=Ee^{-Rt/L}
    note: 初期電流が零の回路に、$t=0$ で直流電圧 $E$ を加えた場合。$v_L$ はインダクタンスの電圧。
pitfalls:
  - 初期条件は、定常解と過渡解を足した式に入れる。過渡解だけに入れると $K$ を誤る。
  - コイルの電流は連続だが、電圧は跳ぶ。遮断の直後には極性が反転し、電源電圧を超えることもある。
example:
  problem: 抵抗 4 Ω とインダクタンス 0.2 H の直列回路に、12 V の直流電圧を加えた。0.1 s 後の電流とインダクタンスの電圧を求める。初めの電流は零とし、$e^{-2}=0.135$ とする。
  solution: |
    定常解は 3 A で、$R/L=20$ より過渡解は $Ke^{-20t}$ である。$i(0)=0$ から $K=-3$ と決まる。
    $$i=3(1-e^{-2})\fallingdotseq2.6\ \mathrm{A}$$
    電流の式を微分して $L$ を掛けると $v_L=12e^{-20t}$ となる。
    $$v_L=12\times0.135\fallingdotseq1.6\ \mathrm{V}$$
    抵抗の電圧 10.4 V と合わせると電源電圧に戻る。
  given: { R: 4, L: 0.2, E: 12, t: 0.1 }
  steps: |
    slope(time, current) = (E - R*current)/L
    finalCurrent = solveOde(slope, 0, t)
  results:
    - finalCurrent
    - L*slope(t, finalCurrent)
    - R*finalCurrent
questions:
  - id: general-solution-constants
    form: blanks
    difficulty: 1
    tags: [一次回路の過渡現象]
    needsPaper: false
    stem: |
      直流電圧 $E$ を加えたRL直列回路の電流は、$L\,di/dt+Ri=E$ に従う。解を定常解 $E/R$ と過渡解 $Ke^{pt}$ の和で表すと、$p$ は (ア) である。時刻 $t=0$ に既に正の向きの電流 $I_0$ が流れていたとすれば、$K$ は (イ) である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) $-R/L$　(イ) $I_0-E/R$
      why: |
        過渡解は、右辺を零とした式を満たす。$Ke^{pt}$ を微分すると $p$ 倍になるので、代入すると
        $$(Lp+R)Ke^{pt}=0$$
        となり、$p=-R/L$ である。次に解の全体に $t=0$ を入れる。$e^0=1$ だから
        $$I_0=\frac{E}{R}+K$$
        で、$K=I_0-E/R$ と決まる。$K$ は「初期値−定常値」であり、初めから定常値の電流が流れていれば零になって、過渡現象は起こらない。
    wrong:
      - text: (ア) $-L/R$　(イ) $I_0$
        why: 時定数 $L/R$ をそのまま $t$ の係数にしている。初期条件も、定常解を除いた過渡解だけに当てはめている。
      - text: (ア) $-L/R$　(イ) $E/R-I_0$
        why: $p$ の大きさは時定数の逆数である。$K$ も引く順序が逆で、$t=0$ の電流が $I_0$ にならない。
      - text: (ア) $-R/L$　(イ) $E/R-I_0$
        why: $K$ を「定常値−初期値」としている。これでは $t=0$ の電流が $2E/R-I_0$ になってしまう。
      - text: (ア) $-L/R$　(イ) $-E/R$
        why: $p$ に時定数そのものを使っている。この $K$ は電流が零から始まる場合の値で、初期電流 $I_0$ が反映されていない。
  - id: charge-during-decay
    form: symbolic
    difficulty: 2
    tags: [一次回路の過渡現象]
    needsPaper: true
    figure: falling-source
    stem: RL直列回路に直流電圧 $E$ を加えて十分に時間が経った後、図のように時刻 $t=0$ で電源電圧 $v$ を零にした。その後、電流 $i$ が消えるまでに抵抗を通過する電気量を表す式はどれか。電源の内部抵抗は零で、電圧を零にしても回路は開かないものとする。
    given: { E: 5.3, R: 1.4, L: 2.3 }
    steps: |
      computeSlopes(time, state) = [-R*state[1]/L, state[1]]
      finalState = solveOde(computeSlopes, [E/R, 0], 14*L/R)
    position: 1
    answer:
      text: $\frac{LE}{R^2}$
      value: finalState[2]
      why: |
        $t>0$ の式は $L\,di/dt+Ri=0$ で、定常解は零である。電流は直前の値 $E/R$ から連続して始まる。
        $$i=\frac{E}{R}e^{-Rt/L}$$
        電気量は電流の時間積分である。$e^{-Rt/L}$ を積分すると、指数の係数の逆数 $-L/R$ が前に出る。
        $$Q=\frac{E}{R}\Bigl[-\frac{L}{R}e^{-Rt/L}\Bigr]_0^\infty$$
        指数関数は $t\to\infty$ で零、$t=0$ で1なので
        $$Q=\frac{E}{R}\times\frac{L}{R}=\frac{LE}{R^2}$$
        となる。初めの電流が時定数の間だけ続いた場合と同じ量であり、消えた鎖交磁束 $LE/R$ を抵抗で割った値でもある。
    wrong:
      - text: $\frac{LE}{2R^2}$
        why: 電流が最初の傾きのまま減り、時定数の後に零になるとして三角形の面積を求めている。傾きは次第に緩むので、実際の面積はその2倍ある。
      - text: $\frac{E}{L}$
        why: 指数関数を積分するとき、係数 $R/L$ で割らずに掛けている。これは直後の電流の傾きの大きさである。
      - text: $\frac{LE}{R}$
        why: 初めの鎖交磁束で、抵抗の電圧を時間で積分した値に当たる。電気量にするには、さらに $R$ で割る。
      - text: $\frac{LE^2}{2R^2}$
        why: 電力 $Ri^2$ を積分した熱量で、コイルが蓄えていたエネルギーに等しい。電気量は電流そのものの積分である。
  - id: switch-voltage-at-opening
    form: numeric
    difficulty: 2
    tags: [一次回路の過渡現象, 初期値とエネルギー]
    needsPaper: true
    figure: discharge-resistor
    stem: 抵抗 $r$ が 20 Ω でインダクタンス $L$ の巻線に、図のように 80 Ω の放電抵抗 $R$ を並列につなぎ、100 V の直流電源 $E$ で励磁している。定常状態でスイッチSを開いた。その直後にSの両端に加わる電圧の大きさに最も近いものはどれか。アークと浮遊容量は無視する。
    given: { r: 20, R: 80, E: 100 }
    steps: |
      coilCurrent = E/r
      loadPotential = -R*coilCurrent
    position: 4
    answer:
      text: 500 V
      value: E - loadPotential
      why: |
        開く前の巻線には $100/20=5$ A が下向きに流れている。この電流は開いた直後も変わらず、放電抵抗を下から上へ通って巻線に戻る。
        電源の負極を基準にすると、Sの右側の電位は
        $$-80\times5=-400\ \mathrm{V}$$
        へ反転する。Sの左側は電源の 100 V のままなので、両端の電圧は
        $$100-(-400)=500\ \mathrm{V}$$
        である。放電抵抗を大きくすると時定数 $L/(R+r)$ が縮んで電流は早く消えるが、この過電圧は高くなる。
    wrong:
      - text: 100 V
        value: E
        why: 巻線の電流が消えた後の電圧である。直後には、放電抵抗に生じる逆向きの電圧が加わる。
      - text: 300 V
        value: R*coilCurrent - E
        why: 放電抵抗の電圧 400 V を開く前と同じ極性とし、電源電圧との差をとっている。放電抵抗の電流は向きが反転する。
      - text: 400 V
        value: R*coilCurrent
        why: 放電抵抗の両端の電圧である。Sには、これと電源電圧の和が加わる。
      - text: 600 V
        value: E + R*E/parallel(R, r)
        why: 開く前の電源電流 6.25 A が放電抵抗に移るとしている。連続するのは巻線の電流 5 A である。
  - id: ramp-voltage-response
    form: symbolic
    difficulty: 3
    tags: [一次回路の過渡現象]
    needsPaper: true
    stem: 時間に比例して増える電圧 $v=kt$（$k$ は正の定数）を、抵抗 $R$ とインダクタンス $L$ の直列回路に時刻 $t=0$ から加える。初めの電流を零、時定数を $\tau=L/R$ とするとき、$t\geqq0$ の電流を表す式はどれか。
    given: { k: 2.1, R: 1.3, tau: 0.8, t: 1.5 }
    steps: |
      slope(time, current) = (k*time - R*current)/(tau*R)
    position: 2
    answer:
      text: $\frac{k}{R}\bigl(t-\tau+\tau e^{-t/\tau}\bigr)$
      value: solveOde(slope, 0, t)
      why: |
        回路の式は $L\,di/dt+Ri=kt$ である。右辺が $t$ の1次式なので、定常解（特解）も $i_s=At+B$ とおく。その微分は $A$ であり、代入すると次のようになる。
        $$RAt+(LA+RB)=kt$$
        両辺の係数を比べると $RA=k$、$LA+RB=0$ なので、$A=k/R$、$B=-k\tau/R$ である。これに過渡解を加える。
        $$i=\frac{k}{R}(t-\tau)+Ke^{-t/\tau}$$
        $i(0)=0$ から $K=k\tau/R$ と決まる。十分に時間が経つと、電流は抵抗だけの場合の直線 $kt/R$ を、時間 $\tau$ だけ遅れて追いかける。
    wrong:
      - text: $\frac{kt}{R}\bigl(1-e^{-t/\tau}\bigr)$
        why: 直流の解の $E$ を $kt$ に置き換えている。その解は電圧が一定のときのもので、電圧が変われば定常解から求め直す。
      - text: $\frac{k\tau}{R}\bigl(1-e^{-t/\tau}\bigr)$
        why: コイルの電圧を $R$ で割った値である。電流は、これを $kt/R$ から引いた残りである。
      - text: $\frac{k(t-\tau)}{R}\bigl(1-e^{-t/\tau}\bigr)$
        why: 定常解は正しいが、それに $1-e^{-t/\tau}$ を掛けている。過渡解の係数は $t=0$ で決まる定数で、$t$ を含まない。
      - text: $\frac{k(t-\tau)}{R}$
        why: 定常解だけで、過渡解を加えていない。$t=0$ の電流が負になり、初期条件を満たさない。
terms:
  - id: steady-state-solution
    core: true
    sentence: 電源を投入したRL直列回路の電流を、減衰する指数関数の項とそれ以外の項に分けたとき、後者を [[1]] という。
    answer: 定常解
    aliases: [定常項, 特殊解, 特解]
    distractors: [過渡解, 一般解, 零入力応答, 零状態応答]
    note: 直流電源なら一定値、正弦波電源なら同じ周波数の正弦波になる。
  - id: transient-solution
    core: true
    sentence: 電源を投入したRL直列回路の電流を二つの項の和で表すとき、係数が初期条件で決まり、時間とともに消える方の項を [[1]] という。
    answer: 過渡解
    aliases: [過渡項, 余関数, 同次解, 斉次解, 補解]
    distractors: [定常解, 一般解, 零状態応答, ステップ応答]
    note: 係数は、初期値から定常解の $t=0$ での値を引いたものになる。
  - id: general-solution
    sentence: 電源を含む回路の微分方程式を満たし、任意の積分定数を残していて、その選び方でどの初期条件にも合わせられる式を [[1]] という。
    answer: 一般解
    distractors: [定常解, 過渡解, 零入力応答, 零状態応答]
    note: 定常解と過渡解の和である。過渡解だけでは、電源を含む方程式を満たさない。
figures:
  series-circuit:
    alt: 直流電源E、スイッチS、抵抗R、コイルLの直列回路。電流iは時計回りで、コイルの電圧vLは上側が正。
    draw:
      - { battery: [30, 110, 30, 20], label: '$E$', side: left }
      - { switch: [30, 20, 120, 20], label: S, side: top }
      - { resistor: [120, 20, 230, 20], label: '$R$', side: top }
      - { inductor: [230, 20, 230, 110], label: '$L$', side: left }
      - { line: [230, 110, 30, 110] }
      - { arrow: [110, 38, 150, 38], label: '$i$', side: bottom, color: accent }
      - { arrow: [256, 90, 256, 40], label: '$v_L$', side: right, color: accent }
  solution-parts:
    alt: 一定の定常解と、負の値から零へ近づく過渡解を足すと、零からE/Rへ増える電流になることを示すグラフ。
    draw:
      - plot: [60, 20, 220, 170]
        x: [0, 4.2]
        y: [-1.15, 1.4]
        xLabel: $t$
        yLabel: 電流
        yTicks: [[-1, '$-E/R$'], 0, [1, '$E/R$']]
        draw:
          - { line: [0, 1, 4.2, 1], dashed: true, color: blue }
          - { curve: '-exp(-x)', dashed: true, color: orange }
          - { curve: '1 - exp(-x)' }
          - { note: [1.3, 1.2], text: '定常解 $i_s$', color: blue }
          - { note: [1.9, -0.55], text: '過渡解 $i_t$', color: orange }
          - { note: [2.3, 0.55], text: '$i=i_s+i_t$', color: accent }
  falling-source:
    alt: 電圧源vに抵抗RとコイルLを直列につないだ回路と、vが時刻0でEから零へ変わる波形。
    draw:
      - { voltage-source: [60, 110, 60, 20], label: '$v$', side: left }
      - { resistor: [60, 20, 240, 20], label: '$R$', side: top }
      - { inductor: [240, 20, 240, 110], label: '$L$', side: right }
      - { line: [240, 110, 60, 110] }
      - { arrow: [224, 47, 224, 83], label: '$i$', side: left, color: accent }
      - { arrow: [50, 195, 255, 195], weight: thin }
      - { arrow: [140, 195, 140, 135], weight: thin }
      - { line: [55, 158, 140, 158, 140, 195, 240, 195], weight: thick, color: blue }
      - { note: [264, 195], text: '$t$' }
      - { note: [128, 137], text: '$v$' }
      - { note: [153, 158], text: '$E$' }
      - { note: [140, 207], text: '$0$' }
  discharge-resistor:
    alt: 直流電源Eから閉じたスイッチSを経て、放電抵抗Rと、抵抗rとインダクタンスLからなる巻線が並列につながる回路。
    draw:
      - { battery: [30, 150, 30, 20], label: '$E$', side: left }
      - { closed-switch: [30, 20, 145, 20], label: S, side: top }
      - { resistor: [145, 20, 145, 150], label: '$R$', side: left }
      - { line: [145, 20, 230, 20, 230, 28] }
      - { resistor: [230, 28, 230, 85], label: '$r$', side: left }
      - { inductor: [230, 85, 230, 142], label: '$L$', side: left }
      - { line: [230, 142, 230, 150, 30, 150] }
      - { box: [196, 31, 58, 109], dashed: true, weight: thin, color: muted }
      - { note: [260, 85], text: 巻線, align: left }
      - { dot: [145, 20] }
      - { dot: [145, 150] }
