import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  /** Makes the button a toggle. */
  checked?: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, checked, repeatable, onPress }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      style={[styles.button, checked && styles.checked]}
      repeatable={repeatable}
      onPress={onPress}
    >
      <Icon name={icon} color={checked ? 'accent' : 'inkSoft'} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
