title: 通電したフィラメントの温度と放射
topics: [mc-radiation-colour]
text: |
  高温の物体が出す放射は、どの波長でも同じ温度の黒体の放射を超えない。波長ごとの両者の比は、キルヒホッフの放射則により、その物体の [[1]] に等しい。この比が 1 より小さく、しかも波長によらない物体を [[2]] という。
  真空中に張った表面積 $S$ のフィラメントを、放射率 $\varepsilon$ が温度にもよらない [[2]] とみなす。これに電力 $P$ を加えて定常状態になったとき、電力はすべて放射として失われ、周囲から受ける放射は無視できるものとする。ステファン・ボルツマン定数を $\sigma$ とすれば、フィラメントの絶対温度は [[3]] である。調光のために電力を元の 25% に絞ると、分光放射発散度が最大となる波長は元の約 [[4]] 倍になり、光の色も発光効率も変化する。
  フィラメントの温度は、触れずに光で測ることができる。特定の一つの波長で見た輝きがフィラメントと等しくなる黒体の温度を [[5]] という。これは真の温度より低いので、放射率を用いて補正する。
given: { powerPercent: 25 }
samples: { P: 2.9, S: 1.3, epsilon: 0.4, sigma: 0.8 }
steps: |
  fullTemperature = findRoot(f(u) = epsilon*sigma*S*u^4 - P, 0.1, 10)
  dimmedTemperature = findRoot(g(u) = epsilon*sigma*S*u^4 - P*powerPercent/100, 0.1, 10)
  fullSpectrum(w) = 1/(w^5*(exp(5/(w*fullTemperature)) - 1))
  dimmedSpectrum(w) = 1/(w^5*(exp(5/(w*dimmedTemperature)) - 1))
blanks:
  - kind: word
    answer:
      text: 分光吸収率
      why: 同じ温度の黒体に対する波長ごとの放射の比が分光放射率で、これは**分光吸収率**に等しい。よく吸収する物体ほどよく放射するので、すべてを吸収する黒体の放射が上限になる。
    wrong:
      - text: 分光反射率
        why: 不透明な物体では 1 から吸収率を引いた値である。よく反射する面ほど放射は弱い。
      - text: 分光視感効率
        why: 波長ごとの人の目の感度で、物体の性質ではない。
  - kind: word
    answer:
      text: 灰色体
      why: 分光放射率が波長によらず、1 より小さい物体が**灰色体**である。分光分布の形は黒体と同じで、高さだけが放射率の分だけ低いので、山の波長も光の色も同じ温度の黒体と変わらない。
    wrong:
      - text: 選択放射体
        why: 分光放射率が波長によって変わる物体である。
      - text: 完全放射体
        why: 黒体の別名で、放射率はどの波長でも 1 である。
  - kind: formula
    answer:
      text: $\left(\frac{P}{\varepsilon\sigma S}\right)^{1/4}$
      value: fullTemperature
      why: |
        絶対温度 $T$ の灰色体は、単位面積から $\varepsilon\sigma T^4$ の放射束を出す。全表面からの放射束が電力とつり合う。
        $$P=\varepsilon\sigma ST^4$$
        $$T=\left(\frac{P}{\varepsilon\sigma S}\right)^{1/4}$$
    wrong:
      - text: $\left(\frac{\varepsilon P}{\sigma S}\right)^{1/4}$
        why: 放射率を電力の側に掛けている。放射しにくい面ほど、同じ電力で高温になる。
      - text: $\left(\frac{P}{\varepsilon\sigma S}\right)^{1/2}$
        why: 放射発散度を絶対温度の2乗に比例させている。正しくは4乗である。
  - kind: number
    answer:
      text: '1.41'
      value: findPeak(dimmedSpectrum, 0.2, 3)/findPeak(fullSpectrum, 0.2, 3)
      why: |
        絶対温度は電力の4乗根に比例する。4乗根は、平方根を2回とれば求まる。
        $$0.25^{1/4}=\sqrt{0.5}\fallingdotseq0.707$$
        ウィーンの変位則により、山の波長は絶対温度に反比例する。
        $$\frac{1}{0.707}\fallingdotseq1.41$$
        山が可視域から遠ざかるので、光は赤みを増し、効率は下がる。
    wrong:
      - text: '0.71'
        value: (powerPercent/100)^(1/4)
        why: 絶対温度の比である。山の波長は温度に比例するのではなく、反比例する。
      - text: '2.00'
        value: (powerPercent/100)^(-1/2)
        why: 絶対温度が電力の平方根に比例して、半分になるとしている。
  - kind: word
    answer:
      text: 輝度温度
      why: 一つの波長での輝きが等しい黒体の温度が**輝度温度**で、光高温計はこれを測る。実際の物体は同じ温度の黒体より暗いので、輝度温度は真の温度より低い。
    wrong:
      - text: 色温度
        why: 色度が等しい黒体の温度である。灰色体では真の温度に一致する。
      - text: 分布温度
        why: 分光分布の形が等しい黒体の温度である。灰色体では真の温度に一致する。
