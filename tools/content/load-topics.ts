import { hashValues, readTree, withCache } from './cache';
import { compileTopic, type CompiledTopic } from './compile-topic';
import { mapCollectingErrors } from './content-error';
import { laws, readTopic, selectTopicEntries, syllabi, topicEntries } from './sources';

export const COMPILER_PATHS = [
  'tools/content',
  'src/typesetting/rich-text.ts',
  'src/rules/search/fold.ts',
  'package-lock.json',
];

/** Compiles the selected topics, reusing each cached result whose inputs are unchanged. */
export function loadTopics(selectors: string[]): CompiledTopic[] {
  const sharedHash = hashValues(readTree(...COMPILER_PATHS), topicEntries, laws);
  return mapCollectingErrors(selectTopicEntries(selectors), (entry) => {
    const hash = hashValues(sharedHash, syllabi[entry.subjectId].tags, readTree(entry.file));
    return withCache(entry.id, hash, () => compileTopic(readTopic(entry)));
  });
}
