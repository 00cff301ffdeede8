import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { background: 'action', foreground: 'onAction' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'inset', foreground: 'inkSoft' },
  danger: { background: 'wrong', foreground: 'surface' },
  onGradient: { background: 'onAction', foreground: 'action' },
  gradientInset: { background: 'gradientInset', foreground: 'onAction' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  detail?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  compact?: boolean;
  /** Shares a row with its siblings. */
  fill?: boolean;
  minWidth?: `${number}%`;
  busy?: boolean;
}

export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  compact,
  fill,
  minWidth,
  busy,
  disabled,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact ? styles.compact : styles.regular,
        fill && styles.fill,
        minWidth && { minWidth },
        background && { backgroundColor: colors[background] },
      ]}
      {...touchableProps}
    >
      <Row gap={6} style={styles.content}>
        {busy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
        {icon && !busy && <Icon name={icon} color={foreground} size={18} />}
        <AppText variant={compact ? 'label' : 'body'} color={foreground} bold centered>
          {label}
        </AppText>
      </Row>
      {detail && (
        <AppText variant="caption" color={foreground} centered>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 14, paddingVertical: 8 },
  regular: { minHeight: 52, borderRadius: RADII.control },
  compact: { borderRadius: RADII.pill },
  fill: { flexGrow: 1, minWidth: '48%' },
  content: { justifyContent: 'center' },
});
