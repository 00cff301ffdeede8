title: 燃料と燃焼計算
basics: [pw-steam-plant]
overview: |
  ## 燃料の種類
  燃料の可燃成分は炭素、水素、硫黄である。**重油**や原油は扱いやすいが、硫黄分を含む。**LNG**（液化天然ガス）はメタンが主成分で、約 −162 ℃ に冷やして体積を約600分の1にしたものである。液化の前に硫黄分が除かれ、発熱量当たりの二酸化炭素も少ない。ガスに戻す**気化器**には、伝熱管の外に海水を流す**オープンラック式**と、燃焼ガスで温めた水槽に管を沈める**サブマージド式**がある。貯蔵中に外からの熱で蒸発する分は**ボイルオフガス**（BOG）といい、これも回収して使う。
  **石炭**は灰分が多く、発熱量当たりの二酸化炭素も多い。**炭化**（石炭化）の進んだ順に**無煙炭**、**瀝青炭**（れき青炭）、**亜瀝青炭**、**褐炭**に分かれ、発電には主に瀝青炭を使う。**工業分析**では、石炭を水分、灰分、加熱するとガスになる**揮発分**、残りの**固定炭素**に分ける。固定炭素を揮発分で割った値が**燃料比**で、炭化が進むほど大きく、着火しにくい。炭化の浅い石炭は水分が多く、また貯炭中に酸化の熱がこもって**自然発火**しやすい。炭素や水素などの割合は**元素分析**で求める。
  ## 石炭の燃やし方
  ![石炭の三つの燃焼方式](firing-methods)
  **ストーカ燃焼**は、塊のままの石炭を動く**火格子**に載せ、下から空気を送る。設備は簡単だが、多くの空気を要し、大容量には向かない。
  **流動層燃焼**は、粗い粒の石炭を、空気で浮かせた砂や石灰石の層の中で燃やす。800〜900 ℃ 程度と低温なので空気中の窒素の酸化が少なく、石灰石による**炉内脱硫**もできる。
  大容量機の主流は**微粉炭燃焼**である。**微粉炭機**（ミル）で砕いた石炭を、温めた**一次空気**で乾かしながらバーナへ運び、**二次空気**を加えて浮遊したまま燃やす。表面積が大きいので少ない空気で燃え切り、負荷の変化にも応じやすいが、粉砕の動力と集じん装置が要る。灰の大部分は排ガスとともに飛ぶ**フライアッシュ**で、残りは炉底に落ちる**クリンカアッシュ**である。フライアッシュは細かい球状の粒子で、集じん装置で回収してセメントやコンクリートの材料に使う。溶けた灰が火炉の壁に固着することを**スラッギング**、灰から揮発した成分が下流の伝熱管に凝縮して灰を堆積させることを**ファウリング**という。
  ## 燃焼に必要な空気
  燃焼計算は、質量を物質量 [kmol] に直して進める。気体 1 kmol の体積は、標準状態で 22.4 m³ である。
  | 成分 | 必要な酸素 | 生成物 |
  | 炭素 12 kg | 1 kmol | 二酸化炭素 44 kg |
  | 水素 4 kg | 1 kmol | 水 36 kg |
  | 硫黄 32 kg | 1 kmol | 二酸化硫黄 64 kg |
  燃料 1 kg 中の炭素、水素、硫黄、酸素を $c$、$h$、$s$、$o$ [kg] とし、表の酸素を合計して燃料自身の酸素を引く。空気の体積の 21% が酸素なので、完全燃焼に最低限必要な**理論空気量** $A_0$ [m³/kg] は
  $$A_0=\frac{22.4}{0.21}\left(\frac{c}{12}+\frac{h}{4}+\frac{s-o}{32}\right)$$
  となる。実際には、これに**過剰空気**を加えた量 $A$ を送る。$m=A/A_0$ が**空気比**（空気過剰係数）で、小さ過ぎると不完全燃焼による**未燃損失**が、大き過ぎると煙突から逃げる熱（**排ガス損失**）が増える。
  余った酸素 $0.21(A-A_0)$ は排ガスに残る。水蒸気を除いた乾き排ガスの体積を $A$ とみなすと、その酸素濃度は $x=21(1-1/m)$ [%] だから、$m=21/(21-x)$ と推定できる。
  ## 発熱量
  燃焼ガス中の水蒸気の凝縮熱を含めた発熱量を**高位発熱量** $H_h$（総発熱量）、含めないものを**低位発熱量** $H_l$（真発熱量）という。水素 1 kg からは水 9 kg ができるので、燃料 1 kg 中の水分を $w$ [kg]、水の蒸発潜熱を $r$ とすると
  $$H_l=H_h-r(9h+w)$$
  である。熱効率の値は、どちらを基準にするかで変わる。
formulas:
  - name: 理論空気量
    tex: A_0=\frac{22.4}{0.21}\left(\frac{c}{12}+\frac{h}{4}+\frac{s-o}{32}\right)
    note: $A_0$ は標準状態の体積 [m³/kg]。$c$、$h$、$s$、$o$ は燃料 1 kg 中の炭素、水素、硫黄、酸素の質量 [kg]。
  - name: 空気比
    tex: m=\frac{A}{A_0}\fallingdotseq\frac{21}{21-x}
    note: $A$ は実際の空気量、$A_0$ は理論空気量、$x$ は乾き排ガスの酸素濃度 [%]。近似は、完全燃焼で、乾き排ガスの体積を $A$ とみなせる場合。
  - name: 低位発熱量
    tex: H_l=H_h-r(9h+w)
    note: $H_h$ は高位発熱量、$r$ は水の蒸発潜熱、$h$ と $w$ は燃料 1 kg 中の水素と水分の質量 [kg]。
pitfalls:
  - 水素分子 1 kmol（2 kg）に必要な酸素は 0.5 kmol である。炭素と同じ1対1で数えない。
  - 酸素の量を求めたところで止めない。0.21 で割って空気に直し、さらに空気比を掛ける。
  - 同じ設備でも、低位発熱量を基準にした熱効率のほうが高い値になる。基準の違う数値をそのまま比べない。
example:
  problem: 低位発熱量 41000 kJ/kg の重油を燃やすボイラで、燃料 1 kg 当たり 12 m³（標準状態）の排ガスが 140 ℃ で出ていく。外気温を 20 ℃、排ガスの平均比熱を 1.38 kJ/(m³·K) として、排ガス損失の割合を求める。
  solution: |
    排ガスを外気温から出口の温度まで温めた熱が損失になる。
    $$12\times1.38\times(140-20)\fallingdotseq1987\ \mathrm{kJ/kg}$$
    発熱量で割ると約 4.8% である。空気比を下げてガスの量を減らすか、空気予熱器で出口の温度を下げれば、損失は小さくなる。
  given: { H: 41000, V: 12, t_gas: 140, t_air: 20, c: 1.38 }
  results:
    - V*c*(t_gas - t_air)
    - 100*V*c*(t_gas - t_air)/H
questions:
  - id: air-supply-from-flue-oxygen
    form: numeric
    difficulty: 3
    tags: [ボイラと燃焼]
    needsPaper: true
    stem: 質量比で炭素 72%、水素 4.8%、酸素 6.4% を含み、残りは燃えない成分である石炭を完全燃焼させたところ、乾き排ガス中の酸素濃度は体積比で 4.2% であった。石炭 1 kg 当たりに供給した空気量（標準状態）に最も近いものはどれか。ただし、乾き排ガスの体積は供給した空気の体積に等しいとみなす。原子量は H を 1、C を 12、O を 16、気体 1 kmol の体積は 22.4 m³、空気中の酸素は体積比で 21% とする。
    given: { carbon: 72, hydrogen: 4.8, oxygen: 6.4, flueOxygen: 4.2, molarVolume: 22.4, airOxygen: 21 }
    steps: |
      oxygenDemand = molarVolume*(carbon/12 + hydrogen/4 - oxygen/32)/100
      theoreticalAir = oxygenDemand/(airOxygen/100)
      airRatio = airOxygen/(airOxygen - flueOxygen)
    position: 5
    answer:
      text: 9.33 m³
      value: theoreticalAir*airRatio
      why: |
        炭素は 12 kg、水素は 4 kg につき酸素 1 kmol を使う。石炭自身が含む酸素を引くと、空気から取る酸素は
        $$\frac{0.72}{12}+\frac{0.048}{4}-\frac{0.064}{32}=0.070\ \mathrm{kmol}$$
        で、体積では 1.568 m³ である。空気量を $A$ とすると、供給した酸素 $0.21A$ のうち $0.042A$ が排ガスに残るので
        $$0.21A-0.042A=1.568$$
        $$A\fallingdotseq9.33\ \mathrm{m^3}$$
        となる。理論空気量は 7.47 m³ だから空気比は 1.25 で、排ガスの酸素濃度による推定式 $21/(21-4.2)$ と一致する。
    wrong:
      - text: 1.96 m³
        value: oxygenDemand*airRatio
        why: 供給した酸素の体積である。空気の体積にするには、さらに 0.21 で割る。
      - text: 6.22 m³
        value: oxygenDemand/((airOxygen + flueOxygen)/100)
        why: 排ガスの 4.2% を 21% に加えて割っている。燃焼に使われたのは、供給した酸素から残った酸素を引いた分である。
      - text: 7.47 m³
        value: theoreticalAir
        why: 理論空気量である。排ガスに酸素が残っているので、実際にはこれより多くの空気を送っている。
      - text: 8.00 m³
        value: molarVolume*carbon/12/airOxygen*airRatio
        why: 炭素の燃焼だけで計算している。水素は質量が小さくても、1 kg 当たり炭素の3倍の酸素を使う。
  - id: efficiency-on-higher-heating-value
    form: numeric
    difficulty: 3
    tags: [ボイラと燃焼, 熱サイクルと効率]
    needsPaper: true
    stem: 低位発熱量 50.0 MJ/kg のメタン $\mathrm{CH_4}$ を燃料とする発電設備があり、熱効率は低位発熱量基準で 60.0% である。高位発熱量基準の熱効率に最も近いものはどれか。ただし、水の蒸発潜熱は 2.44 MJ/kg、原子量は H を 1、C を 12、O を 16 とする。
    given: { lowerValue: 50.0, eta: 60.0, latentHeat: 2.44 }
    steps: |
      waterMass = 2*(2 + 16)/(12 + 4)
      higherValue(water) = lowerValue + latentHeat*water
    position: 1
    answer:
      text: 54.1%
      value: eta*lowerValue/higherValue(waterMass)
      why: |
        二つの発熱量の差は、燃焼でできる水蒸気の凝縮熱である。
        $$\mathrm{CH_4}+2\,\mathrm{O_2}\to\mathrm{CO_2}+2\,\mathrm{H_2O}$$
        メタン 16 kg から水が 36 kg、つまり 1 kg 当たり 2.25 kg できるので、高位発熱量は
        $$50.0+2.25\times2.44=55.49\ \mathrm{MJ/kg}$$
        である。燃料 1 kg から得る電気は、基準によらず $50.0\times0.600=30.0\ \mathrm{MJ}$ だから
        $$\eta=\frac{30.0}{55.49}\fallingdotseq0.541$$
        となる。水素の割合が大きい燃料ほど、基準による差が開く。
    wrong:
      - text: 56.9%
        value: eta*lowerValue/higherValue(waterMass/2)
        why: メタン 1 kmol からできる水を 1 kmol としている。水素原子が4個あるので、水は 2 kmol できる。
      - text: 60.0%
        value: eta
        why: 設備が同じなら効率も同じと考えている。出力は変わらないが、分母の入熱の数え方が変わる。
      - text: 63.3%
        value: eta*higherValue(waterMass/2)/lowerValue
        why: できる水を半分に数えたうえ、発熱量の比を逆に掛けている。
      - text: 66.6%
        value: eta*higherValue(waterMass)/lowerValue
        why: 高位発熱量は正しいが、比を逆に掛けている。入熱を大きく数えれば、効率の値は小さくなる。
  - id: carbon-dioxide-per-net-energy
    form: numeric
    difficulty: 2
    tags: [ボイラと燃焼, 火力の運用と環境]
    needsPaper: true
    stem: 発熱量 26.0 MJ/kg、炭素の質量比 65% の石炭を完全燃焼させる発電所があり、発電端熱効率は 40%、所内率は 7% である。送電端の電力量 1 kW·h 当たりの二酸化炭素の排出量に最も近いものはどれか。ただし、原子量は C を 12、O を 16 とする。
    given: { H: 26.0, carbon: 65, eta: 40, auxiliary: 7 }
    steps: |
      grossFuel = 3.6/(eta/100*H)
      netRatio = 1 - auxiliary/100
      grossEmission = grossFuel*carbon/100*44/12
    position: 4
    answer:
      text: 0.887 kg
      value: grossEmission/netRatio
      why: |
        送電端熱効率は $0.40\times(1-0.07)=0.372$ である。1 kW·h は 3.6 MJ なので、これを送り出すのに要する石炭は
        $$\frac{3.6}{0.372\times26.0}\fallingdotseq0.3722\ \mathrm{kg}$$
        となる。その 65% が炭素で、炭素 12 kg からは二酸化炭素が 44 kg できる。
        $$0.3722\times0.65\times\frac{44}{12}\fallingdotseq0.887\ \mathrm{kg}$$
        空気中の酸素が結び付くので、排出量は燃やした石炭の質量より大きい。同じ燃料なら、排出量は熱効率に反比例する。
    wrong:
      - text: 0.242 kg
        value: grossFuel*carbon/100/netRatio
        why: 燃やした炭素の質量である。二酸化炭素の質量にするには $44/12$ を掛ける。
      - text: 0.767 kg
        value: grossEmission*netRatio
        why: 発電端の値に 0.93 を掛けている。送り出せる電力量が減るのだから、1 kW·h 当たりの排出量は増える。
      - text: 0.825 kg
        value: grossEmission
        why: 発電端の 1 kW·h 当たりの値である。発電した電力量の 7% は所内で消費される。
      - text: 1.36 kg
        value: grossFuel*44/12/netRatio
        why: 石炭の全量を炭素として計算している。二酸化炭素になるのは、質量の 65% を占める炭素である。
  - id: fluidized-bed-firing
    form: blanks
    difficulty: 2
    tags: [ボイラと燃焼]
    needsPaper: false
    stem: |
      石炭の流動層燃焼は、微粉炭燃焼に比べて燃焼温度が (ア) 。層の中に (イ) を入れると炉内で脱硫ができる。また、微粉炭燃焼より粒の (ウ) 石炭を使う。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 低い　(イ) 石灰石　(ウ) 粗い
      why: |
        流動層燃焼は、下から吹き込む空気で高温の粒子の層を沸騰する液体のように動かし、その中で石炭を燃やす。層の熱容量が大きく、燃料が炉内に長くとどまるので、数 mm の粒や燃えにくい燃料でも 800〜900 ℃ 程度で安定して燃える。
        この温度では、石灰石からできる酸化カルシウムが硫黄酸化物を硫酸カルシウムとして固定でき、空気中の窒素の酸化も少ない。微粉炭燃焼は、0.1 mm 以下を主とする粉を高温の火炎の中で数秒のうちに燃やし切る方式である。
    wrong:
      - text: (ア) 高い　(イ) 石灰石　(ウ) 細かい
        why: 細かい粉を高温で燃やすのは微粉炭燃焼のほうである。高温では硫酸カルシウムが分解し、炉内脱硫が進みにくい。
      - text: (ア) 高い　(イ) けい砂　(ウ) 粗い
        why: 高温にすると灰が溶けて粒子が固まり、流動しなくなる。けい砂は層を作る流動媒体で、硫黄酸化物を吸収しない。
      - text: (ア) 低い　(イ) けい砂　(ウ) 細かい
        why: けい砂は熱を蓄えて運ぶだけで、脱硫の働きはない。微粉炭より細かい粉は、層にとどまらず吹き飛ばされる。
      - text: (ア) 低い　(イ) 石灰石　(ウ) 細かい
        why: 低温で燃やせるのは粒が細かいからではなく、炉内に長くとどまるからである。微粉炭機は要らない。
terms:
  - id: bituminous-coal
    sentence: 石炭を炭化の程度で四つに分けたとき、2番目に炭化が進んでおり、日本の微粉炭火力の主な燃料であるものは [[1]] である。
    answer: 瀝青炭
    aliases: [れき青炭, 歴青炭, れきせいたん]
    distractors: [無煙炭, 亜瀝青炭, 褐炭, 泥炭]
  - id: anthracite
    core: true
    sentence: 石炭のうち炭化が最も進み、固定炭素が多く揮発分が少ないために着火しにくいものを [[1]] という。
    answer: 無煙炭
    distractors: [瀝青炭, 亜瀝青炭, 褐炭, 泥炭]
  - id: fuel-ratio
    core: true
    sentence: 石炭の工業分析で得た固定炭素を揮発分で割った値で、大きいほど着火しにくいことを示すものを [[1]] という。
    answer: 燃料比
    distractors: [空気比, 水燃比, 炭素水素比, 粉砕性指数]
  - id: pulverized-firing
    core: true
    sentence: 石炭をミルで細かく砕き、空気とともにバーナから火炉へ吹き込んで、浮遊したまま燃やす方式を [[1]] という。
    answer: 微粉炭燃焼
    aliases: [微粉炭だき, PC, 微粉炭燃焼方式]
    distractors: [ストーカ燃焼, 流動層燃焼, 二段燃焼, 予混合燃焼]
  - id: stoker-firing
    core: true
    sentence: 塊のままの石炭を移動する火格子に載せ、下から空気を送って燃やす方式を [[1]] という。
    answer: ストーカ燃焼
    aliases: [火格子燃焼, ストーカー燃焼]
    distractors: [微粉炭燃焼, 流動層燃焼, 二段燃焼, 噴霧燃焼]
  - id: fluidized-bed
    core: true
    sentence: 粒状の石炭を、下からの空気で浮かせた砂や石灰石の中で 800〜900 ℃ 程度で燃やす方式を [[1]] という。
    answer: 流動層燃焼
    aliases: [流動床燃焼, FBC]
    distractors: [微粉炭燃焼, ストーカ燃焼, 二段燃焼, 触媒燃焼]
  - id: primary-air
    sentence: 石炭火力でミルへ送り込まれ、砕いた石炭を乾かしながらバーナまで運ぶものを [[1]] という。
    answer: 一次空気
    aliases: [1次空気, 搬送空気]
    distractors: [二次空気, 過剰空気, 二段燃焼用空気, グランド蒸気]
  - id: fly-ash
    sentence: 微粉炭ボイラの排ガスから集じん装置で回収され、セメントの混合材などに使われる細かい球状の粒子を [[1]] という。
    answer: フライアッシュ
    aliases: [飛灰]
    distractors: [クリンカアッシュ, 石こう, スケール, 酸性硫安]
    note: クリンカアッシュは、炉底に落ちた塊状の灰である。
  - id: slagging
    sentence: 石炭だきボイラで、溶けた灰が火炉の壁に付着して固まり、水冷壁の収熱を妨げる現象を [[1]] という。
    answer: スラッギング
    aliases: [スラギング]
    distractors: [キャリオーバ, エロージョン, 再飛散, 低温腐食]
  - id: air-ratio
    core: true
    sentence: ボイラの燃焼管理の指標で、乾き排ガスの酸素濃度を $x$ [%] として $21/(21-x)$ で推定できる値を [[1]] という。
    answer: 空気比
    aliases: [空気過剰係数, 空気過剰率]
    distractors: [燃料比, 水燃比, 燃焼効率, 理論空気量]
    note: 実際の空気量を理論空気量で割った値である。
  - id: lower-heating-value
    core: true
    sentence: 燃料を完全燃焼させて得られる熱から、燃焼ガス中の水蒸気の凝縮熱を除いた値を [[1]] という。
    answer: 低位発熱量
    aliases: [真発熱量, LHV, 低発熱量]
    distractors: [高位発熱量, 熱消費率, 蒸発潜熱, 熱落差]
    note: 凝縮熱を含めた値が高位発熱量（HHV）である。
  - id: stack-loss
    sentence: 完全燃焼しているボイラで過剰空気をさらに増やすと、主に [[1]] が大きくなってボイラ効率が下がる。
    answer: 排ガス損失
    aliases: [排ガス熱損失]
    distractors: [未燃損失, 放射損失, 絞り損失, 湿り損失]
  - id: boil-off-gas
    sentence: LNGの貯蔵タンクで、外部から入る熱によって液の一部が自然に気化したものを [[1]] という。
    answer: ボイルオフガス
    aliases: [BOG]
    distractors: [不凝縮ガス, シェールガス, 液化石油ガス, 高炉ガス]
figures:
  firing-methods:
    alt: 三つの炉の断面。ストーカ燃焼は火格子に載せた石炭の下から空気を送る。流動層燃焼は分散板の下から吹く空気で粒子の層を浮かせる。微粉炭燃焼は、ミルで砕いた石炭を空気でバーナへ運んで炉内へ吹き込む。
    draw:
      - { path: 'M18 92V20H58M78 20H88V128H60M44 128H6V108', weight: thick, color: muted }
      - { path: 'M0 72L6 92V100M16 72L14 92', color: muted }
      - { box: [10, 105, 70, 12], radius: 6, dashed: true }
      - { circle: [16, 111, 4], weight: thin }
      - { circle: [74, 111, 4], weight: thin }
      - group: [12, 100]
        repeat: 8
        step: [8, 0]
        draw:
          - { polygon: [-3, 3, -4, -1, 0, -4, 4, -1, 3, 3], fill: solid, weight: none }
      - { path: 'M28 94Q22 78 34 62Q36 74 42 76Q42 58 52 46Q54 66 60 74Q66 70 67 62Q78 80 70 94Z', fill: shade, color: orange, weight: thin }
      - { arrow: [52, 146, 52, 120], color: blue }
      - { note: [60, 156], text: 空気, small: true, color: blue }
      - { callout: [28, 117, 20, 144], label: 火格子, side: bottom, small: true }
      - { note: [46, 2], text: ストーカ燃焼, small: true }
      - { path: 'M116 112V72Q124 62 132 70Q140 78 148 66Q156 60 164 70Q172 76 180 68V112Z', fill: shade, color: orange, weight: none }
      - { path: 'M140 134L116 122V20H150M170 20H180V122L156 134', weight: thick, color: muted }
      - { line: [116, 112, 180, 112], dashed: true, weight: thick }
      - group: [123, 80]
        repeat: 4
        step: [15, 0]
        draw:
          - { circle: [0, 0, 1.6], fill: solid, weight: none }
          - { circle: [6, 9, 1.6], fill: solid, weight: none }
          - { circle: [-1, 17, 1.6], fill: solid, weight: none }
          - { circle: [5, 25, 1.6], fill: solid, weight: none }
          - { circle: [4, -22, 1.3], fill: solid, weight: none }
      - { arrow: [148, 146, 148, 118], color: blue }
      - { note: [160, 156], text: 空気, small: true, color: blue }
      - { callout: [126, 112, 118, 144], label: 分散板, side: bottom, small: true }
      - { note: [148, 2], text: 流動層燃焼, small: true }
      - { path: 'M270 130L244 108V86M244 74V20H278M298 20H308V108L282 130', weight: thick, color: muted }
      - { pipe: [214, 106, 214, 80, 250, 80], width: 6, radius: 8, color: blue }
      - { path: 'M202 132V114L208 106H220L226 114V132Z', fill: tint, color: muted, opaque: true }
      - { circle: [209, 121, 4], weight: thin }
      - { circle: [219, 121, 4], weight: thin }
      - { line: [204, 127, 224, 127] }
      - { path: 'M251 80Q274 98 292 82Q304 68 294 40Q290 56 282 60L280 50Q272 72 251 80Z', fill: shade, color: orange, weight: thin }
      - { arrow: [212, 148, 212, 133], color: blue }
      - { note: [210, 158], text: 空気, small: true, color: blue }
      - { callout: [225, 129, 246, 146], label: ミル, side: right, small: true }
      - { callout: [240, 80, 216, 60], label: バーナ, side: top, small: true }
      - { note: [264, 2], text: 微粉炭燃焼, small: true }
