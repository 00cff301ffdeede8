title: 河川流量と発電計画
basics: [pw-hydro-output]
figure: duration-curve
overview: |
  流域に降った雨や雪のうち、河川に流れ出る割合を**流出係数** $k$ という。流域面積を $A$ [km²]、年降水量を $p$ [mm] とすると、年間の流出量は $1000kpA$ [m³] で、これを1年の秒数で割れば年平均流量になる。
  1年分の日流量を大きい順に並べた図が**流況曲線**である。横軸は「その流量を下回らない日数」を表す。
  | 名称 | 下回らない日数 |
  | 豊水量 | 95 日 |
  | 平水量 | 185 日 |
  | 低水量 | 275 日 |
  | 渇水量 | 355 日 |
  流込み式では、設備の大きさを決める**最大使用水量**を超えた水は使えない。最大使用水量を大きく選ぶと、流れてきた水のうち発電に使う割合（**河水利用率**）は上がるが、**設備利用率**は下がる。一方、ほぼ年間を通じて出せる**常時出力**は、渇水量をもとに決まる。
  二種では、流況曲線の面積から電力量を求める。最大使用水量で頭を切った曲線の下の面積が年間の使用水量 $V$ [m³] であり、有効落差 $H$ [m] と総合効率 $\eta$ が一定なら次のようになる。
  $$W=\frac{9.8VH\eta}{3600}\ [\mathrm{kW\cdot h}]$$
pitfalls:
  - 流況曲線の横軸は暦の日付ではない。日付の順に描いたものは流量図という。
  - 平水量は大きいほうから185番目の日流量で、年平均流量とは違う。平均は洪水の日に引き上げられ、平水量より大きくなるのが普通である。
  - 流況曲線の面積を (m³/s)×日 で求めたら、$9.8H\eta$ のほかに 24 を掛けて kW·h に直す。
example:
  problem: 流域面積 180 km²、年降水量 2000 mm の地点で流量を 365 日間測ったところ、平均は 8 m³/s であった。流出係数を求める。
  solution: |
    面積を m²、降水量を m に直して、降った水の体積を求める。
    $$180\times10^6\times2=3.6\times10^8\ \mathrm{m^3}$$
    河川を流れた水の体積は
    $$8\times365\times86400\fallingdotseq2.52\times10^8\ \mathrm{m^3}$$
    なので、流出係数は $2.52/3.6=0.70$ である。残りは蒸発したり、地下深くへしみ込んだりした分である。
  given: { A: 180, p: 2000, dayCount: 365, Q: 8 }
  results:
    - A*1e6*p/1e3
    - Q*dayCount*86400
    - Q*dayCount*86400/(A*1e6*p/1e3)
mnemonic:
  phrase: 豊平亭（ほうへいてい）のカツは95円、90円ずつ値上がり
  meaning: 豊水量、平水量、低（亭）水量、渇（カツ）水量の順に、95 日から 90 日ずつ増えて 185 日、275 日、355 日となる。
questions:
  - id: energy-from-precipitation
    form: numeric
    difficulty: 2
    tags: [水力の出力と計画]
    needsPaper: true
    stem: 流域面積 250 km²、年降水量 1800 mm、流出係数 0.7 の地点に貯水池式発電所を計画する。貯水池に流れ込む水の 20% は洪水時の放流などで失われ、残りを発電に使う。有効落差は 90 m、水車と発電機の総合効率は 85% で一定とするとき、年間発電電力量に最も近いものはどれか。重力加速度は 9.8 m/s² とする。
    given: { A: 250, p: 1800, k: 0.7, spillPercent: 20, H: 90, eta: 85, g: 9.8 }
    steps: |
      precipitationEnergy = 1000*(A*1e6*p/1e3)*g*H/3.6e12
      usedFraction = 1 - spillPercent/100
    position: 1
    answer:
      text: 52.5 GW·h
      value: precipitationEnergy*k*usedFraction*eta/100
      why: |
        降った水の体積に流出係数を掛けると、貯水池への流入量になる。
        $$250\times10^6\times1.8\times0.7=3.15\times10^8\ \mathrm{m^3}$$
        水車を通るのはその 80% で、$V=2.52\times10^8\ \mathrm{m^3}$ である。出力の式の流量を体積に置き換えた $9.8VH\eta$ は kJ 単位のエネルギーなので、3600 で割って kW·h に直す。
        $$W=\frac{9.8\times90\times0.85}{3600}\times2.52\times10^8$$
        $$W\fallingdotseq5.25\times10^7\ \mathrm{kW\cdot h}$$
        落差と効率が一定なら、水をいつ使うかによらず、総量だけで電力量が決まる。
    wrong:
      - text: 61.7 GW·h
        value: precipitationEnergy*k*usedFraction
        why: 総合効率を掛けていない。これは水車に入る水がもつエネルギーである。
      - text: 65.6 GW·h
        value: precipitationEnergy*k*eta/100
        why: 流れ込む水を残らず発電に使うとしている。放流する 20% は水車を通らない。
      - text: 75.0 GW·h
        value: precipitationEnergy*usedFraction*eta/100
        why: 流出係数を掛け忘れている。降水の3割は蒸発などで失われ、貯水池に届かない。
      - text: 93.7 GW·h
        value: precipitationEnergy*eta/100
        why: 流域に降った水の全量で計算している。流出係数と放流の両方を見込む必要がある。
  - id: characteristic-discharges
    form: blanks
    difficulty: 2
    tags: [水力の出力と計画]
    needsPaper: false
    stem: |
      河川の流量のうち、1年を通じて 275 日はこれを下回らない流量を (ア) という。流込み式発電所の常時出力は (イ) をもとに算定する。河川の水を最大使用水量まで取水できる発電所で、最大使用水量を豊水量に等しく選ぶと、水が足りず最大出力を出せない日は年に約 (ウ) になる。
      空欄に当てはまる組合せはどれか。
    position: 4
    answer:
      text: (ア) 低水量　(イ) 渇水量　(ウ) 270 日
      why: |
        日流量を大きい順に並べて 95、185、275、355 番目に当たるものが、豊水量、平水量、**低水量**、渇水量である。日数が多いほど流量は小さい。
        常時出力は、年間 355 日以上にわたって出せる出力なので、**渇水量**がもとになる。
        豊水量以上の水が流れるのは 95 日であり、最大出力で運転できるのもその間だけである。残りの
        $$365-95=270$$
        日は、河川の流量に合わせた部分負荷の運転になる。
    wrong:
      - text: (ア) 平水量　(イ) 低水量　(ウ) 95 日
        why: 平水量は 185 日に対応する。低水量は年に約 90 日も確保できず、常時出力のもとにならない。95 日は最大出力を出せるほうの日数である。
      - text: (ア) 低水量　(イ) 平水量　(ウ) 95 日
        why: 平水量は1年の半分しか確保できず、常時出力のもとにならない。95 日は、流量が豊水量以上ある日数である。
      - text: (ア) 平水量　(イ) 渇水量　(ウ) 180 日
        why: 平水量は 185 日に対応する。180 日は、最大使用水量をその平水量に選んだ場合の不足日数である。
      - text: (ア) 渇水量　(イ) 平水量　(ウ) 270 日
        why: 渇水量は 355 日に対応する。「常時」は平均的なという意味ではなく、ほぼ毎日出せるという意味である。
  - id: energy-from-duration-curve
    form: numeric
    difficulty: 3
    tags: [水力の出力と計画]
    needsPaper: true
    figure: linear-duration
    stem: 流込み式発電所の取水地点の流況曲線が、図のように 0 日で 36 m³/s、365 日で 6.8 m³/s の直線で近似できる。河川維持のため 2 m³/s を年間を通じて下流へ流し、残りを最大使用水量 22 m³/s まで取水する。有効落差は 50 m、総合効率は 85% で一定とするとき、年間の可能発電電力量に最も近いものはどれか。重力加速度は 9.8 m/s² とする。
    given: { Q_0: 36, dayCount: 365, Q_end: 6.8, Q_release: 2, Q_max: 22, H: 50, eta: 85, g: 9.8 }
    steps: |
      slope = (Q_0 - Q_end)/dayCount
      energyPerFlowDay = g*H*eta/100*24/1e6
      countFullDays(release) = (Q_0 - release - Q_max)/slope
      computeUsedArea(release) = Q_max*countFullDays(release) + (Q_max + Q_end - release)/2*(dayCount - countFullDays(release))
    position: 2
    answer:
      text: 61.8 GW·h
      value: energyPerFlowDay*computeUsedArea(Q_release)
      why: |
        直線の傾きは $(36-6.8)/365=0.08$ である。維持流量を引くと、日数 $d$ での取水可能量は $34-0.08d$ となる。これが 22 m³/s まで下がるのは
        $$d=\frac{34-22}{0.08}=150$$
        である。使用水量は、150 日までの長方形と、残り 215 日で 4.8 m³/s まで減る台形の面積の和になる。
        $$22\times150+\frac{22+4.8}{2}\times215=6181$$
        流量 1 m³/s を1日使うと
        $$9.8\times50\times0.85\times24=9996\ \mathrm{kW\cdot h}$$
        を発電できるので、その 6181 倍の約 61.8 GW·h が得られる。
    wrong:
      - text: 33.0 GW·h
        value: energyPerFlowDay*Q_max*countFullDays(Q_release)
        why: 最大出力で運転する 150 日分しか数えていない。残りの 215 日も部分負荷で発電できる。
      - text: 65.8 GW·h
        value: energyPerFlowDay*computeUsedArea(0)
        why: 維持流量を引かず、175 日まで最大出力を出せるとしている。取水できる量は流況曲線より 2 m³/s 少ない。
      - text: 70.8 GW·h
        value: energyPerFlowDay*((Q_0 + Q_end)/2 - Q_release)*dayCount
        why: 最大使用水量を超える分まで数えている。流込み式では、超えた水をためておけない。
      - text: 80.3 GW·h
        value: energyPerFlowDay*Q_max*dayCount
        why: 1年中 22 m³/s を使えるとした値で、設備利用率を求めるときの分母に当たる。
  - id: raising-maximum-discharge
    form: concept
    difficulty: 2
    tags: [水力の出力と計画]
    needsPaper: false
    stem: 流込み式発電所の計画で、最大使用水量を低水量から豊水量へ引き上げ、それに見合う大きさの水車と発電機に改めた。この変更の結果として正しいものはどれか。有効落差と総合効率は流量によらず一定で、変更の前後で等しいとする。
    position: 1
    answer:
      text: 河水利用率は上がるが、設備利用率は下がる。
      why: |
        最大使用水量を引き上げると、それまで取水できずに流していた水の一部を使えるので、**河水利用率**（流れてきた水のうち発電に使う割合）は上がる。
        しかし、もとの設備が年に 275 日は全出力で働くのに対し、増やした分の設備は、流量が低水量を超える日にしか働かず、使い切れるのは 95 日だけである。電力量の伸びが最大出力の伸びに追いつかないので、**設備利用率**は下がる。最大使用水量は、この兼ね合いで発電原価が低くなるように選ぶ。
    wrong:
      - text: 年間発電電力量は、最大出力と同じ倍率で増える。
        why: 最大出力は最大使用水量に比例するが、水の少ない日の発電量は変わらないので、電力量の倍率はそれより小さい。
      - text: 最大出力とともに、常時出力も増える。
        why: 常時出力は渇水量で決まる。設備を大きくしても、渇水時に流れてくる水は増えない。
      - text: 最大出力で運転できる日数が増える。
        why: 最大出力に必要な流量が大きくなるので、日数は 275 日から 95 日へ減る。
      - text: 発電に使われずに流れ去る水量が増える。
        why: 使えないのは最大使用水量を超えた分である。上限を引き上げれば、その水量は減る。
figures:
  duration-curve:
    alt: 右下がりの流況曲線。95日、185日、275日、355日の点が豊水量、平水量、低水量、渇水量である。最大使用水量の水平線と曲線の両方より下の面積が発電に使う水量になる。
    draw:
      - plot: [30, 20, 270, 170]
        x: [0, 390]
        y: [0, 60]
        xLabel: '日数 [日]'
        yLabel: 流量
        xTicks: [0, 95, 185, 275, 355]
        draw:
          - { curve: 'min(32, 30*exp(-x/45) + 29 - 0.06*x)', domain: [0, 365], fillTo: '0', color: blue, weight: none }
          - { curve: '30*exp(-x/45) + 29 - 0.06*x', domain: [0, 365], color: ink }
          - { line: [0, 32, 200, 32], dashed: true, color: accent }
          - { note: [206, 32], text: 最大使用水量, align: left, color: accent, small: true }
          - { dot: [95, 26.93], label: 豊水量, side: bottom-left, small: true }
          - { dot: [185, 18.39], label: 平水量, side: top-right, small: true }
          - { dot: [275, 12.57], label: 低水量, side: top-right, small: true }
          - { dot: [355, 7.71], label: 渇水量, side: top-right, small: true }
          - { note: [120, 8], text: 発電に使う水量, color: blue, small: true }
  linear-duration:
    alt: 河川流量が0日の36立方メートル毎秒から365日の6.8立方メートル毎秒まで直線的に減る流況曲線。
    draw:
      - plot: [40, 20, 240, 130]
        x: [0, 390]
        y: [0, 41]
        xLabel: '日数 [日]'
        yLabel: '河川流量 [$\mathrm{m^3/s}$]'
        xTicks: [0, 365]
        yTicks: [6.8, 36]
        draw:
          - { guide: [365, 6.8] }
          - { curve: '36 - 0.08*x', domain: [0, 365] }
