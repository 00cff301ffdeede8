title: 相互誘導で帰還する発振回路
topics: [th-oscillators, th-coupled-circuits]
text: |
  図は、同調形発振回路の帰還路を増幅素子の入口で切り離した等価回路である。増幅素子は入力電流が零で、入力電圧 $\dot{V}_1$ に比例する電流 $g\dot{V}_1$（$g$ は正の定数）を共振回路に流す。一次コイルの自己インダクタンスは $L$、巻線抵抗は $r$ である。二次コイルとの相互インダクタンスは $M$（$M>0$）で、極性を図の点で示す。
  ![](circuit)
  角周波数を $\omega$ とすると、一次コイルの電流は $\dot{I}_L=[[1]]\times g\dot{V}_1$、開放した二次コイルの電圧は $\dot{V}_2=[[2]]\times\dot{I}_L$ である。端子bを端子aにつないで帰還路を閉じたとき、発振の角周波数は、$\dot{V}_2/\dot{V}_1$ が実数になる条件から [[3]] と決まる。また、発振が持続するために必要な $g$ の最小値は [[4]] である。
  $g$、$L$、$M$、$r$ を一定に保ち、静電容量 $C$ を増して発振周波数を下げていくと、やがて発振は止まる。発振できる角周波数の下限を $C$ を用いずに表すと [[5]] である。
samples: { g: 1.9, L: 2.3, M: 0.7, r: 0.6, C: 0.45, omega: 1.4 }
steps: |
  computeCoilShare(w, capacitance) = parallel(r + j*w*L, 1/(j*w*capacitance))/(r + j*w*L)
  inducedRatio = differentiate(computeRealLinkage(t) = M*cos(omega*t), 0) + j*differentiate(computeImaginaryLinkage(t) = M*sin(omega*t), 0)
  computeLoopGain(w, capacitance) = g*computeCoilShare(w, capacitance)*j*w*M
  findFrequency(capacitance) = findRoot(computePhase(w) = arg(computeLoopGain(w, capacitance)), 0.02, 20)
  frequency = findFrequency(C)
  largestCapacitance = findRoot(computeMargin(capacitance) = re(computeLoopGain(findFrequency(capacitance), capacitance)) - 1, 0.1, 20)
blanks:
  - kind: formula
    answer:
      text: $\frac{1}{1-\omega^2LC+j\omega Cr}$
      value: computeCoilShare(omega, C)
      why: |
        二次側に電流は流れないので、コイルの枝のインピーダンスは $r+j\omega L$ である。電流源の電流が、この枝とコンデンサに分流する。
        $$\frac{\dot{I}_L}{g\dot{V}_1}=\frac{1/(j\omega C)}{r+j\omega L+1/(j\omega C)}$$
        分母と分子に $j\omega C$ を掛ければよい。
    wrong:
      - text: $\frac{-\omega^2LC+j\omega Cr}{1-\omega^2LC+j\omega Cr}$
        why: コンデンサの側へ分流する割合である。分流の式の分子には、相手の枝のインピーダンスを置く。
      - text: $\frac{1}{1+\omega^2LC+j\omega Cr}$
        why: $j\omega L$ と $j\omega C$ の積で、$j^2=-1$ の負号を落としている。
  - kind: formula
    answer:
      text: $j\omega M$
      value: inducedRatio
      why: 二次コイルの鎖交磁束は $M\dot{I}_L$ で、その時間微分が電圧になる。微分はフェーザでは $j\omega$ 倍である。電流が一次コイルの点の側から入り、$\dot{V}_2$ も点の側を正にとっているので、符号は正になる。
    wrong:
      - text: $-j\omega M$
        why: 二次コイルの極性を逆にした場合の式である。このつなぎ方では負帰還になり、発振しない。
      - text: $\frac{M(r+j\omega L)}{L}$
        why: 巻線抵抗の電圧降下まで $M/L$ 倍されて二次側に現れるとしている。伝わるのは磁束による電圧だけである。
  - kind: formula
    answer:
      text: $\frac{1}{\sqrt{LC}}$
      value: frequency
      why: |
        二つの式を掛け合わせ、分母と分子を $j\omega$ で割って分子を実数にする。
        $$\frac{\dot{V}_2}{\dot{V}_1}=\frac{gM}{Cr+j(\omega LC-1/\omega)}$$
        分母の虚部が零になるのは $\omega^2LC=1$ のときである。帰還する電圧がコイルの電流で決まるため、$r$ は周波数に影響しない。
    wrong:
      - text: $\sqrt{\frac{1}{LC}-\frac{r^2}{L^2}}$
        why: 共振回路の端子電圧が電流源と同相になる角周波数である。帰還されるのは端子電圧ではない。
      - text: $\frac{1}{\sqrt{(L+M)C}}$
        why: $M$ を共振回路のインダクタンスに加えている。二次電流が零なので、一次側に $M$ の影響はない。
  - kind: formula
    answer:
      text: $\frac{Cr}{M}$
      value: g/re(computeLoopGain(frequency, C))
      why: |
        発振の角周波数では、ループ利得の分母に $Cr$ だけが残る。このときのループ利得が 1 以上であることが振幅条件である。
        $$\frac{gM}{Cr}\geqq1$$
        $$g\geqq\frac{Cr}{M}$$
        巻線の損失が大きいほど、また結合が弱いほど、大きな $g$ が要る。
    wrong:
      - text: $\frac{Cr}{L}$
        why: 一次コイルの誘導電圧をそのまま帰還する場合の条件である。二次側に現れるのはその $M/L$ 倍である。
      - text: $\frac{CrM}{L^2}$
        why: 二次と一次の誘導電圧の比 $M/L$ を、逆の $L/M$ として求めた条件である。
  - kind: formula
    answer:
      text: $\sqrt{\frac{r}{gLM}}$
      value: findFrequency(largestCapacitance)
      why: |
        振幅条件を $C$ について解くと $C\leqq gM/r$ である。この上限を発振の角周波数の式に入れる。
        $$\omega=\frac{1}{\sqrt{L\cdot gM/r}}=\sqrt{\frac{r}{gLM}}$$
        $C$ をこれより大きくすると、ループ利得が 1 を下回る。
    wrong:
      - text: $\sqrt{\frac{r}{gL^2}}$
        why: 振幅条件の $M$ を $L$ と取り違え、$C$ の上限を $gL/r$ とした結果である。
      - text: $\sqrt{\frac{r}{gM(L+M)}}$
        why: $C$ の上限は正しいが、共振回路のインダクタンスを $L+M$ としている。
figures:
  circuit:
    alt: 開放された端子aの電圧がV1である。上向きの電流源gV1に、コンデンサCと、抵抗rと一次コイルLの直列の枝が並列につながる。一次コイルに相互インダクタンスMで結合した二次コイルの上端が端子bで、その電圧がV2である。極性の点は両コイルの上端にある。
    draw:
      - { current-source: [85, 175, 85, 30], label: '$g\dot{V}_1$', side: left }
      - { capacitor: [140, 30, 140, 175], label: '$C$', side: left }
      - { line: [85, 30, 200, 30] }
      - { resistor: [200, 30, 200, 95], label: '$r$', side: left }
      - { inductor: [200, 95, 200, 175], label: '$L$', side: left }
      - { inductor: [236, 95, 236, 175], mirror: true }
      - { line: [236, 95, 285, 95] }
      - { line: [25, 175, 285, 175] }
      - { dot: [191, 110] }
      - { dot: [245, 110] }
      - { note: [218, 103], text: '$M$' }
      - { dot: [140, 30] }
      - { dot: [85, 175] }
      - { dot: [140, 175] }
      - { dot: [200, 175] }
      - { dot: [236, 175] }
      - { terminal: [25, 30], label: a, side: top }
      - { terminal: [25, 175] }
      - { terminal: [285, 95], label: b, side: top }
      - { terminal: [285, 175] }
      - { arrow: [25, 164, 25, 41], label: '$\dot{V}_1$', side: left, color: accent }
      - { arrow: [285, 164, 285, 106], label: '$\dot{V}_2$', side: right, color: accent }
      - { arrow: [217, 42, 217, 76], label: '$\dot{I}_L$', side: right, color: accent }
