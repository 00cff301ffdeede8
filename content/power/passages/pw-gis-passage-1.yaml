title: ガス絶縁母線の異常箇所の調査
topics: [pw-gis]
text: |
  運転中のガス絶縁母線で、容器の接地線を囲むように [[1]] を取り付けて測定したところ、電源の位相に同期したパルスが見つかった。付近の架空線のコロナによる雑音と区別するため、容器に内蔵されたアンテナで [[2]] 帯の電磁波を調べた結果、内部の部分放電と判断された。
  ![](sensors)
  図のように、放電源を挟んで距離 $L$ だけ離れたアンテナA、Bで同時に測ると、信号はBよりAに時間 $\tau$ だけ早く到達した。信号が母線に沿って一定の速さ $v$ で伝わるとすれば、Aから放電源までの距離は $x=[[3]]$ である。
  その区画のガスを検知管で調べたが、分解ガスは検出されなかった。しかし、微弱な放電で生じる量は少なく、水分を除くために区画内に置かれた [[4]] にも取り込まれるので、異常がないとはいえない。容器の振動からは、底で跳ねている金属片があると推定された。これが導体を支える [[5]] まで移動して付着すると、[[5]] の表面に沿った絶縁破壊を招くおそれがあるため、母線を停止し、ガスを回収して取り除くことにした。
samples: { L: 7.3, v: 1.7, tau: 1.1 }
steps: |
  sourcePosition = findRoot(f(p) = (L - p)/v - p/v - tau, 0, L)
blanks:
  - kind: word
    answer:
      text: 高周波CT
      why: 部分放電が起こると、容器から接地線へ立上りの鋭いパルス電流が流れる。**高周波CT**は接地線を一次導体としてこれを取り出すので、機器を止めたり開けたりせずに測れる。ただし、外から来る雑音も拾いやすい。
    wrong:
      - text: 超音波マイク
        why: 放電などが出す音響信号を捉えるセンサで、接地線を囲んで電流を測るものではない。
      - text: 加速度センサ
        why: 容器の外面に当て、異物の衝突や放電による振動を捉えるセンサである。
  - kind: word
    answer:
      text: UHF
      why: 加圧した $\mathrm{SF_6}$ 中の部分放電は立上りが極めて速く、**UHF** 帯（300 MHz〜3 GHz）に及ぶ電磁波を出す。気中のコロナの成分は主にこれより低い周波数にあるので、この帯域で測れば内部の放電を見分けやすい。
    wrong:
      - text: MF
        why: 300 kHz〜3 MHz の中波である。架空線のコロナがラジオに雑音を与える帯域で、区別には向かない。
      - text: VLF
        why: 3〜30 kHz の超長波である。波長が 10 km 以上あり、容器内の小さなアンテナで受ける帯域ではない。
  - kind: formula
    answer:
      text: $\frac{L-v\tau}{2}$
      value: sourcePosition
      why: |
        放電からAに届くまでの時間は $x/v$、Bに届くまでの時間は $(L-x)/v$ である。その差が $\tau$ だから
        $$\frac{L-x}{v}-\frac{x}{v}=\tau$$
        $$L-2x=v\tau$$
        $$x=\frac{L-v\tau}{2}$$
        同時に届く $\tau=0$ のとき、中央の $L/2$ になることで確かめられる。
    wrong:
      - text: $\frac{L+v\tau}{2}$
        why: 信号が遅れて届くBから放電源までの距離である。
      - text: $\frac{v\tau}{2}$
        why: 二つのアンテナの中点から放電源までの距離である。反射波の往復時間を測るパルスレーダ法の式と混同しやすい。
  - kind: word
    answer:
      text: 合成ゼオライト
      why: 容器内には、水分と分解ガスを除く吸着剤として**合成ゼオライト**などを置く。このため分解ガスによる診断は、生成量の多い地絡事故の区画の特定には向くが、微弱な部分放電は見逃すことがある。
    wrong:
      - text: けい砂
        why: 限流ヒューズに詰めてアークを冷やす消弧剤で、吸着剤ではない。
      - text: 酸化亜鉛
        why: 避雷器の非直線抵抗素子の主成分で、ガスの乾燥には使わない。
  - kind: word
    answer:
      text: スペーサ
      why: 導体はエポキシ樹脂の**スペーサ**で容器の中に支えられている。その表面に金属異物が付くと先端に電界が集中し、沿面の絶縁耐力が大きく下がる。樹脂は一度破壊すると絶縁が戻らないので、その前に異物を除く。
    wrong:
      - text: ベローズ
        why: 容器の熱伸縮や据付けの誤差を吸収する金属の伸縮継手で、導体は支えない。
      - text: シールドリング
        why: 電界の集中を和らげる金属の環で、導体を絶縁して支える部品ではない。
figures:
  sensors:
    alt: ガス絶縁母線の縦断面。距離Lだけ離れた二つのアンテナAとBの間に放電源があり、Aから放電源までの距離がxである。
    draw:
      - { box: [10, 40, 290, 64], fill: tint, color: blue, weight: none }
      - { line: [10, 40, 300, 40], weight: thick }
      - { line: [10, 104, 300, 104], weight: thick }
      - { box: [10, 67, 290, 10], fill: shade, color: accent, opaque: true, weight: thin }
      - { box: [31, 33, 18, 12], fill: shade, color: green, opaque: true, label: A, side: top }
      - { box: [261, 33, 18, 12], fill: shade, color: green, opaque: true, label: B, side: top }
      - { circle: [120, 93, 3], fill: solid, color: orange }
      - { note: [130, 90], text: 放電源, align: left, small: true }
      - { line: [40, 46, 40, 158], dashed: true, weight: thin, color: muted }
      - { line: [270, 46, 270, 158], dashed: true, weight: thin, color: muted }
      - { line: [120, 98, 120, 132], dashed: true, weight: thin, color: muted }
      - { dimension: [40, 127, 120, 127], label: '$x$', side: top }
      - { dimension: [40, 152, 270, 152], label: '$L$', side: top }
