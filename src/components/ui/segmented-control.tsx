import { View } from 'react-native';
import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { AppText } from './app-text';
import { Column } from './stack';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  title: string;
  hideTitle?: boolean;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selected: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  title,
  hideTitle,
  values,
  getLabel,
  selected,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Column gap={6}>
      {!hideTitle && <AppText variant="label">{title}</AppText>}
      <View role="radiogroup" aria-label={title} style={styles.track}>
        {values.map((value) => (
          <Touchable
            key={getLabel(value)}
            role="radio"
            aria-checked={value === selected}
            style={[styles.segment, value === selected && styles.selected]}
            onPress={() => onChange(value)}
          >
            <AppText variant="label" color={value === selected ? 'onAction' : 'inkSoft'} centered>
              {getLabel(value)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  segment: { flex: 1, borderRadius: RADII.control - 3 },
  selected: { backgroundColor: colors.action },
}));
