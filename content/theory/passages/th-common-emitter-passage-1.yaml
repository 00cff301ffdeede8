title: コレクタとベースを抵抗で結んだ増幅回路
topics: [th-common-emitter, th-feedback-amplifier]
text: |
  バイアス用の抵抗 $R_F$ をコレクタCとベースBの間につないだエミッタ接地増幅回路では、$R_F$ に信号の電流も流れる。その影響を、図の小信号等価回路で調べる。$h_{ie}$ はトランジスタの入力インピーダンス、$h_{fe}$ は電流増幅率で、出力端子に負荷はつながない。
  ![](circuit)
  $R_F$ をBからCへ流れる電流は $i_f=(v_i-v_o)/R_F$ である。一方、節点Cの電流則からは $i_f=[[1]]$ となる。$v_i=h_{ie}i_b$ を用いて整理すると、電圧増幅度 $A_v=v_o/v_i$ は [[2]] と求められる。入力端子から見ると、この回路は $h_{ie}$ に抵抗 [[3]] を並列に接続したものと等価である。
  次に、信号源を外して入力端子を開放し、出力端子に外から信号電圧を加える。このとき出力端子から見た抵抗は、$R_C$ と [[4]] の並列になる。
  信号に対する帰還をなくすには、$R_F$ を二等分し、その中点を静電容量の十分大きいコンデンサで接地すればよい。この場合の電圧増幅度は [[5]] である。
samples: { h_ie: 1.3, h_fe: 4.7, R_F: 5.9, R_C: 2.2, v_i: 0.8 }
steps: |
  i_b = v_i/h_ie
  v_o = findRoot(computeResidual(u) = (u - v_i)/R_F + h_fe*i_b + u/R_C, -100, 100)
  A_v = v_o/v_i
  feedbackCurrent = (v_i - v_o)/R_F
  openInputNodes = lusolve([[1/h_ie + 1/R_F, -1/R_F], [h_fe/h_ie - 1/R_F, 1/R_F]], [0, 1])
  splitNodes = lusolve([[4/R_F + 1e9*j, -2/R_F], [-2/R_F, 2/R_F + 1/R_C]], [2*v_i/R_F, -h_fe*i_b])
blanks:
  - kind: formula
    answer:
      text: $h_{fe}i_b+\frac{v_o}{R_C}$
      value: feedbackCurrent
      why: |
        節点Cへ入るのは $i_f$ だけである。出ていくのは、電流源の $h_{fe}i_b$ と、$R_C$ を下向きに流れる $v_o/R_C$ である。
        $$i_f=h_{fe}i_b+\frac{v_o}{R_C}$$
    wrong:
      - text: $h_{fe}i_b-\frac{v_o}{R_C}$
        why: $R_C$ の電流の符号が逆である。$v_o$ を図の向きにとれば、$v_o/R_C$ は節点Cから出る電流になる。
      - text: $(1+h_{fe})i_b+\frac{v_o}{R_C}$
        why: コレクタ電流の代わりにエミッタ電流を使っている。$i_b$ は節点Cを通らない。
  - kind: formula
    answer:
      text: $-\frac{R_C(h_{fe}R_F-h_{ie})}{h_{ie}(R_C+R_F)}$
      value: A_v
      why: |
        $i_f$ の二つの式を等しいとおき、$i_b=v_i/h_{ie}$ を入れる。
        $$\frac{v_i-v_o}{R_F}=\frac{h_{fe}v_i}{h_{ie}}+\frac{v_o}{R_C}$$
        両辺に $h_{ie}R_CR_F$ を掛け、$v_o$ と $v_i$ の項に分ける。
        $$h_{ie}(R_C+R_F)v_o=-R_C(h_{fe}R_F-h_{ie})v_i$$
        $R_F\to\infty$ とすれば、基本の式 $-h_{fe}R_C/h_{ie}$ に戻る。
    wrong:
      - text: $-\frac{R_C(h_{fe}R_F+h_{ie})}{h_{ie}(R_C+R_F)}$
        why: $v_i/R_F$ を移項するときの符号の誤りである。$R_F$ を通って直接届く信号は、反転した出力を弱める。
      - text: $-\frac{R_C(h_{fe}R_F-h_{ie})}{h_{ie}R_F}$
        why: $R_F$ の電流を $v_i/R_F$ として、コレクタ側の電圧 $v_o$ の寄与を落としている。
  - kind: formula
    answer:
      text: $\frac{R_F}{1-A_v}$
      value: v_i/feedbackCurrent
      why: |
        入力端子の電流は $i_b+i_f$ である。$v_o=A_vv_i$ なので
        $$i_f=\frac{(1-A_v)v_i}{R_F}$$
        となり、$v_i/i_f=R_F/(1-A_v)$ の抵抗が $h_{ie}$ と並列に入ったのと同じである。$A_v$ は負の大きな値なので、$R_F$ は実際よりずっと小さく見える。
    wrong:
      - text: $\frac{R_F}{1+A_v}$
        why: $A_v$ を増幅度の大きさと取り違えている。ここでの $A_v=v_o/v_i$ は負号を含む。
      - text: $(1-A_v)R_F$
        why: $1-A_v$ 倍になるのは $R_F$ の電流である。抵抗としては、その逆数倍に見える。
  - kind: formula
    answer:
      text: $\frac{R_F+h_{ie}}{1+h_{fe}}$
      value: openInputNodes[2, 1]
      why: |
        出力端子に電圧 $v$ を加えると、入力が開放なので、$R_F$ の電流はすべて $h_{ie}$ を流れる。
        $$i_b=\frac{v}{R_F+h_{ie}}$$
        これに応じて電流源も $h_{fe}i_b$ を引き込む。$R_C$ 以外へ流れ込む電流は合わせて $(1+h_{fe})i_b$ であり、$v$ をこれで割ればよい。
    wrong:
      - text: $R_F+h_{ie}$
        why: 電流源を取り除いている。出力側から $i_b$ が流れるので、それに従う電流源も働く。
      - text: $\frac{R_F+h_{ie}}{h_{fe}}$
        why: 電流源の電流だけを数え、$R_F$ へ流れる $i_b$ 自身を加えていない。
  - kind: formula
    answer:
      text: $-\frac{h_{fe}R_CR_F}{h_{ie}(2R_C+R_F)}$
      value: splitNodes[2, 1]/v_i
      why: |
        中点が信号に対して接地されると、ベース側の $R_F/2$ は入力と並列になるだけで、$i_b=v_i/h_{ie}$ は変わらない。コレクタ側の $R_F/2$ は $R_C$ と並列の負荷になる。
        $$R=\frac{R_C\cdot R_F/2}{R_C+R_F/2}=\frac{R_CR_F}{2R_C+R_F}$$
        これを $-h_{fe}R/h_{ie}$ に入れる。
    wrong:
      - text: $-\frac{h_{fe}R_CR_F}{h_{ie}(R_C+R_F)}$
        why: $R_F$ の全体を負荷と並列にしている。中点を接地すると、コレクタ側に残るのは半分である。
      - text: $-\frac{h_{fe}R_C}{h_{ie}}$
        why: $R_F$ がない場合の増幅度である。帰還は消えても、コレクタ側の半分は負荷として残る。
figures:
  circuit:
    alt: ベースBとエミッタEの間に抵抗hie、コレクタCとEの間に下向きの電流源hfe・ibと抵抗RCがあり、BとCの間を抵抗RFが結ぶ等価回路。入力viはB、出力voはCの電圧である。
    draw:
      - { line: [25, 45, 85, 45] }
      - { resistor: [85, 45, 185, 45], label: '$R_F$', side: bottom }
      - { resistor: [85, 45, 85, 155], label: '$h_{ie}$', side: left }
      - { current-source: [185, 45, 185, 155], label: '$h_{fe}i_b$', side: left }
      - { line: [185, 45, 285, 45] }
      - { resistor: [245, 45, 245, 155], label: '$R_C$', side: left }
      - { line: [25, 155, 285, 155] }
      - { dot: [85, 45], label: B, side: top }
      - { dot: [185, 45], label: C, side: top }
      - { dot: [245, 45] }
      - { dot: [85, 155], label: E, side: bottom }
      - { dot: [185, 155] }
      - { dot: [245, 155] }
      - { terminal: [25, 45] }
      - { terminal: [25, 155] }
      - { terminal: [285, 45] }
      - { terminal: [285, 155] }
      - { arrow: [118, 29, 152, 29], label: '$i_f$', side: top, color: accent }
      - { arrow: [74, 53, 74, 78], label: '$i_b$', side: left, color: accent }
      - { arrow: [25, 145, 25, 55], label: '$v_i$', side: left, color: accent }
      - { arrow: [285, 145, 285, 55], label: '$v_o$', side: right, color: accent }
