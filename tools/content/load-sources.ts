import { hashModule, hashValues, readTree, withCache } from './cache';
import { compileSource, type CompiledSource } from './compile-source';
import { mapCollectingErrors } from './content-error';
import { laws, readSourceFile, selectSourceEntries, syllabi, topicEntries } from './sources';

/** Compiles the selected source files, reusing each cached result whose inputs are unchanged. */
export function loadSources(selectors: string[]): CompiledSource[] {
  const sharedHash = hashValues(hashModule(require.resolve('./compile-source')), topicEntries, laws);
  return mapCollectingErrors(selectSourceEntries(selectors), (entry) => {
    const hash = hashValues(sharedHash, entry, syllabi[entry.subjectId].tags, readTree(entry.file));
    return withCache(entry.id, hash, () => compileSource(readSourceFile(entry)));
  });
}
