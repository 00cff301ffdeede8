title: 静電誘導障害と電磁誘導障害
basics: [pw-overhead-line]
prerequisites: [pw-neutral-grounding]
overview: |
  送電線に並行する**通信線路**には、電界と磁界の二つの経路で電圧が誘導され、雑音や感電、機器の損傷の原因になる。同じ鉄塔の停止中の回線にも、同じ誘導が生じる。
  ## 静電誘導障害
  送電線の電圧が静電容量で分圧されて現れるのが**静電誘導障害**である。対地電圧 $E$ の電線との間の静電容量を $C_m$、通信線の対地静電容量を $C_0$ とすると
  $$V_s=\frac{C_m}{C_m+C_0}E$$
  である。全長にわたって並行していれば、この比は長さによらない。通信線を接地すると電圧は消えるが、角周波数を $\omega$ として、接地線に $\omega C_mE$ の**誘導電流**が流れる。
  ![三相の送電線と通信線の静電結合](capacitive-coupling)
  三相では、各相の対地電圧を $\dot E_a$、$\dot E_b$、$\dot E_c$、各相と通信線の間の静電容量を $C_a$、$C_b$、$C_c$ として
  $$\dot V_s=\frac{C_a\dot E_a+C_b\dot E_b+C_c\dot E_c}{C_a+C_b+C_c+C_0}$$
  となる。三つの静電容量が等しければ分子は零であるが、実際は通信線までの距離が相ごとに違うので打ち消しきれず、平常時にも現れる。対策は、**離隔**を広げること、ねん架、接地した導体による遮へいである。線路の下の人が受ける誘導には、電線を高くするほか、2回線の相の並びを上からabcとcbaにする**逆相配列**で地表の電界を弱める。
  ## 電磁誘導障害
  電流の磁束が通信線の長さ方向に起電力を生むのが**電磁誘導障害**で、原因となる電流を**起誘導電流**という。誘導電圧は三つに分けられる。
  - **異常時誘導電圧**（異常時誘導危険電圧）：**1線地絡事故**の電流が**大地帰路電流**となって生じる。最も大きく、人や機器に危険を及ぼす。
  - **常時誘導電圧**（常時誘導縦電圧）：負荷電流の不平衡や、各相との距離の違いによって、平常時に商用周波数で生じる。
  - **誘導雑音電圧**：高調波の電流によって生じ、通話の雑音になる。通信線の2本の心線の大地に対する**平衡度**が悪いほど大きい。
  三相の電流のうち、正相分と逆相分は3線の和が零なので、磁束がほぼ打ち消し合う。残るのは、3線に同位相で流れる**零相電流** $I_0$ である。単位長さの**相互インダクタンス**を $M$、並行する長さを $l$ とすると
  $$V_m=\omega Ml\cdot3I_0$$
  となる。大地を帰路とする $M$ は、**カーソン・ポラチェックの式**で求める。大地の抵抗率が高いほど帰路の電流が地中深くへ広がり、$M$ は大きくなる。
  ## 送電線側の対策
  - ルートを選んで離隔を広げ、並行区間を短くし、交差は直角に近づける。
  - 中性点の接地インピーダンスを大きくして、地絡電流を抑える。
  - 両端を接地した低抵抗の**遮へい線**に逆向きの電流を誘導させ、磁束を打ち消す。架空地線の導電率を上げたり条数を増やしたりしても、同じ**遮へい効果**が得られる。
  - 高速遮断で継続時間を縮める。
  遮へいがないときに対する誘導電圧の比を**遮へい係数**という。送電線を1、通信線を2、遮へい線を3とし、相互インピーダンスを $\dot Z_{12}$ などで、両端の接地抵抗を含む遮へい線の自己インピーダンスを $\dot Z_s$ で表す。地絡電流 $\dot I$ によって遮へい線には $-\dot Z_{13}\dot I/\dot Z_s$ が流れ、その $\dot Z_{23}$ 倍が元の誘導電圧 $\dot Z_{12}\dot I$ に加わる。したがって、遮へい係数 $K$ は
  $$K=\left|1-\frac{\dot Z_{13}\dot Z_{23}}{\dot Z_{12}\dot Z_s}\right|$$
  であり、遮へい線の抵抗と接地抵抗が低いほど小さくなる。なお、ねん架は零相電流による誘導には効かない。
  ## 通信線側の対策
  ![遮へい付き通信ケーブルの断面の例](shielded-cable-section)
  **通信ケーブル**を、導電率の高いアルミ被と透磁率の高い鉄テープで覆ったものに替える。静電誘導には片端の接地で足りるが、電磁誘導には両端を接地して電流を流す必要がある。このほか、避雷器で過電圧を逃がす、**絶縁変圧器**（中継コイル）で区間を分ける、**中和変圧器**（中和コイル）で逆向きの電圧を直列に加える、**排流コイル**で誘導分だけを大地へ流す、という方法がある。金属を含まない光ファイバケーブルは誘導を受けない。
formulas:
  - name: 静電誘導電圧
    tex: V_s=\frac{C_m}{C_m+C_0}E
    note: $E$ は1本の電線の対地電圧、$C_m$ は電線と通信線の間の静電容量、$C_0$ は通信線の対地静電容量。通信線は大地から絶縁されているとする。
  - name: 電磁誘導電圧
    tex: V_m=\omega Ml\cdot3I_0
    note: $M$ は大地を帰路とする単位長さの相互インダクタンス、$l$ は並行する長さ、$3I_0$ は地絡電流。遮へいがあれば遮へい係数を掛ける。
pitfalls:
  - 地絡電流が与えられたら、それが既に $3I_0$ である。さらに3倍しない。
  - 全長にわたって並行する通信線の静電誘導電圧は、静電容量の比で決まり、長さや周波数によらない。電磁誘導電圧はその両方に比例する。
  - 遮へい係数は残る電圧の割合であり、小さいほど効果が大きい。
example:
  problem: 50 Hz の送電線と通信線が 5 km 並行し、大地を帰路とする相互インダクタンスは 0.2 mH/km である。1500 A の地絡電流が並行区間を流れたときの誘導電圧を、遮へい線がない場合と、遮へい係数が 0.6 の場合について求める。
  solution: |
    並行区間全体の相互インダクタンスは 1 mH である。
    $$V_m=2\pi\times50\times10^{-3}\times1500\fallingdotseq471\ \mathrm{V}$$
    遮へい線があれば、その 0.6 倍の 283 V に下がる。この電圧は通信線の長さ方向に生じる。
  given: { f: 50, l: 5, M: 0.2, I: 1500, K: 0.6 }
  results:
    - 2*pi*f*M*1e-3*l*I
    - K*2*pi*f*M*1e-3*l*I
questions:
  - id: three-phase-electrostatic-voltage
    form: numeric
    difficulty: 3
    tags: [中性点接地と誘導障害]
    needsPaper: true
    figure: capacitive-coupling
    stem: 線間電圧 66 kV の三相送電線に、大地から絶縁された通信線が並行している。図の静電容量は $C_a$ が 600 pF、$C_b$ が 400 pF、$C_c$ が 100 pF、$C_0$ が 4900 pF である。各線の対地電圧が対称三相のとき、通信線の対地電圧に最も近いものはどれか。
    given: { V: 66, C_a: 600, C_b: 400, C_c: 100, C_0: 4900 }
    steps: |
      E = V/sqrt(3)
      charge = abs(C_a*E + C_b*polar(E, -120) + C_c*polar(E, 120))
      totalCapacitance = C_a + C_b + C_c + C_0
    position: 1
    answer:
      text: 2.77 kV
      value: charge/totalCapacitance
      why: |
        3線から通信線へ流れ込む電流の和が、$C_0$ を通って大地へ流れる。通信線の電圧を $\dot V_0$ とすると、a線からの電流は $j\omega C_a(\dot E_a-\dot V_0)$ で、b線とc線も同じ形である。三つの和を $j\omega C_0\dot V_0$ に等しいとおき、$j\omega$ を約して解くと
        $$\dot V_0=\frac{C_a\dot E_a+C_b\dot E_b+C_c\dot E_c}{C_a+C_b+C_c+C_0}$$
        となる。$\dot E_a$ を基準にすると、他の2相は $-1/2\mp j\sqrt3/2$ 倍である。分子の係数は、実部が $600-(400+100)/2=350$、虚部の大きさが $0.866\times(400-100)\fallingdotseq260$ になる。相電圧は 38.1 kV だから
        $$V_0=\frac{\sqrt{350^2+260^2}}{6000}\times38.1\fallingdotseq2.77\ \mathrm{kV}$$
        を得る。ねん架で三つの静電容量をそろえれば、分子は零になる。
    wrong:
      - text: 3.39 kV
        value: charge/C_0
        why: 分母を $C_0$ だけにしている。通信線の電位は $C_a$、$C_b$、$C_c$ の電流にも影響するので、四つの和で割る。
      - text: 4.16 kV
        value: E*C_a/(C_a + C_0)
        why: 最も近いa線と $C_0$ だけで分圧している。位相の異なるb線とc線からの誘導が、その一部を打ち消す。
      - text: 4.79 kV
        value: sqrt(3)*charge/totalCapacitance
        why: 線間電圧 66 kV を分圧している。静電容量を通して大地との間で分圧されるのは、各線の対地電圧である。
      - text: 6.99 kV
        value: E*(C_a + C_b + C_c)/totalCapacitance
        why: 3線の寄与を同位相として足している。120° ずつ位相が違うので、フェーザで合成する。
  - id: shielding-factor
    form: symbolic
    difficulty: 3
    tags: [中性点接地と誘導障害]
    needsPaper: true
    figure: shield-wire
    stem: 地絡電流 $\dot I$ が流れる送電線1と通信線2に並行して、図のように両端をそれぞれ抵抗 $R$ で接地した遮へい線3を設ける。大地を帰路とする各線間の相互インピーダンスを $\dot Z_{12}$、$\dot Z_{13}$、$\dot Z_{23}$、遮へい線の自己インピーダンス（$R$ を除く）を $\dot Z_3$ とする。通信線の電磁誘導電圧は、遮へい線がないときの何倍になるか。$\dot I$ は変わらず、通信線に電流は流れないものとする。
    given: { Z_12: 1.3, Z_13: 0.9, Z_23: 1.6, Z_3: 2.1, R: 0.7 }
    steps: |
      solution = lusolve([[Z_3, -1, 1], [R, 1, 0], [-R, 0, 1]], [-Z_13, 0, 0])
      shieldCurrent = solution[1, 1]
    position: 4
    answer:
      text: $1-\frac{\dot{Z}_{13}\dot{Z}_{23}}{\dot{Z}_{12}(\dot{Z}_3+2R)}$
      value: (Z_12 + Z_23*shieldCurrent)/Z_12
      why: |
        遮へい線の電流 $\dot I_3$ を $\dot I$ と同じ向きにとる。遮へい線と大地の閉回路には二つの接地抵抗が直列に入り、電源はない。
        $$\dot Z_{13}\dot I+(\dot Z_3+2R)\dot I_3=0$$
        $$\dot I_3=-\frac{\dot Z_{13}}{\dot Z_3+2R}\dot I$$
        通信線には両方の電流から電圧が誘導される。
        $$\dot V=\dot Z_{12}\dot I+\dot Z_{23}\dot I_3$$
        $\dot I_3$ を代入し、遮へい線がないときの $\dot Z_{12}\dot I$ で割れば遮へい係数になる。$R$ が非常に大きいと1に近づくので、遮へい線は低い抵抗で接地しなければ効かない。
    wrong:
      - text: $\frac{\dot{Z}_{13}\dot{Z}_{23}}{\dot{Z}_{12}(\dot{Z}_3+2R)}$
        why: 遮へい線の電流が打ち消す分の割合である。通信線に残る電圧の割合は、これを1から引いたものになる。
      - text: $\frac{\dot{Z}_{13}\dot{Z}_{23}}{\dot{Z}_{12}(\dot{Z}_3+R/2)}$
        why: 送電線から通信線への直接の誘導を落としている。さらに、直列に入る二つの接地抵抗を並列としている。
      - text: $1-\frac{\dot{Z}_{13}\dot{Z}_{23}}{\dot{Z}_{12}(\dot{Z}_3+R/2)}$
        why: 両端の接地抵抗を並列としている。誘導電流は一方の接地から大地へ出て他方から戻るので、直列である。
      - text: $1+\frac{\dot{Z}_{13}\dot{Z}_{23}}{\dot{Z}_{12}(\dot{Z}_3+R/2)}$
        why: 遮へい線の電流を地絡電流と同じ向きとし、接地抵抗も並列としている。誘導電流は磁束を打ち消す向きに流れる。
  - id: reducing-fault-induction
    form: concept
    difficulty: 2
    tags: [中性点接地と誘導障害]
    needsPaper: false
    stem: 抵抗接地系統の架空送電線で1線地絡が起きたとき、並行する通信線に生じる電磁誘導電圧の実効値を下げたい。有効な対策はどれか。
    position: 3
    answer:
      text: 各鉄塔で接地された架空地線を、導電率の高い線に張り替える。
      why: |
        鉄塔ごとに接地された架空地線は大地と閉回路を作り、遮へい線として働く。鋼より線をアルミ覆鋼より線などに替えて抵抗を下げると、地絡電流と逆向きに流れる電流が増える。その分だけ大地を帰る電流が減り、通信線と鎖交する磁束が小さくなる。
        誘導電圧の大きさを決めるのは、地絡電流、相互インダクタンス、並行する長さと遮へい係数である。対策がどれを変えるのかを考えれば見分けられる。
    wrong:
      - text: 送電線のねん架の回数を増やし、各相の線路定数をそろえる。
        why: ねん架で減るのは、配置の非対称による平常時の誘導である。3線に同位相で流れる零相電流の磁束は打ち消せない。
      - text: 保護リレーと遮断器を、動作時間の短いものに取り替える。
        why: 高速遮断は電圧が続く時間を縮めて危険を減らすが、地絡電流が同じなので誘導電圧の大きさは変わらない。
      - text: 変圧器の中性点接地抵抗器を、抵抗値の低いものに取り替える。
        why: 中性点の抵抗を下げると地絡電流が増え、それに比例して誘導電圧も高くなる。
      - text: 通信線をアルミ被のケーブルに替え、その被覆を片端で接地する。
        why: 片端の接地で防げるのは静電誘導である。両端を接地しないと、磁束を打ち消す電流が被覆に流れない。
terms:
  - id: electrostatic-interference
    core: true
    sentence: 送電線の各相と通信線との距離が不ぞろいなため、負荷電流が零でも、送電線の電圧に比例した電圧が通信線に現れる障害を [[1]] という。
    answer: 静電誘導障害
    aliases: [静電誘導]
    distractors: [電磁誘導障害, コロナ雑音, 接地電位上昇, 電食]
  - id: electromagnetic-interference
    core: true
    sentence: 送電線の大地帰路電流と並行区間の長さに比例する電圧が、通信線の長さ方向に生じる障害を [[1]] という。
    answer: 電磁誘導障害
    aliases: [電磁誘導]
    distractors: [静電誘導障害, コロナ雑音, 磁気偏差, イオン流帯電]
    note: 地絡電流の大きい直接接地系統で特に問題になる。
  - id: fault-induced-voltage
    core: true
    sentence: 送電線に並行する通信線に生じる電圧のうち、1線地絡の電流によるもので、作業者の感電が問題になるものを [[1]] という。
    answer: 異常時誘導電圧
    aliases: [異常時誘導危険電圧, 異常時誘導縦電圧]
    distractors: [常時誘導縦電圧, 誘導雑音電圧, 歩幅電圧, 短時間交流過電圧]
  - id: noise-voltage
    sentence: 送電線の電流に含まれる高調波のために、並行する電話回線の2本の心線の間に現れる音声帯域の電圧を [[1]] という。
    answer: 誘導雑音電圧
    aliases: [常時誘導雑音電圧]
    distractors: [異常時誘導電圧, 常時誘導縦電圧, 残留電圧, 接触電圧]
  - id: shield-wire
    core: true
    sentence: 通信線への電磁誘導を減らすため、送電線や通信線に沿って張り、両端を接地して逆向きの電流を流す低抵抗の導体を [[1]] という。
    answer: 遮へい線
    aliases: [遮蔽線, しゃへい線, 電磁遮へい線]
    distractors: [ジャンパ線, ちょう架線, 支線, 中性線]
  - id: screening-factor
    sentence: 通信ケーブルの金属被覆を両端で接地したときの電磁誘導電圧を、被覆がないときの値で割った比を [[1]] という。
    answer: 遮へい係数
    aliases: [遮蔽係数, しゃへい係数]
    distractors: [結合率, 透過係数, 平衡度, 減衰定数]
    note: 残る電圧の割合なので、小さいほど効果が大きい。
  - id: carson-pollaczek
    sentence: 大地を帰路とする送電線と通信線の間の相互インダクタンスを、離隔、周波数、大地の導電率から求める式を [[1]] の式という。
    answer: カーソン・ポラチェック
    aliases: [カーソン・ポラチェックの式, Carson-Pollaczek]
    distractors: [チャイルド・ラングミュア, ピーク, スタインメッツ, リチャードソン]
  - id: reverse-phasing
    sentence: 2回線鉄塔で、一方の回線を上からa、b、c、他方をc、b、aの順に並べて地表の電界を弱める方法を [[1]] という。
    answer: 逆相配列
    aliases: [逆相配置, 逆相順配列]
    distractors: [ねん架, オフセット, 不平衡絶縁, 千鳥配列]
  - id: neutralizing-transformer
    sentence: 通信線に直列に入れ、送電線から誘導された電圧と逆向きの電圧を加えて打ち消す機器を [[1]] という。
    answer: 中和変圧器
    aliases: [中和コイル, 中和トランス]
    distractors: [絶縁変圧器, 排流コイル, 接地用変圧器, ライントラップ]
    note: 絶縁変圧器は、回線を区切って誘導電圧が積み重なるのを防ぐ。
figures:
  capacitive-coupling:
    alt: 送電線のa、b、cの各線が静電容量Ca、Cb、Ccで通信線につながり、通信線が静電容量C0で大地につながる回路。
    draw:
      - { capacitor: [50, 25, 50, 95], label: '$C_a$', side: right }
      - { capacitor: [130, 25, 130, 95], label: '$C_b$', side: right }
      - { capacitor: [210, 25, 210, 95], label: '$C_c$', side: right }
      - { line: [30, 95, 230, 95], color: accent, weight: thick, label: 通信線, labelAt: 1, side: right }
      - { capacitor: [130, 95, 130, 155], label: '$C_0$', side: right }
      - { ground: [130, 155] }
      - { terminal: [50, 25], label: a線, side: top }
      - { terminal: [130, 25], label: b線, side: top }
      - { terminal: [210, 25], label: c線, side: top }
      - { dot: [50, 95] }
      - { dot: [130, 95] }
      - { dot: [210, 95] }
  shield-wire:
    alt: 電流Iが流れる送電線1、両端を抵抗Rで接地した遮へい線3、通信線2が並行し、それぞれの間に相互インピーダンスがある。
    draw:
      - { line: [20, 25, 300, 25], weight: thick, label: 送電線1, labelAt: 0.1, side: top }
      - { arrow: [140, 14, 185, 14], label: '$\dot I$', side: top }
      - { line: [35, 80, 230, 80], color: accent, label: 遮へい線3, labelAt: 0.15, side: top }
      - { resistor: [35, 80, 35, 135], color: accent, label: '$R$', side: right }
      - { resistor: [230, 80, 230, 135], color: accent, label: '$R$', side: left }
      - { ground: [35, 135], color: accent }
      - { ground: [230, 135], color: accent }
      - { line: [20, 172, 300, 172], label: 通信線2, labelAt: 0.1, side: bottom }
      - { dimension: [125, 29, 125, 77], dashed: true, label: '$\dot Z_{13}$', side: right }
      - { dimension: [125, 83, 125, 169], dashed: true, label: '$\dot Z_{23}$', side: right }
      - { dimension: [270, 29, 270, 169], dashed: true, label: '$\dot Z_{12}$', side: right }
  shielded-cable-section:
    alt: 遮へい付き通信ケーブルの断面。2本ずつ対になった心線の束を、内側から順にアルミ被、鉄テープ、外被が同心円状に囲む。
    draw:
      - { circle: [100, 100, 80], fill: shade, color: muted }
      - { circle: [100, 100, 70], fill: hatch, opaque: true, weight: thin }
      - { circle: [100, 100, 60], fill: shade, color: blue, opaque: true, weight: thin }
      - { circle: [100, 100, 51], fill: background, weight: thin }
      - group: [100, 100]
        repeat: 6
        turn: 60
        draw:
          - { circle: [32, 0, 15], weight: thin, dashed: true, color: muted }
          - { circle: [32, -7, 6.5], fill: tint, color: orange, weight: thin }
          - { circle: [32, 7, 6.5], fill: tint, color: orange, weight: thin }
          - { circle: [32, -7, 2.5], fill: solid, color: orange, weight: thin }
          - { circle: [32, 7, 2.5], fill: solid, color: orange, weight: thin }
      - { circle: [100, 100, 15], weight: thin, dashed: true, color: muted }
      - group: [100, 100]
        symmetric: true
        draw:
          - { circle: [7, 0, 6.5], fill: tint, color: orange, weight: thin }
          - { circle: [7, 0, 2.5], fill: solid, color: orange, weight: thin }
      - { callout: [144, 39, 196, 28], label: 外被, side: right }
      - { callout: [156, 67, 196, 64], label: 鉄テープ, side: right }
      - { callout: [156, 100, 196, 100], label: アルミ被, side: right }
      - { callout: [122, 124, 196, 146], label: 心線（2本で1対）, side: right }
