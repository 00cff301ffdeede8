title: 電子の電荷とエネルギー
figure: acceleration
overview: |
  電子は負の電荷 $-e$ をもつ。$e\fallingdotseq1.60\times10^{-19}\ \mathrm{C}$ を**電気素量**という。質量は $m\fallingdotseq9.11\times10^{-31}\ \mathrm{kg}$ と極めて小さく、電界から受ける力に比べて重力は無視できる。
  大きさ $E$ の電界の中で、電子は大きさ $F=eE$ の力を**電界と逆向き**、つまり電位の高い方へ受ける。間隔 $d$ の平行平板に電圧 $V$ を加えると $E=V/d$ なので、陰極から陽極まで動く間に電界がする仕事は
  $$W=Fd=e\frac{V}{d}d=eV$$
  となる。間隔は式から消え、仕事は**電位差だけ**で決まる。真空中ではこれがそのまま運動エネルギーの増加になるから、初速が零なら
  $$\frac{1}{2}mv^2=eV$$
  $$v=\sqrt{\frac{2eV}{m}}$$
  である。この式は、速さが光速より十分に小さい範囲で使える。
  電子1個が 1 V の電位差で得るエネルギーを 1 eV（**電子ボルト**）といい、約 $1.60\times10^{-19}\ \mathrm{J}$ に等しい。仕事関数や半導体の禁制帯幅も、この単位で表す。
pitfalls:
  - 加速電圧に比例するのは運動エネルギーであり、速さは電圧の平方根に比例する。速さを2倍にするには4倍の電圧が要る。
  - 電子ボルトは電圧ではなくエネルギーの単位である。速さを計算するときは、電気素量を掛けてジュールに直す。
example:
  problem: 真空中で静止していた電子を 500 V の電位差で加速する。得られる運動エネルギーと速さを求める。電気素量を $1.60\times10^{-19}\ \mathrm{C}$、電子の質量を $9.11\times10^{-31}\ \mathrm{kg}$ とする。
  solution: |
    運動エネルギーは 500 eV で、ジュールに直すと
    $$W=1.60\times10^{-19}\times500=8.00\times10^{-17}\ \mathrm{J}$$
    である。これを $mv^2/2$ に等しいとおく。
    $$v=\sqrt{\frac{2W}{m}}\fallingdotseq1.33\times10^{7}\ \mathrm{m/s}$$
    光速の 4% ほどなので、相対論の効果は無視してよい。
  given: { V: 500, q: 1.60e-19, m: 9.11e-31 }
  results:
    - q*V
    - sqrt(2*q*V/m)
questions:
  - id: speed-at-second-electrode
    form: symbolic
    difficulty: 1
    tags: [電子の運動]
    needsPaper: false
    figure: two-electrodes
    stem: 真空中の平行な電極A、Bに、図の極性で電圧 $V$ の直流電源をつなぐ。質量 $m$、電荷 $-e$ の電子がAの小孔から速さ $v_0$ で電極に垂直に入り、Bに到達した。到達したときの速さを表す式はどれか。重力と相対論の効果は無視する。
    given: { v_0: 3.1, e: 1.6, V: 1.3, m: 0.9, d: 1.4 }
    steps: |
      speedGradient(x, v) = -e*V/(d*m*v)
    position: 1
    answer:
      text: $\sqrt{v_0^2-\frac{2eV}{m}}$
      value: solveOde(speedGradient, v_0, d)
      why: |
        電源の正極はAにつながっているので、BはAより電位が $V$ だけ低い。電子は電位の高いAの方へ引き戻されながら進み、Bに着くまでに運動エネルギーを $eV$ だけ失う。
        $$\frac{1}{2}mv^2=\frac{1}{2}mv_0^2-eV$$
        両辺に $2/m$ を掛けて平方根をとる。
        $$v=\sqrt{v_0^2-\frac{2eV}{m}}$$
        根号の中が負になるほど $V$ が大きいと、電子はBに届かず途中で引き返す。
    wrong:
      - text: $\sqrt{v_0^2+\frac{2eV}{m}}$
        why: 電界の向きに力を受けて加速されるとしている。電子の電荷は負なので、電位の低いBへ向かうと減速する。
      - text: $v_0-\sqrt{\frac{2eV}{m}}$
        why: 電圧 $V$ に相当する速さを、初速から直接引いている。差し引きできるのは速さではなくエネルギーである。
      - text: $v_0+\sqrt{\frac{2eV}{m}}$
        why: 加速されると考え、静止から加速したときの速さを初速に足している。実際は減速で、計算もエネルギーで行う。
      - text: $\sqrt{\frac{2eV}{m}}$
        why: 静止した電子を電圧 $V$ で加速したときの速さである。初めにもっていた運動エネルギーが入っていない。
  - id: doubling-the-gap
    form: blanks
    difficulty: 1
    tags: [電子の運動]
    needsPaper: false
    stem: |
      真空中の平行平板電極に 200 V を加え、陰極から初速零で出た電子を陽極まで加速する。電子が受ける力は電界と (ア) 向きである。電圧を変えずに電極の間隔を2倍に広げると、力の大きさは元の (イ) 倍になり、陽極に達したときの運動エネルギーは (ウ) となる。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 逆の　(イ) 0.5　(ウ) 200 eV
      why: |
        電界は陽極から陰極へ向かうが、負の電荷をもつ電子はその逆の、陽極へ向かう力を受ける。
        電圧を $V$、間隔を $d$ とすると力は $eV/d$ なので、間隔が2倍になれば半分になる。しかし力を受けて進む距離が2倍になるため、電界がする仕事は変わらない。
        $$W=\frac{eV}{2d}\times2d=eV$$
        1 V の電位差で得るエネルギーが 1 eV であるから、200 V では間隔によらず 200 eV になる。
    wrong:
      - text: (ア) 逆の　(イ) 0.5　(ウ) 100 eV
        why: 力が半分なのでエネルギーも半分としている。加速される距離が2倍になることを見落としている。
      - text: (ア) 同じ　(イ) 1　(ウ) 200 eV
        why: 電界と同じ向きに力を受けるのは正の電荷である。また、力を決めるのは電圧ではなく電界で、これは間隔に反比例する。
      - text: (ア) 逆の　(イ) 1　(ウ) 400 eV
        why: 電界を一定に保って間隔を広げた場合の結果である。電圧が一定なら、電界は半分に弱まる。
      - text: (ア) 同じ　(イ) 0.5　(ウ) 100 eV
        why: 電子の電荷が負であることと、進む距離が2倍になることの両方を見落としている。
figures:
  acceleration:
    alt: 電圧Vを加えた陰極と陽極の間の電子。電界Eは陽極から陰極へ向かい、電子が受ける力Fは陽極へ向かう。
    draw:
      - { line: [70, 25, 70, 115], weight: thick }
      - { line: [230, 25, 230, 115], weight: thick }
      - { note: [70, 12], text: 陰極 }
      - { note: [230, 12], text: 陽極 }
      - { arrow: [200, 50, 100, 50], label: '電界 $E$', side: top, color: muted }
      - { negative: [108, 92], color: accent }
      - { arrow: [117, 92, 200, 92], label: '力 $F=eE$', side: top, color: accent }
      - { line: [70, 70, 40, 70, 40, 145] }
      - { battery: [40, 145, 260, 145], label: '$V$', side: bottom }
      - { line: [260, 145, 260, 70, 230, 70] }
  two-electrodes:
    alt: 小孔のある電極Aと、その右の電極B。Aは電圧Vの電源の正極に、Bは負極につながる。電子が左からAの小孔へ速さv0で入る。
    draw:
      - { line: [120, 25, 120, 60], weight: thick }
      - { line: [120, 76, 120, 110], weight: thick }
      - { line: [250, 25, 250, 110], weight: thick }
      - { note: [120, 12], text: A }
      - { note: [250, 12], text: B }
      - { negative: [50, 68], color: accent, label: 電子, side: bottom, small: true }
      - { arrow: [59, 68, 112, 68], label: '$v_0$', side: top, color: accent }
      - { line: [116, 68, 248, 68], dashed: true, weight: thin, color: muted }
      - { line: [120, 110, 120, 138] }
      - { battery: [250, 138, 120, 138], label: '$V$', side: bottom }
      - { line: [250, 110, 250, 138] }
