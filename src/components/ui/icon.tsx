import Ionicons from '@expo/vector-icons/Ionicons';
import { Text, View } from 'react-native';
import type { ColorName, Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { createStyleVariants } from '@/hooks/use-theme';
import type { SubjectId } from '@/rules/subjects';

export type IconName = keyof typeof Ionicons.glyphMap;

export const SUBJECT_ICONS: Record<SubjectId, IconName> = {
  theory: 'pulse',
  power: 'flash',
  machines: 'cog',
  law: 'document-text',
};

const FONT_FAMILY = Ionicons.getFontFamily();

function getGlyph(name: IconName): string {
  return String.fromCodePoint(Number(Ionicons.glyphMap[name]));
}

/** The font is loaded at startup, so an icon is a single `Text`. */
export function Icon({
  name,
  color = 'ink',
  size = 20,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}) {
  return (
    <Text aria-hidden allowFontScaling={false} style={useIconStyle(color, size)}>
      {getGlyph(name)}
    </Text>
  );
}

/** An icon on a tinted square. Without `tone` it is drawn for a gradient background. */
export function IconSquare({ name, tone, size = 44 }: { name: IconName; tone?: Tone; size?: number }) {
  return (
    <View style={useSquareStyle(size, tone)}>
      <Icon name={name} color={tone ?? 'onAction'} size={size / 2 + 2} />
    </View>
  );
}

const useIconStyle = createStyleVariants(({ colors }, color: ColorName, fontSize: number) => ({
  fontFamily: FONT_FAMILY,
  fontSize,
  color: colors[color],
  userSelect: 'none',
}));

const useSquareStyle = createStyleVariants(({ colors }, size: number, tone?: Tone) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADII.icon,
  backgroundColor: colors[tone ? (`${tone}Tint` as const) : 'gradientInset'],
}));
