title: 論理式の簡単化と組合せ回路
basics: [mc-logic-gates, mc-binary]
overview: |
  出力がその時点の入力だけで決まる回路を**組合せ回路**という。その働きは、0 と 1 の組に 0 か 1 を対応させる**ブール関数**（論理関数）で表せる。設計は、真理値表を書き、**論理式**に直し、簡単化してからゲートに置き換える、という順に進める。
  ## 真理値表から論理式へ
  全変数を1回ずつ含む積を**最小項**という。たとえば $\overline{A}\cdot B\cdot C$ は、$ABC$ が 011 の行でだけ 1 になる。したがって、出力が 1 の行の最小項をすべて論理和で結べば、真理値表どおりの式になる。これが**主加法標準形**である。一般に、積の項を論理和で結んだ式を**積和形**、和の項を論理積で結んだ式を**和積形**という。
  反対に、全変数を1回ずつ含む和を**最大項**といい、一つの行でだけ 0 になる。出力が 0 の行の最大項を論理積で結んだ式が**主乗法標準形**である。
  ## ブール代数
  式の変形には**ブール代数**を使う。交換則、結合則と、共通の変数でくくる分配則は、ふつうの代数と同じである。ほかに次の規則がある。
  - **分配則**のもう一つの形：$A+B\cdot C=(A+B)\cdot(A+C)$
  - **同一則**（べき等則）：$A+A=A$、$A\cdot A=A$
  - **補元則**：$A+\overline{A}=1$、$A\cdot\overline{A}=0$
  - **吸収則**：$A+A\cdot B=A$、$A\cdot(A+B)=A$
  - **ド・モルガンの定理**：$\overline{A\cdot B}=\overline{A}+\overline{B}$、$\overline{A+B}=\overline{A}\cdot\overline{B}$
  $A+\overline{A}\cdot B=A+B$ もよく使う。両辺とも $A=1$ なら 1、$A=0$ なら $B$ になることで確かめられる。
  ## 簡単化の方法
  1変数だけが違う二つの項は、一つにまとまる。
  $$A\cdot B+A\cdot\overline{B}=A\cdot(B+\overline{B})=A$$
  **カルノー図**は、この組を目で探せるよう、隣のますと1変数だけが違う順に真理値表を並べ替えたものである。隣り合う 1 を 2、4、8 個の長方形でなるべく大きく囲むと、囲みの中で値の変わる変数が消える。囲みは重なってもよい。起こらない入力の組合せは**ドントケア**（冗長項）といい、0 と 1 の都合のよいほうに使える。
  ![3入力の多数決回路のカルノー図](majority-map)
  変数が多いときは、表を使う**クワイン・マクラスキー法**による。最小項を2進数で書いて 1 の個数で組分けし、110 と 111 を 11− とするように、1 ビットだけ違うものを併合していく。それ以上併合できない項を**主項**といい、すべての最小項を覆う最少の主項を選ぶ。ある最小項を覆う主項が一つしかなければ、それは必ず選ぶ（**必須主項**）。手順が機械的なので計算機に向く。
  ## 代表的な組合せ回路
  - **半加算器**：1 ビットどうしを足し、和 $A\oplus B$ と桁上げ $A\cdot B$ を出す。
  - **全加算器**：下位からの桁上げも足す。半加算器2個とORで作れ、桁数だけつなげば多桁の加算ができる。
  - **デコーダ**（解読器）：$n$ ビットの符号に応じて、$2^n$ 本の出力のうち1本を有効にする。逆に、有効な入力の番号を符号にするのが**エンコーダ**（符号器）である。
  - **マルチプレクサ**（データセレクタ）：複数の入力から、選択信号で指定した1本を通す。逆に、1本の入力を指定した出力へ振り分けるのが**デマルチプレクサ**である。
  - **比較器**：二つの数の大小や一致を判定する。
  実際のゲートには遅れがある。経路による遅れの差のために、入力の変わり目で論理式にない細いパルスが出る現象を**ハザード**という。
  ## 回路を実現する集積回路
  ゲートやデコーダなどの基本機能を標準品にしたものが**汎用論理IC**（標準ロジックIC）である。これに対し、ある製品のために専用に作るものを**ASIC**（特定用途向けIC）という。ASICには、素子を並べ終えたウェーハに配線工程だけを加える**ゲートアレイ**、設計済みの回路部品を配置して全工程を専用に作る**スタンダードセル**（セルベースIC）、素子から設計する**フルカスタム**がある。開発費は高いが、量産すれば1個当たりは安い。
  使用者が手元で論理を書き込めるICを**PLD**（プログラマブル論理デバイス）と総称する。小規模なものに、ANDとORの配列で積和形の式を作る**PLA**（プログラマブル論理アレイ）がある。大規模な**FPGA**（フィールドプログラマブルゲートアレイ）は、真理値表を記憶する多数のルックアップテーブルと、その間の配線を書き換えて回路を作る。ASICやFPGAの設計では、動作を**HDL**（ハードウェア記述言語）で書き、**論理合成**でゲートの回路に変換する。
formulas:
  - name: ド・モルガンの定理
    tex: |
      \overline{A\cdot B}=\overline{A}+\overline{B}
      \overline{A+B}=\overline{A}\cdot\overline{B}
    note: $A$、$B$ は論理変数。否定を変数ごとに分けると、積と和が入れ替わる。3変数以上でも成り立つ。
  - name: 全加算器の和と桁上げ
    tex: |
      S=A\oplus B\oplus C_i
      C_o=A\cdot B+(A\oplus B)\cdot C_i
    note: $A$、$B$ は足すビット、$C_i$ は下位からの桁上げ、$S$ は和、$C_o$ は上位への桁上げ。
pitfalls:
  - カルノー図の見出しは 00、01、11、10 の順で、上端と下端、左端と右端も隣どうしである。3 個や 6 個では囲めない。
  - 否定の線を変数ごとに分けるときは、積と和も入れ替える。$\overline{A+B}$ を $\overline{A}+\overline{B}$ としてはならない。
example:
  problem: 三つの検出器 $A$、$B$、$C$ のうち、二つ以上が 1 のときに 1 を出す多数決回路の論理式を簡単にする。
  solution: |
    出力が 1 になるのは、$ABC$ が 011、101、110、111 の4行である。カルノー図では 111 のますが他の三つと隣り合うので、これを3回使って 2 個ずつ囲む。
    - 110 と 111：$C$ が消えて $A\cdot B$
    - 011 と 111：$A$ が消えて $B\cdot C$
    - 101 と 111：$B$ が消えて $A\cdot C$
    $$X=A\cdot B+B\cdot C+A\cdot C$$
mnemonic:
  phrase: 屋根を割ったら、席は輪に、輪は席に
  meaning: ド・モルガンの定理。否定の線（屋根）を変数ごとに割ると、積（席）は和（輪）に、和は積に変わる。
questions:
  - id: four-variable-minimization
    form: concept
    difficulty: 3
    tags: [論理回路]
    needsPaper: true
    figure: four-variable-map
    stem: カルノー図に示す論理関数を積和形で表すとき、図の 0 と 1 を正しく与え、かつ項の数が最も少ない式はどれか。×は起こらない入力で、出力は 0 と 1 のどちらでもよい。
    position: 4
    answer:
      text: $\overline{B}\cdot\overline{D}+A\cdot D$
      why: |
        ますを $ABCD$ の値で呼ぶ。図の上下と左右はつながっているので、1010 の×を 1 とみなせば、四隅の 0000、0010、1000、1010 を一つに囲める。変わらないのは $B=0$ と $D=0$ で、項は $\overline{B}\cdot\overline{D}$ である。
        残る 1 は 1101、1001、1011 である。1111 の×を加えると 4 個の正方形になり、$A=1$ と $D=1$ が共通なので $A\cdot D$ を得る。
        これで六つの 1 を覆い、0 は含まない。0101 の×は、囲みを広げる役に立たないので 0 とみなす。
    wrong:
      - text: $\overline{A}\cdot\overline{B}+A\cdot D$
        why: $AB=00$ の行の両端にある 1 を、間の 0 ごと囲んでいる。$ABCD=1000$ の 1 も覆えていない。
      - text: $\overline{A}\cdot\overline{B}\cdot\overline{D}+A\cdot\overline{B}+B\cdot\overline{C}\cdot D$
        why: 出力は図と合うが、項が一つ多い。上端と下端が隣り合うことを使えば、二つの囲みで足りる。
      - text: $B\cdot D+\overline{A}\cdot\overline{D}$
        why: 囲み方はよいが、否定の付け方が逆である。囲みの中で 0 のままの変数に否定を付ける。
      - text: $\overline{B}\cdot\overline{D}+A\cdot\overline{B}$
        why: 四隅と $AB=10$ の行を囲んだだけでは、$ABCD=1101$ の 1 が残る。
  - id: algebraic-simplification
    form: blanks
    difficulty: 2
    tags: [論理回路]
    needsPaper: true
    stem: |
      論理式 $X=\overline{A+\overline{B}}+A\cdot B\cdot C$ の第1項は (ア) と書き直せる。これを使って全体を簡単にすると、$X$ は (イ) となる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $\overline{A}\cdot B$　(イ) $B\cdot(\overline{A}+C)$
      why: |
        ド・モルガンの定理により、和の否定は否定どうしの積になる。$B$ は二重の否定が外れる。
        $$\overline{A+\overline{B}}=\overline{A}\cdot B$$
        二つの項に共通な $B$ でくくる。
        $$X=B\cdot(\overline{A}+A\cdot C)$$
        括弧の中は、$A=0$ なら 1、$A=1$ なら $C$ であり、$\overline{A}+C$ と同じ値をとる。
        $$X=B\cdot(\overline{A}+C)$$
        元の式もこの式も、$ABC$ が 010、011、111 のときに限って 1 になる。
    wrong:
      - text: (ア) $\overline{A}\cdot B$　(イ) $B\cdot C$
        why: $\overline{A}+A\cdot C$ を $(\overline{A}+A)\cdot C$ と読んで $A$ を消している。$A=0$、$B=1$ なら、$C=0$ でも $X=1$ である。
      - text: (ア) $\overline{A}+B$　(イ) $\overline{A}+B$
        why: 否定の線を分けるときに和を積に変えていない。そのため第2項まで $B$ に吸収されてしまう。
      - text: (ア) $A\cdot\overline{B}$　(イ) $A\cdot(\overline{B}+C)$
        why: 和を積に変えただけで、各変数を否定していない。ド・モルガンの定理では両方を同時に行う。
      - text: (ア) $A\cdot\overline{B}$　(イ) $A\cdot C$
        why: 各変数の否定を忘れたうえ、$\overline{B}+B\cdot C$ を $C$ としている。論理式でも積は和より先に計算する。
  - id: full-adder-construction
    form: blanks
    difficulty: 2
    tags: [論理回路]
    needsPaper: false
    figure: adder
    stem: |
      半加算器2個とゲートGで、図の全加算器を作った。各半加算器の s は和、c は桁上げの出力である。$A=1$、$B=0$、$C_i=1$ のときは (ア) の半加算器から桁上げが出る。Gには (イ) ゲートを使う。この全加算器を桁数だけつなぎ、引く数の各ビットを反転して入力し、最下位の $C_i$ を (ウ) にすると、2の補数による減算ができる。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 後段　(イ) OR　(ウ) 1
      why: |
        前段は 1 と 0 を足すので、和が 1、桁上げが 0 である。後段はその和と $C_i=1$ を足し、和が 0、桁上げが 1 となる。どちらの段で生じた桁上げも上位へ送るため、GはORとする。
        $$C_o=A\cdot B+(A\oplus B)\cdot C_i$$
        減算は、引く数の2の補数を足せばよい。2の補数は「反転して 1 を足す」ことで得られ、この 1 を、空いている最下位の桁上げ入力から与える。
    wrong:
      - text: (ア) 前段　(イ) OR　(ウ) 1
        why: 前段が足すのは $A$ と $B$ だけで、桁上げが出るのは両方が 1 のときである。
      - text: (ア) 前段　(イ) NOR　(ウ) 0
        why: 前段は 1 と 0 の加算なので桁上げを出さない。NORでは桁上げが反転し、$C_i=0$ では差が 1 だけ小さくなる。
      - text: (ア) 後段　(イ) OR　(ウ) 0
        why: 反転しただけの数は1の補数である。そのまま足すと、結果は正しい差より 1 だけ小さい。
      - text: (ア) 後段　(イ) AND　(ウ) 0
        why: 二つの半加算器が同時に桁上げを出すことはないので、ANDでは $C_o$ が 0 のままになる。減算でも、反転の後に足す 1 が抜けている。
  - id: decoder-output-expression
    form: concept
    difficulty: 3
    tags: [論理回路]
    needsPaper: true
    figure: decoder
    stem: デコーダと4入力のNANDゲートを図のように接続した。デコーダは、$A$ を最上位とする2進数 $ABC$ の値と同じ番号の出力を 0 にし、他の出力を 1 にする。出力 $X$ を表す論理式はどれか。
    position: 1
    answer:
      text: $\overline{A}\cdot C+A\cdot B$
      why: |
        NANDは入力に 0 が一つでもあれば 1 を出す。選ばれた出力が 0 になるデコーダなので、$X=1$ となるのは入力の値が 1、3、6、7 のときである。これを2進数に直し、1 ビットだけ違うものを組にする。
        - 001 と 011：$B$ が消えて $\overline{A}\cdot C$
        - 110 と 111：$C$ が消えて $A\cdot B$
        $X$ はこの二つの和である。デコーダの各出力は最小項の否定に当たり、NANDでまとめるとド・モルガンの定理によって最小項の和になる。
    wrong:
      - text: $\overline{A}\cdot\overline{C}+A\cdot\overline{B}$
        why: 接続されていない 0、2、4、5 の最小項の和で、$X$ の否定である。NANDをANDとして扱うとこうなる。
      - text: $A\cdot\overline{C}+B\cdot C$
        why: $C$ を最上位として番号を2進数に直している。$A$ と $C$ の役割が入れ替わった式である。
      - text: $\overline{A}\cdot B+A\cdot C$
        why: 最小項を組にするとき、値の変わる変数を残している。001 と 011 で共通なのは $A=0$ と $C=1$ である。
      - text: $\overline{A}\cdot\overline{C}+\overline{B}\cdot C$
        why: $C$ を最上位と取り違えたうえ、接続されていない 0、2、4、5 の側を 1 としている。
terms:
  - id: canonical-sum
    core: true
    sentence: 真理値表で出力が 1 となる行ごとに全変数の積の項を作り、それらをORで結んだ論理式を [[1]] という。
    answer: 主加法標準形
    aliases: [最小項展開, 標準積和形]
    distractors: [主乗法標準形, 最簡和積形, 最簡積和形, 環和標準形]
  - id: canonical-product
    sentence: 真理値表で出力が 0 となる行ごとに全変数の和の項を作り、それらをANDで結んだ論理式を [[1]] という。
    answer: 主乗法標準形
    aliases: [最大項展開, 標準和積形]
    distractors: [主加法標準形, 最簡和積形, 最簡積和形, 環和標準形]
  - id: absorption-law
    sentence: ブール代数の規則のうち、$A+A\cdot B=A$ や $A\cdot(A+B)=A$ の関係を [[1]] という。
    answer: 吸収則
    aliases: [吸収律, 吸収の法則]
    distractors: [分配則, 結合則, 補元則, 同一則]
  - id: karnaugh-map
    core: true
    sentence: 見出しを 00、01、11、10 の順に並べたます目に出力を書き、隣り合う 1 を囲んで論理式を簡単にするものを [[1]] という。
    answer: カルノー図
    aliases: [カルノーマップ, カルノー図法]
    distractors: [状態遷移図, ラダー図, ベン図, タイムチャート]
  - id: quine-mccluskey
    core: true
    sentence: 論理式を簡単にする手段のうち、項を 1 の個数で組分けし、併合を繰り返して主項を求める計算機向きのものを [[1]] という。
    answer: クワイン・マクラスキー法
    aliases: [QM法, クワイン・マクラスキ法]
    distractors: [カルノー図, ベイチ図, ド・モルガンの定理, シャノン展開]
    note: カルノー図は目で見て囲む方法で、変数が多くなると扱いにくい。
  - id: dont-care
    sentence: 論理回路の設計で、実際には現れないため出力を 0 と 1 のどちらに決めてもよい入力の組合せを [[1]] という。
    answer: ドントケア
    aliases: [冗長項, 禁止項, 組合せ禁止]
    distractors: [ハザード, 主項, 最大項, メタステーブル]
  - id: full-adder
    core: true
    sentence: 二つのビットと下位からの桁上げの三つを入力とし、その桁の和と上位への桁上げを出力する回路を [[1]] という。
    answer: 全加算器
    aliases: [フルアダー, 全加算回路]
    distractors: [半加算器, アキュムレータ, デコーダ, マルチプレクサ]
    note: 半加算器には、下位からの桁上げの入力がない。
  - id: decoder
    core: true
    sentence: $n$ ビットの2進符号だけを入力とし、$2^n$ 本の出力のうちその値に対応する1本を有効にする回路を [[1]] という。
    answer: デコーダ
    aliases: [解読器, 復号器, デコーダー]
    distractors: [エンコーダ, マルチプレクサ, シフトレジスタ, 全加算器]
  - id: multiplexer
    core: true
    sentence: 複数のデータ入力のうち、選択信号で指定された一つを1本の出力へ通す組合せ回路を [[1]] という。
    answer: マルチプレクサ
    aliases: [マルチプレクサー, データセレクタ, MUX]
    distractors: [デマルチプレクサ, デコーダ, エンコーダ, シフトレジスタ]
  - id: demultiplexer
    sentence: 1本のデータ入力を、複数の出力のうち選択信号で指定された一つへ振り分ける組合せ回路を [[1]] という。
    answer: デマルチプレクサ
    aliases: [デマルチプレクサー, DEMUX]
    distractors: [マルチプレクサ, エンコーダ, リングカウンタ, シフトレジスタ]
  - id: hazard
    sentence: 組合せ回路で、信号の経路による遅れの差のため、入力の変わり目に論理式にない細いパルスが出る現象を [[1]] という。
    answer: ハザード
    aliases: [ひげ]
    distractors: [チャタリング, メタステーブル, ラッチアップ, オーバフロー]
  - id: asic
    core: true
    sentence: ある製品や用途に必要な回路だけを、製造の段階で作り込んだ専用の集積回路を総称して [[1]] という。
    answer: ASIC
    aliases: [特定用途向けIC, 特定用途向け集積回路, エーシック]
    distractors: [FPGA, RISC, PLD, 汎用論理IC]
  - id: gate-array
    sentence: 基本素子を並べ終えた共通のウェーハを用意しておき、配線工程だけを注文に合わせて行うICの方式を [[1]] という。
    answer: ゲートアレイ
    aliases: [ゲートアレー, マスタスライス方式]
    distractors: [スタンダードセル, フルカスタム, FPGA, 汎用論理IC]
    note: スタンダードセルとフルカスタムは、素子を作る工程から専用になる。
  - id: fpga
    core: true
    sentence: 多数のルックアップテーブルとその間の配線を、使用者が購入後に設定して大規模な論理回路を作れるICを [[1]] という。
    answer: FPGA
    aliases: [フィールドプログラマブルゲートアレイ]
    distractors: [ASIC, PLA, DSP, EPROM]
    note: PLAは、ANDとORの配列で積和形の式を作る小規模な素子である。
  - id: hdl
    sentence: 集積回路の設計で、論理合成の入力とするために回路の動作や構造を文字で書き表す言語を総称して [[1]] という。
    answer: HDL
    aliases: [ハードウェア記述言語]
    distractors: [UML, SQL, XML, HTML]
figures:
  majority-map:
    alt: 3変数の多数決関数のカルノー図。ABCが011、101、110、111のますが1で、111のますを共有する三つの囲みがある。
    draw:
      - { box: [70, 44, 176, 80] }
      - { line: [70, 84, 246, 84], weight: thin }
      - { line: [114, 44, 114, 124], weight: thin }
      - { line: [158, 44, 158, 124], weight: thin }
      - { line: [202, 44, 202, 124], weight: thin }
      - { note: [158, 12], text: '$BC$' }
      - { note: [92, 32], text: '00' }
      - { note: [136, 32], text: '01' }
      - { note: [180, 32], text: '11' }
      - { note: [224, 32], text: '10' }
      - { note: [34, 84], text: '$A$' }
      - { note: [58, 64], text: '0' }
      - { note: [58, 104], text: '1' }
      - { box: [120, 91, 73, 26], color: blue }
      - { box: [167, 93, 73, 22], color: orange }
      - { box: [163, 50, 34, 70], color: green }
      - { note: [92, 64], text: '0' }
      - { note: [136, 64], text: '0' }
      - { note: [180, 64], text: '1' }
      - { note: [224, 64], text: '0' }
      - { note: [92, 104], text: '0' }
      - { note: [136, 104], text: '1' }
      - { note: [180, 104], text: '1' }
      - { note: [224, 104], text: '1' }
      - { line: [130, 117, 130, 136], weight: thin, color: blue }
      - { line: [180, 120, 180, 136], weight: thin, color: green }
      - { line: [230, 115, 230, 136], weight: thin, color: orange }
      - { note: [126, 148], text: '$A\cdot C$', color: blue }
      - { note: [180, 148], text: '$B\cdot C$', color: green }
      - { note: [234, 148], text: '$A\cdot B$', color: orange }
  four-variable-map:
    alt: 行がAB、列がCDで、どちらも00、01、11、10の順のカルノー図。各行は上から、1・0・0・1、0・×・0・0、0・1・×・0、1・1・1・×である。
    draw:
      - { box: [80, 44, 160, 128] }
      - { line: [80, 76, 240, 76], weight: thin }
      - { line: [80, 108, 240, 108], weight: thin }
      - { line: [80, 140, 240, 140], weight: thin }
      - { line: [120, 44, 120, 172], weight: thin }
      - { line: [160, 44, 160, 172], weight: thin }
      - { line: [200, 44, 200, 172], weight: thin }
      - { note: [160, 12], text: '$CD$' }
      - { note: [100, 32], text: '00' }
      - { note: [140, 32], text: '01' }
      - { note: [180, 32], text: '11' }
      - { note: [220, 32], text: '10' }
      - { note: [32, 108], text: '$AB$' }
      - { note: [64, 60], text: '00' }
      - { note: [64, 92], text: '01' }
      - { note: [64, 124], text: '11' }
      - { note: [64, 156], text: '10' }
      - { note: [100, 60], text: '1' }
      - { note: [140, 60], text: '0' }
      - { note: [180, 60], text: '0' }
      - { note: [220, 60], text: '1' }
      - { note: [100, 92], text: '0' }
      - { note: [140, 92], text: '$\times$' }
      - { note: [180, 92], text: '0' }
      - { note: [220, 92], text: '0' }
      - { note: [100, 124], text: '0' }
      - { note: [140, 124], text: '1' }
      - { note: [180, 124], text: '$\times$' }
      - { note: [220, 124], text: '0' }
      - { note: [100, 156], text: '1' }
      - { note: [140, 156], text: '1' }
      - { note: [180, 156], text: '1' }
      - { note: [220, 156], text: '$\times$' }
  adder:
    alt: 前段の半加算器にAとBが入り、その和と桁上げ入力Ciが後段の半加算器に入る。後段の和がSとなり、二つの桁上げがゲートGを通ってCoとなる。
    draw:
      - { box: [52, 56, 58, 60], label: 前段, side: bottom, small: true }
      - { box: [136, 20, 58, 60], label: 後段, side: top, small: true }
      - { box: [226, 76, 34, 40], text: G, fill: tint, color: accent }
      - { note: [101, 68], text: s }
      - { note: [101, 104], text: c }
      - { note: [185, 32], text: s }
      - { note: [185, 68], text: c }
      - { arrow: [28, 32, 136, 32] }
      - { arrow: [28, 68, 52, 68] }
      - { arrow: [28, 104, 52, 104] }
      - { arrow: [110, 68, 136, 68] }
      - { arrow: [110, 104, 226, 104] }
      - { arrow: [194, 68, 206, 68, 206, 88, 226, 88] }
      - { arrow: [194, 32, 284, 32] }
      - { arrow: [260, 96, 284, 96] }
      - { note: [16, 32], text: '$C_i$' }
      - { note: [16, 68], text: '$A$' }
      - { note: [16, 104], text: '$B$' }
      - { note: [296, 32], text: '$S$' }
      - { note: [298, 96], text: '$C_o$' }
  decoder:
    alt: 入力A、B、Cをもつデコーダの出力0から7のうち、1、3、6、7が4入力のNANDゲートに入り、その出力がXである。
    draw:
      - { box: [54, 14, 92, 166] }
      - { note: [90, 97], text: デコーダ, small: true }
      - { line: [29, 57, 54, 57] }
      - { line: [29, 97, 54, 97] }
      - { line: [29, 137, 54, 137] }
      - { terminal: [26, 57], label: '$A$', side: left }
      - { terminal: [26, 97], label: '$B$', side: left }
      - { terminal: [26, 137], label: '$C$', side: left }
      - { note: [135, 27], text: '0' }
      - { note: [135, 47], text: '1' }
      - { note: [135, 67], text: '2' }
      - { note: [135, 87], text: '3' }
      - { note: [135, 107], text: '4' }
      - { note: [135, 127], text: '5' }
      - { note: [135, 147], text: '6' }
      - { note: [135, 167], text: '7' }
      - { circle: [150, 27, 3.5] }
      - { circle: [150, 47, 3.5] }
      - { circle: [150, 67, 3.5] }
      - { circle: [150, 87, 3.5] }
      - { circle: [150, 107, 3.5] }
      - { circle: [150, 127, 3.5] }
      - { circle: [150, 147, 3.5] }
      - { circle: [150, 167, 3.5] }
      - { line: [154, 47, 196, 47, 196, 89, 216, 89] }
      - { line: [154, 87, 180, 87, 180, 101, 216, 101] }
      - { line: [154, 147, 180, 147, 180, 113, 216, 113] }
      - { line: [154, 167, 196, 167, 196, 125, 216, 125] }
      - { line: [236, 82, 216, 82, 216, 132, 236, 132] }
      - { arc: [236, 107, 25, -90, 90], weight: normal }
      - { circle: [265, 107, 3.5] }
      - { line: [269, 107, 285, 107] }
      - { terminal: [288, 107], label: '$X$', side: right }
