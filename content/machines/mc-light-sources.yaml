title: 配光と面光源・線光源の照度
basics: [mc-photometry]
prerequisites: [th-calculus]
overview: |
  実際の光源は、方向によって光度が違い、大きさもある。どちらも、微小な部分に分けて点光源の式を当てはめ、足し合わせれば扱える。
  ## 配光の表し方
  光度の方向分布を**配光**という。光源を1点で代表させるときの基準点が**光中心**（測光中心）、そこを通る光源の基準の軸が**灯軸**で、ふつうは鉛直にとる。方向は、真下を 0° として灯軸から測る**鉛直角** $\theta$ と、灯軸のまわりに測る**水平角**で表す。灯軸を含む面内の分布（鉛直配光）を極座標で描いたものが**鉛直配光曲線**、光中心を通り灯軸に垂直な面内のものが**水平配光曲線**である。配光は、光源と受光器の相対的な向きを変えられる**配光測定装置**（ゴニオフォトメータ）で測る。
  ## 配光から全光束を求める
  半径1の球面で、鉛直角 $\theta$ と $\theta+d\theta$ の間の輪（球帯）は、周の長さが $2\pi\sin\theta$、幅が $d\theta$ なので、立体角は $2\pi\sin\theta\,d\theta$ である。配光 $I(\theta)$ が灯軸のまわりに対称なら、全光束 $F$ は次式になる。
  $$F=2\pi\int_0^{\pi}I(\theta)\sin\theta\,d\theta$$
  実測した光度に球帯ごとの立体角を掛けて合計するのが**球帯係数法**である。光度を $\cos\theta$ に対して描き直し、その面積から全光束を求める図を**ルソー図**という。
  ## 均等拡散面
  どの方向から見ても輝度 $L$ が等しい面を**均等拡散面**という（完全拡散面とも呼ばれる）。面積 $S$ の平面を法線から角 $\theta$ の方向から見ると、見かけの面積は $S\cos\theta$ なので、光度は $LS\cos\theta$ になる（**ランベルトの余弦法則**）。これを上の式に入れて $0$ から $\pi/2$ まで積分すると $F=\pi LS$ となり、光束発散度は $M=F/S=\pi L$ である。
  ![均等拡散性の光源の鉛直配光曲線](distribution-curves)
  円筒や球でも、光度は $L$ と見かけの面積の積、全光束は $\pi L$ と表面積の積である。最大光度を $I_0$ とすると次の表を得る。
  | 光源 | 配光 | 全光束 |
  | 円板（下面） | $I_0\cos\theta$ | $\pi I_0$ |
  | 円筒（軸が鉛直） | $I_0\sin\theta$ | $\pi^2I_0$ |
  | 球 | $I_0$ | $4\pi I_0$ |
  ## 大きさのある光源による照度
  配光から各点へ向かう光度を読み、逆2乗の法則と余弦法則で、光源から直接届く光による照度（**直接照度**）を1点ずつ求める方法を**逐点法**という。線光源では、微小な長さを点光源とみて積分する。管軸に垂直な方向の光度が単位長さ当たり $I$ の、無限に長い均等拡散性の円筒光源なら、直下の距離 $h$ での照度は $\pi I/(2h)$ で、距離に反比例する。
  ![円板光源の直下の点P](disc-source)
  面光源のうち、被照点から立体角 $d\omega$ に見える部分は、入射角を $\beta$ として照度 $L\cos\beta\,d\omega$ を与える。よって全体の照度は、被照点を中心とする半径1の半球に光源を写し、それを被照面へ正射影した面積に $L$ を掛けたものになる（**立体角投射の法則**）。図のように、半径 $a$ の円板を中心の直下 $h$ の点から半頂角 $\alpha$ で見込むと、正射影は半径 $\sin\alpha$ の円になるので
  $$E=\pi L\sin^2\alpha=\frac{\pi La^2}{a^2+h^2}$$
  である。無限に広い光天井なら、距離によらず $\pi L$ になる。多角形の光源には、面積分を輪郭に沿う積分に直した**境界積分法**が使われる。
  ## 相互反射と積分球
  面に当たった光は、**反射率** $\rho$、**透過率** $\tau$、**吸収率**の割合に分かれ、三つの和は1である。閉じた空間では、面の間で反射が繰り返される**相互反射**により、内面に入る光束の総量が光源の光束の $1+\rho+\rho^2+\cdots=1/(1-\rho)$ 倍になる。球形グローブから外へ出る光束は、その $\tau$ 倍である。
  ![積分球の断面](integrating-sphere)
  内面が均等拡散性の球では、反射光による照度（**間接照度**）は配光によらず一様になる。総量から直接光の $F$ を引き、内面積 $A$ で割ると、その値は $\rho F/\{(1-\rho)A\}$ である。**積分球**（球形光束計）は、**遮光板**で直接光をさえぎった窓でこの照度を測り、標準の光源と比べて全光束を求める。
formulas:
  - name: 軸対称な配光の全光束
    tex: F=2\pi\int_0^{\pi}I(\theta)\sin\theta\,d\theta
    note: $I(\theta)$ は鉛直角 $\theta$ の方向の光度。配光が灯軸のまわりに対称なときに成り立つ。
  - name: 均等拡散面の光束発散度
    tex: M=\pi L
    note: $M$ は光束発散度、$L$ は輝度。照度 $E$ で照らされた反射率 $\rho$ の面なら $L=\rho E/\pi$ となる。
  - name: 円板光源の直下の照度
    tex: E=\pi L\sin^2\alpha=\frac{\pi La^2}{a^2+h^2}
    note: 輝度 $L$、半径 $a$ の均等拡散性の円板から、中心軸上で $h$ だけ離れた平行な面の照度。$\alpha$ は円板を見込む半頂角である。
  - name: 球形グローブの効率
    tex: \eta=\frac{\tau}{1-\rho}
    note: 光源の光束のうち外へ出る割合。$\tau$ は透過率、$\rho$ は内面の反射率で、光源自身による吸収は無視する。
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
terms:
  - id: light-distribution
    core: true
    sentence: 光源や照明器具の光度が、方向によってどのように変わるかを表したものを [[1]] という。
    answer: 配光
    aliases: [配光特性, 配光分布]
    distractors: [分光分布, 均斉度, 光束発散度, 色度]
  - id: light-centre
    core: true
    sentence: 照明器具を点光源とみなして測光や照度計算をするとき、距離と角度を測る原点とする点を [[1]] という。
    answer: 光中心
    aliases: [測光中心]
    distractors: [焦点, 被照点, 最冷点, 白色点]
  - id: lamp-axis
    sentence: 光源の配光を表すとき、光中心を通り、鉛直角を測る基準となる直線を [[1]] という。
    answer: 灯軸
    distractors: [視軸, 直軸, 等照度線, 黒体軌跡]
    note: この直線のまわりに測る角が水平角である。
  - id: vertical-distribution-curve
    core: true
    sentence: 下向きに取り付けた照明器具について、灯軸を含む平面内の各方向の光度を極座標で描いたものを [[1]] という。
    answer: 鉛直配光曲線
    distractors: [水平配光曲線, 等照度曲線, 分光分布曲線, ルソー図]
  - id: zonal-factor-method
    sentence: 鉛直角ごとに測った光度に、その角度の範囲が占める立体角を掛けて合計し、全光束を求める方法を [[1]] という。
    answer: 球帯係数法
    distractors: [境界積分法, 逐点法, 光束法, 立体角投射法]
  - id: rousseau-diagram
    sentence: 軸対称な光源の光度を鉛直角の余弦に対して描き直し、囲まれた面積から全光束を求める図を [[1]] という。
    answer: ルソー図
    aliases: [ルーソー図, ルーソー線図, ルソー線図]
    distractors: [色度図, 等照度図, 鉛直配光曲線, ハイランド円線図]
  - id: uniform-diffuser
    core: true
    sentence: 光を出す面や反射する面のうち、どの方向から見ても輝度が変わらない理想的な面を [[1]] という。
    answer: 均等拡散面
    aliases: [完全拡散面, ランベルト面, ランバート面]
    distractors: [正反射面, 再帰反射面, 等照度面, 作業面]
  - id: lambert-cosine-law
    core: true
    sentence: 輝度が方向によらない平面光源の光度は、法線から角 $\theta$ だけ傾くと $\cos\theta$ 倍になる。これを [[1]] という。
    answer: ランベルトの余弦法則
    aliases: [ランバートの余弦則, ランベルトの余弦則]
    distractors: [ステファン・ボルツマンの法則, 立体角投射の法則, ストークスの法則, ウィーンの変位則]
  - id: point-by-point-method
    core: true
    sentence: 器具の配光から光度を読み、距離と入射角を使って、個々の位置の直接照度を求める計算法を [[1]] という。
    answer: 逐点法
    distractors: [光束法, 球帯係数法, 置換法, 等輝度法]
    note: 光束法は、反射光も含めた室全体の平均照度を求める。
  - id: solid-angle-projection
    sentence: 輝度が一様な面光源による照度は、光源を単位半球に写して底面へ正射影した面積と輝度の積に等しい。これを [[1]] という。
    answer: 立体角投射の法則
    aliases: [立体角投射法, 単位球法]
    distractors: [距離の逆2乗の法則, ウェーバー・フェヒナーの法則, プランクの放射則, ストークスの法則]
  - id: interreflection
    core: true
    sentence: 天井、壁、床の間で光が何度も往復し、室内の照度が直接照度より高くなる現象を [[1]] という。
    answer: 相互反射
    distractors: [光幕反射, 再帰反射, 全反射, 鏡面反射]
  - id: integrating-sphere
    core: true
    sentence: 内面を白い拡散面にした容器の中で光源を点灯し、壁の間接照度から全光束を求める装置を [[1]] という。
    answer: 積分球
    aliases: [球形光束計, ウルブリヒト球]
    distractors: [配光測定装置, 輝度計, 光高温計, 分光器]
    note: 配光測定装置では、方向ごとの光度を測ってから合計する。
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
  distribution-curves:
    alt: 三つの光源の鉛直配光曲線。円板は光源の下に接する一つの円、軸が鉛直の円筒は光源の左右に接する二つの円、球は光源を中心とする円になる。鉛直角θは真下から測る。
    draw:
      - { circle: [45, 86, 36], fill: tint, color: accent }
      - { line: [45, 20, 45, 130], dashed: true, weight: thin, color: muted }
      - { box: [35, 46, 20, 4], fill: solid, color: orange }
      - { arrow: [45, 50, 81, 86] }
      - { arc: [45, 50, 22, 270, 315] }
      - { note: [58, 83], text: '$\theta$' }
      - { note: [45, 9], text: 灯軸, small: true }
      - { circle: [130, 72, 27], fill: tint, color: accent }
      - { circle: [184, 72, 27], fill: tint, color: accent }
      - { line: [157, 20, 157, 130], dashed: true, weight: thin, color: muted }
      - { box: [154.5, 61, 5, 22], fill: solid, color: orange }
      - { arrow: [160, 72, 211, 72] }
      - { note: [184, 60], text: '$I_0$' }
      - { circle: [272, 72, 40], fill: tint, color: accent }
      - { line: [272, 20, 272, 130], dashed: true, weight: thin, color: muted }
      - { arrow: [272, 72, 312, 72] }
      - { circle: [272, 72, 5], fill: solid, color: orange }
      - { note: [291, 59], text: '$I_0$' }
      - { note: [45, 145], text: 円板 }
      - { note: [157, 145], text: 円筒 }
      - { note: [272, 145], text: 球 }
  integrating-sphere:
    alt: 積分球の断面。球の中心に光源をつるし、側面の窓に受光器を置く。光源と窓の間の遮光板が直接光をさえぎり、白い内面で反射した光だけが窓に届く。
    draw:
      - { path: 'M213.5 91A84 84 0 1 0 213.5 109H206.5A77 77 0 1 1 206.5 91Z', fill: hatch, weight: thin }
      - { box: [205, 91, 11, 18], fill: tint, color: blue, opaque: true, weight: thin }
      - { box: [216, 87, 24, 26], fill: shade, color: blue, opaque: true, weight: thin }
      - { line: [130, 23, 130, 84] }
      - { box: [126, 83, 8, 9], fill: shade, color: muted, weight: thin }
      - { circle: [130, 100, 9], fill: shade, color: orange }
      - { line: [164, 116, 164, 169], weight: thin }
      - { box: [162, 84, 4, 32], fill: solid }
      - { arrow: [141, 100, 160, 100], color: orange, weight: thin }
      - { arrow: [136, 90, 168, 34, 204, 97], color: orange, weight: thin }
      - { arrow: [121, 106, 67, 143, 86, 38, 112, 60], color: orange, weight: thin }
      - { callout: [128, 104, 128, 132], label: 光源, side: bottom }
      - { callout: [164, 111, 226, 156], label: 遮光板, side: right }
      - { callout: [230, 94, 244, 66], label: 受光器, side: top }
      - { callout: [180, 42, 214, 14], label: 白色の拡散面, side: right }
