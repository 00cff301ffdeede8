title: 負荷を追加した回路のラプラス変換による解析
topics: [th-laplace]
text: |
  図のように、電圧 $E$ の直流電源からインダクタンス $L$ のリアクトルを通して抵抗 $2R$ に給電し、定常状態にある。時刻 $t=0$ でスイッチSを閉じ、抵抗 $3R$ とインダクタンス $L$ の負荷を追加する。電源の内部抵抗とリアクトルの巻線抵抗は無視し、相互誘導はないものとする。
  ![](circuit)
  電流 $i_1$、$i_2$ のラプラス変換を $I_1(s)$、$I_2(s)$ とする。初期値を考慮して左右の閉路の電圧則を変換すると、次の式を得る。
  $$(sL+2R)I_1(s)-2RI_2(s)=[[1]]$$
  $$-2RI_1(s)+([[2]])I_2(s)=0$$
  $a=R/L$ とおき、2式から $I_1(s)$ を消去すると $I_2(s)=[[3]]$ となる。最終値の定理によれば、十分に時間が経過した後の $i_2$ は [[4]] である。さらに $I_2(s)$ を部分分数に分けて逆変換すると、$t\geqq0$ の電流は次のように求められる。
  $$i_2=[[4]]-[[5]]$$
samples: { E: 3.1, R: 0.7, L: 1.9, s: 1.3, t: 0.8 }
steps: |
  a = R/L
  computeSlopes(time, y) = [(E - 2*R*(y[1] - y[2]))/L, (2*R*(y[1] - y[2]) - 3*R*y[2])/L]
  computeTransformSlopes(time, y) = [computeSlopes(time, y)[1], computeSlopes(time, y)[2], y[1]*exp(-s*time), y[2]*exp(-s*time)]
  transforms = solveOde(computeTransformSlopes, [E/(2*R), 0, 0, 0], 14)
  finalCurrent = solveOde(computeSlopes, [E/(2*R), 0], 45)[2]
  loadCurrent = solveOde(computeSlopes, [E/(2*R), 0], t)[2]
blanks:
  - kind: formula
    answer:
      text: $\frac{E}{s}+\frac{LE}{2R}$
      value: (s*L + 2*R)*transforms[3] - 2*R*transforms[4]
      why: |
        左の閉路の電圧則は $L\,di_1/dt+2R(i_1-i_2)=E$ である。閉じる前の電流は $i_1(0)=E/(2R)$ なので、第1項の変換は
        $$sLI_1(s)-\frac{LE}{2R}$$
        となる。直流電圧の変換は $E/s$ であり、初期値の項を右辺へ移すと符号が正になる。
    wrong:
      - text: $\frac{E}{s}-\frac{LE}{2R}$
        why: 初期電流の項を、符号を変えずに右辺へ移している。この項は電流を保つ向きの電源として働く。
      - text: $\frac{E}{s}$
        why: リアクトルの初期電流を零としている。Sを閉じる前から $2R$ へ電流が流れている。
  - kind: formula
    answer:
      text: $sL+5R$
      value: 2*R*transforms[3]/transforms[4]
      why: |
        抵抗 $2R$ には、右の閉路を回る向きに $i_2-i_1$ が流れる。
        $$2R(i_2-i_1)+3Ri_2+L\frac{di_2}{dt}=0$$
        $i_2(0)=0$ なので、微分は $sI_2(s)$ に変わる。$I_2(s)$ の係数は、閉路のインピーダンスの和 $sL+5R$ である。
    wrong:
      - text: $sL+3R$
        why: 追加した負荷だけのインピーダンスである。右の閉路には共通の抵抗 $2R$ も含まれる。
      - text: $sL+R$
        why: 共通の抵抗 $2R$ を引いている。負号が付くのは、隣の閉路の電流に掛かる項である。
  - kind: formula
    answer:
      text: $\frac{E(s+2a)}{sL(s+a)(s+6a)}$
      value: transforms[4]
      why: |
        両式を $L$ で割ると、第2式から $I_1=(s+5a)I_2/(2a)$ である。これを第1式に入れ、両辺に $2a$ を掛ける。
        $$\{(s+2a)(s+5a)-4a^2\}I_2=\frac{E}{L}\Bigl(\frac{2a}{s}+1\Bigr)$$
        左辺の係数は、$s^2+7as+6a^2=(s+a)(s+6a)$ と因数分解できる。右辺の $E(s+2a)/(Ls)$ をこれで割ればよい。
    wrong:
      - text: $\frac{2aE}{sL(s+a)(s+6a)}$
        why: リアクトルの初期電流を零として解いた変換である。電源と負荷を同時に投入した場合に当たる。
      - text: $\frac{E}{sL(s+3a)}$
        why: 追加した負荷に $E$ がそのまま加わるとした変換である。リアクトルの電圧降下を無視している。
  - kind: formula
    answer:
      text: $\frac{E}{3R}$
      value: finalCurrent
      why: |
        $sI_2(s)$ の極 $-a$、$-6a$ はともに負なので、最終値の定理が使える。
        $$\lim_{s\to0}sI_2(s)=\frac{2aE}{6a^2L}=\frac{E}{3R}$$
        最後に $aL=R$ を使った。定常状態ではコイルが短絡と同じで、$3R$ に $E$ が加わることと合う。
    wrong:
      - text: $\frac{E}{5R}$
        why: $2R$ と $3R$ を直列として求めた電流である。電源から見ると二つは並列である。
      - text: $\frac{5E}{6R}$
        why: 二つの抵抗の電流を合わせた、$i_1$ の最終値である。
  - kind: formula
    answer:
      text: $\frac{E}{15R}\bigl(3e^{-at}+2e^{-6at}\bigr)$
      value: finalCurrent - loadCurrent
      why: |
        $1/(s+a)$ の係数は、$I_2(s)$ に $s+a$ を掛けて $s=-a$ とおけば求まる。
        $$\frac{E\cdot a}{L(5a)(-a)}=-\frac{3E}{15R}$$
        $1/(s+6a)$ の係数は、$s+6a$ を掛けて $s=-6a$ とおく。
        $$\frac{E(-4a)}{L(-5a)(-6a)}=-\frac{2E}{15R}$$
        それぞれが $e^{-at}$、$e^{-6at}$ の係数になる。$t=0$ では最終値と打ち消し合い、$i_2=0$ となる。
    wrong:
      - text: $\frac{E}{15R}\bigl(2e^{-at}+3e^{-6at}\bigr)$
        why: 二つの極の係数を取り違えている。直後の $i_2$ の傾きが $E/L$ にならない。
      - text: $\frac{E}{15R}\bigl(6e^{-at}-e^{-6at}\bigr)$
        why: リアクトルの初期電流を零とした場合の項である。直後の $i_2$ の傾きが零になってしまう。
figures:
  circuit:
    alt: 直流電源EからリアクトルLを経て抵抗2Rにつながり、2Rと並列に、スイッチS、抵抗3R、インダクタンスLの直列回路がつながる。リアクトルの電流i1とスイッチの電流i2は、ともに右向きを正とする。
    draw:
      - { battery: [30, 140, 30, 20], label: '$E$', side: left }
      - { inductor: [30, 20, 145, 20], label: '$L$', side: top }
      - { resistor: [145, 20, 145, 140], label: '$2R$', side: left }
      - { switch: [145, 20, 260, 20], label: S, side: top }
      - { resistor: [260, 20, 260, 80], label: '$3R$', side: right }
      - { inductor: [260, 80, 260, 140], label: '$L$', side: right }
      - { line: [260, 140, 30, 140] }
      - { arrow: [68, 34, 106, 34], label: '$i_1$', side: bottom, color: accent }
      - { arrow: [184, 34, 222, 34], label: '$i_2$', side: bottom, color: accent }
      - { dot: [145, 20] }
      - { dot: [145, 140] }
