tags:
  - 水力の出力と計画
  - 水車と水路設備
  - 調速と揚水
  - 発電機の運用
  - 熱サイクルと効率
  - ボイラと燃焼
  - タービンと復水
  - 火力の運用と環境
  - ガスタービン・複合発電
  - 原子力
  - 再エネと電力貯蔵
  - 線路定数と送電特性
  - 中性点接地と誘導障害
  - 雷とサージ
  - 架空線の設計
  - 地中ケーブル
  - 直流送電と調相
  - 母線と開閉設備
  - 変圧器と変成器
  - 絶縁協調と変電所設計
  - 配電方式
  - 配電の電圧と損失
  - 配電の保護
  - 電力品質
  - 故障計算
  - 安定度
  - 周波数と潮流
  - 保護リレー
  - 絶縁材料
  - 磁性・導電材料
trial:
  items:
    - pw-percent-impedance
    - pw-line-to-ground-fault
    - pw-combined-cycle
    - pw-power-circle
    - pw-insulation-coordination
  questions:
    - pw-hydro-output.required-discharge
    - pw-governor.hydraulic-governor-parts
    - pw-boilers.draft-system
    - pw-combined-cycle.recovery-boiler-temperatures
    - pw-combined-cycle.plant-configurations
    - pw-light-water-reactors.boiling-core-response
    - pw-wind.rotor-torque
    - pw-power-circle.capacitor-for-constant-voltage
    - pw-power-circle.equal-terminal-voltages
    - pw-neutral-grounding.compensated-fault-current
    - pw-cable-rating.ampacity-from-thermal-circuit
    - pw-insulation-coordination.arrester-separation-limit
    - pw-insulation-coordination.crossing-voltage-time-curves
    - pw-spot-network.protector-during-feeder-outage
    - pw-distributed-load.tie-current
    - pw-percent-impedance.secondary-bus-fault-current
    - pw-percent-impedance.meaning-and-scaling
    - pw-line-to-ground-fault.fault-current-behind-delta
    - pw-line-to-ground-fault.boundary-conditions
    - pw-solid-insulation.void-discharge-inception
fields:
  - id: generation
    name: 発電
    basics:
      - pw-hydro-output
      - pw-turbine-types
      - pw-steam-plant
      - pw-thermodynamics
      - pw-fission
      - pw-renewables
      - pw-generation-mix
    keypoints:
      - pw-bernoulli
      - pw-river-flow
      - pw-dams
      - pw-specific-speed
      - pw-cavitation
      - pw-water-hammer
      - pw-governor
      - pw-pumped-storage
      - pw-generator-types
      - pw-capability-curve
      - pw-reheat-cycle
      - pw-boilers
      - pw-plant-protection
      - pw-steam-turbine
      - pw-condenser
      - pw-combustion
      - pw-emissions
      - pw-sliding-pressure
      - pw-gas-turbine
      - pw-combined-cycle
      - pw-reactivity
      - pw-light-water-reactors
      - pw-fuel-cycle
      - pw-solar
      - pw-wind
      - pw-geothermal-biomass
      - pw-energy-storage
  - id: transmission
    name: 送電
    basics:
      - pw-overhead-line
      - pw-voltage-drop
      - pw-sag
      - pw-underground-line
    keypoints:
      - pw-line-constants
      - pw-line-models
      - pw-power-circle
      - pw-neutral-grounding
      - pw-inductive-interference
      - pw-corona
      - pw-lightning-design
      - pw-travelling-waves
      - pw-switching-surge
      - pw-insulators
      - pw-conductor-vibration
      - pw-towers
      - pw-conductor-rating
      - pw-cable-structure
      - pw-cable-laying
      - pw-cable-rating
      - pw-cable-diagnosis
      - pw-hvdc
  - id: substations
    name: 変電
    basics:
      - pw-substation-equipment
      - pw-switching-order
      - pw-reactive-power
    keypoints:
      - pw-busbars
      - pw-tap-changer
      - pw-circuit-breaking
      - pw-gis
      - pw-insulation-coordination
      - pw-var-compensation
      - pw-instrument-transformers
      - pw-differential-protection
      - pw-substation-grounding
      - pw-substation-environment
  - id: distribution
    name: 配電
    basics:
      - pw-distribution-systems
      - pw-feeder-drop
      - pw-v-connection
    keypoints:
      - pw-distribution-automation
      - pw-spot-network
      - pw-three-wire
      - pw-distributed-load
      - pw-voltage-regulation
      - pw-distributed-generation
      - pw-ground-fault-protection
      - pw-distribution-lightning
      - pw-harmonics
      - pw-power-quality
  - id: system-protection
    name: 系統・保護
    basics:
      - pw-percent-impedance
      - pw-relay-basics
    keypoints:
      - pw-per-unit
      - pw-line-to-ground-fault
      - pw-line-to-line-fault
      - pw-steady-state-stability
      - pw-transient-stability
      - pw-voltage-stability
      - pw-frequency-control
      - pw-power-flow
      - pw-relay-systems
      - pw-line-protection
      - pw-reclosing
  - id: materials
    name: 電気材料
    basics:
      - pw-material-classes
    keypoints:
      - pw-fluid-insulation
      - pw-solid-insulation
      - pw-magnetic-materials
      - pw-conductors
