import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

/** Decorative: the figure that it shows always stands beside it as text. */
export function ProgressBar({
  fraction,
  color = 'accent',
  height = 8,
}: {
  fraction: number;
  color?: ColorName;
  height?: number;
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
    </View>
  );
}

const styles = StyleSheet.create({ rounded: { borderRadius: RADII.pill } });
