title: 計器用変成器の特性
basics: [pw-substation-equipment, pw-relay-basics]
overview: |
  **計器用変成器**は、主回路の大電流や高電圧を、絶縁したうえで計器やリレーに適した大きさに変える。**変流器**（CT：Current Transformer）の定格二次電流は 5 A や 1 A、**計器用変圧器**（VT：Voltage Transformer）の定格二次電圧は 110 V が代表的である。二次につなぐ負荷を**負担**といい、定格二次電流又は定格二次電圧での皮相電力で表す。取引用の電力量計のために両者を一つの箱に収めたものが、**電力需給用計器用変成器**（**VCT**）である。
  ## 変流器の構造と取扱い
  CT には、一次巻線をもつ**巻線形**と、環状の鉄心に導体を通す**貫通形**がある。変圧器や遮断器の引出し部に鉄心をはめる**ブッシング形**は、主回路の絶縁をブッシングに任せられる。
  ![ブッシング形変流器の断面](bushing-ct)
  CT は二次側から見ると電流源である。二次を開放すると一次電流がすべて励磁電流になり、鉄心が飽和して、磁束が反転するたびに高電圧が出る。計器を外すときは先に二次を短絡する。逆に VT は電圧源なので、二次を短絡すると焼損する。どちらも混触に備えて二次回路を1点で接地する。
  ## 誤差と磁気飽和
  一次電流を二次電流で割った値が**変流比**である。一次電流の一部は励磁に使われるので、真の変流比 $K$ は銘板の公称変流比 $K_n$ からずれる。$(K_n-K)/K$ を**比誤差**、一次と二次の位相のずれを**位相角**という。両者の限度は**確度階級**ごとに定められ、階級の数値が小さいほど精度が高い。
  事故電流で鉄心が**磁気飽和**すると、二次電流が不足して比誤差は負に大きくなる。定格負担で比誤差が −10% になる一次電流を、定格の倍数で表したものが**過電流定数** $n$ である。熱的・機械的に耐えられる電流の倍数は**過電流強度**といい、別の量である。
  磁束は二次誘導起電力に比例し、その起電力は二次電流と二次回路のインピーダンスの積である。飽和する起電力は鉄心と巻数で決まっているので、二次巻線のインピーダンスを $\dot Z_2$、負担を $\dot Z_b$ とすると
  $$n\,|\dot Z_2+\dot Z_b|\fallingdotseq\text{一定}$$
  となり、負担が軽いほど大電流まで正しく変成できる。また、事故電流に**直流分**が含まれると、磁束が一方向に積み上がり、交流分だけの場合よりずっと早く飽和する。
  ## 零相分の取出し
  三相の電流の和は零相電流 $\dot I_0$ の3倍、対地電圧の和は零相電圧 $\dot V_0$ の3倍で、どちらも地絡のときに現れる。
  地絡電流が大きい系統では、CT 3台の二次をY結線し、共通の帰線（**残留回路**）から $3\dot I_0$ を得る。変流比が大きく感度が足りないときは、三次巻線付きの CT を使う。地絡電流がごく小さい系統では、三相の導体を一つの鉄心に通す**零相変流器**（**ZCT**）を使う。
  ![零相変流器の断面](zero-phase-ct)
  **接地形計器用変圧器**（**EVT**、旧称 GPT）は、一次をY結線にして中性点を接地する。三次はΔ結線の一角を開いた**オープンデルタ**（ブロークンデルタ）とし、$3\dot V_0$ に比例する電圧を得る。ここにつなぐ制限抵抗は、一次側から見ると中性点の接地抵抗として働く。
  ## 高電圧用と新しい変成器
  **コンデンサ形計器用変圧器**（CVT、PD）は、高電圧を**主コンデンサ** $C_1$ と**分圧コンデンサ** $C_2$ で分けてから、小さな変圧器に加える。分圧点から見ると $C_1+C_2$ のリアクタンスが内部インピーダンスになるので、**共振リアクトル**で打ち消して、負担による誤差を抑える。
  ![コンデンサ形計器用変圧器の構造](capacitor-vt)
  鉄心のない**ロゴウスキーコイル**は飽和せず、電流の時間微分に比例する電圧を出す。**光CT**は磁界で偏光面が回る**ファラデー効果**を、**光VT**は電界に比例して結晶の屈折率が変わる**ポッケルス効果**を利用し、絶縁が容易で電磁誘導の雑音に強い。
formulas:
  - name: 比誤差
    tex: \varepsilon=\frac{K_n-K}{K}\times100
    note: $\varepsilon$ は百分率。$K_n$ は公称変成比、$K$ は真の変成比で、二次の出力が不足すると負になる。
  - name: 負担と過電流定数
    tex: n'=n\frac{|\dot Z_2+\dot Z_b|}{|\dot Z_2+\dot Z_b'|}
    note: $n$ は定格負担 $\dot Z_b$ での値、$n'$ は実際の負担 $\dot Z_b'$ での値、$\dot Z_2$ は二次巻線のインピーダンス。飽和する起電力を一定とみた近似である。
  - name: コンデンサ形計器用変圧器
    tex: |
      V_2=\frac{C_1}{C_1+C_2}V_1
      \omega^2L(C_1+C_2)=1
    note: $V_1$ は対地電圧、$V_2$ は分圧した電圧、$C_1$ は高圧側、$C_2$ は接地側の静電容量。共振リアクトル $L$ が角周波数 $\omega$ で第2式を満たせば、$V_2$ は負担によらない。
pitfalls:
  - CT はインピーダンスが大きいほど負担が重く、VT は小さいほど重い。CT の負担には二次ケーブルの往復分も含める。
  - 過電流定数は誤差の限界を表す。熱的・機械的に壊れない限界を表す過電流強度とは別の量である。
example:
  problem: 高圧側 5000 pF、接地側 45000 pF のコンデンサで、50 Hz の対地電圧 90 kV を分圧する CVT がある。分圧点の電圧と、負担に直列に入れる共振リアクトルのインダクタンスを求める。
  solution: |
    $$V_2=90\times\frac{5000}{5000+45000}=9\ \mathrm{kV}$$
    分圧点から電源側を見ると、二つのコンデンサは並列で $C=0.05\ \mu\mathrm{F}$ である。これと直列共振させれば内部インピーダンスが消え、負担をつないでも電圧が変わらない。
    $$L=\frac{1}{(2\pi\times50)^2C}\fallingdotseq203\ \mathrm{H}$$
  given: { C_1: 5000, C_2: 45000, f: 50, V: 90 }
  results:
    - V*C_1/(C_1 + C_2)
    - 1/((2*pi*f)^2*(C_1 + C_2)*1e-12)
mnemonic:
  phrase: シーッ、開けるな。ブイブイ短気を起こすな
  meaning: 二次側で禁じられるのは、CT（シー）では開放、VT（ブイ）では短絡である。
questions:
  - id: handling-and-principles
    form: concept
    difficulty: 1
    tags: [変圧器と変成器]
    needsPaper: false
    stem: 計器用変成器の原理と取扱いに関する記述として、**誤っている**ものはどれか。
    position: 4
    answer:
      text: 零相変流器には、地絡を伴わない線間短絡でも、短絡電流に応じた二次電流が流れる。
      why: |
        「線間短絡でも二次電流が流れる」という点が誤りである。零相変流器は三相の導体をまとめて一つの鉄心に通すので、磁束を作るのは三相の電流の和である。線間短絡の電流は一つの相を行き、別の相を帰るため、どれほど大きくても和は零になり、原理上は二次電流が流れない。
        和が残るのは、電流の一部が大地を通って帰る地絡のときである。この性質のおかげで、数百 A の負荷電流が流れる線路でも 1 A 未満の地絡電流を検出できる。
    wrong:
      - text: 通電中の変流器から電流計を取り外すときは、先に変流器の二次端子を短絡しておく。
        why: この記述は正しい。二次電流の通路を保てば一次の起磁力が打ち消され続ける。開放すると高電圧と鉄心の過熱を招く。
      - text: 計器用変圧器の二次側に並列につなぐ計器を増やすと、計器用変圧器の負担は大きくなる。
        why: この記述は正しい。二次電圧はほぼ一定なので、並列の計器が増えるほど二次電流が増え、皮相電力で表す負担が大きくなる。
      - text: 変流器3台の二次側をY結線すると、その残留回路から零相電流を取り出せる。
        why: この記述は正しい。共通の帰線には三相の二次電流の和、つまり零相電流の3倍が流れる。地絡電流の大きい系統で使う方法である。
      - text: コンデンサ形計器用変圧器は、共振リアクトルを用いて、負担による誤差を小さくしている。
        why: この記述は正しい。分圧コンデンサの容量性リアクタンスを商用周波数で打ち消すので、負担の電流が流れても出力電圧が変わりにくい。
  - id: secondary-cable-length-limit
    form: numeric
    difficulty: 3
    tags: [変圧器と変成器, 保護リレー]
    needsPaper: true
    stem: 保護用の変流器があり、定格一次電流 1200 A、定格二次電流 5 A、定格負担 40 V·A、定格負担での過電流定数 20、二次巻線の抵抗 0.4 Ω である。これに 0.2 Ω のリレーを、1線当たり 3.3 Ω/km の2心ケーブルでつなぐ。30 kA の事故電流でも、二次誘導起電力が過電流定数から決まる限度を超えないケーブルのこう長の上限に最も近いものはどれか。二次回路は定格負担も含めて抵抗分だけとし、励磁電流と事故電流の直流分は無視する。
    given: { I_1: 1200, I_2: 5, S: 40, n: 20, r_2: 0.4, R_r: 0.2, r: 3.3, I_f: 30 }
    steps: |
      R_n = S/I_2^2
      secondaryCurrent = I_f*1000*I_2/I_1
      R_max = n*I_2*(R_n + r_2)/secondaryCurrent
      cableLength(R) = R/(2*r)*1000
    position: 2
    answer:
      text: 152 m
      value: cableLength(R_max - r_2 - R_r)
      why: |
        鉄心の磁束は二次誘導起電力に比例するので、飽和の限度を電圧に直して考える。定格負担は $40/5^2=1.6\ \Omega$ で、これと巻線抵抗に定格の20倍の電流を流せる。
        $$E=20\times5\times(1.6+0.4)=200\ \mathrm{V}$$
        事故時の二次電流は $30000\times5/1200=125\ \mathrm{A}$ だから、二次回路全体で許される抵抗は $200/125=1.6\ \Omega$ である。巻線とリレーの分を引いた残りを、往復のケーブルに充てる。
        $$l=\frac{1.6-0.4-0.2}{2\times3.3}\fallingdotseq0.152\ \mathrm{km}$$
        負担を定格より軽くして、実際の過電流定数を 20 から 25 に高めたことになる。
    wrong:
      - text: 103 m
        value: cableLength(n*I_2*R_n/secondaryCurrent - r_2 - R_r)
        why: 限度を端子電圧の 160 V としている。誘導起電力には、巻線抵抗の電圧降下 40 V も含まれる。
      - text: 182 m
        value: cableLength(R_max - r_2)
        why: 外部に許される 1.2 Ω の全部をケーブルに充てている。リレーの 0.2 Ω も直列に入る。
      - text: 212 m
        value: cableLength(R_n - R_r)
        why: 定格負担に収まる長さである。それで保証されるのは定格の20倍の 24 kA までで、30 kA では飽和する。
      - text: 303 m
        value: 2*cableLength(R_max - r_2 - R_r)
        why: ケーブルの抵抗を片道分しか数えていない。二次電流は2本の心線を往復する。
  - id: open-delta-during-ground-fault
    form: blanks
    difficulty: 2
    tags: [変圧器と変成器]
    needsPaper: true
    figure: open-delta
    stem: |
      接地形計器用変圧器を、図のように非接地の三相系統に接続した。対地電圧が平衡している平常時、三次巻線の電圧は各相とも 63.5 V である。a 相が完全地絡すると、b 相の三次巻線の電圧は約 (ア) 、端子間の電圧 $V$ は約 (イ) になる。端子間の抵抗 $R$ は、一次側から見ると系統の (ウ) に入れた抵抗と同じ働きをする。
      変成器を理想的とするとき、空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 110 V　(イ) 190 V　(ウ) 中性点と大地の間
      why: |
        各巻線は、その相の対地電圧を変成する。a 相が大地と同電位になると、b 相と c 相の対地電圧は線間電圧まで上がる。
        $$63.5\times\sqrt3\fallingdotseq110\ \mathrm{V}$$
        a 相の電圧は零で、残る二つの位相差は 60° なので、直列にした和は
        $$V=2\times110\cos30^\circ\fallingdotseq190\ \mathrm{V}$$
        となる。平常時の一相分の3倍であり、零相電圧の3倍が現れることと合う。
        $R$ に電流が流れるのは零相電圧があるときだけで、一次側には三相同相の有効分電流が流れる。これは中性点を高抵抗で接地したのと等価である。
    wrong:
      - text: (ア) 63.5 V　(イ) 63.5 V　(ウ) 中性点と大地の間
        why: a 相の電圧が消えるだけと考えている。非接地系統では中性点の電位が動き、健全相の対地電圧は $\sqrt3$ 倍になる。
      - text: (ア) 110 V　(イ) 110 V　(ウ) 各相の線と線の間
        why: 健全相の位相差を 120° のままとしている。また、線間の抵抗なら平常時にも電流が流れるが、$R$ には流れない。
      - text: (ア) 110 V　(イ) 220 V　(ウ) 中性点と大地の間
        why: 健全な二相の電圧を大きさのまま足している。60° の位相差があるので、和は一相の $\sqrt3$ 倍である。
      - text: (ア) 110 V　(イ) 220 V　(ウ) 各相の線と線の間
        why: 二相の電圧を同相として足している。$R$ に加わるのは零相分であり、線間電圧には零相分が含まれない。
terms:
  - id: burden
    core: true
    sentence: 計器用変成器の二次側につなぐ計器、リレー及び配線を、皮相電力で表したものを [[1]] という。
    answer: 負担
    aliases: [二次負担, バーデン]
    distractors: [等価容量, 充電容量, 自然負荷, 動作責務]
  - id: overcurrent-factor
    core: true
    sentence: 変流器で、定格負担での比誤差が −10% になる一次電流を、定格一次電流の倍数で表した値を [[1]] という。
    answer: 過電流定数
    distractors: [過電流強度, 過負荷耐量, 公称変流比, 定格短時間耐電流]
    note: 負担を軽くすると、実際に使える倍数は大きくなる。
  - id: overcurrent-strength
    sentence: 変流器が熱的・機械的に損傷せずに短時間耐えられる電流を、定格一次電流の倍数で表した値を [[1]] という。
    answer: 過電流強度
    aliases: [定格過電流強度]
    distractors: [過電流定数, 放電耐量, 短絡比, 定格遮断電流]
    note: 過電流定数は、損傷ではなく誤差の限界を表す。
  - id: ratio-error
    sentence: 変流器の二次電流を銘板どおりに一次へ換算した大きさが、真の一次電流からずれる割合を [[1]] という。
    answer: 比誤差
    distractors: [位相角, 量子化誤差, 折返し誤差, 過電流定数]
  - id: zero-phase-ct
    core: true
    sentence: 三相の導体を一つの鉄心にまとめて通し、小さな地絡電流を検出する変成器の略称は [[1]] である。
    answer: ZCT
    aliases: [零相変流器]
    distractors: [ZPD, EVT, VCT, 高周波CT]
  - id: earthed-vt
    core: true
    sentence: Y結線の一次巻線の中性点を大地につなぎ、三次巻線から零相電圧を得る変成器の略称は [[1]] である。
    answer: EVT
    aliases: [接地形計器用変圧器, GPT, GVT]
    distractors: [ZCT, VCT, ZPD, SVR]
  - id: residual-circuit
    core: true
    sentence: 変流器3台の二次側をY結線したとき、零相電流の3倍が流れる共通の帰線を [[1]] という。
    answer: 残留回路
    aliases: [残留接続]
    distractors: [オープンデルタ, 交差接続, 差動回路, 安定巻線]
  - id: open-delta
    sentence: 接地形計器用変圧器で零相電圧を取り出すため、三つの三次巻線を同じ向きに直列につなぐ結線を [[1]] という。
    answer: オープンデルタ
    aliases: [ブロークンデルタ, 開放三角結線, 開放デルタ]
    distractors: [スコット結線, 千鳥結線, 残留回路, ウッドブリッジ結線]
  - id: tuning-reactor
    sentence: コンデンサ形計器用変圧器で、分圧部の内部インピーダンスを打ち消して負担による誤差を抑えるものを [[1]] という。
    answer: 共振リアクトル
    distractors: [限流リアクトル, 分路リアクトル, 可飽和リアクトル, 直流リアクトル]
  - id: faraday-effect
    core: true
    sentence: 光CTが電流の測定に利用する、磁界によって光の偏光面が回転する現象を [[1]] という。
    answer: ファラデー効果
    aliases: [ファラデー回転, 磁気旋光]
    distractors: [ポッケルス効果, ホール効果, マイスナー効果, ドップラー効果]
    note: 光VTは、電界で屈折率が変わるポッケルス効果を利用する。
  - id: rogowski-coil
    sentence: 導体を囲む空心の巻線から電流の時間微分に比例する電圧を得る、磁気飽和のない電流センサを [[1]] という。
    answer: ロゴウスキーコイル
    aliases: [ロゴスキーコイル, 空心変流器]
    distractors: [ペテルゼンコイル, ヘルムホルツコイル, くま取りコイル, 抑制コイル]
figures:
  open-delta:
    alt: 一次巻線はa、b、cの各相からY結線され、中性点が接地されている。三つの三次巻線は同じ向きに直列につながり、その両端に抵抗Rがあって電圧はVである。
    draw:
      - { terminal: [70, 20], label: a, side: top }
      - { terminal: [150, 20], label: b, side: top }
      - { terminal: [230, 20], label: c, side: top }
      - { inductor: [70, 23, 70, 85] }
      - { inductor: [150, 23, 150, 85] }
      - { inductor: [230, 23, 230, 85] }
      - { line: [70, 85, 275, 85] }
      - { ground: [275, 85] }
      - { dot: [150, 85] }
      - { dot: [230, 85] }
      - { note: [15, 54], text: 一次 }
      - { inductor: [70, 115, 70, 175] }
      - { inductor: [150, 115, 150, 175] }
      - { inductor: [230, 115, 230, 175] }
      - { line: [70, 175, 110, 175, 110, 115, 150, 115] }
      - { line: [150, 175, 190, 175, 190, 115, 230, 115] }
      - { line: [70, 115, 42, 115, 42, 215] }
      - { line: [230, 175, 230, 215] }
      - { resistor: [42, 215, 230, 215], label: '$R$', side: top }
      - { terminal: [42, 215] }
      - { terminal: [230, 215] }
      - { dimension: [42, 236, 230, 236], label: '$V$', side: bottom, color: accent }
      - { note: [15, 145], text: 三次 }
  bushing-ct:
    alt: ブッシング形変流器の縦断面。中心導体を包む絶縁体ががい管から機器のタンクの中へ延び、その根元を、二次巻線を巻いた環状の鉄心が囲む。
    draw:
      - group: [150, 0]
        symmetric: true
        draw:
          - { path: 'M4 26H12L17 122V196L8 228H4Z', fill: tint, color: blue, weight: thin }
          - { path: 'M12 30H17L31 42L18 43V48L32 60L19 61V66L33 78L20 79V84L34 96L21 97V102L35 114L22 115V122H17Z', fill: shade, color: muted, weight: thin }
          - { path: 'M17 122H68V196H112V203H61V129H17Z', fill: hatch, weight: thin }
          - { box: [23, 142, 32, 44], radius: 6, fill: shade, color: orange }
          - { box: [29, 149, 20, 30], fill: hatch, opaque: true, weight: thin, mirror: true }
      - { box: [132, 22, 36, 8], fill: shade, opaque: true, weight: thin }
      - { box: [146, 6, 8, 236], fill: shade, color: accent, opaque: true, weight: thin }
      - { callout: [150, 13, 190, 13], label: 一次導体, side: right }
      - { callout: [174, 75, 204, 68], label: がい管, side: right }
      - { callout: [189, 160, 232, 150], label: 環状鉄心, side: right }
      - { callout: [98, 164, 68, 154], label: 二次巻線, side: left }
      - { callout: [141, 100, 92, 84], label: 絶縁体, side: left }
      - { callout: [236, 200, 240, 220], label: 機器のタンク, side: bottom }
  zero-phase-ct:
    alt: 零相変流器の断面。環状の鉄心の穴をa、b、cの三相の導体が通り、鉄心に巻いた二次巻線が地絡リレーにつながる。
    draw:
      - { path: 'M38 100A62 62 0 0 1 162 100H144A44 44 0 0 0 56 100Z', fill: hatch, weight: none }
      - { path: 'M38 100A62 62 0 0 0 162 100H144A44 44 0 0 1 56 100Z', fill: hatch, weight: none }
      - { circle: [100, 100, 62] }
      - { circle: [100, 100, 44] }
      - group: [100, 100]
        repeat: 18
        turn: 20
        draw:
          - { path: 'M41 -2Q53 -6 66 2', color: orange, weight: thick }
      - { circle: [100, 82, 14], fill: tint, color: accent, text: a }
      - { circle: [84, 110, 14], fill: tint, color: accent, text: b }
      - { circle: [116, 110, 14], fill: tint, color: accent, text: c }
      - { line: [163, 79, 222, 79], color: orange }
      - { line: [166, 102, 222, 102], color: orange }
      - { box: [222, 68, 78, 44], text: 地絡リレー }
      - { callout: [73, 54, 50, 28], label: 環状鉄心, side: top }
      - { callout: [148, 58, 178, 36], label: 二次巻線, side: right }
      - { callout: [125, 119, 178, 154], label: 三相の一次導体, side: right }
  capacitor-vt:
    alt: コンデンサ形計器用変圧器の縦断面。がい管の中にコンデンサ素子が積まれ、上の大部分が主コンデンサ、下が分圧コンデンサである。その境目から下部のタンク内の共振リアクトルと変圧器を経て二次端子に至る。
    draw:
      - group: [110, 30]
        repeat: 8
        step: [0, 18]
        draw:
          - { path: 'M26 0H31L44 12L31 13V18H26Z', fill: shade, color: muted, weight: thin }
          - { path: 'M-26 0H-31L-44 12L-31 13V18H-26Z', fill: shade, color: muted, weight: thin }
      - { box: [76, 20, 68, 10], fill: hatch, weight: thin }
      - { line: [110, 8, 110, 38] }
      - { terminal: [110, 6], label: 線路端子, side: right }
      - group: [96, 38]
        repeat: 10
        step: [0, 9]
        draw:
          - { box: [0, 0, 28, 9], fill: tint, color: accent, weight: thin }
      - group: [96, 142]
        repeat: 3
        step: [0, 9]
        draw:
          - { box: [0, 0, 28, 9], fill: shade, color: orange, weight: thin }
      - { line: [110, 128, 110, 142] }
      - { dot: [110, 135] }
      - { path: 'M84 174H60V270H246V174H136V179H241V265H65V179H84Z', fill: hatch, weight: thin }
      - { line: [110, 135, 130, 135, 130, 200] }
      - { inductor: [130, 200, 190, 200], color: blue }
      - { inductor: [190, 200, 190, 254] }
      - { line: [202, 210, 202, 244], weight: thin }
      - { line: [205, 210, 205, 244], weight: thin }
      - { inductor: [217, 254, 217, 200] }
      - { line: [217, 200, 260, 200] }
      - { line: [217, 254, 260, 254] }
      - { terminal: [262, 200] }
      - { terminal: [262, 254] }
      - { note: [280, 227], text: 二次端子 }
      - { line: [110, 169, 110, 276] }
      - { line: [110, 254, 190, 254] }
      - { dot: [110, 254] }
      - { ground: [110, 276] }
      - { callout: [116, 70, 170, 60], label: '主コンデンサ $C_1$', side: right }
      - { callout: [116, 156, 170, 116], label: '分圧コンデンサ $C_2$', side: right }
      - { callout: [164, 194, 186, 154], label: 共振リアクトル, side: right }
      - { callout: [75, 93, 56, 82], label: がい管, side: left }
      - { callout: [204, 242, 204, 282], label: 変圧器, side: bottom }
