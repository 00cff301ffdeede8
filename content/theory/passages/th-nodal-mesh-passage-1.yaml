title: 不平衡な負荷をもつ直流3線式回路
topics: [th-nodal-mesh, th-kirchhoff]
text: |
  図のように、電圧 $E$ の理想直流電源2個を直列にし、2本の外線と1本の中性線で負荷抵抗 $R_1$、$R_2$ に給電する。電線の抵抗は3本とも $r$ である。上下の閉路に、時計回りの閉路電流 $I_1$、$I_2$ をとる。
  ![](circuit)
  上の閉路にキルヒホッフの電圧則を適用すると
  $$[[1]]=E$$
  となる。下の閉路についても、右辺が $E$ となるように同様の式を立てる。この二つの式の $I_1$、$I_2$ の係数を順に並べた行列の行列式を $D$ とすると、$D=[[2]]$ であり、これを用いて $I_1=(R_2+3r)E/D$ と表される。$I_2$ も同様に求められる。
  一方、負荷 $R_2$ の電圧は、電線の電圧降下に着目すると $V_2=E+[[3]]$ と書ける。したがって、[[3]] が正になれば、負荷の電圧が電源1個の電圧を上回る。そのための必要十分条件は [[4]] であり、このとき3本の電線のうち電流が最も小さいのは [[5]] である。
samples: { E: 5.3, r: 0.4, R_1: 1.3, R_2: 2.9 }
steps: |
  solvePotentials(load) = lusolve([[1/r + 1/R_1, -1/R_1, 0], [-1/R_1, 1/r + 1/R_1 + 1/load, -1/load], [0, -1/load, 1/r + 1/load]], [E/r, 0, -E/r])
  computeLowerVoltage(load) = solvePotentials(load)[2, 1] - solvePotentials(load)[3, 1]
  I_1 = (E - solvePotentials(R_2)[1, 1])/r
  I_2 = computeLowerVoltage(R_2)/R_2
  D = det([[R_1 + 2*r, -r], [-r, R_2 + 2*r]])
  criticalLoad = findRoot(f(load) = computeLowerVoltage(load) - E, 0.1, 50)
blanks:
  - kind: formula
    answer:
      text: $(R_1+2r)I_1-rI_2$
      value: E
      why: |
        上の外線と $R_1$ には $I_1$ だけが流れる。中性線は $I_1$ が左向き、$I_2$ が右向きに通るので、たどる向きの電流は $I_1-I_2$ である。
        $$rI_1+R_1I_1+r(I_1-I_2)=E$$
        $I_1$ の係数は一周の抵抗の和、$I_2$ の係数は共有する抵抗に負号を付けたものになる。
    wrong:
      - text: $(R_1+2r)I_1+rI_2$
        why: 中性線を二つの閉路電流が同じ向きに通るとしている。どちらも時計回りなら、共有する枝では逆向きになる。
      - text: $(R_1+r)I_1+rI_2$
        why: 中性線に $I_2$ だけが左向きに流れるとしている。中性線には $I_1$ も流れ、$I_2$ は右向きである。
  - kind: formula
    answer:
      text: $(R_1+2r)(R_2+2r)-r^2$
      value: D
      why: |
        下の閉路の式は次のようになる。
        $$-rI_1+(R_2+2r)I_2=E$$
        行列式は、対角の係数の積から、残りの二つの係数の積を引いたものである。
        $$D=(R_1+2r)(R_2+2r)-(-r)^2$$
    wrong:
      - text: $(R_1+2r)(R_2+2r)+r^2$
        why: 共有する抵抗の係数の一方だけを負にしている。係数は対称で、どちらの式でも $-r$ である。
      - text: $(R_1+r)(R_2+r)$
        why: 中性線の抵抗が零で、二つの閉路が互いに影響しない場合の行列式である。
  - kind: formula
    answer:
      text: $r(I_1-2I_2)$
      value: computeLowerVoltage(R_2) - E
      why: |
        下の閉路を時計回りにたどると、中性線で $r(I_2-I_1)$、下の外線で $rI_2$ の電圧降下がある。
        $$V_2=E-r(I_2-I_1)-rI_2$$
        $$V_2=E+r(I_1-2I_2)$$
    wrong:
      - text: $r(I_1-I_2)$
        why: 中性線による電圧の変化だけである。下の外線の電圧降下 $rI_2$ も引く。
      - text: $r(I_2-2I_1)$
        why: 上の負荷 $R_1$ の電圧と $E$ との差である。
  - kind: formula
    answer:
      text: $R_2>2R_1+3r$
      value: R_2 > criticalLoad
      why: |
        $V_2>E$ となるのは $I_1>2I_2$ のときである。$I_1$ の式の添字を入れ替えると $I_2=(R_1+3r)E/D$ となる。$D$ は正なので、二つの電流の分子を比べればよい。
        $$R_2+3r>2(R_1+3r)$$
        $$R_2>2R_1+3r$$
        負荷の不平衡が大きいと、軽い負荷の側では中性線による電圧の上昇が外線の電圧降下を上回る。
    wrong:
      - text: $R_2>R_1$
        why: $V_2$ が上の負荷の電圧より高くなる条件である。$E$ を超えるには、外線の電圧降下にも打ち勝つ必要がある。
      - text: $R_1>2R_2+3r$
        why: 上の負荷 $R_1$ の電圧が $E$ を超える条件である。電圧が上がるのは抵抗の大きい側である。
  - kind: word
    answer:
      text: 下側の外線
      why: |
        上の外線には $I_1$、下の外線には $I_2$、二つの閉路が共有する中性線には $I_1-I_2$ が流れる。$V_2>E$ となるのは $I_1>2I_2$ のときなので、大小は次の順になる。
        $$I_1>I_1-I_2>I_2$$
        中性線の電流が下の外線の電流より大きいからこそ、中性線による電圧の上昇が外線の電圧降下を上回る。
    wrong:
      - text: 中性線
        why: 負荷が平衡に近いときに電流が最も小さい線である。その範囲では、負荷の電圧は $E$ を超えない。
      - text: 上側の外線
        why: 重い側の負荷 $R_1$ の電流が流れる線である。ほかの2本の電流の和に等しく、最も大きい。
figures:
  circuit:
    alt: 上が正極の電源Eが2個直列になり、上の外線、中性線、下の外線の抵抗rを経て、上の負荷R1と下の負荷R2につながる。閉路電流I1とI2は時計回りで、R2の電圧V2は中性線の側を正とする。
    draw:
      - { battery: [30, 115, 30, 25], label: '$E$', side: left }
      - { battery: [30, 205, 30, 115], label: '$E$', side: left }
      - { resistor: [30, 25, 150, 25], label: '$r$', side: top }
      - { resistor: [30, 115, 150, 115], label: '$r$', side: top }
      - { resistor: [30, 205, 150, 205], label: '$r$', side: top }
      - { line: [150, 25, 250, 25] }
      - { line: [150, 115, 250, 115], label: 中性線, side: top, small: true }
      - { line: [150, 205, 250, 205] }
      - { resistor: [250, 25, 250, 115], label: '$R_1$', side: left }
      - { resistor: [250, 115, 250, 205], label: '$R_2$', side: left }
      - { arc: [148, 68, 20, 220, -50], head: end, color: accent }
      - { note: [148, 68], text: '$I_1$', color: accent }
      - { arc: [148, 162, 20, 220, -50], head: end, color: accent }
      - { note: [148, 162], text: '$I_2$', color: accent }
      - { arrow: [272, 190, 272, 130], label: '$V_2$', side: right, color: accent }
      - { dot: [30, 115] }
      - { dot: [250, 115] }
