title: 水車発電機とタービン発電機
basics: [pw-turbine-types, pw-steam-plant]
prerequisites: [mc-synchronous-circuit]
overview: |
  ## 速度が構造を決める
  **水車発電機**も**タービン発電機**も、直流を流す**界磁巻線**を回転子に、電機子巻線を固定子に置く**回転界磁形**の同期発電機である。低速の水車には、多数の磁極を並べた直径の大きい**突極形**の回転子を使う。高速のタービンには、遠心力に耐える細長い**円筒形**（非突極形）を使う。
  ![回転子の断面](rotor-sections)
  | 項目 | 水車発電機 | タービン発電機 |
  | 極数 | 多い | 2極か4極 |
  | 軸 | 大形は立軸 | 横軸 |
  | 短絡比 | 大きい | 小さい |
  | 冷却 | 空気 | 空気・水素・水 |
  **短絡比**は、単位法の同期インピーダンスの逆数である。これが大きい水車発電機は鉄心の大きい**鉄機械**で、電圧変動率が小さく、定態安定度が高い。無負荷の送電線の充電電流で電圧がひとりでに上がる**自己励磁**も起こしにくく、充電できる送電線の大きさの限度（**線路充電容量**）が大きい。タービン発電機は、巻線の割合が大きく小形の**銅機械**である。
  ## 水車発電機の軸受
  ![立軸水車発電機（普通形）の断面](hydro-section)
  立軸機では、回転部の重量と水の推力を**スラスト軸受**が、横振れを**案内軸受**（ガイド軸受）が受ける。スラスト軸受が回転子の上にあるものが**普通形**で、高速機に向く。下に置いて上部の案内軸受を省いた**かさ形**は、建屋を低くでき、低速の大容量機に向く。かさ形に上部の案内軸受を加えたものが**準かさ形**である。
  ## タービン発電機の構造と冷却
  ![水素冷却タービン発電機の縦断面](turbo-section)
  界磁巻線は、鍛造した軸の溝（スロット）に収めて**くさび**で押さえ、溝の外に出る端部を非磁性鋼の**保持環**（エンドリング）で覆う。
  **水素冷却**では、水素の密度が同じ圧力の空気の約14分の1なので、気体をかき回す損失である**風損**と騒音が小さい。水素は比熱と熱伝導率が大きいのでよく冷え、絶縁物も酸化させない。ただし空気と混ざると爆発のおそれがあるため、純度を高く、機内を大気圧より高く保つ。軸の貫通部は、**密封油装置**から水素より高い圧力の油を送ってふさぐ。空気との入替えは二酸化炭素を介して行う。
  絶縁物の外から冷やす**間接冷却**に対し、導体の中に冷媒を通すものを**直接冷却**（内部冷却）という。大容量機では、固定子の中空導体に導電率の低い**純水**を通す。
  ## 寸法と出力
  容量 $S$ は、固定子の内径を $D$、鉄心の長さを $L$、回転速度を $N$ として次のように表せる。起電力が磁束（$DL$ に比例）と $N$ に、並べられる導体の電流の合計が円周（$D$ に比例）に比例するからである。
  $$S=CD^2LN$$
  $C$ を**出力係数**といい、磁束の量（**磁気装荷**）とアンペア導体数（**電気装荷**）を寸法の割に大きくとるほど大きい。冷却を強めるか、絶縁の**耐熱クラス**を 130（B）から 155（F）へ上げると、巻線の**電流密度**を高めて小形にできる。ただし銅損は増える。
  ## 励磁方式
  界磁巻線に直流を送る方法を**励磁方式**といい、**自動電圧調整装置**（AVR：Automatic Voltage Regulator）がその電流を加減する。直流発電機を使う**直流励磁機方式**は整流子の保守が要るため、現在は次の二つが主である。
  ![ブラシレス励磁方式とサイリスタ励磁方式](excitation)
  **交流励磁機方式**は、同期発電機である**交流励磁機**の出力を**ダイオード**で整流する。励磁機自身の界磁の電源を、永久磁石発電機などの**副励磁機**から取るものを**他励方式**、副励磁機を置かず自励とするものを**分巻方式**という。交流励磁機を**回転電機子形**にして同じ軸の**回転整流器**で整流すれば、回転部へ電流を渡す**スリップリング**とブラシが要らない。これが**ブラシレス励磁方式**である。
  **静止形励磁方式**は回転する励磁機をもたない。代表の**サイリスタ励磁方式**は、発電機の端子から**励磁用変圧器**で電力を取り、サイリスタの**点弧角**（制御角）で界磁電圧を直接変えるので応答が速い。整流器には、全アームがサイリスタの**均一ブリッジ形**と、半分がダイオードの**混合ブリッジ形**がある。前者は負の電圧も出せるので、界磁電流を急速に減らせる。
  起動時は端子電圧がほとんどないため、蓄電池などから**初期励磁**を与える。系統の短絡で端子電圧が下がっても励磁を保てるよう、電機子電流からも**励磁用変流器**で電力を取るものを**複巻方式**という。
formulas:
  - name: 発電機の寸法と容量
    tex: S=CD^2LN
    note: $S$ は容量、$C$ は出力係数、$D$ は固定子の内径、$L$ は鉄心の長さ、$N$ は回転速度。同じ容量なら低速機ほど大形になる。
pitfalls:
  - 短絡比の大きい水車発電機は、単位法の同期インピーダンスが小さい。電圧変動率は小さく、線路充電容量は大きい。
  - 水素が爆発するのは、空気中の濃度がおよそ 4〜75% のときである。入替えの際は、二酸化炭素などを間に挟んでこの範囲を避ける。
example:
  problem: 60 Hz 用の 2 極のタービン発電機（回転子の直径 1.1 m）と、24 極の水車発電機（同 6 m）について、回転子の周速を比べる。
  solution: |
    毎秒の回転数は周波数を極対数で割った値で、それぞれ 60 回と 5 回である。これに円周を掛ける。
    $$v_1=\pi\times1.1\times60\fallingdotseq207\ \mathrm{m/s}$$
    $$v_2=\pi\times6\times5\fallingdotseq94\ \mathrm{m/s}$$
    遠心力による応力は周速の2乗に比例する。タービン発電機は直径が 1 m ほどでも条件がはるかに厳しく、太くする代わりに軸方向へ長くする。
  given: { f: 60, p_1: 2, D_1: 1.1, p_2: 24, D_2: 6 }
  results:
    - pi*D_1*2*f/p_1
    - pi*D_2*2*f/p_2
questions:
  - id: vertical-shaft-bearings
    form: blanks
    difficulty: 2
    tags: [発電機の運用, 水車と水路設備]
    needsPaper: false
    figure: vertical-section
    stem: |
      立軸の水車発電機の断面を図に示す。発電機の軸受はAとBの二つで、Aは (ア) 軸受である。軸受をこのように配置した形式を (イ) といい、 (ウ) の大容量機に適する。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) スラスト　(イ) かさ形　(ウ) 低速
      why: |
        Aは軸に固定したつばを下から支えており、回転部の重量と水の推力という軸方向の荷重を受けるスラスト軸受である。Bは軸を横から囲む案内軸受である。
        スラスト軸受を回転子の下に置き、上には軸受を設けない形式をかさ形という。上部に重い支持構造が要らず、発電機と建屋の高さを抑えられる。回転子を下側だけで支えるので、直径が大きくて背の低い低速機に向く。軸の振れが問題になる高速機には、上にも軸受をもつ普通形や準かさ形を使う。
    wrong:
      - text: (ア) スラスト　(イ) 普通形　(ウ) 高速
        why: 高速機に向く普通形は、スラスト軸受を回転子の上に置く。図では回転子の上に軸受がない。
      - text: (ア) 案内　(イ) 普通形　(ウ) 高速
        why: 案内軸受は半径方向の振れを抑えるもので、図のBに当たる。普通形なら回転子の上にも軸受がある。
      - text: (ア) 案内　(イ) かさ形　(ウ) 高速
        why: 形式名は正しいが、軸方向の荷重を受けるAは案内軸受ではない。片側だけで支える構造は高速では振れやすい。
      - text: (ア) 案内　(イ) 準かさ形　(ウ) 低速
        why: 準かさ形は回転子の上にも案内軸受をもつ。また、つばを下から支えるAはスラスト軸受である。
  - id: hydrogen-cooling
    form: blanks
    difficulty: 2
    tags: [発電機の運用]
    needsPaper: false
    stem: |
      水素冷却のタービン発電機で風損が小さいのは、水素の (ア) ためである。軸が外枠を貫く部分には、機内の水素より圧力の (イ) 油を送って漏れを防ぐ。点検のために機内を開放するときは、まず水素を (ウ) で追い出す。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 密度が小さい　(イ) 高い　(ウ) 二酸化炭素
      why: |
        風損は回転子が気体をかき回す損失で、気体の密度にほぼ比例する。同じ圧力なら、水素の密度は空気の約14分の1である。
        回る軸と外枠の隙間は油の膜でふさぐ。油圧が水素の圧力を下回ると膜が吹き破られるので、密封油装置は機内より一定の差だけ高い油圧を保つ。
        水素と空気を直接入れ替えると、途中で濃度が爆発範囲を通る。そこで不燃性の二酸化炭素で水素を追い出してから、空気に置き換える。
    wrong:
      - text: (ア) 熱伝導率が大きい　(イ) 低い　(ウ) 乾燥空気
        why: 熱伝導率は冷却のよさの理由である。油圧が低いと水素が吹き抜け、空気で追い出すと爆発性の混合気ができる。
      - text: (ア) 密度が小さい　(イ) 低い　(ウ) 乾燥空気
        why: 油が機内へ入るのを避けようと油圧を下げれば、水素が漏れる。空気は乾燥していても水素と爆発性の混合気を作る。
      - text: (ア) 熱伝導率が大きい　(イ) 低い　(ウ) 二酸化炭素
        why: 置換のガスは正しいが、熱伝導率は風損を左右しない。密封油は水素を押し返せる圧力で送る必要がある。
      - text: (ア) 密度が小さい　(イ) 高い　(ウ) 乾燥空気
        why: 空気を入れるのは水素を抜き終えた後である。直接入れると、機内の水素濃度が爆発範囲を通過する。
  - id: hydro-versus-turbo
    form: concept
    difficulty: 1
    tags: [発電機の運用]
    needsPaper: false
    stem: 一般的な水車発電機を、同じ容量の火力用タービン発電機と比べた記述として、正しいものはどれか。
    position: 5
    answer:
      text: 短絡比が大きく、定態安定度の面で有利である。
      why: |
        水車発電機は鉄心が大きく、電機子の起磁力に比べて界磁の起磁力が大きい「鉄機械」で、短絡比が大きい。短絡比は単位法の同期インピーダンスの逆数なので、電機子反作用の影響が小さいことを意味する。
        同期インピーダンスが小さいほど、同じ出力を小さな内部相差角で送れるので、定態安定度の余裕が大きい。電圧変動率が小さく、線路充電容量が大きいのも同じ理由による。
    wrong:
      - text: 極数が少なく、回転子は直径が小さくて軸方向に長い。
        why: 高速で回るタービン発電機の特徴である。水車発電機は低速で同じ周波数を得るため極数が多く、直径が大きい。
      - text: 単位法の同期インピーダンスが大きく、負荷の増減による電圧の変動が大きい。
        why: 銅機械であるタービン発電機の特徴である。水車発電機は同期インピーダンスが小さく、電圧変動率も小さい。
      - text: 鉄心に比べて銅の割合が大きく、容量当たりの重量が小さい。
        why: 小形で軽いのは、高速で冷却も強いタービン発電機である。水車発電機は鉄の割合が大きくて重い。
      - text: 負荷遮断時の速度変動率が小さく、過速度に対する強度の余裕を小さくできる。
        why: 水車は水撃作用のため流量を急には絞れず、速度変動率は蒸気タービンより大きい。回転子は無拘束速度に耐えるように作る。
terms:
  - id: umbrella-type
    core: true
    sentence: 立軸の水車発電機で、スラスト軸受を回転子の下に置き、回転子の上には軸受を設けない形式を [[1]] という。
    answer: かさ形
    aliases: [傘形, 傘型, アンブレラ形]
    distractors: [普通形, 準かさ形, 円筒形, 回転電機子形]
    note: 上部に案内軸受を加えると準かさ形になる。
  - id: retaining-ring
    sentence: タービン発電機の回転子の両端にはめ、溝の外に出た界磁巻線が遠心力で広がるのを防ぐ非磁性鋼の部品を [[1]] という。
    answer: 保持環
    aliases: [エンドリング, リテイニングリング]
    distractors: [スリップリング, くさび, ガイドリング, シールド板]
    note: 溝の中の巻線は、くさびで押さえる。
  - id: short-circuit-ratio
    core: true
    sentence: 鉄機械である水車発電機は、タービン発電機より [[1]] が大きいので、線路充電容量が大きく定態安定度も高い。
    answer: 短絡比
    distractors: [同期インピーダンス, 電圧変動率, 出力係数, 速度調定率]
    note: 単位法の同期インピーダンスの逆数に等しい。
  - id: output-coefficient
    core: true
    sentence: 発電機の容量を、固定子内径の2乗、鉄心の長さ、回転速度の積で割った値を [[1]] といい、大きいほど小形にできる。
    answer: 出力係数
    distractors: [短絡比, 巻線係数, 比速度, はずみ車効果]
  - id: seal-oil-system
    core: true
    sentence: 水素冷却発電機で、軸が外枠を貫く部分から機内のガスが漏れないようにする設備を [[1]] という。
    answer: 密封油装置
    aliases: [シール油装置, シールオイル装置, 軸密封装置]
    distractors: [圧油装置, ターニング装置, 空気抽出器, 軸受油装置]
    note: 機内の水素より高い圧力の油で、軸との隙間をふさぐ。
  - id: direct-cooling
    sentence: 大容量の発電機で、巻線の導体に設けた通路に水素や純水を流し、絶縁物を介さずに熱を奪う方式を [[1]] という。
    answer: 直接冷却
    aliases: [内部冷却, 直接冷却方式]
    distractors: [間接冷却, フィルム冷却, 蒸発冷却, 吸気冷却]
  - id: brushless-excitation
    core: true
    sentence: 主機と同じ軸にある交流励磁機の出力を、軸とともに回るダイオードで整流して界磁巻線へ送る方式を [[1]] という。
    answer: ブラシレス励磁方式
    aliases: [ブラシレス励磁, 回転整流器方式]
    distractors: [サイリスタ励磁方式, 直流励磁機方式, 静止形励磁方式, 二次励磁方式]
  - id: thyristor-excitation
    core: true
    sentence: 発電機の端子から変圧器で取った交流を位相制御で整流し、界磁巻線へ直接送る応答の速い方式を [[1]] という。
    answer: サイリスタ励磁方式
    aliases: [サイリスタ直接励磁方式, サイリスタ励磁]
    distractors: [ブラシレス励磁方式, 直流励磁機方式, 交流励磁機方式, 二次励磁方式]
    note: 回転する励磁機をもたない静止形励磁方式の代表である。
  - id: pilot-exciter
    core: true
    sentence: 他励方式の交流励磁機に界磁の電力を供給するため、同じ軸に設ける小形の永久磁石発電機などを [[1]] という。
    answer: 副励磁機
    aliases: [パイロットエキサイタ]
    distractors: [主励磁機, 回転整流器, 励磁用変流器, 発電電動機]
  - id: revolving-armature
    core: true
    sentence: ブラシレス励磁方式の交流励磁機は、出力を軸上の整流器へ直接渡せるよう、主機とは逆の [[1]] とする。
    answer: 回転電機子形
    aliases: [回転電機子型]
    distractors: [回転界磁形, 誘導子形, かご形, かさ形]
  - id: slip-ring
    sentence: 静止形励磁方式の同期発電機では、整流器からの直流を、ブラシと軸上の [[1]] を通して界磁巻線へ送る。
    answer: スリップリング
    aliases: [集電環, コレクタリング]
    distractors: [整流子, 保持環, 回転整流器, 副励磁機]
  - id: fully-controlled-bridge
    sentence: 励磁用の整流器のうち、全アームをサイリスタとし、負の電圧も出して界磁電流を急速に減らせるものを [[1]] という。
    answer: 均一ブリッジ形
    aliases: [純ブリッジ, 全制御ブリッジ]
    distractors: [混合ブリッジ形, ダイオードブリッジ形, 回転電機子形, 回転整流器形]
    note: 混合ブリッジ形はアームの半分がダイオードで、負の電圧を出せない。
  - id: excitation-current-transformer
    sentence: 複巻方式の静止形励磁装置は、系統の短絡で端子電圧が下がっても、主回路に直列に入れた [[1]] から界磁の電力を得る。
    answer: 励磁用変流器
    aliases: [励磁用CT]
    distractors: [励磁用変圧器, 副励磁機, 所内変圧器, 零相変流器]
  - id: field-flashing
    sentence: 自励式の発電機を起動するとき、端子電圧が立ち上がるまで蓄電池などから界磁電流を流すことを [[1]] という。
    answer: 初期励磁
    aliases: [フィールドフラッシング]
    distractors: [自己励磁, 速応励磁, 同期始動, 進相運転]
figures:
  rotor-sections:
    alt: 回転子の断面の比較。突極形は、界磁巻線を巻いた磁極が大きな円の外周にN、S交互に突き出す。円筒形は、小さな円の左右の溝に界磁巻線を収めてくさびで押さえ、上下がN極とS極になる。
    draw:
      - group: [80, 84]
        repeat: 8
        turn: 45
        draw:
          - { path: 'M-8 -46V-64H-18V-67Q0 -76 18 -67V-64H8V-46Z', fill: tint, color: accent, weight: thin }
          - { path: 'M-15 -63H-9V-49H-15ZM9 -63H15V-49H9Z', fill: shade, color: orange, weight: thin }
      - { circle: [80, 84, 48], fill: tint, color: accent, opaque: true }
      - { circle: [80, 84, 10], fill: hatch, opaque: true, weight: thin }
      - { note: [80, 49], text: N, small: true }
      - { note: [80, 119], text: N, small: true }
      - { note: [45, 84], text: N, small: true }
      - { note: [115, 84], text: N, small: true }
      - { note: [105, 59], text: S, small: true }
      - { note: [55, 59], text: S, small: true }
      - { note: [55, 109], text: S, small: true }
      - { note: [105, 109], text: S, small: true }
      - { note: [80, 182], text: '突極形<br>（水車発電機）' }
      - { circle: [240, 84, 44], fill: tint, color: accent }
      - group: [240, 84]
        rotate: -45
        repeat: 6
        turn: 18
        draw:
          - { path: 'M25 -2.5H39V2.5H25ZM-25 -2.5H-39V2.5H-25Z', fill: shade, color: orange, opaque: true, weight: thin }
          - { path: 'M40 -3H43V3H40ZM-40 -3H-43V3H-40Z', fill: solid, weight: thin }
      - { note: [240, 54], text: N, small: true }
      - { note: [240, 114], text: S, small: true }
      - { note: [240, 182], text: '円筒形<br>（タービン発電機）' }
      - { line: [217, 61, 180, 24], weight: thin, color: muted }
      - { callout: [128, 53, 180, 24], label: 界磁巻線, side: top }
      - { callout: [270, 54, 282, 24], label: くさび, side: top }
  vertical-section:
    alt: 立軸発電機の断面。軸の上端に回転子があり、その外側に固定子がある。回転子の下で、軸のつばを軸受Aが下から支え、さらに下で軸受Bが軸を横から囲む。軸の下端は水車につながる。
    draw:
      - { box: [70, 20, 160, 40], text: 回転子, fill: tint, color: muted }
      - { box: [12, 20, 52, 40], text: 固定子 }
      - { box: [236, 20, 52, 40], text: 固定子 }
      - { polygon: [141, 60, 159, 60, 159, 78, 196, 78, 196, 90, 159, 90, 159, 172, 141, 172, 141, 90, 104, 90, 104, 78, 141, 78], fill: tint, color: muted }
      - { box: [104, 93, 26, 11], fill: solid, color: accent }
      - { box: [170, 93, 26, 11], fill: solid, color: accent }
      - { line: [84, 105, 130, 105] }
      - { line: [170, 105, 216, 105] }
      - { line: [198, 97, 226, 88], weight: thin }
      - { note: [230, 86], text: A, align: left }
      - { box: [128, 126, 10, 24], fill: solid, color: blue }
      - { box: [162, 126, 10, 24], fill: solid, color: blue }
      - { line: [174, 138, 226, 138], weight: thin }
      - { note: [230, 138], text: B, align: left }
      - { box: [116, 172, 68, 28], text: 水車, fill: tint, color: muted }
  hydro-section:
    alt: 普通形の立軸水車発電機の断面。主軸の上部のつばをスラスト軸受が支え、その荷重を上部ブラケットが受ける。回転子の外周に磁極があり、その外側に固定子がある。回転子の上と下に案内軸受がある。
    draw:
      - group: [165, 0]
        symmetric: true
        draw:
          - { path: 'M72 184H96V164H134V204H72Z', fill: hatch, weight: thin }
          - { path: 'M17 62H48L122 76V86H17Z', fill: tint, color: muted, weight: thin }
          - { box: [114, 86, 8, 78], fill: tint, color: muted, weight: thin }
          - { path: 'M17 166H40L90 176V184H17Z', fill: tint, color: muted, weight: thin }
          - { path: 'M44 62V26H12', weight: thin }
          - { box: [92, 104, 22, 44], fill: shade, color: blue, weight: thin }
          - { box: [92, 93, 7, 66], radius: 3, fill: shade, color: orange, opaque: true, weight: thin }
          - { path: 'M8 108H18L56 116V104H72V148H56V136L18 144H8Z', fill: tint, color: accent, weight: thin }
          - { box: [72, 104, 16, 44], fill: shade, color: accent, weight: thin }
          - { box: [73, 98, 11, 6], fill: shade, color: orange, weight: thin }
          - { box: [73, 148, 11, 6], fill: shade, color: orange, weight: thin }
          - { path: 'M8 32H20L36 44V52H8Z', fill: shade, color: muted, weight: thin }
          - { box: [17, 54, 20, 7], fill: solid, color: orange, weight: thin }
          - { box: [10, 68, 6, 15], fill: solid, color: green, weight: thin }
          - { box: [10, 168, 6, 15], fill: solid, color: green, weight: thin }
      - { path: 'M157 18H173V210H183V217H147V210H157Z', fill: shade, color: muted, weight: thin }
      - { note: [165, 230], text: 水車へ, small: true }
      - { callout: [196, 57, 226, 30], label: スラスト軸受, side: right }
      - { callout: [152, 74, 104, 40], label: 上部案内軸受, side: left }
      - { callout: [250, 78, 276, 62], label: 上部ブラケット, side: top }
      - { callout: [165, 22, 165, 6], label: 主軸, side: top }
      - { callout: [178, 178, 220, 220], label: 下部案内軸受, side: right }
      - { callout: [58, 124, 36, 68], label: 固定子, side: top }
      - { callout: [85, 136, 108, 218], label: 磁極, side: bottom }
      - { note: [207, 126], text: 回転子, small: true }
  turbo-section:
    alt: 水素冷却タービン発電機の縦断面。気密の外枠の中に固定子鉄心と電機子巻線があり、その内側を細長い回転子が通る。回転子の両端に保持環とファンがあり、軸が外枠を貫く部分に油の密封部、その外に軸受がある。
    draw:
      - group: [165, 120]
        symmetric: true
        draw:
          - { box: [0, -66, 116, 132], fill: tint, color: blue, weight: none }
          - { path: 'M0 -72H122V-14H116V-66H0Z', fill: hatch, weight: thin }
          - { path: 'M0 72H122V14H116V66H0Z', fill: hatch, weight: thin }
          - { box: [113, -14, 10, 6], fill: solid, color: green, weight: thin }
          - { box: [113, 8, 10, 6], fill: solid, color: green, weight: thin }
          - { box: [127, -16, 13, 8], fill: solid, color: muted, weight: thin }
          - { box: [127, 8, 13, 8], fill: solid, color: muted, weight: thin }
          - { box: [76, -62, 32, 16], fill: background, color: blue, weight: thin }
          - { path: 'M76 -58H108M76 -54H108M76 -50H108', color: blue, weight: thin }
          - { path: 'M99 -7L97 -25H107L104 -7ZM99 7L97 25H107L104 7Z', fill: shade, color: accent, opaque: true, weight: thin }
      - group: [105, 0]
        repeat: 10
        step: [12.2, 0]
        draw:
          - { box: [0, 66, 10, 33], fill: shade, color: muted, opaque: true, weight: thin }
          - { box: [0, 141, 10, 33], fill: shade, color: muted, opaque: true, weight: thin }
      - { path: 'M78 80L100 90H230L252 80L255 86L232 97H98L75 86Z', fill: shade, color: orange, opaque: true, weight: thin }
      - { path: 'M78 160L100 150H230L252 160L255 154L232 143H98L75 154Z', fill: shade, color: orange, opaque: true, weight: thin }
      - { path: 'M6 106H12V113H104V103H226V113H324V127H226V137H104V127H12V134H6Z', fill: tint, color: accent, opaque: true, weight: thin }
      - { box: [86, 106, 158, 5], fill: shade, color: orange, opaque: true, weight: thin }
      - { box: [86, 129, 158, 5], fill: shade, color: orange, opaque: true, weight: thin }
      - { path: 'M82 101H105V105H82ZM225 101H248V105H225ZM82 135H105V139H82ZM225 135H248V139H225Z', fill: solid, weight: thin }
      - { callout: [84, 86, 50, 36], label: 電機子巻線, side: top }
      - { callout: [135, 76, 130, 36], label: 固定子鉄心, side: top }
      - { callout: [196, 51, 196, 36], label: 外枠, side: top }
      - { callout: [256, 64, 266, 36], label: 水素冷却器, side: top }
      - { callout: [31, 133, 22, 204], label: 軸受, side: bottom }
      - { callout: [63, 140, 66, 204], label: ファン, side: bottom }
      - { callout: [128, 120, 116, 204], label: 回転子, side: bottom }
      - { callout: [171, 132, 171, 204], label: 界磁巻線, side: bottom }
      - { callout: [238, 137, 230, 204], label: 保持環, side: bottom }
      - { callout: [284, 131, 298, 204], label: 油の密封部, side: bottom }
  excitation:
    alt: 上はブラシレス励磁方式で、副励磁機の電力をAVRで加減して交流励磁機の界磁に与え、回転部にある励磁機の電機子、回転整流器、主機の界磁巻線へと電力が渡る。下はサイリスタ励磁方式で、発電機の端子から励磁用変圧器、サイリスタ、スリップリングを経て界磁巻線へ電力が渡る。
    draw:
      - { note: [0, 0], text: ブラシレス励磁方式（他励）, align: left, color: accent }
      - { box: [226, 16, 76, 36], id: pilot, text: 副励磁機, small: true }
      - { box: [118, 16, 76, 36], id: regulator, text: AVR, small: true }
      - { box: [10, 16, 76, 36], id: exciter-field, text: '交流励磁機<br>の界磁', small: true }
      - { link: [pilot, regulator, exciter-field] }
      - { box: [2, 68, 308, 66], dashed: true, weight: thin, color: orange }
      - { box: [10, 76, 76, 36], id: exciter-armature, text: '交流励磁機<br>の電機子', small: true, fill: tint, color: orange }
      - { arrow: [48, 52, 48, 76], dashed: true }
      - { diode: [86, 94, 226, 94], label: 回転整流器, side: bottom, small: true }
      - { box: [226, 76, 76, 36], text: '主機の<br>界磁巻線', small: true, fill: tint, color: orange }
      - { note: [284, 123], text: 回転部, small: true, color: orange }
      - { note: [0, 158], text: サイリスタ励磁方式, align: left, color: accent }
      - { note: [20, 196], text: '主機の<br>端子', small: true }
      - { transformer: [44, 196, 116, 196], label: 励磁用変圧器, side: bottom, small: true }
      - { terminal: [44, 196] }
      - { thyristor: [116, 196, 196, 196], label: サイリスタ, side: bottom, small: true }
      - { box: [208, 170, 102, 66], dashed: true, weight: thin, color: orange }
      - { line: [214, 196, 226, 196] }
      - { box: [194, 192, 7, 8], fill: solid, weight: thin }
      - { circle: [208, 196, 7], fill: background, color: orange, weight: thick }
      - { box: [226, 178, 76, 36], text: '主機の<br>界磁巻線', small: true, fill: tint, color: orange }
      - { note: [284, 225], text: 回転部, small: true, color: orange }
      - { callout: [204, 202, 196, 244], label: ブラシとスリップリング, side: bottom, small: true }
