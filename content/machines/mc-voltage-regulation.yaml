title: 変圧器の電圧変動率
basics: [mc-ideal-transformer, mc-transformer-efficiency]
prerequisites: [mc-transformer-tests, th-phasor]
overview: |
  ## 定義
  負荷電流が巻線の抵抗と漏れリアクタンスを流れるので、二次電圧は負荷によって変わる。指定の力率で定格電流を流し、二次電圧が定格値 $V_{2n}$ になるように一次電圧を合わせる。そのまま無負荷にしたときの二次電圧を $V_{20}$ として、**電圧変動率**を次式で定める。
  $$\varepsilon=\frac{V_{20}-V_{2n}}{V_{2n}}\times100\ [\%]$$
  二次側に換算した抵抗を $r$、漏れリアクタンスを $x$、定格二次電流を $I_{2n}$ とする。電圧降下 $rI_{2n}$、$xI_{2n}$ を $V_{2n}$ の百分率で表したものが、**百分率抵抗降下** $p$ と**百分率リアクタンス降下** $q$ である。$p$ の分母と分子に $I_{2n}$ を掛けると
  $$p=\frac{rI_{2n}^2}{V_{2n}I_{2n}}\times100$$
  となり、$p$ は定格容量に対する負荷損の百分率にも等しいと分かる。$q$ は周波数に比例し、大容量器では $p$ よりはるかに大きい。
  ## 近似式を導く
  ![定格二次電圧を1（100%）としたフェーザ図](phasors)
  力率角 $\theta$ を遅れで正とする。抵抗降下は電流と同相で、リアクタンス降下はそれより 90° 進む。両者の和を、端子電圧と同相の成分 $u$ と直角の成分 $w$ に分ける。
  $$u=p\cos\theta+q\sin\theta$$
  $$w=q\cos\theta-p\sin\theta$$
  $V_{2n}$ を 100 とすれば $V_{20}$ は $100+\varepsilon$ である。三平方の定理から
  $$100+\varepsilon=\sqrt{(100+u)^2+w^2}$$
  となる。$|B|$ が $A$ より十分小さいとき $\sqrt{A^2+B^2}\fallingdotseq A+B^2/(2A)$ である。$A=100+u$、$B=w$ とおき、分母の $2A$ を 200 とみなすと次式を得る。
  $$\varepsilon\fallingdotseq u+\frac{w^2}{200}$$
  ふつうは第1項だけで足り、インピーダンスの大きい変圧器で第2項を加える。
  ## 力率による変化
  百分率短絡インピーダンスを $z=\sqrt{p^2+q^2}$、その角を $\varphi$ とすると、$p=z\cos\varphi$、$q=z\sin\varphi$ である。加法定理により、第1項は
  $$\varepsilon\fallingdotseq z\cos(\varphi-\theta)$$
  とまとまる。$\theta=\varphi$、つまり力率が $p/z$ のとき最大値 $z$ をとり、力率1では $p$ になる。進み力率では小さくなり、進み角の正接が $p/q$ を超えると負、つまり負荷をかけると電圧が上がる状態になる。
  ![力率角と電圧変動率](regulation-curve)
  ## タップによる電圧の調整
  $z$ を小さく設計すれば電圧の変動は減るが、短絡電流が増える。そこで、巻線の途中から**タップ**を出し、巻数比を変えて二次電圧を保つ。一次側の巻数を減らせば二次電圧は上がる。
  変圧器を電源から切り離して切り換えるのが**無電圧タップ切換器**、運転したまま切り換えるのが**負荷時タップ切換器**（LTC）である。後者では、**タップ選択器**が電流の流れていない次のタップを選び、**切換開閉器**が電流をそちらへ移す。途中で二つのタップが同時につながる間の循環電流は、**限流抵抗**や限流リアクトルで抑える。
formulas:
  - name: 変圧器の電圧変動率
    tex: \varepsilon\fallingdotseq p\cos\theta+q\sin\theta+\frac{(q\cos\theta-p\sin\theta)^2}{200}
    note: $p$、$q$ は百分率抵抗降下と百分率リアクタンス降下、$\theta$ は遅れを正とする力率角。単位は%で、最後の項は省くことが多い。
  - name: 百分率抵抗降下と百分率リアクタンス降下
    tex: |
      p=\frac{P_c}{S_n}\times100
      q=\sqrt{z^2-p^2}
    note: $P_c$ は定格電流での負荷損、$S_n$ は定格容量、$z$ は百分率短絡インピーダンス。
pitfalls:
  - 分母は無負荷電圧ではなく定格二次電圧である。
  - 進み力率では $\sin\theta$ を負にする。力率の数値が同じでも、遅れと進みで結果は大きく違う。
  - 補正項の分母は、$p$、$q$ が百分率なら 200、単位法なら 2 である。
example:
  problem: 百分率抵抗降下 1%、百分率リアクタンス降下 12%、定格二次電圧 6600 V の変圧器について、遅れ力率 0.8 での電圧変動率と、負荷を切った後の二次電圧を求める。
  solution: |
    同相の成分と補正項は、それぞれ次のようになる。
    $$1\times0.8+12\times0.6=8\%$$
    $$\frac{(12\times0.8-1\times0.6)^2}{200}\fallingdotseq0.4\%$$
    電圧変動率は合計の 8.4% で、無負荷の電圧は 6600 V の 1.084 倍、約 7150 V である。
  given: { p: 1, q: 12, V: 6600, powerFactor: 0.8 }
  steps: |
    voltageRatio = abs(1 + (p + j*q)/100*exp(-j*acos(powerFactor)))
  results:
    - 100*(voltageRatio - 1)
    - V*voltageRatio
mnemonic:
  phrase: ピーコに急なサイン、進んで引き受け
  meaning: 電圧変動率は「ピーコ」$p\cos\theta$ と「急なサイン」$q\sin\theta$ の和で、「進み」力率なら後の項を「引く」。
questions:
  - id: power-factor-at-maximum
    form: numeric
    difficulty: 3
    tags: [変圧器の特性]
    needsPaper: true
    stem: 定格容量 300 kV·A の変圧器があり、定格電流での負荷損は 4.8 kW、遅れ力率 0.8 での電圧変動率は 3.08% である。定格電流のまま負荷の力率を変えるとき、電圧変動率が最大になる遅れ力率に最も近いものはどれか。ただし、電圧変動率は百分率抵抗降下と百分率リアクタンス降下の1次の近似式で表されるものとする。
    given: { S: 300, P_c: 4.8, powerFactor: 0.8, regulation: 3.08 }
    steps: |
      p = 100*P_c/S
      q = (regulation - p*powerFactor)/sqrt(1 - powerFactor^2)
      getRegulation(theta) = p*cos(theta) + q*sin(theta)
    position: 3
    answer:
      text: '0.471'
      value: cos(findPeak(getRegulation, 0, pi/2))
      why: |
        百分率抵抗降下は負荷損と定格容量の比に等しい。
        $$p=\frac{4.8}{300}\times100=1.6\%$$
        $\varepsilon=p\cos\theta+q\sin\theta$ に力率 0.8 での値を入れる。
        $$q=\frac{3.08-1.6\times0.8}{0.6}=3.0\%$$
        最大になるのは、$\theta$ で微分した $-p\sin\theta+q\cos\theta$ が零、つまり $\tan\theta=q/p$ のときである。
        $$\cos\theta=\frac{1.6}{\sqrt{1.6^2+3.0^2}}\fallingdotseq0.471$$
        このとき内部の電圧降下は端子電圧と同相になり、その大きさ 3.4% がそのまま電圧変動率になる。
    wrong:
      - text: '0.221'
        value: 1/(1 + (q/p)^2)
        why: $1/(1+\tan^2\theta)$ は $\cos^2\theta$ である。最後に平方根をとり忘れている。
      - text: '0.348'
        value: p/(p + q)
        why: 短絡インピーダンスを抵抗分とリアクタンス分の単純な和 4.6% として、抵抗分との比をとっている。
      - text: '0.533'
        value: p/q
        why: 抵抗分をリアクタンス分で割っている。これは $\tan\theta$ の逆数であり、力率ではない。
      - text: '0.882'
        value: q/hypot(p, q)
        why: リアクタンス分とインピーダンスの比で、最大になるときの $\sin\theta$ に当たる。
  - id: second-order-term
    form: symbolic
    difficulty: 2
    tags: [変圧器の特性]
    needsPaper: true
    figure: phasors
    stem: 遅れ力率 $\cos\theta$ の定格負荷をかけた変圧器のフェーザ図を、定格二次電圧を1とする単位法で図に示す。$p$ は抵抗降下、$q$ はリアクタンス降下、$\dot{V}_{20}$ は無負荷時の二次電圧である。電圧変動率 $|\dot{V}_{20}|-1$ を $p$、$q$ の2次の項まで求めるとき、$p\cos\theta+q\sin\theta$ に加える項はどれか。ただし、$|B|$ が $A$ より十分小さいとき $\sqrt{A^2+B^2}\fallingdotseq A+B^2/(2A)$ である。
    given: { p: 0.4, q: 1.3, theta: 0.5 }
    steps: |
      getRegulation(scale) = abs(1 + scale*(p + j*q)*exp(-j*theta)) - 1
    position: 3
    answer:
      text: $\frac{(q\cos\theta-p\sin\theta)^2}{2}$
      value: (getRegulation(1e-3) + getRegulation(-1e-3))/2e-6
      why: |
        端子電圧を基準にすると電流は $\cos\theta-j\sin\theta$ である。
        $$\dot{V}_{20}=1+(p+jq)(\cos\theta-j\sin\theta)$$
        実部を $A$、虚部を $B$ とおく。
        $$A=1+p\cos\theta+q\sin\theta$$
        $$B=q\cos\theta-p\sin\theta$$
        近似式から、電圧変動率は $A-1$ に $B^2/(2A)$ を加えたものになる。$B^2$ が既に2次なので分母の $A$ は1としてよく、加える項は $B^2/2$ である。図でも、$p$ は下向き、$q$ は上向きの成分をもち、縦方向には差になっている。
    wrong:
      - text: $\frac{(q\cos\theta+p\sin\theta)^2}{2}$
        why: 直角方向の二つの成分を足している。和になるのは進み力率のときで、遅れでは抵抗降下が下を向く。
      - text: $\frac{(p\cos\theta+q\sin\theta)^2}{2}$
        why: 端子電圧と同相の成分を2乗している。この成分は1次の項で数え終わっており、補正を生むのは直角の成分である。
      - text: $(q\cos\theta+p\sin\theta)^2$
        why: 抵抗降下の直角成分の符号を逆にし、さらに平方根の近似で現れる係数 $1/2$ を落としている。
      - text: $\frac{p^2+q^2}{2}$
        why: インピーダンス降下の全体を、端子電圧に直角な成分 $B$ とみなしている。同相の成分を二重に数えることになる。
  - id: changing-load-and-frequency
    form: concept
    difficulty: 2
    tags: [変圧器の特性]
    needsPaper: true
    stem: 50 Hz での百分率抵抗降下が 1%、百分率リアクタンス降下が 5% の変圧器について、正しい記述はどれか。ただし、電圧変動率は1次の近似式で求め、巻線の抵抗と漏れインダクタンスは一定とする。特に断らない限り、周波数は 50 Hz、電流は定格値とする。
    position: 5
    answer:
      text: 同じ電圧の 60 Hz で使うと、遅れ力率 0.8 での電圧変動率は 4.4% に増える。
      why: |
        漏れリアクタンスは周波数に比例する。電圧と電流が同じなら、60 Hz での百分率リアクタンス降下は
        $$q=5\times\frac{60}{50}=6\%$$
        に増え、百分率抵抗降下 $p$ は 1% のままである。
        $$\varepsilon=1\times0.8+6\times0.6=4.4\%$$
        50 Hz での 3.8% より大きい。周波数を上げると鉄心の磁束には余裕ができるが、遅れ負荷での電圧の変動には不利になる。
    wrong:
      - text: 力率1での電圧変動率は、短絡インピーダンスと同じ約 5.1% になる。
        why: 力率1ではリアクタンス降下が端子電圧と直交し、抵抗降下の 1% だけが残る。5.1% は力率を変えたときの最大値である。
      - text: 一次電圧を保ったまま進み力率 0.8 の負荷を切り離すと、二次電圧は 2.2% 上がる。
        why: 電圧変動率は $0.8-3.0=-2.2\%$ で負である。負荷が電圧を押し上げていたので、切り離すと下がる。
      - text: 負荷を進み力率にしていくと、力率が約 0.2 のところで電圧変動率が零になる。
        why: 0.2 は零になるときの進み角の正接 $p/q$ である。力率に直すと約 0.98 になる。
      - text: 遅れ力率 0.8 の負荷を定格の半分にすると、電圧降下は定格二次電圧の 0.95% になる。
        why: 3.8% を4分の1にしている。2乗で減るのは負荷損であり、電圧降下は電流に比例して 1.9% になる。
terms:
  - id: resistance-drop
    core: true
    sentence: 変圧器の定格電流での負荷損を定格容量で割って100倍した値は、その変圧器の [[1]] に等しい。
    answer: 百分率抵抗降下
    aliases: ['%R', パーセント抵抗降下, '%抵抗降下']
    distractors: [百分率リアクタンス降下, 短絡インピーダンス, 規約効率, 利用率]
    note: 力率1での電圧変動率も、ほぼこの値になる。
  - id: reactance-drop
    core: true
    sentence: 変圧器の電圧変動率を1次の近似式で表したとき、負荷の力率角の正弦に掛かる係数は [[1]] である。
    answer: 百分率リアクタンス降下
    aliases: ['%X', パーセントリアクタンス降下, '%リアクタンス降下']
    distractors: [百分率抵抗降下, 百分率短絡インピーダンス, 励磁サセプタンス, 短絡比]
  - id: diverter-switch
    sentence: 運転中の変圧器の巻数比を変える装置のうち、負荷電流を今のタップから次のタップへ移す動作を受け持つ部分を [[1]] という。
    answer: 切換開閉器
    aliases: [ダイバータスイッチ, 切替開閉器]
    distractors: [タップ選択器, 極性切換器, 無電圧タップ切換器, 負荷開閉器]
    note: タップ選択器は、電流の流れていない状態で次のタップにつなぐだけである。
figures:
  regulation-curve:
    alt: 力率角に対する電圧変動率の曲線。力率1でp、遅れ側の角φで最大値zになり、進み側では零を横切って負になる。
    draw:
      - plot: [30, 20, 260, 160]
        x: [-90, 95]
        y: [-1.1, 1.25]
        xLabel: $\theta$
        yLabel: $\varepsilon$
        xTicks: [[65, '$\varphi$']]
        yTicks: [[1, '$z$']]
        draw:
          - { guide: [65, 1] }
          - { curve: 'cos((65 - x)*pi/180)', domain: [-90, 90] }
          - { dot: [0, 0.4226], label: '$p$', side: top-left }
          - { note: [-58, 0.6], text: 進み力率, small: true }
          - { note: [50, -0.65], text: 遅れ力率, small: true }
  phasors:
    alt: 大きさ1の端子電圧から角θだけ遅れて電流Iが流れる。端子電圧の先に、電流と平行な降下pと、それより90度進んだ降下qを継ぎ足した先がV20である。
    draw:
      - { arrow: [20, 100, 190, 100], label: '$1$', side: bottom, labelAt: 0.7 }
      - { phasor: [20, 100, 95, -30], label: '$\dot{I}$', color: muted }
      - { arc: [20, 100, 42, -30, 0], label: '$\theta$' }
      - { arrow: [190, 100, 233.3, 125], label: '$p$', side: bottom-left, color: blue }
      - { arrow: [233.3, 125, 288.3, 29.7], label: '$q$', side: right, color: orange }
      - { line: [225.5, 120.5, 230, 112.7, 237.8, 117.2], weight: thin, color: muted }
      - { arrow: [20, 100, 288.3, 29.7], label: '$\dot{V}_{20}$', side: top, color: accent }
