title: 標準コイルとの比較による相互インダクタンスの測定
topics: [th-ac-bridges, th-mutual-inductance]
text: |
  図の交流ブリッジで、抵抗 $R_x$、インダクタンス $L_x$ の供試コイルを、抵抗 $R_s$、インダクタンス $L_s$ の標準コイルと比べる。供試コイルと標準コイルの間に磁気的な結合はなく、浮遊容量は無視する。
  ![](circuit)
  可変抵抗 $P$ と $r$ を調整して検出器Dの電圧を零にすると、平衡条件の虚部から $L_x=[[1]]$、実部から $R_x=[[2]]$ が得られる。ただし、$r$ は正の値しかとれないので、この接続で平衡がとれるのは [[3]] の場合に限られる。
  供試コイルは、互いに結合した二つの巻線を直列にしたものである。$S$ を変えずに、磁束が加わり合う向きにつないで平衡させると $P=P_1$、一方の巻線だけを逆向きにつなぎ替えて平衡させると $P=P_2$ であった。それぞれに $L_x=[[1]]$ の関係を用いれば、二つの巻線の相互インダクタンスは [[4]]、自己インダクタンスの和は [[5]] と求まる。
samples: { L_s: 1.3, R_s: 0.4, S: 1.7, P: 2.9, r: 0.55, P_1: 3.7, P_2: 1.2, omega: 1.9 }
steps: |
  standardArm = R_s + r + j*omega*L_s
  computeUnknownArm(resistance) = resistance/(S/(S + standardArm)) - resistance
  L_x = im(computeUnknownArm(P))/omega
  R_x = re(computeUnknownArm(P))
  inductances = lusolve([[1, 2], [1, -2]], [im(computeUnknownArm(P_1))/omega, im(computeUnknownArm(P_2))/omega])
blanks:
  - kind: formula
    answer:
      text: $\frac{PL_s}{S}$
      value: L_x
      why: |
        角周波数を $\omega$ として、対辺の積を等しいとおく。
        $$S(R_x+j\omega L_x)=P(R_s+r+j\omega L_s)$$
        虚部は $\omega SL_x=\omega PL_s$ である。$\omega$ が消え、$L_x=PL_s/S$ となる。
    wrong:
      - text: $\frac{SL_s}{P}$
        why: 比が逆である。コイルのインピーダンスはインダクタンスに比例するので、$L_x/L_s=P/S$ となる。
      - text: $\frac{PL_s}{P+S}$
        why: 二つの辺の比 $P/S$ の代わりに、分圧比の形 $P/(P+S)$ を掛けている。
  - kind: formula
    answer:
      text: $\frac{P(R_s+r)}{S}$
      value: R_x
      why: |
        標準コイルの辺の抵抗は、コイル自身の $R_s$ と可変抵抗 $r$ の和である。平衡条件の実部は
        $$SR_x=P(R_s+r)$$
        となる。$r$ は虚部の条件に入らないので、虚部の平衡を崩さずに実部を合わせられる。
    wrong:
      - text: $\frac{S(R_s+r)}{P}$
        why: 供試コイルの対辺を $P$ と取り違えている。対辺は $S$ である。
      - text: $\frac{PR_s}{S}-r$
        why: 可変抵抗 $r$ を、供試コイルの側に直列に入れた場合の式である。
  - kind: formula
    answer:
      text: $\frac{L_x}{R_x}<\frac{L_s}{R_s}$
      value: L_x/R_x < im(standardArm - r)/(omega*re(standardArm - r))
      why: |
        虚部と実部の条件の比をとると、$P/S$ が消える。
        $$\frac{L_x}{R_x}=\frac{L_s}{R_s+r}$$
        $r>0$ なら右辺は $L_s/R_s$ より小さい。供試コイルの $Q$ が標準コイルより高い場合は、$r$ を供試コイルの側へ移す。
    wrong:
      - text: $\frac{L_x}{R_x}>\frac{L_s}{R_s}$
        why: $r$ を供試コイルの側に入れるべき場合である。抵抗を加えた辺の $Q$ は下がる。
      - text: $L_xR_x>L_sR_s$
        why: 二つの辺でそろえるのは偏角である。偏角は、インダクタンスと抵抗の積ではなく比で決まる。
  - kind: formula
    answer:
      text: $\frac{(P_1-P_2)L_s}{4S}$
      value: inductances[2, 1]
      why: |
        自己インダクタンスを $L_1$、$L_2$、相互インダクタンスを $M$ とする。和動接続と差動接続について
        $$L_1+L_2+2M=\frac{P_1L_s}{S}$$
        $$L_1+L_2-2M=\frac{P_2L_s}{S}$$
        が成り立つ。差をとると $4M=(P_1-P_2)L_s/S$ である。
    wrong:
      - text: $\frac{(P_1-P_2)L_s}{2S}$
        why: 相互インダクタンスの2倍である。相互誘導は両方の巻線に生じるので、2回の測定値の差はその4倍になる。
      - text: $\frac{(P_1-P_2)L_s}{S}$
        why: 2回のインダクタンスの測定値の差そのもので、相互インダクタンスの4倍である。
  - kind: formula
    answer:
      text: $\frac{(P_1+P_2)L_s}{2S}$
      value: inductances[1, 1]
      why: |
        和動接続と差動接続の式を加えると、相互インダクタンスの項 $\pm2M$ が消える。
        $$2(L_1+L_2)=\frac{(P_1+P_2)L_s}{S}$$
        自己インダクタンスの和 $L_1+L_2$ は、2回の測定値の平均である。
    wrong:
      - text: $\frac{(P_1+P_2)L_s}{4S}$
        why: 二つの自己インダクタンスの和ではなく、その平均である。
      - text: $\frac{\sqrt{P_1P_2}L_s}{S}$
        why: 2回の測定値の相乗平均である。相互インダクタンスの項は、積をとっても消えない。
figures:
  circuit:
    alt: 交流電源に二つの枝が並列につながる。上の枝はRxとLxの供試コイルと可変抵抗P、下の枝はRsとLsの標準コイルに可変抵抗rを加えた辺と抵抗Sで、中間点の間に検出器Dがある。
    draw:
      - { line: [20, 30, 50, 30] }
      - { resistor: [50, 30, 115, 30], label: '$R_x$', side: top, color: accent }
      - { inductor: [115, 30, 180, 30], label: '$L_x$', side: top, color: accent }
      - { line: [180, 30, 215, 30] }
      - { resistor: [215, 30, 305, 30], label: '$P$', side: top, variable: true }
      - { resistor: [20, 110, 85, 110], label: '$R_s$', side: top }
      - { inductor: [85, 110, 140, 110], label: '$L_s$', side: top }
      - { resistor: [140, 110, 215, 110], label: '$r$', side: top, variable: true }
      - { resistor: [215, 110, 305, 110], label: '$S$', side: top }
      - { meter: [215, 30, 215, 110], text: D }
      - { line: [20, 30, 20, 158] }
      - { line: [305, 30, 305, 158] }
      - { ac-source: [20, 158, 305, 158] }
      - { dot: [215, 30] }
      - { dot: [215, 110] }
      - { dot: [20, 110] }
      - { dot: [305, 110] }
