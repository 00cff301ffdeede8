title: 線路定数と多導体・ねん架
basics: [pw-overhead-line, pw-voltage-drop]
prerequisites: [th-line-inductance]
overview: |
  送電線の電気的な性質は、抵抗、インダクタンス、静電容量、漏れコンダクタンスの四つの**線路定数**で表される。これらは主に電線の種類、太さ、配置で決まり、電圧や力率にはほとんどよらない。
  ## 抵抗と漏れコンダクタンス
  電線の抵抗は温度とともに増える。また、交流では電流が表面に偏る**表皮効果**のため、直流より抵抗が大きい。偏りは周波数、導電率、透磁率が高く、電線が太いほど著しい。
  **漏れコンダクタンス**（リーカンス）は、がいし表面の漏れ電流やコロナによる損失を表す。小さいので普通は無視する。
  ## インダクタンス
  平衡三相で、他の相の電流の影響まで含めた1線当たりの値を**作用インダクタンス** $L$ という。電線の半径を $r$、線間距離を $D$ とする。磁界は距離に反比例するので、$r$ から $D$ まで積分した磁束は $D/r$ の対数に比例する。mH/km の単位では
  $$L=0.05+0.4605\log_{10}\frac{D}{r}$$
  となる。0.05 は導体内部の磁束による分である。これに角周波数 $\omega$ を掛けたものが線路の**リアクタンス**である。
  ## 静電容量
  電線と大地の間には**対地静電容量** $C_s$、電線どうしの間には**線間静電容量**（相互静電容量）$C_m$ がある。
  ![三相線路の静電容量](partial-capacitances)
  Δ形の $C_m$ をY形に直すと $3C_m$ になる。平衡三相ではその中性点が大地と同電位なので、$C_s$ と並列にまとめられる。この1線当たりの値 $C=C_s+3C_m$ が**作用静電容量**で、μF/km の単位では
  $$C=\frac{0.02413}{\log_{10}(D/r)}$$
  である。相電圧を $E$ とすると、平常時の**充電電流**は $\omega CE$ になる。一方、非接地系統の1線地絡電流は大地を通る分だけで決まり、$3\omega C_sE$ である。ケーブルは導体と遮へい層が近く誘電率も高いので、架空線より $L$ が小さく、$C$ は桁違いに大きい。
  ## ねん架
  配置が非対称だと、定数が相ごとに異なる。特に対地静電容量が不ぞろいだと、事故がなくても中性点に**残留電圧**が現れ、通信線への誘導や、消弧リアクトルとの直列共振の原因になる。そこで電線の位置を順に入れ替える**ねん架**で平均化する。
  ![こう長 l の線路のねん架](transposition)
  平均されるのは距離の対数なので、$D$ には三つの線間距離の幾何平均である**等価線間距離**（幾何平均距離、GMD）を使う。
  $$D=\sqrt[3]{D_{ab}D_{bc}D_{ca}}$$
  ## 多導体
  1相を1本の電線で作るのが**単導体**、2〜8本の**素導体**に分けるのが**多導体**（2本なら複導体）である。束は太い1本の電線のように働き、その半径を**等価半径**という。間隔 $s$ の2導体では $\sqrt{rs}$ で、これを上の式の $r$ に使う。内部磁束の項 0.05 は本数で割る。
  ![4導体の断面と、これに等価な1本の電線](bundle-section)
  合計断面積の等しい単導体と比べると、次の違いがある。
  - $L$ が減り、安定に送れる電力が増える。$C$ は増えるので、軽負荷時の電圧は上がりやすい。
  - 表面の電界が弱まり、コロナが出にくい。
  - 表皮効果が小さく放熱面も広いので、許容電流が増える。
  - 風圧や着氷雪の荷重が増え、金具も複雑になる。
  素導体には同じ向きの電流が流れるので、短絡時には強い**電磁吸引力**が働く。これや風による衝突を防ぐため、径間の所々に**スペーサ**を入れて間隔を保つ。
formulas:
  - name: 作用インダクタンス
    tex: L=0.05+0.4605\log_{10}\frac{D}{r}
    note: 単位は mH/km。$r$ は非磁性の単導体の半径、$D$ は等価線間距離。十分にねん架した三相線路で成り立つ。
  - name: 作用静電容量
    tex: |
      C=C_s+3C_m
      C=\frac{0.02413}{\log_{10}(D/r)}
    note: $C_s$ は対地、$C_m$ は線間の静電容量。下の式の単位は μF/km で、$r$ は電線の半径、$D$ は等価線間距離。三相1回線の値である。
  - name: 等価線間距離
    tex: D=\sqrt[3]{D_{ab}D_{bc}D_{ca}}
    note: $D_{ab}$、$D_{bc}$、$D_{ca}$ は各相の間の距離。十分にねん架した線路に使う。
pitfalls:
  - 線間距離を広げると $L$ は増え、$C$ は減る。対数の中身は同じでも、$C$ では分母にある。
  - 平常時の充電電流には作用静電容量を使うが、1線地絡電流に関わるのは対地静電容量 $C_s$ だけである。
  - $D/r$ は同じ単位で計算する。電線の太さが直径で与えられたら半分にする。
example:
  problem: 半径 12 mm の単導体を用い、線間距離が 4 m、6 m、9 m で、十分にねん架された三相線路の $L$ と $C$ を求める。$\log_{10}500=2.699$ とする。
  solution: |
    等価線間距離は $\sqrt[3]{4\times6\times9}=6\ \mathrm{m}$ で、半径との比は $6/0.012=500$ である。
    $$L=0.05+0.4605\times2.699\fallingdotseq1.29\ \mathrm{mH/km}$$
    静電容量は $0.02413/2.699$ から 0.00894 μF/km となる。寸法は対数で効くので、単導体の架空線路ならおおむねこれに近い値になる。
  given: { r: 12, D_1: 4, D_2: 6, D_3: 9 }
  steps: |
    ratio = (D_1*D_2*D_3)^(1/3)/(r*1e-3)
  results:
    - 0.05 + 0.2*ln(ratio)
    - 0.02413/log10(ratio)
mnemonic:
  phrase: 大地に一礼、線香三本
  meaning: 作用静電容量は、大地（対地静電容量）が1倍、線香（線間静電容量）が3倍で、$C=C_s+3C_m$ となる。
questions:
  - id: capacitance-from-measurements
    form: numeric
    difficulty: 3
    tags: [線路定数と送電特性]
    needsPaper: true
    figure: partial-capacitances
    related: [pw-neutral-grounding]
    stem: 対地静電容量 $C_s$ と線間静電容量 $C_m$ が図のように各相で等しい無負荷の三相線路を、中性点が非接地で線間電圧 66 kV、50 Hz の対称三相電源で充電している。平常時の充電電流は1線当たり 11 A で、1線が完全地絡したときの地絡電流は 18 A であった。$C_m$ に最も近いものはどれか。図の静電容量以外の線路定数と、電源のインピーダンスは無視する。
    given: { V: 66, f: 50, I_c: 11, I_g: 18 }
    steps: |
      currentPerMicrofarad = 2*pi*f*1e-6*V*1e3/sqrt(3)
      C = I_c/currentPerMicrofarad
      C_s = I_g/(currentPerMicrofarad*abs(polar(1, -120) + polar(1, 120) - 2))
      C_m = (C - C_s)/abs(2 - polar(1, -120) - polar(1, 120))
    position: 2
    answer:
      text: 0.14 μF
      value: C_m
      why: |
        相電圧 $E$ は 38.1 kV で、1 μF 当たりの電流は
        $$2\pi\times50\times10^{-6}\times38100\fallingdotseq11.97\ \mathrm{A}$$
        である。平常時は、Δ形の $C_m$ をY形に直した $3C_m$ が $C_s$ と並列になり、この作用静電容量が充電電流を決める。
        $$C_s+3C_m=\frac{11}{11.97}\fallingdotseq0.919\ \mu\mathrm{F}$$
        一方、$C_m$ の電流は大地を通らないので、地絡電流は3線分の $C_s$ だけで決まり、$3\omega C_sE$ となる。
        $$C_s=\frac{18}{3\times11.97}\fallingdotseq0.501\ \mu\mathrm{F}$$
        二つの差が $3C_m$ である。
        $$C_m=\frac{0.919-0.501}{3}\fallingdotseq0.14\ \mu\mathrm{F}$$
    wrong:
      - text: 0.08 μF
        value: C_m/sqrt(3)
        why: 線間電圧 66 kV で電流を静電容量に直している。充電電流の式も地絡電流の式も、相電圧を使う。
      - text: 0.31 μF
        value: C/3
        why: 作用静電容量 0.92 μF の全部を $3C_m$ としている。平常時の充電電流には、$C_s$ を流れる分も含まれる。
      - text: 0.42 μF
        value: C - C_s
        why: 作用静電容量を $C_s+C_m$ としている。線間の $C_m$ は、Y形に換算すると3倍になる。
      - text: 0.50 μF
        value: C_s
        why: 地絡電流から求まる対地静電容量 $C_s$ である。$C_m$ は、作用静電容量との差から求める。
  - id: bundled-line-inductance
    form: symbolic
    difficulty: 3
    tags: [線路定数と送電特性]
    needsPaper: true
    figure: bundle-layout
    stem: 半径 $r$ の素導体2本を間隔 $s$ で束ねた2導体を、図のように相間隔 $D$ で水平に並べ、十分にねん架した三相線路がある。1相の単位長さ当たりの作用インダクタンスを表す式はどれか。$r\ll s\ll D$ で、電流は2本に等しく分かれ、導体内部の磁束と大地の影響は無視する。空気の透磁率を $\mu_0$ とする。
    given: { mu_0: 1.3, r: 0.07, s: 0.9, D: 6.1 }
    steps: |
      I_b = polar(1, -120)
      I_c = polar(1, 120)
      computeFlux(distanceB, distanceC) = mu_0/(2*pi)*(ln(1/r)/2 + ln(1/s)/2 + I_b*ln(1/distanceB) + I_c*ln(1/distanceC))
    position: 4
    answer:
      text: $\frac{\mu_0}{2\pi}\ln\frac{\sqrt[3]{2}\,D}{\sqrt{rs}}$
      value: re(computeFlux(D, 2*D) + computeFlux(D, D) + computeFlux(2*D, D))/3
      why: |
        ねん架で平均されるのは距離の対数なので、線間距離は幾何平均になる。
        $$D_e=\sqrt[3]{D\cdot D\cdot2D}=\sqrt[3]{2}\,D$$
        電流 $i$ から距離 $x$ の磁束密度は $\mu_0i/(2\pi x)$ である。$1/x$ の積分は $\ln x$ なので、距離 $x_1$ から $x_2$ までの磁束は $\mu_0i/(2\pi)$ の $\ln(x_2/x_1)$ 倍になる。
        1本の素導体から見ると、自身（半径 $r$）と隣の素導体（距離 $s$）に $I/2$ ずつ流れ、距離 $D_e$ の他の2相を合計 $I$ が戻る。鎖交磁束は
        $$\psi=\frac{\mu_0}{2\pi}\cdot\frac{I}{2}\left(\ln\frac{D_e}{r}+\ln\frac{D_e}{s}\right)$$
        である。対数の和は積の対数、その半分は平方根の対数だから
        $$L=\frac{\psi}{I}=\frac{\mu_0}{2\pi}\ln\frac{D_e}{\sqrt{rs}}$$
        となる。半径が $\sqrt{rs}$ に太った単導体と同じで、これが多導体でインダクタンスが減る理由である。
    wrong:
      - text: $\frac{\mu_0}{2\pi}\ln\frac{4D}{3\sqrt{2}\,r}$
        why: 線間距離を算術平均 $4D/3$ とし、半径も断面積の等しい単導体の $\sqrt2\,r$ としている。どちらも幾何平均で求める。
      - text: $\frac{\mu_0}{2\pi}\ln\frac{4D}{3\sqrt{rs}}$
        why: 等価半径は正しいが、線間距離を $D$、$D$、$2D$ の算術平均にしている。対数を平均するので幾何平均になる。
      - text: $\frac{\mu_0}{2\pi}\ln\frac{\sqrt[3]{2}\,D}{\sqrt{2}\,r}$
        why: 2本を、合計断面積の等しい半径 $\sqrt2\,r$ の1本に置き換えている。素導体を $s$ だけ離した効果が入っていない。
      - text: $\frac{\mu_0}{2\pi}\ln\frac{D}{\sqrt{2}\,r}$
        why: 合計断面積の等しい単導体を正三角形に並べた場合の式である。両端の相の距離 $2D$ と素導体の間隔 $s$ を見落としている。
  - id: incomplete-transposition
    form: blanks
    difficulty: 2
    tags: [線路定数と送電特性, 中性点接地と誘導障害]
    needsPaper: false
    related: [pw-neutral-grounding]
    stem: |
      ねん架が不十分な三相送電線では、各相の (ア) がそろわない。このため、電源電圧が平衡していて事故がなくても、接地していない中性点と大地の間に (イ) が現れる。この中性点に消弧リアクトルをつなぐと、平常時に (ウ) が起こって中性点の電位が異常に高まるおそれがある。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 対地静電容量　(イ) 残留電圧　(ウ) 直列共振
      why: |
        中性点が非接地なら、3線から大地へ流れる充電電流の和は零でなければならない。対地静電容量が不ぞろいだと、この条件を満たすように中性点の電位がずれる。これが残留電圧である。
        中性点から系統を見ると、残留電圧を起電力とし、3線分の対地静電容量を内部インピーダンスとする電源になる。ここに同調したリアクトルをつなぐと $L$ と $C$ の直列回路ができ、小さな残留電圧が共振で大きく拡大される。
    wrong:
      - text: (ア) 対地静電容量　(イ) 回復電圧　(ウ) 並列共振
        why: 回復電圧は、電流を遮断した後に遮断器の極間に現れる電圧である。並列共振になるのは、1線地絡時に故障点から見た場合である。
      - text: (ア) 線間静電容量　(イ) 残留電圧　(ウ) 並列共振
        why: 線間静電容量の電流は大地を通らず、中性点の対地電位を動かさない。また、残留電圧から見た $L$ と $C$ は直列である。
      - text: (ア) 線間静電容量　(イ) 回復電圧　(ウ) 直列共振
        why: 中性点の対地電位を決めるのは、大地との間の静電容量である。回復電圧は遮断後の遮断器の極間電圧を指す。
      - text: (ア) 導体抵抗　(イ) 残留電圧　(ウ) 並列共振
        why: 導体抵抗は材質と太さで決まり、ねん架でそろえる量ではない。並列共振は地絡時に電流を打ち消す本来の働きである。
terms:
  - id: working-inductance
    sentence: 平衡三相の送電線で、1線に鎖交する磁束を他の2線の電流による分まで含めて求め、その線の電流で割った値を [[1]] という。
    answer: 作用インダクタンス
    aliases: [正相インダクタンス]
    distractors: [自己インダクタンス, 相互インダクタンス, 内部インダクタンス, 零相インダクタンス]
  - id: working-capacitance
    core: true
    sentence: 平衡三相の架空送電線に平常時に流れる1線の充電電流は、相電圧と角周波数と [[1]] の積で求められる。
    answer: 作用静電容量
    aliases: [作用容量, 正相静電容量]
    distractors: [対地静電容量, 線間静電容量, 漏れコンダクタンス, 作用インダクタンス]
    note: 対地静電容量に、線間静電容量の3倍を加えた値である。
  - id: capacitance-to-earth
    core: true
    sentence: 電圧と周波数が決まった非接地系統で、1線が完全地絡したときの電流の大きさは、主に線路の [[1]] で決まる。
    answer: 対地静電容量
    aliases: [対地容量, 対地キャパシタンス]
    distractors: [作用静電容量, 線間静電容量, 作用インダクタンス, 漏れコンダクタンス]
    note: 線間静電容量の電流は大地を通らないので、地絡電流には加わらない。
  - id: leakage-conductance
    sentence: 送電線の線路定数のうち、がいしの表面を伝う電流やコロナによる損失を表し、普通は無視されるものを [[1]] という。
    answer: 漏れコンダクタンス
    aliases: [リーカンス, 漏えいコンダクタンス]
    distractors: [漏れインピーダンス, 作用インダクタンス, 励磁サセプタンス, サージインピーダンス]
  - id: equivalent-spacing
    sentence: ねん架した三相線路の定数を求めるとき、a相とb相、b相とc相、c相とa相の間隔の積の3乗根を [[1]] として使う。
    answer: 等価線間距離
    aliases: [幾何平均距離, GMD, 幾何学的平均距離]
    distractors: [等価半径, 標準絶縁間隔, 最小絶縁間隔, 素導体間隔]
  - id: equivalent-radius
    sentence: 送電線を多導体にするとインダクタンスが減るのは、束を1本の電線とみなしたときの [[1]] が大きくなるからである。
    answer: 等価半径
    aliases: [等価導体半径]
    distractors: [等価線間距離, 浸透深さ, 表面係数, 占積率]
    note: 半径 $r$ の素導体2本を間隔 $s$ で束ねると $\sqrt{rs}$ になる。
  - id: transposition
    core: true
    sentence: 三相送電線の各相のインダクタンスと静電容量をそろえるため、区間ごとに電線の位置を入れ替えることを [[1]] という。
    answer: ねん架
    aliases: [撚架, 捻架, トランスポジション]
    distractors: [逆相配列, 緊線, オフセット, 併架]
  - id: skin-effect
    core: true
    sentence: 電線に交流を流すと、その電流自身の磁束のために中心部の電流密度が下がり、抵抗が直流のときより増える。これを [[1]] という。
    answer: 表皮効果
    aliases: [表皮作用, スキンエフェクト]
    distractors: [近接効果, フェランチ効果, ピンチ効果, ホール効果]
    note: 近接効果は、隣の導体の電流が作る磁束による偏りである。
  - id: subconductor
    core: true
    sentence: 超高圧の架空送電線で、1相を数十 cm 間隔の数本の電線で構成するとき、その1本1本の電線を [[1]] という。
    answer: 素導体
    aliases: [サブコンダクタ]
    distractors: [素線, 分割導体, 単導体, ジャンパ線]
    note: 素線は、1本のより線を作っている細い線のことである。
  - id: bundled-conductor
    core: true
    sentence: 架空送電線に [[1]] を採用すると、合計断面積が同じでもインダクタンスが大きく減り、静電容量が増え、コロナも出にくくなる。
    answer: 多導体
    aliases: [多導体方式, 複導体, 束導体, バンドル導体]
    distractors: [インバ電線, ギャップ電線, ねん架, アーマロッド]
  - id: bundle-spacer
    sentence: 多導体の送電線で、短絡時の電磁吸引力や風によって同じ相の電線どうしが衝突しないよう、径間の所々に付ける金具を [[1]] という。
    answer: スペーサ
    aliases: [スペーサー, 多導体スペーサ]
    distractors: [ヨーク, アーマロッド, 直線スリーブ, 難着雪リング]
figures:
  transposition:
    alt: 線路を三つの区間に分け、a、b、cの3線が上、中、下の位置を1回ずつ通るように入れ替えるねん架。
    draw:
      - { line: [30, 20, 100, 20, 125, 55, 185, 55, 210, 90, 280, 90], color: accent, weight: thick }
      - { line: [30, 55, 100, 55, 125, 90, 185, 90, 210, 20, 280, 20], color: blue }
      - { line: [30, 90, 100, 90, 125, 20, 185, 20, 210, 55, 280, 55] }
      - { note: [18, 20], text: a }
      - { note: [18, 55], text: b }
      - { note: [18, 90], text: c }
      - { note: [292, 20], text: b }
      - { note: [292, 55], text: c }
      - { note: [292, 90], text: a }
      - { dimension: [30, 112, 113, 112], label: '$l/3$', side: bottom }
      - { dimension: [113, 112, 197, 112], label: '$l/3$', side: bottom }
      - { dimension: [197, 112, 280, 112], label: '$l/3$', side: bottom }
  partial-capacitances:
    alt: a、b、cの3線の相互間に線間静電容量Cmがあり、各線と大地の間に対地静電容量Csがある回路。
    draw:
      - { line: [40, 75, 40, 25] }
      - { line: [260, 75, 260, 25] }
      - { capacitor: [40, 25, 260, 25], label: '$C_m$', side: top }
      - { capacitor: [40, 75, 150, 75], label: '$C_m$', side: top }
      - { capacitor: [150, 75, 260, 75], label: '$C_m$', side: top }
      - { capacitor: [40, 75, 40, 155], label: '$C_s$', side: right }
      - { capacitor: [150, 75, 150, 155], label: '$C_s$', side: right }
      - { capacitor: [260, 75, 260, 155], label: '$C_s$', side: right }
      - { line: [40, 155, 260, 155] }
      - { ground: [150, 155] }
      - { dot: [150, 155] }
      - { dot: [40, 75], label: a, side: left }
      - { dot: [150, 75], label: b, side: top }
      - { dot: [260, 75], label: c, side: right }
  bundle-layout:
    alt: 間隔sの2本の素導体からなる三つの相が、中心間の距離Dで水平一列に並ぶ断面図。
    draw:
      - { circle: [30, 60, 5], fill: tint, color: accent }
      - { circle: [60, 60, 5], fill: tint, color: accent }
      - { circle: [140, 60, 5], fill: tint, color: accent }
      - { circle: [170, 60, 5], fill: tint, color: accent }
      - { circle: [250, 60, 5], fill: tint, color: accent }
      - { circle: [280, 60, 5], fill: tint, color: accent, label: '半径 $r$', side: top }
      - { line: [30, 34, 30, 52], weight: thin, color: muted }
      - { line: [60, 34, 60, 52], weight: thin, color: muted }
      - { dimension: [30, 40, 60, 40], label: '$s$', side: top }
      - { line: [45, 60, 45, 102], weight: thin, color: muted, dashed: true }
      - { line: [155, 60, 155, 102], weight: thin, color: muted, dashed: true }
      - { line: [265, 60, 265, 102], weight: thin, color: muted, dashed: true }
      - { dimension: [45, 95, 155, 95], label: '$D$', side: bottom }
      - { dimension: [155, 95, 265, 95], label: '$D$', side: bottom }
  bundle-section:
    alt: 4導体の断面。正方形の頂点にある4本の素導体を、スペーサの枠から出た腕の先のクランプがつかむ。右には、この束と同じ働きをする太い1本の電線と、その等価半径を示す。
    draw:
      - { path: 'M62 72H118V128H62ZM70 80V120H110V80Z', fill: shade, color: muted, weight: thin }
      - group: [90, 100]
        repeat: 4
        turn: 90
        draw:
          - { polygon: [20, -27, 27, -20, 44, -37, 37, -44], fill: shade, color: muted, opaque: true, weight: thin }
          - { circle: [25, -25, 2.5], fill: background, weight: thin }
          - { circle: [46, -46, 14], fill: hatch, opaque: true, weight: thin }
          - { circle: [46, -46, 8], fill: tint, color: accent, opaque: true }
          - { circle: [46, -46, 3], fill: solid, color: accent, weight: thin }
      - { line: [44, 22, 44, 37], weight: thin, color: muted }
      - { line: [136, 22, 136, 37], weight: thin, color: muted }
      - { dimension: [44, 28, 136, 28], label: '間隔 $s$', side: top }
      - { arrow: [160, 100, 190, 100], color: muted }
      - { circle: [256, 100, 54], fill: tint, color: accent, dashed: true }
      - { arrow: [256, 100, 310, 100], weight: thin }
      - { dot: [256, 100] }
      - { note: [272, 86], text: 等価半径, small: true }
      - { callout: [40, 150, 32, 180], label: 素導体, side: bottom }
      - { callout: [90, 124, 90, 180], label: スペーサ, side: bottom }
      - { callout: [142, 155, 156, 180], label: クランプ, side: bottom }
