import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

/** A short fact in a pill. Without `tone` it is drawn for a gradient background. */
export function Badge({
  label,
  tone,
  icon,
  large,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
  large?: boolean;
}) {
  const { colors } = useTheme();
  const color = tone ?? 'onAction';
  return (
    <View
      style={[
        styles.badge,
        large && styles.large,
        { backgroundColor: colors[tone ? (`${tone}Tint` as const) : 'gradientInset'] },
      ]}
    >
      {icon && <Icon name={icon} color={color} size={13} />}
      <AppText variant="caption" color={color} bold style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.control,
  },
  large: { gap: 6, paddingHorizontal: 12, paddingVertical: 7 },
  label: { fontVariant: ['tabular-nums'] },
});
