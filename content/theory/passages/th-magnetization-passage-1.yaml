title: 試料の形と磁化のされ方
topics: [th-magnetization]
text: |
  真空中の強さ $H_0$ の一様な磁界に、図1のように回転だ円体の磁性体を、軸を磁界に合わせて置く。内部は一様に磁化され、磁化 $M$、内部の磁界 $H$、磁束密度 $B$ の間には $B=\mu_0(H+M)$ が成り立つ。材料は、飽和磁化 $M_s$ に達するまで $M=\chi H$（$\chi$ は正の定数）に従い、その後は $M=M_s$ を保つ。
  ![図1](ellipsoid)
  両端に現れる磁極は、内部に大きさ $nM$ の磁界をつくる。$n$ は形だけで決まる係数である。この磁界の向きを考えると、飽和する前の磁化は $M=[[1]]$、磁束密度は $B=[[2]]$ となる。試料を軸の方向につぶして十分に広い薄板にした極限では、板の面での境界条件と [[2]] から $n=[[3]]$ と分かる。
  一般の形の試料が飽和し始めるのは、$H_0=[[4]]$ のときである。同じ材料で作った、軸の方向に細長い試料Pと球形の試料Qについて $H_0$ と $M$ の関係を描くと、概形は [[5]] になる。
  ![図2](graphs)
samples: { H_0: 1.7, chi: 2.6, n: 0.23, mu_0: 1.3, M_s: 4.9 }
steps: |
  magnetization(applied, factor) = findRoot(f(m) = m - chi*(applied - factor*m), -1, 100)
  fluxDensity(factor) = mu_0*(magnetization(H_0, factor)/chi + magnetization(H_0, factor))
  plateFactor = findRoot(g(factor) = fluxDensity(factor) - mu_0*H_0, 0.1, 3)
  saturatingField = findRoot(h(applied) = magnetization(applied, n) - M_s, 0.1, 20)
blanks:
  - kind: formula
    answer:
      text: $\frac{\chi H_0}{1+n\chi}$
      value: magnetization(H_0, n)
      why: |
        磁極が内部につくる磁界はN極からS極へ向かい、磁化と逆向きである（反磁界）。内部の磁界は $H=H_0-nM$ となるので
        $$M=\chi(H_0-nM)$$
        $$(1+n\chi)M=\chi H_0$$
        から $M$ を得る。$n\chi$ が1より十分に大きいと $M\fallingdotseq H_0/n$ で、磁化はほぼ形だけで決まる。
    wrong:
      - text: $\frac{\chi H_0}{1-n\chi}$
        why: 磁極のつくる磁界を、磁化と同じ向きに加えている。磁性体の内部では逆向きである。
      - text: $\chi(1-n)H_0$
        why: 磁極のつくる磁界を $nH_0$ としている。磁極の強さを決めるのは磁化 $M$ である。
  - kind: formula
    answer:
      text: $\frac{\mu_0(1+\chi)H_0}{1+n\chi}$
      value: fluxDensity(n)
      why: |
        内部の磁界は、磁化を $\chi$ で割ったものである。
        $$H=\frac{M}{\chi}=\frac{H_0}{1+n\chi}$$
        $$B=\mu_0(H+\chi H)=\frac{\mu_0(1+\chi)H_0}{1+n\chi}$$
        外部の磁界に対する見かけの比透磁率は、材料の比透磁率 $1+\chi$ より小さい。
    wrong:
      - text: $\frac{\mu_0(1+\chi)H_0}{1-n\chi}$
        why: 内部の磁界を $H_0+nM$ とした結果である。磁極は内部の磁界を弱める。
      - text: $\mu_0(1+\chi)(1-n)H_0$
        why: 内部の磁界を $H_0-nH_0$ とした結果である。差し引くのは $nM$ である。
  - kind: formula
    answer:
      text: $1$
      value: plateFactor
      why: |
        薄板の面は磁界に垂直である。磁束密度の法線成分は連続なので、板の中の $B$ は外の $\mu_0H_0$ に等しい。
        $$\frac{1+\chi}{1+n\chi}=1$$
        よって $n=1$ である。この向きの薄板は、最も磁化されにくい。
    wrong:
      - text: $0$
        why: 内部の磁界が $H_0$ に等しいとした値で、磁界に平行な十分に細長い棒の場合である。
      - text: $\frac{1}{3}$
        why: 球の反磁界係数である。磁界の方向につぶれた形ほど、係数は大きくなる。
  - kind: formula
    answer:
      text: $\Bigl(\frac{1}{\chi}+n\Bigr)M_s$
      value: saturatingField
      why: |
        飽和し始めるとき、内部の磁界は $M_s/\chi$、反磁界の大きさは $nM_s$ である。外部の磁界は、反磁界を打ち消したうえで内部の磁界を与えなければならない。
        $$H_0=H+nM=\frac{M_s}{\chi}+nM_s$$
    wrong:
      - text: $\Bigl(\frac{1}{\chi}-n\Bigr)M_s$
        why: 磁極のつくる磁界が、磁化を助けるとしている。実際にはその分だけ余分な外部磁界が要る。
      - text: $\frac{M_s}{\chi}$
        why: 飽和し始めるときの内部の磁界である。外部の磁界は、これより反磁界の分だけ大きい。
  - kind: word
    answer:
      text: 図2のC
      why: 飽和する前の傾き $\chi/(1+n\chi)$ は、係数 $n$ が小さいほど大きい。細長い試料Pは磁極が小さく互いに離れているので $n$ が小さく、球形の試料Qより弱い外部磁界で飽和する。飽和磁化 $M_s$ は材料で決まるので、最終的な高さは両方とも同じである。
    wrong:
      - text: 図2のA
        why: 形によって飽和磁化が変わるとしている。形で変わるのは、飽和するまでの傾きである。
      - text: 図2のB
        why: PとQが逆である。反磁界の大きい球のほうが、飽和させるのに強い外部磁界を要する。
figures:
  ellipsoid:
    alt: 右向きの一様な磁界H0の中に、軸を磁界に合わせて置いた回転だ円体の磁性体。磁化Mは右向きである。
    draw:
      - { line: [70, 60, 110, 60], dashed: true, weight: thin, color: muted }
      - { line: [250, 60, 285, 60], dashed: true, weight: thin, color: muted }
      - { note: [296, 60], text: 軸, small: true }
      - { ellipse: [180, 60, 70, 34], fill: tint, color: accent }
      - { arrow: [150, 60, 210, 60], color: accent, label: '$M$', side: top }
      - { arrow: [10, 30, 58, 30], color: blue, label: '$H_0$', side: top }
      - { arrow: [10, 60, 58, 60], color: blue }
      - { arrow: [10, 90, 58, 90], color: blue }
  graphs:
    alt: 横軸が外部の磁界、縦軸が磁化の三つのグラフ。AはPとQの傾きが同じで、Qが低い値で飽和する。Bは飽和する値が同じで、Qの傾きが大きい。Cは飽和する値が同じで、Pの傾きが大きい。
    draw:
      - plot: [15, 25, 70, 76]
        x: [0, 3]
        y: [0, 1.45]
        xLabel: $H_0$
        yLabel: $M$
        draw:
          - { line: [0, 0, 1.2, 1, 2.9, 1], color: accent }
          - { line: [0, 0, 0.6, 0.5, 2.9, 0.5], color: blue, dashed: true }
          - { note: [2, 1.2], text: P, color: accent }
          - { note: [2, 0.27], text: Q, color: blue }
      - plot: [122, 25, 70, 76]
        x: [0, 3]
        y: [0, 1.45]
        xLabel: $H_0$
        yLabel: $M$
        draw:
          - { line: [0, 0, 2.2, 1, 2.9, 1], color: accent }
          - { line: [0, 0, 0.6, 1, 2.9, 1], color: blue, dashed: true }
          - { note: [1.1, 1.2], text: Q, color: blue }
          - { note: [1.9, 0.45], text: P, color: accent }
      - plot: [229, 25, 70, 76]
        x: [0, 3]
        y: [0, 1.45]
        xLabel: $H_0$
        yLabel: $M$
        draw:
          - { line: [0, 0, 0.6, 1, 2.9, 1], color: accent }
          - { line: [0, 0, 2.2, 1, 2.9, 1], color: blue, dashed: true }
          - { note: [1.1, 1.2], text: P, color: accent }
          - { note: [1.9, 0.45], text: Q, color: blue }
      - { note: [50, 122], text: A }
      - { note: [157, 122], text: B }
      - { note: [264, 122], text: C }
