import { LinkRow } from '@/components/ui/link-row';
import { findKnowledgeItem } from '@/content/catalog';
import { useLessonLinks } from '@/hooks/use-entry-rows';

export function LessonLink({ itemId, prefix }: { itemId: string; prefix: string }) {
  const getLessonLink = useLessonLinks();
  const item = findKnowledgeItem(itemId);
  return item && <LinkRow label={`${prefix}${item.title}`} {...getLessonLink(item)} />;
}
