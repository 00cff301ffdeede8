import { router } from 'expo-router';
import type { Scope } from '@/rules/products';
import type { SubjectId } from '@/rules/subjects';

/** A screen opened by a link has no history, so it falls back to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Leads with the products that unlock `scope`. */
export function openStore(scope?: Scope): void {
  router.navigate({ pathname: '/store', params: scope && { scope } });
}

/** There is one active session, so any earlier quiz screen leaves the stack. */
export function openQuiz(): void {
  router.push('/quiz', { dangerouslySingular: true });
}

export function openLesson(itemId: string): void {
  router.navigate(`/knowledge/${itemId}`);
}

export function openResult(sessionId: string): void {
  router.navigate({ pathname: '/result', params: { sessionId } });
}

export function openFigures(figureIds: string[]): void {
  router.navigate({ pathname: '/diagram', params: { figureId: figureIds.join() } });
}

/** Opens a subject's map, with the topics of `fieldId` shown. */
export function openSubject(subjectId: SubjectId, fieldId?: string): void {
  router.navigate({ pathname: '/subject/[subjectId]', params: { subjectId, fieldId } });
}

export function openPapers(subjectId?: SubjectId): void {
  router.navigate({ pathname: '/mock', params: { subjectId, format: 'paper' } });
}
