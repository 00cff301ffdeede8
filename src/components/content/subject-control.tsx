import { SegmentedControl } from '@/components/ui/segmented-control';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SUBJECT_IDS, type SubjectId } from '@/rules/subjects';

interface SubjectControlProps {
  selected: SubjectId;
  onChange: (subjectId: SubjectId) => void;
}

/** Selects exactly one subject. */
export function SubjectControl(props: SubjectControlProps) {
  return (
    <SegmentedControl
      title={COMMON_TEXT.subject}
      hideTitle
      values={SUBJECT_IDS}
      getLabel={(subjectId) => COMMON_TEXT.subjects[subjectId]}
      {...props}
    />
  );
}
