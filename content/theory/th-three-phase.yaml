title: 平衡三相回路のY結線とΔ結線
prerequisites: [th-phasor, th-ac-power]
overview: |
  ## 対称三相交流
  大きさと周波数が等しく、位相が $120^\circ$ ずつずれた三つの起電力を**対称三相起電力**、これをもつ電源を**対称三相交流電源**という。各相が最大値に達する順序が**相順**（相回転）で、a相よりb相、b相よりc相が遅れるなら相順はa、b、cである。三つのフェーザは順につなぐと正三角形になって閉じるので、和は零になる。
  $$\dot{E}_a+\dot{E}_b+\dot{E}_c=0$$
  三相のインピーダンスが大きさも偏角も等しい負荷を**平衡負荷**といい、これを対称な電源につないだものが**平衡三相回路**である。
  ## Y結線とΔ結線
  三つの相の一端を**中性点**に集めるのが**Y結線**（星形結線、スター結線）、環状につなぐのが**Δ結線**（三角結線、デルタ結線）である。一つの相の電圧と電流を**相電圧**、**相電流**、電線どうしの間の電圧を**線間電圧**、電線を流れる電流を**線電流**という。
  ![Y結線とΔ結線](connections)
  Y結線の線間電圧は二つの相電圧の差、Δ結線の線電流は二つの相電流の差になる。
  $$\dot{V}_{ab}=\dot{E}_a-\dot{E}_b$$
  $$\dot{I}_a=\dot{I}_{ab}-\dot{I}_{ca}$$
  ![相電圧の差が線間電圧になる](line-voltage)
  $-\dot{E}_b$ は $\dot{E}_a$ より $60^\circ$ 進んでいる。両者の和はひし形の対角線で、向きは中間の $30^\circ$ 進み、長さは $2\cos30^\circ=\sqrt{3}$ 倍である。Δ結線では $-\dot{I}_{ca}$ が $\dot{I}_{ab}$ より $60^\circ$ 遅れるので、線電流は $30^\circ$ 遅れる。
  | 結線 | 線間電圧 | 線電流 |
  | Y | 相電圧の $\sqrt{3}$ 倍で $30^\circ$ 進む | 相電流に等しい |
  | Δ | 相電圧に等しい | 相電流の $\sqrt{3}$ 倍で $30^\circ$ 遅れる |
  平衡していれば線電流の和も零なので、電源と負荷の中性点を**中性線**で結んでも電流は流れない。二つの中性点は中性線がなくても同電位であり、Y結線の一相だけを取り出した**一相分等価回路**で計算できる。
  ## 三相電力
  三相電力は一相分の3倍である。線間電圧を $V$、線電流を $I$、相電圧に対する相電流の遅れ（力率角）を $\theta$ とする。Y結線では相電圧が $V/\sqrt{3}$、Δ結線では相電流が $I/\sqrt{3}$ なので、どちらでも同じ式になる。
  $$P=3\cdot\frac{VI}{\sqrt{3}}\cos\theta=\sqrt{3}VI\cos\theta$$
  無効電力は $\sqrt{3}VI\sin\theta$、皮相電力は $\sqrt{3}VI$ である。各相の瞬時電力は電源の2倍の周波数で脈動するが、脈動分は三相で打ち消し合う。したがって、平衡三相回路の瞬時電力の合計は時間によらず $P$ に等しい。
formulas:
  - name: Y結線の線間電圧
    tex: \dot{V}_{ab}=\sqrt{3}\dot{E}_ae^{j\pi/6}
    note: $\dot{E}_a$ はa相の相電圧。相順がa、b、cの対称三相で成り立つ。
  - name: Δ結線の線電流
    tex: \dot{I}_a=\sqrt{3}\dot{I}_{ab}e^{-j\pi/6}
    note: $\dot{I}_{ab}$ は負荷の中をaからbへ流れる相電流。相順がa、b、cの平衡三相回路で成り立つ。
  - name: 平衡三相回路の電力
    tex: |
      P=\sqrt{3}VI\cos\theta
      Q=\sqrt{3}VI\sin\theta
    note: $P$ は有効電力、$Q$ は遅れを正とする無効電力。$V$ は線間電圧、$I$ は線電流、$\theta$ は相電圧に対する相電流の遅れ角。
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
  line-voltage:
    alt: 相電圧Ea、Eb、Ecのフェーザ図。Eaと、Ebを逆向きにしたフェーザがつくるひし形の対角線が線間電圧Vabで、Eaより30度進む。
    draw:
      - { line: [180, 100, 220, 30.7, 140, 30.7], dashed: true, weight: thin, color: muted }
      - { phasor: [100, 100, 80, 0], label: '$\dot{E}_a$', color: blue }
      - { phasor: [100, 100, 80, -120], label: '$\dot{E}_b$', color: blue }
      - { phasor: [100, 100, 80, 120], label: '$\dot{E}_c$', color: blue }
      - { phasor: [100, 100, 80, 60], label: '$-\dot{E}_b$', dashed: true }
      - { phasor: [100, 100, 138.6, 30], label: '$\dot{V}_{ab}$', color: accent }
      - { arc: [100, 100, 36, 0, 30] }
      - { note: [156, 87], text: '$30^\circ$', small: true }
