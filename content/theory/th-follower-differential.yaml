title: エミッタホロワと差動増幅
basics: [th-transistor-gain, th-kirchhoff]
prerequisites: [th-common-emitter]
overview: |
  エミッタにはベース電流 $i_b$ の $1+h_{fe}$ 倍が流れる。このため、エミッタ側の抵抗はベースから $1+h_{fe}$ 倍に見え、ベース側の抵抗はエミッタから $1+h_{fe}$ 分の1に見える。以下の回路は、この換算で見通しよく解ける。
  ## エミッタホロワ
  ![エミッタホロワ（バイアス回路は省略）](follower)
  **コレクタ接地増幅回路**は、ベースに入力し、エミッタ抵抗 $R_E$ から出力を取り出す。出力は $v_o=(1+h_{fe})R_Ei_b$、入力は $v_i=h_{ie}i_b+v_o$ なので、**入力抵抗** $R_i=v_i/i_b$ と電圧増幅度 $A_v$ は
  $$R_i=h_{ie}+(1+h_{fe})R_E$$
  $$A_v=\frac{(1+h_{fe})R_E}{R_i}\fallingdotseq1$$
  となる。出力が入力に同相で追従する非反転増幅回路であり、**エミッタホロワ**（エミッタフォロワ）と呼ばれる。信号源の抵抗を $R_s$ とすると、**出力抵抗**は $(R_s+h_{ie})/(1+h_{fe})$ と $R_E$ の並列である。入力抵抗が高く出力抵抗が低いので、**緩衝増幅器**（バッファ）や定電圧電源の出力段に使われる。
  ベースのバイアス抵抗は入力抵抗を下げてしまう。その他端へコンデンサで出力を戻すと、両端の電位が一緒に動いて信号電流がほとんど流れなくなる。これを**ブートストラップ回路**という。
  ## T形等価回路
  ![トランジスタのT形等価回路](tee-model)
  hパラメータの代わりに、素子の内部の**ベース抵抗** $r_b$、**エミッタ抵抗** $r_e$ と電流源 $\beta i_b$ で表したものを**T形等価回路**（rパラメータの等価回路）という。電流源に並列の抵抗は非常に大きいので、図では省いた。$r_e$ は順方向の接合の微分抵抗で、室温では約 26 mV を直流エミッタ電流で割った値になる。$r_e$ には $(1+\beta)i_b$ が流れるので
  $$v_{be}=r_bi_b+(1+\beta)r_ei_b$$
  であり、$h_{fe}=\beta$、$h_{ie}=r_b+(1+\beta)r_e$ と対応する。電流源は、$\alpha=\beta/(1+\beta)$ とエミッタ電流 $i_e$ で $\alpha i_e$ とも書ける。
  ## ダーリントン接続
  ![ダーリントン接続](darlington)
  2個のコレクタをまとめ、1段目のエミッタ電流を2段目のベースに流すのが**ダーリントン接続**である。電流増幅率は、ほぼ二つの積になる。その代わりベース・エミッタ間電圧は2個分になり、オンにしてもコレクタ・エミッタ間に、1段目の飽和電圧と2段目のベース・エミッタ間電圧の和が残る。
  ## 差動増幅回路
  ![差動増幅回路](differential-pair)
  **差動増幅回路**は、特性のそろった2個のトランジスタが1本の $R_E$ を共有する。二つの入力を、差 $v_1-v_2$（**差動成分**）と平均 $(v_1+v_2)/2$（**同相成分**）に分けると、片側だけの回路で計算できる。
  差動成分では両側の電流の変化が打ち消し合い、エミッタの電位は動かない。各ベースに差の半分が加わるエミッタ接地となるので、片側のコレクタから出力をとるときの**差動利得**の大きさは
  $$A_d=\frac{h_{fe}R_C}{2h_{ie}}$$
  である。二つのコレクタは逆向きに動くので、その間から出力をとれば2倍になる。左右を結ぶ抵抗があれば、その中点も電位が動かず、接地とみなせる。
  同相成分では $R_E$ に両側の電流が重なり、片側からは $2R_E$ に見える。**同相利得**の大きさは
  $$A_c=\frac{h_{fe}R_C}{h_{ie}+2(1+h_{fe})R_E}$$
  である。比 $A_d/A_c$ を**同相信号除去比**（CMRR：common-mode rejection ratio）といい、大きいほど、両入力に共通の雑音や、温度による動作点のずれ（**ドリフト**）に強い。$R_E$ を定電流源に替えれば、信号に対しては開放と同じになり、$A_c$ は零に近づく。集積回路ではこの定電流源に、2個のトランジスタのベース・エミッタ間電圧を共通にして、一方と同じ電流を他方に流す**カレントミラー回路**を使う。
formulas:
  - name: エミッタホロワの入出力抵抗
    tex: |
      R_i=h_{ie}+(1+h_{fe})R_E
      R_o\fallingdotseq\frac{R_s+h_{ie}}{1+h_{fe}}
    note: $R_E$ はエミッタ側の抵抗、$R_s$ は信号源の抵抗。バイアス抵抗は含めない。$R_o$ は、正確にはこの値と $R_E$ の並列である。
  - name: T形等価回路とhパラメータ
    tex: |
      h_{ie}=r_b+(1+\beta)r_e
      r_e=\frac{V_T}{I_E}
    note: $r_b$ と $r_e$ は内部のベース抵抗とエミッタ抵抗、$\beta=h_{fe}$、$I_E$ は直流エミッタ電流。熱電圧 $V_T$ は室温で約 26 mV である。
  - name: 同相信号除去比
    tex: \mathrm{CMRR}=\frac{A_d}{A_c}
    note: $A_d$ は差動利得、$A_c$ は同相利得の大きさ（倍率）。デシベルでは $20\log_{10}$ をとる。
pitfalls:
  - エミッタホロワの出力抵抗は $R_E$ そのものではない。トランジスタ側の低い抵抗が並列に入り、その値は信号源の抵抗にも左右される。
  - 差動利得は、出力を片側のコレクタからとるか、両コレクタの間からとるかで2倍違う。問題の定義を先に確かめる。
example:
  problem: $h_{ie}$ が 3 kΩ、$h_{fe}$ が 99、$R_E$ が 1.5 kΩ のエミッタホロワについて、ベースから見た入力抵抗と電圧増幅度を求める。
  solution: |
    $R_E$ はベース側から100倍の 150 kΩ に見え、これが $h_{ie}$ と直列になる。したがって入力抵抗は 153 kΩ である。出力電圧はこの二つの分圧で決まる。
    $$A_v=\frac{150}{3+150}\fallingdotseq0.98$$
    出力は入力と同相で、ほぼ同じ大きさになる。
  given: { h_ie: 3, h_fe: 99, R_E: 1.5 }
  results:
    - h_ie + (1 + h_fe)*R_E
    - (1 + h_fe)*R_E/(h_ie + (1 + h_fe)*R_E)
questions:
  - id: bootstrap-input-resistance
    form: symbolic
    difficulty: 3
    tags: [トランジスタ増幅, 回路方程式]
    needsPaper: true
    figure: follower-equivalent
    stem: エミッタホロワのバイアス抵抗 $R_B$ を、信号に対してベースBとエミッタEの間に入るようにつないだ。図はその小信号等価回路で、$R_E$ はエミッタと接地の間の合成抵抗である。入力抵抗 $v_i/i_i$ を表す式はどれか。
    given: { R_B: 3.4, h_ie: 2.1, h_fe: 3.7, R_E: 0.9 }
    steps: |
      computeInputCurrent(voltage) = (1 - voltage)/R_B + (1 - voltage)/h_ie
      computeCurrentResidual(voltage) = computeInputCurrent(voltage) + h_fe*(1 - voltage)/h_ie - voltage/R_E
    position: 1
    answer:
      text: $R_E+\frac{R_B(h_{ie}+h_{fe}R_E)}{R_B+h_{ie}}$
      value: 1/computeInputCurrent(findRoot(computeCurrentResidual, 0, 1))
      why: |
        $R_B$ と $h_{ie}$ は並列なので、入力電流のうち増幅されるのは、$h_{ie}$ へ分流する分である。
        $$i_b=\frac{R_B}{R_B+h_{ie}}i_i$$
        分かれた電流はEで再び合流し、電流源の電流とともに $R_E$ を流れる。
        $$v_i=h_{ie}i_b+R_E(i_i+h_{fe}i_b)$$
        $$v_i=R_Ei_i+(h_{ie}+h_{fe}R_E)i_b$$
        $i_b$ を代入して $i_i$ で割れば答えになる。$R_B\gg h_{ie}$ なら、$R_B$ がないときの $h_{ie}+(1+h_{fe})R_E$ とほぼ等しい。$R_B$ の両端の電位が一緒に動くので入力抵抗がほとんど下がらず、この接続をブートストラップという。
    wrong:
      - text: $(1+h_{fe})R_E+\frac{R_Bh_{ie}}{R_B+h_{ie}}$
        why: 入力電流 $i_i$ の全体が $h_{fe}$ 倍されるとしている。$R_B$ を通る分は増幅されない。
      - text: $\frac{R_B\{h_{ie}+(1+h_{fe})R_E\}}{R_B+h_{ie}+(1+h_{fe})R_E}$
        why: $R_B$ がベースと接地の間にある普通の接続の式である。図の $R_B$ に加わるのは $v_i$ ではなく、B・E間の小さな電圧である。
      - text: $R_E+\frac{R_Bh_{ie}}{R_B+h_{ie}}$
        why: 電流源 $h_{fe}i_b$ を開放して、抵抗だけを合成している。$i_b$ に従う電流源は取り除けず、その電流も $R_E$ に電圧をつくる。
      - text: $R_E+\frac{h_{ie}(R_B+h_{fe}R_E)}{R_B+h_{ie}}$
        why: 電流源の値を求めるとき、$i_b$ の分流比を逆の $h_{ie}/(R_B+h_{ie})$ としている。分子に来るのは、相手の枝の抵抗 $R_B$ である。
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
terms:
  - id: emitter-follower
    core: true
    sentence: バイポーラトランジスタ1個の増幅回路で、電圧増幅度がほぼ1、入力抵抗が高く出力抵抗が低いため緩衝増幅器に使われるものを [[1]] という。
    answer: エミッタホロワ
    aliases: [エミッタフォロワ, エミッタフォロア, コレクタ接地回路, コレクタ接地増幅回路, エミフォロ]
    distractors: [エミッタ接地回路, ベース接地回路, ソースホロワ, カレントミラー回路]
  - id: darlington
    core: true
    sentence: 2個のトランジスタのコレクタをまとめ、前段のエミッタ電流を後段のベースに流して大きな電流増幅率を得る構成を [[1]] という。
    answer: ダーリントン接続
    aliases: [ダーリントン回路, ダーリントントランジスタ]
    distractors: [カスコード接続, プッシュプル回路, カレントミラー回路, ブートストラップ回路]
  - id: differential-pair
    core: true
    sentence: 特性のそろった2個のトランジスタのエミッタを共通の抵抗につなぎ、両方のベースを入力とする、ドリフトに強い回路を [[1]] という。
    answer: 差動増幅回路
    aliases: [差動対, 差動増幅器, 差動アンプ, ロングテールペア]
    distractors: [プッシュプル回路, ダーリントン接続, カスコード接続, カレントミラー回路]
  - id: cmrr
    core: true
    sentence: 差動増幅回路で、二つの入力の差に対する増幅度を、両方に共通に加わる成分に対する増幅度で割った値を [[1]] という。
    answer: 同相信号除去比
    aliases: [CMRR, 同相除去比, 同相弁別比, コモンモード除去比]
    distractors: [電源電圧変動除去比, 信号対雑音比, ループ利得, 電圧帰還率]
  - id: current-mirror
    sentence: 特性の等しい2個のトランジスタのベース・エミッタ間電圧を共通にし、基準側と同じコレクタ電流を他方に流す構成を [[1]] という。
    answer: カレントミラー回路
    aliases: [カレントミラー, 電流ミラー]
    distractors: [ブートストラップ回路, ダーリントン接続, カスコード接続, プッシュプル回路]
  - id: bootstrap
    sentence: エミッタホロワの出力をコンデンサでバイアス抵抗の一端へ戻し、その抵抗の信号電流を減らして入力抵抗を高める構成を [[1]] という。
    answer: ブートストラップ回路
    aliases: [ブートストラップ]
    distractors: [電流帰還バイアス回路, 自己バイアス回路, カレントミラー回路, ダーリントン接続]
figures:
  tee-model:
    alt: ベースBから抵抗rbを通る電流ibと、コレクタCからの電流源βibが内部の点で合流し、抵抗reを通ってエミッタEへ流れるT形の等価回路。
    draw:
      - { resistor: [40, 40, 150, 40], label: '$r_b$', side: top }
      - { current-source: [260, 40, 150, 40], label: '$\beta i_b$', side: top }
      - { resistor: [150, 40, 150, 125], label: '$r_e$', side: left }
      - { dot: [150, 40] }
      - { terminal: [40, 40], label: B, side: left }
      - { terminal: [260, 40], label: C, side: right }
      - { terminal: [150, 125], label: E, side: bottom }
      - { arrow: [46, 52, 74, 52], label: '$i_b$', side: bottom, color: accent }
      - { arrow: [168, 70, 168, 104], label: '$(1+\beta)i_b$', side: right, color: accent }
  follower:
    alt: コレクタを電源に直接つなぎ、ベースに入力vi、エミッタ抵抗REの両端から出力voをとるエミッタホロワ。バイアス回路は省略している。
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
    alt: 入力電流iiがベースBに入り、BとエミッタEの間に抵抗RBとhieが並列につながる等価回路。hieの電流がibである。Eと接地の間に、Eへ向かう電流源hfe・ibと抵抗REがあり、入力電圧viはBと接地の間に加わる。
    draw:
      - { line: [25, 80, 80, 80, 80, 35] }
      - { resistor: [80, 35, 200, 35], label: '$R_B$', side: top }
      - { resistor: [80, 80, 200, 80], label: '$h_{ie}$', side: top }
      - { line: [200, 35, 200, 80, 265, 80] }
      - { current-source: [200, 170, 200, 80], label: '$h_{fe}i_b$', side: left }
      - { resistor: [265, 80, 265, 170], label: '$R_E$', side: right }
      - { line: [25, 170, 265, 170] }
      - { arrow: [36, 70, 66, 70], label: '$i_i$', side: top, color: accent }
      - { arrow: [90, 70, 118, 70], label: '$i_b$', side: top }
      - { arrow: [25, 160, 25, 90], label: '$v_i$', side: left, color: accent }
      - { dot: [80, 80], label: B, side: bottom }
      - { dot: [200, 80], label: E, side: top-right }
      - { dot: [200, 170] }
      - { ground: [200, 170] }
      - { terminal: [25, 80] }
      - { terminal: [25, 170] }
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
