title: 直列につないだ蓄電池の地絡検出
topics: [th-nodal-mesh]
text: |
  図のように、多数のセルを直列にした全電圧 $E$ の蓄電池があり、正極Pと負極Nは、それぞれ検出用の抵抗 $R$ を通して接地点Gにつながっている。いま、Nからの電圧が $xE$（$0<x<1$）の箇所で絶縁が低下し、抵抗 $R_g$ でGとつながった。蓄電池の内部抵抗は無視し、Nを電位の基準とする。
  ![](circuit)
  スイッチSを閉じているときのGの電位を $V_1$ とすると、Gについての節点方程式は
  $$\left(\frac{2}{R}+\frac{1}{R_g}\right)V_1=[[1]]$$
  である。これを $V_1$ について解いた式は [[2]] そのものであり、$V_1$ は地絡のないときの値から [[3]] だけ変化していることが分かる。また、$R_g$ をGへ向かって流れる電流は $I_g=[[4]]$ である。
  地絡の位置によっては [[3]] が零となるので、$V_1$ の監視だけでは地絡を見逃すおそれがある。そこでSを開いてGの電位を測り直すと、その値は $V_2=xRE/(R+R_g)$ となる。二つの状態の式から $x$ を消去すれば、地絡の位置が不明でも $R_g=[[5]]$ と求められる。
samples: { E: 5.3, x: 0.83, R: 1.7, R_g: 2.9 }
steps: |
  V_1 = findRoot(f(v) = (E - v)/R + (x*E - v)/R_g - v/R, 0, E)
  V_2 = findRoot(g(v) = (x*E - v)/R_g - v/R, 0, E)
blanks:
  - kind: formula
    answer:
      text: $\frac{E}{R}+\frac{xE}{R_g}$
      value: (2/R + 1/R_g)*V_1
      why: |
        Gは、電位 $E$ のP、電位零のN、電位 $xE$ の地絡箇所の三つと抵抗でつながる。Gから流れ出る電流の和を零とおく。
        $$\frac{V_1-E}{R}+\frac{V_1}{R}+\frac{V_1-xE}{R_g}=0$$
        $V_1$ を含まない項を右辺へ移す。
    wrong:
      - text: $\frac{E}{R}-\frac{xE}{R_g}$
        why: 地絡箇所の電位を負としている。Nを基準にすれば $+xE$ で、Pと同じくGへ電流を送り込む側である。
      - text: $\frac{(1-x)E}{R}+\frac{xE}{R_g}$
        why: Pの電位に、地絡箇所から測った $(1-x)E$ を使っている。基準はNにそろえる。
  - kind: word
    answer:
      text: ミルマンの定理
      why: |
        GとNの間には、起電力 $E$ と $R$ の枝、起電力 $xE$ と $R_g$ の枝、$R$ だけの枝の3本が並列に入っているとみなせる。
        節点方程式の右辺は各枝の短絡電流の和、左辺の括弧はコンダクタンスの和である。前者を後者で割って共通の端子電圧を求めるのが、ミルマンの定理である。
    wrong:
      - text: テレゲンの定理
        why: 電圧と電流の積をすべての枝について足すと零になるという定理で、電力のつり合いを表す。
      - text: 補償定理
        why: 枝の抵抗が変わったときの電流の変化分を、変化前の電流から求める定理である。
  - kind: formula
    answer:
      text: $\frac{(2x-1)RE}{2(R+2R_g)}$
      value: V_1 - E/2
      why: |
        節点方程式の両辺に $RR_g$ を掛けて解く。
        $$V_1=\frac{R_g+xR}{R+2R_g}E$$
        地絡がなければ、二つの $R$ による分圧で $E/2$ である。通分して差をとる。
        $$V_1-\frac{E}{2}=\frac{2xR-R}{2(R+2R_g)}E$$
        蓄電池の中央（$x=1/2$）で地絡すると、$R_g$ がいくら小さくても変化は現れない。
    wrong:
      - text: $\frac{(2x-1)RE}{2(R+R_g)}$
        why: Gから見た検出回路の抵抗を $R$ としている。二つの $R$ は並列に働くので $R/2$ である。
      - text: $\frac{(2x-1)R_gE}{R+2R_g}$
        why: 地絡箇所とGの電位差 $xE-V_1$ で、$R_g$ に加わる電圧である。
  - kind: formula
    answer:
      text: $\frac{(2x-1)E}{R+2R_g}$
      value: (x*E - V_1)/R_g
      why: |
        電流則により、$I_g$ はGからNへ出る電流と、PからGへ入る電流の差である。
        $$I_g=\frac{V_1}{R}-\frac{E-V_1}{R}=\frac{2}{R}\left(V_1-\frac{E}{2}\right)$$
        電位の変化分を代入すれば答えになる。開放電圧 $xE-E/2$ を $R/2+R_g$ で割っても同じである。
    wrong:
      - text: $\frac{2xE}{R+2R_g}$
        why: 地絡前のGの電位を零としている。Nを基準にすると、Gは $E/2$ の電位にある。
      - text: $\frac{(2x-1)E}{2(2R+R_g)}$
        why: 地絡箇所から見て、二つの $R$ を直列としている。電源を短絡除去すると並列になる。
  - kind: formula
    answer:
      text: $\frac{(V_1-V_2)R}{E-2V_1+V_2}$
      value: (x*E - V_2)/(V_2/R)
      why: |
        それぞれの状態で、地絡箇所の電位 $xE$ を「Gの電位と $R_g$ の電圧降下の和」として書く。
        $$xE=V_1+R_g\frac{2V_1-E}{R}$$
        $$xE=V_2+R_g\frac{V_2}{R}$$
        辺々引くと $x$ が消える。
        $$V_1-V_2=R_g\frac{E-2V_1+V_2}{R}$$
    wrong:
      - text: $\frac{(V_1-V_2)R}{E-V_1}$
        why: 電位の変化をP側の抵抗の電流だけで割っている。得られるのは、$R_g$ とN側の $R$ の並列抵抗である。
      - text: $\frac{(E-V_2)R}{V_2}$
        why: $V_2$ の式で $x=1$ とおいたもので、正極で地絡したと分かっている場合にしか使えない。
figures:
  circuit:
    alt: 負極Nから正極Pへ、電圧xEと電圧(1−x)Eの電池が直列に並ぶ。接地点Gは、スイッチSと抵抗Rを経てPに、抵抗Rを経てNに、抵抗Rgを経て二つの電池の接続点につながる。
    draw:
      - { battery: [75, 105, 75, 25], label: '$(1-x)E$', side: left }
      - { battery: [75, 185, 75, 105], label: '$xE$', side: left }
      - { closed-switch: [75, 25, 225, 25], label: S, side: top }
      - { resistor: [225, 25, 225, 105], label: '$R$', side: right }
      - { resistor: [225, 105, 225, 185], label: '$R$', side: right }
      - { resistor: [75, 105, 225, 105], label: '$R_g$', side: top }
      - { arrow: [132, 123, 168, 123], label: '$I_g$', side: bottom, color: accent }
      - { line: [75, 185, 225, 185] }
      - { line: [225, 105, 285, 105, 285, 120] }
      - { ground: [285, 120] }
      - { dot: [75, 25], label: P, side: top }
      - { dot: [75, 185], label: N, side: bottom }
      - { dot: [75, 105] }
      - { dot: [225, 105], label: G, side: top-right }
