title: 誤差の伝搬と単位・標準
basics: [th-meter-types, th-calculus]
overview: |
  ## 誤差とその種類
  **測定値**を $M$、**真の値**（真値）を $T$ とするとき、$M-T$ を**誤差**、$(M-T)/T$ を**誤差率**（相対誤差）という。逆に、真の値を得るために測定値に加える $T-M$ を**補正**、$(T-M)/M$ を**補正率**という。
  ![繰り返した測定値の分布](distribution)
  目盛のずれや計器の内部抵抗のように、決まった原因で一定の偏りを生む誤差が**系統誤差**である。原因が分かれば補正できるが、平均しても消えない。雑音などで測るたびに不規則にばらつく誤差が**偶然誤差**で、平均をとると小さくなる。読み違いや記録の誤りは**まちがい**（過失誤差）として区別する。
  偏りの小ささを**正確さ**（真度）、ばらつきの小ささを**精密さ**という。**感度**は測定量の変化に対する指示の変化の割合、**分解能**は識別できる最小の変化であり、どちらも正確さとは別の性質である。
  ## 誤差の伝搬
  量をそのまま測る**直接測定**に対し、ほかの量の測定値から計算で求めることを**間接測定**という。$a$、$b$ を測って $y=a^pb^q$ を求めるとする。対数をとると $\ln y=p\ln a+q\ln b$ であり、$\ln x$ の微小な変化は $\Delta x/x$ だから、誤差 $\Delta a$、$\Delta b$ は次のように伝わる。
  $$\frac{\Delta y}{y}\fallingdotseq p\frac{\Delta a}{a}+q\frac{\Delta b}{b}$$
  誤差の符号が不明なら、各項の絶対値の和が誤差率の限度である。和や差 $a\pm b$ では、誤差率ではなく誤差そのものが加わる。そのため、近い値どうしの差をとると誤差率が大きくなる。
  ## 不確かさ
  真の値は実際には分からないので、測定結果の疑わしさを**不確かさ**で表す。平均からのずれの2乗を平均して平方根をとったものが**標準偏差**で、標準偏差で表した不確かさを**標準不確かさ**という。
  - **タイプA評価**：繰返し測定の統計による。標準偏差 $s$ の測定を $n$ 回平均すれば $s/\sqrt{n}$ である。
  - **タイプB評価**：仕様書など統計以外の情報による。$\pm d$ の範囲に一様に分布する要因なら $d/\sqrt{3}$ である。
  独立な要因を2乗和の平方根でまとめたものが**合成標準不確かさ**、これに**包含係数**を掛けたものが**拡張不確かさ**である。正規分布なら、包含係数 2 の区間に約 95% が含まれる。
  ## 単位と標準
  **国際単位系**（SI）の電気の単位は、法則をたどって**基本単位** kg、m、s、A からつくる**組立単位**である。力は $\mathrm{N}=\mathrm{kg\cdot m/s^2}$、エネルギーは $\mathrm{J}=\mathrm{N\cdot m}$、電力は $\mathrm{W}=\mathrm{J/s}$ で、ここから $\mathrm{V}=\mathrm{W/A}$、$\Omega=\mathrm{V/A}$、$\mathrm{F}=\mathrm{A\cdot s/V}$、$\mathrm{Wb}=\mathrm{V\cdot s}$、$\mathrm{H}=\mathrm{Wb/A}$、$\mathrm{T}=\mathrm{Wb/m^2}$ と続く。アンペアは、2019年から**電気素量** $e$ の値を定めることで定義されている。
  電圧と抵抗の標準には、$e$ と**プランク定数** $h$ で値が決まる現象を使う。薄い絶縁層を挟んだ二つの超電導体に周波数 $f$ のマイクロ波を当てると、$hf/(2e)$ の整数倍の電圧が現れる。この**ジョセフソン効果**を使うのが**ジョセフソン電圧標準**である。極低温・強磁界中の二次元電子系では、ホール抵抗（ホール電圧と電流の比）が $h/e^2$ の整数分の1になる。この**量子ホール効果**で得られる**量子化ホール抵抗**が抵抗の標準である。日常の標準器には、ツェナーダイオードを使った標準電圧発生器や**標準抵抗器**を用いる。
  ## 校正
  計器の指示と、標準が示す値との関係を求める作業を**校正**という。校正で付けた値が**校正値**であり、校正値自身のずれ（**校正誤差**）は、その計器で測るすべての値に系統誤差として入る。校正の切れ目のない連鎖によって測定結果を国家標準に結び付けられることを、**トレーサビリティ**という。
formulas:
  - name: 誤差率と補正率
    tex: |
      \varepsilon=\frac{M-T}{T}
      \alpha=\frac{T-M}{M}
    note: $M$ は測定値、$T$ は真の値。誤差率 $\varepsilon$ は真の値で、補正率 $\alpha$ は測定値で割る。
  - name: 積と商の誤差の伝搬
    tex: \frac{\Delta y}{y}\fallingdotseq p\frac{\Delta a}{a}+q\frac{\Delta b}{b}
    note: $y=a^pb^q$ で、誤差 $\Delta a$、$\Delta b$ が小さいとき。限度を求めるには各項の絶対値を加える。
  - name: 拡張不確かさ
    tex: U=k\sqrt{u_1^2+u_2^2}
    note: $u_1$、$u_2$ は互いに独立な要因による標準不確かさ、$k$ は包含係数。
pitfalls:
  - 誤差の限度を求めるときは、分母の量の誤差率も加える。引いてよいのは、誤差の符号が分かっている場合である。
  - 測定回数を増やして小さくできるのは偶然誤差である。目盛のずれのような系統誤差は、何回平均しても残る。
example:
  problem: 真の値が 50.0 V の電圧を測って 50.8 V を得た。誤差率と補正を求める。また、この測定値と正確な抵抗値から $P=V^2/R$ で計算した電力の誤差率を求める。
  solution: |
    誤差は +0.8 V なので、補正は符号を逆にした −0.8 V である。誤差率は真の値で割る。
    $$\frac{50.8-50.0}{50.0}\times100=1.6\ \%$$
    電力は電圧の2乗に比例するので、誤差率は約2倍になる。
    $$\frac{\Delta P}{P}\fallingdotseq2\times1.6=3.2\ \%$$
  given: { T: 50.0, M: 50.8 }
  results:
    - (M - T)/T*100
    - (M^2 - T^2)/T^2*100
mnemonic:
  phrase: ジョセフの圧に、ホールで抵抗
  meaning: 「ジョセフ」ソン効果は電「圧」の標準、量子「ホール」効果は「抵抗」の標準に使われる。
questions:
  - id: resistivity-error-limit
    form: numeric
    difficulty: 2
    tags: [指示計器と誤差]
    needsPaper: false
    stem: 断面が円形の導線の抵抗、直径、長さを測って抵抗率を求める。誤差率は、抵抗が ±0.5% 以内、直径が ±0.8% 以内、長さが ±0.3% 以内である。誤差が最も不利に重なったとき、抵抗率の誤差率の絶対値に最も近いものはどれか。
    given: { resistanceError: 0.5, diameterError: 0.8, lengthError: 0.3 }
    position: 4
    answer:
      text: 2.4%
      value: ((1 + resistanceError/100)*(1 + diameterError/100)^2/(1 - lengthError/100) - 1)*100
      why: |
        抵抗を $R$、直径を $d$、長さを $l$ とすると、抵抗率は $\rho=\pi d^2R/(4l)$ である。対数をとると積と商が和と差になる。
        $$\ln\rho=\ln\frac{\pi}{4}+\ln R+2\ln d-\ln l$$
        $\ln x$ の微小な変化は $\Delta x/x$ なので
        $$\frac{\Delta\rho}{\rho}\fallingdotseq\frac{\Delta R}{R}+2\frac{\Delta d}{d}-\frac{\Delta l}{l}$$
        最も不利なのは、$R$ と $d$ を大きめに、$l$ を小さめに測った場合である。
        $$0.5+2\times0.8+0.3=2.4\ \%$$
        2乗で効く直径を、最も精密に測るべきだと分かる。
    wrong:
      - text: 1.0%
        value: resistanceError + diameterError - lengthError
        why: 直径の誤差率を2倍せず、長さの誤差率を引いている。直径は2乗で効き、長さの誤差は負にもなる。
      - text: 1.6%
        value: resistanceError + diameterError + lengthError
        why: 三つの誤差率をそのまま足している。断面積は直径の2乗に比例するので、直径の誤差率は2倍で効く。
      - text: 1.8%
        value: resistanceError + 2*diameterError - lengthError
        why: 長さが分母にあるので誤差率を引いている。長さを短めに測れば、抵抗率はさらに大きくなる。
      - text: 3.2%
        value: 2*(resistanceError + diameterError + lengthError)
        why: 指数の2を三つの誤差率の合計に掛けている。2倍するのは直径の項である。
  - id: expanded-uncertainty
    form: numeric
    difficulty: 3
    tags: [指示計器と誤差]
    needsPaper: true
    stem: ある直流電圧を独立に 9 回測り、その平均を測定結果とする。個々の測定値の標準偏差は 12 mV であった。これとは独立に、電圧計には全測定に共通の未知の偏りがあり、その値は ±9 mV の範囲に一様に分布するとみなせる。包含係数を 2 とした拡張不確かさに最も近いものはどれか。
    given: { n: 9, s: 12, d: 9, k: 2 }
    steps: |
      weightedSquare(x) = x^2/(2*d)
      u_A = s/sqrt(n)
      u_B = sqrt(integrate(weightedSquare, -d, d))
    position: 2
    answer:
      text: 13.1 mV
      value: k*sqrt(u_A^2 + u_B^2)
      why: |
        各要因を標準偏差に直してから合成する。平均値のばらつきは、回数の平方根に反比例する。
        $$u_A=\frac{12}{\sqrt{9}}=4\ \mathrm{mV}$$
        $\pm d$ の一様分布では、2乗の平均が次のようになる。
        $$u_B^2=\frac{1}{2d}\int_{-d}^{d}x^2\,dx=\frac{d^2}{3}$$
        $d$ は 9 mV なので $u_B^2=27$ である。独立な要因は2乗和の平方根で合成し、包含係数を掛ける。
        $$U=2\sqrt{4^2+27}\fallingdotseq13.1\ \mathrm{mV}$$
        計器の偏りは毎回同じなので、$u_B$ は回数を増やしても減らない。
    wrong:
      - text: 6.6 mV
        value: sqrt(u_A^2 + u_B^2)
        why: 合成標準不確かさの値である。拡張不確かさは、これに包含係数を掛けて求める。
      - text: 18.4 mV
        value: k*(u_A + u_B)
        why: 二つの標準不確かさ 4 mV と 5.2 mV を単純に足して2倍している。独立な要因は2乗和で合成する。
      - text: 19.7 mV
        value: k*sqrt(u_A^2 + d^2)
        why: 偏りの限界 9 mV をそのまま標準不確かさにしている。一様分布の標準偏差は、限界の $1/\sqrt{3}$ 倍である。
      - text: 26.2 mV
        value: k*sqrt(s^2 + u_B^2)
        why: 1回の測定の標準偏差 12 mV を使っている。結果は9回の平均なので、ばらつきは3分の1になる。
  - id: derived-units
    form: concept
    difficulty: 2
    tags: [指示計器と誤差]
    needsPaper: true
    stem: 電気と磁気のSI組立単位を基本単位で表した記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: ヘンリーは $\mathrm{kg\cdot m^2\cdot s^{-2}\cdot A^{-1}}$ である。
      why: |
        Aの指数が誤りで、正しくは $-2$ である。
        単位は、その量を含む式から組み立てる。エネルギーは力と距離の積なので、ジュールは次のように表される。
        $$\mathrm{J}=\mathrm{N\cdot m}=\mathrm{kg\cdot m^2\cdot s^{-2}}$$
        コイルのエネルギーは $LI^2/2$ だから、ヘンリーはジュールをアンペアの2乗で割ったものである。
        $$\mathrm{H}=\mathrm{kg\cdot m^2\cdot s^{-2}\cdot A^{-2}}$$
        Aの指数が $-1$ のものは、磁束の単位ウェーバである。鎖交磁束が $LI$ であることから、$\mathrm{H}=\mathrm{Wb/A}$ と確かめられる。
    wrong:
      - text: ボルトは $\mathrm{kg\cdot m^2\cdot s^{-3}\cdot A^{-1}}$ である。
        why: この記述は正しい。$P=VI$ から、ワット $\mathrm{kg\cdot m^2\cdot s^{-3}}$ をアンペアで割ればよい。
      - text: ファラドは $\mathrm{kg^{-1}\cdot m^{-2}\cdot s^4\cdot A^2}$ である。
        why: この記述は正しい。$Q=CV$ から、電荷の単位 $\mathrm{A\cdot s}$ をボルトで割ればよい。
      - text: テスラは $\mathrm{kg\cdot s^{-2}\cdot A^{-1}}$ である。
        why: この記述は正しい。$F=BIl$ から $\mathrm{T}=\mathrm{N/(A\cdot m)}$ である。ニュートンに含まれるmが約分される。
      - text: オームは $\mathrm{kg\cdot m^2\cdot s^{-3}\cdot A^{-2}}$ である。
        why: この記述は正しい。$P=RI^2$ から、ワットをアンペアの2乗で割ればよい。
  - id: quantum-standards
    form: blanks
    difficulty: 2
    tags: [指示計器と誤差]
    needsPaper: false
    stem: |
      直流電圧の標準には (ア) 効果が用いられる。二つの超電導体で薄い絶縁層を挟んだ素子にマイクロ波を照射すると電圧が階段状の値をとり、その1段の電圧はマイクロ波の (イ) に比例する。抵抗の標準には、極低温・強磁界中の二次元電子系のホール抵抗が (ウ) の整数分の1になる現象が用いられる。
      空欄に当てはまる組合せはどれか。$h$ はプランク定数、$e$ は電気素量である。
    position: 1
    answer:
      text: (ア) ジョセフソン　(イ) 周波数　(ウ) $\frac{h}{e^2}$
      why: |
        ジョセフソン素子に周波数 $f$ のマイクロ波を当てると、$hf/(2e)$ の整数倍の電圧が現れる。分母の $2e$ は、超電導の電流を運ぶ電子対の電荷の大きさである。周波数は極めて正確に決められるので、素子の材料や寸法によらない電圧の標準になる。
        量子ホール効果では、ホール抵抗が $h/e^2$（約 25.8 kΩ）の整数分の1になる。抵抗になることは単位で確かめられる。
        $$\frac{\mathrm{J\cdot s}}{\mathrm{C^2}}=\frac{\mathrm{J/C}}{\mathrm{C/s}}=\frac{\mathrm{V}}{\mathrm{A}}$$
    wrong:
      - text: (ア) ジョセフソン　(イ) 振幅　(ウ) $\frac{h}{2e}$
        why: 振幅で変わるのは各段が現れる電流の範囲で、段の電圧ではない。$h/(2e)$ は磁束量子で、単位はウェーバである。
      - text: (ア) マイスナー　(イ) 周波数　(ウ) $\frac{h}{2e}$
        why: マイスナー効果は超電導体が内部から磁束を排除する現象である。$h/(2e)$ は1段の電圧と周波数の比で、抵抗ではない。
      - text: (ア) ゼーベック　(イ) 振幅　(ウ) $\frac{h}{e^2}$
        why: ゼーベック効果は温度差で起電力が生じる現象で、熱電対に使われる。また、1段の電圧は振幅によらない。
      - text: (ア) ジョセフソン　(イ) 振幅　(ウ) $\frac{e^2}{h}$
        why: 1段の電圧は光子1個のエネルギーで決まり、振幅にはよらない。$e^2/h$ の単位はジーメンスで、抵抗の逆数である。
terms:
  - id: systematic-error
    core: true
    sentence: 計器の目盛のずれなどの決まった原因で生じ、測定を繰り返して平均しても小さくならない誤差を [[1]] という。
    answer: 系統誤差
    aliases: [系統的誤差]
    distractors: [偶然誤差, 過失誤差, 相対誤差, 量子化誤差]
  - id: random-error
    core: true
    sentence: 突き止められない多数の原因で生じ、測定を繰り返したときに値のばらつきとなって現れる誤差を [[1]] という。
    answer: 偶然誤差
    aliases: [ランダム誤差]
    distractors: [系統誤差, 過失誤差, 波形誤差, 比誤差]
    note: $n$ 回の平均をとると、標準偏差は $1/\sqrt{n}$ 倍になる。
  - id: precision
    sentence: 同じ量を繰り返し測ったとき、測定値のばらつきが小さい程度を、その測定の [[1]] という。
    answer: 精密さ
    aliases: [精密度]
    distractors: [正確さ, 感度, 分解能, 直線性]
    note: 正確さは、測定値の平均と真の値との偏りが小さい程度をいう。
  - id: expanded-uncertainty
    sentence: 測定結果の疑わしさを要因ごとの標準偏差から一つにまとめ、さらに包含係数を掛けた値を [[1]] という。
    answer: 拡張不確かさ
    distractors: [合成標準不確かさ, 標準不確かさ, 偶然誤差, 系統誤差]
  - id: calibration
    core: true
    sentence: 計器の指示を標準器の値と比べて両者の関係を求める作業を [[1]] という。合否の判定や計器の手直しは含まない。
    answer: 校正
    aliases: [較正, キャリブレーション]
    distractors: [検定, 調整, 補償, 整合]
  - id: traceability
    core: true
    sentence: 切れ目のない校正の連鎖を通じて、現場の測定結果を国家標準に結び付けられる性質を [[1]] という。
    answer: トレーサビリティ
    aliases: [計量トレーサビリティ, トレーサビリティー]
    distractors: [アベイラビリティ, リニアリティ, リピータビリティ, コンパチビリティ]
  - id: josephson-effect
    core: true
    sentence: 超電導体の接合にマイクロ波を当てると周波数で決まる階段状の電圧が現れる [[1]] は、直流電圧の標準に使われる。
    answer: ジョセフソン効果
    aliases: [Josephson効果]
    distractors: [量子ホール効果, マイスナー効果, ゼーベック効果, ポッケルス効果]
  - id: quantum-hall-effect
    sentence: 抵抗の標準には、極低温で強い磁界を加えた二次元電子系に現れる [[1]] が使われる。
    answer: 量子ホール効果
    aliases: [QHE]
    distractors: [ジョセフソン効果, マイスナー効果, トムソン効果, ファラデー効果]
    note: 値は $h/e^2$（約 25.8 kΩ）の整数分の1になる。
figures:
  distribution:
    alt: 繰り返した測定値の釣鐘形の分布。分布の中心と真の値の隔たりが系統誤差、中心のまわりの広がりが偶然誤差である。
    draw:
      - plot: [30, 25, 240, 125]
        x: [0, 10]
        y: [0, 1.35]
        xLabel: 測定値
        yLabel: 度数
        xTicks: [[1.8, 真の値], [5.6, 平均]]
        draw:
          - { curve: 'exp(-(x - 5.6)^2/2)', domain: [2.2, 9], fillTo: '0' }
          - { line: [1.8, 0, 1.8, 1.15], dashed: true, weight: thin, color: muted }
          - { line: [5.6, 0, 5.6, 1.15], dashed: true, weight: thin, color: muted }
          - { dimension: [1.8, 1.1, 5.6, 1.1], label: 系統誤差, side: top }
          - { dimension: [4.5, 0.54, 6.7, 0.54] }
          - { note: [7.1, 0.62], text: '偶然誤差の<br>広がり', align: left }
