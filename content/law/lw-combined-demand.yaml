title: 合成最大需要電力と総合負荷率
basics: [lw-demand-factors, lw-load-curve, lw-power-factor]
overview: |
  ## 合成最大需要電力
  変圧器や配電線の容量は、つながる負荷を時刻ごとに足した**合成負荷曲線**の最大値、すなわち**合成最大需要電力** $P_M$ で決める。負荷曲線が分かっていれば、実際に足して最大を探す。図のように、どの需要家のピークでもない時刻に最大が現れることもある。
  ![ピークのずれた二つの需要とその合成](combined-curve)
  曲線が分からない計画の段階では、各需要家の設備容量 $C_i$ に需要率 $d_i$ を掛けて個々の最大需要電力を求め、その和を**不等率** $D$ で割って見積もる。
  $$P_M=\frac{C_1d_1+C_2d_2+\cdots}{D}$$
  ピークのずれは、1台の変圧器につながる**需要家の間**にも、同じ配電線につながる**変圧器の間**にもある。負荷の側から電源の側へ、「足して、その段の不等率で割る」を繰り返す。例えば、どの変圧器でも需要家の間が 1.25、変圧器の間が 1.2 なら、配電線の最大電力は、全需要家の最大需要電力の和を、二つの積の 1.5 で割った値になる。電源に近い設備ほど、需要家1軒当たりに用意する容量は小さくて済む。
  ## 総合負荷率
  電力量はピークの時刻がずれても減らないので、平均電力はそのまま足せる。その和を $P_M$ で割ったものが**総合負荷率** $F$ である。各需要家の平均電力は、最大需要電力 $P_i$ と負荷率 $F_i$ の積だから、需要家が二つなら
  $$F=\frac{P_1F_1+P_2F_2}{P_M}$$
  となる。ここに $P_M=(P_1+P_2)/D$ を代入する。
  $$F=D\,\frac{P_1F_1+P_2F_2}{P_1+P_2}$$
  つまり、負荷率を最大需要電力の重みで平均し、不等率を掛けた値である。昼に使う事務所と夜に使う住宅のように性質の違う需要を組み合わせるほど、総合負荷率は高くなり、設備を有効に使える。
  ## 総合力率と変圧器の容量
  変圧器の定格は kV·A なので、最後に皮相電力へ直す。力率の違う負荷があるときは、同じ時刻の有効電力の和 $P$ と無効電力の和 $Q$ を別々に求める。全体を一つの負荷とみたときの力率が**総合力率**（合成力率）である。
  $$\cos\theta=\frac{P}{\sqrt{P^2+Q^2}}$$
  $P$ を総合力率で割った皮相電力を求め、その最大値以上で最も近い定格を選ぶ。力率が時間帯で変わるなら、有効電力が最大の時刻と皮相電力が最大の時刻は、同じとは限らない。
formulas:
  - name: 合成最大需要電力
    tex: P_M=\frac{C_1d_1+C_2d_2+\cdots}{D}
    note: $C_i$ は各需要家の設備容量、$d_i$ は需要率（小数）、$D$ は需要家の間の不等率。
  - name: 総合負荷率
    tex: F=D\,\frac{P_1F_1+P_2F_2+\cdots}{P_1+P_2+\cdots}
    note: $P_i$ は各需要家の最大需要電力、$F_i$ は同じ期間の負荷率、$D$ は不等率。
  - name: 総合力率
    tex: \cos\theta=\frac{\sum P_i}{\sqrt{(\sum P_i)^2+(\sum Q_i)^2}}
    note: $P_i$、$Q_i$ は同じ時刻の各負荷の有効電力と無効電力。$Q_i$ は遅れを正、進みを負とする。
pitfalls:
  - 合成の最大は、どの需要家のピークでもない時刻に現れることがある。全部の時間帯で和をとって比べる。
  - 不等率で割るのは最大需要電力の和だけである。平均電力や電力量を割ってはならない。
  - 総合負荷率は、各需要家の負荷率の平均ではない。
example:
  problem: 設備容量 150 kW で需要率 60% の需要家と、設備容量 180 kW で需要率 70% の需要家に、1台の変圧器で供給する。不等率は 1.2、力率はともに遅れ 0.8 である。定格 200、300、500 kV·A のうち、過負荷にならない最小のものを選ぶ。
  solution: |
    最大需要電力の和を不等率で割る。
    $$P_M=\frac{150\times0.6+180\times0.7}{1.2}=180\ \mathrm{kW}$$
    $$S=\frac{180}{0.8}=225\ \mathrm{kV\cdot A}$$
    したがって 300 kV·A を選ぶ。kW のまま比べて 200 kV·A を選ぶと過負荷になる。
  given: { C_1: 150, d_1: 60, C_2: 180, d_2: 70, D: 1.2, pf: 0.8 }
  results:
    - (C_1*d_1 + C_2*d_2)/100/D
    - (C_1*d_1 + C_2*d_2)/100/D/pf
questions:
  - id: feeder-peak-with-two-levels
    form: numeric
    difficulty: 2
    tags: [需要率・負荷率]
    needsPaper: true
    stem: |
      高圧配電線に変圧器AとBがつながり、それぞれ表の需要家群に供給している。変圧器の間の不等率が 1.1 のとき、配電線の最大電力に最も近いものはどれか。損失は無視する。
      | 項目 | A | B |
      | 設備容量の合計 | 300 kW | 520 kW |
      | 各需要家の需要率 | 60% | 50% |
      | 需要家の間の不等率 | 1.2 | 1.3 |
    given: { D: 1.1, C_A: 300, C_B: 520, d_A: 60, d_B: 50, D_A: 1.2, D_B: 1.3 }
    steps: |
      sumA = C_A*d_A/100
      sumB = C_B*d_B/100
    position: 1
    answer:
      text: 318 kW
      value: (sumA/D_A + sumB/D_B)/D
      why: |
        負荷の側から一段ずつ合成する。設備容量に需要率を掛けると需要家の最大の和になり、これを需要家の間の不等率で割ると各変圧器の最大電力になる。
        $$P_A=\frac{300\times0.6}{1.2}=150\ \mathrm{kW}$$
        $$P_B=\frac{520\times0.5}{1.3}=200\ \mathrm{kW}$$
        この二つのピークも同時には起きないので、和を変圧器の間の不等率で割る。
        $$P_M=\frac{150+200}{1.1}\fallingdotseq318\ \mathrm{kW}$$
        電源に近づくにつれ、440 kW、350 kW、318 kW と、用意すべき容量の合計は小さくなる。
    wrong:
      - text: 350 kW
        value: sumA/D_A + sumB/D_B
        why: 各変圧器の最大電力を足したところで止めている。変圧器どうしのピークのずれが入っていない。
      - text: 400 kW
        value: (sumA + sumB)/D
        why: 需要家の最大の和を、変圧器の間の不等率だけで割っている。先に需要家の間の不等率で各変圧器の最大を求める。
      - text: 440 kW
        value: sumA + sumB
        why: 全需要家の最大需要電力の和である。全部のピークが同じ時刻に重なる場合にしか、この値にはならない。
      - text: 609 kW
        value: (sumA*D_A + sumB*D_B)*D
        why: どちらの段でも不等率を掛けている。合成した最大が、個々の最大の和 440 kW を超えることはない。
  - id: diversity-after-schedule-shift
    form: numeric
    difficulty: 2
    tags: [需要率・負荷率]
    needsPaper: true
    figure: two-factories
    stem: 工場AとBは、毎日図の負荷曲線を繰り返している。Bの操業を、曲線の形はそのままで 6 時間遅らせることにした。変更後の2工場の間の不等率に最も近いものはどれか。
    given: { delay: 6 }
    steps: |
      loadA = [100, 600, 500, 200]
      loadB = [100, 300, 400, 200]
      total(t) = loadA[floor(t/6) + 1] + loadB[floor(mod(t - delay, 24)/6) + 1]
      combinedPeak = max(total(0), total(6), total(12), total(18))
      peakSum = max(loadA) + max(loadB)
    position: 3
    answer:
      text: '1.25'
      value: peakSum/combinedPeak
      why: |
        Bの曲線を右へ 6 時間ずらす。18〜24 時の 200 kW は翌日の 0〜6 時に回る。時間帯ごとにAと足すと次のようになる。
        | 時間帯 | 変更後のB | Aとの和 |
        | 0〜6 時 | 200 kW | 300 kW |
        | 6〜12 時 | 100 kW | 700 kW |
        | 12〜18 時 | 300 kW | 800 kW |
        | 18〜24 時 | 400 kW | 600 kW |
        合成最大需要電力は 800 kW で、どちらの工場のピークでもない時間帯に現れる。個々の最大は変わらないので、不等率は
        $$\frac{600+400}{800}=1.25$$
        である。
    wrong:
      - text: '0.80'
        value: combinedPeak/peakSum
        why: 合成最大需要電力を最大の和で割っており、分子と分母が逆である。不等率は 1 を下回らない。
      - text: '1.11'
        value: peakSum/max(loadA + loadB)
        why: 図の曲線をそのまま足した 900 kW で割っている。これは操業を遅らせる前の不等率である。
      - text: '1.43'
        value: peakSum/total(6)
        why: Aが最大になる 6〜12 時の和 700 kW を合成最大としている。12〜18 時の和のほうが大きい。
      - text: '1.67'
        value: peakSum/total(18)
        why: 変更後にBが最大になる 18〜24 時の和 600 kW で割っている。合成最大は、全時間帯の和を比べて決める。
  - id: overall-load-factor-for-equal-energy
    form: symbolic
    difficulty: 2
    tags: [需要率・負荷率]
    needsPaper: true
    stem: 1日の使用電力量が互いに等しい二つの需要家があり、日負荷率はそれぞれ $F_1$、$F_2$、両者の間の不等率は $D$ である。二つを合わせた総合の日負荷率を表す式はどれか。ただし、負荷率は小数で表す。
    given: { F_1: 0.35, F_2: 0.62, D: 1.18 }
    steps: |
      energy = 1730
      peak1 = energy/24/F_1
      peak2 = energy/24/F_2
      combinedPeak = (peak1 + peak2)/D
    position: 3
    answer:
      text: $\frac{2DF_1F_2}{F_1+F_2}$
      value: (energy + energy)/(24*combinedPeak)
      why: |
        電力量が等しいので、平均電力も等しい。これを $P$ とおくと、最大需要電力はそれぞれ $P/F_1$、$P/F_2$ である。合成最大需要電力は、その和を不等率で割って
        $$P_M=\frac{P}{D}\cdot\frac{F_1+F_2}{F_1F_2}$$
        となる。合成の平均電力はそのまま足した $2P$ なので
        $$F=\frac{2P}{P_M}=\frac{2DF_1F_2}{F_1+F_2}$$
        を得る。$F_1=F_2$ とおくと $F=DF_1$ となり、ピークがずれる分だけ負荷率が良くなることが確かめられる。
    wrong:
      - text: $\frac{D(F_1+F_2)}{2}$
        why: 最大需要電力が互いに等しい場合の式である。等しいのは電力量なので、負荷率の低い側ほど最大が大きい。
      - text: $\frac{2F_1F_2}{D(F_1+F_2)}$
        why: 最大需要電力の和に不等率を掛けて合成最大としている。合成最大は和を不等率で割った値である。
      - text: $\frac{F_1+F_2}{2D}$
        why: 負荷率を単純に平均して不等率で割っている。不等率で割るのは負荷率ではなく、その分母になる最大の和である。
      - text: $\frac{2F_1F_2}{F_1+F_2}$
        why: 最大需要電力の和をそのまま分母にしている。両者のピークが重なる $D=1$ の場合にしか成り立たない。
  - id: transformer-for-mixed-loads
    form: numeric
    difficulty: 3
    tags: [需要率・負荷率, 力率・損失・高調波]
    needsPaper: true
    stem: |
      1台の三相変圧器から、設備容量 600 kW で遅れ力率 0.6 の動力負荷と、設備容量 500 kW で力率 1 の電熱負荷に供給する。各時間帯の需要電力は、設備容量に対して表の割合である。どの時間帯にも過負荷とならない最小の変圧器容量に最も近いものはどれか。負荷は三相平衡で、それぞれの力率は一定とする。
      | 時間帯 | 動力 | 電熱 |
      | 昼間 | 60% | 28% |
      | 夕方 | 25% | 80% |
      | 深夜 | 10% | 20% |
    given: { C_m: 600, pf: 0.6, C_h: 500, m_1: 60, h_1: 28, m_2: 25, h_2: 80, m_3: 10, h_3: 20 }
    steps: |
      apparentPower(motor, heater) = abs(C_m*motor/100/pf*exp(j*acos(pf)) + C_h*heater/100)
    position: 2
    answer:
      text: 693 kV·A
      value: max(apparentPower(m_1, h_1), apparentPower(m_2, h_2), apparentPower(m_3, h_3))
      why: |
        変圧器の負担は皮相電力で決まる。時間帯ごとに有効電力を合計し、動力の有効電力に $\tan\theta=4/3$ を掛けて無効電力を求める。
        | 時間帯 | 有効 [kW] | 無効 [kvar] |
        | 昼間 | 360＋140 | 480 |
        | 夕方 | 150＋400 | 200 |
        | 深夜 | 60＋100 | 80 |
        深夜は明らかに小さいので、昼間の $S_1$ と夕方の $S_2$ を比べる。
        $$S_1=\sqrt{500^2+480^2}\fallingdotseq693\ \mathrm{kV\cdot A}$$
        $$S_2=\sqrt{550^2+200^2}\fallingdotseq585\ \mathrm{kV\cdot A}$$
        有効電力が最大になるのは夕方だが、容量を決めるのは力率の悪い昼間である。
    wrong:
      - text: 585 kV·A
        value: apparentPower(m_2, h_2)
        why: 有効電力が最大になる夕方の皮相電力である。無効電力の大きい昼間に過負荷となる。
      - text: 740 kV·A
        value: C_m*m_1/100/pf + C_h*h_1/100
        why: 昼間の動力 600 kV·A と電熱 140 kV·A をそのまま足している。力率が違うので、成分に分けて合成する。
      - text: 899 kV·A
        value: apparentPower(m_1, h_2)
        why: 昼間の動力と夕方の電熱を合成している。二つの負荷の最大は同時には起きない。
      - text: 1000 kV·A
        value: C_m*m_1/100/pf + C_h*h_2/100
        why: それぞれの最大の皮相電力を足している。動力用と電熱用に変圧器を分けた場合の合計容量に当たる。
terms:
  - id: coincident-peak
    core: true
    sentence: 各需要家の設備容量に需要率を掛けて足し合わせ、需要家の間の不等率で割ると、[[1]] が得られる。
    answer: 合成最大需要電力
    aliases: [合成最大電力, 総合最大需要電力]
    distractors: [合成平均需要電力, 最大需要電力の総和, 最大3日平均電力, 契約電力の総和]
    note: 不等率で割る前の値が、最大需要電力の総和である。
  - id: overall-load-factor
    core: true
    sentence: 個々の需要家の最大需要電力と電力量が変わらないとき、需要家群の [[1]] は不等率に比例して高くなる。
    answer: 総合負荷率
    aliases: [合成負荷率]
    distractors: [総合力率, 総合需要率, 設備不平衡率, 送配電損失率]
    note: 分子の平均電力は変わらず、分母の合成最大需要電力が不等率に反比例する。
  - id: overall-power-factor
    sentence: 複数の負荷に供給する変圧器が負担する kV·A は、同じ時刻の kW の合計を、その時刻の [[1]] で割って求める。
    answer: 総合力率
    aliases: [合成力率]
    distractors: [総合負荷率, 不等率, 需要率, 全日効率]
    note: 各負荷の力率の平均ではない。有効電力と無効電力を別々に合計して求める。
figures:
  two-factories:
    alt: 二つの階段状の日負荷曲線。0時から6時間ごとに、工場Aは100、600、500、200 kW、工場Bは100、300、400、200 kWである。
    draw:
      - plot: [45, 22, 220, 112]
        x: [0, 25.5]
        y: [0, 680]
        xLabel: 時刻
        yLabel: 工場A [kW]
        xTicks: [0, 6, 12, 18, 24]
        yTicks: [100, 200, 500, 600]
        draw:
          - { guide: [6, 600] }
          - { guide: [12, 500] }
          - { guide: [18, 200] }
          - { line: [0, 100, 6, 100, 6, 600, 12, 600, 12, 500, 18, 500, 18, 200, 24, 200], color: accent }
      - plot: [45, 196, 220, 80]
        x: [0, 25.5]
        y: [0, 486]
        xLabel: 時刻
        yLabel: 工場B [kW]
        xTicks: [0, 6, 12, 18, 24]
        yTicks: [100, 200, 300, 400]
        draw:
          - { guide: [6, 300] }
          - { guide: [12, 400] }
          - { guide: [18, 200] }
          - { line: [0, 100, 6, 100, 6, 300, 12, 300, 12, 400, 18, 400, 18, 200, 24, 200], color: blue }
  combined-curve:
    alt: 需要Aは午前に、需要Bは夕方に最大となる。二つを足した合成負荷曲線は、その中間の時刻に最大値PMとなる。
    draw:
      - plot: [45, 22, 230, 150]
        x: [0, 25.5]
        y: [0, 2.05]
        xLabel: 時刻
        yLabel: 需要
        xTicks: [0, 10, 14, 18, 24]
        yTicks: [[1.65, '$P_M$']]
        draw:
          - { guide: [14, 1.65] }
          - { curve: '0.65 + 0.35*cos(pi*(x - 10)/12)', domain: [0, 24], color: blue, label: A, labelAt: 0.36, side: top }
          - { curve: '0.65 + 0.35*cos(pi*(x - 18)/12)', domain: [0, 24], color: orange, label: B, labelAt: 0.8, side: top }
          - { curve: '1.3 + 0.35*cos(pi*(x - 14)/12)', domain: [0, 24], weight: thick, label: 合成, labelAt: 0.82, side: top-right }
