title: 電流間の力とコイルのトルク
basics: [th-current-field, th-calculus]
overview: |
  ## 電流どうしに働く力
  磁束密度 $B$ に直交する電流 $I$ には、単位長さ当たり $IB$ の力が働く。真空の透磁率を $\mu_0$ とすると、間隔 $d$ の平行導線では、一方の電流 $I_1$ が相手の電流 $I_2$ の位置に $\mu_0I_1/(2\pi d)$ の磁束密度をつくる。単位長さ当たりの力は
  $$f=\frac{\mu_0I_1I_2}{2\pi d}$$
  となる。これを**電流力**といい、電流が同じ向きなら**吸引力**、逆向きなら**反発力**である。導線が3本以上あれば、1本ずつの力をベクトルとして合成する。
  太さのある導体では、電流密度 $J$ とそれに直交する $B$ から、単位体積当たり $JB$ の力が働く。これを力の向きに沿って積分すると、単位面積当たりの力（圧力）になる。
  アークや溶融金属の柱では、同じ向きに流れる電流の各部分が引き合い、断面が絞られる。これが**ピンチ効果**である。反対に、円形のコイルは向かい側の逆向きの電流と反発し、半径を広げる向きの**フープ力**を受ける。
  ## コイルに働くトルク
  一様な磁界中のコイルでは、向かい合う辺の力が逆向きで、合力は零になる。しかし作用線がずれていれば、コイルを回す働きが残る。このような一対の力を**偶力**といい、そのトルクは力と作用線の間隔の積である。
  ![回転軸の方向から見たコイルと偶力](force-couple)
  巻数 $N$、幅 $w$、軸方向の長さ $h$ の長方形コイルで、面の法線と磁界のなす角を $\theta$ とすると、力は $F=NIBh$、作用線の間隔は $w\sin\theta$ である。面積を $S=wh$ として、トルク
  $$T=NISB\sin\theta$$
  を得る。$m=NIS$ を**磁気モーメント** [A·m²] といい、向きは電流に対して右ねじの進む向きにとる。$\mu_0$ を掛けた値 [Wb·m] で定義する流儀もある。
  曲がった導線では、微小部分が受ける力に回転軸からの腕の長さを掛けて積分する。結果は円形でもほかの形でも、平面のコイルなら上の式に一致する。
  ## 仕事と釣合い
  トルクは $m$ を磁界の向きにそろえるように働く。$\theta=0$ が安定、$\theta=\pi$ が不安定な釣合いの位置である。安定な位置から角 $\theta$ まで回す仕事 $W$ は、トルクを角度で積分して
  $$W=\int_0^\theta mB\sin\theta\,d\theta=mB(1-\cos\theta)$$
  となる。重力やばねのトルクも働くなら、それと電磁力のトルクが等しい角で釣り合う。
  自由に回れるコイルを放すと、この仕事が回転の運動エネルギー $J_m\omega^2/2$ に変わる。$J_m$ は慣性モーメント、$\omega$ は角速度である。振れが小さければ $\sin\theta\fallingdotseq\theta$ なので、運動方程式は
  $$J_m\frac{d^2\theta}{dt^2}=-mB\theta$$
  となる。時間 $t$ で2回微分すると元の負の定数倍になる関数は正弦波であり、コイルは角周波数 $\sqrt{mB/J_m}$ で単振動する。
formulas:
  - name: 平行導線の間の力
    tex: f=\frac{\mu_0I_1I_2}{2\pi d}
    note: 真空中で間隔 $d$ の長い導線が単位長さ当たりに受ける力。電流 $I_1$、$I_2$ が同じ向きなら吸引力になる。
  - name: コイルの磁気モーメントとトルク
    tex: |
      m=NIS
      T=mB\sin\theta
    note: $N$ は巻数、$I$ は電流、$S$ は面積、$B$ は一様な磁束密度。$\theta$ はコイルの面の法線と磁界のなす角。
pitfalls:
  - $\sin\theta$ の $\theta$ は法線と磁界の角である。コイルの面と磁界の角が与えられたら余弦を使う。
  - 同符号の電荷は反発するが、同じ向きの電流は引き合う。
  - トルクが最大になるのは、コイルを貫く外部の磁束が零の位置である。磁束が最大の位置ではトルクは零になる。
example:
  problem: 間隔 0.25 m で平行に並ぶ十分に長い往復母線に、直流の短絡電流 20 kA が流れた。長さ 1.5 m の部分が受ける力を求める。導体の太さは無視し、$\mu_0=4\pi\times10^{-7}$ H/m とする。
  solution: |
    一方の母線が相手の位置につくる磁束密度は
    $$B=\frac{2\times10^{-7}\times20000}{0.25}=0.016\ \mathrm{T}$$
    である。これが相手の電流に直交する。
    $$F=20000\times0.016\times1.5=480\ \mathrm{N}$$
    往復の電流は逆向きなので反発力である。力は電流の2乗に比例する。
  given: { d: 0.25, I: 20, l: 1.5 }
  results:
    - 2e-7*I*1e3/d
    - 2e-7*(I*1e3)^2/d*l
questions:
  - id: force-on-third-wire
    form: symbolic
    difficulty: 2
    tags: [電流と磁界, エネルギーと力]
    needsPaper: true
    figure: three-wires
    stem: 3本の細い無限長導線A、B、Cが、真空中で図のように紙面に垂直に並んでいる。間隔 $2a$ のAとBには大きさ $I_1$ の電流が互いに逆向きに流れる。ABの垂直二等分線上で中点から $h$ 離れたCには、Aと同じ向きに電流 $I_2$ が流れる。Cが受ける単位長さ当たりの力の大きさを表す式はどれか。真空の透磁率を $\mu_0$ とする。
    given: { mu_0: 1.3, I_1: 2.1, I_2: 0.9, a: 0.7, h: 1.9 }
    steps: |
      attraction(offset, current) = mu_0*current*I_2/(2*pi*abs(offset))*offset/abs(offset)
    position: 5
    answer:
      text: $\frac{\mu_0I_1I_2a}{\pi(a^2+h^2)}$
      value: abs(attraction(-a - j*h, I_1) + attraction(a - j*h, -I_1))
      why: |
        CからA、Bまでの距離はともに $r=\sqrt{a^2+h^2}$ で、それぞれから受ける力の大きさは等しい。
        $$f=\frac{\mu_0I_1I_2}{2\pi r}$$
        同じ向きのAからは左下へ引かれ、逆向きのBからは左上へ押される。上下の成分は打ち消し合い、左向きの成分 $fa/r$ が二つ残る。
        $$F=2f\frac{a}{r}=\frac{\mu_0I_1I_2a}{\pi(a^2+h^2)}$$
        $a$ を零に近づけると力も零になる。往復線を密着させれば外部の磁界が消えることと合う。
    wrong:
      - text: $\frac{\mu_0I_1I_2h}{\pi(a^2+h^2)}$
        why: ABに垂直な成分を足している。これはAとBの電流が同じ向きの場合の合力である。
      - text: $\frac{\mu_0I_1I_2h}{2\pi(a^2+h^2)}$
        why: 1本から受ける力の、ABに垂直な成分である。この成分はもう1本からの力と打ち消し合う。
      - text: $\frac{\mu_0I_1I_2}{2\pi\sqrt{a^2+h^2}}$
        why: AかBの一方から受ける力の大きさである。二つの力を合成していない。
      - text: $\frac{\mu_0I_1I_2}{\pi\sqrt{a^2+h^2}}$
        why: 二つの力の大きさをそのまま足している。向きが異なるので、成分に分けて合成する。
  - id: torque-at-plane-angle
    form: numeric
    difficulty: 1
    tags: [エネルギーと力, 電流と磁界]
    needsPaper: true
    figure: tilted-coil
    stem: 幅 4 cm、回転軸方向の長さ 5 cm、巻数 50 の長方形コイルを、軸に垂直な磁束密度 0.3 T の一様な磁界中に置き、2 A の電流を流した。図は軸の方向から見たもので、コイルの面は磁界と 30° の角をなす。コイルに働くトルクの大きさに最も近いものはどれか。
    given: { w: 4, h: 5, N: 50, B: 0.3, I: 2, angle: 30 }
    steps: |
      sideForce = N*I*B*h/100
      radius = w/200
      alpha = angle*pi/180
    position: 4
    answer:
      text: 0.052 N·m
      value: 2*sideForce*radius*cos(alpha)
      why: |
        軸に平行な2辺には、磁界に垂直（図の上下方向）で互いに逆向きの力が働く。
        $$F=50\times2\times0.3\times0.05=1.5\ \mathrm{N}$$
        二つの力の作用線の間隔は、コイルの幅を磁界の方向に投影した長さである。
        $$T=1.5\times0.04\cos30^\circ\fallingdotseq0.052\ \mathrm{N\cdot m}$$
        公式 $T=NISB\sin\theta$ を使うなら、$\theta$ には面の法線と磁界の角 60° を入れる。面が磁界と平行なときにトルクが最大になる、と覚えておくと取り違えない。
    wrong:
      - text: 0.015 N·m
        value: sideForce*radius*sin(alpha)
        why: 片側の辺のトルクだけを数え、さらに腕の長さを $\sin30^\circ$ で求めている。
      - text: 0.026 N·m
        value: sideForce*radius*cos(alpha)
        why: 片側の辺によるトルクである。反対側の辺の力も同じ向きに回すので、2倍になる。
      - text: 0.030 N·m
        value: 2*sideForce*radius*sin(alpha)
        why: 面と磁界の角 30° を $NISB\sin\theta$ にそのまま入れている。この式の $\theta$ は法線と磁界の角である。
      - text: 0.060 N·m
        value: 2*sideForce*radius
        why: 面が磁界と平行なときの最大トルクである。傾いても辺の力は変わらないが、腕が短くなる。
  - id: tilt-of-hinged-coil
    form: symbolic
    difficulty: 2
    tags: [エネルギーと力, 電流と磁界]
    needsPaper: true
    figure: hinged-coil
    stem: 二辺の長さが $a$ と $b$、巻数 $N$、質量 $m$ の長方形コイルを、長さ $a$ の上辺を水平な回転軸としてつるす。鉛直で一様な磁束密度 $B$ の磁界中で直流電流 $I$ を流すと、コイルの面は図のように鉛直から角 $\alpha$ だけ傾いて静止した。$\tan\alpha$ を表す式はどれか。重心は長方形の中心にあり、重力加速度を $g$ とし、軸の摩擦とリード線から受ける力は無視する。
    given: { N: 3, I: 1.2, a: 0.8, b: 1.9, B: 1.7, m: 2.9, g: 2.3 }
    steps: |
      computeDirection(angle) = [sin(angle), -cos(angle), 0]
      sideForce = N*I*cross([0, 0, -a], [0, B, 0])
      computeTorque(angle) = dot(cross(b*computeDirection(angle), sideForce) + cross(b/2*computeDirection(angle), [0, -m*g, 0]), [0, 0, 1])
    position: 1
    answer:
      text: $\frac{2NIBa}{mg}$
      value: tan(findRoot(computeTorque, 0, pi/2))
      why: |
        回転軸のまわりのトルクの釣合いを考える。上辺は軸上にあり、傾いた2辺が受ける力は軸に平行なので、どちらもコイルを回さない。
        下辺には水平な力 $NIBa$ が働き、軸からその作用線までの距離は $b\cos\alpha$ である。重力 $mg$ は中心に働き、作用線までの距離は $(b/2)\sin\alpha$ である。
        $$NIBab\cos\alpha=mg\frac{b}{2}\sin\alpha$$
        $$\tan\alpha=\frac{\sin\alpha}{\cos\alpha}=\frac{2NIBa}{mg}$$
        釣合いの式の左辺は、公式 $NISB\sin\theta$ に面積 $S=ab$ と、法線と磁界の角 $\theta=90^\circ-\alpha$ を入れたものと一致する。
    wrong:
      - text: $\frac{NIBa}{mg}$
        why: 電磁力と重力の比をそのまま $\tan\alpha$ としている。重力は下辺ではなく中心に働くので、腕の長さは半分になる。
      - text: $\frac{4NIBa}{mg}$
        why: 下辺のトルクを2辺分として2倍している。上辺も力を受けるが、軸上にあるので腕の長さは零である。
      - text: $\frac{NIBb}{mg}$
        why: 傾いた辺の長さ $b$ で電磁力を求め、重力も下辺に働くとしている。コイルを回す力を受けるのは、軸に平行な長さ $a$ の下辺である。
      - text: $\frac{mg}{2NIBa}$
        why: 二つの腕の長さで正弦と余弦を取り違えている。これでは、電流を増やすほど傾きが小さくなってしまう。
terms:
  - id: magnetic-moment
    core: true
    sentence: 平面コイルの巻数、電流、面積の積を大きさとし、一様な磁界から受けるトルクを決めるベクトルを [[1]] という。
    answer: 磁気モーメント
    aliases: [磁気双極子モーメント]
    distractors: [起磁力, 磁化, ベクトルポテンシャル, 鎖交磁束]
    note: 巻数と電流だけの積は起磁力である。
  - id: force-couple
    sentence: 一様な磁界中のコイルの対辺に働く力のように、大きさが等しく逆向きで、作用線がずれている一対の力を [[1]] という。
    answer: 偶力
    distractors: [向心力, フープ力, 影像力, 復元力]
    note: 合力は零で、トルクだけが残る。
  - id: pinch-effect
    core: true
    sentence: アークや溶融金属に大電流を流すと、その電流自身の磁界による電磁力で断面が収縮する。この現象を [[1]] という。
    answer: ピンチ効果
    aliases: [磁気ピンチ効果, 電磁ピンチ効果]
    distractors: [表皮効果, 近接効果, ホール効果, 磁気抵抗効果]
figures:
  force-couple:
    alt: 右向きの磁界中のコイルを軸方向から見た図。磁気モーメントmは磁界と角θをなし、両側の辺に働く上向きと下向きの力Fがmを磁界の向きへ回す。
    draw:
      - { arrow: [20, 60, 70, 60], color: blue, label: '$B$', side: top }
      - { arrow: [20, 100, 70, 100], color: blue }
      - { arrow: [20, 140, 70, 140], color: blue }
      - { line: [160, 100, 260, 100], dashed: true, weight: thin, color: muted }
      - { line: [119, 66, 201, 134], weight: thick }
      - { out-of-page: [114, 61] }
      - { into-page: [206, 139] }
      - { arrow: [114, 53, 114, 13], label: '$F$', side: left, color: orange }
      - { arrow: [206, 147, 206, 187], label: '$F$', side: right, color: orange }
      - { phasor: [160, 100, 76, 50], label: '$m$', color: accent }
      - { arc: [160, 100, 28, 0, 50], label: '$\theta$' }
      - { dot: [160, 100] }
      - { note: [142, 126], text: コイル }
  three-wires:
    alt: 導線AとBが間隔2aで左右に並び、その中点の真上hに導線Cがある。電流はAとCが紙面の裏から表、Bが表から裏へ向かう。
    draw:
      - { line: [78, 130, 222, 130], dashed: true, weight: thin, color: muted }
      - { dimension: [150, 38, 150, 130], label: '$h$', side: right }
      - { line: [140, 130, 140, 120, 150, 120], weight: thin, color: muted }
      - { out-of-page: [70, 130], label: A, side: top }
      - { note: [50, 130], text: '$I_1$' }
      - { into-page: [230, 130], label: B, side: top }
      - { note: [250, 130], text: '$I_1$' }
      - { out-of-page: [150, 30], label: C, side: top, color: accent }
      - { note: [170, 30], text: '$I_2$', color: accent }
      - { dimension: [70, 150, 150, 150], label: '$a$', side: bottom }
      - { dimension: [150, 150, 230, 150], label: '$a$', side: bottom }
  tilted-coil:
    alt: 右向きの一様な磁界Bの中で、コイルの面が磁界から30度傾いている。回転軸はコイルの中央にあり、紙面に垂直である。
    draw:
      - { arrow: [30, 20, 270, 20], color: blue, label: '$B$', side: top, labelAt: 0.95 }
      - { arrow: [30, 150, 270, 150], color: blue }
      - { line: [150, 85, 260, 85], dashed: true, weight: thin, color: muted }
      - { line: [87, 121.5, 213, 48.5], weight: thick }
      - { out-of-page: [81, 125] }
      - { into-page: [219, 45] }
      - { dot: [150, 85], label: 回転軸, side: top-left }
      - { arc: [150, 85, 44, 0, 30], label: '$30^\circ$' }
      - { note: [142, 120], text: コイル }
  hinged-coil:
    alt: 上辺を回転軸としてつるしたコイルを、軸の方向から見た図。磁界Bは鉛直上向きで、長さbの辺が鉛直から右へ角αだけ傾いている。電流Iは、下辺で紙面の表から裏へ流れる。
    draw:
      - { line: [110, 38, 110, 160], dashed: true, weight: thin, color: muted }
      - { line: [114, 35.7, 186, 138.9], weight: thick }
      - { out-of-page: [110, 30], label: 回転軸（上辺）, side: top }
      - { into-page: [190, 144.6], label: '$I$', side: bottom, color: accent }
      - { arc: [110, 30, 52, -90, -55], label: '$\alpha$' }
      - { dimension: [126, 18.8, 206, 133.4], label: '$b$', side: top-right }
      - { arrow: [45, 150, 45, 40], color: blue }
      - { arrow: [255, 150, 255, 40], color: blue, label: '$B$', side: right }
      - { note: [150, 190], text: 軸の方向から見た図, small: true, color: muted }
