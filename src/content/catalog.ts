import { groupBy } from 'es-toolkit/array';
import { once } from 'es-toolkit/function';
import {
  isValidQuestion,
  type Catalog,
  type KnowledgeItem,
  type Paper,
  type Problem,
  type ProblemKind,
  type Question,
} from '@/rules/content';
import type { SubjectId } from '@/rules/subjects';

export function excludeInvalidQuestions(source: Catalog): Catalog {
  const questions = source.questions.filter((question) => {
    if (isValidQuestion(question)) return true;
    console.warn(
      `Excluded question ${question.id}: choiceCount=${question.choiceCount}, keys=${question.keys}`,
    );
    return false;
  });
  return { ...source, questions };
}

export const catalog = excludeInvalidQuestions(require('./generated/catalog.json'));

export const PROBLEMS_BY_KIND: Record<ProblemKind, Problem[]> = {
  question: catalog.questions,
  passage: catalog.passages,
  term: catalog.terms,
};

function indexById<Item extends { id: string }>(items: Item[]): ReadonlyMap<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

const problems = Object.values(PROBLEMS_BY_KIND).flat();
const problemsByNumber: (Problem | undefined)[] = [];
for (const problem of problems) problemsByNumber[problem.number] = problem;

export const problemsById = indexById(problems);
const knowledgeById = indexById(catalog.knowledge);
const fieldsById = indexById(catalog.fields);
const papersById = indexById(catalog.papers);
const getProblemsByTopic = once(() => groupBy(problems, ({ topicId }) => topicId));
const getQuestionsBySubject = once(() => groupBy(catalog.questions, ({ subjectId }) => subjectId));

export function findProblem(id: string): Problem | undefined {
  return problemsById.get(id);
}

function findProblemByNumber(number: number): Problem | undefined {
  return problemsByNumber[number];
}

export function findKnowledgeItem(id: string): KnowledgeItem | undefined {
  return knowledgeById.get(id);
}

export function findPaperOf(problem: Problem | undefined): Paper | undefined {
  return problem?.kind === 'passage' ? papersById.get(problem.paperId) : undefined;
}

/** Resolves ids, skipping those that the bank does not have. */
export function listProblems(ids: string[]): Problem[] {
  return ids.map(findProblem).filter((problem) => problem !== undefined);
}

export function listKnowledgeItems(ids: string[]): KnowledgeItem[] {
  return ids.map(findKnowledgeItem).filter((item) => item !== undefined);
}

export function listTopicProblems(topicId: string): Problem[] {
  return getProblemsByTopic()[topicId] ?? [];
}

export function listSubjectQuestions(subjectId: SubjectId): Question[] {
  return getQuestionsBySubject()[subjectId];
}

export function listInIntroductionOrder(kind: ProblemKind): Problem[] {
  return catalog.introductionOrders[kind].map(findProblemByNumber).filter((problem) => problem !== undefined);
}

export function getFieldName(fieldId: string): string {
  return fieldsById.get(fieldId)?.name ?? '';
}

export function getTopicTitle({ topicId }: Problem): string {
  return findKnowledgeItem(topicId)?.title ?? '';
}
