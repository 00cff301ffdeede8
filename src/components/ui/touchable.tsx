import type { Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { useSingleTap } from './use-single-tap';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that is tapped in quick succession, such as a calculator key. */
  repeatable?: boolean;
  ref?: Ref<View>;
}

/** A thumb-sized target that shows when it is pressed or disabled, and ignores the second tap of a double tap. */
export function Touchable({ style, disabled, repeatable, onPress, ...pressableProps }: TouchableProps) {
  const handlePress = useSingleTap(onPress, repeatable);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
