import { useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Card, SectionTitle } from '@/components/ui/card';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { MenuRow } from '@/components/ui/menu-row';
import { IconLine } from '@/components/ui/notice';
import { Screen, StackHeader } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { CitationText } from '@/components/content/study-aids';
import { VirtualList } from '@/components/ui/virtual-list';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useBankText } from '@/content/bank-loader';
import { catalog } from '@/content/catalog';
import type { Licence } from '@/rules/content';

const TEXT = SETTINGS_TEXT.about;

export function AboutScreen() {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  const licences = useBankText().getLicences();
  const closeLicence = () => setOpenLicence(null);
  const header = (
    <Column gap={16}>
      <Card title={TEXT.disclaimerTitle} icon="shield-checkmark">
        {TEXT.disclaimer.map((line) => (
          <IconLine key={line} icon="information-circle-outline" tone="neutral" message={line} />
        ))}
      </Card>
      <Card title={TEXT.lawsTitle} icon="library">
        <AppText variant="detail" color="inkSoft">
          {TEXT.lawsNotice}
        </AppText>
        {catalog.laws.map((law, index) => (
          <CitationText key={index} {...law} />
        ))}
      </Card>
      <SectionTitle>{TEXT.licencesTitle}</SectionTitle>
    </Column>
  );
  return (
    <Screen>
      <StackHeader title={TEXT.title} />
      <VirtualList
        data={licences}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <MenuRow
            icon="code-slash"
            title={item.packageName}
            hint={item.identifier}
            onPress={() => setOpenLicence(item)}
          />
        )}
      />
      {openLicence && (
        <Sheet
          title={openLicence.packageName}
          footer={<Button label={COMMON_TEXT.close} variant="tinted" onPress={closeLicence} />}
          onClose={closeLicence}
        >
          <AppText variant="caption" color="inkSoft">
            {openLicence.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
