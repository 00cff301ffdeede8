import { router } from 'expo-router';
import type { Scope } from '@/rules/products';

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
