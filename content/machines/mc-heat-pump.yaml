title: ヒートポンプ
basics: [mc-heat-quantity]
prerequisites: [pw-thermodynamics]
overview: |
  熱は、自然には高温側から低温側へしか流れない。仕事を加えて、低温側から高温側へ熱をくみ上げる装置が**ヒートポンプ**である。高温側の放熱を使えば暖房や給湯、低温側の吸熱を使えば冷房や冷凍になる。
  ## 蒸気圧縮式の熱サイクル
  **蒸気圧縮式**では、圧力によって沸点が変わることを利用し、熱を運ぶ流体である**冷媒**を次の順に循環させる。このように一巡して元の状態に戻る変化を**熱サイクル**という。
  1. **圧縮機**：低圧の蒸気を断熱圧縮して、高温・高圧にする。
  2. **凝縮器**：熱 $Q_H$ を放出して液になる。
  3. **膨張弁**：狭い通路で減圧され（**絞り膨張**）、一部が蒸発して低温になる。
  4. **蒸発器**：熱 $Q_L$ を吸収して蒸気に戻る。
  ![蒸気圧縮式ヒートポンプの構成](refrigeration-cycle)
  凝縮器と蒸発器は、冷媒と空気や水との間で熱を受け渡す**熱交換器**である。エアコンは、**四方弁**で冷媒の流路を切り替えて二つの役割を入れ替える。暖房中は室外の蒸発器に霜が付くので、高温の冷媒を一時的に送って溶かす（**除霜**、デフロスト）。
  冷媒の状態は、縦軸に圧力 $p$、横軸に**比エンタルピー** $h$（冷媒 1 kg が運ぶエネルギー）をとった**モリエル線図**（p-h線図）で表す。各機器で出入りする 1 kg 当たりのエネルギーは横の幅で読める。膨張弁では熱も仕事も出入りしないので、$h$ は変わらない。
  ![モリエル線図上のサイクル](mollier-chart)
  ## 成績係数
  圧縮の仕事 $W$ も熱として出ていくので、$Q_H=Q_L+W$ である。利用する熱を $W$ で割った値が**成績係数**（COP、Coefficient of Performance）で、同じサイクルなら加熱の値は冷却の値 $Q_L/W$ より1だけ大きい。
  $$\mathrm{COP}_H=\frac{Q_H}{W}=\frac{Q_L}{W}+1$$
  理想のサイクルは、二つの等温変化と二つの断熱変化からなる**逆カルノーサイクル**である。出入りする熱が絶対温度に比例するので、高温側を $T_H$、低温側を $T_L$ とすると、上限は
  $$\mathrm{COP}_H=\frac{Q_H}{Q_H-Q_L}=\frac{T_H}{T_H-T_L}$$
  となり、くみ上げる温度差が小さいほど高い。そこで、冬に外気より温かい地中熱、河川水、下水、工場の排熱なども熱源にする。空気熱源では、外気温が下がると吸い込む蒸気が薄くなり、加熱能力も落ちる。能力は、インバータで圧縮機の回転速度を変えて調整する。
  1年間の冷暖房で移した熱量を消費電力量で割った値は、**通年エネルギー消費効率**（APF、Annual Performance Factor）という。
  ## 冷媒と環境
  **オゾン層破壊**の強さは**オゾン破壊係数**（ODP）で、温室効果の強さは二酸化炭素を1とする**地球温暖化係数**（GWP）で表す。
  塩素を含む**CFC**（クロロフルオロカーボン）と**HCFC**（ハイドロクロロフルオロカーボン）はオゾン層を壊すので、**モントリオール議定書**で規制された。代わって普及した**HFC**（ハイドロフルオロカーボン、代替フロン。R410A、R134a、R32など）は塩素を含まないがGWPが大きく、同議定書の**キガリ改正**で段階的な削減の対象になった。
  転換先は、二重結合をもち大気中で速く分解する**HFO**（ハイドロフルオロオレフィン）や、二酸化炭素、**アンモニア**、炭化水素などの**自然冷媒**である。アンモニアには毒性と可燃性があり、主に産業用の冷凍設備に使う。
  家庭用給湯機（エコキュート）の冷媒は**二酸化炭素**である。加圧して液化できる上限の温度（臨界温度）が約 31 ℃ と低いので、高圧側では液と気体の区別がない**超臨界流体**となり、凝縮せずに温度を下げながら水を熱する。この熱交換器を**ガスクーラ**という。
  ## その他の方式
  **吸収式**は、冷媒の蒸気を溶液に吸収させ、その溶液を再生器で加熱して蒸気を取り出す。圧縮機の代わりに熱で駆動する方式で、冷媒に水、吸収液に臭化リチウム水溶液を使うものが多い。**熱電式**（電子冷却）は、異種の導体や半導体の接合部に直流を流すと吸熱や発熱が起こる**ペルチェ効果**を使う。可動部がなく、電流の向きで冷却と加熱が入れ替わる。
formulas:
  - name: 加熱と冷却の成績係数
    tex: |
      \mathrm{COP}_C=\frac{Q_L}{W}
      \mathrm{COP}_H=\frac{Q_H}{W}=\mathrm{COP}_C+1
    note: 上が冷却、下が加熱。$Q_L$ は吸熱量、$Q_H$ は放熱量、$W$ は圧縮の仕事。同じ運転状態で、ほかに熱の出入りがないとき。
  - name: 逆カルノーサイクルの成績係数
    tex: |
      \mathrm{COP}_C=\frac{T_L}{T_H-T_L}
      \mathrm{COP}_H=\frac{T_H}{T_H-T_L}
    note: 上が冷却、下が加熱の理論上の上限。$T_H$ は高温側、$T_L$ は低温側の絶対温度。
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
terms:
  - id: condenser
    core: true
    sentence: 蒸気圧縮式ヒートポンプで、高温・高圧の冷媒蒸気が熱を放出して液になる機器を [[1]] という。
    answer: 凝縮器
    aliases: [condenser]
    distractors: [蒸発器, 膨張弁, ガスクーラ, 再生器]
    note: 暖房では室内側、冷房では室外側の熱交換器がこれに当たる。
  - id: evaporator
    core: true
    sentence: 暖房運転中のエアコンで、外気から熱を取り込む室外の熱交換器は [[1]] として働いている。
    answer: 蒸発器
    aliases: [エバポレータ]
    distractors: [凝縮器, ガスクーラ, 再熱器, 吸収器]
    note: 冷媒は外気より低温なので、表面に霜が付くことがある。
  - id: expansion-valve
    core: true
    sentence: 蒸気圧縮式ヒートポンプで、高圧の冷媒液を狭い通路に通し、比エンタルピーを変えずに低温・低圧にする機器を [[1]] という。
    answer: 膨張弁
    aliases: [エキスパンションバルブ]
    distractors: [四方弁, 逆止弁, 蒸発器, 凝縮器]
  - id: reversing-valve
    sentence: エアコンで、圧縮機の吐出し側と吸込み側のつなぎ先を入れ替えて、冷房と暖房を切り替える部品を [[1]] という。
    answer: 四方弁
    aliases: [四方切換弁, 四路切換弁]
    distractors: [膨張弁, 逆止弁, 安全弁, ニードル弁]
  - id: coefficient-of-performance
    core: true
    sentence: ある運転状態のヒートポンプで、利用できる熱量が、加えた仕事の何倍であるかを表す値を [[1]] という。
    answer: 成績係数
    aliases: [COP, 動作係数]
    distractors: [熱通過率, 熱伝達係数, 形態係数, 電力原単位]
    note: 同じ運転状態なら、加熱の値は冷却の値より1だけ大きい。
  - id: reversed-carnot-cycle
    core: true
    sentence: 二つの等温変化と二つの断熱変化で熱をくみ上げ、ヒートポンプの成績係数の上限を与える理想のサイクルを [[1]] という。
    answer: 逆カルノーサイクル
    aliases: [逆カルノー]
    distractors: [ブレイトンサイクル, ランキンサイクル, 再熱サイクル, 再生サイクル]
  - id: annual-performance-factor
    sentence: エアコンが1年間の冷暖房で移した熱量を、その間の消費電力量で割った省エネルギーの指標を、略号で [[1]] という。
    answer: APF
    aliases: [通年エネルギー消費効率, Annual Performance Factor]
    distractors: [COP, GWP, ODP, UGR]
    note: COPは、一つの運転状態での値である。
  - id: global-warming-potential
    core: true
    sentence: 冷媒が大気に漏れたときの影響を、同じ質量の二酸化炭素を1として表した値を [[1]] という。
    answer: 地球温暖化係数
    aliases: [GWP, 温暖化係数]
    distractors: [オゾン破壊係数, 成績係数, 排出係数, 形態係数]
    note: オゾン破壊係数は、CFCの一種であるR11を1とする。
  - id: hydrofluorocarbon
    core: true
    sentence: R32やR410Aのように、塩素を含まずオゾン層は壊さないが、温室効果が大きいため削減が進む冷媒を [[1]] と総称する。
    answer: HFC
    aliases: [ハイドロフルオロカーボン, 代替フロン]
    distractors: [CFC, HCFC, HFO, 自然冷媒]
    note: CFCとHCFCは塩素を含み、オゾン層を壊す。
  - id: hydrofluoroolefin
    sentence: ふっ素系の冷媒のうち、炭素の二重結合をもち、大気中で速く分解するので温室効果がごく小さいものを [[1]] と総称する。
    answer: HFO
    aliases: [ハイドロフルオロオレフィン]
    distractors: [HFC, HCFC, CFC, PFC]
  - id: carbon-dioxide
    core: true
    sentence: 臨界温度が約 31 ℃ と低く、家庭用ヒートポンプ給湯機で高圧側を超臨界状態にして使う冷媒は [[1]] である。
    answer: 二酸化炭素
    aliases: [CO2冷媒, R744]
    distractors: [アンモニア, イソブタン, HFC, HFO]
  - id: gas-cooler
    sentence: 二酸化炭素を冷媒とするヒートポンプ給湯機で、超臨界状態の冷媒が水に熱を渡す熱交換器を [[1]] という。
    answer: ガスクーラ
    aliases: [ガスクーラー, ガス冷却器]
    distractors: [凝縮器, 蒸発器, 再熱器, 再生器]
    note: 冷媒は凝縮せず、温度を連続的に下げながら放熱する。
  - id: absorption-type
    sentence: 冷媒の水と臭化リチウム水溶液を使い、圧縮機の動力の代わりに熱で駆動するヒートポンプの方式を [[1]] という。
    answer: 吸収式
    aliases: [吸収式ヒートポンプ, 吸収冷凍機]
    distractors: [蒸気圧縮式, 吸着式, 熱電式, 蒸気噴射式]
    note: 吸着式は、シリカゲルなどの固体に冷媒を取り込む。
  - id: peltier-effect
    core: true
    sentence: 異種の導体や半導体の接合部に直流を流すと、電流の向きに応じて吸熱又は発熱が起こる現象を [[1]] という。
    answer: ペルチェ効果
    aliases: [ペルティエ効果, ペルチエ効果]
    distractors: [ゼーベック効果, トムソン効果, ホール効果, ペニング効果]
    note: トムソン効果は、温度勾配のある1種類の導体で起こる。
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
  mollier-chart:
    alt: 圧力と比エンタルピーの線図。山形の飽和線の頂点が臨界点で、左が液、内側が湿り蒸気、右が過熱蒸気である。サイクルは、圧縮で右上へ、凝縮で左へ、膨張で真下へ、蒸発で右へ進む。
    draw:
      - plot: [30, 20, 270, 180]
        x: [0, 10]
        y: [0, 10]
        xLabel: '比エンタルピー $h$'
        yLabel: '圧力 $p$'
        draw:
          - { line: [1, 0.5, 1.6, 2.5, 3, 6.3, 4.1, 8.3, 5.2, 8.9, 6.3, 8.2, 6.9, 6.3, 6.8, 2.5, 6.5, 0.5], smooth: true, color: muted }
          - { dot: [5.2, 8.9], label: 臨界点, side: top, small: true }
          - { line: [7.1, 2.5, 8.6, 6.3], head: middle, color: accent, label: 圧縮, side: right }
          - { line: [8.6, 6.3, 2.7, 6.3], head: middle, color: accent, label: 凝縮, side: top, labelAt: 0.6 }
          - { line: [2.7, 6.3, 2.7, 2.5], head: middle, color: accent, label: 膨張, side: right, labelAt: 0.7 }
          - { line: [2.7, 2.5, 7.1, 2.5], head: middle, color: accent, label: 蒸発, side: bottom }
          - { note: [1.4, 7.6], text: 液, small: true, color: muted }
          - { note: [5.3, 4.9], text: 湿り蒸気, small: true, color: muted }
          - { note: [8.5, 7.8], text: 過熱蒸気, small: true, color: muted }
