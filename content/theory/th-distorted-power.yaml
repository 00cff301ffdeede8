title: ひずみ波回路の電流と電力
basics: [th-phasor, th-ac-power]
prerequisites: [th-fourier, th-superposition]
overview: |
  ## 周波数ごとに解く
  ひずみ波の電圧源は、直流電源と周波数の異なる正弦波電源を直列につないだものとみなせる。線形回路なら**重ね合わせの理**（重ねの理）が使えるので、直流分だけを考える**直流解析**と、次数ごとにフェーザで解く**交流解析**に分ける。
  ![ひずみ波の電源を成分に分ける](harmonic-sources)
  基本波の角周波数を $\omega$ とすると、インダクタンス $L$ と静電容量 $C$ のリアクタンスは、次数に応じて次のように変わる。
  | 素子 | 直流 | 第 $n$ 調波 |
  | コイル | 短絡 | $n\omega L$ |
  | コンデンサ | 開放 | $1/(n\omega C)$ |
  高調波の電流はコイルには流れにくく、コンデンサには流れやすい。$n\omega L=1/(n\omega C)$ となる次数では**高調波共振**が起こる。損失がなければ、その次数に対して直列のLCは短絡、並列のLCは開放と同じになる。
  周波数の異なる電圧源と電流源で回路を**励振**する（電源を加えて動作させる）場合も同じである。いま考えている周波数の成分をもたない**電圧源は短絡**、**電流源は開放**して解く。得られた各成分は、瞬時値ならそのまま足せる。実効値は2乗和の平方根で合成する。
  ## 有効電力
  有効電力は、瞬時電力 $vi$ の1周期の平均である。次数の異なる電圧と電流の積は平均すると零になり、**同じ次数の組**だけが残る。直流分を $V_0$、$I_0$、第 $n$ 調波の実効値を $V_n$、$I_n$、その位相差を $\theta_n$ とすると
  $$P=V_0I_0+\sum_{n=1}^{\infty}V_nI_n\cos\theta_n$$
  となる。位相差は、$\cos x=\sin(x+90^\circ)$ で関数をそろえてから読む。抵抗 $R$ の電力なら $R(I_0^2+I_1^2+\cdots)$ である。同じ周波数の電源どうしでは電力を重ね合わせられないが、周波数が異なれば別々に求めて足してよい。
  ## 二つの力率
  皮相電力 $S$ は、波形全体の実効値 $V$ と $I$ の積である。比 $P/S$ を**総合力率**といい、基本波の位相差だけで決まる**基本波力率**（変位力率）$\cos\theta_1$ と区別する。
  電圧が正弦波で、電流が直流分のないひずみ率 $k$ の波形なら、電力を運ぶのは基本波だけで $P=VI_1\cos\theta_1$ である。電流の実効値は $I=I_1\sqrt{1+k^2}$ に増えるので、総合力率は基本波力率より低くなる。
  $$\frac{P}{S}=\frac{I_1}{I}\cos\theta_1=\frac{\cos\theta_1}{\sqrt{1+k^2}}$$
  このとき、基本波の無効電力 $Q=VI_1\sin\theta_1$ を $P$ と合成しても $S$ に届かない。$S^2=P^2+Q^2+D^2$ と書いたときの残りの成分 $D=kVI_1$ を**ひずみ電力**という。
  変圧器の励磁電流のようなひずみ波をフェーザ図に描くときは、基本波と同じ周波数で、実効値と有効電力が元の波形に等しい正弦波に置き換える。これを**等価正弦波**といい、その位相差の余弦は総合力率に等しい。
  ## 三相回路の高調波
  三相の波形が同じ形で $1/3$ 周期ずつずれているとき、第 $n$ 調波の位相は相ごとに $120^\circ$ の $n$ 倍ずつ遅れる。
  | 次数 | 相ごとのずれ | 相順 |
  | 1、7、13 | $120^\circ$ 遅れ | 基本波と同じ |
  | 3、9、15 | なし | 三相とも同相 |
  | 5、11、17 | $120^\circ$ 進み | 基本波と逆 |
  **第3調波**は三相で同相なので、相電圧の差である線間電圧には現れない。その電流はΔ結線の中を循環し、三相4線式では各相の3倍が中性線に流れる。**第5調波**は相順が逆で、電動機に逆向きの回転磁界をつくる。
formulas:
  - name: ひずみ波の有効電力
    tex: P=V_0I_0+\sum_{n=1}^{\infty}V_nI_n\cos\theta_n
    note: $V_0$、$I_0$ は直流分、$V_n$、$I_n$ は第 $n$ 調波の実効値、$\theta_n$ はその位相差。次数の異なる組は電力を生じない。
  - name: 電流がひずんだ負荷の総合力率
    tex: \frac{P}{VI}=\frac{\cos\theta_1}{\sqrt{1+k^2}}
    note: $\cos\theta_1$ は基本波力率、$k$ は電流のひずみ率。電圧が正弦波で、電流に直流分がないときに成り立つ。
pitfalls:
  - 基本波のリアクタンスを高調波に流用しない。第3調波ではコイルが3倍、コンデンサが3分の1になる。
  - 周波数の異なる電流をフェーザとして足すことはできない。全体の実効値は各成分の2乗和の平方根である。
  - 電圧にない次数の電流は有効電力を運ばないが、電流の実効値は増やすので総合力率を下げる。
example:
  problem: 抵抗 12 Ω、基本波に対するリアクタンスが 2 Ω のコイル、同じく 18 Ω のコンデンサの直列回路に、直流分 50 V、基本波 80 V、第3調波 36 V（交流分は実効値）の電圧を加えた。定常状態の電流の実効値と消費電力を求める。
  solution: |
    直流はコンデンサに阻まれて流れない。基本波の電流は
    $$I_1=\frac{80}{\sqrt{12^2+(2-18)^2}}=4\ \mathrm{A}$$
    である。第3調波ではリアクタンスがともに 6 Ω となり、直列共振する。
    $$I_3=\frac{36}{12}=3\ \mathrm{A}$$
    $$I=\sqrt{4^2+3^2}=5\ \mathrm{A}$$
    $$P=12\times5^2=300\ \mathrm{W}$$
  given: { R: 12, X_L: 2, X_C: 18, V_1: 80, V_3: 36 }
  steps: |
    impedance(n) = R + j*(n*X_L - X_C/n)
    current = hypot(V_1/abs(impedance(1)), V_3/abs(impedance(3)))
  results:
    - current
    - R*current^2
questions:
  - id: power-with-parallel-lc
    form: numeric
    difficulty: 3
    tags: [ひずみ波, 共振]
    needsPaper: true
    figure: parallel-lc
    stem: |
      ひずみ波電圧 $e$ [V] を図の回路に加えた。
      $$e=36+60\sqrt{2}\sin\omega t+42\sqrt{2}\sin3\omega t$$
      $R$ は 6 Ω、$\omega L$ は 4 Ω、$1/(\omega C)$ は 36 Ω で、コイルとコンデンサに損失はない。定常状態で回路が消費する電力に最も近いものはどれか。
    given: { E_0: 36, E_1: 60, E_3: 42, R: 6, X_L: 4, X_C: 36 }
    steps: |
      tankAdmittance(n) = 1/(j*n*X_L) + j*n/X_C
      admittance(n) = abs(tankAdmittance(n)/(1 + R*tankAdmittance(n)))
      I_0 = E_0/R
      I_1 = E_1*admittance(1)
      I_3 = E_3*admittance(3)
    position: 2
    answer:
      text: 600 W
      value: R*(I_0^2 + I_1^2 + I_3^2)
      why: |
        抵抗の電流を成分ごとに求める。直流ではコイルが短絡となる。
        $$I_0=\frac{36}{6}=6\ \mathrm{A}$$
        基本波に対する並列部のインピーダンスと、電流の実効値は次のとおりである。
        $$\frac{j4\times(-j36)}{j4-j36}=j4.5\ \Omega$$
        $$I_1=\frac{60}{\sqrt{6^2+4.5^2}}=8\ \mathrm{A}$$
        第3調波ではコイルもコンデンサも 12 Ω となって並列共振し、抵抗には電流が流れない。電力を消費するのは抵抗だけなので
        $$P=6\times(6^2+8^2)=600\ \mathrm{W}$$
        となる。第3調波の電圧 42 V は、そっくり並列部に加わっている。
    wrong:
      - text: 384 W
        value: R*I_1^2
        why: 直流分を落としている。コンデンサは直流を通さないが、並列のコイルを通って 6 A が流れる。
      - text: 696 W
        value: E_0*I_0 + E_1*I_1
        why: 各成分の電圧と電流をそのまま掛けて足している。基本波の分には力率 0.8 が掛かる。
      - text: 788 W
        value: R*(I_0^2 + I_1^2 + (E_3*admittance(1))^2)
        why: 第3調波にも基本波のインピーダンス 7.5 Ω を使い、5.6 A が流れるとしている。
      - text: 894 W
        value: R*(I_0^2 + I_1^2 + (E_3/R)^2)
        why: 第3調波で共振する並列部を短絡とみなしている。インピーダンスが零になるのは直列共振である。
  - id: power-from-waveforms
    form: numeric
    difficulty: 2
    tags: [ひずみ波, 交流電力]
    needsPaper: true
    stem: |
      負荷の端子電圧 $v$ [V] と、負荷に流れ込む電流 $i$ [A] が次式で表される。
      $$v=100\sin\omega t+40\sin(3\omega t+30^\circ)+20\sin5\omega t$$
      $$i=8\sin(\omega t-60^\circ)+5\cos3\omega t$$
      この負荷の有効電力に最も近いものはどれか。
    given: { V_1: 100, V_3: 40, V_5: 20, I_1: 8, I_3: 5, lead: 30, lag: 60 }
    steps: |
      voltage(x) = V_1*sin(x) + V_3*sin(3*x + lead*pi/180) + V_5*sin(5*x)
      current(x) = I_1*sin(x - lag*pi/180) + I_3*cos(3*x)
      power(x) = voltage(x)*current(x)
      meanPower = integrate(power, 0, 2*pi)/(2*pi)
      P_1 = V_1*I_1*cos(lag*pi/180)/2
    position: 3
    answer:
      text: 250 W
      value: meanPower
      why: |
        同じ次数の電圧と電流を組にする。位相を比べるには、関数を sin にそろえておく。
        $$5\cos3\omega t=5\sin(3\omega t+90^\circ)$$
        第3調波の位相差は $90^\circ-30^\circ=60^\circ$ である。式の係数は振幅なので、実効値の積は振幅の積の半分になる。
        $$P_1=\frac{100\times8}{2}\cos60^\circ=200\ \mathrm{W}$$
        $$P_3=\frac{40\times5}{2}\cos60^\circ=50\ \mathrm{W}$$
        第5調波は電流の側に相手がなく、電力を生じない。合計は 250 W である。実効値と違い、有効電力は次数ごとの値をそのまま足してよい。
    wrong:
      - text: 150 W
        value: P_1 + V_3*I_3*cos((lead + 90)*pi/180)/2
        why: cos を sin より $90^\circ$ 遅れた波として、第3調波の位相差を $120^\circ$ にしている。cos のほうが進んでいる。
      - text: 200 W
        value: P_1
        why: 基本波の電力だけである。電圧と電流の両方に含まれる第3調波も有効電力を運ぶ。
      - text: 287 W
        value: P_1 + V_3*I_3*cos(lead*pi/180)/2
        why: sin と cos の違いを見落とし、第3調波の位相差を $30^\circ$ としている。
      - text: 500 W
        value: 2*meanPower
        why: 振幅を実効値として掛けている。電圧と電流をそれぞれ $\sqrt{2}$ で割るので、電力はこの半分になる。
  - id: total-power-factor
    form: symbolic
    difficulty: 2
    tags: [ひずみ波, 交流電力]
    needsPaper: false
    stem: 整流器負荷に正弦波電圧を加えたところ、ひずみ率（基本波の実効値に対する高調波全体の実効値の比）が $k$ の電流が流れた。電流に直流分はなく、その基本波は電圧より位相が $\varphi$ だけ遅れている。この負荷の総合力率を表す式はどれか。
    given: { k: 0.45, phi: 0.5 }
    steps: |
      current(x) = sqrt(2)*(sin(x - phi) + k*sin(3*x))
      power(x) = sqrt(2)*sin(x)*current(x)
      currentSquared(x) = current(x)^2
      meanPower = integrate(power, 0, 2*pi)/(2*pi)
      rmsCurrent = sqrt(integrate(currentSquared, 0, 2*pi)/(2*pi))
    position: 1
    answer:
      text: $\frac{\cos\varphi}{\sqrt{1+k^2}}$
      value: meanPower/rmsCurrent
      why: |
        電圧の実効値を $V$、基本波電流の実効値を $I_1$ とする。電圧に高調波がないので、有効電力を運ぶのは基本波だけである。
        $$P=VI_1\cos\varphi$$
        一方、電流全体の実効値には高調波の $kI_1$ も加わる。
        $$I=\sqrt{I_1^2+(kI_1)^2}=I_1\sqrt{1+k^2}$$
        総合力率は有効電力と皮相電力の比である。
        $$\frac{P}{VI}=\frac{\cos\varphi}{\sqrt{1+k^2}}$$
        $k=0$ なら三種で学んだ $\cos\varphi$ に戻る。電流がひずんでいると、位相差をなくしても力率は1に届かない。
    wrong:
      - text: $\frac{\cos\varphi}{1+k}$
        why: 電流の実効値を $I_1+kI_1$ と単純に足している。周波数の異なる成分は2乗和で合成する。
      - text: $\sqrt{1-k^2}\cos\varphi$
        why: $k$ を電流全体の実効値に対する高調波の比として計算している。ここでの分母は基本波である。
      - text: $(1-k)\cos\varphi$
        why: 電流全体から割合 $k$ を差し引いた残りを基本波としている。$k$ の基準も、実効値の合成方法も違う。
      - text: $\cos\varphi$
        why: 基本波力率である。高調波電流によって皮相電力が増える分が入っていない。
terms:
  - id: true-power-factor
    core: true
    sentence: 高調波を含む回路で、有効電力を、波形全体についての電圧の実効値と電流の実効値の積で割った値を [[1]] という。
    answer: 総合力率
    aliases: [真の力率, トータル力率]
    distractors: [基本波力率, ひずみ率, 波形率, 高調波含有率]
    note: 基本波力率は、基本波の電圧と電流の位相差の余弦である。
  - id: equivalent-sinusoid
    sentence: ひずんだ励磁電流をフェーザで扱うために、周期、実効値、有効電力を変えずに置き換えた単一周波数の波形を [[1]] という。
    answer: 等価正弦波
    distractors: [基本波, 対称波, 搬送波, 空間高調波]
    note: 基本波は高調波を除いた成分なので、実効値が元の波形より小さい。
  - id: third-harmonic
    core: true
    sentence: 各相の波形が同じ平衡三相4線式回路で、三相とも同相になり、中性線で打ち消されずに加わり合う最も低次の高調波は [[1]] である。
    answer: 第3調波
    aliases: [第3高調波, 第三高調波, 3次高調波]
    distractors: [第2調波, 第5調波, 第7調波, 第9調波]
  - id: fifth-harmonic
    sentence: 各相の波形が同じ平衡三相回路で、相順が基本波と逆になる奇数次の高調波のうち、最も低次のものは [[1]] である。
    answer: 第5調波
    aliases: [第5高調波, 第五高調波, 5次高調波]
    distractors: [第3調波, 第7調波, 第9調波, 第11調波]
    note: 相ごとの遅れは $600^\circ$ で、$120^\circ$ の進みと同じになる。第7調波の相順は基本波と同じである。
figures:
  harmonic-sources:
    alt: 直流分、基本波、第3調波の三つの電源を直列にして、抵抗、コイル、コンデンサの直列回路につないだ図。
    draw:
      - { battery: [80, 180, 80, 128], label: 直流分, side: left }
      - { ac-source: [80, 128, 80, 74], label: 基本波, side: left }
      - { ac-source: [80, 74, 80, 20], label: 第3調波, side: left }
      - { resistor: [80, 20, 230, 20], label: '$R$', side: top }
      - { inductor: [230, 20, 230, 110], label: '$n\omega L$', side: right }
      - { capacitor: [230, 110, 230, 180], label: '$\frac{1}{n\omega C}$', side: right }
      - { line: [230, 180, 80, 180] }
      - { note: [160, 100], text: '次数 $n$ ごとに<br>分けて解く', color: accent }
  parallel-lc:
    alt: 電源eに抵抗Rが直列につながり、その先にコイルLとコンデンサCが並列につながる回路。
    draw:
      - { voltage-source: [30, 120, 30, 20], label: '$e$', side: left }
      - { resistor: [30, 20, 170, 20], label: '$R$', side: top }
      - { inductor: [170, 20, 170, 120], label: '$L$', side: left }
      - { line: [170, 20, 250, 20] }
      - { capacitor: [250, 20, 250, 120], label: '$C$', side: right }
      - { line: [250, 120, 30, 120] }
      - { dot: [170, 20] }
      - { dot: [170, 120] }
