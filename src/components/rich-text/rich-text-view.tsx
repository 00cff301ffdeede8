import { View } from 'react-native';
import { RADII } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Block, RichText } from '@/rules/rich-text';
import { AppText } from '../app-text';
import { Paragraph } from './paragraph';
import { Table } from './table';

export function RichTextView({ text, variant = 'body' }: { text: RichText; variant?: TextVariant }) {
  const styles = useStyles();

  const renderBlock = (block: Block, key: number) => {
    switch (block.kind) {
      case 'paragraph':
        return <Paragraph key={key} pieces={block.pieces} variant={variant} />;
      case 'equations':
      case 'blankAnswers':
        return (
          <View key={key} style={styles[block.kind]}>
            {block.parts.map((pieces, index) => (
              <Paragraph
                key={index}
                pieces={pieces}
                variant={variant}
                centered={block.kind === 'equations'}
              />
            ))}
          </View>
        );
      case 'item':
        return (
          <View key={key} style={styles.item}>
            <AppText variant={variant} color="accent" bold>
              {block.marker}
            </AppText>
            <View style={styles.itemText}>
              <Paragraph pieces={block.pieces} variant={variant} />
            </View>
          </View>
        );
      case 'table':
        return <Table key={key} rows={block.rows} />;
    }
  };

  return <View style={styles.blocks}>{text.map(renderBlock)}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  blocks: { gap: 8 },
  blankAnswers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14, rowGap: 2 },
  equations: {
    gap: 8,
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: RADII.cell,
    backgroundColor: colors.inset,
  },
  item: { flexDirection: 'row', gap: 4 },
  itemText: { flex: 1 },
}));
