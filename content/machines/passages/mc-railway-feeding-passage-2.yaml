title: レールの対地電位と埋設管の保護
topics: [mc-railway-feeding]
text: |
  図のように、架線を正極とする直流変電所から距離 $L$ の位置で、電気車が電流 $I$ を取っている。レールはこの区間の外とは絶縁され、単位長さ当たりの抵抗は $r$、大地への漏れコンダクタンスは単位長さ当たり $g$ で、ともに一様である。変電所の負極は接地されていない。漏れ電流は $I$ に比べて十分に小さく、レールの電圧降下には影響しないものとする。
  ![](rail-section)
  レールから大地へ出る電流の合計と、大地からレールへ戻る電流の合計は等しい。このことから、電気車の位置でのレールの対地電位は [[1]] となる。対地電位が正である範囲について漏れ電流を合計すると、[[2]] が得られる。
  線路に沿って鋼管が埋設されていると、漏れ電流の一部が管を通り、主に図の [[3]] で管が腐食する。その対策として、[[3]] で管とレールを電線で結び、電源は用いずに、逆向きの電流を阻止する素子だけを入れる方法を [[4]] 法という。また、管に [[5]] の塊を接続して地中に埋め、管の代わりに溶け出させる方法もある。
samples: { r: 0.7, g: 0.23, L: 2.9, I: 1.7 }
steps: |
  railDrop(x) = r*I*x
  earthPotential = integrate(railDrop, 0, L)/L
  railPotential(x) = railDrop(x) - earthPotential
  neutralPoint = findRoot(railPotential, 0, 0.9*L)
  leakageDensity(x) = g*railPotential(x)
blanks:
  - kind: formula
    answer:
      text: $\frac{rIL}{2}$
      value: railPotential(L)
      why: |
        電流はレールを電気車から変電所へ流れるので、電位は電気車の側が $rIL$ だけ高く、その間で直線的に変わる。出る電流と戻る電流が等しいためには、対地電位の平均が零、すなわち中央で零でなければならない。
        よって対地電位は、電気車の位置で $rIL/2$、変電所の位置で $-rIL/2$ である。
    wrong:
      - text: $rIL$
        why: レールの全電圧降下である。変電所の負極を接地した場合には、これが対地電位になる。
      - text: $\frac{rIL}{4}$
        why: 対地電位が正である範囲での平均値である。電気車の位置では、その2倍になる。
  - kind: formula
    answer:
      text: $\frac{grIL^2}{8}$
      value: integrate(leakageDensity, neutralPoint, L)
      why: |
        中央から電気車の側へ距離 $x$ の点の対地電位は $rIx$ で、長さ $dx$ から漏れる電流は $grIx\,dx$ である。
        $$\int_0^{L/2}grIx\,dx=\frac{grI}{2}\left(\frac{L}{2}\right)^2=\frac{grIL^2}{8}$$
        距離の2乗に比例するので、変電所の間隔を縮める効果は大きい。
    wrong:
      - text: $\frac{grIL^2}{4}$
        why: 長さ $L/2$ の全体が最大の電位であるとしている。電位は三角形に分布するので、その半分になる。
      - text: $\frac{grIL^2}{2}$
        why: 変電所の位置の対地電位を零として、全長から電流が漏れるとしている。
  - kind: word
    answer:
      text: Aの付近
      why: 金属がイオンになって溶けるのは、電流が金属から土壌へ流れ出る所である。変電所に近い**Aの付近**ではレールの対地電位が負なので、管を通ってきた電流が土壌へ出てレールに戻り、管が電食を受ける。
    wrong:
      - text: Bの付近
        why: 管の中を流れる電流は最大になるが、土壌との間の出入りはほとんどない。
      - text: Cの付近
        why: 電流が土壌から管へ流れ込む所である。ここで電食を受けるのは、管ではなくレールである。
  - kind: word
    answer:
      text: 選択排流
      why: 管の電流を土壌を通さずに電線でレールへ戻せば、管は溶けない。列車の位置や回生によってレールの電位が管より高くなったときの逆流を、ダイオードで防ぐのが**選択排流**法である。
    wrong:
      - text: 強制排流
        why: 管とレールの間に直流電源を入れて、常に管からレールへ電流を流す方法である。
      - text: 直接排流
        why: 管とレールを電線だけで結ぶ方法で、レールの電位が高いときの逆流を防げない。
  - kind: word
    answer:
      text: マグネシウム
      why: 鉄よりイオン化傾向の大きい**マグネシウム**をつなぐと、それが陽極となって溶け、電流が土壌から管へ流れ込む。これが流電陽極法で、陽極は消耗するので取替えが要る。
    wrong:
      - text: 銅
        why: 鉄よりイオン化傾向が小さいので、つなぐと鋼管の側が陽極になって腐食が進む。
      - text: ステンレス鋼
        why: 表面の不動態皮膜のために電位が普通の鋼より高く、つなぐと鋼管の側が腐食する。
figures:
  rail-section:
    alt: 左端の直流変電所から距離Lの右端に電気車がいる。レールの下の地中に鋼管があり、変電所の下をA、中央をB、電気車の下をCとする。
    draw:
      - { box: [30, 102, 270, 66], fill: tint, color: muted, weight: none }
      - { dimension: [50, 10, 266, 10], label: '$L$', side: top }
      - { battery: [50, 100, 50, 28], label: 変電所, side: right, small: true }
      - { line: [50, 28, 266, 28, 266, 52] }
      - { line: [266, 78, 266, 100] }
      - { box: [240, 52, 52, 26], text: 電気車, small: true, fill: tint, opaque: true }
      - { arrow: [150, 39, 196, 39], label: '$I$', side: bottom, color: accent }
      - { line: [50, 100, 266, 100], weight: thick, label: レール, side: top, small: true }
      - { pipe: [36, 138, 294, 138], width: 10, color: blue }
      - { note: [108, 121], text: 鋼管, small: true }
      - { dot: [50, 138] }
      - { dot: [158, 138] }
      - { dot: [266, 138] }
      - { note: [50, 156], text: A }
      - { note: [158, 156], text: B }
      - { note: [266, 156], text: C }
