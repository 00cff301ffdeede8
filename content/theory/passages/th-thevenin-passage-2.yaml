title: 負荷をつないだ移相回路の等価電源
topics: [th-thevenin, th-phasor]
text: |
  図のように、電圧がともに $\dot{E}$、角周波数が $\omega$ の理想交流電圧源2個を直列にし、その両端に抵抗 $R$ と静電容量 $C$ のコンデンサの直列回路を接続する。$R$ と $C$ の接続点aと、電源の中点bを出力端子とし、bを基準とするaの電圧を出力電圧とする。
  ![](circuit)
  まず、負荷抵抗 $R_L$ を外し、端子から見た等価回路を求める。端子間を導線で結んだとき、導線をaからbへ流れる電流は [[1]] である。また、端子から見た内部インピーダンスは $R/(1+j\omega CR)$ である。したがって、端子を開放したときの出力電圧は [[2]] となる。
  次に、$R_L$ を接続する。電圧 [[2]] の電圧源と内部インピーダンスの直列回路に負荷をつないだと考えれば、出力電圧は $\dot{V}=[[3]]$ と求められる。この $\dot{V}$ の位相が $\dot{E}$ よりちょうど $90^\circ$ 遅れるのは、$\omega=[[4]]$ のときである。
  また、$R_L$ を別の受動負荷に替えるとき、出力電圧の大きさが開放時を上回ることがあるのは、負荷が [[5]] の場合である。
samples: { E: 2.3, omega: 1.7, C: 0.6, R: 1.3, R_L: 2.9 }
steps: |
  computeTerminalCurrent(v) = (E - v)/R + (-E - v)*j*omega*C
  openVoltage = E - R*2*E/(R + 1/(j*omega*C))
  solveMeshes(w) = lusolve([[R + R_L, -R_L], [-R_L, R_L + 1/(j*w*C)]], [E, E])
  computeOutput(w) = R_L*(solveMeshes(w)[1, 1] - solveMeshes(w)[2, 1])
blanks:
  - kind: formula
    answer:
      text: $\frac{(1-j\omega CR)\dot{E}}{R}$
      value: computeTerminalCurrent(0)
      why: |
        bを基準にすると、上の線の電位は $\dot{E}$、下の線の電位は $-\dot{E}$ である。短絡したaの電位は零なので、$R$ と $C$ からaへ流れ込む電流の和は
        $$\dot{I}_s=\frac{\dot{E}}{R}+j\omega C(-\dot{E})$$
        であり、これが導線を通ってbへ流れる。
    wrong:
      - text: $\frac{(1+j\omega CR)\dot{E}}{R}$
        why: 下の線の電位も $+\dot{E}$ としている。中点bから見ると、上下の線の電位は逆位相である。
      - text: $\frac{2j\omega C\dot{E}}{1+j\omega CR}$
        why: 端子を開放したときに $R$ と $C$ を直列に流れる電流である。
  - kind: formula
    answer:
      text: $\frac{1-j\omega CR}{1+j\omega CR}\dot{E}$
      value: openVoltage
      why: |
        開放電圧は、内部インピーダンスと短絡電流の積である。
        $$\dot{V}_0=\frac{R}{1+j\omega CR}\times\frac{(1-j\omega CR)\dot{E}}{R}$$
        $\dot{E}$ に掛かる分数は分子と分母が共役なので、大きさは1である。無負荷では、出力の大きさを変えずに位相だけを遅らせることができる。
    wrong:
      - text: $\frac{2\dot{E}}{1+j\omega CR}$
        why: コンデンサの電圧、すなわち下の線を基準にしたaの電位である。bを基準にするには $\dot{E}$ を引く。
      - text: $\frac{j\omega CR-1}{1+j\omega CR}\dot{E}$
        why: 符号が逆で、aを基準にしたbの電圧である。$R$ と $C$ の位置を入れ替えた場合もこの式になる。
  - kind: formula
    answer:
      text: $\frac{(1-j\omega CR)R_L\dot{E}}{R+R_L+j\omega CRR_L}$
      value: computeOutput(omega)
      why: |
        開放電圧 $\dot{V}_0$ を、内部インピーダンス $\dot{Z}_0$ と $R_L$ で分圧する。
        $$\dot{V}=\frac{R_L\dot{V}_0}{\dot{Z}_0+R_L}$$
        分子と分母に $1+j\omega CR$ を掛ける。
        $$\dot{V}=\frac{R_L(1-j\omega CR)\dot{E}}{R+R_L(1+j\omega CR)}$$
    wrong:
      - text: $\frac{(1-j\omega CR)R\dot{E}}{R+R_L+j\omega CRR_L}$
        why: 分圧の分子を内部インピーダンスにしている。これは負荷をつないだことによる電圧降下である。
      - text: $\frac{(1-j\omega CR)R_L\dot{E}}{(R+R_L)(1+j\omega CR)}$
        why: 内部インピーダンスを $R$ だけとして分圧している。$C$ も並列に入る。
  - kind: formula
    answer:
      text: $\frac{1}{CR}\sqrt{\frac{R+R_L}{R_L}}$
      value: findRoot(f(w) = arg(computeOutput(w)) + pi/2, 0.1, 20)
      why: |
        $\dot{V}/\dot{E}$ が負の純虚数になればよい。分母の共役を分子と分母に掛けると、位相は次の積で決まる。
        $$(1-j\omega CR)\times(R+R_L-j\omega CRR_L)$$
        虚部は常に負なので、実部を零とおく。
        $$R+R_L-\omega^2C^2R^2R_L=0$$
        これを $\omega$ について解く。$R_L\to\infty$ では無負荷の値 $1/(CR)$ に近づく。
    wrong:
      - text: $\frac{1}{CR}$
        why: 無負荷で $90^\circ$ 遅れる角周波数である。負荷をつなぐと遅れが減るので、これより高くなる。
      - text: $\frac{R+R_L}{CRR_L}$
        why: 出力電圧の式の分母の偏角が $45^\circ$ になる角周波数である。このとき分子による遅れは $45^\circ$ を超えている。
  - kind: word
    answer:
      text: 誘導性
      why: |
        負荷を $\dot{Z}$、内部インピーダンスを $\dot{Z}_0$ とすると、出力電圧の大きさは開放時の $|\dot{Z}|/|\dot{Z}_0+\dot{Z}|$ 倍である。これが1を超えるには、分母でリアクタンスが打ち消し合う必要がある。
        $\dot{Z}_0$ は $R$ と $C$ の並列で虚部が負なので、負荷は虚部が正の誘導性でなければならない。
    wrong:
      - text: 容量性
        why: 送電線のように、内部インピーダンスが誘導性の場合に電圧を上げる負荷である。この回路ではリアクタンスが加わり合う。
      - text: 純抵抗
        why: 内部インピーダンスの虚部を打ち消せず、実部も加わり合うので、出力電圧は必ず開放時より小さい。
figures:
  circuit:
    alt: 上向きを正とする交流電源Eが2個直列になり、その中点が端子bである。上の線から抵抗R、端子a、コンデンサCを経て下の線に至る。aとbの間に負荷抵抗RLがあり、その電圧Vはaの側を正とする。
    draw:
      - { ac-source: [60, 105, 60, 20] }
      - { ac-source: [60, 190, 60, 105] }
      - { arrow: [36, 82, 36, 42], label: '$\dot{E}$', side: left }
      - { arrow: [36, 168, 36, 128], label: '$\dot{E}$', side: left }
      - { line: [60, 20, 260, 20] }
      - { line: [60, 190, 260, 190] }
      - { resistor: [260, 20, 260, 105], label: '$R$', side: right }
      - { capacitor: [260, 105, 260, 190], label: '$C$', side: right }
      - { line: [60, 105, 110, 105] }
      - { resistor: [110, 105, 210, 105], label: '$R_L$', side: top }
      - { line: [210, 105, 260, 105] }
      - { arrow: [118, 124, 202, 124], label: '$\dot{V}$', side: bottom, color: accent }
      - { dot: [60, 105] }
      - { dot: [260, 105] }
      - { terminal: [110, 105], label: b, side: top }
      - { terminal: [210, 105], label: a, side: top }
