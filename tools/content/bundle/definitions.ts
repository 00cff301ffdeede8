import { groupBy, sortBy } from 'es-toolkit';
import { listTermChoices } from '../choices';
import type { CompiledSource } from '../compile-source';
import { foldSpelling } from '../lint/messages';
import { getTermId, type TopicEntry } from '../sources';

const FIGURE = /^[\d.,/]+[^ぁ-ヶ]{0,4}$/;
const ACRONYM_OR_SHORT_WORD = /^([a-z]+|.{1,2})$/;
const MIN_UNAMBIGUOUS_LENGTH = 5;

/** The shorter a `name`, the closer `other` must be to `topic` for it to mean the same thing in both. */
export function sharesMeaning(name: string, topic: TopicEntry, other: TopicEntry): boolean {
  if (FIGURE.test(name)) return other.id === topic.id;
  if (ACRONYM_OR_SHORT_WORD.test(name)) return other.fieldId === topic.fieldId;
  return other.subjectId === topic.subjectId || name.length >= MIN_UNAMBIGUOUS_LENGTH;
}

/** Links each choice of each term to the term that defines it, preferring the same topic and then the same subject. */
export function linkDefinitions(compiledSources: CompiledSource[]): void {
  const terms = compiledSources.flatMap(({ kind, source: topic, body }) =>
    kind === 'topic'
      ? topic.terms.map((term) => ({ topic, term, id: getTermId(topic, term), bodies: body.terms }))
      : [],
  );
  const definitions: Partial<Record<string, typeof terms>> = groupBy(
    terms.flatMap((entry) => [entry.term.answer, ...entry.term.aliases].map((name) => ({ ...entry, name }))),
    ({ name }) => foldSpelling(name),
  );
  for (const { topic, term, id, bodies } of terms) {
    bodies[id].definitionIds = listTermChoices(term).map((choice) => {
      const candidates = (definitions[foldSpelling(choice)] ?? []).filter((other) =>
        sharesMeaning(foldSpelling(choice), topic, other.topic),
      );
      const [best] = sortBy(candidates, [
        (other) => Number(other.topic !== topic),
        (other) => Number(other.topic.subjectId !== topic.subjectId),
        (other) => Number(other.term.answer !== choice),
      ]);
      return best?.id ?? null;
    });
  }
}
