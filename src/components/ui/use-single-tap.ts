import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 300;
export const DOUBLE_TAP_DISTANCE = 24;

interface Tap {
  x: number;
  y: number;
  target: object;
}

/** The latest accepted tap anywhere in the app, until the double-tap timeout has passed. */
let recentTap: Tap | undefined;

function acceptTap(tap: Tap, isRepeatable: boolean): boolean {
  const isSecondTap =
    recentTap !== undefined && Math.hypot(tap.x - recentTap.x, tap.y - recentTap.y) < DOUBLE_TAP_DISTANCE;
  if (isSecondTap && !(isRepeatable && tap.target === recentTap?.target)) return false;
  recentTap = tap;
  const expireTap = () => {
    if (recentTap === tap) recentTap = undefined;
  };
  // The timeout starts after the render that the tap causes, during which a second tap waits in the queue.
  setTimeout(() => setTimeout(expireTap, DOUBLE_TAP_TIMEOUT_MS));
  return true;
}

/**
 * Wraps `onPress` so that the second tap of a double tap is ignored, whatever has appeared under the finger.
 * `isRepeatable` lets it through when it lands on the same control.
 */
export function useSingleTap(
  onPress: ((event: GestureResponderEvent) => void) | null | undefined,
  isRepeatable = false,
) {
  const target = useRef(null);
  return (event: GestureResponderEvent) => {
    // A press from a keyboard has no position, and so is never a second tap.
    const { pageX: x, pageY: y } = event.nativeEvent ?? {};
    if (onPress && acceptTap({ x, y, target }, isRepeatable)) onPress(event);
  };
}
