title: 油入変圧器の巻線間の絶縁
topics: [pw-fluid-insulation, pw-solid-insulation]
text: |
  油入変圧器の巻線の間は、鉱油と、木材の繊維を原料とする厚板である [[1]] の隔壁とを交互に重ねて絶縁する。その一組を、図のように、比誘電率 $\varepsilon_1$、厚さ $d_1$ の油の層と、比誘電率 $\varepsilon_2$、厚さ $d_2$ の隔壁とからなる平行平板で表す。
  ![](two-layers)
  交流電圧 $V$ を加えたとき、導電性と端の影響を無視すれば、油の層の電界の強さは [[2]] である。実際の材料では $\varepsilon_1<\varepsilon_2$ であり、絶縁の設計は油の層で決まることが多い。油には、ひと続きの油間隙が大きいほど弱点となる微粒子を含む確率が増し、破壊電界が低くなる [[3]] 効果があるので、薄い隔壁を何枚も入れて間隙を細かく分ける。
  油間隙は冷却のための油の通路も兼ねる。ただし、ポンプで送る油が速すぎると、[[4]] によって隔壁の表面に電荷が蓄積し、放電に至ることがある。また、油は劣化しても交換できるが、[[1]] や巻線の絶縁紙は容易には交換できない。これらは長年の加熱で分子の鎖が切れて [[5]] が下がり、外部短絡の際の電磁力に耐えられなくなるので、変圧器の寿命を左右する。
samples: { epsilon_1: 2.2, epsilon_2: 4.3, d_1: 1.7, d_2: 0.6, V: 3.1 }
steps: |
  oilCapacitance = epsilon_1/d_1
  barrierCapacitance = epsilon_2/d_2
  charge = V/(1/oilCapacitance + 1/barrierCapacitance)
blanks:
  - kind: word
    answer:
      text: プレスボード
      why: |
        **プレスボード**は、木材のパルプの層を重ねて加圧・乾燥した厚板である。繊維の隙間に油がしみ込むと高い絶縁耐力を示し、円筒などの形にも加工しやすいので、隔壁やスペーサに使う。
    wrong:
      - text: マイカナイト
        why: 鉱物のマイカの薄片を接着剤で貼り合わせた板で、木材の繊維は使わない。
      - text: アラミド紙
        why: 合成繊維から作る耐熱性の絶縁紙で、乾式変圧器などに使う。
  - kind: formula
    answer:
      text: $\frac{\varepsilon_2V}{\varepsilon_2d_1+\varepsilon_1d_2}$
      value: charge/oilCapacitance/d_1
      why: |
        油と隔壁の電界を $E_1$、$E_2$ とする。電束密度は両方の層で等しい。
        $$\varepsilon_1E_1=\varepsilon_2E_2$$
        各層の電圧の和が $V$ なので、$E_2$ を消去する。
        $$V=E_1d_1+\frac{\varepsilon_1}{\varepsilon_2}E_1d_2$$
        $$E_1=\frac{\varepsilon_2V}{\varepsilon_2d_1+\varepsilon_1d_2}$$
        誘電率の小さい油のほうに、強い電界が加わる。
    wrong:
      - text: $\frac{\varepsilon_1V}{\varepsilon_2d_1+\varepsilon_1d_2}$
        why: 隔壁の中の電界である。油の電界は、この $\varepsilon_2/\varepsilon_1$ 倍になる。
      - text: $\frac{\varepsilon_1V}{\varepsilon_1d_1+\varepsilon_2d_2}$
        why: 電界が誘電率に比例するとしている。電束密度が共通なので、反比例する。
  - kind: word
    answer:
      text: 体積
      why: 油の破壊は、最も弱い不純物の所から始まる。電界の加わる油の量が多いほど弱点を含みやすく、破壊電界が下がることを**体積**効果という。隔壁には、繊維くずが連なって間隙を橋絡するのを防ぐ働きもある。
    wrong:
      - text: 極性
        why: 極性効果は、針と平板のような電極で、電圧の正負によって破壊電圧が変わることをいう。
      - text: 近接
        why: 近接効果は、隣の導体の磁界で電流の分布が偏り、交流抵抗が増える現象である。
  - kind: word
    answer:
      text: 流動帯電
      why: 油と固体の界面では正負のイオンが分かれており、油が流れると一方だけが運び去られて、他方が固体に残る。これが**流動帯電**で、流速が大きいほど著しい。流速の制限や添加剤で防ぐ。
    wrong:
      - text: 静電誘導
        why: 帯電体を近づけた導体の表面に電荷が現れる現象で、油の速さにはよらない。
      - text: 誘電吸収
        why: 直流電圧を加えた絶縁物の分極がゆっくり進む現象で、油の流れが原因ではない。
  - kind: word
    answer:
      text: 平均重合度
      why: セルロースの分子の鎖の長さを表すのが**平均重合度**である。熱劣化で鎖が切れるとこの値が下がり、引張強さも失われる。運転中は、油に溶けたフルフラールなどの量から推定する。
    wrong:
      - text: 酸価
        why: 油の酸化の程度を表す値で、劣化が進むと上がる。
      - text: 誘電正接
        why: 誘電損の大きさを表す値で、吸湿や劣化ではふつう上がる。機械的な強さの指標でもない。
figures:
  two-layers:
    alt: 交流電圧Vを加えた平行平板電極の間に、比誘電率ε1で厚さd1の油の層と、比誘電率ε2で厚さd2の隔壁が重なっている。
    draw:
      - { box: [90, 36, 150, 54], fill: tint, color: orange, weight: thin }
      - { box: [90, 90, 150, 30], fill: tint, color: green, weight: thin }
      - { note: [165, 63], text: '油　$\varepsilon_1$' }
      - { note: [165, 105], text: '隔壁　$\varepsilon_2$' }
      - { line: [84, 36, 246, 36], weight: thick }
      - { line: [84, 120, 246, 120], weight: thick }
      - { dimension: [258, 36, 258, 90], label: '$d_1$', side: right }
      - { dimension: [258, 90, 258, 120], label: '$d_2$', side: right }
      - { line: [165, 36, 165, 16, 44, 16] }
      - { ac-source: [44, 140, 44, 16], label: '$V$', side: left }
      - { line: [44, 140, 165, 140, 165, 120] }
