import { StyleSheet, View, type ViewProps } from 'react-native';
import { useHasSettled } from '@/hooks/use-has-settled';

/**
 * While hidden, mounts and lays out its children at low priority, out of reach of touch and screen
 * readers. Revealing them then costs only a style change.
 */
export function Prerendered({
  isVisible,
  style,
  children,
  ...viewProps
}: ViewProps & { isVisible: boolean }) {
  const hasSettled = useHasSettled();
  return (
    <View aria-hidden={!isVisible} style={[style, !isVisible && styles.hidden]} {...viewProps}>
      {(isVisible || hasSettled) && children}
    </View>
  );
}

const styles = StyleSheet.create({
  // `visibility` also removes the content from a browser's keyboard order. Phones ignore it.
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
});
