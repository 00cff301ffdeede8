title: 高調波流出電流の計算
basics: [lw-power-factor, lw-receiving-equipment]
figure: harmonic-circuit
overview: |
  整流器やインバータの高調波電流が系統へ流れ出すと、電圧がひずみ、他の需要家のコンデンサ設備などを過熱させる。**高調波抑制対策ガイドライン**は、高圧又は特別高圧の需要家に、機器の新設や増設の際、二段階の検討を求めている。
  1. 各機器の入力容量に回路ごとの換算係数を掛け、**6パルス変換装置**に換算した**等価容量**を合計する。限度値は、6.6 kV 受電で 50 kV·A、22 kV と 33 kV で 300 kV·A、66 kV 以上で 2000 kV·A である。
  2. 限度値を超えたら、次数ごとに**流出電流**を求める。受電電圧に換算した定格電流に、高調波の発生率と機器の最大稼働率を掛ける。
  流出電流の上限は**契約電力 1 kW 当たり**で示され、6.6 kV 受電では第5次が 3.5 mA、第7次が 2.5 mA である。超える場合は、多パルス化、リアクトルの追加、フィルタの設置などで抑える。
  対策の効果は、発生源を電流源 $I_n$ とする図の回路で求める。第 $n$ 次では、誘導性リアクタンスは基本波の $n$ 倍、容量性は $1/n$ 倍になるので、系統へ出る電流は
  $$I_{Sn}=\frac{nX_L-X_C/n}{nX_S+nX_L-X_C/n}I_n$$
  である。コンデンサ設備がその次数で**誘導性**なら、電流の一部を引き受けて流出を減らす。
pitfalls:
  - 低圧の機器の電流をそのまま上限値と比べてはならない。受電電圧の側に換算する。
  - 等価容量が限度値を超えただけでは、対策が必要とは決まらない。流出電流の計算に進むという意味である。
  - コンデンサ設備がその次数で容量性だと、系統との並列共振により、流出電流が発生量を上回ることがある。
example:
  problem: 6.6 kV で受電する工場に、入力容量 10 kV·A のインバータを 2 台新設する。ほかに高調波発生機器はない。換算係数を、リアクトルなしで 3.4、直流リアクトル付きで 1.8 として、等価容量を限度値の 50 kV·A と比べる。
  solution: |
    リアクトルなしでは
    $$3.4\times10\times2=68\ \mathrm{kV\cdot A}$$
    となって限度値を超えるので、流出電流の計算に進む。直流リアクトル付きなら
    $$1.8\times10\times2=36\ \mathrm{kV\cdot A}$$
    で限度値に収まる。実際の容量が同じでも、回路によって判定が変わる。
  given: { S: 10, n: 2, K_1: 3.4, K_2: 1.8 }
  results:
    - K_1*S*n
    - K_2*S*n
mnemonic:
  phrase: 五時にサンゴ、七時にニコッ
  meaning: 6.6 kV 受電の契約電力 1 kW 当たりの上限は、第5次（五時）が 3.5 mA（サンゴ）、第7次（七時）が 2.5 mA（ニコ）である。
questions:
  - id: guideline-procedure
    form: blanks
    difficulty: 2
    tags: [力率・損失・高調波]
    needsPaper: false
    stem: |
      高調波抑制対策ガイドラインでは、高圧又は特別高圧で受電する需要家の高調波発生機器の容量を、 (ア) 変換装置の容量に換算して合計したものを等価容量という。6.6 kV で受電する場合、その限度値は (イ) である。これを超えるときは次数ごとの流出電流を求め、 (ウ) に比例して決まる上限値と比べる。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 6パルス　(イ) 50 kV·A　(ウ) 契約電力
      why: |
        同じ容量の機器でも、回路の方式によって高調波の出方は違う。そこで、基本となる三相ブリッジの6パルス変換装置を換算係数 1 の物差しにして、等価容量で比べる。
        限度値は受電電圧が高いほど大きく、6.6 kV では 50 kV·A、22 kV と 33 kV では 300 kV·A、66 kV 以上では 2000 kV·A である。
        流出電流の上限は、受電電圧と次数ごとの 1 kW 当たりの値に、契約電力を掛けて求める。系統全体で許せる高調波を、需要家の規模に応じて割り当てる考え方である。
    wrong:
      - text: (ア) 6パルス　(イ) 300 kV·A　(ウ) 短絡容量
        why: 300 kV·A は 22 kV や 33 kV で受電する場合の限度値である。短絡容量は電圧ひずみの大きさに関わるが、上限値の算定には使わない。
      - text: (ア) 12パルス　(イ) 300 kV·A　(ウ) 契約電力
        why: 12パルスは第5次と第7次を打ち消す対策の方式で、換算の基準ではない。300 kV·A は 22 kV や 33 kV での限度値である。
      - text: (ア) 12パルス　(イ) 2000 kV·A　(ウ) 短絡容量
        why: 換算の基準は6パルスで、2000 kV·A は 66 kV 以上での限度値である。上限値は、系統の強さではなく需要家の規模に比例する。
      - text: (ア) 6パルス　(イ) 50 kV·A　(ウ) 等価容量
        why: 等価容量は、流出電流の計算が要るかどうかの判定に使う。上限がこれに比例すると、高調波を多く出す需要家ほど枠が広がってしまう。
  - id: excess-over-limit
    form: numeric
    difficulty: 2
    tags: [力率・損失・高調波]
    needsPaper: true
    stem: 6.6 kV で受電する契約電力 600 kW の工場が、変圧器の二次側で、定格電圧 440 V、基本波の定格入力容量 200 kV·A の三相整流装置を使う。第5次高調波電流の発生率は基本波電流の 30%、装置の最大稼働率は 70% である。流出電流の上限を契約電力 1 kW 当たり 3.5 mA とすると、受電点の第5次の流出電流は上限をどれだけ超えるか。最も近いものを選べ。ほかの発生源と構内での分流は考えない。
    given: { V: 6.6, P: 600, V_2: 440, S: 200, content: 30, duty: 70, unitLimit: 3.5 }
    steps: |
      outflow = S/(sqrt(3)*V)*content/100*duty/100
      limit = unitLimit*P/1000
    position: 1
    answer:
      text: 1.57 A
      value: outflow - limit
      why: |
        比べる場所は受電点なので、装置の定格電流を 6.6 kV の側で求める。
        $$I_1=\frac{200}{\sqrt{3}\times6.6}\fallingdotseq17.5\ \mathrm{A}$$
        これに発生率と最大稼働率を掛けたものが流出電流である。
        $$I_5=17.5\times0.3\times0.7\fallingdotseq3.67\ \mathrm{A}$$
        上限は契約電力で決まる。
        $$3.5\times600=2100\ \mathrm{mA}=2.10\ \mathrm{A}$$
        差の 1.57 A を、フィルタなどで減らす必要がある。容量は変圧器の両側で変わらないので、440 V は計算に使わない。
    wrong:
      - text: 2.97 A
        value: outflow - unitLimit*S/1000
        why: 3.5 mA に装置の容量の 200 を掛けて上限としている。掛けるのは契約電力の 600 kW である。
      - text: 3.15 A
        value: outflow/(duty/100) - limit
        why: 最大稼働率を掛けず、定格で運転し続けるときの 5.25 A を流出電流としている。
      - text: 4.26 A
        value: outflow*sqrt(3) - limit
        why: 容量を線間電圧だけで割って定格電流としている。三相なので、さらに $\sqrt{3}$ で割る。
      - text: 53.0 A
        value: outflow*V*1000/V_2 - limit
        why: 440 V 側の高調波電流を上限と比べている。受電点では、変圧比に応じて15分の1になる。
  - id: capacitor-reactance-for-outflow-limit
    form: numeric
    difficulty: 3
    tags: [力率・損失・高調波]
    needsPaper: true
    figure: harmonic-circuit
    stem: 線間電圧 6.6 kV、三相短絡容量 80 MV·A の受電母線で、第5次高調波電流が 5 A 発生している。直列リアクトル付きのコンデンサ設備へ分流させて、系統への流出を 4 A 以下にしたい。図は1相分の等価回路で、$X_S$、$X_L$、$X_C$ は基本波でのリアクタンスを表し、$X_L$ は $X_C$ の 6% である。$X_C$ の上限に最も近いものはどれか。抵抗分とほかの負荷は無視する。
    given: { V: 6.6, S: 80, I_5: 5, limit: 4, ratio: 6 }
    steps: |
      X_S = V^2/S
      branchFactor = 5*ratio/100 - 1/5
      outflowError(X_C) = abs(I_5*parallel(j*5*X_S, j*5*ratio/100*X_C - j*X_C/5)/(j*5*X_S)) - limit
      branchReactance = 5*X_S*limit/(I_5 - limit)
    position: 5
    answer:
      text: 109 Ω
      value: findRoot(outflowError, 1, 1000)
      why: |
        系統のリアクタンスは短絡容量から求められ、第5次ではその5倍になる。
        $$5X_S=5\times\frac{6.6^2}{80}\fallingdotseq2.72\ \Omega$$
        コンデンサ設備の第5次のリアクタンスは
        $$5\times0.06X_C-\frac{X_C}{5}=0.1X_C$$
        で、系統と同じ誘導性である。系統に 4 A、設備に 1 A が流れるとき、並列な二つの枝の電圧は等しい。
        $$0.1X_C\times1=2.72\times4$$
        これより $X_C\fallingdotseq109\ \Omega$ となる。$X_C$ がこれより小さい、つまり容量が大きいほど設備への分流が増える。その電流にリアクトルが耐えることも確かめる必要がある。
    wrong:
      - text: 6.8 Ω
        value: 5*X_S*(I_5 - limit)/limit/branchFactor
        why: 分流の比を逆にして、設備に 4 A、系統に 1 A を流している。電流はリアクタンスに反比例して分かれる。
      - text: 10.9 Ω
        value: branchReactance
        why: 設備全体の第5次でのリアクタンスである。これは $0.1X_C$ に当たるので、基本波の $X_C$ に戻す。
      - text: 21.8 Ω
        value: branchReactance/5/branchFactor
        why: 系統のリアクタンスを基本波の 0.545 Ω のまま使っている。系統の側も第5次では5倍になる。
      - text: 36.3 Ω
        value: branchReactance/(5*ratio/100)
        why: 設備の第5次のリアクタンスを、リアクトルの $0.3X_C$ だけとしている。コンデンサの $0.2X_C$ を差し引く。
figures:
  harmonic-circuit:
    alt: 高調波の電流源Inに、系統のリアクタンスXSの枝と、直列リアクトルXLとコンデンサXCの直列の枝が並列につながる1相分の回路。
    draw:
      - { inductor: [55, 20, 55, 150], label: '$X_S$', side: right }
      - { line: [55, 20, 245, 20] }
      - { current-source: [150, 150, 150, 20], label: '$I_n$', side: right }
      - { inductor: [245, 20, 245, 90], label: '$X_L$', side: right }
      - { capacitor: [245, 90, 245, 150], label: '$X_C$', side: right }
      - { line: [55, 150, 245, 150] }
      - { dot: [150, 20] }
      - { dot: [150, 150] }
      - { arrow: [40, 65, 40, 105], label: '$I_{Sn}$', side: left, color: accent }
      - { note: [55, 168], text: 系統, small: true }
      - { note: [150, 168], text: 発生源, small: true }
      - { note: [245, 168], text: コンデンサ設備, small: true }
