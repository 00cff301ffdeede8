import { loadTopics } from '../load-topics';
import { listFigureSheets } from '../preview/figure-sheets';
import { saveSheets } from '../preview/screenshot';
import { listChoices } from '../source-schema';
import { qualifyId } from '../sources';
import { runCommand } from './run-command';

void runCommand(async () => {
  const topics = loadTopics(process.argv.slice(2));
  for (const { topic } of topics) {
    for (const question of topic.questions) {
      const figureNote = question.figure ? `, figure ${qualifyId(topic, question.figure)}` : '';
      console.log(
        `## ${qualifyId(topic, question.id)} (difficulty ${question.difficulty}${figureNote})\n${question.stem}`,
      );
      listChoices(question).forEach(({ text }, index) => console.log(`[${index + 1}] ${text}`));
    }
  }
  const sheets = listFigureSheets(
    topics,
    ({ body }) => Object.values(body.questions).flatMap(({ figureId }) => figureId ?? []),
    'paper',
  );
  await saveSheets(sheets);
});
