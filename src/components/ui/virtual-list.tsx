import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, GUTTER } from '@/constants/layout';

const DRAW_DISTANCE_PX = 100;
const ROWS_PER_SCREEN = 6;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top whenever this value changes. */
  resetKey?: unknown;
}

function Separator() {
  return <View style={styles.separator} />;
}

export function VirtualList<Item>({ resetKey, ...listProps }: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset()) listRef.current.scrollToTop();
  }, [resetKey]);
  // A browser gives a covered screen no size. Measuring rows of zero height would mount the whole list.
  const isCollapsed = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={styles.column}>
      <Activity mode={isCollapsed ? 'hidden' : 'visible'}>
        <FlashList
          ref={listRef}
          contentContainerStyle={styles.content}
          ItemSeparatorComponent={Separator}
          ListHeaderComponentStyle={styles.header}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          drawDistance={DRAW_DISTANCE_PX}
          maxItemsInRecyclePool={1}
          overrideProps={{ initialDrawBatchSize: ROWS_PER_SCREEN }}
          maintainVisibleContentPosition={{ disabled: true }}
          {...listProps}
        />
      </Activity>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  header: { paddingBottom: 8 },
  separator: { height: 8 },
});
