title: 柱上変圧器のV結線
figure: secondary
overview: |
  三相の線間電圧は、三つを足すと零になる。二つを変圧器で作れば残りの一つは自然に決まるので、Δ結線から1台を除いても三相を供給できる。これが **V結線**である。電柱に載せる変圧器が2台で済み、需要が増えたら1台を足してΔ結線にできる。
  Δ結線では巻線の電流は線電流の $1/\sqrt3$ だが、V結線では**線電流がそのまま巻線を流れる**。1台の定格電圧を $V$、定格電流を $I$、容量を $P=VI$ とすると、線電流は $I$ までしか流せず、三相の出力は
  $$S=\sqrt3VI=\sqrt3P$$
  にとどまる。これを何と比べるかで、二つの比が出てくる。
  | 比 | 比べる相手 | 値 |
  | 利用率 | 2台の容量 $2P$ | 86.6% |
  | 出力比 | Δ結線の $3P$ | 57.7% |
  容量を使い切れないのは、力率1の平衡負荷でも、各巻線の電圧と電流の位相が 30° ずれるからである。また、内部の電圧降下が三相で対称にならないため、負荷が平衡していても二次電圧はわずかに不平衡になる。
pitfalls:
  - 86.6% は2台の合計容量に、57.7% は3台の合計容量に掛ける。どちらも結果は1台の $\sqrt3$ 倍になる。
  - 変圧器の容量は皮相電力である。負荷が kW で与えられたら、力率で割ってから比べる。
example:
  problem: 30 kV·A の単相変圧器2台をV結線している。同じ変圧器を1台足してΔ結線にすると、供給できる平衡三相負荷はどれだけ増えるか。
  solution: |
    $$S_V=\sqrt3\times30\fallingdotseq52\ \mathrm{kV\cdot A}$$
    $$S_\Delta=3\times30=90\ \mathrm{kV\cdot A}$$
    増加は 38 kV·A で、足した1台の容量より大きい。元の2台も容量いっぱいまで使えるようになるからである。
  given: { P: 30 }
  results:
    - sqrt(3)*P
    - 3*P - sqrt(3)*P
mnemonic:
  phrase: 利用するならハムロール、出すなら粉なし
  meaning: V結線の利用率は 86.6%（ハ・ム・ロ）、Δ結線に対する出力比は 57.7%（こ・な・な）である。
questions:
  - id: required-unit-capacity
    form: numeric
    difficulty: 1
    tags: [配電方式, 変圧器と変成器]
    needsPaper: true
    stem: 同じ定格の柱上変圧器2台をV結線し、消費電力 60 kW、遅れ力率 0.8 の平衡三相負荷に供給する。過負荷にならないために必要な、変圧器1台当たりの最小の容量に最も近いものはどれか。
    given: { P: 60, pf: 0.8 }
    position: 4
    answer:
      text: 43.3 kV·A
      value: P/pf/sqrt(3)
      why: |
        変圧器の負担は電圧と電流の積で決まるので、まず負荷を皮相電力に直す。
        $$S=\frac{60}{0.8}=75\ \mathrm{kV\cdot A}$$
        V結線の各変圧器には線間電圧 $V$ が加わり、線電流 $I$ がそのまま流れる。$S=\sqrt3VI$ だから、1台が受け持つのは
        $$VI=\frac{75}{\sqrt3}\fallingdotseq43.3\ \mathrm{kV\cdot A}$$
        である。2台の合計に利用率 0.866 を掛けると、負荷の 75 kV·A に戻る。
    wrong:
      - text: 25.0 kV·A
        value: P/pf/3
        why: 3台のΔ結線で分担する場合の容量である。V結線では巻線の電流がその $\sqrt3$ 倍になる。
      - text: 34.6 kV·A
        value: P/sqrt(3)
        why: 有効電力の 60 kW をそのまま $\sqrt3$ で割っている。巻線には無効分の電流も流れる。
      - text: 37.5 kV·A
        value: P/pf/2
        why: 皮相電力を2台で等分している。V結線で使えるのは、合計容量の 86.6% までである。
      - text: 65.0 kV·A
        value: P/pf/(2/sqrt(3))
        why: 2台の合計の 57.7% しか使えないとしている。57.7% は、3台のΔ結線と比べた出力の比である。
  - id: losses-after-removing-one-unit
    form: blanks
    difficulty: 2
    tags: [配電方式, 配電の電圧と損失]
    needsPaper: false
    stem: |
      同じ単相変圧器3台のΔ-Δ結線から1台を取り外し、V-V 結線で同じ平衡三相負荷に供給を続けた。負荷の電圧と電流は変わらないものとする。残った変圧器の巻線電流は取り外す前の (ア) 倍になり、バンク全体の銅損は (イ) 倍、バンク全体の鉄損は (ウ) 倍になる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $\sqrt3$　(イ) $2$　(ウ) $2/3$
      why: |
        線電流を $I$ とすると、巻線の電流はΔ結線で $I/\sqrt3$、V結線で $I$ だから $\sqrt3$ 倍になる。1台の巻線抵抗を $r$ として、全体の銅損を比べる。
        $$p_\Delta=3r\left(\frac{I}{\sqrt3}\right)^2=rI^2$$
        $$p_V=2rI^2$$
        1台当たりでは3倍、台数が3分の2なので、全体では2倍である。
        鉄損は電圧で決まり、1台当たりの値は変わらないため、台数に比例して3分の2になる。負荷がごく軽いときに限れば、V結線のほうが全損失は小さい。
    wrong:
      - text: (ア) $\sqrt3$　(イ) $3$　(ウ) $1$
        why: 銅損の3倍と鉄損の1倍は、1台当たりの比である。全体では台数が3台から2台に減ることも掛ける。
      - text: (ア) $3/2$　(イ) $3/2$　(ウ) $2/3$
        why: 3台分の電流を2台で等分すると考えている。巻線には線電流がそのまま流れるので、$\sqrt3$ 倍になる。
      - text: (ア) $3/2$　(イ) $9/4$　(ウ) $1$
        why: 電流を台数の逆比で求めたうえ、銅損も鉄損も1台当たりで比べている。
      - text: (ア) $\sqrt3$　(イ) $2/\sqrt3$　(ウ) $2/3$
        why: 銅損を電流に比例するとして $\sqrt3\times2/3$ と計算している。銅損は電流の2乗に比例する。
figures:
  secondary:
    alt: V結線の二次側。a相とb相の間、b相とc相の間に巻線が一つずつあり、三相負荷への線電流Iがそのまま巻線を流れる。
    draw:
      - { inductor: [80, 90, 80, 20], label: 変圧器1, side: left }
      - { inductor: [80, 160, 80, 90], label: 変圧器2, side: left }
      - { line: [80, 20, 240, 20], label: a, side: top, labelAt: 0.92 }
      - { line: [80, 90, 240, 90], label: b, side: top, labelAt: 0.92 }
      - { line: [80, 160, 240, 160], label: c, side: top, labelAt: 0.92 }
      - { dot: [80, 90] }
      - { box: [240, 8, 50, 164], text: '三相<br>負荷' }
      - { arrow: [94, 72, 94, 38], color: accent, label: '$I$', side: right }
      - { arrow: [110, 10, 150, 10], color: accent, label: '$I$', side: top }
      - { arrow: [94, 108, 94, 142], color: accent, label: '$I$', side: right }
      - { arrow: [110, 170, 150, 170], color: accent, label: '$I$', side: bottom }
      - { dimension: [175, 22, 175, 88], label: '$V$', side: right }
      - { dimension: [175, 92, 175, 158], label: '$V$', side: right }
