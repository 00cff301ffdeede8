title: 逆向きの電流を流した一対の円形コイル
topics: [th-biot-savart]
text: |
  図のように、半径 $a$ で1巻の円形コイルA、Bを、$z$ 軸を共通の軸として $z=d$ と $z=-d$ に置く。両者には大きさ $I$ の直流電流を互いに逆向きに流し、軸上でAは $z$ 軸の正の向き、Bは負の向きの磁界をつくる。導線の太さは無視する。
  ![](coils)
  軸上の座標 $z$ の点Pから、Aの導線までの距離を $r=\sqrt{a^2+(d-z)^2}$ とする。ビオ・サバールの法則により、Aの微小な長さ $\Delta l$ の部分がPにつくる磁界の $z$ 成分は [[1]] である。これを一周にわたって加えると、Aによる磁界は [[2]] となる。
  Bによる磁界も同様に求めて重ね合わせると、合成磁界の $z$ 成分 $H$ は原点Oで零になり、その近くでは $H\fallingdotseq Gz$ と表される。勾配は $G=[[3]]$ であり、$a$ と $I$ を一定にしてコイルの位置を変えると、$d=a/2$ のとき最大になる。
  一方、$z$ が $a$ 及び $d$ より十分に大きい点では、$H\fallingdotseq[[4]]$ となる。ただし、$|u|\ll1$ のとき $(1+u)^n\fallingdotseq1+nu$ としてよい。
  なお、$d=a/2$ の配置でBの電流だけを反転したものは、[[5]] と呼ばれる。
samples: { I: 1.9, a: 1.3, d: 0.9, z: 0.35, Deltal: 0.23 }
steps: |
  r = norm([-a, 0, z - d])
  computeElementField(offset) = I*cross([0, 1, 0], [-a, 0, offset])[3]/(4*pi*norm([-a, 0, offset])^3)
  computeLoopField(offset) = 2*pi*a*computeElementField(offset)
  computePairField(position, spacing) = computeLoopField(position - spacing) - computeLoopField(position + spacing)
  computeGradient(spacing) = computePairField(1e-4, spacing)/1e-4
  farDistance = 2000
blanks:
  - kind: formula
    answer:
      text: $\frac{Ia\Delta l}{4\pi r^3}$
      value: computeElementField(z - d)*Deltal
      why: |
        微小部分の電流は、Pへ向かう線と直角なので、磁界の大きさは $I\Delta l/(4\pi r^2)$ である。この磁界はPへ向かう線に垂直で、$z$ 軸となす角の余弦は $a/r$ になる。
        $$\Delta H_z=\frac{I\Delta l}{4\pi r^2}\cdot\frac ar$$
    wrong:
      - text: $\frac{I\Delta l}{4\pi r^2}$
        why: 微小部分がつくる磁界の大きさである。磁界は軸から傾いているので、軸方向の成分をとる必要がある。
      - text: $\frac{I(d-z)\Delta l}{4\pi r^3}$
        why: 軸に垂直な成分である。電荷がつくる電界と違い、磁界は微小部分とPを結ぶ線に垂直である。
  - kind: formula
    answer:
      text: $\frac{Ia^2}{2r^3}$
      value: computeLoopField(z - d)
      why: |
        軸に垂直な成分は、円の反対側の部分と打ち消し合う。$z$ 成分はどの部分でも同じなので、$\Delta l$ を円周 $2\pi a$ に置き換える。
        $$H_A=\frac{Ia\cdot2\pi a}{4\pi r^3}=\frac{Ia^2}{2r^3}$$
        Aの中心では $r=a$ で、$I/(2a)$ になる。
    wrong:
      - text: $\frac{Ia}{2r^2}$
        why: 微小部分の磁界を大きさのまま足している。向きがそろうのはコイルの中心だけである。
      - text: $\frac{Ia(d-z)}{2r^3}$
        why: 一周すると打ち消し合う、軸に垂直な成分を足している。これではAの中心で磁界が零になってしまう。
  - kind: formula
    answer:
      text: $\frac{3Ia^2d}{(a^2+d^2)^{5/2}}$
      value: computeGradient(d)
      why: |
        Aの磁界 $H_A=Ia^2/(2r^3)$ を $z$ で微分する。$dr/dz=-(d-z)/r$ だから
        $$\frac{dH_A}{dz}=-\frac{3Ia^2}{2r^4}\cdot\frac{dr}{dz}=\frac{3Ia^2(d-z)}{2r^5}$$
        である。$z$ が増えるとBの負の向きの磁界は弱まるので、原点ではBも同じ大きさの正の勾配を与える。$z=0$ とおいて2倍する。
        $$G=\frac{3Ia^2d}{(a^2+d^2)^{5/2}}$$
    wrong:
      - text: $\frac{3Ia^2d}{2(a^2+d^2)^{5/2}}$
        why: 一方のコイルだけによる勾配である。原点で二つの磁界は打ち消し合うが、勾配は足し合わされる。
      - text: $\frac{2Iad}{(a^2+d^2)^2}$
        why: 軸方向の成分をとらずに求めた磁界 $Ia/(2r^2)$ を微分し、2倍している。
  - kind: formula
    answer:
      text: $\frac{3Ia^2d}{z^4}$
      value: computePairField(farDistance, d)*(farDistance/z)^4
      why: |
        遠方では、A、Bの導線までの距離を $z-d$、$z+d$ とみなせる。$u=d/z$ とおくと
        $$H_A\fallingdotseq\frac{Ia^2}{2z^3}(1-u)^{-3}\fallingdotseq\frac{Ia^2}{2z^3}(1+3u)$$
        であり、Bの磁界の大きさは $u$ の符号を変えたものになる。差をとると $6u$ だけが残る。
        $$H\fallingdotseq\frac{Ia^2}{2z^3}\cdot\frac{6d}{z}=\frac{3Ia^2d}{z^4}$$
        距離の3乗に反比例する1個のコイルの磁界より、速く減衰する。
    wrong:
      - text: $\frac{Ia^2}{z^3}$
        why: 二つのコイルに同じ向きの電流を流した場合の、遠方の磁界である。
      - text: $\frac{3Ia^2d}{2z^4}$
        why: 二つのコイルの間隔を $d$ として差をとっている。間隔は $2d$ である。
  - kind: word
    answer:
      text: ヘルムホルツコイル
      why: $d=a/2$ では、コイルの間隔 $2d$ が半径に等しい。この間隔で同じ向きに電流を流した一対を、ヘルムホルツコイルという。逆向きの電流では足し合わされていた二つの勾配が打ち消し合い、代わりに磁界が足し合わされるので、Oの付近にほぼ一様な磁界ができる。
    wrong:
      - text: マクスウェルコイル
        why: 間隔を半径の $\sqrt{3}$ 倍にして逆向きの電流を流す一対や、3個の同軸コイルで一様な磁界をつくる配置の名である。
      - text: ロゴスキーコイル
        why: 導体を囲む空心の環状コイルで、誘導起電力から電流を測るのに使う。
figures:
  coils:
    alt: z軸を共通の軸とする半径aの二つの円形コイル。原点Oから正の側へdの位置にA、負の側へdの位置にBがあり、電流Iは互いに逆向きである。軸上の点PからAの導線までの距離がrである。
    draw:
      - { arrow: [20, 90, 296, 90], weight: thin, label: '$z$', side: right, labelAt: 1 }
      - { ellipse: [60, 90, 20, 58], color: blue }
      - { ellipse: [240, 90, 20, 58], color: accent }
      - { line: [176, 90, 235, 36.5], dashed: true, weight: thin, label: '$r$', side: top-left }
      - { line: [60, 90, 60, 39], weight: thin, label: '$a$', side: left, labelAt: 0.3 }
      - group: [60, 0]
        repeat: 2
        step: [180, 0]
        draw:
          - { circle: [0, 32, 7], fill: background, weight: none }
          - { circle: [0, 148, 7], fill: background, weight: none }
          - { line: [0, 160, 0, 180], weight: thin, color: muted }
      - { into-page: [60, 32], label: '$I$', side: top-right }
      - { out-of-page: [60, 148] }
      - { out-of-page: [240, 32], label: '$I$', side: top-left }
      - { into-page: [240, 148] }
      - { note: [28, 48], text: B }
      - { note: [272, 48], text: A }
      - { dot: [150, 90], label: O, side: top }
      - { dot: [176, 90], label: P, side: bottom }
      - { line: [150, 96, 150, 180], weight: thin, color: muted }
      - { dimension: [60, 174, 150, 174], label: '$d$', side: top }
      - { dimension: [150, 174, 240, 174], label: '$d$', side: top }
