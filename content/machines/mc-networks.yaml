title: データ通信とネットワーク
basics: [mc-binary, mc-logic-gates]
overview: |
  ## 階層と中継機器
  通信の約束を**プロトコル**といい、役割ごとに7層へ整理したものが**OSI参照モデル**である。構内の網である**LAN**の中継機器は、働く層で区別する。
  ![OSI参照モデル](layers)
  - **物理層**は信号の形を定める。**リピータ**は波形を整えて伝送距離を延ばす。
  - **データリンク層**は、機器に固有の 48 ビットの**MACアドレス**で**データフレーム**を届ける。**ブリッジ**は送信元のアドレスを学習し、宛先のない側へは流さない（**アドレスフィルタリング**）。その多ポート版が**スイッチングハブ**である。環状の接続でフレームが回り続けるのは**スパニングツリー**で防ぐ。
  - **ネットワーク層**は、**IPアドレス**で**データパケット**を網から網へ運ぶ。経路の選択（**ルーティング**）は**ルータ**が行う。
  - **トランスポート層**は両端の間の通信を管理する。**TCP**は確認応答と再送で確実さを、**UDP**はそれらを省いて即時性を得る。この層以上のプロトコルも変換するのが**ゲートウェイ**である。
  ## アドレスの管理
  IPv4のアドレスは 32 ビット（IPv6は 128 ビット）で、**サブネットマスク**がネットワーク部とホスト部を分ける。ホスト部が全部 0 の値は網自体、全部 1 の値は一斉送信を表す。**DHCP**はアドレスを自動で割り当て、**DNS**は名前からIPアドレスを、**ARP**はIPアドレスからMACアドレスを調べる。**NAT**は構内用と外部用のアドレスを変換する。
  ## イーサネットと無線LAN
  伝送路を共有する形の**イーサネット**は、衝突を検出したら再送する**CSMA/CD**を使う。無線LAN（規格は**IEEE 802.11**、通称**Wi-Fi**）は衝突を検出しにくいので、送信前にランダムな時間だけ待つ**CSMA/CA**を使う。2.4 GHz帯や 5 GHz帯などの電波で**アクセスポイント**につなぎ、網を**SSID**という名前で識別する。
  ## 変調と多重化
  高周波の正弦波である**搬送波**に情報を載せることを**変調**、取り出すことを**復調**という。アナログ信号には**振幅変調**（AM）、**周波数変調**（FM）、**位相変調**（PM）を使う。FMはAMより広い帯域が要るが、雑音に強い。ディジタル信号では、それぞれ**振幅偏移変調**（ASK）、**周波数偏移変調**（FSK）、**位相偏移変調**（PSK）という。
  ![ディジタル変調の波形](keying-waveforms)
  **直交振幅変調**（QAM）は、90° ずれた二つの搬送波の振幅 $I$、$Q$ を別々に変えて加える。合成波は振幅 $\sqrt{I^2+Q^2}$ と位相の両方が変わり、その状態は $I$、$Q$ を座標とする**信号点**で表せる。状態が $M$ 通りなら、1回の変調で $\log_2M$ ビットを送れる。毎秒の変調の回数を**変調速度** $B$（単位はボー）とすると、伝送速度 $R$ [bit/s] は次式になる。
  $$R=B\log_2M$$
  伝送路を分け合う方法には、周波数分割多重（**FDM**）、時分割多重（**TDM**）、光の波長分割多重（**WDM**）がある。**OFDM**（直交周波数分割多重）は、多数の副搬送波にデータを分けて送る。
  ## 伝送の制御
  送受を交互に行う通信が**半二重**、同時に行う通信が**全二重**である。親局が子局へ順に問い合わせる方式を**ポーリング**という。**調歩同期**は1文字ごとにスタートビットとストップビットを付け、**フラグ同期**は特定のビット列でフレームを挟んで区切りを示す。
  誤りの検出には、1 の個数の偶奇をそろえる**パリティ**や、連続した誤りに強い**CRC**（巡回冗長検査）を使う。CRCは、データの後ろに生成多項式の次数だけ 0 を付けて生成多項式で割り、余りを検査符号とする。引き算の代わりに桁ごとの排他的論理和をとる。
  ## 光ファイバ
  屈折率の高い**コア**を**クラッド**で包み、全反射で光を閉じ込める。電磁誘導を受けない。コアの太い**マルチモード**形は経路の差で波形が崩れるが、コアの細い**シングルモード**形は崩れにくく、長距離に向く。
  ![光ファイバの断面と光の進み方](optical-fibres)
  ## セキュリティ
  暗号には、同じ鍵を秘密に共有する高速な**共通鍵方式**と、受信者の公開鍵で暗号化して秘密鍵で戻す**公開鍵方式**がある。**ディジタル署名**は送信者の秘密鍵で作り、公開鍵で検証する。網の境界では**ファイアウォール**が許可のない通信を遮る。外部に見せるサーバは、内外のどちらからも隔てた区域である**DMZ**に置く。
formulas:
  - name: 伝送速度と変調速度
    tex: R=B\log_2M
    note: $R$ [bit/s] は伝送速度、$B$ [ボー] は変調速度、$M$ は1回の変調でとり得る信号の状態の数。
pitfalls:
  - ボーと bit/s が一致するのは、1回の変調で 1 ビットを送る2値の場合だけである。
  - 1 ビットのパリティで分かるのは奇数個の誤りである。2 ビットが同時に反転すると見逃し、誤りの位置も分からない。
example:
  problem: 変電所間の光回線で、送信電力は 1 mW、受信に必要な電力は 0.001 mW である。接続部の損失と余裕に合計 10 dB を見込み、光ファイバの損失を 0.4 dB/km とする。損失から決まる無中継の最大距離を求める。
  solution: |
    許される損失の全体をデシベルで表す。電力の比なので係数は 10 である。
    $$10\log_{10}\frac{1}{0.001}=30\ \mathrm{dB}$$
    デシベルで表した損失は足し引きできるので、光ファイバに回せるのは 20 dB となる。
    $$l=\frac{20}{0.4}=50\ \mathrm{km}$$
  given: { P_t: 1, P_r: 0.001, margin: 10, attenuation: 0.4 }
  results:
    - 10*log10(P_t/P_r)
    - (10*log10(P_t/P_r) - margin)/attenuation
mnemonic:
  phrase: ぶつ切りデカねぎ、トラがせっせとプレートにあける
  meaning: OSI参照モデルを第1層から、物理（ぶつ）、データリンク（デ）、ネットワーク（ね）、トランスポート（トラ）、セッション（せっ）、プレゼンテーション（プレ）、アプリケーション（あ）の順にたどる。
questions:
  - id: routing-and-transport
    form: blanks
    difficulty: 2
    tags: [コンピュータと通信]
    needsPaper: false
    stem: |
      二つのイーサネットLANを結ぶルータは、OSI参照モデルの (ア) 層の情報で経路を選ぶ。アドレス変換（NAT）を行わない場合、ルータを通る前後で付け替えられるのは、宛先の (イ) アドレスである。周期的に送る計測値のように、欠けたデータの再送より遅れの小ささを重んじる通信には (ウ) が向く。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) ネットワーク　(イ) MAC　(ウ) UDP
      why: |
        ルータは第3層のネットワーク層で働き、宛先のIPアドレスを経路表と照らして次の転送先を決める。
        IPアドレスは最終的な相手を示すので、途中では変わらない。MACアドレスは同じLANの中で次に渡す相手を示すもので、送信側のLANではルータ、受信側のLANでは相手の端末が宛先になる。
        UDPは接続の確立も再送もしない。すぐに次の値が届く計測値なら、古い値の再送を待つより都合がよい。
    wrong:
      - text: (ア) データリンク　(イ) MAC　(ウ) TCP
        why: データリンク層で中継するのはブリッジやスイッチである。TCPは欠けたデータを再送し、その間は後続のデータも待たされる。
      - text: (ア) データリンク　(イ) IP　(ウ) UDP
        why: データリンク層が受け持つのは同じLANの中の転送である。宛先のIPアドレスは、NATを行わなければ変わらない。
      - text: (ア) ネットワーク　(イ) IP　(ウ) UDP
        why: IPアドレスは経路を選ぶために読むだけである。区間ごとに作り直されるのは、それを包むフレームの宛先である。
      - text: (ア) トランスポート　(イ) IP　(ウ) TCP
        why: トランスポート層は両端の機器どうしの通信を管理する。宛先のIPアドレスは途中で変わらず、TCPは遅れより確実さをとる。
  - id: multilevel-transfer-time
    form: numeric
    difficulty: 2
    tags: [コンピュータと通信]
    needsPaper: true
    stem: 変調速度 2400 ボーの 16 値QAMの回線で、1920 バイトのデータを送る。データ 8 ビットごとにスタートビット、パリティビット、ストップビットを各 1 ビット付け、それらも含めて切れ目なく伝送する。送り終えるまでの時間に最も近いものはどれか。このほかの制御情報や誤り訂正符号は付けないものとする。
    given: { B: 2400, M: 16, N: 1920, dataBits: 8 }
    steps: |
      bitRate = B*log2(M)
      totalBits = N*(dataBits + 3)
    position: 4
    answer:
      text: 2.2 s
      value: totalBits/bitRate
      why: |
        $16=2^4$ なので、16 通りの信号の一つを送るたびに 4 ビットが伝わる。変調は毎秒 2400 回だから、伝送速度は
        $$R=2400\times4=9600\ \mathrm{bit/s}$$
        である。1 バイトは付加する 3 ビットと合わせて 11 ビットになる。
        $$t=\frac{1920\times11}{9600}=2.2\ \mathrm{s}$$
        多値にすれば同じ変調速度でも速く送れるが、信号どうしの差が小さくなり、雑音には弱くなる。
    wrong:
      - text: 0.55 s
        value: totalBits/(B*M)
        why: 1回の変調で 16 ビットを送れるとしている。16 は状態の数で、ビット数は $\log_{2}16=4$ である。
      - text: 1.6 s
        value: N*dataBits/bitRate
        why: データの 8 ビットだけを数えている。付加した 3 ビットも回線の時間を使う。
      - text: 2.0 s
        value: N*(dataBits + 2)/bitRate
        why: 1 バイトを 10 ビットとして送る計算である。スタートとストップのほかにパリティビットも付く。
      - text: 8.8 s
        value: totalBits/B
        why: 2400 ボーをそのまま 2400 bit/s としている。両者が等しいのは2値の変調の場合である。
  - id: crc-check-bits
    form: blanks
    difficulty: 3
    tags: [コンピュータと通信, 論理回路]
    needsPaper: true
    stem: |
      生成多項式 $x^3+x+1$ のCRCで、データ 11001 の後ろに 3 ビットの検査符号を付け、全体の 8 ビットが生成多項式で割り切れるようにする。ビット列は左端を最高次の係数とする。このとき検査符号は (ア) である。伝送中に反転した位置を 1 で表すと、(イ) という誤りは受信側で検出できない。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 111　(イ) 00010110
      why: |
        生成多項式の係数は 1011 である。データの後ろに 000 を付け、最も左の 1 に 1011 の頭をそろえて排他的論理和をとる操作を繰り返す。
        $$11001000\oplus10110000=01111000$$
        $$01111000\oplus01011000=00100000$$
        $$00100000\oplus00101100=00001100$$
        $$00001100\oplus00001011=00000111$$
        余りの 111 が検査符号になる。
        受信するのは送信した列と誤りの列の排他的論理和なので、誤りの列そのものが 1011 で割り切れると余りに現れない。00010110 は 1011 を1桁ずらしたもので、これに当たる。
    wrong:
      - text: (ア) 010　(イ) 00010110
        why: 010 は 200 を 11 で割る、ふつうの除算の余りである。CRCでは桁借りをせず、排他的論理和で引く。
      - text: (ア) 100　(イ) 00010110
        why: 100 はデータの 5 ビットをそのまま割った余りである。検査符号の入る3桁分の 0 を付けてから割る。
      - text: (ア) 100　(イ) 00000110
        why: データの後ろに 000 を付けずに割っている。また、00000110 の誤りは余り 110 として現れる。
      - text: (ア) 111　(イ) 00000110
        why: 偶数個の誤りを見逃すのはパリティ検査である。00000110 は 1011 で割り切れないので、CRCでは検出できる。
  - id: cryptographic-key-roles
    form: concept
    difficulty: 2
    tags: [コンピュータと通信]
    needsPaper: false
    stem: 制御所から変電所へ送る指令を、暗号技術で保護する。鍵の使い方について、正しい記述はどれか。
    position: 3
    answer:
      text: 指令に付いたディジタル署名は、制御所の公開鍵で検証する。
      why: |
        鍵は「誰だけができる操作か」から決める。署名は送信者だけが作れなければならないので、制御所が自分の秘密鍵で作る。変電所は対になる制御所の公開鍵で検証し、送り主が本物で、内容も改ざんされていないことを確かめる。
        内容を秘密にしたい場合は、受信者だけが読めなければならない。したがって変電所の公開鍵で暗号化し、変電所の秘密鍵で復号する。署名では送信者の、秘匿では受信者の鍵の対を使う。
    wrong:
      - text: 指令を公開鍵方式で秘匿するには、制御所の公開鍵で暗号化する。
        why: 制御所の公開鍵で暗号化すると、復号できるのは制御所自身である。使うのは受信する変電所の公開鍵である。
      - text: 指令に付けるディジタル署名は、変電所の公開鍵を使って作成する。
        why: 公開鍵は誰でも使えるので、送り主の証明にならない。署名は制御所の秘密鍵で作る。
      - text: 共通鍵方式では、暗号化の鍵を公開し、復号の鍵を変電所が秘密に保つ。
        why: これは公開鍵方式の説明である。共通鍵方式は暗号化と復号の鍵が同じなので、公開すれば誰でも読める。
      - text: 両方式を併用するときは、共通鍵方式で鍵を届け、本文を公開鍵方式で暗号化する。
        why: 役割が逆である。計算量の多い公開鍵方式は鍵の受渡しに使い、本文は高速な共通鍵方式で暗号化する。
terms:
  - id: physical-layer
    sentence: OSI参照モデルで、コネクタの形や電圧のレベルなどを定め、ビット列を信号として伝える階層を [[1]] という。
    answer: 物理層
    aliases: [第1層, レイヤ1, フィジカル層]
    distractors: [データリンク層, ネットワーク層, トランスポート層, セッション層]
  - id: data-link-layer
    core: true
    sentence: OSI参照モデルで、直接つながった機器の間でのフレームの受渡しと、その誤りの検出を受け持つ階層を [[1]] という。
    answer: データリンク層
    aliases: [第2層, レイヤ2]
    distractors: [物理層, ネットワーク層, トランスポート層, セッション層]
  - id: network-layer
    core: true
    sentence: OSI参照モデルで、経路を選びながらパケットを中継して最終の宛先まで届ける、IPが属する階層を [[1]] という。
    answer: ネットワーク層
    aliases: [第3層, レイヤ3]
    distractors: [物理層, データリンク層, トランスポート層, アプリケーション層]
  - id: transport-layer
    sentence: OSI参照モデルで、両端の機器の間での再送や順序の制御を受け持つ、TCPが属する階層を [[1]] という。
    answer: トランスポート層
    aliases: [第4層, レイヤ4]
    distractors: [データリンク層, ネットワーク層, セッション層, プレゼンテーション層]
  - id: repeater
    core: true
    sentence: LANの中継機器のうち、宛先を調べず、減衰した信号を増幅、整形して伝送距離を延ばすだけのものを [[1]] という。
    answer: リピータ
    aliases: [リピーター]
    distractors: [ブリッジ, ルータ, ゲートウェイ, ファイアウォール]
  - id: bridge
    core: true
    sentence: LANの二つの区間をつなぎ、宛先のMACアドレスを見てフレームを通すかどうかを決める中継機器を [[1]] という。
    answer: ブリッジ
    distractors: [リピータ, ルータ, ゲートウェイ, モデム]
    note: 同じ働きを多数のポートで行うものがスイッチングハブである。
  - id: router
    core: true
    sentence: OSI参照モデルの第3層で働き、宛先のIPアドレスから次の転送先を決めてパケットを中継する機器を [[1]] という。
    answer: ルータ
    aliases: [ルーター]
    distractors: [リピータ, ブリッジ, スイッチングハブ, モデム]
  - id: gateway
    core: true
    sentence: トランスポート層以上も含めてプロトコルを変換し、通信の方式が異なる網どうしを接続する装置を [[1]] という。
    answer: ゲートウェイ
    aliases: [ゲートウエイ, プロトコル変換装置]
    distractors: [リピータ, ブリッジ, ルータ, スイッチングハブ]
  - id: mac-address
    core: true
    sentence: イーサネットの機器に製造時に割り当てられ、フレームの宛先や送信元を示す 48 ビットの番号を [[1]] という。
    answer: MACアドレス
    aliases: [マックアドレス, イーサネットアドレス]
    distractors: [IPアドレス, ポート番号, サブネットマスク, SSID]
  - id: subnet-mask
    sentence: IPv4のアドレスのうち、上位のどこまでがネットワーク部であるかを 1 の並びで示す 32 ビットの値を [[1]] という。
    answer: サブネットマスク
    aliases: [ネットマスク]
    distractors: [MACアドレス, ホストアドレス, SSID, ポート番号]
  - id: dhcp
    core: true
    sentence: LANに接続された端末へ、IPアドレスなどの設定をサーバから自動的に貸し出すプロトコルを [[1]] という。
    answer: DHCP
    aliases: [Dynamic Host Configuration Protocol, 動的ホスト構成プロトコル]
    distractors: [DNS, ARP, SNMP, UDP]
  - id: arp
    sentence: 同じLANにいる相手のIPアドレスを全員に問い合わせ、その機器のMACアドレスを得るプロトコルを [[1]] という。
    answer: ARP
    aliases: [アドレス解決プロトコル, アープ]
    distractors: [DNS, DHCP, NAT, UDP]
  - id: dns
    sentence: インターネットなどで、人が読めるホスト名やドメイン名から、対応するIPアドレスを調べるしくみを [[1]] という。
    answer: DNS
    aliases: [ドメインネームシステム]
    distractors: [ARP, DHCP, NAT, NTP]
  - id: udp
    sentence: 接続の確立も再送も行わず、確実さより遅れの小ささを優先するトランスポート層のプロトコルを [[1]] という。
    answer: UDP
    aliases: [ユーザデータグラムプロトコル]
    distractors: [TCP, ARP, FTP, DHCP]
  - id: csma-cd
    sentence: 伝送路を共有するイーサネットで、空きを確かめて送信し、衝突に気付いたら中止して後で再送する方式を [[1]] という。
    answer: CSMA/CD
    aliases: [搬送波感知多重アクセス/衝突検出]
    distractors: [CSMA/CA, トークンパッシング, ポーリング, TDMA]
  - id: csma-ca
    core: true
    sentence: 無線LANで、電波の空きを確かめた後、さらにランダムな時間だけ待ってから送信するアクセス制御の方式を [[1]] という。
    answer: CSMA/CA
    aliases: [搬送波感知多重アクセス/衝突回避]
    distractors: [CSMA/CD, トークンパッシング, ポーリング, OFDM]
  - id: frequency-modulation
    sentence: アナログ信号の瞬時値に比例して搬送波の周波数を連続的にずらす、振幅性の雑音に強い方式を略号で [[1]] という。
    answer: FM
    aliases: [周波数変調]
    distractors: [AM, PM, FSK, PCM]
    note: FSKは、ディジタル信号の値に応じて周波数を切り替える。
  - id: ask
    sentence: ディジタル変調のうち、ビットの 1 と 0 を搬送波の有無や大小だけに対応させる方式を [[1]] という。
    answer: ASK
    aliases: [振幅偏移変調, 振幅シフトキーイング]
    distractors: [FSK, PSK, QAM, FM]
  - id: fsk
    core: true
    sentence: ディジタル変調のうち、振幅を一定に保ち、ビットの値に応じて搬送波の周波数を切り替える方式を [[1]] という。
    answer: FSK
    aliases: [周波数偏移変調, 周波数シフトキーイング]
    distractors: [ASK, PSK, QAM, OFDM]
  - id: psk
    core: true
    sentence: ディジタル変調のうち、搬送波の振幅と周波数は変えず、ビットの値に応じて波形を 180° などの角度だけずらす方式を [[1]] という。
    answer: PSK
    aliases: [位相偏移変調, 位相シフトキーイング]
    distractors: [ASK, FSK, QAM, PCM]
  - id: qam
    core: true
    sentence: 90° ずれた二つの搬送波の大きさを別々に変えて加え、振幅と位相の組合せで多くのビットを送る変調方式を [[1]] という。
    answer: QAM
    aliases: [直交振幅変調]
    distractors: [ASK, FSK, PSK, PCM]
  - id: ofdm
    sentence: 互いに干渉しない間隔で密に並べた多数の副搬送波にデータを分けて送る、無線LANなどの伝送方式を [[1]] という。
    answer: OFDM
    aliases: [直交周波数分割多重]
    distractors: [WDM, TDM, FSK, CSMA/CA]
  - id: wdm
    sentence: 1本の光ファイバに波長の異なる複数の光信号を同時に通して、伝送容量を増やす方式を [[1]] という。
    answer: WDM
    aliases: [波長分割多重, 波長多重]
    distractors: [TDM, CDM, QAM, PCM]
  - id: polling
    sentence: 回線を共用する複数の子局に、親局が送信データの有無を順に問い合わせて送信させる方式を [[1]] という。
    answer: ポーリング
    aliases: [ポーリング方式]
    distractors: [コンテンション, トークンパッシング, ルーティング, CSMA/CD]
  - id: start-stop
    sentence: 直列伝送で、1文字ごとに前へスタートビット、後ろへストップビットを付けて受信のタイミングを合わせる方式を [[1]] という。
    answer: 調歩同期
    aliases: [調歩式, スタートストップ同期, 非同期方式]
    distractors: [フラグ同期, キャラクタ同期, 網同期, スタッフ同期]
  - id: crc
    core: true
    sentence: 送るビット列を生成多項式で割った余りを付け加え、連続した誤りも検出できるようにする方式を [[1]] という。
    answer: CRC
    aliases: [巡回冗長検査, 巡回冗長符号]
    distractors: [垂直パリティ, チェックサム, グレイ符号, BCD]
  - id: single-mode
    core: true
    sentence: 光ファイバのうち、コアを直径 10 μm 程度まで細くして経路の差による波形の崩れをなくした長距離用のものを [[1]] 形という。
    answer: シングルモード
    aliases: [SMF, SM形, 単一モード, シングルモード光ファイバ]
    distractors: [マルチモード, グレーデッドインデックス, プラスチッククラッド, ツイストペア]
  - id: digital-signature
    sentence: 送信者が自分の秘密鍵で作って電文に添え、送り主が本物で改ざんもないことを公開鍵で検証させるデータを [[1]] という。
    answer: ディジタル署名
    aliases: [デジタル署名, 電子署名]
    distractors: [メッセージ認証符号, ワンタイムパスワード, CRC, ハミング符号]
    note: メッセージ認証符号は、送受信者が共有する共通鍵で作る。
  - id: firewall
    core: true
    sentence: 内部と外部の網の境界に置き、アドレスやポート番号の規則に照らして、許可のない通信を遮断するものを [[1]] という。
    answer: ファイアウォール
    aliases: [ファイヤーウォール, FW]
    distractors: [アクセスポイント, リピータ, ブリッジ, DNS]
figures:
  layers:
    alt: OSI参照モデルの7層と、対応するプロトコル及び中継機器。物理層はリピータ、データリンク層はブリッジ、ネットワーク層はIPとルータ、トランスポート層はTCPとUDPに対応する。トランスポート層以上はゲートウェイが中継する。
    draw:
      - { note: [86, 10], text: OSI参照モデル, small: true }
      - { note: [198, 10], text: プロトコル, small: true }
      - { note: [290, 10], text: 中継機器, small: true }
      - { box: [24, 24, 124, 26], text: アプリケーション, small: true, label: '7', side: left }
      - { box: [24, 50, 124, 26], text: プレゼンテーション, small: true, label: '6', side: left }
      - { box: [24, 76, 124, 26], text: セッション, small: true, label: '5', side: left }
      - { box: [24, 102, 124, 26], text: トランスポート, small: true, label: '4', side: left }
      - { box: [24, 128, 124, 26], text: ネットワーク, small: true, label: '3', side: left }
      - { box: [24, 154, 124, 26], text: データリンク, small: true, label: '2', side: left }
      - { box: [24, 180, 124, 26], text: 物理, small: true, label: '1', side: left }
      - { box: [154, 24, 88, 78], text: HTTP<br>FTPなど, small: true, fill: tint, color: accent }
      - { box: [154, 102, 88, 26], text: TCP・UDP, small: true, fill: tint, color: accent }
      - { box: [154, 128, 88, 26], text: IP, small: true, fill: tint, color: accent }
      - { box: [154, 154, 88, 52], text: イーサネット, small: true, fill: tint, color: accent }
      - { box: [248, 24, 84, 104], text: ゲートウェイ, small: true }
      - { box: [248, 128, 84, 26], text: ルータ, small: true }
      - { box: [248, 154, 84, 26], text: ブリッジ, small: true }
      - { box: [248, 180, 84, 26], text: リピータ, small: true }
  keying-waveforms:
    alt: ビット列1、0、1、1、0に対する三つの変調波形。ASKは0の区間で振幅が零になり、FSKは1の区間で周波数が高くなり、PSKは0の区間で位相が反転する。
    draw:
      - group: [56, 0]
        repeat: 6
        step: [50, 0]
        draw:
          - { line: [0, 8, 0, 200], dashed: true, weight: thin, color: muted }
      - { note: [81, 14], text: '1' }
      - { note: [131, 14], text: '0' }
      - { note: [181, 14], text: '1' }
      - { note: [231, 14], text: '1' }
      - { note: [281, 14], text: '0' }
      - { line: [56, 28, 106, 28, 106, 50, 156, 50, 156, 28, 256, 28, 256, 50, 306, 50] }
      - { curve: ['56 + 50*t', '84 - ((t < 1 or (t > 2 and t < 4)) ? 16 : 0)*sin(4*pi*t)'], domain: [0, 5], color: accent, weight: normal }
      - { curve: ['56 + 50*t', '132 - 16*sin(((t < 1 or (t > 2 and t < 4)) ? 6 : 2)*pi*t)'], domain: [0, 5], color: accent, weight: normal }
      - { curve: ['56 + 50*t', '180 - ((t < 1 or (t > 2 and t < 4)) ? 16 : -16)*sin(4*pi*t)'], domain: [0, 5], color: accent, weight: normal }
      - { note: [48, 39], text: データ, align: right, small: true }
      - { note: [48, 84], text: ASK, align: right }
      - { note: [48, 132], text: FSK, align: right }
      - { note: [48, 180], text: PSK, align: right }
  optical-fibres:
    alt: 光ファイバの横断面と縦断面。マルチモード形では太いコアの中を光が角度の違う複数の経路で全反射しながら進む。シングルモード形では細いコアの中を一つの経路で進む。どちらもコアの周りをクラッドが包む。
    draw:
      - { note: [10, 20], text: マルチモード形, align: left }
      - { circle: [42, 70, 32], fill: shade, color: muted }
      - { circle: [42, 70, 16], fill: tint, color: blue, opaque: true, weight: thin }
      - { box: [92, 38, 210, 64], fill: shade, color: muted }
      - { box: [92, 54, 210, 32], fill: tint, color: blue, opaque: true, weight: thin }
      - { arrow: [92, 70, 113, 54, 155, 86, 197, 54, 239, 86, 281, 54, 316, 81], color: orange }
      - { arrow: [92, 70, 144, 86, 248, 54, 302, 70.6], color: green, head: middle }
      - { note: [10, 136], text: シングルモード形, align: left }
      - { circle: [42, 186, 32], fill: shade, color: muted }
      - { circle: [42, 186, 4], fill: tint, color: blue, opaque: true, weight: thin }
      - { box: [92, 154, 210, 64], fill: shade, color: muted }
      - { box: [92, 182, 210, 8], fill: tint, color: blue, opaque: true, weight: thin }
      - { arrow: [92, 186, 318, 186], color: orange }
      - { callout: [158, 62, 166, 28], label: コア, side: top }
      - { callout: [250, 45, 258, 28], label: クラッド, side: top }
      - { callout: [239, 86, 230, 112], label: 全反射, side: bottom }
