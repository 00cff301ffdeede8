title: ヒートポンプ
basics: [mc-heat-quantity]
figure: refrigeration-cycle
overview: |
  ヒートポンプは、仕事を加えて熱を低温側から高温側へくみ上げる。蒸気圧縮式では、圧力によって沸点が変わる**冷媒**を次の順に循環させる。
  1. **圧縮機**：低圧の蒸気を高温・高圧にする。
  2. **凝縮器**：熱 $Q_H$ を放出して液になる。
  3. **膨張弁**：絞られて低温・低圧になる。比エンタルピーは変わらない。
  4. **蒸発器**：熱 $Q_L$ を吸収して蒸気に戻る。
  圧縮の仕事 $W$ も熱として出ていくので $Q_H=Q_L+W$ である。利用する熱を $W$ で割った値が**成績係数**（COP）で、同じサイクルなら加熱の値は冷却の値より1だけ大きい。
  $$\mathrm{COP}_H=\frac{Q_H}{W}=\frac{Q_L}{W}+1$$
  理想的な**逆カルノーサイクル**では、出入りする熱が絶対温度に比例する。高温側を $T_H$、低温側を $T_L$ とすると、上限は
  $$\mathrm{COP}_H=\frac{T_H}{T_H-T_L}$$
  となり、くみ上げる温度差が小さいほど高い。
  冷媒は、オゾン層を壊すCFCやHCFCからHFCへ、さらに温室効果の小さいものへと移ってきた。二酸化炭素やアンモニアは**自然冷媒**と呼ぶ。三種ではCOPを数値で与えられることが多かったが、二種では温度や冷媒の状態から自分で求める。
pitfalls:
  - 逆カルノーサイクルの式の分子は絶対温度である。分母は温度差なので ℃ のままでも同じだが、分子には 273 を足す。
  - COPが1を超えてもエネルギー保存則には反しない。得られる熱の大部分は、外気などから移した熱である。
  - 加熱と冷却のCOPの差が1になるのは、同じ運転状態で比べたときである。温度条件の違う夏の冷房と冬の暖房には当てはまらない。
example:
  problem: 加熱のCOPが 3.5 のヒートポンプ給湯機で、300 kg の水を 15 ℃ から 65 ℃ まで温める。水の比熱を 4.2 kJ/(kg·K) とし、放熱を無視して、消費電力量と外気から取り込む熱量を求める。
  solution: |
    水に与える熱量を、1 kW·h が 3600 kJ であることを使って換算する。
    $$Q_H=\frac{300\times4.2\times50}{3600}=17.5\ \mathrm{kW\cdot h}$$
    $$W=\frac{17.5}{3.5}=5.0\ \mathrm{kW\cdot h}$$
    差の 12.5 kW·h が外気から取り込んだ熱である。
  given: { cop: 3.5, m: 300, t_1: 15, t_2: 65, c: 4.2 }
  results:
    - m*c*(t_2 - t_1)/3600
    - m*c*(t_2 - t_1)/3600/cop
    - m*c*(t_2 - t_1)/3600*(1 - 1/cop)
mnemonic:
  phrase: あっ、ギョーザがふくらみ、湯気が出た
  meaning: 冷媒の巡る順は、圧縮（あっ）、凝縮（ギョー）、膨張（ふくらみ）、蒸発（湯気）である。
questions:
  - id: refrigerant-path-in-heating
    form: blanks
    difficulty: 1
    tags: [伝熱とヒートポンプ]
    needsPaper: false
    stem: |
      暖房運転中のエアコンでは、圧縮機を出た冷媒がまず室内の熱交換器に入り、そこで (ア) する。その後、膨張弁を通って室外の熱交換器に入る冷媒の温度は、外気より (イ) 。冷房に切り替えるときは、 (ウ) によって二つの熱交換器の役割を入れ替える。
      空欄に当てはまる組合せはどれか。
    position: 2
    answer:
      text: (ア) 凝縮　(イ) 低い　(ウ) 四方弁の切替え
      why: |
        熱は温度の高いほうから低いほうへしか自然には流れない。そこで冷媒を圧縮して室温より高温にし、室内で凝縮させて潜熱を放出させる。液になった冷媒は膨張弁で減圧されて外気より低温になり、冬の外気からでも熱を受け取って蒸発する。
        冷房では、四方弁で圧縮機の吐出し側と吸込み側のつなぎ先を入れ替える。室外が凝縮器、室内が蒸発器になるが、圧縮機の回る向きは同じである。
    wrong:
      - text: (ア) 凝縮　(イ) 高い　(ウ) 圧縮機の逆回転
        why: 冷媒が外気より高温では、室外でも熱を捨ててしまう。圧縮機は回転の向きを変えず、弁で流路を切り替える。
      - text: (ア) 凝縮　(イ) 高い　(ウ) 膨張弁の全開
        why: 膨張弁で減圧された冷媒は、外気より低温になる。この弁は流量を調節する部品で、全開にしても流れの向きは変わらない。
      - text: (ア) 蒸発　(イ) 高い　(ウ) 四方弁の切替え
        why: 室内で蒸発して吸熱し、室外で外気より高温になって放熱するのは、冷房運転のときの状態である。
      - text: (ア) 蒸発　(イ) 低い　(ウ) 圧縮機の逆回転
        why: 圧縮機を出た冷媒は既に高温の蒸気で、室内では放熱して液になる。冷暖房の切替えで圧縮機を逆に回すことはしない。
  - id: input-from-enthalpy
    form: numeric
    difficulty: 2
    tags: [伝熱とヒートポンプ]
    needsPaper: true
    figure: pressure-enthalpy
    stem: ヒートポンプの冷媒が、図の圧力 $p$ と比エンタルピー $h$ の線図上をA、B、C、Dの順に循環している。$h$ は冷媒 1 kg 当たりのエネルギーを表し、点Aで 400 kJ/kg、点Bで 440 kJ/kg、点Cと点Dで 260 kJ/kg である。加熱能力が 9.0 kW のとき、圧縮機用電動機の入力に最も近いものはどれか。ただし、入力の 80% が圧縮の仕事として冷媒に伝わり、残りは加熱に寄与しないとする。
    given: { h_A: 400, h_B: 440, h_C: 260, Q: 9.0, eta: 80 }
    steps: |
      massFlow = Q/(h_B - h_C)
      compressionPower = massFlow*(h_B - h_A)
    position: 3
    answer:
      text: 2.50 kW
      value: compressionPower/(eta/100)
      why: |
        各機器で出入りするエネルギーは、冷媒の流量と、前後の比エンタルピーの差との積である。加熱に使うのは、高圧側のBからCで凝縮するときの放熱なので、流量 $q_m$ は
        $$q_m=\frac{9.0}{440-260}=0.05\ \mathrm{kg/s}$$
        となる。圧力が上がるAからBが圧縮である。
        $$W=0.05\times(440-400)=2.0\ \mathrm{kW}$$
        $$P=\frac{2.0}{0.8}=2.50\ \mathrm{kW}$$
        DからAの吸熱は $0.05\times140=7.0$ kW で、圧縮の仕事を足すと加熱能力の 9.0 kW に戻る。
    wrong:
      - text: 1.60 kW
        value: compressionPower*eta/100
        why: 圧縮の仕事に 0.8 を掛けている。入力は損失の分だけ仕事より大きいので、0.8 で割る。
      - text: 2.00 kW
        value: compressionPower
        why: 冷媒が受け取る圧縮の仕事である。電動機の入力のうち、これに変わるのは 80% だけである。
      - text: 3.21 kW
        value: Q/(h_A - h_C)*(h_B - h_A)/(eta/100)
        why: 蒸発器での差 140 kJ/kg から流量を求めている。冷却能力が 9.0 kW の場合の入力になる。
      - text: 8.75 kW
        value: massFlow*(h_A - h_C)/(eta/100)
        why: DからAの増加 140 kJ/kg を圧縮の仕事としている。この区間は、低温の熱源から熱を受け取る蒸発である。
  - id: input-from-temperatures
    form: numeric
    difficulty: 3
    tags: [伝熱とヒートポンプ]
    needsPaper: true
    stem: 外気が 2 ℃ のとき、室内をヒートポンプで 22 ℃ に保つ。部屋から逃げる熱は、内外の温度差 1 K 当たり 340 W である。熱交換のため、冷媒の温度は室外の熱交換器で外気と 8 K、室内の熱交換器で室温と 18 K の差がある。実際の成績係数が、冷媒の蒸発温度と凝縮温度の間で働く逆カルノーサイクルの 50% であるとき、消費電力に最も近いものはどれか。ただし、0 ℃ を 273 K とする。
    given: { outdoor: 2, indoor: 22, conductance: 340, outdoorGap: 8, indoorGap: 18, ratio: 50 }
    steps: |
      load = conductance*(indoor - outdoor)/1e3
      carnotCop(high, low) = (high + 273)/(high - low)
    position: 5
    answer:
      text: 2.00 kW
      value: load/(ratio/100*carnotCop(indoor + indoorGap, outdoor - outdoorGap))
      why: |
        必要な加熱能力は、逃げる熱と同じ $340\times20=6800$ W である。
        冷媒は外気から熱をもらうので、蒸発温度は外気より低い −6 ℃（267 K）になる。室内へは熱を渡すので、凝縮温度は室温より高い 40 ℃（313 K）である。
        $$\mathrm{COP}=0.5\times\frac{313}{313-267}\fallingdotseq3.40$$
        $$P=\frac{6.8}{3.40}=2.00\ \mathrm{kW}$$
        内外の温度差は 20 K でも、冷媒は 46 K の差をくみ上げている。熱交換器を大きくして空気との温度差を縮めると、消費電力が減ることが分かる。
    wrong:
      - text: 0.46 kW
        value: load/carnotCop(indoor, outdoor)
        why: 室温と外気温の間で働く理想サイクルの値である。熱交換の温度差も、実機が理想の 50% であることも入っていない。
      - text: 0.92 kW
        value: load/(ratio/100*carnotCop(indoor, outdoor))
        why: 室温と外気温をそのまま冷媒の温度としている。熱を受け渡すには、冷媒と空気の間に温度差が要る。
      - text: 1.00 kW
        value: load/carnotCop(indoor + indoorGap, outdoor - outdoorGap)
        why: 逆カルノーサイクルの成績係数 6.80 をそのまま使っている。実際の成績係数はその半分である。
      - text: 1.30 kW
        value: load/(ratio/100*carnotCop(indoor + indoorGap, outdoor + outdoorGap))
        why: 蒸発温度を外気より高い 10 ℃ としている。冷媒が外気より低温でなければ、外気から熱を受け取れない。
  - id: refrigerants-and-heat-sources
    form: concept
    difficulty: 2
    tags: [伝熱とヒートポンプ]
    needsPaper: false
    stem: ヒートポンプの冷媒と熱源に関する記述として、正しいものはどれか。
    position: 1
    answer:
      text: 二酸化炭素を冷媒とする給湯機では、高圧側の冷媒は凝縮せず、超臨界状態で水を加熱する。
      why: |
        二酸化炭素の臨界温度は約 31 ℃、臨界圧力は約 7.4 MPa である。給湯に必要な温度は臨界温度より高いので、高圧側は臨界圧力を超える圧力で運転し、冷媒は液と気体の区別がない超臨界状態になる。
        この状態では一定温度での凝縮が起こらず、冷媒は温度を連続的に下げながら放熱する。水と逆向きに流せば、冷たい給水を高温の湯まで、温度差の無駄を小さくして温められる。これが二酸化炭素が給湯に向く理由である。
    wrong:
      - text: HFC冷媒の削減が進められているのは、分子中の塩素がオゾン層を壊すためである。
        why: 塩素を含むのはCFCやHCFCである。HFCはオゾン層を壊さないが、温室効果が大きいため削減の対象になっている。
      - text: アンモニアは、毒性も可燃性もない自然冷媒として家庭用に広く使われる。
        why: アンモニアは自然冷媒だが、毒性と可燃性がある。主な用途は、漏れを管理できる産業用の冷凍設備である。
      - text: 空気熱源の暖房では、外気温が下がると吸込み蒸気の密度が増し、加熱能力が上がる。
        why: 蒸発温度が下がると蒸発圧力も下がり、蒸気は薄くなる。同じ回転速度では冷媒の循環量が減り、加熱能力は落ちる。
      - text: 暖房中の霜は凝縮器の表面に付くので、室内側の熱交換器を温めて取り除く。
        why: 霜が付くのは、外気より低温になる室外の蒸発器である。除霜では、高温の冷媒を一時的に室外側へ送る。
figures:
  refrigeration-cycle:
    alt: 冷媒が圧縮機、凝縮器、膨張弁、蒸発器の順に循環する。蒸発器で熱QLを吸収し、圧縮機で仕事Wを受け、凝縮器で熱QHを放出する。
    draw:
      - { box: [105, 45, 70, 28], text: 凝縮器, fill: tint, color: orange }
      - { box: [105, 155, 70, 28], text: 蒸発器, fill: tint, color: blue }
      - { box: [205, 100, 60, 28], text: 圧縮機 }
      - { box: [15, 100, 60, 28], text: 膨張弁 }
      - { arrow: [235, 100, 235, 59, 175, 59] }
      - { arrow: [105, 59, 45, 59, 45, 100] }
      - { arrow: [45, 128, 45, 169, 105, 169] }
      - { arrow: [175, 169, 235, 169, 235, 128] }
      - { arrow: [140, 45, 140, 10], label: '放熱 $Q_H$', side: right, color: orange, weight: thick, labelAt: 0.7 }
      - { arrow: [140, 218, 140, 183], label: '吸熱 $Q_L$', side: right, color: blue, weight: thick, labelAt: 0.3 }
      - { arrow: [303, 114, 265, 114], label: '$W$', side: top, weight: thick, labelAt: 0.3 }
      - { note: [222, 46], text: 高圧の蒸気, small: true, color: muted }
      - { note: [62, 46], text: 高圧の液, small: true, color: muted }
      - { note: [222, 182], text: 低圧の蒸気, small: true, color: muted }
      - { note: [54, 182], text: 低圧の液と蒸気, small: true, color: muted }
  pressure-enthalpy:
    alt: 縦軸が圧力、横軸が比エンタルピーの線図。AからBへ圧力と比エンタルピーが上がり、BからCへ高圧のまま比エンタルピーが減り、CからDへ圧力だけが下がり、DからAへ低圧のまま戻る。
    draw:
      - plot: [30, 20, 230, 130]
        x: [220, 475]
        y: [0, 1]
        xLabel: '$h$ [kJ/kg]'
        yLabel: $p$
        xTicks: [260, 400, 440]
        draw:
          - { line: [260, 0.3, 260, 0], dashed: true, weight: thin, color: muted }
          - { line: [400, 0.3, 400, 0], dashed: true, weight: thin, color: muted }
          - { line: [440, 0.8, 440, 0], dashed: true, weight: thin, color: muted }
          - { line: [400, 0.3, 440, 0.8], head: middle, color: accent }
          - { line: [440, 0.8, 260, 0.8], head: middle, color: accent }
          - { line: [260, 0.8, 260, 0.3], head: middle, color: accent }
          - { line: [260, 0.3, 400, 0.3], head: middle, color: accent }
          - { dot: [400, 0.3], label: A, side: right }
          - { dot: [440, 0.8], label: B, side: top-right }
          - { dot: [260, 0.8], label: C, side: top-left }
          - { dot: [260, 0.3], label: D, side: left }
