title: レールから大地へ漏れる電流
topics: [th-ladder]
text: |
  図は、長いレールの一点に流れ込んだ直流電流が大地へ漏れていく様子を表す回路である。隣り合う節点の間の抵抗は $r$、各節点と大地の間の抵抗は $R$ で、回路は左右に限りなく続く。節点0に電流 $J$ を流し込み、大地から電源へ戻す。大地の抵抗は無視し、大地に対する節点 $n$ の電位を $V_n$ とする。
  ![](rail)
  節点0のすぐ右で回路を切り、切り口と大地の間から右側を見た抵抗を $R_0$ とすると、$R_0=[[1]]$ である。左側も同様であるから、元の回路の節点0の電位は、$R_0$ を用いて $V_0=[[2]]$ と表される。
  電位は右へ1区間進むごとに一定の比 $k=[[3]]$ で小さくなる。したがって、$n\geqq1$ のとき、節点 $n$ とそれより右のすべての節点から大地へ漏れる電流の合計は $\frac{k^nV_0}{(1-k)R}$ である。また、$J$ を保ったまま $r$ と $R$ をすべて2倍にすると、節点0から大地へ漏れる電流は [[4]]。
  レールの絶縁が良く $R\gg r$ である場合には、[[1]] を近似して $R_0$ を消去すると、$V_0\fallingdotseq[[5]]$ が得られる。
samples: { r: 0.7, R: 2.3, J: 1.9 }
steps: |
  chain = ([[1, r], [0, 1]]*[[1, 0], [1/R, 1]])^40
  R_0 = chain[1, 1]/chain[2, 1]
  V_0 = findRoot(f(v) = v/R + 2*v/R_0 - J, 0, 50)
  k = (V_0 - r*V_0/R_0)/V_0
  solveInputResistance(shunt) = findRoot(g(z) = r + parallel(shunt, z) - z, r, 1e6)
  scaledPotential = J*parallel(1e8*R, solveInputResistance(1e8*R)/2)/1e4
blanks:
  - kind: formula
    answer:
      text: $\frac{r+\sqrt{r^2+4rR}}{2}$
      value: R_0
      why: |
        切り口の先は直列の $r$ から始まり、節点1で $R$ と残りの回路に分かれる。残りも同じ無限の回路なので $R_0$ である。
        $$R_0=r+\frac{RR_0}{R+R_0}$$
        $$R_0^2-rR_0-rR=0$$
        解の公式で得られる二つの解のうち、正のものをとる。
    wrong:
      - text: $\frac{-r+\sqrt{r^2+4rR}}{2}$
        why: 並列の $R$ から始まる回路の抵抗である。切り口と節点1の間の $r$ が抜けている。
      - text: $r+\sqrt{r^2+2rR}$
        why: 戻りの線にも $r$ があり、1区間の直列分が $2r$ になる場合の値である。大地の抵抗は無視する。
  - kind: formula
    answer:
      text: $\frac{RR_0J}{2R+R_0}$
      value: V_0
      why: |
        $J$ は、右側の $R_0$、左側の $R_0$、節点0自身の $R$ の三つに分かれる。
        $$J=\frac{2V_0}{R_0}+\frac{V_0}{R}=\frac{2R+R_0}{RR_0}V_0$$
        これを $V_0$ について解く。
    wrong:
      - text: $\frac{RR_0J}{R+R_0}$
        why: レールが片側にしか延びていない場合の電位である。電流は左側へも流れる。
      - text: $\frac{RR_0J}{2(R+R_0)}$
        why: $R$ と $R_0$ の並列を左右に一組ずつ置き、節点0の $R$ を2回数えている。
  - kind: formula
    answer:
      text: $\frac{R}{R+R_0}$
      value: k
      why: |
        節点0から右へ出る電流は $V_0/R_0$ である。これが節点1で $R$ と $R_0$ の並列回路に流れ込む。
        $$V_1=\frac{V_0}{R_0}\times\frac{RR_0}{R+R_0}=\frac{R}{R+R_0}V_0$$
        どの節点から右を見ても同じ回路なので、この比は区間によらない。
    wrong:
      - text: $\frac{R}{R+r}$
        why: $r$ と $R$ だけの分圧比である。$R$ には、その先の回路が並列に入る。
      - text: $\frac{R_0}{R+R_0}$
        why: 節点に届いた電流のうち、そこで大地へ漏れる割合 $1-k$ である。
  - kind: word
    answer:
      text: 変わらない
      why: |
        すべての抵抗が2倍になれば $R_0$ も2倍になり、抵抗の比で決まる $k$ は元のままである。$J$ が同じなので各節点の電位は2倍になるが、それを割る $R$ も2倍である。
        電流がどこまで届くかは、抵抗の値そのものではなく、比 $r/R$ で決まる。
    wrong:
      - text: 小さくなる
        why: $R$ だけを大きくした場合の変化である。$r$ も同じ割合で増えれば、大地とレールへの分流の比は保たれる。
      - text: 大きくなる
        why: $r$ だけを大きくした場合の変化である。電位は上がるが、$R$ も同じ割合で増えている。
  - kind: formula
    answer:
      text: $\frac{J\sqrt{rR}}{2}$
      value: scaledPotential
      why: |
        $R\gg r$ では根号の中の $4rR$ がほかの項よりはるかに大きく、$R_0\fallingdotseq\sqrt{rR}$ となる。これは $R$ よりずっと小さいので、$2R+R_0\fallingdotseq2R$ としてよい。
        $$V_0\fallingdotseq\frac{R_0J}{2}\fallingdotseq\frac{J\sqrt{rR}}{2}$$
        絶縁を良くするほど電流は遠くまでレールを流れ、流入点の電位は高くなる。
    wrong:
      - text: $J\sqrt{rR}$
        why: レールの端から流し込んだ場合の値である。途中の点では左右の回路が並列になる。
      - text: $J\sqrt{\frac{rR}{2}}$
        why: 左右の回路を並列にまとめるときに、$r$ と $R$ の一方だけを半分にしている。両方が半分になる。
figures:
  rail:
    alt: 左右に限りなく続くはしご形回路。節点−1、0、1、2が抵抗rを挟んで並び、各節点は抵抗Rで大地につながる。節点0に上から電流Jが流れ込む。
    draw:
      - { line: [5, 55, 40, 55], dashed: true }
      - { line: [5, 135, 40, 135], dashed: true }
      - { line: [274, 55, 312, 55], dashed: true }
      - { line: [274, 135, 312, 135], dashed: true }
      - { line: [40, 135, 274, 135] }
      - { resistor: [40, 55, 118, 55], label: '$r$', side: top }
      - { resistor: [118, 55, 196, 55], label: '$r$', side: top }
      - { resistor: [196, 55, 274, 55], label: '$r$', side: top }
      - { resistor: [40, 55, 40, 135], label: '$R$', side: right }
      - { resistor: [118, 55, 118, 135], label: '$R$', side: right }
      - { resistor: [196, 55, 196, 135], label: '$R$', side: right }
      - { resistor: [274, 55, 274, 135], label: '$R$', side: right }
      - { arrow: [118, 4, 118, 51], label: '$J$', side: left, labelAt: 0.2, color: accent }
      - { dot: [40, 55], label: '$-1$', side: top }
      - { dot: [118, 55], label: '$0$', side: top-right }
      - { dot: [196, 55], label: '$1$', side: top }
      - { dot: [274, 55], label: '$2$', side: top }
      - { dot: [40, 135] }
      - { dot: [118, 135] }
      - { dot: [196, 135] }
      - { dot: [274, 135] }
      - { ground: [118, 135] }
      - { note: [138, 150], text: 大地, align: left }
