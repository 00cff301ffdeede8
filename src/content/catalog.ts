import {
  isValidQuestion,
  type Catalog,
  type Field,
  type KnowledgeItem,
  type Question,
} from '@/rules/content';

export function excludeInvalidQuestions(source: Catalog): Catalog {
  const questions = source.questions.filter((question) => {
    if (isValidQuestion(question)) return true;
    console.warn(
      `Excluded question ${question.id}: choiceCount=${question.choiceCount}, correctIndex=${question.correctIndex}`,
    );
    return false;
  });
  return { ...source, questions };
}

export const catalog = excludeInvalidQuestions(require('./generated/catalog.json'));

function indexById<Entry extends { id: string }>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

const questionsById = indexById(catalog.questions);
const itemsById = indexById(catalog.knowledge);
const fieldsById = indexById<Field>(catalog.fields);

export function findQuestion(id: string): Question | undefined {
  return questionsById.get(id);
}

export function findKnowledgeItem(id: string): KnowledgeItem | undefined {
  return itemsById.get(id);
}

/** Resolves ids, skipping those that the bank does not have. */
export function listQuestions(ids: string[]): Question[] {
  return ids.flatMap((id) => findQuestion(id) ?? []);
}

export function listKnowledgeItems(ids: string[]): KnowledgeItem[] {
  return ids.flatMap((id) => findKnowledgeItem(id) ?? []);
}

export function getFieldName(fieldId: string): string {
  return fieldsById.get(fieldId)?.name ?? '';
}
