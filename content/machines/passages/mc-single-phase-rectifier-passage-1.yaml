title: 電磁石の励磁と急速な減磁
topics: [mc-single-phase-rectifier, mc-overlap]
text: |
  実効値 $V$ の単相正弦波電源から、4個のサイリスタからなるブリッジを通して大形の電磁石を励磁する。巻線のインダクタンス $L$ は十分に大きく、電流の脈動は無視できる。計算では、素子の電圧降下と転流の重なりも無視する。
  制御遅れ角 $\alpha$ で一定の直流電流 $I_d$ を流しているとき、電源の電流は方形波となり、ブリッジが電源からとる基本波の遅れ無効電力は [[1]] である。
  励磁を速やかに止めたいときは、$\alpha$ を $\pi/2$ より大きくして、巻線に蓄えられたエネルギーを電源へ返す。この運転では、$\beta=\pi-\alpha$ で定義される [[2]] を用いることが多い。$\beta$ を一定に保ち、巻線の抵抗による電圧降下を無視すると、電流が $I_d$ から零になるまでの時間は [[3]] である。ただし、この時間は電源の周期より十分に長いとする。
  [[2]] を小さくするほど減磁は速くなるが、小さくしすぎると、電流を流し終えたサイリスタが順電圧を阻止する能力を回復できず、[[4]] を起こす。なお、4個のうち2個をダイオードに置き換えた [[5]] は、同じ直流出力での無効電力が小さい反面、直流電圧を負にできないので、この方法による減磁には使えない。
samples: { V: 2.3, I_d: 1.7, alpha: 0.6, beta: 0.45, L: 3.1 }
steps: |
  getQuadraturePower(theta) = sqrt(2)*V*sin(theta - pi/2)*I_d
  reactivePower = integrate(getQuadraturePower, alpha, pi + alpha)/pi
  getSourceVoltage(theta) = sqrt(2)*V*sin(theta)
  inverterVoltage = integrate(getSourceVoltage, pi - beta, 2*pi - beta)/pi
  getCurrent(t) = I_d + inverterVoltage*t/L
blanks:
  - kind: formula
    answer:
      text: $\frac{2\sqrt{2}}{\pi}VI_d\sin\alpha$
      value: reactivePower
      why: |
        高さ $I_d$ の方形波の基本波は、振幅が $4I_d/\pi$、実効値が $I_1=2\sqrt{2}I_d/\pi$ である。電流は点弧のたびに反転するので、電圧より $\alpha$ だけ遅れる。
        $$Q=VI_1\sin\alpha=\frac{2\sqrt{2}}{\pi}VI_d\sin\alpha$$
    wrong:
      - text: $\frac{2\sqrt{2}}{\pi}VI_d\cos\alpha$
        why: 有効電力である。直流電圧と直流電流の積に等しい。
      - text: $VI_d\sin\alpha$
        why: 基本波の実効値ではなく、高調波を含む方形波全体の実効値 $I_d$ を使っている。
  - kind: word
    answer:
      text: 制御進み角
      why: 電源電圧が反転して転流できなくなる位相 $\pi$ から測り、どれだけ手前で点弧するかを表す角が**制御進み角**である。逆変換での直流電圧の大きさは $\cos\beta$ に比例する。
    wrong:
      - text: 導通角
        why: 1個の素子が電流を流す期間である。電流が連続していれば、制御遅れ角によらず $\pi$ になる。
      - text: 力率角
        why: 電圧と電流の基本波の位相差で、この回路では制御遅れ角に等しい。
  - kind: formula
    answer:
      text: $\frac{\pi LI_d}{2\sqrt{2}V\cos\beta}$
      value: findRoot(getCurrent, 0, 100)
      why: |
        電流が流れている間の直流電圧の平均は、$\cos\alpha=-\cos\beta$ から負の一定値になり、これが $L$ に加わる。
        $$L\frac{di}{dt}=-\frac{2\sqrt{2}}{\pi}V\cos\beta$$
        電流は直線的に減るので、$I_d$ を傾きの大きさで割れば時間が求まる。
        $$t=\frac{\pi LI_d}{2\sqrt{2}V\cos\beta}$$
    wrong:
      - text: $\frac{\pi LI_d}{4\sqrt{2}V\cos\beta}$
        why: 蓄積エネルギー $LI_d^2/2$ を初めの電力で割っている。返す電力は、電流とともに減っていく。
      - text: $\frac{\pi LI_d}{3\sqrt{2}V\cos\beta}$
        why: 三相ブリッジの直流電圧の係数 $3\sqrt{2}/\pi$ を使っている。
  - kind: word
    answer:
      text: 転流失敗
      why: 電流を流し終えた素子に逆電圧が加わるのは、電源電圧が反転するまでの間だけである。これがターンオフ時間より短いと素子は再び導通する。この**転流失敗**が起こると、巻線に正の電圧が加わってしまう。
    wrong:
      - text: 二次降伏
        why: バイポーラトランジスタで、電流が局部に集中して破壊に至る現象である。
      - text: 転流ノッチ
        why: 転流の重なりで交流電圧の波形に生じるくぼみで、正常な転流でも現れる。
  - kind: word
    answer:
      text: 混合ブリッジ
      why: サイリスタとダイオードを半数ずつ使う**混合ブリッジ**では、電源が反転すると負荷電流がブリッジの中を環流する。直流電圧は零までしか下がらず、電流は巻線の時定数でゆっくり減るだけになる。
    wrong:
      - text: ハーフブリッジ
        why: 一つのレグと直流電源の中間電位点の間に負荷をつなぐ、インバータの回路である。
      - text: 均一ブリッジ
        why: 全アームを同じ種類の素子で構成したブリッジで、置き換える前の回路がこれに当たる。
