import { COMMON_TEXT } from '@/constants/strings/common';
import { catalog, getFieldName } from '@/content/catalog';
import { matchesSelection } from '@/rules/collections';
import type { SubjectId } from '@/rules/subjects';
import { ChipGroup, type SelectionProps } from '@/components/ui/chip';

function listFieldIds(subjectIds: SubjectId[]): string[] {
  return catalog.fields
    .filter(({ subjectId }) => matchesSelection(subjectIds, subjectId))
    .map(({ id }) => id);
}

export function FieldChips({
  subjectIds,
  ...selectionProps
}: SelectionProps<string> & { subjectIds: SubjectId[] }) {
  return (
    <ChipGroup
      title={COMMON_TEXT.field}
      values={listFieldIds(subjectIds)}
      getLabel={getFieldName}
      {...selectionProps}
    />
  );
}
