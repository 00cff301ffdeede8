import { createContext, useState, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ScrollViewProps } from 'react-native';
import { CONTENT_COLUMN, GUTTER, MAX_CONTENT_WIDTH } from '@/constants/layout';

/** The width between the gutters, which text with formulas needs before it can break its lines. */
export const ContentWidthContext = createContext(0);

export function ScrollBody({ children, ...scrollProps }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const windowWidth = useWindowDimensions().width;
  const [columnWidth, setColumnWidth] = useState(Math.floor(Math.min(windowWidth, MAX_CONTENT_WIDTH)));

  const updateColumnWidth = (width: number) => {
    // A hidden screen reports a width of zero.
    if (width > 0) setColumnWidth(Math.floor(width));
  };

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={updateColumnWidth}
      {...scrollProps}
    >
      <ContentWidthContext value={columnWidth - 2 * GUTTER}>{children}</ContentWidthContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: 16, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
});
