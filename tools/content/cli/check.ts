import { loadTopics } from '../load-topics';
import { runCommand } from './run-command';

void runCommand(() => {
  const topics = loadTopics(process.argv.slice(2));
  const questionCount = topics.flatMap(({ topic }) => topic.questions).length;
  console.log(`Checked ${topics.length} topics and ${questionCount} questions.`);
});
