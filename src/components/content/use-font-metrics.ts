import { PixelRatio, Platform } from 'react-native';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useBankText } from '@/content/bank-loader';
import { useTheme } from '@/hooks/use-theme';
import type { FontMetrics } from '@/typesetting/paragraph-layout';

/** Android rounds a font size up to whole device pixels. */
function getRenderedFontSize(fontSize: number): number {
  return Platform.OS === 'android' ? Math.ceil(fontSize * PixelRatio.get()) / PixelRatio.get() : fontSize;
}

export function useFontMetrics(variant: TextVariant, bold?: boolean): FontMetrics {
  const bankText = useBankText();
  const { fontSize, lineHeight } = useTheme().getTextMetrics(variant);
  return {
    fontSize: getRenderedFontSize(fontSize),
    lineHeight,
    bold: bold ?? TEXT_VARIANTS[variant].weight === 'bold',
    characterWidths: bankText.getCharacterWidths(),
    glyphs: bankText.getGlyphs(),
  };
}
