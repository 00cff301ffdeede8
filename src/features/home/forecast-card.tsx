import { AppText } from '@/components/ui/app-text';
import { BarChart } from '@/components/ui/bar-chart';
import { Card } from '@/components/ui/card';
import { COMMON_TEXT } from '@/constants/strings/common';
import { HOME_TEXT } from '@/constants/strings/home';
import { useScreenSelector } from '@/hooks/use-store';
import { toDate } from '@/rules/day';
import { selectReviewForecast } from '@/store/selectors';

export function ForecastCard() {
  const forecast = useScreenSelector(selectReviewForecast);
  const maximum = Math.max(...forecast.map(({ count }) => count));
  const bars = forecast.map(({ day, count }, index) => ({
    label: index === 0 ? HOME_TEXT.today : COMMON_TEXT.weekdays[toDate(day).getDay()],
    value: count,
  }));
  return (
    <Card title={HOME_TEXT.forecast} icon="calendar">
      {maximum > 0 ? (
        <BarChart
          bars={bars}
          maximum={maximum}
          color="accent"
          formatSpokenValue={COMMON_TEXT.formatQuestionCount}
        />
      ) : (
        <AppText variant="detail" color="inkSoft">
          {HOME_TEXT.noForecast}
        </AppText>
      )}
    </Card>
  );
}
