title: 正負の電源を使うバイアス回路
topics: [th-bias, th-transistor-gain]
text: |
  図のように、ベースを抵抗 $R_B$ で接地し、正の電源 $+V_{CC}$ と負の電源 $-V_{EE}$ でトランジスタを能動領域に置く。直流電流増幅率を $h_{FE}$、ベース・エミッタ間電圧を一定値 $V_{BE}$ とし、ベース電流は無視しない。電位は接地を基準とする。
  ![](circuit)
  ベースの電位をエミッタ電流 $I_E$ で表すと [[1]] である。エミッタの電位は [[1]] より $V_{BE}$ だけ低いから、$R_E$ にオームの法則を適用して整理すると、$I_E=[[2]]$ を得る。
  $V_{CC}$ と $V_{EE}$ をともに 9 V、$R_B$ を 20 kΩ、$V_{BE}$ を 0.6 V、$h_{FE}$ を 99 とする。$I_E$ を 2 mA にするには、$R_E$ を [[3]] に選べばよい。さらに、コレクタ・エミッタ間電圧を 5 V にする $R_C$ は約 [[4]] である。
  このように抵抗を決めた回路で、トランジスタだけを $h_{FE}$ が 49 のものに取り替えると、$I_E$ は約 [[5]] になる。
given: { V_CC: 9, V_EE: 9, R_B: 20, V_BE: 0.6, h_FE: 99, targetCurrent: 2, V_CE: 5, replacedGain: 49 }
samples: { V_EE: 4.3, R_B: 2.9, V_BE: 0.7, h_FE: 3.6, R_E: 1.2 }
steps: |
  solveBias(gain, resistance) = lusolve([[1, R_B, 0], [1, 0, -resistance], [0, 1 + gain, -1]], [0, V_BE - V_EE, 0])
  basePotential = solveBias(h_FE, R_E)[1, 1]
  I_E = solveBias(h_FE, R_E)[3, 1]
  emitterResistance = findRoot(computeResidual(r) = solveBias(h_FE, r)[3, 1] - targetCurrent, 0.1, 50)
  designed = solveBias(h_FE, emitterResistance)
  collectorCurrent = h_FE*designed[2, 1]
  emitterPotential = designed[1, 1] - V_BE
blanks:
  - kind: formula
    answer:
      text: $-\frac{R_BI_E}{1+h_{FE}}$
      value: basePotential
      why: |
        $I_E=(1+h_{FE})I_B$ なので、ベース電流は $I_B=I_E/(1+h_{FE})$ である。これが接地から $R_B$ を通ってベースへ流れ込むため、ベースの電位 $V_B$ は接地より低い。
        $$V_B=-R_BI_B=-\frac{R_BI_E}{1+h_{FE}}$$
    wrong:
      - text: $\frac{R_BI_E}{1+h_{FE}}$
        why: 電流の向きが逆である。npn形のベース電流は流れ込む向きなので、電位は接地より下がる。
      - text: $-\frac{h_{FE}R_BI_E}{1+h_{FE}}$
        why: $R_B$ にコレクタ電流が流れるとしている。$R_B$ を流れるのはベース電流である。
  - kind: formula
    answer:
      text: $\frac{V_{EE}-V_{BE}}{R_E+R_B/(1+h_{FE})}$
      value: I_E
      why: |
        $R_E$ には、エミッタの電位と $-V_{EE}$ との差が加わる。
        $$R_EI_E=-\frac{R_BI_E}{1+h_{FE}}-V_{BE}+V_{EE}$$
        $I_E$ の項を左辺に集める。
        $$\left(R_E+\frac{R_B}{1+h_{FE}}\right)I_E=V_{EE}-V_{BE}$$
        $R_B$ は、エミッタ側から $1+h_{FE}$ 分の1に見える。
    wrong:
      - text: $\frac{V_{EE}-V_{BE}}{R_B+(1+h_{FE})R_E}$
        why: ベース電流を表す式である。エミッタ電流はその $1+h_{FE}$ 倍になる。
      - text: $\frac{V_{CC}+V_{EE}-V_{BE}}{R_E+R_B/(1+h_{FE})}$
        why: $R_B$ を正の電源につないだ場合の式である。ベースを通る閉路に $V_{CC}$ は含まれない。
  - kind: number
    answer:
      text: 4.0 kΩ
      value: emitterResistance
      why: |
        ベース電流は 2 mA の100分の1の 0.02 mA で、ベースの電位は −0.4 V になる。エミッタはさらに 0.6 V 低い −1.0 V である。
        $$R_E=\frac{-1.0-(-9)}{2}=4.0\ \mathrm{k\Omega}$$
    wrong:
      - text: 4.2 kΩ
        value: (V_EE - V_BE)/targetCurrent
        why: ベースの電位を 0 V として求めた $R_E$ である。$R_B$ の電圧降下 0.4 V が抜けている。
      - text: 4.3 kΩ
        value: emitterResistance + V_BE/targetCurrent
        why: エミッタをベースと同じ −0.4 V として求めた $R_E$ で、$V_{BE}$ を引いていない。
  - kind: number
    answer:
      text: 2.5 kΩ
      value: (V_CC - V_CE - emitterPotential)/collectorCurrent
      why: |
        エミッタの電位が −1.0 V なので、コレクタの電位はそれより 5 V 高い 4.0 V にする。コレクタ電流は、エミッタ電流からベース電流を引いた 1.98 mA である。
        $$R_C=\frac{9-4.0}{1.98}\fallingdotseq2.5\ \mathrm{k\Omega}$$
    wrong:
      - text: 2.0 kΩ
        value: (V_CC - V_CE)/collectorCurrent
        why: コレクタの電位を 5 V として求めた $R_C$ である。5 V は接地ではなくエミッタから測る。
      - text: 6.6 kΩ
        value: (V_CC + V_EE - V_CE)/collectorCurrent
        why: 両電源の間の 18 V から 5 V だけを引いて求めた $R_C$ で、$R_E$ の電圧 8 V が抜けている。
  - kind: number
    answer:
      text: 1.91 mA
      value: solveBias(replacedGain, emitterResistance)[3, 1]
      why: |
        エミッタ側から見た $R_B$ が、0.2 kΩ から 0.4 kΩ に増える。
        $$I_E=\frac{9-0.6}{4.0+20/50}\fallingdotseq1.91\ \mathrm{mA}$$
        $h_{FE}$ が半分になっても、電流は 5% ほどしか減らない。分母の大部分を $R_E$ が占めるからである。
    wrong:
      - text: 1.00 mA
        value: designed[2, 1]*(1 + replacedGain)
        why: ベース電流が変わらないとした、固定バイアス回路での値である。この回路ではベース電流が増えて補う。
      - text: 1.83 mA
        value: solveBias(replacedGain, (V_EE - V_BE)/targetCurrent)[3, 1]
        why: $R_E$ に、ベース電流を無視して求めた 4.2 kΩ を使った場合の電流である。
figures:
  circuit:
    alt: npnトランジスタのベースを抵抗RBで接地し、コレクタを抵抗RCで正の電源に、エミッタを抵抗REで負の電源につないだ回路。
    draw:
      - { npn: [150, 100] }
      - { resistor: [45, 100, 130, 100], label: '$R_B$', side: top }
      - { line: [45, 100, 45, 125] }
      - { ground: [45, 125] }
      - { resistor: [160, 15, 160, 80], label: '$R_C$', side: left }
      - { resistor: [160, 120, 160, 190], label: '$R_E$', side: left }
      - { line: [160, 15, 220, 15] }
      - { line: [160, 190, 220, 190] }
      - { terminal: [220, 15], label: '$+V_{CC}$', side: right }
      - { terminal: [220, 190], label: '$-V_{EE}$', side: right }
      - { arrow: [180, 136, 180, 172], label: '$I_E$', side: right, color: accent }
