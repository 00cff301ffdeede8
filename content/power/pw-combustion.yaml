title: 燃料と燃焼計算
basics: [pw-steam-plant]
overview: |
  燃料の可燃成分は炭素、水素、硫黄である。**石炭**は灰分が多く、発熱量当たりの二酸化炭素も多い。**重油**は扱いやすいが硫黄分を含む。**LNG**はメタンが主成分で、液化の前に硫黄分が除かれる。石炭は粉にしてバーナで燃やす**微粉炭燃焼**が主流で、粒のまま空気で浮かせて低温で燃やす**流動層燃焼**もある。
  燃焼計算は、質量を物質量 [kmol] に直して進める。気体 1 kmol の体積は、標準状態で 22.4 m³ である。
  | 成分 | 必要な酸素 | 生成物 |
  | 炭素 12 kg | 1 kmol | 二酸化炭素 44 kg |
  | 水素 4 kg | 1 kmol | 水 36 kg |
  | 硫黄 32 kg | 1 kmol | 二酸化硫黄 64 kg |
  燃料 1 kg 中の炭素、水素、硫黄、酸素を $c$、$h$、$s$、$o$ [kg] とする。空気の体積の 21% が酸素なので、**理論空気量** $A_0$ [m³/kg] は
  $$A_0=\frac{22.4}{0.21}\left(\frac{c}{12}+\frac{h}{4}+\frac{s-o}{32}\right)$$
  となる。実際の空気量と $A_0$ の比が**空気比**である。小さ過ぎると不完全燃焼になり、大き過ぎると煙突から逃げる熱（**排ガス損失**）が増える。余った酸素は排ガスに残るので、その濃度から空気比を推定できる。
  燃焼ガス中の水蒸気の凝縮熱を含めた発熱量を**高位発熱量**、含めないものを**低位発熱量**という。熱効率の値は、どちらを基準にするかで変わる。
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
