title: 停止していた変圧器の加圧
topics: [pw-differential-protection]
text: |
  点検を終えた変圧器を無負荷で加圧する。1相分だけを考え、時刻 $t=0$ に電圧 $V_m\sin(\omega t+\theta)$ を巻線に加える。磁束は電圧が正のときに増える向きを正とし、定常状態での最大値を $\Phi_m$、加圧の直前の値を $\Phi_r$ とする。損失と電源のインピーダンスを無視すると、加圧後の磁束の正の最大値は [[1]] となる。これが鉄心の [[2]] と断面積との積を超えると、巻線に大きな電流が流れる。
  この電流は電源側の巻線だけを流れるので、[[3]] リレーには内部事故と同じように見える。加圧後の一定時間だけ [[3]] リレーの感度を下げれば誤動作は避けられるが、その間は、保護すべき事故のうち端子の電流の変化が小さい [[4]] を見逃しやすい。
  そこで、遮断器を閉じる時刻を制御して、電流そのものを抑える方法も用いられる。例えば $\Phi_r$ が正で $\Phi_m$ の 50% であるとき、$\theta$ を [[5]] に選べば、磁束は初めから定常状態と同じ変化をする。
given: { residualPercent: 50 }
samples: { Phi_m: 1.3, Phi_r: 0.45, theta: 0.6 }
steps: |
  flux(x) = Phi_r + integrate(f(u) = Phi_m*sin(u + theta), 0, x)
  peakFlux = flux(findPeak(flux, 0.5, 4))
  fluxAt(x, a) = residualPercent/100 + integrate(g(u) = sin(u + a), 0, x)
  fluxOffset(a) = fluxAt(1, a) + fluxAt(1 + pi, a)
  closingAngle = findRoot(fluxOffset, 0, pi)*180/pi
blanks:
  - kind: formula
    answer:
      text: $\Phi_r+\Phi_m(1+\cos\theta)$
      value: peakFlux
      why: |
        巻数を $N$ とすると $v=N\,d\phi/dt$、$\Phi_m=V_m/(\omega N)$ である。初期値 $\Phi_r$ から電圧を積分する。
        $$\phi=\Phi_r+\Phi_m\cos\theta-\Phi_m\cos(\omega t+\theta)$$
        $\cos(\omega t+\theta)=-1$ のときに最大で、$\Phi_r+\Phi_m(1+\cos\theta)$ となる。電圧が零の $\theta=0$ では $\Phi_r+2\Phi_m$ に達する。
    wrong:
      - text: $\Phi_r+\Phi_m(1+\sin\theta)$
        why: 電圧の波高点で投入したときに最大になる式である。磁束は電圧より 90° 遅れるので、偏りは電圧の零点での投入で最大になる。
      - text: $\Phi_r+\Phi_m(1-\cos\theta)$
        why: 積分の下限から出る項の符号を誤っている。$\theta=0$ では正の電圧が半周期続き、磁束は $2\Phi_m$ 増える。
  - kind: word
    answer:
      text: 飽和磁束密度
      why: 磁束を断面積で割った値が**飽和磁束密度**を超えると、鉄心の透磁率が急に下がり、巻線のインダクタンスは空心のコイルに近くなる。この期間に流れる大電流が励磁突入電流である。
    wrong:
      - text: 残留磁束密度
        why: 磁界を取り去った後に鉄心に残る磁束密度である。磁束の初期値を決めるが、電流が急増する境目ではない。
      - text: 最大透磁率
        why: 磁束密度と磁界の強さの比の最大値である。断面積を掛けても磁束にはならない。
  - kind: word
    answer:
      text: 比率差動
      why: 変圧器の両側の電流を比べるのが**比率差動**リレーである。励磁突入電流は入るだけで反対側から出ていかないので、全部が差電流になる。
    wrong:
      - text: 衝撃圧力
        why: 衝撃圧力リレーはタンク内の圧力の急上昇を捉える機械式のリレーで、巻線の電流の出入りは見ていない。
      - text: 回線選択
        why: 回線選択リレーは平行2回線の電流を比べる送電線用のリレーで、変圧器の内部事故は判定しない。
  - kind: word
    answer:
      text: 層間短絡
      why: 同じ巻線の数ターンが短絡する**層間短絡**では、短絡した部分には大電流が流れても、巻数比で換算した端子の電流は小さい。感度を下げている間は検出が難しいので、第2調波の割合で突入電流を見分ける方式が広く使われる。
    wrong:
      - text: 相間短絡
        why: 異なる相の間の短絡では端子から大きな電流が流れ込むので、感度を下げていても検出しやすい。
      - text: 外部短絡
        why: 変流器で囲んだ範囲の外の事故であり、差動保護がもともと動作してはならない対象である。
  - kind: number
    answer:
      text: 120°
      value: closingAngle
      why: |
        磁束のうち時間によらない部分が零なら、偏りは生じない。
        $$\Phi_r+\Phi_m\cos\theta=0$$
        $$\cos\theta=-0.5$$
        これを満たす選択肢は 120° である。定常状態の磁束がちょうど残留磁束と等しくなる瞬間に投入することを意味する。
    wrong:
      - text: 60°
        why: 条件を $\cos\theta=0.5$ とした値である。偏りが残留磁束に加わり、磁束は $2\Phi_m$ に達する。
      - text: 90°
        why: 残留磁束がないときに最適な、電圧の波高点である。残留磁束があると、その分の偏りが残る。
