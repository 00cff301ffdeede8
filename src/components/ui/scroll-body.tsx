import { useImperativeHandle, useLayoutEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, type View } from 'react-native';
import { CONTENT_COLUMN, GUTTER } from '@/constants/layout';

/** How far below the screen content is kept mounted: little at rest, and a screenful once the learner scrolls. */
const RESTING_MARGIN_PX = 40;
/** A revealed view has at least this much of what follows it in view. */
const REVEAL_MARGIN_PX = 30;

export interface ScrollBodyHandle {
  scrollTo(y: number): void;
  /** Scrolls the first of `views` to the middle, unless one of them is in view. */
  revealAny(views: View[]): void;
}

interface ScrollBodyProps {
  ref?: Ref<ScrollBodyHandle>;
  testID?: string;
  children: ReactNode;
  /** Keyed elements after `children`, each of which mounts only as the screen nears it. */
  laterSections?: ReactNode[];
  /** A new value returns to the top and unmounts the later sections. It costs less than a new `key`. */
  resetKey?: unknown;
  keyboardDismissMode?: 'on-drag';
}

function measureVerticalExtent(
  view: Pick<View, 'measureInWindow'>,
): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

export function ScrollBody({
  ref,
  testID,
  children,
  laterSections = [],
  resetKey,
  keyboardDismissMode,
}: ScrollBodyProps) {
  const scrollRef = useRef<ScrollView>(null);
  const metrics = useRef({ viewportHeight: 0, contentHeight: Infinity, offset: 0, restingOffset: 0 });
  const [mounted, setMounted] = useState({ resetKey, count: 0 });
  const mountedCount = mounted.resetKey === resetKey ? mounted.count : 0;

  useLayoutEffect(() => {
    if (metrics.current.offset + metrics.current.restingOffset > 0)
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    metrics.current.offset = 0;
    metrics.current.restingOffset = 0;
  }, [resetKey]);

  const mountNextSection = () => {
    const { viewportHeight, contentHeight, offset, restingOffset } = metrics.current;
    const requiredHeight =
      offset > restingOffset + 1
        ? offset + 2 * viewportHeight
        : restingOffset + viewportHeight + RESTING_MARGIN_PX;
    if (contentHeight < requiredHeight && mountedCount < laterSections.length)
      setMounted({ resetKey, count: mountedCount + 1 });
  };

  useImperativeHandle(ref, () => ({
    scrollTo(y) {
      metrics.current.restingOffset = Math.max(0, y);
      mountNextSection();
      if (y !== metrics.current.offset) scrollRef.current?.scrollTo({ y });
    },
    async revealAny(views) {
      const scrollView = scrollRef.current?.getNativeScrollRef();
      if (!scrollView || views.length === 0) return;
      const [viewport, ...extents] = await Promise.all([scrollView, ...views].map(measureVerticalExtent));
      if (
        extents.some(({ top, bottom }) => top >= viewport.top && bottom <= viewport.bottom - REVEAL_MARGIN_PX)
      )
        return;
      const distance = (extents[0].top + extents[0].bottom - viewport.top - viewport.bottom) / 2;
      scrollRef.current?.scrollTo({ y: Math.max(0, metrics.current.offset + distance) });
    },
  }));

  return (
    <ScrollView
      ref={scrollRef}
      testID={testID}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={keyboardDismissMode}
      contentContainerStyle={styles.content}
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => {
        metrics.current.viewportHeight = nativeEvent.layout.height;
        mountNextSection();
      }}
      onScroll={({ nativeEvent }) => {
        metrics.current.offset = nativeEvent.contentOffset.y;
        mountNextSection();
      }}
      onContentSizeChange={(_width, height) => {
        // A covered screen reports a height of zero in a browser.
        if (height === 0) return;
        metrics.current.contentHeight = height;
        mountNextSection();
      }}
    >
      {children}
      {laterSections.slice(0, mountedCount)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: 16, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 24 },
});
