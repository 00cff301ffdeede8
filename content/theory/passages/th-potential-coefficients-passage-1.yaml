title: 接地線による静電誘導の軽減
topics: [th-potential-coefficients]
text: |
  図のように、大地の上に十分に長い導線1、2、3が平行に張られている。導線 $i$ の単位長さ当たりの電荷を $Q_i$ とすると、その対地電位 $V_i$ は、電位係数 $p_{ij}$（$p_{ij}=p_{ji}$）を用いて
  $$V_i=p_{i1}Q_1+p_{i2}Q_2+p_{i3}Q_3$$
  と表される。導線1は直流電源で電位 $V$（$V>0$）に保ち、導線3は常に無電荷で絶縁しておく。電荷の漏れは無視する。
  ![](wires)
  初めスイッチSは開いており、導線2も無電荷である。このとき、導線3の電位は [[1]] である。
  次に、Sを閉じて導線2を接地すると、導線2には $Q_2=[[2]]\times Q_1$ の電荷が現れる。導線1の電位は $V$ のままなので、その電荷は $Q_1=[[3]]$ に変わる。その結果、導線3の電位は [[1]] から [[4]] に下がる。
  最後に、Sを再び開き、その後で導線1を電源から切り離して接地した。このとき、導線2の電位は [[5]] となる。
samples: { p_11: 2.9, p_22: 2.3, p_33: 2.6, p_12: 0.9, p_13: 0.6, p_23: 1.1, V: 1.7 }
steps: |
  row1 = [p_11, p_12, p_13]
  row2 = [p_12, p_22, p_23]
  row3 = [p_13, p_23, p_33]
  initialCharges = flatten(lusolve([row1, [0, 1, 0], [0, 0, 1]], [V, 0, 0]))
  groundedCharges = flatten(lusolve([row1, row2, [0, 0, 1]], [V, 0, 0]))
  finalCharges = flatten(lusolve([row1, [0, 1, 0], [0, 0, 1]], [0, groundedCharges[2], 0]))
blanks:
  - kind: formula
    answer:
      text: $\frac{p_{13}}{p_{11}}V$
      value: dot(row3, initialCharges)
      why: |
        電荷をもつのは導線1だけなので、$V=p_{11}Q_1$ から $Q_1=V/p_{11}$ である。
        $$V_3=p_{13}Q_1=\frac{p_{13}}{p_{11}}V$$
        無電荷の導線にも、ほかの導線の電荷によって電位が現れる。
    wrong:
      - text: $\frac{p_{13}}{p_{33}}V$
        why: 導線3を電位 $V$ に保ったときに、無電荷の導線1に現れる電位である。
      - text: $\frac{p_{13}}{p_{13}+p_{33}}V$
        why: 部分容量による分圧の式に、電位係数をそのまま入れている。
  - kind: formula
    answer:
      text: $-\frac{p_{12}}{p_{22}}$
      value: groundedCharges[2]/groundedCharges[1]
      why: |
        接地した導線2は電位が零になる。$Q_3=0$ だから
        $$p_{12}Q_1+p_{22}Q_2=0$$
        $$Q_2=-\frac{p_{12}}{p_{22}}Q_1$$
        である。導線1による電位をちょうど打ち消す異符号の電荷が、大地から流れ込む。
    wrong:
      - text: $-\frac{p_{22}}{p_{12}}$
        why: 比が逆である。誘導される電荷の大きさが、元の電荷を超えることはない。
      - text: $-\frac{p_{13}}{p_{23}}$
        why: 導線3の電位を零とおいた場合の比である。接地したのは導線2である。
  - kind: formula
    answer:
      text: $\frac{p_{22}V}{p_{11}p_{22}-p_{12}^2}$
      value: groundedCharges[1]
      why: |
        導線1の電位の式に、導線2の電荷を代入する。
        $$V=p_{11}Q_1-\frac{p_{12}^2}{p_{22}}Q_1$$
        $$Q_1=\frac{p_{22}V}{p_{11}p_{22}-p_{12}^2}$$
        接地前の $V/p_{11}$ より大きい。近くに接地した導体があると、静電容量が増えるからである。
    wrong:
      - text: $\frac{p_{22}V}{p_{11}p_{22}+p_{12}^2}$
        why: 導線2に誘導される電荷を、導線1と同符号として代入している。
      - text: $\frac{p_{11}V}{p_{11}p_{22}-p_{12}^2}$
        why: 導線1を接地して導線2を電位 $V$ に保ったときの、導線2の電荷である。
  - kind: formula
    answer:
      text: $\frac{p_{13}p_{22}-p_{12}p_{23}}{p_{11}p_{22}-p_{12}^2}V$
      value: dot(row3, groundedCharges)
      why: |
        導線3の電位は、導線1と導線2の電荷による電位の和である。
        $$V_3=p_{13}Q_1+p_{23}Q_2$$
        $$V_3=\frac{p_{13}p_{22}-p_{12}p_{23}}{p_{22}}Q_1$$
        接地後の $Q_1$ を代入すると、分母の $p_{22}$ が約分される。導線2が導線3に近く $p_{23}$ が大きいほど、遮へいの効果は大きい。
    wrong:
      - text: $\frac{p_{13}p_{22}-p_{12}p_{23}}{p_{11}p_{22}}V$
        why: 導線1の電荷を、接地前の $V/p_{11}$ のままとしている。電源につないだ導線では、電荷のほうが変わる。
      - text: $\frac{p_{11}p_{23}-p_{12}p_{13}}{p_{11}p_{22}-p_{12}^2}V$
        why: 導線1を接地して導線2を電位 $V$ に保ったときの、導線3の電位である。
  - kind: formula
    answer:
      text: $-\frac{p_{12}}{p_{11}}V$
      value: dot(row2, finalCharges)
      why: |
        Sを開いた後の導線2には、接地中の電荷が保存される。
        $$Q_2=-\frac{p_{12}V}{p_{11}p_{22}-p_{12}^2}$$
        導線1を接地すると、$V_1=0$ から $Q_1=-p_{12}Q_2/p_{11}$ になる。これを $V_2=p_{12}Q_1+p_{22}Q_2$ に入れる。
        $$V_2=\frac{p_{11}p_{22}-p_{12}^2}{p_{11}}Q_2=-\frac{p_{12}}{p_{11}}V$$
        電源がなくなっても、先に接地を外した導線には逆極性の電位が残る。
    wrong:
      - text: $-\frac{p_{12}p_{22}V}{p_{11}p_{22}-p_{12}^2}$
        why: 接地した導線1の電荷を零としている。零になるのは電位で、導線1には導線2と異符号の電荷が誘導される。
      - text: $\frac{p_{12}}{p_{11}}V$
        why: 初めの状態で、無電荷の導線2に現れていた電位である。最後に残る電荷は、電源と逆の極性である。
figures:
  wires:
    alt: 大地の上の3本の導線の断面。導線1は電圧Vの直流電源に、導線2はスイッチSを通して大地につながり、導線3はどこにもつながっていない。
    draw:
      - { box: [20, 160, 270, 10], fill: hatch, weight: none }
      - { line: [20, 160, 290, 160], weight: thick }
      - { circle: [70, 34, 9], fill: shade, color: accent, label: 導線1, side: top }
      - { battery: [70, 160, 70, 43], label: '$V$', side: left }
      - { circle: [170, 62, 9], fill: shade, color: green, label: 導線2, side: top }
      - { switch: [170, 160, 170, 71], label: S, side: right }
      - { circle: [236, 92, 9], fill: shade, color: blue, label: 導線3, side: top }
      - { note: [268, 146], text: 大地, small: true }
