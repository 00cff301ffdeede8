import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Takes the width of its content, and scrolls where the parent is narrower. */
export function HorizontalScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, maxWidth: '100%' },
  content: { flexGrow: 1, alignItems: 'center' },
});
