import { memo, use } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTextStyle } from '@/components/ui/app-text';
import { FONT_FAMILIES, type TextVariant } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { layOutParagraphs, type TextRun } from '@/typesetting/paragraph-layout';
import { isFormula, speakSpans, type Span, type TextSpan } from '@/typesetting/rich-text';
import { BlankStateContext, BlankView } from './blank-view';
import { HorizontalScroll } from './horizontal-scroll';
import { useFontMetrics } from './use-font-metrics';

const EQUATION_GAP = 6;
/** A run's lines are broken already. The spare width keeps a platform that measures them wider from breaking them again. */
const RUN_SPARE_WIDTH = 14;

interface ParagraphProps {
  /** Several only for a block of equations. */
  paragraphs: Span[][];
  variant: TextVariant;
  /** The available width in pixels. */
  width: number;
  bold?: boolean;
  isEquation?: boolean;
}

function isPlainText(span: Span): span is TextSpan {
  return !isFormula(span) && span.blankIndex === undefined;
}

function StyledSpan({ text, style }: Required<TextSpan>) {
  return <Text style={useSpanStyles()[style]}>{text}</Text>;
}

function renderSpans(spans: TextSpan[]) {
  if (!spans.some(({ style }) => style)) return spans.map(({ text }) => text).join('');
  return spans.map(({ text, style }, index) =>
    style ? <StyledSpan key={index} text={text} style={style} /> : text,
  );
}

/** Filling a blank moves only some of its paragraph's runs. */
const RunView = memo(
  function RunView({ run: { x, y, width, spans }, textStyle }: { run: TextRun; textStyle: TextStyle }) {
    return (
      <Text
        allowFontScaling={false}
        style={[textStyle, styles.run, { left: x, top: y, width: width + RUN_SPARE_WIDTH }]}
      >
        {renderSpans(spans)}
      </Text>
    );
  },
  (previous, { run, textStyle }) =>
    previous.textStyle === textStyle && JSON.stringify(previous.run) === JSON.stringify(run),
);

/** Positions its text itself, because a line of native `Text` does not grow around a tall view. All its formulas are one SVG path. */
function TypesetParagraph({ paragraphs, variant, width, bold, isEquation }: ParagraphProps) {
  const { colors } = useTheme();
  const textStyle = useTextStyle(variant, 'ink', bold);
  const getBlankState = use(BlankStateContext);
  const isConcealed = (blankIndex: number | undefined) =>
    blankIndex !== undefined && getBlankState(blankIndex).appearance === 'concealed';
  const layout = layOutParagraphs(paragraphs, useFontMetrics(variant, bold), {
    width,
    centered: isEquation,
    gap: isEquation ? EQUATION_GAP : 0,
    isConcealed,
  });
  const size = { width: layout.width, height: layout.height };
  const spokenText = paragraphs
    .map((spans) => speakSpans(spans.filter(({ blankIndex }) => !isConcealed(blankIndex))))
    .join(' ');

  let content = (
    <View accessible role="math" aria-label={spokenText} style={[styles.content, size]}>
      {layout.runs.map((run, index) => (
        <RunView key={index} run={run} textStyle={textStyle} />
      ))}
      {layout.path !== '' && (
        <Svg
          {...size}
          viewBox={`0 0 ${layout.width / layout.pixelsPerUnit} ${layout.height / layout.pixelsPerUnit}`}
        >
          <Path d={layout.path} fill={colors.ink} />
        </Svg>
      )}
    </View>
  );
  if (layout.blankBoxes.length > 0) {
    content = (
      <View style={size}>
        {layout.blankBoxes.map((box, index) => (
          <BlankView key={index} box={box} state={getBlankState(box.blankIndex)} />
        ))}
        {content}
      </View>
    );
  }
  return layout.width > Math.ceil(width) ? <HorizontalScroll>{content}</HorizontalScroll> : content;
}

export function Paragraph(props: ParagraphProps) {
  const textStyle = useTextStyle(props.variant, 'ink', props.bold);
  const [spans] = props.paragraphs;
  if (!spans.every(isPlainText)) return <TypesetParagraph {...props} />;
  return (
    <Text allowFontScaling={false} style={textStyle}>
      {renderSpans(spans)}
    </Text>
  );
}

const useSpanStyles = createThemedStyles(({ colors }) => ({
  bold: { fontFamily: FONT_FAMILIES.bold },
  blank: { fontFamily: FONT_FAMILIES.bold, color: colors.accent },
}));

const styles = StyleSheet.create({ content: { pointerEvents: 'none' }, run: { position: 'absolute' } });
