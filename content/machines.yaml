tags:
  - 直流機の原理
  - 直流電動機の運転
  - 同期機の構造と励磁
  - 同期機の特性
  - 同期機の出力と並行運転
  - 同期電動機
  - 誘導機の等価回路
  - 誘導機のトルク
  - 誘導機の始動と制動
  - 誘導機の速度制御
  - 変圧器の特性
  - 変圧器の損失と構造
  - 変圧器の結線
  - 変圧器の並行運転・多巻線
  - パワー半導体
  - 整流回路
  - チョッパ・電源回路
  - インバータ・交流変換
  - 伝達関数と応答
  - 安定判別
  - 定常偏差と補償
  - 照明計算
  - 光源と色
  - 伝熱とヒートポンプ
  - 電気加熱・加工
  - 電気化学
  - 電池
  - 電動機応用
  - 電気鉄道
  - 開閉・保護機器
  - 論理回路
  - コンピュータと通信
  - メカトロニクス
trial:
  items:
    - mc-slip
    - mc-maximum-torque
    - mc-salient-pole
    - mc-chopper
    - mc-light-sources
  questions:
    - mc-dc-torque.shunt-motor-torque
    - mc-short-circuit-ratio.ratio-from-test-data
    - mc-salient-pole.slip-test
    - mc-salient-pole.direct-axis-current
    - mc-slip.reverse-driven-rotor-voltage
    - mc-slip.rotor-field-speed
    - mc-maximum-torque.equilibrium-stability
    - mc-maximum-torque.peak-with-stator-resistance
    - mc-maximum-torque.slip-at-reduced-voltage
    - mc-inrush.first-peak-current
    - mc-parallel-transformers.impedance-angle-and-connection
    - mc-chopper.boost-peak-current
    - mc-chopper.discontinuous-mean-current
    - mc-pwm.three-level-leg
    - mc-routh.integral-gain-limit
    - mc-light-sources.illuminance-under-linear-source
    - mc-light-sources.luminous-ceiling-illuminance
    - mc-heat-pump.input-from-enthalpy
    - mc-lithium-ion.active-material-energy-density
    - mc-acceleration.starting-time-with-gear
  passage: mc-chopper-passage-2
frequent:
  - mc-armature-reaction
  - mc-synchronous-structure
  - mc-special-cage
  - mc-single-phase-motor
  - mc-phase-displacement
  - mc-ac-controller
  - mc-chopper
  - mc-pwm
  - mc-photometry
  - mc-redox
  - mc-lamps
  - mc-radiation-colour
  - mc-resistance-heating
  - mc-welding
  - mc-induction-heating
  - mc-lead-acid
  - mc-lithium-ion
  - mc-fuel-cell
  - mc-railway-feeding
  - mc-traction
  - mc-switchgear
  - mc-capacitors-arresters
  - mc-computer
  - mc-software
  - mc-networks
  - mc-signal-processing
fields:
  - id: dc-machines
    name: 直流機
    basics:
      - mc-dc-emf
      - mc-dc-torque
    keypoints:
      - mc-commutation
      - mc-dc-generator
      - mc-dc-motor-curves
      - mc-dc-speed-control
  - id: synchronous
    name: 同期機
    basics:
      - mc-rotating-field
      - mc-synchronous-circuit
    keypoints:
      - mc-winding-factor
      - mc-armature-reaction
      - mc-short-circuit-ratio
      - mc-cylindrical-rotor
      - mc-salient-pole
      - mc-parallel-generators
      - mc-transient-reactance
      - mc-excitation
      - mc-synchronous-structure
      - mc-v-curve
      - mc-synchronous-starting
      - mc-pm-motor
  - id: induction
    name: 誘導機
    basics:
      - mc-slip
      - mc-induction-power
    keypoints:
      - mc-induction-circuit
      - mc-induction-tests
      - mc-maximum-torque
      - mc-proportional-shift
      - mc-cage-starting
      - mc-special-cage
      - mc-vf-control
      - mc-supply-conditions
      - mc-vector-control
      - mc-induction-braking
      - mc-single-phase-motor
  - id: transformers
    name: 変圧器
    basics:
      - mc-ideal-transformer
      - mc-transformer-efficiency
      - mc-transformer-polarity
    keypoints:
      - mc-transformer-tests
      - mc-voltage-regulation
      - mc-transformer-losses
      - mc-inrush
      - mc-phase-displacement
      - mc-scott
      - mc-parallel-transformers
      - mc-autotransformer
      - mc-three-winding
      - mc-transformer-structure
  - id: power-electronics
    name: パワーエレクトロニクス
    basics:
      - mc-power-conversion
      - mc-diode-rectifier
    keypoints:
      - mc-power-devices
      - mc-switching-loss
      - mc-single-phase-rectifier
      - mc-three-phase-rectifier
      - mc-overlap
      - mc-ac-controller
      - mc-chopper
      - mc-isolated-converter
      - mc-inverters
      - mc-pwm
      - mc-ups
  - id: control
    name: 自動制御
    basics:
      - mc-feedback
      - mc-transfer-function
    keypoints:
      - mc-step-response
      - mc-bode
      - mc-routh
      - mc-nyquist
      - mc-steady-state-error
      - mc-pid
  - id: applications
    name: 電気応用
    basics:
      - mc-photometry
      - mc-heat-quantity
      - mc-redox
      - mc-rotation
      - mc-ratings
    keypoints:
      - mc-light-sources
      - mc-lighting-design
      - mc-lamps
      - mc-radiation-colour
      - mc-heat-transfer
      - mc-resistance-heating
      - mc-welding
      - mc-induction-heating
      - mc-heat-pump
      - mc-electrolysis
      - mc-lead-acid
      - mc-lithium-ion
      - mc-fuel-cell
      - mc-acceleration
      - mc-pumps-lifts
      - mc-railway-feeding
      - mc-traction
      - mc-switchgear
      - mc-capacitors-arresters
  - id: information
    name: 情報・メカトロニクス
    basics:
      - mc-binary
      - mc-logic-gates
    keypoints:
      - mc-combinational-logic
      - mc-sequential-logic
      - mc-computer
      - mc-software
      - mc-networks
      - mc-signal-processing
      - mc-servo
papers:
  - passages:
      - mc-armature-reaction-passage-1
      - mc-special-cage-passage-1
      - mc-chopper-passage-1
      - mc-induction-heating-passage-1
      - mc-switchgear-passage-1
      - mc-photometry-passage-1
      - mc-lead-acid-passage-1
      - mc-computer-passage-1
  - passages:
      - mc-synchronous-structure-passage-1
      - mc-phase-displacement-passage-1
      - mc-pwm-passage-1
      - mc-resistance-heating-passage-1
      - mc-dc-speed-control-passage-1
      - mc-lamps-passage-1
      - mc-fuel-cell-passage-1
      - mc-networks-passage-1
  - passages:
      - mc-short-circuit-ratio-passage-1
      - mc-single-phase-motor-passage-1
      - mc-ac-controller-passage-1
      - mc-welding-passage-1
      - mc-transformer-losses-passage-1
      - mc-radiation-colour-passage-1
      - mc-lithium-ion-passage-1
      - mc-signal-processing-passage-1
  - passages:
      - mc-v-curve-passage-1
      - mc-induction-circuit-passage-1
      - mc-three-phase-rectifier-passage-1
      - mc-traction-passage-1
      - mc-capacitors-arresters-passage-1
      - mc-lighting-design-passage-1
      - mc-electrolysis-passage-1
      - mc-software-passage-1
  - passages:
      - mc-pm-motor-passage-1
      - mc-vf-control-passage-1
      - mc-inverters-passage-1
      - mc-induction-heating-passage-2
      - mc-steady-state-error-passage-1
      - mc-lamps-passage-2
      - mc-redox-passage-1
      - mc-combinational-logic-passage-1
  - passages:
      - mc-winding-factor-passage-1
      - mc-parallel-transformers-passage-1
      - mc-ups-passage-1
      - mc-heat-pump-passage-1
      - mc-traction-passage-2
      - mc-light-sources-passage-1
      - mc-lead-acid-passage-2
      - mc-computer-passage-2
  - passages:
      - mc-transient-reactance-passage-1
      - mc-induction-braking-passage-1
      - mc-power-devices-passage-1
      - mc-railway-feeding-passage-1
      - mc-inrush-passage-1
      - mc-capacitors-arresters-passage-2
      - mc-heat-transfer-passage-1
      - mc-networks-passage-2
  - passages:
      - mc-salient-pole-passage-1
      - mc-maximum-torque-passage-1
      - mc-chopper-passage-2
      - mc-resistance-heating-passage-2
      - mc-phase-displacement-passage-2
      - mc-radiation-colour-passage-2
      - mc-pumps-lifts-passage-1
      - mc-pid-passage-1
  - sealed: true
    passages:
      - mc-synchronous-starting-passage-1
      - mc-vector-control-passage-1
      - mc-pwm-passage-2
      - mc-induction-heating-passage-3
      - mc-nyquist-passage-1
      - mc-photometry-passage-2
      - mc-fuel-cell-passage-2
      - mc-signal-processing-passage-2
  - sealed: true
    passages:
      - mc-parallel-generators-passage-1
      - mc-single-phase-motor-passage-2
      - mc-ac-controller-passage-2
      - mc-traction-passage-3
      - mc-autotransformer-passage-1
      - mc-lamps-passage-3
      - mc-lithium-ion-passage-2
      - mc-computer-passage-3
  - sealed: true
    passages:
      - mc-synchronous-structure-passage-2
      - mc-supply-conditions-passage-1
      - mc-chopper-passage-3
      - mc-welding-passage-2
      - mc-dc-generator-passage-1
      - mc-railway-feeding-passage-2
      - mc-resistance-heating-passage-3
      - mc-software-passage-2
  - sealed: true
    passages:
      - mc-commutation-passage-1
      - mc-special-cage-passage-2
      - mc-single-phase-rectifier-passage-1
      - mc-induction-heating-passage-4
      - mc-transformer-structure-passage-1
      - mc-switchgear-passage-2
      - mc-lead-acid-passage-3
      - mc-networks-passage-3
