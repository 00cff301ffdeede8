import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { RADII } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { listProblems } from '@/content/catalog';
import { createThemedStyles } from '@/hooks/use-theme';
import { countResponses, getDraft, listGradedIds } from '@/rules/session';
import type { ActiveSession, Draft } from '@/rules/user-data';

const TEXT = QUIZ_TEXT.palette;
const LEGEND = [
  { icon: 'square', color: 'action', label: TEXT.answered },
  { icon: 'square-outline', color: 'outline', label: TEXT.unanswered },
  { icon: 'flag', color: 'caution', label: COMMON_TEXT.flag },
] as const;

interface CellProps {
  number: number;
  draft: Draft;
  isCurrent: boolean;
  /** True for the elective that was not chosen. */
  isOmitted: boolean;
  onPress: () => void;
}

function describeResponses({ responses }: Draft): string {
  if (responses.length > 1) return TEXT.formatFilledBlanks(countResponses(responses), responses.length);
  return responses[0] === null ? TEXT.unanswered : TEXT.answered;
}

function PaletteCell({ number, draft, isCurrent, isOmitted, onPress }: CellProps) {
  const styles = useStyles();
  const { responses, flagged } = draft;
  const hasBlanks = responses.length > 1;
  const isFilled = !hasBlanks && responses[0] !== null;
  const labels = [
    COMMON_TEXT.formatProblemNumber(number),
    isOmitted ? TEXT.omitted : describeResponses(draft),
    flagged && COMMON_TEXT.flag,
    isCurrent && TEXT.current,
  ];
  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(' ')}
      style={[styles.target, hasBlanks && styles.wideTarget, isCurrent && styles.current]}
      onPress={onPress}
    >
      <View style={[styles.cell, hasBlanks && styles.tallCell, isFilled && styles.filled]}>
        <AppText variant="label" color={isFilled ? 'onAction' : 'ink'}>
          {hasBlanks ? COMMON_TEXT.formatProblemNumber(number) : number}
        </AppText>
        {isOmitted && (
          <AppText variant="caption" color="inkMuted">
            {TEXT.omitted}
          </AppText>
        )}
        {hasBlanks && !isOmitted && (
          <Row gap={2}>
            {responses.map((response, index) => (
              <View key={index} style={[styles.blank, response !== null && styles.filled]} />
            ))}
          </Row>
        )}
        {flagged && (
          <View style={styles.flag}>
            <Icon name="flag" color={isFilled ? 'onAction' : 'caution'} size={12} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

/** Shows what is answered of each problem, and jumps to one. */
export function Palette({
  session,
  onSelect,
}: {
  session: ActiveSession;
  onSelect: (index: number) => void;
}) {
  const gradedIds = listGradedIds(session);
  return (
    <Column gap={4}>
      <Row gap={12} wrap>
        {LEGEND.map(({ icon, color, label }) => (
          <Row key={label} gap={4}>
            <Icon name={icon} color={color} size={14} />
            <AppText variant="caption" color="inkSoft">
              {label}
            </AppText>
          </Row>
        ))}
      </Row>
      <Row gap={0} wrap>
        {listProblems(session.plan.problemIds).map((problem, index) => (
          <PaletteCell
            key={problem.id}
            number={index + 1}
            draft={getDraft(session, problem)}
            isCurrent={index === session.currentIndex}
            isOmitted={session.electiveId !== null && !gradedIds.includes(problem.id)}
            onPress={() => onSelect(index)}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: '20%', padding: 2, borderRadius: RADII.icon, borderWidth: 2, borderColor: 'transparent' },
  wideTarget: { width: '25%' },
  current: { borderColor: colors.accent },
  cell: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  tallCell: { minHeight: 58, gap: 2 },
  blank: { width: 9, height: 9, borderRadius: 2, borderWidth: 1, borderColor: colors.outline },
  filled: { borderColor: colors.action, backgroundColor: colors.action },
  flag: { position: 'absolute', top: 2, right: 2 },
}));
