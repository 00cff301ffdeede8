import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/stack';
import { COMMON_TEXT } from '@/constants/strings/common';
import type { KnowledgeItem } from '@/rules/content';
import { FieldBadge } from './field-badge';

export function TopicHeading({ item }: { item: KnowledgeItem }) {
  return (
    <Column gap={8}>
      <Row gap={6} wrap>
        <FieldBadge entry={item} />
        {item.frequent && <Badge tone="accent" label={COMMON_TEXT.frequent} />}
      </Row>
      <AppText role="heading" variant="title">
        {item.title}
      </AppText>
    </Column>
  );
}
