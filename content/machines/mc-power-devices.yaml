title: パワー半導体デバイス
basics: [mc-power-conversion, mc-diode-rectifier]
prerequisites: [th-pn-junction]
overview: |
  電力変換に使う半導体スイッチを**パワー半導体デバイス**という。オンもオフも回路の電圧・電流で決まるダイオード（非可制御バルブデバイス）、オンだけを制御できるサイリスタ、オフも制御できる**オンオフ制御バルブデバイス**に分かれる。制御信号で主電流を切ることを**自己消弧**という。
  | デバイス | 自己消弧 | 駆動 |
  | サイリスタ | できない | 電流 |
  | GTO、GCT | できる | 電流 |
  | MOSFET、IGBT | できる | 電圧 |
  また、電子と正孔の両方で導通する**バイポーラ形**は高耐圧でもオン電圧が低く、多数キャリヤだけで導通する**ユニポーラ形**は切替えが速い。
  ![主なデバイスの図記号](device-symbols)
  主電流は、アノードAからカソードKへ、ドレーンDからソースSへ、コレクタCからエミッタEへ流れ、ゲートGで制御する。以下の断面図で、nやpの肩の＋は不純物濃度が高いこと、−は低いことを表す。
  ## ダイオード
  pn接合ダイオードは、導通中に蓄積したキャリヤが消えるまで逆向きにも電流を通す（逆回復）。キャリヤの寿命を縮めてこの時間を短くしたものが**ファストリカバリダイオード**（FRD）である。金属と半導体の接触を使う**ショットキーバリアダイオード**（SBD）はユニポーラ形で、逆回復がほとんどないが、逆方向の漏れ電流は多い。
  ## サイリスタとその仲間
  ![サイリスタの断面](thyristor-section)
  **サイリスタ**（逆阻止3端子サイリスタ）はpnpnの4層構造で、オフの間は中央の接合が順電圧を支える。ゲート電流を流してオンにすることを点弧といい、アノード電流が**ラッチング電流**に達すれば、ゲート信号を除いてもオンが続く。オフにするには電流を**保持電流**未満に下げ、順電圧を阻止する能力が戻るまで待つ。なお、順電圧が**ブレークオーバ電圧**を超えると、ゲート電流がなくてもオンになる。
  - **光トリガサイリスタ**：光ファイバで送った光で点弧する。駆動回路の絶縁が容易で、多数を直列にする直流送電の変換器に使う。
  - **逆導通サイリスタ**：逆向きのダイオードを並列（**逆並列**）にして一体にしたもので、逆電圧は阻止しない。
  - **トライアック**：1素子で双方向に導通する。自己消弧はできない。
  - **GTO**（ゲートターンオフサイリスタ）：主電流の数分の1の負のゲート電流でオフにできる。
  - **GCT**（ゲート転流形ターンオフサイリスタ）：主電流の全部を一気にゲートへ移してオフにする。GTOより速く、ターンオフ用の保護回路（スナバ）を省ける。
  ## バイポーラトランジスタ
  **バイポーラパワートランジスタ**は、ベース電流を流している間だけオンになる。電流増幅率が小さいので、前段のエミッタ電流を後段のベースへ入れる**ダーリントン接続**で補う。電流が局部に集中して壊れる**二次降伏**が、使える範囲を制限する。
  ## パワーMOSFET
  ![パワーMOSFETの断面（プレーナゲート）](mosfet-section)
  **パワーMOSFET**（金属酸化膜半導体電界効果トランジスタ）は、酸化膜で絶縁したゲートに**しきい値電圧**を超える正の電圧を加え、p層の表面にn形の**反転層**（チャネル）を作って電子を通す。ユニポーラ形で高速である。オフの間の電圧は低濃度の**ドリフト層**が支える。高耐圧にするほどこの層が厚く低濃度になり、**オン抵抗**が急増する。ドリフト層にp形とn形の柱を交互に並べてこれを抑えた構造が**スーパージャンクション**である。
  オン抵抗は高温ほど大きいので、並列にしても電流が偏りにくい。また、内部のpn接合が逆並列の**ボディダイオード**になるため、逆電圧は阻止できない。
  ## IGBT
  ![IGBTの断面（トレンチゲート）](igbt-section)
  **IGBT**（Insulated Gate Bipolar Transistor、絶縁ゲートバイポーラトランジスタ）は、MOSFETのドレーン側にp層を加えた構造をもつ。そこから注入される正孔がドリフト層の抵抗を下げる**伝導度変調**により、高耐圧でもオン電圧が低い。その代わり、ターンオフでは残ったキャリヤによるテール電流が流れる。ドリフト層の下の**バッファ層**は、オフの間の空乏層の広がりを止め、ドリフト層を薄くできるようにする。ゲートを表面に置く**プレーナゲート**に対し、溝に埋め込む**トレンチゲート**は、チャネルを密に並べてオン電圧をさらに下げられる。
  内部にはpnpnの寄生サイリスタがあり、これが導通するとゲートでオフにできなくなる。この現象を**ラッチアップ**という。
  ## 新しい材料と実装
  **SiC**（炭化ケイ素）と**GaN**（窒化ガリウム）は、バンドギャップがシリコンの約3倍、絶縁破壊電界が約10倍の**ワイドバンドギャップ半導体**である。ドリフト層を薄く高濃度にできるので、ユニポーラ形のまま高耐圧と低オン抵抗を両立でき、高温にも強い。熱伝導率も高いSiCは電車や電気自動車に、GaNは高周波の小形電源に使われる。
  複数のチップを一つの容器に収めたものを**パワーモジュール**、さらに駆動回路と保護回路まで内蔵したものを**IPM**（インテリジェントパワーモジュール）という。
pitfalls:
  - ラッチング電流はオンに入るとき、保持電流はオンから抜けるときのアノード電流の境目である。大きいのはラッチング電流のほうである。
  - 電圧駆動でも、ゲートの静電容量を充放電する電流は切替えのたびに流れる。駆動電力はスイッチング周波数に比例して増える。
example:
  problem: オン抵抗 0.08 Ω のMOSFETと、オン電圧を 1.6 V で一定とみなせるIGBTがある。導通中の損失が等しくなる電流を求める。
  solution: |
    損失はMOSFETが $RI^2$、IGBTが $VI$ であり、電圧降下が同じになる電流で一致する。
    $$I=\frac{1.6}{0.08}=20\ \mathrm{A}$$
    このときの損失はどちらも 32 W である。これより小さい電流ではMOSFET、大きい電流ではIGBTの導通損失が少ない。
  given: { R: 0.08, V: 1.6 }
  results:
    - V/R
    - V^2/R
questions:
  - id: thyristor-turn-off
    form: blanks
    difficulty: 1
    tags: [パワー半導体]
    needsPaper: false
    stem: |
      十分なアノード電流が流れている逆阻止3端子サイリスタは、ゲート電流を零にすると (ア) 。オン状態のサイリスタが導通を続けられる最小のアノード電流を (イ) 電流という。サイリスタの仲間のうち、ゲートから電流を引き抜いて主電流を遮断できるのは (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) オンを保つ　(イ) 保持　(ウ) GTO
      why: |
        pnpnの4層は、pnp形とnpn形のトランジスタが互いのベース電流を供給し合う回路とみなせる。いったん導通すると正帰還が働くので、ゲート電流がなくてもオンを保つ。
        アノード電流が保持電流を下回ると正帰還を維持できず、オフに戻る。普通のサイリスタでは、電源電圧の反転など主回路の働きで電流を下げる必要がある。
        GTO（ゲートターンオフサイリスタ）はカソードを細かく分割してゲートで囲み、負のゲート電流で正帰還を止められるようにしたものである。
    wrong:
      - text: (ア) オフになる　(イ) 保持　(ウ) トライアック
        why: サイリスタのゲートはオンのきっかけを与えるだけである。トライアックは双方向に導通するが、自己消弧はできない。
      - text: (ア) オンを保つ　(イ) テール　(ウ) トライアック
        why: テール電流はターンオフの終わりに尾を引く電流である。トライアックは交流の位相制御用で、ゲートでは遮断できない。
      - text: (ア) オフになる　(イ) 漏れ　(ウ) GTO
        why: 駆動電流を止めるとオフになるのはバイポーラトランジスタである。漏れ電流はオフの間に流れる微小な電流をいう。
      - text: (ア) オンを保つ　(イ) 漏れ　(ウ) 光サイリスタ
        why: 漏れ電流は阻止状態での電流である。光サイリスタは光信号で点弧する素子で、主電流を自分では切れない。
  - id: mosfet-and-igbt
    form: concept
    difficulty: 2
    tags: [パワー半導体]
    needsPaper: false
    stem: シリコンのパワーMOSFETとIGBTに関する記述として、**誤っている**ものはどれか。
    position: 3
    answer:
      text: パワーMOSFETは高温になるとオン抵抗が下がるので、並列接続では電流が偏りやすい。
      why: |
        パワーMOSFETのオン抵抗は、高温になると下がるのではなく**上がる**。オン抵抗は多数キャリヤが通るドリフト層やチャネルの抵抗であり、温度が上がるとキャリヤの移動度が下がるからである。
        並列の1個に電流が偏ると、その素子が熱くなって抵抗が増し、電流は他の素子へ移る。偏りを抑える向きに働くので、並列接続には向いている。
        ただし同じ電流での導通損失は高温ほど増えるから、放熱は動作温度でのオン抵抗を使って設計する。
    wrong:
      - text: パワーMOSFETは構造上ダイオードを内蔵しており、逆向きの電圧を阻止できない。
        why: この記述は正しい。ソースとドレーンの間のpn接合が、逆並列のボディダイオードとして働く。
      - text: パワーMOSFETは導通に少数キャリヤを使わないので、IGBTより高い周波数での動作に向く。
        why: この記述は正しい。ターンオフのときに蓄積キャリヤの消滅を待たなくてよく、切替えが速い。
      - text: IGBTはドリフト層に正孔が注入されるので、高耐圧にしてもオン電圧を低く保てる。
        why: この記述は正しい。コレクタ側のp層からの注入でキャリヤが増え、抵抗が下がる。これを伝導度変調という。
      - text: IGBTはゲートをオフにした後もしばらく電流が残り、ターンオフ損失が増える。
        why: この記述は正しい。ドリフト層に蓄積したキャリヤが消えるまでテール電流が流れ、高い電圧と重なる。
  - id: silicon-carbide-drift-layer
    form: blanks
    difficulty: 2
    tags: [パワー半導体]
    needsPaper: false
    stem: |
      炭化ケイ素（SiC）は、シリコンよりバンドギャップが (ア) 、絶縁破壊電界が高い。同じ耐圧のデバイスで比べると、電圧を支えるドリフト層を薄く、その不純物濃度を (イ) できるので、オン抵抗が下がる。このため高耐圧でもショットキーバリアダイオードを実用でき、pn接合ダイオードに比べて (ウ) を大幅に減らせる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 広く　(イ) 高く　(ウ) 逆回復損失
      why: |
        バンドギャップが広いと電子なだれが起こりにくく、SiCはシリコンの約10倍の電界に耐える。耐圧は電界と厚さの積で決まるので、ドリフト層の厚さは約10分の1でよい。
        空乏層内の電界の傾きは不純物濃度に比例する。薄い層で高い電界を受け持つ設計では濃度を高くでき、厚さと濃度の両方が抵抗を下げる。
        その結果、伝導度変調に頼らないユニポーラ形でも高耐圧にできる。ショットキーバリアダイオードは少数キャリヤを蓄積しないので、逆回復損失がごく小さい。
    wrong:
      - text: (ア) 広く　(イ) 低く　(ウ) 逆漏れ電流
        why: 不純物濃度を下げるとキャリヤが減り、抵抗は増す。逆漏れ電流は、一般にショットキー形のほうが多い。
      - text: (ア) 狭く　(イ) 高く　(ウ) 逆漏れ電流
        why: バンドギャップが狭い材料は低い電界でなだれ降伏する。ショットキー形の利点は漏れの少なさではなく速さにある。
      - text: (ア) 狭く　(イ) 低く　(ウ) 逆回復損失
        why: SiCはワイドバンドギャップ半導体である。濃度を低くするのは、抵抗を犠牲にして耐圧を得る方法である。
      - text: (ア) 広く　(イ) 低く　(ウ) 逆回復損失
        why: 低い濃度が必要なのは、破壊電界の低いシリコンのほうである。SiCは濃度を上げても耐圧を保てる。
  - id: minimum-gate-pulse-width
    form: numeric
    difficulty: 3
    tags: [パワー半導体]
    needsPaper: true
    figure: inductive-turn-on
    stem: ラッチング電流 90 mA、保持電流 40 mA のサイリスタThを、図の回路で1発のゲートパルスによって点弧する。$E$ は 24 V、$R$ は 200 Ω、$L$ は 0.1 H である。パルスが終わった後もオンが続くために必要な最小のパルス幅に最も近いものはどれか。Thはパルスの開始と同時に導通し、オン電圧は無視する。$\ln2=0.693$、$\ln3=1.099$ とする。
    given: { I_L: 90, I_H: 40, E: 24, R: 200, L: 0.1 }
    steps: |
      getMillisecondsPerMilliampere(current) = L/(E - R*current/1000)
    position: 5
    answer:
      text: 0.69 ms
      value: integrate(getMillisecondsPerMilliampere, 0, I_L)
      why: |
        パルスがある間に、アノード電流がラッチング電流まで増えなければならない。電流の最終値は $E/R=120\ \mathrm{mA}$、時定数は $\tau=L/R=0.5\ \mathrm{ms}$ だから
        $$120\bigl(1-e^{-t/\tau}\bigr)=90$$
        $$e^{-t/\tau}=\frac{1}{4}$$
        両辺の自然対数をとると $t=\tau\ln4$ となる。$\ln4=2\ln2$ を使う。
        $$t=0.5\times2\times0.693\fallingdotseq0.69\ \mathrm{ms}$$
        誘導性の負荷では電流の立上りが遅いため、幅の広いパルスや連続したパルス列で点弧する。
    wrong:
      - text: 0.14 ms
        value: 1000*L/R*ln(E/R*1000/I_L)
        why: 電流を $120e^{-t/\tau}$ と減衰の式で表している。点弧後の電流は零から増えていく。
      - text: 0.17 ms
        value: L*I_H/E
        why: 保持電流を目標にし、さらに電流が初めの傾き $E/L$ のまま増えるとしている。
      - text: 0.20 ms
        value: integrate(getMillisecondsPerMilliampere, 0, I_H)
        why: 保持電流に達するまでの時間である。保持電流は、既にオンになった素子がオフへ戻るときの境目である。
      - text: 0.38 ms
        value: L*I_L/E
        why: 電流が傾き $E/L$ の直線で増えるとしている。抵抗の電圧降下が増すにつれて、増え方は鈍る。
terms:
  - id: latching-current
    core: true
    sentence: サイリスタを点弧した直後にゲート信号を取り去っても、オン状態へ移りきるために必要な最小のアノード電流を [[1]] という。
    answer: ラッチング電流
    aliases: [ラッチ電流]
    distractors: [保持電流, テール電流, 逆回復電流, ゲートトリガ電流]
    note: 保持電流はオンから抜けるときの境目で、ラッチング電流より小さい。
  - id: holding-current
    core: true
    sentence: 十分に導通しているサイリスタのアノード電流を減らしていくとき、オフ状態へ戻る境目となる電流を [[1]] という。
    answer: 保持電流
    aliases: [ホールディング電流]
    distractors: [ラッチング電流, テール電流, 逆回復電流, 漏れ電流]
  - id: breakover-voltage
    sentence: ゲート電流を流さずにサイリスタの順電圧を上げていくとき、阻止状態を保てなくなって導通に移る電圧を [[1]] という。
    answer: ブレークオーバ電圧
    aliases: [ブレークオーバー電圧, ブレイクオーバ電圧]
    distractors: [ピンチオフ電圧, 逆降伏電圧, ゲートしきい値電圧, オン電圧]
  - id: light-triggered-thyristor
    sentence: 点弧信号を電気的に絶縁したままファイバで素子へ直接送れるため、直流送電の変換器で多数を直列にして使う素子は [[1]] である。
    answer: 光トリガサイリスタ
    aliases: [光サイリスタ, 光点弧サイリスタ, LTT]
    distractors: [逆導通サイリスタ, トライアック, GTO, パワーMOSFET]
  - id: triac
    core: true
    sentence: 一つのゲートで正負どちらの向きの電流も点弧でき、調光器など小容量の交流の制御に使う3端子の素子を [[1]] という。
    answer: トライアック
    aliases: [TRIAC, 双方向サイリスタ, 3端子双方向サイリスタ]
    distractors: [ダイアック, GTO, 光トリガサイリスタ, 逆導通サイリスタ]
  - id: gto
    core: true
    sentence: pnpnの4層構造をもち、主電流の数分の1の電流をゲートから引き抜くことで主電流を遮断できる素子を [[1]] という。
    answer: GTO
    aliases: [ゲートターンオフサイリスタ, GTOサイリスタ]
    distractors: [IGBT, トライアック, 光トリガサイリスタ, パワーMOSFET]
  - id: gct
    sentence: ゲート回路のインダクタンスを極めて小さくし、主電流の全部を一気にゲートへ移して遮断するサイリスタを [[1]] という。
    answer: GCT
    aliases: [ゲート転流形ターンオフサイリスタ, GCTサイリスタ, IGCT]
    distractors: [GTO, IGBT, IPM, トライアック]
    note: GTOがゲートから引き抜くのは、主電流の一部である。
  - id: power-mosfet
    core: true
    sentence: ゲートの電圧で駆動し、多数キャリヤだけで導通するため、低電圧・高周波のスイッチングに最も向く素子は [[1]] である。
    answer: パワーMOSFET
    aliases: [MOSFET, MOS形電界効果トランジスタ, モスフェット]
    distractors: [IGBT, GTO, バイポーラトランジスタ, GCT]
  - id: igbt
    core: true
    sentence: ゲートの電圧で駆動でき、しかも電子と正孔の両方で導通するため高耐圧でもオン電圧が低い素子は [[1]] である。
    answer: IGBT
    aliases: [絶縁ゲートバイポーラトランジスタ, Insulated Gate Bipolar Transistor]
    distractors: [パワーMOSFET, GTO, GCT, トライアック]
  - id: conductivity-modulation
    core: true
    sentence: IGBTのオン状態で、コレクタ側から注入された正孔によって低濃度のn層の抵抗が大きく下がる現象を [[1]] という。
    answer: 伝導度変調
    aliases: [導電率変調, 電導度変調]
    distractors: [ラッチアップ, 二次降伏, チャネル長変調, アバランシェ降伏]
  - id: latch-up
    sentence: IGBTの内部に寄生するサイリスタが導通し、ゲート電圧を除いても主電流を切れなくなる現象を [[1]] という。
    answer: ラッチアップ
    distractors: [二次降伏, 伝導度変調, パンチスルー, 転流失敗]
  - id: second-breakdown
    sentence: バイポーラトランジスタに高い電圧と大きな電流が同時に加わったとき、電流がチップの局部に集中して破壊に至る現象を [[1]] という。
    answer: 二次降伏
    aliases: [2次降伏, セカンダリブレークダウン, 二次破壊]
    distractors: [ラッチアップ, ツェナー降伏, 伝導度変調, アーム短絡]
  - id: drift-layer
    sentence: パワーMOSFETでオフ時の電圧を支え、高耐圧品ではオン抵抗の大部分を占める低濃度の領域を [[1]] という。
    answer: ドリフト層
    aliases: [ドリフト領域]
    distractors: [反転層, バッファ層, ゲート酸化膜, ソース領域]
  - id: body-diode
    sentence: パワーMOSFETの構造上、ソースとドレーンの間に必ずでき、逆向きの電流を通してしまうpn接合を [[1]] という。
    answer: ボディダイオード
    aliases: [寄生ダイオード, 内蔵ダイオード]
    distractors: [ショットキーバリアダイオード, ファストリカバリダイオード, クランプダイオード, 定電圧ダイオード]
  - id: schottky-barrier-diode
    core: true
    sentence: 金属と半導体の接触による整流作用を使い、少数キャリヤの蓄積がほとんどない素子を [[1]] という。
    answer: ショットキーバリアダイオード
    aliases: [SBD, ショットキーダイオード]
    distractors: [ファストリカバリダイオード, ボディダイオード, 定電圧ダイオード, pinダイオード]
  - id: fast-recovery-diode
    sentence: pn接合のキャリヤの寿命を縮め、導通から逆阻止の状態へ移る時間を短くした電力用の素子を [[1]] という。
    answer: ファストリカバリダイオード
    aliases: [FRD, 高速ダイオード, ファーストリカバリダイオード]
    distractors: [ショットキーバリアダイオード, ボディダイオード, 定電圧ダイオード, 可変容量ダイオード]
  - id: silicon-carbide
    core: true
    sentence: 絶縁破壊電界がシリコンの約10倍で熱伝導率も高く、電車の駆動用インバータの高耐圧MOSFETに使われる半導体材料は [[1]] である。
    answer: SiC
    aliases: [炭化ケイ素, 炭化けい素, シリコンカーバイド]
    distractors: [GaN, GaAs, Ge, InP]
    note: GaNもワイドバンドギャップ半導体であるが、主に高周波の小形電源に使われる。
  - id: ipm
    core: true
    sentence: 電力用のスイッチング素子に、その駆動回路と過電流・過熱などの保護回路を合わせて一つの容器に収めたものを [[1]] という。
    answer: IPM
    aliases: [インテリジェントパワーモジュール]
    distractors: [GCT, MMC, IGBT, PAM]
figures:
  device-symbols:
    alt: サイリスタ、nチャネルMOSFET、IGBTの図記号。端子は順に、アノード・カソード・ゲート、ドレーン・ソース・ゲート、コレクタ・エミッタ・ゲートである。
    draw:
      - { thyristor: [55, 20, 55, 100], mirror: true }
      - { line: [40, 74, 27, 74] }
      - { terminal: [55, 20], label: A, side: top }
      - { terminal: [55, 100], label: K, side: bottom }
      - { terminal: [27, 74], label: G, side: left }
      - { note: [48, 140], text: サイリスタ }
      - { nmos: [155, 60] }
      - { line: [165, 40, 165, 20] }
      - { line: [165, 80, 165, 100] }
      - { line: [135, 60, 128, 60] }
      - { terminal: [165, 20], label: D, side: top }
      - { terminal: [165, 100], label: S, side: bottom }
      - { terminal: [128, 60], label: G, side: left }
      - { note: [157, 140], text: MOSFET }
      - { igbt-switch: [275, 20, 275, 100] }
      - { line: [252, 65, 238, 65] }
      - { terminal: [275, 20], label: C, side: top }
      - { terminal: [275, 100], label: E, side: bottom }
      - { terminal: [238, 65], label: G, side: left }
      - { note: [267, 140], text: IGBT }
  inductive-turn-on:
    alt: 直流電源E、サイリスタTh、抵抗R、コイルLの直列回路。
    draw:
      - { battery: [40, 110, 40, 25], label: '$E$', side: left }
      - { thyristor: [40, 25, 145, 25], label: Th, side: bottom }
      - { resistor: [145, 25, 245, 25], label: '$R$', side: bottom }
      - { inductor: [245, 25, 245, 110], label: '$L$', side: right }
      - { line: [245, 110, 40, 110] }
  thyristor-section:
    alt: サイリスタの断面。下のアノード電極から上へp層、低濃度のn層、p層、n層が重なる。上面の中央のゲート電極はp層に、その両側のカソード電極はn層に接する。
    draw:
      - { box: [10, 50, 190, 52], fill: tint, color: orange, weight: thin }
      - { box: [10, 102, 190, 56], fill: tint, color: blue, weight: thin }
      - { box: [10, 158, 190, 26], fill: shade, color: orange, weight: thin }
      - { box: [10, 184, 190, 10], fill: hatch, weight: thin }
      - { box: [93, 40, 24, 10], fill: hatch, weight: thin }
      - { line: [10, 102, 200, 102], weight: thick }
      - group: [105, 0]
        symmetric: true
        draw:
          - { path: 'M26 50V66Q26 74 34 74H80Q88 74 88 66V50Z', fill: shade, color: blue, opaque: true, weight: thin }
          - { box: [32, 40, 50, 10], fill: hatch, weight: thin }
          - { arrow: [72, 176, 72, 58], color: accent }
      - { note: [55, 62], text: '$\mathrm{n^+}$' }
      - { note: [153, 62], text: '$\mathrm{n^+}$' }
      - { note: [105, 84], text: '$\mathrm{p}$' }
      - { note: [105, 130], text: '$\mathrm{n^-}$' }
      - { note: [105, 171], text: '$\mathrm{p}$' }
      - { note: [60, 130], text: 主電流, small: true, color: accent }
      - { callout: [105, 45, 105, 22], label: ゲート, side: top }
      - { callout: [180, 45, 214, 36], label: カソード, side: right }
      - { callout: [192, 102, 214, 102], label: '順電圧を<br>支える接合', side: right }
      - { callout: [192, 158, 214, 150], label: '逆電圧を<br>支える接合', side: right }
      - { callout: [192, 189, 214, 192], label: アノード, side: right }
  mosfet-section:
    alt: 縦形パワーMOSFETの断面。上面のソース電極の下に、酸化膜で囲まれたゲートがある。電子はソースのn層からp層の表面のチャネルを横に通り、ドリフト層を下って底面のドレーンへ向かう。
    draw:
      - { box: [10, 70, 190, 100], fill: tint, color: blue, weight: thin }
      - { box: [10, 170, 190, 24], fill: shade, color: blue, weight: thin }
      - { box: [10, 194, 190, 10], fill: hatch, weight: thin }
      - { path: 'M10 70V54H42V30H168V54H200V70H156V42H54V70Z', fill: hatch, weight: thin }
      - { box: [54, 42, 102, 28], weight: thin }
      - { box: [62, 50, 86, 14], fill: shade, color: green, weight: thin }
      - group: [105, 0]
        symmetric: true
        draw:
          - { path: 'M22 70V98Q22 120 44 120H95V70Z', fill: tint, color: orange, opaque: true, weight: thin }
          - { path: 'M40 70V86Q40 94 48 94H70Q78 94 78 86V70Z', fill: shade, color: blue, opaque: true, weight: thin }
          - { box: [22, 70, 18, 5], fill: solid, color: blue, weight: thin }
          - { arrow: [20, 75, 11, 82, 9, 104, 9, 164], smooth: true, color: blue }
      - { note: [46, 82], text: '$\mathrm{n^+}$' }
      - { note: [164, 82], text: '$\mathrm{n^+}$' }
      - { note: [40, 106], text: '$\mathrm{p}$' }
      - { note: [150, 107], text: '$\mathrm{p}$' }
      - { note: [30, 146], text: '$\mathrm{n^-}$' }
      - { note: [105, 182], text: '$\mathrm{n^+}$' }
      - { note: [74, 146], text: 電子, small: true, color: blue }
      - { callout: [105, 57, 105, 16], label: ゲート, side: top }
      - { callout: [146, 46, 164, 16], label: 酸化膜, side: top }
      - { callout: [74, 73, 40, 16], label: チャネル, side: top }
      - { callout: [190, 61, 214, 56], label: ソース, side: right }
      - { callout: [186, 120, 214, 112], label: 'pn接合（ボディ<br>ダイオード）', side: right }
      - { callout: [180, 150, 214, 152], label: ドリフト層, side: right }
      - { callout: [190, 199, 214, 199], label: ドレーン, side: right }
  igbt-section:
    alt: トレンチゲートIGBTの断面。上面から掘った溝にゲートが埋め込まれ、その側面のチャネルから電子がドリフト層へ下る。底面のコレクタ側のp層からは正孔がドリフト層へ注入される。
    draw:
      - { box: [10, 60, 190, 50], fill: tint, color: orange, weight: thin }
      - { box: [10, 110, 190, 72], fill: tint, color: blue, weight: thin }
      - { box: [10, 182, 190, 20], fill: shade, color: blue, weight: thin }
      - { box: [10, 202, 190, 24], fill: shade, color: orange, weight: thin }
      - { box: [10, 226, 190, 10], fill: hatch, weight: thin }
      - { path: 'M10 60V38H200V60H127V50H83V60Z', fill: hatch, weight: thin }
      - group: [105, 0]
        symmetric: true
        draw:
          - { path: 'M15 60V83H44Q52 83 52 75V60Z', fill: shade, color: blue, opaque: true, weight: thin }
          - { box: [15, 83, 5, 27], fill: solid, color: blue, weight: thin }
          - { arrow: [20, 113, 23, 176], color: blue }
          - { arrow: [40, 216, 40, 128], color: orange }
      - { path: 'M83 50H127V60H120V118Q120 132 105 132Q90 132 90 118V60H83Z', fill: background, weight: thin }
      - { path: 'M95 60H115V117Q115 127 105 127Q95 127 95 117Z', fill: shade, color: green, weight: thin }
      - { note: [71, 72], text: '$\mathrm{n^+}$' }
      - { note: [139, 72], text: '$\mathrm{n^+}$' }
      - { note: [28, 90], text: '$\mathrm{p}$' }
      - { note: [30, 126], text: '$\mathrm{n^-}$' }
      - { note: [28, 192], text: '$\mathrm{n}$' }
      - { note: [30, 214], text: '$\mathrm{p^+}$' }
      - { note: [105, 156], text: 電子, small: true, color: blue }
      - { note: [45, 160], text: 正孔, small: true, color: orange }
      - { callout: [105, 76, 105, 24], label: ゲート, side: top }
      - { callout: [89, 55, 52, 24], label: 酸化膜, side: top }
      - { callout: [190, 48, 214, 48], label: エミッタ, side: right }
      - { callout: [123, 97, 214, 97], label: チャネル, side: right }
      - { callout: [180, 146, 214, 146], label: ドリフト層, side: right }
      - { callout: [186, 192, 214, 186], label: バッファ層, side: right }
      - { callout: [190, 231, 214, 231], label: コレクタ, side: right }
