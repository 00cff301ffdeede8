title: ホール効果
basics: [th-semiconductor, th-current-field]
figure: force-balance
overview: |
  電流の流れている板に垂直な磁界を加えると、電流と磁界の両方に直角な方向に電圧が現れる。これを**ホール効果**という。
  キャリヤはローレンツ力で板の片側へ寄せられ、側面にたまった電荷が幅方向の**ホール電界** $E_H$ をつくる。この電界による力がローレンツ力と釣り合うと、キャリヤは再び直進する。電荷の大きさを $q$、ドリフト速度を $v$、磁束密度を $B$、板の幅を $w$ とすると
  $$qE_H=qvB$$
  $$V_H=E_Hw=vBw$$
  である。キャリヤの密度を $n$、**磁界方向の厚さ**を $d$ とすれば電流は $I=qnvwd$ なので、$v$ を消去すると幅も消える。
  $$V_H=\frac{IB}{qnd}$$
  材料で決まる $1/(qn)$ が**ホール係数** $R_H$ の大きさで、符号は正孔なら正、電子なら負とする。半導体は金属より $n$ が桁違いに小さいため大きな電圧が得られ、磁気センサや電流センサに使われる。
  電流の向きが同じなら、正孔も電子も**同じ側**へ寄せられる。たまる電荷の符号が違うので、電圧の極性からp形かn形かを判別できる。二種ではこの導出をたどり、測定値からキャリヤの密度や移動度まで求める。
pitfalls:
  - 式の分母の $d$ は磁界の方向に測った厚さである。ホール電圧を取り出す電極の間隔ではない。
  - 電子は速度の向きと電荷の符号がともに正孔と逆なので、受ける力の向きは正孔と同じになる。反対側に集まるのではない。
example:
  problem: 厚さ 0.20 mm の半導体の板に 8.0 mA の電流を流し、厚さの方向に 0.50 T の磁束密度を加えたところ、ホール電圧は 25 mV であった。ホール係数の大きさとキャリヤの密度を求める。電気素量を $1.6\times10^{-19}\ \mathrm{C}$ とする。
  solution: |
    $V_H=|R_H|IB/d$ をホール係数について解く。
    $$|R_H|=\frac{0.025\times0.20\times10^{-3}}{8.0\times10^{-3}\times0.50}=1.25\times10^{-3}\ \mathrm{m^3/C}$$
    $$n=\frac{1}{q|R_H|}=5.0\times10^{21}\ \mathrm{m^{-3}}$$
    板の幅と長さは、この計算には要らない。
  given: { d: 0.20, I: 8.0, B: 0.50, V_H: 25, q: 1.6e-19 }
  results:
    - V_H*d*1e-3/(I*B)
    - I*B/(q*V_H*d*1e-3)
mnemonic:
  phrase: ホールのアイビー、急なデートで割り勘
  meaning: ホール電圧は、$IB$（アイビー）を $q$（急）、$n$（な）、$d$（デート）の積で割った $V_H=IB/(qnd)$ である。
questions:
  - id: carrier-type-from-polarity
    form: blanks
    difficulty: 2
    tags: [半導体の物性]
    needsPaper: false
    figure: polarity
    stem: |
      半導体の板に図の向きの電流 $I$ を流し、紙面の裏から表へ向かう磁束密度 $B$ の磁界を加えたところ、端子Xの電位が端子Yより高くなった。多数キャリヤはローレンツ力で端子 (ア) の側へ寄せられており、この半導体は (イ) である。電流と磁界の向きを両方とも逆にすると、電位が高いのは端子 (ウ) となる。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) Y　(イ) n形　(ウ) X
      why: |
        キャリヤが受ける力の向きは、その符号によらず、電流が受ける力の向きと同じである。フレミングの左手の法則で、中指を右向きの電流、人差し指を手前向きの磁界に合わせると、親指は下のYの側を指す。
        キャリヤの集まったYの方が低電位なのだから、その電荷は負である。多数キャリヤは電子で、n形と分かる。
        電流と磁界は、片方を逆にするごとに力の向きを反転させる。両方を逆にすれば力は元の向きに戻り、電子はやはりYの側に集まるので、高電位はXのままである。
    wrong:
      - text: (ア) X　(イ) p形　(ウ) X
        why: 力の向きを逆に求めており、磁界が紙面の表から裏へ向かう場合の結論である。
      - text: (ア) Y　(イ) n形　(ウ) Y
        why: 極性が反転するのは、電流か磁界の一方を逆にしたときである。両方を逆にすると元の極性に戻る。
      - text: (ア) Y　(イ) p形　(ウ) Y
        why: 正孔がYの側に集まれば、Yが高電位になるはずで測定と合わない。また、両方を逆にしても極性は変わらない。
      - text: (ア) X　(イ) p形　(ウ) Y
        why: 高電位の側にキャリヤが集まると決めつけている。集まる側は電流と磁界の向きで決まり、両方を逆にしても変わらない。
  - id: mobility-from-voltages
    form: symbolic
    difficulty: 3
    tags: [半導体の物性]
    needsPaper: true
    figure: slab
    stem: 長さ $l$、幅 $w$、厚さ $d$ の図のp形半導体で、長さ方向の両端面の間に電圧 $V$ を加えて電流 $I$ を流す。厚さの方向に磁束密度 $B$ の一様な磁界を加えると、大きさ $V_H$ のホール電圧が生じた。正孔の移動度を表す式はどれか。正孔は一様な速度で動くものとし、電子の寄与と端の影響は無視する。
    given: { l: 3.7, w: 1.3, d: 0.4, V: 2.9, B: 0.8, V_H: 0.35, I: 1.1, q: 1.6 }
    steps: |
      holeDensity = I*B/(q*d*V_H)
      conductivity = (I/V)*l/(w*d)
    position: 4
    answer:
      text: $\frac{V_H\,l}{VBw}$
      value: conductivity/(q*holeDensity)
      why: |
        移動度は、ドリフト速度 $v$ を電流方向の電界で割ったものである。$v$ はホール電圧から分かる。
        ホール電界は電流と磁界の両方に直角な幅の方向に生じ、大きさは $V_H/w$ である。正孔の電荷を $q$ として、ローレンツ力との釣合いを書く。
        $$q\frac{V_H}{w}=qvB$$
        $$v=\frac{V_H}{Bw}$$
        電流方向の電界は $V/l$ なので
        $$\mu=\frac{v}{V/l}=\frac{V_H\,l}{VBw}$$
        となる。ホール係数 $V_Hd/(IB)$ に導電率 $Il/(Vwd)$ を掛けても、$I$ と $d$ が消えて同じ式になる。
    wrong:
      - text: $\frac{V_H\,l}{VBd}$
        why: ホール電界を $V_H/d$ としている。ホール電圧が現れるのは磁界の方向ではなく、幅の方向である。
      - text: $\frac{V_H\,d}{IB}$
        why: ホール係数を表す式である。移動度にするには、さらに導電率を掛ける。
      - text: $\frac{V_H}{VBd}$
        why: ホール電圧を厚さ $d$ で割り、印加電圧 $V$ はそのまま電界としている。二つの電界は $V_H/w$ と $V/l$ である。
      - text: $\frac{V_H\,Vwd^2}{I^2Bl}$
        why: ホール係数に抵抗率 $Vwd/(Il)$ を掛けている。掛けるのは、その逆数の導電率である。
  - id: doubling-sensitivity
    form: concept
    difficulty: 2
    tags: [半導体の物性, 半導体素子]
    needsPaper: false
    stem: 細長い直方体のホール素子を定電流源で駆動し、一定の磁界の中に置く。ほかの条件を変えずに行うとき、ホール電圧が2倍になる変更はどれか。キャリヤは1種類とし、端の影響は無視する。
    position: 3
    answer:
      text: 磁界の方向に測った素子の厚さを半分にする。
      why: |
        ホール電圧は、ドリフト速度 $v$、磁束密度 $B$、ホール電極の間隔 $w$ の積である。磁界方向の厚さを $d$、キャリヤの電荷の大きさを $q$、密度を $n$ とすると、電流 $I$ が一定のとき
        $$v=\frac{I}{qnwd}$$
        $$V_H=vBw=\frac{IB}{qnd}$$
        となる。$d$ を半分にすると、同じ電流が半分の断面を通るので $v$ が2倍になり、ホール電圧も2倍になる。ホール素子を薄い膜で作るのはこのためである。
    wrong:
      - text: ホール電極の間隔に当たる素子の幅を2倍にする。
        why: 断面積が2倍になってドリフト速度とホール電界が半分になるので、間隔が2倍でも電圧は変わらない。
      - text: 電流の方向に測った素子の長さを半分にする。
        why: 定電圧で駆動する場合には有効である。定電流ではドリフト速度が変わらず、ホール電圧も変わらない。
      - text: キャリヤの密度が2倍の材料に替える。
        why: 同じ電流を2倍の数のキャリヤで運ぶのでドリフト速度が半分になり、ホール電圧は半分に下がる。
      - text: キャリヤの移動度が2倍の材料に替える。
        why: 定電流では、素子に加わる電圧が半分になるだけでドリフト速度は同じである。ホール電圧は変わらない。
figures:
  force-balance:
    alt: 右向きの電流と紙面の裏へ向かう磁界の中のp形半導体。正孔は上向きのローレンツ力を受けて上の側面が正、下の側面が負に帯電し、ホール電界による下向きの力と釣り合う。
    draw:
      - { box: [55, 20, 195, 140] }
      - { line: [55, 20, 250, 20], weight: thick, color: orange, label: 正に帯電（高電位）, side: top, small: true }
      - { line: [55, 160, 250, 160], weight: thick, color: blue, label: 負に帯電（低電位）, side: bottom, small: true }
      - { positive: [150, 90], label: 正孔, side: left, small: true }
      - { arrow: [159, 90, 200, 90], label: '$v$', side: right, labelAt: 1 }
      - { arrow: [150, 81, 150, 46], label: '$qvB$', side: right, color: accent }
      - { arrow: [150, 99, 150, 134], label: '$qE_H$', side: right, color: accent }
      - { into-page: [78, 60], color: muted, label: '$B$', side: right }
      - { arrow: [10, 90, 55, 90], label: '$I$', side: top }
      - { arrow: [250, 90, 300, 90] }
      - { dimension: [266, 20, 266, 160], label: '$w$', side: right, labelAt: 0.25 }
  polarity:
    alt: 半導体の板を電流Iが左から右へ流れ、磁界Bは紙面の裏から表へ向かう。上の側面に端子X、下の側面に端子Yがある。
    draw:
      - { box: [70, 45, 160, 70], fill: tint, color: muted }
      - { arrow: [20, 80, 70, 80], label: '$I$', side: top, color: accent }
      - { arrow: [230, 80, 280, 80], label: '$I$', side: top, color: accent }
      - { out-of-page: [150, 80], label: '$B$', side: right }
      - { line: [150, 45, 150, 20] }
      - { line: [150, 115, 150, 140] }
      - { dot: [150, 45] }
      - { dot: [150, 115] }
      - { terminal: [150, 20], label: X, side: right }
      - { terminal: [150, 140], label: 'Y', side: right }
  slab:
    alt: 長さl、幅w、厚さdの直方体の半導体。電流Iは長さの方向に左から右へ流れ、磁界Bは厚さの方向に上を向く。
    draw:
      - { polygon: [60, 100, 210, 100, 260, 60, 110, 60], fill: tint, color: muted }
      - { polygon: [60, 100, 210, 100, 260, 60, 110, 60] }
      - { polygon: [60, 100, 210, 100, 210, 128, 60, 128] }
      - { polygon: [210, 100, 260, 60, 260, 88, 210, 128] }
      - { arrow: [160, 80, 160, 22], label: '$B$', side: right, labelAt: 0.85 }
      - { arrow: [235, 94, 305, 94], label: '$I$', side: top, labelAt: 0.8, color: accent }
      - { dimension: [60, 141, 210, 141], label: '$l$', side: bottom }
      - { dimension: [48, 100, 48, 128], label: '$d$', side: left }
      - { dimension: [51, 92, 101, 52], label: '$w$', side: top-left }
