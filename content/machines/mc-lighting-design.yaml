title: 光束法による照明設計
basics: [mc-photometry]
figure: room-section
overview: |
  **光束法**は、作業面に届く光束の合計を面積で割って平均照度を求める方法である。1台の光束を $F$、台数を $N$、床面積を $A$ とすると、維持できる平均照度 $E$ は次式になる。
  $$E=\frac{FNUM}{A}$$
  **照明率** $U$ は、光源の光束のうち、反射光も含めて作業面に届く割合である。**保守率** $M$ は、光源の減光や器具の汚れによって、照度が新設時の何倍まで下がるかを見込む係数である。
  照明率は、器具の配光、天井・壁・床の反射率と、室の形を表す**室指数** $K$ から表で読む。間口を $X$、奥行を $Y$、作業面から光源までの高さを $H$ とすると
  $$K=\frac{XY}{H(X+Y)}$$
  である。これは壁の面積に対する床の面積の比に比例し、大きいほど壁に吸われる光が少ない。二種では、照明率を選ぶ段階から理解しておきたい。
  **道路照明**では、1灯が受け持つ路面の面積を $A$ として同じ式を使う。運転者は明るい路面を背景に障害物を見るので、設計の基準は平均路面輝度であり、舗装に応じた係数で照度に換算する。
  明るさの量だけでなく質も評価する。**均斉度**は最小照度と平均照度の比などで表すむらの指標、**グレア**は高い輝度や強い輝度対比によるまぶしさである。
pitfalls:
  - 室指数の $H$ は天井の高さではない。作業面の高さを引き、つり下げ器具ならつり下げの長さも引く。
  - 所要台数の端数は切り上げる。四捨五入で切り捨てると、所要照度を下回る。
  - 千鳥配列の「間隔」は、向かい側の隣の灯までか、同じ側の次の灯までかで2倍違う。1灯が受け持つ面積を図で確かめる。
example:
  problem: 床面積 150 m² の室に、光束 5000 lm の器具を 30 台設ける。照明率を 0.7、保守率を 0.8 として、新設時と保守の直前の平均照度を求める。
  solution: |
    新設時には減光も汚れもないので、保守率は掛けない。
    $$E_0=\frac{5000\times30\times0.7}{150}=700\ \mathrm{lx}$$
    清掃や交換の直前には、その 0.8 倍まで下がる。
    $$E=700\times0.8=560\ \mathrm{lx}$$
    設計で所要照度と比べるのは、低いほうの 560 lx である。
  given: { A: 150, F: 5000, N: 30, U: 0.7, M: 0.8 }
  results:
    - F*N*U/A
    - F*N*U*M/A
mnemonic:
  phrase: エアで船、生む
  meaning: 「エア」は $EA$、「ふ・ね・う・む」は $FNUM$。作業面に必要な光束 $EA$ が、実際に届く光束 $FNUM$ に等しい。
questions:
  - id: luminaire-count
    form: numeric
    difficulty: 3
    tags: [照明計算]
    needsPaper: true
    stem: |
      間口 12 m、奥行 8 m、天井の高さ 3.2 m の事務室で、光束 4000 lm の照明器具を天井面に埋め込む。床上 0.8 m の作業面の平均照度を 750 lx 以上に維持するのに必要な最少の台数はどれか。保守率は 0.75 とし、照明率は次の表による。
      | 室指数 | 照明率 |
      | 1.0 | 0.45 |
      | 1.5 | 0.56 |
      | 2.0 | 0.64 |
      | 3.0 | 0.72 |
    given: { X: 12, Y: 8, ceilingHeight: 3.2, F: 4000, deskHeight: 0.8, E: 750, M: 0.75, U_1: 0.45, U_2: 0.56, U_3: 0.64, U_4: 0.72 }
    steps: |
      lookUpUtilization(K) = K < 1.25 ? U_1 : K < 1.75 ? U_2 : K < 2.5 ? U_3 : U_4
      countLuminaires(K, maintenanceFactor) = ceil(E*X*Y/(F*lookUpUtilization(K)*maintenanceFactor))
      roomIndex = X*Y/((ceilingHeight - deskHeight)*(X + Y))
    position: 2
    answer:
      text: 38 台
      value: countLuminaires(roomIndex, M)
      why: |
        室指数から照明率を選び、光束法で台数を求める。作業面から器具までの高さは、3.2 m から 0.8 m を引いた 2.4 m である。
        $$K=\frac{12\times8}{2.4\times(12+8)}=2.0$$
        表から照明率は 0.64 となる。作業面に必要な光束と、保守の直前に1台が届ける光束を比べる。
        $$EA=750\times96=72000\ \mathrm{lm}$$
        $$FUM=4000\times0.64\times0.75=1920\ \mathrm{lm}$$
        $$N=\frac{72000}{1920}=37.5$$
        端数を切り上げて 38 台とする。このとき維持できる照度は 760 lx で、条件を満たす。
    wrong:
      - text: 29 台
        value: countLuminaires(roomIndex, 1)
        why: 保守率を入れていない。新設時には足りるが、減光と汚れが進むと 750 lx を下回る。
      - text: 43 台
        value: countLuminaires(X*Y/(ceilingHeight*(X + Y)), M)
        why: 天井の高さ 3.2 m をそのまま使い、室指数を 1.5 としている。高さは作業面から測る。
      - text: 54 台
        value: countLuminaires(roomIndex/2, M)
        why: 室指数の分母に室の周長 40 m を使い、1.0 としている。使うのは間口と奥行の和の 20 m である。
      - text: 113 台
        value: countLuminaires(roomIndex, 1 - M)
        why: 保守率を照度が失われる割合とみて、0.25 を使っている。保守率は残る割合である。
  - id: staggered-road-light-spacing
    form: numeric
    difficulty: 2
    tags: [照明計算]
    needsPaper: true
    figure: road-layout
    stem: 幅 10 m の直線道路の両側に、光束 12000 lm の道路灯を図のように千鳥配列する。平均路面輝度 1.2 cd/m² を維持できる最大の間隔 $S$ に最も近いものはどれか。$S$ は向かい側の隣の灯までの、道路に沿った距離である。車道全幅に対する照明率は 0.4、保守率は 0.7 とし、路面輝度 1 cd/m² 当たり 15 lx の平均照度を要するものとする。
    given: { W: 10, F: 12000, L: 1.2, U: 0.4, M: 0.7, conversionFactor: 15 }
    steps: |
      E = conversionFactor*L
    position: 1
    answer:
      text: 18.7 m
      value: F*U*M/(E*W)
      why: |
        まず、輝度の条件を平均照度に換算する。
        $$E=15\times1.2=18\ \mathrm{lx}$$
        図の配列では、道路に沿って $S$ 進むごとに、左右どちらかに1灯がある。したがって1灯が受け持つ面積は、幅 10 m と $S$ の積である。この面積に必要な光束を、1灯から路面に届く光束に等しいとおく。
        $$18\times10S=12000\times0.4\times0.7$$
        $$S=\frac{3360}{180}\fallingdotseq18.7\ \mathrm{m}$$
        同じ側の灯どうしの間隔は、この2倍になる。
    wrong:
      - text: 26.7 m
        value: F*U/(E*W)
        why: 保守率を掛けていない。この間隔で所要の輝度が得られるのは、新設時だけである。
      - text: 37.3 m
        value: 2*F*U*M/(E*W)
        why: 距離 $S$ ごとに2灯あるとしている。これは向合せ配列の間隔で、千鳥配列では同じ側の灯どうしの距離に当たる。
      - text: 46.7 m
        value: F*M/(E*W)
        why: 照明率を掛けていない。光束の 60% は車道に届かない。
      - text: 89.1 m
        value: F*U*M/(pi*L*W)
        why: 照度を $\pi L$ としている。これは反射率が 1 の均等拡散面の関係で、路面には与えられた換算の係数を使う。
  - id: room-shape-and-maintenance
    form: blanks
    difficulty: 2
    tags: [照明計算]
    needsPaper: false
    stem: |
      正方形の室を、床面積、光源の高さ、内装の反射率及び器具の種類は同じままで細長い形に変えると、室指数は (ア) なり、同じ平均照度を得るのに必要な総光束は (イ) 。また、器具を清掃する間隔を短くする計画なら、設計に用いる保守率は (ウ) なる。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 小さく　(イ) 増える　(ウ) 大きく
      why: |
        面積 $XY$ が一定のとき、間口と奥行の和 $X+Y$ は正方形で最小になり、細長いほど大きい。室指数はこの和に反比例するので小さくなる。例えば作業面からの高さが 2 m なら、10 m 四方の室で 2.5、20 m × 5 m の室で 2.0 である。
        壁の面積が増えた分だけ壁に吸収される光が多くなり、照明率が下がるので、必要な総光束は増える。
        保守率は、新設時の照度に対する保守の直前の照度の比である。こまめに清掃すれば汚れによる低下が小さいので、1 に近い大きな値を使える。
    wrong:
      - text: (ア) 小さく　(イ) 増える　(ウ) 小さく
        why: 保守率を照度が低下する割合と取り違えている。保守率は残る割合なので、汚れが少ないほど大きい。
      - text: (ア) 小さく　(イ) 減る　(ウ) 小さく
        why: 室指数が小さいと照明率が下がり、光束は余分に要る。保守率も、清掃を増やせば 1 に近づく。
      - text: (ア) 大きく　(イ) 減る　(ウ) 大きく
        why: 室指数が大きくなって光束を減らせるのは、光源を低くした場合などである。細長くすると、分母の $X+Y$ が増える。
      - text: (ア) 大きく　(イ) 増える　(ウ) 小さく
        why: 室指数の分子と分母を逆にしている。また、清掃を増やして小さくなるのは、保守率の逆数の減光補償率である。
  - id: lighting-quality-statements
    form: concept
    difficulty: 2
    tags: [照明計算, 光源と色]
    needsPaper: false
    stem: グレアと均斉度に関する記述として、**誤っている**ものはどれか。
    position: 4
    answer:
      text: 光源の輝度と見かけの大きさが同じなら、背景が暗いほど不快グレアは弱くなる。
      why: |
        背景が暗いほど、不快グレアは弱くならず、かえって強くなる。まぶしさは光源の輝度だけでなく、目が順応している背景の輝度との対比で決まる。暗さに慣れた目は感度が高く、同じ光源をよりまぶしく感じる。昼は気にならない自動車の前照灯が、夜にはまぶしいのがその例である。
        不快グレアを強める条件は、光源の輝度が高い、見かけの大きさが大きい、視線に近い、背景が暗い、の四つである。屋内の指標であるUGRもこれらから計算する。天井や壁を明るくすることは、有効なグレア対策になる。
    wrong:
      - text: 光源の輝度と見かけの大きさが同じなら、視線から離れるほど不快グレアは弱くなる。
        why: この記述は正しい。視野の中心に近い光源ほどまぶしいので、器具は視線から外すか、ルーバで遮光する。
      - text: 減能グレアは、眼球内で散乱した光が像の対比を下げ、対象を見えにくくする現象である。
        why: この記述は正しい。散乱光が光の幕のように網膜の像に重なる。心理的な不快感を指す不快グレアとは区別される。
      - text: 屋内照明の指標であるUGRは、値が小さいほど不快グレアが弱いことを表す。
        why: この記述は正しい。UGRはまぶしいほど大きくなるので、室の用途ごとに上限値が示される。
      - text: 同じ器具を同じ高さに並べるなら、間隔を狭くすると照度の均斉度は一般に良くなる。
        why: この記述は正しい。隣り合う器具の光がよく重なり、器具と器具の中間での照度の落込みが小さくなる。
figures:
  room-section:
    alt: 室の断面。天井の照明器具から作業面へ、直接届く光と壁で反射して届く光がある。高さHは作業面から器具までの距離である。
    draw:
      - { box: [20, 25, 270, 135] }
      - { box: [65, 25, 40, 7], fill: solid, color: orange }
      - { box: [190, 25, 40, 7], fill: solid, color: orange }
      - { note: [85, 12], text: 照明器具, small: true }
      - { line: [20, 125, 290, 125], dashed: true, color: accent }
      - { note: [155, 139], text: 作業面, color: accent, small: true }
      - { arrow: [92, 36, 112, 123], color: orange, label: 直接光, side: right, small: true }
      - { arrow: [76, 36, 21, 82, 70, 123], color: orange }
      - { note: [58, 82], text: 反射光, color: orange, small: true }
      - { arrow: [210, 36, 210, 123], color: orange }
      - { dimension: [268, 25, 268, 125], label: '$H$', side: left }
      - { dimension: [20, 174, 290, 174], label: '間口 $X$', side: bottom }
  road-layout:
    alt: 幅10mの道路の平面図。道路灯が両側に交互に並び、ある灯から向かい側の隣の灯までの道路に沿った距離がSである。
    draw:
      - { box: [20, 50, 250, 50], fill: tint, color: muted, weight: none }
      - { line: [20, 50, 270, 50] }
      - { line: [20, 100, 270, 100] }
      - { line: [40, 18, 40, 38], weight: thin, dashed: true }
      - { line: [110, 18, 110, 102], weight: thin, dashed: true }
      - { line: [180, 18, 180, 38], weight: thin, dashed: true }
      - { circle: [40, 43, 5], fill: solid, color: orange }
      - { circle: [180, 43, 5], fill: solid, color: orange }
      - { circle: [110, 107, 5], fill: solid, color: orange }
      - { circle: [250, 107, 5], fill: solid, color: orange }
      - { note: [110, 126], text: 道路灯, small: true }
      - { dimension: [40, 24, 110, 24], label: '$S$', side: top }
      - { dimension: [110, 24, 180, 24], label: '$S$', side: top }
      - { dimension: [280, 50, 280, 100], label: 10 m, side: right }
