title: 工場試験の記録から読む同期発電機の定数
topics: [mc-short-circuit-ratio, mc-armature-reaction]
text: |
  三相同期発電機を定格速度で試験した記録として、図の2本の曲線だけが残っている。曲線Mは端子を開放して測ったもので、界磁電流 330 A で定格電圧 $V_n$ になる。曲線Nは、損失の無視できる可変リアクトルを負荷とし、電機子電流を定格値に保って測った [[1]] で、端子電圧は界磁電流 275 A で零、675 A の点Pで $V_n$ である。電機子抵抗は無視する。
  ![](test-record)
  短絡試験の記録はないが、曲線Nの下端がどのような状態かを考えれば、この発電機の短絡比は [[2]] と分かる。
  次に、点Pから左へ 275 A だけ戻った点Rを通り、曲線Mの低電圧の部分を延長した [[3]] に平行な直線を引くと、界磁電流 460 A の点Qで曲線Mと交わった。点Qと点Pの電圧の差を1相分に直し、定格電流で割った値は [[4]] リアクタンスと呼ばれる。また、定格電流による電機子反作用の起磁力は、界磁電流に換算して [[5]] A である。この二つの値を使えば、実負荷をかけなくても、定格力率で運転するときの界磁電流を、鉄心の飽和を含めて算定できる。
given: { openCircuitField: 330, shortCircuitField: 275, loadedField: 675, resultantField: 460 }
blanks:
  - kind: word
    answer:
      text: 零力率飽和曲線
      why: 損失のないリアクトルには、電圧より 90° 遅れた電流が流れる。電機子電流と力率を一定にして界磁電流と端子電圧の関係を測った負荷飽和曲線のうち、この場合を**零力率飽和曲線**という。
    wrong:
      - text: 外部特性曲線
        why: 界磁電流と力率を一定にして、負荷電流と端子電圧の関係を測った曲線である。
      - text: 位相特性曲線
        why: 端子電圧と有効電力を一定にして、界磁電流と電機子電流の関係を測った曲線（V曲線）である。
  - kind: number
    answer:
      text: '1.20'
      value: openCircuitField/shortCircuitField
      why: |
        曲線Nの下端は、端子電圧が零で定格電流が流れる点であり、三相短絡と同じ状態である。短絡比は、無負荷で定格電圧を生じる界磁電流を、この点の界磁電流で割って求める。
        $$K_s=\frac{330}{275}=1.20$$
    wrong:
      - text: '0.83'
        value: shortCircuitField/openCircuitField
        why: 二つの界磁電流の比を逆にとっている。これは単位法の同期インピーダンスである。
      - text: '0.49'
        value: openCircuitField/loadedField
        why: 短絡比の分母に点Pの 675 A を使っている。点Pは定格電圧を出しており、短絡の状態ではない。
  - kind: word
    answer:
      text: ギャップ線
      why: 電圧の低い間は鉄心が飽和せず、起磁力のほとんどがギャップに使われる。この直線部分の延長が**ギャップ線**である。平行線を引くのは、短絡状態のときに原点の近くにできる三角形を、点Pの位置へ移すためである。
    wrong:
      - text: 界磁抵抗線
        why: 直流分巻発電機の界磁回路の電圧と電流の関係を表す直線で、確立する電圧を求めるのに使う。
      - text: 充電特性曲線
        why: 無負荷の線路の電圧と充電電流の関係を表す直線で、自己励磁の検討に使う。
  - kind: word
    answer:
      text: ポーシェ
      why: 点Qは、点Pで運転中の合成起磁力と内部誘導起電力を表す。端子電圧との差から求めた値を**ポーシェ**リアクタンスといい、電機子漏れリアクタンスの代わりに使う。QPを斜辺とする直角三角形がポーシェの三角形である。
    wrong:
      - text: 直軸同期
        why: 直軸同期リアクタンスは電機子反作用の分も含む値で、同じ界磁電流での開放電圧と短絡電流から求める。
      - text: 横軸同期
        why: 横軸同期リアクタンスは滑り法などで測る。力率零の電流は直軸分だけなので、この記録からは求まらない。
  - kind: number
    answer:
      text: '215'
      value: loadedField - resultantField
      why: |
        遅れ力率零では、電機子反作用は界磁と正反対の向きに働く。点Pの界磁電流 675 A のうち、磁束をつくるのに使われているのは点Qの 460 A で、残りが反作用に打ち消されている。
        $$675-460=215\ \mathrm{A}$$
    wrong:
      - text: '345'
        value: loadedField - openCircuitField
        why: 定格電圧での2曲線の間隔 $675-330$ である。リアクタンス降下を補うために磁束を増す分まで含んでいる。
      - text: '130'
        value: resultantField - openCircuitField
        why: $460-330$ は、リアクタンス降下を補うために磁束を増すのに要る界磁電流である。
figures:
  test-record:
    alt: 界磁電流と端子電圧の図。曲線Mは原点から、曲線Nは275 Aから立ち上がって飽和する。Nの定格電圧の点Pは675 Aにあり、その左の点Rから右上へ引いた直線が460 Aの点QでMと交わる。
    draw:
      - plot: [36, 20, 250, 190]
        x: [0, 820]
        y: [0, 1.55]
        xLabel: '界磁電流 [A]'
        yLabel: 端子電圧
        xTicks: [0, 275, 460, 675]
        yTicks: [[1, '$V_n$']]
        draw:
          - { guide: [675, 1] }
          - { line: [460, 0, 460, 1.2], dashed: true, weight: thin, color: muted }
          - { curve: ['300*t + 30*t^6.6', 't'], domain: [0, 1.37], color: blue, label: M, labelAt: 1, side: right }
          - { curve: ['300*t + 30*t^6.6 + 215', 't - 0.2'], domain: [0.2, 1.3], color: orange, label: N, labelAt: 1, side: top }
          - { line: [400, 1, 460, 1.2], weight: thin }
          - { dot: [675, 1], label: P, side: top }
          - { dot: [460, 1.2], label: Q, side: top-left }
          - { dot: [400, 1], label: R, side: bottom }
