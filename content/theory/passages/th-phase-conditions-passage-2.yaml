title: 力率だけを変えられる試験用負荷
topics: [th-phase-conditions, th-vector-locus]
text: |
  計器の試験に使うため、電流の大きさを変えずに力率だけを調整できる負荷をつくる。図1のように、リアクタンス $X_L$ のコイルと可変抵抗 $R$ の並列回路に、リアクタンスの大きさが $X_C$ のコンデンサを直列につなぎ、実効値 $E$ と周波数が一定の正弦波電圧 $\dot{E}$ を加える。コイルとコンデンサの損失は無視する。
  ![図1](circuit)
  電源から見たインピーダンスを通分して $\dot{Z}=\dot{N}/(R+jX_L)$ と書くと、$\dot{N}=[[1]]$ である。したがって、$X_C=[[2]]$ に選べば $|\dot{Z}|$ は $R$ によらなくなり、電流 $\dot{I}$ の実効値は [[3]] に保たれる。
  この条件の下で $R$ を零から限りなく大きくすると、$\dot{E}$ を位相の基準とした $\dot{I}$ の先端は、[[4]] の軌跡を矢印の向きに動く。また、$\dot{I}$ を $\dot{E}$ より $30^\circ$ 進ませるには、$R=[[5]]$ とすればよい。
  ![図2](loci)
samples: { E: 2.9, X_L: 1.7, R: 1.1 }
steps: |
  impedance(r, x) = -j*x + parallel(r, j*X_L)
  X_C = findRoot(f(x) = abs(impedance(0.4, x)) - abs(impedance(5, x)), 0.05, 10)
  leadResistance = findRoot(g(r) = arg(impedance(r, X_C)) + pi/6, 0.05, 50)
blanks:
  - kind: formula
    answer:
      text: $X_LX_C+jR(X_L-X_C)$
      value: impedance(R, X_C)*(R + j*X_L)
      why: |
        コンデンサの $-jX_C$ に、並列部分のインピーダンスを足す。
        $$\dot{Z}=-jX_C+\frac{jX_LR}{R+jX_L}$$
        通分した分子を、$j^2=-1$ に注意して整理する。
        $$\dot{N}=-jX_C(R+jX_L)+jX_LR$$
        $$\dot{N}=X_LX_C+jR(X_L-X_C)$$
    wrong:
      - text: $-X_LX_C+jR(X_L+X_C)$
        why: コンデンサのインピーダンスを $+jX_C$ として通分している。
      - text: $X_LX_C+jR(X_C-X_L)$
        why: コイルを $-jX_L$、コンデンサを $+jX_C$ と、両方の符号を逆にして求めた分子である。
  - kind: formula
    answer:
      text: $\frac{X_L}{2}$
      value: X_C
      why: |
        絶対値の2乗を $R$ の式とみる。
        $$|\dot{Z}|^2=\frac{X_L^2X_C^2+(X_L-X_C)^2R^2}{X_L^2+R^2}$$
        $R$ によらないのは、分母と分子で、定数項の比と $R^2$ の係数の比が等しいときである。
        $$X_C^2=(X_L-X_C)^2$$
        展開すると $X_L^2=2X_LX_C$ となり、$X_C=X_L/2$ を得る。$R$ を短絡したときと開放したときの大きさを等しくする条件でもある。
    wrong:
      - text: $X_L$
        why: $X_C$ をこの値にすると、$R$ を流れる電流は一定になるが、電源の電流は $R$ で変わる。正しい $X_C$ の下で $R$ をこの値にすると、電流は電圧と同相になる。
      - text: $2X_L$
        why: 大きさが一定になる条件 $X_L=2X_C$ の、二つのリアクタンスを取り違えている。
  - kind: formula
    answer:
      text: $\frac{2E}{X_L}$
      value: abs(E/impedance(R, X_C))
      why: |
        $X_C=X_L/2$ をインピーダンスの式に入れる。
        $$\dot{Z}=\frac{X_L}{2}\cdot\frac{X_L+jR}{R+jX_L}$$
        後ろの分数は分母と分子の絶対値が等しいので、$|\dot{Z}|=X_L/2$ である。電流は $E$ をこれで割った $2E/X_L$ となる。
    wrong:
      - text: $\frac{E}{2X_L}$
        why: 条件を $X_C=2X_L$ と取り違え、$R=0$ での電流 $E/X_C$ を求めている。
      - text: $\frac{E}{X_L}$
        why: コイルだけに電源電圧を加えたときの電流である。$R$ を開放しても、直列のコンデンサがリアクタンスの半分を打ち消す。
  - kind: word
    answer:
      text: 図2のC
      why: |
        大きさが一定なので、軌跡は原点を中心とする円弧である。$R=0$ ではコイルが短絡されて $\dot{Z}=-jX_L/2$ となり、電流は $90^\circ$ 進む。$R\to\infty$ では $\dot{Z}=jX_L/2$ となり、$90^\circ$ 遅れる。
        途中では $R$ が電力を消費するので、電流の実部は正である。よって、正の虚軸から実軸を横切って負の虚軸へ向かう。
    wrong:
      - text: 図2のA
        why: 遅れから進みへ向かう軌跡で、向きが逆である。この向きに動くのは、電流ではなくインピーダンスである。
      - text: 図2のB
        why: $R$ を大きくすると純抵抗に近づくと考えた軌跡である。$R$ はコイルに並列なので、大きくするとコイルの働きが残る。
  - kind: formula
    answer:
      text: $\frac{X_L}{\sqrt{3}}$
      value: leadResistance
      why: |
        電流の遅れ角 $\theta$ は $\dot{Z}$ の偏角で、$(X_L+jR)/(R+jX_L)$ の偏角に等しい。$\tan\alpha=R/X_L$ とおくと、分子の偏角は $\alpha$、分母の偏角は $90^\circ-\alpha$ である。
        $$\theta=\alpha-(90^\circ-\alpha)=2\alpha-90^\circ$$
        電流が $30^\circ$ 進むのは $\theta=-30^\circ$ のときなので、$\alpha=30^\circ$ となる。
        $$R=X_L\tan30^\circ=\frac{X_L}{\sqrt{3}}$$
    wrong:
      - text: $\sqrt{3}X_L$
        why: インピーダンスの偏角が $+30^\circ$ になる $R$ で、電流は $30^\circ$ 遅れる。
      - text: $(2-\sqrt{3})X_L$
        why: 電流が $60^\circ$ 進む $R$ である。$30^\circ$ を実軸からではなく、正の虚軸から測っている。
figures:
  circuit:
    alt: 交流電源EにコンデンサXCが直列につながり、その先にコイルXLと可変抵抗Rが並列につながる。電源から電流Iが流れ出る。
    draw:
      - { ac-source: [40, 120, 40, 20] }
      - { arrow: [16, 92, 16, 48], label: '$\dot{E}$', side: left, color: blue }
      - { line: [40, 20, 80, 20] }
      - { capacitor: [80, 20, 170, 20], label: '$X_C$', side: top }
      - { inductor: [170, 20, 170, 120], label: '$X_L$', side: left }
      - { line: [170, 20, 250, 20] }
      - { resistor: [250, 20, 250, 120], variable: true, label: '$R$', side: right }
      - { line: [250, 120, 40, 120] }
      - { arrow: [48, 9, 82, 9], label: '$\dot{I}$', side: top, color: accent }
      - { dot: [170, 20] }
      - { dot: [170, 120] }
  loci:
    alt: 原点を中心とする三つの円弧。Aは負の虚軸から正の実軸を通って正の虚軸へ向かう半円、Bは正の虚軸から正の実軸までの四分円、Cは正の虚軸から正の実軸を通って負の虚軸へ向かう半円である。
    draw:
      - { arrow: [10, 75, 92, 75], weight: thin, color: muted }
      - { arrow: [20, 128, 20, 18], weight: thin, color: muted, label: 虚軸, small: true, labelAt: 1, side: top }
      - { note: [80, 90], text: 実軸, small: true, color: muted }
      - { arc: [20, 75, 40, -90, 90], color: accent, weight: normal, head: end }
      - { dot: [20, 115], color: accent }
      - { note: [48, 144], text: A }
      - { arrow: [118, 75, 200, 75], weight: thin, color: muted }
      - { arrow: [128, 128, 128, 18], weight: thin, color: muted, label: 虚軸, small: true, labelAt: 1, side: top }
      - { note: [188, 90], text: 実軸, small: true, color: muted }
      - { arc: [128, 75, 40, 90, 0], color: accent, weight: normal, head: end }
      - { dot: [128, 35], color: accent }
      - { note: [156, 144], text: B }
      - { arrow: [226, 75, 308, 75], weight: thin, color: muted }
      - { arrow: [236, 128, 236, 18], weight: thin, color: muted, label: 虚軸, small: true, labelAt: 1, side: top }
      - { note: [296, 90], text: 実軸, small: true, color: muted }
      - { arc: [236, 75, 40, 90, -90], color: accent, weight: normal, head: end }
      - { dot: [236, 35], color: accent }
      - { note: [264, 144], text: C }
