title: 壁の展示物を照らすスポットライト
topics: [mc-photometry, mc-light-sources]
text: |
  図のように、鉛直な壁に貼ったポスターを、点光源とみなせるスポットライトSで照らす。Sは壁から 1.2 m 離れ、ポスターの中心Pより 1.6 m 高い位置にあり、光軸はPに向いている。Sは 628 lm の光束を半頂角 $\alpha$ の円すいの中へ一様に出し、$\cos\alpha$ は 0.95 である。ほかの光源からの光と、室内の反射光は無視する。
  ![](spotlight)
  円すいの立体角は [[1]] で表されるので、P方向の光度は約 [[2]] cd である。この光度をSP間の距離の2乗で割った値を、点Pの [[3]] という。光は壁に斜めに当たるため、ポスターの面が点Pで実際に受ける照度は [[3]] より小さく、約 [[4]] lx となる。
  観覧者が感じるポスターの明るさは、照度だけでなく紙の反射の性質にも左右される。紙面が反射率 0.6 の均等拡散面であるとすれば、点Pの輝度は、見る方向によらず約 [[5]] cd/m² である。
given: { d: 1.2, h: 1.6, F: 628, cosine: 0.95, rho: 0.6 }
samples: { alpha: 0.7 }
steps: |
  ringSolidAngle(a) = 2*pi*sin(a)
  intensity = F/integrate(ringSolidAngle, 0, acos(cosine))
  r = sqrt(d^2 + h^2)
  wallIlluminance = intensity/r^2*d/r
blanks:
  - kind: formula
    answer:
      text: $2\pi(1-\cos\alpha)$
      value: integrate(ringSolidAngle, 0, alpha)
      why: |
        立体角は、半径1の球面から円すいが切り取る面積に等しい。軸から角 $\theta$ の所にある幅 $d\theta$ の輪の面積 $2\pi\sin\theta\,d\theta$ を合計する。
        $$\omega=\int_0^{\alpha}2\pi\sin\theta\,d\theta=2\pi(1-\cos\alpha)$$
        $\alpha$ が 90° なら、半球の $2\pi$ になる。
    wrong:
      - text: $4\pi(1-\cos\alpha)$
        why: 係数に全方向の立体角を使っている。$\alpha$ が 90° の半球で $4\pi$ になってしまう。
      - text: $\pi(1-\cos\alpha)$
        why: 輪の周の長さを半分にしている。$\alpha$ が 90° の半球で $\pi$ にしかならない。
  - kind: number
    answer:
      text: $2.0\times10^3$
      value: intensity
      why: |
        光度は単位立体角当たりの光束である。
        $$\omega=2\pi\times(1-0.95)\fallingdotseq0.314\ \mathrm{sr}$$
        $$I=\frac{628}{0.314}=2000\ \mathrm{cd}$$
    wrong:
      - text: $1.0\times10^3$
        value: F/(4*pi*(1 - cosine))
        why: 円すいの立体角を2倍の 0.628 sr として、光束を割っている。
      - text: $4.0\times10^3$
        value: F/(pi*(1 - cosine))
        why: 円すいの立体角を半分の 0.157 sr として、光束を割っている。
  - kind: word
    answer:
      text: 法線照度
      why: 光度を距離の2乗で割ると、光の進む方向に垂直な面の照度になる。これが**法線照度**で、その点で面の向きを変えて得られる照度の最大値である。
    wrong:
      - text: 鉛直面照度
        why: 壁のように立った面が受ける照度で、法線照度に壁への入射角の余弦を掛けたものである。
      - text: 光束発散度
        why: 面の単位面積から出ていく光束で、照度に反射率を掛けて求める。
  - kind: number
    answer:
      text: '300'
      value: wallIlluminance
      why: |
        SP間の距離 $r$ を求める。
        $$r=\sqrt{1.2^2+1.6^2}=2.0\ \mathrm{m}$$
        壁の法線は水平なので、入射角の余弦は、壁までの水平距離を $r$ で割った値になる。
        $$E=\frac{2000}{2.0^2}\times\frac{1.2}{2.0}=300\ \mathrm{lx}$$
    wrong:
      - text: '400'
        value: intensity/r^2*h/r
        why: 余弦を「高さ÷距離」としている。これは点Pに水平な面を置いたときの照度である。
      - text: '600'
        value: intensity/r*d/r
        why: 入射角の余弦は正しいが、光度を距離の2乗ではなく距離で割っている。
  - kind: number
    answer:
      text: '57'
      value: rho*wallIlluminance/pi
      why: |
        照度に反射率を掛けると光束発散度 $M$ になる。均等拡散面の輝度 $L$ は、これを $\pi$ で割った値である。
        $$M=0.6\times300=180\ \mathrm{lm/m^2}$$
        $$L=\frac{180}{\pi}\fallingdotseq57\ \mathrm{cd/m^2}$$
    wrong:
      - text: '29'
        value: rho*wallIlluminance/(2*pi)
        why: 光束発散度を半球の立体角 $2\pi$ で割っている。斜め方向の光度は小さいので、係数は $\pi$ である。
      - text: '180'
        value: rho*wallIlluminance
        why: 光束発散度の値である。輝度にするには $\pi$ で割る。
figures:
  spotlight:
    alt: 壁に垂直な断面。壁から1.2m離れ、点Pより1.6m高い位置のスポットライトSが、半頂角αの円すい状の光を壁のポスターの中心Pへ向けている。
    draw:
      - { polygon: [110, 20, 200, 98, 200, 208], fill: tint, color: orange, weight: none }
      - { box: [200, 6, 10, 214], fill: hatch, weight: thin }
      - { line: [199, 112, 199, 168], weight: thick, color: blue }
      - { line: [200, 98, 110, 20, 200, 208], weight: thin, color: orange }
      - { line: [110, 20, 200, 140], dashed: true, weight: thin }
      - { arc: [110, 20, 84, 306.9, 319.1] }
      - { note: [180, 94], text: '$\alpha$', small: true }
      - { circle: [110, 20, 5], fill: solid, color: orange }
      - { note: [96, 10], text: S }
      - { dimension: [110, -4, 200, -4], label: 1.2 m, side: top }
      - { line: [60, 20, 102, 20], dashed: true, weight: thin, color: muted }
      - { line: [60, 140, 196, 140], dashed: true, weight: thin, color: muted }
      - { dimension: [68, 20, 68, 140], label: 1.6 m, side: left }
      - { dot: [200, 140] }
      - { note: [222, 138], text: P }
      - { callout: [199, 162, 226, 178], label: ポスター, side: right }
