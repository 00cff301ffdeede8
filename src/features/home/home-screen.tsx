import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { openStore } from '@/components/ui/navigation';
import { HeaderBar, Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Column } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import { useHasSettled } from '@/hooks/use-has-settled';
import { AccuracyCard } from './accuracy-card';
import { ForecastCard } from './forecast-card';
import { PaceCard } from './pace-card';
import { StreakCard } from './streak-card';
import { TodayCard } from './today-card';
import { WeakTagsCard } from './weak-tags-card';

export function HomeScreen() {
  // The last cards start below the screen, so they mount after the first frame.
  const hasSettled = useHasSettled();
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
        <TodayCard />
        <StreakCard />
        <AccuracyCard />
        {hasSettled && (
          <>
            <WeakTagsCard />
            <ForecastCard />
            <PaceCard />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ logo: { width: 40, height: 40, marginRight: 2 } });
