tags:
  - 法の体系と電気工作物
  - 電気事業と供給義務
  - 保安規程と国の監督
  - 主任技術者
  - 工事計画と検査
  - 事故報告と届出
  - 工事士法・用品安全法
  - 環境・エネルギー法
  - 用語と保安原則
  - 電線と接続
  - 絶縁性能と耐力試験
  - 接地工事
  - 過電流・地絡保護
  - 危険・障害の防止
  - 発変電所の施設
  - 発電設備の技術基準
  - 荷重と支持物
  - 架空電線路の高さと離隔
  - 地中・特殊な電線路
  - 屋内配線と幹線
  - 特殊場所・特殊機器
  - 分散型電源の連系
  - 感電防止と作業安全
  - 受電設備の保護
  - 点検と保全
  - 需要率・負荷率
  - 力率・損失・高調波
  - 発電・蓄電の運用計算
  - 需給と予備力
  - 系統運用
  - 電力取引と経済性
trial:
  items:
    - lw-facility-classes
    - lw-small-scale-facilities
    - lw-safety-principles
    - lw-class-b-grounding
    - lw-combined-demand
  questions:
    - lw-facility-classes.definition-and-exclusions
    - lw-facility-classes.site-with-two-generators
    - lw-chief-engineer.licence-after-violation
    - lw-small-scale-facilities.basic-information-filing
    - lw-small-scale-facilities.two-arrays-and-fuel-cell
    - lw-accident-reports.outage-size-and-recipient
    - lw-definitions.classify-stations
    - lw-safety-principles.exceptions-to-insulation
    - lw-safety-principles.parts-exempt-from-insulation
    - lw-class-b-grounding.resistance-from-line-lengths
    - lw-class-b-grounding.extra-high-to-high-voltage-coupling
    - lw-cybersecurity.statutory-definition
    - lw-wind-standards.shutdown-and-tower-loads
    - lw-field-limits.electric-field-rule
    - lw-underground-lines.find-insufficient-separations
    - lw-main-feeders.omitting-downstream-breakers
    - lw-withstand-test.supply-current-from-trial
    - lw-combined-demand.diversity-after-schedule-shift
    - lw-combined-demand.overall-load-factor-for-equal-energy
    - lw-reserve-margin.maintenance-allowance
fields:
  - id: business-act
    name: 電気事業法・関係法令
    basics:
      - lw-legal-system
      - lw-facility-classes
      - lw-licence-scope
      - lw-self-regulation
    keypoints:
      - lw-business-types
      - lw-supply-duties
      - lw-wide-area-operation
      - lw-conformity
      - lw-safety-rules
      - lw-chief-engineer
      - lw-outsourcing
      - lw-construction-plan
      - lw-pre-use-inspection
      - lw-small-scale-facilities
      - lw-accident-reports
      - lw-change-reports
      - lw-electricians-act
      - lw-appliance-safety
      - lw-environmental-assessment
  - id: technical-standards
    name: 電気設備技術基準
    basics:
      - lw-voltage-classes
      - lw-definitions
      - lw-low-voltage-insulation
      - lw-grounding-types
      - lw-wire-basics
      - lw-protection-principles
      - lw-contact-protection
      - lw-safety-factor
    keypoints:
      - lw-safety-principles
      - lw-wire-standards
      - lw-circuit-withstand
      - lw-equipment-withstand
      - lw-grounding-methods
      - lw-enclosure-grounding
      - lw-class-b-grounding
      - lw-high-voltage-equipment
      - lw-overcurrent-breakers
      - lw-ground-fault-breakers
      - lw-interference-pollution
      - lw-cybersecurity
      - lw-fences
      - lw-protective-devices
      - lw-gas-hydrogen
      - lw-unattended-stations
      - lw-hydro-thermal-standards
      - lw-solar-battery
      - lw-wind-standards
      - lw-wind-load
      - lw-stays
      - lw-line-height
      - lw-service-lines
      - lw-clearances
      - lw-extra-high-voltage-lines
      - lw-field-limits
      - lw-underground-lines
      - lw-arresters-communication
      - lw-special-lines
      - lw-railway-standards
      - lw-premises-safety
      - lw-main-feeders
      - lw-branch-circuits
      - lw-indoor-wiring
      - lw-hazardous-locations
      - lw-special-equipment
      - lw-low-voltage-interconnection
      - lw-high-voltage-interconnection
  - id: safety
    name: 保安・安全
    basics:
      - lw-electric-shock
      - lw-receiving-equipment
      - lw-inspections
    keypoints:
      - lw-outage-work
      - lw-touch-voltage
      - lw-withstand-test
      - lw-protection-coordination
      - lw-insulation-diagnosis
      - lw-pcb-sf6
      - lw-emergency-power
      - lw-maintenance
  - id: demand-calculations
    name: 需要率・負荷の計算
    basics:
      - lw-demand-factors
      - lw-load-curve
      - lw-power-factor
    keypoints:
      - lw-combined-demand
      - lw-capacitor-sizing
      - lw-all-day-efficiency
      - lw-pondage
      - lw-self-generation
      - lw-harmonic-current
  - id: facility-management
    name: 電気施設管理
    basics:
      - lw-supply-system
      - lw-utilization
    keypoints:
      - lw-load-levelling
      - lw-reserve-margin
      - lw-frequency-regulation
      - lw-voltage-management
      - lw-tight-supply
      - lw-renewable-integration
      - lw-restoration
      - lw-supply-reliability
      - lw-markets
      - lw-generation-cost
      - lw-metering
      - lw-nuclear-management
      - lw-energy-policy
