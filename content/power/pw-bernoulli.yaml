title: ベルヌーイの定理と水車の効率試験
basics: [pw-hydro-output]
figure: head-lines
overview: |
  水のもつエネルギーを水柱の高さに換算したものが**水頭**である。高さ $z$、圧力 $p$、流速 $v$ の水（密度 $\rho$）の全水頭は、**位置水頭**、**圧力水頭**、**速度水頭**の和になる。
  $$H=z+\frac{p}{\rho g}+\frac{v^2}{2g}$$
  損失がなければ、この和は流れに沿って一定である（**ベルヌーイの定理**）。全部を速度に変えると $v=\sqrt{2gH}$ になる。管内の流速は、断面積 $A$ と**連続の式** $Q=Av$ で決まる。長さ $L$、内径 $D$ の管では、摩擦損失係数を $f$ として次の水頭を失う。
  $$h_f=f\frac{L}{D}\cdot\frac{v^2}{2g}$$
  二種では、これを**効率試験**に応用する。有効落差は水車の入口と出口の全水頭の差として測り、水車出力は発電機出力を発電機効率で割って求める。流量の測り方には次のものがある。
  | 方法 | 測る量 |
  | 流速計法 | 断面内の各点の流速 |
  | ピトー管法 | 全圧と静圧の差 |
  | 圧力時間法 | 水を止める間の差圧の変化 |
  | 超音波法 | 順方向と逆方向の伝搬時間 |
  | 指数法 | ケーシング内の差圧（相対流量） |
pitfalls:
  - 管が細い所では流速が上がり、圧力は下がる。「絞ると圧力が上がる」と思い込まない。
  - 流速は内径の2乗に反比例する。内径が半分なら流速は4倍、速度水頭は16倍である。
  - 水車入口の圧力計が示すのは圧力水頭だけである。有効落差には、位置水頭と速度水頭の差も含まれる。
example:
  problem: 上水槽の水面より 120 m 低い位置で、内径 2 m の水圧管に 15 m³/s の水が流れている。ここまでの損失水頭を 3 m として、この位置の水圧（ゲージ圧）を求める。
  solution: |
    連続の式から流速を求める。
    $$v=\frac{15}{\pi\times2^2/4}\fallingdotseq4.77\ \mathrm{m/s}$$
    速度水頭は $v^2/(2\times9.8)\fallingdotseq1.16\ \mathrm{m}$ である。水面でもっていた 120 m から損失水頭と速度水頭を引いた残りが、圧力水頭になる。水柱 1 m は 9.8 kPa なので
    $$p=9.8\times(120-3-1.16)\fallingdotseq1135\ \mathrm{kPa}$$
  given: { z: 120, D: 2, Q: 15, h_l: 3 }
  steps: |
    v = Q/(pi*D^2/4)
  results:
    - v
    - v^2/(2*9.8)
    - 9.8*(z - h_l - v^2/(2*9.8))
questions:
  - id: venturi-discharge
    form: symbolic
    difficulty: 2
    tags: [水力の出力と計画]
    needsPaper: true
    figure: venturi
    stem: 水平な管路の途中を、図のように断面積 $A_1$ から $A_2$ へ滑らかに絞ったところ、二つの断面に立てた細管の水位に $h$ の差が生じた。流量 $Q$ を表す式はどれか。重力加速度を $g$ とし、損失はなく、流速は各断面内で一様とする。
    given: { A_1: 2.3, A_2: 1.4, h: 0.7, g: 9.8 }
    steps: |
      headResidual(Q) = h + (Q/A_1)^2/(2*g) - (Q/A_2)^2/(2*g)
    position: 1
    answer:
      text: $A_1A_2\sqrt{\frac{2gh}{A_1^2-A_2^2}}$
      value: findRoot(headResidual, 0, 100)
      why: |
        細管の水位は圧力水頭を示す。管は水平なので、圧力水頭が $h$ 減った分だけ速度水頭が増えている。
        $$h=\frac{v_2^2-v_1^2}{2g}$$
        連続の式から $v_1=Q/A_1$、$v_2=Q/A_2$ を代入する。
        $$2gh=Q^2\left(\frac{1}{A_2^2}-\frac{1}{A_1^2}\right)$$
        $$Q^2=\frac{2ghA_1^2A_2^2}{A_1^2-A_2^2}$$
        この平方根が流量で、ベンチュリ流量計の原理である。$A_1$ を極めて大きくすると、水槽の穴からの流出量 $A_2\sqrt{2gh}$ に近づく。
    wrong:
      - text: $A_1A_2\sqrt{\frac{2gh}{A_1^2+A_2^2}}$
        why: 二つの速度水頭の和を $h$ とおいている。移項すると符号が変わり、$h$ は速度水頭の差になる。
      - text: $\frac{A_1A_2}{A_1-A_2}\sqrt{2gh}$
        why: $v_2-v_1=\sqrt{2gh}$ としている。エネルギーの差は、流速の差の2乗ではなく2乗の差である。
      - text: $A_2\sqrt{2gh}$
        why: 上流側の速度水頭を無視している。絞る前の水も $Q/A_1$ の速さで流れている。
      - text: $\frac{A_1A_2}{A_1+A_2}\sqrt{2gh}$
        why: 移項の符号を誤ったうえ、項ごとに平方根をとって $v_2+v_1=\sqrt{2gh}$ としている。正しくは $v_2^2-v_1^2=2gh$ である。
  - id: tested-turbine-efficiency
    form: numeric
    difficulty: 3
    tags: [水力の出力と計画]
    needsPaper: true
    figure: test-sections
    stem: 反動水車の効率試験で、流量 21 m³/s のとき発電機出力は 6150 kW であった。図の水車入口は断面積が 3 m² で、その中心は放水面より 4.5 m 高く、中心でのゲージ圧は 294 kPa である。吸出し管出口の流速は 1.4 m/s で、そこでの圧力は放水面からの深さの静水圧に等しい。有効落差を入口と出口の全水頭の差とするとき、水車効率に最も近いものはどれか。発電機効率は 95%、水の密度は 1000 kg/m³、重力加速度は 9.8 m/s² とする。
    given: { Q: 21, P: 6150, A: 3, z: 4.5, p: 294, v_2: 1.4, eta_g: 95, rho: 1000, g: 9.8 }
    steps: |
      pressureHead = p*1e3/(rho*g)
      velocityHead = ((Q/A)^2 - v_2^2)/(2*g)
      H = z + pressureHead + velocityHead
      shaftPower = P/(eta_g/100)
      computeEfficiency(output, head) = 100*output*1e3/(rho*g*Q*head)
    position: 3
    answer:
      text: 85.2%
      value: computeEfficiency(shaftPower, H)
      why: |
        放水面を高さの基準にする。入口の流速は $21/3=7\ \mathrm{m/s}$ なので、入口の全水頭は
        $$4.5+\frac{294}{9.8}+\frac{7^2}{2\times9.8}=37.0\ \mathrm{m}$$
        である。出口では、深さの分の位置水頭と圧力水頭が打ち消し合い、速度水頭だけが残る。
        $$H=37.0-\frac{1.4^2}{2\times9.8}=36.9\ \mathrm{m}$$
        水車出力は $6150/0.95\fallingdotseq6474\ \mathrm{kW}$ であり、これを水の入力で割る。
        $$\eta_t=\frac{6474}{9.8\times21\times36.9}\fallingdotseq0.852$$
        三種では与えられていた有効落差を、測定値から組み立てるのが要点である。
    wrong:
      - text: 76.9%
        value: computeEfficiency(P*eta_g/100, H)
        why: 発電機出力に 0.95 を掛けて水車出力としている。水車出力は発電機の入力なので、0.95 で割る。
      - text: 81.0%
        value: computeEfficiency(P, H)
        why: 発電機出力をそのまま水の入力で割った総合効率で、発電機の損失まで含んでいる。
      - text: 91.2%
        value: computeEfficiency(shaftPower, z + pressureHead)
        why: 速度水頭を無視し、有効落差を 34.5 m としている。入口の水の運動エネルギーも水車への入力である。
      - text: 97.1%
        value: computeEfficiency(shaftPower, pressureHead + velocityHead)
        why: 位置水頭 4.5 m を落とし、有効落差を 32.4 m としている。反動水車は放水面までの高さも利用する。
  - id: discharge-measurement
    form: blanks
    difficulty: 2
    tags: [水車と水路設備]
    needsPaper: false
    stem: |
      水車の流量測定のうち、ピトー管法は、流速が全圧と静圧の差の (ア) に比例することを利用する。 (イ) は、ガイドベーンを閉じて水を止める間に、水圧管の二つの断面の間に生じる差圧を記録し、その積分から閉じる前の流量を求める。超音波法では、管を斜めに挟む一対の送受波器の間で、上流向きと下流向きの (ウ) の違いを測る。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 平方根　(イ) 圧力時間法　(ウ) 伝搬時間
      why: |
        ピトー管の先端では流れがせき止められ、圧力が $\Delta p=\rho v^2/2$ だけ上がる。したがって流速は差圧の**平方根**に比例する。
        **圧力時間法**（ギブソン法）は「力積は運動量の変化に等しい」という関係を使う。差圧を時間で積分した値、つまり差圧のグラフの面積から、止める前に水がもっていた運動量が分かる。
        超音波は流れに乗れば早く、逆らえば遅く届くので、**伝搬時間**の差から経路上の平均流速が得られる。流れを乱さず連続して測れるのが利点である。
    wrong:
      - text: (ア) 2乗　(イ) 指数法　(ウ) 伝搬時間
        why: 2乗に比例するのは、流速に対する差圧のほうである。指数法は、定常運転中のケーシング内の差圧から相対的な流量を求める。
      - text: (ア) 平方根　(イ) 指数法　(ウ) 減衰量
        why: 指数法も差圧を使うが、水は止めない。超音波法が利用するのは、弱まり方ではなく届くまでの時間である。
      - text: (ア) 2乗　(イ) 圧力時間法　(ウ) 減衰量
        why: 差圧が4倍で流速は2倍という関係を逆にしている。超音波の減衰は気泡や濁りで変わり、流速の尺度にならない。
      - text: (ア) 平方根　(イ) 塩水速度法　(ウ) 減衰量
        why: 塩水速度法は、注入した塩水が2組の電極の間を通る時間を測る。超音波で比べるのは減衰量ではなく伝搬時間である。
  - id: friction-loss-dependence
    form: blanks
    difficulty: 2
    tags: [水力の出力と計画, 水車と水路設備]
    needsPaper: false
    stem: |
      満水で流れる円形の水圧管の摩擦損失水頭は、摩擦損失係数を一定とすると、平均流速の (ア) に比例する。管の長さと流量を変えずに内径を選び直す場合、この損失水頭は内径の (イ) に反比例する。太さが一様で水平な区間では、損失の分だけ下流側の (ウ) が小さくなる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 2乗　(イ) 5乗　(ウ) 圧力水頭
      why: |
        摩擦損失水頭は、速度水頭に係数 $f$ と、長さと内径の比 $L/D$ を掛けたもので、流速の**2乗**に比例する。
        $$h_f=f\frac{L}{D}\cdot\frac{v^2}{2g}$$
        連続の式による $v=4Q/(\pi D^2)$ を代入すると、分母は内径の**5乗**になる。
        $$h_f=\frac{8fLQ^2}{\pi^2gD^5}$$
        内径を1割太くするだけで、損失は約 38% 減る。
        太さが一様なら流速は変わらず、水平なら位置水頭も同じなので、減るのは**圧力水頭**である。
    wrong:
      - text: (ア) 2乗　(イ) 4乗　(ウ) 圧力水頭
        why: 4乗は速度水頭の変化だけを数えた結果である。係数 $L/D$ にも内径が入っている。
      - text: (ア) 2乗　(イ) 4乗　(ウ) 速度水頭
        why: $L/D$ の分の1乗が抜けている。また、流量も断面積も同じなら、摩擦があっても流速は落ちない。
      - text: (ア) 1乗　(イ) 3乗　(ウ) 速度水頭
        why: 抵抗の電圧降下のように損失が流速に比例すると考えると3乗になるが、実際は速度水頭に比例する。一様な管では流速も変わらない。
      - text: (ア) 2乗　(イ) 5乗　(ウ) 速度水頭
        why: 摩擦で水が遅くなると考えている。下流だけ遅くなると連続の式が成り立たない。
figures:
  head-lines:
    alt: 上水槽から下る管の途中の点で、基準面から水槽の水面までの高さが、下から位置水頭、圧力水頭、速度水頭、損失水頭に分かれることを示す図。
    draw:
      - { box: [10, 30, 56, 66], fill: tint, color: blue, weight: none, text: 上水槽, small: true }
      - { polygon: [66, 80, 200, 147, 200, 163, 66, 96], fill: tint, color: blue, weight: none }
      - { polygon: [166, 80, 174, 80, 174, 134, 166, 130], fill: tint, color: blue, weight: none }
      - { line: [10, 20, 10, 96, 66, 96, 200, 163] }
      - { line: [66, 20, 66, 80, 166, 130, 166, 66] }
      - { line: [174, 66, 174, 134, 200, 147] }
      - { line: [10, 30, 66, 30], color: blue, weight: thin }
      - { line: [166, 80, 174, 80], color: blue }
      - { arrow: [104, 107, 136, 123], color: blue }
      - { dot: [170, 140] }
      - { line: [66, 30, 226, 30], dashed: true, weight: thin, color: muted }
      - { line: [66, 30, 170, 55], color: accent }
      - { note: [108, 58], text: 全水頭, color: accent, small: true }
      - { line: [170, 55, 226, 55], dashed: true, weight: thin, color: muted }
      - { line: [174, 80, 226, 80], dashed: true, weight: thin, color: muted }
      - { line: [170, 140, 226, 140], dashed: true, weight: thin, color: muted }
      - { line: [10, 190, 226, 190], weight: thin, label: 基準面, side: top, labelAt: 0.12, small: true }
      - { dimension: [222, 30, 222, 55], label: 損失水頭, side: right, small: true }
      - { dimension: [222, 55, 222, 80], label: 速度水頭, side: right, small: true }
      - { dimension: [222, 80, 222, 140], label: 圧力水頭, side: right, small: true }
      - { dimension: [222, 140, 222, 190], label: 位置水頭, side: right, small: true }
  venturi:
    alt: 断面積A1の水平な管が途中で断面積A2に絞られている。太い部分に立てた細管の水位は、細い部分の細管の水位よりhだけ高い。
    draw:
      - { polygon: [10, 100, 76, 100, 76, 30, 84, 30, 84, 100, 115, 100, 155, 116, 176, 116, 176, 72, 184, 72, 184, 116, 205, 116, 285, 100, 285, 160, 205, 144, 155, 144, 115, 160, 10, 160], fill: tint, color: blue, weight: none }
      - { line: [10, 100, 76, 100, 76, 16] }
      - { line: [84, 16, 84, 100, 115, 100, 155, 116, 176, 116, 176, 46] }
      - { line: [184, 46, 184, 116, 205, 116, 285, 100] }
      - { line: [10, 160, 115, 160, 155, 144, 205, 144, 285, 160] }
      - { line: [76, 30, 84, 30], color: blue }
      - { line: [176, 72, 184, 72], color: blue }
      - { line: [84, 30, 216, 30], dashed: true, weight: thin, color: muted }
      - { line: [184, 72, 216, 72], dashed: true, weight: thin, color: muted }
      - { dimension: [210, 30, 210, 72], label: '$h$', side: right, color: accent }
      - { line: [80, 100, 80, 160], dashed: true, weight: thin }
      - { line: [180, 116, 180, 144], dashed: true, weight: thin }
      - { note: [80, 174], text: '$A_1$' }
      - { note: [180, 160], text: '$A_2$' }
      - { arrow: [20, 136, 58, 136], label: '$Q$', side: top }
  test-sections:
    alt: 圧力計のある水車入口から水車、吸出し管を経て放水路へ至る図。入口の中心は放水面より4.5 m高く、吸出し管の出口は放水面の下にある。
    draw:
      - { polygon: [10, 60, 120, 60, 120, 80, 10, 80], fill: tint, color: blue, weight: none }
      - { line: [10, 60, 120, 60] }
      - { line: [10, 80, 120, 80] }
      - { arrow: [18, 70, 50, 70], color: blue }
      - { line: [80, 60, 80, 46] }
      - { circle: [80, 35, 11], text: '$p$' }
      - { dot: [80, 70] }
      - { note: [76, 94], text: 水車入口, small: true }
      - { box: [120, 52, 52, 36], text: 水車 }
      - { line: [146, 52, 146, 36], weight: thick }
      - { circle: [146, 23, 13], text: G }
      - { polygon: [136, 88, 156, 88, 159, 132, 168, 142, 216, 138, 216, 118, 310, 118, 310, 174, 216, 174, 150, 170, 132, 148], fill: tint, color: blue, weight: none }
      - { line: [156, 88, 159, 132, 168, 142, 216, 138, 216, 106] }
      - { line: [136, 88, 132, 148, 150, 170, 216, 174, 310, 174] }
      - { line: [216, 118, 310, 118], color: blue }
      - { note: [300, 108], text: 放水面, small: true }
      - { line: [216, 138, 216, 174], dashed: true, weight: thin }
      - { note: [216, 188], text: 吸出し管出口, small: true }
      - { arrow: [222, 156, 252, 156], color: blue }
      - { line: [80, 70, 120, 70], dashed: true, weight: thin, color: muted }
      - { line: [172, 70, 250, 70], dashed: true, weight: thin, color: muted }
      - { dimension: [242, 70, 242, 118], label: 4.5 m, side: right }
