title: 界磁電流を失った突極形発電機
topics: [mc-salient-pole, mc-armature-reaction]
text: |
  電圧 $V$ の無限大母線に直接つないだ突極形同期発電機が、軽負荷で運転中に界磁電流を失った場合を考える。量は単位法で表し、電機子抵抗、磁気飽和及び残留磁気は無視する。
  突極機では、磁極の中心を通る磁路のほうが、磁極の間を通る磁路より [[1]] が小さい。そこで、[[2]] に従って電機子電流を直軸分と横軸分に分け、それぞれに同期リアクタンス $X_d$、$X_q$ を対応させる。
  負荷角を $\delta$ とする。界磁電流が減って無負荷誘導起電力が $V\cos\delta$ を下回ると、電機子電流の直軸分は [[3]] 作用をするようになる。界磁電流が零になった後も、二つの磁路の [[1]] の差によるトルクが残るので、定常状態の出力は
  $$P=[[4]]$$
  となる。原動機の入力がこの式の最大値より小さければ、同期速度で運転できる平衡点がある。
  しかし、このとき発電機は母線から大きな無効電力を取る。$V=1.0$、$X_d=1.0$、$X_q=0.6$ の場合、無励磁での出力が最大になる負荷角では、電機子電流が [[5]] p.u. に達する。同期を保てても巻線が過熱するので、そのまま運転を続けることはできない。
given: { V: 1.0, X_d: 1.0, X_q: 0.6 }
samples: { V: 1.1, X_d: 1.3, X_q: 0.7, delta: 0.4 }
steps: |
  computeCurrent(angle) = V*sin(angle)/X_q + j*V*cos(angle)/X_d
  computePower(angle) = re(V*exp(-j*angle)*conj(computeCurrent(angle)))
  limitCurrent = computeCurrent(findPeak(computePower, 0, pi/2))
blanks:
  - kind: word
    answer:
      text: 磁気抵抗
      why: 磁極の中心を通る直軸の磁路はギャップが短いので、**磁気抵抗**が小さい。回転子には、磁気抵抗の小さい向きを磁界にそろえようとするリラクタンストルクが働く。
    wrong:
      - text: パーミアンス
        why: 磁気抵抗の逆数で、磁束の通りやすさを表す。磁極の中心を通る磁路のほうが大きい。
      - text: 保磁力
        why: 残留磁気を消すのに要る磁界の強さである。材料の性質であり、ギャップの長さにはよらない。
  - kind: word
    answer:
      text: 二反作用理論
      why: 電機子電流を直軸分と横軸分に分け、電機子反作用を軸ごとに別のリアクタンスで表すのが**二反作用理論**である。ギャップが一様でない突極機も、これでフェーザ図に描ける。
    wrong:
      - text: 二回転磁界理論
        why: 交番磁界を互いに逆向きに回る二つの磁界に分ける考え方で、単相誘導電動機の解析に使う。
      - text: 対称座標法
        why: 不平衡な三相の量を、正相分、逆相分、零相分に分ける方法である。
  - kind: word
    answer:
      text: 増磁
      why: 無負荷誘導起電力を $E$ とすると、減磁の向きを正とした直軸分は $I_d=(E-V\cos\delta)/X_d$ である。$E<V\cos\delta$ ではこれが負になり、界磁の不足を電機子電流が補う**増磁**作用となる。
    wrong:
      - text: 減磁
        why: 無負荷誘導起電力が $V\cos\delta$ を上回っているときの、直軸分の作用である。
      - text: 交差磁化
        why: 電機子電流の横軸分の作用である。直軸分は磁極の軸に沿う磁束を増減させる。
  - kind: formula
    answer:
      text: $\frac{V^2(X_d-X_q)}{2X_dX_q}\sin2\delta$
      value: computePower(delta)
      why: |
        起電力が零のとき、両軸の電圧の式は $V\cos\delta=-X_dI_d$、$V\sin\delta=X_qI_q$ である。出力は同じ軸の電圧と電流の積の和だから
        $$P=VI_q\cos\delta+VI_d\sin\delta$$
        $$P=V^2\left(\frac{1}{X_q}-\frac{1}{X_d}\right)\sin\delta\cos\delta$$
        通分し、$\sin\delta\cos\delta=(\sin2\delta)/2$ を使う。$X_d=X_q$ の円筒形機では零になる。
    wrong:
      - text: $\frac{V^2(X_d+X_q)}{2X_dX_q}\sin2\delta$
        why: 直軸分の電流の符号を逆にしている。これでは、円筒形機でも無励磁で出力が残ってしまう。
      - text: $\frac{V^2(X_d-X_q)}{X_dX_q}\sin\delta$
        why: 端子電圧の横軸成分 $V\cos\delta$ を $V$ としている。負荷角がごく小さい間しか成り立たない。
  - kind: number
    answer:
      text: '1.37'
      value: abs(limitCurrent)
      why: |
        出力は $\sin2\delta$ に比例するので、$\delta=45^\circ$ で最大になる。両軸の電流の大きさは
        $$|I_d|=\frac{\cos45^\circ}{1.0}\fallingdotseq0.707$$
        $$I_q=\frac{\sin45^\circ}{0.6}\fallingdotseq1.179$$
        $$I=\sqrt{0.707^2+1.179^2}\fallingdotseq1.37$$
        出力は 0.33 p.u. にすぎないのに、電流は定格を超える。
    wrong:
      - text: '1.67'
        value: abs(computeCurrent(pi/2))
        why: 負荷角 90° での電流 $V/X_q$ である。無励磁では、この角での出力は零になる。
      - text: '1.18'
        value: re(limitCurrent)
        why: 電流の横軸分だけの値である。界磁電流が零でも、電機子電流には直軸分がある。
