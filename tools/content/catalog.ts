import type { Catalog, KnowledgeItem, Question } from '@/rules/content';
import { SUBJECT_IDS } from '@/rules/subjects';
import { listChoices } from './source-schema';
import { getFieldId, laws, qualifyId, syllabi, type Topic } from './sources';

function listQuestions(topic: Topic): Question[] {
  return topic.questions.map((question) => {
    const id = qualifyId(topic, question.id);
    return {
      id,
      topicId: topic.id,
      subjectId: topic.subjectId,
      fieldId: topic.fieldId,
      form: question.form,
      difficulty: question.difficulty,
      tags: question.tags,
      needsPaper: question.needsPaper,
      choiceCount: listChoices(question).length,
      correctIndex: question.position - 1,
      relatedKnowledgeIds: [topic.id, ...question.related],
      trialFree: syllabi[topic.subjectId].trial.questions.includes(id),
    };
  });
}

/** Builds the catalog, deriving the reverse of every authored link. */
export function buildCatalog(topics: Topic[]): Catalog {
  const questions = topics.flatMap(listQuestions);
  const knowledge = topics.map(({ id, subjectId, fieldId, kind, title, basics }): KnowledgeItem => ({
    id,
    subjectId,
    fieldId,
    kind,
    title,
    relatedKnowledgeIds: [
      ...basics,
      ...topics.filter((other) => other.basics.includes(id)).map((other) => other.id),
    ],
    relatedQuestionIds: questions
      .filter((question) => question.relatedKnowledgeIds.includes(id))
      .map((question) => question.id),
    trialFree: syllabi[subjectId].trial.items.includes(id),
  }));
  const fields = SUBJECT_IDS.flatMap((subjectId) =>
    syllabi[subjectId].fields.map(({ id, name }) => ({ id: getFieldId(subjectId, id), subjectId, name })),
  );
  return {
    fields,
    questions,
    knowledge,
    laws: Object.values(laws).map(({ name, edition }) => ({ lawName: name, articles: [], edition })),
  };
}
