import type { SearchDocument } from '@/rules/search/search-documents';
import type { Lexicon } from '@/rules/search/term-matcher';

let searchIndex: { documents: SearchDocument[]; lexicon: Lexicon } | undefined;

export function getSearchIndex() {
  return (searchIndex ??= {
    documents: require('./generated/search-documents.json') as SearchDocument[],
    lexicon: new Map<string, string[]>(require('./generated/lexicon.json')),
  });
}
