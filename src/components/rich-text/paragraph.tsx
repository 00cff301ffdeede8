import { StyleSheet, Text, View } from 'react-native';
import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import { isFormula, speakPieces, type Piece, type Span } from '@/rules/rich-text';
import { useTextStyle } from '../app-text';
import { FormulaView, getFormulaWidth } from './formula-view';
import { HorizontalScroll } from './horizontal-scroll';

/** A piece narrower than this fits every text column of a 320 px screen. */
const SCROLLABLE_WIDTH_PX = 180;

/** An upper bound: it counts every character as full width. */
export function estimatePieceWidth(piece: Piece, fontSize: number): number {
  if (Array.isArray(piece))
    return piece.reduce((width: number, span) => width + estimatePieceWidth(span, fontSize), 0);
  if (isFormula(piece)) return getFormulaWidth(piece.math, fontSize);
  return (typeof piece === 'string' ? piece : piece.text).length * fontSize;
}

export function hasFormula(pieces: Piece[]): boolean {
  return pieces.flat().some(isFormula);
}

interface ParagraphProps {
  pieces: Piece[];
  variant: TextVariant;
  bold?: boolean;
  centered?: boolean;
}

/** Text with formulas is a wrapping row of pieces, because a line of native `Text` does not grow for a tall view. */
export function Paragraph({ pieces, variant, bold, centered }: ParagraphProps) {
  const { colors, getTextMetrics } = useTheme();
  const { fontSize } = getTextMetrics(variant);
  const textStyle = useTextStyle({ variant, bold });
  const spanStyles = {
    bold: useTextStyle({ variant, bold: true }),
    blank: [useTextStyle({ variant, bold: true, color: 'accent' }), { backgroundColor: colors.accentTint }],
  };

  const renderSpan = (span: Span, key: number) => {
    if (isFormula(span))
      return <FormulaView key={key} math={span.math} fontSize={fontSize} color={colors.ink} />;
    const isPlain = typeof span === 'string';
    return (
      <Text key={key} allowFontScaling={false} style={isPlain ? textStyle : spanStyles[span.style]}>
        {isPlain ? span : span.text}
      </Text>
    );
  };

  const renderPiece = (piece: Piece, key: number) => {
    if (estimatePieceWidth(piece, fontSize) > SCROLLABLE_WIDTH_PX) {
      return <HorizontalScroll key={key}>{[piece].flat().map(renderSpan)}</HorizontalScroll>;
    }
    return Array.isArray(piece) ? (
      <View key={key} style={styles.piece}>
        {piece.map(renderSpan)}
      </View>
    ) : (
      renderSpan(piece, key)
    );
  };

  if (!hasFormula(pieces)) {
    return (
      <Text allowFontScaling={false} style={textStyle}>
        {pieces.flat().map((span, key) => (typeof span === 'string' ? span : renderSpan(span, key)))}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="math"
      aria-label={speakPieces(pieces)}
      style={[styles.piece, styles.wrapping, centered && styles.centered]}
    >
      {pieces.map(renderPiece)}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', maxWidth: '100%' },
  centered: { justifyContent: 'center', rowGap: 4 },
});
