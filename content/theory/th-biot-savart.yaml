title: ビオ・サバールの法則
basics: [th-current-field, th-calculus]
overview: |
  ## 電流素片がつくる磁界
  電流 $I$ が流れる導線から微小な長さ $dl$ を取り出したもの $I\,dl$ を**電流素片**という。電流素片は、距離 $r$ の点に次の磁界 $dH$ をつくる。$\theta$ は電流の向きとその点へ向かう向きとの角である。
  $$dH=\frac{I\,dl\sin\theta}{4\pi r^2}$$
  これが**ビオ・サバールの法則**である。磁界は電流素片とその点を含む平面に垂直で、右ねじの法則に従う。導線に沿ってベクトルとして足せば、どんな形の電流にも使える。
  ## 円電流の軸上
  ![円電流の軸上の磁界](loop-axis)
  半径 $a$ の**円電流**の中心から軸に沿って $x$ だけ離れた点Pでは、どの電流素片も $r=\sqrt{a^2+x^2}$、$\theta=90^\circ$ である。軸に垂直な成分は円の反対側の素片と打ち消し合い、軸方向の成分（$a/r$ 倍）が残る。$dl$ の合計は円周 $2\pi a$ だから
  $$H=\frac{I\cdot2\pi a}{4\pi r^2}\cdot\frac ar=\frac{Ia^2}{2(a^2+x^2)^{3/2}}$$
  となる。中心では $I/(2a)$ で、円弧の中心なら、これに円周に対する割合を掛ける。十分に遠方では $Ia^2/(2x^3)$ となり、距離の3乗に反比例する。
  角速度 $\omega$ で回る電荷 $Q$ も、円電流 $\omega Q/(2\pi)$ とみなせる。円板やソレノイドは、細い円電流に分けて積分する。
  ## 有限長の直線電流
  ![有限長の直線電流と点P](finite-wire)
  点Pから導線までの垂直距離を $h$ とすると、$r=h/\sin\theta$ である。垂線の足から測った素片の位置は $l=-h/\tan\theta$ なので、微分すると $dl=h\,d\theta/\sin^2\theta$ となる。これらを法則の式に入れると
  $$dH=\frac{I}{4\pi h}\sin\theta\,d\theta$$
  である。導線の両端での内角を図の $\theta_1$、$\theta_2$ とし、$\theta_1$ から $\pi-\theta_2$ まで積分する。
  $$H=\frac{I}{4\pi h}(\cos\theta_1+\cos\theta_2)$$
  無限長では両方の角が零で、$I/(2\pi h)$ に戻る。多角形のコイルは、辺ごとにこの式を使って足す。
  ## 二つのコイルの組合せ
  同じ円形コイル2個を半径に等しい間隔で同軸に置き、同じ向きに電流を流したものを**ヘルムホルツコイル**という。一方の磁界の減少を他方の増加が補い、中央付近にほぼ一様な磁界ができる。電流を互いに逆向きにすると、中央の磁界は零になり、その付近には中央からの距離に比例する**勾配磁界**ができる。
  位置による磁界の変化は、円電流の式を合成関数として微分すれば分かる。
  $$\frac{dH}{dx}=-\frac{3Ia^2x}{2(a^2+x^2)^{5/2}}$$
  ほぼ等しい二つの磁界の差を求めるときは、$|u|\ll1$ で成り立つ近似 $(1+u)^n\fallingdotseq1+nu$ も役に立つ。
formulas:
  - name: ビオ・サバールの法則
    tex: dH=\frac{I\,dl\sin\theta}{4\pi r^2}
    note: 電流素片 $I\,dl$ が距離 $r$ の点につくる磁界。$\theta$ は電流の向きと、その点へ向かう向きとの角。
  - name: 円電流の軸上の磁界
    tex: H=\frac{Ia^2}{2(a^2+x^2)^{3/2}}
    note: $I$ は電流、$a$ は半径、$x$ は中心からの距離。巻数が $N$ なら $N$ 倍する。
  - name: 有限長の直線電流の磁界
    tex: H=\frac{I}{4\pi h}(\cos\theta_1+\cos\theta_2)
    note: $h$ は電流 $I$ までの垂直距離。$\theta_1$、$\theta_2$ は、導線の両端で導線とその点へ向かう線がなす内角。
pitfalls:
  - 直線電流は、自分の延長線上には磁界をつくらない（$\sin\theta=0$）。端の真横の点には、半無限長なら無限長の半分の磁界をつくる。
  - 円電流の軸上で $dH$ を大きさのまま足してはならない。向きがそろうのは円の中心だけである。
example:
  problem: 半径 0.2 m、巻数 100 の円形コイル2個を 0.2 m 離して同軸に置き、同じ向きに 2 A を流す。軸上の中点の磁界の強さを求める。
  solution: |
    中点はどちらのコイルの中心からも 0.1 m にあり、導線までの距離は
    $$r=\sqrt{0.2^2+0.1^2}\fallingdotseq0.2236\ \mathrm{m}$$
    である。二つのコイルの磁界は同じ向きなので、1個分を2倍する。
    $$H=2\times\frac{100\times2\times0.2^2}{2\times0.2236^3}\fallingdotseq716\ \mathrm{A/m}$$
  given: { a: 0.2, N: 100, I: 2 }
  results:
    - N*I*a^2/(a^2 + (a/2)^2)^1.5
questions:
  - id: field-at-triangle-center
    form: symbolic
    difficulty: 2
    tags: [電流と磁界]
    needsPaper: true
    figure: triangle-loop
    stem: 一辺の長さが $l$ の正三角形をした1巻の導線に、図のように電流 $I$ が流れている。三角形の重心Oにおける磁界の強さを表す式はどれか。
    given: { l: 1.7, I: 2.3 }
    steps: |
      inradius = l/2*tan(pi/6)
      elementField(s) = I*inradius/(4*pi*(inradius^2 + s^2)^1.5)
    position: 5
    answer:
      text: $\frac{9I}{2\pi l}$
      value: 3*integrate(elementField, -l/2, l/2)
      why: |
        一辺ずつ有限長の直線電流として扱う。Oから辺までの垂直距離は、三角形の高さの3分の1である。
        $$h=\frac13\times\frac{\sqrt3}{2}l=\frac{l}{2\sqrt3}$$
        辺の両端からOへ引いた線は、どちらも辺と $30^\circ$ の角をなす。
        $$H_1=\frac{I}{4\pi h}(\cos30^\circ+\cos30^\circ)$$
        $$H_1=\frac{2\sqrt3I}{4\pi l}\times\sqrt3=\frac{3I}{2\pi l}$$
        3辺の磁界はいずれも紙面に垂直で同じ向きなので、合計は $3H_1$ である。約 $1.43I/l$ で、内接円を流れる円電流の磁界 $1.73I/l$ より少し弱い。
    wrong:
      - text: $\frac{3\sqrt{3}I}{\pi l}$
        value: 3*I/(2*pi*inradius)
        why: 各辺を無限長の直線電流としている。有限の辺がつくる磁界は、その $\cos30^\circ$ 倍である。
      - text: $\frac{3\sqrt{3}I}{2\pi l}$
        value: 3*I/(4*pi*inradius)*2*sin(pi/6)
        why: 辺から測った角 $30^\circ$ の正弦を使っている。正弦で書くなら、角は垂線から測った $60^\circ$ である。
      - text: $\frac{3\sqrt{3}I}{4\pi l}$
        value: 3*I/(4*pi*2*inradius)*2*sin(pi/6)
        why: 距離に頂点までの $l/\sqrt3$ を使い、さらに $\cos30^\circ$ を $\sin30^\circ$ と取り違えている。
      - text: $\frac{3I}{2\pi l}$
        value: integrate(elementField, -l/2, l/2)
        why: 一辺だけがつくる磁界である。残る2辺も同じ向きに同じ強さの磁界をつくる。
  - id: field-at-hairpin-center
    form: symbolic
    difficulty: 2
    tags: [電流と磁界]
    needsPaper: true
    figure: hairpin
    stem: 十分に長い導線を同一平面内で図のようにU字形に曲げ、電流 $I$ を流す。曲がった部分は半径 $a$ の半円で、2本の直線部分は平行である。半円の中心Oにおける磁界の強さを表す式はどれか。
    given: { I: 1.9, a: 0.7 }
    steps: |
      straightElementField(s) = I*a/(4*pi*(a^2 + s^2)^1.5)
      arcElementField(angle) = I*a/(4*pi*a^2)
    position: 2
    answer:
      text: $\frac{I}{4a}+\frac{I}{2\pi a}$
      value: integrate(arcElementField, 0, pi) + 2*integrate(straightElementField, 0, Infinity)
      why: |
        半円と2本の直線に分けて求める。半円はどの部分もOから距離 $a$ で、電流は半径と直角である。長さは $\pi a$ だから
        $$H_1=\frac{I\cdot\pi a}{4\pi a^2}=\frac{I}{4a}$$
        直線部分はOの真横から片側にだけ延びるので、1本の磁界は無限長の場合の半分になる。
        $$H_2=\frac12\times\frac{I}{2\pi a}=\frac{I}{4\pi a}$$
        どの部分の電流もOのまわりを同じ向きに回るので、三つの磁界は強め合う。
        $$H=H_1+2H_2=\frac{I}{4a}+\frac{I}{2\pi a}$$
    wrong:
      - text: $\frac{I}{4a}$
        why: 直線部分の電流が逆向きなので打ち消し合う、としている。2本の間にある点では、逆向きの電流の磁界は強め合う。
      - text: $\frac{I}{4a}+\frac{I}{\pi a}$
        why: 2本の直線部分に、それぞれ無限長の式を使っている。Oの真横で終わる直線の磁界はその半分である。
      - text: $\frac{I}{2a}+\frac{I}{\pi a}$
        why: 円電流1個と無限長の直線2本の磁界を足している。実際の導線は、円も直線もその半分しかない。
      - text: $\frac{I}{2a}+\frac{I}{2\pi a}$
        why: 直線部分は正しいが、曲がった部分に円1周の式を使っている。半円の磁界はその半分である。
  - id: field-of-rotating-charged-disk
    form: symbolic
    difficulty: 3
    tags: [電流と磁界]
    needsPaper: true
    stem: 半径 $a$ の薄い絶縁円板に、正の電荷 $Q$ が一様な面密度で固定されている。この円板を、中心を通り面に垂直な軸のまわりに一定の角速度 $\omega$ で回転させる。円板の中心における磁界の強さを表す式はどれか。
    given: { a: 1.3, Q: 2.1, omega: 1.7 }
    steps: |
      surfaceDensity = Q/(pi*a^2)
      ringField(r) = surfaceDensity*2*pi*r*(omega*r)/(4*pi*r^2)
    position: 4
    answer:
      text: $\frac{\omega Q}{2\pi a}$
      value: integrate(ringField, 1e-9, a)
      why: |
        回転する電荷は電流とみなせるので、円板を細い円電流の集まりに分ける。半径 $r$、幅 $dr$ の輪がもつ電荷は、面積の比から
        $$dQ=Q\frac{2\pi r\,dr}{\pi a^2}=\frac{2Qr}{a^2}dr$$
        である。これが毎秒 $\omega/(2\pi)$ 回まわる。
        $$dI=\frac{\omega}{2\pi}dQ=\frac{\omega Qr}{\pi a^2}dr$$
        この輪が中心につくる磁界 $dI/(2r)$ を足し合わせる。
        $$H=\int_0^a\frac{\omega Q}{2\pi a^2}dr=\frac{\omega Q}{2\pi a}$$
        外側の輪は電流が大きい分だけ中心から遠く、幅が同じならどの輪も同じだけ寄与する。
    wrong:
      - text: $\frac{\omega Q}{a}$
        why: 輪の電流を $\omega\,dQ$ としている。1秒間の回転数は $\omega$ ではなく $\omega/(2\pi)$ である。
      - text: $\frac{\omega Q}{2a}$
        why: 電流を $\omega Q$ とし、半径 $a$ の円電流の式に入れている。回転数への換算も、半径方向の積分も抜けている。
      - text: $\frac{\omega Q}{4\pi a}$
        why: 全電荷が円板の縁にある場合の値である。内側の電荷は中心に近く、同じ量でもより強い磁界をつくる。
      - text: $\frac{3\omega Q}{8\pi a}$
        why: 全電流を、電荷の平均半径 $2a/3$ の円に集めている。磁界は半径に反比例するので、半径を先に平均することはできない。
terms:
  - id: biot-savart-law
    core: true
    sentence: 導線の微小部分の電流がつくる磁界は、距離の2乗に反比例し、電流の向きから測った角の正弦に比例する。これを [[1]] という。
    answer: ビオ・サバールの法則
    aliases: [ビオサバールの法則, ビオ・サヴァールの法則]
    distractors: [アンペアの周回積分の法則, ガウスの法則, レンツの法則, クーロンの法則]
  - id: helmholtz-coil
    sentence: 同じ円形コイル2個を半径に等しい間隔で同軸に置き、同じ向きの電流で中央付近にほぼ一様な磁界をつくるものを [[1]] という。
    answer: ヘルムホルツコイル
    aliases: [Helmholtzコイル]
    distractors: [ロゴスキーコイル, 環状ソレノイド, サーチコイル, ペテルゼンコイル]
figures:
  loop-axis:
    alt: 半径aの円電流と、中心から距離xの軸上の点P。円の上端の微小部分がつくる磁界dHは距離rの線に垂直で、その軸方向の成分が合成磁界Hになる。
    draw:
      - { ellipse: [60, 90, 22, 66] }
      - { line: [60, 90, 180, 90], weight: thin, label: '$x$', side: bottom, labelAt: 0.6 }
      - { line: [60, 90, 60, 31], weight: thin, label: '$a$', side: left, labelAt: 0.3 }
      - { line: [66, 27.3, 180, 90], dashed: true, weight: thin, label: '$r$', side: top-right }
      - { circle: [60, 24, 7], fill: background, weight: none }
      - { circle: [60, 156, 7], fill: background, weight: none }
      - { out-of-page: [60, 24], label: '$I\,dl$', side: top }
      - { into-page: [60, 156] }
      - { arrow: [180, 90, 207, 41], color: blue, label: '$dH$', side: top, labelAt: 1 }
      - { arrow: [180, 90, 207, 139], color: muted, dashed: true }
      - { note: [212, 148], text: 下端による分, align: left, small: true, color: muted }
      - { arrow: [180, 90, 268, 90], color: accent, label: '$H$', side: top, labelAt: 0.85 }
      - { dot: [60, 90] }
      - { dot: [180, 90], label: P, side: bottom-left }
  triangle-loop:
    alt: 一辺lの正三角形の導線を電流Iが反時計回りに流れる。重心に点Oがある。
    draw:
      - { line: [50, 150, 210, 150], head: middle }
      - { line: [210, 150, 130, 11.4], head: middle, label: '$I$', side: top-right }
      - { line: [130, 11.4, 50, 150], head: middle }
      - { dot: [130, 103.8], label: O, side: top, color: accent }
      - { line: [50, 155, 50, 174], weight: thin, color: muted }
      - { line: [210, 155, 210, 174], weight: thin, color: muted }
      - { dimension: [50, 168, 210, 168], label: '$l$', side: bottom }
  hairpin:
    alt: 左端が半径aの半円になったU字形の導線。電流Iは上の直線を左へ進み、半円を回って下の直線を右へ戻る。半円の中心がOである。
    draw:
      - { line: [260, 25, 80, 25], head: middle, label: '$I$', side: top }
      - { arc: [80, 75, 50, 90, 270], weight: normal }
      - { line: [80, 125, 260, 125], head: middle, label: '$I$', side: bottom }
      - { line: [260, 25, 296, 25], dashed: true }
      - { line: [260, 125, 296, 125], dashed: true }
      - { line: [80, 25, 80, 125], dashed: true, weight: thin, color: muted }
      - { arrow: [80, 75, 39, 46.3], weight: thin, label: '$a$', side: bottom-left }
      - { dot: [80, 75], label: O, side: right, color: accent }
  finite-wire:
    alt: 右向きに電流Iが流れる有限長の導線と、垂直距離hの点P。導線の両端からPへ引いた線は導線と内角θ1、θ2をなす。途中の微小部分dlからPまでの距離はrで、その線は電流の向きと角θをなす。
    draw:
      - { line: [20, 140, 290, 140], weight: thick }
      - { line: [20, 140, 200, 24, 290, 140], dashed: true, weight: thin, color: muted }
      - { line: [200, 24, 200, 140], weight: thin, label: '$h$', side: right, labelAt: 0.6 }
      - { line: [200, 131, 209, 131, 209, 140], weight: thin }
      - { line: [126, 140, 200, 24], weight: thin, color: accent, label: '$r$', side: right }
      - { box: [117, 137, 18, 6], fill: solid, color: accent }
      - { note: [126, 156], text: '$dl$', color: accent }
      - { arc: [126, 140, 20, 0, 57.5], weight: thin, label: '$\theta$' }
      - { arc: [20, 140, 38, 0, 32.8], weight: thin, label: '$\theta_1$' }
      - { arc: [290, 140, 26, 127.8, 180], weight: thin, label: '$\theta_2$' }
      - { arrow: [200, 156, 244, 156], label: '$I$', side: right, labelAt: 1 }
      - { dot: [200, 24], label: P, side: top }
