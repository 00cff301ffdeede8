import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { RADII } from '@/constants/layout';
import { QUIZ_TEXT } from '@/constants/strings/quiz';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ActiveSession } from '@/rules/user-data';

const TEXT = QUIZ_TEXT.palette;
const LEGEND = [
  { icon: 'square', color: 'action', label: TEXT.answered },
  { icon: 'square-outline', color: 'outline', label: TEXT.blank },
  { icon: 'flag', color: 'caution', label: QUIZ_TEXT.flag },
] as const;

export function QuestionPalette({
  session,
  onSelect,
}: {
  session: ActiveSession;
  onSelect: (index: number) => void;
}) {
  const styles = useStyles();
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
        {session.questionIds.map((id, index) => {
          const isAnswered = id in session.draftChoices;
          const isFlagged = session.flaggedIds.includes(id);
          const isCurrent = index === session.currentIndex;
          const labels = [
            QUIZ_TEXT.formatQuestionNumber(index + 1),
            isAnswered ? TEXT.answered : TEXT.blank,
            isFlagged && QUIZ_TEXT.flag,
            isCurrent && TEXT.current,
          ];
          return (
            <Touchable
              key={id}
              aria-label={labels.filter(Boolean).join(' ')}
              style={[styles.target, isCurrent && styles.current]}
              onPress={() => onSelect(index)}
            >
              <View style={[styles.cell, isAnswered && styles.answered]}>
                <AppText variant="label" color={isAnswered ? 'onAction' : 'ink'}>
                  {index + 1}
                </AppText>
                {isFlagged && (
                  <View style={styles.flag}>
                    <Icon name="flag" color={isAnswered ? 'onAction' : 'caution'} size={12} />
                  </View>
                )}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: '20%', padding: 2, borderRadius: RADII.icon, borderWidth: 2, borderColor: 'transparent' },
  current: { borderColor: colors.accent },
  cell: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  answered: { borderColor: colors.action, backgroundColor: colors.action },
  flag: { position: 'absolute', top: 2, right: 2 },
}));
