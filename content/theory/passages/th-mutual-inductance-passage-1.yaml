title: 一つの環状鉄心を共有する三つの巻線
topics: [th-mutual-inductance, th-ampere-law]
text: |
  図のように、内半径 $a$、外半径 $b$、高さ $h$、透磁率 $\mu$ の環状鉄心に、巻数 $N$ の巻線を三つ同じ向きに巻き、三相線路の各相に入れて雑音を抑える。鉄心の中の磁界は中心軸のまわりに対称で、その磁束は三つの巻線のすべてと鎖交する。このほかに各巻線には、自分とだけ鎖交して空気中を通る磁束によるインダクタンス $L_s$ がある。巻線の抵抗は無視する。
  ![](choke)
  一つの巻線だけに電流を流して鉄心の磁束を求めると、巻線間の相互インダクタンスは $M=[[1]]$ となる。二つの巻線の間の結合係数は $M/(L_s+M)$ である。
  各巻線の電流 $i_1$、$i_2$、$i_3$ が平衡三相電流のとき、1相当たりの実効的なインダクタンスは [[2]] である。一方、各相に等しく分かれて流れる雑音電流に対しては、三つの巻線を並列に一括したインダクタンスが [[3]] となる。鉄心のどこでも磁束密度の大きさが $B_s$ を超えないためには、$|i_1+i_2+i_3|$ が [[4]] 以下でなければならない。
  なお、三つの巻線を三脚鉄心の各脚に同じ向きに巻いた場合、この2種類の電流のうち、鉄心による大きなインダクタンスが働くのは [[5]] である。
samples: { a: 0.8, b: 2.1, h: 0.6, mu: 1.7, N: 3, L_s: 0.37, B_s: 1.2 }
steps: |
  coreDensity(radius, totalCurrent) = mu*N*totalCurrent/(2*pi*radius)
  shellEnergy(radius) = coreDensity(radius, 1)^2/(2*mu)*2*pi*radius*h
  M = 2*integrate(shellEnergy, a, b)
  inductances = M*ones(3, 3) + L_s*identity(3)
  balancedLinkages = inductances*[1, polar(1, -120), polar(1, 120)]
  parallelCurrent = sum(lusolve(inductances, [1, 1, 1]))
  currentLimit = findRoot(f(current) = max(coreDensity(a, current), coreDensity(b, current)) - B_s, 0, 50)
blanks:
  - kind: formula
    answer:
      text: $\frac{\mu N^2h}{2\pi}\ln\frac{b}{a}$
      value: M
      why: |
        一つの巻線に電流 $I$ を流すと、中心軸から距離 $r$ の磁束密度は $\mu NI/(2\pi r)$ である。断面を面積 $h\,dr$ の帯に分けて積分する。
        $$\Phi=\int_a^b\frac{\mu NI}{2\pi r}h\,dr=\frac{\mu NIh}{2\pi}\ln\frac{b}{a}$$
        この磁束は相手の巻線と $N$ 回鎖交するので、$M=N\Phi/I$ である。
    wrong:
      - text: $\frac{\mu Nh}{2\pi}\ln\frac{b}{a}$
        why: 電流 1 A 当たりの鉄心の磁束である。相手の巻線の巻数を掛けていない。
      - text: $\frac{\mu N^2h(b-a)}{2\pi a}$
        why: 内周の磁束密度を断面全体に当てはめている。磁束密度は外側ほど小さい。
  - kind: formula
    answer:
      text: $L_s$
      value: re(balancedLinkages[1])
      why: |
        巻線1の鎖交磁束は、三つの電流の寄与の和である。
        $$\Psi_1=(L_s+M)i_1+M(i_2+i_3)$$
        平衡三相電流では $i_2+i_3=-i_1$ なので、$\Psi_1=L_si_1$ となる。起磁力が打ち消し合って鉄心には磁束ができず、負荷電流はほとんど妨げられない。
    wrong:
      - text: $L_s+M$
        why: 一つの巻線の自己インダクタンスである。ほかの相の電流による鎖交磁束を加えていない。
      - text: $L_s+\frac{3M}{2}$
        why: 三脚鉄心のように、ある相の磁束がほかの相を半分ずつ逆向きに通るとしている。ここでは全部が同じ向きに通る。
  - kind: formula
    answer:
      text: $\frac{L_s}{3}+M$
      value: 1/parallelCurrent
      why: |
        合計の電流を $i$ とすると、各巻線には $i/3$ が流れ、どの巻線の鎖交磁束も次の値になる。
        $$\Psi=(L_s+M)\frac{i}{3}+2M\frac{i}{3}$$
        並列なので、端子電圧は一つの巻線の $d\Psi/dt$ に等しい。よって一括したインダクタンスは $\Psi/i=L_s/3+M$ であり、雑音電流には大きな $M$ が働く。
    wrong:
      - text: $\frac{L_s+M}{3}$
        why: 互いに結合していない三つのコイルを並列にしたときの値である。
      - text: $L_s+3M$
        why: 鎖交磁束を1相分の電流で割った、1相当たりの値である。一括した値は合計の電流で割る。
  - kind: formula
    answer:
      text: $\frac{2\pi aB_s}{\mu N}$
      value: currentLimit
      why: |
        鉄心に加わる起磁力は $N(i_1+i_2+i_3)$ である。磁束密度は、磁路の最も短い内周で最大になる。
        $$\frac{\mu N|i_1+i_2+i_3|}{2\pi a}\leqq B_s$$
        これを電流の和について解く。各相の電流が大きくても、和が小さければ鉄心は飽和しない。
    wrong:
      - text: $\frac{2\pi bB_s}{\mu N}$
        why: 外周の磁束密度が $B_s$ になる電流である。そのとき内側では、すでに $B_s$ を超えている。
      - text: $\frac{\pi(a+b)B_s}{\mu N}$
        why: 平均磁路長で計算している。磁束密度が最初に $B_s$ に達するのは内周である。
  - kind: word
    answer:
      text: 平衡三相電流だけ
      why: |
        三脚鉄心では、ある脚の磁束がほかの2脚を逆向きに通って戻るので、相互インダクタンスは負になる。
        平衡三相電流の磁束は和が零で、鉄心の中だけで閉じるから、インダクタンスは大きい。各相に等しい電流の起磁力は3脚で同じ向きになり、磁束は空気中を戻るしかないので、インダクタンスは小さい。
    wrong:
      - text: 雑音電流だけ
        why: 三つの巻線を同じ磁束が同じ向きに貫く、環状鉄心の場合である。三脚鉄心には、同相の磁束が戻る鉄の磁路がない。
      - text: 両方の電流
        why: 各相を別々の鉄心に巻き、相ごとに磁路が閉じている場合である。
figures:
  choke:
    alt: 内半径a、外半径bの環状鉄心に、三つの巻線が同じ向きに巻かれ、それぞれに電流i1、i2、i3が流れ込む。鉄心の断面は高さhの長方形である。
    draw:
      - { circle: [110, 110, 72], fill: tint, color: muted }
      - { circle: [110, 110, 40], fill: background, color: muted }
      - group: [110, 110]
        repeat: 3
        turn: 120
        draw:
          - { path: 'M-26 -98V-70L-10 -35M-15 -74L-4 -37M-3 -75L2 -37M9 -75L8 -36M22 -69V-98', color: accent }
          - { arrow: [-26, -95, -26, -77], color: accent }
          - { terminal: [-26, -100] }
          - { terminal: [22, -100] }
      - { note: [71, 22], text: '$i_1$' }
      - { note: [207, 119], text: '$i_2$' }
      - { note: [55, 191], text: '$i_3$' }
      - { note: [108, 21], text: '$N$' }
      - { note: [188, 153], text: '$N$' }
      - { note: [34, 156], text: '$N$' }
      - { dot: [110, 110] }
      - { arrow: [110, 110, 75.4, 90], weight: thin }
      - { note: [98, 92], text: '$a$' }
      - { arrow: [110, 110, 110, 182], weight: thin }
      - { note: [120, 165], text: '$b$' }
      - { box: [250, 86, 32, 46], fill: hatch, color: muted }
      - { dimension: [294, 86, 294, 132], label: '$h$', side: right }
      - { note: [272, 150], text: 鉄心の断面, small: true }
