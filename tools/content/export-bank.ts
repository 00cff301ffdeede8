import { buildCatalog } from './catalog';
import { isCalculation, listChoices, type BasisSource } from './source-schema';
import { laws, qualifyId, type Topic } from './sources';

function exportSharedFields(topic: Topic, owner: { figure?: string; basis: BasisSource }) {
  return {
    diagramAsset: owner.figure ? qualifyId(topic, owner.figure) : null,
    mnemonic: topic.mnemonic ? `${topic.mnemonic.phrase}\n${topic.mnemonic.meaning}` : null,
    basis: owner.basis.map((entry) => ({ ...entry, law: laws[entry.law].law ?? entry.law })),
  };
}

/** Returns the catalog with each entry's text as authored. `topics` must have passed their proofs. */
export function exportBank(topics: Topic[]) {
  const catalog = buildCatalog(topics);
  const questions = topics
    .flatMap((topic) => topic.questions.map((question) => ({ topic, question })))
    .map(({ topic, question }, index) => ({
      ...catalog.questions[index],
      ...exportSharedFields(topic, question),
      stem: question.stem,
      choices: listChoices(question).map(({ text }) => text),
      correctReason: question.answer.why,
      wrongReasons: listChoices(question).map((choice) => (choice === question.answer ? '' : choice.why)),
      recomputed: isCalculation(question),
    }));
  const knowledge = topics.map((topic, index) => ({
    ...catalog.knowledge[index],
    ...exportSharedFields(topic, topic),
    overview: topic.overview,
    pitfalls: topic.pitfalls.join('\n'),
    calcExample: `${topic.example.problem}\n${topic.example.solution}`,
  }));
  return { questions, knowledge };
}
