title: 同期機の構造・損失・冷却
basics: [mc-rotating-field, mc-ratings]
overview: |
  大形の同期機は、高電圧・大電流の電機子巻線を固定子に置き、**界磁磁極**を回す**回転界磁形**である。**電機子鉄心**は、鉄損を抑えるため薄い電磁鋼板（けい素鋼板）を積み、所々に冷却用の**通風ダクト**を設ける。固定子と回転子のすき間を**エアギャップ**（ギャップ）という。
  ## 突極形の回転子
  ![突極形同期機の断面（4極）](salient-rotor)
  水車発電機などの低速・多極の機械には、直径が大きく軸方向に短い**突極形**を使う。**継鉄**（ヨーク、リム）の外周に**磁極鉄心**を取り付け、**界磁巻線**を集中して巻く。先端の広がった部分が**磁極片**（磁極頭部）で、両端ほどギャップを長くして磁束密度分布を正弦波に近づける。その表面近くには、回転の動揺を抑えるかご形の制動巻線を埋め込む。
  大容量の水車発電機は立軸で、回転部の重さをスラスト軸受で支え、横振れを案内軸受で抑える。スラスト軸受が回転子の上にあるものが**普通形**である。回転子の下に置き、上部の案内軸受も省いた**かさ形**は、高さを抑えられ、低速機に向く。かさ形に上部の案内軸受を加えたものは**準かさ形**という。
  ## 円筒形の回転子
  ![円筒形同期機の断面（2極）](cylindrical-rotor)
  2極や4極で高速のタービン発電機には、遠心力に耐える細長い**円筒形**（非突極形）を、軸を水平にして使う。一体の鍛鋼にスロットを削り、界磁巻線を分布して収め、口を金属の**くさび**でふさぐ。不平衡負荷では、胴の表面とくさびに渦電流が流れて発熱する。胴の外に出るコイル端は、**保持環**をかぶせて押さえる。保持環には、漏れ磁束を増やさないよう高強度の**非磁性鋼**を使う。
  ![タービン発電機の縦断面](longitudinal-section)
  ## 容量と冷却
  容量は起電力と電流の積なので、速度が同じなら、磁束の量（**磁気装荷**）と電機子のアンペア導体数（**電気装荷**）の積で決まる。磁束密度は鉄の飽和で、直径は材料の強さで頭打ちになるため、大容量化は主に冷却を強めて電気装荷を増すことで行う。
  **水素冷却**は、空気より密度がはるかに小さい水素を使うので風損が減り、熱もよく伝わり、絶縁物も酸化しにくい。空気が混じると爆発のおそれがあるため、純度を高く保ち、軸の貫通部は**密封油装置**で機内のガスより高い圧力の油を送って封じる。導体の熱を、鉄心との間の絶縁層である主絶縁を通して逃がすのが**間接冷却**、導体内の通路に水素や純水を流すのが**直接冷却**（内部冷却）である。
  ![間接冷却と直接冷却](cooling)
  ## 損失の分類
  - **固定損**：負荷によらない損失で、**無負荷鉄損**と**機械損**からなる。機械損は、**軸受摩擦損**、ブラシ摩擦損、回転部が気体をかき回す**風損**の和である。
  - **直接負荷損**：電機子巻線の**抵抗損**（電機子抵抗損、電機子銅損）。直流で測った抵抗を基準の温度に換算して計算する。
  - **励磁回路損**（励磁損）：界磁巻線の抵抗損、ブラシの電気損など。
  - **漂遊負荷損**：負荷電流の漏れ磁束が、導体、鉄心の端部、締付け金具などに生じる渦電流損など。
  ## 効率と損失の測り方
  効率は**有効入力**に対する**有効出力**の比である。実負荷をかけて両者を測ったものが**実測効率**、定められた方法で各損失を求め、その和の**全損失**から計算したものが**規約効率**で、大形機には後者を使う。
  代表的な**損失測定法**では、損失の分かっている**駆動電動機**で定格速度に保ち、軸入力を測る。無励磁なら機械損、端子を開放して定格電圧を出せば機械損と無負荷鉄損の和が得られる。三相短絡して定格電流を流したときの軸入力から機械損を引いたものが**短絡損**で、さらに直接負荷損を引けば漂遊負荷損が残る。短絡損は電機子電流のほぼ2乗に比例する。
  駆動を断ち、速度の下がる割合から求める**減速法**もある。慣性モーメントを $J$、角速度を $\omega$ とすると、運動エネルギー $J\omega^2/2$ が毎秒減る量 $-J\omega\,d\omega/dt$ が損失である。冷媒の流量と温度上昇から求める方法は**熱量法**という。
  ## 軸電流
  鉄心の継ぎ目や偏心で磁気回路が非対称になると、軸を取り巻く交番磁束ができ、軸の両端の間に**軸電圧**が生じる。この電圧は低く、ふだんは軸受の油膜で絶縁されている。しかし油膜が切れると、軸、軸受、台床を巡る**軸電流**が流れて軸受面を傷める。対策は、原動機と反対の側（反直結側）の軸受を絶縁して閉回路を断つことである。蒸気との摩擦などによる軸の帯電は、接地ブラシで逃がす。
formulas:
  - name: 発電機の規約効率
    tex: \eta=\frac{P}{P+P_0+P_a+P_f+P_s}
    note: $P$ は有効出力、$P_0$ は固定損、$P_a$ は直接負荷損、$P_f$ は励磁回路損、$P_s$ は漂遊負荷損。$P_a$ と $P_s$ は電機子電流のほぼ2乗に比例する。
pitfalls:
  - 開放試験でも短絡試験でも機械は回っているので、どちらの駆動動力にも機械損が含まれる。そのまま足すと二重に数える。
  - 直接冷却と間接冷却の区別は、熱が主絶縁を通るかどうかである。冷媒の種類ではなく、水素冷却にも両方がある。
example:
  problem: 回転子の周速を 200 m/s 以下に抑えるとき、60 Hz、2極の発電機で許される回転子の直径を求める。また、同じ周波数で 24極、直径 6 m の回転子の周速と比べる。
  solution: |
    2極機は毎秒 60 回転する。周速は円周と毎秒の回転数の積なので、直径の上限は
    $$D=\frac{200}{\pi\times60}\fallingdotseq1.06\ \mathrm{m}$$
    24極機は毎秒 5 回転だから
    $$v=\pi\times6\times5\fallingdotseq94\ \mathrm{m/s}$$
    である。高速機は直径を増やせないため、軸方向に長くして容量を得る。
  given: { v: 200, f: 60, p_1: 2, p_2: 24, D: 6 }
  results:
    - v/(pi*2*f/p_1)
    - pi*D*2*f/p_2
questions:
  - id: shaft-current
    form: blanks
    difficulty: 2
    tags: [同期機の構造と励磁]
    needsPaper: false
    stem: |
      軸を水平に据えた同期発電機に (ア) があると、軸を取り巻く向きの交番磁束が生じ、(イ) に起電力が誘導される。軸受の油膜が切れるとこの起電力による電流が流れて軸受面が傷むので、(ウ) して防ぐ。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 磁気抵抗の不均一　(イ) 軸の長さ方向　(ウ) 反直結側の軸受を絶縁
      why: |
        磁極から出た磁束は、固定子鉄心で左右に分かれて隣の極へ戻る。鉄心の継ぎ目や偏心で左右の磁気抵抗が違うと、その差の分が軸を一周する磁束となり、回転に伴って交番する。
        軸は環状の鉄心を貫く1回巻きの導体に当たるので、両端の間に電圧が生じる。電流の経路は、軸、一方の軸受、台床、他方の軸受を巡る閉回路である。
        原動機とつながっていない側の軸受を絶縁すれば、この回路を断てる。直結側だけを絶縁しても、原動機の軸受を通る経路が残る。
    wrong:
      - text: (ア) 軸の摩擦帯電　(イ) 軸の円周方向　(ウ) 反直結側の軸受を絶縁
        why: 帯電も軸電圧の一因だが、静電気の現象で交番磁束は作らない。軸を取り巻く磁束による起電力は、軸に沿う向きである。
      - text: (ア) 軸の摩擦帯電　(イ) 軸の長さ方向　(ウ) 両側の軸受台を接地
        why: 帯電で生じるのは軸と大地の間の電圧で、軸に当てた接地ブラシで逃がす。軸受台を接地しても電流は軸受を通る。
      - text: (ア) 磁気抵抗の不均一　(イ) 軸の円周方向　(ウ) 両側の軸受台を接地
        why: 円周方向を向くのは磁束で、起電力はそれと鎖交する向きに生じる。両側の軸受台を接地すると、軸電流の閉回路ができる。
      - text: (ア) 磁気抵抗の不均一　(イ) 軸の円周方向　(ウ) 電機子の中性点を接地
        why: 磁束の向きを起電力の向きと取り違えている。中性点の接地は地絡への対策で、軸電流の経路を変えない。
  - id: partial-load-loss
    form: numeric
    difficulty: 2
    tags: [同期機の構造と励磁]
    needsPaper: true
    stem: 同期発電機を定格速度で回すのに要する軸入力は、無励磁で 40 kW、端子を開放して定格電圧を発生させると 100 kW、三相短絡して定格電流を流すと 160 kW であった。界磁には別の電源から給電している。定格電圧で定格の 50% の電流を供給し、励磁損が 15 kW であるときの全損失に最も近いものはどれか。ただし、短絡時の鉄損と温度による抵抗の変化は無視し、漂遊負荷損は電流の2乗に比例するものとする。
    given: { P_m: 40, P_o: 100, P_s: 160, loadPercent: 50, P_f: 15 }
    steps: |
      loadRatio = loadPercent/100
      loadLoss = P_s - P_m
    position: 2
    answer:
      text: 145 kW
      value: P_o + loadLoss*loadRatio^2 + P_f
      why: |
        無励磁の軸入力 40 kW は機械損である。開放時の 100 kW は機械損と鉄損の和で、これがそのまま固定損になる。
        短絡時の軸入力から機械損を引くと、定格電流での直接負荷損と漂遊負荷損の和が残る。
        $$160-40=120\ \mathrm{kW}$$
        この部分だけを電流の2乗で換算し、固定損と励磁損を加える。
        $$100+120\times0.5^2+15=145\ \mathrm{kW}$$
        実負荷をかけにくい大形機では、このように損失を別々に測って規約効率を求める。
    wrong:
      - text: 130 kW
        value: P_o + loadLoss*loadRatio^2
        why: 励磁損を加えていない。界磁の電力は別電源から来るので、測った軸入力には含まれていない。
      - text: 155 kW
        value: P_o + P_s*loadRatio^2 + P_f
        why: 短絡時の 160 kW の全部を負荷損としている。その中の機械損 40 kW は固定損として数え済みである。
      - text: 175 kW
        value: P_o + loadLoss*loadRatio + P_f
        why: 負荷損 120 kW を電流に比例させている。電流が半分なら4分の1になる。
      - text: 235 kW
        value: P_o + loadLoss + P_f
        why: 定格電流での負荷損 120 kW を、換算せずに加えている。
  - id: output-equation
    form: symbolic
    difficulty: 3
    tags: [同期機の構造と励磁]
    needsPaper: true
    stem: 固定子の内径 $D$、鉄心の長さ $L$、極数 $p$、毎秒の回転数 $n$ の三相同期発電機がある。ギャップの平均磁束密度（比磁気装荷）を $B$、全導体の電流の実効値の和を内周の長さで割った値（比電気装荷）を $A$ とする。皮相出力を表す式はどれか。ただし、並列回路はなく、相電圧は、巻線係数 $k$、周波数 $f$、1相の巻数 $N$、毎極の磁束 $\Phi$ により $\sqrt{2}\pi kfN\Phi$ で表されるものとする。
    given: { D: 1.3, L: 2.1, p: 10, n: 1.7, B: 0.6, A: 2.3, k: 0.9 }
    steps: |
      turnCount = 24
      flux = B*pi*D*L/p
      phaseVoltage = sqrt(2)*pi*k*(p*n/2)*turnCount*flux
      phaseCurrent = A*pi*D/(3*2*turnCount)
    position: 3
    answer:
      text: $\frac{\sqrt{2}\pi^3}{4}kABD^2Ln$
      value: 3*phaseVoltage*phaseCurrent
      why: |
        毎極の磁束は、内周の面積の $1/p$ に平均磁束密度を掛けたものである。周波数は $f=pn/2$ なので、積をとると極数が消える。
        $$f\Phi=\frac{pn}{2}\times\frac{\pi DLB}{p}=\frac{\pi DLBn}{2}$$
        1巻きは往復2本の導体からなり、三相の全導体数は $6N$ である。相電流を $I$ とすると
        $$NI=\frac{\pi DA}{6}$$
        皮相出力は相電圧と相電流の積の3倍である。
        $$S=3\sqrt{2}\pi k\times f\Phi\times NI$$
        $$S=\frac{\sqrt{2}\pi^3}{4}kABD^2Ln$$
        比装荷が同じなら、体格 $D^2L$ は $S/n$ に比例する。同じ容量でも低速機ほど大きくなる。
    wrong:
      - text: $\frac{\sqrt{2}\pi^3}{2}kABD^2Ln$
        why: 全導体数を $3N$ としている。1巻きにはコイル辺が二つあるので $6N$ である。
      - text: $\frac{\sqrt{2}\pi^3}{2}pkABD^2Ln$
        why: 全導体数を $3N$ とし、さらに内周全体の磁束を毎極の磁束として使っている。
      - text: $\frac{\sqrt{2}\pi^3}{4}pkABD^2Ln$
        why: 内周全体の磁束 $\pi DLB$ を $\Phi$ としている。毎極の磁束はその $1/p$ である。
      - text: $\frac{\sqrt{2}\pi^3}{12}kABD^2Ln$
        why: 相電圧と相電流の積で、1相分の皮相出力である。三相分は3倍になる。
terms:
  - id: revolving-field-type
    sentence: 大形の同期機は、高電圧・大電流の巻線の絶縁と引出しを容易にするため、その巻線を固定子に置く [[1]] とする。
    answer: 回転界磁形
    aliases: [回転界磁型]
    distractors: [回転電機子形, 巻線形, 外鉄形, 整流子形]
  - id: salient-pole-type
    core: true
    sentence: 水車発電機のような低速の同期機には、界磁巻線を集中して巻いた鉄心を継鉄の外周に多数並べた [[1]] の回転子を使う。
    answer: 突極形
    aliases: [突極型, 凸極形, 突極機]
    distractors: [円筒形, かご形, 誘導子形, くし形]
  - id: cylindrical-type
    core: true
    sentence: タービン発電機には、一体の鍛鋼に削ったスロットへ界磁巻線を分布して収めた [[1]] の回転子を使う。
    answer: 円筒形
    aliases: [円筒型, 非突極形, 円筒機]
    distractors: [突極形, かさ形, 深溝かご形, 誘導子形]
  - id: pole-shoe
    sentence: 突極機の回転子で、ギャップに面して幅が広がり、その曲面の形で磁束密度分布を正弦波に近づける部分を [[1]] という。
    answer: 磁極片
    aliases: [磁極頭部, ポールシュー]
    distractors: [継鉄, 保持環, スパイダ, 補極]
  - id: retaining-ring
    sentence: タービン発電機の回転子で、胴の両端から出た界磁巻線のコイル端にかぶせ、遠心力を受け止める部品を [[1]] という。
    answer: 保持環
    aliases: [リテイニングリング, コイル保持環]
    distractors: [短絡環, スリップリング, 均圧環, 磁極片]
  - id: umbrella-type
    sentence: 立軸の水車発電機で、スラスト軸受を回転子の下に置き、上部の案内軸受を省いて高さを抑えた構造を [[1]] という。
    answer: かさ形
    aliases: [傘形, アンブレラ形]
    distractors: [普通形, 円筒形, くし形, バルブ形]
  - id: electric-loading
    sentence: 回転機の容量を決める量のうち、電機子の導体数と電流の積で表され、冷却を強めるほど大きくとれるものを [[1]] という。
    answer: 電気装荷
    aliases: [アンペア導体数]
    distractors: [磁気装荷, 短絡比, 巻線係数, はずみ車効果]
  - id: direct-cooling
    core: true
    sentence: 大容量の発電機で、導体の中の通路に水素や純水を流し、主絶縁を通さずに熱を取り去る方式を [[1]] という。
    answer: 直接冷却
    aliases: [内部冷却, 直接冷却方式]
    distractors: [間接冷却, 外被表面冷却, 蒸発冷却, 自由通風冷却]
  - id: fixed-loss
    core: true
    sentence: 同期機の損失の分類で、無負荷鉄損、軸受やブラシの摩擦損、風損をまとめて [[1]] という。
    answer: 固定損
    distractors: [機械損, 短絡損, 漂遊負荷損, 励磁回路損]
    note: 機械損は、このうち鉄損を除いた部分である。
  - id: direct-load-loss
    core: true
    sentence: 同期機の損失の分類で、直流で測って基準の温度に換算した電機子抵抗と、電機子電流とから計算するものを [[1]] という。
    answer: 直接負荷損
    aliases: [電機子抵抗損, 電機子銅損]
    distractors: [漂遊負荷損, 励磁回路損, 短絡損, 固定損]
  - id: excitation-loss
    sentence: 同期機の損失の分類で、界磁巻線の抵抗損や、スリップリングに当たるブラシの電気損は [[1]] に含める。
    answer: 励磁回路損
    aliases: [励磁損]
    distractors: [直接負荷損, 漂遊負荷損, 固定損, 短絡損]
  - id: short-circuit-loss
    core: true
    sentence: 同期発電機を端子電圧が零で定格電流が流れる状態にして回すとき、軸入力から機械損を引いた残りの全体を [[1]] という。
    answer: 短絡損
    aliases: [短絡損失]
    distractors: [直接負荷損, 漂遊負荷損, 固定損, 励磁回路損]
    note: 直接負荷損と漂遊負荷損の和に当たる。
  - id: windage-loss
    core: true
    sentence: タービン発電機の冷却に水素を使うと、密度が空気よりはるかに小さいため、損失のうち [[1]] が大幅に減る。
    answer: 風損
    distractors: [軸受摩擦損, 漂遊負荷損, 直接負荷損, 鉄損]
  - id: measured-efficiency
    core: true
    sentence: 回転機に負荷をかけて運転し、そのときの有効出力と有効入力を計器で読んで比をとった値を [[1]] という。
    answer: 実測効率
    distractors: [規約効率, 全日効率, 内部効率, 加重平均効率]
    note: 規約効率は、定められた方法で求めた損失から計算する。
  - id: retardation-method
    sentence: 大形の回転機の駆動を断ち、定格回転数を通過するときの回転数の変化率と慣性モーメントから損失を求める方法を [[1]] という。
    answer: 減速法
    aliases: [リターデーション法, 減速試験]
    distractors: [熱量法, 滑り法, 返還負荷法, 起電力法]
  - id: shaft-current
    core: true
    sentence: 同期機の磁気回路の非対称が原因で、油膜が切れたときに台床を巡って流れ、すべり面を傷めるものを [[1]] という。
    answer: 軸電流
    aliases: [シャフトカレント, 軸受電流]
    distractors: [逆相電流, 無効横流, 同期化電流, 零相電流]
    note: 反直結側の軸受を絶縁して防ぐ。
figures:
  cooling:
    alt: スロットの断面の比較。間接冷却では導体の熱が主絶縁を横切って鉄心へ出る。直接冷却では導体の中の冷媒通路へ熱が入る。
    draw:
      - { note: [70, 8], text: 間接冷却 }
      - { polygon: [10, 26, 34, 26, 34, 130, 106, 130, 106, 26, 130, 26, 130, 158, 10, 158], fill: tint, color: muted }
      - { box: [34, 36, 72, 94], weight: thin }
      - { box: [44, 46, 52, 74], fill: tint, color: orange }
      - { note: [70, 62], text: 導体, small: true }
      - { note: [70, 144], text: 鉄心, small: true }
      - { arrow: [62, 94, 16, 94], color: orange }
      - { arrow: [78, 94, 124, 94], color: orange }
      - { note: [260, 8], text: 直接冷却 }
      - { polygon: [200, 26, 224, 26, 224, 130, 296, 130, 296, 26, 320, 26, 320, 158, 200, 158], fill: tint, color: muted }
      - { box: [224, 36, 72, 94], weight: thin }
      - { box: [234, 46, 52, 74], fill: tint, color: orange }
      - { box: [242, 71, 36, 24], fill: background, color: blue, text: 冷媒, small: true }
      - { arrow: [260, 50, 260, 70], color: orange }
      - { arrow: [260, 116, 260, 96], color: orange }
      - { note: [260, 144], text: 鉄心, small: true }
      - { note: [165, 56], text: 主絶縁, small: true }
      - { line: [143, 56, 101, 56], weight: thin }
      - { line: [187, 56, 229, 56], weight: thin }
      - { note: [165, 174], text: 矢印は熱の流れ, small: true, color: muted }
  salient-rotor:
    alt: 4極の突極形同期機の断面。電機子鉄心の内周のスロットに電機子巻線がある。回転子は、軸の周りの継鉄から四つの磁極鉄心が突き出し、その両脇に界磁巻線、先端に制動巻線を埋めた磁極片がある。
    draw:
      - { path: 'M4 110A106 106 0 0 1 216 110A106 106 0 0 1 4 110ZM31 110A79 79 0 0 0 189 110A79 79 0 0 0 31 110Z', fill: hatch, weight: thin }
      - group: [110, 110]
        repeat: 24
        turn: 15
        draw:
          - { box: [-4, -93, 8, 14], fill: shade, color: orange, opaque: true, weight: thin }
      - { box: [80, 80, 60, 60], fill: shade, color: muted, weight: thin }
      - group: [110, 110]
        repeat: 4
        turn: 90
        draw:
          - { path: 'M-14 -30V-54H-37V-59Q0 -89 37 -59V-54H14V-30Z', fill: tint, weight: thin }
          - { box: [15, -53, 12, 21], fill: shade, color: accent, weight: thin }
          - { box: [-27, -53, 12, 21], fill: shade, color: accent, weight: thin }
          - { path: 'M15 -48H27M15 -42.5H27M15 -37H27M-15 -48H-27M-15 -42.5H-27M-15 -37H-27', color: accent, weight: thin }
          - { circle: [-23, -62.5, 2], fill: solid, color: green, weight: thin }
          - { circle: [-8, -67.5, 2], fill: solid, color: green, weight: thin }
          - { circle: [8, -67.5, 2], fill: solid, color: green, weight: thin }
          - { circle: [23, -62.5, 2], fill: solid, color: green, weight: thin }
      - { circle: [110, 110, 13], fill: hatch, opaque: true, weight: thin }
      - { note: [110, 66], text: N }
      - { note: [110, 155], text: N }
      - { note: [66, 110], text: S }
      - { note: [157, 108], text: S }
      - { callout: [160, 25, 228, 12], label: 電機子鉄心, side: right }
      - { callout: [171, 49, 228, 40], label: 電機子巻線, side: right }
      - { callout: [152, 88, 164, 68, 228, 68], label: 界磁巻線, side: right }
      - { callout: [177.5, 102, 228, 96], label: 制動巻線, side: right }
      - { callout: [170, 125, 228, 124], label: 磁極片, side: right }
      - { callout: [132, 132, 160, 156, 228, 160], label: 継鉄, side: right }
      - { callout: [120, 146, 120, 170, 176, 204, 228, 204], label: 磁極鉄心, side: right }
      - { callout: [106, 114, 24, 200], label: 軸, side: bottom }
  cylindrical-rotor:
    alt: 2極の円筒形同期機の断面。円形の回転子の左右に放射状のスロットが並び、界磁巻線を収めてくさびでふさぐ。スロットのない上下の部分がN極とS極になり、ギャップの長さは全周で等しい。
    draw:
      - { path: 'M4 110A106 106 0 0 1 216 110A106 106 0 0 1 4 110ZM37 110A73 73 0 0 0 183 110A73 73 0 0 0 37 110Z', fill: hatch, weight: thin }
      - group: [110, 110]
        repeat: 24
        turn: 15
        draw:
          - { box: [-4, -87, 8, 14], fill: shade, color: orange, opaque: true, weight: thin }
      - { circle: [110, 110, 64], fill: tint, weight: thin }
      - group: [110, 110]
        rotate: 40
        repeat: 6
        turn: 20
        draw:
          - { box: [-4, -58, 8, 22], fill: shade, color: accent, opaque: true, weight: thin }
          - { polygon: [-3.5, -63.5, 3.5, -63.5, 6, -58, -6, -58], fill: shade, color: green, opaque: true, weight: thin }
      - group: [110, 110]
        rotate: 220
        repeat: 6
        turn: 20
        draw:
          - { box: [-4, -58, 8, 22], fill: shade, color: accent, opaque: true, weight: thin }
          - { polygon: [-3.5, -63.5, 3.5, -63.5, 6, -58, -6, -58], fill: shade, color: green, opaque: true, weight: thin }
      - { note: [110, 64], text: N }
      - { note: [110, 157], text: S }
      - { callout: [160, 27, 228, 14], label: 電機子鉄心, side: right }
      - { callout: [167, 53, 228, 44], label: 電機子巻線, side: right }
      - { callout: [163, 79.5, 228, 78], label: くさび, side: right }
      - { callout: [156, 118, 228, 122], label: 界磁巻線, side: right }
      - { callout: [165, 151, 228, 162], label: ギャップ, side: right }
      - { callout: [127, 158, 176, 204, 228, 204], label: 回転子の胴, side: right }
  longitudinal-section:
    alt: タービン発電機の縦断面。通風ダクトで区切られた電機子鉄心の内側に細長い回転子があり、胴の両端から出た界磁巻線のコイル端を保持環が覆う。その外側にファンと軸受があり、軸の右端にスリップリングとブラシがある。
    draw:
      - { box: [8, 113, 314, 14], fill: shade, color: muted, weight: thin }
      - { box: [4, 104, 7, 32], fill: shade, color: muted, opaque: true, weight: thin }
      - { box: [88, 96, 120, 48], fill: shade, color: muted, opaque: true, weight: thin }
      - group: [148, 120]
        repeat: 2
        turn: 180
        draw:
          - { path: 'M-112 -9V-74H112V-9H107V-69H-107V-9Z', fill: tint, weight: thin }
          - { path: 'M-60 -69H-39V-36H-60ZM-35 -69H-14V-36H-35ZM-10 -69H10V-36H-10ZM14 -69H35V-36H14ZM39 -69H60V-36H39Z', fill: hatch, weight: thin }
          - { path: 'M-66 -39H66L90 -52L94 -45L68 -31H-68L-94 -45L-90 -52Z', fill: shade, color: orange, opaque: true, weight: thin }
          - { box: [-81, -21, 162, 8], fill: shade, color: accent, opaque: true, weight: thin }
          - { path: 'M57 -26H87V-12H82V-21H57ZM-57 -26H-87V-12H-82V-21H-57Z', fill: shade, color: green, opaque: true, weight: thin }
          - { path: 'M95 -7V-16L93 -30H102L100 -16V-7ZM-95 -7V-16L-93 -30H-102L-100 -16V-7Z', fill: tint, color: blue, weight: thin }
          - { path: 'M112 -19H128V-8H112ZM-112 -19H-128V-8H-112Z', fill: hatch, weight: thin }
      - group: [292, 120]
        repeat: 2
        step: [17, 0]
        draw:
          - { box: [-4, -13, 8, 26], fill: shade, color: accent, opaque: true, weight: thin }
          - { box: [-3, -25, 6, 11], fill: shade, weight: thin }
      - { callout: [62, 74, 44, 34], label: 電機子巻線, side: top }
      - { callout: [123, 64, 123, 34], label: 電機子鉄心, side: top }
      - { callout: [185, 64, 204, 34], label: 通風ダクト, side: top }
      - { callout: [246, 95, 276, 34], label: ファン, side: top }
      - { callout: [309, 99, 304, 78], label: ブラシ, side: top }
      - { callout: [27, 134, 20, 206], label: 軸受, side: bottom }
      - { callout: [72, 144, 72, 206], label: 保持環, side: bottom }
      - { callout: [130, 137, 130, 206], label: 界磁巻線, side: bottom }
      - { callout: [196, 120, 200, 206], label: 回転子の胴, side: bottom }
      - { callout: [292, 129, 296, 156], label: 'スリップ<br>リング', side: bottom }
