title: 突極機の二反作用理論
basics: [mc-synchronous-circuit, mc-rotating-field]
prerequisites: [mc-armature-reaction, mc-cylindrical-rotor]
overview: |
  ## 直軸と横軸
  **突極形同期発電機**の回転子では、磁極の中心を通る軸を**直軸**（d軸）、そこから電気角で 90° 離れた磁極の間を通る軸を**横軸**（q軸）という。ギャップは直軸で短く横軸で長いので、磁束の通りにくさである**磁気抵抗**（リラクタンス）は直軸のほうが小さい。向きによって磁気抵抗が違う性質を**突極性**という。
  ![同じ電機子起磁力がつくる磁束](axis-flux)
  同じ電機子電流でも向きによってできる磁束が違うから、同期リアクタンス一つでは表せない。そこで電流を直軸分 $I_d$ と横軸分 $I_q$ に分け、電機子反作用を別々に扱う。これがブロンデルの**二反作用理論**（二反作用法）である。
  各軸の電機子反作用リアクタンスに電機子漏れリアクタンスを加えたものが、**直軸同期リアクタンス** $X_d$ と**横軸同期リアクタンス** $X_q$ である。磁気抵抗が小さいほどリアクタンスは大きいので、界磁巻線をもつ突極機では $X_d>X_q$ となる。円筒形機では両者がほぼ等しい。
  ## フェーザ図と出力
  界磁の磁束は直軸を向くので、それより 90° 遅れる無負荷誘導起電力 $\dot{E}$ は横軸上にある。つまり、$\dot{E}$ と同相の電流が $I_q$、90° 遅れの電流が $I_d$ である。電機子抵抗を無視し、端子電圧を $\dot{V}$ とすると
  $$\dot{E}=\dot{V}+jX_q\dot{I}_q+jX_d\dot{I}_d$$
  ![突極形発電機のフェーザ図](two-reaction-phasors)
  負荷角を $\delta$ として、$\dot{E}$ に平行な成分と直角な成分に分ける。
  $$V\cos\delta=E-X_dI_d$$
  $$V\sin\delta=X_qI_q$$
  単位法の出力は、同じ軸の電圧と電流の積の和 $VI_q\cos\delta+VI_d\sin\delta$ である。上の2式の $I_d$、$I_q$ を代入し、$2\sin\delta\cos\delta=\sin2\delta$ を使うと
  $$P=\frac{EV}{X_d}\sin\delta+\frac{V^2}{2}\left(\frac{1}{X_q}-\frac{1}{X_d}\right)\sin2\delta$$
  を得る。第2項は、磁極が磁束の通りやすい向きにそろおうとする**リラクタンストルク**（反作用トルク）によるもので、$E$ を含まないから無励磁でも残る。この項は 45° で最大になるため、合計の出力は $\delta$ が 90° に達する前に最大になる。その角は $dP/d\delta=0$ から求める。
  ![突極機の出力と負荷角](power-angle-curve)
  端子の電圧と電流から軸の向きを知るには、電圧の式に $\dot{I}_q=\dot{I}-\dot{I}_d$ を代入する。
  $$\dot{E}=\dot{V}+jX_q\dot{I}+j(X_d-X_q)\dot{I}_d$$
  最後の項は $\dot{E}$ と平行なので、$\dot{V}+jX_q\dot{I}$ が $\dot{E}$ の向きを与える。
  ## リアクタンスの測り方
  三相短絡の持続電流はほぼ直軸分だけなので、無負荷飽和曲線と三相短絡曲線から求まるのは $X_d$ である。$X_q$ は**滑り法**で測る。界磁巻線を開放して電機子に低い三相電圧を加え、回転子を同期速度からわずかにずらして回すと、回転磁界が直軸と横軸に交互に重なる。相電圧と電流の比の最大値が $X_d$、最小値が $X_q$ である。
formulas:
  - name: 突極形発電機の出力
    tex: P=\frac{EV}{X_d}\sin\delta+\frac{V^2}{2}\left(\frac{1}{X_q}-\frac{1}{X_d}\right)\sin2\delta
    note: 単位法の式で、電機子抵抗は無視する。$E$ は無負荷誘導起電力、$V$ は端子電圧、$\delta$ は負荷角、$X_d$ と $X_q$ は直軸と横軸の同期リアクタンスである。
pitfalls:
  - 起電力と同相の電流は横軸分 $I_q$ である。直軸は磁束の向きであり、起電力はそれと 90° ずれている。
  - $\dot{V}+jX_q\dot{I}$ が与えるのは $\dot{E}$ の向きである。大きさを得るには、さらに $(X_d-X_q)I_d$ を加える。
example:
  problem: 単位法で $X_d=1.2$、$X_q=0.8$ の突極発電機が、端子電圧 1.0、起電力 1.8、負荷角 30° で運転している。出力とその内訳を求める。
  solution: |
    界磁による項は
    $$P_1=\frac{1.8\times1.0}{1.2}\sin30^\circ=0.75$$
    突極性による項は
    $$P_2=\frac{1}{2}\left(\frac{1}{0.8}-\frac{1}{1.2}\right)\sin60^\circ\fallingdotseq0.18$$
    合計は 0.93 p.u. で、約2割を突極性が受け持っている。
  given: { X_d: 1.2, X_q: 0.8, V: 1.0, E_0: 1.8, delta: 30 }
  steps: |
    angle = delta*pi/180
    I_d = (E_0 - V*cos(angle))/X_d
    I_q = V*sin(angle)/X_q
    totalPower = V*cos(angle)*I_q + V*sin(angle)*I_d
    fieldPower = E_0*V/X_d*sin(angle)
  results:
    - fieldPower
    - totalPower - fieldPower
    - totalPower
questions:
  - id: slip-test
    form: blanks
    difficulty: 2
    tags: [同期機の特性]
    needsPaper: false
    stem: |
      突極形同期機の界磁巻線を開放し、電機子に一定の低い三相電圧を加えて、回転子を回転磁界と同じ向きに同期速度よりごくわずか遅く回すと、電機子電流の大きさがゆっくり脈動する。回転磁界の軸が磁極の中心と重なったとき、磁路の磁気抵抗は (ア) 、電機子電流は (イ) になる。このときの相電圧と電流の比から (ウ) 同期リアクタンスが求められる。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 最小　(イ) 最小　(ウ) 直軸
      why: |
        磁極の中心を通る軸が直軸である。この向きはギャップが短く、磁気抵抗が最小になる。インダクタンスは磁気抵抗に反比例するので、リアクタンスは最大値 $X_d$ をとり、一定の電圧に対する電流は最小になる。
        回転子が電気角で 90° ずれると磁界は磁極の間を向き、リアクタンスは最小値 $X_q$、電流は最大になる。
        わずかな滑りで二つの位置を交互につくり、$X_d$ と $X_q$ を一度に測るこの方法を**滑り法**という。
    wrong:
      - text: (ア) 最小　(イ) 最大　(ウ) 直軸
        why: 磁気抵抗を電気抵抗のように考えている。磁束が通りやすいほどリアクタンスは大きく、電流は小さい。
      - text: (ア) 最大　(イ) 最大　(ウ) 横軸
        why: 回転磁界の軸が、隣り合う磁極の中間に来たときの状態である。磁極の中心ではギャップが最も短い。
      - text: (ア) 最小　(イ) 最大　(ウ) 横軸
        why: 電流が最大の点で横軸の値が求まるのは確かだが、それは磁界が磁極の間を向き、磁気抵抗が最大のときである。
      - text: (ア) 最大　(イ) 最小　(ウ) 横軸
        why: 磁極の中心を横軸と取り違え、さらに磁気抵抗が大きいと電流が減るとしている。磁気抵抗が大きいほど励磁の電流は増える。
  - id: direct-axis-current
    form: numeric
    difficulty: 3
    tags: [同期機の特性, 同期機の出力と並行運転]
    needsPaper: true
    figure: axis-phasors
    stem: 直軸同期リアクタンス 1.1 p.u.、横軸同期リアクタンス 0.65 p.u. の三相突極形同期発電機が、定格電圧、定格電流、遅れ力率 0.8 で運転している。図は端子電圧 $\dot{V}$、電機子電流 $\dot{I}$、無負荷誘導起電力 $\dot{E}$ の関係の概略である。電機子電流の直軸分の大きさに最も近いものはどれか。ただし、電機子抵抗と磁気飽和は無視する。
    given: { X_d: 1.1, X_q: 0.65, powerFactor: 0.8 }
    steps: |
      theta = acos(powerFactor)
      computeAxisResidual(angle) = sin(angle) - X_q*cos(angle + theta)
      delta = findRoot(computeAxisResidual, 0, pi/2)
    position: 4
    answer:
      text: 0.84 p.u.
      value: sin(delta + theta)
      why: |
        電圧の式 $\dot{E}=\dot{V}+jX_d\dot{I}_d+jX_q\dot{I}_q$ に $\dot{I}_q=\dot{I}-\dot{I}_d$ を代入する。
        $$\dot{E}=\dot{V}+jX_q\dot{I}+j(X_d-X_q)\dot{I}_d$$
        直軸分 $\dot{I}_d$ は $\dot{E}$ より 90° 遅れているので、$j$ を掛けた最後の項は $\dot{E}$ と同じ向きになる。したがって、初めの2項だけで負荷角 $\delta$ が決まる。
        $$1+j0.65(0.8-j0.6)=1.39+j0.52$$
        大きさは 1.484 で、$\cos\delta=0.937$、$\sin\delta=0.350$ である。
        電流は $\dot{E}$ より $\delta+\theta$ 遅れており、$\dot{E}$ と直角な成分が直軸分になる。加法定理を使うと
        $$I_d=\sin\delta\cos\theta+\cos\delta\sin\theta$$
        $$I_d=0.350\times0.8+0.937\times0.6\fallingdotseq0.84$$
        $X_d$ が要るのは、この後 $E$ の大きさを求める段階である。
    wrong:
      - text: 0.35 p.u.
        value: sin(delta)
        why: $I\sin\delta$ としている。電流と起電力の位相差は、負荷角に力率角を加えたものである。
      - text: 0.54 p.u.
        value: cos(delta + theta)
        why: 起電力と同相の成分を求めている。これは横軸分で、直軸分は起電力と直角の成分である。
      - text: 0.60 p.u.
        value: sin(theta)
        why: 端子電圧を基準にした無効分 $I\sin\theta$ である。直軸と横軸は起電力を基準にして分ける。
      - text: 0.90 p.u.
        value: sin(arg(1 + j*X_d*(cos(theta) - j*sin(theta))) + theta)
        why: 円筒形機のように $\dot{V}+jX_d\dot{I}$ から負荷角を求めている。突極機の軸の向きは $X_q$ で決まる。
  - id: load-angle-at-maximum-power
    form: symbolic
    difficulty: 3
    tags: [同期機の出力と並行運転]
    needsPaper: true
    stem: |
      界磁電流と端子電圧が一定の突極形同期発電機の出力は、負荷角を $\delta$、正の定数を $A$、$B$ として
      $$P=A\sin\delta+B\sin2\delta$$
      と表される。出力が最大になる負荷角での $\cos\delta$ を表す式はどれか。
    given: { A: 1.4, B: 0.45 }
    steps: |
      computePower(angle) = A*sin(angle) + B*sin(2*angle)
    position: 1
    answer:
      text: $\frac{\sqrt{A^2+32B^2}-A}{8B}$
      value: cos(findPeak(computePower, 0, pi))
      why: |
        最大の点では曲線の傾きが零になる。$\sin2\delta$ を微分すると係数2が前に出るので
        $$\frac{dP}{d\delta}=A\cos\delta+2B\cos2\delta=0$$
        $x=\cos\delta$ とおき、$\cos2\delta=2x^2-1$ を代入する。
        $$4Bx^2+Ax-2B=0$$
        $$x=\frac{-A\pm\sqrt{A^2+32B^2}}{8B}$$
        出力の第2項は $\delta<90^\circ$ で正、それを超えると負なので、最大を与えるのは正の根である。$\cos\delta>0$ は、突極機が 90° より手前で最大出力に達することを示している。
    wrong:
      - text: $\frac{\sqrt{A^2+8B^2}-A}{4B}$
        why: $\sin2\delta$ の微分を $\cos2\delta$ とし、係数2を落としている。
      - text: $\frac{A-\sqrt{A^2+8B^2}}{4B}$
        why: 微分の係数2を落とし、倍角の公式も $1-2\cos^2\delta$ と符号を逆にしている。
      - text: $\frac{A-\sqrt{A^2+32B^2}}{8B}$
        why: $\cos2\delta$ を $1-2\cos^2\delta$ としている。値が負で負荷角が 90° を超え、突極性の項が出力を減らす側に入ってしまう。
      - text: $\frac{\sqrt{A^2+16B^2}-A}{4B}$
        why: 倍角の公式を $\cos^2\delta-1$ としている。正しくは $\cos2\delta=2\cos^2\delta-1$ である。
terms:
  - id: two-reaction-theory
    sentence: 突極機の電機子電流を、磁極の中心を磁化する成分と磁極の間を磁化する成分に分けて扱う考え方を [[1]] という。
    answer: 二反作用理論
    aliases: [二反作用法, ブロンデルの二反作用理論, 2反作用理論]
    distractors: [二回転磁界理論, 対称座標法, 起磁力法, 起電力法]
  - id: direct-axis-synchronous-reactance
    core: true
    sentence: 定常運転中の突極形発電機で、無負荷誘導起電力より 90° 遅れた電流成分による電圧降下の全体を表す定数を [[1]] という。
    answer: 直軸同期リアクタンス
    aliases: [d軸同期リアクタンス, 直軸リアクタンス, Xd]
    distractors: [横軸同期リアクタンス, 直軸過渡リアクタンス, 横軸初期過渡リアクタンス, ポーシェリアクタンス]
  - id: quadrature-axis-synchronous-reactance
    core: true
    sentence: 定常運転中の突極機で、電機子起磁力が隣り合う磁極の中間を向くときに、端子から見える定数を [[1]] という。
    answer: 横軸同期リアクタンス
    aliases: [q軸同期リアクタンス, 横軸リアクタンス, Xq]
    distractors: [直軸同期リアクタンス, 横軸初期過渡リアクタンス, 直軸過渡リアクタンス, 電機子漏れリアクタンス]
    note: ギャップの長い向きなので、直軸同期リアクタンスより小さい。
  - id: saliency
    sentence: 負荷角を $\delta$ とするとき、同期機が無励磁でも $\sin2\delta$ に比例する出力を出せるのは、回転子に [[1]] があるためである。
    answer: 突極性
    aliases: [磁気的突極性, サリエンシ]
    distractors: [残留磁気, 制動巻線, はずみ車効果, 飽和特性]
    note: 直軸と横軸で磁気抵抗が違う性質をいう。
  - id: slip-method
    sentence: 界磁を開放した同期機に低い三相電圧を加え、同期速度からわずかにずらして回し、電流の脈動から直軸と横軸の定数を測る方法を [[1]] という。
    answer: 滑り法
    aliases: [すべり法, スリップ法, 滑り試験]
    distractors: [ダルトン・カメロン法, 減速法, 起磁力法, 零力率法]
figures:
  power-angle-curve:
    alt: 突極機の出力と負荷角の曲線。90度で最大になる界磁の項と、45度で最大になる突極性の項を加えた合計は、90度より手前で最大になる。
    draw:
      - plot: [30, 20, 250, 170]
        x: [0, 195]
        y: [-0.45, 1.4]
        xLabel: $\delta$
        yLabel: $P$
        draw:
          - { line: [90, 0, 90, 1.25], dashed: true, weight: thin, color: muted }
          - { curve: 'sin(x*pi/180)', domain: [0, 180], color: blue, dashed: true }
          - { curve: '0.3*sin(x*pi/90)', domain: [0, 180], color: orange, dashed: true }
          - { curve: 'sin(x*pi/180) + 0.3*sin(x*pi/90)', domain: [0, 180], color: accent }
          - { note: [60, 1.27], text: 合計, color: accent }
          - { note: [153, 0.85], text: 第1項, color: blue }
          - { note: [58, 0.43], text: 第2項, color: orange }
          - { note: [82, -0.14], text: '$90^\circ$' }
          - { note: [186, -0.2], text: '$180^\circ$' }
  axis-phasors:
    alt: 端子電圧Vに対し、起電力Eは負荷角δだけ進み、電流Iは力率角θだけ遅れているフェーザ図。
    draw:
      - { phasor: [30, 110, 140, 0], label: '$\dot{V}$' }
      - { phasor: [30, 110, 235, 23], label: '$\dot{E}$', color: accent }
      - { phasor: [30, 110, 100, -37], label: '$\dot{I}$', color: blue }
      - { arc: [30, 110, 62, 0, 23], label: '$\delta$' }
      - { arc: [30, 110, 40, -37, 0], label: '$\theta$' }
  axis-flux:
    alt: 2極の突極機の断面を二つ並べた図。電機子起磁力が磁極の中心を通る直軸を向くとギャップが短く磁束が多い。磁極の間を通る横軸を向くとギャップが長く磁束が少ない。
    draw:
      - group: [76, 100]
        repeat: 2
        step: [164, 0]
        draw:
          - { circle: [0, 0, 72], fill: hatch, weight: thin }
          - { circle: [0, 0, 56], fill: background, weight: thin }
          - { path: 'M-32 -40A51 51 0 0 1 32 -40V-33H19V33H32V40A51 51 0 0 1 -32 40V33H-19V-33H-32Z', fill: shade, color: muted }
      - group: [62, 100]
        repeat: 5
        step: [7, 0]
        draw:
          - { arrow: [0, 56, 0, -56], color: blue, weight: thin }
      - { arrow: [185, 88, 295, 88], color: blue, weight: thin }
      - { arrow: [185, 112, 295, 112], color: blue, weight: thin }
      - { note: [76, 12], text: 直軸を向くとき }
      - { note: [240, 12], text: 横軸を向くとき }
      - { note: [76, 196], text: 'ギャップが短く<br>磁束が多い', small: true }
      - { note: [240, 196], text: 'ギャップが長く<br>磁束が少ない', small: true }
  two-reaction-phasors:
    alt: 起電力Eを右向きにとったフェーザ図。端子電圧VはEより負荷角δだけ遅れ、Vの先に上向きのjXqIqと右向きのjXdIdをつなぐとEの先端に届く。電流IはEと同相のIqと、90度遅れのIdに分かれる。
    draw:
      - { arrow: [40, 40, 290, 40], color: accent, label: '$\dot{E}$', labelAt: 1, side: right }
      - { arrow: [40, 40, 180, 96], label: '$\dot{V}$', labelAt: 0.85, side: bottom-left }
      - { arrow: [180, 96, 180, 40], color: orange, label: '$jX_q\dot{I}_q$', side: right }
      - { arrow: [180, 32, 290, 32], color: orange, label: '$jX_d\dot{I}_d$', side: top }
      - { arrow: [40, 40, 104, 122], color: blue, label: '$\dot{I}$', labelAt: 1, side: bottom-right }
      - { arrow: [40, 40, 104, 40], color: blue, label: '$\dot{I}_q$', labelAt: 0.8, side: top }
      - { arrow: [40, 40, 40, 122], color: blue, label: '$\dot{I}_d$', labelAt: 0.8, side: left }
      - { line: [40, 122, 104, 122, 104, 40], dashed: true, weight: thin, color: muted }
      - { arc: [40, 40, 88, -21.8, 0], label: '$\delta$' }
