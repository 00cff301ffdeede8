export const LIGHT_COLORS = {
  canvas: '#F4F6FA',
  surface: '#FFFFFF',
  inset: '#F3F4F6',
  hairline: '#E5E7EB',
  outline: '#7C8493',
  ink: '#111827',
  inkSoft: '#4B5563',
  inkMuted: '#5F6675',
  action: '#4C1D95',
  onAction: '#FFFFFF',
  accent: '#6D28D9',
  accentTint: '#EDE9FE',
  right: '#047857',
  rightTint: '#D1FAE5',
  wrong: '#B91C1C',
  wrongTint: '#FEE2E2',
  caution: '#92400E',
  cautionTint: '#FEF3C7',
  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
  theory: '#1D4ED8',
  theoryTint: '#DBEAFE',
  power: '#9A3412',
  powerTint: '#FFEDD5',
  machines: '#0E7490',
  machinesTint: '#CFFAFE',
  law: '#A21CAF',
  lawTint: '#FAE8FF',
  recallSheet: '#E5484D',
  gradientInset: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(8, 7, 20, 0.6)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  canvas: '#0F0E1F',
  surface: '#1B1936',
  inset: '#262445',
  hairline: '#343158',
  outline: '#8582AB',
  ink: '#F3F4F6',
  inkSoft: '#C9CBDA',
  inkMuted: '#A9ABC2',
  action: '#8047F0',
  accent: '#C4B5FD',
  accentTint: '#32265F',
  right: '#6EE7B7',
  rightTint: '#10362F',
  wrong: '#FCA5A5',
  wrongTint: '#451B28',
  caution: '#FCD34D',
  cautionTint: '#3D2E14',
  neutral: '#C9CBDA',
  neutralTint: '#262445',
  theory: '#93C5FD',
  theoryTint: '#1A2C57',
  power: '#FDBA74',
  powerTint: '#44261A',
  machines: '#67E8F9',
  machinesTint: '#103545',
  law: '#F0ABFC',
  lawTint: '#411C4D',
  recallSheet: '#B8434E',
};

/** Top and bottom stops. Both themes use them, under white text. */
export const GRADIENTS = {
  accent: ['#6D28D9', '#4C1D95'],
  theory: ['#2563EB', '#1D4ED8'],
  power: ['#C2410C', '#9A3412'],
  machines: ['#0E7490', '#155E75'],
  law: ['#A21CAF', '#86198F'],
} as const;

export type GradientName = keyof typeof GRADIENTS;

/** A colour that has a matching `<tone>Tint` background. */
export type Tone = GradientName | 'right' | 'wrong' | 'caution' | 'neutral';

export function getFigurePalette(colors: Colors) {
  return {
    ink: colors.ink,
    muted: colors.inkMuted,
    accent: colors.accent,
    blue: colors.machines,
    orange: colors.power,
    green: colors.right,
    background: colors.surface,
  };
}
