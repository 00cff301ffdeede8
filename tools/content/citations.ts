import { uniq } from 'es-toolkit';
import type { Citation } from '@/typesetting/bodies';
import type { BasisSource } from './source-schema';
import { laws } from './sources';

export function listCitations(basis: BasisSource): Citation[] {
  return uniq(basis.map(({ law }) => law)).map((law) => ({
    lawName: laws[law].name,
    articles: uniq(basis.filter((entry) => entry.law === law).map(({ article }) => article)),
    edition: laws[law].edition,
  }));
}
