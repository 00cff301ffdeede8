import { matchesSelection } from '../collections';
import { isQuestion, type Difficulty, type KnowledgeItem, type Question } from '../content';
import { getStatus, type QuestionStates } from '../review';
import type { SubjectId } from '../subjects';

export const STUDY_STATES = ['unanswered', 'correct', 'wrong', 'bookmarked'] as const;
export type StudyState = (typeof STUDY_STATES)[number];

export interface SearchFilters {
  subjectIds: SubjectId[];
  difficulties: Difficulty[];
  studyStates: StudyState[];
  tags: string[];
}

export const NO_FILTERS: SearchFilters = { subjectIds: [], difficulties: [], studyStates: [], tags: [] };

export function countFilters(filters: SearchFilters): number {
  return Object.values(filters).flat().length;
}

/** Only questions have a difficulty, tags and a study state, so those filters exclude knowledge items. */
export function matchesFilters(
  entry: Question | KnowledgeItem,
  filters: SearchFilters,
  states: QuestionStates,
  bookmarkedIds: ReadonlySet<string>,
): boolean {
  const { subjectIds, difficulties, studyStates, tags } = filters;
  if (!matchesSelection(subjectIds, entry.subjectId)) return false;
  if (!isQuestion(entry)) return countFilters(filters) === subjectIds.length;
  return (
    matchesSelection(difficulties, entry.difficulty) &&
    entry.tags.some((tag) => matchesSelection(tags, tag)) &&
    (matchesSelection(studyStates, getStatus(states[entry.id])) ||
      (studyStates.includes('bookmarked') && bookmarkedIds.has(entry.id)))
  );
}
