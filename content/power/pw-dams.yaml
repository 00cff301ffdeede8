title: ダムと水路の設備
basics: [pw-hydro-output, pw-generation-mix]
overview: |
  ## コンクリートダム
  ダムは、材料と水圧の支え方で分類される。**重力ダム**は、断面がほぼ三角形の堤体の自重で転倒や滑動に耐える。構造は簡単だが、大量のコンクリートと堅固な基礎岩盤が要る。底面にしみ込んだ水は堤体を押し上げる**揚圧力**を生むので、岩盤の割れ目にセメントを注入し（**グラウチング**）、排水孔で水を抜く。
  ![重力ダムの断面と働く力](gravity-dam)
  **アーチダム**は、上流へ張り出した曲面で水圧を両岸へ伝える。堤体を薄くできるが、谷が狭く両岸の岩盤も堅固な地点に限られる。
  ![アーチダム](arch-dam)
  重力ダムの内部を空洞にした**中空重力ダム**と、傾けた遮水壁を扶壁で支える**バットレスダム**は、材料を節約できるが施工に手間がかかる。
  ![中空重力ダムとバットレスダム](hollow-and-buttress-dams)
  ## フィルダム
  岩石を積み上げる**ロックフィルダム**と、土を締め固める**アースダム**を**フィルダム**という。底面が広いので基礎が比較的弱くても築け、現地の材料を使える。ロックフィルダムは、粘土質の**コア**や上流面の遮水壁で水を止め、コアの土の流出を砂れきの**フィルタ**で防ぐ。フィルダムは越流に弱い。
  ![フィルダムの断面](fill-dams)
  ## ダムの付属設備
  洪水は**洪水吐き**から放流し、その勢いを**減勢工**で弱める。フィルダムでは洪水吐きを堤体とは別に造る。ゲートには、円弧状の扉を軸の周りに回す**ラジアルゲート**（テンタゲート）、車輪付きの扉を上下させる**ローラゲート**、扉を滑らせる**スルースゲート**、円筒を転がして上げる**ローリングゲート**、下端を軸に扉を倒す**フラップゲート**などがある。土砂を流す**排砂門**や**魚道**も設ける。
  ![洪水吐きのゲート](spillway-gates)
  ## 取水口から放水口まで
  ![水路式発電所の縦断面](waterway-profile)
  水路式では、低い**取水ダム**でせき止めた水を**取水口**から取る。取水口には、流木やごみを止める**スクリーン**と、取水量を加減し点検時には水を断つ**制水門**（取水口ゲート）がある。続く**沈砂池**は、断面を広げて流速を落とし、水車を摩耗させる土砂を沈める。
  水は**導水路**を通って**ヘッドタンク**（上水槽）に着く。ヘッドタンクは負荷の変化による水量の過不足を吸収し、余った水を**余水吐き**から**余水路**へ逃がす。導水路のうち、開きょや**無圧トンネル**は自由水面をもち、**圧力トンネル**は満水で流れる。谷は水路橋や**逆サイホン**で越える。
  ![導水路の横断面](conduit-sections)
  ダム水路式では、水位が変わっても取水できるよう深い所から圧力トンネルで導き、終端には水撃作用（流れの急変による圧力の変動）を吸収する**サージタンク**を置く。土砂は池で沈むので、ふつう沈砂池は要らない。
  ![ダム水路式発電所の縦断面](pressure-waterway-profile)
  水槽から水車へ下る管が**水圧管**で、支持物を含めて**水圧管路**という。曲がり部を**アンカブロック**で固定し、その間は支台で支え、温度による伸び縮みを**伸縮継手**で逃がす。上端の**空気弁**（又は空気管）は、抜水時に管内が負圧になり、管がつぶれる（**座屈**する）のを防ぐ。水車を出た水は、**放水路**を経て**放水口**から河川へ戻る。
  ## 入口弁
  水圧管の末端、ケーシングの手前に置く止水弁が**入口弁**（主弁）である。停止中の漏水とガイドベーンの摩耗を減らし、水圧管を抜水せずに水車を点検できるようにし、ガイドベーンが閉じないときには流水を遮断する。開くときは、先に小さな**バイパス弁**（側弁）でケーシングを充水し、前後の圧力をそろえる。水を止める部品である**弁体**の形で、次の種類がある。
  ![全開にした入口弁の断面](inlet-valves)
  - **ちょう形弁**：レンズ形の円板を90度回す。簡単で中・低落差に向くが、全開でも弁体が流れの中に残り、損失と漏水が多めである。
  - **複葉弁**：弁体を2枚の薄い板とリブで作り、その間にも水を通す。ちょう形弁より損失が小さい。
  - **ロータリ弁**（球形弁）：管と同じ内径の円筒形の弁体を90度回す。損失がほとんどなく水密性もよいので、高落差に使う。
  - **スルース弁**（仕切弁）：板状の弁体を流路の外へ引き上げる。損失は小さいが背が高く、小口径に向く。
  ## 池の水位と容量
  池の水位（**貯水位**）は**満水位**と**最低水位**の間で運用する。その差が**利用水深**、その間の貯水容量が**有効貯水容量**である。**調整池**では、河川流量 $Q$ [m³/s] より多い $Q_p$ [m³/s] を $T$ [h] 使う間、差の分だけ水が減るので、必要な容量は
  $$V=3600(Q_p-Q)T\ [\mathrm{m^3}]$$
  である。ピークが複数あれば、貯水量の増減を時間の順に追い、最大と最小の差をとる。
formulas:
  - name: 調整池の必要容量
    tex: V=3600(Q_p-Q)T
    note: $V$ は有効貯水容量 [m³]、$Q_p$ はピーク時の使用水量、$Q$ は河川流量 [m³/s]、$T$ はピークの継続時間 [h]。ピークが1日1回で、次のピークまでに満水に戻る場合。
pitfalls:
  - ピークの間も河川の水は流れ込む。調整池から補うのは、使用水量と河川流量の差だけである。
  - 無圧の導水路の終端はヘッドタンク、圧力導水路の終端はサージタンクである。位置が同じなので取り違えやすい。
example:
  problem: 河川流量が 9 m³/s で一定の地点に、有効容量 162000 m³ の調整池がある。満水から使用水量 24 m³/s のピーク運転を何時間続けられるか。また、その後に発電を止めると何時間で満水に戻るか。
  solution: |
    ピーク運転中は、流入との差 15 m³/s の割合で池の水が減る。
    $$\frac{162000}{15\times3600}=3\ \mathrm{h}$$
    発電を止めれば、河川流量がそのまま池にたまる。
    $$\frac{162000}{9\times3600}=5\ \mathrm{h}$$
  given: { Q: 9, V: 162000, Q_p: 24 }
  results:
    - V/((Q_p - Q)*3600)
    - V/(Q*3600)
questions:
  - id: dam-types
    form: concept
    difficulty: 2
    tags: [水車と水路設備]
    needsPaper: false
    stem: 発電用ダムの形式と特徴に関する記述として、**誤っている**ものはどれか。
    position: 5
    answer:
      text: ロックフィルダムは越流に強く、洪水は堤頂を越えさせて流す。
      why: |
        ロックフィルダムは**越流に弱い**。岩石や土を積み上げて締め固めたもので、材料どうしは固着していない。水が頂部を越えると下流側の斜面が削られ、決壊につながる。
        そのため、コンクリート造の**洪水吐き**を堤体とは別に脇の地山などに設け、堤の高さにも余裕をもたせる。堤体の一部を越流部にして洪水を流せるのは、重力ダムなどのコンクリートダムである。
    wrong:
      - text: 重力ダムは、堤体の自重によって水圧による転倒や滑動に抵抗する。
        why: この記述は正しい。断面はほぼ三角形で、構造が簡単な反面、大量のコンクリートを要する。
      - text: アーチダムは堤体を薄くできるが、両岸に堅固な岩盤を必要とする。
        why: この記述は正しい。水圧をアーチの圧縮力として両岸へ伝えるので、幅が狭く岩盤の強い谷に向く。
      - text: フィルダムは底面が広く、重力ダムより支持力の小さい地盤にも築ける。
        why: この記述は正しい。斜面が緩やかで荷重が広い面積に分散されるため、基礎に求められる強さが小さい。
      - text: ロックフィルダムは、粘土質のコアや上流面の遮水壁によって漏水を防ぐ。
        why: この記述は正しい。岩石の部分は水を通すので、水を止める層を別に設け、岩石がそれを支える。
  - id: waterway-facilities
    form: blanks
    difficulty: 2
    tags: [水車と水路設備]
    needsPaper: false
    stem: |
      水路式発電所では、取水口の近くに池を設け、流れの断面積を (ア) して土砂を沈める。自由水面をもつ導水路の終端には (イ) を置き、ここから水圧管へ水を送る。水車が急に停止しても導水路からの流入はすぐには止まらないので、その水は (ウ) を通して河川へ戻す。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 大きく　(イ) ヘッドタンク　(ウ) 余水路
      why: |
        沈砂池では断面積を**大きく**する。同じ流量なら流速が落ち、砂が底へ沈む時間ができるので、水圧管や水車の摩耗を防げる。
        無圧の導水路と水圧管のつなぎ目に置く水槽は**ヘッドタンク**である。負荷が急に増えたときは、導水路の流れが追いつくまでの水をここから補う。
        逆に水車が止まると水位が上がるので、余水吐きから越流させ、**余水路**で水車を迂回させて河川へ流す。
    wrong:
      - text: (ア) 大きく　(イ) サージタンク　(ウ) 放水路
        why: サージタンクは圧力導水路の終端に置く。放水路は、水車を通り終えた水を河川へ戻す水路である。
      - text: (ア) 小さく　(イ) サージタンク　(ウ) 余水路
        why: 断面を狭めると流れが速くなり、砂は沈まない。自由水面をもつ導水路につなぐのはヘッドタンクである。
      - text: (ア) 小さく　(イ) ヘッドタンク　(ウ) 吸出し管
        why: 砂を沈めるには、断面を広げて流速を落とす。吸出し管は反動水車の出口に付ける管で、停止した水車の上流の水は逃がせない。
      - text: (ア) 大きく　(イ) サージタンク　(ウ) 吸出し管
        why: サージタンクは満水の圧力トンネルを水撃から守る設備である。吸出し管は、ランナを出た水を放水面へ導く。
  - id: pondage-for-two-peaks
    form: numeric
    difficulty: 3
    tags: [水力の出力と計画]
    needsPaper: true
    figure: two-peak-schedule
    stem: 調整池式発電所を毎日、図のように 4 時間ずつ2回、間に 3 時間を挟んで出力 19.6 MW で運転し、残りの時間は一定の出力 $P_0$ で運転する。河川流量は 12 m³/s で一定であり、1日の流入量をあふれさせずにちょうど使い切る。調整池に最低限必要な有効容量に最も近いものはどれか。有効落差は 125 m、総合効率は 80% で一定とし、重力加速度は 9.8 m/s² とする。
    given: { T_peak: 4, T_gap: 3, P: 19.6, Q: 12, H: 125, eta: 80, g: 9.8 }
    steps: |
      Q_p = P*1e3/(g*H*eta/100)
      Q_0 = (24*Q - 2*T_peak*Q_p)/(24 - 2*T_peak)
    position: 3
    answer:
      text: $1.87\times10^5$ m³
      value: 3600*(Q - Q_0)*(24 - 2*T_peak - T_gap)
      why: |
        ピーク時の使用水量 $Q_p$ は出力の式から、残り 16 時間の使用水量 $Q_0$ は1日の収支から決まる。
        $$Q_p=\frac{19600}{9.8\times125\times0.8}=20\ \mathrm{m^3/s}$$
        $$Q_0=\frac{12\times24-20\times8}{16}=8\ \mathrm{m^3/s}$$
        池の水は、ピーク時に毎秒 8 m³ 減り、それ以外は毎秒 4 m³ 増える。8時の満水から、最低になる19時までの減少量は
        $$(8\times4-4\times3+8\times4)\times3600\fallingdotseq1.87\times10^5\ \mathrm{m^3}$$
        である。19時から翌朝8時までの 13 時間にたまる量 $4\times13\times3600$ とも一致する。
    wrong:
      - text: $1.01\times10^5$ m³
        value: 3600*(2*T_peak*(Q_p - Q) - T_gap*Q)
        why: 間の 3 時間に河川流量 12 m³/s がそのままたまるとして差し引いている。その間も 8 m³/s は発電に使う。
      - text: $1.15\times10^5$ m³
        value: 3600*T_peak*(Q_p - Q)
        why: ピーク1回分の不足量である。間の 3 時間では満水に戻らないので、2回目の途中で水が尽きる。
      - text: $2.30\times10^5$ m³
        value: 3600*2*T_peak*(Q_p - Q)
        why: ピークが 8 時間続くものとして計算している。間の 3 時間に回復する分だけ、池は小さくて済む。
      - text: $5.76\times10^5$ m³
        value: 3600*2*T_peak*Q_p
        why: ピーク時に使う水の全量である。ピークの間も河川から 12 m³/s が流れ込んでいる。
terms:
  - id: arch-dam
    core: true
    sentence: 水圧を主に両岸の岩盤へ伝えて支えるため堤体を薄くでき、幅の狭い谷に適するダムを [[1]] という。
    answer: アーチダム
    aliases: [アーチ式コンクリートダム]
    distractors: [重力ダム, バットレスダム, ロックフィルダム, 中空重力ダム]
  - id: gravity-dam
    sentence: 断面がほぼ三角形の、中まで詰まったコンクリートの堤体で、水圧による転倒や滑動に耐えるダムを [[1]] という。
    answer: 重力ダム
    aliases: [重力式コンクリートダム, コンクリート重力ダム]
    distractors: [アーチダム, バットレスダム, ロックフィルダム, アースダム]
  - id: buttress-dam
    sentence: 傾斜した鉄筋コンクリートの遮水壁を、間隔をおいて並べた壁で下流側から支えるダムを [[1]] という。
    answer: バットレスダム
    aliases: [扶壁ダム, 扶壁式ダム]
    distractors: [中空重力ダム, アーチダム, ロックフィルダム, 重力ダム]
  - id: rockfill-dam
    core: true
    sentence: 近くで採れる岩石を緩い勾配に積み上げ、粘土質の層や上流面の遮水壁で漏水を防ぐダムを [[1]] という。
    answer: ロックフィルダム
    distractors: [アースダム, バットレスダム, 重力ダム, アーチダム]
    note: 主に土を締め固めて築くものがアースダムである。
  - id: spillway
    sentence: 大雨で池にためきれなくなった流入水を、ダムの安全のために下流へ放流する設備を [[1]] という。
    answer: 洪水吐き
    aliases: [洪水吐, こうずいばき, スピルウェイ]
    distractors: [放水路, 排砂門, 制水門, 逆調整池]
  - id: radial-gate
    sentence: ダムのゲートのうち、円弧状の扉を腕で支え、軸の周りに回して開閉するものを [[1]] という。
    answer: ラジアルゲート
    aliases: [テンタゲート, テンターゲート]
    distractors: [ローラゲート, スルースゲート, ローリングゲート, フラップゲート]
  - id: intake-gate
    core: true
    sentence: 水力発電所の取水口に設け、取り入れる量を加減したり、導水路の点検時に流入を断ったりする設備を [[1]] という。
    answer: 制水門
    aliases: [取水口ゲート, 制水ゲート, 取水ゲート]
    distractors: [排砂門, 入口弁, 余水吐き, スクリーン]
  - id: settling-basin
    core: true
    sentence: 水路式発電所の取水口のすぐ下流で断面を広げて流速を落とし、水車の摩耗の原因になる粒子を除く設備を [[1]] という。
    answer: 沈砂池
    aliases: [ちんさち]
    distractors: [ヘッドタンク, 逆調整池, スクリーン, サージタンク]
  - id: head-tank
    core: true
    sentence: 自由水面をもつ導水路と水圧管の接続部に置き、負荷の変化による水量の過不足を一時的に吸収する設備を [[1]] という。
    answer: ヘッドタンク
    aliases: [上水槽]
    distractors: [サージタンク, 沈砂池, 逆調整池, アンカブロック]
    note: 導水路が圧力トンネルなら、同じ位置にサージタンクを置く。
  - id: head-tank-spillway
    sentence: 水路式発電所で水車が急に止まったとき、ヘッドタンクへ流れ込み続ける水を越流させて逃がす設備を [[1]] という。
    answer: 余水吐き
    aliases: [余水吐, よすいばき]
    distractors: [放水路, 制圧機, 制水門, バイパス弁]
  - id: pressure-tunnel
    core: true
    sentence: ダム水路式発電所で、取水口からサージタンクまで、緩い勾配の地中を満水の状態で導水する水路を [[1]] という。
    answer: 圧力トンネル
    aliases: [圧力導水路, 圧力ずい道]
    distractors: [無圧トンネル, 水圧管路, 放水路, 吸出し管]
  - id: penstock
    core: true
    sentence: ヘッドタンクやサージタンクから急な勾配で下り、水車まで水を導く設備を、支持物も含めて [[1]] という。
    answer: 水圧管路
    aliases: [水圧鉄管路, ペンストック]
    distractors: [導水路, 放水路, 余水路, 吸出し管]
  - id: tailrace
    sentence: 水力発電所で、水車と吸出し管を通り終えた水を河川まで導くトンネルや開きょを [[1]] という。
    answer: 放水路
    aliases: [テールレース]
    distractors: [導水路, 余水路, 水圧管路, 洪水吐き]
    note: 余水路は、水車を通らなかった水をヘッドタンクから河川へ戻す。
  - id: anchor-block
    sentence: 露出した水圧管の曲がり部をコンクリートで包み、水圧や管の重さによる力を地盤へ伝えて移動を防ぐものを [[1]] という。
    answer: アンカブロック
    aliases: [アンカーブロック, 固定台]
    distractors: [リングガーダ, 伸縮継手, バットレス, スラストカラー]
  - id: air-valve
    sentence: 水圧管の上端付近に設け、抜水のときに管内が負圧になって管がつぶれるのを防ぐものを [[1]] という。
    answer: 空気弁
    aliases: [エアバルブ]
    distractors: [バイパス弁, 制圧機, 入口弁, 配圧弁]
  - id: inlet-valve
    core: true
    sentence: 水圧管の末端で主流を締め切り、停止中の漏水を減らすとともに、水圧管を抜水せずに水車を点検できるようにするものを [[1]] という。
    answer: 入口弁
    aliases: [主弁, 水車入口弁, インレットバルブ]
    distractors: [制水門, 制圧機, バイパス弁, 空気弁]
  - id: bypass-valve
    core: true
    sentence: 水車の起動時に、入口弁より先に開いてケーシングを充水し、入口弁の前後の圧力をそろえるものを [[1]] という。
    answer: バイパス弁
    aliases: [側弁, 側路弁]
    distractors: [空気弁, 配圧弁, ニードル弁, 制圧機]
  - id: butterfly-valve
    core: true
    sentence: 水車の入口弁のうち、1枚のレンズ形の円板を流路の中で90度回して開閉する、中・低落差用のものを [[1]] という。
    answer: ちょう形弁
    aliases: [バタフライ弁, 蝶形弁, バタフライバルブ]
    distractors: [ロータリ弁, スルース弁, 複葉弁, ニードル弁]
  - id: biplane-valve
    sentence: 水車の入口弁のうち、2枚の薄い板をリブでつないだ弁体を回し、全開時には板の間にも水を通すものを [[1]] という。
    answer: 複葉弁
    aliases: [バイプレーン弁, スルーフロー弁, バイプレーンバルブ]
    distractors: [ロータリ弁, スルース弁, バイパス弁, ニードル弁]
    note: ちょう形弁を改良して、全開時の損失を小さくしたものである。
  - id: rotary-valve
    core: true
    sentence: 水車の入口弁のうち、管と同じ内径の円筒形の弁体をもち、全開時の損失がほとんどない高落差用のものを [[1]] という。
    answer: ロータリ弁
    aliases: [球形弁, ロータリー弁, ロータリーバルブ]
    distractors: [ちょう形弁, 複葉弁, スルース弁, ニードル弁]
  - id: sluice-valve
    sentence: 水車の入口弁のうち、板状の弁体を流れと直角に動かし、全開時には流路の外へ引き上げるものを [[1]] という。
    answer: スルース弁
    aliases: [仕切弁, ゲート弁, スルースバルブ]
    distractors: [ちょう形弁, 複葉弁, ロータリ弁, ニードル弁]
  - id: drawdown
    sentence: 発電用の貯水池や調整池で、運用の上限である満水位と、下限である最低水位との差を [[1]] という。
    answer: 利用水深
    aliases: [有効水深]
    distractors: [有効落差, 静落差, 吸出し高さ, 総落差]
    note: この範囲にためられる水量が有効貯水容量である。
figures:
  two-peak-schedule:
    alt: 1日の発電機出力の図。8時から12時と15時から19時は19.6 MW、それ以外の時間はP0で一定である。
    draw:
      - plot: [44, 20, 250, 120]
        x: [0, 25.5]
        y: [0, 23]
        xLabel: '時刻 [時]'
        yLabel: '出力 [MW]'
        xTicks: [0, 8, 12, 15, 19, 24]
        yTicks: [[7.84, '$P_0$'], 19.6]
        draw:
          - { line: [0, 19.6, 8, 19.6], dashed: true, weight: thin, color: muted }
          - { line: [8, 0, 8, 7.84], dashed: true, weight: thin, color: muted }
          - { line: [12, 0, 12, 7.84], dashed: true, weight: thin, color: muted }
          - { line: [15, 0, 15, 7.84], dashed: true, weight: thin, color: muted }
          - { line: [19, 0, 19, 7.84], dashed: true, weight: thin, color: muted }
          - { line: [0, 7.84, 8, 7.84, 8, 19.6, 12, 19.6, 12, 7.84, 15, 7.84, 15, 19.6, 19, 19.6, 19, 7.84, 24, 7.84], color: accent }
  gravity-dam:
    alt: 重力ダムの断面。ほぼ三角形のコンクリートの堤体が岩盤に載り、上流から水圧、下向きに自重、底面から上向きに揚圧力が働く。堤体の上流寄りに監査廊があり、その下の岩盤にグラウチングの止水層と排水孔がある。
    draw:
      - { polygon: [10, 36, 112, 36, 106, 160, 10, 160], fill: tint, color: blue, weight: none }
      - { line: [10, 36, 112, 36], color: blue }
      - { box: [10, 160, 290, 38], fill: hatch, color: muted, weight: none }
      - { line: [10, 160, 300, 160] }
      - { path: 'M112 20H132V38Q133 48 139 56L224 160H106L112 36Z', fill: shade, color: muted, opaque: true }
      - { path: 'M116 152V143A5 5 0 0 1 126 143V152Z', fill: background, weight: thin }
      - { box: [110, 160, 6, 36], fill: solid, color: green, weight: none }
      - { line: [123, 152, 128, 186], color: blue }
      - { arrow: [56, 118, 106, 118], color: blue, weight: thick, label: 水圧, side: top, small: true }
      - { arrow: [148, 96, 148, 138], weight: thick, label: 自重, side: right, labelAt: 0.8, small: true }
      - { arrow: [144, 188, 144, 161], color: orange }
      - { arrow: [170, 183, 170, 161], color: orange }
      - { arrow: [196, 177, 196, 161], color: orange }
      - { note: [40, 24], text: 満水位, small: true }
      - { callout: [140, 72, 186, 52], label: 堤体（コンクリート） }
      - { callout: [121, 147, 200, 147, 226, 118], label: '監査廊<br>（点検通路）' }
      - { callout: [112, 188, 92, 212], label: グラウチング }
      - { callout: [128, 184, 130, 206], label: 排水孔 }
      - { callout: [170, 181, 182, 206], label: 揚圧力 }
      - { callout: [262, 182, 262, 206], label: 基礎岩盤 }
  arch-dam:
    alt: アーチダムの平面図と断面図。平面では堤体が上流へ弓形に張り出し、水圧を両岸の岩盤へ伝える。断面は重力ダムよりはるかに薄い。
    draw:
      - { path: 'M22 20H178L166 106Q100 36 34 106Z', fill: tint, color: blue, weight: none }
      - { path: 'M0 20H22L34 106L44 120L66 166H0Z', fill: hatch, color: muted, weight: none }
      - { path: 'M200 20H178L166 106L156 120L134 166H200Z', fill: hatch, color: muted, weight: none }
      - { line: [22, 20, 34, 106, 44, 120, 66, 166] }
      - { line: [178, 20, 166, 106, 156, 120, 134, 166] }
      - { path: 'M30 108Q100 32 170 108L160 118Q100 48 40 118Z', fill: shade, color: muted, opaque: true }
      - { arrow: [100, 42, 100, 68], color: blue }
      - { arrow: [52, 56, 64, 78], color: blue }
      - { arrow: [148, 56, 136, 78], color: blue }
      - { arrow: [36, 112, 12, 138], color: orange, weight: thick }
      - { arrow: [164, 112, 188, 138], color: orange, weight: thick }
      - { note: [100, 31], text: 水圧, small: true }
      - { note: [100, 124], text: '両岸の岩盤<br>で支える', small: true }
      - { note: [100, 8], text: 上流, small: true }
      - { note: [100, 182], text: 平面 }
      - { path: 'M220 38H284Q262 96 272 150H220Z', fill: tint, color: blue, weight: none }
      - { line: [220, 38, 283, 38], color: blue }
      - { box: [220, 150, 102, 16], fill: hatch, color: muted, weight: none }
      - { line: [220, 150, 322, 150] }
      - { path: 'M286 26H294Q278 92 294 150H270Q260 90 286 26Z', fill: shade, color: muted, opaque: true }
      - { note: [272, 182], text: 中央の断面 }
  hollow-and-buttress-dams:
    alt: 中空重力ダムとバットレスダムの縦断面と水平断面。中空重力ダムは三角形の堤体の内部に空洞が並ぶ。バットレスダムは傾いた薄い遮水壁を、間隔をおいて並ぶ扶壁が下流側から支える。
    draw:
      - { note: [80, 6], text: 中空重力ダム }
      - { polygon: [4, 42, 74, 42, 38, 130, 4, 130], fill: tint, color: blue, weight: none }
      - { line: [4, 42, 74, 42], color: blue }
      - { box: [4, 130, 148, 12], fill: hatch, color: muted, weight: none }
      - { polygon: [74, 28, 88, 28, 88, 42, 142, 130, 38, 130, 74, 42], fill: shade, color: muted, opaque: true }
      - { polygon: [82, 66, 120, 130, 57, 130], fill: background, weight: thin }
      - { line: [4, 130, 152, 130] }
      - { note: [87, 114], text: 空洞, small: true }
      - { note: [248, 6], text: バットレスダム }
      - { polygon: [172, 42, 262, 42, 196, 130, 172, 130], fill: tint, color: blue, weight: none }
      - { line: [172, 42, 262, 42], color: blue }
      - { box: [172, 130, 150, 12], fill: hatch, color: muted, weight: none }
      - { polygon: [280, 28, 286, 28, 306, 130, 206, 130], fill: tint, color: accent, opaque: true, weight: thin }
      - { polygon: [272, 28, 281, 28, 207, 130, 196, 130], fill: shade, color: muted, opaque: true }
      - { line: [172, 130, 322, 130] }
      - { note: [268, 104], text: 扶壁, small: true }
      - { box: [4, 170, 42, 66], fill: tint, color: blue, weight: none }
      - { box: [46, 170, 84, 66], fill: shade, color: muted }
      - group: [64, 174]
        repeat: 3
        step: [0, 22]
        draw:
          - { box: [0, 0, 46, 14], radius: 5, fill: background, weight: thin }
      - { box: [172, 170, 40, 66], fill: tint, color: blue, weight: none }
      - { box: [212, 170, 10, 66], fill: shade, color: muted }
      - group: [222, 177]
        repeat: 3
        step: [0, 22]
        draw:
          - { box: [0, 0, 80, 7], fill: tint, color: accent, weight: thin }
      - { note: [80, 158], text: 水平に切った断面, small: true }
      - { note: [248, 158], text: 水平に切った断面, small: true }
      - { callout: [242, 75, 220, 58], label: 遮水壁 }
  fill-dams:
    alt: ロックフィルダムとアースダムの断面。ロックフィルダムは中央のコアをフィルタで挟み、その外側に岩石を積む。アースダムは締め固めた土でできた、更に勾配の緩い台形で、下流側の底に排水層がある。
    draw:
      - { note: [4, 6], text: ロックフィルダム, align: left }
      - { polygon: [4, 54, 136, 54, 22, 116, 4, 116], fill: tint, color: blue, weight: none }
      - { line: [4, 54, 136, 54], color: blue }
      - { box: [4, 116, 318, 12], fill: hatch, color: muted, weight: none }
      - { polygon: [22, 116, 156, 42, 180, 42, 304, 116], fill: tint, color: muted, opaque: true }
      - group: [58, 106]
        repeat: 5
        step: [16, 0]
        draw:
          - { polygon: [0, 0, 6, -3, 11, 1, 8, 6, 1, 5], color: muted, weight: thin }
          - { polygon: [146, 0, 152, -3, 157, 1, 154, 6, 147, 5], color: muted, weight: thin }
      - group: [92, 90]
        repeat: 3
        step: [16, 0]
        draw:
          - { polygon: [0, 1, 4, -4, 11, -1, 9, 5, 3, 6], color: muted, weight: thin }
          - { polygon: [108, 1, 112, -4, 119, -1, 117, 5, 111, 6], color: muted, weight: thin }
      - group: [116, 74]
        repeat: 2
        step: [16, 0]
        draw:
          - { polygon: [0, 0, 6, -3, 11, 1, 8, 6, 1, 5], color: muted, weight: thin }
          - { polygon: [78, 0, 84, -3, 89, 1, 86, 6, 79, 5], color: muted, weight: thin }
      - { polygon: [158, 42, 178, 42, 197, 116, 139, 116], fill: shade, color: green, opaque: true, weight: thin }
      - { line: [4, 116, 322, 116] }
      - { polygon: [163, 42, 173, 42, 186, 116, 181, 122, 155, 122, 150, 116], fill: shade, color: orange, opaque: true, weight: thin }
      - { callout: [168, 56, 172, 28], label: コア }
      - { callout: [180, 62, 212, 34], label: フィルタ }
      - { callout: [232, 82, 254, 62], label: 岩石 }
      - { note: [4, 152], text: アースダム, align: left }
      - { polygon: [4, 180, 134, 180, 16, 220, 4, 220], fill: tint, color: blue, weight: none }
      - { line: [4, 180, 134, 180], color: blue }
      - { box: [4, 220, 318, 12], fill: hatch, color: muted, weight: none }
      - { polygon: [16, 220, 160, 170, 178, 170, 312, 220], fill: shade, color: orange, opaque: true }
      - { polygon: [232, 214, 296, 214, 312, 220, 232, 220], fill: shade, color: green, opaque: true, weight: thin }
      - { line: [4, 220, 322, 220] }
      - { note: [166, 202], text: 締め固めた土, small: true }
      - { callout: [274, 217, 284, 188], label: 排水層 }
  spillway-gates:
    alt: ラジアルゲートとローラゲートの断面。ラジアルゲートは円弧状の扉を腕で支え、下流側の軸を中心に回して上げる。ローラゲートは車輪の付いた平らな扉をワイヤロープで真上へ引き上げる。
    draw:
      - { path: 'M4 56H62A72 72 0 0 0 64 120H44Q30 120 30 134V150H4Z', fill: tint, color: blue, weight: none }
      - { line: [4, 56, 61, 56], color: blue }
      - { path: 'M30 150V134Q30 120 44 120H68Q110 122 144 150Z', fill: hatch, weight: thin }
      - { line: [62, 60, 128, 86, 61, 110], color: accent }
      - { line: [84, 69, 84, 102, 57, 86, 84, 69], color: accent, weight: thin }
      - { path: 'M68 46A72 72 0 0 0 64 120', color: accent, weight: thick }
      - { circle: [128, 86, 5], fill: background }
      - { arc: [128, 86, 74, 140, 112], head: end }
      - { callout: [128, 86, 138, 60], label: 軸 }
      - { note: [76, 166], text: ラジアルゲート }
      - { path: 'M176 56H232V120H216Q202 120 202 134V150H176Z', fill: tint, color: blue, weight: none }
      - { line: [176, 56, 232, 56], color: blue }
      - { path: 'M202 150V134Q202 120 216 120H246Q284 122 316 150Z', fill: hatch, weight: thin }
      - { line: [248, 16, 248, 120], color: muted }
      - { box: [232, 46, 12, 74], fill: shade, color: accent, opaque: true }
      - group: [242, 60]
        repeat: 3
        step: [0, 24]
        draw:
          - { circle: [0, 0, 5.5], fill: background }
      - { line: [237, 46, 237, 12], weight: thin }
      - { arrow: [222, 44, 222, 16] }
      - { callout: [242, 84, 268, 76], label: 車輪 }
      - { callout: [248, 34, 268, 34], label: 戸当り }
      - { note: [248, 166], text: ローラゲート }
  waterway-profile:
    alt: 水路式発電所の縦断面。取水口のスクリーンと制水門を通った水は、沈砂池、無圧トンネルの導水路、ヘッドタンクと進み、アンカブロックで固定した水圧管を下って水車を回し、放水路へ出る。
    draw:
      - { path: 'M2 84H56L64 98H92L100 84L168 88L174 104H204L258 180V212H330V222H246V186L198 116H2Z', fill: hatch, color: muted, weight: none }
      - { polygon: [104, 54, 166, 58, 166, 68, 104, 64], fill: hatch, color: muted, weight: none }
      - { line: [104, 54, 104, 64, 166, 68, 166, 58] }
      - { path: 'M2 70H100L168 75H202V104H174L168 88L100 84L92 98H64L56 84H2Z', fill: tint, color: blue, weight: none }
      - { line: [2, 70, 100, 70, 168, 75, 202, 75], color: blue, weight: thin }
      - { polygon: [62, 93, 95, 93, 92, 98, 64, 98], fill: shade, color: orange, weight: none }
      - { line: [2, 84, 56, 84, 64, 98, 92, 98, 100, 84, 168, 88, 174, 104, 202, 104] }
      - { line: [202, 64, 202, 94] }
      - { line: [20, 84, 28, 60], dashed: true }
      - { box: [42, 52, 4, 22], fill: solid, color: accent }
      - { polygon: [206, 90, 220, 90, 228, 108, 214, 118, 204, 104], fill: shade, color: muted, opaque: true, weight: thin }
      - { polygon: [246, 162, 260, 152, 270, 162, 270, 180, 258, 180], fill: shade, color: muted, opaque: true, weight: thin }
      - { pipe: [202, 98, 213, 98, 260, 169, 282, 169], color: blue, width: 7 }
      - { path: 'M285 176H293Q293 196 308 194V186H330V212H300Q282 208 285 176Z', fill: tint, color: blue, weight: thin }
      - { line: [272, 160, 272, 132, 289, 122, 306, 132, 306, 182], weight: thin }
      - { line: [289, 152, 289, 164], weight: thick }
      - { circle: [289, 144, 10], text: G, small: true }
      - { circle: [289, 170, 8], fill: shade, color: accent, opaque: true }
      - { arrow: [118, 79, 150, 81], color: blue, weight: thin }
      - { callout: [26, 64, 34, 26], label: スクリーン }
      - { callout: [44, 56, 58, 44], label: 制水門 }
      - { callout: [34, 79, 28, 126], label: 取水口 }
      - { callout: [78, 84, 78, 126], label: 沈砂池 }
      - { callout: [112, 79, 130, 126], label: '導水路<br>（無圧）' }
      - { callout: [188, 84, 200, 48], label: ヘッドタンク }
      - { callout: [220, 96, 242, 78], label: アンカブロック }
      - { callout: [236, 133, 204, 166], label: 水圧管, side: bottom }
      - { callout: [288, 172, 232, 204], label: 水車 }
      - { callout: [318, 202, 308, 230], label: 放水路 }
  conduit-sections:
    alt: 導水路の三つの横断面。開きょは上の開いた台形、無圧トンネルは上部に空気の残る馬てい形、圧力トンネルは水で満たされた円形である。
    draw:
      - { polygon: [4, 34, 16, 34, 32, 78, 68, 78, 84, 34, 96, 34, 96, 94, 4, 94], fill: hatch, color: muted, weight: none }
      - { polygon: [21, 48, 79, 48, 68, 78, 32, 78], fill: tint, color: blue, weight: thin }
      - { line: [16, 34, 32, 78, 68, 78, 84, 34], weight: thick }
      - { note: [50, 110], text: 開きょ }
      - { box: [114, 8, 92, 86], fill: hatch, color: muted, weight: none }
      - { path: 'M132 48A28 28 0 0 1 188 48Q188 66 180 78Q160 83 140 78Q132 66 132 48Z', fill: background, weight: thick }
      - { path: 'M134 42H186Q188 64 179 77Q160 82 141 77Q132 64 134 42Z', fill: tint, color: blue, weight: thin }
      - { note: [160, 110], text: 無圧トンネル }
      - { box: [224, 8, 92, 86], fill: hatch, color: muted, weight: none }
      - { circle: [270, 51, 29], fill: tint, color: blue, opaque: true }
      - { circle: [270, 51, 30], weight: thick }
      - group: [270, 51]
        repeat: 4
        turn: 90
        draw:
          - { arrow: [6, 6, 19, 19], color: blue, weight: thin }
      - { note: [270, 110], text: 圧力トンネル }
  pressure-waterway-profile:
    alt: ダム水路式発電所の縦断面。ダムでせき止めた貯水池の深い所にある取水口から圧力トンネルが山の中を延び、終端にサージタンクが立つ。そこから水圧管が下り、入口弁、水車を経て放水路へ出る。
    draw:
      - { path: 'M2 116H58L84 42Q130 22 168 34H200L266 150V212H330V222H246V190L186 128H2Z', fill: hatch, color: muted, weight: none }
      - { polygon: [2, 56, 79, 56, 58, 116, 2, 116], fill: tint, color: blue, weight: none }
      - { path: 'M2 116H58L84 42Q130 22 168 34H200L266 150', weight: thin }
      - { line: [2, 56, 79, 56], color: blue }
      - { line: [2, 86, 68, 86], color: blue, dashed: true, weight: thin }
      - { polygon: [80, 48, 90, 48, 122, 116, 76, 116], fill: shade, color: muted, opaque: true, dashed: true, weight: thin }
      - { box: [172, 33, 20, 30], fill: background, weight: none }
      - { path: 'M66 92L74 96L172 101V60H192V102L252 166H284V173H248L188 112L72 106L60 110Z', fill: tint, color: blue, opaque: true, weight: none }
      - { line: [66, 92, 74, 96, 172, 101, 172, 28] }
      - { line: [192, 28, 192, 102, 252, 166, 284, 166] }
      - { line: [60, 110, 72, 106, 188, 112, 248, 173, 284, 173] }
      - { line: [172, 60, 192, 60], color: blue }
      - { path: 'M288 176H296Q296 196 310 194V186H330V212H302Q285 208 288 176Z', fill: tint, color: blue, weight: thin }
      - { line: [266, 160, 266, 132, 288, 120, 310, 132, 310, 182], weight: thin }
      - { polygon: [269, 163, 279, 176, 279, 163, 269, 176], fill: solid, color: orange, weight: thin }
      - { line: [292, 152, 292, 164], weight: thick }
      - { circle: [292, 144, 10], text: G, small: true }
      - { circle: [292, 170, 8], fill: shade, color: accent, opaque: true }
      - { note: [32, 45], text: 満水位, small: true }
      - { note: [30, 98], text: 最低水位, small: true }
      - { dimension: [8, 56, 8, 86], label: 利用水深, side: right, small: true }
      - { callout: [88, 66, 76, 22], label: ダム（奥） }
      - { callout: [68, 101, 56, 138], label: 取水口 }
      - { callout: [128, 104, 128, 138], label: 圧力トンネル }
      - { callout: [183, 72, 234, 48], label: サージタンク }
      - { callout: [216, 134, 254, 92], label: 水圧管 }
      - { callout: [272, 171, 220, 188], label: 入口弁 }
      - { callout: [291, 173, 232, 210], label: 水車 }
      - { callout: [318, 202, 308, 230], label: 放水路 }
  inlet-valves:
    alt: 全開にした4種類の入口弁の断面。ちょう形弁はレンズ形の弁体が流れの中央に残る。複葉弁は2枚の薄い板の間にも水が通る。ロータリ弁は球形の弁胴の中で円筒形の弁体が管と一直線になる。スルース弁は板状の弁体が流路の上へ引き上げられている。
    draw:
      - group: [78, 44]
        repeat: 2
        step: [168, 0]
        draw:
          - { box: [-70, -24, 140, 48], fill: tint, color: blue, weight: none }
          - { box: [-70, -30, 140, 6], fill: hatch, weight: thin }
          - { box: [-70, 24, 140, 6], fill: hatch, weight: thin }
          - { arrow: [-64, 0, -36, 0], color: blue }
      - { path: 'M78 20Q92 44 78 68Q64 44 78 20Z', dashed: true, weight: thin, color: muted }
      - { path: 'M54 44Q78 28 102 44Q78 60 54 44Z', fill: shade, color: accent, opaque: true }
      - { dot: [78, 44] }
      - { note: [78, 88], text: ちょう形弁 }
      - { polygon: [228, 51, 234, 36, 258, 36, 264, 51], color: accent, weight: thin }
      - { path: 'M222 52Q246 46 270 52Q246 57 222 52Z', fill: shade, color: accent, opaque: true }
      - { path: 'M228 36Q246 31 264 36Q246 40 228 36Z', fill: shade, color: accent, opaque: true }
      - { dot: [246, 44] }
      - { arrow: [270, 44, 300, 44], color: blue }
      - { note: [246, 88], text: 複葉弁 }
      - { path: 'M8 166H46A38 38 0 0 1 110 166H148V206H110A38 38 0 0 1 46 206H8Z', fill: tint, color: blue, weight: none }
      - { path: 'M8 166H46A38 38 0 0 1 110 166H148V160H113A44 44 0 0 0 43 160H8Z', fill: hatch, weight: thin }
      - { path: 'M8 206H46A38 38 0 0 0 110 206H148V212H113A44 44 0 0 1 43 212H8Z', fill: hatch, weight: thin }
      - { path: 'M50 166H106L100 159H92Q78 148 64 159H56Z', fill: shade, color: accent, opaque: true }
      - { path: 'M50 206H106L100 213H56Z', fill: shade, color: accent, opaque: true }
      - { box: [50, 166, 56, 40], color: accent, weight: thin }
      - { circle: [78, 186, 6], dashed: true, weight: thin }
      - { arrow: [14, 186, 42, 186], color: blue }
      - { note: [78, 244], text: ロータリ弁 }
      - { path: 'M176 166H236V120H256V166H316V206H176Z', fill: tint, color: blue, weight: none }
      - { path: 'M176 166H236V120H256V166H316V160H262V114H230V160H176Z', fill: hatch, weight: thin }
      - { path: 'M176 206H240V210H252V206H316V212H258V216H234V212H176Z', fill: hatch, weight: thin }
      - { line: [246, 104, 246, 124], weight: thick, color: accent }
      - { polygon: [239, 123, 253, 123, 251, 165, 241, 165], fill: shade, color: accent, opaque: true }
      - { box: [241, 168, 10, 40], dashed: true, weight: thin, color: muted }
      - { arrow: [182, 186, 210, 186], color: blue }
      - { note: [246, 244], text: スルース弁 }
      - { callout: [92, 45, 156, 100], label: 弁体, side: bottom }
      - { line: [146, 120, 90, 161], weight: thin, color: muted }
      - { callout: [248, 184, 292, 146], label: 全閉位置, side: top }
