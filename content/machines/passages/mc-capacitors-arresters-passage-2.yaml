title: 1相が開いた分路リアクトルの電圧
topics: [mc-capacitors-arresters]
text: |
  図のように、中性点を接地した星形結線の三相分路リアクトルを、中性点を接地した角周波数 $\omega$ の対称三相電源に接続する。各相の巻線の自己インダクタンスは $L$、どの二つの巻線の間の相互インダクタンスも $-M$（$M\geqq0$）で、抵抗と静電容量は無視できる。a相の巻線の電圧は
  $$\dot{V}_a=j\omega L\dot{I}_a-j\omega M(\dot{I}_b+\dot{I}_c)$$
  で表され、他の相も同様である。
  ![](circuit)
  この式から、リアクトルの正相リアクタンスは [[1]]、零相リアクタンスは [[2]] である。
  いま、開閉器の不具合でa相の極だけが開き、b相とc相には電源の相電圧が加わったままになった。a相の電流は零になるが、その巻線には他の2相の電流による電圧が誘導される。b相とc相の式を加えて $\dot{I}_b+\dot{I}_c$ を求めると、a相の巻線の電圧は、電源のa相の相電圧の [[3]] 倍となることが分かる。
  各相の巻線を3本の脚に一つずつ巻いた鉄心で、一つの巻線の作る磁束がすべて他の2本の脚を半分ずつ通って戻るとみなせる場合、この倍率は [[4]] である。一方、[[5]] を用いれば、開いた相に誘導される電圧をほぼ零にできる。
samples: { L: 1.7, M: 0.45, omega: 1.3 }
given: { returnLimbs: 2 }
steps: |
  getImpedances(self, mutual) = j*omega*[[self, -mutual, -mutual], [-mutual, self, -mutual], [-mutual, -mutual, self]]
  positiveSequence = [1, polar(1, -120), polar(1, 120)]
  positiveReactance = im(1/lusolve(getImpedances(L, M), positiveSequence)[1, 1])
  zeroReactance = im(1/lusolve(getImpedances(L, M), [1, 1, 1])[1, 1])
  getOpenPhaseVoltage(self, mutual) = re(lusolve([[-1, -j*omega*mutual, -j*omega*mutual], [0, j*omega*self, -j*omega*mutual], [0, -j*omega*mutual, j*omega*self]], [0, polar(1, -120), polar(1, 120)])[1, 1])
blanks:
  - kind: formula
    answer:
      text: $\omega(L+M)$
      value: positiveReactance
      why: |
        正相の電流は三相の和が零なので、$\dot{I}_b+\dot{I}_c=-\dot{I}_a$ である。これを電圧の式に入れる。
        $$\dot{V}_a=j\omega L\dot{I}_a+j\omega M\dot{I}_a$$
        電圧と電流の比から、正相リアクタンスは $\omega(L+M)$ となる。逆相の電流でも和は零なので、逆相リアクタンスも同じ値である。
    wrong:
      - text: $\omega(L-M)$
        why: 他の2相の電流の和 $-\dot{I}_a$ の負号を落としている。相互インダクタンスの負号と打ち消し合って和になる。
      - text: $\omega L$
        why: 他の2相の電流の和を零としている。零になるのは、自相を含めた三相の和である。
  - kind: formula
    answer:
      text: $\omega(L-2M)$
      value: zeroReactance
      why: |
        零相の電流は三相とも大きさと位相が等しいので、$\dot{I}_b+\dot{I}_c=2\dot{I}_a$ である。
        $$\dot{V}_a=j\omega L\dot{I}_a-j2\omega M\dot{I}_a$$
        したがって零相リアクタンスは $\omega(L-2M)$ である。他の相の磁束が自相の磁束を打ち消すので、正相より小さい。
    wrong:
      - text: $\omega(L+2M)$
        why: 相互インダクタンスを $+M$ とした式である。このリアクトルでは、同相の電流の磁束は互いに打ち消し合う。
      - text: $\frac{\omega(L-2M)}{3}$
        why: 三つの端子を一括して測ったリアクタンスである。零相リアクタンスは1相分の値で、その3倍になる。
  - kind: formula
    answer:
      text: $\frac{M}{L-M}$
      value: getOpenPhaseVoltage(L, M)
      why: |
        $\dot{I}_a=0$ として、b相とc相の式を加える。
        $$\dot{V}_b+\dot{V}_c=j\omega(L-M)(\dot{I}_b+\dot{I}_c)$$
        電源のa相の相電圧を $\dot{E}_a$ とすると、対称三相なので左辺は $-\dot{E}_a$ に等しい。
        $$\dot{I}_b+\dot{I}_c=-\frac{\dot{E}_a}{j\omega(L-M)}$$
        これをa相の式に入れる。
        $$\dot{V}_a=-j\omega M(\dot{I}_b+\dot{I}_c)=\frac{M}{L-M}\dot{E}_a$$
    wrong:
      - text: $\frac{M}{L+M}$
        why: b相とc相の電流が、a相の開く前のまま変わらないとしている。a相の電流がなくなると、残る2相の電流も変わる。
      - text: $\frac{M}{L}$
        why: b相とc相の間の相互誘導を落とし、各相の電流を自己インダクタンスだけで求めている。
  - kind: number
    answer:
      text: '1.0'
      value: getOpenPhaseVoltage(1, 1/returnLimbs)
      why: |
        一つの巻線の磁束の半分が他の巻線を逆向きに貫くので、$M=L/2$ である。
        $$\frac{M}{L-M}=\frac{L/2}{L/2}=1$$
        3本の脚の磁束の和が常に零なので、b相とc相の磁束が電源で決まれば、a相の脚にも開く前と同じ磁束が通る。極が開いていても、巻線には相電圧がそのまま現れる。
    wrong:
      - text: '0.50'
        why: 結合の割合 $M/L$ の値で、一つの相だけに電圧を加えたときに他の相に現れる電圧の大きさの割合である。
      - text: '0.87'
        why: b相とc相の電圧の差（線間電圧）の半分である。a相の脚を通るのは、2相の磁束の差ではなく和である。
  - kind: word
    answer:
      text: 五脚鉄心
      why: 巻線のある3本の脚の両側に、ギャップのない側脚を加えたものが**五脚鉄心**である。各相の磁束は、ギャップのある他の相の脚ではなく磁気抵抗の小さい側脚を通って戻るので、$M$ はほぼ零になる。零相リアクタンスも正相とほぼ等しくなる。
    wrong:
      - text: 三脚鉄心
        why: 各相の磁束が他の相の脚を通って戻るので相間の結合が強く、開いた相に大きな電圧が現れる。
      - text: ラジアル鉄心
        why: 脚の鋼板を放射状に並べて、ギャップの付近の渦電流を抑える構造である。相間の結合をなくすものではない。
figures:
  circuit:
    alt: 三相電源のa、b、cの各相が開閉器を通してインダクタンスLの巻線につながり、三つの巻線の他端は一括して接地される。a相の極だけが開いている。
    draw:
      - { terminal: [30, 30], label: a, side: left }
      - { terminal: [30, 85], label: b, side: left }
      - { terminal: [30, 140], label: c, side: left }
      - { switch: [33, 30, 100, 30] }
      - { closed-switch: [33, 85, 100, 85] }
      - { closed-switch: [33, 140, 100, 140] }
      - { line: [100, 30, 150, 30], head: middle, label: '$\dot{I}_a$', side: top }
      - { line: [100, 85, 150, 85], head: middle, label: '$\dot{I}_b$', side: top }
      - { line: [100, 140, 150, 140], head: middle, label: '$\dot{I}_c$', side: top }
      - { inductor: [150, 30, 240, 30], label: '$L$', side: bottom }
      - { inductor: [150, 85, 240, 85], label: '$L$', side: bottom }
      - { inductor: [150, 140, 240, 140], label: '$L$', side: bottom }
      - { arrow: [228, 10, 162, 10], label: '$\dot{V}_a$', side: top, color: accent }
      - { line: [240, 30, 255, 30, 255, 140, 240, 140] }
      - { line: [240, 85, 285, 85, 285, 110] }
      - { dot: [255, 85] }
      - { ground: [285, 110] }
      - { note: [30, 166], text: 電源側, small: true }
