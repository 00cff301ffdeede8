title: 受電端を開放した線路の電圧
topics: [pw-line-models, pw-line-constants]
text: |
  新設した三相送電線を、受電端を開放したまま送電端から充電する。1相分を図1のT形回路で表し、線路全体の抵抗を $R$、リアクタンスを $X$、静電容量によるサセプタンスを $Y$ とする。積 $XY$ は1より十分に小さい。
  ![図1](t-circuit)
  受電端の相電圧を $\dot E_r$ とすると、送電端から流れ込む電流は $\dot I_s=[[1]]$ である。図2は、$\dot E_r$ に二つの電圧を加えて送電端の相電圧 $\dot E_s$ を求めたベクトル図であり、点bから点cへ向かうベクトルは [[2]] を表す。
  ![図2](phasors)
  以下、$R$ を無視する。両端の電圧の大きさの差は $E_r-E_s=[[3]]$ となる。充電に使う発電機の回転速度が上がり、周波数が 10% 高くなったとすると、この差の $E_r$ に対する割合は元の [[4]] 倍になる。また、こう長と周波数が同じ線路どうしで比べると、この割合が特に大きいのは [[5]] である。
given: { rise: 10 }
samples: { X: 0.7, Y: 0.3, E_r: 2.3 }
steps: |
  computeVoltageRatio(scale) = (1/(j*Y*scale))/(j*X*scale/2 + 1/(j*Y*scale))
  sendingVoltage = E_r/computeVoltageRatio(1)
  sendingCurrent = sendingVoltage/(j*X/2 + 1/(j*Y))
  computeRiseRatio(scale) = 1 - 1/abs(computeVoltageRatio(scale))
blanks:
  - kind: formula
    answer:
      text: $jY\dot{E}_r$
      value: sendingCurrent
      why: |
        受電端側の半分には電流が流れないので、中央の電圧は $\dot E_r$ に等しい。送電端の電流は、全て中央のアドミタンス $jY$ を流れる。
        $$\dot I_s=jY\dot E_r$$
        これは $\dot E_r$ より 90° 進んだ充電電流である。
    wrong:
      - text: $-jY\dot{E}_r$
        why: 電圧より 90° 遅れる電流で、並列の要素がリアクトルの場合の向きである。
      - text: $\frac{jY\dot{E}_r}{2}$
        why: π形回路で受電端側の静電容量だけを流れる電流である。送電端からは全体の充電電流が流れ込む。
  - kind: word
    answer:
      text: リアクタンス降下
      why: 電流は $\dot E_r$ より 90° 進み、図の上を向く。**リアクタンス降下** $j(X/2)\dot I_s$ はそこからさらに 90° 進むので、$\dot E_r$ と逆の左向きになり、$\dot E_s$ を短くする。
    wrong:
      - text: 抵抗降下
        why: 抵抗の電圧は電流と同相なので上を向く。点aから点bへ向かうベクトルである。
      - text: 静電容量の端子電圧
        why: 中央の静電容量の電圧は $\dot E_r$ に等しく、点Oから点aへ向かうベクトルである。
  - kind: formula
    answer:
      text: $\frac{XYE_r}{2}$
      value: E_r - abs(sendingVoltage)
      why: |
        充電電流が通るのは、送電端側のリアクタンス $X/2$ だけである。
        $$\dot E_s=\dot E_r+j\frac{X}{2}\cdot jY\dot E_r$$
        $$E_s=E_r-\frac{XYE_r}{2}$$
        $j^2=-1$ のために受電端のほうが高くなる。これがフェランチ効果である。
    wrong:
      - text: $XYE_r$
        why: 充電電流が線路全体の $X$ を流れるとしている。受電端側の半分には電流が流れない。
      - text: $\frac{XYE_r}{4}$
        why: リアクタンスとサセプタンスの両方を半分にしている。T形回路の中央には $Y$ の全部がある。
  - kind: number
    answer:
      text: '1.21'
      value: computeRiseRatio(1 + rise/100)/computeRiseRatio(1)
      why: |
        線路全体のインダクタンスを $L$、静電容量を $C$、角周波数を $\omega$ とすると、$X=\omega L$、$Y=\omega C$ である。
        $$\frac{E_r-E_s}{E_r}=\frac{\omega^2LC}{2}$$
        周波数の2乗に比例するので、$1.1^2=1.21$ 倍になる。
    wrong:
      - text: '1.10'
        value: 1 + rise/100
        why: $X$ と $Y$ の一方だけが周波数に比例するとしている。どちらも 1.1 倍になる。
      - text: '1.00'
        value: (1 + rise/100)/(1 + rise/100)
        why: $Y$ が周波数に反比例するとしている。反比例するのは、その逆数の容量性リアクタンスである。
  - kind: word
    answer:
      text: 地中ケーブル線路
      why: 上昇の割合は、インダクタンスと静電容量の積に比例する。**地中ケーブル線路**は、インダクタンスが架空線の数分の1である一方、静電容量は数十倍にもなるので、積が大きい。
    wrong:
      - text: 多導体の架空線路
        why: 単導体より静電容量は増えるが、インダクタンスがほぼ同じ割合で減り、線路自身の積はほとんど変わらない。
      - text: 線間距離の広い架空線路
        why: インダクタンスは増えるが、静電容量がほぼ同じ割合で減るので、積はほとんど変わらない。
figures:
  t-circuit:
    alt: 直列インピーダンスを半分ずつ左右に置き、中央にアドミタンスjYを並列に置いたT形回路。左が送電端、右が開放された受電端である。
    draw:
      - { line: [30, 35, 60, 35] }
      - { resistor: [60, 35, 160, 35], label: '$(R+jX)/2$', side: top }
      - { resistor: [160, 35, 260, 35], label: '$(R+jX)/2$', side: top }
      - { line: [260, 35, 290, 35] }
      - { capacitor: [160, 35, 160, 110], label: '$jY$', side: right }
      - { line: [30, 110, 290, 110] }
      - { arrow: [30, 100, 30, 45], label: '$\dot E_s$', side: left }
      - { arrow: [290, 100, 290, 45], label: '$\dot E_r$', side: right }
      - { arrow: [46, 46, 76, 46], label: '$\dot I_s$', side: bottom, color: accent }
      - { dot: [160, 35] }
      - { dot: [160, 110] }
      - { terminal: [30, 35] }
      - { terminal: [30, 110] }
      - { terminal: [290, 35] }
      - { terminal: [290, 110] }
  phasors:
    alt: 点Oから右の点aへ向かうEr、aから上の点bへ向かうベクトル、bから左の点cへ向かうベクトルと、Oからcへ向かうEsのベクトル図。
    draw:
      - { arrow: [30, 80, 280, 80], label: '$\dot E_r$', side: bottom }
      - { arrow: [280, 80, 280, 52], color: accent }
      - { arrow: [280, 52, 215, 52], color: accent }
      - { arrow: [30, 80, 215, 52], label: '$\dot E_s$', side: top }
      - { note: [19, 82], text: O }
      - { note: [290, 88], text: a }
      - { note: [290, 44], text: b }
      - { note: [215, 39], text: c }
