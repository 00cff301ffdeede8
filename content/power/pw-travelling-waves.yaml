title: 進行波の反射と透過
basics: [pw-overhead-line, pw-underground-line]
prerequisites: [pw-line-constants]
overview: |
  ## サージは波として伝わる
  雷や開閉による急な電圧変化（**サージ**）は、線路全体に同時には現れず、**進行波**として伝わる。単位長さのインダクタンスが $L$、静電容量が $C$ の無損失線路を、電圧 $e$、電流 $i$ の波が速度 $v$ で進むとする。毎秒、長さ $v$ の区間が新たに充電されるので $i=Cve$ であり、同じ区間に磁束ができるので $e=Lvi$ である。この2式から、電圧と電流の比である**サージインピーダンス**（波動インピーダンス）$Z$ と、**伝搬速度**（伝播速度）$v$ が求まる。
  $$Z=\sqrt{\frac{L}{C}},\quad v=\frac{1}{\sqrt{LC}}$$
  架空線は $Z$ が 300〜500 Ω 程度で、$v$ はほぼ光速の 300 m/μs である。ケーブルは $Z$ が数十 Ω で、$v$ は絶縁体の**比誘電率** $\varepsilon_r$ により光速の $1/\sqrt{\varepsilon_r}$ 倍になる。
  ## 反射と透過
  サージインピーダンスが変わる点を**変移点**という。$Z_1$ の線路を進む**入射波** $e_i$ が $Z_2$ の線路との接続点に達すると、**反射波** $e_r$ と**透過波** $e_t$ に分かれる。
  ![サージインピーダンスの大きい線路へ入る波](junction)
  接続点の両側で電圧と電流は等しく、反射波の電流は逆向きだから
  $$e_i+e_r=e_t$$
  $$\frac{e_i-e_r}{Z_1}=\frac{e_t}{Z_2}$$
  が成り立つ。下の式に $Z_1$ を掛けて上の式に足すと $e_r$ が消え、電圧の**透過係数**を得る。そこから1を引いたものが**反射係数**である。
  $$\frac{e_t}{e_i}=\frac{2Z_2}{Z_1+Z_2}$$
  $$\frac{e_r}{e_i}=\frac{Z_2-Z_1}{Z_1+Z_2}$$
  透過係数の式は、起電力 $2e_i$ を $Z_1$ と $Z_2$ で分圧した形である。したがって、分岐や抵抗がある点も、入射側を起電力 $2e_i$、内部抵抗 $Z_1$ の電源に置き換えれば、直流回路と同じ要領で解ける。分岐した線路は並列に扱う。
  ## 終端の条件
  - **開放端**（$Z_2\to\infty$）：反射係数は1で、電圧が2倍、電流が零になる。変圧器の端子はこれに近い。
  - **短絡端**（$Z_2=0$）：反射係数は $-1$ で、電圧が零、電流が2倍になる。
  - $Z_1$ に等しい抵抗：反射が起こらない。これを**整合**という。
  並列のコンデンサは初め短絡、充電後は開放として働くので、波の立上り（**波頭**）を緩やかにする。回転機の巻線を守る**サージアブソーバ**は、これを利用する。
  ## 往復反射と減衰
  架空線の先の短いケーブルのように、変移点に挟まれた区間では**往復反射**が起こる。横に位置、縦に時間をとって波の経路を描く**格子図**を使い、その時刻までに届いた波を足せば電圧が求まる。
  ![終端が開放された区間の格子図。e は最初の透過波、m は区間の内側から見た接続点の反射係数](lattice)
  最初の透過波が小さくても、開放端の電圧は波が届くたびに上がっていく。実際の線路では、導体と大地の抵抗やコロナのため、波は進むにつれて波高値が下がり（**減衰**）、形も崩れる（**変わい**）。
formulas:
  - name: サージインピーダンスと伝搬速度
    tex: |
      Z=\sqrt{\frac{L}{C}}
      v=\frac{1}{\sqrt{LC}}
    note: $L$ と $C$ は、無損失線路の単位長さ当たりのインダクタンスと静電容量。
  - name: 電圧の反射係数と透過係数
    tex: |
      \frac{e_r}{e_i}=\frac{Z_2-Z_1}{Z_1+Z_2}
      \frac{e_t}{e_i}=\frac{2Z_2}{Z_1+Z_2}
    note: $Z_1$ は入射側、$Z_2$ は行き先のサージインピーダンス。$e_i$、$e_r$、$e_t$ は入射波、反射波、透過波の電圧。
pitfalls:
  - サージインピーダンスは線路の長さによらない。こう長に比例する商用周波数の直列インピーダンスとは別の量である。
  - 電流の透過係数は $2Z_1/(Z_1+Z_2)$ で、電圧のものと分子が異なる。電圧を先に求め、その線路の $Z$ で割ると間違えにくい。
  - 戻ってきた波が同じ接続点で反射するときは、$Z_1$ と $Z_2$ の役割が入れ替わり、反射係数の符号が逆になる。
example:
  problem: サージインピーダンス 360 Ω の架空線から、40 Ω の十分に長いケーブルへ、波高値 500 kV の進行波が入射する。透過波と反射波の電圧を求める。
  solution: |
    $$e_t=\frac{2\times40}{360+40}\times500=100\ \mathrm{kV}$$
    $$e_r=\frac{40-360}{360+40}\times500=-400\ \mathrm{kV}$$
    架空線側の電圧は入射波と反射波の和の 100 kV で、ケーブル側と一致する。サージインピーダンスの低い線路へ入るときは、負の反射波が接続点の電圧を下げる。
  given: { Z_1: 360, Z_2: 40, E: 500 }
  results:
    - 2*Z_2/(Z_1 + Z_2)*E
    - (Z_2 - Z_1)/(Z_1 + Z_2)*E
questions:
  - id: current-into-branch
    form: symbolic
    difficulty: 2
    tags: [雷とサージ]
    needsPaper: true
    figure: branch
    stem: サージインピーダンス $Z_1$ の線路が、図のように点Pでサージインピーダンス $Z_2$ の線路2本に分岐している。波高値 $E$ の電圧進行波がPに入射したとき、分岐した線路の1本へ進む電流波の波高値 $I$ を表す式はどれか。線路は無損失で十分に長く、相互の結合はない。
    given: { E: 2.3, Z_1: 1.7, Z_2: 0.6 }
    steps: |
      waves = lusolve([[-1, Z_2], [1/Z_1, 2]], [E, E/Z_1])
    position: 2
    answer:
      text: $\frac{2E}{2Z_1+Z_2}$
      value: waves[2, 1]
      why: |
        反射波の電圧を $E_r$ とする。点Pの電圧は3本の線路に共通で、入射側の電流は2本に分かれる。
        $$E+E_r=Z_2I$$
        $$\frac{E-E_r}{Z_1}=2I$$
        下の式に $Z_1$ を掛けて上の式に足すと、$E_r$ が消える。
        $$2E=(2Z_1+Z_2)I$$
        これを $I$ について解けばよい。分岐側を並列の $Z_2/2$ とみて透過係数からPの電圧を求め、$Z_2$ で割っても同じ式になる。
    wrong:
      - text: $\frac{2E}{Z_1+2Z_2}$
        why: 分岐した2本を直列の $2Z_2$ とみている。2本には同じ電圧が加わるので、並列の $Z_2/2$ である。
      - text: $\frac{2E}{Z_1+Z_2}$
        why: 先の線路が1本だけの場合の透過電流である。もう1本へも電流が流れるため、Pの電圧はそれより下がる。
      - text: $\frac{E}{Z_1+Z_2}$
        why: 分岐がないときの透過電流を単に半分にしている。分岐があると反射の大きさも変わり、電流の合計は増える。
      - text: $\frac{E}{Z_1+2Z_2}$
        why: 電圧 $E$ の電源に3本を直列につないだ計算である。等価な起電力は $2E$ で、分岐した2本は並列になる。
  - id: open-cable-end-voltage
    form: numeric
    difficulty: 3
    tags: [雷とサージ, 地中ケーブル]
    needsPaper: true
    figure: open-cable
    stem: サージインピーダンス 450 Ω の十分に長い架空線に、図のように 50 Ω、長さ 300 m のケーブルが点Pでつながり、終端Qは開放されている。架空線から 200 kV のステップ状の電圧波が入射し続ける。波頭がPに達してから 8 μs 後のQの電圧に最も近いものはどれか。ケーブル内の伝搬速度は 150 m/μs で、損失と初期電荷はない。
    given: { Z_1: 450, Z_2: 50, l: 300, E: 200, t: 8, v: 150 }
    steps: |
      firstWave = 2*Z_2/(Z_1 + Z_2)*E
      reflection = (Z_1 - Z_2)/(Z_1 + Z_2)
      arrivalCount = floor((t*v/l + 1)/2)
      sumWaves(ratio) = firstWave*(1 - ratio^arrivalCount)/(1 - ratio)
    position: 5
    answer:
      text: 144 kV
      value: 2*sumWaves(reflection)
      why: |
        ケーブルの片道は 2 μs なので、波がQに着くのは 2 μs、6 μs、10 μs、… の時点であり、8 μs までには2回届く。第1波はPを透過した波である。
        $$e_1=\frac{2\times50}{450+50}\times200=40\ \mathrm{kV}$$
        これがQで全反射して戻り、Pでケーブル側から架空線を見て再び反射する。
        $$e_2=\frac{450-50}{450+50}\times40=32\ \mathrm{kV}$$
        開放端では、届いた波がそれぞれ2倍になって積み重なる。
        $$v_Q=2\times(40+32)=144\ \mathrm{kV}$$
        電圧はこの後も 400 kV に向かって上がる。最初の透過波が小さくても、短いケーブルは安全とはいえない。
    wrong:
      - text: 16 kV
        value: 2*sumWaves(-reflection)
        why: 戻った波のPでの反射係数を、架空線側から見た $-0.8$ としている。ケーブル側から見れば $+0.8$ である。
      - text: 40 kV
        value: firstWave
        why: Pを透過した最初の波の大きさである。開放端での反射も、その後の往復も入っていない。
      - text: 72 kV
        value: sumWaves(reflection)
        why: Qに届いた二つの波を足しただけである。開放端では同じ大きさの反射波が重なり、電圧は2倍になる。
      - text: 80 kV
        value: 2*firstWave
        why: 2 μs から 6 μs までの電圧である。6 μs には、Pで反射した第2波がQに届いている。
  - id: velocity-and-termination
    form: blanks
    difficulty: 2
    tags: [雷とサージ]
    needsPaper: false
    stem: |
      比誘電率 2.25、比透磁率 1 の絶縁体を用いた無損失の単心ケーブルでは、進行波は真空中の光速の (ア) 倍で伝わる。終端で導体と金属遮へい層を短絡しておくと、波が達した直後の終端の電流は (イ) になる。終端にサージインピーダンスと等しい抵抗をつないだ場合、終端の電圧は入射波の電圧 (ウ) になる。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) $2/3$　(イ) 入射波の2倍　(ウ) と同じ
      why: |
        絶縁体によって $C$ は真空の場合の 2.25 倍になり、$L$ は変わらない。速度 $1/\sqrt{LC}$ は光速の $1/\sqrt{2.25}=2/3$ 倍である。
        短絡端では電圧が零になるよう、符号が逆の電圧波が戻る。逆向きに進む負の電圧波の電流は入射波の電流と同じ向きなので、電流は2倍になる。
        サージインピーダンスに等しい抵抗は、波から見ると同じ線路が続いているのと変わらない。反射は起こらず、入射波の電圧がそのまま現れる。これを整合という。
    wrong:
      - text: (ア) $4/9$　(イ) 入射波の2倍　(ウ) の半分
        why: 速度は比誘電率ではなく、その平方根に反比例する。整合した終端で半分に分圧されるのは、入射波の2倍の電圧である。
      - text: (ア) $4/9$　(イ) 入射波と同じ　(ウ) と同じ
        why: 速度の式の平方根を落としている。また、電流が入射波のままなのは反射がない場合で、短絡端では全反射する。
      - text: (ア) $2/3$　(イ) 入射波と同じ　(ウ) の半分
        why: 入射波の電圧をそのまま等価電源の起電力にしている。終端から見た起電力は、入射波の2倍である。
      - text: (ア) $2/3$　(イ) 零　(ウ) の半分
        why: 電流が零になるのは開放端である。整合した終端では反射波がないので、電圧が入射波より下がることもない。
terms:
  - id: surge-impedance
    core: true
    sentence: 線路を一方向に進む雷の電圧波と電流波の比を [[1]] といい、線路の長さによらず、架空線では数百 Ω である。
    answer: サージインピーダンス
    aliases: [波動インピーダンス]
    distractors: [短絡インピーダンス, 零相インピーダンス, 正相インピーダンス, パーセントインピーダンス]
  - id: reflection-coefficient
    core: true
    sentence: サージインピーダンス $Z_1$ の線路から $Z_2$ の線路へ進む波について、$(Z_2-Z_1)/(Z_1+Z_2)$ を電圧の [[1]] という。
    answer: 反射係数
    aliases: [反射率]
    distractors: [透過係数, 結合率, 減衰定数, 遮へい係数]
  - id: transmission-coefficient
    core: true
    sentence: サージインピーダンス $Z_1$ の線路から $Z_2$ の線路へ進む波について、$2Z_2/(Z_1+Z_2)$ を電圧の [[1]] という。
    answer: 透過係数
    aliases: [透過率]
    distractors: [反射係数, 結合率, 伝搬定数, 過電圧倍数]
    note: 反射係数に1を足した値で、最大は2である。
  - id: open-end
    sentence: 無損失線路を進むサージが [[1]] に達すると、その点の電流は零になり、電圧は入射波の2倍になる。
    answer: 開放端
    aliases: [開放終端]
    distractors: [短絡端, 整合終端, 分岐点, 接地点]
  - id: relative-permittivity
    sentence: 電力ケーブルの中をサージが伝わる速さは、絶縁体の [[1]] の平方根に反比例する。
    answer: 比誘電率
    distractors: [誘電正接, 絶縁耐力, 体積抵抗率, 熱伝導率]
    note: 架橋ポリエチレンでは約 2.3 で、速さは光速の3分の2ほどになる。
  - id: lattice-diagram
    sentence: 位置と時間を軸にとり、線路の変移点の間を往復する進行波の経路と大きさを順に書き込んで電圧を求める図を [[1]] という。
    answer: 格子図
    aliases: [格子図法, ラティス図, ビューレイの格子図]
    distractors: [電力円線図, クリアランス図, ベクトル軌跡, V-t特性]
figures:
  junction:
    alt: サージインピーダンスZ1の線路から、より大きいZ2の線路へ進む電圧波の分布。到達後は反射波が入射波に重なって戻り、その和に等しい透過波が先へ進む。
    draw:
      - { note: [20, 8], text: 到達前, align: left, small: true }
      - { polygon: [20, 60, 20, 26, 110, 26, 110, 60], fill: tint, color: blue, weight: thin }
      - { note: [65, 43], text: '入射波 $e_i$' }
      - { arrow: [114, 43, 140, 43], color: blue }
      - { line: [20, 60, 160, 60], weight: thick, label: '$Z_1$', side: bottom }
      - { line: [160, 60, 300, 60], label: '$Z_2\ (>Z_1)$', side: bottom }
      - { dot: [160, 60] }
      - { note: [20, 100], text: 到達後, align: left, small: true }
      - { box: [20, 138, 140, 34], fill: tint, color: blue, weight: thin }
      - { note: [90, 155], text: '入射波 $e_i$' }
      - { box: [80, 114, 80, 24], fill: tint, color: orange, weight: thin }
      - { note: [120, 126], text: '反射波 $e_r$' }
      - { arrow: [76, 126, 50, 126], color: orange }
      - { box: [160, 114, 90, 58], fill: tint, color: green, weight: thin }
      - { note: [205, 143], text: '透過波 $e_t$' }
      - { arrow: [254, 143, 280, 143], color: green }
      - { line: [20, 172, 160, 172], weight: thick }
      - { line: [160, 172, 300, 172] }
      - { dot: [160, 172], label: 接続点, side: bottom }
  branch:
    alt: サージインピーダンスZ1の線路を電圧波Eが点Pへ進み、Pの先でサージインピーダンスZ2の2本の線路に分かれる。その1本に電流Iが流れる。
    draw:
      - { line: [20, 70, 150, 70], label: '$Z_1$', side: bottom }
      - { line: [30, 42, 85, 42, 85, 64], color: accent, label: '$E$', side: top, labelAt: 0.35 }
      - { arrow: [90, 53, 118, 53], color: accent }
      - { line: [180, 35, 150, 70, 180, 105] }
      - { line: [180, 35, 295, 35], label: '$Z_2$', side: bottom }
      - { line: [180, 105, 295, 105], label: '$Z_2$', side: bottom }
      - { arrow: [215, 24, 260, 24], color: accent, label: '$I$', side: top }
      - { dot: [150, 70], label: P, side: bottom-left }
  open-cable:
    alt: 450オームの架空線を200キロボルトの波が点Pへ進む。Pから開放された終端Qまでは、50オーム、長さ300メートルのケーブルである。
    draw:
      - { box: [156, 62, 118, 16], fill: tint, color: muted, label: ケーブル 50 Ω, side: bottom }
      - { line: [15, 70, 145, 70], label: 架空線 450 Ω, side: bottom, labelAt: 0.45 }
      - { line: [145, 70, 285, 70] }
      - { line: [20, 42, 80, 42, 80, 64], color: accent, label: 200 kV, side: top, labelAt: 0.35 }
      - { arrow: [85, 53, 113, 53], color: accent }
      - { dimension: [145, 34, 285, 34], label: 300 m, side: top }
      - { dot: [145, 70], label: P, side: top }
      - { terminal: [285, 70], label: Q, side: top }
  lattice:
    alt: 左に接続点、右に開放端をとり、下向きに時間をとった格子図。波eが開放端で全反射して戻り、接続点でm倍になって再び進む。開放端の電圧は、1回目の到達で2e、2回目で2e(1+m)になる。
    draw:
      - { arrow: [60, 24, 60, 200], weight: thin, label: 時間, labelAt: 0.92, side: left }
      - { line: [200, 24, 200, 200], weight: thin }
      - { note: [60, 12], text: 接続点 }
      - { note: [200, 12], text: 開放端 }
      - { line: [60, 30, 200, 70], head: middle, color: accent, label: '$e$', side: top }
      - { line: [200, 70, 60, 110], head: middle, color: orange, label: '$e$', side: top, labelAt: 0.65 }
      - { line: [60, 110, 200, 150], head: middle, color: accent, label: '$me$', side: top, labelAt: 0.65 }
      - { line: [200, 150, 60, 190], head: middle, color: orange, label: '$me$', side: top, labelAt: 0.65 }
      - { dot: [200, 70], label: '$2e$', side: right }
      - { dot: [200, 150], label: '$2e(1+m)$', side: right }
