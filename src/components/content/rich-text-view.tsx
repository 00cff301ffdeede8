import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { useCardWidth } from '@/components/ui/use-content-width';
import { RADII } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Block, RichText } from '@/typesetting/rich-text';
import { InlineFigure } from './figure-view';
import { Paragraph } from './paragraph';
import { Table } from './table';

const EQUATION_PADDING = 4;
const HEADING_INDENT = 12;
const MARKER_WIDTH_EM = 1.25;

interface RichTextViewProps {
  text: RichText;
  variant?: TextVariant;
  /** The available width, where the caller knows it. Without it the text measures its container. */
  width?: number;
}

function BlockView({ block, variant, width }: { block: Block; variant: TextVariant; width: number }) {
  const styles = useStyles();
  const { getTextMetrics } = useTheme();
  switch (block.kind) {
    case 'paragraph':
      return <Paragraph paragraphs={[block.spans]} variant={variant} width={width} />;
    case 'heading':
      return (
        <View role="heading" style={styles.heading}>
          <Paragraph paragraphs={[block.spans]} variant={variant} width={width - HEADING_INDENT} bold />
        </View>
      );
    case 'figure':
      return (
        <View>
          <InlineFigure figureId={block.figureId} />
          {block.spans.length > 0 && (
            <View style={styles.caption}>
              <Paragraph paragraphs={[block.spans]} variant="caption" width={width} bold />
            </View>
          )}
        </View>
      );
    case 'equations':
      return (
        <View style={styles.equations}>
          <Paragraph
            paragraphs={block.parts}
            variant={variant}
            width={width - 2 * EQUATION_PADDING}
            isEquation
          />
        </View>
      );
    case 'blankAnswers':
      return (
        <View style={styles.blankAnswers}>
          {block.parts.map((spans, index) => (
            <Paragraph key={index} paragraphs={[spans]} variant={variant} width={width} />
          ))}
        </View>
      );
    case 'item': {
      const markerWidth = getTextMetrics(variant).fontSize * MARKER_WIDTH_EM;
      return (
        <View style={styles.item}>
          <AppText variant={variant} color="accent" bold style={[styles.marker, { width: markerWidth }]}>
            {block.marker}
          </AppText>
          <Paragraph paragraphs={[block.spans]} variant={variant} width={width - markerWidth} />
        </View>
      );
    }
    case 'table':
      return <Table rows={block.rows} width={width} />;
  }
}

function MeasuredRichText(props: RichTextViewProps) {
  const estimatedWidth = useCardWidth();
  const [width, setWidth] = useState(estimatedWidth);
  // A covered screen reports a width of zero in a browser.
  return (
    <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.floor(layout.width))}>
      <RichTextView {...props} width={width} />
    </View>
  );
}

export function RichTextView({ text, variant = 'body', width }: RichTextViewProps) {
  const styles = useStyles();
  if (width === undefined) return <MeasuredRichText text={text} variant={variant} />;
  const blocks = text.map((block, index) => (
    <BlockView key={index} block={block} variant={variant} width={width} />
  ));
  return blocks.length === 1 ? blocks[0] : <View style={styles.blocks}>{blocks}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  blocks: { gap: 8, flexShrink: 1 },
  heading: { marginTop: 8, paddingLeft: HEADING_INDENT - 4, borderLeftWidth: 4, borderColor: colors.accent },
  caption: { alignItems: 'center', paddingBottom: 4 },
  equations: {
    paddingHorizontal: EQUATION_PADDING,
    paddingVertical: 8,
    borderRadius: RADII.cell,
    backgroundColor: colors.inset,
  },
  blankAnswers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: 14,
    rowGap: 2,
  },
  item: { flexDirection: 'row' },
  marker: { flexShrink: 0 },
}));
