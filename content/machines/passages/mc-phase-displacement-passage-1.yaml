title: Δ-Y結線の二次側の故障と一次側の電流
topics: [mc-phase-displacement, mc-transformer-polarity]
text: |
  図のように、一次と二次の巻数の比が $a:1$ の単相変圧器3台をΔ-Yに結線し、二次側の中性点を接地する。電源は線間電圧 $V$ の対称三相起電力で、変圧器までの各線にリアクタンス $X_s$ がある。変圧器1台の漏れリアクタンスは、一次巻線側に換算して $X$ である。抵抗と励磁電流は無視する。
  ![](bank)
  無負荷のとき、二次側の線間電圧は [[1]] である。二次端子から電源側を見た星形1相分のリアクタンスは、変圧器の分 $X/a^2$ と、$X_s$ を二次側に換算した [[2]] との和になる。これを用いると、二次端子で三相短絡が起きたときに一次側の各線に流れる電流の大きさは [[3]] と求められる。
  次に、無負荷の状態から二次側のu端子だけが地絡した場合を考える。各変圧器で一次と二次の起磁力が打ち消し合うことから、一次側の3線の電流は、一次側で [[4]] が起きたときと同じ形の分布になる。二次側の電流を対称分に分けて考えると、そのうち [[5]] に対応する電流は一次巻線の中を環流するだけで、線路には現れない。
samples: { a: 2.3, V: 1.9, X_s: 0.4, X: 0.7 }
steps: |
  emfs = [polar(V/sqrt(3), 0), polar(V/sqrt(3), -120), polar(V/sqrt(3), 120)]
  secondaryVoltage = abs((emfs[1] - emfs[2])/a - (emfs[2] - emfs[3])/a)
  Y_s = 1/(j*X_s)
  Y_t = 1/(j*X)
  nodes = lusolve([[Y_s + 2*Y_t, -Y_t, -Y_t], [-Y_t, Y_s + 2*Y_t, -Y_t], [-Y_t, -Y_t, Y_s + 2*Y_t]], emfs*Y_s)
  lineCurrent = abs((emfs[1] - nodes[1, 1])*Y_s)
  secondaryCurrent = a*abs((nodes[1, 1] - nodes[2, 1])*Y_t)
  referredReactance = secondaryVoltage/sqrt(3)/secondaryCurrent - X/a^2
blanks:
  - kind: formula
    answer:
      text: $\frac{\sqrt{3}V}{a}$
      value: secondaryVoltage
      why: Δ結線の一次巻線には線間電圧 $V$ がそのまま加わるので、二次巻線の電圧は $V/a$ である。二次はY結線だから、線間電圧はその $\sqrt{3}$ 倍になる。
    wrong:
      - text: $\frac{V}{\sqrt{3}a}$
        why: 一次がY、二次がΔの場合の線間電圧である。
      - text: $\frac{V}{a}$
        why: 二次巻線1個の電圧、つまり二次側の相電圧である。
  - kind: formula
    answer:
      text: $\frac{3X_s}{a^2}$
      value: referredReactance
      why: |
        各線の $X_s$ は星形1相分の値である。これを二次側へ移すには、二次と一次の線間電圧の比 $\sqrt{3}/a$ の2乗を掛ける。
        $$\left(\frac{\sqrt{3}}{a}\right)^2X_s=\frac{3X_s}{a^2}$$
        $X_s$ をΔ形の $3X_s$ に直してから、巻数比の2乗で割ると考えてもよい。
    wrong:
      - text: $\frac{X_s}{a^2}$
        why: 巻数比だけで換算している。$X_s$ を流れるのは一次巻線の電流ではなく線電流である。
      - text: $\frac{X_s}{3a^2}$
        why: Y-Δ結線の場合の換算値である。Δ-Y結線では、二次の線間電圧は一次の $\sqrt{3}/a$ 倍になる。
  - kind: formula
    answer:
      text: $\frac{\sqrt{3}V}{X+3X_s}$
      value: lineCurrent
      why: |
        二次の短絡電流 $I_2$ は、相電圧 $V/a$ を星形1相分のリアクタンスで割った値である。
        $$I_2=\frac{V/a}{(X+3X_s)/a^2}=\frac{aV}{X+3X_s}$$
        一次巻線の電流はその $1/a$ 倍で、Δ結線の線電流はさらに $\sqrt{3}$ 倍になる。
        $$I_1=\frac{\sqrt{3}V}{X+3X_s}$$
    wrong:
      - text: $\frac{V}{X+3X_s}$
        why: 一次巻線1個の電流である。Δ結線の線電流はその $\sqrt{3}$ 倍になる。
      - text: $\frac{V}{\sqrt{3}(X+X_s)}$
        why: Δ巻線の $X$ を、星形の $X/3$ に直さずに $X_s$ と足している。
  - kind: word
    answer:
      text: 線間短絡
      why: 二次電流が流れるのはu相の変圧器だけなので、一次でもU-V間の巻線だけに電流が流れる。この電流はU線から入ってV線へ戻り、W線には流れない。2線に同じ大きさで逆向きの電流が流れるのは、**線間短絡**と同じ分布である。
    wrong:
      - text: 1線地絡
        why: 電流が1線だけを流れて大地から戻る故障である。一次のΔ巻線には大地への通路がない。
      - text: 三相短絡
        why: 3線に同じ大きさの電流が流れる故障である。二次電流のない2台には一次電流も流れないので、W線の電流は零になる。
  - kind: word
    answer:
      text: 零相分
      why: 1線地絡の電流は、大きさの等しい正相分、逆相分、零相分に分けられる。三相とも同相の**零相分**は、Δ巻線を一巡するだけで、二つの巻線の電流の差である線電流には現れない。このため、二次側の地絡では一次側の地絡リレーは動作しない。
    wrong:
      - text: 逆相分
        why: 相順が逆の平衡三相の成分で、位相が 30° ずれて一次側の線路に現れる。
      - text: 正相分
        why: 平常時の負荷電流と同じ相順の成分で、一次側の線路から供給される。
figures:
  bank:
    alt: 電源側の3線がそれぞれリアクタンスXsを通って、Δ結線の一次巻線の端子U、V、Wにつながる。U-V間、V-W間、W-U間の一次巻線に向かい合う二次巻線は、一端が端子u、v、wに、他端が接地された中性点につながる。
    draw:
      - { note: [14, 0], text: 電源側, small: true }
      - { note: [167, 6], text: '$a:1$' }
      - group: [0, 24]
        repeat: 3
        step: [0, 70]
        draw:
          - { line: [76, 0, 150, 0] }
          - { inductor: [150, 0, 150, 52] }
          - { line: [167, 8, 167, 44] }
          - { inductor: [184, 52, 184, 0] }
          - { line: [184, 0, 275, 0] }
          - { line: [184, 52, 225, 52] }
      - { inductor: [14, 24, 76, 24], label: '$X_s$', side: bottom }
      - { inductor: [14, 94, 76, 94], label: '$X_s$', side: bottom }
      - { inductor: [14, 164, 76, 164], label: '$X_s$', side: bottom }
      - { line: [150, 76, 122, 76, 122, 94] }
      - { line: [150, 146, 122, 146, 122, 164] }
      - { line: [150, 216, 94, 216, 94, 24] }
      - { line: [225, 76, 225, 222] }
      - { ground: [225, 222] }
      - { dot: [94, 24], label: U, side: top }
      - { dot: [122, 94], label: V, side: bottom }
      - { dot: [122, 164], label: W, side: bottom }
      - { dot: [225, 146] }
      - { dot: [225, 216] }
      - { terminal: [14, 24] }
      - { terminal: [14, 94] }
      - { terminal: [14, 164] }
      - { terminal: [275, 24], label: u, side: right }
      - { terminal: [275, 94], label: v, side: right }
      - { terminal: [275, 164], label: w, side: right }
