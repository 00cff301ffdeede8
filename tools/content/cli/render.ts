import { parseArgs } from 'node:util';
import { loadTopics } from '../load-topics';
import { listFigureSheets } from '../preview/figure-sheets';
import { renderTopic } from '../preview/html';
import { saveSheets } from '../preview/screenshot';
import { runCommand } from './run-command';

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { figures: { type: 'boolean' } },
    allowPositionals: true,
  });
  const topics = loadTopics(positionals);
  await saveSheets(
    values.figures
      ? listFigureSheets(topics, ({ body }) => Object.keys(body.figures), 'figures')
      : topics.map((compiled) => ({
          name: compiled.topic.id,
          renderPanels: (colors) => renderTopic(compiled, colors),
        })),
  );
});
