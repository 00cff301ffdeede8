import { memo } from 'react';
import { AppText } from '@/components/ui/app-text';
import { openFigures } from '@/components/ui/navigation';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { CONTENT_COLUMN, GUTTER, RADII } from '@/constants/layout';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { createThemedStyles } from '@/hooks/use-theme';
import { PASSAGE_CHOICE_LABELS } from '@/rules/content';
import type { Responses } from '@/rules/user-data';
import type { PassageBlank } from './passage-text';

const TEXT = QUIZ_TEXT.passage;

interface BlankTabsProps {
  blanks: PassageBlank[];
  responses: Responses;
  figureIds: string[];
  onSelect: (blankIndex: number) => void;
}

type BlankTabProps = PassageBlank &
  Pick<BlankTabsProps, 'onSelect'> & { index: number; response: number | null };

const BlankTab = memo(function BlankTab({
  index,
  response,
  appearance,
  isSelected,
  label,
  onSelect,
}: BlankTabProps) {
  const styles = useStyles();
  const verdict = appearance === 'right' || appearance === 'wrong' ? appearance : undefined;
  const sign = verdict ? TEXT.verdictSigns[verdict] : (PASSAGE_CHOICE_LABELS[response ?? -1] ?? '');
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      style={[styles.tab, verdict && styles[verdict], isSelected && styles.selected]}
      onPress={() => onSelect(index)}
    >
      <AppText
        variant="caption"
        color={verdict ?? (isSelected ? 'accent' : 'inkSoft')}
        bold
        centered
      >{`(${index + 1})${sign}`}</AppText>
    </Touchable>
  );
});

/** One tab per blank, with its chosen label or its verdict, and a button for the passage's figures. */
export function BlankTabs({ blanks, responses, figureIds, onSelect }: BlankTabsProps) {
  const styles = useStyles();
  return (
    <Row gap={4} style={styles.bar}>
      <Row role="tablist" gap={4} fill>
        {blanks.map((blank, index) => (
          <BlankTab key={index} {...blank} index={index} response={responses[index]} onSelect={onSelect} />
        ))}
      </Row>
      {figureIds.length > 0 && (
        <Touchable
          aria-label={TEXT.showFigure}
          style={styles.figureButton}
          onPress={() => openFigures(figureIds)}
        >
          <AppText variant="label" color="accent" centered>
            {QUIZ_TEXT.diagram.title}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER, paddingVertical: 6 },
  tab: {
    flex: 1,
    borderRadius: RADII.icon,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.inset,
  },
  right: { backgroundColor: colors.rightTint },
  wrong: { backgroundColor: colors.wrongTint },
  selected: { borderColor: colors.accent },
  figureButton: { borderRadius: RADII.icon, backgroundColor: colors.accentTint },
}));
