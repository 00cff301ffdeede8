title: 自己・相互インダクタンスの導出
basics: [th-inductance, th-current-field, th-calculus]
prerequisites: [th-magnetic-circuit]
overview: |
  ## インダクタンスを求める手順
  コイルの各巻きを貫く磁束の合計を**鎖交磁束**（総鎖交磁束、磁束鎖交数）という。インダクタンスは電流 1 A 当たりの鎖交磁束なので、形状から次の順に導ける。
  1. 一方の回路に電流 $I$ を仮定し、磁束密度を求める。
  2. コイルの面を貫く磁束 $\Phi$ を求める。磁束密度が場所で変わるなら積分する。
  3. そのコイルの巻数を掛け、$I$ で割る。
  電流を流したコイル自身で数えれば**自己インダクタンス** $L$、相手のコイルで数えれば**相互インダクタンス** $M$ になる。
  ![環状鉄心に巻いた二つのコイル](ring-core)
  磁気抵抗 $R_m$ の環状鉄心で、巻数 $N_1$ のコイルに電流を流すと $\Phi=N_1I/R_m$ である。漏れがなければ、巻数 $N_2$ のコイルにも同じ磁束が通る。
  $$L_1=\frac{N_1\Phi}{I}=\frac{N_1^2}{R_m}$$
  $$M=\frac{N_2\Phi}{I}=\frac{N_1N_2}{R_m}$$
  三脚鉄心のように磁路が分かれるときは、磁束を磁気抵抗の逆比で分け、相手のコイルを通る分だけを数える。
  ## ソレノイドのインダクタンス
  断面積 $S$、長さ $l$、巻数 $N$ の十分に長い空心ソレノイドでは、内部の磁束密度が $\mu_0NI/l$ なので $L=\mu_0N^2S/l$ となる。短いソレノイドでは端で磁界が弱まるため、直径と長さの比で決まる1より小さい係数を掛ける。これを**長岡係数**という。
  ![断面が長方形の環状ソレノイド](toroid-section)
  環状の鉄心に導線を一様に巻いた**環状ソレノイド**では、中心軸から距離 $r$ の磁界が $NI/(2\pi r)$ で、内側ほど強い。内半径 $a$ と外半径 $b$ の差が大きいときは、高さ $h$ の断面を面積 $h\,dr$ の細い帯に分けて積分する。鉄心の透磁率を $\mu$ とすると
  $$\Phi=\int_a^b\frac{\mu NI}{2\pi r}h\,dr=\frac{\mu NIh}{2\pi}\ln\frac{b}{a}$$
  であり、$N/I$ を掛ければ $L$ になる。直線電流のそばの長方形コイルを貫く磁束も、同じ積分で求められる。
  ## 結合係数と漏れ
  二つのコイルが磁束を共有する度合いは、**結合係数** $k$ で表す。
  $$k=\frac{M}{\sqrt{L_1L_2}}$$
  初めの環状鉄心の式を入れると $k=1$ になる。相手と鎖交しない漏れ磁束があれば $k<1$ で、自己インダクタンスのうち漏れ磁束による分を**漏れインダクタンス**という。
  ## どちらから求めても同じ
  真空中の二つの回路の微小部分を $d\boldsymbol{l}_1$、$d\boldsymbol{l}_2$、その間の距離を $r$ とすると、$M$ は形と配置だけで決まる（**ノイマンの公式**）。
  $$M=\frac{\mu_0}{4\pi}\oint\oint\frac{d\boldsymbol{l}_1\cdot d\boldsymbol{l}_2}{r}$$
  この式は1と2を入れ替えても変わらないので、どちらの回路に電流を仮定しても $M$ は等しい（**相反性**）。鉄心があっても、透磁率が電流によらなければ同じことがいえる。直線導線や長いソレノイドなど、磁界を求めやすい側に電流を流して計算するとよい。一方の電流 $i$ が変化したとき、他方に生じる起電力の大きさは $M\,di/dt$ である。
  ## 三相のコイルの実効インダクタンス
  **三相リアクトル**のように三つのコイルが対称に結合し、各相の自己インダクタンスが $L$、相間の相互インダクタンスが符号を含めて $M$ であるとする。a相の鎖交磁束は、3相の電流の寄与の和になる。
  $$\Psi_a=Li_a+M(i_b+i_c)$$
  平衡三相電流では $i_b+i_c=-i_a$ なので、1相当たりの実効的なインダクタンスは $L-M$ である。3相に同じ電流（零相電流）が流れるなら $L+2M$ になる。三脚鉄心の各脚に同じ向きに巻いた場合は、ある脚の磁束がほかの脚を逆向きに通るので、$M$ は負である。
formulas:
  - name: 磁気抵抗とインダクタンス
    tex: |
      L_1=\frac{N_1^2}{R_m}
      M=\frac{N_1N_2}{R_m}
    note: $N_1$、$N_2$ は巻数、$R_m$ は磁気抵抗。$M$ の式は、磁路に分岐も漏れもないときに成り立つ。
  - name: 結合係数
    tex: k=\frac{M}{\sqrt{L_1L_2}}
    note: $L_1$、$L_2$ は自己インダクタンス、$M$ は相互インダクタンスの大きさ。漏れ磁束がなければ $k=1$ である。
  - name: 長方形断面の環状ソレノイド
    tex: L=\frac{\mu N^2h}{2\pi}\ln\frac{b}{a}
    note: $a$、$b$、$h$ は鉄心の内半径、外半径、高さ。$\mu$ は透磁率、$N$ は巻数で、漏れ磁束はないとする。
pitfalls:
  - 自己インダクタンスには、磁束をつくるときと鎖交を数えるときの2回、同じ巻数が掛かる。相互インダクタンスには両方の巻数が1回ずつ掛かる。
  - $M=\sqrt{L_1L_2}$ は漏れのない場合の式である。磁路が枝分かれしていれば、相手のコイルを通る磁束だけを数える。
  - 直線電流の近くでは磁束密度が一様でない。1点の値に面積を掛けず、細い帯に分けて積分する。
example:
  problem: 断面積 5 cm²、平均磁路長 0.4 m、比透磁率 2000 の環状鉄心に、巻数 100 のコイル1と巻数 400 のコイル2を巻いた。漏れ磁束はないものとして $L_1$、$L_2$、$M$ を求める。$\mu_0=4\pi\times10^{-7}$ H/m とする。
  solution: |
    磁気抵抗の逆数は、透磁率×断面積÷磁路長である。
    $$\frac{1}{R_m}=\frac{2000\mu_0\times5\times10^{-4}}{0.4}=\pi\times10^{-6}\ \mathrm{H}$$
    これに巻数の積を掛ける。
    $$L_1=\frac{100^2}{R_m}\fallingdotseq31.4\ \mathrm{mH}$$
    $$L_2=\frac{400^2}{R_m}\fallingdotseq503\ \mathrm{mH}$$
    $$M=\frac{100\times400}{R_m}\fallingdotseq126\ \mathrm{mH}$$
  given: { S: 5, l: 0.4, mu_r: 2000, N_1: 100, N_2: 400 }
  steps: |
    reluctance = l/(4e-7*pi*mu_r*S*1e-4)
  results:
    - N_1^2/reluctance*1e3
    - N_2^2/reluctance*1e3
    - N_1*N_2/reluctance*1e3
questions:
  - id: wire-and-rectangular-coil
    form: symbolic
    difficulty: 2
    tags: [インダクタンス, 電流と磁界]
    needsPaper: true
    figure: wire-and-coil
    stem: 無限長の直線導線と同じ平面内に、幅 $w$、高さ $h$、巻数 $N$ の長方形コイルを図のように置いた。長さ $h$ の辺は導線に平行で、近い方の辺と導線の距離は $d$ である。導線とコイルの間の相互インダクタンスを表す式はどれか。空間の透磁率を $\mu_0$ とし、線の太さは無視する。
    given: { mu_0: 1.3, N: 3, h: 1.7, w: 2.1, d: 0.8 }
    steps: |
      fluxPerWidth(x) = mu_0*h/(2*pi*x)
    position: 4
    answer:
      text: $\frac{\mu_0Nh}{2\pi}\ln\frac{d+w}{d}$
      value: N*integrate(fluxPerWidth, d, d + w)
      why: |
        導線に電流 $I$ を流すと、距離 $x$ での磁束密度は $\mu_0I/(2\pi x)$ である。場所で値が変わるので、コイルの面を面積 $h\,dx$ の細い帯に分けて足し合わせる。
        $$\Phi=\int_d^{d+w}\frac{\mu_0I}{2\pi x}h\,dx$$
        $1/x$ の積分は $\ln x$ なので
        $$\Phi=\frac{\mu_0Ih}{2\pi}\ln\frac{d+w}{d}$$
        となり、$M=N\Phi/I$ から答えを得る。$w$ が $d$ より十分小さければ対数は $w/d$ に近づき、一様な磁束密度に面積を掛けた結果と一致する。
    wrong:
      - text: $\frac{\mu_0Nhw}{2\pi d}$
        why: 近い方の辺での磁束密度を面全体に当てはめている。磁界は導線から離れるほど弱まるので、過大になる。
      - text: $\frac{\mu_0N^2hw}{2\pi d}$
        why: 磁束密度を近い方の辺の値で一様とし、さらに自己インダクタンスのように巻数を2乗している。
      - text: $\frac{\mu_0Nhw}{\pi(2d+w)}$
        why: コイル中央の磁束密度に面積を掛けた近似式である。距離に反比例する量の平均は、中央の値より大きい。
      - text: $\frac{\mu_0N^2h}{2\pi}\ln\frac{d+w}{d}$
        why: 積分は正しいが、巻数を2回掛けている。磁束をつくる導線は1本なので、$N$ は鎖交を数えるときにだけ掛かる。
  - id: three-leg-core
    form: numeric
    difficulty: 3
    tags: [インダクタンス, 磁気回路・磁性体]
    needsPaper: true
    figure: three-leg-core
    stem: 三脚鉄心の左脚に巻数 $N_1=210$、右脚に巻数 $N_2=300$ のコイルを図のように巻いた。点P、Q間の磁気抵抗は、左脚を通る磁路と右脚を通る磁路がそれぞれ $3\times10^{5}\ \mathrm{H^{-1}}$、中央脚が $2\times10^{5}\ \mathrm{H^{-1}}$ である。両コイル間の相互インダクタンスの大きさに最も近いものはどれか。鉄心の外への漏れ磁束と磁気飽和は無視する。
    given: { N_1: 210, N_2: 300, R_o: 3e5, R_c: 2e5 }
    steps: |
      meshFlux = lusolve([[R_o + R_c, -R_c], [-R_c, R_o + R_c]], [N_1, 0])
      leftFlux = meshFlux[1, 1]
    position: 2
    answer:
      text: 60.0 mH
      value: N_2*meshFlux[2, 1]*1e3
      why: |
        左脚のコイルに 1 A を流す。この起磁力から見ると中央脚と右脚は並列で、それが左脚と直列になる。
        $$R_m=\Bigl(3+\frac{2\times3}{2+3}\Bigr)\times10^5=4.2\times10^5\ \mathrm{H^{-1}}$$
        $$\Phi_1=\frac{210}{4.2\times10^5}=0.5\ \mathrm{mWb}$$
        磁束は磁気抵抗の逆比に分かれるので、右脚を通る分は
        $$\Phi_2=0.5\times\frac{2}{2+3}=0.2\ \mathrm{mWb}$$
        である。1 A 当たりの鎖交磁束が $M$ だから
        $$M=300\times0.2=60\ \mathrm{mH}$$
        となる。$L_1=105$ mH、$L_2\fallingdotseq214$ mH から結合係数は 0.4 で、右脚へ回る磁束の割合と一致する。
    wrong:
      - text: 31.5 mH
        value: N_1*N_2/(2*R_o + R_c)*R_c/(R_o + R_c)*1e3
        why: 磁束の分け方は正しいが、合成磁気抵抗を三つの和 $8\times10^5\ \mathrm{H^{-1}}$ としている。中央脚と右脚は並列である。
      - text: 90.0 mH
        value: N_2*leftFlux*R_o/(R_o + R_c)*1e3
        why: 分流の比を逆にして、磁束の5分の3が右脚を通るとしている。多く通るのは磁気抵抗の小さい中央脚である。
      - text: 105 mH
        value: N_1*N_2/(2*R_o)*1e3
        why: 中央脚を無視し、磁気抵抗 $6\times10^5\ \mathrm{H^{-1}}$ の環状鉄心として計算している。
      - text: 150 mH
        value: N_2*leftFlux*1e3
        why: 左脚の磁束がそのまま右脚のコイルと鎖交するとした値で、$\sqrt{L_1L_2}$ に等しい。中央脚へ逃げる分を除く必要がある。
  - id: emf-in-outer-solenoid
    form: symbolic
    difficulty: 2
    tags: [インダクタンス, 電磁誘導]
    needsPaper: true
    stem: 半径 $a$、単位長さ当たりの巻数 $n$ の十分に長い空心ソレノイドの中央に、半径 $b$（$b<a$）、巻数 $N$ の小さな円形コイルを、中心軸をそろえて置いた。円形コイルに電流 $I_m\sin\omega t$ を流したとき、開放したソレノイドの端子間に生じる起電力の最大値を表す式はどれか。透磁率を $\mu_0$ とする。
    given: { mu_0: 1.3, n: 2.2, N: 3, a: 1.4, b: 0.5, I_m: 0.9, omega: 1.8 }
    steps: |
      dipoleFlux(z) = mu_0*N*pi*b^2*a^2/(2*(a^2 + z^2)^1.5)
      mutual = 2*n*integrate(dipoleFlux, 0, Infinity)
      linkage(t) = mutual*I_m*sin(omega*t)
    position: 5
    answer:
      text: $\pi b^2\mu_0nN\omega I_m$
      value: differentiate(linkage, 0)
      why: |
        円形コイルのつくる磁界は複雑だが、相互インダクタンス $M$ はどちら側から求めても等しい。そこでソレノイドに電流 $I$ を仮定する。内部の磁束密度は $\mu_0nI$ で一様であり、円形コイルが囲む面積は $\pi b^2$ なので
        $$M=\frac{N\times\mu_0nI\times\pi b^2}{I}=\pi b^2\mu_0nN$$
        となる。この $M$ を、円形コイルに電流 $i$ を流す場合にも使う。
        $$M\frac{di}{dt}=M\omega I_m\cos\omega t$$
        最大値は $M\omega I_m$ であり、ソレノイドの半径 $a$ にはよらない。
    wrong:
      - text: $\pi a^2\mu_0nN\omega I_m$
        why: ソレノイドの断面積を使っている。ソレノイドの磁束のうち円形コイルを貫くのは、半径 $b$ の内側の分である。
      - text: $\pi a^2\mu_0nNI_m$
        why: 面積をソレノイドの断面積とし、さらに $\sin\omega t$ の微分で前に出る $\omega$ を落としている。
      - text: $\pi a^2\mu_0nN^2\omega I_m$
        why: 面積をソレノイドの断面積とし、電流を流す側の巻数を2乗している。$M$ には両方の巻数が1回ずつ掛かる。
      - text: $\pi(a^2-b^2)\mu_0nN\omega I_m$
        why: 二つのコイルの間の環状部分の面積を使っている。そこを通るソレノイドの磁束は、円形コイルと鎖交しない。
terms:
  - id: coupling-coefficient
    core: true
    sentence: 二つのコイルの相互インダクタンスを、それぞれの自己インダクタンスの積の平方根で割った値を [[1]] という。
    answer: 結合係数
    aliases: [結合度, カップリング係数]
    distractors: [長岡係数, 誘導係数, 漏れ係数, 巻線係数]
    note: 大きさは1以下で、漏れ磁束がないときに1になる。
  - id: leakage-inductance
    core: true
    sentence: 結合した二つの巻線で、一方の自己インダクタンスのうち、相手の巻線とは鎖交しない磁束による分を [[1]] という。
    answer: 漏れインダクタンス
    aliases: [リーケージインダクタンス, 漏洩インダクタンス]
    distractors: [内部インダクタンス, 励磁インダクタンス, 作用インダクタンス, 空心インダクタンス]
  - id: neumann-formula
    sentence: 二つの回路の相互インダクタンスを、両方の回路に沿う二重の線積分によって形と配置だけから与える式を [[1]] という。
    answer: ノイマンの公式
    aliases: [ノイマンの式]
    distractors: [ビオ・サバールの法則, ポアソンの方程式, ストークスの定理, オイラーの公式]
    note: 二つの回路について対称なので、どちらから求めても相互インダクタンスは等しい。
  - id: nagaoka-coefficient
    sentence: 有限の長さのソレノイドの自己インダクタンスは、端の影響を無視した値に、直径と長さの比で決まる [[1]] を掛けて求める。
    answer: 長岡係数
    aliases: [長岡の係数]
    distractors: [結合係数, 巻線係数, 誘導係数, 反磁界係数]
    note: 1より小さく、細長いソレノイドほど1に近づく。
figures:
  ring-core:
    alt: 環状鉄心の左に巻数N1、右に巻数N2のコイルがある。左のコイルの電流Iがつくる磁束Φが鉄心を一周し、両方のコイルを貫く。
    draw:
      - { circle: [150, 90, 70], fill: tint, color: muted }
      - { circle: [150, 90, 46], fill: background, color: muted }
      - { line: [36, 62, 86, 62, 113, 68] }
      - { line: [79, 74, 108, 80] }
      - { line: [77, 86, 107, 92] }
      - { line: [77, 98, 109, 104] }
      - { line: [80, 110, 114, 116] }
      - { line: [36, 122, 88, 122] }
      - { line: [264, 62, 214, 62, 187, 68] }
      - { line: [221, 74, 192, 80] }
      - { line: [223, 86, 193, 92] }
      - { line: [223, 98, 191, 104] }
      - { line: [220, 110, 186, 116] }
      - { line: [264, 122, 212, 122] }
      - { terminal: [36, 62] }
      - { terminal: [36, 122] }
      - { terminal: [264, 62] }
      - { terminal: [264, 122] }
      - { arrow: [44, 52, 74, 52], label: '$I$', side: top }
      - { arc: [150, 90, 58, 135, 45], head: end, color: accent }
      - { note: [150, 58], text: '$\Phi$', color: accent }
      - { note: [56, 92], text: '$N_1$' }
      - { note: [244, 92], text: '$N_2$' }
      - { note: [150, 176], text: '磁気抵抗 $R_m$' }
  wire-and-coil:
    alt: 直線導線から距離dだけ離れて、幅w、高さh、巻数Nの長方形コイルが同じ平面内にある。
    draw:
      - { line: [50, 20, 50, 160], weight: thick }
      - { line: [50, 0, 50, 20], dashed: true }
      - { line: [50, 160, 50, 180], dashed: true }
      - { note: [42, 80], text: 直線導線, align: right }
      - { box: [110, 30, 100, 100], text: '巻数 $N$', color: accent, fill: tint }
      - { line: [110, 134, 110, 152], weight: thin, color: muted }
      - { line: [210, 134, 210, 152], weight: thin, color: muted }
      - { dimension: [51, 146, 110, 146], label: '$d$', side: bottom }
      - { dimension: [110, 146, 210, 146], label: '$w$', side: bottom }
      - { dimension: [226, 30, 226, 130], label: '$h$', side: right }
  three-leg-core:
    alt: 三脚鉄心の左脚に巻数N1、右脚に巻数N2のコイルがある。中央脚の上端が点P、下端が点Qである。
    draw:
      - { box: [60, 10, 200, 140], fill: tint, color: muted }
      - { box: [86, 36, 61, 88], fill: background, color: muted }
      - { box: [173, 36, 61, 88], fill: background, color: muted }
      - { line: [20, 54, 58, 54, 89, 60] }
      - { line: [57, 67, 89, 73] }
      - { line: [57, 80, 89, 86] }
      - { line: [57, 93, 89, 99] }
      - { line: [20, 106, 60, 106] }
      - { line: [300, 54, 262, 54, 231, 60] }
      - { line: [263, 67, 231, 73] }
      - { line: [263, 80, 231, 86] }
      - { line: [263, 93, 231, 99] }
      - { line: [300, 106, 260, 106] }
      - { terminal: [20, 54] }
      - { terminal: [20, 106] }
      - { terminal: [300, 54] }
      - { terminal: [300, 106] }
      - { note: [38, 80], text: '$N_1$' }
      - { note: [282, 80], text: '$N_2$' }
      - { dot: [160, 23], label: P, side: right }
      - { dot: [160, 137], label: Q, side: right }
  toroid-section:
    alt: 環状鉄心を中心軸を含む面で半分に切った図。断面は内半径a、外半径b、高さhの長方形で、軸から距離rの位置に幅drの細い帯をとる。
    draw:
      - { path: 'M30 70A120 46 0 0 1 270 70H195A45 17 0 0 0 105 70Z', fill: tint, color: muted }
      - { path: 'M105 70A45 17 0 0 1 195 70V126A45 17 0 0 0 105 126Z', fill: shade, color: muted, weight: thin }
      - { box: [30, 70, 75, 56], fill: hatch, color: muted }
      - { box: [195, 70, 75, 56], fill: hatch, color: muted }
      - { box: [25, 65, 85, 66], radius: 6, color: orange }
      - { box: [190, 65, 85, 66], radius: 6, color: orange }
      - { box: [226, 70, 9, 56], fill: shade, color: accent, opaque: true }
      - { line: [150, 10, 150, 204], dashed: true, weight: thin }
      - { line: [195, 135, 195, 158], weight: thin, color: muted }
      - { line: [226, 135, 226, 180], weight: thin, color: muted }
      - { line: [270, 135, 270, 202], weight: thin, color: muted }
      - { dimension: [150, 152, 195, 152], label: '$a$', side: top }
      - { dimension: [150, 174, 226, 174], label: '$r$', side: top, labelAt: 0.4 }
      - { dimension: [150, 197, 270, 197], label: '$b$', side: top, labelAt: 0.8 }
      - { dimension: [287, 70, 287, 126], label: '$h$', side: right }
      - { note: [143, 192], text: 中心軸, align: right }
      - { callout: [231, 84, 262, 26], label: '幅 $dr$ の帯', side: top }
      - { callout: [44, 131, 38, 154], label: 巻線, side: bottom }
      - { callout: [84, 108, 92, 154], label: 鉄心, side: bottom }
