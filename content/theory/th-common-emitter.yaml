title: エミッタ接地増幅の小信号解析
basics: [th-transistor-gain, th-kirchhoff, th-phasor]
prerequisites: [th-bias]
overview: |
  **エミッタ接地**増幅回路は、ベースに信号を入れてコレクタから取り出す。動作点のまわりの小さな変化分（信号分）だけを見れば特性は直線とみなせるので、トランジスタを抵抗と電源の組合せに置き換えられる。これを**小信号等価回路**（**交流等価回路**）という。信号分は小文字で表す。
  ## hパラメータ
  ベース電流 $i_b$ とコレクタ・エミッタ間電圧 $v_{ce}$ で、ベース・エミッタ間電圧 $v_{be}$ とコレクタ電流 $i_c$ を表す。
  $$v_{be}=h_{ie}i_b+h_{re}v_{ce}$$
  $$i_c=h_{fe}i_b+h_{oe}v_{ce}$$
  四つの係数が**hパラメータ**（h定数）で、動作点での静特性の傾きに当たる。$v_{ce}=0$（電圧が一定で、信号分については出力短絡）として測るのが**入力インピーダンス** $h_{ie}$ と**電流増幅率** $h_{fe}$、$i_b=0$（入力開放）として測るのが**電圧帰還率** $h_{re}$ と**出力アドミタンス** $h_{oe}$ である。
  $h_{oe}$ が零でないのは、コレクタの電圧を上げると空乏層が広がってベースが実質的に薄くなり、コレクタ電流が少し増えるからである。これを**アーリー効果**という。$h_{oe}$ は、負荷に並列な抵抗 $1/h_{oe}$ として効く。$h_{re}$ と $h_{oe}$ は小さいので省くことが多く、$h_{ie}$ と電流源 $h_{fe}i_b$ だけの**簡易等価回路**が残る。
  ## 等価回路の描き方
  ![CR結合のエミッタ接地増幅回路](coupled-amplifier)
  入出力に直列の**結合コンデンサ**（カップリングコンデンサ）$C_1$、$C_2$ は、直流を遮って信号だけを通す。エミッタ抵抗 $R_E$ に並列の**バイパスコンデンサ** $C_E$ は、信号に対してエミッタを接地する。等価回路ではどちらも短絡する。直流電源も電圧が変化しないので、信号に対しては接地と同じである。その結果、バイアス抵抗 $R_1$、$R_2$ は $h_{ie}$ と、コレクタ抵抗 $R_C$ は負荷 $R_L$ と並列になる。
  ![簡易等価回路（バイアス抵抗は省略）](simplified-equivalent)
  ## 増幅度と入出力の抵抗
  各部の電圧を $i_b$ で表してから比をとる。出力側の合成抵抗を $R$ とすると、入力は $v_i=h_{ie}i_b$、出力は $v_o=-Rh_{fe}i_b$ なので
  $$A_v=\frac{v_o}{v_i}=-\frac{h_{fe}R}{h_{ie}}$$
  を得る。負号は位相の反転を表す。バイパスコンデンサがなければ $R_E$ に $(1+h_{fe})i_b$ が流れるので、分母は $h_{ie}+(1+h_{fe})R_E$ に変わる。入力と出力を結ぶ素子がある回路では、コレクタの節点に電流則を立てる。
  回路の入力抵抗 $R_i$ は、$v_i$ を入力端子の全電流で割った値である。信号源に内部抵抗 $R_s$ があると、$v_i$ は起電力の $R_i/(R_s+R_i)$ 倍に減る。出力抵抗は、信号源を零にして出力端子に外から電圧を加え、流れ込む電流で割って求める。このとき、$i_b$ に従う電流源は取り除かない。
  ## 周波数特性
  上の増幅度が成り立つ周波数の範囲を**中域**という。増幅度が中域の $1/\sqrt{2}$ 倍（3 dB 低下）になる周波数が**低域遮断周波数**と**高域遮断周波数**で、その差が**帯域幅**である。
  低域では、結合コンデンサやバイパスコンデンサのリアクタンスが増して利得が下がる。結合コンデンサ $C$ による遮断周波数は、その両端から見た抵抗を $R_t$ として $1/(2\pi CR_t)$ である。高域では、接合容量や配線の浮遊容量が効き、$h_{fe}$ も下がる。$h_{fe}$ の大きさが低周波での値より 3 dB 下がる周波数を**ベータ遮断周波数**、1 になる周波数を**トランジション周波数** $f_T$ という。
formulas:
  - name: hパラメータの定義
    tex: |
      v_{be}=h_{ie}i_b+h_{re}v_{ce}
      i_c=h_{fe}i_b+h_{oe}v_{ce}
    note: $h_{ie}$ は入力インピーダンス、$h_{re}$ は電圧帰還率、$h_{fe}$ は電流増幅率、$h_{oe}$ は出力アドミタンス。動作点のまわりの小信号で成り立つ。
  - name: エミッタ接地の電圧増幅度
    tex: A_v=-\frac{h_{fe}R}{h_{ie}+(1+h_{fe})R_E}
    note: $R$ はコレクタ側の交流負荷、$R_E$ はバイパスされていないエミッタ抵抗で、バイパスすれば零とおく。中域で、$h_{re}$ と $h_{oe}$ を無視した式である。
pitfalls:
  - 電源につながる抵抗は、等価回路では接地につながる。直流電源を開放して、コレクタ抵抗や上側のブリーダ抵抗を消してはならない。
  - 電流源 $h_{fe}i_b$ の $i_b$ は $h_{ie}$ を流れる電流である。バイアス抵抗へ分流する分は増幅されない。
example:
  problem: $h_{ie}$ が 2.5 kΩ、$h_{fe}$ が 150 のエミッタ接地増幅回路で、コレクタ側の交流負荷は 2 kΩ である。実効値 1.2 V の出力を得るのに必要なベース・エミッタ間の信号電圧を、簡易等価回路で求める。
  solution: |
    出力側から順に実効値をたどる。
    $$I_c=\frac{1.2}{2}=0.6\ \mathrm{mA}$$
    ベース電流はその150分の1の 4 μA で、これが $h_{ie}$ を流れる。
    $$V_i=2.5\times4=10\ \mathrm{mV}$$
    電圧増幅度の大きさは 120 となり、$h_{fe}R/h_{ie}$ と一致する。
  given: { h_ie: 2.5, h_fe: 150, R: 2, V_o: 1.2 }
  results:
    - V_o/R
    - V_o/R/h_fe*h_ie*1e3
    - h_fe*R/h_ie
mnemonic:
  phrase: 入れて、リターン、増やして、送る
  meaning: 頭の音が添字になる。入れて（i）は入力インピーダンス $h_{ie}$、リターン（r）は電圧帰還率 $h_{re}$、増やして（f）は電流増幅率 $h_{fe}$、送る（o）は出力アドミタンス $h_{oe}$。
questions:
  - id: parameter-definitions
    form: blanks
    difficulty: 1
    tags: [トランジスタ増幅]
    needsPaper: false
    stem: |
      エミッタ接地のhパラメータは、動作点における静特性の傾きから読み取れる。$V_{CE}$ を一定にしたときの $\Delta V_{BE}/\Delta I_B$ は (ア) であり、$I_B$ を一定にしたときの $\Delta I_C/\Delta V_{CE}$ は (イ) である。$V_{CE}$ を一定に保つことは、信号分について出力端子を (ウ) することに当たる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $h_{ie}$　(イ) $h_{oe}$　(ウ) 短絡
      why: |
        小文字で表す信号分は、動作点からの変化分のことである。
        $$v_{be}=h_{ie}i_b+h_{re}v_{ce}$$
        $$i_c=h_{fe}i_b+h_{oe}v_{ce}$$
        $V_{CE}$ が一定なら $v_{ce}=0$ で、信号分については出力を短絡したのと同じになる。このとき第1式から $v_{be}/i_b=h_{ie}$ で、単位 Ω の入力インピーダンスである。
        $I_B$ が一定なら $i_b=0$ で、入力の開放に当たる。第2式から $i_c/v_{ce}=h_{oe}$ で、単位 S の出力アドミタンスである。
    wrong:
      - text: (ア) $h_{ie}$　(イ) $h_{fe}$　(ウ) 開放
        why: $h_{fe}$ は電流どうしの比 $\Delta I_C/\Delta I_B$ である。また、開放に当たるのは電圧ではなく電流を一定に保つ場合である。
      - text: (ア) $h_{re}$　(イ) $h_{oe}$　(ウ) 開放
        why: $h_{re}$ は電圧どうしの比 $\Delta V_{BE}/\Delta V_{CE}$ である。電圧の変化分が零の端子は、開放ではなく短絡とみなす。
      - text: (ア) $h_{re}$　(イ) $h_{fe}$　(ウ) 短絡
        why: $h_{re}$ と $h_{fe}$ は入力側と出力側を結ぶ、単位のない比である。同じ側の電圧と電流の比ではない。
      - text: (ア) $h_{oe}$　(イ) $h_{ie}$　(ウ) 開放
        why: 添字の i は入力のベース側、o は出力のコレクタ側を表すので逆である。電圧を一定に保つことは短絡に当たる。
  - id: gain-with-emitter-resistor
    form: symbolic
    difficulty: 2
    tags: [トランジスタ増幅]
    needsPaper: true
    figure: emitter-resistor
    stem: エミッタ抵抗 $R_E$ にバイパスコンデンサを付けない増幅回路の小信号等価回路を図に示す。出力端子を開放したときの電圧増幅度 $v_o/v_i$ を表す式はどれか。
    given: { h_ie: 1.9, h_fe: 4.2, R_C: 3.1, R_E: 0.7 }
    steps: |
      baseCurrent(emitterVoltage) = (1 - emitterVoltage)/h_ie
      currentResidual(voltage) = baseCurrent(voltage) + h_fe*baseCurrent(voltage) - voltage/R_E
    position: 4
    answer:
      text: $-\frac{h_{fe}R_C}{h_{ie}+(1+h_{fe})R_E}$
      value: -R_C*h_fe*baseCurrent(findRoot(currentResidual, 0, 1))
      why: |
        入力と出力の電圧を、どちらも $i_b$ で表して比をとる。エミッタでは $i_b$ と $h_{fe}i_b$ が合流して $R_E$ を流れるので
        $$v_i=h_{ie}i_b+(1+h_{fe})R_Ei_b$$
        である。電流源の電流は $R_C$ を下から上へ流れるから
        $$v_o=-h_{fe}R_Ci_b$$
        となり、割れば $i_b$ が消える。
        $h_{fe}$ が十分大きいと、増幅度は $-R_C/R_E$ に近づく。バイパスした場合より利得は下がるが、抵抗の比で決まるので素子のばらつきに強くなる。
    wrong:
      - text: $-\frac{h_{fe}R_C}{h_{ie}+R_E}$
        why: $R_E$ に $i_b$ だけが流れるとしている。電流源の $h_{fe}i_b$ も $R_E$ に流れ込む。
      - text: $-\frac{h_{fe}(R_C+R_E)}{h_{ie}+(1+h_{fe})R_E}$
        why: $R_E$ も出力側の負荷に数えている。$v_o$ は接地から測るので、$R_C$ の電圧だけである。
      - text: $-\frac{h_{fe}R_C}{(1+h_{fe})(h_{ie}+R_E)}$
        why: $h_{ie}$ にもエミッタ電流が流れるとしている。二つの電流が合流するのは $h_{ie}$ を過ぎた後である。
      - text: $-\frac{h_{fe}(R_C+R_E)}{h_{ie}}$
        why: $R_E$ を負荷の一部とみなし、入力側への影響を落としている。$R_E$ の電圧は $v_i$ の一部を占め、$i_b$ を減らす。
  - id: gain-from-source
    form: numeric
    difficulty: 3
    tags: [トランジスタ増幅]
    needsPaper: true
    figure: fixed-bias-amplifier
    stem: 図のエミッタ接地増幅回路で、$R_s$ は 2 kΩ、$R_B$ は 400 kΩ、$R_C$ は 2.5 kΩ、$R_L$ は 5 kΩ である。トランジスタの $h_{ie}$ は 1.2 kΩ、$h_{fe}$ は 100、$h_{oe}$ は 50 μS で、$h_{re}$ は無視できる。コンデンサを短絡とみなせる周波数で、信号源の起電力から見た電圧増幅度の大きさ $|v_o/v_s|$ に最も近いものはどれか。
    given: { R_s: 2, R_B: 400, R_C: 2.5, R_L: 5, h_ie: 1.2, h_fe: 100, h_oe: 50 }
    steps: |
      R_i = parallel(R_B, h_ie)
      inputRatio = R_i/(R_s + R_i)
      r_o = 1e3/h_oe
      R_ac = parallel(r_o, R_C, R_L)
    position: 2
    answer:
      text: '48'
      value: inputRatio*h_fe*R_ac/h_ie
      why: |
        直流電源は信号に対して接地なので、$R_B$ は $h_{ie}$ と並列になり、入力抵抗は約 1.196 kΩ である。ベースの電圧 $v_b$ は $R_s$ との分圧で決まる。
        $$\frac{v_b}{v_s}=\frac{1.196}{2+1.196}\fallingdotseq0.374$$
        出力側では $h_{oe}$、$R_C$、$R_L$ が電流源に並列に入る。コンダクタンスで足すと
        $$G=0.05+0.4+0.2=0.65\ \mathrm{mS}$$
        $$\left|\frac{v_o}{v_b}\right|=\frac{h_{fe}}{h_{ie}G}=\frac{100}{1.2\times0.65}\fallingdotseq128$$
        全体では $0.374\times128\fallingdotseq48$ となる。入力抵抗が低いため、信号の6割以上が $R_s$ で失われている。
    wrong:
      - text: '16'
        value: inputRatio*h_fe*R_ac/h_ie*R_C/(R_C + R_L)
        why: 並列合成した負荷で求めた出力に、$R_L$ への分流比 $1/3$ をさらに掛けている。分流の効果は並列合成に含まれている。
      - text: '52'
        value: inputRatio*h_fe*parallel(R_C, R_L)/h_ie
        why: $h_{oe}$ を省いている。$1/h_{oe}$ の 20 kΩ も負荷と並列に入り、電流源の電流の一部を受け持つ。
      - text: '69'
        value: inputRatio*h_fe*parallel(r_o, R_C)/h_ie
        why: $R_L$ を外したときの値である。結合コンデンサは信号を通すので、$R_L$ も $R_C$ と並列になる。
      - text: '128'
        value: h_fe*R_ac/h_ie
        why: ベースの電圧から見た増幅度である。$R_s$ と入力抵抗による分圧を掛けていない。
  - id: output-coupling-cutoff
    form: symbolic
    difficulty: 2
    tags: [トランジスタ増幅, 周波数特性・分布定数]
    needsPaper: true
    figure: output-coupling
    stem: 結合コンデンサ $C$ で負荷 $R_L$ をつないだエミッタ接地増幅回路の、出力側の小信号等価回路を図に示す。電流源の振幅を一定にして周波数を下げていくとき、$v_o$ の振幅が、$C$ を短絡とみなせる中域の $1/\sqrt{2}$ 倍になる周波数を表す式はどれか。
    given: { R_C: 1.3, R_L: 2.4, C: 0.6 }
    steps: |
      loadImpedance(f) = R_L + 1/(j*2*pi*f*C)
      outputAmplitude(f) = abs(parallel(R_C, loadImpedance(f))*R_L/loadImpedance(f))
      amplitudeResidual(f) = outputAmplitude(f) - parallel(R_C, R_L)/sqrt(2)
    position: 5
    answer:
      text: $\frac{1}{2\pi C(R_C+R_L)}$
      value: findRoot(amplitudeResidual, 0.001, 10)
      why: |
        電流源と $R_C$ の並列を、起電力 $\dot{E}$ と内部抵抗 $R_C$ の直列に置き換える。すると $R_C$、$C$、$R_L$ が一つの直列回路になる。
        $$\dot{V}_o=\frac{R_L\dot{E}}{R_C+R_L-j/(\omega C)}$$
        中域では分母の虚部を無視できる。周波数が下がって虚部の大きさが実部に等しくなると、分母の大きさは $\sqrt{2}$ 倍になる。
        $$\frac{1}{\omega C}=R_C+R_L$$
        $$f=\frac{\omega}{2\pi}=\frac{1}{2\pi C(R_C+R_L)}$$
        過渡現象の時定数と同じく、コンデンサの端子から見た抵抗で決まる。
    wrong:
      - text: $\frac{1}{2\pi CR_L}$
        why: 電流源を短絡して $R_C$ を消している。コンデンサから見た抵抗を求めるとき、電流源は開放する。
      - text: $\frac{R_C+R_L}{2\pi CR_CR_L}$
        why: 中域の増幅度に使う並列抵抗を流用している。コンデンサの端子から見ると、$R_C$ と $R_L$ は直列である。
      - text: $\frac{1}{2\pi CR_C}$
        why: 増幅回路の出力抵抗 $R_C$ だけで求めている。コンデンサの電流は $R_L$ も通る。
      - text: $\frac{1}{CR_L}$
        why: 負荷だけで求めた時定数の逆数である。$R_C$ が抜けているうえ、角周波数を $2\pi$ で割って周波数に直していない。
terms:
  - id: bypass-capacitor
    core: true
    sentence: エミッタ接地増幅回路で、直流の安定化作用を残したまま信号の利得の低下を防ぐため、エミッタ抵抗と並列に入れる素子を [[1]] という。
    answer: バイパスコンデンサ
    aliases: [パスコン, 側路コンデンサ, バイパスキャパシタ]
    distractors: [結合コンデンサ, スピードアップコンデンサ, 位相補償コンデンサ, 中和コンデンサ]
  - id: coupling-capacitor
    sentence: 増幅回路の段と段の間に直列に入れ、互いのバイアスを乱さずに信号分だけを伝える素子を [[1]] という。
    answer: 結合コンデンサ
    aliases: [カップリングコンデンサ, 直流阻止コンデンサ]
    distractors: [バイパスコンデンサ, スピードアップコンデンサ, 平滑コンデンサ, 位相補償コンデンサ]
    note: 周波数が低いとリアクタンスが増し、利得を下げる。
  - id: reverse-voltage-ratio
    sentence: エミッタ接地のhパラメータのうち、ベース電流を一定にしたときの $\Delta V_{BE}/\Delta V_{CE}$ を [[1]] という。
    answer: 電圧帰還率
    aliases: [hre]
    distractors: [電圧増幅度, 出力アドミタンス, ループ利得, 同相信号除去比]
  - id: output-admittance
    sentence: エミッタ接地のhパラメータのうち、ベース電流を一定にしたときの $\Delta I_C/\Delta V_{CE}$ を [[1]] という。
    answer: 出力アドミタンス
    aliases: [hoe, 出力コンダクタンス]
    distractors: [相互コンダクタンス, 入力アドミタンス, 電圧帰還率, 電流増幅率]
  - id: early-effect
    sentence: バイポーラトランジスタで、コレクタの逆電圧を増すとベースの実効的な幅が狭まり、コレクタ電流が少し増える現象を [[1]] という。
    answer: アーリー効果
    aliases: [アーリ効果, ベース幅変調効果]
    distractors: [ミラー効果, チャネル長変調効果, ショットキー効果, トンネル効果]
  - id: transition-frequency
    sentence: トランジスタのエミッタ接地の小信号電流増幅率は高周波で低下する。その大きさが 1 になる周波数を [[1]] という。
    answer: トランジション周波数
    aliases: [fT, 遷移周波数]
    distractors: [ベータ遮断周波数, 高域遮断周波数, 最大発振周波数, 自己共振周波数]
    note: 電流増幅率が低周波での値より 3 dB 下がる周波数は、ベータ遮断周波数という。
figures:
  simplified-equivalent:
    alt: エミッタ接地の簡易等価回路。入力側は抵抗hie、出力側は下向きの電流源hfe・ibと抵抗Rの並列で、エミッタが共通の線になる。
    draw:
      - { line: [25, 30, 90, 30] }
      - { resistor: [90, 30, 90, 120], label: '$h_{ie}$', side: left }
      - { current-source: [170, 30, 170, 120], label: '$h_{fe}i_b$', side: left }
      - { line: [170, 30, 280, 30] }
      - { resistor: [230, 30, 230, 120], label: '$R$', side: left }
      - { line: [25, 120, 280, 120] }
      - { terminal: [25, 30], label: B, side: top }
      - { terminal: [25, 120], label: E, side: bottom }
      - { terminal: [280, 30], label: C, side: top }
      - { terminal: [280, 120], label: E, side: bottom }
      - { dot: [90, 120] }
      - { dot: [170, 120] }
      - { dot: [230, 120] }
      - { dot: [230, 30] }
      - { arrow: [48, 20, 80, 20], label: '$i_b$', side: top, color: accent }
      - { arrow: [25, 110, 25, 40], label: '$v_i$', side: left, color: accent }
      - { arrow: [280, 110, 280, 40], label: '$v_o$', side: right, color: accent }
  emitter-resistor:
    alt: 入力端子から抵抗hieを通る電流ibと、コレクタ側の電流源hfe・ibがエミッタで合流し、抵抗REを通って接地へ流れる等価回路。コレクタと接地の間に抵抗RCがあり、その電圧がvoである。
    draw:
      - { line: [25, 30, 85, 30] }
      - { resistor: [85, 30, 85, 100], label: '$h_{ie}$', side: left }
      - { current-source: [165, 30, 165, 100], label: '$h_{fe}i_b$', side: left }
      - { line: [85, 100, 165, 100] }
      - { resistor: [125, 100, 125, 165], label: '$R_E$', side: right }
      - { line: [165, 30, 280, 30] }
      - { resistor: [230, 30, 230, 165], label: '$R_C$', side: left }
      - { line: [25, 165, 280, 165] }
      - { terminal: [25, 30] }
      - { terminal: [25, 165] }
      - { terminal: [280, 30] }
      - { terminal: [280, 165] }
      - { dot: [125, 100] }
      - { dot: [125, 165] }
      - { dot: [230, 30] }
      - { dot: [230, 165] }
      - { ground: [125, 165] }
      - { arrow: [42, 20, 74, 20], label: '$i_b$', side: top, color: accent }
      - { arrow: [25, 155, 25, 40], label: '$v_i$', side: left, color: accent }
      - { arrow: [280, 155, 280, 40], label: '$v_o$', side: right, color: accent }
  fixed-bias-amplifier:
    alt: 信号源vsから抵抗Rsと結合コンデンサを通してベースに入力するエミッタ接地増幅回路。ベースは抵抗RB、コレクタは抵抗RCで電源につながり、コレクタから結合コンデンサを通して負荷RLに出力する。
    draw:
      - { ac-source: [30, 180, 30, 110], label: '$v_s$', side: right }
      - { resistor: [30, 110, 85, 110], label: '$R_s$', side: top }
      - { capacitor: [85, 110, 130, 110] }
      - { line: [130, 110, 155, 110] }
      - { resistor: [130, 15, 130, 110], label: '$R_B$', side: left }
      - { npn: [175, 110] }
      - { resistor: [185, 15, 185, 80], label: '$R_C$', side: right }
      - { line: [185, 80, 185, 90] }
      - { line: [185, 130, 185, 180] }
      - { capacitor: [185, 80, 270, 80] }
      - { resistor: [270, 80, 270, 180], label: '$R_L$', side: left }
      - { line: [30, 180, 270, 180] }
      - { line: [130, 15, 250, 15] }
      - { terminal: [250, 15], label: '$+V_{CC}$', side: right }
      - { dot: [130, 110] }
      - { dot: [185, 15] }
      - { dot: [185, 80] }
      - { dot: [185, 180] }
      - { ground: [185, 180] }
      - { arrow: [292, 165, 292, 95], label: '$v_o$', side: right, color: accent }
  output-coupling:
    alt: 電流源hfe・ibに抵抗RCが並列につながり、そこからコンデンサCを通して負荷RLがつながる回路。RLの電圧がvoである。
    draw:
      - { current-source: [60, 25, 60, 115], label: '$h_{fe}i_b$', side: left }
      - { line: [60, 25, 125, 25] }
      - { resistor: [125, 25, 125, 115], label: '$R_C$', side: right }
      - { capacitor: [125, 25, 235, 25], label: '$C$', side: top }
      - { resistor: [235, 25, 235, 115], label: '$R_L$', side: left }
      - { line: [60, 115, 235, 115] }
      - { dot: [125, 25] }
      - { dot: [125, 115] }
      - { arrow: [258, 102, 258, 38], label: '$v_o$', side: right, color: accent }
  coupled-amplifier:
    alt: 電流帰還バイアスのエミッタ接地増幅回路。入力とベースの間に結合コンデンサC1、コレクタと負荷RLの間に結合コンデンサC2があり、エミッタ抵抗REにバイパスコンデンサCEが並列につながる。
    draw:
      - { npn: [140, 105] }
      - { capacitor: [20, 105, 80, 105], label: '$C_1$', side: bottom, color: accent }
      - { line: [80, 105, 120, 105] }
      - { resistor: [80, 15, 80, 105], label: '$R_1$', side: left }
      - { resistor: [80, 105, 80, 200], label: '$R_2$', side: left }
      - { resistor: [150, 15, 150, 78], label: '$R_C$', side: left }
      - { line: [150, 78, 150, 85] }
      - { line: [150, 125, 150, 138, 195, 138] }
      - { resistor: [150, 138, 150, 200], label: '$R_E$', side: left }
      - { capacitor: [195, 138, 195, 200], label: '$C_E$', side: right, color: accent }
      - { capacitor: [150, 78, 260, 78], label: '$C_2$', side: top, color: accent }
      - { resistor: [260, 78, 260, 200], label: '$R_L$', side: right }
      - { line: [80, 15, 240, 15] }
      - { line: [20, 200, 260, 200] }
      - { terminal: [240, 15], label: '$+V_{CC}$', side: right }
      - { terminal: [20, 105], label: 入力, side: top }
      - { terminal: [20, 200] }
      - { dot: [80, 105] }
      - { dot: [80, 200] }
      - { dot: [150, 15] }
      - { dot: [150, 78] }
      - { dot: [150, 138] }
      - { dot: [150, 200] }
      - { dot: [195, 200] }
      - { ground: [150, 200] }
