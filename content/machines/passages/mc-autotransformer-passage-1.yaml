title: 単巻変圧器で連系した系統の地絡
topics: [mc-autotransformer, mc-three-winding]
text: |
  図は、二つの送電系統を連系するY結線の単巻変圧器の1相分である。高圧側と低圧側の定格相電圧をそれぞれ $E_H$、$E_L$ とし、定格運転時に1相当たり $S$ の皮相電力が通過する。励磁電流と内部の電圧降下は無視する。
  ![](single-phase)
  端子Hと端子Lの間の部分を [[1]] という。端子Lと中性点Nの間の部分に流れる電流の大きさは [[2]] であり、これに $E_L$ を掛けた値は、[[1]] の電圧と電流の積に等しい。この値が1相当たりの [[3]] で、鉄心や導体の所要量の目安になる。
  ここで仮に、Nを含めて、どちらの系統の中性点も接地しないとする。高圧側の1線が完全地絡しても各相の起電力は対称のまま変わらないものとすれば、低圧側の健全相の対地電圧は [[4]] まで上昇する。低圧側の絶縁には過酷な値なので、実際にはNを直接接地して使う。
  また、励磁電流の第3調波を環流させるため、同じ鉄心にΔ結線の巻線を別に設ける。この巻線は、調相設備や所内負荷をつながない場合には [[5]] と呼ばれる。
samples: { E_H: 2.9, E_L: 1.6, S: 1.3 }
steps: |
  currents = lusolve([[E_H - E_L, -E_L], [1, 1]], [0, S/E_L])
  neutralPotential = -polar(E_H, 0)
  healthyPhaseVoltage = abs(neutralPotential + polar(E_L, -120))
blanks:
  - kind: word
    answer:
      text: 直列巻線
      why: 高圧端子と低圧端子の間にあって、両側の電圧の差 $E_H-E_L$ を受け持つ部分が**直列巻線**である。高圧側の線電流がそのまま流れる。
    wrong:
      - text: 分路巻線
        why: 低圧端子と中性点の間にある、高圧側と低圧側に共通の部分である。
      - text: 補償巻線
        why: 直流機の磁極片に設けて、電機子反作用を打ち消す巻線である。
  - kind: formula
    answer:
      text: $\frac{S(E_H-E_L)}{E_HE_L}$
      value: currents[2, 1]
      why: |
        高圧側の線電流は $S/E_H$、低圧側の線電流は $S/E_L$ で、両者は同相である。端子Lに電流則を当てはめると、L-N間にはその差が流れる。
        $$\frac{S}{E_L}-\frac{S}{E_H}=\frac{S(E_H-E_L)}{E_HE_L}$$
    wrong:
      - text: $\frac{S(E_H+E_L)}{E_HE_L}$
        why: 両側の線電流を足している。高圧側から入った電流はそのまま低圧側へ出るので、L-N間が補うのは差だけである。
      - text: $\frac{S(E_H-E_L)}{E_H^2}$
        why: 巻線が受け持つ皮相電力を $E_H$ で割っている。L-N間に加わる電圧は $E_L$ である。
  - kind: word
    answer:
      text: 自己容量
      why: 巻線が電磁誘導で受け渡す皮相電力 $S(1-E_L/E_H)$ を**自己容量**という。残りは導線を通って直接伝わるので、変圧器の大きさは、この容量の二巻線変圧器と同程度で済む。
    wrong:
      - text: 線路容量
        why: 変圧器を通過する皮相電力 $S$ そのもので、負荷容量ともいう。
      - text: 短絡容量
        why: 短絡電流と定格電圧から求める皮相電力で、遮断器の選定などに使う。
  - kind: formula
    answer:
      text: $\sqrt{E_H^2+E_HE_L+E_L^2}$
      value: healthyPhaseVoltage
      why: |
        地絡した相の起電力を位相の基準にとる。その端子Hが大地の電位になるので、Nの電位は $-E_H$ である。健全相の端子Lの電位は、これに位相が 120° 異なる $E_L$ を加えたものになる。
        $$\dot{V}=-E_H-\frac{E_L}{2}\pm j\frac{\sqrt{3}}{2}E_L$$
        $$V^2=\left(E_H+\frac{E_L}{2}\right)^2+\frac{3}{4}E_L^2$$
        $$V=\sqrt{E_H^2+E_HE_L+E_L^2}$$
        $E_H=2E_L$ なら、平常時の約 2.6 倍に達する。
    wrong:
      - text: $\sqrt{E_H^2-E_HE_L+E_L^2}$
        why: 中性点の電位を、地絡した相の起電力と同じ向きにとっている。端子が零電位になるので逆向きである。
      - text: $\sqrt{3}E_L$
        why: 低圧側の1線が地絡した場合の値である。高圧側の地絡では、中性点の電位が $E_H$ だけ動く。
  - kind: word
    answer:
      text: 安定巻線
      why: 外部の負荷をつながず、第3調波電流と零相電流の通路とするためだけに設けるΔ巻線を**安定巻線**という。相電圧のひずみを防ぎ、零相インピーダンスを下げる。
    wrong:
      - text: 制動巻線
        why: 同期機の磁極の表面に設け、乱調を抑えるかご形の巻線である。
      - text: タップ巻線
        why: 変圧比を調整するため、多数の口出しを設けて主巻線につなぐ巻線である。
figures:
  single-phase:
    alt: 単巻変圧器の1相分。一続きの巻線の上端が端子H、途中が端子L、下端が中性点Nである。H-N間の電圧がEH、L-N間の電圧がELである。
    draw:
      - { line: [50, 20, 150, 20] }
      - { inductor: [150, 20, 150, 78] }
      - { inductor: [150, 78, 150, 140] }
      - { line: [150, 78, 250, 78] }
      - { line: [50, 140, 250, 140] }
      - { dot: [150, 78] }
      - { dot: [150, 140], label: N, side: bottom }
      - { terminal: [50, 20], label: H, side: left }
      - { terminal: [250, 78], label: L, side: right }
      - { terminal: [50, 140] }
      - { terminal: [250, 140] }
      - { arrow: [50, 128, 50, 32], label: '$E_H$', side: left, color: accent }
      - { arrow: [250, 128, 250, 90], label: '$E_L$', side: right, color: accent }
