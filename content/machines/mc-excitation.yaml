title: 同期機の励磁方式
basics: [mc-synchronous-circuit, mc-diode-rectifier, mc-feedback]
overview: |
  界磁巻線に直流を供給する設備が**励磁装置**で、そのための発電機を**励磁機**という。回転する界磁巻線へ外から電流を送るには、軸に付けた**スリップリング**にブラシを当てる。方式は、直流のつくり方で三つに分かれる。
  ## 直流励磁機方式
  **直流励磁機方式**は、主機（励磁される同期機）の軸や別の電動機で回す直流発電機を使う。整流子とブラシの保守が要り、高速・大容量にしにくいので、新設にはほとんど使われない。
  ## 交流励磁機方式
  **交流励磁機方式**（交流励磁装置）は、励磁用の同期発電機の出力を半導体で整流する。整流器の置き場所によって、さらに二つに分かれる。
  - **別置整流器付きの方式**（コミュテータレス励磁方式）：静止した整流器で直流にし、スリップリングから主機へ送る。
  - **ブラシレス励磁方式**：交流励磁機を、界磁が止まり電機子が回る**回転電機子形**にする。その出力を同じ軸の**回転整流器**で直流にして、主機の界磁巻線へ直接つなぐ。
  ![ブラシレス励磁方式の縦断面（斜線は静止部）](brushless-section)
  ブラシレス方式はこすれ合う接点がなく、保守が容易である。反面、励磁機の界磁を介して制御するので応答が遅れる。ダイオードは負の電圧を出せないため急速な減磁ができず、主機の界磁電流を直接測ることも難しい。励磁機の界磁に電力を送る小形の発電機を**副励磁機**といい、外部電源の要らない永久磁石発電機（PMG）がよく使われる。
  ## 静止形励磁方式
  **静止形励磁方式**の代表であるサイリスタ励磁方式は、主機の端子などから**励磁用変圧器**で電力を取り、サイリスタの制御遅れ角で界磁電圧を直接変える。励磁機の遅れがなく応答が速いうえ、軸も短くなる。制御遅れ角を 90° より大きくすれば、負の電圧で急速に減磁できる。
  ![静止形励磁方式](static-exciter)
  自分の端子を電源とする自励式では、起動時に残留磁気による電圧しかない。そこで、蓄電池などから一時的に界磁電流を流す**初期励磁**で電圧を立ち上げる。変圧器に加えて変流器からも励磁電力を取る**自励複巻方式**は、短絡で端子電圧が下がっても励磁を保てる。
  発電機の内部事故では、系統から切り離しても、磁束がある限り事故電流が続く。そこで**界磁遮断器**で励磁電源を切り離し、同時に界磁巻線を**放電抵抗**につないで、過電圧を抑えながら磁気エネルギーを消費させる。
  ## 電圧の制御と応答の速さ
  **自動電圧調整器**（AVR：Automatic Voltage Regulator）は、端子電圧を設定値と比べ、低ければ励磁を強め、高ければ弱める。ただし、界磁巻線はインダクタンス $L_f$ が大きく、電圧 $V_f$ を変えても電流 $i_f$ はすぐには変わらない。抵抗を $R_f$ とすると
  $$L_f\frac{di_f}{dt}=V_f-R_fi_f$$
  であり、電流は時定数 $L_f/R_f$ の指数関数で最終値 $V_f/R_f$ に近づく。増える速さは抵抗降下を上回る電圧に比例するので、系統事故時には定常値よりはるかに高い電圧を一時的に加える。励磁装置が出せる最大の直流電圧を**頂上電圧**（シーリング電圧）という。これを高く、立上りを速くした**速応励磁**は、過渡安定度を高める。
  ## AVRに付ける装置
  - **電力系統安定化装置**（PSS：Power System Stabilizer）：高速・高ゲインのAVRは、回転子の動揺の減衰を悪くすることがある。出力や回転速度の変化から補助信号をつくってAVRに加え、動揺を抑える。
  - **過励磁制限装置**（OEL：Over Excitation Limiter）：界磁電流の上限を守り、界磁巻線の過熱を防ぐ。
  - **不足励磁制限装置**（UEL：Under Excitation Limiter）：進み力率の側で励磁の下限を守り、定態安定度の低下と固定子鉄心端部の過熱を防ぐ。
  - **自動無効電力調整装置**（AQR）と**自動力率調整装置**（APFR）：AVRの設定値をゆっくり動かし、それぞれ無効電力と力率を目標値に保つ。
pitfalls:
  - ブラシレス方式では、主機は回転界磁形、交流励磁機は回転電機子形であり、回る巻線が逆になる。
  - 静止形の「静止」は励磁装置に回転機がないという意味である。主機の界磁巻線は回っているので、スリップリングとブラシは残る。
  - 主機の端子から電源を取る静止形では、励磁を強めたい系統事故のときに、電源の電圧も下がってしまう。
example:
  problem: 静止形励磁装置の三相サイリスタブリッジに、線間 500 V の交流が加わっている。定格負荷時の界磁電圧は 270 V である。制御遅れ角 $\alpha$ を零まで小さくできるものとし、電圧降下を無視して、頂上電圧とその倍率を求める。
  solution: |
    三相ブリッジの直流平均電圧は $1.35V\cos\alpha$ で、$\alpha=0$ のとき最大になる。
    $$1.35\times500=675\ \mathrm{V}$$
    $$\frac{675}{270}=2.5$$
    ふだんは $\cos\alpha=0.40$ に絞って運転し、事故時のための余力を残していることになる。
  given: { V: 500, V_f: 270 }
  results:
    - 3*sqrt(2)/pi*V
    - 3*sqrt(2)/pi*V/V_f
    - V_f/(3*sqrt(2)/pi*V)
questions:
  - id: brushless-components
    form: blanks
    difficulty: 1
    tags: [同期機の構造と励磁]
    needsPaper: false
    figure: brushless
    stem: |
      ブラシレス励磁方式の構成を図に示す。巻線Aと巻線Bからなる交流励磁機は (ア) 形の同期発電機であり、装置Cは (イ) である。AVRは巻線Aに流す (ウ) を変えて、主機の端子電圧を調整する。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 回転電機子　(イ) 回転整流器　(ウ) 直流の大きさ
      why: |
        ブラシをなくすには、界磁に使う電力を軸の上で発生させればよい。そこで交流励磁機は、界磁巻線Aを固定し、電機子巻線Bを回す回転電機子形とする。Bに生じた交流は、一緒に回る半導体の回転整流器Cで直流になり、そのまま主機の界磁巻線へ流れる。
        AVRがAの直流を増すと、Bの起電力、主機の界磁電流、端子電圧の順に大きくなる。静止部と回転部は磁束だけで結ばれており、こすれ合う接点がない。
    wrong:
      - text: (ア) 回転電機子　(イ) 整流子　(ウ) 交流の周波数
        why: 整流子はブラシと組んで働く部品で、使えばブラシレスにならない。巻線Aは界磁巻線なので、流すのは直流である。
      - text: (ア) 回転界磁　(イ) 回転整流器　(ウ) 交流の周波数
        why: 回転界磁形では出力が静止側に出るため、主機の界磁へ送るのにブラシが要る。電圧の調整も周波数ではなく磁束の大きさで行う。
      - text: (ア) 回転界磁　(イ) 整流子　(ウ) 直流の大きさ
        why: 回転界磁形なのは主機のほうである。整流子で直流を得るのは直流励磁機方式である。
      - text: (ア) 回転電機子　(イ) インバータ　(ウ) 交流の周波数
        why: インバータは直流から交流を作る装置で、変換の向きが逆である。主機の界磁巻線にも巻線Aにも、流すのは直流である。
  - id: system-comparison
    form: concept
    difficulty: 2
    tags: [同期機の構造と励磁]
    needsPaper: false
    stem: 静止形励磁方式（主機の端子から電源を取り、サイリスタの純ブリッジで整流する）と、ブラシレス励磁方式（ダイオードで整流する）に関する記述として、**誤っている**ものはどれか。
    position: 2
    answer:
      text: ブラシレス方式では、交流励磁機の磁極の極性を反転させれば、整流器から負の電圧を出せる。
      why: |
        ダイオード整流器からは**負の電圧を出せない**。出力の極性は素子の向きで決まっており、交流励磁機の界磁を逆向きにしても、整流前の交流の位相が 180° 変わるだけである。
        このため、励磁機の出力を零に絞っても、主機の界磁電流は整流器を環流しながら界磁回路の時定数で減るのを待つことになる。負の電圧で界磁のエネルギーを引き抜ける静止形と比べ、減磁が遅いのがブラシレス方式の弱点である。
    wrong:
      - text: 静止形では、制御遅れ角を 90° より大きくすると、主機の界磁電流を急速に減らせる。
        why: この記述は正しい。制御遅れ角が 90° を超えると直流平均電圧が負になり、界磁巻線のエネルギーが交流側へ戻される。
      - text: 静止形では、起動時の電圧を確立するために、蓄電池などから初期励磁を与える。
        why: この記述は正しい。残留磁気による端子電圧は低く、それを電源とするサイリスタでは励磁を立ち上げにくい。
      - text: ブラシレス方式では、励磁機の時定数が加わるため、一般に静止形より応答が遅い。
        why: この記述は正しい。AVRの出力は励磁機の界磁電流を変えてから主機に届くので、主機の界磁電圧を直接変える静止形より遅れる。
      - text: ブラシレス方式では、主機の界磁電流を静止側の計器で直接測ることが難しい。
        why: この記述は正しい。主機の界磁回路は回転部の中で閉じていて端子が外に出ない。励磁機の界磁電流などから推定する。
  - id: required-ceiling-voltage
    form: numeric
    difficulty: 3
    tags: [同期機の構造と励磁]
    needsPaper: true
    stem: 頂上電圧が発電機の端子電圧に比例する静止形励磁装置で、界磁電流 1000 A を流している。系統事故で端子電圧が定格の 70% に下がったままでも、直ちに頂上電圧を加えて 1.2 s 後に界磁電流を 1500 A にしたい。定格端子電圧のときの頂上電圧として必要な最小値に最も近いものはどれか。ただし、界磁回路は抵抗 0.20 Ω、時定数 6.0 s のRL直列回路とみなし、電機子からの誘導は無視する。$e^{-0.2}=0.8187$ とする。
    given: { I_0: 1000, I_1: 1500, voltagePercent: 70, t: 1.2, R: 0.20, T: 6.0 }
    steps: |
      voltageRatio = voltagePercent/100
      getCurrentError(V) = V/R + (I_0 - V/R)*exp(-t/T) - I_1
      faultVoltage = findRoot(getCurrentError, 0, 5000)
    position: 4
    answer:
      text: 1.07 kV
      value: faultVoltage/voltageRatio/1000
      why: |
        事故中に加える電圧を $V$ とすると、電流は 1000 A から最終値 $V/0.20$ へ向かう。RL直列回路では最終値との差が $e^{-t/6.0}$ 倍に縮んでいくので、1.2 s の間の増加は初めの差の $1-e^{-0.2}=0.1813$ 倍である。これを 500 A にする。
        $$\Bigl(\frac{V}{0.20}-1000\Bigr)\times0.1813=500$$
        $$V=0.20\times(1000+2758)\fallingdotseq752\ \mathrm{V}$$
        端子電圧が 70% のときにこの電圧を出すので、定格端子電圧では
        $$\frac{752}{0.70}\fallingdotseq1070\ \mathrm{V}$$
        が必要になる。電流を1.5倍にするだけでも、急がせるには事故前の界磁電圧 200 V の5倍を超える能力が要る。
    wrong:
      - text: 0.43 kV
        value: R*I_1/voltageRatio/1000
        why: 1500 A を定常的に流す電圧 300 V から求めている。この電圧では、1.2 s 後の電流は約 1090 A にしかならない。
      - text: 0.53 kV
        value: faultVoltage*voltageRatio/1000
        why: 事故中に必要な 752 V に 0.70 を掛けている。定格端子電圧のときの値に直すには 0.70 で割る。
      - text: 0.75 kV
        value: faultVoltage/1000
        why: 事故中に界磁へ加えるべき電圧である。頂上電圧が端子電圧とともに下がることを見込んでいない。
      - text: 2.36 kV
        value: R*I_1/(1 - exp(-t/T))/voltageRatio/1000
        why: 界磁電流を零から 1500 A まで立ち上げるとしている。事故前から 1000 A が流れている。
terms:
  - id: dc-exciter-system
    sentence: 同期機の界磁の電源として、整流子をもつ発電機を主軸や別の電動機で回すものを [[1]] という。
    answer: 直流励磁機方式
    aliases: [直流励磁方式, DCエキサイタ]
    distractors: [交流励磁機方式, ブラシレス励磁方式, 静止形励磁方式, 二次励磁方式]
  - id: ac-exciter-system
    core: true
    sentence: 専用の同期発電機の出力を、別置き又は軸上の半導体で整流して主機の界磁に送るものを、総称して [[1]] という。
    answer: 交流励磁機方式
    aliases: [交流励磁装置, ACエキサイタ]
    distractors: [直流励磁機方式, 静止形励磁方式, 二次励磁方式, 静止レオナード方式]
    note: ブラシレス励磁方式は、この方式の一種である。
  - id: brushless-excitation
    core: true
    sentence: 励磁機の電機子と整流器を主機の軸に載せ、界磁電流の経路を回転部の中だけで完結させたものを [[1]] という。
    answer: ブラシレス励磁方式
    aliases: [ブラシレス励磁, ブラシレスエキサイタ]
    distractors: [コミュテータレス励磁方式, 静止形励磁方式, 直流励磁機方式, 自励複巻方式]
    note: コミュテータレス励磁方式は整流器が別置きで、スリップリングが残る。
  - id: static-excitation
    core: true
    sentence: 同期発電機の端子から変圧器で取った電力をサイリスタで整流し、そのまま界磁巻線へ送る応答の速いものを [[1]] という。
    answer: 静止形励磁方式
    aliases: [サイリスタ励磁方式, 静止励磁方式, 静止型励磁方式]
    distractors: [ブラシレス励磁方式, 交流励磁機方式, 直流励磁機方式, 静止セルビウス方式]
  - id: revolving-armature-type
    core: true
    sentence: ブラシレス励磁方式の交流励磁機には、出力を軸の上で取り出せるように [[1]] の同期発電機を用いる。
    answer: 回転電機子形
    aliases: [回転電機子型]
    distractors: [回転界磁形, 誘導子形, かさ形, クローポール形]
  - id: pilot-exciter
    sentence: ブラシレス方式の発電機で、AVRを通して交流励磁機の界磁に電力を送る、軸端の小形の永久磁石発電機を [[1]] という。
    answer: 副励磁機
    aliases: [パイロットエキサイタ, パイロット励磁機]
    distractors: [主励磁機, 同期調相機, 回転変流機, 速度発電機]
  - id: ceiling-voltage
    core: true
    sentence: 系統事故などで同期機の界磁を急いで強めるとき、励磁装置が出すことのできる直流出力の最大値を [[1]] という。
    answer: 頂上電圧
    aliases: [シーリング電圧, 励磁系頂上電圧]
    distractors: [定格界磁電圧, 制限電圧, 回復電圧, ブレークオーバ電圧]
  - id: field-flashing
    sentence: 自励式の同期発電機で、電圧を確立させるため、蓄電池などから一時的に界磁電流を流すことを [[1]] という。
    answer: 初期励磁
    aliases: [フィールドフラッシング, 初励磁]
    distractors: [速応励磁, 過励磁, 不足励磁, 二次励磁]
  - id: field-discharge-resistor
    sentence: 同期機の界磁遮断器を開くとき、界磁巻線の両端につないで過電圧を抑え、磁気エネルギーを熱に変えるものを [[1]] という。
    answer: 放電抵抗
    aliases: [界磁放電抵抗, 界磁放電抵抗器]
    distractors: [界磁調整器, 中性点接地抵抗, 制動巻線, 平滑リアクトル]
  - id: power-system-stabilizer
    core: true
    sentence: 発電機の出力や回転速度の変化から補助信号をつくってAVRに加え、回転子の動揺を速く減衰させるものを [[1]] という。
    answer: 電力系統安定化装置
    aliases: [PSS, パワーシステムスタビライザ]
    distractors: [自動無効電力調整装置, 横流補償装置, 不足励磁制限装置, 過励磁制限装置]
  - id: under-excitation-limiter
    sentence: 同期発電機が進み力率の側へ行き過ぎて、定態安定度の限界や鉄心端部の温度の限度を超えないようAVRに付けるものを [[1]] という。
    answer: 不足励磁制限装置
    aliases: [UEL, MEL, 低励磁制限装置]
    distractors: [過励磁制限装置, 電力系統安定化装置, 横流補償装置, 負荷制限装置]
  - id: over-excitation-limiter
    sentence: 系統電圧の低下が続いたとき、同期発電機の界磁巻線が熱的な限度を超えないようAVRの出力を抑えるものを [[1]] という。
    answer: 過励磁制限装置
    aliases: [OEL]
    distractors: [不足励磁制限装置, 電力系統安定化装置, 横流補償装置, 負荷制限装置]
figures:
  static-exciter:
    alt: 静止形励磁方式の構成。発電機の端子から励磁用変圧器とサイリスタを経て界磁へ直流を送り、端子電圧を検出するAVRがサイリスタの制御遅れ角を決める。
    draw:
      - { circle: [50, 30, 18], text: G }
      - { arrow: [68, 30, 305, 30], label: 系統へ, labelAt: 0.9, side: top }
      - { dot: [130, 30] }
      - { dot: [260, 30] }
      - { arrow: [130, 30, 130, 68], dashed: true, label: 電圧検出, side: right, small: true }
      - { box: [100, 68, 60, 28], text: AVR }
      - { arrow: [130, 96, 130, 136], dashed: true, label: 制御遅れ角, side: right, small: true }
      - { arrow: [260, 30, 260, 130] }
      - { box: [228, 130, 64, 42], text: '励磁用<br>変圧器' }
      - { arrow: [228, 151, 172, 151], label: 交流, side: bottom, small: true }
      - { box: [88, 136, 84, 30], text: サイリスタ, fill: tint, color: accent }
      - { line: [88, 151, 50, 151], color: accent }
      - { arrow: [50, 151, 50, 48], color: accent, label: '界磁<br>電流', side: left, small: true }
  brushless:
    alt: AVRが静止した巻線Aにつながる。回転部の中では、巻線Aと向かい合う巻線Bから装置Cを経て主機の界磁巻線へ電力が送られる。
    draw:
      - { box: [10, 84, 300, 84], dashed: true, weight: thin, color: accent }
      - { note: [160, 154], text: 回転部, color: accent, small: true }
      - { box: [22, 14, 60, 42], text: 巻線A, id: winding-a }
      - { box: [122, 14, 60, 42], text: AVR, id: regulator }
      - { box: [218, 14, 82, 42], text: '主機の<br>電機子巻線', id: armature }
      - { box: [22, 98, 60, 42], text: 巻線B, id: winding-b }
      - { box: [122, 98, 60, 42], text: 装置C, id: device-c }
      - { box: [218, 98, 82, 42], text: '主機の<br>界磁巻線', id: field }
      - { link: [armature, regulator, winding-a] }
      - { link: [winding-b, device-c, field] }
      - { arrow: [52, 56, 52, 98], color: blue, label: 磁束, labelAt: 0.33, side: right, small: true }
      - { arrow: [259, 98, 259, 56], color: blue, label: 磁束, labelAt: 0.67, side: left, small: true }
  brushless-section:
    alt: 一本の軸に主機の回転子、回転整流器、交流励磁機の電機子、副励磁機の永久磁石が並ぶ縦断面。副励磁機の出力はAVRを通って交流励磁機の静止した界磁に入り、励磁機の電機子の交流は回転整流器で直流になって主機の界磁巻線へ流れる。
    draw:
      - { box: [4, 124, 312, 12], fill: shade, color: muted, weight: thin }
      - group: [62, 130]
        repeat: 2
        turn: 180
        draw:
          - { box: [-36, -76, 72, 26], fill: hatch, weight: thin }
          - { path: 'M-36 -53H36L50 -59L53 -53L38 -46H-38L-53 -53L-50 -59Z', fill: shade, color: orange, opaque: true, weight: thin }
          - { box: [-36, -41, 72, 35], fill: tint, color: muted, weight: thin }
          - { box: [-45, -35, 90, 15], radius: 5, fill: shade, color: accent, opaque: true, weight: thin }
      - group: [156, 130]
        symmetric: true
        draw:
          - { path: 'M0 -42H14V-37H3V-6H0M0 42H14V37H3V6H0', fill: shade, color: muted, weight: thin }
      - { box: [144, 93, 24, 20], fill: background, color: green, weight: thin }
      - { box: [144, 147, 24, 20], fill: background, color: green, weight: thin }
      - group: [226, 130]
        repeat: 2
        turn: 180
        draw:
          - { path: 'M-24 -64H24V-56H14V-36H-14V-56H-24Z', fill: hatch, weight: thin }
          - { box: [-21, -53, 42, 11], radius: 4, fill: shade, color: accent, opaque: true, weight: thin }
          - { box: [-14, -32, 28, 26], fill: tint, color: muted, weight: thin }
          - { box: [-23, -30, 46, 7], radius: 3, fill: shade, color: orange, opaque: true, weight: thin }
      - group: [294, 130]
        repeat: 2
        turn: 180
        draw:
          - { box: [-9, -42, 18, 15], fill: hatch, weight: thin }
          - { box: [-15, -29, 30, 6], radius: 3, fill: shade, color: orange, opaque: true, weight: thin }
          - { box: [-9, -19, 18, 13], fill: shade, color: blue, weight: thin }
      - { diode: [203, 103, 107, 103] }
      - { diode: [107, 157, 203, 157] }
      - { box: [270, 36, 48, 26], text: AVR }
      - { arrow: [306, 101, 306, 62], weight: thin }
      - { arrow: [270, 49, 261, 49, 261, 82, 247, 82], weight: thin }
      - { note: [125, 114], text: 直流, small: true }
      - { note: [186, 114], text: 交流, small: true }
      - { note: [62, 222], text: 主機 }
      - { note: [222, 222], text: 交流励磁機 }
      - { note: [294, 222], text: 副励磁機 }
      - { callout: [16, 76, 30, 40], label: 電機子巻線, side: top }
      - { callout: [100, 99, 124, 84, 124, 56, 106, 40], label: 界磁巻線, side: top }
      - { callout: [210, 82, 204, 44], label: '励磁機の<br>界磁巻線', side: top }
      - { callout: [156, 91, 156, 78], label: '回転<br>整流器', side: top }
      - { callout: [207, 157, 184, 190], label: '励磁機の<br>電機子巻線', side: left }
      - { callout: [299, 143, 318, 148, 318, 176, 300, 184], label: 永久磁石, side: bottom }
