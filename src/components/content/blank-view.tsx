import { createContext, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TARGET_SIZE } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';
import type { BlankBox } from '@/typesetting/paragraph-layout';

/** How one blank of a text is shown, and what tapping it does. */
export interface BlankState {
  appearance: 'empty' | 'filled' | 'current' | 'right' | 'wrong' | 'concealed';
  /** Draws a heavier border. */
  isSelected?: boolean;
  /** What a screen reader says. */
  label?: string;
  onPress?: () => void;
  /** Receives a view of each copy of the blank. */
  ref?: Ref<View>;
}

/** Gives the state of each blank of the enclosed text, by blank index. */
export const BlankStateContext = createContext<(blankIndex: number) => BlankState>(() => ({
  appearance: 'filled',
}));

const FRAME_MARGIN = 1.5;

/** The frame behind a blank's content. A blank that can be tapped has a thumb-sized target around its frame. */
export function BlankView({
  box,
  state: { appearance, isSelected, label, onPress, ref },
}: {
  box: BlankBox;
  state: BlankState;
}) {
  const styles = useStyles();
  const frameStyle = [
    styles.frame,
    styles[appearance],
    isSelected && styles.selected,
    { width: box.width, height: box.height - 2 * FRAME_MARGIN },
  ];
  if (!onPress)
    return <View style={[frameStyle, positioning.target, { left: box.x, top: box.y + FRAME_MARGIN }]} />;

  const [width, height] = [box.width, box.height].map((size) => Math.max(size, MIN_TARGET_SIZE));
  const position = {
    left: box.x - (width - box.width) / 2,
    top: box.y - (height - box.height) / 2,
    width,
    maxWidth: width,
    height,
  };
  return (
    <Touchable
      ref={ref}
      testID="blank"
      aria-label={label}
      style={[positioning.target, position]}
      onPress={onPress}
    >
      <View style={frameStyle} />
    </Touchable>
  );
}

const positioning = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'center' },
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: 6, borderWidth: 1 },
  selected: { borderWidth: 2 },
  empty: { borderColor: colors.outline, backgroundColor: colors.inset },
  filled: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  current: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  right: { borderColor: colors.right, backgroundColor: colors.rightTint },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongTint },
  concealed: { borderColor: colors.recallSheet, backgroundColor: colors.recallSheet },
}));
