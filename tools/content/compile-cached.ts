import { hashModule, hashValues, readCache, readTree, writeCache } from './cache';
import { compileSource, type CompiledSource } from './compile-source';
import { laws, readSourceFile, syllabi, topicEntries, type SourceEntry } from './sources';

const sharedHash = hashValues(hashModule(require.resolve('./compile-source')), topicEntries, laws);

function hashInputs(entry: SourceEntry): string {
  return hashValues(sharedHash, entry, syllabi[entry.subjectId].tags, readTree(entry.file));
}

/** Returns the cached result for `entry` if its file and the compiler are unchanged. */
export function findCompiled(entry: SourceEntry): CompiledSource | undefined {
  return readCache(entry.id, hashInputs(entry));
}

export function compileCached(entry: SourceEntry): CompiledSource {
  return findCompiled(entry) ?? writeCache(entry.id, hashInputs(entry), compileSource(readSourceFile(entry)));
}
