title: 4本の針による導電率の測定
topics: [th-steady-current, th-line-surface-charge]
text: |
  図のように、絶縁基板の上に厚さ $t$、導電率 $\sigma$ の一様で十分に広い膜がある。その表面に細い針A、B、C、Dを間隔 $s$ で一直線に立て、Aから直流電流 $I$ を流し込んでDから取り出し、Cに対するBの電位 $V$ を測る。$t$ は $s$ より十分に小さく、電流は膜の厚さ方向に一様に分布する。B、Cには電流が流れないものとする。
  ![](probes)
  まず、Aから入った電流が無限の遠方へ放射状に広がる場合を考える。Aから距離 $r$ の点の電流密度は $I/(2\pi rt)$ であり、この電流によるBC間の電位差は [[1]] となる。これに、遠方からDへ集まる電流による電位差を重ね合わせたものが $V$ であるから、導電率は測定値から $\sigma=[[2]]$ と求められる。膜の中の電界は、AとDの位置に置いた正負一対の [[3]] がつくる静電界と同じ形である。
  同じ膜を、4本の針を通る直線で切って片側を取り除き、針が膜の縁に並ぶようにした。同じ電流を流すと、BC間の電位差は [[4]] になる。
  また、膜の代わりに、同じ材料で厚さも広さも $s$ より十分に大きい試料を用い、その平らな表面の中央で同じ測定をすると、BC間の電位差は [[5]] になる。
samples: { I: 1.9, t: 0.13, s: 1.4, sigma: 2.3, r: 0.9 }
steps: |
  computeSheetDensity(distance, angle) = I/(angle*distance*t)
  computeSourceField(x) = computeSheetDensity(x, 2*pi)/sigma
  computePairField(x) = computeSourceField(x) + computeSourceField(3*s - x)
  V = integrate(computePairField, s, 2*s)
  computeEdgeField(x) = (computeSheetDensity(x, pi) + computeSheetDensity(3*s - x, pi))/sigma
  computeBulkField(x) = I/(2*pi*sigma)*(1/x^2 + 1/(3*s - x)^2)
blanks:
  - kind: formula
    answer:
      text: $\frac{I\ln2}{2\pi\sigma t}$
      value: integrate(computeSourceField, s, 2*s)
      why: |
        電界は、電流密度を導電率で割った値である。Aからの距離はBが $s$、Cが $2s$ なので、この間で積分する。
        $$V_A=\int_s^{2s}\frac{I\,dr}{2\pi\sigma tr}=\frac{I}{2\pi\sigma t}\ln\frac{2s}{s}$$
        距離の比だけで決まり、針の間隔にはよらない。
    wrong:
      - text: $\frac{I\ln3}{2\pi\sigma t}$
        why: Aから $3s$ の位置まで積分している。そこにあるのはDで、Cまでの距離は $2s$ である。
      - text: $\frac{I}{2\pi\sigma t}$
        why: Bの位置の電界に間隔 $s$ を掛けている。電界はCへ向かって弱まるので、積分が必要である。
  - kind: formula
    answer:
      text: $\frac{I\ln2}{\pi tV}$
      value: sigma
      why: |
        Dへ集まる電流も、BC間ではBからCへ向かう。Dからの距離はCが $s$、Bが $2s$ なので、電位差はAの電流による値と大きさも符号も同じである。
        $$V=2\times\frac{I\ln2}{2\pi\sigma t}=\frac{I\ln2}{\pi\sigma t}$$
        これを $\sigma$ について解く。この方法を四探針法といい、針の接触抵抗が測定値に入らない。
    wrong:
      - text: $\frac{I\ln3}{\pi tV}$
        why: 電流の針から電圧の針までの距離の比を3としている。距離は $s$ と $2s$ で、比は2である。
      - text: $\frac{I}{\pi tV}$
        why: それぞれの電流による電界を、針から距離 $s$ での値のまま一定として電位差を求めている。
  - kind: word
    answer:
      text: 直線電荷
      why: |
        定常電流界の電流は静電界の電荷に、電流密度は電束密度に対応する。膜の中の電流密度は $I/(2\pi rt)$ で、距離の1乗に反比例する。
        これは、膜に垂直な無限長の直線電荷がつくる電束密度 $\lambda/(2\pi r)$ で、線電荷密度 $\lambda$ を $I/t$ に替えた形である。電位差に対数が現れるのも同じ理由による。
    wrong:
      - text: 点電荷
        why: 電流が半球状に広がる厚い試料に対応する。針の先が点でも、薄い膜では深さ方向に広がれない。
      - text: 平面電荷
        why: 膜の両端に幅いっぱいの電極を付けて、電流を一様に流す場合に対応する。
  - kind: formula
    answer:
      text: $2V$
      value: integrate(computeEdgeField, s, 2*s)
      why: 元の電流分布は針を通る直線について対称で、この直線を横切る電流はない。したがって、切っても流れの形は変わらない。ただし、両側に半分ずつ流れていた電流がすべて片側を通るので、電流密度も電界も2倍になり、電位差は $2V$ となる。
    wrong:
      - text: $V$
        why: 流れの形が変わらないので電位差も同じとしている。切った後は、全電流が残った片側に集まる。
      - text: $4V$
        why: Aの側とDの側の2倍を掛け合わせている。二つの電位差は和をとるので、全体も2倍にとどまる。
  - kind: formula
    answer:
      text: $\frac{I}{2\pi\sigma s}$
      value: integrate(computeBulkField, s, 2*s)
      why: |
        厚い試料では、電流は面積 $2\pi r^2$ の半球面を通る。Aの電流による電位差は
        $$\int_s^{2s}\frac{I\,dr}{2\pi\sigma r^2}=\frac{I}{2\pi\sigma}\left(\frac1s-\frac{1}{2s}\right)=\frac{I}{4\pi\sigma s}$$
        で、Dの電流による分を加えると2倍になる。薄い膜と違い、針の間隔に反比例する。大地の抵抗率を測るウェンナーの4電極法も、この式による。
    wrong:
      - text: $\frac{I}{4\pi\sigma s}$
        why: 厚い試料で、Aから入る電流による電位差だけを求めた値である。Dへ集まる電流も同じだけ寄与する。
      - text: $\frac{I}{\pi\sigma s}$
        why: 電流の針から距離 $s$ の点の電位だけを2倍している。遠いほうの針（距離 $2s$）の電位を引き忘れている。
figures:
  probes:
    alt: 絶縁基板の上の厚さtの膜に、針A、B、C、Dが間隔sで並ぶ断面。外側のAとDに電流源Iが、内側のBとCに電圧計がつながる。
    draw:
      - { box: [14, 126, 272, 16], fill: shade, color: blue, weight: thin }
      - { box: [14, 142, 272, 16], fill: hatch, weight: thin }
      - group: [54, 0]
        repeat: 4
        step: [64, 0]
        draw:
          - { polygon: [-3, 86, 3, 86, 3, 112, 0, 126, -3, 112], fill: shade, weight: thin }
          - { line: [0, 162, 0, 178], weight: thin, color: muted }
      - { line: [54, 86, 54, 20] }
      - { line: [246, 86, 246, 20] }
      - { current-source: [246, 20, 54, 20], label: '$I$', side: top }
      - { line: [118, 86, 118, 62] }
      - { line: [182, 86, 182, 62] }
      - { meter: [118, 62, 182, 62], text: V }
      - { note: [40, 98], text: A }
      - { note: [104, 98], text: B }
      - { note: [168, 98], text: C }
      - { note: [232, 98], text: D }
      - { dimension: [54, 172, 118, 172], label: '$s$', side: bottom }
      - { dimension: [118, 172, 182, 172], label: '$s$', side: bottom }
      - { dimension: [182, 172, 246, 172], label: '$s$', side: bottom }
      - { callout: [272, 134, 286, 108], label: '膜<br>厚さ $t$', side: top }
      - { callout: [272, 150, 286, 176], label: 絶縁基板, side: bottom }
