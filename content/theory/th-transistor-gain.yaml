title: トランジスタの電流と利得
figure: terminal-currents
overview: |
  バイポーラトランジスタで増幅するときは、ベース・エミッタ間の接合を順方向、ベース・コレクタ間の接合を逆方向にする。エミッタから注入されたキャリヤの大部分は薄いベースを通り抜けてコレクタに達し、ベース電流はごくわずかである。
  $$I_E=I_B+I_C$$
  $$I_C=h_{FE}I_B$$
  $h_{FE}$ をエミッタ接地の**直流電流増幅率**といい、数十から数百の値をとる。入力と出力で共通にする端子の選び方により、回路は三つに分かれる。
  | 接地方式 | 電圧増幅度 | 電流増幅度 |
  | エミッタ | 大（逆相） | 大 |
  | ベース | 大（同相） | ほぼ1 |
  | コレクタ | ほぼ1（同相） | 大 |
  入力インピーダンスはベース接地で低く、コレクタ接地で高い。
  出力と入力の比である**増幅度**を対数で表したものが**利得**で、単位はデシベル（dB）である。電力は電圧の2乗に比例するので、電圧では係数が2倍になる。
  $$G_p=10\log_{10}A_p$$
  $$G_v=20\log_{10}|A_v|$$
  電圧の2倍は約 6 dB、10倍は 20 dB に当たる。多段の増幅器では、全体の増幅度は各段の積、利得は各段の和になる。
pitfalls:
  - 電圧と電流の利得は $20\log_{10}$、電力の利得は $10\log_{10}$ である。同じ 20 dB でも、電圧なら10倍、電力なら100倍を表す。
  - $I_C=h_{FE}I_B$ は能動領域での関係である。飽和すると、ベース電流を増やしてもコレクタ電流はほとんど増えない。
example:
  problem: 能動領域で動作するトランジスタのエミッタ電流が 3.02 mA、コレクタ電流が 3.00 mA であった。ベース電流と直流電流増幅率を求める。
  solution: |
    ベース電流は二つの電流の差である。
    $$I_B=3.02-3.00=0.02\ \mathrm{mA}$$
    $$h_{FE}=\frac{3.00}{0.02}=150$$
    エミッタ電流とコレクタ電流の違いは 1% に満たないので、概算では両者を等しいとみなせる。
  given: { I_E: 3.02, I_C: 3.00 }
  results:
    - I_E - I_C
    - I_C/(I_E - I_C)
questions:
  - id: second-stage-gain
    form: numeric
    difficulty: 1
    tags: [トランジスタ増幅]
    needsPaper: true
    figure: cascade
    stem: 電圧増幅度 50 倍の増幅器A、電圧を 6 dB 減衰させる減衰器、増幅器Bを図のように縦続に接続する。2 mV の入力で 2 V の出力を得るために必要な、増幅器Bの電圧利得に最も近いものはどれか。各段の値は接続した状態でのものとし、$\log_{10}2=0.301$ とする。
    given: { A: 50, attenuation: 6, V_i: 2, V_o: 2 }
    steps: |
      totalRatio = V_o/(V_i*1e-3)
      stageRatio = totalRatio/(A*10^(-attenuation/20))
    position: 3
    answer:
      text: 32 dB
      value: 20*log10(stageRatio)
      why: |
        倍率とデシベルが混じっているので、デシベルにそろえて足し算にする。全体の増幅度は 2 V を 2 mV で割った1000倍である。
        $$G=20\log_{10}1000=60\ \mathrm{dB}$$
        増幅器Aの50倍は $100/2$ と見れば計算できる。
        $$G_A=20\times(2-0.301)\fallingdotseq34\ \mathrm{dB}$$
        減衰は負の利得なので $34-6+G_B=60$ となり、$G_B$ は 32 dB である。
        倍率で確かめると、減衰器は約0.5倍、Bは約40倍で、$50\times0.5\times40=1000$ になる。
    wrong:
      - text: 20 dB
        value: 20*log10(totalRatio/A) - attenuation
        why: 減衰器の 6 dB を正の利得として数えている。減衰した分だけ、Bには余分な利得が要る。
      - text: 26 dB
        value: 20*log10(totalRatio/A)
        why: 全体の 60 dB からAの 34 dB を引いただけで、減衰器の分を補っていない。
      - text: 40 dB
        value: stageRatio
        why: Bに必要な増幅度の約40倍を、対数に直さずそのままデシベルの値としている。
      - text: 49 dB
        value: 20*log10(totalRatio) - 10*log10(A) + attenuation
        why: Aの利得を、電力の式 $10\log_{10}50$ で 17 dB としている。電圧の比には係数20を使う。
  - id: configuration-properties
    form: concept
    difficulty: 1
    tags: [トランジスタ増幅]
    needsPaper: false
    stem: バイポーラトランジスタの三つの接地方式について、正しいものはどれか。トランジスタは能動領域で動作し、負荷は抵抗で、信号の周波数は中域とする。
    position: 1
    answer:
      text: コレクタ接地は、電圧増幅度がほぼ1であるが、電力を増幅できる。
      why: |
        コレクタ接地はベースに入力し、エミッタから出力する。ベース・エミッタ間の電圧はほぼ一定なので、出力電圧は入力電圧にそのまま追従し、電圧増幅度は1よりわずかに小さい。
        一方、入力電流はベース電流、出力電流はエミッタ電流である。
        $$I_E=I_B+I_C=(1+h_{FE})I_B$$
        電力増幅度は電圧増幅度と電流増幅度の積なので、電圧が増えなくても電力は増幅される。この回路はエミッタホロワとも呼ばれる。
    wrong:
      - text: ベース接地は、電流増幅度がほぼ1であるため、電圧を増幅できない。
        why: 低い入力インピーダンスに流した電流がほぼそのまま大きな負荷抵抗を流れるので、電圧増幅度は大きくできる。
      - text: エミッタ接地は、電圧も電流も増幅でき、出力電圧は入力と同相になる。
        why: 入力が上がるとコレクタ電流が増え、負荷の電圧降下でコレクタの電位は下がる。出力電圧は逆相である。
      - text: ベース接地は、入力インピーダンスが三つの中で最も高い。
        why: ベース接地の入力電流は大きなエミッタ電流なので、入力インピーダンスは最も低い。最も高いのはコレクタ接地である。
      - text: コレクタ接地は、出力インピーダンスが三つの中で最も高い。
        why: コレクタ接地は負荷が変わっても出力電圧がほとんど変わらず、出力インピーダンスは最も低い。
figures:
  terminal-currents:
    alt: npnトランジスタの記号。ベース電流IBとコレクタ電流ICが流れ込み、その和のエミッタ電流IEが流れ出る。
    draw:
      - { npn: [140, 85] }
      - { line: [60, 85, 120, 85] }
      - { line: [150, 65, 150, 20] }
      - { line: [150, 105, 150, 150] }
      - { terminal: [60, 85], label: ベース, side: left }
      - { terminal: [150, 20], label: コレクタ, side: top }
      - { terminal: [150, 150], label: エミッタ, side: bottom }
      - { arrow: [74, 73, 108, 73], label: '$I_B$', side: top, color: accent }
      - { arrow: [165, 27, 165, 59], label: '$I_C=h_{FE}I_B$', side: right, color: accent }
      - { arrow: [165, 111, 165, 143], label: '$I_E=I_B+I_C$', side: right, color: accent }
  cascade:
    alt: 2 mVの入力が、50倍の増幅器A、6 dBの減衰器、増幅器Bを順に通り、2 Vの出力になるブロック図。
    draw:
      - { arrow: [0, 40, 44, 40], label: 2 mV, side: top, labelAt: 0.35, small: true }
      - { box: [44, 18, 64, 44], id: first, text: '増幅器A<br>50倍', small: true }
      - { box: [126, 18, 58, 44], id: attenuator, text: '減衰器<br>6 dB', small: true }
      - { box: [202, 18, 64, 44], id: second, text: 増幅器B, small: true, fill: tint, color: accent }
      - { link: [first, attenuator, second] }
      - { arrow: [266, 40, 306, 40], label: 2 V, side: top, small: true }
