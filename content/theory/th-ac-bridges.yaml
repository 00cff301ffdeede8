title: 交流ブリッジ
basics: [th-phasor, th-calculus]
figure: general-bridge
overview: |
  図の検出器Dの両端が、大きさも位相も同じ電位になるとブリッジは平衡する。上下の枝の分圧比が等しいことから、条件は対辺の積で表される。
  $$\dot{Z}_1\dot{Z}_4=\dot{Z}_2\dot{Z}_3$$
  直流と違って複素数の等式なので、**実部どうし、虚部どうし**が等しいという二つの条件になる。「大きさの積が等しく、偏角の和も等しい」と読んでもよい。調整する素子は二つ要り、未知量も二つ求まる。
  未知の辺を $\dot{Z}_1$ とし、対辺が並列回路ならアドミタンスを使って $\dot{Z}_1=\dot{Z}_2\dot{Z}_3\dot{Y}_4$ と書くと、分母の有理化をせずに済む。
  - **マクスウェルブリッジ**：コイルの対辺に $C$ と $R$ の並列回路を置き、インダクタンスを測る。標準のコイルと比べる形もある。
  - **ヘイブリッジ**：コイルの対辺に $C$ と $R$ の直列回路を置く。$Q$ の高いコイルに向き、平衡条件に周波数が入る。
  - **シェーリングブリッジ**：標準コンデンサと比べて、絶縁物の静電容量と**誘電正接** $\tan\delta$ を測る。
  - **ウィーンブリッジ**：$C$ と $R$ の直列の辺と並列の辺を隣り合わせる。残る二辺の抵抗の比を合わせておけば $\omega^2C_1C_2R_1R_2=1$ を満たす周波数で平衡するので、周波数を測れる。
pitfalls:
  - インピーダンスの大きさの積をそろえただけでは平衡しない。位相の条件を満たせない素子の組合せでは、どう調整しても検出器の電圧は零にならない。
  - 誘電正接は、直列等価回路では $\omega Cr$、並列等価回路では $1/(\omega CR)$ である。どちらで表しているかを先に確かめる。
example:
  problem: 図の $\dot{Z}_1$ を抵抗 $R_x$ とインダクタンス $L_x$ の直列で表されるコイルとする。$\dot{Z}_2$ が 400 Ω、$\dot{Z}_3$ が 500 Ω の抵抗、$\dot{Z}_4$ が 8000 Ω と 0.25 μF の並列回路のとき平衡した。$R_x$ と $L_x$ を求める。
  solution: |
    並列の辺をアドミタンスで表す。
    $$R_x+j\omega L_x=R_2R_3\left(\frac{1}{R_4}+j\omega C_4\right)$$
    実部と虚部をそれぞれ比べる。
    $$R_x=\frac{400\times500}{8000}=25\ \Omega$$
    $$L_x=400\times500\times0.25\times10^{-6}=0.05\ \mathrm{H}$$
    $\omega$ は両辺で消えるので、電源の周波数を知る必要がない。
  given: { R_2: 400, R_3: 500, R_4: 8000, C_4: 0.25 }
  results:
    - R_2*R_3/R_4
    - R_2*R_3*C_4*1e-6
mnemonic:
  phrase: 幕と塀にはコイル巻き、シェーで損して、ウィーン周遊
  meaning: マクスウェル（幕）とヘイ（塀）は「コイル」のインダクタンス、シェーリングは誘電「損」を表す誘電正接、ウィーンは「周」波数を測る。
questions:
  - id: inductance-with-series-arm
    form: symbolic
    difficulty: 3
    tags: [ブリッジと抵抗測定, フェーザ計算]
    needsPaper: true
    figure: coil-bridge
    stem: 抵抗 $R_x$ とインダクタンス $L_x$ がともに未知のコイルを図の交流ブリッジにつないだところ、角周波数 $\omega$ で検出器Dの電圧が零になった。$L_x$ を近似せずに表す式はどれか。
    given: { R_2: 1.4, R_3: 2.3, R_4: 0.8, C: 0.6, omega: 1.5 }
    steps: |
      Z_x = R_2*R_3/(R_4 + 1/(j*omega*C))
    position: 5
    answer:
      text: $\frac{CR_2R_3}{1+(\omega CR_4)^2}$
      value: im(Z_x)/omega
      why: |
        ヘイブリッジである。対辺の積を等しいとおく。
        $$(R_x+j\omega L_x)\left(R_4-\frac{j}{\omega C}\right)=R_2R_3$$
        実部と虚部に分ける。
        $$R_xR_4+\frac{L_x}{C}=R_2R_3$$
        $$\omega L_xR_4-\frac{R_x}{\omega C}=0$$
        虚部から得た $R_x=\omega^2CR_4L_x$ を実部に代入する。
        $$\frac{L_x}{C}\{(\omega CR_4)^2+1\}=R_2R_3$$
        これを $L_x$ について解けばよい。$\omega CR_4$ はコイルの $Q$ の逆数に等しいので、$Q$ が高いほど周波数の影響は小さくなる。
    wrong:
      - text: $CR_2R_3$
        why: $C$ と $R_4$ が並列のマクスウェルブリッジの結果である。直列の場合は、実部の $R_xR_4$ を無視した近似になる。
      - text: $\frac{\omega C^2R_2R_3R_4}{1+(\omega CR_4)^2}$
        why: 未知の辺の実部と虚部を取り違え、抵抗 $R_x$ を $\omega$ で割っている。$\omega L_x$ は $j$ の付いた項である。
      - text: $\frac{CR_2R_3}{(\omega CR_4)^2}$
        why: 実部の条件を直流と同じ $R_xR_4=R_2R_3$ としている。リアクタンスどうしの積 $L_x/C$ も実部に入る。
      - text: $\frac{\omega CR_2R_3}{1+(\omega CR_4)^2}$
        why: 未知の辺のインピーダンスの虚部、すなわちリアクタンス $\omega L_x$ である。さらに $\omega$ で割る。
  - id: schering-loss-tangent
    form: numeric
    difficulty: 2
    tags: [ブリッジと抵抗測定, 誘電体]
    needsPaper: true
    figure: schering-bridge
    stem: 絶縁物の試料を静電容量 $C_x$ と抵抗 $r_x$ の直列で表し、図のシェーリングブリッジで測る。周波数 50 Hz で、無損失の標準コンデンサ $C_s$ が 100 pF、$R_3$ が 600 Ω、$R_4$ が 1000 Ω、$C_4$ が 0.05 μF のとき平衡した。試料の誘電正接 $\tan\delta$ を百分率で表した値に最も近いものはどれか。
    given: { f: 50, C_s: 100, R_3: 600, R_4: 1000, C_4: 0.05 }
    steps: |
      omega = 2*pi*f
      Z_x = R_3/(j*omega*C_s*1e-12)/parallel(R_4, 1/(j*omega*C_4*1e-6))
      r_x = re(Z_x)
      C_x = -1/(omega*im(Z_x))
    position: 4
    answer:
      text: 1.57%
      value: 100*re(Z_x)/abs(im(Z_x))
      why: |
        試料の対辺は $R_4$ と $C_4$ の並列なので、そのアドミタンスを残りの二辺の積に掛ける。
        $$r_x+\frac{1}{j\omega C_x}=\frac{R_3}{j\omega C_s}\left(\frac{1}{R_4}+j\omega C_4\right)$$
        実部から $r_x=R_3C_4/C_s$、虚部から $C_x=C_sR_4/R_3$ を得る。直列等価回路の誘電正接は、抵抗をリアクタンスで割った値である。
        $$\tan\delta=\omega C_xr_x=\omega C_4R_4$$
        $$=2\pi\times50\times0.05\times10^{-6}\times1000\fallingdotseq0.0157$$
        $C_s$ と $R_3$ は消えるので、周波数と $R_4$ を固定すれば $C_4$ の目盛で誘電正接を直読できる。
    wrong:
      - text: 0.25%
        value: 100*f*C_x*r_x
        why: 角周波数 $\omega$ のところに周波数の 50 をそのまま入れ、$2\pi$ を落としている。
      - text: 0.57%
        value: 100*omega*(C_s*1e-12*R_3/R_4)*r_x
        why: 抵抗のブリッジと同じ比で $C_x=C_sR_3/R_4$ としている。インピーダンスは静電容量に反比例するので、比は逆になる。
      - text: 0.94%
        value: 100*omega*C_s*1e-12*r_x
        why: 試料の $C_x$ の代わりに $C_s$ を使って $\omega C_sr_x$ を計算し、$\omega C_4R_3$ としている。
      - text: 2.62%
        value: 100*omega*C_x*R_4*C_4*1e-6/(C_s*1e-12)
        why: 実部の条件で抵抗を取り違え、$r_x=R_4C_4/C_s$ としている。実部に残る抵抗は $R_3$ である。
  - id: balanceable-arms
    form: blanks
    difficulty: 2
    tags: [ブリッジと抵抗測定]
    needsPaper: false
    figure: general-bridge
    stem: |
      図の交流ブリッジの辺 $\dot{Z}_1$ に、損失のあるコイルをつなぐ。$\dot{Z}_3$ と $\dot{Z}_4$ が抵抗のとき、平衡させるには $\dot{Z}_2$ を (ア) にする。$\dot{Z}_2$ と $\dot{Z}_3$ が抵抗のときは、$\dot{Z}_4$ を (イ) にする。また、コイルを使わないブリッジのうち、平衡条件から電源の周波数を求められるのは (ウ) ブリッジである。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 誘導性　(イ) 容量性　(ウ) ウィーン
      why: |
        平衡条件 $\dot{Z}_1\dot{Z}_4=\dot{Z}_2\dot{Z}_3$ の両辺の偏角を比べる。
        $$\theta_1+\theta_4=\theta_2+\theta_3$$
        コイルの偏角 $\theta_1$ は正、抵抗の偏角は零である。$\theta_3=\theta_4=0$ なら $\theta_2=\theta_1$ となり、隣の辺は誘導性でなければならない。$\theta_2=\theta_3=0$ なら $\theta_4=-\theta_1$ となり、対辺は容量性でなければならない。
        ウィーンブリッジでは、抵抗とコンデンサの直列の辺と並列の辺の偏角が一つの周波数で一致する。そのため、平衡したときの素子の値から周波数が分かる。
    wrong:
      - text: (ア) 容量性　(イ) 誘導性　(ウ) シェーリング
        why: 隣り合う辺と向かい合う辺の関係が逆である。また、シェーリングブリッジは静電容量と誘電正接を測るものである。
      - text: (ア) 誘導性　(イ) 容量性　(ウ) シェーリング
        why: 辺の選び方は正しい。シェーリングブリッジもコイルを使わないが、平衡条件から求まるのは試料の静電容量と損失である。
      - text: (ア) 容量性　(イ) 容量性　(ウ) シェーリング
        why: 残りの二辺が抵抗なら、$\dot{Z}_2$ はコイルと同じ偏角をもつ必要がある。シェーリングブリッジは静電容量と誘電正接を測る。
      - text: (ア) 誘導性　(イ) 誘導性　(ウ) ウィーン
        why: どの辺でもコイルにはコイルを釣り合わせると考えている。対辺には、コイルの偏角を打ち消す負の偏角が要る。
figures:
  general-bridge:
    alt: ひし形の交流ブリッジ。左上の辺がZ1、右上がZ2、左下がZ3、右下がZ4で、左右の頂点に交流電源、上下の頂点の間に検出器Dがつながる。
    draw:
      - { resistor: [60, 90, 150, 20], label: '$\dot{Z}_1$', side: top-left }
      - { resistor: [150, 20, 240, 90], label: '$\dot{Z}_2$', side: top-right }
      - { resistor: [60, 90, 150, 160], label: '$\dot{Z}_3$', side: bottom-left }
      - { resistor: [150, 160, 240, 90], label: '$\dot{Z}_4$', side: bottom-right }
      - { meter: [150, 20, 150, 160], text: D }
      - { line: [60, 90, 30, 90, 30, 195] }
      - { line: [240, 90, 270, 90, 270, 195] }
      - { ac-source: [30, 195, 270, 195] }
      - { dot: [60, 90] }
      - { dot: [240, 90] }
      - { dot: [150, 20] }
      - { dot: [150, 160] }
  coil-bridge:
    alt: 左上の辺がRxとLxの直列、右上がR2、左下がR3、右下がR4とCの直列である交流ブリッジ。左右の頂点に電源、上下の頂点の間に検出器Dがつながる。
    draw:
      - { resistor: [50, 100, 100, 60], label: '$R_x$', side: top-left, color: accent }
      - { inductor: [100, 60, 150, 20], label: '$L_x$', side: top-left, color: accent }
      - { resistor: [150, 20, 250, 100], label: '$R_2$', side: top-right }
      - { resistor: [50, 100, 150, 180], label: '$R_3$', side: bottom-left }
      - { resistor: [150, 180, 200, 140], label: '$R_4$', side: bottom-right }
      - { capacitor: [200, 140, 250, 100], label: '$C$', side: bottom-right }
      - { meter: [150, 20, 150, 180], text: D }
      - { line: [50, 100, 20, 100, 20, 215] }
      - { line: [250, 100, 280, 100, 280, 215] }
      - { ac-source: [20, 215, 280, 215], label: '$\omega$', side: bottom }
      - { dot: [50, 100] }
      - { dot: [250, 100] }
      - { dot: [150, 20] }
      - { dot: [150, 180] }
  schering-bridge:
    alt: 交流電源に二つの枝が並列につながる。一方は試料のCxとrxの下に抵抗R3、他方は標準コンデンサCsの下にR4とC4の並列回路があり、二つの枝の中間点の間に検出器Dがある。
    draw:
      - { ac-source: [25, 225, 25, 20] }
      - { line: [25, 20, 225, 20] }
      - { capacitor: [100, 20, 100, 70], label: '$C_x$', side: left, color: accent }
      - { resistor: [100, 70, 100, 130], label: '$r_x$', side: left, color: accent }
      - { resistor: [100, 130, 100, 225], label: '$R_3$', side: left }
      - { capacitor: [225, 20, 225, 130], label: '$C_s$', side: right }
      - { meter: [100, 130, 225, 130], text: D }
      - { line: [225, 130, 225, 155] }
      - { line: [200, 155, 250, 155] }
      - { resistor: [200, 155, 200, 225], label: '$R_4$', side: left }
      - { capacitor: [250, 155, 250, 225], label: '$C_4$', side: right }
      - { line: [25, 225, 250, 225] }
      - { ground: [100, 225] }
      - { dot: [100, 20] }
      - { dot: [100, 130] }
      - { dot: [225, 130] }
      - { dot: [225, 155] }
      - { dot: [100, 225] }
      - { dot: [200, 225] }
