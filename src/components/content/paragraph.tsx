import { StyleSheet, Text, View } from 'react-native';
import type { TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';
import { breakLines } from '@/typesetting/line-breaking';
import { isFormula, speakSpans, type Span } from '@/typesetting/rich-text';
import { useTextStyle } from '@/components/ui/app-text';
import { FormulaView } from './formula-view';
import { HorizontalScroll } from './horizontal-scroll';
import { measureSpans } from './text-metrics';

interface ParagraphProps {
  spans: Span[];
  variant: TextVariant;
  /** The available width in pixels. */
  width: number;
  bold?: boolean;
  isEquation?: boolean;
}

/** Text with formulas is broken into one row per line, because a line of native `Text` does not grow for a tall view. */
export function Paragraph({ spans, variant, width, bold, isEquation }: ParagraphProps) {
  const { colors, getTextMetrics } = useTheme();
  const { fontSize } = getTextMetrics(variant);
  const spanStyles = {
    plain: useTextStyle({ variant, bold }),
    bold: useTextStyle({ variant, bold: true }),
    blank: [useTextStyle({ variant, bold: true, color: 'accent' }), { backgroundColor: colors.accentTint }],
  };

  const renderSpan = (span: Span, key: number) =>
    isFormula(span) ? (
      <FormulaView key={key} math={span.math} fontSize={fontSize} color={colors.ink} />
    ) : (
      <Text key={key} allowFontScaling={false} style={spanStyles[span.style ?? 'plain']}>
        {span.text}
      </Text>
    );

  const renderLine = (line: Span[], key: number) => {
    if (measureSpans(line, fontSize) > width)
      return <HorizontalScroll key={key}>{line.map(renderSpan)}</HorizontalScroll>;
    return line.length === 1 ? (
      renderSpan(line[0], key)
    ) : (
      <View key={key} style={styles.line}>
        {line.map(renderSpan)}
      </View>
    );
  };

  if (!spans.some(isFormula)) {
    return spans.length === 1 ? (
      renderSpan(spans[0], 0)
    ) : (
      <Text allowFontScaling={false} style={spanStyles.plain}>
        {spans.map(renderSpan)}
      </Text>
    );
  }
  return (
    <View
      accessible
      role="math"
      aria-label={speakSpans(spans)}
      style={[styles.paragraph, isEquation && styles.equation]}
    >
      {breakLines(spans, width, (piece) => measureSpans(piece, fontSize)).map(renderLine)}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: { maxWidth: '100%' },
  equation: { alignItems: 'center', gap: 4 },
  line: { flexDirection: 'row', alignItems: 'center' },
});
