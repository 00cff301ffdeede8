title: センサとディジタル信号処理
basics: [mc-binary, mc-transfer-function]
prerequisites: [th-opamp, th-ad-conversion]
overview: |
  機械の状態は**センサ**で電気信号に変え、数値にして演算し、再び電圧に戻して使う。
  ![信号処理の流れ](signal-chain)
  ## 位置と角度のセンサ
  **ロータリーエンコーダ**は、円板のスリットを**発光素子**と**受光素子**で読む。**インクリメンタル形**はパルスを数えて移動量を求め、位相が 90° 違うA相とB相で回転方向を知る。両相の立上りと立下りをすべて数えれば、分解能は4倍になる（**4逓倍**）。**アブソリュート形**は角度そのものを出力し、隣どうしが 1 ビットしか違わないグレイ符号で読み誤りを防ぐ。
  ![インクリメンタル形の構造と出力](rotary-encoder)
  **レゾルバ**は交流で励磁され、振幅が回転角の正弦と余弦で変わる二つの電圧を出す。**差動変圧器**は鉄心の直線変位を二つの二次電圧の差で、**ポテンショメータ**は変位を抵抗の分圧比で測る。
  ## 力と運動のセンサ
  **ひずみゲージ**は、ひずみ $\varepsilon$ による抵抗の変化 $\Delta R/R=K\varepsilon$（$K$ は**ゲージ率**）をブリッジで取り出す。これを使う荷重計が**ロードセル**である。**半導体ストレインゲージ**は、応力で抵抗率が変わる**ピエゾ抵抗効果**により感度が高い。力で結晶に電荷が現れる**圧電効果**は、振動や超音波の検出に使う。
  **加速度センサ**はおもりに働く慣性力を測る。**ジャイロスコープ**は角速度のセンサで、振動式は振動子に働く**コリオリ力**を測る。どちらも微細加工の**MEMS**（Micro Electro Mechanical Systems）で小形になった。
  ## 光、温度、磁気のセンサ
  **光センサ**のうち、硫化カドミウムの**CdSセル**は、光で抵抗が下がる**光導電効果**を使い、応答が遅い。**フォトダイオード**や**光電池**は、pn接合に電圧が生じる**光起電力効果**（光起電効果）を使う。**フォトトランジスタ**は光電流を内部で増幅する。発光素子と組にしたものに、物体の有無を知る**光電スイッチ**や、信号を絶縁して伝える**フォトカプラ**がある。
  温度には、ゼーベック効果の**熱電対**、白金の測温抵抗体、抵抗が大きく変わる半導体の**サーミスタ**を使う。**焦電形赤外線センサ**は、温度変化で強誘電体の分極が変わる**焦電効果**により、人の動きを捉える。
  **半導体磁気センサ**には、磁束密度に比例する電圧を出す**ホール素子**と、抵抗が変わる**磁気抵抗素子**がある。
  ## A-D変換
  **A-D変換**（A/D変換）では、時間を区切る**標本化**、値を丸める**量子化**、2進数にする**符号化**を行い、変換中の入力は**サンプルホールド回路**で保つ。方式には、上位ビットから順に決める**逐次比較形**、高速の並列比較形、高精度の二重積分形がある。
  標本化周波数 $f_s$ が信号の最高周波数の2倍を超えていれば、元の波形を復元できる（**標本化定理**）。**ナイキスト周波数** $f_s/2$ を超える成分は、最も近い $f_s$ の整数倍との差の周波数に化ける（**エイリアシング**）。$n$ ビットの量子化の刻みは入力範囲の $1/2^n$ で、1 ビット増すと丸めによる**量子化雑音**の電力は4分の1になる。
  ## D-A変換
  **D-A変換回路**の**重み抵抗形**は、2倍ずつ違う抵抗の電流を演算増幅器で足すので、多ビットでは抵抗値の幅が広がり精度を保ちにくい。**R-2Rラダー形**（はしご形）は2種類の抵抗で済む。
  ![3ビットのR-2Rラダー形](ladder-converter)
  図の左端の二つの $2R$ は、テブナンの定理により、半分の電圧と抵抗 $R$ に置き換わる。直列の $R$ を足すと再び $2R$ になるので、電圧は節点ごとに半分になる。各ビット $b$（0か1）の端子に基準電圧 $V_r$ の $b$ 倍を加えると
  $$V_o=V_r\left(\frac{b_2}{2}+\frac{b_1}{4}+\frac{b_0}{8}\right)$$
  となる。負荷で電圧が下がらないよう、利得1の**ボルテージホロワ回路**で受ける。
  入力を増していくとき出力が逆戻りしない性質を**単調性**という。各ビットの切換時刻のずれで出るひげ状の電圧が**グリッチ**で、落ち着いた値をサンプルホールドして除く。階段状の出力は**ローパスフィルタ回路**で滑らかにする。
  ## ディジタルフィルタ
  標本値の列 $x[n]$ の演算は、1標本の遅れを $z^{-1}$ の掛け算で表す**z変換**で扱う。例えば $y[n]=x[n]+ay[n-1]$ は $Y=X+az^{-1}Y$ となり、伝達関数は $H=1/(1-az^{-1})$ である。周波数 $f$ の正弦波は1標本で位相が $2\pi f/f_s$ 進むので、利得は $z=e^{j2\pi f/f_s}$ を入れた $H$ の絶対値になる。
  - **FIRフィルタ**（Finite Impulse Response）：入力の現在と過去の値だけを使い、発散しない。移動平均はその例である。
  - **IIRフィルタ**（Infinite Impulse Response）：過去の出力も帰還する。$H$ の分母を零にする $z$（**極**）の絶対値がすべて1未満なら安定である。
formulas:
  - name: ひずみゲージの抵抗変化
    tex: \frac{\Delta R}{R}=K\varepsilon
    note: $K$ はゲージ率、$\varepsilon$ はひずみ。4辺が等しく電源電圧が $E$ のブリッジの1辺に入れると、出力はほぼ $EK\varepsilon/4$ になる。
  - name: R-2Rラダー形D-A変換器の出力
    tex: V_o=\frac{D}{2^n}V_r
    note: $n$ はビット数、$D$ は入力の2進数の値、$V_r$ は基準電圧。最大の出力は $V_r$ より1刻みだけ小さい。
pitfalls:
  - 折り返した成分は本物の信号と区別できず、後からディジタルフィルタでは分離できない。折返しを防ぐ低域フィルタは標本化の前に置く。
  - 直流の利得は、ラプラス変換なら $s=0$ だが、z変換では $z=1$ を代入して求める。
example:
  problem: 600 Hz で標本化した信号に、FIRフィルタ $y[n]=x[n]+x[n-2]$ をかける。50 Hz の基本波と 150 Hz の第3調波に対する利得を求める。
  solution: |
    伝達関数は $H(z)=1+z^{-2}$ で、入力に2標本前の値を足す。
    50 Hz では1標本が 30° に当たるので、60° ずれた同じ大きさのフェーザの和になる。
    $$2\cos30^\circ\fallingdotseq1.73$$
    150 Hz では2標本が 180° に当たり、打ち消し合って利得は 0 となる。足し算1回で第3調波を除去できる。
  given: { f_s: 600, f_1: 50, f_3: 150 }
  results:
    - abs(1 + exp(-j*4*pi*f_1/f_s))
    - abs(1 + exp(-j*4*pi*f_3/f_s))
questions:
  - id: reconstructed-frequency
    form: numeric
    difficulty: 2
    tags: [メカトロニクス]
    needsPaper: false
    stem: 振動センサが出す 1450 Hz の正弦波を、フィルタを通さずに 800 Hz で標本化した。この標本値から、標本化周波数の半分までを通す理想的な低域フィルタで波形を再生したとき、現れる正弦波の周波数はどれか。
    given: { f: 1450, f_s: 800 }
    position: 1
    answer:
      text: 150 Hz
      value: abs(arg(exp(j*2*pi*f/f_s)))*f_s/(2*pi)
      why: |
        標本と標本の間に位相が何回転したかは、標本値からは分からない。そのため、周波数が標本化周波数の整数倍だけ違う正弦波は同じ標本値になる。再生されるのは、そのうち周波数の絶対値が 400 Hz 以下のものである。
        $$1450-2\times800=-150\ \mathrm{Hz}$$
        負号は位相の回る向きが逆に見えることを表すだけで、波形は 150 Hz の正弦波になる。これがエイリアシングで、正しく測るには 2900 Hz を超える周波数で標本化しなければならない。
    wrong:
      - text: 250 Hz
        value: mod(f, f_s/2)
        why: 1450 Hz を 400 Hz で割った余りである。同じ標本値になるのは 400 Hz ごとではなく、800 Hz ごとである。
      - text: 400 Hz
        value: f_s/2
        why: 再生できる上限のナイキスト周波数である。これを超えた成分は上限に張り付くのではなく、折り返す。
      - text: 650 Hz
        value: f - f_s
        why: 標本化周波数を1回引いたところで止めている。650 Hz は 400 Hz を超えるので、フィルタを通らない。
      - text: 1050 Hz
        value: f - f_s/2
        why: ナイキスト周波数を超えた分を求めただけである。再生される周波数は 0〜400 Hz の範囲に入る。
  - id: strain-resolution
    form: numeric
    difficulty: 3
    tags: [メカトロニクス]
    needsPaper: true
    figure: strain-bridge
    stem: ゲージ率 2.1 のひずみゲージを板の表と裏に貼り、図のブリッジを組んで $E=3\ \mathrm{V}$ を加える。板が曲がると表に $+\varepsilon$、裏に $-\varepsilon$ のひずみが生じ、抵抗は $R\pm\Delta R$ になる。出力電圧 $e$ を 500 倍に増幅し、入力範囲が −5 V から +5 V までの 12 ビットA-D変換器で読む。変換値の1刻みに相当する $\varepsilon$ に最も近いものはどれか。増幅器に流れ込む電流は無視する。
    given: { K: 2.1, E: 3, gain: 500, V: 5, n: 12 }
    steps: |
      inputStep = 2*V/(2^n*gain)
      bridgeOutput(strain) = E*(1 + K*strain)/((1 + K*strain) + (1 - K*strain)) - E/2
      sensitivity = differentiate(bridgeOutput, 0)
    position: 3
    answer:
      text: $1.55\times10^{-6}$
      value: inputStep/sensitivity
      why: |
        ゲージ側の直列抵抗は $2R$ のまま変わらない。二つの中点の電位差をとり、$\Delta R/R=2.1\varepsilon$ を入れる。
        $$e=\frac{R+\Delta R}{2R}E-\frac{E}{2}=\frac{E}{2}\cdot\frac{\Delta R}{R}$$
        $$e=1.5\times2.1\varepsilon=3.15\varepsilon$$
        A-D変換器は幅 10 V を $2^{12}=4096$ 段に分ける。その1刻みを増幅前の電圧に戻すと
        $$e=\frac{10}{4096\times500}\fallingdotseq4.88\times10^{-6}\ \mathrm{V}$$
        であり、3.15 で割って $\varepsilon\fallingdotseq1.55\times10^{-6}$ を得る。2枚を隣り合う辺に入れると感度が1枚の2倍になり、温度による抵抗の変化も打ち消される。
    wrong:
      - text: $3.88\times10^{-7}$
        value: (inputStep/2)/(E*K)
        why: 入力範囲の幅を 5 V とし、さらにブリッジの出力を、4辺ともゲージの場合の $E\Delta R/R$ としている。
      - text: $7.75\times10^{-7}$
        value: (inputStep/2)/sensitivity
        why: 5 V を 4096 段に分けている。入力範囲は正負にわたるので、その幅は 10 V である。
      - text: $3.10\times10^{-6}$
        value: inputStep/(E*K/4)
        why: ゲージが1枚の場合の式 $e=E\Delta R/(4R)$ を使っている。裏のゲージの変化も出力に加わる。
      - text: $7.75\times10^{-4}$
        value: inputStep*gain/sensitivity
        why: 変換器の1刻み 2.44 mV を、そのままブリッジの出力としている。増幅度で割って入力側に戻す。
  - id: filter-response
    form: blanks
    difficulty: 3
    tags: [メカトロニクス, 伝達関数と応答]
    needsPaper: true
    figure: digital-filter
    stem: |
      ディジタルフィルタのブロック線図を図に示す。$z^{-1}$ は1標本分の遅延である。このフィルタの伝達関数は (ア) である。入力 $x[n]$ として 1、−1、1、−1、… と符号が交互に変わる列を加え続けると、十分に時間が経った後の出力の振幅は (イ) になる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $\frac{1}{1-0.6z^{-1}}$　(イ) 0.625
      why: |
        図は、1標本前の出力を 0.6 倍して入力に足している。
        $$y[n]=x[n]+0.6y[n-1]$$
        z変換すると $Y=X+0.6z^{-1}Y$ なので、$Y$ をまとめて
        $$\frac{Y}{X}=\frac{1}{1-0.6z^{-1}}$$
        を得る。極 $z=0.6$ は単位円の内側にあり、過渡分は消える。定常状態では出力も符号が交互に変わるから、$x[n]=1$ のときの出力を $a$ とすると、一つ前は $-a$ である。
        $$a=1-0.6a$$
        よって $a=0.625$ で、伝達関数に $z=-1$ を入れた値と一致する。直流の利得 2.5 より小さく、低域通過形のIIRフィルタと分かる。
    wrong:
      - text: (ア) $\frac{1}{1-0.6z^{-1}}$　(イ) 2.500
        why: 2.5 は $z=1$ とした直流の利得である。符号が交互に変わる入力では、帰還される値が入力を打ち消す向きになる。
      - text: (ア) $\frac{1}{1+0.6z^{-1}}$　(イ) 2.500
        why: 負帰還の公式をそのまま当てはめ、その式に $z=-1$ を入れている。図の加え合わせ点はどちらも正である。
      - text: (ア) $1+0.6z^{-1}$　(イ) 0.400
        why: 遅らせた入力を足すFIRフィルタとして解いている。図で遅延要素に入るのは出力である。
      - text: (ア) $1+0.6z^{-1}$　(イ) 1.600
        why: 帰還を一巡だけで打ち切ったうえ、直流に当たる $z=1$ を代入している。出力は繰り返し帰還される。
  - id: angle-sensors-and-converters
    form: concept
    difficulty: 2
    tags: [メカトロニクス]
    needsPaper: false
    stem: 回転角のセンサと、A-D変換及びD-A変換について、**誤っている**記述はどれか。
    position: 5
    answer:
      text: 入力範囲を変えずにA-D変換を 1 ビット増やすと、量子化雑音の電力はおよそ半分になる。
      why: |
        半分になるのは量子化の刻み $q$ と、誤差の振幅である。電力は振幅の2乗に比例するので、4分の1になる。
        丸めの誤差が $\pm q/2$ の範囲に一様に分布するとき、その2乗平均は $q^2/12$ である。$q$ を半分にすると、信号と雑音の電力の比は
        $$10\log_{10}4\fallingdotseq6\ \mathrm{dB}$$
        だけ良くなる。「1 ビットにつき約 6 dB」は、必要なビット数を見積もる目安になる。
    wrong:
      - text: インクリメンタル形エンコーダは、位相差 90° の二相パルスで回転方向を判別する。
        why: この記述は正しい。回転の向きが変わると、A相とB相のどちらが先に変化するかが入れ替わる。
      - text: アブソリュート形エンコーダにグレイ符号を使うと、境目での大きな読み誤りを防げる。
        why: この記述は正しい。隣り合う符号は 1 ビットしか違わないので、境目で読んでも両隣のどちらかの値になる。
      - text: レゾルバは、交流で励磁され、振幅が回転角の正弦と余弦で変わる二つの電圧を出す。
        why: この記述は正しい。二つの振幅の比と符号から角度を求める。鉄心と巻線でできており、高温や振動に強い。
      - text: はしご形のD-A変換器の抵抗網は、ビット数が増えても2種類の抵抗値で構成できる。
        why: この記述は正しい。$R$ と $2R$ のはしご形回路では節点ごとに電流が半分に分かれ、2進数の重みが得られる。
terms:
  - id: incremental-encoder
    core: true
    sentence: ロータリーエンコーダのうち、回転に伴って出るパルスを数え、基準の位置からの移動量を求めるものを [[1]] という。
    answer: インクリメンタル形
    aliases: [インクリメンタルエンコーダ, 増分形]
    distractors: [アブソリュート形, 可変リラクタンス形, ハイブリッド形, 逐次比較形]
    note: 電源を入れ直すと、原点を探す動作が必要になる。
  - id: absolute-encoder
    sentence: ロータリーエンコーダのうち、角度ごとに異なる符号を出力し、電源を入れた直後から位置が分かるものを [[1]] という。
    answer: アブソリュート形
    aliases: [アブソリュートエンコーダ, 絶対値形, アブソ]
    distractors: [インクリメンタル形, 可変リラクタンス形, ハイブリッド形, 並列比較形]
  - id: resolver
    core: true
    sentence: 鉄心と巻線からなり、交流で励磁すると振幅が回転角の正弦と余弦で変わる二つの電圧を出す角度センサを [[1]] という。
    answer: レゾルバ
    aliases: [リゾルバ]
    distractors: [差動変圧器, ポテンショメータ, タコジェネレータ, ジャイロスコープ]
  - id: differential-transformer
    sentence: 可動鉄心の直線変位を、逆向きに直列接続した二つの二次コイルの出力として取り出すセンサを [[1]] という。
    answer: 差動変圧器
    aliases: [差動トランス, LVDT]
    distractors: [レゾルバ, ポテンショメータ, ロードセル, 漏れ変圧器]
  - id: load-cell
    sentence: 金属の弾性体にひずみゲージを貼ってブリッジを組み、力や重さを電圧に変える変換器を [[1]] という。
    answer: ロードセル
    aliases: [荷重変換器]
    distractors: [CdSセル, 差動変圧器, レゾルバ, サーモパイル]
  - id: piezoresistive-effect
    core: true
    sentence: 半導体ストレインゲージの感度が金属のゲージより高いのは、応力で導電率そのものが変わる [[1]] が大きいためである。
    answer: ピエゾ抵抗効果
    aliases: [圧抵抗効果]
    distractors: [圧電効果, 磁気抵抗効果, ゼーベック効果, 焦電効果]
    note: 圧電効果は、力を加えた結晶の表面に電荷が現れる現象である。
  - id: gyroscope
    core: true
    sentence: ロボットの姿勢制御などに使う、振動子に働くコリオリ力から角速度を検出するセンサを [[1]] という。
    answer: ジャイロスコープ
    aliases: [ジャイロ, ジャイロセンサ, 角速度センサ]
    distractors: [加速度センサ, ロータリーエンコーダ, レゾルバ, ロードセル]
  - id: cds-cell
    core: true
    sentence: 街灯の自動点滅器などに使われてきた、接合をもたず、可視光が当たると抵抗が下がる応答の遅い素子を [[1]] という。
    answer: CdSセル
    aliases: [硫化カドミウムセル, 光導電セル, フォトレジスタ]
    distractors: [フォトトランジスタ, シリコンフォトダイオード, 光電池, サーミスタ]
  - id: photovoltaic-effect
    core: true
    sentence: フォトダイオードが光の検出に利用する、pn接合に光を当てると両端に電圧が現れる現象を [[1]] という。
    answer: 光起電力効果
    aliases: [光起電効果]
    distractors: [光導電効果, 光電子放出, 焦電効果, ゼーベック効果]
    note: 光で抵抗が下がる光導電効果を使うのがCdSセルである。
  - id: phototransistor
    sentence: 接合で生じた光電流をベース電流として素子の内部で増幅し、大きな出力を得る受光素子を [[1]] という。
    answer: フォトトランジスタ
    aliases: [ホトトランジスタ]
    distractors: [アバランシェフォトダイオード, CdSセル, 光電子増倍管, 光電池]
  - id: photocoupler
    sentence: 発光素子と受光素子を一つの遮光した容器に封じ、回路の間を絶縁したまま信号を伝える部品を [[1]] という。
    answer: フォトカプラ
    aliases: [ホトカプラ, フォトカプラー, オプトカプラ]
    distractors: [フォトインタラプタ, 光電スイッチ, フォトトランジスタ, CdSセル]
  - id: pyroelectric-effect
    core: true
    sentence: 人の動きを捉える赤外線センサが利用する、温度の変化で強誘電体の表面に電荷が現れる現象を [[1]] という。
    answer: 焦電効果
    aliases: [パイロ効果, 焦電性]
    distractors: [圧電効果, ゼーベック効果, 光起電力効果, ペルチェ効果]
    note: 温度が変化したときだけ出力が出るので、静止した人は検出できない。
  - id: thermistor
    sentence: 金属酸化物などを焼結した半導体で、温度による抵抗の変化が金属よりはるかに大きい温度センサを [[1]] という。
    answer: サーミスタ
    aliases: [サーミスター]
    distractors: [測温抵抗体, 熱電対, バリスタ, サーモパイル]
  - id: hall-element
    core: true
    sentence: 電流を流した半導体の薄片から、磁束密度に比例し、磁極の向きで符号が変わる電圧を取り出すセンサを [[1]] という。
    answer: ホール素子
    aliases: [ホールセンサ, ホールIC]
    distractors: [磁気抵抗素子, 圧電素子, サーチコイル, PTC素子]
  - id: sample-and-hold
    core: true
    sentence: A-D変換器の前に置き、ある時点の入力電圧をコンデンサに蓄えて、変換が終わるまで一定に保つ回路を [[1]] 回路という。
    answer: サンプルホールド
    aliases: [サンプルホールド回路, S/H, 標本化保持]
    distractors: [ボルテージホロワ, ローパスフィルタ, マルチプレクサ, シュミットトリガ]
  - id: aliasing
    sentence: 標本化周波数の半分を超える成分が、標本化の後で実在しない低い周波数の信号として現れる現象を [[1]] という。
    answer: エイリアシング
    aliases: [折返し, 折り返し雑音, エリアシング]
    distractors: [グリッチ, 量子化誤差, チャタリング, オーバサンプリング]
  - id: ladder-converter
    core: true
    sentence: D-A変換回路のうち、ビット数が増えても2種類の抵抗値だけで2進の重みを作れるものを [[1]] という。
    answer: R-2Rラダー形
    aliases: [はしご形, ラダー抵抗形, R-2Rはしご形]
    distractors: [重み抵抗形, 逐次比較形, 二重積分形, 並列比較形]
  - id: glitch
    core: true
    sentence: D-A変換器の入力が変わるとき、各ビットの切換時刻のずれによって出力に一瞬現れるひげ状の電圧を [[1]] という。
    answer: グリッチ
    aliases: [グリッジ]
    distractors: [エイリアシング, 量子化誤差, チャタリング, ドリフト]
  - id: voltage-follower
    sentence: センサや抵抗網の出力を負荷の影響なしに取り出すための、演算増幅器による利得1の非反転回路を [[1]] という。
    answer: ボルテージホロワ
    aliases: [ボルテージフォロワ, 電圧ホロワ, バッファ]
    distractors: [サンプルホールド, コンパレータ, シュミットトリガ, チャージアンプ]
  - id: fir-filter
    sentence: 移動平均のように、現在と過去の有限個の入力だけから出力を求め、帰還をもたないディジタルフィルタを [[1]] という。
    answer: FIRフィルタ
    aliases: [FIR, 非再帰形フィルタ, 有限インパルス応答]
    distractors: [IIRフィルタ, アクティブフィルタ, カルマンフィルタ, バタワースフィルタ]
    note: 過去の出力も使うものがIIRフィルタである。
figures:
  signal-chain:
    alt: センサ、折返し防止フィルタ、A-D変換、ディジタル演算、D-A変換、平滑フィルタの順に信号が進むブロック図。
    draw:
      - { box: [10, 20, 80, 44], id: sensor, text: センサ }
      - { box: [114, 20, 84, 44], id: prefilter, text: 折返し防止<br>フィルタ }
      - { box: [222, 20, 84, 44], id: adc, text: A-D変換 }
      - { box: [222, 100, 84, 44], id: processor, text: ディジタル<br>演算, fill: tint, color: accent }
      - { box: [114, 100, 84, 44], id: dac, text: D-A変換 }
      - { box: [10, 100, 80, 44], id: postfilter, text: 平滑<br>フィルタ }
      - { link: [sensor, prefilter, adc, processor, dac, postfilter] }
      - { note: [286, 82], text: '$x[n]$' }
  strain-bridge:
    alt: 直流電源Eに、固定抵抗R二つの直列回路と、抵抗がR−ΔRとR＋ΔRのゲージの直列回路が並列につながる。二つの中点の間の電圧がeである。
    draw:
      - { battery: [30, 160, 30, 20], label: '$E$', side: left }
      - { line: [30, 20, 220, 20] }
      - { line: [30, 160, 220, 160] }
      - { resistor: [110, 20, 110, 90], label: '$R$', side: left }
      - { resistor: [110, 90, 110, 160], label: '$R$', side: left }
      - { resistor: [220, 20, 220, 90], label: '裏<br>$R-\Delta R$', side: right, color: accent }
      - { resistor: [220, 90, 220, 160], label: '表<br>$R+\Delta R$', side: right, color: accent }
      - { line: [110, 90, 135, 90] }
      - { line: [195, 90, 220, 90] }
      - { terminal: [138, 90] }
      - { terminal: [192, 90] }
      - { arrow: [147, 90, 184, 90], label: '$e$', side: top, weight: thin }
      - { dot: [110, 20] }
      - { dot: [110, 90] }
      - { dot: [110, 160] }
      - { dot: [220, 90] }
  digital-filter:
    alt: 入力xが加え合わせ点を通って出力yとなる。出力は遅延要素と係数0.6を通り、正の符号で加え合わせ点に戻る。
    draw:
      - { arrow: [10, 30, 68, 30], label: '$x[n]$', labelAt: 0.2, side: top }
      - { junction: [75, 30] }
      - { note: [60, 17], text: '$+$' }
      - { note: [90, 47], text: '$+$' }
      - { arrow: [82, 30, 295, 30], label: '$y[n]$', labelAt: 0.92, side: top }
      - { dot: [250, 30] }
      - { arrow: [250, 30, 250, 90, 222, 90] }
      - { box: [176, 74, 46, 32], text: '$z^{-1}$', fill: tint, color: accent }
      - { arrow: [176, 90, 148, 90] }
      - { box: [102, 74, 46, 32], text: '$0.6$' }
      - { arrow: [102, 90, 75, 90, 75, 37] }
  rotary-encoder:
    alt: 外周にスリットの並ぶ円板の正面と側面。側面図では、発光素子の光が円板と固定スリットを通って受光素子に届く。下には、4分の1周期ずれたA相とB相の方形波がある。
    draw:
      - { circle: [66, 84, 54], fill: tint, color: accent }
      - group: [66, 84]
        repeat: 24
        turn: 15
        draw:
          - { path: 'M-3 -49H3L2.3 -36H-2.3Z', fill: background, weight: thin }
      - { circle: [66, 84, 7], fill: hatch, opaque: true }
      - { box: [170, 78, 84, 12], fill: shade, color: muted, weight: thin }
      - { path: 'M212 30H218V35H212ZM212 48H218V120H212ZM212 133H218V138H212Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { path: 'M230 26H234V37H230ZM230 46H234V60H230Z', fill: solid, color: muted }
      - { path: 'M168 34H180A7.5 7.5 0 0 1 180 49H168Z', fill: shade, color: orange }
      - { arrow: [190, 41.5, 250, 41.5], color: orange, weight: thin }
      - { box: [252, 32, 10, 19], fill: shade, color: green }
      - { callout: [174, 40, 166, 20], label: 発光素子, side: top, small: true }
      - { callout: [257, 38, 270, 20], label: 受光素子, side: top, small: true }
      - { callout: [232, 56, 254, 66], label: 固定スリット, side: right, small: true }
      - { callout: [215, 110, 254, 116], label: 回転円板, side: right, small: true }
      - { callout: [66, 41, 66, 20], label: スリット, side: top, small: true }
      - { note: [30, 168], text: A相 }
      - { line: [56, 178, 72, 178, 72, 158, 112, 158, 112, 178, 152, 178, 152, 158, 192, 158, 192, 178, 232, 178, 232, 158, 272, 158, 272, 178, 308, 178], color: blue }
      - { note: [30, 202], text: B相 }
      - { line: [56, 212, 92, 212, 92, 192, 132, 192, 132, 212, 172, 212, 172, 192, 212, 192, 212, 212, 252, 212, 252, 192, 292, 192, 292, 212, 308, 212], color: green }
  ladder-converter:
    alt: 抵抗Rでつないだ三つの節点に、それぞれ抵抗2Rを通してビットの電圧を加える。左端の節点は2Rで接地し、右端の節点の電圧をボルテージホロワで出力する。
    draw:
      - { resistor: [20, 60, 20, 124], label: '$2R$', side: right }
      - { ground: [20, 124] }
      - { line: [20, 60, 70, 60] }
      - { resistor: [70, 60, 70, 124], label: '$2R$', side: right }
      - { resistor: [70, 60, 132, 60], label: '$R$', side: top }
      - { resistor: [132, 60, 132, 124], label: '$2R$', side: right }
      - { resistor: [132, 60, 194, 60], label: '$R$', side: top }
      - { resistor: [194, 60, 194, 124], label: '$2R$', side: right }
      - { terminal: [70, 127], label: '$b_0V_r$', side: bottom }
      - { terminal: [132, 127], label: '$b_1V_r$', side: bottom }
      - { terminal: [194, 127], label: '$b_2V_r$', side: bottom }
      - { line: [194, 60, 224, 60] }
      - { opamp: [254, 50] }
      - { line: [224, 40, 216, 40, 216, 14, 290, 14, 290, 50] }
      - { line: [284, 50, 308, 50] }
      - { terminal: [311, 50], label: '$V_o$', side: bottom }
      - { dot: [70, 60] }
      - { dot: [132, 60] }
      - { dot: [194, 60] }
      - { dot: [290, 50] }
