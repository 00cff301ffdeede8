import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SETTINGS_TEXT } from '@/constants/strings/settings';
import { listExemptSubjects, listPassYears } from '@/rules/settings';
import { SUBJECT_IDS } from '@/rules/subjects';
import type { EditorProps } from './editor-props';

const TEXT = SETTINGS_TEXT.passes;

export function SubjectPassSheet({ settings, today, onChange, onClose }: EditorProps) {
  const { passYears } = settings;
  const years = listPassYears(settings, today);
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
          onChange={(year) => onChange({ passYears: { ...passYears, [subjectId]: year } })}
        />
      ))}
      {listExemptSubjects(settings, today).length === SUBJECT_IDS.length && (
        <Notice message={TEXT.allExempt} />
      )}
    </Sheet>
  );
}
