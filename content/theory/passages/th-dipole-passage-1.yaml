title: 点電荷に引き寄せられる中性の微粒子
topics: [th-dipole, th-coulomb]
text: |
  誘電率 $\varepsilon_0$ の真空中の点Oに、正の点電荷 $Q$ を固定する。Oから距離 $r$ の点Mを中心として、点電荷 $-q$ と $+q$（$q>0$）を間隔 $2s$（$s<r$）で結んだ電気双極子を、図のように直線OM上に置く。
  ![](dipole)
  二つの電荷が受ける力の合力はOへ向かい、その大きさは近似せずに書くと [[1]] である。以下、$s$ は $r$ より十分に小さいとする。このとき合力の大きさは、双極子モーメントの大きさ $p$ を用いて [[2]] と近似できる。また、中心をMに保ったまま双極子を直線OMに垂直な向きに支えると、合力の大きさは $Qp/(4\pi\varepsilon_0r^3)$ となり、[[3]] に働く。
  次に、双極子に代えて、帯電していない微粒子をMに置く。微粒子は、$Q$ がその位置につくる電界 $E$ によって分極し、電界と同じ向きにモーメント $p=\alpha E$（$\alpha$ は正の定数）をもつ。微粒子が受ける引力の大きさは、$\alpha$ を用いて [[4]] と表される。したがって、微粒子をMから無限遠までゆっくり引き離すのに要する仕事は [[5]] である。
samples: { Q: 1.7, q: 1.2, s: 0.35, r: 1.45, p: 0.84, alpha: 0.9, epsilon_0: 0.6 }
steps: |
  field(z) = Q*z/(4*pi*epsilon_0*abs(z)^3)
  pairForce(charge, center, offset) = abs(charge*(field(center + offset) - field(center - offset)))
  dipoleForce(moment, center, direction) = pairForce(moment/(2e-4*center), center, 1e-4*center*direction)
  particleForce(u) = dipoleForce(alpha*field(u), u, 1)
blanks:
  - kind: formula
    answer:
      text: $\frac{Qqrs}{\pi\varepsilon_0(r^2-s^2)^2}$
      value: pairForce(q, r, s)
      why: |
        距離 $r-s$ の $-q$ が受ける引力から、距離 $r+s$ の $+q$ が受ける反発力を引く。
        $$F=\frac{Qq}{4\pi\varepsilon_0(r-s)^2}-\frac{Qq}{4\pi\varepsilon_0(r+s)^2}$$
        通分すると、分子に $(r+s)^2-(r-s)^2=4rs$ が現れる。
        $$F=\frac{Qqrs}{\pi\varepsilon_0(r^2-s^2)^2}$$
    wrong:
      - text: $\frac{Qq(r^2+s^2)}{2\pi\varepsilon_0(r^2-s^2)^2}$
        why: 二つの力の大きさを足している。負電荷は引かれ、正電荷は反発されるので、差をとる。
      - text: $\frac{Qqs}{2\pi\varepsilon_0(r^2-s^2)}$
        why: 距離の1乗に反比例する式で差をとっている。これは力ではなく、位置エネルギーの大きさである。
  - kind: formula
    answer:
      text: $\frac{Qp}{2\pi\varepsilon_0r^3}$
      value: dipoleForce(p, r, 1)
      why: |
        電荷の間隔は $2s$ なので $p=2qs$ である。分母で $s^2$ を $r^2$ に比べて無視する。
        $$F\fallingdotseq\frac{Qqrs}{\pi\varepsilon_0r^4}=\frac{Qp}{2\pi\varepsilon_0r^3}$$
        双極子が軸上の点Oにつくる電界 $p/(2\pi\varepsilon_0r^3)$ から $Q$ が受ける力と、同じ大きさである。
    wrong:
      - text: $\frac{Qp}{\pi\varepsilon_0r^3}$
        why: 双極子モーメントを $qs$ としている。電荷に掛けるのは、正負の電荷の間隔 $2s$ である。
      - text: $\frac{Qp}{4\pi\varepsilon_0r^3}$
        why: 双極子を直線OMに垂直に置いたときの力である。直線OMに沿う場合は、$1/r^2$ の微分から係数2が出る。
  - kind: word
    answer:
      text: モーメントと同じ向き
      why: |
        モーメントは $-q$ から $+q$ へ向かう。二つの電荷はOから等距離にあり、力の直線OMに沿う成分は打ち消し合う。
        $+q$ への反発力は、直線OMから離れる側へ傾く。反対側にある $-q$ への引力は、直線OMに近づく側へ傾く。どちらも $-q$ から $+q$ へ向かう成分なので、これが合力として残る。
    wrong:
      - text: モーメントと逆の向き
        why: 点電荷 $Q$ のほうが受ける力の向きである。双極子の真横の電界はモーメントと逆向きで、双極子はその反作用を受ける。
      - text: 点Oへ向かう向き
        why: モーメントが電界の向きにそろっているときの合力の向きである。垂直に支えると、直線OMに沿う成分は打ち消し合う。
  - kind: formula
    answer:
      text: $\frac{\alpha Q^2}{8\pi^2\varepsilon_0^2r^5}$
      value: particleForce(r)
      why: |
        モーメントは電界と同じくOから遠ざかる向きなので、図と同じ配置になる。$p=\alpha Q/(4\pi\varepsilon_0r^2)$ を、直線OM上の双極子が受ける力の式に入れる。
        $$F=\frac{Q}{2\pi\varepsilon_0r^3}\times\frac{\alpha Q}{4\pi\varepsilon_0r^2}=\frac{\alpha Q^2}{8\pi^2\varepsilon_0^2r^5}$$
        $Q^2$ に比例するので、$Q$ が負でも引力になる。
    wrong:
      - text: $\frac{\alpha Q^2}{16\pi^2\varepsilon_0^2r^5}$
        why: 直線OMに垂直な双極子が受ける力の式を使っている。微粒子のモーメントは直線OMに沿う。
      - text: $\frac{\alpha Q^2}{4\pi^2\varepsilon_0^2r^5}$
        why: モーメントを $qs$ と取り違えた力の式 $Qp/(\pi\varepsilon_0r^3)$ に、$p=\alpha E$ を入れている。
  - kind: formula
    answer:
      text: $\frac{\alpha Q^2}{32\pi^2\varepsilon_0^2r^4}$
      value: integrate(particleForce, r, Infinity)
      why: |
        引力を、Oからの距離 $u$ について $r$ から無限遠まで積分する。$1/u^5$ の積分は $-1/(4u^4)$ である。
        $$W=\frac{\alpha Q^2}{8\pi^2\varepsilon_0^2}\int_r^\infty\frac{du}{u^5}=\frac{\alpha Q^2}{32\pi^2\varepsilon_0^2r^4}$$
        これは点Mでの $pE/2$ に等しい。離れるにつれてモーメントも減るので、モーメントが一定の場合の半分になる。
    wrong:
      - text: $\frac{\alpha Q^2}{16\pi^2\varepsilon_0^2r^4}$
        why: モーメントが点Mでの値のまま変わらないとした仕事 $pE$ である。実際には、離れるほど分極が弱まる。
      - text: $\frac{\alpha Q^2}{8\pi^2\varepsilon_0^2r^4}$
        why: 距離の5乗に反比例する引力を積分するときに、係数 $1/4$ を落としている。
figures:
  dipole:
    alt: 点Oの正電荷Qから距離rの点Mを中心に、Oに近い側に負電荷、遠い側に正電荷が間隔2sで並ぶ。
    draw:
      - { line: [37, 70, 203, 70], dashed: true, weight: thin, color: muted }
      - { positive: [30, 70], label: '$Q$', side: top, color: accent }
      - { note: [12, 70], text: O }
      - { line: [217, 70, 263, 70] }
      - { negative: [210, 70], label: '$-q$', side: bottom, color: blue }
      - { positive: [270, 70], label: '$+q$', side: bottom, color: accent }
      - { dot: [240, 70], label: M, side: top }
      - { line: [210, 59, 210, 30], weight: thin, color: muted }
      - { line: [270, 59, 270, 30], weight: thin, color: muted }
      - { dimension: [210, 36, 270, 36], label: '$2s$', side: top }
      - { line: [30, 81, 30, 118], weight: thin, color: muted }
      - { line: [240, 76, 240, 118], weight: thin, color: muted }
      - { dimension: [30, 112, 240, 112], label: '$r$', side: bottom }
