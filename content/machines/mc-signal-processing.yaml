title: センサとディジタル信号処理
basics: [mc-binary, mc-transfer-function]
figure: signal-chain
overview: |
  機械の状態はセンサで電気信号に変える。回転角には、スリットを光で読む**エンコーダ**や、巻線間の結合の変化を使う**レゾルバ**がある。**ひずみゲージ**は、ひずみ $\varepsilon$ による抵抗の変化 $\Delta R/R=K\varepsilon$（$K$ はゲージ率）をブリッジで取り出す。
  A-D変換では、時間を区切る**標本化**と、値を丸める**量子化**を行う。標本化周波数 $f_s$ が信号の最高周波数の2倍を超えていれば、元の波形を復元できる（**標本化定理**）。$f_s/2$ を超える成分は低い周波数に化ける（**エイリアシング**）。$n$ ビットの量子化の刻みは、入力範囲の $1/2^n$ である。D-A変換器の出力は階段状なので、フィルタで滑らかにする。
  二種では、標本値の列 $x[n]$ の演算を**z変換**で扱う。1標本の遅れを $z^{-1}$ に置き換えれば、差分方程式が代数式になり、伝達関数 $H(z)$ が得られる。周波数 $f$ での利得は、次の値を代入した $H$ の絶対値である。
  $$z=e^{j2\pi f/f_s}$$
  - **FIRフィルタ**：入力の現在と過去の値だけを使う。インパルス応答が有限で、発散しない。
  - **IIRフィルタ**：過去の出力も帰還する。$H(z)$ の極が全部単位円の内側にあれば安定である。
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
