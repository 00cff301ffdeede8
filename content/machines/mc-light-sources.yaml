title: 配光と面光源・線光源の照度
basics: [mc-photometry]
figure: disc-source
overview: |
  二種では、方向によって光度が違う光源や、大きさのある光源を、微小部分の足し合わせで扱う。
  光度の方向分布を**配光**、その図を配光曲線という。鉛直軸のまわりに対称なら、鉛直角 $\theta$ と $\theta+d\theta$ の間の輪の立体角は $2\pi\sin\theta\,d\theta$ なので、全光束は次式になる。
  $$F=2\pi\int_0^{\pi}I(\theta)\sin\theta\,d\theta$$
  どの方向から見ても輝度 $L$ が等しい面を**均等拡散面**といい、光束発散度は $M=\pi L$ である。光度は見かけの面積に比例し、最大光度を $I_0$ とすると次の表を得る。
  | 光源 | 配光 | 全光束 |
  | 円板（下面） | $I_0\cos\theta$ | $\pi I_0$ |
  | 円筒（軸が鉛直） | $I_0\sin\theta$ | $\pi^2I_0$ |
  | 球 | $I_0$ | $4\pi I_0$ |
  面光源による照度は、被照点を中心とする半径1の半球に光源を写し、それを被照面へ正射影した面積に $L$ を掛けて求まる（**立体角投射の法則**）。図の円板では正射影が半径 $\sin\alpha$ の円になるので
  $$E=\pi L\sin^2\alpha=\frac{\pi La^2}{a^2+h^2}$$
  である。線光源は、微小な長さを点光源とみて積分する。
  面に当たった光は、反射率 $\rho$、透過率 $\tau$、吸収率の割合に分かれ、三つの和は1である。閉じた空間では**相互反射**により、内面に入る光束の総量が $1+\rho+\rho^2+\cdots=1/(1-\rho)$ 倍になる。
pitfalls:
  - $F=4\pi I$ は、どの方向の光度も等しい光源の式である。円板や円筒の最大光度に $4\pi$ を掛けてはならない。
  - 均等拡散面で方向によらないのは輝度である。光度は、法線から傾くにつれて余弦に比例して減る。
  - 半球の立体角は $2\pi$ だが、$M=2\pi L$ ではない。斜め方向の光度が小さいため $\pi L$ になる。
example:
  problem: 半径 0.5 m、輝度 4000 cd/m² の均等拡散性の円板光源を下向きに取り付けた。中心の直下 1.5 m の水平面照度を求め、点光源とみなした場合と比べる。
  solution: |
    円板の縁を見上げる方向と鉛直線のなす角を $\alpha$ とする。
    $$\sin^2\alpha=\frac{0.5^2}{0.5^2+1.5^2}=0.1$$
    $$E=\pi\times4000\times0.1\fallingdotseq1257\ \mathrm{lx}$$
    直下方向の光度は輝度と面積の積で、約 3142 cd である。これを距離の2乗で割ると 1396 lx となり、約 11% 過大になる。光源に近い所では、点光源の近似は使えない。
  given: { a: 0.5, L: 4000, h: 1.5 }
  steps: |
    ringIlluminance(r) = L*2*pi*r*h^2/(r^2 + h^2)^2
  results:
    - integrate(ringIlluminance, 0, a)
    - L*pi*a^2
    - L*pi*a^2/h^2
mnemonic:
  phrase: 皿で一杯、筒で杯を重ね、玉で四杯
  meaning: 杯（パイ）は $\pi$。最大光度に掛けて全光束にする係数は、円板（皿）が $\pi$、円筒が $\pi$ を重ねた $\pi^2$、球（玉）が $4\pi$ である。
questions:
  - id: illuminance-from-distribution
    form: symbolic
    difficulty: 3
    tags: [照明計算]
    needsPaper: true
    stem: 全光束 $F$ のダウンライトがある。配光は鉛直軸のまわりに対称で、真下から角 $\theta$ の方向の光度は $\cos^3\theta$ に比例し、水平より上には光を出さない。これを点光源とみなすとき、直下に距離 $h$ だけ離れた点の水平面照度を表す式はどれか。反射光は無視する。
    given: { F: 2.7, h: 1.3 }
    steps: |
      zonalFlux(theta) = cos(theta)^3*2*pi*sin(theta)
      peakIntensity = F/integrate(zonalFlux, 0, pi/2)
    position: 5
    answer:
      text: $\frac{2F}{\pi h^2}$
      value: peakIntensity/h^2
      why: |
        真下の光度を $I_0$ とし、まず全光束との関係を求める。幅 $d\theta$ の輪の立体角 $2\pi\sin\theta\,d\theta$ に光度を掛け、下半球で合計する。
        $$F=2\pi I_0\int_0^{\pi/2}\cos^3\theta\sin\theta\,d\theta$$
        $u=\cos\theta$ とおくと $du=-\sin\theta\,d\theta$ で、$u$ は 1 から 0 まで動く。負号で積分の向きを入れ替えると
        $$F=2\pi I_0\int_0^1u^3\,du=\frac{\pi I_0}{2}$$
        となり、$I_0=2F/\pi$ を得る。直下では入射角が零なので
        $$E=\frac{I_0}{h^2}=\frac{2F}{\pi h^2}$$
        である。光を真下に絞った分、同じ光束の均等拡散性の円板の2倍の照度になる。
    wrong:
      - text: $\frac{F}{4\pi h^2}$
        why: 全方向に光度が等しい光源の値である。この器具は光を下向きに集めている。
      - text: $\frac{F}{2\pi h^2}$
        why: 全光束を下半球の立体角 $2\pi$ で割った平均の光度を使っている。真下の光度は平均より大きい。
      - text: $\frac{3F}{4\pi h^2}$
        why: 輪の立体角の $\sin\theta$ を落とし、$\cos^3\theta$ だけを積分して $2/3$ としている。
      - text: $\frac{F}{\pi h^2}$
        why: 配光が $\cos\theta$ に比例する平面光源の関係 $F=\pi I_0$ を使っている。$\cos^3\theta$ の配光はそれより鋭い。
  - id: illuminance-under-linear-source
    form: symbolic
    difficulty: 3
    tags: [照明計算]
    needsPaper: true
    figure: linear-source
    stem: 長さ $2h$ の細い円筒状の光源が、図のように床から高さ $h$ に水平に置かれている。表面は均等拡散面で、管軸に垂直な方向の光度は単位長さ当たり $I$ である。光源の中央の直下にある床上の点Pの水平面照度を表す式はどれか。反射光は無視する。
    given: { I: 1.9, h: 1.4 }
    steps: |
      elementIlluminance(x) = I*h^2/(h^2 + x^2)^2
    position: 3
    answer:
      text: $\frac{(\pi+2)I}{4h}$
      value: integrate(elementIlluminance, -h, h)
      why: |
        中央から $x$ の位置の微小部分 $dx$ は、Pから斜めに見えるので、P方向の光度は $I\cos\theta\,dx$ である。床への入射角も $\theta$ であり、距離を $r$ とすると
        $$dE=\frac{I\cos^2\theta}{r^2}dx$$
        となる。$r=h/\cos\theta$ であり、$x=h\tan\theta$ を微分すると $dx=h\,d\theta/\cos^2\theta$ である。両端は $\theta=\pm\pi/4$ なので
        $$E=\frac{I}{h}\int_{-\pi/4}^{\pi/4}\cos^2\theta\,d\theta$$
        を得る。$\cos^2\theta=(1+\cos2\theta)/2$ と直して積分する。
        $$E=\frac{I}{h}\left[\frac{\theta}{2}+\frac{\sin2\theta}{4}\right]_{-\pi/4}^{\pi/4}$$
        $$E=\frac{I}{h}\left(\frac{\pi}{4}+\frac{1}{2}\right)=\frac{(\pi+2)I}{4h}$$
        無限に長い光源による $\pi I/(2h)$ の約 82% に当たる。
    wrong:
      - text: $\frac{(\pi+2)I}{8h}$
        why: 中央から片側の端までしか積分していない。反対側の半分も同じ照度を与える。
      - text: $\frac{\sqrt{2}I}{h}$
        why: 余弦を1回しか掛けていない。光源の側の配光と、床の側の入射角とで、2回掛かる。
      - text: $\frac{\pi I}{2h}$
        why: 光源が無限に長い場合の値である。この光源は、Pから見て鉛直線の両側 45° までしかない。
      - text: $\frac{2I}{h}$
        why: 全体を光度 $2hI$ の点光源として中央に集めている。端に近い部分は遠く、しかも斜めなので寄与が小さい。
  - id: globe-luminance
    form: numeric
    difficulty: 3
    tags: [照明計算]
    needsPaper: true
    stem: 直径 0.3 m の薄い球形グローブの中心に、全光束 1500 lm で配光が一様な小さい光源を入れた。グローブは内外面とも均等拡散性で、内面に入射した光の 40% を反射し、50% を透過する。外から見たグローブの輝度に最も近いものはどれか。光源自身による吸収と、開口部は無視する。
    given: { D: 0.3, F: 1500, reflectancePercent: 40, transmittancePercent: 50 }
    steps: |
      reflectance = reflectancePercent/100
      transmittance = transmittancePercent/100
      outputFlux = F*transmittance/(1 - reflectance)
      surfaceArea = pi*D^2
    position: 4
    answer:
      text: 1407 cd/m²
      value: outputFlux/(4*pi)/(pi*D^2/4)
      why: |
        内面で反射した光は再び内面に当たるので、入射する光束の総量は公比 0.4 の等比級数になる。
        $$1500(1+0.4+0.4^2+\cdots)=\frac{1500}{1-0.4}=2500\ \mathrm{lm}$$
        その 50% の 1250 lm が外へ出る。球の表面積 $\pi D^2$ で割って光束発散度 $M$ を求め、均等拡散面の関係で輝度に直す。
        $$M=\frac{1250}{\pi\times0.3^2}\fallingdotseq4421\ \mathrm{lm/m^2}$$
        $$L=\frac{M}{\pi}\fallingdotseq1407\ \mathrm{cd/m^2}$$
        吸収されるのは 2500 lm の 10% の 250 lm で、外へ出る分との和は光源の 1500 lm に一致する。
    wrong:
      - text: 352 cd/m²
        value: outputFlux/(4*pi*D^2)/pi
        why: 直径 0.3 m を半径として球の表面積を求め、面積を4倍にしている。
      - text: 844 cd/m²
        value: F*transmittance/surfaceArea/pi
        why: 最初に透過する 750 lm しか数えていない。内面で反射した光も、別の場所から透過して外へ出る。
      - text: 1182 cd/m²
        value: F*transmittance*(1 + reflectance)/surfaceArea/pi
        why: 反射を1回で打ち切り、入射する光束を 1.4 倍としている。反射は減衰しながら何度も続く。
      - text: 4421 cd/m²
        value: outputFlux/surfaceArea
        why: 光束発散度の値である。均等拡散面の輝度は、これを $\pi$ で割って求める。
  - id: luminous-ceiling-illuminance
    form: blanks
    difficulty: 2
    tags: [照明計算]
    needsPaper: false
    stem: |
      無限に広いとみなせる水平な光天井が、一様な輝度 $L$ の均等拡散面として光っている。その下の点Pで、上向きの水平面の照度は (ア) であり、鉛直面の片側の照度は (イ) である。点Pから天井までの距離を2倍にすると、水平面の照度は (ウ) 。
      空欄に当てはまる組合せはどれか。床などからの反射光は無視する。
    position: 1
    answer:
      text: (ア) $\pi L$　(イ) $\pi L/2$　(ウ) 変わらない
      why: |
        立体角投射の法則を使う。Pを中心に半径1の半球を被照面の上にかぶせ、光源の見える部分を被照面へ正射影して、その面積に $L$ を掛ければよい。
        水平面からは半球の全体に天井が見える。正射影は半径1の円で面積は $\pi$、照度は $\pi L$ である。
        鉛直面からは視野の上半分にだけ天井が見える。正射影は半円なので、照度は $\pi L/2$ になる。
        天井が無限に広ければ、離れても見える範囲は同じであり、照度は変わらない。円板光源の式 $\pi L\sin^2\alpha$ で $\alpha$ を 90° とした場合に当たる。
    wrong:
      - text: (ア) $\pi L$　(イ) $0$　(ウ) 4分の1になる
        why: 光が真上からだけ来ると考え、点光源の逆2乗の法則も当てはめている。光は斜めからも届き、鉛直面を照らす。
      - text: (ア) $\pi L$　(イ) $\pi L/2$　(ウ) 半分になる
        why: 照度が距離に反比例するのは、無限に長い線光源である。無限に広い面光源では、見込む立体角が距離によらない。
      - text: (ア) $2\pi L$　(イ) $\pi L$　(ウ) 変わらない
        why: 天井を見込む立体角 $2\pi$ と $\pi$ に、そのまま輝度を掛けている。入射角の余弦を掛けて合計すると半分になる。
      - text: (ア) $2\pi L$　(イ) $\pi L$　(ウ) 4分の1になる
        why: 立体角を被照面に正射影していない。また、逆2乗の法則は、光源が距離に比べて十分小さいときの関係である。
figures:
  disc-source:
    alt: 半径a、輝度Lの円板光源の中心から距離hだけ下に点Pがある。Pから円板の縁を見る方向は鉛直線と角αをなす。
    draw:
      - { ellipse: [150, 35, 85, 24], fill: tint, color: orange }
      - { note: [56, 30], text: '輝度 $L$', align: right }
      - { line: [150, 35, 235, 35], weight: thin, label: '$a$', side: top, labelAt: 0.35 }
      - { line: [150, 35, 150, 165], weight: thin, dashed: true, label: '$h$', side: left, labelAt: 0.45 }
      - { line: [65, 35, 150, 165, 235, 35], weight: thin }
      - { arc: [150, 165, 42, 56.8, 90], label: '$\alpha$', color: accent }
      - { line: [40, 165, 260, 165], weight: thick }
      - { dot: [150, 35] }
      - { dot: [150, 165], label: P, side: bottom }
  linear-source:
    alt: 長さ2hの線光源が床から高さhにあり、中央の直下に点Pがある。光源の微小部分dxとPを結ぶ線は鉛直線と角θをなす。
    draw:
      - { dimension: [40, 16, 260, 16], label: '$2h$', side: top }
      - { box: [40, 31, 220, 8], fill: tint, color: orange }
      - { box: [219, 31, 12, 8], fill: solid, color: accent }
      - { note: [238, 52], text: '$dx$', color: accent }
      - { line: [150, 39, 150, 145], weight: thin, dashed: true, label: '$h$', side: left }
      - { line: [225, 35, 150, 145], color: accent, head: middle }
      - { arc: [150, 145, 38, 55.7, 90], label: '$\theta$' }
      - { line: [20, 145, 280, 145], weight: thick }
      - { dot: [150, 145], label: P, side: bottom }
