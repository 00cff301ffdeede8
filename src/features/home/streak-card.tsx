import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon, IconSquare } from '@/components/ui/icon';
import { Quantity } from '@/components/ui/quantity';
import { Column, Row } from '@/components/ui/stack';
import { RADII } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { listWeekDays, toDate } from '@/rules/day';
import { selectDayRecords, selectToday } from '@/store/selectors';
import { selectStreak } from '@/store/study-selectors';

export function StreakCard() {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const dayRecords = useAppSelector(selectDayRecords);
  const { current, best } = useAppSelector(selectStreak);
  return (
    <Card>
      <Row wrap spread>
        <Row gap={12}>
          <IconSquare name="flame" tone="power" />
          <Quantity testID="streak" value={current} unit={HOME_TEXT.streakUnit} />
        </Row>
        <Badge icon="trophy" tone="caution" label={HOME_TEXT.formatBestStreak(best)} />
      </Row>
      <Row gap={0} spread>
        {listWeekDays(today).map((day) => {
          const weekday = COMMON_TEXT.weekdays[toDate(day).getDay()];
          const isStudied = dayRecords.has(day);
          return (
            <Column
              key={day}
              gap={2}
              accessible
              role="img"
              aria-label={`${weekday} ${isStudied ? HOME_TEXT.studied : HOME_TEXT.notStudied}`}
            >
              <View style={[styles.ring, day === today && styles.todayRing]}>
                <View style={[styles.circle, isStudied && styles.studiedCircle]}>
                  {isStudied && <Icon name="checkmark" color="surface" size={18} />}
                </View>
              </View>
              <AppText
                variant="caption"
                color={day === today ? 'accent' : 'inkMuted'}
                bold={day === today}
                centered
              >
                {weekday}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: { padding: 2, borderRadius: RADII.pill, borderWidth: 2, borderColor: 'transparent' },
  todayRing: { borderColor: colors.accent },
  circle: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.hairline,
  },
  studiedCircle: { backgroundColor: colors.right },
}));
