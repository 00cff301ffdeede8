title: 円筒形の庭園灯による地面の照度
topics: [mc-light-sources, mc-photometry]
text: |
  図のように、直径 $D$、長さ $l$ の円筒形の発光部をもつ庭園灯が、軸を鉛直にして立っている。発光部は側面だけが光り、その輝度は場所にも見る方向にもよらず $L$ である。このような面を [[1]] という。発光部の中心の高さ $h$ は $D$ 及び $l$ に比べて十分に大きく、支柱の影と周囲からの反射光は無視する。
  ![](garden-light)
  光度は水平方向で最大となり、その値は $I_0=[[2]]$ である。ほかの方向の光度は、その方向から見た発光部の見かけの面積から求められる。また、この庭園灯の全光束は、$I_0$ を用いて [[3]] と表される。
  次に、灯の直下の点Oから距離 $x$ だけ離れた地面上の点Pを考える。鉛直角 $\theta$ の方向の光度に、距離と入射角の影響を考え合わせると、点Pの水平面照度は [[4]] となる。この照度は、$x=[[5]]$ の円周上で最大になる。したがって、園路を効率よく照らすには、灯を園路から少し離して立てるとよい。
samples: { D: 0.37, l: 1.3, L: 2.1, h: 1.7, x: 0.8 }
steps: |
  stripIntensity(a) = L*l*(D/2)*cos(a)
  I_0 = integrate(stripIntensity, -pi/2, pi/2)
  zonalFlux(a) = I_0*sin(a)*2*pi*sin(a)
  illuminance(u) = I_0*sin(atan(u/h))*cos(atan(u/h))^3/h^2
blanks:
  - kind: word
    answer:
      text: 均等拡散面
      why: どの方向から見ても輝度が等しい面を**均等拡散面**という。乳白色のカバーはこれに近い。光度は見かけの面積に比例し、光束発散度は輝度の $\pi$ 倍になる。
    wrong:
      - text: 正反射面
        why: 鏡のように、入射角と等しい角の方向へだけ光を返す面で、輝度は見る方向で大きく変わる。
      - text: 再帰反射面
        why: 道路標識のように、光を来た方向へ返す面で、光源の側から見たときだけ輝度が高い。
  - kind: formula
    answer:
      text: $LDl$
      value: I_0
      why: |
        ある方向の光度は、輝度と、その方向から見た見かけの面積（正射影の面積）との積である。円筒を真横から見ると、幅 $D$、高さ $l$ の長方形に見え、均等拡散面なので中央も縁も輝度は $L$ である。
        $$I_0=L\times Dl$$
    wrong:
      - text: $\pi LDl$
        why: 見かけの面積ではなく、裏側まで含めた側面積 $\pi Dl$ を掛けている。
      - text: $\frac{\pi LDl}{2}$
        why: 手前半分の曲面の面積を掛けている。斜めを向いた部分は、正射影すると小さくなる。
  - kind: formula
    answer:
      text: $\pi^2I_0$
      value: integrate(zonalFlux, 0, pi)
      why: |
        全光束 $F$ は、単位面積から出る光束（光束発散度）と、実際に光る面積との積である。均等拡散面の光束発散度は $\pi L$ なので、これに側面積 $\pi Dl$ を掛け、$I_0=LDl$ を使う。
        $$F=\pi L\times\pi Dl=\pi^2I_0$$
    wrong:
      - text: $4\pi I_0$
        why: どの方向の光度も $I_0$ である球形の光源の値である。円筒の光度は軸の方向へ近づくほど小さい。
      - text: $\pi I_0$
        why: 片面だけが光る平面光源の値である。円筒の側面積は、見かけの面積の $\pi$ 倍ある。
  - kind: formula
    answer:
      text: $\frac{I_0hx}{(h^2+x^2)^2}$
      value: illuminance(x)
      why: |
        鉛直角 $\theta$ の方向から見た側面の見かけの面積は $Dl\sin\theta$ なので、光度は $I_0\sin\theta$ である。点Pまでの距離を $r$ とすると、地面への入射角も $\theta$ だから
        $$E=\frac{I_0\sin\theta}{r^2}\cos\theta$$
        となる。$\sin\theta=x/r$、$\cos\theta=h/r$、$r^2=h^2+x^2$ を代入する。
        $$E=\frac{I_0hx}{r^4}=\frac{I_0hx}{(h^2+x^2)^2}$$
    wrong:
      - text: $\frac{I_0x^2}{(h^2+x^2)^2}$
        why: 法線照度に $\cos\theta$ ではなく $\sin\theta$ を掛けている。これは鉛直面照度である。
      - text: $\frac{I_0x}{(h^2+x^2)^{3/2}}$
        why: 入射角の余弦を掛けていない。これは法線照度である。
  - kind: formula
    answer:
      text: $\frac{h}{\sqrt{3}}$
      value: findPeak(illuminance, 0, 5*h)
      why: |
        水平面照度 $E$ を、商の微分の公式で $x$ について微分する。
        $$\frac{dE}{dx}=I_0h\frac{(h^2+x^2)-4x^2}{(h^2+x^2)^3}$$
        分子の $h^2-3x^2$ が零になる $x=h/\sqrt{3}$ で最大となる。鉛直角では 30° に当たる。
    wrong:
      - text: $\frac{h}{\sqrt{2}}$
        why: 法線照度が最大になる位置である。水平面照度には入射角の余弦も掛かる。
      - text: $h$
        why: $\sin\theta\cos\theta$ だけを最大にしており、遠くほど距離の2乗で暗くなることを落としている。
figures:
  garden-light:
    alt: 支柱の上の高さhに、直径D、長さlの鉛直な円筒形の発光部がある。直下の点Oから距離xの地面上に点Pがあり、発光部からPへ向かう線は鉛直線と角θをなす。
    draw:
      - { line: [20, 180, 270, 180], weight: thick }
      - { line: [100, 62, 100, 180], color: muted }
      - { path: 'M90 26V60A10 3 0 0 0 110 60V26', fill: shade, color: orange }
      - { ellipse: [100, 26, 10, 3], fill: shade, color: muted, opaque: true }
      - { dimension: [88, 14, 112, 14], label: '$D$', side: top }
      - { dimension: [78, 26, 78, 62], label: '$l$', side: left }
      - { dimension: [42, 44, 42, 180], label: '$h$', side: left }
      - { line: [34, 44, 52, 44], weight: thin, color: muted }
      - { line: [100, 44, 230, 180], color: accent, head: middle }
      - { arc: [100, 44, 48, 270, 313.7], label: '$\theta$' }
      - { dot: [100, 180], label: O, side: top-left }
      - { dot: [230, 180], label: P, side: top-right }
      - { dimension: [100, 195, 230, 195], label: '$x$', side: bottom }
