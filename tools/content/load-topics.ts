import { compileTopic, type CompiledTopic } from './compile-topic';
import { mapCollectingErrors } from './content-error';
import { readTopic, selectTopicEntries } from './sources';

export function loadTopics(selectors: string[]): CompiledTopic[] {
  return mapCollectingErrors(selectTopicEntries(selectors), (entry) => compileTopic(readTopic(entry)));
}
