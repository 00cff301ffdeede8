title: 変圧器の構造と冷却
basics: [mc-transformer-efficiency, mc-ratings]
overview: |
  ## 内鉄形と外鉄形
  鉄心のうち、巻線を巻く部分を**脚**、脚どうしをつないで磁路を閉じる部分を**継鉄**（ヨーク）という。
  脚を巻線が囲む構造が**内鉄形**である。接地された鉄心に近い内側に低圧巻線、外側に高圧巻線を置く**同心配置**が普通である。
  ![単相の内鉄形](core-type-section)
  巻線を鉄心が囲む構造が**外鉄形**である。板状の高圧コイルと低圧コイルを軸方向に重ねる**交互配置**が多い。
  ![単相の外鉄形](shell-type-section)
  ## 鉄心
  平衡三相では磁束の和が零で帰路が要らないので、内鉄形は**三脚鉄心**でよい。大容量器では、両端に巻線のない**側脚**を加えた**五脚鉄心**も使う。継鉄の磁束が減ってその断面を小さくでき、輸送時の高さを抑えられる。
  ![三相の内鉄形鉄心](three-phase-cores)
  切った電磁鋼板を積む**積鉄心**では、角を 45° に切って継ぎ、磁束を圧延方向に沿わせる。鋼帯を巻き重ねた**巻鉄心**は継ぎ目が少なく、柱上変圧器に多い。断面のうち鉄が占める割合を**占積率**という。鋼板が磁化によって伸び縮みする**磁気ひずみ**（磁歪）は騒音の主な原因で、その基本周波数は電源の2倍である。
  ## 巻線
  導体を軸方向に並べて層にする**円筒巻線**、半径方向に巻き重ねたコイルを積む高電圧用の**円板巻線**、多数の並列導体をらせん状に巻く大電流用の**ヘリカル巻線**がある。
  短絡時の**電磁力**は電流の2乗に比例する。同心配置では内外の電流が逆向きで反発し、内側は圧縮され、外側は広げられる。高さがずれていると軸方向の力も増す。
  雷サージが侵入した直後の**初期電位分布**は、静電容量で決まる。巻線に沿う**直列静電容量**に比べて**対地静電容量**が大きいほど、電位は線路端の近くで急に下がり、そこのターン間に電圧が集中する。**静電シールド**や、離れたターンを隣り合わせて直列静電容量を増す**インタリーブ巻線**で均等に近づける。高圧と低圧の巻線間に置いて接地する**混触防止板**は、絶縁が破れても高電圧を低圧側へ入れないためのものである。
  ## 油入変圧器の付属装置
  **油入変圧器**は、絶縁紙とプレスボードで絶縁した巻線を鉄心ごと**絶縁油**に浸し、絶縁と冷却を兼ねる。
  ![油入変圧器の断面](oil-immersed-section)
  油が温度で膨張・収縮して外気が出入りする**呼吸作用**は、油の酸化と吸湿を招く。そこで上部の**コンサベータ**で体積の変化を吸収し、ゴムの膜や袋（**隔膜式**）又は窒素（**窒素封入式**）で油を外気から隔てる。通気口には、シリカゲルを詰めた**ブリーザ**（吸湿呼吸器）を付ける。
  導体をタンクから絶縁して引き出すのが**ブッシング**である。高電圧用の**コンデンサブッシング**は、絶縁紙の間に金属はくを同心状に挟んで電界を均等にする。
  内部故障では油が分解してガスが出る。コンサベータへの管路の**ブッフホルツリレー**がガスと油流を、**衝撃圧力リレー**が圧力の急上昇を検出し、**放圧装置**が圧力を逃がしてタンクの破裂を防ぐ。軽微な異常は、油に溶けたガスを調べる**油中ガス分析**で見つける。アーク放電があるとアセチレンが現れる。油の過熱ではメタン、エタン、エチレンが、絶縁紙の過熱や劣化では一酸化炭素と二酸化炭素が増える。
  ## 冷却方式
  損失は寸法のほぼ3乗で増えるが、表面積は2乗でしか増えない。このため大容量器ほど冷えにくく、タンクに**放熱器**を付け、さらにファンやポンプで冷却を強める。
  | 方式 | 油の循環 | 外側 |
  | **油入自冷式** ONAN | 自然対流 | 自然対流 |
  | **油入風冷式** ONAF | 自然対流 | ファン |
  | **送油自冷式** OFAN | ポンプ | 自然対流 |
  | **送油風冷式** OFAF | ポンプ | ファン |
  | **送油水冷式** OFWF | ポンプ | 冷却水 |
  記号のOは油、Aは空気、Wは水、Nは自然、Fは強制を表す。ポンプの油を巻線の内部へ直接導くものはDで表し、**導油風冷式**（ODAF）などという。油が速すぎると、絶縁物との摩擦で静電気がたまる**流動帯電**が起こるので、流速を制限する。
  ## 油を使わない変圧器
  **モールド変圧器**は、巻線をエポキシ樹脂で固めて空気で冷やす**乾式変圧器**で、難燃性のため屋内に向く。**ガス絶縁変圧器**は、不燃性の六ふっ化硫黄（$\mathrm{SF_6}$）ガスをタンクに封入したもので、地下変電所に向く。
  ![モールド変圧器の1脚の断面](cast-resin-section)
pitfalls:
  - 内鉄形・外鉄形の「内」「外」は鉄心の位置を指す。巻線が内側にあるのは外鉄形である。
  - 電圧が巻数に比例して分かれるのは、商用周波のようなゆっくりした変化の場合である。急峻なサージでは、線路端のわずかな巻数に大半が加わる。
example:
  problem: 百分率インピーダンス 8% の変圧器の二次端子で短絡が起きた。直流分のため、電流の最大値は交流分の波高値の 1.8 倍になる。電源側のインピーダンスを無視し、巻線に働く電磁力の最大値が定格運転時の最大値の何倍かを求める。
  solution: |
    交流分は定格電流の $100/8$ 倍である。直流分を含めた最大値は、定格電流の波高値に対して
    $$\frac{100}{8}\times1.8=22.5$$
    倍になる。漏れ磁束も電流に比例するので、力は2乗で効く。
    $$22.5^2\fallingdotseq506$$
    巻線の締付けと支持は、この約500倍の力に耐えるよう設計する。
  given: { z: 8, k: 1.8 }
  results:
    - 100/z*k
    - (100/z*k)^2
questions:
  - id: initial-surge-distribution
    form: blanks
    difficulty: 2
    tags: [変圧器の損失と構造]
    needsPaper: false
    figure: potential-curves
    stem: |
      雷サージへの対策を施していない一様な変圧器巻線の一端を接地し、他端（線路端）に立上りの急な電圧を加えた。加えた直後の巻線各部の対地電位は、図の (ア) のように分布する。このときターン間に加わる電圧の最大値を下げるには、巻線の (イ) を大きくするのが有効である。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) C　(イ) 直列静電容量
      why: |
        インダクタンスの電流は急に変われないので、直後の巻線は、ターン間の直列静電容量と対地静電容量でできたはしご形回路として働く。
        線路端から入った電荷は途中で次々に対地静電容量へ分かれる。直列静電容量を通る電荷は線路端ほど多く、そこでの電圧降下が最も大きい。したがって電位はCのように線路端の近くで急に下がる。
        直列静電容量を大きくすれば対地へ分かれる割合が減り、分布は直線Bに近づく。インタリーブ巻線はこの原理による。
    wrong:
      - text: (ア) A　(イ) 直列静電容量
        why: 「線路端に電圧が集中する」を、線路端側の電位が高いままの形と取り違えている。ターン間の電圧は曲線の傾きに当たり、Aでは接地端に集中してしまう。
      - text: (ア) B　(イ) 対地静電容量
        why: 直後からBの直線になるのは、対地静電容量がない場合である。これが大きいほど、分布は直線から離れる。
      - text: (ア) B　(イ) インダクタンス
        why: Bは振動が収まった後の最終分布である。直後はインダクタンスに電流が流れず、その大小は分布に関係しない。
      - text: (ア) C　(イ) 対地静電容量
        why: 対地静電容量を増すと途中で分かれる電荷が増え、線路端への電圧の集中はかえって強まる。
  - id: construction-and-cooling
    form: concept
    difficulty: 2
    tags: [変圧器の損失と構造]
    needsPaper: false
    stem: 電力用変圧器の巻線、冷却及び絶縁に関する記述として、正しいものはどれか。
    position: 1
    answer:
      text: 同心配置の巻線に短絡電流が流れると、内側の巻線は鉄心へ向かう力を受ける。
      why: |
        一次と二次の起磁力は打ち消し合うので、内側と外側の巻線には逆向きの電流が流れる。逆向きの平行電流は反発するため、内側の巻線は鉄心へ向かって押し縮められ、外側の巻線は外へ押し広げられる。
        この力は電流と漏れ磁束密度の積で決まり、電流の2乗に比例する。内側の巻線は座屈しないよう内周から支え、外側の巻線は導体が引張りに耐えるように設計する。
    wrong:
      - text: 内鉄形の同心配置では、絶縁を容易にするため高圧巻線を鉄心に近い側に巻く。
        why: 鉄心は接地電位なので、近い側には低圧巻線を置く。高圧巻線を内側にすると、鉄心との間にも厚い絶縁が要る。
      - text: コンサベータは、油と外気の触れる面積を広げて放熱を助けるために設ける。
        why: コンサベータは油の体積変化を吸収し、外気との接触を減らして劣化を防ぐ。放熱を受け持つのは放熱器である。
      - text: 油入風冷式は、油をポンプで循環させ、放熱器を空気の自然対流で冷やす。
        why: これは送油自冷式の説明である。油入風冷式では油は自然対流で回り、放熱器にファンで風を送る。
      - text: モールド変圧器は、巻線を不燃性のガスとともに密閉したタンクに収めて絶縁する。
        why: これはガス絶縁変圧器の説明である。モールド変圧器は巻線をエポキシ樹脂で固め、周囲の空気で冷やす。
terms:
  - id: core-type
    core: true
    sentence: 変圧器の構造のうち、磁路となる脚を円筒状の低圧巻線と高圧巻線が同心に取り囲むものを [[1]] という。
    answer: 内鉄形
    aliases: [内鉄型, コアタイプ]
    distractors: [外鉄形, 突極形, かさ形, エレファント形]
  - id: shell-type
    core: true
    sentence: 変圧器の構造のうち、板状のコイルを重ねた巻線の周りを、磁路が包むように取り囲むものを [[1]] という。
    answer: 外鉄形
    aliases: [外鉄型, シェルタイプ]
    distractors: [内鉄形, 円筒形, 全閉外扇形, エレファント形]
  - id: three-limb-core
    core: true
    sentence: 平衡した各相の磁束の和が零になることを利用して専用の帰路を省いた、内鉄形変圧器の標準的な鉄心を [[1]] という。
    answer: 三脚鉄心
    aliases: [三相三脚鉄心, 3脚鉄心]
    distractors: [五脚鉄心, 環状鉄心, 塊状鉄心, ギャップ付鉄心]
    note: 各相の磁束は、上下の継鉄と他の二相の脚を通って戻る。
  - id: five-limb-core
    sentence: 大容量の三相内鉄形変圧器で、磁束の帰路を両端に加えて継鉄を細くし、輸送時の高さを抑えた鉄心を [[1]] という。
    answer: 五脚鉄心
    aliases: [三相五脚鉄心, 5脚鉄心]
    distractors: [三脚鉄心, 巻鉄心, 環状鉄心, ギャップ付鉄心]
  - id: wound-core
    sentence: 帯状の材料を環状に重ねてつくり、継ぎ目が少なく磁束が常に帯の長手方向を通る、柱上変圧器に多い鉄心を [[1]] という。
    answer: 巻鉄心
    aliases: [巻き鉄心, 巻鉄芯]
    distractors: [積鉄心, 五脚鉄心, 塊状鉄心, 圧粉鉄心]
  - id: stacking-factor
    sentence: 鋼板を重ねた変圧器の鉄心で、見かけの断面のうち、絶縁皮膜や隙間を除いた正味の鉄の割合を [[1]] という。
    answer: 占積率
    aliases: [スペースファクタ, 積層率]
    distractors: [利用率, 巻線係数, 飽和係数, 比透磁率]
  - id: magnetostriction
    core: true
    sentence: 変圧器の騒音の主な原因は、鉄心の鋼板が電源の2倍の周波数で伸び縮みする [[1]] である。
    answer: 磁気ひずみ
    aliases: [磁歪, 磁わい, 磁気歪み]
    distractors: [磁気飽和, 鉄共振, ピンチ効果, ヒステリシス]
  - id: helical-winding
    sentence: 多数の平角導体を並列に重ね、ターン間に油道をとりながら軸方向へ巻き進めた、変圧器の低電圧・大電流用の巻線を [[1]] という。
    answer: ヘリカル巻線
    aliases: [らせん巻線, ヘリカルコイル]
    distractors: [円板巻線, インタリーブ巻線, スプリット巻線, 分路巻線]
  - id: interleaved-winding
    sentence: 電気的に離れたターンを隣り合わせて直列静電容量を増し、雷サージの電位分布を均等に近づけた変圧器の巻線を [[1]] という。
    answer: インタリーブ巻線
    aliases: [インターリーブ巻線, ハイセルキャップ巻線, 高直列容量巻線]
    distractors: [ヘリカル巻線, 連続円板巻線, スプリット巻線, 円筒巻線]
  - id: grounded-barrier
    sentence: 変圧器の絶縁が破れても高電圧が低圧側へ侵入しないよう、高圧巻線と低圧巻線の間に置いて接地する金属を [[1]] という。
    answer: 混触防止板
    distractors: [磁気シールド, プレスボード, 締付金具, 絶縁スペーサ]
  - id: conservator
    core: true
    sentence: 油入変圧器の本体より高い所に置き、温度による油の体積変化を吸収して、本体を常に油で満たしておく容器を [[1]] という。
    answer: コンサベータ
    aliases: [コンサベーター]
    distractors: [ブリーザ, 放圧装置, 活線浄油機, アキュムレータ]
  - id: breather
    sentence: 油入変圧器に出入りする空気の通り道に付け、シリカゲルで水分を取り除く装置を [[1]] という。
    answer: ブリーザ
    aliases: [吸湿呼吸器, ブリーザー]
    distractors: [コンサベータ, 放圧装置, 活線浄油機, ブッシング]
  - id: buchholz-relay
    core: true
    sentence: 油入変圧器の本体とコンサベータを結ぶ管の途中にあり、たまったガスや急な油の流れで動作するリレーを [[1]] という。
    answer: ブッフホルツリレー
    aliases: [ブッフホルツ継電器, ブーフホルツリレー]
    distractors: [衝撃圧力リレー, 比率差動リレー, サーマルリレー, 過励磁リレー]
  - id: pressure-relief-device
    sentence: 油入変圧器の内部故障のとき、弁や板が開いて油とガスを外へ逃がし、タンクの破裂を防ぐものを [[1]] という。
    answer: 放圧装置
    aliases: [放圧弁, 放圧管, 避圧弁]
    distractors: [ブリーザ, コンサベータ, 衝撃圧力リレー, 密封油装置]
  - id: acetylene
    sentence: 変圧器の油中ガス分析で、内部でアーク放電が起きたことを示す特徴的なガスは [[1]] である。
    answer: アセチレン
    aliases: [C2H2]
    distractors: [メタン, エタン, 一酸化炭素, 二酸化炭素]
    note: メタンとエタンは比較的低温の過熱で、一酸化炭素と二酸化炭素は絶縁紙の過熱や劣化で増える。
  - id: directed-oil-cooling
    sentence: 変圧器の油をポンプで巻線の内部へ直接流し込み、冷却器にはファンで空気を当てる、記号ODAFの冷却方式を [[1]] という。
    answer: 導油風冷式
    aliases: [ODAF]
    distractors: [油入風冷式, 送油自冷式, 導油水冷式, 油入自冷式]
  - id: cast-resin-transformer
    core: true
    sentence: 巻線の全体をエポキシ樹脂で覆って固め、難燃性が求められるビルの電気室などに使う変圧器を [[1]] という。
    answer: モールド変圧器
    aliases: [モールドトランス, 樹脂モールド変圧器]
    distractors: [ガス絶縁変圧器, アモルファス変圧器, 窒素封入変圧器, 漏れ変圧器]
figures:
  potential-curves:
    alt: 横軸が線路端から接地端までの位置、縦軸が対地電位のグラフ。Aは接地端の近くで急に下がる曲線、Bは直線、Cは線路端の近くで急に下がる曲線である。
    draw:
      - plot: [50, 20, 210, 140]
        x: [0, 1.1]
        y: [0, 1.1]
        yLabel: 対地電位
        xTicks: [[0, 線路端], [1, 接地端]]
        yTicks: [[1, '100%']]
        draw:
          - { curve: '1 - sinh(5*x)/sinh(5)', domain: [0, 1], color: ink }
          - { curve: '1 - x', domain: [0, 1], color: ink }
          - { curve: 'sinh(5*(1 - x))/sinh(5)', domain: [0, 1], color: ink }
          - { note: [0.78, 0.82], text: A }
          - { note: [0.56, 0.57], text: B }
          - { note: [0.34, 0.31], text: C }
  core-type-section:
    alt: 単相内鉄形変圧器の縦断面と水平断面。上下の継鉄で結ばれた二つの脚のそれぞれを、内側の低圧巻線と外側の高圧巻線が同心円状に囲む。
    draw:
      - { path: 'M68 20H192V160H68ZM96 46V134H164V46Z', fill: shade, color: muted }
      - group: [130, 0]
        symmetric: true
        draw:
          - { path: 'M62 20L34 46M62 160L34 134', color: muted, weight: thin }
          - { box: [25, 52, 6, 76], fill: shade, color: blue, weight: thin }
          - { box: [65, 52, 6, 76], fill: shade, color: blue, weight: thin }
          - { circle: [48, 222, 41], fill: shade, color: accent, weight: thin }
          - { circle: [48, 222, 28], fill: background, color: accent, weight: thin }
          - { circle: [48, 222, 23], fill: shade, color: blue, weight: thin }
          - { circle: [48, 222, 17], fill: background, color: blue, weight: thin }
          - { path: 'M42 208H54V211H59V216H62V228H59V233H54V236H42V233H37V228H34V216H37V211H42Z', fill: hatch, weight: thin }
      - group: [130, 52]
        repeat: 8
        step: [0, 9.9]
        draw:
          - { path: 'M-89 0h13v7h-13ZM-20 0h13v7h-13ZM7 0h13v7h-13ZM76 0h13v7h-13Z', fill: shade, color: accent, weight: thin }
      - { box: [82, 33, 96, 114], radius: 8, dashed: true, weight: thin }
      - { arrow: [120, 33, 140, 33], weight: thin }
      - { note: [32, 90], text: 縦断面, align: right, small: true, color: muted }
      - { note: [32, 222], text: 水平断面, align: right, small: true, color: muted }
      - { callout: [160, 26, 236, 14], label: 継鉄, side: right }
      - { callout: [178, 44, 236, 40], label: 主磁束, side: right }
      - { callout: [213, 75, 236, 75], label: 高圧巻線, side: right }
      - { callout: [198, 125, 210, 140, 236, 140], label: 低圧巻線, side: right }
      - { callout: [205, 201, 236, 190], label: 高圧巻線, side: right }
      - { callout: [180, 222, 236, 222], label: 脚, side: right }
      - { callout: [192, 236, 236, 254], label: 低圧巻線, side: right }
  shell-type-section:
    alt: 単相外鉄形変圧器の二つの断面。中央の脚に板状の低圧コイルと高圧コイルが交互に重なり、その外側を鉄心が囲む。主磁束は中央の脚から左右に分かれて戻る。コイルは角の丸い長方形である。
    draw:
      - { path: 'M46 20H214V160H46ZM66 40V140H110V40ZM150 40V140H194V40Z', fill: shade, color: muted }
      - { box: [71, 176, 118, 110], radius: 26, fill: shade, color: accent, weight: thin }
      - { box: [82, 187, 96, 88], radius: 18, color: accent, weight: thin }
      - { box: [94, 199, 72, 64], radius: 10, color: accent, weight: thin }
      - { box: [105, 210, 50, 42], radius: 4, fill: background, color: accent, weight: thin }
      - { box: [110, 214, 40, 34], fill: hatch, weight: thin }
      - { box: [46, 214, 20, 34], fill: hatch, weight: thin }
      - { box: [194, 214, 20, 34], fill: hatch, weight: thin }
      - group: [130, 0]
        symmetric: true
        draw:
          - { path: 'M25 44h34v7h-34ZM25 82h34v7h-34ZM25 91h34v7h-34ZM25 129h34v7h-34Z', fill: shade, color: blue, weight: thin }
          - { path: 'M25 57h34v8h-34ZM25 68h34v8h-34ZM25 104h34v8h-34ZM25 115h34v8h-34Z', fill: shade, color: accent, weight: thin }
          - { box: [10, 30, 64, 120], radius: 8, dashed: true, weight: thin }
          - { arrow: [32, 30, 52, 30], weight: thin }
      - { note: [38, 90], text: '脚に沿う<br>断面', align: right, small: true, color: muted }
      - { note: [38, 231], text: '脚に直角<br>な断面', align: right, small: true, color: muted }
      - { callout: [204, 42, 232, 30], label: 主磁束, side: right }
      - { callout: [180, 61, 232, 61], label: 高圧コイル, side: right }
      - { callout: [180, 94, 232, 94], label: 低圧コイル, side: right }
      - { callout: [209, 150, 232, 150], label: 鉄心, side: right }
      - { callout: [176, 190, 232, 186], label: 高圧コイル, side: right }
      - { callout: [205, 230, 232, 230], label: 鉄心, side: right }
      - { callout: [138, 238, 190, 282, 232, 282], label: 中央の脚, side: right }
  three-phase-cores:
    alt: 三脚鉄心と五脚鉄心の断面。どちらも三つの脚にU、V、W相の巻線がある。五脚鉄心は両端に巻線のない側脚をもち、継鉄が細いので全体の高さが低い。
    draw:
      - { note: [150, 6], text: 三脚鉄心 }
      - { path: 'M74 20H226V132H74ZM98 44V108H138V44ZM162 44V108H202V44Z', fill: shade, color: muted }
      - { note: [150, 160], text: 五脚鉄心 }
      - { path: 'M38 174H262V264H38ZM51 187V251H74V187ZM98 187V251H138V187ZM162 187V251H202V187ZM226 187V251H249V187Z', fill: shade, color: muted }
      - group: [86, 0]
        repeat: 3
        step: [64, 0]
        draw:
          - { path: 'M14 49h4v54h-4ZM-18 49h4v54h-4ZM14 192h4v54h-4ZM-18 192h4v54h-4Z', fill: shade, color: blue, weight: thin }
          - { path: 'M21 49h8v54h-8ZM-29 49h8v54h-8ZM21 192h8v54h-8ZM-29 192h8v54h-8Z', fill: shade, color: accent, weight: thin }
      - { note: [86, 76], text: U }
      - { note: [150, 76], text: V }
      - { note: [214, 76], text: W }
      - { note: [86, 219], text: U }
      - { note: [150, 219], text: V }
      - { note: [214, 219], text: W }
      - { callout: [186, 31, 276, 31], label: 継鉄, side: right }
      - { callout: [239, 76, 276, 76], label: 巻線, side: right }
      - { callout: [186, 180, 210, 162, 276, 162], label: 継鉄, side: right }
      - { callout: [256, 219, 276, 219], label: 側脚, side: right }
  oil-immersed-section:
    alt: 油入変圧器の断面。絶縁油を満たしたタンクに鉄心と巻線が入り、ふたにブッシングと放圧装置が付く。タンクはブッフホルツリレーのある管でコンサベータにつながり、その中のゴム袋はブリーザを通して外気に通じる。温まった油は側面の放熱器を下ってタンクの底へ戻る。
    draw:
      - { box: [72, 134, 146, 148], fill: tint, color: orange, weight: none }
      - { path: 'M64 129H201V134H72V282H218V274H223V282H228V287H62V282H67V134H64ZM209 129H226V134H223V150H218V134H209ZM218 158H223V266H218Z', fill: hatch, weight: thin }
      - { pipe: [218, 154, 272, 154], color: orange }
      - { pipe: [218, 270, 272, 270], color: orange }
      - { path: 'M272 150V158M272 266V274', color: orange }
      - group: [238, 0]
        repeat: 4
        step: [9.5, 0]
        draw:
          - { box: [0, 158, 5.5, 108], fill: tint, color: orange, weight: thin }
      - { arrow: [204, 154, 236, 154], weight: thin }
      - { arrow: [238, 270, 206, 270], weight: thin }
      - { arrow: [280, 222, 280, 254], weight: thin }
      - { pipe: [205, 134, 205, 108, 262, 103, 262, 76], color: orange, radius: 8 }
      - { circle: [262, 54, 26], fill: tint, color: orange, opaque: true, weight: none }
      - { arc: [262, 54, 26, -81, 261], weight: thick }
      - { path: 'M240 54A22 22 0 0 1 284 54Q274 61 262 57Q250 61 240 54Z', fill: background, color: green }
      - { pipe: [262, 34, 262, 18, 306, 18, 306, 88], color: muted, width: 4, radius: 6 }
      - { box: [298, 88, 16, 28], radius: 3, fill: tint, color: blue }
      - group: [303, 94]
        repeat: 4
        step: [0, 5.4]
        draw:
          - { circle: [0, 0, 1.6], fill: solid, color: blue, weight: none }
          - { circle: [6, 0, 1.6], fill: solid, color: blue, weight: none }
      - { path: 'M301 116V122H311V116', weight: thin }
      - { path: 'M222 97H227V92H235V97H240V114H222Z', fill: shade, color: green, opaque: true }
      - { path: 'M167 129V119H163V115Q174 106 185 115V119H181V129Z', fill: shade, color: green, opaque: true }
      - { path: 'M102 170H188V276H102ZM120 188V258H170V188Z', fill: shade, color: muted, opaque: true }
      - { path: 'M102 170L120 188M188 170L170 188M102 276L120 258M188 276L170 258', color: muted, weight: thin }
      - { path: 'M106 276h14v6h-14ZM170 276h14v6h-14Z', fill: solid, color: muted, weight: thin }
      - { path: 'M95 193h5v60h-5ZM122 193h5v60h-5ZM163 193h5v60h-5ZM190 193h5v60h-5Z', fill: shade, color: blue, opaque: true, weight: thin }
      - group: [0, 193]
        repeat: 7
        step: [0, 9]
        draw:
          - { path: 'M82 0h10v6h-10ZM130 0h10v6h-10ZM150 0h10v6h-10ZM198 0h10v6h-10Z', fill: shade, color: accent, opaque: true, weight: thin }
      - group: [87, 72]
        repeat: 6
        step: [0, 9]
        draw:
          - { path: 'M-5 0L-12 6H12L5 0Z', fill: background, weight: thin }
      - { path: 'M82 66H92V136L90 160H84L82 136Z', fill: background, weight: thin }
      - { line: [87, 56, 87, 193], color: accent }
      - { terminal: [87, 56] }
      - group: [124, 108]
        repeat: 2
        step: [0, 9]
        draw:
          - { path: 'M-4 0L-10 6H10L4 0Z', fill: background, weight: thin }
      - { path: 'M120 104H128V136L127 148H121L120 136Z', fill: background, weight: thin }
      - { line: [124, 96, 124, 193], color: blue }
      - { terminal: [124, 96] }
      - { callout: [79, 77, 58, 44], label: ブッシング, side: top, small: true }
      - { callout: [174, 116, 166, 98], label: 放圧装置, side: top, small: true }
      - { callout: [229, 103, 190, 62], label: 'ブッフホルツ<br>リレー', side: top, small: true }
      - { callout: [246, 34, 226, 10], label: コンサベータ, side: left, small: true }
      - { callout: [272, 46, 284, 8], label: ゴム袋, side: top, small: true }
      - { callout: [306, 119, 302, 130], label: ブリーザ, side: bottom, small: true }
      - { callout: [269, 196, 284, 196], label: 放熱器, side: right, small: true }
      - { callout: [69, 146, 54, 146], label: タンク, side: left, small: true }
      - { callout: [78, 176, 54, 176], label: 絶縁油, side: left, small: true }
      - { callout: [86, 214, 54, 214], label: 高圧巻線, side: left, small: true }
      - { callout: [97, 250, 90, 264, 54, 264], label: 低圧巻線, side: left, small: true }
      - { note: [152, 179], text: 鉄心, small: true }
  cast-resin-section:
    alt: モールド変圧器の一つの脚の断面。鉄心の脚の周りに、導体をエポキシ樹脂で包んだ低圧巻線と高圧巻線が同心に立ち、上下を絶縁物で支える。巻線の間の隙間を空気が下から上へ抜ける。タンクはない。
    draw:
      - { path: 'M60 20H200V44H146V176H200V200H60V176H114V44H60Z', fill: shade, color: muted }
      - group: [130, 0]
        symmetric: true
        draw:
          - { box: [22, 58, 16, 104], radius: 3, fill: tint, color: green }
          - { path: 'M26 64V156M30 64V156M34 64V156', color: blue }
          - { box: [54, 58, 26, 104], radius: 5, fill: tint, color: green }
          - { path: 'M60 66h14v14h-14ZM60 84.5h14v14h-14ZM60 103h14v14h-14ZM60 121.5h14v14h-14ZM60 140h14v14h-14Z', fill: shade, color: accent, opaque: true, weight: thin }
          - { path: 'M25 44h10v14h-10ZM58 44h12v14h-12ZM25 162h10v14h-10ZM58 162h12v14h-12Z', fill: hatch, weight: thin }
          - { arrow: [46, 168, 46, 52], weight: thin }
      - { callout: [184, 30, 228, 24], label: 鉄心, side: right }
      - { callout: [195, 51, 228, 48], label: 支持絶縁物, side: right }
      - { callout: [207, 82, 228, 78], label: エポキシ樹脂, side: right }
      - { callout: [197, 110, 228, 110], label: 高圧巻線, side: right }
      - { callout: [160, 138, 228, 138], label: 低圧巻線, side: right }
      - { callout: [176, 164, 184, 212, 228, 212], label: 冷却空気, side: right }
