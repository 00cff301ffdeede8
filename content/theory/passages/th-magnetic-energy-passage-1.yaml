title: 回転形の電磁石のトルクと仕事
topics: [th-magnetic-energy, th-magnetic-circuit, th-flux-conservation]
text: |
  図のように、巻数 $N$ のコイルを巻いた固定子の磁極の間に、半径 $a$、奥行き $h$ の鉄の回転子がある。上下2か所のギャップの長さはどちらも $\delta$（$\delta\ll a$）で、磁束は磁極と回転子が重なる角 $\theta$ [rad] の部分だけを半径方向に通る。ギャップの透磁率を $\mu_0$ とし、鉄の磁気抵抗と損失、コイルの抵抗は無視する。$\theta$ は、両者が完全に重なる手前の範囲で考える。
  ![](rotary-actuator)
  コイルに一定の電流 $I$ を流すと、ギャップの磁束密度は $\mu_0NI/(2\delta)$ であり、全体の磁気エネルギーは [[1]] である。電流を保ったまま回転子が微小な角だけ回るとき、回転子に働くトルクがする仕事は [[2]] に等しい。よってトルクは、$\theta$ の増える向きを正として [[3]] となる。
  次に、$\theta=\theta_0$ の位置で電流 $I$ が流れているコイルの両端を短絡し、電源を切り離す。その後に回転子が角 $\theta$ まで回ると、電流は [[4]] になる。したがって、$\theta_0$ から $3\theta_0$ まで回る間にトルクがする仕事は、短絡した時点の磁気エネルギーの [[5]] 倍である。
samples: { N: 5, I: 1.3, a: 1.7, h: 0.8, delta: 0.11, mu_0: 0.9, theta: 0.7, theta_0: 0.3 }
steps: |
  inductance(angle) = N^2/(2*delta/(mu_0*a*angle*h))
  linkage = inductance(theta)*I
  currentAt(psi) = psi/inductance(theta)
  fixedFluxEnergy(angle) = linkage^2/(2*inductance(angle))
  currentSlope(turn, current) = -current*differentiate(inductance, theta_0 + turn)/inductance(theta_0 + turn)
  shortedTorque(angle) = (inductance(theta_0)*I/inductance(angle))^2/2*differentiate(inductance, angle)
blanks:
  - kind: formula
    answer:
      text: $\frac{\mu_0N^2I^2ah\theta}{4\delta}$
      value: integrate(currentAt, 0, linkage)
      why: |
        エネルギーはギャップにだけ蓄えられる。重なる部分の面積は $a\theta h$ なので、体積は2か所で $2a\theta h\delta$ である。これにエネルギー密度を掛け、$B=\mu_0NI/(2\delta)$ を代入する。
        $$W=\frac{B^2}{2\mu_0}\times2a\theta h\delta=\frac{\mu_0N^2I^2ah\theta}{4\delta}$$
    wrong:
      - text: $\frac{\mu_0N^2I^2ah\theta}{8\delta}$
        why: ギャップ1か所分のエネルギーである。上下の2か所を合計する。
      - text: $\frac{\mu_0N^2I^2ah\theta}{2\delta}$
        why: エネルギー密度の係数 $1/2$ を落としている。これは鎖交磁束と電流の積に当たる。
  - kind: word
    answer:
      text: 磁気エネルギーの増加
      why: |
        電流一定で自己インダクタンスが $dL$ だけ増えると、鎖交磁束は $I\,dL$ だけ増え、電源は $I^2dL$ を供給する。磁気エネルギーの増加 $dW$ はその半分で、残りの半分がトルク $T$ の仕事になる。
        $$T\,d\theta=I^2dL-\frac{I^2dL}{2}=dW$$
    wrong:
      - text: 磁気エネルギーの減少
        why: 鎖交磁束が一定で、電源からの供給がない場合の仕事である。電流が一定なら、仕事をしながら蓄えも増える。
      - text: 電源の供給エネルギー
        why: 仕事と磁気エネルギーの増加の合計であり、仕事の2倍に当たる。
  - kind: formula
    answer:
      text: $\frac{\mu_0N^2I^2ah}{4\delta}$
      value: -differentiate(fixedFluxEnergy, theta)
      why: |
        電流一定で $d\theta$ だけ回ると、電源は磁気エネルギーの増加 $dW$ の2倍を供給し、差の $dW$ が仕事 $T\,d\theta$ になる。
        $$T=\frac{dW}{d\theta}=\frac{\mu_0N^2I^2ah}{4\delta}$$
        重なりを増やす向きのリラクタンストルクで、大きさは角によらない。
    wrong:
      - text: $-\frac{\mu_0N^2I^2ah}{8\delta}$
        why: ギャップ1か所分のエネルギーを電流一定のまま微分し、鎖交磁束が一定の場合の負号を付けている。
      - text: $\frac{\mu_0N^2I^2ah}{2\delta}$
        why: 電源の供給がすべて仕事になるとしている。半分は磁気エネルギーの増加に使われる。
  - kind: formula
    answer:
      text: $\frac{\theta_0}{\theta}I$
      value: solveOde(currentSlope, I, theta - theta_0)
      why: |
        抵抗のないコイルを短絡すると端子電圧が零なので、鎖交磁束 $Li$ は変化しない。自己インダクタンス $L$ は重なる面積、つまり $\theta$ に比例する。
        $$\theta i=\theta_0I$$
        よって $i=I\theta_0/\theta$ で、重なりが増えるほど電流は減る。
    wrong:
      - text: $\frac{\theta}{\theta_0}I$
        why: 電流がインダクタンスに比例するとしている。一定に保たれるのは両者の積である。
      - text: $I\sqrt{\frac{\theta_0}{\theta}}$
        why: 磁気エネルギーが一定としている。トルクが仕事をする分だけ、エネルギーは減る。
  - kind: formula
    answer:
      text: $\frac{2}{3}$
      value: integrate(shortedTorque, theta_0, 3*theta_0)/(inductance(theta_0)*I^2/2)
      why: |
        電源がないので、仕事は磁気エネルギーの減少に等しい。鎖交磁束 $\Psi$ が一定なら、エネルギー $\Psi^2/(2L)$ は $L$ に反比例する。$\theta$ が3倍になると $L$ も3倍になるから、初めのエネルギーを $W_0$ として、仕事は
        $$W_0-\frac{W_0}{3}=\frac{2}{3}W_0$$
        である。
    wrong:
      - text: $\frac{8}{9}$
        why: 電流が $1/3$ になることだけを考え、インダクタンスが3倍になることを見落としている。
      - text: $\frac{1}{3}$
        why: 回った後に残っている磁気エネルギーの割合である。仕事になるのは減った分である。
figures:
  rotary-actuator:
    alt: コイルを巻いたコの字形の固定子の上下の磁極の間に、両端が円弧の回転子が傾いて入っている。回転子の半径はa、ギャップ長はδで、磁極と回転子は角θだけ重なる。
    draw:
      - { path: 'M50 0H235V59.4A70 70 0 0 0 165 59.4V30H80V210H165V180.6A70 70 0 0 0 235 180.6V240H50Z', fill: tint, color: muted }
      - group: [200, 120]
        rotate: -35
        draw:
          - { path: 'M-32 -55.4A64 64 0 0 1 32 -55.4V55.4A64 64 0 0 1 -32 55.4Z', fill: tint, color: accent }
      - { line: [200, 120, 235, 59.4], dashed: true, weight: thin }
      - { line: [200, 120, 205.6, 56.2], dashed: true, weight: thin }
      - { arc: [200, 120, 36, 60, 85] }
      - { note: [215, 72], text: '$\theta$' }
      - { dot: [200, 120] }
      - { arrow: [200, 120, 156, 166.5], weight: thin, label: '$a$' }
      - { line: [12, 92, 48, 92, 83, 98] }
      - { line: [47, 105, 83, 111] }
      - { line: [47, 118, 83, 124] }
      - { line: [47, 131, 83, 137] }
      - { line: [12, 145, 50, 145] }
      - { terminal: [12, 92] }
      - { terminal: [12, 145] }
      - { arrow: [16, 81, 42, 81], label: '$I$', side: top }
      - { note: [30, 119], text: '$N$' }
      - { note: [130, 15], text: 固定子 }
      - { callout: [232, 112, 262, 130], label: 回転子 }
      - { callout: [222, 56.7, 254, 36], label: 'ギャップ $\delta$', side: right }
