title: 回転運動と動力
overview: |
  ## 角速度、トルク、動力
  回転運動の式は、直線運動の式の量を置き換えたものである。まず、毎分の回転速度 $N$ を、1秒間に回る角度である**角速度**（回転角速度）$\omega$ [rad/s] に直す。1回転は $2\pi$ rad なので
  $$\omega=\frac{2\pi N}{60}$$
  である。半径 $r$ の円周上では速度が $v=r\omega$ となり、そこに接線方向の力 $F$ が働けば**トルク**は $T=Fr$ となる。1秒当たりの仕事である**動力** $P$ は力と速度の積だから、次のように書き換えられる。
  $$P=Fv=\frac{T}{r}\times r\omega=\omega T$$
  ## 慣性モーメント
  半径 $r$ を回る質量 $m$ の運動エネルギーは、$mv^2/2=mr^2\omega^2/2$ である。$mr^2$ を回転体の全体で合計した量を**慣性モーメント** $J$ [kg·m²] といい、これを使うと**回転運動エネルギー**は $J\omega^2/2$ と書ける。$J$ は回転の速さの変えにくさを表し、直線運動の質量に当たる。運動量に当たる $J\omega$ は**角運動量**といい、その時間変化率が、回転体に働く正味のトルクに等しい。
  | 量 | 直線運動 | 回転運動 |
  | 慣性 | $m$ | $J$ |
  | 運動方程式 | $F=m\,dv/dt$ | $T=J\,d\omega/dt$ |
  | 動力 | $Fv$ | $\omega T$ |
  | エネルギー | $mv^2/2$ | $J\omega^2/2$ |
  全質量 $G$ [kg] が軸から同じ距離 $R$ に集まっているとみなして $J=GR^2$ と書くとき、$R$ を**回転半径**という。その2倍の直径 $D$ を使った $GD^2$ が**はずみ車効果**で、$GD^2=4J$ である。**はずみ車**（フライホイール）は $J$ を大きくした回転体で、減速するときにエネルギーを放出し、プレスなどの短時間の重負荷を肩代わりする。
  ## 歯車による減速
  ![減速機を介した駆動](gear-train)
  歯車で角速度を $1/a$ に落とすとき、$a$ を**減速比**という。損失がなければ動力 $\omega T$ はそのまま伝わるので、トルクは $a$ 倍になる。伝達効率が $\eta$ なら、電動機側のトルク $T_1$ と負荷側のトルク $T_2$ の関係は $T_2=\eta aT_1$ である。
formulas:
  - name: 回転体の動力と運動エネルギー
    tex: |
      P=\omega T
      W=\frac{1}{2}J\omega^2
    note: $T$ はトルク、$J$ は慣性モーメントである。角速度 $\omega$ は、毎分の回転速度に $2\pi/60$ を掛けて rad/s で表す。
pitfalls:
  - $P=\omega T$ の $\omega$ は rad/s で表す。毎分や毎秒の回転数をそのまま入れてはならない。
  - 減速機が増やすのはトルクであって動力ではない。動力は損失の分だけ減る。
  - はずみ車効果 $GD^2$ は直径を基準にした量で、慣性モーメントとは $J=GD^2/4$ の関係にある。
example:
  problem: 出力 11 kW、回転速度 $1440\ \mathrm{min^{-1}}$ で運転している電動機の角速度とトルクを求める。
  solution: |
    毎秒 24 回転なので、これに $2\pi$ を掛ける。
    $$\omega=2\pi\times24\fallingdotseq150.8\ \mathrm{rad/s}$$
    出力を W に直して角速度で割る。
    $$T=\frac{11000}{150.8}\fallingdotseq72.9\ \mathrm{N\cdot m}$$
    同じ出力なら、低速の電動機ほどトルクが大きい。
  given: { P: 11, N: 1440 }
  results:
    - 2*pi*N/60
    - P*1000/(2*pi*N/60)
questions:
  - id: conveyor-motor-torque
    form: numeric
    difficulty: 1
    tags: [電動機応用]
    needsPaper: true
    stem: ベルトコンベヤの直径 0.5 m の駆動ドラムが、接線方向の力 4.8 kN でベルトを一定速度で動かしている。ドラムは効率 80% の減速機を介して駆動され、電動機はドラムの 20 倍の速さで回る。電動機のトルクに最も近いものはどれか。減速機以外の損失は無視する。
    given: { D: 0.5, F: 4.8, eta: 80, a: 20 }
    steps: |
      drumTorque = F*1000*D/2
      efficiency = eta/100
    position: 2
    answer:
      text: 75 N·m
      value: drumTorque/(a*efficiency)
      why: |
        ドラムのトルク $T_2$ は、力と半径の積である。
        $$T_2=4800\times0.25=1200\ \mathrm{N\cdot m}$$
        ドラムの角速度を $\omega$ とすると電動機の角速度は $20\omega$ で、電動機の出力の 80% がドラムに届く。
        $$0.8\times20\omega T_1=\omega T_2$$
        $$T_1=\frac{1200}{0.8\times20}=75\ \mathrm{N\cdot m}$$
        損失がなければ 60 N·m で足りるが、減速機の損失を補う分だけ大きくなる。$\omega$ は両辺から消えるので、ベルトの速度は答えに影響しない。
    wrong:
      - text: 48 N·m
        value: drumTorque*efficiency/a
        why: 効率を掛けている。負荷の側から電動機の側へさかのぼるときは、効率で割る。
      - text: 120 N·m
        value: F*1000*D/a
        why: 力に直径を掛けてドラムのトルクとし、減速機の損失も見落としている。
      - text: 150 N·m
        value: F*1000*D/(a*efficiency)
        why: 力に直径 0.5 m を掛けている。トルクの腕の長さは、軸からの距離である半径 0.25 m である。
      - text: 1500 N·m
        value: drumTorque/efficiency
        why: 減速比で割り忘れている。速く回る軸ほど、同じ動力を小さなトルクで伝えられる。
  - id: flywheel-released-energy
    form: numeric
    difficulty: 1
    tags: [電動機応用]
    needsPaper: true
    stem: 慣性モーメントが 40 kg·m² のはずみ車の回転速度が、$1500\ \mathrm{min^{-1}}$ から $1200\ \mathrm{min^{-1}}$ に下がった。この間にはずみ車が放出したエネルギーに最も近いものはどれか。
    given: { J: 40, N_1: 1500, N_2: 1200 }
    steps: |
      kineticEnergy(N) = J*(2*pi*N/60)^2/2/1000
    position: 5
    answer:
      text: 178 kJ
      value: kineticEnergy(N_1) - kineticEnergy(N_2)
      why: |
        放出したエネルギーは、減速の前後の運動エネルギー $J\omega^2/2$ の差である。回転速度に $2\pi/60$ を掛けて角速度に直す。
        $$\omega_1=50\pi,\quad\omega_2=40\pi\ \mathrm{rad/s}$$
        $$W=\frac{40}{2}\times(50^2-40^2)\pi^2$$
        $$W=18000\pi^2\ \mathrm{J}\fallingdotseq178\ \mathrm{kJ}$$
        速度が 0.8 倍になるとエネルギーは 0.64 倍になる。初めに蓄えていた約 493 kJ の 36% を放出した、と検算できる。
    wrong:
      - text: 4.5 kJ
        value: J*((N_1/60)^2 - (N_2/60)^2)/2/1000
        why: 毎秒の回転数 25 と 20 をそのまま角速度としている。$2\pi$ を掛けて rad/s に直す。
      - text: 19.7 kJ
        value: kineticEnergy(N_1 - N_2)
        why: 角速度の差を2乗している。エネルギーの差は、それぞれを2乗してから引いて求める。
      - text: 44.4 kJ
        value: (kineticEnergy(N_1) - kineticEnergy(N_2))/4
        why: 40 kg·m² をはずみ車効果 $GD^2$ とみて 4 で割っている。与えられた値は慣性モーメントそのものである。
      - text: 98.7 kJ
        value: kineticEnergy(N_1)*(1 - N_2/N_1)
        why: 速度と同じくエネルギーも 20% 減るとしている。エネルギーは速度の2乗に比例する。
terms:
  - id: moment-of-inertia
    core: true
    sentence: 回転体の各部の質量に、軸からの距離の2乗を掛けて全体で合計した量を [[1]] という。
    answer: 慣性モーメント
    aliases: [イナーシャ, 慣性能率]
    distractors: [はずみ車効果, 角運動量, 加速トルク, 断面二次モーメント]
  - id: flywheel-effect
    core: true
    sentence: 回転体の全質量に、回転半径の2倍に当たる直径の2乗を掛けた量を [[1]] という。
    answer: はずみ車効果
    aliases: [GD2, GD², ジーディースクエア, フライホイール効果]
    distractors: [慣性モーメント, 角運動量, 単位慣性定数, 機械的時定数]
    note: 値は慣性モーメントの4倍になる。
figures:
  gear-train:
    alt: 電動機の軸の小歯車が負荷の軸の大歯車とかみ合う。電動機側の角速度とトルクはω1とT1、負荷側はω2とT2である。
    draw:
      - { box: [10, 20, 60, 40], text: 電動機 }
      - { line: [70, 40, 150, 40], weight: thick, label: '$\omega_1,\ T_1$', side: top }
      - { box: [150, 24, 16, 32], fill: tint, color: accent }
      - { box: [150, 56, 16, 96], fill: tint, color: accent }
      - { line: [166, 104, 250, 104], weight: thick, label: '$\omega_2,\ T_2$', side: top }
      - { box: [250, 84, 56, 40], text: 負荷 }
      - { note: [174, 38], text: 小歯車, align: left, small: true }
      - { note: [142, 104], text: 大歯車, align: right, small: true }
      - { note: [158, 170], text: '減速比 $a=\omega_1/\omega_2$' }
