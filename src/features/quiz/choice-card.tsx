import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { RichTextView } from '@/components/content/rich-text-view';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { RADII } from '@/constants/layout';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { speakRichText, type RichText } from '@/typesetting/rich-text';

export type ChoiceState = 'idle' | 'selected' | 'right' | 'wrong';

const NUMBER_GAP = 10;
const NUMBER_COLORS = { idle: 'inset', selected: 'accent', right: 'right', wrong: 'wrong' } as const;

interface ChoiceLineProps {
  position: number;
  text: RichText;
  state: ChoiceState;
}

export function ChoiceLine({ position, text, state }: ChoiceLineProps) {
  const { colors, getTextMetrics } = useTheme();
  const styles = useStyles();
  const numberSize = getTextMetrics('label').lineHeight + 8;
  return (
    <Row gap={NUMBER_GAP}>
      <View
        style={[
          styles.number,
          { width: numberSize, height: numberSize, backgroundColor: colors[NUMBER_COLORS[state]] },
        ]}
      >
        <AppText variant="label" color={state === 'idle' ? 'inkSoft' : 'surface'}>
          {position}
        </AppText>
      </View>
      <Column fill>
        <RichTextView text={text} inset={numberSize + NUMBER_GAP} />
      </Column>
    </Row>
  );
}

interface ChoiceCardProps extends ChoiceLineProps {
  index: number;
  isLocked: boolean;
  onSelect: (index: number) => void;
}

/** The verdict sits on the border, so that revealing it moves no text. */
export function ChoiceCard({ index, position, text, state, isLocked, onSelect }: ChoiceCardProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const verdict = state === 'right' || state === 'wrong' ? QUIZ_TEXT[state] : '';
  return (
    <Touchable
      testID="choice"
      role="radio"
      aria-checked={state === 'selected'}
      aria-label={`${position} ${speakRichText(text)} ${verdict}`}
      style={[styles.card, styles[state]]}
      onPress={isLocked ? undefined : () => onSelect(index)}
    >
      <ChoiceLine position={position} text={text} state={state} />
      {verdict !== '' && (
        <View style={[styles.verdict, { backgroundColor: colors[NUMBER_COLORS[state]] }]}>
          <AppText variant="caption" color="surface" bold>
            {verdict}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: 12, paddingVertical: 14, borderRadius: RADII.control, borderWidth: 2 },
  idle: { borderColor: colors.hairline, backgroundColor: colors.surface },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  right: { borderColor: colors.right, backgroundColor: colors.rightTint },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongTint },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  verdict: { position: 'absolute', top: -10, right: 12, paddingHorizontal: 8, borderRadius: RADII.pill },
}));
