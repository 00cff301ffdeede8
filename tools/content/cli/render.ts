import { parseArgs } from 'node:util';
import { loadTopics } from '../load-topics';
import { PREVIEW_DIRECTORY, saveFigureSheets } from '../preview/figure-sheets';
import { renderTopic } from '../preview/html';
import { savePanels } from '../preview/screenshot';
import { runCommand } from './run-command';

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { figures: { type: 'boolean' } },
    allowPositionals: true,
  });
  const topics = loadTopics(positionals);
  if (values.figures) return saveFigureSheets(topics, ({ body }) => Object.keys(body.figures), 'figures');
  for (const compiled of topics) {
    await savePanels(
      [(colors) => renderTopic(compiled, colors)],
      1,
      `${PREVIEW_DIRECTORY}/${compiled.topic.id}`,
    );
  }
});
