import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { TEXT_VARIANTS, type TextVariant } from './typography';

/** Body text from this size up stacks paired cards. */
const LARGE_BODY_SIZE = 20;
const MAX_BODY_SIZE = 25;

/** Text and formulas must scale together, so the theme applies the system's `fontScale` instead of `Text`. */
export function createTheme(isDark: boolean, textSizeIndex: number, fontScale: number) {
  const bodySize = TEXT_VARIANTS.body.sizes[textSizeIndex];
  const scale = Math.min(Math.max(fontScale, 1), MAX_BODY_SIZE / bodySize);
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return {
    isDark,
    colors,
    hasLargeText: bodySize * scale >= LARGE_BODY_SIZE,
    cardShadow: isDark ? `0 0 0 1px ${colors.hairline}` : '0 3px 8px rgba(0, 0, 0, 0.05)',
    getTextMetrics(variant: TextVariant) {
      const fontSize = Math.round(TEXT_VARIANTS[variant].sizes[textSizeIndex] * scale);
      return { fontSize, lineHeight: Math.round(fontSize * TEXT_VARIANTS[variant].lineHeight) };
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;
