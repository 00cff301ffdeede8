import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

/** Decorative: the figure that it shows always stands beside it as text. */
export function ProgressBar({
  fraction,
  color = 'accent',
  height = 8,
  threshold,
}: {
  fraction: number;
  color?: ColorName;
  height?: number;
  /** Draws a tick at this fraction. */
  threshold?: number;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.rounded,
        { backgroundColor: color === 'onAction' ? colors.gradientInset : colors.hairline },
      ]}
    >
      <View
        style={[
          styles.rounded,
          { height, width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
      {threshold !== undefined && (
        <View style={[styles.tick, { left: `${threshold * 100}%`, backgroundColor: colors[color] }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADII.pill },
  tick: { position: 'absolute', top: -5, bottom: -5, width: 2 },
});
