title: 高周波の電圧を加えた偏向板
topics: [th-electron-electric-field, th-electron-energy]
text: |
  真空中で、初速零から電圧 $V_a$ で加速された電子（質量 $m$、電荷 $-e$）が、図のように長さ $l$、間隔 $d$ の平行平板電極の間へ中心軸に沿って入る。下の電極に対する上の電極の電位は $V_m\cos\omega t$ である。電界は電極間だけに一様に生じ、電子は電極に当たらないものとし、磁界、重力及び相対論の効果は無視する。
  ![](plates)
  電子が電極間を通過する時間は $\tau=[[1]]$ である。その間、上向きを正とする速度成分 $v_y$ は、次の運動方程式に従う。
  $$m\frac{dv_y}{dt}=[[2]]$$
  時刻 $t=0$ に電極の長さの中央を通る電子に着目する。入口で $v_y=0$ であることを用いて積分すると、出口では $v_y=[[3]]$ となる。
  周波数が十分に低く $\omega\tau\ll1$ のとき、出口での進行方向が中心軸となす角 $\theta$ は $\tan\theta=[[4]]$ を満たす。周波数を上げていくと [[3]] は次第に小さくなり、周波数が [[5]] のとき初めて零になる。
samples: { V_a: 2.9, m: 0.9, e: 1.6, l: 2.3, d: 0.7, V_m: 0.37, omega: 2.1, t: 0.23 }
steps: |
  axialSpeed = findRoot(f(u) = m*u^2/2 - e*V_a, 0, 50)
  tau = l/axialSpeed
  force(s, w) = e*differentiate(potential(y) = V_m*cos(w*s)*y/d, d/2)
  exitSpeed(w) = solveOde(g(s, y) = e*V_m*cos(w*(s - tau/2))/(m*d), 0, tau)
  nullFrequency = findRoot(exitSpeed, 1, 12)/(2*pi)
blanks:
  - kind: formula
    answer:
      text: $l\sqrt{\frac{m}{2eV_a}}$
      value: tau
      why: |
        入射の速さ $v_0$ は、$mv_0^2/2=eV_a$ から $v_0=\sqrt{2eV_a/m}$ である。電極間では軸方向の力を受けないので、この速さのまま長さ $l$ を進む。
        $$\tau=\frac{l}{v_0}=l\sqrt{\frac{m}{2eV_a}}$$
    wrong:
      - text: $l\sqrt{\frac{2m}{eV_a}}$
        why: 長さ $l$ の間で静止から加速される場合の時間である。電子は加速を終えてから入射する。
      - text: $l\sqrt{\frac{m}{eV_a}}$
        why: 運動エネルギーの係数 $1/2$ を落とし、入射の速さを $\sqrt{eV_a/m}$ としている。
  - kind: formula
    answer:
      text: $\frac{eV_m}{d}\cos\omega t$
      value: force(t, omega)
      why: |
        上の電極が高電位のとき電界は下を向くので、上向きを正とする電界は $E_y=-(V_m/d)\cos\omega t$ である。電荷 $-e$ を掛けると力になる。
        $$-eE_y=\frac{eV_m}{d}\cos\omega t$$
        電子は電位の高い電極の側へ引かれる。
    wrong:
      - text: $-\frac{eV_m}{d}\cos\omega t$
        why: 上の電極が高電位のときに下向きとなる力で、正の電荷が受けるものである。
      - text: $\frac{eV_m}{l}\cos\omega t$
        why: 電圧を電極の長さで割っている。電界は、電圧を電極の間隔 $d$ で割ったものである。
  - kind: formula
    answer:
      text: $\frac{2eV_m}{m\omega d}\sin\frac{\omega\tau}{2}$
      value: exitSpeed(omega)
      why: |
        この電子は時刻 $-\tau/2$ に入り、$\tau/2$ に出る。その間の加速度を積分する。
        $$v_y=\frac{eV_m}{md}\int_{-\tau/2}^{\tau/2}\cos\omega t\,dt$$
        $$=\frac{eV_m}{md}\left[\frac{\sin\omega t}{\omega}\right]_{-\tau/2}^{\tau/2}$$
        $$=\frac{2eV_m}{m\omega d}\sin\frac{\omega\tau}{2}$$
    wrong:
      - text: $\frac{eV_m}{m\omega d}\sin\omega\tau$
        why: 時刻 0 から $\tau$ まで積分しており、$t=0$ に入口を通る電子の速度である。
      - text: $\frac{2eV_m}{m\omega d}\cos\frac{\omega\tau}{2}$
        why: 余弦を積分しても余弦のままとしている。通過時間が零でも速度が残ってしまう。
  - kind: formula
    answer:
      text: $\frac{lV_m}{2V_ad}$
      value: exitSpeed(0)/axialSpeed
      why: |
        $\omega\tau\ll1$ では $\sin(\omega\tau/2)\fallingdotseq\omega\tau/2$ なので、$v_y=eV_m\tau/(md)$ となる。入射の速さを $v_0$ とし、$\tau=l/v_0$ と $mv_0^2=2eV_a$ を使う。
        $$\tan\theta=\frac{v_y}{v_0}=\frac{eV_ml}{mv_0^2d}=\frac{lV_m}{2V_ad}$$
        直流電圧 $V_m$ による静電偏向と同じ結果である。
    wrong:
      - text: $\frac{lV_m}{4V_ad}$
        why: 出口での変位を長さ $l$ で割った値である。放物線の出口での傾きは、その2倍になる。
      - text: $\frac{lV_m}{V_ad}$
        why: 入射の速さ $v_0$ について $mv_0^2=eV_a$ として求めた傾きである。正しくは $2eV_a$ に等しい。
  - kind: formula
    answer:
      text: $\frac{1}{\tau}$
      value: nullFrequency
      why: |
        $\sin(\omega\tau/2)$ が初めて零になるのは $\omega\tau/2=\pi$ のときである。
        $$f=\frac{\omega}{2\pi}=\frac{1}{\tau}$$
        通過時間がちょうど1周期になり、上向きと下向きの力の効果が打ち消し合う。高い周波数まで偏向するには、電極を短くするか加速電圧を上げる。
    wrong:
      - text: $\frac{1}{2\tau}$
        why: 通過時間が半周期になる周波数である。この電子は通過中ずっと上向きの力を受けるので、速度は零にならない。
      - text: $\frac{1}{2\pi\tau}$
        why: $\tau$ を時定数とする一次遅れの遮断周波数の式である。この周波数では、偏向は約 4% 減るだけである。
figures:
  plates:
    alt: 長さl、間隔dの平行平板電極の間へ、電子が左から中心軸に沿って入る。下の電極は接地され、上の電極の電位はVm cos ωtである。y軸は上向きである。
    draw:
      - { line: [90, 60, 230, 60], weight: thick }
      - { line: [90, 120, 230, 120], weight: thick }
      - { line: [160, 60, 160, 32] }
      - { terminal: [160, 32], label: '$V_m\cos\omega t$', side: right }
      - { line: [160, 120, 160, 128] }
      - { ground: [160, 128] }
      - { line: [84, 90, 275, 90], dashed: true, weight: thin, color: muted }
      - { negative: [28, 90], color: accent, label: 電子, side: top, small: true }
      - { arrow: [37, 90, 82, 90], color: accent }
      - { dimension: [244, 60, 244, 120], label: '$d$', side: right, labelAt: 0.22 }
      - { line: [90, 125, 90, 164], weight: thin, color: muted }
      - { line: [230, 125, 230, 164], weight: thin, color: muted }
      - { dimension: [90, 158, 230, 158], label: '$l$', side: bottom }
      - { arrow: [290, 90, 290, 54], weight: thin, label: '$y$', side: right, labelAt: 0.9 }
