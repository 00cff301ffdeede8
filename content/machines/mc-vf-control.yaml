title: V/f制御と極数切換
basics: [mc-rotating-field, mc-slip, mc-induction-power]
prerequisites: [mc-maximum-torque]
overview: |
  誘導電動機の回転速度は $N=120f(1-s)/p$ なので、**一次周波数** $f$、極数 $p$、滑り $s$ のどれかを変えれば**可変速制御**ができる。主流は、**VVVF**（可変電圧可変周波数）のインバータで $f$ を変える**一次周波数制御**である。
  ## V/f制御
  ギャップの磁束は、誘導起電力 $E$ と周波数の比 $E/f$ に比例する。周波数だけを下げると鉄心が**磁気飽和**して励磁電流が急増するため、**一次電圧** $V$ も比例して下げる。これが **V/f制御**（**V/f一定制御**）である。速度を検出しない開ループの制御で、1台のインバータで複数の電動機も回せる。
  磁束が一定なら、二次電流とトルクは導体が磁束を切る速さ、つまり**滑り周波数** $sf$ だけで決まる。トルク曲線は形を保って平行移動し、どの速度でも同じ電流で同じトルクが出る**定トルク特性**になる。
  ![周波数を変えたときのトルク曲線](torque-curves)
  ## 低速域と高速域
  $E$ は、$V$ から一次インピーダンスの電圧降下をフェーザとして引いた残りである。一次抵抗による降下は周波数を下げても減らないので、低速域では $E/f$ が不足してトルクが落ちる。その分の電圧を上乗せする補償制御を**トルクブースト**という。
  電圧が定格値に達する周波数を**基底周波数**という。それより上では電圧を一定にするので、磁束は $1/f$ で弱まる。定格電流で出せるトルクも $1/f$ で減り、**定出力特性**になる。最大トルクは $(V/f)^2$ に比例してもっと速く減るため、定出力で使える範囲には上限がある。
  ## 速度の精度を上げる方法と保護機能
  - **滑り補償**：電流から負荷の大きさを推定し、滑りで落ちる分だけ出力周波数を上げる。速度センサは要らない。
  - **滑り周波数制御**：回転速度を検出し、必要なトルクに応じた滑り周波数を足して一次周波数とする閉ループの制御である。
  - **ストール防止**：加速中の過電流や減速中の直流過電圧を検出すると、周波数の変化を緩めて、失速や保護停止を避ける。
  - **周波数ジャンプ**：機械が共振する周波数の帯を飛ばし、そこでの連続運転を避ける。
  ## 周波数を変えない速度制御
  **極数切換**は、巻線の接続を変えるか、極数の違う巻線を使い分けて、同期速度を段階的に変える。一つの巻線の半分の電流の向きを反転して極数を 1 対 2 に変える接続を**ダーランダ結線**という。回転子の極数が固定子に合わせて自然に決まるかご形に向く。
  **一次電圧制御**は、トルクが電圧の2乗に比例することを使って滑りを変える。制御範囲を広げるため、二次抵抗の大きい電動機と組み合わせる。二次入力の $s$ 倍が二次銅損になるので、低速ほど効率が悪い。
  電動機は一定速度で回し、負荷との間の継手を滑らせる方法もある。直流の励磁で伝達トルクを加減する**渦電流継手**と、油の量で加減する**流体継手**がその例である。
formulas:
  - name: 誘導電動機の磁束と最大トルクの周波数特性
    tex: |
      \Phi\propto\frac{E}{f}\fallingdotseq\frac{V}{f}
      T_m\propto\left(\frac{V}{f}\right)^2
    note: $\Phi$ はギャップの磁束、$E$ は誘導起電力、$V$ は一次電圧、$f$ は一次周波数、$T_m$ は最大トルク。一次抵抗の電圧降下が効く低周波では、$V$ による式は成り立たない。
pitfalls:
  - 磁束とトルクが同じとき一定になるのは、滑り $s$ ではなく滑り周波数 $sf$ である。周波数を半分にすれば滑りは2倍になる。
  - $V/f$ が一定でも $E/f$ が一定とは限らない。低周波では一次抵抗の電圧降下が両者の差として効く。
  - トルクブーストは大きいほどよいわけではない。軽負荷では過励磁になり、電流と損失が増える。
example:
  problem: 相電圧 115 V、50 Hz の誘導電動機を $V/f$ 一定で 5 Hz まで下げる。一次抵抗の電圧降下は 4 V で変わらず、起電力と同相であると近似し、一次漏れリアクタンスは無視する。磁束の低下と、磁束を保つのに必要な相電圧を求める。
  solution: |
    50 Hz での起電力は 111 V である。5 Hz では相電圧が 11.5 V になり、起電力は 7.5 V しか残らない。磁束の比は
    $$\frac{7.5/5}{111/50}\fallingdotseq0.676$$
    となる。磁束を保つには、起電力を周波数に比例させたうえで電圧降下を足す。
    $$V=111\times\frac{5}{50}+4=15.1\ \mathrm{V}$$
  given: { V: 115, f_0: 50, f: 5, drop: 4 }
  results:
    - ((V*f/f_0 - drop)/f)/((V - drop)/f_0)
    - (V - drop)*f/f_0 + drop
questions:
  - id: frequency-for-low-speed
    form: numeric
    difficulty: 2
    tags: [誘導機の速度制御]
    needsPaper: true
    stem: 6極の三相誘導電動機は、50 Hz で定格トルクを出すとき $950\ \mathrm{min^{-1}}$ で回転する。ギャップの磁束を一定に保つインバータでこれを駆動し、定格の 60% のトルクの負荷を $200\ \mathrm{min^{-1}}$ で回したい。必要な一次周波数に最も近いものはどれか。ただし、トルク曲線は使用する範囲で直線とみなす。
    given: { poles: 6, f_0: 50, N_0: 950, torquePercent: 60, N: 200 }
    steps: |
      synchronousSpeed = 120*f_0/poles
      ratedSlipSpeed = synchronousSpeed - N_0
      torqueRatio = torquePercent/100
    position: 2
    answer:
      text: 11.5 Hz
      value: (N + ratedSlipSpeed*torqueRatio)*poles/120
      why: |
        磁束が一定なら、トルクは導体が磁束を切る速さ、つまり同期速度と回転速度の差に比例する。50 Hz での同期速度は $1000\ \mathrm{min^{-1}}$ なので、60% のトルクに必要な差は
        $$(1000-950)\times0.6=30\ \mathrm{min^{-1}}$$
        である。この値は一次周波数を変えても変わらない。同期速度を $230\ \mathrm{min^{-1}}$ にすればよいから
        $$f=\frac{6\times230}{120}=11.5\ \mathrm{Hz}$$
        となる。回転速度に相当する 10 Hz に、滑り周波数 1.5 Hz を足した値である。
    wrong:
      - text: 10.3 Hz
        value: N/(1 - torqueRatio*ratedSlipSpeed/synchronousSpeed)*poles/120
        why: 50 Hz で同じトルクを出すときの滑り 3% をそのまま使っている。保たれるのは滑りではなく速度の差である。
      - text: 12.5 Hz
        value: (N + ratedSlipSpeed)*poles/120
        why: 定格時の滑り周波数 2.5 Hz を足している。これは定格トルクの負荷を回す場合の周波数である。
      - text: 14.2 Hz
        value: (N + ratedSlipSpeed/torqueRatio)*poles/120
        why: 定格時の速度の差を 0.6 で割っている。負荷が軽いほど、同期速度からの遅れは小さくなる。
      - text: 23.0 Hz
        value: (N + ratedSlipSpeed*torqueRatio)*poles/60
        why: 周波数に直すとき、極対数を使う式 $f=pN_s/60$ に極数の6を入れている。
  - id: voltage-for-constant-flux
    form: symbolic
    difficulty: 3
    tags: [誘導機の速度制御, 誘導機の等価回路]
    needsPaper: true
    figure: low-frequency-circuit
    stem: 低い周波数で運転する誘導電動機の1相分を、漏れインダクタンスと鉄損を無視して図の回路で表す。$r_1$ は一次抵抗、$r_2$ は二次抵抗（一次換算）、$L$ は励磁インダクタンスである。一次角周波数が $\omega$、滑り角周波数が $\omega_{sl}=s\omega$ のとき、励磁電流の大きさを $I_0$ に保つのに必要な相電圧の大きさ $V_1$ を表す式はどれか。
    given: { I_0: 1.3, r_1: 0.7, r_2: 0.5, L: 1.1, omega: 2.3, omega_sl: 0.6 }
    steps: |
      gapImpedance = parallel(j*omega*L, r_2*omega/omega_sl)
      excitingCurrentPerVolt = gapImpedance/(r_1 + gapImpedance)/(j*omega*L)
    position: 5
    answer:
      text: $I_0\sqrt{\bigl(\omega+\frac{r_1\omega_{sl}}{r_2}\bigr)^2L^2+r_1^2}$
      value: I_0/abs(excitingCurrentPerVolt)
      why: |
        $L$ の両端の起電力 $E=\omega LI_0$ を位相の基準にとる。励磁電流は 90° 遅れて $-jI_0$、二次電流は $E$ と同相である。
        $$I_2=\frac{sE}{r_2}=\frac{\omega_{sl}LI_0}{r_2}$$
        両方の和が $r_1$ を流れるので
        $$\dot{V}_1=\omega LI_0+r_1(I_2-jI_0)$$
        となる。実部は $(\omega+r_1\omega_{sl}/r_2)LI_0$、虚部は $-r_1I_0$ であり、2乗和の平方根が $V_1$ である。
        $r_1=0$ なら $V_1=\omega LI_0$ で、$V/f$ 一定に戻る。$r_1$ を含む項は $\omega$ を下げても減らず、これがトルクブーストの必要な理由である。
    wrong:
      - text: $I_0\sqrt{\omega^2L^2+r_1^2}$
        why: 二次電流による $r_1$ の電圧降下を落としている。無負荷（$\omega_{sl}=0$）でだけ成り立つ。
      - text: $I_0\sqrt{\omega^2L^2\bigl(1+\frac{r_1}{r_2}\bigr)^2+r_1^2}$
        why: 二次電流を $E/r_2$ としている。二次の枝の抵抗は $r_2/s$ であり、この式は停止時の電圧である。
      - text: $I_0\sqrt{\omega^2L^2+r_1^2\bigl(1+\frac{\omega_{sl}L}{r_2}\bigr)^2}$
        why: 二次電流を励磁電流と同相として足している。抵抗の枝を流れる二次電流は起電力と同相である。
      - text: $I_0\bigl\{\omega L+r_1\bigl(1+\frac{\omega_{sl}L}{r_2}\bigr)\bigr\}$
        why: 起電力と二つの電圧降下を大きさのまま足している。$r_1I_0$ は残りの項と位相が 90° 違う。
  - id: constant-power-limit
    form: blanks
    difficulty: 2
    tags: [誘導機の速度制御, 誘導機のトルク]
    needsPaper: false
    figure: voltage-pattern
    stem: |
      インバータの出力電圧 $V$ を周波数 $f$ に対して図のように変え、誘導電動機を駆動する。一次抵抗は無視し、回転速度は $f$ に比例するとみなす。電動機の最大トルク（停動トルク）は、領域Aでは (ア) 、領域Bでは (イ) に反比例する。$f_0$ での最大トルクが定格トルクの 2.25 倍なら、$f_0$ での定格出力と同じ出力を出せる周波数の限界は $f_0$ の (ウ) 倍である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 一定であり　(イ) $f^2$　(ウ) 2.25
      why: |
        一次抵抗を無視すると、最大トルクは $V^2$ に比例し、同期角速度と漏れリアクタンスの積に反比例する。後の二つはどちらも $f$ に比例するので
        $$T_m\propto(V/f)^2$$
        となる。$V/f$ が一定のAでは変わらず、$V$ が一定のBでは $f^2$ に反比例する。
        $f=kf_0$ で定格出力を出すのに必要なトルクは定格の $1/k$ 倍である。最大トルクがここまで下がる点が限界になる。
        $$\frac{2.25}{k^2}=\frac{1}{k}$$
        よって $k=2.25$ である。実際には余裕をみて、これより低い範囲で使う。
    wrong:
      - text: (ア) $f$ に比例して増え　(イ) $f^2$　(ウ) 1.5
        why: Aで $f$ に比例するのは出力である。1.5 倍は最大トルクが定格トルクまで下がる周波数であり、定出力の限界ではない。
      - text: (ア) $f$ に比例して増え　(イ) $f$　(ウ) 2.25
        why: 漏れリアクタンスを一定として、最大トルクが $V^2/f$ に比例するとしている。リアクタンスも周波数に比例する。
      - text: (ア) 一定であり　(イ) $f$　(ウ) 1.5
        why: Bで $f$ に反比例するのは定出力に必要なトルクである。必要なトルクも減るので、限界は $\sqrt{2.25}$ 倍より高い。
      - text: (ア) 一定であり　(イ) $f^2$　(ウ) 1.5
        why: 最大トルクを定格トルクと比べている。1.5 倍の速度で定格トルクを出せば出力も 1.5 倍であり、まだ余裕がある。
terms:
  - id: volts-per-hertz
    core: true
    sentence: 誘導電動機の速度も電流の位相も検出せず、磁束がほぼ一定になるようにインバータの出力を変える速度制御を [[1]] という。
    answer: V/f制御
    aliases: [V/f一定制御, VF制御, ブイエフ制御]
    distractors: [ベクトル制御, 滑り周波数制御, 一次電圧制御, 直接トルク制御]
  - id: torque-boost
    core: true
    sentence: 誘導電動機のV/f制御で、一次抵抗の電圧降下による低速域の磁束の不足を、電圧の上乗せで補うことを [[1]] という。
    answer: トルクブースト
    aliases: [電圧ブースト, 一次抵抗補償]
    distractors: [滑り補償, ストール防止, 周波数ジャンプ, オートチューニング]
  - id: base-frequency
    core: true
    sentence: インバータで駆動する誘導電動機で、電圧が定格値に達し、定トルクの範囲と定出力の範囲の境になる周波数を [[1]] という。
    answer: 基底周波数
    aliases: [ベース周波数]
    distractors: [滑り周波数, キャリヤ周波数, 最高周波数, 遮断周波数]
  - id: constant-torque
    core: true
    sentence: ギャップの磁束を保ったまま周波数を変える誘導電動機は、定格電流で出せる動力が速度に比例する [[1]] を示す。
    answer: 定トルク特性
    distractors: [定出力特性, 直巻特性, 垂下特性, 2乗低減トルク特性]
  - id: slip-frequency-control
    core: true
    sentence: 誘導電動機の回転速度を検出し、その周波数換算値に所要トルクに応じた値を足してインバータの周波数とする方式を [[1]] という。
    answer: 滑り周波数制御
    aliases: [すべり周波数制御]
    distractors: [二次抵抗制御, 直接トルク制御, 一次電圧制御, ヒステリシス制御]
  - id: slip-compensation
    sentence: 汎用インバータで、電流から負荷の大きさを推定して出力周波数を少し上げ、誘導電動機の速度の低下を抑える機能を [[1]] という。
    answer: 滑り補償
    aliases: [すべり補償, すべり補正, スリップ補償]
    distractors: [トルクブースト, ストール防止, 周波数ジャンプ, 非干渉制御]
  - id: stall-prevention
    sentence: 汎用インバータで、加速中に電流が設定値を超えると周波数の上昇を抑え、過電流による停止を避ける機能を [[1]] という。
    answer: ストール防止
    aliases: [失速防止, ストール防止機能]
    distractors: [滑り補償, トルクブースト, 周波数ジャンプ, 再粘着制御]
  - id: pole-changing
    core: true
    sentence: かご形誘導電動機の固定子巻線の接続を変え、電源の周波数はそのままで同期速度を段階的に変える方法を [[1]] という。
    answer: 極数切換
    aliases: [極数変換, 極数切替, ポールチェンジ]
    distractors: [直並列制御, Y-Δ始動, 一次電圧制御, 二次励磁]
  - id: stator-voltage-control
    sentence: 二次抵抗の大きいかご形誘導電動機で、同期速度は変えずにトルク曲線の高さを変えて速度を調整する方法を [[1]] という。
    answer: 一次電圧制御
    aliases: [1次電圧制御, 固定子電圧制御]
    distractors: [二次抵抗制御, V/f制御, 滑り周波数制御, 極数切換]
  - id: eddy-current-coupling
    sentence: 一定速度で回る誘導電動機と負荷の間に置き、直流の励磁を加減して、非接触で伝えるトルクと負荷の速度を変える装置を [[1]] という。
    answer: 渦電流継手
    aliases: [うず電流継手, 渦電流カップリング]
    distractors: [流体継手, たわみ継手, 摩擦クラッチ, 渦電流ブレーキ]
figures:
  torque-curves:
    alt: 周波数ごとのトルクと回転速度の曲線。基底周波数までは磁束一定で同じ高さの山が平行移動し、それより上では山が低くなる。
    draw:
      - plot: [30, 20, 260, 140]
        x: [0, 1.85]
        y: [0, 1.35]
        xLabel: $N$
        yLabel: $T$
        xTicks: [0, [1, 基底周波数の同期速度]]
        draw:
          - { curve: '0.28*(0.4 - x)/((0.4 - x)^2 + 0.0196)', domain: [0, 0.4], color: accent }
          - { curve: '0.28*(0.7 - x)/((0.7 - x)^2 + 0.0196)', domain: [0, 0.7], color: accent }
          - { curve: '0.28*(1 - x)/((1 - x)^2 + 0.0196)', domain: [0, 1], color: accent }
          - { curve: '0.28*(1.35 - x)/((1.35 - x)^2 + 0.0196)/1.35^2', domain: [0, 1.35], color: blue }
          - { curve: '0.28*(1.7 - x)/((1.7 - x)^2 + 0.0196)/1.7^2', domain: [0, 1.7], color: blue }
          - { line: [1, 0, 1, 1.3], dashed: true, weight: thin, color: muted }
          - { note: [0.52, 1.18], text: '$E/f$ 一定', color: accent }
          - { note: [1.4, 0.78], text: 電圧一定, color: blue }
  low-frequency-circuit:
    alt: 相電圧V1の端子に抵抗r1が直列につながり、その先にインダクタンスLと抵抗r2/sが並列につながる回路。Lに励磁電流I0が流れる。
    draw:
      - { resistor: [30, 20, 150, 20], label: '$r_1$', side: top }
      - { inductor: [150, 20, 150, 120], label: '$L$', side: right }
      - { line: [150, 20, 235, 20] }
      - { resistor: [235, 20, 235, 120], label: '$r_2/s$', side: right }
      - { line: [235, 120, 30, 120] }
      - { terminal: [30, 20] }
      - { terminal: [30, 120] }
      - { dot: [150, 20] }
      - { dot: [150, 120] }
      - { arrow: [30, 108, 30, 32], label: '$\dot{V}_1$', side: left, color: accent }
      - { arrow: [134, 52, 134, 88], label: '$\dot{I}_0$', side: left, color: accent }
  voltage-pattern:
    alt: 電圧Vと周波数fの関係。f0までの領域Aでは原点を通る直線で増え、f0より上の領域Bでは水平になる。
    draw:
      - plot: [40, 20, 230, 110]
        x: [0, 2]
        y: [0, 1.25]
        xLabel: $f$
        yLabel: $V$
        xTicks: [0, [1, '$f_0$']]
        yTicks: [[1, '$V_0$']]
        draw:
          - { guide: [1, 1] }
          - { curve: 'min(x, 1)' }
          - { note: [0.7, 0.25], text: 領域A }
          - { note: [1.5, 0.25], text: 領域B }
