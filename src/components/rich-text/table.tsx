import { View } from 'react-native';
import { RADII } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { Piece } from '@/rules/rich-text';
import { HorizontalScroll } from './horizontal-scroll';
import { estimatePieceWidth, hasFormula, Paragraph } from './paragraph';

const CELL_PADDING = 6;
const MAX_UNWRAPPED_CHARACTERS = 4;

/** A column is at least as wide as its widest unbreakable piece, and grows with the amount of its text. */
function measureColumn(cells: Piece[][], fontSize: number) {
  const fullWidth = Math.max(...cells.map((cell) => estimatePieceWidth(cell.flat(), fontSize)));
  const pieceWidths = cells
    .filter(hasFormula)
    .flatMap((cell) => cell.map((piece) => estimatePieceWidth(piece, fontSize)));
  const minimumWidth = Math.max(Math.min(fullWidth, MAX_UNWRAPPED_CHARACTERS * fontSize), ...pieceWidths);
  return { width: minimumWidth + 2 * CELL_PADDING + 1, flexGrow: 1 + Math.sqrt(fullWidth - minimumWidth) };
}

export function Table({ rows }: { rows: Piece[][][] }) {
  const styles = useStyles();
  const { fontSize } = useTheme().getTextMetrics('detail');
  const columnStyles = rows[0].map((_, columnIndex) =>
    measureColumn(
      rows.map((row) => row[columnIndex]),
      fontSize,
    ),
  );
  return (
    <HorizontalScroll>
      <View style={styles.table}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}>
            {row.map((cell, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, columnStyles[columnIndex]]}>
                <Paragraph pieces={cell} variant="detail" bold={rowIndex === 0} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </HorizontalScroll>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.inset },
  bodyRow: { borderTopWidth: 1, borderColor: colors.hairline },
  cell: { justifyContent: 'center', padding: CELL_PADDING },
}));
