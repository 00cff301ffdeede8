title: 調速機と速度調定率
basics: [pw-turbine-types, pw-generation-mix]
overview: |
  水車の出力が負荷より大きければ回転は速くなり、小さければ遅くなる。**調速機**（ガバナ）はこの変化を検出し、ガイドベーンやニードル弁の開度を変える。並列前は周波数と位相を系統に合わせ、並列後は出力と周波数を調整し、負荷遮断時は水を止めて過速度を防ぐ。
  ## 油圧による操作
  ![配圧弁とサーボモータ](hydraulic-servo)
  ガイドベーンを動かすには大きな力が要るので、油圧で増幅する。ポンプと圧油タンクからなる**圧油装置**の油の行き先を**配圧弁**が切り換え、油圧シリンダである**サーボモータ**が**ガイドリング**を回して、全部のガイドベーンを一斉に動かす。中小容量機では、圧油装置の要らない**電動サーボモータ**も多い。
  水圧管の水には**慣性**があり、開度を変えても流量はすぐには変わらない。閉じ始めには水圧が上がり、出力は一時的にかえって増える。回転速度が戻るまで操作を続けると行き過ぎて、振動が続く**乱調**（ハンチング）になる。そこで、サーボモータの動きを**復原機構**で配圧弁側へ戻す。ダッシュポットを介して過渡時だけ働き、乱調を防ぐものが**弾性復原**、開度に比例した量を定常的に戻すものが**剛性復原**である。
  ## 電気式調速機
  機械式調速機は、遠心おもり（**スピーダ**）で速度を検出した。現在の**電気式調速機**は、主軸に直結した**永久磁石発電機**（PMG：Permanent Magnet Generator）や、歯車と電磁ピックアップによる**速度信号発生器**（SSG：Speed Signal Generator）、又は発電機の電圧から周波数を検出する。
  ![電気式調速機の構成](electric-governor)
  **基準周波数**との差である周波数偏差に、出力の設定値との差である**出力偏差**などを加え、制御部（**レギュレータ**）の**演算増幅回路**やディジタル演算で**PID制御**を行う。**比例要素**（P）は偏差の大きさに応じて操作するが、それだけでは**オフセット**（定常偏差）が残る。**積分要素**（I）は偏差を積み上げてオフセットをなくし、**微分要素**（D）は偏差の変化の速さに応じて先回りし、応答を改善する。
  演算結果を機械的な動きに変えて増幅する部分が**アクチュエータ**で、**コンバータ**（電気油圧変換器）と配圧弁などからなる。サーボモータの位置は**リターン信号**（復原信号）として制御部へ戻す。電気式は、速度が変わっても調速機が応動しない幅（**不動帯**）が狭く、特性の調整も容易である。
  ## 速度調定率と負荷分担
  剛性復原や出力偏差の帰還があると、出力が大きいほど速度が低い**垂下特性**になる。その傾きが**速度調定率** $R$ である。
  ![垂下特性](droop)
  調速機の設定を変えずに、出力が $P_1$ から $P_2$ へ、回転速度が $n_1$ から $n_2$ へ移ったとき、定格値を $P_n$、$n_n$ として
  $$R=\frac{(n_2-n_1)/n_n}{(P_1-P_2)/P_n}$$
  と定め、ふつう百分率で表す。回転速度は周波数に比例するので、定格周波数を $f_n$、$R$ を小数とすると、周波数が 1 Hz 下がるごとに出力は
  $$K=\frac{P_n}{Rf_n}$$
  だけ増える。並列機の周波数は共通だから、負荷の変化は各機の $K$ の比で分担される。出力の上限に達した機があれば、残りをほかの機が受け持つ。
  ## 運転の仕方
  - **速度調整装置**：特性の直線を上下に平行移動する。並列前は速度合わせに、並列後は出力の増減に使う。
  - **ガバナフリー運転**：調速機を周波数に自由に応動させ、周期の短い負荷変動を吸収する。
  - **負荷制限運転**：**負荷制限装置**（ロードリミッタ）で開度に上限を設け、周波数が下がっても出力を増やさない。周波数が大きく上がったときに閉じる働きは残る。
  - **水位調整器**：流込み式で、ヘッドタンクの水位が保たれるように開度を変え、流れ込む水量に見合った出力にする。
formulas:
  - name: 速度調定率
    tex: R=\frac{(n_2-n_1)/n_n}{(P_1-P_2)/P_n}
    note: 調速機の設定を変えずに、出力が $P_1$ から $P_2$ へ、回転速度が $n_1$ から $n_2$ へ移って落ち着いた場合。$P_n$ と $n_n$ は定格値。
  - name: 周波数の変化による出力の変化
    tex: \Delta P=-\frac{P_n}{Rf_n}\Delta f
    note: $P_n$ は定格出力、$f_n$ は定格周波数、$R$ は速度調定率（小数）。ガバナフリー運転で、出力の上下限に達しない範囲で成り立つ。
pitfalls:
  - 変化率の分母は、変化前の値ではなく定格出力と定格回転速度である。
  - 速度調定率は小さいほど敏感である。同じ定格なら、調定率の小さい機が負荷の変化を多く受け持つ。
  - 速度変動率は負荷遮断時の過渡的な速度上昇を表す量で、落ち着いた後の傾きを表す速度調定率とは別である。
example:
  problem: 定格出力 80 MW、速度調定率 4% の水車発電機が、定格周波数 50 Hz で 60 MW を出してガバナフリー運転している。系統の周波数が 49.8 Hz に下がったときの出力を求める。
  solution: |
    1 Hz 当たりの出力の変化は
    $$K=\frac{80}{0.04\times50}=40\ \mathrm{MW/Hz}$$
    である。周波数が下がると出力は増えるので
    $$P=60+40\times0.2=68\ \mathrm{MW}$$
    となり、定格出力の範囲に収まる。
  given: { P_n: 80, R: 4, f_n: 50, P: 60, f: 49.8 }
  results:
    - P_n/(R/100*f_n)
    - P + P_n*(f_n - f)/f_n/(R/100)
questions:
  - id: frequency-drop-after-load-increase
    form: numeric
    difficulty: 3
    tags: [調速と揚水, 周波数と潮流]
    needsPaper: true
    stem: 定格出力 300 MW、速度調定率 5% のA機が 220 MW を、定格出力 120 MW、速度調定率 3% のB機が 108 MW を出し、この2機だけの系統を定格周波数 60 Hz でガバナフリー運転している。負荷が 60 MW 増えて落ち着いたとき、周波数の低下量に最も近いものはどれか。ただし、調速機の特性は直線で、各機は定格出力を超えて発電できず、負荷は周波数によって変わらないものとする。
    given: { P_A: 300, R_A: 5, P_B: 120, R_B: 3, outputB: 108, f_n: 60, loadIncrease: 60 }
    steps: |
      K_A = P_A/(R_A/100*f_n)
      K_B = P_B/(R_B/100*f_n)
      reserveB = P_B - outputB
      imbalance(drop) = K_A*drop + min(K_B*drop, reserveB) - loadIncrease
    position: 4
    answer:
      text: 0.48 Hz
      value: findRoot(imbalance, 0, 2)
      why: |
        周波数が 1 Hz 下がるごとの出力の増加を求める。
        $$K_A=\frac{300}{0.05\times60}=100\ \mathrm{MW/Hz}$$
        $$K_B=\frac{120}{0.03\times60}\fallingdotseq66.7\ \mathrm{MW/Hz}$$
        60 MW をこの比で分けるとB機は 24 MW 増える計算だが、余力は 12 MW しかない。B機は定格出力で頭打ちになり、残る 48 MW をA機が受け持つ。
        $$\Delta f=\frac{48}{100}=0.48\ \mathrm{Hz}$$
        A機の出力は 268 MW で定格以内である。調定率が小さくても、余力がなければ周波数を支えられない。
    wrong:
      - text: 0.29 Hz
        value: (loadIncrease - reserveB)/(K_A + K_B)
        why: B機の余力を引いた 48 MW を、もう一度2機で分担させている。この分はA機だけが受け持つ。
      - text: 0.36 Hz
        value: loadIncrease/(K_A + K_B)
        why: 出力の上限を確かめていない。この値ではB機が 132 MW となり、定格出力を超える。
      - text: 0.43 Hz
        value: loadIncrease*P_A/(P_A + P_B)/K_A
        why: 60 MW を定格出力の比で分け、A機の増加を 42.9 MW としている。分担は調定率と余力にも左右される。
      - text: 0.60 Hz
        value: loadIncrease/K_A
        why: 60 MW の全部をA機に負わせている。B機も定格出力に達するまでの 12 MW は受け持つ。
  - id: output-after-setpoint-shift
    form: symbolic
    difficulty: 3
    tags: [調速と揚水, 周波数と潮流]
    needsPaper: true
    figure: setpoint-shift
    stem: 定格出力がともに $P_n$ で、速度調定率（小数）が $R_A$、$R_B$ のA機とB機だけで、一定の負荷に供給している。定格周波数は $f_n$ である。B機の設定は変えず、A機の調速機の特性を図のように $\Delta f$ だけ上へ平行移動した。落ち着いた後のA機の出力の増加を表す式はどれか。ただし、両機の特性は直線で、出力の上下限には達しないものとする。
    given: { P_n: 2.3, R_A: 0.5, R_B: 0.3, f_n: 1.7, Deltaf: 0.2 }
    steps: |
      changeA(rise) = P_n*(Deltaf - rise)/(R_A*f_n)
      changeB(rise) = -P_n*rise/(R_B*f_n)
      imbalance(rise) = changeA(rise) + changeB(rise)
    position: 1
    answer:
      text: $\frac{P_n\Delta f}{(R_A+R_B)f_n}$
      value: changeA(findRoot(imbalance, 0, Deltaf))
      why: |
        負荷は一定なので、A機が $\Delta P$ 増えればB機は $\Delta P$ 減る。周波数の上昇を $x$ とすると、B機は元の直線の上を動くから
        $$x=R_Bf_n\frac{\Delta P}{P_n}$$
        A機は直線が $\Delta f$ 上がり、出力が増えた分だけ下がるから
        $$x=\Delta f-R_Af_n\frac{\Delta P}{P_n}$$
        両機の周波数は等しいので、$x$ を消去して
        $$\Delta P=\frac{P_n\Delta f}{(R_A+R_B)f_n}$$
        となる。周波数を変えずに負荷を移すには、同時にB機の特性を下げる必要がある。
    wrong:
      - text: $\frac{P_n\Delta f}{R_Af_n}$
        why: 周波数が動かない大系統に並列した場合の式である。2機だけの系統では周波数も上がり、増加はこれより小さい。
      - text: $\frac{P_n\Delta f}{R_Bf_n}$
        why: 周波数が $\Delta f$ だけそのまま上がるとして、B機の減少分を求めている。A機の垂下があるので上昇はもっと小さい。
      - text: $\frac{P_n\Delta f}{2R_Af_n}$
        why: 周波数の上昇を $\Delta f$ の半分としている。半分になるのは両機の調定率が等しい場合に限られる。
      - text: $\frac{(R_A+R_B)P_n\Delta f}{R_AR_Bf_n}$
        why: 周波数が $\Delta f$ 下がったときに2機が増やす出力の合計である。ここでは合計出力は変わらない。
  - id: hydraulic-governor-parts
    form: blanks
    difficulty: 2
    tags: [調速と揚水]
    needsPaper: false
    figure: governor-blocks
    stem: |
      水車の油圧式調速機の構成を図に示す。速度検出部の動きを受けてAの (ア) が働き、送られた圧油でBの (イ) がガイドベーンを開閉する。Bの動きを戻す復原機構のうち、速度調定率の大きさを決めるのは (ウ) 復原である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 配圧弁　(イ) サーボモータ　(ウ) 剛性
      why: |
        速度検出部の力ではガイドベーンを動かせないので、油圧で増幅する。配圧弁が圧油の行き先を切り換え、サーボモータのピストンが開く側又は閉じる側へ動く。
        ピストンが止まるのは、配圧弁が中立に戻ったときである。剛性復原は開度に比例した量を戻し続けるため、開度ごとに釣り合う速度が変わり、これが速度調定率になる。弾性復原はダッシュポットを介するので時間とともに消え、過渡時の乱調を抑える役目をもつ。
    wrong:
      - text: (ア) サーボモータ　(イ) 配圧弁　(ウ) 弾性
        why: 圧油を送る側が配圧弁、受けて動く側がサーボモータである。また、弾性復原は定常状態では効果が残らない。
      - text: (ア) 制圧機　(イ) サーボモータ　(ウ) 弾性
        why: 制圧機は負荷遮断時にケーシングの水を逃がす装置である。弾性復原は乱調の防止用で、調定率は決めない。
      - text: (ア) 配圧弁　(イ) サーボモータ　(ウ) 弾性
        why: AとBは正しいが、弾性復原の戻しは時間とともに消えるので、定常的な速度と出力の傾きを作れない。
      - text: (ア) サーボモータ　(イ) 配圧弁　(ウ) 剛性
        why: AとBが逆である。水車のサーボモータは油圧シリンダであり、配圧弁から圧油を受けて大きな操作力を出す。
  - id: operating-modes
    form: concept
    difficulty: 2
    tags: [調速と揚水]
    needsPaper: false
    stem: 大きな電力系統に並列して使う水車発電機の調速機について、**誤っている**記述はどれか。
    position: 2
    answer:
      text: 負荷制限運転中は、周波数が大きく上昇しても出力は減らない。
      why: |
        負荷制限運転中でも、周波数が大きく上昇すれば出力は減る。負荷制限装置が決めるのは、ガイドベーンの開度の上限だけである。実際の開度は、調速機が求める開度と制限値のうち小さいほうになる。
        ふだんは調速機の要求を制限値より高くしておくので、周波数が下がっても、少し上がっても出力は変わらない。しかし周波数が大きく上がって要求が制限値を下回ると、ガイドベーンは閉じ始める。閉じる向きの働きが残っているから、負荷制限運転中に負荷が遮断されても速度の上昇を抑えられる。
    wrong:
      - text: ガバナフリー運転は、負荷周波数制御では追い切れない短い周期の変動を吸収する。
        why: この記述は正しい。中央からの指令を待たず、各機が自分の回転速度の変化に応じて出力を変えるので応答が速い。
      - text: 速度調定率を小さくすると、同じ周波数変化に対する出力の変化が大きくなる。
        why: この記述は正しい。出力の変化率は、周波数の変化率を速度調定率で割った値である。
      - text: 並列後に速度の設定を上げると、回転速度はほぼ変わらずに出力が増える。
        why: この記述は正しい。回転速度は系統の周波数に縛られるので、特性を上へ動かすと運転点は出力の大きい側へ移る。
      - text: 並列前には、発電機の周波数と位相を系統に合わせるために使われる。
        why: この記述は正しい。同期投入の条件のうち、周波数と位相は調速機で、電圧の大きさは励磁装置で合わせる。
terms:
  - id: governor
    core: true
    sentence: 水車の回転の変化を検出してガイドベーンやニードル弁の開度を変え、周波数や出力を制御する装置を [[1]] という。
    answer: 調速機
    aliases: [ガバナ, ガバナー, GOV]
    distractors: [制圧機, 水位調整器, 自動電圧調整器, 負荷制限装置]
  - id: speed-droop
    core: true
    sentence: 調速機の設定を変えずに水車の出力を変えたとき、落ち着いた後の回転数の変化率を出力の変化率で割った値を [[1]] という。
    answer: 速度調定率
    aliases: [調定率, ドループ]
    distractors: [速度変動率, 水圧変動率, 不動帯, 比速度]
    note: 小さいほど、同じ周波数の変化に対して出力が大きく変わる。
  - id: distributing-valve
    core: true
    sentence: 水車の調速機で、小さな変位を受けて油の行き先を切り換え、操作用のシリンダを開く側又は閉じる側へ動かすものを [[1]] という。
    answer: 配圧弁
    aliases: [主配圧弁]
    distractors: [制圧機, バイパス弁, ニードル弁, ダッシュポット]
  - id: servomotor
    core: true
    sentence: 水車の調速機で、配圧弁から送られた油をピストンに受け、ガイドベーンを開閉する大きな力を出すものを [[1]] という。
    answer: サーボモータ
    aliases: [サーボモーター, ガイドベーンサーボモータ]
    distractors: [ダッシュポット, スピーダ, 圧油装置, ガイドリング]
  - id: gate-ring
    sentence: 反動水車で、サーボモータの動きをリンクを介して全部の案内羽根に同時に伝える部品を [[1]] という。
    answer: ガイドリング
    aliases: [ゲートリング]
    distractors: [スピードリング, クラウン, バンド, ランナボス]
  - id: oil-pressure-unit
    sentence: ポンプと、圧縮空気を蓄えたタンクなどからなり、水車の調速機や入口弁の操作用シリンダに動力を供給する設備を [[1]] という。
    answer: 圧油装置
    aliases: [油圧装置]
    distractors: [潤滑油装置, 制圧機, 配圧弁, 給水装置]
  - id: temporary-droop
    core: true
    sentence: 水車の調速機で、サーボモータの動きをダッシュポットを介して過渡時にだけ戻し、乱調を防ぐ働きを [[1]] という。
    answer: 弾性復原
    aliases: [弾性復元, 弾性復原機構, 過渡速度垂下]
    distractors: [剛性復原, 負荷制限, 速度調整, 水位調整]
  - id: permanent-droop
    sentence: 水車の調速機で、開度に比例した量を定常状態でも戻し続け、出力が大きいほど回転が遅くなる特性を作る働きを [[1]] という。
    answer: 剛性復原
    aliases: [剛性復元, 剛性復原機構, 永久速度垂下]
    distractors: [弾性復原, 負荷制限, 速度調整, はずみ車効果]
  - id: permanent-magnet-generator
    sentence: 水車の電気式調速機で、主軸に直結され、励磁電源なしで回転に比例した周波数の電圧を出す速度検出用の同期機を、略して [[1]] という。
    answer: PMG
    aliases: [永久磁石発電機, Permanent Magnet Generator]
    distractors: [AVR, PSS, LFC, PID]
  - id: actuator
    sentence: 水車の電気式調速機のうち、コンバータや配圧弁からなり、演算結果の電気信号を機械的な動きに変えて増幅する部分を [[1]] という。
    answer: アクチュエータ
    aliases: [アクチュエーター]
    distractors: [レギュレータ, スピーダ, ダッシュポット, ガイドリング]
  - id: offset
    core: true
    sentence: 調速機のPID制御で、比例要素だけでは落ち着いた後も残り、積分要素を加えると消える目標値とのずれを [[1]] という。
    answer: オフセット
    aliases: [定常偏差, 残留偏差]
    distractors: [オーバシュート, 不動帯, ハンチング, 不動時間]
  - id: dead-band
    sentence: 水車の回転速度がわずかに変わっても、摩擦や遊びのために調速機が応答しない速度の範囲を [[1]] という。
    answer: 不動帯
    aliases: [不感帯, デッドバンド]
    distractors: [不動時間, オフセット, 速度調定率, 速度変動率]
  - id: load-limiter
    core: true
    sentence: 水車の調速機で、ガイドベーンの開度に上限を設け、系統の周波数が下がってもそれ以上は開かないようにするものを [[1]] という。
    answer: 負荷制限装置
    aliases: [ロードリミッタ, 負荷制限器, 開度制限装置]
    distractors: [速度調整装置, 水位調整器, 制圧機, 圧油装置]
  - id: water-level-regulator
    sentence: 流込み式発電所で、ヘッドタンクの水面の高さを検出して開度を変え、流入量に見合った出力で水車を運転させるものを [[1]] という。
    answer: 水位調整器
    aliases: [水調, 水位調整装置]
    distractors: [負荷制限装置, 速度調整装置, 制圧機, 余水吐き]
figures:
  droop:
    alt: 横軸が出力、縦軸が回転速度の右下がりの直線。出力がP1からP2へ減ると、回転速度はn1からn2へ上がる。
    draw:
      - plot: [40, 20, 230, 130]
        x: [0, 1.15]
        y: [0, 1.1]
        xLabel: 出力
        yLabel: 回転速度
        xTicks: [[0.3, '$P_2$'], [0.8, '$P_1$']]
        yTicks: [[0.47, '$n_1$'], [0.77, '$n_2$']]
        draw:
          - { guide: [0.3, 0.77] }
          - { guide: [0.8, 0.47] }
          - { curve: '0.95 - 0.6*x', domain: [0, 1.05], color: accent }
          - { dot: [0.3, 0.77] }
          - { dot: [0.8, 0.47] }
          - { note: [0.8, 0.88], text: '$R$ が大きいほど急', color: accent }
  setpoint-shift:
    alt: 横軸がA機の出力、縦軸が周波数。右下がりの直線が、変更前の位置からΔfだけ上へ平行移動している。
    draw:
      - plot: [40, 20, 220, 130]
        x: [0, 1.25]
        y: [0, 1.1]
        xLabel: A機の出力
        yLabel: 周波数
        draw:
          - { curve: '0.65 - 0.4*x', domain: [0, 1], dashed: true, color: muted }
          - { curve: '1 - 0.4*x', domain: [0, 1], color: accent }
          - { dimension: [0.45, 0.47, 0.45, 0.82], label: '$\Delta f$', side: right }
          - { note: [1.03, 0.25], text: 変更前, align: left }
          - { note: [1.03, 0.6], text: 変更後, align: left, color: accent }
  governor-blocks:
    alt: 速度検出部からA、Bの順に動きが伝わってガイドベーンを操作し、Bの動きが復原機構を通ってAへ戻るブロック図。
    draw:
      - { box: [0, 10, 56, 40], text: '速度<br>検出部', id: sensor }
      - { box: [80, 15, 40, 30], text: A, id: a, fill: tint, color: accent }
      - { box: [166, 15, 40, 30], text: B, id: b, fill: tint, color: accent }
      - { box: [250, 10, 56, 40], text: 'ガイド<br>ベーン', id: vane }
      - { link: [sensor, a] }
      - { arrow: [120, 30, 166, 30], label: 圧油, side: top, small: true }
      - { link: [b, vane] }
      - { box: [128, 72, 70, 26], text: 復原機構 }
      - { arrow: [224, 30, 224, 85, 198, 85] }
      - { arrow: [128, 85, 100, 85, 100, 45] }
      - { dot: [224, 30] }
  hydraulic-servo:
    alt: 配圧弁とサーボモータの断面。配圧弁の弁体が左へずれると、中央から入る圧油がサーボモータの左の室へ流れてピストンを右へ押し、右の室の油は排油口へ戻る。ピストンの棒はガイドリングにつながる。
    draw:
      - { box: [70, 40, 160, 38], fill: hatch, weight: thin }
      - { box: [90, 112, 120, 56], fill: hatch, weight: thin }
      - { path: 'M76 48H86V26H96V48H204V26H214V48H224V70H185V120H202V160H156V120H175V70H76Z', fill: background, weight: none }
      - { path: 'M114 48H145V26H155V48H162V70H125V120H146V160H98V120H115V70H114Z', fill: tint, color: orange, opaque: true, weight: none }
      - { path: 'M86 26V48H76V70H115V120H98V160H202V120H185V70H224V48H214V26M96 26V48H145V26M155 26V48H204V26M125 70H175V120H125Z', weight: thin }
      - { box: [46, 56, 122, 6], fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [102, 48, 12, 22], fill: shade, color: accent, opaque: true }
      - { box: [162, 48, 12, 22], fill: shade, color: accent, opaque: true }
      - { box: [156, 136, 88, 8], fill: shade, color: green, opaque: true, weight: thin }
      - { box: [144, 120, 12, 40], fill: shade, color: green, opaque: true }
      - { arrow: [150, 16, 150, 44], color: orange }
      - { arrow: [120, 82, 120, 110], color: orange }
      - { arrow: [180, 110, 180, 82], color: muted }
      - { arrow: [209, 44, 209, 16], color: muted }
      - { arrow: [42, 59, 16, 59], color: accent }
      - { arrow: [248, 140, 280, 140], color: green }
      - { note: [150, 6], text: 圧油, small: true }
      - { note: [209, 6], text: 排油, small: true }
      - { note: [91, 6], text: 排油, small: true }
      - { note: [32, 36], text: '小さな<br>変位', small: true }
      - { note: [268, 158], text: ガイドリングへ, small: true }
      - { callout: [227, 60, 250, 60], label: 配圧弁 }
      - { callout: [94, 140, 78, 140], label: サーボモータ }
      - { callout: [150, 152, 150, 180], label: ピストン }
  electric-governor:
    alt: 電気式調速機のブロック図。基準周波数と検出した周波数の差に出力偏差を加えてPID演算し、アクチュエータ、サーボモータを経て水車発電機を操作する。サーボモータの位置はリターン信号として演算部へ戻り、回転速度はPMGなどで検出されて入力側へ戻る。
    draw:
      - { note: [26, 46], text: '基準<br>周波数', small: true }
      - { arrow: [48, 46, 69, 46] }
      - { junction: [76, 46], label: '$-$', side: bottom-right }
      - { note: [76, 6], text: 出力偏差, small: true }
      - { arrow: [76, 16, 76, 39] }
      - { arrow: [83, 46, 112, 46] }
      - { box: [112, 32, 76, 28], text: PID演算, id: pid, fill: tint, color: accent }
      - { box: [214, 32, 106, 28], text: アクチュエータ, id: actuator }
      - { box: [214, 92, 106, 28], text: サーボモータ, id: servo }
      - { box: [214, 156, 106, 28], text: 水車発電機, id: unit }
      - { box: [100, 150, 88, 40], text: '速度検出<br>PMGなど', id: sensor }
      - { link: [pid, actuator, servo] }
      - { arrow: [267, 120, 267, 156], label: 開度, side: right, small: true }
      - { link: [unit, sensor] }
      - { arrow: [214, 106, 150, 106, 150, 60] }
      - { note: [166, 119], text: リターン信号, small: true }
      - { arrow: [100, 170, 76, 170, 76, 53] }
