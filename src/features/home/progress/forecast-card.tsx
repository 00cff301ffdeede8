import { AppText } from '@/components/ui/app-text';
import { BarChart } from '@/components/ui/bar-chart';
import { Card } from '@/components/ui/card';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PROGRESS_TEXT } from '@/constants/strings/progress';
import { useAppSelector } from '@/hooks/use-store';
import { toDate } from '@/rules/day';
import { forecastReviews } from '@/rules/review-queue';
import { selectReviewContext } from '@/store/selectors';
import { selectStudiedQuestions } from '@/store/study-selectors';

export function ForecastCard() {
  const forecast = forecastReviews(
    useAppSelector(selectStudiedQuestions),
    useAppSelector(selectReviewContext),
  );
  const maximum = Math.max(...forecast.map(({ count }) => count));
  const bars = forecast.map(({ day, count }) => ({
    label: COMMON_TEXT.weekdays[toDate(day).getDay()],
    value: count,
  }));
  return (
    <Card title={PROGRESS_TEXT.forecast.title} icon="alarm">
      {maximum > 0 && (
        <BarChart
          bars={bars}
          maximum={maximum}
          color="accent"
          formatSpokenValue={COMMON_TEXT.formatQuestionCount}
        />
      )}
      <AppText variant="caption" color="inkMuted">
        {PROGRESS_TEXT.forecast.note}
      </AppText>
    </Card>
  );
}
