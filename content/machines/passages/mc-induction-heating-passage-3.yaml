title: 樹脂シートの高周波溶着
topics: [mc-induction-heating]
text: |
  重ねた樹脂のシートを平行板電極で隙間なく挟み、角周波数 $\omega$ の高周波電圧を加えて溶着する。電極は冷えたままなので、シートの合わせ目が最も高温になる。
  電極間が真空のときの静電容量を $C_0$、樹脂の複素比誘電率を $\varepsilon_1-j\varepsilon_2$ とし、端効果は無視する。電極から見たアドミタンスを、図の静電容量 $C$ と抵抗 $R$ の並列回路で表すと、$C=\varepsilon_1C_0$、$R=[[1]]$ となる。シートの発熱は、この $R$ の消費電力に等しい。また、この樹脂の誘電正接は [[2]] と表される。
  ![](circuit)
  軟質の塩化ビニルが数十 MHz でよく発熱するのは、この周波数で [[3]] が電界の変化に遅れるからである。電界を急に取り去ると [[3]] は指数関数的に消えていくものとし、その時定数を [[4]] という。$\varepsilon_2$ は、$\omega$ が [[4]] の逆数に等しい付近で最大となり、これより十分に低い周波数でも十分に高い周波数でも小さい。
  一方、[[5]] のシートは $\varepsilon_2$ が極めて小さいので、この方法ではほとんど発熱しない。その接合には、熱した板を押し当てるなど、外から熱を伝える方法が用いられる。
samples: { omega: 1.7, C_0: 0.8, epsilon_1: 3.1, epsilon_2: 0.6 }
steps: |
  admittance = j*omega*(epsilon_1 - j*epsilon_2)*C_0
  lossAngle = pi/2 - arg(admittance)
blanks:
  - kind: formula
    answer:
      text: $\frac{1}{\omega\varepsilon_2C_0}$
      value: 1/re(admittance)
      why: |
        静電容量が $C_0$ の複素比誘電率倍になると考えて、アドミタンスを求める。
        $$\dot Y=j\omega(\varepsilon_1-j\varepsilon_2)C_0$$
        $$\dot Y=\omega\varepsilon_2C_0+j\omega\varepsilon_1C_0$$
        並列回路の $1/R+j\omega C$ と実部を比べると
        $$R=\frac{1}{\omega\varepsilon_2C_0}$$
    wrong:
      - text: $\omega\varepsilon_2C_0$
        why: アドミタンスの実部、すなわちコンダクタンスである。抵抗はその逆数になる。
      - text: $\frac{\varepsilon_2}{\omega C_0}$
        why: $\varepsilon_2$ を分子に置いている。並列の抵抗は、損失の大きい材料ほど小さい。
  - kind: formula
    answer:
      text: $\frac{\varepsilon_2}{\varepsilon_1}$
      value: tan(lossAngle)
      why: |
        誘電正接は、$R$ の電流 $I_R$ を $C$ の電流 $I_C$ で割った値である。電圧を $V$ とすると
        $$\tan\delta=\frac{I_R}{I_C}=\frac{\omega\varepsilon_2C_0V}{\omega\varepsilon_1C_0V}=\frac{\varepsilon_2}{\varepsilon_1}$$
        となる。$\varepsilon_2=\varepsilon_1\tan\delta$ が誘電損率である。
    wrong:
      - text: $\frac{\varepsilon_1}{\varepsilon_2}$
        why: 電圧と電流の位相差の正接である。損失角はその余角なので、逆数になる。
      - text: $\frac{\varepsilon_2}{\sqrt{\varepsilon_1^2+\varepsilon_2^2}}$
        why: $R$ の電流を全電流で割った力率で、損失角の正接ではなく正弦に当たる。
  - kind: word
    answer:
      text: 配向分極
      why: 塩化ビニルは、炭素と塩素の結合が永久双極子をもつ。これが電界の向きへ回る**配向分極**は、周りの分子に妨げられて高周波の電界に遅れ、その分のエネルギーが熱になる。
    wrong:
      - text: 電子分極
        why: 電子雲のずれによる分極である。光の周波数まで追従し、数十 MHz では遅れない。
      - text: イオン分極
        why: 正負のイオンのずれによる分極である。遅れが現れるのは赤外域である。
  - kind: word
    answer:
      text: 緩和時間
      why: そろっていた双極子の向きが熱運動で乱れていく時定数が**緩和時間**である。電界の変化がこれより十分に遅ければ双極子は遅れずに回り、十分に速ければほとんど回らないので、誘電損率はその中間で最大になる。
    wrong:
      - text: 熱時定数
        why: 熱容量と熱抵抗の積で、物体の温度が変化する速さを表す。
      - text: 蓄積時間
        why: トランジスタをオフにするとき、たまったキャリヤが抜けるまでの遅れである。
  - kind: word
    answer:
      text: ポリエチレン
      why: |
        **ポリエチレン**は炭素と水素だけからなる対称な無極性の分子で、永久双極子をほとんどもたない。誘電損が極めて小さいので高周波ケーブルの絶縁には適するが、誘電加熱はできない。
    wrong:
      - text: ナイロン
        why: 極性の強いアミド結合をもつ樹脂で、高周波の電界で発熱する。
      - text: ポリウレタン
        why: 極性のあるウレタン結合をもち、塩化ビニルと同様に高周波で溶着できる。
figures:
  circuit:
    alt: 左は2枚の樹脂シートを上下の電極で挟んだ断面。右はその等価回路で、静電容量Cと抵抗Rが並列につながる。
    draw:
      - { box: [20, 62, 90, 13], fill: tint, color: orange, weight: thin }
      - { box: [20, 75, 90, 13], fill: tint, color: orange, weight: thin }
      - { box: [30, 52, 70, 10], fill: hatch, weight: thin }
      - { box: [30, 88, 70, 10], fill: hatch, weight: thin }
      - { line: [65, 52, 65, 20] }
      - { line: [65, 98, 65, 130] }
      - { terminal: [65, 20] }
      - { terminal: [65, 130] }
      - { arrow: [128, 75, 160, 75], color: muted, weight: thick }
      - { line: [205, 45, 265, 45] }
      - { line: [205, 105, 265, 105] }
      - { capacitor: [205, 45, 205, 105], label: '$C$', side: left }
      - { resistor: [265, 45, 265, 105], label: '$R$', side: right }
      - { line: [235, 45, 235, 20] }
      - { line: [235, 105, 235, 130] }
      - { dot: [235, 45] }
      - { dot: [235, 105] }
      - { terminal: [235, 20] }
      - { terminal: [235, 130] }
      - { callout: [90, 56, 104, 36], label: 電極, side: top }
      - { callout: [105, 82, 116, 112], label: シート, side: bottom }
