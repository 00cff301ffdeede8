import { mapCollectingErrors } from '../content-error';
import { exportBank } from '../export-bank';
import { readTopic, selectTopicEntries } from '../sources';
import { listVerificationTasks, runTopicTasks } from '../verify-topic';
import { runCommand } from './run-command';

void runCommand(() => {
  const topics = mapCollectingErrors(selectTopicEntries(process.argv.slice(2)), readTopic);
  mapCollectingErrors(topics, (topic) => runTopicTasks(topic, listVerificationTasks(topic)));
  console.log(JSON.stringify(exportBank(topics)));
});
