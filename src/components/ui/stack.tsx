import { memoize } from 'es-toolkit/function';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the free space of the parent. */
  fill?: boolean;
}

const getGapStyle = memoize(
  (gap: number) => StyleSheet.create({ style: { rowGap: gap, columnGap: gap } }).style,
);

export function Column({ gap = 0, fill, style, ...viewProps }: StackProps) {
  return <View style={[styles.column, getGapStyle(gap), fill && styles.fill, style]} {...viewProps} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({ gap = 8, fill, wrap, spread, style, ...viewProps }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        getGapStyle(gap),
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
