title: 多値変調の信号点の配置
topics: [mc-networks, mc-binary]
text: |
  電力用のマイクロ波無線回線などでは、限られた帯域で多くの情報を送るため、1回の変調で複数のビットを伝える。変調された波のうち、基準の搬送波と同相の成分の振幅を $I$、これと 90° ずれた成分の振幅を $Q$ とすると、送り得る状態は図のような平面上の点で表される。
  ![](constellations)
  8個の点が一つの円周上に並ぶ図のAの方式を [[1]] 変調といい、16個の点が格子状に並ぶBの方式を [[2]] 変調という。変調速度が同じであれば、Bの伝送速度はAの [[3]] 倍である。
  受信側は、受けた信号に最も近い点が送られたものと判定するので、点の間隔が広いほど雑音に強い。Bで縦横に隣り合う点の間隔を $d$ とすると、$I$ と $Q$ はそれぞれ $\pm d/2$、$\pm3d/2$ のいずれかである。各点が等しい確率で現れるとき、送信電力に比例する量である $I^2+Q^2$ の平均値は [[4]] となり、間隔を広げるには大きな電力が要ることが分かる。
  また、判定の誤りの大半は、隣の点との取違えである。そこで、その場合の誤りが 1 ビットで済むように、各点へのビット列の割当てには [[5]] 符号を用いる。
given: { M_A: 8, M_B: 16 }
samples: { d: 1.3 }
steps: |
  getPoint(k) = d*(mod(k, 4) - 1.5) + j*d*(floor(k/4) - 1.5)
  meanSquare = mean(map(0:15, f(k) = abs(getPoint(k))^2))
blanks:
  - kind: word
    answer:
      text: 位相偏移
      why: 原点から点までの距離が波の振幅、$I$ 軸からの角度が位相を表す。Aは振幅が一定で、位相だけが 45° ずつ違うので、8値の**位相偏移**変調（8PSK）である。
    wrong:
      - text: 周波数偏移
        why: FSKは搬送波の周波数を切り替える方式で、同じ周波数の波の位相で状態を区別するものではない。
      - text: パルス位置
        why: パルスを出す時刻を信号に応じてずらす方式で、正弦波の位相は使わない。
  - kind: word
    answer:
      text: 直交振幅
      why: Bは、90° ずれた二つの搬送波の振幅をそれぞれ4段階に変えて加えたもので、16値の**直交振幅**変調（16QAM）である。合成した波は、振幅と位相の両方が変わる。
    wrong:
      - text: 振幅偏移
        why: ASKは一つの搬送波の振幅だけを変える方式で、点は1本の直線上に並ぶ。
      - text: パルス符号
        why: PCMはアナログ信号を標本化、量子化してビット列に直す方式で、搬送波への載せ方ではない。
  - kind: number
    answer:
      text: $\frac{4}{3}$
      value: log2(M_B)/log2(M_A)
      why: $8=2^3$ なのでAは1回の変調で 3 ビット、$16=2^4$ なのでBは 4 ビットを送る。伝送速度は変調速度とこのビット数の積だから、比は $4/3$ である。
    wrong:
      - text: '2'
        value: M_B/M_A
        why: 点の数の比である。点を2倍にしても、1回に送れる量は 1 ビットしか増えない。
      - text: $\frac{3}{4}$
        value: log2(M_A)/log2(M_B)
        why: 同じ量のデータを送るのに要する時間の比で、伝送速度の比の逆数である。
  - kind: formula
    answer:
      text: $\frac{5d^2}{2}$
      value: meanSquare
      why: |
        $I^2$ は $d^2/4$ と $9d^2/4$ を半分ずつの確率でとるので、その平均は
        $$\frac{1}{2}\left(\frac{d^2}{4}+\frac{9d^2}{4}\right)=\frac{5d^2}{4}$$
        である。$Q^2$ の平均も同じだから、和の平均はその2倍になる。
        $$2\times\frac{5d^2}{4}=\frac{5d^2}{2}$$
        間隔を2倍にするには、4倍の電力が要る。
    wrong:
      - text: $\frac{5d^2}{4}$
        why: $I^2$ だけの平均値で、$Q^2$ の分を足していない。
      - text: $\frac{9d^2}{2}$
        why: 原点から最も遠い四隅の点での値で、平均値ではなく最大値である。
  - kind: word
    answer:
      text: グレイ
      why: |
        **グレイ符号**は、隣り合う値で 1 ビットだけが変わる。Bでは $I$ と $Q$ の4段階にそれぞれ 00、01、11、10 を割り当てれば、縦横に隣り合う点と取り違えても誤りは 1 ビットになる。
    wrong:
      - text: 自然2進
        why: 00、01、10、11 の順に割り当てると、01 と 10 の取違えで 2 ビットが誤る。
      - text: ハフマン
        why: よく現れる記号ほど短いビット列を与えて、データを圧縮する符号である。
figures:
  constellations:
    alt: 横軸がI、縦軸がQの二つの平面。Aでは8個の点が原点を中心とする円周上に等間隔で並ぶ。Bでは16個の点が縦横4個ずつ、間隔dの格子状に並ぶ。
    draw:
      - { arrow: [10, 90, 138, 90], weight: thin }
      - { arrow: [72, 152, 72, 24], weight: thin }
      - { note: [146, 90], text: '$I$' }
      - { note: [72, 13], text: '$Q$' }
      - { circle: [72, 90, 44], dashed: true, weight: thin, color: muted }
      - group: [72, 90]
        repeat: 8
        turn: 45
        draw:
          - { circle: [44, 0, 3.5], fill: solid, color: accent }
      - { note: [72, 168], text: A }
      - { arrow: [172, 90, 300, 90], weight: thin }
      - { arrow: [234, 152, 234, 24], weight: thin }
      - { note: [308, 90], text: '$I$' }
      - { note: [234, 13], text: '$Q$' }
      - group: [234, 48]
        repeat: 4
        step: [0, 28]
        draw:
          - { circle: [-42, 0, 3.5], fill: solid, color: accent }
          - { circle: [-14, 0, 3.5], fill: solid, color: accent }
          - { circle: [14, 0, 3.5], fill: solid, color: accent }
          - { circle: [42, 0, 3.5], fill: solid, color: accent }
      - { dimension: [248, 37, 276, 37], label: '$d$', side: top }
      - { note: [234, 168], text: B }
