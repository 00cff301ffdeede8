import * as v from 'valibot';
import { getTopicId } from '@/rules/content';
import { throwIfAny } from '../content-error';
import { qualifyId, readSource, readTopic, selectTopicEntries } from '../sources';
import { runCommand } from './run-command';

void runCommand(() => {
  const answers = readSource(process.argv[2], v.record(v.string(), v.number()));
  const topics = selectTopicEntries([...new Set(Object.keys(answers).map(getTopicId))]).map(readTopic);
  const keys = topics.flatMap((topic) =>
    topic.questions.map(({ id, position }) => ({ id: qualifyId(topic, id), position })),
  );
  const disagreements = keys.filter(({ id, position }) => answers[id] !== position);
  console.log(`${keys.length - disagreements.length} of ${keys.length} answers agree with the key.`);
  throwIfAny(
    disagreements.map(
      ({ id, position }) => `${id}: answered ${answers[id] ?? 'nothing'}, key is ${position}`,
    ),
  );
});
