title: 荷重と安全率の考え方
overview: |
  電線や支線は、切れる寸前の力では使わない。省令第6条は、電線、支線、架空地線などについて、**通常の使用状態**において**断線**のおそれがないことを求め、解釈がその余裕を数値で定めている。
  ## 安全率
  線が切れずに耐えられる最大の力を**引張強さ** $T_\mathrm{b}$ という。**安全率** $f$ は、引張強さが実際の張力の何倍あるかを表し、材料のばらつきや劣化に対する余裕になる。加えてよい張力の上限（許容張力）$T$ は次のようになる。
  $$T=\frac{T_\mathrm{b}}{f}$$
  ## 荷重の合成と弛度
  ![電線の断面に加わる荷重](resultant)
  電線 1 m には、自重 $w$ と氷雪の重さ（**被氷荷重**）$w_\mathrm{i}$ が**垂直荷重**として、風が押す力（風圧荷重）$w_\mathrm{w}$ が**水平荷重**として加わる。同じ向きの力は足し、直角な力は三平方の定理で合わせて**合成荷重** $W$ とする。
  $$W=\sqrt{(w+w_\mathrm{i})^2+w_\mathrm{w}^2}$$
  隣り合う支持物の間の距離を**径間** $S$、電線のたるみを**弛度**（ちど）$D$ という。両端の高さが同じで水平張力が $T$ なら、$D=WS^2/(8T)$ である。たるませるほど張力は下がるので、解釈は、所定の安全率以上となるような弛度により電線を施設するよう求める。
  ## 架空電線の安全率
  | 電線の種類 | 安全率 |
  | 硬銅線、**耐熱銅合金線** | 2.2 以上 |
  | その他（鋼心アルミより線など） | 2.5 以上 |
  対象は、ケーブル以外の高圧と特別高圧の架空電線である。低圧でも、使用電圧が 300 V を超える場合と、多心型電線（被覆のある導体と裸の導体とからなる電線）の場合は同じ扱いになる（解釈第66条、第85条）。
  電線は冷えると縮んで張力が増すので、荷重はその地方の**平均温度及び最低温度**の両方で計算する。平均温度には高温季の、最低温度には低温季の風圧荷重を組み合わせ、風は**電線路に直角**な方向に当たるものとする。被氷荷重を加えるのは、氷雪の付着を想定する乙種風圧荷重を適用する場合である。
  ## 支線の張力
  電柱が電線に引き倒されないように張る支線の張力は、二つの釣合いから決まる。
  - **力の釣合い**：電線と同じ高さに付けた支線では、張力の水平成分が電線の水平張力に等しい。電柱となす角が $\theta$ なら、水平成分は張力の $\sin\theta$ 倍である。
  - **モーメントの釣合い**：取付けの高さが違うときは、「水平の力×地表からの高さ」を左右で等しくする。
formulas:
  - name: 許容張力
    tex: T=\frac{T_\mathrm{b}}{f}
    note: $T_\mathrm{b}$ は引張強さ、$f$ は安全率。架空電線の $f$ は、硬銅線と耐熱銅合金線で 2.2 以上、その他で 2.5 以上とする。
  - name: 電線の合成荷重
    tex: W=\sqrt{(w+w_\mathrm{i})^2+w_\mathrm{w}^2}
    note: いずれも 1 m 当たりで、$w$ は自重、$w_\mathrm{i}$ は被氷荷重、$w_\mathrm{w}$ は風圧荷重。$w_\mathrm{i}$ は乙種風圧荷重を適用するときだけ加える。
pitfalls:
  - 許容張力を求めるときは安全率で割り、必要な引張強さを求めるときは掛ける。引張強さのほうが大きくなっているかで確かめる。
  - 素線の条数は四捨五入せず切り上げる。6.1 条を6条にすると、安全率が所定の値を下回る。
example:
  problem: 水平張力 9.8 kN の電線を引き留める電柱に、電線と同じ高さから、電柱と 30° の角度で支線を張る。素線1条の引張強さを 4.8 kN、安全率を 1.5 として、必要な条数を求める。より合わせによる強さの減少は無視する。
  solution: |
    支線の張力の水平成分が、電線の水平張力と釣り合う。
    $$T=\frac{9.8}{\sin30^\circ}=19.6\ \mathrm{kN}$$
    必要な引張強さは、これに安全率を掛けた 29.4 kN である。$29.4/4.8=6.125$ を切り上げて、7 条とする。
  given: { P: 9.8, theta: 30, T_1: 4.8, f: 1.5 }
  results:
    - P/sin(theta*pi/180)
    - f*P/sin(theta*pi/180)
    - ceil(f*P/sin(theta*pi/180)/T_1)
basis:
  - { law: dengi-shorei, article: 第6条, terms: [通常の使用状態において断線] }
  - { law: dengi-kaishaku, article: 第66条, terms: [引張強さに対する安全率, 弛度, 合成荷重, 被氷荷重, 平均温度及び最低温度, 硬銅線又は耐熱銅合金線 2.2, 多心型電線] }
  - { law: dengi-kaishaku, article: 第85条, terms: [第66条第1項の規定に準じて] }
questions:
  - id: safety-factor-with-ice-and-wind
    form: numeric
    difficulty: 2
    tags: [荷重と支持物]
    needsPaper: true
    basis:
      - { law: dengi-kaishaku, article: 第66条, terms: [引張強さに対する安全率, 合成荷重, 被氷荷重] }
    stem: 高低差のない径間に張った自重 6 N/m の電線があり、無風で氷雪のないときの弛度は 4.0 m、引張強さに対する安全率は 4.8 である。これに被氷荷重 3 N/m と、電線路に直角で水平な風圧荷重 12 N/m が加わると、電線が伸びて弛度は 5.0 m になった。このときの安全率に最も近いものはどれか。ただし、張力は水平張力に等しいとし、弛度は合成荷重の向きに測る。
    given: { w: 6, D_0: 4.0, f_0: 4.8, w_i: 3, w_w: 12, D: 5.0 }
    steps: |
      W = sqrt((w + w_i)^2 + w_w^2)
      calculateSafetyFactor(load, sag) = f_0*(w/D_0)/(load/sag)
    position: 5
    answer:
      text: '2.40'
      value: calculateSafetyFactor(W, D)
      why: |
        自重と被氷荷重はどちらも鉛直なので先に足し、水平の風圧荷重と直角に合成する。
        $$W=\sqrt{(6+3)^2+12^2}=15\ \mathrm{N/m}$$
        径間 $S$ は変わらないから、張力 $T=WS^2/(8D)$ は荷重 $W$ に比例し、弛度 $D$ に反比例する。初めの張力 $T_0$ との比は
        $$\frac{T}{T_0}=\frac{15}{6}\times\frac{4.0}{5.0}=2$$
        である。安全率は引張強さを張力で割った値なので、$4.8/2=2.40$ に下がる。
        穏やかな日に余裕があっても足りるとは限らないため、安全率は風や氷雪を見込んだ状態で確かめる。
    wrong:
      - text: '1.37'
        value: calculateSafetyFactor(w + w_i + w_w, D_0)
        why: 三つの荷重をそのまま足して 21 N/m とし、弛度の変化も見落としている。
      - text: '1.54'
        value: f_0*(w/W)*(D_0/D)
        why: 張力が弛度に比例するとして、弛度の比を逆に掛けている。同じ荷重なら、たるむほど張力は下がる。
      - text: '1.71'
        value: calculateSafetyFactor(w + w_i + w_w, D)
        why: 三つの荷重をそのまま足して 21 N/m としている。鉛直と水平の荷重は、三平方の定理で合成する。
      - text: '1.92'
        value: calculateSafetyFactor(W, D_0)
        why: 張力が荷重と同じ2.5倍になるとしている。弛度が増えた分だけ、張力の増加は抑えられる。
  - id: stay-attached-below-wire
    form: blanks
    difficulty: 1
    tags: [荷重と支持物]
    needsPaper: false
    figure: stay
    basis:
      - { law: dengi-shorei, article: 第6条, terms: [支線, 断線のおそれがない] }
    stem: |
      電線の水平張力 $P$ による電柱の根元まわりのモーメントを、図の支線だけで受け持つ。支線の張力の水平成分は $P$ の (ア) 倍である。同じ支線を使い、取付けの高さを変えずに角 $\theta$ を小さくすると、支線の安全率は (イ) 。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) 1.25　(イ) 低くなる
      why: |
        電柱を倒そうとする働きは「水平の力×高さ」で表される。支線の張力を $T$ として、根元まわりで釣り合わせる。
        $$T\sin\theta\times8=P\times10$$
        $$T\sin\theta=1.25P$$
        低い所で支えるほど大きな力が要るのは、てこと同じである。
        必要な水平成分は角度によらないので、$\theta$ を小さくすると $\sin\theta$ が減った分だけ $T$ が増える。安全率は引張強さを $T$ で割った値だから、低くなる。
    wrong:
      - text: (ア) 0.8　(イ) 高くなる
        why: 高さの比を逆にしている。また、支線を電柱に寄せると張力が増すので、安全率は高くならない。
      - text: (ア) 0.8　(イ) 低くなる
        why: 高さの比を $8/10$ と逆にしている。腕の短い支線の側に、より大きな力が要る。
      - text: (ア) 1　(イ) 高くなる
        why: 1倍になるのは、電線と支線を同じ高さに付けた場合である。水平成分も $T\cos\theta$ と取り違えている。
      - text: (ア) 1.25　(イ) 変わらない
        why: 角度によらないのは水平成分である。支線そのものの張力は $1.25P/\sin\theta$ で、角度とともに変わる。
terms:
  - id: sag
    core: true
    sentence: 解釈は、ケーブル以外の高圧架空電線を、引張強さに対する安全率が所定の値以上となるような [[1]] により施設するよう求める。
    answer: 弛度
    aliases: [たるみ, ちど, ディップ]
    distractors: [径間, 線間距離, 水平角度, 根入れ深さ]
    note: 同じ径間と荷重なら、たるませるほど張力は小さくなる。
    basis:
      - { law: dengi-kaishaku, article: 第66条, terms: [弛度により施設] }
  - id: design-temperatures
    sentence: 高圧架空電線の安全率を確かめるときの荷重は、その電線を施設する地方の [[1]] において計算する。
    answer: 平均温度及び最低温度
    distractors: [最高温度及び最低温度, 平均温度及び最高温度, 最高温度及び氷点, 平均温度及び氷点]
    note: 平均温度には高温季の、最低温度には低温季の風圧荷重を組み合わせる。
    basis:
      - { law: dengi-kaishaku, article: 第66条, terms: [平均温度及び最低温度] }
  - id: heat-resistant-copper-alloy
    core: true
    sentence: 高圧架空電線の引張強さに対する安全率を 2.2 以上とすれば足りるのは、硬銅線と [[1]] である。
    answer: 耐熱銅合金線
    distractors: [鋼心アルミより線, 耐熱アルミ合金線, 銅覆鋼線, 硬アルミ線]
    basis:
      - { law: dengi-kaishaku, article: 第66条, terms: [硬銅線又は耐熱銅合金線 2.2] }
  - id: acsr-safety-factor
    core: true
    sentence: 特別高圧架空電線に鋼心アルミより線を使うとき、解釈が定める、引張強さに対する安全率の下限は [[1]] である。
    answer: '2.5'
    distractors: ['1.5', '2.0', '2.2', '3.0']
    note: 特別高圧架空電線にも、高圧架空電線の規定を準用する。
    basis:
      - { law: dengi-kaishaku, article: 第66条, terms: [その他 2.5] }
      - { law: dengi-kaishaku, article: 第85条, terms: [第66条第1項の規定に準じて] }
  - id: ice-load
    sentence: 乙種風圧荷重を適用して高圧架空電線の安全率を計算するときは、電線の重量と風圧荷重に [[1]] も合成する。
    answer: 被氷荷重
    aliases: [被氷重量, 氷雪荷重]
    distractors: [着雪荷重, 支線荷重, 垂直角度荷重, ねじり力荷重]
    note: 着雪荷重は比重 0.6 の雪の重量で、異常着雪時想定荷重の計算に使う。
    basis:
      - { law: dengi-kaishaku, article: 第66条, terms: [乙種風圧荷重を適用する場合にあっては、被氷荷重] }
figures:
  resultant:
    alt: 電線の断面に、自重と氷雪の重さが下向きに、風圧荷重が水平に加わる。二つを辺とする長方形の対角線が合成荷重Wである。
    draw:
      - { circle: [110, 40, 15], color: blue, fill: tint }
      - { circle: [110, 40, 7], fill: solid }
      - { line: [240, 40, 240, 140, 110, 140], dashed: true, weight: thin, color: muted }
      - { arrow: [110, 40, 240, 40], label: '風圧荷重 $w_\mathrm{w}$', side: top, labelAt: 0.62 }
      - { arrow: [110, 40, 110, 140], label: '自重と氷雪<br>$w+w_\mathrm{i}$', side: left, labelAt: 0.62 }
      - { arrow: [110, 40, 240, 140], color: accent, weight: thick }
      - { note: [240, 157], text: '合成荷重 $W$', color: accent }
      - { note: [88, 36], text: 電線, align: right }
  stay:
    alt: 電柱の高さ10 mの点を電線が水平張力Pで引き、反対側では高さ8 mの点から支線が電柱と角θをなして地面へ張られている。
    draw:
      - { line: [10, 190, 290, 190], color: muted }
      - { line: [130, 190, 130, 20], weight: thick }
      - { arrow: [130, 30, 205, 30], label: '$P$', side: top, color: accent }
      - { line: [130, 62, 40, 190], label: 支線, side: left, color: blue }
      - { arc: [130, 62, 40, 235, 270], label: '$\theta$' }
      - { line: [136, 62, 180, 62], dashed: true, weight: thin, color: muted }
      - { line: [211, 30, 245, 30], dashed: true, weight: thin, color: muted }
      - { dimension: [170, 62, 170, 190], label: 8 m, side: right }
      - { dimension: [235, 30, 235, 190], label: 10 m, side: right }
      - { dot: [130, 30] }
      - { dot: [130, 62] }
