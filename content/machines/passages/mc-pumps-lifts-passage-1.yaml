title: 高層ビルのエレベータの駆動装置
topics: [mc-pumps-lifts, mc-acceleration]
text: |
  高層ビルのエレベータには、両端にかごとおもりをつるした主ロープを綱車に掛け、溝との摩擦によって動かす [[1]] 式が用いられる。
  図のように、かごの質量が 1400 kg、定格積載量が 1000 kg、おもりの質量が 1900 kg のエレベータを考える。半径 0.4 m の綱車は電動機に直結され、かごとおもりは綱車の周速と同じ速さで動く。重力加速度を 9.8 m/s² とし、計算ではロープの質量と滑りを無視する。
  ![](drive)
  定格積載のかごを 240 m/min の一定速度で上昇させるとき、機械部分の効率を 80% とすると、電動機の出力は [[2]] kW である。加速中はこれより大きなトルクが必要になる。その計算のために、定格積載のかごとおもりを電動機の軸の慣性モーメントに換算すると、[[3]] kg·m² となる。
  実際には、昇降行程が長いと主ロープの質量を無視できず、綱車の両側の張力の差がかごの位置によって変わる。この変化は [[4]] を設けて打ち消す。また、万一主ロープが切れても落下しないように、下降の速度が限度を超えると作動する [[5]] をかごに備える。
given: { carMass: 1400, loadMass: 1000, counterweightMass: 1900, r: 0.4, g: 9.8, speed: 240, eta: 80 }
steps: |
  v = speed/60
  omega = v/r
  sheaveTorque = ((carMass + loadMass)*g - counterweightMass*g)*r
  kineticEnergy = (carMass + loadMass)*v^2/2 + counterweightMass*v^2/2
  inertia = 2*kineticEnergy/omega^2
blanks:
  - kind: word
    answer:
      text: トラクション
      why: 綱車とロープの摩擦で駆動するのが**トラクション**式である。ロープを巻き取らないので昇降行程が長くても巻上機が大形にならず、釣合いおもりによって動力も小さくて済む。
    wrong:
      - text: 巻胴
        why: 巻胴式は、ロープの端をドラムに固定して巻き取る方式である。行程が長いとドラムが大きくなり、高層には向かない。
      - text: 間接油圧
        why: 間接油圧式は、油圧ジャッキの動きをロープなどでかごに伝える方式で、低層の建物に用いる。
  - kind: number
    answer:
      text: '24.5'
      value: sheaveTorque*omega/(eta/100)/1000
      why: |
        一定速度で持ち上げるのは、両側の質量の差である。
        $$1400+1000-1900=500\ \mathrm{kg}$$
        速度は $240/60=4$ m/s で、電動機は機械部分の損失も供給するから、効率で割る。
        $$P=\frac{9.8\times500\times4}{0.8}=24\,500\ \mathrm{W}$$
    wrong:
      - text: '15.7'
        value: sheaveTorque*omega*(eta/100)/1000
        why: 持ち上げる動力 19.6 kW に効率を掛けている。力行では、電動機の出力のほうが大きい。
      - text: '49.0'
        value: loadMass*g*v/(eta/100)/1000
        why: 積載量の 1000 kg をそのまま持ち上げるとした出力である。おもりは、かごに加えて積載量の半分とも釣り合っている。
  - kind: number
    answer:
      text: '688'
      value: inertia
      why: |
        動く向きが逆でも運動エネルギーは足し合わされるので、質量は和をとる。
        $$m=1400+1000+1900=4300\ \mathrm{kg}$$
        綱車の半径を $r$、角速度を $\omega$ とすると速度は $r\omega$ である。$m(r\omega)^2/2=J\omega^2/2$ とおいて
        $$J=mr^2=4300\times0.4^2=688\ \mathrm{kg\cdot m^2}$$
    wrong:
      - text: '80'
        value: (carMass + loadMass - counterweightMass)*r^2
        why: 質量の差の 500 kg を慣性モーメントに換算している。おもりが打ち消すのは重力だけで、慣性は加わり合う。
      - text: '2752'
        value: 4*inertia
        why: 質量の和に直径の2乗を掛けた、はずみ車効果の値である。慣性モーメントはその4分の1になる。
  - kind: word
    answer:
      text: 釣合いロープ
      why: かごが下にあるときはかご側の、上にあるときはおもり側の主ロープが長く重くなる。かごとおもりの下側を**釣合いロープ**でつなぐと、両側にぶら下がるロープの重さの合計が、位置によらずほぼ等しくなる。
    wrong:
      - text: 調速機ロープ
        why: かごの動きを調速機に伝えて過速度を検出するための、環状のロープである。
      - text: そらせ車
        why: かごとおもりの間隔に合わせて主ロープの位置をずらす滑車で、重さの偏りは変えない。
  - kind: word
    answer:
      text: 非常止め装置
      why: 調速機が下降の過速度を検出すると、かごに付けた**非常止め装置**がガイドレールをつかむ。主ロープを介さずにかごを直接止めるので、主ロープが切れた場合にも働く。
    wrong:
      - text: 電磁ブレーキ
        why: 巻上機の回転を止めて保持する装置である。力は主ロープを介して伝わるので、それが切れるとかごを止められない。
      - text: 油入緩衝器
        why: 昇降路の底に置き、行き過ぎたかごやおもりが衝突するときの衝撃を和らげる装置である。
figures:
  drive:
    alt: 半径0.4 mの綱車に主ロープを掛け、片側に積載物を載せたかご、反対側におもりをつるした模式図。かごが上昇するとおもりは下降する。
    draw:
      - { circle: [150, 56, 46], fill: tint, color: accent }
      - { dot: [150, 56] }
      - { arrow: [150, 56, 196, 56], weight: thin }
      - { note: [168, 43], text: 0.4 m, small: true }
      - { line: [104, 56, 104, 140], label: 主ロープ, side: left, labelAt: 0.65 }
      - { line: [196, 56, 196, 116] }
      - { box: [68, 140, 72, 72] }
      - { note: [104, 160], text: かご }
      - { box: [77, 186, 54, 26], text: 積載物, small: true, fill: tint, color: orange }
      - { box: [184, 116, 24, 50], fill: shade, label: おもり, side: right }
      - { arrow: [52, 198, 52, 154], label: 上昇, side: left, color: accent }
      - { arrow: [196, 174, 196, 210], label: 下降, side: right, color: accent }
      - { callout: [170, 24, 210, 16], label: 綱車, side: right }
