import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, GUTTER } from '@/constants/layout';
import { ListFrame } from './list-frame';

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
  return (
    <View style={styles.column}>
      <ListFrame>
        <FlashList
          ref={listRef}
          contentContainerStyle={styles.content}
          ItemSeparatorComponent={Separator}
          ListHeaderComponentStyle={styles.header}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          {...listProps}
        />
      </ListFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingBottom: 24 },
  header: { paddingBottom: 8 },
  separator: { height: 8 },
});
