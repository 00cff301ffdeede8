title: 負荷の変化を電源側の電流から知る
topics: [th-reciprocity, th-thevenin]
text: |
  図のように、線形抵抗だけからなる回路Nを通して、電圧 $E$ の理想直流電源から負荷抵抗 $R$ に給電している。電源の電流は $I_1$、負荷の電流は $I_2$ である。Nの内部の接続は不明であるが、電源を短絡除去して負荷の端子からNを見た抵抗は $R_0$ である。
  ![](network)
  電源を短絡除去し、負荷と直列に起電力 $U$ を $I_2$ の向きに入れたとすると、電源の枝には $I_1$ の向きに電流 $UI_2/E$ が流れる。これは [[1]] による。
  さて、元の回路で負荷の抵抗が $\Delta R$ だけ増え、その電流が $I_2'$ になった。このとき $I_2'-I_2=[[2]]$ である。増えた抵抗に生じている電圧降下を起電力に置き換えて [[1]] を用いると、電源の電流の変化分は、$I_2'$ を含む式で $\Delta I_1=[[3]]$ と表される。
  特に負荷が断線した場合には、$\Delta I_1=[[4]]$ となる。逆に $\Delta R$ が十分に小さい場合には、電源から見た抵抗 $E/I_1$ の増加分は、$\Delta R$ の [[5]] 倍と近似できる。
samples: { E: 5.3, R: 1.4, DeltaR: 0.9, inputArm: 0.7, shuntArm: 2.3, outputArm: 1.1 }
steps: |
  solveCurrents(load) = lusolve([[inputArm + shuntArm, -shuntArm], [-shuntArm, shuntArm + outputArm + load]], [E, 0])
  I_1 = solveCurrents(R)[1, 1]
  I_2 = solveCurrents(R)[2, 1]
  I_2p = solveCurrents(R + DeltaR)[2, 1]
  R_0 = outputArm + parallel(inputArm, shuntArm)
  computeInputResistance(load) = E/solveCurrents(load)[1, 1]
blanks:
  - kind: word
    answer:
      text: 相反定理
      why: 電源の枝の起電力 $E$ は、負荷の枝に電流 $I_2$ を流す。線形抵抗だけの回路では、起電力を入れる枝と電流を測る枝を入れ替えても、電流と起電力の比 $I_2/E$ は変わらない。これが**相反定理**であり、Nが左右対称である必要はない。
    wrong:
      - text: 補償定理
        why: 枝の抵抗が変わったときの電流の変化分を求める定理である。二つの枝の役割を入れ替える関係は与えない。
      - text: ミルマンの定理
        why: 起電力と抵抗の直列枝を並列にした回路の端子電圧を求める定理である。
  - kind: formula
    answer:
      text: $-\frac{I_2\Delta R}{R_0+R+\Delta R}$
      value: I_2p - I_2
      why: |
        補償定理により、変化分は、電源を除いた回路で負荷の枝に起電力 $I_2\Delta R$ を逆向きに入れたときの電流である。この起電力から見た抵抗は、Nの $R_0$ と変化後の負荷 $R+\Delta R$ の直列になる。
        テブナンの定理でも確かめられる。開放電圧は変化の前後で同じだから
        $$(R_0+R)I_2=(R_0+R+\Delta R)I_2'$$
        であり、これから $I_2'-I_2$ を作ればよい。
    wrong:
      - text: $-\frac{I_2\Delta R}{R_0+R}$
        why: 変化分の回路で、負荷を変化前の $R$ のままにしている。$\Delta R$ が小さいときの近似である。
      - text: $-\frac{I_2\Delta R}{R+\Delta R}$
        why: 負荷の端子電圧が一定であるとしている。電流が減ると、$R_0$ の電圧降下が減って端子電圧は上がる。
  - kind: formula
    answer:
      text: $-\frac{I_2I_2'\Delta R}{E}$
      value: solveCurrents(R + DeltaR)[1, 1] - I_1
      why: |
        増えた抵抗には変化後の電流が流れ、電圧降下は $I_2'\Delta R$ である。これを起電力に置き換えると、負荷が $R$ のままの回路に $U=-I_2'\Delta R$ を加えたことになる。
        重ね合わせの理により、電源の電流の変化分は $U$ だけが流す電流である。
        $$\Delta I_1=\frac{UI_2}{E}=-\frac{I_2I_2'\Delta R}{E}$$
    wrong:
      - text: $-\frac{I_1I_2'\Delta R}{E}$
        why: 比に $I_1/E$ を使っている。これは同じ枝の電流と起電力の比で、二つの枝を結ぶ比は $I_2/E$ である。
      - text: $\frac{I_2I_2'\Delta R}{E}$
        why: 電圧降下を、電流と同じ向きの起電力に置き換えている。電圧降下は電流を妨げる向きに働く。
  - kind: formula
    answer:
      text: $-\frac{(R_0+R)I_2^2}{E}$
      value: E/(inputArm + shuntArm) - I_1
      why: |
        増えた抵抗の電圧降下は、$I_2'$ を代入すると次のようになる。
        $$I_2'\Delta R=\frac{(R_0+R)I_2\Delta R}{R_0+R+\Delta R}$$
        断線は $\Delta R\to\infty$ に当たり、この値は開放電圧 $(R_0+R)I_2$ に近づく。これに $-I_2/E$ を掛けたものが $\Delta I_1$ である。
    wrong:
      - text: $-\frac{RI_2^2}{E}$
        why: 電源の出力が、負荷の消費していた電力の分だけ減るとしている。Nの内部の損失も変化する。
      - text: $-\frac{(R_0+R)I_1I_2}{E}$
        why: 断線箇所の電圧は正しいが、それに掛ける比を $I_1/E$ としている。
  - kind: formula
    answer:
      text: $\frac{I_2^2}{I_1^2}$
      value: differentiate(computeInputResistance, R)
      why: |
        $\Delta R$ が小さければ $I_2'\fallingdotseq I_2$ なので、$\Delta I_1\fallingdotseq-I_2^2\Delta R/E$ である。$E/I_1$ を $I_1$ で微分して、変化分を掛ける。
        $$-\frac{E}{I_1^2}\Delta I_1\fallingdotseq\frac{I_2^2}{I_1^2}\Delta R$$
        電源の電流の1割しか届かない負荷では、抵抗の変化は 100 分の1になって見える。
    wrong:
      - text: $\frac{I_2}{I_1}$
        why: 電流の比が1回しか入っていない。負荷へ電流が届くときと、その影響が電源へ戻るときの2回掛かる。
      - text: $\frac{I_1^2}{I_2^2}$
        why: 比が逆である。これでは、電流がほとんど届かない負荷ほど電源側に大きく影響することになる。
figures:
  network:
    alt: 回路Nの左に上が正極の電源E、右に負荷抵抗Rがつながる。上の線を電流I1がNへ入り、電流I2がNから負荷へ出る。
    draw:
      - { box: [110, 18, 80, 104], text: 回路N, fill: tint, color: blue }
      - { battery: [40, 110, 40, 30], label: '$E$', side: left }
      - { line: [40, 30, 110, 30] }
      - { line: [40, 110, 110, 110] }
      - { line: [190, 30, 270, 30] }
      - { line: [190, 110, 270, 110] }
      - { resistor: [270, 30, 270, 110], label: '$R$', side: right }
      - { terminal: [212, 30] }
      - { terminal: [212, 110] }
      - { arrow: [58, 19, 92, 19], label: '$I_1$', side: top, color: accent }
      - { arrow: [226, 19, 260, 19], label: '$I_2$', side: top, color: accent }
