title: 導体中の定常電流界
basics: [th-ohms-law, th-field-lines, th-calculus]
prerequisites: [th-dielectric-boundary]
overview: |
  ## 電流密度とオームの法則
  時間的に変化しない電流を**定常電流**という。大地のような広がりのある**導電体**の中の電流は、流れに垂直な単位面積当たりの電流、すなわち**電流密度** $J$ [A/m²] で扱う。電界を $E$、**導電率**を $\sigma$ [S/m]、その逆数の**抵抗率**を $\rho$ [Ω·m] とすると、各点でのオームの法則は
  $$J=\sigma E=\frac{E}{\rho}$$
  である。単位体積当たりに毎秒生じるジュール熱は $JE$ となる。
  閉じた面から流れ出る電流は、その内部の電荷が毎秒減る量に等しい。この関係を**電流連続の式**という。定常状態では電荷の分布が変わらないので、電極に流し込んだ電流 $I$ は、電極を囲むどの面もそのまま通り抜ける。そこで、$I$ を通過する面積で割って $J$ を求め、$E$ に直して積分すれば電圧が得られる。電流は空気などの絶縁物の側へは出ないので、その分は面積に数えない。電極が複数あれば、一つずつ求めた電位差を重ね合わせる。
  ## 半球電極の接地抵抗
  ![半球電極から広がる電流](hemisphere-shell)
  地表に埋めた半径 $a$ の**半球電極**では、電流は半径 $r$ の半球面（面積 $2\pi r^2$）を通るので、電界は $\rho I/(2\pi r^2)$ である。無限遠を基準とする、中心から距離 $x$ の点の電位は
  $$V=\int_x^\infty\frac{\rho I}{2\pi r^2}dr=\frac{\rho I}{2\pi x}$$
  となる。$x=a$ の電位を $I$ で割った $\rho/(2\pi a)$ が**接地抵抗**である。地表の電位の傾きによって人の両足の間に加わる電圧を**歩幅電圧**という。
  ## 円筒状に広がる電流
  内外の半径が $a$、$b$ で長さ $l$ の同軸円筒の間では、電流は面積 $2\pi rl$ の円筒面を通る。**漏れ抵抗**（絶縁抵抗）$R$ は、厚さ $dr$ の殻の抵抗を直列に足したものになる。
  $$R=\int_a^b\frac{\rho\,dr}{2\pi rl}=\frac{\rho}{2\pi l}\ln\frac ba$$
  薄い膜の1点から面に沿って広がる電流も、$l$ を膜の厚さ $t$ に替えれば同じ形である。このとき現れる $\rho/t$ [Ω] を**シート抵抗**といい、膜を正方形に切ったときの対辺間の抵抗に等しい。
  一直線に立てた4本の針の外側2本に電流を流し、内側2本の電位差から抵抗率を求める方法を**四探針法**という。電位差は、流れ込む電流と流れ出る電流による分を重ね合わせて求める。電流は、薄い膜なら円筒状に、厚い試料なら半球状に広がる。
  ## 静電界との対応
  ここまでの手順は、静電容量を求める手順と同じ形をしている。
  | 定常電流界 | 静電界 |
  | 電流 $I$ | 電荷 $Q$ |
  | 電流密度 $J$ | 電束密度 $D$ |
  | 導電率 $\sigma$ | 誘電率 $\varepsilon$ |
  | コンダクタンス $G$ | 静電容量 $C$ |
  同じ電極の間を一様な媒質で満たせば、$C$ の式の $\varepsilon$ を $\sigma$ に替えたものが**コンダクタンス** $G=1/R$ になる。したがって、電極の形によらず
  $$RC=\frac{\varepsilon}{\sigma}=\varepsilon\rho$$
  が成り立つ。この値は、電源を切り離した後に電荷が媒質を通って減っていく時定数で、**誘電緩和時間**と呼ばれる。
  ## 媒質の境界
  定常状態では、異なる媒質の境界で $J$ の法線成分と $E$ の接線成分が連続になる。媒質1から2へ垂直に電流が流れるとき、電界は $J/\sigma_1$ と $J/\sigma_2$ で、導電率の小さい側ほど強い。境界面には、出る電束密度と入る電束密度の差に当たる面密度 $q$ の真電荷がたまる。
  $$q=\left(\frac{\varepsilon_2}{\sigma_2}-\frac{\varepsilon_1}{\sigma_1}\right)J$$
  この現象を**界面分極**（マクスウェル・ワグナー効果）という。絶縁物に直流を加えた後、ゆっくり減衰しながら流れる**吸収電流**の一因である。
formulas:
  - name: 電流密度で表したオームの法則
    tex: J=\sigma E
    note: $J$ は電流密度、$E$ は電界。導電率 $\sigma$ は抵抗率の逆数である。
  - name: 半球電極の接地抵抗
    tex: R=\frac{\rho}{2\pi a}
    note: $\rho$ は一様な大地の抵抗率、$a$ は電極の半径。電流は十分に遠方へ帰るとする。
  - name: 同軸円筒の漏れ抵抗
    tex: R=\frac{\rho}{2\pi l}\ln\frac ba
    note: $\rho$ は絶縁体の抵抗率、$a$ と $b$ はその内外の半径。長さ $l$ に反比例する。
  - name: 抵抗と静電容量の関係
    tex: RC=\varepsilon\rho
    note: 同じ電極の間を、誘電率 $\varepsilon$、抵抗率 $\rho$ の一様な媒質で満たしたとき、電極の形によらず成り立つ。
pitfalls:
  - 半球電極の電流は地中にだけ広がる。通過する面積を全球の $4\pi r^2$ にすると、抵抗が半分になってしまう。
  - ケーブルの漏れ電流は半径方向に流れる。導体の抵抗とは逆に、絶縁抵抗は長さに反比例する。
  - 積層した絶縁物に直流を長く加えたときの電圧分担は、誘電率ではなく導電率で決まる。
example:
  problem: 抵抗率 100 Ω·m の大地に、半径 0.5 m の半球電極を平らな面が地表と一致するように埋めた。接地抵抗と、10 A が流れ込んだときの電極の電位上昇を求める。
  solution: |
    $$R=\frac{100}{2\pi\times0.5}\fallingdotseq31.8\ \Omega$$
    $$V=31.8\times10=318\ \mathrm{V}$$
    抵抗は表面積ではなく半径に反比例する。半分に下げるには、半径を2倍にしなければならない。
  given: { rho: 100, a: 0.5, I: 10 }
  results:
    - rho/(2*pi*a)
    - I*rho/(2*pi*a)
questions:
  - id: step-voltage-near-electrode
    form: symbolic
    difficulty: 2
    tags: [電流界・電磁波, 電界と電位]
    needsPaper: true
    figure: surface-points
    stem: 抵抗率 $\rho$ の一様な大地の表面に半球電極を図のように埋め、直流電流 $I$ を流し込む。電流は十分に遠方の電極へ帰る。電極の外側の地表で、中心から距離 $x$ の点Aと、そこからさらに $s$ だけ遠い点Bとの間の電位差を表す式はどれか。
    given: { rho: 1.7, I: 2.1, x: 1.4, s: 0.9 }
    steps: |
      radialField(r) = rho*I/(4*pi*r^2/2)
    position: 1
    answer:
      text: $\frac{\rho Is}{2\pi x(x+s)}$
      value: integrate(radialField, x, x + s)
      why: |
        電流は地中へ放射状に広がり、半径 $r$ の半球面（面積 $2\pi r^2$）を一様に通る。電界は電流密度の $\rho$ 倍である。
        $$E=\rho J=\frac{\rho I}{2\pi r^2}$$
        これをAからBまで積分する。$1/r^2$ の積分は $-1/r$ である。
        $$V=\int_x^{x+s}E\,dr=\frac{\rho I}{2\pi}\left(\frac1x-\frac{1}{x+s}\right)$$
        $$V=\frac{\rho Is}{2\pi x(x+s)}$$
        $s$ を人の歩幅とすれば、これが歩幅電圧である。電極の半径にはよらず、電極から離れるとほぼ距離の2乗に反比例して小さくなる。
    wrong:
      - text: $\frac{\rho Is}{4\pi x(x+s)}$
        why: 電流が全球面 $4\pi r^2$ に広がるとしている。空気中には流れないので、面積は半分である。
      - text: $\frac{\rho Is}{2\pi x^2}$
        why: 点Aの電界に距離 $s$ を掛けている。電界はBへ向かって弱まるので、$s$ が $x$ より十分に小さいときの近似にしかならない。
      - text: $\frac{\rho Is}{4\pi x^2}$
        why: 電流が全球面に広がるとしたうえ、AB間の電界を点Aの値で一定とみなしている。
      - text: $\frac{\rho I(2x+s)}{4\pi x(x+s)}$
        why: 全球面の面積を使い、さらに定積分で $1/x$ と $1/(x+s)$ を足している。この式は $s=0$ でも零にならない。
  - id: charge-on-layer-interface
    form: symbolic
    difficulty: 3
    tags: [電流界・電磁波, 誘電体]
    needsPaper: true
    figure: lossy-layers
    related: [th-dielectric-boundary]
    stem: わずかに導電性のある媒質1（誘電率 $\varepsilon_1$、導電率 $\sigma_1$）と媒質2（誘電率 $\varepsilon_2$、導電率 $\sigma_2$）を、同じ厚さ $d$ で平行平板電極の間に重ねた。図のように媒質1の側を正として直流電圧 $V$ を加え、十分に時間が経過した。二つの媒質の境界面にたまる真電荷の面密度を、符号を含めて表す式はどれか。端効果は無視する。
    given: { epsilon_1: 1.3, sigma_1: 2.2, epsilon_2: 2.9, sigma_2: 0.7, d: 0.8, V: 1.9 }
    steps: |
      upperField(q) = (epsilon_2*V/d - q)/(epsilon_1 + epsilon_2)
      chargingRate(t, q) = sigma_1*upperField(q) - sigma_2*(V/d - upperField(q))
    position: 2
    answer:
      text: $\frac{(\varepsilon_2\sigma_1-\varepsilon_1\sigma_2)V}{(\sigma_1+\sigma_2)d}$
      value: solveOde(chargingRate, 0, 30)
      why: |
        定常状態では、二つの層の電流密度が等しい。媒質1から2へ向かう電界を $E_1$、$E_2$ とすると
        $$\sigma_1E_1=\sigma_2E_2$$
        $$(E_1+E_2)d=V$$
        であり、電界は導電率の逆比に分かれる。
        $$E_1=\frac{\sigma_2V}{(\sigma_1+\sigma_2)d}$$
        $$E_2=\frac{\sigma_1V}{(\sigma_1+\sigma_2)d}$$
        ガウスの法則により、面密度 $q$ は境界面から出る電束密度と入る電束密度の差である。
        $$q=\varepsilon_2E_2-\varepsilon_1E_1=\frac{(\varepsilon_2\sigma_1-\varepsilon_1\sigma_2)V}{(\sigma_1+\sigma_2)d}$$
        媒質2が完全な絶縁体（$\sigma_2=0$）なら $q=\varepsilon_2V/d$ で、正の電極が境界面まで来たのと同じになる。
    wrong:
      - text: $\frac{(\varepsilon_2\sigma_2-\varepsilon_1\sigma_1)V}{(\sigma_1+\sigma_2)d}$
        why: 電界を導電率に比例して配分している。電流密度が共通なので、電流を通しにくい層ほど電界は強い。
      - text: $\frac{(\varepsilon_1\sigma_2-\varepsilon_2\sigma_1)V}{(\sigma_1+\sigma_2)d}$
        why: 電束密度の差をとる順序が逆である。正の電荷は電束の湧き出しなので、出ていく媒質2の側から媒質1の側を引く。
      - text: $\frac{(\varepsilon_1\sigma_1-\varepsilon_2\sigma_2)V}{(\sigma_1+\sigma_2)d}$
        why: 電界を導電率に比例するとし、さらに境界面に入る電束から出る電束を引いている。配分も差の順序も逆である。
      - text: $\frac{(\varepsilon_2-\varepsilon_1)V}{2d}$
        why: 厚さが同じなので電圧も半分ずつ、としている。導電率が違えば、それでは電流密度が連続にならない。
  - id: insulation-resistance-from-capacitance
    form: numeric
    difficulty: 2
    tags: [電流界・電磁波, 静電容量]
    needsPaper: true
    stem: 単心ケーブルの導体と金属遮へい層の間の静電容量が 0.3 μF/km である。絶縁体は一様で、比誘電率は 2.4、抵抗率は $5\times10^{13}\ \Omega\cdot\mathrm{m}$ である。長さ 0.6 km のこのケーブルの絶縁抵抗に最も近いものはどれか。真空の誘電率は $8.85\times10^{-12}\ \mathrm{F/m}$ とし、端末の表面を流れる電流は無視する。
    given: { C_0: 0.3, epsilon_r: 2.4, rho: 5e13, l: 0.6, epsilon_0: 8.85e-12 }
    steps: |
      radiusRatio = exp(2*pi*epsilon_0*epsilon_r/(C_0*1e-9))
      shellResistance(r) = rho/(2*pi*r*l*1000)/1e9
      resistance = integrate(shellResistance, 1, radiusRatio)
    position: 5
    answer:
      text: 5.9 GΩ
      value: resistance
      why: |
        絶縁体の内外の半径を $a$、$b$、長さを $l$ とすると
        $$R=\frac{\rho}{2\pi l}\ln\frac ba$$
        $$C=\frac{2\pi\varepsilon l}{\ln(b/a)}$$
        である。掛け合わせると寸法が消えるので、半径を知らなくても抵抗が求められる。
        $$RC=\varepsilon\rho=2.4\times8.85\times10^{-12}\times5\times10^{13}=1062\ \mathrm{s}$$
        全長の静電容量は $0.3\times0.6=0.18$ μF だから
        $$R=\frac{1062}{0.18\times10^{-6}}=5.9\times10^9\ \Omega$$
        となる。ケーブルが短いほど漏れ電流の通る面積が狭く、絶縁抵抗は高い。
    wrong:
      - text: 1.0 GΩ
        value: resistance/epsilon_r^2
        why: 真空の誘電率を比誘電率で割っている。絶縁体の誘電率は両者の積である。
      - text: 2.1 GΩ
        value: resistance*l^2
        why: 1 km 分の絶縁抵抗に、導体の抵抗と同じ要領で長さを掛けている。漏れの経路は並列に増えるので、長さで割る。
      - text: 2.5 GΩ
        value: resistance/epsilon_r
        why: $RC=\varepsilon\rho$ の $\varepsilon$ に真空の誘電率を入れ、比誘電率を掛け忘れている。
      - text: 3.5 GΩ
        value: resistance*l
        why: 0.3 μF をそのまま使った、長さ 1 km の場合の絶縁抵抗である。
terms:
  - id: continuity-equation
    sentence: 閉曲面の全体で外向きの電流密度を積分した値は、内部の電荷が単位時間に減る量に等しい。この関係を [[1]] という。
    answer: 電流連続の式
    aliases: [連続の式, 連続の方程式, 電流の連続性]
    distractors: [ガウスの法則, ポアソンの方程式, ラプラスの方程式, アンペアの周回積分の法則]
    note: 電荷保存則を表す式で、定常電流ではキルヒホッフの電流則になる。
  - id: dielectric-relaxation-time
    sentence: わずかに導電性のある媒質の中の電荷は、誘電率と抵抗率の積を時定数として減衰する。この時定数を [[1]] という。
    answer: 誘電緩和時間
    aliases: [電荷緩和時間]
    distractors: [キャリヤ寿命, 電子走行時間, 立上り時間, 平均自由時間]
    note: 電極間の抵抗と静電容量の積に等しく、電極の形によらない。
  - id: interfacial-polarization
    sentence: 誘電率と導電率の比が異なる絶縁物を重ねて直流電圧を加えると、層の境目に電荷が徐々にたまる。この現象を [[1]] という。
    answer: 界面分極
    aliases: [マクスウェル・ワグナー効果, マクスウェル・ワグナー分極]
    distractors: [配向分極, 電子分極, イオン分極, 自発分極]
  - id: sheet-resistance
    sentence: 一様な導電性の薄膜で、抵抗率を厚さで割った値を [[1]] といい、膜を正方形に切ったときの対辺間の抵抗に等しい。
    answer: シート抵抗
    aliases: [面抵抗]
    distractors: [体積抵抗率, 接触抵抗, 反復抵抗, 漏れ抵抗]
    note: 正方形の大きさにはよらない。
figures:
  hemisphere-shell:
    alt: 地表に埋めた半球電極から電流が放射状に広がり、半径r、厚さdrの半球殻を通り抜ける断面図。
    draw:
      - { box: [10, 60, 290, 116], fill: tint, color: muted, weight: none }
      - { circle: [155, 60, 26], fill: background, weight: none }
      - { arc: [155, 60, 26, 180, 360], weight: thick }
      - { line: [10, 60, 300, 60] }
      - { line: [129, 60, 181, 60], weight: thick }
      - { arrow: [155, 0, 155, 28], label: '$I$', side: right, labelAt: 0.3, color: accent }
      - { line: [155, 26, 155, 60], color: accent }
      - { arc: [155, 60, 72, 180, 360], dashed: true, weight: thin }
      - { arc: [155, 60, 82, 180, 360], dashed: true, weight: thin }
      - { arrow: [155, 88, 155, 166], color: accent }
      - { arrow: [171.1, 82.9, 215.8, 146.8], color: accent }
      - { arrow: [138.9, 82.9, 94.2, 146.8], color: accent }
      - { arrow: [181.3, 69.6, 254.6, 96.3], color: accent }
      - { arrow: [128.7, 69.6, 55.4, 96.3], color: accent }
      - { note: [246, 126], text: '$J$', color: accent }
      - { dimension: [155, 44, 227, 44], label: '$r$', side: top }
      - { dimension: [129, 44, 155, 44], label: '$a$', side: top }
      - { line: [129, 39, 129, 56], weight: thin, color: muted }
      - { line: [227, 39, 227, 56], weight: thin, color: muted }
      - { note: [78, 48], text: '$dr$' }
      - { note: [44, 160], text: '大地 $\rho$', small: true }
  surface-points:
    alt: 地表に埋めた半球電極に電流Iが流れ込む。地表には、電極の中心から距離xの点Aと、さらにsだけ遠い点Bがある。
    draw:
      - { box: [10, 70, 290, 66], fill: tint, color: muted, weight: none }
      - { circle: [70, 70, 30], fill: background, weight: none }
      - { arc: [70, 70, 30, 180, 360], weight: thick }
      - { line: [10, 70, 300, 70] }
      - { line: [40, 70, 100, 70], weight: thick }
      - { line: [70, 12, 70, 70] }
      - { arrow: [58, 18, 58, 52], label: '$I$', side: left, color: accent }
      - { line: [190, 66, 190, 42], weight: thin, color: muted }
      - { line: [256, 66, 256, 42], weight: thin, color: muted }
      - { dimension: [70, 48, 190, 48], label: '$x$', side: top }
      - { dimension: [190, 48, 256, 48], label: '$s$', side: top }
      - { dot: [190, 70], label: A, side: bottom }
      - { dot: [256, 70], label: B, side: bottom }
      - { note: [150, 118], text: '大地 $\rho$' }
  lossy-layers:
    alt: 平行平板電極の間に、厚さdの媒質1が上、厚さdの媒質2が下に重なる。直流電源Vの正極は上の電極につながる。
    draw:
      - { box: [90, 40, 170, 42], fill: tint, color: orange, weight: none }
      - { box: [90, 82, 170, 42], fill: tint, color: blue, weight: none }
      - { line: [90, 82, 260, 82], weight: thin }
      - { line: [90, 40, 260, 40], weight: thick }
      - { line: [90, 124, 260, 124], weight: thick }
      - { note: [175, 61], text: '媒質1　$\varepsilon_1,\ \sigma_1$' }
      - { note: [175, 103], text: '媒質2　$\varepsilon_2,\ \sigma_2$' }
      - { battery: [44, 148, 44, 16], label: '$V$', side: left }
      - { line: [44, 16, 175, 16, 175, 40] }
      - { line: [44, 148, 175, 148, 175, 124] }
      - { dimension: [272, 40, 272, 82], label: '$d$', side: right }
      - { dimension: [272, 82, 272, 124], label: '$d$', side: right }
