import type { Catalog } from '@/rules/content';
import { CONTENT_KINDS, TRIAL_COUNTS } from '@/rules/products';
import { SUBJECT_IDS } from '@/rules/subjects';
import { findRepeats } from './references';

/** Reports the faults that show only across topics. */
export function lintCatalog(catalog: Catalog): string[] {
  const messages = findRepeats(catalog.knowledge.map(({ id }) => id)).map((id) => `${id}: repeated topic id`);
  for (const { id, relatedKnowledgeIds } of catalog.knowledge) {
    if (relatedKnowledgeIds.length === 0) messages.push(`${id}: no key point lists this basic in "basics"`);
  }
  for (const subjectId of SUBJECT_IDS) {
    for (const kind of CONTENT_KINDS) {
      const count = catalog[kind].filter((entry) => entry.subjectId === subjectId && entry.trialFree).length;
      if (count !== TRIAL_COUNTS[kind]) {
        messages.push(
          `content/${subjectId}.yaml: trial matches ${count} of ${kind}, expected ${TRIAL_COUNTS[kind]}`,
        );
      }
    }
  }
  return messages;
}
