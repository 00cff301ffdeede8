title: 非接触給電回路の効率
topics: [th-coupled-circuits, th-series-resonance]
text: |
  図は、離して置いた二つのコイルで電力を送る回路である。どちらのコイルも自己インダクタンスは $L$、巻線抵抗は $r$ である。相互インダクタンスは $M$（$M>0$）で、極性はドットのとおりである。それぞれに静電容量 $C$ のコンデンサを直列に入れ、一次側に角周波数 $\omega$ の正弦波電圧 $\dot{E}$ を加え、二次側に負荷抵抗 $R$ をつなぐ。コンデンサの損失は無視する。
  ![](circuit)
  $X=\omega L-1/(\omega C)$ とおき、電流を図の向きにとると、回路方程式は次のようになる。
  $$(r+jX)\dot{I}_1+[[1]]\times\dot{I}_2=\dot{E}$$
  $$[[1]]\times\dot{I}_1+(r+R+jX)\dot{I}_2=0$$
  以下では、$L$ と $C$ が直列共振する角周波数で運転する。このとき、二次電流は $\dot{I}_2=[[2]]$ であり、二次側のコンデンサの電圧の大きさは、負荷の電圧の $1/(\omega CR)$ 倍になる。
  電源が供給する有効電力のうち、負荷で消費される割合（効率）は [[3]] である。$R$ だけを変えるとき、効率は $R=[[4]]$ で最大になる。また、コイルを遠ざけて $M$ だけを零に近づけていくと、一次電流の大きさは [[5]]。
samples: { E: 2.3, L: 1.9, C: 0.35, M: 0.9, r: 0.45, R: 1.6 }
steps: |
  omega = findRoot(f(w) = w*L - 1/(w*C), 0.1, 10)
  arm = r + 1/(j*omega*C) + j*omega*(L - M)
  primaryCurrent(x) = E/(arm + parallel(j*omega*M, arm + x))
  secondaryCurrent(x) = (E - arm*primaryCurrent(x))/(arm + x)
  efficiency(x) = x*abs(secondaryCurrent(x))^2/re(E*conj(primaryCurrent(x)))
blanks:
  - kind: formula
    answer:
      text: $-j\omega M$
      value: (E - r*primaryCurrent(R))/secondaryCurrent(R)
      why: $\dot{I}_1$ はドット側からコイルへ流れ込み、$\dot{I}_2$ はドット側から流れ出る。二つの電流がつくる磁束は弱め合う向きなので、相手の電流による電圧降下は、どちらの閉路でも自己インダクタンスの項と逆の符号になる。したがって係数は $-j\omega M$ である。
    wrong:
      - text: $j\omega M$
        why: 二つの電流を、ともにドット側から流れ込む向きにとった場合の係数である。
      - text: $-\omega M$
        why: 係数の $j$ が抜けている。相互誘導の電圧は電流の時間微分に比例するので、位相が $90^\circ$ ずれる。
  - kind: formula
    answer:
      text: $\frac{j\omega M\dot{E}}{r(r+R)+\omega^2M^2}$
      value: secondaryCurrent(R)
      why: |
        共振しているので $X=0$ である。第2式から
        $$\dot{I}_2=\frac{j\omega M}{r+R}\dot{I}_1$$
        となり、これを第1式に入れる。
        $$\left(r+\frac{\omega^2M^2}{r+R}\right)\dot{I}_1=\dot{E}$$
        $$\dot{I}_1=\frac{(r+R)\dot{E}}{r(r+R)+\omega^2M^2}$$
        最初の式へ戻せば $\dot{I}_2$ を得る。一次電流は $\dot{E}$ と同相で、二次電流は $90^\circ$ 進む。
    wrong:
      - text: $\frac{j\omega M\dot{E}}{r(r+R)-\omega^2M^2}$
        why: 連立方程式を解くときに、$(j\omega M)^2$ を $+\omega^2M^2$ としている。
      - text: $\frac{j\omega M\dot{E}}{r(r+R)}$
        why: 一次電流を $\dot{E}/r$ として求めた二次電流である。二次電流が一次側に誘導する電圧を落としている。
  - kind: formula
    answer:
      text: $\frac{\omega^2M^2R}{r(r+R)^2+\omega^2M^2(r+R)}$
      value: efficiency(R)
      why: |
        電源の有効電力は、三つの抵抗の消費電力の和である。
        $$\eta=\frac{RI_2^2}{rI_1^2+(r+R)I_2^2}$$
        第2式から $I_1=(r+R)I_2/(\omega M)$ である。これを入れて $I_2^2$ を約し、分母と分子に $\omega^2M^2$ を掛ける。
        $$\eta=\frac{\omega^2M^2R}{r(r+R)^2+\omega^2M^2(r+R)}$$
        $r=0$ とすると $\eta=1$ になる。
    wrong:
      - text: $\frac{\omega^2M^2}{r(r+R)+\omega^2M^2}$
        why: 電源の電力のうち二次側へ渡る割合で、二次コイルの巻線抵抗の損失を出力に含めている。
      - text: $\frac{\omega^2M^2R}{r(r+R)^2+\omega^2M^2R}$
        why: 効率の分母に、二次コイルの巻線抵抗の損失 $rI_2^2$ を入れ忘れている。
  - kind: formula
    answer:
      text: $\sqrt{r^2+\omega^2M^2}$
      value: findPeak(efficiency, 0.05, 20)
      why: |
        効率の式の分母と分子を $R$ で割ると、分子は一定になり、分母は次のようになる。
        $$rR+\frac{r(r^2+\omega^2M^2)}{R}+2r^2+\omega^2M^2$$
        初めの2項は積が一定なので、両者が等しいときに和が最小になる。
        $$R^2=r^2+\omega^2M^2$$
        $R$ が小さすぎると二次側の損失の割合が、大きすぎると一次側の損失の割合が増える。
    wrong:
      - text: $r+\frac{\omega^2M^2}{r}$
        why: 負荷から電源側を見た抵抗である。$R$ をこれに合わせると負荷の電力は最大になるが、効率は 50% に届かない。
      - text: $r$
        why: 負荷を二次コイルの巻線抵抗だけに合わせている。二次側へ渡った電力の半分が損失になる。
  - kind: word
    answer:
      text: 単調に増える
      why: |
        共振しているとき、電源から見たインピーダンスは、巻線抵抗に二次側からの反射インピーダンスを加えたものである。
        $$\frac{\dot{E}}{\dot{I}_1}=r+\frac{\omega^2M^2}{r+R}$$
        $M$ が小さくなると第2項が減り、電流を抑えるものは $r$ だけになる。受電側のコイルがないと、一次側は過電流になりやすい。
    wrong:
      - text: 単調に減る
        why: 普通の変圧器の負荷を軽くしたときのように考えている。この回路では、一次コイルのリアクタンスがコンデンサで打ち消されている。
      - text: 増えた後に減る
        why: 結合が十分に強い状態から遠ざけたときの、二次電流の変わり方である。二次電流は $\omega^2M^2=r(r+R)$ で最大になる。
figures:
  circuit:
    alt: 一次側は交流電源E、抵抗r、コンデンサC、コイルLの直列回路、二次側はコイルL、コンデンサC、抵抗r、負荷Rの直列回路で、二つのコイルは相互インダクタンスMで結合する。ドットはどちらも上側にあり、電流I1とI2はどちらも時計回りである。
    draw:
      - { ac-source: [40, 130, 40, 25] }
      - { arrow: [18, 100, 18, 56], label: '$\dot{E}$', side: left, color: blue }
      - { capacitor: [40, 25, 135, 25], label: '$C$', side: top }
      - { inductor: [135, 25, 135, 130], label: '$L$', side: left }
      - { resistor: [40, 130, 135, 130], label: '$r$', side: bottom }
      - { inductor: [191, 130, 191, 25], label: '$L$', side: right }
      - { capacitor: [191, 25, 286, 25], label: '$C$', side: top }
      - { resistor: [286, 25, 286, 130], label: '$R$', side: right }
      - { resistor: [191, 130, 286, 130], label: '$r$', side: bottom }
      - { dimension: [148, 78, 178, 78], label: '$M$', side: top }
      - { dot: [125, 52] }
      - { dot: [201, 52] }
      - { arrow: [38, 14, 68, 14], label: '$\dot{I}_1$', side: top, color: accent }
      - { arrow: [258, 14, 288, 14], label: '$\dot{I}_2$', side: top, color: accent }
