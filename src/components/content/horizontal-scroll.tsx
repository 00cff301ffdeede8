import { createContext, use, useRef, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { useSingleTap } from '@/components/ui/use-single-tap';
import { COMMON_TEXT } from '@/constants/strings/common';

/** What a tap on scrollable content does, where that content is inside a button. */
export const ContentPressContext = createContext<(() => void) | undefined>(undefined);

/**
 * Wraps content that is wider than its column, and says so, because scroll indicators hide at rest.
 * The content and the hint take their own touches: on iOS, an enclosing button would block the scrolling.
 */
export function HorizontalScroll({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const pressContent = useSingleTap(use(ContentPressContext));
  return (
    <View style={styles.container}>
      <ScrollView ref={scrollRef} horizontal tabIndex={0}>
        <Pressable accessible={false} tabIndex={-1} onPress={pressContent}>
          {children}
        </Pressable>
      </ScrollView>
      <Pressable accessible={false} tabIndex={-1} onPress={() => scrollRef.current?.scrollToEnd()}>
        <AppText variant="caption" color="inkMuted" style={styles.hint}>
          {COMMON_TEXT.scrollHint}
        </AppText>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', flexShrink: 1 },
  hint: { textAlign: 'right' },
});
