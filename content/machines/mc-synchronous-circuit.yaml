title: 同期機の1相分等価回路
prerequisites: [mc-rotating-field]
overview: |
  ## 起電力とインピーダンスで表す
  同期機は、直流を流して磁束をつくる**界磁巻線**と、その磁束を切って交流の起電力を生じる**電機子巻線**をもつ。軸を回して電力を取り出せば**同期発電機**、電力を与えて軸を回せば**同期電動機**になる。平衡状態の三相機は、Y結線の1相分を取り出して考える。
  界磁の磁束だけで生じる起電力を**無負荷誘導起電力**（公称誘導起電力）$\dot{E}$ という。負荷をかけると電機子電流も磁束をつくる。この磁束は電流に比例するので、その影響はコイルの電圧降下と同じ形に書ける。その係数が**同期リアクタンス** $X_s$ であり、電機子抵抗 $r_a$ と合わせた $r_a+jX_s$ が**同期インピーダンス**である。
  ![同期発電機の1相分等価回路](equivalent-circuit)
  1相の**端子電圧**を $\dot{V}$ とする。発電機では流れ出す向きに電流 $\dot{I}$ をとって
  $$\dot{E}=\dot{V}+(r_a+jX_s)\dot{I}$$
  電動機では流れ込む向きにとって
  $$\dot{V}=\dot{E}+(r_a+jX_s)\dot{I}$$
  と書く。$r_a$ は $X_s$ よりずっと小さいので、無視することが多い。
  ## フェーザ図と負荷角
  この式を矢印の足し算で描いたものが**フェーザ図**（ベクトル図）である。発電機なら、まず $\dot{V}$ を基準に置き、力率角だけずらして $\dot{I}$ を描く。$\dot{V}$ の先に $\dot{I}$ と平行な $r_a\dot{I}$、続けて $\dot{I}$ より 90° 進んだ $jX_s\dot{I}$ をつなぐと、終点が $\dot{E}$ になる。
  $\dot{E}$ と $\dot{V}$ の位相差 $\delta$ を**負荷角**（内部相差角）という。磁極が無負荷のときの位置からずれた電気角に当たり、原動機に押される発電機では $\dot{E}$ が進み、負荷に引かれる電動機では遅れる。軸のトルクが増すと、速度は同じまま負荷角が広がる。
  ## 銘板の値の直し方
  定格電圧 $V_n$ は線間電圧、定格容量 $S_n$ は三相分である。回路には、相電圧 $V_n/\sqrt{3}$ と定格電流 $S_n/(\sqrt{3}V_n)$ に直して入れる。
formulas:
  - name: 同期発電機の電圧の式
    tex: \dot{E}=\dot{V}+(r_a+jX_s)\dot{I}
    note: 円筒形機の1相分。$\dot{E}$ は無負荷誘導起電力、$\dot{V}$ は端子の相電圧、$\dot{I}$ は流れ出す電流、$r_a$ は電機子抵抗、$X_s$ は同期リアクタンスである。
pitfalls:
  - 線間電圧に1相分の電圧降下 $X_sI$ を足してはいけない。相電圧で計算し、最後に $\sqrt{3}$ 倍して線間値に戻す。
  - 負荷角は $\dot{E}$ と $\dot{V}$ の間、力率角は $\dot{V}$ と $\dot{I}$ の間の角である。力率が1でも負荷角は零にならない。
example:
  problem: Y結線の三相同期発電機を、無負荷で線間電圧 440 V になるよう励磁した。界磁と速度を変えずに、1相 9 Ω のリアクトルをY結線でつなぐ。同期リアクタンスを 2 Ω とし、抵抗と飽和を無視して電流と端子電圧を求める。
  solution: |
    1相分は、起電力に二つのリアクタンスが直列につながる回路である。
    $$I=\frac{440/\sqrt{3}}{2+9}\fallingdotseq23.1\ \mathrm{A}$$
    リアクトルの電圧を線間値に直す。
    $$\sqrt{3}\times9\times23.1\fallingdotseq360\ \mathrm{V}$$
  given: { V_0: 440, X_L: 9, X_s: 2 }
  results:
    - V_0/sqrt(3)/(X_s + X_L)
    - V_0*X_L/(X_s + X_L)
questions:
  - id: emf-at-unity-power-factor
    form: numeric
    difficulty: 1
    tags: [同期機の特性]
    needsPaper: true
    stem: 定格容量 5000 kV·A、定格電圧 6.6 kV、Y結線の三相円筒形同期発電機が、定格電圧、定格電流、力率1で運転している。1相の同期リアクタンスは 7 Ω で、電機子抵抗と磁気飽和は無視する。無負荷誘導起電力の線間値に最も近いものはどれか。
    given: { S: 5000, V: 6.6, X_s: 7 }
    steps: |
      phaseVoltage = V/sqrt(3)
      voltageDrop = X_s*S/(sqrt(3)*V)/1000
    position: 5
    answer:
      text: 8.47 kV
      value: sqrt(3)*abs(phaseVoltage + j*voltageDrop)
      why: |
        1相分に直すと、相電圧は $6600/\sqrt{3}\fallingdotseq3811$ V、電流は
        $$I=\frac{5000}{\sqrt{3}\times6.6}\fallingdotseq437.4\ \mathrm{A}$$
        である。力率1では電流が端子電圧と同相なので、リアクタンス降下 $7\times437.4\fallingdotseq3062$ V は端子電圧と直角になる。
        $$E=\sqrt{3811^2+3062^2}\fallingdotseq4889\ \mathrm{V}$$
        線間値はその $\sqrt{3}$ 倍の 8.47 kV である。相の値に直す、フェーザで足す、線間値に戻す、の順を守る。
    wrong:
      - text: 3.93 kV
        value: sqrt(3)*sqrt(phaseVoltage^2 - voltageDrop^2)
        why: 端子電圧を直角三角形の斜辺にして、2乗の差をとっている。力率1で斜辺になるのは起電力である。
      - text: 4.89 kV
        value: abs(phaseVoltage + j*voltageDrop)
        why: 1相分の起電力である。線間値にするには $\sqrt{3}$ 倍する。
      - text: 5.30 kV
        value: sqrt(3)*voltageDrop
        why: 同期リアクタンス降下だけを線間値に直している。起電力はこれと端子電圧のフェーザ和である。
      - text: 7.28 kV
        value: abs(V + j*voltageDrop)
        why: 線間電圧 6.6 kV に1相分の電圧降下 3.06 kV を合成している。相の値と線間の値を混ぜてはいけない。
  - id: phasor-interpretation
    form: blanks
    difficulty: 1
    tags: [同期機の特性]
    needsPaper: false
    figure: voltage-phasors
    stem: |
      電圧と周波数が一定の母線につないだ同期機で、端子の相電圧 $\dot{V}$ と無負荷誘導起電力 $\dot{E}$ が図の関係にある。損失を無視すると、この同期機は (ア) として運転しており、角 $\delta$ を (イ) という。界磁電流を変えずに軸のトルクを少し増すと、新しい定常状態では (ウ) 。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 電動機　(イ) 負荷角　(ウ) この角が広がる
      why: |
        $\dot{E}$ の位相は回転子の磁極の位置を表す。図では $\dot{E}$ が $\dot{V}$ より遅れているので、磁極は回転磁界に引かれて後からついていく状態にあり、母線から有効電力を受ける電動機である。
        両者の位相差 $\delta$ を負荷角という。軸の負荷が増すと回転子は一時的に減速して $\delta$ が広がり、トルクが釣り合った所で再び同期速度で回る。
        発電機か電動機かを決めるのは位相の前後であって、$E$ と $V$ の大小ではない。
    wrong:
      - text: (ア) 発電機　(イ) 力率角　(ウ) 回転速度が変わる
        why: 発電機なら $\dot{E}$ が $\dot{V}$ より進む。力率角は電圧と電流の位相差であり、定常速度は母線の周波数で決まる。
      - text: (ア) 発電機　(イ) 負荷角　(ウ) この角が広がる
        why: $E$ が $V$ より大きいことから発電機と判断している。大小は主に無効電力に関わり、有効電力は位相の進んだ側から流れる。
      - text: (ア) 電動機　(イ) 力率角　(ウ) 滑りが増える
        why: 力率角は端子電圧と電流の間の角である。滑りが増えてトルクを増すのは誘導電動機で、同期機の定常の滑りは零である。
      - text: (ア) 発電機　(イ) 負荷角　(ウ) 回転速度が変わる
        why: $\dot{E}$ が遅れているので電力は母線から流れ込む。また、同期を保つ限り、定常の回転速度はトルクによらない。
terms:
  - id: no-load-emf
    core: true
    sentence: 運転中の同期機で、界磁電流がつくる磁束だけによって電機子巻線に生じると考えた電圧を [[1]] という。
    answer: 無負荷誘導起電力
    aliases: [公称誘導起電力, 無負荷誘起電圧]
    distractors: [端子電圧, 頂上電圧, リアクタンス電圧, 残留電圧]
    note: 電力系統の計算では、これを内部誘導起電力と呼ぶことも多い。同じ語が、電機子反作用を含む合成磁束による起電力を指す場合もある。
  - id: synchronous-reactance
    core: true
    sentence: 平衡負荷で定常運転する円筒形機で、電機子電流がつくるすべての磁束の影響を、一つの電圧降下にまとめて表す定数を [[1]] という。
    answer: 同期リアクタンス
    aliases: [Xs]
    distractors: [電機子反作用リアクタンス, 電機子漏れリアクタンス, ポーシェリアクタンス, 逆相リアクタンス]
    note: 電機子反作用リアクタンスと電機子漏れリアクタンスの和である。
  - id: load-angle
    core: true
    sentence: 同期機で、界磁の磁束だけによる起電力と端子電圧との位相差を [[1]] といい、軸のトルクが増すと広がる。
    answer: 負荷角
    aliases: [内部相差角, 内部位相角, トルク角]
    distractors: [力率角, 機械角, 余裕角, インピーダンス角]
    note: 力率角は、端子電圧と電機子電流の位相差である。
figures:
  equivalent-circuit:
    alt: 起電力Eに同期リアクタンスXsと電機子抵抗raが直列につながり、端子に相電圧Vが現れる発電機の1相分等価回路。
    draw:
      - { ac-source: [30, 120, 30, 30], label: '$\dot{E}$', side: left }
      - { inductor: [30, 30, 130, 30], label: '$X_s$', side: top }
      - { resistor: [130, 30, 200, 30], label: '$r_a$', side: top }
      - { line: [200, 30, 260, 30] }
      - { line: [30, 120, 260, 120] }
      - { terminal: [260, 30] }
      - { terminal: [260, 120] }
      - { arrow: [208, 20, 244, 20], label: '$\dot{I}$', side: top, color: accent }
      - { arrow: [260, 110, 260, 40], label: '$\dot{V}$', side: right, color: accent }
  voltage-phasors:
    alt: 右向きのフェーザVと、そこから時計回りに角δだけ回った位置にある、Vより長いフェーザE。位相の進む向きは反時計回りである。
    draw:
      - { phasor: [20, 50, 170, 0], label: '$\dot{V}$' }
      - { phasor: [20, 50, 215, -26], label: '$\dot{E}$', color: accent }
      - { arc: [20, 50, 62, -26, 0], label: '$\delta$' }
      - { arc: [20, 50, 225, -8, 8], head: end, color: muted, label: 進み, side: right }
