title: 運動起電力と変圧器起電力
basics: [th-induction, th-current-field, th-calculus]
prerequisites: [th-time-constant, th-inductance]
overview: |
  ## 起電力の二つの原因
  回路の鎖交磁束 $\Psi$ が変化すると、起電力 $e=-d\Psi/dt$ が生じる。$e$ の正の向きは、磁束の正の向きと右ねじの関係にとる。一様な磁束密度 $B$ に垂直な面積 $S$ の1回巻きの回路では $\Psi=BS$ なので、積の微分により
  $$e=-S\frac{dB}{dt}-B\frac{dS}{dt}$$
  と分けられる。第1項が磁界の時間変化による**変圧器起電力**、第2項が導体の運動による**運動起電力**（速度起電力）である。
  ## 巻線の電圧と鉄心の磁束
  **単相変圧器**の鉄心の磁束が、周波数 $f$、角周波数 $\omega=2\pi f$ で $\Phi_m\sin\omega t$ と変わるとする。巻数 $N$ の巻線の起電力は $-\omega N\Phi_m\cos\omega t$ で、その最大値を $\sqrt2$ で割れば実効値 $E$ になる。
  $$E=\sqrt2\pi fN\Phi_m\fallingdotseq4.44fN\Phi_m$$
  逆に、抵抗の無視できる巻線に交流電圧を加えると、磁束は磁気抵抗によらず、この式で決まる。
  ## 動く導体の起電力
  導体が速さ $v$ で磁界を直角に切ると、中の電荷 $q$ はローレンツ力 $qvB$ を受ける。これは強さ $vB$ の電界と同じ働きをするので、長さ $l$ の棒の起電力は $vBl$ になる。
  軸に平行な磁界の中で角速度 $\omega$ で回る半径 $a$ の円板では、速さ $\omega r$ が軸からの距離 $r$ で違うので、半径に沿って積分する。中心と外周の間に直流の起電力が生じるこの現象を**単極誘導**といい、これを利用する発電機を**単極発電機**（ファラデーの円板）という。
  $$e=\int_0^a B\omega r\,dr=\frac{B\omega a^2}{2}$$
  場所によって強さの違う磁界の中を、**長方形コイル**が面を磁界に垂直にしたまま辺に沿って動く場合は、運動に直角な長さ $l$ の2辺が磁界を切る。前の辺と後ろの辺の位置の磁束密度を $B_1$、$B_2$ とすると、二つの起電力は回路の中で逆向きなので、1巻き当たりの大きさは $vl|B_1-B_2|$ である。鎖交磁束を位置 $x$ の関数として求め、次のように微分しても同じ結果になる。
  $$e=-\frac{d\Psi}{dx}\frac{dx}{dt}=-v\frac{d\Psi}{dx}$$
  ## 制動力とエネルギーの収支
  ![抵抗につないだレールの上を動く棒](rail-generator)
  抵抗 $R$ で回路を閉じると電流 $i=vBl/R$ が流れ、棒は運動を妨げる力 $iBl$ を受ける。これに逆らう仕事率 $iBlv$ は電力 $ei$ に等しく、抵抗のジュール熱になる。
  制動力は速さに比例するので、$K=(Bl)^2/R$ とおけば $Kv$ と書ける。質量 $m$ の棒を一定の力 $F$ で引くときの運動方程式は
  $$m\frac{dv}{dt}+Kv=F$$
  である。RL回路の電流と同じ形の式で、速さは時定数 $m/K$ で**終端速度** $F/K$ に近づく。
  回路の抵抗が零の場合は、自己インダクタンス $L$ を無視できない。起電力の合計が零になるので、外部の磁束の変化を $Li$ でちょうど打ち消す電流が流れ、力に逆らってした仕事は磁気エネルギーとして蓄えられる。
  ## 渦電流
  金属の板や塊を貫く磁束が変わると、その中を環状に誘導電流が流れる。これが**渦電流**である。磁石を回すと近くの金属円板がつられて回る**アラゴの円板**や、制動、誘導加熱はこれを利用している。
  ![鉄心の断面を流れる渦電流](eddy-currents)
  鉄心では、このジュール熱が**渦電流損**になる。薄い板の中に誘導される電界は、周波数、最大磁束密度、板厚の積に比例する。単位体積当たりの損失は導電率×電界の2乗なので、この積の2乗と導電率に比例する。そこで、互いに絶縁した薄板を磁束と平行に重ねた**積層鉄心**（成層鉄心）を使う。
formulas:
  - name: 正弦波の磁束による起電力の実効値
    tex: E=\sqrt2\pi fN\Phi_m\fallingdotseq4.44fN\Phi_m
    note: $f$ は周波数、$N$ は巻数、$\Phi_m$ は磁束の最大値。
  - name: 回転する円板や棒の起電力
    tex: e=\frac{B\omega a^2}{2}
    note: $a$ は回転軸から外周までの長さ、$\omega$ は角速度。磁束密度 $B$ は一様で、回転軸に平行とする。
  - name: レール上の棒が受ける制動力
    tex: F=\frac{B^2l^2v}{R}
    note: $B$ は回路の面に垂直な磁束密度、$l$ は棒の長さ、$v$ は速さ、$R$ は回路の抵抗。自己インダクタンスは無視する。
pitfalls:
  - $vBl$ の $B$ は、棒が掃く面に垂直な成分である。斜面では、起電力と力の両方で成分をとる。
  - 回転する棒や円板に外周の速さをそのまま使うと、起電力が2倍になる。
  - 鎖交磁束の全体を時間で微分すれば、運動起電力もその中に含まれる。さらに $vBl$ を足すと二重に数えてしまう。
example:
  problem: 面積 0.03 m²、巻数 100 のコイルを、磁束密度 0.4 T の一様な磁界に垂直な軸のまわりに毎秒 25 回転させる。軸はコイルの面内にある。起電力の最大値を求める。
  solution: |
    角速度は $\omega=2\pi\times25\fallingdotseq157$ rad/s である。面が磁界に垂直な瞬間を $t=0$ とすると $\Psi=NBS\cos\omega t$ なので
    $$e=-\frac{d\Psi}{dt}=NBS\omega\sin\omega t$$
    $$E_m=100\times0.4\times0.03\times157\fallingdotseq188\ \mathrm{V}$$
    となる。起電力は、鎖交磁束が零を横切る瞬間に最大になる。
  given: { S: 0.03, N: 100, B: 0.4, n: 25 }
  results:
    - 2*pi*n
    - N*B*S*2*pi*n
questions:
  - id: terminal-speed-on-incline
    form: symbolic
    difficulty: 3
    tags: [電磁誘導, エネルギーと力]
    needsPaper: true
    figure: inclined-rails
    stem: 水平から角 $\theta$ 傾いた間隔 $l$ の十分に長い平行レールの上端を抵抗 $R$ で結び、鉛直上向きの一様な磁束密度 $B$ を加える。質量 $m$ の導体棒をレールに直角に載せて放すと、滑り下りる速さ $v$ はやがて一定になった。この速さを表す式はどれか。重力加速度を $g$ とし、摩擦、$R$ 以外の抵抗及び回路の自己インダクタンスは無視する。
    given: { m: 1.2, g: 2.3, R: 0.9, B: 1.4, l: 0.8, theta: 0.55 }
    steps: |
      downhill = [cos(theta), 0, -sin(theta)]
      rod = [0, l, 0]
      field = [0, 0, B]
      current(v) = dot(cross(v*downhill, field), rod)/R
      netForce(v) = dot([0, 0, -m*g] + current(v)*cross(rod, field), downhill)
    position: 2
    answer:
      text: $\frac{mgR\sin\theta}{(Bl\cos\theta)^2}$
      value: findRoot(netForce, 0, 50)
      why: |
        起電力に効くのは、斜面に垂直な成分 $B\cos\theta$ である。
        $$i=\frac{vBl\cos\theta}{R}$$
        棒が受ける電磁力 $iBl$ は磁界に垂直なので水平を向き、斜面に沿う成分は $iBl\cos\theta$ となる。速さが一定なら、これが重力の斜面方向の成分と釣り合う。
        $$\frac{v(Bl\cos\theta)^2}{R}=mg\sin\theta$$
        これを $v$ について解く。両辺に $v$ を掛けると、左辺はジュール熱 $Ri^2$、右辺は重力の仕事率になり、収支も合う。
    wrong:
      - text: $\frac{mgR}{B^2l^2}$
        why: 鉛直なレールに水平な磁界を加えた場合の終端速度である。重力にも磁界にも、傾きによる成分をとっていない。
      - text: $\frac{mgR\sin\theta}{B^2l^2}$
        why: 磁界が斜面に垂直な場合の式である。ここでは鉛直なので、起電力と制動力にそれぞれ $\cos\theta$ が掛かる。
      - text: $\frac{mgR\tan\theta}{B^2l^2}$
        why: $\cos\theta$ を起電力にだけ掛けている。電磁力も水平を向くので、斜面に沿う成分をとる必要がある。
      - text: $\frac{mgR}{B^2l^2\sin\theta}$
        why: 斜面に垂直な磁束密度を $B\sin\theta$ としている。レールが水平のとき $B$ そのものになるのは $B\cos\theta$ である。
  - id: disk-driving-torque
    form: symbolic
    difficulty: 2
    tags: [電磁誘導, エネルギーと力]
    needsPaper: true
    figure: rotating-disk
    stem: 半径 $a$ の導体円板に垂直に一様な磁束密度 $B$ を加え、図のように中心と外周の間にブラシを介して抵抗 $R$ をつなぐ。円板を一定の角速度 $\omega$ で回し続けるのに必要なトルクを表す式はどれか。軸の太さ、摩擦、$R$ 以外の抵抗及び電流がつくる磁界は無視する。
    given: { B: 1.3, omega: 2.7, a: 0.9, R: 1.6 }
    steps: |
      emfPerLength(r) = B*omega*r
      current = integrate(emfPerLength, 0, a)/R
      torquePerLength(r) = current*B*r
    position: 5
    answer:
      text: $\frac{\omega B^2a^4}{4R}$
      value: integrate(torquePerLength, 0, a)
      why: |
        半径 $r$ の点は速さ $\omega r$ で磁界を切る。微小な長さ $dr$ の起電力を中心から外周まで足すと
        $$e=\int_0^a B\omega r\,dr=\frac{\omega Ba^2}{2}$$
        である。一定の速さで回る間は、外から加える動力 $\omega T$ がそのまま抵抗の消費電力になる。
        $$\omega T=\frac{e^2}{R}=\frac{\omega^2B^2a^4}{4R}$$
        両辺を $\omega$ で割って答えを得る。電流 $i=e/R$ が受ける力 $iB\,dr$ に腕の長さ $r$ を掛けて積分しても、$T=iBa^2/2$ で同じ式になる。
    wrong:
      - text: $\frac{\omega B^2a^4}{R}$
        why: 外周の速さを半径全体に当てはめて起電力を $\omega Ba^2$ とし、その消費電力を $\omega$ で割っている。
      - text: $\frac{\omega^2B^2a^4}{R}$
        why: 起電力を $\omega Ba^2$ としたときの消費電力である。積分の $1/2$ が抜け、トルクへの換算もしていない。
      - text: $\frac{\omega B^2a^3}{2R}$
        why: 半径方向の電流が受ける力 $iBa$ である。トルクにするには腕の長さを掛ける。
      - text: $\frac{\omega B^2a^4}{2R}$
        why: 力 $iBa$ が外周に集中して働くとしている。力は半径に沿って分布するので、腕の長さの平均は $a/2$ である。
  - id: moving-rod-in-alternating-field
    form: symbolic
    difficulty: 3
    tags: [電磁誘導]
    needsPaper: true
    figure: expanding-loop
    stem: 間隔 $l$ のコの字形レールの上を、導体棒が図のように一定の速さ $v$ で右へ動き、時刻 $t$ には左端から $vt$ の位置にある。磁束密度は場所によらず、紙面の裏から表の向きを正として $B=B_0\cos\omega t$ で変化する。反時計回りを正とするとき、閉回路に生じる起電力 $e$ を表す式はどれか。誘導電流がつくる磁界は無視する。
    given: { B_0: 1.4, l: 0.8, v: 1.9, omega: 1.6, t: 0.7 }
    steps: |
      flux(time) = B_0*cos(omega*time)*l*v*time
    position: 2
    answer:
      text: $B_0lv(\omega t\sin\omega t-\cos\omega t)$
      value: -differentiate(flux, t)
      why: |
        反時計回りの起電力と右ねじの関係にあるのは、裏から表へ向かう磁束である。回路の面積は $lvt$ なので
        $$\Phi=B_0lv\,t\cos\omega t$$
        となる。$t$ と $\cos\omega t$ の両方が変化するから、片方ずつ微分して足す。
        $$\frac{d\Phi}{dt}=B_0lv(\cos\omega t-\omega t\sin\omega t)$$
        $e=-d\Phi/dt$ により、符号を反転したものが答えである。$\cos\omega t$ の項が運動起電力、$\sin\omega t$ の項が変圧器起電力に当たる。$\omega=0$ とおけば、時計回りに $B_0lv$ という一定磁界の結果に戻る。
    wrong:
      - text: $-B_0lv\cos\omega t$
        why: その瞬間の磁束密度を $vBl$ に入れた運動起電力である。磁界の時間変化による起電力が抜けている。
      - text: $B_0lv\omega t\sin\omega t$
        why: 棒をその位置に止めて考えた変圧器起電力である。面積が増えることによる起電力が抜けている。
      - text: $B_0lv(\omega t\sin\omega t+\cos\omega t)$
        why: 運動起電力を、向きを確かめずに足している。$B$ が正のとき、面積の増加による起電力は時計回りで負になる。
      - text: $-B_0lv(\omega t\sin\omega t+\cos\omega t)$
        why: $\cos\omega t$ の微分を $+\omega\sin\omega t$ としたため、変圧器起電力の符号が逆になっている。
terms:
  - id: transformer-emf
    core: true
    sentence: 電磁誘導による起電力のうち、静止した回路を貫く磁界が時間とともに変化することで生じるものを [[1]] という。
    answer: 変圧器起電力
    distractors: [運動起電力, ホール起電力, 熱起電力, 光起電力]
  - id: motional-emf
    core: true
    sentence: 時間的に一定な磁界を導体が横切るとき、導体とともに運ばれる電荷がローレンツ力を受けて生じる起電力を [[1]] という。
    answer: 運動起電力
    aliases: [速度起電力]
    distractors: [変圧器起電力, 自己誘導起電力, 熱起電力, ホール起電力]
    note: ホール起電力は、静止した試料に電流を流して磁界を加えたときに生じる。
  - id: unipolar-induction
    sentence: 回転軸に平行な一定の磁界の中で導体円板を回すと、中心と外周の間に直流の起電力が生じる。この現象を [[1]] という。
    answer: 単極誘導
    aliases: [ファラデーの単極誘導]
    distractors: [相互誘導, 静電誘導, ホール効果, ファラデー効果]
    note: 起電力は角速度と、円板の半径の2乗に比例する。
  - id: eddy-current
    core: true
    sentence: 磁石の極の間を通り抜ける銅板に、接触していないのに制動力が働くのは、板の中に [[1]] が流れるからである。
    answer: 渦電流
    aliases: [うず電流, フーコー電流, エディカレント]
    distractors: [変位電流, 磁化電流, 拡散電流, 吸収電流]
figures:
  rail-generator:
    alt: 紙面の裏から表へ向かう磁界中で、抵抗Rにつながるレール上の棒が右へ動く。電流iは時計回りに流れ、棒には左向きの力iBlが働く。
    draw:
      - { line: [280, 30, 40, 30] }
      - { resistor: [40, 30, 40, 130], label: '$R$', side: left }
      - { line: [40, 130, 280, 130] }
      - { line: [190, 20, 190, 140], weight: thick, color: accent }
      - { out-of-page: [85, 55], color: blue }
      - { out-of-page: [85, 105], color: blue, label: '$B$', side: right }
      - { out-of-page: [235, 105], color: blue }
      - { out-of-page: [235, 55], color: blue }
      - { arrow: [194, 80, 232, 80], label: '$v$', side: right, labelAt: 1 }
      - { arrow: [186, 80, 140, 80], label: '$iBl$', side: top, color: orange }
      - { arrow: [95, 19, 135, 19], label: '$i$', side: top }
      - { dimension: [272, 31, 272, 129], label: '$l$', side: right }
  inclined-rails:
    alt: 水平から角θ傾いたレールを真横から見た図。磁界Bは鉛直上向きで、紙面に垂直な導体棒が速さvで斜面を下る。
    draw:
      - { line: [30, 150, 280, 150], weight: thin, color: muted }
      - { line: [40, 38, 280, 150], weight: thick }
      - { circle: [134, 72, 8], fill: tint, color: accent }
      - { note: [134, 50], text: 導体棒 }
      - { arrow: [146, 77, 190, 98], label: '$v$', side: top-right, color: accent }
      - { arc: [280, 150, 52, 155, 180], label: '$\theta$' }
      - { arrow: [232, 95, 232, 25], color: blue }
      - { arrow: [260, 95, 260, 25], color: blue, label: '$B$', side: right }
      - { note: [66, 76], text: レール }
      - { note: [155, 170], text: 真横から見た図, small: true, color: muted }
  rotating-disk:
    alt: 紙面に垂直な磁界Bの中で半径aの円板が角速度ωで回る。中心と外周のブラシの間に抵抗Rがつながる。
    draw:
      - { circle: [100, 100, 70], fill: tint, color: accent }
      - { line: [100, 100, 260, 100] }
      - { resistor: [260, 100, 260, 8], label: '$R$', side: right }
      - { line: [260, 8, 100, 8, 100, 20] }
      - { box: [94, 20, 12, 10], fill: solid }
      - { dot: [100, 100] }
      - { arrow: [100, 100, 43, 140], weight: thin, label: '$a$' }
      - { out-of-page: [70, 70], color: blue }
      - { out-of-page: [128, 70], color: blue }
      - { out-of-page: [110, 136], color: blue, label: '$B$', side: right }
      - { arc: [100, 100, 82, 150, 200], head: end, label: '$\omega$' }
      - { note: [86, 16], text: ブラシ, align: right }
  expanding-loop:
    alt: 左端が閉じた間隔lのレール上で、左端からvtの位置の棒が右へ動く。磁束密度Bの正の向きは紙面の裏から表、起電力eの正の向きは反時計回りである。
    draw:
      - { line: [290, 30, 50, 30, 50, 130, 290, 130] }
      - { line: [210, 20, 210, 140], weight: thick, color: accent }
      - { arrow: [214, 80, 262, 80], label: '$v$', side: top, color: accent }
      - { out-of-page: [122, 80], color: blue, label: '$B$', side: right }
      - { arc: [130, 80, 34, -50, 230], head: end }
      - { note: [176, 80], text: '$e$' }
      - { dimension: [34, 30, 34, 130], label: '$l$', side: left }
      - { dimension: [50, 150, 210, 150], label: '$vt$', side: bottom }
  eddy-currents:
    alt: 紙面に垂直な交番磁束が通る鉄心の断面。塊の鉄心では渦電流が断面全体を大きく回るが、積層鉄心では1枚ごとの薄板の中を細く回る。
    draw:
      - { box: [20, 30, 110, 100], fill: tint, color: muted }
      - { box: [30, 40, 90, 80], radius: 20, color: accent, weight: thick }
      - { box: [48, 57, 54, 46], radius: 16, color: accent }
      - { arrow: [66, 40, 84, 40], color: accent, weight: thick }
      - { arrow: [68, 57, 82, 57], color: accent }
      - { out-of-page: [75, 80], color: blue }
      - group: [180, 30]
        repeat: 5
        step: [23, 0]
        draw:
          - { box: [0, 0, 20, 100], fill: tint, color: muted }
          - { box: [5, 7, 10, 86], radius: 5, color: accent, weight: thin }
          - { arrow: [15, 42, 15, 56], color: accent, weight: thin }
      - { note: [75, 146], text: 塊の鉄心 }
      - { note: [236, 146], text: 積層鉄心 }
      - { note: [156, 170], text: 紙面の裏から表への磁束が増えているとき, small: true, color: muted }
      - { callout: [112, 44, 128, 16], label: 渦電流 }
      - { callout: [247.5, 34, 254, 16], label: 絶縁皮膜, side: top }
