title: 支線と架空電線の強度
basics: [lw-safety-factor, lw-wire-basics]
prerequisites: [lw-wind-load]
overview: |
  架空電線、架空地線、ちょう架用線、添架通信線など、支持物に張り渡す線を**架渉線**という。直線路の柱では両側の架渉線の張力が打ち消し合うが、線路の端や曲がり角では力が残る。これを地面へ逃がすのが**支線**である。
  ## 支線が必要な柱
  高温季と低温季のそれぞれで見込む最大の張力を**想定最大張力**、柱の前後で釣り合わずに残る張力を**不平均張力**という。解釈第62条は、高圧又は特別高圧の電線路の**木柱、A種鉄筋コンクリート柱、A種鉄柱**に、次の支線を求める。
  - **水平角度**（直進方向からの振れ）が 5° 以下で、両側の**径間の差**が大きい柱：その差で生じる不平均張力による水平力に耐える支線を、電線路に平行な方向の両側に設ける。
  - 水平角度が **5°** を超える柱：各架渉線の想定最大張力により生じる**水平横分力**に耐える支線を設ける。
  - 全架渉線を**引き留める**柱：想定最大張力に等しい不平均張力による水平力に耐える支線を、電線路の方向に設ける。
  両側の張力が $T$、水平角度が $\alpha$ なら、どちらの張力も、曲がりの内側へ向く成分 $T\sin(\alpha/2)$ をもつ。これと直角な成分は打ち消し合うので、柱に働く力 $P$ は次のようになる。
  $$P=2T\sin\frac{\alpha}{2}$$
  電線と同じ高さに付けた支線が柱と角 $\theta$ をなすとき、その張力は $P/\sin\theta$ である。
  特別高圧の電線が建造物や道路などと第2次接近状態（水平距離で 3 m 未満）になる箇所では、鉄塔以外の支持物に、原則として相手と接近する側の**反対側**へ支線を設ける。35 kV を超える電線では、倒壊すれば届く範囲である第1次接近状態でも同様である。線路がその反対側へ **10°** 以上の水平角度をなす場合などは省ける（第96条）。
  ## 連鎖倒壊の防止
  低高圧の直線路が続き、連鎖的に倒壊するおそれがある箇所では、技術上困難なときを除き、必要に応じて、**16基**以下ごとに電線路に平行な方向の両側へ、**5基**以下ごとに直角の方向の両側へ支線を設ける（第70条第3項）。
  特別高圧の木柱やA種の柱では、平行な方向が15基以下ごと、直角の方向が5基以下ごと（35 kV 以下は不要）である。B種の柱が10基以上続く部分には、10基以下ごとに**耐張型**か、5基以下ごとに**補強型**の柱を入れる。それぞれ想定最大張力の 1/3、1/6 の不平均張力を見込んだ柱である。懸垂がいし装置の鉄塔が続く部分にも、10基以下ごとに断線時の荷重を大きく見込んだ鉄塔を置く（第92条）。
  ## 支線の造り
  ![支線の各部](stay-parts)
  | 支線 | 安全率 | 引張強さ |
  | 原則 | 2.5 以上 | 10.7 kN 以上 |
  | 第62条、第70条第3項のもの | 1.5 以上 | 6.46 kN 以上 |
  より線の支線は、直径 2 mm 以上、引張強さ 0.69 kN/mm² 以上の素線を**3条**以上より合わせる。木柱の場合を除き、地中の部分と地表上 **30 cm** までの地際部分には、耐食性のあるものか亜鉛めっきを施した鉄棒を使い、腐食し難い**根かせ**に取り付ける（第61条）。
  低高圧の電線と接触するおそれがある支線は、上部に**がいし**を挿入する。低圧で、水田などの湿地以外に施設する場合は省ける。道路を横断する高さは路面上 5 m 以上で、技術上やむを得ず交通に支障がなければ 4.5 m 以上、歩行専用の部分は 2.5 m 以上にできる。支線は、同等以上の効力のある**支柱**で代えてもよい。
  ## 径間と電線の強度
  高圧と特別高圧の径間には上限がある。太いより線を使い、両端の支持物を支線や耐張型で強める**長径間工事**によれば延ばせる（第63条）。
  | 支持物 | 通常 | 長径間工事 |
  | 木柱、A種の柱 | 150 m | 300 m |
  | B種の柱 | 250 m | 500 m |
  | 鉄塔（170 kV 未満） | 600 m | 制限なし |
  | 鉄塔（170 kV 以上） | 800 m | 制限なし |
  高圧で径間が 100 m を超える部分の電線は、引張強さ 8.01 kN 以上のものか、直径 5 mm 以上の硬銅線とする。電線の安全率は、硬銅線と耐熱銅合金線で 2.2 以上、その他で 2.5 以上である。架空電線の分岐は、ケーブルの場合と分岐点に張力が加わらない場合を除き、電線の**支持点**で行う（第54条）。
  ## 架空ケーブル
  ケーブルは**ちょう架用線**（メッセンジャワイヤ）でつる。低高圧では、引張強さ 5.93 kN 以上のものか、断面積 22 mm² 以上の亜鉛めっき鉄より線を使う。高圧では安全率を電線と同じ値にし、ハンガーの間隔を **50 cm** 以下とする。ちょう架用線とケーブルの被覆の金属体には、D種接地工事を施す。低圧に限り、ちょう架用線に絶縁電線などを使えば、ちょう架用線の接地を省ける（第67条）。特別高圧のちょう架用線は、引張強さ 13.93 kN 以上のより線か、22 mm² 以上の**亜鉛めっき鋼より線**とする。ハンガーの間隔とD種接地工事は高圧と同じである（第86条）。
  ## 昇塔防止
  省令第24条は、感電のおそれがないよう、**取扱者**以外の者が容易に昇塔できない措置（**昇塔防止**）を支持物に求める。解釈第53条により、**足場金具**等は地表上 **1.8 m** 以上に付ける。例外は次の四つである。
  - 足場金具等が**内部に格納**できる構造である。
  - 支持物に昇塔防止のための装置を施設する。
  - 周囲にさく、へい等を設け、取扱者以外の者を立ち入らせない。
  - 山地等で、人が容易に立ち入るおそれがない場所に建てる。
pitfalls:
  - 角度柱の式に入るのは水平角度の半分である。水平角度が零なら力も零になることで、正弦か余弦かを確かめられる。
  - 安全率 2.2 を使えるのは硬銅線と耐熱銅合金線である。鋼心アルミより線や鋼より線は、強い線でも「その他」の 2.5 になる。
  - ちょう架用線の荷重には、線自身とケーブルの両方の重量と風圧を入れる。
example:
  problem: 高圧架空電線路の端のA種鉄筋コンクリート柱で、高さ 10 m の高圧線（想定最大張力の合計 9 kN）と高さ 8 m の低圧線（同 4.5 kN）を引き留める。支線を高さ 9 m の点に、柱と 30° の角度で取り付けるとき、必要な引張強さを求める。
  solution: |
    支線が受け持つ水平力 $P$ は、地際のまわりのモーメントの釣合いで決まる。
    $$P=\frac{9\times10+4.5\times8}{9}=14\ \mathrm{kN}$$
    支線の張力は $14/\sin30^\circ=28\ \mathrm{kN}$ である。引留め箇所の支線の安全率は 1.5 以上なので、引張強さは 42 kN 以上とする。
  given: { h_1: 10, T_1: 9, h_2: 8, T_2: 4.5, h: 9, theta: 30 }
  results:
    - (T_1*h_1 + T_2*h_2)/h
    - 1.5*(T_1*h_1 + T_2*h_2)/h/sin(theta*pi/180)
mnemonic:
  phrase: 銅は夫婦、ほかは双子、引き留めるならイチゴ
  meaning: 安全率は、硬銅線と耐熱銅合金線が 2.2（ふうふ）、その他の電線と一般の支線が 2.5（ふたご）。木柱やA種の柱の引留め箇所などの支線と、低高圧の連鎖倒壊を防ぐ支線は 1.5（イチゴ）。
basis:
  - { law: dengi-shorei, article: 第24条, terms: [取扱者以外の者が容易に昇塔できない] }
  - { law: dengi-kaishaku, article: 第53条, terms: [足場金具, 地表上1.8m以上, 内部に格納] }
  - { law: dengi-kaishaku, article: 第54条, terms: [電線の支持点] }
  - { law: dengi-kaishaku, article: 第61条, terms: [支線の安全率は、2.5, 第62条及び第70条第3項, '1.5', 3条以上, 直径が2mm以上, 路面上5m以上, 支柱, がいし, 根かせ] }
  - { law: dengi-kaishaku, article: 第62条, terms: [5度を超える, 引き留める箇所, 径間の差, 不平均張力, 水平横分力] }
  - { law: dengi-kaishaku, article: 第63条, terms: [長径間工事, 150m以下, 250m以下] }
  - { law: dengi-kaishaku, article: 第66条, terms: [硬銅線又は耐熱銅合金線 2.2, その他 2.5] }
  - { law: dengi-kaishaku, article: 第67条, terms: [ちょう架用線, 50cm以下, D種接地工事] }
  - { law: dengi-kaishaku, article: 第70条, terms: [16基以下ごと, 5基以下ごと] }
  - { law: dengi-kaishaku, article: 第86条, terms: [13.93kN以上, 亜鉛めっき鋼より線, 50cm以下, D種接地工事] }
  - { law: dengi-kaishaku, article: 第92条, terms: [15基以下ごと, 耐張型, 補強型] }
  - { law: dengi-kaishaku, article: 第96条, terms: [接近する側の反対側に支線, 10度以上の水平角度] }
questions:
  - id: stay-components
    form: blanks
    difficulty: 1
    tags: [荷重と支持物]
    needsPaper: false
    basis:
      - { law: dengi-kaishaku, article: 第61条, terms: [その上部にがいしを挿入, 容易に腐食し難い根かせ] }
    stem: |
      高圧架空電線路の鉄筋コンクリート柱に支線を施設する。支線が電線と接触するおそれがあるときは、支線の (ア) に (イ) を挿入する。また、支線の地中の端は、容易に腐食し難い (ウ) に堅ろうに取り付ける。
      解釈の規定として、空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 上部　(イ) がいし　(ウ) 根かせ
      why: |
        支線は柱の上から地面まで続く金属線なので、電線が触れると、人の手が届く所まで充電される。そこで途中に「がいし」を入れて、上下を絶縁する。がいしより上は充電され得るから、入れる位置は手の届かない「上部」でなければならない。
        支線の張力は、地中の端を引き抜く向きに働く。これを土の重さと抵抗で受け止める部材が「根かせ」で、支線の引張荷重に十分耐えるように施設する。
    wrong:
      - text: (ア) 地際　(イ) がいし　(ウ) 接地極
        why: 地際で絶縁しても、手の届く部分は充電されたままである。接地極は電流を大地へ流すもので、張力を受け止める部材ではない。
      - text: (ア) 上部　(イ) 避雷器　(ウ) 接地極
        why: 支線を、雷電流を大地へ流す線と取り違えている。支線は途中をがいしで絶縁し、地中では根かせで張力を支える。
      - text: (ア) 地際　(イ) がいし　(ウ) 根かせ
        why: 地際に求められるのは腐食への対策である。がいしをそこに入れたのでは、通行人が触れる高さの部分を守れない。
      - text: (ア) 地際　(イ) ターンバックル　(ウ) 根かせ
        why: ターンバックルは張り具合を調整する金具で、絶縁の働きはない。電線との接触には、上部のがいしで備える。
  - id: angle-pole-strand-count
    form: numeric
    difficulty: 3
    tags: [荷重と支持物]
    needsPaper: true
    figure: angle-pole
    basis:
      - { law: dengi-kaishaku, article: 第62条, terms: [想定最大張力により生じる水平横分力] }
      - { law: dengi-kaishaku, article: 第61条, terms: [支線の安全率] }
    stem: 高圧架空電線路が、図のように水平角度 40° で曲がる。電線の想定最大張力は、柱の両側とも合計 15 kN である。その合力を、電線と同じ高さから柱と 30° の角度で張った支線だけで支える。直径 2.6 mm、引張強さ 1.23 kN/mm² の素線を使い、安全率を 1.5 以上とするとき、最少の条数はどれか。ただし、より合わせによる強さの減少は無視し、$\sin20^\circ=0.342$、$\cos20^\circ=0.940$、$\sin40^\circ=0.643$ とする。
    given: { alpha: 40, T: 15, theta: 30, d: 2.6, sigma: 1.23, f: 1.5 }
    steps: |
      strandStrength = sigma*pi*d^2/4
      countStrands(force) = ceil(f*force/sin(theta*pi/180)/strandStrength)
    position: 1
    answer:
      text: 5 条
      value: countStrands(abs(polar(T, 180) + polar(T, alpha)))
      why: |
        両側の電線の間の角は 140° で、合力はその二等分線の向きになる。この向きの成分はどちらの張力も $15\cos70^\circ=15\sin20^\circ$ であり、これと直角な成分は打ち消し合う。
        $$P=2\times15\sin20^\circ=10.26\ \mathrm{kN}$$
        支線の張力の水平成分がこれと釣り合うので、安全率を含めて必要な引張強さは
        $$1.5\times\frac{10.26}{\sin30^\circ}\fallingdotseq30.8\ \mathrm{kN}$$
        である。素線1条の強さは、断面積を掛けて求める。
        $$1.23\times\frac{\pi\times2.6^2}{4}\fallingdotseq6.53\ \mathrm{kN}$$
        $30.8/6.53\fallingdotseq4.7$ を切り上げて5条となる。上から見た力の合成と、横から見た力の分解を、順に分けて行うとよい。
    wrong:
      - text: 7 条
        value: countStrands(T)
        why: 引留め柱と同じく、片側の 15 kN をそのまま水平力にしている。角度柱では両側の張力をベクトルで合成する。
      - text: 9 条
        value: countStrands(2*T*sin(alpha*pi/180))
        why: 合力を $2T\sin40^\circ$ としている。対称な二つの張力の合成に使うのは、水平角度の半分の 20° である。
      - text: 13 条
        value: countStrands(2*T*cos(alpha/2*pi/180))
        why: 合力を $2T\cos20^\circ$ としている。それは両側の電線の間の角が 40° の場合で、この柱では 140° である。
      - text: 14 条
        value: countStrands(2*T)
        why: 両側の張力を、向きを考えずに足して 30 kN としている。二つの力は大部分が打ち消し合う。
  - id: messenger-wire-strength
    form: numeric
    difficulty: 3
    tags: [荷重と支持物]
    needsPaper: true
    related: [lw-wind-load]
    basis:
      - { law: dengi-kaishaku, article: 第67条, terms: [ちょう架用線及びケーブルの重量, 合成荷重, その他 2.5] }
    stem: 高圧ケーブル（外径 40 mm、重量 24 N/m）を、亜鉛めっき鋼より線のちょう架用線（外径 10 mm、重量 4 N/m）の下にハンガーでつる。高低差のない径間 40 m で、線路に直角で水平な 490 Pa の風圧を受けたときの弛度を 0.8 m とする。この状態で解釈の安全率を満たす、ちょう架用線の最小の引張強さに最も近いものはどれか。ただし、弛度は合成荷重の向きに測り、張力は水平張力に等しいとし、氷雪とハンガーの荷重は無視する。
    given: { d_c: 40, w_c: 24, d_m: 10, w_m: 4, S: 40, p: 490, D: 0.8 }
    steps: |
      verticalLoad = w_c + w_m
      windLoad = p*(d_c + d_m)/1000
      resultantLoad = sqrt(verticalLoad^2 + windLoad^2)
      calculateTension(load) = load*S^2/(8*D)/1000
    position: 4
    answer:
      text: 23.3 kN
      value: 2.5*calculateTension(resultantLoad)
      why: |
        ケーブルには張力を負担させず、2本分の荷重をちょう架用線が受け持つ。重量は合計 28 N/m で、風は上下に並ぶ両方に当たる。
        $$490\times(0.040+0.010)=24.5\ \mathrm{N/m}$$
        鉛直と水平の荷重を合成する。
        $$W=\sqrt{28^2+24.5^2}\fallingdotseq37.2\ \mathrm{N/m}$$
        径間 $S$ と弛度 $D$ から張力を求める。
        $$T=\frac{WS^2}{8D}=\frac{37.2\times40^2}{8\times0.8}=9300\ \mathrm{N}$$
        鋼より線は硬銅線でも耐熱銅合金線でもないので、安全率は 2.5 以上である。必要な引張強さは $2.5\times9.3\fallingdotseq23.3\ \mathrm{kN}$ となる。
    wrong:
      - text: 9.3 kN
        value: calculateTension(resultantLoad)
        why: ちょう架用線に実際に加わる張力である。引張強さは、これに安全率を掛けた値以上が要る。
      - text: 17.5 kN
        value: 2.5*calculateTension(verticalLoad)
        why: 重量の 28 N/m だけで計算している。安全率は、風圧荷重を含む合成荷重に対して確保する。
      - text: 20.5 kN
        value: 2.2*calculateTension(resultantLoad)
        why: 安全率を 2.2 としている。この値を使えるのは、ちょう架用線が硬銅線か耐熱銅合金線の場合である。
      - text: 32.8 kN
        value: 2.5*calculateTension(verticalLoad + windLoad)
        why: 重量と風圧荷重をそのまま足して 52.5 N/m としている。二つは直角なので、2乗の和の平方根で合成する。
  - id: overhead-line-work-review
    form: concept
    difficulty: 2
    tags: [荷重と支持物]
    needsPaper: false
    basis:
      - { law: dengi-kaishaku, article: 第67条, terms: [D種接地工事を施すこと, 低圧架空電線にケーブルを使用する場合において, ハンガーの間隔は50cm以下, 断面積22mm] }
      - { law: dengi-kaishaku, article: 第66条, terms: [硬銅線又は耐熱銅合金線 2.2] }
      - { law: dengi-kaishaku, article: 第61条, terms: [同等以上の効力のある支柱] }
    stem: A種鉄筋コンクリート柱を使う高圧架空電線路の工事として、解釈に**適合しない**ものはどれか。
    position: 4
    answer:
      text: ケーブルのちょう架用線に絶縁電線を使い、ちょう架用線の接地工事を省く。
      why: |
        ちょう架用線に絶縁電線などを使ってその接地を省けるのは、低圧の架空ケーブルの場合に限られる。この電線路は高圧なので省けない。
        ケーブルの絶縁が破れると、それを支える金属線も充電され、柱に登った作業者などが感電するおそれがある。そこで、ちょう架用線とケーブルの被覆に使用する金属体には、D種接地工事を施す。高圧でもA種ではなくD種である。
    wrong:
      - text: 耐熱銅合金線の電線を、引張強さに対する安全率が 2.3 となる弛度で張る。
        why: 適合する。耐熱銅合金線は硬銅線と同じ区分で、安全率は 2.2 以上であればよい。
      - text: 電線を引き留める箇所の柱で、支線を省き、それと同等の効力がある支柱を設ける。
        why: 適合する。支線は、同等以上の効力のある支柱で代えることができる。
      - text: ケーブルを、間隔 40 cm のハンガーでちょう架用線に支持する。
        why: 適合する。高圧のケーブルをハンガーで支持する場合、その間隔は 50 cm 以下であればよい。
      - text: ケーブルのちょう架用線に、断面積 22 mm² の亜鉛めっき鉄より線を所定の安全率で使う。
        why: 適合する。ちょう架用線には、引張強さ 5.93 kN 以上のものか、断面積 22 mm² 以上の亜鉛めっき鉄より線を使う。
terms:
  - id: strung-wires
    core: true
    sentence: 解釈では、架空電線、架空地線、ちょう架用線、添架通信線などをまとめて [[1]] という。
    answer: 架渉線
    aliases: [かしょうせん]
    distractors: [支持線, 電車線等, 架空電線等, 弱電流電線等]
    basis:
      - { law: dengi-kaishaku, article: 第1条, terms: [架渉線] }
  - id: unbalanced-tension
    core: true
    sentence: 高圧架空電線路の直線部分のA種の柱で、両側の径間の差が大きいときは、その差で生じる [[1]] による水平力に耐える支線を設ける。
    answer: 不平均張力
    distractors: [想定最大張力, 許容張力, ねじり力, 垂直分力]
    note: この支線は、電線路に平行な方向の両側に設ける。
    basis:
      - { law: dengi-kaishaku, article: 第62条, terms: [径間の差により生じる不平均張力] }
  - id: design-maximum-tension
    core: true
    sentence: 高圧架空電線路の全架渉線を引き留めるA種の柱には、各架渉線の [[1]] に等しい不平均張力による水平力に耐える支線を設ける。
    answer: 想定最大張力
    distractors: [引張強さ, 常時平均張力, 許容引張荷重, 常時想定荷重]
    note: 高温季と低温季の別に、それぞれの季節で想定する。
    basis:
      - { law: dengi-kaishaku, article: 第62条, terms: [想定最大張力に等しい不平均張力] }
  - id: transverse-component
    core: true
    sentence: 高圧架空電線路が 20° 曲がる箇所のA種の柱には、各架渉線の想定最大張力により生じる [[1]] に耐える支線を設ける。
    answer: 水平横分力
    distractors: [水平縦分力, 垂直分力, ねじり力荷重, 垂直偏心荷重]
    note: 「横」は電線路に直角の方向、「縦」は電線路の方向を指す。
    basis:
      - { law: dengi-kaishaku, article: 第62条, terms: [水平横分力] }
  - id: angle-threshold
    sentence: 高圧架空電線路の木柱やA種の柱について、解釈が線路の曲がりに対する支線を求める境目は、水平角度 [[1]] である。
    answer: 5°
    distractors: [3°, 10°, 15°, 30°]
    basis:
      - { law: dengi-kaishaku, article: 第62条, terms: [水平角度が5度を超える] }
  - id: cascade-stay-safety-factor
    sentence: 低高圧架空電線路の直線路で、連鎖的な倒壊を防ぐために設ける支線について、解釈が定める安全率の下限は [[1]] である。
    answer: '1.5'
    distractors: ['1.33', '2.0', '2.2', '2.5']
    note: 支線の原則は 2.5 以上で、解釈第62条と第70条第3項の支線が例外である。
    basis:
      - { law: dengi-kaishaku, article: 第61条, terms: [第70条第3項の規定により施設する支線にあっては、1.5] }
  - id: stay-ground-section
    sentence: 鉄筋コンクリート柱の支線で、耐食性のあるものか亜鉛めっきを施した鉄棒を解釈が求める地際部分の上端は、地表上 [[1]] である。
    answer: 30 cm
    distractors: [10 cm, 50 cm, 60 cm, 75 cm]
    basis:
      - { law: dengi-kaishaku, article: 第61条, terms: [地表上30cmまでの地際部分] }
  - id: strut
    sentence: 解釈により架空電線路の支持物に施設する支線は、同等以上の効力のある [[1]] で代えることができる。
    answer: 支柱
    distractors: [根かせ, 腕金, 支持線, 基礎]
    note: 支線は引張りで、支柱は圧縮で柱を支える。
    basis:
      - { law: dengi-kaishaku, article: 第61条, terms: [同等以上の効力のある支柱] }
  - id: strain-support
    sentence: 特別高圧架空電線路でB種の柱が10基以上続く部分には、10基以下ごとに [[1]] の柱を入れるか、5基以下ごとに補強型の柱を入れる。
    answer: 耐張型
    aliases: [耐張形]
    distractors: [直線型, 角度型, 懸垂型, ねん架型]
    note: 耐張型は想定最大張力の 1/3、補強型は 1/6 の不平均張力を見込む。
    basis:
      - { law: dengi-kaishaku, article: 第92条, terms: [10基以下ごとに、耐張型] }
  - id: class-b-span
    sentence: 保安工事や市街地の制限を受けない高圧以上の架空電線路で、B種の柱の径間の上限は、長径間工事の箇所を除き [[1]] である。
    answer: 250 m
    distractors: [100 m, 150 m, 400 m, 600 m]
    note: 木柱とA種の柱は 150 m 以下、170 kV 未満の鉄塔は 600 m 以下である。
    basis:
      - { law: dengi-kaishaku, article: 第63条, terms: [B種鉄筋コンクリート柱又はB種鉄柱, 250m以下] }
  - id: messenger-wire
    core: true
    sentence: 架空電線にケーブルを使うとき、ハンガーなどでケーブルをつり、その荷重を受け持つ金属線を、解釈は [[1]] と呼ぶ。
    answer: ちょう架用線
    aliases: [メッセンジャワイヤ, メッセンジャーワイヤー, 吊架用線]
    distractors: [支線, スパン線, 架空共同地線, バインド線]
    basis:
      - { law: dengi-kaishaku, article: 第67条, terms: [ハンガーによりちょう架用線に支持] }
  - id: hanger-spacing
    sentence: 高圧架空電線のケーブルをハンガーでつって支持する場合、解釈が定めるハンガーの間隔の上限は [[1]] である。
    answer: 50 cm
    distractors: [6 cm, 20 cm, 75 cm, 100 cm]
    note: 20 cm は、金属テープ等をらせん状に巻き付ける方法の間隔である。
    basis:
      - { law: dengi-kaishaku, article: 第67条, terms: [ハンガーの間隔は50cm以下] }
  - id: step-bolt-height
    core: true
    sentence: 架空電線路の支持物に昇降用の足場金具等を付けるとき、解釈が定める地表上の高さの下限は、原則として [[1]] である。
    answer: 1.8 m
    distractors: [1.5 m, 2.0 m, 2.3 m, 2.5 m]
    note: 内部に格納できる構造、昇塔防止の装置、さく・へい等、人が容易に立ち入らない山地等は例外である。
    basis:
      - { law: dengi-kaishaku, article: 第53条, terms: [地表上1.8m以上] }
  - id: authorized-climber
    core: true
    sentence: 省令は、架空電線路の支持物に、[[1]] 以外の者が容易に昇塔できないような措置を求めている。
    answer: 取扱者
    distractors: [技術員, 設置者, 管理者, 電気工事士]
    basis:
      - { law: dengi-shorei, article: 第24条, terms: [取扱者以外の者] }
figures:
  stay-parts:
    alt: 電線の水平力Pを受ける柱と、反対側へ角θで張った支線。支線の上部にがいしがあり、地中の端は根かせに固定されている。
    draw:
      - { line: [10, 170, 280, 170], color: muted }
      - { line: [180, 205, 180, 15], weight: thick }
      - { arrow: [180, 30, 255, 30], label: '水平力 $P$', side: top, labelAt: 0.6, color: accent }
      - { line: [180, 30, 68, 198], color: blue }
      - { circle: [138, 93, 6], fill: background, label: がいし, side: top-left }
      - { note: [98, 130], text: 支線, align: right, color: blue }
      - { arc: [180, 30, 38, 236.3, 270], label: '$\theta$' }
      - { line: [55, 189.3, 81, 206.7], weight: thick }
      - { note: [90, 202], text: 根かせ, align: left }
      - { note: [188, 115], text: 柱, align: left }
      - { dot: [180, 30] }
  angle-pole:
    alt: 上から見ると、電線路は柱で直進方向から40度曲がり、両側の電線が15 kNずつで柱を引く。支線は曲がりの外側へ張られ、横から見ると柱と30度の角をなす。
    draw:
      - { arrow: [95, 80, 15, 80], label: 15 kN, side: bottom, color: accent }
      - { arrow: [95, 80, 156.3, 131.4], label: 15 kN, side: bottom-left, labelAt: 0.7, color: accent }
      - { line: [95, 80, 175, 80], dashed: true, weight: thin, color: muted }
      - { arc: [95, 80, 40, 320, 360], label: 40° }
      - { line: [95, 80, 116.2, 21.7], color: blue, label: 支線, labelAt: 0.7 }
      - { circle: [95, 80, 6], fill: background }
      - { note: [95, 165], text: 上から見た図, small: true, color: muted }
      - { line: [210, 145, 315, 145], color: muted }
      - { line: [230, 145, 230, 18], weight: thick, label: 柱, side: left }
      - { line: [230, 28, 297.5, 145], color: blue, label: 支線, side: top-right }
      - { arc: [230, 28, 52, 270, 300], label: 30° }
      - { dot: [230, 28] }
      - { note: [262, 165], text: 横から見た図, small: true, color: muted }
