import { groupBy, sortBy } from 'es-toolkit';
import { listTermChoices } from '../choices';
import type { CompiledSource } from '../compile-source';
import { foldSpelling } from '../lint/messages';
import { getTermId } from '../sources';

/** A figure means something else in each rule, so only its own topic can define it. */
const FIGURE = /^[\d.,/]+[^ぁ-ヶ]{0,4}$/;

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
      const candidates = (definitions[foldSpelling(choice)] ?? []).filter(
        (other) => other.topic === topic || !FIGURE.test(foldSpelling(choice)),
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
