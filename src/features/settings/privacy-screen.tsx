import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Screen, StackHeader } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { PRIVACY_TEXT } from '@/constants/strings/privacy';

export function PrivacyScreen() {
  return (
    <Screen>
      <StackHeader title={PRIVACY_TEXT.title} />
      <ScrollBody>
        {PRIVACY_TEXT.sections.map(({ title, text }) => (
          <Card key={title} title={title} style={{ gap: 6 }}>
            <AppText variant="detail" selectable>
              {text}
            </AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
