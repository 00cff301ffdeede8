import { StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface LinkRowProps {
  label: string;
  icon?: IconName;
  isLocked?: boolean;
  onPress: () => void;
}

export function LinkRow({ label, icon = 'book-outline', isLocked, onPress }: LinkRowProps) {
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Icon name={isLocked ? 'lock-closed' : icon} color="accent" size={18} />
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', flexShrink: 1, gap: 6 },
});
