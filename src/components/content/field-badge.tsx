import { COMMON_TEXT } from '@/constants/strings/common';
import { getFieldName } from '@/content/catalog';
import type { KnowledgeItem, Question } from '@/rules/content';
import { Badge } from '@/components/ui/badge';

export function FieldBadge({ entry: { subjectId, fieldId } }: { entry: Question | KnowledgeItem }) {
  return (
    <Badge
      tone={subjectId}
      label={COMMON_TEXT.formatField(COMMON_TEXT.subjects[subjectId], getFieldName(fieldId))}
    />
  );
}
