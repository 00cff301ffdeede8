title: 中間電極による球電極の電界の緩和
topics: [th-concentric-spheres, th-gauss-sphere]
text: |
  図のように、半径 $a$ の導体球A、半径 $2a$ の薄い導体球殻B、内半径 $4a$ の導体容器Cを同心に配置する。Cを接地し、Aの電位を $V$（$V>0$）に保つ。導体の間の誘電率は $\varepsilon$ とし、引出し線とそれを通す穴の影響は無視する。
  ![](electrodes)
  初めスイッチSは開いており、Bは帯電していない。このとき、Aの電荷は $16\pi\varepsilon aV/3$ であり、Bの電位は [[1]] である。電界はAの表面で最も強く、BとCの間の絶縁には余裕がある。
  そこで、Sを閉じて別の電源からBに電位 $V_B$（$0<V_B<V$）を与え、電圧の分担を変える。BとCの間で電界が最も強いのはBの外面で、その強さは $V_B$ を用いて [[2]] と表される。Aの表面の電界が [[2]] と等しくなるように調整すると $V_B=[[3]]$ となり、容器内の電界の最大値は最も小さくなる。このとき、Bがもつ電荷は、内面と外面を合わせて [[4]] である。
  この状態でSを開き、続いてAを電源から切り離して接地すると、Aの電荷は [[5]]。
samples: { a: 1.3, V: 2.1, V_B: 0.83, epsilon: 0.7 }
steps: |
  unitField(r) = 1/(4*pi*epsilon*r^2)
  innerElastance = integrate(unitField, a, 2*a)
  outerElastance = integrate(unitField, 2*a, 4*a)
  initialCharge = V/(innerElastance + outerElastance)
  innerCharge(u) = (V - u)/innerElastance
  outerCharge(u) = u/outerElastance
  balancedPotential = findRoot(f(u) = innerCharge(u)*unitField(a) - outerCharge(u)*unitField(2*a), 0, V)
blanks:
  - kind: formula
    answer:
      text: $\frac{V}{3}$
      value: initialCharge*outerElastance
      why: |
        Aの電荷 $Q$ による電界を、Bから接地したCまで積分する。
        $$\frac{Q}{4\pi\varepsilon}\left(\frac{1}{2a}-\frac{1}{4a}\right)=\frac{Q}{16\pi\varepsilon a}$$
        $Q=16\pi\varepsilon aV/3$ を入れると $V/3$ になる。間隔の狭いAB間に、電圧の3分の2が加わっている。
    wrong:
      - text: $\frac{V}{2}$
        why: 孤立導体球のように、電位が中心からの距離に反比例するとしている。これではCの電位が零にならない。
      - text: $\frac{V}{4}$
        why: 電位が中心からの距離の2乗に反比例するとしている。そのように変わるのは電界である。
  - kind: formula
    answer:
      text: $\frac{V_B}{a}$
      value: outerCharge(V_B)*unitField(2*a)
      why: |
        BC間は、電位差 $V_B$ の同心球コンデンサである。Bの外面の電荷を $Q_2$ とする。
        $$Q_2=\frac{4\pi\varepsilon\cdot2a\cdot4a}{4a-2a}V_B=16\pi\varepsilon aV_B$$
        $$E=\frac{Q_2}{4\pi\varepsilon(2a)^2}=\frac{V_B}{a}$$
    wrong:
      - text: $\frac{V_B}{2a}$
        why: BC間の電位差を間隔で割った平均の電界である。同心球では内側ほど電界が強い。
      - text: $\frac{V_B}{4a}$
        value: outerCharge(V_B)*unitField(4*a)
        why: BC間で最も弱い、Cの内面の電界である。
  - kind: formula
    answer:
      text: $\frac{2V}{3}$
      value: balancedPotential
      why: |
        AB間の静電容量は $8\pi\varepsilon a$、電位差は $V-V_B$ なので、Aの表面の電界は次のようになる。
        $$\frac{8\pi\varepsilon a(V-V_B)}{4\pi\varepsilon a^2}=\frac{2(V-V_B)}{a}$$
        これを $V_B/a$ と等しいとおくと $2V=3V_B$ となる。最大の電界は $2V/(3a)$ で、Sを閉じる前の $4V/(3a)$ の半分に下がる。
    wrong:
      - text: $\frac{4V}{5}$
        why: Aの表面の電界を、BC間の平均の電界 $V_B/(2a)$ と等しくしている。
      - text: $\frac{8V}{9}$
        why: Aの表面の電界を、Cの内面の電界 $V_B/(4a)$ と等しくしている。
  - kind: formula
    answer:
      text: $8\pi\varepsilon aV$
      value: outerCharge(balancedPotential) - innerCharge(balancedPotential)
      why: |
        AB間の電位差は $V/3$、BC間は $2V/3$ である。Aの電荷 $Q_1$ とBの外面の電荷 $Q_2$ は、それぞれの静電容量を掛けて求める。
        $$Q_1=8\pi\varepsilon a\times\frac{V}{3}$$
        $$Q_2=16\pi\varepsilon a\times\frac{2V}{3}$$
        Bの内面には $-Q_1$ が誘導されるので、合計は次のようになる。
        $$Q_2-Q_1=\frac{32-8}{3}\pi\varepsilon aV=8\pi\varepsilon aV$$
    wrong:
      - text: $\frac{32\pi\varepsilon aV}{3}$
        value: outerCharge(balancedPotential)
        why: 調整後のBの外面の電荷だけである。内面には、Aの電荷と異符号の誘導電荷がある。
      - text: $\frac{40\pi\varepsilon aV}{3}$
        value: outerCharge(balancedPotential) + innerCharge(balancedPotential)
        why: 調整後のBの内面の電荷を正として足している。AはBより電位が高いので、内面の電荷は負である。
  - kind: word
    answer:
      text: 負になる
      why: |
        Sを開いた後のBには、正の電荷が残る。AもCも電位が零なので、Bから見るとAB間とBC間の静電容量は並列であり、電荷はその比 $1:2$ で内面と外面に分かれる。
        Aには、Bの内面の正電荷と等量で異符号の $-8\pi\varepsilon aV/3$ が誘導される。
    wrong:
      - text: 零になる
        why: 接地で零になるのは電位である。Bの電荷による電位を打ち消すための電荷が、大地から流れ込む。
      - text: 正のまま残る
        why: Aの電荷が正であるのは、AがBより高い電位にある間だけである。接地した後は、Bのほうが電位が高い。
figures:
  electrodes:
    alt: 半径aの導体球A、半径2aの球殻B、内半径4aの容器Cの同心の断面。Aは電位Vの端子に、Bは開いたスイッチSを通して電位VBの端子につながり、Cは接地されている。
    draw:
      - { arc: [115, 125, 104, 3, 87], weight: thick }
      - { arc: [115, 125, 104, 93, 357], weight: thick }
      - { arc: [115, 125, 52, 96, 444], color: blue, weight: thick }
      - { circle: [115, 125, 26], fill: tint, color: accent }
      - { line: [115, 99, 115, 4] }
      - { terminal: [115, 4], label: '$V$', side: right }
      - { line: [167, 125, 228, 125] }
      - { switch: [228, 125, 282, 125], label: S, side: top }
      - { terminal: [282, 125], label: '$V_B$', side: right }
      - { dot: [167, 125] }
      - { arrow: [115, 125, 89, 125], weight: thin, label: '$a$', side: top, labelAt: 0.4 }
      - { arrow: [115, 125, 133, 173.8], weight: thin }
      - { note: [113, 163], text: '$2a$' }
      - { arrow: [115, 125, 35.3, 191.8], weight: thin, label: '$4a$', labelAt: 0.74 }
      - { note: [143, 101], text: A, color: accent }
      - { note: [162, 81], text: B, color: blue }
      - { note: [200, 42], text: C }
      - { line: [188.5, 198.5, 225, 198.5, 225, 210] }
      - { ground: [225, 210] }
