import { ActivityIndicator, StyleSheet } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII } from '@/constants/layout';
import { createStyleVariants, useTheme } from '@/hooks/use-theme';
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
  plain: { background: undefined, foreground: 'accent' },
} satisfies Record<string, { background: ColorName | undefined; foreground: ColorName }>;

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
  const style = useButtonStyle(background, compact, fill, minWidth);
  const labelText = (
    <AppText variant={compact ? 'label' : 'body'} color={foreground} bold centered>
      {label}
    </AppText>
  );
  return (
    <Touchable disabled={disabled || busy} aria-busy={busy} style={style} {...touchableProps}>
      {busy || icon ? (
        <Row gap={6} style={styles.content}>
          {busy ? (
            <ActivityIndicator color={colors[foreground]} aria-hidden />
          ) : (
            icon && <Icon name={icon} color={foreground} size={18} />
          )}
          {labelText}
        </Row>
      ) : (
        labelText
      )}
      {detail && (
        <AppText variant="caption" color={foreground} centered>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const useButtonStyle = createStyleVariants(
  ({ colors }, background?: ColorName, compact?: boolean, fill?: boolean, minWidth?: `${number}%`) => ({
    flexGrow: fill ? 1 : 0,
    minWidth: minWidth ?? (fill ? '48%' : MIN_TARGET_SIZE),
    minHeight: compact ? MIN_TARGET_SIZE : 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: compact ? RADII.pill : RADII.control,
    backgroundColor: background && colors[background],
  }),
);

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
