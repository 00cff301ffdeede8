title: ポンプ・送風機・昇降機の動力
basics: [mc-rotation]
figure: flow-control
overview: |
  流量 $Q$ [m³/s] の水を全揚程 $H$ [m] だけ上げるポンプの軸動力は、効率を $\eta$ として
  $$P=\frac{9.8QH}{\eta}\ \mathrm{[kW]}$$
  である。**全揚程**は、水面の高低差である**実揚程**に、流量の2乗に比例する管路の損失水頭を加えたものになる。送風機では、風量 [m³/s] と風圧 [Pa] の積を効率で割ると W 単位の軸動力が得られる。
  回転速度 $N$ を変えると、相似な運転点どうしで流量は $N$、揚程は $N^2$、軸動力は $N^3$ に比例する（**相似則**）。二種では、実際の運転点を、ポンプの**揚程曲線**と管路の**抵抗曲線**の交点として求める。弁で流量を絞ると余分な揚程を弁で捨てることになるが、回転速度を下げれば必要な揚程だけを作れる。これがインバータによる省エネルギーの原理である。
  巻上機は、質量 $m$ [kg] を速度 $v$ [m/s] で上げるので
  $$P=\frac{9.8mv}{\eta}\ \mathrm{[W]}$$
  となる。ロープ式エレベータでは、かごの質量に定格積載量の 40〜50% を加えた**釣合いおもり**を反対側につるす。一定速度で持ち上げるのは両側の質量の差だけで済み、重い側が下がる運転では電動機が発電機になる。
pitfalls:
  - 動力が流量の3乗で減るのは、抵抗曲線が原点を通る場合である。実揚程があると回転速度を流量ほどには下げられず、節減量は小さくなる。
  - 流量が m³/min、速度が m/min で与えられたら、60 で割って毎秒の値に直す。
  - 釣合いおもりが打ち消すのは重力だけである。加速するときの慣性は、おもりの分だけかえって増える。
example:
  problem: 実揚程 24 m、損失水頭 6 m の管路で、毎分 3 m³ の水をくみ上げる。ポンプの効率を 70%、余裕係数を 1.1 として、電動機の所要出力を求める。
  solution: |
    全揚程は 30 m、流量は 0.05 m³/s である。軸動力は
    $$P=\frac{9.8\times0.05\times30}{0.7}=21\ \mathrm{kW}$$
    となり、余裕係数を掛けた 23.1 kW が所要出力である。
  given: { H_a: 24, H_l: 6, Q: 3, eta: 70, margin: 1.1 }
  results:
    - 9.8*Q/60*(H_a + H_l)/(eta/100)
    - margin*9.8*Q/60*(H_a + H_l)/(eta/100)
mnemonic:
  phrase: 一流の、荷揚げに賛同
  meaning: 回転速度の1乗が流量（一流）、2乗が揚程（荷揚げ＝二・揚）、3乗が動力（賛同＝三・動）である。
questions:
  - id: power-at-reduced-speed
    form: numeric
    difficulty: 3
    tags: [電動機応用]
    needsPaper: true
    stem: 受水槽より水面が 20 m 高い高置水槽へ、ポンプで水を送る。流量を $Q$ [m³/min] とすると、定格回転速度でのポンプの全揚程は $40-0.4Q^2$ [m]、管路の損失水頭は $0.4Q^2$ [m] である。夜間に、弁の開度は変えずに回転速度を定格の 80% に下げる。このときの軸動力に最も近いものはどれか。ただし、ポンプには相似則が成り立ち、効率は運転点によらず 70%、重力加速度は 9.8 m/s² とする。
    given: { staticHead: 20, shutoffHead: 40, droop: 0.4, friction: 0.4, speedPercent: 80, eta: 70, g: 9.8 }
    steps: |
      speedRatio = speedPercent/100
      getRatedHead(flow) = shutoffHead - droop*flow^2
      getSystemHead(flow) = staticHead + friction*flow^2
      getShaftPower(flow) = g*flow/60*getSystemHead(flow)/(eta/100)
      getRatedHeadError(flow) = getRatedHead(flow) - getSystemHead(flow)
      getReducedHeadError(flow) = speedRatio^2*getRatedHead(flow/speedRatio) - getSystemHead(flow)
      getUnscaledFlowHeadError(flow) = speedRatio^2*getRatedHead(flow) - getSystemHead(flow)
      ratedFlow = findRoot(getRatedHeadError, 0, 10)
    position: 1
    answer:
      text: 14.1 kW
      value: getShaftPower(findRoot(getReducedHeadError, 0, 10))
      why: |
        相似則により、揚程曲線の各点は流量が 0.8 倍、揚程が $0.8^2$ 倍の位置へ移る。減速後の流量 $Q$ は、定格速度での流量 $Q/0.8$ に対応する。
        $$H=0.8^2\times\{40-0.4(Q/0.8)^2\}$$
        $$H=25.6-0.4Q^2$$
        運転点では、これが実揚程と損失水頭の和に等しい。
        $$25.6-0.4Q^2=20+0.4Q^2$$
        $Q^2=7$ より、流量は 2.646 m³/min、全揚程は 22.8 m である。流量を毎秒の値に直して軸動力を求める。
        $$P=\frac{9.8\times2.646\times22.8}{60\times0.7}\fallingdotseq14.1\ \mathrm{kW}$$
        定格速度での運転点は 5 m³/min、30 m で、軸動力は 35 kW である。実揚程があるため、回転速度を2割下げただけで流量は半分近くまで減る。
    wrong:
      - text: 16.0 kW
        value: getShaftPower(findRoot(getUnscaledFlowHeadError, 0, 10))
        why: 揚程曲線の式の全体を $0.8^2$ 倍しただけで交点を求めている。相似な点では、揚程だけでなく流量も 0.8 倍になる。
      - text: 17.9 kW
        value: getShaftPower(ratedFlow)*speedRatio^3
        why: 定格速度での 35 kW に $0.8^3$ を掛けている。実揚程のある管路では、減速後の運転点は元の運転点と相似にならない。
      - text: 22.4 kW
        value: getShaftPower(ratedFlow)*speedRatio^2
        why: 定格速度での 35 kW に、揚程の相似則の倍率 $0.8^2$ を掛けている。軸動力は、新しい運転点の流量と全揚程の積から求める。
      - text: 24.6 kW
        value: getShaftPower(ratedFlow*speedRatio)
        why: 流量が回転速度に比例して 4 m³/min になるとしている。それには 26.4 m の全揚程が要るが、減速したポンプは流量が零でも 25.6 m しか出せない。
  - id: sheave-torque-while-accelerating
    form: numeric
    difficulty: 2
    tags: [電動機応用]
    needsPaper: true
    figure: elevator
    stem: 図のエレベータで、積載物を含むかごの質量 $m_1$ は 2200 kg、釣合いおもりの質量 $m_2$ は 1650 kg、綱車の半径 $r$ は 0.3 m である。かごを上向きに加速度 0.8 m/s² で加速するとき、綱車に加えるトルクに最も近いものはどれか。ただし、重力加速度は 9.8 m/s² とし、ロープの質量と滑り、回転部の慣性及び摩擦損失は無視する。
    given: { m_1: 2200, m_2: 1650, r: 0.3, a: 0.8, g: 9.8 }
    position: 5
    answer:
      text: 2.54 kN·m
      value: (m_1*(g + a) - m_2*(g - a))*r/1e3
      why: |
        綱車のトルクは、両側のロープの張力の差に半径を掛けたものである。上向きに加速するかごの側は、張力が重力より大きい。
        $$F_1=2200\times(9.8+0.8)=23\,320\ \mathrm{N}$$
        おもりは同じ加速度で下がるので、張力は重力より小さい。
        $$F_2=1650\times(9.8-0.8)=14\,850\ \mathrm{N}$$
        $$T=(F_1-F_2)\times0.3\fallingdotseq2.54\ \mathrm{kN\cdot m}$$
        張力の差を整理すると $(m_1-m_2)g+(m_1+m_2)a$ となる。重力加速度 $g$ には質量の差が、加速度 $a$ には質量の和が掛かる。
    wrong:
      - text: 0.92 kN·m
        value: (m_1 + m_2)*a*r/1e3
        why: 加速に要するトルクだけである。かごの側が 550 kg 重いので、その重力を支えるトルクも要る。
      - text: 1.62 kN·m
        value: (m_1 - m_2)*g*r/1e3
        why: 一定速度で上昇しているときのトルクである。かごとおもりを加速する分が入っていない。
      - text: 1.75 kN·m
        value: (m_1 - m_2)*(g + a)*r/1e3
        why: 質量の差の 550 kg だけを加速するとしている。動く向きが逆でも慣性は打ち消し合わず、3850 kg の全体を加速する。
      - text: 2.15 kN·m
        value: (m_1*(g + a) - m_2*g)*r/1e3
        why: おもりの側の張力を、静止時と同じとしている。おもりも下向きに加速するので、張力はその分だけ減る。
  - id: fan-speed-reduction
    form: blanks
    difficulty: 1
    tags: [電動機応用]
    needsPaper: false
    stem: |
      送風機が、圧力損失が風量の2乗に比例するダクトに空気を送っている。ダンパの開度は変えず、インバータで回転速度を下げて風量を半分にした。送風機の効率が変わらないとすると、回転速度は元の (ア) 、軸のトルクは元の (イ) 、同じ体積の空気を送り終えるまでに軸へ与えるエネルギーは元の (ウ) になる。
      空欄に当てはまる組合せはどれか。
    position: 3
    answer:
      text: (ア) $1/2$　(イ) $1/4$　(ウ) $1/4$
      why: |
        圧力損失が風量の2乗に比例するダクトでは、回転速度を変えても運転点は相似のままである。風量は回転速度に比例するので、回転速度は $1/2$ になる。
        風圧は $1/4$、風量と風圧の積である軸動力は $1/8$ に減る。トルクは軸動力を角速度で割ったものなので $1/4$ であり、このような負荷を2乗低減トルク負荷という。
        同じ体積を送るには2倍の時間がかかるから、エネルギーは $1/8\times2=1/4$ である。
    wrong:
      - text: (ア) $1/2$　(イ) $1/8$　(ウ) $1/8$
        why: 3乗で減るのは軸動力である。トルクはそれを角速度で割り、エネルギーは2倍に延びた運転時間を掛けて求める。
      - text: (ア) $1/2$　(イ) $1/4$　(ウ) $1/8$
        why: 軸動力の比をそのままエネルギーの比としている。風量が半分なので、同じ体積を送る時間は2倍になる。
      - text: (ア) $1/2$　(イ) $1/2$　(ウ) $1/2$
        why: トルクが回転速度に比例するとしている。送風機のトルクは、風圧と同じく回転速度の2乗に比例する。
      - text: (ア) $1/\sqrt{2}$　(イ) $1/2$　(ウ) $1/\sqrt{2}$
        why: 風量が回転速度の2乗に比例するとしている。2乗に比例するのは風圧で、風量は1乗に比例する。
  - id: elevator-power-flow
    form: concept
    difficulty: 2
    tags: [電動機応用]
    needsPaper: false
    stem: ロープ式エレベータの釣合いおもりの質量を、かごの質量に定格積載量の 45% を加えた値とした。同じ一定速度で走行しているときの電動機に関する記述として、正しいものはどれか。ただし、ロープの質量と各部の損失は無視する。
    position: 4
    answer:
      text: 空のかごを上昇させるときは、回生運転になる。
      why: |
        電動機が力行するか回生するかは、かごの動く向きではなく、重い側が上がるか下がるかで決まる。
        かごが空のときは、おもりの側が定格積載量の 45% だけ重い。かごが上昇すると重いおもりが下がり、全体の位置エネルギーが減る。電動機は速度が上がりすぎないように制動トルクを出し、そのエネルギーを電力に変える。
        満員での下降も同じく回生になり、満員での上昇と空での下降は力行になる。このためエレベータの駆動装置には、正転・逆転と力行・制動の4象限運転が求められる。
    wrong:
      - text: 空のかごを下降させるときは、回生運転になる。
        why: 空のかごを下げることは、それより重いおもりを持ち上げることである。電動機は力行する。
      - text: 定格積載で下降させるときは、力行運転になる。
        why: 定格積載ではかごの側が定格積載量の 55% だけ重い。重い側が下がるので回生運転になる。
      - text: 定格積載で上昇させる動力は、おもりがないときの 55% になる。
        why: 55% は積載物だけを持ち上げる動力に対する割合である。おもりがなければかご自体も持ち上げるので、比は 55% より小さい。
      - text: 力行の動力は、空のかごを動かすときに最大になる。
        why: 不釣合いは空のとき定格積載量の 45%、定格積載のとき 55% である。最大になるのは定格積載での上昇である。
figures:
  flow-control:
    alt: ポンプの揚程曲線と管路の抵抗曲線。定格点から流量を減らすとき、弁で絞ると運転点は定格速度の揚程曲線に沿って上がり、減速すると抵抗曲線に沿って下がる。抵抗曲線は実揚程から始まる。
    draw:
      - plot: [55, 20, 220, 170]
        x: [0, 1.3]
        y: [0, 1.65]
        xLabel: $Q$
        yLabel: $H$
        yTicks: [[0.3, 実揚程]]
        draw:
          - { curve: '1.4 - 0.4*x^2', domain: [0, 1.2], color: accent }
          - { curve: '0.696 - 0.4*x^2', domain: [0, 0.95], color: accent, dashed: true }
          - { curve: '0.3 + 0.7*x^2', domain: [0, 1.2], color: blue }
          - { dimension: [0.6, 0.58, 0.6, 1.23], label: 弁の損失, side: left, small: true }
          - { dot: [1, 1], label: 定格点, side: right, small: true }
          - { dot: [0.6, 1.256], label: 弁で絞る, side: top-right, small: true }
          - { dot: [0.6, 0.552] }
          - { note: [0.58, 0.35], text: 減速, small: true }
          - { note: [0.22, 1.52], text: 揚程曲線, small: true, color: accent }
          - { note: [1.2, 1.43], text: 抵抗曲線, small: true, color: blue }
  elevator:
    alt: 半径rの綱車にロープを掛け、片側に質量m1のかご、反対側に質量m2の釣合いおもりをつるす。かごは上向きに加速する。
    draw:
      - { circle: [150, 50, 36], label: 綱車, side: right }
      - { dot: [150, 50] }
      - { arrow: [150, 50, 175.5, 24.5], weight: thin, label: '$r$', side: top-left }
      - { line: [114, 50, 114, 135] }
      - { line: [186, 50, 186, 110] }
      - { box: [84, 135, 60, 62], text: 'かご<br>$m_1$' }
      - { box: [170, 110, 32, 48], text: '$m_2$', fill: tint, label: 釣合いおもり, side: right }
      - { arrow: [68, 188, 68, 144], label: 加速, side: left, color: accent }
