import { exportBank } from '../export-bank';
import { loadTopics } from '../load-topics';
import { runCommand } from './run-command';

void runCommand(() => {
  const topics = loadTopics(process.argv.slice(2)).map(({ topic }) => topic);
  console.log(JSON.stringify(exportBank(topics)));
});
