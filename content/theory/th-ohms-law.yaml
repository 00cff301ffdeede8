title: オームの法則と合成抵抗
figure: division-rules
overview: |
  抵抗 $R$ に電流 $I$ が流れると、電流の向きに沿って電位が $V=RI$ だけ下がる。これが**オームの法則**である。抵抗の逆数 $G=1/R$ を**コンダクタンス**といい、単位は S である。
  直列接続では電流が共通なので抵抗が足し算になり、電圧は抵抗の比に分かれる。並列接続では電圧が共通なのでコンダクタンスが足し算になり、電流は抵抗の**逆比**に分かれる。
  | 接続 | 合成抵抗 | $R_1$ の分担 |
  | 直列 | $R_1+R_2$ | $\frac{R_1}{R_1+R_2}V$ |
  | 並列 | $\frac{R_1R_2}{R_1+R_2}$ | $\frac{R_2}{R_1+R_2}I$ |
  導体の抵抗は長さ $l$ に比例し、断面積 $S$ に反比例する。比例定数 $\rho$ が**抵抗率**、その逆数 $\sigma$ が**導電率**である。
  $$R=\rho\frac{l}{S}=\frac{l}{\sigma S}$$
  金属の抵抗は温度とともにほぼ直線的に増える。温度 $t_0$ での抵抗を $R_0$、その温度での**抵抗温度係数**を $\alpha$ とすると、温度 $t$ では次の値になる。
  $$R=R_0\{1+\alpha(t-t_0)\}$$
pitfalls:
  - 分圧の式の分子は自分の抵抗、分流の式の分子は相手の抵抗である。抵抗の小さい枝に多く流れているかどうかで確かめる。
  - 「和分の積」が使えるのは2個の並列までである。3個以上は逆数の和をとるか、2個ずつ順にまとめる。
  - 抵抗率の単位が Ω·m なら、断面積は m² に直す。1 mm² は $10^{-6}\ \mathrm{m^2}$ である。
example:
  problem: 断面積 5.5 mm²、長さ 220 m の銅線に 15 A を流したときの電圧降下を求める。抵抗率は 0.0175 Ω·mm²/m とする。
  solution: |
    抵抗率の単位に mm² が使われているので、断面積はそのまま代入できる。
    $$R=0.0175\times\frac{220}{5.5}=0.7\ \Omega$$
    両端の電位差はオームの法則から求まる。
    $$V=0.7\times15=10.5\ \mathrm{V}$$
  given: { S: 5.5, l: 220, I: 15, rho: 0.0175 }
  results:
    - rho*l/S
    - rho*l/S*I
questions:
  - id: winding-temperature
    form: numeric
    difficulty: 1
    tags: [直流回路の基本]
    needsPaper: true
    stem: 銅の巻線の抵抗を測ると、巻線温度が 20 ℃ のとき 2.50 Ω、運転直後は 3.05 Ω であった。運転直後の巻線温度に最も近いものはどれか。ただし 20 ℃ における抵抗温度係数を 0.004 /K とし、巻線の温度は一様とする。
    given: { t_0: 20, R_0: 2.50, R: 3.05, alpha: 0.004 }
    steps: |
      computeResidual(t) = R_0*(1 + alpha*(t - t_0)) - R
    position: 5
    answer:
      text: 75 ℃
      value: findRoot(computeResidual, 0, 200)
      why: |
        抵抗温度係数は、温度が 1 K 上がるごとに、抵抗が基準温度での値の何倍だけ増えるかを表す。求める温度を $t$ とすると
        $$3.05=2.50\{1+0.004(t-20)\}$$
        $$0.004(t-20)=\frac{3.05}{2.50}-1=0.22$$
        これより温度上昇は 55 K で、$t=75\ ^\circ\mathrm{C}$ となる。
        1 K 当たり 0.4% 増える抵抗が 22% 増えた、と読んでもよい。機器の巻線温度を測る抵抗法は、この関係を利用している。
    wrong:
      - text: 24 ℃
        value: t_0*R/R_0
        why: 抵抗がセルシウス温度に比例するとして、20 ℃ を1.22倍している。比例するのは抵抗の増加分と温度上昇である。
      - text: 45 ℃
        value: (R - R_0)/R/alpha
        why: 増加分 0.55 Ω を運転直後の 3.05 Ω で割り、さらに基準の 20 ℃ を足し忘れている。
      - text: 55 ℃
        value: (R - R_0)/R_0/alpha
        why: 55 K は温度の上昇分である。巻線温度にするには、基準の 20 ℃ を加える。
      - text: 65 ℃
        value: t_0 + (R - R_0)/R/alpha
        why: 増加分 0.55 Ω を運転直後の 3.05 Ω で割っている。この温度係数の基準は 20 ℃ での抵抗 2.50 Ω である。
  - id: parallel-branch-current
    form: symbolic
    difficulty: 1
    tags: [直流回路の基本]
    needsPaper: true
    figure: series-parallel
    stem: 抵抗 $2R$ と $3R$ の並列回路を、図のように抵抗 $R$ を通して電圧 $E$ の直流電源につないだ。抵抗 $3R$ を流れる電流 $I$ を表す式はどれか。
    given: { E: 3.7, R: 1.3 }
    steps: |
      sumNodeCurrents(v) = (E - v)/R - v/(2*R) - v/(3*R)
    position: 1
    answer:
      text: $\frac{2E}{11R}$
      value: findRoot(sumNodeCurrents, 0, E)/(3*R)
      why: |
        全電流を求めてから、並列部分で分ける。並列部分の合成抵抗は $6R/5$ なので、電源の電流 $I_0$ は
        $$I_0=\frac{E}{R+6R/5}=\frac{5E}{11R}$$
        である。電流は抵抗の逆比に分かれるから、分子には相手側の $2R$ を置く。
        $$I=\frac{2R}{2R+3R}I_0=\frac{2E}{11R}$$
        並列部分の電圧 $3RI=6E/11$ と直列抵抗の電圧 $RI_0=5E/11$ を足すと、電源電圧 $E$ に戻る。
    wrong:
      - text: $\frac{3E}{11R}$
        why: 全電流を抵抗の比のまま分けている。これは抵抗 $2R$ の側を流れる電流である。
      - text: $\frac{E}{3R}$
        why: 電源電圧がそのまま $3R$ に加わるとしている。直列の $R$ による電圧降下の分だけ低くなる。
      - text: $\frac{E}{4R}$
        why: $R$ と $3R$ だけの直列回路としている。$R$ には $2R$ へ向かう電流も流れるので、電圧降下はもっと大きい。
      - text: $\frac{E}{6R}$
        why: 三つの抵抗を直列として足している。$2R$ と $3R$ は両端を共有しているので並列である。
figures:
  division-rules:
    alt: 左は直列の抵抗R1とR2に電圧がV1とV2に分かれる様子、右は並列の抵抗R1とR2に電流IがI1とI2に分かれる様子。
    draw:
      - { line: [20, 20, 85, 20] }
      - { resistor: [85, 20, 85, 80], label: '$R_1$', side: left }
      - { resistor: [85, 80, 85, 140], label: '$R_2$', side: left }
      - { line: [85, 140, 20, 140] }
      - { terminal: [20, 20] }
      - { terminal: [20, 140] }
      - { arrow: [20, 128, 20, 32], label: '$V$', side: left }
      - { arrow: [103, 72, 103, 28], label: '$V_1$', side: right, color: accent }
      - { arrow: [103, 132, 103, 88], label: '$V_2$', side: right, color: accent }
      - { note: [65, 162], text: 分圧 }
      - { line: [235, 20, 235, 50] }
      - { line: [190, 50, 280, 50] }
      - { resistor: [190, 50, 190, 120], label: '$R_1$', side: left }
      - { resistor: [280, 50, 280, 120], label: '$R_2$', side: right }
      - { line: [190, 120, 280, 120] }
      - { line: [235, 120, 235, 140] }
      - { dot: [235, 50] }
      - { dot: [235, 120] }
      - { terminal: [235, 20] }
      - { terminal: [235, 140] }
      - { arrow: [248, 18, 248, 42], label: '$I$', side: right }
      - { arrow: [206, 68, 206, 102], label: '$I_1$', side: right, color: accent }
      - { arrow: [264, 68, 264, 102], label: '$I_2$', side: left, color: accent }
      - { note: [235, 162], text: 分流 }
  series-parallel:
    alt: 直流電源Eに抵抗Rが直列につながり、その先に抵抗2Rと3Rが並列につながる回路。3Rを下向きに電流Iが流れる。
    draw:
      - { battery: [30, 115, 30, 20], label: '$E$', side: left }
      - { resistor: [30, 20, 145, 20], label: '$R$' }
      - { resistor: [145, 20, 145, 115], label: '$2R$', side: left }
      - { line: [145, 20, 230, 20] }
      - { resistor: [230, 20, 230, 115], label: '$3R$', side: left }
      - { line: [230, 115, 30, 115] }
      - { arrow: [250, 50, 250, 86], label: '$I$', side: right, color: accent }
      - { dot: [145, 20] }
      - { dot: [145, 115] }
