title: サイリスタとダイオードによるヒータの電力調整
topics: [mc-ac-controller, mc-diode-rectifier]
text: |
  図は、単相交流電力調整装置の2個のサイリスタのうち一方をダイオードDに置き換えて、抵抗 $R$ のヒータに給電する回路である。電源電圧を $v=\sqrt{2}V\sin\theta$ とし、サイリスタThは毎周期、$\theta=\alpha$（$0\leqq\alpha<\pi$）で点弧する。素子の電圧降下と電源のインピーダンスは無視する。
  ![](circuit)
  負荷電圧 $v_R$ の1周期の平均値は [[1]] である。また、制御遅れ角を 90° としたときのヒータの消費電力は、制御遅れ角が零のときの [[2]] % になる。
  この回路はゲート回路が一つで済むが、点弧を遅らせると、サイリスタ2個を同じ制御遅れ角で点弧する場合には生じない [[3]] の高調波が電源に流れる。さらに、電流の平均値が零でないため、電源側の変圧器に [[4]] が起こり、励磁電流と騒音が増加する。
  そこで、容量の大きい電気炉では2個ともサイリスタとし、正負の半波を対称に流す。炉の熱時定数が十分に大きければ、点弧を電圧の零点に限り、一定の時間内に通電する波の数を変える [[5]] を採用して、高調波を減らすこともできる。
given: { angle: 90 }
samples: { V: 1.7, alpha: 1.1 }
steps: |
  getVoltage(theta) = sqrt(2)*V*sin(theta)
  getSquare(theta) = getVoltage(theta)^2
  meanVoltage = (integrate(getVoltage, alpha, pi) + integrate(getVoltage, pi, 2*pi))/(2*pi)
  fullEnergy = integrate(getSquare, 0, 2*pi)
  thyristorEnergy = integrate(getSquare, angle*pi/180, pi)
  powerRatio = (thyristorEnergy + integrate(getSquare, pi, 2*pi))/fullEnergy
blanks:
  - kind: formula
    answer:
      text: $\frac{\sqrt{2}V(\cos\alpha-1)}{2\pi}$
      value: meanVoltage
      why: |
        Thは $\alpha$ から $\pi$ まで、Dは $\pi$ から $2\pi$ まで導通する。この間の電源電圧を積分して $2\pi$ で割る。
        $$\frac{1}{2\pi}\int_\alpha^{2\pi}\sqrt{2}V\sin\theta\,d\theta=\frac{\sqrt{2}V}{2\pi}\bigl[-\cos\theta\bigr]_\alpha^{2\pi}$$
        角括弧の値は $\cos\alpha-1$ である。正の半波だけが削られるので、点弧を遅らせると平均値は負になる。
    wrong:
      - text: $\frac{\sqrt{2}V(\cos\alpha+1)}{2\pi}$
        why: Thが流す正の半波だけの平均である。Dが流す負の半波を加えていない。
      - text: $\frac{\sqrt{2}V(\cos\alpha-1)}{\pi}$
        why: 1周期分の面積を、半周期の $\pi$ で割っている。
  - kind: number
    answer:
      text: '75'
      value: 100*powerRatio
      why: 制御遅れ角が零のとき、正負の半波は電力を 50% ずつ受け持つ。90° で点弧すると正の半波はちょうど後ろ半分だけになり、25% に減る。Dが流す負の半波は 50% のままなので、合計は **75%** である。
    wrong:
      - text: '50'
        value: 200*thyristorEnergy/fullEnergy
        why: 正負の半波をともに 90° で点弧した場合の値である。ダイオードの側は制御されない。
      - text: '87'
        value: 100*sqrt(powerRatio)
        why: 電圧の実効値の比である。電力の比はその2乗になる。
  - kind: word
    answer:
      text: 偶数次
      why: 半周期ずらして符号を変えると元に重なる波形は、奇数次の成分しか含まない。この回路は正の半波だけを削るのでその対称性が崩れ、第2調波などの**偶数次**の高調波が加わる。
    wrong:
      - text: 奇数次
        why: 正負を同じ制御遅れ角で点弧する場合にも生じる高調波である。
      - text: 3の奇数倍次
        why: 第3、第9調波などは、単相では正負を対称に制御しても生じる。
  - kind: word
    answer:
      text: 直流偏磁
      why: 二次電流の直流分による起磁力は一次電流で打ち消されず、鉄心の磁束を片側へ寄せる。この**直流偏磁**で鉄心が片側の極性で飽和しやすくなり、励磁電流や騒音が増える。
    wrong:
      - text: 鉄共振
        why: 鉄心の非線形なインダクタンスと静電容量との共振で、電流の直流分が起こす現象ではない。
      - text: 過励磁
        why: 電圧の上昇や周波数の低下で磁束の振幅が過大になる現象で、電流の平均値とは関係しない。
  - kind: word
    answer:
      text: サイクル制御
      why: 正弦波を途中で切らず、通電するサイクル数の割合で平均電力を変える方法が**サイクル制御**である。電力は断続するが、熱時定数の大きい炉なら温度はほとんど脈動しない。
    wrong:
      - text: 位相制御
        why: 半波の途中で点弧する方法で、電流が急に立ち上がるため高調波が多い。
      - text: パルス振幅制御
        why: インバータの直流電圧を変えて、出力パルスの高さを調整する方法である。
figures:
  circuit:
    alt: 交流電源と抵抗Rの間に、負荷へ向かう向きのサイリスタThと、逆向きのダイオードDが並列に入った回路。
    draw:
      - { ac-source: [50, 150, 50, 50] }
      - { arrow: [24, 124, 24, 76], label: '$v$', side: left }
      - { line: [50, 50, 105, 50] }
      - { line: [105, 26, 105, 74] }
      - { thyristor: [105, 26, 180, 26], label: Th, side: top }
      - { diode: [180, 74, 105, 74], label: D, side: bottom }
      - { line: [180, 26, 180, 74] }
      - { line: [180, 50, 240, 50] }
      - { resistor: [240, 50, 240, 150], label: '$R$', side: left }
      - { arrow: [262, 124, 262, 76], label: '$v_R$', side: right, color: accent }
      - { line: [240, 150, 50, 150] }
      - { dot: [105, 50] }
      - { dot: [180, 50] }
