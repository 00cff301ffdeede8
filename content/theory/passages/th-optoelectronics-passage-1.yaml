title: レーザダイオードの光出力とその監視
topics: [th-optoelectronics, th-carriers]
text: |
  図のように、レーザダイオードLDの光をフォトダイオードPDで受ける。LDの電流 $I$ が運ぶ電子は、すべて面積 $S$、厚さ $d$ の活性層に注入され、そこで再結合する。電気素量を $q$、プランク定数を $h$、光速を $c$ とする。
  ![](link)
  発振していないとき、注入された電子は一定の寿命 $\tau$ で再結合するので、定常状態での密度は [[1]] である。電流を増すと活性層は [[2]] の状態になって光を増幅するようになり、しきい値電流 $I_0$ で波長 $\lambda$ の発振が始まる。
  $I>I_0$ では電子の密度はそれ以上増えず、$I_0$ を超えた分の電流が運ぶ電子は、1個につき1個の光子を誘導放出する。この光子のうち割合 $\eta_1$ がPDに向けて出るとすると、そのパワーは $P=[[3]]$ である。
  PDがこの光を帯間の遷移で吸収できるのは、その材料の禁制帯幅 $E_g$ が [[4]] を満たす場合である。パワー $P$ の光がすべて量子効率 $\eta_2$ のPDに入射するとき、暗電流と増倍を無視すれば、光電流は $P$ を用いて $I_p=[[5]]$ と表される。
samples: { I: 2.9, S: 1.3, d: 0.4, q: 1.6, h: 0.66, c: 3.1, tau: 0.7, I_0: 1.1, lambda: 0.85, eta_1: 0.35, eta_2: 0.8, E_g: 1.5 }
steps: |
  density = solveOde(f(s, y) = I/q - y/tau, 0, 30*tau)/(S*d)
  frequency = c/lambda
  photonRate = eta_1*(I/q - solveOde(g(s, y) = I_0/q - y/tau, 0, 30*tau)/tau)
  P = photonRate*h*frequency
blanks:
  - kind: formula
    answer:
      text: $\frac{I\tau}{qSd}$
      value: density
      why: |
        活性層には毎秒 $I/q$ 個の電子が入る。密度を $n$ とすると層内の電子は $nSd$ 個で、毎秒その $1/\tau$ が再結合する。定常状態では両者が等しい。
        $$\frac{I}{q}=\frac{nSd}{\tau}$$
        よって $n=I\tau/(qSd)$ である。活性層を薄くすると、小さな電流で高い密度が得られる。
    wrong:
      - text: $\frac{I}{qSd\tau}$
        why: 単位体積に毎秒入る電子の数を寿命で割っている。たまる量は、寿命を掛けて求める。
      - text: $\frac{I\tau}{qS}$
        why: 活性層の単位面積当たりの電子の数である。単位体積当たりにするには厚さで割る。
  - kind: word
    answer:
      text: 反転分布
      why: 多量の注入によって、伝導帯の底の方が価電子帯の頂上より電子に占められやすくなった状態を**反転分布**という。この状態では誘導放出が吸収を上回り、光が増幅される。増幅が光共振器の損失と釣り合うと発振が始まる。
    wrong:
      - text: 熱平衡
        why: 低い準位ほど電子が多い状態で、吸収が誘導放出を上回るため光は弱まる。
      - text: なだれ降伏
        why: 大きな逆電圧のもとで衝突電離が連鎖する状態である。増えるのはキャリヤで、光ではない。
  - kind: formula
    answer:
      text: $\frac{\eta_1hc(I-I_0)}{q\lambda}$
      value: P
      why: |
        誘導放出される光子は毎秒 $(I-I_0)/q$ 個で、その $\eta_1$ 倍がPDへ向かう。光子1個のエネルギー $hc/\lambda$ を掛けるとパワーになる。
        $$P=\eta_1\frac{I-I_0}{q}\cdot\frac{hc}{\lambda}$$
        光出力は、しきい値電流から直線的に立ち上がる。
    wrong:
      - text: $\frac{\eta_1hcI}{q\lambda}$
        why: 電流の全部がレーザ光になるとしている。$I_0$ の分は、電子の密度を保つために使われる。
      - text: $\frac{\eta_1h\lambda(I-I_0)}{qc}$
        why: 光の振動数を $\lambda/c$ としている。これは周期で、振動数は $c/\lambda$ である。
  - kind: formula
    answer:
      text: $E_g<\frac{hc}{\lambda}$
      value: E_g < h*frequency
      why: 価電子帯の電子を伝導帯へ上げるには、光子1個のエネルギー $hc/\lambda$ が禁制帯幅を上回っていなければならない。発光波長はLDの活性層の禁制帯幅でほぼ決まるので、PDにはそれより禁制帯幅の小さい材料を選ぶ。
    wrong:
      - text: $E_g>\frac{hc}{\lambda}$
        why: 光子のエネルギーが足りず、光が吸収されずに透過する条件である。
      - text: $E_g<\frac{h\lambda}{c}$
        why: 光子のエネルギーが波長に比例するとした条件である。実際は波長に反比例する。
  - kind: formula
    answer:
      text: $\frac{\eta_2q\lambda P}{hc}$
      value: q*eta_2*photonRate
      why: |
        PDに届く光子は毎秒 $P\lambda/(hc)$ 個である。その $\eta_2$ 倍の電子・正孔対が、1組につき電荷 $q$ を外部回路に流す。
        $$I_p=\eta_2q\frac{P\lambda}{hc}$$
        $P$ の式を代入すると $I_p=\eta_1\eta_2(I-I_0)$ となり、個数の割合だけで決まることが分かる。
    wrong:
      - text: $\frac{2\eta_2q\lambda P}{hc}$
        why: 電子と正孔の電荷を別々に数えている。1組の対が外部回路に流す電荷は $q$ である。
      - text: $\frac{\eta_2qcP}{h\lambda}$
        why: 光子1個のエネルギーを $h\lambda/c$ として光子を数えている。正しくは $hc/\lambda$ である。
figures:
  link:
    alt: 左のレーザダイオードは、p形とn形の層の間に厚さdの活性層をもち、上から電流Iが流れ込む。活性層の端から出たパワーPの光が、逆電圧を加えた右のフォトダイオードに入り、光電流Ipが流れる。
    draw:
      - { box: [40, 48, 80, 26], fill: tint, color: orange, text: p形, small: true }
      - { box: [40, 74, 80, 24], fill: tint, color: accent, text: 活性層, small: true }
      - { box: [40, 98, 80, 26], fill: tint, color: blue, text: n形, small: true }
      - { dimension: [30, 74, 30, 98], label: '$d$', side: left }
      - { arrow: [80, 16, 80, 47], label: '$I$', side: right }
      - { line: [80, 124, 80, 134] }
      - { ground: [80, 134] }
      - { note: [48, 34], text: LD }
      - { arrow: [124, 86, 192, 86], color: accent, weight: thick, label: '光 $P$', side: top }
      - { diode: [210, 136, 210, 36], label: PD, side: right }
      - { line: [210, 36, 285, 36] }
      - { line: [210, 136, 285, 136] }
      - { battery: [285, 136, 285, 36] }
      - { arrow: [268, 25, 228, 25], label: '$I_p$', side: top }
