import { COMMON_TEXT } from '@/constants/strings/common';
import { getFieldName } from '@/content/catalog';
import type { Entry } from '@/rules/content';
import { Badge } from '@/components/ui/badge';

export function FieldBadge({ entry: { subjectId, fieldId } }: { entry: Entry }) {
  return (
    <Badge
      tone={subjectId}
      label={COMMON_TEXT.joinFacts(COMMON_TEXT.subjects[subjectId], getFieldName(fieldId))}
    />
  );
}
