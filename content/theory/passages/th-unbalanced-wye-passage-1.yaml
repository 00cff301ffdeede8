title: 一相の静電容量が増えたY結線コンデンサ
topics: [th-unbalanced-wye, th-symmetrical-components]
text: |
  静電容量 $C$ のコンデンサ3台をY結線し、角周波数 $\omega$ の対称三相交流電源につないでいたところ、a相の内部で直列素子の一部が短絡し、図1のようにa相の静電容量だけが $kC$（$k>1$）に増えた。起電力は、実効値を $E$、$a=e^{j2\pi/3}$ として $\dot{E}_a=E$、$\dot{E}_b=a^2E$、$\dot{E}_c=aE$ である。中性線はなく、電源と線路のインピーダンスは無視する。
  ![図1](circuit)
  点Nに電流則を用いると、点Oに対する点Nの電位は $\dot{V}_n=[[1]]$ となり、a相の電流は $\dot{I}_a=[[2]]$ である。
  この故障は対称分から検出できる。各コンデンサの電圧を点Nに対する各線の電位で表すと、その零相分は $\dot{V}_n$ を用いて [[3]] と書ける。また、線電流には、a相を基準として $\dot{I}_2=[[4]]$ の逆相分が現れる。
  短絡する素子が増えて $k$ が大きくなるとき、健全なb相のコンデンサの電圧の実効値 $V_b$ は [[5]] のように変化する。
  ![図2](graphs)
samples: { E: 2.3, C: 0.7, omega: 1.3, k: 1.6 }
steps: |
  a = polar(1, 120)
  Z = 1/(j*omega*C)
  solveMeshCurrents(ratio) = flatten(lusolve([[Z/ratio + Z, -Z], [-Z, 2*Z]], [E - a^2*E, a^2*E - a*E]))
  meshCurrents = solveMeshCurrents(k)
  Ia = meshCurrents[1]
  Ib = meshCurrents[2] - meshCurrents[1]
  Ic = -meshCurrents[2]
  V_n = E - Ia*Z/k
  synthesis = [[1, 1, 1], [1, a^2, a], [1, a, a^2]]
  voltageComponents = lusolve(synthesis, [Ia*Z/k, Ib*Z, Ic*Z])
  currentComponents = lusolve(synthesis, [Ia, Ib, Ic])
blanks:
  - kind: formula
    answer:
      text: $\frac{k-1}{k+2}E$
      value: V_n
      why: |
        中性線がないので、三つの線電流の和は零である。共通の $j\omega C$ で割ると
        $$k(\dot{E}_a-\dot{V}_n)+(\dot{E}_b-\dot{V}_n)+(\dot{E}_c-\dot{V}_n)=0$$
        となる。$\dot{E}_b+\dot{E}_c=-E$ を使って整理する。
        $$(k-1)E=(k+2)\dot{V}_n$$
        $$\dot{V}_n=\frac{k-1}{k+2}E$$
        $k=1$ の平衡状態では零になる。
    wrong:
      - text: $\frac{1-k}{2k+1}E$
        why: a相のアドミタンスを他の相の $1/k$ 倍としている。コンデンサのアドミタンスは静電容量に比例する。
      - text: $\frac{k-1}{3}E$
        why: ミルマンの定理の分母を、故障前の $j3\omega C$ のままにしている。分母にもa相の増加分が入る。
  - kind: formula
    answer:
      text: $\frac{j3k\omega CE}{k+2}$
      value: Ia
      why: |
        a相のコンデンサには、起電力と点Nの電位の差が加わる。
        $$\dot{V}_a=E-\frac{k-1}{k+2}E=\frac{3E}{k+2}$$
        これにアドミタンス $jk\omega C$ を掛ける。
        $$\dot{I}_a=\frac{j3k\omega CE}{k+2}$$
        $k$ がどれほど大きくなっても、電流は故障前の3倍を超えない。
    wrong:
      - text: $\frac{j3\omega CE}{k+2}$
        why: a相の電圧 $3E/(k+2)$ に、故障前のアドミタンス $j\omega C$ を掛けている。
      - text: $\frac{jk(2k+1)\omega CE}{k+2}$
        why: a相の電圧を $\dot{E}_a+\dot{V}_n$ としている。コンデンサに加わるのは両端の電位の差である。
  - kind: formula
    answer:
      text: $-\dot{V}_n$
      value: voltageComponents[1, 1]
      why: |
        零相分は三相の平均である。各コンデンサの電圧は、起電力から $\dot{V}_n$ を引いた値になる。
        $$\dot{V}_0=\frac{\dot{E}_a+\dot{E}_b+\dot{E}_c-3\dot{V}_n}{3}$$
        対称な起電力の和は零なので、$\dot{V}_0=-\dot{V}_n$ である。零相電流が流れなくても、零相電圧は現れる。
    wrong:
      - text: $-3\dot{V}_n$
        why: 三つのコンデンサの電圧の和である。零相分は、和を 3 で割った値である。
      - text: $-\frac{\dot{V}_n}{3}$
        why: 点Nの電位のずれを、a相の電圧にだけ入れている。点Nは共通なので、三相とも同じだけ変わる。
  - kind: formula
    answer:
      text: $\frac{j(k-1)\omega CE}{k+2}$
      value: currentComponents[3, 1]
      why: |
        逆相分は次式で取り出す。
        $$\dot{I}_2=\frac{\dot{I}_a+a^2\dot{I}_b+a\dot{I}_c}{3}$$
        a相を $C$ と $(k-1)C$ の並列に分ける。コンデンサの電圧は正相分（起電力）と零相分だけからなるので、三相に共通な $C$ の電流は逆相分を含まない。残るのは、a相の増加分に電圧 $3E/(k+2)$ が加わって流れる電流である。
        $$\dot{I}_2=\frac{j\omega(k-1)C}{3}\cdot\frac{3E}{k+2}=\frac{j(k-1)\omega CE}{k+2}$$
    wrong:
      - text: $\frac{j(2k+1)\omega CE}{k+2}$
        value: currentComponents[2, 1]
        why: b相に $a$、c相に $a^2$ を掛けて平均した正相分である。$k=1$ でも零にならない。
      - text: $\frac{j(k-1)\omega CE}{3}$
        why: 点Nの電位を零とした値で、インピーダンスのない中性線がある場合の逆相分である。
  - kind: word
    answer:
      text: 図2のB
      why: |
        $x=(k-1)/(k+2)$ とおくと、b相の電圧は $(a^2-x)E$ である。$a^2$ の実部は $-1/2$、虚部は $-\sqrt{3}/2$ なので
        $$V_b=E\sqrt{\Bigl(x+\frac{1}{2}\Bigr)^2+\frac{3}{4}}$$
        となる。$k$ を 1 から大きくすると $x$ は零から 1 へ近づくので、$V_b$ は $E$ から単調に増えて $\sqrt{3}E$ に近づく。a相が完全に短絡すると、健全な相には線間電圧が加わる。
    wrong:
      - text: 図2のA
        why: $E$ と $|\dot{V}_n|$ を大きさのまま足した場合の曲線である。$\dot{E}_b$ と $-\dot{V}_n$ には $60^\circ$ の位相差がある。
      - text: 図2のC
        why: a相のインピーダンスが $k$ 倍になり、開放に近づく場合の曲線である。静電容量が増えるとインピーダンスは下がる。
figures:
  circuit:
    alt: 中性点がOのY結線電源に、a相がkC、b相とc相がCのコンデンサをY結線してつないだ回路。コンデンサの中性点Nは、Oとつながっていない。
    draw:
      - { voltage-source: [30, 25, 120, 25], label: '$\dot{E}_a$', side: top }
      - { voltage-source: [30, 85, 120, 85], label: '$\dot{E}_b$', side: top }
      - { voltage-source: [30, 145, 120, 145], label: '$\dot{E}_c$', side: top }
      - { line: [120, 25, 170, 25] }
      - { line: [120, 85, 170, 85] }
      - { line: [120, 145, 170, 145] }
      - { capacitor: [170, 25, 270, 25], label: '$kC$', side: top }
      - { capacitor: [170, 85, 270, 85], label: '$C$', side: top }
      - { capacitor: [170, 145, 270, 145], label: '$C$', side: top }
      - { arrow: [132, 15, 166, 15], label: '$\dot{I}_a$', side: top, color: accent }
      - { arrow: [132, 75, 166, 75], label: '$\dot{I}_b$', side: top, color: accent }
      - { arrow: [132, 135, 166, 135], label: '$\dot{I}_c$', side: top, color: accent }
      - { line: [30, 25, 30, 145] }
      - { line: [270, 25, 270, 145] }
      - { dot: [30, 85], label: O, side: left }
      - { dot: [270, 85], label: N, side: right }
  graphs:
    alt: kに対するVbの三つのグラフ。どれもkが1のときEで、Aは増えて2Eに、Bは増えてルート3倍のEに、Cは減って2分のルート3倍のEに近づく。
    draw:
      - plot: [100, 24, 170, 52]
        x: [1, 30]
        y: [0.7, 2.1]
        xLabel: $k$
        yLabel: $V_b$
        xTicks: [1]
        yTicks: [[1, '$E$'], [2, '$2E$']]
        draw:
          - { line: [1, 2, 30, 2], dashed: true, weight: thin, color: muted }
          - { curve: '1 + (x - 1)/(x + 2)' }
      - plot: [100, 128, 170, 52]
        x: [1, 30]
        y: [0.78, 1.8]
        xLabel: $k$
        yLabel: $V_b$
        xTicks: [1]
        yTicks: [[1, '$E$'], [1.732, '$\sqrt{3}E$']]
        draw:
          - { line: [1, 1.732, 30, 1.732], dashed: true, weight: thin, color: muted }
          - { curve: 'sqrt(3*(x^2 + x + 1))/(x + 2)' }
      - plot: [100, 232, 170, 52]
        x: [1, 30]
        y: [0.81, 1.015]
        xLabel: $k$
        yLabel: $V_b$
        xTicks: [1]
        yTicks: [[1, '$E$'], [0.866, '$\sqrt{3}E/2$']]
        draw:
          - { line: [1, 0.866, 30, 0.866], dashed: true, weight: thin, color: muted }
          - { curve: 'sqrt(3*(x^2 + x + 1))/(2*x + 1)' }
      - { note: [24, 46], text: A }
      - { note: [24, 150], text: B }
      - { note: [24, 250], text: C }
