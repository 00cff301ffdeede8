title: 太陽光発電所の昇圧用変圧器の損失
topics: [mc-transformer-losses, mc-transformer-efficiency]
text: |
  太陽光発電所の昇圧用変圧器は、発電しない夜間も系統から励磁されるので、鉄損の小さいことが重視される。鉄心にアモルファス合金を使えば鉄損を大幅に減らせるが、方向性電磁鋼板より [[1]] が低いため、鉄心の断面積は大きくなる。
  鉄損を $P_i$ [kW]、定格電流での負荷損を $P_c$ [kW] とする。$P_c$ は、巻線の直流抵抗から計算した損失に [[2]] を加えたものである。電圧は定格値、力率は1で一定とし、定格に対する電流の比は、図のように発電開始からの時間 $t$ [h] とともに $\alpha\sin(\pi t/T)$ で変化して、$T$ [h] 以後は翌朝まで零であるとする。
  ![](daily-load)
  1日の損失電力量は、鉄損によるものが $24P_i$ [kW·h]、負荷損によるものが [[3]] [kW·h] である。1日の出力電力量を、それと損失電力量との和で割った値を [[4]] という。出力電力量が $\alpha$ に比例することに注意すると、$T$ が一定のとき [[4]] が最大になるのは、$\alpha$ が [[5]] の場合である。
samples: { P_i: 0.3, P_c: 2.1, T: 11, alpha: 0.85, S: 40 }
steps: |
  getProfile(t) = sin(pi*t/T)
  getSquaredProfile(t) = getProfile(t)^2
  outputHours = integrate(getProfile, 0, T)
  lossHours = integrate(getSquaredProfile, 0, T)
  getDailyEfficiency(peak) = peak*S*outputHours/(peak*S*outputHours + 24*P_i + peak^2*P_c*lossHours)
blanks:
  - kind: word
    answer:
      text: 飽和磁束密度
      why: アモルファス合金は方向性電磁鋼板より**飽和磁束密度**が低いので、常用の磁束密度も低く設計する。同じ磁束を通すのに広い断面積が必要になり、変圧器は大きく重くなる。
    wrong:
      - text: 電気抵抗率
        why: アモルファス合金のほうが高い。板が薄いことと合わせて、渦電流損が小さい理由になる。
      - text: 保磁力
        why: アモルファス合金のほうが小さいが、これはヒステリシス損が小さい理由で、断面積を増す理由ではない。
  - kind: word
    answer:
      text: 漂遊負荷損
      why: 負荷電流による漏れ磁束は、導体、締付金具、タンクに渦電流を流す。この損失が**漂遊負荷損**で、直流抵抗からは計算できない。抵抗損と同じく電流の2乗に比例するので、まとめて負荷損として扱う。
    wrong:
      - text: 誘電体損
        why: 絶縁物に交流電圧が加わって生じる損失で、電流によらないので無負荷損に含める。
      - text: 励磁回路損
        why: 同期機や直流機の界磁回路に生じる損失で、変圧器の負荷損の成分ではない。
  - kind: formula
    answer:
      text: $\frac{\alpha^2P_cT}{2}$
      value: alpha^2*P_c*lossHours
      why: |
        負荷損は電流の2乗に比例するので、各時刻の値を発電している間で積分する。
        $$W_c=\alpha^2P_c\int_0^T\sin^2\frac{\pi t}{T}\,dt$$
        $\sin^2x=(1-\cos2x)/2$ で、余弦の項はこの区間の積分が零になる。
        $$W_c=\frac{\alpha^2P_cT}{2}$$
    wrong:
      - text: $\frac{4\alpha^2P_cT}{\pi^2}$
        why: 電流の平均値 $2\alpha/\pi$ を2乗している。損失は、2乗してから平均する。
      - text: $\frac{2\alpha P_cT}{\pi}$
        why: 負荷損が電流の1乗に比例するとして積分している。
  - kind: word
    answer:
      text: 全日効率
      why: 1日の出力電力量と入力電力量の比を**全日効率**という。出力のない時間の鉄損も数えるので、負荷の変化が大きい変圧器の評価に適する。
    wrong:
      - text: 規約効率
        why: ある一定の負荷での効率を、定められた方法で求めた損失から計算したもので、電力量の比ではない。
      - text: 日負荷率
        why: 1日の平均電力を最大電力で割った値で、損失とは関係がない。
  - kind: formula
    answer:
      text: $\sqrt{\frac{48P_i}{TP_c}}$
      value: findPeak(getDailyEfficiency, 0.05, 2)
      why: |
        出力電力量は $\alpha$ に比例するので、損失電力量を $\alpha$ で割った次の値が最小になればよい。
        $$\frac{24P_i}{\alpha}+\frac{\alpha P_cT}{2}$$
        二つの項は積が一定だから、和は両者が等しいとき最小になる。
        $$24P_i=\frac{\alpha^2P_cT}{2}$$
        $$\alpha=\sqrt{\frac{48P_i}{TP_c}}$$
        1日の鉄損と負荷損の電力量が等しい、という条件である。
    wrong:
      - text: $\sqrt{\frac{24P_i}{TP_c}}$
        why: 発電している $T$ 時間の間、電流が最大値のまま一定である場合の条件である。
      - text: $\sqrt{\frac{2P_i}{P_c}}$
        why: 鉄損を、発電している $T$ 時間の分しか数えていない。鉄損は夜間も生じる。
figures:
  daily-load:
    alt: 定格に対する電流の比の1日の変化。時間0からTまでは最大値αの正弦波の半波で、Tから24時間までは零である。
    draw:
      - plot: [40, 20, 230, 90]
        x: [0, 26]
        y: [0, 1.25]
        xLabel: '$t$ [h]'
        yLabel: 電流の比
        xTicks: [0, [11, '$T$'], 24]
        yTicks: [[1, '$\alpha$']]
        draw:
          - { line: [0, 1, 5.5, 1], dashed: true, weight: thin, color: muted }
          - { curve: 'x < 11 ? sin(pi*x/11) : 0', domain: [0, 24], fillTo: '0', color: accent }
