title: 電磁誘導の基本
figure: moving-rod
overview: |
  コイルを貫く磁束が変化すると、コイルに起電力が生じる。これが**電磁誘導**である。巻数 $N$ のコイルの磁束が時間 $\Delta t$ の間に $\Delta\Phi$ だけ変わるとき、起電力は次式になる（**ファラデーの法則**）。
  $$e=-N\frac{\Delta\Phi}{\Delta t}$$
  負号は、起電力が磁束の変化を妨げる向きに生じることを表す（**レンツの法則**）。誘導電流は、磁束が増えるときは逆向きの磁束を、減るときは同じ向きの磁束をつくる。
  磁界が一定でも、導体が動いて回路の面積が変われば起電力が生じる。磁束密度 $B$ の磁界に垂直な長さ $l$ の導体が、磁界にも自身にも垂直に速さ $v$ で動くと、毎秒 $lv$ の面積を横切るので
  $$e=Blv$$
  となる。運動の向きが磁界と角 $\theta$ をなすなら $\sin\theta$ を掛ける。向きは、右手の親指を運動、人差し指を磁界に合わせたときの中指の向きである（**フレミングの右手の法則**）。
  $\Delta\Phi/\Delta t$ は磁束のグラフの傾きに当たる。二種ではこれを微分 $d\Phi/dt$ に置き換え、傾きが刻々と変わる場合も扱う。
pitfalls:
  - 起電力を決めるのは磁束の大きさではなく、変化の速さである。磁束がどれほど大きくても、一定なら起電力は零である。
  - 誘導電流が妨げるのは磁束の「変化」である。磁束が減っているときは、元の磁束と同じ向きの磁束をつくる。
  - 起電力の向きは右手、電流が受ける力の向きは左手で調べる。
example:
  problem: 磁束密度 0.8 T の磁界に垂直な面内で、間隔 0.25 m のレールに直角に渡した導体棒を 6 m/s で動かす。レールの端には 0.4 Ω の抵抗があり、他の抵抗は無視する。起電力と電流を求める。
  solution: |
    棒、磁界、運動の向きは互いに垂直である。
    $$e=0.8\times0.25\times6=1.2\ \mathrm{V}$$
    $$I=\frac{1.2}{0.4}=3.0\ \mathrm{A}$$
    この電流が磁界から受ける力は、棒の運動を妨げる向きになる。
  given: { B: 0.8, l: 0.25, v: 6, R: 0.4 }
  results:
    - B*l*v
    - B*l*v/R
questions:
  - id: peak-emf-from-flux-graph
    form: numeric
    difficulty: 1
    tags: [電磁誘導]
    needsPaper: false
    figure: flux-graph
    stem: 巻数 200 のコイルを貫く磁束 $\Phi$ が、図のように折れ線状に変化する。磁束は初めの 30 ms で零から 6 mWb まで増え、時刻 50 ms まで一定で、その後は減少して時刻 70 ms に −4 mWb となる。この間に生じる誘導起電力の大きさの最大値はどれか。
    given: { N: 200, t_1: 30, t_2: 50, t_3: 70, Phi_1: 6, Phi_2: -4 }
    position: 5
    answer:
      text: 100 V
      value: N*max(Phi_1/t_1, abs(Phi_2 - Phi_1)/(t_3 - t_2))
      why: |
        起電力の大きさは、グラフの傾きの大きさに巻数を掛けたものである。mWb を ms で割れば、そのまま Wb/s になる。増加する区間では
        $$|e|=200\times\frac{6}{30}=40\ \mathrm{V}$$
        であり、磁束が一定の区間では零である。減少する区間では磁束の向きが反転するので、変化量は 10 mWb になる。
        $$|e|=200\times\frac{6-(-4)}{70-50}=100\ \mathrm{V}$$
        これが最大である。途中で磁束が零になる瞬間にも、傾きは同じなので 100 V が生じている。
    wrong:
      - text: 20 V
        value: N*(Phi_1 + Phi_2)/(t_3 - t_2)
        why: 減少する区間の変化量を、大きさの差の 2 mWb としている。符号を含めて差をとる。
      - text: 29 V
        value: N*(Phi_1 - Phi_2)/t_3
        why: 変化量 10 mWb を時刻の 70 ms で割っている。分母は変化にかかった 20 ms である。
      - text: 40 V
        value: N*Phi_1/t_1
        why: 磁束が増える区間の値である。起電力は磁束が減るときにも生じ、そちらのほうが傾きが急である。
      - text: 60 V
        value: N*Phi_1/(t_3 - t_2)
        why: 20 ms の間の変化量を 6 mWb としている。磁束は零を通り過ぎ、さらに 4 mWb 変化する。
  - id: loop-crossing-field
    form: concept
    difficulty: 1
    tags: [電磁誘導]
    needsPaper: false
    figure: loop-and-field
    stem: 抵抗をもつ正方形の1回巻コイルを図のように一定の速さで右へ動かし、紙面の表から裏へ向かう一様な磁界の領域を通り抜けさせる。コイルの自己インダクタンスは無視する。誘導電流と、コイルが磁界から受ける力に関する記述として、正しいものはどれか。
    position: 2
    answer:
      text: 領域から出ていく間は、時計回りの電流が流れる。
      why: |
        領域から出ていく間は、コイルを表から裏へ貫く磁束が減る。レンツの法則により、誘導電流はそれを補う表から裏への磁束をつくるので、右ねじの法則から時計回りになる。
        フレミングの右手の法則でも確かめられる。磁界の中に残っている左の辺には上向きの起電力が生じ、これは時計回りに当たる。この辺が受ける力は左向きで、コイルの運動を妨げる。
    wrong:
      - text: 領域に入っていく間は、時計回りの電流が流れる。
        why: 入る間は表から裏への磁束が増える。それを打ち消す磁束をつくるので、電流は反時計回りである。
      - text: 全体が領域の中にある間は、電流が最も大きくなる。
        why: 磁束は最大になるが変化しない。左右の辺の起電力が打ち消し合い、電流は零である。
      - text: 領域に入っていく間は、右向きの力を受ける。
        why: 右の辺を上向きに流れる電流は左向きの力を受ける。コイルが磁界に引き込まれることはない。
      - text: 領域から出ていく間は、右向きの力を受ける。
        why: 電流の回る向きは入るときと逆になるが、力を受ける辺も右から左に替わるので、力はやはり左向きである。
figures:
  moving-rod:
    alt: 紙面の表から裏へ向かう磁界の中で、レール上の長さlの導体棒が右へ速さvで動き、棒に上向きの起電力eが生じる。
    draw:
      - { line: [40, 20, 260, 20] }
      - { line: [40, 120, 260, 120] }
      - { resistor: [40, 20, 40, 120], label: '$R$', side: left }
      - { line: [170, 10, 170, 130], weight: thick }
      - { dot: [170, 20] }
      - { dot: [170, 120] }
      - { into-page: [90, 45], color: blue, label: '$B$', side: right }
      - { into-page: [90, 95], color: blue }
      - { into-page: [235, 45], color: blue }
      - { into-page: [235, 95], color: blue }
      - { arrow: [172, 70, 216, 70], label: '$v$', side: top }
      - { arrow: [156, 98, 156, 42], color: accent, label: '$e$', side: left }
      - { dimension: [274, 20, 274, 120], label: '$l$', side: right }
  flux-graph:
    alt: 磁束は0から30 msで6 mWbまで増え、50 msまで一定で、70 msにマイナス4 mWbまで直線的に減る。
    draw:
      - plot: [40, 20, 220, 140]
        x: [0, 78]
        y: [-5, 7]
        xLabel: $t\ [\mathrm{ms}]$
        yLabel: $\Phi$ [mWb]
        xTicks: [30, 50, [70, '']]
        yTicks: [-4, 0, 6]
        draw:
          - { guide: [30, 6] }
          - { guide: [70, -4] }
          - { line: [50, 0, 50, 6], dashed: true, weight: thin, color: muted }
          - { line: [0, 0, 30, 6, 50, 6, 70, -4], color: accent }
          - { note: [70, 1], text: '$70$', small: true }
  loop-and-field:
    alt: 正方形のコイルが右へ動き、コイルより広い磁界の領域に向かう。磁界は紙面の表から裏へ向かう。
    draw:
      - { box: [130, 10, 160, 120], fill: tint, color: blue, weight: thin, dashed: true, label: 磁界の領域, side: top }
      - { into-page: [160, 40], color: blue }
      - { into-page: [210, 40], color: blue }
      - { into-page: [260, 40], color: blue }
      - { into-page: [160, 100], color: blue }
      - { into-page: [210, 100], color: blue }
      - { into-page: [260, 100], color: blue }
      - { box: [20, 43, 54, 54], weight: thick, label: コイル, side: top }
      - { arrow: [78, 70, 118, 70], color: accent, label: '$v$', side: top }
