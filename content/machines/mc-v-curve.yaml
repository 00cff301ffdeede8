title: 同期電動機のV曲線とトルク
basics: [mc-synchronous-circuit, mc-rotation]
figure: v-curves
overview: |
  同期電動機は、界磁電流で力率を自由に変えられる。円筒形で電機子抵抗を無視し、相電圧を $V$、無負荷誘導起電力を $E$、同期リアクタンスを $X$、負荷角を $\delta$ とする。$\dot{V}=\dot{E}+jX\dot{I}$ を成分に分けると、電流の有効分 $I_P$ と進みの無効分 $I_Q$ は次のようになる。
  $$XI_P=E\sin\delta$$
  $$XI_Q=E\cos\delta-V$$
  電圧と出力が一定なら $I_P$ は動かず、界磁電流は $I_Q$ だけを変える。**過励磁**では進み電流、**不足励磁**では遅れ電流が増え、その境の力率1で電機子電流は最小になる。この関係を描いたものが**V曲線**（位相特性曲線）である。無負荷で運転して無効電力の調整に使う同期機を**同期調相機**という。
  トルクは、出力を機械角の同期角速度 $\omega_s$ で割って求める。
  $$T=\frac{3VE}{\omega_sX}\sin\delta$$
  負荷が増すと速度はそのままで $\delta$ が開き、90° でトルクが最大になる。定格電圧、定格周波数、所定の励磁のもとで同期を保てる最大のトルクを**脱出トルク**という。
  三種では曲線の左右を見分ければ足りたが、二種では上の式から曲線上の点を計算する。
pitfalls:
  - 過励磁の電動機は「進み電流を取る」が、過励磁の発電機は「遅れ電流を出す」。電流の正の向きが逆なだけで、どちらも系統の電圧を上げる側に働く。
  - 力率1になるのは $E=V$ のときではなく、$E\cos\delta=V$ のときである。このため、V曲線の谷は負荷が重いほど右へ寄る。
  - 界磁を弱めると脱出トルクも下がる。V曲線の左端は、同期を保てなくなる安定限界である。
example:
  problem: 6極、50 Hz の三相円筒形同期電動機で、端子電圧は線間 3300 V、無負荷誘導起電力は線間 4000 V、1相の同期リアクタンスは 12 Ω である。損失を無視して脱出トルクを求める。
  solution: |
    電圧を二つとも線間値で表すと、係数の3は不要になる。負荷角 90° での出力は
    $$P_m=\frac{3300\times4000}{12}\ \mathrm{W}=1100\ \mathrm{kW}$$
    同期速度は毎分 1000 回転で、角速度は 104.7 rad/s である。
    $$T_m=\frac{1100}{104.7}\fallingdotseq10.5\ \mathrm{kN\cdot m}$$
    界磁電流が一定なら、この値は端子電圧の1乗に比例する。
  given: { p: 6, f: 50, V: 3300, E: 4000, X: 12 }
  results:
    - V*E/X/1000
    - V*E/X/1000/(4*pi*f/p)
mnemonic:
  phrase: モータは、励ませば進む、放っておけば遅れる
  meaning: 同期電動機の電機子電流は、励磁を強める（励ます）と進み、励磁が足りない（放っておく）と遅れる。
questions:
  - id: operating-point
    form: blanks
    difficulty: 1
    tags: [同期電動機]
    needsPaper: false
    figure: two-loads
    stem: |
      円筒形同期電動機のV曲線を、同じ端子電圧で出力の異なる二つの場合について図に示す。出力が大きいのは曲線 (ア) である。点Pでの力率は (イ) であり、ここから出力を変えずに界磁電流を少し減らすと、負荷角は (ウ) なる。
      空欄に当てはまる組合せはどれか。
    position: 5
    answer:
      text: (ア) a　(イ) 進み　(ウ) 大きく
      why: |
        V曲線の谷は力率1の点で、そこでの電流は有効分だけである。電圧が同じなら谷の高さは出力に比例するので、出力が大きいのはaである。
        点Pは谷より界磁電流の大きい過励磁の側にある。電動機は、強すぎる界磁を打ち消す減磁作用の電流、すなわち進み電流を取る。
        出力は $E\sin\delta$ に比例する。界磁電流を減らして起電力 $E$ が下がると、同じ出力を保つために負荷角 $\delta$ が開く。電流は減っても、脱調までの余裕は小さくなる。
    wrong:
      - text: (ア) a　(イ) 遅れ　(ウ) 小さく
        why: 過励磁で遅れになるのは発電機の場合である。また、電機子電流が減っても、起電力が下がるので負荷角は開く。
      - text: (ア) b　(イ) 遅れ　(ウ) 大きく
        why: 谷が低いbは、有効電流の小さい軽負荷の曲線である。電動機が遅れ力率になるのは谷の左側である。
      - text: (ア) b　(イ) 進み　(ウ) 小さく
        why: 出力は谷の深さではなく、横軸からの高さに比例する。負荷角が小さくなるのは界磁を強めた場合である。
      - text: (ア) a　(イ) 進み　(ウ) 小さく
        why: 小さくなるのは力率角である。負荷角 $\delta$ は、$E\sin\delta$ が一定なので、起電力 $E$ を下げると開く。
  - id: current-after-field-increase
    form: numeric
    difficulty: 3
    tags: [同期電動機]
    needsPaper: true
    stem: 同期リアクタンス 1.25 p.u. の三相円筒形同期電動機が、端子電圧 1.0 p.u.、電機子電流 0.60 p.u.、力率1で運転している。端子電圧と出力を変えずに界磁電流を 1.4 倍にしたとき、電機子電流に最も近いものはどれか。ただし、損失と磁気飽和は無視する。
    given: { X: 1.25, V: 1.0, I: 0.60, k: 1.4 }
    steps: |
      initialEmf = V - j*X*I
      getCurrent(angle) = (V - k*abs(initialEmf)*exp(-j*angle))/(j*X)
      getActiveError(angle) = re(getCurrent(angle)) - I
      current = getCurrent(findRoot(getActiveError, 0, pi/2))
    position: 3
    answer:
      text: 0.76 p.u.
      value: abs(current)
      why: |
        力率1ではリアクタンス降下 $1.25\times0.60=0.75$ が端子電圧と直交する。初めの起電力は
        $$E_0=\sqrt{1.0^2+0.75^2}=1.25$$
        で、界磁を強めると $E=1.4E_0=1.75$ になる。出力が同じなので、有効電流 0.60 と $E\sin\delta=0.75$ は変わらない。
        $$E\cos\delta=\sqrt{1.75^2-0.75^2}\fallingdotseq1.581$$
        端子電圧を超えた分が、進みの無効電流を流す。
        $$I_Q=\frac{1.581-1.0}{1.25}\fallingdotseq0.465$$
        $$I=\sqrt{0.60^2+0.465^2}\fallingdotseq0.76$$
        運転点はV曲線の谷から右へ上り、力率は進み 0.79 になる。
    wrong:
      - text: 0.46 p.u.
        value: im(current)
        why: 新たに流れる無効電流だけの値である。出力を担う有効電流と合成する必要がある。
      - text: 0.60 p.u.
        value: re(current)
        why: 出力が同じなら電流も同じとしている。変わらないのは電流の有効分である。
      - text: 0.90 p.u.
        value: abs((V - k*initialEmf)/(j*X))
        why: 負荷角をそのままにして起電力を1.4倍している。それでは出力も1.4倍になってしまう。
      - text: 1.06 p.u.
        value: re(current) + im(current)
        why: 有効電流と無効電流を、そのまま足している。両者は位相が 90° 違う。
  - id: condenser-field-current
    form: symbolic
    difficulty: 2
    tags: [同期電動機, 同期機の特性]
    needsPaper: true
    stem: 短絡比 $K$ の同期調相機が、端子電圧 $v$ [p.u.] で、電力用コンデンサと同じ向きの無効電力 $q$ [p.u.]（$q>0$）を系統に供給している。このときの界磁電流は、無負荷で定格電圧を発生する界磁電流の何倍か。ただし、単位法は自己の定格を基準とし、損失と磁気飽和は無視する。
    given: { K: 0.7, v: 0.95, q: 0.45 }
    steps: |
      inputCurrent = conj(-j*q/v)
    position: 1
    answer:
      text: $v+\frac{q}{Kv}$
      value: abs(v - j*inputCurrent/K)
      why: |
        飽和がなければ、求める倍率は単位法の無負荷誘導起電力 $E$ に等しい。単位法の同期リアクタンスは短絡比の逆数 $1/K$ である。
        コンデンサとして働く調相機には、端子電圧より 90° 進んだ電流 $\dot{I}=jq/v$ が流れ込む。電動機の電圧の式に入れると
        $$\dot{E}=v-j\frac{1}{K}\times j\frac{q}{v}$$
        $$E=v+\frac{q}{Kv}$$
        有効電力が零なので $\dot{E}$ は端子電圧と同相であり、リアクタンス降下がそのまま足される。$E>v$ となり、過励磁であることと合う。
    wrong:
      - text: $v-\frac{q}{Kv}$
        why: 遅れ電流を取る不足励磁の場合の式である。このとき調相機は分路リアクトルとして働く。
      - text: $v+\frac{Kq}{v}$
        why: 短絡比をそのまま同期リアクタンスとしている。単位法の同期リアクタンスは $1/K$ である。
      - text: $v-\frac{Kq}{v}$
        why: 短絡比を同期リアクタンスと取り違え、さらに電流を遅れとしている。
      - text: $\sqrt{v^2+\frac{q^2}{K^2v^2}}$
        why: リアクタンス降下を端子電圧と直角に合成している。直角になるのは力率1の場合で、力率零では同じ直線上に並ぶ。
figures:
  v-curves:
    alt: 界磁電流に対する電機子電流のV曲線を、無負荷、軽負荷、重負荷について示す。谷を結ぶ力率1の線の左が遅れ、右が進みである。
    draw:
      - plot: [30, 20, 240, 170]
        x: [0, 2.6]
        y: [0, 1.6]
        xLabel: 界磁電流
        yLabel: 電機子電流
        draw:
          - { line: [0.1, 0.9, 1, 0, 2.2, 1.2], color: muted }
          - { curve: 'sqrt(0.16 + (sqrt(x^2 - 0.16) - 1)^2)', domain: [0.405, 2.2], color: blue }
          - { curve: 'sqrt(0.64 + (sqrt(x^2 - 0.64) - 1)^2)', domain: [0.805, 2.2], color: accent }
          - { curve: ['sqrt(1 + t^2)', 't'], domain: [0, 1.35], dashed: true, weight: thin, color: ink }
          - { note: [1.68, 1.46], text: 力率1, small: true }
          - { note: [1.22, 1.2], text: 遅れ, small: true }
          - { note: [1.85, 1.24], text: 進み, small: true }
          - { note: [0.76, 1.34], text: 重負荷, small: true, color: accent }
          - { note: [0.36, 1.13], text: 軽負荷, small: true, color: blue }
          - { note: [1.62, 0.25], text: 無負荷, small: true, color: muted }
  two-loads:
    alt: 界磁電流に対する電機子電流の曲線aとb。aはbより上にあり、点Pはbの最小点より右側にある。
    draw:
      - plot: [30, 20, 230, 150]
        x: [0, 2.4]
        y: [0, 1.5]
        xLabel: 界磁電流
        yLabel: 電機子電流
        draw:
          - { curve: 'sqrt(0.64 + (sqrt(x^2 - 0.64) - 1)^2)', domain: [0.81, 2.1], label: a, labelAt: 0, side: top }
          - { curve: 'sqrt(0.09 + (sqrt(x^2 - 0.09) - 1)^2)', domain: [0.33, 2.1], color: blue, label: b, labelAt: 0, side: top }
          - { dot: [1.53, 0.583], label: P, side: bottom-right }
