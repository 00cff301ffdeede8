import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COMMON_TEXT } from '@/constants/strings/common';
import { AppText } from '@/components/ui/app-text';

/** Wraps content that is wider than its column, and says so, because scroll indicators hide at rest. */
export function HorizontalScroll({ children }: { children: ReactNode }) {
  return (
    <View style={styles.container}>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <AppText variant="caption" color="inkMuted" style={styles.hint}>
        {COMMON_TEXT.scrollHint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  content: { alignItems: 'center' },
  hint: { textAlign: 'right' },
});
