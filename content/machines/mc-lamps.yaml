title: LEDと放電ランプ
basics: [mc-photometry, mc-heat-quantity]
prerequisites: [mc-radiation-colour, th-pn-junction]
overview: |
  電子が高いエネルギーの状態へ移ることを**励起**、原子から飛び出すことを**電離**という。励起された電子が戻るときの発光のように、温度放射以外の発光を**ルミネセンス**という。気体の放電による**放電発光**、光や紫外放射による**フォトルミネセンス**、固体に電圧を加える**エレクトロルミネセンス**（EL）、電子線による**カソードルミネセンス**などがある。
  消費電力 1 W 当たりの全光束を**発光効率**（光源効率、ランプ効率）といい、lm/W で表す。目安は、白熱電球が 15、高圧水銀ランプが 50、蛍光ランプとメタルハライドランプが 80〜100、高圧ナトリウムランプが 130 前後、白色LEDが 100〜200 である。
  ## LEDとEL
  ELには、強い電界で加速した電子を蛍光体の発光中心に衝突させる**真性EL**と、電子と正孔を流し込んで**再結合**させる**注入形EL**がある。**LED**（発光ダイオード）と、有機物の薄膜が面で光る**有機EL**（OLED）は注入形である。
  LEDはpn接合に順電流を流して使う。光子のエネルギーは**禁制帯幅**（バンドギャップ）$E_g$ にほぼ等しく、プランク定数を $h$、光速を $c$ とすると、波長は $hc/E_g$ になる。
  ![白色LEDの断面](white-led)
  **白色LED**の多くは、**窒化インジウムガリウム**（InGaN）の青色光の一部を**蛍光体**で補色の黄色に変えて混ぜる。蛍光体の光は吸収した光より波長が長く（**ストークスの法則**）、エネルギーの差は熱になる。赤・緑・青の三つのLEDを混ぜる方式もある。
  ![電球形LEDランプの断面](led-bulb)
  **電球形LEDランプ**は、LED、光を拡散する**グローブ**、**点灯回路**（点灯装置）、**口金**を一体にしたものである。**接合部**の温度が上がると効率も寿命も落ちるので、熱を伝導で外郭へ逃がす**放熱**が欠かせない。温度が上がると**順電圧**も下がり、定電圧では電流が増えてしまうため、定電流で駆動する。調光は、電流の大きさかパルス幅で行う。
  寿命は一般に、初期に対する光束の比（**光束維持率**）が 70% になるまでの時間で表すが、熱に弱い点灯回路の**電解コンデンサ**にも左右される。点灯回路のスイッチングは**電磁ノイズ**を生み、配線の対地静電容量を通る**高周波漏えい電流**は漏電遮断器の不要動作を招く。
  ## 蛍光ランプ
  ![蛍光ランプとスタータ形の点灯回路](fluorescent-lamp)
  **蛍光ランプ**は、低圧の水銀蒸気の**アーク放電**を使う。管の大部分を占める一様なプラズマ（**陽光柱**）が 253.7 nm の紫外放射を出し、管壁の蛍光体が可視光に変える。一緒に封入したアルゴンは、寿命の長い励起状態（準安定状態）から水銀を電離して**始動電圧**を下げる（**ペニング効果**）。電極に塗った**電子放射物質**（エミッタ）は始動のたびに飛散するので、点滅が多いと寿命が縮む。
  **水銀蒸気圧**は管の**最冷部**の温度で決まり、約 40 ℃ で効率が最も高い。低温では水銀原子が足りず、高温では紫外放射がほかの水銀原子に吸われる（**自己吸収**）。曲げた細管と点灯回路を一体にした**電球形蛍光ランプ**は高温になるので、水銀を合金の**アマルガム**（水銀アマルガム）にして蒸気圧を抑える。その分、光束の立上りは遅い。
  放電には、電流が増すと電離が進んで電圧が下がる**負特性**があるので、**安定器**を直列に入れて**ランプ電流**を制限する。**スタータ形**は、バイメタル電極をもつ**グロースタータ**（点灯管）が閉じて電極を予熱し、開く瞬間に安定器に生じる高電圧で始動する。**ラピッドスタート形**は、安定器に設けた電極加熱用の巻線と、管に沿わせた始動補助導体により、点灯管なしで始動する。インバータ式の**電子安定器**で数十 kHz の**高周波点灯**（Hf）にすると、効率が上がり、小形になる。
  商用周波の点灯では光束が電源の2倍の周波数で脈動し、動く物がこま送りに見える**ストロボ効果**が起こるが、高周波点灯ではほぼ消える。高周波の電磁誘導で放電させる**無電極ランプ**は、電極の消耗がなく長寿命である。
  ## HIDランプなど
  ![メタルハライドランプの構造](hid-lamp)
  蒸気圧を高め、小さな**発光管**から大きな光束を得るのが**HIDランプ**（High Intensity Discharge、高輝度放電ランプ）である。**外管**は発光管を保温し、金属部の酸化を防ぐ。
  - **高圧水銀ランプ**：石英ガラスの発光管で水銀の輝線を出す。赤みが乏しく、外管の蛍光体で補うものがある。
  - **メタルハライドランプ**：スカンジウムなどの金属を、蒸発しやすい**ハロゲン化物**（主によう化物）にして加え、その発光で効率と演色性を高める。
  - **高圧ナトリウムランプ**：黄白色で、一般形の演色性は低いが効率が高く、道路照明に広く使われてきた。発光管は、高温のナトリウムに侵されない**透光性アルミナ**である。この材料はセラミックメタルハライドランプにも使う。
  後の二つの多くは、**イグナイタ**（始動器）の高電圧パルスで始動する。HIDランプは光束の安定に数分かかり、消灯後は蒸気圧が下がるまで**再始動**できない。
  このほか、**低圧ナトリウムランプ**は 589 nm の単色光で、効率は高いが色を見分けられない。**キセノンランプ**は昼光に近い連続スペクトルをもつ。なお、水銀に関する水俣条約により、一般照明用の高圧水銀ランプは製造が終わり、蛍光ランプも2027年末までに製造と輸出入が終わる。
formulas:
  - name: LEDの発光波長
    tex: \lambda=\frac{hc}{E_g}
    note: $h$ はプランク定数、$c$ は光速、$E_g$ は禁制帯幅。$hc$ は約 1240 eV·nm なので、1240 を eV 単位の $E_g$ で割ると nm 単位の波長になる。
pitfalls:
  - 蛍光体が出す光は、吸収した光より波長が長い（ストークスの法則）。白色LEDの励起に赤色ではなく青色を使うのはこのためである。
  - LEDの光に赤外放射がほとんどないことと、発熱しないこととは別である。熱は基板から伝導で逃がす。
  - 照明用LEDの寿命は、点灯しなくなるまでではなく、一般に光束が初期の 70% に下がるまでの時間で表す。
example:
  problem: 波長 450 nm の青色の光子1個を蛍光体が吸収し、波長 570 nm の黄色の光子1個を出す。それぞれの光子のエネルギーと、熱になる割合を求める。$hc$ は 1240 eV·nm とする。
  solution: |
    光子のエネルギーは波長に反比例する。
    $$W_1=\frac{1240}{450}\fallingdotseq2.76\ \mathrm{eV}$$
    $$W_2=\frac{1240}{570}\fallingdotseq2.18\ \mathrm{eV}$$
    差は吸収したエネルギーの約 21% に当たる。光子を1個も失わずに変換できても、この分は蛍光体の熱になる。
  given: { lambda_1: 450, lambda_2: 570, hc: 1240 }
  results:
    - hc/lambda_1
    - hc/lambda_2
    - 100*(1 - lambda_1/lambda_2)
mnemonic:
  phrase: 蛍光灯、ニコッとみな照らす
  meaning: 「ニコ（25）・みな（37）」で 253.7 nm。蛍光ランプの中で低圧の水銀蒸気が出し、蛍光体を励起する紫外放射の波長である。
questions:
  - id: white-led-principle
    form: blanks
    difficulty: 1
    tags: [光源と色]
    needsPaper: false
    stem: |
      LEDは、pn接合に (ア) の電圧を加えたときに発光し、半導体の禁制帯幅が大きいほど光の波長は (イ) なる。照明用の白色LEDの多くは、青色LEDの光の一部を蛍光体で (ウ) の光に変え、残りの青色光と混ぜている。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 順方向　(イ) 短く　(ウ) 黄色
      why: |
        順方向の電圧で接合の電位障壁が下がると、n形から電子が、p形から正孔が流れ込んで再結合する。このとき、禁制帯幅にほぼ等しいエネルギーの光子が出る。光子のエネルギーは波長に反比例するので、禁制帯幅が大きいほど波長は短い。青色には、禁制帯幅の大きい窒化物半導体を使う。
        黄色は青色の補色であり、二つを混ぜると目には白く見える。1種類のチップで白色が得られて効率も高いが、赤の成分が少ないので、演色性を高めるには赤色の蛍光体を加える。
    wrong:
      - text: (ア) 逆方向　(イ) 短く　(ウ) 緑色
        why: 逆方向の電圧で使うのは、受光用のフォトダイオードなどである。青と緑を混ぜても青緑にしかならない。
      - text: (ア) 逆方向　(イ) 長く　(ウ) 黄色
        why: 逆方向ではキャリヤが注入されない。また、エネルギーの大きい光子ほど振動数が高く、波長は短い。
      - text: (ア) 順方向　(イ) 長く　(ウ) 赤色
        why: 波長は禁制帯幅に比例するのではなく反比例する。青と赤の混色は赤紫で、白にするには緑も要る。
      - text: (ア) 順方向　(イ) 短く　(ウ) 緑色
        why: 青と緑の混色は青緑である。2色で白を作るには、青の補色を組み合わせる。
  - id: white-led-radiant-efficiency
    form: numeric
    difficulty: 3
    tags: [光源と色]
    needsPaper: true
    stem: 白色LEDの青色チップを順電圧 3.1 V で点灯すると、流れた電子の 80% が、波長 450 nm の光子を1個ずつ生む。この光子の 70% は蛍光体に吸収され、同じ個数の波長 570 nm の光子となって外へ出る。残りの光子はそのまま外へ出る。入力電力のうち、光の放射束として外へ出る割合に最も近いものはどれか。プランク定数と光速の積は 1240 eV·nm とする。
    given: { V: 3.1, quantumEfficiency: 80, lambda_1: 450, convertedPercent: 70, lambda_2: 570, hc: 1240 }
    steps: |
      blueEnergy = hc/lambda_1
      yellowEnergy = hc/lambda_2
      convertedFraction = convertedPercent/100
      meanPhotonEnergy = (1 - convertedFraction)*blueEnergy + convertedFraction*yellowEnergy
    position: 3
    answer:
      text: 61%
      value: quantumEfficiency*meanPhotonEnergy/V
      why: |
        電流が分からないので、電子1個当たりのエネルギーで比べる。1 eV は電子が 1 V の電位差で得るエネルギーだから、入力は 3.1 eV である。
        青色と黄色の光子1個のエネルギーは、プランク定数と光速の積を波長で割って求める。
        $$W_1=\frac{1240}{450}\fallingdotseq2.756\ \mathrm{eV}$$
        $$W_2=\frac{1240}{570}\fallingdotseq2.175\ \mathrm{eV}$$
        外へ出る光子は 30% が青色、70% が黄色なので、1個の平均は
        $$W=0.3W_1+0.7W_2\fallingdotseq2.35\ \mathrm{eV}$$
        となる。これが電子1個につき 0.8 個出る。
        $$\frac{0.8\times2.35}{3.1}\fallingdotseq0.61$$
        残りの約4割はチップと蛍光体で熱になるので、LEDにも放熱が要る。
    wrong:
      - text: 39%
        value: quantumEfficiency*convertedFraction*yellowEnergy/V
        why: 蛍光体が出す黄色光だけを数えている。変換されずに通り抜ける 30% の青色光も、外へ出る放射束に含まれる。
      - text: 56%
        value: quantumEfficiency*yellowEnergy/V
        why: 外へ出る光子を全部 570 nm としている。30% は、エネルギーの大きい 450 nm のままである。
      - text: 71%
        value: quantumEfficiency*blueEnergy/V
        why: チップが出す青色光の、入力に対する割合である。蛍光体で波長が長くなると、光子の個数が同じでもエネルギーは減る。
      - text: 76%
        value: 100*meanPhotonEnergy/V
        why: 電子1個につき光子が1個出るとしている。光子の個数は、電子の個数の 80% である。
  - id: fluorescent-lamp-discharge
    form: blanks
    difficulty: 2
    tags: [光源と色]
    needsPaper: false
    stem: |
      蛍光ランプには水銀とともにアルゴンが封入されており、準安定状態のアルゴン原子が水銀原子を電離する (ア) 効果によって始動電圧が下がる。点灯中は、主に波長 (イ) の放射が蛍光体を励起する。この放電は、電流が増すとランプ電圧が (ウ) 性質をもつ。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) ペニング　(イ) 253.7 nm　(ウ) 下がる
      why: |
        アルゴンの準安定状態のエネルギーは、水銀の電離エネルギーより少し高い。このため、励起されたアルゴン原子が衝突するだけで水銀原子が電離し、低い電圧で放電が始まる。これがペニング効果である。
        低圧の水銀蒸気は 253.7 nm の紫外放射を効率よく出し、管壁の蛍光体がこれを可視光に変える。
        電流が増すと電離が進んで導電性が高まり、ランプ電圧はかえって下がる。この負特性のため、定電圧の電源に直結すると電流が増え続けるので、安定器で制限する。
    wrong:
      - text: (ア) ペニング　(イ) 589 nm　(ウ) 上がる
        why: 589 nm はナトリウムの橙黄色の発光である。また、電流とともに電圧が上がるのは白熱電球やLEDの特性である。
      - text: (ア) ペニング　(イ) 365 nm　(ウ) 下がる
        why: 365 nm も水銀の輝線だが、強く出るのは高圧水銀ランプである。低圧の放電では、より短い波長の共鳴線が主になる。
      - text: (ア) ピンチ　(イ) 365 nm　(ウ) 下がる
        why: ピンチ効果は、大電流の放電路が自分の作る磁界で細く絞られる現象である。365 nm の輝線は低圧の放電では弱い。
      - text: (ア) ショットキー　(イ) 253.7 nm　(ウ) 上がる
        why: ショットキー効果は、電界によって陰極からの熱電子放出が増す現象である。ランプ電圧は電流が増すと下がる。
  - id: discharge-lamp-statements
    form: concept
    difficulty: 2
    tags: [光源と色]
    needsPaper: false
    stem: HIDランプ（高輝度放電ランプ）に関する記述として、正しいものはどれか。
    position: 3
    answer:
      text: 消灯の直後は発光管内の蒸気圧が高いため、通常の始動電圧では再点灯しにくい。
      why: |
        点灯中の発光管は高温で、金属の蒸気圧が高い。消灯して電離した粒子が消えても、蒸気はしばらく濃いまま残る。この状態では電子がすぐ原子に衝突し、電離に必要なエネルギーまで加速されにくいので、放電の開始電圧が高い。そのため、発光管が冷えて蒸気圧が下がるまで再始動を待つことになる。
        逆に冷えた状態からの始動では、蒸気圧が上がって光束が安定するまでに数分かかる。瞬時電圧低下で消えると困る場所では、すぐ点灯する光源を併用する。
    wrong:
      - text: 始動の直後は発光管内の蒸気圧が低いため、安定時よりも大きな光束が得られる。
        why: 始動の直後は、発光する金属がまだ十分に蒸発していないので暗い。光束は数分かけて増えていく。
      - text: 高圧ナトリウムランプの発光管には、高温のナトリウムに耐える石英ガラスを用いる。
        why: 石英ガラスは高温のナトリウムに侵される。発光管には透光性のアルミナセラミックスを用いる。
      - text: 高圧ナトリウムランプは、低圧ナトリウムランプよりも演色性が劣る。
        why: 優劣が逆である。低圧ではほぼ単色光だが、蒸気圧を高めるとスペクトルが広がり、色を見分けられるようになる。
      - text: メタルハライドランプは、主に外管の蛍光体の発光によって演色性を高めている。
        why: 蛍光体で赤みを補うのは蛍光水銀ランプである。メタルハライドランプは、ハロゲン化物として封入した金属の発光を使う。
terms:
  - id: luminescence
    core: true
    sentence: 物質が受け取ったエネルギーを、高温になることによらずに光として放出する現象を総称して [[1]] という。
    answer: ルミネセンス
    aliases: [ルミネッセンス]
    distractors: [温度放射, 光起電力効果, 光電子放出, ハロゲンサイクル]
  - id: photoluminescence
    core: true
    sentence: 蛍光ランプや白色LEDの蛍光体のように、紫外放射や可視光を吸収した物質が発光する現象を [[1]] という。
    answer: フォトルミネセンス
    aliases: [ホトルミネセンス, フォトルミネッセンス, 放射ルミネセンス, PL]
    distractors: [エレクトロルミネセンス, カソードルミネセンス, 化学ルミネセンス, 熱ルミネセンス]
  - id: electroluminescence
    core: true
    sentence: 半導体や蛍光体などの固体に電圧を加えたとき、電気エネルギーが熱を経ずに光に変わる現象を [[1]] という。
    answer: エレクトロルミネセンス
    aliases: [EL, 電界発光, エレクトロルミネッセンス]
    distractors: [フォトルミネセンス, カソードルミネセンス, 化学ルミネセンス, ペニング効果]
  - id: intrinsic-el
    sentence: 無機蛍光体の層に強い交流電界を加え、層の中で加速された電子の衝突で発光中心を励起する発光を [[1]] という。
    answer: 真性EL
    aliases: [真性エレクトロルミネセンス, 無機EL]
    distractors: [注入形EL, 有機EL, フォトルミネセンス, 放電発光]
  - id: injection-el
    sentence: 低い直流電圧で電子と正孔を固体に流し込み、両者の再結合で光を得る発光の形式を総称して [[1]] という。
    answer: 注入形EL
    aliases: [注入型EL, 電流注入形EL, キャリヤ注入形EL]
    distractors: [真性EL, フォトルミネセンス, カソードルミネセンス, 放電発光]
    note: LEDも有機ELもこの形式である。
  - id: organic-el
    core: true
    sentence: 炭素化合物の薄膜を透明電極と金属電極で挟み、低い直流電圧で面全体を光らせる光源を [[1]] という。
    answer: 有機EL
    aliases: [OLED, 有機発光ダイオード, 有機エレクトロルミネセンス]
    distractors: [真性EL, 無電極ランプ, 冷陰極ランプ, キセノンランプ]
  - id: luminous-efficacy
    core: true
    sentence: ランプの全光束をその消費電力で割った値を [[1]] といい、光源の省エネルギー性の比較に用いる。
    answer: 発光効率
    aliases: [ランプ効率, 光源効率]
    distractors: [器具効率, 最大視感効果度, 光束維持率, 標準分光視感効率]
  - id: indium-gallium-nitride
    sentence: 照明用の白色LEDで蛍光体を励起する青色チップの発光層には、半導体の [[1]] が用いられる。
    answer: 窒化インジウムガリウム
    aliases: [InGaN, インジウム窒化ガリウム]
    distractors: [ひ化アルミニウムガリウム, りん化ガリウム, りん化インジウム, テルル化カドミウム]
  - id: stokes-law
    core: true
    sentence: 蛍光体が出す光の波長は、励起のために吸収した放射の波長より一般に長い。これを [[1]] という。
    answer: ストークスの法則
    aliases: [ストークス則]
    distractors: [ウィーンの変位則, プランクの放射則, ランベルトの余弦法則, パッシェンの法則]
  - id: lumen-maintenance
    core: true
    sentence: 照明用LEDの寿命は一般に、点灯しなくなるまでではなく、[[1]] が 70% に下がるまでの時間で表す。
    answer: 光束維持率
    distractors: [残存率, 照明率, 器具効率, 平均演色評価数]
    note: 初期の全光束に対する、ある時間点灯した後の全光束の比である。
  - id: excitation
    sentence: 放電ランプの中で、衝突を受けた原子の電子が、原子に束縛されたまま高いエネルギー準位へ移ることを [[1]] という。
    answer: 励起
    distractors: [電離, 再結合, 解離, 分極]
    note: 電子が原子から離れてしまうのが電離である。
  - id: positive-column
    sentence: 蛍光ランプの放電路の大部分を占め、紫外放射の主な発生源となる一様なプラズマの部分を [[1]] という。
    answer: 陽光柱
    distractors: [負グロー, ファラデー暗部, 陰極輝点, 陽極グロー]
  - id: penning-effect
    core: true
    sentence: 準安定状態のアルゴン原子が水銀原子に衝突して電離させ、放電の開始電圧が下がる現象を [[1]] という。
    answer: ペニング効果
    distractors: [ストロボ効果, ピンチ効果, ショットキー効果, プルキンエ現象]
  - id: amalgam
    core: true
    sentence: 管が高温になる電球形蛍光ランプでは、蒸気圧の上がりすぎを防ぐため、水銀を [[1]] の形で封入する。
    answer: アマルガム
    aliases: [水銀アマルガム, 水銀合金]
    distractors: [ハロゲン化物, ゲッタ, エミッタ, サーメット]
  - id: ballast
    core: true
    sentence: 放電ランプの負特性によって電流が増え続けるのを防ぐため、電源とランプの間に入れる装置を [[1]] という。
    answer: 安定器
    aliases: [バラスト]
    distractors: [グロースタータ, イグナイタ, 雑音防止コンデンサ, 自動点滅器]
  - id: glow-starter
    sentence: バイメタル電極の接触で蛍光ランプの電極に予熱電流を流し、離れる瞬間に高電圧を発生させる部品を [[1]] という。
    answer: グロースタータ
    aliases: [点灯管, グローランプ, グロー球]
    distractors: [始動補助導体, 電子安定器, 雑音防止コンデンサ, アマルガム]
  - id: rapid-start
    sentence: 安定器の巻線で電極を加熱しながら、管に沿う始動補助導体の助けで点灯する蛍光ランプを [[1]] という。
    answer: ラピッドスタート形
    aliases: [ラピッドスタート式, ラピッド式]
    distractors: [スタータ形, インスタントスタート形, 高周波点灯専用形, 冷陰極形]
  - id: stroboscopic-effect
    sentence: 光束が周期的に脈動する照明の下で、回転体が止まって見えたり逆に回って見えたりする現象を [[1]] という。
    answer: ストロボ効果
    aliases: [ストロボスコープ効果, ストロボ現象]
    distractors: [プルキンエ現象, ペニング効果, 減能グレア, 光幕反射]
  - id: electrodeless-lamp
    sentence: コイルの高周波磁界が誘導する電界で水銀蒸気を放電させ、蛍光体を光らせる長寿命の光源を [[1]] という。
    answer: 無電極ランプ
    aliases: [無電極放電ランプ, 無電極蛍光ランプ]
    distractors: [冷陰極ランプ, キセノンランプ, Hf蛍光ランプ, 高圧水銀ランプ]
  - id: high-pressure-mercury-lamp
    sentence: HIDランプのうち、石英の発光管から青や緑の輝線を主に出し、赤みの不足を外管の蛍光体で補うことが多いものは [[1]] である。
    answer: 高圧水銀ランプ
    aliases: [水銀灯, 水銀ランプ]
    distractors: [高圧ナトリウムランプ, 低圧ナトリウムランプ, キセノンランプ, ハロゲン電球]
  - id: metal-halide-lamp
    core: true
    sentence: 発光管に水銀のほかスカンジウムなどのよう化物を封入し、効率と演色性を高めた放電ランプを [[1]] という。
    answer: メタルハライドランプ
    aliases: [メタハラ, 金属ハロゲン化物ランプ]
    distractors: [高圧ナトリウムランプ, ハロゲン電球, キセノンランプ, 蛍光水銀ランプ]
  - id: high-pressure-sodium-lamp
    core: true
    sentence: HIDランプのうち、一般形の演色性は低いが黄白色の光を高い効率で出し、道路照明に広く使われてきたものは [[1]] である。
    answer: 高圧ナトリウムランプ
    aliases: [高圧ナトリウム灯, HPS]
    distractors: [低圧ナトリウムランプ, メタルハライドランプ, 高圧水銀ランプ, キセノンランプ]
  - id: low-pressure-sodium-lamp
    sentence: 波長 589 nm のほぼ単色の光を出し、効率は高いが物の色を見分けられない放電ランプは [[1]] である。
    answer: 低圧ナトリウムランプ
    aliases: [低圧ナトリウム灯]
    distractors: [高圧ナトリウムランプ, メタルハライドランプ, 高圧水銀ランプ, 無電極ランプ]
  - id: xenon-lamp
    sentence: 希ガス中の放電で昼光に近い連続スペクトルを出し、映写機や太陽光の模擬光源に使われるものは [[1]] である。
    answer: キセノンランプ
    aliases: [クセノンランプ]
    distractors: [ネオンランプ, 高圧水銀ランプ, 低圧ナトリウムランプ, ハロゲン電球]
  - id: translucent-alumina
    core: true
    sentence: 高圧ナトリウムランプの発光管には、高温のアルカリ金属の蒸気に侵されにくい [[1]] を用いる。
    answer: 透光性アルミナ
    aliases: [透光性アルミナセラミックス, 多結晶アルミナ]
    distractors: [石英ガラス, ほうけい酸ガラス, ソーダ石灰ガラス, 炭化けい素]
  - id: ignitor
    sentence: HIDランプの放電を開始させるため、電源電圧に数 kV のパルスを重ねて加える装置を [[1]] という。
    answer: イグナイタ
    aliases: [イグナイター, パルス始動器]
    distractors: [調光器, スナバ, 進相コンデンサ, 自動点滅器]
  - id: cathodoluminescence
    sentence: ブラウン管や蛍光表示管のように、真空中で加速した電子線を当てて蛍光体を光らせる現象を [[1]] という。
    answer: カソードルミネセンス
    aliases: [陰極線ルミネセンス, カソードルミネッセンス]
    distractors: [エレクトロルミネセンス, フォトルミネセンス, 放電発光, 真性EL]
  - id: discharge-luminescence
    sentence: HIDランプの発光管のように、電流の流れる気体中で電子に衝突された原子が光を出すルミネセンスを [[1]] という。
    answer: 放電発光
    aliases: [放電ルミネセンス]
    distractors: [フォトルミネセンス, カソードルミネセンス, 注入形EL, 温度放射]
figures:
  white-led:
    alt: 白色LEDの断面。基板上の青色LEDチップを蛍光体入りの樹脂が覆う。通り抜けた青色光と蛍光体が出す黄色光が混ざり、熱は基板から下へ逃げる。
    draw:
      - { polygon: [50, 70, 210, 70, 180, 130, 80, 130], fill: tint, color: orange }
      - { box: [35, 130, 190, 22], text: 基板, small: true }
      - { box: [110, 119, 40, 11], fill: solid, color: blue }
      - { circle: [84, 88, 3], fill: solid, color: orange }
      - { circle: [96, 112, 3], fill: solid, color: orange }
      - { circle: [131, 86, 3], fill: solid, color: orange }
      - { circle: [155, 92, 3], fill: solid, color: orange }
      - { circle: [185, 86, 3], fill: solid, color: orange }
      - { arrow: [121, 117, 98, 40], color: blue }
      - { arrow: [140, 117, 153, 96], color: blue }
      - { arrow: [156, 88, 170, 40], color: orange }
      - { note: [94, 27], text: 青色光, color: blue }
      - { note: [174, 27], text: 黄色光, color: orange }
      - { line: [189, 86, 226, 86], weight: thin }
      - { note: [230, 86], text: 蛍光体, align: left, small: true }
      - { line: [151, 123, 226, 113], weight: thin }
      - { note: [230, 113], text: LEDチップ, align: left, small: true }
      - { arrow: [130, 155, 130, 183], label: 熱, side: right }
  led-bulb:
    alt: 電球形LEDランプの断面。丸いグローブの中で、LEDを載せた基板が金属の放熱部に密着している。放熱部の内側に点灯回路があり、下端がねじ込み式の口金になっている。
    draw:
      - { path: 'M60 84A54 54 0 1 1 160 84Z', fill: tint, color: muted }
      - { path: 'M60 84H160Q156 126 136 158H130V95H90V158H84Q64 126 60 84Z', fill: hatch, opaque: true, weight: thin }
      - { box: [78, 79, 64, 5], fill: shade, color: green, opaque: true, weight: thin }
      - group: [88, 79]
        repeat: 3
        step: [22, 0]
        draw:
          - { path: 'M-6 0A6 6 0 0 1 6 0Z', fill: solid, color: orange }
      - { arrow: [86, 68, 76, 42], color: orange, weight: thin }
      - { arrow: [110, 68, 110, 28], color: orange, weight: thin }
      - { arrow: [134, 68, 144, 42], color: orange, weight: thin }
      - { path: 'M88 158H132V163L135 167L131 171L135 175L131 179L135 183L131 187L124 194H96L89 187L85 183L89 179L85 175L89 171L85 167L88 163Z', fill: shade, color: muted, opaque: true, weight: thin }
      - { path: 'M101 194H119Q110 206 101 194Z', fill: solid }
      - { box: [102, 102, 4, 52], fill: shade, color: green, opaque: true, weight: thin }
      - { box: [106, 107, 16, 15], fill: shade, color: blue, opaque: true, weight: thin }
      - { box: [106, 132, 20, 12], radius: 3, fill: shade, color: blue, opaque: true, weight: thin }
      - { box: [98, 118, 4, 14], fill: solid }
      - { line: [104, 102, 104, 84], weight: thin, color: accent }
      - { line: [104, 154, 110, 194], weight: thin, color: accent }
      - { line: [106, 152, 131, 171], weight: thin, color: accent }
      - { callout: [150, 28, 186, 22], label: グローブ, side: right }
      - { callout: [135, 77, 186, 62], label: LEDと基板, side: right }
      - { callout: [146, 102, 186, 100], label: 放熱部, side: right }
      - { callout: [120, 138, 186, 140], label: 点灯回路, side: right }
      - { callout: [126, 182, 186, 182], label: 口金, side: right }
  fluorescent-lamp:
    alt: 直管の蛍光ランプの断面と点灯回路。ガラス管の内面に蛍光体があり、両端のコイル状の電極の間に陽光柱ができる。各電極の一端はグロースタータに、他端は安定器と交流電源につながる。
    draw:
      - { box: [44, 72, 232, 52], radius: 8 }
      - { line: [54, 76, 266, 76], color: green, weight: thick }
      - { line: [54, 120, 266, 120], color: green, weight: thick }
      - { box: [88, 84, 144, 28], radius: 14, fill: tint, color: blue, weight: none, text: 陽光柱, small: true }
      - group: [160, 0]
        symmetric: true
        draw:
          - { box: [108, 70, 12, 56], fill: shade, color: muted, opaque: true, weight: thin }
          - { line: [8, 16, 140, 16, 140, 86, 86, 86] }
          - { line: [86, 110, 140, 110, 140, 186, 110, 186] }
          - { path: 'M86 86C76 86 76 92 86 92C76 92 76 98 86 98C76 98 76 104 86 104C76 104 76 110 86 110', color: orange }
      - { circle: [160, 16, 15], weight: thin }
      - { line: [152, 8, 152, 24] }
      - { path: 'M168 16V12C168 5 158 5 158 12V23', color: accent }
      - { note: [160, -11], text: グロースタータ }
      - { inductor: [50, 186, 160, 186], label: 安定器, side: bottom }
      - { ac-source: [160, 186, 270, 186], label: 電源, side: bottom }
      - { callout: [110, 76, 100, 58], label: 蛍光体, side: top }
      - { callout: [222, 72, 228, 58], label: ガラス管, side: top }
      - { callout: [80, 106, 72, 138], label: 電極, side: bottom }
      - { callout: [206, 114, 200, 138], label: 水銀蒸気とアルゴン, side: bottom }
  hid-lamp:
    alt: メタルハライドランプの構造。口金の付いた外管の中に、支持線で小さな発光管を保持する。発光管の両端に電極があり、その間にアークができる。
    draw:
      - { path: 'M58 72H84C112 72 120 38 184 38C240 38 262 62 274 76Q288 78 288 90Q288 102 274 104C262 118 240 142 184 142C120 142 112 108 84 108H58Z', fill: tint, color: muted }
      - { path: 'M58 70H52L48 67L44 71L40 67L36 71L32 67L28 71L20 78V102L28 109L32 113L36 109L40 113L44 109L48 113L52 110H58Z', fill: shade, color: muted, opaque: true, weight: thin }
      - { path: 'M20 82Q8 90 20 98Z', fill: solid }
      - { path: 'M58 77L96 80V100L58 103Z', weight: thin }
      - { path: 'M134 84H150Q156 73 168 73H200Q212 73 218 84H234V96H218Q212 107 200 107H168Q156 107 150 96H134Z', fill: tint, color: blue, opaque: true }
      - { line: [58, 95, 112, 95, 120, 90, 154, 90], weight: thin }
      - { line: [58, 85, 104, 85, 146, 58, 226, 58, 252, 78, 252, 90, 214, 90], weight: thin }
      - { line: [252, 90, 286, 90], weight: thin }
      - { ellipse: [184, 90, 19, 6], fill: shade, color: orange, weight: none }
      - { line: [152, 90, 165, 90], weight: thick }
      - { line: [203, 90, 216, 90], weight: thick }
      - { callout: [40, 100, 40, 152], label: 口金, side: bottom }
      - { callout: [158, 91, 124, 152], label: 電極, side: bottom }
      - { callout: [184, 92, 184, 152], label: アーク, side: bottom }
      - { callout: [207, 103, 248, 152], label: 発光管, side: bottom }
      - { callout: [238, 48, 256, 28], label: 外管, side: top }
      - { callout: [132, 67, 106, 30], label: 支持線, side: top }
