import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-theme';

export interface TextAppearance {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
}

export function useTextStyle({ variant = 'body', color = 'ink', bold, centered }: TextAppearance) {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  return [variantStyles[variant], colorStyles[color], bold && styles.bold, centered && styles.centered];
}

export function AppText({ variant, color, bold, centered, style, ...textProps }: TextAppearance & TextProps) {
  const textStyle = useTextStyle({ variant, color, bold, centered });
  return <Text allowFontScaling={false} style={[textStyle, style]} {...textProps} />;
}

const useVariantStyles = createThemedStyles(({ getTextMetrics }) =>
  Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([variant, { weight }]) => [
      variant,
      { ...getTextMetrics(variant as TextVariant), fontFamily: FONT_FAMILIES[weight], flexShrink: 1 },
    ]),
  ),
);

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  bold: { fontFamily: FONT_FAMILIES.bold },
  centered: { textAlign: 'center' },
});
