title: 段付きのギャップをもつリアクトル
topics: [th-magnetic-circuit, th-inductance]
text: |
  図のように、断面積 $S$ の鉄心に巻数 $N$ のコイルを巻いたリアクトルがある。ギャップの片側には突起があり、ギャップ長は断面積の $1/3$ の部分で $\delta$、残りの部分で $4\delta$ である。空気の透磁率を $\mu_0$ とし、飽和していない鉄の磁気抵抗は無視する。磁束はギャップの面に垂直に通り、漏れや広がりはないものとする。
  ![](stepped-gap)
  電流 $I$ が小さいとき、コイルから見た磁気抵抗は [[1]] であり、全磁束の $2/3$ が突起を通る。また、自己インダクタンスは [[2]] である。
  電流を増やすと、$I=[[3]]$ で突起の磁束密度が $B_s$ に達して飽和する。これ以降、突起の磁束密度は磁界の強さに対して傾き $\mu_0$ でしか増えないものとし、突起以外の鉄は飽和しないとする。このとき、長いギャップの磁束が電流に対して増える傾きは [[4]]。電流を [[3]] の2倍にしたとき、コイルを貫く磁束は [[5]] となる。
samples: { S: 1.7, N: 5, delta: 0.31, mu_0: 1.3, B_s: 1.45 }
steps: |
  narrowFlux(current) = mu_0*N*current/delta*S/3
  wideFlux(current) = mu_0*N*current/(4*delta)*2*S/3
  unitFlux = narrowFlux(1) + wideFlux(1)
  kneeCurrent = findRoot(f(current) = narrowFlux(current)/(S/3) - B_s, 0, 10)
  toothDensity = findRoot(g(B) = B/mu_0*delta + (B - B_s)/mu_0*3*delta - N*2*kneeCurrent, 0, 10)
blanks:
  - kind: formula
    answer:
      text: $\frac{2\delta}{\mu_0S}$
      value: N/unitFlux
      why: |
        磁束は、短いギャップと長いギャップのどちらか一方を通るので、二つは並列である。それぞれの磁気抵抗を $R_1$、$R_2$ とする。
        $$R_1=\frac{\delta}{\mu_0S/3}=\frac{3\delta}{\mu_0S}$$
        $$R_2=\frac{4\delta}{2\mu_0S/3}=\frac{6\delta}{\mu_0S}$$
        $$R_m=\frac{R_1R_2}{R_1+R_2}=\frac{2\delta}{\mu_0S}$$
    wrong:
      - text: $\frac{3\delta}{\mu_0S}$
        why: ギャップ長を面積の割合で平均した値である。並列の磁路で足し合わせるのは、磁気抵抗の逆数である。
      - text: $\frac{9\delta}{\mu_0S}$
        why: 二つのギャップの磁気抵抗を、直列として足している。
  - kind: formula
    answer:
      text: $\frac{\mu_0SN^2}{2\delta}$
      value: N*unitFlux
      why: |
        合成磁気抵抗は $R_m=2\delta/(\mu_0S)$ で、磁束は $\Phi=NI/R_m$ である。鎖交磁束を電流で割る。
        $$L=\frac{N\Phi}{I}=\frac{N^2}{R_m}=\frac{\mu_0SN^2}{2\delta}$$
    wrong:
      - text: $\frac{\mu_0SN^2}{3\delta}$
        why: 突起を通る磁束だけを数えた値である。長いギャップを通る磁束もコイルと鎖交する。
      - text: $\frac{\mu_0SN^2}{9\delta}$
        why: 二つのギャップを直列とみた磁気抵抗で、巻数の2乗を割っている。
  - kind: formula
    answer:
      text: $\frac{B_s\delta}{\mu_0N}$
      value: kneeCurrent
      why: |
        突起を通る経路に周回積分の法則を使う。飽和するまで鉄の中の磁界は無視できるので、起磁力はすべて長さ $\delta$ のギャップに加わる。このギャップの磁束密度は突起と等しい。
        $$NI=\frac{B_s}{\mu_0}\delta$$
        これを $I$ について解く。並列にある長いギャップは、この値に影響しない。
    wrong:
      - text: $\frac{2B_s\delta}{\mu_0N}$
        why: 全磁束を $S$ で割った平均の磁束密度が $B_s$ になるとしている。磁束の集中する突起は、先に飽和する。
      - text: $\frac{2B_s\delta}{3\mu_0N}$
        why: 全磁束が面積 $S/3$ の突起を通るとしている。一部は長いギャップを通る。
  - kind: word
    answer:
      text: 飽和の前と等しい
      why: |
        突起の側の磁路と長いギャップは並列で、ほかの鉄の磁気抵抗は無視できる。そのため、突起の状態によらず、長いギャップには起磁力 $NI$ がそのまま磁位差として加わる。
        $$B=\frac{\mu_0NI}{4\delta}$$
        長いギャップの磁束は、飽和の後も同じ傾きで電流に比例する。
    wrong:
      - text: 飽和の前より大きい
        why: 突起を通れない磁束が回ってくると考えている。電流で決まるのは全磁束ではなく、二つの磁路に共通の磁位差である。
      - text: 飽和の前より小さい
        why: 突起を通る磁束や全磁束の変わり方である。長いギャップを通る磁路には、飽和する部分がない。
  - kind: formula
    answer:
      text: $\frac{3B_sS}{4}$
      value: toothDensity*S/3 + wideFlux(2*kneeCurrent)
      why: |
        飽和し始めるとき、長いギャップの磁束密度は $B_s/4$ なので、全磁束は
        $$B_s\frac{S}{3}+\frac{B_s}{4}\cdot\frac{2S}{3}=\frac{B_sS}{2}$$
        である。ここからの増分に対しては、高さ $3\delta$ の突起が空気と同じに働き、断面全体が長さ $4\delta$ のギャップになる。起磁力の増分は $B_s\delta/\mu_0$ だから
        $$\Delta\Phi=\frac{B_s\delta}{\mu_0}\cdot\frac{\mu_0S}{4\delta}=\frac{B_sS}{4}$$
        となり、合計は $3B_sS/4$ である。電流の変化に対するインダクタンスは、飽和の前の半分になる。
    wrong:
      - text: $B_sS$
        why: 突起が飽和した後も、磁束が電流に比例し続けるとしている。
      - text: $\frac{2B_sS}{3}$
        why: 突起の磁束密度が $B_s$ で止まるとしている。飽和した後も傾き $\mu_0$ で増える。
figures:
  stepped-gap:
    alt: 左の脚に巻数Nのコイルを巻いた鉄心。右の脚のギャップには上から突起が出ており、ギャップ長は突起の下でδ、それ以外で4δである。
    draw:
      - { path: 'M60 10H250V82H218V118H202V58H108V152H202V130H250V200H60Z', fill: tint, color: muted }
      - { line: [20, 76, 58, 76, 111, 83] }
      - { line: [57, 90, 111, 97] }
      - { line: [57, 104, 111, 111] }
      - { line: [57, 118, 111, 125] }
      - { line: [20, 133, 60, 133] }
      - { terminal: [20, 76] }
      - { terminal: [20, 133] }
      - { arrow: [24, 65, 52, 65], label: '$I$', side: top, color: accent }
      - { note: [40, 105], text: '$N$' }
      - { path: 'M254 82H272M254 130H272M180 118H198M180 130H198', weight: thin, color: muted }
      - { dimension: [266, 82, 266, 130], label: '$4\delta$', side: right }
      - { arrow: [187, 102, 187, 118], weight: thin }
      - { arrow: [187, 146, 187, 130], weight: thin }
      - { note: [170, 124], text: '$\delta$' }
      - { note: [155, 176], text: '断面積 $S$' }
      - { callout: [210, 96, 178, 80], label: 突起, side: left }
