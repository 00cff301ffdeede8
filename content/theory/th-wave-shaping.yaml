title: 波形整形とスイッチング回路
basics: [th-semiconductor, th-time-constant]
figure: clipper
overview: |
  ダイオードやトランジスタをスイッチとして使う回路は、オンの期間とオフの期間に分ければ、それぞれを線形回路として解ける。
  - **クリッパ**：基準電圧を超えた部分を切り取る。図ではダイオードが導通する間、出力が $E$ に保たれる。
  - **クランパ**：直列のコンデンサをダイオードで充電し、波形の形を変えずに上端又は下端を基準電圧にそろえる。
  - **シュミットトリガ**：正帰還により、入力の上昇時と下降時でしきい値を変える。この**ヒステリシス**が雑音による誤動作を防ぐ。
  **マルチバイブレータ**には、方形波を出し続ける非安定形、トリガごとに一定幅のパルスを出す単安定形、状態を記憶する双安定形がある。前の二つでは、コンデンサの電圧が初期値 $v_0$ から最終値 $v_\infty$ へ向かう途中、しきい値 $V_T$ に達したところで出力が反転する。その時間は過渡現象の式を $t$ について解いて得られる。
  $$t=CR\ln\frac{v_\infty-v_0}{v_\infty-V_T}$$
  **CMOSインバータ**は、電源側のpチャネルと接地側のnチャネルのMOSFETが交互にオンになるので、静止時にはほとんど電流が流れない。電力は主に負荷容量 $C$ の充放電で消費され、電源電圧を $V_{DD}$、周波数を $f$ とすると $P=fCV_{DD}^2$ である。
pitfalls:
  - クリッパは波形の振れ幅を縮めるが、クランパは振れ幅を保ったまま直流分だけを動かす。
  - マルチバイブレータのコンデンサが向かう最終値は、しきい値ではなく充電源の電圧である。また、発振中の初期値は零ではなく、直前の反転時の電圧である。
example:
  problem: 図のクリッパで $R$ は 2 kΩ、$E$ は 3 V、入力は最大値 10 V の正弦波である。ダイオードの順電圧降下を 0.6 V とし、無負荷での出力の上限と、ダイオードの電流の最大値を求める。
  solution: |
    導通している間の出力は、電池の電圧と順電圧降下の和になる。
    $$v_o=3+0.6=3.6\ \mathrm{V}$$
    入力との差は抵抗が受け持つので、電流は入力が最大のときに最も大きい。
    $$i=\frac{10-3.6}{2}=3.2\ \mathrm{mA}$$
    入力が 3.6 V より低い間は抵抗に電流が流れず、入力がそのまま出力に現れる。
  given: { R: 2, E: 3, V_m: 10, V_F: 0.6 }
  results:
    - E + V_F
    - (V_m - E - V_F)/R
questions:
  - id: diode-capacitor-output-peak
    form: numeric
    difficulty: 2
    tags: [帰還・発振・パルス回路]
    needsPaper: false
    figure: diode-capacitor
    stem: コンデンサと理想ダイオードを用いた図の回路に、8 V と −4 V を交互に繰り返す方形波 $v_i$ を加えた。電池の電圧 $E$ は 2 V である。定常状態における出力 $v_o$ の最大値に最も近いものはどれか。時定数 $CR$ は方形波の周期より十分に長く、信号源の内部抵抗は無視する。
    given: { V_high: 8, V_negative: 4, E: 2 }
    steps: |
      outputPeak(bias) = V_high + (bias + V_negative)
    position: 5
    answer:
      text: 14 V
      value: outputPeak(E)
      why: |
        ダイオードは、出力が $E$ より下がろうとすると導通する。入力が −4 V の間に出力は 2 V に固定され、コンデンサは出力側を正として次の電圧まで充電される。
        $$V_C=2-(-4)=6\ \mathrm{V}$$
        入力が 8 V に上がるとダイオードはオフになる。時定数が長いので $V_C$ は保たれ、入力に上乗せされる。
        $$v_o=8+6=14\ \mathrm{V}$$
        出力は 2 V と 14 V の間を往復し、振れ幅 12 V は入力と等しい。波形の下端を $E$ にそろえるクランパである。
    wrong:
      - text: 2 V
        value: V_high + (E - V_high)
        why: ダイオードの向きを逆にみて、上端が $E$ にそろうとしている。この向きでは 2 V は出力の最小値である。
      - text: 8 V
        value: max(V_high, E)
        why: 2 V より下を切り取るクリッパとみなしている。コンデンサに残る電圧が、波形全体を持ち上げる。
      - text: 10 V
        value: outputPeak(-E)
        why: 電池の極性を逆にみて、下端を −2 V にそろえている。アノードの電位は +2 V である。
      - text: 12 V
        value: outputPeak(0)
        why: 電池を見落とし、下端を 0 V にそろえている。12 V は出力の振れ幅に当たる。
  - id: astable-period
    form: symbolic
    difficulty: 3
    tags: [帰還・発振・パルス回路, 演算増幅器]
    needsPaper: true
    figure: astable
    related: [th-switching-networks]
    stem: 演算増幅器を用いた図の非安定マルチバイブレータが、一定の周期で発振している。その周期を表す式はどれか。出力 $v_o$ は、非反転入力の電位が反転入力より高いとき $+V$、低いとき $-V$ となって瞬時に切り替わり、入力端子に電流は流れないものとする。
    given: { C: 0.7, R: 1.9, R_1: 1.3, R_2: 2.2, V: 3 }
    steps: |
      threshold = V*R_1/(R_1 + R_2)
      risingSecondsPerVolt(v) = C*R/(V - v)
      fallingSecondsPerVolt(v) = C*R/(-V - v)
    position: 4
    answer:
      text: $2CR\ln\left(1+\frac{2R_1}{R_2}\right)$
      value: integrate(risingSecondsPerVolt, -threshold, threshold) + integrate(fallingSecondsPerVolt, threshold, -threshold)
      why: |
        分圧比を $\beta=R_1/(R_1+R_2)$ とおくと、しきい値は $\pm\beta V$ である。出力が $+V$ に反転した時点でコンデンサの電圧 $v$ は $-\beta V$ であり、そこから $+V$ へ向かう。
        $$v=V-(1+\beta)Ve^{-t/(CR)}$$
        $v=\beta V$ となる時刻 $t_1$ で再び反転する。
        $$e^{-t_1/(CR)}=\frac{1-\beta}{1+\beta}=\frac{R_2}{2R_1+R_2}$$
        両辺を逆数にして自然対数をとる。
        $$t_1=CR\ln\left(1+\frac{2R_1}{R_2}\right)$$
        下降にも同じ時間がかかるので、周期は $2t_1$ である。しきい値も充電電流も $V$ に比例するため、周期は $V$ によらない。
    wrong:
      - text: $2CR\ln\left(1+\frac{R_1}{R_2}\right)$
        why: 半周期ごとにコンデンサが零から充電されるとしている。実際の出発点は反対側のしきい値である。
      - text: $CR\ln\left(1+\frac{2R_1}{R_2}\right)$
        why: 出力が $+V$ にとどまる半周期の長さである。$-V$ の期間を加えて1周期になる。
      - text: $4CR\ln\left(1+\frac{R_1}{R_2}\right)$
        why: 零からしきい値までの時間を4分の1周期としている。指数関数の充電では、負のしきい値から零までの時間はそれより短い。
      - text: $2CR\ln\left(1+\frac{R_2}{R_1}\right)$
        why: コンデンサが $V$ から零へ向かって放電し、しきい値に下がるまでを半周期としている。電圧が $V$ に達する前に出力は反転する。
  - id: cmos-inverter-power
    form: blanks
    difficulty: 2
    tags: [帰還・発振・パルス回路, 半導体素子]
    needsPaper: false
    related: [th-mosfet]
    stem: |
      CMOSインバータを電圧 $V$ の電源で動作させ、出力と接地の間に静電容量 $C$ の負荷をつなぐ。入力が $V$ から 0 に変わると (ア) チャネルのMOSFETがオンになり、出力が 0 から $V$ に達するまでに電源はエネルギー (イ) を供給する。電源電圧を半分、入力の周波数を2倍にすると、平均の消費電力は (ウ) 。
      空欄に当てはまる組合せはどれか。充放電は毎回完了し、貫通電流と漏れ電流は無視する。
    position: 1
    answer:
      text: (ア) p　(イ) $CV^2$　(ウ) 半減する
      why: |
        入力が 0 になると、ソースを電源につないだpチャネルMOSFETはゲートがソースより低電位になってオンし、負荷を充電する。電源は一定の電圧 $V$ で電荷 $CV$ を送り出す。
        $$W=V\times CV=CV^2$$
        その半分は充電中にpチャネル側で熱になり、$C$ に蓄えられた残りの半分も、次の放電でnチャネル側の熱になる。これを毎秒 $f$ 回繰り返す。
        $$P=fCV^2$$
        $V$ を半分、$f$ を2倍にすると、$P$ は $2\times(1/2)^2=1/2$ 倍である。
    wrong:
      - text: (ア) p　(イ) $CV^2/2$　(ウ) 変わらない
        why: $CV^2/2$ は負荷に蓄えられる分で、充電中の損失が抜けている。また、電力は電圧の1乗ではなく2乗に比例する。
      - text: (ア) n　(イ) $CV^2/2$　(ウ) 半減する
        why: nチャネルがオンになるのは入力が $V$ のときである。$CV^2/2$ は、そのとき負荷から放出されるエネルギーに当たる。
      - text: (ア) n　(イ) $CV^2$　(ウ) 変わらない
        why: nチャネルは接地側にあり、負荷を放電させる素子である。変わらないのは平均電流 $fCV$ で、電力はこれに電圧を掛ける。
      - text: (ア) p　(イ) $CV^2/2$　(ウ) 4分の1になる
        why: 電源の供給分を負荷の蓄積分と取り違えている。4分の1になるのは1回当たりのエネルギーで、回数は2倍に増える。
figures:
  clipper:
    alt: 直列抵抗Rの出力側にダイオードと電池Eをつないだクリッパと、正弦波のEより上が切り取られた出力波形。
    draw:
      - { resistor: [50, 20, 160, 20], label: '$R$', side: top }
      - { line: [160, 20, 250, 20] }
      - { diode: [160, 20, 160, 70] }
      - { battery: [160, 120, 160, 70], label: '$E$', side: left }
      - { line: [50, 120, 250, 120] }
      - { dot: [160, 20] }
      - { dot: [160, 120] }
      - { terminal: [50, 20] }
      - { terminal: [50, 120] }
      - { terminal: [250, 20] }
      - { terminal: [250, 120] }
      - { arrow: [50, 106, 50, 34], label: '$v_i$', side: left }
      - { arrow: [250, 106, 250, 34], label: '$v_o$', side: right, color: accent }
      - plot: [50, 155, 210, 100]
        x: [0, 13]
        y: [-1.15, 1.15]
        xLabel: $t$
        yTicks: [0, [0.4, '$E$']]
        draw:
          - { curve: 'sin(x)', domain: [0, 12.57], dashed: true, weight: thin, color: muted }
          - { curve: 'min(sin(x), 0.4)', domain: [0, 12.57] }
          - { note: [3.1, 0.95], text: '$v_i$', color: muted }
          - { note: [6.4, -0.8], text: '$v_o$', color: accent }
  diode-capacitor:
    alt: 入力と出力の間にコンデンサCが直列に入る。出力端子間には抵抗Rと、カソードを出力側、アノードを電池Eの正極につないだダイオードの枝が並列にある。
    draw:
      - { capacitor: [30, 20, 130, 20], label: '$C$', side: top }
      - { line: [130, 20, 265, 20] }
      - { diode: [130, 75, 130, 20] }
      - { battery: [130, 130, 130, 75], label: '$E$', side: left }
      - { resistor: [200, 20, 200, 130], label: '$R$', side: right }
      - { line: [30, 130, 265, 130] }
      - { dot: [130, 20] }
      - { dot: [130, 130] }
      - { dot: [200, 20] }
      - { dot: [200, 130] }
      - { terminal: [30, 20] }
      - { terminal: [30, 130] }
      - { terminal: [265, 20] }
      - { terminal: [265, 130] }
      - { arrow: [30, 116, 30, 34], label: '$v_i$', side: left }
      - { arrow: [265, 116, 265, 34], label: '$v_o$', side: right, color: accent }
  astable:
    alt: 演算増幅器の出力と反転入力の間に抵抗R、反転入力と接地の間にコンデンサC、出力と非反転入力の間に抵抗R2、非反転入力と接地の間に抵抗R1がある回路。
    draw:
      - { opamp: [180, 80] }
      - { line: [150, 70, 125, 70, 125, 25] }
      - { line: [150, 90, 125, 90, 125, 135] }
      - { resistor: [125, 25, 235, 25], label: '$R$', side: top }
      - { resistor: [125, 135, 235, 135], label: '$R_2$', side: bottom }
      - { capacitor: [35, 25, 125, 25], label: '$C$', side: top }
      - { resistor: [35, 135, 125, 135], label: '$R_1$', side: bottom }
      - { line: [35, 25, 35, 150] }
      - { ground: [35, 150] }
      - { line: [235, 25, 235, 135] }
      - { line: [210, 80, 270, 80] }
      - { dot: [125, 25] }
      - { dot: [125, 135] }
      - { dot: [35, 135] }
      - { dot: [235, 80] }
      - { terminal: [270, 80], label: '$v_o$', side: right }
