title: 送電線の保護方式
basics: [pw-relay-basics, pw-percent-impedance]
figure: stepped-zones
overview: |
  **距離リレー**は、自端の電圧を電流で割って事故点までのインピーダンスを測る。動作範囲は $R$-$X$ 平面に描かれ、原点を通る円の**モー特性**は、背後の事故には動作しない。測定には誤差があるので、第1段は区間の 80% 程度までを瞬時に、第2段は相手の母線の先までを少し遅らせて、第3段は次の区間の全体をさらに遅らせて保護する（**段階限時**）。途中の母線から別の電流が流れ込むと、事故点は実際より遠くに見える（**分流効果**）。
  並行2回線には、両回線の電流の差の向きから事故回線を見分ける**回線選択リレー**も使われる。
  これらは自端の情報だけで判定するため、区間の端の事故を両端で同時には遮断できない。重要な線路では、両端が通信する**パイロットリレー**を主保護にする。
  | 方式 | 伝える情報 |
  | 方向比較 | 事故が線路側か背後かの判定 |
  | 位相比較 | 電流の正負の半波の時期 |
  | PCM電流差動 | 符号化した電流の瞬時値 |
  PCM電流差動は、区間へ流れ込む電流の和が健全時にほぼ零になることを相ごとに確かめる。事故相を確実に選べ、多端子の線路にも適用しやすいが、各端でサンプリングの時刻をそろえる必要がある。
pitfalls:
  - インピーダンスを実際より大きく測ると、動作する範囲は縮む（アンダリーチ）。「大きく見える」と「遠くまで届く」を混同しない。
  - 両端の電流が同相か逆相かは、正の向きの決め方で入れ替わる。問題文の約束を先に確かめる。
  - 回線選択リレーは2回線の比較で成り立つので、1回線を停止している間は使えない。
example:
  problem: インピーダンスが 10 Ω の区間の 80% を、距離リレーの第1段で保護する。計器用変圧器は 154 kV/110 V、変流器は 1200 A/5 A である。リレーの整定値（二次側の値）を求める。
  solution: |
    一次側で見た整定値は 8 Ω である。リレーに入る電圧は 1400 分の1、電流は 240 分の1になるので、その比は
    $$8\times\frac{240}{1400}\fallingdotseq1.37\ \Omega$$
    となる。相手端に近い残りの 20% は、第2段が時間を遅らせて受け持つ。
  given: { Z: 10, reach: 80, V_1: 154, V_2: 110, I_1: 1200, I_2: 5 }
  results:
    - Z*reach/100*(I_1/I_2)/(V_1*1e3/V_2)
questions:
  - id: reach-with-infeed
    form: numeric
    difficulty: 3
    tags: [保護リレー]
    needsPaper: true
    figure: intermediate-source
    stem: 図のA端にある距離リレーの第2段は、測ったリアクタンスが 18 Ω（一次側の値）以下で動作する。AB間は 30 km で、線路のリアクタンスはどの区間も 0.4 Ω/km である。母線Bの先の点Fで三相短絡が起こると、Bの電源からは、A端の電流 $I_A$ と同相で 1.5 倍の電流 $I_B$ が流れ込む。第2段が動作する、Bから点Fまでの距離の最大値に最も近いものはどれか。線路と事故点の抵抗は無視する。
    given: { X_s: 18, l_AB: 30, x: 0.4, ratio: 1.5 }
    steps: |
      measuredReactance(distance) = x*l_AB + x*distance*(1 + ratio)
      reachError(distance) = measuredReactance(distance) - X_s
    position: 1
    answer:
      text: 6.0 km
      value: findRoot(reachError, 0, 100)
      why: |
        BからFまでの距離を $d$ km とする。この区間には両方の電流の和 $2.5I_A$ が流れるので、A端の相電圧は
        $$V_A=12I_A+0.4d\times2.5I_A$$
        である。リレーはこれを自端の電流だけで割る。
        $$\frac{V_A}{I_A}=12+1.0d$$
        これが 18 Ω になるのは $d=6.0$ のときである。Bの電源が止まっていれば 15 km 先まで届くので、途中から流れ込む電流は距離リレーの動作範囲を縮めることが分かる。
    wrong:
      - text: 10.0 km
        value: (X_s - x*l_AB)/(x*ratio)
        why: Bの先を流れる電流を $I_B$ だけとしている。A端からの電流も加わるので、$I_A$ の 2.5 倍になる。
      - text: 15.0 km
        value: (X_s - x*l_AB)/x
        why: Bの電源がないときの距離である。$I_B$ による電圧降下も、A端のリレーが測る電圧に含まれる。
      - text: 18.0 km
        value: X_s/(x*(1 + ratio))
        why: 整定値の全部をBの先に割り当てている。リレーはA端にあるので、AB間の 12 Ω を先に引く。
      - text: 37.5 km
        value: (X_s - x*l_AB)/x*(1 + ratio)
        why: 15 km に 2.5 を掛けている。2.5 倍になるのは見かけのリアクタンスで、届く距離は逆に短くなる。
  - id: load-limit-of-mho-relay
    form: symbolic
    difficulty: 3
    tags: [保護リレー]
    needsPaper: true
    figure: mho-circle
    stem: 送電端のモーリレーは、相電圧を線電流で割ったインピーダンスが、図の円の内側に入ると動作する。円は原点を通り、原点から引いた直径は長さが $Z_s$（一次側の値）、$R$ 軸からの角が $\varphi$ である。線間電圧 $V$ の送電端から、遅れの力率角 $\theta$（$0<\theta<\varphi$）で平衡三相の電力を送るとき、事故がなくてもリレーが動作し始める有効電力を表す式はどれか。
    given: { Z_s: 1.7, phi: 1.1, theta: 0.35, V: 1.3 }
    steps: |
      center = Z_s/2*exp(j*phi)
      boundaryDistance(Z) = abs(Z*exp(j*theta) - center) - Z_s/2
      boundaryImpedance = findRoot(boundaryDistance, 0.1, 2*Z_s)
      lineCurrent = V/sqrt(3)/boundaryImpedance
    position: 4
    answer:
      text: $\frac{V^2\cos\theta}{Z_s\cos(\varphi-\theta)}$
      value: sqrt(3)*V*lineCurrent*cos(theta)
      why: |
        遅れ力率の負荷は、$R$ 軸から角 $\theta$ の方向に見える。その大きさ $Z$ は、皮相電力を $S$ として
        $$Z=\frac{V/\sqrt3}{I}=\frac{V^2}{S}$$
        であり、潮流が増えるほど原点へ近づく。
        この方向の直線が円と交わる点と直径の両端とは、直角三角形を作る。したがって境界では
        $$Z=Z_s\cos(\varphi-\theta)$$
        となる。2式から $S$ を求め、力率 $\cos\theta$ を掛ければ有効電力になる。$Z_s$ の大きい第3段ほど、また電圧が低いときほど、重い潮流を事故と見誤りやすい。
    wrong:
      - text: $\frac{V^2\cos\theta}{Z_s}$
        why: どの方向でも $Z_s$ で動作するとしている。これは原点を中心とする円の、インピーダンスリレーの場合である。
      - text: $\frac{V^2}{Z_s\cos\varphi}$
        why: 円が $R$ 軸と交わる点を境界にしている。これは力率が1のときの限界である。
      - text: $\frac{V^2\cos\theta}{Z_s\cos(\varphi+\theta)}$
        why: 負荷を $R$ 軸の下側に置いている。電流が遅れると、電圧を電流で割ったインピーダンスの角は正になる。
      - text: $\frac{V^2}{Z_s\cos(\varphi+\theta)}$
        why: 進み力率のときに境界に達する皮相電力である。角の符号が逆で、力率も掛けていない。
  - id: comparison-schemes
    form: blanks
    difficulty: 2
    tags: [保護リレー]
    needsPaper: false
    stem: |
      両端に電源がある並行2回線を回線選択リレーで保護すると、片方の回線の端のごく近くで起きた短絡は、事故点 (ア) 端から順に遮断される。これに対して位相比較方式は、両端とも母線から線路へ向かう向きを正とした電流が、ほぼ (イ) のときに内部事故と判定し、両端を同時に遮断する。PCM電流差動方式は、各端の電流の (ウ) を符号にして送り合い、その和で判定する。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) に近い　(イ) 同位相　(ウ) 瞬時値
      why: |
        遠い端から見ると、事故点まではどちらの回線を通ってもほぼ同じ距離で、電流に差が出ない。差が大きい近い端がまず遮断し、健全回線を回る電流がなくなってから、遠い端が動作する。
        内部事故では両端から線路へ電流が流れ込むので、問題の向きの約束では同位相になる。外部事故では一端から入って他端から出るため、逆位相である。
        PCM電流差動方式はキルヒホッフの電流則を使う。この法則は同じ時刻の瞬時値について成り立つので、各端で時刻をそろえてサンプリングする。
    wrong:
      - text: (ア) に近い　(イ) 逆位相　(ウ) 瞬時値
        why: 両端とも線路へ向かう向きを正とすると、逆位相になるのは電流が区間を通り抜ける外部事故や平常時である。
      - text: (ア) から遠い　(イ) 同位相　(ウ) 実効値
        why: 遠い端では両回線の電流がほぼ等しく、初めは事故回線を選べない。実効値には向きの情報がなく、和をとっても判定できない。
      - text: (ア) に近い　(イ) 逆位相　(ウ) 実効値
        why: 逆位相は電流が通り抜けている印である。また、実効値だけでは、両端から同じ大きさで流れ込む事故と通過電流を区別できない。
      - text: (ア) から遠い　(イ) 逆位相　(ウ) 瞬時値
        why: 両回線の電流の差が初めから大きいのは、事故点に近い端である。内部事故では両端の電流がともに正の向きとなり、位相がそろう。
figures:
  stepped-zones:
    alt: 距離リレーの段階限時。A端から見て、第1段は母線Bの手前までを瞬時に、第2段はBの先までを少し遅れて、第3段は母線Cの先までをさらに遅れて保護する。
    draw:
      - plot: [40, 20, 240, 130]
        x: [0, 2.5]
        y: [0, 2.8]
        xLabel: 距離
        yLabel: 動作時間
        xTicks: [[0, A], [1, B], [2, C]]
        draw:
          - { line: [1, 0, 1, 1.2], dashed: true, weight: thin, color: muted }
          - { line: [2, 0, 2, 2.2], dashed: true, weight: thin, color: muted }
          - { line: [0, 0.2, 0.8, 0.2, 0.8, 1.2, 1.45, 1.2, 1.45, 2.2, 2.3, 2.2], color: accent, weight: thick }
          - { note: [0.4, 0.48], text: 第1段 }
          - { note: [1.11, 1.48], text: 第2段 }
          - { note: [1.88, 2.48], text: 第3段 }
  intermediate-source:
    alt: 電源のある母線Aから母線Bを経て事故点Fへ至る線路。A端に距離リレーがあり電流IAが流れる。母線Bには別の電源から電流IBが流れ込む。
    draw:
      - { circle: [16, 50, 12], text: G }
      - { line: [28, 50, 48, 50] }
      - { line: [48, 30, 48, 76], weight: thick }
      - { note: [48, 18], text: A }
      - { ct: [48, 50, 104, 50] }
      - { line: [76, 57, 76, 96], dashed: true, weight: thin }
      - { box: [38, 96, 76, 26], text: 距離リレー, small: true }
      - { line: [104, 50, 300, 50] }
      - { arrow: [112, 39, 152, 39], label: '$I_A$', side: top, color: accent }
      - { line: [180, 30, 180, 76], weight: thick }
      - { note: [180, 18], text: B }
      - { line: [180, 68, 198, 68, 198, 112] }
      - { circle: [198, 124, 12], text: G }
      - { arrow: [211, 106, 211, 76], label: '$I_B$', side: right, color: accent }
      - { fault: [258, 50], label: F, side: bottom, color: orange }
  mho-circle:
    alt: R-X平面で原点を通る円。原点から引いた直径は長さがZsで、R軸と角φをなす。
    draw:
      - { circle: [120.5, 103.6, 60], color: accent, fill: tint }
      - { arrow: [45, 160, 235, 160], weight: thin }
      - { note: [246, 160], text: '$R$' }
      - { arrow: [100, 180, 100, 22], weight: thin }
      - { note: [100, 10], text: '$X$' }
      - { phasor: [100, 160, 120, 70], label: '$Z_s$' }
      - { arc: [100, 160, 22, 0, 70], weight: thin }
      - { note: [127, 139], text: '$\varphi$' }
      - { note: [90, 172], text: O }
