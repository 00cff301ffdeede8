title: 磁気エネルギーと電磁石の吸引力
basics: [th-inductance, th-induction, th-calculus]
figure: linkage-area
overview: |
  コイルの電流を増やすには、逆起電力に逆らって仕事をしなければならない。鎖交磁束 $\Psi=Li$ を $d\Psi$ だけ増やす仕事は $i\,d\Psi$ で、その合計が**磁気エネルギー**になる。
  $$W=\int_0^I Li\,di=\frac{1}{2}LI^2$$
  結合した二つのコイルでは、それぞれの $LI^2/2$ に相互の項 $MI_1I_2$ が加わる。磁束を打ち消し合う向きなら、この項は負である。
  エネルギーは磁界のある空間に、単位体積当たり $B^2/(2\mu)$ で分布する。磁束密度 $B$ が同じなら、透磁率の小さい空隙の方が鉄心よりはるかに密度が高い。
  二種では、鉄片をわずかに動かしたときの収支から力を求める（**仮想変位法**）。磁束を一定に保って面積 $S$ の空隙を $dx$ 広げると、仕事 $F\,dx$ が体積 $S\,dx$ のエネルギーに変わる。よって空隙1か所の吸引力は
  $$F=\frac{B^2S}{2\mu_0}$$
  である。電流を一定に保つ場合は電源とのやり取りも収支に入り、$x$ の増える向きの力は
  $$F=\frac{I^2}{2}\frac{dL}{dx}$$
  となる。どちらの考え方でも同じ力が得られ、向きはインダクタンスが増える向きである。
pitfalls:
  - U字形の電磁石には空隙が2か所ある。磁気抵抗にも吸引力にも2か所分を数える。
  - 相互の項は $MI_1I_2$ であり、$1/2$ は付かない。
  - 「力は磁気エネルギーが減る向き」といえるのは、鎖交磁束が一定の場合である。電流が一定なら増える向きになる。
example:
  problem: 磁極1個の面積が 10 cm² のU字形電磁石が鉄片を引き付けている。空隙の磁束密度を 0.8 T として、空隙のエネルギー密度と全吸引力を求める。$\mu_0=4\pi\times10^{-7}$ H/m とする。
  solution: |
    $$\frac{B^2}{2\mu_0}=\frac{0.8^2}{8\pi\times10^{-7}}\fallingdotseq255\ \mathrm{kJ/m^3}$$
    エネルギー密度は、そのまま磁極の単位面積当たりの力 [kN/m²] を表す。磁極は2個なので、面積の合計は 0.002 m² である。
    $$F=\frac{B^2}{2\mu_0}\times0.002\fallingdotseq0.51\ \mathrm{kN}$$
  given: { S: 10, B: 0.8 }
  results:
    - B^2/(8e-7*pi)/1e3
    - B^2/(8e-7*pi)*2*S*1e-4/1e3
mnemonic:
  phrase: ビビッと吸いつく、下にミュー
  meaning: 空隙1か所の吸引力は、分子が $B\times B$（ビビ）と $S$（吸）の積、分母（下）が $2\mu_0$（に・ミュー）である。
questions:
  - id: electromagnet-pull
    form: symbolic
    difficulty: 3
    tags: [エネルギーと力, 磁気回路・磁性体]
    needsPaper: true
    figure: electromagnet
    stem: U字形の鉄心に巻数 $N$ のコイルを巻いて直流電流 $I$ を流し、図のように長さ $x$ の空隙を隔てて鉄片を置いた。鉄心と鉄片は比透磁率 $\mu_r$、磁路長の合計 $l$ で、磁路の断面積は空隙を含めどこも $S$ である。鉄片全体に働く吸引力を表す式はどれか。空隙の透磁率を $\mu_0$ とし、漏れ磁束と磁気飽和は無視する。
    given: { mu_0: 1.3, mu_r: 4.2, N: 3, I: 1.1, S: 0.7, l: 2.9, x: 0.6 }
    steps: |
      inductance(gap) = N^2/(l/(mu_0*mu_r*S) + 2*gap/(mu_0*S))
    position: 4
    answer:
      text: $\frac{\mu_0SN^2I^2}{(2x+l/\mu_r)^2}$
      value: -I^2/2*differentiate(inductance, x)
      why: |
        磁束は一周する間に空隙を2回通る。磁束密度 $B$ はどこも同じなので、周回積分の法則から
        $$NI=\frac{B}{\mu_0}\times2x+\frac{B}{\mu_r\mu_0}l$$
        $$B=\frac{\mu_0NI}{2x+l/\mu_r}$$
        となる。空隙1か所の力は $B^2S/(2\mu_0)$ で、これが左右の2か所に働く。
        $$F=\frac{B^2S}{\mu_0}=\frac{\mu_0SN^2I^2}{(2x+l/\mu_r)^2}$$
        $L=NBS/I$ を $x$ で微分して $I^2/2$ を掛けても同じ大きさになる。空隙が狭まるほど力は急に強くなる。
    wrong:
      - text: $\frac{\mu_0SN^2I^2}{2(x+l/\mu_r)^2}$
        why: 空隙が1か所の磁気回路の式である。U字形では、磁気抵抗も力の働く面も2か所分になる。
      - text: $\frac{\mu_0SN^2I^2}{(x+l/\mu_r)^2}$
        why: 力は2か所分を数えているが、磁束密度を求めるときの空隙の長さを $2x$ ではなく $x$ としている。
      - text: $\frac{\mu_0SN^2I^2}{2(x+l/\mu_r)}$
        why: 空隙を1か所としたときの磁気エネルギー $LI^2/2$ である。力はエネルギーを $x$ で微分して得られる。
      - text: $\frac{\mu_0SN^2I^2}{2(2x+l/\mu_r)^2}$
        why: 磁束密度は正しいが、片方の磁極の力だけを求めている。鉄片は両方の磁極から引かれる。
  - id: coupled-coil-minimum-energy
    form: symbolic
    difficulty: 2
    tags: [エネルギーと力, インダクタンス]
    needsPaper: true
    stem: 自己インダクタンス $L_1$ のコイル1と $L_2$ のコイル2が、相互インダクタンス $M$（$0<M<\sqrt{L_1L_2}$）で結合している。コイル1の電流を $I_1$ に保ち、コイル2の直流電流の大きさと向きを自由に変える。全体の磁気エネルギーの最小値を表す式はどれか。
    given: { L_1: 2.3, L_2: 1.7, M: 1.1, I_1: 1.4 }
    steps: |
      negativeEnergy(current) = -(L_1*I_1^2/2 + M*I_1*current + L_2*current^2/2)
    position: 1
    answer:
      text: $\frac{1}{2}\Bigl(L_1-\frac{M^2}{L_2}\Bigr)I_1^2$
      value: -negativeEnergy(findPeak(negativeEnergy, -5, 5))
      why: |
        磁束が加わり合う向きを $I_2$ の正とすると、エネルギーは $I_2$ の2次式になる。
        $$W=\frac{1}{2}L_1I_1^2+MI_1I_2+\frac{1}{2}L_2I_2^2$$
        最小になるのは、$I_2$ で微分した傾きが零のときである。
        $$MI_1+L_2I_2=0$$
        $I_2=-MI_1/L_2$ を代入する。
        $$W=\frac{1}{2}L_1I_1^2-\frac{M^2I_1^2}{L_2}+\frac{M^2I_1^2}{2L_2}$$
        後ろの2項をまとめて答えを得る。このときコイル2の鎖交磁束は零で、エネルギーは結合係数 $k$ を使うと $I_2=0$ のときの $1-k^2$ 倍である。
    wrong:
      - text: $\frac{1}{2}\Bigl(L_1-\frac{M^2}{4L_2}\Bigr)I_1^2$
        why: 相互の項を $MI_1I_2/2$ として最小値を求めている。$1/2$ が付くのは自己インダクタンスの項である。
      - text: $\frac{1}{2}(L_1+L_2-2M)I_1^2$
        why: 差動接続と同じ $I_2=-I_1$ のときの値である。最小を与える電流の大きさは、$I_1$ の $M/L_2$ 倍である。
      - text: $\frac{1}{2}(L_1+L_2-M)I_1^2$
        why: $I_2=-I_1$ で最小になると考え、さらに相互の項にも $1/2$ を付けている。
      - text: $\frac{1}{2}L_1I_1^2$
        why: $I_2=0$ のときの値である。磁束を打ち消す向きに電流を流せば相互の項が負になり、これより小さくなる。
  - id: constant-current-energy-balance
    form: blanks
    difficulty: 2
    tags: [エネルギーと力]
    needsPaper: false
    stem: |
      電磁石のコイルの電流を $I$ に保ったまま鉄片がゆっくり引き寄せられ、自己インダクタンスが $\Delta L$ だけ大きくなった。巻線抵抗、鉄損及び磁気飽和は無視する。この間に電源が供給するエネルギーは (ア) で、蓄えられた磁気エネルギーは (イ) 。吸引力がする仕事は (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) $I^2\Delta L$　(イ) 増加する　(ウ) $I^2\Delta L/2$
      why: |
        電流が一定でも鎖交磁束は $\Delta\Psi=I\Delta L$ だけ増えるので、その間は逆起電力が生じる。電源はこれに逆らって電流を流す。
        $$\int I\frac{d\Psi}{dt}dt=I\Delta\Psi=I^2\Delta L$$
        一方、磁気エネルギー $LI^2/2$ は $I^2\Delta L/2$ だけ増加する。供給との差 $I^2\Delta L/2$ が吸引力の仕事である。
        電流一定では、電源のエネルギーが磁界と仕事に半分ずつ配られる。この仕事を移動距離で割ったものが、力の式 $(I^2/2)\,dL/dx$ である。
    wrong:
      - text: (ア) 零　(イ) 減少する　(ウ) $I^2\Delta L/2$
        why: 蓄えを減らして仕事をするのは、鎖交磁束が一定の場合である。電流一定では磁束が増え、電源がエネルギーを送り込む。
      - text: (ア) $I^2\Delta L$　(イ) 減少する　(ウ) $3I^2\Delta L/2$
        why: 電源の供給は正しいが、磁気エネルギーも $I^2\Delta L/2$ だけ減って仕事に回るとしている。$I$ が一定で $L$ が増えれば $LI^2/2$ は増える。
      - text: (ア) $I^2\Delta L/2$　(イ) 増加する　(ウ) 零
        why: 電源の供給を磁気エネルギーの増加分と同じとしている。鉄片は力の向きに動くので、その仕事の分も電源が負担する。
      - text: (ア) $I^2\Delta L/2$　(イ) 変化しない　(ウ) $I^2\Delta L/2$
        why: 電流が一定なら磁気エネルギーも一定と考え、電源は仕事の分だけを供給するとしている。磁気エネルギーは $L$ にも比例する。
figures:
  linkage-area:
    alt: 電流iに比例して鎖交磁束Ψが増える直線。直線と縦軸に挟まれた三角形の面積が磁気エネルギーWである。
    draw:
      - plot: [50, 20, 210, 130]
        x: [0, 1.2]
        y: [0, 1.2]
        xLabel: $i$
        yLabel: $\Psi$
        xTicks: [0, [1, '$I$']]
        yTicks: [[1, '$LI$']]
        draw:
          - { polygon: [0, 0, 1, 1, 0, 1], fill: tint, color: accent, weight: none }
          - { guide: [1, 1] }
          - { curve: 'x', domain: [0, 1.12] }
          - { note: [0.35, 0.78], text: '$W=LI^2/2$' }
  electromagnet:
    alt: 巻数Nのコイルに電流Iを流したU字形の鉄心。下向きの二つの磁極から空隙xを隔てて鉄片がある。
    draw:
      - { polygon: [60, 50, 230, 50, 230, 140, 202, 140, 202, 78, 88, 78, 88, 140, 60, 140], fill: tint, color: muted }
      - { box: [60, 164, 170, 28], fill: tint, color: muted }
      - { note: [145, 178], text: 鉄片 }
      - { line: [115, 10, 115, 48, 121, 81] }
      - { line: [127, 47, 133, 81] }
      - { line: [139, 47, 145, 81] }
      - { line: [151, 47, 157, 81] }
      - { line: [163, 47, 169, 81] }
      - { line: [175, 10, 175, 50] }
      - { terminal: [115, 10] }
      - { terminal: [175, 10] }
      - { arrow: [103, 14, 103, 42], label: '$I$', side: left, color: accent }
      - { note: [145, 96], text: '$N$' }
      - { note: [52, 95], text: 鉄心, align: right }
      - { line: [234, 140, 254, 140], weight: thin, color: muted }
      - { line: [234, 164, 254, 164], weight: thin, color: muted }
      - { dimension: [248, 140, 248, 164], label: '$x$', side: right }
