title: 線路の先の三相電熱器と発熱体の断線
topics: [th-balanced-lines, th-unbalanced-delta, th-symmetrical-components]
text: |
  図のように、抵抗 $R$ の発熱体3本をΔ結線した電熱器に、1線当たりの抵抗が $r$ の線路を通して対称三相交流電源から給電する。電源の線間電圧は、実効値を $V$、$a=e^{j2\pi/3}$ として $\dot{V}_{ab}=V$、$\dot{V}_{bc}=a^2V$、$\dot{V}_{ca}=aV$ である。電源の内部インピーダンスと、温度による抵抗の変化は無視する。
  ![](circuit)
  発熱体がすべて健全なとき、一相分の等価回路から、a線の電流は $\dot{I}_a=[[1]]$ であり、電熱器の消費電力は [[2]] である。
  次に、b線とc線の間の発熱体が点Pで切れた。b線から残りの2本の発熱体を通ってc線へ戻る閉路に電圧則を用いると、$\dot{I}_b-\dot{I}_c=[[3]]$ を得る。一方、a線を通る二つの閉路の式と $\dot{I}_b+\dot{I}_c=-\dot{I}_a$ から、$\dot{I}_a$ は断線後も [[1]] のままであることが分かる。したがって、断線後の電熱器の消費電力は、断線前の値の半分に [[4]] を加えたものになる。
  特に $r$ が $R$ に比べて無視できる場合、断線後のb線の電流は $\dot{I}_b=-V/R$ となる。断線後の線電流を対称分に分けると、正相分のほかに [[5]] が含まれる。
samples: { V: 2.3, R: 1.7, r: 0.4 }
steps: |
  a = polar(1, 120)
  sourcePotentials = [V, 0, -a^2*V]
  solveLoadPotentials(lineR, bcG) = flatten(lusolve([[1/lineR + 2/R, -1/R, -1/R], [-1/R, 1/lineR + 1/R + bcG, -bcG], [-1/R, -bcG, 1/lineR + 1/R + bcG]], sourcePotentials/lineR))
  computePower(u, bcG) = (abs(u[1] - u[2])^2 + abs(u[3] - u[1])^2)/R + bcG*abs(u[2] - u[3])^2
  balancedPotentials = solveLoadPotentials(r, 1/R)
  faultPotentials = solveLoadPotentials(r, 0)
  balancedCurrents = (sourcePotentials - balancedPotentials)/r
  faultCurrents = (sourcePotentials - faultPotentials)/r
blanks:
  - kind: formula
    answer:
      text: $\frac{\sqrt{3}V}{R+3r}e^{-j\pi/6}$
      value: balancedCurrents[1]
      why: |
        電源をY結線とみると、a相の相電圧は $\dot{V}_{ab}$ の $1/\sqrt{3}$ 倍で、位相が $\pi/6$ 遅れる。電熱器はY結線の $R/3$ に直し、線路の $r$ と直列にする。
        $$\dot{I}_a=\frac{(V/\sqrt{3})e^{-j\pi/6}}{r+R/3}=\frac{\sqrt{3}V}{R+3r}e^{-j\pi/6}$$
    wrong:
      - text: $\frac{\sqrt{3}V}{R+3r}e^{j\pi/6}$
        why: 相電圧を線間電圧より進ませている。この相順では、a相の相電圧は $\dot{V}_{ab}$ より $\pi/6$ 遅れる。
      - text: $\frac{\sqrt{3}V}{R+r}e^{-j\pi/6}$
        why: 線路の抵抗まで $1/3$ 倍している。換算するのは、Δに結ばれた発熱体だけである。
  - kind: formula
    answer:
      text: $\frac{3RV^2}{(R+3r)^2}$
      value: computePower(balancedPotentials, 1/R)
      why: |
        Y結線に直した抵抗 $R/3$ には線電流が流れる。その電力を三相分合わせる。
        $$P_0=3\cdot\frac{R}{3}|\dot{I}_a|^2=R|\dot{I}_a|^2$$
        $$P_0=\frac{3RV^2}{(R+3r)^2}$$
        $r=0$ とすれば、各発熱体に $V$ が加わるときの $3V^2/R$ に戻る。
    wrong:
      - text: $\frac{3V^2}{R+3r}$
        why: 健全なときに電源が供給する全電力で、線路の損失 $3r|\dot{I}_a|^2$ を含んでいる。
      - text: $\frac{9RV^2}{(R+3r)^2}$
        why: Δ結線の各発熱体に線電流が流れるとしている。相電流は線電流の $1/\sqrt{3}$ 倍である。
  - kind: formula
    answer:
      text: $\frac{a^2V}{R+r}$
      value: faultCurrents[2] - faultCurrents[3]
      why: |
        断線後は、$\dot{I}_b$ が線路の $r$ とab間の発熱体 $R$ をそのまま流れ、$\dot{I}_c$ も線路の $r$ とca間の発熱体 $R$ を流れる。端子bから端子cへたどると、$\dot{I}_c$ とは逆向きに進む。
        $$\dot{V}_{bc}=(R+r)\dot{I}_b-(R+r)\dot{I}_c$$
        $$\dot{I}_b-\dot{I}_c=\frac{a^2V}{R+r}$$
    wrong:
      - text: $\frac{a^2V}{2(R+r)}$
        why: 閉路の全抵抗で $\dot{V}_{bc}$ を割った値で、a線も切れたときの $\dot{I}_b$ である。差 $\dot{I}_b-\dot{I}_c$ はその2倍になる。
      - text: $\frac{3a^2V}{R+3r}$
        why: 一相を $r+R/3$ とした、断線前の $\dot{I}_b-\dot{I}_c$ である。断線後はこの換算が使えない。
  - kind: formula
    answer:
      text: $\frac{RV^2}{2(R+r)^2}$
      value: computePower(faultPotentials, 0) - computePower(balancedPotentials, 1/R)/2
      why: |
        $\dot{I}_d=\dot{I}_b-\dot{I}_c$ とおくと、和が $-\dot{I}_a$ であることから
        $$\dot{I}_b=\frac{-\dot{I}_a+\dot{I}_d}{2},\quad\dot{I}_c=\frac{-\dot{I}_a-\dot{I}_d}{2}$$
        となる。偏角は $\dot{I}_a$ が $-30^\circ$、$\dot{I}_d$ が $-120^\circ$ で直交するので
        $$|\dot{I}_b|^2=|\dot{I}_c|^2=\frac{|\dot{I}_a|^2+|\dot{I}_d|^2}{4}$$
        である。これが2本の発熱体に流れる。断線前の電力は $P_0=R|\dot{I}_a|^2$ だから、次式を得る。
        $$P=\frac{R|\dot{I}_a|^2}{2}+\frac{R|\dot{I}_d|^2}{2}=\frac{P_0}{2}+\frac{RV^2}{2(R+r)^2}$$
    wrong:
      - text: $\frac{2RV^2}{(R+r)^2}$
        why: 差の電流 $\dot{I}_b-\dot{I}_c$ が、そのまま2本の発熱体に流れるとしている。各発熱体が受け持つのはその半分である。
      - text: $\frac{RV^2}{4(R+r)^2}$
        why: 差の電流 $\dot{I}_b-\dot{I}_c$ による電力を、発熱体1本分しか数えていない。残っているのは2本である。
  - kind: word
    answer:
      text: 逆相分だけ
      why: |
        断線後の線電流は大きさがそろわないので、正相分だけでは表せない。一方、中性線や大地の帰路がないから、三つの線電流の和は断線後も零である。
        $$\dot{I}_0=\frac{\dot{I}_a+\dot{I}_b+\dot{I}_c}{3}=0$$
        零相分 $\dot{I}_0$ は生じず、不平衡はすべて逆相分として現れる。
    wrong:
      - text: 零相分だけ
        why: 零相分は三相で同相の電流であり、中性線や大地のような帰路がなければ線路を流れない。
      - text: 逆相分と零相分
        why: 三相4線式の不平衡負荷や地絡のように、帰路がある場合の成分である。3線だけでは線電流の和が零になる。
figures:
  circuit:
    alt: 電源の端子a、b、cから抵抗rの線路3本を通り、抵抗RをΔ結線した電熱器につながる。線電流は電熱器へ向かう向きで、b線とc線の間の発熱体の枝に点Pがある。
    draw:
      - { box: [172, 6, 128, 196], dashed: true, weight: thin, color: muted }
      - { line: [20, 24, 76, 24] }
      - { line: [20, 94, 76, 94] }
      - { line: [20, 186, 76, 186] }
      - { resistor: [76, 24, 160, 24], label: '$r$', side: top }
      - { resistor: [76, 94, 160, 94], label: '$r$', side: top }
      - { resistor: [76, 186, 160, 186], label: '$r$', side: top }
      - { line: [160, 24, 262, 24] }
      - { line: [160, 94, 200, 94] }
      - { line: [160, 186, 262, 186] }
      - { resistor: [200, 24, 200, 94], label: '$R$', side: right }
      - { resistor: [200, 94, 200, 164], label: '$R$', side: right }
      - { line: [200, 164, 200, 186] }
      - { resistor: [262, 24, 262, 186], label: '$R$', side: right }
      - { line: [195, 160, 205, 170], color: orange }
      - { line: [195, 170, 205, 160], color: orange }
      - { note: [218, 165], text: P }
      - { arrow: [36, 14, 70, 14], label: '$\dot{I}_a$', side: top, color: accent }
      - { arrow: [36, 84, 70, 84], label: '$\dot{I}_b$', side: top, color: accent }
      - { arrow: [36, 176, 70, 176], label: '$\dot{I}_c$', side: top, color: accent }
      - { dot: [200, 24] }
      - { dot: [200, 94] }
      - { dot: [200, 186] }
      - { terminal: [20, 24], label: a, side: left }
      - { terminal: [20, 94], label: b, side: left }
      - { terminal: [20, 186], label: c, side: left }
      - { note: [24, 216], text: 電源側, small: true }
      - { note: [236, 216], text: 電熱器, small: true }
