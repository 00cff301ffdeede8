import { View } from 'react-native';
import { ContentPressContext } from '@/components/content/horizontal-scroll';
import { RichTextView } from '@/components/content/rich-text-view';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { RADII } from '@/constants/layout';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { createStyleVariants, createThemedStyles, useTheme } from '@/hooks/use-theme';
import { speakRichText, type RichText } from '@/typesetting/rich-text';

export type ChoiceState = 'idle' | 'selected' | 'right' | 'wrong';

const LABEL_GAP = 10;
const LABEL_PADDING = 8;
/** The border and padding on both sides. */
const CARD_INSET = 28;
const LABEL_COLORS = { idle: 'inset', selected: 'accent', right: 'right', wrong: 'wrong' } as const;

export function getChoiceState(
  index: number,
  chosenIndex: number | null | undefined,
  revealedKey: number | undefined,
): ChoiceState {
  if (index === revealedKey) return 'right';
  if (index !== chosenIndex) return 'idle';
  return revealedKey === undefined ? 'selected' : 'wrong';
}

interface ChoiceProps {
  /** The choice's number or kana. */
  label: string;
  text: RichText;
  state: ChoiceState;
  width: number;
}

function ChoiceContent({ label, text, state, width }: ChoiceProps) {
  const { getTextMetrics } = useTheme();
  const fillStyle = useFillStyle(state);
  const styles = useStyles();
  return (
    <>
      <AppText
        variant="label"
        color={state === 'idle' ? 'inkSoft' : 'surface'}
        style={[styles.label, fillStyle]}
      >
        {label}
      </AppText>
      <RichTextView
        text={text}
        width={width - getTextMetrics('label').lineHeight - LABEL_PADDING - LABEL_GAP}
      />
    </>
  );
}

/** A choice followed by its reason. */
export function ChoiceReason({ reason, ...choiceProps }: ChoiceProps & { reason: RichText }) {
  return (
    <>
      <View style={useStyles().line}>
        <ChoiceContent {...choiceProps} />
      </View>
      <RichTextView text={reason} width={choiceProps.width} />
    </>
  );
}

/** The verdict sits on the border, so that revealing it moves no text. */
export function ChoiceCard({
  index,
  onSelect,
  width,
  label,
  text,
  state,
}: ChoiceProps & { index: number; onSelect: (index: number) => void }) {
  const styles = useStyles();
  const fillStyle = useFillStyle(state);
  const verdict = state === 'right' || state === 'wrong' ? QUIZ_TEXT[state] : '';
  const selectChoice = () => onSelect(index);
  return (
    <Touchable
      testID="choice"
      role="radio"
      aria-checked={state === 'selected'}
      aria-label={`${label} ${speakRichText(text)} ${verdict}`}
      style={[styles.line, styles.card, styles[state]]}
      onPress={selectChoice}
    >
      <ContentPressContext value={selectChoice}>
        <ChoiceContent label={label} text={text} state={state} width={width - CARD_INSET} />
      </ContentPressContext>
      {verdict !== '' && (
        <AppText variant="caption" color="surface" bold style={[styles.verdict, fillStyle]}>
          {verdict}
        </AppText>
      )}
    </Touchable>
  );
}

const useFillStyle = createStyleVariants(({ colors }, state: ChoiceState) => ({
  backgroundColor: colors[LABEL_COLORS[state]],
}));

const useStyles = createThemedStyles(({ colors, getTextMetrics }) => {
  const labelSize = getTextMetrics('label').lineHeight + LABEL_PADDING;
  return {
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: LABEL_GAP },
    card: { paddingHorizontal: 12, paddingVertical: 9, borderRadius: RADII.control, borderWidth: 2 },
    idle: { borderColor: colors.hairline, backgroundColor: colors.surface },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
    right: { borderColor: colors.right, backgroundColor: colors.rightTint },
    wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongTint },
    label: {
      flexShrink: 0,
      width: labelSize,
      lineHeight: labelSize,
      borderRadius: labelSize / 2,
      overflow: 'hidden',
      textAlign: 'center',
    },
    verdict: {
      position: 'absolute',
      top: -10,
      right: 12,
      paddingHorizontal: 8,
      borderRadius: RADII.cell,
      overflow: 'hidden',
    },
  };
});
