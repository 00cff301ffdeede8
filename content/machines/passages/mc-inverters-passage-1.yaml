title: 試験用コイルを励磁する単相インバータ
topics: [mc-inverters]
text: |
  直流電圧 $E$ の単相フルブリッジ電圧形インバータで、交番磁界を作る試験用コイルを励磁する。各アームのスイッチはIGBTで、コイルはインダクタンス $L$ だけをもつとみなす。二つのレグの出力端子a、bの電位 $v_a$、$v_b$ は、直流の負側を基準として図のように角周波数 $\omega$ で変化し、$v_b$ は $v_a$ より $\delta$ [rad]（$0<\delta<\pi$）だけ遅れている。素子の電圧降下とデッドタイムは無視する。
  ![](leg-voltages)
  コイルには $v=v_a-v_b$ が加わる。電流が直流分を含まない定常状態では、その最大値は [[1]] である。$v=0$ の期間には、電流は一方のレグのIGBTと他方のレグの [[2]] を通って流れ続け、直流電源との間にエネルギーの授受はない。
  $v$ に含まれる基本波の実効値は [[3]] であり、$\delta$ によって調整できるが、同時に高調波の割合も変わる。試験の妨げになる第5調波を零にする $\delta$ のうち、基本波が最も大きくなるものは、[[4]] 度である。$\delta$ をこの値に固定したまま磁界の強さを変えたい場合には、前段にチョッパを置いて $E$ を加減する [[5]] 方式を用いる。
given: { n: 5 }
samples: { E: 2.3, delta: 1.9, omega: 1.4, L: 0.6 }
steps: |
  getCurrentSlope(t) = E/L
  currentRise = integrate(getCurrentSlope, 0, delta/omega)
  getSymmetryError(peak) = -peak + currentRise - peak
  getSineIntegrand(theta) = E*sin(theta)
  getCosineIntegrand(theta) = E*cos(theta)
  amplitude = 2/pi*sqrt(integrate(getSineIntegrand, 0, delta)^2 + integrate(getCosineIntegrand, 0, delta)^2)
  getHarmonicIntegrand(theta) = cos(n*theta)
  getHarmonic(width) = integrate(getHarmonicIntegrand, -width*pi/360, width*pi/360)
blanks:
  - kind: formula
    answer:
      text: $\frac{E\delta}{2\omega L}$
      value: findRoot(getSymmetryError, 0, 100)
      why: |
        $v=E$ となるのは位相 0 から $\delta$ までで、時間にすると $\delta/\omega$ である。電流はこの間に傾き $E/L$ で $-I_p$ から $I_p$ まで増え、$v=0$ の間は変わらない。
        $$2I_p=\frac{E}{L}\cdot\frac{\delta}{\omega}$$
        $$I_p=\frac{E\delta}{2\omega L}$$
    wrong:
      - text: $\frac{E\delta}{\omega L}$
        why: 電流が零から増え始めるとしている。これは負の最大値から正の最大値までの変化の幅である。
      - text: $\frac{E(\pi-\delta)}{2\omega L}$
        why: 電圧が加わる幅を $\pi-\delta$ としている。これは二つの端子が同電位で $v=0$ となる幅である。
  - kind: word
    answer:
      text: 逆並列ダイオード
      why: $v=0$ の期間は、上側どうし又は下側どうしのアームがコイルを短絡している。電流は一方のアームを順方向に、他方を逆方向に通る。IGBTは逆方向に電流を流せないので、その側では**逆並列ダイオード**が導通する。
    wrong:
      - text: スナバコンデンサ
        why: 切替えの瞬間のサージを吸収する部品で、一定の負荷電流を流し続けることはできない。
      - text: 直列ダイオード
        why: 電流形インバータで逆電圧を受け持つ素子である。IGBTと同じ向きの電流しか通さない。
  - kind: formula
    answer:
      text: $\frac{2\sqrt{2}E}{\pi}\sin\frac{\delta}{2}$
      value: amplitude/sqrt(2)
      why: |
        $v$ は高さ $E$、幅 $\delta$ の正負のパルスである。パルスの中央を原点にとると、基本波の振幅は
        $$\frac{2}{\pi}\int_{-\delta/2}^{\delta/2}E\cos\theta\,d\theta=\frac{4E}{\pi}\sin\frac{\delta}{2}$$
        となり、$\sqrt{2}$ で割れば実効値である。$\delta=\pi$ とおくと方形波の $0.90E$ に一致する。
    wrong:
      - text: $\frac{2\sqrt{2}E}{\pi}\cos\frac{\delta}{2}$
        why: $\delta$ を電圧が零の期間の幅と取り違えている。$\delta=0$ では両端子が常に同電位で、出力は零になる。
      - text: $E\sqrt{\frac{\delta}{\pi}}$
        why: $v$ の2乗の平均から求めた波形全体の実効値で、基本波のほかに高調波の分も含んでいる。
  - kind: number
    answer:
      text: '144'
      value: findRoot(getHarmonic, 100, 179)
      why: 第5調波は $\sin(5\delta/2)$ に比例するので、$5\delta/2$ が 180° の整数倍のとき零になる。範囲内では $\delta=72^\circ$ と $144^\circ$ があり、基本波の $\sin(\delta/2)$ が大きいのは **144°** である。
    wrong:
      - text: '120'
        why: 第3調波が零になる幅である。第5調波は残る。
      - text: '72'
        why: 第5調波は零になるが、基本波は幅 144° の場合の約6割にとどまる。
  - kind: word
    answer:
      text: PAM
      why: パルスの幅は変えず、直流電圧でパルスの高さを変える方式が**PAM**（パルス振幅変調）である。波形が相似のままなので、出力を変えても第5調波は零に保たれる。
    wrong:
      - text: PWM
        why: パルス幅変調のことで、直流電圧は一定のままパルスの幅を変える。
      - text: PFM
        why: パルス周波数変調のことで、パルスの高さではなく繰返しの頻度を変える。
figures:
  leg-voltages:
    alt: 端子aの電位は位相0からπまでE、πから2πまで零の方形波である。端子bの電位は同じ形で、δだけ遅れている。
    draw:
      - plot: [40, 25, 240, 50]
        x: [0, 7.4]
        y: [0, 1.25]
        xLabel: $\omega t$
        yLabel: $v_a$
        xTicks: [0, [3.1416, '$\pi$'], [6.2832, '$2\pi$']]
        yTicks: [[1, '$E$']]
        draw:
          - { line: [0, 0, 0, 1, 3.1416, 1, 3.1416, 0, 6.2832, 0, 6.2832, 1, 7.1, 1], color: accent, weight: thick }
      - plot: [40, 130, 240, 50]
        x: [0, 7.4]
        y: [0, 1.25]
        xLabel: $\omega t$
        yLabel: $v_b$
        xTicks: [0, [1.75, '$\delta$'], [4.8916, '$\pi+\delta$']]
        yTicks: [[1, '$E$']]
        draw:
          - { line: [0, 0, 1.75, 0, 1.75, 1, 4.8916, 1, 4.8916, 0, 7.1, 0], color: blue, weight: thick }
