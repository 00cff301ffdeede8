title: 誘導電動機の構造と滑り
prerequisites: [mc-rotating-field]
overview: |
  **三相誘導電動機**では、**固定子**の巻線がつくる回転磁界が**回転子**の導体を切り、そこに流れる**誘導電流**と磁界との間の力で回転子が回る。磁石を回すと銅の円板がついて回る**アラゴの円板**と同じ原理である。電力が電磁誘導で渡るので、変圧器にならって固定子側を**一次巻線**、回転子側を**二次巻線**と呼ぶ。
  ## 固定子とギャップ
  ![かご形誘導電動機（全閉外扇形）の縦断面](motor-section)
  鉄心は電磁鋼板を積み重ねて作り、内周の溝（**スロット**）に三相巻線を収める。低圧機には入口の狭い**半閉スロット**を使う。高圧機には、成形と絶縁を済ませた型巻コイルを入れられる**開放スロット**を使い、開口による磁束の脈動は**磁性くさび**でふさいで減らすことがある。
  磁束をつくる電流も電源から取るので、固定子と回転子のすき間（**ギャップ**）は、力率をよくするためにできるだけ狭くする。外被には、外気を内部に通す**開放形**と、内部を閉じて軸端のファンで表面を冷やす**全閉外扇形**などがある。
  ## かご形と巻線形
  ![2種類の回転子](rotors)
  **かご形誘導電動機**は、スロットに入れた導体棒（バー）の両端を**端絡環**（エンドリング）で短絡する。構造が簡単で丈夫であり、中小形機では導体棒と端絡環を**アルミダイカスト**で一体に鋳込む。
  **巻線形誘導電動機**は、回転子にも絶縁した三相巻線を施し、軸上の**スリップリング**とブラシで外へ引き出す。二次回路に抵抗や電源をつなげるのが利点である。始動にだけ抵抗を使う機械では、加速後にリングを短絡してブラシを離す**ブラシ引上装置**を付けることがある。
  ## 滑り
  回転子が磁界と同じ速さになると導体は磁束を切らず、トルクも消える。このため回転速度 $N$ は同期速度 $N_s=120f/p$（$f$ は電源周波数、$p$ は極数）より少し低く、誘導機は**非同期機**に分類される。遅れの割合が**滑り**で、定格負荷では数%である。
  $$s=\frac{N_s-N}{N_s}$$
  回転子から見た磁界の速さは $sN_s$ なので、二次側の量は停止時（$s=1$）の値から次のように変わる。
  | 二次側の量 | 停止時 | 運転時 |
  | 周波数 | $f$ | $sf$ |
  | 誘導起電力 | $E_2$ | $sE_2$ |
  | 漏れリアクタンス | $x_2$ | $sx_2$ |
  **二次電流**の周波数 $sf$ を、**二次周波数**又は**滑り周波数**という。二次電流がつくる磁界は、$(1-s)N_s$ で回る回転子の上をさらに $sN_s$ で進むので、固定子から見ると $N_s$ で回る。一次と二次の磁界がどの滑りでも並んで回るから、一定のトルクが得られる。
formulas:
  - name: 滑りと回転速度
    tex: |
      s=\frac{N_s-N}{N_s}
      N=\frac{120f}{p}(1-s)
    note: $N_s$ は同期速度、$N$ は回転磁界の向きを正とする毎分の回転速度、$f$ は電源周波数、$p$ は極数。二次周波数は $sf$ になる。
pitfalls:
  - 滑りの分母は同期速度である。回転速度で割ってはいけない。
  - $N$ は回転磁界と同じ向きを正とする。逆向きに回れば $s>1$、同期速度を超えれば $s<0$ になる。
example:
  problem: 8極、50 Hz の巻線形誘導電動機で、運転中の二次電流の周波数を測ると 2 Hz であった。回転速度を求める。
  solution: |
    二次周波数は $sf$ なので、滑りは $2/50=0.04$ である。
    $$N_s=\frac{120\times50}{8}=750\ \mathrm{min^{-1}}$$
    $$N=(1-0.04)\times750=720\ \mathrm{min^{-1}}$$
  given: { p: 8, f: 50, f_2: 2 }
  results:
    - f_2/f
    - 120*(f - f_2)/p
questions:
  - id: reverse-driven-rotor-voltage
    form: numeric
    difficulty: 1
    tags: [誘導機の等価回路]
    needsPaper: false
    stem: 6極の三相巻線形誘導機の二次を開放し、一次に 60 Hz の定格電圧を加えると、静止時のスリップリング間の電圧は 200 V であった。このまま回転子を外力で回転磁界と逆向きに $300\ \mathrm{min^{-1}}$ で回すとき、スリップリング間の電圧に最も近いものはどれか。
    given: { p: 6, f: 60, E_2: 200, N: 300 }
    steps: |
      N_s = 120*f/p
    position: 5
    answer:
      text: 250 V
      value: E_2*(N_s + N)/N_s
      why: |
        二次の起電力は、回転磁界と回転子の相対速度に比例する。同期速度は
        $$N_s=\frac{120\times60}{6}=1200\ \mathrm{min^{-1}}$$
        である。逆向きの回転は負の速度として滑りの式に入れる。
        $$s=\frac{1200-(-300)}{1200}=1.25$$
        $$sE_2=1.25\times200=250\ \mathrm{V}$$
        導体は磁界とすれ違う向きに動くので、静止時より速く磁束を切る。周波数も同じ割合で上がり、75 Hz になる。
    wrong:
      - text: 50 V
        value: E_2*N/N_s
        why: 起電力を回転子の速度そのものに比例させている。効くのは回転磁界との相対速度である。
      - text: 150 V
        value: E_2*(N_s - N)/N_s
        why: 回転磁界と同じ向きに回した場合（滑り 0.75）の値である。
      - text: 160 V
        value: E_2*N_s/(N_s + N)
        why: 静止時の電圧を滑り 1.25 で割っている。起電力は滑りに比例する。
      - text: 200 V
        value: E_2
        why: 変圧器のように巻数比だけで電圧が決まるとしている。それが成り立つのは静止時である。
  - id: rotor-field-speed
    form: blanks
    difficulty: 1
    tags: [誘導機の等価回路]
    needsPaper: false
    stem: |
      二次電流が作る回転磁界を、同期速度 $N_s$、滑り $s$ で運転中の三相誘導電動機について考える。この磁界の速度は、回転子から見ると (ア) であり、固定子から見ると (イ) である。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $sN_s$　(イ) $N_s$
      why: |
        回転磁界が巻線に対して回る速さは、その巻線の電流の周波数に比例する。二次電流の周波数は一次の $s$ 倍だから、二次の磁界は回転子の上を $sN_s$ で前向きに回る。
        その回転子自身が $(1-s)N_s$ で回っているので、固定子から見た速度は両者の和になる。
        $$sN_s+(1-s)N_s=N_s$$
        滑りがいくらであっても一次と二次の磁界は並んで回る。だからトルクは一定になり、変圧器と同じ形の等価回路が使える。
    wrong:
      - text: (ア) 零　(イ) $(1-s)N_s$
        why: 磁界が回転子に固定されるのは、直流で励磁した場合である。二次電流は滑り周波数の多相交流である。
      - text: (ア) $sN_s$　(イ) $(1-s)N_s$
        why: $(1-s)N_s$ は回転子そのものの速度である。磁界はその上をさらに $sN_s$ で進む。
      - text: (ア) $(1-s)N_s$　(イ) $N_s$
        why: 二次周波数を電源の $1-s$ 倍としている。二次周波数は相対速度で決まり、$s$ 倍である。
      - text: (ア) $N_s$　(イ) $(2-s)N_s$
        why: 二次にも電源と同じ周波数の電流が流れるとしている。それは停止しているときに限られる。
terms:
  - id: end-ring
    core: true
    sentence: かご形回転子で、鉄心の両側に出たすべての導体棒をつなぎ、二次電流の通路を閉じる部品を [[1]] という。
    answer: 端絡環
    aliases: [エンドリング]
    distractors: [スリップリング, 保持環, 均圧環, くま取りコイル]
  - id: slip-ring
    core: true
    sentence: 巻線形誘導電動機の二次巻線は、軸に絶縁して取り付けた3個の [[1]] とブラシを通して外部の抵抗器につながる。
    answer: スリップリング
    aliases: [集電環, コレクタリング]
    distractors: [整流子片, 端絡環, 保持環, シールドリング]
  - id: slip-frequency
    core: true
    sentence: 誘導電動機の回転子の導体に流れる電流の周波数は、回転磁界と回転子の相対速度で決まり、[[1]] と呼ばれる。
    answer: 滑り周波数
    aliases: [すべり周波数, 二次周波数, スリップ周波数]
    distractors: [基底周波数, 一次周波数, 回転周波数, キャリヤ周波数]
  - id: open-slot
    sentence: 高圧の誘導電動機の固定子には、成形と絶縁を済ませた型巻コイルをそのまま入れられる [[1]] を用いる。
    answer: 開放スロット
    aliases: [開口スロット, オープンスロット, 開溝]
    distractors: [半閉スロット, 全閉スロット, 斜めスロット, 通風ダクト]
    note: 半閉スロットは入口が狭く、細い電線を少しずつ入れる低圧機に使う。
  - id: totally-enclosed-fan-cooled
    sentence: 機内に周囲の空気を通さず、軸端のファンでフレームの表面に風を送って冷やす電動機の形式を [[1]] という。
    answer: 全閉外扇形
    aliases: [全閉外扇型, TEFC]
    distractors: [全閉自冷形, 開放防滴形, 他力通風形, 全閉水冷形]
figures:
  rotors:
    alt: かご形回転子は導体棒の両端を端絡環でつなぐ。巻線形回転子はY結線の三相巻線を3個のスリップリングにつなぎ、ブラシで外へ引き出す。
    draw:
      - { note: [66, 8], text: かご形 }
      - { line: [22, 36, 110, 36] }
      - { line: [32.4, 56, 99.6, 56] }
      - { line: [34, 76, 98, 76] }
      - { line: [32.4, 96, 99.6, 96] }
      - { line: [22, 116, 110, 116] }
      - { ellipse: [22, 76, 12, 40], color: accent, weight: thick }
      - { ellipse: [110, 76, 12, 40], color: accent, weight: thick }
      - { note: [20, 132], text: 端絡環, small: true, color: accent }
      - { note: [70, 132], text: 導体棒, small: true }
      - { note: [220, 8], text: 巻線形 }
      - { line: [160, 46, 160, 106] }
      - { dot: [160, 76] }
      - { inductor: [160, 46, 236, 46] }
      - { inductor: [160, 76, 236, 76] }
      - { inductor: [160, 106, 236, 106] }
      - { circle: [246, 46, 10], color: accent, weight: thick }
      - { circle: [246, 76, 10], color: accent, weight: thick }
      - { circle: [246, 106, 10], color: accent, weight: thick }
      - { box: [257, 42, 10, 8], fill: solid }
      - { box: [257, 72, 10, 8], fill: solid }
      - { box: [257, 102, 10, 8], fill: solid }
      - { line: [267, 46, 298, 46] }
      - { line: [267, 76, 298, 76] }
      - { line: [267, 106, 298, 106] }
      - { terminal: [298, 46] }
      - { terminal: [298, 76] }
      - { terminal: [298, 106] }
      - { note: [278, 28], text: ブラシ, small: true }
      - { note: [246, 132], text: スリップリング, small: true, color: accent }
  motor-section:
    alt: 全閉外扇形のかご形誘導電動機の縦断面。フレームの内側に固定子鉄心と一次巻線があり、狭いギャップを挟んで、導体棒と端絡環をもつ回転子鉄心が軸に付く。軸は両側の軸受で支えられ、右端に外扇がある。
    draw:
      - group: [10, 130]
        symmetric: true
        rotate: 90
        draw:
          - { path: 'M72 72L81 78V222L72 228Z', weight: thin, fill: tint, color: muted }
          - { box: [66, 60, 6, 180], fill: hatch, weight: thin }
          - { path: 'M72 60V54L52 42H25V38H9V44H19V58H25V49H50L66 58V60Z', fill: hatch, weight: thin }
          - { path: 'M72 240V246L52 258H25V262H9V256H19V242H25V251H50L66 242V240Z', fill: hatch, weight: thin }
          - { box: [7, 44, 12, 13], weight: thin }
          - { circle: [13, 50.5, 4], fill: shade, weight: thin }
          - { box: [7, 243, 12, 13], weight: thin }
          - { circle: [13, 249.5, 4], fill: shade, weight: thin }
          - { box: [41, 108, 25, 84], fill: shade, color: muted, weight: thin }
          - { path: 'M44 88Q44 76 53 76Q62 76 62 88Q62 98 53 106V194Q62 202 62 212Q62 224 53 224Q44 224 44 212Z', fill: shade, color: orange, opaque: true, weight: thin }
          - { box: [7, 108, 30, 84], fill: tint, color: blue, weight: thin }
          - { path: 'M20 97H35V203H20V192H28V108H20Z', fill: shade, color: accent, opaque: true, weight: thin }
          - { path: 'M7 268H24L66 262V282L24 288V274H7Z', fill: shade, color: green, weight: thin }
          - { path: 'M86 214V276Q86 298 62 298H36' }
          - { line: [36, 298, 0, 298], dashed: true }
      - { box: [14, 123, 274, 14], fill: shade, color: muted, opaque: true, weight: thin }
      - { callout: [76, 61, 44, 30], label: フレーム, side: top }
      - { callout: [97, 77, 112, 30], label: 一次巻線, side: top }
      - { callout: [176, 70, 188, 30], label: 固定子鉄心, side: top }
      - { callout: [216, 53, 266, 30], label: 冷却フィン, side: top }
      - { callout: [24, 130, 24, 104], label: 軸, side: top }
      - { callout: [60, 143, 32, 178], label: 軸受, side: bottom }
      - { callout: [112, 156, 80, 166, 62, 230], label: 端絡環, side: bottom }
      - { callout: [136, 162, 128, 230], label: 導体棒, side: bottom }
      - { callout: [180, 147, 202, 230], label: 回転子鉄心, side: bottom }
      - { callout: [284, 178, 284, 230], label: 外扇, side: bottom }
