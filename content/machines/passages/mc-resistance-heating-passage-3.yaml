title: 水性塗料を乾かす赤外炉
topics: [mc-resistance-heating, mc-radiation-colour, mc-heat-transfer]
text: |
  水性塗料を塗った板をコンベヤで送りながら、赤外加熱で連続して乾燥する炉を設計する。水や塗料の樹脂は、波長 3 μm 付近から長波長の側に、[[1]] に基づく強い吸収帯をいくつももつ。この波長域の放射は薄い塗膜の中で熱に変わるので、板の全体を温めなくても乾燥が進む。
  ヒータの表面は、放射率が波長と温度によらない灰色体とみなす。放射が最も強い波長と絶対温度との積を 2898 μm·K、0 ℃ を 273 K とすると、この波長を 4.6 μm にするための表面温度は [[2]] ℃ である。定格でこの程度の表面温度となる放射源としては、[[3]] が適している。[[3]] の背面には、後ろへ出た放射を塗膜の側へ戻すために、[[4]] の板を置く。
  生産量を増やすために、ヒータの絶対温度を 1.2 倍に上げると、表面から出る放射束は約 [[5]] 倍になる。ただし、放射の分布が短波長の側へ移るほか、急な加熱で塗膜の表面だけが先に固まって膨れを生じるおそれもある。このため、温度は変えずにヒータの面積と炉の長さを増やす方法と比べて決める必要がある。
given: { wienConstant: 2898, zeroCelsius: 273, peakWavelength: 4.6, temperatureRatio: 1.2 }
steps: |
  temperature = wienConstant/peakWavelength
  calculateExitance(w, u) = 1e6/(w^5*(exp(14388/(w*u)) - 1))
  calculateInitialSpectrum(x) = exp(x)*calculateExitance(exp(x), temperature)
  calculateRaisedSpectrum(x) = exp(x)*calculateExitance(exp(x), temperature*temperatureRatio)
  fluxRatio = integrate(calculateRaisedSpectrum, -1, 7)/integrate(calculateInitialSpectrum, -1, 7)
blanks:
  - kind: word
    answer:
      text: 分子振動
      why: 分子の中の原子どうしの結合は、赤外放射と同程度の固有振動数で伸び縮みしたり曲がったりする。この**分子振動**と振動数の合う放射が強く吸収される。水の吸収帯は 3 μm 付近と 6 μm 付近にある。
    wrong:
      - text: 電子遷移
        why: 電子が高い準位へ移る過程で、水や樹脂では主に紫外域の吸収の原因になる。
      - text: 界面分極
        why: 異なる材料の境界に電荷がたまる分極で、赤外放射よりはるかに低い周波数で現れる。
  - kind: number
    answer:
      text: '357'
      value: temperature - zeroCelsius
      why: |
        灰色体の放射が最も強い波長は黒体と同じで、ウィーンの変位則に従う。
        $$T=\frac{2898}{4.6}=630\ \mathrm{K}$$
        273 を引いて、357 ℃ となる。
    wrong:
      - text: '630'
        value: temperature
        why: 絶対温度の 630 K を、セルシウス温度に直していない。
      - text: '903'
        value: temperature + zeroCelsius
        why: 絶対温度の 630 K から 273 を引くところを、足している。
  - kind: word
    answer:
      text: セラミックヒータ
      why: |
        **セラミックヒータ**は、電熱線で熱したセラミックスの面から放射する。遠赤外域の放射率が高いので、数百 ℃ の表面温度で塗膜に吸収されやすい放射を効率よく出せる。
    wrong:
      - text: ハロゲンヒータ
        why: フィラメントを 2000 K 以上で使い、波長 1 μm 付近の近赤外放射を主に出す。
      - text: キセノンランプ
        why: 放電で昼光に近い光を出す光源で、放射の中心は可視域から近赤外域にある。
  - kind: word
    answer:
      text: 研磨したアルミニウム
      why: 導電率の高い金属の光沢面は、赤外放射の大部分を反射する。**研磨したアルミニウム**は軽くて反射率が高く、反射板に広く使われる。汚れると吸収が増えるので清掃が要る。
    wrong:
      - text: 白色に塗装した鋼
        why: 可視光はよく反射するが、塗膜は色によらず遠赤外放射をよく吸収する。
      - text: 透明な石英ガラス
        why: 近赤外放射は透過し、波長の長い赤外放射は多くを吸収するので、反射板にはならない。
  - kind: number
    answer:
      text: '2.07'
      value: fluxRatio
      why: |
        ステファン・ボルツマンの法則により、全波長の放射束は絶対温度の4乗に比例する。放射率と表面積は変わらないので、前後の比をとると消える。
        $$1.2^4=1.44^2\fallingdotseq2.07$$
    wrong:
      - text: '1.44'
        value: temperatureRatio^2
        why: 放射束が絶対温度の2乗に比例するとしている。正しくは4乗である。
      - text: '2.49'
        value: temperatureRatio^5
        why: 絶対温度の5乗に比例するのは、分光分布の山の高さである。全波長の合計は4乗に比例する。
