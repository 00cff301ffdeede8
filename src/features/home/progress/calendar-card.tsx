import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { sumBy } from 'es-toolkit/math';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { RADII } from '@/constants/layout';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { PROGRESS_TEXT } from '@/constants/strings/progress';
import { useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { listDays, listWeekDays, MS_PER_MINUTE, toDate, toDay, type Day } from '@/rules/day';
import { selectDayRecords, selectHistory, selectToday } from '@/store/selectors';

const TEXT = PROGRESS_TEXT.calendar;

function StudyTime({ label, days }: { label: string; days?: Day[] }) {
  const sessions = useAppSelector(selectHistory).filter(
    ({ attempts }) => !days || days.includes(attempts.at(-1)?.day ?? -1),
  );
  return (
    <Column>
      <AppText variant="caption" color="inkMuted">
        {label}
      </AppText>
      <AppText bold>
        {TEXT.formatMinutes(Math.round(sumBy(sessions, ({ elapsedMs }) => elapsedMs) / MS_PER_MINUTE))}
      </AppText>
    </Column>
  );
}

export function CalendarCard() {
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const dayRecords = useAppSelector(selectDayRecords);
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(startOfMonth(toDate(today)), monthOffset);
  const days = listDays(toDay(month), getDaysInMonth(month));
  const firstWeek = listWeekDays(days[0]);
  return (
    <Card title={TEXT.title} icon="calendar">
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={TEXT.previousMonth}
          repeatable
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText variant="label" centered>
          {TEXT.formatMonth(month, days.filter((day) => dayRecords.has(day)).length)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={TEXT.nextMonth}
          repeatable
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Row gap={0} wrap>
        {firstWeek.map((day) => (
          <AppText key={day} variant="caption" color="inkMuted" centered style={styles.slot}>
            {COMMON_TEXT.weekdays[toDate(day).getDay()]}
          </AppText>
        ))}
      </Row>
      <Row gap={0} wrap style={styles.grid}>
        {firstWeek.slice(0, firstWeek.indexOf(days[0])).map((day) => (
          <View key={day} style={styles.slot} />
        ))}
        {days.map((day, index) => {
          const isStudied = dayRecords.has(day);
          return (
            <View
              key={day}
              accessible
              role="img"
              aria-label={`${COMMON_TEXT.formatMonthDay(toDate(day))} ${isStudied ? HOME_TEXT.studied : HOME_TEXT.notStudied}`}
              style={styles.slot}
            >
              <AppText
                variant="detail"
                color={isStudied ? 'surface' : 'inkMuted'}
                bold={isStudied}
                centered
                style={[styles.day, isStudied && styles.studied, day === today && styles.today]}
              >
                {index + 1}
              </AppText>
            </View>
          );
        })}
      </Row>
      <Row wrap spread>
        <StudyTime label={TEXT.timeToday} days={[today]} />
        <StudyTime label={TEXT.timeInMonth} days={days} />
        <StudyTime label={TEXT.timeInAll} />
      </Row>
      <AppText variant="caption" color="inkMuted">
        {TEXT.method}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { marginTop: -12 },
  slot: { width: '14.28%', padding: 2 },
  day: {
    paddingVertical: 3,
    overflow: 'hidden',
    borderRadius: RADII.cell,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  studied: { backgroundColor: colors.right },
  today: { borderColor: colors.accent },
}));
