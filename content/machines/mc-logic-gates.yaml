title: 基本論理ゲートと真理値表
overview: |
  ## 論理演算とゲート
  **論理回路**は、電圧の高低を 1 と 0 に対応させて**論理演算**を行う。高いレベル（H）を 1 とする約束を**正論理**、低いレベル（L）を 1 とする約束を**負論理**といい、断りがなければ正論理で考える。
  基本の演算は**論理積**（AND）、**論理和**（OR）、**否定**（NOT）の三つで、これらを行う素子を**ゲート**と呼ぶ。接点に置き換えれば、ANDは直列、ORは並列に当たる。入力を $A$、$B$ として働きをまとめる。
  | ゲート | 論理式 | 1 を出す入力 |
  | AND | $A\cdot B$ | 両方が 1 |
  | OR | $A+B$ | 1 を含む |
  | NOT | $\overline{A}$ | 0 |
  | NAND | $\overline{A\cdot B}$ | 0 を含む |
  | NOR | $\overline{A+B}$ | 両方が 0 |
  | XOR | $A\oplus B$ | 互いに異なる |
  ![ゲートの図記号](gate-symbols)
  図記号の小さな丸と、式の上の線は、どちらも否定を表す。NAND（**否定論理積**）は、二つの入力を結べばNOTになり、出力にそのNOTを付ければAND、各入力に付ければORになる。つまりNANDだけでどんな論理回路も作れる。NOR（**否定論理和**）も同様である。
  XORは**排他的論理和**といい、基本の三つを使えば次のように書ける。その否定は、入力が等しいときに 1 を出す**一致回路**である。
  $$A\oplus B=A\cdot\overline{B}+\overline{A}\cdot B$$
  ## 真理値表とタイムチャート
  入力の全組合せについて出力を並べた表が**真理値表**で、入力が $n$ 個なら $2^n$ 行になる。複雑な回路でも、途中のゲートの出力に名前を付けて入力側から1列ずつ埋めれば働きが分かる。
  **タイムチャート**は、信号の変化を時間軸に沿って描いた図である。いずれかの入力が変わる時刻で区切ると、各区間が真理値表の1行に対応する。
  ## 論理ICの種類と特性
  ゲートは**集積回路**（IC）として作られる。バイポーラトランジスタによるものには、入力段にマルチエミッタトランジスタを使う形を基本とする**TTL**（トランジスタ・トランジスタ論理）と、差動回路を飽和させずに使う高速の**ECL**（エミッタ結合論理）がある。
  現在の主流は、pチャネルとnチャネルのMOSFETを対にした**CMOS**（相補形MOS）である。図のNOTでは、入力がHなら下側、Lなら上側だけがオンになるので、静止中は電源からほとんど電流が流れない。電力は主に切替え時の充放電で消費され、動作周波数に比例して増える。使わない入力は開放せず、HかLに固定する。
  ![CMOSのNOT回路](cmos-inverter)
  - **伝搬遅延時間**：入力が変わってから出力が変わるまでの時間。
  - **ファンアウト**：一つの出力で駆動できる次段の入力の数。ゲートがもつ入力の数は**ファンイン**という。
  - **ノイズマージン**（雑音余裕）：出力側が保証する電圧と、入力側がHやLと判定できる限界の電圧との差。
  H側とL側の両方にトランジスタをもつふつうの出力（**トーテムポール**出力）どうしを直結すると、HとLがぶつかって過電流が流れる。**スリーステート**出力は、H、Lのほかに線から切り離された高インピーダンスの状態をとれるので、複数のICで1本の信号線を共用できる。**オープンコレクタ**出力はLに引くトランジスタだけをもち、Hは電源との間に外付けする**プルアップ抵抗**で作るので、これも出力どうしを結べる。MOSFETで同じ形にしたものが**オープンドレイン**出力である。
formulas:
  - name: 排他的論理和
    tex: A\oplus B=A\cdot\overline{B}+\overline{A}\cdot B
    note: 入力 $A$、$B$ が異なるときに 1 となる。同じ値を2回重ねると元に戻り、$A\oplus B\oplus B=A$ である。
pitfalls:
  - 論理和では $1+1=1$ である。桁上げのある2進数の加算や、$1\oplus1=0$ となる排他的論理和と区別する。
  - $\overline{A\cdot B}$ と $\overline{A}\cdot\overline{B}$ は別の式である。$A=1$、$B=0$ を入れると、前者は 1、後者は 0 になる。
example:
  problem: 運転指令 $A$ が 1 で、故障信号 $B$ と $C$ がどちらも 0 のときに限り、ポンプを動かす出力 $X$ を 1 にしたい。2入力のゲート2個で回路を作る。
  solution: |
    「どちらも 0 のとき 1」はNORの働きなので、$B$ と $C$ をNORに入れて「故障なし」の信号を作る。これと $A$ をANDに入れる。
    $$X=A\cdot\overline{B+C}$$
    故障信号が一つでも 1 になればNORの出力は 0 となり、運転指令があってもポンプは止まる。
questions:
  - id: three-gate-function
    form: blanks
    difficulty: 1
    tags: [論理回路]
    needsPaper: false
    figure: three-gates
    stem: |
      ゲート3個からなる図の回路で、$A=B=1$ のときの信号 $P$ は (ア) である。入力の4通りの組合せを調べると、出力 $X$ は (イ) ときに 1、それ以外で 0 となる。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 0　(イ) 二つの入力の値が等しい
      why: |
        前段は上がNAND、下がORで、後段もNANDである。ORの出力を $Q$ として、入力側から順に値を決める。
        | $A,\ B$ | $P,\ Q$ | $X$ |
        | 0, 0 | 1, 0 | 1 |
        | 0, 1 | 1, 1 | 0 |
        | 1, 0 | 1, 1 | 0 |
        | 1, 1 | 0, 1 | 1 |
        $A=B=1$ では $P=0$ である。$X$ が 1 になるのは入力がそろった2行で、この回路は排他的論理和の否定、すなわち一致回路として働く。
    wrong:
      - text: (ア) 0　(イ) 二つの入力の値が異なる
        why: 後段のゲートの丸を見落としてANDと読んでいる。その場合は排他的論理和になる。
      - text: (ア) 0　(イ) 少なくとも一方が 1 である
        why: 前段の下のゲートをNORと読んだ結果である。出力に丸がないのでORである。
      - text: (ア) 1　(イ) 少なくとも一方が 0 である
        why: 前段の上のゲートの丸を見落としてANDと読んでいる。NANDは両方の入力が 1 のとき 0 を出す。
      - text: (ア) 1　(イ) 両方とも 1 である
        why: 二つのNANDをどちらもANDと読んでいる。出力側の丸は否定を表す。
  - id: output-high-duration
    form: numeric
    difficulty: 1
    tags: [論理回路]
    needsPaper: true
    figure: input-waveforms
    stem: タイムチャートに示す信号 $A$、$B$、$C$ を、論理式 $X=(A\oplus B)\cdot\overline{C}$ の回路に加える。図の 10 ms の間に $X$ が 1 となる時間の合計はどれか。$\oplus$ は排他的論理和を表す。波形は高いレベルを 1 とし、ゲートの遅れは無視する。
    given: { T: 10 }
    steps: |
      t = range(0.5, T)
      A = (t > 1) and (t < 5)
      B = (t > 3) and (t < 9)
      C = (t > 4) and (t < 7)
    position: 3
    answer:
      text: 4 ms
      value: sum(number((A xor B) and not C))
      why: |
        括弧の中から順に波形を作る。$A\oplus B$ が 1 になるのは、片方だけが 1 の区間である。
        - $A$ だけが 1：1〜3 ms
        - $B$ だけが 1：5〜9 ms
        これに $\overline{C}$ との論理積をとると、$C=1$ である 4〜7 ms の部分が除かれる。残るのは 1〜3 ms と 7〜9 ms で、合計は 4 ms となる。$C$ は、1 の間だけ出力を止める禁止入力として働いている。
    wrong:
      - text: 1 ms
        value: sum(number(A and B and not C))
        why: $\oplus$ を論理積と取り違え、3〜4 ms の区間を数えている。
      - text: 2 ms
        value: sum(number((A xor B) and C))
        why: $C$ の否定を見落とし、$C=1$ と重なる 5〜7 ms の区間を数えている。
      - text: 5 ms
        value: sum(number((A or B) and not C))
        why: $\oplus$ をふつうの論理和とし、$A$ と $B$ がともに 1 の 3〜4 ms も含めている。
      - text: 6 ms
        value: sum(number(A xor B))
        why: $A\oplus B$ が 1 になる時間である。そのうち $C=1$ と重なる区間では、出力は 0 になる。
terms:
  - id: ttl
    core: true
    sentence: バイポーラ形の論理ICのうち、入力段にマルチエミッタトランジスタを使う形を基本とするものを [[1]] という。
    answer: TTL
    aliases: [トランジスタ・トランジスタ論理, トランジスタトランジスタロジック]
    distractors: [CMOS, ECL, DTL, FPGA]
    note: DTLは入力段がダイオード、ECLは差動回路である。
  - id: cmos
    core: true
    sentence: pチャネルとnチャネルのFETを対にして一方だけをオンにし、静止中の消費電力をごく小さくした論理回路の方式を [[1]] という。
    answer: CMOS
    aliases: [相補形MOS, C-MOS, シーモス]
    distractors: [TTL, ECL, NMOS, DTL]
  - id: ecl
    sentence: バイポーラトランジスタの差動回路を飽和させずに切り替える、高速だが消費電力の大きい論理ICを [[1]] という。
    answer: ECL
    aliases: [エミッタ結合論理]
    distractors: [TTL, CMOS, DTL, NMOS]
  - id: fan-out
    core: true
    sentence: 論理ICの一つの出力端子に、正しい論理レベルを保ったまま接続できる次段の入力の数を [[1]] という。
    answer: ファンアウト
    distractors: [ファンイン, ノイズマージン, スルーレート, スループット]
    note: ファンインは、一つのゲートがもつ入力の数である。
  - id: noise-margin
    sentence: 論理ICで、出力側が保証するHやLの電圧と、入力側がそれを正しく判定できる限界の電圧との差を [[1]] という。
    answer: ノイズマージン
    aliases: [雑音余裕, 雑音余裕度]
    distractors: [スレッショルド電圧, オフセット電圧, 論理振幅, ファンアウト]
  - id: three-state
    sentence: 論理ICで、HとLのどちらも自ら駆動でき、さらに制御入力で高インピーダンスにもできる出力を [[1]] 出力という。
    answer: スリーステート
    aliases: [3ステート, トライステート, 3状態出力]
    distractors: [オープンコレクタ, オープンドレイン, エミッタホロワ, シュミットトリガ]
  - id: open-collector
    sentence: TTLの出力段のうち、Lに引くトランジスタだけをもち、Hは外付けのプルアップ抵抗で作るものを [[1]] 出力という。
    answer: オープンコレクタ
    aliases: [オープンコレクター]
    distractors: [スリーステート, トーテムポール, エミッタホロワ, シュミットトリガ]
    note: トーテムポールは、H側とL側の両方にトランジスタをもつふつうの出力段である。
figures:
  gate-symbols:
    alt: AND、OR、NOT、NAND、NOR、XORの六つの図記号。NOT、NAND、NORは出力側に小さな丸が付く。
    draw:
      - { and: [45, 30] }
      - { or: [145, 30] }
      - { not: [245, 30] }
      - { note: [45, 62], text: AND }
      - { note: [145, 62], text: OR }
      - { note: [245, 62], text: NOT }
      - { nand: [45, 105] }
      - { nor: [145, 105] }
      - { xor: [245, 105] }
      - { note: [45, 137], text: NAND }
      - { note: [145, 137], text: NOR }
      - { note: [245, 137], text: XOR }
  three-gates:
    alt: 入力AとBがNANDゲートとORゲートに入り、NANDの出力PとORの出力が後段のNANDゲートに入って出力Xとなる回路。
    draw:
      - { line: [23, 30, 90, 30] }
      - { line: [23, 110, 90, 110] }
      - { line: [50, 30, 50, 90, 90, 90] }
      - { line: [72, 110, 72, 50, 90, 50] }
      - { nand: [120, 40] }
      - { or: [120, 100] }
      - { line: [150, 40, 178, 40, 178, 60, 195, 60] }
      - { line: [150, 100, 178, 100, 178, 80, 195, 80] }
      - { nand: [225, 70] }
      - { line: [255, 70, 267, 70] }
      - { dot: [50, 30] }
      - { dot: [72, 110] }
      - { note: [166, 28], text: '$P$' }
      - { terminal: [20, 30], label: '$A$', side: left }
      - { terminal: [20, 110], label: '$B$', side: left }
      - { terminal: [270, 70], label: '$X$', side: right }
  input-waveforms:
    alt: 0から10 msまでのタイムチャート。Aは1から5 ms、Bは3から9 ms、Cは4から7 msの間だけ1である。
    draw:
      - plot: [30, 20, 240, 140]
        x: [0, 10.4]
        y: [0, 6]
        xLabel: '$t$ [ms]'
        xTicks: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]
        yTicks: [[1, '$C$'], [3, '$B$'], [5, '$A$']]
        draw:
          - { line: [1, 0, 1, 4.5], dashed: true, weight: thin, color: muted }
          - { line: [3, 0, 3, 5.5], dashed: true, weight: thin, color: muted }
          - { line: [4, 0, 4, 5.5], dashed: true, weight: thin, color: muted }
          - { line: [5, 0, 5, 4.5], dashed: true, weight: thin, color: muted }
          - { line: [7, 0, 7, 4.5], dashed: true, weight: thin, color: muted }
          - { line: [9, 0, 9, 4.5], dashed: true, weight: thin, color: muted }
          - { line: [0, 4.5, 1, 4.5, 1, 5.5, 5, 5.5, 5, 4.5, 10, 4.5], color: accent, weight: thick }
          - { line: [0, 2.5, 3, 2.5, 3, 3.5, 9, 3.5, 9, 2.5, 10, 2.5], color: accent, weight: thick }
          - { line: [0, 0.5, 4, 0.5, 4, 1.5, 7, 1.5, 7, 0.5, 10, 0.5], color: accent, weight: thick }
  cmos-inverter:
    alt: CMOSのNOT回路。電源側のpチャネルMOSFETと接地側のnチャネルMOSFETが直列につながり、両方のゲートが入力、両方のドレインが出力になる。
    draw:
      - { pmos: [130, 60], rotate: 180, mirror: true }
      - { nmos: [130, 130] }
      - { line: [140, 23, 140, 40] }
      - { terminal: [140, 20], label: 電源, side: right }
      - { line: [140, 80, 140, 110] }
      - { line: [140, 150, 140, 158] }
      - { ground: [140, 158] }
      - { line: [110, 60, 86, 60, 86, 130, 110, 130] }
      - { line: [53, 95, 86, 95] }
      - { dot: [86, 95] }
      - { terminal: [50, 95], label: '入力 $A$', side: left }
      - { line: [140, 95, 207, 95] }
      - { dot: [140, 95] }
      - { terminal: [210, 95], label: '出力 $\overline{A}$', side: right }
      - { note: [158, 60], text: pチャネル, align: left, small: true }
      - { note: [158, 130], text: nチャネル, align: left, small: true }
