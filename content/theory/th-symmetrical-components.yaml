title: 三相量の対称分への分解
basics: [th-three-phase, th-phasor, th-calculus]
prerequisites: [th-balanced-lines, th-unbalanced-wye]
overview: |
  ## 三つの対称分
  どのように不平衡な三相の電流も、図の3組の和として表せる。三相とも大きさと位相が同じ**零相分**、相順が電源と同じa、b、cの**正相分**、相順が逆の**逆相分**で、まとめて**対称分**という。対称分に分けて回路を解く方法が**対称座標法**である。平衡三相は、正相分だけの場合に当たる。
  ![零相分、正相分、逆相分](sequences)
  各組のa相の値を、**零相電流** $\dot{I}_0$、**正相電流** $\dot{I}_1$、**逆相電流** $\dot{I}_2$ と呼ぶ。位相を $120^\circ$ 進めるベクトルオペレータを $a=e^{j2\pi/3}$ とすると、b相の正相分は $120^\circ$ 遅れた $a^2\dot{I}_1$、逆相分は $120^\circ$ 進んだ $a\dot{I}_2$ である。
  $$\dot{I}_a=\dot{I}_0+\dot{I}_1+\dot{I}_2$$
  $$\dot{I}_b=\dot{I}_0+a^2\dot{I}_1+a\dot{I}_2$$
  $$\dot{I}_c=\dot{I}_0+a\dot{I}_1+a^2\dot{I}_2$$
  ## 対称分を取り出す
  3式をそのまま足すと、$1+a+a^2=0$ により正相分と逆相分が消え、$3\dot{I}_0$ が残る。
  $$\dot{I}_0=\frac{\dot{I}_a+\dot{I}_b+\dot{I}_c}{3}$$
  b相の式に $a$、c相の式に $a^2$ を掛けてから足すと、$a^3=1$ により正相分だけが同じ向きにそろい、他は消える。掛ける順を逆にすれば逆相分が残る。
  $$\dot{I}_1=\frac{\dot{I}_a+a\dot{I}_b+a^2\dot{I}_c}{3}$$
  $$\dot{I}_2=\frac{\dot{I}_a+a^2\dot{I}_b+a\dot{I}_c}{3}$$
  計算には $a+a^2=-1$ と $a-a^2=j\sqrt{3}$ が役立つ。電圧も同じ式で、**零相電圧** $\dot{V}_0$、**正相電圧** $\dot{V}_1$、**逆相電圧** $\dot{V}_2$ に分解できる。
  ## 零相分の性質
  - 零相電流が線路を流れるには、中性線や大地のような帰路が要る。帰路には $3\dot{I}_0$ が流れ、帰路がなければ $\dot{I}_0=0$ である。
  - Δ結線の相電流の零相分は、**循環電流**としてΔの中を回り、線電流には現れない。
  - 線間電圧は一巡して足すと零になるので、零相分を含まない。
  - 対称な電源につないだY負荷の中性点が $\dot{V}_n$ だけずれると、負荷の相電圧は三相とも $\dot{V}_n$ を引いた値になり、零相分 $-\dot{V}_n$ をもつ。
  ## 逆相分と不平衡率
  逆相電流は、発電機や電動機の中に回転子と逆向きの回転磁界をつくり、回転子の過熱やトルクの低下を招く。そこで不平衡の程度は、正相電圧に対する逆相電圧の大きさの比である**電圧不平衡率**で表す。線間電圧は三つのフェーザが閉じた三角形をつくるので、大きさと相順が分かれば位相も決まり、不平衡率を計算できる。
  ## 対称分のインピーダンス
  三相が同じ構造の線路や機器では、ある対称分の電流は同じ対称分の電圧降下だけを生む。その比が**零相インピーダンス** $\dot{Z}_0$、**正相インピーダンス** $\dot{Z}_1$、**逆相インピーダンス** $\dot{Z}_2$ で、回路を三つの単相回路に分けて扱える。地絡や短絡の計算に対称座標法を使うのは、このためである。
  例えば1線の自己インピーダンスが $\dot{Z}_s$、線どうしの相互インピーダンスが $\dot{Z}_m$ の線路で、a線の電圧降下は $\dot{Z}_s\dot{I}_a+\dot{Z}_m(\dot{I}_b+\dot{I}_c)$ である。$\dot{I}_b+\dot{I}_c$ は零相分では $2\dot{I}_a$、正相分と逆相分では $-\dot{I}_a$ なので、次式を得る。
  $$\dot{Z}_0=\dot{Z}_s+2\dot{Z}_m$$
  $$\dot{Z}_1=\dot{Z}_2=\dot{Z}_s-\dot{Z}_m$$
  回転機では、一般に $\dot{Z}_1$ と $\dot{Z}_2$ も異なる。また、中性線のインピーダンスには $3\dot{I}_0$ が流れるので、零相の回路にはその3倍の値が入る。
  三相発電機の起電力は対称なので、正相分だけをもつ。a相の起電力を $\dot{E}_a$、発電機の対称分のインピーダンスを $\dot{Z}_0$、$\dot{Z}_1$、$\dot{Z}_2$ とし、電流を流れ出る向きにとると、端子電圧の対称分は次のようになる。これを**発電機の基本式**という。
  $$\dot{V}_0=-\dot{Z}_0\dot{I}_0$$
  $$\dot{V}_1=\dot{E}_a-\dot{Z}_1\dot{I}_1$$
  $$\dot{V}_2=-\dot{Z}_2\dot{I}_2$$
formulas:
  - name: 対称分への分解
    tex: |
      \dot{I}_0=\frac{\dot{I}_a+\dot{I}_b+\dot{I}_c}{3}
      \dot{I}_1=\frac{\dot{I}_a+a\dot{I}_b+a^2\dot{I}_c}{3}
      \dot{I}_2=\frac{\dot{I}_a+a^2\dot{I}_b+a\dot{I}_c}{3}
    note: 添字の0、1、2は、a相を基準とする零相、正相、逆相。$a=e^{j2\pi/3}$ で、電圧も同じ式で分解できる。
  - name: 対称分からの合成
    tex: |
      \dot{I}_a=\dot{I}_0+\dot{I}_1+\dot{I}_2
      \dot{I}_b=\dot{I}_0+a^2\dot{I}_1+a\dot{I}_2
      \dot{I}_c=\dot{I}_0+a\dot{I}_1+a^2\dot{I}_2
    note: $\dot{I}_0$、$\dot{I}_1$、$\dot{I}_2$ は零相、正相、逆相の電流。$a=e^{j2\pi/3}$ で、正相の相順はa、b、cとする。
  - name: 電圧不平衡率
    tex: k=\frac{|\dot{V}_2|}{|\dot{V}_1|}
    note: $\dot{V}_1$ は正相電圧、$\dot{V}_2$ は逆相電圧。ふつう百分率で表す。
pitfalls:
  - 正相分を取り出す式でb相に掛けるのは $a$、正相分からb相を組み立てる式で掛けるのは $a^2$ である。分解と合成で逆になる。
  - 零相電流は一相当たりの値である。中性線や大地には、三相分を合わせた $3\dot{I}_0$ が流れる。
example:
  problem: 三相4線式の線路で、位相は相順a、b、cに $120^\circ$ ずつずれたまま、a相に 16 A、b相とc相に 10 A が流れている。各対称分の大きさを求める。
  solution: |
    $\dot{I}_a=16$、$\dot{I}_b=10a^2$、$\dot{I}_c=10a$ とおき、$a^3=1$ と $a+a^2=-1$ を使う。
    $$\dot{I}_0=\frac{16-10}{3}=2\ \mathrm{A}$$
    $$\dot{I}_1=\frac{16+10+10}{3}=12\ \mathrm{A}$$
    $$\dot{I}_2=\frac{16+10(a+a^2)}{3}=2\ \mathrm{A}$$
    三つを足すとa相の電流に戻る。a相だけに余分な 6 A が、三つの成分へ均等に分かれている。
  given: { I_a: 16, I: 10 }
  steps: |
    a = polar(1, 120)
    Ib = polar(I, -120)
    Ic = polar(I, 120)
  results:
    - abs(I_a + Ib + Ic)/3
    - abs(I_a + a*Ib + a^2*Ic)/3
    - abs(I_a + a^2*Ib + a*Ic)/3
mnemonic:
  phrase: 正直者はイチ・ニ、逆らう者はニ・イチ、最後は三人で山分け
  meaning: 分解の式でb相、c相に掛ける $a$ の指数は、正相分なら 1、2 の順、逆相分なら 2、1 の順である。足した後に 3 で割る。
questions:
  - id: single-phase-load-component
    form: symbolic
    difficulty: 2
    tags: [不平衡三相, フェーザ計算]
    needsPaper: true
    stem: 三相3線式の線路のab間だけに単相負荷があり、線電流は $\dot{I}_a=I$、$\dot{I}_b=-I$、$\dot{I}_c=0$ である。a相を基準とする正相電流 $\dot{I}_1$ を表す式はどれか。正相の相順はa、b、cとする。
    given: { I: 2.6 }
    steps: |
      a = polar(1, 120)
      components = lusolve([[1, 1, 1], [1, a^2, a], [1, a, a^2]], [I, -I, 0])
    position: 3
    answer:
      text: $\frac{I}{\sqrt{3}}e^{-j\pi/6}$
      value: components[2, 1]
      why: |
        正相分は、b相を $120^\circ$、c相を $240^\circ$ 進めてから平均して取り出す。$a=e^{j2\pi/3}$ とすると
        $$\dot{I}_1=\frac{\dot{I}_a+a\dot{I}_b+a^2\dot{I}_c}{3}=\frac{1-a}{3}I$$
        である。$1-a$ を極形式に直す。
        $$1-a=\frac{3}{2}-j\frac{\sqrt{3}}{2}=\sqrt{3}e^{-j\pi/6}$$
        これを 3 で割れば答えになる。逆相分は同じ大きさで偏角が $+\pi/6$、零相分は零であり、足すと $\dot{I}_a=I$ に戻る。線間の単相負荷は、正相分と同じ大きさの逆相電流を生む。
    wrong:
      - text: $\frac{I}{\sqrt{3}}e^{j\pi/6}$
        why: b相に $a$ ではなく $a^2$ を掛けている。これは逆相電流である。
      - text: $\sqrt{3}Ie^{j\pi/6}$
        why: b相に $a^2$ を掛けたうえ、3 で割っていない。逆相電流の3倍に当たる。
      - text: $\frac{I}{3}e^{j\pi/3}$
        why: $\dot{I}_b$ の負号を落として $(1+a)I/3$ を計算している。b線の電流は負荷から戻る向きである。
      - text: $\sqrt{3}Ie^{-j\pi/6}$
        why: $(1-a)I$ までで止まり、3 で割っていない。向きをそろえて足した値は、正相分の3倍である。
  - id: unbalance-factor-from-line-voltages
    form: numeric
    difficulty: 3
    tags: [不平衡三相]
    needsPaper: true
    figure: voltage-triangle
    stem: 三相3線式回路の線間電圧を測ると、$V_{ab}$ が 240 V、$V_{bc}$ と $V_{ca}$ がともに 200 V で、フェーザは図の三角形をつくる。相順はa、b、cである。電圧不平衡率（正相電圧に対する逆相電圧の大きさの比）に最も近いものはどれか。
    given: { V_ab: 240, V_bc: 200 }
    steps: |
      a = polar(1, 120)
      height = sqrt(V_bc^2 - (V_ab/2)^2)
      Vbc = -V_ab/2 - j*height
      Vca = -V_ab/2 + j*height
      V1 = abs(V_ab + a*Vbc + a^2*Vca)/3
      V2 = abs(V_ab + a^2*Vbc + a*Vca)/3
    position: 3
    answer:
      text: 13.0%
      value: 100*V2/V1
      why: |
        線間電圧の和は零なので、三角形の形から位相が決まる。高さは $\sqrt{200^2-120^2}=160\ \mathrm{V}$ であり、$\dot{V}_{ab}=240$ を基準にすると
        $$\dot{V}_{bc}=-120-j160$$
        $$\dot{V}_{ca}=-120+j160$$
        となる。$a=e^{j2\pi/3}$ として、正相分ではこの二つに $a$、$a^2$ を、逆相分では $a^2$、$a$ を掛け、$\dot{V}_{ab}$ と合わせて平均する。
        $$3\dot{V}_1=240-120(a+a^2)-j160(a-a^2)$$
        逆相分では最後の項の符号が変わる。$a+a^2=-1$、$a-a^2=j\sqrt{3}$ を使うと
        $$V_1=\frac{360+160\sqrt{3}}{3}\fallingdotseq212.4\ \mathrm{V}$$
        $$V_2=\frac{360-160\sqrt{3}}{3}\fallingdotseq27.6\ \mathrm{V}$$
        で、比は約 13.0% である。$V_1+V_2$ が 240 V に戻ることで検算できる。
    wrong:
      - text: 6.25%
        value: 100*(V_ab - V_bc)/(V_ab + 2*V_bc)
        why: 位相差を $120^\circ$ のままとして分解している。それでは三つの線間電圧の和が零にならない。
      - text: 11.5%
        value: 100*V2/V_ab
        why: 逆相電圧 27.6 V を、位相の基準にした 240 V で割っている。分母は正相電圧である。
      - text: 18.8%
        value: 100*(V_ab - V_bc)/((V_ab + 2*V_bc)/3)
        why: 最大と最小の差 40 V を、三つの平均値で割っている。対称分による定義とは別の量である。
      - text: 39.0%
        value: 100*3*V2/V1
        why: 逆相電圧を求めるときに 3 で割り忘れ、82.9 V としている。
  - id: component-properties
    form: concept
    difficulty: 2
    tags: [不平衡三相]
    needsPaper: false
    stem: 三相回路の電圧や電流を零相分、正相分、逆相分に分解する。その性質に関する記述として、**誤っている**ものはどれか。大地へ流れる電流はないものとする。
    position: 4
    answer:
      text: 中性線のないY結線負荷の相電圧は、不平衡でも零相分を含まない。
      why: |
        中性線のない不平衡なY結線負荷の相電圧は、一般に零相分を含む。和が必ず零になるのは線電流であって、負荷の相電圧ではない。
        対称な電源に不平衡なY負荷をつなぐと、負荷の中性点の電位が $\dot{V}_n$ だけずれる。各相の電圧は $\dot{E}_a-\dot{V}_n$ などとなり、起電力の和は零なので
        $$\dot{V}_0=\frac{\dot{V}_a+\dot{V}_b+\dot{V}_c}{3}=-\dot{V}_n$$
        が残る。中性点のずれは三相に共通に加わるから、零相電圧そのものである。零相電流が流れないことと、零相電圧がないことは別である。
    wrong:
      - text: 三つの線間電圧は、大きさがそろっていなくても零相分を含まない。
        why: この記述は正しい。線間電圧は、aからb、cと一巡して足すと零になる。和の $1/3$ である零相分も零である。
      - text: Δ結線負荷の相電流は、線電流に零相分がなくても零相分を含むことがある。
        why: この記述は正しい。三相で同じ向きの電流はΔの中を循環し、差をとる線電流には現れない。不平衡なΔ負荷では、この成分が実際に生じる。
      - text: 三相4線式の中性線には、線電流の零相分の3倍が流れる。
        why: この記述は正しい。中性線には三つの線電流の和が流れる。正相分と逆相分は和が零で、零相分だけが三相分残る。
      - text: b相とc相の電流を入れ替えると、正相分と逆相分が入れ替わる。
        why: この記述は正しい。正相分と逆相分の式は、b相とc相に掛ける係数が互いに逆になっているだけである。
terms:
  - id: zero-sequence
    core: true
    sentence: 不平衡な三相の正弦波電流を分解した成分のうち、中性線や大地のような帰路がないと線路を流れられないものは [[1]] である。
    answer: 零相分
    aliases: [零相成分, ゼロ相分, 零相電流]
    distractors: [正相分, 逆相分, 有効分, 無効分]
    note: 三相とも同じ大きさと位相で、帰路にはその3倍が流れる。
  - id: positive-sequence
    sentence: 相順がa、b、cの系統で、b相の電流を $120^\circ$、c相の電流を $240^\circ$ 進めて三相の平均をとると、電流の [[1]] が得られる。
    answer: 正相分
    aliases: [正相成分, 正相電流]
    distractors: [逆相分, 零相分, 有効分, 無効分]
    note: b相を $240^\circ$、c相を $120^\circ$ 進めて平均すると、逆相分が得られる。
  - id: negative-sequence
    core: true
    sentence: 三相の線電流の成分のうち、平衡していれば零であるが、線間に単相の抵抗負荷をつなぐと現れるものは [[1]] である。
    answer: 逆相分
    aliases: [逆相成分, 逆相電流]
    distractors: [零相分, 正相分, 直流分, 高調波分]
    note: 線間の負荷では線電流の和が零のままなので、零相分は生じない。
  - id: voltage-unbalance-factor
    core: true
    sentence: 三相の電圧を対称分に分解したとき、正相分の大きさに対する逆相分の大きさの比を [[1]] という。
    answer: 電圧不平衡率
    aliases: [不平衡率, 電圧アンバランス率]
    distractors: [電圧定在波比, 電圧変動率, 電圧降下率, ひずみ率]
  - id: symmetrical-component-method
    core: true
    sentence: 不平衡な三相の電圧や電流を、同相の1組と、相順が互いに逆の2組の成分に分けて回路を解く方法を [[1]] という。
    answer: 対称座標法
    aliases: [対称成分法]
    distractors: [節点電位法, 閉路電流法, 二反作用理論, Y-Δ変換]
figures:
  sequences:
    alt: 三つの対称分のフェーザ図。零相分は3本が同じ向き、正相分は時計回りにa、b、cの順、逆相分は時計回りにa、c、bの順に120度ずつ並ぶ。
    draw:
      - { phasor: [15, 88, 48, 90], label: a, color: orange }
      - { phasor: [35, 88, 48, 90], label: b, color: orange }
      - { phasor: [55, 88, 48, 90], label: c, color: orange }
      - { note: [35, 128], text: '零相分 $\dot{I}_0$' }
      - { phasor: [138, 72, 44, 90], label: a, color: accent }
      - { phasor: [138, 72, 44, -30], label: b, color: accent }
      - { phasor: [138, 72, 44, 210], label: c, color: accent }
      - { note: [138, 128], text: '正相分 $\dot{I}_1$' }
      - { phasor: [256, 72, 36, 90], label: a, color: blue }
      - { phasor: [256, 72, 36, -30], label: c, color: blue }
      - { phasor: [256, 72, 36, 210], label: b, color: blue }
      - { note: [256, 128], text: '逆相分 $\dot{I}_2$' }
  voltage-triangle:
    alt: 線間電圧のフェーザを順につないだ二等辺三角形。Vabは右向き、その先端からVbcが左下へ、さらにVcaが左上へ向かって始点に戻る。
    draw:
      - { arrow: [50, 25, 218, 25], label: '$\dot{V}_{ab}$', side: top }
      - { arrow: [218, 25, 134, 137], label: '$\dot{V}_{bc}$', side: bottom-right }
      - { arrow: [134, 137, 50, 25], label: '$\dot{V}_{ca}$', side: bottom-left }
