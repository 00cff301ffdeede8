title: 遮断器の遮断現象と責務
basics: [pw-switching-order, pw-percent-impedance]
prerequisites: [pw-travelling-waves]
overview: |
  ## 電流零点と回復電圧
  遮断器の接点が離れても**事故電流**はアークで流れ続け、**電流零点**で初めて切れる。その後は、接点の間（極間）の絶縁の回復と、**極間電圧**の上昇との競争になる。
  ![短絡電流の遮断と極間電圧](recovery-waveform)
  短絡電流は電圧よりほぼ 90° 遅れるので、電流零点で電源電圧は波高値 $E_m$ にある。極間電圧 $v$ は零から出発し、電源側のインダクタンス $L$ と静電容量 $C$ により、$E_m$ を中心に振動する。損失がなければ、遮断からの時間を $t$ として
  $$v=E_m\left(1-\cos\frac{t}{\sqrt{LC}}\right)$$
  となり、この振動の半周期後に $2E_m$ に達する。これが**過渡回復電圧**（TRV、再起電圧）で、振動が収まった後のものを**商用周波回復電圧**という。コンデンサを加えて $C$ を増やせば、上昇率が下がって切りやすくなる。
  三相では、最初に切れる相が厳しい。大地につながらない三相短絡では、故障点の電位が残る2相の平均、つまり切れた相の電圧の $-0.5$ 倍になるので、極間には相電圧の1.5倍が加わる（**第1相遮断係数**）。
  絶縁の回復が負けて再び電流が流れる現象は、電流零点から4分の1サイクル未満なら**再発弧**、それ以後なら**再点弧**という。
  ## いろいろな遮断条件
  - **端子短絡故障遮断**（BTF）：遮断器の直近の短絡で、電流が最も大きい。
  - **近距離線路故障遮断**（SLF）：数 km 先までの架空線の故障。線路を往復する進行波が三角波の電圧を作る。その傾きは、サージインピーダンスと零点での電流の傾きの積で、非常に大きい。
  - **進み小電流遮断**：無負荷線路やコンデンサに電荷が残り、商用周波の半サイクル後に、極間電圧が電源の波高値の約2倍になって再点弧しやすい。
  - **遅れ小電流遮断**：変圧器の励磁電流や分路リアクトルの電流を零点の前に切ってしまい（**電流さい断**）、過電圧が出やすい。
  - **脱調遮断**：両側の電源が逆位相に近く、電流は小さめでも回復電圧が高い。
  - **異相地絡遮断**：遮断器の電源側と線路側で別々の相が地絡した場合で、1相の極間に線間電圧が加わる。
  ## ガス遮断器と真空遮断器
  ![パッファ形ガス遮断器の消弧室](puffer-section)
  高い電圧では、六ふっ化硫黄（$\mathrm{SF_6}$）ガスを使う**ガス遮断器**（GCB）が主流である。**パッファ形**は、開極の動きでシリンダ内のガスを圧縮し、ノズルからアークへ吹き付ける。通電用の主接触子が先に離れ、アークは**アーク接触子**が引き受ける。アークの熱でガスの圧力を高め、操作力を減らす形もある。消弧室をがい管に収めた**がいし形**に対し、接地した金属容器に収めた**タンク形**は重心が低く、変流器も内蔵できる。接点は、ばね、油圧、圧縮空気の力で動かす。
  ![真空バルブの断面](vacuum-interrupter-section)
  **真空遮断器**（VCB）は、**真空バルブ**の中で、アークの金属蒸気と荷電粒子を急速に拡散させて消弧する。可動軸は**ベローズ**で気密を保ち、**アークシールド**が絶縁容器への金属蒸気の付着を防ぐ。電極には、アークを回転させるスパイラル電極や、全面に分散させる**縦磁界電極**がある。かつては、圧縮空気を吹き付ける**空気遮断器**、油の分解ガスで冷やす**油遮断器**、電磁力でアークを引き伸ばす**磁気遮断器**も広く使われた。
  ## 定格と動作責務
  短絡電流には、発生の位相に応じた**直流分**が重なる。その減衰は、回路のリアクタンスの抵抗に対する比（**X/R比**）が大きいほど遅い。**定格遮断電流**は遮断できる電流の限度で、交流分の実効値で表す。これに定格電圧と $\sqrt3$ を掛けたものが**遮断容量**である。**定格投入電流**は故障中の回路を閉じられる限度で、直流分を含む最初の波高値で表し、定格遮断電流の約2.5倍である。
  引外しの指令から接点が離れるまでが**開極時間**、そこから全相の電流が切れるまでが**アーク時間**で、その和が**遮断時間**である。定格遮断時間には2、3、5サイクルがある。
  再閉路した線路に故障が残っていれば、続けてもう一度切る。遮断をO、投入直後の遮断をCOと書き、「O－CO－CO」のような一連の動作と時間間隔を定めたものが**動作責務**である。投入の指令が続いていても引外しを優先する機能を**引外し自由**（トリップフリー）という。
  大容量の遮断性能は、大電流と高い回復電圧を別々の電源から与える**合成試験**で確かめる。
formulas:
  - name: 過渡回復電圧とその周波数
    tex: |
      v=E_m\left(1-\cos\frac{t}{\sqrt{LC}}\right)
      f=\frac{1}{2\pi\sqrt{LC}}
    note: $E_m$ は電源電圧の波高値、$L$ と $C$ は電源側のインダクタンスと静電容量、$t$ は遮断からの時間。損失のない単相回路の端子短絡で成り立つ。
  - name: 三相の遮断容量
    tex: S=\sqrt3V_nI_b
    note: $V_n$ は定格電圧（線間）、$I_b$ は定格遮断電流。kV と kA で入れると $S$ は MV·A になる。
pitfalls:
  - 電流が小さいほど切りやすいとは限らない。近距離線路故障は端子での短絡より電流が小さいのに、電圧の上昇率のために厳しい条件になる。
  - 遮断時間は接点が離れるまでの開極時間だけではない。アークが消えるまでのアーク時間を加えたものである。
example:
  problem: 154 kV の母線から電源側を見たインピーダンスが、100 MV·A 基準で 1.4% である。定格遮断電流を 25 kA、31.5 kA、40 kA から選ぶ。また、短絡電流の最初の波高値を交流分の実効値の 2.5 倍として求める。
  solution: |
    基準電流は $100/(\sqrt3\times154)\fallingdotseq0.375\ \mathrm{kA}$ である。
    $$I_s=0.375\times\frac{100}{1.4}\fallingdotseq26.8\ \mathrm{kA}$$
    これを上回る 31.5 kA を選ぶ。故障中の回路へ投入したときの波高値は約 67 kA になる。$\sqrt2$ 倍より大きいのは、直流分が重なるためである。
  given: { V: 154, S: 100, z: 1.4, k: 2.5 }
  results:
    - S/(sqrt(3)*V)*100/z
    - k*S/(sqrt(3)*V)*100/z
questions:
  - id: average-rate-of-rise
    form: symbolic
    difficulty: 2
    tags: [母線と開閉設備, 雷とサージ]
    needsPaper: true
    figure: terminal-fault
    stem: 遮断器の端子で起きた短絡を、電源側のインダクタンス $L$ と対地静電容量 $C$ をもつ図の回路で表す。短絡電流が零点で遮断された後、極間の電圧 $v$ は零から上昇する。$v$ の最初の波高値を、遮断からそれに達するまでの時間で割った平均上昇率を表す式はどれか。この間の電源電圧は波高値 $E_m$ のまま一定とみなし、損失とアーク電圧は無視する。
    given: { E_m: 2.3, L: 1.4, C: 0.6 }
    steps: |
      slope(t, y) = [(E_m - y[2])/L, y[1]/C]
      current(t) = solveOde(slope, [0, 0], t)[1]
      peakTime = findRoot(current, 1, 4)
    position: 2
    answer:
      text: $\frac{2E_m}{\pi\sqrt{LC}}$
      value: solveOde(slope, [0, 0], peakTime)[2]/peakTime
      why: |
        遮断後は、電源が $L$ を通して $C$ を充電する。電流は $i=C\,dv/dt$ で、$L$ の電圧 $L\,di/dt$ と $v$ の和が電源電圧になるから
        $$LC\frac{d^2v}{dt^2}+v=E_m$$
        解は $E_m$ を中心とする角周波数 $1/\sqrt{LC}$ の振動である。遮断の瞬間は電圧も電流も零だから
        $$v=E_m\left(1-\cos\frac{t}{\sqrt{LC}}\right)$$
        余弦が $-1$ になる半周期後の $t=\pi\sqrt{LC}$ に、波高値 $2E_m$ に達する。この比が平均上昇率である。$C$ を大きくすると上昇が緩やかになり、遮断が楽になることも読み取れる。
    wrong:
      - text: $\frac{E_m}{\pi\sqrt{LC}}$
        why: 波高値を $E_m$ としている。$v$ が $E_m$ に達したとき $L$ の電流は最大で、充電は $2E_m$ まで続く。
      - text: $\frac{E_m}{2\pi\sqrt{LC}}$
        why: $E_m$ を振動の1周期で割っている。波高値は $2E_m$ で、達するのは半周期後である。
      - text: $\frac{E_m}{\sqrt{LC}}$
        why: $v$ が $E_m$ を横切る瞬間の最大の傾きである。波高値までの平均は、その $2/\pi$ 倍になる。
      - text: $\frac{4E_m}{\pi\sqrt{LC}}$
        why: 正弦波と同じく4分の1周期で波高値になるとしている。$v$ は振動の谷から出発するので、山までは半周期かかる。
  - id: short-line-fault-voltage
    form: numeric
    difficulty: 3
    tags: [母線と開閉設備, 雷とサージ]
    needsPaper: true
    related: [pw-travelling-waves]
    stem: 遮断器から 1.5 km 先の架空線で地絡が起こり、50 Hz、実効値 30 kA の正弦波の故障電流を零点で遮断した。遮断器の線路側の電圧は、遮断の瞬間からほぼ一定の割合で変化し、故障点からの反射波が戻った時点で折り返す。この間の電圧の変化の大きさに最も近いものはどれか。線路は損失のない単相の線路とみなし、サージインピーダンスを 450 Ω、伝搬速度を 300 m/μs とする。
    given: { l: 1.5, f: 50, I: 30, Z: 450, c: 300 }
    steps: |
      travelTime = l*1000/c*1e-6
      current(t) = sqrt(2)*I*sin(2*pi*f*t)
    position: 5
    answer:
      text: 60 kV
      value: Z*current(2*travelTime)
      why: |
        遮断は、流れ続けるはずの電流と逆向きの電流を線路へ注入することと同じである。反射波が戻るまで、線路は抵抗 $Z$ に見える。零点の近くでは $\sin\omega t\fallingdotseq\omega t$ だから、電圧の変化は
        $$\Delta v=Z\times\sqrt2I\omega t$$
        $$\sqrt2I\omega=\sqrt2\times30000\times314\fallingdotseq13.3\times10^6\ \mathrm{A/s}$$
        つまり電流の傾きは 13.3 A/μs で、450 Ω を掛けると 6.0 kV/μs になる。反射波が戻るのは
        $$t=\frac{2\times1500}{300}=10\ \mathrm{\mu s}$$
        の後なので、変化は 60 kV である。電圧は高くないが、アークの熱が残るうちに急に立ち上がる点が厳しい。
    wrong:
      - text: 9.5 kV
        value: Z*sqrt(2)*I*f*2*travelTime
        why: 電流の傾きに、角周波数 $2\pi f$ ではなく周波数 $f$ を使っている。
      - text: 21 kV
        value: Z*current(travelTime)/sqrt(2)
        why: 実効値のまま電流の傾きを求め、時間も片道の 5 μs としている。
      - text: 30 kV
        value: Z*current(travelTime)
        why: 進行波が故障点に着くまでの 5 μs で計算している。遮断器の位置の電圧は、反射波が戻るまで変化し続ける。
      - text: 42 kV
        value: Z*current(2*travelTime)/sqrt(2)
        why: 電流の傾きを $\omega I$ としている。瞬時値の振幅は実効値の $\sqrt2$ 倍である。
  - id: ratings-and-duties
    form: blanks
    difficulty: 2
    tags: [母線と開閉設備]
    needsPaper: false
    stem: |
      交流遮断器の定格遮断電流は、(ア) で表す。動作責務に含まれる記号COは、再閉路したときに故障が (イ) 場合に当たる動作である。また、連系線の遮断器が行う脱調遮断は、端子での短絡の遮断に比べて (ウ) が大きい点で厳しい。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 交流分の実効値　(イ) 続いていた　(ウ) 回復電圧
      why: |
        短絡電流は、交流分に、発生の位相で大きさが変わり時間とともに減衰する直流分が重なったものである。定格遮断電流は、このうち交流分の実効値で表す。
        COは投入（Close）に続いて直ちに遮断（Open）する動作で、故障の残る線路へ再閉路した場合に必要になる。
        脱調時は遮断器の両側に電源があり、位相が反対になると、極間には両側の電圧の和が加わる。電流は両系統の直列インピーダンスで制限されて比較的小さいが、回復電圧は端子での短絡より高い。
    wrong:
      - text: (ア) 最初の波高値　(イ) 続いていた　(ウ) 遮断電流
        why: 最初の波高値で表すのは定格投入電流である。脱調時の電流は両系統と連系線のインピーダンスを通るので、端子での短絡ほど大きくない。
      - text: (ア) 交流分の実効値　(イ) 消えていた　(ウ) 遮断電流
        why: 故障が消えていれば投入だけで終わり、続く遮断は要らない。脱調遮断で厳しいのは、電流ではなく極間の電圧である。
      - text: (ア) 直流分を含む実効値　(イ) 続いていた　(ウ) 遮断電流
        why: 直流分は故障の起きた位相と経過時間で変わるので、定格の数値には含めない。脱調時の電流は、端子での短絡より小さい。
      - text: (ア) 最初の波高値　(イ) 消えていた　(ウ) 回復電圧
        why: 最初の波高値は、投入時の電磁力に関わる値である。COは投入してすぐ切る動作で、再閉路の失敗に当たる。
terms:
  - id: transient-recovery-voltage
    core: true
    sentence: 遮断器が電流を切った直後に、系統のインダクタンスと静電容量による振動を伴って極間に現れる電圧を [[1]] という。
    answer: 過渡回復電圧
    aliases: [TRV, 再起電圧]
    distractors: [商用周波回復電圧, 制限電圧, 動作開始電圧, アーク電圧]
  - id: short-line-fault
    core: true
    sentence: 遮断器の責務のうち、架空線を往復する進行波が三角波の電圧を作り、極間電圧の初期の上昇率が特に高くなるものを [[1]] という。
    answer: 近距離線路故障遮断
    aliases: [SLF, 近距離線路故障, キロメートル故障]
    distractors: [端子短絡故障遮断, 脱調遮断, 進み小電流遮断, 遅れ小電流遮断]
  - id: terminal-fault
    sentence: 遮断器の責務のうち、事故点までの線路のインピーダンスが入らず、切る電流が最も大きくなるものを [[1]] という。
    answer: 端子短絡故障遮断
    aliases: [BTF, 端子短絡故障]
    distractors: [近距離線路故障遮断, 脱調遮断, ループ電流開閉, 誘導電流開閉]
  - id: capacitive-current-breaking
    core: true
    sentence: 遮断器の責務のうち、切り離した側に電荷が残り、半サイクル後に極間電圧が電源の波高値の約2倍になるものを [[1]] という。
    answer: 進み小電流遮断
    aliases: [充電電流遮断, 進相小電流遮断]
    distractors: [遅れ小電流遮断, 近距離線路故障遮断, 端子短絡故障遮断, 脱調遮断]
  - id: inductive-current-breaking
    core: true
    sentence: 遮断器の責務のうち、無負荷の変圧器や分路リアクトルを切り離すもので、電流さい断による過電圧が問題になるものを [[1]] という。
    answer: 遅れ小電流遮断
    aliases: [励磁電流遮断, 誘導性小電流遮断]
    distractors: [進み小電流遮断, 端子短絡故障遮断, ループ電流開閉, 脱調遮断]
  - id: out-of-phase-breaking
    core: true
    sentence: 遮断器の責務のうち、両側の電源が同期を失って逆位相に近くなり、極間に両側の電圧の和が加わるものを [[1]] という。
    answer: 脱調遮断
    aliases: [同期外れ遮断]
    distractors: [異相地絡遮断, 近距離線路故障遮断, 端子短絡故障遮断, 進み小電流遮断]
  - id: reignition
    sentence: 遮断器で電流が零点でいったん切れた後、商用周波の4分の1サイクル未満のうちに極間が放電して電流が流れる現象を [[1]] という。
    answer: 再発弧
    aliases: [リイグニッション]
    distractors: [再点弧, 電流さい断, 続流, 先行放電]
    note: 4分の1サイクル以上たってから起こるものが再点弧である。
  - id: rated-breaking-current
    core: true
    sentence: 遮断器が規定の回復電圧と動作責務の下で切ることのできる限度を、交流分の実効値で表したものを [[1]] という。
    answer: 定格遮断電流
    aliases: [定格しゃ断電流, 定格短絡遮断電流]
    distractors: [定格投入電流, 定格短時間耐電流, 公称放電電流, 瞬時許容電流]
  - id: rated-making-current
    sentence: 故障の続いている回路を遮断器で閉じることのできる限度を、直流分を含む最初の波高値で表したものを [[1]] という。
    answer: 定格投入電流
    aliases: [定格短絡投入電流]
    distractors: [定格遮断電流, 定格短時間耐電流, 励磁突入電流, 瞬時許容電流]
  - id: opening-time
    sentence: 閉じている遮断器の引外し装置に指令が加わってから、接触子が離れる瞬間までの時間を [[1]] という。
    answer: 開極時間
    distractors: [遮断時間, アーク時間, 不動時間, 無電圧時間]
    note: これにアーク時間を加えたものが遮断時間である。
  - id: operating-duty
    core: true
    sentence: 遮断器が所定の時間間隔で続けて行えなければならない投入と遮断の組合せを、記号OとCOで定めたものを [[1]] という。
    answer: 動作責務
    aliases: [標準動作責務, 動作シーケンス]
    distractors: [引外し自由, 遮断容量, インタロック, 保護協調]
  - id: trip-free
    sentence: 遮断器に投入の指令が続いている最中でも、保護リレーからの指令があれば、それを優先して開くことのできる機能を [[1]] という。
    answer: 引外し自由
    aliases: [トリップフリー, 引き外し自由]
    distractors: [インタロック, 動作責務, 転送遮断, 高速度再閉路]
  - id: puffer
    core: true
    sentence: ガス遮断器のうち、開極の動きを利用してシリンダ内のガスをピストンで圧縮し、アークへ吹き付ける形式を [[1]] という。
    answer: パッファ形
    aliases: [パッファ式, パッファー形, 単圧式]
    distractors: [二重圧力形, 磁気吹消形, ロータリアーク形, 三相一括形]
  - id: vacuum-interrupter
    core: true
    sentence: 一対の電極を密封した容器の中で、アークの金属蒸気を急速に拡散させて電流を切る、遮断器やタップ切換器の部品を [[1]] という。
    answer: 真空バルブ
    aliases: [真空インタラプタ, VI]
    distractors: [パッファシリンダ, アークシュート, 限流ヒューズ, サイリスタバルブ]
  - id: bellows
    sentence: 真空遮断器で、容器の気密を保ったまま可動電極を外から動かせるようにする、伸縮する金属の部品を [[1]] という。
    answer: ベローズ
    aliases: [蛇腹, ベロー]
    distractors: [アークシールド, ブッシング, ラビリンスパッキン, ブリーザ]
  - id: synthetic-test
    sentence: 大容量の遮断器の性能を、大電流を流す電源と、電流零点の後の高電圧を加える電源とを別々に用意して確かめる方法を [[1]] という。
    answer: 合成試験
    aliases: [合成遮断試験, 合成短絡試験]
    distractors: [直接試験, 負荷遮断試験, 模型試験, 誘導試験]
figures:
  recovery-waveform:
    alt: 上は短絡電流で、開極後もアークで流れて零点で切れる。下は極間電圧で、電流零点から振動しながら立ち上がり、電源電圧の波形に落ち着く。
    draw:
      - plot: [40, 20, 250, 70]
        x: [0, 9]
        y: [-1.2, 1.2]
        xLabel: $t$
        yLabel: 電流
        draw:
          - { curve: 'x < 2*pi ? sin(x) : 0', color: blue }
          - { dot: [3.6, -0.443], label: 開極, side: bottom-left }
          - { dot: [6.283, 0], label: 零点で消弧, side: top }
      - plot: [40, 135, 250, 130]
        x: [0, 9]
        y: [-1.2, 2]
        xLabel: $t$
        yLabel: 極間電圧
        draw:
          - { curve: 'cos(x)', dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 6.283, 0], color: accent, weight: thick }
          - { curve: 'cos(x) - exp(-1.6*(x - 2*pi))*cos(16*(x - 2*pi))', domain: [6.283, 9], color: accent }
          - { note: [4.5, 1.6], text: 過渡回復電圧, color: accent }
          - { note: [5.4, -0.85], text: 電源電圧, color: muted, small: true }
  terminal-fault:
    alt: 交流電源にインダクタンスLが直列につながり、その先に静電容量Cと遮断器が並列につながる。遮断器の先は短絡しており、極間の電圧がvである。
    draw:
      - { ac-source: [30, 125, 30, 25], label: 電源, side: left }
      - { inductor: [30, 25, 140, 25], label: '$L$', side: top }
      - { capacitor: [140, 25, 140, 125], label: '$C$', side: left }
      - { breaker: [140, 25, 255, 25], label: 遮断器, side: top }
      - { line: [255, 25, 255, 125, 30, 125] }
      - { fault: [255, 78], label: 短絡, side: right }
      - { arrow: [222, 45, 172, 45], label: '$v$', side: bottom, color: accent }
      - { dot: [140, 25] }
      - { dot: [140, 125] }
  puffer-section:
    alt: パッファ形消弧室の断面を、閉じた状態と開極の途中で比べた図。ノズル、可動アーク接触子、シリンダが一体で下がると、固定されたピストンとの間のガスが圧縮され、ノズルを通ってアークへ吹き付けられる。
    draw:
      - { note: [46, 0], text: 閉路 }
      - { note: [146, 0], text: 開極の途中 }
      - group: [46, 0]
        symmetric: true
        draw:
          - { box: [8, 124, 18, 66], fill: tint, color: blue, weight: none }
          - { path: 'M0 16H36V132H31V22H4V102Q4 106 0 106', fill: shade, color: muted, weight: thin }
          - { path: 'M5 76L13 52H18L21 90L26 118H19L15 96L5 86Z', fill: shade, color: green, weight: thin }
          - { path: 'M4 96H8L10 101V124H8V224H4Z', fill: shade, color: accent, weight: thin }
          - { path: 'M19 118H31V198H26V124H19Z', fill: shade, color: accent, weight: thin }
          - { path: 'M8 190H26V198H21V256H15V198H8Z', fill: hatch, weight: thin }
      - group: [146, 0]
        symmetric: true
        draw:
          - { path: 'M8 190V166H10V143L8 138H0V128H5L15 138L19 160V166H26V190Z', fill: shade, color: blue, weight: none }
          - { path: 'M0 16H36V132H31V22H4V102Q4 106 0 106', fill: shade, color: muted, weight: thin }
          - { path: 'M5 118L13 94H18L21 132L26 160H19L15 138L5 128Z', fill: shade, color: green, weight: thin }
          - { path: 'M4 138H8L10 143V166H8V266H4Z', fill: shade, color: accent, weight: thin }
          - { path: 'M19 160H31V240H26V166H19Z', fill: shade, color: accent, weight: thin }
          - { path: 'M8 190H26V198H21V256H15V198H8Z', fill: hatch, weight: thin }
          - { arrow: [16, 184, 13, 144], color: blue, weight: thin }
          - { arrow: [7, 102, 14, 70], color: blue, weight: thin }
      - { line: [146, 106, 144, 114, 148, 122, 145, 130, 150, 139], color: orange, weight: thick }
      - { arrow: [102, 196, 102, 236], color: accent }
      - { callout: [147, 44, 200, 44], label: 固定アーク接触子, side: right }
      - { callout: [180, 72, 200, 72], label: 固定主接触子, side: right }
      - { callout: [162, 102, 200, 98], label: 絶縁ノズル, side: right }
      - { callout: [147, 121, 200, 121], label: アーク, side: right }
      - { callout: [153, 146, 200, 146], label: 可動アーク接触子, side: right }
      - { callout: [168, 176, 200, 172], label: 圧縮されたガス, side: right }
      - { callout: [166, 194, 200, 198], label: ピストン（固定）, side: right }
      - { callout: [175, 224, 200, 224], label: パッファシリンダ, side: right }
      - { callout: [152, 263, 200, 263], label: 操作ロッド, side: right }
  vacuum-interrupter-section:
    alt: 真空バルブの断面。絶縁容器の中で固定電極と可動電極が向かい合い、その周りをアークシールドが囲む。可動軸と下の端板の間はベローズで封じてある。
    draw:
      - group: [150, 0]
        symmetric: true
        draw:
          - { box: [46, 36, 9, 160], fill: hatch, weight: thin }
          - { box: [7, 30, 48, 6], fill: shade, color: muted, weight: thin }
          - { box: [12, 196, 43, 6], fill: shade, color: muted, weight: thin }
          - { path: 'M28 58Q38 60 38 70V132Q38 142 28 144M38 101H46', color: green, weight: thick }
          - { line: [7, 152, 22, 152, 14, 157, 22, 162, 14, 167, 22, 172, 14, 177, 22, 182, 14, 187, 22, 192, 16, 196], color: orange }
      - { path: 'M143 10H157V84H176V92Q176 95 172 95H128Q124 95 124 92V84H143Z', fill: shade, color: accent, weight: thin }
      - { path: 'M143 226H157V118H176V110Q176 107 172 107H128Q124 107 124 110V118H143Z', fill: shade, color: accent, weight: thin }
      - { dimension: [172, 208, 172, 234] }
      - { callout: [132, 89, 82, 80], label: 固定電極, side: left }
      - { callout: [132, 113, 82, 122], label: 可動電極, side: left }
      - { callout: [114, 170, 82, 170], label: 高真空, side: left }
      - { callout: [148, 216, 82, 216], label: 可動軸, side: left }
      - { callout: [201, 52, 220, 52], label: 絶縁容器, side: right }
      - { callout: [188, 122, 220, 122], label: アークシールド, side: right }
      - { callout: [171, 172, 220, 172], label: ベローズ, side: right }
