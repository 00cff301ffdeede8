import type { BasisSource } from '../source-schema';
import { findTopicEntry, laws, syllabi, type PassageFile, type SourceFile, type Topic } from '../sources';
import { listPlacedFigures } from '../text/compile-text';
import { findRepeats, listFailures } from './messages';

function lintTopicLinks(location: string, topicIds: string[], source: SourceFile): string[] {
  return topicIds
    .filter((id) => id === source.id || !findTopicEntry(id))
    .map((id) => `${location}: broken link to topic "${id}"`);
}

function lintLaws(owners: { id: string; basis: BasisSource }[]): string[] {
  return owners.flatMap(({ id, basis }) =>
    basis
      .filter(({ law }) => !(law in laws))
      .map(({ law }) => `${id}: law "${law}" is not in content/laws.yaml`),
  );
}

function lintFigureLinks({ figures }: SourceFile, linkedIds: string[]): string[] {
  return [
    ...linkedIds.filter((id) => !(id in figures)).map((id) => `broken link to figure "${id}"`),
    ...Object.keys(figures)
      .filter((id) => !linkedIds.includes(id))
      .map((id) => `figure ${id}: unused`),
  ];
}

/** Reports repeated ids and references to topics, figures, tags and laws that do not exist. */
export function lintTopicReferences(topic: Topic): string[] {
  const { kind, basics, questions, terms } = topic;
  return [
    ...findRepeats(questions.map(({ id }) => id)).map((id) => `${id}: repeated question id`),
    ...findRepeats(terms.map(({ id }) => id)).map((id) => `${id}: repeated term id`),
    ...listFailures('basics', [
      [kind === 'keypoint' && basics.length === 0, 'a key point needs at least one'],
      [kind === 'basic' && basics.length > 0, 'only a key point lists them'],
    ]),
    ...basics
      .filter((id) => findTopicEntry(id)?.kind !== 'basic')
      .map((id) => `basics: broken link, "${id}" is not a basic`),
    ...lintTopicLinks('prerequisites', topic.prerequisites, topic),
    ...lintLaws([topic, ...questions, ...terms]),
    ...lintFigureLinks(topic, [
      ...listPlacedFigures(topic.overview),
      ...questions.flatMap(({ figure }) => figure ?? []),
    ]),
    ...questions.flatMap(({ id, tags, related }) => [
      ...tags
        .filter((tag) => !syllabi[topic.subjectId].tags.includes(tag))
        .map((tag) => `${id}: tag "${tag}" is not in the syllabus`),
      ...lintTopicLinks(id, related, topic),
    ]),
  ];
}

export function lintPassageReferences(passage: PassageFile): string[] {
  return [
    ...lintTopicLinks('topics', passage.topics, passage),
    ...listFailures('topics', [
      [
        findTopicEntry(passage.topics[0])?.subjectId !== passage.subjectId,
        `the main topic must be in ${passage.subjectId}`,
      ],
    ]),
    ...lintLaws([passage]),
    ...lintFigureLinks(passage, listPlacedFigures(passage.text)),
  ];
}
