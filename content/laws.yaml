# The legal texts that `basis` can cite. `edition` is shown to the learner.
denki-jigyo-ho: { name: 電気事業法, edition: 2025年6月6日施行の条文 }
denki-jigyo-ho-sekorei: { name: 電気事業法施行令, edition: 2026年4月1日施行の条文 }
denki-jigyo-ho-sekokisoku: { name: 電気事業法施行規則, edition: 2026年4月1日施行の条文 }
dengi-shorei: { name: 電気設備技術基準, edition: 2023年3月20日施行の条文 }
dengi-kaishaku-2025: { name: 電気設備技術基準の解釈, edition: 2025年11月20日版（抜粋）, law: dengi-kaishaku }
dengi-kaishaku-2018: { name: 電気設備技術基準の解釈, edition: 2018年10月1日版（その後の改正は未確認）, law: dengi-kaishaku }
hokoku-kisoku: { name: 電気関係報告規則, edition: 2025年11月20日施行の条文 }
shunin-gijutsusha-shikaku-shorei: { name: 主任技術者の資格等に関する省令, edition: 2025年1月31日施行の条文 }
kojishi-ho: { name: 電気工事士法, edition: 2025年6月1日施行の条文 }
kojishi-ho-sekorei: { name: 電気工事士法施行令, edition: 2025年11月14日施行の条文 }
kojishi-ho-sekokisoku: { name: 電気工事士法施行規則, edition: 2023年12月28日施行の条文 }
kojigyo-ho: { name: 電気工事業法, edition: 2025年6月1日施行の条文 }
kojigyo-ho-sekokisoku: { name: 電気工事業法施行規則, edition: 2025年7月31日施行の条文 }
yohin-anzen-ho: { name: 電気用品安全法, edition: 2025年12月25日施行の条文 }
yohin-anzen-ho-sekorei: { name: 電気用品安全法施行令, edition: 2025年12月25日施行の条文 }
suiryoku-shorei: { name: 発電用水力設備の技術基準, edition: 2009年4月1日施行の条文 }
karyoku-shorei: { name: 発電用火力設備の技術基準, edition: 2026年6月1日施行の条文 }
furyoku-shorei: { name: 発電用風力設備の技術基準, edition: 2024年10月1日施行の条文 }
taiyodenchi-shorei: { name: 発電用太陽電池設備の技術基準, edition: 2024年10月1日施行の条文 }
