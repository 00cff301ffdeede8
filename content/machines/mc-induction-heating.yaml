title: 誘導加熱と誘電加熱
basics: [mc-heat-quantity]
figure: coil-and-electrodes
overview: |
  **誘導加熱**は、交番磁界の中に置いた導体を渦電流のジュール熱で加熱する。強磁性体ではヒステリシス損も加わる。渦電流は表皮効果で表面に集まり、深さ $x$ での電流密度は $e^{-x/\delta}$ に比例して減る。表面の $1/e$ になる深さ $\delta$ が**浸透深さ**で、抵抗率を $\rho$、透磁率を $\mu$ とすると
  $$\delta=\sqrt{\frac{2\rho}{\omega\mu}}=\sqrt{\frac{\rho}{\pi f\mu}}$$
  である。歯車などの**表面焼入れ**には高い周波数を、太い材料を芯まで熱するには低い周波数を選ぶ。誘導炉では、溶けた金属が電磁力でかくはんされる。
  **誘電加熱**は、高周波電界の中に置いた絶縁物を誘電損で内部から加熱する。平行板電極の損失 $\omega CV^2\tan\delta$ に $C=\varepsilon_0\varepsilon_rS/d$ と $V=Ed$ を入れ、体積 $Sd$ で割ると発熱密度になる。
  $$p=2\pi f\varepsilon_0\varepsilon_rE^2\tan\delta$$
  こちらの $\delta$ は損失角で、$\varepsilon_r\tan\delta$ を**誘電損率**（損失係数）という。木材の乾燥や接着、塩化ビニルの溶着に使う。同じ原理で、電極を使わず電磁波を当てるのが**マイクロ波加熱**で、主に 2.45 GHz を用いる。
  二種では比例関係に加え、発熱の分布や昇温時間まで計算する。
pitfalls:
  - 浸透深さで $1/e$ になるのは電流密度である。発熱密度は電流密度の2乗に比例するので、同じ深さで $1/e^2$ まで下がる。
  - 抵抗率が低い金属ほど電流が深く入る、と考えやすい。実際は渦電流が磁界をよく打ち消すため、浸透深さは浅くなる。
  - 誘電加熱のしやすさは比誘電率だけでは決まらない。$\tan\delta$ との積で比べる。
example:
  problem: 抵抗率 0.72 μΩ·m の非磁性ステンレス鋼を誘導加熱する。浸透深さを 3 mm にする周波数を求める。透磁率は $4\pi\times10^{-7}$ H/m とする。
  solution: |
    浸透深さの式を2乗して、$f$ について解く。
    $$f=\frac{\rho}{\pi\mu\delta^2}$$
    $$f=\frac{0.72\times10^{-6}}{4\pi^2\times10^{-7}\times0.003^2}$$
    これを計算すると約 20.3 kHz である。深さを半分にしたければ、周波数は4倍の約 81 kHz が要る。
  given: { rho: 0.72, depth: 3 }
  results:
    - rho*1e-6/(pi*4*pi*1e-7*(depth*1e-3)^2)/1e3
    - rho*1e-6/(pi*4*pi*1e-7*(depth/2*1e-3)^2)/1e3
questions:
  - id: depth-above-curie-point
    form: numeric
    difficulty: 2
    tags: [電気加熱・加工]
    needsPaper: true
    stem: 常温で比透磁率が 100 の鋼材を 10 kHz で誘導加熱すると、電流の浸透深さは 0.22 mm であった。加熱が進んでキュリー温度を超え、抵抗率が常温の 6 倍になったところで、周波数を 40 kHz に切り替えた。このときの浸透深さに最も近いものはどれか。ただし、鋼材は浸透深さに比べて十分に厚いとする。
    given: { mu_r: 100, f_1: 10, depth: 0.22, resistivityRatio: 6, f_2: 40 }
    position: 3
    answer:
      text: 2.7 mm
      value: depth*sqrt(resistivityRatio*mu_r*f_1/f_2)
      why: |
        浸透深さは $\sqrt{\rho/(f\mu_r)}$ に比例する。キュリー温度を超えた鋼は強磁性を失い、比透磁率はほぼ1になる。
        したがって、抵抗率 $\rho$ は6倍、周波数 $f$ は4倍、比透磁率 $\mu_r$ は 0.01 倍である。
        $$\delta=0.22\times\sqrt{\frac{6}{4\times0.01}}$$
        $$\delta\fallingdotseq0.22\times12.2\fallingdotseq2.7\ \mathrm{mm}$$
        周波数を上げても、常温のときより1桁深い。鋼の焼入れや鍛造の周波数は、高温での浸透深さをもとに選ぶ必要がある。
    wrong:
      - text: 0.27 mm
        value: depth*sqrt(resistivityRatio*f_1/f_2)
        why: 比透磁率を 100 のままとしている。キュリー温度を超えると強磁性が消え、ほぼ1に下がる。
      - text: 0.45 mm
        value: depth*sqrt(mu_r*f_1/f_2/resistivityRatio)
        why: 抵抗率を根号の中の分母に置いている。分母に入るのは導電率で、抵抗率が高いほど電流は深く入る。
      - text: 11 mm
        value: depth*sqrt(resistivityRatio*mu_r*f_2/f_1)
        why: 周波数が高いほど深く入るとしている。周波数を4倍にすると表皮効果が強まり、深さは半分になる。
      - text: 33 mm
        value: depth*resistivityRatio*mu_r*f_1/f_2
        why: 根号の中の倍率 150 をそのまま掛けている。浸透深さはその平方根の倍率で変わる。
  - id: surface-layer-power
    form: symbolic
    difficulty: 3
    tags: [電気加熱・加工]
    needsPaper: true
    figure: current-density
    stem: 抵抗率 $\rho$ の十分に厚い金属板を片面から誘導加熱する。渦電流の電流密度（実効値）は、図のように表面からの深さ $x$ に対して $J=J_0e^{-x/\delta}$ で分布する。表面から深さ $\delta$ までの層で発生する熱を、板の表面の単位面積当たりの電力で表した式はどれか。
    given: { rho: 1.7, J_0: 2.3, delta: 0.8 }
    steps: |
      powerDensity(x) = rho*(J_0*exp(-x/delta))^2
    position: 4
    answer:
      text: $\frac{\rho J_0^2\delta}{2}\bigl(1-e^{-2}\bigr)$
      value: integrate(powerDensity, 0, delta)
      why: |
        単位体積当たりのジュール熱は $\rho J^2$ である。単位面積で厚さ $dx$ の薄い層の発熱 $\rho J^2dx$ を、深さ方向に足し合わせる。
        $$P=\int_0^\delta\rho J_0^2e^{-2x/\delta}dx$$
        $e^{ax}$ の積分は $e^{ax}/a$ で、ここでは $a=-2/\delta$ である。
        $$P=\rho J_0^2\left[-\frac{\delta}{2}e^{-2x/\delta}\right]_0^\delta$$
        $$P=\frac{\rho J_0^2\delta}{2}\bigl(1-e^{-2}\bigr)$$
        上限を無限大にした全発熱は $\rho J_0^2\delta/2$ なので、その約 86% が浸透深さまでの層に集まる。表面だけを焼入れできる理由である。
    wrong:
      - text: $\rho J_0^2\delta\bigl(1-e^{-1}\bigr)$
        why: $J_0$ だけを2乗し、指数関数を $e^{-x/\delta}$ のまま積分している。発熱密度は $e^{-2x/\delta}$ で減る。
      - text: $\rho J_0^2\delta\bigl(1-e^{-1}\bigr)^2$
        why: 層の中の電流密度を平均してから2乗している。分布が一様でないときは、2乗してから積分する。
      - text: $\frac{\rho J_0^2\delta}{2}$
        why: 深さ無限大まで積分した、板全体の発熱である。深さ $\delta$ より奥の発熱を含んでいる。
      - text: $\rho J_0^2\delta$
        why: 表面の電流密度 $J_0$ が深さ $\delta$ まで続くとしている。層の中でも電流密度は $J_0/e$ まで下がっていく。
  - id: dielectric-heating-time
    form: numeric
    difficulty: 3
    tags: [電気加熱・加工]
    needsPaper: true
    stem: 厚さ 20 mm の木材を平行板電極で隙間なく挟み、13.56 MHz、実効値 2.0 kV の電圧で誘電加熱する。木材の比誘電率は 4.0、誘電正接は 0.05、密度は 600 kg/m³、比熱は 2.1 kJ/(kg·K) で、いずれも一定とする。温度を 60 K 上げるのに要する時間に最も近いものはどれか。ただし、電界は一様で、放熱と水分の蒸発は無視し、真空の誘電率は $8.85\times10^{-12}$ F/m とする。
    given: { d: 20, f: 13.56, V: 2.0, epsilon_r: 4.0, lossTangent: 0.05, density: 600, c: 2.1, rise: 60, epsilon_0: 8.85e-12 }
    steps: |
      field = V*1e3/(d*1e-3)
      powerDensity = 2*pi*f*1e6*epsilon_0*epsilon_r*lossTangent*field^2
      heatDensity = density*c*1e3*rise
    position: 2
    answer:
      text: 50 s
      value: heatDensity/powerDensity
      why: |
        電極の面積が分からないので、1 m³ 当たりで比べる。電界は $E=2000/0.02=10^5$ V/m、角周波数は $\omega\fallingdotseq8.52\times10^7$ rad/s で、$\omega\varepsilon_0\fallingdotseq7.54\times10^{-4}$ S/m となる。発熱密度は
        $$p=\omega\varepsilon_0\varepsilon_rE^2\tan\delta$$
        $$p=7.54\times10^{-4}\times4.0\times(10^5)^2\times0.05$$
        から約 1510 kW/m³ となる。昇温に要する熱量は
        $$q=600\times2.1\times60=75\,600\ \mathrm{kJ/m^3}$$
        $$t=\frac{q}{p}=\frac{75\,600}{1510}\fallingdotseq50\ \mathrm{s}$$
        式に熱伝導率は現れない。材料自身が発熱するので、熱を伝えにくい木材でも芯まで短時間で温まる。
    wrong:
      - text: 2.5 s
        value: heatDensity/(powerDensity/lossTangent)
        why: 誘電正接を掛けず、コンデンサの無効電力を発熱としている。熱になるのはその 0.05 倍である。
      - text: 100 s
        value: heatDensity/(powerDensity/2)
        why: 発熱密度に $1/2$ を掛けている。この係数が要るのは、電界を最大値で表したときである。
      - text: 201 s
        value: heatDensity/(powerDensity/epsilon_r)
        why: 誘電率を真空の値のままにしている。比誘電率 4.0 を掛けたものが木材の誘電率である。
      - text: 315 s
        value: heatDensity/(powerDensity/(2*pi))
        why: 角周波数の代わりに周波数をそのまま入れている。発熱密度が $1/(2\pi)$ 倍になってしまう。
  - id: microwave-heating
    form: blanks
    difficulty: 2
    tags: [電気加熱・加工]
    needsPaper: false
    stem: |
      マイクロ波加熱では、 (ア) で発生させた 2.45 GHz の電磁波を導波管で加熱室へ導く。比誘電率が同じ材料どうしなら、誘電正接が大きいものほど、電磁波の電力が半減する深さは (イ) 。冷凍食品の解凍中に一部が先に融けると、その後の発熱は (ウ) に集中する。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) マグネトロン　(イ) 浅い　(ウ) 融けた部分
      why: |
        マグネトロンは、磁界の中で電子を旋回させて空胴共振器を励振する電子管で、加熱用のマイクロ波源に広く使われる。
        電磁波は、熱に変わった分だけ弱まりながら進む。誘電正接が大きい材料ほど表面近くで多く吸収されるので、電力半減深度は浅い。
        液体の水の分子は電界に合わせて向きを変え、大きな誘電損を生じる。氷では分子が結晶に固定されてこの周波数に追従できず、誘電損率は桁違いに小さい。そのため融けた所ばかりが熱くなり、解凍むらが起こる。
    wrong:
      - text: (ア) マグネトロン　(イ) 深い　(ウ) 凍ったままの部分
        why: 損失の大きい材料ほど電磁波は早く減衰し、奥へ届かない。また、氷は水に比べてマイクロ波をほとんど吸収しない。
      - text: (ア) マグネトロン　(イ) 深い　(ウ) 融けた部分
        why: よく発熱することと、深く届くことを混同している。よく吸収する材料では、電力は表面近くで使われてしまう。
      - text: (ア) サイラトロン　(イ) 浅い　(ウ) 凍ったままの部分
        why: サイラトロンはスイッチとして働くガス入り放電管で、マイクロ波は発振しない。氷の誘電損率は水よりずっと小さい。
      - text: (ア) サイリスタ　(イ) 深い　(ウ) 融けた部分
        why: サイリスタは誘導炉の電源などに使う素子で、GHz 帯では動作しない。半減する深さは、損失が大きいほど浅くなる。
figures:
  coil-and-electrodes:
    alt: 左は誘導加熱の断面で、コイルの中に置いた導体の表面付近が発熱する。右は誘電加熱で、高周波電源につないだ2枚の電極に挟んだ誘電体の全体が発熱する。
    draw:
      - { box: [42, 25, 9, 100], fill: tint, color: orange, weight: none }
      - { box: [93, 25, 9, 100], fill: tint, color: orange, weight: none }
      - { box: [42, 25, 60, 100], text: 導体 }
      - { out-of-page: [26, 45] }
      - { out-of-page: [26, 65] }
      - { out-of-page: [26, 85] }
      - { out-of-page: [26, 105] }
      - { into-page: [118, 45] }
      - { into-page: [118, 65] }
      - { into-page: [118, 85] }
      - { into-page: [118, 105] }
      - { note: [128, 24], text: コイル, small: true }
      - { note: [72, 154], text: '誘導加熱<br>表面付近が発熱', small: true }
      - { box: [175, 55, 80, 40], fill: tint, color: orange, weight: thin, text: 誘電体 }
      - { line: [169, 54, 261, 54], weight: thick }
      - { line: [169, 96, 261, 96], weight: thick }
      - { line: [215, 54, 215, 25, 295, 25] }
      - { line: [215, 96, 215, 125, 295, 125] }
      - { ac-source: [295, 125, 295, 25] }
      - { note: [188, 41], text: 電極, small: true }
      - { note: [235, 154], text: '誘電加熱<br>全体が発熱', small: true }
  current-density:
    alt: 電流密度Jが表面の値J0から深さxとともに指数関数的に減る曲線。表面から深さδまでの範囲に色が付いている。
    draw:
      - plot: [50, 20, 220, 120]
        x: [0, 3.5]
        y: [0, 1.15]
        xLabel: $x$
        yLabel: $J$
        xTicks: [0, [1, '$\delta$']]
        yTicks: [[0.368, '$J_0/e$'], [1, '$J_0$']]
        draw:
          - { curve: 'exp(-x)', domain: [0, 1], fillTo: '0', color: accent }
          - { curve: 'exp(-x)', color: accent }
          - { guide: [1, 0.368] }
