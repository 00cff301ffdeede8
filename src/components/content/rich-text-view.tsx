import { use } from 'react';
import { View } from 'react-native';
import { CARD_PADDING, RADII } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Block, RichText } from '@/typesetting/rich-text';
import { AppText } from '@/components/ui/app-text';
import { ContentWidthContext } from '@/components/ui/scroll-body';
import { Paragraph } from './paragraph';
import { Table } from './table';

const EQUATION_PADDING = 4;
const MARKER_WIDTH_EM = 1.25;

interface RichTextViewProps {
  text: RichText;
  variant?: TextVariant;
  /** How much narrower the text is than the inside of a card in the enclosing `ScrollBody`. */
  inset?: number;
}

export function RichTextView({ text, variant = 'body', inset = 0 }: RichTextViewProps) {
  const styles = useStyles();
  const markerWidth = useTheme().getTextMetrics(variant).fontSize * MARKER_WIDTH_EM;
  const width = use(ContentWidthContext) - 2 * CARD_PADDING - inset;

  const renderBlock = (block: Block, key: number) => {
    switch (block.kind) {
      case 'paragraph':
        return <Paragraph key={key} spans={block.spans} variant={variant} width={width} />;
      case 'equations':
        return (
          <View key={key} style={styles.equations}>
            {block.parts.map((spans, index) => (
              <Paragraph
                key={index}
                spans={spans}
                variant={variant}
                width={width - 2 * EQUATION_PADDING}
                isEquation
              />
            ))}
          </View>
        );
      case 'blankAnswers':
        return (
          <View key={key} style={styles.blankAnswers}>
            {block.parts.map((spans, index) => (
              <Paragraph key={index} spans={spans} variant={variant} width={width} />
            ))}
          </View>
        );
      case 'item':
        return (
          <View key={key} style={styles.item}>
            <AppText variant={variant} color="accent" bold style={{ width: markerWidth }}>
              {block.marker}
            </AppText>
            <View style={styles.itemText}>
              <Paragraph spans={block.spans} variant={variant} width={width - markerWidth} />
            </View>
          </View>
        );
      case 'table':
        return <Table key={key} rows={block.rows} width={width} />;
    }
  };

  return <View style={styles.blocks}>{text.map(renderBlock)}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  blocks: { gap: 8 },
  equations: {
    gap: 8,
    paddingHorizontal: EQUATION_PADDING,
    paddingVertical: 10,
    borderRadius: RADII.cell,
    backgroundColor: colors.inset,
  },
  blankAnswers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14, rowGap: 2 },
  item: { flexDirection: 'row' },
  itemText: { flex: 1 },
}));
