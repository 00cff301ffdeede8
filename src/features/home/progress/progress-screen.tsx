import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { PROGRESS_TEXT } from '@/constants/strings/progress';
import { useAppSelector } from '@/hooks/use-store';
import { selectPace } from '@/store/study-selectors';
import { PaceCard } from '../pace-card';
import { CalendarCard } from './calendar-card';
import { CostlyTopicsCard } from './costly-topics-card';
import { ForecastCard } from './forecast-card';
import { ReadinessCard, UnseenPapersCard } from './readiness-cards';

export function ProgressScreen() {
  const pace = useAppSelector(selectPace);
  return (
    <Screen>
      <StackHeader title={PROGRESS_TEXT.title} />
      <ScrollBody>
        <ReadinessCard />
        <UnseenPapersCard />
        <CostlyTopicsCard />
        <CalendarCard />
        {pace && <PaceCard pace={pace} />}
        <ForecastCard />
      </ScrollBody>
    </Screen>
  );
}
