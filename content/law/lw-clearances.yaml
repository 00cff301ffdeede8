title: 架空電線の接近・交差と併架・共架
basics: [lw-definitions, lw-wire-basics]
overview: |
  架空電線のそばには、建物、樹木、他の電線がある。省令は、相手を**損傷**しないことと、感電や火災を起こさないことを求める。
  - 他の電線や弱電流電線等と接近・交差するか、**同一支持物**に施設するとき：接触、断線等によって生じる**混触**による感電又は火災を防ぐ（第28条）。
  - **他の工作物又は植物**と接近・交差するとき：接触、断線等によって生じる感電又は火災を防ぐ（第29条）。
  また、他人の電線の間を**貫通**して支持物を建てることと、他人の支持物を**挟んで**電線を張ることは、作業者の感電を防ぐため禁止される。その他人の承諾を得た場合と、後者では同一支持物に施設する場合が例外である（第26条）。
  ## 接近状態
  ![接近状態の範囲](approach-zones)
  解釈第49条は、電線が相手の上方又は側方にある場合を二つに分け、合わせて**接近状態**と呼ぶ。
  - **第2次接近状態**：水平距離で 3 m 未満。
  - **第1次接近状態**：水平距離で 3 m 以上、かつ、**支持物の地表上の高さ**に相当する距離以内。電線の切断や支持物の倒壊の際に、電線が届く範囲である。
  ## 保安工事
  高圧架空電線が建造物、道路、鉄道、索道（ロープウェイやリフト）、アンテナ、架空弱電流電線等と接近状態になるときは、原則として、断線と倒壊に備えた**高圧保安工事**による。ケーブル以外の電線は、引張強さ 8.01 kN 以上のものか直径 5 mm 以上の硬銅線とし、木柱の風圧荷重に対する安全率は 2.0 以上とする。径間は原則として、木柱とA種の柱で **100 m**、B種の柱で 150 m、鉄塔で 400 m 以下である（第70条）。
  低圧の電線が高圧の電線の上を通る場合などに行う**低圧保安工事**もほぼ同じ内容で、300 V 以下の硬銅線は直径 4 mm 以上でよい。
  ## 離隔距離
  **離隔距離**は相手との最短の距離で、風による振れや弛度の変化で電線が近づいたときにも保つ。建物を構成する部材が**造営材**で、そのうち屋根、ひさし、物干し台など、人が上部に乗るおそれがあるものを**上部造営材**という。
  | 高圧架空電線の相手 | 絶縁電線 | ケーブル |
  | 上部造営材の上方 | 2 m | 1 m |
  | 建造物の側方 | 1.2 m | 0.4 m |
  | 側方で人が手を伸ばせない部分 | 0.8 m | 0.4 m |
  | 架空弱電流電線等、アンテナ、索道 | 0.8 m | 0.4 m |
  低圧も上の3行は同じで、最後の行は 0.6 m と 0.3 m が原則である。低圧に高圧絶縁電線や特別高圧絶縁電線を使えば、ケーブルと同じ値にできる。
  簡易な**突き出し看板**など、人が上部に乗るおそれがない造営材には例外がある。高圧絶縁電線やケーブルを**高圧防護具**（充電部分を覆う絶縁性の管など）で防護し、接触しないようにすれば、表の値によらなくてよい。低圧では低圧防護具を使う（第71条）。
  植物には数値の定めがなく、**平時吹いている風**等で接触しなければよい。**摩耗検知層**の上に摩耗層を重ねた所定の防護具や電線を使う場合は、接触も許される（第79条）。
  ## 併架と共架
  電圧の違う電力線を同一支持物に載せることを**併架**、電力線と架空弱電流電線等を載せることを**共架**という。どちらも電圧の高いほうを上にし、**別個の腕金類**に付けるのが原則である。
  ![併架と共架の離隔距離（原則の下限。三つとも満たす）](shared-pole)
  | 上の線 | 下の線 | 原則の離隔 |
  | 高圧 | 低圧 | 0.5 m |
  | 低圧 | 弱電流電線等 | 0.75 m |
  | 高圧 | 弱電流電線等 | 1.5 m |
  | 35 kV 以下の特別高圧 | 低高圧 | 1.2 m |
  | 35 kV 以下の特別高圧 | 弱電流電線等 | 2 m |
  | 35 kV 超 100 kV 未満 | 低高圧 | 2 m |
  ケーブルを使えば縮められ、高圧ケーブルと低圧の併架なら 0.3 m 以上でよい（第80条）。低高圧の共架は、架空弱電流電線路等の**管理者の承諾**を得れば、低圧で 0.6 m、高圧で 1 m にでき、相手が光ファイバケーブルなどなら、さらに縮められる場合がある。接地線と接地極は、電力側と通信側で別個に施設する（第81条）。
  ## 特別高圧と同じ支持物に載せる場合
  省令第31条は、特別高圧と低高圧の併架に、異常時の**高電圧の侵入**で低圧側や高圧側の電気設備に障害を与えないよう、**接地**その他の適切な措置を求める。特別高圧の電線の上方で、その支持物に航空障害灯などの低圧の電気機械器具を付ける場合も同様である。この機器の電路には**他の負荷**を接続せず、他の電路と変圧器で結合するなら**絶縁変圧器**を使う。その負荷側の1端子又は中性点には**A種**、機器の金属製外箱にはD種の接地工事を施す。特別高圧の電線がケーブルの場合などは、これによらなくてよい（解釈第109条）。
  35 kV を超える線の併架は第2種特別高圧保安工事による。**100 kV** 以上では、支持物に付けた低圧機器への電線を除いて併架できない（解釈第104条）。共架は、35 kV 以下なら第2種特別高圧保安工事により、弱電流電線を原則として金属製の**電気的遮へい層**をもつ通信用ケーブルとする（第107条）。35 kV を超える線とは、電力保安通信線や、架空地線を利用する光ファイバケーブルなどを除いて共架できない（第105条）。
pitfalls:
  - 近くて危険なのは第2次接近状態である。番号が小さい第1次の方が遠い。
  - 接近状態の 3 m は水平距離、離隔距離は最短の距離である。電線がどれほど高くても、真下の建造物とは第2次接近状態になる。
example:
  problem: 6.6 kV の高圧絶縁電線が、集合住宅の窓の真横 1.0 m を通る。窓からは人が身を乗り出せる。必要な対策を考える。
  solution: |
    水平距離が 3 m 未満なので第2次接近状態であり、高圧保安工事が要る。
    人が身を乗り出せる部分との離隔距離は 1.2 m 以上だから、0.2 m 足りない。電線を道路側へ寄せて 1.2 m 以上を確保するか、0.4 m 以上で足りるケーブルに張り替える。
basis:
  - { law: dengi-shorei, article: 第26条, terms: [貫通して, 支持物を挟んで] }
  - { law: dengi-shorei, article: 第28条, terms: [混触による感電又は火災] }
  - { law: dengi-shorei, article: 第29条, terms: [他の工作物又は植物] }
  - { law: dengi-shorei, article: 第31条, terms: [異常時の高電圧の侵入] }
  - { law: dengi-kaishaku, article: 第49条, terms: [第1次接近状態, 水平距離で3m未満, 上部造営材] }
  - { law: dengi-kaishaku, article: 第70条, terms: [高圧保安工事, 低圧保安工事, 直径5mm以上の硬銅線, 100m以下] }
  - { law: dengi-kaishaku, article: 第71条, terms: [高圧保安工事, 上部造営材の上方, 1.2m, 突き出し看板, 高圧防護具] }
  - { law: dengi-kaishaku, article: 第76条, terms: [0.8m, 0.4m] }
  - { law: dengi-kaishaku, article: 第79条, terms: [平時吹いている風, 摩耗検知層] }
  - { law: dengi-kaishaku, article: 第80条, terms: [別個の腕金類, 0.5m以上] }
  - { law: dengi-kaishaku, article: 第81条, terms: [0.75m, 1.5m, 管理者の承諾] }
  - { law: dengi-kaishaku, article: 第104条, terms: ['100,000V以上', 第2種特別高圧保安工事] }
  - { law: dengi-kaishaku, article: 第105条, terms: [架空地線を利用して施設する光ファイバケーブル] }
  - { law: dengi-kaishaku, article: 第107条, terms: [1.2m, 電気的遮へい層] }
  - { law: dengi-kaishaku, article: 第109条, terms: [他の負荷を接続しない, 絶縁変圧器, A種接地工事, D種接地工事] }
questions:
  - id: classify-nearby-buildings
    form: blanks
    difficulty: 2
    tags: [架空電線路の高さと離隔]
    needsPaper: false
    figure: three-buildings
    basis:
      - { law: dengi-kaishaku, article: 第49条, terms: [水平距離で3m以上, 支持物の地表上の高さに相当する距離以内, 水平距離で3m未満] }
      - { law: dengi-kaishaku, article: 第71条, terms: [建造物と接近状態, 高圧保安工事] }
    stem: |
      地表上の高さ 12 m の支持物に張った高圧架空電線の近くに、図の水平距離で建造物A、B、Cがある。電線は、Aとは (ア) 接近状態、Bとは (イ) 接近状態にある。この電線路に高圧保安工事が必要となる原因の建造物を、過不足なく挙げると (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) 第2次　(イ) 第1次　(ウ) A・B
      why: |
        第1次と第2次の境は、高低差に関係なく水平距離 3 m である。
        - Aは屋根が低く電線から遠く見えるが、水平距離 2 m は 3 m 未満なので第2次接近状態である。
        - Bの 4 m は 3 m 以上で、支持物の高さ 12 m 以内だから、第1次接近状態である。
        - Cの 15 m は 12 m を超える。支持物が倒れても届かず、接近状態ではない。
        高圧保安工事は建造物と「接近状態」になる場合に求められる。接近状態は第1次と第2次の総称なので、AとBのどちらも原因になる。
    wrong:
      - text: (ア) 第1次　(イ) 第2次　(ウ) A・B
        why: 近い方を第1次と考えている。水平距離 3 m 未満の近い範囲が第2次である。
      - text: (ア) 第1次　(イ) 第1次　(ウ) A・B
        why: Aの屋根までの斜めの距離を 3 m と比べている。判定に使うのは水平距離の 2 m である。
      - text: (ア) 第2次　(イ) 第1次　(ウ) A
        why: 高圧保安工事を第2次接近状態に限っている。第1次接近状態のBに対しても必要である。
      - text: (ア) 第2次　(イ) 第2次　(ウ) A・B・C
        why: 支持物の高さ以内を第2次、その外を第1次としている。境は 3 m で、支持物の高さより遠いCは接近状態ではない。
  - id: lines-of-other-owners
    form: blanks
    difficulty: 2
    tags: [架空電線路の高さと離隔, 危険・障害の防止]
    needsPaper: false
    basis:
      - { law: dengi-shorei, article: 第26条, terms: [間を貫通して, 支持物を挟んで, 同一支持物に施設する場合] }
    stem: |
      他人の架空電線路がある場所に、新しく架空電線路を設ける。その他人の承諾がなければ、支持物は、他人の電線の (ア) 施設してはならない。また、架空電線は、承諾を得た場合と (イ) 場合を除き、他人の支持物を (ウ) 施設してはならない。
      技術基準に照らして、空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 間を貫通して　(イ) 同一支持物に施設する　(ウ) 挟んで
      why: |
        この規定の目的は、柱に昇る作業者を、別の者が管理する電線による感電から守ることである。
        他人の電線の「間を貫通して」柱を建てると、その柱の両側に他人の電線がくる。逆に、他人の柱を「挟んで」電線を張ると、他人の柱の両側に自分の電線がくる。どちらも、自分では止められない電線の間を昇る配置になる。
        「同一支持物に施設する」場合は、初めから柱を共用する前提で、併架や共架の規定により上下の位置と離隔を確保するので、例外とされる。
    wrong:
      - text: (ア) 下方に　(イ) ケーブルを使用する　(ウ) 挟んで
        why: 下方への施設は離隔距離などで規制され、一律には禁止されない。ケーブルの使用も、この規定の例外には挙げられていない。
      - text: (ア) 間を貫通して　(イ) ケーブルを使用する　(ウ) 越えて
        why: 例外は電線の種類ではなく、柱を共用する場合である。禁じられるのも、上を越えることではなく両側から挟むことである。
      - text: (ア) 下方に　(イ) 同一支持物に施設する　(ウ) 越えて
        why: 下方への施設や上方の通過は、離隔距離などの条件を満たせば認められる。禁止されるのは、電線の間に柱が入る配置である。
      - text: (ア) 間を貫通して　(イ) 保安工事を施す　(ウ) 越えて
        why: 保安工事は断線や倒壊への備えで、柱に昇る人の感電は防げない。禁じられる配置も、支持物を挟むものである。
  - id: judge-measured-clearances
    form: concept
    difficulty: 3
    tags: [架空電線路の高さと離隔]
    needsPaper: false
    basis:
      - { law: dengi-kaishaku, article: 第49条, terms: [屋根、ひさし、物干し台] }
      - { law: dengi-kaishaku, article: 第71条, terms: [上部造営材の上方 2m, 0.8m] }
      - { law: dengi-kaishaku, article: 第76条, terms: [0.8m] }
      - { law: dengi-kaishaku, article: 第79条, terms: [植物に接触しない] }
      - { law: dengi-kaishaku, article: 第80条, terms: [0.5m以上] }
    stem: 高圧絶縁電線を使い、高圧保安工事で施設した 6.6 kV の架空電線路を巡視して、電線と周囲との最小の距離を測った。解釈に**適合しない**箇所はどれか。ただし、防護具は使っていない。
    position: 1
    answer:
      text: 住宅の玄関に張り出したひさしの上方を、1.5 m 離れて通る箇所
      why: |
        ひさしの上方は 1.5 m では足りない。建造物との離隔距離は、電線の種類、相手の部分、電線の位置の三つで決まる。
        ひさしは、屋根や物干し台と同じく、人が上に乗るおそれのある**上部造営材**である。その上方では立った人の頭や手が電線に近づくので、高圧絶縁電線は 2 m 以上離さなければならない。
        同じ 1.5 m でも、ひさしの側方であれば 1.2 m 以上なので適合する。また、電線をケーブルに替えれば、上方でも 1 m 以上で足りる。
    wrong:
      - text: 窓がなく人が手を伸ばせないビルの外壁の側方を、0.9 m 離れて通る箇所
        why: 適合する。建造物の側方は 1.2 m 以上が原則だが、人が手を伸ばしたり身を乗り出したりできない部分は 0.8 m 以上でよい。
      - text: 別の支持物に張られた電話線の上方を、1.0 m 離れて交差する箇所
        why: 適合する。架空弱電流電線等との離隔距離は、ケーブル以外の高圧電線で 0.8 m 以上である。高圧が上という位置も規定どおりである。
      - text: 同じ柱の別の腕金に張った低圧電線の上を、0.6 m 離れて通る箇所
        why: 適合する。併架の条件は、低圧が下、別個の腕金類、離隔距離 0.5 m 以上の三つで、どれも満たしている。
      - text: 平時の風で揺れた街路樹の枝から、0.4 m 離れて通る箇所
        why: 適合する。低圧と高圧の架空電線には植物との距離の数値がなく、平時の風などで接触しなければよい。
terms:
  - id: cross-contact
    core: true
    sentence: 省令は、電線が他の電線や弱電流電線等と接近・交差するとき、接触、断線等によって生じる [[1]] による感電や火災の防止を求める。
    answer: 混触
    distractors: [地絡, 短絡, 漏電, せん絡]
    basis:
      - { law: dengi-shorei, article: 第28条, terms: [混触による感電又は火災] }
  - id: second-approach
    core: true
    sentence: 架空電線が、他の工作物の上方又は側方で、水平距離 3 m 未満の位置にある状態を、解釈は特に [[1]] と呼ぶ。
    answer: 第2次接近状態
    aliases: [第二次接近状態, 2次接近]
    distractors: [第1次接近状態, 第3次接近状態, 第1種接近状態, 特別接近状態]
    note: 接近状態は二つだけで、番号の大きいほうが近い。
    basis:
      - { law: dengi-kaishaku, article: 第49条, terms: [第2次接近状態, 水平距離で3m未満] }
  - id: first-approach-limit
    core: true
    sentence: 第1次接近状態の範囲は、架空電線から水平距離で 3 m 以上、かつ、[[1]] に相当する距離以内である。
    answer: 支持物の地表上の高さ
    distractors: [架空電線の地表上の高さ, 工作物の地表上の高さ, 支持物の全長, 径間の2分の1]
    note: 支持物が倒れたときに電線が届く範囲である。
    basis:
      - { law: dengi-kaishaku, article: 第49条, terms: [支持物の地表上の高さに相当する距離以内] }
  - id: upper-building-member
    core: true
    sentence: 架空電線との離隔距離の規定で、屋根、ひさし、物干し台など、人が乗るおそれのある部材を [[1]] という。
    answer: 上部造営材
    distractors: [上部構造材, 屋上工作物, 主要構造部, 水平造営材]
    note: 手すりやさくなど、人が乗るおそれのない部分は含まない。
    basis:
      - { law: dengi-kaishaku, article: 第49条, terms: [上部造営材] }
  - id: roof-clearance
    sentence: 高圧絶縁電線を使う高圧架空電線が住宅の屋根の上方を通るとき、解釈が定める屋根との離隔距離の下限は [[1]] である。
    answer: 2 m
    distractors: [0.8 m, 1 m, 1.2 m, 3 m]
    note: ケーブルなら 1 m 以上でよい。1.2 m は側方の値である。
    basis:
      - { law: dengi-kaishaku, article: 第71条, terms: [上部造営材の上方 2m] }
  - id: reinforced-construction
    core: true
    sentence: 6.6 kV の架空電線が建造物と接近状態になる区間は、電線の強さや径間の条件を厳しくした [[1]] により施設する。
    answer: 高圧保安工事
    distractors: [長径間工事, 高圧防護工事, がいし引き工事, 接触防護措置]
    note: 硬銅線は直径 5 mm 以上、木柱とA種の柱の径間は 100 m 以下とする。
    basis:
      - { law: dengi-kaishaku, article: 第71条, terms: [高圧保安工事] }
      - { law: dengi-kaishaku, article: 第70条, terms: [直径5mm以上の硬銅線, 100m以下] }
  - id: conductor-guard
    sentence: 高圧絶縁電線を [[1]] で覆い、簡易な突き出し看板に接触しないように張れば、看板との離隔距離は規定の値によらなくてよい。
    answer: 高圧防護具
    distractors: [絶縁用保護具, 保護網, アーマロッド, 高圧絶縁テープ]
    note: この例外は、人が上部に乗るおそれがない造営材に限られる。
    basis:
      - { law: dengi-kaishaku, article: 第71条, terms: [高圧防護具, 突き出し看板] }
  - id: ordinary-wind
    sentence: 解釈は、低圧と高圧の架空電線を、原則として [[1]] 等により植物に接触しないように施設するよう求める。
    answer: 平時吹いている風
    distractors: [局地的に強められた風, 低温季の最大風圧, 着雪による垂下, 枝葉の生長]
    basis:
      - { law: dengi-kaishaku, article: 第79条, terms: [平時吹いている風] }
  - id: joint-use
    core: true
    sentence: 低高圧の架空電線と、通信事業者の架空弱電流電線等とを同一支持物に施設することを、解釈は [[1]] と呼ぶ。
    answer: 共架
    distractors: [併架, 連接, ちょう架, ねん架]
    note: 併架は、低圧と高圧のように電力線どうしを同一支持物に施設することをいう。
    basis:
      - { law: dengi-kaishaku, article: 第81条, terms: [共架] }
  - id: shared-pole-clearance
    sentence: 高圧絶縁電線の高圧架空電線の下に低圧架空電線を併架するとき、両者の離隔距離の下限は、かど柱や分岐柱等を除き [[1]] である。
    answer: 0.5 m
    distractors: [0.3 m, 0.75 m, 1.2 m, 1.5 m]
    note: 高圧がケーブルなら 0.3 m 以上でよい。
    basis:
      - { law: dengi-kaishaku, article: 第80条, terms: [0.5m以上] }
  - id: joint-use-clearance
    sentence: 高圧絶縁電線の高圧架空電線と他社の電話線を同じ柱に施設するとき、相手の管理者の承諾がない場合の離隔距離の下限は [[1]] である。
    answer: 1.5 m
    distractors: [0.5 m, 0.75 m, 1 m, 2 m]
    note: 承諾を得れば 1 m 以上にできる。低圧の原則は 0.75 m 以上である。
    basis:
      - { law: dengi-kaishaku, article: 第81条, terms: [1.5m] }
  - id: high-voltage-intrusion
    core: true
    sentence: 省令は、特別高圧と低高圧の架空電線を同一支持物に施設するとき、異常時の [[1]] に備えて接地などの措置を求める。
    answer: 高電圧の侵入
    distractors: [過電流の流入, 誘導電圧の発生, 電位の低下, 高調波の流出]
    basis:
      - { law: dengi-shorei, article: 第31条, terms: [異常時の高電圧の侵入] }
  - id: shared-support-voltage-limit
    sentence: 解釈が、低高圧の架空電線と同一支持物に施設することを原則として禁じる、特別高圧架空電線の使用電圧の下限は [[1]] である。
    answer: 100 kV
    distractors: [35 kV, 60 kV, 130 kV, 170 kV]
    note: 弱電流電線等との共架は、35 kV を超えると原則として禁止される。
    basis:
      - { law: dengi-kaishaku, article: 第104条, terms: ['使用電圧が100,000V以上の特別高圧架空電線'] }
figures:
  approach-zones:
    alt: 電線路の断面。電線から水平距離3 m未満の帯が第2次接近状態の範囲で、その外側の、支持物が倒れたときに届く範囲が第1次接近状態の範囲である。
    draw:
      - { box: [116, 20, 88, 140], fill: tint, color: accent, weight: none }
      - { line: [6, 160, 314, 160], color: muted }
      - { arc: [160, 160, 140, 0, 71.7], dashed: true }
      - { arc: [160, 160, 140, 108.3, 180], dashed: true }
      - { line: [116, 2, 116, 160], weight: thin, color: accent }
      - { line: [204, 2, 204, 160], weight: thin, color: accent }
      - { line: [160, 160, 160, 20], weight: thick }
      - { dot: [160, 20], label: 電線, side: bottom-right, small: true }
      - { dimension: [116, 8, 160, 8], label: 3 m, side: top, small: true }
      - { dimension: [160, 8, 204, 8], label: 3 m, side: top, small: true }
      - { note: [137, 112], text: 第2次, small: true, color: accent }
      - { note: [183, 112], text: 第2次, small: true, color: accent }
      - { note: [74, 112], text: 第1次 }
      - { note: [246, 112], text: 第1次 }
      - { dimension: [160, 170, 300, 170], label: 支持物の地表上の高さ, side: bottom, small: true }
  three-buildings:
    alt: 電線路の断面。高さ12 mの支持物の頂部に電線がある。電線からの水平距離は、低い建造物Aが2 m、高い建造物Bが4 m、建造物Cが15 mである。
    draw:
      - { line: [0, 160, 320, 160], color: muted }
      - { line: [100, 160, 100, 16], weight: thick }
      - { dot: [100, 16], color: accent, label: 電線, side: right }
      - { line: [16, 16, 94, 16], weight: thin, dashed: true, color: muted }
      - { dimension: [22, 16, 22, 160], label: 12 m, side: right, labelAt: 0.35, small: true }
      - { box: [36, 120, 40, 40], text: A, fill: tint, color: muted }
      - { box: [148, 64, 48, 96], text: B, fill: tint, color: muted }
      - { box: [280, 88, 36, 72], text: C, fill: tint, color: muted }
      - { line: [76, 160, 76, 176], weight: thin, color: muted }
      - { line: [100, 160, 100, 206], weight: thin, color: muted }
      - { line: [148, 160, 148, 176], weight: thin, color: muted }
      - { line: [280, 160, 280, 206], weight: thin, color: muted }
      - { dimension: [76, 170, 100, 170] }
      - { note: [82, 186], text: 2 m, small: true }
      - { dimension: [100, 170, 148, 170] }
      - { note: [124, 186], text: 4 m, small: true }
      - { dimension: [100, 200, 280, 200], label: 15 m, side: top, labelAt: 0.6, small: true }
  shared-pole:
    alt: 1本の柱に、上から高圧、低圧、弱電流電線等を別々の腕金で取り付ける。高圧と低圧は0.5 m以上、低圧と弱電流電線等は0.75 m以上、高圧と弱電流電線等は1.5 m以上離す。
    draw:
      - { polygon: [126, 22, 134, 22, 137, 200, 123, 200], fill: shade, color: muted, weight: thin }
      - { box: [86, 40, 88, 6], fill: shade, opaque: true, weight: thin }
      - { box: [86, 98, 88, 6], fill: shade, opaque: true, weight: thin }
      - { box: [92, 168, 46, 5], fill: shade, opaque: true, weight: thin }
      - group: [92, 40]
        draw:
          - { path: 'M-3 0V-3H-6L-3 -10H3L6 -3H3V0ZM19 0V-3H16L19 -10H25L28 -3H25V0ZM73 0V-3H70L73 -10H79L82 -3H79V0Z', fill: background, weight: thin }
      - group: [92, 98]
        draw:
          - { path: 'M-3 0V-6H3V0ZM19 0V-6H25V0ZM73 0V-6H79V0Z', fill: background, weight: thin }
      - { circle: [92, 27, 3], fill: solid, color: orange }
      - { circle: [114, 27, 3], fill: solid, color: orange }
      - { circle: [168, 27, 3], fill: solid, color: orange }
      - { circle: [92, 89, 3], fill: solid, color: accent }
      - { circle: [114, 89, 3], fill: solid, color: accent }
      - { circle: [168, 89, 3], fill: solid, color: accent }
      - { circle: [98, 164, 3], fill: solid, color: green }
      - { note: [78, 27], text: 高圧, align: right }
      - { note: [78, 89], text: 低圧, align: right }
      - { note: [86, 164], text: 弱電流電線等, align: right }
      - { line: [174, 27, 268, 27], weight: thin, dashed: true, color: muted }
      - { line: [174, 89, 198, 89], weight: thin, dashed: true, color: muted }
      - { line: [104, 164, 268, 164], weight: thin, dashed: true, color: muted }
      - { dimension: [190, 27, 190, 89], label: '併架<br>0.5 m<br>以上', side: right, small: true }
      - { dimension: [190, 89, 190, 164], label: '共架<br>0.75 m<br>以上', side: right, small: true }
      - { dimension: [260, 27, 260, 164], label: '共架<br>1.5 m<br>以上', side: right, small: true }
      - { callout: [102, 102, 78, 126], label: 腕金, side: left, small: true }
