title: 水車の種類と適用落差
overview: |
  水車は、回転部である**ランナ**に水のエネルギーをどの形で渡すかによって二つに分かれる。水の運動エネルギーと圧力のエネルギーを高さに換算した値を、それぞれ**速度水頭**、**圧力水頭**という。落差をすべて速度水頭に変え、大気中で噴流（ジェット）を当てて回すものが**衝動水車**である。圧力水頭を残した水でランナを満たし、通り抜ける水の反動で回すものが**反動水車**である。
  主軸の向きでは、大容量機に多い**立軸形**（縦軸形）と、小容量機に多い**横軸形**に分かれる。
  ## ペルトン水車
  ![ペルトン水車（横軸単射形）](pelton-section)
  衝動水車の代表が**ペルトン水車**で、高落差で流量の少ない地点に向く。ランナは、主軸に固定した円板である**ディスク**と、その外周に並ぶ**バケット**からなる。バケットはおわんを二つ並べた形をしており、中央の水切りで噴流を左右に分け、ほぼ逆向きに折り返させて力を受ける。
  水圧管の先端で水を噴流にするのが**ノズル**で、その中の**ニードル弁**を前後させて流量を変える。負荷が急に減ったとき、ニードル弁を速く閉じると水圧管の圧力が急上昇する（**水撃作用**）。そこで、まず**デフレクタ**で噴流をバケットからそらして速度の上昇を抑え、ニードル弁はゆっくり閉じる。停止の際は、バケットの背面に小さな噴流を当てる**ジェットブレーキ**で減速する。ノズルを複数もつ多射形は、軽負荷では使うノズルの数を減らして効率を保つ。
  ## フランシス水車
  ![立軸フランシス水車の断面](francis-section)
  反動水車のうち、水がランナの外周から半径方向に入り、軸方向へ向きを変えて出るものが**フランシス水車**である。中落差から高落差まで広く使われる。
  水は、渦巻形の**ケーシング**で全周に配られ、**ステーベーン**（固定羽根）、**ガイドベーン**（案内羽根）の順に通ってランナに入り、放水路へ続く**吸出し管**へ抜ける。ステーベーンは**スピードリング**（ステーリング）という上下一対の輪の間に固定され、流れを整えるとともにケーシングの開口部の強度を受け持つ。ガイドベーンは全数が一斉に回って開度を変え、流量を調整する。ランナの羽根（**ランナベーン**、ランナ羽根）は上のクラウンと下のバンドに固定されているので、設計した流量から外れると効率が下がる。
  ## 低落差の水車と可動羽根
  水がランナを軸方向に通るものを**プロペラ水車**、軸に対して斜めに通るものを**斜流水車**という。ランナベーンの角度をガイドベーンに連動して変えられるプロペラ水車が**カプラン水車**、同じ仕組みの斜流水車が**デリア水車**で、どちらも流量や落差が変わっても効率が落ちにくい。羽根を回す機構は、羽根の付け根を支える**ランナボス**の中にある。
  ![立軸カプラン水車の断面](kaplan-section)
  ![デリア水車（可動羽根の斜流水車）の断面](deriaz-section)
  さらに低い落差では、渦巻形のケーシングをやめて円筒形の流路に横軸のプロペラ水車を置く**チューブラ水車**（円筒水車）を使う。発電機を流路の中の電球形の容器に収めた**バルブ水車**はその一種である。
  ![バルブ水車の断面](bulb-section)
  小水力では、水が円筒形のランナを外から内へ、内から外へと2回横切る**クロスフロー水車**も使われる。これは衝動水車と反動水車の性質を併せもつ。噴流をランナの側面へ斜めに当てる衝動水車の**ターゴインパルス水車**も、小水力用である。
  ![クロスフロー水車の断面](cross-flow-section)
  ## 適用落差
  適用落差は、高いほうからペルトン、フランシス、斜流、プロペラの順である。範囲は互いに重なるので、流量の大きさとその変化も考えて形式を選ぶ。
  ![水車の適用落差の目安](head-ranges)
pitfalls:
  - ペルトン水車のデフレクタは、負荷が急減したときに噴流をそらす装置である。ふだんの流量調整はニードル弁が行う。
  - ガイドベーンは回転しない側の羽根、ランナベーンは回転する側の羽根である。「可動羽根」の水車とは、後者の角度も変えられるものをいう。
example:
  problem: 有効落差 700 m で流量の少ない山岳地点と、有効落差 15 m で流量が多く季節変化も大きい平野の地点に、それぞれ適する水車を選ぶ。
  solution: |
    山岳地点では高速の噴流が得られるので、ペルトン水車が適する。ランナから放水面までの数 m は利用できないが、700 m に比べればわずかである。
    平野の地点には、大量の水を軸方向に通せるプロペラ形が適する。流量の変化が大きいので、羽根の角度を合わせられるカプラン水車を選ぶ。
mnemonic:
  phrase: ペルーの山からフランスへ、斜めに降りるプロペラ機
  meaning: 適用落差の高いほうから、ペルトン（ペルー）、フランシス（フランス）、斜流（斜め）、プロペラの順に並ぶ。
questions:
  - id: pelton-operation
    form: blanks
    difficulty: 1
    tags: [水車と水路設備]
    needsPaper: false
    stem: |
      ペルトン水車は、水圧管を下ってきた水のエネルギーを (ア) の形でランナに与える水車であり、 (イ) の地点に適する。平常時に負荷に合わせて流量を加減するのは (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 速度水頭　(イ) 高落差　(ウ) ニードル弁
      why: |
        ペルトン水車は衝動水車である。水はノズルを出た時点で大気圧になり、エネルギーは**速度水頭**に変わっている。この噴流をバケットで受けて回る。
        噴流は落差が高いほど速く、少ない水量でも大きな出力が得られるので、**高落差**の地点に向く。
        流量は、ノズルの中で**ニードル弁**を前後させ、噴流の太さを変えて調整する。絞っても噴流の速さはほとんど変わらない。
    wrong:
      - text: (ア) 圧力水頭　(イ) 低落差　(ウ) ガイドベーン
        why: 三つともプロペラ水車の説明である。ペルトン水車のランナは大気中にあり、水の圧力では回らない。
      - text: (ア) 圧力水頭　(イ) 高落差　(ウ) ガイドベーン
        why: 圧力をもつ水をガイドベーンからランナへ流し込むのは、フランシス水車などの反動水車である。
      - text: (ア) 速度水頭　(イ) 高落差　(ウ) デフレクタ
        why: デフレクタは負荷の急減時に噴流の向きをそらす板で、ノズルから出る水量は変えない。
      - text: (ア) 圧力水頭　(イ) 低落差　(ウ) ニードル弁
        why: ノズルを出た水は大気圧で、圧力水頭は残っていない。低落差では噴流が遅く、水車が大形で低速になってしまう。
  - id: reaction-turbine-structure
    form: concept
    difficulty: 1
    tags: [水車と水路設備]
    needsPaper: false
    stem: 反動水車の構造に関する記述として、**誤っている**ものはどれか。
    position: 1
    answer:
      text: フランシス水車は、負荷に応じてランナ羽根の角度を変える。
      why: |
        フランシス水車のランナ羽根は、上下の輪（クラウンとバンド）に固定されていて動かない。負荷に応じて動くのは、ランナの外周に並ぶ**ガイドベーン**である。
        羽根が固定なので、設計した流量から外れると水の流入する向きが羽根に合わなくなり、効率が下がる。ランナ羽根の角度まで変えてこれを防ぐのが、カプラン水車とデリア水車である。
    wrong:
      - text: フランシス水車では、水がランナの外周から入って軸方向へ出る。
        why: この記述は正しい。渦巻ケーシングから中心へ向かって流れ込み、ランナの中で向きを変えて吸出し管へ抜ける。
      - text: 斜流水車では、水がランナを主軸に対して傾いた向きに通る。
        why: この記述は正しい。流れの向きも適用落差も、フランシス水車とプロペラ水車の中間に当たる。
      - text: カプラン水車は、プロペラ水車の羽根を可動にしたものである。
        why: この記述は正しい。ガイドベーンの開度に連動して羽根の角度が変わり、部分負荷でも効率を保つ。
      - text: プロペラ水車は、ランナが水で満たされた状態で回る。
        why: この記述は正しい。反動水車はランナの前後の圧力差を使うため、流路は吸出し管まで水で満たされる。
terms:
  - id: impulse-turbine
    core: true
    sentence: 落差をすべて速度水頭に変えた水を、大気中でランナに当てて回す水車を総称して [[1]] という。
    answer: 衝動水車
    distractors: [反動水車, 斜流水車, プロペラ水車, ポンプ水車]
    note: 反動水車は、圧力水頭を残した水でランナを満たして回す。
  - id: deflector
    core: true
    sentence: ペルトン水車で負荷が急減したとき、噴流の向きをランナからそらして回転速度の上昇を抑える装置を [[1]] という。
    answer: デフレクタ
    aliases: [そらせ板, ディフレクタ]
    distractors: [ニードル弁, ジェットブレーキ, 制圧機, ガイドベーン]
    note: 流量そのものは、後からニードル弁がゆっくり絞る。
  - id: jet-brake
    sentence: ペルトン水車を停止させるとき、バケットの背面に水を吹き付けてランナを減速する装置を [[1]] という。
    answer: ジェットブレーキ
    distractors: [デフレクタ, ニードル弁, 制圧機, 入口弁]
  - id: needle-valve
    core: true
    sentence: ペルトン水車のノズルの中で前後に動き、噴流の太さを変えて平常時の流量を調整するものを [[1]] という。
    answer: ニードル弁
    aliases: [ニードル, ニードルバルブ]
    distractors: [デフレクタ, ガイドベーン, ちょう形弁, ロータリ弁]
  - id: bucket
    core: true
    sentence: ペルトン水車のランナの外周に並び、噴流を左右に分けて折り返させることで力を受ける部品を [[1]] という。
    answer: バケット
    distractors: [ディスク, デフレクタ, ノズル, ステーベーン]
    note: バケットを取り付ける円板がディスクである。
  - id: guide-vane
    core: true
    sentence: 反動水車でランナの手前の全周に並び、一斉に開度を変えて流量を調整する羽根を [[1]] という。
    answer: ガイドベーン
    aliases: [案内羽根]
    distractors: [ステーベーン, ランナベーン, バケット, デフレクタ]
  - id: stay-vane
    sentence: 反動水車のケーシングの出口に固定され、流れを整えるとともに開口部の強度を受け持つ羽根を [[1]] という。
    answer: ステーベーン
    aliases: [ステイベーン]
    distractors: [ガイドベーン, ランナベーン, バケット, ディスク]
    note: すぐ内側にあって開度が変わるほうがガイドベーンである。
  - id: francis-turbine
    core: true
    sentence: 水がランナの外周から半径方向に流れ込み、ランナの中で軸方向へ向きを変えて出る反動水車を [[1]] という。
    answer: フランシス水車
    distractors: [カプラン水車, デリア水車, チューブラ水車, ペルトン水車]
  - id: kaplan-turbine
    core: true
    sentence: 水がランナを軸方向に通る水車のうち、ランナベーンの角度を負荷や落差に応じて変えられるものを [[1]] という。
    answer: カプラン水車
    aliases: [可動羽根プロペラ水車]
    distractors: [デリア水車, フランシス水車, クロスフロー水車, ペルトン水車]
  - id: deriaz-turbine
    sentence: 水がランナを主軸に対して斜めに通り、ランナベーンの角度も変えられる反動水車を [[1]] という。
    answer: デリア水車
    distractors: [カプラン水車, フランシス水車, チューブラ水車, クロスフロー水車]
    note: 可動羽根という点はカプラン水車と同じで、より高い落差に使える。
  - id: tubular-turbine
    sentence: 渦巻形のケーシングをもたず、円筒形の流路に横軸のプロペラ形ランナを置いた低落差用の水車を [[1]] という。
    answer: チューブラ水車
    aliases: [円筒水車]
    distractors: [フランシス水車, デリア水車, ペルトン水車, クロスフロー水車]
  - id: cross-flow-turbine
    sentence: 水が円筒形のランナの羽根を外から内へ、さらに内から外へと2回通り抜ける小水力用の水車を [[1]] という。
    answer: クロスフロー水車
    aliases: [貫流水車]
    distractors: [チューブラ水車, デリア水車, カプラン水車, フランシス水車]
figures:
  pelton-section:
    alt: ペルトン水車の断面。ニードル弁の入ったノズルから出た噴流が、ディスクの外周に並ぶバケットの下側に当たる。ノズルの出口にデフレクタがあり、上側にはバケットの背面へ向いたジェットブレーキがある。
    draw:
      - { path: 'M132 128V105A88 88 0 0 1 308 105V205H314V105A94 94 0 0 0 126 105V128Z', fill: hatch, weight: thin }
      - { path: 'M10 146H78Q100 146 116 163H220V173H116Q100 190 78 190H10Z', fill: tint, color: blue, weight: none }
      - { path: 'M10 146H78Q100 146 116 163V156Q102 140 78 140H10Z', fill: hatch, weight: thin }
      - { path: 'M10 190H78Q100 190 116 173V180Q102 196 78 196H10Z', fill: hatch, weight: thin }
      - { path: 'M10 166H66Q84 152 98 161L118 168L98 175Q84 184 66 170H10Z', fill: shade, color: orange, opaque: true, weight: thin }
      - { path: 'M120 146Q140 146 152 160L148 161Q136 151 120 151Z', fill: solid, color: green }
      - { pipe: [112, 42, 176, 42], color: blue, width: 7 }
      - { arrow: [178, 42, 196, 42], color: blue, weight: thin }
      - group: [220, 105]
        repeat: 14
        turn: 25.714
        draw:
          - { path: 'M-2 44V52L-5 54V73Q10 72 10 62Q10 54 3 51V44Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { circle: [220, 105, 46], fill: tint, color: accent, opaque: true }
      - { circle: [220, 105, 10], fill: hatch, opaque: true }
      - { arc: [220, 105, 28, 215, 325], head: end }
      - { callout: [100, 186, 92, 212], label: ノズル }
      - { callout: [82, 168, 40, 228], label: ニードル弁, side: bottom }
      - { callout: [140, 152, 156, 228], label: デフレクタ }
      - { callout: [182, 168, 192, 208], label: 噴流 }
      - { callout: [250, 162, 258, 208], label: バケット }
      - { callout: [190, 92, 112, 80], label: ディスク }
      - { callout: [218, 106, 112, 110], label: 主軸 }
      - { callout: [120, 42, 108, 20], label: ジェットブレーキ, side: left }
  francis-section:
    alt: 立軸フランシス水車の断面。両側のケーシングから入った水が、ステーベーン、ガイドベーン、ランナベーンの順に中心へ向かい、下向きに向きを変えて吸出し管へ抜ける。
    draw:
      - group: [165, 0]
        symmetric: true
        draw:
          - { path: 'M0 132Q14 100 54 96H102A29 29 0 1 1 102 122H58Q44 124 44 152L56 236H0Z', fill: tint, color: blue, weight: none }
          - { path: 'M102 96A29 29 0 1 1 102 122', weight: thick }
          - { path: 'M13 62H26V76H102V96H58V86H13Z', fill: hatch, weight: thin }
          - { path: 'M102 122H62V130Q52 134 52 156H45L56 236H62L58 156Q60 138 72 134H102Z', fill: hatch, weight: thin }
          - { box: [86, 96, 14, 26], fill: shade, color: green, opaque: true, weight: thin }
          - { line: [71, 66, 71, 130], weight: thick, color: orange }
          - { box: [63, 97, 16, 24], fill: shade, color: orange, opaque: true, weight: thin }
          - { path: 'M53 96Q26 99 13 114Q20 142 44 150Q44 124 56 122Z', fill: tint, color: accent, opaque: true, weight: thin }
          - { path: 'M0 90H54V96Q14 100 0 132Z', fill: shade, color: accent, opaque: true, weight: thin }
          - { path: 'M58 122Q44 124 44 152H49Q49 130 58 127Z', fill: shade, color: accent, opaque: true, weight: thin }
          - { arrow: [140, 109, 108, 109], color: blue }
          - { arrow: [22, 158, 26, 200], color: blue }
      - { box: [156, 22, 18, 68], fill: shade, color: muted, weight: thin }
      - { callout: [168, 32, 196, 22], label: 主軸 }
      - { callout: [32, 96, 34, 62], label: ケーシング }
      - { callout: [146, 96, 126, 36], label: クラウン }
      - { callout: [240, 104, 262, 56], label: ガイドベーン }
      - { callout: [258, 114, 280, 168], label: ステーベーン }
      - { callout: [118, 142, 82, 166], label: バンド }
      - { callout: [136, 124, 128, 176, 94, 192], label: ランナベーン }
      - { callout: [204, 218, 242, 218], label: 吸出し管 }
  head-ranges:
    alt: 水車ごとの適用落差の目安を対数目盛で示す横棒グラフ。高いほうからペルトン、フランシス、斜流、プロペラの順で、範囲は互いに重なる。
    draw:
      - plot: [20, 20, 270, 150]
        x: [3, 1300]
        y: [0, 4.6]
        logX: true
        xLabel: '有効落差の目安 [m]'
        xTicks: [5, 10, 50, 100, 500]
        draw:
          - { polygon: [150, 3.4, 1000, 3.4, 1000, 4.2, 150, 4.2], fill: tint, color: orange }
          - { note: [387, 3.8], text: ペルトン, small: true }
          - { polygon: [40, 2.4, 500, 2.4, 500, 3.2, 40, 3.2], fill: tint, color: blue }
          - { note: [141, 2.8], text: フランシス, small: true }
          - { polygon: [40, 1.4, 180, 1.4, 180, 2.2, 40, 2.2], fill: tint, color: blue }
          - { note: [85, 1.8], text: 斜流, small: true }
          - { polygon: [5, 0.4, 80, 0.4, 80, 1.2, 5, 1.2], fill: tint, color: blue }
          - { note: [20, 0.8], text: プロペラ, small: true }
          - { note: [130, 3.8], text: 衝動水車, align: right, small: true, color: orange }
          - { note: [34, 2.3], text: 反動水車, align: right, small: true, color: blue }
  kaplan-section:
    alt: 立軸カプラン水車の断面。ケーシングからステーベーンとガイドベーンを通った水は、下向きに曲がってからランナベーンを軸方向に通る。ランナベーンは、ランナボスから水平に出た軸の周りに角度を変えられる。
    draw:
      - group: [165, 0]
        symmetric: true
        draw:
          - { path: 'M0 132H20Q22 82 64 80H104A30 30 0 1 1 104 116H74Q60 116 60 134V172L70 240H0Z', fill: tint, color: blue, weight: none }
          - { path: 'M104 80A30 30 0 1 1 104 116', weight: thick }
          - { path: 'M12 58H24V68H104V80H64Q22 82 20 132H12Z', fill: hatch, weight: thin }
          - { path: 'M104 116H74Q60 116 60 134V172L70 240H77L67 172V138Q67 128 78 128H104Z', fill: hatch, weight: thin }
          - { box: [91, 80, 12, 36], fill: shade, color: green, opaque: true, weight: thin }
          - { line: [78, 58, 78, 123], weight: thick, color: orange }
          - { box: [70, 81, 16, 34], fill: shade, color: orange, opaque: true, weight: thin }
          - { path: 'M20 144L57 139Q59 152 57 166L20 160Z', fill: tint, color: accent, opaque: true }
          - { arrow: [146, 98, 112, 98], color: blue }
          - { arrow: [64, 98, 46, 108, 40, 134], smooth: true, color: blue }
          - { arrow: [36, 184, 38, 222], color: blue }
      - { path: 'M145 134H185Q192 152 184 170Q178 196 165 202Q152 196 146 170Q138 152 145 134Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [157, 22, 16, 112], fill: shade, color: muted, weight: thin }
      - { line: [176, 152, 222, 152], dashed: true, weight: thin }
      - { line: [108, 152, 154, 152], dashed: true, weight: thin }
      - { callout: [166, 32, 196, 22], label: 主軸 }
      - { callout: [34, 82, 34, 52], label: ケーシング }
      - { callout: [247, 88, 264, 48], label: ガイドベーン }
      - { callout: [262, 108, 284, 142], label: ステーベーン, side: bottom }
      - { callout: [210, 152, 248, 182], label: 羽根の回転軸 }
      - { callout: [118, 159, 86, 166], label: ランナベーン }
      - { callout: [160, 174, 86, 194], label: ランナボス }
      - { callout: [218, 224, 250, 224], label: 吸出し管 }
  deriaz-section:
    alt: 立軸デリア水車の断面。ケーシングからガイドベーンを通った水は、主軸に対して斜めにランナベーンを通って吸出し管へ抜ける。ランナベーンの回転軸は、ランナボスから斜め下へ出ている。
    draw:
      - group: [165, 0]
        symmetric: true
        draw:
          - { path: 'M0 105H50Q53 99 62 96L104 82A27 27 0 1 1 113 110L90 118Q81 122 76 136A88 88 0 0 1 51 164Q46 169 47 180L56 240H0Z', fill: tint, color: blue, weight: none }
          - { path: 'M104 82A27 27 0 1 1 113 110', weight: thick }
          - { path: 'M12 64H24V82H64L100 70L104 82L62 96L54 100H12Z', fill: hatch, weight: thin }
          - { path: 'M113 110L90 118Q81 122 76 136A88 88 0 0 1 51 164Q46 169 47 180L56 240H63L54 180Q53 172 58 168Q76 155 84 138Q87 131 95 128L116 121Z', fill: hatch, weight: thin }
          - { polygon: [92, 86, 103, 82.5, 112, 110, 101, 114], fill: shade, color: green, opaque: true, weight: thin }
          - { line: [73, 68, 92, 125], weight: thick, color: orange }
          - { polygon: [73, 93, 87, 88.5, 96, 115, 83, 121], fill: shade, color: orange, opaque: true, weight: thin }
          - { path: 'M46 116L74 136A86 86 0 0 1 50 162L24 138Z', fill: tint, color: accent, opaque: true }
          - { arrow: [146, 84, 114, 94], color: blue }
          - { arrow: [72, 108, 61, 122], color: blue }
          - { arrow: [33, 154, 24, 178, 26, 220], smooth: true, color: blue }
      - { path: 'M115 104H215A52 52 0 0 1 183 141Q174 162 165 166Q156 162 147 141A52 52 0 0 1 115 104Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [157, 22, 16, 82], fill: shade, color: muted, weight: thin }
      - { line: [187, 114, 225, 152], dashed: true, weight: thin }
      - { line: [143, 114, 105, 152], dashed: true, weight: thin }
      - { callout: [166, 32, 196, 22], label: 主軸 }
      - { callout: [34, 72, 34, 46], label: ケーシング }
      - { callout: [250, 98, 256, 48], label: ガイドベーン }
      - { callout: [269, 104, 288, 140], label: ステーベーン, side: bottom }
      - { callout: [216, 143, 248, 184], label: 羽根の回転軸, side: right }
      - { callout: [104, 139, 80, 168], label: ランナベーン, side: left }
      - { callout: [160, 134, 126, 184, 90, 198], label: ランナボス }
      - { callout: [206, 224, 244, 224], label: 吸出し管 }
  bulb-section:
    alt: バルブ水車の縦断面。水平な流路の中央に発電機を収めた電球形のバルブがあり、水はその周りを通って、ガイドベーン、ランナベーン、吸出し管へとほぼまっすぐに流れる。
    draw:
      - { path: 'M8 56H146L212 84H242L322 70V170L242 156H212L146 184H8Z', fill: tint, color: blue, weight: none }
      - { path: 'M8 56H146L212 84H242L322 70V63L242 77H213L147 49H8Z', fill: hatch, weight: thin }
      - { path: 'M8 184H146L212 156H242L322 170V177L242 163H213L147 191H8Z', fill: hatch, weight: thin }
      - { box: [120, 56, 22, 128], fill: shade, color: green, opaque: true, weight: thin }
      - { box: [62, 42, 16, 54], fill: background }
      - { polygon: [170, 98, 184, 102, 196, 78, 180, 71], fill: shade, color: orange, opaque: true, weight: thin }
      - { polygon: [170, 142, 184, 138, 196, 162, 180, 169], fill: shade, color: orange, opaque: true, weight: thin }
      - { line: [188, 74, 194, 60], weight: thick, color: orange }
      - { line: [188, 166, 194, 180], weight: thick, color: orange }
      - { path: 'M72 88H140L212 109V131L140 152H72A36 32 0 0 1 72 88Z', fill: background }
      - { box: [86, 90, 28, 9], fill: hatch, weight: thin }
      - { box: [86, 141, 28, 9], fill: hatch, weight: thin }
      - { box: [88, 102, 24, 36], fill: shade, color: muted, opaque: true, weight: thin }
      - { box: [80, 116, 136, 8], fill: shade, color: muted, opaque: true, weight: thin }
      - { polygon: [221, 110, 216, 86, 238, 86, 233, 110], fill: tint, color: accent, opaque: true }
      - { polygon: [221, 130, 216, 154, 238, 154, 233, 130], fill: tint, color: accent, opaque: true }
      - { path: 'M214 109H236Q254 112 260 120Q254 128 236 131H214Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { arrow: [16, 74, 52, 74], color: blue }
      - { arrow: [16, 166, 46, 166], color: blue }
      - { arrow: [262, 102, 304, 97], color: blue }
      - { arrow: [262, 138, 304, 143], color: blue }
      - { callout: [70, 66, 62, 32], label: 点検通路 }
      - { callout: [131, 70, 132, 32], label: ステーベーン }
      - { callout: [184, 86, 222, 40], label: ガイドベーン, side: top }
      - { callout: [58, 130, 48, 204], label: バルブ }
      - { callout: [100, 132, 100, 204], label: 発電機 }
      - { callout: [156, 120, 156, 204], label: 主軸 }
      - { callout: [227, 145, 222, 204], label: ランナベーン }
      - { callout: [296, 156, 298, 204], label: 吸出し管 }
  cross-flow-section:
    alt: クロスフロー水車の断面。入口管の水はガイドベーンの上下を通って円筒形のランナの上部に入り、ランナの内側を横切って、もう一度羽根を通ってから下へ落ちる。
    draw:
      - { path: 'M20 48H150Q202 50 218 83L212 102Q222 120 243 132Q266 160 268 216H226Q222 196 208 180Q210 128 174 104L149 95L128 104H20Z', fill: tint, color: blue, weight: none }
      - { path: 'M20 48H150Q202 50 218 83Q278 92 278 150V216H285V150Q285 88 223 77Q204 43 150 41H20Z', fill: hatch, weight: thin }
      - { path: 'M20 104H128L149 95L144 104L128 112V216H121V111H20Z', fill: hatch, weight: thin }
      - { path: 'M92 79Q100 66 124 66Q148 66 170 73Q146 76 126 83Q102 89 92 79Z', fill: shade, color: orange, opaque: true, weight: thin }
      - { dot: [120, 75] }
      - { circle: [190, 130, 52], color: accent, weight: thin }
      - { circle: [190, 130, 35], color: accent, weight: thin }
      - group: [190, 130]
        repeat: 24
        turn: 15
        draw:
          - { path: 'M-10 -51Q0 -46 0 -35', color: accent }
      - { circle: [190, 130, 7], fill: hatch, opaque: true }
      - { arc: [190, 130, 21, 270, 160], head: end }
      - { arrow: [30, 76, 72, 76], color: blue }
      - { arrow: [150, 58, 184, 72, 202, 106, 220, 146, 240, 174, 247, 208], smooth: true, color: blue }
      - { callout: [48, 94, 48, 128], label: 入口管 }
      - { callout: [106, 76, 100, 28], label: ガイドベーン }
      - { callout: [204, 88, 232, 44], label: 1回目の通過 }
      - { callout: [216, 165, 196, 226], label: 2回目の通過 }
      - { callout: [152, 152, 106, 166], label: ランナベーン }
      - { callout: [124, 198, 100, 198], label: ケーシング }
