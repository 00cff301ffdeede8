import { View } from 'react-native';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { measureWidth, type FontMetrics } from '@/typesetting/paragraph-layout';
import type { Span } from '@/typesetting/rich-text';
import { HorizontalScroll } from './horizontal-scroll';
import { Paragraph } from './paragraph';
import { useFontMetrics } from './use-font-metrics';

const CELL_PADDING = 6;
const BORDER_WIDTH = 1;
const MIN_WRAPPED_WIDTH_EM = 4.2;

/** A column is at least as wide as its widest unbreakable piece, and takes spare width by the length of its text. */
function measureColumn(cells: Span[][], font: FontMetrics) {
  const fullWidth = Math.max(...cells.map((cell) => measureWidth(cell, font)));
  const pieceWidths = cells.map((cell) => measureWidth(cell, font, 0));
  const minimumWidth = Math.max(Math.min(fullWidth, MIN_WRAPPED_WIDTH_EM * font.fontSize), ...pieceWidths);
  return { minimumWidth: Math.ceil(minimumWidth) + 1, weight: 1 + Math.sqrt(fullWidth - minimumWidth) };
}

export function Table({ rows, width }: { rows: Span[][][]; width: number }) {
  const styles = useStyles();
  const font = useFontMetrics('detail', true);
  const columns = rows[0].map((_, columnIndex) =>
    measureColumn(
      rows.map((row) => row[columnIndex]),
      font,
    ),
  );
  const spareWidth = columns.reduce(
    (spare, { minimumWidth }) => spare - minimumWidth - 2 * CELL_PADDING,
    width - 2 * BORDER_WIDTH,
  );
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);
  const textWidths = columns.map(
    ({ minimumWidth, weight }) => minimumWidth + (Math.max(0, spareWidth) * weight) / totalWeight,
  );

  const table = (
    <View style={styles.table}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}>
          {row.map((cell, columnIndex) => (
            <View
              key={columnIndex}
              style={[styles.cell, { width: textWidths[columnIndex] + 2 * CELL_PADDING }]}
            >
              <Paragraph
                paragraphs={[cell]}
                variant="detail"
                width={textWidths[columnIndex]}
                bold={rowIndex === 0}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
  return spareWidth < 0 ? <HorizontalScroll>{table}</HorizontalScroll> : table;
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    overflow: 'hidden',
    borderRadius: RADII.cell,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.inset },
  bodyRow: { borderTopWidth: BORDER_WIDTH, borderColor: colors.hairline },
  cell: { justifyContent: 'center', padding: CELL_PADDING },
}));
