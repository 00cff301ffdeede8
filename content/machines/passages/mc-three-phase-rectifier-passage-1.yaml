title: 電解設備用の大電流整流器
topics: [mc-three-phase-rectifier, mc-overlap]
text: |
  電解設備に直流を供給する三相ダイオードブリッジ整流器がある。交流側は線間電圧の実効値が $V$、周波数が $f$ の対称三相正弦波電源で、直流電流は十分に平滑されて一定値 $I_d$ である。ダイオードの電圧降下と回路の抵抗は無視する。
  まず、交流側のインダクタンスを無視する。ブリッジの出力端には、各瞬間で最も大きい線間電圧が現れるので、その瞬時値は最大値 $\sqrt{2}V$ と最小値 [[1]] の間で脈動する。また、各アームに直列に入れるヒューズは電流の実効値で選ぶ必要があり、その値は [[2]] である。
  実際には、整流器用変圧器の漏れなどによるインダクタンスが1相当たり $L$ だけあるため、電流が次のアームへ移る間は三つのアームが同時に導通する。この期間を電気角で表したものを [[3]] という。[[3]] が 60° 未満の範囲では、直流電圧の平均値は $L$ がない場合より [[4]] だけ低くなる。
  設備を増強する際には、交流電圧の位相が 30° 異なる同じ定格のブリッジを追加し、直流側を並列にすると、電源の高調波電流も減らせる。このとき、二組の出力電圧の瞬時値の差を受け持たせて両方を常に導通させるため、両者の間に [[5]] を接続し、その中点から負荷へ給電する。
samples: { V: 2.3, I_d: 1.7, f: 0.6, L: 0.07 }
steps: |
  getPhaseVoltage(theta, k) = sqrt(2/3)*V*sin(theta - 2*pi*k/3)
  getNegatedOutput(theta) = min(getPhaseVoltage(theta, 0), getPhaseVoltage(theta, 1), getPhaseVoltage(theta, 2)) - max(getPhaseVoltage(theta, 0), getPhaseVoltage(theta, 1), getPhaseVoltage(theta, 2))
  minimumOutput = -getNegatedOutput(findPeak(getNegatedOutput, 0.1, 1))
  getArmSquare(theta) = I_d^2
  armRms = sqrt(integrate(getArmSquare, pi/6, 5*pi/6)/(2*pi))
  getLostVoltage(t) = sqrt(2)*V*sin(2*pi*f*t)/2
  getCurrentError(t) = integrate(getLostVoltage, 0, t)/L - I_d
  overlapTime = findRoot(getCurrentError, 0.001, 1/(4*f))
  voltageDrop = integrate(getLostVoltage, 0, overlapTime)/(1/(6*f))
blanks:
  - kind: formula
    answer:
      text: $\frac{\sqrt{6}}{2}V$
      value: minimumOutput
      why: |
        出力に現れる線間電圧は 60° ごとに入れ替わるので、使われるのは山の前後 30° ずつである。最小になるのは入れ替わる瞬間である。
        $$\sqrt{2}V\cos30^\circ=\frac{\sqrt{6}}{2}V\fallingdotseq1.22V$$
    wrong:
      - text: $\frac{\sqrt{2}}{2}V$
        why: 山の前後 60° ずつを使うとしている。最大値の半分まで下がるのは三相半波整流の場合である。
      - text: $\frac{3\sqrt{2}}{\pi}V$
        why: 出力電圧の平均値で、最大値と最小値の間にある。
  - kind: formula
    answer:
      text: $\frac{I_d}{\sqrt{3}}$
      value: armRms
      why: |
        一つのアームは、1周期のうち 120° だけ $I_d$ を流し、残りの期間の電流は零である。実効値は、電流の2乗を1周期で平均した値の平方根である。
        $$\sqrt{I_d^2\times\frac{120}{360}}=\frac{I_d}{\sqrt{3}}$$
    wrong:
      - text: $\frac{I_d}{3}$
        why: アームの電流の平均値である。ヒューズの発熱は実効値で決まる。
      - text: $\sqrt{\frac{2}{3}}I_d$
        why: 交流側の線電流の実効値である。線には上下二つのアームの電流が流れる。
  - kind: word
    answer:
      text: 重なり角
      why: インダクタンスの電流は急には変わらないので、電流を渡すアームと受け取るアームがしばらく同時に導通する。この期間が**重なり角**で、直流電流やインダクタンスが大きいほど長くなる。
    wrong:
      - text: 余裕角
        why: 他励式インバータで、転流を終えてから素子に順電圧が加わるまでの角である。
      - text: 制御遅れ角
        why: サイリスタの点弧を遅らせる角である。ダイオードでは零に当たる。
  - kind: formula
    answer:
      text: $6fLI_d$
      value: voltageDrop
      why: |
        転流の間、電流を受け取る相のインダクタンスには $L\,di/dt$ の電圧降下が生じ、その分だけ出力が下がる。電流は零から $I_d$ まで増えるので、その時間積分は $LI_d$ である。転流は毎秒 $6f$ 回起こる。
        $$\Delta E_d=6fLI_d$$
        $X=2\pi fL$ で書き直すと $3XI_d/\pi$ になる。
    wrong:
      - text: $3fLI_d$
        why: 転流を1周期に3回と数えている。ブリッジでは上側と下側で3回ずつ起こる。
      - text: $12fLI_d$
        why: 2相分のインダクタンスの電圧をすべて失うとしている。出力端は二つの相の中間の電位になるので、失うのは1相分である。
  - kind: word
    answer:
      text: 相間リアクトル
      why: 脈動の位相が異なる整流器を直接並列にすると、瞬時値の高いほうへ電流が偏る。**相間リアクトル**は電圧の差を受け持って電流を分担させる。二組の直流電流による起磁力は、鉄心の中で打ち消し合う。
    wrong:
      - text: 分路リアクトル
        why: 交流系統に並列につなぎ、遅れ無効電力をとって電圧の上昇を抑える調相設備である。
      - text: アノードリアクトル
        why: 個々の素子と直列に入れ、ターンオン時の電流の立上りを抑えるものである。
