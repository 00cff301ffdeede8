/** One family per weight, because Android registers a font loaded at run time as regular only. */
export const FONT_FAMILIES = { regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold' };

/** `sizes` are for small, medium, large and extra-large text. */
export const TEXT_VARIANTS = {
  figure: { sizes: [36, 40, 44, 48], lineHeight: 1.2, weight: 'bold' },
  title: { sizes: [20, 22, 24, 28], lineHeight: 1.4, weight: 'bold' },
  heading: { sizes: [16, 18, 20, 23], lineHeight: 1.45, weight: 'bold' },
  stem: { sizes: [15, 17, 20, 23], lineHeight: 1.75, weight: 'regular' },
  body: { sizes: [14, 16, 18, 21], lineHeight: 1.7, weight: 'regular' },
  detail: { sizes: [13, 14, 16, 18], lineHeight: 1.6, weight: 'regular' },
  label: { sizes: [13, 14, 16, 18], lineHeight: 1.45, weight: 'bold' },
  caption: { sizes: [12, 12, 14, 16], lineHeight: 1.5, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
