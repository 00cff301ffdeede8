import { partition } from 'es-toolkit';
import type { Catalog, KnowledgeItem, Passage, Problem, Question, Term } from '@/rules/content';
import { orderForIntroduction, orderPassagesForIntroduction } from '@/rules/introduction-order';
import { SUBJECT_IDS } from '@/rules/subjects';
import { getTermKey, listChoices, listPassageKeys } from './choices';
import { readLock, RETIRED } from './lock';
import { isComputed } from './proof/prove-passage';
import {
  findTopicEntry,
  getFieldId,
  getTermId,
  laws,
  papers,
  qualifyId,
  syllabi,
  type PassageFile,
  type SourceFile,
  type Topic,
} from './sources';

const lockRows = [...readLock()].map(([id, fingerprint], number) => ({ id, fingerprint, number }));
const numbersById = new Map(lockRows.map(({ id, number }) => [id, number]));

/** Returns −1 for a problem that is not locked yet, which the build then reports. */
function getNumber(problemId: string): number {
  return numbersById.get(problemId) ?? -1;
}

function listNumbers(problems: Problem[]): number[] {
  return problems.map(({ number }) => number);
}

function isFreeTopic({ id, subjectId }: Topic): boolean {
  return syllabi[subjectId].trial.items.includes(id);
}

function listQuestions(topic: Topic): Question[] {
  return topic.questions.map((question) => {
    const id = qualifyId(topic, question.id);
    return {
      kind: 'question',
      id,
      number: getNumber(id),
      topicId: topic.id,
      subjectId: topic.subjectId,
      fieldId: topic.fieldId,
      form: question.form,
      difficulty: question.difficulty,
      tags: question.tags,
      needsPaper: question.needsPaper,
      choiceCount: listChoices(question).length,
      keys: [question.position - 1],
      relatedKnowledgeIds: [topic.id, ...question.related],
      trialFree: syllabi[topic.subjectId].trial.questions.includes(id),
    };
  });
}

function listTerms(topic: Topic): Term[] {
  return topic.terms.map((term) => ({
    kind: 'term',
    id: getTermId(topic, term),
    number: getNumber(getTermId(topic, term)),
    topicId: topic.id,
    subjectId: topic.subjectId,
    fieldId: topic.fieldId,
    core: term.core,
    keys: [getTermKey(term)],
    trialFree: isFreeTopic(topic),
  }));
}

function createPassage(passage: PassageFile): Passage {
  const { id, subjectId, paperId, paperIndex, title, topics, blanks } = passage;
  return {
    kind: 'passage',
    id,
    number: getNumber(id),
    topicId: topics[0],
    subjectId,
    fieldId: findTopicEntry(topics[0])?.fieldId ?? '',
    title,
    paperId,
    paperIndex,
    needsPaper: blanks.some(isComputed),
    keys: listPassageKeys(passage),
    relatedKnowledgeIds: topics,
    trialFree: syllabi[subjectId].trial.passage === id,
  };
}

function createKnowledgeItem(topic: Topic, topics: Topic[], questions: Question[]): KnowledgeItem {
  const { id, subjectId, fieldId, kind, title, basics, prerequisites } = topic;
  return {
    kind,
    id,
    subjectId,
    fieldId,
    title,
    formulaCount: topic.formulas.length,
    hasMnemonic: topic.mnemonic !== undefined,
    frequent: syllabi[subjectId].frequent.includes(id),
    relatedKnowledgeIds: [
      ...basics,
      ...topics.filter((other) => other.basics.includes(id)).map((other) => other.id),
    ],
    prerequisiteIds: prerequisites.filter((prerequisiteId) => !basics.includes(prerequisiteId)),
    relatedQuestionIds: questions
      .filter((question) => question.relatedKnowledgeIds.includes(id))
      .map((question) => question.id),
    trialFree: isFreeTopic(topic),
  };
}

/** Builds the catalog, deriving the reverse of every authored link. */
export function buildCatalog(sources: SourceFile[]): Catalog {
  const topics = sources.filter((source) => source.kind !== 'passage');
  const questions = topics.flatMap(listQuestions);
  const passages = sources.filter((source) => source.kind === 'passage').map(createPassage);
  const terms = topics.flatMap(listTerms);
  const knowledge = topics.map((topic) => createKnowledgeItem(topic, topics, questions));
  return {
    fields: SUBJECT_IDS.flatMap((subjectId) =>
      syllabi[subjectId].fields.map(({ id, name }) => ({ id: getFieldId(subjectId, id), subjectId, name })),
    ),
    questions,
    passages,
    terms,
    knowledge,
    papers,
    retiredIds: Object.fromEntries(
      lockRows.filter(({ fingerprint }) => fingerprint === RETIRED).map(({ id, number }) => [number, id]),
    ),
    introductionOrders: {
      question: listNumbers(orderForIntroduction(questions, knowledge)),
      passage: listNumbers(orderPassagesForIntroduction(passages, papers)),
      term: listNumbers(
        partition(terms, ({ core }) => core).flatMap((group) => orderForIntroduction(group, knowledge)),
      ),
    },
    laws: Object.values(laws).map(({ name, edition }) => ({ lawName: name, articles: [], edition })),
  };
}
