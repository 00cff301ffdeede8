import type { Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { createStyleVariants } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './stack';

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
  const style = useBadgeStyle(tone, large);
  const color = tone ?? 'onAction';
  const text = (
    <AppText variant="caption" color={color} bold style={!icon && style}>
      {label}
    </AppText>
  );
  if (!icon) return text;
  return (
    <Row gap={large ? 6 : 4} style={style}>
      <Icon name={icon} color={color} size={13} />
      {text}
    </Row>
  );
}

const useBadgeStyle = createStyleVariants(({ colors }, tone?: Tone, large?: boolean) => ({
  flexShrink: 0,
  maxWidth: '100%',
  overflow: 'hidden',
  paddingHorizontal: large ? 12 : 10,
  paddingVertical: large ? 7 : 3,
  borderRadius: large ? RADII.control : RADII.icon,
  backgroundColor: colors[tone ? (`${tone}Tint` as const) : 'gradientInset'],
}));
