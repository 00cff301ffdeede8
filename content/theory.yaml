tags:
  - 直流回路の基本
  - 回路の定理
  - 回路方程式
  - 抵抗網の変換
  - フェーザ計算
  - 交流電力
  - 共振
  - 結合回路・二端子対
  - 平衡三相
  - 不平衡三相
  - ひずみ波
  - 周波数特性・分布定数
  - 電界と電位
  - 静電容量
  - 誘電体
  - 影像法
  - エネルギーと力
  - 電流と磁界
  - 磁気回路・磁性体
  - インダクタンス
  - 電磁誘導
  - 電流界・電磁波
  - 一次回路の過渡現象
  - 初期値とエネルギー
  - 二次回路・ラプラス変換
  - 交流・パルス応答
  - 電子の運動
  - 半導体の物性
  - 半導体素子
  - トランジスタ増幅
  - 演算増幅器
  - 帰還・発振・パルス回路
  - 指示計器と誤差
  - 電力・電流の測定
  - ブリッジと抵抗測定
  - 電子計測
trial:
  items:
    - th-time-constant
    - th-switching-networks
    - th-gauss-sphere
    - th-unbalanced-wye
    - th-opamp
  questions:
    - th-kirchhoff.signed-branch-current
    - th-thevenin.unbalanced-bridge-current
    - th-coupled-circuits.parallel-coupled-inductance
    - th-unbalanced-wye.neutral-current-with-reactive-loads
    - th-unbalanced-wye.current-in-resistive-neutral
    - th-gauss-sphere.field-in-graded-charge
    - th-gauss-sphere.conductor-versus-uniform-sphere
    - th-image-plane.induced-surface-density
    - th-biot-savart.field-at-triangle-center
    - th-magnetic-circuit.center-leg-flux-with-two-coils
    - th-time-constant.source-current-at-closing
    - th-time-constant.inductance-from-waveform
    - th-switching-networks.current-source-time-constant
    - th-switching-networks.voltage-after-opening
    - th-electron-magnetic-field.cutoff-flux-density
    - th-hall-effect.carrier-type-from-polarity
    - th-opamp.two-input-output-voltage
    - th-opamp.tee-network-gain
    - th-power-measurement.power-factor-with-reversed-reading
    - th-ac-bridges.schering-loss-tangent
fields:
  - id: dc
    name: 直流回路
    basics:
      - th-ohms-law
      - th-kirchhoff
      - th-dc-power
    keypoints:
      - th-superposition
      - th-thevenin
      - th-nodal-mesh
      - th-delta-wye
      - th-ladder
      - th-max-power
      - th-reciprocity
  - id: ac
    name: 交流回路
    basics:
      - th-sinusoid
      - th-phasor
      - th-ac-power
      - th-three-phase
      - th-calculus
    keypoints:
      - th-phase-conditions
      - th-complex-power
      - th-series-resonance
      - th-parallel-resonance
      - th-vector-locus
      - th-coupled-circuits
      - th-two-port
      - th-balanced-lines
      - th-unbalanced-wye
      - th-unbalanced-delta
      - th-symmetrical-components
      - th-fourier
      - th-distorted-power
      - th-filters
      - th-distributed-line
  - id: electromagnetism
    name: 電磁気
    basics:
      - th-coulomb
      - th-parallel-plate
      - th-field-lines
      - th-current-field
      - th-induction
      - th-inductance
    keypoints:
      - th-gauss-sphere
      - th-line-surface-charge
      - th-poisson
      - th-dipole
      - th-concentric-spheres
      - th-coaxial-capacitance
      - th-dielectric-boundary
      - th-image-plane
      - th-image-sphere
      - th-electrostatic-force
      - th-potential-coefficients
      - th-steady-current
      - th-biot-savart
      - th-ampere-law
      - th-magnetic-circuit
      - th-magnetization
      - th-mutual-inductance
      - th-line-inductance
      - th-magnetic-energy
      - th-coil-torque
      - th-motional-emf
      - th-maxwell
      - th-poynting
  - id: transients
    name: 過渡現象
    basics:
      - th-time-constant
    keypoints:
      - th-rl-transient
      - th-rc-transient
      - th-switching-networks
      - th-transient-energy
      - th-flux-conservation
      - th-rlc-transient
      - th-laplace
      - th-ac-transient
      - th-pulse-response
  - id: electronics
    name: 電子理論・電子回路
    basics:
      - th-semiconductor
      - th-transistor-gain
      - th-electron-energy
    keypoints:
      - th-electron-electric-field
      - th-electron-magnetic-field
      - th-electron-emission
      - th-carriers
      - th-hall-effect
      - th-pn-junction
      - th-optoelectronics
      - th-mosfet
      - th-bias
      - th-common-emitter
      - th-follower-differential
      - th-fet-amplifier
      - th-feedback-amplifier
      - th-opamp
      - th-active-filters
      - th-oscillators
      - th-wave-shaping
  - id: measurement
    name: 電気・電子計測
    basics:
      - th-meter-types
      - th-shunt-multiplier
    keypoints:
      - th-errors
      - th-loading-effect
      - th-nonsinusoidal-meters
      - th-power-measurement
      - th-resistance-measurement
      - th-ac-bridges
      - th-dividers-sensors
      - th-oscilloscope
      - th-ad-conversion
