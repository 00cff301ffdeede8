import { parseArgs } from 'node:util';
import { PROBLEM_KINDS } from '@/rules/content';
import { listBlindProblems } from '../blind-problems';
import { loadSources } from '../load-sources';
import { listFigureSheets } from '../preview/figure-sheets';
import { saveSheets } from '../preview/screenshot';
import { runCommand } from './run-command';

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { only: { type: 'string', default: PROBLEM_KINDS.join() } },
    allowPositionals: true,
  });
  const compiledSources = await loadSources(positionals);
  const problems = compiledSources
    .flatMap(({ source }) => listBlindProblems(source))
    .filter(({ kind }) => values.only.split(',').includes(kind));
  for (const { name, text, figureIds, choices, choiceLabels } of problems) {
    const figureNote = figureIds.length > 0 ? ` (figure ${figureIds.join(', ')})` : '';
    const choiceList = choices.map((choice, index) => `[${choiceLabels[index]}] ${choice}`).join('  ');
    console.log(`## ${name}${figureNote}\n${text}\n${choiceList}`);
  }
  await saveSheets(
    listFigureSheets(
      compiledSources,
      problems.flatMap(({ figureIds }) => figureIds),
      'paper',
    ),
  );
});
