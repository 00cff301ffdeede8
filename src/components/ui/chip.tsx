import { View } from 'react-native';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { toggleItem } from '@/rules/collections';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Makes the chip a toggle. */
  checked?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, checked, onPress }: ChipProps) {
  const styles = useStyles();
  const color = checked ? 'onAction' : 'inkSoft';
  const iconName = checked ? 'checkmark' : icon;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.chip, checked && styles.checked]}>
        {iconName && <Icon name={iconName} color={color} size={16} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export interface SelectionProps<Value> {
  title?: string;
  selection: Value[];
  onChange: (selection: Value[]) => void;
}

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  values: readonly Value[];
  getLabel: (value: Value) => string;
}

export function ChipGroup<Value extends string | number>({
  title,
  values,
  getLabel,
  selection,
  onChange,
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title}>
      {title && <AppText variant="label">{title}</AppText>}
      <View style={styles.group}>
        {values.map((value) => (
          <Chip
            key={value}
            label={getLabel(value)}
            checked={selection.includes(value)}
            onPress={() => onChange(toggleItem(selection, value))}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { paddingVertical: 4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checked: { paddingLeft: 8, paddingRight: 10, borderColor: colors.action, backgroundColor: colors.action },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
}));
