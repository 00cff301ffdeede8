title: 光導電セルの感度と応答
topics: [th-carriers, th-optoelectronics]
text: |
  図1のように、長さ $l$、断面積 $S$ のn形半導体に一定の電圧 $V$ を加え、時刻 $t=0$ から光を当てる。光は半導体の全体で一様に、単位体積当たり毎秒 $G$ 組の電子・正孔対をつくる。熱平衡状態からの密度の増加分は電子、正孔とも $\Delta p$ で、場所によらないとする。過剰キャリヤの寿命を $\tau$、電子と正孔の移動度を $\mu_n$、$\mu_p$、電気素量を $q$ とする。
  ![図1](cell)
  照射中の $\Delta p$ の時間変化率は [[1]] であるから、十分に時間が経つと $\Delta p=[[2]]$ に落ち着く。このとき、照射前からの電流の増加分は、$\Delta p$ を用いて $\Delta I=[[3]]$ と表される。$\Delta I/q$ を、半導体の全体で毎秒つくられる対の数で割った値を利得と呼ぶと、利得は [[4]] となる。
  電流が落ち着いた後の時刻 $t_1$ で光を止める。回路の電流 $I$ の時間変化の概形は [[5]] である。
  ![図2](responses)
samples: { l: 1.7, S: 0.6, V: 2.9, G: 1.3, tau: 0.45, mu_n: 2.1, mu_p: 0.8, q: 1.6, Deltap: 0.31 }
steps: |
  survivors(s) = integrate(f(u) = G*exp(-(s - u)/tau), 0, s)
  sampleTime = findRoot(g(s) = survivors(s) - Deltap, 0.01, 5)
  steadyDensity = survivors(30*tau)
  current(excess) = S*((-q)*(5 + excess)*(-mu_n*V/l) + q*(0.02 + excess)*mu_p*V/l)
blanks:
  - kind: formula
    answer:
      text: $G-\frac{\Delta p}{\tau}$
      value: differentiate(survivors, sampleTime)
      why: |
        過剰キャリヤは光によって毎秒 $G$ だけ増える。一方、平均して時間 $\tau$ で再結合するので、毎秒 $\Delta p/\tau$ だけ減る。その差が時間変化率である。
        $$\frac{d\Delta p}{dt}=G-\frac{\Delta p}{\tau}$$
    wrong:
      - text: $G+\frac{\Delta p}{\tau}$
        why: 再結合の項の符号が逆である。これでは密度が限りなく増えてしまう。
      - text: $2G-\frac{\Delta p}{\tau}$
        why: 1組の対を2個と数えている。正孔の密度も電子の密度も、増える割合はそれぞれ毎秒 $G$ である。
  - kind: formula
    answer:
      text: $G\tau$
      value: steadyDensity
      why: |
        定常状態では生成と再結合が釣り合い、時間変化率が零になる。
        $$G-\frac{\Delta p}{\tau}=0$$
        したがって $\Delta p=G\tau$ である。寿命が長いほど、同じ光で多くのキャリヤがたまる。
    wrong:
      - text: $2G\tau$
        why: 定常状態での電子と正孔の増加分を合計した値である。$\Delta p$ はその一方だけを表す。
      - text: $\frac{G}{\tau}$
        why: 毎秒の生成量を寿命で割っている。たまる量は、毎秒の生成量と生き残る時間の積である。
  - kind: formula
    answer:
      text: $\frac{q(\mu_n+\mu_p)SV\Delta p}{l}$
      value: current(Deltap) - current(0)
      why: |
        電子と正孔は逆向きに動くが、電荷の符号も逆なので電流は同じ向きに加わる。導電率の増加分は
        $$\Delta\sigma=q(\mu_n+\mu_p)\Delta p$$
        である。これに電界 $V/l$ を掛けると電流密度、さらに断面積 $S$ を掛けると電流の増加分になる。
    wrong:
      - text: $\frac{q(\mu_n-\mu_p)SV\Delta p}{l}$
        why: 逆向きに動く電子と正孔の電流を引き算している。二つの電流は同じ向きである。
      - text: $\frac{q\mu_pSV\Delta p}{l}$
        why: 少数キャリヤである正孔の電流の増加分だけである。電子も同じ数だけ増えている。
  - kind: formula
    answer:
      text: $\frac{(\mu_n+\mu_p)\tau V}{l^2}$
      value: (current(steadyDensity) - current(0))/(q*G*S*l)
      why: |
        体積は $Sl$ なので、毎秒つくられる対は $GSl$ 組である。電流の増加分に $\Delta p=G\tau$ を代入して割る。
        $$\frac{\Delta I}{q}=\frac{(\mu_n+\mu_p)SVG\tau}{l}$$
        $$\frac{\Delta I}{qGSl}=\frac{(\mu_n+\mu_p)\tau V}{l^2}$$
        寿命が長く、電極の間隔が短いほど感度が高い。
    wrong:
      - text: $\frac{(\mu_n-\mu_p)\tau V}{l^2}$
        why: 電子の電流から正孔の電流を引いて求めた利得である。二つの電流は加え合わせる。
      - text: $\frac{\mu_p\tau V}{l^2}$
        why: 利得のうち正孔が受け持つ分だけで、電子の寄与を落としている。
  - kind: word
    answer:
      text: 図2のB
      why: 照射中は $\Delta p=G\tau(1-e^{-t/\tau})$ に従って増える。光を止めると生成の項がなくなり、再結合によって同じ時定数 $\tau$ で減る。電流は、熱平衡のキャリヤによる一定の値に、この変化が加わった形になる。寿命の長い材料は、感度が高い代わりに応答が遅い。
    wrong:
      - text: 図2のA
        why: 光を当てた瞬間に電流が跳び上がっている。キャリヤは有限の割合でつくられるので、たまるには時間がかかる。
      - text: 図2のC
        why: 光を止めた瞬間に電流が元へ戻っている。過剰キャリヤは、再結合するまで残って電流を運ぶ。
figures:
  cell:
    alt: 長さlのn形半導体の両端の電極に電圧Vの直流電源をつなぎ、上から一様に光を当てる。回路に電流Iが流れる。
    draw:
      - { box: [80, 50, 150, 36], fill: tint, color: blue, text: n形半導体 }
      - { line: [80, 48, 80, 88], weight: thick }
      - { line: [230, 48, 230, 88], weight: thick }
      - group: [101, 18]
        repeat: 4
        step: [36, 0]
        draw:
          - { arrow: [0, 0, 0, 28], color: orange }
      - { note: [84, 26], text: 光 }
      - { dimension: [80, 98, 230, 98], label: '$l$', side: bottom }
      - { line: [80, 68, 40, 68, 40, 142] }
      - { line: [230, 68, 270, 68, 270, 142] }
      - { battery: [270, 142, 40, 142], label: '$V$', side: bottom }
      - { arrow: [27, 124, 27, 86], label: '$I$', side: left, color: accent }
  responses:
    alt: 電流の時間変化の三つの候補。Aは時刻0で急に増え、t1から緩やかに減る。Bは緩やかに増え、緩やかに減る。Cは緩やかに増え、t1で急に減る。
    draw:
      - plot: [20, 30, 66, 66]
        x: [0, 11]
        y: [0, 1.5]
        xLabel: $t$
        yLabel: $I$
        xTicks: [0, [5.5, '$t_1$']]
        draw:
          - { line: [0, 0.3, 0, 1.2, 5.5, 1.2], color: accent, weight: thick }
          - { curve: '0.3 + 0.9*exp(-(x - 5.5)/1.1)', domain: [5.5, 10.5], weight: thick }
      - plot: [126, 30, 66, 66]
        x: [0, 11]
        y: [0, 1.5]
        xLabel: $t$
        yLabel: $I$
        xTicks: [0, [5.5, '$t_1$']]
        draw:
          - { curve: 'x < 5.5 ? 1.2 - 0.9*exp(-x/1.1) : 0.3 + 0.894*exp(-(x - 5.5)/1.1)', domain: [0, 10.5], weight: thick }
      - plot: [232, 30, 66, 66]
        x: [0, 11]
        y: [0, 1.5]
        xLabel: $t$
        yLabel: $I$
        xTicks: [0, [5.5, '$t_1$']]
        draw:
          - { curve: '1.2 - 0.9*exp(-x/1.1)', domain: [0, 5.5], weight: thick }
          - { line: [5.5, 1.194, 5.5, 0.3, 10.5, 0.3], color: accent, weight: thick }
      - { note: [62, 22], text: A }
      - { note: [168, 22], text: B }
      - { note: [274, 22], text: C }
