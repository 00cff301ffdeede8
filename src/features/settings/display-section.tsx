import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useSettings } from '@/hooks/use-settings';
import { TEXT_SIZES, THEME_PREFERENCES } from '@/rules/user-data';

export function DisplaySection() {
  const [settings, updateSettings] = useSettings();
  return (
    <Card title={SETTINGS_TEXT.sections.display}>
      <SegmentedControl
        title={SETTINGS_TEXT.theme}
        values={THEME_PREFERENCES}
        getLabel={(theme) => SETTINGS_TEXT.themes[theme]}
        selected={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
      <SegmentedControl
        title={SETTINGS_TEXT.textSize}
        values={TEXT_SIZES}
        getLabel={(size) => SETTINGS_TEXT.textSizes[size]}
        selected={settings.textSize}
        onChange={(textSize) => updateSettings({ textSize })}
      />
      <Card tone="neutral">
        <AppText variant="stem">{SETTINGS_TEXT.textPreview}</AppText>
      </Card>
    </Card>
  );
}
