title: 誘導加熱と誘電加熱
basics: [mc-heat-quantity]
prerequisites: [th-induction, th-magnetization, th-phasor]
overview: |
  導体を磁界で熱する誘導加熱と、絶縁物を電界で熱する誘電加熱は、どちらも被加熱物そのものを発熱させる。高い周波数を使うものを合わせて**高周波加熱**という。
  ![誘導加熱と誘電加熱](coil-and-electrodes)
  ## 誘導加熱と浸透深さ
  **誘導加熱**（IH、Induction Heating）は、コイルが作る**交番磁界**の中に導体を置き、電磁誘導で流れる**渦電流**のジュール熱で加熱する。鉄などの**強磁性体**では、磁気ヒステリシスによる**ヒステリシス損**も加わる。
  渦電流は内部の磁界を打ち消す向きに流れるので、電流は表面に集まる（**表皮効果**）。深さ $x$ での電流密度は $e^{-x/\delta}$ に比例し、表面の $1/e$ になる深さ $\delta$ を**浸透深さ**という。**抵抗率**を $\rho$、**透磁率**を $\mu$、周波数を $f$ とすると
  $$\delta=\sqrt{\frac{\rho}{\pi f\mu}}$$
  である。発熱密度は電流密度の2乗に比例するので、全発熱の約 86%（$1-e^{-2}$）がこの深さまでに生じる。全発熱は、渦電流の全体が厚さ $\delta$ の層を一様に流れるとした値に等しく、**表皮抵抗** $\rho/\delta$ と、コイルのアンペア回数の2乗とに比例する。銅やアルミニウムは表皮抵抗が小さく、加熱しにくい。
  鋼は**キュリー点**（キュリー温度、約 770 ℃）を超えると**常磁性**になり、比透磁率がほぼ1に下がって浸透深さが急に増す。歯車などを**表面加熱**してから急冷し、表層だけを硬くする焼き入れが**高周波焼入れ**である。これには高い周波数を、鍛造の前に芯まで熱する全体加熱には低い周波数を選ぶ。
  加熱コイルは遅れの無効電力が大きく力率が低いので、コンデンサと共振させてインバータで駆動する。逆向きの電流どうしは向かい合う面に集まる（**近接効果**）ので、コイルに近い部分ほど強く熱せられる。コイルには水冷の銅管を、電磁調理器では絶縁した細線をより合わせた**リッツ線**を使う。
  ## 誘導炉
  ![るつぼ形誘導炉の断面](crucible-furnace)
  **るつぼ形誘導炉**（無鉄心誘導炉）は、耐火物のるつぼの周りにコイルを巻く。外側の**継鉄**は磁束の帰り道となり、炉枠の過熱を防ぐ。溶けた金属（溶湯）は電磁力で中心へ押され、湯面が盛り上がって循環する。この**電磁かくはん**は、電力が同じなら周波数が低いほど強い。商用周波数のものを低周波誘導炉、それより高いものを高周波誘導炉ともいう。
  ![溝形誘導炉の断面](channel-furnace)
  **溝形誘導炉**は、閉じた鉄心に一次コイルを巻き、それを取り巻く溝の溶湯を1回巻きの二次回路とする。効率と力率は高いが、常に溶湯を残す必要があり、保温に向く。電流が過大になると、溶湯が自身の磁界で絞られて切れる（**ピンチ効果**）。
  ## 誘電分極と誘電加熱
  絶縁物（誘電体）に電界を加えると、電子やイオンなどの**荷電体**がわずかにずれ、正負の電荷の対である**電気双極子**が並ぶ。これが**誘電分極**で、次の種類がある。
  | 種類 | 仕組み | 追従の上限 |
  | **電子分極** | 電子雲がずれる | 紫外域 |
  | **イオン分極** | 正負のイオンがずれる | 赤外域 |
  | **配向分極** | 極性分子が回る | マイクロ波域 |
  | **界面分極** | 境界に電荷がたまる | 低周波域 |
  **誘電加熱**では、被加熱物を挟む電極に数 MHz〜数十 MHz の電圧を加え、主に配向分極が**交番電界**の変化に遅れることで生じる**誘電損**を使う。分極が落ち着くまでの時間の目安を**緩和時間**といい、角周波数 $\omega$ がその逆数に近いと1周期当たりの損失が最大になる。
  この遅れは、比誘電率を $\varepsilon_r'-j\varepsilon_r''$（複素比誘電率）とおく**複素誘電率**で表せる。電極間が真空のときの静電容量を $C_0$、電圧を $V$ とすると、電流は
  $$\dot I=j\omega(\varepsilon_r'-j\varepsilon_r'')C_0V$$
  $$\dot I=\omega\varepsilon_r''C_0V+j\omega\varepsilon_r'C_0V$$
  となり、電圧と同相の第1項が熱を生む。電流の進みが 90° に足りない角 $\delta$ を**損失角**（誘電損角。浸透深さとは別の量）、二つの成分の比 $\tan\delta=\varepsilon_r''/\varepsilon_r'$ を**誘電正接**という。
  ![誘電体の電流と損失角](loss-angle)
  $\varepsilon_r'$ は通常の比誘電率 $\varepsilon_r$ のことで、$\varepsilon_r''=\varepsilon_r\tan\delta$ を**誘電損率**（損失係数）という。電極の面積を $S$、間隔を $d$、電界を $E$、真空の誘電率を $\varepsilon_0$ として、電力 $\omega\varepsilon_r''C_0V^2$ に $C_0=\varepsilon_0S/d$ と $V=Ed$ を入れ、体積 $Sd$ で割ると発熱密度になる。
  $$p=2\pi f\varepsilon_0\varepsilon_rE^2\tan\delta$$
  熱伝導に頼らない**内部加熱**で、誘電損率の大きい部分だけを熱する**選択加熱**もできる。木材の乾燥や接着、塩化ビニルやナイロンの溶着に使うが、極性のないポリエチレンはほとんど発熱しない。通信への妨害を避けるため、主に工業・科学・医療用の**ISM周波数**（13.56 MHz、27.12 MHz、40.68 MHz、2.45 GHz など）を使う。
  ## マイクロ波加熱
  ![マイクロ波加熱装置の構成](microwave-oven)
  **マイクロ波加熱**も原理は誘電加熱と同じだが、電極で挟まず、主に 2.45 GHz の電磁波を当てる。**マグネトロン**で発振し、金属の管である**導波管**で加熱室（**アプリケータ**）へ送る。途中の**整合器**は反射を減らし、**アイソレータ**は戻ってきた反射波を吸収して発振管を守る。
  加熱室には**定在波**が立ち、電界の強い所がおよそ半波長ごとにできる。この加熱むらは、金属の回転羽根（**スターラ**）やターンテーブルでならす。扉からの漏れは、4分の1波長の溝を使う**チョーク構造**で防ぐ。材料の中で電力密度が表面の半分になる**電力半減深度**は、$f\sqrt{\varepsilon_r}\tan\delta$ にほぼ反比例する。
formulas:
  - name: 電流の浸透深さ
    tex: \delta=\sqrt{\frac{2\rho}{\omega\mu}}=\sqrt{\frac{\rho}{\pi f\mu}}
    note: $\rho$ は抵抗率、$\mu$ は透磁率、$f$ は周波数、$\omega=2\pi f$。十分に厚い導体で、電流密度が表面の $1/e$ になる深さ。
  - name: 誘電加熱の発熱密度
    tex: p=2\pi f\varepsilon_0\varepsilon_rE^2\tan\delta
    note: 単位体積当たりの電力。$f$ は周波数、$E$ は電界の実効値、$\varepsilon_0$ は真空の誘電率、$\varepsilon_r$ は比誘電率、$\delta$ は損失角。
  - name: 複素比誘電率と誘電正接
    tex: |
      \dot\varepsilon_r=\varepsilon_r'-j\varepsilon_r''
      \tan\delta=\frac{\varepsilon_r''}{\varepsilon_r'}
    note: $\varepsilon_r'$ は通常の比誘電率、$\varepsilon_r''$ は誘電損率、$\delta$ は損失角。いずれも周波数と温度で変わる。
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
terms:
  - id: induction-heating
    core: true
    sentence: 交番磁界の中に置いた金属を、その中に流れる渦電流のジュール熱で非接触のまま昇温する方式を [[1]] という。
    answer: 誘導加熱
    aliases: [IH, 電磁誘導加熱, インダクションヒーティング]
    distractors: [誘電加熱, 直接抵抗加熱, 間接抵抗加熱, マイクロ波加熱]
  - id: dielectric-heating
    core: true
    sentence: 木材や樹脂を平行な電極で挟み、数 MHz から数十 MHz の電圧を加えて内部から発熱させる方式を [[1]] という。
    answer: 誘電加熱
    aliases: [高周波誘電加熱, RF加熱]
    distractors: [誘導加熱, マイクロ波加熱, 間接抵抗加熱, 直接抵抗加熱]
    note: マイクロ波加熱は原理が同じで、電極を使わず電磁波を当てる。
  - id: skin-effect
    core: true
    sentence: 誘導加熱で、周波数が高いほど渦電流が導体の奥へ入りにくくなり、外周の薄い層に集まる現象を [[1]] という。
    answer: 表皮効果
    aliases: [スキンエフェクト, 表皮作用]
    distractors: [近接効果, ピンチ効果, ホール効果, ペルチェ効果]
  - id: penetration-depth
    core: true
    sentence: 誘導加熱される厚い導体で、渦電流の密度が表面の約 36.8% に下がる位置の、表面からの距離を [[1]] という。
    answer: 浸透深さ
    aliases: [電流浸透深さ, 表皮深さ, 表皮厚さ, スキンデプス]
    distractors: [電力半減深度, 硬化層深さ, 拡散長, 平均自由行程]
    note: 抵抗率の平方根に比例し、周波数と透磁率の積の平方根に反比例する。
  - id: curie-point
    core: true
    sentence: 鋼を誘導加熱していくと、[[1]] を超えたところで比透磁率がほぼ1になり、渦電流が急に深くまで入るようになる。
    answer: キュリー点
    aliases: [キュリー温度, 磁気変態点]
    distractors: [再結晶温度, ガラス転移点, 三重点, 軟化点]
    note: 強磁性から常磁性に変わる温度で、鉄では約 770 ℃ である。
  - id: induction-hardening
    core: true
    sentence: 鋼の歯車や軸の表層だけを渦電流で急速に熱してから急冷し、内部の粘り強さを残して硬くする処理を [[1]] という。
    answer: 高周波焼入れ
    aliases: [高周波焼き入れ, 誘導焼入れ, IH焼入れ]
    distractors: [高周波焼戻し, 浸炭焼入れ, 高周波焼なまし, レーザ焼入れ]
    note: 周波数が高いほど、硬くなる層は薄い。
  - id: proximity-effect
    sentence: 誘導加熱で、コイルの電流と被加熱物の渦電流が、互いの磁界のために向かい合う面へ偏る現象を [[1]] という。
    answer: 近接効果
    aliases: [プロキシミティ効果]
    distractors: [ピンチ効果, ホール効果, ペルチェ効果, ゼーベック効果]
    note: 表皮効果は、導体が一つだけでも起こる。
  - id: litz-wire
    sentence: 電磁調理器の加熱コイルに使う、互いに絶縁した多数の細い銅線をより合わせて高周波での損失を減らした電線を [[1]] という。
    answer: リッツ線
    aliases: [リッツワイヤ, litz wire]
    distractors: [補償導線, 平角線, ニクロム線, 同軸ケーブル]
  - id: crucible-furnace
    core: true
    sentence: 円筒形の耐火容器の外周に水冷コイルを巻き、閉じた鉄心を使わずに中の金属を溶かす炉を [[1]] という。
    answer: るつぼ形誘導炉
    aliases: [るつぼ型誘導炉, 無鉄心誘導炉, コアレス炉]
    distractors: [溝形誘導炉, 直流アーク炉, 真空アーク炉, クリプトール炉]
    note: 全量を出湯でき、材質の切替えがしやすい。
  - id: channel-furnace
    sentence: 閉じた鉄心を取り巻く環状の溶湯を変圧器の二次回路として発熱させ、主に溶湯の保温に使う炉を [[1]] という。
    answer: 溝形誘導炉
    aliases: [溝型誘導炉, チャネル炉, 有鉄心誘導炉]
    distractors: [るつぼ形誘導炉, 塩浴炉, 直流アーク炉, 黒鉛化炉]
    note: 二次回路を保つため、常に溶湯を残しておく。
  - id: pinch-effect
    sentence: 誘導炉の溶湯に過大な電流が流れたとき、その電流自身の磁界による力で断面が絞られる現象を [[1]] という。
    answer: ピンチ効果
    aliases: [磁気ピンチ効果, 電磁ピンチ効果]
    distractors: [表皮効果, 近接効果, ペルチェ効果, 磁気吹き]
  - id: orientation-polarization
    core: true
    sentence: 水のように永久双極子をもつ分子が、電界に従って回転することで生じ、誘電加熱の主な原因となる分極を [[1]] という。
    answer: 配向分極
    aliases: [双極子分極, 方位分極]
    distractors: [電子分極, イオン分極, 界面分極, 自発分極]
    note: 電子分極とイオン分極は速く、加熱に使う周波数ではほとんど遅れない。
  - id: electronic-polarization
    sentence: 誘電体の分極のうち、原子核とその周りの負電荷の中心がずれて生じ、光の周波数にも追従するものを [[1]] という。
    answer: 電子分極
    aliases: [electronic polarization]
    distractors: [配向分極, イオン分極, 界面分極, 自発分極]
  - id: loss-tangent
    core: true
    sentence: 誘電体に交流電圧を加えたとき、電圧と同相の電流を、電圧より 90° 進んだ電流で割った値を [[1]] という。
    answer: 誘電正接
    aliases: [tanδ, タンデルタ, タンデル, 損失正接]
    distractors: [誘電損率, 比誘電率, 損失角, 電気感受率]
    note: これに比誘電率を掛けたものが誘電損率である。
  - id: loss-factor
    core: true
    sentence: 周波数と電界の強さが同じとき、誘電加熱の発熱密度は、複素比誘電率の虚部の大きさである [[1]] に比例する。
    answer: 誘電損率
    aliases: [損失係数, 誘電損失係数, 比誘電損率, ロスファクタ]
    distractors: [誘電正接, 電気感受率, 比透磁率, 損失角]
    note: 比誘電率と誘電正接の積に等しい。
  - id: ism-frequency
    sentence: 13.56 MHz や 2.45 GHz のように、加熱などの通信以外の用途のために国際的に指定された周波数を [[1]] という。
    answer: ISM周波数
    aliases: [ISMバンド, ISM帯, 産業科学医療用周波数]
    distractors: [遮断周波数, 搬送周波数, サイクロトロン周波数, 中間周波数]
    note: ISMは、Industrial, Scientific and Medical の略である。
  - id: magnetron
    core: true
    sentence: 直交する電界と磁界の中で電子を旋回させて空胴共振器を励振する、加熱用のマイクロ波源に広く使われる電子管を [[1]] という。
    answer: マグネトロン
    aliases: [磁電管]
    distractors: [クライストロン, サイラトロン, 進行波管, アイソレータ]
  - id: waveguide
    sentence: マイクロ波加熱装置で、発振器の電力を加熱室まで送る、中心導体のない中空の金属製の伝送路を [[1]] という。
    answer: 導波管
    aliases: [ウェーブガイド]
    distractors: [同軸管, 進行波管, ヒートパイプ, リッツ線]
  - id: isolator
    sentence: マイクロ波加熱装置で、進行波は通し、加熱室から戻る反射波だけを吸収して発振管を守る部品を [[1]] という。
    answer: アイソレータ
    aliases: [単向管]
    distractors: [スターラ, 整合器, アプリケータ, マグネトロン]
    note: 整合器は、反射そのものを減らす部品である。
  - id: half-power-depth
    core: true
    sentence: マイクロ波加熱で、発熱密度が材料の表面の 50% に下がる位置までの距離を [[1]] といい、加熱できる厚さの目安にする。
    answer: 電力半減深度
    aliases: [電力半減深さ, 半減深度]
    distractors: [浸透深さ, 管内波長, 平均自由行程, 有効硬化層深さ]
    note: 誘電正接の大きい材料ほど浅い。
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
  crucible-furnace:
    alt: るつぼ形誘導炉の断面。耐火物のるつぼの外周に水冷コイルが巻かれ、その外側に継鉄がある。溶湯は中ほどの高さで中心へ押されて上下に分かれて循環し、湯面の中央が盛り上がる。
    draw:
      - { path: 'M112 74Q130 72 142 62Q160 50 178 62Q190 72 208 74V186H112Z', fill: tint, color: orange, weight: thin }
      - { path: 'M96 36H112V168Q112 184 128 184H192Q208 184 208 168V36H224V204H96Z', fill: hatch, opaque: true, weight: thin }
      - { path: 'M100 32V24Q160 8 220 24V32Z', fill: hatch, mirror: true, weight: thin }
      - group: [88, 76]
        repeat: 8
        step: [0, 14]
        draw:
          - { box: [-6, -6, 12, 12], fill: shade, color: accent, weight: thin }
          - { circle: [0, 0, 3], fill: background, color: accent, weight: thin }
          - { box: [138, -6, 12, 12], fill: shade, color: accent, weight: thin }
          - { circle: [144, 0, 3], fill: background, color: accent, weight: thin }
      - group: [160, 0]
        symmetric: true
        draw:
          - { box: [82, 58, 11, 134], fill: shade, color: muted, weight: thin }
          - { line: [64, 44, 99, 44, 99, 206, 0, 206], weight: thick }
          - { arrow: [38, 120, 14, 116, 9, 92, 22, 80, 38, 90, 40, 110], smooth: true, color: orange }
          - { arrow: [38, 132, 14, 136, 9, 160, 22, 173, 38, 163, 40, 142], smooth: true, color: orange }
      - { callout: [190, 24, 270, 18], label: 炉ぶた }
      - { callout: [248, 72, 272, 66], label: 継鉄 }
      - { callout: [236, 132, 272, 132], label: '水冷<br>コイル' }
      - { callout: [259, 198, 272, 198], label: 炉枠 }
      - { callout: [104, 52, 50, 26], label: るつぼ, side: left }
      - { callout: [160, 170, 160, 220], label: 溶湯 }
  channel-furnace:
    alt: 溝形誘導炉の断面。上部の湯だまりの下に環状の溝があり、溶湯が鉄心と一次コイルを取り巻いて1回巻きの二次回路を作る。鉄心は紙面に垂直に貫いている。
    draw:
      - { path: 'M76 34H244V112L222 130V188Q222 230 160 230Q98 230 98 188V130L76 112Z', fill: hatch, weight: thin }
      - { box: [92, 34, 136, 26], fill: background, weight: thin }
      - { path: 'M92 60H228V104L207 122V170A47 47 0 0 1 113 170V122L92 104Z', fill: tint, color: orange, opaque: true, weight: thin }
      - { path: 'M80 30V22Q160 6 240 22V30Z', fill: hatch, mirror: true, weight: thin }
      - { path: 'M127 170V152Q127 126 160 126Q193 126 193 152V170A33 33 0 0 1 127 170Z', fill: hatch, opaque: true, weight: thin }
      - { circle: [160, 168, 24], fill: background, weight: thin }
      - { circle: [160, 168, 21], fill: shade, color: accent, weight: thin }
      - { circle: [160, 168, 15], fill: background, color: accent, weight: thin }
      - { box: [151, 159, 18, 18], fill: shade, weight: thin }
      - { path: 'M155.5 159V177M160 159V177M164.5 159V177', weight: thin }
      - { path: 'M176 117Q200 124 200 152V170A40 40 0 0 1 120 170V152Q120 124 144 117', color: orange, dashed: true }
      - { arrow: [144, 117, 176, 117], color: orange }
      - { callout: [123, 137, 70, 132], label: 二次電流, side: left }
      - { callout: [212, 76, 256, 70], label: 溶湯 }
      - { callout: [84, 84, 64, 84], label: 耐火物 }
      - { callout: [204, 150, 244, 144], label: 溝 }
      - { callout: [177, 174, 238, 196], label: 一次コイル, side: right }
      - { callout: [157, 168, 84, 168], label: 鉄心 }
      - { callout: [220, 25, 256, 22], label: 炉ぶた }
  loss-angle:
    alt: 電圧Vを基準とするフェーザ図。電流Iは、電圧と同相の成分と90度進んだ成分の和で、90度進んだ向きから損失角δだけ電圧の側へ傾く。
    draw:
      - { arrow: [100, 140, 250, 140], label: '$V$', labelAt: 1, side: right }
      - { arrow: [100, 140, 100, 24], color: blue, label: '$\omega\varepsilon_r^\prime C_0V$', side: left, labelAt: 0.8 }
      - { arrow: [100, 140, 150, 140], color: orange, weight: thick, label: '$\omega\varepsilon_r^{\prime\prime}C_0V$', side: bottom }
      - { arrow: [100, 140, 150, 24], color: accent, label: '$\dot I$', labelAt: 1, side: top-right }
      - { line: [100, 24, 150, 24, 150, 140], dashed: true, weight: thin, color: muted }
      - { arc: [100, 140, 56, 66.7, 90], label: '$\delta$' }
  microwave-oven:
    alt: マイクロ波加熱装置の断面。マグネトロンから出た電磁波が、導波管の途中のアイソレータと整合器を通って金属の加熱室に入る。天井のスターラが電磁波を散らし、ターンテーブルの上の被加熱物に当てる。
    draw:
      - { path: 'M190 60H14V78H190V160H310V40H190Z', fill: tint, color: muted, weight: thick }
      - { box: [16, 80, 34, 34], fill: shade, color: accent, weight: thin }
      - { path: 'M12 88H54M12 97H54M12 106H54', color: accent, weight: thin }
      - { box: [30, 66, 6, 14], fill: solid, color: accent }
      - { box: [72, 54, 32, 30], fill: shade, color: green, opaque: true, weight: thin }
      - { arrow: [77, 69, 99, 69] }
      - { path: 'M126 48V68M135 48V72M144 48V66', weight: thick, color: blue }
      - { arrow: [160, 69, 214, 66], color: orange }
      - { line: [250, 32, 250, 58] }
      - { polygon: [226, 52, 274, 64, 274, 52, 226, 64], fill: shade, weight: thin }
      - { arrow: [234, 70, 196, 102, 224, 126], color: orange, weight: thin }
      - { arrow: [266, 70, 305, 100, 276, 126], color: orange, weight: thin }
      - { arrow: [250, 72, 250, 112], color: orange, weight: thin }
      - { box: [228, 118, 44, 26], radius: 8, fill: shade, color: orange, weight: thin }
      - { path: 'M212 146H288M250 146V160', weight: thick }
      - { callout: [34, 110, 42, 130], label: マグネトロン, side: bottom, small: true }
      - { callout: [84, 57, 66, 34], label: アイソレータ, side: top, small: true }
      - { callout: [135, 50, 138, 34], label: 整合器, side: top, small: true }
      - { callout: [120, 78, 120, 98], label: 導波管, side: bottom, small: true }
      - { callout: [268, 57, 280, 28], label: スターラ, side: top, small: true }
      - { callout: [198, 138, 176, 138], label: 加熱室, side: left, small: true }
      - { callout: [236, 134, 196, 174], label: 被加熱物, side: bottom, small: true }
      - { callout: [278, 146, 278, 174], label: ターンテーブル, side: bottom, small: true }
