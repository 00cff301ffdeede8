title: 電線の種類と接続の原則
overview: |
  技術基準の**電線**とは、**強電流電気**の伝送に使用する電気導体をいい、被覆の有無を問わない。強電流電気は動力や照明に使う電気のことで、通信や信号の弱電流電気と対になる。
  ## 被覆による三つの種類
  導体だけのものが**裸電線**、導体を絶縁物で被覆したものが**絶縁電線**、その上をさらに**保護被覆**（外装、シース）で保護したものが**ケーブル**である。
  ![裸電線（P）、絶縁電線（Q）、ケーブル（R）](cross-sections)
  絶縁電線には、低圧用の 600 V ビニル絶縁電線（IV）や屋外用ビニル絶縁電線（OW）のほか、**高圧絶縁電線**、**特別高圧絶縁電線**、柱上変圧器へ下ろす**引下げ用高圧絶縁電線**がある。
  ## 用途に合わせた電線
  - **コード**：小形の機器の電源線にする柔軟な電線。電気用品安全法の適用を受けるものに限られる。
  - **キャブタイヤケーブル**：細い素線をより合わせた導体と丈夫な外装をもち、動かして使う機器に用いる。条文ではケーブルと区別される。
  - **多心型電線**：絶縁物で被覆していない導体の周囲に、被覆した導体をらせん状に巻き付けた電線。300 V 以下の低圧架空電線に使える。
  - **複合ケーブル**：電線と弱電流電線とを束ね、その上に保護被覆を施したもの。
  ![多心型電線とキャブタイヤケーブルの断面](multicore-sections)
  ## 使える場所
  低圧と高圧の架空電線には、使用電圧に応じた絶縁性能をもつ絶縁電線又はケーブルを使う。通常予見される使用形態を考慮して感電のおそれがない場合は例外である。地中電線はケーブルに限られ、配線には原則として裸電線を使えない。
  ## 接続の三原則
  接続部は電線の弱点になりやすいので、三つのことが求められる。
  1. **電気抵抗**を増加させない。抵抗が増えると、そこだけが過熱する。
  2. **絶縁性能**を低下させない（裸電線を除く）。
  3. 通常の使用状態で**断線**のおそれがないようにする。
  解釈は三つ目を具体化して、**引張強さ**を 20% 以上減少させないこととし、原則として接続管などの器具を使うか、ろう付けをするよう求める。ジャンパー線のように張力が著しく小さい場合には、引張強さの条件は適用されない。
pitfalls:
  - 20% という数値は引張強さのものである。電気抵抗には、何%まで増えてよいという幅はない。
  - 絶縁電線とケーブルの違いは、心線の数や太さではなく保護被覆（シース）の有無である。単心のケーブルもある。
example:
  problem: 引張強さ 24 kN の硬銅より線を、架空電線路の径間の途中で接続する。試作した接続部は、電気抵抗は増えなかったが、引張強さが 18 kN であった。この接続方法を使えるか。
  solution: |
    引張強さの減少率を求める。
    $$\frac{24-18}{24}\times100=25\ \%$$
    20% 以上減少しているので、張力の加わる径間の途中には使えない。電気抵抗の条件を満たしていても、機械的な強さは別に満たす必要がある。
  given: { T_0: 24, T_1: 18 }
  results:
    - (T_0 - T_1)/T_0*100
basis:
  - { law: dengi-shorei, article: 第1条, terms: [強電流電気の伝送, 保護被覆] }
  - { law: dengi-shorei, article: 第7条, terms: [電気抵抗を増加させない, 絶縁性能の低下, 断線] }
  - { law: dengi-shorei, article: 第21条, terms: [絶縁電線又はケーブル] }
  - { law: dengi-shorei, article: 第57条, terms: [裸電線を使用してはならない] }
  - { law: dengi-kaishaku, article: 第1条, terms: [多心型電線, 複合ケーブル] }
  - { law: dengi-kaishaku, article: 第5条, terms: [特別高圧絶縁電線, 引下げ用高圧絶縁電線] }
  - { law: dengi-kaishaku, article: 第6条, terms: [らせん状に巻き付けた] }
  - { law: dengi-kaishaku, article: 第7条, terms: [電気用品安全法] }
  - { law: dengi-kaishaku, article: 第12条, terms: [20%以上減少させない] }
  - { law: dengi-kaishaku, article: 第65条, terms: [多心型電線] }
questions:
  - id: structures-and-uses
    form: blanks
    difficulty: 1
    tags: [電線と接続]
    needsPaper: false
    figure: cross-sections
    basis:
      - { law: dengi-shorei, article: 第1条, terms: [強電流電気の伝送に使用する電気導体] }
      - { law: dengi-shorei, article: 第21条, terms: [絶縁電線又はケーブル, 絶縁性能を有するケーブル] }
    stem: |
      電力の伝送に使う3種類の線P、Q、Rの断面を図に示す。技術基準の「電線」に当たるものをすべて挙げると (ア) である。そのうち、低圧の架空電線に原則として使用できるものは (イ) 、低圧の地中電線に使用できるものは (ウ) である。
      空欄に当てはまる組合せはどれか。ただし、絶縁物は使用電圧に応じた絶縁性能をもつ。
    position: 5
    answer:
      text: (ア) P・Q・R　(イ) Q・R　(ウ) R
      why: |
        Pは裸電線、Qは絶縁電線、Rはケーブルである。電線の定義は、導体だけのもの、絶縁物で被覆したもの、その上を保護被覆で保護したものの三つを並べており、どれも電線に当たる。
        低圧と高圧の架空電線は建物や人の近くを通るので、感電を防ぐため、原則として絶縁電線又はケーブルとする。
        地中では水分や外力に絶えずさらされるので、絶縁物を守る保護被覆が欠かせない。地中電線は、低圧であってもケーブルに限られる。
    wrong:
      - text: (ア) P・Q　(イ) P・Q　(ウ) Q
        why: ケーブルを電線とは別のものと考えている。Rも電線であり、地中にはRを使う。裸のPは、低圧の架空電線には原則として使えない。
      - text: (ア) Q・R　(イ) Q・R　(ウ) Q・R
        why: 被覆のないPも電線である。また、保護被覆のないQは地中電線には使えない。
      - text: (ア) P・Q・R　(イ) P・Q・R　(ウ) Q・R
        why: どちらも被覆が1段足りない。低圧の架空電線には原則として絶縁物が、地中電線にはさらに保護被覆が必要である。
      - text: (ア) P・Q・R　(イ) Q・R　(ウ) Q・R
        why: 低圧なら絶縁電線を地中に使えると考えている。地中電線は、管に収める場合でもケーブルとする。
  - id: joint-requirements
    form: concept
    difficulty: 1
    tags: [電線と接続]
    needsPaper: false
    basis:
      - { law: dengi-shorei, article: 第7条, terms: [電気抵抗を増加させない, 裸電線を除く] }
      - { law: dengi-kaishaku, article: 第12条, terms: [20%以上減少させない, ジャンパー線, 同等以上の絶縁効力] }
    stem: 架空電線の接続部を調べた。技術基準とその解釈に照らした判断として、**誤っている**ものはどれか。
    position: 1
    answer:
      text: 電気抵抗が同じ長さの電線の 110% になった接続部は、電気抵抗の条件を満たす。
      why: |
        電気抵抗が 10% 増えているので、条件を満たさない。技術基準は、接続部分で電線の電気抵抗を「増加させない」ことを求めており、許容する幅を設けていない。
        接続部には電線と同じ電流 $I$ が流れるので、抵抗 $R$ が大きいと発熱 $I^2R$ がそこに集中する。熱で酸化が進むと抵抗がさらに増え、焼損や断線に至る。
        20% 未満の変化が許されるのは引張強さの減少のほうで、二つを混同しないようにする。
    wrong:
      - text: 径間の途中で、引張強さが元の電線の 85% になった接続部は、引張強さの条件を満たす。
        why: この記述は正しい。減少は 15% で、20% 以上減少させないという条件に収まる。
      - text: ジャンパー線で、引張強さが元の電線の 70% になった接続部は、引張強さの条件の違反ではない。
        why: この記述は正しい。ジャンパー線にはほとんど張力が加わらないので、20% の条件は適用されない。
      - text: 裸電線どうしを接続管でつなぎ、被覆をしていない接続部は、絶縁の条件の違反ではない。
        why: この記述は正しい。裸電線にはもともと絶縁物がなく、絶縁性能を低下させないという規定から除かれている。
      - text: 絶縁電線の絶縁物と同等の絶縁効力のもので十分に覆った接続部は、絶縁の条件を満たす。
        why: この記述は正しい。元の絶縁物と同等以上の絶縁効力のある接続器を使うか、そのようなもので十分に被覆すればよい。
terms:
  - id: transmitted-electricity
    sentence: 電気設備技術基準の「電線」は、被覆の有無を問わず、[[1]] の伝送に使用する電気導体をいう。
    answer: 強電流電気
    aliases: [強電]
    distractors: [弱電流電気, 商用周波電力, 動力用の電気, 有効電力]
    note: 電話線などは弱電流電線といい、電線には含まれない。
    basis: [{ law: dengi-shorei, article: 第1条, terms: [強電流電気の伝送] }]
  - id: outer-covering
    core: true
    sentence: 省令の電線の定義は、ケーブルに当たるものを、絶縁物で覆った上をさらに [[1]] で覆った電気導体として表している。
    answer: 保護被覆
    aliases: [外装]
    distractors: [金属被覆, 防食被覆, 防護具, 電気的遮へい層]
    basis: [{ law: dengi-shorei, article: 第1条, terms: [保護被覆で保護した電気導体] }]
  - id: insulated-and-bare-conductors
    core: true
    sentence: 電技解釈は、絶縁物で被覆した導体と、被覆していない導体とを組み合わせた電線を [[1]] と定義している。
    answer: 多心型電線
    aliases: [多芯型電線, 多心形電線]
    distractors: [複合ケーブル, 多心ケーブル, 多導体, 鋼心アルミより線]
    note: 被覆のない導体の周りに、被覆した導体をらせん状に巻き付けてある。
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [多心型電線, 絶縁物で被覆していない導体] }]
  - id: power-and-signal-cable
    sentence: 電技解釈は、電線と弱電流電線とを束ね、その上に保護被覆を施したものを [[1]] と定義している。
    answer: 複合ケーブル
    distractors: [多心ケーブル, 多心型電線, 通信用ケーブル, キャブタイヤケーブル]
    basis: [{ law: dengi-kaishaku, article: 第1条, terms: [複合ケーブル, 電線と弱電流電線とを束ねた] }]
  - id: flexible-sheathed-cable
    core: true
    sentence: 細い軟銅線をより合わせた導体と丈夫な外装をもち、クレーンなど動く機器への給電に使う電線を [[1]] という。
    answer: キャブタイヤケーブル
    aliases: [キャブタイヤ, キャプタイヤケーブル]
    distractors: [MIケーブル, CDケーブル, 複合ケーブル, 多心型電線]
    basis: [{ law: dengi-kaishaku, article: 第8条, terms: [キャブタイヤケーブル, 直径が1mm以下のものを素線としたより線] }]
  - id: joint-must-not-increase
    core: true
    sentence: 省令は、電線を接続する場合に、接続部分で電線の [[1]] を増加させないことを求めている。
    answer: 電気抵抗
    distractors: [接触抵抗, インピーダンス, 漏えい電流, 電圧降下]
    note: 引張強さと違い、何%までという許容の幅はない。
    basis: [{ law: dengi-shorei, article: 第7条, terms: [電気抵抗を増加させない] }]
  - id: joint-strength
    sentence: 電技解釈によれば、張力の加わる裸電線どうしの接続では、電線の [[1]] を 20% 以上減少させてはならない。
    answer: 引張強さ
    aliases: [引張強度]
    distractors: [許容電流, 断面積, 導電率, 曲げ強さ]
    basis: [{ law: dengi-kaishaku, article: 第12条, terms: [引張強さを20%以上減少させない] }]
  - id: appliance-act-only-wire
    sentence: 電技解釈が独自の性能の規定を置かず、電気用品安全法の適用を受けるものだけを認めている電線は [[1]] である。
    answer: コード
    distractors: [絶縁電線, キャブタイヤケーブル, 低圧ケーブル, 多心型電線]
    note: 絶縁電線やキャブタイヤケーブルは、解釈の定める性能をもつものでもよい。
    basis: [{ law: dengi-kaishaku, article: 第7条, terms: [コード, 電気用品安全法の適用を受けるもの] }]
figures:
  cross-sections:
    alt: 三つの線の断面。Pは導体だけ、Qは導体を絶縁物で覆ったもの、Rは導体を絶縁物で覆い、その上を保護被覆で覆ったものである。
    draw:
      - { circle: [20, 50, 11], fill: solid, color: orange }
      - { circle: [82, 50, 22], fill: tint, color: blue }
      - { circle: [82, 50, 11], fill: solid, color: orange }
      - { circle: [166, 50, 33], fill: tint }
      - { circle: [166, 50, 22], fill: background }
      - { circle: [166, 50, 22], fill: tint, color: blue }
      - { circle: [166, 50, 11], fill: solid, color: orange }
      - { line: [185, 30, 204, 18, 220, 18], weight: thin }
      - { note: [225, 18], text: 保護被覆, align: left }
      - { line: [183, 48, 220, 48], weight: thin }
      - { note: [225, 48], text: 絶縁物, align: left }
      - { line: [169, 54, 204, 78, 220, 78], weight: thin }
      - { note: [225, 78], text: 導体, align: left }
      - { note: [20, 98], text: P }
      - { note: [82, 98], text: Q }
      - { note: [166, 98], text: R }
  multicore-sections:
    alt: 左の多心型電線は、被覆のない導体の周りに絶縁物で被覆した導体が2本あり、全体を覆う外装はない。右のキャブタイヤケーブルは、細い素線の導体を絶縁物で覆った線心3本を、厚い外装で包んでいる。
    draw:
      - group: [52, 70]
        repeat: 6
        turn: 60
        draw:
          - { circle: [0, -7.4, 3.7], fill: shade, color: orange, weight: thin }
      - { circle: [52, 70, 3.7], fill: shade, color: orange, weight: thin }
      - group: [52, 70]
        repeat: 2
        turn: 180
        draw:
          - { circle: [-20, 20, 17], fill: tint, color: blue }
          - { circle: [-20, 20, 10], fill: shade, color: orange, opaque: true }
      - { circle: [262, 70, 52], fill: shade, color: muted }
      - group: [262, 70]
        repeat: 3
        turn: 120
        draw:
          - { circle: [0, -21, 18], fill: tint, color: blue, opaque: true }
          - { circle: [0, -21, 11], fill: hatch, color: orange, opaque: true }
      - { callout: [83, 42, 104, 22], label: 絶縁物, side: right }
      - { callout: [251, 40, 170, 22, 152, 22] }
      - { callout: [74, 52, 126, 56], label: 導体, side: right }
      - { callout: [242, 79, 182, 56, 162, 56] }
      - { callout: [57, 75, 78, 94], label: 被覆のない導体, side: right }
      - { callout: [238, 108, 196, 120], label: 外装, side: left }
      - { note: [54, 146], text: 多心型電線 }
      - { note: [256, 146], text: キャブタイヤケーブル }
