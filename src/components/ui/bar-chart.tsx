import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Row } from './stack';

const PLOT_HEIGHT = 80;

interface BarChartProps {
  bars: { label: string; value: number }[];
  maximum: number;
  color: ColorName;
  /** Draws a line at this value. */
  threshold?: number;
  formatSpokenValue: (value: number) => string;
}

export function BarChart({ bars, maximum, color, threshold, formatSpokenValue }: BarChartProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const toHeight = (value: number) => (value / maximum) * PLOT_HEIGHT;
  const description = bars.map(({ label, value }) => `${label} ${formatSpokenValue(value)}`).join(', ');
  return (
    <Row accessible role="img" aria-label={description} gap={0} style={styles.chart}>
      {bars.map(({ label, value }, index) => (
        <View key={index} style={styles.column}>
          <View style={styles.plot}>
            {threshold !== undefined && <View style={[styles.threshold, { bottom: toHeight(threshold) }]} />}
            <AppText variant="caption" bold style={styles.value}>
              {value}
            </AppText>
            <View style={[styles.bar, { height: toHeight(value), backgroundColor: colors[color] }]} />
          </View>
          <AppText variant="caption" color="inkMuted" centered>
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, getTextMetrics }) => ({
  value: { paddingHorizontal: 2, backgroundColor: colors.surface },
  chart: { alignItems: 'flex-start' },
  column: { flex: 1, gap: 4 },
  plot: {
    height: PLOT_HEIGHT + getTextMetrics('caption').lineHeight + 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  bar: { width: 22, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  threshold: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.outline },
}));
