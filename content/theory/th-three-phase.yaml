title: 平衡三相回路のY結線とΔ結線
figure: connections
overview: |
  大きさが等しく、位相が $120^\circ$ ずつずれた三つの起電力を**対称三相起電力**という。a、b、cの順に遅れるとき、**相順**はa、b、cである。これに三相とも同じ負荷をつないだものが**平衡三相回路**である。
  Y結線の線間電圧は二つの相電圧の差、Δ結線の線電流は二つの相電流の差になる。
  $$\dot{V}_{ab}=\dot{E}_a-\dot{E}_b$$
  $$\dot{I}_a=\dot{I}_{ab}-\dot{I}_{ca}$$
  $120^\circ$ 開いた同じ長さのフェーザの差をとると、長さは $\sqrt{3}$ 倍になり、向きは $30^\circ$ ずれる。
  | 結線 | 線間電圧 | 線電流 |
  | Y | 相電圧の $\sqrt{3}$ 倍で $30^\circ$ 進む | 相電流に等しい |
  | Δ | 相電圧に等しい | 相電流の $\sqrt{3}$ 倍で $30^\circ$ 遅れる |
  平衡していれば電源と負荷の中性点は同電位なので、Y結線の一相だけを取り出した**一相分等価回路**で計算できる。三相電力は一相分の3倍であり、線間電圧 $V$、線電流 $I$、負荷の力率角 $\theta$ で書き直すと、どちらの結線でも次の形になる。
  $$P=\sqrt{3}VI\cos\theta$$
pitfalls:
  - 電力の式の $\theta$ は相電圧と相電流の位相差である。線間電圧と線電流の位相差には、さらに $30^\circ$ のずれが入る。
  - 係数は、相電圧と相電流を使うなら 3、線間電圧と線電流を使うなら $\sqrt{3}$ である。混ぜると答えが $\sqrt{3}$ 倍ずれる。
example:
  problem: 線間電圧 400 V の対称三相電源にY結線の平衡負荷をつなぐと、線電流は 20 A、消費電力は 9.6 kW であった。一相を抵抗とリアクタンスの直列回路とみて、その抵抗と力率を求める。
  solution: |
    Y結線では線電流がそのまま各相を流れるので、$P=3I^2R$ である。
    $$R=\frac{9600}{3\times20^2}=8\ \Omega$$
    一相のインピーダンスは、相電圧を電流で割って得る。
    $$Z=\frac{400/\sqrt{3}}{20}\fallingdotseq11.55\ \Omega$$
    力率は $R/Z\fallingdotseq0.693$ となる。
  given: { V: 400, I: 20, P: 9.6 }
  results:
    - P*1e3/(3*I^2)
    - V/sqrt(3)/I
    - P*1e3/(sqrt(3)*V*I)
mnemonic:
  phrase: ワイは圧が強くて先走る、デルタは流れに乗り遅れる
  meaning: Y（ワイ）結線は線間の電「圧」が $\sqrt{3}$ 倍で $30^\circ$ 進み、Δ結線は線の電「流」が $\sqrt{3}$ 倍で $30^\circ$ 遅れる。
questions:
  - id: delta-load-power
    form: numeric
    difficulty: 1
    tags: [平衡三相, 交流電力]
    needsPaper: true
    stem: 抵抗 12 Ω と誘導性リアクタンス 9 Ω の直列回路を3組用意してΔ結線とし、線間電圧 210 V の対称三相電源につないだ。負荷全体の消費電力に最も近いものはどれか。線路のインピーダンスは無視する。
    given: { R: 12, X: 9, V: 210 }
    steps: |
      Z = abs(R + j*X)
      phaseCurrent = V/Z
    position: 3
    answer:
      text: 7.06 kW
      value: 3*phaseCurrent^2*R/1e3
      why: |
        Δ結線では線間電圧がそのまま各相に加わる。一相のインピーダンスと相電流は
        $$Z=\sqrt{12^2+9^2}=15\ \Omega$$
        $$I_p=\frac{210}{15}=14\ \mathrm{A}$$
        である。電力を消費するのは抵抗だけなので、三相分は次のようになる。
        $$P=3\times14^2\times12=7056\ \mathrm{W}$$
        線電流 $14\sqrt{3}\ \mathrm{A}$ と力率 $12/15=0.8$ を $\sqrt{3}VI\cos\theta$ に入れても、同じ約 7.06 kW が得られる。
    wrong:
      - text: 2.35 kW
        value: 3*(V/sqrt(3)/Z)^2*R/1e3
        why: 各相の電圧を $210/\sqrt{3}\ \mathrm{V}$ としている。これは同じ負荷をY結線にしたときの電力である。
      - text: 4.07 kW
        value: sqrt(3)*V*phaseCurrent*R/Z/1e3
        why: $\sqrt{3}VI\cos\theta$ の $I$ に相電流 14 A を入れている。この式の $I$ は線電流である。
      - text: 8.82 kW
        value: 3*V*phaseCurrent/1e3
        why: 力率 0.8 を掛け忘れており、皮相電力の値になっている。
      - text: 12.2 kW
        value: 3*V*sqrt(3)*phaseCurrent*R/Z/1e3
        why: 線間電圧、線電流、力率の積を3倍している。線電流を使うときの係数は $\sqrt{3}$ である。
  - id: line-current-phase
    form: blanks
    difficulty: 1
    tags: [平衡三相, フェーザ計算]
    needsPaper: false
    figure: phase-voltages
    stem: |
      相順がa、b、cの対称三相電源に平衡負荷をつないだところ、図のように線電流 $\dot{I}_a$ は相電圧 $\dot{E}_a$ より $20^\circ$ 遅れた。線間電圧 $\dot{V}_{ab}=\dot{E}_a-\dot{E}_b$ の位相は、$\dot{E}_a$ に対して (ア) である。したがって $\dot{I}_a$ の位相は、$\dot{V}_{ab}$ に対して (イ) 、$\dot{V}_{bc}=\dot{E}_b-\dot{E}_c$ に対して (ウ) となる。
      空欄に当てはまる組合せはどれか。
    position: 1
    answer:
      text: (ア) 30°進み　(イ) 50°遅れ　(ウ) 70°進み
      why: |
        $\dot{E}_a$ の偏角を $0^\circ$ とすると、$-\dot{E}_b$ は $+60^\circ$ を向く。長さの等しい両者の和 $\dot{V}_{ab}$ は、ちょうど中間の $+30^\circ$ を向く。$\dot{V}_{bc}$ はそれより $120^\circ$ 遅れた $-90^\circ$ である。
        電流の偏角 $-20^\circ$ から各電圧の偏角を引く。
        $$-20^\circ-30^\circ=-50^\circ$$
        $$-20^\circ-(-90^\circ)=+70^\circ$$
        負は遅れ、正は進みを表す。この角度の読み方は、二電力計法やV結線の計算でそのまま使う。
    wrong:
      - text: (ア) 30°進み　(イ) 10°遅れ　(ウ) 110°進み
        why: 電流の偏角を $+20^\circ$ としている。遅れ電流の偏角は $-20^\circ$ である。
      - text: (ア) 30°遅れ　(イ) 10°進み　(ウ) 110°遅れ
        why: $\dot{E}_b$ と $\dot{E}_c$ を入れ替えた、相順がa、c、bの場合の関係である。
      - text: (ア) 30°遅れ　(イ) 10°進み　(ウ) 130°進み
        why: 線間電圧を $-30^\circ$ と $-150^\circ$ に置いている。$30^\circ$ 遅れるのは、Δ結線の相電流に対する線電流である。
      - text: (ア) 30°遅れ　(イ) 50°進み　(ウ) 70°遅れ
        why: 角度の大きさは合っているが、進みと遅れが逆である。フェーザ図では反時計回りの側が進みになる。
figures:
  connections:
    alt: 三つのインピーダンスを中性点Nで結んだY結線と、三角形につないだΔ結線。Y結線には相電圧、Δ結線には線電流と二つの相電流を示す。
    draw:
      - { resistor: [70, 100, 70, 36] }
      - { resistor: [70, 100, 125, 132] }
      - { resistor: [70, 100, 15, 132] }
      - { dot: [70, 100], label: N, side: bottom }
      - { terminal: [70, 36], label: a, side: top }
      - { terminal: [125, 132], label: b, side: bottom }
      - { terminal: [15, 132], label: c, side: bottom }
      - { arrow: [52, 90, 52, 42], label: '$\dot{E}_a$', side: left, color: blue }
      - { arrow: [130, 118, 86, 42], label: '$\dot{V}_{ab}$', side: right, color: accent }
      - { note: [70, 172], text: Y結線 }
      - { resistor: [235, 40, 288, 132] }
      - { resistor: [288, 132, 182, 132] }
      - { resistor: [182, 132, 235, 40] }
      - { line: [235, 4, 235, 40] }
      - { dot: [235, 40], label: a, side: top-left }
      - { dot: [288, 132], label: b, side: bottom }
      - { dot: [182, 132], label: c, side: bottom }
      - { arrow: [246, 4, 246, 32], label: '$\dot{I}_a$', side: right, color: accent }
      - { arrow: [268, 61, 286, 92], label: '$\dot{I}_{ab}$', side: top-right, color: blue }
      - { arrow: [184, 92, 202, 61], label: '$\dot{I}_{ca}$', side: top-left, color: blue }
      - { note: [235, 172], text: Δ結線 }
  phase-voltages:
    alt: 相電圧Eaを右向きにとり、Eb、Ecが時計回りに120度ずつ並ぶフェーザ図。電流IaはEaから時計回りに20度の向きにある。
    draw:
      - { phasor: [100, 90, 90, 0], label: '$\dot{E}_a$' }
      - { phasor: [100, 90, 90, -120], label: '$\dot{E}_b$' }
      - { phasor: [100, 90, 90, 120], label: '$\dot{E}_c$' }
      - { phasor: [100, 90, 125, -20], label: '$\dot{I}_a$', color: accent }
      - { arc: [100, 90, 54, -20, 0] }
      - { note: [176, 104], text: '$20^\circ$', small: true }
