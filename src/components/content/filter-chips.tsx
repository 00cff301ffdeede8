import { COMMON_TEXT } from '@/constants/strings/common';
import { DIFFICULTIES, type Difficulty } from '@/rules/content';
import { SUBJECT_IDS, type SubjectId } from '@/rules/subjects';
import { ChipGroup, type SelectionProps } from '@/components/ui/chip';

export function SubjectChips(props: SelectionProps<SubjectId>) {
  return (
    <ChipGroup values={SUBJECT_IDS} getLabel={(subjectId) => COMMON_TEXT.subjects[subjectId]} {...props} />
  );
}

export function DifficultyChips(props: SelectionProps<Difficulty>) {
  return (
    <ChipGroup
      title={COMMON_TEXT.difficulty}
      values={DIFFICULTIES}
      getLabel={(level) => `${level} ${COMMON_TEXT.difficulties[level]}`}
      {...props}
    />
  );
}
