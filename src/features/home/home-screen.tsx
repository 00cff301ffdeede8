import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { MenuCard } from '@/components/ui/menu-row';
import { openStore } from '@/components/ui/navigation';
import { HeaderBar, Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { useResumeRow } from '@/hooks/use-resume-row';
import { useAppSelector } from '@/hooks/use-store';
import { selectPace } from '@/store/study-selectors';
import { AccuracyCard } from './accuracy-card';
import { OnboardingCard } from './onboarding-card';
import { needsAttention, PaceCard } from './pace-card';
import { StreakCard } from './streak-card';
import { TodayCard } from './today-card';
import { TrialSummaryCard } from './trial-summary-card';
import { WeakTagsCard } from './weak-tags-card';

export function HomeScreen() {
  const resumeRow = useResumeRow();
  const pace = useAppSelector(selectPace);
  const onboardingStep = useAppSelector((state) => state.settings.onboardingStep);
  return (
    <Screen isTab>
      <HeaderBar>
        <Image source={require('../../../assets/logo.png')} accessibilityLabel="" style={styles.logo} />
        <Column fill>
          <AppText role="heading" variant="heading">
            {COMMON_TEXT.appName}
          </AppText>
          <AppText variant="caption" color="inkMuted">
            {COMMON_TEXT.appSubtitle}
          </AppText>
        </Column>
        <IconButton icon="bag-handle-outline" label={COMMON_TEXT.viewStore} onPress={() => openStore()} />
      </HeaderBar>
      <ScrollBody>
        {resumeRow && <MenuCard {...resumeRow} />}
        <TodayCard />
        {onboardingStep !== null && <OnboardingCard stepIndex={onboardingStep} />}
        <TrialSummaryCard />
        <StreakCard />
        <AccuracyCard />
        <WeakTagsCard />
        {needsAttention(pace) && <PaceCard pace={pace} />}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { width: 40, height: 40, marginRight: 2 } });
