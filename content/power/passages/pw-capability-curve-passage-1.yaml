title: 発電機が吸収できる無効電力の検討
topics: [pw-capability-curve, pw-plant-protection]
text: |
  地中ケーブルの増設で休日の系統電圧が高くなったため、近くの火力発電所の円筒形発電機に、どこまで無効電力を吸収させられるかを検討する。
  まず、同期を保つ余裕として、内部相差角を $\delta_m$（90° 未満）以下に収めることにする。単位法で端子電圧を $V$、同期リアクタンスを $x_s$、有効電力を $P$ とし、電機子抵抗と磁気飽和を無視すると、この条件で吸収できる無効電力の上限は [[1]] となる。
  次に、実機で界磁電流を段階的に減らしながら、漏れ磁束による局部的な過熱が懸念される [[2]] の温度を測る。併せて所内母線の電圧も記録する。この電圧が補機の誘導電動機の定格電圧の 92% まで下がると、最大トルクは定格電圧のときの約 [[3]] % になるからである。
  これらのうち最も厳しい限界に余裕を見込んで [[4]] を整定し、系統電圧がさらに上がっても、自動電圧調整装置が運転点を限界の外へ動かさないようにする。また、端子から見たインピーダンスによって励磁回路の故障を検出し、発電機をトリップさせる [[5]] とは、[[4]] のほうが先に働くように協調をとる。
given: { voltagePercent: 92 }
samples: { V: 1.03, x_s: 1.4, P: 0.55, delta_m: 1.15 }
steps: |
  computeAngleExcess(absorbed) = arg(V + j*x_s*(P + j*absorbed)/V) - delta_m
  absorptionLimit = findRoot(computeAngleExcess, 0, 0.75)
  computeTorque(voltage, slip) = abs(voltage/(0.02 + 0.03/slip + 0.2*j))^2*0.03/slip
  peakSlip = findPeak(f(slip) = computeTorque(1, slip), 0.01, 1)
blanks:
  - kind: formula
    answer:
      text: $\frac{V^2}{x_s}-\frac{P}{\tan\delta_m}$
      value: absorptionLimit
      why: |
        内部誘導起電力を $E$、内部相差角を $\delta$ とすると、有効電力と、吸収する無効電力 $Q_a$ は次のようになる。
        $$P=\frac{EV}{x_s}\sin\delta$$
        $$Q_a=\frac{V^2}{x_s}-\frac{EV}{x_s}\cos\delta$$
        第1式から $EV/x_s=P/\sin\delta$ として第2式に入れる。
        $$Q_a=\frac{V^2}{x_s}-\frac{P}{\tan\delta}$$
        $Q_a$ は $\delta$ とともに増えるので、$\delta=\delta_m$ で上限になる。有効電力が大きいほど、吸収できる量は少ない。
    wrong:
      - text: $\frac{V^2}{x_s}-\frac{P}{\sin\delta_m}$
        why: $P/\sin\delta_m$ は界磁電流が一定の円の半径である。無効分にするための $\cos\delta_m$ を掛けていない。
      - text: $\frac{V^2}{x_s}-P\tan\delta_m$
        why: 有効電力と無効電力の式で、正弦と余弦を逆にしている。内部相差角の正弦に比例するのは有効電力である。
  - kind: word
    answer:
      text: 固定子鉄心端部
      why: 励磁を弱めると巻線の端部の漏れ磁束が増え、**固定子鉄心端部**へ軸方向に入る。鋼板の面を垂直に貫く向きなので、積層していても渦電流を抑えられず、局部的に過熱する。
    wrong:
      - text: 回転子のくさび
        why: 不平衡負荷の逆相電流で過熱する部分である。三相が平衡していれば、回転子から見た磁界は変化しない。
      - text: スリップリング
        why: 界磁電流を回転子へ渡す部品である。界磁電流を減らせば、発熱はむしろ小さくなる。
  - kind: number
    answer:
      text: '85'
      value: 100*computeTorque(voltagePercent/100, peakSlip)/computeTorque(1, peakSlip)
      why: |
        誘導電動機では、同じ滑りでの磁束と二次電流がどちらも電圧に比例するので、トルクは電圧の2乗に比例する。最大トルクを生じる滑りは電圧によらない。
        $$0.92^2\fallingdotseq0.85$$
        したがって約 85% に減る。負荷が同じなら滑りと電流が増え、過負荷になりやすい。
    wrong:
      - text: '78'
        value: 100*(voltagePercent/100)^3
        why: 電圧の3乗に比例するとした値である。3乗則は、ポンプや通風機の動力と回転速度の関係である。
      - text: '96'
        value: 100*sqrt(voltagePercent/100)
        why: 電圧の平方根に比例するとした値である。トルクが電圧の2乗に比例する関係を、逆向きに使っている。
  - kind: word
    answer:
      text: UEL
      why: 系統電圧が上がると、自動電圧調整装置は端子電圧を戻そうとして励磁を弱め続ける。**UEL**（不足励磁制限装置）は、進み無効電力が有効電力に応じた限度に達すると励磁の低下を止め、運転を続けさせる。
    wrong:
      - text: OEL
        why: 過励磁制限装置である。遅れ側で界磁電流の上限を守るもので、励磁の下げ過ぎは防げない。
      - text: PSS
        why: 電力系統安定化装置である。補助信号で電力の動揺を減衰させるもので、運転範囲は制限しない。
  - kind: word
    answer:
      text: 界磁喪失リレー
      why: 励磁を失った発電機は系統から大きな無効電力を取るので、**界磁喪失リレー**はこれをインピーダンスの変化として捉える。深い進相運転はこの状態に近いため、正常な運転で動作しないよう、励磁の制限を先に働かせる。
    wrong:
      - text: 逆電力リレー
        why: 有効電力の流入からモータリングを検出する。励磁を失っても、蒸気が入っていれば有効電力は送り出される。
      - text: 逆相過電流リレー
        why: 不平衡電流から回転子を守るリレーである。励磁回路が故障しても、三相の電流はほぼ平衡している。
