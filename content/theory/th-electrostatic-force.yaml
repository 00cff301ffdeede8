title: 静電エネルギーと仮想変位の力
basics: [th-parallel-plate, th-calculus]
figure: energy-flow
overview: |
  コンデンサの静電エネルギー $W=CV^2/2$ は、電界のある空間に蓄えられている。平行平板で $C=\varepsilon S/d$、$V=Ed$ を代入して体積 $Sd$ で割ると、**エネルギー密度**が得られる。
  $$w=\frac12\varepsilon E^2$$
  電界が一様でなければ、これを空間全体で積分する。
  極板や誘電体に働く力 $F$ は、わずかに $dx$ だけ動いたと仮定し、エネルギーの収支から求める。これが**仮想変位法**である。電源が供給する $V\,dQ$ は、静電エネルギーの増加と力がする仕事に分かれる。
  $$V\,dQ=dW+F\,dx$$
  - **電荷一定**（電源を切り離す）：左辺は零なので $F=-dW/dx$。蓄えたエネルギーを減らして仕事をする。
  - **電圧一定**（電源をつないだまま）：左辺は $V^2dC$ で $dW$ の2倍になり、$F=+dW/dx$。
  符号が逆に見えるが、どちらも計算すると、その瞬間の電圧 $V$ を用いて
  $$F=\frac12V^2\frac{dC}{dx}$$
  となる。つまり力は**静電容量が増える向き**に働く。極板どうしが引き合うのも、誘電体が極板の間に引き込まれるのも、この一つの式で説明できる。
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
