title: 高圧の送風機を駆動する多重インバータ
topics: [mc-pwm, mc-three-phase-rectifier]
text: |
  既設の高圧誘導電動機で回している送風機を可変速にするため、出力変圧器を用いずに高電圧が得られるユニット多重インバータを導入する。各ユニットは、三相ダイオードブリッジ、平滑コンデンサ及び単相フルブリッジインバータからなり、入力変圧器の互いに絶縁された二次巻線から受電する。ユニットの出力を1相当たり5段直列にし、三つの相をY結線とする。
  各ユニットの直流電圧はいずれも 1100 V で、出力は正、零、負の三つの値をとる。したがって、インバータの中性点から見た相電圧がとり得る値は、最大で [[1]] 通りである。各ユニットを正弦波と三角波の比較によって変調率 0.8 で運転すると、線間電圧の基本波の実効値は約 [[2]] kV になる。
  同じ相のユニットの間で [[3]] の位相を等間隔にずらしておくと、基本波を減らすことなく高調波の多くが打ち消される。電圧が一度に変化する幅も小さいので、既設の電動機の絶縁に与える負担が軽い。
  電源側では、二次巻線の電圧の位相を段ごとにずらして整流回路全体の [[4]] を増やし、低次の高調波電流を抑えている。ただし、この構成のままでは [[5]] ができないので、慣性の大きい送風機では減速時間を長く設定する。
given: { N: 5, E: 1100, m: 0.8 }
steps: |
  getPhaseLevel(state) = sum(map(1:N, getUnitLevel(k) = E*(mod(floor(state/3^(k - 1)), 3) - 1)))
  levelCount = count(setDistinct(map(1:3^N, getPhaseLevel)))
  getRisingCarrier(x) = 2*x - 1
  getLegDuty(signal) = findRoot(getCarrierError(x) = getRisingCarrier(x) - signal, 0, 1)
  getUnitVoltage(theta) = E*getLegDuty(m*sin(theta)) - E*getLegDuty(-m*sin(theta))
  getLineSquare(theta) = (N*(getUnitVoltage(theta) - getUnitVoltage(theta - 2*pi/3)))^2
  lineVoltage = sqrt(integrate(getLineSquare, 0, 2*pi)/(2*pi))/1000
blanks:
  - kind: number
    answer:
      text: '11'
      value: levelCount
      why: 5段の和は、ユニットの直流電圧の $-5$ 倍から $+5$ 倍までの整数倍になる。正が5通り、負が5通り、零が1通りで、合計は $2\times5+1=11$ 通りである。
    wrong:
      - text: '10'
        value: 2*N
        why: 正と負の5通りずつだけを数え、零を落としている。
      - text: '15'
        value: 3*N
        why: 1段の3通りに段数を掛けている。1段を加えるごとに増える値は、両端の二つだけである。
  - kind: number
    answer:
      text: '5.4'
      value: lineVoltage
      why: |
        単相フルブリッジの基本波の振幅は、変調率と直流電圧の積である。5段分が同相で加わるので、相電圧の振幅は
        $$5\times0.8\times1100=4400\ \mathrm{V}$$
        となる。線間電圧の実効値に直す。
        $$\frac{\sqrt{3}}{\sqrt{2}}\times4400\fallingdotseq5390\ \mathrm{V}$$
    wrong:
      - text: '2.7'
        value: lineVoltage/2
        why: 1段の振幅を、レグ一つ分の「変調率×直流電圧の半分」としている。フルブリッジはその2倍を出す。
      - text: '7.6'
        value: lineVoltage*sqrt(2)
        why: 線間電圧の基本波の振幅である。実効値にするには $\sqrt{2}$ で割る。
  - kind: word
    answer:
      text: 搬送波
      why: 基本波の位相は信号波で、スイッチングによる高調波の位相は主に**搬送波**で決まる。搬送波だけをずらせば、基本波は同相のまま加わり、高調波は打ち消し合う。各段が順に切り替わるので、相電圧は細かい階段状になる。
    wrong:
      - text: 信号波
        why: 信号波をずらすと各段の基本波の位相がずれ、その和が小さくなる。
      - text: 出力電流
        why: 直列につないだユニットには同じ電流が流れるので、位相をずらすことはできない。
  - kind: word
    answer:
      text: パルス数
      why: 位相をずらした三相ブリッジを組み合わせると、電源から見た**パルス数**が増える。パルス数を $p$、正の整数を $k$ とすると、残る高調波は $kp\pm1$ 次なので、第5、第7調波などが打ち消される。
    wrong:
      - text: 制御遅れ角
        why: サイリスタの点弧を遅らせる角である。ダイオードブリッジでは変えられない。
      - text: 脈動率
        why: 直流出力に含まれる交流分の割合である。増やしても電源の高調波は減らない。
  - kind: word
    answer:
      text: 回生制動
      why: 各ユニットの整流器はダイオードなので、電力を電源へ戻す**回生制動**はできない。急に減速すると、電動機から戻るエネルギーで平滑コンデンサが過電圧になる。
    wrong:
      - text: 逆転運転
        why: 信号波の相順を入れ替えるだけで行える。整流器の種類には関係しない。
      - text: V/f制御
        why: 信号波の振幅と周波数を比例させれば行える。送風機の駆動でふつうに使う制御である。
