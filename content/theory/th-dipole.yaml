title: 電気双極子と誘電分極
basics: [th-coulomb, th-field-lines, th-calculus]
prerequisites: [th-poisson]
overview: |
  点電荷 $+Q$ と $-Q$ が短い距離 $l$ で対になったものを**電気双極子**という。その強さを表す**双極子モーメント**は、大きさが $p=Ql$ [C·m] で、負電荷から正電荷へ向かうベクトルである。電界中の絶縁物（**誘電体**）は、双極子の集まりとして扱える。
  ## 双極子がつくる電位と電界
  ![電気双極子と遠方の点A](observation-point)
  真空中で、中心から距離 $r$（$r\gg l$）、モーメントの向きから角 $\theta$ の点を考える。正電荷までの距離を $r_1$、負電荷までを $r_2$ とすると、$r_2-r_1\fallingdotseq l\cos\theta$、$r_1r_2\fallingdotseq r^2$ である。ほぼ等しい量の差は、先に通分してから近似する。
  $$V=\frac{Q}{4\pi\varepsilon_0}\left(\frac{1}{r_1}-\frac{1}{r_2}\right)=\frac{Q(r_2-r_1)}{4\pi\varepsilon_0r_1r_2}$$
  $$V\fallingdotseq\frac{p\cos\theta}{4\pi\varepsilon_0r^2}$$
  電界は電位の傾きから求める。角が $d\theta$ 変わるときの移動距離は $r\,d\theta$ である。
  $$E_r=-\frac{\partial V}{\partial r}=\frac{2p\cos\theta}{4\pi\varepsilon_0r^3}$$
  $$E_\theta=-\frac{1}{r}\frac{\partial V}{\partial\theta}=\frac{p\sin\theta}{4\pi\varepsilon_0r^3}$$
  二つの成分は直交する。正負の寄与がほとんど打ち消し合うため、電界は点電荷より速く $1/r^3$ で弱まる。なお、正負の面電荷がごく狭い間隔で向かい合ったものは**電気二重層**という。
  ## 双極子が受けるトルクと力
  一様な電界 $E$ の中では、二つの電荷が逆向きの力 $QE$ を受け、合力は零である。モーメントと電界の角を $\theta$ とすると力の作用線は $l\sin\theta$ 離れているので、電界の向きにそろえようとするトルク $pE\sin\theta$ が残る。これを角で積分した $-pE\cos\theta$ が位置エネルギーである。
  一様でない電界では二つの力が釣り合わず、電界の向きにそろった双極子は電界の強いほうへ引かれる。電界の向きに $x$ 軸をとると、二つの電荷の位置で電界は $l\,dE/dx$ だけ違うので、合力は $p\,dE/dx$ である。帯電していないちりが帯電体に吸い寄せられるのは、分極して双極子になり、この力を受けるためである。
  ## 誘電分極
  ![極板の間の誘電体の分極](polarized-dielectric)
  誘電体に電界を加えると、内部に双極子が並ぶ。これが**誘電分極**で、単位体積当たりの双極子モーメントを**分極** $P$ [C/m²] という。モーメント $p$ の原子が単位体積に $N$ 個あれば $P=Np$ であり、$p$ と原子に働く電界との比を**分極率**という。
  一様に分極すると内部の正負は打ち消し合い、分極に垂直な表面に面密度 $\pm P$ の**分極電荷**（束縛電荷）が残る。電極の**真電荷**と違い、これは外へ取り出せない。極板の真電荷の面密度を $\sigma$ とすると、誘電体中の電界は $E=(\sigma-P)/\varepsilon_0$ に弱まる。電束密度は真電荷だけで決まって $D=\sigma$ なので、次式が成り立つ。
  $$D=\varepsilon_0E+P$$
  多くの誘電体では $P=\varepsilon_0\chi E$ と書け、$\chi$ を**電気感受率**という。$D=\varepsilon_0\varepsilon_rE$ と比べると、比誘電率は $\varepsilon_r=1+\chi$ である。なお、$\varepsilon_0\chi$ のほうを電気感受率や分極率と呼ぶ本もある。
  ## 分極の仕組みと特殊な誘電体
  - **電子分極**：原子の電子雲が原子核に対してずれる。光の周波数まで追従する。
  - **イオン分極**（原子分極）：結晶中の正負のイオンが逆向きにずれる。赤外線の周波数まで追従する。
  - **配向分極**（双極子分極）：水のように**永久双極子**をもつ**有極性分子**の向きがそろう。熱運動に乱されるので、温度の影響が大きい。
  - **界面分極**：異なる材料の境界に電荷がたまる。応答が最も遅い。
  電界がなくても存在する分極を**自発分極**といい、その向きを電界で反転できる物質が**強誘電体**である。チタン酸バリウムが代表で、$P$ と $E$ の関係はヒステリシスを示し、**キュリー温度**を超えると自発分極を失って**常誘電体**になる。
  水晶などの結晶に力を加えると分極が生じる現象を**圧電効果**、逆に電界を加えるとそれに比例してひずむ現象を**逆圧電効果**という。また、温度の変化で自発分極が変わって表面に電荷が現れる現象を**焦電効果**という。分極や帯電を半永久的に保たせた誘電体は**エレクトレット**と呼ばれる。
formulas:
  - name: 電気双極子の電位
    tex: V=\frac{p\cos\theta}{4\pi\varepsilon_0r^2}
    note: $p=Ql$ は双極子モーメント、$\theta$ はその向きからの角。真空中で、距離 $r$ が電荷の間隔 $l$ より十分大きいとき。
  - name: 双極子のトルクと位置エネルギー
    tex: |
      T=pE\sin\theta
      U=-pE\cos\theta
    note: $\theta$ は大きさが一定のモーメント $p$ と外部の電界 $E$ の間の角。$U$ の基準は $\theta=\pi/2$ とする。
  - name: 分極と電束密度
    tex: |
      D=\varepsilon_0E+P
      P=\varepsilon_0(\varepsilon_r-1)E
    note: $P$ は分極、$E$ は誘電体の中の電界、$\varepsilon_r$ は比誘電率。$\varepsilon_r-1$ が電気感受率である。
pitfalls:
  - 双極子モーメントは負電荷から正電荷へ向かう。二つの電荷の間の電界とは逆向きである。
  - 双極子の垂直二等分面では電位が零になるが、電界は零でない。モーメントと逆向きの電界がある。
  - $P=\varepsilon_0(\varepsilon_r-1)E$ の $E$ は誘電体の中の電界であり、誘電体を入れる前の電界ではない。
example:
  problem: 真空中で、大きさ 5 nC の正負の点電荷が 2 mm 離れている。中心から 0.3 m、モーメントの向きから $60^\circ$ の点の電位を求める。$1/(4\pi\varepsilon_0)=9\times10^9\ \mathrm{N\cdot m^2/C^2}$ とする。
  solution: |
    $$p=5\times10^{-9}\times0.002=1.0\times10^{-11}\ \mathrm{C\cdot m}$$
    $$V=9\times10^9\times\frac{p\cos60^\circ}{0.3^2}=0.50\ \mathrm{V}$$
    正電荷だけなら同じ距離で 150 V になる。負電荷がその大部分を打ち消している。
  given: { Q: 5, l: 2, r: 0.3, theta: 60 }
  results:
    - Q*1e-9*l*1e-3
    - 9e9*Q*1e-9*(1/abs(polar(r, theta) - l*1e-3/2) - 1/abs(polar(r, theta) + l*1e-3/2))
    - 9e9*Q*1e-9/r
questions:
  - id: far-field-magnitude
    form: symbolic
    difficulty: 3
    tags: [電界と電位]
    needsPaper: true
    figure: observation-point
    stem: |
      モーメントの大きさが $p$ の電気双極子が、誘電率 $\varepsilon_0$ の真空中にある。図のように中心から十分に遠い距離 $r$、軸からの角 $\theta$（$0<\theta<\pi/2$）の点Aの電位は、次式で表される。
      $$V=\frac{p\cos\theta}{4\pi\varepsilon_0r^2}$$
      点Aの電界の大きさを表す式はどれか。
    given: { p: 1.7, r: 1.4, theta: 0.9, epsilon_0: 0.6 }
    steps: |
      separation = 1e-3
      point = r*exp(j*theta)
      field(charge, source) = charge*(point - source)/(4*pi*epsilon_0*abs(point - source)^3)
    position: 2
    answer:
      text: $\frac{p\sqrt{1+3\cos^2\theta}}{4\pi\varepsilon_0r^3}$
      value: abs(field(p/separation, separation/2) + field(-p/separation, -separation/2))
      why: |
        電位は $r$ 方向にも $\theta$ 方向にも傾いているので、電界は二つの成分をもつ。$1/r^2$ の微分は $-2/r^3$ である。
        $$E_r=-\frac{\partial V}{\partial r}=\frac{2p\cos\theta}{4\pi\varepsilon_0r^3}$$
        角が $d\theta$ 変わるときの移動距離は $r\,d\theta$ なので、$\theta$ で微分して $r$ で割る。
        $$E_\theta=-\frac{1}{r}\frac{\partial V}{\partial\theta}=\frac{p\sin\theta}{4\pi\varepsilon_0r^3}$$
        両者は直交するから、大きさは2乗和の平方根である。根号の中は次のようにまとまる。
        $$4\cos^2\theta+\sin^2\theta=1+3\cos^2\theta$$
        同じ距離なら、軸上の電界は真横の2倍になる。
    wrong:
      - text: $\frac{p(2\cos\theta+\sin\theta)}{4\pi\varepsilon_0r^3}$
        why: $r$ 方向と $\theta$ 方向の成分をそのまま足している。二つの成分は直交している。
      - text: $\frac{p\cos\theta}{2\pi\varepsilon_0r^3}$
        why: $r$ で微分した成分だけである。電位は角度によっても変わるので、$\theta$ 方向の成分がある。
      - text: $\frac{p\cos\theta}{4\pi\varepsilon_0r^3}$
        why: 電位を距離 $r$ で割っている。点電荷で成り立つ $E=V/r$ は、双極子には使えない。
      - text: $\frac{p}{4\pi\varepsilon_0r^3}$
        why: $1/r^2$ の微分で係数2を落とし、根号の中を $\cos^2\theta+\sin^2\theta=1$ としている。
  - id: polarization-charge-density
    form: symbolic
    difficulty: 2
    tags: [誘電体]
    needsPaper: false
    stem: 平行平板コンデンサの極板間が比誘電率 $\varepsilon_r$ の一様な誘電体で満たされ、両極板には面密度 $+\sigma$、$-\sigma$（$\sigma>0$）の真電荷がある。正の極板に接する誘電体の表面に現れる分極電荷の面密度を、符号を含めて表す式はどれか。真空の誘電率を $\varepsilon_0$ とし、端効果は無視する。
    given: { sigma: 1.7, epsilon_r: 3.4, epsilon_0: 0.8 }
    steps: |
      field(boundCharge) = (sigma + boundCharge)/epsilon_0
      residual(boundCharge) = boundCharge + epsilon_0*(epsilon_r - 1)*field(boundCharge)
    position: 3
    answer:
      text: $-\frac{\varepsilon_r-1}{\varepsilon_r}\sigma$
      value: findRoot(residual, -10, 10)
      why: |
        電束密度は真電荷で決まり $D=\sigma$ である。誘電体中の電界は $E=\sigma/(\varepsilon_0\varepsilon_r)$ なので、$D=\varepsilon_0E+P$ から分極の大きさが求められる。
        $$P=\sigma-\frac{\sigma}{\varepsilon_r}=\frac{\varepsilon_r-1}{\varepsilon_r}\sigma$$
        正の極板には誘電体の負電荷が引き寄せられるから、この面の分極電荷は $-P$ である。
        真電荷と合わせた正味の面密度は $\sigma/\varepsilon_r$ となり、電界が真空の場合の $1/\varepsilon_r$ 倍に弱まることと合う。$\varepsilon_r=1$ なら分極電荷は現れない。
    wrong:
      - text: $-(\varepsilon_r-1)\sigma$
        why: $P=\varepsilon_0(\varepsilon_r-1)E$ に、誘電体がないときの電界 $\sigma/\varepsilon_0$ を入れている。
      - text: $-\frac{\varepsilon_r-1}{\varepsilon_0\varepsilon_r}\sigma$
        why: 分極を $(\varepsilon_r-1)E$ とし、$\varepsilon_0$ を掛け忘れている。これでは単位が電界と同じ V/m になる。
      - text: $\frac{\sigma}{\varepsilon_r}$
        why: 真電荷と分極電荷を合わせた正味の面密度である。分極電荷はここから $\sigma$ を引いた値になる。
      - text: $(\varepsilon_r-1)\sigma$
        why: 真空の場合の電界で分極を求めたうえ、符号を極板と同じにしている。極板の側には異符号の電荷が現れる。
  - id: dipole-in-uniform-field
    form: blanks
    difficulty: 2
    tags: [電界と電位, エネルギーと力]
    needsPaper: true
    figure: tilted-dipole
    stem: |
      点電荷 $+Q$ と $-Q$ を長さ $l$ の絶縁棒の両端に固定した電気双極子（$p=Ql$）を、強さ $E$ の一様な電界の中に置く。図のように棒が電界と角 $\theta$ をなすとき、双極子が受けるトルクの大きさは (ア) で、その向きは $\theta$ を (イ) 向きである。$\theta=0$ から $\theta=\pi$ までゆっくり回すのに外から加える仕事は (ウ) である。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) $pE\sin\theta$　(イ) 減らす　(ウ) $2pE$
      why: |
        正電荷は電界の向きに、負電荷は逆向きに、それぞれ $QE$ の力を受ける。二つの力の作用線の間隔は $l\sin\theta$ なので、偶力のトルクは
        $$T=QEl\sin\theta=pE\sin\theta$$
        で、モーメントを電界の向きにそろえるように働く。これに逆らって回す仕事は、トルクを角度で積分して求める。$\sin\theta$ の積分は $-\cos\theta$ である。
        $$W=\int_0^\pi pE\sin\theta\,d\theta=pE(\cos0-\cos\pi)=2pE$$
        棒の中点の周りに半回転すると、二つの電荷がそれぞれ力 $QE$ に逆らって $l$ ずつ動くので、$2QEl$ と確かめられる。
    wrong:
      - text: (ア) $pE\sin\theta$　(イ) 増やす　(ウ) $pE$
        why: 正電荷は電界の向きに引かれるので $\theta$ は減る。また、$pE$ は $\theta=\pi/2$ まで回す仕事である。
      - text: (ア) $pE\cos\theta$　(イ) 減らす　(ウ) $pE$
        why: 腕の長さに、電界に平行な $l\cos\theta$ を使っている。仕事も一方の電荷の分しか数えていない。
      - text: (ア) $pE\cos\theta$　(イ) 増やす　(ウ) $0$
        why: トルクを $pE\cos\theta$ として積分している。$\cos\theta$ が付くのは位置エネルギー $-pE\cos\theta$ で、トルクはこれが小さくなる向き、つまり $\theta$ が減る向きに働く。
      - text: (ア) $pE\sin\theta$　(イ) 減らす　(ウ) $0$
        why: 正負の電荷にする仕事が打ち消し合うとしている。力の向きも動く向きも互いに逆なので、二つの仕事は同符号で足し合わされる。
terms:
  - id: electric-dipole
    core: true
    sentence: 全体の電荷が零で、十分遠方につくる電位が距離の2乗に、電界が距離の3乗に反比例する一対の点電荷を [[1]] という。
    answer: 電気双極子
    aliases: [双極子, ダイポール]
    distractors: [電気二重層, 電気四重極, 磁気双極子, エレクトレット]
    note: 電気二重層は、正負の面電荷がごく狭い間隔で向かい合ったものである。
  - id: polarization-charge
    core: true
    sentence: 電界中の絶縁物で、原子や分子の中の正負の電荷がずれた結果として表面に現れ、外へは取り出せない電荷を [[1]] という。
    answer: 分極電荷
    aliases: [束縛電荷]
    distractors: [真電荷, 影像電荷, 比電荷, 試験電荷]
    note: 電界の源にはなるが、電束の源には数えない。電束の源になるのは真電荷である。
  - id: true-charge
    sentence: 誘電体を含む静電界で、電束の源として数える電荷は、電極に与えた電荷のように外から出し入れできる [[1]] だけである。
    answer: 真電荷
    distractors: [分極電荷, 影像電荷, 比電荷, 試験電荷]
    note: 電界の源には、これに分極電荷も加わる。
  - id: electric-susceptibility
    sentence: 誘電体の分極 $P$ を、内部の電界 $E$ と真空の誘電率 $\varepsilon_0$ で $P=\varepsilon_0\chi E$ と表したときの $\chi$ を [[1]] という。
    answer: 電気感受率
    aliases: [比電気感受率]
    distractors: [比誘電率, 誘電正接, 磁化率, 電位係数]
    note: 比誘電率は、これに1を加えた値である。
  - id: orientation-polarization
    sentence: 誘電分極のうち、永久双極子をもつ分子が電界によって回転して生じ、温度の影響を強く受けるものを [[1]] という。
    answer: 配向分極
    aliases: [双極子分極]
    distractors: [電子分極, イオン分極, 界面分極, 自発分極]
    note: 電子分極とイオン分極は、正負の電荷の位置がずれて生じる。
  - id: ferroelectric
    sentence: チタン酸バリウムのように、電界を加えなくても分極しており、その向きを外部の電界で反転できる物質を [[1]] という。
    answer: 強誘電体
    distractors: [常誘電体, 強磁性体, 反磁性体, 化合物半導体]
    note: キュリー温度を超えると自発分極を失い、常誘電体になる。
  - id: piezoelectric-effect
    core: true
    sentence: 水晶などの結晶に機械的なひずみを与えると、分極が生じて表面に電荷が現れる現象を [[1]] という。
    answer: 圧電効果
    aliases: [ピエゾ効果, 圧電気効果, 圧電現象, ピエゾ電気]
    distractors: [焦電効果, ピエゾ抵抗効果, ポッケルス効果, ゼーベック効果]
    note: ピエゾ抵抗効果は、ひずみによって抵抗率が変わる現象である。
  - id: pyroelectric-effect
    sentence: 結晶の温度が変わると自発分極の大きさが変化し、表面に電荷が現れる現象を [[1]] といい、赤外線センサに利用される。
    answer: 焦電効果
    aliases: [焦電気, パイロ電気, ピロ電気]
    distractors: [圧電効果, ゼーベック効果, トムソン効果, 光起電力効果]
    note: ゼーベック効果は、2種類の導体の接合点の間の温度差で起電力が生じる現象である。
figures:
  polarized-dielectric:
    alt: 正負の極板の間で誘電体の双極子が並ぶ。内部の正負は打ち消し合い、正の極板の側に負、負の極板の側に正の分極電荷が残る。
    draw:
      - { box: [60, 30, 180, 100], fill: tint, color: muted, weight: none }
      - { line: [60, 24, 60, 136], weight: thick }
      - { line: [240, 24, 240, 136], weight: thick }
      - { positive: [47, 42] }
      - { positive: [47, 67] }
      - { positive: [47, 93] }
      - { positive: [47, 118] }
      - { negative: [253, 42] }
      - { negative: [253, 67] }
      - { negative: [253, 93] }
      - { negative: [253, 118] }
      - { ellipse: [92, 58, 27, 13], color: accent, text: '$-\ \ +$' }
      - { ellipse: [150, 58, 27, 13], color: accent, text: '$-\ \ +$' }
      - { ellipse: [208, 58, 27, 13], color: accent, text: '$-\ \ +$' }
      - { ellipse: [92, 102, 27, 13], color: accent, text: '$-\ \ +$' }
      - { ellipse: [150, 102, 27, 13], color: accent, text: '$-\ \ +$' }
      - { ellipse: [208, 102, 27, 13], color: accent, text: '$-\ \ +$' }
      - { arrow: [115, 18, 185, 18], label: '$E$、$P$', side: top }
      - { note: [32, 20], text: 真電荷, small: true }
      - { note: [150, 156], text: 両端に分極電荷が残る, small: true, color: accent }
      - { arrow: [96, 146, 80, 118], weight: thin, color: accent }
      - { arrow: [204, 146, 220, 118], weight: thin, color: accent }
  observation-point:
    alt: 左に負、右に正の点電荷が並ぶ電気双極子。その中心から距離r、正電荷の側の軸から角θの位置に点Aがある。
    draw:
      - { line: [57, 130, 93, 130] }
      - { line: [107, 130, 250, 130], dashed: true, weight: thin, color: muted, label: 軸, labelAt: 1 }
      - { negative: [50, 130], label: '$-Q$', side: bottom, color: blue }
      - { positive: [100, 130], label: '$+Q$', side: bottom, color: accent }
      - { line: [75, 130, 205.2, 20.7], weight: thin, label: '$r$', side: top-left }
      - { arc: [75, 130, 56, 0, 40], label: '$\theta$' }
      - { dot: [205.2, 20.7], label: A, side: right }
  tilted-dipole:
    alt: 右向きの一様な電界の中で、左下に負電荷、右上に正電荷をもつ長さlの棒が、電界の向きと角θをなす。
    draw:
      - { arrow: [20, 10, 260, 10], weight: thin, color: muted }
      - { arrow: [20, 150, 260, 150], weight: thin, color: muted }
      - { note: [272, 10], text: '$E$' }
      - { line: [103, 111, 177, 49], weight: thick, label: '$l$', side: top-left }
      - { line: [140, 80, 220, 80], dashed: true, weight: thin, color: muted }
      - { arc: [140, 80, 28, 0, 40], label: '$\theta$' }
      - { negative: [97.7, 115.5], label: '$-Q$', side: left, color: blue }
      - { positive: [182.3, 44.5], label: '$+Q$', side: right, color: accent }
