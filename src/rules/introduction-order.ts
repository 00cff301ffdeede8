import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import type { KnowledgeItem, Paper, Passage, Problem } from './content';
import { SUBJECT_IDS } from './subjects';

/** Interleaves the groups of `problems` so that each starts at once and all run out together. */
function interleaveGroups<Item extends Problem>(problems: Item[], key: 'fieldId' | 'subjectId'): Item[] {
  const turns = Object.values(groupBy(problems, (problem) => problem[key] as string)).flatMap((group) =>
    group.map((problem, index) => ({ problem, position: index / group.length })),
  );
  return sortBy(turns, ['position']).map(({ problem }) => problem);
}

/** Orders problems for first study: rotating through subjects and fields, frequent topics first, a basic before its key points. */
export function orderForIntroduction<Item extends Problem>(
  problems: Item[],
  knowledge: KnowledgeItem[],
): Item[] {
  const problemsByTopic: Partial<Record<string, Item[]>> = groupBy(problems, ({ topicId }) => topicId);
  const basicIds = new Map(
    knowledge.map((item) => [item.id, item.kind === 'keypoint' ? item.relatedKnowledgeIds : []]),
  );
  const frequentFirst = sortBy(knowledge, [({ frequent }) => Number(!frequent)]).flatMap(
    ({ id }) => problemsByTopic[id] ?? [],
  );
  const withBasicsFirst = interleaveGroups(frequentFirst, 'fieldId').flatMap((problem) => {
    const openers = (basicIds.get(problem.topicId) ?? []).flatMap(
      (id) => problemsByTopic[id]?.slice(0, 1) ?? [],
    );
    return [...openers, problem];
  });
  return interleaveGroups(uniq(withBasicsFirst), 'subjectId');
}

/** Orders passages from the last open paper downward, so that the first papers stay unseen longest. */
export function orderPassagesForIntroduction(passages: Passage[], papers: Paper[]): Passage[] {
  const paperRanks = new Map(papers.map(({ id, number, sealed }) => [id, sealed ? number : -number]));
  return sortBy(passages, [
    ({ paperId }) => paperRanks.get(paperId),
    'paperIndex',
    ({ subjectId }) => SUBJECT_IDS.indexOf(subjectId),
  ]);
}
