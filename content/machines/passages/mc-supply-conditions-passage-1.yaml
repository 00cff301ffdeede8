title: 1線が断線した三相誘導電動機
topics: [mc-supply-conditions]
text: |
  中性点を接地していないY結線の三相かご形誘導電動機を運転中に、図のようにa相の電線が断線した。電源は線間電圧 $V$ の対称三相交流で、そのインピーダンスは無視する。電動機の1相分の正相インピーダンスを $\dot{Z}_1$、逆相インピーダンスを $\dot{Z}_2$ とする。
  ![](open-line)
  対称座標法によれば、このとき正相電流と逆相電流の大きさは等しく、残る2線に流れる電流の大きさは $I=[[1]]$ となる。逆相電流がつくる磁界は回転子に [[2]] を及ぼすが、負荷が軽ければ電動機は回り続ける。しかし、この磁界が誘導する二次電流の周波数は電源の2倍に近く、[[3]] によって導体棒の中で電流がギャップ側に偏るため、回転子の発熱は著しく増える。
  また、断線したままいったん停止し、再び電圧を加えた場合には、$\dot{Z}_1$ と $\dot{Z}_2$ が等しくなる。このとき電動機は回り出さず、健全時の全電圧始動電流の約 [[4]] 倍の電流が流れ続ける。
  こうした事故による焼損を防ぐため、電動機の保護リレーには、過負荷要素のほかに欠相要素を設ける。これらに [[5]] 要素を加えたものは、3Eリレーと呼ばれる。
samples: { V: 2.3, r_1: 0.3, r_2: 0.25, x: 0.8, s: 0.1 }
steps: |
  getImpedance(slip) = r_1 + r_2/slip + j*x
  Z_1 = getImpedance(s)
  Z_2 = getImpedance(2 - s)
  a = polar(1, 120)
  transform = [[1, 1, 1], [1, a^2, a], [1, a, a^2]]
  getPhaseVoltages(slip) = transform*diag([0, getImpedance(slip), getImpedance(2 - slip)])*inv(transform)*[0, 1, -1]
  getLineCurrent(slip) = V/abs(getPhaseVoltages(slip)[2] - getPhaseVoltages(slip)[3])
  startingCurrent = V/sqrt(3)/abs(getImpedance(1))
blanks:
  - kind: formula
    answer:
      text: $\frac{V}{|\dot{Z}_1+\dot{Z}_2|}$
      value: getLineCurrent(s)
      why: |
        位相を 120° 進める演算子を $a$ とする。$\dot{I}_a=0$、$\dot{I}_b=-\dot{I}_c=\dot{I}$ から、正相電流と逆相電流は
        $$\dot{I}_1=-\dot{I}_2=\frac{(a-a^2)\dot{I}}{3}=\frac{j\dot{I}}{\sqrt{3}}$$
        となる。bc間の電圧は
        $$\dot{V}_{bc}=(a^2-a)(\dot{Z}_1\dot{I}_1-\dot{Z}_2\dot{I}_2)$$
        であり、$a^2-a=-j\sqrt{3}$ を入れると $(\dot{Z}_1+\dot{Z}_2)\dot{I}$ になる。その大きさが $V$ に等しい。
    wrong:
      - text: $\frac{V}{\sqrt{3}|\dot{Z}_1+\dot{Z}_2|}$
        why: 正相電流又は逆相電流の大きさである。線電流はその $\sqrt{3}$ 倍になる。
      - text: $\frac{V}{|\dot{Z}_1-\dot{Z}_2|}$
        why: 逆相電流が正相電流と逆符号であることを落とし、二つの電圧降下の差をとっている。
  - kind: word
    answer:
      text: 制動トルク
      why: 逆相電流の磁界は回転子と逆向きに回り、正相分の滑りを $s$ とすると、これに対する滑りは $2-s$ である。回転子を逆向きに引くので**制動トルク**となり、正味のトルクは正相分との差になる。
    wrong:
      - text: 加速トルク
        why: 電動機のトルクから負荷のトルクを引いた、速度を上げる分のトルクである。逆相分はこれを減らす。
      - text: 同期化トルク
        why: 同期機で、負荷角のずれを元へ戻すように働くトルクである。
  - kind: word
    answer:
      text: 表皮効果
      why: 導体棒はスロットの底に近い部分ほど漏れインダクタンスが大きく、周波数が高いと電流がギャップ側に偏る。この**表皮効果**で実効抵抗が増すため、逆相電流は同じ大きさの正相電流より大きな二次銅損を生む。
    wrong:
      - text: ピンチ効果
        why: 溶融金属やアークが、自身の電流による電磁力で細く絞られる現象である。
      - text: 磁気飽和
        why: 起磁力を増しても鉄心の磁束が増えにくくなる現象で、周波数の上昇で電流が偏る原因ではない。
  - kind: number
    answer:
      text: '0.87'
      value: getLineCurrent(1)/startingCurrent
      why: |
        静止時の1相のインピーダンスの大きさを $Z$ とする。断線時の電流は $V/(2Z)$、健全時の始動電流は $V/(\sqrt{3}Z)$ である。
        $$\frac{V/(2Z)}{V/(\sqrt{3}Z)}=\frac{\sqrt{3}}{2}\fallingdotseq0.87$$
    wrong:
      - text: '0.50'
        why: インピーダンスが2相分になることだけを考え、加わる電圧が相電圧から線間電圧に変わることを落としている。
      - text: '1.73'
        why: 線間電圧が1相分のインピーダンスに加わるとしている。電流は2相分の巻線を直列に通る。
  - kind: word
    answer:
      text: 反相
      why: 3Eリレーの三つの要素は、過負荷、欠相、**反相**である。反相要素は、配線の入れ違いなどで電源の相順が逆になったことを検出し、電動機の逆転を防ぐ。
    wrong:
      - text: 地絡
        why: 地絡は漏電遮断器や地絡リレーで検出する。3Eリレーの三つの要素には含まれない。
      - text: 短絡
        why: 短絡電流は配線用遮断器やヒューズで遮断する。3Eリレーの三つの要素には含まれない。
figures:
  open-line:
    alt: 三相電源と誘導電動機を結ぶa、b、cの3線のうち、a線が途中で切れている。b線とc線の間の電圧はVで、電流Iがb線から電動機に入り、c線から戻る。
    draw:
      - { box: [10, 14, 50, 122], text: '三相<br>電源' }
      - { box: [240, 14, 60, 122], text: '誘導<br>電動機' }
      - { line: [60, 30, 135, 30], label: a, side: top, labelAt: 0.2 }
      - { line: [165, 30, 240, 30] }
      - { terminal: [135, 30] }
      - { terminal: [165, 30] }
      - { note: [150, 12], text: 断線, small: true }
      - { line: [60, 75, 240, 75], label: b, side: top, labelAt: 0.083 }
      - { line: [60, 122, 240, 122], label: c, side: top, labelAt: 0.083 }
      - { arrow: [130, 117, 130, 80], label: '$V$', side: left, weight: thin }
      - { arrow: [186, 66, 224, 66], label: '$I$', side: top, color: accent }
      - { arrow: [224, 113, 186, 113], label: '$I$', side: top, color: accent }
