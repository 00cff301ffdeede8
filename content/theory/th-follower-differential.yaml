title: エミッタフォロワと差動増幅
basics: [th-transistor-gain, th-kirchhoff]
figure: follower
overview: |
  **エミッタフォロワ**（コレクタ接地増幅回路）は、出力をエミッタ抵抗 $R_E$ から取り出す。$R_E$ にはベース電流の $1+h_{fe}$ 倍が流れるので、ベースから見た入力抵抗と電圧増幅度は
  $$R_i=h_{ie}+(1+h_{fe})R_E$$
  $$A_v=\frac{(1+h_{fe})R_E}{R_i}\fallingdotseq1$$
  となる。逆にエミッタから見ると、ベース側の抵抗は $1+h_{fe}$ 分の1に縮む。電圧は増えないが、入力抵抗が高く出力抵抗が低いので緩衝増幅器に使われる。1段目のエミッタ電流を2段目のベースに流す**ダーリントン接続**にすれば、電流増幅率はほぼ二つの積になる。
  **差動増幅回路**は、特性のそろった2個のトランジスタが1本の $R_E$ を共有する。二つの入力を次の成分に分けると、片側だけの回路で計算できる。
  - **差動成分**：両側の電流の変化が打ち消し合い、エミッタの電位は動かない。$R_E$ のないエミッタ接地として大きく増幅される。
  - **同相成分**：$R_E$ に両側の電流が重なる。片側から見て $2R_E$ の負帰還がかかり、ほとんど増幅されない。
  差動利得 $A_d$ と同相利得 $A_c$ の比 $A_d/A_c$ が**同相信号除去比**（CMRR）である。$R_E$ を定電流源に替えると大きくなり、温度変化や両入力に共通の雑音に強くなる。三種で覚えた各回路の特徴を、二種では等価回路から導く。
pitfalls:
  - エミッタフォロワの出力抵抗は $R_E$ そのものではない。トランジスタ側の低い抵抗が並列に入り、その値は信号源の抵抗にも左右される。
  - 差動利得は、出力を片側のコレクタからとるか、両コレクタの間からとるかで2倍違う。問題の定義を先に確かめる。
example:
  problem: $h_{ie}$ が 3 kΩ、$h_{fe}$ が 99、$R_E$ が 1.5 kΩ のエミッタフォロワについて、ベースから見た入力抵抗と電圧増幅度を求める。
  solution: |
    $R_E$ はベース側から100倍の 150 kΩ に見え、これが $h_{ie}$ と直列になる。したがって入力抵抗は 153 kΩ である。出力電圧はこの二つの分圧で決まる。
    $$A_v=\frac{150}{3+150}\fallingdotseq0.98$$
    出力は入力と同相で、ほぼ同じ大きさになる。
  given: { h_ie: 3, h_fe: 99, R_E: 1.5 }
  results:
    - h_ie + (1 + h_fe)*R_E
    - (1 + h_fe)*R_E/(h_ie + (1 + h_fe)*R_E)
questions:
  - id: follower-output-resistance
    form: symbolic
    difficulty: 3
    tags: [トランジスタ増幅, 回路の定理]
    needsPaper: true
    figure: follower-equivalent
    stem: 内部抵抗 $R_s$ の信号源で駆動したエミッタフォロワの小信号等価回路を図に示す。端子a・bから回路側を見た出力抵抗を表す式はどれか。
    given: { R_s: 1.4, h_ie: 2.1, h_fe: 3.7, R_E: 0.9 }
    steps: |
      currentResidual(voltage) = (1 + h_fe)*(1 - voltage)/(R_s + h_ie) - voltage/R_E
      openCircuitVoltage = findRoot(currentResidual, 0, 1)
      shortCircuitCurrent = (1 + h_fe)/(R_s + h_ie)
    position: 1
    answer:
      text: $\frac{(R_s+h_{ie})R_E}{R_s+h_{ie}+(1+h_{fe})R_E}$
      value: openCircuitVoltage/shortCircuitCurrent
      why: |
        起電力 $v_s$ を零にして端子aに電圧 $v$ を加え、流れ込む電流 $i$ を求める。$v$ は $R_s$ と $h_{ie}$ の直列に逆向きに加わるので
        $$i_b=-\frac{v}{R_s+h_{ie}}$$
        である。電流源はこの $i_b$ に従って働き続ける。端子aの節点で電流の和をとると
        $$i=\frac{v}{R_E}-(1+h_{fe})i_b$$
        $$\frac{i}{v}=\frac{1}{R_E}+\frac{1+h_{fe}}{R_s+h_{ie}}$$
        となり、通分して逆数をとれば出力抵抗になる。$R_E$ と、ベース側の抵抗を $1+h_{fe}$ で割った低い抵抗との並列である。
    wrong:
      - text: $\frac{(R_s+h_{ie})R_E}{R_s+h_{ie}+R_E}$
        why: 電流源 $h_{fe}i_b$ を開放して取り除いている。零にしてよいのは独立な電源だけで、$i_b$ に従う電流源は残す。
      - text: $\frac{h_{ie}R_E}{h_{ie}+(1+h_{fe})R_E}$
        why: 信号源を内部抵抗ごと短絡している。起電力を零にしても、$R_s$ は $h_{ie}$ と直列に残る。
      - text: $\frac{(1+h_{fe})(R_s+h_{ie})R_E}{R_s+h_{ie}+(1+h_{fe})R_E}$
        why: 開放電圧を短絡電流で割る際に、短絡電流を $i_b$ だけとしている。短絡した端子には $h_{fe}i_b$ も流れる。
      - text: $R_E+\frac{R_s+h_{ie}}{1+h_{fe}}$
        why: $R_E$ とトランジスタ側の抵抗を直列にしている。どちらも端子aとbの間にあるので並列である。
  - id: darlington-properties
    form: blanks
    difficulty: 2
    tags: [トランジスタ増幅]
    needsPaper: true
    figure: darlington
    stem: |
      図のダーリントン接続で、$\mathrm{Tr}_1$ と $\mathrm{Tr}_2$ の直流電流増幅率をそれぞれ $h_1$、$h_2$ とすると、どちらも飽和していないときの $I_C/I_B$ は (ア) である。また、各トランジスタの導通時のベース・エミッタ間電圧を 0.7 V、飽和時のコレクタ・エミッタ間電圧を 0.2 V とすると、$I_B$ を十分に流して両方を導通させたとき、端子C・E間の電圧は (イ) まで下がる。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) $h_1h_2+h_1+h_2$　(イ) 0.9 V
      why: |
        $\mathrm{Tr}_1$ のエミッタ電流 $(1+h_1)I_B$ が $\mathrm{Tr}_2$ のベース電流になる。端子Cの電流は二つのコレクタ電流の和である。
        $$I_C=h_1I_B+h_2(1+h_1)I_B$$
        $$\frac{I_C}{I_B}=h_1h_2+h_1+h_2$$
        端子C・E間の電圧は、$\mathrm{Tr}_1$ のコレクタ・エミッタ間電圧と $\mathrm{Tr}_2$ のベース・エミッタ間電圧の和である。$\mathrm{Tr}_1$ が飽和しても $0.2+0.7=0.9\ \mathrm{V}$ が残り、$\mathrm{Tr}_2$ は飽和できない。大きな電流増幅率と引き換えに、オン電圧は1個の場合より高くなる。
    wrong:
      - text: (ア) $h_1+h_2$　(イ) 0.9 V
        why: 両方のベースに同じ $I_B$ が流れるとしている。$\mathrm{Tr}_2$ のベースに入るのは、$\mathrm{Tr}_1$ で増幅された後の電流である。
      - text: (ア) $h_1h_2+h_2$　(イ) 0.2 V
        why: $\mathrm{Tr}_2$ だけを見ている。端子Cには $\mathrm{Tr}_1$ のコレクタ電流も流れ、$\mathrm{Tr}_2$ は飽和電圧まで下がれない。
      - text: (ア) $h_1h_2+h_1+h_2$　(イ) 0.2 V
        why: $\mathrm{Tr}_2$ も飽和するとしている。そのコレクタの電位は、$\mathrm{Tr}_1$ を挟んでベースの 0.7 V より高く保たれる。
      - text: (ア) $h_1h_2+h_1+h_2+1$　(イ) 1.4 V
        why: この比は端子Eの電流を $I_B$ で割ったもので、$I_B$ 自身の分だけ大きい。1.4 V は端子B・E間の電圧である。
  - id: common-mode-rejection
    form: numeric
    difficulty: 3
    tags: [トランジスタ増幅]
    needsPaper: true
    figure: differential-pair
    stem: 図の差動増幅回路で、$R_C$ は 6 kΩ、$R_E$ は 5 kΩ である。二つのトランジスタはともに $h_{ie}$ が 3 kΩ、$h_{fe}$ が 120 で、$h_{re}$ と $h_{oe}$ は無視できる。接地から測った信号分について、$v_2=-v_1$ のときの $|v_o/(v_1-v_2)|$ を $A_d$、$v_2=v_1$ のときの $|v_o/v_1|$ を $A_c$ とする。同相信号除去比 $A_d/A_c$ をデシベルで表した値に最も近いものはどれか。ただし $\log_{10}2=0.301$ とする。
    given: { R_C: 6, R_E: 5, h_ie: 3, h_fe: 120 }
    steps: |
      A_d = h_fe*R_C/(2*h_ie)
      commonGain(reflectedResistance) = h_fe*R_C/(h_ie + reflectedResistance)
      A_c = commonGain(2*(1 + h_fe)*R_E)
    position: 4
    answer:
      text: 46 dB
      value: 20*log10(A_d/A_c)
      why: |
        $v_2=-v_1$ では $R_E$ の電流が変化せず、エミッタは信号に対して接地と同じになる。各トランジスタには入力の差の半分が加わる。
        $$A_d=\frac{h_{fe}R_C}{2h_{ie}}=\frac{720}{6}=120$$
        $v_2=v_1$ では $R_E$ に両側のエミッタ電流が流れ、片側から見た抵抗は $2R_E$ になる。
        $$A_c=\frac{h_{fe}R_C}{h_{ie}+2(1+h_{fe})R_E}=\frac{720}{1213}\fallingdotseq0.594$$
        比は約 202 で、ほぼ $2\times10^2$ である。
        $$20\log_{10}200=20\times2.301\fallingdotseq46\ \mathrm{dB}$$
        比をとると $R_C$ は消える。除去比を上げるには $R_E$ を大きくすればよい。
    wrong:
      - text: 7 dB
        value: 20*log10(A_d/commonGain(2*R_E))
        why: 同相利得の分母を $h_{ie}+2R_E$ としている。エミッタ側の抵抗は、ベース側から $1+h_{fe}$ 倍に見える。
      - text: 23 dB
        value: 10*log10(A_d/A_c)
        why: 比の約 202 は正しいが、電力比の式 $10\log_{10}$ で換算している。電圧の比には $20\log_{10}$ を使う。
      - text: 40 dB
        value: 20*log10(A_d/commonGain((1 + h_fe)*R_E))
        why: 同相入力のとき、$R_E$ に片側のエミッタ電流だけが流れるとしている。両側の電流が重なるので $2R_E$ として効く。
      - text: 52 dB
        value: 20*log10(2*A_d/A_c)
        why: 差動利得を $h_{fe}R_C/h_{ie}=240$ としている。これは両コレクタの間から出力をとる場合の値で、片側では半分になる。
figures:
  follower:
    alt: コレクタを電源に直接つなぎ、ベースに入力vi、エミッタ抵抗REの両端から出力voをとるエミッタフォロワ。バイアス回路は省略している。
    draw:
      - { npn: [150, 60] }
      - { line: [30, 60, 130, 60] }
      - { line: [160, 40, 160, 18, 240, 18] }
      - { line: [160, 80, 160, 95, 240, 95] }
      - { resistor: [160, 95, 160, 170], label: '$R_E$', side: right }
      - { line: [30, 170, 240, 170] }
      - { terminal: [240, 18], label: '$+V_{CC}$', side: right }
      - { terminal: [30, 60] }
      - { terminal: [30, 170] }
      - { terminal: [240, 95] }
      - { terminal: [240, 170] }
      - { dot: [160, 95] }
      - { dot: [160, 170] }
      - { ground: [160, 170] }
      - { arrow: [70, 50, 104, 50], label: '$i_b$', side: top, color: accent }
      - { arrow: [142, 114, 142, 150], label: '$(1+h_{fe})i_b$', side: left, color: accent }
      - { arrow: [30, 160, 30, 70], label: '$v_i$', side: left }
      - { arrow: [240, 160, 240, 105], label: '$v_o$', side: right }
  follower-equivalent:
    alt: 信号源vsから抵抗Rsとhieを通って電流ibが端子aの節点へ流れる。同じ節点へ電流源hfe・ibが流れ込み、節点と共通線の端子bの間に抵抗REがある。
    draw:
      - { ac-source: [30, 125, 30, 35], label: '$v_s$', side: right }
      - { resistor: [30, 35, 100, 35], label: '$R_s$', side: top }
      - { resistor: [100, 35, 175, 35], label: '$h_{ie}$', side: top }
      - { current-source: [175, 125, 175, 35], label: '$h_{fe}i_b$', side: left }
      - { line: [175, 35, 290, 35] }
      - { resistor: [235, 35, 235, 125], label: '$R_E$', side: right }
      - { line: [30, 125, 290, 125] }
      - { arrow: [88, 24, 114, 24], label: '$i_b$', side: top, color: accent }
      - { dot: [175, 35] }
      - { dot: [175, 125] }
      - { dot: [235, 35] }
      - { dot: [235, 125] }
      - { terminal: [290, 35], label: a, side: right }
      - { terminal: [290, 125], label: b, side: right }
  darlington:
    alt: 二つのnpnトランジスタのコレクタを端子Cにまとめ、Tr1のエミッタをTr2のベースにつないだ回路。Tr1のベースが端子B、Tr2のエミッタが端子Eである。
    draw:
      - { npn: [110, 85] }
      - { npn: [180, 120] }
      - { line: [30, 85, 90, 85] }
      - { line: [120, 65, 120, 52, 190, 52] }
      - { line: [120, 105, 120, 120, 160, 120] }
      - { line: [190, 10, 190, 100] }
      - { line: [190, 140, 190, 165] }
      - { dot: [190, 52] }
      - { terminal: [30, 85], label: B, side: left }
      - { terminal: [190, 10], label: C, side: left }
      - { terminal: [190, 165], label: E, side: left }
      - { note: [134, 85], text: '$\mathrm{Tr}_1$', align: left }
      - { note: [204, 120], text: '$\mathrm{Tr}_2$', align: left }
      - { arrow: [44, 74, 76, 74], label: '$I_B$', side: top, color: accent }
      - { arrow: [203, 16, 203, 44], label: '$I_C$', side: right, color: accent }
  differential-pair:
    alt: 二つのnpnトランジスタのエミッタを共通の抵抗REで負電源につないだ差動増幅回路。各コレクタは抵抗RCで正電源につながる。左のベースにv1、右のベースにv2を加え、右のコレクタからvoをとる。
    draw:
      - { npn: [90, 115] }
      - { npn: [210, 115], mirror: true }
      - { resistor: [100, 25, 100, 85], label: '$R_C$', side: left }
      - { resistor: [200, 25, 200, 85], label: '$R_C$', side: left }
      - { line: [100, 85, 100, 95] }
      - { line: [200, 95, 200, 85, 260, 85] }
      - { line: [100, 25, 260, 25] }
      - { line: [100, 135, 100, 148, 200, 148, 200, 135] }
      - { resistor: [150, 148, 150, 208], label: '$R_E$', side: left }
      - { line: [150, 208, 260, 208] }
      - { line: [40, 115, 70, 115] }
      - { line: [230, 115, 260, 115] }
      - { dot: [200, 25] }
      - { dot: [200, 85] }
      - { dot: [150, 148] }
      - { terminal: [260, 25], label: '$+V_{CC}$', side: right }
      - { terminal: [260, 208], label: '$-V_{EE}$', side: right }
      - { terminal: [40, 115], label: '$v_1$', side: left }
      - { terminal: [260, 115], label: '$v_2$', side: right }
      - { terminal: [260, 85], label: '$v_o$', side: right }
