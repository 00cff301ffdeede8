title: コンピュータの構成と記憶装置
basics: [mc-binary, mc-logic-gates]
prerequisites: [mc-sequential-logic]
overview: |
  ## 構成と命令の実行
  命令をデータとともに**主記憶装置**に置き、順に読み出して実行するプログラム内蔵方式の計算機を**ノイマン形コンピュータ**という。命令とデータの記憶装置を分けたものは**ハーバード形**である。制御装置と演算装置（ALU）を合わせて**CPU**（中央処理装置）、これを1チップにしたものを**マイクロプロセッサ**（MPU）と呼ぶ。
  ![コンピュータの構成](architecture)
  CPUは、**プログラムカウンタ**が示す番地の命令を**命令レジスタ**へ取り出し（フェッチ）、**命令デコーダ**で解読して実行する。演算結果は**アキュムレータ**（累算器）などのレジスタに入る。装置間はアドレス、データ、制御の各**バス**で結び、アドレス線が $n$ 本なら $2^n$ 個の番地を指定できる。大量の入出力には、CPUを通さない**DMA**（直接メモリアクセス）を使う。
  **割込み**（割り込み処理）では、プログラムカウンタなどを退避して急ぎの処理へ移り、後で元へ戻る。電源異常には、プログラムで禁止できない**ノンマスカブル割込み**を使う。暴走は、定期的な合図の途絶えを見る**ウォッチドッグタイマ**で検出する。
  ## 性能の表し方
  クロック周波数 $f$ の逆数が**クロックサイクルタイム**、1命令当たりの平均クロック数が**CPI**（Cycles Per Instruction）である。両者の積が1命令の平均時間なので、$N$ 命令の実行時間 $T$ は次式になる。
  $$T=\frac{N\times\mathrm{CPI}}{f}$$
  毎秒の命令数を百万単位で表したものが**MIPS**（Million Instructions Per Second）、毎秒の浮動小数点演算の回数が**FLOPS**（Floating-point Operations Per Second）である。命令の中身は機種で違うので、比較には共通の**ベンチマーク**プログラムを使う。整数演算用のSPECint、浮動小数点演算用のSPECfp、トランザクション処理用のTPC-Cがある。
  ## 高速化
  **命令パイプライン**は、処理を複数の段に分け、命令を1段ずつずらして重ねる。クロックは最も遅い段に合わせる。単純な固定長の命令に絞った**RISC**（縮小命令セットコンピュータ）はこれに向く。複雑な命令を多数もつものは**CISC**という。
  流れを乱す要因には、先行する命令の結果を待つ**データハザード**、分岐による**制御ハザード**、同じ回路を取り合う**構造ハザード**がある。対策に、準備のできた命令から先に処理する**アウトオブオーダ実行**や、**分岐予測**に従って先へ進む**投機実行**がある。
  段をさらに細かくする方式が**スーパパイプライン**である。**スーパスカラ**は演算器を複数もち、並行できる命令を実行時に見つけて同時に処理する。その組合せをコンパイラが長い命令語にまとめておく方式は**VLIW**（Very Long Instruction Word）という。
  一つの命令で複数のデータに同じ演算を行う方式が**SIMD**（Single Instruction Multiple Data）である。複数のCPUで処理を分担する構成を**マルチプロセッサ**、CPUの中核部（**コア**）を1チップに複数載せたものを**マルチコア**という。
  ## 半導体メモリ
  1 ビット分の回路を**メモリセル**という。読み書き自在の**RAM**（Random Access Memory）のうち次の二つは、電源を切ると内容が消える**揮発性メモリ**である。**SRAM**（スタティックRAM）はフリップフロップで記憶し、高速である。**DRAM**（ダイナミックRAM）はトランジスタとコンデンサ各1個で済み、大容量の主記憶に向くが、電荷が漏れるので周期的な再書込み（**リフレッシュ**）が要る。
  電源を切っても内容が残る**不揮発性メモリ**の**ROM**（Read Only Memory）には、製造時に内容が決まる**マスクROM**、紫外線で消去する**EPROM**、電気的にバイト単位で書き換える**EEPROM**がある。**フラッシュメモリ**は、絶縁膜で囲んだ**浮遊ゲート**などに電子をため、ブロック単位で消去する。書換え回数に限りがあるので、書込み先を分散する（**ウェアレベリング**）。
  ![フラッシュメモリのセルの断面](flash-cell)
  ## キャッシュメモリ
  プログラムは最近使った番地の近くを再び使いやすい（**局所性**）。そこで主記憶の一部を高速な**キャッシュメモリ**に写す。目的の内容がそこにある確率が**ヒット率**である。書込みのたびに主記憶も更新する方式を**ライトスルー**、追い出すときに更新する方式を**ライトバック**という。主記憶自体は、複数のバンクを並行して読む**メモリインタリーブ**で速くする。
  ## 磁気ディスクとRAID
  **補助記憶装置**には、フラッシュメモリによる**SSD**（Solid State Drive）や**固定磁気ディスク装置**（HDD）がある。HDDの円板が**プラッタ**、同心円状の記録帯が**トラック**、その一区画が**セクタ**、各面の同じ半径のトラックの集まりが**シリンダ**である。
  ![固定磁気ディスク装置の平面（上）と断面（下）](hard-disk)
  **アクセス時間**（アクセスタイム）は、磁気ヘッドを動かす**シーク時間**、セクタが回って来るまでの**サーチ時間**（回転待ち時間、平均は半回転分）、**データ転送時間**の和である。
  複数台を束ねる**ディスクアレイシステム**の方式を**RAID**（Redundant Arrays of Inexpensive Disks）という。
  - **RAID0**：データを分割して並行に書く（**ストライピング**）。冗長性はない。
  - **RAID1**：同じ内容を2台に書く（**ミラーリング**）。
  - **RAID5**：ブロックの排他的論理和であるパリティを全台に分散し、1台の故障に耐える。パリティを専用の1台に置くのがRAID3やRAID4、2種類もって2台の故障に耐えるのがRAID6である。
  故障に備えて通電しておく予備機を**ホットスペア**という。
formulas:
  - name: 実行時間とMIPS値
    tex: |
      T=\frac{N\times\mathrm{CPI}}{f}
      \mathrm{MIPS}=\frac{f}{\mathrm{CPI}\times10^6}
    note: $T$ [s] は実行時間、$N$ は命令数、$f$ [Hz] はクロック周波数、CPIは1命令当たりの平均クロック数。
  - name: パイプラインの処理時間
    tex: T=(k+N-1)\,t_c
    note: $k$ は段数、$N$ は命令数、$t_c$ はクロック周期。最初の命令に $k$ 周期、残りに1周期ずつかかる。ハザードがないときに成り立つ。
  - name: キャッシュがあるときの実効アクセス時間
    tex: t=h\,t_h+(1-h)\,t_m
    note: $h$ はヒット率、$t_h$ はヒットしたとき、$t_m$ はミスしたときの所要時間。
  - name: 磁気ディスクの平均アクセス時間
    tex: t=t_s+\frac{1}{2}\cdot\frac{60}{n}+\frac{D}{S}\cdot\frac{60}{n}
    note: $t_s$ [s] は平均シーク時間、$n$ は毎分の回転数、$D$ は読むデータ量、$S$ は1トラックの容量。第2項が平均サーチ時間、第3項がデータ転送時間である。
pitfalls:
  - パイプラインで1命令の所要時間が縮むわけではない。縮むのは命令が完了する間隔で、分岐などで流れが乱れるとその効果も落ちる。
  - SRAMのSは、リフレッシュが要らない（スタティック）という意味である。不揮発性という意味ではない。
example:
  problem: 読出しにかかる時間が、キャッシュにヒットしたときは 5 ns、ミスしたときは合計 60 ns である。ヒット率が 90% から 98% に上がると、平均の読出し時間はどう変わるか。
  solution: |
    それぞれの時間に、起こる確率を掛けて足す。
    $$0.90\times5+0.10\times60=10.5\ \mathrm{ns}$$
    $$0.98\times5+0.02\times60=6.1\ \mathrm{ns}$$
    ヒット率の差は小さく見えるが、ミスの回数は5分の1になるので、時間は4割ほど縮む。
  given: { hitTime: 5, missTime: 60, h_1: 90, h_2: 98 }
  results:
    - (h_1*hitTime + (100 - h_1)*missTime)/100
    - (h_2*hitTime + (100 - h_2)*missTime)/100
questions:
  - id: semiconductor-memories
    form: concept
    difficulty: 1
    tags: [コンピュータと通信]
    needsPaper: false
    stem: 半導体メモリの構造と性質について、正しい記述はどれか。
    position: 2
    answer:
      text: フラッシュメモリは、消去をブロック単位で行い、書換えのできる回数に限りがある。
      why: |
        フラッシュメモリは、絶縁膜で囲まれた浮遊ゲートなどに電子をため、トランジスタのしきい値電圧の違いとして情報を記憶する。電子の逃げ道がないので、電源を切っても内容が残る。
        消去は多数のセルをまとめたブロックごとに行う。書込みと消去では高い電界をかけて電子に絶縁膜を通り抜けさせるため、膜が少しずつ傷む。そこでSSDなどは、書換えが同じブロックに集中しないように分散させている。
    wrong:
      - text: SRAMは、フリップフロップで記憶するので、電源を切っても内容が残る。
        why: フリップフロップが状態を保てるのは給電されている間である。SRAMは揮発性で、残すには電池などが要る。
      - text: DRAMは、通電していれば再書込みをしなくても内容を保ち続ける。
        why: これはSRAMの性質である。DRAMはコンデンサの電荷が漏れるので、通電中も周期的なリフレッシュが要る。
      - text: SRAMは、1 ビット当たりの素子がDRAMより少なく、大容量化に向く。
        why: 逆である。DRAMはトランジスタとコンデンサが各1個で済み、SRAMはふつうトランジスタを6個使う。
      - text: マスクROMは、紫外線を当てて内容を消去し、書き直すことができる。
        why: 紫外線で消去するのはEPROMである。マスクROMの内容は製造時に作り込まれ、後から変えられない。
  - id: fetch-and-bus-transfer
    form: blanks
    difficulty: 2
    tags: [コンピュータと通信]
    needsPaper: false
    stem: |
      アドレスバスが 20 本、データバスが 8 本で、1 バイトごとに番地を付けた計算機がある。CPUは (ア) の内容をアドレスバスに出して、次に実行する命令を読み出す。直接指定できる記憶容量は (イ) バイトである。入出力装置のデータを、CPUのレジスタを経由せずに主記憶へ転送する方式は (ウ) と呼ばれる。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) プログラムカウンタ　(イ) $2^{20}$　(ウ) DMA
      why: |
        プログラムカウンタは次の命令の番地を保持し、命令を読むたびにその長さだけ進む。分岐命令は、この値を書き換えることで流れを変える。
        20 本のアドレス線で区別できる番地は $2^{20}$ 個で、各番地が 1 バイトだから約 100 万バイトを指定できる。データバスの本数が決めるのは、一度に運べる量である。
        DMA（直接メモリアクセス）では、専用のコントローラがバスの使用権を得て転送し、終わると割込みでCPUに知らせる。
    wrong:
      - text: (ア) プログラムカウンタ　(イ) $2^{8}$　(ウ) ポーリング
        why: $2^8$ はデータバスで一度に表せる値の種類である。ポーリングは、CPUが装置の状態を繰り返し調べる方式をいう。
      - text: (ア) プログラムカウンタ　(イ) $2^{23}$　(ウ) DMA
        why: $2^{23}$ は番地の数に 8 を掛けた、ビット単位の容量である。バイト単位なら番地の数と等しい。
      - text: (ア) 命令レジスタ　(イ) $2^{20}$　(ウ) ポーリング
        why: 命令レジスタに入るのは、番地ではなく読み出した命令そのものである。ポーリングではCPU自身がデータを運ぶ。
      - text: (ア) 命令レジスタ　(イ) $2^{8}$　(ウ) DMA
        why: 命令レジスタは解読中の命令を保持する。また、番地の数を決めるのはデータバスではなくアドレスバスの本数である。
  - id: pipeline-duration
    form: numeric
    difficulty: 2
    tags: [コンピュータと通信]
    needsPaper: true
    figure: pipeline
    stem: パイプライン方式のCPUが、図のように命令を 4 段に分け、共通のクロックの1周期ごとに1段ずつ進める。各段の処理に必要な時間は、取出しが 6 ns、解読が 5 ns、実行が 10 ns、格納が 7 ns である。クロックをできるだけ速くしたとき、20 個の命令を処理し始めてから終えるまでの時間に最も近いものはどれか。段の間の受渡しの時間と、分岐などによる待ちは無視する。
    given: { stageCount: 4, t_1: 6, t_2: 5, t_3: 10, t_4: 7, N: 20 }
    steps: |
      durations = [t_1, t_2, t_3, t_4]
      cycleCount = stageCount + N - 1
    position: 4
    answer:
      text: 230 ns
      value: cycleCount*max(durations)
      why: |
        全段が同じクロックで進むので、周期は最も遅い段に合わせた 10 ns より短くできない。
        最初の命令は4周期で終わり、残る 19 個はその後1周期ごとに一つずつ終わる。
        $$T=(4+19)\times10=230\ \mathrm{ns}$$
        重ねずに処理した場合の 560 ns と比べると約 2.4 倍の速さである。段数と同じ4倍に届かないのは、各段の時間が不ぞろいなことと、初めと終わりに空いた段があることによる。
    wrong:
      - text: 115 ns
        value: cycleCount*min(durations)
        why: 周期を最も速い段の 5 ns に合わせている。これでは他の段の処理が1周期で終わらない。
      - text: 161 ns
        value: cycleCount*mean(durations)
        why: 周期を4段の平均の 7 ns としている。速い段の余りを遅い段に回すことはできない。
      - text: 200 ns
        value: N*max(durations)
        why: 命令数に周期を掛けただけである。最初の命令が最終段に届くまでの3周期が抜けている。
      - text: 560 ns
        value: N*sum(durations)
        why: 1命令に 28 ns をかけ、終わってから次を始める逐次処理の時間である。
  - id: execution-time-with-misses
    form: numeric
    difficulty: 3
    tags: [コンピュータと通信]
    needsPaper: true
    stem: |
      クロック周波数 200 MHz のCPUで、表の割合の命令を合計 $10^6$ 個、一つずつ順に実行する。表のクロック数は、キャッシュにヒットした場合の値である。
      | 命令 | 割合 | クロック数 |
      | 演算 | 50% | 1 |
      | 転送 | 30% | 2 |
      | 分岐 | 20% | 3 |
      どの命令も取出しでメモリを1回参照し、転送命令はデータのためにもう1回参照する。ヒット率はどちらの参照も 96% で、ミス1回につき 25 クロックが余分にかかる。実行時間に最も近いものはどれか。
    given: { f: 200, N: 1e6, p_1: 50, p_2: 30, p_3: 20, c_1: 1, c_2: 2, c_3: 3, hitRate: 96, penalty: 25 }
    steps: |
      baseCpi = (p_1*c_1 + p_2*c_2 + p_3*c_3)/100
      stallCycles = (1 - hitRate/100)*penalty
      getDuration(cpi) = 1e3*N*cpi/(f*1e6)
    position: 5
    answer:
      text: 15.0 ms
      value: getDuration(baseCpi + (1 + p_2/100)*stallCycles)
      why: |
        1命令当たりの平均クロック数（CPI）を、ミスがないときの値とミスによる増加に分けて求める。前者は割合で重みを付けた平均である。
        $$0.5\times1+0.3\times2+0.2\times3=1.7$$
        メモリの参照は1命令当たり $1+0.3=1.3$ 回で、その 4% がミスになる。
        $$1.3\times0.04\times25=1.3$$
        合わせてCPIは 3.0 となる。
        $$T=\frac{10^6\times3.0}{200\times10^6}=15.0\times10^{-3}\ \mathrm{s}$$
        わずか 4% のミスが、実行時間の4割以上を占めている。
    wrong:
      - text: 5.0 ms
        value: getDuration(1)
        why: 1クロックで1命令が終わるとしている。クロック周波数は、1秒間に実行できる命令の数ではない。
      - text: 8.5 ms
        value: getDuration(baseCpi)
        why: 表から求めた平均 1.7 クロックだけで計算している。ヒット率が 100% の場合の時間である。
      - text: 10.0 ms
        value: getDuration(baseCpi + (p_2/100)*stallCycles)
        why: 転送命令のデータ参照にだけミスを見込んでいる。命令の取出しでもミスは起こる。
      - text: 13.5 ms
        value: getDuration(baseCpi + stallCycles)
        why: メモリの参照を1命令につき1回としている。転送命令がデータを参照する分が抜けている。
terms:
  - id: von-neumann
    core: true
    sentence: 命令とデータを同じ主記憶装置に置き、命令を一つずつ読み出して順に実行する計算機を [[1]] コンピュータという。
    answer: ノイマン形
    aliases: [ノイマン型, ノイマン形コンピュータ, フォン・ノイマン型]
    distractors: [ハーバード形, データフロー形, ニューロ, アナログ]
    note: ハーバード形は、命令用とデータ用に別の記憶装置とバスをもつ。
  - id: program-counter
    core: true
    sentence: CPUの中で次に取り出す命令の番地を保持し、分岐のときには飛び先の値に書き換えられるものを [[1]] という。
    answer: プログラムカウンタ
    aliases: [命令アドレスレジスタ, 命令カウンタ, 逐次制御カウンタ]
    distractors: [命令レジスタ, アキュムレータ, 命令デコーダ, スタックポインタ]
  - id: instruction-register
    core: true
    sentence: CPUの制御装置で、フェッチの段階に主記憶から取り出した語を、解読が済むまで保持しておく場所を [[1]] という。
    answer: 命令レジスタ
    aliases: [インストラクションレジスタ, IR]
    distractors: [プログラムカウンタ, 命令デコーダ, アキュムレータ, ベースレジスタ]
  - id: instruction-decoder
    sentence: CPUの中で、命令コードから操作の種類を判別し、各装置へ送る制御信号のもとを作る回路を [[1]] という。
    answer: 命令デコーダ
    aliases: [命令解読器, インストラクションデコーダ]
    distractors: [命令レジスタ, プログラムカウンタ, アキュムレータ, アセンブラ]
  - id: accumulator
    sentence: CPUの演算装置で、演算される数を保持し、演算の後はその結果に置き換わるレジスタを [[1]] という。
    answer: アキュムレータ
    aliases: [累算器, アキュームレータ, ACC]
    distractors: [プログラムカウンタ, 命令レジスタ, フラグレジスタ, スタックポインタ]
  - id: dma
    core: true
    sentence: 専用のコントローラがバスを使い、CPUを経由せずに入出力装置と主記憶の間でデータを転送する方式を [[1]] という。
    answer: DMA
    aliases: [直接メモリアクセス, ダイレクトメモリアクセス]
    distractors: [ポーリング, メモリインタリーブ, ライトバック, VLIW]
  - id: interrupt
    core: true
    sentence: 入出力の完了や異常の信号を受けたCPUが、実行中のプログラムを中断して別の処理へ移るしくみを [[1]] という。
    answer: 割込み
    aliases: [割り込み, 割り込み処理, 割込み処理, インタラプト]
    distractors: [ポーリング, フェッチ, リフレッシュ, スラッシング]
    note: ポーリングでは、CPUのほうから装置の状態を繰り返し調べる。
  - id: watchdog-timer
    sentence: プログラムからの定期的な合図が途絶えたことで暴走を検出し、CPUのリセットなどを行う回路を [[1]] という。
    answer: ウォッチドッグタイマ
    aliases: [WDT, 番犬タイマ, ウオッチドッグタイマ]
    distractors: [リアルタイムクロック, プログラムカウンタ, パワーオンリセット回路, リングカウンタ]
  - id: cpi
    core: true
    sentence: プロセッサの性能の指標のうち、一つの命令の実行に平均して何クロックを要するかを表すものを [[1]] という。
    answer: CPI
    aliases: [Cycles Per Instruction, 平均クロックサイクル数]
    distractors: [MIPS, FLOPS, SPECint, TPC-C]
  - id: mips
    core: true
    sentence: プロセッサの性能の指標のうち、1秒間に実行できる命令の数を百万単位で表したものを [[1]] という。
    answer: MIPS
    aliases: [ミップス, Million Instructions Per Second]
    distractors: [CPI, FLOPS, MTBF, SPECint]
  - id: flops
    core: true
    sentence: 科学技術計算の性能の指標で、1秒間に実行できる浮動小数点演算の回数を表すものを [[1]] という。
    answer: FLOPS
    aliases: [フロップス]
    distractors: [MIPS, CPI, SPECint, TPC-C]
  - id: benchmark
    sentence: SPECintやTPC-Cのように、機種の違う計算機の性能を比べるために実行させる標準の処理を [[1]] という。
    answer: ベンチマーク
    aliases: [ベンチマークプログラム, ベンチマークテスト]
    distractors: [スループット, ライブラリ, マイクロプログラム, スタブ]
  - id: risc
    core: true
    sentence: 命令を単純で長さの一定なものに絞り、パイプラインで高速に処理できるようにしたプロセッサの設計方式を [[1]] という。
    answer: RISC
    aliases: [縮小命令セットコンピュータ, リスク]
    distractors: [CISC, ASIC, SIMD, FPGA]
    note: CISCは、複雑な働きの命令を多数もつ。
  - id: pipeline
    core: true
    sentence: 命令の処理を取出し、解読、実行などの段に分け、複数の命令を1段ずつずらして重ねて進める方式を [[1]] という。
    answer: パイプライン
    aliases: [命令パイプライン, パイプライン処理, パイプライン制御]
    distractors: [メモリインタリーブ, マルチタスク, アウトオブオーダ実行, ストライピング]
  - id: superscalar
    core: true
    sentence: 一つのCPUコアに複数の演算器を備え、並行できる命令をハードウェアが実行時に見つけて同時に処理する方式を [[1]] という。
    answer: スーパスカラ
    aliases: [スーパースカラ, スーパースケーラ]
    distractors: [スーパパイプライン, VLIW, マルチプロセッサ, メモリインタリーブ]
    note: VLIWでは、同時に実行する命令の組合せをコンパイラが前もって決める。
  - id: out-of-order
    sentence: CPUが、プログラムに書かれた並びにこだわらず、必要なデータのそろった命令から先に処理することを [[1]] という。
    answer: アウトオブオーダ実行
    aliases: [アウトオブオーダー実行]
    distractors: [インオーダ実行, 投機実行, プリエンプション, 割込み]
  - id: data-hazard
    sentence: パイプラインで、先行する命令の演算結果を後続の命令が使うために、後続の命令が待たされることを [[1]] という。
    answer: データハザード
    distractors: [制御ハザード, 構造ハザード, ページフォールト, スラッシング]
    note: 制御ハザードは分岐、構造ハザードは同じ回路の取合いが原因である。
  - id: sram
    core: true
    sentence: メモリセルがフリップフロップでできており、高速なのでキャッシュに使われる揮発性の半導体メモリを [[1]] という。
    answer: SRAM
    aliases: [スタティックRAM, エスラム]
    distractors: [DRAM, EPROM, フラッシュメモリ, マスクROM]
  - id: dram
    core: true
    sentence: コンデンサの電荷の有無で 1 ビットを記憶し、集積度が高いので主記憶に使われる揮発性の半導体メモリを [[1]] という。
    answer: DRAM
    aliases: [ダイナミックRAM, ディーラム]
    distractors: [SRAM, EPROM, フラッシュメモリ, EEPROM]
  - id: refresh
    core: true
    sentence: DRAMで、電荷の漏れによって内容が失われる前に、周期的に読み出して書き直す動作を [[1]] という。
    answer: リフレッシュ
    aliases: [リフレッシュ動作]
    distractors: [ライトバック, ウェアレベリング, フェッチ, ミラーリング]
  - id: eprom
    sentence: 不揮発性の半導体メモリのうち、パッケージの窓から紫外線を当てて消去し、書き直せるものを [[1]] という。
    answer: EPROM
    aliases: [UV-EPROM, 紫外線消去形ROM]
    distractors: [EEPROM, マスクROM, フラッシュメモリ, SRAM]
  - id: flash-memory
    sentence: 浮遊ゲートなどに電子をためて記憶し、消去はブロック単位で電気的に行う半導体の記憶素子を [[1]] という。
    answer: フラッシュメモリ
    aliases: [フラッシュROM, フラッシュメモリー]
    distractors: [キャッシュメモリ, 強誘電体メモリ, DRAM, EPROM]
  - id: cache-memory
    core: true
    sentence: CPUと主記憶の速度差を埋めるために両者の間に置き、最近使った内容の写しを保持する高速な記憶装置を [[1]] という。
    answer: キャッシュメモリ
    aliases: [キャッシュ, 緩衝記憶装置]
    distractors: [フラッシュメモリ, 仮想記憶, 補助記憶装置, アキュムレータ]
  - id: write-back
    sentence: CPUからの書込みをキャッシュだけに行い、その内容を追い出すときに初めて主記憶へ反映する方式を [[1]] という。
    answer: ライトバック
    aliases: [ライトバック方式, コピーバック, 書戻し方式]
    distractors: [ライトスルー, リフレッシュ, ロールバック, メモリインタリーブ]
    note: ライトスルーは、書込みのたびに主記憶も更新する。
  - id: memory-interleaving
    sentence: 主記憶を複数のバンクに分けて連続する番地を順に割り振り、並行して読み書きすることで高速化する方式を [[1]] という。
    answer: メモリインタリーブ
    aliases: [インタリーブ, メモリインターリーブ]
    distractors: [パイプライン, 仮想記憶, ライトバック, DMA]
  - id: platter
    sentence: 固定磁気ディスク装置の中で高速に回転する、表面に磁性膜を付けたアルミニウムやガラスの円板を [[1]] という。
    answer: プラッタ
    aliases: [プラッター]
    distractors: [シリンダ, セクタ, トラック, スピンドル]
  - id: cylinder
    sentence: 磁気ディスク装置で、ヘッドを動かさずに読み書きできる、各記録面の同じ半径にある記録帯の集まりを [[1]] という。
    answer: シリンダ
    aliases: [シリンダー]
    distractors: [プラッタ, セクタ, クラスタ, スピンドル]
  - id: seek-time
    core: true
    sentence: 磁気ディスク装置で、磁気ヘッドを目的のトラックの上まで移動させるのに要する時間を [[1]] という。
    answer: シーク時間
    aliases: [シークタイム, 位置決め時間]
    distractors: [サーチ時間, データ転送時間, アクセス時間, セットアップ時間]
  - id: rotational-latency
    sentence: 磁気ディスク装置で、ヘッドがトラックに着いてから、目的のセクタがその下へ来るまでの時間を [[1]] という。
    answer: サーチ時間
    aliases: [回転待ち時間, サーチタイム]
    distractors: [シーク時間, データ転送時間, アクセス時間, セットアップ時間]
    note: 平均すると、円板が半回転する時間になる。
  - id: striping
    sentence: 一続きのデータを分割して複数のディスクへ並行に書き込み、読み書きを速くする技法を [[1]] という。
    answer: ストライピング
    aliases: [RAID0, RAID 0]
    distractors: [ミラーリング, スラッシング, スプーリング, ウェアレベリング]
  - id: mirroring
    core: true
    sentence: 2台のディスクに常に同じ内容を書き込み、一方が故障しても運転を続けられるようにする技法を [[1]] という。
    answer: ミラーリング
    aliases: [RAID1, RAID 1]
    distractors: [ストライピング, スプーリング, リフレッシュ, ライトバック]
  - id: raid5
    sentence: ディスクアレイのうち、1台分の容量に当たるパリティを全部のディスクに分散して記録する方式を [[1]] という。
    answer: RAID5
    aliases: [RAID 5, レイド5, 分散パリティ]
    distractors: [RAID0, RAID1, RAID4, RAID6]
    note: RAID4はパリティを専用の1台に置き、RAID6は2台分のパリティをもつ。
figures:
  architecture:
    alt: 制御装置、演算装置、レジスタ、キャッシュをもつCPUが、バスを介して主記憶、DMAコントローラ、入出力装置とつながる構成図。
    draw:
      - { box: [30, 24, 250, 78], color: accent, label: CPU, side: top }
      - { box: [40, 33, 70, 26], text: 制御装置 }
      - { box: [120, 33, 70, 26], text: レジスタ }
      - { box: [200, 33, 70, 26], text: 演算装置 }
      - { box: [105, 68, 100, 26], text: キャッシュ, fill: tint, color: accent }
      - { arrow: [155, 102, 155, 131], head: both }
      - { line: [14, 132, 296, 132], weight: thick, label: バス, labelAt: 0.92, side: top }
      - { box: [14, 162, 80, 40], text: 主記憶 }
      - { box: [106, 162, 98, 40], text: DMA<br>コントローラ }
      - { box: [216, 162, 80, 40], text: 入出力装置 }
      - { arrow: [54, 133, 54, 162], head: both }
      - { arrow: [170, 133, 170, 162], head: both }
      - { arrow: [256, 133, 256, 162], head: both }
  pipeline:
    alt: 命令1、命令2、命令3が、取出し、解読、実行、格納の4段を1周期ずつずれて進む様子。
    draw:
      - { note: [20, 33], text: 命令1, small: true }
      - { box: [42, 20, 46, 26], text: 取出し, small: true }
      - { box: [88, 20, 46, 26], text: 解読, small: true }
      - { box: [134, 20, 46, 26], text: 実行, small: true }
      - { box: [180, 20, 46, 26], text: 格納, small: true }
      - { note: [20, 65], text: 命令2, small: true }
      - { box: [88, 52, 46, 26], text: 取出し, small: true }
      - { box: [134, 52, 46, 26], text: 解読, small: true }
      - { box: [180, 52, 46, 26], text: 実行, small: true }
      - { box: [226, 52, 46, 26], text: 格納, small: true }
      - { note: [20, 97], text: 命令3, small: true }
      - { box: [134, 84, 46, 26], text: 取出し, small: true }
      - { box: [180, 84, 46, 26], text: 解読, small: true }
      - { box: [226, 84, 46, 26], text: 実行, small: true }
      - { box: [272, 84, 46, 26], text: 格納, small: true }
      - { arrow: [42, 124, 318, 124], weight: thin, label: 時間, labelAt: 0.93, side: bottom, small: true }
  flash-cell:
    alt: フラッシュメモリのセルの断面。p形基板にn形のソースとドレインがあり、その間の上に、薄いトンネル酸化膜、電子をためる浮遊ゲート、絶縁膜、制御ゲートが順に重なる。
    draw:
      - { box: [40, 110, 220, 62], fill: tint, color: orange }
      - { path: 'M56 110H120V120Q120 136 104 136H72Q56 136 56 120Z', fill: tint, color: blue, opaque: true }
      - { path: 'M180 110H244V120Q244 136 228 136H196Q180 136 180 120Z', fill: tint, color: blue, opaque: true }
      - { box: [106, 64, 88, 46], fill: hatch, weight: thin }
      - { box: [114, 79, 72, 23], fill: tint, color: accent, opaque: true }
      - { box: [114, 46, 72, 18], fill: shade, color: muted, opaque: true }
      - { negative: [127, 90.5] }
      - { negative: [146, 90.5] }
      - { negative: [165, 90.5] }
      - { line: [150, 46, 150, 29] }
      - { terminal: [150, 26] }
      - { line: [72, 110, 72, 95] }
      - { terminal: [72, 92], label: ソース, side: left }
      - { line: [232, 110, 232, 97] }
      - { terminal: [232, 94], label: ドレイン, side: right }
      - { note: [88, 123], text: n形, small: true }
      - { note: [212, 123], text: n形, small: true }
      - { note: [84, 156], text: p形基板, small: true }
      - { callout: [176, 54, 210, 32], label: 制御ゲート, side: right }
      - { callout: [180, 88, 210, 62], label: 浮遊ゲート, side: right }
      - { callout: [124, 71, 88, 56], label: 絶縁膜, side: left }
      - { callout: [150, 106, 150, 186], label: トンネル酸化膜, side: bottom }
  hard-disk:
    alt: 固定磁気ディスク装置。平面図では、プラッタの同心円がトラック、その一区画がセクタで、軸を中心に振れるアームの先に磁気ヘッドがある。断面図では、スピンドルに重ねた3枚のプラッタの両面にヘッドが向かい合い、同じ半径のトラックがシリンダをなす。
    draw:
      - { box: [66, 24, 196, 136], radius: 6, color: muted }
      - { circle: [136, 92, 62], fill: tint, color: blue }
      - { circle: [136, 92, 44], fill: shade, color: blue, weight: thin }
      - { circle: [136, 92, 36], fill: tint, color: blue, opaque: true, weight: thin }
      - { path: 'M94.7 107A44 44 0 0 0 114 130.1L118 123.2A36 36 0 0 1 102.2 104.3Z', fill: shade, color: orange, opaque: true }
      - { circle: [136, 92, 13], fill: shade, color: muted, opaque: true }
      - { dot: [136, 92] }
      - { arc: [136, 92, 24, 70, 190], head: end }
      - { path: 'M250 112A34 34 0 0 1 220 155L219 139A18 18 0 0 0 235 116Z', fill: shade, color: green, weight: thin }
      - { path: 'M167 65L224 114L242 134L232 144L211 128L164 68Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { circle: [218, 121, 5], fill: background, weight: thin }
      - { box: [162, 62, 7, 7], rotate: 45, fill: solid, color: accent }
      - { arc: [218, 121, 88, 120, 142], head: both, color: accent }
      - { path: 'M66 186H262V276H66ZM70 190V268H258V190Z', fill: hatch, weight: thin }
      - group: [0, 206]
        repeat: 3
        step: [0, 20]
        draw:
          - { box: [74, -2, 124, 4], fill: shade, color: blue, weight: thin }
          - { line: [212, -7, 176, -7], color: accent }
          - { line: [212, 7, 176, 7], color: accent }
          - { box: [173, -7, 6, 3], fill: solid, color: accent, weight: thin }
          - { box: [173, 4, 6, 3], fill: solid, color: accent, weight: thin }
      - { path: 'M123 197H149V254H158V268H114V254H123Z', fill: shade, color: muted, opaque: true, weight: thin }
      - { box: [215, 190, 6, 78], fill: shade, color: muted, weight: thin }
      - { path: 'M210 196H226V223H250V229H226V256H210Z', fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [232, 211, 22, 9], fill: shade, color: green, weight: thin }
      - { box: [232, 232, 22, 9], fill: shade, color: green, weight: thin }
      - { line: [96, 196, 96, 260], dashed: true, color: orange }
      - { line: [176, 192, 176, 264], dashed: true, color: orange, weight: thin }
      - { callout: [100, 54, 60, 40], label: プラッタ, side: left }
      - { callout: [97, 84, 60, 80], label: トラック, side: left }
      - { callout: [105, 118, 60, 124], label: セクタ, side: left }
      - { callout: [167, 66, 214, 52, 226, 18], label: 磁気ヘッド, side: top }
      - { callout: [200, 101, 270, 80], label: アーム, side: right }
      - { callout: [245, 122, 270, 128], label: アーム<br>駆動部, side: right }
      - { callout: [82, 206, 60, 200], label: プラッタ, side: left }
      - { callout: [96, 236, 60, 238], label: シリンダ, side: left }
      - { callout: [136, 260, 120, 286], label: スピンドルモータ, side: bottom }
      - { callout: [178, 253, 220, 286], label: 磁気ヘッド, side: bottom }
      - { callout: [246, 236, 270, 236], label: アーム<br>駆動部, side: right }
