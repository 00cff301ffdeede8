import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_PADDING, GUTTER, MAX_CONTENT_WIDTH } from '@/constants/layout';

/** Returns the width between a screen's gutters. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.floor(Math.min(useSafeAreaFrame().width - left - right, MAX_CONTENT_WIDTH)) - 2 * GUTTER;
}

/** Returns the width inside a card that spans the screen. */
export function useCardWidth(): number {
  return useContentWidth() - 2 * CARD_PADDING;
}
