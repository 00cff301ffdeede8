title: コイルのインダクタンス
prerequisites: [th-induction]
overview: |
  ## 自己インダクタンス
  巻数 $N$ のコイルに電流 $I$ を流して磁束 $\Phi$ ができるとき、$N\Phi$ を**鎖交磁束**（磁束鎖交数）という。鉄心の透磁率が一定ならこれは電流に比例し、その比例定数が**自己インダクタンス** $L$ である。単位は H（ヘンリー）を使う。
  $$N\Phi=LI$$
  同じ鉄心で巻数を2倍にすると、同じ電流でできる磁束が2倍になり、それと鎖交する回数も2倍になる。このため $L$ は巻数の2乗に比例する。インダクタンスを得るための部品を**インダクタ**といい、電力用のものは**リアクトル**と呼ぶ。
  ## 自己誘導とエネルギー
  電流を時間 $\Delta t$ の間に $\Delta I$ だけ変えると、鎖交磁束が $L\,\Delta I$ だけ変わるので、コイル自身に変化を妨げる**逆起電力**が生じる。これが**自己誘導**である。
  $$e=-L\frac{\Delta I}{\Delta t}$$
  時間 $T$ をかけて電流を零から $I$ まで一定の割合で増やすには、電圧 $LI/T$ を加え続ければよい。この間の平均の電流は $I/2$ なので、電圧×平均の電流×時間を計算すると、電源のする仕事は次のようになる。これが**磁気エネルギー**として蓄えられる。
  $$W=\frac{1}{2}LI^2$$
  ## 相互インダクタンスと直列接続
  二つのコイルが磁束を共有していると、一方の電流の変化が他方に起電力を生む（**相互誘導**）。一方の電流 1 A 当たりの他方の鎖交磁束を**相互インダクタンス** $M$ という。
  自己インダクタンス $L_1$、$L_2$ のコイルを直列につなぐと、どちらの鎖交磁束も相手の磁束によって $MI$ ずつ増減するので、合成値は $2M$ だけ変わる。磁束が強め合うつなぎ方を**和動接続**、弱め合うつなぎ方を**差動接続**という。
  | 接続 | 合成インダクタンス |
  | 和動 | $L_1+L_2+2M$ |
  | 差動 | $L_1+L_2-2M$ |
  ![和動接続と差動接続](series-connections)
  回路図では巻き方をドット（黒丸）で示し、電流が両方のコイルにドット側から入れば和動である。二通りの合成値を測れば、その差 $4M$ から $M$ が求められる。
  導線を二つ折りにして2本を並べたまま巻くと、$L_1=L_2\fallingdotseq M$ の差動接続になり、合成値はほぼ零になる。これを**無誘導巻**といい、巻線抵抗器に使う。
formulas:
  - name: 自己インダクタンスの定義
    tex: L=\frac{N\Phi}{I}
    note: $N$ は巻数、$\Phi$ は電流 $I$ がつくる磁束。透磁率が一定なら $L$ は電流によらない。
  - name: 直列接続の合成インダクタンス
    tex: L=L_1+L_2\pm2M
    note: $L_1$、$L_2$ は自己インダクタンス、$M$ は相互インダクタンスの大きさ。和動接続で正、差動接続で負の符号をとる。
pitfalls:
  - 巻数を2倍にすると、インダクタンスは2倍でなく4倍になる。$L=N\Phi/I$ の $\Phi$ も巻数に比例するからである。
  - 直列接続で増減するのは $M$ でなく $2M$ である。相互誘導は両方のコイルに生じる。
example:
  problem: 巻数 500 のコイルに 4 A を流すと、2 mWb の磁束がコイルを貫いた。自己インダクタンスと、この電流を 20 ms の間に一定の割合で零にしたときの起電力の大きさを求める。
  solution: |
    磁束鎖交数を電流で割る。
    $$L=\frac{500\times2\times10^{-3}}{4}=0.25\ \mathrm{H}$$
    $$|e|=0.25\times\frac{4}{0.02}=50\ \mathrm{V}$$
    起電力は、電流を流し続けようとする向きに生じる。
  given: { N: 500, I: 4, Phi: 2, t: 20 }
  results:
    - N*Phi*1e-3/I
    - N*Phi/t
questions:
  - id: mutual-from-two-measurements
    form: numeric
    difficulty: 1
    tags: [インダクタンス]
    needsPaper: false
    stem: 磁気的に結合した二つのコイルを直列につなぐと、合成インダクタンスは 70 mH であった。位置を変えずに一方のコイルの端子だけを入れ替えると、38 mH になった。二つのコイルの間の相互インダクタンスの大きさはどれか。
    given: { L_a: 70, L_b: 38 }
    position: 1
    answer:
      text: 8 mH
      value: lusolve([[1, 2], [1, -2]], [L_a, L_b])[2, 1]
      why: |
        端子を入れ替えると、二つの磁束が強め合うか弱め合うかが逆になる。値の大きいほうが和動接続、小さいほうが差動接続である。
        $$L_1+L_2+2M=70\ \mathrm{mH}$$
        $$L_1+L_2-2M=38\ \mathrm{mH}$$
        辺々を引くと自己インダクタンスが消え、$4M$ が残る。
        $$M=\frac{70-38}{4}=8\ \mathrm{mH}$$
        $L_1$ と $L_2$ が個別に分からなくても、2回の測定で $M$ が求められる。
    wrong:
      - text: 16 mH
        value: (L_a - L_b)/2
        why: 合成値を $L_1+L_2\pm M$ として、差を2で割っている。相互誘導は両方のコイルに生じる。
      - text: 27 mH
        value: (L_a + L_b)/4
        why: 差でなく和を4で割っている。これは二つの自己インダクタンスの平均である。
      - text: 32 mH
        value: L_a - L_b
        why: 二つの測定値の差そのもので、相互インダクタンスの4倍に当たる。
      - text: 54 mH
        value: (L_a + L_b)/2
        why: 測定値の平均をとると $M$ の項が消える。残るのは自己インダクタンスの和である。
  - id: energy-after-rewinding
    form: symbolic
    difficulty: 1
    tags: [インダクタンス, エネルギーと力]
    needsPaper: true
    stem: 環状鉄心に巻いた巻数 $N$ のコイルに電流 $I$ を流すと、鉄心の磁束は $\Phi$ であった。同じ鉄心で巻数を $3N$ に巻き直し、電流 $I/2$ を流したときに蓄えられる磁気エネルギーを表す式はどれか。鉄心の透磁率は一定で、漏れ磁束はないものとする。
    given: { N: 5, I: 1.7, Phi: 0.9 }
    steps: |
      reluctance = N*I/Phi
      magnetomotiveForce(flux) = reluctance*flux
      finalFlux = 3*N*(I/2)/reluctance
    position: 3
    answer:
      text: $\frac{9}{8}N\Phi I$
      value: integrate(magnetomotiveForce, 0, finalFlux)
      why: |
        元の自己インダクタンスは $L=N\Phi/I$ である。同じ鉄心ならインダクタンスは巻数の2乗に比例するので、巻き直した後は $9L$ になる。
        $$W=\frac{1}{2}\times\frac{9N\Phi}{I}\times\Bigl(\frac{I}{2}\Bigr)^2=\frac{9}{8}N\Phi I$$
        起磁力で考えても確かめられる。巻数と電流の積が1.5倍になるから磁束も1.5倍で、エネルギーは元の $N\Phi I/2$ の $1.5^2$ 倍である。
    wrong:
      - text: $\frac{3}{8}N\Phi I$
        why: インダクタンスが巻数に比例するとして $3L$ を使っている。巻数の2乗に比例する。
      - text: $\frac{3}{4}N\Phi I$
        why: 磁束が $\Phi$ のままとして、鎖交数 $3N\Phi$ と電流 $I/2$ の積を半分にしている。起磁力が変われば磁束も変わる。
      - text: $\frac{3}{2}N\Phi I$
        why: 磁束を $\Phi$ のままとしたうえ、鎖交数と電流の積に係数 $1/2$ を掛けていない。
      - text: $\frac{9}{4}N\Phi I$
        why: インダクタンスは正しいが、エネルギーの式の係数 $1/2$ を落としている。
terms:
  - id: non-inductive-winding
    sentence: 巻線抵抗器で、抵抗線を二つ折りにして往復の電流の磁束を打ち消し合わせ、インダクタンスをほぼ零にする巻き方を [[1]] という。
    answer: 無誘導巻
    aliases: [無誘導巻き]
    distractors: [波巻, 重ね巻, 短節巻, トロイダル巻]
    note: 密に結合した二つの等しいコイルの差動接続に当たる。
figures:
  series-connections:
    alt: 直列につないだ二つのコイル。和動接続では電流が両方のコイルにドット側から入り、差動接続では一方だけドットと反対の側から入る。
    draw:
      - { note: [20, 40], text: 和動 }
      - { line: [50, 40, 90, 40], head: middle, label: '$I$', side: bottom }
      - { inductor: [90, 40, 180, 40], label: '$L_1$', side: bottom }
      - { inductor: [180, 40, 270, 40], label: '$L_2$', side: bottom }
      - { dot: [112, 28], color: accent }
      - { dot: [202, 28], color: accent }
      - { arc: [180, 70, 66, 48, 132], head: both, label: '$M$' }
      - { terminal: [50, 40] }
      - { terminal: [270, 40] }
      - { note: [20, 135], text: 差動 }
      - { line: [50, 135, 90, 135], head: middle, label: '$I$', side: bottom }
      - { inductor: [90, 135, 180, 135], label: '$L_1$', side: bottom }
      - { inductor: [180, 135, 270, 135], label: '$L_2$', side: bottom }
      - { dot: [112, 123], color: accent }
      - { dot: [248, 123], color: accent }
      - { arc: [180, 165, 66, 48, 132], head: both, label: '$M$' }
      - { terminal: [50, 135] }
      - { terminal: [270, 135] }
