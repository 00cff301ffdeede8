title: 光の当たった位置を電流で読む素子
topics: [th-thevenin, th-superposition]
text: |
  図は、細長い抵抗層に光を当て、両端から出る電流で光の位置を知る素子の回路である。抵抗層の全抵抗は $R$ で、左端から全長の $x$ 倍の点に、光による一定の電流 $J$ が流れ込む。両端には抵抗 $r$ の検出器をつなぐ。左の検出器には、誤差の原因となる起電力 $E$ が図の向きに含まれている。
  ![](sensor)
  右の検出器を外し、端子a、bから左側を電流源 $I_s$ と抵抗 $R_0$ の並列回路で表す。このように表せることを [[1]] といい、この回路では $I_s=[[2]]$、$R_0=[[3]]$ である。
  右の検出器をつなぐと、$I_s$ が抵抗 [[3]] と検出器に分流するので、電流 $I_2$ が求まる。左の検出器の電流 $I_1$ は元の回路の電流則から得られ、両者の差は $I_2-I_1=[[4]]$ となる。
  この差の測定値から、$E$ を零とみなした式で $x$ を算出すると、その値は真の値より [[5]] だけ大きくなる。
samples: { R: 3.1, r: 0.7, x: 0.63, J: 1.9, E: 0.45 }
steps: |
  solveRightCurrent(position, emf, load) = lusolve([[1, 1], [position*R + r, -(1 - position)*R - load]], [J, -emf])[2, 1]
  shortCurrent = solveRightCurrent(x, E, 0)
  openVoltage = E + (x*R + r)*J
  I_2 = solveRightCurrent(x, E, r)
  apparentPosition = findRoot(f(position) = solveRightCurrent(position, 0, r) - I_2, 0, 1)
blanks:
  - kind: word
    answer:
      text: ノートンの定理
      why: 電源を含む線形回路を、端子の短絡電流に等しい電流源と、内部抵抗との並列回路で表すのが**ノートンの定理**である。負荷の電流が分流の式で求まるので、電流を出力する素子の解析に向く。
    wrong:
      - text: テブナンの定理
        why: 開放電圧に等しい電圧源と、内部抵抗との直列回路で表す定理である。
      - text: 相反定理
        why: 電源と測定点を入れ替えても応答が変わらないという定理で、等価電源を与えるものではない。
  - kind: formula
    answer:
      text: $\frac{(xR+r)J+E}{R+r}$
      value: shortCurrent
      why: |
        a、bを短絡して重ね合わせの理を使う。$J$ は左の $xR+r$ と右の $(1-x)R$ に逆比で分かれ、二つの抵抗の和は $R+r$ である。
        電流源を開放すると、$E$ は $r$ と抵抗層の全体を通してaへ電流を流す。
        $$I_s=\frac{xR+r}{R+r}J+\frac{E}{R+r}$$
    wrong:
      - text: $\frac{(1-x)RJ-E}{R+r}$
        why: a、bを短絡したときに、左の検出器へ流れる電流である。
      - text: $xJ+\frac{E}{R}$
        why: 左の検出器の抵抗 $r$ まで短絡している。短絡するのは端子a、bの間だけである。
  - kind: formula
    answer:
      text: $R+r$
      value: openVoltage/shortCurrent
      why: |
        電流源 $J$ を開放し、起電力 $E$ を短絡する。aからbへは、抵抗層の全体と左の検出器を順に通る道だけが残る。
        $$R_0=(1-x)R+xR+r=R+r$$
        内部抵抗は光の位置によらない。
    wrong:
      - text: $(1-x)R$
        why: 電流源を短絡している。電流源は開放して除く。
      - text: $R+2r$
        why: 外したはずの右の検出器の抵抗まで含めている。
  - kind: formula
    answer:
      text: $\frac{(2x-1)RJ+2E}{R+2r}$
      value: I_2 - (J - I_2)
      why: |
        $I_s$ を $R_0$ と $r$ に分流させる。
        $$I_2=\frac{R_0I_s}{R_0+r}=\frac{(xR+r)J+E}{R+2r}$$
        元の回路では $I_1+I_2=J$ なので、差は $2I_2-J$ である。
        $$2I_2-J=\frac{2xRJ-RJ+2E}{R+2r}$$
        $E$ がなければ、差は中央からのずれに比例する。
    wrong:
      - text: $\frac{(2x-1)RJ+E}{R+2r}$
        why: $E$ による電流を $I_2$ の側にしか数えていない。同じ電流が $I_1$ を減らすので、差には2倍で効く。
      - text: $(2x-1)J+\frac{2E}{R}$
        why: 二つの検出器の抵抗を無視した式である。$r$ があると、差は $R/(R+2r)$ 倍に縮む。
  - kind: formula
    answer:
      text: $\frac{E}{RJ}$
      value: apparentPosition - x
      why: |
        算出される位置を $x'$ とし、$E$ のない式の値を実際の差に等しいとおく。分母は共通なので、分子を比べる。
        $$(2x'-1)RJ=(2x-1)RJ+2E$$
        $$x'-x=\frac{E}{RJ}$$
        誤差は位置にも $r$ にもよらず、光が弱くて $J$ が小さいほど大きい。
    wrong:
      - text: $\frac{2E}{(R+2r)J}$
        why: 比 $(I_2-I_1)/J$ に生じる誤差である。位置の誤差にするには、この比の $x$ に対する傾き $2R/(R+2r)$ で割る。
      - text: $\frac{2E}{RJ}$
        why: $2x-1$ に生じる誤差である。$x$ の誤差はその半分になる。
figures:
  sensor:
    alt: 抵抗層を表す抵抗xRと(1−x)Rの接続点に、電流源Jが電流を流し込む。左端は抵抗rと上が正極の起電力Eを経て、右端は端子a、抵抗r、端子bを経て共通線につながる。左右の抵抗rを下向きに電流I1とI2が流れる。
    draw:
      - { box: [50, 4, 172, 48], dashed: true, weight: thin, color: muted, label: 抵抗層, side: top }
      - { resistor: [35, 38, 135, 38], label: '$xR$', side: top }
      - { resistor: [135, 38, 225, 38], label: '$(1-x)R$', side: top }
      - { line: [225, 38, 280, 38] }
      - { resistor: [35, 38, 35, 115], label: '$r$', side: left }
      - { battery: [35, 165, 35, 115], label: '$E$', side: left }
      - { current-source: [135, 165, 135, 38], label: '$J$', side: right }
      - { resistor: [280, 38, 280, 165], label: '$r$', side: right }
      - { line: [35, 165, 280, 165] }
      - { arrow: [52, 64, 52, 98], label: '$I_1$', side: right, color: accent }
      - { arrow: [263, 84, 263, 118], label: '$I_2$', side: left, color: accent }
      - { dot: [135, 38] }
      - { dot: [135, 165] }
      - { terminal: [244, 38], label: a, side: top }
      - { terminal: [244, 165], label: b, side: bottom }
