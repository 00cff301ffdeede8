title: 電磁調理器と鍋の材質
topics: [mc-induction-heating]
text: |
  電磁調理器は、天板の下の渦巻状のコイルに周波数 $f$ の電流を流し、鍋の底に渦電流を誘導する。鍋の材料の抵抗率を $\rho$、透磁率を $\mu$ とし、底は十分に厚く、ヒステリシス損は無視できるものとする。
  渦電流の密度が底の表面の $1/e$ 倍になる位置までの距離 $\delta$ を [[1]] という。発熱は、渦電流の全体が厚さ $\delta$ の層を一様に流れるとして計算でき、この層の正方形の部分がもつ抵抗は
  $$R_s=\frac{\rho}{\delta}=[[2]]$$
  となる。鍋の形と位置が同じなら、発熱は $R_s$ と、コイルのアンペア回数の2乗との積に比例する。
  いま、鋼の鍋は、抵抗率がアルミニウムの 6 倍、透磁率が 100 倍であるとする。同じ周波数でアルミニウムの鍋に鋼の鍋と同じ発熱を得るには、アンペア回数を約 [[3]] 倍にしなければならず、コイル自身の損失が問題になる。そこで、アルミニウムの鍋も使える機種では、周波数を高めるとともに、コイルの [[4]] の素線を一層細くして交流抵抗の増加を抑えている。
  材質による違いを積極的に使う例もある。組成を調整して [[5]] を調理の温度に合わせた合金の鍋は、その温度を超えると $R_s$ が急に下がるので、過熱しにくい。
given: { resistivityRatio: 6, permeabilityRatio: 100 }
samples: { f: 1.7, mu: 0.8, rho: 2.3 }
steps: |
  propagationConstant = sqrt(j*2*pi*f*mu/rho)
  calculateHeatDensity(x) = rho*abs(propagationConstant*exp(-propagationConstant*x))^2
  surfaceResistance = integrate(calculateHeatDensity, 0, 15)
  resistanceRatio = resistivityRatio/sqrt(resistivityRatio/permeabilityRatio)
blanks:
  - kind: word
    answer:
      text: 浸透深さ
      why: 表皮効果のため、渦電流の密度は表面から指数関数的に減る。表面の $1/e$、約 37% になる深さが**浸透深さ**で、抵抗率が低いほど、また周波数と透磁率が高いほど浅い。
    wrong:
      - text: 電力半減深度
        why: マイクロ波加熱で、電力密度が表面の半分になる深さである。
      - text: 平均自由行程
        why: 電子や分子が、衝突から次の衝突までに進む距離の平均である。
  - kind: formula
    answer:
      text: $\sqrt{\pi f\mu\rho}$
      value: surfaceResistance
      why: |
        浸透深さは $\delta=\sqrt{\rho/(\pi f\mu)}$ である。これで $\rho$ を割る。
        $$R_s=\rho\sqrt{\frac{\pi f\mu}{\rho}}=\sqrt{\pi f\mu\rho}$$
        この表皮抵抗は、抵抗率と透磁率がともに大きい材料ほど大きい。
    wrong:
      - text: $\sqrt{\frac{\pi f\mu}{\rho}}$
        why: $1/\delta$ の式である。抵抗率 $\rho$ を掛け忘れている。
      - text: $\sqrt{\frac{\pi f\rho}{\mu}}$
        why: 透磁率が高いほど電流が深く入るとしている。実際は浅くなり、抵抗が増す。
  - kind: number
    answer:
      text: '4.9'
      value: sqrt(resistanceRatio)
      why: |
        $R_s$ は $\sqrt{\mu\rho}$ に比例するので、鋼の値はアルミニウムの
        $$\sqrt{6\times100}\fallingdotseq24.5$$
        倍である。この差をアンペア回数の2乗で埋めるので、必要な倍率は
        $$\sqrt{24.5}\fallingdotseq4.9$$
    wrong:
      - text: '24'
        value: resistanceRatio
        why: $R_s$ の比そのものである。発熱はアンペア回数の2乗に比例するので、さらに平方根をとる。
      - text: '2.4'
        value: sqrt(resistivityRatio)
        why: 電流の流れる層の厚さを同じとみなし、抵抗率の比だけで計算している。
  - kind: word
    answer:
      text: リッツ線
      why: |
        **リッツ線**は、1本ずつ絶縁した細い銅線をより合わせた電線である。素線を浸透深さより細くすれば、表皮効果や近接効果による電流の偏りが抑えられ、高周波でも断面を有効に使える。
    wrong:
      - text: 補償導線
        why: 熱電対を計器まで延長するための電線である。
      - text: 硬銅より線
        why: 架空電線などに使う。素線どうしが絶縁されていないので、高周波では1本の太い導体と同様に電流が偏る。
  - kind: word
    answer:
      text: キュリー温度
      why: 強磁性体は**キュリー温度**（キュリー点）を超えると常磁性になり、比透磁率がほぼ1に下がる。電流の流れる層が厚くなって $R_s$ が下がるので、コイルの電流が同じなら発熱が自然に減る。
    wrong:
      - text: 再結晶温度
        why: 加工で硬くなった金属が軟らかい組織に戻る温度で、ここで強磁性が消えるわけではない。
      - text: 共晶温度
        why: 合金の融液から二つの固相が同時に現れる温度である。これを超えると鍋が溶け始める。
