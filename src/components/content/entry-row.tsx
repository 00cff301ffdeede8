import type { ReactNode } from 'react';
import type { Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ProblemStatus } from '@/rules/review';
import type { SubjectId } from '@/rules/subjects';
import type { Mastery } from '@/rules/user-data';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';

const { studyStates, masteryLevels } = COMMON_TEXT;

const BADGES: Record<ProblemStatus | Mastery | 'locked', { label: string; tone: Tone; icon?: IconName }> = {
  locked: { label: COMMON_TEXT.locked, tone: 'neutral', icon: 'lock-closed' },
  unanswered: { label: studyStates.unanswered, tone: 'accent' },
  correct: { label: studyStates.correct, tone: 'right', icon: 'ellipse-outline' },
  wrong: { label: studyStates.wrong, tone: 'wrong', icon: 'close' },
  new: { label: masteryLevels.new, tone: 'accent' },
  learning: { label: masteryLevels.learning, tone: 'caution' },
  mastered: { label: masteryLevels.mastered, tone: 'right', icon: 'checkmark' },
};

export interface EntryRowProps {
  subjectId: SubjectId;
  title: ReactNode;
  caption: string;
  excerpt?: ReactNode;
  state: ProblemStatus | Mastery;
  isLocked: boolean;
  isBookmarked?: boolean;
  /** True for a title, and false for the opening of a stem. */
  hasBoldTitle?: boolean;
  isFlagged?: boolean;
  onPress: () => void;
}

/** A list row for a problem or a knowledge item. */
export function EntryRow({
  subjectId,
  title,
  caption,
  excerpt,
  state,
  isLocked,
  isBookmarked,
  hasBoldTitle,
  isFlagged,
  onPress,
}: EntryRowProps) {
  const styles = useStyles();
  return (
    <Touchable testID="entry-row" style={styles.row} onPress={onPress}>
      <Row gap={6}>
        <AppText variant="caption" color="inkMuted" style={styles.caption}>
          <AppText variant="caption" color={subjectId} bold>
            {COMMON_TEXT.subjects[subjectId]}
          </AppText>
          {`  ${caption}`}
        </AppText>
        {isFlagged && <Badge icon="flag" tone="caution" label={COMMON_TEXT.flag} />}
        {isBookmarked && <Icon name="bookmark" color="accent" size={16} />}
        <Badge {...BADGES[isLocked ? 'locked' : state]} />
      </Row>
      <AppText
        variant={hasBoldTitle ? 'body' : 'detail'}
        color={isLocked ? 'inkSoft' : 'ink'}
        bold={hasBoldTitle}
      >
        {title}
      </AppText>
      {excerpt && (
        <AppText variant="caption" color="inkSoft">
          {excerpt}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  caption: { flex: 1 },
}));
