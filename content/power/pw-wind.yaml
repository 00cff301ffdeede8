title: 風力発電システム
basics: [pw-renewables]
figure: power-curve
overview: |
  密度 $\rho$、風速 $v$ の風は、受風面積 $A$ を毎秒 $\rho Av$ の質量で通り、1 kg 当たり $v^2/2$ の運動エネルギーをもつ。風車が取り出す割合を**パワー係数** $C_p$ とすると、出力は
  $$P=\frac{1}{2}C_p\rho Av^3$$
  となる。風を止め切ると空気が流れなくなるため、$C_p$ には 16/27（約 0.593）という**ベッツの限界**がある。実機の $C_p$ は、翼の先端の速さと風速の比である**周速比**で変わるので、風速に合わせて回転速度を変える可変速運転が有利である。
  風車は**カットイン風速**で発電を始める。定格風速を超えると翼の角度を変える**ピッチ制御**で出力を一定に保ち、**カットアウト風速**で停止する。回転面を風向に正対させるのは**ヨー制御**である。
  可変速のまま系統につなぐ方法は二つある。
  - **二次励磁方式**：巻線形誘導発電機の回転子を、滑り周波数の交流で励磁する。変換器は小容量で済む。
  - **DCリンク方式**：全出力をいったん直流にする。多極の同期発電機を使えば増速機を省ける。
  洋上は風が強く乱れも小さい。浅い海では着床式、深い海では浮体式とし、海底ケーブルで送電する。
pitfalls:
  - 出力が風速の3乗に比例するのは定格風速までである。それより強い風では、風を逃がして定格出力に抑える。
  - 平均風速を3乗しても平均の出力にはならない。風速ごとに3乗してから平均する。
example:
  problem: 受風面積 5000 m²、パワー係数 0.4 の風車がある。風速が 6 m/s で一定の地点と、4 m/s と 8 m/s が半分ずつの時間を占める地点で、平均出力を比べる。空気の密度は 1.2 kg/m³ とし、どの風速もカットインと定格の間にあるとする。
  solution: |
    $C_p\rho A/2=1200$ なので、出力は $1.2v^3$ [kW] である。風速が一定の地点では
    $$1.2\times6^3=259.2\ \mathrm{kW}$$
    変動する地点では
    $$1.2\times\frac{4^3+8^3}{2}=345.6\ \mathrm{kW}$$
    となる。平均風速が同じでも出力は3割以上違うので、立地の評価には風速の分布が要る。
  given: { A: 5000, C_p: 0.4, v: 6, v_1: 4, v_2: 8, rho: 1.2 }
  results:
    - C_p*rho*A*v^3/2e3
    - C_p*rho*A*(v_1^3 + v_2^3)/4e3
mnemonic:
  phrase: 別格の国産風車も、六割に届かず
  meaning: ベッツ（別）の限界は 0.593（こ・く・さん）。どんな翼でも、風のパワーの 59.3% を超えては取り出せない。
questions:
  - id: power-coefficient-from-wake
    form: symbolic
    difficulty: 3
    tags: [再エネと電力貯蔵]
    needsPaper: true
    figure: stream-tube
    stem: 理想的な風車を通る空気の流れを図に示す。風速は十分上流で $v$、十分下流で $av$（$0<a<1$）であり、面積 $A$ の回転面では両者の平均になる。空気の密度 $\rho$ は一定で、空気が失った運動エネルギーは残らず風車の出力になるものとする。出力を $\frac{1}{2}C_p\rho Av^3$ と書くとき、パワー係数 $C_p$ を表す式はどれか。
    given: { a: 0.43, v: 2.1, A: 1.7, rho: 1.2 }
    steps: |
      rotorWindSpeed = (v + a*v)/2
      thrust = rho*A*rotorWindSpeed*(v - a*v)
    position: 5
    answer:
      text: $\frac{(1+a)(1-a^2)}{2}$
      value: thrust*rotorWindSpeed/(rho*A*v^3/2)
      why: |
        毎秒通る空気の質量 $m$ は、面積の分かっている回転面で求める。
        $$m=\rho A\frac{(1+a)v}{2}$$
        この空気が上流と下流でもつ運動エネルギーの差が出力になる。
        $$P=\frac{1}{2}m(v^2-a^2v^2)$$
        $$=\frac{1}{2}\rho Av^3\times\frac{(1+a)(1-a^2)}{2}$$
        後ろの因子が $C_p$ である。分子を $1+a-a^2-a^3$ と展開して微分すると
        $$\frac{dC_p}{da}=\frac{1-2a-3a^2}{2}=\frac{(1+a)(1-3a)}{2}$$
        となり、$C_p$ は $a=1/3$ で最大値 16/27 をとる。これがベッツの限界である。
    wrong:
      - text: $1-a^2$
        why: 質量流量を $\rho Av$ としている。風は回転面に届く前から減速しており、通る量はそれより少ない。
      - text: $(1-a)^2$
        why: 質量流量を上流の風速で求め、さらにエネルギーの差を速度の差の2乗で計算している。
      - text: $\frac{(1+a)(1-a)^2}{2}$
        why: 質量流量は正しいが、速度の差を2乗している。運動エネルギーの差は、2乗してから引く。
      - text: $\frac{(1+a)(1-a)^2}{4}$
        why: 速度の差を2乗したうえ、出力を $\rho Av^3$ で割っている。パワー係数の基準には係数 1/2 が付く。
  - id: rotor-torque
    form: numeric
    difficulty: 2
    tags: [再エネと電力貯蔵]
    needsPaper: true
    stem: ロータの直径が 80 m のプロペラ形風車が、風速 10 m/s の風を受け、周速比（翼の先端の速さと風速の比）7、パワー係数 0.45 で運転している。ロータの軸のトルクに最も近いものはどれか。空気の密度は 1.2 kg/m³ とする。
    given: { D: 80, v: 10, lambda: 7, C_p: 0.45, rho: 1.2 }
    steps: |
      rotorPower = 0.5*C_p*rho*pi*(D/2)^2*v^3*1e-6
      omega = lambda*v/(D/2)
    position: 2
    answer:
      text: 0.776 MN·m
      value: rotorPower/omega
      why: |
        トルクは出力を角速度で割って求める。半径は 40 m で、受風面積は $\pi\times40^2\fallingdotseq5027$ m² である。出力の式 $P=C_p\rho Av^3/2$ に、風速 $v=10$ m/s とともに代入する。
        $$P=\frac{1}{2}\times0.45\times1.2\times5027\times10^3$$
        これは約 1.3573 MW になる。翼の先端は風速の7倍の 70 m/s で動くので
        $$\omega=\frac{70}{40}=1.75\ \mathrm{rad/s}$$
        $$T=\frac{1.3573}{1.75}\fallingdotseq0.776\ \mathrm{MN\cdot m}$$
        回転速度は毎分 17 回転ほどにすぎない。大形風車が増速機や多極の発電機を必要とするのは、この低速・大トルクのためである。
    wrong:
      - text: 0.081 MN·m
        value: rotorPower/(omega*60/(2*pi))
        why: 出力を回転速度 16.7 $\mathrm{min^{-1}}$ の数値で割っている。トルクを求めるには rad/s の角速度で割る。
      - text: 1.55 MN·m
        value: rotorPower/(lambda*v/D)
        why: 先端の速さを直径で割って角速度としている。先端が描く円の半径で割る。
      - text: 1.72 MN·m
        value: rotorPower/C_p/omega
        why: 風がもつパワーの全体を軸の出力としており、パワー係数を掛けていない。
      - text: 3.10 MN·m
        value: 4*rotorPower/omega
        why: 受風面積の計算で半径の代わりに直径を2乗し、出力を4倍に見積もっている。
  - id: doubly-fed-generator
    form: blanks
    difficulty: 2
    tags: [再エネと電力貯蔵, 発電機の運用]
    needsPaper: false
    stem: |
      二次励磁方式の風力発電では、 (ア) 発電機の固定子を系統に直結し、回転子に電力変換器をつなぐ。50 Hz の系統につないだ4極機が 1800 $\mathrm{min^{-1}}$ で回っているとき、回転子の電流の周波数は (イ) であり、有効電力は (ウ) 向きに流れる。損失は無視する。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 巻線形誘導　(イ) 10 Hz　(ウ) 回転子から変換器への
      why: |
        回転子へ外から交流を流すには、三相巻線とスリップリングをもつ巻線形誘導機が要る。同期速度は 1500 $\mathrm{min^{-1}}$ なので、滑りは
        $$s=\frac{1500-1800}{1500}=-0.2$$
        である。回転子には $0.2\times50=10$ Hz の電流を流し、回転と逆向きの磁界を作って、固定子から見た磁界を同期速度に合わせる。
        同期速度より速いときは、軸からの入力が固定子の出力の 1.2 倍になり、差の 0.2 倍が回転子から変換器を経て系統へ出る。変換器はこの滑りの分だけを扱えばよい。
    wrong:
      - text: (ア) 巻線形誘導　(イ) 10 Hz　(ウ) 変換器から回転子への
        why: 回転子へ電力を送り込むのは、同期速度より遅く回っているときである。ここでは同期速度を超えている。
      - text: (ア) 巻線形誘導　(イ) 60 Hz　(ウ) 変換器から回転子への
        why: 60 Hz は回転速度を周波数に直した値で、回転子の電流は系統との差の周波数になる。同期速度より速いので電力も出る向きである。
      - text: (ア) かご形誘導　(イ) 60 Hz　(ウ) 変換器から回転子への
        why: かご形の回転子は端絡環で短絡されており、変換器をつなぐ端子がない。周波数も滑りの分の 10 Hz である。
      - text: (ア) 永久磁石同期　(イ) 60 Hz　(ウ) 回転子から変換器への
        why: 永久磁石の回転子には巻線がない。この発電機なら固定子に 60 Hz が生じるので、系統には直結できずDCリンクが要る。
figures:
  power-curve:
    alt: 風車の出力曲線。カットイン風速から風速の3乗に沿って増え、定格風速からは一定となり、カットアウト風速で零になる。
    draw:
      - plot: [40, 20, 260, 130]
        x: [0, 29]
        y: [0, 1.3]
        xLabel: 風速
        yLabel: 出力
        xTicks: [[4, カットイン], [12, 定格], [25, カットアウト]]
        yTicks: [[1, 定格]]
        draw:
          - { curve: '(x/12)^3', domain: [12, 13.1], dashed: true, color: muted, weight: thin }
          - { line: [4, 0, 4, 0.037], color: accent, weight: thick }
          - { curve: '(x/12)^3', domain: [4, 12], color: accent, weight: thick }
          - { line: [12, 1, 25, 1, 25, 0], color: accent, weight: thick }
          - { guide: [12, 1] }
          - { note: [5, 0.66], text: '$v^3$ に比例', small: true }
          - { note: [18.5, 0.85], text: ピッチ制御, small: true }
  stream-tube:
    alt: 風車を通る流れの管。上流の風速はv、下流の風速はavで、管は下流ほど太い。途中に面積Aの回転面がある。
    draw:
      - { curve: ['150 + 45*t', '80 - 42/sqrt(1 - 0.4*t/sqrt(1 + t^2))'], domain: [-3, 3], color: muted, weight: normal }
      - { curve: ['150 + 45*t', '80 + 42/sqrt(1 - 0.4*t/sqrt(1 + t^2))'], domain: [-3, 3], color: muted, weight: normal }
      - { ellipse: [150, 80, 9, 42], fill: tint, color: accent }
      - { note: [140, 144], text: '回転面（面積 $A$）' }
      - { arrow: [20, 80, 90, 80], label: '$v$', side: top, color: blue }
      - { arrow: [245, 80, 275, 80], label: '$av$', side: top, color: blue }
      - { note: [40, 30], text: 上流, small: true }
      - { note: [262, 12], text: 下流, small: true }
