import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import type { SubjectId } from '@/rules/subjects';

export type IconName = keyof typeof Ionicons.glyphMap;

export const SUBJECT_ICONS: Record<SubjectId, IconName> = {
  theory: 'pulse',
  power: 'flash',
  machines: 'cog',
  law: 'document-text',
};

export function Icon({
  name,
  color = 'ink',
  size = 20,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon on a tinted square. Without `tone` it is drawn for a gradient background. */
export function IconSquare({ name, tone, size = 44 }: { name: IconName; tone?: Tone; size?: number }) {
  const { colors } = useTheme();
  const backgroundColor = colors[tone ? (`${tone}Tint` as const) : 'gradientInset'];
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} color={tone ?? 'onAction'} size={size / 2 + 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { borderRadius: RADII.icon, alignItems: 'center', justifyContent: 'center' },
});
