import { Text, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { createStyleVariants } from '@/hooks/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
}

export const useTextStyle = createStyleVariants(
  (
    { colors, getTextMetrics },
    variant: TextVariant,
    color: ColorName,
    bold?: boolean,
    centered?: boolean,
  ) => ({
    ...getTextMetrics(variant),
    flexShrink: 1,
    color: colors[color],
    fontFamily: FONT_FAMILIES[bold ? 'bold' : TEXT_VARIANTS[variant].weight],
    textAlign: centered ? 'center' : undefined,
  }),
);

export function AppText({
  variant = 'body',
  color = 'ink',
  bold,
  centered,
  style,
  ...textProps
}: AppTextProps) {
  const textStyle = useTextStyle(variant, color, bold, centered);
  return <Text allowFontScaling={false} style={style ? [textStyle, style] : textStyle} {...textProps} />;
}
