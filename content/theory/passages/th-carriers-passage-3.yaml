title: 不純物濃度に傾斜のある半導体
topics: [th-carriers]
text: |
  ドナーの濃度を場所によって変えた厚さ $W$ のn形半導体の層が、絶対温度 $T$ の熱平衡状態にある。層内の電子濃度は、図のように、$n_0$ と $a$ を正の定数として $n=n_0\exp(-x/a)$ で表される。電気素量を $q$、ボルツマン定数を $k$、真性キャリヤ濃度を $n_i$ とし、電流密度と電界は $x$ 軸の向きを正とする。移動度と拡散係数は場所によらない。
  ![](profile)
  位置 $x$ の正孔濃度は [[1]] である。また、電子の拡散係数を $D_n$ とすると、電子の拡散電流密度は $n$ を用いて [[2]] と表される。
  熱平衡状態では電子の電流は全体として零であるから、層内には [[2]] を打ち消すドリフト電流を流す電界 $E$ が生じている。拡散係数と移動度を結ぶ [[3]] を用いると、$E=[[4]]$ となる。
  この層の $x=0$ の面に、電界を乱さない程度の少数の正孔を注入する。正孔の移動度を $\mu_p$ とし、ドリフトだけを考えると、正孔が層を通り抜ける時間は [[5]] である。
samples: { W: 2.3, T: 3.1, n_0: 5.3, a: 1.4, q: 1.6, k: 1.38, n_i: 0.6, D_n: 0.85, mu_p: 0.45, x: 0.9 }
steps: |
  density(s) = n_0*exp(-s/a)
  n = density(x)
  potential(s) = k*T/q*ln(density(s)/n_i)
  field(s) = -differentiate(potential, s)
  holeDensity = n_i*exp(-q*potential(x)/(k*T))
  transitTime = W/(mu_p*(potential(0) - potential(W))/W)
blanks:
  - kind: formula
    answer:
      text: $\frac{n_i^2}{n_0}\exp\left(\frac{x}{a}\right)$
      value: holeDensity
      why: |
        熱平衡状態では、濃度が場所によって違っても、各点で電子濃度 $n$ と正孔濃度 $p$ の積が $n_i^2$ になる。
        $$p=\frac{n_i^2}{n}=\frac{n_i^2}{n_0}\exp\left(\frac{x}{a}\right)$$
        電子の少ない奥ほど、正孔は多い。
    wrong:
      - text: $\frac{n_i^2}{n_0}\exp\left(-\frac{x}{a}\right)$
        why: 正孔も電子と同じ形で減るとしている。二つの濃度の積が一定なので、増減は逆になる。
      - text: $n_i\exp\left(\frac{x}{a}\right)$
        why: $x=0$ の正孔濃度を真性半導体と同じ $n_i$ としている。n形では再結合によって $n_i^2/n_0$ まで減っている。
  - kind: formula
    answer:
      text: $-\frac{qD_nn}{a}$
      value: (-q)*(-D_n*differentiate(density, x))
      why: |
        濃度勾配は $dn/dx=-n/a$ である。電子の流れは $-D_n\,dn/dx$ で、これに電荷 $-q$ を掛けると電流密度になる。
        $$J=qD_n\frac{dn}{dx}=-\frac{qD_nn}{a}$$
        電子は $x$ の正の向きへ拡散するので、電流は負の向きである。
    wrong:
      - text: $\frac{qD_nn}{a}$
        why: 電子が拡散する向きを、そのまま電流の向きとしている。電荷が負なので逆になる。
      - text: $-qD_nna$
        why: 指数関数の微分で $a$ を掛けている。$\exp(-x/a)$ を微分すると $-1/a$ 倍になる。
  - kind: word
    answer:
      text: アインシュタインの関係
      why: 拡散もドリフトも、同じ散乱を受けながらの移動なので、拡散係数 $D$ と移動度 $\mu$ は比例する。これを表す $D/\mu=kT/q$ が**アインシュタインの関係**で、電子にも正孔にも成り立つ。
    wrong:
      - text: 質量作用の法則
        why: 熱平衡状態で電子濃度と正孔濃度の積が一定になるという法則で、拡散係数や移動度は含まない。
      - text: チャイルド・ラングミュアの式
        why: 真空中の空間電荷制限電流が、電圧の $3/2$ 乗に比例することを表す式である。
  - kind: formula
    answer:
      text: $\frac{kT}{qa}$
      value: field(x)
      why: |
        電子の移動度を $\mu_n$ とし、ドリフト電流と拡散電流の和を零とおく。
        $$qn\mu_nE-\frac{qD_nn}{a}=0$$
        $$E=\frac{D_n}{\mu_na}=\frac{kT}{qa}$$
        電界は場所によらず正の向きで、拡散しようとする電子を濃度の高い側へ引き戻している。
    wrong:
      - text: $-\frac{kT}{qa}$
        why: 電界の向きが逆である。負の向きの電界は電子を正の向きへ動かし、拡散を助けてしまう。
      - text: $\frac{q}{kTa}$
        why: 拡散係数と移動度の比を逆にして求めた電界である。電圧の単位をもつのは $kT/q$ である。
  - kind: formula
    answer:
      text: $\frac{qaW}{\mu_pkT}$
      value: transitTime
      why: |
        電界 $E=kT/(qa)$ は一様なので、正孔は一定の速度 $\mu_pE$ で $x$ の正の向きへ進む。
        $$\frac{W}{\mu_pE}=\frac{qaW}{\mu_pkT}$$
        濃度の傾斜が急なほど速く通り抜ける。トランジスタのベースの不純物濃度に傾斜を付けて高速にするのは、この応用である。
    wrong:
      - text: $\frac{kTaW}{\mu_pq}$
        why: 拡散係数と移動度の比を逆にした電界 $q/(kTa)$ で、通過時間を求めている。
      - text: $\frac{qW^2}{2\mu_pkT}$
        why: 電界のない一様な層を、正孔が拡散だけで通り抜ける場合の平均の時間である。
figures:
  profile:
    alt: 電子濃度nの分布。x=0でn0であり、層の反対側のx=Wまで指数関数的に減る。
    draw:
      - plot: [50, 20, 220, 105]
        x: [0, 2.4]
        y: [0, 1.25]
        xLabel: $x$
        yLabel: $n$
        xTicks: [0, [2, '$W$']]
        yTicks: [[1, '$n_0$']]
        draw:
          - { curve: 'exp(-x)', domain: [0, 2], fillTo: '0' }
          - { line: [2, 0, 2, 1.1], dashed: true, weight: thin, color: muted }
          - { note: [1.2, 0.85], text: n形半導体の層, small: true }
