import { memo, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { ContentPressContext } from '@/components/content/horizontal-scroll';
import { RichTextView } from '@/components/content/rich-text-view';
import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { useContentWidth } from '@/components/ui/use-content-width';
import { CONTENT_COLUMN, GUTTER, RADII } from '@/constants/layout';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { PASSAGE_CHOICE_LABELS } from '@/rules/content';
import type { Responses } from '@/rules/user-data';
import { speakRichText, type RichText } from '@/typesetting/rich-text';

/** The border, padding and gap of a choice. */
const CHOICE_INSET = 26;

interface ChoiceProps {
  index: number;
  text: RichText;
  /** `used` is a choice that fills another blank. */
  state: 'idle' | 'selected' | 'used';
  onChoose: (index: number) => void;
}

const PassageChoice = memo(function PassageChoice({ index, text, state, onChoose }: ChoiceProps) {
  const styles = useStyles();
  const width = useContentWidth() - useTheme().getTextMetrics('caption').fontSize - CHOICE_INSET;
  const chooseThis = () => onChoose(index);
  return (
    <Touchable
      testID="choice"
      role="radio"
      aria-checked={state === 'selected'}
      aria-label={`${PASSAGE_CHOICE_LABELS[index]} ${speakRichText(text)}${state === 'used' ? QUIZ_TEXT.passage.used : ''}`}
      style={[styles.choice, styles[state]]}
      onPress={chooseThis}
    >
      <AppText variant="caption" color={state === 'used' ? 'inkMuted' : 'accent'} bold style={styles.label}>
        {PASSAGE_CHOICE_LABELS[index]}
      </AppText>
      <ContentPressContext value={chooseThis}>
        <RichTextView text={text} width={width} />
      </ContentPressContext>
    </Touchable>
  );
});

interface PassageChoicesProps extends Pick<ChoiceProps, 'onChoose'> {
  choices: RichText[];
  responses: Responses;
  blankIndex: number;
}

/** The 解答群. */
export function PassageChoices({ choices, responses, blankIndex, onChoose }: PassageChoicesProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => scrollRef.current?.flashScrollIndicators(), []);
  const getState = (index: number) => {
    if (responses[blankIndex] === index) return 'selected';
    return responses.includes(index) ? 'used' : 'idle';
  };
  return (
    <ScrollView
      ref={scrollRef}
      role="radiogroup"
      aria-label={QUIZ_TEXT.passage.choices}
      persistentScrollbar
      contentContainerStyle={styles.choices}
    >
      {choices.map((text, index) => (
        <PassageChoice key={index} index={index} text={text} state={getState(index)} onChoose={onChoose} />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  choices: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 5,
    paddingHorizontal: GUTTER,
    paddingBottom: 8,
  },
  choice: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.icon,
    borderWidth: 1.5,
  },
  idle: { borderColor: colors.outline },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  used: { borderColor: colors.hairline, backgroundColor: colors.inset, opacity: 0.72 },
  label: { flexShrink: 0 },
}));
