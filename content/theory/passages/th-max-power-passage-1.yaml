title: 長いケーブルで送れる電力の限界
topics: [th-max-power, th-thevenin]
text: |
  図1のように、電圧 $E$ の理想直流電源から、1線当たりの抵抗が $r$ の2線のケーブルで遠方の機器に給電する。機器は電力変換器を内蔵し、端子電圧 $V$ によらず、設定した電力 $P$ を取り込む。初めスイッチSは開いている。
  ![図1](circuit)
  ケーブルの電流を $V$ で表せば、$P=[[1]]$ が成り立つ。$P$ がある限界より小さいとき、これを満たす $V$ は二つあり、機器は高い方の $V=[[2]]$ で運転される。電源の出力に対する $P$ の比が $\eta$ になるのは、[[1]] から $V$ を消去して、$P=[[3]]$ のときである。
  次にSを閉じ、機器のそばに置いた太陽電池から一定の電流 $J$ を供給する。電源 $E$ は電力を吸収することもできるとすると、機器が取り込める電力の限界は [[4]] になる。$P$ と $V$ の関係を、Sを閉じる前は破線、閉じた後は実線で表した概形は [[5]] である。
  ![図2](curves)
samples: { E: 4.3, r: 0.65, P: 2.1, J: 0.9 }
steps: |
  current = findRoot(f(i) = E*i - 2*r*i^2 - P, 0, E/(4*r))
  V = P/current
  eta = 0.73
  currentAtEfficiency = findRoot(g(i) = 1 - 2*r*i^2/(E*i) - eta, 0.01, E/(2*r))
  computeAssistedPower(v) = v*((E - v)/(2*r) + J)
blanks:
  - kind: formula
    answer:
      text: $\frac{V(E-V)}{2r}$
      value: E*current - 2*r*current^2
      why: |
        電流 $I$ は往復の2線を通るので、電圧降下は $E-V=2rI$ である。機器の電力は、端子電圧とこの電流の積になる。
        $$P=VI=V\times\frac{E-V}{2r}$$
    wrong:
      - text: $\frac{V(E-V)}{r}$
        why: 1線分の抵抗しか数えていない。戻りの線でも同じ電圧降下が生じる。
      - text: $\frac{(E-V)^2}{2r}$
        why: 電圧降下と電流の積で、ケーブルで失われる電力である。
  - kind: formula
    answer:
      text: $\frac{E+\sqrt{E^2-8rP}}{2}$
      value: V
      why: |
        $2rP=V(E-V)$ を $V$ の二次方程式に整理し、解の公式を使う。
        $$V^2-EV+2rP=0$$
        $$V=\frac{E\pm\sqrt{E^2-8rP}}{2}$$
        高い方は複号が正の解である。根号の中が零になる $P=E^2/(8r)$ が、送れる電力の限界を与える。
    wrong:
      - text: $\frac{E+\sqrt{E^2-4rP}}{2}$
        why: 往復の抵抗を $r$ とした場合の解である。往復では $2r$ になる。
      - text: $E-\frac{2rP}{E}$
        why: 電流を $P/E$ とした軽負荷での近似である。実際の電流は $P/V$ で、これより大きい。
  - kind: formula
    answer:
      text: $\frac{\eta(1-\eta)E^2}{2r}$
      value: eta*E*currentAtEfficiency
      why: |
        電源と機器には同じ電流 $I$ が流れるので、電力の比は電圧の比に等しい。
        $$\eta=\frac{VI}{EI}=\frac{V}{E}$$
        $V=\eta E$ を電力の式に代入する。
        $$P=\frac{\eta E(E-\eta E)}{2r}$$
        この値は $\eta=1/2$ で最大になる。限界まで電力を送ると、効率は 50% に下がる。
    wrong:
      - text: $\frac{(1-\eta)E^2}{2r}$
        why: そのときの電源の出力 $EI$ である。機器に届くのは、その $\eta$ 倍である。
      - text: $\frac{\eta E^2}{8r}$
        why: 限界の電力に $\eta$ を掛けている。$\eta$ の分母は限界の電力ではなく、そのときの電源の出力である。
  - kind: formula
    answer:
      text: $\frac{(E+2rJ)^2}{8r}$
      value: computeAssistedPower(findPeak(computeAssistedPower, 0, 10))
      why: |
        機器から見たテブナンの等価回路を作る。機器を外すと $J$ はケーブルを電源の側へ流れるので、開放電圧は $E+2rJ$ である。電流源は開放除去するから、内部抵抗は $2r$ のまま変わらない。
        電力は、端子電圧が開放電圧の半分のときに最大になる。
        $$P_{\max}=\frac{(E+2rJ)^2}{4\times2r}$$
    wrong:
      - text: $\frac{E^2}{8r}+\frac{EJ}{2}$
        why: 端子電圧を $E/2$ に保ったときの電力である。開放電圧が上がるので、電力が最大になる電圧も上がる。
      - text: $\frac{(E+rJ)^2}{4r}$
        why: 開放電圧と内部抵抗の両方で、ケーブルの抵抗を1線分の $r$ としている。
  - kind: word
    answer:
      text: 図2のB
      why: Sを閉じると $P=V(E+2rJ-V)/(2r)$ となる。$P=0$ になる電圧は零と $E+2rJ$ なので、曲線の下端は原点のままで、上端が上がる。先端の電圧は開放電圧の半分、電力は開放電圧の2乗に比例するから、先端は右上へ動く。
    wrong:
      - text: 図2のA
        why: 開放電圧が変わらずに限界の電力だけが増えるのは、ケーブルを太くして $r$ を小さくした場合である。
      - text: 図2のC
        why: 曲線がそのまま右へ動くのは、電圧によらず一定の電力を補った場合である。電流源が補う電力 $VJ$ は電圧に比例する。
figures:
  circuit:
    alt: 直流電源Eから、上下の線にそれぞれ抵抗rをもつケーブルを経て機器に至る。機器と並列に、開いたスイッチSと上向きの電流源Jの直列枝がある。機器の端子電圧はVである。
    draw:
      - { battery: [25, 150, 25, 30], label: '$E$', side: left }
      - { resistor: [25, 30, 160, 30], label: '$r$', side: top }
      - { resistor: [25, 150, 160, 150], label: '$r$', side: bottom }
      - { switch: [160, 88, 160, 30], label: S, side: right }
      - { current-source: [160, 150, 160, 88], label: '$J$', side: left }
      - { line: [160, 30, 240, 30, 240, 65] }
      - { line: [160, 150, 240, 150, 240, 115] }
      - { box: [216, 65, 48, 50], text: '機器<br>$P$', fill: tint, color: blue }
      - { arrow: [280, 135, 280, 45], label: '$V$', side: right, color: accent }
      - { dot: [160, 30] }
      - { dot: [160, 150] }
  curves:
    alt: 横軸P、縦軸Vで右に凸の曲線の三つの候補。破線に比べて、Aは両端が同じで先端だけが右へ伸び、Bは下端が同じで上端が上がり先端が右上へ動き、Cは曲線全体が右へ平行に動く。
    draw:
      - plot: [10, 35, 72, 85]
        x: [0, 2.1]
        y: [0, 1.5]
        xLabel: $P$
        yLabel: $V$
        draw:
          - { curve: ['4*t*(1 - t)', 't'], domain: [0, 1], dashed: true, weight: thin, color: muted }
          - { curve: ['7*t*(1 - t)', 't'], domain: [0, 1] }
      - plot: [118, 35, 72, 85]
        x: [0, 2.1]
        y: [0, 1.5]
        xLabel: $P$
        yLabel: $V$
        draw:
          - { curve: ['4*t*(1 - t)', 't'], domain: [0, 1], dashed: true, weight: thin, color: muted }
          - { curve: ['4*t*(1.32 - t)', 't'], domain: [0, 1.32] }
      - plot: [226, 35, 72, 85]
        x: [0, 2.1]
        y: [0, 1.5]
        xLabel: $P$
        yLabel: $V$
        draw:
          - { curve: ['4*t*(1 - t)', 't'], domain: [0, 1], dashed: true, weight: thin, color: muted }
          - { curve: ['4*t*(1 - t) + 0.75', 't'], domain: [0, 1.161] }
      - { note: [50, 20], text: A }
      - { note: [158, 20], text: B }
      - { note: [266, 20], text: C }
