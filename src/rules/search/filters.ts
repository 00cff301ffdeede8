import { matchesSelection } from '../collections';
import { isKnowledgeItem, type Difficulty, type Entry } from '../content';
import { getStatus, type ReviewStates } from '../review';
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

/** A filter excludes the entries that lack its property. The bookmark narrows the other study states, which are alternatives. */
export function createEntryFilter(
  filters: SearchFilters,
  states: ReviewStates,
  bookmarkedIds: ReadonlySet<string>,
): (entry: Entry) => boolean {
  const { subjectIds, difficulties, studyStates, tags } = filters;
  const statuses = studyStates.filter((state) => state !== 'bookmarked');
  const matchesStudyState = (entry: Entry) =>
    !isKnowledgeItem(entry) &&
    matchesSelection(statuses, getStatus(states.get(entry.id))) &&
    (!studyStates.includes('bookmarked') || bookmarkedIds.has(entry.id));
  const matchesQuestionFields = (entry: Entry) =>
    entry.kind === 'question' &&
    matchesSelection(difficulties, entry.difficulty) &&
    entry.tags.some((tag) => matchesSelection(tags, tag));
  return (entry) =>
    matchesSelection(subjectIds, entry.subjectId) &&
    (studyStates.length === 0 || matchesStudyState(entry)) &&
    (difficulties.length + tags.length === 0 || matchesQuestionFields(entry));
}
