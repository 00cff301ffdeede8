import type { Catalog } from '@/rules/content';
import { PAPER_FORMATS } from '@/rules/papers';
import { CONTENT_KINDS, TRIAL_COUNTS } from '@/rules/products';
import { SUBJECT_IDS, type SubjectId } from '@/rules/subjects';
import { findRepeats, listFailures } from './messages';

function lintTrial(catalog: Catalog, subjectId: SubjectId): string[] {
  const freePassage = catalog.passages.find(
    (passage) => passage.subjectId === subjectId && passage.trialFree,
  );
  const isFreePassageOpen = catalog.papers.some(({ id, sealed }) => id === freePassage?.paperId && !sealed);
  return listFailures(`content/${subjectId}.yaml`, [
    ...CONTENT_KINDS.map((kind): [boolean, string] => {
      const count = catalog[kind].filter((entry) => entry.subjectId === subjectId && entry.trialFree).length;
      return [
        count !== TRIAL_COUNTS[kind],
        `trial matches ${count} of ${kind}, expected ${TRIAL_COUNTS[kind]}`,
      ];
    }),
    [!isFreePassageOpen, 'trial.passage must be in a paper that is not sealed'],
  ]);
}

/** Reports the faults that show only across source files. */
export function lintCatalog(catalog: Catalog): string[] {
  return [
    ...findRepeats(catalog.knowledge.map(({ id }) => id)).map((id) => `${id}: repeated topic id`),
    ...findRepeats(catalog.papers.flatMap(({ passageIds }) => passageIds)).map(
      (id) => `${id}: listed in two papers`,
    ),
    ...catalog.knowledge
      .filter(({ relatedKnowledgeIds }) => relatedKnowledgeIds.length === 0)
      .map(({ id }) => `${id}: no key point lists this basic in "basics"`),
    ...catalog.papers.flatMap(({ id, subjectId, passageIds }) => {
      const { passageCount } = PAPER_FORMATS[subjectId];
      return listFailures(id, [
        [passageIds.length !== passageCount, `has ${passageIds.length} passages, expected ${passageCount}`],
      ]);
    }),
    ...SUBJECT_IDS.flatMap((subjectId) => lintTrial(catalog, subjectId)),
  ];
}
