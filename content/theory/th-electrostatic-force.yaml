title: 静電エネルギーと仮想変位の力
basics: [th-parallel-plate, th-calculus]
overview: |
  ## 電界に蓄えられるエネルギー
  静電容量 $C$、電圧 $V$ のコンデンサの**静電エネルギー** $W=CV^2/2$ は、電界のある空間に蓄えられている。面積 $S$、間隔 $d$、誘電率 $\varepsilon$ の平行平板で電界を $E$ とし、$C=\varepsilon S/d$ と $V=Ed$ を代入して体積 $Sd$ で割ると、**エネルギー密度** $w$ [J/m³] が得られる。
  $$w=\frac12\varepsilon E^2$$
  電界が一様でなければ、これを空間全体で積分する。球対称なら、半径 $r$ の薄い球殻の体積 $4\pi r^2dr$ を掛けて足し合わせる。
  ## 仮想変位法
  極板や誘電体に働く力は、それがわずかに $dx$ だけ動いたと仮定し、エネルギーの収支から求める。これが**仮想変位法**（仮想仕事の原理）である。$x$ が増える向きの力を $F$、電源から流れ込む電荷を $dQ$ とすると、電源が供給する $V\,dQ$ は、静電エネルギーの増加と力がする仕事に分かれる。
  $$V\,dQ=dW+F\,dx$$
  - **電荷一定**（電源を切り離す）：左辺は零なので $F=-dW/dx$。蓄えたエネルギーを減らして仕事をする。
  - **電圧一定**（電源をつないだまま）：$dQ=V\,dC$ なので、左辺は $V^2dC$ で $dW$ の2倍になり、$F=+dW/dx$。
  ![電圧一定のときのエネルギーの収支](energy-flow)
  符号が逆に見えるが、電荷一定の $W=Q^2/(2C)$ を微分すると $1/C$ から負号が出る。結局どちらも、その瞬間の電圧 $V$ を用いて
  $$F=\frac12V^2\frac{dC}{dx}$$
  となる。つまり力は**静電容量が増える向き**に働く。極板どうしが引き合うのも、誘電体が極板の間に引き込まれるのも、この式で説明できる。回転する電極なら、$x$ を回転角に替えるとトルクが得られる。
  ## 外力の仕事と釣合い
  静電力に逆らって極板をゆっくり動かすとき、**外力**がする仕事（仕事量）は、静電エネルギーの増加から電源がした仕事を引いたものである。電荷が電源へ戻る場合、電源がした仕事は負になる。
  ばねで支えた極板は、静電力とばねの力が等しい位置で止まる。ただし電圧一定では、極板が近づくほど引力も強まる。釣合いの式を $V^2$ について解き、変位で微分して零とおくと、釣り合える電圧の上限が求められる。これを超えると極板は相手に吸い付く（プルイン）。
  ## 面に働く力
  電荷一定の平行平板で間隔が $dx$ 縮むと、体積 $S\,dx$ の分のエネルギーが仕事に変わる。したがって、導体の表面は単位面積当たり $\varepsilon E^2/2$ の力で外向きに引かれる。これを**静電張力**という。
  一般に、電界のある空間には、電気力線に沿って縮もうとする張力と、それに直角に広がろうとする圧力があるとみなせる。大きさはどちらも $\varepsilon E^2/2$ で、**マクスウェルの応力**という。二つの誘電体の境界面には両側の応力の差が働き、その向きは、電界が面に垂直でも平行でも、誘電率の大きい側から小さい側へ向かう。
  不平等な電界の中では、帯電していない粒子も力を受ける。分極で現れた正負の電荷の位置で電界が違うためで、周囲より誘電率の大きい粒子は電界の強いほうへ引かれる。この力を**グレーディエント力**、それによる粒子の移動を**誘電泳動**という。帯電した粒子がクーロン力で動く電気泳動と違い、電圧の極性を逆にしても向きは変わらない。
formulas:
  - name: 電界のエネルギー密度
    tex: w=\frac12\varepsilon E^2=\frac{D^2}{2\varepsilon}
    note: $E$ は電界、$D$ は電束密度、$\varepsilon$ は誘電率。導体の表面が単位面積当たりに受ける力も同じ式になる。
  - name: 仮想変位法による静電力
    tex: F=\frac12V^2\frac{dC}{dx}
    note: 変位 $x$ が増える向きを正とする。$C$ は静電容量、$V$ はその瞬間の電圧で、電荷一定でも電圧一定でも成り立つ。
  - name: 平行平板の極板が引き合う力
    tex: F=\frac{\varepsilon SV^2}{2d^2}=\frac{Q^2}{2\varepsilon S}
    note: $S$ は面積、$d$ は間隔、$\varepsilon$ は誘電率、$V$ は電圧。電荷 $Q$ が一定なら間隔によらない。
pitfalls:
  - 微分する前に、一定に保たれる量で $W$ を書く。電荷一定なら $Q^2/(2C)$、電圧一定なら $CV^2/2$ である。
  - 極板が受ける力は $QE$ ではなく $QE/2$ である。極板間の電界 $E$ の半分は、その極板自身の電荷がつくっている。
example:
  problem: 面積 0.01 m²、間隔 2 mm の空気の平行平板コンデンサに 4 kV を加える。エネルギー密度と、極板が引き合う力を求める。誘電率は $8.85\times10^{-12}\ \mathrm{F/m}$ とする。
  solution: |
    電界は $2\times10^6\ \mathrm{V/m}$ である。
    $$w=\frac12\times8.85\times10^{-12}\times(2\times10^6)^2=17.7\ \mathrm{J/m^3}$$
    電荷一定のまま間隔が $dx$ 縮むと、電界は変わらず、体積 $S\,dx$ の分のエネルギーが仕事 $F\,dx$ に変わる。
    $$F=wS=17.7\times0.01=0.177\ \mathrm{N}$$
  given: { S: 0.01, d: 2, V: 4 }
  results:
    - 8.85e-12*(V*1e6/d)^2/2
    - 8.85e-12*(V*1e6/d)^2/2*S
questions:
  - id: force-on-slab-at-constant-charge
    form: symbolic
    difficulty: 3
    tags: [エネルギーと力, 誘電体]
    needsPaper: true
    figure: partly-inserted-slab
    stem: 長さ $l$、奥行き $b$、間隔 $d$ の真空の平行平板コンデンサに電荷 $Q$ を蓄え、電源から切り離した。厚さ $d$、奥行き $b$、比誘電率 3 の誘電体を、図のように長さ $x$（$0<x<l$）まで差し込んだとき、誘電体を引き込む力の大きさを表す式はどれか。真空の誘電率を $\varepsilon_0$ とし、静電容量に対する端効果は無視する。
    given: { l: 2.4, b: 1.3, d: 0.4, Q: 1.7, x: 0.9, epsilon_0: 0.8 }
    steps: |
      capacitance(s) = 3*epsilon_0*b*s/d + epsilon_0*b*(l - s)/d
      storedEnergy(s) = Q^2/(2*capacitance(s))
    position: 3
    answer:
      text: $\frac{Q^2d}{\varepsilon_0b(l+2x)^2}$
      value: -differentiate(storedEnergy, x)
      why: |
        誘電体の部分と真空の部分は並列である。
        $$C=\frac{3\varepsilon_0bx}{d}+\frac{\varepsilon_0b(l-x)}{d}=\frac{\varepsilon_0b(l+2x)}{d}$$
        電荷が一定なので、エネルギーを $Q$ で表す。
        $$W=\frac{Q^2}{2C}=\frac{Q^2d}{2\varepsilon_0b(l+2x)}$$
        力がする仕事は $W$ の減少で賄われる。$1/(l+2x)$ の微分は $-2/(l+2x)^2$ だから
        $$F=-\frac{dW}{dx}=\frac{Q^2d}{\varepsilon_0b(l+2x)^2}$$
        となる。差し込むほど電圧が下がって力は弱まる。電圧一定なら力が $x$ によらないのと対照的である。
    wrong:
      - text: $\frac{Q^2d}{\varepsilon_0bl^2}$
        value: (Q/capacitance(0))^2/2*differentiate(capacitance, x)
        why: 電圧が差し込む前の値のまま変わらないとしている。電源を切り離してあるので、容量が増えると電圧は下がる。
      - text: $\frac{3Q^2d}{2\varepsilon_0bl^2}$
        why: 電圧を差し込む前の値に固定し、さらに容量の増え方から真空の部分が減る分を引き忘れている。
      - text: $\frac{3Q^2d}{2\varepsilon_0b(l+3x)^2}$
        why: 真空の部分の長さを $l$ のままにして容量を求めている。誘電体が入った分だけ短くなり、$l-x$ である。
      - text: $\frac{Q^2d}{2\varepsilon_0b(l+2x)^2}$
        why: $1/(l+2x)$ を微分するとき、括弧の中の微分から出る係数2を掛け忘れている。
  - id: work-to-separate-connected-plates
    form: symbolic
    difficulty: 2
    tags: [エネルギーと力]
    needsPaper: true
    stem: 静電容量 $C$ の真空の平行平板コンデンサを電圧 $V$ の直流電源につないだまま、極板の間隔をゆっくり3倍に広げた。この間に外力がした仕事を、符号を含めて表す式はどれか。端効果、重力及び回路の損失は無視する。
    given: { C: 1.4, V: 2.3 }
    steps: |
      plateForce(spacing) = (C/spacing*V)*(V/spacing)/2
    position: 4
    answer:
      text: $\frac{1}{3}CV^2$
      value: integrate(plateForce, 1, 3)
      why: |
        静電容量は $C/3$ になるので、静電エネルギーの変化は
        $$\Delta W=\frac12\left(\frac C3-C\right)V^2=-\frac13CV^2$$
        である。電荷は $2CV/3$ だけ電源へ戻るので、電源がした仕事は負になる。
        $$W_s=V\Delta Q=-\frac23CV^2$$
        外力の仕事 $W_m$ と電源の仕事の和が $\Delta W$ に等しい。
        $$W_m=\Delta W-W_s=\frac13CV^2$$
        引き合う極板を引き離すのだから、外力の仕事は正である。その仕事と、コンデンサから減ったエネルギーの両方を電源が受け取る。
    wrong:
      - text: $-CV^2$
        why: 静電エネルギーの変化 $-CV^2/3$ に、電源がした仕事 $-2CV^2/3$ を足している。収支の式では差し引く。
      - text: $-\frac{2}{3}CV^2$
        why: 電源がした仕事である。負の値は、電荷が押し戻されて電源がエネルギーを受け取ったことを表す。
      - text: $-\frac{1}{3}CV^2$
        why: 静電エネルギーの変化を、そのまま外力の仕事としている。電源とのエネルギーのやり取りが抜けている。
      - text: $CV^2$
        why: 電源を切り離し、電荷一定で広げた場合の仕事である。電圧一定では、広げるにつれて電荷が減り、引力も弱まる。
  - id: energy-of-uniformly-charged-sphere
    form: symbolic
    difficulty: 3
    tags: [エネルギーと力, 電界と電位]
    needsPaper: true
    related: [th-gauss-sphere]
    stem: 電荷 $Q$ が、半径 $a$ の球の内部に一様な体積密度で分布している。誘電率は球の内外とも $\varepsilon_0$ である。空間全体に蓄えられる静電エネルギーを表す式はどれか。
    given: { Q: 1.8, a: 1.2, epsilon_0: 0.7 }
    steps: |
      density = Q/(4/3*pi*a^3)
      assemblyWork(r) = density*(4/3*pi*r^3)/(4*pi*epsilon_0*r)*density*4*pi*r^2
    position: 1
    answer:
      text: $\frac{3Q^2}{20\pi\varepsilon_0a}$
      value: integrate(assemblyWork, 0, a)
      why: |
        エネルギー密度 $\varepsilon_0E^2/2$ に薄い球殻の体積 $4\pi r^2dr$ を掛け、球の内外に分けて積分する。$r^4$ の積分は $r^5/5$、$1/r^2$ の積分は $-1/r$ である。
        内部の電界は、ガウスの法則から $Qr/(4\pi\varepsilon_0a^3)$ である。
        $$W_1=\frac{Q^2}{8\pi\varepsilon_0a^6}\int_0^ar^4dr=\frac{Q^2}{40\pi\varepsilon_0a}$$
        外部の電界は $Q/(4\pi\varepsilon_0r^2)$ である。
        $$W_2=\frac{Q^2}{8\pi\varepsilon_0}\int_a^\infty\frac{dr}{r^2}=\frac{Q^2}{8\pi\varepsilon_0a}$$
        $$W=W_1+W_2=\frac{3Q^2}{20\pi\varepsilon_0a}$$
        同じ電荷をもつ導体球のエネルギーは $W_2$ だけであり、内部に電界がある分、その 1.2 倍になる。
    wrong:
      - text: $\frac{3Q^2}{16\pi\varepsilon_0a}$
        why: $QV/2$ の $V$ に中心の電位 $3Q/(8\pi\varepsilon_0a)$ を使っている。球内の電位は一様でなく、外側の電荷ほど低い電位にある。
      - text: $\frac{3Q^2}{10\pi\varepsilon_0a}$
        why: エネルギー密度を $\varepsilon_0E^2$ として積分している。係数 $1/2$ が抜けて、2倍の値になっている。
      - text: $\frac{Q^2}{8\pi\varepsilon_0a}$
        why: 球の外部のエネルギーだけで、導体球の場合の値である。電荷が内部にも分布していれば、内部にも電界がある。
      - text: $\frac{Q^2}{40\pi\varepsilon_0a}$
        why: 球の内部だけを積分している。電荷のない外部にも電界があり、エネルギーの大半はそこに蓄えられる。
terms:
  - id: virtual-displacement
    core: true
    sentence: 極板や誘電体がわずかに動いたと考え、そのときのエネルギーの収支から静電力を求める方法を [[1]] という。
    answer: 仮想変位法
    aliases: [仮想変位の原理, 仮想仕事の原理, 仮想変位の方法]
    distractors: [影像法, 変数分離法, 偏位法, 節点電位法]
  - id: maxwell-stress
    core: true
    sentence: 電界のある空間には、電気力線に沿って縮み、それと直角に広がろうとする力があるとみなせる。この単位面積当たりの力を [[1]] という。
    answer: マクスウェルの応力
    aliases: [マクスウェル応力, マックスウェルの応力]
    distractors: [ローレンツ力, 影像力, ポインティングベクトル, 保磁力]
    note: 大きさは、その点のエネルギー密度に等しい。
  - id: dielectrophoresis
    sentence: 帯電していない粒子が、不平等な電界の中で分極して力を受け、電圧の極性によらない向きへ移動する現象を [[1]] という。
    answer: 誘電泳動
    aliases: [DEP]
    distractors: [電気泳動, 電気浸透, 静電誘導, 電界放出]
    note: 電気泳動は帯電した粒子の移動で、極性を逆にすると向きも逆になる。
figures:
  energy-flow:
    alt: 電圧一定で静電容量がdCだけ増えるときのエネルギーの流れ。電源が供給するエネルギーは、静電エネルギーの増加と力がする仕事に半分ずつ分かれる。
    draw:
      - { box: [10, 46, 100, 50], text: '電源の供給<br>$V^2dC$' }
      - { line: [110, 71, 132, 71] }
      - { arrow: [132, 71, 132, 35, 156, 35] }
      - { arrow: [132, 71, 132, 107, 156, 107] }
      - { box: [156, 10, 150, 50], text: '静電エネルギーの増加<br>$dW=V^2dC/2$' }
      - { box: [156, 82, 150, 50], text: '力がする仕事<br>$F\,dx=V^2dC/2$', fill: tint, color: accent }
      - { note: [60, 26], text: 電圧一定の場合, small: true, color: muted }
  partly-inserted-slab:
    alt: 長さl、間隔dの平行平板の間に、左から誘電体が長さxだけ差し込まれている。上の極板の電荷はプラスQ、下はマイナスQである。
    draw:
      - { box: [0, 52, 186, 44], fill: tint, color: blue, weight: thin }
      - { note: [60, 74], text: 誘電体 }
      - { line: [120, 51, 280, 51], weight: thick, label: '$+Q$', side: top, labelAt: 0.75 }
      - { line: [120, 97, 280, 97], weight: thick, label: '$-Q$', side: bottom, labelAt: 0.75 }
      - { line: [120, 46, 120, 12], weight: thin, color: muted }
      - { line: [280, 46, 280, 12], weight: thin, color: muted }
      - { dimension: [120, 18, 280, 18], label: '$l$', side: top }
      - { line: [120, 102, 120, 120], weight: thin, color: muted }
      - { line: [186, 102, 186, 120], weight: thin, color: muted }
      - { dimension: [120, 114, 186, 114], label: '$x$', side: bottom }
      - { dimension: [292, 51, 292, 97], label: '$d$', side: right }
