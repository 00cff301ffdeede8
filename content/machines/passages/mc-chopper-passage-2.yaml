title: 蓄電池で直流母線の電圧を保つチョッパ
topics: [mc-chopper]
text: |
  図の可逆チョッパは、電圧 $E$ の蓄電池を充放電して、直流母線の電圧 $V$（$V>E$）を一定に保つ。$\mathrm{S_1}$ と $\mathrm{S_2}$ は双方向に電流を流せる理想スイッチで、交互にオンになる。$\mathrm{S_2}$ の通流率を $d$ とすると、放電電流 $i$ を増やす向きにリアクトルへ加わる電圧の1周期の平均は [[1]] である。定常状態ではこれが零であり、$d$ をそこからずらせば $i$ を増減できる。
  ![](circuit)
  制御装置では、母線電圧の偏差を電圧調節器に入力して $i$ の指令値を作り、$i$ の偏差を電流調節器に入力して $d$ を決める。このときの電流制御系を [[2]] といい、その応答は電圧制御系より十分に速くする。[[2]] を設けておけば、[[3]] に一定の上下限を与えるだけで、充放電電流を許容値以内に保てる。また、$E$ の検出値から必要な通流率を計算して $d$ に加えておく [[4]] 補償を併用すると、電流に偏差が現れる前に蓄電池電圧の変動の影響を打ち消せる。
  容量を増すため、同じ回路を3組並列にし、それぞれを 8 kHz で動作させてオンの時期を等間隔にずらした。このとき蓄電池の電流に残るリプルの基本周波数は [[5]] kHz である。
given: { n: 3, f: 8 }
samples: { E: 1.9, V: 3.7, d: 0.62 }
steps: |
  getLowerOnVoltage(t) = E
  getUpperOnVoltage(t) = E - V
  meanVoltage = integrate(getLowerOnVoltage, 0, d) + integrate(getUpperOnVoltage, d, 1)
  getUnitRipple(t) = min(mod(f*t, 1)/d, (1 - mod(f*t, 1))/(1 - d))
  getTotalRipple(t) = sum(map(1:n, getShiftedRipple(k) = getUnitRipple(t + k/(n*f))))
  sampleCount = 40*n
  spectrum = abs(fft(map((1:sampleCount)/(sampleCount*f), getTotalRipple)))
  hasHarmonic(order) = spectrum[order + 1] > 1e-6
  rippleFrequency = f*min(filter(1:20, hasHarmonic))
blanks:
  - kind: formula
    answer:
      text: $E-(1-d)V$
      value: meanVoltage
      why: |
        リアクトルの電圧は、$\mathrm{S_2}$ がオンの間は $E$、$\mathrm{S_1}$ がオンの間は $E-V$ である。時間の割合を掛けて足す。
        $$Ed+(E-V)(1-d)=E-(1-d)V$$
        これを零とおくと、昇圧チョッパの式 $V=E/(1-d)$ になる。
    wrong:
      - text: $E-Vd$
        why: $d$ を $\mathrm{S_1}$ の通流率と取り違えている。母線につながる時間の割合は $1-d$ である。
      - text: $Ed-(1-d)V$
        why: 昇降圧チョッパの式である。この回路の蓄電池は、$\mathrm{S_2}$ がオフの間もリアクトルにつながっている。
  - kind: word
    answer:
      text: マイナループ
      why: 主となる制御ループの内側に置くフィードバックループを**マイナループ**という。電流が指令値へ速く追従すれば、外側の電圧制御からはチョッパが電流源に見え、調整しやすくなる。
    wrong:
      - text: メジャーループ
        why: 外側の主ループのことで、この装置では母線電圧の制御系に当たる。
      - text: オープンループ
        why: 結果を検出して戻さない制御である。この電流制御系は電流を検出して偏差をとっている。
  - kind: word
    answer:
      text: 電圧調節器の出力
      why: |
        **電圧調節器の出力**は電流の指令値そのものである。ここにリミッタを置けば、母線電圧の偏差が大きくても、電流は制限された指令値に追従する。
    wrong:
      - text: 電流調節器の出力
        why: 通流率を制限することになる。通流率が決めるのは電流の変化の速さであり、電流の大きさは抑えられない。
      - text: 母線電圧の指令値
        why: 指令値を制限しても、負荷が増えて母線電圧が下がれば、電流の指令値はいくらでも大きくなる。
  - kind: word
    answer:
      text: フィードフォワード
      why: 外乱を直接検出し、その影響を打ち消す操作量を先回りして加えるのが**フィードフォワード**補償である。電流調節器は、計算の誤差の分だけを修正すればよくなる。
    wrong:
      - text: アンチワインドアップ
        why: 操作量が制限に掛かっている間に、調節器の積分値がたまり続けるのを防ぐ対策である。
      - text: 位相遅れ
        why: 低い周波数のゲインを上げて定常偏差を減らす補償で、偏差が現れてから働く。
  - kind: number
    answer:
      text: '24'
      value: rippleFrequency
      why: 各組の電流は同じ形で、周期 125 μs の3分の1ずつずれている。その和は3分の1周期ごとに同じ波形を繰り返すので、リプルの基本周波数は $3\times8=24\ \mathrm{kHz}$ になる。
    wrong:
      - text: '8'
        value: f
        why: 3組を同時にオンオフした場合の値である。等間隔にずらすと、この周波数の成分は打ち消される。
      - text: '48'
        value: 2*rippleFrequency
        why: オンとオフを別々に数えている。電流は、増加と減少の一組で1周期になる。
figures:
  circuit:
    alt: 蓄電池Eの正極からリアクトルを経て、上下に直列のスイッチS1とS2の接続点につながる。S1の上端は直流母線の正側、S2の下端は蓄電池と共通の負側で、母線間にコンデンサがある。
    draw:
      - { battery: [30, 160, 30, 90], label: '$E$', side: left }
      - { inductor: [30, 90, 140, 90], label: '$L$', side: top }
      - { arrow: [68, 102, 104, 102], label: '$i$', side: bottom, color: accent }
      - { switch: [140, 90, 140, 20], label: '$\mathrm{S_1}$', side: right }
      - { switch: [140, 160, 140, 90], label: '$\mathrm{S_2}$', side: right }
      - { line: [140, 20, 266, 20] }
      - { line: [30, 160, 266, 160] }
      - { capacitor: [212, 20, 212, 160] }
      - { terminal: [266, 20], label: 直流母線, side: top }
      - { terminal: [266, 160] }
      - { arrow: [266, 146, 266, 34], label: '$V$', side: right }
      - { dot: [140, 90] }
      - { dot: [140, 160] }
      - { dot: [212, 20] }
      - { dot: [212, 160] }
