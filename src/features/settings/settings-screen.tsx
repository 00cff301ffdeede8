import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Card, Divider } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { Screen, TabHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { COMMON_TEXT } from '@/constants/strings/common';
import { PRIVACY_TEXT } from '@/constants/strings/privacy';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { DataSection } from './data-section';
import { DisplaySection } from './display-section';
import { PlanSection } from './plan-section';
import { PurchaseSection } from './purchase-section';
import { ReminderSection } from './reminder-section';

export function SettingsScreen() {
  return (
    <Screen isTab>
      <TabHeader title={COMMON_TEXT.tabs.settings} />
      <ScrollBody>
        <PlanSection />
        <ReminderSection />
        <DisplaySection />
        <PurchaseSection />
        <DataSection />
        <Card title={SETTINGS_TEXT.sections.about}>
          <MenuRow
            icon="shield-checkmark"
            tone="neutral"
            title={SETTINGS_TEXT.about.title}
            onPress={() => router.navigate('/about')}
          />
          <Divider />
          <MenuRow
            icon="lock-closed"
            tone="neutral"
            title={PRIVACY_TEXT.title}
            onPress={() => router.navigate('/privacy')}
          />
          <Divider />
          <MenuRow
            icon="information-circle"
            tone="neutral"
            title={SETTINGS_TEXT.about.version}
            value={Constants.expoConfig?.version}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
