import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { useSettings } from '@/hooks/use-settings';
import { EXEMPT_YEAR_COUNT } from '@/rules/settings';
import { SUBJECT_IDS } from '@/rules/subjects';

const TEXT = SETTINGS_TEXT.passes;

export function SubjectPassSheet({ currentYear, onClose }: { currentYear: number; onClose: () => void }) {
  const [{ passYears }, updateSettings] = useSettings();
  const years = Array.from(
    { length: EXEMPT_YEAR_COUNT + 1 },
    (_, index) => currentYear - EXEMPT_YEAR_COUNT + index,
  );
  return (
    <Sheet
      title={TEXT.title}
      footer={<Button label={COMMON_TEXT.done} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText variant="detail" color="inkSoft">
        {TEXT.hint}
      </AppText>
      {SUBJECT_IDS.map((subjectId) => (
        <SegmentedControl
          key={subjectId}
          title={COMMON_TEXT.subjects[subjectId]}
          values={[undefined, ...years]}
          getLabel={(year) => (year === undefined ? TEXT.none : TEXT.formatYear(year))}
          selected={years.find((year) => year === passYears[subjectId])}
          onChange={(year) => updateSettings({ passYears: { ...passYears, [subjectId]: year } })}
        />
      ))}
    </Sheet>
  );
}
