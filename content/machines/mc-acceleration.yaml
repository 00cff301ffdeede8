title: 電動機の加減速と安定運転
basics: [mc-rotation, mc-ratings]
prerequisites: [th-calculus]
overview: |
  ## 運動方程式と加減速の時間
  **電動機トルク** $T_M$ から、軸受などの**摩擦トルク**を含む**負荷トルク** $T_L$ を引いた残りを**加速トルク**という。全体の慣性モーメントを $J$、角速度を $\omega$ とすると、**運動方程式**は
  $$J\frac{d\omega}{dt}=T_M-T_L$$
  である。はずみ車効果 $GD^2$ で与えられたときは、4で割って $J$ に直す。
  ![加速トルクと運転点](accelerating-torque)
  角速度が $d\omega$ だけ変わるのにかかる時間は $J\,d\omega/(T_M-T_L)$ である。これを $\omega_1$ から $\omega_2$ まで足し合わせると、加減速の時間になる。
  $$t=\int_{\omega_1}^{\omega_2}\frac{J}{T_M-T_L}d\omega$$
  加速トルクが一定なら $t=J(\omega_2-\omega_1)/(T_M-T_L)$ である。速度によって変わるなら、その式を入れて積分する。$1/\omega$ の積分は $\ln\omega$、$1/\omega^2$ の積分は $-1/\omega$ である。
  ## 電動機の軸への換算
  歯車で速度を $1/a$ に落とした先の負荷は、電動機の軸に換算してから加える。動力 $T\omega$ が等しいことからトルクは $1/a$ 倍、運動エネルギー $J\omega^2/2$ が等しいことから慣性モーメントは $1/a^2$ 倍になる。速度 $v$ で直線運動する質量 $m$ も、$mv^2/2=J\omega^2/2$ とおいて $J=m(v/\omega)^2$ に換算できる。
  ## 負荷の種類と安定な運転点
  負荷は、速度に対するトルクの変わり方で分類する。
  - **定トルク負荷**：トルクは一定で、動力は速度に比例する。重力や摩擦に逆らう巻上機やコンベヤがこれに当たる。
  - **粘性負荷**：油の粘性による摩擦のように、トルクは速度に、動力はその2乗に比例する。
  - **2乗低減トルク負荷**：トルクは速度の2乗、動力は3乗に比例する。送風機や遠心ポンプがこれに当たる。
  - **定出力負荷**：トルクは速度に反比例する。張力と線速度を一定に保つ巻取機や、工作機械の主軸がこれに当たる。
  定常の運転点は、電動機と負荷のトルク曲線の交点である。そこから角速度が $x$ だけずれたとき、運動方程式には両トルクの変化分だけが残る。
  $$J\frac{dx}{dt}=\left(\frac{dT_M}{d\omega}-\frac{dT_L}{d\omega}\right)x$$
  括弧の中が負なら、ずれは指数関数で減って元に戻り、その時定数は $J$ を傾きの差の絶対値で割った値になる。したがって**安定条件**は次のとおりである。
  $$\frac{dT_M}{d\omega}<\frac{dT_L}{d\omega}$$
  ## 発熱と容量の選定
  加減速は発熱を伴う。同期角速度 $\omega_s$ の誘導電動機の二次銅損は $(\omega_s-\omega)T_M$ である。無負荷の直入れ始動では $T_M\,dt=J\,d\omega$ なので、発熱は $J(\omega_s-\omega)$ を零から $\omega_s$ まで積分した $J\omega_s^2/2$ となり、得た運動エネルギーに等しい。
  短い周期で負荷が変わる用途では、銅損がトルクの2乗にほぼ比例することから、同じ発熱になる一定のトルク（**実効トルク**）で電動機を選ぶ。トルク $T_k$ が時間 $t_k$ ずつ続き、周期が $t_0$ なら
  $$T_e=\sqrt{\frac{T_1^2t_1+T_2^2t_2+\cdots}{t_0}}$$
  である。これを**2乗平均法**という。自分の軸のファンで冷やす電動機は停止中に冷えにくいので、停止時間に1より小さい係数を掛けて $t_0$ を数える。
  **インバータ容量**は、連続の電流だけでなく、加速時の電流が過負荷耐量に収まるように選ぶ。加速時間を短くするほど、大きなトルクと電流が要る。エレベータや搬送機では、加速の始めと終わりで加速度を徐々に変える**S字加減速**で衝撃を和らげる。
formulas:
  - name: 回転体の運動方程式
    tex: J\frac{d\omega}{dt}=T_M-T_L
    note: $J$ は慣性モーメント、$\omega$ は角速度、$T_M$ と $T_L$ は電動機と負荷のトルクで、すべて同じ軸に換算する。
  - name: 電動機の軸に換算した慣性モーメント
    tex: J=J_M+\frac{J_L}{a^2}+m\left(\frac{v}{\omega}\right)^2
    note: $J_M$ は角速度 $\omega$ の電動機、$J_L$ は速度を $1/a$ に落とした負荷の慣性モーメント、$m$ は速度 $v$ で直線運動する質量である。
  - name: 運転点の安定条件
    tex: \frac{dT_M}{d\omega}<\frac{dT_L}{d\omega}
    note: 電動機のトルク $T_M$ と負荷のトルク $T_L$ の交点で、角速度 $\omega$ に対する傾きを比べる。
pitfalls:
  - 運動方程式の速度は rad/s である。$\mathrm{min^{-1}}$ の回転速度には $2\pi/60$ を掛け、$GD^2$ は4で割ってから使う。
  - 電動機のトルク曲線が右上がりでも、不安定とは限らない。安定かどうかは負荷の曲線との傾きの大小で決まる。
  - 電気制動中はトルクが負でも電流が流れ、巻線は発熱する。2乗平均では力行と同じように加える。
example:
  problem: 負荷を含むはずみ車効果が 12 kg·m² の回転体が 1200 $\mathrm{min^{-1}}$ で回っている。負荷のトルク 20 N·m に加えて、ブレーキで 55 N·m の一定トルクをかけたとき、停止するまでの時間を求める。負荷のトルクも一定とする。
  solution: |
    慣性モーメントは $J=12/4=3$ kg·m²、初めの角速度は
    $$\omega=\frac{2\pi\times1200}{60}\fallingdotseq125.7\ \mathrm{rad/s}$$
    である。減速では負荷のトルクもブレーキと同じ向きに働く。
    $$t=\frac{3\times125.7}{55+20}\fallingdotseq5.0\ \mathrm{s}$$
  given: { flywheelEffect: 12, N: 1200, T_L: 20, T_B: 55 }
  results:
    - 2*pi*N/60
    - flywheelEffect/4*2*pi*N/60/(T_L + T_B)
questions:
  - id: starting-time-with-gear
    form: numeric
    difficulty: 3
    tags: [電動機応用]
    needsPaper: true
    stem: 慣性モーメント 0.5 kg·m² の電動機が、回転速度を $1/5$ に落とす減速機を介して負荷を駆動する。負荷の軸で見た負荷の慣性モーメントは 40 kg·m²、負荷トルクは 200 N·m で一定である。電動機が 100 N·m の一定トルクを出すとき、静止状態から電動機の回転速度が 1500 $\mathrm{min^{-1}}$ に達するまでの時間に最も近いものはどれか。ただし、減速機の損失と慣性は無視する。
    given: { J_M: 0.5, a: 5, J_L: 40, T_L: 200, T_M: 100, N: 1500 }
    steps: |
      omega = 2*pi*N/60
      inertia = J_M + J_L/a^2
      netTorque = T_M - T_L/a
    position: 3
    answer:
      text: 5.5 s
      value: inertia*omega/netTorque
      why: |
        負荷を電動機の軸に換算する。慣性モーメントは速度比の2乗で、トルクは速度比の1乗で小さくなる。
        $$J=0.5+\frac{40}{5^2}=2.1\ \mathrm{kg\cdot m^2}$$
        $$T_M-T_L=100-\frac{200}{5}=60\ \mathrm{N\cdot m}$$
        到達する角速度は $2\pi\times1500/60\fallingdotseq157$ rad/s である。加速トルクが一定なので、速度は時間に比例して上がる。
        $$t=\frac{2.1\times157}{60}\fallingdotseq5.5\ \mathrm{s}$$
        負荷の軸に換算しても、52.5 kg·m² を 300 N·m で 31.4 rad/s まで加速することになり、同じ時間が得られる。
    wrong:
      - text: 3.3 s
        value: inertia*omega/T_M
        why: 電動機のトルクが全部加速に使えるとしている。換算した負荷トルク 40 N·m を差し引く。
      - text: 4.2 s
        value: J_L/a^2*omega/netTorque
        why: 換算した負荷の慣性モーメント 1.6 kg·m² だけを使っている。電動機自身の回転子も加速しなければならない。
      - text: 22.3 s
        value: (J_M + J_L/a)*omega/netTorque
        why: 負荷の慣性モーメントを、トルクと同じく5で割っている。運動エネルギーは速度の2乗に比例するので、25で割る。
      - text: 52.5 s
        value: inertia*N/netTorque
        why: 回転速度の 1500 をそのまま角速度として使っている。$2\pi/60$ を掛けて rad/s に直す。
  - id: fan-coasting-time
    form: symbolic
    difficulty: 3
    tags: [電動機応用]
    needsPaper: true
    stem: 送風機が角速度 $\omega_0$、負荷トルク $T_0$ で運転しており、負荷トルクは角速度の2乗に比例する。電動機の電源を切ってから、角速度が $\omega_0/3$ に下がるまでの時間を表す式はどれか。ただし、電動機を含む全体の慣性モーメントを $J$ とし、電源を切った後は負荷トルクだけが働くものとする。
    given: { J: 1.7, omega_0: 2.3, T_0: 1.1 }
    steps: |
      secondsPerSpeed(omega) = -J/(T_0*(omega/omega_0)^2)
    position: 2
    answer:
      text: $\frac{2J\omega_0}{T_0}$
      value: integrate(secondsPerSpeed, omega_0, omega_0/3)
      why: |
        電動機のトルクは零なので、運動方程式は次のようになる。
        $$J\frac{d\omega}{dt}=-T_0\frac{\omega^2}{\omega_0^2}$$
        $dt$ について解き、$\omega_0$ から $\omega_0/3$ まで足し合わせる。$-1/\omega^2$ の積分は $1/\omega$ である。
        $$dt=-\frac{J\omega_0^2}{T_0}\cdot\frac{d\omega}{\omega^2}$$
        $$t=\frac{J\omega_0^2}{T_0}\left(\frac{3}{\omega_0}-\frac{1}{\omega_0}\right)=\frac{2J\omega_0}{T_0}$$
        遅くなるほど減速させるトルクも弱まるので、トルクが $T_0$ のままの場合の3倍かかる。大形の送風機がなかなか止まらないのはこのためである。
    wrong:
      - text: $\frac{2J\omega_0}{3T_0}$
        why: 負荷トルクが $T_0$ のまま一定として求めている。送風機のトルクは減速とともに小さくなる。
      - text: $\frac{J\omega_0}{T_0}$
        why: 一定のトルク $T_0$ で停止するまでの時間の公式を、そのまま当てはめている。この送風機は、その時間では $\omega_0/2$ までしか減速しない。
      - text: $\frac{6J\omega_0}{T_0}$
        why: 終わりの速度でのトルク $T_0/9$ が初めから働くとしている。速いうちはもっと大きなトルクで減速する。
      - text: $\frac{J\omega_0}{T_0}\ln 3$
        why: 角速度が指数関数で減るとしている。そうなるのは、負荷トルクが角速度の1乗に比例する場合である。
  - id: operating-point-stability
    form: blanks
    difficulty: 2
    tags: [電動機応用]
    needsPaper: true
    figure: torque-intersection
    stem: |
      電動機と負荷のトルク曲線が、図の点Pで交わっている。Pの近くではどちらも直線とみなせ、角速度が 1 rad/s 上がるごとに、電動機のトルクは 0.4 N·m、負荷のトルクは 0.9 N·m 増える。全体の慣性モーメントは 2 kg·m² である。角速度がPからわずかにずれると、そのずれは時定数 (ア) の指数関数に従って (イ) する。また、負荷のトルクがどの角速度でも 1 N·m だけ増えると、交点の角速度は (ウ) だけ変わる。
      空欄に当てはまる組合せはどれか。電気的な過渡現象は無視する。
    position: 5
    answer:
      text: (ア) 4.0 s　(イ) 減少　(ウ) 2.0 rad/s
      why: |
        Pからの角速度のずれを $x$ とする。Pでは二つのトルクが釣り合っているので、運動方程式には増加分の差だけが残る。
        $$2\frac{dx}{dt}=0.4x-0.9x$$
        $$\frac{dx}{dt}=-\frac{x}{4}$$
        微分すると自身の $-1/4$ 倍になる関数は $e^{-t/4}$ だから、ずれは時定数 4.0 s で減少する。電動機の曲線が右上がりでも、負荷の曲線のほうが急なら運転点は安定である。
        負荷のトルクが 1 N·m 増えたときは、増加分どうしが等しくなる所が新しい交点になる。
        $$0.4x=0.9x+1$$
        これより $x=-2$ で、角速度は 2.0 rad/s 下がる。傾きの差が小さいほど、戻りは遅く、速度の変動も大きい。
    wrong:
      - text: (ア) 1.5 s　(イ) 減少　(ウ) 0.77 rad/s
        why: 二つの傾きの和 1.3 で割っている。和になるのは電動機の曲線が右下がりの場合で、ここでは電動機のトルクの増加が、戻す働きを弱める。
      - text: (ア) 2.2 s　(イ) 減少　(ウ) 1.1 rad/s
        why: 電動機のトルクを一定とみて、負荷の傾き 0.9 だけで割っている。角速度がずれれば電動機のトルクも変わる。
      - text: (ア) 5.0 s　(イ) 増大　(ウ) 2.5 rad/s
        why: 電動機の傾き 0.4 だけを使った、定トルク負荷の場合の結果である。この負荷のトルクは、角速度とともに電動機より急に増える。
      - text: (ア) 4.0 s　(イ) 増大　(ウ) 2.0 rad/s
        why: 最大トルクより低速側の交点は不安定と決め付けている。Pから速度が上がると負荷のトルクが勝って減速するので、ずれは小さくなる。
  - id: duty-cycle-rating
    form: numeric
    difficulty: 2
    tags: [電動機応用]
    needsPaper: true
    figure: torque-cycle
    stem: 電動機が図のように、120 N·m で 10 s の加速、50 N·m で 40 s の定速運転、逆向きの 80 N·m で 10 s の回生制動、60 s の停止を繰り返す。2乗平均法で求めた等価な連続トルクに最も近いものはどれか。ただし、損失はトルクの2乗に比例し、周期は熱時定数より十分に短い。冷却能力は加減速中も定速運転中と同じで、停止中はその 0.5 倍とする。
    given: { T_1: 120, t_1: 10, T_2: 50, t_2: 40, T_3: 80, t_3: 10, t_4: 60, cooling: 0.5 }
    steps: |
      heat = T_1^2*t_1 + T_2^2*t_2 + T_3^2*t_3
      runTime = t_1 + t_2 + t_3
      coolingTime = runTime + cooling*t_4
    position: 4
    answer:
      text: 58.5 N·m
      value: sqrt(heat/coolingTime)
      why: |
        同じ温度上昇になる一定のトルクを求める。1周期の発熱は、トルクの2乗と時間の積の和に比例する。制動中も電流は流れるので、発熱に加える。
        $$120^2\times10+50^2\times40+80^2\times10=308\,000$$
        この熱を逃がす時間は、冷えにくい停止中を半分に数える。
        $$10+40+10+0.5\times60=90\ \mathrm{s}$$
        $$T_e=\sqrt{\frac{308\,000}{90}}\fallingdotseq58.5\ \mathrm{N\cdot m}$$
        これは温度から決まる条件である。選んだ電動機が加速時の 120 N·m を出せるかどうかは、別に確かめる。
    wrong:
      - text: 26.7 N·m
        value: (T_1*t_1 + T_2*t_2 - T_3*t_3)/coolingTime
        why: トルクを符号付きのまま単純に平均している。発熱はトルクの2乗に比例するので、2乗してから平均する。
      - text: 44.7 N·m
        value: sqrt((heat - 2*T_3^2*t_3)/coolingTime)
        why: 回生制動の期間の項を差し引いている。電力が電源へ戻る間も、巻線には銅損が生じる。
      - text: 50.7 N·m
        value: sqrt(heat/(runTime + t_4))
        why: 周期の 120 s でそのまま割っている。停止中は冷却能力が半分なので、60 s を 30 s と数える。
      - text: 71.6 N·m
        value: sqrt(heat/runTime)
        why: 運転している 60 s だけで平均している。停止中にも熱は逃げるので、その分を時間に加える。
terms:
  - id: accelerating-torque
    core: true
    sentence: 始動中の電動機で、各瞬間の発生トルクから、摩擦を含む負荷のトルクを差し引いた残りを [[1]] という。
    answer: 加速トルク
    aliases: [余剰トルク]
    distractors: [始動トルク, 停動トルク, プルアップトルク, 引入れトルク]
    note: 慣性モーメントと角加速度の積に等しい。
  - id: constant-torque-load
    core: true
    sentence: 巻上機やコンベヤのように、主に重力や摩擦に逆らって動き、所要動力が回転速度にほぼ比例する負荷を [[1]] という。
    answer: 定トルク負荷
    distractors: [定出力負荷, 2乗低減トルク負荷, 粘性負荷, 慣性負荷]
  - id: constant-power-load
    sentence: 張力と線速度を変えずに材料を巻く巻取機のように、所要トルクが回転速度に反比例する負荷を [[1]] という。
    answer: 定出力負荷
    aliases: [定動力負荷]
    distractors: [定トルク負荷, 2乗低減トルク負荷, 粘性負荷, 慣性負荷]
  - id: quadratic-torque-load
    core: true
    sentence: 送風機や遠心ポンプのように、所要動力が回転速度の3乗にほぼ比例する負荷を [[1]] という。
    answer: 2乗低減トルク負荷
    aliases: [二乗低減トルク負荷, 2乗トルク負荷, 二乗逓減トルク負荷]
    distractors: [慣性負荷, 定トルク負荷, 定出力負荷, 粘性負荷]
  - id: root-mean-square-method
    sentence: 短い周期で負荷が変わる電動機の容量を、銅損による発熱が等しくなる一定の負荷に置き換えて決める方法を [[1]] という。
    answer: 2乗平均法
    aliases: [二乗平均法, RMS法, 実効トルク法]
    distractors: [算術平均法, 損失分離法, 返還負荷法, 減速法]
figures:
  accelerating-torque:
    alt: 電動機と負荷のトルクを角速度に対して描いた曲線。二つの曲線の差が加速トルクで、交点が運転点になる。
    draw:
      - plot: [30, 20, 250, 150]
        x: [0, 1.2]
        y: [0, 2.4]
        xLabel: $\omega$
        yLabel: トルク
        draw:
          - { curve: '1.1*(1 - x)/((1 - x)^2 + 0.0625)', domain: [0, 0.938], fillTo: '0.15 + x^2', color: accent, weight: none }
          - { curve: '1.1*(1 - x)/((1 - x)^2 + 0.0625)', domain: [0, 1], color: accent, label: '$T_M$', labelAt: 0.22, side: top-left }
          - { curve: '0.15 + x^2', domain: [0, 1.08], color: blue, label: '$T_L$', labelAt: 0.55, side: bottom-right }
          - { dimension: [0.45, 0.3525, 0.45, 1.6575], label: 加速トルク, side: right, small: true, labelAt: 0.65 }
          - { dot: [0.938, 1.03], label: 運転点, side: bottom-right, small: true }
  torque-intersection:
    alt: 電動機のトルクは角速度とともに増え、最大値を経て零に下がる。負荷のトルクは原点から立ち上がり、最大値より低速側の点Pで電動機の曲線と交わる。
    draw:
      - plot: [30, 20, 225, 170]
        x: [0, 1.12]
        y: [0, 2.8]
        xLabel: 角速度
        yLabel: トルク
        xTicks: [0]
        draw:
          - { curve: '0.88*(1 - x)/((1 - x)^2 + 0.04)', domain: [0, 1], color: accent }
          - { curve: '4.889*x^2', domain: [0, 0.73], color: orange }
          - { note: [1.0, 2.3], text: 電動機, color: accent }
          - { note: [0.59, 2.55], text: 負荷, color: orange }
          - { dot: [0.6, 1.76], label: P, side: top-left }
  torque-cycle:
    alt: 1周期のトルク。0から10 sは120 N·m、50 sまでは50 N·m、60 sまでは−80 N·m、120 sまでは零である。
    draw:
      - plot: [45, 20, 220, 160]
        x: [0, 130]
        y: [-100, 140]
        yLabel: トルク [N·m]
        xTicks: [10, 120]
        yTicks: [-80, 0, 50, 120]
        draw:
          - { line: [0, 50, 10, 50, 10, 0], dashed: true, weight: thin, color: muted }
          - { line: [0, -80, 50, -80], dashed: true, weight: thin, color: muted }
          - { line: [0, 120, 10, 120, 10, 50, 50, 50, 50, -80, 60, -80, 60, 0, 120, 0, 120, 120, 126, 120], color: accent, weight: thick }
          - { note: [43, -19], text: '$50$', small: true }
          - { note: [67, -19], text: '$60$', small: true }
          - { note: [90, 20], text: 停止, small: true }
          - { note: [149, 0], text: '$t$ [s]', small: true }
