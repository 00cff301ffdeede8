title: ホール素子と帰還巻線による直流電流の測定
topics: [th-dividers-sensors, th-errors, th-magnetic-circuit]
text: |
  図のように、長さ $g$ の狭いギャップをもつ環状鉄心を、直流電流 $I_1$ の流れる1本の導体が貫いている。ギャップのホール素子は磁束密度 $B$ に比例する電圧 $KB$ を出し、増幅器はこれを $A$ 倍した電圧を、巻数 $N$、抵抗 $r$ の巻線と抵抗 $R$ の直列回路に加える。巻線の電流 $I_2$ は、$I_1$ による磁束を打ち消す向きに流れる。鉄心の透磁率は無限大、ギャップの透磁率は $\mu_0$ とし、漏れ磁束と増幅器の出力抵抗は無視する。
  ![](sensor)
  アンペアの周回積分の法則から $B=[[1]]$ であり、巻線の回路からは $I_2=[[2]]\times B$ である。両式から $B$ を消去して
  $$NI_2=G(I_1-NI_2)$$
  と書くと、$G=[[3]]$ である。$R$ の電圧 $V$ を測り、$NV/R$ を $I_1$ の測定値とすれば、その誤差率は $G$ を用いて [[4]] と表される。
  $G$ は十分に大きいものとする。増幅器の出力電圧の上限が $V_m$ のとき、この方法で測定できる $I_1$ の上限は [[5]] である。
samples: { g: 0.6, mu_0: 1.3, K: 0.8, A: 3.7, N: 5, r: 0.9, R: 1.6, I_1: 2.3, V_m: 1.9 }
steps: |
  solution = lusolve([[g/mu_0, N], [A*K, -(R + r)]], [I_1, 0])
  B = solution[1, 1]
  I_2 = solution[2, 1]
  G = N*I_2/(I_1 - N*I_2)
  currentLimit = findRoot(f(u) = R*u/N + r*u/N - V_m, 0, 100)
blanks:
  - kind: formula
    answer:
      text: $\frac{\mu_0(I_1-NI_2)}{g}$
      value: B
      why: |
        鉄心の中の磁界は零なので、磁路を一周する積分にはギャップの磁界 $B/\mu_0$ だけが残る。磁路と鎖交する電流は、$I_1$ と、逆向きの $NI_2$ である。
        $$\frac{B}{\mu_0}g=I_1-NI_2$$
    wrong:
      - text: $\frac{\mu_0N(I_1-I_2)}{g}$
        why: $I_1$ にも巻数を掛けている。一次導体は鉄心を1回貫くだけである。
      - text: $\frac{\mu_0(I_1-NI_2)}{2\pi g}$
        why: 直線電流から距離 $g$ の点の式と混同している。起磁力は、長さ $g$ のギャップにすべて加わる。
  - kind: formula
    answer:
      text: $\frac{AK}{R+r}$
      value: I_2/B
      why: |
        増幅器の出力電圧は $AKB$ である。直流の定常状態では巻線に誘導起電力がなく、電流は二つの抵抗の和で決まる。
        $$I_2=\frac{AKB}{R+r}$$
    wrong:
      - text: $\frac{AK}{R}$
        why: 巻線の抵抗 $r$ を落としている。増幅器の出力電圧は $r$ と $R$ の直列回路に加わる。
      - text: $\frac{AK}{N(R+r)}$
        why: 巻線の電流をさらに巻数で割っている。巻数が効くのは起磁力で、オームの法則には入らない。
  - kind: formula
    answer:
      text: $\frac{\mu_0NAK}{g(R+r)}$
      value: G
      why: |
        $I_2$ の式に $B$ の式を代入し、両辺に $N$ を掛ける。
        $$NI_2=\frac{NAK}{R+r}\times\frac{\mu_0}{g}(I_1-NI_2)$$
        $G$ は、打ち消されずに残った起磁力が何倍になって戻るかを表す、負帰還のループ利得である。
    wrong:
      - text: $\frac{\mu_0AK}{g(R+r)}$
        why: $I_2$ と $I_1-NI_2$ の比である。左辺は $NI_2$ なので、さらに $N$ を掛ける。
      - text: $\frac{\mu_0N^2AK}{g(R+r)}$
        why: 自己インダクタンスのように巻数を2回掛けている。ホール素子の電圧は巻数によらない。
  - kind: formula
    answer:
      text: $-\frac{1}{1+G}$
      value: (N*I_2 - I_1)/I_1
      why: |
        $V=RI_2$ なので測定値は $NI_2$ である。本文の式を解くと $NI_2=GI_1/(1+G)$ となる。
        $$\frac{NI_2-I_1}{I_1}=\frac{G}{1+G}-1=-\frac{1}{1+G}$$
        $G$ が大きければ、ホール素子の感度 $K$ が温度で変わっても、測定値はほとんど変わらない。
    wrong:
      - text: $\frac{G}{1+G}$
        why: 測定値と真の値の比である。誤差率にするには、ここから1を引く。
      - text: $\frac{1}{G-1}$
        why: 移項の符号を誤って $NI_2=GI_1/(G-1)$ としている。磁束が残る分、測定値は真の値より小さい。
  - kind: formula
    answer:
      text: $\frac{NV_m}{R+r}$
      value: currentLimit
      why: |
        増幅器が流せる電流は $V_m/(R+r)$ までである。$G$ が十分に大きいと $I_1=NI_2$ とみなせるので、その $N$ 倍が上限になる。これを超えると磁束を打ち消せず、$V$ は $I_1$ に比例しなくなる。
    wrong:
      - text: $\frac{NV_m}{R}$
        why: $R$ の電圧が $V_m$ まで上がるとしている。巻線の抵抗 $r$ でも電圧が下がる。
      - text: $\frac{V_m}{N(R+r)}$
        why: 巻数比が逆である。1回貫くだけの一次側の電流は、巻線の電流の $N$ 倍である。
figures:
  sensor:
    alt: 上部にギャップのある環状鉄心の中心を電流I1の導体が貫く。ギャップのホール素子の出力が増幅器に入り、増幅器から巻数Nの巻線と抵抗Rを通って大地へ電流I2が流れる。
    draw:
      - { path: 'M71 58.7A62 62 0 1 0 89 58.7V79A42 42 0 1 1 71 79Z', fill: tint, color: muted }
      - { box: [76, 59, 8, 20], fill: solid, color: orange }
      - { out-of-page: [80, 120], label: '$I_1$', side: bottom }
      - { arrow: [80, 59, 80, 24, 140, 24], label: '$KB$', labelAt: 0.7, side: top }
      - { box: [140, 10, 76, 28], text: '増幅器 $A$' }
      - { line: [216, 24, 250, 24, 250, 82, 152, 82, 112, 98], color: accent }
      - { line: [142, 103, 118, 110], color: accent }
      - { line: [145, 120, 119, 120], color: accent }
      - { line: [142, 137, 118, 130], color: accent }
      - { line: [134, 151, 155, 158, 250, 158], color: accent }
      - { resistor: [250, 158, 250, 218], label: '$R$', side: left }
      - { ground: [250, 218] }
      - { arrow: [272, 210, 272, 166], label: '$V$', side: right }
      - { arrow: [262, 36, 262, 70], label: '$I_2$', side: right }
      - { note: [154, 120], text: '巻数 $N$、抵抗 $r$', align: left }
      - { callout: [78, 64, 56, 40], label: ホール素子, side: left }
      - { callout: [50, 162, 36, 194], label: 鉄心 }
