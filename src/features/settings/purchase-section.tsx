import { useState } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Card, Divider } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { openStore } from '@/components/ui/navigation';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { SHOP_TEXT } from '@/constants/strings/shop';
import { useRestorePurchases } from '@/hooks/use-restore-purchases';
import { useAppSelector } from '@/hooks/use-store';
import { parseRestoreCode } from '@/rules/settings';
import { selectSettings, selectStoreOperation } from '@/store/selectors';
import { InputDialog } from '@/components/ui/input-dialog';

const TEXT = SETTINGS_TEXT.restoreCode;

export function PurchaseSection() {
  const settings = useAppSelector(selectSettings);
  const isStoreBusy = useAppSelector(selectStoreOperation) !== null;
  const restorePurchases = useRestorePurchases();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  const submitCode = (restoreCode: string) => {
    setIsEnteringCode(false);
    void restorePurchases(restoreCode);
  };

  return (
    <Card title={SETTINGS_TEXT.sections.purchases}>
      <MenuRow icon="bag-handle" title={SHOP_TEXT.title} onPress={() => openStore()} />
      <Divider />
      <MenuRow
        icon="refresh"
        tone="machines"
        title={SHOP_TEXT.restore}
        disabled={isStoreBusy}
        onPress={() => restorePurchases()}
      />
      <Divider />
      <MenuRow icon="key" tone="law" title={TEXT.label} value={settings.restoreCode} />
      <Divider />
      <MenuRow
        icon="keypad"
        tone="law"
        title={TEXT.enter}
        disabled={isStoreBusy}
        onPress={() => setIsEnteringCode(true)}
      />
      <AppText variant="caption" color="inkMuted">
        {SHOP_TEXT.accountNotice}
      </AppText>
      {isEnteringCode && (
        <InputDialog
          icon="key"
          title={TEXT.enter}
          message={TEXT.hint}
          label={TEXT.label}
          confirmLabel={SHOP_TEXT.restore}
          inputProps={{
            placeholder: 'XXXX-XXXX-XXXX',
            keyboardType: 'ascii-capable',
            autoCapitalize: 'characters',
            autoCorrect: false,
          }}
          parseInput={parseRestoreCode}
          errorMessage={TEXT.malformed}
          onSubmit={submitCode}
          onCancel={() => setIsEnteringCode(false)}
        />
      )}
    </Card>
  );
}
